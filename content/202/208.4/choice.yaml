- id: 208.4-server-outside-http
  area: Nginx configuration structure
  en: This is the whole of `/etc/nginx/nginx.conf`, and `nginx -t` rejects it. Which change makes it a working web server?
  ja: "`/etc/nginx/nginx.conf` の内容は次のものだけで、`nginx -t` がエラーになります。Web サーバーとして動作させるための変更はどれですか。"
  listing: |
    worker_processes auto;
    events {
        worker_connections 768;
    }
    server {
        listen 80;
        root /srv/www;
    }
  options:
    - en: Putting `server` inside `http`
      ja: "`server` を `http` の中に入れる"
      key: true
      noteEn: Web sites are defined in the `http` context.
      noteJa: Web サイトは `http` コンテキストの中に定義します。
    - en: Putting `server` inside `events`
      ja: "`server` を `events` の中に入れる"
      noteEn: "`events` holds only settings for connection processing."
      noteJa: "`events` に書けるのは接続処理の設定だけです。"
    - en: Putting `root` inside `location /`
      ja: "`root` を `location /` の中に入れる"
      noteEn: "`root` is valid in `server`, and locations inherit it."
      noteJa: "`root` は `server` にも書くことができ、`location` に継承されます。"
    - en: Putting `worker_processes` inside `events`
      ja: "`worker_processes` を `events` の中に入れる"
      noteEn: It belongs in the main context, where it already is.
      noteJa: 現在の位置であるメインコンテキストが正しい場所です。
  explanationEn: Each nginx directive is valid only in certain contexts. The main context holds `events` and `http`, `http` holds `server` blocks, and those hold `location` blocks. Files in `conf.d` can start with `server` because they are included from inside `http`.
  explanationJa: nginx のディレクティブは、書けるコンテキストが決まっています。メインコンテキストに `events` と `http`、`http` の中に `server`、その中に `location` を置きます。`conf.d` のファイルを `server` から書き始められるのは、`http` の中でインクルードされるためです。
  run:
    script: nginx -t -c "$LISTING"
    assert: expect_match '"server" directive is not allowed here' "$ERR"

- id: 208.4-failed-reload
  area: Nginx configuration structure
  en: nginx was serving traffic when this command was run. What state is it in now?
  ja: nginx の稼働中に次のコマンドを実行しました。nginx は現在どのような状態ですか。
  listing: |
    # nginx -s reload
    2025/01/08 10:48:25 [emerg] 260#260: directive "root" is not terminated by ";" in /etc/nginx/conf.d/app.conf:5
  options:
    - en: Running with the previous configuration
      ja: 変更前の設定のままで稼働している
      key: true
      noteEn: The old workers carry on, since nothing valid replaced them.
      noteJa: 有効な設定に置き換わっていないため、従来のワーカーが動き続けます。
    - en: Running with all new files but `app.conf`
      ja: "`app.conf` 以外の新しい設定で稼働している"
      noteEn: A configuration is applied whole or not at all.
      noteJa: 設定は全体が適用されるか、まったく適用されないかのどちらかです。
    - en: Running, but answering with 500
      ja: 稼働しているが 500 を返す
      noteEn: The faulty text never reaches the workers.
      noteJa: 誤りのある設定がワーカーに渡ることはありません。
    - en: Stopped until the error is fixed
      ja: 誤りを直すまで停止している
      noteEn: The outcome of stopping and starting with a broken file.
      noteJa: 誤りのある設定のまま停止と起動を行った場合の結果です。
  explanationEn: A reload takes effect only if the whole configuration parses, so a mistake such as a missing semicolon causes no outage. It would still prevent the next start, so fix it at once and confirm with `nginx -t`.
  explanationJa: 再読み込みは設定全体を正しく解析できた場合にだけ反映されるため、セミコロンの書き忘れなどでサービスが止まることはありません。ただし次回の起動には失敗するので、すぐに修正して `nginx -t` で確認します。
  run:
    setup: |
      source /fixtures/nginx.sh
      add_backend previous
      start_nginx
      add_backend changed
      echo 'server { root /srv/www }' > /etc/nginx/conf.d/app.conf
      expect_failure nginx -s reload
    script: curl -s http://127.0.0.1:3000/
    assert: expect_output previous

