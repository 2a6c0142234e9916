- id: 210.4-restore-ownership
  area: slapd administration
  en: On Debian, root restored a directory with `slapadd`. Now the `slapd` service fails to start with the message shown. Which command fixes it?
  ja: Debian で、root が `slapadd` を使ってディレクトリを復元しました。その後、`slapd` のサービスが次のメッセージを出して起動しません。解決するコマンドはどれですか。
  listing: |
    mdb_db_open: database "dc=example,dc=com" cannot be opened: Permission denied (13). Restore from backup!

    # ls -l /var/lib/ldap/
    -rw------- 1 root root 94208 Mar  7 10:48 data.mdb
    -rw------- 1 root root  8192 Mar  7 10:48 lock.mdb
  options:
    - en: "`chown -R openldap: /var/lib/ldap`"
      key: true
      noteEn: The daemon's account can then open the database.
      noteJa: デーモンの実行ユーザーがデータベースを開けるようになります。
    - en: "`chmod -R a+r /var/lib/ldap`"
      noteEn: This exposes the password hashes, and the daemon still cannot write.
      noteJa: パスワードのハッシュが漏れるうえ、デーモンは書き込めないままです。
    - en: "`rm /var/lib/ldap/lock.mdb`"
      noteEn: The lock file is re-created, but `data.mdb` stays unreadable.
      noteJa: ロックファイルは再作成されますが、`data.mdb` は読めないままです。
    - en: "`slapindex -b dc=example,dc=com`"
      noteEn: This rebuilds indexes and leaves the owner as it is.
      noteJa: インデックスを再構築するだけで、所有者は変わりません。
  explanationEn: The `slap*` tools write the database files themselves, so new files belong to whoever ran the tool. The daemon runs as `openldap` on Debian and `ldap` on Red Hat systems. Run the tool as that user, or fix the ownership afterwards.
  explanationJa: "`slap*` のツールはデータベースファイルを直接書き込むため、新しいファイルの所有者は実行したユーザーになります。デーモンの実行ユーザーは、Debian 系では `openldap`、Red Hat 系では `ldap` です。そのユーザーでツールを実行するか、後から所有者を変更します。"

- id: 210.4-slapadd-versus-ldapadd
  area: slapd administration
  en: You are choosing between `slapadd` and `ldapadd` for a large import. Which statements about `slapadd` are true?
  ja: 大量のデータの取り込みに、`slapadd` と `ldapadd` のどちらを使うか検討しています。`slapadd` について正しい説明はどれですか。
  options:
    - en: It should be run while `slapd` is stopped
      ja: "`slapd` を停止してから実行する"
      key: true
      noteEn: It writes to the database files directly.
      noteJa: データベースファイルに直接書き込むためです。
    - en: It is not subject to the access rules
      ja: アクセス制御の設定は適用されない
      key: true
      noteEn: There is no bind, so only file permissions matter.
      noteJa: バインドしないため、関係するのはファイルのパーミッションだけです。
    - en: It can load a remote server with `-H`
      ja: "`-H` でリモートのサーバーにも取り込める"
      noteEn: Only the `ldap*` tools use the network.
      noteJa: ネットワーク経由で操作できるのは `ldap*` のツールだけです。
    - en: "It applies `changetype: modify` records"
      ja: "`changetype: modify` のレコードも適用できる"
      noteEn: It takes whole entries only, such as those that `slapcat` writes.
      noteJa: 扱えるのは、`slapcat` の出力のような完全なエントリだけです。
  explanationEn: "`slapadd` is the fast, offline way to load a database, and it keeps operational attributes such as `entryUUID`. `ldapadd` goes through the running server, with its access rules, overlays and replication."
  explanationJa: "`slapadd` はオフラインで高速にデータを取り込むツールで、`entryUUID` などの運用属性もそのまま保持します。`ldapadd` は稼働中のサーバーを経由するため、アクセス制御、オーバーレイ、レプリケーションが働きます。"

- id: 210.4-stale-index
  area: slapd administration
  en: On a server that uses `slapd.conf`, you add `index mail eq` and restart. Searches for `(mail=aya@example.com)` now miss entries that existed before the change. What should you run, with `slapd` stopped?
  ja: "`slapd.conf` を使うサーバーで、`index mail eq` を追加して再起動しました。すると、`(mail=aya@example.com)` の検索で、変更前からあるエントリが見つからなくなりました。`slapd` を停止して実行すべきコマンドはどれですか。"
  options:
    - en: "`slapindex`"
      key: true
      noteEn: It builds the indexes from the entries already stored.
      noteJa: 格納済みのエントリからインデックスを作成します。
    - en: "`slaptest`"
      noteEn: It checks the configuration, which is valid here.
      noteJa: 設定を検査しますが、この設定に誤りはありません。
    - en: "`slapschema`"
      noteEn: It checks stored entries against the schema.
      noteJa: 格納済みのエントリがスキーマに適合するかを検査します。
    - en: "`slapcat`"
      noteEn: It exports the entries and changes nothing.
      noteJa: エントリを出力するだけで、何も変更しません。
  explanationEn: The server trusts an index once it is configured, but after an edit to `slapd.conf` only later writes are entered in it. `slapindex` adds the older entries. When `olcDbIndex` is changed online through `cn=config`, the server reindexes by itself.
  explanationJa: サーバーは設定されたインデックスを信頼して検索しますが、`slapd.conf` を編集しただけでは、その後に書き込まれた分しか登録されません。既存のエントリは `slapindex` で登録します。`cn=config` の `olcDbIndex` をオンラインで変更した場合は、サーバーが自動で再構築します。

- id: 210.4-loglevel-sum
  area: slapd administration
  en: An old `slapd.conf` has `loglevel 384`. Which list of keywords means the same?
  ja: 古い `slapd.conf` に `loglevel 384` と書かれています。同じ意味になるキーワードの組み合わせはどれですか。
  options:
    - en: "`stats acl`"
      key: true
      noteEn: Operations (256) plus access control processing (128).
      noteJa: 操作の記録（256）とアクセス制御の処理（128）の合計です。
    - en: "`stats conns`"
      noteEn: 256 plus connection management (8) is 264.
      noteJa: 256 と接続管理（8）の合計は 264 です。
    - en: "`stats filter`"
      noteEn: 256 plus filter processing (32) is 288.
      noteJa: 256 とフィルターの処理（32）の合計は 288 です。
    - en: "`config acl`"
      noteEn: Configuration processing (64) plus 128 is 192.
      noteJa: 設定の処理（64）と 128 の合計は 192 です。
  explanationEn: "`loglevel` is a bit mask of subsystems, not a scale of verbosity. Each is a power of two, and you can add the numbers or list the names. The messages go to the syslog facility `local4`."
  explanationJa: "`loglevel` は詳しさの段階ではなく、記録する機能を選ぶビットマスクです。それぞれ2のべき乗の値を持ち、合計した数値か名前の並びで指定します。メッセージは syslog のファシリティ `local4` に送られます。"

