- id: 109.1-netmask-from-prefix
  area: netmasks and CIDR
  en: A printer must join the same subnet as this interface, and its setup page asks for a dotted netmask. What do you enter?
  ja: プリンターをこのインターフェースと同じサブネットに接続します。設定画面にはドット区切りのネットマスクが必要です。何を入力しますか。
  listing: |
    $ ip -br -4 addr show eth0
    eth0    UP    192.168.4.37/27
  options:
    - en: "`255.255.255.224`"
      key: true
      noteEn: Three bits of the last octet are set, 128 + 64 + 32.
      noteJa: 第4オクテットの上位3ビットが1で、128 + 64 + 32 になります。
    - en: "`255.255.255.192`"
      noteEn: This is /26, with two bits of the last octet set.
      noteJa: 第4オクテットの上位2ビットが1なので /26 です。
    - en: "`255.255.255.240`"
      noteEn: This is /28, with four bits of the last octet set.
      noteJa: 第4オクテットの上位4ビットが1なので /28 です。
    - en: "`255.255.255.248`"
      noteEn: This is /29, which leaves three bits for hosts.
      noteJa: ホスト部が3ビットになる /29 です。
  explanationEn: The prefix length counts the leading one bits of the netmask. A /27 fills three octets (24 bits) and takes three more bits, so the last octet is binary 11100000, or 224.
  explanationJa: プレフィックス長は、ネットマスクの先頭から続く1のビット数です。/27 は3オクテット（24ビット）に3ビットを加えたものなので、第4オクテットは2進数で 11100000、つまり224になります。

- id: 109.1-usable-hosts-26
  area: netmasks and CIDR
  en: How many addresses of the IPv4 subnet `10.1.8.0/26` can be assigned to hosts, routers included?
  ja: IPv4 のサブネット `10.1.8.0/26` で、ルーターを含むホストに割り当てられるアドレスはいくつですか。
  options:
    - en: "62"
      key: true
      noteEn: Six host bits give 64 addresses, of which two are reserved.
      noteJa: ホスト部6ビットの64個から、予約済みの2個を引いた数です。
    - en: "64"
      noteEn: This also counts the network and broadcast addresses.
      noteJa: ネットワークアドレスとブロードキャストアドレスも含めた数です。
    - en: "30"
      noteEn: This is the host count of a /27.
      noteJa: /27 で割り当てられる数です。
    - en: "126"
      noteEn: This is the host count of a /25.
      noteJa: /25 で割り当てられる数です。
  explanationEn: A /26 leaves 32 - 26 = 6 host bits, so it spans 64 addresses. The lowest names the network and the highest is the broadcast address, which leaves 62 for hosts.
  explanationJa: /26 のホスト部は 32 - 26 = 6 ビットなので、アドレスは64個です。先頭はネットワークアドレス、末尾はブロードキャストアドレスになるため、ホストに使えるのは62個です。

- id: 109.1-network-address-20
  area: netmasks and CIDR
  en: What is the network address of the subnet that holds `172.16.45.130/20`?
  ja: "`172.16.45.130/20` が属するサブネットのネットワークアドレスはどれですか。"
  options:
    - en: "`172.16.32.0`"
      key: true
      noteEn: The third octet, 45, lies in the block from 32 to 47.
      noteJa: 第3オクテットの45は、32〜47の範囲に含まれます。
    - en: "`172.16.45.128`"
      noteEn: This would be the network address with a /25.
      noteJa: /25 の場合のネットワークアドレスです。
    - en: "`172.16.40.0`"
      noteEn: This would be the network address with a /21.
      noteJa: /21 の場合のネットワークアドレスです。
    - en: "`172.16.0.0`"
      noteEn: This would be the network address with the class B mask, /16.
      noteJa: クラス B の標準マスクである /16 の場合のネットワークアドレスです。
  explanationEn: The network address is the address with all host bits cleared. A /20 is `255.255.240.0`, so subnets start at multiples of 16 in the third octet, and the largest multiple not above 45 is 32.
  explanationJa: ネットワークアドレスは、ホスト部のビットをすべて0にしたアドレスです。/20 は `255.255.240.0` なので、サブネットは第3オクテットの16の倍数から始まり、45以下で最大の倍数は32です。

- id: 109.1-on-link-neighbors
  area: netmasks and CIDR
  en: Which addresses are in the same subnet as this interface?
  ja: このインターフェースと同じサブネットに属するアドレスはどれですか。
  listing: |
    $ ip -br -4 addr show eth0
    eth0    UP    10.4.7.20/23
  options:
    - en: "`10.4.6.255`"
      key: true
      noteEn: In the middle of a /23, an address ending in 255 is an ordinary host.
      noteJa: /23 の途中にあるため、末尾が255でも通常のホストアドレスです。
    - en: "`10.4.7.200`"
      key: true
      noteEn: It lies in the upper half of `10.4.6.0/23`.
      noteJa: "`10.4.6.0/23` の後半に含まれます。"
    - en: "`10.4.8.20`"
      noteEn: It belongs to the following block, `10.4.8.0/23`.
      noteJa: 1つ後ろの `10.4.8.0/23` に属します。
    - en: "`10.4.5.254`"
      noteEn: It belongs to the preceding block, `10.4.4.0/23`.
      noteJa: 1つ手前の `10.4.4.0/23` に属します。
  explanationEn: A /23 covers two consecutive values of the third octet, starting at an even one. This subnet runs from `10.4.6.0` to `10.4.7.255`, and anything outside it needs a router.
  explanationJa: /23 は、第3オクテットの偶数から始まる連続した2つの値を範囲とします。このサブネットは `10.4.6.0` から `10.4.7.255` までで、範囲外との通信にはルーターが必要です。

