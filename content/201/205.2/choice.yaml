- id: 205.2-standby-default-route
  area: editing routes
  en: You want a second default route through `10.0.0.1` that is used only when the first one is gone. Which change to the failed command achieves that?
  ja: 最初のデフォルトルートがなくなったときだけ使われる、`10.0.0.1` 経由の2つ目のデフォルトルートを追加します。失敗したコマンドをどう変更すればよいですか。
  listing: |
    # ip route
    default via 192.168.1.1 dev eth0
    10.0.0.0/24 dev eth1 proto kernel scope link src 10.0.0.10
    192.168.1.0/24 dev eth0 proto kernel scope link src 192.168.1.10
    # ip route add default via 10.0.0.1
    RTNETLINK answers: File exists
  options:
    - en: Append `metric 200`
      ja: "`metric 200` を付ける"
      key: true
      noteEn: The existing route has metric 0 and stays preferred.
      noteJa: 既存の経路はメトリック0なので、引き続き優先されます。
    - en: Append `dev eth1`
      ja: "`dev eth1` を付ける"
      noteEn: Destination and metric are still the same, so the error remains.
      noteJa: 宛先とメトリックが同じままなので、同じエラーになります。
    - en: Append `proto static`
      ja: "`proto static` を付ける"
      noteEn: This only records where the route came from.
      noteJa: 経路の登録元を記録するだけです。
    - en: Use `replace` instead of `add`
      ja: "`add` を `replace` に変える"
      noteEn: This overwrites the first route instead of backing it up.
      noteJa: 予備の追加ではなく、最初の経路の上書きになります。
  explanationEn: "`ip route add` refuses a route whose destination and metric are already in the table. With different metrics both are kept, and the lower one wins. The kernel does not monitor the upstream path, so the standby takes over only when the first route is removed, as when `eth0` is set down."
  explanationJa: "`ip route add` は、宛先とメトリックが同じ経路がすでにあると失敗します。メトリックが異なれば両方が登録され、小さいほうが使われます。カーネルは上流の状態を監視しないため、予備に切り替わるのは `eth0` の無効化などで最初の経路が消えたときです。"
  run:
    setup: source /fixtures/network.sh
    script: ip route add default via 10.0.0.1 metric 200
    assert: |
      expect_match '^default via 10\.0\.0\.1 .*metric 200' <(ip route)
      expect_match 'via 192\.168\.1\.1 ' <(ip route get 192.0.2.80)
      expect_failure ip route add default via 10.0.0.1 dev eth1
      expect_failure ip route add default via 10.0.0.1 proto static

- id: 205.2-reject-route
  area: editing routes
  en: What happens when a program on this host connects to `10.66.3.4`?
  ja: このホストのプログラムが `10.66.3.4` に接続しようとすると、どうなりますか。
  listing: |
    # route -n
    Kernel IP routing table
    Destination   Gateway       Genmask         Flags Metric Ref  Use Iface
    0.0.0.0       192.168.1.1   0.0.0.0         UG    0      0      0 eth0
    10.0.0.0      0.0.0.0       255.255.255.0   U     0      0      0 eth1
    10.66.0.0     -             255.255.0.0     !     0      -      0 -
    192.168.1.0   0.0.0.0       255.255.255.0   U     0      0      0 eth0
  options:
    - en: It gets an error, and no packet is sent
      ja: 送信されずエラーになる
      key: true
      noteEn: "`!` marks a reject route, which makes the lookup fail."
      noteJa: "`!` は拒否経路を示し、経路の検索が失敗します。"
    - en: Its packets go to `192.168.1.1`
      ja: パケットは `192.168.1.1` に送られる
      noteEn: The default route is used only when nothing more specific matches.
      noteJa: デフォルトルートは、より具体的な経路がない場合にだけ使われます。
    - en: Its packets leave through `eth1`
      ja: パケットは `eth1` から送られる
      noteEn: The route on `eth1` covers only `10.0.0.0/24`.
      noteJa: "`eth1` の経路の範囲は `10.0.0.0/24` だけです。"
    - en: It waits until the kernel has learned a gateway
      ja: ゲートウェイを学習するまで待機する
      noteEn: The dashes mean that the route has no gateway by design.
      noteJa: ハイフンは、この経路がそもそもゲートウェイを持たないことを表します。
  explanationEn: "`route add -net 10.66.0.0/16 reject` creates this entry, which `ip route` shows as `unreachable`. It takes part in longest-prefix matching like any route, so it keeps traffic for that network away from the default gateway."
  explanationJa: "このエントリは `route add -net 10.66.0.0/16 reject` で作成され、`ip route` では `unreachable` と表示されます。通常の経路と同じく最長一致の対象になるため、そのネットワーク宛ての通信がデフォルトゲートウェイに流れるのを防げます。"
  run:
    setup: |
      source /fixtures/network.sh
      route add -net 10.66.0.0/16 reject
    script: ip route get 10.66.3.4
    assert: expect_match 'No route to host' "$ERR"

- id: 205.2-netmask-mismatch
  area: editing routes
  en: Why is this route refused? The usage text after the error is omitted.
  ja: この経路の追加が拒否される理由はどれですか。エラーに続く使用法の表示は省略しています。
  listing: |
    # route add -net 10.20.1.0 netmask 255.255.0.0 gw 10.0.0.1
    route: netmask doesn't match route address
  options:
    - en: The destination has bits set in its host part
      ja: 宛先のホスト部に1のビットがあるため
      key: true
      noteEn: With this mask, the network address is `10.20.0.0`.
      noteJa: このマスクでのネットワークアドレスは `10.20.0.0` です。
    - en: The gateway is outside the destination network
      ja: ゲートウェイが宛先ネットワークの外にあるため
      noteEn: A gateway belongs on a local subnet, not in the destination.
      noteJa: ゲートウェイは宛先側ではなく、自分のサブネットにあるものです。
    - en: A class A address needs the mask `255.0.0.0`
      ja: クラス A にはマスク `255.0.0.0` が必要なため
      noteEn: Routing is classless, and any prefix length is allowed.
      noteJa: ルーティングはクラスレスで、任意のプレフィックス長を使えます。
    - en: The mask differs from that of the interface
      ja: マスクがインターフェースのものと異なるため
      noteEn: A route's mask is independent of the interface's mask.
      noteJa: 経路のマスクは、インターフェースのマスクとは無関係です。
  explanationEn: "The destination of a network route must be a network address, with every host bit zero. Either `10.20.0.0` with `255.255.0.0` or `10.20.1.0` with `255.255.255.0` would be accepted."
  explanationJa: "ネットワーク経路の宛先は、ホスト部がすべて0のネットワークアドレスでなければなりません。`10.20.0.0` と `255.255.0.0`、または `10.20.1.0` と `255.255.255.0` の組み合わせなら登録できます。"

