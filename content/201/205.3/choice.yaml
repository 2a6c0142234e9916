- id: 205.3-wrappers-refusal-log
  area: host allow/deny files
  en: One client is disconnected before SSH asks for any credentials, and the Debian server logs this line. Where is the rule that blocks it?
  ja: あるクライアントが SSH の認証前に切断され、Debian サーバーにはこのログが記録されます。このクライアントを拒否しているルールはどこにありますか。
  listing: |
    sshd[141]: refused connect from 192.168.1.20 (192.168.1.20)
  options:
    - en: In `/etc/hosts.deny`
      ja: "`/etc/hosts.deny` の中"
      key: true
      noteEn: "`refused connect from` is the message of the TCP wrappers library."
      noteJa: "`refused connect from` は TCP ラッパーのライブラリが出すメッセージです。"
    - en: In `/etc/ssh/sshd_config`
      ja: "`/etc/ssh/sshd_config` の中"
      noteEn: A refusal by `DenyUsers` or `AllowUsers` names the user in the log.
      noteJa: "`DenyUsers` や `AllowUsers` による拒否なら、ログにユーザー名が記録されます。"
    - en: In `/etc/security/access.conf`
      ja: "`/etc/security/access.conf` の中"
      noteEn: "`pam_access` acts later, once the user is known."
      noteJa: "`pam_access` が働くのは、ユーザーが判明した後です。"
    - en: In the `INPUT` chain
      ja: "`INPUT` チェーンの中"
      noteEn: A packet filter would stop the connection before `sshd` saw it.
      noteJa: パケットフィルターなら、`sshd` に届く前に遮断されます。
  explanationEn: TCP wrappers check a client after the TCP handshake, inside the daemon, so the port looks open and the daemon logs the refusal. Upstream OpenSSH dropped this support in 6.7, but Debian's build keeps it.
  explanationJa: TCP ラッパーは TCP のハンドシェイク後にデーモンの内部でクライアントを検査するため、ポートは開いて見え、拒否はデーモンのログに残ります。OpenSSH 本体は6.7でこの機能を削除しましたが、Debian のビルドでは維持されています。

- id: 205.3-wrappers-deny-option
  area: host allow/deny files
  en: "`sshd` uses TCP wrappers, and `/etc/hosts.deny` is empty. Which change lets `10.0.0.5` connect?"
  ja: "`sshd` は TCP ラッパーを使用しており、`/etc/hosts.deny` は空です。`10.0.0.5` が接続できるようになる変更はどれですか。"
  listing: |
    # cat /etc/hosts.allow
    sshd: 192.168.1.
    ALL: ALL: DENY
    sshd: 10.0.0.5
  options:
    - en: Move its rule to the top of `/etc/hosts.allow`
      ja: そのルールを `/etc/hosts.allow` の先頭に移動する
      key: true
      noteEn: It is then matched before the rule that denies everyone.
      noteJa: すべてを拒否するルールより先に一致するようになります。
    - en: "Append `: ALLOW` to its rule"
      ja: "そのルールの末尾に `: ALLOW` を付ける"
      noteEn: The search still ends on the line before it.
      noteJa: 検索は、やはりその手前の行で終了します。
    - en: "Add `ALL: ALL: ALLOW` to `/etc/hosts.deny`"
      ja: "`/etc/hosts.deny` に `ALL: ALL: ALLOW` を書く"
      noteEn: That file is not read once `/etc/hosts.allow` has matched.
      noteJa: "`/etc/hosts.allow` で一致すると、このファイルは参照されません。"
    - en: Restart `sshd` so that it rereads the file
      ja: "`sshd` を再起動してファイルを読み直させる"
      noteEn: The files are read for every connection anyway.
      noteJa: これらのファイルは、もともと接続のたびに読み込まれます。
  explanationEn: The first matching rule decides, and a final `DENY` or `ALLOW` option overrides the meaning of the file that holds it. A rule appended after a catch-all is never reached.
  explanationJa: 最初に一致したルールで結果が決まり、末尾の `DENY` や `ALLOW` オプションは、どちらのファイルに書かれているかより優先されます。すべてに一致するルールの後に追加したルールは評価されません。

- id: 205.3-wrappers-name-pattern
  area: host allow/deny files
  en: "`/etc/hosts.allow` holds `sshd: .example.com`, and `/etc/hosts.deny` holds `ALL: ALL`. Names come from DNS. Which faults get the client `pc7.example.com` refused?"
  ja: "`/etc/hosts.allow` には `sshd: .example.com`、`/etc/hosts.deny` には `ALL: ALL` と書かれており、名前は DNS で解決します。クライアント `pc7.example.com` が拒否される原因になるものはどれですか。"
  options:
    - en: Its address has no PTR record
      ja: アドレスに PTR レコードがない
      key: true
      noteEn: The server then has no name to compare with the pattern.
      noteJa: サーバーは、パターンと比較する名前を得られません。
    - en: Its name resolves to a different address
      ja: 名前を正引きすると別のアドレスになる
      key: true
      noteEn: A name that does not map back to the client is not trusted.
      noteJa: クライアントのアドレスに戻らない名前は信用されません。
    - en: Its `/etc/hostname` holds only `pc7`
      ja: クライアントの `/etc/hostname` に `pc7` としか書かれていない
      noteEn: The server never sees what the client calls itself.
      noteJa: クライアントが自分に付けた名前は、サーバーには伝わりません。
    - en: Its `/etc/resolv.conf` has no `search` line
      ja: クライアントの `/etc/resolv.conf` に `search` 行がない
      noteEn: That affects only the client's own lookups of short names.
      noteJa: 影響するのは、クライアント自身による短い名前の解決だけです。
  explanationEn: A name pattern makes the server look up the client's address in reverse, and then confirm the name with a forward lookup. If either step fails, the pattern does not match. Address patterns keep working when DNS does not.
  explanationJa: 名前のパターンでは、サーバーがクライアントのアドレスを逆引きし、得られた名前を正引きして確認します。どちらかが失敗するとパターンに一致しません。アドレスのパターンなら、DNS の障害時にも機能します。

