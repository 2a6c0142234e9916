- id: 208.1-invalid-command-module
  area: Apache 2.4 setup, tools
  en: After a site is copied to a new Debian server, the syntax check fails as shown. Line 6 reads `RewriteEngine On`. What fixes it?
  ja: サイトを新しい Debian サーバーにコピーしたところ、構文チェックが次のように失敗しました。6行目は `RewriteEngine On` です。どうすれば解決しますか。
  listing: |
    # apachectl configtest
    AH00526: Syntax error on line 6 of /etc/apache2/sites-enabled/shop.conf:
    Invalid command 'RewriteEngine', perhaps misspelled or defined by a module not included in the server configuration
    Action 'configtest' failed.
    The Apache error log may have more information.
  options:
    - en: Running `a2enmod rewrite`
      ja: "`a2enmod rewrite` を実行する"
      key: true
      noteEn: Links the module's `LoadModule` file into `mods-enabled`.
      noteJa: モジュールの `LoadModule` を記したファイルを `mods-enabled` にリンクします。
    - en: Running `a2enconf rewrite`
      ja: "`a2enconf rewrite` を実行する"
      noteEn: Enables a snippet from `conf-available`, not a module.
      noteJa: モジュールではなく、`conf-available` の設定ファイルを有効にするコマンドです。
    - en: Adding `AllowOverride All`
      ja: "`AllowOverride All` を追加する"
      noteEn: Concerns `.htaccess` files only and loads nothing.
      noteJa: "`.htaccess` だけに関する設定で、モジュールは読み込みません。"
    - en: Adding `Options +FollowSymLinks`
      ja: "`Options +FollowSymLinks` を追加する"
      noteEn: Per-directory rewrite rules need it at run time, but it defines no directive.
      noteJa: ディレクトリ単位の書き換えの実行に必要ですが、ディレクティブを定義するものではありません。
  explanationEn: Each directive belongs to a module, and Apache refuses one whose module is not loaded. Debian loads a module with `a2enmod`; on Red Hat systems a `LoadModule` line in `/etc/httpd/conf.modules.d/` does the same.
  explanationJa: ディレクティブはそれぞれモジュールに属しており、そのモジュールが読み込まれていないとエラーになります。Debian では `a2enmod` で、Red Hat 系では `/etc/httpd/conf.modules.d/` の `LoadModule` 行でモジュールを読み込みます。
  run:
    setup: |
      echo 'RewriteEngine On' > /etc/apache2/sites-enabled/shop.conf
      expect_failure apachectl configtest
    script: a2enmod rewrite
    assert: apachectl configtest

- id: 208.1-apache2-without-envvars
  area: Apache 2.4 setup, tools
  en: On Debian, Apache starts normally as a service, yet calling the binary directly gives this result. Why?
  ja: Debian で、Apache はサービスとしては正常に起動するのに、バイナリを直接実行すると次の結果になります。なぜですか。
  listing: |
    # apache2 -t
    [Wed Jan 08 10:47:52.989856 2025] [core:warn] [pid 184:tid 184] AH00111: Config variable ${APACHE_RUN_DIR} is not defined
    apache2: Syntax error on line 80 of /etc/apache2/apache2.conf: DefaultRuntimeDir must be a valid directory, absolute or relative to ServerRoot
  options:
    - en: "`/etc/apache2/envvars` is read by `apache2ctl`, not by the binary"
      ja: "`/etc/apache2/envvars` を読み込むのはバイナリではなく `apache2ctl` だから"
      key: true
      noteEn: The control script sources the file and then runs `apache2`.
      noteJa: 制御スクリプトがこのファイルを読み込んでから `apache2` を実行します。
    - en: The running server holds a lock on `apache2.conf`
      ja: 稼働中のサーバーが `apache2.conf` をロックしているから
      noteEn: Configuration files are not locked and can be tested at any time.
      noteJa: 設定ファイルはロックされず、いつでも検査できます。
    - en: "`-t` must be run as `www-data`, not as root"
      ja: "`-t` は root ではなく `www-data` で実行する必要があるから"
      noteEn: "`www-data` is the account of the child processes; tests are normally run as root."
      noteJa: "`www-data` は子プロセスの実行ユーザーです。検査は通常 root で行います。"
    - en: The service reads `httpd.conf` instead of `apache2.conf`
      ja: サービスは `apache2.conf` ではなく `httpd.conf` を読み込むから
      noteEn: "`httpd.conf` is the upstream and Red Hat name; Debian does not use it."
      noteJa: "`httpd.conf` は本家と Red Hat 系での名前で、Debian では使いません。"
  explanationEn: Debian's `apache2.conf` refers to environment variables that are defined in `/etc/apache2/envvars`. The service and `apache2ctl` (also named `apachectl`) set them before starting the binary, so pass options through the script, as in `apache2ctl -t`.
  explanationJa: Debian の `apache2.conf` は、`/etc/apache2/envvars` で定義された環境変数を参照します。サービスや `apache2ctl`（別名 `apachectl`）はこれらを設定してからバイナリを起動するので、オプションは `apache2ctl -t` のようにスクリプト経由で渡します。
  run:
    script: apache2 -t
    assert: |
      expect_match AH00111 "$ERR"
      apache2ctl -t

- id: 208.1-relative-error-log
  area: log settings and formats
  en: These lines are in `/etc/httpd/conf/httpd.conf`. Which path does Apache open as its error log?
  ja: "`/etc/httpd/conf/httpd.conf` に次の行があります。Apache がエラーログとして開くパスはどれですか。"
  listing: |
    ServerRoot "/etc/httpd"
    DocumentRoot "/var/www/html"
    ErrorLog "logs/error_log"
  options:
    - en: "`/etc/httpd/logs/error_log`"
      key: true
      noteEn: The relative path appended to `ServerRoot`.
      noteJa: "`ServerRoot` に相対パスをつなげたものです。"
    - en: "`/etc/httpd/conf/logs/error_log`"
      noteEn: Relative to the configuration file, which is not how Apache resolves paths.
      noteJa: 設定ファイルの場所を基準にしたパスですが、Apache はそのようには解釈しません。
    - en: "`/var/www/html/logs/error_log`"
      noteEn: "`DocumentRoot` is the base for URLs, not for paths in directives."
      noteJa: "`DocumentRoot` は URL の基準であり、ディレクティブ内のパスの基準ではありません。"
    - en: "`/var/log/error_log`"
      noteEn: Apache adds no `/var/log` prefix of its own.
      noteJa: Apache が `/var/log` を自動で補うことはありません。
  explanationEn: Relative paths in directives such as `ErrorLog`, `CustomLog`, `Include` and `LoadModule` start at `ServerRoot`. On Red Hat systems `/etc/httpd/logs` is a symbolic link to `/var/log/httpd`, so the file is stored there.
  explanationJa: "`ErrorLog`、`CustomLog`、`Include`、`LoadModule` などの相対パスは `ServerRoot` が基準です。Red Hat 系では `/etc/httpd/logs` が `/var/log/httpd` へのシンボリックリンクなので、ファイルの実体はそこに置かれます。"
  config:
    checker: apache
    setup: mkdir -p /etc/httpd/logs