- id: 205.2-delete-network-route
  area: editing routes
  en: Which commands remove the route `10.20.0.0/16 via 10.0.0.1`?
  ja: 経路 `10.20.0.0/16 via 10.0.0.1` を削除するコマンドはどれですか。
  options:
    - en: "`route del -net 10.20.0.0 netmask 255.255.0.0`"
      key: true
      noteEn: It names the network and its mask in net-tools syntax.
      noteJa: net-tools の書式でネットワークとマスクを指定しています。
    - en: "`ip route del 10.20.0.0/16`"
      key: true
      noteEn: The prefix is enough; the gateway is optional.
      noteJa: プレフィックスだけで十分で、ゲートウェイは省略できます。
    - en: "`route del 10.20.0.0 gw 10.0.0.1`"
      noteEn: Without `-net` and a mask, it looks for a host route.
      noteJa: "`-net` とマスクがないため、ホスト経路を探します。"
    - en: "`ip route del 10.20.0.0 via 10.0.0.1`"
      noteEn: Without a prefix length, it looks for `10.20.0.0/32`.
      noteJa: プレフィックス長がないため、`10.20.0.0/32` を探します。
  explanationEn: A route is identified by its destination together with the prefix length. If no entry matches both, the kernel answers `No such process`, even when the gateway is right.
  explanationJa: 経路は宛先とプレフィックス長の組で識別されます。両方に一致するエントリがなければ、ゲートウェイが正しくても `No such process` というエラーになります。

- id: 205.2-blackhole-route
  area: editing routes
  en: A Linux router must discard packets for `203.0.113.0/24` without sending any ICMP error. Which route type do you give to `ip route add`?
  ja: Linux ルーターで、`203.0.113.0/24` 宛てのパケットを ICMP エラーを返さずに破棄します。`ip route add` に指定する経路のタイプはどれですか。
  options:
    - en: "`blackhole`"
      key: true
      noteEn: It drops the packets silently.
      noteJa: 何も通知せずにパケットを破棄します。
    - en: "`unreachable`"
      noteEn: It drops them and returns ICMP host unreachable.
      noteJa: 破棄して、ICMP のホスト到達不能を返します。
    - en: "`prohibit`"
      noteEn: It drops them and returns ICMP administratively prohibited.
      noteJa: 破棄して、ICMP の管理上の禁止を返します。
    - en: "`throw`"
      noteEn: It ends the lookup in this table and moves on to the next rule.
      noteJa: このテーブルでの検索を打ち切り、次のルールに進みます。
  explanationEn: "The type goes before the prefix, as in `ip route add blackhole 203.0.113.0/24`, and no gateway is given. Remote senders see only a timeout, while `unreachable` and `prohibit` let them fail quickly."
  explanationJa: "タイプは `ip route add blackhole 203.0.113.0/24` のようにプレフィックスの前に書き、ゲートウェイは指定しません。送信元からはタイムアウトに見えますが、`unreachable` や `prohibit` ならすぐに失敗が伝わります。"

- id: 205.2-link-local-gateway
  area: editing routes
  en: The IPv6 router on the link of `eth0` has the address `fe80::1`. Which command makes it the default gateway?
  ja: "`eth0` のリンク上にある IPv6 ルーターのアドレスは `fe80::1` です。これをデフォルトゲートウェイにするコマンドはどれですか。"
  options:
    - en: "`ip -6 route add default via fe80::1 dev eth0`"
      key: true
      noteEn: It names both the next hop and its link.
      noteJa: ネクストホップとそのリンクの両方を指定しています。
    - en: "`ip -6 route add default via fe80::1`"
      noteEn: It fails with `Egress device not specified`.
      noteJa: "`Egress device not specified` というエラーになります。"
    - en: "`ip -6 route add ::/0 gw fe80::1 dev eth0`"
      noteEn: "`gw` is the keyword of `route`; `ip` uses `via`."
      noteJa: "`gw` は `route` のキーワードで、`ip` では `via` です。"
    - en: "`ip -6 route add ::1 via fe80::1 dev eth0`"
      noteEn: "`::1` is the loopback address; the default prefix is `::/0`."
      noteJa: "`::1` はループバックアドレスです。デフォルトは `::/0` です。"
  explanationEn: Every interface has the prefix `fe80::/64`, so a link-local gateway does not identify a link. The route must name the device. With a global gateway address, the kernel works the device out by itself.
  explanationJa: プレフィックス `fe80::/64` はすべてのインターフェースにあるため、リンクローカルのゲートウェイだけではリンクを特定できず、デバイスの指定が必要です。グローバルアドレスのゲートウェイなら、カーネルがデバイスを判断します。
  run:
    setup: |
      source /fixtures/network.sh
      run_on_peer ip address add fe80::1/64 dev peer0 nodad
    script: $KEY
    assert: expect_match '^default via fe80::1 dev eth0' <(ip -6 route)

- id: 205.2-enable-forwarding
  area: wired, multi-homed interface setup
  en: A host reaches both of its IPv4 subnets, but does not pass packets between them. No firewall is active. Which commands make it start routing?
  ja: あるホストは2つの IPv4 サブネットのどちらとも通信できますが、その間でパケットを中継しません。ファイアウォールは無効です。ルーティングを開始させるコマンドはどれですか。
  options:
    - en: "`sysctl -w net.ipv4.ip_forward=1`"
      key: true
      noteEn: It turns on forwarding in the running kernel.
      noteJa: 実行中のカーネルで転送を有効にします。
    - en: "`echo 1 > /proc/sys/net/ipv4/ip_forward`"
      key: true
      noteEn: It writes the same parameter through `/proc`.
      noteJa: 同じパラメーターを `/proc` 経由で書き換えます。
    - en: "`sysctl -w net.ipv4.conf.all.rp_filter=1`"
      noteEn: It turns on strict validation of source addresses.
      noteJa: 送信元アドレスの厳密な検証を有効にします。
    - en: "`ip link set eth0 promisc on`"
      noteEn: It makes the card accept all frames, but forwards none.
      noteJa: すべてのフレームを受信するようになりますが、転送はしません。
  explanationEn: A multi-homed host is not a router until forwarding is enabled. Make the setting persistent in `/etc/sysctl.conf` or `/etc/sysctl.d/`. IPv6 has its own switch, `net.ipv6.conf.all.forwarding`.
  explanationJa: マルチホームのホストは、転送を有効にして初めてルーターになります。永続化するには `/etc/sysctl.conf` または `/etc/sysctl.d/` に記述します。IPv6 には別のパラメーター `net.ipv6.conf.all.forwarding` があります。

