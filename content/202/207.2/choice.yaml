- id: 207.2-mx-missing-final-dot
  area: zone file structure, placement
  en: Which resource record in the zone file of `example.com` produces this answer?
  ja: "`example.com` のゾーンファイルにあるどのリソースレコードが、この応答の原因ですか。"
  listing: |
    $ host -t mx example.com
    example.com mail is handled by 10 mail.example.com.example.com.
  options:
    - en: "`@ IN MX 10 mail.example.com`"
      key: true
      noteEn: The target has no final dot, so the origin is appended.
      noteJa: 宛先の末尾にドットがないため、オリジンが付加されます。
    - en: "`@ IN MX 10 mail.example.com.`"
      noteEn: An absolute target, which is served unchanged.
      noteJa: 宛先が絶対名なので、そのまま応答されます。
    - en: "`@ IN MX 10 mail`"
      noteEn: A relative target that expands to `mail.example.com.`, as intended.
      noteJa: 相対名の宛先が、意図どおり `mail.example.com.` に展開されます。
    - en: "`example.com IN MX 10 mail`"
      noteEn: Doubles the domain in the owner name, so `example.com` itself gets no MX record.
      noteJa: 所有者名のドメインが二重になり、`example.com` 自体の MX レコードにはなりません。
  explanationEn: In a zone file, a name that does not end in a dot is relative and gets the origin appended. The rule applies both to owner names and to names in the record data. The result is valid syntax, so the zone still loads.
  explanationJa: ゾーンファイルでは、ドットで終わらない名前は相対名と見なされ、オリジンが付加されます。この規則は、所有者名にもレコードのデータ中の名前にも適用されます。構文としては正しいため、ゾーンは読み込まれてしまいます。
  run:
    setup: |
      source /fixtures/named.sh
      echo "$KEY" >> /var/named/db.example
      start_named -4
    script: host -t mx example.com 127.0.0.1
    assert: expect_match 'handled by 10 mail.example.com.example.com.$'

- id: 207.2-soa-expire-time
  area: zone file structure, placement
  en: The master of this zone fails just after a slave has checked it. For how long does the slave keep answering for the zone?
  ja: スレーブが更新の有無を確認した直後に、このゾーンのマスターが停止しました。スレーブはどのくらいの間、このゾーンについて応答し続けますか。
  listing: |
    $TTL 1d
    @   IN SOA ns1 hostmaster (
               2025031001 6h 30m 2w 1h )
        IN NS  ns1
    ns1 IN A   192.0.2.53
  options:
    - en: 2 weeks
      ja: 2週間
      key: true
      noteEn: The expire value, after which a slave stops serving its copy.
      noteJa: expire の値で、これを過ぎるとスレーブはコピーの提供をやめます。
    - en: 6 hours
      ja: 6時間
      noteEn: The refresh value, the interval between checks of the serial number.
      noteJa: refresh の値で、シリアル番号を確認する間隔です。
    - en: 30 minutes
      ja: 30分間
      noteEn: The retry value, the interval after a failed check.
      noteJa: retry の値で、確認に失敗した後の再試行の間隔です。
    - en: 1 day
      ja: 1日
      noteEn: The default TTL, which limits caches, not slaves.
      noteJa: デフォルトの TTL で、スレーブではなくキャッシュの保持期間です。
  explanationEn: The numbers of an SOA record are serial, refresh, retry, expire and negative caching TTL, in that order. A slave that cannot reach its master keeps retrying and stays authoritative until the expire time has passed.
  explanationJa: SOA レコードの数値は、順にシリアル番号、refresh、retry、expire、ネガティブキャッシュの TTL です。マスターに到達できないスレーブは再試行を続け、expire の時間が過ぎるまでは権威のある応答を返します。
  config:
    checker: zone

- id: 207.2-negative-cache-time
  area: zone file structure, placement
  en: A resolver was told that `shop.example.com` does not exist, just before you added the name. For how long at most may it repeat that answer?
  ja: "`shop.example.com` を追加する直前に、あるリゾルバーがその名前は存在しないという応答を受け取りました。このリゾルバーは、最長でどのくらいの間その応答を返し続けますか。"
  listing: |
    $ dig @192.0.2.53 +noall +answer example.com SOA
    example.com.  3600  IN  SOA  ns1.example.com. hostmaster.example.com. 2025031001 7200 900 1209600 300
  options:
    - en: 300 seconds
      ja: 300秒
      key: true
      noteEn: The last SOA field limits the caching of negative answers.
      noteJa: SOA の最後のフィールドが、否定応答のキャッシュ期間の上限です。
    - en: 900 seconds
      ja: 900秒
      noteEn: The retry interval, which only slaves use.
      noteJa: retry の間隔で、スレーブだけが使います。
    - en: 3600 seconds
      ja: 3600秒
      noteEn: The SOA record's own TTL, which would apply only if it were the lower value.
      noteJa: SOA レコード自体の TTL で、こちらのほうが小さい場合にだけ適用されます。
    - en: 7200 seconds
      ja: 7200秒
      noteEn: The refresh interval, which only slaves use.
      noteJa: refresh の間隔で、スレーブだけが使います。
  explanationEn: Resolvers cache `NXDOMAIN` too, for the lower of the SOA record's last field and its own TTL. The field is still called minimum, but the default TTL of records comes from `$TTL`.
  explanationJa: リゾルバーは `NXDOMAIN` もキャッシュし、その期間は SOA レコードの最後のフィールドと SOA 自体の TTL の小さいほうです。このフィールドは今も minimum と呼ばれますが、レコードのデフォルトの TTL は `$TTL` で指定します。
  run:
    setup: |
      source /fixtures/named.sh
      start_named -4
    script: dig @127.0.0.1 +noall +authority shop.example.com
    assert: expect_match '^example.com.\s+300\s+IN\s+SOA'

