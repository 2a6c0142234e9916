- id: 205.1-ifconfig-alias
  area: wired interface setup
  command: ifconfig
  en: With net-tools, give `eth0` the additional address `10.0.0.5`, netmask `255.255.255.0`, as its alias number `1`.
  ja: net-tools のコマンドで、`eth0` のエイリアス番号 `1` に、追加のアドレス `10.0.0.5`、ネットマスク `255.255.255.0` を設定してください。
  answers:
    - ifconfig eth0:1 «¦inet» 10.0.0.5 netmask 255.255.255.0 «¦up»
    - ifconfig eth0:1 «¦inet» 10.0.0.5/24 «¦up»
  also:
    - «/sbin/¦/usr/sbin/»ifconfig eth0:1 10.0.0.5« netmask 255.255.255.0¦/24» «¦up»
    - ifconfig eth0:1 10.0.0.5 netmask 255.255.255.0 broadcast 10.0.0.255 «¦up»
  sudo: true
  explanationEn: An alias is the interface name, a colon and a label. Without `:1`, `ifconfig` would replace the main address of `eth0`.
  explanationJa: エイリアスは、インターフェース名にコロンとラベルを付けて表します。`:1` を付けないと、`eth0` の元のアドレスが置き換わります。
  run:
    setup: &links |
      ip -batch - <<'BATCH'
      link add eth0 type veth peer name eth1
      address add 192.168.1.10/24 dev eth0
      address add 172.16.0.9/16 dev eth1
      address add 2001:db8:1::9/64 dev eth1 nodad
      link set eth0 up
      link set eth1 up
      BATCH
    assert: |
      expect_match '10\.0\.0\.5/24 .*eth0:1$' <(ip addr show eth0)
      expect_match '192\.168\.1\.10/24' <(ip addr show eth0)

- id: 205.1-ifconfig-jumbo-frames
  area: wired interface setup
  command: ifconfig
  en: The storage network uses jumbo frames. With net-tools, let `eth1` carry packets of up to `9000` bytes.
  ja: ストレージ用ネットワークではジャンボフレームを使います。net-tools のコマンドで、`eth1` が最大 `9000` バイトのパケットを扱えるようにしてください。
  answers:
    - ifconfig eth1 mtu 9000 «¦up»
  also:
    - «/sbin/¦/usr/sbin/»ifconfig eth1 mtu 9000 «¦up»
    - ifconfig eth1 «up¦inet» mtu 9000
  sudo: true
  explanationEn: "`mtu` (maximum transmission unit) sets the largest packet size. The switch and the other hosts on the link must support the same size."
  explanationJa: "`mtu`（maximum transmission unit）で最大のパケットサイズを設定します。同じリンク上のスイッチや他のホストも、このサイズに対応している必要があります。"
  run:
    setup: *links
    assert: expect_match 'mtu 9000' <(ip link show eth1)

- id: 205.1-ip-addr-flush
  area: wired interface setup
  command: ip
  en: With one iproute2 command, remove every IPv4 and IPv6 address from `eth1`.
  ja: iproute2 のコマンド1つで、`eth1` から IPv4 と IPv6 のアドレスをすべて削除してください。
  answers:
    - ip «addr¦address¦a¦add» «flush¦f» «dev¦» eth1
  also:
    - ip ad «flush¦f» «dev¦» eth1
    - ip «addr¦a¦ad» fl «dev¦» eth1
    - «ip -s¦ip -s -s¦/sbin/ip» «addr¦address¦a» flush «dev¦» eth1
  sudo: true
  explanationEn: "`addr flush` deletes all addresses that match, here those of one device (`dev`). The link stays up, but the routes that depended on the addresses go too."
  explanationJa: "`addr flush` は条件に一致するアドレスをすべて削除します。ここでは `dev`（device）で対象を指定しています。リンクは有効なままですが、アドレスに依存する経路も消えます。"
  run:
    setup: *links
    assert: |
      expect_no_match '172\.16\.0\.9|2001:db8' <(ip addr show eth1)
      expect_match '192\.168\.1\.10/24' <(ip addr show eth0)

- id: 205.1-ip-addr-ipv6
  area: wired interface setup
  command: ip
  en: A server is moving to dual stack. Using iproute2, assign `2001:db8::10` with a prefix length of `64` to `eth0`.
  ja: サーバーをデュアルスタックにします。iproute2 のコマンドで、`eth0` に `2001:db8::10` をプレフィックス長 `64` で割り当ててください。
  answers:
    - ip «-6¦» «addr¦address¦a» «add¦a» 2001:db8::10/64 dev eth0
  also:
    - ip «-6¦» «addr¦address¦a¦ad¦add» «add¦a¦replace» «any:2001:db8::10/64¦dev eth0»
    - «/sbin/ip¦/sbin/ip -6¦ip -f inet6¦ip -family inet6» «addr¦address» add 2001:db8::10/64 dev eth0
    - ip «-6¦» «addr¦address» add local 2001:db8::10/64 dev eth0
  sudo: true
  explanationEn: "`addr add` works the same way for both protocols. `-6` selects IPv6, and may be left out because the address already shows its family."
  explanationJa: "`addr add` の使い方は IPv4 でも IPv6 でも同じです。`-6` は IPv6 の指定ですが、アドレスの形式から判別できるので省略できます。"
  run:
    setup: *links
    assert: expect_match '2001:db8::10/64' <(ip addr show eth0)