- id: 205.2-missing-return-route
  area: wired, multi-homed interface setup
  en: A Linux router without NAT has `192.168.1.254/24` and `10.0.0.254/24`. Pings from `192.168.1.10` arrive at the server `10.0.0.5`, but it sends the replies to its Internet gateway `10.0.0.1`. Which route does the server need?
  ja: NAT を行わない Linux ルーターに `192.168.1.254/24` と `10.0.0.254/24` が設定されています。`192.168.1.10` からの ping はサーバー `10.0.0.5` に届きますが、応答はインターネット用のゲートウェイ `10.0.0.1` に送られます。サーバーに必要な経路はどれですか。
  options:
    - en: "`192.168.1.0/24 via 10.0.0.254`"
      key: true
      noteEn: It points the client's network at the router's near side.
      noteJa: クライアントのネットワークを、ルーターの手前側のアドレスに向けます。
    - en: "`192.168.1.0/24 via 192.168.1.254`"
      noteEn: That gateway is not on the server's own subnet.
      noteJa: このゲートウェイはサーバーと同じサブネットにありません。
    - en: "`10.0.0.0/24 via 10.0.0.254`"
      noteEn: This describes the server's own subnet, not the client's.
      noteJa: クライアント側ではなく、サーバー自身のサブネットへの経路です。
    - en: "`10.0.0.0/24 via 192.168.1.254`"
      noteEn: This is the route that the client needs, and it already works.
      noteJa: クライアント側に必要な経路で、すでに機能しています。
  explanationEn: Each direction is routed separately, so a reply does not retrace the path of the request. The server needs a route to the client's network through a gateway that it can reach directly.
  explanationJa: 経路は方向ごとに決まり、応答が要求と同じ道をたどるとは限りません。サーバーには、直接到達できるゲートウェイを経由する、クライアントのネットワークへの経路が必要です。

- id: 205.2-policy-rule-lookup
  area: wired, multi-homed interface setup
  en: A daemon bound to `10.0.0.10` sends a packet to `192.0.2.80`. Which next hop is used?
  ja: "`10.0.0.10` にバインドしたデーモンが `192.0.2.80` にパケットを送信します。使われるネクストホップはどれですか。"
  listing: |
    # ip rule
    0:      from all lookup local
    32765:  from 10.0.0.10 lookup 100
    32766:  from all lookup main
    32767:  from all lookup default
    # ip route show table 100
    default via 10.0.0.1 dev eth1
    # ip route | grep via
    default via 192.168.1.1 dev eth0
    192.0.2.0/24 via 192.168.1.20 dev eth0
    192.0.2.80 via 192.168.1.21 dev eth0
  options:
    - en: "`10.0.0.1`"
      key: true
      noteEn: Rule 32765 matches first, and table 100 has a usable route.
      noteJa: ルール32765が先に一致し、テーブル100に使える経路があります。
    - en: "`192.168.1.21`"
      noteEn: The most specific route in `main`, used for other source addresses.
      noteJa: "`main` で最も具体的な経路で、他の送信元アドレスの場合に使われます。"
    - en: "`192.168.1.20`"
      noteEn: The route in `main` for the rest of `192.0.2.0/24`.
      noteJa: "`main` にある、`192.0.2.0/24` の残りのアドレス向けの経路です。"
    - en: "`192.168.1.1`"
      noteEn: The default route of `main`, a table that is never reached here.
      noteJa: "`main` のデフォルトルートですが、この場合 `main` は検索されません。"
  explanationEn: Rules are tried from the lowest priority number up, and the first table that yields a route ends the search. Longest-prefix matching applies only within a table, so a default route in an earlier table beats a host route in `main`.
  explanationJa: ルールは優先度の数値が小さい順に評価され、経路が見つかったテーブルで検索が終わります。最長一致は1つのテーブルの中だけで働くため、先に検索されるテーブルのデフォルトルートが `main` のホスト経路より優先されます。
  run:
    setup: |
      source /fixtures/network.sh
      ip rule add from 10.0.0.10 table 100
      ip route add default via 10.0.0.1 table 100
      ip route add 192.0.2.0/24 via 192.168.1.20
      ip route add 192.0.2.80 via 192.168.1.21
    script: ip route get 192.0.2.80 from 10.0.0.10
    assert: expect_match "via $KEY "

- id: 205.2-source-address-selection
  area: wired, multi-homed interface setup
  en: A client on this host connects to `192.0.2.80` without binding to an address. Which source address do its packets have when they leave?
  ja: このホスト上のクライアントプログラムが、アドレスをバインドせずに `192.0.2.80` に接続します。送出されるパケットの送信元アドレスはどれですか。
  listing: |
    # ip route
    default via 192.168.1.1 dev eth0
    10.0.0.0/24 dev eth1 proto kernel scope link src 10.0.0.10
    192.0.2.0/24 via 10.0.0.1 dev eth1
    192.168.1.0/24 dev eth0 proto kernel scope link src 192.168.1.10
  options:
    - en: "`10.0.0.10`"
      key: true
      noteEn: The host's address on the outgoing interface `eth1`.
      noteJa: 送出インターフェース `eth1` のアドレスです。
    - en: "`192.168.1.10`"
      noteEn: The source for traffic that leaves through `eth0`.
      noteJa: "`eth0` から出る通信の送信元アドレスです。"
    - en: "`10.0.0.1`"
      noteEn: The next hop, which does not appear in the IP header.
      noteJa: ネクストホップのアドレスで、IP ヘッダーには入りません。
    - en: "`0.0.0.0`"
      noteEn: The wildcard of an unbound socket, replaced when it connects.
      noteJa: バインド前のソケットのワイルドカードで、接続時に置き換えられます。
  explanationEn: The kernel picks the route first, and then a source address that suits the outgoing interface and next hop. This matters when the far end filters by address. Adding `src ADDRESS` to the route overrides the choice.
  explanationJa: カーネルはまず経路を選び、次に送出インターフェースとネクストホップに合う送信元アドレスを選びます。相手がアドレスでアクセスを制限している場合に重要です。経路に `src ADDRESS` を付けると、この選択を上書きできます。
  run:
    setup: |
      source /fixtures/network.sh
      ip route add 192.0.2.0/24 via 10.0.0.1
    script: ip route get 192.0.2.80
    assert: expect_match "src $KEY "

