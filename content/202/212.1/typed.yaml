- id: 212.1-set-forward-policy
  area: iptables/ip6tables tooling
  command: iptables
  en: With `iptables`, make `DROP` the default action of the `FORWARD` chain, without adding a rule.
  ja: "`iptables` で、ルールを追加せずに `FORWARD` チェインのデフォルトの動作を `DROP` にしてください。"
  answers:
    - iptables «-P¦--policy» FORWARD DROP
  also:
    - iptables -t filter «-P¦--policy» FORWARD DROP
    - iptables «--table filter «-P¦--policy» FORWARD DROP¦-P FORWARD DROP -t filter»
    - «/usr¦»/sbin/iptables -P FORWARD DROP
  sudo: true
  explanationEn: "`-P` (policy) takes a built-in chain and the verdict for packets that no rule decides. It is written without `-j`, and only `ACCEPT` and `DROP` are allowed."
  explanationJa: "`-P`（policy）には、組み込みチェインと、どのルールでも処理が決まらなかったパケットの扱いを指定します。`-j` は付けず、指定できるのは `ACCEPT` と `DROP` だけです。"
  run:
    assert: expect_equal "$(iptables -S FORWARD)" '-P FORWARD DROP'

- id: 212.1-list-nat-table
  area: iptables/ip6tables tooling
  command: iptables
  en: With `iptables`, list all chains of the `nat` table in the column format, with addresses and ports as numbers.
  ja: "`iptables` で、`nat` テーブルのすべてのチェインを表形式で一覧表示してください。アドレスとポートは数値で表示します。"
  answers:
    - iptables «any:-t nat¦-L¦-n»
  also:
    - iptables «any:-t nat¦«-nL¦-nvL¦-vnL¦-L -n -v¦-L -v -n¦-L -nv¦-L -vn¦-n -v -L¦-v -n -L¦-nv -L¦-vn -L¦-nL -v¦-n -L -v¦-vL -n¦--list -n¦-n --list¦-L --numeric¦--list --numeric»»
    - iptables -L -t nat «-n -v¦-v -n¦-nv¦-vn»
    - iptables «any:-t nat¦«-L -n¦-n -L¦-nL¦-nvL¦-vnL¦-L -n -v¦-L -v -n¦-L -nv¦-L -vn»» --line-numbers
    - iptables «-L -t nat -n«¦ -v» --line-numbers¦-t nat -L --line-numbers -n»
    - iptables «any:--table nat¦«--list --numeric¦--numeric --list¦--list -n¦-L -n¦-nL»»
    - «/usr¦»/sbin/iptables -t nat «-L -n¦-nL»
  sudo: true
  explanationEn: "`-t` (table) selects `nat`, `-L` (list) prints its chains, and `-n` (numeric) skips name lookups. Joined, the order is `-nL`: in `-Ln`, the `n` would be read as a chain name."
  explanationJa: "`-t`（table）で `nat` を選び、`-L`（list）でチェインを表示し、`-n`（numeric）で名前解決を省きます。まとめて書く場合は `-nL` の順です。`-Ln` では `n` がチェイン名と解釈されます。"
  run:
    setup: iptables -t nat -A PREROUTING -p tcp --dport 80 -j REDIRECT --to-ports 3128
    assert: expect_match 'dpt:80 redir ports 3128'

- id: 212.1-list-rule-numbers
  area: iptables/ip6tables tooling
  command: iptables
  en: With `iptables`, list only the `INPUT` chain, showing each rule's position in it.
  ja: "`iptables` で、`INPUT` チェインだけを、各ルールが何番目かわかる形で一覧表示してください。"
  answers:
    - iptables «any:«-L¦--list» INPUT¦--line-numbers»
  also:
    - iptables «-L¦-nL¦-nvL¦-vnL» INPUT «--line-number¦--line-num¦--line»
    - iptables -L INPUT «-n¦-n -v» «--line-number¦--line»
    - iptables «any:«-nL¦-n -L¦-vL¦-v -L¦-nvL¦-vnL¦-n -v -L¦-v -n -L¦-nv -L¦-vn -L» INPUT¦--line-numbers»
    - iptables -L INPUT «any:«-n¦-v¦-n -v¦-v -n¦-nv¦-vn»¦--line-numbers»
    - iptables --line-numbers -L INPUT «-n¦-v¦-n -v¦-nv»
    - iptables --list INPUT «any:«-n¦--numeric»¦--line-numbers»
    - iptables -t filter «-L INPUT¦-L INPUT -n¦-L INPUT -n -v¦-nL INPUT¦-nvL INPUT» --line-numbers
    - «/usr¦»/sbin/iptables -L INPUT «¦-n» --line-numbers
  sudo: true
  explanationEn: "`-L INPUT` (list) prints one chain, and `--line-numbers` adds a `num` column that counts from 1. `-D`, `-I` and `-R` take those numbers."
  explanationJa: "`-L INPUT`（list）で1つのチェインを表示し、`--line-numbers` で 1 から始まる `num` 列を加えます。この番号は `-D`、`-I`、`-R` で使います。"
  run:
    setup: iptables -A INPUT -i lo -j ACCEPT
    assert: |
      expect_match '^1 .*ACCEPT'
      expect_no_match 'Chain OUTPUT'