- id: 205.3-wrappers-ipv6-pattern
  area: host allow/deny files
  en: Clients are refused by TCP wrappers since they began to connect over IPv6. Which line of `/etc/hosts.allow` admits the network `2001:db8::/64` to `sshd`?
  ja: クライアントが IPv6 で接続するようになってから、TCP ラッパーに拒否されています。ネットワーク `2001:db8::/64` から `sshd` への接続を許可する `/etc/hosts.allow` の行はどれですか。
  options:
    - en: "`sshd: [2001:db8::]/64`"
      key: true
      noteEn: The address goes in brackets, and the prefix length after them.
      noteJa: アドレスを角括弧で囲み、その後にプレフィックス長を書きます。
    - en: "`sshd: 2001:db8::/64`"
      noteEn: The bare colons are read as field separators.
      noteJa: 囲まれていないコロンは、フィールドの区切りと解釈されます。
    - en: '`sshd: "2001:db8::/64"`'
      noteEn: Quotes have no special meaning in this file.
      noteJa: このファイルでは、引用符に特別な意味はありません。
    - en: "`sshd6: 2001:db8:`"
      noteEn: The daemon's name is the same for both protocols.
      noteJa: デーモン名は IPv4 でも IPv6 でも同じです。
  explanationEn: The colon separates the fields of a rule, so an IPv6 address must be enclosed in square brackets. IPv4 patterns do not match native IPv6 clients, so a dual-stack host needs both.
  explanationJa: コロンはルールのフィールドの区切りなので、IPv6 アドレスは角括弧で囲む必要があります。IPv4 のパターンは IPv6 のクライアントに一致しないため、デュアルスタックのホストには両方が必要です。

- id: 205.3-netmask-too-narrow
  area: fixing interface settings
  en: The whole LAN is `192.168.1.0/24`, and this host has no static route apart from the default. What does the output point to?
  ja: LAN 全体は `192.168.1.0/24` で、このホストにはデフォルトルート以外の静的経路はありません。この出力から考えられる原因はどれですか。
  listing: |
    # ip route get 192.168.1.20
    192.168.1.20 dev eth0 src 192.168.1.10 uid 0
        cache
    # ip route get 192.168.1.200
    192.168.1.200 via 192.168.1.1 dev eth0 src 192.168.1.10 uid 0
        cache
  options:
    - en: The prefix of `eth0` is longer than `/24`
      ja: "`eth0` のプレフィックスが `/24` より長い"
      key: true
      noteEn: With `/25`, for example, `192.168.1.200` is outside the subnet.
      noteJa: たとえば `/25` では、`192.168.1.200` はサブネットの外になります。
    - en: The prefix of `eth0` is shorter than `/24`
      ja: "`eth0` のプレフィックスが `/24` より短い"
      noteEn: Both addresses would then count as local.
      noteJa: その場合は、どちらのアドレスも同じリンク上とみなされます。
    - en: "`192.168.1.200` does not answer ARP requests"
      ja: "`192.168.1.200` が ARP 要求に応答しない"
      noteEn: A failed ARP lookup does not divert traffic to the gateway.
      noteJa: ARP に失敗しても、ゲートウェイ経由には切り替わりません。
    - en: The default gateway is wrong
      ja: デフォルトゲートウェイが誤っている
      noteEn: A host of the same LAN should need no gateway at all.
      noteJa: 同じ LAN のホストには、そもそもゲートウェイは不要です。
  explanationEn: "`via` shows that the kernel takes a destination to be remote. When that happens to part of the local network, the netmask is too narrow. A mask that is too wide has the opposite effect: the host sends ARP requests for addresses behind a router."
  explanationJa: "`via` は、カーネルが宛先を別のネットワークとみなしていることを示します。LAN の一部でこうなる場合は、ネットマスクの範囲が狭すぎます。逆に広すぎると、ルーターの先にあるアドレスに ARP 要求を送ってしまいます。"
  run:
    setup: |
      source /fixtures/network.sh
      ifconfig eth0 netmask 255.255.255.128
      ip route replace default via 192.168.1.1
    script: |
      ip route get 192.168.1.20
      ip route get 192.168.1.200
    assert: |
      expect_match '^192\.168\.1\.20 dev eth0 src 192\.168\.1\.10 '
      expect_match '^192\.168\.1\.200 via 192\.168\.1\.1 dev eth0 '

- id: 205.3-ifup-already-configured
  area: fixing interface settings
  en: On this Debian server, `eth0` stays down. Why does `ifup` do nothing?
  ja: この Debian サーバーでは `eth0` が停止したままです。`ifup` が何もしない理由はどれですか。
  listing: |
    # ip link set eth0 down
    # ifup eth0
    ifup: interface eth0 already configured
  options:
    - en: Its state file still lists `eth0` as up
      ja: 状態ファイルでは `eth0` が起動済みのままであるため
      key: true
      noteEn: "`ip` does not update `/run/network/ifstate`."
      noteJa: "`ip` は `/run/network/ifstate` を更新しません。"
    - en: It skips interfaces that still have an address
      ja: アドレスが残っているインターフェースは対象外になるため
      noteEn: It does not inspect the kernel's addresses to decide.
      noteJa: カーネルのアドレスを調べて判断しているわけではありません。
    - en: "`/etc/network/interfaces` lacks `auto eth0`"
      ja: "`/etc/network/interfaces` に `auto eth0` がないため"
      noteEn: "`auto` matters only to `ifup -a`."
      noteJa: "`auto` が関係するのは `ifup -a` だけです。"
    - en: NetworkManager has taken over the interface
      ja: NetworkManager がインターフェースの管理を引き継いだため
      noteEn: The message comes from ifupdown's own records.
      noteJa: このメッセージは ifupdown 自身の記録に基づくものです。
  explanationEn: ifupdown trusts its own record of what it has configured, so changes made with `ip` or `ifconfig` put it out of step. Run `ifdown eth0` and then `ifup eth0` to bring the two back together.
  explanationJa: ifupdown は自分が設定した内容の記録を信用するため、`ip` や `ifconfig` で変更すると実際の状態とずれます。`ifdown eth0` の後に `ifup eth0` を実行すると一致します。

