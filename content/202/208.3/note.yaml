ideas:
  - en: Squid is a forward proxy that fetches and caches web content for clients. It reads `/etc/squid/squid.conf` and conventionally listens on port 3128. `access.log` records requests, and `cache.log` holds Squid's own messages.
    ja: Squid は、クライアントに代わって Web コンテンツを取得し、キャッシュするフォワードプロキシです。設定ファイルは `/etc/squid/squid.conf` で、通常は 3128 番ポートで待ち受けます。`access.log` にはリクエストが、`cache.log` には Squid 自身のメッセージが記録されます。
  - en: "`acl` names a condition, and `http_access` allows or denies the requests that meet it. The values of one ACL are ORed, the ACLs on one rule are ANDed, and `!` negates. The first matching rule decides."
    ja: "`acl` で条件に名前を付け、`http_access` でそれに一致するリクエストを許可または拒否します。1つの ACL の値は OR、1つの規則に並べた ACL は AND で、`!` は否定です。最初に一致した規則で結果が決まります。"
  - en: Authentication has three parts, which are a helper set with `auth_param`, a `proxy_auth` ACL, and a rule that uses that ACL. Squid then answers requests that lack credentials with 407.
    ja: 認証には、`auth_param` で指定するヘルパー、`proxy_auth` の ACL、その ACL を使う規則の3つが必要です。認証情報のないリクエストには 407 が返されます。
table:
  - code: http_port 3128
    en: Listening port, with an optional address
    ja: 待ち受けポート（アドレスも指定可能）
  - code: cache_dir ufs DIR MB L1 L2
    en: Disk cache, its size and subdirectory counts
    ja: ディスクキャッシュの場所、容量、サブディレクトリ数
  - code: cache_mem
    en: Size of the memory cache
    ja: メモリキャッシュの容量
  - code: acl NAME src, dst
    en: Client address, server address
    ja: クライアントのアドレス、サーバーのアドレス
  - code: acl NAME dstdomain
    en: Host name in the URL
    ja: URL のホスト名
  - code: acl NAME url_regex
    en: Pattern in the whole URL
    ja: URL 全体に対するパターン
  - code: acl NAME port, method, time
    en: Destination port, HTTP method, day and hour
    ja: 宛先ポート、HTTP メソッド、曜日と時間帯
  - code: acl NAME proxy_auth REQUIRED
    en: Any authenticated user
    ja: 認証に成功したすべてのユーザー
  - code: http_access allow, deny
    en: Apply ACLs, from top to bottom
    ja: ACL を上から順に適用する
  - code: auth_param basic program
    en: Password helper, such as `basic_ncsa_auth`
    ja: "`basic_ncsa_auth` などの認証ヘルパー"
  - code: squid -z
    en: Create the cache directories
    ja: キャッシュのディレクトリを作成する
  - code: squid -k parse, reconfigure, rotate
    en: Check the syntax, reload, rotate the logs
    ja: 構文の検査、再読み込み、ログのローテーション
traps:
  - en: With no matching rule, Squid does the opposite of the last one. End with `http_access deny all`.
    ja: 一致する規則がなければ、最後の規則と逆の動作になります。最後は `http_access deny all` にします。
  - en: A rule added below `http_access deny all` never applies.
    ja: "`http_access deny all` より下に追加した規則は適用されません。"
  - en: "`dstdomain example.com` misses subdomains; write `.example.com`."
    ja: "`dstdomain example.com` はサブドメインに一致しません。`.example.com` と書きます。"
  - en: In a `time` ACL, Thursday is `H` and Saturday is `A`.
    ja: "`time` の ACL では、木曜日は `H`、土曜日は `A` です。"
