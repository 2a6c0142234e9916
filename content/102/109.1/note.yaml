ideas:
  - en: An IPv4 address has 32 bits, and the netmask or CIDR prefix says how many of them name the network. With n host bits a subnet holds 2^n - 2 hosts, because its lowest address is the network and its highest the broadcast. Subtract the mask's partial octet from 256 to get the block size, so /26 (192) starts a subnet every 64.
    ja: IPv4 アドレスは32ビットで、そのうち何ビットがネットワーク部かをネットマスクや CIDR のプレフィックスで示します。先頭はネットワークアドレス、末尾はブロードキャストアドレスなので、ホスト部が n ビットなら 2^n - 2 台を収容できます。マスクの境界のオクテットを256から引くと区切りの幅になり、/26（192）なら64ごとです。
  - en: Private addresses are free to use inside any organization and reach the Internet only through NAT or a proxy. Public addresses are unique worldwide.
    ja: プライベートアドレスは組織内で自由に使え、インターネットとは NAT やプロキシを介して通信します。グローバルアドレスは世界で一意です。
  - en: TCP opens a connection and delivers data reliably and in order. UDP sends single datagrams with no such promise and less overhead. Both identify services by port, and `/etc/services` names the ports. ICMP carries IP's error and echo messages and has no ports.
    ja: TCP はコネクションを確立し、データを確実に順序どおり届けます。UDP はその保証をせず、少ないオーバーヘッドでデータグラムを送ります。どちらもポート番号でサービスを識別し、その名前は `/etc/services` にあります。ICMP は IP のエラー通知やエコーを運び、ポートを持ちません。
  - en: An IPv6 address has 128 bits, usually a 64-bit prefix and a 64-bit interface identifier. Multicast replaces broadcast, neighbor discovery replaces ARP, and hosts can configure themselves from router advertisements (SLAAC).
    ja: IPv6 アドレスは128ビットで、通常は64ビットのプレフィックスと64ビットのインターフェース ID からなります。ブロードキャストの代わりにマルチキャスト、ARP の代わりに近隣探索を使い、ホストはルーター広告からアドレスを自動設定できます（SLAAC）。
table:
  - code: /25 /26 /27 /28 /29 /30
    en: Netmasks ending in 128, 192, 224, 240, 248, 252
    ja: ネットマスクの末尾は 128、192、224、240、248、252
  - code: 10.0.0.0/8, 172.16.0.0/12, 192.168.0.0/16
    en: Private IPv4 ranges
    ja: IPv4 のプライベートアドレス
  - code: 127.0.0.0/8, ::1
    en: Loopback
    ja: ループバック
  - code: 169.254.0.0/16, fe80::/10
    en: Link-local, never routed
    ja: リンクローカル（ルーティングされない）
  - code: 2000::/3, fc00::/7, ff00::/8
    en: IPv6 global, unique local, multicast
    ja: IPv6 のグローバル、ユニークローカル、マルチキャスト
  - code: 20, 21
    en: FTP data, FTP control
    ja: FTP のデータ用、制御用
  - code: 22, 23
    en: SSH, Telnet
    ja: SSH と Telnet
  - code: 25, 465
    en: SMTP, SMTP over TLS
    ja: SMTP とその TLS 版
  - code: 53, 123
    en: DNS (UDP and TCP), NTP (UDP)
    ja: DNS（UDP と TCP）、NTP（UDP）
  - code: 80, 443
    en: HTTP, HTTPS
    ja: HTTP と HTTPS
  - code: 110, 995
    en: POP3, POP3 over TLS
    ja: POP3 とその TLS 版
  - code: 143, 993
    en: IMAP, IMAP over TLS
    ja: IMAP とその TLS 版
  - code: "139"
    en: NetBIOS session service
    ja: NetBIOS セッションサービス
  - code: 161, 162
    en: SNMP requests, SNMP traps (UDP)
    ja: SNMP の要求、トラップ（UDP）
  - code: 389, 636
    en: LDAP, LDAP over TLS
    ja: LDAP とその TLS 版
  - code: "514"
    en: Syslog over UDP, remote shell over TCP
    ja: UDP は syslog、TCP はリモートシェル
traps:
  - en: Of the addresses that start with 172, only `172.16` to `172.31` are private.
    ja: 172で始まるアドレスのうち、プライベートなのは `172.16`〜`172.31` だけです。
  - en: The last octet alone does not make a network or broadcast address. `10.4.6.255/23` is a host, and `10.4.6.63/26` is a broadcast address.
    ja: ネットワークアドレスやブロードキャストアドレスかどうかは、末尾の数字だけでは決まりません。`10.4.6.255/23` はホスト、`10.4.6.63/26` はブロードキャストアドレスです。
  - en: "`::` may appear only once in an IPv6 address, and only leading zeros may be dropped."
    ja: "`::` は1つの IPv6 アドレスに1回しか使えず、省略できるのはブロックの先頭の0だけです。"
  - en: Editing `/etc/services` does not open, close or start anything.
    ja: "`/etc/services` を編集しても、ポートの開閉やサービスの起動は行われません。"
