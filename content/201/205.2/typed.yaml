- id: 205.2-route-add-host
  area: editing routes
  command: route
  en: With net-tools, send the traffic for the single host `192.0.2.80` through the router `10.0.0.1`.
  ja: net-tools のコマンドで、1台のホスト `192.0.2.80` 宛ての通信がルーター `10.0.0.1` を経由するようにしてください。
  answers:
    - route add «-host¦» 192.0.2.80«¦/32» «gw¦gateway» 10.0.0.1
  also:
    - route add -net 192.0.2.80 «any:netmask 255.255.255.255¦gw 10.0.0.1»
    - «/sbin/route¦/usr/sbin/route¦route -n¦route -4» add «-host¦» 192.0.2.80 gw 10.0.0.1
  sudo: true
  explanationEn: "`-host` marks the target as one address, so no netmask is needed, and `gw` (gateway) names the next hop. `route -n` shows the entry with the flags `UGH`."
  explanationJa: "`-host` は宛先が1つのアドレスであることを示すのでネットマスクは不要で、`gw`（gateway）でネクストホップを指定します。`route -n` ではフラグ `UGH` で表示されます。"
  run:
    setup: &network source /fixtures/network.sh
    assert: expect_match '^192\.0\.2\.80 via 10\.0\.0\.1 ' <(ip route)

- id: 205.2-ip-route-replace
  area: editing routes
  command: ip
  en: A default route already exists. With a single iproute2 command, switch its gateway to `10.0.0.1`.
  ja: デフォルトルートはすでに存在します。iproute2 のコマンド1つで、そのゲートウェイを `10.0.0.1` に切り替えてください。
  answers:
    - ip «route¦r¦ro» replace «default¦0.0.0.0/0» via 10.0.0.1
    - ip «route¦r¦ro» change «default¦0.0.0.0/0» via 10.0.0.1
  also:
    - ip «route¦r¦ro» «rep¦repl¦r¦chg¦ch¦c» default via 10.0.0.1
    - ip «route¦r» «replace¦change» «0/0¦to default» via 10.0.0.1
    - «ip -4¦/sbin/ip» «route¦r» «replace¦change» «default¦0.0.0.0/0» via 10.0.0.1
  sudo: true
  explanationEn: "`replace` overwrites the route in one step, or creates it if it is missing; `change` requires it to exist. Unlike `del` followed by `add`, neither leaves a remote session without a route."
  explanationJa: "`replace` は経路を一度に上書きし、なければ作成します。`change` は既存の経路が必要です。`del` してから `add` する方法と違い、リモート接続中に経路が途切れません。"
  run:
    setup: *network
    assert: expect_equal "$(ip route show default | xargs)" 'default via 10.0.0.1 dev eth1'

- id: 205.2-ip-route-ipv6-network
  area: editing routes
  command: ip
  en: Using iproute2, make the IPv6 network `2001:db8:5::/48` reachable through the router `2001:db8::1`.
  ja: iproute2 のコマンドで、IPv6 ネットワーク `2001:db8:5::/48` にルーター `2001:db8::1` 経由で到達できるようにしてください。
  answers:
    - ip «-6¦» «route¦r¦ro» «add¦a¦replace» 2001:db8:5::/48 via 2001:db8::1
  also:
    - «/sbin/ip¦/sbin/ip -6¦ip -f inet6¦ip -family inet6» route add 2001:db8:5::/48 via 2001:db8::1
    - ip «-6¦» route add to 2001:db8:5::/48 via 2001:db8::1
  sudo: true
  explanationEn: "`route add` takes the prefix and, after `via`, the next hop. `-6` is optional here, but is needed to list the result with `ip -6 route`."
  explanationJa: "`route add` にはプレフィックスを指定し、`via` の後にネクストホップを書きます。ここでは `-6` を省略できますが、結果を表示するときは `ip -6 route` とする必要があります。"
  run:
    setup: *network
    assert: expect_match '^2001:db8:5::/48 via 2001:db8::1 ' <(ip -6 route)

