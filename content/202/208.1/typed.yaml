- id: 208.1-apachectl-configtest
  area: Apache 2.4 setup, tools
  command: apachectl
  en: With Apache's control script, check the configuration files for syntax errors without touching the running server.
  ja: Apache の制御スクリプトを使い、稼働中のサーバーに影響を与えずに設定ファイルの構文を検査してください。
  answers:
    - «apachectl¦apache2ctl» configtest
    - «apache2ctl¦apachectl» -t
  also:
    - /usr/sbin/«apachectl¦apache2ctl» «configtest¦-t»
  sudo: true
  explanationEn: "`configtest` (configuration test) parses the files and prints `Syntax OK` or the file and line of the first error. It equals the server's `-t` (test) option. Debian also names the script `apache2ctl`."
  explanationJa: "`configtest`（configuration test）は設定ファイルを解析し、`Syntax OK` か、最初のエラーのファイル名と行番号を表示します。サーバーの `-t`（test）オプションと同じです。Debian ではスクリプトに `apache2ctl` という名前もあります。"
  run:
    assert: expect_match '^Syntax OK' "$ERR"

- id: 208.1-apachectl-graceful
  area: Apache 2.4 setup, tools
  command: apachectl
  en: With Apache's control script, make the running server load its changed configuration without aborting requests in progress.
  ja: Apache の制御スクリプトを使い、処理中のリクエストを中断せずに、変更した設定を稼働中のサーバーへ読み込ませてください。
  answers:
    - «apachectl¦apache2ctl» «¦-k» graceful
  also:
    - /usr/sbin/«apachectl¦apache2ctl» «¦-k» graceful
  sudo: true
  explanationEn: "`graceful` sends `SIGUSR1`: the parent rereads the configuration, and each child is replaced once it has finished its request. `restart` sends `SIGHUP`, which ends the children at once."
  explanationJa: "`graceful` は `SIGUSR1` を送ります。親プロセスが設定を読み直し、子プロセスは処理中のリクエストを終えてから入れ替わります。`restart` は `SIGHUP` を送り、子プロセスを直ちに終了させます。"
  run:
    setup: &start_and_suspend_apache |
      source /fixtures/apache.sh
      start_apache
      apache_pid=$(</run/apache2/apache2.pid)
      suspend_process "$apache_pid"
    assert: |
      expect_pending_signal "$apache_pid"
      resume_process "$apache_pid"
      wait_for_log 'Doing graceful restart' "$APACHE_LOG"

- id: 208.1-apachectl-graceful-stop
  area: Apache 2.4 setup, tools
  command: apachectl
  en: With Apache's control script, shut the server down for maintenance, letting downloads in progress finish first.
  ja: Apache の制御スクリプトを使い、進行中のダウンロードの完了を待ってから、メンテナンスのためにサーバーを停止してください。
  answers:
    - «apachectl¦apache2ctl» «¦-k» graceful-stop
  also:
    - /usr/sbin/«apachectl¦apache2ctl» «¦-k» graceful-stop
  sudo: true
  explanationEn: "`graceful-stop` sends `SIGWINCH`: Apache stops listening and exits when the open requests are complete. Plain `stop` sends `SIGTERM` and aborts them."
  explanationJa: "`graceful-stop` は `SIGWINCH` を送ります。Apache は待ち受けをやめ、処理中のリクエストが完了してから終了します。単なる `stop` は `SIGTERM` を送り、リクエストを中断します。"
  run:
    setup: *start_and_suspend_apache
    assert: |
      expect_pending_signal "$apache_pid"
      resume_process "$apache_pid"
      wait_for_log 'shutting down gracefully' "$APACHE_LOG"