- id: 205.2-reverse-path-filter
  area: wired, multi-homed interface setup
  en: A server's only default route uses `eth0`. `tcpdump` shows Internet clients' packets arriving for its address on `eth1`, but no reply leaves on any interface, and there are no firewall rules. Which setting under `net.ipv4.conf.all` explains this?
  ja: サーバーのデフォルトルートは `eth0` 側だけです。`tcpdump` ではインターネットのクライアントから `eth1` のアドレスにパケットが届いていますが、どのインターフェースからも応答が出ません。ファイアウォールのルールはありません。原因となる `net.ipv4.conf.all` の設定はどれですか。
  options:
    - en: "`rp_filter = 1`"
      key: true
      noteEn: Strict mode drops a packet whose source is routed through another interface.
      noteJa: 厳密モードでは、送信元への経路が別のインターフェースにあるパケットを破棄します。
    - en: "`forwarding = 0`"
      noteEn: It affects only packets addressed to other hosts.
      noteJa: 影響するのは、他のホスト宛てのパケットだけです。
    - en: "`accept_redirects = 0`"
      noteEn: It makes the host ignore ICMP redirect messages.
      noteJa: ICMP リダイレクトを無視する設定です。
    - en: "`log_martians = 1`"
      noteEn: It logs packets with impossible sources, and drops nothing itself.
      noteJa: 不正な送信元のパケットを記録する設定で、これ自体は破棄しません。
  explanationEn: Reverse path filtering is a defence against spoofing that also discards legitimate asymmetric traffic. `tcpdump` sees packets before that check. Add source-based routing for `eth1`, or use loose mode (`2`).
  explanationJa: リバースパスフィルターは送信元の偽装への対策ですが、経路が非対称な正規の通信も破棄します。`tcpdump` はこの検査より前にパケットを捕捉します。`eth1` 用に送信元ベースのルーティングを設定するか、緩いモード（`2`）にします。

- id: 205.2-vlan-interface
  area: wired, multi-homed interface setup
  en: "`eth0` is connected to a trunk port. Which command creates an interface for the tagged VLAN 10?"
  ja: "`eth0` はトランクポートに接続されています。タグ付き VLAN 10 用のインターフェースを作成するコマンドはどれですか。"
  options:
    - en: "`ip link add link eth0 name eth0.10 type vlan id 10`"
      key: true
      noteEn: "`link` names the parent device, and `id` is the 802.1Q tag."
      noteJa: "`link` で親デバイスを、`id` で 802.1Q のタグを指定します。"
    - en: "`ip addr add 10.0.10.5/24 dev eth0 label eth0:10`"
      noteEn: This adds an alias address, whose frames carry no tag.
      noteJa: エイリアスのアドレスを追加するだけで、フレームにタグは付きません。
    - en: "`ip link add link eth0 name eth0.10 type macvlan`"
      noteEn: A macvlan device has its own MAC address, but adds no tag.
      noteJa: macvlan デバイスは独自の MAC アドレスを持ちますが、タグは付けません。
    - en: "`ip link set dev eth0 name eth0.10 group 10`"
      noteEn: This renames `eth0` and puts it in an administrative group.
      noteJa: "`eth0` の名前を変更し、管理用のグループに入れます。"
  explanationEn: A VLAN device adds and strips one tag on top of a parent interface, and has its own addresses and routes. That lets one card belong to several networks. The name `eth0.10` is only a convention; `id` sets the tag.
  explanationJa: VLAN デバイスは親インターフェースの上でタグの付与と除去を行い、独自のアドレスと経路を持ちます。これにより1枚のカードで複数のネットワークに所属できます。`eth0.10` という名前は慣例にすぎず、タグを決めるのは `id` です。

- id: 205.2-netstat-interface-flags
  area: checking device status
  en: What does this table say about `eth2`?
  ja: この表から `eth2` について分かることはどれですか。
  listing: |
    # netstat -i
    Kernel Interface table
    Iface   MTU  RX-OK RX-ERR RX-DRP RX-OVR  TX-OK TX-ERR TX-DRP TX-OVR Flg
    eth0   1500     11      0      0 0          15      0      0      0 BMRU
    eth1   1500      8      0      0 0           9      0      3      0 BMRU
    eth2   1500      0      0      0 0           0      0      0      0 BMU
    lo    65536      0      0      0 0           0      0      0      0 LRU
  options:
    - en: It is enabled, but has no working link
      ja: 有効だが、リンクが確立していない
      key: true
      noteEn: It has `U` (up) but lacks `R` (running).
      noteJa: "`U`（up）はありますが、`R`（running）がありません。"
    - en: It is administratively disabled
      ja: 管理者が無効にしている
      noteEn: It would then lack `U`, and appear only with `-a`.
      noteJa: その場合は `U` がなく、`-a` を付けないと表示されません。
    - en: It is excluded from routing
      ja: ルーティングの対象外である
      noteEn: "`R` stands for running, not routing."
      noteJa: "`R` は routing ではなく running の意味です。"
    - en: It is the master of a bridge
      ja: ブリッジのマスターである
      noteEn: "`B` and `M` mean broadcast and multicast support."
      noteJa: "`B` と `M` は、ブロードキャストとマルチキャストへの対応を表します。"
  explanationEn: "`netstat -i` prints packet counters and flags for each interface. `U` is the administrator's setting, while `R` shows that the link is operational, so `U` without `R` usually means no carrier."
  explanationJa: "`netstat -i` はインターフェースごとのパケット数とフラグを表示します。`U` は管理者による設定、`R` はリンクが動作していることを示すので、`U` だけで `R` がなければ通常はキャリアを検出していません。"

- id: 205.2-listen-queue-full
  area: checking device status
  en: New connections to port 8080 time out. What does this output show?
  ja: ポート8080への新しい接続がタイムアウトします。この出力から分かることはどれですか。
  listing: |
    # ss -ltn
    State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    LISTEN 0      128          0.0.0.0:22        0.0.0.0:*
    LISTEN 6      5            0.0.0.0:8080      0.0.0.0:*
  options:
    - en: The queue of connections waiting to be accepted is full
      ja: 受け付け待ちの接続のキューが満杯になっている
      key: true
      noteEn: Six connections are waiting on a socket whose backlog is 5.
      noteJa: バックログが5のソケットで、6つの接続が待機しています。
    - en: Six received bytes are unread, and five sent are unacknowledged
      ja: 未読が6バイト、確認応答待ちが5バイトある
      noteEn: The columns count bytes only for connected sockets.
      noteJa: これらの列がバイト数を表すのは、接続済みのソケットの場合です。
    - en: Six requests have arrived and five were answered
      ja: 6件の要求が届き、5件に応答した
      noteEn: The columns are not running totals.
      noteJa: これらの列は累計値ではありません。
    - en: The socket is not bound to a reachable address
      ja: 到達可能なアドレスにバインドされていない
      noteEn: "`0.0.0.0` covers every local IPv4 address."
      noteJa: "`0.0.0.0` は、すべてのローカル IPv4 アドレスを表します。"
  explanationEn: "For a listening socket, `ss` shows the connections not yet accepted in `Recv-Q` and the backlog limit in `Send-Q`. Once the limit is exceeded, the kernel ignores new attempts. The application is hung or too slow."
  explanationJa: "待ち受け中のソケットでは、`ss` の `Recv-Q` は未受け付けの接続数、`Send-Q` はバックログの上限です。上限を超えると、カーネルは新しい接続要求を無視します。アプリケーションが停止しているか、処理が追いついていません。"

