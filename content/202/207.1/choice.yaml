- id: 207.1-relative-zone-file-path
  area: declaring zone file paths
  en: "`named` runs without a chroot and reads this `/etc/named.conf`. From which file does it load the zone?"
  ja: "`named` は chroot せずに動作し、この `/etc/named.conf` を読み込みます。ゾーンはどのファイルから読み込まれますか。"
  listing: |
    options {
        directory "/var/named/";
        dump-file "data/cache_dump.db";
    };
    zone "example.com" IN {
        type master;
        file "zones/corp.db";
    };
  options:
    - en: "`/var/named/zones/corp.db`"
      key: true
      noteEn: The relative path is appended to the value of `directory`.
      noteJa: 相対パスは `directory` の値に続けて解釈されます。
    - en: "`/etc/zones/corp.db`"
      noteEn: The location of `named.conf` has no effect on relative paths.
      noteJa: "`named.conf` の場所は相対パスに影響しません。"
    - en: "`/var/named/data/zones/corp.db`"
      noteEn: "`data/` belongs only to the path of the cache dump."
      noteJa: "`data/` はキャッシュのダンプ先のパスにだけ関係します。"
    - en: "`/var/named/example.com.zone`"
      noteEn: A common naming convention, but `named` opens only what `file` names.
      noteJa: よく使われる命名ですが、`named` が開くのは `file` で指定したファイルだけです。
  explanationEn: "`directory` sets the working directory of `named`, and relative `file` paths start there. It is `/var/named` on Red Hat systems and `/var/cache/bind` on Debian. A zone file's name need not resemble the zone's name."
  explanationJa: "`directory` は `named` の作業ディレクトリを指定し、`file` の相対パスはそこが起点になります。Red Hat 系では `/var/named`、Debian では `/var/cache/bind` です。ゾーンファイルの名前はゾーン名と無関係でもかまいません。"
  config:
    checker: named

- id: 207.1-missing-semicolon
  area: BIND 9 setup, tools
  en: Which replacement for the `listen-on` line makes this file pass the check?
  ja: "`listen-on` の行をどのように書き換えると、このファイルは検査に合格しますか。"
  listing: |
    # cat /etc/named.conf
    options {
        directory "/var/named";
        listen-on { 192.0.2.53 };
        recursion no;
    };
    # named-checkconf /etc/named.conf
    /etc/named.conf:3: missing ';' before '}'
  options:
    - en: "`listen-on { 192.0.2.53; };`"
      key: true
      noteEn: One semicolon ends the list element, and another ends the statement.
      noteJa: リストの要素とステートメントの両方がセミコロンで終わっています。
    - en: "`listen-on { 192.0.2.53; }`"
      noteEn: The element is terminated now, but the statement no longer is.
      noteJa: 要素にはセミコロンが付きましたが、ステートメントの末尾にありません。
    - en: "`listen-on 192.0.2.53;`"
      noteEn: An address list needs braces even when it has one element.
      noteJa: アドレスのリストには、要素が1つでも波かっこが必要です。
    - en: "`listen-on port 53 { 192.0.2.53 };`"
      noteEn: "`port` is optional, and the element still lacks its semicolon."
      noteJa: "`port` は省略でき、要素のセミコロンは欠けたままです。"
  explanationEn: In `named.conf`, every element inside braces ends with a semicolon, the last one included, and so does the statement itself. `named-checkconf` reports the file and line of an error, and prints nothing for a valid file.
  explanationJa: "`named.conf` では、波かっこ内の各要素を最後の要素も含めてセミコロンで終え、ステートメント自体もセミコロンで終えます。`named-checkconf` はエラーのファイル名と行番号を表示し、問題がなければ何も表示しません。"
  config:
    checker: named
    template: 'options { directory "/var/named"; %KEY% recursion no; };'

- id: 207.1-refused-outside-zones
  area: authoritative versus caching-only
  en: The BIND server `192.0.2.53` answers this client's queries for its own zone, `example.com`. What explains this response?
  ja: BIND サーバー `192.0.2.53` は、自身のゾーン `example.com` については、このクライアントからの問い合わせに応答します。この応答になる理由はどれですか。
  listing: |
    $ dig @192.0.2.53 www.example.net | grep -A1 HEADER
    ;; ->>HEADER<<- opcode: QUERY, status: REFUSED, id: 44467
    ;; flags: qr rd; QUERY: 1, ANSWER: 0, AUTHORITY: 0, ADDITIONAL: 1
  options:
    - en: The server does not offer recursion to this client
      ja: サーバーがこのクライアントに再帰問い合わせを許可していない
      key: true
      noteEn: The `ra` (recursion available) flag is missing from the response.
      noteJa: 応答に `ra`（recursion available）フラグがありません。
    - en: The client did not ask for recursion
      ja: クライアントが再帰問い合わせを要求していない
      noteEn: The `rd` (recursion desired) flag shows that it did.
      noteJa: "`rd`（recursion desired）フラグがあるので、要求しています。"
    - en: The name does not exist in `example.net`
      ja: その名前が `example.net` に存在しない
      noteEn: A name that does not exist gives `NXDOMAIN`.
      noteJa: 存在しない名前であれば `NXDOMAIN` になります。
    - en: The server cannot reach the root servers
      ja: サーバーがルートサーバーに到達できない
      noteEn: A resolver whose lookup fails returns `SERVFAIL`, with `ra` set.
      noteJa: 名前解決に失敗したリゾルバーは、`ra` を付けて `SERVFAIL` を返します。
  explanationEn: "An authoritative-only server answers for its own zones and refuses other names. `rd` without `ra` shows that recursion was requested and not granted, because of `recursion no;` or because the client is outside `allow-recursion`."
  explanationJa: "権威専用サーバーは自身のゾーンにだけ応答し、それ以外の名前は拒否します。`rd` があって `ra` がないのは、再帰を要求したものの認められなかったことを示します。原因は `recursion no;` か、クライアントが `allow-recursion` の範囲外にあることです。"
  run:
    setup: |
      source /fixtures/named.sh
      start_named
    script: dig @127.0.0.1 www.example.net
    assert: |
      expect_match 'status: REFUSED'
      expect_match 'flags: qr rd;'

