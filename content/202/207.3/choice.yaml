- id: 207.3-acl-first-match
  area: named.conf security settings
  en: Of the hosts `10.0.0.5` and `10.0.0.66`, which may transfer this zone?
  ja: ホスト `10.0.0.5` と `10.0.0.66` のうち、このゾーンをゾーン転送で取得できるのはどれですか。
  listing: |
    acl "slaves" { 10.0.0.0/24; !10.0.0.66; };
    options {
        allow-transfer { none; };
    };
    zone "example.com" {
        type master;
        file "db.example";
        allow-transfer { slaves; };
    };
  options:
    - en: Both hosts
      ja: 両方のホスト
      key: true
      noteEn: Both match `10.0.0.0/24` before the negation is reached.
      noteJa: どちらも、否定の要素より先に `10.0.0.0/24` に一致します。
    - en: Only `10.0.0.5`
      ja: "`10.0.0.5` のみ"
      noteEn: The result if `!10.0.0.66` came first in the list.
      noteJa: "`!10.0.0.66` をリストの先頭に書いた場合の結果です。"
    - en: Only `10.0.0.66`
      ja: "`10.0.0.66` のみ"
      noteEn: "`!` denies an address; it does not single one out for access."
      noteJa: "`!` はアドレスを拒否する記号で、そのアドレスだけを許可するものではありません。"
    - en: Neither host
      ja: どちらも取得できない
      noteEn: The global `none` applies only to zones without their own `allow-transfer`.
      noteJa: 全体設定の `none` は、個別の `allow-transfer` がないゾーンにだけ適用されます。
  explanationEn: An address match list is read from left to right and the first matching element decides, so exceptions must come before the wider network. A setting in a `zone` statement replaces the one in `options`.
  explanationJa: アドレスマッチリストは左から順に評価され、最初に一致した要素で結果が決まります。そのため、例外は広いネットワークより前に書きます。`zone` ステートメント内の設定は、`options` の設定より優先されます。
  config:
    checker: named

- id: 207.3-close-open-resolver
  area: named.conf security settings
  en: A server hosts your public zones and also resolves names for `10.0.0.0/8`. It is reported as an open resolver. Which setting in the `options` of `/etc/named.conf` fixes that and keeps both services working?
  ja: 公開ゾーンを提供しつつ `10.0.0.0/8` の名前解決も行っているサーバーが、オープンリゾルバーだと指摘されました。両方のサービスを維持したまま解消できる、`/etc/named.conf` の `options` の設定はどれですか。
  options:
    - en: "`allow-recursion { 10.0.0.0/8; };`"
      key: true
      noteEn: Limits recursion to the internal network and leaves the zones public.
      noteJa: 再帰問い合わせを内部ネットワークに限定し、ゾーンは公開したままにします。
    - en: "`allow-query { 10.0.0.0/8; };`"
      noteEn: Would also hide the public zones from the Internet.
      noteJa: 公開ゾーンまでインターネットから参照できなくなります。
    - en: "`allow-update { 10.0.0.0/8; };`"
      noteEn: Lets those hosts change zone data, and does not affect recursion.
      noteJa: それらのホストにゾーンの変更を許可する設定で、再帰には影響しません。
    - en: "`recursion no;`"
      noteEn: Would end name resolution for the internal clients too.
      noteJa: 内部のクライアントの名前解決もできなくなります。
  explanationEn: An open resolver recurses for anyone, which invites traffic amplification and cache poisoning. `allow-recursion` restricts who may use the resolver, while `allow-query` restricts all queries, including those for hosted zones.
  explanationJa: オープンリゾルバーは誰からの再帰問い合わせにも応じるため、増幅攻撃の踏み台やキャッシュポイズニングの標的になります。`allow-recursion` はリゾルバーの利用者を制限し、`allow-query` は自身のゾーンへの問い合わせも含めて制限します。
  config:
    checker: named
    template: "options { %KEY% };"

