- id: 110.2-hash-left-in-passwd
  area: shadow passwords (awareness)
  en: The line for `bob` was copied into `/etc/passwd` from an old host. One field is shortened here. What security problem does it cause?
  ja: "`/etc/passwd` の `bob` の行は、古いホストからコピーしたものです（一部省略）。この行にはどのようなセキュリティ上の問題がありますか。"
  listing: |
    root:x:0:0:root:/root:/bin/bash
    alice:x:1000:1000:Alice:/home/alice:/bin/bash
    bob:$6$Qm1rTz8c$Vb0k...:1001:1001::/home/bob:/bin/sh
  options:
    - en: Every local user can read his hash
      ja: 誰でも bob のハッシュを読める
      key: true
      noteEn: His hash is in the world-readable file instead of `/etc/shadow`.
      noteJa: ハッシュが `/etc/shadow` ではなく、誰でも読めるファイルに入っています。
    - en: He can log in without any password
      ja: bob がパスワードなしでログインできる
      noteEn: The empty field is the fifth, the comment, and not the password.
      noteJa: 空になっているのは第5フィールドのコメントで、パスワードではありません。
    - en: His password is stored as plain text
      ja: bob のパスワードが平文で保存されている
      noteEn: "`$6$` marks a SHA-512 hash, not the password itself."
      noteJa: "`$6$` は SHA-512 のハッシュを表し、パスワードそのものではありません。"
    - en: He has the same privileges as root
      ja: bob が root と同じ権限を持つ
      noteEn: That would take UID 0, and his is 1001.
      noteJa: root と同じ権限になるのは UID が 0 の場合で、bob の UID は 1001 です。
  explanationEn: With shadow passwords, the second field of `/etc/passwd` should be just `x`. A hash left there can be copied by any user and attacked offline. `pwconv` moves it to `/etc/shadow`, and the password should then be changed.
  explanationJa: シャドウパスワードでは、`/etc/passwd` の第2フィールドは `x` だけのはずです。ここにハッシュが残っていると、どのユーザーでもコピーしてオフラインで解析できます。`pwconv` で `/etc/shadow` に移したうえで、パスワードを変更します。

- id: 110.2-shadow-benefit
  area: shadow passwords (awareness)
  en: What security benefit do shadow passwords provide?
  ja: シャドウパスワードを使うことで得られるセキュリティ上の利点はどれですか。
  options:
    - en: Ordinary users cannot read the hashes
      ja: 一般ユーザーがハッシュを読めなくなる
      key: true
      noteEn: Without the hashes, a local user cannot guess passwords offline.
      noteJa: ハッシュを入手できなければ、オフラインでパスワードを解析できません。
    - en: Passwords are encrypted on the network
      ja: ネットワーク上でパスワードが暗号化される
      noteEn: That depends on the protocol, such as SSH or TLS.
      noteJa: 通信の暗号化は SSH や TLS などのプロトコルの役割です。
    - en: Ordinary users cannot list account names
      ja: 一般ユーザーがアカウント名を調べられなくなる
      noteEn: The names stay in the world-readable `/etc/passwd`.
      noteJa: アカウント名は、誰でも読める `/etc/passwd` に残ります。
    - en: Accounts lock after repeated login failures
      ja: ログインに続けて失敗するとロックされる
      noteEn: That is done by a PAM module such as `pam_faillock`.
      noteJa: それは `pam_faillock` などの PAM モジュールの機能です。
  explanationEn: "`/etc/passwd` has to be readable by everyone, because programs such as `ls` use it to turn UIDs into names. Shadow passwords move the hashes to `/etc/shadow`, which only privileged programs can read. The shadow file also adds the fields for password aging."
  explanationJa: "`/etc/passwd` は、`ls` などが UID をユーザー名に変換するために使うので、誰でも読める必要があります。シャドウパスワードは、特権のあるプログラムだけが読める `/etc/shadow` にハッシュを移す仕組みです。このファイルには、パスワードの有効期限のフィールドもあります。"

- id: 110.2-shadow-empty-password
  area: shadow passwords (awareness)
  en: You audit `/etc/shadow` on a host whose PAM settings permit empty passwords. The hashes are shortened here. Which account can log in without any password?
  ja: PAM で空のパスワードが許可されているホストの `/etc/shadow` を点検しています（ハッシュは一部省略）。パスワードなしでログインできるアカウントはどれですか。
  listing: |
    alice:$y$j9T$6hBaUsNS...:20148:0:99999:7:::
    carol:!$y$j9T$Qm1rTz8c...:20148:0:99999:7:::
    frank::20148:0:99999:7:::
    grace:*:20148:0:99999:7:::
  options:
    - en: "`frank`"
      key: true
      noteEn: The second field is empty, so no password is required.
      noteJa: 第2フィールドが空なので、パスワードを要求されません。
    - en: "`alice`"
      noteEn: She has a normal hash; `$y$` marks the yescrypt method.
      noteJa: 通常のハッシュが設定されています。`$y$` は yescrypt 方式を表します。
    - en: "`carol`"
      noteEn: The `!` in front of her hash locks the password.
      noteJa: ハッシュの先頭に `!` があり、パスワードはロックされています。
    - en: "`grace`"
      noteEn: "`*` is not a wildcard; it is a value that no password can match."
      noteJa: "`*` はワイルドカードではなく、どのパスワードとも一致しない値です。"
  explanationEn: The second field of `/etc/shadow` holds the hash. A value that cannot be a hash, such as `*` or anything starting with `!`, disables password login. An empty field does the opposite and should be fixed at once.
  explanationJa: "`/etc/shadow` の第2フィールドはハッシュです。`*` や `!` で始まる値のようにハッシュとしてあり得ない値は、パスワードによるログインを禁止します。空のフィールドはその逆の意味になるため、すぐに修正する必要があります。"