- id: 207.2-soa-contact-address
  area: zone file structure, placement
  en: The contact for the zone `example.com` is `dns@example.org`. How is the address written in the SOA record?
  ja: ゾーン `example.com` の管理者の連絡先は `dns@example.org` です。SOA レコードにはどのように記述しますか。
  options:
    - en: "`dns.example.org.`"
      key: true
      noteEn: The first dot stands for `@`, and the final dot makes the name absolute.
      noteJa: 最初のドットが `@` を表し、末尾のドットで絶対名になります。
    - en: "`dns@example.org.`"
      noteEn: Makes `dns@example` the mailbox and `org` the mail domain.
      noteJa: "`dns@example` がメールボックス名、`org` がドメインと解釈されます。"
    - en: "`dns.example.org`"
      noteEn: A relative name, which means `dns@example.org.example.com`.
      noteJa: 相対名なので、`dns@example.org.example.com` を意味します。
    - en: '`dns\.example.org.`'
      noteEn: An escaped dot belongs to the mailbox, so this means `dns.example@org`.
      noteJa: エスケープしたドットはメールボックス名の一部になり、`dns.example@org` を意味します。
  explanationEn: An SOA record names the master server and then the responsible mailbox. The mailbox is encoded as a domain name, with a dot for the `@`. A real dot in the part before the `@` is escaped with a backslash.
  explanationJa: SOA レコードには、マスターサーバー名に続けて管理者のメールアドレスを書きます。アドレスは `@` をドットに置き換え、ドメイン名の形式で表します。`@` より前にある本来のドットは、バックスラッシュでエスケープします。

- id: 207.2-serial-not-raised
  area: zone declarations and tools
  en: Yesterday you changed the address of `www` on the master, `ns1`, and reloaded the zone. What makes the slave, `ns2`, pick up the change?
  ja: 昨日、マスターの `ns1` で `www` のアドレスを変更し、ゾーンを再読み込みしました。スレーブの `ns2` に変更を反映させる方法はどれですか。
  listing: |
    $ dig +short @ns1.example.com www.example.com
    192.0.2.81
    $ dig +short @ns2.example.com www.example.com
    192.0.2.80
    $ dig +nssearch example.com | cut -d' ' -f4,9-11
    2025031001 from server 192.0.2.53
    2025031001 from server 192.0.2.54
  options:
    - en: Raising the serial number on `ns1` and reloading the zone
      ja: "`ns1` でシリアル番号を増やし、ゾーンを再読み込みする"
      key: true
      noteEn: Both servers have the same serial, so the slave considers its copy current.
      noteJa: 両方のシリアル番号が同じなので、スレーブは自分のコピーを最新と判断しています。
    - en: Running `rndc notify example.com` on `ns1`
      ja: "`ns1` で `rndc notify example.com` を実行する"
      noteEn: NOTIFY only prompts a comparison of the serials, which are equal.
      noteJa: NOTIFY はシリアル番号の比較を促すだけで、その番号は同じままです。
    - en: Running `rndc flush` on `ns2`
      ja: "`ns2` で `rndc flush` を実行する"
      noteEn: A slave answers from its copy of the zone, not from the cache.
      noteJa: スレーブはキャッシュではなく、ゾーンのコピーから応答します。
    - en: Lowering the TTL on `ns1` and reloading the zone
      ja: "`ns1` で TTL を短くし、ゾーンを再読み込みする"
      noteEn: TTLs control caching by resolvers and never trigger a transfer.
      noteJa: TTL はリゾルバーのキャッシュ期間で、ゾーン転送のきっかけにはなりません。
  explanationEn: A slave transfers a zone on its own only when the master's serial number is higher than that of its copy. Raise the serial with every edit; the form `YYYYMMDDnn` is a common convention.
  explanationJa: スレーブが自動でゾーンを転送するのは、マスターのシリアル番号が自分のコピーより大きい場合だけです。編集のたびにシリアル番号を増やします。`YYYYMMDDnn` の形式がよく使われます。

- id: 207.2-blank-owner-name
  area: zone file structure, placement
  en: These lines end the zone file of `example.com`. Which name has the IPv6 address?
  ja: これは `example.com` のゾーンファイルの末尾です。IPv6 アドレスを持つ名前はどれですか。
  listing: |
    @       IN A    192.0.2.10
    portal  IN A    192.0.2.80

    ; mail server
            IN AAAA 2001:db8::25
    mail    IN A    192.0.2.25
  options:
    - en: "`portal.example.com.`"
      key: true
      noteEn: The most recent owner name before the record.
      noteJa: このレコードの直前に書かれた所有者名です。
    - en: "`mail.example.com.`"
      noteEn: Neither a comment nor a later line sets a record's owner.
      noteJa: コメントや後続の行は、レコードの所有者名に影響しません。
    - en: "`example.com.`"
      noteEn: The origin is written as `@`, not as a blank.
      noteJa: オリジンを表すのは空白ではなく `@` です。
    - en: "`*.example.com.`"
      noteEn: A wildcard needs an explicit `*` as its owner.
      noteJa: ワイルドカードにするには、所有者名に `*` を明示します。
  explanationEn: A line that starts with white space reuses the owner name of the previous record. Blank lines and comments do not reset it, so inserting a record can silently move the lines below it to another name.
  explanationJa: 空白で始まる行は、直前のレコードの所有者名を引き継ぎます。空行やコメントをはさんでも変わらないため、レコードを挿入すると、後続の行が意図せず別の名前のレコードになることがあります。
  run:
    script: cat /fixtures/db.example "$LISTING" | named-compilezone -q -o - example.com | awk '$4 == "AAAA" { print $1 }'