- id: 205.3-duplicate-address
  area: fixing interface settings
  en: Sessions to the server `192.168.1.20`, which has one network card, keep breaking. On a client, `ip neigh` shows that address alternating between two MAC addresses. What is the most likely cause?
  ja: ネットワークカードが1枚のサーバー `192.168.1.20` へのセッションがたびたび切れます。クライアントの `ip neigh` では、このアドレスの MAC アドレスが2つの値の間で入れ替わります。最も考えられる原因はどれですか。
  options:
    - en: Another device is configured with the same IP address
      ja: 別の機器に同じ IP アドレスが設定されている
      key: true
      noteEn: Both devices answer ARP requests, and they take turns in the cache.
      noteJa: 両方の機器が ARP 要求に応答し、キャッシュの内容が入れ替わります。
    - en: The client has two default gateways
      ja: クライアントにデフォルトゲートウェイが2つある
      noteEn: Gateways play no part in traffic within the subnet.
      noteJa: サブネット内の通信にゲートウェイは関係しません。
    - en: The server's name has two address records in DNS
      ja: DNS にサーバー名のアドレスレコードが2つある
      noteEn: That would give two IP addresses, not two MAC addresses for one.
      noteJa: その場合に2つになるのは、MAC アドレスではなく IP アドレスです。
    - en: The server and the switch use different MTUs
      ja: サーバーとスイッチの MTU が異なる
      noteEn: That loses large packets, but changes no MAC address.
      noteJa: 大きなパケットは失われますが、MAC アドレスは変わりません。
  explanationEn: The kernel does not check an IPv4 address for duplicates before using it. Packets that reach the wrong owner are answered with resets. `arping -D` on the server detects the conflict, and the second MAC address identifies the device.
  explanationJa: カーネルは IPv4 アドレスを使う前に重複を確認しません。誤った機器に届いたパケットにはリセットが返されます。サーバーで `arping -D` を実行すると重複を検出でき、もう一方の MAC アドレスから機器を特定できます。

- id: 205.3-ifcfg-dhcp-side-effects
  area: fixing interface settings
  en: On CentOS 7, bringing up this backup interface changes the default route and the name servers. Which added lines stop those changes and still let it get an address?
  ja: CentOS 7 でこのバックアップ用インターフェースを起動すると、デフォルトルートとネームサーバーが変わってしまいます。アドレスは取得しつつ、これらの変更を防ぐために追加する行はどれですか。
  listing: |
    # cat /etc/sysconfig/network-scripts/ifcfg-eth1
    DEVICE=eth1
    TYPE=Ethernet
    BOOTPROTO=dhcp
    ONBOOT=yes
  options:
    - en: "`DEFROUTE=no`"
      key: true
      noteEn: The interface is never used for the default route.
      noteJa: このインターフェースをデフォルトルートに使いません。
    - en: "`PEERDNS=no`"
      key: true
      noteEn: The name servers of the lease stay out of `/etc/resolv.conf`.
      noteJa: DHCP で得たネームサーバーを `/etc/resolv.conf` に書き込みません。
    - en: "`USERCTL=no`"
      noteEn: It forbids ordinary users to start and stop the interface.
      noteJa: 一般ユーザーによるインターフェースの起動と停止を禁止します。
    - en: "`NM_CONTROLLED=no`"
      noteEn: It hands the interface to the network scripts, which apply the lease too.
      noteJa: 管理がネットワークスクリプトに移るだけで、DHCP の内容は同様に適用されます。
  explanationEn: A DHCP lease carries a gateway and name servers as well as an address, and all are applied by default. On a secondary interface, `DEFROUTE=no` and `PEERDNS=no` keep the primary interface's settings in force.
  explanationJa: DHCP のリースにはアドレスのほかにゲートウェイやネームサーバーも含まれ、デフォルトではすべて適用されます。2つ目のインターフェースに `DEFROUTE=no` と `PEERDNS=no` を指定すると、主インターフェースの設定が保たれます。

- id: 205.3-two-gateway-lines
  area: fixing routes
  en: "After `eth0` is up, the first `ifup eth1` fails with `RTNETLINK answers: File exists`. Internet traffic should use `eth0`. Which change to the file fixes it?"
  ja: "`eth0` の起動後、最初の `ifup eth1` が `RTNETLINK answers: File exists` で失敗します。インターネットへの通信には `eth0` を使います。問題を解決するファイルの変更はどれですか。"
  listing: |
    # cat /etc/network/interfaces
    auto eth0
    iface eth0 inet static
        address 192.168.1.10/24
        gateway 192.168.1.1
    auto eth1
    iface eth1 inet static
        address 10.0.0.10/24
        gateway 10.0.0.1
  options:
    - en: Remove the `gateway` line of `eth1`
      ja: "`eth1` の `gateway` 行を削除する"
      key: true
      noteEn: Only one default route is then created.
      noteJa: 作成されるデフォルトルートが1つだけになります。
    - en: Add a `netmask` line to `eth1`
      ja: "`eth1` に `netmask` 行を足す"
      noteEn: The `/24` after the address already sets the mask.
      noteJa: マスクは、アドレスの後の `/24` で指定済みです。
    - en: Change `auto eth1` to `allow-hotplug eth1`
      ja: "`auto eth1` を `allow-hotplug eth1` に変える"
      noteEn: This changes when the stanza is applied, not what it does.
      noteJa: 設定が適用されるタイミングが変わるだけです。
    - en: Move the `eth1` stanza to a separate file
      ja: "`eth1` の設定ブロックを別のファイルに移動する"
      noteEn: The same commands would run, with the same conflict.
      noteJa: 同じコマンドが実行され、同じ競合が起きます。
  explanationEn: "`gateway` does not describe an interface's own router: it adds the host's default route. A second one with the same metric conflicts with the first. Reach networks behind `10.0.0.1` with specific routes instead."
  explanationJa: "`gateway` はインターフェースごとのルーターの指定ではなく、ホスト全体のデフォルトルートを追加します。同じメトリックで2つ目を追加すると競合します。`10.0.0.1` の先のネットワークには、個別の経路を設定します。"

- id: 205.3-persistent-static-route
  area: fixing routes
  en: A static route through `eth1` is lost at every reboot. Which methods restore it whenever the interface is brought up?
  ja: "`eth1` 経由の静的経路が、再起動のたびに失われます。インターフェースの起動時に毎回この経路が設定されるようにする方法はどれですか。"
  options:
    - en: On Debian, an `up ip route add` line in `/etc/network/interfaces`
      ja: Debian で、`/etc/network/interfaces` に `up ip route add` の行を書く
      key: true
      noteEn: "`ifup` runs the `up` commands of the stanza."
      noteJa: "`ifup` は、そのインターフェースの `up` に書かれたコマンドを実行します。"
    - en: On CentOS 7, a line in `/etc/sysconfig/network-scripts/route-eth1`
      ja: CentOS 7 で、`/etc/sysconfig/network-scripts/route-eth1` に経路を書く
      key: true
      noteEn: Each line can hold the arguments of `ip route add`.
      noteJa: 各行に `ip route add` の引数を記述できます。
    - en: On Debian, a line with the network and gateway in `/etc/networks`
      ja: Debian で、`/etc/networks` にネットワークとゲートウェイを書く
      noteEn: That file only gives names to network addresses.
      noteJa: ネットワークアドレスに名前を付けるだけのファイルです。
    - en: On CentOS 7, running `ip route save` after adding the route
      ja: CentOS 7 で、経路の追加後に `ip route save` を実行する
      noteEn: It writes a binary dump to standard output, which nothing loads at boot.
      noteJa: バイナリ形式で標準出力に書き出すだけで、起動時には読み込まれません。
  explanationEn: The routing table lives only in the kernel, so the service that configures the interface must add the route again. With NetworkManager, the equivalent is the profile's `ipv4.routes` property.
  explanationJa: ルーティングテーブルはカーネル内にしかないため、インターフェースを設定するサービスが毎回経路を追加する必要があります。NetworkManager では、プロファイルの `ipv4.routes` プロパティが相当します。

