- id: 205.3-traceroute-tcp
  area: fixing routes
  command: traceroute
  en: A firewall blocks UDP and ICMP echo. With `traceroute`, trace the path to `192.0.2.80` using TCP SYN probes to port `443`.
  ja: ファイアウォールが UDP と ICMP エコーを遮断しています。`traceroute` で、ポート `443` への TCP SYN パケットを使って `192.0.2.80` までの経路を調べてください。
  answers:
    - traceroute «any:«-T¦--tcp¦-M tcp»¦«-p 443¦--port=443»» 192.0.2.80
  also:
    - traceroute «any:-T¦«-p 443¦-p443»¦192.0.2.80»
    - traceroute «any:-n¦-T¦«-p 443¦-p443»» 192.0.2.80
    - traceroute «-Tp¦-nTp¦-Tnp» 443 192.0.2.80
    - traceroute «-nT¦-Tn¦-4 -T¦-T -O syn» -p« ¦»443 192.0.2.80
    - traceroute «-n --tcp¦--module=tcp» --port=443 192.0.2.80
  sudo: true
  explanationEn: "`-T` (TCP) sends SYN packets, and `-p` (port) replaces the default port 80. The probes look like the start of a real connection, so firewalls treat them like the service's traffic."
  explanationJa: "`-T`（TCP）は SYN パケットを送信し、`-p`（port）でデフォルトのポート80を変更します。実際の接続の開始と同じに見えるため、ファイアウォールでもそのサービスの通信と同様に扱われます。"
  run:
    setup: |
      source /fixtures/network.sh
      run_on_peer iptables -A INPUT -p tcp --syn --dport 443
    assert: |
      expect_match '^ *[0-9]+ .*192\.0\.2\.80'
      expect_match '-c [1-9]' <(run_on_peer iptables -v -S INPUT 1)

- id: 205.3-traceroute6-max-hops
  area: fixing routes
  command: traceroute6
  en: Trace the IPv6 path to `2001:db8::1` with the traceroute package's tool, giving up after `5` hops.
  ja: traceroute パッケージのコマンドで、`2001:db8::1` までの IPv6 の経路を最大 `5` ホップまで調べてください。
  answers:
    - traceroute6 «any:«-m 5¦-m5¦--max-hops=5»¦2001:db8::1»
    - traceroute «-6¦» «any:«-m 5¦-m5¦--max-hops=5»¦2001:db8::1»
  also:
    - traceroute «-m 5¦-m5» -6 2001:db8::1
    - traceroute «-6m 5¦-6nm 5¦«-6n¦-n -6» -m« ¦»5» 2001:db8::1
    - «traceroute6¦traceroute -6¦traceroute» «any:-n¦«-m 5¦-m5¦--max-hops=5»» 2001:db8::1
    - «traceroute6¦traceroute -6¦traceroute» -nm 5 2001:db8::1
  sudo: true
  explanationEn: "`traceroute6` is the same as `traceroute -6`. `-m` (max hops) lowers the limit from 30, which saves waiting on a path that ends in silence."
  explanationJa: "`traceroute6` は `traceroute -6` と同じです。`-m`（max hops）で上限をデフォルトの30から下げると、途中から応答のない経路で待たずに済みます。"
  run:
    setup: &network source /fixtures/network.sh
    assert: |
      expect_match ' 5 hops max'
      expect_match '^ *[0-9]+ .*2001:db8::1 '

- id: 205.3-route-del-wrong-gateway
  area: fixing routes
  command: route
  en: A host has two default routes. With net-tools, remove only the one through the retired router `192.168.1.254`.
  ja: ホストにデフォルトルートが2つあります。net-tools のコマンドで、撤去したルーター `192.168.1.254` を経由するほうだけを削除してください。
  answers:
    - route «del¦delete» «¦-net» default «gw¦gateway» 192.168.1.254
  also:
    - route «del¦delete» -net «0.0.0.0/0¦0.0.0.0¦0.0.0.0 netmask 0.0.0.0» gw 192.168.1.254
    - route «del¦delete» -net 0.0.0.0 gw 192.168.1.254 netmask 0.0.0.0
    - «/sbin/route¦/usr/sbin/route¦route -n¦route -4» «del¦delete» default gw 192.168.1.254
  sudo: true
  explanationEn: "`del default` alone removes the first default route that matches. Adding `gw` (gateway) and the address picks the intended one."
  explanationJa: "`del default` だけでは、最初に一致したデフォルトルートが削除されます。`gw`（gateway）とアドレスを付けて、対象を特定します。"
  run:
    setup: |
      source /fixtures/network.sh
      ip route append default via 192.168.1.254
    assert: expect_equal "$(ip route show default | cut -d' ' -f3)" 192.168.1.1

