- id: 109.3-ip-addr-show-one
  area: iproute2 links and addresses
  command: ip
  en: With the iproute2 tool, show the IPv4 and IPv6 addresses of `eth0` only.
  ja: iproute2 のコマンドで、`eth0` だけの IPv4 と IPv6 のアドレスを表示してください。
  answers:
    - ip «addr¦address¦a¦add» «show¦s¦sh¦list¦ls¦l» «¦dev» eth0
  also:
    - ip ad «show¦s¦sh» «¦dev» eth0
    - ip «-br¦-brief¦--brief¦-o¦-c» «addr¦address¦a» «show¦s¦list» «¦dev» eth0
    - sudo ip «addr¦address¦a» «show¦s¦list» «¦dev» eth0
  explanationEn: "`ip addr` (address) handles IP addresses, and `show` followed by an interface limits the list to it. The keyword `dev` is optional here, but `show` is not."
  explanationJa: "`ip addr`（address）は IP アドレスを扱い、`show` にインターフェース名を続けると対象を限定できます。この場合 `dev` は省略できますが、`show` は省略できません。"
  run:
    setup: &links source /fixtures/links.sh
    assert: |
      expect_match '192\.168\.1\.10'
      expect_no_match '127\.0\.0\.1'

- id: 109.3-ip-addr-add
  area: iproute2 links and addresses
  command: ip
  en: With the iproute2 tool, give `eth0` the additional address `10.0.0.5/24`.
  ja: iproute2 のコマンドで、`eth0` にアドレス `10.0.0.5/24` を追加してください。
  answers:
    - ip «addr¦address¦a¦add» «add¦a» «any:10.0.0.5/24¦dev eth0»
  also:
    - ip «addr¦address¦a» «add¦a» 10.0.0.5/24 «brd¦broadcast» «+¦10.0.0.255» dev eth0
    - ip «addr¦address¦a» add 10.0.0.5/24 dev eth0 «brd¦broadcast» «+¦10.0.0.255»
    - ip «addr¦address¦a» add «any:«local 10.0.0.5/24¦10.0.0.5/255.255.255.0»¦dev eth0»
    - ip -4 «addr¦address¦a» «add¦a» «any:10.0.0.5/24¦dev eth0»
    - ip «addr¦address¦a» replace 10.0.0.5/24 dev eth0
    - ip ad «add¦ad¦a» 10.0.0.5/24 dev eth0
  sudo: true
  explanationEn: "`addr add` takes the address with its prefix length, and `dev` (device) names the interface. Existing addresses stay, and the new one is lost at reboot."
  explanationJa: "`addr add` にはプレフィックス長付きのアドレスを、`dev`（device）にはインターフェースを指定します。既存のアドレスは残り、追加したアドレスは再起動で消えます。"
  run:
    setup: *links
    assert: |
      expect_match '10\.0\.0\.5/24' <(ip addr show eth0)
      expect_match '192\.168\.1\.10/24' <(ip addr show eth0)

- id: 109.3-ip-addr-del
  area: iproute2 links and addresses
  command: ip
  en: "`eth0` has several addresses. Remove just `172.16.0.9/16` from it, using iproute2."
  ja: "`eth0` には複数のアドレスがあります。iproute2 のコマンドで `172.16.0.9/16` だけを削除してください。"
  answers:
    - ip «addr¦address¦a» «del¦delete¦d» «any:172.16.0.9/16¦dev eth0»
  also:
    - ip «add¦ad¦-4 «addr¦address¦a»» «del¦delete¦d» «any:172.16.0.9/16¦dev eth0»
    - ip «addr¦address¦a» «del¦delete» «any:«local 172.16.0.9/16¦172.16.0.9/255.255.0.0¦172.16.0.9»¦dev eth0»
  sudo: true
  explanationEn: "`addr del` (delete) takes the same arguments as `addr add`. `ip addr flush dev eth0` would remove every address."
  explanationJa: "`addr del`（delete）の引数は `addr add` と同じです。`ip addr flush dev eth0` では、すべてのアドレスが削除されます。"
  run:
    setup: *links
    assert: |
      expect_no_match '172\.16\.0\.9' <(ip addr show eth0)
      expect_match '192\.168\.1\.10/24' <(ip addr show eth0)

