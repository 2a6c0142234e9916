- id: 109.4-dig-answer-section
  area: DNS lookup tools
  en: Which statements does this answer support?
  ja: この応答から読み取れることはどれですか。
  listing: |
    $ dig +noall +answer shop.example.com
    shop.example.com.  3600  IN  CNAME  www.example.com.
    www.example.com.   300   IN  A      192.0.2.80
  options:
    - en: "`shop` is an alias of `www`"
      ja: "`shop` は `www` の別名である"
      key: true
      noteEn: A CNAME record points from the alias to the canonical name.
      noteJa: CNAME レコードは、別名から正式名を指します。
    - en: The address may be cached for 5 minutes
      ja: アドレスは5分間キャッシュできる
      key: true
      noteEn: The TTL of the A record is 300 seconds.
      noteJa: A レコードの TTL は300秒です。
    - en: "`www` has no IPv6 address"
      ja: "`www` には IPv6 アドレスがない"
      noteEn: "`dig` asked only for the default type, A."
      noteJa: "`dig` はデフォルトの A レコードしか問い合わせていません。"
    - en: The lookup took 300 milliseconds
      ja: 問い合わせに300ミリ秒かかった
      noteEn: The duration is on the `Query time` line, which is hidden here.
      noteJa: 所要時間は、ここでは省かれている `Query time` の行に表示されます。
  explanationEn: Each record shows its name, TTL in seconds, class, type and data. When a name is an alias, the answer holds the CNAME record followed by the records of its target.
  explanationJa: 各レコードは、名前、TTL（秒）、クラス、タイプ、データの順に表示されます。名前が別名の場合は、CNAME レコードに続いて正式名のレコードが返されます。

- id: 109.4-host-mail-preference
  area: DNS lookup tools
  en: What do the numbers in this output mean?
  ja: この出力の数値は何を意味していますか。
  listing: |
    $ host example.com
    example.com mail is handled by 20 mx2.example.com.
    example.com mail is handled by 10 mx1.example.com.
  options:
    - en: Senders try `mx1` before `mx2`
      ja: "`mx1` への配送が先に試される"
      key: true
      noteEn: The lower preference value has priority.
      noteJa: プリファレンス値が小さいほうが優先されます。
    - en: "`mx2` has priority over `mx1`"
      ja: 配送先としての優先度は `mx2` のほうが高い
      noteEn: A higher value marks a fallback, whatever the order of the lines.
      noteJa: 行の順序に関係なく、値が大きいほうは予備です。
    - en: "`mx2` receives twice as much mail as `mx1`"
      ja: "`mx2` には `mx1` の2倍のメールが届く"
      noteEn: The values are ranks, not weights; only equal ones share the load.
      noteJa: 値は重みではなく順位です。負荷が分散されるのは同じ値の場合です。
    - en: The records expire in 20 and 10 seconds
      ja: 各レコードは20秒後と10秒後に期限切れになる
      noteEn: "`host` shows TTLs only in verbose output, as with `-v`."
      noteJa: "`host` が TTL を表示するのは、`-v` などで詳細表示にした場合だけです。"
  explanationEn: Without options, `host` looks up a name's A, AAAA and MX records. The lines that say `mail is handled by` are MX records, and mail goes to the reachable server with the lowest preference value.
  explanationJa: オプションなしの `host` は、A、AAAA、MX の各レコードを検索します。`mail is handled by` の行は MX レコードで、メールは到達できるサーバーのうちプリファレンス値が最も小さいものに配送されます。

