- id: 210.1-no-subnet-declaration
  area: subnets and address pools
  en: An ISC DHCP server should lease addresses only to relayed clients in 192.168.20.0/24, the one subnet in its `dhcpd.conf`. It exits with these messages. What fixes this?
  ja: ISC DHCP サーバーで、リレー経由の 192.168.20.0/24 のクライアントだけにアドレスを貸し出します。`dhcpd.conf` にはこのサブネットだけを書きましたが、次のメッセージを出して終了します。解決方法はどれですか。
  listing: |
    No subnet declaration for eth0 (192.168.10.2).
    [...]
    Not configured to listen on any interfaces!
  options:
    - en: Declare 192.168.10.0/24 as a subnet with no `range`
      ja: 192.168.10.0/24 を `range` なしのサブネットとして宣言する
      key: true
      noteEn: The server then listens on `eth0` without leasing addresses on that network.
      noteJa: そのネットワークではアドレスを貸し出さずに、`eth0` で待ち受けられます。
    - en: Name `eth0` on the `dhcpd` command line
      ja: "`dhcpd` のコマンドラインで `eth0` を指定する"
      noteEn: This selects the interface, which still needs a subnet declaration.
      noteJa: インターフェースを選ぶだけで、サブネット宣言は引き続き必要です。
    - en: Add `authoritative;` at the top of the file
      ja: ファイルの先頭に `authoritative;` を追加する
      noteEn: This lets the server reject requests for wrong addresses.
      noteJa: 誤ったアドレスの要求を拒否できるようにする設定です。
    - en: Create an empty `dhcpd.leases` file
      ja: 空の `dhcpd.leases` ファイルを作成する
      noteEn: A missing lease file also stops the server, but with another message.
      noteJa: リースファイルがない場合も起動に失敗しますが、メッセージが異なります。
  explanationEn: "`dhcpd` ignores an interface whose address is in no declared subnet, and exits when no interface is left. An empty block, `subnet 192.168.10.0 netmask 255.255.255.0 { }`, describes the local network without serving it. Relayed requests can then arrive through that interface."
  explanationJa: "`dhcpd` は、宣言済みのサブネットに属さないインターフェースを無視し、使えるインターフェースがなければ終了します。`subnet 192.168.10.0 netmask 255.255.255.0 { }` のような空のブロックを書くと、アドレスを配布せずにネットワークの存在だけを知らせられます。これで、リレーされた要求を受信できます。"
  config:
    checker: dhcpd
    template: subnet 192.168.10.0 netmask 255.255.255.0 { }

- id: 210.1-requested-lease-time
  area: dhcpd setup and leases
  en: A new client on this subnet asks for a lease of 24 hours. How long is the lease that it gets?
  ja: このサブネットの新しいクライアントが、24時間のリースを要求しました。実際に与えられるリース期間はどれですか。
  listing: |
    default-lease-time 3600;
    max-lease-time 7200;
    subnet 192.168.20.0 netmask 255.255.255.0 {
      range 192.168.20.100 192.168.20.199;
    }
  options:
    - en: 2 hours
      ja: 2時間
      key: true
      noteEn: The request is cut down to `max-lease-time`, 7200 seconds.
      noteJa: 要求は `max-lease-time` の 7200 秒に切り詰められます。
    - en: 1 hour
      ja: 1時間
      noteEn: This is the lease of a client that asks for no particular length.
      noteJa: 期間を指定しなかったクライアントに与えられる長さです。
    - en: 24 hours
      ja: 24時間
      noteEn: A requested length is granted only up to the maximum.
      noteJa: 要求どおりの期間になるのは、上限以内の場合だけです。
    - en: 60 hours
      ja: 60時間
      noteEn: This reads 3600 as minutes, but the unit is seconds.
      noteJa: 3600 を分と読んだ値ですが、単位は秒です。
  explanationEn: Both settings are in seconds. `default-lease-time` applies when the client requests no length, and `max-lease-time` caps a length that it does request. A client normally starts to renew when half of the lease has passed.
  explanationJa: どちらの設定も単位は秒です。`default-lease-time` はクライアントが期間を指定しないときに使われ、`max-lease-time` は要求された期間の上限になります。クライアントは通常、リース期間の半分が過ぎると更新を始めます。
  config:
    checker: dhcpd