- id: 109.3-ip-link-up
  area: iproute2 links and addresses
  command: ip
  en: The interface `eth1` is administratively disabled. Enable it with the iproute2 tool.
  ja: インターフェース `eth1` が無効になっています。iproute2 のコマンドで有効にしてください。
  answers:
    - ip «link¦l» «set¦s» «any:«¦dev» eth1¦up»
  also:
    - ip «li¦lin» «set¦s» «any:«¦dev» eth1¦up»
  sudo: true
  explanationEn: "`ip link set` changes link-layer properties, and `up` or `down` enables or disables the interface. Unlike `ifup`, it applies no stored configuration."
  explanationJa: "`ip link set` はリンク層の属性を変更し、`up` と `down` で有効と無効を切り替えます。`ifup` と違い、保存された設定は適用しません。"
  run:
    setup: *links
    assert: expect_match '[<,]UP[,>]' <(ip link show eth1)

- id: 109.3-ip-link-mtu
  area: iproute2 links and addresses
  command: ip
  en: With the iproute2 tool, lower the maximum transmission unit of `eth0` to `1400` bytes.
  ja: iproute2 のコマンドで、`eth0` の最大転送単位を `1400` バイトに下げてください。
  answers:
    - ip «link¦l» «set¦s» «any:«¦dev» eth0¦mtu 1400»
  also:
    - ip «li¦lin» «set¦s» «any:«¦dev» eth0¦mtu 1400»
  sudo: true
  explanationEn: "`mtu` (maximum transmission unit) is the largest packet that the link carries, 1500 bytes on Ethernet by default. It is a link property, so it is changed with `ip link set`."
  explanationJa: "`mtu`（maximum transmission unit）はリンクで送れる最大のパケットサイズで、イーサネットのデフォルトは1500バイトです。リンクの属性なので `ip link set` で変更します。"
  run:
    setup: *links
    assert: expect_match 'mtu 1400' <(ip link show eth0)

- id: 109.3-ip-route-show
  area: iproute2 routes, default gateway
  command: ip
  en: Display the IPv4 routing table with the iproute2 tool.
  ja: iproute2 のコマンドで、IPv4 のルーティングテーブルを表示してください。
  answers:
    - ip «¦-4» «route¦r¦ro» «¦show¦s¦sh¦list¦ls¦l»
  also:
    - ip «¦-4» «route¦r» «show¦s¦list¦ls» table main
    - ip «-f¦-family» inet «route¦r» «¦show¦s¦list»
    - ip «rou¦rout» «¦show¦s¦list»
  sudo: true
  explanationEn: "`ip route` runs `show` by default. The line that starts with `default` names the default gateway after `via`."
  explanationJa: "`ip route` はデフォルトで `show` を実行します。`default` で始まる行の `via` の後がデフォルトゲートウェイです。"
  run:
    setup: *links
    assert: expect_match '^192\.168\.1\.0/24 dev eth0'

- id: 109.3-ip-route-add-default
  area: iproute2 routes, default gateway
  command: ip
  en: The host has no default gateway. With the iproute2 tool, make it `192.168.1.1`. Name no interface.
  ja: ホストにデフォルトゲートウェイがありません。iproute2 のコマンドで `192.168.1.1` に設定してください。インターフェースは指定しません。
  answers:
    - ip «route¦r¦ro» «add¦a¦replace» «default¦0.0.0.0/0» via 192.168.1.1
  also:
    - ip «¦-4» «route¦r» «add¦a¦replace» «¦to» «default¦0.0.0.0/0¦0/0» via 192.168.1.1
  sudo: true
  explanationEn: "`default` stands for `0.0.0.0/0`, which matches every destination, and `via` names the next hop. The kernel finds the interface from the gateway's subnet."
  explanationJa: "`default` はすべての宛先に一致する `0.0.0.0/0` のことで、`via` でネクストホップを指定します。インターフェースは、ゲートウェイのサブネットからカーネルが判断します。"
  run:
    setup: &no-default-route |
      source /fixtures/network.sh
      ip route del default
    assert: &has-default-route expect_match '^default via 192\.168\.1\.1 dev eth0' <(ip route)