- id: 205.2-ip-rule-source
  area: wired, multi-homed interface setup
  command: ip
  en: Make packets whose source address is `10.0.0.10` use routing table `100`. Do not set a priority.
  ja: 送信元アドレスが `10.0.0.10` のパケットに、ルーティングテーブル `100` を使わせてください。優先度は指定しません。
  answers:
    - ip «rule¦ru» add from 10.0.0.10«¦/32» «table¦lookup» 100
  also:
    - ip «¦-4» «rule¦ru» «add¦a» «any:from 10.0.0.10«¦/32»¦«table¦lookup» 100»
    - /sbin/ip rule add from 10.0.0.10«¦/32» «table¦lookup» 100
  sudo: true
  explanationEn: "`ip rule` edits the routing policy. `from` matches the source address, and `table` (or `lookup`) names the table to search, so that replies leave by the uplink that owns the address."
  explanationJa: "`ip rule` はルーティングポリシーを編集します。`from` で送信元アドレスを、`table`（または `lookup`）で検索するテーブルを指定し、応答がそのアドレスの回線から出るようにします。"
  run:
    setup: &links |
      ip -batch - <<'BATCH'
      link add eth0 type veth peer name eth1
      address add 192.168.1.10/24 dev eth0
      address add 10.0.0.10/24 dev eth1
      link set eth0 up
      link set eth1 up
      route add 10.0.0.0/24 dev eth1 table 100
      BATCH
    assert: expect_match 'from 10\.0\.0\.10 lookup 100' <(ip rule)

- id: 205.2-ip-route-show-table
  area: wired, multi-homed interface setup
  command: ip
  en: A multi-homed host uses policy routing. List the IPv4 routes held in routing table `100`.
  ja: マルチホームのホストでポリシールーティングを使っています。ルーティングテーブル `100` にある IPv4 の経路を表示してください。
  answers:
    - ip «route¦r¦ro» «show¦list¦s¦sh¦ls» table 100
  also:
    - ip «¦-4» «route¦r¦ro» «show¦list¦s¦sh¦ls¦l» «table¦t» 100
    - ip «route¦r» «show¦list¦s» tab 100
    - /sbin/ip route «show¦list» table 100
  sudo: true
  explanationEn: "`table` selects a routing table by number or name. Without it, `ip route show` lists only `main`; `table all` lists every table."
  explanationJa: "`table` でルーティングテーブルを番号または名前で指定します。省略すると `ip route show` は `main` だけを表示し、`table all` ならすべてのテーブルを表示します。"
  run:
    setup: *links
    assert: |
      expect_match '^10\.0\.0\.0/24 dev eth1'
      expect_no_match 'eth0'

- id: 205.2-ping-interface
  area: wired, multi-homed interface setup
  command: ping
  en: "Test the backup uplink: send exactly `1` echo request to `192.0.2.80`, forcing it out of `eth1`."
  ja: 予備の回線を試験します。`192.0.2.80` にエコー要求を `1` 回だけ、必ず `eth1` から送信してください。
  answers:
    - ping «opts:-c=1¦-I=eth1¦192.0.2.80»
  also:
    - ping «any:«-c 1¦-c1»¦«-I eth1¦-Ieth1»¦192.0.2.80»
    - ping «any:«-4¦-n»¦«-c 1¦-c1»¦-I eth1» 192.0.2.80
    - ping «any:«-nc 1¦-nc1»¦-I eth1» 192.0.2.80
  sudo: true
  explanationEn: "`-I` (interface) takes an interface name or a source address, and `-c` (count) limits the number of requests. Lowercase `-i` is the interval."
  explanationJa: "`-I`（interface）にはインターフェース名または送信元アドレスを指定し、`-c`（count）で回数を指定します。小文字の `-i` は送信間隔です。"
  run:
    setup: |
      source /fixtures/network.sh
      ip route replace default via 10.0.0.1
    assert: |
      expect_match 'from 10\.0\.0\.10 eth1'
      expect_match '^1 packets transmitted, 1 received'

