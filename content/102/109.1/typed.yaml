- id: 109.1-services-file-path
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: Which file maps service names to port numbers and protocols? Give the full path.
  ja: サービス名をポート番号とプロトコルに対応付けているファイルは何ですか。フルパスで答えてください。
  answers:
    - /etc/services
  explanationEn: Each line of `/etc/services` holds a name, then `port/protocol`, then any aliases. Protocol numbers, such as 6 for TCP, are in `/etc/protocols`.
  explanationJa: "`/etc/services` の各行には、サービス名、`ポート番号/プロトコル`、別名が並びます。TCP の6などのプロトコル番号は `/etc/protocols` にあります。"

- id: 109.1-getent-service-by-port
  area: ports 143/161/162/389/443/465/514/636/993/995
  command: getent
  en: Look up which service name belongs to port `465`, with the tool that queries the Name Service Switch databases. Use no pipe.
  ja: ネームサービススイッチのデータベースを検索するコマンドで、ポート `465` に対応するサービス名を調べてください。パイプは使いません。
  answers:
    - getent services 465«¦/tcp»
  explanationEn: "`getent` (get entries) takes a database and a key. The `services` database is `/etc/services`, and the key may be a port or a name. Port 465 is SMTP over TLS, listed as `submissions` or `smtps`."
  explanationJa: "`getent`（get entries）にはデータベース名とキーを指定します。`services` データベースの実体は `/etc/services` で、キーにはポート番号も名前も使えます。465番は SMTP over TLS で、`submissions` や `smtps` と表示されます。"
  run:
    assert: |
      expect_match '^submissions +465/tcp'
      expect_equal "$(wc -l < "$OUT")" 1

- id: 109.1-grep-service-ports
  area: ports 143/161/162/389/443/465/514/636/993/995
  command: grep
  en: With `grep`, search `/etc/services` for the standard port number of LDAP without TLS. Use the number alone as the pattern.
  ja: "`grep` を使って、TLS なしの LDAP の標準ポート番号を `/etc/services` から検索してください。パターンには番号だけを指定します。"
  answers:
    - grep «-w¦» «quote?:389» /etc/services
  also:
    - grep «--word-regexp¦-F¦-E¦-e¦-i¦-n¦«opts:-w¦«-F¦-E¦-i¦-n»»» «quote?:389» /etc/services
    - grep «quote?:389» /etc/services -w
    - grep «¦-E» «quote:«\b389\b¦\<389\>»» /etc/services
    - cat /etc/services | grep «¦-w» «quote?:389»
    - grep «¦-w» «quote?:389» < /etc/services
  explanationEn: LDAP uses port 389, and LDAP inside TLS uses 636. `-w` (word) matches the number only as a whole word, which leaves out longer ones such as 3389.
  explanationJa: LDAP は389番、TLS で保護された LDAP は636番を使います。`-w`（word）を付けると単語全体が一致する行だけになり、3389のような長い番号を除外できます。
  run:
    assert: |
      expect_match 'ldap\s+389/tcp'
      expect_no_match 'ldaps'

- id: 109.1-list-ipv6-addresses
  area: IPv6 essentials
  command: ip
  en: With the iproute2 tool, list only the IPv6 addresses of all interfaces. Use no pipe.
  ja: iproute2 のコマンドで、すべてのインターフェースの IPv6 アドレスだけを表示してください。パイプは使いません。
  answers:
    - ip -6 «addr¦address¦a¦add¦ad» «show¦¦s¦sh¦list¦ls»
  also:
    - ip «-f¦-family¦--family» inet6 «addr¦address¦a» «¦show¦s¦list»
    - ip «any:-6¦«-br¦-brief¦--brief¦-o¦-c»» «addr¦address¦a» «¦show¦s»
    - sudo ip -6 «addr¦address¦a» «¦show¦s¦list»
  explanationEn: "`ip addr show` lists addresses, and `-6` before the object limits it to IPv6. Expect `::1` on the loopback interface and a link-local `fe80::` address on each active link."
  explanationJa: "`ip addr show` はアドレスを一覧表示し、オブジェクトの前の `-6` で IPv6 に限定します。ループバックには `::1`、有効な各リンクには `fe80::` で始まるリンクローカルアドレスが表示されます。"
  run:
    assert: |
      expect_match '::1.*/128'
      expect_no_match '127\.0\.0\.1'