- id: 207.1-servfail-unloaded-zone
  area: declaring zone file paths
  en: You declared the master zone `example.org` on the authoritative-only server `192.0.2.53` and restarted `named`. What is the most likely cause of this result?
  ja: 権威専用サーバー `192.0.2.53` でマスターゾーン `example.org` を宣言し、`named` を再起動しました。この結果の原因として最も可能性が高いものはどれですか。
  listing: |
    # named-checkconf
    # host www.example.org 192.0.2.53
    Using domain server:
    Name: 192.0.2.53
    Address: 192.0.2.53#53
    Aliases:

    Host www.example.org not found: 2(SERVFAIL)
  options:
    - en: The zone file failed to load
      ja: ゾーンファイルを読み込めなかった
      key: true
      noteEn: A zone that is declared but not loaded answers every query with `SERVFAIL`.
      noteJa: 宣言済みで読み込まれていないゾーンへの問い合わせは、すべて `SERVFAIL` になります。
    - en: The zone has no record for `www`
      ja: ゾーンに `www` のレコードが存在しない
      noteEn: A loaded zone that lacks the name gives `3(NXDOMAIN)`.
      noteJa: 読み込み済みのゾーンに名前がなければ `3(NXDOMAIN)` になります。
    - en: "`allow-query` excludes this client"
      ja: "`allow-query` がこのクライアントを除外している"
      noteEn: A denied query gives `5(REFUSED)`.
      noteJa: 拒否された問い合わせは `5(REFUSED)` になります。
    - en: "`listen-on` omits the server's address"
      ja: "`listen-on` にサーバーのアドレスがない"
      noteEn: There would then be no DNS response at all.
      noteJa: その場合は DNS の応答自体が返りません。
  explanationEn: Without `-z`, `named-checkconf` does not open zone files, so a wrong `file` path or a broken record passes unnoticed. `named` starts anyway, logs `not loaded due to errors` and serves its other zones.
  explanationJa: "`named-checkconf` は `-z` を付けない限りゾーンファイルを開かないため、`file` のパスの誤りや不正なレコードは検出されません。`named` はそのまま起動し、ログに `not loaded due to errors` と記録して、ほかのゾーンには応答します。"
  run:
    setup: |
      source /fixtures/named.sh
      add_zone example.org
      rm /var/named/example.org.zone
      named-checkconf
      start_named
    script: host www.example.org 127.0.0.1
    assert: expect_match SERVFAIL

- id: 207.1-rndc-bad-auth
  area: BIND 9 setup, tools
  en: Since a configuration change, every `rndc` command on the name server fails. What should you check?
  ja: 設定を変更して以来、ネームサーバー上で `rndc` コマンドがすべて失敗します。確認すべきことはどれですか。
  listing: |
    # rndc status 2>&1 | head -1
    rndc: connection to remote host closed.
    # journalctl -u named -o cat -n 1
    invalid command from 127.0.0.1#39845: bad auth
  options:
    - en: That `rndc` and `named` use the same secret
      ja: "`rndc` と `named` が同じ共有鍵を使っていること"
      key: true
      noteEn: "`bad auth` means that the command's signature could not be verified."
      noteJa: "`bad auth` は、コマンドの署名を検証できなかったことを表します。"
    - en: That the firewall passes TCP port 953
      ja: ファイアウォールが TCP 953番ポートを通していること
      noteEn: The log shows that the connection already reaches `named`.
      noteJa: ログから、接続は `named` に届いていることがわかります。
    - en: That `allow-query` lists the address `127.0.0.1`
      ja: "`allow-query` に `127.0.0.1` が含まれていること"
      noteEn: "`allow-query` governs DNS queries, not the control channel."
      noteJa: "`allow-query` の対象は DNS の問い合わせで、制御チャネルではありません。"
    - en: That `named` runs as root
      ja: "`named` が root で動作していること"
      noteEn: The control channel does not depend on the daemon being root.
      noteJa: 制御チャネルを使うために、デーモンが root である必要はありません。
  explanationEn: "`rndc` signs each command with a shared secret from `rndc.conf` or `rndc.key`. `named` verifies it with the key in its `controls` statement, or with `rndc.key` when there is no such statement. After a new key is generated, `named` keeps the old one until it rereads its configuration."
  explanationJa: "`rndc` は、`rndc.conf` または `rndc.key` の共有鍵でコマンドに署名します。`named` は `controls` ステートメントの鍵（ステートメントがなければ `rndc.key`）で署名を検証します。鍵を作り直しても、`named` は設定を読み直すまで古い鍵を使い続けます。"
  run:
    setup: |
      source /fixtures/named.sh
      start_named
      rndc-confgen -a
    script: rndc status
    assert: |
      expect_match 'connection to remote host closed' "$ERR"
      wait_for_log 'bad auth' "$NAMED_LOG"