- id: 205.3-routes-after-link-restart
  area: fixing routes
  en: "`eth0` has `192.168.1.10/24` and a default route, both set with `ip`. No network service is running. What is its IPv4 configuration after these commands?"
  ja: "`eth0` には `ip` で `192.168.1.10/24` とデフォルトルートが設定されており、ネットワークサービスは動作していません。これらのコマンドの実行後、IPv4 の設定はどうなりますか。"
  listing: |
    ip link set eth0 down
    ip link set eth0 up
  options:
    - en: Only the default route is missing
      ja: デフォルトルートだけが失われる
      key: true
      noteEn: The address is kept, and the kernel recreates its subnet route.
      noteJa: アドレスは残り、サブネットへの経路はカーネルが再作成します。
    - en: The address and all routes are missing
      ja: アドレスとすべての経路が失われる
      noteEn: IPv4 addresses stay on an interface that is down.
      noteJa: IPv4 アドレスは、インターフェースを停止しても残ります。
    - en: Only the route to the subnet is missing
      ja: サブネットへの経路だけが失われる
      noteEn: That route is derived from the address when the link comes up.
      noteJa: この経路は、リンクの起動時にアドレスから作成されます。
    - en: Everything is as it was before
      ja: すべて元どおりになる
      noteEn: The kernel does not remember the routes that it removed.
      noteJa: カーネルは、削除した経路を記憶していません。
  explanationEn: Setting an interface down deletes every route through it, and only the directly connected ones come back. The host then reaches its LAN but nothing else. `ifdown` and `ifup` avoid this by applying the stored configuration again.
  explanationJa: インターフェースを停止すると、そこを通る経路はすべて削除され、復活するのは直接接続の経路だけです。その結果、LAN 以外には到達できなくなります。`ifdown` と `ifup` なら、保存された設定が再適用されます。
  run:
    setup: source /fixtures/network.sh
    assert: |
      expect_match '^192\.168\.1\.0/24 .*src 192\.168\.1\.10' <(ip route)
      expect_no_match '^default' <(ip route)

- id: 205.3-traceroute-loop
  area: fixing routes
  en: What is wrong on the way to `10.20.0.5`?
  ja: "`10.20.0.5` への経路で起きている問題はどれですか。"
  listing: |
    $ traceroute -n -q 1 -m 6 10.20.0.5
    traceroute to 10.20.0.5 (10.20.0.5), 6 hops max, 60 byte packets
     1  192.168.1.1  0.412 ms
     2  10.0.0.1  0.803 ms
     3  10.0.5.2  1.122 ms
     4  10.0.0.1  1.205 ms
     5  10.0.5.2  1.630 ms
     6  10.0.0.1  1.714 ms
  options:
    - en: Two routers each use the other as the next hop
      ja: 2台のルーターが互いをネクストホップにしている
      key: true
      noteEn: The same pair of addresses repeats as the TTL rises.
      noteJa: TTL を増やしても、同じ2つのアドレスが繰り返されます。
    - en: Traffic is balanced over two parallel links
      ja: 2本の並列な回線に負荷が分散されている
      noteEn: That shows different addresses within one hop.
      noteJa: その場合は、同じホップの中に異なるアドレスが現れます。
    - en: A firewall silently drops the probes
      ja: ファイアウォールが応答せずにパケットを破棄している
      noteEn: Unanswered probes are shown as asterisks.
      noteJa: 応答のないパケットはアスタリスクで表示されます。
    - en: The local host lacks a default route
      ja: 自ホストにデフォルトルートがない
      noteEn: The probes leave through `192.168.1.1`, so a route exists.
      noteJa: パケットは `192.168.1.1` に届いているので、経路はあります。
  explanationEn: In a routing loop, packets circulate until their TTL expires. Typically one router lacks a route to the destination and sends it back along its default route. Check both routers' tables for that network.
  explanationJa: ルーティングループでは、TTL が尽きるまでパケットが往復します。典型的な原因は、片方のルーターに宛先への経路がなく、デフォルトルートで送り返していることです。両方のルーターで、そのネットワークへの経路を確認します。

- id: 205.3-mtr-intermediate-loss
  area: fixing routes
  en: How should this `mtr` report be read?
  ja: この `mtr` のレポートの解釈として適切なものはどれですか。
  listing: |
    $ mtr -rn -c 100 192.0.2.80 | tail -n +2
    HOST: web01            Loss%   Snt   Last   Avg  Best  Wrst StDev
      1.|-- 192.168.1.1     0.0%   100    0.4   0.4   0.3   0.9   0.1
      2.|-- 198.51.100.1   62.0%   100    4.1   4.3   3.8   9.2   0.8
      3.|-- 203.0.113.9     0.0%   100    8.7   8.9   8.2  11.0   0.4
      4.|-- 192.0.2.80      0.0%   100    9.5   9.6   9.1  12.3   0.5
  options:
    - en: Hop 2 limits its own ICMP replies
      ja: ホップ2が自身の ICMP 応答を制限している
      key: true
      noteEn: Every probe for the later hops passed through it.
      noteJa: 先のホップ宛てのパケットは、すべてここを通過しています。
    - en: Hop 2 drops 62% of forwarded traffic
      ja: ホップ2が転送するパケットの62%を破棄している
      noteEn: The later hops would then show similar loss.
      noteJa: その場合は、先のホップにも同程度の損失が出ます。
    - en: The link from hop 1 to hop 2 is faulty
      ja: ホップ1とホップ2の間の回線に障害が起きている
      noteEn: The probes for hops 3 and 4 crossed that link without loss.
      noteJa: ホップ3と4宛てのパケットは、その回線を損失なく通っています。
    - en: The destination is overloaded
      ja: 宛先のホストが過負荷になっている
      noteEn: It answered every probe, with steady latency.
      noteJa: 宛先はすべてに応答しており、遅延も安定しています。
  explanationEn: "`mtr` probes every hop repeatedly and reports loss and latency for each. Real loss starts at a hop and continues to the destination. Loss at a single intermediate hop means only that the router rate-limits its time exceeded messages."
  explanationJa: "`mtr` は各ホップに繰り返しパケットを送り、損失率と遅延を表示します。本当の損失は、あるホップから宛先まで続けて現れます。途中の1ホップだけの損失は、そのルーターが時間超過メッセージの送信を制限しているにすぎません。"

