ideas:
  - en: Work from the bottom up. Check the link (`ip link`), the address (`ip addr`) and the route (`ip route`), then ping the gateway and a remote address. Only then test a name, and last the service's port.
    ja: 下の層から順に調べます。リンク（`ip link`）、アドレス（`ip addr`）、経路（`ip route`）を確認し、ゲートウェイ、外部のアドレスの順に ping を送ります。その後で名前解決を、最後にサービスのポートを確認します。
  - en: "`ip` takes options, an object and a command, and the words may be abbreviated. With `ss` it replaces the net-tools commands `ifconfig`, `route`, `arp` and `netstat`. Changes made with either family apply at once and are lost at reboot."
    ja: "`ip` にはオプション、オブジェクト、サブコマンドの順に指定し、各語は省略形でも書けます。`ip` と `ss` は、net-tools の `ifconfig`、`route`、`arp`、`netstat` の後継です。どちらで行った変更もすぐに反映され、再起動で失われます。"
  - en: The kernel picks the matching route with the longest prefix, and the lowest metric among equals. The default route matches everything else, and its gateway must be directly reachable.
    ja: カーネルは、一致する経路のうちプレフィックスが最も長いものを選び、同じ長さならメトリックが小さいものを選びます。それ以外の宛先にはデフォルトルートが使われ、そのゲートウェイには直接到達できる必要があります。
  - en: Read the error. `Network is unreachable` means no route, `Destination Host Unreachable` usually means no answer to ARP, and `Connection refused` means a closed port. Silence suggests a firewall or a host that is down.
    ja: エラーの内容が手がかりになります。`Network is unreachable` は経路がないこと、`Destination Host Unreachable` は多くの場合 ARP の応答がないこと、`Connection refused` はポートが閉じていることを示します。応答がまったくなければ、ファイアウォールやホストの停止を疑います。
table:
  - code: ip link set IF up|down
    en: Enable or disable an interface
    ja: インターフェースを有効、無効にする
  - code: ip addr add|del ADDR/LEN dev IF
    en: Add or remove an address
    ja: アドレスを追加、削除する
  - code: ip route add default via GW
    en: Set the default gateway
    ja: デフォルトゲートウェイを設定する
  - code: ip route get ADDR
    en: Show the route chosen for one destination
    ja: 宛先に対して選ばれる経路を表示する
  - code: ip neigh
    en: Show the ARP and neighbor cache
    ja: ARP と近隣キャッシュを表示する
  - code: ss -tulnp
    en: Listening TCP and UDP sockets, numeric, with processes
    ja: 待ち受け中の TCP と UDP のソケットを、数値とプロセス付きで表示する
  - code: ping -c N, ping6
    en: Send N echo requests
    ja: エコー要求を N 回送る
  - code: traceroute, traceroute6
    en: List the hops; `-I` uses ICMP, `-n` skips names
    ja: 経由するホップを表示する（`-I` は ICMP、`-n` は名前解決なし）
  - code: tracepath, tracepath6
    en: List the hops and the path MTU
    ja: ホップと経路 MTU を表示する
  - code: nc -zv HOST PORT
    en: Test a port; `-l` listens, `-u` uses UDP
    ja: ポートを確認する（`-l` は待ち受け、`-u` は UDP）
  - code: hostname -f, hostname -I
    en: Print the FQDN, or all addresses
    ja: FQDN、すべてのアドレスを表示する
  - code: ifconfig -a
    en: List all interfaces (net-tools)
    ja: すべてのインターフェースを表示する（net-tools）
  - code: route -n, netstat -rn
    en: Show the routing table (net-tools)
    ja: ルーティングテーブルを表示する（net-tools）
traps:
  - en: The gateway follows `via` in `ip route`, but `gw` in `route`.
    ja: ゲートウェイの指定は、`ip route` では `via`、`route` では `gw` です。
  - en: "`ip addr add` without a prefix length assigns a /32, and it never replaces an existing address."
    ja: "`ip addr add` でプレフィックス長を省くと /32 になります。また、既存のアドレスは置き換えられません。"
  - en: "`ss` and `netstat` hide listening sockets unless you add `-l` or `-a`."
    ja: "`ss` と `netstat` は、`-l` か `-a` を付けないと待ち受けソケットを表示しません。"
  - en: A failed `ping`, or `* * *` in a trace, may only mean that ICMP is filtered.
    ja: "`ping` の失敗や経路調査の `* * *` は、ICMP が遮断されているだけの場合もあります。"
