- id: 109.4-dig-mx
  area: DNS lookup tools
  command: dig
  en: With `dig`, look up which servers receive mail for `example.com`.
  ja: "`dig` で、`example.com` 宛てのメールを受け取るサーバーを調べてください。"
  answers:
    - dig «any:example.com¦«MX¦mx¦-t MX¦-t mx»»
  also:
    - dig «any:example.com.¦«MX¦mx¦-t MX¦-t mx»»
    - dig «any:example.com«¦.»¦«MX¦mx¦-t MX¦-t mx»¦«+short¦+noall +answer»»
    - dig «any:example.com«¦.» «IN MX¦in mx»¦«¦+short¦+noall +answer»»
    - dig «any:-q example.com¦-t «MX¦mx»» «¦+short»
    - dig «any:example.com¦«IN MX¦-tMX¦-tmx»»
  explanationEn: "`dig` asks for A records unless you give a type. `MX` (mail exchanger) may stand before or after the name, in either case, or follow `-t` (type)."
  explanationJa: "`dig` は、タイプを指定しなければ A レコードを問い合わせます。`MX`（mail exchanger）は名前の前後どちらにも置け、小文字でも、`-t`（type）に続けても指定できます。"
  run:
    setup: &dns source /fixtures/dns.sh
    assert: expect_match '10 mx1\.example\.com\.'

- id: 109.4-dig-specific-server
  area: diagnosing resolver faults
  command: dig
  en: With `dig`, ask the server `10.0.0.53` instead of the configured one for the IPv4 address of `www.example.com`. Keep the full output.
  ja: "`dig` で、設定済みのサーバーではなく `10.0.0.53` に `www.example.com` の IPv4 アドレスを問い合わせてください。出力は省略しません。"
  answers:
    - dig «any:@10.0.0.53¦www.example.com»
  also:
    - dig «any:@10.0.0.53¦www.example.com«¦.»¦«¦A¦a¦-t A¦-t a¦IN A¦in a»»
    - dig -4 «any:@10.0.0.53¦www.example.com «¦A¦a»»
    - dig @10.0.0.53 «any:-q www.example.com¦«¦-t A¦-t a»»
  explanationEn: "`@` (at) names the server to ask, which bypasses `/etc/resolv.conf`. The `SERVER` line near the end of the output confirms who answered."
  explanationJa: "`@`（at）で問い合わせ先を指定すると、`/etc/resolv.conf` のサーバーは使われません。応答したサーバーは、出力の末尾近くの `SERVER` の行で確認できます。"
  run:
    setup: *dns
    assert: |
      expect_match 'A\s+192\.0\.2\.80'
      expect_match 'SERVER: 10\.0\.0\.53'

- id: 109.4-dig-short-ipv6
  area: DNS lookup tools
  command: dig
  en: With `dig`, print nothing but the IPv6 address of `www.example.com`. Use no pipe.
  ja: "`dig` で、`www.example.com` の IPv6 アドレスだけを、ほかの情報なしで表示してください。パイプは使いません。"
  answers:
    - dig «any:+short¦www.example.com¦«AAAA¦aaaa¦-t AAAA¦-t aaaa»»
  also:
    - dig «any:+short¦www.example.com.¦«AAAA¦aaaa¦-t AAAA¦-t aaaa»»
    - dig «any:+short¦www.example.com«¦.» «IN AAAA¦in aaaa»»
    - dig «any:+short¦-q www.example.com¦-t «AAAA¦aaaa»»
    - dig «any:+short¦www.example.com¦«-tAAAA¦-taaaa»»
  explanationEn: "`AAAA` is the record type for IPv6 addresses, and `+short` prints only the data of the answer. `-6` is different, since it only sends the query over IPv6."
  explanationJa: "`AAAA` は IPv6 アドレスのレコードタイプで、`+short` は応答のデータ部分だけを表示します。`-6` は問い合わせを IPv6 で送る指定で、意味が異なります。"
  run:
    setup: *dns
    assert: expect_output 2001:db8::80

- id: 109.4-dig-reverse
  area: DNS lookup tools
  command: dig
  en: Find the host name that belongs to `192.0.2.80`, with the option of `dig` made for that.
  ja: "`dig` の専用のオプションを使って、`192.0.2.80` に対応するホスト名を調べてください。"
  answers:
    - dig -x 192.0.2.80 «¦+short»
  also:
    - dig «any:«opts:-x=192.0.2.80» «¦PTR¦ptr»¦«¦+short¦+noall +answer»»
  explanationEn: "`-x` makes a reverse lookup. It turns the address into a name under `in-addr.arpa` and asks for its PTR (pointer) record."
  explanationJa: "`-x` は逆引きを行います。アドレスを `in-addr.arpa` 以下の名前に変換し、その PTR（pointer）レコードを問い合わせます。"
  run:
    setup: *dns
    assert: expect_match 'www\.example\.com\.$'

