- id: 208.4-nginx-test-other-file
  area: Nginx configuration structure
  command: nginx
  en: Check the draft main configuration file `/etc/nginx/new.conf` for errors, without starting or signalling nginx.
  ja: nginx の起動やシグナルの送信は行わずに、下書きのメイン設定ファイル `/etc/nginx/new.conf` に誤りがないか検査してください。
  answers:
    - nginx -t -c /etc/nginx/new.conf
  also:
    - «¦/usr/sbin/»nginx «opts:-t¦-c=/etc/nginx/new.conf»
    - nginx «any:-T¦-c /etc/nginx/new.conf»
  sudo: true
  explanationEn: "`-t` (test) checks the syntax and tries to open the files that the configuration names. `-c` (configuration) selects a file other than `/etc/nginx/nginx.conf`."
  explanationJa: "`-t`（test）は構文を検査し、設定が参照するファイルを開けるかどうかも確認します。`-c`（configuration）は `/etc/nginx/nginx.conf` 以外のファイルを指定します。"
  run:
    setup: echo 'events {}' > /etc/nginx/new.conf
    assert: expect_match 'new.conf test is successful' "$ERR"

- id: 208.4-nginx-dump-configuration
  area: Nginx configuration structure
  command: nginx
  en: Have nginx test its configuration and print all of it, with every included file.
  ja: nginx に設定を検査させ、インクルードされるファイルも含めて設定全体を表示させてください。
  answers:
    - nginx -T
  also:
    - nginx «opts:-t¦-T»
    - nginx «any:-T¦«-q¦-c /etc/nginx/nginx.conf»»
    - nginx -T 2>&1
    - /usr/sbin/nginx -T
  sudo: true
  explanationEn: Upper-case `-T` tests like `-t` and also writes each configuration file to standard output under its name. It shows the files on disk, which may differ from what the running server loaded.
  explanationJa: 大文字の `-T` は、`-t`（test）と同じ検査に加えて、各設定ファイルの内容をファイル名とともに標準出力へ表示します。表示されるのはディスク上のファイルで、稼働中のサーバーが読み込んだ内容とは限りません。
  run:
    assert: expect_match '^# configuration file /etc/nginx/mime.types'

- id: 208.4-nginx-reload
  area: Nginx configuration structure
  command: nginx
  en: The changed configuration has passed its test. With the nginx binary itself, make the running server apply it without dropping connections.
  ja: 変更した設定は検査済みです。nginx のコマンド自体を使い、接続を切らずに稼働中のサーバーへ反映してください。
  answers:
    - nginx «opts:-s=reload»
  also:
    - nginx «any:-s reload¦-c /etc/nginx/nginx.conf»
    - /usr/sbin/nginx -s reload
  sudo: true
  explanationEn: "`-s` (signal) with `reload` sends `SIGHUP` to the master process. It starts workers with the new configuration and lets the old ones finish their requests."
  explanationJa: "`-s`（signal）に `reload` を指定すると、マスタープロセスに `SIGHUP` が送られます。マスターは新しい設定でワーカーを起動し、古いワーカーは処理中のリクエストを終えてから終了します。"
  run:
    setup: &start_nginx |
      source /fixtures/nginx.sh
      start_nginx
    assert: |
      expect_match 'signal process started' "$ERR"
      wait_for_log reconfiguring "$NGINX_LOG"

- id: 208.4-nginx-quit
  area: Nginx configuration structure
  command: nginx
  en: With the nginx binary itself, shut the server down after the requests in progress have been served.
  ja: nginx のコマンド自体を使い、処理中のリクエストが完了してからサーバーを停止させてください。
  answers:
    - nginx «opts:-s=quit»
  also:
    - nginx «any:-s quit¦-c /etc/nginx/nginx.conf»
    - /usr/sbin/nginx -s quit
  sudo: true
  explanationEn: "`-s` (signal) with `quit` sends `SIGQUIT`, the graceful shutdown. `stop` sends `SIGTERM`, which closes connections at once."
  explanationJa: "`-s`（signal）に `quit` を指定すると `SIGQUIT` が送られ、処理の完了を待って終了します。`stop` は `SIGTERM` を送り、接続を直ちに閉じます。"
  run:
    setup: *start_nginx
    assert: |
      expect_match 'signal process started' "$ERR"
      wait_for_log 'gracefully shutting down' "$NGINX_LOG"