- id: 110.2-shadow-contents
  area: shadow passwords (awareness)
  en: Which details of a local account are stored in `/etc/shadow`?
  ja: ローカルアカウントの情報のうち、`/etc/shadow` に保存されるものはどれですか。
  options:
    - en: The maximum password age
      ja: パスワードの最大有効日数
      key: true
      noteEn: It is the fifth field, set with `chage -M`.
      noteJa: 第5フィールドで、`chage -M` で設定します。
    - en: The account's expiry date
      ja: アカウントの有効期限
      key: true
      noteEn: It is the eighth field, set with `chage -E`.
      noteJa: 第8フィールドで、`chage -E` で設定します。
    - en: The path of the login shell
      ja: ログインシェルのパス
      noteEn: It is the last field of `/etc/passwd`.
      noteJa: "`/etc/passwd` の最後のフィールドです。"
    - en: The time of the last login
      ja: 最後にログインした日時
      noteEn: Login times are kept in logs such as `/var/log/wtmp`.
      noteJa: ログイン日時は `/var/log/wtmp` などのログに記録されます。
  explanationEn: "`/etc/passwd` holds what any program may need: the name, UID, GID, comment, home directory and shell. `/etc/shadow` holds the password hash and the aging and expiry settings. The user name links the two entries."
  explanationJa: "`/etc/passwd` には、どのプログラムも必要とするユーザー名、UID、GID、コメント、ホームディレクトリ、シェルが入っています。`/etc/shadow` には、パスワードのハッシュと有効期限の設定が入っています。2つのファイルの行はユーザー名で対応付けられます。"

- id: 110.2-nologin-file-effect
  area: disabling unneeded services
  en: On a host that uses `pam_nologin`, root runs this command. What is the effect?
  ja: "`pam_nologin` を使用しているホストで、root が次のコマンドを実行しました。どうなりますか。"
  listing: |
    echo 'Maintenance until 18:00' > /etc/nologin
  options:
    - en: New logins are refused, except for root
      ja: root 以外の新規ログインが拒否される
      key: true
      noteEn: Ordinary users are shown the text and turned away.
      noteJa: 一般ユーザーにはこのメッセージが表示され、ログインは拒否されます。
    - en: New logins are refused, including those of root
      ja: root を含む全員の新規ログインが拒否される
      noteEn: Root is exempt, so that it can log in and remove the file.
      noteJa: root は対象外なので、ログインしてファイルを削除できます。
    - en: Ordinary users are logged out immediately
      ja: 一般ユーザーが直ちにログアウトさせられる
      noteEn: The file is checked only at login; open sessions continue.
      noteJa: ファイルが確認されるのはログイン時だけで、既存のセッションは継続します。
    - en: Users see the text and then log in as usual
      ja: メッセージの表示後、通常どおりログインできる
      noteEn: That describes `/etc/motd` or `/etc/issue`.
      noteJa: それは `/etc/motd` や `/etc/issue` の働きです。
  explanationEn: While `/etc/nologin` exists, only root can log in, and other users are shown its contents. Even an empty file has this effect. Delete the file to allow logins again.
  explanationJa: "`/etc/nologin` が存在する間は root だけがログインでき、ほかのユーザーにはファイルの内容が表示されます。ファイルが空でも効果は同じです。ログインを再び許可するには、ファイルを削除します。"

- id: 110.2-plaintext-login-services
  area: disabling unneeded services
  en: These listeners on a server run the standard service of each port in its basic form. Which ports belong to services that send passwords unencrypted and should be replaced by SSH?
  ja: サーバーの次の各ポートでは、そのポートの標準的なサービスが基本的な構成で動作しています。パスワードを平文で送信しており、SSH に置き換えるべきサービスのポートはどれですか。
  listing: |
    Proto Recv-Q Send-Q Local Address           Foreign Address         State
    tcp        0      0 0.0.0.0:21              0.0.0.0:*               LISTEN
    tcp        0      0 0.0.0.0:23              0.0.0.0:*               LISTEN
    tcp        0      0 0.0.0.0:53              0.0.0.0:*               LISTEN
    tcp        0      0 0.0.0.0:443             0.0.0.0:*               LISTEN
  options:
    - en: "`21`"
      key: true
      noteEn: This is FTP, which `sftp` and `scp` replace.
      noteJa: FTP のポートです。`sftp` や `scp` で置き換えられます。
    - en: "`23`"
      key: true
      noteEn: This is Telnet, which `ssh` replaces.
      noteJa: Telnet のポートです。`ssh` で置き換えられます。
    - en: "`53`"
      noteEn: This is DNS, which involves no user passwords.
      noteJa: DNS のポートで、ユーザーのパスワードは扱いません。
    - en: "`443`"
      noteEn: This is HTTPS, which is always encrypted.
      noteJa: HTTPS のポートで、通信は常に暗号化されます。
  explanationEn: Hardening a host starts with listing its listeners and turning off those that are unneeded or unsafe. Telnet and plain FTP expose passwords to anyone who can capture the traffic. On older hosts both are often started by inetd or xinetd, so disable them there.
  explanationJa: ホストのセキュリティ強化は、待ち受けポートを確認し、不要なサービスや危険なサービスを止めることから始まります。Telnet や暗号化なしの FTP では、通信を傍受されるとパスワードが漏れます。古いホストではどちらも inetd や xinetd から起動されることが多いため、その設定で無効にします。