- id: 207.2-origin-directive-effect
  area: zone file structure, placement
  en: These lines end the zone file of `example.com`. What does `dig +short wiki.lab.example.com CNAME` print?
  ja: これは `example.com` のゾーンファイルの末尾です。`dig +short wiki.lab.example.com CNAME` は何を出力しますか。
  listing: |
    web   IN A     192.0.2.80
    $ORIGIN lab.example.com.
    db    IN A     10.0.0.20
    wiki  IN CNAME web
  options:
    - en: "`web.lab.example.com.`"
      key: true
      noteEn: The relative target gets the origin in force on its own line.
      noteJa: 相対名の宛先には、その行で有効なオリジンが付加されます。
    - en: "`web.example.com.`"
      noteEn: The name of the host defined before the origin changed.
      noteJa: オリジンを変更する前に定義したホストの名前です。
    - en: "`192.0.2.80`"
      noteEn: A CNAME record holds a name, and this one does not lead to that address.
      noteJa: CNAME レコードの値は名前であり、この別名はそのアドレスにもつながりません。
    - en: "`web.`"
      noteEn: Would need a final dot in the zone file.
      noteJa: こうなるのは、ゾーンファイルで末尾にドットを付けた場合です。
  explanationEn: The origin starts as the zone's name in `named.conf`, and `$ORIGIN` changes it for all later lines. Relative names are completed mechanically, with no search for an existing host, so this alias points to a name that does not exist.
  explanationJa: オリジンの初期値は `named.conf` のゾーン名で、`$ORIGIN` は以降の行のオリジンを変更します。相対名は機械的に補完され、実在するホストが探されるわけではないため、この別名は存在しない名前を指します。
  run:
    setup: &serve_listing |
      source /fixtures/named.sh
      serve_listing
    script: dig @127.0.0.1 +short wiki.lab.example.com CNAME

- id: 207.2-cname-at-apex
  area: adding forward, reverse records
  en: You added `@ IN CNAME www.example.net.` to a working zone. Why is it rejected?
  ja: 正常なゾーンに `@ IN CNAME www.example.net.` を追加しました。エラーになる理由はどれですか。
  listing: |
    # named-checkzone example.com db.example
    dns_master_load: db.example:10: example.com: CNAME and other data
    zone example.com/IN: loading from master file db.example failed: CNAME and other data
    zone example.com/IN: not loaded due to errors.
  options:
    - en: The name already has SOA and NS records
      ja: その名前にすでに SOA と NS のレコードがある
      key: true
      noteEn: An alias cannot share its name with other records.
      noteJa: 別名は、同じ名前のほかのレコードと共存できません。
    - en: An alias may not point into another zone
      ja: 別名の宛先をほかのゾーンの名前にはできない
      noteEn: The target of a CNAME record may be any domain name.
      noteJa: CNAME レコードの宛先には任意のドメイン名を指定できます。
    - en: The target needs a glue record in this file
      ja: 宛先のグルーレコードがこのファイルに必要である
      noteEn: Glue is only for the name servers of a delegated zone.
      noteJa: グルーレコードは、委任先のネームサーバーのためだけのものです。
    - en: Aliases must be listed before all other records
      ja: 別名はほかのすべてのレコードより前に書く必要がある
      noteEn: A CNAME record may be anywhere in the file.
      noteJa: CNAME レコードはファイル内のどこにでも書けます。
  explanationEn: A name that has a CNAME record may have no other data, apart from DNSSEC records. The top of a zone always has SOA and NS records, so it cannot be an alias. Give it A and AAAA records instead.
  explanationJa: CNAME レコードを持つ名前には、DNSSEC 用を除いてほかのレコードを置けません。ゾーンの頂点には必ず SOA と NS のレコードがあるため、別名にはできません。代わりに A レコードや AAAA レコードを設定します。
  run:
    setup: |
      cp /fixtures/db.example .
      echo '@ IN CNAME www.example.net.' >> db.example
    script: named-checkzone example.com db.example
    assert: expect_match 'CNAME and other data'