- id: 207.1-failed-reload-state
  area: applying changes by reload
  en: After an edit of `named.conf`, a reload ends like this. What is `named` doing now?
  ja: "`named.conf` を編集して再読み込みしたところ、このようになりました。`named` は現在どの状態ですか。"
  listing: |
    # rndc reload
    rndc: 'reload' failed: unexpected token
  options:
    - en: Serving with its previous configuration
      ja: 以前の設定のまま応答している
      key: true
      noteEn: A configuration that cannot be parsed is never put into effect.
      noteJa: 解析できない設定が適用されることはありません。
    - en: Serving with the statements that precede the error
      ja: エラーより前のステートメントだけを適用して応答している
      noteEn: The whole file is parsed before any of it is applied.
      noteJa: 設定は、ファイル全体を解析してから適用されます。
    - en: Answering every query with `SERVFAIL` until it is fixed
      ja: 修正されるまで、すべての問い合わせに `SERVFAIL` を返す
      noteEn: The zones already in memory stay loaded and are answered normally.
      noteJa: メモリ上のゾーンは保持され、通常どおり応答します。
    - en: Nothing, because it exited after logging the error
      ja: エラーをログに記録して終了している
      noteEn: "`named` exits on a syntax error only at start-up."
      noteJa: "`named` が構文エラーで終了するのは起動時だけです。"
  explanationEn: A reload that meets a syntax error leaves the running configuration untouched. The same file stops `named` from starting, so the outage comes at the next restart or reboot. Run `named-checkconf` after each edit.
  explanationJa: 再読み込みで構文エラーが見つかっても、稼働中の設定は変わりません。しかし同じファイルでは `named` を起動できないため、次の再起動時にサービスが停止します。編集のたびに `named-checkconf` を実行します。
  run:
    setup: |
      source /fixtures/named.sh
      start_named
      echo invalid >> /etc/named.conf
    script: rndc reload
    assert: |
      expect_match "'reload' failed: unexpected token" "$ERR"
      expect_equal "$(dig @127.0.0.1 +short www.example.com)" 192.0.2.80

- id: 207.1-log-file-rotation
  area: BIND logging
  en: What happens when `query.log` grows past 20 MB?
  ja: "`query.log` が 20 MB を超えるとどうなりますか。"
  listing: |
    logging {
        channel query_file {
            file "data/query.log" versions 3 size 20m;
            severity info;
            print-time yes;
        };
        category queries { query_file; };
    };
  options:
    - en: "`named` starts a new file and keeps up to three old ones"
      ja: "`named` が新しいファイルに切り替え、古いファイルを3世代まで残す"
      key: true
      noteEn: The old files are named `query.log.0` to `query.log.2`.
      noteJa: 古いファイルの名前は `query.log.0` から `query.log.2` になります。
    - en: "`named` stops writing until the file is truncated"
      ja: ファイルが切り詰められるまで `named` が書き込みを止める
      noteEn: That is the effect of `size` without `versions`.
      noteJa: "`versions` を付けずに `size` を指定した場合の動作です。"
    - en: "`named` sends further queries to syslog"
      ja: "`named` が以降の問い合わせを syslog に記録する"
      noteEn: A channel has exactly one destination and no fallback.
      noteJa: チャネルの出力先は1つだけで、代わりの出力先はありません。
    - en: "`named` runs `logrotate` to compress the file"
      ja: "`named` が `logrotate` を実行してファイルを圧縮する"
      noteEn: The rotation is built in, uses no other program and compresses nothing.
      noteJa: ローテーションは内蔵の機能で、外部プログラムも圧縮も使いません。
  explanationEn: A `channel` defines a destination, and a `category` sends one kind of message to channels. In a file channel, `size` is the limit that triggers rotation and `versions` is the number of old files kept.
  explanationJa: "`channel` は出力先を定義し、`category` はメッセージの種類ごとに送り先のチャネルを指定します。ファイルのチャネルでは、`size` がローテーションする大きさ、`versions` が残す世代数です。"
  config:
    checker: named