- id: 205.2-ip-link-statistics
  area: checking device status
  command: ip
  en: With `ip`, show the link-level packet, error and drop counters of `eth1` only.
  ja: "`ip` で、`eth1` だけのリンク層のパケット数、エラー数、破棄数を表示してください。"
  answers:
    - ip «-s¦-s -s» «link¦l» «show¦sh¦list¦ls» «¦dev» eth1
  also:
    - ip «-stats¦-statistics¦--stats¦--statistics¦-s -h¦-h -s¦-s -d¦-d -s¦-s -s -h¦-s -s -d» «link¦l» show «¦dev» eth1
    - ip «-s¦-s -s» «addr¦address¦a» «show¦s» «¦dev» eth1
    - /sbin/ip -s link show «¦dev» eth1
    - ip stats show dev eth1 group link
  sudo: true
  explanationEn: "`-s` (statistics) is a global option, so it goes before `link`. Given twice, it breaks the errors down by cause."
  explanationJa: "`-s`（statistics）は全体に対するオプションなので、`link` の前に書きます。2回指定すると、エラーの内訳も表示されます。"
  run:
    setup: *links
    assert: |
      expect_match '^[0-9]+: eth1'
      expect_match 'RX: +bytes +packets +errors +dropped'
      expect_no_match '^[0-9]+: eth0'

- id: 205.2-ss-destination-filter
  area: checking device status
  command: ss
  en: With the iproute2 socket tool and its own filter syntax, list the TCP connections whose remote end is `192.168.1.20`, in numeric form.
  ja: iproute2 のソケット表示コマンドとそのフィルター構文で、接続相手が `192.168.1.20` の TCP 接続を数値形式で表示してください。
  answers:
    - ss «opts:-t,--tcp¦-n,--numeric» «quote?:dst 192.168.1.20»
  also:
    - ss «-tan¦-tna¦-ant¦-atn¦-nat¦-nta¦-tnp¦-ntp¦-tpn¦-npt¦-ptn¦-pnt¦-tanp¦-tnap¦-antp¦-atnp¦-natp¦-anpt¦-4tn¦-tn4¦-4 -tn¦-t -a -n¦-t -n -a¦-t -n -p» «quote?:dst 192.168.1.20»
    - ss «-tn¦-nt» «quote?:dst 192.168.1.20/32¦dst = 192.168.1.20¦dst == 192.168.1.20»
    - ss «-tn¦-nt¦-tan¦-ant» «quote:( dst 192.168.1.20 )»
    - ss «-tn¦-nt¦-t -n» state «established¦connected¦all» «quote?:dst 192.168.1.20»
    - ss «-tn¦-nt» state established «quote:( dst 192.168.1.20 )»
    - ss dst 192.168.1.20 «-tn¦-nt¦-t -n¦-n -t»
    - sudo ss «-tn¦-nt¦-t -n¦-n -t¦-tan¦-ant¦-tnp¦-ntp¦-tanp¦-antp¦--tcp --numeric» «quote?:dst 192.168.1.20»
  explanationEn: "`-t` selects TCP and `-n` numeric output. The filter `dst` (destination) matches the peer address, whichever side opened the connection; `src` matches the local one."
  explanationJa: "`-t` は TCP、`-n` は数値表示（numeric）の指定です。フィルターの `dst`（destination）は、どちらから接続したかに関係なく相手のアドレスに一致し、`src` はローカルのアドレスに一致します。"
  run:
    setup: &connections |
      source /fixtures/network.sh
      run_on_peer perl /fixtures/sockets.pl
      perl /fixtures/sockets.pl 192.168.1.20 192.168.1.21
    assert: |
      expect_match '192\.168\.1\.20:22'
      expect_no_match '192\.168\.1\.21'

