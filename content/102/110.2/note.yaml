ideas:
  - en: Everyone can read `/etc/passwd`, so it holds only an `x` where the hash used to be. The hashes and the aging settings are in `/etc/shadow`, which ordinary users cannot read.
    ja: "`/etc/passwd` は誰でも読めるため、かつてハッシュがあった位置には `x` だけを記述します。ハッシュと有効期限の設定は、一般ユーザーには読めない `/etc/shadow` に保存します。"
  - en: "To turn a service off, first find what starts it: a systemd service or socket unit, a script in `/etc/init.d/`, a line in `/etc/inittab`, or xinetd. Then stop it now and disable it for the next boot, which are separate steps."
    ja: サービスを止めるには、まず何が起動しているのかを調べます。systemd のサービスユニットやソケットユニット、`/etc/init.d/` のスクリプト、`/etc/inittab` の行、xinetd のいずれかです。そのうえで、現在の停止と自動起動の無効化をそれぞれ行います。
  - en: A super-server listens on behalf of other services and starts them on demand, so a port can be open with no daemon of its own running. xinetd does this on older systems, and socket units do it under systemd.
    ja: スーパーサーバーは、ほかのサービスに代わって待ち受け、要求に応じてサービスを起動します。そのため、デーモンが動作していなくてもポートが開いていることがあります。従来は xinetd が、systemd ではソケットユニットがこの役割を担います。
  - en: "TCP wrappers check `/etc/hosts.allow`, then `/etc/hosts.deny`, and stop at the first match. A client that matches neither is allowed. Rules read `daemons: clients` and apply from the next connection."
    ja: "TCP ラッパーは `/etc/hosts.allow`、`/etc/hosts.deny` の順に調べ、最初に一致したルールで判定します。どちらにも一致しなければ許可されます。ルールは `デーモン: クライアント` の形式で、次の接続から適用されます。"
table:
  - code: /etc/shadow
    en: Hashes and aging; `!` or `*` disables the password
    ja: ハッシュと有効期限（`!` や `*` はパスワード無効）
  - code: pwconv
    en: Move hashes from `/etc/passwd` to `/etc/shadow`
    ja: ハッシュを `/etc/passwd` から `/etc/shadow` に移す
  - code: /etc/nologin
    en: While it exists, only root can log in
    ja: 存在する間は root だけがログインできる
  - code: /usr/sbin/nologin
    en: A shell that refuses one account's logins
    ja: 特定のアカウントのログインを拒否するシェル
  - code: /etc/xinetd.conf
    en: Defaults for all xinetd services
    ja: xinetd の全サービスに共通の設定
  - code: /etc/xinetd.d/
    en: One file per service; `disable = yes` turns it off
    ja: サービスごとの設定（`disable = yes` で無効）
  - code: only_from, no_access
    en: Clients that xinetd admits or refuses
    ja: xinetd が許可する接続元と拒否する接続元
  - code: systemctl list-sockets
    en: Socket units and the services that they activate
    ja: ソケットユニットと、起動されるサービスを表示する
  - code: systemctl disable --now UNIT
    en: Stop a unit and keep it from starting at boot
    ja: ユニットを停止し、自動起動も無効にする
  - code: /etc/init.d/NAME stop
    en: Stop a SysV service until the next boot
    ja: SysV のサービスを次回の起動まで停止する
  - code: update-rc.d NAME disable
    en: Disable a SysV service; `chkconfig NAME off` on Red Hat
    ja: SysV のサービスの自動起動を無効にする（Red Hat 系は `chkconfig NAME off`）
  - code: /etc/inittab
    en: Processes that SysV init starts; `telinit q` rereads it
    ja: SysV init が起動するプロセス（`telinit q` で再読み込み）
  - code: "sshd: 192.168.1. .example.com"
    en: A wrappers rule with an address prefix and a domain
    ja: アドレスの先頭部分とドメインを指定した TCP ラッパーのルール
  - code: "ALL: ALL"
    en: In `hosts.deny`, refuses whatever is not allowed
    ja: "`hosts.deny` に書くと、許可したもの以外を拒否する"
traps:
  - en: "`/etc/nologin` is a file that blocks all ordinary users, and `/usr/sbin/nologin` is a shell that blocks one account."
    ja: "`/etc/nologin` は一般ユーザー全員を対象とするファイル、`/usr/sbin/nologin` は個々のアカウントに設定するシェルです。"
  - en: A match in `hosts.allow` wins, even over a more specific rule in `hosts.deny`.
    ja: "`hosts.allow` に一致すれば、`hosts.deny` により限定的なルールがあっても許可されます。"
  - en: TCP wrappers affect only programs that use `libwrap` or `tcpd`, and many current distributions have dropped them.
    ja: TCP ラッパーは `libwrap` や `tcpd` を使うプログラムにしか作用しません。現在は廃止したディストリビューションも多くあります。
  - en: Stopping a `.service` leaves its `.socket` listening, and the next client starts the service again.
    ja: "`.service` を停止しても `.socket` は待ち受けを続けるため、次の接続でサービスが再び起動します。"
