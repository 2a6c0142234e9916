- id: 205.1-ifconfig-replaces-address
  area: wired interface setup
  en: "`eth0` starts with no IPv4 address. Which IPv4 addresses does it have after these commands?"
  ja: "`eth0` には最初、IPv4 アドレスがありません。これらのコマンドの実行後、設定されている IPv4 アドレスはどれですか。"
  listing: |
    ifconfig eth0 10.0.0.5/24
    ifconfig eth0 10.0.0.6/24
    ip addr add 10.0.0.7/24 dev eth0
  options:
    - en: "`10.0.0.6` and `10.0.0.7`"
      ja: "`10.0.0.6` と `10.0.0.7`"
      key: true
      noteEn: The second `ifconfig` overwrites the first address, and `ip` adds another.
      noteJa: 2回目の `ifconfig` が最初のアドレスを上書きし、`ip` がもう1つ追加します。
    - en: "`10.0.0.5` and `10.0.0.7`"
      ja: "`10.0.0.5` と `10.0.0.7`"
      noteEn: This assumes that `ifconfig` refuses to change an existing address.
      noteJa: "`ifconfig` が既存のアドレスの変更を拒否すると考えた場合の結果です。"
    - en: "`10.0.0.7` only"
      ja: "`10.0.0.7` のみ"
      noteEn: This would be the result of three `ifconfig` commands.
      noteJa: 3回とも `ifconfig` を使った場合の結果です。
    - en: "`10.0.0.5`, `10.0.0.6` and `10.0.0.7`"
      ja: "`10.0.0.5`、`10.0.0.6`、`10.0.0.7`"
      noteEn: This would be the result of three `ip addr add` commands.
      noteJa: 3回とも `ip addr add` を使った場合の結果です。
  explanationEn: "`ifconfig` knows one IPv4 address per interface name, so setting an address replaces the old one. `ip addr add` appends to the interface's list. To add an address with `ifconfig`, use an alias such as `eth0:1`."
  explanationJa: "`ifconfig` はインターフェース名1つにつき IPv4 アドレスを1つしか扱えないため、設定すると古いアドレスが置き換わります。`ip addr add` はアドレスを追加します。`ifconfig` で追加するには `eth0:1` のようなエイリアスを使います。"
  run:
    setup: &link ip link add eth0 type veth peer name eth1
    assert: expect_match ' +[A-Z]+ +10\.0\.0\.6/24 10\.0\.0\.7/24 *$' <(ip -br -4 addr show eth0)

- id: 205.1-unlabelled-secondary
  area: wired interface setup
  en: "`ifconfig -a` shows two of these addresses, but not `192.168.1.12`. Why?"
  ja: "`ifconfig -a` ではこのうち2つのアドレスが表示されますが、`192.168.1.12` は表示されません。理由はどれですか。"
  listing: |
    # ip -4 addr show eth0 | grep inet
        inet 192.168.1.10/24 brd 192.168.1.255 scope global eth0
        inet 192.168.1.11/24 brd 192.168.1.255 scope global secondary eth0:1
        inet 192.168.1.12/24 scope global secondary eth0
  options:
    - en: It has no label of its own
      ja: 専用のラベルがないため
      key: true
      noteEn: It shares the label `eth0` with the primary address, which is the one shown.
      noteJa: ラベルがプライマリアドレスと同じ `eth0` なので、プライマリだけが表示されます。
    - en: It has no broadcast address
      ja: ブロードキャストアドレスがないため
      noteEn: "`ifconfig` shows such addresses with `broadcast 0.0.0.0`."
      noteJa: その場合でも `ifconfig` は `broadcast 0.0.0.0` と表示します。
    - en: It is marked as a secondary address
      ja: セカンダリーアドレスであるため
      noteEn: "`192.168.1.11` is secondary too, and is shown as `eth0:1`."
      noteJa: "`192.168.1.11` もセカンダリーですが、`eth0:1` として表示されます。"
    - en: It is inactive until the link is restarted
      ja: リンクを再起動するまで無効であるため
      noteEn: An IPv4 address is usable as soon as it is added.
      noteJa: IPv4 アドレスは追加した時点で使用できます。
  explanationEn: "The last word of each `inet` line is the address's label, and `ifconfig` reports only the first IPv4 address of each label. Adding the address with `label eth0:2` would make it visible. Use `ip addr` when you need the complete list."
  explanationJa: "`inet` 行の末尾はアドレスのラベルで、`ifconfig` はラベルごとに最初の IPv4 アドレスしか表示しません。`label eth0:2` を付けて追加すれば表示されます。すべてのアドレスを確認するには `ip addr` を使います。"
  run:
    setup: |
      ip link add eth0 type veth peer name eth1
      ip address add 192.168.1.10/24 brd + dev eth0
      ip address add 192.168.1.11/24 brd + dev eth0 label eth0:1
      ip address add 192.168.1.12/24 dev eth0
    script: ifconfig -a
    assert: |
      expect_match 'inet 192\.168\.1\.10 '
      expect_match 'inet 192\.168\.1\.11 '
      expect_no_match 'inet 192\.168\.1\.12 '

