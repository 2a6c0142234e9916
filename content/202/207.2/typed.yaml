- id: 207.2-checkzone-forward
  area: zone declarations and tools
  command: named-checkzone
  en: Check that the file `db.example` is a valid zone file for `example.com`.
  ja: ファイル `db.example` が `example.com` のゾーンファイルとして正しいかを検査してください。
  answers:
    - named-checkzone example.com«¦.» «¦./»db.example
  also:
    - named-checkzone «quote:example.com» «¦./»db.example
    - named-checkzone «-d¦-f text» example.com db.example
    - /usr/«bin¦sbin»/named-checkzone example.com «¦./»db.example
  sudo: true
  explanationEn: "`named-checkzone` takes the zone's name and then the file. It needs the name as the origin for `@` and relative names, and prints the serial number and `OK` for a valid zone."
  explanationJa: "`named-checkzone` には、ゾーン名、ファイルの順に指定します。ゾーン名は `@` や相対名のオリジンとして使われ、問題がなければシリアル番号と `OK` が表示されます。"
  run:
    setup: |
      ln -s /usr/bin/named-checkzone /usr/sbin/
      cp /fixtures/db.example .
    assert: expect_match '^zone example.com/IN. loaded serial 2025031001'

- id: 207.2-checkzone-reverse
  area: adding forward, reverse records
  command: named-checkzone
  en: Check that the file `db.rev` is a valid reverse zone file for the network `192.0.2.0/24`.
  ja: ファイル `db.rev` がネットワーク `192.0.2.0/24` の逆引きゾーンファイルとして正しいかを検査してください。
  answers:
    - named-checkzone 2.0.192.in-addr.arpa«¦.» «¦./»db.rev
  also:
    - named-checkzone 2.0.192.IN-ADDR.ARPA«¦.» «¦./»db.rev
    - named-checkzone «quote:2.0.192.in-addr.arpa» «¦./»db.rev
    - named-checkzone «-d¦-f text» 2.0.192.in-addr.arpa db.rev
    - /usr/«bin¦sbin»/named-checkzone 2.0.192.in-addr.arpa «¦./»db.rev
  sudo: true
  explanationEn: "The first operand is the zone's DNS name, not the network. For a /24 that is the three network octets in reverse order, followed by `in-addr.arpa`."
  explanationJa: "最初の引数には、ネットワークではなくゾーンの DNS 名を指定します。/24 の場合は、ネットワーク部の3オクテットを逆順に並べて `in-addr.arpa` を付けます。"
  run:
    setup: |
      ln -s /usr/bin/named-checkzone /usr/sbin/
      cp /fixtures/db.rev .
    assert: expect_match '^zone 2.0.192.(in-addr.arpa|IN-ADDR.ARPA)/IN. loaded serial 2025031001'

- id: 207.2-compilezone-raw-to-text
  area: zone declarations and tools
  command: named-compilezone
  en: "`db.raw` holds the zone `example.com` in BIND's binary format. With the tool made for converting zones, write it to `db.txt` as text."
  ja: "`db.raw` には、ゾーン `example.com` が BIND のバイナリ形式で保存されています。ゾーンの変換用のツールで、テキスト形式にして `db.txt` に書き出してください。"
  answers:
    - named-compilezone «any:-f raw¦-o db.txt» example.com«¦.» db.raw
  also:
    - named-compilezone «any:-f raw¦-F text¦-o db.txt» example.com«¦.» db.raw
    - named-compilezone «any:-f raw¦«¦-F text»¦-o «¦./»db.txt» example.com ./db.raw
    - named-compilezone -fraw «¦-Ftext» -o«¦ »db.txt example.com db.raw
    - named-compilezone -f raw «¦-F text» «-j¦-s relative¦-s full» -o db.txt example.com db.raw
    - named-compilezone -j -f raw «¦-F text» -o db.txt example.com db.raw
    - named-compilezone -f raw «¦-F text» -o - example.com db.raw > db.txt
  sudo: true
  explanationEn: "`-f` (format) describes the input and `-o` (output) names the new file; the zone's name and the input file come last. The output format, `-F`, defaults to `text`."
  explanationJa: "`-f`（format）で入力の形式、`-o`（output）で出力ファイルを指定し、最後にゾーン名と入力ファイルを並べます。出力形式の `-F` は、デフォルトが `text` です。"
  run:
    setup: cp /fixtures/db.raw .
    assert: expect_match '^ns1\b.*\sA\s+192.0.2.53' db.txt