- id: 207.2-name-server-without-address
  area: zone declarations and tools
  en: Which line, added to `db.example`, makes the zone load?
  ja: "`db.example` にどの行を追加すると、ゾーンを読み込めるようになりますか。"
  listing: |
    # named-checkzone example.com db.example
    zone example.com/IN: NS 'ns1.example.com' has no address records (A or AAAA)
    zone example.com/IN: not loaded due to errors.
  options:
    - en: "`ns1 IN A 192.0.2.53`"
      key: true
      noteEn: Gives `ns1.example.com.` an address.
      noteJa: "`ns1.example.com.` にアドレスを設定します。"
    - en: "`ns1.example.com IN A 192.0.2.53`"
      noteEn: Without a final dot, the owner is `ns1.example.com.example.com.`.
      noteJa: 末尾にドットがないため、所有者名が `ns1.example.com.example.com.` になります。
    - en: "`ns1 IN CNAME dns.example.net.`"
      noteEn: The target of an NS record must not be an alias.
      noteJa: NS レコードの宛先を別名にすることはできません。
    - en: "`example.com. IN NS 192.0.2.53`"
      noteEn: An NS record takes a host name, never an address.
      noteJa: NS レコードに指定するのはホスト名で、アドレスは書けません。
  explanationEn: A name server whose name lies inside the zone needs an A or AAAA record in that zone. BIND treats its absence from a master zone as an error, and `named-checkzone` applies the same checks as `named`.
  explanationJa: ゾーン内の名前を持つネームサーバーには、そのゾーンに A または AAAA のレコードが必要です。マスターゾーンにこれがないと BIND はエラーにします。`named-checkzone` は `named` と同じ検査を行います。
  config:
    checker: zone
    template: |
      $TTL 3600
      @ IN SOA ns1 hostmaster 1 7200 900 1209600 300
        IN NS ns1
      %KEY%

- id: 207.2-reverse-zone-name
  area: adding forward, reverse records
  en: Which name do you give the `zone` statement for reverse lookups of the whole network `172.16.0.0/16`?
  ja: ネットワーク `172.16.0.0/16` 全体の逆引きを行う `zone` ステートメントに指定する名前はどれですか。
  options:
    - en: "`16.172.in-addr.arpa`"
      key: true
      noteEn: The two network octets in reverse order.
      noteJa: ネットワーク部の2オクテットを逆順に並べています。
    - en: "`172.16.in-addr.arpa`"
      noteEn: The reverse zone of `16.172.0.0/16`.
      noteJa: "`16.172.0.0/16` の逆引きゾーンです。"
    - en: "`0.16.172.in-addr.arpa`"
      noteEn: Covers only `172.16.0.0/24`.
      noteJa: "`172.16.0.0/24` だけが対象になります。"
    - en: "`0.0.16.172.in-addr.arpa`"
      noteEn: The name of the single address `172.16.0.0`.
      noteJa: "`172.16.0.0` という1つのアドレスに対応する名前です。"
  explanationEn: An IPv4 reverse zone is named after the network octets, reversed, under `in-addr.arpa`. The host octets, also reversed, become the owner names in the file, so `172.16.5.9` is written as `9.5`.
  explanationJa: IPv4 の逆引きゾーンの名前は、ネットワーク部のオクテットを逆順に並べて `in-addr.arpa` を付けたものです。ホスト部も逆順にしてファイル内の所有者名にするため、`172.16.5.9` は `9.5` と書きます。

- id: 207.2-ptr-relative-target
  area: adding forward, reverse records
  en: This is the file of the zone `2.0.192.in-addr.arpa`. What does `dig +short -x 192.0.2.25` print?
  ja: これはゾーン `2.0.192.in-addr.arpa` のファイルです。`dig +short -x 192.0.2.25` は何を出力しますか。
  listing: |
    $TTL 3600
    @   IN SOA ns1.example.com. hostmaster.example.com. (
               2025031001 7200 900 1209600 300 )
        IN NS  ns1.example.com.
    25  IN PTR mail
    80  IN PTR www.example.com.
  options:
    - en: "`mail.2.0.192.in-addr.arpa.`"
      key: true
      noteEn: The origin of this file is the reverse zone's name.
      noteJa: このファイルのオリジンは逆引きゾーンの名前です。
    - en: "`mail.example.com.`"
      noteEn: The intended answer, which must be written out with its final dot.
      noteJa: 意図した応答ですが、末尾のドットまで含めて完全に書く必要があります。
    - en: "`mail.ns1.example.com.`"
      noteEn: The server named in the SOA record does not set the origin.
      noteJa: SOA レコードのサーバー名はオリジンにはなりません。
    - en: "`mail.`"
      noteEn: A name without a final dot is never served as it stands.
      noteJa: 末尾にドットのない名前が、そのまま応答されることはありません。
  explanationEn: A reverse zone knows nothing of the forward domain. Relative names get `2.0.192.in-addr.arpa.` appended, which suits the owner `25` but not the target. Always write PTR targets as absolute names.
  explanationJa: 逆引きゾーンは、正引きのドメインとは無関係です。相対名には `2.0.192.in-addr.arpa.` が付加され、所有者名の `25` には好都合ですが、宛先には適しません。PTR の宛先は必ず絶対名で書きます。
  run:
    setup: |
      source /fixtures/named.sh
      cp "$LISTING" /var/named/db.rev
      echo 'zone "2.0.192.in-addr.arpa" { type master; file "db.rev"; };' >> /etc/bind/named.conf
      start_named -4
    script: dig @127.0.0.1 +short -x 192.0.2.25