- id: 210.1-lease-record-time-zone
  area: dhcpd setup and leases
  en: A server in Tokyo (UTC+9) has this record in `dhcpd.leases`, written in the default time format. In local time, when does the lease expire unless it is renewed?
  ja: 東京（UTC+9）にあるサーバーの `dhcpd.leases` に、デフォルトの時刻形式で次の記録があります。更新されない場合、このリースが満了するのは現地時刻でいつですか。
  listing: |
    lease 192.168.20.100 {
      starts 5 2025/03/07 10:48:36;
      ends 5 2025/03/07 12:48:36;
      cltt 5 2025/03/07 10:48:36;
      binding state active;
      next binding state free;
      hardware ethernet 52:54:00:3a:7b:10;
      client-hostname "pc14";
    }
  options:
    - en: March 7 at 21:48
      ja: 3月7日 21:48
      key: true
      noteEn: The `ends` time is in UTC, so nine hours are added.
      noteJa: "`ends` の時刻は UTC なので、9時間を足します。"
    - en: March 7 at 12:48
      ja: 3月7日 12:48
      noteEn: This is the expiry in UTC, not in the server's time zone.
      noteJa: サーバーのタイムゾーンではなく、UTC での満了時刻です。
    - en: March 7 at 19:48
      ja: 3月7日 19:48
      noteEn: This is the local time at which the lease began.
      noteJa: リースが始まったときの現地時刻です。
    - en: March 12 at 12:48
      ja: 3月12日 12:48
      noteEn: The `5` is the day of the week, Friday, and not a number of days.
      noteJa: "`5` は日数ではなく、曜日（金曜日）を表します。"
  explanationEn: By default `dhcpd` writes lease times in UTC, as the weekday (0 is Sunday), the date and the time. Allow for that when you compare them with log entries in local time. The file is appended to, so the last record for an address is the current one.
  explanationJa: "`dhcpd` はデフォルトで、リースの時刻を曜日（0 が日曜日）、日付、時刻の順に UTC で記録します。現地時刻のログと突き合わせるときは時差に注意します。ファイルは追記されていくため、同じアドレスについては最後の記録が有効です。"

- id: 210.1-no-free-leases
  area: subnets and address pools
  en: New clients get no address, and `journalctl -t dhcpd` shows this message in the journal. Which conclusions follow from it?
  ja: 新しいクライアントがアドレスを取得できません。`journalctl -t dhcpd` でジャーナルを確認すると、次のメッセージがありました。ここから分かることはどれですか。
  listing: |
    DHCPDISCOVER from 52:54:00:6e:02:c5 via 192.168.20.1: network 192.168.20.0/24: no free leases
  options:
    - en: The request came through a relay agent
      ja: 要求はリレーエージェントを経由して届いた
      key: true
      noteEn: "`via` is followed by the relay's address; for a local client it names an interface."
      noteJa: "`via` の後ろがリレーのアドレスです。直接届いた場合はインターフェース名になります。"
    - en: No pool has a free address for this client
      ja: このクライアントに貸せる空きアドレスがプールにない
      key: true
      noteEn: The ranges are used up, or the client is not allowed to use them.
      noteJa: 範囲を使い切っているか、このクライアントに利用が許可されていません。
    - en: The client's subnet is not declared on the server
      ja: クライアントのサブネットがサーバーで宣言されていない
      noteEn: That is logged as `unknown network segment`.
      noteJa: その場合は `unknown network segment` と記録されます。
    - en: The client refused the offered address
      ja: クライアントが提示されたアドレスを拒否した
      noteEn: No offer was made; a client that finds a conflict sends `DHCPDECLINE`.
      noteJa: アドレスは提示されていません。重複を見つけたクライアントは `DHCPDECLINE` を送ります。
  explanationEn: A successful exchange is logged as `DHCPDISCOVER`, `DHCPOFFER`, `DHCPREQUEST` and `DHCPACK`. Here the relayed request arrived and matched a subnet, but the server had nothing to offer. Widen the `range`, shorten the leases, or check the pool's `allow` and `deny` rules.
  explanationJa: 正常なやり取りは、`DHCPDISCOVER`、`DHCPOFFER`、`DHCPREQUEST`、`DHCPACK` の順に記録されます。ここでは、リレーされた要求が届いてサブネットにも一致しましたが、提示できるアドレスがありません。`range` を広げる、リース期間を短くする、プールの `allow` と `deny` を見直すなどで対処します。

