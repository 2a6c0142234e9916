- id: 208.2-genrsa-key
  area: creating keys and CSRs
  command: openssl
  en: With OpenSSL's RSA-specific key generation subcommand, write an unencrypted private key to `www.key`, stating the size `2048` explicitly.
  ja: OpenSSL の RSA 専用の鍵生成サブコマンドで、鍵長 `2048` を明示して、暗号化しない秘密鍵を `www.key` に作成してください。
  answers:
    - openssl genrsa -out www.key 2048
  also:
    - openssl genrsa -out ./www.key 2048
    - openssl genrsa 2048 > «¦./»www.key
  sudo: true
  explanationEn: "`genrsa` (generate RSA) writes to the file named by `-out`, and the size in bits must come last. `-aes256` would add a passphrase. The newer `genpkey` does the same for any algorithm."
  explanationJa: "`genrsa`（generate RSA）は `-out` のファイルに鍵を出力します。ビット数は必ず最後に書きます。`-aes256` を付けるとパスフレーズで保護されます。新しい `genpkey` は、どのアルゴリズムの鍵でも生成できます。"
  run:
    assert: expect_match '2048 bit' <(openssl rsa -in www.key -noout -text)

- id: 208.2-req-from-existing-key
  area: creating keys and CSRs
  command: openssl
  en: Create the certificate signing request `www.csr` for the existing private key `www.key`. Keep the default digest and enter the subject at the prompts.
  ja: 既存の秘密鍵 `www.key` から、証明書署名要求 `www.csr` を作成してください。ダイジェストはデフォルトのままとし、サブジェクトは対話形式で入力します。
  answers:
    - openssl req «any:-new¦-key www.key¦-out www.csr»
  also:
    - openssl req «any:-new¦-key ./www.key¦-out ./www.csr»
    - openssl req «any:-new¦-key www.key» > www.csr
    - openssl req -new «any:«-sha256¦-nodes¦-noenc»¦-key www.key¦-out www.csr»
  sudo: true
  explanationEn: "`req` (request) with `-new` builds a CSR instead of reading one. `-key` names an existing key, whereas `-newkey` and `-keyout` would generate another."
  explanationJa: "`req`（request）に `-new` を付けると、CSR を読むのではなく新規に作成します。`-key` は既存の鍵を指定します。鍵も同時に生成する場合は `-newkey` と `-keyout` を使います。"
  run:
    setup: &prepare_key_and_subject |
      source /fixtures/tls.sh
      cp /fixtures/www.key .
      exec <<< "$SUBJECT_INPUT"
    assert: expect_equal "$(openssl req -in www.csr -noout -pubkey)" "$(</fixtures/www.pub)"

- id: 208.2-req-self-signed
  area: self-signing certificates
  command: openssl
  en: With `openssl req`, create the self-signed certificate `www.crt` straight from the existing key `www.key`. Give no validity or digest option, and enter the subject at the prompts.
  ja: "`openssl req` で、既存の鍵 `www.key` から直接、自己署名証明書 `www.crt` を作成してください。有効期間とダイジェストは指定せず、サブジェクトは対話形式で入力します。"
  answers:
    - openssl req «any:-new¦-x509¦-key www.key¦-out www.crt»
  also:
    - openssl req «any:-x509¦-key www.key¦-out www.crt»
    - openssl req «-x509¦-x509 -new¦-new -x509» «any:«-nodes¦-noenc»¦-key www.key -out www.crt»
    - openssl req «-x509¦-x509 -new¦-new -x509» -key ./www.key -out ./www.crt
    - openssl req «-x509¦-x509 -new¦-new -x509» -key www.key > www.crt
  sudo: true
  explanationEn: "`-x509` makes `req` output an X.509 certificate instead of a request, signed with the key given by `-key`. It is valid for 30 days unless `-days` says otherwise."
  explanationJa: "`-x509` を付けると、`req` は署名要求の代わりに、`-key` の鍵で署名した X.509 証明書を出力します。有効期間は、`-days` で指定しなければ30日です。"
  run:
    setup: *prepare_key_and_subject
    assert: expect_equal "$(openssl x509 -in www.crt -noout -pubkey)" "$(</fixtures/www.pub)"

- id: 208.2-req-show-text
  area: creating keys and CSRs
  command: openssl
  en: Show the full contents of the signing request `www.csr` in readable form, without the PEM block and without checking its signature.
  ja: 署名要求 `www.csr` の内容全体を、読める形式で表示してください。PEM のブロックは出力せず、署名の検証も行いません。
  answers:
    - openssl req «any:-in www.csr¦-noout¦-text»
  also:
    - openssl req «any:-in ./www.csr¦-noout¦-text»
    - openssl req «any:-noout¦-text» < www.csr
    - cat www.csr | openssl req «any:-noout¦-text»
  sudo: true
  explanationEn: "`req` reads the request named by `-in` (input). `-text` decodes it, and `-noout` (no output) omits the encoded copy. For a certificate, the same options go with the subcommand `x509`."
  explanationJa: "`req` は `-in`（input）の署名要求を読み込みます。`-text` で内容を表示し、`-noout`（no output）で符号化されたデータの出力を省きます。証明書の場合は、サブコマンド `x509` に同じオプションを付けます。"
  run:
    setup: cp /fixtures/www.csr .
    assert: |
      expect_match 'Subject: CN = www.example.com'
      expect_no_match BEGIN