- id: 205.3-mtr-report
  area: fixing routes
  command: mtr
  en: With the tool that combines ping and traceroute, print a non-interactive report of `20` cycles for `192.0.2.80`. No other options are needed.
  ja: ping と traceroute の機能を併せ持つツールで、`192.0.2.80` について `20` 回分の測定結果を、対話画面を使わずにレポートとして表示してください。ほかのオプションは不要です。
  answers:
    - mtr «opts:-r,--report,-w,--report-wide¦-c,--report-cycles=20¦192.0.2.80»
  also:
    - mtr -«rw¦wr¦rn¦nr¦wn¦nw¦rwn¦rnw¦nrw¦wrn»«c¦ -c»« ¦»20 192.0.2.80
    - mtr «any:«-r¦--report»¦-n¦-c 20» 192.0.2.80
    - mtr «-r -w -c 20¦-r -c 20 -w¦-r -w -n -c 20¦-c 20 -rn¦-c 20 -rw¦-n -r -c20¦-r -n -c20» 192.0.2.80
    - mtr «any:--no-dns¦--report --report-cycles«=¦ »20» 192.0.2.80
    - mtr «-r¦--report» 192.0.2.80 -c 20
    - mtr -c 20 192.0.2.80 «-r¦--report»
    - sudo mtr -«r¦w¦rw¦rn¦nr¦rwn»«c¦ -c» 20 192.0.2.80
    - sudo mtr «any:«-r¦--report»¦«-c 20¦-c20¦--report-cycles=20¦--report-cycles 20»» 192.0.2.80
    - sudo mtr «-rc20¦-rwc20¦-rnc20¦-n -r -c 20¦-r -n -c 20¦-r -c 20 -n¦-r -w -c 20¦--report-wide -c 20» 192.0.2.80
    - sudo mtr 192.0.2.80 «opts:-r,--report¦-c,--report-cycles=20»
  explanationEn: "`-r` (report) prints one table at the end instead of a live display, and `-c` (cycles) sets how many probes go to each hop. The default is 10."
  explanationJa: "`-r`（report）は画面を更新し続ける代わりに、最後に表を1つ出力します。`-c`（cycles）は各ホップに送るパケット数で、デフォルトは10です。"

- id: 205.3-ifconfig-fix-netmask
  area: fixing interface settings
  command: ifconfig
  en: "`eth0` has the right address but the wrong mask. With net-tools, set only its mask to `255.255.255.0`."
  ja: "`eth0` のアドレスは正しいものの、マスクが誤っています。net-tools のコマンドで、マスクだけを `255.255.255.0` に変更してください。"
  answers:
    - ifconfig eth0 «¦inet» netmask 255.255.255.0 «¦up»
  also:
    - «/sbin/¦/usr/sbin/»ifconfig eth0 netmask 255.255.255.0 «¦up»
  sudo: true
  explanationEn: "`netmask` can be given without an address. The kernel removes and re-adds the address to apply it, so check afterwards that the default route still exists."
  explanationJa: "`netmask` はアドレスなしでも指定できます。適用時にカーネルがアドレスを付け直すため、実行後にデフォルトルートが残っているかを確認します。"
  run:
    setup: &link |
      ip link add eth0 type veth peer name eth1
      ip address add 192.168.1.10/25 dev eth0
    assert: expect_match '192\.168\.1\.10/24' <(ip address show eth0)