- id: 207.3-blackhole-and-version
  area: named.conf security settings
  en: Which effects do these options have?
  ja: これらのオプションの効果はどれですか。
  listing: |
    options {
        version "unknown";
        blackhole { 203.0.113.0/24; };
    };
  options:
    - en: Queries from `203.0.113.9` get no response
      ja: "`203.0.113.9` からの問い合わせには応答しない"
      key: true
      noteEn: "`named` ignores the addresses in `blackhole`, and never queries them either."
      noteJa: "`named` は `blackhole` のアドレスを無視し、そこへ問い合わせることもしません。"
    - en: A CHAOS TXT query for `version.bind` returns `unknown`
      ja: "`version.bind` への CHAOS クラスの TXT の問い合わせに `unknown` を返す"
      key: true
      noteEn: The string replaces the real version number.
      noteJa: 実際のバージョン番号の代わりに、この文字列を返します。
    - en: Queries from `203.0.113.9` get the status `REFUSED`
      ja: "`203.0.113.9` からの問い合わせに `REFUSED` を返す"
      noteEn: That is how `allow-query` rejects a client.
      noteJa: これは `allow-query` でクライアントを拒否した場合の動作です。
    - en: "`named -v` prints `unknown` as the version"
      ja: "`named -v` がバージョンとして `unknown` を表示する"
      noteEn: "`named -v` does not read the configuration."
      noteJa: "`named -v` は設定ファイルを読み込みません。"
  explanationEn: "`blackhole` drops all DNS traffic with the listed addresses. `version` changes what `dig version.bind CH TXT` reveals to remote users, which hides the release but fixes none of its vulnerabilities."
  explanationJa: "`blackhole` は、指定したアドレスとの DNS の通信をすべて破棄します。`version` は `dig version.bind CH TXT` で外部に見える値を変更しますが、バージョンを隠すだけで脆弱性がなくなるわけではありません。"
  config:
    checker: named

- id: 207.3-chroot-zone-file-path
  area: chrooted, unprivileged named
  en: The configuration of this server has `directory "/var/named";` and, for a zone, `file "db.example";`. Where is that file, as seen from an ordinary shell on the host?
  ja: このサーバーの設定には `directory "/var/named";` があり、あるゾーンには `file "db.example";` が指定されています。ホストの通常のシェルから見て、このファイルはどこにありますか。
  listing: |
    $ ps -o args= -C named
    /usr/sbin/named -u named -c /etc/named.conf -t /srv/dns
  options:
    - en: "`/srv/dns/var/named/db.example`"
      key: true
      noteEn: The new root, then `directory`, then the file name.
      noteJa: 新しいルート、`directory`、ファイル名の順につながります。
    - en: "`/var/named/db.example`"
      noteEn: The path that `named` sees from inside the chroot.
      noteJa: chroot 環境の中の `named` から見たパスです。
    - en: "`/srv/dns/db.example`"
      noteEn: "`-t` changes the root directory and does not replace `directory`."
      noteJa: "`-t` はルートディレクトリを変更するもので、`directory` の代わりにはなりません。"
    - en: "`/srv/dns/etc/db.example`"
      noteEn: "`named.conf` is in that directory, but zone paths are not relative to it."
      noteJa: "`named.conf` はこのディレクトリにありますが、ゾーンのパスの起点にはなりません。"
  explanationEn: With `-t`, `named` changes its root directory before it reads the configuration. Every path, including that of `-c`, is resolved inside the chroot, so a compromised daemon cannot open the host's other files.
  explanationJa: "`-t` を指定すると、`named` は設定を読み込む前にルートディレクトリを変更します。`-c` を含むすべてのパスが chroot 環境の中で解釈されるため、デーモンが乗っ取られてもホストのほかのファイルは開けません。"