- id: 109.4-reverse-query-name
  area: DNS lookup tools
  en: Which query does `dig -x 192.0.2.80` send?
  ja: "`dig -x 192.0.2.80` が送信する問い合わせはどれですか。"
  options:
    - en: "`80.2.0.192.in-addr.arpa. PTR`"
      key: true
      noteEn: The octets are reversed, and a pointer record holds the name.
      noteJa: オクテットを逆順に並べ、名前を保持する PTR レコードを問い合わせます。
    - en: "`192.0.2.80.in-addr.arpa. PTR`"
      noteEn: With the octets in this order, it asks about a different address.
      noteJa: この順序では、別のアドレスの逆引きになります。
    - en: "`80.2.0.192.in-addr.arpa. CNAME`"
      noteEn: CNAME is the type for aliases, and `-x` does not ask for it.
      noteJa: CNAME は別名のタイプで、`-x` が問い合わせるものではありません。
    - en: "`80.2.0.192.ip6.arpa. PTR`"
      noteEn: "`ip6.arpa` is the reverse domain of IPv6."
      noteJa: "`ip6.arpa` は IPv6 の逆引き用ドメインです。"
  explanationEn: A reverse lookup is an ordinary query for a PTR record under `in-addr.arpa`. DNS names put the most specific part first, so the octets are reversed, and `-x` builds that name for you.
  explanationJa: 逆引きは、`in-addr.arpa` 以下の PTR レコードに対する通常の問い合わせです。DNS の名前は下位の階層を先に書くため、オクテットは逆順になります。`-x` はこの名前を自動で組み立てます。

- id: 109.4-hosts-overrides-dns
  area: name lookup order
  en: DNS gives `192.0.2.80` for `www.example.com`, but programs on one client connect to an old server. What should you correct?
  ja: DNS では `www.example.com` は `192.0.2.80` ですが、あるクライアントのプログラムは古いサーバーに接続します。修正すべきものはどれですか。
  listing: |
    $ grep ^hosts /etc/nsswitch.conf
    hosts:          files dns
    $ dig +short www.example.com
    192.0.2.80
    $ getent hosts www.example.com
    10.0.0.99       www.example.com
  options:
    - en: An entry in `/etc/hosts`
      ja: "`/etc/hosts` のエントリ"
      key: true
      noteEn: "`files` comes first, and a match there ends the lookup."
      noteJa: "`files` が先に参照され、一致すればそこで検索が終わります。"
    - en: The server in `/etc/resolv.conf`
      ja: "`/etc/resolv.conf` のネームサーバー"
      noteEn: "`dig` asked that server and got the right address."
      noteJa: "`dig` はこのサーバーから正しいアドレスを得ています。"
    - en: The A record in the DNS zone
      ja: DNS のゾーンにある A レコード
      noteEn: The output of `dig` shows that the record is current.
      noteJa: "`dig` の出力から、レコードは正しいとわかります。"
    - en: The name in `/etc/hostname`
      ja: "`/etc/hostname` のホスト名"
      noteEn: That file names the client itself and holds no address.
      noteJa: クライアント自身の名前を書くファイルで、アドレスは含みません。
  explanationEn: "`getent` resolves names as applications do, through the sources in `/etc/nsswitch.conf`, while `dig` asks only DNS. When the two disagree, look at the sources listed before `dns`."
  explanationJa: "`getent` はアプリケーションと同じく `/etc/nsswitch.conf` の情報源を順に参照しますが、`dig` は DNS だけに問い合わせます。両者の結果が違う場合は、`dns` より前にある情報源を確認します。"

- id: 109.4-tools-bypass-nss
  area: name lookup order
  en: "A client has `hosts: files` in `/etc/nsswitch.conf` and a working server in `/etc/resolv.conf`. Which commands still resolve `www.example.com`, a name that exists only in DNS?"
  ja: "クライアントの `/etc/nsswitch.conf` は `hosts: files` で、`/etc/resolv.conf` には正常なサーバーが設定されています。DNS にしかない名前 `www.example.com` を解決できるコマンドはどれですか。"
  options:
    - en: "`dig www.example.com`"
      key: true
      noteEn: It sends its own query to the server in `/etc/resolv.conf`.
      noteJa: "`/etc/resolv.conf` のサーバーに直接問い合わせます。"
    - en: "`host www.example.com`"
      key: true
      noteEn: It is a pure DNS client and ignores the lookup order.
      noteJa: DNS 専用のクライアントで、参照順序の設定には従いません。
    - en: "`getent hosts www.example.com`"
      noteEn: It follows the `hosts` line, so it reads only `/etc/hosts`.
      noteJa: "`hosts` の行に従うため、`/etc/hosts` しか参照しません。"
    - en: "`ping www.example.com`"
      noteEn: Like most programs, it resolves names through the C library.
      noteJa: 多くのプログラムと同じく、C ライブラリで名前を解決します。
  explanationEn: Ordinary programs use DNS only when the `hosts` line lists a source for it. `dig` and `host` bypass the Name Service Switch, so they can succeed while every application fails.
  explanationJa: 通常のプログラムが DNS を使うのは、`hosts` の行にその情報源がある場合だけです。`dig` と `host` はネームサービススイッチを経由しないため、アプリケーションが失敗する状況でも成功することがあります。

