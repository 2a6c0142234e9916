- id: 208.3-first-match-wins
  area: ACL syntax and order
  en: Despite these lines in `squid.conf`, clients in `192.168.10.0/24` can still open `games.example.com`. Which change blocks that site and leaves their other access intact?
  ja: "`squid.conf` に次の行があるのに、`192.168.10.0/24` のクライアントから `games.example.com` を開けてしまいます。ほかのアクセスは維持したまま、このサイトを遮断する変更はどれですか。"
  listing: |
    acl office src 192.168.10.0/24
    acl games dstdomain games.example.com
    http_access allow office
    http_access deny games
    http_access deny all
  options:
    - en: Moving `deny games` before `allow office`
      ja: "`deny games` を `allow office` の前に移す"
      key: true
      noteEn: The denial is then the first rule to match.
      noteJa: 拒否の規則が最初に一致するようになります。
    - en: Moving `deny all` before `allow office`
      ja: "`deny all` を `allow office` の前に移す"
      noteEn: Blocks every request, whatever the site.
      noteJa: サイトに関係なく、すべてのリクエストが拒否されます。
    - en: Moving `acl games` before `acl office`
      ja: "`acl games` を `acl office` の前に移す"
      noteEn: "`acl` lines only define conditions and have no priority."
      noteJa: "`acl` 行は条件を定義するだけで、優先順位には関係しません。"
    - en: Moving `deny games` after `deny all`
      ja: "`deny games` を `deny all` の後に移す"
      noteEn: No rule after `deny all` is ever reached.
      noteJa: "`deny all` より後の規則が評価されることはありません。"
  explanationEn: Squid reads the `http_access` lines from the top and stops at the first that matches. A request from the office is allowed before the denial is seen, so exceptions must come before the general rule.
  explanationJa: Squid は `http_access` を上から順に評価し、最初に一致した行で判定を終えます。社内からのリクエストは拒否の行に達する前に許可されるため、例外は一般的な規則より前に書きます。
  config:
    checker: squid

- id: 208.3-implicit-default
  area: ACL syntax and order
  en: These are the only access rules in `squid.conf`. What happens to a request from `10.9.0.5`?
  ja: "`squid.conf` のアクセス規則は次のものだけです。`10.9.0.5` からのリクエストはどうなりますか。"
  listing: |
    acl staff src 10.1.0.0/16
    acl guests src 10.2.0.0/16
    http_access allow staff
    http_access deny guests
  options:
    - en: Allowed, as the opposite of the last rule
      ja: 最後の規則と逆の動作で許可される
      key: true
      noteEn: No line matches, and the list ends with a `deny`.
      noteJa: どの行にも一致せず、リストは `deny` で終わっています。
    - en: Allowed, following the first rule
      ja: 最初の規則に従って許可される
      noteEn: The first rule has no part in the default.
      noteJa: 最初の規則は、デフォルトの動作には関係しません。
    - en: Denied, following the last rule
      ja: 最後の規則に従って拒否される
      noteEn: That rule covers only `10.2.0.0/16`.
      noteJa: この規則の対象は `10.2.0.0/16` だけです。
    - en: Denied, as unmatched requests always are
      ja: 一致する規則がない場合は常に拒否される
      noteEn: True only when the list ends with an `allow` or is empty.
      noteJa: そうなるのは、リストが `allow` で終わる場合か、規則が1つもない場合です。
  explanationEn: When no `http_access` line matches, Squid does the opposite of the last line. A list that ends with a narrow `deny` therefore makes an open proxy. Always end it with `http_access deny all`.
  explanationJa: どの `http_access` にも一致しない場合、Squid は最後の行と逆の動作をします。そのため、対象を限定した `deny` で終わるリストはオープンプロキシになります。最後には必ず `http_access deny all` を書きます。
  run:
    setup: |
      source /fixtures/squid.sh
      add_veth_addresses 10.9.0.5
      start_origin_server www.example.com
      install_listing
      start_squid
    script: get_status --interface 10.9.0.5 http://www.example.com/
    assert: expect_output 200