- id: 205.1-ifconfig-classful-mask
  area: wired interface setup
  en: An administrator runs `ifconfig eth0 172.16.5.10` and gives no netmask. Which netmask does the address get?
  ja: 管理者がネットマスクを指定せずに `ifconfig eth0 172.16.5.10` を実行しました。設定されるネットマスクはどれですか。
  options:
    - en: "`255.255.0.0`"
      key: true
      noteEn: A first octet from 128 to 191 is class B.
      noteJa: 第1オクテットが128〜191のアドレスはクラス B です。
    - en: "`255.0.0.0`"
      noteEn: The class A mask, given to an address such as `10.1.2.3`.
      noteJa: クラス A のマスクで、`10.1.2.3` などに設定されます。
    - en: "`255.255.255.0`"
      noteEn: The class C mask, given to an address such as `192.168.1.10`.
      noteJa: クラス C のマスクで、`192.168.1.10` などに設定されます。
    - en: "`255.255.255.255`"
      noteEn: This is what `ip addr add` assumes without a prefix length.
      noteJa: "`ip addr add` でプレフィックス長を省略した場合の値です。"
  explanationEn: Without `netmask`, an address set by `ifconfig` gets the mask of its historical address class. On a subnetted network that mask is too wide, and the host treats remote subnets as local. Always state the mask.
  explanationJa: "`ifconfig` で `netmask` を省略すると、旧来のアドレスクラスに応じたマスクになります。サブネット化されたネットワークでは範囲が広すぎ、別のサブネットまで同じリンク上にあるとみなされます。マスクは必ず指定します。"
  run:
    setup: *link
    script: ifconfig eth0 172.16.5.10; ifconfig eth0 | awk '/netmask/ {print $4}'

- id: 205.1-broadcast-plus
  area: wired interface setup
  en: Which broadcast address does this command configure?
  ja: このコマンドで設定されるブロードキャストアドレスはどれですか。
  listing: |
    ip addr add 10.1.4.70/26 brd + dev eth0
  options:
    - en: "`10.1.4.127`"
      key: true
      noteEn: The six host bits of `10.1.4.64/26` are all set.
      noteJa: "`10.1.4.64/26` のホスト部6ビットをすべて1にした値です。"
    - en: "`10.1.4.255`"
      noteEn: The broadcast address for a `/24` prefix.
      noteJa: プレフィックス長が `/24` の場合のブロードキャストアドレスです。
    - en: "`10.1.4.64`"
      noteEn: The network address, which `brd -` would choose.
      noteJa: ネットワークアドレスで、`brd -` を指定した場合の値です。
    - en: "`10.1.4.71`"
      noteEn: The next host address; `+` is not an increment.
      noteJa: 次のホストアドレスです。`+` は加算の意味ではありません。
  explanationEn: "`brd +` (broadcast) derives the broadcast address from the prefix by setting every host bit. Unlike `ifconfig`, `ip addr add` records no broadcast address unless it is asked to."
  explanationJa: "`brd +`（broadcast）は、ホスト部のビットをすべて1にしてブロードキャストアドレスを求めます。`ifconfig` と異なり、`ip addr add` は指定がなければブロードキャストアドレスを登録しません。"
  run:
    setup: *link
    assert: expect_match "brd $KEY " <(ip -4 addr show eth0)

- id: 205.1-change-mac
  area: wired interface setup
  en: A switch port admits only the MAC address `02:00:00:00:00:01`. Which commands give that address to `eth0`, which is currently down?
  ja: スイッチのポートが MAC アドレス `02:00:00:00:00:01` だけを許可しています。停止中の `eth0` にこのアドレスを設定するコマンドはどれですか。
  options:
    - en: "`ifconfig eth0 hw ether 02:00:00:00:00:01`"
      key: true
      noteEn: "`hw` takes the hardware class and then the address."
      noteJa: "`hw` にはハードウェアの種類とアドレスを続けます。"
    - en: "`ip link set eth0 address 02:00:00:00:00:01`"
      key: true
      noteEn: The hardware address is a property of the link.
      noteJa: ハードウェアアドレスはリンクの属性です。
    - en: "`ip addr add 02:00:00:00:00:01 dev eth0`"
      noteEn: "`ip addr` handles IPv4 and IPv6 addresses."
      noteJa: "`ip addr` が扱うのは IPv4 と IPv6 のアドレスです。"
    - en: "`arp -i eth0 -s 02:00:00:00:00:01`"
      noteEn: "`arp -s` stores a neighbour's MAC address, and needs its IP address too."
      noteJa: "`arp -s` は他のホストの MAC アドレスを登録するもので、IP アドレスも必要です。"
  explanationEn: Both tool sets can override the MAC address until the next reboot. Many drivers accept the change only while the interface is down.
  explanationJa: どちらのツールでも、次の再起動まで MAC アドレスを上書きできます。多くのドライバーでは、インターフェースの停止中にしか変更できません。

