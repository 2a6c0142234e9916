- id: 109.3-link-no-carrier
  area: iproute2 links and addresses
  en: A server has lost its network. Given this output, what should you check first?
  ja: サーバーがネットワークにつながらなくなりました。この出力から、最初に確認すべきものはどれですか。
  listing: |
    $ ip -br link show eth0
    eth0  DOWN  52:54:00:12:34:56 <NO-CARRIER,BROADCAST,MULTICAST,UP>
  options:
    - en: The cable and the switch port
      ja: ケーブルとスイッチのポート
      key: true
      noteEn: "`NO-CARRIER` means that no signal arrives from the other end."
      noteJa: "`NO-CARRIER` は、対向機器からの信号がないことを示します。"
    - en: Whether someone ran `ip link set eth0 down`
      ja: "`ip link set eth0 down` が実行されていないか"
      noteEn: That would have removed `UP` from the flags.
      noteJa: その場合は、フラグから `UP` が消えます。
    - en: The default gateway
      ja: デフォルトゲートウェイのアドレス
      noteEn: Routing has no effect on the state of a link.
      noteJa: ルーティングの設定はリンクの状態に影響しません。
    - en: The firewall rules for incoming packets
      ja: 受信パケットに対するファイアウォールのルール
      noteEn: A firewall drops packets, but leaves the carrier alone.
      noteJa: ファイアウォールはパケットを破棄しますが、キャリアには影響しません。
  explanationEn: The `UP` flag inside the angle brackets says that the interface is enabled, and `LOWER_UP` that the physical link works. `UP` together with `NO-CARRIER` is an enabled interface with no link, so its state is `DOWN`.
  explanationJa: 山かっこ内の `UP` はインターフェースが有効であること、`LOWER_UP` は物理リンクが確立していることを示します。`UP` と `NO-CARRIER` が並ぶ場合は、有効なのにリンクがないため、状態は `DOWN` になります。

- id: 109.3-addr-add-keeps-existing
  area: iproute2 links and addresses
  en: "`eth0` starts with no IPv4 address. Which IPv4 addresses does it have after these commands?"
  ja: "`eth0` には最初、IPv4 アドレスがありません。これらのコマンドの実行後に設定されている IPv4 アドレスはどれですか。"
  listing: |
    ip addr add 10.0.0.5/24 dev eth0
    ip addr add 10.0.0.6/24 dev eth0
  options:
    - en: Both `10.0.0.5` and `10.0.0.6`
      ja: "`10.0.0.5` と `10.0.0.6` の両方"
      key: true
      noteEn: The later one is listed as `secondary`, since they share a subnet.
      noteJa: 同じサブネットなので、後から追加したものは `secondary` と表示されます。
    - en: Only `10.0.0.6`, which replaces the other
      ja: 置き換えられて `10.0.0.6` だけ
      noteEn: That is how `ifconfig eth0 10.0.0.6` behaves.
      noteJa: "`ifconfig eth0 10.0.0.6` を実行した場合の動作です。"
    - en: Only `10.0.0.5`, as the other needs an alias
      ja: エイリアス名がないため `10.0.0.5` だけ
      noteEn: Only `ifconfig` needs an alias such as `eth0:1`.
      noteJa: "`eth0:1` のようなエイリアスが必要なのは `ifconfig` です。"
    - en: None until the network service is restarted
      ja: ネットワークサービスを再起動するまではどちらもない
      noteEn: "`ip` changes the kernel's state at once."
      noteJa: "`ip` の変更はすぐにカーネルへ反映されます。"
  explanationEn: An interface can hold many addresses, and `ip addr add` never removes one. To change an address, also remove the old one with `ip addr del`.
  explanationJa: インターフェースには複数のアドレスを設定でき、`ip addr add` が既存のアドレスを消すことはありません。アドレスを変更する場合は、古いものを `ip addr del` で削除します。
  run:
    setup: ip link add eth0 type veth peer name peer0
    assert: expect_match '10\.0\.0\.5/24 10\.0\.0\.6/24' <(ip -br addr show eth0)

- id: 109.3-addr-without-prefix
  area: iproute2 links and addresses
  en: An administrator runs `ip addr add 192.168.1.10 dev eth0` and forgets the prefix length. Which one does the address get?
  ja: 管理者がプレフィックス長を付け忘れて `ip addr add 192.168.1.10 dev eth0` を実行しました。プレフィックス長はどうなりますか。
  options:
    - en: "`/32`"
      key: true
      noteEn: The subnet then holds only this one address.
      noteJa: このアドレス1つだけのサブネットになります。
    - en: "`/24`"
      noteEn: "`ifconfig` would pick this from the address class; `ip` does not."
      noteJa: "`ifconfig` はアドレスクラスからこの値を選びますが、`ip` は選びません。"
    - en: "`/16`"
      noteEn: This is the size of the whole private block `192.168.0.0`.
      noteJa: プライベートアドレス `192.168.0.0` の範囲全体の大きさです。
    - en: "`/30`"
      noteEn: This is common on links between routers, but never a default.
      noteJa: ルーター間のリンクでよく使われますが、デフォルトではありません。
  explanationEn: "`ip` treats an IPv4 address without a prefix length as /32. The kernel then adds no route to the LAN, so without another route even neighbors give `Network is unreachable`."
  explanationJa: "`ip` は、プレフィックス長のない IPv4 アドレスを /32 として扱います。LAN への経路が追加されないため、ほかに経路がなければ同じ LAN のホストに対しても `Network is unreachable` になります。"
  run:
    setup: ip link add eth0 type veth peer name peer0
    script: ip addr add 192.168.1.10 dev eth0; ip -br addr show eth0
    assert: expect_match "192.168.1.10$KEY"