- id: 109.1-smallest-subnet-for-hosts
  area: netmasks and CIDR
  en: A new office needs 500 host addresses in one IPv4 subnet. Which netmask gives the smallest subnet that fits?
  ja: 新しいオフィスでは、1つの IPv4 サブネットに500個のホストアドレスが必要です。これを満たす最小のサブネットになるネットマスクはどれですか。
  options:
    - en: "`255.255.254.0`"
      key: true
      noteEn: A /23 has nine host bits and holds 510 hosts.
      noteJa: /23 はホスト部が9ビットで、510台を収容できます。
    - en: "`255.255.252.0`"
      noteEn: A /22 holds 1022 hosts, twice what is needed.
      noteJa: /22 は1022台を収容でき、必要数の約2倍です。
    - en: "`255.255.255.0`"
      noteEn: A /24 holds only 254 hosts.
      noteJa: /24 は254台しか収容できません。
    - en: "`255.255.248.0`"
      noteEn: A /21 holds 2046 hosts, four times what is needed.
      noteJa: /21 は2046台を収容でき、必要数の約4倍です。
  explanationEn: Find the fewest host bits n for which 2^n - 2 reaches the host count. Eight bits give 254 and nine give 510, so the prefix length is 32 - 9 = 23.
  explanationJa: 2^n - 2 が必要な台数以上になる、最小のホスト部のビット数 n を求めます。8ビットでは254台、9ビットでは510台なので、プレフィックス長は 32 - 9 = 23 です。

- id: 109.1-split-24-into-27
  area: netmasks and CIDR
  en: You divide `192.168.50.0/24` into equal subnets with the netmask `255.255.255.224`. How many subnets do you get?
  ja: "`192.168.50.0/24` をネットマスク `255.255.255.224` で均等に分割します。サブネットはいくつできますか。"
  options:
    - en: "8"
      key: true
      noteEn: The netmask is three bits longer, and 2^3 is 8.
      noteJa: ネットマスクが3ビット長くなるので、2^3 = 8 個です。
    - en: "16"
      noteEn: That takes four subnet bits, `255.255.255.240`.
      noteJa: 4ビットを使う `255.255.255.240` の場合の数です。
    - en: "30"
      noteEn: This is the number of hosts in each subnet.
      noteJa: 各サブネットに収容できるホストの数です。
    - en: "32"
      noteEn: This is the number of addresses in each subnet.
      noteJa: 各サブネットに含まれるアドレスの数です。
  explanationEn: Each bit moved from the host part to the network part doubles the number of subnets and halves their size. Going from /24 to /27 gives 8 subnets of 32 addresses.
  explanationJa: ホスト部からネットワーク部へ1ビット移すごとに、サブネットの数は2倍、大きさは半分になります。/24 を /27 にすると、32アドレスのサブネットが8個できます。

- id: 109.1-gateway-outside-subnet
  area: netmasks and CIDR
  en: This host has no other address or route apart from loopback. Why is the second command refused?
  ja: このホストには、ループバックを除いてほかのアドレスや経路がありません。2つ目のコマンドが拒否されるのはなぜですか。
  listing: |
    # ip addr add 192.168.1.130/25 dev eth0
    # ip route add default via 192.168.1.1
    Error: Nexthop has invalid gateway.
  options:
    - en: The gateway lies outside the subnet of `eth0`
      ja: ゲートウェイが `eth0` のサブネットの外にある
      key: true
      noteEn: The subnet starts at `192.168.1.128`, so `192.168.1.1` is not on the link.
      noteJa: サブネットは `192.168.1.128` から始まるため、`192.168.1.1` には直接届きません。
    - en: The host was given the broadcast address of its subnet
      ja: ホストにサブネットのブロードキャストアドレスを割り当てた
      noteEn: The broadcast address of this subnet is `192.168.1.255`.
      noteJa: このサブネットのブロードキャストアドレスは `192.168.1.255` です。
    - en: The host was given the network address
      ja: ホストにネットワークアドレスを割り当てた
      noteEn: The network address of this subnet is `192.168.1.128`.
      noteJa: このサブネットのネットワークアドレスは `192.168.1.128` です。
    - en: A default gateway needs a public address
      ja: デフォルトゲートウェイにはグローバルアドレスが必要である
      noteEn: Gateways on a LAN usually have private addresses.
      noteJa: LAN のゲートウェイには、通常プライベートアドレスを使います。
  explanationEn: A gateway must be directly reachable, which normally means in the same subnet as the interface. A /25 splits the last octet into 0–127 and 128–255, so matching in the first three octets is not enough.
  explanationJa: ゲートウェイには直接到達できる必要があり、通常はインターフェースと同じサブネットに置きます。/25 は第4オクテットを 0〜127 と 128〜255 に分けるため、先頭3オクテットが同じだけでは不十分です。
  run:
    setup: |
      ip link add eth0 type veth peer name peer0
      ip link set peer0 up
      ip link set eth0 up
    script: ip addr add 192.168.1.130/25 dev eth0; ip route add default via 192.168.1.1
    assert: |
      expect_match 'Nexthop has invalid gateway' "$ERR"
      ip route add default via 192.168.1.129