- id: 205.1-connected-route
  area: wired interface setup
  en: An old script runs `ifconfig eth0 192.168.1.10 netmask 255.255.255.0 up`, then `route add -net 192.168.1.0/24 dev eth0`. What happens on a current kernel if the `route` command is removed from the script?
  ja: 古いスクリプトが `ifconfig eth0 192.168.1.10 netmask 255.255.255.0 up` に続けて `route add -net 192.168.1.0/24 dev eth0` を実行しています。スクリプトから `route` コマンドを削除すると、現在のカーネルではどうなりますか。
  options:
    - en: The subnet stays reachable, as the kernel adds that route
      ja: カーネルが経路を追加するので、サブネットには到達できる
      key: true
      noteEn: "`ip route` marks such a route with `proto kernel`."
      noteJa: この経路は `ip route` で `proto kernel` と表示されます。
    - en: The subnet is reached through the default gateway
      ja: サブネットへはデフォルトゲートウェイ経由になる
      noteEn: A directly connected subnet needs no gateway.
      noteJa: 直接接続されたサブネットにゲートウェイは不要です。
    - en: Only hosts already in the ARP cache are reachable
      ja: ARP キャッシュにあるホストにだけ到達できる
      noteEn: ARP runs after the route lookup and does not replace it.
      noteJa: ARP は経路の検索後に行われ、経路の代わりにはなりません。
    - en: The host receives packets but cannot reply
      ja: パケットは受信できるが、応答できなくなる
      noteEn: That happens to senders for which no route exists.
      noteJa: 送信元への経路がない場合の症状です。
  explanationEn: When an interface that is up has an address and a mask, the kernel creates the route to that subnet by itself. Only routes through gateways, including the default route, have to be added.
  explanationJa: 有効なインターフェースにアドレスとマスクを設定すると、カーネルがそのサブネットへの経路を自動的に作成します。追加が必要なのは、デフォルトルートなどゲートウェイを経由する経路だけです。

- id: 205.1-arp-flags
  area: wired interface setup
  en: What distinguishes the entry for `192.168.1.30`?
  ja: "`192.168.1.30` のエントリの特徴はどれですか。"
  listing: |
    # arp -n
    Address         HWtype  HWaddress           Flags Mask   Iface
    192.168.1.30    ether   52:54:00:ab:cd:30   CM           eth0
    192.168.1.1     ether   52:54:00:ab:cd:01   C            eth0
  options:
    - en: It is static and does not expire
      ja: 静的に登録され、期限切れにならない
      key: true
      noteEn: "`M` marks a permanent entry, such as `arp -s` creates."
      noteJa: "`M` は `arp -s` などで登録した永続エントリを示します。"
    - en: It belongs to a multicast group
      ja: マルチキャストグループのものである
      noteEn: Multicast MAC addresses are computed, not resolved by ARP.
      noteJa: マルチキャストの MAC アドレスは計算で求め、ARP では解決しません。
    - en: It is published for proxy ARP replies
      ja: プロキシ ARP の応答用に公開されている
      noteEn: A published entry has the flag `P`.
      noteJa: 公開されたエントリにはフラグ `P` が付きます。
    - en: It is still waiting for a reply
      ja: まだ応答を待っている
      noteEn: Such an entry shows `(incomplete)` instead of a MAC address.
      noteJa: その場合は MAC アドレスの代わりに `(incomplete)` と表示されます。
  explanationEn: "`C` means complete, `M` permanent and `P` published. A permanent entry is not updated by ARP traffic, so it cuts the host off if the neighbour's network card is replaced. It still disappears at reboot."
  explanationJa: "`C` は解決済み、`M` は永続、`P` は公開を表します。永続エントリは ARP の通信で更新されないため、相手のネットワークカードを交換すると通信できなくなります。ただし再起動すると消えます。"
  run:
    setup: |
      ip link add eth0 type veth peer name eth1
      ifconfig eth0 192.168.1.10/24
      arp -s 192.168.1.30 52:54:00:ab:cd:30
    script: arp -n
    assert: expect_match '^192\.168\.1\.30 +ether +52:54:00:ab:cd:30 +CM +eth0'

- id: 205.1-neighbour-stale
  area: wired interface setup
  en: What does the kernel do with the next packet for `192.168.1.20`?
  ja: "`192.168.1.20` 宛ての次のパケットを、カーネルはどのように扱いますか。"
  listing: |
    # ip -4 neigh
    192.168.1.1 dev eth0 lladdr 52:54:00:ab:cd:01 REACHABLE
    192.168.1.20 dev eth0 lladdr 52:54:00:ab:cd:20 STALE
  options:
    - en: It sends it to the cached MAC address, then verifies the entry
      ja: キャッシュの MAC アドレスへ送信し、その後エントリを確認する
      key: true
      noteEn: The entry moves to `DELAY`, and to `PROBE` if nothing confirms it.
      noteJa: エントリは `DELAY` になり、到達を確認できなければ `PROBE` に進みます。
    - en: It queues it until a broadcast ARP request is answered
      ja: ブロードキャストの ARP 要求に応答があるまで保留する
      noteEn: That is the `INCOMPLETE` state, where no MAC address is known.
      noteJa: MAC アドレスが不明な `INCOMPLETE` 状態の動作です。
    - en: It drops it and reports the host as unreachable
      ja: 破棄して、ホストに到達できないと通知する
      noteEn: That follows a failed resolution, shown as `FAILED`.
      noteJa: 解決に失敗し、`FAILED` になったときの動作です。
    - en: It hands it to the reachable neighbour `192.168.1.1`
      ja: 到達可能な `192.168.1.1` に転送を任せる
      noteEn: The routing table chooses the next hop, not the neighbour cache.
      noteJa: ネクストホップを決めるのはルーティングテーブルです。
  explanationEn: "`STALE` only means that the entry has not been confirmed recently, which is normal for an idle neighbour. The states that point to a fault are `FAILED` and a lasting `INCOMPLETE`."
  explanationJa: "`STALE` は最近到達を確認していないという意味にすぎず、しばらく通信していない相手では正常です。障害を示すのは `FAILED` や、`INCOMPLETE` が続く場合です。"

