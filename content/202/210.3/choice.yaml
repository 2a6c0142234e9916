- id: 210.3-filter-missing-attribute
  area: searches and filters
  en: Which filter finds the entries that have `ou=sales` but no `mail` attribute?
  ja: "`ou=sales` を持ち、`mail` 属性を持たないエントリを検索するフィルターはどれですか。"
  options:
    - en: "`(&(ou=sales)(!(mail=*)))`"
      key: true
      noteEn: It requires the unit and negates a presence test.
      noteJa: 部署の条件と、存在検査の否定の両方を要求します。
    - en: "`(|(ou=sales)(!(mail=*)))`"
      noteEn: "`|` is OR, so everyone in sales matches, as does every entry without `mail`."
      noteJa: "`|` は OR なので、sales の全員と、`mail` のない全エントリが一致します。"
    - en: "`(&(ou=sales)(mail!=*))`"
      noteEn: LDAP filters have no `!=` operator.
      noteJa: LDAP のフィルターに `!=` 演算子はありません。
    - en: "`(&(ou=sales)(!(mail=NULL)))`"
      noteEn: "`NULL` is ordinary text here, so people with an address match too."
      noteJa: "`NULL` は単なる文字列なので、アドレスを持つ人も一致します。"
  explanationEn: Filters put the operator first, `&` for AND, `|` for OR and `!` for NOT, and enclose each operand in parentheses. `attr=*` is true when the attribute is present, so `(!(attr=*))` finds the entries that lack it.
  explanationJa: フィルターでは、`&`（AND）、`|`（OR）、`!`（NOT）の演算子を先頭に置き、各条件をかっこで囲みます。`属性=*` は属性が存在するときに真になるため、`(!(属性=*))` でその属性のないエントリを検索できます。
  run:
    setup: source /fixtures/start-slapd.sh
    script: ldapsearch -x -LLL "$KEY" dn
    assert: "expect_output 'dn: uid=ken,ou=people,dc=example,dc=com'"

- id: 210.3-read-nested-filter
  area: searches and filters
  en: Which of these entries (shortened) does the filter `(&(sn=sato)(|(ou=dev)(cn=K*)))` match?
  ja: 次のエントリ（一部省略）のうち、フィルター `(&(sn=sato)(|(ou=dev)(cn=K*)))` に一致するものはどれですか。
  listing: |
    cn: Aya Sato
    sn: Sato
    ou: sales

    cn: Ken Mori
    sn: Mori
    ou: sales

    cn: Yui Sato
    sn: Sato
    ou: dev
  options:
    - en: Yui only
      ja: Yui のみ
      key: true
      noteEn: She has the surname and meets one of the two alternatives.
      noteJa: 姓が一致し、OR の条件の一方も満たします。
    - en: Aya and Yui
      ja: Aya と Yui
      noteEn: Aya has the surname but meets neither alternative.
      noteJa: Aya は姓が一致しますが、OR の条件をどちらも満たしません。
    - en: Ken and Yui
      ja: Ken と Yui
      noteEn: Ken matches `cn=K*` but fails the surname test.
      noteJa: Ken は `cn=K*` に一致しますが、姓の条件を満たしません。
    - en: None of them
      ja: どれも一致しない
      noteEn: "`sn` ignores case, so `sato` does match `Sato`."
      noteJa: "`sn` は大文字と小文字を区別しないため、`sato` は `Sato` に一致します。"
  explanationEn: "Read from the outside in: the surname is Sato AND (the unit is dev OR the name starts with K). Each attribute's matching rule in the schema decides how values compare, and common ones such as `cn`, `sn` and `ou` ignore case."
  explanationJa: 外側から読むと、「姓が Sato、かつ（部署が dev、または名前が K で始まる）」という条件です。値の比較方法はスキーマの照合規則で属性ごとに決まり、`cn`、`sn`、`ou` などは大文字と小文字を区別しません。
  run:
    setup: source /fixtures/start-slapd.sh
    script: ldapsearch -x -LLL '(&(sn=sato)(|(ou=dev)(cn=K*)))' dn
    assert: "expect_output 'dn: uid=yui,ou=people,dc=example,dc=com'"

