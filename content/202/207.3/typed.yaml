- id: 207.3-named-chroot-user
  area: chrooted, unprivileged named
  command: named
  en: Start the BIND daemon directly, using its own options to run it as the user `bind` in a chroot at `/srv/dns`. Give no other option.
  ja: BIND のデーモンを直接起動し、デーモン自身のオプションで、`/srv/dns` に chroot してユーザー `bind` で動作させてください。ほかのオプションは指定しません。
  answers:
    - named «opts:-u=bind¦-t=/srv/dns»
  also:
    - named «any:-u bind¦-t /srv/dns/»
    - /usr/sbin/named «any:-u bind¦-t /srv/dns«¦/»»
  sudo: true
  explanationEn: "`-u` (user) sets the account that `named` switches to, and `-t` sets the directory that becomes its root. The configuration and zone files must exist below that directory."
  explanationJa: "`-u`（user）は `named` が切り替える先のアカウントを、`-t` は新しいルートにするディレクトリを指定します。設定ファイルとゾーンファイルは、そのディレクトリの下に置く必要があります。"
  run:
    setup: |
      source /fixtures/named.sh
      install_server_files
      install_server_files /srv/dns
    assert: |
      named_pid=$(pgrep -x -u bind -r R,S,D named)
      expect_equal "$(readlink "/proc/$named_pid/root")" /srv/dns

- id: 207.3-tsig-keygen
  area: TSIG keys
  command: tsig-keygen
  en: With the tool that current BIND provides just for this, print a `key` statement with a new shared secret named `xfer`, for signing zone transfers. Keep the default algorithm.
  ja: 現在の BIND が備える専用のツールで、ゾーン転送の署名に使う `xfer` という名前の共有鍵を生成し、`key` ステートメントとして表示してください。アルゴリズムはデフォルトのままにします。
  answers:
    - tsig-keygen «¦-a hmac-sha256¦-a HMAC-SHA256» xfer
  also:
    - tsig-keygen «¦-a hmac-sha256» «quote:xfer»
    - /usr/sbin/tsig-keygen xfer
    - tsig-keygen xfer.
    - ddns-confgen «any:-q¦-k xfer»
  sudo: true
  explanationEn: "`tsig-keygen` (transaction signature key generator) prints a `key` statement to copy to both servers, with HMAC-SHA256 by default. Before BIND 9.13 such keys were also made with `dnssec-keygen -a HMAC-SHA256 -b 256 -n HOST xfer`."
  explanationJa: "`tsig-keygen`（transaction signature key generator）は、両方のサーバーにコピーする `key` ステートメントを出力します。デフォルトは HMAC-SHA256 です。BIND 9.13 より前は、`dnssec-keygen -a HMAC-SHA256 -b 256 -n HOST xfer` でも作成できました。"
  run:
    assert: |
      expect_match '^key "xfer\.?"'
      expect_match 'algorithm hmac-sha256;'

- id: 207.3-keygen-key-signing-key
  area: DNSSEC tooling (awareness)
  command: dnssec-keygen
  en: With BIND's tool, generate a key-signing key for the zone `example.com` with the algorithm `ED25519`. Give only the two options that this needs.
  ja: BIND のツールで、ゾーン `example.com` の鍵署名鍵をアルゴリズム `ED25519` で生成してください。必要な2つのオプションだけを指定します。
  answers:
    - dnssec-keygen «any:-a «ED25519¦ed25519»¦-f «KSK¦ksk»» example.com«¦.»
  also:
    - dnssec-keygen «any:-a «ED25519¦ed25519»¦«-fk¦-fK¦-fKSK»» example.com«¦.»
    - dnssec-keygen «any:-a 15¦-f KSK» example.com
    - dnssec-keygen -aED25519 -fKSK example.com
    - dnssec-keygen «any:-a ED25519¦-f KSK¦-n «ZONE¦zone»» example.com
  sudo: true
  explanationEn: "`-a` (algorithm) selects the algorithm, and `-f KSK` (flag) marks a key-signing key; without it you get a zone-signing key. RSA keys also take a size with `-b` (bits)."
  explanationJa: "`-a`（algorithm）でアルゴリズムを選び、`-f KSK`（flag）で鍵署名鍵にします。`-f` がなければゾーン署名鍵になります。RSA の鍵では、`-b`（bits）で鍵長も指定します。"
  run:
    assert: expect_match 'IN DNSKEY 257 3 15 ' Kexample.com.+015+*.key