- id: 205.1-remove-arp-entry
  area: wired interface setup
  en: The router `192.168.1.1` on `eth0` was replaced, and a server still holds its old MAC address. Which commands remove that cached entry?
  ja: "`eth0` 側のルーター `192.168.1.1` を交換しましたが、サーバーに古い MAC アドレスが残っています。このキャッシュエントリを削除するコマンドはどれですか。"
  options:
    - en: "`arp -d 192.168.1.1`"
      key: true
      noteEn: "`-d` (delete) removes one host from the ARP cache."
      noteJa: "`-d`（delete）は ARP キャッシュから1台分を削除します。"
    - en: "`ip neigh del 192.168.1.1 dev eth0`"
      key: true
      noteEn: The iproute2 form, which requires the device.
      noteJa: iproute2 での書き方で、デバイスの指定が必須です。
    - en: "`arp -f 192.168.1.1`"
      noteEn: "`-f` (file) loads entries from a file; it does not flush."
      noteJa: "`-f`（file）はファイルからエントリを読み込みます。消去ではありません。"
    - en: "`ip addr del 192.168.1.1 dev eth0`"
      noteEn: This tries to remove one of the server's own addresses.
      noteJa: サーバー自身のアドレスを削除しようとします。
  explanationEn: The ARP cache is part of the kernel's neighbour table, which both `arp` and `ip neigh` edit. Once the entry is gone, the next packet triggers a new ARP request.
  explanationJa: ARP キャッシュはカーネルの近隣テーブルの一部で、`arp` と `ip neigh` のどちらでも操作できます。エントリを削除すると、次のパケットの送信時に改めて ARP 要求が送られます。

- id: 205.1-arp-remote-destination
  area: wired interface setup
  en: A host has the address `192.168.1.10/24`, the gateway `192.168.1.1` and an empty ARP cache. What does `arp -n` list after a successful ping to `192.0.2.80`?
  ja: アドレスが `192.168.1.10/24`、ゲートウェイが `192.168.1.1` で、ARP キャッシュが空のホストがあります。`192.0.2.80` への ping が成功した後、`arp -n` に表示されるものはどれですか。
  options:
    - en: "`192.168.1.1` with the router's MAC address"
      ja: "`192.168.1.1` とルーターの MAC アドレス"
      key: true
      noteEn: The frame is addressed to the next hop.
      noteJa: フレームの宛先はネクストホップです。
    - en: "`192.0.2.80` with the router's MAC address"
      ja: "`192.0.2.80` とルーターの MAC アドレス"
      noteEn: That is proxy ARP, seen when the host takes the target to be local.
      noteJa: 宛先を同じリンク上とみなし、プロキシ ARP が応答した場合の表示です。
    - en: "`192.0.2.80` with the remote server's MAC address"
      ja: "`192.0.2.80` と宛先サーバーの MAC アドレス"
      noteEn: ARP requests do not cross routers.
      noteJa: ARP 要求はルーターを越えません。
    - en: "`192.168.1.10` with the host's own MAC address"
      ja: "`192.168.1.10` とホスト自身の MAC アドレス"
      noteEn: A host does not resolve its own address.
      noteJa: ホストは自分自身のアドレスを解決しません。
  explanationEn: ARP resolves only the next hop on the local link. A packet for another network keeps the target's IP address but travels in a frame addressed to the gateway, so remote hosts do not appear in the cache.
  explanationJa: ARP で解決するのは同じリンク上のネクストホップだけです。別のネットワーク宛てのパケットは、宛先 IP アドレスはそのままでゲートウェイ宛てのフレームで送られるため、遠隔のホストはキャッシュに現れません。
  run:
    setup: |
      ip netns add peer
      ip link add eth0 type veth peer name peer0 netns peer
      nsenter --net=/run/netns/peer ip -batch - <<'BATCH'
      address add 192.168.1.1/24 dev peer0
      address add 192.0.2.80/32 dev peer0
      link set peer0 address 52:54:00:ab:cd:01 up
      BATCH
      ifconfig eth0 192.168.1.10/24
      ip route add default via 192.168.1.1
      ping -c 1 192.0.2.80
    script: arp -n
    assert: |
      expect_match '^192\.168\.1\.1 +ether +52:54:00:ab:cd:01 '
      expect_no_match '192\.0\.2\.80'