- id: 109.1-prefix-from-netmask
  area: netmasks and CIDR
  en: What is the CIDR prefix length of the netmask `255.255.252.0`?
  ja: ネットマスク `255.255.252.0` を CIDR のプレフィックス長で表すといくつですか。
  answers:
    - «/¦»22
  explanationEn: Two full octets give 16 bits, and 252 is binary 11111100, which adds 6. The total is 22.
  explanationJa: 255の2オクテットで16ビット、252は2進数で 11111100 なので6ビットです。合計で22になります。

- id: 109.1-dotted-netmask-30
  area: netmasks and CIDR
  en: A link between two routers uses `10.0.0.0/30`. Write its netmask in dotted decimal.
  ja: 2台のルーター間のリンクに `10.0.0.0/30` を使っています。ネットマスクをドット区切りの10進数で書いてください。
  answers:
    - 255.255.255.252
  explanationEn: A /30 leaves two host bits, so the last octet is 256 - 4 = 252. Of its four addresses, two can be assigned.
  explanationJa: /30 のホスト部は2ビットなので、第4オクテットは 256 - 4 = 252 です。4個のアドレスのうち2個を割り当てられます。

- id: 109.1-broadcast-address-28
  area: netmasks and CIDR
  en: What is the broadcast address of the subnet that holds `192.168.3.70/28`?
  ja: "`192.168.3.70/28` が属するサブネットのブロードキャストアドレスは何ですか。"
  answers:
    - 192.168.3.79«¦/28»
  explanationEn: A /28 has blocks of 16 addresses, and 70 lies in the block from 64 to 79. The broadcast address is the highest one, with all host bits set.
  explanationJa: /28 は16アドレスごとに区切られ、70は64〜79の範囲に入ります。ブロードキャストアドレスは、ホスト部のビットをすべて1にした末尾のアドレスです。

- id: 109.1-private-172-block
  area: private versus public addresses
  en: Write the whole private IPv4 range whose first octet is `172` as one CIDR block, with all four octets.
  ja: 第1オクテットが `172` の IPv4 プライベートアドレスの範囲全体を、4オクテットを省略せずに1つの CIDR 表記で書いてください。
  answers:
    - 172.16.0.0/12
  explanationEn: "`172.16.0.0/12` runs from `172.16.0.0` to `172.31.255.255`, which is 16 class B networks. The other private blocks are `10.0.0.0/8` and `192.168.0.0/16`."
  explanationJa: "`172.16.0.0/12` は `172.16.0.0` から `172.31.255.255` までで、クラス B の16個分です。ほかのプライベートアドレスは `10.0.0.0/8` と `192.168.0.0/16` です。"

- id: 109.1-port-smtp
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: Your mail server must accept mail from other domains' mail servers. Which TCP port number must be open?
  ja: 自社のメールサーバーで、他ドメインのメールサーバーからメールを受け取ります。開放が必要な TCP のポート番号は何番ですか。
  answers:
    - 25«¦/tcp»
  explanationEn: Mail servers deliver to each other by SMTP (Simple Mail Transfer Protocol) on port 25. Ports 465 and 587 are for users' mail programs to submit messages.
  explanationJa: メールサーバー間の配送には、25番の SMTP（Simple Mail Transfer Protocol）を使います。465番と587番は、ユーザーのメールソフトからの送信用です。

- id: 109.1-port-pop3
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: A mail program downloads messages by POP3 without TLS. Which port number does it connect to by default?
  ja: メールソフトが TLS なしの POP3 でメールを受信します。デフォルトの接続先ポート番号は何番ですか。
  answers:
    - 110«¦/tcp»
  explanationEn: POP3 (Post Office Protocol version 3) uses TCP port 110. Its TLS form, POP3S, uses 995.
  explanationJa: POP3（Post Office Protocol version 3）は TCP の110番を使います。TLS を使う POP3S は995番です。