- id: 207.1-discard-lame-server-messages
  area: BIND logging
  en: A resolver's log is flooded with messages about misconfigured remote name servers. Which line in the `logging` statement discards that kind of message and no other?
  ja: リゾルバーのログが、設定に誤りのある外部のネームサーバーに関するメッセージであふれています。この種類のメッセージだけを破棄する `logging` ステートメント内の行はどれですか。
  options:
    - en: "`category lame-servers { null; };`"
      key: true
      noteEn: Sends the category for faulty remote servers to the discarding channel.
      noteJa: 外部サーバーの不備に関するカテゴリーを、破棄用のチャネルに送ります。
    - en: "`channel lame-servers { null; };`"
      noteEn: Defines a channel with that name, which no category uses.
      noteJa: その名前のチャネルを定義するだけで、どのカテゴリーからも使われません。
    - en: "`category default { null; };`"
      noteEn: Discards nearly every category that has no line of its own.
      noteJa: 個別の指定がないカテゴリーをほぼすべて破棄します。
    - en: "`category lame-servers { default_syslog; };`"
      noteEn: Keeps the messages and sends them to syslog.
      noteJa: メッセージを破棄せず、syslog に送ります。
  explanationEn: BIND fixes the category names, such as `queries`, `security`, `xfer-out` and `lame-servers`, while you name your own channels. The predefined channel `null` discards whatever is sent to it.
  explanationJa: "`queries`、`security`、`xfer-out`、`lame-servers` などのカテゴリー名は BIND が定めており、独自のチャネルの名前は自由に付けられます。定義済みのチャネル `null` は、送られたメッセージをすべて破棄します。"
  config:
    checker: named
    template: "logging { %KEY% };"

- id: 207.1-read-query-log
  area: BIND logging
  en: Which statements does this entry of BIND's query log support?
  ja: BIND のクエリーログのこの記録から読み取れることはどれですか。
  listing: |
    client @0x7f5b584db498 10.0.0.25#42673 (example.com): query: example.com IN MX +E(0)TK (192.0.2.53)
  options:
    - en: The query arrived at the address `192.0.2.53`
      ja: 問い合わせはアドレス `192.0.2.53` に届いた
      key: true
      noteEn: The last field is the server's own address that received the query.
      noteJa: 最後のフィールドは、問い合わせを受信したサーバー自身のアドレスです。
    - en: The client asked for recursion
      ja: クライアントは再帰問い合わせを要求した
      key: true
      noteEn: "`+` marks the recursion desired flag; `-` marks its absence."
      noteJa: "`+` は再帰要求のフラグがあること、`-` はないことを表します。"
    - en: The answer named `192.0.2.53` as the mail server
      ja: 応答はメールサーバーとして `192.0.2.53` を示した
      noteEn: The query log records questions, never answers.
      noteJa: クエリーログに記録されるのは問い合わせだけで、応答は含まれません。
    - en: The query's DNS message ID was 42673
      ja: 問い合わせの DNS メッセージ ID は 42673 だった
      noteEn: The number after `#` is the client's source port.
      noteJa: "`#` の後の数値はクライアントの送信元ポートです。"
  explanationEn: An entry in the `queries` category shows the client's address and port, then the name, class and type, the flags and the local address. Among the flags, `+` is recursion desired, `E` is EDNS, `T` is TCP and `K` is a DNS cookie.
  explanationJa: "`queries` カテゴリーの記録には、クライアントのアドレスとポート、名前、クラス、タイプ、フラグ、受信したアドレスが順に並びます。フラグの `+` は再帰要求、`E` は EDNS、`T` は TCP、`K` は DNS クッキーを表します。"

- id: 207.1-full-reload-commands
  area: applying changes by reload
  en: You edited `named.conf` and several existing zone files. Which commands make the running `named` load all the changes?
  ja: "`named.conf` と既存の複数のゾーンファイルを編集しました。稼働中の `named` にすべての変更を読み込ませるコマンドはどれですか。"
  options:
    - en: "`rndc reload`"
      key: true
      noteEn: Rereads the configuration and every changed zone file.
      noteJa: 設定と、変更されたすべてのゾーンファイルを読み直します。
    - en: "`kill -HUP $(pidof named)`"
      key: true
      noteEn: "`SIGHUP` forces the same full reload."
      noteJa: "`SIGHUP` でも同じ全体の再読み込みが行われます。"
    - en: "`rndc reconfig`"
      noteEn: Rereads the configuration and loads new zones, but skips existing zone files.
      noteJa: 設定と新しいゾーンは読み込みますが、既存のゾーンファイルは読み直しません。
    - en: "`kill -INT $(pidof named)`"
      noteEn: "`SIGINT`, like `SIGTERM`, shuts the server down."
      noteJa: "`SIGINT` は `SIGTERM` と同様にサーバーを終了させます。"
  explanationEn: "`rndc reload` and `SIGHUP` both reload the configuration and the zones, and the cache survives. `rndc` is preferred because it reports a configuration error, while the signal still works when the control channel does not."
  explanationJa: "`rndc reload` と `SIGHUP` は、どちらもキャッシュを保ったまま設定とゾーンを読み直します。設定エラーが表示されるので通常は `rndc` を使いますが、シグナルは制御チャネルが使えないときにも有効です。"