- id: 205.1-ifconfig-minus-arp
  area: wired interface setup
  en: What does `ifconfig eth0 -arp` do?
  ja: "`ifconfig eth0 -arp` の動作はどれですか。"
  options:
    - en: It disables ARP on `eth0`
      ja: "`eth0` で ARP を無効にする"
      key: true
      noteEn: The interface then shows the flag `NOARP`.
      noteJa: インターフェースにフラグ `NOARP` が付きます。
    - en: It lists the ARP entries of `eth0`
      ja: "`eth0` の ARP エントリを表示する"
      noteEn: That is `arp -i eth0`.
      noteJa: それは `arp -i eth0` です。
    - en: It enables proxy ARP on `eth0`
      ja: "`eth0` でプロキシ ARP を有効にする"
      noteEn: That is the kernel parameter `net.ipv4.conf.eth0.proxy_arp`.
      noteJa: それはカーネルパラメーター `net.ipv4.conf.eth0.proxy_arp` です。
    - en: It announces the address of `eth0`
      ja: "`eth0` のアドレスを周囲に通知する"
      noteEn: A gratuitous ARP is sent with a tool such as `arping -U`.
      noteJa: Gratuitous ARP は `arping -U` などで送信します。
  explanationEn: "After the interface name, a leading hyphen turns a flag off: `arp` and `-arp`, `promisc` and `-promisc`. The iproute2 equivalent is `ip link set eth0 arp off`. On an ordinary Ethernet this breaks IPv4 traffic."
  explanationJa: "インターフェース名の後では、先頭のハイフンはフラグの無効化を意味します（`arp` と `-arp`、`promisc` と `-promisc`）。iproute2 では `ip link set eth0 arp off` です。通常のイーサネットでは IPv4 の通信ができなくなります。"

- id: 205.1-ipv6-dadfailed
  area: wired interface setup
  en: A daemon cannot bind to the newly added address `2001:db8::1`. What does this output show?
  ja: 追加したばかりのアドレス `2001:db8::1` にデーモンがバインドできません。この出力から分かることはどれですか。
  listing: |
    # ip -6 addr show eth0 | tail -n +2
        inet6 2001:db8::1/64 scope global dadfailed tentative
           valid_lft forever preferred_lft forever
        inet6 fe80::5054:ff:fe12:3456/64 scope link
           valid_lft forever preferred_lft forever
  options:
    - en: Another node on the link already uses the address
      ja: リンク上の別のノードがそのアドレスを使用している
      key: true
      noteEn: "`dadfailed` means that duplicate address detection found an owner."
      noteJa: "`dadfailed` は重複アドレス検出で重複が見つかったことを示します。"
    - en: No router has advertised the prefix yet
      ja: ルーターがプレフィックスを広告していない
      noteEn: A static address needs no router advertisement.
      noteJa: 静的なアドレスにルーター広告は不要です。
    - en: The preferred lifetime of the address has already run out
      ja: アドレスの推奨期間が終了している
      noteEn: That is shown as `deprecated`; here the lifetime is `forever`.
      noteJa: その場合は `deprecated` と表示されます。ここでは期間は `forever` です。
    - en: The link-local address takes precedence
      ja: リンクローカルアドレスが優先されている
      noteEn: Link-local and global addresses normally coexist.
      noteJa: リンクローカルとグローバルのアドレスは通常共存します。
  explanationEn: A new IPv6 address is `tentative` while duplicate address detection (DAD) asks the link whether it is taken. If a neighbour answers, the address is marked `dadfailed` and stays unusable. Remove it and choose a free one.
  explanationJa: 新しい IPv6 アドレスは、重複アドレス検出（DAD）で使用中かどうかを確認する間 `tentative` になります。応答があると `dadfailed` となり、使用できません。削除して、空いているアドレスを設定します。

- id: 205.1-scan-commands
  area: joining wireless networks
  en: Which commands search for the access points within range of `wlan0`?
  ja: "`wlan0` の電波が届く範囲にあるアクセスポイントを検索するコマンドはどれですか。"
  options:
    - en: "`iwlist wlan0 scanning`"
      key: true
      noteEn: The wireless-tools form; `scan` is accepted too.
      noteJa: wireless-tools での書き方で、`scan` とも書けます。
    - en: "`iw dev wlan0 scan`"
      key: true
      noteEn: The current form, which prints one `BSS` block per access point.
      noteJa: 現在の書き方で、アクセスポイントごとに `BSS` ブロックを表示します。
    - en: "`iwconfig wlan0 scan`"
      noteEn: "`iwconfig` sets parameters and has no scan command."
      noteJa: "`iwconfig` はパラメーターの設定用で、スキャン機能はありません。"
    - en: "`iw dev wlan0 info`"
      noteEn: This shows the interface's own type, address and channel.
      noteJa: インターフェース自身の種類、アドレス、チャンネルを表示します。
  explanationEn: "In wireless-tools, `iwconfig` configures and `iwlist` queries; `iw` replaces both. Starting a scan needs root and an interface that is up."
  explanationJa: "wireless-tools では `iwconfig` が設定、`iwlist` が照会を担当し、`iw` は両方を置き換えます。スキャンの開始には root 権限と、インターフェースが有効であることが必要です。"