- id: 109.3-show-own-mac
  area: iproute2 links and addresses
  en: The DHCP administrator asks for the MAC address of your `eth0`. Which commands show it?
  ja: DHCP の管理者から、`eth0` の MAC アドレスを尋ねられました。これを表示するコマンドはどれですか。
  options:
    - en: "`ip link show eth0`"
      key: true
      noteEn: The MAC address follows `link/ether`.
      noteJa: "`link/ether` の後に MAC アドレスが表示されます。"
    - en: "`ifconfig eth0`"
      key: true
      noteEn: It follows `ether`, or `HWaddr` in old versions.
      noteJa: "`ether`（古いバージョンでは `HWaddr`）の後に表示されます。"
    - en: "`ip neigh show dev eth0`"
      noteEn: It lists the MAC addresses of other hosts on the link.
      noteJa: 同じリンク上にあるほかのホストの MAC アドレスを表示します。
    - en: "`hostname -I`"
      noteEn: It prints the host's IP addresses.
      noteJa: ホストの IP アドレスを表示します。
  explanationEn: The MAC address is a link-layer property, so it belongs to `ip link`, along with the MTU and the state. `ip addr` and `ifconfig` print it next to the IP addresses.
  explanationJa: MAC アドレスはリンク層の属性なので、MTU や状態と同じく `ip link` で扱います。`ip addr` や `ifconfig` でも IP アドレスと一緒に表示されます。

- id: 109.3-link-statistics-errors
  area: iproute2 links and addresses
  en: Transfers to this server are slow. What do the counters point to?
  ja: このサーバーへの転送が遅くなっています。カウンターから疑われる原因はどれですか。
  listing: |
    $ ip -s link show eth0 | tail -n 4
        RX:  bytes packets errors dropped  missed   mcast
          91827364   84210   6127       0       0      12
        TX:  bytes packets errors dropped carrier collsns
           5120448   40377      0       0       0       0
  options:
    - en: Frames arrive damaged, as with a bad cable
      ja: ケーブル不良などで受信フレームが破損している
      key: true
      noteEn: RX errors count frames with a bad checksum or length.
      noteJa: RX の errors は、チェックサムや長さが不正なフレームの数です。
    - en: The host's firewall rejects many incoming packets
      ja: ホストのファイアウォールが多くの受信パケットを拒否している
      noteEn: Filtering happens later and does not count as a link error.
      noteJa: フィルタリングは受信後の処理で、リンクのエラーには数えられません。
    - en: Outgoing frames collide on the link
      ja: 送信フレームがリンク上で衝突している
      noteEn: That would raise `collsns`, which is 0.
      noteJa: その場合は `collsns` が増えますが、値は0です。
    - en: The DNS server returns many errors
      ja: DNS サーバーが多くのエラーを返している
      noteEn: A DNS error arrives in a perfectly valid frame.
      noteJa: DNS のエラー応答も、フレームとしては正常です。
  explanationEn: "`ip -s link` adds statistics for received (RX) and transmitted (TX) traffic. On a healthy wired link the error counters stay near zero, so a growing one suggests the cable, the port or a duplex mismatch."
  explanationJa: "`ip -s link` は、受信（RX）と送信（TX）の統計情報を表示します。正常な有線リンクではエラーはほぼ0なので、増え続ける場合はケーブル、ポート、全二重と半二重の不一致を疑います。"

- id: 109.3-missing-default-route
  area: iproute2 routes, default gateway
  en: This host reaches its LAN, whose router is `192.168.1.1`, but nothing beyond it. Which command fixes that?
  ja: このホストは LAN 内とは通信できますが、その外には届きません。LAN のルーターは `192.168.1.1` です。これを解決するコマンドはどれですか。
  listing: |
    $ ping -c 1 192.0.2.80
    ping: connect: Network is unreachable
    $ ip route
    192.168.1.0/24 dev eth0 proto kernel scope link src 192.168.1.10
  options:
    - en: "`ip route add default via 192.168.1.1`"
      key: true
      noteEn: It sends every destination without a better route to the router.
      noteJa: ほかに経路のない宛先を、すべてルーターへ送ります。
    - en: "`ip route add default gw 192.168.1.1`"
      noteEn: "`gw` is the keyword of the `route` command, and `ip` rejects it."
      noteJa: "`gw` は `route` コマンドのキーワードで、`ip` ではエラーになります。"
    - en: "`ip route add default via 192.168.1.10`"
      noteEn: This names the host's own address instead of the router.
      noteJa: ルーターではなく自ホストのアドレスを指定しています。
    - en: "`ip route add 192.168.1.1 dev eth0`"
      noteEn: This adds a route to the router alone, which is already reachable.
      noteJa: すでに到達できるルーター自身への経路を追加するだけです。
  explanationEn: "`connect: Network is unreachable` means that no route matches the destination, so no packet is even sent. The table holds only the directly connected subnet and needs a default route."
  explanationJa: "`connect: Network is unreachable` は、宛先に一致する経路がなく、パケットが送信すらされていないことを示します。ルーティングテーブルには直接接続のサブネットしかないため、デフォルトルートが必要です。"
  run:
    setup: |
      source /fixtures/network.sh
      ip route del default
    script: $KEY; ping -c 1 192.0.2.80
    assert: expect_match '1 received'

- id: 109.3-longest-prefix-match
  area: iproute2 routes, default gateway
  en: To which next hop does this host send a packet for `10.20.5.9`?
  ja: このホストは、`10.20.5.9` 宛てのパケットをどのネクストホップに送りますか。
  listing: |
    $ ip route
    default via 192.168.1.1 dev eth0
    10.0.0.0/8 via 192.168.1.2 dev eth0 metric 10
    10.20.0.0/16 via 192.168.1.3 dev eth0 metric 200
    10.20.50.0/24 via 192.168.1.4 dev eth0
    192.168.1.0/24 dev eth0 proto kernel scope link src 192.168.1.10
  options:
    - en: "`192.168.1.3`"
      key: true
      noteEn: The /16 is the longest prefix that holds the destination.
      noteJa: 宛先を含む経路のうち、/16 が最も長いプレフィックスです。
    - en: "`192.168.1.2`"
      noteEn: The /8 matches too, but a lower metric does not beat a longer prefix.
      noteJa: /8 も一致しますが、メトリックよりプレフィックスの長さが優先されます。
    - en: "`192.168.1.4`"
      noteEn: "`10.20.50.0/24` does not hold `10.20.5.9`."
      noteJa: "`10.20.50.0/24` は `10.20.5.9` を含みません。"
    - en: "`192.168.1.1`"
      noteEn: The default route is used only when nothing else matches.
      noteJa: デフォルトルートは、ほかに一致する経路がないときだけ使われます。
  explanationEn: Of all routes that match a destination, the kernel uses the one with the longest prefix. The order of the lines does not matter, and `ip route get` shows the result.
  explanationJa: カーネルは、宛先に一致する経路のうちプレフィックスが最も長いものを使います（最長一致）。行の順序は関係なく、選ばれる経路は `ip route get` で確認できます。
  run:
    setup: |
      source /fixtures/network.sh
      ip route add 10.0.0.0/8 via 192.168.1.2 metric 10
      ip route add 10.20.0.0/16 via 192.168.1.3 metric 200
      ip route add 10.20.50.0/24 via 192.168.1.4
    script: ip route get 10.20.5.9
    assert: expect_match "via $KEY dev eth0"