- id: 110.2-xinetd-role
  area: disabling unneeded services
  en: What is the job of `xinetd`?
  ja: "`xinetd` の役割はどれですか。"
  options:
    - en: It listens for other services and starts them on demand
      ja: ほかのサービスに代わって待ち受け、要求に応じて起動する
      key: true
      noteEn: A daemon that does this is called a super-server.
      noteJa: このようなデーモンをスーパーサーバーと呼びます。
    - en: It filters incoming packets in the kernel
      ja: 受信したパケットをカーネル内でフィルタリングする
      noteEn: That is Netfilter, configured with `iptables` or `nft`.
      noteJa: それは `iptables` や `nft` で設定する Netfilter の役割です。
    - en: It brings up the network interfaces at boot
      ja: システムの起動時にインターフェースを有効にする
      noteEn: That is done by NetworkManager, systemd-networkd or ifupdown.
      noteJa: それは NetworkManager、systemd-networkd、ifupdown などの役割です。
    - en: It accepts graphical logins from X terminals
      ja: X 端末からのグラフィカルログインを受け付ける
      noteEn: That is a display manager with XDMCP; the x in xinetd means extended.
      noteJa: それは XDMCP を使うディスプレイマネージャーの役割です。xinetd の x は extended の意味です。
  explanationEn: "`xinetd`, the successor of `inetd`, holds the ports of rarely used services and starts the matching server when a client connects. It adds access control and logging in one place. Current distributions mostly use systemd socket units instead."
  explanationJa: "`inetd` の後継である `xinetd` は、使用頻度の低いサービスのポートで待ち受け、クライアントが接続したときに対応するサーバーを起動します。アクセス制御やログの記録も一元的に行えます。現在のディストリビューションでは、主に systemd のソケットユニットが使われます。"

- id: 110.2-xinetd-turn-off-service
  area: disabling unneeded services
  en: This is `/etc/xinetd.d/telnet`. How do you turn Telnet off now and for good, while the other xinetd services keep working?
  ja: 次は `/etc/xinetd.d/telnet` の内容です。xinetd のほかのサービスは動かしたまま、Telnet を今すぐ恒久的に停止する方法はどれですか。
  listing: |
    service telnet
    {
        disable     = no
        socket_type = stream
        wait        = no
        user        = root
        server      = /usr/sbin/in.telnetd
    }
  options:
    - en: Set `disable = yes` and reload xinetd
      ja: "`disable = yes` にして xinetd をリロードする"
      key: true
      noteEn: On rereading its configuration, xinetd stops listening on the port.
      noteJa: 設定を再読み込みすると、xinetd はこのポートでの待ち受けをやめます。
    - en: Set `wait = yes` and reload xinetd
      ja: "`wait = yes` にして xinetd をリロードする"
      noteEn: "`wait` decides whether xinetd runs only one server process at a time."
      noteJa: "`wait` は、サーバープロセスを同時に1つだけ動かすかどうかの設定です。"
    - en: Set `disable = yes` and kill `in.telnetd`
      ja: "`disable = yes` にして `in.telnetd` を終了させる"
      noteEn: xinetd still has the old settings and starts a new server for the next client.
      noteJa: xinetd は古い設定のままなので、次の接続でサーバーを再び起動します。
    - en: Run `/etc/init.d/xinetd stop`
      ja: "`/etc/init.d/xinetd stop` を実行する"
      noteEn: This stops every xinetd service, and only until the next boot.
      noteJa: xinetd のすべてのサービスが止まるうえ、効果は次回の起動までです。
  explanationEn: Each file in `/etc/xinetd.d/` describes a service, and `disable = yes` switches it off. The listening socket belongs to xinetd rather than to the server program, so xinetd has to reread its configuration through a reload or SIGHUP.
  explanationJa: "`/etc/xinetd.d/` 内の各ファイルはサービスの定義で、`disable = yes` にするとそのサービスは無効になります。待ち受けているのはサーバープログラムではなく xinetd なので、リロードや SIGHUP で xinetd に設定を再読み込みさせる必要があります。"