- id: 210.3-default-scope-count
  area: searches and filters
  en: A directory holds exactly these entries, all readable anonymously. How many does `ldapsearch -x -b ou=people,dc=example,dc=com` return?
  ja: ディレクトリには次のエントリだけがあり、すべて匿名で読み取れます。`ldapsearch -x -b ou=people,dc=example,dc=com` が返すエントリはいくつですか。
  listing: |
    dn: dc=example,dc=com
    dn: ou=people,dc=example,dc=com
    dn: uid=aya,ou=people,dc=example,dc=com
    dn: uid=ken,ou=people,dc=example,dc=com
    dn: uid=yui,ou=people,dc=example,dc=com
    dn: ou=old,dc=example,dc=com
    dn: uid=tom,ou=old,dc=example,dc=com
    dn: cn=app,dc=example,dc=com
  options:
    - en: "`4`"
      key: true
      noteEn: The default scope covers the base entry and everything below it.
      noteJa: デフォルトのスコープは、ベースのエントリとその配下すべてです。
    - en: "`3`"
      noteEn: "`-s one` returns the children without the base."
      noteJa: ベースを除いて直下だけを返す、`-s one` の結果です。
    - en: "`1`"
      noteEn: "`-s base` returns the base entry alone."
      noteJa: ベースのエントリだけを返す、`-s base` の結果です。
    - en: "`8`"
      noteEn: This needs the base `dc=example,dc=com`.
      noteJa: ベースを `dc=example,dc=com` にした場合の結果です。
  explanationEn: A search has a base (`-b`), a scope (`-s`) and a filter. The scope defaults to `sub`, the whole subtree including the base, and the filter to `(objectClass=*)`, which every entry matches.
  explanationJa: 検索は、ベース（`-b`）、スコープ（`-s`）、フィルターで決まります。スコープのデフォルトはベース自身を含むサブツリー全体の `sub` で、フィルターのデフォルトは全エントリに一致する `(objectClass=*)` です。
  run:
    setup: source /fixtures/start-slapd.sh
    script: ldapsearch -x -b ou=people,dc=example,dc=com | grep -c '^dn:'

- id: 210.3-no-such-object
  area: searches and filters
  en: Anonymous users may read the whole directory. What does this result tell you?
  ja: このディレクトリは全体を匿名で読み取れます。次の結果から分かることはどれですか。
  listing: |
    $ ldapsearch -x -LLL -b ou=staff,dc=example,dc=com uid=aya
    No such object (32)
    Matched DN: dc=example,dc=com
  options:
    - en: The entry named as the search base does not exist
      ja: 検索ベースに指定したエントリがディレクトリに存在しない
      key: true
      noteEn: The server could follow the name only as far as `dc=example,dc=com`.
      noteJa: サーバーは `dc=example,dc=com` までしか名前をたどれませんでした。
    - en: "`ou=staff` exists but has no entry for `aya`"
      ja: "`ou=staff` はあるが、`aya` のエントリがない"
      noteEn: A search with no match succeeds, with zero entries.
      noteJa: 一致するものがない検索は、0件の成功になります。
    - en: The server does not hold `dc=example,dc=com`
      ja: "`dc=example,dc=com` が存在しない"
      noteEn: "`Matched DN` shows that this entry was found."
      noteJa: "`Matched DN` は、このエントリが見つかったことを示します。"
    - en: The filter must be enclosed in parentheses
      ja: フィルターをかっこで囲む必要がある
      noteEn: "`ldapsearch` accepts a single test without them."
      noteJa: 条件が1つなら、`ldapsearch` はかっこなしでも受け付けます。
  explanationEn: Result 32 is about a DN, never about the filter. `Matched DN` is the deepest ancestor that does exist, so the component just before it, here `ou=staff`, is the one to check.
  explanationJa: 結果コード 32 はフィルターではなく、DN に関するエラーです。`Matched DN` は存在が確認できた最も深い上位エントリなので、その直前の要素（ここでは `ou=staff`）を確認します。
  run:
    setup: source /fixtures/start-slapd.sh
    script: ldapsearch -x -LLL -b ou=staff,dc=example,dc=com uid=aya 2>&1
    assert: expect_output "$(tail -n +2 "$LISTING")"