- id: 207.1-dnsmasq-small-network
  area: dnsmasq, djbdns, PowerDNS (awareness)
  en: A branch router needs one small daemon that forwards and caches DNS queries, serves the names in `/etc/hosts` and hands out DHCP leases. Which software is made for that?
  ja: 支店のルーターに、DNS の問い合わせの転送とキャッシュ、`/etc/hosts` にある名前の提供、DHCP のリースを1つでこなす軽量なデーモンが必要です。この用途のソフトウェアはどれですか。
  options:
    - en: dnsmasq
      key: true
      noteEn: A DNS forwarder with built-in DHCP and TFTP servers.
      noteJa: DHCP サーバーと TFTP サーバーを内蔵した DNS フォワーダーです。
    - en: djbdns
      noteEn: A suite of separate DNS programs, with no DHCP server.
      noteJa: 役割別の DNS プログラム群で、DHCP サーバーは含みません。
    - en: PowerDNS
      noteEn: An authoritative server and a separate recursor, neither of which does DHCP.
      noteJa: 権威サーバーと、それとは別のリゾルバーからなり、どちらも DHCP は扱いません。
    - en: BIND
      noteEn: A full name server that neither reads `/etc/hosts` nor does DHCP.
      noteJa: 多機能なネームサーバーですが、`/etc/hosts` は読まず、DHCP も扱いません。
  explanationEn: dnsmasq is meant for small networks. It answers local names from `/etc/hosts` and its DHCP leases, and passes other queries to upstream servers instead of resolving them from the root.
  explanationJa: dnsmasq は小規模ネットワーク向けのソフトウェアです。ローカルの名前には `/etc/hosts` と DHCP のリース情報から応答し、それ以外はルートから自分で解決せず、上位のサーバーに転送します。

- id: 207.1-djbdns-components
  area: dnsmasq, djbdns, PowerDNS (awareness)
  en: A site replaces a `named` that was both authoritative server and caching resolver with djbdns. Which djbdns programs take over the two roles?
  ja: 権威サーバーとキャッシュサーバーを兼ねていた `named` を djbdns に置き換えます。この2つの役割を引き継ぐ djbdns のプログラムはどれですか。
  options:
    - en: "`tinydns`"
      key: true
      noteEn: The authoritative server of djbdns.
      noteJa: djbdns の権威サーバーです。
    - en: "`dnscache`"
      key: true
      noteEn: The caching resolver of djbdns.
      noteJa: djbdns のキャッシュサーバーです。
    - en: "`pdns_recursor`"
      noteEn: The resolver of the PowerDNS project.
      noteJa: PowerDNS プロジェクトのリゾルバーです。
    - en: "`nscd`"
      noteEn: The glibc daemon that caches name service lookups for local programs.
      noteJa: ローカルのプログラム向けにネームサービスの検索結果をキャッシュする、glibc のデーモンです。
  explanationEn: djbdns, by Daniel J. Bernstein, splits the work of a name server into small programs for security. `tinydns` publishes zones and never recurses, and `dnscache` resolves names and publishes nothing.
  explanationJa: Daniel J. Bernstein が開発した djbdns は、安全性のためにネームサーバーの機能を小さなプログラムに分けています。`tinydns` はゾーンの公開だけを、`dnscache` は名前解決だけを担当します。

- id: 207.1-powerdns-backends
  area: dnsmasq, djbdns, PowerDNS (awareness)
  en: Which feature is the PowerDNS Authoritative Server known for?
  ja: PowerDNS Authoritative Server の特徴はどれですか。
  options:
    - en: It serves zones from back ends such as SQL databases
      ja: SQL データベースなどのバックエンドからゾーンを提供する
      key: true
      noteEn: Back ends include MySQL, PostgreSQL, SQLite, LDAP and BIND zone files.
      noteJa: バックエンドには MySQL、PostgreSQL、SQLite、LDAP、BIND のゾーンファイルなどがあります。
    - en: It registers the clients of its built-in DHCP server
      ja: 内蔵の DHCP サーバーのクライアントを登録する
      noteEn: That describes dnsmasq.
      noteJa: dnsmasq の特徴です。
    - en: It is the local stub resolver that listens on `127.0.0.53`
      ja: "`127.0.0.53` で待ち受けるローカルのスタブリゾルバーである"
      noteEn: That describes systemd-resolved.
      noteJa: systemd-resolved の説明です。
    - en: It announces `.local` names by multicast
      ja: "`.local` の名前をマルチキャストで通知する"
      noteEn: That is multicast DNS, as Avahi provides it.
      noteJa: Avahi などが提供するマルチキャスト DNS の説明です。
  explanationEn: PowerDNS separates the DNS server from the storage of its records, so a hosting provider can manage zones as database rows. Recursion is the job of a separate product, PowerDNS Recursor.
  explanationJa: PowerDNS は DNS サーバーとレコードの保存先を分離しているため、ホスティング事業者などはゾーンをデータベースの行として管理できます。再帰問い合わせは、別製品の PowerDNS Recursor が担当します。

- id: 207.1-identify-caching-only
  area: authoritative versus caching-only
  en: This is a server's whole `named.conf`. What is its role?
  ja: これはあるサーバーの `named.conf` の全体です。このサーバーの役割はどれですか。
  listing: |
    options {
        directory "/var/named";
        allow-query { localhost; 10.0.0.0/24; };
    };
    zone "." IN {
        type hint;
        file "named.ca";
    };
  options:
    - en: A caching-only server
      ja: キャッシュ専用サーバー
      key: true
      noteEn: Recursion is on by default, and no master or slave zone is declared.
      noteJa: 再帰問い合わせはデフォルトで有効で、マスターやスレーブのゾーンは宣言されていません。
    - en: A master server for the root zone
      ja: ルートゾーンのマスターサーバー
      noteEn: That would need `type master`; hints give no authority.
      noteJa: それには `type master` が必要です。ヒントでは権威を持ちません。
    - en: A root zone slave
      ja: ルートゾーンのスレーブサーバー
      noteEn: That would need `type slave` and a `masters` list.
      noteJa: それには `type slave` と `masters` のリストが必要です。
    - en: A forwarding-only server
      ja: 問い合わせの転送専用サーバー
      noteEn: That would need `forwarders` and `forward only`.
      noteJa: それには `forwarders` と `forward only` が必要です。
  explanationEn: A caching-only server hosts no domain. It resolves names for its clients by following referrals from the root, and keeps each answer in memory until its TTL runs out.
  explanationJa: キャッシュ専用サーバーは、自身ではドメインを管理しません。ルートから委任をたどってクライアントの代わりに名前を解決し、その結果を TTL が切れるまでメモリに保持します。
  config:
    checker: named