- id: 207.3-service-account-port-53
  area: chrooted, unprivileged named
  en: BIND is launched as `named -u named` and runs under this account. How can it listen on the privileged port 53?
  ja: BIND は `named -u named` として起動され、このアカウントで動作しています。特権ポートの53番で待ち受けられるのはなぜですか。
  listing: |
    $ grep named /etc/passwd
    named:x:25:25:Named:/var/named:/sbin/nologin
  options:
    - en: It starts as root and then drops its privileges
      ja: root で起動した後に権限を手放すため
      key: true
      noteEn: On Linux it keeps just the capabilities to bind low ports and set resource limits.
      noteJa: Linux では、特権ポートの使用とリソース制限の設定に必要なケーパビリティだけを残します。
    - en: Accounts with a UID below 1000 may bind any port
      ja: UID が1000未満のアカウントは任意のポートを使えるため
      noteEn: The range for system accounts is a convention that grants no privileges.
      noteJa: システムアカウントの UID の範囲は慣例で、特権は伴いません。
    - en: The `named` binary is set-user-ID root
      ja: "`named` の実行ファイルが root の SUID 付きであるため"
      noteEn: The binary has no SUID bit.
      noteJa: 実行ファイルに SUID ビットは付いていません。
    - en: "`/etc/services` assigns the port to this account"
      ja: "`/etc/services` がポートをこのアカウントに割り当てているため"
      noteEn: That file only maps service names to port numbers.
      noteJa: このファイルは、サービス名とポート番号を対応付けるだけです。
  explanationEn: "`-u` makes `named` switch to an unprivileged account once its privileged set-up is done. The account has no login shell and should own only the files that the daemon must write. A chroot needs `-u` too, because root can leave one."
  explanationJa: "`-u` を指定すると、`named` は特権の必要な初期化を終えた後、一般のアカウントに切り替わります。このアカウントにはログインシェルを与えず、書き込みの必要なファイルだけを所有させます。root は chroot 環境から抜け出せるため、chroot する場合にも `-u` が必要です。"

- id: 207.3-view-order
  area: split DNS with forwarders
  en: The client `10.0.0.25` asks for a name that exists only in `db.internal`. What does it get?
  ja: クライアント `10.0.0.25` が、`db.internal` にだけ存在する名前を問い合わせます。どの応答が返りますか。
  listing: |
    view "external" {
        match-clients { any; };
        recursion no;
        zone "example.com" { type master; file "db.external"; };
    };
    view "internal" {
        match-clients { 10.0.0.0/8; };
        zone "example.com" { type master; file "db.internal"; };
    };
  options:
    - en: "`NXDOMAIN`, because only the first matching view is used"
      ja: 最初に一致したビューだけが使われるため、`NXDOMAIN` が返る
      key: true
      noteEn: "`any` matches the client, so the internal view is never reached."
      noteJa: クライアントが `any` に一致するため、内部用のビューは使われません。
    - en: The record, because the most specific view is used
      ja: 最も限定的なビューが使われるため、レコードが返る
      noteEn: Views are chosen by their order, not by prefix length.
      noteJa: ビューはプレフィックス長ではなく、記述した順で選ばれます。
    - en: The record, because each view is tried in turn
      ja: 各ビューが順に検索されるため、レコードが返る
      noteEn: A query never falls through to another view.
      noteJa: 問い合わせが別のビューに引き継がれることはありません。
    - en: "`REFUSED`, because recursion is disabled"
      ja: 再帰が無効なため、`REFUSED` が返る
      noteEn: The view is authoritative for the zone, so no recursion is needed.
      noteJa: このビューはゾーンの権威を持つため、再帰は必要ありません。
  explanationEn: Views implement split DNS on one server, by giving different clients different versions of a zone. A client belongs to the first view whose `match-clients` matches it, so the view with `any` must come last.
  explanationJa: ビューを使うと、クライアントごとに異なる内容のゾーンを見せるスプリット DNS を1台で実現できます。クライアントには `match-clients` が最初に一致したビューが適用されるため、`any` のビューは最後に書きます。
  config:
    checker: named