- id: 208.4-default-server
  area: Nginx configuration structure
  en: "These are the only `server` blocks. From which directory is a request to port 80 with `Host: blog.example.com` served?"
  ja: "`server` ブロックは次のものだけです。80 番ポートに届いた `Host: blog.example.com` のリクエストには、どのディレクトリから応答しますか。"
  listing: |
    server { listen 80;
             server_name example.com;
             root /srv/main; }
    server { listen 80 default_server;
             server_name shop.example.com;
             root /srv/shop; }
    server { listen 8080;
             server_name blog.example.com;
             root /srv/blog; }
    server { listen 80;
             server_name _;
             root /srv/misc; }
  options:
    - en: "`/srv/shop`"
      key: true
      noteEn: No name matches on port 80, and this block is that port's default.
      noteJa: 80 番ポートに一致する名前はなく、このブロックがそのポートのデフォルトです。
    - en: "`/srv/main`"
      noteEn: The first block is the default only when none has `default_server`.
      noteJa: 最初のブロックがデフォルトになるのは、`default_server` がどこにもない場合です。
    - en: "`/srv/blog`"
      noteEn: Has the right name but listens on another port.
      noteJa: 名前は一致しますが、待ち受けるポートが違います。
    - en: "`/srv/misc`"
      noteEn: "`_` is no wildcard, just a name that no real host has."
      noteJa: "`_` はワイルドカードではなく、実在しないただの名前です。"
  explanationEn: nginx narrows the `server` blocks by `listen` and then compares the `Host` header with `server_name`. If nothing matches, the block marked `default_server` for that address and port answers, or else the first one.
  explanationJa: nginx は `listen` で `server` ブロックを絞り込み、次に `Host` ヘッダーを `server_name` と比較します。一致するものがなければ、そのアドレスとポートで `default_server` を付けたブロックが、それもなければ最初のブロックが応答します。
  run:
    setup: |
      source /fixtures/nginx.sh
      create_files /srv/{main,shop,blog,misc}/index.html
      install_listing
      start_nginx
    script: "curl -s -H 'Host: blog.example.com' http://127.0.0.1/"
    assert: expect_output "$KEY/index.html"

- id: 208.4-location-precedence
  area: Nginx configuration structure
  en: Which response body does a request for `/img/icons/new.png` get?
  ja: "`/img/icons/new.png` へのリクエストに返される本文はどれですか。"
  listing: |
    location /           { return 200 "site"; }
    location = /img/     { return 200 "gallery"; }
    location /img/icons/ { return 200 "icon"; }
    location ~ \.png$    { return 200 "image"; }
  options:
    - en: "`image`"
      key: true
      noteEn: A matching regular expression beats an ordinary prefix.
      noteJa: 一致する正規表現は、通常の前方一致より優先されます。
    - en: "`icon`"
      noteEn: The longest prefix, which would win if it were marked `^~`.
      noteJa: 最長の前方一致で、`^~` が付いていればこれが選ばれます。
    - en: "`gallery`"
      noteEn: "`=` matches only the exact path `/img/`."
      noteJa: "`=` は、パスが `/img/` と完全に一致するときだけ選ばれます。"
    - en: "`site`"
      noteEn: The fallback; being written first gives a prefix no priority.
      noteJa: ほかに一致しないときの受け皿です。前方一致は先に書いても優先されません。
  explanationEn: An exact `=` match wins at once. Otherwise nginx remembers the longest matching prefix and, unless that has `^~`, tries the regular expressions in file order. The first that matches is used, and the prefix only if none does.
  explanationJa: "`=` の完全一致があれば、その時点で決まります。なければ最長の前方一致を記憶し、それに `^~` が付いていない限り、正規表現を記述順に試します。最初に一致した正規表現が使われ、どれにも一致しないときだけ前方一致が使われます。"
  run:
    setup: |
      source /fixtures/nginx.sh
      install_listing_in_server_block
      start_nginx
    script: curl -s http://127.0.0.1/img/icons/new.png

