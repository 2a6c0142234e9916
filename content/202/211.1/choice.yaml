- id: 211.1-duplicate-parameter
  area: Postfix main.cf, master.cf
  en: A colleague appended a line to `/etc/postfix/main.cf`, which now ends like this. Which value of `relayhost` does Postfix use after a reload?
  ja: 同僚が `/etc/postfix/main.cf` に1行追記したため、ファイルの末尾は次のようになっています。再読み込みの後、Postfix が使う `relayhost` の値はどれですか。
  listing: |
    relayhost = [gw1.example.net]
    mydomain = example.com
    recipient_delimiter = +
    relayhost = [gw2.$mydomain]
  options:
    - en: "`[gw2.example.com]`"
      key: true
      noteEn: The last definition, with `$mydomain` expanded.
      noteJa: 最後の定義の `$mydomain` を展開した値です。
    - en: "`[gw1.example.net]`"
      noteEn: The earlier definition, which the later one overrides.
      noteJa: 先にある定義で、後の定義に上書きされます。
    - en: "`[gw2.]`"
      noteEn: "The result if `$mydomain` were empty; it is a Postfix parameter, not a shell variable."
      noteJa: "`$mydomain` が空の場合の値です。これはシェル変数ではなく Postfix のパラメーターです。"
    - en: "`[gw1.example.net], [gw2.example.com]`"
      noteEn: Repeated definitions are not merged into a list.
      noteJa: 重複した定義が1つのリストに結合されることはありません。
  explanationEn: "When `main.cf` defines a parameter more than once, only the last definition counts. `$name` refers to another parameter, wherever in the file that one is defined. `postconf -x relayhost` shows the resulting value."
  explanationJa: "`main.cf` で同じパラメーターを複数回定義すると、最後の定義だけが有効になります。`$名前` は、ファイル内の位置に関係なく、ほかのパラメーターの値を参照します。最終的な値は `postconf -x relayhost` で確認できます。"
  run:
    setup: &append_listing |
      source /fixtures/helpers.sh
      configure_mail_host
      append_main_cf "$LISTING"
    script: postconf -xh relayhost

- id: 211.1-master-cf-process-limit
  area: Postfix main.cf, master.cf
  en: What does the `20` in this `master.cf` entry set?
  ja: 次の `master.cf` のエントリで、`20` は何を設定していますか。
  listing: |
    # postconf -M smtp/inet
    smtp       inet  n       -       y       -       20      smtpd
  options:
    - en: The limit on running processes
      ja: 同時プロセス数の上限
      key: true
      noteEn: The seventh field is the process limit.
      noteJa: 第7フィールドはプロセス数の上限です。
    - en: The wake-up interval in seconds
      ja: サービスの起動間隔（秒）
      noteEn: That is the sixth field, used by services such as `pickup` and `qmgr`.
      noteJa: これは第6フィールドで、`pickup` や `qmgr` などが使います。
    - en: The limit on recipients per message
      ja: メール1通あたりの宛先数の上限
      noteEn: That is the parameter `smtpd_recipient_limit`.
      noteJa: これはパラメーター `smtpd_recipient_limit` で設定します。
    - en: The TCP port that `smtpd` listens on
      ja: "`smtpd` が待ち受ける TCP ポート"
      noteEn: The first field gives the port, here by its service name `smtp`.
      noteJa: ポートは第1フィールドで決まります。ここではサービス名の `smtp` です。
  explanationEn: "A `master.cf` entry has eight fields: service, type, private, unpriv, chroot, wakeup, maxproc and command. A `-` means the default, which for maxproc is `default_process_limit` (100). One `smtpd` process serves one client at a time, so this server handles at most 20 sessions at once."
  explanationJa: "`master.cf` のエントリは、service、type、private、unpriv、chroot、wakeup、maxproc、command の8フィールドからなります。`-` は既定値を表し、maxproc では `default_process_limit`（100）です。`smtpd` は1プロセスで一度に1つのクライアントを扱うため、このサーバーの同時セッション数は最大20です。"

- id: 211.1-relayhost-brackets
  area: Postfix main.cf, master.cf
  en: "In `relayhost = [smtp.example.net]:587`, what do the square brackets tell Postfix to do?"
  ja: "`relayhost = [smtp.example.net]:587` の角かっこは、Postfix に何を指示していますか。"
  options:
    - en: Skip the MX lookup
      ja: MX レコードを検索しない
      key: true
      noteEn: Postfix resolves the name to an address and connects there.
      noteJa: その名前を直接アドレスに解決して接続します。
    - en: Connect over IPv6 only
      ja: IPv6 だけで接続する
      noteEn: "`inet_protocols` selects the IP versions."
      noteJa: IP のバージョンは `inet_protocols` で選びます。
    - en: Require TLS for this host
      ja: このホストには TLS を必須にする
      noteEn: "`smtp_tls_security_level` or a TLS policy table does that."
      noteJa: これは `smtp_tls_security_level` や TLS ポリシーテーブルで設定します。
    - en: Use the host only as a fallback
      ja: 配送できないときだけこのホストを使う
      noteEn: That is the role of `smtp_fallback_relay`.
      noteJa: これは `smtp_fallback_relay` の役割です。
  explanationEn: "`relayhost` is the next hop for non-local mail. A bare name is treated as a mail domain, so Postfix looks up its MX records first. Brackets turn that lookup off, and `:587` selects the port."
  explanationJa: "`relayhost` は、ローカル以外に宛てたメールの次の転送先です。名前だけを書くとメールドメインとして扱われ、まず MX レコードが検索されます。角かっこで囲むとこの検索は行われず、`:587` でポートを指定できます。"

- id: 211.1-myorigin-sender-domain
  area: Postfix main.cf, master.cf
  en: Mail from cron jobs leaves a Postfix host with the sender `root@web1.example.com`. Which `main.cf` line changes the domain that is appended to such local senders to `example.com`?
  ja: Postfix のホストから、cron ジョブのメールが送信者 `root@web1.example.com` として送られています。このようなローカルの送信者に補われるドメインを `example.com` に変更する `main.cf` の行はどれですか。
  options:
    - en: "`myorigin = example.com`"
      key: true
      noteEn: The domain appended to locally posted addresses that have none.
      noteJa: ローカルで投函された、ドメインのないアドレスに補うドメインです。
    - en: "`mydestination = example.com`"
      noteEn: Lists the domains that are delivered to local accounts.
      noteJa: ローカルのアカウントに配送するドメインを列挙します。
    - en: "`relay_domains = example.com`"
      noteEn: Lists the domains that are accepted and passed to another server.
      noteJa: 受け取って別のサーバーへ中継するドメインを列挙します。
    - en: "`smtp_helo_name = example.com`"
      noteEn: Changes only the name sent with `EHLO` or `HELO`.
      noteJa: "`EHLO` や `HELO` で名乗る名前だけを変更します。"
  explanationEn: "Postfix completes a bare name such as `root` with `@$myorigin`. The built-in default is `$myhostname`, and `$mydomain` is the usual choice for a site-wide address. Unqualified recipients are completed in the same way."
  explanationJa: "Postfix は、`root` のようなドメインのない名前に `@$myorigin` を補います。組み込みの既定値は `$myhostname` で、組織共通のアドレスにするには `$mydomain` を指定するのが一般的です。ドメインのない宛先も同じように補完されます。"
  config: &check_key
    checker: postfix
    template: "%KEY%"