- id: 207.3-forwarder-down-default
  area: split DNS with forwarders
  en: An internal resolver has these options. What does it do with a query for an uncached Internet name when `192.0.2.53` does not respond?
  ja: 内部のリゾルバーのオプションは次のとおりです。`192.0.2.53` が応答しないとき、キャッシュにないインターネット上の名前の問い合わせをどう処理しますか。
  listing: |
    options {
        directory "/var/named";
        allow-recursion { 10.0.0.0/8; };
        forwarders { 192.0.2.53; };
    };
  options:
    - en: It tries to resolve the name itself
      ja: 自分で名前解決を試みる
      key: true
      noteEn: The default policy, `forward first`, falls back on iterative queries.
      noteJa: デフォルトの `forward first` では、反復問い合わせに切り替えます。
    - en: It returns `SERVFAIL` and asks no other server
      ja: ほかのサーバーには問い合わせず `SERVFAIL` を返す
      noteEn: That is the behaviour with `forward only;`.
      noteJa: "`forward only;` を指定した場合の動作です。"
    - en: It asks the servers in `/etc/resolv.conf`
      ja: "`/etc/resolv.conf` のサーバーに問い合わせる"
      noteEn: "`named` does not take upstream servers from that file; dnsmasq does."
      noteJa: このファイルから上位のサーバーを得るのは dnsmasq で、`named` は使いません。
    - en: It refers the client to the forwarder
      ja: クライアントにフォワーダーを案内する
      noteEn: Forwarding is invisible to clients.
      noteJa: 転送はクライアントからは見えません。
  explanationEn: In a split set-up, the internal server holds the private zones and passes other queries to a forwarder in the DMZ. `forwarders` alone means `forward first`. Add `forward only;` if the internal server must never contact the Internet itself.
  explanationJa: スプリット構成では、内部のサーバーが非公開のゾーンを持ち、それ以外の問い合わせを DMZ のフォワーダーに転送します。`forwarders` だけを指定すると `forward first` になります。内部のサーバーがインターネットと直接通信しないようにするには、`forward only;` を追加します。
  config:
    checker: named

- id: 207.3-tsig-guarantees
  area: TSIG keys
  en: What does TSIG provide for a zone transfer between two servers?
  ja: 2台のサーバー間のゾーン転送で、TSIG によって実現できることはどれですか。
  options:
    - en: Proof that the peer knows the shared secret
      ja: 相手が共有鍵を持っていることの確認
      key: true
      noteEn: Only a holder of the secret can compute a valid HMAC.
      noteJa: 正しい HMAC を計算できるのは、共有鍵を持つ相手だけです。
    - en: Detection of messages altered in transit
      ja: 通信途中でのメッセージの改ざんの検出
      key: true
      noteEn: Any change to a message invalidates its signature.
      noteJa: メッセージが少しでも変わると、署名が一致しなくなります。
    - en: Encryption of the records in transit
      ja: 通信中のレコードの暗号化
      noteEn: The messages are signed but stay readable on the network.
      noteJa: メッセージは署名されるだけで、ネットワーク上では平文のままです。
    - en: Record signatures that any resolver can verify
      ja: どのリゾルバーでも検証できるレコードへの署名
      noteEn: That is DNSSEC, which uses public keys.
      noteJa: これは公開鍵を使う DNSSEC の機能です。
  explanationEn: TSIG (transaction signature) authenticates single DNS messages between two parties that share a secret. It protects zone transfers and dynamic updates better than an address list does, but gives no confidentiality.
  explanationJa: TSIG（transaction signature）は、鍵を共有する2者間で個々の DNS メッセージを認証します。ゾーン転送や動的更新をアドレスによる制限より確実に保護できますが、内容は秘匿されません。