- id: 205.1-ip-link-rename
  area: wired interface setup
  command: ip
  en: "`eth1` is down. With iproute2, rename it to `lan0`."
  ja: "`eth1` は停止しています。iproute2 のコマンドで、名前を `lan0` に変更してください。"
  answers:
    - ip «link¦l» «set¦s» «¦dev» eth1 name lan0
  also:
    - «ip li¦/sbin/ip link» set «¦dev» eth1 name lan0
    - ip «link¦l» set name lan0 dev eth1
  sudo: true
  explanationEn: "`link set` changes a property of the device, and `name` gives the new name. A lasting name needs a udev rule or a systemd `.link` file."
  explanationJa: "`link set` はデバイスの属性を変更し、`name` で新しい名前を指定します。名前を永続化するには udev ルールか systemd の `.link` ファイルが必要です。"
  run:
    setup: ip link add eth0 type veth peer name eth1
    assert: |
      ip link show lan0
      expect_failure ip link show eth1

- id: 205.1-arp-static-entry
  area: wired interface setup
  command: arp
  en: With net-tools, create a static mapping from `192.168.1.1` to the MAC address `52:54:00:12:34:56`. Do not name an interface.
  ja: net-tools のコマンドで、`192.168.1.1` と MAC アドレス `52:54:00:12:34:56` の対応を静的に登録してください。インターフェースは指定しません。
  answers:
    - arp «¦-n¦-v» «-s¦--set» 192.168.1.1 52:54:00:12:34:56
  also:
    - «/sbin/¦/usr/sbin/»arp -s 192.168.1.1 52:54:00:12:34:56
    - arp «-ns¦-sn¦-vs¦-sv¦-H ether -s» 192.168.1.1 52:54:00:12:34:56
  sudo: true
  explanationEn: "`-s` (set) takes the IP address and then the hardware address. The entry does not expire, but it is lost at reboot."
  explanationJa: "`-s`（set）には IP アドレス、ハードウェアアドレスの順に指定します。このエントリは期限切れになりませんが、再起動すると消えます。"
  run:
    setup: &neighbours |
      ip -batch - <<'BATCH'
      netns add peer
      link add eth0 type veth peer name peer0 netns peer
      link add eth1 type veth peer name peer1 netns peer
      address add 192.168.1.10/24 dev eth0
      address add 10.0.0.10/24 dev eth1
      link set eth0 up
      link set eth1 up
      BATCH
      nsenter --net=/run/netns/peer ip -batch - <<'BATCH'
      address add 192.168.1.1/24 dev peer0
      address add 10.0.0.1/24 dev peer1
      link set peer0 up
      link set peer1 up
      BATCH
      ip neigh add 192.168.1.1 lladdr 52:54:00:ab:cd:01 nud stale dev eth0
      ip neigh add 10.0.0.1 lladdr 52:54:00:ab:cd:02 nud stale dev eth1
    assert: expect_match '192\.168\.1\.1 .*52:54:00:12:34:56 PERMANENT' <(ip neigh)

- id: 205.1-ip-neigh-flush
  area: wired interface setup
  command: ip
  en: With iproute2, discard all the dynamically learned ARP entries of `eth0`, and of no other interface.
  ja: iproute2 のコマンドで、`eth0` で動的に学習した ARP エントリをすべて消去してください。他のインターフェースのものは残します。
  answers:
    - ip «¦-4» «neigh¦neighbor¦neighbour¦n» flush dev eth0
  also:
    - ip «¦-4» «n¦neigh» «f¦fl» dev eth0
    - ip «¦-4» «ne¦nei¦neig» flush dev eth0
    - «ip -s¦ip -s -s¦ip -4 -s¦ip -s -4¦/sbin/ip» «neigh¦neighbor¦neighbour¦n» flush dev eth0
    - ip «¦-s¦-s -s» «neigh¦neighbor¦neighbour¦n» flush «any:all¦dev eth0»
  sudo: true
  explanationEn: "`neigh` (neighbour) is the table of ARP and IPv6 neighbour entries, and `flush` empties it for the device after `dev`. Permanent entries are kept."
  explanationJa: "`neigh`（neighbour）は ARP と IPv6 の近隣エントリのテーブルで、`flush` は `dev` で指定したデバイスの分を消去します。永続エントリは残ります。"
  run:
    setup: *neighbours
    assert: |
      expect_no_match 'ab:cd:01' <(ip neigh)
      expect_match 'ab:cd:02' <(ip neigh)