- id: 208.1-apachectl-dump-virtual-hosts
  area: name-based, IP-based virtual hosts
  command: apachectl
  en: With Apache's control script, show the virtual hosts as parsed, each with the file and line that defines it.
  ja: Apache の制御スクリプトを使い、解析されたバーチャルホストの一覧を、定義元のファイル名と行番号とともに表示してください。
  answers:
    - «apachectl¦apache2ctl» -S
    - «apachectl¦apache2ctl» «-t¦» «opts:-D=DUMP_VHOSTS»
  also:
    - «apachectl¦apache2ctl» «any:-t¦-S»
    - «apachectl¦apache2ctl» -D DUMP_VHOSTS -t
    - «apachectl¦apache2ctl» -t -D DUMP_VHOSTS -D DUMP_RUN_CFG
    - /usr/sbin/«apachectl¦apache2ctl» «-S¦-t -D DUMP_VHOSTS»
  sudo: true
  explanationEn: "`-S` (settings) is short for `-t -D DUMP_VHOSTS -D DUMP_RUN_CFG`. It shows which virtual host is the default for each address and port, so it is the first check when the wrong site answers."
  explanationJa: "`-S`（settings）は `-t -D DUMP_VHOSTS -D DUMP_RUN_CFG` の短縮形です。アドレスとポートごとのデフォルトのバーチャルホストも分かるので、意図しないサイトが応答するときに最初に確認します。"
  run:
    assert: expect_match '000-default.conf:1'

- id: 208.1-apachectl-loaded-modules
  area: enabling PHP, mod_perl
  command: apachectl
  en: You want to see whether mod_perl is active. With Apache's control script and no pipe, list all loaded modules, both static and shared.
  ja: mod_perl が有効かどうかを確認します。Apache の制御スクリプトを使い、パイプは使わずに、読み込まれるモジュールを静的・共有ともすべて一覧表示してください。
  answers:
    - «apachectl¦apache2ctl» -M
    - «apachectl¦apache2ctl» «-t¦» «opts:-D=DUMP_MODULES»
  also:
    - «apachectl¦apache2ctl» «any:-t¦-M»
    - «apachectl¦apache2ctl» -D DUMP_MODULES -t
    - /usr/sbin/«apachectl¦apache2ctl» «-M¦-t -D DUMP_MODULES»
  sudo: true
  explanationEn: "`-M` (modules) reads the configuration and marks each module as `static` or `shared`. mod_perl appears as `perl_module`, and PHP 8 as `php_module`."
  explanationJa: "`-M`（modules）は設定を読み込み、各モジュールに `static` か `shared` を付けて表示します。mod_perl は `perl_module`、PHP 8 は `php_module` と表示されます。"
  run:
    assert: expect_match 'alias_module \(shared\)'

- id: 208.1-httpd-compiled-in-modules
  area: Apache 2.4 setup, tools
  command: httpd
  en: On a Red Hat system, call the Apache server binary with one option to list only the modules compiled into it.
  ja: Red Hat 系のシステムで、Apache のサーバーバイナリにオプションを1つ付けて実行し、コンパイル時に組み込まれたモジュールだけを一覧表示してください。
  answers:
    - «¦/usr/sbin/»httpd -l
  also:
    - /sbin/httpd -l
  sudo: true
  explanationEn: "`-l` (list) prints the statically linked modules and ignores `LoadModule` lines; `-M` includes those too. The binary is `httpd` upstream and on Red Hat systems, and `apache2` on Debian."
  explanationJa: "`-l`（list）は静的に組み込まれたモジュールだけを表示します。`LoadModule` で読み込むものも含めるには `-M` を使います。バイナリの名前は、本家と Red Hat 系では `httpd`、Debian では `apache2` です。"
  run:
    setup: ln -s apache2 /usr/sbin/httpd
    assert: |
      expect_match '^Compiled in modules'
      expect_no_match alias

- id: 208.1-a2ensite
  area: name-based, IP-based virtual hosts
  command: a2ensite
  en: With Debian's helper script, enable the virtual host defined in `/etc/apache2/sites-available/shop.conf`. Do not reload the server yet.
  ja: Debian の補助スクリプトを使い、`/etc/apache2/sites-available/shop.conf` に定義したバーチャルホストを有効にしてください。サーバーの再読み込みはまだ行いません。
  answers:
    - a2ensite shop«¦.conf»
  also:
    - a2ensite «-q¦--quiet» shop«¦.conf»
    - /usr/sbin/a2ensite shop«¦.conf»
  sudo: true
  explanationEn: "`a2ensite` (Apache 2 enable site) links the file into `sites-enabled`, which `apache2.conf` includes. The site goes live at the next reload, and `a2dissite` removes the link."
  explanationJa: "`a2ensite`（Apache 2 enable site）は、`apache2.conf` がインクルードする `sites-enabled` にファイルへのリンクを作ります。次の再読み込みでサイトが有効になります。リンクの削除は `a2dissite` です。"
  run:
    setup: printf '<VirtualHost *:80>\nServerName shop.example.com\n</VirtualHost>\n' > /etc/apache2/sites-available/shop.conf
    assert: test -L /etc/apache2/sites-enabled/shop.conf