- id: 109.3-two-default-routes
  area: iproute2 routes, default gateway
  en: Both links of this laptop are up. How does its traffic to the Internet leave?
  ja: このノート PC では両方のリンクが有効です。インターネット宛ての通信はどのように送信されますか。
  listing: |
    $ ip route show default
    default via 192.168.1.1 dev eth0 proto dhcp metric 100
    default via 10.8.0.1 dev wlan0 proto dhcp metric 600
  options:
    - en: Through `eth0`
      ja: "`eth0` から送信される"
      key: true
      noteEn: Its route has the lower metric.
      noteJa: こちらの経路のほうがメトリックが小さくなっています。
    - en: Through `wlan0`
      ja: "`wlan0` から送信される"
      noteEn: This route takes over only when the other one is removed.
      noteJa: この経路が使われるのは、もう一方がなくなったときです。
    - en: Through both in turn
      ja: 両方から交互に送信される
      noteEn: Sharing the load needs one route with several next hops.
      noteJa: 負荷分散には、複数のネクストホップを持つ1つの経路が必要です。
    - en: Through the gateway that answers faster
      ja: 応答の速いゲートウェイへ送信される
      noteEn: The kernel does not time gateways to choose a route.
      noteJa: カーネルは、応答時間を測って経路を選ぶことはしません。
  explanationEn: The metric is a cost that decides between routes with the same prefix, and the lower value wins. NetworkManager gives wired links a lower metric than wireless ones for this reason.
  explanationJa: メトリックは、同じプレフィックスの経路の優先度を決めるコストで、小さいほうが選ばれます。そのため NetworkManager は、有線に無線より小さいメトリックを設定します。

- id: 109.3-show-ipv6-routes
  area: iproute2 routes, default gateway
  en: Which commands display the IPv6 routing table?
  ja: IPv6 のルーティングテーブルを表示するコマンドはどれですか。
  options:
    - en: "`ip -6 route`"
      key: true
      noteEn: "`-6` switches the iproute2 tool to IPv6."
      noteJa: "`-6` で iproute2 の対象を IPv6 に切り替えます。"
    - en: "`route -6`"
      key: true
      noteEn: This is the net-tools form, short for `route -A inet6`.
      noteJa: net-tools の書き方で、`route -A inet6` と同じです。
    - en: "`traceroute6`"
      noteEn: It probes the path to one destination.
      noteJa: 特定の宛先までの経路を調べるコマンドです。
    - en: "`ss -6 -r`"
      noteEn: It lists IPv6 sockets; in `ss`, `-r` resolves names.
      noteJa: IPv6 のソケットを表示します。`ss` の `-r` は名前解決の指定です。
  explanationEn: IPv4 and IPv6 have separate routing tables, each with its own default route. `ip route`, `route` and `netstat -r` show only IPv4 unless you add `-6`.
  explanationJa: IPv4 と IPv6 のルーティングテーブルは別々で、デフォルトルートもそれぞれにあります。`ip route`、`route`、`netstat -r` は、`-6` を付けなければ IPv4 だけを表示します。

- id: 109.3-ping-address-not-name
  area: diagnosing connectivity faults
  en: "`www.example.com` has the address `192.0.2.80`. Where does this output locate the fault?"
  ja: "`www.example.com` のアドレスは `192.0.2.80` です。この出力から、問題はどこにあると考えられますか。"
  listing: |
    $ ping -c 1 192.0.2.80 | grep transmitted
    1 packets transmitted, 1 received, 0% packet loss, time 0ms
    $ ping -c 1 www.example.com
    ping: www.example.com: Temporary failure in name resolution
  options:
    - en: In the DNS settings or server
      ja: DNS の設定またはサーバー
      key: true
      noteEn: Packets get through, and only the lookup fails.
      noteJa: パケットは届いており、名前解決だけが失敗しています。
    - en: In the route to the web server
      ja: Web サーバーまでのルーティング
      noteEn: The reply proves that routing works in both directions.
      noteJa: 応答があるので、往復の経路は正常です。
    - en: In a firewall that drops ICMP echo requests
      ja: ICMP エコー要求を破棄するファイアウォール
      noteEn: That would make the test by address fail too.
      noteJa: その場合は、アドレス指定のテストも失敗します。
    - en: In the HTTP daemon of the web server
      ja: Web サーバーの HTTP デーモン
      noteEn: "`ping` never contacts an application."
      noteJa: "`ping` はアプリケーションとは通信しません。"
  explanationEn: Testing by address and then by name separates connectivity from name resolution. When only the name fails, check `/etc/resolv.conf` and whether the servers in it answer.
  explanationJa: アドレスと名前の両方でテストすると、疎通の問題と名前解決の問題を切り分けられます。名前だけが失敗する場合は、`/etc/resolv.conf` と、そこに書かれたサーバーが応答するかを確認します。