- id: 208.1-read-combined-log-line
  area: log settings and formats
  en: This access log entry is in the combined format. Which statements about the request are true?
  ja: 次のアクセスログは combined 形式です。このリクエストについて正しい記述はどれですか。
  listing: |
    192.0.2.44 - alice [08/Jan/2025:10:48:10 +0000] "GET /admin/ HTTP/1.1" 200 666 "http://www.example.com/" "curl/7.88.1"
  options:
    - en: The HTTP authentication user was `alice`
      ja: HTTP 認証のユーザーは `alice` だった
      key: true
      noteEn: The third field is `%u`, the remote user.
      noteJa: 3番目のフィールドは `%u`（リモートユーザー）です。
    - en: The client named `http://www.example.com/` as the referring page
      ja: クライアントは参照元として `http://www.example.com/` を通知した
      key: true
      noteEn: The first quoted field after the size is the `Referer` header.
      noteJa: サイズの直後にある引用符付きのフィールドは `Referer` ヘッダーです。
    - en: Serving the request took 666 microseconds
      ja: リクエストの処理に 666 マイクロ秒かかった
      noteEn: That field is the response size in bytes; the duration would need `%D`.
      noteJa: このフィールドは応答のバイト数です。処理時間の記録には `%D` が必要です。
    - en: The server redirected the client to `http://www.example.com/`
      ja: サーバーはクライアントを `http://www.example.com/` へリダイレクトした
      noteEn: A redirect has a 3xx status, and this format does not log its target.
      noteJa: リダイレクトならステータスは 3xx です。また、この形式は転送先を記録しません。
  explanationEn: The common format logs the client, identd name, authenticated user, time, request line, status and size. The combined format appends the `Referer` and `User-Agent` request headers. A hyphen marks a field with no value.
  explanationJa: common 形式は、クライアント、identd の名前、認証ユーザー、時刻、リクエスト行、ステータス、サイズを記録します。combined 形式は、これに `Referer` と `User-Agent` のリクエストヘッダーを加えたものです。値のないフィールドはハイフンになります。

- id: 208.1-loglevel-threshold
  area: log settings and formats
  en: Apache runs with `LogLevel warn`. Apart from warnings, messages of which levels reach the error log?
  ja: Apache が `LogLevel warn` で動作しています。警告のほかに、エラーログに記録されるのはどのレベルのメッセージですか。
  options:
    - en: "`crit`"
      key: true
      noteEn: Critical conditions, two levels more severe than `warn`.
      noteJa: 致命的な状態を表し、`warn` より2段階重大です。
    - en: "`error`"
      key: true
      noteEn: Error conditions, one level more severe than `warn`.
      noteJa: エラーを表し、`warn` より1段階重大です。
    - en: "`info`"
      noteEn: Less severe; in 2.4 it includes "File does not exist".
      noteJa: より軽いレベルです。2.4 では「File does not exist」もこのレベルです。
    - en: "`debug`"
      noteEn: Diagnostic detail, logged only at `debug` or a `trace` level.
      noteJa: 診断用の詳細情報で、`debug` か `trace` を指定したときだけ記録されます。
  explanationEn: "`LogLevel` sets a threshold: the named level and everything more severe is logged. The order is `emerg`, `alert`, `crit`, `error`, `warn`, `notice`, `info`, `debug`, then `trace1` to `trace8`. A module can have its own level, as in `LogLevel warn rewrite:trace3`."
  explanationJa: "`LogLevel` はしきい値で、指定したレベルとそれより重大なメッセージが記録されます。重大な順に `emerg`、`alert`、`crit`、`error`、`warn`、`notice`、`info`、`debug`、`trace1`〜`trace8` です。`LogLevel warn rewrite:trace3` のようにモジュール別にも指定できます。"
  config:
    checker: apache
    template: LogLevel %KEY%

- id: 208.1-log-virtual-host-name
  area: log settings and formats
  en: Ten name-based virtual hosts share this log. Which format string must be added so that each entry shows the `ServerName` of the site that served it?
  ja: 10個の名前ベースのバーチャルホストが次のログを共有しています。応答したサイトの `ServerName` を各行に記録するには、どの書式文字列を追加しますか。
  listing: |
    LogFormat "%a %l %u %t \"%r\" %>s %b" shared
    CustomLog /var/log/apache2/sites.log shared
  options:
    - en: "`%v`"
      key: true
      noteEn: The canonical name of the virtual host that served the request.
      noteJa: リクエストを処理したバーチャルホストの正式な名前です。
    - en: "`%h`"
      noteEn: The remote host, that is, the client.
      noteJa: リモートホスト、つまりクライアントです。
    - en: "`%H`"
      noteEn: The request protocol, such as `HTTP/1.1`.
      noteJa: "`HTTP/1.1` などのリクエストのプロトコルです。"
    - en: "`%U`"
      noteEn: The URL path, without host name or query string.
      noteJa: ホスト名とクエリ文字列を含まない URL のパスです。
  explanationEn: "`LogFormat` defines a format under a nickname, and `CustomLog` writes a file in that format. Virtual hosts without a log of their own use the main server's, where `%v` (virtual host) tells their entries apart."
  explanationJa: "`LogFormat` は書式を定義して名前を付け、`CustomLog` はその書式でファイルに記録します。独自のログを持たないバーチャルホストはメインサーバーのログを使うので、`%v`（virtual host）で各行を区別します。"
  config:
    checker: apache
  run:
    setup: |
      source /fixtures/apache.sh
      sed -i "s/\"%a/\"$KEY %a/" "$LISTING"
      printf '<VirtualHost *:80>\nServerName shop.example.com\n</VirtualHost>\n' >> "$LISTING"
      install_listing
      start_apache
    script: curl -s http://127.0.0.1/
    assert: wait_for_log '^shop.example.com ' /var/log/apache2/sites.log

- id: 208.1-client-denied-new-docroot
  area: access control rules
  en: After a site's `DocumentRoot` is moved to `/srv/shop`, Apache 2.4 answers every request with 403 and logs this. Which line belongs in a new `<Directory /srv/shop>` section?
  ja: サイトの `DocumentRoot` を `/srv/shop` に移したところ、Apache 2.4 がすべてのリクエストに 403 を返し、次のログを出力します。新しい `<Directory /srv/shop>` セクションに書くべき行はどれですか。
  listing: |
    [Wed Jan 08 10:48:10.080713 2025] [authz_core:error] [pid 96:tid 104] [client 192.0.2.44:37912] AH01630: client denied by server configuration: /srv/shop/
  options:
    - en: "`Require all granted`"
      key: true
      noteEn: Authorizes every client for this directory tree.
      noteJa: このディレクトリ以下へのアクセスをすべてのクライアントに許可します。
    - en: "`Allow from all`"
      noteEn: The 2.2 form, which cannot lift an inherited `Require all denied`.
      noteJa: 2.2 の書式で、継承された `Require all denied` は解除できません。
    - en: "`AllowOverride All`"
      noteEn: Lets `.htaccess` files change settings, but grants no access itself.
      noteJa: "`.htaccess` による設定変更を認めるだけで、アクセスは許可しません。"
    - en: "`Options +FollowSymLinks`"
      noteEn: Permits following symbolic links; a refused link logs a different message.
      noteJa: シンボリックリンクをたどることを許可します。リンクの拒否では別のメッセージが出ます。
  explanationEn: The stock configuration has `Require all denied` in `<Directory />` and opens only the standard document directories. A new tree inherits that denial until it gets its own `Require`. "Denied by server configuration" points to these rules, not to file permissions.
  explanationJa: 標準の設定は `<Directory />` に `Require all denied` を置き、既定の公開ディレクトリだけを許可しています。新しいディレクトリは、独自の `Require` を書くまでこの拒否を継承します。「denied by server configuration」は、ファイルのパーミッションではなくアクセス制御が原因であることを示します。
  run:
    setup: |
      source /fixtures/apache.sh
      mkdir /srv/shop
      echo page > /srv/shop/index.html
      printf 'DocumentRoot /srv/shop\n<Directory /srv/shop>\n%s\n</Directory>\n' "$KEY" > "$LISTING"
      install_listing
      start_apache
    script: get_status http://127.0.0.1/
    assert: expect_output 200