- id: 207.3-slave-signs-requests
  area: TSIG keys
  en: The master `192.0.2.53` permits transfers only with the key `xfer`, and denies those of this slave. The included file defines that key correctly. What is missing on the slave?
  ja: マスター `192.0.2.53` は鍵 `xfer` による転送だけを許可しており、このスレーブからの転送を拒否します。読み込んでいるファイルには、この鍵が正しく定義されています。スレーブに足りない設定はどれですか。
  listing: |
    include "/etc/bind/xfer.key";
    zone "example.com" {
        type slave;
        masters { 192.0.2.53; };
        file "db.example";
    };
  options:
    - en: "`server 192.0.2.53 { keys { xfer; }; };`"
      key: true
      noteEn: Signs every request to that server with the key.
      noteJa: そのサーバーへのすべての要求に、この鍵で署名します。
    - en: "`options { allow-transfer { key xfer; }; };`"
      noteEn: Demands the key from hosts that copy zones from this slave.
      noteJa: このスレーブからゾーンを転送するホストに鍵を要求する設定です。
    - en: "`options { allow-notify { key xfer; }; };`"
      noteEn: Accepts incoming NOTIFY messages with the key, and signs no request.
      noteJa: この鍵で署名された NOTIFY を受け付ける設定で、要求には署名しません。
    - en: "`acl xfer { 192.0.2.53; };`"
      noteEn: Names an address list, which is unrelated to the key.
      noteJa: アドレスのリストに名前を付けるだけで、鍵とは無関係です。
  explanationEn: "A `key` statement only defines a key. The slave must also be told to use it, with a `server` statement or with `masters { 192.0.2.53 key xfer; };`. The master demands it with `allow-transfer { key xfer; };`."
  explanationJa: "`key` ステートメントは鍵を定義するだけです。スレーブでは、`server` ステートメントか `masters { 192.0.2.53 key xfer; };` で鍵の使用も指示します。マスターは `allow-transfer { key xfer; };` で鍵を要求します。"
  config:
    checker: named
    setup: cp /fixtures/xfer.key /etc/bind/
    template: "%LISTING% %KEY%"

- id: 207.3-tsig-bad-signature
  area: TSIG keys
  en: A slave's transfers fail, and the master logs this message. What is the cause?
  ja: スレーブのゾーン転送が失敗し、マスターのログにこのメッセージが記録されています。原因はどれですか。
  listing: |
    client @0x7f5b584dd098 192.0.2.54#33551: request has invalid signature: TSIG xfer: tsig verify failure (BADSIG)
  options:
    - en: The servers have different secrets for the key
      ja: 鍵の secret の値が2台で異なる
      key: true
      noteEn: The master knows the key's name, but computes a different HMAC.
      noteJa: マスターは鍵の名前を知っていますが、計算した HMAC が一致しません。
    - en: The servers have different names for the key
      ja: 鍵の名前が2台で異なる
      noteEn: An unknown key name is reported as `BADKEY`.
      noteJa: 未知の鍵名は `BADKEY` として記録されます。
    - en: The servers' clocks are ten minutes apart
      ja: 2台の時計が10分ずれている
      noteEn: A clock difference of over five minutes is reported as `BADTIME`.
      noteJa: 5分を超える時刻のずれは `BADTIME` として記録されます。
    - en: The zone's DNSSEC signatures have expired
      ja: ゾーンの DNSSEC の署名が期限切れである
      noteEn: TSIG is independent of the RRSIG records in a zone.
      noteJa: TSIG は、ゾーン内の RRSIG レコードとは無関係です。
  explanationEn: Both ends need the same key name, algorithm and secret, and clocks that agree within 300 seconds. The error code tells the faults apart, with `BADKEY` for the name or algorithm, `BADSIG` for the secret and `BADTIME` for the clock.
  explanationJa: 両方のサーバーで、鍵の名前、アルゴリズム、secret の値が一致し、時刻のずれが300秒以内である必要があります。原因はエラーコードで区別でき、名前やアルゴリズムなら `BADKEY`、secret なら `BADSIG`、時刻なら `BADTIME` です。

