- id: 212.1-routed-packet-chains
  area: iptables/ip6tables tooling
  en: A Linux router receives the first packet of a connection from a LAN client to a server on the Internet. Which built-in `iptables` chains does the packet traverse, in order?
  ja: Linux ルーターが、LAN のクライアントからインターネット上のサーバーへ向かう接続の最初のパケットを受信しました。このパケットが通過する `iptables` の組み込みチェインを順に並べたものはどれですか。
  options:
    - en: "`PREROUTING` → `FORWARD` → `POSTROUTING`"
      key: true
      noteEn: The path of a packet that is addressed to another host.
      noteJa: ほかのホスト宛てのパケットが通る経路です。
    - en: "`INPUT` → `FORWARD` → `OUTPUT`"
      noteEn: The path in the old ipchains, which netfilter no longer uses.
      noteJa: 旧来の ipchains での経路で、netfilter には当てはまりません。
    - en: "`PREROUTING` → `INPUT` → `OUTPUT` → `POSTROUTING`"
      noteEn: The path through a local proxy, which involves two separate connections.
      noteJa: ローカルのプロキシを経由する場合の経路で、接続は2つに分かれます。
    - en: "`FORWARD` → `PREROUTING` → `POSTROUTING`"
      noteEn: "`FORWARD` is chosen by the routing decision, which follows `PREROUTING`."
      noteJa: "`FORWARD` に進むかどうかは、`PREROUTING` の後のルーティングで決まります。"
  explanationEn: An arriving packet passes `PREROUTING`, and the routing decision then sends it to either `INPUT` or `FORWARD`. `INPUT` and `OUTPUT` see only the router's own traffic, so rules there do nothing to protect the hosts behind it.
  explanationJa: 受信したパケットは `PREROUTING` を通り、ルーティングの結果に応じて `INPUT` か `FORWARD` のどちらかに進みます。`INPUT` と `OUTPUT` を通るのはルーター自身の通信だけなので、そこにルールを書いても背後のホストは保護されません。

- id: 212.1-shadowed-drop-rule
  area: writing packet filter rules
  en: The host `198.51.100.7` can still open new SSH connections to this server. Why?
  ja: ホスト `198.51.100.7` から、このサーバーへ新しい SSH 接続を確立できてしまいます。原因はどれですか。
  listing: |
    # iptables -S INPUT
    -P INPUT ACCEPT
    -A INPUT -p tcp -m tcp --dport 22 -j ACCEPT
    -A INPUT -s 198.51.100.7/32 -j DROP
  options:
    - en: The `ACCEPT` rule matches first
      ja: "`ACCEPT` のルールに先に一致するため"
      key: true
      noteEn: An accepted packet is never compared with the rest of the chain.
      noteJa: 許可されたパケットは、チェインの残りのルールとは照合されません。
    - en: The chain's policy overrides the `DROP` rule
      ja: チェインのポリシーが `DROP` のルールより優先されるため
      noteEn: The policy applies only to packets that no rule has decided.
      noteJa: ポリシーは、どのルールでも処理が決まらなかったパケットにだけ適用されます。
    - en: A rule without `-p` matches no TCP packet
      ja: "`-p` のないルールは TCP パケットに一致しないため"
      noteEn: A rule without `-p` matches every protocol.
      noteJa: "`-p` を省略したルールは、すべてのプロトコルに一致します。"
    - en: The rule with more match options takes priority
      ja: 条件の多いルールのほうが優先されるため
      noteEn: Routing prefers the most specific entry; packet filtering goes by order.
      noteJa: より限定的なエントリを優先するのはルーティングで、フィルターは順序で決まります。
  explanationEn: Rules are tried from the top, and the first match with a terminating target such as `ACCEPT` or `DROP` decides. `-A` appends, so an exception to an existing rule has to be inserted ahead of it with `-I`.
  explanationJa: ルールは先頭から照合され、`ACCEPT` や `DROP` など処理を確定するターゲットに最初に一致した時点で結果が決まります。`-A` は末尾への追加なので、既存のルールに対する例外は `-I` でその前に挿入します。

- id: 212.1-flush-keeps-policy
  area: iptables/ip6tables tooling
  en: You are logged in to this server over SSH on IPv4 and run `iptables -F`. What happens?
  ja: このサーバーに IPv4 の SSH でログインした状態で `iptables -F` を実行しました。どうなりますか。
  listing: |
    # iptables -S INPUT
    -P INPUT DROP
    -A INPUT -m conntrack --ctstate RELATED,ESTABLISHED -j ACCEPT
    -A INPUT -p tcp -m tcp --dport 22 -j ACCEPT
  options:
    - en: Your session hangs, and new connections fail too
      ja: 現在のセッションが止まり、新しい接続もできなくなる
      key: true
      noteEn: With no rules left, every incoming packet meets the `DROP` policy.
      noteJa: ルールがなくなり、すべての受信パケットに `DROP` ポリシーが適用されます。
    - en: Your session continues, but new connections fail
      ja: 現在のセッションは続くが、新しい接続はできなくなる
      noteEn: The rule that accepted established connections is flushed as well.
      noteJa: 確立済みの接続を許可していたルールも削除されます。
    - en: All incoming traffic is accepted
      ja: すべての受信パケットが許可される
      noteEn: That would need `iptables -P INPUT ACCEPT` too.
      noteJa: そうするには `iptables -P INPUT ACCEPT` も必要です。
    - en: Nothing changes until you also run `iptables-save`
      ja: 続けて `iptables-save` を実行するまでは何も変わらない
      noteEn: Changes apply at once; `iptables-save` only prints the rules.
      noteJa: 変更は即座に反映されます。`iptables-save` はルールを出力するだけです。
  explanationEn: "`-F` (flush) deletes the rules of a table but leaves each chain's policy as it is. Before flushing a remote machine, set the policy to `ACCEPT`, or replace the whole rule set in one step with `iptables-restore`."
  explanationJa: "`-F`（flush）はテーブルのルールを削除しますが、各チェインのポリシーは変更しません。リモートのマシンでは、先にポリシーを `ACCEPT` に戻すか、`iptables-restore` でルールセット全体を一度に置き換えます。"
  run:
    setup: |
      iptables -P INPUT DROP
      iptables -A INPUT -p tcp --dport 22 -j ACCEPT
    script: iptables -F; iptables -S INPUT
    assert: expect_output '-P INPUT DROP'