- id: 208.3-and-or-logic
  area: ACL syntax and order
  en: Which requests do these rules allow?
  ja: 次の規則で許可されるリクエストはどれですか。
  listing: |
    acl labs src 10.1.0.0/16
    acl labs src 10.2.0.0/16
    acl lessons time MWH 09:00-17:00
    http_access allow labs lessons
    http_access deny all
  options:
    - en: From `10.1.0.5` on Monday at 10:00
      ja: 月曜日 10:00 の `10.1.0.5` からのもの
      key: true
      noteEn: The second `acl labs` line adds to the first instead of replacing it.
      noteJa: 2行目の `acl labs` は1行目を置き換えず、値を追加します。
    - en: From `10.2.0.5` on Thursday at 16:00
      ja: 木曜日 16:00 の `10.2.0.5` からのもの
      key: true
      noteEn: "`H` stands for Thursday."
      noteJa: "`H` は木曜日を表します。"
    - en: From `10.2.0.5` on Tuesday at 10:00
      ja: 火曜日 10:00 の `10.2.0.5` からのもの
      noteEn: Tuesday would be `T`, so only the address matches.
      noteJa: 火曜日は `T` なので、一致するのはアドレスだけです。
    - en: From `10.3.0.5` on Wednesday at 16:00
      ja: 水曜日 16:00 の `10.3.0.5` からのもの
      noteEn: Only the time matches.
      noteJa: 一致するのは時間だけです。
  explanationEn: The values of one ACL are alternatives (OR), whereas all the ACLs on one `http_access` line must match (AND). The day letters of a `time` ACL are `S`, `M`, `T`, `W`, `H`, `F` and `A`, from Sunday to Saturday.
  explanationJa: 1つの ACL に属する値はいずれかに一致すればよく（OR）、1行の `http_access` に並べた ACL はすべてに一致する必要があります（AND）。`time` の曜日は、日曜日から順に `S`、`M`、`T`、`W`、`H`、`F`、`A` です。
  config:
    checker: squid

- id: 208.3-dstdomain-leading-dot
  area: limiting proxy access
  en: Which ACL matches requests for `example.net` and for every host under that domain?
  ja: "`example.net` と、そのドメイン配下のすべてのホストへのリクエストに一致する ACL はどれですか。"
  options:
    - en: "`acl site dstdomain .example.net`"
      key: true
      noteEn: The leading dot covers the domain and all of its subdomains.
      noteJa: 先頭のドットで、ドメイン自身とすべてのサブドメインが対象になります。
    - en: "`acl site dstdomain example.net`"
      noteEn: Matches that exact host name only.
      noteJa: このホスト名そのものにしか一致しません。
    - en: "`acl site dstdomain *.example.net`"
      noteEn: An asterisk is no wildcard in this ACL type.
      noteJa: この ACL タイプでは、アスタリスクはワイルドカードになりません。
    - en: "`acl site srcdomain .example.net`"
      noteEn: Matches clients whose address resolves back to that domain.
      noteJa: アドレスの逆引き結果がこのドメインになるクライアントに一致します。
  explanationEn: "`dstdomain` compares the host name in the requested URL, and a leading dot extends the match to subdomains. Types that start with `src` describe the client, and those with `dst` the destination. For patterns, use `dstdom_regex` or `url_regex`."
  explanationJa: "`dstdomain` は要求された URL のホスト名を比較し、先頭にドットを付けるとサブドメインにも一致します。`src` で始まるタイプはクライアントを、`dst` で始まるタイプは宛先を表します。パターンで指定するには `dstdom_regex` や `url_regex` を使います。"
  run:
    setup: |
      source /fixtures/squid.sh
      start_origin_server example.net www.example.net www.example.com
      printf '%s\nhttp_access allow site\nhttp_access deny all\n' "$KEY" >> /etc/squid/squid.conf
    script: start_squid
    assert: |
      expect_equal "$(get_status http://example.net/)" 200
      expect_equal "$(get_status http://www.example.net/)" 200
      expect_equal "$(get_status http://www.example.com/)" 403