- id: 210.3-operational-attributes
  area: searches and filters
  en: "`ldapsearch -x uid=aya` does not show who last changed the entry, or when. Which argument at the end of the command shows `modifiersName` and `modifyTimestamp`?"
  ja: "`ldapsearch -x uid=aya` では、エントリを最後に変更したユーザーと日時が表示されません。コマンドの末尾に付けると `modifiersName` と `modifyTimestamp` が表示される引数はどれですか。"
  options:
    - en: "`+`"
      key: true
      noteEn: It requests all operational attributes.
      noteJa: すべての運用属性を要求します。
    - en: "`'*'`"
      noteEn: It requests all user attributes, which is already the default.
      noteJa: すべてのユーザー属性を要求します。デフォルトと同じです。
    - en: "`1.1`"
      noteEn: It requests no attributes, so only the DN is printed.
      noteJa: 属性を要求しない指定で、DN だけが表示されます。
    - en: "`-A`"
      noteEn: It prints attribute names without their values.
      noteJa: 値を省いて属性名だけを表示します。
  explanationEn: The words after the filter list the attributes to return. Operational attributes, which the server maintains itself, come back only when they are named or requested with `+`. Give `'*' +` to see both kinds.
  explanationJa: フィルターの後ろには、取得する属性を並べます。サーバーが自動で管理する運用属性は、名前を指定するか `+` を指定したときにだけ返されます。両方の種類を表示するには `'*' +` とします。
  run:
    setup: source /fixtures/start-slapd.sh
    script: ldapsearch -x uid=aya "$KEY"
    assert: expect_match '^modifyTimestamp'

- id: 210.3-require-tls
  area: searches and filters
  en: A simple bind sends the password as it is. Which `ldapsearch` options guarantee that it is sent only over TLS?
  ja: 簡易認証ではパスワードがそのまま送信されます。パスワードが必ず TLS で保護される `ldapsearch` のオプションはどれですか。
  options:
    - en: "`-H ldaps://ldap.example.com`"
      key: true
      noteEn: TLS starts as soon as the connection to port 636 is made.
      noteJa: 636 番ポートに接続した直後から TLS を使います。
    - en: "`-H ldap://ldap.example.com -ZZ`"
      key: true
      noteEn: The client issues StartTLS and stops if that fails.
      noteJa: StartTLS を要求し、失敗したら処理を中止します。
    - en: "`-H ldap://ldap.example.com -Z`"
      noteEn: The client tries StartTLS but goes on in clear text if the server lacks it.
      noteJa: StartTLS を試みますが、サーバーが未対応なら平文のまま続行します。
    - en: "`-H ldap://ldap.example.com -W`"
      noteEn: This keeps the password off the command line, not off the network.
      noteJa: パスワードをコマンドラインに残さないだけで、通信は保護しません。
  explanationEn: LDAP gets TLS in two ways, `ldaps://` on port 636 or StartTLS on the ordinary port 389. A single `-Z` only attempts StartTLS, and `-ZZ` requires it. In both cases the client must trust the server's CA, set with `TLS_CACERT` in `ldap.conf`.
  explanationJa: LDAP で TLS を使う方法には、636 番ポートの `ldaps://` と、通常の 389 番ポートでの StartTLS があります。`-Z` は StartTLS を試すだけで、`-ZZ` は成功を必須にします。どちらの方法でも、`ldap.conf` の `TLS_CACERT` でサーバーの CA を信頼しておく必要があります。