- id: 205.1-iwconfig-not-associated
  area: joining wireless networks
  en: What is the state of this wireless interface?
  ja: この無線インターフェースの状態はどれですか。
  listing: |
    # iwconfig wlan0
    wlan0     IEEE 802.11  ESSID:off/any
              Mode:Managed  Access Point: Not-Associated   Tx-Power=20 dBm
              Retry short limit:7   RTS thr:off   Fragment thr:off
              Encryption key:off
              Power Management:on
  options:
    - en: It is a client that has joined no network
      ja: どのネットワークにも未接続のクライアントである
      key: true
      noteEn: "`Managed` is client mode, and `Not-Associated` means no access point."
      noteJa: "`Managed` はクライアントのモードで、`Not-Associated` は未接続を表します。"
    - en: It is an access point that has no clients
      ja: クライアントのいないアクセスポイントである
      noteEn: An access point shows `Mode:Master`.
      noteJa: アクセスポイントなら `Mode:Master` と表示されます。
    - en: It has joined an open network with a hidden name
      ja: 名前を隠したオープンなネットワークに接続している
      noteEn: After joining, the access point's MAC address is shown.
      noteJa: 接続していれば、アクセスポイントの MAC アドレスが表示されます。
    - en: It has its radio turned off by a hardware switch
      ja: ハードウェアスイッチで無線が切られている
      noteEn: A blocked radio shows `Tx-Power=off`.
      noteJa: 無線がブロックされていれば `Tx-Power=off` と表示されます。
  explanationEn: "`iwconfig` shows the wireless side of an interface: network name (ESSID), mode and access point. Once associated, it also shows the frequency, bit rate and signal level."
  explanationJa: "`iwconfig` はネットワーク名（ESSID）、モード、アクセスポイントなど、無線固有の情報を表示します。接続後は周波数、ビットレート、信号強度も表示されます。"

- id: 205.1-scan-strongest-encrypted
  area: joining wireless networks
  en: Of the networks that use encryption, which one has the strongest signal?
  ja: 暗号化されているネットワークのうち、信号が最も強いものはどれですか。
  listing: |
    # iwlist wlan0 scan | grep -oE '(Signal|Encryption|ESSID).*'
    Signal level=-81 dBm
    Encryption key:on
    ESSID:"Warehouse"
    Signal level=-42 dBm
    Encryption key:off
    ESSID:"Guest"
    Signal level=-55 dBm
    Encryption key:on
    ESSID:"Lab"
    Signal level=-68 dBm
    Encryption key:on
    ESSID:"Office"
  options:
    - en: "`Lab`"
      key: true
      noteEn: -55 dBm is the highest level among the encrypted networks.
      noteJa: -55 dBm は、暗号化されたネットワークの中で最も高い値です。
    - en: "`Guest`"
      noteEn: It is the strongest of all, but it is an open network.
      noteJa: 信号は最も強いものの、暗号化されていません。
    - en: "`Office`"
      noteEn: -68 dBm is 13 dB weaker than -55 dBm.
      noteJa: -68 dBm は -55 dBm より 13 dB 弱い信号です。
    - en: "`Warehouse`"
      noteEn: -81 dBm is the weakest signal in the list.
      noteJa: -81 dBm は一覧の中で最も弱い信号です。
  explanationEn: "Signal levels in dBm are negative, and a value closer to zero is stronger. `Encryption key:on` says only that the network is protected; the `IE:` lines of the full output tell whether it uses WPA or WPA2."
  explanationJa: "dBm 単位の信号強度は負の値で、0に近いほど強い信号です。`Encryption key:on` は保護されていることだけを示し、WPA か WPA2 かは完全な出力の `IE:` 行で確認します。"

- id: 205.1-wpa2-needs-supplicant
  area: joining wireless networks
  en: A host without NetworkManager must join the WPA2-Personal network `Office`. Which approach works?
  ja: NetworkManager のないホストを、WPA2 パーソナルのネットワーク `Office` に接続します。接続できる方法はどれですか。
  options:
    - en: Run `wpa_supplicant` with the SSID and passphrase
      ja: SSID とパスフレーズを設定して `wpa_supplicant` を実行する
      key: true
      noteEn: The supplicant performs the WPA handshake and renews the keys.
      noteJa: サプリカントが WPA のハンドシェイクと鍵の更新を行います。
    - en: Give the passphrase to `iwconfig wlan0 key`
      ja: "`iwconfig wlan0 key` にパスフレーズを指定する"
      noteEn: "`key` sets a WEP key, in hexadecimal or as text after `s:`."
      noteJa: "`key` は WEP キーを16進数、または `s:` に続く文字列で設定します。"
    - en: Give the passphrase to `iwlist wlan0 wpakeys`
      ja: "`iwlist wlan0 wpakeys` にパスフレーズを指定する"
      noteEn: "`iwlist` only displays information."
      noteJa: "`iwlist` は情報を表示するだけです。"
    - en: Run `hostapd` with the SSID and passphrase
      ja: SSID とパスフレーズを設定して `hostapd` を実行する
      noteEn: "`hostapd` turns the host into an access point."
      noteJa: "`hostapd` はホストをアクセスポイントにするデーモンです。"
  explanationEn: "`iwconfig` and `iw connect` are enough for open and WEP networks. WPA and later negotiate session keys, which takes a daemon such as `wpa_supplicant -B -i wlan0 -c FILE`."
  explanationJa: "`iwconfig` や `iw connect` だけで接続できるのは、オープンなネットワークと WEP です。WPA 以降はセッション鍵を交換するため、`wpa_supplicant -B -i wlan0 -c FILE` のようなデーモンが必要です。"