- id: 205.2-lsof-remote-host
  area: checking device status
  command: lsof
  en: With the tool that lists open files, and no pipe, show the processes that have a network connection of any protocol with the host `192.168.1.20`.
  ja: 開いているファイルを一覧表示するコマンドで、パイプを使わずに、ホスト `192.168.1.20` とのネットワーク接続（プロトコルは問いません）を持つプロセスを表示してください。
  answers:
    - lsof «¦-n¦-nP¦-Pn¦-n -P» -i« ¦»@192.168.1.20
  also:
    - lsof «-ni¦-Pi¦-nPi¦-Pni¦-P -i¦-P -n -i»« ¦»@192.168.1.20
    - lsof -i« ¦»@192.168.1.20 «-n¦-P¦-nP¦-Pn¦-n -P¦-P -n»
    - lsof «¦-n¦-nP» -i« ¦»4@192.168.1.20
    - lsof «¦-n¦-nP» -i «quote:@192.168.1.20»
  sudo: true
  explanationEn: "`-i` (Internet) takes an address of the form `[protocol][@host][:port]`. The `@` introduces the host, as the colon introduces the port."
  explanationJa: "`-i`（Internet）には `[protocol][@host][:port]` の形式でアドレスを指定します。ポートの前にコロンを付けるのと同様に、ホストの前には `@` を付けます。"
  run:
    setup: *connections
    assert: expect_equal "$(grep -c ESTABLISHED "$OUT")" 1

- id: 205.2-tcpdump-write
  area: capturing and inspecting traffic
  command: tcpdump
  en: With the classic command-line packet sniffer, save all the raw packets seen on `eth1` to `out.pcap` until you interrupt it. No other options are needed.
  ja: 定番のコマンドラインのパケットキャプチャツールで、中断するまでの間、`eth1` のすべてのパケットをそのまま `out.pcap` に保存してください。ほかのオプションは不要です。
  answers:
    - tcpdump «any:«-i eth1¦-ieth1¦--interface=eth1¦--interface eth1»¦-w «¦./»out.pcap»
  also:
    - tcpdump «any:«-ni¦-nni¦-vi» eth1¦-w out.pcap»
    - tcpdump «any:«-n¦-nn¦-v¦-U¦-s 0¦-s0»¦-i eth1¦-w out.pcap»
    - tcpdump «any:«-n¦-nn»¦«-s 0¦-s0»¦-i eth1» -w out.pcap
    - tcpdump «any:«-ni¦-nni» eth1¦«-s 0¦-s0»» -w out.pcap
    - tcpdump «-i eth1 -w ./out.pcap¦-ieth1 -wout.pcap»
  sudo: true
  explanationEn: "`-i` (interface) chooses where to capture, and `-w` (write) stores the packets in pcap format for `tcpdump -r` or Wireshark. Redirecting with `>` would save only the text summaries."
  explanationJa: "`-i`（interface）でキャプチャする場所を指定し、`-w`（write）で `tcpdump -r` や Wireshark で読める pcap 形式に保存します。`>` でリダイレクトすると、要約のテキストしか残りません。"
  run:
    setup: |
      source /fixtures/network.sh
      chmod 777 .
      {
        wait_until grep -q 'listening on' "$ERR"
        kill $(fuser out.pcap 2>/dev/null)
      } &
    assert: |
      expect_match 'listening on eth1' "$ERR"
      tcpdump -nr out.pcap

- id: 205.2-tcpdump-read-source
  area: capturing and inspecting traffic
  command: tcpdump
  en: With `tcpdump`, print only the packets in the capture file `lan.pcap` that were sent by `192.168.1.20`.
  ja: "`tcpdump` で、キャプチャファイル `lan.pcap` のうち `192.168.1.20` が送信したパケットだけを表示してください。"
  answers:
    - tcpdump «-r¦-nr¦-n -r¦-nn -r» lan.pcap «quote?:src «host ¦»192.168.1.20»
  also:
    - tcpdump «-nnr lan.pcap¦-r lan.pcap -n¦-r lan.pcap -nn¦-r ./lan.pcap» «quote?:src «host ¦»192.168.1.20»
    - tcpdump «-r¦-nr¦-n -r¦-nn -r» lan.pcap «quote?:ip src «host ¦»192.168.1.20»
    - tcpdump «¦-n¦-nn» «quote?:src «host ¦»192.168.1.20» -r lan.pcap
  sudo: true
  explanationEn: "`-r` (read) takes packets from a file instead of an interface. In the filter, `src` (source) limits `host` to one direction."
  explanationJa: "`-r`（read）はインターフェースの代わりにファイルからパケットを読み込みます。フィルターの `src`（source）は、`host` を送信元に限定します。"
  run:
    setup: |
      echo 'hosts: files' > /etc/nsswitch.conf
      cp /fixtures/lan.pcap .
    assert: |
      expect_match 'IP 192\.168\.1\.20 > '
      expect_equal "$(wc -l < "$OUT")" 1