- id: 109.1-private-addresses
  area: private versus public addresses
  en: Which addresses belong to the private IPv4 ranges of RFC 1918?
  ja: RFC 1918 で定められた IPv4 のプライベートアドレスはどれですか。
  options:
    - en: "`172.30.200.1`"
      key: true
      noteEn: "`172.16.0.0/12` reaches up to `172.31.255.255`."
      noteJa: "`172.16.0.0/12` の範囲は `172.31.255.255` までです。"
    - en: "`10.255.0.9`"
      key: true
      noteEn: Every address whose first octet is 10 is private.
      noteJa: 第1オクテットが10のアドレスはすべてプライベートです。
    - en: "`172.32.0.1`"
      noteEn: This is a public address, just past the private block.
      noteJa: プライベートの範囲のすぐ外にあるグローバルアドレスです。
    - en: "`192.0.2.168`"
      noteEn: "`192.0.2.0/24` is reserved for documentation, not for private networks."
      noteJa: "`192.0.2.0/24` は文書の例示用で、プライベートネットワーク用ではありません。"
  explanationEn: The private ranges are `10.0.0.0/8`, `172.16.0.0/12` and `192.168.0.0/16`. The middle one is the easiest to misjudge, since its second octet runs only from 16 to 31.
  explanationJa: プライベートアドレスの範囲は `10.0.0.0/8`、`172.16.0.0/12`、`192.168.0.0/16` です。172で始まる範囲は、第2オクテットが16〜31に限られる点に注意します。

- id: 109.1-private-needs-nat
  area: private versus public addresses
  en: Office PCs have only addresses in `192.168.10.0/24`, yet they open TCP connections to Internet servers without a proxy. Which function of the router lets the replies get back?
  ja: 社内の PC は `192.168.10.0/24` のアドレスしか持ちませんが、プロキシなしでインターネット上のサーバーに TCP 接続できます。応答が戻ってこられるのは、ルーターのどの機能によるものですか。
  options:
    - en: Network address translation
      ja: ネットワークアドレス変換
      key: true
      noteEn: NAT replaces the private source address with the router's public one.
      noteJa: NAT は、送信元のプライベートアドレスをルーターのグローバルアドレスに書き換えます。
    - en: DHCP relaying
      ja: DHCP リレー
      noteEn: It passes address requests to a DHCP server on another subnet.
      noteJa: アドレスの要求を別のサブネットの DHCP サーバーへ中継する機能です。
    - en: DNS forwarding
      ja: DNS フォワーディング
      noteEn: It passes name queries to another DNS server.
      noteJa: 名前の問い合わせを別の DNS サーバーへ転送する機能です。
    - en: Packet fragmentation
      ja: パケットの断片化
      noteEn: It splits packets that exceed a link's MTU.
      noteJa: リンクの MTU を超えるパケットを分割する機能です。
  explanationEn: Anyone may use private addresses, so they are not unique and the Internet does not route them. A NAT router sends the traffic from its own public address and translates the replies back.
  explanationJa: プライベートアドレスは誰でも使えるため一意ではなく、インターネットではルーティングされません。NAT ルーターは自身のグローバルアドレスから送信し、応答を元のアドレスに変換して戻します。

- id: 109.1-ipv4-link-local
  area: private versus public addresses
  en: A laptop that is set to configure itself automatically shows this address. What most likely happened?
  ja: アドレスを自動取得する設定のノート PC に、このアドレスが表示されました。何が起きた可能性が最も高いですか。
  listing: |
    $ ip -br -4 addr show eth0
    eth0    UP    169.254.83.12/16
  options:
    - en: No DHCP server answered
      ja: DHCP サーバーが応答しなかった
      key: true
      noteEn: The laptop fell back to a link-local address of its own choosing.
      noteJa: 代わりに、自分で選んだリンクローカルアドレスを設定しています。
    - en: The provider leased it a public address
      ja: プロバイダーからグローバルアドレスが貸し出された
      noteEn: "`169.254.0.0/16` is reserved and is not routed on the Internet."
      noteJa: "`169.254.0.0/16` は予約済みで、インターネットではルーティングされません。"
    - en: It received a class B private address
      ja: クラス B のプライベートアドレスを取得した
      noteEn: The class B private range is `172.16.0.0/12`.
      noteJa: クラス B のプライベートアドレスは `172.16.0.0/12` です。
    - en: It joined a multicast group on the LAN
      ja: LAN 内のマルチキャストグループに参加した
      noteEn: IPv4 multicast addresses are in `224.0.0.0/4`.
      noteJa: IPv4 のマルチキャストアドレスは `224.0.0.0/4` です。
  explanationEn: "`169.254.0.0/16` is the IPv4 link-local range. Many systems pick an address from it when DHCP fails. Routers do not forward it, so the host can reach only its own link."
  explanationJa: "`169.254.0.0/16` は IPv4 のリンクローカルアドレスの範囲です。多くのシステムは、DHCP に失敗するとこの範囲からアドレスを選びます。ルーターは転送しないため、同じリンク内としか通信できません。"

- id: 109.1-cleartext-login-port
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: These services all use their standard ports. Which port offers remote terminal logins without encryption?
  ja: これらのサービスはすべて標準のポートを使っています。暗号化なしのリモート端末ログインを提供しているポートはどれですか。
  listing: |
    $ ss -tln
    State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    LISTEN 0      128          0.0.0.0:22        0.0.0.0:*
    LISTEN 0      128          0.0.0.0:23        0.0.0.0:*
    LISTEN 0      100          0.0.0.0:25        0.0.0.0:*
    LISTEN 0      511          0.0.0.0:80        0.0.0.0:*
  options:
    - en: "23"
      key: true
      noteEn: Telnet sends the whole session, password included, in clear text.
      noteJa: Telnet は、パスワードを含むすべての通信を平文で送ります。
    - en: "22"
      noteEn: SSH offers remote logins too, but encrypts them.
      noteJa: SSH もリモートログインを提供しますが、通信は暗号化されます。
    - en: "25"
      noteEn: SMTP transfers mail between servers.
      noteJa: サーバー間でメールを転送する SMTP のポートです。
    - en: "80"
      noteEn: HTTP is unencrypted, but serves web content.
      noteJa: HTTP は暗号化されませんが、提供するのは Web コンテンツです。
  explanationEn: Telnet listens on TCP port 23, and SSH, which replaced it, on TCP port 22. Anyone on the path can read a Telnet session, so a listener on port 23 should normally be disabled.
  explanationJa: Telnet は TCP の23番、その後継の SSH は TCP の22番で待ち受けます。Telnet の通信は経路上で盗聴できるため、23番のサービスは通常は無効にします。