- id: 205.2-lsof-socket-reading
  area: checking device status
  en: Which statements about this host does the output support?
  ja: この出力から、このホストについて言えることはどれですか。
  listing: |
    # lsof -nP -i
    COMMAND PID USER FD TYPE  DEVICE SIZE/OFF NODE NAME
    sshd    106 root 3u IPv4 1205777      0t0  TCP *:22 (LISTEN)
    sshd    106 root 4u IPv6 1205779      0t0  TCP *:22 (LISTEN)
    sshd    110 root 4u IPv4 1205781      0t0  TCP 192.168.1.10:22->192.168.1.1:52494 (ESTABLISHED)
  options:
    - en: One process listens for both IPv4 and IPv6
      ja: 1つのプロセスが IPv4 と IPv6 の両方で待ち受けている
      key: true
      noteEn: PID 106 holds both listening sockets.
      noteJa: PID 106 が両方の待ち受けソケットを保持しています。
    - en: A client at `192.168.1.1` is connected to this host
      ja: "`192.168.1.1` のクライアントがこのホストに接続している"
      key: true
      noteEn: The local end is port 22, and the remote end is an ephemeral port.
      noteJa: ローカル側がポート22で、相手側はエフェメラルポートです。
    - en: This host has opened a session to `192.168.1.1`
      ja: このホストから `192.168.1.1` にセッションを開始した
      noteEn: The arrow always runs from local to remote, whoever connected.
      noteJa: 矢印は接続した側に関係なく、常にローカルからリモートに向きます。
    - en: Four users are logged in through process 110
      ja: プロセス110を通じて4人のユーザーがログインしている
      noteEn: "`4u` is file descriptor 4, open for reading and writing."
      noteJa: "`4u` は、読み書き用に開かれたファイルディスクリプター4です。"
  explanationEn: "`lsof -i` lists each Internet socket with the process that holds it. `-n` and `-P` keep addresses and ports numeric. The port numbers, not the arrow, tell which side is the server."
  explanationJa: "`lsof -i` はインターネットソケットを、保持しているプロセスとともに表示します。`-n` と `-P` はアドレスとポートを数値のまま表示します。どちらがサーバーかは、矢印ではなくポート番号で判断します。"

- id: 205.2-lsof-and-selection
  area: checking device status
  en: "`lsof -i -u postfix` prints the sockets of every user, and all the ordinary files of `postfix` too. Which extra option limits it to the network sockets of that user?"
  ja: "`lsof -i -u postfix` を実行すると、全ユーザーのソケットに加えて `postfix` の通常のファイルもすべて表示されます。このユーザーのネットワークソケットだけに絞るために追加するオプションはどれですか。"
  options:
    - en: "`-a`"
      key: true
      noteEn: It combines the selections with AND.
      noteJa: 選択条件を AND で結合します。
    - en: "`-t`"
      noteEn: It prints only process IDs (terse).
      noteJa: プロセス ID だけを出力します（terse）。
    - en: "`-n`"
      noteEn: It turns off host name lookups.
      noteJa: ホスト名の解決を行いません。
    - en: "`-U`"
      noteEn: It adds UNIX domain sockets to the selection.
      noteJa: UNIX ドメインソケットを選択対象に加えます。
  explanationEn: "`lsof` joins selection options such as `-i`, `-u`, `-p` and `-c` with OR, so each one widens the list. With `-a` (and), a file must satisfy all of them."
  explanationJa: "`lsof` は `-i`、`-u`、`-p`、`-c` などの選択オプションを OR で結合するため、指定するほど表示が増えます。`-a`（and）を付けると、すべての条件を満たすものだけになります。"

- id: 205.2-ping-largest-payload
  area: checking device status
  en: You test an IPv4 path whose MTU is 1500 with `ping -M do -s SIZE`. What is the largest `SIZE` that gets a reply?
  ja: MTU が1500の IPv4 の経路を `ping -M do -s SIZE` で試験します。応答が得られる最大の `SIZE` はどれですか。
  options:
    - en: "`1472`"
      key: true
      noteEn: 1500 minus 20 bytes of IP header and 8 of ICMP header.
      noteJa: 1500から IP ヘッダー20バイトと ICMP ヘッダー8バイトを引いた値です。
    - en: "`1500`"
      noteEn: With the headers, this makes a packet of 1528 bytes.
      noteJa: ヘッダーを加えると1528バイトのパケットになります。
    - en: "`1480`"
      noteEn: This allows for the IP header but not the ICMP header.
      noteJa: IP ヘッダーだけを引き、ICMP ヘッダーを考慮していません。
    - en: "`1460`"
      noteEn: The usual TCP segment size; it passes, but is not the limit.
      noteJa: TCP の一般的な最大セグメントサイズです。通りますが上限ではありません。
  explanationEn: "`-s` sets the size of the payload, to which 28 bytes of headers are added. `-M do` forbids fragmentation, so a packet over the MTU fails instead of being split. The largest working size plus 28 is the path MTU."
  explanationJa: "`-s` はペイロードのサイズで、これに28バイトのヘッダーが加わります。`-M do` はフラグメント化を禁止するため、MTU を超えるパケットは分割されずに失敗します。成功する最大のサイズに28を足した値が経路の MTU です。"
  run:
    setup: source /fixtures/network.sh
    script: ping -c 1 -M do -s "$KEY" 192.168.1.1
    assert: |
      expect_match '1 received'
      expect_failure ping -c 1 -W 0.1 -M do -s $((KEY + 1)) 192.168.1.1

- id: 205.2-ping6-all-nodes
  area: checking device status
  en: Which command asks every IPv6 node on the link of `eth0` to reply?
  ja: "`eth0` のリンク上にあるすべての IPv6 ノードに応答を求めるコマンドはどれですか。"
  options:
    - en: "`ping6 -I eth0 ff02::1`"
      key: true
      noteEn: "`ff02::1` is the all-nodes multicast group of the link."
      noteJa: "`ff02::1` はリンク上の全ノードマルチキャストアドレスです。"
    - en: "`ping6 -I eth0 ff02::2`"
      noteEn: "`ff02::2` reaches only the routers."
      noteJa: "`ff02::2` はルーターだけに届きます。"
    - en: "`ping6 -I eth0 fe80::1`"
      noteEn: "`fe80::1` is the unicast address of at most one node."
      noteJa: "`fe80::1` は1台のノードのユニキャストアドレスです。"
    - en: "`ping6 -I eth0 ::1`"
      noteEn: "`::1` is the host's own loopback address."
      noteJa: "`::1` は自ホストのループバックアドレスです。"
  explanationEn: IPv6 has no broadcast, and uses multicast groups instead. Addresses that start with `ff02` have link scope, so the interface must be given. Current iputils also accepts `ping -6`.
  explanationJa: IPv6 にはブロードキャストがなく、代わりにマルチキャストを使います。`ff02` で始まるアドレスはリンクスコープなので、インターフェースを指定します。現在の iputils では `ping -6` も使えます。