- id: 212.1-default-table
  area: iptables/ip6tables tooling
  en: Masquerading works on a router, yet `iptables -L` shows no `MASQUERADE` rule. What is the reason?
  ja: ルーターで IP マスカレードが機能しているのに、`iptables -L` には `MASQUERADE` のルールが表示されません。理由はどれですか。
  options:
    - en: Without `-t`, the command lists only the `filter` table
      ja: "`-t` を省略すると `filter` テーブルだけが表示されるため"
      key: true
      noteEn: The rule is in the `nat` table.
      noteJa: このルールは `nat` テーブルにあります。
    - en: NAT rules are listed only when the `-v` option is given too
      ja: NAT のルールは `-v` を付けたときだけ表示されるため
      noteEn: "`-v` adds counters and interfaces to the same rules."
      noteJa: "`-v` は、同じルールにカウンターやインターフェースの表示を加えます。"
    - en: Masquerading is an entry in the routing table
      ja: マスカレードはルーティングテーブルの設定であるため
      noteEn: Routes select the next hop; masquerading is a netfilter target.
      noteJa: 経路は次の転送先を決めるもので、マスカレードは netfilter のターゲットです。
    - en: Only rules that have been saved are listed
      ja: 保存済みのルールだけが表示されるため
      noteEn: "`-L` reads the live rules from the kernel, never from a file."
      noteJa: "`-L` はファイルではなく、カーネル内の現在のルールを読み取ります。"
  explanationEn: Each `iptables` command works on one table, and the default is `filter`. Address translation is in `nat` and header changes are in `mangle`, so listing or flushing them needs `-t`. `iptables-save` prints all tables at once.
  explanationJa: "`iptables` は1回に1つのテーブルを操作し、デフォルトは `filter` です。アドレス変換は `nat`、ヘッダーの書き換えは `mangle` テーブルにあるため、表示や削除には `-t` が必要です。`iptables-save` なら、すべてのテーブルをまとめて出力できます。"