- id: 109.3-host-unreachable-arp
  area: diagnosing connectivity faults
  en: This was run on `192.168.1.10/24`. What does it show?
  ja: これは `192.168.1.10/24` のホストで実行した結果です。何がわかりますか。
  listing: |
    $ ping -c 2 192.168.1.50 | head -n 3
    PING 192.168.1.50 (192.168.1.50) 56(84) bytes of data.
    From 192.168.1.10 icmp_seq=1 Destination Host Unreachable
    From 192.168.1.10 icmp_seq=2 Destination Host Unreachable
    $ ip neigh show 192.168.1.50
    192.168.1.50 dev eth0 FAILED
  options:
    - en: The target does not answer ARP requests
      ja: 宛先のホストが ARP 要求に応答していない
      key: true
      noteEn: "`FAILED` means that no MAC address could be learned."
      noteJa: "`FAILED` は、MAC アドレスを取得できなかったことを示します。"
    - en: The target is up, but its firewall drops ICMP
      ja: 宛先は動作中だが、ファイアウォールが ICMP を破棄している
      noteEn: ARP would still succeed, and `ping` would just get no reply.
      noteJa: その場合は ARP は成功し、`ping` の応答がないだけになります。
    - en: The local host has no default route
      ja: 自ホストにデフォルトルートがない
      noteEn: A destination in the same subnet needs no gateway.
      noteJa: 同じサブネットの宛先にゲートウェイは不要です。
    - en: A router refused to forward the packets
      ja: ルーターがパケットの転送を拒否した
      noteEn: The error comes from the sender's own address, not from a router.
      noteJa: エラーの送信元はルーターではなく、自ホストのアドレスです。
  explanationEn: To reach a neighbor, the kernel first asks for its MAC address with ARP. With no answer, it reports `Destination Host Unreachable` from its own address. The target is usually switched off, unplugged or on another VLAN.
  explanationJa: 同じサブネットのホストに送信するとき、カーネルはまず ARP で MAC アドレスを問い合わせます。応答がないと、自身のアドレスから `Destination Host Unreachable` を報告します。多くは、宛先の電源断、ケーブル抜け、VLAN の違いが原因です。

- id: 109.3-listener-on-loopback
  area: diagnosing connectivity faults
  en: Remote clients can log in to this server by SSH, but their connections to the database on port 5432 are refused. Why?
  ja: リモートのクライアントはこのサーバーに SSH でログインできますが、5432番ポートのデータベースへの接続は拒否されます。なぜですか。
  listing: |
    $ ss -tln
    State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    LISTEN 0      128          0.0.0.0:22        0.0.0.0:*
    LISTEN 0      244        127.0.0.1:5432      0.0.0.0:*
  options:
    - en: The database listens on loopback only
      ja: データベースがループバックだけで待ち受けている
      key: true
      noteEn: A socket bound to `127.0.0.1` accepts only local clients.
      noteJa: "`127.0.0.1` にバインドされたソケットには、ローカルからしか接続できません。"
    - en: The database is not running
      ja: データベースが起動していない
      noteEn: There would be no listening socket for port 5432.
      noteJa: その場合は、5432番の待ち受けソケットが表示されません。
    - en: The database's connection queue is full
      ja: データベースの接続待ちキューがいっぱいになっている
      noteEn: Recv-Q shows no waiting connection; 244 is the limit.
      noteJa: Recv-Q は0で待ちはありません。244は上限値です。
    - en: The database uses UDP instead of TCP
      ja: データベースが TCP ではなく UDP を使っている
      noteEn: "`-t` lists only TCP sockets."
      noteJa: "`-t` で表示されるのは TCP のソケットだけです。"
  explanationEn: The Local Address column shows where a service accepts connections. `0.0.0.0` stands for every IPv4 address of the host, whereas `127.0.0.1` cannot be reached from outside. The fix is in the service's own configuration.
  explanationJa: Local Address 列は、サービスが接続を受け付けるアドレスです。`0.0.0.0` はホストのすべての IPv4 アドレスを表しますが、`127.0.0.1` には外部から届きません。サービス自身の設定で待ち受けアドレスを変更します。

- id: 109.3-netcat-refused
  area: diagnosing connectivity faults
  en: No firewall is involved. What do these netcat tests say about `192.168.1.20`?
  ja: ファイアウォールは使われていません。この netcat のテストから、`192.168.1.20` について何がわかりますか。
  listing: |
    $ nc -zv 192.168.1.20 22
    Connection to 192.168.1.20 22 port [tcp/ssh] succeeded!
    $ nc -zv 192.168.1.20 443
    nc: connect to 192.168.1.20 port 443 (tcp) failed: Connection refused
  options:
    - en: Nothing listens on its TCP port 443
      ja: TCP の443番で何も待ち受けていない
      key: true
      noteEn: The host answered the attempt with a reset.
      noteJa: ホストは接続要求にリセットを返しています。
    - en: Its web server has an invalid certificate
      ja: Web サーバーの TLS 証明書が無効である
      noteEn: Certificates are exchanged only after TCP has connected.
      noteJa: 証明書のやり取りは、TCP の接続が確立した後です。
    - en: It has no route back to the testing host
      ja: テストを実行したホストへ戻るための経路がない
      noteEn: Then neither test would get an answer.
      noteJa: その場合は、どちらのテストにも応答がありません。
    - en: It accepted an SSH login from the user
      ja: ユーザーの SSH ログインが認証された
      noteEn: "`-z` only opens the connection and sends no data."
      noteJa: "`-z` は接続するだけで、データは送りません。"
  explanationEn: "`Connection refused` is an answer, so the host is reachable and the port is closed. A timeout would instead suggest that packets are being dropped or that the host is down."
  explanationJa: "`Connection refused` は応答が返ってきた結果なので、ホストには到達でき、ポートが閉じているとわかります。タイムアウトする場合は、パケットの破棄やホストの停止を疑います。"