- id: 210.3-client-defaults
  area: searches and filters
  en: You are tired of typing `-H` and `-b` for every `ldapsearch`. Which lines in OpenLDAP's `ldap.conf` supply their defaults?
  ja: "`ldapsearch` のたびに `-H` と `-b` を入力する手間を省きます。これらのデフォルト値になる、OpenLDAP の `ldap.conf` の行はどれですか。"
  options:
    - en: "`URI ldap://ldap.example.com`"
      key: true
      noteEn: This is the server used when `-H` is absent.
      noteJa: "`-H` を省略したときの接続先です。"
    - en: "`BASE dc=example,dc=com`"
      key: true
      noteEn: This is the search base used when `-b` is absent.
      noteJa: "`-b` を省略したときの検索ベースです。"
    - en: "`SUFFIX dc=example,dc=com`"
      noteEn: "`suffix` is a server setting in `slapd.conf`."
      noteJa: "`suffix` は、サーバー側の `slapd.conf` の設定です。"
    - en: "`BINDDN dc=example,dc=com`"
      noteEn: This is the default for `-D`, and is read only from a user's own file.
      noteJa: "`-D` のデフォルト値で、ユーザー個人のファイルでのみ有効です。"
  explanationEn: The client tools read `ldap.conf`, in `/etc/ldap/` on Debian and `/etc/openldap/` on Red Hat systems, and then `~/.ldaprc`. Options on the command line override both. No setting there replaces `-x`.
  explanationJa: クライアントツールは、`ldap.conf`（Debian 系では `/etc/ldap/`、Red Hat 系では `/etc/openldap/`）、`~/.ldaprc` の順に設定を読みます。コマンドラインのオプションはどちらよりも優先されます。`-x` の代わりになる設定はありません。

- id: 210.3-add-without-bind
  area: adding, changing, deleting entries
  en: Which options must you add for this command to succeed?
  ja: このコマンドを成功させるために追加するオプションはどれですか。
  listing: |
    # ldapadd -x -f users.ldif
    adding new entry "uid=rin,ou=people,dc=example,dc=com"
    ldap_add: Strong(er) authentication required (8)
            additional info: modifications require authentication
  options:
    - en: "`-D cn=admin,dc=example,dc=com -W`"
      key: true
      noteEn: This binds as the administrator and prompts for the password.
      noteJa: 管理者としてバインドし、パスワードを対話的に入力します。
    - en: "`-b cn=admin,dc=example,dc=com -W`"
      noteEn: "`-b` is the search base of `ldapsearch`; `ldapadd` has no such option."
      noteJa: "`-b` は `ldapsearch` の検索ベースで、`ldapadd` にはありません。"
    - en: "`-D admin -W`"
      noteEn: OpenLDAP needs a full DN and answers `Invalid DN syntax`.
      noteJa: OpenLDAP では完全な DN が必要で、`Invalid DN syntax` になります。
    - en: "`-H ldaps://localhost`"
      noteEn: This encrypts the connection, which stays anonymous.
      noteJa: 接続は暗号化されますが、匿名のままです。
  explanationEn: "`-x` selects simple authentication, and without a DN and password that is an anonymous bind. Being root on the client grants nothing in the directory. Name an identity with write access with `-D`, and give its password with `-W` or `-w`."
  explanationJa: "`-x` は簡易認証を選ぶオプションで、DN とパスワードがなければ匿名バインドになります。クライアント側で root であっても、ディレクトリの権限は得られません。書き込み権限のある DN を `-D` で、そのパスワードを `-W` または `-w` で指定します。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      printf 'dn: uid=rin,ou=people,dc=example,dc=com\nobjectClass: account\n' > users.ldif
    script: ldapadd -x -f users.ldif $KEY <<< secret
    assert: ldapsearch -x -b uid=rin,ou=people,dc=example,dc=com

