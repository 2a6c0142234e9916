ideas:
  - en: Apache is `httpd` with `/etc/httpd/conf/httpd.conf` on Red Hat systems, and `apache2` with `/etc/apache2/apache2.conf` on Debian. Features come from modules. PHP and mod_perl each need a `LoadModule` line and a handler for their files.
    ja: Apache は、Red Hat 系では `httpd` と `/etc/httpd/conf/httpd.conf`、Debian では `apache2` と `/etc/apache2/apache2.conf` です。機能はモジュールで追加します。PHP や mod_perl には、`LoadModule` と、対象ファイルへのハンドラーの指定が必要です。
  - en: In 2.4, `Require` decides who gets in, by address (mod_authz_host) or by user. Basic authentication (mod_auth_basic) takes `AuthType`, `AuthName`, `AuthUserFile` and a `Require` line. The 2.2 directives `Order`, `Allow` and `Deny` survive in mod_access_compat.
    ja: 2.4 では `Require` が、アドレス（mod_authz_host）やユーザーに基づいてアクセスの可否を決めます。Basic 認証（mod_auth_basic）には `AuthType`、`AuthName`、`AuthUserFile`、`Require` が必要です。2.2 の `Order`、`Allow`、`Deny` は mod_access_compat に残されています。
  - en: A virtual host is chosen by address and port first, and then by comparing the `Host` header with `ServerName` and `ServerAlias`. When no name matches, the first one defined for that address and port answers.
    ja: バーチャルホストは、まずアドレスとポートで絞り込まれ、次に `Host` ヘッダーを `ServerName` や `ServerAlias` と比較して選ばれます。一致する名前がなければ、そのアドレスとポートで最初に定義されたものが応答します。
  - en: The MPM sets the process model. prefork uses one process for each connection, while worker and event use threads. The access log records every request, and the error log says why one failed.
    ja: プロセスモデルは MPM で決まります。prefork は接続ごとに1プロセスを使い、worker と event はスレッドを使います。アクセスログにはすべてのリクエストが、エラーログには失敗の理由が記録されます。
table:
  - code: apachectl configtest
    en: Check the syntax; same as `-t`
    ja: 構文を検査する（`-t` と同じ）
  - code: apachectl graceful
    en: Reload without aborting requests; `graceful-stop` stops likewise
    ja: リクエストを中断せずに再読み込みする（停止は `graceful-stop`）
  - code: apachectl -S, -M
    en: List virtual hosts, loaded modules
    ja: バーチャルホスト、読み込まれるモジュールを表示する
  - code: a2enmod, a2ensite
    en: Enable a module, a site on Debian
    ja: Debian でモジュール、サイトを有効にする
  - code: htpasswd FILE USER
    en: Add or change a user; `-c` create, `-D` delete, `-B` bcrypt, `-b` batch
    ja: ユーザーを追加・変更する（`-c` 作成、`-D` 削除、`-B` bcrypt、`-b` バッチ）
  - code: AuthUserFile, AuthGroupFile
    en: Password file, group file
    ja: パスワードファイル、グループファイル
  - code: Require
    en: "`all granted`, `ip`, `host`, `valid-user`, `user` or `group`"
    ja: "`all granted`、`ip`、`host`、`valid-user`、`user`、`group` で許可する"
  - code: AllowOverride
    en: What `.htaccess` may set, such as `AuthConfig` or `FileInfo`
    ja: "`.htaccess` で設定できる範囲（`AuthConfig`、`FileInfo` など）"
  - code: LogFormat, CustomLog
    en: Format and destination of the access log
    ja: アクセスログの書式と出力先
  - code: ErrorLog, LogLevel
    en: Destination and threshold of the error log
    ja: エラーログの出力先と記録レベル
  - code: MaxRequestWorkers
    en: Most requests served at once; formerly `MaxClients`
    ja: 同時に処理するリクエスト数の上限（旧 `MaxClients`）
  - code: MaxConnectionsPerChild
    en: Connections after which a child is replaced
    ja: 子プロセスを入れ替えるまでの接続数
  - code: MinSpareServers, MaxSpareServers
    en: Range of idle prefork children
    ja: prefork で待機させる子プロセス数の範囲
  - code: Redirect, RedirectMatch
    en: Send the client to another URL, by prefix or regular expression
    ja: 前方一致または正規表現で、クライアントを別の URL へ転送する
  - code: Alias
    en: Map a URL to another directory, unseen by the client
    ja: クライアントに知らせずに URL を別のディレクトリへ対応付ける
traps:
  - en: "`htpasswd -c` erases an existing file without asking."
    ja: "`htpasswd -c` は、既存のファイルを確認なしに上書きします。"
  - en: Several `Require` lines mean "any of them" unless they are inside `<RequireAll>`.
    ja: 複数の `Require` は、`<RequireAll>` で囲まない限り「いずれかを満たせば許可」です。
  - en: With `AllowOverride None`, the 2.4 default, `.htaccess` is silently ignored.
    ja: 2.4 のデフォルトである `AllowOverride None` では、`.htaccess` は警告なしに無視されます。
  - en: "`<VirtualHost *:8080>` opens no port; `Listen 8080` does."
    ja: "`<VirtualHost *:8080>` だけではポートは開きません。`Listen 8080` が必要です。"
  - en: "`Redirect` sends 302 unless you give a status such as `permanent`."
    ja: "`Redirect` は、`permanent` などのステータスを指定しない限り 302 を返します。"