- id: 208.1-a2dismod-access-compat
  area: access control rules
  command: a2dismod
  en: All access rules now use `Require`. With Debian's helper script, disable the module `mod_access_compat`. Do not restart the server yet.
  ja: アクセス制御の規則をすべて `Require` に移行しました。Debian の補助スクリプトを使い、モジュール `mod_access_compat` を無効にしてください。サーバーの再起動はまだ行いません。
  answers:
    - a2dismod «¦-f¦--force» access_compat
  also:
    - a2dismod access_compat «-f¦--force»
    - a2dismod «-q¦--quiet» access_compat
    - a2dismod access_compat.load
    - /usr/sbin/a2dismod access_compat
  sudo: true
  explanationEn: "`a2dismod` (Apache 2 disable module) removes the links in `mods-enabled` and takes the name without `mod_`. Any `Order`, `Allow` or `Deny` line left behind then becomes an error. `a2enmod` is the reverse."
  explanationJa: "`a2dismod`（Apache 2 disable module）は `mods-enabled` のリンクを削除します。名前は `mod_` を除いて指定します。以後、`Order`、`Allow`、`Deny` の行が残っているとエラーになります。逆の操作は `a2enmod` です。"
  run:
    assert: expect_failure test -e /etc/apache2/mods-enabled/access_compat.load

- id: 208.1-htpasswd-create
  area: password-protecting content
  command: htpasswd
  en: Create the Basic authentication password file `/etc/httpd/users`, which does not exist yet, with `alice` as its first user. Keep the default hash and be prompted for the password.
  ja: Basic 認証用のパスワードファイル `/etc/httpd/users` を新規に作成し、最初のユーザーとして `alice` を登録してください。ハッシュ方式はデフォルトのままとし、パスワードは対話形式で入力します。
  answers:
    - htpasswd -c /etc/httpd/users alice
  also:
    - htpasswd «opts:-c¦-m» /etc/httpd/users alice
    - htpasswd -c «quote?:/etc/httpd/users» «quote?:alice»
    - /usr/bin/htpasswd -c /etc/httpd/users alice
  sudo: true
  explanationEn: "`-c` (create) makes the file, and would truncate an existing one. The file name comes before the user name. Keep the file outside the `DocumentRoot`."
  explanationJa: "`-c`（create）はファイルを作成します。既存のファイルは上書きされます。引数はファイル名、ユーザー名の順です。ファイルは `DocumentRoot` の外に置きます。"
  run:
    setup: |
      mkdir /etc/httpd
      exec <<< $'s3cret\ns3cret'
    assert: htpasswd -vb /etc/httpd/users alice s3cret

- id: 208.1-htpasswd-add-bcrypt
  area: password-protecting content
  command: htpasswd
  en: Add `carol` to the existing Apache password file `/etc/httpd/users`, keeping the other accounts. Hash her password with bcrypt at the default cost, and be prompted for it.
  ja: 既存の Apache のパスワードファイル `/etc/httpd/users` に、ほかのアカウントを残したまま `carol` を追加してください。パスワードは対話形式で入力し、デフォルトのコストの bcrypt でハッシュ化します。
  answers:
    - htpasswd -B /etc/httpd/users carol
  also:
    - htpasswd -B «quote?:/etc/httpd/users» «quote?:carol»
    - htpasswd «opts:-B¦-C=5» /etc/httpd/users carol
    - /usr/bin/htpasswd -B /etc/httpd/users carol
  sudo: true
  explanationEn: Upper-case `-B` (bcrypt) replaces the default, Apache's MD5 variant, and the hash starts with `$2y$`. Leave out `-c`, which would erase the other accounts.
  explanationJa: 大文字の `-B`（bcrypt）は、デフォルトの Apache 独自の MD5 の代わりに bcrypt を使い、ハッシュは `$2y$` で始まります。`-c` を付けるとほかのアカウントが消えるので、付けません。
  run:
    setup: &install_password_file |
      install -D -m 644 /fixtures/users /etc/httpd/users
      exec <<< $'s3cret\ns3cret'
    assert: |
      expect_match '^carol:\$2y\$' /etc/httpd/users
      expect_match '^alice:' /etc/httpd/users

