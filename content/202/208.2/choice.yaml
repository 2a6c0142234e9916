- id: 208.2-private-key-directories
  area: TLS files and tooling
  en: Which directories are the standard locations for a web server's private key, on Debian and on Red Hat systems?
  ja: Debian と Red Hat 系のシステムで、Web サーバーの秘密鍵を置く標準のディレクトリはそれぞれどれですか。
  options:
    - en: "`/etc/ssl/private/`"
      key: true
      noteEn: Debian's key directory, closed to all but root and the group `ssl-cert`.
      noteJa: Debian の鍵用ディレクトリで、root と `ssl-cert` グループ以外は入れません。
    - en: "`/etc/pki/tls/private/`"
      key: true
      noteEn: Red Hat's key directory, beside `/etc/pki/tls/certs/`.
      noteJa: Red Hat 系の鍵用ディレクトリで、`/etc/pki/tls/certs/` と対になります。
    - en: "`/etc/ssl/certs/`"
      noteEn: Holds certificates, which everyone may read.
      noteJa: 誰が読んでもよい証明書を置く場所です。
    - en: "`/etc/pki/ca-trust/source/`"
      noteEn: Where extra trusted CA certificates go on Red Hat systems.
      noteJa: Red Hat 系で、信頼する CA 証明書を追加する場所です。
  explanationEn: Debian keeps TLS files under `/etc/ssl/` and Red Hat under `/etc/pki/`, each with separate directories for certificates and keys. Apache reads the key as root at start-up, so the account of its child processes needs no access to it.
  explanationJa: TLS 関連のファイルは、Debian では `/etc/ssl/`、Red Hat 系では `/etc/pki/` の下にあり、どちらも証明書と鍵のディレクトリを分けています。Apache は起動時に root 権限で鍵を読むため、子プロセスの実行ユーザーに読み取り権限は不要です。

- id: 208.2-ssl-engine-missing
  area: TLS files and tooling
  en: mod_ssl is loaded and a `<VirtualHost *:443>` section exists, but the site behaves as shown. Which line does the section lack?
  ja: mod_ssl は読み込み済みで `<VirtualHost *:443>` セクションもありますが、サイトは次のように動作します。このセクションに足りない行はどれですか。
  listing: |
    $ curl -sS https://www.example.com/
    curl: (35) OpenSSL/3.0.22: error:0A00010B:SSL routines::wrong version number
    $ curl -sI http://www.example.com:443/ | head -1
    HTTP/1.1 200 OK
  options:
    - en: "`SSLEngine on`"
      key: true
      noteEn: Switches TLS on for the virtual host.
      noteJa: そのバーチャルホストで TLS を有効にします。
    - en: "`SSLProtocol all`"
      noteEn: Chooses protocol versions, but this port speaks no TLS at all.
      noteJa: プロトコルのバージョンを選ぶ設定ですが、このポートでは TLS 自体が動いていません。
    - en: "`SSLRequireSSL`"
      noteEn: Denies unencrypted access to a directory; it does not start TLS.
      noteJa: ディレクトリへの暗号化されていないアクセスを拒否するだけで、TLS は開始しません。
    - en: "`SSLVerifyClient none`"
      noteEn: Asks for no client certificate, which is the default.
      noteJa: クライアント証明書を要求しない設定で、デフォルトと同じです。
  explanationEn: Port 443 answers plain HTTP here, and the TLS client misreads that reply as a record with a wrong version number. Loading mod_ssl and naming a certificate is not enough, because `SSLEngine` is off by default.
  explanationJa: この例では 443 番ポートが平文の HTTP で応答しており、TLS クライアントはそれをバージョン番号が不正なレコードと解釈しています。`SSLEngine` はデフォルトで無効なので、mod_ssl を読み込んで証明書を指定するだけでは足りません。
  config:
    checker: apache
    template: "<VirtualHost *:443>\n%KEY%\n</VirtualHost>"

- id: 208.2-file-for-the-ca
  area: creating keys and CSRs
  en: You are ordering a certificate from a commercial CA. Which of these files do you submit?
  ja: 商用の CA に証明書の発行を申し込みます。提出するファイルはどれですか。
  listing: |
    $ grep BEGIN *.pem
    a.pem:-----BEGIN PRIVATE KEY-----
    b.pem:-----BEGIN CERTIFICATE-----
    c.pem:-----BEGIN CERTIFICATE REQUEST-----
    d.pem:-----BEGIN ENCRYPTED PRIVATE KEY-----
  options:
    - en: "`c.pem` only"
      ja: "`c.pem` のみ"
      key: true
      noteEn: The request already holds the public key and the subject.
      noteJa: 署名要求には、公開鍵とサブジェクトがすでに含まれています。
    - en: "`b.pem` only"
      ja: "`b.pem` のみ"
      noteEn: A certificate is what the CA sends back.
      noteJa: 証明書は CA から受け取るものです。
    - en: "`c.pem` and `a.pem`"
      ja: "`c.pem` と `a.pem`"
      noteEn: Whoever has the private key can impersonate the server.
      noteJa: 秘密鍵を手にした者は、サーバーになりすますことができます。
    - en: "`c.pem` and `d.pem`"
      ja: "`c.pem` と `d.pem`"
      noteEn: The CA has no use for the private key, even in encrypted form.
      noteJa: 暗号化してあっても、CA に秘密鍵を渡す必要はありません。
  explanationEn: A certificate signing request (CSR) contains the subject and the public key, and is signed with the private key to prove possession. The CA checks it and returns a certificate signed with its own key. The private key never leaves your hands.
  explanationJa: 証明書署名要求（CSR）はサブジェクトと公開鍵を含み、鍵の所有を証明するために秘密鍵で署名されています。CA はこれを確認し、自身の鍵で署名した証明書を返します。秘密鍵を外部に渡すことはありません。

