ideas:
  - en: A Linux host becomes a router when kernel forwarding is on, which is set separately for IPv4 and IPv6. It also needs a route to every network that is not directly connected, in both directions.
    ja: Linux ホストは、カーネルの転送機能を有効にするとルーターになります。設定は IPv4 と IPv6 で別々です。直接接続されていないネットワークには、行きと帰りの両方の経路も必要です。
  - en: An arriving packet passes `PREROUTING` and is then routed, to `INPUT` if it is for this host, or else through `FORWARD` and `POSTROUTING`. Local packets leave through `OUTPUT` and `POSTROUTING`. In a chain, the first matching verdict wins, and the policy takes the rest.
    ja: 受信したパケットは `PREROUTING` の後でルーティングされ、自ホスト宛てなら `INPUT` へ、それ以外は `FORWARD` と `POSTROUTING` へ進みます。自ホストが送るパケットは `OUTPUT` と `POSTROUTING` を通ります。チェイン内では最初に一致した判定が適用され、残りはポリシーに従います。
  - en: The `nat` table changes the destination before routing (`DNAT`, `REDIRECT`) and the source after it (`SNAT`, `MASQUERADE`). `FORWARD` lies between the two, so its rules see the internal addresses.
    ja: "`nat` テーブルは、ルーティングの前に宛先を（`DNAT`、`REDIRECT`）、後に送信元を（`SNAT`、`MASQUERADE`）書き換えます。`FORWARD` はその間にあるため、ルールには内部のアドレスを書きます。"
  - en: The private ranges `10.0.0.0/8`, `172.16.0.0/12` and `192.168.0.0/16`, and the unique local range `fc00::/7`, are routed inside a site only. The link-local ranges `169.254.0.0/16` and `fe80::/10` are never routed.
    ja: プライベートアドレス（`10.0.0.0/8`、`172.16.0.0/12`、`192.168.0.0/16`）とユニークローカルアドレス（`fc00::/7`）は、組織内でだけルーティングされます。リンクローカルアドレス（`169.254.0.0/16`、`fe80::/10`）はルーティングされません。
table:
  - code: /proc/sys/net/ipv4/ip_forward
    en: "`1` turns on IPv4 forwarding"
    ja: "`1` で IPv4 の転送を有効にする"
  - code: /proc/sys/net/ipv6/conf/all/forwarding
    en: "`1` turns on IPv6 forwarding"
    ja: "`1` で IPv6 の転送を有効にする"
  - code: iptables -t filter|nat|mangle
    en: Select the table; `filter` is the default
    ja: テーブルを選ぶ（デフォルトは `filter`）
  - code: -A, -I, -D, -F
    en: Append, insert, delete or flush rules
    ja: ルールの追加、挿入、削除、全削除
  - code: -P FORWARD DROP
    en: Set a chain's policy
    ja: チェインのポリシーを設定する
  - code: -L -n -v --line-numbers
    en: List numerically, with counters and rule numbers
    ja: カウンターとルール番号を付けて数値で一覧表示する
  - code: -s, -d, -i, -o
    en: Match the source, destination, incoming or outgoing interface
    ja: 送信元、宛先、受信・送信インターフェースの条件
  - code: -p tcp --dport 22
    en: Match a port, by number or by its name in `/etc/services`
    ja: ポートの条件（番号または `/etc/services` の名前）
  - code: -m conntrack --ctstate ESTABLISHED,RELATED
    en: Match packets of known connections
    ja: 既存の接続に属するパケットの条件
  - code: -j ACCEPT|DROP|REJECT|LOG
    en: Allow, discard, discard with an error, or log and continue
    ja: 許可、破棄、エラーを返して破棄、記録して続行
  - code: -j SNAT --to-source, -j MASQUERADE
    en: Source NAT to a fixed address or to the interface's address
    ja: 固定アドレスまたはインターフェースのアドレスへの送信元 NAT
  - code: -j DNAT --to-destination, -j REDIRECT --to-ports
    en: Destination NAT to another host or to this one
    ja: ほかのホストまたは自ホストへの宛先 NAT
  - code: iptables-save, iptables-restore
    en: Print or load a whole rule set
    ja: ルールセット全体を出力する、読み込む
  - code: ip6tables
    en: The same syntax for the separate IPv6 rules
    ja: 同じ書式で IPv6 のルールを別に管理する
traps:
  - en: "`iptables -F` keeps the policies. With `DROP` on `INPUT`, it cuts off your own SSH session."
    ja: "`iptables -F` はポリシーを変更しません。`INPUT` が `DROP` なら、自分の SSH セッションも止まります。"
  - en: A rule appended below a broader `ACCEPT` or `DROP` never matches. Insert it with `-I`.
    ja: より広い条件の `ACCEPT` や `DROP` の後に追加したルールには一致しません。`-I` で挿入します。
  - en: Dropping all ICMPv6 breaks neighbor discovery, and IPv6 with it.
    ja: ICMPv6 をすべて破棄すると近隣探索ができなくなり、IPv6 の通信が止まります。
  - en: Rules, `ip route` changes and values under `/proc/sys/` are all lost at reboot unless they are saved.
    ja: ルール、`ip route` による変更、`/proc/sys/` の値は、保存しなければ再起動で失われます。