- id: 208.3-connect-port
  area: limiting proxy access
  en: Office clients can use ordinary HTTPS sites, but Squid denies `https://app.example.com:8443/`. Which line, added beside the other ACLs, lets them reach it?
  ja: 社内のクライアントは通常の HTTPS サイトを利用できますが、`https://app.example.com:8443/` は Squid に拒否されます。ほかの ACL と並べて追加すると接続できるようになる行はどれですか。
  listing: |
    acl office src 192.168.10.0/24
    acl SSL_ports port 443
    acl Safe_ports port 80 443 1025-65535
    acl CONNECT method CONNECT
    http_access deny !Safe_ports
    http_access deny CONNECT !SSL_ports
    http_access allow office
    http_access deny all
  options:
    - en: "`acl SSL_ports port 8443`"
      key: true
      noteEn: Adds the port to those that may be tunnelled.
      noteJa: トンネルを許可するポートに 8443 を追加します。
    - en: "`acl Safe_ports port 8443`"
      noteEn: The range `1025-65535` already includes it.
      noteJa: すでに `1025-65535` の範囲に含まれています。
    - en: "`acl office port 8443`"
      noteEn: One ACL name cannot have two types, so Squid would not start.
      noteJa: 1つの ACL 名に2つのタイプは指定できず、Squid が起動しなくなります。
    - en: "`http_port 8443`"
      noteEn: Makes Squid itself listen on that port.
      noteJa: Squid 自身がこのポートで待ち受けるようになるだけです。
  explanationEn: Browsers reach HTTPS sites through a proxy with the `CONNECT` method, which opens a tunnel. `!` negates an ACL, so `deny CONNECT !SSL_ports` refuses tunnels to every port that is not listed in `SSL_ports`.
  explanationJa: ブラウザーは、プロキシ経由で HTTPS サイトに接続するとき、`CONNECT` メソッドでトンネルを作ります。`!` は ACL の否定なので、`deny CONNECT !SSL_ports` は `SSL_ports` にないポートへのトンネルをすべて拒否します。
  config:
    checker: squid
    template: "%KEY%\n%LISTING%"

- id: 208.3-acl-values-from-file
  area: limiting proxy access
  en: The file `/etc/squid/ads.txt` lists one domain on each line. Which line makes them the values of the ACL `ads`?
  ja: ファイル `/etc/squid/ads.txt` には、1行に1つずつドメインが書かれています。これらを ACL `ads` の値にする行はどれですか。
  options:
    - en: '`acl ads dstdomain "/etc/squid/ads.txt"`'
      key: true
      noteEn: Double quotes mark the argument as a file to read.
      noteJa: 二重引用符により、引数が読み込むファイルとして扱われます。
    - en: "`acl ads dstdomain /etc/squid/ads.txt`"
      noteEn: Without quotes the path itself is taken as a domain name.
      noteJa: 引用符がないと、パスそのものがドメイン名とみなされます。
    - en: '`acl ads file "/etc/squid/ads.txt"`'
      noteEn: There is no type `file`; the type must say what the values are.
      noteJa: "`file` というタイプはありません。タイプには値の種類を指定します。"
    - en: "`include /etc/squid/ads.txt`"
      noteEn: Reads the file as configuration directives.
      noteJa: ファイルの内容を設定ディレクティブとして読み込みます。
  explanationEn: The syntax is `acl NAME TYPE VALUE…`, and a path in double quotes supplies the values from a file, one to a line. Squid reads it with the configuration, so run `squid -k reconfigure` after editing the list.
  explanationJa: 書式は `acl 名前 タイプ 値…` で、二重引用符で囲んだパスを書くと、ファイルから1行に1つずつ値を読み込みます。読み込みは設定と同時に行われるため、リストを編集したら `squid -k reconfigure` を実行します。
  config:
    checker: squid
    setup: echo .ads.example.com > /etc/squid/ads.txt