- id: 207.1-open-resolver-to-lan
  area: BIND 9 setup, tools
  en: A new resolver at `10.0.0.53` has these options. Which changes are needed before clients in `10.0.0.0/24` can use it?
  ja: "`10.0.0.53` に構築したリゾルバーのオプションは次のとおりです。`10.0.0.0/24` のクライアントから利用できるようにするために必要な変更はどれですか。"
  listing: |
    options {
        listen-on port 53 { 127.0.0.1; };
        directory "/var/named";
        allow-query { localhost; };
        recursion yes;
    };
  options:
    - en: Add `10.0.0.53` to `listen-on`
      ja: "`listen-on` に `10.0.0.53` を追加する"
      key: true
      noteEn: For IPv4, `named` is bound only to the loopback address so far.
      noteJa: 現状の `named` は、IPv4 ではループバックアドレスでしか待ち受けていません。
    - en: Add `10.0.0.0/24` to `allow-query`
      ja: "`allow-query` に `10.0.0.0/24` を追加する"
      key: true
      noteEn: "`localhost` matches only the server's own addresses."
      noteJa: "`localhost` に一致するのはサーバー自身のアドレスだけです。"
    - en: Add `allow-transfer { 10.0.0.0/24; };`
      ja: "`allow-transfer { 10.0.0.0/24; };` を追加する"
      noteEn: Governs copies of whole zones, which clients do not need.
      noteJa: ゾーン全体の転送に関する設定で、クライアントには不要です。
    - en: Add `forwarders { 10.0.0.53; };`
      ja: "`forwarders { 10.0.0.53; };` を追加する"
      noteEn: Would make the server forward queries to itself.
      noteJa: サーバーが自分自身に問い合わせを転送する設定になります。
  explanationEn: "`listen-on` selects the server's own addresses that receive queries, and `allow-query` selects the clients that get answers. Red Hat's default file limits both to the local host. When `allow-recursion` and `allow-query-cache` are not set, they follow an explicit `allow-query`."
  explanationJa: "`listen-on` は問い合わせを待ち受けるサーバー自身のアドレスを、`allow-query` は応答するクライアントを指定します。Red Hat 系の初期設定では、どちらもローカルホストに限定されています。`allow-recursion` と `allow-query-cache` が未設定の場合は、明示した `allow-query` の値が引き継がれます。"
  config:
    checker: named

- id: 207.1-invalid-comment-style
  area: BIND 9 setup, tools
  en: Which line, meant as a comment, causes a syntax error in `named.conf`?
  ja: コメントのつもりで書くと、`named.conf` で構文エラーになる行はどれですか。
  options:
    - en: "`; internal zones`"
      key: true
      noteEn: A semicolon starts a comment in zone files only.
      noteJa: セミコロンがコメントの開始になるのはゾーンファイルだけです。
    - en: "`# public zones`"
      noteEn: A shell-style comment, valid to the end of the line.
      noteJa: シェル形式のコメントで、行末まで有効です。
    - en: "`// reverse zones`"
      noteEn: A C++-style comment, valid to the end of the line.
      noteJa: C++ 形式のコメントで、行末まで有効です。
    - en: "`/* slave zones */`"
      noteEn: A C-style comment, which may span lines.
      noteJa: C 形式のコメントで、複数行にまたがることもできます。
  explanationEn: "`named.conf` accepts `//`, `#` and `/* */` comments, and uses the semicolon to end statements. Zone files have a different syntax, in which `;` is the only comment character."
  explanationJa: "`named.conf` のコメントには `//`、`#`、`/* */` を使え、セミコロンはステートメントの終わりを表します。ゾーンファイルは構文が異なり、コメントに使えるのは `;` だけです。"
  config:
    checker: named
    invalid: true