- id: 211.1-home-mailbox-maildir
  area: Postfix main.cf, master.cf
  en: Postfix's own `local` agent writes the mailboxes on this host. Which `main.cf` line makes it store each message as a separate file in a Maildir inside the user's home directory?
  ja: このホストでは、Postfix 自身の `local` エージェントがメールボックスに書き込みます。ユーザーのホームディレクトリ内の Maildir に、メールを1通ずつ別のファイルとして保存させる `main.cf` の行はどれですか。
  options:
    - en: "`home_mailbox = Maildir/`"
      key: true
      noteEn: The trailing slash selects the Maildir format.
      noteJa: 末尾のスラッシュで Maildir 形式が選ばれます。
    - en: "`home_mailbox = Maildir`"
      noteEn: Appends all mail to one mbox file that is merely named `Maildir`.
      noteJa: "`Maildir` という名前の1つの mbox ファイルに、すべてのメールを追記します。"
    - en: "`mail_spool_directory = /var/mail/`"
      noteEn: Uses the Maildir format, but under `/var/mail`.
      noteJa: Maildir 形式になりますが、保存先は `/var/mail` の下です。
    - en: "`mail_location = maildir:~/Maildir`"
      noteEn: A Dovecot setting, which Postfix does not use.
      noteJa: Dovecot の設定であり、Postfix では使われません。
  explanationEn: "`home_mailbox` is a path relative to the user's home directory. A trailing `/` means Maildir, and anything else means mbox, whatever the name. If `mailbox_command` or `mailbox_transport` is set, it takes precedence."
  explanationJa: "`home_mailbox` には、ユーザーのホームディレクトリからの相対パスを指定します。名前に関係なく、末尾が `/` なら Maildir 形式、そうでなければ mbox 形式です。`mailbox_command` や `mailbox_transport` が設定されている場合は、そちらが優先されます。"
  config: *check_key

- id: 211.1-inet-interfaces-restart
  area: Postfix main.cf, master.cf
  en: You changed `inet_interfaces` from `loopback-only` to `all` and ran `postfix reload`, but port 25 is still open on loopback only. What do you do next?
  ja: "`inet_interfaces` を `loopback-only` から `all` に変更して `postfix reload` を実行しましたが、25番ポートはループバックでしか開いていません。次に何をしますか。"
  options:
    - en: Stop Postfix and start it again
      ja: Postfix を停止してから起動し直す
      key: true
      noteEn: "`master` takes up this parameter only when it starts."
      noteJa: "`master` がこのパラメーターを反映するのは起動時だけです。"
    - en: Run `postmap` on `main.cf`
      ja: "`main.cf` に対して `postmap` を実行する"
      noteEn: "`postmap` builds lookup tables; `main.cf` is read as text."
      noteJa: "`postmap` は検索テーブルを作成します。`main.cf` はテキストのまま読み込まれます。"
    - en: Add the host's address to `mynetworks`
      ja: ホストのアドレスを `mynetworks` に追加する
      noteEn: That marks clients as trusted and opens no socket.
      noteJa: 信頼するクライアントの指定であり、ソケットは開きません。
    - en: Run `postfix flush`
      ja: "`postfix flush` を実行する"
      noteEn: That retries the delivery of queued mail.
      noteJa: キューにあるメールの配送を再試行するコマンドです。
  explanationEn: "`postfix reload` is enough for nearly every change to `main.cf` and `master.cf`. `inet_interfaces` and `inet_protocols` are exceptions: the running `master` logs a warning and ignores the new value until Postfix is stopped and started."
  explanationJa: "`main.cf` と `master.cf` の変更は、ほとんどが `postfix reload` で反映されます。`inet_interfaces` と `inet_protocols` は例外です。動作中の `master` は警告をログに記録し、Postfix を停止して起動し直すまで新しい値を無視します。"

- id: 211.1-submission-overrides
  area: Postfix TLS basics
  en: "`main.cf` has `smtpd_tls_security_level = may` and a working certificate. You add this to `master.cf`, next to the standard `smtp` service. Which statements are correct?"
  ja: "`main.cf` には `smtpd_tls_security_level = may` と有効な証明書が設定されています。`master.cf` に、標準の `smtp` サービスに加えて次の設定を追加しました。正しい説明はどれですか。"
  listing: |
    submission inet n - y - - smtpd
      -o smtpd_tls_security_level=encrypt
      -o smtpd_sasl_auth_enable=yes
  options:
    - en: Clients on port 587 must use `STARTTLS` before sending mail
      ja: 587番ポートのクライアントは、送信前に `STARTTLS` を使う必要がある
      key: true
      noteEn: "`submission` is port 587, and `encrypt` makes TLS mandatory there."
      noteJa: "`submission` は587番ポートで、`encrypt` により TLS が必須になります。"
    - en: Clients on port 25 can still deliver mail without TLS
      ja: 25番ポートのクライアントは、引き続き TLS なしでも配送できる
      key: true
      noteEn: The `smtp` service keeps the value `may` from `main.cf`.
      noteJa: "`smtp` サービスには、`main.cf` の `may` がそのまま適用されます。"
    - en: The value in `main.cf` takes precedence over the `-o` line
      ja: "`-o` の行よりも `main.cf` の値が優先される"
      noteEn: The precedence is the reverse; `-o` overrides `main.cf`.
      noteJa: 優先順位は逆で、`-o` が `main.cf` を上書きします。
    - en: Postfix starts to accept connections on port 465
      ja: Postfix が465番ポートで接続を受け付けるようになる
      noteEn: Port 465 is the separate service `submissions`, also called `smtps`.
      noteJa: 465番ポートは、別のサービスである `submissions`（`smtps`）です。
  explanationEn: "`-o name=value` in `master.cf` overrides a parameter for that service only. One Postfix can therefore stay open to other mail servers on port 25 and demand encryption from mail clients on port 587. The `-o` lines start with whitespace because they continue the entry."
  explanationJa: "`master.cf` の `-o 名前=値` は、そのサービスに限ってパラメーターを上書きします。これにより、25番ポートではほかのメールサーバーを広く受け入れ、587番ポートではメールクライアントに暗号化を要求できます。`-o` の行はエントリの継続行なので、空白で始めます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      cat "$LISTING" >>/etc/postfix/master.cf
      backdate_postfix_config
    script: postconf -P '*/inet/smtpd_tls_security_level'
    assert: expect_output 'submission/inet/smtpd_tls_security_level = encrypt'