- id: 208.3-acl-used-before-definition
  area: ACL syntax and order
  en: Squid refuses to start with this complete `squid.conf`. Why?
  ja: "`squid.conf` の内容が次のものだけのとき、Squid は起動に失敗します。なぜですか。"
  listing: |
    http_port 3128
    http_access allow office
    http_access deny all
    acl office src 192.168.10.0/24
  options:
    - en: "`office` is defined too late"
      ja: "`office` を定義前に参照している"
      key: true
      noteEn: Squid stops at line 2 with "ACL not found".
      noteJa: 2行目で「ACL not found」となり停止します。
    - en: "`all` is not defined anywhere"
      ja: "`all` がどこにも定義されていない"
      noteEn: "`all` has been built in since Squid 3."
      noteJa: "`all` は Squid 3 以降、組み込みの ACL です。"
    - en: No `cache_dir` has been configured
      ja: "`cache_dir` が設定されていない"
      noteEn: Without one, Squid caches in memory only.
      noteJa: 指定がなければ、メモリだけにキャッシュします。
    - en: "`src` needs a dotted-decimal netmask"
      ja: "`src` にはドット区切りのネットマスクが必要である"
      noteEn: CIDR notation is the recommended form.
      noteJa: CIDR 表記が推奨される書き方です。
  explanationEn: Squid parses its configuration in one pass, so an `acl` line must come before any rule that names it. `squid -k parse` reports such a line as "Bungled", with its number.
  explanationJa: Squid は設定を先頭から一度だけ解析するため、`acl` 行はそれを参照する規則より前に書く必要があります。`squid -k parse` は、このような行を行番号とともに「Bungled」と報告します。
  config:
    checker: squid
    invalid: true

- id: 208.3-auth-helper-not-enough
  area: authenticating proxy users
  en: Squid has this helper configuration but never asks for a password. Which lines, placed before `http_access deny all`, admit every user who authenticates?
  ja: Squid に次のヘルパーを設定しましたが、パスワードは一度も要求されません。認証に成功したすべてのユーザーを許可するために、`http_access deny all` の前に置く行はどれですか。
  listing: |
    auth_param basic program /usr/lib/squid/basic_ncsa_auth /etc/squid/passwd
    auth_param basic children 5
    auth_param basic realm Office proxy
  options:
    - en: "`acl users proxy_auth REQUIRED`"
      key: true
      noteEn: Matches any user name whose password the helper accepts.
      noteJa: ヘルパーがパスワードを認めたすべてのユーザーに一致します。
    - en: "`http_access allow users`"
      key: true
      noteEn: Evaluating the ACL here triggers the request for credentials.
      noteJa: ここで ACL が評価されることで、認証情報が要求されます。
    - en: "`acl users proxy_auth valid-user`"
      noteEn: Apache's keyword; Squid would take it for a user's name.
      noteJa: Apache のキーワードです。Squid ではユーザー名とみなされます。
    - en: "`http_access allow proxy_auth`"
      noteEn: Rules refer to ACL names, not to ACL types.
      noteJa: 規則に書くのは ACL の名前で、タイプではありません。
  explanationEn: "`auth_param` only says how credentials are checked. Squid asks for them when an `http_access` rule evaluates a `proxy_auth` ACL. That ACL lists user names, or `REQUIRED` for any valid user."
  explanationJa: "`auth_param` は認証情報の確認方法を定めるだけです。認証が要求されるのは、`http_access` の規則が `proxy_auth` タイプの ACL を評価したときです。この ACL にはユーザー名を並べるか、有効な全ユーザーを表す `REQUIRED` を書きます。"
  run:
    setup: |
      source /fixtures/squid.sh
      htpasswd -cb /etc/squid/passwd alice s3cret
      start_origin_server www.example.com
      install_listing
      printf 'acl users proxy_auth REQUIRED\nhttp_access allow users\nhttp_access deny all\n' >> /etc/squid/squid.conf
    script: start_squid
    assert: |
      expect_equal "$(get_status http://www.example.com/)" 407
      expect_equal "$(get_status --proxy-user alice:s3cret http://www.example.com/)" 200