- id: 109.3-ip-route-add-network
  area: iproute2 routes, default gateway
  command: ip
  en: Using iproute2, send traffic for the network `10.20.0.0/16` through the router `192.168.1.254`. Name no interface.
  ja: iproute2 のコマンドで、ネットワーク `10.20.0.0/16` 宛ての通信がルーター `192.168.1.254` を経由するようにしてください。インターフェースは指定しません。
  answers:
    - ip «route¦r¦ro» «add¦a¦replace» 10.20.0.0/16 via 192.168.1.254
  also:
    - ip «¦-4» «route¦r¦ro» «add¦a¦replace» «¦to» 10.20.0.0/16 via 192.168.1.254
    - ip «route¦r» «add¦a» «10.20/16¦10.20.0.0/255.255.0.0» via 192.168.1.254
  sudo: true
  explanationEn: "`route add` takes the destination prefix, then `via` and the next hop, which must be directly reachable. This route is more specific than the default one, so it wins."
  explanationJa: "`route add` には宛先のプレフィックスと、`via` に続けて直接到達できるネクストホップを指定します。デフォルトルートより具体的なので、この経路が優先されます。"
  run:
    setup: &network source /fixtures/network.sh
    assert: expect_match '^10\.20\.0\.0/16 via 192\.168\.1\.254' <(ip route)

- id: 109.3-ip-route-del-default
  area: iproute2 routes, default gateway
  command: ip
  en: The only IPv4 default route points at the wrong router. Remove it using iproute2.
  ja: 1つだけある IPv4 のデフォルトルートが、誤ったルーターを指しています。iproute2 のコマンドで削除してください。
  answers:
    - ip «route¦r¦ro» «del¦delete¦d» default
  also:
    - ip «¦-4» «route¦r» «del¦delete¦d» «¦to» «default¦0.0.0.0/0¦0/0»
    - ip «¦-4» «route¦r» flush «default¦0.0.0.0/0¦0/0»
  sudo: true
  explanationEn: "`route del` (delete) needs only enough to identify the route, here `default`. Until a new one is added, the host reaches only networks that have their own route."
  explanationJa: "`route del`（delete）には経路を特定できる情報だけを指定すればよく、ここでは `default` です。新しく追加するまでは、個別の経路があるネットワークにしか届きません。"
  run:
    setup: *network
    assert: |
      expect_no_match '^default' <(ip route)
      expect_match '^192\.168\.1\.0/24' <(ip route)

- id: 109.3-ip-route-get
  area: iproute2 routes, default gateway
  command: ip
  en: Without sending a packet, ask the kernel which gateway, interface and source address it would use to reach `192.0.2.80`.
  ja: パケットを送らずに、`192.0.2.80` 宛てに使われるゲートウェイ、インターフェース、送信元アドレスをカーネルに問い合わせてください。
  answers:
    - ip «route¦r¦ro» «get¦g» 192.0.2.80
  also:
    - ip «¦-4» «route¦r¦ro» «get¦g» «¦to» 192.0.2.80
    - ip «route¦r» «get¦g» 192.0.2.80/32
    - ip -o «route¦r» «get¦g» 192.0.2.80
  sudo: true
  explanationEn: "`ip route get` performs a real route lookup for one destination and prints the result. It saves working out the longest match by hand."
  explanationJa: "`ip route get` は、1つの宛先について実際に経路を検索し、結果を表示します。最長一致を手作業で調べる必要がありません。"
  run:
    setup: *network
    assert: expect_match '^192\.0\.2\.80 via 192\.168\.1\.1 dev eth0 src'

- id: 109.3-ping-count
  area: diagnosing connectivity faults
  command: ping
  en: Send exactly `2` ICMP echo requests to `192.168.1.1` and stop.
  ja: "`192.168.1.1` に ICMP エコー要求をちょうど `2` 回送って終了してください。"
  answers:
    - ping «opts:-c=2¦192.168.1.1»
  also:
    - ping «opts:«-4¦-n¦-q»¦-c=2» 192.168.1.1
    - ping «-4 -n¦-n -4¦-4n» «-c 2¦-c2» 192.168.1.1
    - ping «-4¦-n» 192.168.1.1 «-c 2¦-c2»
    - «ping4¦sudo ping» «-c 2¦-c2» 192.168.1.1
  explanationEn: "`-c` (count) sets how many requests `ping` sends before it prints its statistics. Without it, `ping` runs until you press Ctrl+C."
  explanationJa: "`-c`（count）は送信回数の指定で、送り終えると統計を表示して終了します。指定しないと、Ctrl+C を押すまで続きます。"
  run:
    setup: *network
    assert: expect_match '^2 packets transmitted, 2 received'

