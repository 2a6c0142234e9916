ideas:
  - en: Scan your own systems, with permission and from outside, to see what they expose. In a SYN scan, a SYN/ACK means `open`, a reset means `closed`, and silence or an ICMP error means `filtered`. `nc` and `telnet` test a single port and let you type a text protocol.
    ja: 自分のシステムの公開状況は、許可を得たうえで外部からスキャンして確認します。SYN スキャンでは、SYN/ACK が `open`、リセットが `closed`、無応答や ICMP エラーが `filtered` です。`nc` や `telnet` では個々のポートを調べ、テキストのプロトコルを手で入力できます。
  - en: fail2ban reads logs. A jail bans an address for `bantime` when its filter finds `maxretry` failures within `findtime`, usually by adding an `iptables` or nftables rule.
    ja: fail2ban はログを監視します。jail のフィルターが `findtime` の間に `maxretry` 回の失敗を検出すると、通常は `iptables` や nftables のルールを追加して、そのアドレスを `bantime` の間遮断します。
  - en: Snort is a network intrusion detection system that matches passing packets against rules. OpenVAS is a vulnerability scanner that actively tests hosts with a feed of tests (NVTs). AIDE and Tripwire detect changed files.
    ja: Snort は、流れるパケットをルールと照合するネットワーク型の侵入検知システムです。OpenVAS は、フィードの検査項目（NVT）でホストを能動的に検査する脆弱性スキャナーです。AIDE や Tripwire は、ファイルの改ざんを検知します。
  - en: CERT teams coordinate vulnerabilities and publish advisories, and Bugtraq is the classic disclosure mailing list. A CVE identifier leads from any of them to your distribution's advisory and fixed package.
    ja: CERT は脆弱性への対応を調整して注意喚起を公開する組織で、Bugtraq は脆弱性を公表する場として知られたメーリングリストです。CVE 識別番号をたどると、ディストリビューションの勧告と修正済みのパッケージがわかります。
table:
  - code: nmap -sS, -sT, -sU
    en: SYN, connect or UDP scan
    ja: SYN スキャン、コネクトスキャン、UDP スキャン
  - code: nmap -sV, -O
    en: Detect service versions, or the operating system
    ja: サービスのバージョン、OS を検出する
  - code: nmap -sn, -Pn
    en: Host discovery only, or none
    ja: ホストの検出だけを行う、ホストの検出を省く
  - code: nmap -p-
    en: Scan ports 1 to 65535
    ja: 1 から 65535 までのポートをスキャンする
  - code: nc -zv HOST 20-25
    en: Test a range of TCP ports
    ja: TCP ポートの範囲を調べる
  - code: nc -l PORT
    en: Listen for a test connection
    ja: テスト用の接続を待ち受ける
  - code: telnet HOST PORT
    en: Talk to a TCP service by hand
    ja: TCP のサービスと手動で通信する
  - code: /etc/fail2ban/jail.local
    en: Local jail settings, overriding `jail.conf`
    ja: "`jail.conf` を上書きする独自の jail の設定"
  - code: ignoreip
    en: Addresses that are never banned
    ja: 遮断の対象外にするアドレス
  - code: fail2ban-client status [JAIL]
    en: List the jails, or show one jail's bans
    ja: jail の一覧、または1つの jail の遮断状況を表示する
  - code: fail2ban-client set JAIL unbanip IP
    en: Lift a ban
    ja: 遮断を解除する
  - code: fail2ban-regex LOG FILTER
    en: Test a filter against a log
    ja: ログに対してフィルターをテストする
  - code: iptables -I INPUT -s IP -j DROP
    en: Block an address by hand
    ja: アドレスを手動で遮断する
traps:
  - en: By default `nmap` scans 1,000 TCP ports and no UDP port.
    ja: デフォルトの `nmap` がスキャンするのは 1,000 個の TCP ポートだけで、UDP は対象外です。
  - en: Without `-sV`, the service name is only a guess from the port number.
    ja: "`-sV` を付けない場合、サービス名はポート番号からの推測にすぎません。"
  - en: "Silence from a UDP port proves nothing: `nmap` says `open|filtered`, and `nc -zu` reports success."
    ja: UDP ポートの無応答からは何も断定できません。`nmap` は `open|filtered` と表示し、`nc -zu` は成功と判定します。
  - en: When a service moves to another port, change the jail's `port` too, or its bans block the old one.
    ja: サービスのポートを変えたら、jail の `port` も変更します。そのままでは古いポートが遮断されるだけです。