- id: 205.1-associated-without-address
  area: joining wireless networks
  en: You joined the open network `Guest` by hand on a host with no network manager. Which step is still missing?
  ja: ネットワーク管理サービスのないホストで、オープンなネットワーク `Guest` に手動で接続しました。まだ足りない手順はどれですか。
  listing: |
    # iw dev wlan0 link | head -3
    Connected to 02:00:5e:10:00:01 (on wlan0)
            SSID: Guest
            freq: 2437
    # ping -c 1 192.0.2.80
    ping: connect: Network is unreachable
  options:
    - en: "`dhclient wlan0`"
      key: true
      noteEn: DHCP supplies the address and the default route.
      noteJa: DHCP でアドレスとデフォルトルートを取得します。
    - en: "`ip link set wlan0 up`"
      noteEn: An interface that is connected is already up.
      noteJa: 接続済みのインターフェースは、すでに有効です。
    - en: "`iwconfig wlan0 essid Guest`"
      noteEn: This selects the network that is already joined.
      noteJa: すでに接続しているネットワークを選び直すだけです。
    - en: "`iw dev wlan0 set channel 6`"
      noteEn: A client follows the channel of its access point.
      noteJa: クライアントはアクセスポイントのチャンネルに自動的に合わせます。
  explanationEn: "Associating with an access point is the wireless equivalent of plugging in a cable. `Network is unreachable` means that there is no route, so the IP configuration must follow, by DHCP or with `ip`."
  explanationJa: "アクセスポイントへの接続は、有線でケーブルを挿すことに相当します。`Network is unreachable` は経路がないという意味なので、続けて DHCP または `ip` で IP の設定を行います。"

- id: 205.1-iw-capabilities
  area: joining wireless networks
  en: Before building an access point, you want to know which interface modes the wireless card supports. Which command lists them?
  ja: アクセスポイントを構築する前に、無線カードが対応しているインターフェースのモードを調べます。一覧を表示するコマンドはどれですか。
  options:
    - en: "`iw phy phy0 info`"
      key: true
      noteEn: It prints the radio's bands, ciphers and supported interface modes.
      noteJa: 無線デバイスの周波数帯、暗号方式、対応モードを表示します。
    - en: "`iw dev wlan0 info`"
      noteEn: It shows only the mode that the interface is in now.
      noteJa: インターフェースの現在のモードしか表示しません。
    - en: "`iw dev wlan0 link`"
      noteEn: It shows the current connection to an access point.
      noteJa: アクセスポイントとの現在の接続状態を表示します。
    - en: "`iw reg get`"
      noteEn: It shows the regulatory rules in force.
      noteJa: 適用中の電波規制の内容を表示します。
  explanationEn: "`iw` separates the radio hardware (`phy`) from the network interfaces created on it (`dev`). Capabilities belong to the hardware. `iw list` prints the same information for every radio."
  explanationJa: "`iw` は、無線ハードウェア（`phy`）とその上に作られるインターフェース（`dev`）を区別します。対応機能はハードウェアの情報です。`iw list` は、すべての無線デバイスについて同じ情報を表示します。"

- id: 205.1-ad-hoc-mode
  area: joining wireless networks
  en: Two laptops must form a wireless network between themselves, with no access point. Which commands put `wlan0` in the mode for that?
  ja: 2台のノート PC で、アクセスポイントを使わない無線ネットワークを構成します。`wlan0` をそのためのモードにするコマンドはどれですか。
  options:
    - en: "`iwconfig wlan0 mode Ad-Hoc`"
      key: true
      noteEn: The wireless-tools name for a cell without an access point.
      noteJa: アクセスポイントのない構成を指す、wireless-tools での名前です。
    - en: "`iw dev wlan0 set type ibss`"
      key: true
      noteEn: IBSS (independent basic service set) is the 802.11 name for ad hoc.
      noteJa: IBSS（independent basic service set）は 802.11 でのアドホックの名前です。
    - en: "`iwconfig wlan0 mode Managed`"
      noteEn: A managed interface is a client of an access point.
      noteJa: アクセスポイントのクライアントになるモードです。
    - en: "`iw dev wlan0 set type monitor`"
      noteEn: A monitor interface captures frames without joining a network.
      noteJa: ネットワークに参加せず、フレームをキャプチャするモードです。
  explanationEn: "What `iwconfig` calls the mode, `iw` calls the interface type. After switching to `ibss`, each laptop joins with `iw dev wlan0 ibss join SSID FREQUENCY`."
  explanationJa: "`iwconfig` のモードは、`iw` ではインターフェースのタイプと呼ばれます。`ibss` に切り替えた後、それぞれの PC で `iw dev wlan0 ibss join SSID FREQUENCY` を実行して参加します。"