- id: 205.2-interface-counters
  area: checking device status
  en: Which commands show how many received packets `eth0` has dropped?
  ja: "`eth0` で破棄された受信パケットの数を表示するコマンドはどれですか。"
  options:
    - en: "`ifconfig eth0`"
      key: true
      noteEn: Its `RX errors` line includes a `dropped` counter.
      noteJa: "`RX errors` の行に `dropped` カウンターがあります。"
    - en: "`cat /proc/net/dev`"
      key: true
      noteEn: This is the kernel's table of counters for each interface.
      noteJa: カーネルが提供する、インターフェースごとのカウンターの表です。
    - en: "`ip link show eth0`"
      noteEn: It prints counters only with `-s`.
      noteJa: "`-s` を付けない限り、カウンターは表示しません。"
    - en: "`ss -s`"
      noteEn: It summarises sockets, not interfaces.
      noteJa: インターフェースではなく、ソケットの集計を表示します。
  explanationEn: "`ifconfig`, `netstat -i` and `ip -s link` all report the kernel's counters for an interface. The values are totals, so take two readings to see whether drops are still occurring."
  explanationJa: "`ifconfig`、`netstat -i`、`ip -s link` は、いずれもカーネルが持つインターフェースのカウンターを表示します。値は累計なので、現在も破棄が続いているかは2回測って比べます。"

- id: 205.2-tcpdump-reset
  area: capturing and inspecting traffic
  en: What do these two packets from `tcpdump -nt` show? TCP options are omitted.
  ja: "`tcpdump -nt` で捕捉したこの2つのパケットは何を示していますか。TCP オプションは省略しています。"
  listing: |
    IP 192.168.1.10.39660 > 192.168.1.20.443: Flags [S], seq 1509913034, win 64240, length 0
    IP 192.168.1.20.443 > 192.168.1.10.39660: Flags [R.], seq 0, ack 1509913035, win 0, length 0
  options:
    - en: The connection was refused
      ja: 接続が拒否された
      key: true
      noteEn: "`[R.]` is a reset with an acknowledgement, sent in answer to the SYN."
      noteJa: "`[R.]` は ACK 付きのリセットで、SYN への応答として返されています。"
    - en: The server accepted the connection
      ja: サーバーが接続を受け付けた
      noteEn: Acceptance is a SYN-ACK, printed as `[S.]`.
      noteJa: 受け付ける場合は SYN-ACK で、`[S.]` と表示されます。
    - en: The server asked for a retransmission
      ja: サーバーが再送を要求した
      noteEn: "`R` stands for reset; no flag requests a retransmission."
      noteJa: "`R` はリセットです。再送を要求するフラグはありません。"
    - en: The TLS certificate was rejected
      ja: TLS 証明書が拒否された
      noteEn: TLS starts only after the TCP handshake completes.
      noteJa: TLS は TCP のハンドシェイクが完了してから始まります。
  explanationEn: "`tcpdump` prints TCP flags as `S` (SYN), `F` (FIN), `P` (push), `R` (reset) and a dot (ACK). A successful handshake is `[S]`, `[S.]`, `[.]`. A reset in reply to the SYN usually means that nothing listens on the port."
  explanationJa: "`tcpdump` は TCP フラグを `S`（SYN）、`F`（FIN）、`P`（push）、`R`（reset）、ドット（ACK）で表示します。正常なハンドシェイクは `[S]`、`[S.]`、`[.]` の順です。SYN にリセットが返る場合、通常はそのポートで何も待ち受けていません。"

- id: 205.2-tcpdump-unanswered-arp
  area: capturing and inspecting traffic
  en: This is all the ARP traffic on `eth0` during a failed ping from `192.168.1.10`. What does `arp -n` on that host show for `192.168.1.20` right afterwards?
  ja: "`192.168.1.10` からの ping が失敗している間に `eth0` を流れた ARP パケットは、これがすべてです。直後にこのホストで `arp -n` を実行すると、`192.168.1.20` はどう表示されますか。"
  listing: |
    # tcpdump -nt -i eth0 arp 2>/dev/null
    ARP, Request who-has 192.168.1.20 tell 192.168.1.10, length 28
    ARP, Request who-has 192.168.1.20 tell 192.168.1.10, length 28
    ARP, Request who-has 192.168.1.20 tell 192.168.1.10, length 28
  options:
    - en: "`(incomplete)` in place of a MAC address"
      ja: MAC アドレスの欄が `(incomplete)` になる
      key: true
      noteEn: The requests were never answered.
      noteJa: 要求に対する応答が一度もありません。
    - en: The broadcast MAC address `ff:ff:ff:ff:ff:ff`
      ja: MAC アドレスの欄が `ff:ff:ff:ff:ff:ff` になる
      noteEn: Requests are sent to that address, but it is not cached.
      noteJa: 要求の宛先には使われますが、キャッシュはされません。
    - en: The MAC address of the default gateway
      ja: デフォルトゲートウェイの MAC アドレスが表示される
      noteEn: The kernel does not fall back to the gateway for a local address.
      noteJa: 同じサブネットの宛先が、ゲートウェイ経由に切り替わることはありません。
    - en: A MAC address with the flag `C`
      ja: MAC アドレスとフラグ `C` が表示される
      noteEn: A complete entry needs a reply, and the capture has none.
      noteJa: 解決済みになるには応答が必要ですが、キャプチャにはありません。
  explanationEn: A working neighbour answers `who-has` with a `Reply` that has `is-at` and its MAC address. Repeated requests with no reply mean that the host is off, or on another segment or VLAN. The ping itself is never sent.
  explanationJa: 正常なら、`who-has` に対して `is-at` と MAC アドレスを含む `Reply` が返ります。応答がなく要求だけが繰り返される場合は、相手が停止しているか、別のセグメントや VLAN にいます。ping のパケット自体は送信されません。
  run:
    setup: |
      source /fixtures/network.sh
      run_on_peer ip link set peer0 arp off
      expect_failure ping -c 1 192.168.1.20
    script: arp -n
    assert: expect_match '^192\.168\.1\.20 +\(incomplete\)'