- id: 109.4-nsswitch-notfound-return
  area: name lookup order
  en: With this line in `/etc/nsswitch.conf`, when is `/etc/hosts` consulted?
  ja: "`/etc/nsswitch.conf` がこの設定のとき、`/etc/hosts` が参照されるのはどの場合ですか。"
  listing: |
    hosts: dns [NOTFOUND=return] files
  options:
    - en: When no DNS server can be reached
      ja: どの DNS サーバーにも到達できないとき
      key: true
      noteEn: That status is not NOTFOUND, so the lookup continues.
      noteJa: この場合の状態は NOTFOUND ではないので、検索が続きます。
    - en: When DNS replies that the name does not exist
      ja: 名前が存在しないと DNS サーバーが応答したとき
      noteEn: That is NOTFOUND, on which this line stops.
      noteJa: これが NOTFOUND で、この設定では検索が終了します。
    - en: Before every DNS query
      ja: DNS に問い合わせる前に毎回
      noteEn: That needs `files` to the left of `dns`.
      noteJa: そのためには `files` を `dns` より左に書きます。
    - en: After every successful DNS query
      ja: DNS で解決できた後に毎回
      noteEn: A successful lookup returns at once.
      noteJa: 解決できた時点で検索は終了します。
  explanationEn: Sources are tried from left to right, and by default any failure moves on to the next. `[NOTFOUND=return]` makes a definite "no such name" from the preceding source final, so `files` serves only when DNS itself fails.
  explanationJa: 情報源は左から順に参照され、デフォルトでは失敗すると次に進みます。`[NOTFOUND=return]` は、直前の情報源が「存在しない」と答えたら終了する指定なので、`files` は DNS 自体に障害があるときだけ使われます。

- id: 109.4-search-list-order
  area: hosts file, resolver settings
  en: A user runs `ssh db`, and `db` is not in `/etc/hosts`. Which name does the resolver ask DNS for first?
  ja: ユーザーが `ssh db` を実行しました。`db` は `/etc/hosts` にありません。リゾルバーが DNS に最初に問い合わせる名前はどれですか。
  listing: |
    $ cat /etc/resolv.conf
    search example.net lab.example.com
    nameserver 10.0.0.53
  options:
    - en: "`db.example.net`"
      key: true
      noteEn: Search domains are appended in the order listed.
      noteJa: 検索ドメインは、書かれた順に補われます。
    - en: "`db.lab.example.com`"
      noteEn: This is tried next, if the earlier name is not found.
      noteJa: 先の名前が見つからなかった場合に、次に試されます。
    - en: "`db`"
      noteEn: A name without a dot is tried as it is only after the search list.
      noteJa: ドットのない名前がそのまま試されるのは、検索リストの後です。
    - en: "`db.example.com`"
      noteEn: The resolver does not climb to parent domains.
      noteJa: リゾルバーが親ドメインをさかのぼることはありません。
  explanationEn: "`search` lists the domains that complete a short name, and the first one that gives an answer wins. A trailing dot, as in `db.`, marks a name as complete and skips the list."
  explanationJa: "`search` には短い名前に補うドメインを並べ、最初に解決できたものが使われます。`db.` のように末尾にドットを付けると完全な名前とみなされ、補完されません。"