- id: 210.1-option-scope
  area: subnets and address pools
  en: Which name server and domain name does a client in 10.0.2.0/24 receive from this `dhcpd.conf`?
  ja: この `dhcpd.conf` で、10.0.2.0/24 のクライアントが受け取る DNS サーバーとドメイン名はどれですか。
  listing: |
    option domain-name "example.com";
    option domain-name-servers 10.0.0.53;
    subnet 10.0.1.0 netmask 255.255.255.0 {
      range 10.0.1.100 10.0.1.199;
      option domain-name "lab.example.com";
    }
    subnet 10.0.2.0 netmask 255.255.255.0 {
      range 10.0.2.100 10.0.2.199;
      option domain-name-servers 10.0.2.53;
    }
  options:
    - en: "`10.0.2.53`, `example.com`"
      key: true
      noteEn: The subnet overrides the name server and inherits the domain name.
      noteJa: DNS サーバーはサブネットの値で上書きされ、ドメイン名は継承されます。
    - en: "`10.0.0.53`, `example.com`"
      noteEn: A subnet with no options of its own would get these global values.
      noteJa: 独自のオプションがないサブネットに適用される、グローバルの値です。
    - en: "`10.0.2.53`, `lab.example.com`"
      noteEn: That domain name applies only inside the 10.0.1.0 block.
      noteJa: このドメイン名が有効なのは、10.0.1.0 のブロック内だけです。
    - en: "`10.0.0.53`, `lab.example.com`"
      noteEn: Clients in 10.0.1.0/24 receive this pair.
      noteJa: 10.0.1.0/24 のクライアントが受け取る組み合わせです。
  explanationEn: Options outside every block are global defaults. For each option the most specific scope wins, so a `host` overrides its `subnet`, which overrides the global value. Values from different scopes are not merged.
  explanationJa: どのブロックにも属さないオプションは、全体のデフォルトになります。オプションごとに最も狭いスコープの値が使われ、`host`、`subnet`、グローバルの順に優先されます。異なるスコープの値が結合されることはありません。
  config:
    checker: dhcpd