- id: 205.3-ip-brief-addresses
  area: inspecting current network settings
  command: ip
  en: "With iproute2, print the compact table that has one line per interface: name, state and all its IP addresses."
  ja: iproute2 のコマンドで、名前、状態、すべての IP アドレスをインターフェースごとに1行にまとめた簡潔な表を表示してください。
  answers:
    - ip «-br¦-brief¦--brief» «addr¦address¦a¦add» «¦show¦s¦list»
  also:
    - ip -br «addr¦address¦a¦ad» «¦show¦sh¦ls¦l»
    - «ip --br¦ip -bri¦/sbin/ip -br» «addr¦address¦a» «¦show»
    - ip «any:-br¦-c» «addr¦address¦a» «¦show»
    - ip «any:-brief¦«-c¦-color»» «addr¦address¦a»
    - sudo ip «-br¦-brief¦--brief» «addr¦address¦a» «¦show»
  explanationEn: "`-br` (brief) goes before the object and reduces the output to columns. `ip -br link` does the same for MAC addresses and flags."
  explanationJa: "`-br`（brief）はオブジェクトの前に書き、出力を表形式に要約します。`ip -br link` なら MAC アドレスとフラグが同様に表示されます。"
  run:
    setup: *link
    assert: expect_match 'eth0.*DOWN.*192\.168\.1\.10'

- id: 205.3-hostname-until-reboot
  area: inspecting current network settings
  command: hostname
  en: On a host without systemd, use the dedicated command to change the running system's name to `db2`, without touching any file.
  ja: systemd のないホストで、専用のコマンドを使い、ファイルは変更せずに実行中のシステムの名前を `db2` に変更してください。
  answers:
    - hostname «quote?:db2»
  also:
    - «/bin/¦/usr/bin/»hostname db2
  sudo: true
  explanationEn: With an argument, `hostname` sets the kernel's host name. The next boot restores the name stored in `/etc/hostname` or the distribution's equivalent.
  explanationJa: "`hostname` に引数を付けると、カーネルのホスト名が設定されます。次の起動時には、`/etc/hostname` やそれに相当するファイルの名前に戻ります。"
  run:
    assert: expect_equal "$(uname -n)" db2

- id: 205.3-ss-close-wait
  area: viewing connection states
  command: ss
  en: With the iproute2 socket tool and no pipe, list only the TCP sockets that `netstat` would label `CLOSE_WAIT`.
  ja: iproute2 のソケット表示コマンドで、パイプを使わずに、`netstat` では `CLOSE_WAIT` と表示される TCP ソケットだけを表示してください。
  answers:
    - ss «-t¦--tcp¦-tn¦-nt¦-t -n¦-ta¦-at¦-t -a¦-tan¦-ant¦-atn¦-tna¦-nat¦-tp¦-tnp¦-ntp¦-tanp¦-antp» state «close-wait¦CLOSE-WAIT»
  also:
    - ss «-n -t¦-a -t¦-nta¦-pt¦-tap¦-atp¦-tpn¦-ptn¦-npt¦-tnap¦-atnp¦-natp¦-t -a -n¦-t -n -p¦-to¦-tno¦-t -o¦--tcp --all¦--tcp --numeric¦-A tcp» state «close-wait¦CLOSE-WAIT»
    - ss «-t¦-tn¦-tan» state «quote:close-wait»
    - ss state «close-wait¦CLOSE-WAIT» «-t¦-tn¦-nt¦-tan¦--tcp»
  sudo: true
  explanationEn: "`-t` selects TCP, and `state` filters by connection state, written with a hyphen. Add `-p` (processes) to see which program fails to close them."
  explanationJa: "`-t` は TCP の指定で、`state` は接続状態で絞り込みます。状態名はハイフンでつなぎます。`-p`（processes）を加えると、ソケットを閉じていないプログラムが分かります。"
  run:
    setup: &sockets |
      ip link set lo up
      perl /fixtures/sockets.pl
    assert: |
      expect_match '^1 +0 +127\.0\.0\.1:(8080|http-alt) '
      expect_equal "$(wc -l < "$OUT")" 2