- id: 208.2-req-newkey-nodes
  area: creating keys and CSRs
  en: Which statements about the result of this command are true?
  ja: このコマンドの結果について正しい記述はどれですか。
  listing: |
    openssl req -newkey rsa:2048 -nodes \
      -subj /CN=www.example.com \
      -keyout one.pem -out two.pem
  options:
    - en: "`one.pem` can be used without a passphrase"
      ja: "`one.pem` はパスフレーズなしで使える"
      key: true
      noteEn: "`-nodes` (no DES) leaves the new key unencrypted."
      noteJa: "`-nodes`（no DES）により、新しい鍵は暗号化されません。"
    - en: "`two.pem` is a certificate signing request"
      ja: "`two.pem` は証明書署名要求である"
      key: true
      noteEn: A request is the normal output of `req`.
      noteJa: "`req` の通常の出力は署名要求です。"
    - en: "`two.pem` is a self-signed certificate"
      ja: "`two.pem` は自己署名証明書である"
      noteEn: That would need the option `-x509`.
      noteJa: そのためには `-x509` オプションが必要です。
    - en: "`one.pem` holds only the public key"
      ja: "`one.pem` には公開鍵だけが入っている"
      noteEn: "`-keyout` receives the private key."
      noteJa: "`-keyout` のファイルに書かれるのは秘密鍵です。"
  explanationEn: "`-newkey` generates a key pair along with the request, and `-subj` supplies the subject instead of prompts. Without `-nodes`, which OpenSSL 3 also spells `-noenc`, the key is encrypted with a passphrase."
  explanationJa: "`-newkey` は署名要求と同時に鍵ペアを生成し、`-subj` は対話入力の代わりにサブジェクトを指定します。`-nodes`（OpenSSL 3 では `-noenc` も可）を付けないと、鍵はパスフレーズで暗号化されます。"
  run:
    assert: |
      expect_match 'BEGIN PRIVATE KEY' one.pem
      expect_match 'BEGIN CERTIFICATE REQUEST' two.pem

- id: 208.2-common-name-value
  area: creating keys and CSRs
  en: You are creating a CSR for the site `https://shop.example.com:8443/`, which runs on the machine `web1.example.com`. What do you enter as the Common Name?
  ja: マシン `web1.example.com` で動かすサイト `https://shop.example.com:8443/` の CSR を作成しています。Common Name には何を入力しますか。
  options:
    - en: "`shop.example.com`"
      key: true
      noteEn: The host name that clients use in the URL.
      noteJa: クライアントが URL に指定するホスト名です。
    - en: "`web1.example.com`"
      noteEn: The machine's own name, which clients never compare.
      noteJa: マシン自身の名前で、クライアントは照合しません。
    - en: "`shop.example.com:8443`"
      noteEn: Certificates name hosts and are valid on every port.
      noteJa: 証明書が示すのはホストで、どのポートでも有効です。
    - en: "`example.com`"
      noteEn: A domain's name does not cover the hosts within it.
      noteJa: ドメイン名を指定しても、その配下のホストは対象になりません。
  explanationEn: Clients compare the host name in the URL with the names in the certificate, so the Common Name is the site's fully qualified name with no scheme, port or path. Current browsers look only at the Subject Alternative Name extension, into which public CAs copy that name.
  explanationJa: クライアントは URL のホスト名と証明書の名前を照合するため、Common Name にはスキーム、ポート、パスを含まないサイトの FQDN を指定します。現在のブラウザーが参照するのは Subject Alternative Name 拡張だけで、パブリック CA はこの名前をそこにも記載します。

- id: 208.2-encrypted-key-start-up
  area: creating keys and CSRs
  en: The file named by `SSLCertificateKeyFile` is protected by a passphrase, and no program is configured to supply it. What is the consequence?
  ja: "`SSLCertificateKeyFile` のファイルはパスフレーズで保護されており、それを自動で渡すプログラムは設定していません。どのような影響がありますか。"
  options:
    - en: The passphrase must be typed at every start-up
      ja: Apache を起動するたびにパスフレーズを入力する必要がある
      key: true
      noteEn: mod_ssl decrypts the key once, at start-up.
      noteJa: mod_ssl は起動時に一度だけ鍵を復号します。
    - en: Visitors must type the passphrase in their browser
      ja: 訪問者がブラウザーでパスフレーズを入力する必要がある
      noteEn: The passphrase protects a file on the server; clients never see it.
      noteJa: パスフレーズはサーバー上のファイルを守るもので、クライアントには関係しません。
    - en: Apache falls back to plain HTTP on port 443
      ja: Apache が 443 番ポートで平文の HTTP に切り替える
      noteEn: If it cannot read the key, Apache does not start at all.
      noteJa: 鍵を読めない場合、Apache は起動自体に失敗します。
    - en: Connections are encrypted with a stronger cipher
      ja: 通信がより強い暗号で暗号化される
      noteEn: Ciphers are negotiated regardless of how the key is stored.
      noteJa: 通信の暗号は、鍵の保存方法とは無関係に決まります。
  explanationEn: An encrypted key is safer in backups but prevents unattended starts. Most servers therefore use an unencrypted key that only root can read. The alternative is a program named with `SSLPassPhraseDialog exec:`, which prints the passphrase.
  explanationJa: 暗号化した鍵はバックアップなどでは安全ですが、無人での起動ができなくなります。そのため多くのサーバーでは、暗号化していない鍵を root だけが読めるようにして使います。パスフレーズを出力するプログラムを `SSLPassPhraseDialog exec:` で指定する方法もあります。