- id: 205.1-select-access-point
  area: joining wireless networks
  en: Several access points offer the network `Lab` on the same channel. Which `iwconfig` parameter selects one of them by its MAC address?
  ja: 複数のアクセスポイントが、同じチャンネルでネットワーク `Lab` を提供しています。そのうち1台を MAC アドレスで指定する `iwconfig` のパラメーターはどれですか。
  options:
    - en: "`ap`"
      key: true
      noteEn: It takes the access point's address, or `any` for automatic choice.
      noteJa: アクセスポイントのアドレスを指定します。`any` で自動選択に戻ります。
    - en: "`essid`"
      noteEn: It sets the network name, which all these access points share.
      noteJa: ネットワーク名の指定で、これらのアクセスポイントすべてに共通です。
    - en: "`nwid`"
      noteEn: It sets the network ID of hardware older than 802.11.
      noteJa: 802.11 より前のハードウェアで使うネットワーク ID を設定します。
    - en: "`nick`"
      noteEn: It sets a cosmetic name for this station.
      noteJa: この端末の表示用の名前を設定します。
  explanationEn: "An ESSID names a whole network, while a BSSID, the MAC address of an access point, names one cell in it. `iwconfig wlan0 ap ADDRESS` asks the card to associate with that cell."
  explanationJa: "ESSID はネットワーク全体の名前で、BSSID（アクセスポイントの MAC アドレス）はその中の1つのセルを表します。`iwconfig wlan0 ap ADDRESS` で、そのセルへの接続を指示します。"

- id: 205.1-regulatory-domain
  area: joining wireless networks
  en: "A laptop in Japan cannot use channel 13, which is legal there, and `iw reg get` prints `country US: DFS-FCC`. Which command addresses the cause?"
  ja: "日本国内のノート PC で、国内では認められているチャンネル13が使えず、`iw reg get` は `country US: DFS-FCC` と表示します。原因に対処するコマンドはどれですか。"
  options:
    - en: "`iw reg set JP`"
      key: true
      noteEn: It requests the rules for the given ISO country code.
      noteJa: 指定した ISO 国コードの規制を適用するよう要求します。
    - en: "`iw dev wlan0 set channel 13`"
      noteEn: The kernel refuses a channel that the current rules disable.
      noteJa: 現在の規制で無効なチャンネルは、カーネルに拒否されます。
    - en: "`iw dev wlan0 set country JP`"
      noteEn: There is no such setting on an interface.
      noteJa: インターフェースにこのような設定項目はありません。
    - en: "`iwconfig wlan0 txpower auto`"
      noteEn: It changes the transmit power, not the list of channels.
      noteJa: 送信電力の設定で、使えるチャンネルは変わりません。
  explanationEn: The regulatory domain decides which channels and power levels the kernel permits. Set it to the country where the device is used. A card's firmware may impose further limits.
  explanationJa: 規制ドメインは、カーネルが許可するチャンネルと送信電力を決めます。機器を使用する国に合わせて設定します。カードのファームウェアがさらに制限を加えることもあります。

- id: 205.1-iw-nl80211
  area: joining wireless networks
  en: "`iwconfig` reports `no wireless extensions` for a new Wi-Fi card, yet `iw` can scan with it. What explains this?"
  ja: 新しい Wi-Fi カードについて `iwconfig` は `no wireless extensions` と表示しますが、`iw` ではスキャンできます。理由はどれですか。
  options:
    - en: The driver offers only the nl80211 interface
      ja: ドライバーが nl80211 にしか対応していない
      key: true
      noteEn: "`iw` uses nl80211, while `iwconfig` needs the older Wireless Extensions."
      noteJa: "`iw` は nl80211 を使い、`iwconfig` は旧来の Wireless Extensions を必要とします。"
    - en: The card's firmware file is not installed
      ja: カードのファームウェアがインストールされていない
      noteEn: Without its firmware the card could not scan with either tool.
      noteJa: ファームウェアがなければ、どちらのツールでもスキャンできません。
    - en: The interface has no IP address assigned yet
      ja: IP アドレスがまだ設定されていない
      noteEn: Wireless parameters are independent of the IP configuration.
      noteJa: 無線のパラメーターは IP の設定とは無関係です。
    - en: The card is not associated with an access point
      ja: カードがアクセスポイントに接続していない
      noteEn: That is displayed as `Not-Associated`.
      noteJa: その場合は `Not-Associated` と表示されます。
  explanationEn: "`iwconfig` and `iwlist` talk to the deprecated Wireless Extensions API, which recent drivers and kernels may leave out. `iw` uses nl80211, the current netlink-based API."
  explanationJa: "`iwconfig` と `iwlist` は非推奨の Wireless Extensions API を使いますが、最近のドライバーやカーネルでは提供されないことがあります。`iw` は netlink ベースの現行 API である nl80211 を使います。"