- id: 205.3-netstat-tcp-statistics
  area: viewing connection states
  command: netstat
  en: You suspect packet loss. With net-tools and no pipe, print the kernel's protocol counters for TCP, such as retransmitted segments, leaving out those for UDP.
  ja: パケットの損失が疑われます。net-tools のコマンドで、パイプを使わずに、再送セグメント数などカーネルの TCP のプロトコル統計を表示してください。UDP の統計は除きます。
  answers:
    - netstat «opts:-s,--statistics¦-t,--tcp»
  also:
    - netstat «-stn¦-snt¦-nst¦-tsn¦-nts¦-tns»
  sudo: true
  explanationEn: "`-s` (statistics) prints counters for each protocol instead of sockets, and `-t` selects TCP. A quickly rising `segments retransmitted` points to loss."
  explanationJa: "`-s`（statistics）はソケットの代わりにプロトコルごとの統計を表示し、`-t` で TCP を選びます。`segments retransmitted` が急増していれば、損失が起きています。"
  run:
    setup: *sockets
    assert: |
      expect_match 'segments retransmitted'
      expect_no_match '^Udp:'

- id: 205.3-grep-syslog-dhcp
  area: fixing interface settings
  command: grep
  en: A Debian host with rsyslog gets no lease. With `grep`, print the lines that contain `dhclient` from its current catch-all log file.
  ja: rsyslog を使う Debian ホストがリースを取得できません。`grep` で、ほぼすべてのメッセージが集まる現在のログファイルから `dhclient` を含む行を表示してください。
  answers:
    - grep «¦-i¦-F» «quote?:dhclient» /var/log/syslog
  also:
    - «grep -e¦grep -E¦grep -a¦egrep¦fgrep» «quote?:dhclient» /var/log/syslog
    - grep «quote?:dhclient» < /var/log/syslog
    - cat /var/log/syslog | grep «¦-i» «quote?:dhclient»
  sudo: true
  explanationEn: On Debian and Ubuntu, rsyslog writes nearly everything to `/var/log/syslog`; Red Hat and SUSE use `/var/log/messages`. Repeated `DHCPDISCOVER` lines with no `DHCPOFFER` mean that no server answers.
  explanationJa: Debian や Ubuntu では rsyslog がほぼすべてを `/var/log/syslog` に書き込み、Red Hat や SUSE では `/var/log/messages` を使います。`DHCPDISCOVER` だけが続いて `DHCPOFFER` がなければ、サーバーが応答していません。
  run:
    setup: |
      echo 'web01 dhclient[412]: No DHCPOFFERS received.' > /var/log/syslog
      echo 'web01 cron[388]: (CRON) INFO (Running @reboot jobs)' >> /var/log/syslog
    assert: |
      expect_output 'web01 dhclient[412]: No DHCPOFFERS received.'

- id: 205.3-networking-is-enabled
  area: systemd/SysV startup files
  command: systemctl
  en: On Debian with systemd, print just the one word that tells whether the service that applies `/etc/network/interfaces` starts at boot.
  ja: systemd を使う Debian で、`/etc/network/interfaces` を適用するサービスが自動起動するかどうかを、1語だけで表示してください。
  answers:
    - systemctl is-enabled networking«¦.service»
  sudo: true
  explanationEn: "`networking.service` runs `ifup -a`, as `/etc/init.d/networking` does under SysV init. `is-enabled` prints `enabled`, `disabled` or `masked`."
  explanationJa: "`networking.service` は、SysV init の `/etc/init.d/networking` と同じく `ifup -a` を実行します。`is-enabled` は `enabled`、`disabled`、`masked` などを表示します。"
  run:
    assert: expect_output enabled

- id: 205.3-ethtool-driver
  area: checking detected network hardware
  command: ethtool
  en: With the tool for Ethernet card settings, show the kernel module, firmware version and bus address behind `eth0`.
  ja: イーサネットカードの設定用のツールで、`eth0` のカーネルモジュール、ファームウェアのバージョン、バスアドレスを表示してください。
  answers:
    - ethtool «-i¦--driver» eth0
  sudo: true
  explanationEn: "`-i` (information, also `--driver`) queries the driver. Its `bus-info` line matches the interface to a device in `lspci`. With no option, `ethtool` shows speed, duplex and link state."
  explanationJa: "`-i`（information、長い形式は `--driver`）はドライバーの情報を表示します。`bus-info` の行で、インターフェースと `lspci` のデバイスを対応付けられます。オプションなしでは、速度、二重モード、リンク状態を表示します。"