- id: 208.2-recognize-self-signed
  area: self-signing certificates
  en: In January 2025, browsers warn about `https://intra.example.com/`. Which cause does this output point to?
  ja: 2025年1月に `https://intra.example.com/` へアクセスすると、ブラウザーが警告を表示します。次の出力から分かる原因はどれですか。
  listing: |
    $ openssl x509 -in intra.crt -noout -subject -issuer -dates
    subject=O = Example, CN = intra.example.com
    issuer=O = Example, CN = intra.example.com
    notBefore=Nov  8 10:48:17 2024 GMT
    notAfter=Nov  8 10:48:17 2025 GMT
  options:
    - en: The certificate is self-signed
      ja: 証明書が自己署名である
      key: true
      noteEn: Its issuer is the same as its subject.
      noteJa: 発行者がサブジェクトと同一です。
    - en: The certificate has expired
      ja: 有効期限が切れている
      noteEn: "`notAfter` is still ten months away."
      noteJa: "`notAfter` まで、まだ約10か月あります。"
    - en: The certificate is not valid yet
      ja: 有効期間がまだ始まっていない
      noteEn: "`notBefore` has already passed."
      noteJa: "`notBefore` の日時はすでに過ぎています。"
    - en: An intermediate certificate is missing
      ja: 中間証明書が不足している
      noteEn: In that case the issuer would be the name of a CA.
      noteJa: その場合、発行者には CA の名前が表示されます。
  explanationEn: A self-signed certificate is signed with its own key, so no trusted CA vouches for it. It encrypts as well as any other, but clients cannot confirm the server's identity until it is added to their trust store.
  explanationJa: 自己署名証明書は自身の鍵で署名されており、信頼された CA の裏付けがありません。暗号化の強度は変わりませんが、クライアントの信頼ストアに登録するまでは、サーバーの身元を確認できません。

- id: 208.2-ca-pl-sequence
  area: self-signing certificates
  en: In an empty directory, these commands are completed with the default file names. Which file should `SSLCertificateFile` name?
  ja: 空のディレクトリで、デフォルトのファイル名のまま次のコマンドを完了しました。`SSLCertificateFile` に指定すべきファイルはどれですか。
  listing: |
    CA.pl -newca
    CA.pl -newreq
    CA.pl -sign
  options:
    - en: "`newcert.pem`"
      key: true
      noteEn: The server certificate, written by `-sign`.
      noteJa: "`-sign` が出力するサーバー証明書です。"
    - en: "`newreq.pem`"
      noteEn: The signing request, written by `-newreq`.
      noteJa: "`-newreq` が出力する署名要求です。"
    - en: "`newkey.pem`"
      noteEn: The server's private key, for `SSLCertificateKeyFile`.
      noteJa: サーバーの秘密鍵で、`SSLCertificateKeyFile` に指定します。
    - en: "`demoCA/cacert.pem`"
      noteEn: The CA's own certificate, which clients import.
      noteJa: CA 自身の証明書で、クライアントにインポートします。
  explanationEn: "`CA.pl` wraps `openssl` and uses fixed file names. `-newca` creates a CA in `demoCA`, `-newreq` writes `newkey.pem` and `newreq.pem`, and `-sign` turns the request into `newcert.pem`."
  explanationJa: "`CA.pl` は `openssl` のラッパーで、決まったファイル名を使います。`-newca` は `demoCA` に CA を作成し、`-newreq` は `newkey.pem` と `newreq.pem` を出力し、`-sign` は署名要求から `newcert.pem` を発行します。"

- id: 208.2-private-ca-distribution
  area: self-signing certificates
  en: Your own root CA signs the certificates of all intranet sites. What do you install on the workstations so that they trust these sites, and future ones too?
  ja: 社内サイトの証明書はすべて、自前のルート CA で署名しています。今後追加するものも含めてこれらのサイトを信頼させるには、各端末に何をインストールしますか。
  options:
    - en: The CA's certificate
      ja: CA 自身の証明書
      key: true
      noteEn: Its public key verifies every certificate that the CA signs.
      noteJa: その公開鍵で、CA が署名したすべての証明書を検証できます。
    - en: The CA's private key
      ja: CA 自身の秘密鍵
      noteEn: Would let anyone issue certificates in the CA's name.
      noteJa: 配布すると、誰でも CA の名前で証明書を発行できてしまいます。
    - en: Each server's certificate
      ja: 各サーバーの証明書
      noteEn: Would have to be repeated for every new or renewed site.
      noteJa: サイトの追加や更新のたびに配布し直す必要があります。
    - en: The CA's revocation list
      ja: CA の証明書失効リスト
      noteEn: The list of revoked certificates, which grants no trust.
      noteJa: 失効した証明書の一覧で、信頼を与えるものではありません。
  explanationEn: A client accepts a certificate whose chain ends at a root in its trust store. With a private CA only the root is self-signed, and it is distributed once. Self-signed server certificates would each have to be trusted separately.
  explanationJa: クライアントは、チェーンが信頼ストア内のルートに行き着く証明書を受け入れます。プライベート CA なら自己署名なのはルートだけで、配布は一度で済みます。サーバーごとの自己署名証明書では、1つずつ信頼させる必要があります。