- id: 205.3-traceroute6-prohibited
  area: fixing routes
  en: What does the annotation in this `traceroute6` output report?
  ja: この `traceroute6` の出力に付いている記号は、何を示していますか。
  listing: |
    $ traceroute6 -n 2001:db8::1
    traceroute to 2001:db8::1 (2001:db8::1), 30 hops max, 80 byte packets
     1  2001:db8::1  0.054 ms !X  0.003 ms !X  0.003 ms !X
  options:
    - en: A filter rejected the probes
      ja: フィルターに拒否された
      key: true
      noteEn: "`!X` means communication administratively prohibited."
      noteJa: "`!X` は、通信が管理上禁止されていることを表します。"
    - en: There is no route to the network
      ja: ネットワークへの経路がない
      noteEn: That is shown as `!N`.
      noteJa: その場合は `!N` と表示されます。
    - en: The host's address could not be resolved
      ja: ホストのアドレス解決に失敗した
      noteEn: An unreachable host is shown as `!H`.
      noteJa: ホストに到達できない場合は `!H` と表示されます。
    - en: The probes exceeded the path MTU
      ja: パケットが経路の MTU を超えた
      noteEn: That is shown as `!F`.
      noteJa: その場合は `!F` と表示されます。
  explanationEn: A mark that starts with `!` names the ICMP error that came back, and the address on the line is its sender. For `!X`, look at the firewall rules of that node.
  explanationJa: "`!` で始まる記号は返ってきた ICMP エラーの種類を表し、その行のアドレスがエラーの送信元です。`!X` の場合は、そのノードのファイアウォールのルールを確認します。"

- id: 205.3-ipv6-no-route
  area: fixing routes
  en: "On a dual-stack host, `ping 192.0.2.80` works, but `ping6 2001:db8:5::80` fails at once with `connect: Network is unreachable`. Which command shows the cause?"
  ja: "デュアルスタックのホストで、`ping 192.0.2.80` は成功しますが、`ping6 2001:db8:5::80` は直ちに `connect: Network is unreachable` で失敗します。原因を確認できるコマンドはどれですか。"
  options:
    - en: "`ip -6 route`"
      key: true
      noteEn: It reveals that no IPv6 route covers the destination.
      noteJa: 宛先に該当する IPv6 の経路がないことを確認できます。
    - en: "`route -n`"
      noteEn: Without `-6`, it lists only the IPv4 table.
      noteJa: "`-6` がなければ、IPv4 のテーブルしか表示しません。"
    - en: "`ss -6 -ltn`"
      noteEn: It lists listening TCP sockets, which ping does not use.
      noteJa: 待ち受け中の TCP ソケットの表示で、ping とは無関係です。
    - en: "`cat /etc/resolv.conf`"
      noteEn: No name is resolved when the target is an address.
      noteJa: 宛先がアドレスなので、名前解決は行われません。
  explanationEn: An immediate `Network is unreachable` comes from the local route lookup, before any packet is sent. IPv4 and IPv6 have separate tables. The IPv6 default route usually comes from router advertisements, so check next whether they arrive and are accepted.
  explanationJa: 直ちに返る `Network is unreachable` は、パケットの送信前に自ホストの経路検索が失敗したことを示します。IPv4 と IPv6 のテーブルは別々です。IPv6 のデフォルトルートは通常ルーター広告で得るので、次に広告が届いて受理されているかを確認します。

- id: 205.3-close-wait-buildup
  area: viewing connection states
  en: Sockets like these pile up on a server and never go away. Where is the fault?
  ja: サーバーにこのようなソケットがたまり続け、消えません。問題はどこにありますか。
  listing: |
    # netstat -tnp | grep 8080
    tcp  1  0 192.168.1.10:8080  192.168.1.20:50891  CLOSE_WAIT  115/perl
    tcp  1  0 192.168.1.10:8080  192.168.1.20:47491  CLOSE_WAIT  115/perl
    tcp  1  0 192.168.1.10:8080  192.168.1.20:58325  CLOSE_WAIT  115/perl
  options:
    - en: The local program does not close its sockets
      ja: ローカルのプログラムがソケットを閉じていない
      key: true
      noteEn: The kernel is waiting for process 115 to call `close`.
      noteJa: カーネルは、プロセス115が `close` を呼ぶのを待っています。
    - en: The client does not close its connections
      ja: クライアントが接続を閉じていない
      noteEn: This state begins when the client's FIN arrives.
      noteJa: この状態は、クライアントの FIN が届いたときに始まります。
    - en: A firewall drops the final acknowledgement
      ja: ファイアウォールが最後の確認応答を破棄している
      noteEn: That would leave the sockets in `LAST_ACK`.
      noteJa: その場合、ソケットは `LAST_ACK` になります。
    - en: The kernel's `tcp_fin_timeout` is too long
      ja: カーネルの `tcp_fin_timeout` が長すぎる
      noteEn: That parameter applies to `FIN_WAIT2`.
      noteJa: このパラメーターの対象は `FIN_WAIT2` です。
  explanationEn: "`CLOSE_WAIT` means that the peer has closed the connection and the local application has not. The state has no timeout of its own, so the process eventually runs out of file descriptors. Fix or restart the program."
  explanationJa: "`CLOSE_WAIT` は、相手が接続を閉じたのにローカルのアプリケーションがまだ閉じていない状態です。この状態自体にタイムアウトはなく、やがてファイルディスクリプターが枯渇します。プログラムを修正するか再起動します。"