- id: 210.3-add-stops-at-error
  area: adding, changing, deleting entries
  en: "`users.ldif` holds 50 entries, and the import ends as shown. What is the state of the directory?"
  ja: "`users.ldif` には 50 件のエントリがあり、取り込みは次のように終了しました。ディレクトリはどのような状態ですか。"
  listing: |
    $ ldapadd -x -D cn=admin,dc=example,dc=com -W -f users.ldif
    Enter LDAP Password:
    adding new entry "uid=rin,ou=people,dc=example,dc=com"

    adding new entry "uid=aya,ou=people,dc=example,dc=com"
    ldap_add: Already exists (68)
  options:
    - en: Only `rin` has been added
      ja: "`rin` だけが追加された"
      key: true
      noteEn: The tool stopped at the first error and kept what it had done.
      noteJa: 最初のエラーで停止し、それまでの処理は残ります。
    - en: Nothing has been added
      ja: 何も追加されていない
      noteEn: Each entry is a separate operation, and none is rolled back.
      noteJa: エントリごとに独立した操作なので、取り消されません。
    - en: All but `aya` have been added
      ja: "`aya` 以外がすべて追加された"
      noteEn: That needs `-c`, which continues after errors.
      noteJa: それには、エラー後も続行する `-c` が必要です。
    - en: "`rin` was added and `aya` overwritten"
      ja: "`rin` が追加され、`aya` は上書きされた"
      noteEn: An add never replaces an existing entry.
      noteJa: 追加の操作で既存のエントリが置き換わることはありません。
  explanationEn: "`ldapadd` and `ldapmodify` send the records one by one and exit at the first failure. Run the file again with `-c` (continue) to report the existing entries and add the rest."
  explanationJa: "`ldapadd` と `ldapmodify` はレコードを1件ずつ送信し、最初の失敗で終了します。`-c`（continue）を付けて再実行すると、既存のエントリはエラーを報告するだけにして、残りを追加できます。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      printf 'dn: uid=%s,ou=people,dc=example,dc=com\nobjectClass: account\n\n' rin aya sho > users.ldif
    script: ldapadd -x -w secret -f users.ldif
    assert: |
      expect_match 'Already exists \(68\)' "$ERR"
      ldapsearch -x -b uid=rin,ou=people,dc=example,dc=com
      expect_failure ldapsearch -x -b uid=sho,ou=people,dc=example,dc=com

- id: 210.3-ldapadd-equivalent
  area: adding, changing, deleting entries
  en: An LDIF file lists new entries and has no `changetype` lines. Given the same bind options and `-f`, which command does the same as `ldapadd`?
  ja: 新しいエントリを並べた、`changetype` の行がない LDIF ファイルがあります。同じバインドのオプションと `-f` を指定したとき、`ldapadd` と同じ動作をするコマンドはどれですか。
  options:
    - en: "`ldapmodify -a`"
      key: true
      noteEn: "`-a` (add) treats records without a change type as new entries."
      noteJa: "`-a`（add）は、変更の種類がないレコードを新しいエントリとして扱います。"
    - en: "`ldapmodify -n`"
      noteEn: "`-n` shows what would be done and changes nothing."
      noteJa: "`-n` は実行内容を表示するだけで、何も変更しません。"
    - en: "`ldapmodrdn -r`"
      noteEn: This renames entries and removes the old RDN value.
      noteJa: エントリの名前を変更し、古い RDN の値を削除します。
    - en: "`slapadd -c`"
      noteEn: It writes to the database files without binding, and its `-f` names a configuration file.
      noteJa: バインドせずにデータベースファイルへ書き込みます。`-f` は設定ファイルの指定です。
  explanationEn: "`ldapadd` is `ldapmodify` under another name, with `-a` turned on. Both read LDIF from `-f` or standard input, and both obey an explicit `changetype` line."
  explanationJa: "`ldapadd` の実体は `ldapmodify` で、`-a` が自動的に有効になります。どちらも `-f` のファイルか標準入力から LDIF を読み、`changetype` の行があればそれに従います。"