- id: 205.3-nmcli-unmanage
  area: NetworkManager side effects (awareness)
  command: nmcli
  en: Before configuring `eth1` by hand, tell NetworkManager with its command-line client to stop managing that device for now.
  ja: "`eth1` を手動で設定する前に、NetworkManager のコマンドラインクライアントで、このデバイスを一時的に管理対象から外してください。"
  answers:
    - nmcli «device¦dev¦d» set «¦ifname» eth1 managed «no¦off¦false»
  sudo: true
  explanationEn: "`device set` with `managed no` makes NetworkManager leave the device alone until the next reboot. For a lasting effect, list it in `unmanaged-devices` in `NetworkManager.conf`."
  explanationJa: "`device set` で `managed no` を指定すると、次の再起動まで NetworkManager はそのデバイスを操作しません。永続化するには、`NetworkManager.conf` の `unmanaged-devices` に記述します。"

- id: 205.3-networkmanager-dns-none
  area: NetworkManager side effects (awareness)
  en: Which `key=value` line in the `[main]` section of `NetworkManager.conf` stops NetworkManager from rewriting `/etc/resolv.conf`?
  ja: NetworkManager が `/etc/resolv.conf` を書き換えないようにするため、`NetworkManager.conf` の `[main]` セクションに書く `key=value` 形式の行は何ですか。
  answers:
    - dns«=¦ = »none
    - rc-manager«=¦ = »unmanaged
  explanationEn: "`dns=none` turns off NetworkManager's DNS handling and implies `rc-manager=unmanaged`. You then maintain the file yourself, and name servers from DHCP are no longer written to it."
  explanationJa: "`dns=none` は NetworkManager による DNS の設定を無効にし、`rc-manager=unmanaged` の意味も含みます。以後ファイルは自分で管理し、DHCP で得たネームサーバーは書き込まれません。"

- id: 205.3-ifcfg-path
  area: fixing interface settings
  en: On CentOS 7, `eth0` gets a wrong static address at every boot. Which file holds that interface's settings? Give the full path.
  ja: CentOS 7 で、起動のたびに `eth0` に誤った静的アドレスが設定されます。このインターフェースの設定ファイルは何ですか。フルパスで答えてください。
  answers:
    - /etc/sysconfig/network-scripts/ifcfg-eth0
  explanationEn: "Each interface has an `ifcfg-` (interface configuration) file with `IPADDR`, `PREFIX` and `GATEWAY`. RHEL 9 stores new profiles in `/etc/NetworkManager/system-connections/` instead."
  explanationJa: "インターフェースごとに `ifcfg-`（interface configuration）ファイルがあり、`IPADDR`、`PREFIX`、`GATEWAY` を記述します。RHEL 9 では、新しいプロファイルは `/etc/NetworkManager/system-connections/` に保存されます。"

- id: 205.3-tcpdmatch
  area: host allow/deny files
  en: Which TCP wrappers program predicts whether a given client would be granted access to a given daemon? Give the name only.
  ja: 指定したクライアントが指定したデーモンへのアクセスを許可されるかどうかを予測する、TCP ラッパーのプログラムは何ですか。名前だけを答えてください。
  answers:
    - tcpdmatch
  explanationEn: "`tcpdmatch sshd 10.0.0.5` evaluates `/etc/hosts.allow` and `/etc/hosts.deny` without connecting, and prints the verdict. Its companion `tcpdchk` checks the files for mistakes."
  explanationJa: "`tcpdmatch sshd 10.0.0.5` は、実際には接続せずに `/etc/hosts.allow` と `/etc/hosts.deny` を評価し、判定結果を表示します。ファイルの記述ミスは `tcpdchk` で検査できます。"