- id: 208.3-log-status-407
  area: authenticating proxy users
  en: A nightly download script fails, and Squid's `access.log` shows this entry. What is the cause?
  ja: 夜間のダウンロードスクリプトが失敗し、Squid の `access.log` に次の行が記録されました。原因は何ですか。
  listing: |
    1736333319.836      0 192.168.10.7 TCP_DENIED/407 3583 GET http://www.example.com/news - HIER_NONE/- text/html
  options:
    - en: The script sent no valid proxy credentials
      ja: スクリプトがプロキシの認証情報を正しく送っていない
      key: true
      noteEn: 407 is Proxy Authentication Required.
      noteJa: 407 は Proxy Authentication Required です。
    - en: The web server demanded a password
      ja: Web サーバーがパスワードを要求した
      noteEn: That would be status 401, and the server would have been contacted.
      noteJa: その場合のステータスは 401 で、サーバーへの接続も記録されます。
    - en: A `dstdomain` rule blocks the site for all users
      ja: "`dstdomain` の規則で全員が遮断されている"
      noteEn: A plain denial is logged as `TCP_DENIED/403`.
      noteJa: 通常の拒否は `TCP_DENIED/403` と記録されます。
    - en: Squid could not reach the web server
      ja: Squid が Web サーバーに接続できない
      noteEn: A failed connection gives a 5xx status such as 503.
      noteJa: 接続に失敗した場合は、503 などの 5xx になります。
  explanationEn: A proxy asks for credentials with status 407 and a `Proxy-Authenticate` header. A browser then repeats the request with them, so some 407 entries are normal. A script must be given the proxy user and password, as with `curl --proxy-user`.
  explanationJa: プロキシは、ステータス 407 と `Proxy-Authenticate` ヘッダーで認証情報を要求します。ブラウザーは認証情報を付けて再送するため、ログに 407 が多少あるのは正常です。スクリプトには `curl --proxy-user` などでプロキシのユーザー名とパスワードを渡す必要があります。

- id: 208.3-ncsa-helper
  area: authenticating proxy users
  en: Proxy users are kept in a file that is maintained with `htpasswd`. Which helper should `auth_param basic program` name?
  ja: プロキシのユーザーを、`htpasswd` で管理するファイルに登録しています。`auth_param basic program` に指定すべきヘルパーはどれですか。
  options:
    - en: "`basic_ncsa_auth`"
      key: true
      noteEn: Reads NCSA-style password files, the format of `htpasswd`.
      noteJa: "`htpasswd` が使う NCSA 形式のパスワードファイルを読みます。"
    - en: "`basic_db_auth`"
      noteEn: Looks users up in an SQL database.
      noteJa: SQL データベースでユーザーを照合します。
    - en: "`basic_getpwnam_auth`"
      noteEn: Checks the system's own accounts.
      noteJa: システムのアカウントで照合します。
    - en: "`digest_file_auth`"
      noteEn: Serves the Digest scheme, with files such as `htdigest` writes.
      noteJa: Digest 認証用で、`htdigest` などで作るファイルを使います。
  explanationEn: Squid leaves password checks to helper programs, which receive a name and password and reply `OK` or `ERR`. `basic_ncsa_auth` takes the password file as its argument, and Squid's account must be able to read it. Before Squid 3.2 it was named `ncsa_auth`.
  explanationJa: Squid はパスワードの確認をヘルパープログラムに任せ、ヘルパーはユーザー名とパスワードを受け取って `OK` か `ERR` を返します。`basic_ncsa_auth` の引数にはパスワードファイルを指定し、Squid の実行ユーザーが読めるようにしておきます。Squid 3.2 より前の名前は `ncsa_auth` でした。
  run:
    setup: htpasswd -cb users alice s3cret
    script: /usr/lib/squid/"$KEY" users <<< 'alice s3cret'
    assert: expect_match '^OK'