- id: 211.1-outbound-tls-missing
  area: Postfix TLS basics
  en: These are a Postfix 3.7 server's only TLS settings. Incoming mail uses TLS, but outgoing mail never does. Which line makes it use TLS whenever the receiving server offers it?
  ja: Postfix 3.7 のサーバーの TLS 設定は次のものだけです。受信では TLS が使われますが、送信ではまったく使われません。相手のサーバーが対応していれば TLS を使うようにする行はどれですか。
  listing: |
    smtpd_tls_cert_file = /etc/ssl/certs/mail.pem
    smtpd_tls_key_file = /etc/ssl/private/mail.key
    smtpd_tls_security_level = may
  options:
    - en: "`smtp_tls_security_level = may`"
      key: true
      noteEn: Turns on opportunistic TLS in the SMTP client.
      noteJa: SMTP クライアントで日和見的な TLS を有効にします。
    - en: "`smtpd_tls_security_level = encrypt`"
      noteEn: Makes TLS mandatory for incoming connections.
      noteJa: 受信側の接続で TLS を必須にします。
    - en: "`smtpd_use_tls = yes`"
      noteEn: The old way to offer `STARTTLS` to incoming clients.
      noteJa: 接続してきたクライアントに `STARTTLS` を提示する、古い書き方です。
    - en: "`smtp_tls_loglevel = 1`"
      noteEn: Logs outgoing TLS handshakes but does not enable them.
      noteJa: 送信時の TLS ハンドシェイクを記録しますが、TLS を有効にはしません。
  explanationEn: "Parameters that start with `smtpd_` configure the server that receives mail, and those that start with `smtp_` the client that sends it. Each direction has its own security level. The client needs no certificate of its own to encrypt a connection."
  explanationJa: "`smtpd_` で始まるパラメーターはメールを受信するサーバー側、`smtp_` で始まるパラメーターは送信するクライアント側の設定です。セキュリティレベルは方向ごとに指定します。クライアント側は、自分の証明書がなくても接続を暗号化できます。"
  config:
    checker: postfix
    template: |
      %LISTING%
      %KEY%

- id: 211.1-tls-auth-only
  area: Postfix TLS basics
  en: A Postfix server offers SASL logins and `STARTTLS` on port 25. It must keep accepting unencrypted mail from other servers, but offer `AUTH` only inside TLS. Which setting does that?
  ja: Postfix のサーバーが、25番ポートで SASL 認証と `STARTTLS` を提供しています。ほかのサーバーからの暗号化されていないメールは引き続き受け取り、`AUTH` は TLS の中でだけ提示します。適切な設定はどれですか。
  options:
    - en: "`smtpd_tls_auth_only = yes`"
      key: true
      noteEn: Hides and refuses `AUTH` until the session is encrypted.
      noteJa: セッションが暗号化されるまで、`AUTH` を提示も受理もしません。
    - en: "`smtpd_tls_wrappermode = yes`"
      noteEn: Expects TLS from the first byte, as on port 465, so plain SMTP fails.
      noteJa: 465番ポートのように接続直後から TLS を使うため、平文の SMTP は失敗します。
    - en: "`smtpd_tls_ask_ccert = yes`"
      noteEn: Requests a client certificate during the handshake.
      noteJa: ハンドシェイクの際にクライアント証明書を求めます。
    - en: "`smtpd_tls_security_level = encrypt`"
      noteEn: Protects `AUTH`, but also refuses all unencrypted mail.
      noteJa: "`AUTH` は保護されますが、暗号化されていないメールもすべて拒否します。"
  explanationEn: "With the security level `may`, TLS is optional, so a client could send its password in clear text. `smtpd_tls_auth_only = yes` prevents that without affecting ordinary deliveries. A public MX should not use `encrypt`, because senders without TLS could no longer reach it."
  explanationJa: "セキュリティレベルが `may` の場合、TLS は任意なので、クライアントがパスワードを平文で送るおそれがあります。`smtpd_tls_auth_only = yes` は、通常の配送に影響を与えずにこれを防ぎます。公開 MX で `encrypt` を使うと、TLS に対応していない送信元からメールが届かなくなります。"
  config: *check_key

- id: 211.1-tls-intermediate-certificate
  area: Postfix TLS basics
  en: Mail clients cannot verify a Postfix server's certificate because the server does not send the intermediate CA's certificate. What should the file named by `smtpd_tls_cert_file` contain?
  ja: Postfix のサーバーが中間 CA の証明書を送らないため、メールクライアントがサーバー証明書を検証できません。`smtpd_tls_cert_file` で指定するファイルには何を入れますか。
  options:
    - en: The server certificate, then the intermediate
      ja: サーバー証明書、続いて中間証明書
      key: true
      noteEn: The chain starts with the server's own certificate.
      noteJa: チェーンはサーバー自身の証明書から始めます。
    - en: The intermediate, then the server certificate
      ja: 中間証明書、続いてサーバー証明書
      noteEn: The first certificate would not match the private key.
      noteJa: 先頭の証明書が秘密鍵と一致しなくなります。
    - en: The server certificate, then its CSR
      ja: サーバー証明書、続いて証明書署名要求
      noteEn: A signing request is used only to obtain the certificate.
      noteJa: 証明書署名要求は、証明書の発行を受けるときにだけ使います。
    - en: The server certificate, then the root certificate
      ja: サーバー証明書、続いてルート証明書
      noteEn: Clients already have the root; the link to it would still be missing.
      noteJa: ルート証明書はクライアントが持っており、そこへつなぐ証明書が欠けたままです。
  explanationEn: "The PEM file lists the server certificate first and then each issuer in order; the root may be left out. The private key is named by `smtpd_tls_key_file`. Postfix 3.4 and later can also take the key and the chain together through `smtpd_tls_chain_files`."
  explanationJa: "PEM ファイルには、サーバー証明書を先頭に、発行者の証明書を順に並べます。ルート証明書は省略でき、秘密鍵は `smtpd_tls_key_file` で指定します。Postfix 3.4 以降では、`smtpd_tls_chain_files` で鍵とチェーンをまとめて指定することもできます。"

- id: 211.1-smtp-next-command
  area: SMTP dialogue basics
  en: You are sending a test message by hand. Which command must come next for the transaction to proceed?
  ja: テスト用のメールを手動で送信しています。トランザクションを先に進めるために、次に送る必要があるコマンドはどれですか。
  listing: |
    220 mail.example.com ESMTP Postfix (Debian/GNU)
    HELO pc.example.net
    250 mail.example.com
    MAIL FROM:<ken@example.net>
    250 2.1.0 Ok
  options:
    - en: "`RCPT TO:<aya@example.com>`"
      key: true
      noteEn: Adds one recipient to the envelope.
      noteJa: エンベロープに宛先を1つ追加します。
    - en: "`To: <aya@example.com>`"
      noteEn: A header line, which belongs in the message after `DATA`.
      noteJa: ヘッダー行であり、`DATA` の後のメッセージの中に書くものです。
    - en: "`VRFY aya@example.com`"
      noteEn: Asks whether an address exists, without adding a recipient.
      noteJa: アドレスの有無を問い合わせるだけで、宛先は追加しません。
    - en: "`DATA`"
      noteEn: Is refused until at least one recipient has been accepted.
      noteJa: 宛先が1つ以上受理されるまでは拒否されます。
  explanationEn: "After `HELO` or `EHLO`, a transaction is `MAIL FROM`, one `RCPT TO` for each recipient, and `DATA`. The server answers `DATA` with 354 and reads the message up to a line that holds only a dot. `QUIT` ends the session."
  explanationJa: "`HELO` または `EHLO` の後、トランザクションは `MAIL FROM`、宛先ごとの `RCPT TO`、`DATA` の順に進みます。サーバーは `DATA` に 354 で応答し、ドットだけの行までをメッセージとして読み込みます。セッションは `QUIT` で終了します。"