- id: 210.1-reservation-statements
  area: fixed and BOOTP hosts
  en: A printer must always get the same IPv4 address from ISC `dhcpd`, based on its MAC address. Which statements belong in its `host` block?
  ja: ISC `dhcpd` で、MAC アドレスを基にプリンターへ常に同じ IPv4 アドレスを割り当てます。`host` ブロックに書く文はどれですか。
  options:
    - en: "`hardware ethernet 52:54:00:9c:41:07;`"
      key: true
      noteEn: This identifies the client by its MAC address.
      noteJa: クライアントを MAC アドレスで識別します。
    - en: "`fixed-address 192.168.10.20;`"
      key: true
      noteEn: This is the address that the client always receives.
      noteJa: そのクライアントに常に割り当てるアドレスです。
    - en: "`mac-address 52:54:00:9c:41:07;`"
      noteEn: NetworkManager uses this name; `dhcpd` has no such statement.
      noteJa: NetworkManager で使う名前で、`dhcpd` にこの文はありません。
    - en: "`range 192.168.10.20 192.168.10.20;`"
      noteEn: A range is dynamic and belongs in a `subnet` or `pool`.
      noteJa: 動的に割り当てる範囲の指定で、`subnet` や `pool` に書きます。
  explanationEn: A reservation is a `host` block with `hardware ethernet` and `fixed-address`. Keep the address outside every `range`, or the server may also lease it to another client. Fixed addresses get no lease record in `dhcpd.leases`.
  explanationJa: 固定割り当ては、`host` ブロックに `hardware ethernet` と `fixed-address` を書いて設定します。ほかのクライアントにも貸し出されないよう、アドレスは `range` の外から選びます。固定アドレスのリースは `dhcpd.leases` には記録されません。
  config:
    checker: dhcpd
    template: "host printer { %KEY% }"

- id: 210.1-reservation-mac-mismatch
  area: fixed and BOOTP hosts
  en: A printer on the server's own LAN came back from repair and now leases 192.168.10.143 instead of its reserved address. Going by the reservation and the `arp` output, what should you change?
  ja: サーバーと同じ LAN のプリンターが、修理後は予約したアドレスではなく 192.168.10.143 を取得するようになりました。予約の設定と `arp` の出力から判断して、変更すべきものはどれですか。
  listing: |
    # grep -A3 '^host' /etc/dhcp/dhcpd.conf
    host printer {
      hardware ethernet 52:54:00:1d:88:e2;
      fixed-address 192.168.10.20;
    }
    # arp -an 192.168.10.143
    ? (192.168.10.143) at 52:54:00:9c:41:07 [ether] on eth0
  options:
    - en: The `hardware` line
      ja: "`hardware` の行"
      key: true
      noteEn: It still holds the MAC address from before the repair.
      noteJa: 修理前の MAC アドレスのままになっています。
    - en: The name after `host`
      ja: "`host` に続くブロックの名前"
      noteEn: The name labels the block and plays no part in matching a client.
      noteJa: ブロックを区別するための名前で、クライアントの照合には使われません。
    - en: The `fixed-address` line
      ja: "`fixed-address` の行"
      noteEn: It is used only once the block matches the client.
      noteJa: ブロックがクライアントに一致して初めて使われる値です。
    - en: The server's ARP cache entry
      ja: サーバーの ARP キャッシュのエントリ
      noteEn: The cache only reflects who has the address; `dhcpd` reads the MAC from the request.
      noteJa: キャッシュは現状を映しているだけです。`dhcpd` は要求に含まれる MAC アドレスを見ます。
  explanationEn: "`arp` shows which MAC address is using an IPv4 address on the local link. It differs from the one in the reservation, so the block does not match and the printer is served from the dynamic range. Correct the line and restart `dhcpd`, which reads its configuration only at start-up."
  explanationJa: "`arp` を使うと、同じリンク上で IPv4 アドレスを使っている機器の MAC アドレスが分かります。予約の値と異なるためブロックに一致せず、動的な範囲から割り当てられています。`dhcpd` は起動時にだけ設定を読むので、行を修正したら再起動します。"