- id: 205.3-time-wait-meaning
  area: viewing connection states
  en: "`ss -tan` on a busy web server lists many sockets in `TIME-WAIT`. Which statements about them are true?"
  ja: 負荷の高い Web サーバーで `ss -tan` を実行すると、`TIME-WAIT` のソケットが多数表示されます。これらの説明として正しいものはどれですか。
  options:
    - en: This host began closing those connections
      ja: このホストの側から切断を開始した
      key: true
      noteEn: The side that closes actively is the one that waits.
      noteJa: この状態になるのは、自分から切断した側です。
    - en: The kernel removes them after about a minute
      ja: 約1分後にカーネルが削除する
      key: true
      noteEn: Linux holds the state for 60 seconds.
      noteJa: Linux はこの状態を60秒間保持します。
    - en: Each holds a file descriptor of the web server
      ja: それぞれが Web サーバーのファイルディスクリプターを占有する
      noteEn: No process owns them any more.
      noteJa: すでにどのプロセスにも属していません。
    - en: Their clients are still waiting for a response
      ja: クライアントがまだ応答を待っている
      noteEn: Both directions of the connection are already closed.
      noteJa: 接続はすでに両方向とも閉じられています。
  explanationEn: "`TIME-WAIT` keeps late segments of a finished connection from being taken for a new one with the same ports. Many of them are normal where connections are short and frequent."
  explanationJa: "`TIME-WAIT` は、終了した接続の遅れて届いたセグメントが、同じポートの新しい接続のものと誤認されるのを防ぎます。短い接続が頻繁にある環境では、多数あっても正常です。"

- id: 205.3-syn-recv-stuck
  area: viewing connection states
  en: Connections from one branch office time out. On the server, `ss -tan` shows them in `SYN-RECV`, and they never advance. Which fault fits?
  ja: ある支社からの接続がタイムアウトします。サーバーの `ss -tan` では、これらの接続が `SYN-RECV` のまま進みません。当てはまる障害はどれですか。
  options:
    - en: The server's replies do not reach the branch
      ja: サーバーの応答が支社に届いていない
      key: true
      noteEn: The SYN-ACK is lost, so the final ACK never comes.
      noteJa: SYN-ACK が失われるため、最後の ACK が返ってきません。
    - en: The branch has no route to the server
      ja: 支社からサーバーへの経路がない
      noteEn: The SYN arrived, or the server would show no socket.
      noteJa: SYN が届いていなければ、サーバーにソケットは現れません。
    - en: No daemon listens on the requested port
      ja: そのポートでデーモンが待ち受けていない
      noteEn: The kernel would send a reset and keep no state.
      noteJa: その場合、カーネルはリセットを返し、状態を保持しません。
    - en: "`/etc/hosts.deny` lists the branch's network"
      ja: "`/etc/hosts.deny` に支社のネットワークが記載されている"
      noteEn: TCP wrappers act only after the handshake completes.
      noteJa: TCP ラッパーが働くのは、ハンドシェイクの完了後です。
  explanationEn: "`SYN-RECV` means that a SYN was received and answered, and the handshake awaits its last packet. For one network, suspect the return route or a filter. From many random addresses, it suggests a SYN flood."
  explanationJa: "`SYN-RECV` は、SYN を受信して応答し、ハンドシェイクの最後のパケットを待っている状態です。特定のネットワークだけなら戻りの経路やフィルターを疑います。多数の無作為なアドレスからなら SYN フラッドの可能性があります。"

- id: 205.3-resolv-conf-limits
  area: inspecting current network settings
  en: Two administrators have appended lines to this `/etc/resolv.conf`. Which lines have no effect on the glibc resolver?
  ja: この `/etc/resolv.conf` には、2人の管理者が行を追記しました。glibc のリゾルバーで効果のない行はどれですか。
  listing: |
    search example.com
    nameserver 10.0.0.51
    nameserver 10.0.0.52
    search lab.example.net
    nameserver 10.0.0.53
    nameserver 10.0.0.54
  options:
    - en: "`search example.com`"
      key: true
      noteEn: A later `search` line replaces it.
      noteJa: 後の `search` 行で置き換えられます。
    - en: "`nameserver 10.0.0.54`"
      key: true
      noteEn: It is the fourth server, and only three are used.
      noteJa: 4台目のサーバーですが、使われるのは3台までです。
    - en: "`search lab.example.net`"
      noteEn: As the last `search` line, it sets the search list.
      noteJa: 最後の `search` 行なので、これが検索リストになります。
    - en: "`nameserver 10.0.0.51`"
      noteEn: It is the server that is asked first.
      noteJa: 最初に問い合わせるサーバーです。
  explanationEn: The resolver keeps the first three `nameserver` lines but only the last `search` line. Several domains belong on one `search` line, and servers are not tied to the domain written before them.
  explanationJa: リゾルバーが使うのは、`nameserver` は最初の3行、`search` は最後の1行だけです。複数のドメインは1つの `search` 行に並べます。サーバーが直前のドメインと対応付けられることもありません。

- id: 205.3-own-name-on-loopback
  area: inspecting current network settings
  en: A daemon is set to listen on `db1.example.com`, which DNS maps to `192.168.1.10`. Other hosts get `Connection refused`. Which file do you correct on this Debian server?
  ja: デーモンは `db1.example.com` で待ち受ける設定で、DNS ではこの名前は `192.168.1.10` です。しかし他のホストからは `Connection refused` になります。この Debian サーバーで修正するファイルはどれですか。
  listing: |
    # hostname -f
    db1.example.com
    # hostname -i
    127.0.1.1
    # hostname -I
    192.168.1.10
  options:
    - en: "`/etc/hosts`"
      key: true
      noteEn: It maps the host's own name to a loopback address, ahead of DNS.
      noteJa: DNS より先に参照され、自ホストの名前をループバックアドレスに対応付けています。
    - en: "`/etc/hostname`"
      noteEn: It holds only the name, which is right.
      noteJa: 名前だけを保持するファイルで、名前は正しく設定されています。
    - en: "`/etc/hosts.allow`"
      noteEn: It cannot change the address that a daemon binds to.
      noteJa: デーモンがバインドするアドレスは変えられません。
    - en: "`/etc/network/interfaces`"
      noteEn: "`hostname -I` shows that the interface has the right address."
      noteJa: "`hostname -I` のとおり、インターフェースのアドレスは正しい値です。"
  explanationEn: "`hostname -i` resolves the host's name, while `-I` lists the configured addresses. Debian maps the name to `127.0.1.1` when it is installed without a fixed address. A daemon that binds by name then listens on loopback only."
  explanationJa: "`hostname -i` はホスト名を解決した結果を、`-I` は設定されているアドレスを表示します。Debian は固定アドレスなしでインストールすると、ホスト名を `127.0.1.1` に対応付けます。そのため、名前でバインドするデーモンはループバックでしか待ち受けません。"