- id: 207.2-dig-zone-transfer
  area: querying name servers
  command: dig
  en: With `dig`, request a full transfer of the zone `example.com` from the server `192.0.2.53`.
  ja: "`dig` で、サーバー `192.0.2.53` にゾーン `example.com` 全体の転送を要求してください。"
  answers:
    - dig «any:@192.0.2.53¦example.com¦«AXFR¦axfr¦-t AXFR¦-t axfr»»
  also:
    - dig «any:@192.0.2.53¦example.com.¦«¦-t» «AXFR¦axfr»»
    - dig «any:@192.0.2.53¦example.com «IN AXFR¦in axfr»»
    - dig @192.0.2.53 «any:-q example.com¦-t «AXFR¦axfr»»
  explanationEn: "The query type `AXFR` (authoritative transfer) asks for every record of a zone, as a slave does, and `@` names the server. The server must permit your host in `allow-transfer`."
  explanationJa: "問い合わせタイプ `AXFR`（authoritative transfer）は、スレーブと同じようにゾーンの全レコードを要求します。サーバーは `@` で指定します。サーバー側の `allow-transfer` で許可されている必要があります。"
  run:
    setup: &start_named_on_veth |
      source /fixtures/named.sh
      add_veth_addresses 192.0.2.53 192.0.2.54
      start_named -4
    assert: |
      expect_match 'XFR size: 6 records'
      expect_match 'SERVER: 192.0.2.53#53'

- id: 207.2-dig-trace-delegation
  area: delegation and root hints
  command: dig
  en: Make `dig` follow the delegations from the root servers down to `www.example.com` and show each step. Use just one option.
  ja: "`dig` で、ルートサーバーから `www.example.com` まで委任をたどり、各段階を表示してください。オプションは1つだけ使います。"
  answers:
    - dig «any:+trace¦www.example.com«¦.»¦«¦A¦a»»
  also:
    - dig «any:+trace¦www.example.com«¦.» IN A»
    - dig «any:+trace¦www.example.com¦-t «A¦a»»
  explanationEn: "`+trace` makes `dig` resolve the name iteratively itself and print each referral. It shows at which level a delegation is broken, whatever your resolver has cached for the name."
  explanationJa: "`+trace` を付けると、`dig` 自身が反復問い合わせを行い、各段階の委任情報を表示します。リゾルバーがその名前をキャッシュしていても、どの階層で委任が壊れているかを確認できます。"

- id: 207.2-host-compare-soa
  area: querying name servers
  command: host
  en: With `host`, show the SOA record of `example.com` from each of the zone's authoritative servers, to compare their serial numbers.
  ja: シリアル番号を比較するため、`host` で、`example.com` のすべての権威サーバーから SOA レコードを取得して表示してください。
  answers:
    - host -C example.com«¦.»
  also:
    - host -t «SOA¦soa» -C example.com«¦.»
  explanationEn: "`-C` (consistency) looks up the zone's NS records and asks each server for the SOA record. A slave with a lower serial has missed a transfer. `dig +nssearch` does the same."
  explanationJa: "`-C`（consistency）はゾーンの NS レコードを調べ、各サーバーに SOA レコードを問い合わせます。シリアル番号が小さいスレーブは、ゾーン転送が済んでいません。`dig +nssearch` でも同じことができます。"
  run:
    setup: *start_named_on_veth
    assert: |
      expect_match '^Nameserver 192.0.2.53:'
      expect_match '^Nameserver 192.0.2.54:'

- id: 207.2-nslookup-soa-on-server
  area: querying name servers
  command: nslookup
  en: With `nslookup` in non-interactive mode, ask the server `192.0.2.54` for the record that holds the serial number of `example.com`.
  ja: "`nslookup` の非対話モードで、`example.com` のシリアル番号を含むレコードを、サーバー `192.0.2.54` に問い合わせてください。"
  answers:
    - nslookup -«type¦query¦q¦querytype¦ty»=«SOA¦soa» example.com 192.0.2.54
  also:
    - nslookup -«type¦query¦q¦querytype¦ty»=«SOA¦soa» example.com. 192.0.2.54
  explanationEn: "`-type=` (also `-query=`) selects the record type, here SOA (start of authority). The name comes first and the server second, with no `@`."
  explanationJa: "`-type=`（`-query=` も可）でレコードタイプを選び、ここでは SOA（start of authority）を指定します。名前、サーバーの順に並べ、`@` は付けません。"
  run:
    setup: *start_named_on_veth
    assert: |
      expect_match '^Server:\s+192.0.2.54'
      expect_match 'serial = 2025031001'

- id: 207.2-rndc-force-transfer
  area: zone declarations and tools
  command: rndc
  en: On a BIND slave, make the running server fetch the zone `example.com` from its master again, whatever the serial numbers are.
  ja: BIND のスレーブで、シリアル番号に関係なく、稼働中のサーバーにゾーン `example.com` をマスターから取得し直させてください。
  answers:
    - rndc retransfer example.com«¦.¦ IN»
  also:
    - rndc retransfer «example.com in¦example.com. IN¦«quote:example.com»»
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» retransfer example.com
  sudo: true
  explanationEn: "`retransfer` starts a full transfer without comparing serial numbers, which helps after a serial was lowered on the master. `rndc refresh` transfers only if the master's serial is higher."
  explanationJa: "`retransfer` はシリアル番号を比較せずにゾーン全体を転送するため、マスターでシリアル番号を小さくした場合に役立ちます。`rndc refresh` は、マスターのシリアル番号のほうが大きい場合にだけ転送します。"

