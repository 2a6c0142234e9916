ideas:
  - en: "Work upwards: is the card detected (`dmesg`), is there a link (`ethtool`), are the address and mask right (`ip addr`), is there a route in both directions (`ip route get`, `traceroute`), do names resolve, and does the service listen (`ss`)?"
    ja: 下の層から順に確認します。カードの認識（`dmesg`）、リンク（`ethtool`）、アドレスとマスク（`ip addr`）、往復の経路（`ip route get`、`traceroute`）、名前解決、サービスの待ち受け（`ss`）の順です。
  - en: "A fault that returns at boot is in the stored configuration: `/etc/network/` on Debian, `/etc/sysconfig/network-scripts/` on older Red Hat systems, or a network service that is not enabled. NetworkManager discards manual changes when it activates a profile, and may rewrite `/etc/resolv.conf`."
    ja: 起動のたびに再発する障害は、保存された設定に原因があります。Debian の `/etc/network/`、従来の Red Hat 系の `/etc/sysconfig/network-scripts/`、ネットワークサービスの自動起動を確認します。NetworkManager はプロファイルの有効化時に手動の変更を破棄し、`/etc/resolv.conf` を書き換えることもあります。
  - en: "TCP states locate a fault. `SYN-SENT` gets no answer, `SYN-RECV` has answered but hears nothing back, and `CLOSE-WAIT` waits for the local program. `TIME-WAIT` is the normal end of a connection."
    ja: TCP の状態から障害の場所が分かります。`SYN-SENT` は応答がない状態、`SYN-RECV` は応答したのに返事がない状態、`CLOSE-WAIT` はローカルのプログラムを待っている状態です。`TIME-WAIT` は接続の正常な終了です。
  - en: TCP wrappers read `/etc/hosts.allow` and then `/etc/hosts.deny`, and stop at the first match. They act after the handshake, so the port looks open and the daemon logs `refused connect from`.
    ja: TCP ラッパーは `/etc/hosts.allow`、`/etc/hosts.deny` の順に読み、最初に一致したルールで判定します。ハンドシェイクの後に働くため、ポートは開いて見え、デーモンのログに `refused connect from` が残ります。
table:
  - code: ip -br addr
    en: State and addresses, one line per interface
    ja: 状態とアドレスをインターフェースごとに1行で表示する
  - code: ethtool eth0
    en: Speed, duplex and link; `-i` shows the driver
    ja: 速度、二重モード、リンク状態。`-i` はドライバー
  - code: traceroute -T -p 443
    en: Trace with TCP SYN probes
    ja: TCP SYN パケットで経路を調べる
  - code: "!N, !H, !X"
    en: Network unreachable, host unreachable, prohibited
    ja: ネットワーク到達不能、ホスト到達不能、管理上の禁止
  - code: mtr -r -c 20
    en: Report loss and latency for each hop
    ja: ホップごとの損失率と遅延をレポートする
  - code: ss -t state close-wait
    en: TCP sockets in one state
    ja: 特定の状態の TCP ソケット
  - code: netstat -s
    en: Counters for each protocol
    ja: プロトコルごとの統計
  - code: journalctl -k -b -1
    en: Kernel messages of the previous boot
    ja: 前回の起動時のカーネルメッセージ
  - code: /var/log/syslog
    en: General log on Debian; `/var/log/messages` on Red Hat
    ja: Debian の汎用ログ。Red Hat 系は `/var/log/messages`
  - code: /etc/hostname
    en: Stored host name; `/etc/HOSTNAME` on older SUSE
    ja: 保存されたホスト名。以前の SUSE は `/etc/HOSTNAME`
  - code: ifcfg-eth0, route-eth0
    en: Red Hat's interface settings and static routes
    ja: Red Hat 系のインターフェース設定と静的経路
  - code: network-online.target
    en: Reached when the network is configured
    ja: ネットワークの設定完了時に到達するターゲット
  - code: nmcli dev set eth1 managed no
    en: Take a device away from NetworkManager
    ja: デバイスを NetworkManager の管理対象から外す
traps:
  - en: Setting a link down and up again loses the routes through gateways.
    ja: リンクを停止して再び起動すると、ゲートウェイ経由の経路は失われます。
  - en: Loss at one middle hop of `mtr` is harmless unless it continues to the destination.
    ja: "`mtr` の途中のホップでの損失は、宛先まで続いていなければ問題ありません。"
  - en: "`/etc/resolv.conf` uses the first three `nameserver` lines, but the last `search` line."
    ja: "`/etc/resolv.conf` で使われるのは、`nameserver` は最初の3行、`search` は最後の1行です。"
  - en: "`network.target` does not mean that an address is configured."
    ja: "`network.target` は、アドレスが設定済みであることを意味しません。"