- id: 109.4-second-nameserver-role
  area: hosts file, resolver settings
  en: This is the whole `/etc/resolv.conf`. In which case does the glibc resolver repeat a query to `10.0.0.54`?
  ja: これは `/etc/resolv.conf` の全内容です。glibc のリゾルバーが同じ問い合わせを `10.0.0.54` にも送るのはどの場合ですか。
  listing: |
    nameserver 10.0.0.53
    nameserver 10.0.0.54
  options:
    - en: When `10.0.0.53` does not reply in time
      ja: "`10.0.0.53` が時間内に応答しないとき"
      key: true
      noteEn: The next server is tried after five seconds by default.
      noteJa: デフォルトでは5秒待ってから次のサーバーを試します。
    - en: When `10.0.0.53` answers NXDOMAIN
      ja: "`10.0.0.53` が NXDOMAIN を返したとき"
      noteEn: That is a valid, final answer for the name.
      noteJa: これはその名前についての有効な最終回答です。
    - en: When the answer is not authoritative
      ja: 得られた応答が権威サーバーのものでないとき
      noteEn: Answers from a cache are normal and are accepted.
      noteJa: キャッシュからの応答は通常のもので、そのまま使われます。
    - en: Always, so that the faster answer wins
      ja: 速いほうの応答を採用するため、常に送られる
      noteEn: glibc asks the servers one after another, not in parallel.
      noteJa: glibc は同時にではなく、1台ずつ順に問い合わせます。
  explanationEn: Up to three `nameserver` lines are used, in order, and the later ones are fallbacks for a server that fails. They are not asked for a second opinion, so all of them should know the same names.
  explanationJa: "`nameserver` の行は3つまでが順に使われ、2台目以降は障害時の予備です。名前が存在しないという応答では次に進まないため、どのサーバーでも同じ名前を解決できるようにします。"

- id: 109.4-resolv-conf-valid-lines
  area: hosts file, resolver settings
  en: Which lines take effect in `/etc/resolv.conf`?
  ja: "`/etc/resolv.conf` に記述して有効な行はどれですか。"
  options:
    - en: "`nameserver 2001:db8::53`"
      key: true
      noteEn: A server may be given by its IPv4 or its IPv6 address.
      noteJa: サーバーは IPv4 と IPv6 のどちらのアドレスでも指定できます。
    - en: "`options timeout:2`"
      key: true
      noteEn: It shortens the wait for a server to two seconds.
      noteJa: サーバーの応答を待つ時間を2秒に短縮します。
    - en: "`nameserver ns1.example.com`"
      noteEn: A name cannot be used, since resolving it would need a server.
      noteJa: 名前の解決自体にサーバーが必要なため、名前では指定できません。
    - en: "`DNS=10.0.0.53`"
      noteEn: This is the syntax of `/etc/systemd/resolved.conf`.
      noteJa: "`/etc/systemd/resolved.conf` の書式です。"
  explanationEn: Each line is a keyword, such as `nameserver`, `search`, `domain` or `options`, then a space and its value. The C library ignores lines that it cannot parse without any warning.
  explanationJa: 各行には、`nameserver`、`search`、`domain`、`options` などのキーワードと値を空白で区切って書きます。解釈できない行は、C ライブラリに警告なしで無視されます。