- id: 109.1-ftp-port-roles
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: What does an FTP server use TCP port 20 for?
  ja: FTP サーバーは TCP の20番ポートを何に使いますか。
  options:
    - en: Data connections in active mode
      ja: アクティブモードのデータ接続
      key: true
      noteEn: The server connects from port 20 to a port that the client announced.
      noteJa: サーバーが20番から、クライアントの通知したポートへ接続します。
    - en: Data connections in passive mode
      ja: パッシブモードのデータ接続
      noteEn: In passive mode the client connects to a high port that the server picks.
      noteJa: パッシブモードでは、サーバーが選んだ大きな番号のポートへクライアントが接続します。
    - en: Logins and commands
      ja: ログインとコマンドの受信
      noteEn: These travel over the control connection on port 21.
      noteJa: これらは21番の制御用接続でやり取りします。
    - en: Encrypted transfers with SFTP
      ja: SFTP による暗号化された転送
      noteEn: SFTP is part of SSH and uses port 22.
      noteJa: SFTP は SSH の機能で、22番を使います。
  explanationEn: FTP keeps commands and data on separate connections. The control connection goes to port 21, and in active mode the server opens each data connection from port 20.
  explanationJa: FTP はコマンドとデータに別々の接続を使います。制御用の接続先は21番で、アクティブモードではサーバーが20番からデータ用の接続を開きます。

- id: 109.1-dns-transport
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: Behind a new firewall, most DNS lookups work, but those with very large answers fail after a truncated reply. What else must be allowed?
  ja: 新しいファイアウォールの内側では、ほとんどの DNS 問い合わせは成功しますが、応答が非常に大きいものは切り詰められた応答の後に失敗します。追加で許可すべきものはどれですか。
  options:
    - en: "`53/tcp`"
      key: true
      noteEn: The client repeats the query over TCP after a truncated reply.
      noteJa: 応答が切り詰められると、クライアントは TCP で問い合わせ直します。
    - en: "`53/udp`"
      noteEn: This is already open, since ordinary lookups succeed.
      noteJa: 通常の問い合わせは成功しているので、すでに許可されています。
    - en: "`139/tcp`"
      noteEn: This is the NetBIOS session service of Windows file sharing.
      noteJa: Windows のファイル共有で使う NetBIOS セッションサービスです。
    - en: "`123/udp`"
      noteEn: This is NTP, which synchronizes clocks.
      noteJa: 時刻を同期する NTP のポートです。
  explanationEn: DNS uses port 53 over both transports. Ordinary queries go over UDP, while answers that are too large for it and zone transfers use TCP.
  explanationJa: DNS は UDP と TCP の両方で53番を使います。通常の問い合わせは UDP で行い、UDP に収まらない応答やゾーン転送には TCP を使います。

- id: 109.1-services-comment-effect
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: An administrator comments out this line of `/etc/services` while Apache is running with `Listen 80`. What is the effect?
  ja: Apache が `Listen 80` で動作している間に、管理者が `/etc/services` のこの行をコメントアウトしました。どうなりますか。
  listing: |
    http    80/tcp    www    # WorldWideWeb HTTP
  options:
    - en: Tools can no longer translate `http` to its port number
      ja: ツールが `http` という名前をポート番号に変換できなくなる
      key: true
      noteEn: Only the mapping between the name and the number is lost.
      noteJa: 失われるのは、名前と番号の対応だけです。
    - en: The kernel drops new connections to TCP port 80
      ja: カーネルが TCP の80番への新しい接続を破棄する
      noteEn: The kernel never reads this file; dropping packets takes a firewall rule.
      noteJa: カーネルはこのファイルを読みません。破棄するにはファイアウォールのルールが必要です。
    - en: Apache is no longer started at boot
      ja: 起動時に Apache が開始されなくなる
      noteEn: That is set in the init system, for example with `systemctl disable`.
      noteJa: 自動起動は `systemctl disable` などで init システムに設定します。
    - en: The host name `www` no longer resolves
      ja: ホスト名 `www` を解決できなくなる
      noteEn: Here `www` is an alias of the service name, not a host name.
      noteJa: この `www` はサービス名の別名で、ホスト名ではありません。
  explanationEn: "`/etc/services` is a lookup table whose lines hold a service name, a port with its protocol, and optional aliases. Programs such as `ss` use it to show and accept names. It neither starts services nor opens or closes ports."
  explanationJa: "`/etc/services` は、サービス名、ポート番号とプロトコル、別名を各行に記した対応表です。`ss` などのプログラムが名前の表示や解釈に使います。サービスの起動やポートの開閉には関与しません。"

- id: 109.1-mail-retrieval-tls-ports
  area: ports 143/161/162/389/443/465/514/636/993/995
  en: Users must read their mail by IMAP or POP3 over connections that use TLS from the start. Which TCP ports do you open?
  ja: ユーザーには、接続の最初から TLS を使う IMAP または POP3 でメールを読ませます。開放する TCP ポートはどれですか。
  options:
    - en: "993"
      key: true
      noteEn: This is IMAPS, IMAP inside TLS.
      noteJa: IMAP を TLS で保護する IMAPS のポートです。
    - en: "995"
      key: true
      noteEn: This is POP3S, POP3 inside TLS.
      noteJa: POP3 を TLS で保護する POP3S のポートです。
    - en: "465"
      noteEn: This is SMTP inside TLS, for sending mail.
      noteJa: TLS で保護された SMTP のポートで、メールの送信用です。
    - en: "143"
      noteEn: This is plain IMAP, which is encrypted only after STARTTLS.
      noteJa: 通常の IMAP のポートで、暗号化されるのは STARTTLS の後だけです。
  explanationEn: Each mail protocol has a plain port and one where TLS starts at once. The pairs are 143 and 993 for IMAP, 110 and 995 for POP3, and 25 and 465 for SMTP.
  explanationJa: メールの各プロトコルには、平文で始まるポートと、最初から TLS を使うポートがあります。IMAP は143と993、POP3 は110と995、SMTP は25と465です。