- id: 208.3-cache-dir-fields
  area: Squid 3 setup, tools
  en: How much disk space may this cache use?
  ja: このキャッシュが使用できるディスク容量はどれですか。
  listing: |
    cache_mem 512 MB
    maximum_object_size 64 MB
    cache_dir ufs /var/spool/squid 2000 16 256
  options:
    - en: 2000 MB
      key: true
      noteEn: The first number after the path is the size in megabytes.
      noteJa: パスの直後の数値が、メガバイト単位の容量です。
    - en: 256 MB
      noteEn: 256 is the number of subdirectories in each first-level directory.
      noteJa: 256 は、第1階層の各ディレクトリに作るサブディレクトリの数です。
    - en: 16 GB
      noteEn: 16 is the number of first-level directories.
      noteJa: 16 は第1階層のディレクトリ数です。
    - en: 512 MB
      noteEn: "`cache_mem` sizes the cache in memory."
      noteJa: "`cache_mem` はメモリ上のキャッシュの容量です。"
  explanationEn: "`cache_dir` takes the storage type, the directory, the size in megabytes, and the numbers of first-level and second-level subdirectories. `maximum_object_size` limits a single cached object, not the total."
  explanationJa: "`cache_dir` には、保存形式、ディレクトリ、メガバイト単位の容量、第1階層と第2階層のサブディレクトリ数を指定します。`maximum_object_size` は全体ではなく、キャッシュするオブジェクト1つの上限です。"
  config:
    checker: squid

- id: 208.3-read-cache-results
  area: Squid 3 setup, tools
  en: Which statements about these `access.log` entries are true?
  ja: 次の `access.log` の内容について正しい記述はどれですか。
  listing: |
    1736333319.807     41 192.168.10.7 TCP_MISS/200 4275 GET http://www.example.com/logo.png - HIER_DIRECT/192.0.2.80 image/png
    1736333325.817      0 192.168.10.8 TCP_MEM_HIT/200 4281 GET http://www.example.com/logo.png - HIER_NONE/- image/png
  options:
    - en: For `192.168.10.7`, Squid contacted the origin server
      ja: "`192.168.10.7` の要求では、オリジンサーバーに接続した"
      key: true
      noteEn: "`TCP_MISS` with `HIER_DIRECT` means a direct fetch."
      noteJa: "`TCP_MISS` と `HIER_DIRECT` は、直接取得したことを示します。"
    - en: For `192.168.10.8`, Squid answered from memory
      ja: "`192.168.10.8` の要求には、メモリから応答した"
      key: true
      noteEn: "`TCP_MEM_HIT` is a hit in the memory cache."
      noteJa: "`TCP_MEM_HIT` はメモリキャッシュへのヒットです。"
    - en: For `192.168.10.7`, the image could not be delivered
      ja: "`192.168.10.7` の要求には、画像を返せなかった"
      noteEn: A miss only means "not in the cache"; the status is 200.
      noteJa: MISS はキャッシュになかったという意味で、ステータスは 200 です。
    - en: For `192.168.10.8`, Squid asked a parent proxy
      ja: "`192.168.10.8` の要求では、親プロキシに問い合わせた"
      noteEn: "`HIER_NONE` shows that no other server was contacted."
      noteJa: "`HIER_NONE` は、ほかのサーバーに接続しなかったことを示します。"
  explanationEn: Squid's native log shows the time, duration in milliseconds, client, cache result with HTTP status, size, method, URL, user, route and content type. A `HIT` came from the cache, and a `MISS` had to be fetched.
  explanationJa: Squid 独自の形式のログには、時刻、所要時間（ミリ秒）、クライアント、キャッシュの結果と HTTP ステータス、サイズ、メソッド、URL、ユーザー、取得経路、コンテンツタイプが並びます。`HIT` はキャッシュから応答したこと、`MISS` は取得が必要だったことを表します。