- id: 109.1-port-netbios-session
  area: ports 20/21/22/23/25/53/80/110/123/139
  en: Which TCP port number belongs to the NetBIOS session service, used by older Windows file sharing?
  ja: 古い Windows のファイル共有で使われる NetBIOS セッションサービスの TCP ポート番号は何番ですか。
  answers:
    - 139«¦/tcp»
  explanationEn: Port 139, `netbios-ssn` (session), carries SMB over NetBIOS. Current systems run SMB directly on TCP port 445.
  explanationJa: 139番の `netbios-ssn`（session）は、NetBIOS 上の SMB に使われます。現在のシステムは TCP の445番で直接 SMB を使います。

- id: 109.1-port-syslog
  area: ports 143/161/162/389/443/465/514/636/993/995
  en: Routers send their logs to a central syslog server. On which UDP port number does it listen by default?
  ja: ルーターがログを syslog サーバーに集約します。サーバーがデフォルトで待ち受ける UDP のポート番号は何番ですか。
  answers:
    - 514«¦/udp»
  explanationEn: Remote syslog uses UDP port 514. In `/etc/services`, TCP port 514 is `shell`, the old remote shell `rsh`.
  explanationJa: リモートの syslog は UDP の514番を使います。`/etc/services` では、TCP の514番は古いリモートシェル `rsh` を表す `shell` です。

- id: 109.1-protocol-on-143
  area: ports 143/161/162/389/443/465/514/636/993/995
  en: A firewall log shows connections to TCP port `143`. Which application protocol is that? Give its abbreviation.
  ja: ファイアウォールのログに TCP の `143` 番への接続が記録されています。どのアプリケーションプロトコルですか。略称で答えてください。
  answers:
    - «IMAP¦imap¦Imap»«¦4¦2¦v4»
  explanationEn: IMAP (Internet Message Access Protocol) manages mail that stays on the server. It uses port 143, and 993 when TLS starts at once.
  explanationJa: IMAP（Internet Message Access Protocol）は、メールをサーバーに置いたまま操作するプロトコルです。143番を使い、最初から TLS を使う場合は993番です。

- id: 109.1-ipv6-address-bits
  area: IPv4 versus IPv6
  en: How many bits long is an IPv6 address? Give only the number.
  ja: IPv6 アドレスの長さは何ビットですか。数値だけを答えてください。
  answers:
    - "128"
  explanationEn: An IPv6 address is eight groups of 16 bits, written in hexadecimal. An IPv4 address is four octets, or 32 bits.
  explanationJa: IPv6 アドレスは16ビットのブロック8個からなり、16進数で表記します。IPv4 アドレスは4オクテットの32ビットです。

- id: 109.1-ipv6-loopback
  area: IPv4 versus IPv6
  en: Write the IPv6 counterpart of `127.0.0.1` in its shortest form.
  ja: "`127.0.0.1` に相当する IPv6 アドレスを、最も短い表記で書いてください。"
  answers:
    - "::1«¦/128»"
  explanationEn: "`::1` is seven zero groups followed by 1. It is the only IPv6 loopback address, whereas IPv4 reserves all of `127.0.0.0/8`."
  explanationJa: "`::1` は、0のブロック7個の後に1が続くアドレスです。IPv4 では `127.0.0.0/8` 全体がループバック用ですが、IPv6 ではこの1つだけです。"

- id: 109.1-ipv6-shortest-form
  area: IPv6 essentials
  en: Abbreviate `2001:0db8:0010:0000:0000:0000:0000:0200` as far as the notation allows.
  ja: "`2001:0db8:0010:0000:0000:0000:0000:0200` を、表記規則の範囲でできるだけ短く書いてください。"
  answers:
    - 2001:«db8¦DB8»:10::200
  explanationEn: Drop the leading zeros of each group, then replace the four zero groups with `::`. The trailing zeros of `10` and `200` must stay.
  explanationJa: 各ブロックの先頭の0を省き、連続する4個の0のブロックを `::` に置き換えます。`10` と `200` の末尾の0は省略できません。