- id: 110.2-xinetd-defaults
  area: disabling unneeded services
  en: This is `/etc/xinetd.conf`. In `/etc/xinetd.d/`, the `ftp` service sets `instances = 5`, and the `telnet` service has no `instances` line. How many servers can each run at once?
  ja: 次は `/etc/xinetd.conf` の内容です。`/etc/xinetd.d/` では、`ftp` サービスに `instances = 5` があり、`telnet` サービスには `instances` の行がありません。同時に起動できるサーバーの数はそれぞれいくつですか。
  listing: |
    defaults
    {
        instances = 30
        log_type  = SYSLOG authpriv
    }

    includedir /etc/xinetd.d
  options:
    - en: 5 for FTP and 30 for Telnet
      ja: FTP は 5、Telnet は 30
      key: true
      noteEn: FTP overrides the default, and Telnet inherits it.
      noteJa: FTP はデフォルト値を上書きし、Telnet はデフォルト値を引き継ぎます。
    - en: 30 for FTP and 30 for Telnet
      ja: FTP は 30、Telnet は 30
      noteEn: A default applies only where the service sets no value of its own.
      noteJa: デフォルト値が使われるのは、サービス側に指定がない場合だけです。
    - en: 35 for FTP and 30 for Telnet
      ja: FTP は 35、Telnet は 30
      noteEn: The service's value replaces the default and is not added to it.
      noteJa: サービス側の値はデフォルト値を置き換えるもので、加算されません。
    - en: 5 for FTP and no limit for Telnet
      ja: FTP は 5、Telnet は無制限
      noteEn: Telnet would be unlimited only if `defaults` set no `instances` either.
      noteJa: 無制限になるのは、`defaults` にも `instances` がない場合です。
  explanationEn: The `defaults` block in `/etc/xinetd.conf` supplies values for every service. `includedir` reads the per-service files, whose own settings take precedence.
  explanationJa: "`/etc/xinetd.conf` の `defaults` ブロックには、全サービスに共通の値を記述します。サービスごとのファイルは `includedir` で読み込まれ、そちらの設定が優先されます。"

- id: 110.2-xinetd-restrict-clients
  area: disabling unneeded services
  en: A service run by xinetd must accept clients from `192.168.1.0/24` and from nowhere else. Which attribute takes that network as its value?
  ja: xinetd から起動するサービスで、`192.168.1.0/24` からの接続だけを受け付けます。このネットワークを値として指定する属性はどれですか。
  options:
    - en: "`only_from`"
      key: true
      noteEn: It lists the clients that may use the service.
      noteJa: サービスの利用を許可する接続元を指定します。
    - en: "`no_access`"
      noteEn: It lists the clients that are refused.
      noteJa: 拒否する接続元を指定します。
    - en: "`bind`"
      noteEn: It selects the local address that the service listens on.
      noteJa: サービスが待ち受けるローカルのアドレスを指定します。
    - en: "`access_times`"
      noteEn: It limits the hours in which the service is available.
      noteJa: サービスを利用できる時間帯を指定します。
  explanationEn: "xinetd has access control of its own: `only_from` admits clients, and `no_access` refuses them. When a client matches both, the more specific entry decides. With neither, every client is accepted."
  explanationJa: xinetd には独自のアクセス制御があり、`only_from` で許可する接続元を、`no_access` で拒否する接続元を指定します。両方に一致する場合は、より限定的な指定が優先されます。どちらもなければ、すべての接続を受け付けます。

- id: 110.2-port-held-by-systemd
  area: disabling unneeded services
  en: You stopped `cockpit.service`, a web console on port 9090, but it starts again whenever a client connects. Given this line from `netstat -tlnp`, which command closes the port now?
  ja: 9090番ポートの Web コンソール `cockpit.service` を停止しましたが、クライアントが接続するたびに再び起動します。`netstat -tlnp` には次の行があります。今すぐポートを閉じるコマンドはどれですか。
  listing: |
    tcp6       0      0 :::9090                 :::*                    LISTEN      1/systemd
  options:
    - en: "`systemctl stop cockpit.socket`"
      key: true
      noteEn: Stopping the socket unit makes systemd close the listener.
      noteJa: ソケットユニットを停止すると、systemd は待ち受けを終了します。
    - en: "`systemctl disable cockpit.socket`"
      noteEn: Without `--now`, this takes effect only at the next boot.
      noteJa: "`--now` がないため、効果が現れるのは次回の起動時です。"
    - en: "`systemctl kill cockpit.service`"
      noteEn: It signals the service's processes, but the listener belongs to PID 1.
      noteJa: サービスのプロセスにシグナルを送りますが、待ち受けているのは PID 1 です。
    - en: "`systemctl disable cockpit.service`"
      noteEn: A disabled service can still be activated by its socket.
      noteJa: サービスを無効にしても、ソケットからは起動されます。
  explanationEn: A port held by PID 1 belongs to a socket unit, which starts its service when a client connects. To switch such a service off, stop and disable the `.socket` unit as well. `systemctl list-sockets` shows which unit holds each port.
  explanationJa: PID 1 が待ち受けているポートはソケットユニットのもので、接続があると対応するサービスが起動されます。このようなサービスを止めるには、`.socket` ユニットも停止して無効にします。どのユニットがどのポートを使っているかは `systemctl list-sockets` で確認できます。