- id: 207.2-ipv6-forward-and-reverse
  area: adding forward, reverse records
  en: "`www.example.com` gets the address `2001:db8::80`. Which records make it resolvable in both directions?"
  ja: "`www.example.com` にアドレス `2001:db8::80` を割り当てます。正引きと逆引きの両方を可能にするレコードはどれですか。"
  options:
    - en: An AAAA record in `example.com`
      ja: "`example.com` ゾーンの AAAA レコード"
      key: true
      noteEn: Maps the name to the IPv6 address.
      noteJa: 名前を IPv6 アドレスに対応付けます。
    - en: A PTR record under `ip6.arpa`
      ja: "`ip6.arpa` 配下の PTR レコード"
      key: true
      noteEn: Maps the IPv6 address back to the name.
      noteJa: IPv6 アドレスを名前に対応付けます。
    - en: A PTR record under `in-addr.arpa`
      ja: "`in-addr.arpa` 配下の PTR レコード"
      noteEn: That tree holds IPv4 addresses only.
      noteJa: このツリーは IPv4 アドレス専用です。
    - en: An A record in `example.com`
      ja: "`example.com` ゾーンの A レコード"
      noteEn: An A record can hold only a 32-bit IPv4 address.
      noteJa: A レコードに書けるのは32ビットの IPv4 アドレスだけです。
  explanationEn: Forward and reverse data are in separate zones, and BIND derives neither from the other. An IPv6 reverse name has all 32 hexadecimal digits in reverse order, separated by dots, followed by `ip6.arpa`.
  explanationJa: 正引きと逆引きのデータは別々のゾーンにあり、BIND が一方から他方を自動生成することはありません。IPv6 の逆引き名は、16進数32桁をすべて逆順にドットで区切って並べ、`ip6.arpa` を付けたものです。

- id: 207.2-delegate-subdomain
  area: delegation and root hints
  en: You delegate `lab.example.com` to the server `ns1.lab.example.com` at `192.0.2.54`. Which records go into the zone file of `example.com`?
  ja: "`lab.example.com` を、アドレス `192.0.2.54` のサーバー `ns1.lab.example.com` に委任します。`example.com` のゾーンファイルに記述するレコードはどれですか。"
  options:
    - en: "`lab IN NS ns1.lab`"
      key: true
      noteEn: The delegation itself, which names the child's server.
      noteJa: 子ゾーンのサーバーを示す、委任そのもののレコードです。
    - en: "`ns1.lab IN A 192.0.2.54`"
      key: true
      noteEn: The glue record, which tells resolvers how to reach that server.
      noteJa: そのサーバーのアドレスをリゾルバーに伝えるグルーレコードです。
    - en: "`@ IN NS ns1.lab`"
      noteEn: Would announce the server as a name server of `example.com` itself.
      noteJa: "`example.com` 自体のネームサーバーとして公開してしまいます。"
    - en: "`lab IN CNAME ns1.lab`"
      noteEn: Makes one name an alias and delegates nothing.
      noteJa: 1つの名前を別名にするだけで、委任にはなりません。
  explanationEn: A parent delegates a subdomain with NS records at the child's name. When the server's name lies inside the child zone, resolvers could not look it up, so the parent also holds its address as glue. The SOA record belongs in the child's own file.
  explanationJa: 親ゾーンは、子ゾーンの名前に NS レコードを置いてサブドメインを委任します。サーバー名が子ゾーン内にあるとリゾルバーはアドレスを調べられないため、親ゾーンにグルーレコードも置きます。SOA レコードは子ゾーンのファイルに記述します。
  config:
    checker: zone
    template: |
      $INCLUDE /fixtures/db.example
      %KEY%

- id: 207.2-read-referral
  area: delegation and root hints
  en: "`192.0.2.53` is the master of `example.com`. What does this excerpt of its response mean?"
  ja: "`192.0.2.53` は `example.com` のマスターです。この応答の抜粋は何を意味していますか。"
  listing: |
    $ dig @192.0.2.53 +norecurse pc1.lab.example.com
    ;; ->>HEADER<<- opcode: QUERY, status: NOERROR, id: 50959
    ;; flags: qr; QUERY: 1, ANSWER: 0, AUTHORITY: 1, ADDITIONAL: 2

    ;; AUTHORITY SECTION:
    lab.example.com.      3600  IN  NS  ns1.lab.example.com.

    ;; ADDITIONAL SECTION:
    ns1.lab.example.com.  3600  IN  A   192.0.2.54
  options:
    - en: The name is in a delegated zone
      ja: その名前は委任先のゾーンに属する
      key: true
      noteEn: NS records with no answer and no `aa` flag form a referral.
      noteJa: 回答も `aa` フラグもなく NS レコードを返すのは、委任先の案内（リファーラル）です。
    - en: The name exists but has no A record
      ja: その名前は存在するが A レコードがない
      noteEn: That response would have `aa` and an SOA record in the authority section.
      noteJa: その場合は `aa` が付き、AUTHORITY セクションに SOA レコードが入ります。
    - en: The name has the address `192.0.2.54`
      ja: その名前のアドレスは `192.0.2.54` である
      noteEn: That is the glue address of the server to ask next.
      noteJa: これは、次に問い合わせるサーバーのグルーレコードのアドレスです。
    - en: The name is an alias of `ns1.lab.example.com`
      ja: その名前は `ns1.lab.example.com` の別名である
      noteEn: An alias would appear as a CNAME record in the answer section.
      noteJa: 別名であれば、ANSWER セクションに CNAME レコードが現れます。
  explanationEn: A parent server is not authoritative below a delegation, and does not know whether `pc1` exists. It returns the child's NS records and glue, and a resolver repeats the query there.
  explanationJa: 親ゾーンのサーバーは委任した範囲の権威を持たず、`pc1` が存在するかどうかも知りません。子ゾーンの NS レコードとグルーレコードを返し、リゾルバーはそのサーバーに改めて問い合わせます。
  run:
    setup: |
      source /fixtures/named.sh
      printf 'lab IN NS ns1.lab\nns1.lab IN A 192.0.2.54\n' >> /var/named/db.example
      start_named -4
    script: dig @127.0.0.1 +norecurse pc1.lab.example.com
    assert: |
      expect_match 'flags: qr; QUERY: 1, ANSWER: 0, AUTHORITY: 1, ADDITIONAL: 2'
      expect_match '^lab.example.com.\s+3600\s+IN\s+NS\s+ns1.lab.example.com.$'