- id: 210.1-next-server-role
  area: fixed and BOOTP hosts
  en: What is 192.168.10.5 to the client that this block describes?
  ja: このブロックで設定されたクライアントにとって、192.168.10.5 は何ですか。
  listing: |
    host node1 {
      hardware ethernet 52:54:00:77:0a:31;
      fixed-address 192.168.10.31;
      next-server 192.168.10.5;
      filename "pxelinux.0";
    }
  options:
    - en: The server that holds its boot loader
      ja: ブートローダーの取得先のサーバー
      key: true
      noteEn: The client downloads the file named by `filename` from it, usually over TFTP.
      noteJa: クライアントはここから、`filename` のファイルを通常は TFTP で取得します。
    - en: The DHCP server to try if this one fails
      ja: このサーバーの障害時に使う予備の DHCP サーバー
      noteEn: Redundancy is set up with a `failover peer` declaration.
      noteJa: 冗長化は `failover peer` 宣言で設定します。
    - en: The next hop of its default route
      ja: デフォルトルートの転送先
      noteEn: That is sent with `option routers`.
      noteJa: それは `option routers` で通知します。
    - en: The relay that forwards its requests
      ja: 要求を転送するリレーエージェント
      noteEn: A relay picks up broadcasts, so clients need no setting for it.
      noteJa: リレーはブロードキャストを受信するため、クライアント側の設定は不要です。
  explanationEn: For BOOTP and PXE booting, `filename` names the initial boot file and `next-server` the host that serves it. It is "next" because the client contacts it in the next stage of booting, after DHCP.
  explanationJa: BOOTP や PXE によるネットワークブートでは、`filename` で最初に読み込むファイルを、`next-server` でその配布元を指定します。DHCP の「次」の段階でクライアントが接続するサーバーという意味です。
  config:
    checker: dhcpd

- id: 210.1-dynamic-bootp-range
  area: fixed and BOOTP hosts
  en: Old terminals that speak only BOOTP have no `host` blocks. Which statement in their subnet gives them addresses automatically?
  ja: BOOTP にしか対応していない古い端末があり、`host` ブロックは用意していません。サブネットに書くと、これらの端末にアドレスを自動で割り当てられる文はどれですか。
  options:
    - en: "`range dynamic-bootp 10.0.3.10 10.0.3.50;`"
      key: true
      noteEn: The flag opens the range to BOOTP clients as well as DHCP clients.
      noteJa: このフラグで、範囲を DHCP だけでなく BOOTP のクライアントにも使えます。
    - en: "`range 10.0.3.10 10.0.3.50;`"
      noteEn: A plain range in a subnet serves DHCP clients only.
      noteJa: サブネットに書いた通常の範囲は、DHCP クライアント専用です。
    - en: "`allow bootp 10.0.3.10 10.0.3.50;`"
      noteEn: "`allow bootp;` takes no addresses, and is already the default."
      noteJa: "`allow bootp;` にアドレスは指定できません。また、デフォルトで有効です。"
    - en: "`dynamic-bootp-lease-length 86400;`"
      noteEn: This limits how long such a lease lasts, but supplies no addresses.
      noteJa: BOOTP のリース期間を制限する設定で、アドレスは用意されません。
  explanationEn: "`dhcpd` answers BOOTP, the predecessor of DHCP, from a `host` block with a fixed address or from a range marked `dynamic-bootp`. BOOTP clients never renew or release, so by default such an address is assigned permanently."
  explanationJa: "`dhcpd` は DHCP の前身である BOOTP の要求に対し、固定アドレスを持つ `host` ブロックか、`dynamic-bootp` 付きの範囲から応答します。BOOTP クライアントは更新も解放もしないため、デフォルトではアドレスが無期限に割り当てられます。"
  config:
    checker: dhcpd
    template: "subnet 10.0.3.0 netmask 255.255.255.0 { %KEY% }"