- id: 208.2-modulus-mismatch
  area: TLS files and tooling
  en: Apache will not start after a certificate renewal, so you compare the two RSA files that it is configured with. What does the result show?
  ja: 証明書の更新後に Apache が起動しなくなったため、設定している2つの RSA のファイルを比較しました。この結果から何が分かりますか。
  listing: |
    # openssl x509 -noout -modulus -in www.crt | md5sum
    492fc49bda3a15fc7791764a980ceaa2  -
    # openssl rsa -noout -modulus -in www.key | md5sum
    f404ed38517c82fed95cba074dc1f204  -
  options:
    - en: The certificate belongs to another key
      ja: 証明書が別の鍵ペアに対して発行されている
      key: true
      noteEn: A certificate and its private key share one modulus.
      noteJa: 対になる証明書と秘密鍵は、モジュラスが同じです。
    - en: Nothing, since the two values always differ
      ja: 2つの値は常に異なるので何も分からない
      noteEn: The files differ, but the modulus of a matching pair does not.
      noteJa: ファイルの内容は違っても、正しい組ならモジュラスは一致します。
    - en: The CA's signature is not valid
      ja: CA の署名が正しくない
      noteEn: Signatures are checked with `openssl verify`.
      noteJa: 署名の検証には `openssl verify` を使います。
    - en: The certificate is signed with MD5
      ja: 証明書が MD5 で署名されている
      noteEn: "`md5sum` only shortens the long numbers for comparison."
      noteJa: "`md5sum` は、長い数値を比較しやすく縮めているだけです。"
  explanationEn: The modulus is part of the RSA public key, so it is identical in a key, its CSR and its certificate. When `SSLCertificateFile` and `SSLCertificateKeyFile` do not match, mod_ssl logs AH02565 and stops. Find the key from which the CSR was made.
  explanationJa: モジュラスは RSA 公開鍵の一部なので、鍵、その CSR、その証明書で同じ値になります。`SSLCertificateFile` と `SSLCertificateKeyFile` が対応していないと、mod_ssl は AH02565 を記録して停止します。CSR の作成に使った鍵を探して指定します。

- id: 208.2-incomplete-chain
  area: deploying certificate chains
  en: "`root.crt` holds Example Root CA, which signed Example Issuing CA. What does this abridged output say about the server?"
  ja: "`root.crt` は Example Root CA の証明書で、この CA が Example Issuing CA に署名しています。次の出力（抜粋）からサーバーについて何が分かりますか。"
  listing: |
    $ openssl s_client -connect www.example.com:443 -CAfile root.crt
    depth=0 CN = www.example.com
    verify error:num=20:unable to get local issuer certificate
    ---
    Certificate chain
     0 s:CN = www.example.com
       i:CN = Example Issuing CA
       a:PKEY: rsaEncryption, 2048 (bit); sigalg: RSA-SHA256
    ---
  options:
    - en: It omits the intermediate certificate
      ja: 中間証明書を送っていない
      key: true
      noteEn: The chain ends at entry 0, whose issuer is not the root.
      noteJa: チェーンが 0 番で終わっており、その発行者はルートではありません。
    - en: It presents a self-signed certificate
      ja: 自己署名の証明書を提示している
      noteEn: Then subject (`s:`) and issuer (`i:`) would be equal.
      noteJa: その場合は、サブジェクト（`s:`）と発行者（`i:`）が同じになります。
    - en: It demands a certificate from the client
      ja: クライアントに証明書を要求している
      noteEn: This error comes from the client checking the server, not the reverse.
      noteJa: このエラーはクライアントがサーバーを検証した結果で、その逆ではありません。
    - en: Its certificate names another host
      ja: 別のホスト名の証明書を使っている
      noteEn: The subject is the host that was requested.
      noteJa: サブジェクトは接続先のホスト名と一致しています。
  explanationEn: Clients hold only root certificates, so the server must send each intermediate that links its own certificate to a root. Browsers may hide the fault by caching or fetching intermediates, which is why `openssl s_client` is the better test.
  explanationJa: クライアントが持っているのはルート証明書だけなので、サーバーは自身の証明書をルートにつなぐ中間証明書をすべて送る必要があります。ブラウザーは中間証明書のキャッシュや自動取得でこの不備を隠すことがあるため、確認には `openssl s_client` が適しています。

