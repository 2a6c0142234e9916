- id: 212.4-nmap-syn-scan
  area: port scanning and probing
  command: nmap
  en: Scan the default ports of your server `web1` with `nmap`, explicitly selecting the half-open TCP scan.
  ja: "`nmap` で TCP のハーフオープンスキャンを明示的に指定し、自分のサーバー `web1` のデフォルトのポートをスキャンしてください。"
  answers:
    - nmap «any:-sS¦web1»
  also:
    - nmap «any:-sS¦«-v¦-n¦-Pn¦-T4»» web1
  sudo: true
  explanationEn: "`-sS` (scan, SYN) sends only the first packet of the handshake and judges the port by the reply. It needs root; `-sT` makes full connections and does not."
  explanationJa: "`-sS`（scan、SYN）は、ハンドシェイクの最初のパケットだけを送り、応答でポートの状態を判定します。root 権限が必要です。接続を完了させる `-sT` は、一般ユーザーでも実行できます。"
  run:
    setup: &create_target source /fixtures/create-target.sh
    assert: expect_match '1000 closed tcp ports \(reset\)'

- id: 212.4-nmap-udp-port
  area: port scanning and probing
  command: nmap
  en: With `nmap`, scan only UDP port `161` of your server `web1`.
  ja: "`nmap` で、自分のサーバー `web1` の UDP `161` 番ポートだけをスキャンしてください。"
  answers:
    - nmap «any:-sU¦-p« ¦»161¦web1»
  also:
    - nmap «any:-sU¦-p« ¦»U:161¦web1»
    - nmap «any:-sU -p 161¦«-v¦-n¦-Pn»» web1
  sudo: true
  explanationEn: "`-sU` (scan, UDP) selects the protocol and `-p` (port) the port. Without `-sU`, `nmap` scans TCP only, so UDP services are easily missed in an audit."
  explanationJa: "`-sU`（scan、UDP）でプロトコルを、`-p`（port）でポートを指定します。`-sU` がないと TCP しかスキャンされないため、監査では UDP のサービスを見落としがちです。"
  run:
    setup: *create_target
    assert: |
      expect_match '^161/udp closed'
      expect_no_match 'Not shown'

- id: 212.4-nmap-service-versions
  area: port scanning and probing
  command: nmap
  en: With `nmap` and just one option, identify the software and version behind each open default port of your server `web1`, without OS detection.
  ja: "`nmap` にオプションを1つだけ付けて、自分のサーバー `web1` のデフォルトのポートのうち、開いているポートのソフトウェアとバージョンを調べてください。OS の検出は行いません。"
  answers:
    - nmap «any:-sV¦web1»
  sudo: true
  explanationEn: "`-sV` (scan, version) talks to each open port and compares the answers with known signatures, so it also recognizes a service on an unusual port. `-V` alone prints the version of `nmap`."
  explanationJa: "`-sV`（scan、version）は、開いているポートと通信して応答を既知のパターンと照合するため、標準以外のポートのサービスも識別できます。`-V` だけでは `nmap` 自身のバージョンが表示されます。"
  run:
    setup: |
      source /fixtures/create-target.sh
      mkdir -p /run/sshd
      /usr/sbin/sshd -p 993
      wait_for_listener 993
    assert: expect_match '^993/tcp +open +ssh +OpenSSH'

- id: 212.4-nmap-all-ports
  area: port scanning and probing
  command: nmap
  en: With `nmap` and only its port option, scan every TCP port from `1` to `65535` of your server `web1`.
  ja: "`nmap` にポート指定のオプションだけを付けて、自分のサーバー `web1` の `1` から `65535` までの全 TCP ポートをスキャンしてください。"
  answers:
    - nmap «any:-p-¦web1»
    - nmap «any:-p« ¦»1-65535¦web1»
  also:
    - nmap -p - web1
  sudo: true
  explanationEn: "`-p` (port) takes a range, and either end may be left out, so `-p-` means 1 to 65535. The default of 1,000 common ports would miss a backdoor on an unusual one."
  explanationJa: "`-p`（port）の範囲は両端とも省略でき、`-p-` は 1 から 65535 までを表します。デフォルトの 1,000 ポートだけでは、珍しいポートのバックドアを見逃します。"
  run:
    setup: |
      source /fixtures/create-target.sh
      nc -lk 192.0.2.10 65001 &
      wait_for_listener 65001
    assert: expect_match '^65001/tcp +open'