- id: 109.1-snmp-trap-port
  area: ports 143/161/162/389/443/465/514/636/993/995
  en: A monitoring server polls its switches by SNMP without trouble, but never receives the SNMP alerts that they send by themselves. Which inbound port is probably blocked on the server?
  ja: 監視サーバーは SNMP でスイッチから情報を取得できますが、スイッチが自発的に送る SNMP の通知を受信できません。サーバーで遮断されていると考えられる受信ポートはどれですか。
  options:
    - en: "`162/udp`"
      key: true
      noteEn: The manager listens here for SNMP traps.
      noteJa: マネージャーが SNMP トラップを待ち受けるポートです。
    - en: "`161/udp`"
      noteEn: Agents listen here for the manager's requests.
      noteJa: エージェントがマネージャーからの要求を待ち受けるポートです。
    - en: "`514/udp`"
      noteEn: This receives syslog messages, which are not SNMP.
      noteJa: syslog メッセージの受信用で、SNMP とは別のものです。
    - en: "`389/tcp`"
      noteEn: This is the LDAP directory service.
      noteJa: ディレクトリサービスの LDAP のポートです。
  explanationEn: SNMP works in two directions. The manager polls agents on UDP port 161, and agents send unsolicited notifications, called traps, to UDP port 162 of the manager.
  explanationJa: SNMP の通信には2つの方向があります。マネージャーはエージェントの UDP 161番に問い合わせ、エージェントはトラップと呼ばれる通知をマネージャーの UDP 162番へ送ります。

- id: 109.1-identify-ldaps-connection
  area: ports 143/161/162/389/443/465/514/636/993/995
  en: Judging by the standard port numbers, what is this host doing?
  ja: 標準のポート番号から判断すると、このホストは何をしていますか。
  listing: |
    $ ss -tn
    State Recv-Q Send-Q Local Address:Port  Peer Address:Port
    ESTAB 0      0          10.0.0.15:48212     10.0.0.4:636
  options:
    - en: Querying a directory server over TLS
      ja: TLS でディレクトリサーバーに問い合わせている
      key: true
      noteEn: The peer's port, 636, is LDAPS.
      noteJa: 接続先の636番は LDAPS です。
    - en: Serving a directory to a client over TLS
      ja: TLS でクライアントにディレクトリサービスを提供している
      noteEn: An LDAPS server would have 636 as its local port.
      noteJa: LDAPS サーバーであれば、ローカル側のポートが636番になります。
    - en: Submitting mail to a relay over TLS
      ja: TLS でリレーサーバーにメールを送信している
      noteEn: SMTP inside TLS goes to port 465.
      noteJa: TLS で保護された SMTP の接続先は465番です。
    - en: Fetching a web page over TLS
      ja: TLS で Web ページを取得している
      noteEn: HTTPS goes to port 443.
      noteJa: HTTPS の接続先は443番です。
  explanationEn: The server side of a connection has the well-known port, while the client uses a temporary high port such as 48212. LDAP uses port 389, and LDAP inside TLS uses 636.
  explanationJa: 接続のサーバー側はウェルノウンポートを使い、クライアント側は48212のような一時的なポートを使います。LDAP は389番、TLS で保護された LDAP は636番です。

- id: 109.1-udp-default-services
  area: comparing TCP, UDP, ICMP
  en: Which services normally run over UDP rather than TCP?
  ja: 通常、TCP ではなく UDP で動作するサービスはどれですか。
  options:
    - en: NTP
      key: true
      noteEn: Time is exchanged in single datagrams on UDP port 123.
      noteJa: UDP の123番で、単発のデータグラムにより時刻をやり取りします。
    - en: SNMP
      key: true
      noteEn: Requests use UDP port 161, and traps UDP port 162.
      noteJa: 要求には UDP の161番、トラップには UDP の162番を使います。
    - en: SMTP
      noteEn: Mail transfer needs a reliable stream and uses TCP port 25.
      noteJa: メールの転送には信頼性が必要で、TCP の25番を使います。
    - en: IMAP
      noteEn: Mailbox access is a long session on TCP port 143.
      noteJa: TCP の143番で接続を維持してメールボックスを操作します。
  explanationEn: UDP suits short exchanges in which a lost message can simply be sent again or skipped, as in NTP, SNMP, syslog and most DNS queries. Mail, file transfer and remote logins need every byte in order, so they use TCP.
  explanationJa: UDP は、NTP、SNMP、syslog、通常の DNS 問い合わせのように、失われても送り直すか無視すれば済む短いやり取りに向いています。メール、ファイル転送、リモートログインは全データが順序どおりに必要なので TCP を使います。

