- id: 210.1-dhcpd-test-config
  area: dhcpd setup and leases
  command: dhcpd
  en: Check the syntax of the ISC DHCP server's default configuration file, without starting the service.
  ja: サービスを起動せずに、ISC DHCP サーバーのデフォルトの設定ファイルの構文を検査してください。
  answers:
    - dhcpd -t
  also:
    - dhcpd «any:-t¦-cf /etc/dhcp/dhcpd.conf»
    - dhcpd «any:-4¦-t»
    - /usr/sbin/dhcpd -t
    - dhcpd «any:-4¦-t¦-cf /etc/dhcp/dhcpd.conf»
    - /usr/sbin/dhcpd -t -cf /etc/dhcp/dhcpd.conf
  sudo: true
  explanationEn: "`-t` (test) parses `dhcpd.conf`, reports errors with their line numbers and exits. Run it before every restart, because `dhcpd` cannot reload and does not start with a broken file."
  explanationJa: "`-t`（test）は `dhcpd.conf` を解析し、エラーを行番号付きで報告して終了します。`dhcpd` には再読み込みの機能がなく、設定に誤りがあると起動しないため、再起動の前に必ず実行します。"
  run:
    setup: printf 'default-lease-time 600\nauthoritative;\n' > /etc/dhcp/dhcpd.conf
    assert: |
      expect_match 'dhcpd.conf line 2: semicolon expected' "$ERR"

- id: 210.1-dhcpd-test-ipv6-file
  area: DHCPv6, router advertisements (awareness)
  command: dhcpd
  en: The file `new6.conf` is a draft DHCPv6 configuration for the ISC server. Check its syntax without starting the service.
  ja: "`new6.conf` は、ISC のサーバー用に作成した DHCPv6 の設定の下書きです。サービスを起動せずに構文を検査してください。"
  answers:
    - dhcpd «any:-6¦-t¦-cf «¦./»new6.conf»
  also:
    - /usr/sbin/dhcpd «any:-6¦-t» -cf «¦./»new6.conf
  sudo: true
  explanationEn: "`-6` selects DHCPv6, without which `subnet6` is rejected. `-t` (test) only parses, and `-cf` (config file) names the file. The options of `dhcpd` cannot be joined."
  explanationJa: "`-6` で DHCPv6 を選びます。これがないと `subnet6` はエラーになります。`-t`（test）は解析だけを行い、`-cf`（config file）はファイルを指定します。`dhcpd` のオプションは連結できません。"
  run:
    setup: echo 'subnet6 2001:db8:10::/64 { range6 2001:db8:10::100 2001:db8:10::1ff; }' > new6.conf
    assert: |
      expect_equal "$STATUS" 0
      expect_match 'Config file: .*new6.conf' "$ERR"

- id: 210.1-dhcpd-foreground
  area: dhcpd setup and leases
  command: dhcpd
  en: To watch requests arrive, start the ISC DHCP server by hand on `eth1` only, in the foreground and logging to standard error.
  ja: 要求の到着を観察するため、ISC DHCP サーバーを `eth1` だけで手動起動してください。フォアグラウンドで動かし、ログは標準エラー出力に出します。
  answers:
    - dhcpd «any:-d¦eth1»
  also:
    - dhcpd «¦-4» «any:-d¦-f» eth1
    - dhcpd eth1 «any:-d¦-f»
    - dhcpd «any:-4¦-d» eth1
    - dhcpd «any:-d¦-f» -4 eth1
    - dhcpd «¦-4» «any:«-d¦-d -f¦-f -d»¦-cf /etc/dhcp/dhcpd.conf» eth1
    - /usr/sbin/dhcpd «-d¦-d -f¦-f -d» eth1
  sudo: true
  explanationEn: "`-d` (debug) logs to standard error and implies `-f` (foreground). Interfaces are plain operands; with none, `dhcpd` listens on every broadcast interface that has a subnet declaration."
  explanationJa: "`-d`（debug）はログを標準エラー出力に出し、`-f`（foreground）の動作も含みます。インターフェースは引数として並べます。省略すると、サブネット宣言のあるすべてのブロードキャストインターフェースで待ち受けます。"
  run:
    setup: |
      ip link add eth1 type veth peer name eth2
      ip address add 192.168.10.2/24 dev eth1
      ip address add 192.168.10.3/24 dev eth2
      ip link set eth1 up
      ip link set eth2 up
      echo 'subnet 192.168.10.0 netmask 255.255.255.0 { }' > /etc/dhcp/dhcpd.conf
      touch /var/lib/dhcp/dhcpd.leases
      (
        until grep -q 'Server starting service' "$ERR"; do sleep 0.02; done
        kill "$(</run/dhcpd.pid)"
      ) &
    assert: |
      expect_match 'Listening on LPF/eth1' "$ERR"
      expect_match 'Server starting service' "$ERR"
      expect_no_match 'Listening on LPF/eth2' "$ERR"