- id: 211.1-envelope-recipient
  area: SMTP dialogue basics
  en: A client sends these lines, and the server accepts every command. All the `example.com` addresses are local users without aliases or forwarding. Who receives the message from this transaction?
  ja: クライアントが次の行を送り、サーバーはすべてのコマンドを受理しました。`example.com` のアドレスはすべてローカルユーザーで、エイリアスや転送の設定はありません。このトランザクションでメールを受け取るのは誰ですか。
  listing: |
    EHLO pc.example.net
    MAIL FROM:<rin@example.net>
    RCPT TO:<aya@example.com>
    DATA
    To: ken@example.com
    Cc: mei@example.com
    Subject: Schedule

    See you at ten.
    .
  options:
    - en: Only `aya`
      ja: "`aya` だけ"
      key: true
      noteEn: She is the only envelope recipient.
      noteJa: エンベロープの宛先はこのユーザーだけです。
    - en: Only `ken`
      ja: "`ken` だけ"
      noteEn: The `To:` header is part of the content and does not route mail.
      noteJa: "`To:` ヘッダーはメッセージの内容の一部で、配送先を決めません。"
    - en: "`ken` and `mei`"
      ja: "`ken` と `mei`"
      noteEn: A mail client would have to send a `RCPT TO` for each of them.
      noteJa: この2人に届けるには、それぞれの `RCPT TO` を送る必要があります。
    - en: "`aya`, `ken` and `mei`"
      ja: "`aya`、`ken`、`mei`"
      noteEn: An SMTP server does not add header addresses to the envelope.
      noteJa: SMTP サーバーが、ヘッダーのアドレスをエンベロープに加えることはありません。
  explanationEn: "Delivery follows the envelope, which `MAIL FROM` and `RCPT TO` set. The headers after `DATA` are what the reader sees and need not agree with it. Blind copies and mailing lists depend on this difference."
  explanationJa: "配送は、`MAIL FROM` と `RCPT TO` で指定するエンベロープに従います。`DATA` の後のヘッダーは読み手に表示されるもので、エンベロープと一致している必要はありません。Bcc やメーリングリストは、この違いを利用しています。"

- id: 211.1-temporary-reply-code
  area: SMTP dialogue basics
  en: A domain's only mail server answers your Postfix's `RCPT TO` for a new message with the code `450`. What does your Postfix do with the message?
  ja: 新しいメールの配送で、宛先ドメインの唯一のメールサーバーが、こちらの Postfix の `RCPT TO` にコード `450` で応答しました。Postfix はこのメールをどうしますか。
  options:
    - en: Keeps it in the queue and tries again later
      ja: キューに残し、時間をおいて再送する
      key: true
      noteEn: A 4xx reply is a temporary failure.
      noteJa: 4xx の応答は一時的なエラーです。
    - en: Returns it to the sender at once
      ja: すぐに送信者へ返送する
      noteEn: That follows a permanent 5xx reply such as `550`.
      noteJa: "`550` などの恒久的なエラー（5xx）を受けたときの動作です。"
    - en: Logs it as delivered and removes it
      ja: 配送済みと記録して削除する
      noteEn: That follows a `250` reply at the end of the data.
      noteJa: データの終わりに `250` の応答を受けたときの動作です。
    - en: Holds it until you release it
      ja: 管理者が解除するまで保留する
      noteEn: Only `postsuper -h` or a `HOLD` action puts mail on hold.
      noteJa: メールを保留にするのは、`postsuper -h` や `HOLD` アクションです。
  explanationEn: "The first digit of a reply gives its class: 2 is success, 3 asks for more input, 4 is a temporary failure and 5 a permanent one. Greylisting relies on real mail servers retrying after a 4xx reply. Postfix retries until `maximal_queue_lifetime`, five days by default, and then returns the message."
  explanationJa: "応答コードの1桁目は種別を表し、2 は成功、3 は続きの入力の要求、4 は一時的なエラー、5 は恒久的なエラーです。グレイリスティングは、正規のメールサーバーなら 4xx の後に再送することを利用しています。Postfix は `maximal_queue_lifetime`（既定は5日）まで再送し、その後は送信者に返送します。"

- id: 211.1-ehlo-extensions
  area: SMTP dialogue basics
  en: A server sends this reply to a client's greeting. Which conclusions are correct?
  ja: クライアントが接続後に送った最初のコマンドに対して、サーバーが次の応答を返しました。ここからわかることはどれですか。
  listing: |
    250-mail.example.com
    250-PIPELINING
    250-SIZE 10240000
    250-VRFY
    250-ETRN
    250-STARTTLS
    250-ENHANCEDSTATUSCODES
    250-8BITMIME
    250-DSN
    250-SMTPUTF8
    250 CHUNKING
  options:
    - en: The client sent `EHLO` rather than `HELO`
      ja: クライアントは `HELO` ではなく `EHLO` を送った
      key: true
      noteEn: Only `EHLO` is answered with a list of extensions.
      noteJa: 拡張機能の一覧が返るのは `EHLO` だけです。
    - en: The client can switch this connection to TLS
      ja: クライアントはこの接続を TLS に切り替えられる
      key: true
      noteEn: "`STARTTLS` offers an upgrade on the same port."
      noteJa: "`STARTTLS` は、同じポートのまま暗号化に切り替えられることを示します。"
    - en: Each mailbox is limited to about 10 MB
      ja: 各メールボックスの容量は約 10 MB までである
      noteEn: "`SIZE` is the limit for one message, not for a mailbox."
      noteJa: "`SIZE` はメール1通の上限で、メールボックスの上限ではありません。"
    - en: The server offers a password login at this point
      ja: サーバーはこの時点でパスワード認証を提示している
      noteEn: That would be an `AUTH` line; `VRFY` checks addresses.
      noteJa: その場合は `AUTH` の行があります。`VRFY` はアドレスの確認です。
  explanationEn: "`EHLO` opens an Extended SMTP session, and the server lists what it supports. A hyphen after the code means that more lines follow. After `STARTTLS` the client sends `EHLO` again, and many servers list `AUTH` only then."
  explanationJa: "`EHLO` で拡張 SMTP（ESMTP）のセッションを開始すると、サーバーは対応する機能を列挙します。コードの後のハイフンは、応答に続きがあることを表します。`STARTTLS` の後はもう一度 `EHLO` を送り、多くのサーバーはそこで初めて `AUTH` を提示します。"