- id: 205.2-tcpdump-exclude-ssh
  area: capturing and inspecting traffic
  en: You run `tcpdump` over SSH, and your own session floods the output. Which filter expressions hide port 22 in both directions and keep everything else?
  ja: SSH 経由で `tcpdump` を実行すると、自分のセッションのパケットで出力が埋まります。ポート22の通信を両方向とも除外し、それ以外を残すフィルター式はどれですか。
  options:
    - en: "`not port 22`"
      key: true
      noteEn: "`port` matches either direction, and `not` negates it."
      noteJa: "`port` は両方向に一致し、`not` がそれを否定します。"
    - en: "`not (src port 22 or dst port 22)`"
      key: true
      noteEn: This spells out what `port 22` means, and negates the whole.
      noteJa: "`port 22` の意味を書き下し、その全体を否定しています。"
    - en: "`not dst port 22`"
      noteEn: The server's packets, whose source port is 22, still appear.
      noteJa: 送信元ポートが22であるサーバーからのパケットは残ります。
    - en: "`not src port 22 or not dst port 22`"
      noteEn: Each SSH packet has one port other than 22, so it matches.
      noteJa: SSH のパケットは片方のポートが22以外なので、この式に一致してしまいます。
  explanationEn: Without `src` or `dst`, the primitives `host`, `net` and `port` match either direction. `not` binds tighter than `and` and `or`. Quote an expression that has parentheses, to protect it from the shell.
  explanationJa: "`host`、`net`、`port` は、`src` や `dst` を付けなければ両方向に一致します。`not` は `and` や `or` より強く結合します。括弧を含む式は、シェルに解釈されないように引用符で囲みます。"

- id: 205.2-tcpdump-payload
  area: capturing and inspecting traffic
  en: Which `tcpdump` option prints the contents of each packet in both hexadecimal and ASCII?
  ja: 各パケットの内容を16進数と ASCII の両方で表示する `tcpdump` のオプションはどれですか。
  options:
    - en: "`-X`"
      key: true
      noteEn: It prints a hex dump with the text beside it.
      noteJa: 16進ダンプとテキストを並べて表示します。
    - en: "`-A`"
      noteEn: It prints ASCII only, which suits text protocols such as HTTP.
      noteJa: ASCII だけを表示し、HTTP などのテキストのプロトコルに向いています。
    - en: "`-e`"
      noteEn: It adds the link-level header, with the MAC addresses.
      noteJa: MAC アドレスを含むリンク層のヘッダーを表示します。
    - en: "`-v`"
      noteEn: It decodes more header fields, such as the TTL.
      noteJa: TTL など、より多くのヘッダーフィールドを表示します。
  explanationEn: "By default `tcpdump` prints a one-line summary of each packet. `-x` adds the data in hexadecimal, `-A` as text, and `-X` in both forms. Only the bytes within the snapshot length (`-s`) are available."
  explanationJa: "`tcpdump` はデフォルトでは各パケットの要約を1行で表示します。`-x` は16進数、`-A` はテキスト、`-X` は両方の形式でデータを表示します。表示できるのはスナップショット長（`-s`）の範囲だけです。"

- id: 205.2-capture-on-switch
  area: capturing and inspecting traffic
  en: "`tcpdump` on your workstation shows the broadcasts of two servers on the same switch and VLAN, but not the TCP traffic between them. What is needed to capture it there?"
  ja: ワークステーションの `tcpdump` には、同じスイッチの同じ VLAN にある2台のサーバーのブロードキャストは表示されますが、サーバー間の TCP 通信は表示されません。このワークステーションで捕捉するために必要なものはどれですか。
  options:
    - en: Port mirroring on the switch
      ja: スイッチのポートミラーリング
      key: true
      noteEn: The switch then copies the servers' frames to your port.
      noteJa: スイッチがサーバーのフレームを自分のポートに複製します。
    - en: The `tcpdump` option `-p`
      ja: "`tcpdump` の `-p` の指定"
      noteEn: "`-p` keeps the interface out of promiscuous mode."
      noteJa: "`-p` はプロミスキャスモードにしないためのオプションです。"
    - en: The pseudo-interface `any`
      ja: 疑似インターフェース `any` の指定
      noteEn: "`-i any` merges only this host's own interfaces."
      noteJa: "`-i any` は自ホストのインターフェースをまとめて対象にするだけです。"
    - en: IP forwarding on the workstation
      ja: ワークステーションでの IP 転送の有効化
      noteEn: It does not change where the switch delivers frames.
      noteJa: スイッチがフレームを届ける先は変わりません。
  explanationEn: Promiscuous mode accepts every frame that reaches the card, but a switch sends known unicast traffic only to the destination's port. Capture on one of the two servers, or have the switch mirror their port.
  explanationJa: プロミスキャスモードではカードに届いたフレームをすべて受信しますが、スイッチは学習済みのユニキャストを宛先のポートにしか送りません。どちらかのサーバー上で捕捉するか、スイッチでポートをミラーリングします。

- id: 205.2-nmap-udp-states
  area: capturing and inspecting traffic
  en: What did `nmap` observe on UDP port 514 of your server?
  ja: 自分のサーバーの UDP ポート514について、`nmap` が観測したことはどれですか。
  listing: |
    # nmap -n -sU -p 123,514 192.168.1.20 | grep -A2 ^PORT
    PORT    STATE         SERVICE
    123/udp closed        ntp
    514/udp open|filtered syslog
  options:
    - en: No response of any kind
      ja: 応答がまったくなかった
      key: true
      noteEn: A silent service and a firewall that drops probes look the same.
      noteJa: 応答しないサービスと、パケットを破棄するファイアウォールは区別できません。
    - en: A UDP reply from a syslog daemon
      ja: syslog デーモンから UDP の応答があった
      noteEn: Any UDP reply makes the state `open`.
      noteJa: UDP の応答があれば `open` になります。
    - en: An ICMP port unreachable error
      ja: ICMP のポート到達不能が返された
      noteEn: That makes the state `closed`, as on port 123.
      noteJa: その場合はポート123のように `closed` になります。
    - en: An ICMP prohibited error
      ja: ICMP の管理上の禁止が返された
      noteEn: That makes the state plain `filtered`.
      noteJa: その場合は単に `filtered` になります。
  explanationEn: "UDP has no handshake, and many services ignore a probe that they do not understand. `open|filtered` says that `nmap` cannot tell which applies. Check on the server with `ss -uln`."
  explanationJa: "UDP にはハンドシェイクがなく、多くのサービスは理解できないパケットを無視します。`open|filtered` は、`nmap` がどちらとも判断できないことを示します。サーバー上の `ss -uln` で確認します。"