- id: 208.4-nginx-reopen-logs
  area: Nginx configuration structure
  command: nginx
  en: You renamed `access.log`, but nginx still writes to the renamed file. With the nginx binary itself, make it start new log files without rereading the configuration.
  ja: "`access.log` の名前を変更しましたが、nginx は名前を変えたファイルに書き込み続けています。nginx のコマンド自体を使い、設定は再読み込みせずに新しいログファイルへ切り替えさせてください。"
  answers:
    - nginx «opts:-s=reopen»
  also:
    - nginx «any:-s reopen¦-c /etc/nginx/nginx.conf»
    - /usr/sbin/nginx -s reopen
  sudo: true
  explanationEn: "`-s` (signal) with `reopen` sends `SIGUSR1`, and nginx opens its logs again under their configured names. Log rotation scripts send the same signal."
  explanationJa: "`-s`（signal）に `reopen` を指定すると `SIGUSR1` が送られ、nginx は設定された名前でログを開き直します。ログローテーションのスクリプトも同じシグナルを送ります。"
  run:
    setup: *start_nginx
    assert: |
      expect_match 'signal process started' "$ERR"
      wait_for_log 'reopening logs' "$NGINX_LOG"

- id: 208.4-nginx-build-options
  area: Nginx configuration structure
  command: nginx
  en: With no pipe, show nginx's version together with the options and modules that it was built with.
  ja: パイプは使わずに、nginx のバージョンを、ビルド時のオプションやモジュールとともに表示してください。
  answers:
    - nginx -V
  also:
    - «¦/usr/sbin/»nginx -V «¦2>&1»
  sudo: true
  explanationEn: Upper-case `-V` (version) adds the `configure` arguments, such as `--with-http_ssl_module`, to what `-v` prints. The output goes to standard error.
  explanationJa: 大文字の `-V`（version）は、`-v` の表示に加えて `--with-http_ssl_module` などの `configure` の引数を表示します。出力先は標準エラー出力です。
  run:
    assert: expect_match '^configure arguments' <(cat "$OUT" "$ERR")

- id: 208.4-proxy-pass-line
  area: proxying to backends
  en: Write the complete line, with its terminator, for an nginx `location /app/` block that forwards requests over HTTP to `127.0.0.1:8080`, with their path unchanged.
  ja: nginx の `location /app/` ブロックで、パスを変えずにリクエストを HTTP で `127.0.0.1:8080` へ転送する行を、行末の記号も含めて書いてください。
  answers:
    - proxy_pass http://127.0.0.1:8080;
  also:
    - proxy_pass «quote?:http://127.0.0.1:8080«¦/app/¦$request_uri»»;
  explanationEn: "`proxy_pass` needs the scheme, and like every simple directive it ends with a semicolon. With nothing after the port the path is passed as it came; a trailing slash would strip `/app`."
  explanationJa: "`proxy_pass` にはスキームが必要で、ほかの単純なディレクティブと同じくセミコロンで終えます。ポートの後に何も書かなければパスはそのまま渡され、末尾にスラッシュを付けると `/app` が取り除かれます。"
  config:
    checker: nginx
    template: "events {} http { server { location /app/ { %KEY% } } }"

- id: 208.4-alias-line
  area: serving static sites
  en: Write the complete line, with its terminator, for an nginx `location /docs/` block that serves files from `/srv/manual/`, so that `/docs/a.html` maps to `/srv/manual/a.html`.
  ja: nginx の `location /docs/` ブロックで、`/docs/a.html` が `/srv/manual/a.html` に対応するように `/srv/manual/` のファイルを配信する行を、行末の記号も含めて書いてください。
  answers:
    - alias «quote?:/srv/manual/»;
  explanationEn: "`alias` replaces the matched prefix with the directory. `root /srv/manual;` would look for `/srv/manual/docs/a.html`. End both the location and the directory with a slash."
  explanationJa: "`alias` は、一致した先頭部分をディレクトリに置き換えます。`root /srv/manual;` では `/srv/manual/docs/a.html` が探されます。`location` とディレクトリは、どちらもスラッシュで終えるようにします。"
  config:
    checker: nginx
    template: "events {} http { server { location /docs/ { %KEY% } } }"
