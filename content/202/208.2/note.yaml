ideas:
  - en: Generate a private key, make a certificate signing request (CSR) from it, and have a CA sign that. The key stays on the server, under `/etc/ssl/` on Debian or `/etc/pki/` on Red Hat systems. A self-signed certificate encrypts just as well, but no client trusts it by default.
    ja: 秘密鍵を生成し、そこから証明書署名要求（CSR）を作り、CA に署名してもらいます。鍵はサーバーから出さず、Debian では `/etc/ssl/`、Red Hat 系では `/etc/pki/` の下に置きます。自己署名証明書でも暗号化は同じようにできますが、そのままではクライアントに信頼されません。
  - en: An HTTPS virtual host needs mod_ssl, `Listen 443`, `SSLEngine on`, a certificate and its key. The server must also send the intermediate certificates, which follow its own in `SSLCertificateFile` since 2.4.8.
    ja: HTTPS のバーチャルホストには、mod_ssl、`Listen 443`、`SSLEngine on`、証明書とその鍵が必要です。サーバーは中間証明書も送る必要があり、2.4.8 以降は `SSLCertificateFile` のファイルでサーバー証明書の後ろに続けます。
  - en: The certificate is chosen before any HTTP header arrives. With SNI the client names the host in the handshake, so several sites can share an address. A client without SNI gets the first virtual host's certificate.
    ja: 証明書は、HTTP ヘッダーが届く前に選ばれます。SNI ではクライアントがハンドシェイクでホスト名を伝えるので、複数のサイトが1つのアドレスを共有できます。SNI 非対応のクライアントには、最初のバーチャルホストの証明書が提示されます。
  - en: To harden a server, switch off old protocol versions and weak cipher suites, reveal less about the software, and refuse the `TRACE` method.
    ja: サーバーを堅牢にするには、古いプロトコルと弱い暗号スイートを無効にし、ソフトウェアの情報の開示を減らし、`TRACE` メソッドを拒否します。
table:
  - code: openssl genrsa -out KEY 2048
    en: Generate an RSA private key
    ja: RSA の秘密鍵を生成する
  - code: openssl req -new -key KEY
    en: Create a CSR; with `-x509`, a self-signed certificate
    ja: CSR を作成する（`-x509` を付けると自己署名証明書）
  - code: openssl x509 -in CRT -noout -text
    en: Show a certificate
    ja: 証明書の内容を表示する
  - code: openssl verify -CAfile CA CRT
    en: Validate a certificate
    ja: 証明書を検証する
  - code: openssl s_client -connect HOST:443
    en: Test a server; `-servername` sets the SNI name
    ja: サーバーをテストする（SNI の名前は `-servername`）
  - code: CA.pl -newca, -newreq, -sign
    en: Create a CA, create a key and CSR, sign the CSR
    ja: CA の作成、鍵と CSR の作成、CSR への署名
  - code: SSLEngine on
    en: Enable TLS for a virtual host
    ja: バーチャルホストで TLS を有効にする
  - code: SSLCertificateFile
    en: Server certificate, then intermediates
    ja: サーバー証明書と、それに続く中間証明書
  - code: SSLCertificateKeyFile
    en: The server's private key
    ja: サーバーの秘密鍵
  - code: SSLCACertificateFile
    en: CAs for verifying clients, in one file
    ja: クライアントの検証に使う CA（1つのファイル）
  - code: SSLCACertificatePath
    en: The same as a directory with hash links
    ja: 同じ用途で、ハッシュ名のリンクを置いたディレクトリ
  - code: SSLProtocol, SSLCipherSuite
    en: Permitted protocol versions, cipher suites
    ja: 許可するプロトコルのバージョン、暗号スイート
  - code: ServerTokens Prod
    en: Only `Apache` in the `Server` header
    ja: "`Server` ヘッダーを `Apache` だけにする"
  - code: ServerSignature Off
    en: No footer on generated pages
    ja: 自動生成ページのフッターをなくす
  - code: TraceEnable Off
    en: Answer `TRACE` with 405
    ja: "`TRACE` に 405 を返す"
traps:
  - en: "`SSLCertificateFile` identifies the server; `SSLCACertificateFile` lists the CAs whose clients you trust."
    ja: "`SSLCertificateFile` はサーバー自身の証明書、`SSLCACertificateFile` はクライアントの検証で信頼する CA です。"
  - en: A key with a passphrase stops Apache from starting unattended. `-nodes` creates one without.
    ja: パスフレーズ付きの鍵では Apache を無人で起動できません。`-nodes` を付けるとパスフレーズなしで作成されます。
  - en: "`*.example.com` covers neither `example.com` nor `a.b.example.com`."
    ja: "`*.example.com` は、`example.com` にも `a.b.example.com` にも一致しません。"
  - en: "`ServerSignature Off` leaves the version in the `Server` header."
    ja: "`ServerSignature Off` にしても、`Server` ヘッダーのバージョンは消えません。"