- id: 208.3-cache-mem-meaning
  area: Squid 3 setup, tools
  en: "`squid.conf` has `cache_mem 256 MB`, yet the Squid process uses far more memory than that. What does the directive limit?"
  ja: "`squid.conf` に `cache_mem 256 MB` と設定していますが、Squid のプロセスはそれを大きく超えるメモリを使っています。このディレクティブが制限するものは何ですか。"
  options:
    - en: The objects held in RAM
      ja: メモリ上のオブジェクトの総量
      key: true
      noteEn: It covers hot, in-transit and negatively cached objects.
      noteJa: よく使われるオブジェクト、転送中のもの、ネガティブキャッシュが対象です。
    - en: The index of the disk cache
      ja: ディスクキャッシュの索引の大きさ
      noteEn: The index takes extra memory, which grows with `cache_dir`.
      noteJa: 索引は別にメモリを使い、`cache_dir` の容量に応じて増えます。
    - en: The largest single object in RAM
      ja: メモリ上のオブジェクト1つの大きさ
      noteEn: That is `maximum_object_size_in_memory`.
      noteJa: "`maximum_object_size_in_memory` で設定します。"
    - en: The memory of each helper process
      ja: ヘルパープロセス1つあたりのメモリ
      noteEn: Helpers are separate programs that this setting does not affect.
      noteJa: ヘルパーは別のプログラムで、この設定の影響を受けません。
  explanationEn: "`cache_mem` sizes the memory cache and is no limit on the process. Squid needs further memory for the disk cache's index, connection buffers and its other tables, so leave ample room beyond it."
  explanationJa: "`cache_mem` はメモリキャッシュの容量で、プロセス全体の上限ではありません。Squid はディスクキャッシュの索引、接続のバッファー、各種のテーブルにもメモリを使うため、十分な余裕を残して設定します。"

- id: 208.3-listen-on-inside-address
  area: limiting proxy access
  en: A proxy has the internal address `10.0.0.1` and a public one. Which line, in place of `http_port 3128`, makes Squid accept proxy connections on the internal address only?
  ja: プロキシには内部アドレス `10.0.0.1` とグローバルアドレスがあります。`http_port 3128` の代わりに書くと、Squid が内部アドレスだけでプロキシ接続を受け付けるようになる行はどれですか。
  options:
    - en: "`http_port 10.0.0.1:3128`"
      key: true
      noteEn: Binds the listening socket to that address.
      noteJa: 待ち受けソケットをこのアドレスに限定します。
    - en: "`tcp_outgoing_address 10.0.0.1`"
      noteEn: Sets the source address of Squid's connections to servers.
      noteJa: Squid がサーバーへ接続するときの送信元アドレスを設定します。
    - en: "`udp_incoming_address 10.0.0.1`"
      noteEn: Applies to UDP traffic such as ICP, not to HTTP clients.
      noteJa: ICP などの UDP 通信の設定で、HTTP のクライアントには関係しません。
    - en: "`cache_peer 10.0.0.1 parent 3128 0`"
      noteEn: Names an upstream proxy to forward requests to.
      noteJa: リクエストの転送先となる上位プロキシを指定します。
  explanationEn: "`http_port` takes a port, by convention 3128, with an optional address in front. With the port alone, Squid listens on every address and only the `http_access` rules keep strangers out."
  explanationJa: "`http_port` にはポート（慣例では 3128）を指定し、その前にアドレスを付けることもできます。ポートだけの場合はすべてのアドレスで待ち受けるため、部外者を防ぐのは `http_access` の規則だけになります。"
  config:
    checker: squid