- id: 207.1-remote-rndc-statement
  area: BIND 9 setup, tools
  en: You want to run `rndc` against a name server from a management host. Which statement of the server's `named.conf` sets the address, permitted hosts and keys for that?
  ja: 管理用ホストからネームサーバーに対して `rndc` を実行できるようにします。そのための待ち受けアドレス、許可するホスト、鍵を指定する、サーバーの `named.conf` のステートメントはどれですか。
  options:
    - en: "`controls`"
      key: true
      noteEn: Defines the control channel with `inet`, `allow` and `keys`.
      noteJa: "`inet`、`allow`、`keys` で制御チャネルを定義します。"
    - en: "`server`"
      noteEn: Sets how `named` talks to one remote name server.
      noteJa: 特定の外部ネームサーバーとの通信方法を指定します。
    - en: "`options`"
      noteEn: Holds global settings; its `listen-on` concerns DNS queries only.
      noteJa: 全体の設定を記述します。その中の `listen-on` は DNS の問い合わせだけが対象です。
    - en: "`statistics-channels`"
      noteEn: Opens a read-only HTTP interface for statistics.
      noteJa: 統計情報を参照するための HTTP インターフェースを開きます。
  explanationEn: "An example is `controls { inet 10.0.0.53 allow { 10.0.0.5; } keys { rndc-key; }; };`. The channel uses TCP port 953 by default. Without the statement, `named` accepts commands on the loopback addresses only, with the key in `rndc.key`."
  explanationJa: "`controls { inet 10.0.0.53 allow { 10.0.0.5; } keys { rndc-key; }; };` のように記述します。制御チャネルはデフォルトで TCP 953番ポートを使います。このステートメントがない場合、`named` は `rndc.key` の鍵を使い、ループバックアドレスでのみコマンドを受け付けます。"

- id: 207.1-severity-follows-trace
  area: BIND logging
  en: A log channel should record more or less detail according to whichever debug level is set with `rndc trace`. Which setting does that?
  ja: "`rndc trace` で設定したデバッグレベルに応じて、ログチャネルに記録する詳しさが変わるようにします。適切な設定はどれですか。"
  options:
    - en: "`severity dynamic;`"
      key: true
      noteEn: Uses the server's current debug level as the threshold.
      noteJa: サーバーの現在のデバッグレベルをしきい値として使います。
    - en: "`severity debug 1;`"
      noteEn: Never records messages above debug level 1, however high the server's level is.
      noteJa: サーバーのレベルを上げても、デバッグレベル1より詳しいメッセージは記録しません。
    - en: "`severity info;`"
      noteEn: Records `info` and more severe messages, and no debug output.
      noteJa: "`info` 以上の重要度のメッセージを記録し、デバッグ出力は記録しません。"
    - en: "`print-severity yes;`"
      noteEn: Adds each message's severity to its line, and filters nothing.
      noteJa: 各行に重要度を付けるだけで、記録する対象は変わりません。
  explanationEn: "`severity` is a channel's threshold: `critical`, `error`, `warning`, `notice`, `info`, `debug` with a level, or `dynamic`. A `dynamic` channel follows the global debug level, which `rndc trace` raises and `rndc notrace` resets to 0."
  explanationJa: "`severity` はチャネルのしきい値で、`critical`、`error`、`warning`、`notice`、`info`、レベル付きの `debug`、`dynamic` を指定できます。`dynamic` のチャネルは全体のデバッグレベルに従います。このレベルは `rndc trace` で上がり、`rndc notrace` で0に戻ります。"
  config:
    checker: named
    template: 'logging { channel debug_file { file "debug.log"; %KEY% }; };'

- id: 207.1-edit-dynamic-zone
  area: applying changes by reload
  en: A DHCP server updates this zone, and you need to change a record in its zone file. Which procedure is safe?
  ja: このゾーンは DHCP サーバーが更新しています。そのゾーンファイル内のレコードを変更する安全な手順はどれですか。
  listing: |
    # rndc reload dyn.example.com
    rndc: 'reload' failed: dynamic zone
  options:
    - en: "`rndc freeze`, edit, `rndc thaw`"
      ja: "`rndc freeze`、編集、`rndc thaw`"
      key: true
      noteEn: Suspends updates and saves the journal, then reloads the file and resumes them.
      noteJa: 更新を止めてジャーナルを反映し、編集後にファイルを読み直して更新を再開します。
    - en: "`rndc flush`, edit, `rndc reload`"
      ja: "`rndc flush`、編集、`rndc reload`"
      noteEn: "`flush` empties the cache, and a reload still skips the dynamic zone."
      noteJa: "`flush` はキャッシュを消去するだけで、動的ゾーンはやはり読み直されません。"
    - en: "`rndc sync`, edit, `rndc reconfig`"
      ja: "`rndc sync`、編集、`rndc reconfig`"
      noteEn: Updates continue during the edit, and `reconfig` does not reread the file.
      noteJa: 編集中も更新が続き、`reconfig` はゾーンファイルを読み直しません。
    - en: "`rndc dumpdb`, edit, `rndc refresh`"
      ja: "`rndc dumpdb`、編集、`rndc refresh`"
      noteEn: "`dumpdb` writes a diagnostic file, and `refresh` is for slave zones."
      noteJa: "`dumpdb` は調査用のファイルを書き出し、`refresh` はスレーブゾーン用です。"
  explanationEn: "`named` records dynamic updates in a `.jnl` journal and rewrites the zone file itself, so a plain edit would be lost or would contradict the journal. Freeze the zone, edit the file and raise its serial number, then thaw it."
  explanationJa: "`named` は動的更新を `.jnl` のジャーナルに記録し、ゾーンファイルも自分で書き換えます。そのまま編集すると、変更が失われたりジャーナルと食い違ったりします。ゾーンを凍結し、ファイルを編集してシリアル番号を増やしてから、凍結を解除します。"
  run:
    setup: |
      source /fixtures/named.sh
      add_zone dyn.example.com 'allow-update { 127.0.0.1; };'
      start_named
      expect_failure rndc reload dyn.example.com
    script: |
      rndc freeze
      sed -i 's/2025031001/2025031002/' /var/named/dyn.example.com.zone
      rndc thaw
    assert: wait_for_log 'dyn.example.com/IN. loaded serial 2025031002' "$NAMED_LOG"