- id: 110.2-socket-unit-accept
  area: disabling unneeded services
  en: This is `report.socket`, written as described in `systemd.socket(5)`. What does systemd do while the unit is active?
  ja: 次は、`systemd.socket(5)` の書式で記述した `report.socket` です。このユニットがアクティブな間、systemd はどのように動作しますか。
  listing: |
    [Socket]
    ListenStream=7070
    Accept=yes

    [Install]
    WantedBy=sockets.target
  options:
    - en: It starts a separate service instance for each TCP connection
      ja: TCP 接続のたびに、サービスのインスタンスを個別に起動する
      key: true
      noteEn: "`Accept=yes` starts instances of the template `report@.service`."
      noteJa: "`Accept=yes` では、テンプレート `report@.service` のインスタンスが起動されます。"
    - en: It starts one service that handles all TCP connections
      ja: すべての TCP 接続を処理するサービスを1つ起動する
      noteEn: That is the behavior of `Accept=no`, the default.
      noteJa: それはデフォルトの `Accept=no` の動作です。
    - en: It starts the service when a UDP datagram arrives
      ja: UDP データグラムが届いたときにサービスを起動する
      noteEn: A UDP socket is declared with `ListenDatagram=`.
      noteJa: UDP のソケットは `ListenDatagram=` で指定します。
    - en: It adds a firewall rule that accepts port 7070
      ja: 7070番ポートをファイアウォールで許可する
      noteEn: A socket unit opens a listener and does not change the firewall.
      noteJa: ソケットユニットは待ち受けを行うだけで、ファイアウォールは変更しません。
  explanationEn: Socket units are systemd's replacement for inetd and xinetd. `ListenStream=` with a port number listens on TCP. With `Accept=yes`, systemd accepts each connection and passes it to a new service instance, like `wait = no` in xinetd.
  explanationJa: ソケットユニットは、inetd や xinetd に代わる systemd の仕組みです。`ListenStream=` にポート番号を指定すると TCP で待ち受けます。`Accept=yes` では、xinetd の `wait = no` と同じように、systemd が接続を受け付けて新しいサービスのインスタンスに渡します。

- id: 110.2-inittab-respawn
  area: disabling unneeded services
  en: On a SysV init host, an unneeded serial login comes back each time that you kill it. `/etc/inittab` has this line. How do you stop it for good without a reboot?
  ja: SysV init のホストで、不要なシリアルログインのプロセスが、終了させるたびに再び起動します。`/etc/inittab` には次の行があります。ホストを再起動せずに恒久的に止める方法はどれですか。
  listing: |
    T0:23:respawn:/sbin/getty -L ttyS0 9600 vt100
  options:
    - en: Comment the line out and run `telinit q`
      ja: 行をコメントにして `telinit q` を実行する
      key: true
      noteEn: "`telinit q` makes init reread the file and end the removed entry's process."
      noteJa: "`telinit q` で init がファイルを再読み込みし、なくなったエントリのプロセスを終了させます。"
    - en: Comment the line out and run `telinit 6`
      ja: 行をコメントにして `telinit 6` を実行する
      noteEn: Runlevel 6 reboots the host.
      noteJa: ランレベル 6 はホストを再起動します。
    - en: Change `23` to `2345` and run `telinit q`
      ja: "`23` を `2345` に変更して `telinit q` を実行する"
      noteEn: That field lists runlevels, so the login would run in more of them.
      noteJa: このフィールドはランレベルの一覧なので、起動されるランレベルが増えるだけです。
    - en: Send the process SIGKILL instead of SIGTERM
      ja: プロセスに SIGTERM ではなく SIGKILL を送る
      noteEn: "`respawn` restarts the process however it ended."
      noteJa: "`respawn` は、終了の理由にかかわらずプロセスを再起動します。"
  explanationEn: An inittab entry reads `id:runlevels:action:command`, and the action `respawn` restarts the command whenever it exits. Remove the entry, or change its action to `off`, and have init reread the file. systemd does not read `/etc/inittab`.
  explanationJa: inittab のエントリは `ID:ランレベル:アクション:コマンド` の形式で、アクション `respawn` はコマンドが終了するたびに再起動します。エントリを削除するかアクションを `off` にして、init にファイルを再読み込みさせます。systemd は `/etc/inittab` を参照しません。

- id: 110.2-sysv-persistent-disable
  area: disabling unneeded services
  en: You ran `/etc/init.d/cups stop` on several SysV init hosts, but the service was back after a reboot. Which commands, on Debian or on Red Hat, keep it from starting at boot?
  ja: SysV init の複数のホストで `/etc/init.d/cups stop` を実行しましたが、再起動するとサービスがまた動いていました。Debian 系または Red Hat 系で、自動起動を止めるコマンドはどれですか。
  options:
    - en: "`update-rc.d cups disable`"
      key: true
      noteEn: On Debian it turns the service's start links into stop links.
      noteJa: Debian 系で、サービスの起動用リンクを停止用リンクに変更します。
    - en: "`chkconfig cups off`"
      key: true
      noteEn: On Red Hat it switches the service off in runlevels 2 to 5.
      noteJa: Red Hat 系で、ランレベル 2〜5 での自動起動を無効にします。
    - en: "`service cups stop`"
      noteEn: It runs the same init script and changes nothing for the next boot.
      noteJa: 同じ起動スクリプトを実行するだけで、次回の起動には影響しません。
    - en: "`update-rc.d cups defaults`"
      noteEn: It creates the standard links, which start the service at boot.
      noteJa: 標準のリンクを作成し、サービスが自動起動するようにします。
  explanationEn: A script in `/etc/init.d/` starts or stops a service now. What starts at boot is decided by the `S` and `K` links in the runlevel directories, which `update-rc.d` and `chkconfig` manage. Turning a service off takes both steps.
  explanationJa: "`/etc/init.d/` のスクリプトは、その場でサービスを起動・停止します。自動起動するかどうかはランレベルごとのディレクトリにある `S` と `K` のリンクで決まり、これを `update-rc.d` や `chkconfig` で管理します。サービスを完全に止めるには両方の操作が必要です。"

