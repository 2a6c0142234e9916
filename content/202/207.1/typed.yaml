- id: 207.1-checkconf-candidate-file
  area: BIND 9 setup, tools
  command: named-checkconf
  en: Check only the syntax of the draft BIND configuration `/tmp/named.conf`.
  ja: BIND の設定ファイルの下書き `/tmp/named.conf` について、構文だけを検査してください。
  answers:
    - named-checkconf /tmp/named.conf
  also:
    - /usr/«bin¦sbin»/named-checkconf /tmp/named.conf
  sudo: true
  explanationEn: "`named-checkconf` (check configuration) takes the file as an operand, and reads the default `named.conf` without one. It prints nothing when the syntax is valid."
  explanationJa: "`named-checkconf`（check configuration）は引数のファイルを検査し、省略するとデフォルトの `named.conf` を読み込みます。構文に問題がなければ何も表示しません。"
  run:
    setup: |
      ln -s /usr/bin/named-checkconf /usr/sbin/
      echo 'options { recursion no };' > /tmp/named.conf
    assert: expect_match "^/tmp/named.conf:1. missing ';'"

- id: 207.1-checkconf-load-zones
  area: declaring zone file paths
  command: named-checkconf
  en: With one command, check BIND's default configuration file and test-load every master zone that it declares.
  ja: 1つのコマンドで、BIND のデフォルトの設定ファイルを検査し、そこで宣言されているすべてのマスターゾーンの読み込みもテストしてください。
  answers:
    - named-checkconf -z «¦/etc/named.conf¦/etc/bind/named.conf»
  also:
    - named-checkconf «opts:-z¦-j»
    - /usr/«bin¦sbin»/named-checkconf -z «¦/etc/named.conf¦/etc/bind/named.conf»
  sudo: true
  explanationEn: "`-z` (zones) makes `named-checkconf` load each master zone from its `file`. That reveals wrong paths and broken records, which the syntax check alone misses."
  explanationJa: "`-z`（zones）を付けると、`named-checkconf` は各マスターゾーンを `file` から読み込みます。構文の検査だけでは見つからないパスの誤りや不正なレコードを検出できます。"
  run:
    setup: |
      source /fixtures/named.sh
      ln -s /usr/bin/named-checkconf /usr/sbin/
    assert: expect_match '^zone example.com/IN. loaded serial 2025031001'

- id: 207.1-rndc-reload-one-zone
  area: applying changes by reload
  command: rndc
  en: You edited the file of the static master zone `example.com`. Make the running BIND server reread that zone and nothing else.
  ja: 静的なマスターゾーン `example.com` のファイルを編集しました。稼働中の BIND サーバーに、このゾーンだけを読み直させてください。
  answers:
    - rndc reload example.com«¦.¦ IN»
  also:
    - rndc reload «example.com in¦example.com. IN¦«quote:example.com»»
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» reload example.com
  sudo: true
  explanationEn: "`rndc reload` with a zone name rereads that zone's file only. Without a name it rereads the configuration and all zones."
  explanationJa: "`rndc reload` にゾーン名を付けると、そのゾーンのファイルだけを読み直します。ゾーン名を省略すると、設定とすべてのゾーンを読み直します。"
  run:
    setup: |
      source /fixtures/named.sh
      start_named
      sed -i 's/2025031001/2025031002/' /var/named/example.com.zone
      touch -d '+1 minute' /var/named/example.com.zone
    assert: |
      expect_output 'zone reload queued'
      wait_for_log 'loaded serial 2025031002' "$NAMED_LOG"

- id: 207.1-rndc-reconfig
  area: applying changes by reload
  command: rndc
  en: Make the running BIND server reread `named.conf` and load newly added zones, without rereading the files of existing zones.
  ja: 稼働中の BIND サーバーに、既存のゾーンのファイルは読み直させずに、`named.conf` と新しく追加したゾーンを読み込ませてください。
  answers:
    - rndc reconfig
  also:
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» reconfig
  sudo: true
  explanationEn: "`reconfig` (reconfigure) rereads the configuration and loads only new zones. On a server with thousands of zones it is faster than `reload`."
  explanationJa: "`reconfig`（reconfigure）は設定を読み直し、新しいゾーンだけを読み込みます。多数のゾーンを持つサーバーでは `reload` より高速です。"
  run:
    setup: |
      source /fixtures/named.sh
      start_named
      add_zone example.org
    assert: |
      expect_match 'scheduled loading new zones' "$NAMED_LOG"
      wait_for_log 'example.org/IN. loaded serial' "$NAMED_LOG"