- id: 208.4-root-appends-uri
  area: serving static sites
  en: With these lines in a `server` block, which file does nginx open for `/static/app.css`?
  ja: "`server` ブロックに次の設定があるとき、`/static/app.css` に対して nginx が開くファイルはどれですか。"
  listing: |
    root /srv/www;
    location /static/ {
        root /srv/assets;
    }
  options:
    - en: "`/srv/assets/static/app.css`"
      key: true
      noteEn: The location's `root` followed by the whole URI.
      noteJa: "`location` の `root` に URI 全体をつなげたパスです。"
    - en: "`/srv/assets/app.css`"
      noteEn: The result of `alias /srv/assets/;`.
      noteJa: "`alias /srv/assets/;` とした場合の結果です。"
    - en: "`/srv/www/static/app.css`"
      noteEn: The result if the location had no `root` of its own.
      noteJa: "`location` に独自の `root` がない場合の結果です。"
    - en: "`/srv/www/app.css`"
      noteEn: The file for the URI `/app.css`.
      noteJa: URI `/app.css` に対応するファイルです。
  explanationEn: "`root` appends the complete request path to the directory, including the part that matched the location. `alias` replaces that part instead. A `root` in a location overrides the one inherited from `server`."
  explanationJa: "`root` は、`location` に一致した部分も含めて、リクエストのパス全体をディレクトリにつなげます。`alias` は一致した部分を置き換えます。`location` 内の `root` は、`server` から継承した値を上書きします。"
  run:
    setup: |
      source /fixtures/nginx.sh
      create_files /srv/{assets,www}/{static/,}app.css
      install_listing_in_server_block
      start_nginx
    script: curl -s http://127.0.0.1/static/app.css

- id: 208.4-directory-index-forbidden
  area: serving static sites
  en: Files under `/files/` download normally, but the URL `/files/` itself returns 403 with this log entry. Which changes would each make it return a page?
  ja: "`/files/` 以下のファイルは正常に取得できますが、URL `/files/` 自体は 403 になり、次のログが出ます。それぞれ単独で、ページが返るようになる変更はどれですか。"
  listing: |
    2025/01/08 10:48:25 [error] 250#250: *2 directory index of "/srv/www/files/" is forbidden, client: 192.0.2.44, server: www.example.com, request: "GET /files/ HTTP/1.1", host: "www.example.com"
  options:
    - en: Setting `autoindex on;`
      ja: "`autoindex on;` を設定する"
      key: true
      noteEn: nginx then generates a listing of the directory.
      noteJa: nginx がディレクトリの一覧を生成するようになります。
    - en: Creating the file that `index` names
      ja: "`index` で指定された名前のファイルを作る"
      key: true
      noteEn: By default that is `index.html`, served for the directory's URL.
      noteJa: デフォルトは `index.html` で、ディレクトリの URL に対して返されます。
    - en: Setting `allow all;`
      ja: "`allow all;` を設定する"
      noteEn: A denial by address would log "access forbidden by rule".
      noteJa: アドレスによる拒否なら「access forbidden by rule」と記録されます。
    - en: Making the directory writable for nginx
      ja: nginx にディレクトリの書き込み権限を与える
      noteEn: Serving needs no write access, and a permission fault logs error 13.
      noteJa: 配信に書き込み権限は不要です。権限の問題ならエラー 13 が記録されます。
  explanationEn: For a URL that ends in a slash, nginx looks for the files listed by `index`. If there is none, it lists the directory when `autoindex` is on, and otherwise returns 403. `autoindex` is off by default.
  explanationJa: スラッシュで終わる URL に対して、nginx は `index` に指定されたファイルを探します。見つからない場合、`autoindex` が有効なら一覧を返し、無効なら 403 を返します。`autoindex` はデフォルトで無効です。
  run:
    setup: |
      source /fixtures/nginx.sh
      create_files /srv/www/files/report.txt
      echo 'server { root /srv/www; }' > /etc/nginx/conf.d/site.conf
      start_nginx
      expect_failure curl -sf http://127.0.0.1/files/
      wait_for_log 'directory index of "/srv/www/files/" is forbidden' "$NGINX_LOG"
      create_files /srv/www/files/index.html
    script: curl -sf http://127.0.0.1/files/
    assert: expect_output /srv/www/files/index.html