- id: 109.3-traceroute-silent-hop
  area: diagnosing connectivity faults
  en: What does the line for hop 2 mean?
  ja: 2ホップ目の行は何を意味していますか。
  listing: |
    $ traceroute -n 192.0.2.80
    traceroute to 192.0.2.80 (192.0.2.80), 30 hops max, 60 byte packets
     1  192.168.1.1  0.412 ms  0.388 ms  0.371 ms
     2  * * *
     3  198.51.100.9  8.204 ms  8.177 ms  8.310 ms
     4  192.0.2.80  9.015 ms  8.962 ms  9.101 ms
  options:
    - en: That router forwards packets, but no reply came from it
      ja: ルーターは転送しているが、その応答は届かなかった
      key: true
      noteEn: The later hops answered, so the probes passed through it.
      noteJa: 後続のホップが応答しているので、パケットは通過しています。
    - en: The path is broken there, so the destination is unreachable
      ja: そこで経路が途切れており、宛先のホストには到達できない
      noteEn: The destination itself answered at hop 4.
      noteJa: 4ホップ目で宛先自身が応答しています。
    - en: That router's address has no name in DNS
      ja: ルーターのアドレスを DNS で逆引きできない
      noteEn: A router without a name is shown by its address.
      noteJa: 名前のないルーターはアドレスで表示されます。
    - en: Three routers share the traffic at that hop
      ja: 3台のルーターで負荷分散されている
      noteEn: That would show several addresses on the line.
      noteJa: その場合は、行に複数のアドレスが表示されます。
  explanationEn: "`traceroute` sends three probes for each hop and prints `*` for each one that gets no reply in time. Many routers suppress those replies, so asterisks suggest a fault only when they continue to the end."
  explanationJa: "`traceroute` はホップごとに3つのパケットを送り、時間内に応答がないと `*` を表示します。応答を返さないルーターも多いため、障害を疑うのは `*` が最後まで続く場合です。"

- id: 109.3-traceroute-mechanism
  area: diagnosing connectivity faults
  en: How does `traceroute` discover the routers on the way to a host?
  ja: "`traceroute` は、宛先までの途中にあるルーターをどのようにして調べますか。"
  options:
    - en: It sends probes with a rising TTL
      ja: TTL を1ずつ増やして送信する
      key: true
      noteEn: The router where the TTL runs out reports that by ICMP.
      noteJa: TTL が尽きた地点のルーターが、ICMP でそれを通知します。
    - en: It reads each router's table by SNMP
      ja: SNMP で各ルーターの経路情報を読み取る
      noteEn: That is what management software does, and it needs access rights.
      noteJa: 管理ソフトウェアが使う方法で、アクセス権が必要です。
    - en: It asks each hop by ARP
      ja: 各ホップに ARP 要求を送信する
      noteEn: ARP never leaves the local link.
      noteJa: ARP はローカルのリンクの外には届きません。
    - en: It sets the Record Route option in one packet
      ja: パケットに経路記録オプションを設定する
      noteEn: "`ping -R` does this, and has room for only nine addresses."
      noteJa: "`ping -R` が使う方法で、記録できるアドレスは9個までです。"
  explanationEn: Each router lowers the TTL by one and returns an ICMP time exceeded message when it reaches zero. Probes with a TTL of 1, 2, 3 and so on therefore reveal the routers in order. On Linux the probes are UDP by default.
  explanationJa: ルーターは TTL を1減らし、0になると ICMP の時間超過メッセージを返します。そのため TTL を1、2、3と増やして送ると、ルーターが順に判明します。Linux ではデフォルトで UDP を使います。

- id: 109.3-path-mtu-tool
  area: diagnosing connectivity faults
  en: Over an IPv6 tunnel, small packets pass but large transfers stall. Which command, with no options, reports the path MTU along with the hops?
  ja: IPv6 のトンネル経由で、小さなパケットは通るのに大きな転送が止まります。オプションなしで、各ホップと一緒に経路 MTU を表示するコマンドはどれですか。
  options:
    - en: "`tracepath6`"
      key: true
      noteEn: It prints `pmtu` wherever the usable packet size changes.
      noteJa: 通過できるパケットサイズが変わる箇所で `pmtu` を表示します。
    - en: "`traceroute6`"
      noteEn: It lists the hops, but probes the MTU only with `--mtu`.
      noteJa: ホップは表示しますが、MTU を調べるには `--mtu` が必要です。
    - en: "`ping6`"
      noteEn: It tests the destination with small packets and lists no hops.
      noteJa: 小さなパケットで宛先との疎通を調べるだけで、ホップは表示しません。
    - en: "`netstat`"
      noteEn: It reports local state and sends no probes.
      noteJa: ローカルの状態を表示するだけで、経路は調べません。
  explanationEn: "`tracepath` traces a route and finds the largest packet that fits through all of it, without needing root. `tracepath6` is its IPv6 form, which current iputils replaces with `tracepath -6`."
  explanationJa: "`tracepath` は経路をたどりながら、経路全体を通過できる最大のパケットサイズを調べます。root 権限は不要です。`tracepath6` はその IPv6 版で、現在の iputils では `tracepath -6` に統合されています。"

- id: 109.3-ping-link-local
  area: diagnosing connectivity faults
  en: A host has several interfaces. Which commands select the link of `eth0` to ping the link-local address `fe80::1`?
  ja: 複数のインターフェースを持つホストで、`eth0` のリンクを指定してリンクローカルアドレス `fe80::1` に ping を送るコマンドはどれですか。
  options:
    - en: "`ping6 fe80::1%eth0`"
      key: true
      noteEn: The zone after the percent sign names the link.
      noteJa: パーセント記号の後のゾーン ID でリンクを指定します。
    - en: "`ping6 -I eth0 fe80::1`"
      key: true
      noteEn: Uppercase `-I` selects the outgoing interface.
      noteJa: 大文字の `-I` で送信インターフェースを指定します。
    - en: "`ping6 -i eth0 fe80::1`"
      noteEn: Lowercase `-i` sets the interval between packets.
      noteJa: 小文字の `-i` は送信間隔の指定です。
    - en: "`ping6 fe80::1/eth0`"
      noteEn: A slash introduces a prefix length, and `ping6` accepts none.
      noteJa: スラッシュはプレフィックス長の表記で、`ping6` には指定できません。
  explanationEn: Every link uses the same prefix `fe80::/64`, so the address alone does not say which interface to use. Name it with `%interface` or `-I`. Current `ping` handles IPv6 itself, and `ping6` remains as another name for `ping -6`.
  explanationJa: どのリンクも同じ `fe80::/64` を使うため、アドレスだけでは送信インターフェースが決まりません。`%インターフェース名` か `-I` で指定します。現在の `ping` は IPv6 にも対応しており、`ping6` は `ping -6` と同じです。