- id: 212.1-delete-rule-by-number
  area: iptables/ip6tables tooling
  command: iptables
  en: With `iptables`, remove rule number `2` from the `INPUT` chain.
  ja: "`iptables` で、`INPUT` チェインから `2` 番のルールを削除してください。"
  answers:
    - iptables «-D¦--delete» INPUT 2
  also:
    - iptables -t filter «-D¦--delete» INPUT 2
    - iptables «--table filter «-D¦--delete» INPUT 2¦-D INPUT 2 -t filter»
    - «/usr¦»/sbin/iptables -D INPUT 2
  sudo: true
  explanationEn: "`-D` (delete) takes the chain and either a rule number or the full rule. The rules below move up at once, so check the numbers again before deleting another."
  explanationJa: "`-D`（delete）には、チェインと、ルール番号またはルールの内容を指定します。後続のルールの番号はすぐに繰り上がるため、続けて削除するときは番号を確認し直します。"
  run:
    setup: for port in 22 23 80; do iptables -A INPUT -p tcp --dport "$port" -j ACCEPT; done
    assert: expect_equal "$(iptables -S INPUT | grep -oE '[0-9]+')" $'22\n80'

- id: 212.1-accept-https
  area: writing packet filter rules
  command: iptables
  en: Append an `iptables` rule to `INPUT` that allows packets to `tcp` port `443`. Match on nothing else.
  ja: "`tcp` の `443` 番ポート宛てのパケットを許可する `iptables` のルールを、`INPUT` の末尾に追加してください。ほかの条件は付けません。"
  answers:
    - iptables -A INPUT «any:-p tcp --dport 443¦-j ACCEPT»
  also:
    - iptables «¦-t filter» «-A¦--append» INPUT «-p tcp¦-p tcp -m tcp¦-m tcp -p tcp» «--dport 443¦--dport=443¦--dport https¦--destination-port 443» -j ACCEPT
    - iptables «-A¦--append¦--table filter --append» INPUT «-p¦--protocol» tcp «--dport¦--destination-port» 443 «-j¦--jump» ACCEPT
    - iptables -A INPUT «-t filter -p tcp --dport 443 -j ACCEPT¦-p tcp -j ACCEPT --dport 443¦-p TCP --dport 443 -j ACCEPT»
    - «/usr¦»/sbin/iptables -A INPUT -p tcp --dport 443 -j ACCEPT
  sudo: true
  explanationEn: "`-A` (append) adds the rule at the end of the chain. `-p tcp` (protocol) makes `--dport` (destination port) available, and `-j` (jump) names the target."
  explanationJa: "`-A`（append）でチェインの末尾にルールを追加します。`-p tcp`（protocol）を指定すると `--dport`（destination port）が使えるようになり、`-j`（jump）でターゲットを指定します。"
  run:
    assert: iptables -C INPUT -p tcp --dport 443 -j ACCEPT