- id: 208.4-try-files-fallback
  area: serving static sites
  en: "`/srv/app` contains only `index.html`. What is the response to a request for `/orders/42`?"
  ja: "`/srv/app` には `index.html` しかありません。`/orders/42` へのリクエストに対する応答はどれですか。"
  listing: |
    root /srv/app;
    location / {
        try_files $uri $uri/ /index.html;
    }
  options:
    - en: 200 with the contents of `index.html`
      ja: 200 で `index.html` の内容を返す
      key: true
      noteEn: The last argument is the target of an internal redirect.
      noteJa: 最後の引数へ内部リダイレクトされます。
    - en: 302 with a redirect to `/index.html`
      ja: 302 で `/index.html` へリダイレクトする
      noteEn: The redirect is internal, so the client never sees it.
      noteJa: リダイレクトは内部で行われ、クライアントには見えません。
    - en: 301 with a redirect to `/orders/42/`
      ja: 301 で `/orders/42/` へリダイレクトする
      noteEn: Happens only when such a directory exists.
      noteJa: そのディレクトリが実在する場合だけの動作です。
    - en: 404 with the standard error page
      ja: 404 で標準のエラーページを返す
      noteEn: The result when the last argument is `=404`.
      noteJa: 最後の引数が `=404` の場合の結果です。
  explanationEn: "`try_files` tests each argument but the last as a file, or as a directory if it ends in a slash. When none exists, nginx goes on internally to the last one, which may be a URI, a named location or a code such as `=404`."
  explanationJa: "`try_files` は、最後以外の引数をファイル（スラッシュで終わればディレクトリ）として順に調べます。どれも存在しなければ、内部で最後の引数の処理に移ります。最後の引数には URI、名前付きの `location`、`=404` などのコードを指定できます。"
  run:
    setup: |
      source /fixtures/nginx.sh
      create_files /srv/app/index.html
      install_listing_in_server_block
      start_nginx
    script: curl -sf http://127.0.0.1/orders/42
    assert: expect_output /srv/app/index.html

- id: 208.4-proxy-pass-with-uri
  area: proxying to backends
  en: A client requests `/api/users`. Which path does the backend receive?
  ja: クライアントが `/api/users` を要求しました。バックエンドが受け取るパスはどれですか。
  listing: |
    location /api/ {
        proxy_pass http://127.0.0.1:3000/v2/;
    }
  options:
    - en: "`/v2/users`"
      key: true
      noteEn: "`/api/` is replaced by `/v2/`."
      noteJa: "`/api/` が `/v2/` に置き換えられます。"
    - en: "`/v2/api/users`"
      noteEn: Appending the whole path is how `root` works, not `proxy_pass`.
      noteJa: パス全体をつなげるのは `root` の動作で、`proxy_pass` とは異なります。
    - en: "`/api/users`"
      noteEn: Sent when `proxy_pass` ends at the port, with no slash.
      noteJa: "`proxy_pass` がスラッシュなしでポート番号で終わる場合のパスです。"
    - en: "`/users`"
      noteEn: Sent when the URI in `proxy_pass` is just `/`.
      noteJa: "`proxy_pass` の URI が `/` だけの場合のパスです。"
  explanationEn: When `proxy_pass` includes a URI, even a single slash, that URI replaces the part of the path that matched the location. Without one, the path is passed on unchanged.
  explanationJa: "`proxy_pass` に URI が含まれていると、たとえスラッシュ1つでも、`location` に一致した部分がその URI に置き換えられます。URI がなければ、パスはそのまま渡されます。"
  run:
    setup: |
      source /fixtures/nginx.sh
      add_backend '$request_uri'
      install_listing_in_server_block
      start_nginx
    script: curl -s http://127.0.0.1/api/users