- id: 109.3-ping-without-count
  area: diagnosing connectivity faults
  en: A monitoring script on Linux never gets past this line, although the gateway is up. Which option of `ping` makes it finish?
  ja: Linux の監視スクリプトが、ゲートウェイは動作しているのにこの行から先へ進みません。終了させるための `ping` のオプションはどれですか。
  listing: |
    ping 192.168.1.1 > /dev/null && echo "gateway is up"
  options:
    - en: "`-c 3`"
      key: true
      noteEn: It stops after a count of three requests.
      noteJa: 3回送信すると終了します。
    - en: "`-i 3`"
      noteEn: It waits three seconds between requests.
      noteJa: 送信間隔を3秒にします。
    - en: "`-t 3`"
      noteEn: It sets the TTL of the packets to 3.
      noteJa: パケットの TTL を3にします。
    - en: "`-s 3`"
      noteEn: It sends three bytes of data in each packet.
      noteJa: 各パケットのデータ部を3バイトにします。
  explanationEn: On Linux, `ping` runs until it is interrupted. A script limits it with `-c` (count) or `-w` (a deadline in seconds), and can then test the exit status.
  explanationJa: Linux の `ping` は、中断されるまで送信を続けます。スクリプトでは `-c`（count）や `-w`（終了までの秒数）で制限し、終了ステータスで結果を判定します。

- id: 109.3-find-port-owner
  area: diagnosing connectivity faults
  en: A web server fails to start with `Address already in use`. Which commands, run as root, name the process that listens on its TCP port?
  ja: Web サーバーが `Address already in use` で起動しません。root で実行すると、その TCP ポートで待ち受けているプロセスがわかるコマンドはどれですか。
  options:
    - en: "`ss -tlnp`"
      key: true
      noteEn: It lists listening TCP sockets with their processes.
      noteJa: 待ち受け中の TCP ソケットをプロセスと一緒に表示します。
    - en: "`netstat -tanp`"
      key: true
      noteEn: "`-a` includes the listeners, and `-p` adds the PID and program."
      noteJa: "`-a` で待ち受けソケットも含め、`-p` で PID とプログラム名を表示します。"
    - en: "`ss -ulnp`"
      noteEn: "`-u` selects UDP sockets."
      noteJa: "`-u` は UDP のソケットを選びます。"
    - en: "`netstat -tln`"
      noteEn: It shows that the port is taken, but not by whom.
      noteJa: ポートが使用中であることはわかりますが、プロセスは表示されません。
  explanationEn: "`ss` and `netstat` share these letters: `-t` TCP, `-u` UDP, `-l` listening, `-a` all, `-n` numeric and `-p` process. Without root, `-p` names only your own processes."
  explanationJa: "`ss` と `netstat` では、`-t`（TCP）、`-u`（UDP）、`-l`（待ち受け）、`-a`（すべて）、`-n`（数値表示）、`-p`（プロセス）が共通です。root でない場合、`-p` で表示されるのは自分のプロセスだけです。"

- id: 109.3-ss-hides-listeners
  area: diagnosing connectivity faults
  en: At the console of a server whose `sshd` is running, `ss -t` prints only its header line. Why?
  ja: "`sshd` が動作しているサーバーのコンソールで `ss -t` を実行すると、見出し行しか表示されません。なぜですか。"
  options:
    - en: Listeners are omitted by default
      ja: 待ち受けソケットはデフォルトで省かれる
      key: true
      noteEn: They appear only with `-l` or `-a`.
      noteJa: 表示するには `-l` か `-a` が必要です。
    - en: "`-t` shows only socket timers"
      ja: "`-t` はソケットのタイマーだけを表示する"
      noteEn: "`-t` selects TCP; timers are shown by `-o`."
      noteJa: "`-t` は TCP の指定で、タイマーの表示は `-o` です。"
    - en: Only root can see other users' sockets
      ja: 他のユーザーのソケットは root にしか見えない
      noteEn: Anyone can list them; only the process names need root.
      noteJa: 一覧は誰でも表示でき、root が必要なのはプロセス名の表示です。
    - en: Ports below 1024 are hidden without `-n`
      ja: "`-n` がないと1024未満のポートは表示されない"
      noteEn: "`-n` only prints numbers in place of service names."
      noteJa: "`-n` はサービス名の代わりに番号を表示するだけです。"
  explanationEn: With no state option, `ss` lists connections and leaves listening sockets out. An empty list here only means that nobody is connected at the moment.
  explanationJa: 状態を指定しない `ss` は、接続中のソケットを表示し、待ち受けソケットは省きます。一覧が空なのは、現在誰も接続していないというだけです。

- id: 109.3-netcat-receive-file
  area: diagnosing connectivity faults
  en: With OpenBSD netcat, what does this command do?
  ja: OpenBSD 版の netcat で、このコマンドは何を行いますか。
  listing: |
    $ nc -l 9000 > data.txt
  options:
    - en: It saves what a client sends to TCP port 9000
      ja: TCP の9000番で待ち受け、受信データを保存する
      key: true
      noteEn: It listens, and writes the received data to standard output.
      noteJa: 接続を待ち受け、受信したデータを標準出力に書き出します。
    - en: It sends the file to a client of TCP port 9000
      ja: TCP の9000番に接続した相手へファイルを送信する
      noteEn: That needs `< data.txt`, which feeds standard input.
      noteJa: その場合は `< data.txt` で標準入力に渡します。
    - en: It records the traffic of a daemon on port 9000
      ja: 9000番で動作中のデーモンの通信を記録する
      noteEn: Capturing another program's traffic is the job of `tcpdump`.
      noteJa: ほかのプログラムの通信を記録するには `tcpdump` を使います。
    - en: It lists the open local ports up to 9000
      ja: 9000番までの開いているポートを一覧にする
      noteEn: Listening sockets are listed by `ss -l`.
      noteJa: 待ち受けソケットの一覧は `ss -l` で表示します。
  explanationEn: netcat joins a network connection to its standard input and output. With `-l` (listen) it is the server, which lets you test a path before the real service exists. It uses TCP unless you add `-u`.
  explanationJa: netcat は、ネットワーク接続を標準入出力につなぎます。`-l`（listen）を付けるとサーバーとして動作するため、本来のサービスを用意する前に疎通を確認できます。`-u` を付けなければ TCP を使います。