- id: 210.3-delete-non-leaf
  area: adding, changing, deleting entries
  en: Why does this deletion fail (output shortened)?
  ja: この削除が失敗する理由はどれですか（出力は一部省略）。
  listing: |
    $ ldapdelete -x -D cn=admin,dc=example,dc=com -W \
        ou=old,dc=example,dc=com
    Enter LDAP Password:
    ldap_delete: Operation not allowed on non-leaf (66)
  options:
    - en: There are still entries below it
      ja: 配下にまだエントリが残っている
      key: true
      noteEn: Only a leaf, an entry with no children, can be deleted.
      noteJa: 削除できるのは、子を持たないリーフのエントリだけです。
    - en: The bind DN has no write access to it
      ja: バインドした DN に書き込み権限がない
      noteEn: That gives `Insufficient access (50)`.
      noteJa: その場合は `Insufficient access (50)` になります。
    - en: A group still refers to it
      ja: グループから参照されている
      noteEn: A DN stored in an attribute does not block a deletion.
      noteJa: 属性の値として DN が残っていても、削除は妨げられません。
    - en: The DN must be given in an LDIF file
      ja: DN は LDIF ファイルで渡す必要がある
      noteEn: "`ldapdelete` takes bare DNs, as operands or one a line with `-f`."
      noteJa: "`ldapdelete` には DN そのものを、引数か `-f` のファイル（1行に1つ）で渡します。"
  explanationEn: The LDAP delete operation removes one entry and refuses while it has children. Delete or move them first, or let `ldapdelete -r` remove the subtree from the bottom up.
  explanationJa: LDAP の削除操作の対象は1つのエントリで、子がある間は拒否されます。先に子を削除または移動するか、`ldapdelete -r` でサブツリーを末端から削除します。
  run:
    setup: source /fixtures/start-slapd.sh
    script: ldapdelete -x -w secret ou=old,dc=example,dc=com
    assert: expect_equal "$STATUS" 66

- id: 210.3-password-not-given
  area: resetting LDAP passwords
  en: The administrator runs this command against OpenLDAP and types the correct bind password. What happens next?
  ja: 管理者が OpenLDAP に対して次のコマンドを実行し、正しいバインドパスワードを入力しました。その後どうなりますか。
  listing: |
    ldappasswd -x -D cn=admin,dc=example,dc=com -W \
      uid=ken,ou=people,dc=example,dc=com
  options:
    - en: Ken gets a generated password, which is printed
      ja: 自動生成されたパスワードが ken に設定され、表示される
      key: true
      noteEn: With no new password in the request, the server makes one.
      noteJa: 要求に新しいパスワードがないと、サーバーが生成します。
    - en: The tool asks for Ken's new password twice
      ja: ken の新しいパスワードを2回尋ねられる
      noteEn: That needs `-S`.
      noteJa: それには `-S` が必要です。
    - en: Ken's password becomes the one just typed
      ja: 今入力したパスワードが ken に設定される
      noteEn: What `-W` reads is used only for the bind.
      noteJa: "`-W` で入力した値は、バインドにだけ使われます。"
    - en: Ken's password is removed from his entry
      ja: ken のエントリからパスワードが削除される
      noteEn: Removing `userPassword` takes `ldapmodify`.
      noteJa: "`userPassword` の削除には `ldapmodify` を使います。"
  explanationEn: Unlike `passwd`, `ldappasswd` does not ask for a new password by default. Without `-S` (prompt), `-s` (value) or `-T` (file), the server generates one and the tool prints it after `New password:`. The old password stops working at once.
  explanationJa: "`passwd` と異なり、`ldappasswd` はデフォルトでは新しいパスワードを尋ねません。`-S`（対話入力）、`-s`（値）、`-T`（ファイル）のどれもなければサーバーが生成し、`New password:` に続けて表示されます。以前のパスワードは直ちに使えなくなります。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      exec <<< secret
    assert: ldapwhoami -x -D uid=ken,ou=people,dc=example,dc=com -w "$(cut -d ' ' -f 3 "$OUT")"