- id: 205.3-hostname-file-by-distribution
  area: systemd/SysV startup files
  en: A SUSE Linux Enterprise 11 server gets its old host name back at every boot. From which file do its startup scripts read the name?
  ja: SUSE Linux Enterprise 11 のサーバーで、起動のたびに古いホスト名に戻ります。起動スクリプトがホスト名を読み込むファイルはどれですか。
  options:
    - en: "`/etc/HOSTNAME`"
      key: true
      noteEn: Older SUSE releases and Slackware use the upper-case name.
      noteJa: 以前の SUSE や Slackware は、大文字のファイル名を使います。
    - en: "`/etc/hostname`"
      noteEn: The file of Debian and of systemd-based distributions.
      noteJa: Debian や systemd を使うディストリビューションのファイルです。
    - en: "`/etc/sysconfig/network`"
      noteEn: RHEL 6 keeps `HOSTNAME=` there; on SUSE it is a directory.
      noteJa: RHEL 6 が `HOSTNAME=` を書くファイルで、SUSE ではディレクトリです。
    - en: "`/etc/host.conf`"
      noteEn: It holds options for the resolver.
      noteJa: リゾルバーのオプションを記述するファイルです。
  explanationEn: The `hostname` command changes only the running kernel, and a startup script sets the name again from a file. Before systemd, that file differed between distributions. Current SUSE releases use `/etc/hostname` too.
  explanationJa: "`hostname` コマンドは実行中のカーネルの値を変えるだけで、起動時にはスクリプトがファイルから名前を設定し直します。systemd 以前は、このファイルがディストリビューションごとに異なりました。現在の SUSE は `/etc/hostname` を使います。"

- id: 205.3-interface-renamed
  area: checking detected network hardware
  en: After a migration, a Debian server boots without a network. Its `/etc/network/interfaces` configures `eth0`. What do these kernel messages call for?
  ja: 移行後の Debian サーバーが、ネットワークのない状態で起動します。`/etc/network/interfaces` には `eth0` の設定があります。このカーネルメッセージから、必要な対処はどれですか。
  listing: |
    # dmesg | grep eth0
    [    1.912204] e1000e 0000:00:19.0 eth0: (PCI Express:2.5GT/s:Width x1) 52:54:00:12:34:56
    [    1.912210] e1000e 0000:00:19.0 eth0: Intel(R) PRO/1000 Network Connection
    [    1.934877] e1000e 0000:00:19.0 enp0s25: renamed from eth0
  options:
    - en: Configure `enp0s25` in that file
      ja: 設定を `enp0s25` に書き換える
      key: true
      noteEn: The card works, but udev has given it a predictable name.
      noteJa: カードは動作しており、udev が予測可能な名前に変更しています。
    - en: Load the `e1000e` module at boot
      ja: 起動時に `e1000e` モジュールをロードする
      noteEn: The driver is loaded, since it wrote these messages.
      noteJa: このメッセージを出力しているので、ドライバーはロード済みです。
    - en: Create the device file `/dev/eth0`
      ja: デバイスファイル `/dev/eth0` を作成する
      noteEn: Network interfaces have no device files.
      noteJa: ネットワークインターフェースにデバイスファイルはありません。
    - en: Install firmware for the card
      ja: カードのファームウェアをインストールする
      noteEn: Missing firmware is reported as a failure to load a file.
      noteJa: ファームウェアがなければ、ファイルのロード失敗が記録されます。
  explanationEn: "The kernel first calls a card `eth0`, and udev then renames it after its location. Configuration that uses the old name matches nothing. Update the name, or keep the old scheme with the boot parameter `net.ifnames=0`."
  explanationJa: "カーネルは最初カードを `eth0` と命名し、その後 udev が接続位置に基づく名前に変更します。古い名前のままの設定は適用されません。名前を書き換えるか、起動パラメーター `net.ifnames=0` で従来の命名方式にします。"

- id: 205.3-half-duplex
  area: checking detected network hardware
  en: The switch port is fixed at 100 Mb/s full duplex. Pings succeed, but transfers crawl and `ifconfig` counts collisions. What is the cause?
  ja: スイッチのポートは 100 Mb/s 全二重に固定されています。ping は成功しますが、転送が極端に遅く、`ifconfig` のコリジョン数が増えています。原因はどれですか。
  listing: |
    # ethtool eth0 | grep -E 'Speed|Duplex|Auto-neg|Link det'
            Speed: 100Mb/s
            Duplex: Half
            Auto-negotiation: on
            Link detected: yes
  options:
    - en: The card fell back to half duplex, as the switch does not negotiate
      ja: スイッチがネゴシエーションしないため、カードが半二重になった
      key: true
      noteEn: The two ends now disagree about duplex.
      noteJa: 両端で全二重と半二重が食い違っています。
    - en: The card and the switch run at different link speeds
      ja: カードとスイッチのリンク速度が異なっている
      noteEn: Both run at 100 Mb/s; with different speeds there would be no link.
      noteJa: どちらも 100 Mb/s です。速度が異なればリンク自体が確立しません。
    - en: The card's MAC address collides with that of another host
      ja: カードの MAC アドレスが他のホストと重複している
      noteEn: The counter is about simultaneous transmissions, not addresses.
      noteJa: コリジョンは同時送信の回数で、アドレスの重複ではありません。
    - en: The card's MTU is larger than the switch port allows
      ja: カードの MTU がスイッチのポートの上限を超えている
      noteEn: Oversized frames are dropped, but cause no collisions.
      noteJa: 大きすぎるフレームは破棄されますが、コリジョンにはなりません。
  explanationEn: When only one end negotiates, it senses the speed but assumes half duplex. Light traffic passes, and heavy traffic suffers collisions and retransmissions. Let both ends negotiate, or fix both to the same values.
  explanationJa: 片側だけがオートネゴシエーションの場合、速度は検出できても半二重とみなされます。軽い通信は通りますが、負荷が高いとコリジョンと再送が多発します。両端を自動にするか、両端を同じ値に固定します。