- id: 205.2-nmap-service-column
  area: capturing and inspecting traffic
  en: Browsers cannot talk to this port of your server. Which `nmap` option finds out what software really answers there?
  ja: 自分のサーバーのこのポートとブラウザーが通信できません。実際に応答しているソフトウェアを調べる `nmap` のオプションはどれですか。
  listing: |
    # nmap -n -p 443 192.168.1.20 | grep -A1 ^PORT
    PORT    STATE SERVICE
    443/tcp open  https
  options:
    - en: "`-sV`"
      key: true
      noteEn: Version detection talks to the port and matches the response.
      noteJa: バージョン検出は、ポートと実際に通信して応答を照合します。
    - en: "`-O`"
      noteEn: It guesses the operating system from the TCP/IP stack.
      noteJa: TCP/IP スタックの挙動から OS を推測します。
    - en: "`-sA`"
      noteEn: An ACK scan maps which ports a firewall filters.
      noteJa: ACK スキャンは、ファイアウォールが遮断するポートを調べます。
    - en: "`-v`"
      noteEn: It reports progress in more detail, but sends the same probes.
      noteJa: 進行状況を詳しく表示しますが、送るパケットは同じです。
  explanationEn: "In a plain scan, the `SERVICE` column is only looked up from the port number. An SSH server on port 443 is still listed as `https`. `-sV` identifies the actual protocol, product and version."
  explanationJa: "通常のスキャンの `SERVICE` 列は、ポート番号から表を引いた結果にすぎません。ポート443で SSH サーバーが動いていても `https` と表示されます。`-sV` は実際のプロトコル、製品、バージョンを判定します。"

- id: 205.2-nmap-syn-scan
  area: capturing and inspecting traffic
  en: Which statements describe `nmap -sS`, in contrast to `nmap -sT`?
  ja: "`nmap -sT` と比べたときの `nmap -sS` の説明として正しいものはどれですか。"
  options:
    - en: It needs the privilege to send raw packets
      ja: raw パケットを送信する権限が必要である
      key: true
      noteEn: "`nmap` builds the SYN packets itself, normally as root."
      noteJa: "`nmap` が自分で SYN パケットを組み立てるため、通常は root で実行します。"
    - en: It does not complete the TCP handshake
      ja: TCP のハンドシェイクを完了しない
      key: true
      noteEn: A SYN-ACK proves the port open, and a reset follows.
      noteJa: SYN-ACK で開いていると判定し、その後リセットが送られます。
    - en: It probes UDP ports as well as TCP ports
      ja: TCP に加えて UDP のポートも調べる
      noteEn: UDP ports need `-sU`.
      noteJa: UDP のポートには `-sU` が必要です。
    - en: It uses the `connect` system call for each port
      ja: ポートごとに `connect` システムコールを使う
      noteEn: That is how `-sT` works.
      noteJa: それは `-sT` の動作です。
  explanationEn: The SYN or half-open scan is the default for root. An ordinary user gets the connect scan, which opens full connections that the scanned services may log.
  explanationJa: SYN スキャン（ハーフオープンスキャン）は、root で実行したときのデフォルトです。一般ユーザーでは connect スキャンになり、接続を確立するため、対象のサービスのログに残ることがあります。

- id: 205.2-nmap-skip-discovery
  area: capturing and inspecting traffic
  en: Your remote server accepts SSH, but its firewall drops everything else, and `nmap 192.0.2.80` reports `Host seems down`. Which command scans its ports anyway?
  ja: 遠隔にある自分のサーバーは SSH を受け付けますが、それ以外はファイアウォールで破棄しており、`nmap 192.0.2.80` は `Host seems down` と表示します。それでもポートをスキャンするコマンドはどれですか。
  options:
    - en: "`nmap -Pn 192.0.2.80`"
      key: true
      noteEn: It skips host discovery and treats the target as up.
      noteJa: ホストの検出を省略し、対象を稼働中とみなします。
    - en: "`nmap -sn 192.0.2.80`"
      noteEn: It does host discovery only, with no port scan.
      noteJa: ホストの検出だけを行い、ポートはスキャンしません。
    - en: "`nmap -n 192.0.2.80`"
      noteEn: It only turns off reverse DNS lookups.
      noteJa: DNS の逆引きを行わないだけです。
    - en: "`nmap -F 192.0.2.80`"
      noteEn: It means fast, not force, and scans 100 ports of hosts found up.
      noteJa: force ではなく fast の意味で、稼働中のホストの100ポートを調べます。
  explanationEn: "`nmap` first checks whether a remote host is up, with ICMP and probes to TCP ports 80 and 443, and scans only hosts that answer. `-Pn` (no ping) leaves that step out."
  explanationJa: "`nmap` はまず ICMP や TCP ポート80、443へのパケットで遠隔のホストが稼働しているかを調べ、応答したホストだけをスキャンします。`-Pn`（no ping）はこの手順を省略します。"

- id: 205.2-nc-keep-listening
  area: capturing and inspecting traffic
  en: You test a firewall rule against `nc -l 9000` (OpenBSD netcat). The first client connects and disconnects, and the second is refused. Why?
  ja: OpenBSD 版 netcat の `nc -l 9000` でファイアウォールのルールを試験しています。最初のクライアントが接続して切断した後、次のクライアントは拒否されました。理由はどれですか。
  options:
    - en: Without `-k`, the listener exits after one connection
      ja: "`-k` がないと、1回の接続で待ち受けを終了するため"
      key: true
      noteEn: "`-k` (keep) makes it wait for another connection."
      noteJa: "`-k`（keep）を付けると、次の接続を待ち続けます。"
    - en: Without `-w`, the listener times out when idle
      ja: "`-w` がないと、待ち受けが時間切れになるため"
      noteEn: There is no timeout by default.
      noteJa: デフォルトではタイムアウトはありません。
    - en: Without `-z`, the port stays reserved for a minute after use
      ja: "`-z` がないと、ポートが1分間予約されるため"
      noteEn: "`-z` is the client's mode for probing ports without data."
      noteJa: "`-z` は、データを送らずにポートを調べるクライアント側のモードです。"
    - en: Without `-u`, only one user may connect
      ja: "`-u` がないと、1人しか接続できないため"
      noteEn: "`-u` selects UDP instead of TCP."
      noteJa: "`-u` は TCP の代わりに UDP を使うオプションです。"
  explanationEn: "`nc -l` serves a single connection and ends when it closes, so the refusal comes from a closed port, not from the firewall. `nc -lk 9000` keeps listening for repeated tests."
  explanationJa: "`nc -l` は接続を1つだけ処理し、切断されると終了します。拒否の原因はファイアウォールではなく、ポートが閉じたことです。繰り返し試験するには `nc -lk 9000` を使います。"