- id: 205.1-iw-link
  area: joining wireless networks
  command: iw
  en: With the nl80211-based wireless tool, show the SSID, signal strength and bit rate of the current connection of `wlan0`.
  ja: nl80211 ベースの無線ツールで、`wlan0` の現在の接続の SSID、信号強度、ビットレートを表示してください。
  answers:
    - iw «dev¦» wlan0 link
  also:
    - «/sbin/¦/usr/sbin/»iw «dev¦» wlan0 link
  sudo: true
  explanationEn: "`dev` (device) selects the interface, and `link` reports its connection, or `Not connected.` if there is none. `station dump` gives more counters but no SSID."
  explanationJa: "`dev`（device）でインターフェースを指定し、`link` で接続状態を表示します。未接続なら `Not connected.` と表示されます。`station dump` は統計が詳しい一方、SSID は表示しません。"

- id: 205.1-iw-connect
  area: joining wireless networks
  command: iw
  en: With the successor of wireless-tools, make `wlan0` join the open network `Guest`.
  ja: wireless-tools の後継のコマンドで、`wlan0` をオープンなネットワーク `Guest` に参加させてください。
  answers:
    - iw «dev¦» wlan0 connect «¦-w» «quote?:Guest»
  also:
    - «/sbin/¦/usr/sbin/»iw «dev¦» wlan0 connect «quote?:Guest»
  sudo: true
  undocumented: [-w]
  explanationEn: "`connect` takes the SSID, optionally followed by a frequency and a BSSID. It only associates; the address still has to come from DHCP or `ip`."
  explanationJa: "`connect` には SSID を指定し、必要なら周波数と BSSID を続けます。行うのは無線の接続だけで、アドレスは DHCP や `ip` で別に設定します。"

- id: 205.1-iwconfig-essid
  area: joining wireless networks
  command: iwconfig
  en: With the legacy wireless-tools, set the name of the network that `wlan0` joins to `Lab`.
  ja: 旧来の wireless-tools のコマンドで、`wlan0` が接続するネットワークの名前を `Lab` に設定してください。
  answers:
    - iwconfig wlan0 essid «quote?:Lab»
  also:
    - «/sbin/¦/usr/sbin/»iwconfig wlan0 essid «quote?:Lab»
    - iwconfig wlan0 essid -- «quote?:Lab»
    - iwconfig wlan0 «any:mode «managed¦Managed»¦essid «quote?:Lab»»
  sudo: true
  explanationEn: "`essid` (extended service set identifier) is the network name, and it is case-sensitive. The parameters of `iwconfig` are plain words with no hyphen."
  explanationJa: "`essid`（extended service set identifier）はネットワーク名で、大文字と小文字を区別します。`iwconfig` のパラメーターにはハイフンを付けません。"

- id: 205.1-iwlist-channels
  area: joining wireless networks
  command: iwlist
  en: With the legacy wireless-tools, list the channels that `wlan0` is able to use.
  ja: 旧来の wireless-tools のコマンドで、`wlan0` が使用できるチャンネルの一覧を表示してください。
  answers:
    - iwlist wlan0 «channel¦chan»
    - iwlist wlan0 «frequency¦freq»
  also:
    - «/sbin/¦/usr/sbin/»iwlist wlan0 «channel¦chan¦frequency¦freq»
  sudo: true
  explanationEn: "`iwlist` takes the interface and then a category. `channel` and `frequency` are synonyms that print each channel with its frequency."
  explanationJa: "`iwlist` にはインターフェース、情報の種類の順に指定します。`channel` と `frequency` は同じ意味で、各チャンネルとその周波数を表示します。"

- id: 205.1-wpa-passphrase
  area: joining wireless networks
  en: Which program turns an SSID and its secret into a `network={...}` block for `wpa_supplicant.conf`? Give the name only.
  ja: SSID とパスフレーズから、`wpa_supplicant.conf` 用の `network={...}` ブロックを生成するプログラムは何ですか。名前だけを答えてください。
  answers:
    - wpa_passphrase
  explanationEn: "`wpa_passphrase SSID` reads the passphrase and prints a block with the derived 256-bit `psk`. The passphrase is included as a comment, which is best deleted."
  explanationJa: "`wpa_passphrase SSID` はパスフレーズを読み込み、そこから導出した256ビットの `psk` を含むブロックを出力します。パスフレーズもコメントとして出力されるので、その行は削除しておきます。"

- id: 205.1-managed-type
  area: joining wireless networks
  en: After a wireless capture, `wlan0` must become an ordinary client of an access point again. Which word completes `iw dev wlan0 set type`?
  ja: 無線のキャプチャを終え、`wlan0` をアクセスポイントの通常のクライアントに戻します。`iw dev wlan0 set type` に続ける語は何ですか。
  answers:
    - managed
  also:
    - «station¦mgd»
  explanationEn: "`managed` is the client mode, in which an access point manages the cell. `monitor` captures raw frames, and `ibss` is ad hoc mode."
  explanationJa: "`managed` は、アクセスポイントの管理下に入るクライアントのモードです。`monitor` はフレームのキャプチャ用、`ibss` はアドホックモードです。"