- id: 207.1-stop-and-save-updates
  area: BIND 9 setup, tools
  en: Which command writes pending dynamic updates to the zone files and then shuts `named` down?
  ja: 未反映の動的更新をゾーンファイルに書き込んでから `named` を終了させるコマンドはどれですか。
  options:
    - en: "`rndc stop`"
      key: true
      noteEn: Saves recent changes to the zone files before the server exits.
      noteJa: 最近の変更をゾーンファイルに保存してから終了します。
    - en: "`rndc halt`"
      noteEn: Exits at once and leaves the changes in the journals.
      noteJa: 変更をジャーナルに残したまま、直ちに終了します。
    - en: "`rndc sync`"
      noteEn: Writes the zone files, but the server keeps running.
      noteJa: ゾーンファイルに書き込みますが、サーバーは動作を続けます。
    - en: "`kill -KILL $(pidof named)`"
      noteEn: Ends the process with no chance to write anything.
      noteJa: 何も書き込む機会を与えずにプロセスを終了させます。
  explanationEn: "`rndc stop` brings the zone files up to date before exiting, which matters if you are about to copy or edit them. After `rndc halt` nothing is lost either, but the changes are only replayed from the journals at the next start."
  explanationJa: "`rndc stop` はゾーンファイルを最新の状態にしてから終了するため、その後でファイルをコピーしたり編集したりする場合に適しています。`rndc halt` でも変更は失われませんが、反映されるのは次回の起動時にジャーナルを読み込んだときです。"

- id: 207.1-who-sets-aa-flag
  area: authoritative versus caching-only
  en: You query several BIND servers for `www.example.com` with `dig`. Which of them set the `aa` flag in the response?
  ja: "`dig` で複数の BIND サーバーに `www.example.com` を問い合わせます。応答に `aa` フラグを付けるのはどのサーバーですか。"
  options:
    - en: The zone's master and every slave that has loaded it
      ja: ゾーンのマスターと、ゾーンを読み込み済みのすべてのスレーブ
      key: true
      noteEn: Each of them answers from a complete copy of the zone.
      noteJa: いずれもゾーンの完全なコピーから応答します。
    - en: Only the master named in the SOA record
      ja: SOA レコードに記載されたマスターのみ
      noteEn: A slave's answers are just as authoritative as the master's.
      noteJa: スレーブの応答も、マスターと同じく権威のある応答です。
    - en: Every server that has the record in its cache
      ja: レコードをキャッシュしているすべてのサーバー
      noteEn: An answer from the cache is non-authoritative.
      noteJa: キャッシュからの応答は権威のない応答です。
    - en: Every resolver that validated the record
      ja: レコードを検証したすべてのリゾルバー
      noteEn: DNSSEC validation is reported by the `ad` flag.
      noteJa: DNSSEC の検証結果は `ad` フラグで示されます。
  explanationEn: "`aa` (authoritative answer) means that the server hosts the zone. Master and slave differ only in where they get the data: from a local file or by zone transfer. A caching server repeats the same data without `aa`."
  explanationJa: "`aa`（authoritative answer）は、そのサーバーがゾーンを保持していることを表します。マスターとスレーブの違いは、データをローカルのファイルから得るか、ゾーン転送で得るかだけです。キャッシュサーバーは同じデータを `aa` なしで返します。"

- id: 207.1-flush-domain-subtree
  area: authoritative versus caching-only
  en: A partner moved all hosts under `example.net` to new addresses. Which command removes all those names from your resolver's cache and keeps the rest?
  ja: 取引先が `example.net` 配下のすべてのホストのアドレスを変更しました。自社のリゾルバーのキャッシュから、それらの名前だけをすべて削除するコマンドはどれですか。
  options:
    - en: "`rndc flushtree example.net`"
      key: true
      noteEn: Removes the name and every name below it.
      noteJa: 指定した名前と、その配下のすべての名前を削除します。
    - en: "`rndc flushname example.net`"
      noteEn: Removes that one name and leaves `www.example.net` cached.
      noteJa: その名前だけを削除し、`www.example.net` などは残ります。
    - en: "`rndc flush example.net`"
      noteEn: The argument of `flush` is the name of a view, not of a domain.
      noteJa: "`flush` の引数はドメイン名ではなくビューの名前です。"
    - en: "`rndc refresh example.net`"
      noteEn: Schedules a serial check for a slave zone, and does not touch the cache.
      noteJa: スレーブゾーンのシリアル番号をマスターに確認させるもので、キャッシュには影響しません。
  explanationEn: "A resolver keeps using a cached record until its TTL runs out. `rndc` can discard cached data at three scopes: `flushname` for one name, `flushtree` for a name and its subdomains, and `flush` for everything."
  explanationJa: "リゾルバーは、TTL が切れるまでキャッシュしたレコードを使い続けます。`rndc` では、1つの名前なら `flushname`、名前とその配下なら `flushtree`、全体なら `flush` でキャッシュを破棄できます。"