- id: 210.4-listener-urls
  area: slapd administration
  en: "`slapd` runs with this command line and has a TLS certificate configured. How can clients reach it?"
  ja: "`slapd` が次のコマンドラインで動作しており、TLS の証明書も設定済みです。クライアントが接続できる方法はどれですか。"
  listing: |
    /usr/sbin/slapd -h "ldap:/// ldapi:///" -g openldap \
      -u openldap -F /etc/ldap/slapd.d
  options:
    - en: With StartTLS on TCP port 389
      ja: TCP 389 番ポートでの StartTLS
      key: true
      noteEn: "`ldap:///` listens there on all addresses, with or without StartTLS."
      noteJa: "`ldap:///` は全アドレスのこのポートで待ち受け、StartTLS も使えます。"
    - en: Through a local Unix socket
      ja: ローカルの UNIX ドメインソケット
      key: true
      noteEn: "`ldapi:///` is LDAP over inter-process communication."
      noteJa: "`ldapi:///` は、プロセス間通信による LDAP です。"
    - en: With TLS on TCP port 636
      ja: TCP 636 番ポートでの TLS
      noteEn: That needs `ldaps:///` in the list.
      noteJa: それには `ldaps:///` の指定が必要です。
    - en: With datagrams on UDP port 389
      ja: UDP 389 番ポートへのデータグラム
      noteEn: "`ldap:///` opens a TCP socket only."
      noteJa: "`ldap:///` が開くのは TCP のソケットだけです。"
  explanationEn: The listeners are set by `-h` on the command line, not in `cn=config`. A certificate enables StartTLS on the ordinary port, but opens no new one. Debian sets the list with `SLAPD_SERVICES` in `/etc/default/slapd`.
  explanationJa: 待ち受け先は `cn=config` ではなく、コマンドラインの `-h` で指定します。証明書を設定すると通常のポートで StartTLS を使えますが、新しいポートは開きません。Debian では `/etc/default/slapd` の `SLAPD_SERVICES` で設定します。

- id: 210.4-change-live-config
  area: cn=config settings
  en: A server is configured as `slapd-config(5)` describes, with its settings under `slapd.d/`. What is the supported way to change its log level?
  ja: "`slapd-config(5)` の方式で、設定を `slapd.d/` に保存しているサーバーがあります。ログレベルを変更する正式な方法はどれですか。"
  options:
    - en: Modify `cn=config` with `ldapmodify`
      ja: "`ldapmodify` で `cn=config` を変更する"
      key: true
      noteEn: The server checks the change, applies it at once and saves it.
      noteJa: サーバーが変更を検査し、直ちに反映して保存します。
    - en: Edit `cn=config.ldif` and send `SIGHUP`
      ja: "`cn=config.ldif` を編集して `SIGHUP` を送る"
      noteEn: The files are generated and carry a checksum, and `SIGHUP` stops `slapd`.
      noteJa: チェックサム付きの自動生成ファイルです。また、`SIGHUP` を受けた `slapd` は終了します。
    - en: Edit `slapd.conf` and restart
      ja: "`slapd.conf` を編集して再起動する"
      noteEn: That file is ignored while a valid `slapd.d/` is in use.
      noteJa: 有効な `slapd.d/` を使っている間、このファイルは無視されます。
    - en: Edit `ldap.conf` and restart
      ja: "`ldap.conf` を編集して再起動する"
      noteEn: That file holds defaults for clients.
      noteJa: クライアントのデフォルト設定のファイルです。
  explanationEn: With `slapd-config`, the configuration is itself a directory tree, rooted at `cn=config`. You change it with ordinary LDAP operations, and most changes need no restart. The LDIF files in `slapd.d/` are only its storage.
  explanationJa: "`slapd-config` の方式では、設定そのものが `cn=config` を頂点とするディレクトリツリーになっています。通常の LDAP の操作で変更でき、ほとんどの場合は再起動も不要です。`slapd.d/` の LDIF ファイルは、その保存先にすぎません。"

- id: 210.4-index-entry
  area: cn=config settings
  en: These are some of the entries in a server's configuration. Which one do you modify to add an `olcDbIndex` value for the users under `dc=example,dc=com`?
  ja: サーバーの設定には、次のようなエントリがあります。`dc=example,dc=com` 配下のユーザー用に `olcDbIndex` を追加するとき、変更するエントリはどれですか。
  listing: |
    dn: cn=config
    dn: cn=module{0},cn=config
    dn: cn=schema,cn=config
    dn: cn={3}inetorgperson,cn=schema,cn=config
    dn: olcDatabase={-1}frontend,cn=config
    dn: olcDatabase={0}config,cn=config
    dn: olcDatabase={1}mdb,cn=config
  options:
    - en: "`olcDatabase={1}mdb,cn=config`"
      key: true
      noteEn: It defines the database that stores the directory's data.
      noteJa: ディレクトリのデータを格納するデータベースの定義です。
    - en: "`olcDatabase={0}config,cn=config`"
      noteEn: It governs access to the configuration tree itself.
      noteJa: 設定ツリー自体へのアクセスを管理するエントリです。
    - en: "`olcDatabase={-1}frontend,cn=config`"
      noteEn: It holds defaults for all databases, but stores no data to index.
      noteJa: 全データベース共通のデフォルトを持ちますが、索引の対象となるデータはありません。
    - en: "`cn=schema,cn=config`"
      noteEn: It defines attributes and classes, not their indexes.
      noteJa: 属性やクラスを定義する場所で、インデックスは設定しません。
  explanationEn: Global settings such as `olcLogLevel` are attributes of `cn=config`. Each database has its own entry, with its `olcSuffix`, `olcDbDirectory`, `olcDbIndex` and `olcAccess`. The number in braces fixes the order and is part of the DN.
  explanationJa: "`olcLogLevel` などのグローバルな設定は、`cn=config` の属性です。データベースにはそれぞれ専用のエントリがあり、`olcSuffix`、`olcDbDirectory`、`olcDbIndex`、`olcAccess` を設定します。波かっこ内の番号は順序を表し、DN の一部です。"
  run:
    setup: &running-server |
      source /fixtures/install-directory.sh
      start_slapd
    script: |
      printf 'dn: %s\nchangetype: modify\nadd: olcDbIndex\nolcDbIndex: mail eq\n' "$KEY" |
        ldapmodify -Y EXTERNAL
    assert: expect_equal "$STATUS" 0