- id: 208.2-x509-end-date
  area: TLS files and tooling
  command: openssl
  en: With one OpenSSL command and no pipe, print the expiry date of the certificate `www.crt` and nothing else.
  ja: パイプを使わずに OpenSSL のコマンド1つで、証明書 `www.crt` の有効期限（終了日時）だけを表示してください。
  answers:
    - openssl x509 «any:-in www.crt¦-noout¦-enddate»
  also:
    - openssl x509 «any:-in ./www.crt¦-noout¦-enddate»
    - openssl x509 «any:-noout¦-enddate» < www.crt
  sudo: true
  explanationEn: "`x509` handles certificates. `-enddate` prints the `notAfter` field, and `-noout` (no output) omits the PEM block. `-dates` would print the start date as well."
  explanationJa: "`x509` は証明書を扱うサブコマンドです。`-enddate` は `notAfter` フィールドを表示し、`-noout`（no output）は PEM のブロックを省きます。`-dates` では開始日時も表示されます。"
  run:
    setup: cp /fixtures/www.crt .
    assert: |
      expect_match '^notAfter='
      expect_equal "$(wc -l < "$OUT")" 1

- id: 208.2-remove-key-passphrase
  area: creating keys and CSRs
  command: openssl
  en: With OpenSSL, write a copy of the passphrase-protected RSA key `enc.key` to `www.key` with no passphrase. Enter the current one at the prompt.
  ja: OpenSSL で、パスフレーズ付きの RSA 鍵 `enc.key` から、パスフレーズなしの鍵 `www.key` を作成してください。現在のパスフレーズは対話形式で入力します。
  answers:
    - openssl rsa «any:-in enc.key¦-out www.key»
    - openssl pkey «any:-in enc.key¦-out www.key»
  also:
    - openssl «rsa¦pkey» «any:-in ./enc.key¦-out ./www.key»
    - openssl «rsa¦pkey» -in enc.key > www.key
  sudo: true
  explanationEn: "`rsa`, or `pkey` for any key type, decrypts the key named by `-in`. The copy written to `-out` is unencrypted unless a cipher such as `-aes256` is given, so Apache can start unattended with it."
  explanationJa: "`rsa`（鍵の種類を問わない場合は `pkey`）は、`-in` の鍵を復号します。`-aes256` などの暗号を指定しなければ `-out` には暗号化されていない鍵が出力されるので、Apache を無人で起動できます。"
  run:
    setup: |
      cp /fixtures/enc.key .
      exec <<< s3cret
    assert: cmp www.key /fixtures/www.key

- id: 208.2-verify-against-ca
  area: deploying certificate chains
  command: openssl
  en: With OpenSSL, check that the certificate file `www.crt` validates against the root certificate in the file `ca.crt`.
  ja: OpenSSL で、証明書ファイル `www.crt` が、ファイル `ca.crt` のルート証明書で検証できることを確認してください。
  answers:
    - openssl verify «¦-verbose» «-CAfile¦-trusted» ca.crt www.crt
  also:
    - openssl verify «¦-verbose» «-CAfile¦-trusted» ./ca.crt «¦./»www.crt
    - openssl verify «any:-show_chain¦-CAfile ca.crt» www.crt
    - openssl verify -CAfile ca.crt «./¦< »www.crt
  sudo: true
  explanationEn: "`verify` builds a chain to a certificate in `-CAfile` and prints `OK` on success. Intermediate certificates are supplied with `-untrusted`."
  explanationJa: "`verify` は `-CAfile` の証明書までのチェーンを構築し、成功すると `OK` を表示します。中間証明書は `-untrusted` で渡します。"
  run:
    setup: cp /fixtures/www.crt /fixtures/ca.crt .
    assert: "expect_match '(www.crt|stdin): OK$'"