- id: 211.1-null-sender
  area: SMTP dialogue basics
  en: "Why does a mail server send a non-delivery report with `MAIL FROM:<>`?"
  ja: メールサーバーが配送不能通知を `MAIL FROM:<>` で送るのはなぜですか。
  options:
    - en: To prevent a bounce of the bounce
      ja: 通知に対する通知が生じるのを防ぐため
      key: true
      noteEn: With no return address, a failed report produces no further report.
      noteJa: 返送先がないため、通知が届かなくても新たな通知は返送されません。
    - en: To conceal the server's host name
      ja: サーバーのホスト名を隠すため
      noteEn: The name still appears in `EHLO` and in the headers.
      noteJa: ホスト名は `EHLO` やヘッダーに現れます。
    - en: To be exempt from relay restrictions
      ja: 中継制限の対象外になるため
      noteEn: Relay restrictions apply to the null sender too.
      noteJa: 中継制限は、空の送信者にも適用されます。
    - en: To request priority delivery
      ja: 優先的な配送を要求するため
      noteEn: The envelope sender carries no priority.
      noteJa: エンベロープの送信者に優先度の意味はありません。
  explanationEn: "Failure reports go to the envelope sender, which final delivery records as `Return-Path`. The report itself has the null sender `<>`, so two servers cannot return it to each other forever. Postfix logs such mail with `from=<>`."
  explanationJa: "配送不能通知はエンベロープの送信者に送られます。このアドレスは、最終配送の際に `Return-Path` として記録されます。通知自体の送信者は空（`<>`）なので、サーバー間で返送が繰り返されることはありません。Postfix のログには `from=<>` と記録されます。"

- id: 211.1-sendmail-local-host-names
  area: Sendmail, Exim (awareness)
  en: You are migrating a server from Sendmail to Postfix. Which Sendmail file lists the domains that belong in `mydestination`?
  ja: サーバーを Sendmail から Postfix に移行しています。`mydestination` に指定すべきドメインが列挙されている Sendmail のファイルはどれですか。
  options:
    - en: "`/etc/mail/local-host-names`"
      key: true
      noteEn: Lists the names for which Sendmail delivers locally.
      noteJa: Sendmail がローカルに配送するドメイン名の一覧です。
    - en: "`/etc/mail/relay-domains`"
      noteEn: Lists the domains for which Sendmail relays.
      noteJa: Sendmail が中継を許可するドメインの一覧です。
    - en: "`/etc/mail/mailertable`"
      noteEn: Routes domains to other hosts, like Postfix's transport table.
      noteJa: Postfix の transport テーブルと同様に、ドメインごとの転送先を決めます。
    - en: "`/etc/mail/access`"
      noteEn: Accepts, relays or rejects mail by client or address.
      noteJa: クライアントやアドレスごとに、受理、中継、拒否を決めます。
  explanationEn: "Sendmail keeps its configuration in `/etc/mail`. `local-host-names` corresponds to Postfix's `mydestination`, `virtusertable` to `virtual_alias_maps` and `mailertable` to `transport_maps`. Sendmail's tables are compiled with `makemap`, as Postfix's are with `postmap`."
  explanationJa: "Sendmail の設定は `/etc/mail` にあります。`local-host-names` は Postfix の `mydestination` に、`virtusertable` は `virtual_alias_maps` に、`mailertable` は `transport_maps` に相当します。テーブルの変換には、Postfix の `postmap` に当たる `makemap` を使います。"

- id: 211.1-exim-configuration-sections
  area: Sendmail, Exim (awareness)
  en: You take over a mail server that runs Exim 4. Which statements about its configuration are correct?
  ja: Exim 4 が動作するメールサーバーを引き継ぎました。その設定の説明として正しいものはどれですか。
  options:
    - en: Routers decide where an address goes, and transports deliver to it
      ja: ルーターがアドレスの配送先を決め、トランスポートが配送する
      key: true
      noteEn: Routers are tried in order until one accepts the address.
      noteJa: ルーターは、いずれかがアドレスを受け付けるまで順に試されます。
    - en: ACLs decide whether an SMTP command such as `RCPT` is accepted
      ja: "`RCPT` などの SMTP コマンドを受理するかどうかは ACL が決める"
      key: true
      noteEn: Relay control is written in the ACL for `RCPT`.
      noteJa: 中継の制御は、`RCPT` 用の ACL に記述します。
    - en: Each of its daemons has an entry in `master.cf`
      ja: 各デーモンのエントリを `master.cf` に記述する
      noteEn: That describes Postfix; Exim is a single program.
      noteJa: これは Postfix の説明です。Exim は単一のプログラムです。
    - en: Features are enabled with `FEATURE()` macros in a `.mc` file
      ja: "`.mc` ファイルの `FEATURE()` マクロで機能を有効にする"
      noteEn: That describes Sendmail's `m4` configuration.
      noteJa: これは `m4` を使う Sendmail の設定の説明です。
  explanationEn: "Exim is one binary with one run-time configuration, divided into sections such as ACLs, routers and transports. Debian generates it from the files in `/etc/exim4` with `update-exim4.conf`. `exim -bt` followed by an address shows which router and transport would handle it."
  explanationJa: "Exim は単一のバイナリで、1つの設定が ACL、ルーター、トランスポートなどのセクションに分かれています。Debian では、`/etc/exim4` のファイルから `update-exim4.conf` で設定を生成します。`exim -bt` にアドレスを渡すと、使われるルーターとトランスポートを確認できます。"

- id: 211.1-virtual-catch-all
  area: aliases, quotas, virtual domains
  en: "`example.org` is in `virtual_alias_domains`, and this table is active in `virtual_alias_maps`. `aya`, `ken` and `info` are local accounts. What happens to mail for `info@example.org`?"
  ja: "`example.org` は `virtual_alias_domains` に含まれ、次のテーブルが `virtual_alias_maps` で有効になっています。`aya`、`ken`、`info` はローカルのアカウントです。`info@example.org` 宛てのメールはどうなりますか。"
  listing: |
    postmaster@example.org  aya
    sales@example.org       aya, info
    @example.org            ken
  options:
    - en: It is delivered to `ken`
      ja: "`ken` に配送される"
      key: true
      noteEn: No entry has the full address, so the catch-all applies.
      noteJa: アドレス全体に一致するエントリがないため、キャッチオールが適用されます。
    - en: It is delivered to `info`
      ja: "`info` に配送される"
      noteEn: Local accounts are not automatically visible in a virtual alias domain.
      noteJa: バーチャルエイリアスドメインでは、ローカルのアカウントが自動的に宛先になることはありません。
    - en: It is delivered to `aya` and `info`
      ja: "`aya` と `info` に配送される"
      noteEn: That is the result for `sales@example.org`; only the left column is searched.
      noteJa: これは `sales@example.org` の場合です。検索されるのは左側の列だけです。
    - en: It is rejected as unknown
      ja: 宛先不明として拒否される
      noteEn: That would happen without the `@example.org` entry.
      noteJa: "`@example.org` のエントリがない場合の動作です。"
  explanationEn: "In a virtual alias domain, only the addresses in the table exist, and each is rewritten to another address. Postfix looks up the full address first and `@domain` last, whatever the order of the lines. A catch-all also accepts every mistyped or guessed address, so it attracts spam."
  explanationJa: "バーチャルエイリアスドメインでは、テーブルにあるアドレスだけが存在し、それぞれが別のアドレスに書き換えられます。Postfix は行の順序に関係なく、まずアドレス全体を、最後に `@ドメイン` を検索します。キャッチオールは誤入力や当て推量のアドレスもすべて受け取るため、迷惑メールが増えます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      postconf -e virtual_alias_domains=example.org virtual_alias_maps=texthash:/etc/postfix/virtual
      cp "$LISTING" /etc/postfix/virtual
      backdate_postfix_config
      start_postfix
    script: echo "test body" | sendmail info@example.org
    assert: |
      wait_until grep -qs ': removed$' /var/log/mail.log
      expect_equal "$(ls /var/mail)" ken