- id: 207.2-root-hints-purpose
  area: delegation and root hints
  en: These lines are from `/var/named/named.ca`. What does `named` use the file for?
  ja: これは `/var/named/named.ca` の一部です。`named` はこのファイルを何に使いますか。
  listing: |
    .                     3600000  NS    A.ROOT-SERVERS.NET.
    A.ROOT-SERVERS.NET.   3600000  A     198.41.0.4
    A.ROOT-SERVERS.NET.   3600000  AAAA  2001:503:ba3e::2:30
  options:
    - en: To find the servers at which recursive resolution starts
      ja: 再帰的な名前解決の起点となるサーバーを知るため
      key: true
      noteEn: The root hints give a resolver its first addresses.
      noteJa: ルートヒントは、リゾルバーが最初に問い合わせるアドレスを提供します。
    - en: To answer authoritatively for the root zone
      ja: ルートゾーンについて権威のある応答を返すため
      noteEn: The file has no SOA record and none of the top-level delegations.
      noteJa: このファイルには SOA レコードも、トップレベルドメインの委任もありません。
    - en: To verify the root zone's DNSSEC signatures
      ja: ルートゾーンの署名を検証するため
      noteEn: That needs a trust anchor, such as the one in `bind.keys`.
      noteJa: それには `bind.keys` などのトラストアンカーが必要です。
    - en: To choose the servers that it notifies of changes
      ja: 変更を通知する相手のサーバーを決めるため
      noteEn: NOTIFY goes to a zone's own name servers and to `also-notify`.
      noteJa: NOTIFY の送り先は、ゾーン自身のネームサーバーと `also-notify` のサーバーです。
  explanationEn: 'The file is declared as `zone "." { type hint; file "named.ca"; };`. A resolver asks one of the listed servers for the current root name servers and works down from there. BIND 9 falls back on built-in hints when no hint zone is declared.'
  explanationJa: 'このファイルは `zone "." { type hint; file "named.ca"; };` と宣言します。リゾルバーは記載されたサーバーの1つから最新のルートサーバーの一覧を取得し、そこから順に名前を解決します。ヒントゾーンの宣言がなければ、BIND 9 は内蔵のヒントを使います。'
  run:
    setup: echo "zone \".\" { type hint; file \"$LISTING\"; };" > named.conf
    script: named-checkconf -z named.conf
    assert: expect_equal "$STATUS" 0

- id: 207.2-slave-zone-source
  area: zone declarations and tools
  en: This server should copy the zone from `192.0.2.53`. Which line completes the declaration?
  ja: このサーバーが `192.0.2.53` からゾーンを複製するようにします。宣言に追加すべき行はどれですか。
  listing: |
    zone "example.com" IN {
        type slave;
        file "slaves/example.com.zone";
    };
  options:
    - en: "`masters { 192.0.2.53; };`"
      key: true
      noteEn: Lists the servers from which the zone is transferred.
      noteJa: ゾーンの転送元のサーバーを指定します。
    - en: "`allow-transfer { 192.0.2.53; };`"
      noteEn: Lists the hosts that may copy the zone from this server.
      noteJa: このサーバーからゾーンを転送してよいホストを指定します。
    - en: "`forwarders { 192.0.2.53; };`"
      noteEn: Passes on single queries and copies no zone.
      noteJa: 個々の問い合わせを転送するだけで、ゾーンは複製しません。
    - en: "`also-notify { 192.0.2.53; };`"
      noteEn: Adds a recipient for this server's change notifications.
      noteJa: このサーバーが送る変更通知の宛先を追加します。
  explanationEn: A slave zone must name its source in `masters`, while `file` only says where the copy is saved. Current BIND versions also accept `type secondary` and `primaries`, with the same meaning.
  explanationJa: スレーブゾーンでは、転送元を `masters` で必ず指定します。`file` はコピーの保存先を示すだけです。現在の BIND では、同じ意味で `type secondary` と `primaries` も使えます。
  config:
    checker: named
    template: 'zone "example.com" IN { type slave; file "slaves/example.com.zone"; %KEY% };'