- id: 207.3-read-dnskey-file
  area: DNSSEC tooling (awareness)
  en: "`dnssec-keygen` created this file. What does it hold?"
  ja: これは `dnssec-keygen` が作成したファイルです。何が格納されていますか。
  listing: |
    $ grep -v '^;' Kexample.com.+013+02896.key
    example.com. IN DNSKEY 257 3 13 EF26eNGPXEPhDLcgFIJOM5z8abEwCoDLI1qpaJ5sHDss1cs3+3nt6pk9 IQIUGN5Pxkj5lWmThFcf+qGJFq3Asw==
  options:
    - en: The public half of a key-signing key
      ja: 鍵署名鍵（KSK）の公開鍵
      key: true
      noteEn: A DNSKEY record is public, and the flags value 257 marks a KSK.
      noteJa: DNSKEY レコードは公開鍵で、フラグの値 257 は KSK を表します。
    - en: The public half of a zone-signing key
      ja: ゾーン署名鍵（ZSK）の公開鍵
      noteEn: A ZSK has the flags value 256.
      noteJa: ZSK のフラグの値は 256 です。
    - en: The private half of a key-signing key
      ja: 鍵署名鍵（KSK）の秘密鍵
      noteEn: That is in the file of the same name that ends in `.private`.
      noteJa: 秘密鍵は、同じ名前で末尾が `.private` のファイルにあります。
    - en: The shared secret of a transaction key
      ja: トランザクション署名（TSIG）の共有鍵
      noteEn: A TSIG secret is never published in a DNSKEY record.
      noteJa: TSIG の共有鍵を DNSKEY レコードで公開することはありません。
  explanationEn: "`dnssec-keygen` writes a `.key` and a `.private` file, named after the zone, the algorithm number and the key tag. The KSK (257) signs the zone's DNSKEY records, and the ZSK (256) signs the zone's data."
  explanationJa: "`dnssec-keygen` は、ゾーン名、アルゴリズム番号、鍵タグを名前に含む `.key` と `.private` のファイルを作成します。KSK（257）はゾーンの DNSKEY レコードに、ZSK（256）はゾーンのデータに署名します。"

- id: 207.3-steps-after-signing
  area: DNSSEC tooling (awareness)
  en: You have signed `db.example` for the first time with `dnssec-signzone`. Which steps remain before resolvers on the Internet can validate the zone with DNSSEC?
  ja: "`dnssec-signzone` で `db.example` に初めて署名しました。インターネット上のリゾルバーが DNSSEC でゾーンを検証できるようにするために、残っている作業はどれですか。"
  options:
    - en: Make `named` load `db.example.signed`
      ja: "`named` に `db.example.signed` を読み込ませる"
      key: true
      noteEn: The signatures are in this new file; the original is unchanged.
      noteJa: 署名はこの新しいファイルにあり、元のファイルは変更されません。
    - en: Have a DS record added to the parent zone
      ja: 親ゾーンに DS レコードを登録してもらう
      key: true
      noteEn: The digest of the KSK links the zone into the chain of trust.
      noteJa: KSK のダイジェストにより、ゾーンが信頼の連鎖につながります。
    - en: Copy the `.private` files to each slave
      ja: "`.private` ファイルを各スレーブにコピーする"
      noteEn: Slaves receive finished signatures by zone transfer and need no private key.
      noteJa: スレーブは署名済みのデータをゾーン転送で受け取るため、秘密鍵は不要です。
    - en: Set `dnssec-validation auto;` on the master
      ja: マスターで `dnssec-validation auto;` を設定する
      noteEn: That option is for resolvers, and has no part in serving a signed zone.
      noteJa: これはリゾルバー用のオプションで、署名済みゾーンの提供には関係しません。
  explanationEn: "`dnssec-signzone` writes a copy of the zone with RRSIG and NSEC records, and a `dsset-` file with the DS record for the parent. Without a DS record, resolvers treat the zone as unsigned. The signatures expire after 30 days by default, so the zone must be signed again regularly."
  explanationJa: "`dnssec-signzone` は、RRSIG と NSEC のレコードを加えたゾーンのコピーと、親ゾーン用の DS レコードを収めた `dsset-` ファイルを出力します。DS レコードがなければ、リゾルバーはゾーンを未署名として扱います。署名はデフォルトでは30日で期限が切れるため、定期的な再署名が必要です。"