- id: 210.4-config-insufficient-access
  area: cn=config settings
  en: On a default Debian installation, `cn=admin,dc=example,dc=com` can change every user entry. Why is this change refused?
  ja: Debian のデフォルト構成で、`cn=admin,dc=example,dc=com` はすべてのユーザーエントリを変更できます。次の変更が拒否される理由はどれですか。
  listing: |
    # ldapmodify -x -D cn=admin,dc=example,dc=com -W -f log.ldif
    Enter LDAP Password:
    modifying entry "cn=config"
    ldap_modify: Insufficient access (50)
  options:
    - en: That DN is the administrator of a different database
      ja: この DN は、別のデータベースの管理者である
      key: true
      noteEn: "`cn=config` is a database of its own, with its own root DN and rules."
      noteJa: "`cn=config` は独立したデータベースで、ルート DN もアクセス制御も別です。"
    - en: "`cn=config` is read-only while `slapd` runs"
      ja: "`slapd` の稼働中は `cn=config` が読み取り専用になる"
      noteEn: Changing it at run time is its very purpose.
      noteJa: 稼働中に変更できることこそが、この方式の目的です。
    - en: The bind password was typed incorrectly
      ja: バインドパスワードが誤っている
      noteEn: The bind would then fail with result 49, before any change is sent.
      noteJa: その場合は、変更を送る前のバインドが結果コード 49 で失敗します。
    - en: The LDIF names an attribute that does not exist
      ja: LDIF に存在しない属性名が書かれている
      noteEn: That gives `Undefined attribute type (17)`.
      noteJa: その場合は `Undefined attribute type (17)` になります。
  explanationEn: A root DN is all-powerful only within its own database. Debian grants `manage` on `cn=config` to the system's root user, who is identified by SASL `EXTERNAL` over the `ldapi:///` socket.
  explanationJa: ルート DN がすべての権限を持つのは、自分のデータベースの中だけです。Debian では、`ldapi:///` のソケット経由の SASL `EXTERNAL` で識別された OS の root に、`cn=config` の `manage` 権限を与えています。
  run:
    setup: *running-server
    script: |
      printf 'dn: cn=config\nchangetype: modify\nreplace: olcLogLevel\nolcLogLevel: stats\n' |
        modify_entries_as_admin
    assert: expect_equal "$STATUS" 50

- id: 210.4-root-dn-powers
  area: cn=config settings
  en: A database has these settings, and no entry named `cn=admin,dc=example,dc=com`. Which statements about that DN are true?
  ja: データベースの設定は次のとおりで、`cn=admin,dc=example,dc=com` というエントリは存在しません。この DN について正しい説明はどれですか。
  listing: |
    dn: olcDatabase={1}mdb,cn=config
    olcDbDirectory: /var/lib/ldap
    olcSuffix: dc=example,dc=com
    olcAccess: {0}to * by * read
    olcRootDN: cn=admin,dc=example,dc=com
    olcRootPW: {SSHA}yDYp8YwMXO66xk57yKV/4aSTwPvN/Tiq
  options:
    - en: It can bind although it has no entry
      ja: エントリがなくてもバインドできる
      key: true
      noteEn: The password is checked against `olcRootPW`.
      noteJa: パスワードは `olcRootPW` と照合されます。
    - en: It can write despite the access rule
      ja: アクセス制御の設定に関係なく書き込める
      key: true
      noteEn: Access rules never apply to the root DN.
      noteJa: ルート DN にはアクセス制御が適用されません。
    - en: It can be used only by the system's root
      ja: OS の root ユーザーだけが利用できる
      noteEn: Anyone who knows the password can bind with it.
      noteJa: パスワードを知っていれば、誰でもバインドできます。
    - en: It is the top entry of the directory tree
      ja: ディレクトリツリーの最上位のエントリである
      noteEn: The top is the suffix, `dc=example,dc=com`.
      noteJa: 最上位はサフィックスの `dc=example,dc=com` です。
  explanationEn: "`olcRootDN` names a database's superuser, who is exempt from access rules and limits. With `olcRootPW` set it needs no entry, which is how an empty database gets its first one. `slapd.conf` calls the two `rootdn` and `rootpw`."
  explanationJa: "`olcRootDN` はデータベースの管理者を指定し、この DN はアクセス制御や各種の制限を受けません。`olcRootPW` があればエントリは不要なので、空のデータベースにも最初のエントリを追加できます。`slapd.conf` では `rootdn` と `rootpw` に当たります。"
  run:
    setup: *running-server
    script: |
      grep '^olcAccess' "$LISTING" | replace_access_rules
      printf 'dn: ou=staff,dc=example,dc=com\nobjectClass: organizationalUnit\n' | modify_entries_as_admin -a
    assert: |
      ldapsearch -x -b ou=staff,dc=example,dc=com
      expect_failure ldapsearch -x -b cn=admin,dc=example,dc=com

- id: 210.4-password-access-rule
  area: slapd access rules
  en: Why does this rule give `anonymous` the level `auth`?
  ja: この設定で、`anonymous` に `auth` のレベルを与えている理由はどれですか。
  listing: |
    olcAccess: {0}to attrs=userPassword
      by self write
      by anonymous auth
      by * none
  options:
    - en: So that users can bind with a password
      ja: ユーザーがパスワードでバインドできるようにするため
      key: true
      noteEn: A client is still anonymous while its password is being checked.
      noteJa: パスワードの照合中は、クライアントはまだ匿名です。
    - en: So that clients can fetch hashes to compare
      ja: クライアントがハッシュを取得できるようにするため
      noteEn: Fetching a value takes `read`.
      noteJa: 値の取得には `read` が必要です。
    - en: So that guests can search without a password
      ja: パスワードなしで検索できるようにするため
      noteEn: Anonymous searches depend on the rules for the other attributes.
      noteJa: 匿名での検索の可否は、ほかの属性の設定で決まります。
    - en: So that users can change their own password
      ja: 自分のパスワードを変更できるようにするため
      noteEn: That is granted by `by self write`.
      noteJa: それを許可しているのは `by self write` です。
  explanationEn: "`auth` lets the server use an attribute for authentication without revealing it. Without that clause, `by * none` would apply during the bind, and every simple bind except the root DN's would fail with `Invalid credentials`."
  explanationJa: "`auth` は、値を見せずに認証にだけ属性を使わせるレベルです。この句がないとバインド時に `by * none` が適用され、ルート DN 以外の簡易認証はすべて `Invalid credentials` になります。"
  run:
    setup: *running-server
    script: replace_access_rules < "$LISTING"
    assert: |
      ldapwhoami -x -D uid=aya,ou=people,dc=example,dc=com -w secret
      grep -v anonymous "$LISTING" | replace_access_rules
      expect_failure ldapwhoami -x -D uid=aya,ou=people,dc=example,dc=com -w secret

