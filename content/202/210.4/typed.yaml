- id: 210.4-slapcat-by-suffix
  area: slapd administration
  command: slapcat
  en: Export the database with the suffix `dc=example,dc=com` to `data.ldif`, straight from its files. Select the database by its suffix.
  ja: サフィックスが `dc=example,dc=com` のデータベースの内容を、データベースファイルから直接読み出して `data.ldif` に書き出してください。データベースはサフィックスで指定します。
  answers:
    - slapcat «any:-b «quote?:dc=example,dc=com»¦-l data.ldif»
    - slapcat -b «quote?:dc=example,dc=com» > data.ldif
  also:
    - slapcat «any:-b «quote?:dc=example,dc=com»¦-l ./data.ldif»
    - slapcat -b «quote?:dc=example,dc=com» > ./data.ldif
    - slapcat -v «any:-b «quote?:dc=example,dc=com»¦-l data.ldif»
    - /usr/sbin/slapcat -b «quote?:dc=example,dc=com» -l data.ldif
  sudo: true
  explanationEn: "`slapcat` writes a database as LDIF, operational attributes included. `-b` (base) selects it by suffix and `-l` (LDIF file) names the output. With the `mdb` backend this is safe while `slapd` runs."
  explanationJa: "`slapcat` は、データベースを運用属性も含めて LDIF で出力します。`-b`（base）はサフィックスによる選択、`-l`（LDIF file）は出力先の指定です。`mdb` バックエンドなら、`slapd` の稼働中でも安全に実行できます。"
  run:
    setup: &stopped-server source /fixtures/install-directory.sh
    assert: expect_equal "$(grep -c '^entryUUID:' data.ldif)" 4

- id: 210.4-slapcat-config
  area: cn=config settings
  command: slapcat
  en: Print the whole `cn=config` database as LDIF on standard output, without connecting to the server.
  ja: サーバーに接続せずに、`cn=config` のデータベース全体を LDIF で標準出力に表示してください。
  answers:
    - slapcat «opts:-n=0»
    - slapcat -b «quote?:cn=config»
  also:
    - slapcat «any:«-n 0¦-n0¦-b «quote?:cn=config»»¦-F /etc/«ldap¦openldap»/slapd.d«¦/»»
    - /usr/sbin/slapcat «-n 0¦-n0¦-b cn=config»
  sudo: true
  explanationEn: "`-n` (number) selects a database, and the configuration is always number 0. Plain `slapcat` dumps only the first data database, so a full backup needs both."
  explanationJa: "`-n`（number）はデータベースを番号で選びます。設定のデータベースは常に 0 番です。オプションなしの `slapcat` は最初のデータ用データベースだけを出力するため、完全なバックアップには両方が必要です。"
  run:
    setup: &both-config-paths |
      source /fixtures/install-directory.sh
      # Red Hat systems keep the configuration in /etc/openldap.
      ln -s ldap /etc/openldap
    assert: "expect_match '^olcSuffix: dc=example,dc=com'"