- id: 110.2-wrappers-both-match
  area: TCP wrappers access rules
  en: "`sshd` on this host uses TCP wrappers. What happens to an SSH connection from `192.168.1.20`?"
  ja: このホストの `sshd` は TCP ラッパーを使用しています。`192.168.1.20` からの SSH 接続はどうなりますか。
  listing: |
    $ cat /etc/hosts.allow
    sshd: 192.168.1.
    $ cat /etc/hosts.deny
    sshd: 192.168.1.20
  options:
    - en: Allowed, because `hosts.allow` is checked first
      ja: "`hosts.allow` が先に評価されるため、許可される"
      key: true
      noteEn: The prefix matches, so `hosts.deny` is never consulted.
      noteJa: 前方一致で該当するため、`hosts.deny` は参照されません。
    - en: Refused, because `hosts.deny` is checked first
      ja: "`hosts.deny` が先に評価されるため、拒否される"
      noteEn: "`hosts.deny` is read only when `hosts.allow` has no match."
      noteJa: "`hosts.deny` が参照されるのは、`hosts.allow` に一致しなかった場合だけです。"
    - en: Refused, because the more specific rule prevails
      ja: より限定的なルールが優先されるため、拒否される
      noteEn: TCP wrappers use the first match, however specific a later one is.
      noteJa: TCP ラッパーは、限定的かどうかに関係なく最初に一致したルールを使います。
    - en: Allowed, because conflicting rules are ignored
      ja: 矛盾するルールは無視されるため、許可される
      noteEn: Rules are never compared with each other; the search just stops at a match.
      noteJa: ルールどうしは比較されません。一致した時点で検索が終わるだけです。
  explanationEn: "TCP wrappers search `/etc/hosts.allow` and then `/etc/hosts.deny`, and stop at the first match. To exclude one host from an allowed network, write `sshd: 192.168.1. EXCEPT 192.168.1.20` in `hosts.allow`, so that the deny rule is reached."
  explanationJa: "TCP ラッパーは `/etc/hosts.allow`、`/etc/hosts.deny` の順に検索し、最初に一致した時点で判定します。許可したネットワークから1台だけ除くには、`hosts.allow` に `sshd: 192.168.1. EXCEPT 192.168.1.20` と記述して、拒否のルールまで評価されるようにします。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      echo 'sshd: 192.168.1.' > /etc/hosts.allow
      echo 'sshd: 192.168.1.20' > /etc/hosts.deny
    script: get_access_result 192.168.1.20
    assert: expect_output allowed

- id: 110.2-wrappers-no-match
  area: TCP wrappers access rules
  en: "`sshd` uses TCP wrappers. The only line in `/etc/hosts.allow` is `sshd: 192.168.1.10`, and `/etc/hosts.deny` is empty. Which clients do the wrappers let through to `sshd`?"
  ja: "`sshd` は TCP ラッパーを使用しています。`/etc/hosts.allow` には `sshd: 192.168.1.10` の1行だけがあり、`/etc/hosts.deny` は空です。TCP ラッパーが `sshd` への接続を許可する範囲はどれですか。"
  options:
    - en: Every client
      ja: すべてのクライアント
      key: true
      noteEn: A client that matches neither file is allowed.
      noteJa: どちらのファイルにも一致しないクライアントは許可されます。
    - en: Only `192.168.1.10`
      ja: "`192.168.1.10` のみ"
      noteEn: "That needs a rule such as `sshd: ALL` in `hosts.deny` as well."
      noteJa: "そうするには、`hosts.deny` に `sshd: ALL` などのルールも必要です。"
    - en: Only the local subnet
      ja: 同じサブネットのホストのみ
      noteEn: The wrappers give the local subnet no special treatment.
      noteJa: TCP ラッパーは、同じサブネットを特別扱いしません。
    - en: No client at all
      ja: どのクライアントも許可しない
      noteEn: An empty or missing `hosts.deny` refuses nobody.
      noteJa: "`hosts.deny` が空、または存在しない場合は、何も拒否されません。"
  explanationEn: "The default of TCP wrappers is to allow, so ordinary entries in `hosts.allow` restrict nothing by themselves. For a deny-by-default policy, put `ALL: ALL` in `hosts.deny` and list the exceptions in `hosts.allow`."
  explanationJa: "TCP ラッパーのデフォルトは許可なので、`hosts.allow` に通常のルールを書いただけでは何も制限されません。原則拒否にするには、`hosts.deny` に `ALL: ALL` を記述し、例外を `hosts.allow` に列挙します。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      echo 'sshd: 192.168.1.10' > /etc/hosts.allow
      : > /etc/hosts.deny
    script: get_access_result 192.168.10.5
    assert: expect_output allowed