- id: 211.1-virtual-mailbox-path
  area: aliases, quotas, virtual domains
  en: With these settings, the `vmailbox` table maps `mei@example.org` to `example.org/mei/`. Which statements about her mail are correct?
  ja: 次の設定で、`vmailbox` テーブルは `mei@example.org` を `example.org/mei/` に対応付けています。このアドレス宛てのメールについて、正しい説明はどれですか。
  listing: |
    virtual_mailbox_domains = example.org
    virtual_mailbox_base = /srv/vmail
    virtual_mailbox_maps = hash:/etc/postfix/vmailbox
    virtual_uid_maps = static:5000
    virtual_gid_maps = static:5000
  options:
    - en: It is stored in a Maildir at `/srv/vmail/example.org/mei/`
      ja: "`/srv/vmail/example.org/mei/` の Maildir に保存される"
      key: true
      noteEn: The table's result is appended to `virtual_mailbox_base`.
      noteJa: テーブルの検索結果が `virtual_mailbox_base` の後ろに連結されます。
    - en: It is delivered even if no UNIX account `mei` exists
      ja: UNIX アカウント `mei` がなくても配送される
      key: true
      noteEn: The files belong to UID 5000, which all these mailboxes share.
      noteJa: ファイルの所有者は、すべてのメールボックスで共通の UID 5000 です。
    - en: It is accepted only if `example.org` is also in `mydestination`
      ja: "`example.org` が `mydestination` にもある場合にだけ受理される"
      noteEn: Listing it there would hand the mail to `local` instead.
      noteJa: そこに指定すると、メールは `local` に渡されてしまいます。
    - en: It can be redirected by a `.forward` file in her mailbox directory
      ja: メールボックスのディレクトリに置いた `.forward` で転送できる
      noteEn: Only the `local` agent reads `.forward` files.
      noteJa: "`.forward` を読むのは `local` エージェントだけです。"
  explanationEn: "The `virtual` delivery agent serves mailboxes that have no system account. `virtual_mailbox_maps` lists the valid recipients and their paths under `virtual_mailbox_base`, where a trailing slash means Maildir. A domain belongs to one address class only, so a virtual domain never goes in `mydestination`."
  explanationJa: "配送エージェント `virtual` は、システムのアカウントを持たないメールボックスを扱います。`virtual_mailbox_maps` には、有効な宛先と `virtual_mailbox_base` からの相対パスを記述し、末尾がスラッシュなら Maildir 形式になります。1つのドメインは1つのアドレスクラスにだけ属するので、バーチャルドメインを `mydestination` に書いてはいけません。"
  config:
    checker: postfix

- id: 211.1-alias-maps-and-database
  area: aliases, quotas, virtual domains
  en: Both alias files are in use with these settings. You add an entry to `/etc/postfix/lists`, which has the same format as `/etc/aliases`. Which command makes the new alias work?
  ja: 次の設定で2つのエイリアスファイルを使っています。`/etc/aliases` と同じ書式の `/etc/postfix/lists` にエントリを追加しました。新しいエイリアスを有効にするコマンドはどれですか。
  listing: |
    alias_maps = hash:/etc/aliases, hash:/etc/postfix/lists
    alias_database = hash:/etc/aliases
  options:
    - en: "`postalias /etc/postfix/lists`"
      key: true
      noteEn: Rebuilds the database of the named alias file.
      noteJa: 指定したエイリアスファイルのデータベースを再構築します。
    - en: "`postmap hash:/etc/postfix/lists`"
      noteEn: Expects `key value` lines and would keep the colon in each key.
      noteJa: "`キー 値` の書式を前提とするため、コロンがキーの一部になってしまいます。"
    - en: "`newaliases`"
      noteEn: Rebuilds only the files in `alias_database`.
      noteJa: "`alias_database` にあるファイルだけを再構築します。"
    - en: "`postfix reload`"
      noteEn: Rereads the configuration but rebuilds no database.
      noteJa: 設定を読み直しますが、データベースは再構築しません。
  explanationEn: "`alias_maps` lists the tables that local delivery searches, and `alias_database` those that `newaliases` rebuilds. A file that is only in `alias_maps` must be compiled with `postalias`. `postmap` is for tables without the colon, such as `virtual` and `transport`."
  explanationJa: "`alias_maps` はローカル配送で検索するテーブル、`alias_database` は `newaliases` が再構築するテーブルの一覧です。`alias_maps` にしかないファイルは、`postalias` で変換する必要があります。`postmap` は、`virtual` や `transport` のようなコロンを使わないテーブル用です。"
  config:
    checker: postfix

- id: 211.1-mailbox-size-limit
  area: aliases, quotas, virtual domains
  en: Postfix's `local` agent delivers to mbox files in `/var/mail`. Which `main.cf` line lets each of those files grow to about 200 MB and no further?
  ja: Postfix の `local` エージェントが、`/var/mail` の mbox ファイルに配送しています。各ファイルの上限を約 200 MB にする `main.cf` の行はどれですか。
  options:
    - en: "`mailbox_size_limit = 200000000`"
      key: true
      noteEn: The limit, in bytes, on a file that `local` writes.
      noteJa: "`local` が書き込むファイルの上限をバイト単位で指定します。"
    - en: "`mailbox_size_limit = 200`"
      noteEn: The unit is bytes, so this means 200 bytes.
      noteJa: 単位はバイトなので、200 バイトという意味になります。
    - en: "`message_size_limit = 200000000`"
      noteEn: Limits the size of one message.
      noteJa: メール1通のサイズを制限します。
    - en: "`virtual_mailbox_limit = 200000000`"
      noteEn: Applies to the `virtual` delivery agent only.
      noteJa: 配送エージェント `virtual` にだけ適用されます。
  explanationEn: "`mailbox_size_limit` is given in bytes, and `0` means no limit. It must not be smaller than `message_size_limit`. Because it limits a single file, it is no quota for a Maildir; use file system quotas or Dovecot's quota plugin there."
  explanationJa: "`mailbox_size_limit` はバイト単位で指定し、`0` は無制限を表します。`message_size_limit` より小さくはできません。制限されるのは1つのファイルのサイズなので、Maildir の容量制限には、ファイルシステムのクォータや Dovecot の quota プラグインを使います。"
  config: *check_key

