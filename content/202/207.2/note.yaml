ideas:
  - en: A `zone` statement gives a zone's type and file. A `master` (`primary`) reads a file that you edit, a `slave` (`secondary`) copies the zone from its `masters` over TCP port 53, and the `hint` zone lists the root servers. Red Hat systems keep the files under `/var/named/`.
    ja: "`zone` ステートメントでゾーンの種類とファイルを指定します。`master`（`primary`）は管理者が編集するファイルを読み込み、`slave`（`secondary`）は `masters` から TCP 53番ポートでゾーンを複製します。`hint` ゾーンはルートサーバーの一覧です。Red Hat 系では、ファイルを `/var/named/` 以下に置きます。"
  - en: A resource record has an owner name, an optional TTL and class, a type and data. `@` is the origin, a blank owner repeats the previous one, and a name without a final dot gets the origin appended. Every zone needs one SOA record and at least one NS record.
    ja: リソースレコードは、所有者名、省略可能な TTL とクラス、タイプ、データからなります。`@` はオリジン、空白の所有者名は直前と同じ名前を表し、末尾にドットのない名前にはオリジンが付加されます。どのゾーンにも、1つの SOA レコードと1つ以上の NS レコードが必要です。
  - en: "The SOA record holds the master's name, the contact's mailbox and five numbers: serial, refresh, retry, expire and negative caching TTL. Slaves use the first four, and resolvers use the last."
    ja: SOA レコードには、マスターの名前、管理者のメールアドレスと、シリアル番号、refresh、retry、expire、ネガティブキャッシュの TTL の5つの数値を書きます。最初の4つはスレーブが、最後の1つはリゾルバーが使います。
  - en: Reverse lookups use PTR records in separate zones, under `in-addr.arpa` for IPv4 and `ip6.arpa` for IPv6. To delegate a subdomain, put NS records in the parent, and add glue addresses for servers named inside the child.
    ja: 逆引きには、IPv4 では `in-addr.arpa`、IPv6 では `ip6.arpa` 配下の別のゾーンに置いた PTR レコードを使います。サブドメインを委任するには親ゾーンに NS レコードを置き、サーバー名が子ゾーン内にあればグルーレコードも追加します。
table:
  - code: $TTL, $ORIGIN
    en: Default TTL, and the suffix for relative names
    ja: デフォルトの TTL と、相対名に付加する名前
  - code: www IN A 192.0.2.80
    en: IPv4 address; `AAAA` for IPv6
    ja: IPv4 アドレス。IPv6 は `AAAA`
  - code: ftp IN CNAME www
    en: Alias, then canonical name
    ja: 別名と、その正式名
  - code: "@ IN MX 10 mail"
    en: Mail server; the lowest value is tried first
    ja: メールサーバー。値の小さいものが優先
  - code: lab IN NS ns1.lab
    en: Delegate a subdomain
    ja: サブドメインを委任する
  - code: 80 IN PTR www.example.com.
    en: Address to name, in a reverse zone
    ja: 逆引きゾーンでアドレスを名前に対応付ける
  - code: named-checkzone ZONE FILE
    en: Check a zone file
    ja: ゾーンファイルを検査する
  - code: named-compilezone -f raw -o OUT ZONE FILE
    en: Convert a binary zone file to text
    ja: バイナリのゾーンファイルをテキストに変換する
  - code: masterfile-format text;
    en: Save slave zones as text instead of `raw`
    ja: スレーブゾーンを `raw` ではなくテキストで保存する
  - code: rndc retransfer ZONE
    en: Force a transfer on a slave
    ja: スレーブでゾーン転送を強制する
  - code: dig @SERVER ZONE AXFR
    en: Request a full zone transfer
    ja: ゾーン全体の転送を要求する
  - code: dig +trace NAME
    en: Follow the delegations from the root
    ja: ルートから委任をたどる
  - code: host -C ZONE
    en: Compare the SOA records of all name servers
    ja: 全ネームサーバーの SOA レコードを比較する
  - code: nslookup -type=SOA ZONE SERVER
    en: Ask one server for one record type
    ja: サーバーとレコードタイプを指定して問い合わせる
traps:
  - en: A missing final dot is valid syntax and gives names such as `mail.example.com.example.com.`.
    ja: 末尾のドットを忘れても構文エラーにはならず、`mail.example.com.example.com.` のような名前になります。
  - en: Slaves ignore an edit until the serial number is raised.
    ja: シリアル番号を増やさない限り、編集はスレーブに反映されません。
  - en: An alias cannot have other records, so the top of a zone cannot be a CNAME. NS and MX targets must be neither aliases nor addresses.
    ja: 別名はほかのレコードを持てないため、ゾーンの頂点は CNAME にできません。NS と MX の宛先には、別名もアドレスも指定できません。
  - en: In `named-compilezone`, lowercase `-f` is the input format and uppercase `-F` the output format.
    ja: "`named-compilezone` では、小文字の `-f` が入力形式、大文字の `-F` が出力形式です。"