- id: 208.2-chain-file-order
  area: deploying certificate chains
  en: A CA delivers your certificate `www.crt`, its intermediate `sub.crt` and its root `root.crt`. Which command builds a correct file for `SSLCertificateFile` on Apache 2.4.8 or later?
  ja: CA からサーバー証明書 `www.crt`、中間証明書 `sub.crt`、ルート証明書 `root.crt` を受け取りました。Apache 2.4.8 以降の `SSLCertificateFile` に指定する正しいファイルを作るコマンドはどれですか。
  options:
    - en: "`cat www.crt sub.crt > site.pem`"
      key: true
      noteEn: The server certificate, followed by its issuer.
      noteJa: サーバー証明書の後に、その発行者の証明書が続きます。
    - en: "`cat sub.crt www.crt > site.pem`"
      noteEn: The intermediate would be taken as the server certificate and not match the key.
      noteJa: 中間証明書がサーバー証明書とみなされ、鍵と一致しません。
    - en: "`cat www.crt root.crt > site.pem`"
      noteEn: Omits the one certificate that clients lack.
      noteJa: クライアントが持っていない中間証明書が抜けています。
    - en: "`cat root.crt sub.crt www.crt > site.pem`"
      noteEn: The whole chain, but in reverse order.
      noteJa: チェーンはそろっていますが、順序が逆です。
  explanationEn: The file starts with the server certificate and continues with the intermediates towards the root. The root can be left out, as clients must already have it. Before 2.4.8 the intermediates went in `SSLCertificateChainFile`, which is now deprecated.
  explanationJa: ファイルの先頭にサーバー証明書を置き、ルートへ向かう順に中間証明書を続けます。ルート証明書はクライアントが持っている前提なので省略できます。2.4.8 より前は中間証明書を `SSLCertificateChainFile` で指定していましたが、現在は非推奨です。

- id: 208.2-client-certificate-directives
  area: deploying certificate chains
  en: A working HTTPS site is to admit only clients that present a certificate issued by the CA in `/etc/ssl/staff-ca.pem`. Which lines do you add?
  ja: 稼働中の HTTPS サイトで、`/etc/ssl/staff-ca.pem` の CA が発行した証明書を提示するクライアントだけを許可します。追加する行はどれですか。
  options:
    - en: "`SSLCACertificateFile /etc/ssl/staff-ca.pem`"
      key: true
      noteEn: Names the CAs against which client certificates are verified.
      noteJa: クライアント証明書の検証に使う CA を指定します。
    - en: "`SSLVerifyClient require`"
      key: true
      noteEn: Fails the handshake unless a valid client certificate is presented.
      noteJa: 有効なクライアント証明書がなければハンドシェイクを失敗させます。
    - en: "`SSLCertificateChainFile /etc/ssl/staff-ca.pem`"
      noteEn: Adds to the chain that the server sends, without trusting it for clients.
      noteJa: サーバーが送るチェーンに追加するだけで、クライアントの検証には使われません。
    - en: "`SSLVerifyClient optional`"
      noteEn: Asks for a certificate, but also admits clients without one.
      noteJa: 証明書を要求しますが、提示しないクライアントも受け入れます。
  explanationEn: Client authentication needs a demand and a list of trusted issuers. `SSLVerifyClient require` is the demand, and `SSLCACertificateFile` or `SSLCACertificatePath` gives the issuers. `SSLVerifyDepth` limits the length of the client's chain.
  explanationJa: クライアント認証には、証明書の要求と、信頼する発行者の指定が必要です。`SSLVerifyClient require` で要求し、`SSLCACertificateFile` か `SSLCACertificatePath` で発行者を指定します。クライアント側のチェーンの長さは `SSLVerifyDepth` で制限します。
  config:
    checker: apache
    setup: cp /fixtures/ca.crt /etc/ssl/staff-ca.pem

- id: 208.2-ca-path-hash-links
  area: deploying certificate chains
  en: You copy a PEM CA certificate into the directory named by `SSLCACertificatePath` and restart Apache. Client certificates from that CA still fail verification. What else is needed?
  ja: "`SSLCACertificatePath` のディレクトリに PEM 形式の CA 証明書をコピーし、Apache を再起動しました。しかし、その CA のクライアント証明書は検証に失敗します。ほかに何が必要ですか。"
  options:
    - en: A link to it named after its subject hash
      ja: サブジェクトのハッシュ値を名前にしたリンク
      key: true
      noteEn: OpenSSL looks an issuer up by a name such as `9d66eef0.0`.
      noteJa: OpenSSL は `9d66eef0.0` のような名前で発行者を探します。
    - en: The CA's private key in the same directory
      ja: 同じディレクトリに置いた CA の秘密鍵
      noteEn: Verification needs only the CA's public key.
      noteJa: 検証に必要なのは CA の公開鍵だけです。
    - en: A copy of it converted to DER format
      ja: DER 形式に変換した証明書のコピー
      noteEn: The files in this directory must be PEM.
      noteJa: このディレクトリのファイルは PEM 形式でなければなりません。
    - en: An entry for it in a file named `index.txt`
      ja: "`index.txt` というファイルへの証明書の登録"
      noteEn: That is the database in which `openssl ca` records what it issues.
      noteJa: "`openssl ca` が発行済みの証明書を記録するデータベースです。"
  explanationEn: "`SSLCACertificatePath` names a directory with one certificate in each file, found through hash links that `openssl rehash` or `c_rehash` creates. `SSLCACertificateFile` takes the same certificates concatenated in one file and needs no links."
  explanationJa: "`SSLCACertificatePath` には証明書を1ファイルずつ置いたディレクトリを指定し、各証明書は `openssl rehash` や `c_rehash` で作るハッシュ名のリンクから検索されます。`SSLCACertificateFile` は同じ証明書を1つのファイルに連結して使うので、リンクは不要です。"