- id: 211.1-same-name-in-two-domains
  area: aliases, quotas, virtual domains
  en: One Postfix server hosts `example.com` and `example.org`. Mail for `info@example.com` must go to `aya`, and mail for `info@example.org` to `ken`. Which parameter names the table made for these two entries?
  ja: 1台の Postfix で `example.com` と `example.org` を運用しています。`info@example.com` 宛ては `aya` に、`info@example.org` 宛ては `ken` に届けます。この2つのエントリを書くテーブルを指定するパラメーターはどれですか。
  options:
    - en: "`virtual_alias_maps`"
      key: true
      noteEn: Rewrites recipients by their full address.
      noteJa: ドメインを含むアドレス全体で宛先を書き換えます。
    - en: "`local_recipient_maps`"
      noteEn: Only tells the SMTP server which local recipients exist.
      noteJa: 存在するローカルの宛先を SMTP サーバーに知らせるだけです。
    - en: "`relocated_maps`"
      noteEn: Rejects mail with a notice that the user has moved.
      noteJa: ユーザーの移転先を知らせてメールを拒否します。
    - en: "`sender_canonical_maps`"
      noteEn: Rewrites sender addresses, not recipients.
      noteJa: 宛先ではなく送信者のアドレスを書き換えます。
  explanationEn: "The domains in `mydestination` share one set of names, so an `info` entry in `/etc/aliases` would apply to both. The virtual alias table is keyed by the whole address, so each domain can have its own `info`. Its lines have no colon, and it is compiled with `postmap`."
  explanationJa: "`mydestination` のドメインは同じ名前の集合を共有するため、`/etc/aliases` に `info` を書くと両方のドメインに適用されます。バーチャルエイリアスのテーブルはアドレス全体をキーにするので、ドメインごとに別の `info` を持てます。このテーブルはコロンなしで記述し、`postmap` で変換します。"

- id: 211.1-relay-access-denied
  area: relaying and mail monitoring
  en: An office scanner that cannot authenticate must send mail to any outside address through Postfix. `/var/log/mail.log` shows this entry, wrapped here. Which change is the right fix?
  ja: 認証機能のない社内のスキャナーから、Postfix を経由して任意の外部アドレスにメールを送る必要があります。`/var/log/mail.log` には次の記録があります（折り返して表示しています）。適切な対処はどれですか。
  listing: |
    postfix/smtpd[2121]: NOQUEUE: reject: RCPT from
      unknown[192.168.20.15]: 554 5.7.1 <rin@example.org>:
      Relay access denied; from=<scan@example.com>
      to=<rin@example.org> proto=ESMTP helo=<scan.example.com>
  options:
    - en: Add `192.168.20.15/32` to `mynetworks`
      ja: "`mynetworks` に `192.168.20.15/32` を追加する"
      key: true
      noteEn: "`permit_mynetworks` then lets this client relay to any domain."
      noteJa: "`permit_mynetworks` により、このクライアントは任意のドメインへ中継できます。"
    - en: Add `example.org` to `relay_domains`
      ja: "`relay_domains` に `example.org` を追加する"
      noteEn: Lets every client relay, but only to that one domain.
      noteJa: すべてのクライアントに、そのドメイン宛ての中継だけを許可します。
    - en: Add `example.org` to `mydestination`
      ja: "`mydestination` に `example.org` を追加する"
      noteEn: Makes Postfix look for a local user `rin`.
      noteJa: Postfix がローカルユーザーの `rin` を探すようになります。
    - en: Set `relayhost` to `[192.168.20.15]`
      ja: "`relayhost` を `[192.168.20.15]` にする"
      noteEn: Sends the server's outgoing mail to the scanner.
      noteJa: サーバーの送信メールがスキャナーに送られてしまいます。
  explanationEn: "`Relay access denied` means that the client is not trusted and the recipient's domain is not one that the server handles. By default, only clients in `mynetworks` and SASL-authenticated clients may send to any domain. `NOQUEUE` shows that the mail was refused before it got a queue ID."
  explanationJa: "`Relay access denied` は、クライアントが信頼されておらず、宛先もこのサーバーが扱うドメインではないことを示します。既定で任意のドメインに送信できるのは、`mynetworks` のクライアントと SASL で認証されたクライアントだけです。`NOQUEUE` は、キュー ID が付く前に拒否されたことを表します。"

- id: 211.1-restriction-order
  area: relaying and mail monitoring
  en: A user outside `mynetworks` logs in successfully with SASL and sends mail to a domain that this server does not handle. What is the result with this setting?
  ja: "`mynetworks` の外にいるユーザーが SASL 認証に成功し、このサーバーが扱っていないドメインにメールを送ります。次の設定では、結果はどうなりますか。"
  listing: |
    smtpd_relay_restrictions =
        permit_mynetworks,
        reject_unauth_destination,
        permit_sasl_authenticated
  options:
    - en: It is refused by `reject_unauth_destination`
      ja: "`reject_unauth_destination` で拒否される"
      key: true
      noteEn: This rule looks only at the destination, and it is reached first.
      noteJa: この規則は宛先だけを調べ、認証の規則より先に評価されます。
    - en: It is accepted by `permit_sasl_authenticated`
      ja: "`permit_sasl_authenticated` で中継が許可される"
      noteEn: Evaluation ends before this rule is reached.
      noteJa: この規則に達する前に評価が終わります。
    - en: It is refused by `permit_mynetworks`
      ja: "`permit_mynetworks` で拒否される"
      noteEn: A permit rule that does not match just passes to the next rule.
      noteJa: 許可の規則は、一致しなければ次の規則に進むだけです。
    - en: It is accepted because no rule matches
      ja: どの規則にも一致しないため許可される
      noteEn: The list does end in an implicit permit, but a rule matches before that.
      noteJa: リストの末尾は暗黙の許可ですが、その前に一致する規則があります。
  explanationEn: "Restrictions are evaluated in order, and the first one that permits or rejects ends the list. The `unauth` in `reject_unauth_destination` means an unauthorized destination and has nothing to do with logging in. Put `permit_sasl_authenticated` before it so that remote users can relay."
  explanationJa: "制限は順に評価され、最初に許可または拒否した規則でそのリストの評価が終わります。`reject_unauth_destination` の `unauth` は「許可されていない宛先」の意味で、ログインの有無とは関係ありません。外部のユーザーに中継を許可するには、`permit_sasl_authenticated` をその前に置きます。"
  config:
    checker: postfix

- id: 211.1-inbound-gateway
  area: relaying and mail monitoring
  en: A Postfix gateway has no mailboxes. It must accept Internet mail for `example.com` and pass only that domain's mail to the internal server `10.0.0.25`. Which steps do you take?
  ja: メールボックスを持たない Postfix のゲートウェイで、インターネットからの `example.com` 宛てのメールを受け取り、そのドメインのメールだけを内部サーバー `10.0.0.25` に渡します。必要な作業はどれですか。
  options:
    - en: List `example.com` in `relay_domains`
      ja: "`relay_domains` に `example.com` を指定する"
      key: true
      noteEn: Makes the domain an authorized destination for any client.
      noteJa: どのクライアントからでも、このドメイン宛てのメールを受け付けます。
    - en: Map `example.com` to `relay:[10.0.0.25]` in `transport_maps`
      ja: "`transport_maps` で `example.com` を `relay:[10.0.0.25]` に対応付ける"
      key: true
      noteEn: Sets the next hop for that domain instead of its MX records.
      noteJa: MX レコードの代わりに、このドメインの転送先を指定します。
    - en: List `example.com` in `mydestination`
      ja: "`mydestination` に `example.com` を指定する"
      noteEn: Makes the gateway check recipients against its own accounts.
      noteJa: ゲートウェイが、宛先を自分のアカウントと照合するようになります。
    - en: Add `0.0.0.0/0` to the client networks in `mynetworks`
      ja: "`mynetworks` のネットワークに `0.0.0.0/0` を追加する"
      noteEn: Trusts every IPv4 client and creates an open relay.
      noteJa: すべての IPv4 クライアントを信頼し、オープンリレーになります。
  explanationEn: "`relay_domains` decides which domains are accepted for forwarding, and the transport table decides where they go. Without the transport entry, the gateway would follow the public MX record back to itself. Also list the valid addresses in `relay_recipient_maps`, so that unknown users are refused at the gateway."
  explanationJa: "`relay_domains` は中継のために受け付けるドメインを、transport テーブルはその転送先を決めます。transport のエントリがないと、ゲートウェイは公開されている MX レコードに従い、自分自身を配送先としてしまいます。`relay_recipient_maps` に有効なアドレスを登録しておけば、存在しないユーザー宛てをゲートウェイで拒否できます。"