- id: 210.1-relay-subnet-selection
  area: relaying DHCP requests
  en: One DHCP server with a single interface serves five remote subnets through relay agents. By default, what tells it which subnet a new client is on?
  ja: インターフェースが1つの DHCP サーバーが、リレーエージェント経由で5つの遠隔サブネットを担当しています。デフォルトでは、新しいクライアントのサブネットを何から判断しますか。
  options:
    - en: The relay's address in the `giaddr` field
      ja: "`giaddr` フィールドに入ったリレーのアドレス"
      key: true
      noteEn: The relay writes the address of its client-side interface there.
      noteJa: リレーは、クライアント側インターフェースのアドレスをここに書き込みます。
    - en: The client's address in the `ciaddr` field
      ja: "`ciaddr` フィールドに入ったクライアントのアドレス"
      noteEn: A new client has no address yet and leaves this at 0.0.0.0.
      noteJa: 新しいクライアントにはまだアドレスがなく、0.0.0.0 のままです。
    - en: The vendor prefix of the client's MAC
      ja: クライアントの MAC アドレスのベンダー部
      noteEn: This tells who made the hardware, not where it is connected.
      noteJa: 機器の製造元は分かりますが、接続場所は分かりません。
    - en: The server interface that got the request
      ja: 要求を受信したサーバーのインターフェース
      noteEn: This decides only for clients that are directly attached.
      noteJa: これで判断するのは、直接接続されたクライアントの場合だけです。
  explanationEn: Routers do not forward DHCP broadcasts, so a relay agent such as `dhcrelay` sends them on to the server by unicast. It puts its own address on the client's network into `giaddr` (gateway IP address). The server picks the `subnet` that contains this address and replies to the relay.
  explanationJa: DHCP のブロードキャストはルーターを越えないため、`dhcrelay` などのリレーエージェントがユニキャストでサーバーへ転送します。その際、クライアント側ネットワークでの自分のアドレスを `giaddr`（gateway IP address）に入れます。サーバーはこのアドレスを含む `subnet` を選び、リレーに応答します。

- id: 210.1-not-authoritative
  area: dhcpd setup and leases
  en: A laptop brought from another site keeps asking for its old address, and the office's only DHCP server logs this. Once `authoritative;` is at the top of `dhcpd.conf`, which message does the server answer with?
  ja: 別の拠点から持ち込まれたノート PC が以前のアドレスを要求し続け、オフィスで唯一の DHCP サーバーに次のログが出ています。`dhcpd.conf` の先頭に `authoritative;` を設定すると、サーバーはどのメッセージで応答しますか。
  listing: |
    DHCPREQUEST for 10.0.0.57 from 52:54:00:6e:02:c5 via 192.168.20.1: ignored (not authoritative).
  options:
    - en: "`DHCPNAK`"
      key: true
      noteEn: The negative acknowledgment makes the client drop the address and start over.
      noteJa: 否定応答です。クライアントはアドレスを破棄して最初からやり直します。
    - en: "`DHCPOFFER`"
      noteEn: An offer answers a `DHCPDISCOVER`, which the client has not sent yet.
      noteJa: "`DHCPDISCOVER` への応答ですが、クライアントはまだそれを送っていません。"
    - en: "`DHCPDECLINE`"
      noteEn: A client sends this when its new address is already in use.
      noteJa: 割り当てられたアドレスが使用中だったときに、クライアントが送ります。
    - en: "`DHCPRELEASE`"
      noteEn: A client sends this to give its lease back.
      noteJa: リースを返却するときに、クライアントが送ります。
  explanationEn: By default `dhcpd` is not authoritative and stays silent when a client asks for an address from the wrong network. That keeps a carelessly started server from disturbing a LAN. The official server should be `authoritative`, so that its `DHCPNAK` sends such clients straight back to discovery.
  explanationJa: "`dhcpd` はデフォルトでは権威を持たず、別のネットワークのアドレスを要求されても応答しません。不用意に起動したサーバーが LAN を混乱させないためです。正規のサーバーには `authoritative` を設定し、`DHCPNAK` ですぐにアドレスを取得し直させます。"
  config:
    checker: dhcpd
    template: authoritative;