- id: 208.1-htpasswd-delete
  area: password-protecting content
  command: htpasswd
  en: With Apache's own tool, remove the account `bob` from the Basic authentication file `/etc/httpd/users`.
  ja: Apache 付属のツールを使い、Basic 認証のファイル `/etc/httpd/users` からアカウント `bob` を削除してください。
  answers:
    - htpasswd -D /etc/httpd/users bob
  also:
    - htpasswd -D «quote?:/etc/httpd/users» «quote?:bob»
    - /usr/bin/htpasswd -D /etc/httpd/users bob
  sudo: true
  explanationEn: Upper-case `-D` (delete) removes the user's line, with effect from the next request. Lower-case `-d` would instead set a password with the obsolete `crypt()` hash.
  explanationJa: 大文字の `-D`（delete）はユーザーの行を削除し、次のリクエストから反映されます。小文字の `-d` は、旧式の `crypt()` でパスワードを設定するオプションです。
  run:
    setup: *install_password_file
    assert: |
      expect_no_match '^bob:' /etc/httpd/users
      expect_match '^alice:' /etc/httpd/users

- id: 208.1-htpasswd-batch
  area: password-protecting content
  command: htpasswd
  en: In the Apache password file `/etc/httpd/users`, change the password of `bob` to `Tmp123`, passing it as a command-line argument. Keep the default hash.
  ja: Apache のパスワードファイル `/etc/httpd/users` で、`bob` のパスワードを `Tmp123` に変更してください。パスワードはコマンドラインの引数で渡し、ハッシュ方式はデフォルトのままとします。
  answers:
    - htpasswd -b /etc/httpd/users bob «quote?:Tmp123»
  also:
    - htpasswd «opts:-b¦-m» /etc/httpd/users bob «quote?:Tmp123»
    - htpasswd -b /etc/httpd/users «quote:bob» «quote?:Tmp123»
    - /usr/bin/htpasswd -b /etc/httpd/users bob «quote?:Tmp123»
  sudo: true
  explanationEn: "`-b` (batch) takes the password as the last argument. It is then visible in the process list and shell history, so scripts do better with `-i`, which reads it from standard input."
  explanationJa: "`-b`（batch）はパスワードを最後の引数として受け取ります。プロセス一覧やシェルの履歴から見えてしまうため、スクリプトでは標準入力から読む `-i` のほうが安全です。"
  run:
    setup: *install_password_file
    assert: |
      htpasswd -vb /etc/httpd/users bob Tmp123
      expect_match '^alice:' /etc/httpd/users

- id: 208.1-httpd-conf-path
  area: Apache 2.4 setup, tools
  en: Give the full path of Apache's main configuration file on Red Hat systems.
  ja: Red Hat 系のシステムにおける Apache のメイン設定ファイルを、フルパスで答えてください。
  answers:
    - /etc/httpd/conf/httpd.conf
  explanationEn: "`httpd.conf` lies in the `conf` directory under the `ServerRoot`, `/etc/httpd`, and includes `conf.modules.d/*.conf` and `conf.d/*.conf`. Debian's counterpart is `/etc/apache2/apache2.conf`."
  explanationJa: "`httpd.conf` は `ServerRoot` である `/etc/httpd` の下の `conf` ディレクトリにあり、`conf.modules.d/*.conf` と `conf.d/*.conf` をインクルードします。Debian では `/etc/apache2/apache2.conf` がこれに当たります。"

- id: 208.1-require-valid-user
  area: password-protecting content
  en: "`AuthType`, `AuthName` and `AuthUserFile` are set. Write the directive, with its argument, that admits any account in the password file once it has authenticated."
  ja: "`AuthType`、`AuthName`、`AuthUserFile` は設定済みです。パスワードファイルのどのアカウントでも、認証に成功すれば許可するディレクティブを、引数も含めて書いてください。"
  answers:
    - «Require¦require» valid-user
  explanationEn: "`Require valid-user` accepts everyone whose password is verified. `Require user` limits access to named accounts, and `Require group` to the members of a group."
  explanationJa: "`Require valid-user` は、パスワードの検証に成功した全員を許可します。特定のアカウントに限るには `Require user`、グループのメンバーに限るには `Require group` を使います。"
  config:
    checker: apache
    template: "<Location />\n%KEY%\n</Location>"