- id: 110.2-wrappers-except
  area: TCP wrappers access rules
  en: Both daemons use TCP wrappers. Which client address can connect to `sshd`?
  ja: どちらのデーモンも TCP ラッパーを使用しています。`sshd` に接続できるクライアントのアドレスはどれですか。
  listing: |
    $ cat /etc/hosts.allow
    sshd: 192.168.1. EXCEPT 192.168.1.20
    vsftpd: 192.168.2.
    $ cat /etc/hosts.deny
    ALL: ALL
  options:
    - en: "`192.168.1.200`"
      key: true
      noteEn: It matches the prefix, and the exception is one exact address.
      noteJa: 前方一致で該当します。除外されるのは完全に一致する1つのアドレスだけです。
    - en: "`192.168.1.20`"
      noteEn: "`EXCEPT` removes it from the rule, and `hosts.deny` then refuses it."
      noteJa: "`EXCEPT` で許可の対象から外れ、`hosts.deny` で拒否されます。"
    - en: "`192.168.10.5`"
      noteEn: The pattern ends in a dot, so the third number has to be exactly 1.
      noteJa: パターンがドットで終わっているため、第3オクテットは 1 でなければなりません。
    - en: "`192.168.2.30`"
      noteEn: This network is allowed for `vsftpd` only.
      noteJa: このネットワークが許可されているのは `vsftpd` だけです。
  explanationEn: "A rule reads `daemons: clients`, and both sides have to match. A client pattern that ends in a dot matches the leading numbers of an address, and `EXCEPT` takes entries out of a list. Whatever is left unmatched falls through to `ALL: ALL` in `hosts.deny`."
  explanationJa: "ルールは `デーモン: クライアント` の形式で、両方が一致したときに適用されます。ドットで終わるパターンはアドレスの先頭部分に一致し、`EXCEPT` はリストから一部を除外します。一致しなかった接続は、`hosts.deny` の `ALL: ALL` で拒否されます。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      sed -n 2,3p "$LISTING" > /etc/hosts.allow
      # The twist option closes the connection without libwrap's 5-second delay.
      echo 'ALL: ALL: twist /bin/true' > /etc/hosts.deny
    script: get_access_result "$KEY"
    assert: |
      expect_output allowed
      expect_equal "$(get_access_result 192.168.1.20)" refused
      expect_equal "$(get_access_result 192.168.10.5)" refused
      expect_equal "$(get_access_result 192.168.2.30)" refused

- id: 110.2-wrappers-not-linked
  area: TCP wrappers access rules
  en: "`/etc/hosts.deny` contains `ALL: ALL` and `/etc/hosts.allow` is empty, yet a standalone nginx still serves every client. What explains this?"
  ja: "`/etc/hosts.deny` に `ALL: ALL` があり、`/etc/hosts.allow` は空ですが、スタンドアロンの nginx はすべてのクライアントに応答しています。理由はどれですか。"
  listing: |
    $ ldd /usr/sbin/nginx | awk '{print $1}'
    linux-vdso.so.1
    libcrypt.so.1
    libpcre2-8.so.0
    libssl.so.3
    libcrypto.so.3
    libz.so.1
    libc.so.6
    /lib64/ld-linux-x86-64.so.2
  options:
    - en: nginx is not linked against `libwrap`
      ja: nginx が `libwrap` をリンクしていない
      key: true
      noteEn: Without that library, nothing in nginx reads the two files.
      noteJa: このライブラリがないため、nginx は2つのファイルを参照しません。
    - en: nginx is not linked against `libpam`
      ja: nginx が `libpam` をリンクしていない
      noteEn: PAM authenticates users and is unrelated to these files.
      noteJa: PAM はユーザー認証の仕組みで、これらのファイルとは関係ありません。
    - en: "`libssl` hides the addresses of the clients"
      ja: "`libssl` がクライアントのアドレスを隠している"
      noteEn: TLS encrypts the data, but the peer's address stays visible.
      noteJa: TLS が暗号化するのはデータで、接続元のアドレスは隠れません。
    - en: "`ALL` covers only daemons in `hosts.allow`"
      ja: "`ALL` は `hosts.allow` にあるデーモンだけを指す"
      noteEn: "`ALL` matches any daemon that consults the wrappers."
      noteJa: "`ALL` は、TCP ラッパーを利用するすべてのデーモンに一致します。"
  explanationEn: "TCP wrappers are not a firewall: they affect only programs that are linked against `libwrap` or started through `tcpd` or a wrapper-enabled super-server. Upstream OpenSSH dropped the support in 6.7 and RHEL 8 removed the library, while Debian still patches it into `sshd`. Use a packet filter for everything else."
  explanationJa: TCP ラッパーはファイアウォールではなく、`libwrap` をリンクしたプログラムか、`tcpd` や対応するスーパーサーバー経由で起動されるプログラムにだけ作用します。OpenSSH 本体は 6.7 で対応を終了し、RHEL 8 はライブラリを削除しましたが、Debian はパッチで `sshd` の対応を続けています。それ以外のプログラムにはパケットフィルターを使います。