- id: 208.4-default-host-header
  area: proxying to backends
  en: A browser opens `http://www.example.com/`. Which `Host` header does the backend receive?
  ja: ブラウザーで `http://www.example.com/` を開きました。バックエンドが受け取る `Host` ヘッダーはどれですか。
  listing: |
    server {
        listen 80;
        server_name example.com www.example.com;
        location / {
            proxy_pass http://127.0.0.1:3000;
        }
    }
  options:
    - en: "`127.0.0.1:3000`"
      key: true
      noteEn: The default is `$proxy_host`, the name and port in `proxy_pass`.
      noteJa: デフォルトは `$proxy_host`、つまり `proxy_pass` のホストとポートです。
    - en: "`www.example.com`"
      noteEn: Needs `proxy_set_header Host $host;`.
      noteJa: "`proxy_set_header Host $host;` が必要です。"
    - en: "`example.com`"
      noteEn: The value of `$server_name`, the block's first name.
      noteJa: ブロックの最初の名前である `$server_name` の値です。
    - en: "`www.example.com:3000`"
      noteEn: Would need the value `$host:$proxy_port`.
      noteJa: 値に `$host:$proxy_port` を指定した場合のヘッダーです。
  explanationEn: nginx makes a new request to the backend and by default names the backend in its `Host` header. Applications that build links or pick a virtual host from it need the original, passed with `proxy_set_header Host $host;`.
  explanationJa: nginx はバックエンドへ新しいリクエストを送り、デフォルトでは `Host` ヘッダーにバックエンドの名前を入れます。このヘッダーでリンクを生成したりバーチャルホストを選んだりするアプリケーションには、`proxy_set_header Host $host;` で元の値を渡します。
  run:
    setup: |
      source /fixtures/nginx.sh
      add_backend '$http_host'
      install_listing
      start_nginx
    script: "curl -s -H 'Host: www.example.com' http://127.0.0.1/"

- id: 208.4-pass-client-address
  area: proxying to backends
  en: An application behind nginx sees the proxy's address as the source of every request. Which lines each pass the client's address to it?
  ja: nginx の背後のアプリケーションからは、すべてのリクエストの送信元がプロキシのアドレスに見えます。それぞれ単独で、クライアントのアドレスをアプリケーションに渡せる行はどれですか。
  options:
    - en: "`proxy_set_header X-Real-IP $remote_addr;`"
      key: true
      noteEn: Sends the address from which nginx was contacted.
      noteJa: nginx に接続してきた相手のアドレスを送ります。
    - en: "`proxy_set_header X-Forwarded-For $proxy_add_x_forwarded_for;`"
      key: true
      noteEn: Appends the client's address to any list that was received.
      noteJa: 受け取ったリストの末尾に、クライアントのアドレスを追加して送ります。
    - en: "`add_header X-Forwarded-For $remote_addr;`"
      noteEn: Adds a header to the response, which goes to the client.
      noteJa: クライアントに返す応答のほうにヘッダーを追加します。
    - en: "`proxy_set_header X-Real-IP $server_addr;`"
      noteEn: Sends nginx's own address, on which the request arrived.
      noteJa: リクエストを受け付けた nginx 自身のアドレスを送ります。
  explanationEn: The backend's TCP peer is always the proxy, so the client's address has to travel in a request header set with `proxy_set_header`. The application must be told to read that header, and to trust it only from the proxy.
  explanationJa: バックエンドから見た TCP の接続相手は常にプロキシなので、クライアントのアドレスは `proxy_set_header` で設定するリクエストヘッダーで伝えます。アプリケーション側では、そのヘッダーを読み、プロキシから届いた場合だけ信頼するように設定します。
  config:
    checker: nginx
    template: "events {} http { %KEY% }"