- id: 208.2-sni-purpose
  area: SNI virtual hosts
  en: Several HTTPS sites, each with its own certificate, share one IP address and port. From what does Apache learn which certificate to present?
  ja: 証明書の異なる複数の HTTPS サイトが、1つの IP アドレスとポートを共有しています。Apache は、提示する証明書を何によって判断しますか。
  options:
    - en: A host name sent in the TLS handshake
      ja: TLS のハンドシェイクでクライアントが送るホスト名
      key: true
      noteEn: The Server Name Indication extension of the ClientHello.
      noteJa: ClientHello の Server Name Indication 拡張です。
    - en: The `Host` header of the client's first request
      ja: クライアントの最初のリクエストの `Host` ヘッダー
      noteEn: It is sent only after the certificate has been presented.
      noteJa: これが送られるのは、証明書を提示した後です。
    - en: A reverse DNS lookup of the server's address
      ja: サーバーのアドレスを DNS で逆引きした結果
      noteEn: The result would be the same for all of the sites.
      noteJa: どのサイトへの接続でも同じ結果になります。
    - en: The Common Name in the client's certificate
      ja: クライアント証明書の Common Name
      noteEn: Identifies the client, and most clients have none.
      noteJa: クライアントを識別するもので、多くのクライアントは持っていません。
  explanationEn: The TLS handshake comes before any HTTP request, so the `Host` header arrives too late to choose a certificate. That once forced each HTTPS site onto its own address. With SNI the client names the host at the start of the handshake.
  explanationJa: TLS のハンドシェイクは HTTP リクエストより前に行われるため、`Host` ヘッダーでは証明書の選択に間に合いません。このため、かつては HTTPS サイトごとに別のアドレスが必要でした。SNI では、クライアントがハンドシェイクの最初にホスト名を伝えます。

- id: 208.2-client-without-sni
  area: TLS virtual-host pitfalls (awareness)
  en: Each PEM file holds a site's key and certificate, and all other settings are defaults. What happens when a client without SNI connects to `shop.example.com`?
  ja: 各 PEM ファイルにはサイトの鍵と証明書が入っており、ほかの設定はデフォルトです。SNI に対応していないクライアントが `shop.example.com` に接続すると、どうなりますか。
  listing: |
    <VirtualHost *:443>
        ServerName www.example.com
        SSLEngine on
        SSLCertificateFile /etc/ssl/private/www.pem
    </VirtualHost>
    <VirtualHost *:443>
        ServerName shop.example.com
        SSLEngine on
        SSLCertificateFile /etc/ssl/private/shop.pem
    </VirtualHost>
  options:
    - en: It gets the certificate in `www.pem`
      ja: "`www.pem` の証明書が提示される"
      key: true
      noteEn: The first virtual host is the default for the handshake.
      noteJa: 最初のバーチャルホストが、ハンドシェイクでのデフォルトになります。
    - en: It gets the certificate in `shop.pem`
      ja: "`shop.pem` の証明書が提示される"
      noteEn: Without SNI, Apache does not know the name in time.
      noteJa: SNI がないと、Apache はこの時点でホスト名を知ることができません。
    - en: It gets both certificates
      ja: 両方の証明書が提示される
      noteEn: A handshake carries one server certificate and its chain.
      noteJa: ハンドシェイクで送られるのは、1つのサーバー証明書とそのチェーンだけです。
    - en: Apache aborts the handshake
      ja: Apache がハンドシェイクを中止する
      noteEn: By default Apache accepts clients that send no name.
      noteJa: デフォルトでは、名前を送らないクライアントも受け入れます。
  explanationEn: With no name to go by, Apache uses the certificate of the first virtual host for that address and port, and the client sees a name mismatch. Separate addresses avoid this, as does one certificate that covers every name.
  explanationJa: 名前が分からない場合、Apache はそのアドレスとポートの最初のバーチャルホストの証明書を使うため、クライアントでは名前の不一致になります。アドレスを分けるか、すべての名前を含む1枚の証明書を使えば回避できます。
  run:
    setup: |
      cat /fixtures/www.crt /fixtures/www.key > /etc/ssl/private/www.pem
      cat /fixtures/ca.crt /fixtures/ca.key > /etc/ssl/private/shop.pem
      cp "$LISTING" /etc/apache2/sites-enabled/tls.conf
      a2enmod -q ssl
      apachectl start
    script: openssl s_client -connect 127.0.0.1:443 -noservername
    assert: expect_match '^subject=CN = www.example.com'