- id: 210.3-read-ldappasswd-options
  area: resetting LDAP passwords
  en: This command succeeds. Which statements about it are true?
  ja: 次のコマンドが成功しました。正しい説明はどれですか。
  listing: |
    ldappasswd -x -D uid=aya,ou=people,dc=example,dc=com \
      -s Maple42 -w Cedar17
  options:
    - en: It changed Aya's own password
      ja: aya 自身のパスワードが変更された
      key: true
      noteEn: With no operand, the target is the bound user.
      noteJa: 対象の引数がなければ、バインドしたユーザーが対象です。
    - en: The new password is `Maple42`
      ja: 新しいパスワードは `Maple42` である
      key: true
      noteEn: "`-s` gives the password to set."
      noteJa: "`-s` は、設定するパスワードの指定です。"
    - en: The new password is `Cedar17`
      ja: 新しいパスワードは `Cedar17` である
      noteEn: "`-w` gives the bind password, here her old one."
      noteJa: "`-w` はバインド用のパスワードで、ここでは変更前のものです。"
    - en: It also updated `/etc/shadow`
      ja: "`/etc/shadow` も更新された"
      noteEn: The change is made in the directory only.
      noteJa: 変更されるのはディレクトリ内のデータだけです。
  explanationEn: "`ldappasswd` deals with up to three passwords: `-w` for the bind, `-a` for the old one and `-s` for the new one. The upper-case `-W`, `-A` and `-S` prompt instead, which keeps them out of the shell history. The server hashes the new value and stores it in `userPassword`."
  explanationJa: "`ldappasswd` が扱うパスワードは、バインド用の `-w`、変更前の `-a`、変更後の `-s` の3つです。大文字の `-W`、`-A`、`-S` なら対話入力になり、シェルの履歴に残りません。新しい値はサーバーがハッシュ化して `userPassword` に保存します。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      ldappasswd -x -w secret -s Cedar17 uid=aya,ou=people,dc=example,dc=com
    assert: ldapwhoami -x -D uid=aya,ou=people,dc=example,dc=com -w Maple42

- id: 210.3-invalid-credentials-wrong-dn
  area: resetting LDAP passwords
  en: You have just reset Aya's password, and you type it correctly in this test. Why does the bind fail?
  ja: aya のパスワードを再設定した直後に、そのパスワードを正しく入力して次のテストを行いました。バインドが失敗する理由はどれですか。
  listing: |
    $ ldapsearch -x -LLL uid=aya cn
    dn: uid=aya,ou=people,dc=example,dc=com
    cn: Aya Sato

    $ ldapwhoami -x -W -D 'cn=Aya Sato,ou=people,dc=example,dc=com'
    Enter LDAP Password:
    ldap_bind: Invalid credentials (49)
  options:
    - en: No entry has the DN given with `-D`
      ja: "`-D` に指定した DN のエントリがない"
      key: true
      noteEn: Her entry is named by `uid`; `cn` is just one of its attributes.
      noteJa: このエントリの名前は `uid` で付けられており、`cn` は属性の1つにすぎません。
    - en: "`slapd` has not been restarted yet"
      ja: "`slapd` をまだ再起動していない"
      noteEn: Changes to entries take effect immediately.
      noteJa: エントリの変更は直ちに反映されます。
    - en: The space in the DN is not escaped
      ja: DN の中の空白をエスケープしていない
      noteEn: Only a space at the start or end of a value needs escaping.
      noteJa: エスケープが必要なのは、値の先頭と末尾の空白だけです。
    - en: Her entry has no `userPassword` attribute
      ja: エントリに `userPassword` 属性がない
      noteEn: The reset stored one; the search asked for `cn` only.
      noteJa: 再設定で保存されています。検索では `cn` だけを要求しています。
  explanationEn: A simple bind needs the entry's exact DN. OpenLDAP answers 49 for an unknown DN as well as for a wrong password, so that a bind does not reveal which accounts exist. Look the DN up before you suspect the password.
  explanationJa: 簡易認証には、エントリの正確な DN が必要です。OpenLDAP は、アカウントの有無を知られないよう、DN が存在しない場合もパスワードが誤っている場合も 49 を返します。パスワードを疑う前に、DN を検索して確かめます。
  run:
    setup: source /fixtures/start-slapd.sh
    script: ldapwhoami -x -w secret -D 'cn=Aya Sato,ou=people,dc=example,dc=com'
    assert: |
      expect_equal "$STATUS" 49
      ldapwhoami -x -w secret -D uid=aya,ou=people,dc=example,dc=com