- id: 110.2-wrappers-network-patterns
  area: TCP wrappers access rules
  en: Which client patterns in `/etc/hosts.allow` match every address of the network `10.1.2.0/24`?
  ja: "`/etc/hosts.allow` のクライアントの指定のうち、ネットワーク `10.1.2.0/24` のすべてのアドレスに一致するものはどれですか。"
  options:
    - en: "`10.1.2.`"
      key: true
      noteEn: A trailing dot matches every address that starts with these numbers.
      noteJa: 末尾をドットにすると、その数字で始まるすべてのアドレスに一致します。
    - en: "`10.1.2.0/255.255.255.0`"
      key: true
      noteEn: This is the network and netmask form.
      noteJa: ネットワークアドレスとネットマスクによる指定です。
    - en: "`.10.1.2`"
      noteEn: A leading dot matches the end of a host name.
      noteJa: 先頭のドットは、ホスト名の末尾に一致させる指定です。
    - en: "`10.1.2.0-10.1.2.255`"
      noteEn: The wrappers have no syntax for a hyphenated range.
      noteJa: TCP ラッパーには、ハイフンで範囲を指定する構文はありません。
  explanationEn: A network is written as a prefix that ends in a dot, or as an address and a netmask. A domain is written with a leading dot, as in `.example.com`. Several patterns are separated by spaces or commas.
  explanationJa: ネットワークは、ドットで終わるアドレスの先頭部分か、アドレスとネットマスクの組で指定します。ドメインは `.example.com` のように先頭にドットを付けます。複数のパターンは、空白またはカンマで区切ります。

- id: 110.2-wrappers-apply-change
  area: TCP wrappers access rules
  en: You add a rule to `/etc/hosts.deny` for a running daemon that uses TCP wrappers. When does the rule start to apply?
  ja: TCP ラッパーを使用している稼働中のデーモンについて、`/etc/hosts.deny` にルールを追加しました。ルールはいつから適用されますか。
  options:
    - en: With the next new connection
      ja: 次に新しい接続があったときから
      key: true
      noteEn: The library reads the files each time that it checks a client.
      noteJa: ライブラリは、クライアントを判定するたびにファイルを読み込みます。
    - en: After the daemon is restarted
      ja: デーモンを再起動したときから
      noteEn: The daemon does not cache the rules, so no restart is needed.
      noteJa: デーモンはルールを保持しないため、再起動は不要です。
    - en: After `tcpd` receives SIGHUP
      ja: "`tcpd` に SIGHUP を送ったときから"
      noteEn: "`tcpd` is started per connection and is not a resident daemon."
      noteJa: "`tcpd` は接続ごとに起動されるプログラムで、常駐していません。"
    - en: After the host is rebooted
      ja: ホストを再起動したときから
      noteEn: The rules are not loaded into the kernel or read at boot.
      noteJa: ルールは、起動時に読み込まれるものでも、カーネルに登録されるものでもありません。
  explanationEn: Changes to `hosts.allow` and `hosts.deny` take effect as soon as the file is saved, but established connections are not checked again. When you change the rules remotely, keep your session open and test with a second one.
  explanationJa: "`hosts.allow` と `hosts.deny` の変更は保存した時点で有効になりますが、確立済みの接続は再判定されません。リモートからルールを変更するときは、現在のセッションを残したまま、別の接続で確認します。"

- id: 110.2-wrappers-daemon-name
  area: TCP wrappers access rules
  en: "The OpenSSH server on a host uses TCP wrappers, and `/etc/hosts.allow` is empty. Yet the line `ssh: ALL` in `/etc/hosts.deny` refuses nobody. Which line blocks every SSH client?"
  ja: "あるホストの OpenSSH サーバーは TCP ラッパーを使用しており、`/etc/hosts.allow` は空です。ところが、`/etc/hosts.deny` の `ssh: ALL` という行では何も拒否されません。すべての SSH クライアントを拒否する行はどれですか。"
  options:
    - en: "`sshd: ALL`"
      key: true
      noteEn: "`sshd` is the process name of the daemon."
      noteJa: "`sshd` がデーモンのプロセス名です。"
    - en: "`ALL: sshd`"
      noteEn: The fields are swapped, so this matches a client host named `sshd`.
      noteJa: フィールドが逆なので、`sshd` という名前のクライアントに一致します。
    - en: "`ssh.service: ALL`"
      noteEn: The wrappers know nothing about systemd unit names.
      noteJa: TCP ラッパーは systemd のユニット名を認識しません。
    - en: "`ssh: ALL: DENY`"
      noteEn: The option is valid, but the daemon name still does not match.
      noteJa: オプションの書式は正しいものの、デーモン名が一致しないままです。
  explanationEn: The first field of a rule is the daemon's process name, such as `sshd`, `vsftpd` or `in.telnetd`, and not the service name from `/etc/services`. A wrong name causes no error and simply never matches, so test each new rule.
  explanationJa: ルールの第1フィールドには、`/etc/services` のサービス名ではなく、`sshd`、`vsftpd`、`in.telnetd` などのデーモンのプロセス名を記述します。名前が誤っていてもエラーにはならず、一致しないだけなので、ルールを追加したら必ず動作を確認します。
  run:
    setup: |
      source /fixtures/start-sshd.sh
      # The twist option closes the connection without libwrap's 5-second delay.
      echo "$KEY: twist /bin/true" > /etc/hosts.deny
    script: get_access_result 192.168.1.20
    assert: |
      expect_output refused
      printf '%s\n' 'ssh: ALL' 'ALL: sshd' 'ssh.service: ALL' 'ssh: ALL: DENY' > /etc/hosts.deny
      expect_equal "$(get_access_result 192.168.1.21)" allowed