- id: 212.4-nmap-host-discovery
  area: port scanning and probing
  command: nmap
  en: With `nmap`, find out which hosts of your network `10.0.0.0/28` are up, without scanning their ports.
  ja: "`nmap` で、ポートスキャンは行わずに、自分のネットワーク `10.0.0.0/28` で稼働しているホストを調べてください。"
  answers:
    - nmap «any:«-sn¦-sP»¦10.0.0.0/28»
  also:
    - nmap «any:-sn¦«-n¦-v¦-T4»» 10.0.0.0/28
    - nmap «any:-sP¦-n» 10.0.0.0/28
  sudo: true
  explanationEn: "`-sn` (scan, none) stops after host discovery, which is known as a ping scan. Older versions call it `-sP`. `-Pn` is the opposite: a port scan without discovery."
  explanationJa: "`-sn`（scan、none）はホストの検出だけを行う、いわゆる ping スキャンです。古いバージョンでは `-sP` と書きます。逆に `-Pn` は、ホストの検出を省いてポートスキャンを行います。"
  run:
    setup: |
      source /fixtures/create-target.sh
      printf 'address add 10.0.0.%s/32 dev eth0\n' {0..15} | ip -batch -
      printf '10.0.0.%s lan-host\n' {0..15} >> /etc/hosts
    assert: |
      expect_match '16 hosts up'
      expect_no_match 'tcp ports'

- id: 212.4-nmap-os-detection
  area: port scanning and probing
  command: nmap
  en: With `nmap` and the one option made for it, guess the operating system of your server `web1` from its TCP/IP behavior.
  ja: "`nmap` に専用のオプションを1つだけ付けて、自分のサーバー `web1` の OS を TCP/IP の挙動から推定してください。"
  answers:
    - nmap «any:-O¦web1»
  sudo: true
  explanationEn: "An upper-case `-O` (operating system) compares the replies to unusual packets with known fingerprints, and needs root. Lower-case options such as `-oN` write output files."
  explanationJa: "大文字の `-O`（operating system）は、特殊なパケットへの応答を既知のフィンガープリントと照合します。root 権限が必要です。小文字の `-oN` などは、結果をファイルに出力するオプションです。"

- id: 212.4-nc-port-range
  area: port scanning and probing
  command: nc
  en: With OpenBSD netcat and just two options, test TCP ports `20` to `25` of `web1` without sending data, and report the result for every port.
  ja: OpenBSD 版の netcat にオプションを2つだけ付けて、`web1` の TCP `20` 番から `25` 番までのポートを、データを送らずに調べてください。すべてのポートの結果を表示します。
  answers:
    - «nc¦netcat» «opts:-z¦-v¦web1¦20-25»
  explanationEn: "`-z` (zero I/O) closes each connection at once, and `-v` (verbose) reports refused ports as well as open ones. The range follows the host and is written with a hyphen."
  explanationJa: "`-z`（zero I/O）は接続をすぐに閉じ、`-v`（verbose）は開いているポートに加えて拒否されたポートも表示します。範囲はホスト名の後にハイフンでつないで書きます。"
  run:
    setup: |
      source /fixtures/create-target.sh
      nc -lk 192.0.2.10 22 &
      wait_for_listener 22
    assert: |
      expect_match ' 22 port .* succeeded' "$ERR"
      expect_equal "$(grep -c refused "$ERR")" 5

- id: 212.4-nc-listen
  area: port scanning and probing
  command: nc
  en: To test a firewall rule, make `nc` wait for a single TCP connection on port `9000`.
  ja: ファイアウォールのルールをテストするため、`nc` で `9000` 番ポートへの TCP 接続を1回だけ待ち受けてください。
  answers:
    - nc -l 9000
    - nc «-l -p¦-lp» 9000
  also:
    - nc «-lv¦-vl¦-l -v¦-v -l¦-lvp¦-vlp¦-l -v -p¦-v -l -p¦-lvnp¦-lnvp¦-nlvp¦-nvlp¦-lnv¦-lvn¦-nlv¦-nvl¦-lv -p¦-vl -p¦-lnp¦-nlp» 9000
    - nc «-p 9000 -l¦-l -p 9000 -v¦-l 9000 -v¦-l -p9000»
    - nc -l 0.0.0.0 9000
    - netcat «-l¦-l -p¦-lp» 9000
  sudo: true
  explanationEn: "`-l` (listen) makes netcat a server that prints what it receives. OpenBSD netcat takes the port as an operand, while traditional netcat needs `-p` (port)."
  explanationJa: "`-l`（listen）を付けると、netcat は受信した内容を表示するサーバーになります。OpenBSD 版ではポートをそのまま引数に書き、従来版では `-p`（port）が必要です。"
  run:
    setup: (until nc -N 127.0.0.1 9000 <<< 'firewall test'; do sleep 0.02; done) &
    assert: expect_output 'firewall test'

- id: 212.4-telnet-to-port
  area: port scanning and probing
  command: telnet
  en: With the classic unencrypted remote-login client, connect to port `25` of `web1` to talk SMTP by hand.
  ja: SMTP のコマンドを手で入力するため、暗号化を行わない古典的なリモートログインのクライアントで、`web1` の `25` 番ポートに接続してください。
  answers:
    - telnet web1 «25¦smtp»
  explanationEn: "`telnet` takes the port as a second operand, with no option or colon; without it, the port is 23. Ctrl+] opens its own prompt, where `quit` ends the connection."
  explanationJa: "`telnet` では、オプションやコロンを使わず、2つ目の引数にポートを書きます。省略すると 23 番です。Ctrl+] で `telnet` のプロンプトに移り、`quit` で切断します。"
  run:
    setup: |
      source /fixtures/create-target.sh
      nc -lk 192.0.2.10 25 &
      wait_for_listener 25
    assert: expect_match '^Connected to web1'