- id: 208.4-upstream-weights
  area: proxying to backends
  en: All three backends are healthy. What share of the requests passed to `app` goes to port `3001`?
  ja: 3つのバックエンドはすべて正常です。`app` に渡されるリクエストのうち、`3001` 番ポートへ送られる割合はどれですか。
  listing: |
    upstream app {
        server 127.0.0.1:3001 weight=3;
        server 127.0.0.1:3002;
        server 127.0.0.1:3003 backup;
    }
  options:
    - en: 75%
      key: true
      noteEn: A weight of 3 out of an active total of 4.
      noteJa: 振り分け対象の2台の重みの合計 4 のうち、3 を占めます。
    - en: 60%
      noteEn: The share if the third server were not marked `backup`.
      noteJa: 3台目に `backup` が付いていない場合の割合です。
    - en: 50%
      noteEn: The share with equal weights on the two active servers.
      noteJa: 振り分け対象の2台の重みが等しい場合の割合です。
    - en: 33%
      noteEn: The share with neither `weight` nor `backup`.
      noteJa: "`weight` も `backup` もない場合の割合です。"
  explanationEn: An `upstream` group uses weighted round robin by default, and a server's weight is 1 unless stated. A `backup` server receives requests only when all the primary ones are unavailable.
  explanationJa: "`upstream` のデフォルトは重み付きラウンドロビンで、重みを省略すると 1 になります。`backup` のサーバーにリクエストが送られるのは、通常のサーバーがすべて使えないときだけです。"
  config:
    checker: nginx
    template: "events {} http { %LISTING% }"

- id: 208.4-session-affinity
  area: proxying to backends
  en: Each backend keeps login sessions in its own memory, so users lose theirs when nginx sends them to another one. Which directive in the `upstream` block keeps a client on the same backend?
  ja: 各バックエンドがログインセッションを自身のメモリに保持しているため、nginx が別のバックエンドに振り分けるとセッションが失われます。同じクライアントを同じバックエンドに送り続けるために、`upstream` ブロックに書くディレクティブはどれですか。
  options:
    - en: "`ip_hash;`"
      key: true
      noteEn: Chooses the server from a hash of the client's address.
      noteJa: クライアントのアドレスのハッシュ値でサーバーを選びます。
    - en: "`least_conn;`"
      noteEn: Chooses the server with the fewest active connections.
      noteJa: アクティブな接続が最も少ないサーバーを選びます。
    - en: "`keepalive 32;`"
      noteEn: Keeps idle backend connections open, for any client's requests.
      noteJa: バックエンドとの接続を保持しますが、どのクライアントのリクエストにも使われます。
    - en: "`hash $request_uri;`"
      noteEn: Ties each URL to a server, so a user moves between them.
      noteJa: URL ごとにサーバーが決まるため、同じユーザーでも振り分け先が変わります。
  explanationEn: Round robin spreads one user's requests over all the servers. `ip_hash` sends a client to the same one for as long as that is available. It hashes the first three octets of an IPv4 address, so a whole /24 shares one backend.
  explanationJa: ラウンドロビンでは、1人のユーザーのリクエストもすべてのサーバーに分散されます。`ip_hash` は、サーバーが利用できる限り同じクライアントを同じサーバーへ送ります。IPv4 では先頭の3オクテットを使うため、同じ /24 のクライアントは同じバックエンドになります。
  config:
    checker: nginx
    template: "events {} http { upstream app { %KEY% server 127.0.0.1:3001; } }"