- id: 109.3-ping-ipv6-once
  area: diagnosing connectivity faults
  command: ping
  en: Check with a single echo request whether the IPv6 host `2001:db8::1` answers.
  ja: IPv6 のホスト `2001:db8::1` が応答するかどうかを、エコー要求1回だけで確認してください。
  answers:
    - ping6 «opts:-c=1¦2001:db8::1»
    - ping «opts:-c=1¦2001:db8::1»
  also:
    - ping «opts:-6¦-c=1¦2001:db8::1»
    - ping -6 2001:db8::1 «-c 1¦-c1»
    - «ping6¦ping¦ping -6» «opts:«-n¦-q»¦-c=1» 2001:db8::1
    - sudo «ping6¦ping¦ping -6» «-c 1¦-c1» 2001:db8::1
  explanationEn: "`ping6` sends ICMPv6 echo requests, and `-c 1` (count) stops after one. Current `ping` recognizes an IPv6 address by itself, and `-6` forces IPv6 for a host name."
  explanationJa: "`ping6` は ICMPv6 のエコー要求を送り、`-c 1`（count）で1回に限定します。現在の `ping` は IPv6 アドレスを自動で判別し、ホスト名の場合は `-6` で IPv6 を指定できます。"
  run:
    setup: *network
    assert: |
      expect_match '2001:db8::1 ping statistics'
      expect_match '^1 packets transmitted, 1 received'

- id: 109.3-traceroute-numeric
  area: diagnosing connectivity faults
  command: traceroute
  en: With `traceroute`, list the routers on the way to `192.0.2.80` without looking up their names.
  ja: "`traceroute` で、`192.0.2.80` までに経由するルーターを、名前解決せずに表示してください。"
  answers:
    - traceroute «opts:-n¦192.0.2.80»
  also:
    - traceroute «opts:-n¦«-4¦-I,--icmp¦-T,--tcp»¦192.0.2.80»
  sudo: true
  explanationEn: "`-n` (numeric) skips the reverse lookup of each hop. That makes the trace much faster when DNS is slow or unreachable."
  explanationJa: "`-n`（numeric）は各ホップの逆引きを省きます。DNS が遅いときや使えないときでも、すばやく結果が得られます。"
  run:
    setup: *network
    assert: expect_match '^ 1 [ *]+192\.0\.2\.80  [0-9]'

- id: 109.3-traceroute-icmp
  area: diagnosing connectivity faults
  command: traceroute
  en: A firewall drops the default UDP probes of `traceroute`. Run it against `192.0.2.80` with ICMP echo requests instead.
  ja: "`traceroute` がデフォルトで使う UDP パケットは、ファイアウォールで破棄されます。代わりに ICMP エコー要求を使って `192.0.2.80` までの経路を調べてください。"
  answers:
    - traceroute «opts:-I,--icmp¦192.0.2.80»
  also:
    - traceroute «any:«-M icmp¦--module=icmp»¦192.0.2.80»
    - traceroute «opts:-I,--icmp¦«-n¦-4»» 192.0.2.80
    - traceroute «any:«-M icmp¦--module=icmp»¦«-n¦-4»» 192.0.2.80
    - traceroute «any:-I¦-n¦-4» 192.0.2.80
    - traceroute «any:-I¦-n¦192.0.2.80»
  sudo: true
  explanationEn: "`-I` (ICMP) probes with echo requests, and `-T` with TCP SYN packets. Both may need root. Lowercase `-i` selects an interface."
  explanationJa: "`-I`（ICMP）はエコー要求を、`-T` は TCP の SYN を使います。どちらも root 権限が必要な場合があります。小文字の `-i` はインターフェースの指定です。"
  run:
    setup: *network
    assert: |
      expect_match '192\.0\.2\.80.* ms'
      expect_match 'IcmpInEchoReps +[1-9]' <(nstat -asz IcmpInEchoReps)

- id: 109.3-tracepath-mtu
  area: diagnosing connectivity faults
  command: tracepath
  en: Show the hops to `192.0.2.80` and the path MTU, with the iputils tool that reports both by default.
  ja: "`192.0.2.80` までのホップと経路 MTU を、その両方をデフォルトで表示する iputils のコマンドで調べてください。"
  answers:
    - tracepath «¦-n¦-4¦-b» 192.0.2.80
  also:
    - tracepath 192.0.2.80 «-n¦-4¦-b»
    - tracepath «opts:-4¦«-n¦-b»¦192.0.2.80»
  sudo: true
  explanationEn: "`tracepath` lists the hops like `traceroute` and ends with `pmtu` (path MTU), the largest packet that fits the whole path. It needs no privileges."
  explanationJa: "`tracepath` は `traceroute` と同様にホップを表示し、最後に経路全体を通過できる最大サイズ `pmtu`（path MTU）を示します。特権は不要です。"
  run:
    setup: *network
    assert: "expect_match 'Resume: pmtu 1500'"