- id: 210.4-access-rule-order
  area: slapd access rules
  en: A database has exactly these access rules. Apart from the root DN, who can read the `userPassword` of Aya's entry?
  ja: データベースのアクセス制御は次の2つだけです。ルート DN を除くと、aya のエントリの `userPassword` を読めるのは誰ですか。
  listing: |
    olcAccess: {0}to * by * read
    olcAccess: {1}to attrs=userPassword
      by self write by anonymous auth by * none
  options:
    - en: Everyone, even without a bind
      ja: 匿名を含む全員
      key: true
      noteEn: Rule `{0}` covers every attribute, so rule `{1}` is never reached.
      noteJa: "`{0}` がすべての属性に一致するため、`{1}` は評価されません。"
    - en: Authenticated users only
      ja: 認証済みのユーザーのみ
      noteEn: That would be `by users read`; `*` includes anonymous clients.
      noteJa: それは `by users read` の場合です。`*` には匿名も含まれます。
    - en: Aya herself only
      ja: aya 本人のみ
      noteEn: This would hold with the two rules in the opposite order.
      noteJa: 2つの設定の順序が逆であれば、こうなります。
    - en: Nobody at all
      ja: 誰も読めない
      noteEn: The strictest rule does not win; the first matching one does.
      noteJa: 適用されるのは最も厳しい設定ではなく、最初に一致した設定です。
  explanationEn: "`slapd` uses the first rule whose `to` part matches and by default looks no further. Specific rules must therefore come before general ones, with `to *` last."
  explanationJa: "`slapd` は `to` の条件に最初に一致した設定を使い、デフォルトではそれ以降を評価しません。そのため、対象の狭い設定を先に、`to *` を最後に書きます。"
  run:
    setup: *running-server
    script: |
      replace_access_rules < "$LISTING"
      ldapsearch -x -LLL uid=aya userPassword
    assert: expect_match '^userPassword:'

- id: 210.4-by-clause-order
  area: slapd access rules
  en: This is the first rule that covers `mail`. Which statements are true?
  ja: "`mail` 属性に最初に一致する設定は次のとおりです。正しい説明はどれですか。"
  listing: |
    olcAccess: {0}to attrs=mail
      by users read
      by self write
  options:
    - en: Aya can read Ken's address after binding
      ja: バインドした aya は、ken のアドレスを読める
      key: true
      noteEn: "`users` matches every authenticated client."
      noteJa: "`users` は、認証済みのすべてのクライアントに一致します。"
    - en: Anonymous clients cannot read any address
      ja: 匿名のクライアントは、どのアドレスも読めない
      key: true
      noteEn: Every rule ends with an implicit `by * none`.
      noteJa: どの設定にも、末尾に暗黙の `by * none` があります。
    - en: Aya can change her own address after binding
      ja: バインドした aya は、自分のアドレスを変更できる
      noteEn: She matches `users` first and gets only `read`.
      noteJa: 先に `users` に一致するため、`read` しか得られません。
    - en: A later `to *` rule decides for anonymous clients
      ja: 匿名のクライアントには、後ろの `to *` の設定が適用される
      noteEn: Evaluation moves on to later rules only with `by * break`.
      noteJa: 後続の設定に進むのは、`by * break` を書いた場合だけです。
  explanationEn: Within a rule, the first `by` clause that matches the client decides, not the most generous one. Put `self` before `users`, and `users` before `*`. A client that matches no clause is denied.
  explanationJa: 1つの設定の中では、最も強い権限ではなく、クライアントに最初に一致した `by` 句が適用されます。`self`、`users`、`*` の順に書きます。どの句にも一致しないクライアントは拒否されます。
  run:
    setup: *running-server
    script: |
      { cat "$LISTING"; echo 'olcAccess: {1}to * by * read'; } | replace_access_rules
      aya_dn=uid=aya,ou=people,dc=example,dc=com
      slapacl -D "$aya_dn" -b uid=ken,ou=people,dc=example,dc=com mail/read
      slapacl -b "$aya_dn" mail/read
      slapacl -D "$aya_dn" -b "$aya_dn" mail/write
    assert: expect_equal "$(grep -Eo 'ALLOWED|DENIED' "$ERR" | xargs)" 'ALLOWED DENIED DENIED'

- id: 210.4-search-access-level
  area: slapd access rules
  en: An application must find entries with the filter `(mail=aya@example.com)`, but the `mail` values must not be returned to it. Which access level on `mail` fits?
  ja: アプリケーションがフィルター `(mail=aya@example.com)` でエントリを見つけられるようにしつつ、`mail` の値は返さないようにします。`mail` に設定するアクセスレベルはどれですか。
  options:
    - en: "`search`"
      key: true
      noteEn: The attribute may be used in filters, but is left out of results.
      noteJa: 属性をフィルターには使えますが、結果には含まれません。
    - en: "`compare`"
      noteEn: This allows testing a value of a known entry, but no filters.
      noteJa: 特定のエントリの値の比較はできますが、フィルターには使えません。
    - en: "`read`"
      noteEn: Filters work, but the values are returned too.
      noteJa: フィルターに使えますが、値も返されてしまいます。
    - en: "`disclose`"
      noteEn: This only lets error messages admit that something exists.
      noteJa: エラーメッセージで対象の存在を明かすことだけを許可します。
  explanationEn: The levels rise in the order `none`, `disclose`, `auth`, `compare`, `search`, `read`, `write` and `manage`. Each includes all those before it, so `read` also permits searching and authenticating.
  explanationJa: アクセスレベルは、`none`、`disclose`、`auth`、`compare`、`search`、`read`、`write`、`manage` の順に強くなります。上位のレベルは下位をすべて含むため、`read` があれば検索や認証もできます。
  run:
    setup: *running-server
    script: |
      printf 'olcAccess: to attrs=mail by * %s\nolcAccess: to * by * read\n' "$KEY" | replace_access_rules
      ldapsearch -x -LLL mail=aya@example.com
    assert: |
      expect_match '^dn: uid=aya'
      expect_no_match '^mail:'

- id: 210.4-insert-access-rule
  area: cn=config settings
  en: A database has three access rules, `{0}` to `{2}`. What does this change do?
  ja: データベースに `{0}`〜`{2}` の3つのアクセス制御の設定があります。次の変更を適用すると、どうなりますか。
  listing: |
    dn: olcDatabase={1}mdb,cn=config
    changetype: modify
    add: olcAccess
    olcAccess: {1}to attrs=mobile by self write by users read
  options:
    - en: It is inserted as `{1}`, and later rules are renumbered
      ja: "`{1}` に挿入され、以降の設定の番号が繰り下がる"
      key: true
      noteEn: The old `{1}` and `{2}` become `{2}` and `{3}`.
      noteJa: 元の `{1}` と `{2}` は、`{2}` と `{3}` になります。
    - en: It overwrites `{1}`, and the other rules stay
      ja: "`{1}` が上書きされ、ほかの設定は残る"
      noteEn: To overwrite a rule, delete it and add the new one.
      noteJa: 上書きするには、削除してから追加します。
    - en: It is appended after the others, as `{3}`
      ja: 末尾に `{3}` として追加される
      noteEn: That happens when the value has no index.
      noteJa: 値に番号を付けなかった場合の動作です。
    - en: It is rejected, because `{1}` already exists
      ja: "`{1}` が既にあるため拒否される"
      noteEn: The index is a position, not a unique name.
      noteJa: 番号は位置を表すもので、一意の名前ではありません。
  explanationEn: "LDAP values normally have no order, so `cn=config` prefixes ordered ones with an index in braces. Adding with an index inserts at that position. Beware of `replace: olcAccess`, which discards all the existing rules."
  explanationJa: "LDAP の属性値には本来順序がないため、`cn=config` では順序が必要な値の先頭に波かっこで番号を付けます。番号付きで追加すると、その位置に挿入されます。`replace: olcAccess` は既存の設定をすべて破棄するので注意します。"
  run:
    setup: *running-server
    script: |
      ldapmodify -Y EXTERNAL -f "$LISTING"
      ldapsearch -Y EXTERNAL -b 'olcDatabase={1}mdb,cn=config' olcAccess
    assert: |
      expect_match '\{1\}to attrs=mobile'
      expect_match '\{3\}to \*'