- id: 205.2-nmap-host-discovery
  area: capturing and inspecting traffic
  command: nmap
  en: With the standard port scanner, find which hosts of your own range `192.168.1.20/30` are up, without scanning their ports.
  ja: 定番のポートスキャナーで、ポートはスキャンせずに、自分が管理する範囲 `192.168.1.20/30` で稼働中のホストを調べてください。
  answers:
    - nmap «any:«-sn¦-sP»¦192.168.1.20/30»
  also:
    - nmap «any:«-sn¦-sP»¦«-n¦-v¦-PR»» 192.168.1.20/30
    - nmap -sn 192.168.1.20/30 -n
    - nmap «-sn¦-sP¦-n -sn¦-sn -n» 192.168.1.20-23
  sudo: true
  explanationEn: "`-sn` (no port scan) stops after host discovery; older versions call it `-sP`, the ping scan. On the local link, root's discovery uses ARP."
  explanationJa: "`-sn`（no port scan）はホストの検出だけで終了します。古いバージョンでは `-sP`（ping スキャン）でした。同じリンク上の対象には、root で実行すると ARP が使われます。"
  run:
    setup: *network
    assert: |
      expect_match '4 hosts up'
      expect_no_match 'PORT|scanned ports'

- id: 205.2-tcpdump-any-interface
  area: capturing and inspecting traffic
  en: Which name do you give to `tcpdump -i` on Linux to capture on every interface at once?
  ja: Linux で、すべてのインターフェースを同時にキャプチャするために `tcpdump -i` に指定する名前は何ですか。
  answers:
    - any
  explanationEn: "`any` is a pseudo-interface that shows where packets enter and leave a multi-homed host. It does not use promiscuous mode. `tcpdump -D` lists the available interfaces."
  explanationJa: "`any` は疑似インターフェースで、マルチホームのホストでパケットの出入りを調べるのに便利です。プロミスキャスモードにはなりません。使えるインターフェースは `tcpdump -D` で確認できます。"

- id: 205.2-filter-udp-port
  area: capturing and inspecting traffic
  en: Which `tcpdump` filter expression matches only UDP packets to or from port `53`? Give just the expression.
  ja: 送信元または宛先がポート `53` の UDP パケットだけに一致する `tcpdump` のフィルター式は何ですか。式だけを答えてください。
  answers:
    - «quote?:udp port «53¦domain»»
    - «quote?:udp «and¦&&» port «53¦domain»»
  also:
    - «quote?:port «53¦domain» «and¦&&» udp»
    - «quote?:udp «¦and »«src or dst¦dst or src» port 53¦udp and (port 53)»
    - «quote?:udp and («src port 53 or dst¦dst port 53 or src» port 53)»
    - «quote?:udp «src port 53 or udp dst¦dst port 53 or udp src» port 53»
  explanationEn: "`port 53` matches both directions, over TCP as well as UDP. The protocol qualifier `udp` in front narrows it."
  explanationJa: "`port 53` は TCP と UDP の両方について、両方向に一致します。前にプロトコル修飾子 `udp` を付けて絞り込みます。"

- id: 205.2-routing-table-names
  area: wired, multi-homed interface setup
  en: In which file under `/etc` do you give a name such as `isp2` to routing table `100`? Give the full path.
  ja: ルーティングテーブル `100` に `isp2` などの名前を付けるための、`/etc` 以下のファイルは何ですか。フルパスで答えてください。
  answers:
    - /etc/iproute2/rt_tables
  also:
    - /etc/iproute2/rt_tables.d/isp2.conf
  explanationEn: "Each line of `rt_tables` (routing tables) holds a number and a name, such as `100 isp2`. The names exist only for `ip`; the kernel uses the numbers. Recent releases ship the defaults under `/usr`, so you may have to create the file."
  explanationJa: "`rt_tables`（routing tables）の各行には `100 isp2` のように番号と名前を書きます。名前は `ip` のためのもので、カーネルは番号を使います。最近のリリースではデフォルトの定義が `/usr` 以下にあり、このファイルは自分で作成する場合があります。"