- id: 207.3-proof-of-nonexistence
  area: DNSSEC tooling (awareness)
  en: Which DNSSEC record type proves that a name does not exist, without listing the zone's real names in clear text?
  ja: ゾーン内の実在する名前を平文で示すことなく、ある名前が存在しないことを証明する DNSSEC のレコードタイプはどれですか。
  options:
    - en: "`NSEC3`"
      key: true
      noteEn: Chains hashes of the names instead of the names themselves.
      noteJa: 名前そのものではなく、名前のハッシュ値を順につなぎます。
    - en: "`DS`"
      noteEn: Holds a digest of a child zone's key in the parent zone.
      noteJa: 子ゾーンの鍵のダイジェストを親ゾーンに保持します。
    - en: "`DNSKEY`"
      noteEn: Publishes a public key of the zone.
      noteJa: ゾーンの公開鍵を格納します。
    - en: "`NSEC`"
      noteEn: Names the next existing name, so the whole zone can be listed by following the chain.
      noteJa: 次に実在する名前を示すため、順にたどるとゾーン全体を列挙できます。
  explanationEn: A zone that is signed in advance proves absence with a signed record that covers the gap between two existing names. `dnssec-signzone` generates NSEC records by default, and hashed NSEC3 records with `-3`.
  explanationJa: 事前に署名するゾーンでは、実在する2つの名前の間に何もないことを示す署名付きのレコードで、不在を証明します。`dnssec-signzone` はデフォルトで NSEC レコードを、`-3` を付けるとハッシュ化した NSEC3 レコードを生成します。

- id: 207.3-dane-record-meaning
  area: DANE, TLSA records (awareness)
  en: What does a sending mail server that supports DANE do with this record?
  ja: DANE に対応した送信側のメールサーバーは、このレコードをどのように使いますか。
  listing: |
    _25._tcp.mail.example.com. IN TLSA 3 1 1 (
        8d02536c887482bc34ff54e41d2ba659
        bf85b341a0a20afadb5813dcfbcf286d )
  options:
    - en: It checks the receiving server's TLS key against it
      ja: 受信側サーバーの TLS の公開鍵と照合する
      key: true
      noteEn: "`3 1 1` is the SHA-256 digest of the public key in the server's own certificate."
      noteJa: "`3 1 1` は、サーバー自身の証明書に含まれる公開鍵の SHA-256 ダイジェストを表します。"
    - en: It signs the headers of each outgoing message with it
      ja: 送信する各メッセージのヘッダーへの署名に使う
      noteEn: Signing messages is DKIM, whose public keys are in TXT records.
      noteJa: メッセージへの署名は DKIM の機能で、その公開鍵は TXT レコードに置きます。
    - en: It learns which CAs may issue certificates
      ja: 証明書を発行してよい認証局を調べる
      noteEn: That is stated by CAA records, which the authorities themselves read.
      noteJa: それを示すのは CAA レコードで、参照するのは認証局です。
    - en: It verifies the signature of the MX record
      ja: MX レコードの署名の検証に使う
      noteEn: Record signatures are verified with the zone's DNSKEY records.
      noteJa: レコードの署名は、ゾーンの DNSKEY レコードで検証します。
  explanationEn: DANE publishes in DNS which certificate or key a TLS service must present. The three numbers of a TLSA record are the certificate usage, the selector and the matching type. Clients trust the record only if it validates with DNSSEC.
  explanationJa: DANE は、TLS のサービスが提示すべき証明書や鍵を DNS で公開する仕組みです。TLSA レコードの3つの数値は、証明書の用途、セレクター、照合タイプを表します。クライアントは、DNSSEC で検証できた場合にだけこのレコードを信頼します。
  config:
    checker: zone
    template: |
      $INCLUDE /fixtures/zone/db.example
      %LISTING%