- id: 109.3-hostname-fqdn-source
  area: diagnosing connectivity faults
  en: Host names are looked up in `/etc/hosts` first. What does `hostname -f` print on this machine?
  ja: ホスト名は最初に `/etc/hosts` で検索されます。このマシンで `hostname -f` は何を出力しますか。
  listing: |
    $ hostname
    app1
    $ grep app1 /etc/hosts
    10.0.0.7   app1.example.net app1
    $ grep search /etc/resolv.conf
    search lab.example.com
  options:
    - en: "`app1.example.net`"
      key: true
      noteEn: It is the canonical name on the line that matches `app1`.
      noteJa: "`app1` に一致する行の正式なホスト名です。"
    - en: "`app1.lab.example.com`"
      noteEn: The search list applies to DNS, which is not asked here.
      noteJa: 検索リストは DNS 用で、ここでは DNS は参照されません。
    - en: "`example.net`"
      noteEn: This is the output of `hostname -d`.
      noteJa: "`hostname -d` の出力です。"
    - en: "`app1`"
      noteEn: This is the output of `hostname -s`.
      noteJa: "`hostname -s` の出力です。"
  explanationEn: "`hostname -f` resolves the kernel's host name and prints the canonical name that it finds, the FQDN. In `/etc/hosts` that is the first name after the address, so put the full name before the short one."
  explanationJa: "`hostname -f` は、カーネルのホスト名を名前解決して得た正式名（FQDN）を表示します。`/etc/hosts` ではアドレスの直後の名前が正式名になるため、FQDN を短い名前より先に書きます。"
  run:
    setup: |
      hostname app1
      echo '10.0.0.7 app1.example.net app1' > /etc/hosts
      printf 'search lab.example.com\nnameserver 127.0.0.1\n' > /etc/resolv.conf
    script: hostname -f

- id: 109.3-route-flags
  area: legacy net-tools (awareness)
  en: What does the entry for `10.9.0.7` describe?
  ja: "`10.9.0.7` のエントリは何を表していますか。"
  listing: |
    $ route -n
    Kernel IP routing table
    Destination  Gateway      Genmask         Flags Metric Ref Use Iface
    0.0.0.0      192.168.1.1  0.0.0.0         UG    0      0     0 eth0
    10.9.0.7     192.168.1.2  255.255.255.255 UGH   0      0     0 eth0
    192.168.1.0  0.0.0.0      255.255.255.0   U     0      0     0 eth0
  options:
    - en: A route to one host through a router
      ja: ルーターを経由する特定ホストへの経路
      key: true
      noteEn: "`H` marks a host route, and `G` the use of a gateway."
      noteJa: "`H` はホストへの経路、`G` はゲートウェイの使用を示します。"
    - en: A route to one host that is directly on the link
      ja: 同じリンクに直接つながっている特定ホストへの経路
      noteEn: That would have the flags `UH` and the gateway `0.0.0.0`.
      noteJa: その場合は、フラグが `UH`、ゲートウェイが `0.0.0.0` になります。
    - en: A standby default route
      ja: 予備のデフォルトルート
      noteEn: A default route has `0.0.0.0` as both destination and mask.
      noteJa: デフォルトルートは、宛先とマスクがどちらも `0.0.0.0` です。
    - en: A destination that is rejected
      ja: 送信が拒否される宛先
      noteEn: A reject route has the flag `!`.
      noteJa: 拒否する経路にはフラグ `!` が付きます。
  explanationEn: In the output of `route` and `netstat -r`, `U` means that the route is up, `G` that it goes through a gateway and `H` that the destination is a single host. A gateway of `0.0.0.0` means direct delivery.
  explanationJa: "`route` や `netstat -r` の出力では、`U` は経路が有効、`G` はゲートウェイ経由、`H` は宛先が1台のホストであることを示します。ゲートウェイが `0.0.0.0` の経路は、直接送信されます。"

- id: 109.3-net-tools-replacements
  area: legacy net-tools (awareness)
  en: You are porting an old script to a system without net-tools. Which replacements show the same kind of information as the original?
  ja: 古いスクリプトを net-tools のないシステムに移植します。元のコマンドと同じ種類の情報が得られる置き換えはどれですか。
  options:
    - en: "`netstat -r` → `ip route`"
      key: true
      noteEn: Both print the routing table.
      noteJa: どちらもルーティングテーブルを表示します。
    - en: "`arp -n` → `ip neigh`"
      key: true
      noteEn: Both print the cached MAC addresses of neighbors.
      noteJa: どちらもキャッシュされた隣接ホストの MAC アドレスを表示します。
    - en: "`netstat -i` → `ss -i`"
      noteEn: "`ss -i` shows TCP internals; interface counters are in `ip -s link`."
      noteJa: "`ss -i` は TCP の内部情報です。インターフェースの統計は `ip -s link` で表示します。"
    - en: "`route -n` → `ip link`"
      noteEn: "`ip link` lists interfaces, not routes."
      noteJa: "`ip link` が表示するのは経路ではなくインターフェースです。"
  explanationEn: iproute2 replaces `ifconfig` with `ip addr` and `ip link`, `route` with `ip route`, and `arp` with `ip neigh`. `ss` takes over only the socket listing of `netstat`.
  explanationJa: iproute2 では、`ifconfig` は `ip addr` と `ip link`、`route` は `ip route`、`arp` は `ip neigh` に置き換わります。`ss` が引き継ぐのは、`netstat` のうちソケットを表示する機能だけです。