- id: 207.2-slave-file-raw-format
  area: zone file structure, placement
  en: A BIND 9.18 slave answers correctly, but the zone file that it saved looks like binary data. Which actions give you the zone as readable text?
  ja: BIND 9.18 のスレーブは正しく応答していますが、保存されたゾーンファイルはバイナリデータのように見えます。ゾーンを読めるテキストとして得る方法はどれですか。
  options:
    - en: Convert the file with `named-compilezone -f raw -F text`
      ja: "`named-compilezone -f raw -F text` でファイルを変換する"
      key: true
      noteEn: "`-f` is the input format and `-F` the output format."
      noteJa: "`-f` が入力形式、`-F` が出力形式です。"
    - en: Set `masterfile-format text;` and transfer the zone again
      ja: "`masterfile-format text;` を設定してゾーンを転送し直す"
      key: true
      noteEn: Makes `named` save its copy as a text zone file.
      noteJa: "`named` がコピーをテキスト形式のゾーンファイルで保存するようになります。"
    - en: Convert the file with `named-compilezone -f text -F raw`
      ja: "`named-compilezone -f text -F raw` でファイルを変換する"
      noteEn: The opposite direction, which fails on binary input.
      noteJa: 変換の向きが逆で、バイナリの入力ではエラーになります。
    - en: Set `masterfile-style full;` and transfer the zone again
      ja: "`masterfile-style full;` を設定してゾーンを転送し直す"
      noteEn: Chooses the layout of a file that is already in text format.
      noteJa: すでにテキスト形式になっているファイルの体裁を選ぶ設定です。
  explanationEn: Since BIND 9.9, slave zones are saved in the binary `raw` format by default, because it loads faster. `masterfile-format` selects the format globally or for one zone, and `named-compilezone` converts existing files.
  explanationJa: BIND 9.9 以降、スレーブゾーンは読み込みの速いバイナリの `raw` 形式で保存されるのがデフォルトです。形式は `masterfile-format` で全体またはゾーンごとに指定でき、既存のファイルは `named-compilezone` で変換できます。

- id: 207.2-slave-file-directory
  area: zone file structure, placement
  en: On Red Hat systems, why do the files of slave zones go in the `slaves` subdirectory of `/var/named/`?
  ja: Red Hat 系で、スレーブゾーンのファイルを `/var/named/` のサブディレクトリ `slaves` に置く理由はどれですか。
  options:
    - en: "`named` must be able to write them"
      ja: "`named` が書き込める必要があるため"
      key: true
      noteEn: The directory's owner and SELinux type let the daemon create files.
      noteJa: このディレクトリは、所有者と SELinux のタイプによりデーモンがファイルを作成できます。
    - en: "`named` infers a zone's type from its path"
      ja: "`named` がパスからゾーンの種類を判断するため"
      noteEn: Only `type` in the `zone` statement sets the type.
      noteJa: ゾーンの種類は `zone` ステートメントの `type` だけで決まります。
    - en: The master copies them there over SSH
      ja: マスターが SSH でそこにファイルをコピーするため
      noteEn: The slave fetches zones itself, over TCP port 53.
      noteJa: ゾーンは、スレーブ自身が TCP 53番ポートで取得します。
    - en: Files there are loaded without a declaration
      ja: そこにあるファイルは宣言なしで読み込まれるため
      noteEn: "`named` does not scan directories for zone files."
      noteJa: "`named` がディレクトリを走査してゾーンファイルを探すことはありません。"
  explanationEn: An administrator writes a static master zone, so `named` only needs to read it. A slave zone's file is created by the unprivileged daemon after each transfer. Debian separates the two in the same way, with `/etc/bind` and `/var/cache/bind`.
  explanationJa: 静的なマスターゾーンは管理者が作成するため、`named` には読み取り権限だけで十分です。スレーブゾーンのファイルは、転送のたびに一般ユーザー権限のデーモンが作成します。Debian でも同様に、`/etc/bind` と `/var/cache/bind` を使い分けます。

- id: 207.2-transfer-needs-tcp
  area: querying name servers
  en: From a new slave, `dig @192.0.2.53 example.com SOA` works, but the same command with `AXFR` times out while connecting. What is the most likely cause?
  ja: 新しいスレーブから `dig @192.0.2.53 example.com SOA` は成功しますが、同じコマンドで `AXFR` を指定すると接続がタイムアウトします。最も可能性の高い原因はどれですか。
  options:
    - en: A firewall drops TCP port 53
      ja: TCP 53番ポートが遮断されている
      key: true
      noteEn: The SOA query used UDP, while a full transfer needs TCP.
      noteJa: SOA の問い合わせは UDP ですが、ゾーン全体の転送には TCP が必要です。
    - en: A firewall drops TCP port 953
      ja: TCP 953番ポートが遮断されている
      noteEn: That port carries `rndc` commands, not zone data.
      noteJa: このポートは `rndc` のコマンド用で、ゾーンのデータは通りません。
    - en: "`allow-transfer` omits the slave"
      ja: "`allow-transfer` にスレーブが含まれていない"
      noteEn: The master would refuse at once, and `dig` would print `Transfer failed`.
      noteJa: その場合はマスターが直ちに拒否し、`dig` は `Transfer failed` と表示します。
    - en: The serial number was not raised
      ja: シリアル番号を増やしていない
      noteEn: An AXFR request carries no serial number and always asks for the whole zone.
      noteJa: AXFR の要求はシリアル番号を含まず、常にゾーン全体を求めます。
  explanationEn: Ordinary DNS queries start on UDP port 53. Zone transfers, and answers too large for UDP, use TCP port 53, so a name server must be reachable over both protocols.
  explanationJa: 通常の DNS の問い合わせは、まず UDP 53番ポートを使います。ゾーン転送や UDP に収まらない応答には TCP 53番ポートを使うため、ネームサーバーには両方のプロトコルで到達できる必要があります。