- id: 210.1-pool-known-clients
  area: subnets and address pools
  en: Which clients can get an address between 10.0.5.10 and 10.0.5.99?
  ja: 10.0.5.10〜10.0.5.99 のアドレスを取得できるのは、どのクライアントですか。
  listing: |
    subnet 10.0.5.0 netmask 255.255.255.0 {
      pool {
        range 10.0.5.10 10.0.5.99;
        deny unknown-clients;
      }
      pool {
        range 10.0.5.200 10.0.5.250;
        allow unknown-clients;
      }
    }
  options:
    - en: Those that match one of the `host` declarations
      ja: いずれかの `host` 宣言に一致するクライアント
      key: true
      noteEn: A matching `host` block is what makes a client known.
      noteJa: 一致する `host` ブロックがあると、既知のクライアントになります。
    - en: Those that have held a lease here before
      ja: 以前にリースを受けたクライアント
      noteEn: A record in `dhcpd.leases` does not make a client known.
      noteJa: "`dhcpd.leases` に記録があっても、既知とは見なされません。"
    - en: Those whose host name is found in DNS
      ja: ホスト名が DNS にあるクライアント
      noteEn: The server does not consult DNS to admit clients.
      noteJa: クライアントの許可に DNS は使われません。
    - en: Those listed in the server's `/etc/ethers`
      ja: "`/etc/ethers` にあるクライアント"
      noteEn: "`arp -f` reads this file; `dhcpd` does not."
      noteJa: "`arp -f` が読むファイルで、`dhcpd` は参照しません。"
  explanationEn: A `pool` gives part of a subnet its own permit list and settings. A known client is one with a `host` declaration, which needs no `fixed-address`. Here registered machines draw from the lower range and all others from the upper one.
  explanationJa: "`pool` を使うと、サブネットの一部に独自の許可条件や設定を適用できます。既知のクライアントとは `host` 宣言があるもので、`fixed-address` はなくても構いません。この例では、登録済みの機器は前半の範囲から、それ以外は後半の範囲から割り当てられます。"
  config:
    checker: dhcpd

- id: 210.1-radvd-sends-nothing
  area: DHCPv6, router advertisements (awareness)
  en: With this `/etc/radvd.conf`, `radvd` starts, but hosts on `eth1` never receive a router advertisement. Which line is missing?
  ja: この `/etc/radvd.conf` で `radvd` は起動しますが、`eth1` 側のホストにルーター広告が届きません。足りない行はどれですか。
  listing: |
    interface eth1 {
      MaxRtrAdvInterval 60;
      prefix 2001:db8:10::/64 {
        AdvOnLink on;
      };
    };
  options:
    - en: "`AdvSendAdvert on;`"
      key: true
      noteEn: It turns advertising on for the interface, and is off by default.
      noteJa: インターフェースでの広告の送信を有効にします。デフォルトは off です。
    - en: "`AdvAutonomous on;`"
      noteEn: This marks a prefix as usable for SLAAC, and is already on by default.
      noteJa: プレフィックスを SLAAC に使えるようにする設定で、デフォルトで on です。
    - en: "`AdvManagedFlag on;`"
      noteEn: This flag in an advertisement tells hosts to get addresses from DHCPv6.
      noteJa: アドレスを DHCPv6 から取得するようホストに伝える、広告内のフラグです。
    - en: "`IgnoreIfMissing on;`"
      noteEn: This lets the daemon start when the interface is absent.
      noteJa: インターフェースが存在しなくてもデーモンを起動できるようにします。
  explanationEn: "`radvd` sends periodic advertisements and answers router solicitations only on interfaces that have `AdvSendAdvert on`. Hosts then build their own addresses from each announced /64 `prefix` (SLAAC), so the router keeps no leases."
  explanationJa: "`radvd` が定期的な広告の送信とルーター要請への応答を行うのは、`AdvSendAdvert on` を設定したインターフェースだけです。ホストは広告された /64 の `prefix` から自分でアドレスを生成する（SLAAC）ため、ルーターはリースを管理しません。"
  run:
    script: |
      sed "1a $KEY" "$LISTING" > /etc/radvd.conf
      radvd --configtest
    assert: expect_match 'syntax ok' "$ERR"