- id: 210.4-read-dn
  area: DN structure
  en: Which statements about the entry with this DN are true?
  ja: 次の DN を持つエントリについて、正しい説明はどれですか。
  listing: |
    uid=rin,ou=tokyo,ou=staff,dc=example,dc=com
  options:
    - en: Its RDN is `uid=rin`
      ja: RDN は `uid=rin` である
      key: true
      noteEn: The relative distinguished name is the leftmost component.
      noteJa: 相対識別名は、いちばん左の要素です。
    - en: Its parent is the unit `tokyo`
      ja: 親は組織単位 `tokyo` である
      key: true
      noteEn: Removing the RDN leaves the parent's DN.
      noteJa: RDN を除いた残りが、親の DN です。
    - en: The unit `staff` lies below `tokyo`
      ja: 組織単位 `staff` は `tokyo` の配下にある
      noteEn: Components further right are higher in the tree.
      noteJa: 右にある要素ほど、ツリーの上位です。
    - en: No other branch can hold a `uid=rin`
      ja: ほかの枝には `uid=rin` を作成できない
      noteEn: An RDN must be unique only among the children of one parent.
      noteJa: RDN は、同じ親を持つエントリの中で一意であれば十分です。
  explanationEn: A distinguished name lists the RDNs from the entry up to the top of the tree, the reverse of a file path. The whole DN is unique in the directory. Moving or renaming an entry therefore changes its DN and those of all its descendants.
  explanationJa: 識別名（DN）は、エントリからツリーの頂点までの RDN を、ファイルのパスとは逆の順に並べたものです。DN 全体がディレクトリ内で一意になります。エントリを移動したり名前を変えたりすると、配下のエントリの DN も変わります。

- id: 210.4-comma-in-dn
  area: DN structure
  en: An entry directly below `dc=example,dc=com` is named by the `cn` value `Sato, Aya`. How is its DN written?
  ja: "`dc=example,dc=com` の直下に、`cn` の値 `Sato, Aya` を名前とするエントリがあります。DN の正しい書き方はどれですか。"
  options:
    - en: '`cn=Sato\, Aya,dc=example,dc=com`'
      key: true
      noteEn: The backslash makes the comma part of the value.
      noteJa: バックスラッシュにより、カンマが値の一部になります。
    - en: "`cn=Sato,, Aya,dc=example,dc=com`"
      noteEn: A doubled comma is an empty component, which is invalid.
      noteJa: カンマを重ねると空の要素になり、構文エラーです。
    - en: "`cn='Sato, Aya',dc=example,dc=com`"
      noteEn: Single quotes are ordinary characters in a DN.
      noteJa: DN の中では、シングルクォートは通常の文字です。
    - en: "`cn=Sato+cn=Aya,dc=example,dc=com`"
      noteEn: "`+` joins separate attribute values into a multi-valued RDN."
      noteJa: "`+` は、複数の属性値を組み合わせた RDN を作る記号です。"
  explanationEn: 'Commas separate the components of a DN, so one inside a value is escaped as `\,` or `\2C`. The same goes for `+`, `"`, `\`, `<`, `>` and `;`. The `cn:` line of the entry holds the value unescaped.'
  explanationJa: 'カンマは DN の要素の区切りなので、値に含めるときは `\,` または `\2C` とエスケープします。`+`、`"`、`\`、`<`、`>`、`;` も同様です。エントリの `cn:` の行には、エスケープせずに値を書きます。'
  run:
    setup: source /fixtures/install-directory.sh
    script: slapdn -P "$KEY"
    assert: expect_output 'cn=Sato\2C Aya,dc=example,dc=com'

- id: 210.4-missing-parents
  area: directory tree concepts
  en: An import fails as shown. What must you do before this entry can be added?
  ja: 取り込みが次のように失敗しました。このエントリを追加する前に必要な作業はどれですか。
  listing: |
    adding new entry "uid=rin,ou=tokyo,ou=staff,dc=example,dc=com"
    ldap_add: No such object (32)
            matched DN: dc=example,dc=com
  options:
    - en: Add `ou=staff`, then `ou=tokyo`
      ja: "`ou=staff`、`ou=tokyo` の順に追加する"
      key: true
      noteEn: Both are missing, and a parent must come before its child.
      noteJa: どちらも存在せず、親は子より先に作成する必要があります。
    - en: Add `ou=tokyo`, then `ou=staff`
      ja: "`ou=tokyo`、`ou=staff` の順に追加する"
      noteEn: "`ou=tokyo` cannot be added while its own parent is missing."
      noteJa: 親が存在しないため、`ou=tokyo` を先には追加できません。
    - en: Add `dc=com`, then `dc=example`
      ja: "`dc=com`、`dc=example` の順に追加する"
      noteEn: The suffix entry already exists, and it needs no parent.
      noteJa: サフィックスのエントリは既にあり、その親は不要です。
    - en: Load the schema that defines `ou`
      ja: "`ou` を定義したスキーマを読み込む"
      noteEn: An unknown attribute in a DN gives `Invalid DN syntax` instead.
      noteJa: DN に未定義の属性がある場合は、`Invalid DN syntax` になります。
  explanationEn: Every entry except the suffix needs an existing parent, and the server never creates intermediate entries. `matched DN` shows how much of the path exists. Order an LDIF file from the top of the tree downward.
  explanationJa: サフィックス以外のエントリには親が必要で、途中のエントリが自動で作られることはありません。`matched DN` は、どこまでが存在するかを示します。LDIF ファイルには、ツリーの上位から順にエントリを書きます。
  run:
    setup: *running-server
    script: |
      printf 'dn: %s,dc=example,dc=com\nobjectClass: %s\n\n' \
        ou=staff organizationalUnit \
        ou=tokyo,ou=staff organizationalUnit \
        uid=rin,ou=tokyo,ou=staff account | modify_entries_as_admin -a
    assert: expect_equal "$STATUS" 0