- id: 109.4-dig-nxdomain
  area: diagnosing resolver faults
  en: A user cannot open a site, and you query the name that they typed. What does the result say?
  ja: ユーザーがサイトを開けないため、入力された名前を問い合わせました。この結果は何を示していますか。
  listing: |
    $ dig wwww.example.com | grep -E 'status|SERVER'
    ;; ->>HEADER<<- opcode: QUERY, status: NXDOMAIN, id: 43262
    ;; SERVER: 192.0.2.53#53(192.0.2.53) (UDP)
  options:
    - en: The name does not exist
      ja: その名前は存在しない
      key: true
      noteEn: NXDOMAIN stands for non-existent domain.
      noteJa: NXDOMAIN は non-existent domain の略です。
    - en: The name exists, but has no A record
      ja: 名前は存在するが、A レコードがない
      noteEn: That gives NOERROR with an empty answer section.
      noteJa: その場合は NOERROR で、ANSWER セクションが空になります。
    - en: The server declines queries from this client
      ja: サーバーがこのクライアントの問い合わせを拒否した
      noteEn: That gives the status REFUSED.
      noteJa: その場合のステータスは REFUSED です。
    - en: The server failed to complete the lookup
      ja: サーバーが名前解決の処理を完了できなかった
      noteEn: That gives the status SERVFAIL.
      noteJa: その場合のステータスは SERVFAIL です。
  explanationEn: Any status at all proves that a DNS server was reached. NXDOMAIN is its definite answer that there is no such name, so check the spelling or the zone before the client's settings.
  explanationJa: ステータスが表示されていれば、DNS サーバーには到達できています。NXDOMAIN は名前が存在しないという確定した応答なので、クライアントの設定より先に、つづりやゾーンの登録内容を確認します。

- id: 109.4-default-server-unreachable
  area: diagnosing resolver faults
  en: No program on this host can resolve DNS names. The site's DNS server is `10.0.0.53`. Which file do you correct?
  ja: このホストでは、どのプログラムも DNS の名前を解決できません。拠点の DNS サーバーは `10.0.0.53` です。修正するファイルはどれですか。
  listing: |
    $ dig +short www.example.com | tail -n 1
    ;; no servers could be reached
    $ dig +short @10.0.0.53 www.example.com
    192.0.2.80
  options:
    - en: "`/etc/resolv.conf`"
      key: true
      noteEn: It supplies the servers that are used when `@` is not given.
      noteJa: "`@` を指定しない場合に使われるサーバーが書かれています。"
    - en: "`/etc/nsswitch.conf`"
      noteEn: It does not affect which server `dig` asks.
      noteJa: "`dig` の問い合わせ先には影響しません。"
    - en: "`/etc/named.conf`"
      noteEn: It configures a BIND server, and the server answers well.
      noteJa: BIND サーバーの設定ファイルですが、サーバーは正常に応答しています。
    - en: "`/etc/hosts`"
      noteEn: It holds fixed entries and selects no DNS server.
      noteJa: 固定の対応表で、DNS サーバーは指定しません。
  explanationEn: A query with `@` tests one server regardless of the client's configuration. If that works while the default fails, the network and the server are fine, and the `nameserver` lines are wrong or missing.
  explanationJa: "`@` を付けると、クライアントの設定に関係なく特定のサーバーをテストできます。これが成功してデフォルトの問い合わせが失敗するなら、ネットワークとサーバーは正常で、`nameserver` の行が誤っているか存在しません。"

- id: 109.4-cached-old-address
  area: diagnosing resolver faults
  en: The address of `www` was changed a few minutes ago on the zone's authoritative server, `ns1`. Why does the client's usual server give a different one?
  ja: 数分前に、ゾーンの権威サーバー `ns1` で `www` のアドレスを変更しました。クライアントが普段使うサーバーが別のアドレスを返すのはなぜですか。
  listing: |
    $ dig +noall +answer @ns1.example.com www.example.com
    www.example.com.  3600  IN  A  192.0.2.81
    $ dig +noall +answer www.example.com
    www.example.com.  1260  IN  A  192.0.2.80
  options:
    - en: It keeps the old record in its cache for up to 21 more minutes
      ja: そのサーバーが古いレコードを、あと最大21分間キャッシュに保持している
      key: true
      noteEn: The TTL has counted down to 1260 seconds.
      noteJa: TTL が残り1260秒まで減っています。
    - en: The name has two addresses, which are returned in turn
      ja: 名前に2つのアドレスがあり、交互に返されている
      noteEn: Each answer would then list both records.
      noteJa: その場合は、どちらの応答にも両方のレコードが含まれます。
    - en: "`dig` took the old address from the client's `/etc/hosts`"
      ja: "`dig` が `/etc/hosts` から古いアドレスを得た"
      noteEn: "`dig` does not look names up in that file."
      noteJa: "`dig` はこのファイルで名前を検索しません。"
    - en: A search domain was appended to the name
      ja: 名前に検索ドメインが補われた
      noteEn: Both answers are for the same full name.
      noteJa: どちらの応答も同じ完全な名前に対するものです。
  explanationEn: A caching server reuses an answer until its TTL runs out, and shows the time that remains. Asking the authoritative server directly tells a stale cache from a wrong record.
  explanationJa: キャッシュサーバーは TTL が切れるまで同じ応答を使い、その残り時間を表示します。権威サーバーに直接問い合わせれば、古いキャッシュとレコードの誤りを切り分けられます。