- id: 210.1-dhcpv6-differences
  area: DHCPv6, router advertisements (awareness)
  en: You are adding stateful DHCPv6 to a LAN where ISC `dhcpd` already serves IPv4. Which statements are true?
  ja: ISC `dhcpd` で IPv4 アドレスを配布している LAN に、ステートフル DHCPv6 を追加します。正しい説明はどれですか。
  options:
    - en: IPv6 needs a second `dhcpd` process
      ja: IPv6 用に別の `dhcpd` プロセスが必要である
      key: true
      noteEn: One process runs with either `-4` or `-6`, never both.
      noteJa: 1つのプロセスは `-4` か `-6` のどちらか一方で動作します。
    - en: The default route still comes from router advertisements
      ja: デフォルトルートはルーター広告で通知する必要がある
      key: true
      noteEn: DHCPv6 has no counterpart to `option routers`.
      noteJa: DHCPv6 には `option routers` に当たるものがありません。
    - en: Clients find the DHCPv6 server by broadcast
      ja: クライアントはブロードキャストで DHCPv6 サーバーを探す
      noteEn: IPv6 has no broadcast; clients use the multicast address `ff02::1:2`.
      noteJa: IPv6 にブロードキャストはなく、マルチキャストの `ff02::1:2` を使います。
    - en: The firewall rules for UDP 67 and 68 cover DHCPv6 too
      ja: UDP 67 番と 68 番を許可すれば DHCPv6 も通る
      noteEn: DHCPv6 uses UDP 547 on servers and 546 on clients.
      noteJa: DHCPv6 はサーバーが UDP 547 番、クライアントが 546 番を使います。
  explanationEn: DHCPv6 is a separate protocol, served by `dhcpd -6` from `subnet6` and `range6` declarations. It hands out addresses and settings such as name servers, but no gateway. A router therefore still advertises itself, for example with `radvd` and `AdvManagedFlag on`.
  explanationJa: DHCPv6 は独立したプロトコルで、`subnet6` と `range6` の宣言を基に `dhcpd -6` が提供します。アドレスや DNS サーバーなどは配布できますが、ゲートウェイは配布できません。そのため、`AdvManagedFlag on` を設定した `radvd` などによるルーター広告を併用します。

- id: 210.1-log-facility
  area: dhcpd setup and leases
  en: Your syslog daemon has the rule `local7.* /var/log/dhcpd.log`. Which `dhcpd.conf` statement sends the server's messages to that file?
  ja: syslog デーモンに `local7.* /var/log/dhcpd.log` というルールがあります。DHCP サーバーのメッセージをこのファイルに出力する `dhcpd.conf` の文はどれですか。
  options:
    - en: "`log-facility local7;`"
      key: true
      noteEn: This sets the syslog facility of the server's own messages.
      noteJa: サーバー自身のメッセージの syslog ファシリティを指定します。
    - en: "`option log-servers local7;`"
      noteEn: This option tells clients which hosts accept their logs.
      noteJa: ログの送信先ホストをクライアントに通知するオプションです。
    - en: '`log (info, "local7");`'
      noteEn: This writes the text `local7` as a log message.
      noteJa: "`local7` という文字列をログメッセージとして出力する文です。"
    - en: '`lease-file-name "/var/log/dhcpd.log";`'
      noteEn: This moves the lease database, which is not a log of messages.
      noteJa: リースデータベースの場所を変える文で、メッセージの出力先ではありません。
  explanationEn: "`dhcpd` logs through syslog with the facility `daemon` unless `log-facility` names another. By default its messages therefore land in `/var/log/messages` or `/var/log/syslog`, and in the journal on a systemd host. Messages written before the file has been read still use the default facility."
  explanationJa: "`dhcpd` は syslog にログを出力し、`log-facility` で変更しない限りファシリティは `daemon` です。そのためデフォルトでは `/var/log/messages` や `/var/log/syslog` に、systemd 環境ではジャーナルにも記録されます。設定ファイルを読む前のメッセージには、デフォルトのファシリティが使われます。"
  config:
    checker: dhcpd