- id: 208.1-min-spare-servers
  area: worker and request limits
  en: Name the prefork MPM directive that sets the fewest idle child processes that Apache keeps ready for new requests.
  ja: prefork MPM で、新しいリクエストに備えて待機させておく子プロセスの最小数を設定するディレクティブの名前を答えてください。
  answers:
    - «MinSpareServers¦minspareservers¦Minspareservers¦MINSPARESERVERS»
  explanationEn: Apache forks more children when fewer than `MinSpareServers` are idle, and ends some when more than `MaxSpareServers` are. The threaded MPMs use `MinSpareThreads` and `MaxSpareThreads`.
  explanationJa: 待機中の子プロセスが `MinSpareServers` を下回ると新たに生成され、`MaxSpareServers` を上回ると終了させられます。スレッド型の MPM では `MinSpareThreads` と `MaxSpareThreads` を使います。
  config:
    checker: apache
    setup: |
      rm /etc/apache2/mods-enabled/mpm_event.*
      ln -s ../mods-available/mpm_prefork.load /etc/apache2/mods-enabled/
    template: "%KEY% 5"

- id: 208.1-server-alias
  area: name-based, IP-based virtual hosts
  en: A virtual host has `ServerName www.example.com`. Name the directive that makes it answer to further host names too.
  ja: あるバーチャルホストに `ServerName www.example.com` が設定されています。ほかのホスト名でも応答させるためのディレクティブの名前を答えてください。
  answers:
    - «ServerAlias¦serveralias¦Serveralias¦SERVERALIAS»
  explanationEn: "`ServerAlias` lists additional names, and wildcards such as `*.example.com` are allowed. A second `ServerName` line would replace the first instead."
  explanationJa: "`ServerAlias` には追加の名前を並べます。`*.example.com` のようなワイルドカードも使えます。`ServerName` を2行書いても、後の行で上書きされるだけです。"
  config:
    checker: apache
    template: "<VirtualHost *:80>\nServerName www.example.com\n%KEY% example.com\n</VirtualHost>"

- id: 208.1-custom-log
  area: log settings and formats
  en: Name the Apache directive that takes a file and a format nickname such as `combined`, and gives a virtual host its own access log.
  ja: ファイル名と `combined` などの書式名を引数に取り、バーチャルホスト専用のアクセスログを出力する Apache のディレクティブの名前を答えてください。
  answers:
    - «CustomLog¦customlog¦Customlog¦CUSTOMLOG»
  explanationEn: "`CustomLog` names a file, or a program after `|`, and a format defined with `LogFormat`. There is no `AccessLog` directive, and `TransferLog` takes no format argument."
  explanationJa: "`CustomLog` には、ファイル（または `|` に続けてプログラム）と、`LogFormat` で定義した書式を指定します。`AccessLog` というディレクティブはなく、`TransferLog` は書式の引数を取りません。"
  config:
    checker: apache
    template: "%KEY% /var/log/apache2/shop.log combined"

- id: 208.1-options-no-indexes
  area: access control rules
  en: Write the Apache directive, with its argument, that switches off automatic directory listings while keeping the directory's other inherited features.
  ja: 継承したほかの機能はそのままにして、ディレクトリの自動一覧表示だけを無効にする Apache のディレクティブを、引数も含めて書いてください。
  answers:
    - «Options¦options» -«Indexes¦indexes»
  explanationEn: With a leading `-` or `+`, `Options` changes the inherited set; without a sign it replaces the whole set. Once `Indexes` is off, a directory that has no `DirectoryIndex` file returns 403.
  explanationJa: "`Options` は、`-` や `+` を付けると継承した設定を部分的に変更し、符号がなければ全体を置き換えます。`Indexes` を無効にすると、`DirectoryIndex` のファイルがないディレクトリは 403 を返します。"
  config:
    checker: apache