- id: 109.1-tcp-only-features
  area: comparing TCP, UDP, ICMP
  en: Which features does TCP provide that UDP does not?
  ja: TCP にはあり、UDP にはない機能はどれですか。
  options:
    - en: Retransmission of lost data
      ja: 失われたデータの再送
      key: true
      noteEn: TCP sends again whatever the peer does not acknowledge.
      noteJa: TCP は、確認応答のないデータを送り直します。
    - en: Delivery in the order of sending
      ja: 送信した順序どおりの受け渡し
      key: true
      noteEn: Sequence numbers let the receiver restore the order.
      noteJa: シーケンス番号により、受信側が順序を復元します。
    - en: Port numbers for each application
      ja: ポート番号によるアプリケーションの識別
      noteEn: Both headers hold a source and a destination port.
      noteJa: どちらのヘッダーにも送信元と宛先のポート番号があります。
    - en: A checksum over the data
      ja: データのチェックサム
      noteEn: UDP has one too, and discards damaged datagrams.
      noteJa: UDP にもあり、破損したデータグラムは破棄されます。
  explanationEn: TCP sets up a connection and turns packets into a reliable, ordered stream. UDP adds little more than ports and a checksum to IP, and leaves loss and reordering to the application.
  explanationJa: TCP はコネクションを確立し、信頼性と順序を保証したストリームを提供します。UDP は IP にポート番号とチェックサムを加える程度で、損失や順序の入れ替わりへの対処はアプリケーションに任せます。

- id: 109.1-handshake-second-step
  area: comparing TCP, UDP, ICMP
  en: A client sends a TCP SYN to a port on which a server is listening. Which flags does the server's reply carry?
  ja: クライアントが、サーバーの待ち受けているポートに TCP の SYN を送りました。サーバーの応答に設定されるフラグはどれですか。
  options:
    - en: SYN and ACK
      ja: SYN と ACK
      key: true
      noteEn: It acknowledges the client and sends the server's own sequence number.
      noteJa: クライアントへの確認応答と同時に、サーバー側のシーケンス番号を伝えます。
    - en: ACK only
      ja: ACK のみ
      noteEn: This is the client's third step, which completes the handshake.
      noteJa: クライアントが3段階目に送り、ハンドシェイクを完了させるものです。
    - en: FIN only
      ja: FIN のみ
      noteEn: FIN closes one direction of an established connection.
      noteJa: FIN は、確立済みのコネクションの片方向を終了します。
    - en: RST and ACK
      ja: RST と ACK
      noteEn: This is the reply when nothing listens on the port.
      noteJa: ポートで何も待ち受けていない場合の応答です。
  explanationEn: TCP opens a connection with a three-way handshake of SYN, SYN-ACK and ACK. UDP has no such step, so its very first packet already carries data.
  explanationJa: TCP は SYN、SYN-ACK、ACK の3ウェイハンドシェイクでコネクションを確立します。UDP にはこの手順がなく、最初のパケットからデータを運びます。

- id: 109.1-allow-ping-in-firewall
  area: comparing TCP, UDP, ICMP
  en: A colleague wants a server to answer `ping` over IPv4. What must the firewall let in?
  ja: 同僚が、サーバーを IPv4 の `ping` に応答させたいと考えています。ファイアウォールで受信を許可すべきものはどれですか。
  options:
    - en: ICMP messages of type echo request
      ja: タイプがエコー要求の ICMP メッセージ
      key: true
      noteEn: The server answers each one with an echo reply.
      noteJa: サーバーはそれぞれにエコー応答を返します。
    - en: ICMP messages to port 8
      ja: 8番ポート宛ての ICMP メッセージ
      noteEn: ICMP has no ports; 8 is the type number of an echo request.
      noteJa: ICMP にポートはありません。8はエコー要求のタイプ番号です。
    - en: UDP datagrams to port 33434
      ja: 33434番宛ての UDP データグラム
      noteEn: This is where the default probes of `traceroute` start.
      noteJa: "`traceroute` がデフォルトで使う最初の宛先ポートです。"
    - en: TCP connections to port 7
      ja: 7番ポート宛ての TCP 接続
      noteEn: This is the old echo service, which `ping` does not use.
      noteJa: 古い echo サービスのポートで、`ping` は使いません。
  explanationEn: ICMP carries control and error messages for IP, such as echo, destination unreachable and time exceeded. It runs directly over IP and identifies messages by type and code, not by port.
  explanationJa: ICMP は、エコー、宛先到達不能、時間超過など、IP の制御メッセージやエラーメッセージを運びます。IP の上で直接動作し、メッセージはポートではなくタイプとコードで区別します。

- id: 109.1-closed-udp-port
  area: comparing TCP, UDP, ICMP
  en: A unicast UDP datagram reaches a Linux host that has no firewall, and no program is bound to its destination port. What does the host normally send back?
  ja: ファイアウォールのない Linux ホストにユニキャストの UDP データグラムが届きましたが、宛先ポートを使っているプログラムはありません。ホストは通常、何を返しますか。
  options:
    - en: An ICMP port unreachable message
      ja: ICMP のポート到達不能メッセージ
      key: true
      noteEn: This is one code of the destination unreachable type.
      noteJa: 宛先到達不能タイプのコードの1つです。
    - en: An ICMP time exceeded message
      ja: ICMP の時間超過メッセージ
      noteEn: A router sends this when a packet's TTL runs out.
      noteJa: パケットの TTL が尽きたときにルーターが返します。
    - en: A packet with the RST flag
      ja: RST フラグ付きのパケット
      noteEn: Only TCP has flags and refuses with a reset.
      noteJa: フラグを持ち、リセットで拒否するのは TCP だけです。
    - en: An empty UDP datagram
      ja: 空の UDP データグラム
      noteEn: UDP itself never generates replies.
      noteJa: UDP 自体が応答を生成することはありません。
  explanationEn: UDP has no way to signal an error, so the host reports a closed port with ICMP. TCP refuses a connection by itself, with a reset.
  explanationJa: UDP にはエラーを伝える仕組みがないため、ポートが閉じていることは ICMP で通知されます。TCP の場合は、TCP 自身がリセットを返して接続を拒否します。