- id: 210.4-root-dse
  area: directory tree concepts
  en: You query an unfamiliar server as shown. What does the value in the reply tell you?
  ja: 初めて扱うサーバーに、次の問い合わせを行いました。応答の値は何を表していますか。
  listing: |
    $ ldapsearch -x -LLL -s base -b '' namingContexts
    dn:
    namingContexts: dc=example,dc=com
  options:
    - en: The suffix of a tree that it holds
      ja: ツリーのサフィックス
      key: true
      noteEn: Searches of that tree use this DN as their base.
      noteJa: そのツリーを検索するときは、この DN をベースにします。
    - en: The DN that its administrator binds as
      ja: 管理者がバインドに使う DN
      noteEn: That is `olcRootDN`, which is not published.
      noteJa: それは `olcRootDN` で、公開されていません。
    - en: The DNS domain that its host belongs to
      ja: ホストが所属する DNS ドメイン
      noteEn: "`dc` components mirror a domain only by convention."
      noteJa: "`dc` をドメイン名に合わせるのは、慣習にすぎません。"
    - en: The server that it refers unknown names to
      ja: 未知の名前を問い合わせる紹介先のサーバー
      noteEn: A referral is an LDAP URL, set with `olcReferral`.
      noteJa: 紹介先は、`olcReferral` に LDAP の URL で設定します。
  explanationEn: The entry with the empty DN is the root DSE, where a server describes itself. `namingContexts` lists the top entry of each directory information tree (DIT) that it serves. Other attributes there list its controls and SASL mechanisms.
  explanationJa: DN が空のエントリはルート DSE と呼ばれ、サーバー自身の情報を持ちます。`namingContexts` は、提供しているディレクトリ情報ツリー（DIT）の最上位エントリの一覧です。対応するコントロールや SASL の機構も、ここで確認できます。
  run:
    setup: *running-server
    script: ldapsearch -x -LLL -s base -b '' namingContexts
    assert: expect_output "$(tail -n +2 "$LISTING")"

- id: 210.4-replace-all-values
  area: LDIF change records
  en: Aya's entry has two `mail` values, both different from the one below. How many does it have after this record is applied?
  ja: aya のエントリには `mail` の値が2つあり、どちらも次の値とは異なります。このレコードを適用した後、値はいくつになりますか。
  listing: |
    dn: uid=aya,ou=people,dc=example,dc=com
    changetype: modify
    replace: mail
    mail: aya.sato@example.com
  options:
    - en: "`1`"
      key: true
      noteEn: The listed values take the place of all the old ones.
      noteJa: 既存の値がすべて、指定した値に置き換わります。
    - en: "`2`"
      noteEn: Swapping a single value takes a `delete` of it and an `add`.
      noteJa: 1つの値だけを差し替えるには、その値の `delete` と `add` を行います。
    - en: "`3`"
      noteEn: "This would be the result of `add: mail`."
      noteJa: "`add: mail` の場合の結果です。"
    - en: "`0`"
      noteEn: "`replace` removes the attribute only when no value follows."
      noteJa: "`replace` で属性が消えるのは、値を1つも書かなかった場合です。"
  explanationEn: A modify record has three main kinds of step. `add` appends values, `replace` sets the complete list, and `delete` removes the named values, or the whole attribute when none is named.
  explanationJa: 変更レコードの操作は主に3種類です。`add` は値を追加し、`replace` は値の一覧全体を置き換えます。`delete` は指定した値を削除し、値を書かなければ属性ごと削除します。
  run:
    setup: *running-server
    script: |
      modify_entries_as_admin -f "$LISTING" > /dev/null
      ldapsearch -x -LLL uid=aya | grep -c '^mail:'

- id: 210.4-missing-separator
  area: LDIF change records
  en: "`ldapmodify` rejects this record with `wrong attributeType at line 5`. What belongs before the line `add: title`?"
  ja: "`ldapmodify` がこのレコードを `wrong attributeType at line 5` で拒否します。`add: title` の行の前に必要なものはどれですか。"
  listing: |
    dn: uid=aya,ou=people,dc=example,dc=com
    changetype: modify
    replace: sn
    sn: Kato
    add: title
    title: Manager
  options:
    - en: A line with only `-`
      ja: "`-` だけの行"
      key: true
      noteEn: A hyphen ends one step of a modify record.
      noteJa: ハイフンは、変更レコード内の1つの操作の終わりを示します。
    - en: A completely empty line
      ja: 何も書かない空行
      noteEn: This ends the record, leaving the rest without a `dn`.
      noteJa: レコードが終了し、残りの部分に `dn` がなくなります。
    - en: A line with only `#`
      ja: "`#` だけの行"
      noteEn: This is a comment, which is ignored.
      noteJa: コメントとして無視されます。
    - en: "Another `changetype: modify`"
      ja: "2つ目の `changetype: modify`"
      noteEn: A record has a single change type.
      noteJa: 変更の種類は、1つのレコードに1つだけです。
  explanationEn: In LDIF an empty line separates records, and a line with a single hyphen separates the steps within one modify record. All the steps of a record are applied as one operation, so either all succeed or none does.
  explanationJa: LDIF では、レコードどうしを空行で、1つの変更レコード内の操作どうしをハイフンだけの行で区切ります。同じレコード内の操作はまとめて適用され、すべて成功するか、すべて失敗するかのどちらかです。
  run:
    setup: *running-server
    script: modify_entries_as_admin -f "$LISTING"
    assert: |
      expect_match 'wrong attributeType at line 5' "$ERR"
      sed '5i -' "$LISTING" | modify_entries_as_admin

- id: 210.4-modrdn-keep-old
  area: LDIF change records
  en: What is the result of applying this record?
  ja: このレコードを適用すると、どうなりますか。
  listing: |
    dn: uid=ken,ou=people,dc=example,dc=com
    changetype: modrdn
    newrdn: uid=kmori
    deleteoldrdn: 0
  options:
    - en: The entry is renamed and has both `uid` values
      ja: 名前が変わり、`uid` には新旧両方の値が残る
      key: true
      noteEn: "`0` keeps `ken` as an ordinary value of the attribute."
      noteJa: "`0` を指定すると、`ken` は通常の属性値として残ります。"
    - en: The entry is renamed and has only the new `uid`
      ja: 名前が変わり、`uid` は新しい値だけになる
      noteEn: "That takes `deleteoldrdn: 1`."
      noteJa: "`deleteoldrdn: 1` の場合の結果です。"
    - en: The entry is copied, so both DNs exist
      ja: エントリが複製され、両方の DN が存在する
      noteEn: The flag is about an attribute value; the old DN always disappears.
      noteJa: このフラグの対象は属性値です。古い DN は必ずなくなります。
    - en: The old DN becomes an alias of the new one
      ja: 古い DN が、新しい DN を指すエイリアスになる
      noteEn: An alias is a separate entry that you would have to add.
      noteJa: エイリアスは別のエントリで、自分で追加する必要があります。
  explanationEn: "`changetype: modrdn` changes the leftmost component of a DN, which a `modify` record cannot do. `deleteoldrdn` says whether the former naming value is removed from the entry. An added `newsuperior` line moves the entry to another parent."
  explanationJa: "`changetype: modrdn` は、`modify` では変えられない DN の左端の要素を変更します。`deleteoldrdn` は、名前に使っていた値をエントリから削除するかどうかの指定です。`newsuperior` の行を加えると、別の親の下へ移動できます。"
  run:
    setup: *running-server
    script: |
      modify_entries_as_admin -f "$LISTING" > /dev/null
      ldapsearch -x -LLL sn=Mori uid
    assert: |
      expect_output $'dn: uid=kmori,ou=people,dc=example,dc=com\nuid: ken\nuid: kmori'