- id: 109.4-resolved-stub-address
  area: systemd-resolved (awareness)
  en: What answers DNS queries at the address in this file?
  ja: このファイルに書かれたアドレスで DNS の問い合わせに応答しているものは何ですか。
  listing: |
    $ tail -n 3 /etc/resolv.conf
    nameserver 127.0.0.53
    options edns0 trust-ad
    search example.com
  options:
    - en: systemd-resolved
      key: true
      noteEn: Its stub listener forwards queries to the real servers.
      noteJa: スタブリゾルバーとして、問い合わせを実際のサーバーへ転送します。
    - en: systemd-networkd
      noteEn: It configures links and answers no DNS queries.
      noteJa: リンクを設定するサービスで、DNS には応答しません。
    - en: systemd-hostnamed
      noteEn: It manages the machine's own name for `hostnamectl`.
      noteJa: "`hostnamectl` から使われる、自ホストの名前を管理するサービスです。"
    - en: The router of the LAN
      ja: LAN のルーター
      noteEn: Addresses in `127.0.0.0/8` never leave the host.
      noteJa: "`127.0.0.0/8` 宛ての通信はホストの外に出ません。"
  explanationEn: systemd-resolved runs a local caching stub on `127.0.0.53`, and `/etc/resolv.conf` is then a link to a file that it generates. `resolvectl status` shows the upstream servers.
  explanationJa: systemd-resolved は、キャッシュ機能を持つスタブリゾルバーを `127.0.0.53` で動かします。このとき `/etc/resolv.conf` は自動生成されるファイルへのリンクで、上位のサーバーは `resolvectl status` で確認します。

- id: 109.4-resolved-persistent-server
  area: systemd-resolved (awareness)
  en: On a host that uses systemd-resolved, where do you set a system-wide DNS server so that it survives a reboot?
  ja: systemd-resolved を使うホストで、システム全体の DNS サーバーを再起動後も残るように設定するファイルはどれですか。
  options:
    - en: "`/etc/systemd/resolved.conf`"
      key: true
      noteEn: It takes `DNS=` in its `[Resolve]` section.
      noteJa: "`[Resolve]` セクションの `DNS=` に指定します。"
    - en: "`/run/systemd/resolve/stub-resolv.conf`"
      noteEn: This generated file points clients at the stub.
      noteJa: クライアントをスタブに向けるために自動生成されるファイルです。
    - en: "`/run/systemd/resolve/resolv.conf`"
      noteEn: This generated file lists the upstream servers that are in use.
      noteJa: 使用中の上位サーバーを列挙した、自動生成のファイルです。
    - en: "`/etc/systemd/networkd.conf`"
      noteEn: It holds global settings of systemd-networkd, but no DNS servers.
      noteJa: systemd-networkd の全体設定で、DNS サーバーは指定できません。
  explanationEn: systemd-resolved takes global servers from `resolved.conf`, and per-link servers from NetworkManager or systemd-networkd. The files under `/run` are its output, so edits to them are lost.
  explanationJa: systemd-resolved は、全体のサーバーを `resolved.conf` から、リンクごとのサーバーを NetworkManager や systemd-networkd から取得します。`/run` 以下のファイルは出力結果なので、編集しても失われます。