- id: 212.4-block-attacker-first
  area: intrusion detection tooling
  command: iptables
  en: With `iptables`, silently discard all packets from `203.0.113.9`, by a rule placed ahead of every existing rule in `INPUT`.
  ja: "`iptables` で、`203.0.113.9` からのパケットをすべて応答せずに破棄するルールを、`INPUT` の既存のどのルールよりも前に追加してください。"
  answers:
    - iptables -I INPUT «¦1» «any:-s 203.0.113.9¦-j DROP»
  also:
    - iptables -I INPUT «¦1» «any:«-s 203.0.113.9/32¦--src 203.0.113.9»¦-j DROP»
    - iptables «¦-t filter» «-I¦--insert» INPUT «¦1» «-s¦--source» 203.0.113.9«¦/32» «-j¦--jump» DROP
    - «/usr¦»/sbin/iptables -I INPUT «¦1» -s 203.0.113.9 -j DROP
  sudo: true
  explanationEn: "`-I` (insert) without a number puts the rule first, `-s` (source) matches the address, and `-j DROP` discards. Appended with `-A`, the rule could come too late, after an `ACCEPT`."
  explanationJa: "`-I`（insert）は、番号を省略するとルールを先頭に挿入します。`-s`（source）でアドレスを指定し、`-j DROP` で破棄します。`-A` で末尾に追加すると、先に `ACCEPT` に一致してしまうことがあります。"
  run:
    setup: iptables -A INPUT -p tcp --dport 22 -j ACCEPT
    assert: expect_equal "$(iptables -S INPUT 1)" '-A INPUT -s 203.0.113.9/32 -j DROP'

- id: 212.4-fail2ban-list-jails
  area: intrusion detection tooling
  command: fail2ban-client
  en: Ask the running fail2ban server for the number and names of its active jails.
  ja: 動作中の fail2ban サーバーに問い合わせて、有効な jail の数と名前を表示してください。
  answers:
    - fail2ban-client status
  also:
    - fail2ban-client -v status
  sudo: true
  explanationEn: "`fail2ban-client status` lists the jails that are running. With a jail name after it, such as `sshd`, it shows that jail's failures and banned addresses."
  explanationJa: "`fail2ban-client status` は、動作中の jail を一覧表示します。後ろに `sshd` などの jail 名を付けると、その jail の失敗の回数と遮断中のアドレスが表示されます。"
  run:
    setup: source /fixtures/start-fail2ban.sh
    assert: expect_match 'Jail list:.*sshd'

- id: 212.4-fail2ban-unban
  area: intrusion detection tooling
  command: fail2ban-client
  en: Tell fail2ban to lift the ban on `192.0.2.40` in the jail `sshd` only, leaving other jails as they are.
  ja: fail2ban で、ほかの jail は変更せずに、jail `sshd` でだけ `192.0.2.40` の遮断を解除してください。
  answers:
    - fail2ban-client set sshd unbanip 192.0.2.40
  also:
    - fail2ban-client -v set sshd unbanip 192.0.2.40
  sudo: true
  explanationEn: "`set JAIL unbanip` removes the address from both the firewall and fail2ban's own records; `banip` does the reverse. `fail2ban-client unban ADDRESS` acts on all jails."
  explanationJa: "`set jail名 unbanip` は、ファイアウォールと fail2ban 自身の記録の両方からアドレスを削除します。手動で遮断するには `banip` を使います。`fail2ban-client unban アドレス` は、すべての jail が対象です。"
  run:
    setup: |
      source /fixtures/start-fail2ban.sh
      fail2ban-client set sshd banip 192.0.2.40 198.51.100.7
    assert: expect_equal "$(fail2ban-client get sshd banip)" 198.51.100.7

- id: 212.4-fail2ban-exempt-addresses
  area: intrusion detection tooling
  en: Which setting in fail2ban's `jail.local` lists the addresses and networks that must never be banned? Give only its name.
  ja: fail2ban の `jail.local` で、遮断の対象外にするアドレスやネットワークを列挙する設定項目は何ですか。項目名だけを答えてください。
  answers:
    - «ignoreip¦ignoreIP¦IgnoreIP»
  explanationEn: "`ignoreip` (ignore IP) takes addresses, CIDR blocks or host names. List your management network in `[DEFAULT]`, so that a few mistyped passwords cannot lock you out."
  explanationJa: "`ignoreip`（ignore IP）には、アドレス、CIDR 表記のネットワーク、ホスト名を指定します。パスワードの打ち間違いで締め出されないよう、`[DEFAULT]` に管理用ネットワークを書いておきます。"