- id: 210.4-double-colon
  area: LDIF change records
  en: In this `slapcat` output (shortened), what does the double colon after `userPassword` say about the value?
  ja: この `slapcat` の出力（一部省略）で、`userPassword` の後ろの2つのコロンは、値について何を示していますか。
  listing: |
    dn: uid=ken,ou=people,dc=example,dc=com
    objectClass: inetOrgPerson
    cn: Ken Mori
    sn: Mori
    userPassword:: c2VjcmV0
  options:
    - en: It is Base64-encoded
      ja: Base64 で符号化されている
      key: true
      noteEn: Anyone can decode it; this one is the clear text `secret`.
      noteJa: 誰でも復元できます。この値は平文の `secret` です。
    - en: It is a salted one-way hash
      ja: ソルト付きのハッシュである
      noteEn: A hash is marked by a prefix such as `{SSHA}` inside the value.
      noteJa: ハッシュかどうかは、値の先頭の `{SSHA}` などで分かります。
    - en: It is encrypted with the server's key
      ja: サーバーの秘密鍵で暗号化されている
      noteEn: LDIF has no encryption.
      noteJa: LDIF に暗号化の機能はありません。
    - en: It names a file to read the value from
      ja: 値を読み込むファイルの名前である
      noteEn: That is written `:<` followed by a `file://` URL.
      noteJa: その場合は、`:<` に続けて `file://` の URL を書きます。
  explanationEn: LDIF writes `attr::` and Base64 for values that are binary or not ASCII, such as Japanese names, and OpenLDAP always does so for `userPassword`. The encoding protects nothing, so guard a dump as you would `/etc/shadow`.
  explanationJa: LDIF では、バイナリや日本語などの ASCII 以外の値を `属性::` と Base64 で表します。OpenLDAP は `userPassword` も常にこの形式で出力します。符号化に保護の効果はないため、ダンプは `/etc/shadow` と同様に厳重に管理します。
  run:
    script: awk '/^userPassword/ { print $2 }' "$LISTING" | base64 -d
    assert: expect_output secret

- id: 210.4-inherited-must
  area: OIDs, attributes, object classes
  en: "`inetOrgPerson` descends from the class below and adds no required attribute. Which attributes must every `inetOrgPerson` entry have?"
  ja: "`inetOrgPerson` は次のクラスを継承しており、必須属性は追加していません。`inetOrgPerson` のエントリが必ず持つ属性はどれですか。"
  listing: |
    objectclass ( 2.5.6.6 NAME 'person'
        DESC 'RFC2256: a person'
        SUP top STRUCTURAL
        MUST ( sn $ cn )
        MAY ( userPassword $ telephoneNumber $
              seeAlso $ description ) )
  options:
    - en: The surname
      ja: 姓
      key: true
      noteEn: "`sn` is listed under `MUST`."
      noteJa: "`sn`（surname）は `MUST` に含まれています。"
    - en: The common name
      ja: 一般名
      key: true
      noteEn: "`cn` is listed under `MUST`."
      noteJa: "`cn`（common name）は `MUST` に含まれています。"
    - en: The serial number
      ja: シリアル番号
      noteEn: That attribute is `serialNumber`, not `sn`.
      noteJa: シリアル番号の属性は `sn` ではなく `serialNumber` です。
    - en: The country name
      ja: 国名
      noteEn: That attribute is `c`, not `cn`.
      noteJa: 国名の属性は `cn` ではなく `c` です。
  explanationEn: "`MUST` lists required attributes and `MAY` optional ones; `$` is only a separator and does not mean \"or\". A class inherits both lists from the class named by `SUP`. An entry that lacks a required attribute is refused with `Object class violation (65)`."
  explanationJa: "`MUST` は必須の属性、`MAY` は任意の属性です。`$` は単なる区切りで、「または」の意味はありません。クラスは `SUP` に書かれた親クラスから両方の一覧を継承します。必須属性のないエントリは `Object class violation (65)` で拒否されます。"

- id: 210.4-no-structural-class
  area: OIDs, attributes, object classes
  en: The server refuses this entry with `no structural object class provided`. Which additional line makes it valid?
  ja: このエントリは `no structural object class provided` というエラーで拒否されます。追加すると登録できるようになる行はどれですか。
  listing: |
    dn: uid=rin,ou=people,dc=example,dc=com
    objectClass: posixAccount
    uid: rin
    cn: Rin Abe
    uidNumber: 20018
    gidNumber: 20000
    homeDirectory: /home/rin
  options:
    - en: "`objectClass: account`"
      key: true
      noteEn: This class is structural and requires only `uid`.
      noteJa: 構造型のクラスで、必須属性は `uid` だけです。
    - en: "`objectClass: shadowAccount`"
      noteEn: Like `posixAccount`, this class is auxiliary.
      noteJa: "`posixAccount` と同じく、補助型のクラスです。"
    - en: "`objectClass: top`"
      noteEn: This is the abstract class from which the others descend.
      noteJa: ほかのクラスの継承元となる、抽象型のクラスです。
    - en: "`objectClass: person`"
      noteEn: It is structural, but the entry lacks the `sn` that it requires.
      noteJa: 構造型ですが、必須属性の `sn` がこのエントリにありません。
  explanationEn: Every entry needs one structural class, which says what kind of thing it is. Auxiliary classes such as `posixAccount` only add attributes to it. Login accounts are usually built on `account` or `inetOrgPerson`.
  explanationJa: どのエントリにも、それが何であるかを表す構造型（STRUCTURAL）のクラスが1つ必要です。`posixAccount` などの補助型（AUXILIARY）は、属性を付け加えるだけです。ログイン用のアカウントは通常、`account` か `inetOrgPerson` を基にします。
  run:
    setup: *running-server
    script: modify_entries_as_admin -a -f "$LISTING"
    assert: |
      expect_match 'no structural object class provided' "$ERR"
      { cat "$LISTING"; echo "$KEY"; } | modify_entries_as_admin -a