- id: 208.4-php-fpm-directive
  area: proxying to backends
  en: PHP-FPM listens on `127.0.0.1:9000`. Which line in `location ~ \.php$` hands requests to it?
  ja: PHP-FPM が `127.0.0.1:9000` で待ち受けています。リクエストを渡すために `location ~ \.php$` に書く行はどれですか。
  options:
    - en: "`fastcgi_pass 127.0.0.1:9000;`"
      key: true
      noteEn: Speaks FastCGI, the protocol of PHP-FPM.
      noteJa: PHP-FPM のプロトコルである FastCGI で通信します。
    - en: "`proxy_pass http://127.0.0.1:9000;`"
      noteEn: Speaks HTTP, which PHP-FPM does not understand.
      noteJa: HTTP で通信しますが、PHP-FPM は HTTP を解釈しません。
    - en: "`uwsgi_pass 127.0.0.1:9000;`"
      noteEn: Speaks the protocol of uWSGI, common with Python applications.
      noteJa: Python のアプリケーションでよく使われる uWSGI のプロトコル用です。
    - en: "`scgi_pass 127.0.0.1:9000;`"
      noteEn: Speaks SCGI, a different and simpler protocol.
      noteJa: より単純な別のプロトコルである SCGI 用です。
  explanationEn: nginx embeds no PHP interpreter, so it passes scripts to a separate process with the directive for that process's protocol. PHP-FPM also needs `fastcgi_param` values, above all `SCRIPT_FILENAME`, to know which file to run.
  explanationJa: nginx は PHP のインタープリターを内蔵していないため、相手のプロトコルに合ったディレクティブで別のプロセスに処理を渡します。PHP-FPM には、実行するファイルを伝える `SCRIPT_FILENAME` などの `fastcgi_param` も必要です。
  config:
    checker: nginx
    template: "events {} http { server { location / { %KEY% } } }"

- id: 208.4-backend-down-status
  area: proxying to backends
  en: nginx logs this entry and has no custom error handling. Which status did the client receive?
  ja: nginx に次のログが記録されました。エラー処理は特に設定していません。クライアントが受け取ったステータスはどれですか。
  listing: |
    2025/01/08 10:48:25 [error] 250#250: *2 connect() failed (111: Connection refused) while connecting to upstream, client: 192.0.2.44, server: www.example.com, request: "GET /api/ HTTP/1.1", upstream: "http://127.0.0.1:3000/api/", host: "www.example.com"
  options:
    - en: 502 Bad Gateway
      key: true
      noteEn: The proxy got no valid response from its backend.
      noteJa: プロキシがバックエンドから有効な応答を得られなかったことを示します。
    - en: 504 Gateway Timeout
      noteEn: Sent when the backend is too slow, not when it refuses.
      noteJa: 接続の拒否ではなく、バックエンドの応答が遅すぎる場合に返されます。
    - en: 503 Service Unavailable
      noteEn: nginx's default for requests over a `limit_req` or `limit_conn` limit.
      noteJa: "`limit_req` や `limit_conn` の制限を超えた場合のデフォルトです。"
    - en: 403 Forbidden
      noteEn: A refusal by an access rule or by file permissions.
      noteJa: アクセス制御やファイルのパーミッションによる拒否です。
  explanationEn: '"Connection refused" means that nothing listens at the address in `proxy_pass`, and nginx reports that as 502. Check that the backend is running and bound to that address and port. A backend that exceeds `proxy_read_timeout` gives 504 instead.'
  explanationJa: 「Connection refused」は `proxy_pass` の宛先で何も待ち受けていないことを意味し、nginx は 502 を返します。バックエンドが起動しているか、そのアドレスとポートで待ち受けているかを確認します。`proxy_read_timeout` を超えた場合は 504 になります。
  run:
    setup: |
      source /fixtures/nginx.sh
      echo 'server { location / { proxy_pass http://127.0.0.1:3000; } }' > /etc/nginx/conf.d/site.conf
      start_nginx
    script: curl -sI http://127.0.0.1/api/
    assert: expect_match "$KEY"