- id: 207.2-query-txt-on-given-server
  area: querying name servers
  en: Which commands ask the server `192.0.2.54` for the TXT records of `example.com`?
  ja: サーバー `192.0.2.54` に `example.com` の TXT レコードを問い合わせるコマンドはどれですか。
  options:
    - en: "`nslookup -type=TXT example.com 192.0.2.54`"
      key: true
      noteEn: The second operand of `nslookup` is the server.
      noteJa: "`nslookup` の2番目の引数はサーバーです。"
    - en: "`host -t TXT example.com 192.0.2.54`"
      key: true
      noteEn: The second operand of `host` is the server.
      noteJa: "`host` の2番目の引数はサーバーです。"
    - en: "`dig -t TXT example.com 192.0.2.54`"
      noteEn: Without `@`, the address is a second name to look up on the default server.
      noteJa: "`@` がないため、アドレスはデフォルトのサーバーに問い合わせる2つ目の名前になります。"
    - en: "`nslookup -type=TXT @192.0.2.54 example.com`"
      noteEn: "`nslookup` has no `@` syntax, and would take `example.com` as the server."
      noteJa: "`nslookup` に `@` の書式はなく、`example.com` がサーバーと解釈されます。"
  explanationEn: "`host` and `nslookup` take the name first and the server second, while `dig` marks the server with `@`. Querying each authoritative server directly is the way to test a zone change without caches in between."
  explanationJa: "`host` と `nslookup` は名前、サーバーの順に指定し、`dig` はサーバーに `@` を付けます。ゾーンの変更は、各権威サーバーに直接問い合わせると、キャッシュの影響を受けずに確認できます。"

- id: 207.2-wildcard-existing-name
  area: adding forward, reverse records
  en: The zone `example.com` has these records and no others for `shop`. How does its server answer an A query for `shop.example.com`?
  ja: ゾーン `example.com` に次のレコードがあり、`shop` のレコードはほかにありません。`shop.example.com` の A レコードの問い合わせに、サーバーはどう応答しますか。
  listing: |
    @     IN A   192.0.2.10
    *     IN A   192.0.2.80
    shop  IN TXT "site-verification=4f1c"
  options:
    - en: "`NOERROR` with an empty answer section"
      ja: "`NOERROR` で、ANSWER セクションは空になる"
      key: true
      noteEn: The name exists, but has no record of the requested type.
      noteJa: 名前は存在しますが、要求されたタイプのレコードがありません。
    - en: "`NOERROR` with `192.0.2.80`"
      ja: "`NOERROR` で `192.0.2.80` を返す"
      noteEn: The answer for names that have no records at all.
      noteJa: レコードを1つも持たない名前に対する応答です。
    - en: "`NOERROR` with `192.0.2.10`"
      ja: "`NOERROR` で `192.0.2.10` を返す"
      noteEn: The address of `example.com` itself, which no other name inherits.
      noteJa: "`example.com` 自体のアドレスで、ほかの名前には引き継がれません。"
    - en: "`NXDOMAIN`"
      noteEn: Means that the name does not exist, but the TXT record makes it exist.
      noteJa: 名前が存在しないことを表しますが、TXT レコードがあるので名前は存在します。
  explanationEn: A wildcard matches only names that do not exist in the zone. One record of any type takes a name out of the wildcard's reach, so `shop` now needs an A record of its own.
  explanationJa: ワイルドカードに一致するのは、ゾーンに存在しない名前だけです。タイプを問わずレコードが1つでもあればワイルドカードの対象外になるため、`shop` には個別の A レコードが必要です。
  run:
    setup: *serve_listing
    script: dig @127.0.0.1 shop.example.com A
    assert: |
      expect_match 'status: NOERROR'
      expect_match 'ANSWER: 0,'

- id: 207.2-add-backup-mx
  area: adding forward, reverse records
  en: Which record makes `mx2` a backup that senders try only when `mx1` is unavailable?
  ja: "`mx1` が利用できないときにだけ送信側が使う予備のサーバーとして、`mx2` を登録するレコードはどれですか。"
  listing: |
    @    IN MX 10 mx1
    mx1  IN A  192.0.2.25
    mx2  IN A  192.0.2.26
  options:
    - en: "`@ IN MX 20 mx2`"
      key: true
      noteEn: The same owner with a higher preference value.
      noteJa: 所有者名が同じで、プリファレンス値がより大きいレコードです。
    - en: "`@ IN MX 5 mx2`"
      noteEn: The lower value would make `mx2` the server tried first.
      noteJa: 値が小さいため、`mx2` が優先されてしまいます。
    - en: "`mx1 IN MX 20 mx2`"
      noteEn: Routes mail addressed to `mx1.example.com`, not to the domain.
      noteJa: ドメイン宛てではなく、`mx1.example.com` 宛てのメールの配送先になります。
    - en: "`@ IN MX 20 192.0.2.26`"
      noteEn: An MX target must be a host name; the digits would be read as a relative name.
      noteJa: MX の宛先はホスト名でなければならず、この数字は相対名と解釈されます。
  explanationEn: The owner of an MX record is the mail domain, and its data is a preference value and a host name. Senders try the lowest value first. The host needs an A or AAAA record and must not be an alias.
  explanationJa: MX レコードの所有者名はメールのドメインで、データはプリファレンス値とホスト名です。送信側は値の小さいサーバーから試します。ホストには A または AAAA のレコードが必要で、別名は指定できません。
  config:
    checker: zone
    template: |
      $INCLUDE /fixtures/db.example
      %LISTING%
      %KEY%
