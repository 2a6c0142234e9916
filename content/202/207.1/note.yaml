ideas:
  - en: BIND's daemon, `named`, has two roles. An authoritative server answers from zones that it hosts and sets the `aa` flag. A caching-only server hosts no domain; it resolves names for clients, sets `ra` and keeps answers for their TTL. `recursion no;` makes a server authoritative-only.
    ja: BIND のデーモン `named` には2つの役割があります。権威サーバーは自身のゾーンから応答し、`aa` フラグを付けます。キャッシュ専用サーバーはドメインを管理せず、クライアントの代わりに名前を解決して `ra` を付け、結果を TTL の間保持します。`recursion no;` を指定すると権威専用になります。
  - en: The configuration is `/etc/named.conf` on Red Hat systems and `/etc/bind/named.conf` on Debian. `options` holds global settings, and each `zone` names its `file`. Relative paths start at `directory`, which is `/var/named/` on Red Hat systems.
    ja: 設定ファイルは、Red Hat 系では `/etc/named.conf`、Debian では `/etc/bind/named.conf` です。`options` に全体の設定を書き、各 `zone` の `file` でゾーンファイルを指定します。相対パスの起点は `directory` で、Red Hat 系では `/var/named/` です。
  - en: "`rndc` controls the running server over TCP port 953 and signs its commands with a shared key. Check an edit with `named-checkconf`, apply it with `rndc`, and confirm it with `dig` or `host`."
    ja: "`rndc` は TCP 953番ポート経由で稼働中のサーバーを制御し、コマンドには共有鍵で署名します。編集した設定は `named-checkconf` で検査し、`rndc` で反映して、`dig` や `host` で確認します。"
  - en: "Know three alternatives: dnsmasq is a small forwarder with a DHCP server; djbdns splits the roles into `tinydns` and `dnscache`; PowerDNS serves zones from back ends such as SQL databases."
    ja: BIND 以外の3つも押さえます。dnsmasq は DHCP サーバーを備えた軽量なフォワーダー、djbdns は役割を `tinydns` と `dnscache` に分けた実装、PowerDNS は SQL データベースなどのバックエンドからゾーンを提供するサーバーです。
table:
  - code: named-checkconf -z
    en: Check the configuration and test-load the master zones
    ja: 設定を検査し、マスターゾーンの読み込みもテストする
  - code: rndc reload [ZONE]
    en: Reread the configuration and all zones, or one zone
    ja: 設定と全ゾーン、または1つのゾーンを読み直す
  - code: rndc reconfig
    en: Reread the configuration and load new zones only
    ja: 設定と新しいゾーンだけを読み込む
  - code: kill -HUP PID
    en: Reload everything without the control channel
    ja: 制御チャネルを使わずに全体を再読み込みする
  - code: rndc freeze, thaw
    en: Suspend and resume dynamic updates around an edit
    ja: 編集の前後で動的更新を停止、再開する
  - code: rndc flush, flushtree, flushname
    en: Discard the whole cache, a subtree or one name
    ja: キャッシュの全体、配下の名前、1つの名前を破棄する
  - code: rndc dumpdb
    en: Write the cache to `named_dump.db`
    ja: キャッシュを `named_dump.db` に書き出す
  - code: rndc status
    en: Show the server's state
    ja: サーバーの状態を表示する
  - code: rndc querylog on
    en: Log every query
    ja: すべての問い合わせを記録する
  - code: rndc stop, halt
    en: Exit with or without saving updates to the zone files
    ja: 更新をゾーンファイルに保存して、または保存せずに終了する
  - code: rndc-confgen -a
    en: Create `rndc.key`
    ja: "`rndc.key` を作成する"
  - code: listen-on
    en: The server's own IPv4 addresses that receive queries
    ja: 問い合わせを待ち受けるサーバー自身の IPv4 アドレス
  - code: controls
    en: Address, permitted hosts and keys for `rndc`
    ja: "`rndc` 用のアドレス、許可するホスト、鍵"
  - code: channel, category
    en: In `logging`, a destination and a kind of message
    ja: "`logging` 内の出力先とメッセージの種類"
traps:
  - en: In `named.conf` a semicolon ends every list element and statement. It starts a comment only in zone files.
    ja: "`named.conf` では、リストの各要素とステートメントをセミコロンで終えます。セミコロンがコメントになるのはゾーンファイルだけです。"
  - en: "`rndc reconfig` ignores edits to existing zone files, and `rndc reload` does not empty the cache."
    ja: "`rndc reconfig` は既存のゾーンファイルの変更を読み込まず、`rndc reload` はキャッシュを消去しません。"
  - en: A failed reload leaves the old configuration running, but the same error prevents the next start.
    ja: 再読み込みに失敗しても以前の設定で動作し続けますが、同じエラーで次回の起動には失敗します。
  - en: "`REFUSED` points to an access rule or disabled recursion. `SERVFAIL` from a zone's own server usually means that the zone did not load."
    ja: "`REFUSED` はアクセス制限か再帰の無効化が原因です。ゾーンの権威サーバーが返す `SERVFAIL` は、多くの場合ゾーンの読み込み失敗を意味します。"