- id: 212.1-accept-icmpv6
  area: writing packet filter rules
  command: ip6tables
  en: With the IPv6 counterpart of `iptables`, append a rule to `INPUT` that allows all ICMPv6 messages.
  ja: "`iptables` の IPv6 版のコマンドで、すべての ICMPv6 メッセージを許可するルールを `INPUT` の末尾に追加してください。"
  answers:
    - ip6tables -A INPUT «any:-p «icmpv6¦ipv6-icmp¦ICMPv6¦58»¦-j ACCEPT»
  also:
    - ip6tables «¦-t filter» «-A¦--append» INPUT «-p¦--protocol» «icmpv6¦ipv6-icmp» «-j¦--jump» ACCEPT
    - «/usr¦»/sbin/ip6tables -A INPUT -p «icmpv6¦ipv6-icmp» -j ACCEPT
  sudo: true
  explanationEn: "`ip6tables` has the syntax of `iptables`: `-A` (append), `-p` (protocol) and `-j` (jump). The protocol is `icmpv6` or `ipv6-icmp`, number 58. Plain `-p icmp` gives no error but matches no ICMPv6 packet."
  explanationJa: "`ip6tables` の書式は `iptables` と同じで、`-A`（append）、`-p`（protocol）、`-j`（jump）を使います。プロトコルは `icmpv6` または `ipv6-icmp`（58 番）です。`-p icmp` はエラーになりませんが、ICMPv6 のパケットには一致しません。"
  run:
    assert: ip6tables -C INPUT -p 58 -j ACCEPT

- id: 212.1-masquerade-uplink
  area: NAT, redirects, packet forwarding
  command: iptables
  en: Append an `iptables` rule that gives everything leaving through `eth0` that interface's current address as its source. Match on the interface only.
  ja: "`eth0` から出ていくすべてのパケットの送信元を、そのインターフェースの現在のアドレスに変換する `iptables` のルールを末尾に追加してください。条件はインターフェースだけにします。"
  answers:
    - iptables «any:-t nat¦-A POSTROUTING» «any:-o eth0¦-j MASQUERADE»
  also:
    - iptables -A POSTROUTING -o eth0 «any:-t nat¦-j MASQUERADE»
    - iptables «any:«-t¦--table» nat¦«-A¦--append» POSTROUTING» «-o¦--out-interface» eth0 «-j¦--jump» MASQUERADE
    - «/usr¦»/sbin/iptables -t nat -A POSTROUTING -o eth0 -j MASQUERADE
  sudo: true
  explanationEn: "Source NAT is done in the `POSTROUTING` chain of `-t nat` (table), when the outgoing interface is known. `-o` (out-interface) matches it, and `-j MASQUERADE` uses its address."
  explanationJa: "送信元 NAT は、送信インターフェースが決まった後の `-t nat`（table）の `POSTROUTING` チェインで行います。`-o`（out-interface）でインターフェースを指定し、`-j MASQUERADE` でそのアドレスに変換します。"
  run:
    assert: iptables -t nat -C POSTROUTING -o eth0 -j MASQUERADE

- id: 212.1-forward-port-to-host
  area: NAT, redirects, packet forwarding
  command: iptables
  en: On a router, append an `iptables` NAT rule that sends connections arriving for `tcp` port `25` to the same port of the host `10.0.0.5`. Match on the protocol and port only.
  ja: ルーターで、`tcp` の `25` 番ポート宛てに届いた接続をホスト `10.0.0.5` の同じポートへ送る `iptables` の NAT ルールを末尾に追加してください。条件はプロトコルとポートだけにします。
  answers:
    - iptables «any:-t nat¦-A PREROUTING» -p tcp --dport 25 -j DNAT «--to-destination¦--to» 10.0.0.5«¦:25»
  also:
    - iptables «any:-t nat¦-A PREROUTING» «-p tcp -m tcp --dport 25¦-m tcp -p tcp --dport 25¦-p tcp --destination-port 25¦-p tcp --dport smtp» -j DNAT «--to-destination¦--to» 10.0.0.5«¦:25»
    - iptables -t nat -A PREROUTING -p tcp --dport« ¦=»25 -j DNAT --to-destination=10.0.0.5«¦:25»
    - iptables «--table nat -A¦--table nat --append¦-t nat --append» PREROUTING -p tcp --dport 25 -j DNAT --to-destination 10.0.0.5«¦:25»
    - iptables «-t¦--table» nat --append PREROUTING --protocol tcp «--dport¦--destination-port» 25 --jump DNAT --to-destination 10.0.0.5«¦:25»
    - «/usr¦»/sbin/iptables -t nat -A PREROUTING -p tcp --dport 25 -j DNAT --to-destination 10.0.0.5«¦:25»
  sudo: true
  explanationEn: "The destination must change before routing, so the rule goes in `PREROUTING` of `-t nat`. `-j DNAT` (destination NAT) takes the new address in `--to-destination`; without `:port`, the port stays the same."
  explanationJa: "宛先はルーティングの前に書き換える必要があるため、`-t nat` の `PREROUTING` に追加します。`-j DNAT`（destination NAT）では `--to-destination` で変換後のアドレスを指定し、`:ポート` を省略するとポートは変わりません。"
  run:
    assert: expect_match '^-A PREROUTING -p tcp -m tcp --dport 25 -j DNAT --to-destination 10\.0\.0\.5(:25)?$' <(iptables -t nat -S)