- id: 211.1-log-deferred-entry
  area: relaying and mail monitoring
  en: These are all the log entries for one message, wrapped here. Which statements are correct?
  ja: 次は、あるメールに関するログのすべてです（折り返して表示しています）。正しい説明はどれですか。
  listing: |
    postfix/pickup[2116]: D8E4A7E: uid=0 from=<aya@example.com>
    postfix/cleanup[2126]: D8E4A7E:
      message-id=<20250108105853.D8E4A7E@mail.example.com>
    postfix/qmgr[2117]: D8E4A7E: from=<aya@example.com>,
      size=244, nrcpt=1 (queue active)
    postfix/smtp[2131]: D8E4A7E: to=<rin@example.net>,
      relay=none, delay=0.02, delays=0/0.01/0/0, dsn=4.4.1,
      status=deferred (connect to
      mx.example.net[203.0.113.25]:25: Connection refused)
  options:
    - en: A process running as root submitted it on this host
      ja: このホストで root として動作するプロセスが投函した
      key: true
      noteEn: "`pickup` handles mail from the `sendmail` command and logs the UID."
      noteJa: "`pickup` は `sendmail` コマンドからのメールを扱い、UID を記録します。"
    - en: It is still in this host's queue
      ja: まだこのホストのキューに残っている
      key: true
      noteEn: The status is `deferred`, and there is no `removed` entry.
      noteJa: 状態は `deferred` で、`removed` の記録もありません。
    - en: It arrived from a mail client over SMTP
      ja: メールクライアントから SMTP で届いた
      noteEn: The first entry would then come from `smtpd`, with `client=`.
      noteJa: その場合、最初の記録は `smtpd` による `client=` の行になります。
    - en: The remote server does not know the recipient
      ja: 相手のサーバーが宛先不明と応答した
      noteEn: No SMTP session began, so the recipient was never presented.
      noteJa: SMTP セッションが始まっていないため、宛先はまだ伝えられていません。
  explanationEn: "Search the mail log for the queue ID to follow one message. It enters through `smtpd` from the network or `pickup` from the host itself, passes `cleanup` and `qmgr`, and leaves through a delivery agent such as `smtp` or `local`. That agent logs the outcome as `sent`, `deferred` or `bounced`."
  explanationJa: "1通のメールを追跡するには、メールログをキュー ID で検索します。メールは、ネットワークからは `smtpd`、ホスト自身からは `pickup` を通って入り、`cleanup` と `qmgr` を経て、`smtp` や `local` などの配送エージェントに渡されます。配送エージェントは、結果を `sent`、`deferred`、`bounced` として記録します。"

- id: 211.1-maildrop-while-stopped
  area: relaying and mail monitoring
  en: While Postfix is stopped for maintenance, a cron job submits a message with the `sendmail` command. Where does the message wait?
  ja: 保守のために Postfix を停止している間に、cron ジョブが `sendmail` コマンドでメールを投函しました。このメールはどこで待機しますか。
  options:
    - en: "`/var/spool/postfix/maildrop/`"
      key: true
      noteEn: Holds locally submitted mail until `pickup` collects it.
      noteJa: ローカルで投函されたメールを、`pickup` が取り出すまで保持します。
    - en: "`/var/spool/postfix/deferred/`"
      noteEn: Holds mail whose delivery was tried and failed temporarily.
      noteJa: 配送を試みて一時的に失敗したメールを保持します。
    - en: "`/var/spool/postfix/incoming/`"
      noteEn: Is written by `cleanup`, which is not running.
      noteJa: ここに書き込む `cleanup` は動作していません。
    - en: "`/var/spool/postfix/hold/`"
      noteEn: Holds mail that an administrator or a rule has set aside.
      noteJa: 管理者や規則によって保留されたメールを保持します。
  explanationEn: "Postfix's `sendmail` command calls `postdrop`, which writes to `maildrop` without needing any daemon. Once Postfix runs, the message moves through `incoming` to `active`, and to `deferred` if delivery fails temporarily. Local mail is therefore not lost during a stop."
  explanationJa: "Postfix の `sendmail` コマンドは `postdrop` を呼び出し、デーモンがなくても `maildrop` にメールを書き込みます。Postfix が起動すると、メールは `incoming` から `active` へ進み、配送が一時的に失敗すれば `deferred` に移ります。そのため、停止中に投函されたメールも失われません。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      echo "test body" | sendmail aya
    script: find /var/spool/postfix/{maildrop,incoming,deferred,hold} -type f -printf '%h/\n'

- id: 211.1-queue-hold-marker
  area: relaying and mail monitoring
  en: The remote server is reachable again, but this message stays in the queue even after `postqueue -f`. Which command allows it to be delivered?
  ja: 相手のサーバーは復旧しましたが、`postqueue -f` を実行しても次のメールがキューに残っています。このメールを配送できるようにするコマンドはどれですか。
  listing: |
    # postqueue -p
    -Queue ID-  --Size-- ----Arrival Time---- -Sender/Recipient-------
    E1AEC8A!        244 Fri Jan  8 10:58:53  aya@example.com
                  (connect to mx.example.net[203.0.113.25]:25: Connection refused)
                                             mei@example.net

    -- 0 Kbytes in 1 Request.
  options:
    - en: "`postsuper -H E1AEC8A`"
      key: true
      noteEn: Moves the message from the hold queue to the deferred queue.
      noteJa: メールを hold キューから deferred キューに移します。
    - en: "`postsuper -h E1AEC8A`"
      noteEn: Puts a message on hold, where this one already is.
      noteJa: メールを保留にします。このメールはすでに保留中です。
    - en: "`postqueue -s example.net`"
      noteEn: Flushes deferred mail for one site and leaves held mail alone.
      noteJa: 特定のサイト宛ての遅延メールを再送しますが、保留中のメールは対象外です。
    - en: "`postcat -q E1AEC8A`"
      noteEn: Only prints the queue file.
      noteJa: キューファイルの内容を表示するだけです。
  explanationEn: "In the queue listing, `!` after an ID marks the hold queue and `*` the active queue. Postfix never tries to deliver held mail, and flushing does not touch it. Release it with `postsuper -H`, or requeue it with `postsuper -r`."
  explanationJa: "キューの一覧で、ID の後の `!` は hold キュー、`*` は active キューにあることを示します。保留中のメールは配送が試みられず、フラッシュの対象にもなりません。`postsuper -H` で保留を解除するか、`postsuper -r` でキューに入れ直します。"