- id: 109.3-ss-listening-processes
  area: diagnosing connectivity faults
  command: ss
  en: With the iproute2 socket tool, list only the listening TCP sockets, with numeric ports and the process that owns each.
  ja: iproute2 のソケット表示コマンドで、待ち受け中の TCP ソケットだけを、ポート番号は数値のまま、所有するプロセスと一緒に表示してください。
  answers:
    - ss «opts:-t,--tcp¦-l,--listening¦-n,--numeric¦-p,--processes»
  sudo: true
  explanationEn: "`ss` (socket statistics) takes `-t` (TCP), `-l` (listening), `-n` (numeric) and `-p` (processes). Run it as root to see other users' processes."
  explanationJa: "`ss`（socket statistics）に `-t`（TCP）、`-l`（listening）、`-n`（numeric）、`-p`（processes）を指定します。他のユーザーのプロセスを表示するには root で実行します。"
  run:
    setup: &sockets perl /fixtures/sockets.pl
    assert: |
      expect_match '^LISTEN.*127\.0\.0\.1:22 .*"perl"'
      expect_no_match 'ESTAB|UNCONN'

- id: 109.3-ss-all-tcp
  area: diagnosing connectivity faults
  command: ss
  en: With the successor of `netstat`, show TCP sockets in every state, listening and connected alike, without translating port numbers to names. Leave out process information.
  ja: "`netstat` の後継コマンドで、待ち受け中も接続済みも含むすべての状態の TCP ソケットを、ポート番号を名前に変換せずに表示してください。プロセスの情報は不要です。"
  answers:
    - ss «opts:-t¦-a¦-n»
  also:
    - ss «opts:-t,--tcp¦-a,--all¦-n,--numeric»
    - ss «opts:-t,--tcp¦-n,--numeric» state all
    - ss «any:«-an¦-na¦-a -n»¦-A tcp»
  sudo: true
  explanationEn: "`-t` (TCP) selects the protocol, `-a` (all) adds the listeners to the connections, and `-n` (numeric) prints `22` instead of `ssh`."
  explanationJa: "`-t`（TCP）でプロトコルを選び、`-a`（all）で接続中のものに待ち受けソケットを加え、`-n`（numeric）で `ssh` ではなく `22` と表示します。"
  run:
    setup: *sockets
    assert: |
      expect_match '^LISTEN.*:22 '
      expect_match '^ESTAB'
      expect_no_match 'UNCONN'

- id: 109.3-nc-test-port
  area: diagnosing connectivity faults
  command: nc
  en: With netcat, test whether TCP port `25` of `192.0.2.80` is open, sending no data and printing the result. Set no timeout.
  ja: netcat で、`192.0.2.80` の TCP `25` 番ポートが開いているかを、データを送らずに調べて結果を表示してください。タイムアウトは指定しません。
  answers:
    - «nc¦netcat» «opts:-z¦-v¦192.0.2.80¦25»
  also:
    - «nc¦netcat» «opts:-z¦-v¦-n» 192.0.2.80 25
    - «nc¦netcat» «-zvv¦-vvz¦-z -vv¦-vv -z¦-4zv¦-4vz¦-zv4¦-vz4¦«any:-4¦«-zv¦-vz¦-z -v¦-v -z»»» 192.0.2.80 25
  explanationEn: "`-z` (zero I/O) connects and closes again without sending anything, and `-v` (verbose) reports the outcome. The port is a separate argument after the host."
  explanationJa: "`-z`（zero I/O）は何も送らずに接続して切断し、`-v`（verbose）は結果を表示します。ポート番号は、ホストの後に別の引数として指定します。"
  run:
    setup: |
      source /fixtures/network.sh
      run_on_peer nc -l 192.0.2.80 25 &
      until [[ $(run_on_peer ss -Htln) ]]; do sleep 0.01; done
    assert: expect_match '192\.0\.2\.80 25 port .* succeeded' "$ERR"