- id: 208.2-wildcard-coverage
  area: TLS virtual-host pitfalls (awareness)
  en: Several virtual hosts are to share this certificate. For which host names is it valid?
  ja: 次の証明書を複数のバーチャルホストで共有します。この証明書が有効なホスト名はどれですか。
  listing: |
    $ openssl x509 -in www.crt -noout -ext subjectAltName
    X509v3 Subject Alternative Name:
        DNS:www.example.com, DNS:*.shop.example.com
  options:
    - en: "`www.example.com`"
      key: true
      noteEn: Listed exactly.
      noteJa: そのままの名前で記載されています。
    - en: "`eu.shop.example.com`"
      key: true
      noteEn: The wildcard stands for the one label `eu`.
      noteJa: ワイルドカードが1つのラベル `eu` に一致します。
    - en: "`shop.example.com`"
      noteEn: A wildcard does not cover the bare domain.
      noteJa: ワイルドカードは、ドメインそのものには一致しません。
    - en: "`www.eu.shop.example.com`"
      noteEn: A wildcard does not span two labels.
      noteJa: ワイルドカードは、2つのラベルにまたがって一致することはありません。
  explanationEn: The Subject Alternative Name extension lets one certificate serve several hosts. A `*` matches exactly one leftmost label, so the bare domain and deeper names must be listed separately.
  explanationJa: Subject Alternative Name 拡張を使うと、1枚の証明書を複数のホストで使えます。`*` が一致するのは左端のラベル1つだけなので、ドメインそのものや、より深い階層の名前は別に記載する必要があります。
  run:
    setup: |
      openssl req -x509 -key /fixtures/www.key -subj /CN=www.example.com -out www.crt \
        -addext "subjectAltName=$(tail -n 1 "$LISTING")"
    script: |
      for host_name in {www,eu.shop,shop,www.eu.shop}.example.com; do
        openssl x509 -in www.crt -noout -checkhost "$host_name"
      done | awk '/does match/ { print $2 }'
    assert: expect_output $'www.example.com\neu.shop.example.com'

- id: 208.2-protocol-selection
  area: protocol and cipher hardening
  en: Apache and its OpenSSL library support TLS 1.0 to 1.3. Which lines enable exactly TLS 1.2 and TLS 1.3?
  ja: Apache と OpenSSL ライブラリは TLS 1.0〜1.3 に対応しています。TLS 1.2 と TLS 1.3 だけを有効にする行はどれですか。
  options:
    - en: "`SSLProtocol -all +TLSv1.2 +TLSv1.3`"
      key: true
      noteEn: Starts from nothing and adds two versions.
      noteJa: すべて無効にしてから、2つのバージョンを追加します。
    - en: "`SSLProtocol all -SSLv3 -TLSv1 -TLSv1.1`"
      key: true
      noteEn: Starts from everything and removes the old versions.
      noteJa: すべて有効にしてから、古いバージョンを除きます。
    - en: "`SSLProtocol all -SSLv3 -TLSv1`"
      noteEn: "`TLSv1` means version 1.0 only, so 1.1 stays enabled."
      noteJa: "`TLSv1` は 1.0 だけを指すので、1.1 が有効なままです。"
    - en: "`SSLProtocol all +TLSv1.2 +TLSv1.3`"
      noteEn: Adds what `all` already includes and removes nothing.
      noteJa: "`all` に含まれるものを追加しているだけで、何も除いていません。"
  explanationEn: "`SSLProtocol` is read from left to right, with `+` adding a version and `-` removing one. SSLv3, TLS 1.0 and TLS 1.1 are all deprecated, and Apache 2.4 no longer supports SSLv2."
  explanationJa: "`SSLProtocol` は左から順に解釈され、`+` でバージョンを追加し、`-` で除外します。SSLv3、TLS 1.0、TLS 1.1 はいずれも非推奨で、SSLv2 は Apache 2.4 ではサポートされていません。"
  config:
    checker: apache

- id: 208.2-cipher-string-anull
  area: protocol and cipher hardening
  en: What does the element `!aNULL` do in this line?
  ja: 次の行の `!aNULL` には、どのような働きがありますか。
  listing: |
    SSLCipherSuite HIGH:!aNULL:!MD5
  options:
    - en: Removes the suites that do not authenticate the server
      ja: サーバーの認証を行わないスイートを除外する
      key: true
      noteEn: "`aNULL` stands for the anonymous suites, which use no certificate."
      noteJa: "`aNULL` は、証明書を使わない匿名のスイートを表します。"
    - en: Removes the suites that do not encrypt the transmitted data
      ja: データを暗号化しないスイートを除外する
      noteEn: Those are `eNULL`, and `HIGH` does not include them.
      noteJa: それは `eNULL` で、`HIGH` にはもともと含まれません。
    - en: Moves the anonymous suites to the end of the list
      ja: 匿名のスイートをリストの末尾へ移す
      noteEn: Moving to the end is the prefix `+`.
      noteJa: 末尾へ移すのは接頭辞 `+` です。
    - en: Refuses clients that present no certificate
      ja: 証明書を提示しないクライアントの接続を拒否する
      noteEn: The job of `SSLVerifyClient require`.
      noteJa: "`SSLVerifyClient require` の役割です。"
  explanationEn: "`SSLCipherSuite` takes an OpenSSL cipher string, in which `!` excludes a group for good. Anonymous suites may encrypt strongly and so count as `HIGH`, but they are open to man-in-the-middle attacks. TLS 1.3 suites are set separately, with `SSLCipherSuite TLSv1.3`."
  explanationJa: "`SSLCipherSuite` には OpenSSL の暗号リストを指定し、`!` はそのグループを完全に除外します。匿名のスイートは暗号が強ければ `HIGH` に含まれますが、中間者攻撃を防げません。TLS 1.3 のスイートは `SSLCipherSuite TLSv1.3` で別に設定します。"
  config:
    checker: apache