- id: 212.1-redirect-to-local-proxy
  area: NAT, redirects, packet forwarding
  command: iptables
  en: On a router, append an `iptables` NAT rule that diverts connections arriving for `tcp` port `80` to the router's own port `3128`. Name no address or interface.
  ja: ルーターで、`tcp` の `80` 番ポート宛てに届いた接続をルーター自身の `3128` 番ポートへ振り向ける `iptables` の NAT ルールを末尾に追加してください。アドレスやインターフェースは指定しません。
  answers:
    - iptables «any:-t nat¦-A PREROUTING» -p tcp --dport 80 -j REDIRECT «--to-ports¦--to-port¦--to» 3128
  also:
    - iptables «any:-t nat¦-A PREROUTING» «-p tcp -m tcp --dport 80¦-m tcp -p tcp --dport 80¦-p tcp --destination-port 80¦-p tcp --dport http» -j REDIRECT «--to-ports¦--to-port¦--to» 3128
    - iptables -t nat -A PREROUTING -p tcp --dport« ¦=»80 -j REDIRECT «--to-ports¦--to-port»=3128
    - iptables «--table nat -A¦--table nat --append¦-t nat --append» PREROUTING -p tcp --dport 80 -j REDIRECT «--to-ports¦--to-port» 3128
    - iptables «-t¦--table» nat --append PREROUTING --protocol tcp «--dport¦--destination-port» 80 --jump REDIRECT «--to-ports¦--to-port» 3128
    - «/usr¦»/sbin/iptables -t nat -A PREROUTING -p tcp --dport 80 -j REDIRECT «--to-ports¦--to-port» 3128
  sudo: true
  explanationEn: "`-j REDIRECT` is destination NAT to the machine itself, so it goes in `PREROUTING` of `-t nat` and needs only `--to-ports`. This is how web traffic reaches a transparent proxy."
  explanationJa: "`-j REDIRECT` は自ホストへの宛先 NAT なので、`-t nat` の `PREROUTING` に追加し、`--to-ports` だけを指定します。Web の通信を透過型プロキシへ渡すときに使います。"
  run:
    assert: iptables -t nat -C PREROUTING -p tcp --dport 80 -j REDIRECT --to-ports 3128

- id: 212.1-save-rules
  area: persisting rule sets
  command: iptables-save
  en: Write the current `iptables` rules of all tables to `rules.v4` in the current directory, in the format that can be loaded again. Use no pipe.
  ja: 現在の `iptables` の全テーブルのルールを、再び読み込める形式でカレントディレクトリの `rules.v4` に書き出してください。パイプは使いません。
  answers:
    - iptables-save > «¦./»rules.v4
    - iptables-save «opts:-f,--file=rules.v4»
  also:
    - iptables-save «-f ¦--file ¦--file=»./rules.v4
    - iptables-save «-c¦--counters» > «¦./»rules.v4
    - iptables-save «any:-c¦-f rules.v4»
    - «/usr¦»/sbin/iptables-save > rules.v4
  sudo: true
  explanationEn: "`iptables-save` prints the rules to standard output and stores nothing by itself. Redirect it, or name the file with `-f` (file); `-c` (counters) would include each rule's packet and byte counts."
  explanationJa: "`iptables-save` はルールを標準出力に表示するだけで、自動では保存しません。リダイレクトするか、`-f`（file）でファイルを指定します。`-c`（counters）を付けると、各ルールのパケット数とバイト数も出力されます。"
  run:
    setup: iptables -t nat -A POSTROUTING -o eth0 -j MASQUERADE
    assert: |
      expect_match '^\*nat$' rules.v4
      expect_match '^(\[0:0\] )?-A POSTROUTING -o eth0 -j MASQUERADE$' rules.v4