- id: 210.1-dhcrelay-to-server
  area: relaying DHCP requests
  command: dhcrelay
  en: On a router, start the ISC program that forwards DHCPv4 requests to the server `10.0.0.5`. Let it listen on all interfaces.
  ja: ルーター上で、DHCPv4 の要求をサーバー `10.0.0.5` へ転送する ISC のプログラムを起動してください。すべてのインターフェースで待ち受けさせます。
  answers:
    - dhcrelay «¦-4» 10.0.0.5
  also:
    - dhcrelay «-d¦-q¦«any:-4¦«-d¦-q»»» 10.0.0.5
    - /usr/sbin/dhcrelay «¦-4» 10.0.0.5
  sudo: true
  explanationEn: "`dhcrelay` (DHCP relay) takes the servers as operands and listens on all broadcast interfaces by default. If you restrict it with `-i` (interface), name the interface toward the server too, since the replies arrive there."
  explanationJa: "`dhcrelay`（DHCP relay）は転送先のサーバーを引数に取り、デフォルトではすべてのブロードキャストインターフェースで待ち受けます。`-i`（interface）で限定する場合は、応答が届くサーバー側のインターフェースも指定します。"

- id: 210.1-radvd-test-config
  area: DHCPv6, router advertisements (awareness)
  command: radvd
  en: Have the IPv6 router advertisement daemon check its default configuration file and exit.
  ja: IPv6 のルーター広告デーモンに、デフォルトの設定ファイルの検査だけを行わせてください。
  answers:
    - radvd «-c¦--configtest»
  also:
    - radvd «any:«-c¦--configtest»¦«-C ¦--config ¦--config=»/etc/radvd.conf»
    - radvd -cC /etc/radvd.conf
    - /usr/sbin/radvd «-c¦--configtest»
  sudo: true
  explanationEn: "`radvd` (router advertisement daemon) parses `/etc/radvd.conf` and exits when given `-c` (configtest). An upper-case `-C` (config) names another file."
  explanationJa: "`radvd`（router advertisement daemon）に `-c`（configtest）を付けると、`/etc/radvd.conf` を解析して終了します。大文字の `-C`（config）は、別の設定ファイルを指定するオプションです。"
  run:
    setup: echo 'interface eth1 { AdvSendAdvert on; prefix 2001:db8:10::/64 { }; };' > /etc/radvd.conf
    assert: expect_match 'syntax ok' "$ERR"