- id: 208.2-s-client-server-name
  area: SNI virtual hosts
  command: openssl
  en: With OpenSSL, open an interactive TLS connection to `web1:443` and request `www.example.com` through SNI. Add no other option.
  ja: OpenSSL で `web1:443` に対話的な TLS 接続を開き、SNI で `www.example.com` を要求してください。ほかのオプションは付けません。
  answers:
    - openssl s_client «any:-connect web1:443¦-servername www.example.com»
  also:
    - openssl s_client -servername www.example.com web1:443
    - openssl s_client «any:-host web1 -port 443¦-servername www.example.com»
  explanationEn: "`s_client` (SSL client) connects to the address after `-connect` and shows the certificate chain, protocol and cipher. `-servername` sets the SNI name, so you can test a virtual host before DNS points to the server."
  explanationJa: "`s_client`（SSL client）は `-connect` の宛先に接続し、証明書チェーン、プロトコル、暗号を表示します。`-servername` は SNI の名前を指定するので、DNS を切り替える前でもバーチャルホストをテストできます。"
  run:
    setup: |
      source /fixtures/tls.sh
      start_tls_server
    assert: expect_match '^subject=CN = www.example.com'

- id: 208.2-ca-pl-new-ca
  area: self-signing certificates
  command: CA.pl
  en: OpenSSL's Perl helper script for certificate tasks is on your `PATH`. Use it to set up a new certificate authority.
  ja: 証明書の操作を補助する OpenSSL 付属の Perl スクリプトに `PATH` が通っています。これを使って、新しい認証局を作成してください。
  answers:
    - CA.pl -newca
  also:
    - /usr/lib/ssl/misc/CA.pl -newca
  sudo: true
  explanationEn: "`-newca` (new CA) creates the directory tree, by default `demoCA`, with the CA's certificate `cacert.pem` and key `private/cakey.pem`. Debian installs the script in `/usr/lib/ssl/misc/`."
  explanationJa: "`-newca`（new CA）はディレクトリ一式（デフォルトは `demoCA`）を作り、CA の証明書 `cacert.pem` と鍵 `private/cakey.pem` を置きます。Debian では、このスクリプトは `/usr/lib/ssl/misc/` にあります。"
  run:
    setup: |
      ln -s /usr/lib/ssl/misc/CA.pl /usr/local/bin/
      exec <<< /fixtures/ca.pem
    assert: expect_match 'BEGIN CERTIFICATE' demoCA/cacert.pem

- id: 208.2-certificate-key-directive
  area: TLS files and tooling
  en: Name the mod_ssl directive that points to the server's private key when it is stored apart from the certificate.
  ja: サーバーの秘密鍵を証明書とは別のファイルに保存している場合に、その鍵を指定する mod_ssl のディレクティブの名前を答えてください。
  answers:
    - «SSLCertificateKeyFile¦sslcertificatekeyfile¦SSLCertificateKeyfile¦SSLCERTIFICATEKEYFILE»
  explanationEn: "`SSLCertificateKeyFile` names the key that belongs to the certificate in `SSLCertificateFile`. Together with `SSLEngine on`, these make a minimal HTTPS virtual host."
  explanationJa: "`SSLCertificateKeyFile` には、`SSLCertificateFile` の証明書と対になる鍵を指定します。この2つと `SSLEngine on` が、HTTPS のバーチャルホストの最小構成です。"
  config:
    checker: apache
    template: "%KEY% /fixtures/www.key"

- id: 208.2-server-tokens-prod
  area: protocol and cipher hardening
  en: Write the Apache directive, with its argument, that reduces the `Server` response header to the single word `Apache`.
  ja: 応答の `Server` ヘッダーを `Apache` の1語だけにする Apache のディレクティブを、引数も含めて書いてください。
  answers:
    - ServerTokens «Prod¦ProductOnly¦prod¦productonly»
  also:
    - ServerTokens PROD
    - servertokens «Prod¦ProductOnly¦prod¦productonly»
  explanationEn: "`Prod` (product only) is the least revealing level, followed by `Major`, `Minor`, `Minimal`, `OS` and the default, `Full`. Despite its name, `Minimal` shows the whole version number."
  explanationJa: "`Prod`（product only）が最も情報の少ない設定で、`Major`、`Minor`、`Minimal`、`OS`、デフォルトの `Full` の順に増えます。`Minimal` は名前に反して、バージョン番号をすべて表示します。"
  config:
    checker: apache

- id: 208.2-server-signature-off
  area: protocol and cipher hardening
  en: Write the Apache directive, with its argument, that removes the footer with the server's version and host name from generated error pages.
  ja: 自動生成されるエラーページから、サーバーのバージョンやホスト名を示すフッターをなくす Apache のディレクティブを、引数も含めて書いてください。
  answers:
    - ServerSignature «Off¦off¦OFF»
  also:
    - serversignature «Off¦off»
  explanationEn: "`ServerSignature` takes `On`, `Off` or `EMail`, which adds a link to the `ServerAdmin` address. `Off` is Apache's built-in default, but Debian's configuration turns the footer on."
  explanationJa: "`ServerSignature` の値は `On`、`Off`、`EMail`（`ServerAdmin` へのリンクを追加）です。Apache 本体のデフォルトは `Off` ですが、Debian の設定ではフッターが有効になっています。"
  config:
    checker: apache