- id: 207.1-rndc-status
  area: BIND 9 setup, tools
  command: rndc
  en: Ask the running BIND server for a summary that includes its version, number of zones and debug level.
  ja: 稼働中の BIND サーバーに問い合わせて、バージョン、ゾーン数、デバッグレベルなどの概要を表示してください。
  answers:
    - rndc status
  also:
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» status
  sudo: true
  explanationEn: "`rndc` (remote name daemon control) sends commands to `named`, and `status` prints its state. The similar `stats` appends counters to a file instead."
  explanationJa: "`rndc`（remote name daemon control）は `named` にコマンドを送るツールで、`status` は状態を表示します。名前の似た `stats` は、統計情報をファイルに追記します。"
  run:
    setup: &start_named |
      source /fixtures/named.sh
      start_named
    assert: expect_match '^number of zones'

- id: 207.1-rndc-flush-cache
  area: authoritative versus caching-only
  command: rndc
  en: Empty the whole cache of the running BIND resolver without restarting it.
  ja: 稼働中の BIND のリゾルバーを再起動せずに、キャッシュをすべて消去してください。
  answers:
    - rndc flush
  also:
    - rndc flushtree .
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» flush
  sudo: true
  explanationEn: "`flush` discards all cached records, in every view. The zones for which the server is authoritative are not affected."
  explanationJa: "`flush` は、すべてのビューのキャッシュを破棄します。サーバーが権威を持つゾーンには影響しません。"
  run:
    setup: *start_named
    assert: expect_match "flushing (caches|tree '\.') in all .*succeeded" "$NAMED_LOG"

- id: 207.1-rndc-flush-one-name
  area: authoritative versus caching-only
  command: rndc
  en: Remove exactly the name `www.example.net`, and no name below it, from the cache of the running BIND resolver.
  ja: 稼働中の BIND のリゾルバーのキャッシュから、配下の名前は残して `www.example.net` という名前だけを削除してください。
  answers:
    - rndc flushname www.example.net«¦.»
  also:
    - rndc flushname «quote:www.example.net»
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» flushname www.example.net
  sudo: true
  explanationEn: "`flushname` discards the cached records of one name, so the next query fetches them again. `flushtree` would also discard the names below it."
  explanationJa: "`flushname` は1つの名前のキャッシュを破棄し、次の問い合わせで取得し直させます。`flushtree` では配下の名前も破棄されます。"
  run:
    setup: *start_named
    assert: expect_match "flushing name 'www.example.net\.?' .*succeeded" "$NAMED_LOG"

- id: 207.1-rndc-dump-cache
  area: authoritative versus caching-only
  command: rndc
  en: Make the running BIND resolver write its cache, without its zones, to a file for inspection.
  ja: 調査のため、稼働中の BIND のリゾルバーに、ゾーンは含めずキャッシュの内容をファイルへ書き出させてください。
  answers:
    - rndc dumpdb «-cache¦»
  also:
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» dumpdb «-cache¦»
  sudo: true
  explanationEn: "`dumpdb` (dump database) writes to the file set by `dump-file`, by default `named_dump.db` in the working directory. `-cache` is the default; `-zones` dumps the authoritative zones."
  explanationJa: "`dumpdb`（dump database）は `dump-file` で指定したファイル（デフォルトは作業ディレクトリの `named_dump.db`）に書き出します。`-cache` は省略でき、`-zones` では権威を持つゾーンを出力します。"
  run:
    setup: *start_named
    assert: |
      test -f /var/named/named_dump.db
      wait_for_log 'dumpdb complete' "$NAMED_LOG"
      expect_match 'Cache dump' /var/named/named_dump.db
      expect_no_match 'Zone dump' /var/named/named_dump.db

- id: 207.1-rndc-enable-query-log
  area: BIND logging
  command: rndc
  en: The running BIND server does not log the queries that it receives. Switch that logging on without editing a file.
  ja: 稼働中の BIND サーバーは、受信した問い合わせをログに記録していません。ファイルを編集せずに、この記録を有効にしてください。
  answers:
    - rndc querylog «on¦¦yes»
  also:
    - rndc querylog «true¦enable»
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» querylog «on¦»
  sudo: true
  explanationEn: "`querylog on` starts logging each query in the `queries` category, and `querylog off` stops it. With no argument the command toggles the state."
  explanationJa: "`querylog on` は各問い合わせを `queries` カテゴリーに記録し始め、`querylog off` で停止します。引数を省略すると、有効と無効が切り替わります。"
  run:
    setup: *start_named
    assert: expect_match 'query logging is now on' "$NAMED_LOG"