- id: 109.1-ipv6-no-broadcast
  area: IPv4 versus IPv6
  en: Which kind of addressing exists in IPv4 but not in IPv6?
  ja: IPv4 にはあり、IPv6 にはない宛先の指定方式はどれですか。
  options:
    - en: Broadcast
      ja: ブロードキャスト
      key: true
      noteEn: IPv6 uses the all-nodes multicast group `ff02::1` instead.
      noteJa: IPv6 では、代わりに全ノードマルチキャストの `ff02::1` を使います。
    - en: Multicast
      ja: マルチキャスト
      noteEn: It reaches every member of a group, and IPv6 depends on it.
      noteJa: グループの全メンバーに届く方式で、IPv6 には不可欠です。
    - en: Anycast
      ja: エニーキャスト
      noteEn: It reaches the nearest of several hosts, and IPv6 defines it.
      noteJa: 複数のうち最も近いホストに届く方式で、IPv6 で定義されています。
    - en: Unicast
      ja: ユニキャスト
      noteEn: It reaches one interface, in both versions.
      noteJa: 1つのインターフェースに届く方式で、どちらにもあります。
  explanationEn: IPv6 has unicast, multicast and anycast addresses, but no broadcast. Jobs that IPv4 does by broadcast go to multicast groups in `ff00::/8`.
  explanationJa: IPv6 にはユニキャスト、マルチキャスト、エニーキャストがあり、ブロードキャストはありません。IPv4 がブロードキャストで行う処理には、`ff00::/8` のマルチキャストグループを使います。

- id: 109.1-ndp-replaces-arp
  area: IPv4 versus IPv6
  en: Which protocol does an IPv6 host use to learn the MAC address of another host on its link?
  ja: IPv6 のホストが、同じリンク上の別のホストの MAC アドレスを調べるために使うプロトコルはどれですか。
  options:
    - en: NDP
      key: true
      noteEn: The Neighbor Discovery Protocol is a set of ICMPv6 messages.
      noteJa: 近隣探索プロトコルで、ICMPv6 のメッセージを使います。
    - en: ARP
      noteEn: It does this job for IPv4 only, by broadcast.
      noteJa: 同じ役割をブロードキャストで果たしますが、IPv4 専用です。
    - en: DHCPv6
      noteEn: It hands out addresses and settings such as DNS servers.
      noteJa: アドレスや DNS サーバーなどの設定を配布します。
    - en: mDNS
      noteEn: It resolves host names on a link without a DNS server.
      noteJa: DNS サーバーなしで、リンク内のホスト名を解決します。
  explanationEn: IPv6 replaces ARP with neighbor solicitations and neighbor advertisements, which are ICMPv6 messages. That is why a firewall that blocks all of ICMPv6 breaks IPv6 even on the local link.
  explanationJa: IPv6 では、ARP の代わりに ICMPv6 の近隣要請と近隣広告を使います。そのため、ファイアウォールで ICMPv6 をすべて遮断すると、同じリンク内でも IPv6 で通信できなくなります。

- id: 109.1-ipv6-hop-limit
  area: IPv4 versus IPv6
  en: Which field of the IPv6 header does the job of the TTL field in IPv4?
  ja: IPv4 の TTL フィールドと同じ役割を持つ、IPv6 ヘッダーのフィールドはどれですか。
  options:
    - en: Hop Limit
      ja: ホップリミット
      key: true
      noteEn: Each router lowers it by one and discards the packet at zero.
      noteJa: ルーターを通るたびに1減り、0になるとパケットは破棄されます。
    - en: Next Header
      ja: ネクストヘッダー
      noteEn: It names the header that follows, like the Protocol field in IPv4.
      noteJa: 後続のヘッダーの種類を示し、IPv4 のプロトコルフィールドに相当します。
    - en: Traffic Class
      ja: トラフィッククラス
      noteEn: It carries priority marks, like the Type of Service field in IPv4.
      noteJa: 優先度を示し、IPv4 のサービスタイプに相当します。
    - en: Flow Label
      ja: フローラベル
      noteEn: It marks packets of one flow and has no IPv4 counterpart.
      noteJa: 同じフローのパケットを識別するもので、IPv4 にはありません。
  explanationEn: Both versions limit how many routers a packet may cross, so that a routing loop cannot keep it alive. IPv6 renamed the field because it counts hops, not time.
  explanationJa: どちらのバージョンも、経路のループでパケットが回り続けないよう、通過できるルーターの数を制限します。数えるのは時間ではなくホップ数なので、IPv6 では名前が改められました。

- id: 109.1-ipv6-valid-abbreviations
  area: IPv6 essentials
  en: Which spellings denote the same IPv6 address as `2001:0db8:0000:0000:00a0:0000:0000:0001`?
  ja: "`2001:0db8:0000:0000:00a0:0000:0000:0001` と同じ IPv6 アドレスを表す表記はどれですか。"
  options:
    - en: "`2001:db8::a0:0:0:1`"
      key: true
      noteEn: One run of zero groups became `::`, and the other stays.
      noteJa: 0が続く箇所の一方を `::` にし、もう一方は残しています。
    - en: "`2001:db8:0:0:a0:0:0:1`"
      key: true
      noteEn: Only the leading zeros of each group were dropped.
      noteJa: 各ブロックの先頭の0だけを省略しています。
    - en: "`2001:db8::a0::1`"
      noteEn: With `::` twice, the length of each gap is unknown, so it is invalid.
      noteJa: "`::` が2回あると、それぞれの長さが決まらないため無効です。"
    - en: "`2001:db8:0:0:a::1`"
      noteEn: "`a` means `000a`; trailing zeros cannot be dropped."
      noteJa: "`a` は `000a` を意味します。末尾の0は省略できません。"
  explanationEn: Leading zeros may be dropped from any group. One run of all-zero groups may also be replaced by `::`, but only once in an address.
  explanationJa: 各ブロックの先頭の0は省略できます。さらに、0だけのブロックの連続は `::` に置き換えられますが、使えるのは1つのアドレスにつき1回だけです。