- id: 208.1-order-deny-allow
  area: access control rules
  en: This section is handled by mod_access_compat, and no other rule restricts the directory. Which client is refused?
  ja: 次のセクションは mod_access_compat で処理され、このディレクトリにほかの制限はありません。拒否されるクライアントはどれですか。
  listing: |
    <Directory /var/www/html/wiki>
        Order Deny,Allow
        Allow from 10.1.2.0/24
        Deny from 10.1.0.0/16
        Deny from 10.1.2.50
    </Directory>
  options:
    - en: "`10.1.7.20`"
      key: true
      noteEn: Matches a `Deny` line and no `Allow` line.
      noteJa: "`Deny` に一致し、`Allow` には一致しません。"
    - en: "`10.1.2.50`"
      noteEn: Matches both kinds, and `Allow` is evaluated last.
      noteJa: 両方に一致しますが、後で評価される `Allow` が優先されます。
    - en: "`10.1.2.20`"
      noteEn: The `Allow` for its /24 overrides the `Deny` for the /16.
      noteJa: /24 の `Allow` が /16 の `Deny` を上書きします。
    - en: "`10.9.2.50`"
      noteEn: Matches nothing, and the default of this order is to allow.
      noteJa: どれにも一致せず、この順序でのデフォルトは許可です。
  explanationEn: With `Order Deny,Allow`, all `Deny` lines are evaluated first and any matching `Allow` overrides them, wherever the lines stand. The keyword named last also decides for clients that match nothing. mod_access_compat keeps this 2.2 syntax working in 2.4, where `Require` replaces it.
  explanationJa: "`Order Deny,Allow` では、行の位置に関係なく先にすべての `Deny` が評価され、一致する `Allow` がそれを上書きします。どれにも一致しないクライアントにも、後ろに書いたキーワードが適用されます。mod_access_compat はこの 2.2 の構文を 2.4 で使うための互換モジュールで、現在は `Require` を使います。"
  run:
    setup: |
      source /fixtures/apache.sh
      add_veth_addresses 10.1.7.20 10.1.2.50 10.1.2.20 10.9.2.50
      create_page /wiki
      install_listing
      start_apache
    script: |
      for address in 10.1.7.20 10.1.2.50 10.1.2.20 10.9.2.50; do
        if [[ $(get_status --interface "$address" http://127.0.0.1/wiki/) != 200 ]]; then echo "$address"; fi
      done

- id: 208.1-implicit-require-any
  area: access control rules
  en: Who can read `/reports/` with this Apache 2.4 configuration?
  ja: Apache 2.4 で次のように設定した場合、`/reports/` を閲覧できるのは誰ですか。
  listing: |
    <Directory /var/www/html/reports>
        AuthType Basic
        AuthName "Reports"
        AuthUserFile /etc/apache2/users
        Require ip 192.168.10.0/24
        Require valid-user
    </Directory>
  options:
    - en: Anyone on that network, and authenticated users from anywhere
      ja: そのネットワーク内の全員と、接続元を問わず認証済みのユーザー
      key: true
      noteEn: One satisfied `Require` line is enough.
      noteJa: "`Require` のどれか1行を満たせば十分です。"
    - en: Only users who authenticate from within that network
      ja: そのネットワーク内から認証したユーザーのみ
      noteEn: The result of enclosing both lines in `<RequireAll>`.
      noteJa: 2行を `<RequireAll>` で囲んだ場合の動作です。
    - en: Only authenticated users, wherever they connect from
      ja: 接続元を問わず、認証済みのユーザーのみ
      noteEn: The effect of `Require valid-user` alone; a later line does not replace an earlier one.
      noteJa: "`Require valid-user` だけの場合の動作です。後の行が前の行を置き換えることはありません。"
    - en: Only clients on that network, with no password
      ja: そのネットワーク内のクライアントのみ（パスワード不要）
      noteEn: The effect of `Require ip` alone.
      noteJa: "`Require ip` だけの場合の動作です。"
  explanationEn: Several `Require` lines in one section act as if they were inside `<RequireAny>`. Clients on the network therefore pass without a password, and all others are asked for one. `<RequireAll>` demands every condition.
  explanationJa: 1つのセクションにある複数の `Require` は、`<RequireAny>` で囲んだものとして扱われます。そのため、ネットワーク内のクライアントはパスワードなしで通り、それ以外には認証が求められます。すべての条件を必須にするには `<RequireAll>` を使います。
  run:
    setup: |
      source /fixtures/apache.sh
      add_veth_addresses 192.168.10.5
      cp /fixtures/users /etc/apache2/
      create_page /reports
      install_listing
    script: start_apache
    assert: |
      expect_equal "$(get_status --interface 192.168.10.5 http://127.0.0.1/reports/)" 200
      expect_equal "$(get_status --user alice:s3cret http://127.0.0.1/reports/)" 200
      expect_equal "$(get_status http://127.0.0.1/reports/)" 401

- id: 208.1-htaccess-authconfig
  area: password-protecting content
  en: A team adds password protection in its `.htaccess` file, and the directory now returns 500 with this log entry. Which class must be added to the directory's `AllowOverride`?
  ja: あるチームが `.htaccess` にパスワード保護を追加したところ、そのディレクトリが 500 を返し、次のログが出ました。ディレクトリの `AllowOverride` に追加すべき種別はどれですか。
  listing: |
    [Wed Jan 08 10:48:11.204377 2025] [core:alert] [pid 96:tid 108] [client 192.0.2.44:37916] /var/www/html/team/.htaccess: AuthType not allowed here
  options:
    - en: "`AuthConfig`"
      key: true
      noteEn: Permits `AuthType`, `AuthName`, `AuthUserFile`, `AuthGroupFile` and `Require`.
      noteJa: "`AuthType`、`AuthName`、`AuthUserFile`、`AuthGroupFile`、`Require` を許可します。"
    - en: "`Limit`"
      noteEn: Permits the old host rules `Order`, `Allow` and `Deny`.
      noteJa: 旧式のホスト制限である `Order`、`Allow`、`Deny` を許可します。
    - en: "`FileInfo`"
      noteEn: Permits document types, redirects and rewrite rules.
      noteJa: ドキュメントタイプ、リダイレクト、書き換え規則の設定を許可します。
    - en: "`Options`"
      noteEn: Permits the `Options` directive for directory features.
      noteJa: ディレクトリの機能を制御する `Options` ディレクティブを許可します。
  explanationEn: "`AllowOverride` in a `<Directory>` section lists the classes of directives that `.htaccess` files may use, and a directive outside them causes a 500 error. With `AllowOverride None`, the 2.4 default, the file is not read at all. Edits to `.htaccess` apply at once, whereas a change to `AllowOverride` needs a reload."
  explanationJa: "`<Directory>` セクションの `AllowOverride` は、`.htaccess` で使えるディレクティブの種別を指定します。許可されていないものを書くと 500 エラーになり、2.4 のデフォルトである `AllowOverride None` ではファイル自体が読まれません。`.htaccess` の変更は即座に反映されますが、`AllowOverride` の変更には再読み込みが必要です。"
  run:
    setup: |
      source /fixtures/apache.sh
      create_page /team
      printf 'AuthType Basic\nAuthName Team\nAuthUserFile /fixtures/users\nRequire valid-user\n' > /var/www/html/team/.htaccess
      printf '<Directory /var/www/html/team>\nAllowOverride %s\n</Directory>\n' "$KEY" > /etc/apache2/conf-enabled/team.conf
      start_apache
    script: get_status http://127.0.0.1/team/
    assert: expect_output 401

- id: 208.1-authz-host-providers
  area: access control rules
  en: Which rules depend on mod_authz_host being loaded in Apache 2.4?
  ja: Apache 2.4 で、mod_authz_host が読み込まれていないと使えない規則はどれですか。
  options:
    - en: "`Require ip 192.0.2.0/24`"
      key: true
      noteEn: Matches the client's address or network.
      noteJa: クライアントのアドレスやネットワークで判定します。
    - en: "`Require local`"
      key: true
      noteEn: Matches connections that come from the server itself.
      noteJa: サーバー自身からの接続に一致します。
    - en: "`Allow from 192.0.2.0/24`"
      noteEn: Belonged to mod_authz_host in 2.2, but to mod_access_compat in 2.4.
      noteJa: 2.2 では mod_authz_host の機能でしたが、2.4 では mod_access_compat が提供します。
    - en: "`Require all denied`"
      noteEn: The `all` provider is part of mod_authz_core.
      noteJa: "`all` は mod_authz_core が提供します。"
  explanationEn: mod_authz_core supplies the `Require` directive and the providers `all`, `env`, `method` and `expr`. mod_authz_host adds those that look at where the client is, namely `ip`, `host`, `forward-dns` and `local`.
  explanationJa: "`Require` ディレクティブ本体と `all`、`env`、`method`、`expr` は mod_authz_core が提供します。mod_authz_host は、接続元で判定する `ip`、`host`、`forward-dns`、`local` を追加します。"
  config:
    checker: apache
    template: "<Location />\n%KEY%\n</Location>"

- id: 208.1-negated-require-container
  area: access control rules
  en: These two lines are meant to admit everyone except one network. Which container must enclose them inside the `<Directory>` section?
  ja: 次の2行で、1つのネットワークを除く全員を許可しようとしています。`<Directory>` セクションの中で、これらを囲む必要があるコンテナはどれですか。
  listing: |
    Require all granted
    Require not ip 203.0.113.0/24
  options:
    - en: "`<RequireAll>`"
      key: true
      noteEn: Succeeds when no rule fails and at least one succeeds.
      noteJa: 失敗する規則がなく、1つ以上が成功したときに許可します。
    - en: "`<RequireAny>`"
      noteEn: The implicit default, in which a negated rule is a configuration error.
      noteJa: 省略時の動作と同じで、この中に否定の規則を書くと設定エラーになります。
    - en: "`<RequireNone>`"
      noteEn: Fails when any rule in it succeeds, and can never grant access.
      noteJa: 中の規則が1つでも成功すると失敗します。単独で許可を与えることはできません。
    - en: "`<Limit GET>`"
      noteEn: Confines rules to HTTP methods and does not change how they combine.
      noteJa: 規則の対象を HTTP メソッドで絞るもので、規則の組み合わせ方は変えません。
  explanationEn: A negated rule can only refuse or stay neutral; it never grants access. It must therefore stand in `<RequireAll>` next to a positive rule, which admits the clients that the negation leaves alone.
  explanationJa: 否定の規則は拒否するか中立になるかのどちらかで、許可を与えることはありません。そのため `<RequireAll>` の中に肯定の規則と並べて書き、否定に該当しないクライアントを肯定の規則で許可します。
  config:
    checker: apache
    template: "<Directory /var/www/html>\n%KEY%\n%LISTING%</RequireAll>\n</Directory>"

- id: 208.1-mod-php-requirements
  area: enabling PHP, mod_perl
  en: PHP 8 has been built as an Apache module, but browsers still receive the source of `.php` files. Which settings does Apache need in order to run them with that module?
  ja: PHP 8 を Apache モジュールとしてビルドしましたが、ブラウザーには `.php` ファイルのソースがそのまま届きます。このモジュールで実行させるために必要な設定はどれですか。
  options:
    - en: "`LoadModule php_module modules/libphp.so`"
      key: true
      noteEn: Loads the interpreter into the server processes.
      noteJa: インタープリターをサーバープロセスに読み込みます。
    - en: "`AddHandler application/x-httpd-php .php`"
      key: true
      noteEn: Assigns files with that extension to the PHP handler.
      noteJa: この拡張子のファイルを PHP のハンドラーに割り当てます。
    - en: "`DirectoryIndex index.php index.html`"
      noteEn: Chooses the file for a directory URL, but does not execute it.
      noteJa: ディレクトリの URL に対して返すファイルを決めるだけで、実行はさせません。
    - en: "`Options +ExecCGI +Includes`"
      noteEn: Permits CGI programs and server-side includes; the PHP module needs neither.
      noteJa: CGI と SSI を許可します。PHP モジュールにはどちらも不要です。
  explanationEn: A scripting module must be loaded and must also be made the handler for its files, or they are sent as static content. Distributions use `SetHandler` inside `<FilesMatch \.php$>`, since `AddHandler` also matches names such as `x.php.jpg`. Many current systems pass the files to PHP-FPM instead.
  explanationJa: スクリプト用のモジュールは、読み込むだけでなく対象ファイルのハンドラーに指定する必要があり、指定がないと静的コンテンツとして送信されます。`AddHandler` は `x.php.jpg` のような名前にも一致するため、ディストリビューションでは `<FilesMatch \.php$>` の中で `SetHandler` を使います。現在は PHP-FPM に処理を渡す構成も一般的です。

- id: 208.1-non-thread-safe-php-mpm
  area: enabling PHP, mod_perl
  en: A Linux server is to run a mod_php that was built without thread safety. Which multi-processing module should Apache use?
  ja: Linux サーバーで、スレッドセーフではないビルドの mod_php を動かします。Apache で使うべきマルチプロセッシングモジュールはどれですか。
  options:
    - en: "`mpm_prefork`"
      key: true
      noteEn: Serves each connection in a separate single-threaded process.
      noteJa: 接続ごとに、シングルスレッドの独立したプロセスで処理します。
    - en: "`mpm_worker`"
      noteEn: Runs many threads in each child process.
      noteJa: 各子プロセスで多数のスレッドを動かします。
    - en: "`mpm_event`"
      noteEn: Threaded like worker, with idle connections handed to a listener thread.
      noteJa: worker と同じスレッド型で、待機中の接続をリスナースレッドに任せます。
    - en: "`mpm_winnt`"
      noteEn: The threaded module for Windows.
      noteJa: Windows 用のスレッド型モジュールです。
  explanationEn: An embedded interpreter shares its process with every thread in it, so code that is not thread-safe needs prefork. Debian's mod_php package switches to it on installation. To keep the event MPM, run PHP in separate processes with PHP-FPM.
  explanationJa: 組み込みのインタープリターは同じプロセス内の全スレッドから使われるため、スレッドセーフでないコードには prefork が必要です。Debian の mod_php パッケージは、インストール時に prefork へ切り替えます。event MPM を使い続けたい場合は、PHP-FPM で PHP を別プロセスとして動かします。

- id: 208.1-mod-perl-registry
  area: enabling PHP, mod_perl
  en: mod_perl 2 is loaded. How are the scripts under `/perl/` run with this configuration?
  ja: mod_perl 2 が読み込まれています。次の設定では、`/perl/` 以下のスクリプトはどのように実行されますか。
  listing: |
    Alias /perl/ /srv/perl/
    <Location /perl/>
        SetHandler perl-script
        PerlResponseHandler ModPerl::Registry
        PerlOptions +ParseHeaders
        Options +ExecCGI
        Require all granted
    </Location>
  options:
    - en: Inside Apache, reusing the compiled code
      ja: Apache 内でコンパイル結果を再利用する
      key: true
      noteEn: The embedded interpreter compiles a script once and caches it.
      noteJa: 組み込みのインタープリターがスクリプトを一度コンパイルし、キャッシュします。
    - en: By a new `perl` process for every request
      ja: リクエストごとに新しい `perl` プロセスを起動する
      noteEn: Plain CGI, which uses the `cgi-script` handler.
      noteJa: "`cgi-script` ハンドラーを使う通常の CGI の動作です。"
    - en: By a separate daemon reached over FastCGI
      ja: FastCGI で接続した別のデーモンに処理させる
      noteEn: The model of mod_fcgid and mod_proxy_fcgi.
      noteJa: mod_fcgid や mod_proxy_fcgi の方式です。
    - en: Once at start-up, with the output then cached
      ja: 起動時に一度だけ実行し、その出力をキャッシュする
      noteEn: The code is cached, not the output; it runs for each request.
      noteJa: キャッシュされるのは出力ではなくコードで、リクエストのたびに実行されます。
  explanationEn: mod_perl embeds a Perl interpreter in Apache, and `SetHandler perl-script` hands requests to it. `ModPerl::Registry` runs CGI-style scripts there and recompiles one only when its file changes. This saves the start-up cost of CGI, but global variables survive between requests.
  explanationJa: mod_perl は Apache に Perl インタープリターを組み込み、`SetHandler perl-script` でリクエストをそこへ渡します。`ModPerl::Registry` は CGI 形式のスクリプトをその中で実行し、ファイルが変更されたときだけ再コンパイルします。CGI の起動コストはなくなりますが、グローバル変数はリクエストをまたいで残ります。

- id: 208.1-htpasswd-create-truncates
  area: password-protecting content
  en: Which accounts does the file `users` hold after these commands?
  ja: 次のコマンドを実行した後、ファイル `users` に登録されているアカウントはどれですか。
  listing: |
    htpasswd -cb users alice pw1
    htpasswd -b users bob pw2
    htpasswd -cb users carol pw3
    htpasswd -b users dave pw4
  options:
    - en: "`carol`, `dave`"
      key: true
      noteEn: The second `-c` started the file afresh.
      noteJa: 2回目の `-c` でファイルが作り直されています。
    - en: "`alice`, `bob`, `carol`, `dave`"
      noteEn: The result if only the first command had `-c`.
      noteJa: "`-c` を1回目だけに付けた場合の結果です。"
    - en: "`alice`, `bob`, `dave`"
      noteEn: Assumes that `-c` refuses an existing file, which it does not.
      noteJa: 既存のファイルに対して `-c` が失敗すると考えた場合ですが、実際は失敗しません。
    - en: "`dave`"
      noteEn: "`-b` only takes the password from the command line and keeps other entries."
      noteJa: "`-b` はパスワードをコマンドラインから受け取るだけで、ほかの行は残します。"
  explanationEn: "`htpasswd -c` creates the password file and truncates an existing one without warning. Use it for the first account only. Without `-c`, the named user is added, or has the password changed if already present."
  explanationJa: "`htpasswd -c` はパスワードファイルを作成し、既存のファイルは警告なしに上書きします。使うのは最初のアカウントのときだけです。`-c` を付けなければユーザーが追加され、登録済みならパスワードが変更されます。"
  run:
    assert: expect_equal "$(cut -d ':' -f 1 users | xargs)" 'carol dave'

- id: 208.1-group-file-format
  area: password-protecting content
  en: A directory has `AuthGroupFile /etc/apache2/groups` and `Require group editors`. Which line in that file admits the users `alice` and `bob`?
  ja: あるディレクトリに `AuthGroupFile /etc/apache2/groups` と `Require group editors` が設定されています。ユーザー `alice` と `bob` を許可するには、このファイルにどの行を書きますか。
  options:
    - en: "`editors: alice bob`"
      key: true
      noteEn: The group name, a colon and the members separated by spaces.
      noteJa: グループ名、コロン、空白区切りのメンバーの順です。
    - en: "`editors:x:1001:alice,bob`"
      noteEn: The format of `/etc/group`, which Apache does not use.
      noteJa: "`/etc/group` の書式で、Apache では使いません。"
    - en: "`editors = alice, bob`"
      noteEn: An INI-style assignment; Apache looks for a colon.
      noteJa: INI 風の代入です。Apache はコロンを区切りとして探します。
    - en: "`alice bob : editors`"
      noteEn: Makes `editors` a member, since the group name comes first.
      noteJa: 先頭がグループ名なので、`editors` がメンバーとして扱われます。
  explanationEn: The group file of mod_authz_groupfile is plain text that you edit by hand, one group to a line. It holds no passwords, so each member also needs an entry in the file named by `AuthUserFile`. These groups are unrelated to the system's.
  explanationJa: mod_authz_groupfile のグループファイルは、1行に1グループを書くテキストファイルで、エディターで編集します。パスワードは含まないため、各メンバーは `AuthUserFile` のファイルにも登録が必要です。システムのグループとは関係ありません。
  run:
    setup: |
      source /fixtures/apache.sh
      a2enmod -q authz_groupfile
      echo "$KEY" > /etc/apache2/groups
      cat > /etc/apache2/conf-enabled/editors.conf <<'CONFIG'
      <Location />
          AuthType Basic
          AuthName Editors
          AuthUserFile /fixtures/users
          AuthGroupFile /etc/apache2/groups
          Require group editors
      </Location>
      CONFIG
      start_apache
    script: get_status --user bob:s3cret http://127.0.0.1/
    assert: expect_output 200

- id: 208.1-basic-auth-on-the-wire
  area: password-protecting content
  en: A site on plain HTTP uses `AuthType Basic`, with bcrypt hashes in its password file. In what form does a user's password cross the network?
  ja: 暗号化していない HTTP のサイトで `AuthType Basic` を使い、パスワードファイルには bcrypt のハッシュを保存しています。ユーザーのパスワードはどのような形でネットワークを流れますか。
  options:
    - en: Encoded in Base64
      ja: Base64 の文字列
      key: true
      noteEn: A reversible encoding of `user:password`, with no secrecy.
      noteJa: "`user:password` を可逆な形で符号化しただけで、秘匿性はありません。"
    - en: Hashed with bcrypt
      ja: bcrypt のハッシュ値
      noteEn: That is only how the server stores it.
      noteJa: サーバー側での保存形式にすぎません。
    - en: Hashed with MD5 and a nonce
      ja: nonce を加えた MD5 のハッシュ値
      noteEn: The method of Digest authentication, provided by mod_auth_digest.
      noteJa: mod_auth_digest による Digest 認証の方式です。
    - en: Encrypted with the server's public key
      ja: サーバーの公開鍵による暗号文
      noteEn: Basic authentication uses no keys; encryption would come from TLS.
      noteJa: Basic 認証は鍵を使いません。暗号化は TLS の役割です。
  explanationEn: With Basic authentication the browser sends the name and password, merely Base64-encoded, in the `Authorization` header of every request. The hash in the password file protects only the stored copy, so serve protected areas over HTTPS.
  explanationJa: Basic 認証では、ブラウザーがユーザー名とパスワードを Base64 で符号化しただけの形で、リクエストのたびに `Authorization` ヘッダーで送ります。パスワードファイルのハッシュが守るのは保存されたデータだけなので、保護する領域は HTTPS で提供します。

- id: 208.1-basic-auth-companion-modules
  area: password-protecting content
  en: A minimal Apache 2.4 already loads mod_auth_basic, mod_authn_core and mod_authz_core. Which further modules do these lines need?
  ja: 最小構成の Apache 2.4 で、mod_auth_basic、mod_authn_core、mod_authz_core は読み込み済みです。次の設定のために、さらに必要なモジュールはどれですか。
  listing: |
    AuthType Basic
    AuthName "Staff"
    AuthUserFile /etc/apache2/users
    Require user alice bob
  options:
    - en: mod_authn_file
      key: true
      noteEn: Provides `AuthUserFile` and checks passwords against a text file.
      noteJa: "`AuthUserFile` を提供し、テキストファイルでパスワードを照合します。"
    - en: mod_authz_user
      key: true
      noteEn: Provides `Require user` and `Require valid-user`.
      noteJa: "`Require user` と `Require valid-user` を提供します。"
    - en: mod_authz_groupfile
      noteEn: Needed only for `AuthGroupFile` and `Require group`.
      noteJa: "`AuthGroupFile` と `Require group` を使うときだけ必要です。"
    - en: mod_userdir
      noteEn: Maps `/~alice/` URLs to home directories.
      noteJa: "`/~alice/` 形式の URL をホームディレクトリに対応付けます。"
  explanationEn: Password protection takes three kinds of module. One implements the HTTP scheme (mod_auth_basic), an `authn` module verifies the password against a store, and an `authz` module decides whether that user may enter.
  explanationJa: パスワード保護には3種類のモジュールが関わります。HTTP の認証方式を実装するもの（mod_auth_basic）、保存先と照合してパスワードを検証する `authn` 系、そのユーザーを通すかどうかを決める `authz` 系です。
  config:
    checker: apache
    template: "<Location />\n%LISTING%</Location>"

- id: 208.1-auth-without-require
  area: password-protecting content
  en: The password file exists and lists `alice`. What does a visitor who sends no credentials get for the existing page `/admin/index.html`?
  ja: パスワードファイルは存在し、`alice` が登録されています。認証情報を送らない訪問者が、実在するページ `/admin/index.html` を要求するとどうなりますか。
  listing: |
    DocumentRoot /var/www/html
    <Directory /var/www/html>
        Require all granted
    </Directory>
    <Directory /var/www/html/admin>
        AuthType Basic
        AuthName "Staff"
        AuthUserFile /etc/apache2/users
    </Directory>
  options:
    - en: 200 and the page
      ja: 200 でページが返る
      key: true
      noteEn: The inherited `Require all granted` still decides.
      noteJa: 継承された `Require all granted` がそのまま適用されます。
    - en: 401 and a password prompt
      ja: 401 でパスワードを求められる
      noteEn: The response once a line such as `Require valid-user` is added.
      noteJa: "`Require valid-user` などを追加した場合の応答です。"
    - en: 403 and no password prompt
      ja: 403 で入力の機会なく拒否される
      noteEn: The response to a rule that no login can satisfy, such as `Require all denied`.
      noteJa: "`Require all denied` など、ログインしても満たせない規則がある場合の応答です。"
    - en: 500 and an error log entry
      ja: 500 になりエラーログに記録される
      noteEn: The section is valid, so Apache reports nothing.
      noteJa: 設定としては正しいため、Apache は何も報告しません。
  explanationEn: "`AuthType`, `AuthName` and `AuthUserFile` only say how users would be authenticated. Apache asks for a password when a `Require` rule needs a user, so without one the directory silently stays public."
  explanationJa: "`AuthType`、`AuthName`、`AuthUserFile` は認証の方法を定めるだけです。パスワードが求められるのは `Require` の規則がユーザーを必要とするときなので、書き忘れると警告もなく公開されたままになります。"
  run:
    setup: |
      source /fixtures/apache.sh
      cp /fixtures/users /etc/apache2/
      create_page /admin
      install_listing
      start_apache
    script: get_status http://127.0.0.1/admin/index.html
    assert: expect_output 200

- id: 208.1-worker-process-count
  area: worker and request limits
  en: Apache uses the worker MPM with these settings. How many child processes are serving requests when the server is at its limit?
  ja: worker MPM の Apache を次のように設定しています。上限まで負荷がかかったとき、リクエストを処理している子プロセスはいくつですか。
  listing: |
    ServerLimit          16
    StartServers          2
    MinSpareThreads      25
    MaxSpareThreads      75
    ThreadsPerChild      25
    MaxRequestWorkers   300
  options:
    - en: "12"
      key: true
      noteEn: 300 threads at 25 to a process.
      noteJa: 300 スレッドを1プロセスあたり 25 で割った数です。
    - en: "16"
      noteEn: "`ServerLimit` is only a ceiling, reached here with 400 workers."
      noteJa: "`ServerLimit` は上限にすぎず、これに達するのはワーカー数が 400 の場合です。"
    - en: "2"
      noteEn: "`StartServers` is the number created at start-up."
      noteJa: "`StartServers` は起動時に作られる数です。"
    - en: "300"
      noteEn: A worker is a whole process only with the prefork MPM.
      noteJa: ワーカー1つが1プロセスになるのは prefork MPM の場合だけです。
  explanationEn: "`MaxRequestWorkers` limits the requests served at once. In the threaded MPMs it counts threads, so the number of processes is `MaxRequestWorkers` divided by `ThreadsPerChild`, and that must not exceed `ServerLimit`."
  explanationJa: "`MaxRequestWorkers` は同時に処理するリクエスト数の上限です。スレッド型の MPM ではスレッド数を表すため、プロセス数は `MaxRequestWorkers` を `ThreadsPerChild` で割った値になり、これが `ServerLimit` 以下である必要があります。"
  config:
    checker: apache

- id: 208.1-recycle-leaking-children
  area: worker and request limits
  en: A module leaks memory, so prefork children grow for as long as they live. Which directive makes Apache replace each child after a set amount of work?
  ja: あるモジュールにメモリリークがあり、prefork の子プロセスが動き続けるほど肥大化します。一定量の処理を終えた子プロセスを入れ替えさせるディレクティブはどれですか。
  options:
    - en: "`MaxConnectionsPerChild`"
      key: true
      noteEn: A child exits after handling this many connections.
      noteJa: この数の接続を処理した子プロセスは終了します。
    - en: "`MaxKeepAliveRequests`"
      noteEn: Closes a persistent connection after this many requests; the process lives on.
      noteJa: この数のリクエストで持続的接続を閉じます。プロセスは終了しません。
    - en: "`MaxSpareServers`"
      noteEn: Ends surplus idle children, however much work they have done.
      noteJa: 処理量に関係なく、余っている待機中の子プロセスを終了させます。
    - en: "`MaxRequestWorkers`"
      noteEn: Limits how many children serve at once, not how long they live.
      noteJa: 同時に処理する子プロセスの数を制限します。寿命は制限しません。
  explanationEn: "`MaxConnectionsPerChild` bounds the lifetime of a child process, which returns leaked memory to the system. The default, 0, means that children never expire. Before 2.4 it was named `MaxRequestsPerChild`."
  explanationJa: "`MaxConnectionsPerChild` は子プロセスの寿命を制限するので、リークしたメモリがシステムに返されます。デフォルトの 0 は無制限です。2.4 より前の名前は `MaxRequestsPerChild` でした。"
  config:
    checker: apache
    template: "%KEY% 1000"

- id: 208.1-worker-limit-reached
  area: worker and request limits
  en: This entry appears in the error log at peak time. What normally happens to the next few clients that connect?
  ja: ピーク時にエラーログへ次の行が出力されました。この直後に接続してきた少数のクライアントは、通常どうなりますか。
  listing: |
    [Wed Jan 08 10:48:14.516902 2025] [mpm_prefork:error] [pid 207:tid 207] AH00161: server reached MaxRequestWorkers setting, consider raising the MaxRequestWorkers setting
  options:
    - en: They wait in a queue until a child is free
      ja: 子プロセスが空くまでキューで待たされる
      key: true
      noteEn: The kernel holds them in the listening socket's backlog.
      noteJa: カーネルが待ち受けソケットのバックログに接続を保持します。
    - en: They get a 503 response at once
      ja: 直ちに 503 が返される
      noteEn: Even an error page would need a free child to send it.
      noteJa: エラーページを返すにも、空いている子プロセスが必要です。
    - en: They are served by the parent process
      ja: 親プロセスが代わりに処理する
      noteEn: The parent only manages children and serves no requests.
      noteJa: 親プロセスは子プロセスを管理するだけで、リクエストは処理しません。
    - en: They displace the longest-running requests
      ja: 最も長く続いているリクエストを中断して処理される
      noteEn: Apache does not abort running requests to make room.
      noteJa: 空きを作るために処理中のリクエストを中断することはありません。
  explanationEn: Connections beyond `MaxRequestWorkers` are queued, up to the length set by `ListenBacklog`, so users see a slow site rather than errors. Raise the limit only as far as memory allows, because swapping is slower still.
  explanationJa: "`MaxRequestWorkers` を超えた接続は `ListenBacklog` の長さまでキューに入るため、利用者にはエラーではなく応答の遅れとして現れます。スワップが起きるとさらに遅くなるので、上限はメモリに収まる範囲で引き上げます。"

- id: 208.1-default-virtual-host
  area: name-based, IP-based virtual hosts
  en: "A request with `Host: blog.example.com` reaches port 80 of this server. How is it handled?"
  ja: "このサーバーの 80 番ポートに `Host: blog.example.com` のリクエストが届きました。どのように処理されますか。"
  listing: |
    # apache2ctl -S | head -8
    VirtualHost configuration:
    *:80                   is a NameVirtualHost
             default server shop.example.com (/etc/apache2/sites-enabled/shop.conf:1)
             port 80 namevhost shop.example.com (/etc/apache2/sites-enabled/shop.conf:1)
                     alias store.example.com
             port 80 namevhost www.example.com (/etc/apache2/sites-enabled/www.conf:1)
    ServerRoot: "/etc/apache2"
    Main DocumentRoot: "/var/www/html"
  options:
    - en: The site in `shop.conf` serves it
      ja: "`shop.conf` のサイトが応答する"
      key: true
      noteEn: It was read first, which makes it the default for `*:80`.
      noteJa: 最初に読み込まれたため、`*:80` のデフォルトになっています。
    - en: The site in `www.conf` serves it
      ja: "`www.conf` のサイトが応答する"
      noteEn: Neither the name `www` nor being read last gives a site priority.
      noteJa: "`www` という名前でも、最後に読み込まれても、優先はされません。"
    - en: It is served from the main `DocumentRoot`
      ja: メインサーバーの `DocumentRoot` から応答する
      noteEn: The main server answers only on addresses and ports that no virtual host covers.
      noteJa: メインサーバーが応答するのは、どのバーチャルホストにも該当しないアドレスとポートだけです。
    - en: It is rejected with status 400
      ja: ステータス 400 で拒否される
      noteEn: The response to an HTTP/1.1 request with no `Host` header at all.
      noteJa: HTTP/1.1 のリクエストに `Host` ヘッダー自体がない場合の応答です。
  explanationEn: When no `ServerName` or `ServerAlias` matches, Apache uses the first virtual host defined for that address and port. Included files are read in alphabetical order, which is why Debian names its default site `000-default.conf`.
  explanationJa: どの `ServerName` や `ServerAlias` にも一致しない場合は、そのアドレスとポートで最初に定義されたバーチャルホストが使われます。インクルードされるファイルは名前順に読まれるため、Debian はデフォルトのサイトを `000-default.conf` と名付けています。

- id: 208.1-address-before-name
  area: name-based, IP-based virtual hosts
  en: "A request with `Host: shop.example.com` arrives at `192.0.2.10`, port 80. From which directory is it served?"
  ja: "`192.0.2.10` の 80 番ポートに `Host: shop.example.com` のリクエストが届きました。どのディレクトリから応答しますか。"
  listing: |
    DocumentRoot /var/www/main
    <VirtualHost *:80>
        ServerName www.example.com
        DocumentRoot /var/www/site
    </VirtualHost>
    <VirtualHost *:80>
        ServerName shop.example.com
        DocumentRoot /var/www/shop
    </VirtualHost>
    <VirtualHost 192.0.2.10:80>
        ServerName wiki.example.com
        DocumentRoot /var/www/wiki
    </VirtualHost>
  options:
    - en: "`/var/www/wiki`"
      key: true
      noteEn: The only virtual host with an exact match for the address.
      noteJa: アドレスが完全に一致する唯一のバーチャルホストです。
    - en: "`/var/www/shop`"
      noteEn: Would serve this name on any other address of the server.
      noteJa: サーバーのほかのアドレスに届いた場合は、このサイトが応答します。
    - en: "`/var/www/site`"
      noteEn: The default for unknown names on the other addresses.
      noteJa: ほかのアドレスで、名前が一致しないときのデフォルトです。
    - en: "`/var/www/main`"
      noteEn: Used only when no virtual host matches the address and port.
      noteJa: アドレスとポートに一致するバーチャルホストがないときだけ使われます。
  explanationEn: Apache first picks the virtual hosts that best match the connection's address and port, and an explicit address beats `*`. Names are compared only among those. Here just one remains, so it acts as an IP-based virtual host and the `Host` header does not matter.
  explanationJa: Apache はまず接続先のアドレスとポートに最もよく一致するバーチャルホストを選び、明示したアドレスは `*` より優先されます。名前の比較はその中だけで行われます。ここでは候補が1つなので IP ベースのバーチャルホストとなり、`Host` ヘッダーは影響しません。
  run:
    setup: |
      source /fixtures/apache.sh
      add_veth_addresses 192.0.2.10
      for directory in /var/www/{main,site,shop,wiki}; do
        mkdir "$directory"
        echo "$directory" > "$directory/index.html"
      done
      install_listing
      start_apache
    script: "curl -s -H 'Host: shop.example.com' http://192.0.2.10/"

- id: 208.1-virtual-host-needs-listen
  area: name-based, IP-based virtual hosts
  en: You add a `<VirtualHost *:8080>` section and restart Apache 2.4 without errors, but `ss -ltn` shows no socket on that port. Which line is missing?
  ja: "`<VirtualHost *:8080>` セクションを追加し、Apache 2.4 をエラーなく再起動しましたが、`ss -ltn` にそのポートのソケットが表示されません。足りない行はどれですか。"
  options:
    - en: "`Listen 8080`"
      key: true
      noteEn: Opens the port; it goes outside any virtual host.
      noteJa: ポートを開きます。バーチャルホストの外側に書きます。
    - en: "`NameVirtualHost *:8080`"
      noteEn: Switched on name matching in 2.2 and has no effect in 2.4.
      noteJa: 2.2 で名前による振り分けを有効にした設定で、2.4 では効果がありません。
    - en: "`ServerName localhost:8080`"
      noteEn: Sets the name and port by which the server refers to itself.
      noteJa: サーバーが自身を表すときの名前とポートを設定します。
    - en: "`UseCanonicalPhysicalPort On`"
      noteEn: Affects only the port number in self-referential URLs.
      noteJa: 自己参照 URL に使うポート番号にだけ影響します。
  explanationEn: Only `Listen` makes Apache bind an address and port. `<VirtualHost>` merely selects the settings for connections that have already arrived, so every port that it names needs a `Listen` line too.
  explanationJa: Apache が待ち受けるアドレスとポートは、`Listen` だけで決まります。`<VirtualHost>` は届いた接続に適用する設定を選ぶだけなので、そこに書いたポートには `Listen` も必要です。
  config:
    checker: apache

- id: 208.1-redirect-default-and-suffix
  area: URL redirection directives
  en: With this line in effect, what is the response to a request for `/docs/setup.html`?
  ja: 次の行が有効なとき、`/docs/setup.html` へのリクエストに対する応答はどれですか。
  listing: |
    Redirect /docs https://example.net/v2
  options:
    - en: 302 to `https://example.net/v2/setup.html`
      ja: "`https://example.net/v2/setup.html` への 302"
      key: true
      noteEn: The default status, with the rest of the path appended.
      noteJa: デフォルトのステータスで、パスの残りが付加されます。
    - en: 301 to `https://example.net/v2/setup.html`
      ja: "`https://example.net/v2/setup.html` への 301"
      noteEn: Would need the status argument `permanent` or `301`.
      noteJa: ステータスに `permanent` か `301` を指定した場合の応答です。
    - en: 302 to `https://example.net/v2`
      ja: "`https://example.net/v2` への 302"
      noteEn: What `RedirectMatch` would send, since it appends nothing.
      noteJa: パスの残りを付加しない `RedirectMatch` の場合の応答です。
    - en: 301 to `https://example.net/v2/docs/setup.html`
      ja: "`https://example.net/v2/docs/setup.html` への 301"
      noteEn: The matched prefix is replaced, not kept, and the default is not 301.
      noteJa: 一致した部分は残らず置き換えられます。また、デフォルトは 301 ではありません。
  explanationEn: mod_alias's `Redirect` matches the start of the URL path and appends whatever follows to the target. Without a status argument the redirect is temporary (302). The client then makes a new request to the URL in the `Location` header.
  explanationJa: mod_alias の `Redirect` は URL パスの先頭部分に一致し、その後ろの部分を転送先に付加します。ステータスを省略すると一時的なリダイレクト（302）になります。クライアントは `Location` ヘッダーの URL へ改めてリクエストを送ります。
  run:
    setup: |
      source /fixtures/apache.sh
      install_listing
      start_apache
    script: curl -s -o /dev/null -w '%{http_code} %{redirect_url}' http://127.0.0.1/docs/setup.html
    assert: expect_output '302 https://example.net/v2/setup.html'

- id: 208.1-permanent-redirect-forms
  area: URL redirection directives
  en: The page `/old` has moved for good to `/new`. Which lines tell clients that the move is permanent?
  ja: ページ `/old` は `/new` へ恒久的に移転しました。恒久的な移転であることをクライアントに伝える行はどれですか。
  options:
    - en: "`Redirect permanent /old /new`"
      key: true
      noteEn: The keyword `permanent` stands for status 301.
      noteJa: キーワード `permanent` はステータス 301 を表します。
    - en: "`RedirectMatch 301 ^/old$ /new`"
      key: true
      noteEn: The regular-expression form, with the status as a number.
      noteJa: 正規表現を使う形式で、ステータスを数値で指定しています。
    - en: "`RewriteRule ^/old$ /new [R,L]`"
      noteEn: The flag `R` sends 302 unless it is written `R=301`.
      noteJa: フラグ `R` は、`R=301` と書かない限り 302 を返します。
    - en: "`Alias /old /var/www/html/new`"
      noteEn: Serves another file under the old URL; the client is told nothing.
      noteJa: 古い URL のまま別のファイルを返します。クライアントには何も伝わりません。
  explanationEn: Status 301 tells browsers and search engines to use the new URL from now on. `Redirect` and `RedirectMatch` take the status as a keyword or a number before the path. `Alias` is no redirect, since it maps a URL to the file system inside the server.
  explanationJa: ステータス 301 は、今後は新しい URL を使うようブラウザーや検索エンジンに伝えます。`Redirect` と `RedirectMatch` では、パスの前にキーワードか数値でステータスを指定します。`Alias` はサーバー内部で URL をファイルシステムに対応付けるもので、リダイレクトではありません。
  config:
    checker: apache
