ideas:
  - en: nginx runs one master process and a few workers, each handling many connections. `/etc/nginx/nginx.conf` nests contexts, with `location` inside `server` inside `http`, and inner ones inherit from outer ones. Sites usually live in files included from `conf.d` or `sites-enabled`.
    ja: nginx は1つのマスタープロセスと少数のワーカーで動き、各ワーカーが多数の接続を処理します。`/etc/nginx/nginx.conf` は `http`、`server`、`location` の順に入れ子になり、内側は外側の設定を継承します。サイトの設定は通常、`conf.d` や `sites-enabled` からインクルードされるファイルに書きます。
  - en: "`listen` and `server_name` choose the `server` block. Within it, an exact `=` location wins, then a longest prefix marked `^~`, then the first matching regular expression, and last the longest ordinary prefix."
    ja: "`server` ブロックは `listen` と `server_name` で選ばれます。`location` の優先順位は、`=` の完全一致、`^~` の付いた最長の前方一致、最初に一致した正規表現、通常の最長の前方一致の順です。"
  - en: As a reverse proxy, nginx accepts requests for backends and makes its own requests to them. `proxy_pass` names one backend or an `upstream` group. The original host name and client address reach it only through `proxy_set_header`.
    ja: リバースプロキシとしての nginx は、バックエンドに代わってリクエストを受け付け、改めてバックエンドへリクエストを送ります。`proxy_pass` には1台のバックエンドか `upstream` のグループを指定します。元のホスト名とクライアントのアドレスは、`proxy_set_header` で渡さない限り伝わりません。
table:
  - code: nginx -t, -T
    en: Test the configuration, test and print it
    ja: 設定を検査する、検査して全体を表示する
  - code: nginx -s SIGNAL
    en: "`reload`, `reopen` logs, `quit` gracefully or `stop` at once"
    ja: "`reload` 再読み込み、`reopen` ログの開き直し、`quit` 処理後に停止、`stop` 即時停止"
  - code: worker_processes
    en: Number of workers, in the main context
    ja: ワーカーの数（メインコンテキスト）
  - code: listen 80 default_server;
    en: Port, and the block for unknown names
    ja: 待ち受けポートと、名前が一致しないときのブロック
  - code: server_name
    en: Host names of a site
    ja: サイトのホスト名
  - code: root, alias
    en: Directory from which files are served
    ja: ファイルを配信するディレクトリ
  - code: index, autoindex
    en: File or listing for a directory URL
    ja: ディレクトリの URL に返すファイル、一覧表示
  - code: try_files
    en: First existing file, or a fallback
    ja: 最初に見つかったファイルか、代わりの処理を使う
  - code: proxy_pass, fastcgi_pass
    en: Forward over HTTP, over FastCGI
    ja: HTTP、FastCGI で転送する
  - code: proxy_set_header
    en: Set a header in the request to the backend
    ja: バックエンドへのリクエストのヘッダーを設定する
  - code: upstream
    en: Backend group; round robin, `least_conn` or `ip_hash`
    ja: バックエンドのグループ（ラウンドロビン、`least_conn`、`ip_hash`）
traps:
  - en: "`root` appends the whole URI; `alias` replaces the location's prefix."
    ja: "`root` は URI 全体をつなげ、`alias` は `location` に一致した部分を置き換えます。"
  - en: A trailing slash on `proxy_pass` strips the location's prefix from the path.
    ja: "`proxy_pass` の末尾にスラッシュを付けると、`location` に一致した部分がパスから取り除かれます。"
  - en: "`server_name _;` is no catch-all; `default_server` on `listen` is."
    ja: "`server_name _;` はすべての名前に一致するわけではありません。受け皿にするには `listen` に `default_server` を付けます。"
  - en: A backend that is down gives 502, and one that is too slow gives 504.
    ja: バックエンドが停止していれば 502、応答が遅すぎれば 504 になります。