- id: 207.1-rndc-confgen-key-file
  area: BIND 9 setup, tools
  command: rndc-confgen
  en: Generate a new control channel key for BIND and have the tool itself write it to the default `rndc.key`. Keep all other defaults.
  ja: BIND の制御チャネル用の鍵を新しく生成し、ツール自身にデフォルトの `rndc.key` へ書き込ませてください。そのほかはデフォルトのままにします。
  answers:
    - rndc-confgen -a
  also:
    - /usr/sbin/rndc-confgen -a
  sudo: true
  explanationEn: "`rndc-confgen` (configuration generator) with `-a` (automatic) writes `rndc.key`, which both `rndc` and `named` read. Without `-a` it prints a sample `rndc.conf`."
  explanationJa: "`rndc-confgen`（configuration generator）に `-a`（automatic）を付けると、`rndc` と `named` の両方が読む `rndc.key` を作成します。`-a` がなければ `rndc.conf` のひな形を表示します。"
  run:
    setup: rm /etc/bind/rndc.key
    assert: expect_match '^key "rndc-key"' /etc/bind/rndc.key

- id: 207.1-dig-without-recursion
  area: authoritative versus caching-only
  command: dig
  en: With `dig`, see whether your default resolver has `www.example.net` cached, without making it look the name up. Give no record type and keep the full output.
  ja: "`dig` で、デフォルトのリゾルバーに名前解決をさせずに、`www.example.net` がキャッシュされているかを確認してください。レコードタイプは指定せず、出力も省略しません。"
  answers:
    - dig «any:«+norecurse¦+norec¦+norecur¦+nordflag»¦www.example.net«¦.»»
  also:
    - dig «any:«+nord¦+norecurs»¦www.example.net»
    - dig «any:«+norecurse¦+norec»¦-q www.example.net»
  explanationEn: "`+norecurse` clears the `rd` (recursion desired) flag, so the server answers only from its cache and its own zones. It is often shortened to `+norec`."
  explanationJa: "`+norecurse` は `rd`（recursion desired）フラグを外すため、サーバーはキャッシュと自身のゾーンだけから応答します。`+norec` と略すこともできます。"
  run:
    setup: *start_named
    assert: |
      expect_match 'flags: qr;'
      expect_match '^;www.example.net.\s+IN\s+A$'

- id: 207.1-disable-recursion-option
  area: authoritative versus caching-only
  en: Write the line for BIND's `options` statement that makes the server authoritative-only with a yes-or-no setting. Include the closing punctuation.
  ja: yes か no の指定でサーバーを権威専用にする、BIND の `options` ステートメント内の1行を、末尾の記号まで書いてください。
  answers:
    - recursion «no¦false¦0»«;¦ ;»
  explanationEn: "`recursion no;` stops `named` from resolving names for clients, so it answers only from its own zones. The default is `yes`."
  explanationJa: "`recursion no;` を指定すると、`named` はクライアントのための名前解決を行わず、自身のゾーンについてだけ応答します。デフォルトは `yes` です。"
  config:
    checker: named
    template: "options { %KEY% };"

- id: 207.1-directory-option
  area: declaring zone file paths
  en: Write the line for BIND's `options` statement that makes relative zone file paths start at `/var/named`. Include the closing punctuation.
  ja: ゾーンファイルの相対パスの起点を `/var/named` にする、BIND の `options` ステートメント内の1行を、末尾の記号まで書いてください。
  answers:
    - directory "/var/named«¦/»"«;¦ ;»
  explanationEn: "`directory` sets the server's working directory. The path must be in double quotes, and the line ends with a semicolon."
  explanationJa: "`directory` はサーバーの作業ディレクトリを指定します。パスは必ず二重引用符で囲み、行末にセミコロンを付けます。"
  config:
    checker: named
    template: "options { %KEY% };"

- id: 207.1-logging-destination-keyword
  area: BIND logging
  en: Inside BIND's `logging` statement, which keyword starts the definition of a named destination, such as a file or a syslog facility?
  ja: BIND の `logging` ステートメント内で、ファイルや syslog のファシリティなどの出力先に名前を付けて定義するキーワードは何ですか。
  answers:
    - channel
  explanationEn: A `channel` says where messages go, from which severity and in which format. A `category` line then connects a kind of message to one or more channels.
  explanationJa: "`channel` は、メッセージの出力先、記録する重要度、書式を定義します。そのうえで `category` の行により、メッセージの種類を1つ以上のチャネルに結び付けます。"
  config:
    checker: named
    template: 'logging { %KEY% main_file { file "named.log"; }; };'