- id: 207.2-rndc-zone-status
  area: zone declarations and tools
  command: rndc
  en: Ask the running BIND server for the type, file, serial number and last load time of its zone `example.com`.
  ja: 稼働中の BIND サーバーに問い合わせて、ゾーン `example.com` の種類、ファイル、シリアル番号、最後に読み込んだ時刻を表示してください。
  answers:
    - rndc zonestatus example.com«¦.¦ IN»
  also:
    - rndc zonestatus «example.com in¦example.com. IN¦«quote:example.com»»
    - «/usr/sbin/rndc¦rndc -s «127.0.0.1¦localhost»» zonestatus example.com
  sudo: true
  explanationEn: "`zonestatus` reports on one zone as `named` holds it in memory. If the serial of a static zone differs from that in its file, the last edit has not been loaded."
  explanationJa: "`zonestatus` は、`named` がメモリに保持している1つのゾーンの状態を表示します。静的なゾーンでシリアル番号がファイルと異なる場合は、最後の編集が読み込まれていません。"
  run:
    setup: |
      source /fixtures/named.sh
      start_named -4
    assert: |
      expect_match '^files: db.example'
      expect_match '^serial: 2025031001'

- id: 207.2-write-ptr-record
  area: adding forward, reverse records
  en: Write the record for the zone `2.0.192.in-addr.arpa` that maps `192.0.2.25` to `mail.example.com`. Use a relative owner name and no TTL.
  ja: ゾーン `2.0.192.in-addr.arpa` で `192.0.2.25` を `mail.example.com` に対応付けるレコードを書いてください。所有者名は相対名にし、TTL は省略します。
  answers:
    - 25 «IN PTR¦PTR¦in ptr¦ptr¦IN ptr¦in PTR» mail.example.com.
  explanationEn: "The owner `25` is the host octet, which the origin completes. `IN` is the Internet class and `PTR` (pointer) the type. The target needs its final dot."
  explanationJa: "所有者名の `25` はホスト部のオクテットで、オリジンにより補完されます。`IN` はインターネットのクラス、`PTR`（pointer）はタイプです。宛先の末尾にはドットが必要です。"
  config:
    checker: zone
    setup: ZONE=2.0.192.in-addr.arpa
    template: |
      $INCLUDE /fixtures/db.rev
      %KEY%

- id: 207.2-write-alias-record
  area: adding forward, reverse records
  en: Write the record for the zone `example.com` that makes `ftp` an alias of the host `www` in the same zone. Give no TTL.
  ja: ゾーン `example.com` で、`ftp` を同じゾーンのホスト `www` の別名にするレコードを書いてください。TTL は省略します。
  answers:
    - ftp«¦.example.com.» «IN CNAME¦CNAME¦in cname¦cname¦IN cname¦in CNAME» www«¦.example.com.»
  explanationEn: "In a `CNAME` (canonical name) record, the alias is on the left and the real name on the right. Write each either as a relative name or in full with a final dot."
  explanationJa: "`CNAME`（canonical name）レコードでは、左側に別名、右側に正式名を書きます。どちらも相対名にするか、末尾にドットを付けた完全な名前にします。"
  config:
    checker: zone
    template: |
      $INCLUDE /fixtures/db.example
      %KEY%

- id: 207.2-default-ttl-directive
  area: zone file structure, placement
  en: Write the zone file line that lets resolvers cache for `3600` seconds every later record that gives no time of its own.
  ja: 以降のレコードのうち個別に時間を指定していないものを、リゾルバーが `3600` 秒間キャッシュできるようにする、ゾーンファイルの1行を書いてください。
  answers:
    - $«TTL¦ttl» «3600¦1h¦1H¦3600s¦3600S¦60m¦60M»
  explanationEn: "`$TTL` (time to live) sets the default for the records that follow, and is normally the first line. BIND also accepts units, as in `1h`."
  explanationJa: "`$TTL`（time to live）は以降のレコードのデフォルト値を設定し、通常はファイルの先頭に書きます。BIND では `1h` のように単位も使えます。"
  config:
    checker: zone
    template: |
      %KEY%
      @ IN SOA ns1 hostmaster 1 7200 900 1209600 300
        IN NS ns1
      ns1 IN A 192.0.2.53

- id: 207.2-root-zone-type
  area: delegation and root hints
  en: In `named.conf`, which word follows `type` in the zone that only supplies the initial list of root name servers?
  ja: "`named.conf` で、ルートサーバーの初期リストを与えるだけのゾーンの `type` に指定する語は何ですか。"
  answers:
    - hint
  explanationEn: 'The root hints are declared as `zone "." { type hint; file "named.ca"; };`. They are only a starting point: the resolver fetches the current list from one of these servers.'
  explanationJa: 'ルートヒントは `zone "." { type hint; file "named.ca"; };` と宣言します。これは出発点にすぎず、リゾルバーはそのうちの1台から最新のリストを取得します。'
  config:
    checker: named
    template: 'zone "." { type %KEY%; file "/usr/share/dns/root.hints"; };'
