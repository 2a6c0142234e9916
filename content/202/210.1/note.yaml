ideas:
  - en: A client leases an address in four steps, DISCOVER, OFFER, REQUEST and ACK, over UDP 67 (server) and 68 (client). ISC `dhcpd` reads `dhcpd.conf`, records leases in `dhcpd.leases` and logs each step to syslog or the journal. ISC has replaced it with Kea, but the exam tests `dhcpd`.
    ja: クライアントは DISCOVER、OFFER、REQUEST、ACK の4段階でアドレスを借ります。ポートは UDP 67 番（サーバー）と 68 番（クライアント）です。ISC `dhcpd` は `dhcpd.conf` を読み、リースを `dhcpd.leases` に、各段階のログを syslog やジャーナルに記録します。ISC は後継の Kea に移行しましたが、試験の対象は `dhcpd` です。
  - en: "`dhcpd.conf` has scopes: global, `subnet`, `pool` and `host`. The most specific value wins. A `range` supplies dynamic addresses, and a `host` block ties a fixed address or a boot file to a MAC address."
    ja: "`dhcpd.conf` には、グローバル、`subnet`、`pool`、`host` というスコープがあり、最も狭いスコープの値が優先されます。動的なアドレスは `range` で用意し、固定アドレスやブートファイルは `host` ブロックで MAC アドレスに対応付けます。"
  - en: Broadcasts stop at routers, so a remote subnet needs a relay agent such as `dhcrelay`. The server chooses the subnet from the relay's address in `giaddr`.
    ja: ブロードキャストはルーターを越えないため、遠隔のサブネットには `dhcrelay` などのリレーエージェントが必要です。サーバーは `giaddr` に入ったリレーのアドレスからサブネットを選びます。
  - en: In IPv6, `radvd` announces the router and the prefixes in `radvd.conf`, and hosts build their own addresses (SLAAC). DHCPv6 (`dhcpd -6`, UDP 547 and 546) adds managed addresses and other settings.
    ja: IPv6 では、`radvd` がルーターの存在と `radvd.conf` のプレフィックスを広告し、ホストが自分でアドレスを生成します（SLAAC）。アドレスの管理やその他の設定の配布には、DHCPv6（`dhcpd -6`、UDP 547 番と 546 番）を併用します。
table:
  - code: dhcpd -t -cf FILE
    en: Check a configuration file
    ja: 設定ファイルを検査する
  - code: dhcpd -d eth1
    en: Run in the foreground on one interface, logging to standard error
    ja: 指定したインターフェースでフォアグラウンド実行し、ログを標準エラー出力に出す
  - code: range FIRST LAST;
    en: Dynamic addresses; `range dynamic-bootp` serves BOOTP too
    ja: 動的に割り当てる範囲。`range dynamic-bootp` なら BOOTP にも使う
  - code: option routers
    en: Default gateway
    ja: デフォルトゲートウェイ
  - code: option domain-name-servers
    en: Name servers, separated by commas
    ja: DNS サーバー（カンマ区切り）
  - code: default-lease-time, max-lease-time
    en: Seconds granted when the client names no length, and the upper limit
    ja: 期間の指定がないときのリース期間と、期間の上限（秒）
  - code: hardware ethernet, fixed-address
    en: The MAC address and reserved address of a `host`
    ja: "`host` の MAC アドレスと固定アドレス"
  - code: next-server, filename
    en: Boot server and boot file
    ja: ブートサーバーとブートファイル
  - code: deny unknown-clients;
    en: Serve only clients with a `host` block
    ja: "`host` ブロックのあるクライアントだけに割り当てる"
  - code: authoritative;
    en: Answer requests for wrong addresses with DHCPNAK
    ja: 誤ったアドレスの要求に DHCPNAK を返す
  - code: dhcrelay SERVER
    en: Forward requests to a server on another subnet
    ja: 別のサブネットのサーバーへ要求を転送する
  - code: arp -n
    en: Show the MAC addresses of hosts on the link
    ja: 同じリンク上のホストの MAC アドレスを表示する
  - code: AdvSendAdvert on;
    en: Turn on router advertisements in `radvd.conf`
    ja: "`radvd.conf` でルーター広告を有効にする"
traps:
  - en: The network of a listening interface needs a `subnet` declaration, even an empty one.
    ja: 待ち受けるインターフェースのネットワークには、空でもよいので `subnet` 宣言が必要です。
  - en: "`dhcpd` has no reload: restart it after each change."
    ja: "`dhcpd` に再読み込みの機能はありません。設定を変えたら再起動します。"
  - en: Times in `dhcpd.leases` are in UTC, and fixed addresses do not appear there.
    ja: "`dhcpd.leases` の時刻は UTC です。固定アドレスは記録されません。"
  - en: DHCPv6 sends no default gateway. That comes from router advertisements.
    ja: DHCPv6 はデフォルトゲートウェイを配布しません。ルーター広告で通知します。