- id: 212.1-restore-ipv6-rules
  area: persisting rule sets
  command: ip6tables-restore
  en: The file `rules.v6` in the current directory holds saved `ip6tables` rules. Replace the running IPv6 rules with them, using no pipe.
  ja: カレントディレクトリの `rules.v6` には、保存済みの `ip6tables` のルールが入っています。パイプを使わずに、現在の IPv6 のルールをその内容で置き換えてください。
  answers:
    - ip6tables-restore < «¦./»rules.v6
    - ip6tables-restore «¦./»rules.v6
  also:
    - ip6tables-restore «-c¦--counters» «<¦» rules.v6
    - «/usr¦»/sbin/ip6tables-restore «<¦» rules.v6
  sudo: true
  explanationEn: "`ip6tables-restore` reads the output of `ip6tables-save` from standard input or a named file. Each table is replaced in one step, so a half-loaded rule set is never in force."
  explanationJa: "`ip6tables-restore` は、`ip6tables-save` の出力を標準入力または指定したファイルから読み込みます。テーブルごとに一括で置き換えるため、読み込み途中のルールセットが適用されることはありません。"
  run:
    setup: printf '*filter\n-A INPUT -i lo -j ACCEPT\nCOMMIT\n' > rules.v6
    assert: ip6tables -C INPUT -i lo -j ACCEPT

- id: 212.1-add-blackhole-route
  area: maintaining routes
  command: ip
  en: With the iproute2 tool, add a route that silently discards every packet addressed to `10.9.0.0/16`.
  ja: iproute2 のコマンドで、`10.9.0.0/16` 宛てのパケットをすべて、通知せずに破棄する経路を追加してください。
  answers:
    - ip «route¦r¦ro» «add¦a» blackhole 10.9.0.0/16
  also:
    - ip «¦-4» «route¦r¦ro» «add¦a¦replace» «¦to» blackhole 10.9.0.0/16
    - «/usr¦»/sbin/ip route add blackhole 10.9.0.0/16
  sudo: true
  explanationEn: "The route type `blackhole` goes before the prefix and needs no gateway. The types `unreachable` and `prohibit` also discard packets, but answer with an ICMP error."
  explanationJa: "経路の種類 `blackhole` はプレフィックスの前に書き、ゲートウェイは指定しません。`unreachable` と `prohibit` もパケットを破棄しますが、ICMP エラーを返します。"
  run:
    assert: expect_match '^blackhole 10\.9\.0\.0/16' <(ip route)

- id: 212.1-ipv6-forwarding-file
  area: NAT, redirects, packet forwarding
  en: Which file under `/proc/sys/net/ipv6/` do you set to `1` to make the host an IPv6 router on all its interfaces? Give the full path.
  ja: すべてのインターフェースでホストを IPv6 ルーターとして動作させるには、`/proc/sys/net/ipv6/` 以下のどのファイルを `1` にしますか。フルパスで答えてください。
  answers:
    - /proc/sys/net/ipv6/conf/all/forwarding
  explanationEn: "IPv6 has no `ip_forward` file. The setting is `forwarding` under `conf/all`, which `sysctl` calls `net.ipv6.conf.all.forwarding`, and it is independent of IPv4 forwarding."
  explanationJa: "IPv6 には `ip_forward` というファイルはありません。`conf/all` の `forwarding`（`sysctl` では `net.ipv6.conf.all.forwarding`）で設定し、IPv4 の転送とは独立しています。"

- id: 212.1-ula-block
  area: private, ULA, link-local ranges
  en: Which block is reserved for IPv6 unique local addresses? Give the whole reserved block in prefix notation, not only the half that is in use.
  ja: IPv6 のユニークローカルアドレス用に予約されているブロックは何ですか。実際に使われている半分ではなく、予約された範囲全体をプレフィックス表記で答えてください。
  answers:
    - «fc00¦FC00»::/7
  explanationEn: "`fc00::/7` covers the addresses from `fc00::` to those that begin with `fdff`. Locally assigned prefixes come from its upper half, `fd00::/8`. Link-local addresses are `fe80::/10`."
  explanationJa: "`fc00::/7` は、先頭が `fc00` から `fdff` までのアドレスです。各組織が割り当てるプレフィックスには、後半の `fd00::/8` を使います。リンクローカルアドレスは `fe80::/10` です。"