- id: 109.1-ipv6-address-kinds
  area: IPv6 essentials
  en: Which of this interface's addresses is a unique local address, the IPv6 counterpart of a private IPv4 address?
  ja: このインターフェースのアドレスのうち、IPv4 のプライベートアドレスに相当するユニークローカルアドレスはどれですか。
  listing: |
    $ ip -6 addr show eth0 | awk '/inet6/ {print $2}'
    2001:db8:7::15/64
    fd3c:91a2:6b0e::15/64
    fec0::15/64
    fe80::5054:ff:fe12:3456/64
  options:
    - en: "`fd3c:91a2:6b0e::15`"
      key: true
      noteEn: It lies in `fc00::/7`, of which `fd00::/8` is in use.
      noteJa: "`fc00::/7` に含まれます。実際に使われるのは `fd00::/8` です。"
    - en: "`fe80::5054:ff:fe12:3456`"
      noteEn: This is link-local and never crosses a router.
      noteJa: リンクローカルアドレスで、ルーターを越えられません。
    - en: "`2001:db8:7::15`"
      noteEn: It lies in the global unicast range, `2000::/3`.
      noteJa: グローバルユニキャストの範囲 `2000::/3` に含まれます。
    - en: "`fec0::15`"
      noteEn: This is site-local, a deprecated kind that unique local addresses replaced.
      noteJa: 廃止されたサイトローカルアドレスで、ユニークローカルアドレスの前身です。
  explanationEn: Unique local addresses begin with `fd` in practice, followed by 40 random bits that identify the site. They can be routed inside an organization, but not on the Internet.
  explanationJa: ユニークローカルアドレスは実際には `fd` で始まり、サイトを識別する40ビットの乱数が続きます。組織内ではルーティングできますが、インターネットではルーティングされません。

- id: 109.1-ipv6-link-local-only
  area: IPv6 essentials
  en: Apart from loopback, this is the host's only IPv6 address. What can it reach over IPv6?
  ja: ループバックを除くと、このホストの IPv6 アドレスはこれだけです。IPv6 で通信できる範囲はどこまでですか。
  listing: |
    $ ip addr show eth0 | grep inet6
        inet6 fe80::5054:ff:fe12:3456/64 scope link
  options:
    - en: Hosts on the same network segment
      ja: 同じネットワークセグメント上のホスト
      key: true
      noteEn: A link-local address is valid up to the nearest router.
      noteJa: リンクローカルアドレスが有効なのは、最寄りのルーターまでです。
    - en: Any routed subnet of the same organization
      ja: 同じ組織内でルーティングされるすべてのサブネット
      noteEn: That needs a unique local or a global address.
      noteJa: ユニークローカルアドレスかグローバルアドレスが必要です。
    - en: The Internet, once a default route exists
      ja: デフォルトルートがあればインターネット全体
      noteEn: Routers do not forward packets with a link-local source.
      noteJa: 送信元がリンクローカルのパケットを、ルーターは転送しません。
    - en: Only programs on the host itself
      ja: ホスト自身のプログラムのみ
      noteEn: That describes the loopback address, `::1`.
      noteJa: ループバックアドレス `::1` の説明です。
  explanationEn: An IPv6 interface gives itself an address in `fe80::/10` without any server or router. It serves neighbor discovery and other traffic on that link, so seeing one does not mean that the network routes IPv6.
  explanationJa: IPv6 のインターフェースは、サーバーやルーターがなくても `fe80::/10` のアドレスを自動で設定します。近隣探索などリンク内の通信に使うものなので、このアドレスがあっても IPv6 で外部と通信できるとは限りません。

- id: 109.1-slaac-prefix-source
  area: IPv6 essentials
  en: A newly connected host gets a global IPv6 address, although the LAN has no DHCP server of any kind and nothing was set by hand. Where did the prefix come from?
  ja: LAN にはどの種類の DHCP サーバーもなく、手動設定もしていないのに、新しく接続したホストにグローバル IPv6 アドレスが付きました。プレフィックスはどこから得たものですか。
  options:
    - en: A router advertisement
      ja: ルーター広告
      key: true
      noteEn: Routers announce the link's prefix in this ICMPv6 message.
      noteJa: ルーターは、この ICMPv6 メッセージでリンクのプレフィックスを通知します。
    - en: The interface's MAC address
      ja: インターフェースの MAC アドレス
      noteEn: It can supply the interface identifier, but not the prefix.
      noteJa: インターフェース ID の元にはなりますが、プレフィックスにはなりません。
    - en: A neighbor advertisement
      ja: 隣接ホストの近隣広告
      noteEn: This message tells a neighbor's link-layer address.
      noteJa: 隣接ノードのリンク層アドレスを伝えるメッセージです。
    - en: The host's AAAA record in DNS
      ja: DNS の AAAA レコード
      noteEn: It publishes an address, but does not configure one.
      noteJa: アドレスを公開するためのもので、設定には使われません。
  explanationEn: With stateless address autoconfiguration (SLAAC), a host takes a 64-bit prefix from a router advertisement and adds a 64-bit interface identifier of its own. The same message gives it a default router.
  explanationJa: ステートレスアドレス自動設定（SLAAC）では、ルーター広告で得た64ビットのプレフィックスに、ホスト自身が作る64ビットのインターフェース ID を組み合わせます。デフォルトルーターも同じメッセージで得られます。