- id: 210.4-slapadd-by-number
  area: slapd administration
  command: slapadd
  en: "`slapd` is stopped and database number `1`, the first data database, is empty. Load `data.ldif` into it."
  ja: "`slapd` は停止しており、最初のデータ用データベースである `1` 番は空です。ここに `data.ldif` を取り込んでください。"
  answers:
    - slapadd «any:-n« ¦»1¦-l «¦./»data.ldif»
    - slapadd -l «¦./»data.ldif
  also:
    - «¦sudo¦sudo -u openldap¦sudo -u ldap» slapadd «¦-v¦-q» «¦-n 1¦-n1» -l «¦./»data.ldif
    - sudo «¦-u openldap¦-u ldap» slapadd -l «¦./»data.ldif -n« ¦»1
    - «¦sudo» slapadd -n« ¦»1 «any:«-v¦-q»¦-l data.ldif»
    - «¦sudo¦sudo -u openldap¦sudo -u ldap» slapadd «¦-n 1¦-n1» < data.ldif
    - cat data.ldif | «¦sudo» slapadd «¦-n 1¦-n1»
    - «¦sudo» /usr/sbin/slapadd «¦-n 1» -l data.ldif
  explanationEn: "`slapadd` writes entries directly into the database files. `-l` (LDIF file) names the input, and `-n` (number) the database, by default the first data one. Afterwards make sure that the daemon's user owns the files."
  explanationJa: "`slapadd` は、エントリをデータベースファイルに直接書き込みます。`-l`（LDIF file）で入力を、`-n`（number）でデータベースを指定し、省略時は最初のデータ用データベースが対象です。実行後は、ファイルの所有者がデーモンの実行ユーザーであることを確認します。"
  run:
    setup: |
      source /fixtures/install-directory.sh
      rm /var/lib/ldap/*
      cp /fixtures/data.ldif .
      prepare_daemon_accounts
    assert: expect_equal "$(slapcat | grep -c '^dn:')" 4

- id: 210.4-slapadd-restore-config
  area: cn=config settings
  command: slapadd
  en: Restore the `cn=config` dump `config.ldif` offline into the empty configuration directory `slapd.d`. Both are in the current directory; select the database by number.
  ja: "`cn=config` のダンプ `config.ldif` を、空の設定ディレクトリ `slapd.d` にオフラインで復元してください。どちらもカレントディレクトリにあり、データベースは番号で指定します。"
  answers:
    - slapadd «any:-n« ¦»0¦-F slapd.d¦-l config.ldif»
  also:
    - slapadd «any:-n« ¦»0¦-F «slapd.d/¦./slapd.d¦./slapd.d/»¦-l config.ldif»
    - slapadd «any:-n« ¦»0¦-F ./slapd.d«¦/»» -l ./config.ldif
    - slapadd -n« ¦»0 -l ./config.ldif -F ./slapd.d«¦/»
    - slapadd «any:-n« ¦»0¦-F «¦./»slapd.d» < config.ldif
    - slapadd «-v¦-q» «any:-n« ¦»0¦-F slapd.d» -l config.ldif
    - /usr/sbin/slapadd «any:-n 0¦-F slapd.d» -l config.ldif
  sudo: true
  explanationEn: "`-n 0` (number) selects the configuration database, `-F` the directory that stores it, and `-l` (LDIF file) the dump. Restore the configuration first, since it defines the databases that the data goes into."
  explanationJa: "`-n 0`（number）で設定のデータベースを、`-F` でその保存先ディレクトリを、`-l`（LDIF file）でダンプを指定します。データの格納先は設定で定義されるため、設定を先に復元します。"
  run:
    setup: |
      mkdir slapd.d
      cp /fixtures/config.ldif .
    assert: test -f 'slapd.d/cn=config/olcDatabase={1}mdb.ldif'

- id: 210.4-slapindex-one-attribute
  area: slapd administration
  command: slapindex
  en: With `slapd` stopped, rebuild only the index of the attribute `uid` in the default database.
  ja: "`slapd` を停止した状態で、デフォルトのデータベースの `uid` 属性のインデックスだけを再構築してください。"
  answers:
    - slapindex «¦-v¦-q¦-n 1¦-n1» uid
  also:
    - sudo «¦-u openldap¦-u ldap» slapindex «¦-v¦-q¦-n 1¦-n1» uid
    - «¦sudo¦sudo -u openldap¦sudo -u ldap» slapindex «any:«-v¦-q»¦-n 1» uid
    - «¦sudo» /usr/sbin/slapindex uid
  explanationEn: "`slapindex` regenerates indexes from the stored entries. Attribute names as operands limit it to those, and each must already have an index configured. With no operand it rebuilds them all."
  explanationJa: "`slapindex` は、格納済みのエントリからインデックスを作り直します。引数に属性名を指定するとその属性だけが対象になりますが、インデックスが設定済みである必要があります。引数がなければすべてを再構築します。"
  run:
    setup: |
      source /fixtures/install-directory.sh
      cp /fixtures/stale-index.mdb /var/lib/ldap/data.mdb
      prepare_daemon_accounts
    assert: |
      start_slapd
      expect_match '^dn:' <(ldapsearch -x uid=aya)
      expect_no_match '^dn:' <(ldapsearch -x 'cn=Aya Sato')

- id: 210.4-slaptest-default
  area: slapd administration
  command: slaptest
  en: Check that the OpenLDAP server's configuration in its default location is valid, without starting the daemon.
  ja: デーモンを起動せずに、デフォルトの場所にある OpenLDAP サーバーの設定が正しいかを検査してください。
  answers:
    - slaptest «¦-u¦-v¦-u -v¦-v -u¦-uv»
    - slapd «-T test¦-Ttest¦-T t¦-Tt»
  also:
    - slaptest -vu
    - slaptest «¦-u¦-v» -F /etc/«ldap¦openldap»/slapd.d«¦/»
    - slaptest -F /etc/«ldap¦openldap»/slapd.d«¦/» -u
    - /usr/sbin/slaptest «¦-u»
  sudo: true
  explanationEn: "`slaptest` parses the configuration and opens the databases, then prints `config file testing succeeded`. With `-u` (dry run) it passes even when a database cannot be opened yet."
  explanationJa: "`slaptest` は設定を解析してデータベースを開き、問題がなければ `config file testing succeeded` と表示します。`-u`（ドライラン）を付けると、データベースをまだ開けない状態でも検査できます。"
  run:
    setup: *both-config-paths
    assert: expect_match 'config file testing succeeded' "$ERR"

- id: 210.4-slaptest-convert
  area: cn=config settings
  command: slaptest
  en: With the configuration checker, convert the file `slapd.conf` to the `cn=config` format in the empty directory `slapd.d`. Both are in the current directory.
  ja: 設定の検査ツールを使い、ファイル `slapd.conf` を `cn=config` 形式に変換して、空のディレクトリ `slapd.d` に出力してください。どちらもカレントディレクトリにあります。
  answers:
    - slaptest «any:-f slapd.conf¦-F slapd.d«¦/»»
  also:
    - slaptest «any:-f «¦./»slapd.conf¦-F «¦./»slapd.d«¦/»»
    - slaptest «any:-v¦-f slapd.conf -F slapd.d«¦/»»
    - /usr/sbin/slaptest -f slapd.conf -F slapd.d«¦/»
  sudo: true
  explanationEn: Lower-case `-f` names a configuration file and upper-case `-F` a configuration directory. Given both, `slaptest` reads the file and writes the directory. With `-u` it would only check, and write nothing.
  explanationJa: 小文字の `-f` は設定ファイル、大文字の `-F` は設定ディレクトリの指定です。両方を指定すると、`slaptest` はファイルを読んでディレクトリに書き出します。`-u` を付けると検査だけになり、何も出力されません。
  run:
    setup: |
      source /fixtures/install-directory.sh
      cp /fixtures/slapd.conf .
      mkdir slapd.d
    assert: test -f 'slapd.d/cn=config/olcDatabase={1}mdb.ldif'

- id: 210.4-slappasswd-prompt
  area: slapd administration
  command: slappasswd
  en: Generate a password hash in the default scheme for use as `olcRootPW`, typing the password at a prompt.
  ja: "`olcRootPW` に設定するパスワードのハッシュを、デフォルトの方式で生成してください。パスワードは対話的に入力します。"
  answers:
    - slappasswd
  also:
    - slappasswd -h «quote?:{SSHA}»
    - /usr/sbin/slappasswd
  sudo: true
  explanationEn: "`slappasswd` asks twice and prints a salted `{SSHA}` hash, but changes nothing: you put the result into the configuration yourself. `-h` (hash) picks another scheme, and `-s` (secret) takes the password as an argument."
  explanationJa: "`slappasswd` はパスワードを2回尋ね、ソルト付きの `{SSHA}` ハッシュを表示します。設定は変更しないので、結果は自分で登録します。`-h`（hash）で方式を変更でき、`-s`（secret）ならパスワードを引数で渡せます。"
  run:
    setup: exec <<< $'secret\nsecret'
    assert: expect_match '^\{SSHA\}.{32}$'

- id: 210.4-modify-config-external
  area: cn=config settings
  command: ldapmodify
  en: As root, apply the change records in `log.ldif` to the running server's `cn=config`. Name the default Unix socket by its URI, and the SASL mechanism that identifies you by your UID.
  ja: root として、`log.ldif` の変更レコードを稼働中のサーバーの `cn=config` に適用してください。デフォルトの UNIX ドメインソケットの URI と、UID で本人を識別する SASL の機構を指定します。
  answers:
    - ldapmodify «any:-Y EXTERNAL¦-H ldapi://«/¦»¦-f log.ldif»
  also:
    - ldapmodify «any:-Q¦-Y EXTERNAL¦-H ldapi://«/¦»» -f log.ldif
    - ldapmodify «any:«-Y external¦-YEXTERNAL¦-QY EXTERNAL¦-Q -Y external»¦-H ldapi://«/¦»» -f log.ldif
    - ldapmodify «any:-Y «EXTERNAL¦external»¦-H ldapi://«/¦»» «-f ./log.ldif¦< log.ldif»
    - ldapmodify -Q -Y EXTERNAL -H ldapi:/// «-f ./log.ldif¦< log.ldif»
    - ldapmodify «any:-Y EXTERNAL¦-H «quote:ldapi:///»» -f log.ldif
    - ldapmodify -v «any:-Y EXTERNAL¦-H ldapi:///» -f log.ldif
    - ldapadd «¦-Q» «any:-Y EXTERNAL¦-H ldapi:///» -f log.ldif
  sudo: true
  explanationEn: "`-H ldapi:///` connects through the local socket, where the kernel tells the server your UID and GID. `-Y EXTERNAL` selects the SASL mechanism that uses them, so no password is needed, and `-f` (file) names the LDIF."
  explanationJa: "`-H ldapi:///` でローカルのソケットに接続すると、カーネルが UID と GID をサーバーに伝えます。`-Y EXTERNAL` はその情報で認証する SASL の機構なので、パスワードは不要です。LDIF は `-f`（file）で指定します。"
  run:
    setup: |
      source /fixtures/install-directory.sh
      start_slapd
      printf 'dn: cn=config\nchangetype: modify\nreplace: olcLogLevel\nolcLogLevel: stats\n' > log.ldif
    assert: "expect_match '^olcLogLevel: stats' /etc/ldap/slapd.d/cn=config.ldif"

- id: 210.4-slapschema-check
  area: schema files, white pages
  command: slapschema
  en: After changing a class definition, check offline that the entries already in the default database still comply with the schema.
  ja: クラスの定義を変更しました。デフォルトのデータベースにある既存のエントリがスキーマに適合しているかを、オフラインで検査してください。
  answers:
    - slapschema «¦-v¦-c¦-n 1¦-n1»
  also:
    - slapd -T schema
    - slapschema «opts:-c¦-v»
    - slapschema «any:«-c¦-v»¦-n« ¦»1»
    - /usr/sbin/slapschema
  sudo: true
  explanationEn: The server checks an entry only when it is written, so a schema change can leave old entries invalid. `slapschema` reads them all and reports each violation. `slaptest` checks the configuration but not the data.
  explanationJa: サーバーがエントリを検査するのは書き込み時だけなので、スキーマを変更すると既存のエントリが不適合になることがあります。`slapschema` は全エントリを読み、違反を報告します。`slaptest` が検査するのは設定で、データではありません。
  run:
    setup: |
      source /fixtures/install-directory.sh
      printf 'dn: cn=Rin,dc=example,dc=com\nobjectClass: person\ncn: Rin\nstructuralObjectClass: person\n' | slapadd -s
    assert: expect_match "requires attribute 'sn'"

- id: 210.4-database-directory
  area: slapd administration
  en: In which directory do the Debian and Red Hat packages of OpenLDAP keep the directory's database files by default? Give the full path.
  ja: Debian 系や Red Hat 系の OpenLDAP パッケージで、ディレクトリのデータベースファイルがデフォルトで置かれる場所はどこですか。フルパスで答えてください。
  answers:
    - /var/lib/ldap«/¦»
  explanationEn: "`/var/lib/ldap/` holds `data.mdb` and `lock.mdb`, or the Berkeley DB files of older backends. Each database needs its own directory, set with `olcDbDirectory`."
  explanationJa: "`/var/lib/ldap/` には `data.mdb` と `lock.mdb`（古いバックエンドでは Berkeley DB のファイル）が置かれます。データベースごとに別のディレクトリが必要で、`olcDbDirectory` で指定します。"

- id: 210.4-olc-log-level
  area: cn=config settings
  en: Which attribute of `cn=config` selects the kinds of message that `slapd` sends to syslog? Give the attribute name only.
  ja: "`slapd` が syslog に送るメッセージの種類を選ぶ、`cn=config` の属性は何ですか。属性名だけを答えてください。"
  answers:
    - «olcLogLevel¦olcloglevel¦olcLoglevel¦OLCLOGLEVEL»
  explanationEn: "`olcLogLevel` is the `loglevel` of `slapd.conf` with the prefix `olc` (OpenLDAP configuration). The usual value is `stats` (256), which logs connections, operations and results."
  explanationJa: "`olcLogLevel` は、`slapd.conf` の `loglevel` に接頭辞 `olc`（OpenLDAP configuration）を付けた名前です。よく使う値は `stats`（256）で、接続、操作、結果を記録します。"

- id: 210.4-olc-suffix
  area: directory tree concepts
  en: Which attribute of a database's `cn=config` entry gives the DN at the top of the tree that it stores, such as `dc=example,dc=com`? Give the attribute name only.
  ja: "`cn=config` のデータベースのエントリで、`dc=example,dc=com` のような、格納するツリーの最上位の DN を指定する属性は何ですか。属性名だけを答えてください。"
  answers:
    - «olcSuffix¦olcsuffix¦OLCSUFFIX»
  explanationEn: The DN is called the suffix because every DN in the database ends with it. `olcSuffix` routes requests to the database but does not create the top entry. `olcRootDN`, despite its name, is the administrator.
  explanationJa: データベース内のすべての DN の末尾に付くため、サフィックスと呼ばれます。`olcSuffix` は要求をそのデータベースに振り分けるだけで、最上位のエントリは作成しません。`olcRootDN` は紛らわしい名前ですが、管理者の指定です。

- id: 210.4-ldif-delete-entry
  area: LDIF change records
  en: In an LDIF change record, which line follows the `dn:` line to remove the whole entry?
  ja: LDIF の変更レコードで、エントリ全体を削除するために `dn:` の次に書く行を入力してください。
  answers:
    - "«changetype¦changeType»:« ¦»delete"
  explanationEn: "`changetype: delete` needs nothing after it. To remove only an attribute, use `changetype: modify` followed by `delete:` and the attribute's name."
  explanationJa: "`changetype: delete` の後ろには何も必要ありません。属性だけを削除するときは、`changetype: modify` に続けて `delete:` と属性名を書きます。"

- id: 210.4-access-clause-authenticated
  area: slapd access rules
  en: Complete the rule `to *` with the one clause that lets every authenticated client, and no anonymous one, read. Type only the clause.
  ja: アクセス制御の `to *` に続けて、匿名を除く認証済みの全クライアントに読み取りを許可する句を1つ書きます。その句だけを入力してください。
  answers:
    - by users read
  also:
    - by users read «stop¦by * none»
  explanationEn: A clause is `by`, who, and an access level. `users` means any authenticated client, `anonymous` an unauthenticated one, `self` the owner of the entry and `*` everyone. The implicit `by * none` denies the rest.
  explanationJa: 句は `by`、対象者、アクセスレベルの順に書きます。`users` は認証済みのクライアント、`anonymous` は未認証のクライアント、`self` はエントリの本人、`*` は全員です。それ以外は暗黙の `by * none` で拒否されます。

- id: 210.4-posix-group-class
  area: OIDs, attributes, object classes
  en: Which object class represents a Unix group, with a `gidNumber` and `memberUid` values?
  ja: "`gidNumber` と `memberUid` を持ち、UNIX のグループを表すオブジェクトクラスは何ですか。"
  answers:
    - «posixGroup¦posixgroup¦PosixGroup¦POSIXGROUP»
  explanationEn: "`posixGroup`, from the `nis` schema, mirrors a line of `/etc/group` and lists its members by login name. `groupOfNames` lists full DNs in `member` instead, and has no GID."
  explanationJa: "`nis` スキーマの `posixGroup` は `/etc/group` の1行に相当し、メンバーをログイン名で列挙します。`groupOfNames` は `member` に完全な DN を列挙するクラスで、GID は持ちません。"