- id: 109.3-hostname-all-addresses
  area: diagnosing connectivity faults
  command: hostname
  en: With `hostname`, print the addresses configured on all non-loopback interfaces, without relying on name resolution.
  ja: "`hostname` で、ループバック以外の全インターフェースに設定されたアドレスを、名前解決に頼らずに表示してください。"
  answers:
    - hostname «-I¦--all-ip-addresses»
  explanationEn: Uppercase `-I` (all IP addresses) reads the interfaces. Lowercase `-i` resolves the host name instead, and often gives just `127.0.1.1`.
  explanationJa: 大文字の `-I`（all IP addresses）はインターフェースからアドレスを取得します。小文字の `-i` はホスト名を名前解決するため、`127.0.1.1` しか返らないことがよくあります。
  run:
    setup: *links
    assert: expect_match '192\.168\.1\.10 172\.16\.0\.9'

- id: 109.3-ifconfig-set-address
  area: legacy net-tools (awareness)
  command: ifconfig
  en: With the legacy net-tools command, set the address of `eth1` to `10.0.0.5` with the mask `255.255.255.0`.
  ja: 従来の net-tools のコマンドで、`eth1` のアドレスを `10.0.0.5`、マスクを `255.255.255.0` に設定してください。
  answers:
    - ifconfig eth1 «¦inet» 10.0.0.5 netmask 255.255.255.0 «¦up»
    - ifconfig eth1 «¦inet» 10.0.0.5/24 «¦up»
  also:
    - ifconfig eth1 up 10.0.0.5« netmask 255.255.255.0¦/24»
    - «/usr¦»/sbin/ifconfig eth1 «¦inet» 10.0.0.5« netmask 255.255.255.0¦/24» «¦up»
    - ifconfig eth1 «¦inet» 10.0.0.5 «any:netmask 255.255.255.0¦broadcast 10.0.0.255» «¦up»
  sudo: true
  explanationEn: "`ifconfig` (interface configuration) takes the interface first, then the address and `netmask`. It replaces the current IPv4 address and also brings the interface up."
  explanationJa: "`ifconfig`（interface configuration）には、インターフェース名、アドレス、`netmask` の順に指定します。現在の IPv4 アドレスは置き換えられ、インターフェースも有効になります。"
  run:
    setup: *links
    assert: expect_match 'inet 10\.0\.0\.5/24' <(ip addr show eth1)

- id: 109.3-route-add-default
  area: legacy net-tools (awareness)
  command: route
  en: An old system has net-tools but no `ip`. Add `192.168.1.1` as its default gateway. Name no interface.
  ja: net-tools はあるものの `ip` がない古いシステムで、デフォルトゲートウェイとして `192.168.1.1` を追加してください。インターフェースは指定しません。
  answers:
    - route add «¦-net» default «gw¦gateway» 192.168.1.1
  also:
    - route add -net «0.0.0.0/0¦0.0.0.0 netmask 0.0.0.0¦0.0.0.0¦default netmask 0.0.0.0» «gw¦gateway» 192.168.1.1
    - route «-4¦-A inet¦-n¦-v» add default «gw¦gateway» 192.168.1.1
    - «/usr¦»/sbin/route add «¦-net» default «gw¦gateway» 192.168.1.1
  sudo: true
  explanationEn: "`route add default` creates the default route, and `gw` (gateway) names the router. `ip route` uses `via` for the same thing."
  explanationJa: "`route add default` でデフォルトルートを作成し、`gw`（gateway）でルーターを指定します。`ip route` では同じ指定に `via` を使います。"
  run:
    setup: *no-default-route
    assert: *has-default-route

- id: 109.3-netstat-routes
  area: legacy net-tools (awareness)
  command: netstat
  en: With `netstat`, display the kernel's routing table, showing addresses instead of names.
  ja: "`netstat` で、カーネルのルーティングテーブルを、名前ではなくアドレスのまま表示してください。"
  answers:
    - netstat «opts:-r,--route¦-n,--numeric»
  also:
    - netstat «opts:-r¦-n¦«-4¦-a»»
    - netstat «-rne¦-nre¦-ren¦-ern¦-rnv¦-nrv»
    - netstat «any:«-r¦--route»¦--numeric-hosts»
    - netstat «-rn¦-nr» «--inet¦-A inet»
  sudo: true
  explanationEn: "`-r` (route) prints the routing table instead of sockets, and `-n` (numeric) avoids name lookups. The default route then appears as `0.0.0.0`."
  explanationJa: "`-r`（route）はソケットの代わりにルーティングテーブルを表示し、`-n`（numeric）は名前解決を行いません。デフォルトルートは `0.0.0.0` と表示されます。"
  run:
    setup: *network
    assert: expect_match '^0\.0\.0\.0 +192\.168\.1\.1 .* UG '