- id: 210.4-read-attribute-type
  area: OIDs, attributes, object classes
  en: In this schema definition, what does `1.3.6.1.4.1.1466.115.121.1.26` identify?
  ja: このスキーマ定義で、`1.3.6.1.4.1.1466.115.121.1.26` は何を識別していますか。
  listing: |
    attributetype ( 1.3.6.1.1.1.1.4 NAME 'loginShell'
        DESC 'The path to the login shell'
        EQUALITY caseExactIA5Match
        SYNTAX 1.3.6.1.4.1.1466.115.121.1.26 SINGLE-VALUE )
  options:
    - en: The data type of the values
      ja: 値のデータ型
      key: true
      noteEn: This OID stands for IA5 String, that is, ASCII text.
      noteJa: IA5 String（ASCII 文字列）を表す OID です。
    - en: The attribute `loginShell` itself
      ja: "`loginShell` 属性そのもの"
      noteEn: The attribute's own OID is the one before `NAME`.
      noteJa: 属性自身の OID は、`NAME` の前にあるものです。
    - en: The class that may hold the attribute
      ja: この属性を持てるオブジェクトクラス
      noteEn: Classes list their attributes, not the other way round.
      noteJa: クラスの側が属性を列挙します。その逆ではありません。
    - en: The rule for comparing two values
      ja: 2つの値を比較する規則
      noteEn: That is given by `EQUALITY`, here a case-sensitive match.
      noteJa: それは `EQUALITY` で指定します。この例は大文字と小文字を区別します。
  explanationEn: Attribute types, object classes, syntaxes and matching rules each have an object identifier (OID). `SYNTAX` says what a value may look like, and `SINGLE-VALUE` allows only one value in an entry. Without that keyword an attribute can have many.
  explanationJa: 属性型、オブジェクトクラス、構文、照合規則には、それぞれオブジェクト識別子（OID）があります。`SYNTAX` は値の形式を定め、`SINGLE-VALUE` は1つのエントリが持てる値を1つに制限します。この指定がなければ、複数の値を持てます。

- id: 210.4-private-oid
  area: OIDs, attributes, object classes
  en: Your company needs its own attribute type for a production directory. What is the proper source of its OID?
  ja: 本番のディレクトリで使う、自社独自の属性型を定義します。OID の決め方として適切なものはどれですか。
  options:
    - en: A branch under the company's IANA enterprise number
      ja: IANA から取得した自社の企業番号の配下から割り当てる
      key: true
      noteEn: The company controls everything below `1.3.6.1.4.1.NUMBER`.
      noteJa: "`1.3.6.1.4.1.企業番号` の配下は、自社で自由に管理できます。"
    - en: The next unused number in `core.schema`
      ja: "`core.schema` で使われていない次の番号を使う"
      noteEn: Those branches belong to standards bodies, which may assign it later.
      noteJa: 標準化団体が管理する枝なので、将来割り当てられるおそれがあります。
    - en: The OID of the most similar standard attribute
      ja: 最もよく似た標準の属性の OID を流用する
      noteEn: Two schema elements cannot share an OID.
      noteJa: 複数のスキーマ要素で同じ OID を使うことはできません。
    - en: The number that `slapd` assigns on loading it
      ja: 読み込み時に `slapd` が割り当てる番号を使う
      noteEn: The `{N}` index orders the definitions and is not an OID.
      noteJa: "`{N}` は定義の順序を表す番号で、OID ではありません。"
  explanationEn: OIDs form a worldwide tree in which each owner numbers its own branch, so they never collide. IANA assigns a private enterprise number free of charge. Put your definitions in a schema file of their own and leave the standard ones unchanged.
  explanationJa: OID は世界共通のツリーで、各組織が自分の枝に番号を振るため重複しません。企業番号（Private Enterprise Number）は IANA から無料で取得できます。独自の定義は専用のスキーマファイルに書き、標準のファイルは変更しません。

- id: 210.4-white-pages-class
  area: schema files, white pages
  en: You are building white pages in which mail clients look up employees' names, addresses in `mail`, and `mobile` numbers. Which object class is made for these entries?
  ja: メールクライアントから従業員の氏名、`mail` のアドレス、`mobile` の番号を検索できるホワイトページを構築します。このエントリに適したオブジェクトクラスはどれですか。
  options:
    - en: "`inetOrgPerson`"
      key: true
      noteEn: It adds attributes such as `mail`, `mobile` and `jpegPhoto` to a person.
      noteJa: 人物の情報に、`mail`、`mobile`、`jpegPhoto` などの属性を加えたクラスです。
    - en: "`organizationalPerson`"
      noteEn: It allows a title and postal address, but not `mail` or `mobile`.
      noteJa: 役職や住所は持てますが、`mail` や `mobile` は持てません。
    - en: "`posixAccount`"
      noteEn: It holds the fields of `/etc/passwd`.
      noteJa: "`/etc/passwd` に相当する情報を持つクラスです。"
    - en: "`groupOfNames`"
      noteEn: It holds a list of member DNs.
      noteJa: メンバーの DN の一覧を持つクラスです。
  explanationEn: White pages are a directory of people and their contact details, named after the telephone book. The usual class is `inetOrgPerson`, which extends `organizationalPerson` and `person`. It is defined in `inetorgperson.schema`.
  explanationJa: ホワイトページは、電話帳のように人物と連絡先を検索するためのディレクトリです。通常は、`person` と `organizationalPerson` を拡張した `inetOrgPerson` を使います。このクラスは `inetorgperson.schema` で定義されています。

- id: 210.4-schema-dependency
  area: schema files, white pages
  en: "With these lines in `slapd.conf`, `slaptest` stops in the second file with `AttributeType not found: \"audio\"`. Which file must be included between the two?"
  ja: "`slapd.conf` に次の行があり、`slaptest` は2つ目のファイルで `AttributeType not found: \"audio\"` と表示して停止します。2行の間で読み込む必要があるファイルはどれですか。"
  listing: |
    include /etc/ldap/schema/core.schema
    include /etc/ldap/schema/inetorgperson.schema
  options:
    - en: "`cosine.schema`"
      key: true
      noteEn: It defines `audio`, `mobile`, `manager` and other attributes that the class uses.
      noteJa: このクラスが使う `audio`、`mobile`、`manager` などの属性を定義しています。
    - en: "`nis.schema`"
      noteEn: It defines Unix accounts and groups, such as `posixAccount`.
      noteJa: "`posixAccount` など、UNIX のアカウントやグループを定義しています。"
    - en: "`dyngroup.schema`"
      noteEn: It defines groups whose members come from a search URL.
      noteJa: 検索 URL でメンバーが決まる動的グループを定義しています。
    - en: "`openldap.schema`"
      noteEn: It holds the project's own classes and itself needs `inetorgperson.schema`.
      noteJa: OpenLDAP プロジェクト独自のクラスで、これ自体が `inetorgperson.schema` を必要とします。
  explanationEn: A schema can use only what has already been loaded, so the order is `core`, `cosine`, then `inetorgperson` and `nis`. `slapd.conf` includes the `.schema` files, while `cn=config` takes the matching `.ldif` files.
  explanationJa: スキーマは読み込み済みの定義しか参照できないため、`core`、`cosine` の後に `inetorgperson` や `nis` を読み込みます。`slapd.conf` では `.schema` ファイルを、`cn=config` では対応する `.ldif` ファイルを使います。
  run:
    script: slaptest -u -f "$LISTING"
    assert: |
      expect_match 'AttributeType not found: "audio"' "$ERR"
      sed "1a include /etc/ldap/schema/$KEY" "$LISTING" > slapd.conf
      slaptest -u -f slapd.conf