- id: 109.3-ifconfig-hides-down
  area: legacy net-tools (awareness)
  en: "`ip link` lists `eth1`, but `ifconfig` without arguments does not. What is the reason?"
  ja: "`ip link` には `eth1` が表示されますが、引数なしの `ifconfig` には表示されません。理由はどれですか。"
  options:
    - en: "`eth1` is disabled"
      ja: "`eth1` が無効になっている"
      key: true
      noteEn: Plain `ifconfig` shows only interfaces with the UP flag.
      noteJa: 引数なしの `ifconfig` は、UP フラグのあるものだけを表示します。
    - en: "`eth1` has no IPv4 address"
      ja: "`eth1` に IPv4 アドレスがない"
      noteEn: An enabled interface is listed with or without an address.
      noteJa: 有効なインターフェースは、アドレスがなくても表示されます。
    - en: "`eth1` has no cable"
      ja: "`eth1` のケーブルが抜けている"
      noteEn: It would be listed, only without the RUNNING flag.
      noteJa: RUNNING フラグが消えるだけで、表示はされます。
    - en: NetworkManager controls `eth1`
      ja: NetworkManager が `eth1` を管理している
      noteEn: "`ifconfig` reads the kernel's state, whoever set it."
      noteJa: "`ifconfig` は、設定したツールに関係なくカーネルの状態を表示します。"
  explanationEn: "`ifconfig` leaves out interfaces that are administratively down, unless you add `-a` (all) or name one. `ip link` and `ip addr` list them all by default."
  explanationJa: "`ifconfig` は、`-a`（all）を付けるか名前を指定しない限り、無効なインターフェースを表示しません。`ip link` と `ip addr` は、デフォルトですべてを表示します。"

- id: 109.3-route-add-net-syntax
  area: legacy net-tools (awareness)
  en: Which net-tools command has the same effect as `ip route add 10.20.0.0/16 via 192.168.1.254`?
  ja: "`ip route add 10.20.0.0/16 via 192.168.1.254` と同じ結果になる net-tools のコマンドはどれですか。"
  options:
    - en: "`route add -net 10.20.0.0/16 gw 192.168.1.254`"
      key: true
      noteEn: "`-net` marks a network, and `gw` names the gateway."
      noteJa: "`-net` で宛先ネットワークを、`gw` でゲートウェイを指定します。"
    - en: "`route add -net 10.20.0.0/16 via 192.168.1.254`"
      noteEn: "`via` belongs to `ip route`."
      noteJa: "`via` は `ip route` のキーワードです。"
    - en: "`route add -host 10.20.0.0/16 gw 192.168.1.254`"
      noteEn: "`-host` is for a single address and conflicts with a netmask."
      noteJa: "`-host` は1つのアドレス用で、ネットマスクとは併用できません。"
    - en: "`netstat -r add 10.20.0.0/16 gw 192.168.1.254`"
      noteEn: "`netstat` only displays routes."
      noteJa: "`netstat` は経路を表示するだけです。"
  explanationEn: "`route add` takes `-net` or `-host`, the destination, and `gw` with the next hop. The mask may be a prefix length or be spelled out as `netmask 255.255.0.0`."
  explanationJa: "`route add` には、`-net` または `-host` と宛先、`gw` とネクストホップを指定します。マスクはプレフィックス長のほか、`netmask 255.255.0.0` の形でも書けます。"
  run:
    setup: source /fixtures/network.sh
    script: $KEY; ip route
    assert: expect_match '^10.20.0.0/16 via 192.168.1.254'

- id: 109.3-netstat-syn-sent
  area: legacy net-tools (awareness)
  en: An application hangs while connecting, and its socket stays in this state. What is the most likely cause?
  ja: アプリケーションが接続を試みたまま応答しなくなり、ソケットはこの状態のままです。最も可能性の高い原因はどれですか。
  listing: |
    $ netstat -tn
    Active Internet connections (w/o servers)
    Proto Recv-Q Send-Q Local Address       Foreign Address  State
    tcp        0      1 192.168.1.10:41822  10.20.5.9:3306   SYN_SENT
  options:
    - en: A firewall silently drops the packets
      ja: ファイアウォールが応答せずにパケットを破棄している
      key: true
      noteEn: The client keeps repeating its SYN and gets no answer.
      noteJa: クライアントは SYN を再送し続けていますが、応答がありません。
    - en: The server refused the connection
      ja: サーバーが接続を拒否した
      noteEn: A refusal ends the attempt at once and removes the socket.
      noteJa: 拒否されると接続はすぐに失敗し、ソケットは消えます。
    - en: The server is waiting for the user's password
      ja: サーバーがユーザーのパスワード入力を待っている
      noteEn: By then the state would be `ESTABLISHED`.
      noteJa: その段階では、状態は `ESTABLISHED` になっています。
    - en: The server's name cannot be resolved
      ja: サーバーの名前を解決できない
      noteEn: The client already has an address to connect to.
      noteJa: 接続先のアドレスはすでに得られています。
  explanationEn: "`SYN_SENT` is the first step of the TCP handshake and normally lasts milliseconds. When it lingers, nothing is coming back, because packets are being dropped or the server is down."
  explanationJa: "`SYN_SENT` は TCP のハンドシェイクの最初の段階で、通常は一瞬で終わります。この状態が続くのは応答がないためで、パケットの破棄やサーバーの停止が考えられます。"

- id: 109.3-route-slow-without-n
  area: legacy net-tools (awareness)
  en: During an outage, `route` pauses for many seconds between lines, while `route -n` answers at once. What does that suggest?
  ja: 障害の発生中、`route` は行を表示するたびに何秒も止まりますが、`route -n` はすぐに終わります。何が疑われますか。
  options:
    - en: DNS queries are timing out
      ja: DNS の問い合わせがタイムアウトしている
      key: true
      noteEn: Without `-n`, addresses are looked up so that names can be shown.
      noteJa: "`-n` がないと、名前を表示するためにアドレスを逆引きします。"
    - en: The routing table is huge
      ja: ルーティングテーブルが非常に大きい
      noteEn: Both forms read the same table.
      noteJa: どちらも同じテーブルを読み取ります。
    - en: "`route` is pinging each gateway"
      ja: "`route` が各ゲートウェイに ping を送っている"
      noteEn: "`route` does not probe gateways."
      noteJa: "`route` はゲートウェイの疎通を確認しません。"
    - en: The routing cache is being rebuilt
      ja: ルーティングキャッシュを再構築している
      noteEn: "`-n` changes only how addresses are printed."
      noteJa: "`-n` で変わるのは、アドレスの表示方法だけです。"
  explanationEn: "`route`, `netstat` and `traceroute` turn addresses into names by default, and wait when DNS is unreachable. Use `-n` (numeric) while troubleshooting."
  explanationJa: "`route`、`netstat`、`traceroute` はデフォルトでアドレスを名前に変換するため、DNS に到達できないと待たされます。障害の調査では `-n`（numeric）を付けます。"