- id: 210.1-arp-mac-for-reservation
  area: fixed and BOOTP hosts
  command: arp
  en: For a reservation you need the MAC address of `192.168.10.143`, which you have just pinged. Show only that host's cache entry, with the net-tools command and no pipe.
  ja: 固定割り当てのため、直前に ping を送った `192.168.10.143` の MAC アドレスを調べます。net-tools のコマンドで、パイプを使わずに、このホストのキャッシュエントリだけを表示してください。
  answers:
    - arp «-n¦¦-a¦-e¦-an¦-na¦-a -n¦-n -a¦-en¦-ne¦-v¦-vn¦--numeric» 192.168.10.143
  also:
    - arp 192.168.10.143 -n
    - arp «-nv¦-e -n¦-n -e¦-v -n¦-n -v» 192.168.10.143
    - /usr/sbin/arp «¦-n¦-a» 192.168.10.143
  sudo: true
  explanationEn: "`arp` with an address prints that one entry of the ARP cache, and `-n` (numeric) skips the name lookup. It works only for hosts on the same link; for a relayed client, read the MAC address from `dhcpd.leases`."
  explanationJa: "`arp` にアドレスを渡すと、ARP キャッシュのそのエントリだけを表示します。`-n`（numeric）は名前解決を省きます。調べられるのは同じリンク上のホストだけなので、リレー経由のクライアントは `dhcpd.leases` で確認します。"
  run:
    setup: |
      echo 'hosts: files' > /etc/nsswitch.conf
      ip link add eth0 type veth peer name peer0
      ip address add 192.168.10.2/24 dev eth0
      ip address add 192.168.10.143/32 dev peer0
      ip address add 192.168.10.144/32 dev peer0
      ip link set eth0 up
      ip neighbour add 192.168.10.143 lladdr 52:54:00:9c:41:07 dev eth0
      ip neighbour add 192.168.10.144 lladdr 52:54:00:6e:02:c5 dev eth0
    assert: |
      expect_match 52:54:00:9c:41:07
      expect_no_match 52:54:00:6e:02:c5

- id: 210.1-lease-file-name
  area: dhcpd setup and leases
  en: In which file does the ISC DHCP server record the IPv4 addresses that it has handed out? Give the file name only.
  ja: ISC DHCP サーバーが、貸し出した IPv4 アドレスを記録するファイルは何ですか。ファイル名だけを答えてください。
  answers:
    - dhcpd.leases
  also:
    - /var/«lib/dhcp¦lib/dhcpd¦db»/dhcpd.leases
  explanationEn: "`dhcpd.leases` lets the server remember its leases across restarts. It is in `/var/lib/dhcp/` on Debian and `/var/lib/dhcpd/` on Red Hat systems, and must exist, even if empty, before `dhcpd` starts."
  explanationJa: "`dhcpd.leases` があるため、サーバーは再起動してもリースの状況を引き継げます。Debian 系では `/var/lib/dhcp/`、Red Hat 系では `/var/lib/dhcpd/` にあり、空でもよいので `dhcpd` の起動前に存在している必要があります。"

- id: 210.1-range-statement
  area: subnets and address pools
  en: Write the statement for a `subnet` block of `dhcpd.conf` that leases the addresses `10.0.1.100` through `10.0.1.199` to DHCP clients.
  ja: "`10.0.1.100` から `10.0.1.199` までのアドレスを DHCP クライアントに貸し出すために、`dhcpd.conf` の `subnet` ブロックに書く文を入力してください。"
  answers:
    - range 10.0.1.100 10.0.1.199;
  explanationEn: "`range` takes the first and last address, separated by a space and not a hyphen. Both must lie in the enclosing subnet. To leave a gap, write several `range` statements."
  explanationJa: "`range` には最初と最後のアドレスを、ハイフンではなく空白で区切って指定します。どちらもそのサブネット内のアドレスでなければなりません。途中を除外したいときは `range` を複数書きます。"
  config: &subnet-statement
    checker: dhcpd
    template: "subnet 10.0.1.0 netmask 255.255.255.0 { %KEY% }"

- id: 210.1-routers-statement
  area: subnets and address pools
  en: Write the `dhcpd.conf` statement that gives clients `10.0.1.1` as their default gateway.
  ja: クライアントにデフォルトゲートウェイとして `10.0.1.1` を通知する、`dhcpd.conf` の文を入力してください。
  answers:
    - option routers 10.0.1.1;
  explanationEn: Settings that are sent as DHCP options begin with `option`. The name is `routers`, plural even for one address, as in `option domain-name-servers` and `option ntp-servers`.
  explanationJa: DHCP オプションとして送る設定は `option` で始まります。アドレスが1つでも名前は複数形の `routers` で、`option domain-name-servers` や `option ntp-servers` も同様です。
  config: *subnet-statement