- id: 212.1-dport-needs-protocol
  area: writing packet filter rules
  en: What has to be added before `--dport` to make this command work?
  ja: このコマンドを成功させるには、`--dport` の前に何を追加する必要がありますか。
  listing: |
    # iptables -A INPUT --dport 22 -j ACCEPT
    iptables v1.8.9 (nf_tables): unknown option "--dport"
    Try `iptables -h' or 'iptables --help' for more information.
  options:
    - en: "`-p tcp`"
      key: true
      noteEn: Selects TCP and loads the match extension that provides the port options.
      noteJa: TCP を指定し、ポートのオプションを提供するマッチ拡張を読み込みます。
    - en: "`-t filter`"
      noteEn: Names the table that is already the default.
      noteJa: デフォルトのテーブルを明示するだけです。
    - en: "`-i eth0`"
      noteEn: Matches the incoming interface, which is optional.
      noteJa: 受信インターフェースの条件で、指定は任意です。
    - en: "`-m state`"
      noteEn: Loads the extension that provides `--state`.
      noteJa: "`--state` を提供する拡張を読み込みます。"
  explanationEn: Ports belong to transport protocols, so `--dport` and `--sport` exist only after a protocol such as `-p tcp` or `-p udp` has been given. A service that uses both, such as DNS, needs one rule for each.
  explanationJa: ポートはトランスポート層のプロトコルに属するため、`--dport` と `--sport` は `-p tcp` や `-p udp` などを指定した後でなければ使えません。DNS のように両方を使うサービスには、それぞれのルールが必要です。
  run:
    script: iptables -A INPUT $KEY --dport 22 -j ACCEPT; iptables -S INPUT
    assert: expect_match 'dport 22 -j ACCEPT'

- id: 212.1-reject-fails-fast
  area: writing packet filter rules
  en: A firewall rule blocks outgoing SMTP from office PCs, and their mail programs hang for minutes before giving up. Which target keeps the traffic blocked but makes them fail at once?
  ja: ファイアウォールのルールでオフィスの PC から外部への SMTP を遮断したところ、メールソフトがエラーになるまで数分間待たされるようになりました。遮断したまま、すぐにエラーを返すターゲットはどれですか。
  options:
    - en: "`REJECT`"
      key: true
      noteEn: Discards the packet and sends an error to its sender.
      noteJa: パケットを破棄し、送信元にエラーを返します。
    - en: "`DROP`"
      noteEn: Discards silently, so the client retries until its timeout.
      noteJa: 応答せずに破棄するため、クライアントはタイムアウトまで再送します。
    - en: "`RETURN`"
      noteEn: Leaves the current chain and sends nothing.
      noteJa: 現在のチェインを抜けるだけで、何も送信しません。
    - en: "`NOTRACK`"
      noteEn: Exempts packets from connection tracking.
      noteJa: パケットを接続追跡の対象外にします。
  explanationEn: "`REJECT` answers with an ICMP port-unreachable message by default, or with a TCP reset if you add `--reject-with tcp-reset`. It can be the target of a rule but not the policy of a chain, which must be `ACCEPT` or `DROP`."
  explanationJa: "`REJECT` はデフォルトで ICMP のポート到達不能を返し、`--reject-with tcp-reset` を付けると TCP リセットを返します。ルールのターゲットには使えますが、チェインのポリシーに指定できるのは `ACCEPT` と `DROP` だけです。"

- id: 212.1-log-does-not-terminate
  area: writing packet filter rules
  en: What happens to a packet that arrives for TCP port 443 of this host?
  ja: このホストの TCP 443 番ポート宛てに届いたパケットはどうなりますか。
  listing: |
    # iptables -S INPUT
    -P INPUT DROP
    -A INPUT -p tcp -m multiport --dports 80,443 -j LOG
    -A INPUT -p tcp -m tcp --dport 80 -j ACCEPT
  options:
    - en: It is logged and then dropped
      ja: ログに記録された後、破棄される
      key: true
      noteEn: It passes the `LOG` rule, misses the next one and meets the policy.
      noteJa: "`LOG` のルールを通過し、次のルールには一致せず、ポリシーが適用されます。"
    - en: It is logged and then accepted
      ja: ログに記録された後、許可される
      noteEn: That is what happens to packets for port 80.
      noteJa: そうなるのは 80 番ポート宛てのパケットです。
    - en: It is dropped unlogged
      ja: 記録されずに破棄される
      noteEn: "`--dports 80,443` is a list that includes port 443."
      noteJa: "`--dports 80,443` は 443 番を含むポートのリストです。"
    - en: It is logged and answered with an ICMP error
      ja: ログに記録された後、ICMP エラーが返される
      noteEn: An error reply would need a `REJECT` rule.
      noteJa: エラーを返すには `REJECT` のルールが必要です。
  explanationEn: "`LOG` is a non-terminating target: it writes to the kernel log, and the packet goes on to the next rule. To record what you block, place a `LOG` rule just before the `DROP` rule, or last in a chain whose policy is `DROP`."
  explanationJa: "`LOG` は処理を確定しないターゲットで、カーネルのログに記録した後、パケットは次のルールへ進みます。遮断する通信を記録するには、`DROP` のルールの直前か、ポリシーが `DROP` のチェインの末尾に `LOG` のルールを置きます。"

- id: 212.1-filter-after-dnat
  area: NAT, redirects, packet forwarding
  en: A router with the public address `203.0.113.1` has this NAT rule. Its `filter` chains drop every new connection. Which rule lets clients reach the internal web server?
  ja: グローバルアドレス `203.0.113.1` を持つルーターに、この NAT ルールがあります。`filter` テーブルの各チェインは新しい接続をすべて破棄します。クライアントが内部の Web サーバーに接続できるようにするルールはどれですか。
  listing: |
    # iptables -t nat -S PREROUTING
    -P PREROUTING ACCEPT
    -A PREROUTING -i eth0 -p tcp -m tcp --dport 8080 -j DNAT --to-destination 10.0.0.5:80
  options:
    - en: "`-A FORWARD -d 10.0.0.5 -p tcp --dport 80 -j ACCEPT`"
      key: true
      noteEn: Matches the translated address and port in the chain for routed packets.
      noteJa: 転送パケット用のチェインで、変換後のアドレスとポートに一致します。
    - en: "`-A FORWARD -d 203.0.113.1 -p tcp --dport 8080 -j ACCEPT`"
      noteEn: The original destination has been replaced before `FORWARD` is reached.
      noteJa: 元の宛先は、`FORWARD` に届く前に書き換えられています。
    - en: "`-A INPUT -d 203.0.113.1 -p tcp --dport 8080 -j ACCEPT`"
      noteEn: Would open a service that runs on the router itself.
      noteJa: ルーター自身で動くサービスを公開するためのルールです。
    - en: "`-A INPUT -d 10.0.0.5 -p tcp --dport 80 -j ACCEPT`"
      noteEn: Packets for another host never enter `INPUT`.
      noteJa: ほかのホスト宛てのパケットは `INPUT` を通りません。
  explanationEn: "`DNAT` in `PREROUTING` happens before routing and filtering. The packet is then addressed to `10.0.0.5:80`, so it is routed through `FORWARD`, and the filter rule must name the new destination. A NAT rule never permits traffic by itself."
  explanationJa: "`PREROUTING` での `DNAT` は、ルーティングやフィルタリングより先に行われます。宛先が `10.0.0.5:80` に変わったパケットは `FORWARD` を通るため、フィルターには変換後の宛先を書きます。NAT のルールだけでは通信は許可されません。"

- id: 212.1-nat-for-dynamic-address
  area: NAT, redirects, packet forwarding
  en: A router's uplink `ppp0` gets a different public address at each reconnection. Which rule in the `nat` table keeps the LAN's Internet access working without being edited?
  ja: ルーターの外部回線 `ppp0` には、再接続のたびに異なるグローバルアドレスが割り当てられます。書き換えなくても LAN からインターネットに接続し続けられる `nat` テーブルのルールはどれですか。
  options:
    - en: "`-A POSTROUTING -o ppp0 -j MASQUERADE`"
      key: true
      noteEn: Uses whatever address the outgoing interface has at the time.
      noteJa: その時点で送信インターフェースが持つアドレスを使います。
    - en: "`-A PREROUTING -i ppp0 -j MASQUERADE`"
      noteEn: "`MASQUERADE` is valid only in `POSTROUTING`."
      noteJa: "`MASQUERADE` は `POSTROUTING` でしか使えません。"
    - en: "`-A POSTROUTING -o ppp0 -j SNAT`"
      noteEn: "`SNAT` requires a fixed address in `--to-source`."
      noteJa: "`SNAT` には `--to-source` で固定のアドレスを指定する必要があります。"
    - en: "`-A OUTPUT -o ppp0 -j REDIRECT`"
      noteEn: Turns the router's own traffic back to the router.
      noteJa: ルーター自身の通信の宛先をルーター自身に変えてしまいます。
  explanationEn: "`MASQUERADE` and `SNAT` both rewrite the source address after routing. `MASQUERADE` reads the address from the interface and forgets its connections when the link goes down, which suits dynamic addresses. With a static address, `SNAT --to-source` is the usual choice."
  explanationJa: "`MASQUERADE` と `SNAT` は、どちらもルーティングの後で送信元アドレスを書き換えます。`MASQUERADE` はアドレスをインターフェースから取得し、リンクが切れると接続情報を破棄するため、動的なアドレスに適しています。固定アドレスでは通常 `SNAT --to-source` を使います。"

- id: 212.1-destination-rewriting-targets
  area: NAT, redirects, packet forwarding
  en: Which `iptables` targets rewrite the destination of the packets that they match?
  ja: 一致したパケットの宛先を書き換える `iptables` のターゲットはどれですか。
  options:
    - en: "`DNAT`"
      key: true
      noteEn: Sets the destination given in `--to-destination`.
      noteJa: 宛先を `--to-destination` の値に書き換えます。
    - en: "`REDIRECT`"
      key: true
      noteEn: Sets the destination to the local machine, optionally on another port.
      noteJa: 宛先を自ホストに書き換えます。ポートも変更できます。
    - en: "`MASQUERADE`"
      noteEn: Sets the source to the outgoing interface's address.
      noteJa: 送信元を送信インターフェースのアドレスに書き換えます。
    - en: "`MARK`"
      noteEn: Attaches a number inside the kernel and leaves the headers unchanged.
      noteJa: カーネル内で使う番号を付けるだけで、ヘッダーは変更しません。
  explanationEn: "`DNAT` publishes a server behind the router, and `REDIRECT` hands traffic to a local service such as a transparent proxy. Both change where a packet is routed, so they belong in the `PREROUTING` or `OUTPUT` chain of the `nat` table."
  explanationJa: "`DNAT` はルーターの背後のサーバーの公開に、`REDIRECT` は透過型プロキシなどローカルのサービスへの引き渡しに使います。どちらもパケットの転送先を変えるため、`nat` テーブルの `PREROUTING` または `OUTPUT` チェインに書きます。"

- id: 212.1-enable-forwarding
  area: NAT, redirects, packet forwarding
  en: A new router has correct addresses, routes and firewall rules, but passes no IPv4 packets between its interfaces. Which commands, run as root, each make it start at once?
  ja: 新しいルーターは、アドレス、経路、ファイアウォールのルールがすべて正しいのに、インターフェース間で IPv4 パケットを転送しません。root で実行すると、それぞれ単独ですぐに転送が始まるコマンドはどれですか。
  options:
    - en: "`sysctl -w net.ipv4.ip_forward=1`"
      key: true
      noteEn: Sets the parameter in the running kernel.
      noteJa: 実行中のカーネルのパラメーターを設定します。
    - en: "`echo 1 > /proc/sys/net/ipv4/ip_forward`"
      key: true
      noteEn: Writes the forwarding parameter directly through `/proc`.
      noteJa: 転送のパラメーターを `/proc` から直接書き換えます。
    - en: "`echo net.ipv4.ip_forward=1 >> /etc/sysctl.conf`"
      noteEn: Has no effect until the file is loaded, for example by `sysctl -p`.
      noteJa: "`sysctl -p` などでファイルが読み込まれるまで反映されません。"
    - en: "`iptables -P FORWARD ACCEPT`"
      noteEn: Sets a filter policy; no packet is routed to that chain while forwarding is off.
      noteJa: フィルターのポリシーの設定です。転送が無効な間は、パケットがこのチェインへ送られません。
  explanationEn: The kernel discards packets for other hosts until `ip_forward` is `1`, whatever the firewall permits. A value set with `sysctl -w` or through `/proc/sys/net/ipv4/` lasts until the next boot, so also record it in `/etc/sysctl.conf` or a file in `/etc/sysctl.d/`.
  explanationJa: ファイアウォールで許可していても、`ip_forward` が `1` でなければ、カーネルはほかのホスト宛てのパケットを破棄します。`sysctl -w` や `/proc/sys/net/ipv4/` で設定した値は再起動で失われるため、`/etc/sysctl.conf` か `/etc/sysctl.d/` のファイルにも記述します。

- id: 212.1-forwarding-ignores-advertisements
  area: maintaining routes
  en: A machine learned its IPv6 default route from router advertisements on `eth0`, handled by the kernel. Since it was made a router, the route is gone. Which change brings it back and keeps forwarding on?
  ja: あるマシンでは、カーネルが `eth0` のルーター広告から IPv6 のデフォルトルートを取得していました。ルーターとして構成してから、その経路がなくなりました。転送を有効にしたまま経路を取り戻す変更はどれですか。
  listing: |
    # cd /proc/sys/net/ipv6/conf
    # grep . {all,eth0}/forwarding eth0/accept_ra
    all/forwarding:1
    eth0/forwarding:1
    eth0/accept_ra:1
  options:
    - en: Write `2` to `eth0/accept_ra`
      ja: "`eth0/accept_ra` に `2` を書き込む"
      key: true
      noteEn: Accepts advertisements even when forwarding is enabled.
      noteJa: 転送が有効でもルーター広告を受け入れます。
    - en: Write `1` to `eth0/accept_redirects`
      ja: "`eth0/accept_redirects` に `1` を書き込む"
      noteEn: Concerns ICMPv6 redirects, which supply no default route.
      noteJa: ICMPv6 リダイレクトの設定で、デフォルトルートは得られません。
    - en: Write `2` to `eth0/use_tempaddr`
      ja: "`eth0/use_tempaddr` に `2` を書き込む"
      noteEn: Prefers temporary privacy addresses as the source.
      noteJa: プライバシー保護用の一時アドレスを送信元として優先します。
    - en: Write `1` to `eth0/autoconf`
      ja: "`eth0/autoconf` に `1` を書き込む"
      noteEn: Builds addresses only from advertisements that have been accepted.
      noteJa: 受け入れたルーター広告からアドレスを生成する設定です。
  explanationEn: "`accept_ra` set to `1` means that advertisements are accepted only while the interface is not forwarding. A router that takes its own default route from upstream needs the value `2` on that interface, or a static route."
  explanationJa: "`accept_ra` の `1` は、転送が無効な間だけルーター広告を受け入れるという意味です。自身のデフォルトルートを上流から取得するルーターでは、そのインターフェースの値を `2` にするか、静的ルートを設定します。"

- id: 212.1-unique-local-prefix
  area: private, ULA, link-local ranges
  en: You need IPv6 addresses that can be routed between your own subnets, are not routed on the Internet and need no allocation from a provider. Which prefix is meant for that?
  ja: 組織内のサブネット間ではルーティングでき、インターネットではルーティングされず、プロバイダーからの割り当ても不要な IPv6 アドレスが必要です。この用途のためのプレフィックスはどれですか。
  options:
    - en: "`fd3c:91b2:7e04::/48`"
      key: true
      noteEn: A unique local prefix, made of `fd` and a random 40-bit global ID.
      noteJa: "`fd` とランダムな40ビットのグローバル ID からなるユニークローカルのプレフィックスです。"
    - en: "`fe80:91b2:7e04::/48`"
      noteEn: Lies in the link-local range, which routers never forward.
      noteJa: ルーターが転送しないリンクローカルの範囲です。
    - en: "`ff05:91b2:7e04::/48`"
      noteEn: Lies in the multicast range, with site scope.
      noteJa: サイトスコープのマルチキャストの範囲です。
    - en: "`2001:db8:7e04::/48`"
      noteEn: Lies in the range that is reserved for documentation.
      noteJa: ドキュメント用に予約された範囲です。
  explanationEn: Unique local addresses (ULA, `fc00::/7`) are IPv6's counterpart of the private IPv4 ranges. In practice only `fd00::/8` is used, and each site picks the next 40 bits at random so that joined networks are unlikely to collide.
  explanationJa: ユニークローカルアドレス（ULA、`fc00::/7`）は、IPv4 のプライベートアドレスに相当します。実際に使うのは `fd00::/8` で、ネットワークを相互接続しても重複しにくいように、続く40ビットを各組織がランダムに決めます。

- id: 212.1-link-local-next-hop
  area: private, ULA, link-local ranges
  en: Why does this command fail?
  ja: このコマンドが失敗する理由はどれですか。
  listing: |
    # ip -6 route add default via fe80::1
    Error: Egress device not specified.
  options:
    - en: A link-local next hop is ambiguous without an interface
      ja: リンクローカルのネクストホップはインターフェースなしでは特定できないため
      key: true
      noteEn: Adding `dev eth0` says which link the gateway is on.
      noteJa: "`dev eth0` を加えて、ゲートウェイのあるリンクを示します。"
    - en: The gateway of an IPv6 default route needs a global address
      ja: IPv6 のデフォルトルートのゲートウェイにはグローバルアドレスが必要なため
      noteEn: Link-local gateways are the norm; router advertisements come from them.
      noteJa: ゲートウェイはリンクローカルが一般的で、ルーター広告の送信元もそうです。
    - en: An IPv6 default route must be written `::/0`
      ja: IPv6 のデフォルトルートは `::/0` と書く必要があるため
      noteEn: "`default` and `::/0` mean the same to `ip -6 route`."
      noteJa: "`ip -6 route` では `default` と `::/0` は同じ意味です。"
    - en: IPv6 forwarding has not been enabled yet
      ja: IPv6 の転送がまだ有効になっていないため
      noteEn: Routes can be added whether or not the host forwards.
      noteJa: 経路は、転送の有効・無効に関係なく追加できます。
  explanationEn: Every IPv6 interface has the same `fe80::/64` prefix, so the routing table cannot tell where `fe80::1` is. A link-local address is unique only on its own link and always needs the interface with it.
  explanationJa: IPv6 のインターフェースはどれも同じ `fe80::/64` を持つため、ルーティングテーブルからは `fe80::1` の場所を判断できません。リンクローカルアドレスはそのリンク内でだけ一意なので、必ずインターフェースと組にして指定します。
  run:
    script: ip -6 route add default via fe80::1 2>&1
    assert: "expect_output 'Error: Egress device not specified.'"

- id: 212.1-incomplete-private-filter
  area: private, ULA, link-local ranges
  en: These rules are meant to drop packets that arrive on the uplink `eth0` with an RFC 1918 source address. Which private source address do they let through?
  ja: これらのルールの目的は、外部側の `eth0` に届いた、送信元が RFC 1918 のアドレスであるパケットを破棄することです。通過してしまうプライベートアドレスはどれですか。
  listing: |
    # iptables -S FORWARD
    -P FORWARD ACCEPT
    -A FORWARD -s 10.0.0.0/8 -i eth0 -j DROP
    -A FORWARD -s 172.16.0.0/16 -i eth0 -j DROP
    -A FORWARD -s 192.168.0.0/16 -i eth0 -j DROP
  options:
    - en: "`172.29.14.8`"
      key: true
      noteEn: Private, but outside `172.16.0.0/16`.
      noteJa: プライベートアドレスですが、`172.16.0.0/16` の範囲外です。
    - en: "`172.32.14.8`"
      noteEn: Passes, but is a public address just beyond the private block.
      noteJa: 通過はしますが、プライベートの範囲のすぐ外にあるグローバルアドレスです。
    - en: "`10.200.4.8`"
      noteEn: Dropped by the rule for `10.0.0.0/8`.
      noteJa: "`10.0.0.0/8` のルールで破棄されます。"
    - en: "`192.168.250.8`"
      noteEn: Dropped by the rule for `192.168.0.0/16`.
      noteJa: "`192.168.0.0/16` のルールで破棄されます。"
  explanationEn: The second private block is `172.16.0.0/12`, which runs to `172.31.255.255`; a `/16` covers only a sixteenth of it. Private addresses are not routed on the Internet, so such a source on the uplink is forged or misconfigured.
  explanationJa: 172 で始まるプライベートアドレスの範囲は `172.16.0.0/12`（`172.31.255.255` まで）で、`/16` ではその16分の1しか対象になりません。プライベートアドレスはインターネットではルーティングされないため、外部から届いた場合は詐称か設定ミスです。

- id: 212.1-separate-ipv6-rules
  area: iptables/ip6tables tooling
  en: A dual-stack server is protected with `iptables` rules that accept only ports 22 and 443. An audit shows that its database port is reachable over IPv6. What do you do?
  ja: デュアルスタックのサーバーを、22 番と 443 番ポートだけを許可する `iptables` のルールで保護しています。監査の結果、データベースのポートに IPv6 で接続できることがわかりました。どう対処しますか。
  options:
    - en: Add equivalent rules with `ip6tables`
      ja: "`ip6tables` で同様のルールを追加する"
      key: true
      noteEn: IPv6 has its own tables, which start empty with the policy `ACCEPT`.
      noteJa: IPv6 のテーブルは別にあり、初期状態は空でポリシーは `ACCEPT` です。
    - en: Add `-s ::/0` to each `iptables` rule
      ja: "`iptables` の各ルールに `-s ::/0` を追加する"
      noteEn: "`iptables` does not accept IPv6 addresses."
      noteJa: "`iptables` には IPv6 アドレスを指定できません。"
    - en: Run `iptables -A INPUT -p ipv6 -j DROP`
      ja: "`iptables -A INPUT -p ipv6 -j DROP` を実行する"
      noteEn: Drops only protocol 41, which is IPv6 tunnelled inside IPv4.
      noteJa: IPv4 でトンネリングされた IPv6（プロトコル 41）だけを破棄します。
    - en: Set `net.ipv6.conf.all.forwarding` to `0`
      ja: "`net.ipv6.conf.all.forwarding` を `0` にする"
      noteEn: Stops routing for other hosts, not connections to this one.
      noteJa: ほかのホストへの転送は止まりますが、自ホストへの接続は止まりません。
  explanationEn: "`iptables` filters IPv4 only. IPv6 needs a second rule set, written with `ip6tables` and saved with `ip6tables-save`. The newer nftables can cover both with one table of the `inet` family."
  explanationJa: "`iptables` がフィルタリングするのは IPv4 だけです。IPv6 には `ip6tables` で別のルールセットを作り、`ip6tables-save` で保存します。後継の nftables では、`inet` ファミリーの1つのテーブルで両方を扱えます。"

- id: 212.1-icmpv6-blocked
  area: writing packet filter rules
  en: Shortly after these rules are loaded, a server on Ethernet becomes unreachable over IPv6, even on port 22. The same rules work for IPv4. What else has to be accepted?
  ja: これらのルールを読み込んでしばらくすると、イーサネット上のサーバーに IPv6 では 22 番ポートにも接続できなくなりました。IPv4 では同じルールで問題ありません。ほかに何を許可する必要がありますか。
  listing: |
    # ip6tables -S INPUT
    -P INPUT DROP
    -A INPUT -i lo -j ACCEPT
    -A INPUT -m conntrack --ctstate RELATED,ESTABLISHED -j ACCEPT
    -A INPUT -p tcp -m tcp --dport 22 -j ACCEPT
  options:
    - en: ICMPv6 neighbor discovery messages
      ja: ICMPv6 の近隣探索メッセージ
      key: true
      noteEn: Without them, neighbors cannot learn each other's MAC address.
      noteJa: これがないと、同じリンクのホストが互いの MAC アドレスを解決できません。
    - en: ARP requests and replies
      ja: ARP の要求と応答
      noteEn: ARP serves IPv4 only and does not pass through these chains.
      noteJa: ARP は IPv4 専用で、これらのチェインも通りません。
    - en: Broadcast packets from the default router
      ja: デフォルトルーターからのブロードキャスト
      noteEn: IPv6 has no broadcast; it uses multicast.
      noteJa: IPv6 にブロードキャストはなく、マルチキャストを使います。
    - en: UDP packets to port 22
      ja: UDP 22 番宛てのパケット
      noteEn: SSH runs over TCP alone.
      noteJa: SSH は TCP だけを使います。
  explanationEn: IPv4 resolves link-layer addresses with ARP, which `iptables` never sees. IPv6 does it with ICMPv6, which `ip6tables` filters like any other packet, so traffic stops when the neighbor cache expires. Router advertisements and path MTU discovery depend on ICMPv6 too.
  explanationJa: IPv4 のアドレス解決は ARP で行われ、`iptables` の対象になりません。IPv6 では ICMPv6 で行われ、`ip6tables` の対象になるため、近隣キャッシュの期限が切れると通信が止まります。ルーター広告やパス MTU 探索にも ICMPv6 が必要です。

- id: 212.1-replies-not-forwarded
  area: writing packet filter rules
  en: On this NAT router, `eth1` faces the LAN and `eth0` the Internet. Connections from the LAN time out. Which matches, in a new `FORWARD` rule with the target `ACCEPT`, fix that without admitting connections from outside?
  ja: この NAT ルーターでは `eth1` が LAN 側、`eth0` がインターネット側です。LAN からの接続がタイムアウトします。ターゲットが `ACCEPT` のルールを `FORWARD` に追加し、外部からの接続は許可せずに解決するための条件はどれですか。
  listing: |
    # iptables -S FORWARD
    -P FORWARD DROP
    -A FORWARD -i eth1 -o eth0 -j ACCEPT
  options:
    - en: "`-i eth0 -m state --state ESTABLISHED,RELATED`"
      key: true
      noteEn: Admits only packets that belong to connections already allowed.
      noteJa: すでに許可された接続に属するパケットだけを通します。
    - en: "`-i eth1 -m state --state NEW,ESTABLISHED`"
      noteEn: Matches outbound packets, which are accepted already.
      noteJa: すでに許可されている外向きのパケットに一致します。
    - en: "`-i eth0 -m state --state NEW`"
      noteEn: Matches connections opened from outside, and no replies.
      noteJa: 外部から開始された接続に一致し、応答には一致しません。
    - en: "`-i eth0 -o eth1`"
      noteEn: Admits the replies along with every other inbound packet.
      noteJa: 応答だけでなく、内向きのパケットをすべて通してしまいます。
  explanationEn: Both directions of a routed connection pass through `FORWARD`, and here the replies meet the `DROP` policy. Connection tracking marks them `ESTABLISHED`, and marks associated traffic such as ICMP errors `RELATED`. `-m conntrack --ctstate` is the newer spelling of `-m state --state`.
  explanationJa: 転送される接続は往復とも `FORWARD` を通るため、この設定では応答が `DROP` ポリシーで破棄されます。接続追跡は、応答を `ESTABLISHED`、ICMP エラーなどの関連する通信を `RELATED` と判定します。`-m conntrack --ctstate` は `-m state --state` の新しい書き方です。

- id: 212.1-restore-replaces-table
  area: persisting rule sets
  en: On a host that starts with no firewall rules, root runs these commands. What does the last one print?
  ja: ファイアウォールのルールがないホストで、root がこれらのコマンドを実行しました。最後のコマンドは何を出力しますか。
  listing: |
    iptables -A INPUT -p tcp --dport 22 -j ACCEPT
    iptables-save > rules.v4
    iptables -A INPUT -p tcp --dport 80 -j ACCEPT
    iptables -A INPUT -p tcp --dport 443 -j ACCEPT
    iptables-restore < rules.v4
    iptables -S INPUT | grep -c dport
  options:
    - en: "`1`"
      key: true
      noteEn: Only the saved rule for port 22 remains.
      noteJa: 保存されていた 22 番ポートのルールだけが残ります。
    - en: "`2`"
      noteEn: The number of rules added after saving, which are lost.
      noteJa: 保存後に追加したルールの数ですが、これらは失われます。
    - en: "`3`"
      noteEn: The count just before the restore; rule sets are not merged.
      noteJa: 復元の直前の数です。ルールセットはマージされません。
    - en: "`4`"
      noteEn: The count that `iptables-restore --noflush` would leave.
      noteJa: "`iptables-restore --noflush` を使った場合の数です。"
  explanationEn: "`iptables-restore` flushes each table that appears in its input and loads the saved rules in one step. Anything added since the last `iptables-save` disappears. `-n` (`--noflush`) appends to the current rules instead."
  explanationJa: "`iptables-restore` は、入力に含まれる各テーブルの内容を消去し、保存されたルールを一括で読み込みます。最後の `iptables-save` より後に追加したルールは消えます。`-n`（`--noflush`）を付けると、現在のルールに追加されます。"
  run: {}

- id: 212.1-boot-time-rule-files
  area: persisting rule sets
  en: You manage Debian hosts with `iptables-persistent` and RHEL hosts with `iptables-services`. From which files do they load their IPv4 rules at boot?
  ja: "`iptables-persistent` を導入した Debian のホストと、`iptables-services` を導入した RHEL のホストを管理しています。起動時に IPv4 のルールが読み込まれるファイルはどれですか。"
  options:
    - en: "`/etc/iptables/rules.v4`"
      key: true
      noteEn: Debian's file; the IPv6 rules are in `rules.v6`.
      noteJa: Debian のファイルです。IPv6 のルールは `rules.v6` に保存します。
    - en: "`/etc/sysconfig/iptables`"
      key: true
      noteEn: RHEL's file; the IPv6 rules are in `ip6tables` beside it.
      noteJa: RHEL のファイルです。IPv6 のルールは同じ場所の `ip6tables` に保存します。
    - en: "`/etc/sysctl.conf`"
      noteEn: Holds kernel parameters such as `ip_forward`, not rules.
      noteJa: ルールではなく、`ip_forward` などのカーネルパラメーターを記述します。
    - en: "`/proc/net/ip_tables_names`"
      noteEn: A kernel-generated list of the legacy tables in use.
      noteJa: 使用中の従来型テーブルの名前をカーネルが示すファイルです。
  explanationEn: Rules exist only in kernel memory and are lost at shutdown. Each of these packages provides a boot service that passes a file in `iptables-save` format to `iptables-restore`, so save again after every change. Current RHEL uses firewalld by default.
  explanationJa: ルールはカーネルのメモリ上にしかなく、シャットダウンで失われます。どちらのパッケージも、`iptables-save` 形式のファイルを起動時に `iptables-restore` へ渡すサービスを提供するので、変更のたびに保存し直します。現在の RHEL のデフォルトは firewalld です。

- id: 212.1-missing-return-route
  area: maintaining routes
  en: A new subnet `10.30.0.0/24` lies behind a second router, which has the addresses `192.168.1.2` and `10.30.0.1` and does no NAT. Its packets reach this gateway, but the replies never return. Which command on the gateway fixes that?
  ja: 新しいサブネット `10.30.0.0/24` は、`192.168.1.2` と `10.30.0.1` を持つ2台目のルーター（NAT なし）の先にあります。そこからのパケットはこのゲートウェイに届きますが、応答が戻りません。ゲートウェイで実行して解決するコマンドはどれですか。
  listing: |
    # ip route
    default via 203.0.113.254 dev eth0
    192.168.1.0/24 dev eth1 proto kernel scope link src 192.168.1.1
    203.0.113.0/24 dev eth0 proto kernel scope link src 203.0.113.1
  options:
    - en: "`ip route add 10.30.0.0/24 via 192.168.1.2`"
      key: true
      noteEn: Uses the second router's address on the shared link as the next hop.
      noteJa: 同じリンク上にある2台目のルーターのアドレスをネクストホップにします。
    - en: "`ip route add 10.30.0.0/24 via 10.30.0.1`"
      noteEn: Is refused, because that next hop is on no directly connected network.
      noteJa: ネクストホップが直接接続されたネットワークにないため、エラーになります。
    - en: "`ip route add 10.30.0.0/24 dev eth0`"
      noteEn: Declares the subnet to be directly on the uplink.
      noteJa: そのサブネットが外部側のリンクに直結していることになってしまいます。
    - en: "`ip route add 192.168.1.2/32 dev eth1`"
      noteEn: Adds a host route to a neighbor that is reachable already.
      noteJa: すでに到達できるルーターへのホストルートを追加するだけです。
  explanationEn: Each direction is routed separately. With no entry for `10.30.0.0/24`, the gateway sends the replies along its default route to the Internet. The next hop of a static route must be an address on a directly connected network.
  explanationJa: ルーティングは行きと帰りで別々に行われます。`10.30.0.0/24` の経路がないゲートウェイは、応答をデフォルトルートでインターネット側へ送ってしまいます。静的ルートのネクストホップには、直接接続されたネットワーク上のアドレスを指定します。

- id: 212.1-service-name-in-rule
  area: writing packet filter rules
  en: You run `iptables -A INPUT -p tcp --dport smtp -j ACCEPT`. Which statements about the name `smtp` are true?
  ja: "`iptables -A INPUT -p tcp --dport smtp -j ACCEPT` を実行しました。`smtp` という名前についての正しい説明はどれですか。"
  options:
    - en: It is looked up in `/etc/services`
      ja: "`/etc/services` で検索される"
      key: true
      noteEn: That file maps service names to ports.
      noteJa: サービス名とポート番号を対応付けるファイルです。
    - en: It is converted to a number once, when the rule is added
      ja: ルールの追加時に一度だけ番号に変換される
      key: true
      noteEn: The kernel stores port 25, as `iptables-save` shows.
      noteJa: カーネルが保持するのは 25 という番号で、`iptables-save` でも確認できます。
    - en: It is looked up in `/etc/protocols`
      ja: "`/etc/protocols` で検索される"
      noteEn: That file supplies the names for `-p`, such as `tcp`.
      noteJa: "`tcp` など、`-p` に指定する名前を定義するファイルです。"
    - en: It makes the rule follow the mail server to any port
      ja: メールサーバーのポートを変えるとルールも追従する
      noteEn: The rule compares a header field and knows nothing of the daemon.
      noteJa: ルールはヘッダーの値を比較するだけで、デーモンの状態は関知しません。
  explanationEn: A service name in a rule is only another way to write a port number. Editing `/etc/services` later does not change rules that are loaded, and it never opens or closes a port. `iptables -L` turns the numbers back into names unless you add `-n`.
  explanationJa: ルール中のサービス名は、ポート番号の別表記にすぎません。後から `/etc/services` を編集しても読み込み済みのルールは変わらず、ポートが開閉することもありません。`iptables -L` は、`-n` を付けなければ番号を名前に戻して表示します。
  run:
    script: iptables -A INPUT -p tcp --dport smtp -j ACCEPT; iptables-save
    assert: expect_match 'dport 25 -j ACCEPT'