- id: 109.4-host-name-servers
  area: DNS lookup tools
  command: host
  en: With `host`, query just the records that list the authoritative name servers of `example.com`.
  ja: "`host` で、`example.com` の権威ネームサーバーを列挙するレコードだけを問い合わせてください。"
  answers:
    - host «opts:-t=«NS¦ns»» example.com«¦.»
  also:
    - host «opts:«-v¦-4»¦-t=«NS¦ns»» example.com«¦.»
  explanationEn: "`-t` (type) selects the record type, here `NS` (name server). Unlike `dig`, `host` needs the option, because a second operand would be taken as the server to ask."
  explanationJa: "`-t`（type）でレコードタイプを選び、ここでは `NS`（name server）を指定します。`host` では2つ目の引数が問い合わせ先とみなされるため、`dig` と違って `-t` は省略できません。"
  run:
    setup: *dns
    assert: |
      expect_match '(name server|NS)\s+ns1\.example\.com\.'
      expect_no_match 'mx1'

- id: 109.4-host-specific-server
  area: DNS lookup tools
  command: host
  en: Use `host` to check how the DNS server `10.0.0.53` resolves `www.example.com`.
  ja: "`host` を使って、DNS サーバー `10.0.0.53` が `www.example.com` をどう解決するかを確認してください。"
  answers:
    - host «¦-t A¦-t a» www.example.com 10.0.0.53
  also:
    - host «¦-v¦-4» «¦«opts:-t=«A¦a»»» www.example.com«¦.» 10.0.0.53
    - host -a www.example.com«¦.» 10.0.0.53
  explanationEn: "`host` takes the name first and the server second, with no `@`. Given an address in place of the name, it makes a reverse lookup."
  explanationJa: "`host` には名前、サーバーの順に指定し、`@` は付けません。名前の代わりにアドレスを渡すと逆引きになります。"
  run:
    setup: *dns
    assert: |
      expect_match '^Address: 10\.0\.0\.53#53'
      expect_match '(has address|A)\s+192\.0\.2\.80'

- id: 109.4-getent-hosts
  area: name lookup order
  command: getent
  en: Print the address of `intranet` as applications would find it, following the order in `/etc/nsswitch.conf`, without contacting that host.
  ja: アプリケーションと同じく `/etc/nsswitch.conf` の順序に従って、`intranet` のアドレスを表示してください。そのホストとは通信しません。
  answers:
    - getent «hosts¦ahosts¦ahostsv4» intranet
  explanationEn: "`getent` (get entries) with the `hosts` database goes through the Name Service Switch, so it sees `/etc/hosts` as well as DNS. `dig` and `host` see only DNS."
  explanationJa: "`getent`（get entries）で `hosts` データベースを指定すると、ネームサービススイッチを通して `/etc/hosts` と DNS の両方を参照します。`dig` と `host` が参照するのは DNS だけです。"
  run:
    setup: |
      source /fixtures/dns.sh
      ip address add 10.0.0.8/24 dev eth0
      echo '10.0.0.8 intranet' >> /etc/hosts
    assert: expect_match '^10\.0\.0\.8 .*intranet'

- id: 109.4-resolvectl-flush
  area: systemd-resolved (awareness)
  command: resolvectl
  en: Discard all answers that systemd-resolved has cached, with its own command-line client.
  ja: systemd-resolved の専用コマンドで、キャッシュされている応答をすべて破棄してください。
  answers:
    - resolvectl flush-caches
  also:
    - systemd-resolve --flush-caches
  sudo: true
  explanationEn: "`resolvectl` (resolver control) talks to systemd-resolved, and `flush-caches` empties its local cache. Caches on upstream servers are not affected. Older systems call the client `systemd-resolve`."
  explanationJa: "`resolvectl`（resolver control）は systemd-resolved を操作するコマンドで、`flush-caches` はローカルのキャッシュを消去します。上位サーバーのキャッシュには影響しません。古いシステムでのコマンド名は `systemd-resolve` です。"

- id: 109.4-nameserver-line
  area: hosts file, resolver settings
  en: Write the line of `/etc/resolv.conf` that sends DNS queries to `10.0.0.53`.
  ja: DNS の問い合わせ先を `10.0.0.53` にする `/etc/resolv.conf` の行を書いてください。
  answers:
    - nameserver 10.0.0.53
  explanationEn: "`nameserver` is one lowercase word, followed by a space and one IP address. Each further server gets its own line, up to three in all."
  explanationJa: "`nameserver` は小文字の1語で、空白に続けて IP アドレスを1つ書きます。サーバーごとに1行ずつ、合計3つまで指定できます。"

- id: 109.4-nsswitch-hosts-line
  area: name lookup order
  en: Write the line of `/etc/nsswitch.conf` that resolves host names from `/etc/hosts` first and then from the servers in `/etc/resolv.conf`, with no other source.
  ja: ホスト名をまず `/etc/hosts` で、次に `/etc/resolv.conf` のサーバーで解決し、ほかの情報源は使わないようにする `/etc/nsswitch.conf` の行を書いてください。
  answers:
    - "hosts:« ¦»files dns"
  explanationEn: The line starts with the database, `hosts`, and a colon. The sources follow in the order in which they are tried, `files` for `/etc/hosts` and `dns` for the name servers.
  explanationJa: 行はデータベース名の `hosts` とコロンで始めます。続けて、`/etc/hosts` を表す `files`、ネームサーバーを表す `dns` を、参照する順に並べます。