- id: 205.3-link-loss-before-reboot
  area: checking detected network hardware
  en: A RHEL server lost its link last night and has been rebooted once since. It runs rsyslog and keeps a persistent journal. Which commands can show the driver's messages from that night?
  ja: RHEL サーバーで昨夜リンクが切れ、その後1回再起動されました。rsyslog が動作しており、ジャーナルは永続化されています。昨夜のドライバーのメッセージを表示できるコマンドはどれですか。
  options:
    - en: "`journalctl -k -b -1`"
      key: true
      noteEn: It selects the kernel messages of the previous boot.
      noteJa: 前回の起動時のカーネルメッセージを表示します。
    - en: "`grep kernel /var/log/messages`"
      key: true
      noteEn: rsyslog stores kernel messages there on Red Hat systems.
      noteJa: Red Hat 系では、rsyslog がカーネルメッセージをこのファイルに保存します。
    - en: "`dmesg -T`"
      noteEn: The ring buffer holds only the current boot.
      noteJa: リングバッファーには、今回の起動以降の分しかありません。
    - en: "`grep kernel /var/log/syslog`"
      noteEn: That is the general log of Debian and Ubuntu, not of RHEL.
      noteJa: Debian や Ubuntu の汎用ログで、RHEL にはありません。
  explanationEn: Drivers report link changes through the kernel log. Its ring buffer is lost at reboot, so earlier events must come from a stored copy, in the journal or in syslog's files.
  explanationJa: ドライバーはリンクの変化をカーネルログに出力します。リングバッファーは再起動で失われるため、それ以前の出来事はジャーナルや syslog のファイルに保存された記録で調べます。

- id: 205.3-network-online-target
  area: systemd/SysV startup files
  en: A daemon that binds to one specific address fails at boot with `Cannot assign requested address`, but starts by hand. The wait-online service is enabled. What does its `[Unit]` section need?
  ja: 特定のアドレスにバインドするデーモンが、システムの起動時には `Cannot assign requested address` で失敗しますが、手動では起動できます。wait-online サービスは有効です。`[Unit]` セクションに必要なものはどれですか。
  options:
    - en: "`Wants=` and `After=` for `network-online.target`"
      ja: "`network-online.target` への `Wants=` と `After=`"
      key: true
      noteEn: One pulls the target in, and the other waits for it.
      noteJa: 前者でターゲットを起動対象に加え、後者でその完了を待ちます。
    - en: "`Wants=` and `After=` for `network.target`"
      ja: "`network.target` への `Wants=` と `After=`"
      noteEn: That target does not promise that any address is configured.
      noteJa: このターゲットは、アドレスの設定完了を保証しません。
    - en: "`Wants=` and `Before=` for `network-pre.target`"
      ja: "`network-pre.target` への `Wants=` と `Before=`"
      noteEn: That starts a unit before the network, as firewalls need.
      noteJa: ファイアウォールのように、ネットワークより先に起動するための指定です。
    - en: "`Requires=` alone for `network-online.target`"
      ja: "`network-online.target` への `Requires=` のみ"
      noteEn: A requirement sets no order, so the two start in parallel.
      noteJa: 依存関係だけでは順序は決まらず、並行して起動します。
  explanationEn: "`network.target` means only that the network service has started. `network-online.target` is reached when a wait-online service reports the network as configured. Binding to the wildcard address avoids the race altogether."
  explanationJa: "`network.target` は、ネットワークサービスが起動したことしか意味しません。`network-online.target` には、wait-online サービスが設定の完了を確認した時点で到達します。ワイルドカードアドレスにバインドすれば、この競合自体を避けられます。"

- id: 205.3-sysv-network-disabled
  area: systemd/SysV startup files
  en: This CentOS 6 server has no network after each boot until someone runs `service network start`. Which command fixes that for future boots?
  ja: この CentOS 6 サーバーは、起動のたびに `service network start` を実行するまでネットワークが使えません。次回以降の起動で問題を解消するコマンドはどれですか。
  listing: |
    # runlevel
    N 3
    # ls /etc/rc3.d | grep network
    K90network
    # grep ONBOOT /etc/sysconfig/network-scripts/ifcfg-eth0
    ONBOOT=yes
  options:
    - en: "`chkconfig network on`"
      key: true
      noteEn: It replaces the `K` link with `S10network`.
      noteJa: "`K` のリンクを `S10network` に置き換えます。"
    - en: "`service network enable`"
      noteEn: Init scripts have no `enable` action.
      noteJa: init スクリプトに `enable` という操作はありません。
    - en: "`systemctl enable network`"
      noteEn: CentOS 6 does not use systemd.
      noteJa: CentOS 6 は systemd を使用していません。
    - en: "`ifup eth0 boot`"
      noteEn: It brings the interface up once and stores nothing.
      noteJa: インターフェースをその場で起動するだけで、何も保存しません。
  explanationEn: "`ONBOOT=yes` is read by the `network` init script, so it has no effect unless that script runs. A `K` link stops the service in that runlevel, and an `S` link starts it. `chkconfig` manages the links."
  explanationJa: "`ONBOOT=yes` を読むのは init スクリプト `network` なので、スクリプトが実行されなければ効果はありません。`K` のリンクはそのランレベルでサービスを停止し、`S` のリンクは起動します。リンクは `chkconfig` で管理します。"

- id: 205.3-networkmanager-drops-address
  area: NetworkManager side effects (awareness)
  en: An address that you added to `eth0` with `ip addr add` is gone after the cable was unplugged for a minute. The host has not rebooted, and `eth0` uses a NetworkManager profile. Why?
  ja: "`ip addr add` で `eth0` に追加したアドレスが、ケーブルを1分間抜いた後に消えていました。ホストは再起動しておらず、`eth0` は NetworkManager のプロファイルを使っています。理由はどれですか。"
  options:
    - en: NetworkManager activated the profile anew
      ja: NetworkManager がプロファイルを適用し直した
      key: true
      noteEn: It clears the device and applies only what the profile holds.
      noteJa: デバイスの設定を消去し、プロファイルの内容だけを適用します。
    - en: The kernel deletes addresses when the carrier is lost
      ja: キャリアがなくなると、カーネルがアドレスを削除する
      noteEn: The kernel keeps them and marks their routes `linkdown`.
      noteJa: カーネルはアドレスを保持し、経路に `linkdown` と付けるだけです。
    - en: Addresses added with `ip` expire after a minute
      ja: "`ip` で追加したアドレスは、1分後に有効期限が切れる"
      noteEn: Their lifetime is `forever` unless one is given.
      noteJa: 指定しない限り、有効期間は `forever` です。
    - en: The DHCP server revoked the unknown address
      ja: DHCP サーバーが、自分の割り当てていないアドレスを取り消した
      noteEn: A DHCP server has no control over manually added addresses.
      noteJa: DHCP サーバーは、手動で追加したアドレスには関与できません。
  explanationEn: On a managed device, changes made with `ip`, `ifconfig` or `route` last only until the profile is next activated. Put the address in the profile, or make the device unmanaged.
  explanationJa: 管理対象のデバイスでは、`ip`、`ifconfig`、`route` による変更は、次にプロファイルが有効化されるまでしか残りません。アドレスをプロファイルに追加するか、デバイスを管理対象外にします。