- id: 208.2-server-cipher-preference
  area: protocol and cipher hardening
  en: "`SSLCipherSuite` lists the strongest suite first, yet clients that support it still end up with one from further down. Which setting makes the server's order count?"
  ja: "`SSLCipherSuite` の先頭に最も強いスイートを書いたのに、それに対応するクライアントとの間でも下位のスイートが選ばれます。サーバー側の順序を優先させる設定はどれですか。"
  options:
    - en: "`SSLHonorCipherOrder on`"
      key: true
      noteEn: Picks the first suite of the server's list that the client offers.
      noteJa: サーバーのリストのうち、クライアントも対応する最初のスイートを選びます。
    - en: "`SSLOptions +StrictRequire`"
      noteEn: Stops `Satisfy any` from overriding a denial by `SSLRequireSSL`.
      noteJa: "`SSLRequireSSL` による拒否が `Satisfy any` で覆されないようにします。"
    - en: "`SSLProxyCipherSuite HIGH`"
      noteEn: Applies when Apache connects to a backend as a proxy.
      noteJa: Apache がプロキシとしてバックエンドへ接続するときの設定です。
    - en: "`SSLCompression off`"
      noteEn: Disables TLS compression, against the CRIME attack.
      noteJa: CRIME 攻撃への対策として TLS の圧縮を無効にします。
  explanationEn: "`SSLCipherSuite` sets which suites are permitted, but by default the client's preference chooses among them. With `SSLHonorCipherOrder on`, the server's preference is used instead."
  explanationJa: "`SSLCipherSuite` は使用を認めるスイートを定めますが、デフォルトではその中からクライアントの優先順位で選ばれます。`SSLHonorCipherOrder on` にすると、サーバーの優先順位が使われます。"
  config:
    checker: apache

- id: 208.2-tokens-and-signature
  area: protocol and cipher hardening
  en: Apache 2.4.62 on Debian has these settings. Which `Server` header do its responses carry?
  ja: Debian の Apache 2.4.62 を次のように設定しています。応答に付く `Server` ヘッダーはどれですか。
  listing: |
    ServerTokens OS
    ServerSignature Off
  options:
    - en: "`Apache/2.4.62 (Debian)`"
      key: true
      noteEn: The level `OS` gives the full version and the system.
      noteJa: "`OS` では、完全なバージョンと OS の種類が示されます。"
    - en: "`Apache/2.4.62`"
      noteEn: The header for `ServerTokens Minimal`.
      noteJa: "`ServerTokens Minimal` の場合のヘッダーです。"
    - en: "`Apache`"
      noteEn: The header for `ServerTokens Prod`.
      noteJa: "`ServerTokens Prod` の場合のヘッダーです。"
    - en: None at all
      ja: 付かない
      noteEn: Neither directive can remove the header.
      noteJa: どちらのディレクティブでも、ヘッダー自体は消せません。
  explanationEn: "`ServerTokens` alone decides what the `Server` header reveals, for the whole server. `ServerSignature` only switches the footer on pages that Apache generates, such as error pages and directory listings."
  explanationJa: "`Server` ヘッダーの内容を決めるのは `ServerTokens` だけで、サーバー全体に適用されます。`ServerSignature` は、エラーページやディレクトリ一覧など Apache が生成するページのフッターを切り替えるだけです。"
  run:
    setup: |
      cp "$LISTING" /etc/apache2/conf-available/security.conf
      apachectl start
    script: curl -sI http://127.0.0.1/
    assert: "expect_match '^Server: Apache/2\\.4\\.[0-9]+ \\(Debian\\)'"

- id: 208.2-trace-enable-off
  area: protocol and cipher hardening
  en: After a security audit, `TraceEnable Off` is added to Apache's configuration. What changes?
  ja: セキュリティ監査を受けて、Apache の設定に `TraceEnable Off` を追加しました。何が変わりますか。
  options:
    - en: A method that echoes the request is answered with 405
      ja: リクエストをそのまま返すメソッドに 405 で応答する
      key: true
      noteEn: "`TRACE` requests get Method Not Allowed."
      noteJa: "`TRACE` リクエストは Method Not Allowed になります。"
    - en: The log levels `trace1` to `trace8` are suppressed
      ja: "`trace1`〜`trace8` のログが出なくなる"
      noteEn: Those are controlled by `LogLevel`.
      noteJa: これらは `LogLevel` で制御します。
    - en: Error pages no longer show scripts' stack traces
      ja: エラーページにスタックトレースが出なくなる
      noteEn: A setting of the application, such as PHP's `display_errors`.
      noteJa: PHP の `display_errors` など、アプリケーション側の設定です。
    - en: Apache no longer sets cookies that track visitors
      ja: 訪問者を追跡する Cookie を発行しなくなる
      noteEn: That is `CookieTracking` of mod_usertrack.
      noteJa: mod_usertrack の `CookieTracking` の機能です。
  explanationEn: The HTTP method `TRACE` sends the received request back, including cookies and credentials, and scanners report it as a cross-site tracing risk. Apache's built-in default allows it. `<Limit>` cannot restrict this method, so `TraceEnable Off` is the way to refuse it.
  explanationJa: HTTP の `TRACE` メソッドは、受け取ったリクエストを Cookie や認証情報ごと返すため、スキャナーはクロスサイトトレーシングの危険として指摘します。Apache 本体のデフォルトでは有効です。このメソッドは `<Limit>` では制限できないので、`TraceEnable Off` で拒否します。
  run:
    setup: |
      echo 'TraceEnable Off' > /etc/apache2/conf-available/security.conf
      apachectl start
    script: curl -s -o /dev/null -w '%{http_code}' -X TRACE http://127.0.0.1/
    assert: expect_output 405