- id: 207.3-signzone-with-origin
  area: DNSSEC tooling (awareness)
  command: dnssec-signzone
  en: With BIND's tool, sign the zone `example.com` in the file `db.example`. The file already contains the DNSKEY records, and the key files are in the current directory.
  ja: BIND のツールで、ファイル `db.example` のゾーン `example.com` に署名してください。ファイルには DNSKEY レコードが記述済みで、鍵ファイルはカレントディレクトリにあります。
  answers:
    - dnssec-signzone -o example.com«¦.» «¦./»db.example
  also:
    - dnssec-signzone «any:«-S¦-K .¦-K ./»¦-o example.com«¦.»» «¦./»db.example
    - dnssec-signzone «any:-S¦-K .¦-o example.com» db.example
    - dnssec-signzone «any:«-t¦-N «INCREMENT¦increment»»¦-o example.com» db.example
    - dnssec-signzone -o example.com -f db.example.signed db.example
    - dnssec-signzone -o example.com db.example K«¦example.com¦example.com.»*.«key¦private»
  sudo: true
  explanationEn: "`-o` (origin) gives the zone's name, which otherwise is taken from the file name. The tool finds the private keys that match the DNSKEY records and writes `db.example.signed`."
  explanationJa: "`-o`（origin）でゾーン名を指定します。省略するとファイル名がゾーン名と見なされます。DNSKEY レコードに対応する秘密鍵が自動的に使われ、`db.example.signed` が出力されます。"
  run:
    setup: cp /fixtures/zone/* .
    assert: expect_match 'RRSIG\s+SOA 13 2 ' db.example.signed

- id: 207.3-dig-request-signatures
  area: DNSSEC tooling (awareness)
  command: dig
  en: With `dig` and one option, look up `www.example.com` and ask for the RRSIG records to be sent along with the address.
  ja: "`dig` にオプションを1つ付けて `www.example.com` を問い合わせ、アドレスと一緒に RRSIG レコードも返すよう要求してください。"
  answers:
    - dig «any:«+dnssec¦+do»¦www.example.com«¦.»»
  also:
    - dig «any:+dnssec¦www.example.com«¦.»¦«A¦a»»
    - dig «any:+dnssec¦www.example.com¦-t A»
    - dig «any:+do¦www.example.com¦A»
    - dig «any:+dnssec¦www.example.com IN A»
  explanationEn: "`+dnssec` sets the DO (DNSSEC OK) bit, so the server adds the signatures. If a resolver has validated the answer, the header also shows the `ad` (authenticated data) flag."
  explanationJa: "`+dnssec` は DO（DNSSEC OK）ビットを立て、サーバーに署名を付けて応答させます。リゾルバーが応答を検証済みであれば、ヘッダーに `ad`（authenticated data）フラグも表示されます。"
  run:
    setup: |
      source /fixtures/named.sh
      install_server_files
      start_named
    assert: |
      expect_match '^www.example.com.\s+3600\s+IN\s+A\s'
      expect_match 'RRSIG\s+A 13 3 '

- id: 207.3-dig-signed-transfer
  area: TSIG keys
  command: dig
  en: "`dig example.com AXFR` is denied because the server requires TSIG. Repeat the command so that it signs the request with the key in the file `xfer.key`."
  ja: サーバーが TSIG を要求するため、`dig example.com AXFR` は拒否されます。ファイル `xfer.key` の鍵で要求に署名するようにして、このコマンドを実行し直してください。
  answers:
    - dig «any:-k xfer.key¦example.com¦«AXFR¦axfr»»
  also:
    - dig «any:-k ./xfer.key¦example.com¦«AXFR¦axfr»»
    - dig «any:-k xfer.key¦example.com¦-t «AXFR¦axfr»»
    - dig «any:-k xfer.key¦example.com. «AXFR¦axfr»»
    - dig -kxfer.key example.com AXFR
    - sudo dig «any:-k «¦./»xfer.key¦example.com «AXFR¦axfr»»
  explanationEn: "`-k` (key file) reads a `key` statement and signs the query with it. `-y` takes the secret on the command line instead, where other users and the shell history can see it."
  explanationJa: "`-k`（key file）は `key` ステートメントを読み込み、その鍵で問い合わせに署名します。`-y` では鍵の値をコマンドラインに書くため、ほかのユーザーやシェルの履歴から見えてしまいます。"
  run:
    setup: |
      source /fixtures/named.sh
      install_server_files
      start_named
      cp /fixtures/xfer.key .
    assert: expect_match 'XFR size'

- id: 207.3-allow-transfer-by-key
  area: named.conf security settings
  en: Write the line for a BIND `zone` statement that lets only requests signed with the TSIG key `xfer` copy the zone. Include the closing punctuation.
  ja: TSIG 鍵 `xfer` で署名された要求にだけゾーンの複製を許可する、BIND の `zone` ステートメント内の1行を、末尾の記号まで書いてください。
  answers:
    - allow-transfer« ¦»{« ¦»key «xfer¦"xfer"¦xfer.¦"xfer."»;« ¦»};
  also:
    - allow-transfer { key «xfer¦"xfer"» ; }«¦ »;
  explanationEn: "`allow-transfer` takes an address match list, in which `key xfer` matches requests signed with that key. Adding an address to the list would admit that address without the key."
  explanationJa: "`allow-transfer` にはアドレスマッチリストを指定し、`key xfer` はその鍵で署名された要求に一致します。リストにアドレスを並べると、そのアドレスには鍵なしでも許可されます。"
  config:
    checker: named
    template: 'include "/fixtures/xfer.key"; zone "example.com" { type master; file "db.example"; %KEY% };'

- id: 207.3-forwarders-option
  area: split DNS with forwarders
  en: Write the line for BIND's `options` statement that passes the queries which the server cannot answer itself to the resolver `192.0.2.53`. Include the closing punctuation.
  ja: 自分では応答できない問い合わせをリゾルバー `192.0.2.53` に転送する、BIND の `options` ステートメント内の1行を、末尾の記号まで書いてください。
  answers:
    - forwarders« ¦»{« ¦»192.0.2.53;« ¦»};
  also:
    - forwarders { 192.0.2.53 ; }«¦ »;
    - forwarders «{ 192.0.2.53 port 53; }¦port 53 { 192.0.2.53; }»;
  explanationEn: "`forwarders` lists the upstream resolvers. The server still answers from its own zones and cache first. In a zone of `type forward`, the same line applies to one domain only."
  explanationJa: "`forwarders` には上位のリゾルバーを列挙します。自身のゾーンやキャッシュにある名前には、これまでどおり自分で応答します。`type forward` のゾーンに書くと、そのドメインだけが転送の対象になります。"
  config:
    checker: named
    template: "options { %KEY% };"

- id: 207.3-tlsa-owner-name
  area: DANE, TLSA records (awareness)
  en: At which fully qualified name does a DANE client look for the TLSA record of HTTPS on `www.example.com`, on the standard TCP port?
  ja: "`www.example.com` の標準の TCP ポートで提供する HTTPS について、DANE のクライアントが TLSA レコードを検索する完全修飾名は何ですか。"
  answers:
    - _443._tcp.www.example.com«¦.»
  explanationEn: "A TLSA record's name is the port number, the transport protocol and the host, the first two with a leading underscore. Unlike an SRV record, it uses the number and not the service's name."
  explanationJa: "TLSA レコードの名前は、ポート番号、トランスポートプロトコル、ホスト名の順に並べ、最初の2つの先頭にアンダースコアを付けます。SRV レコードとは異なり、サービス名ではなく番号を使います。"
