- id: 211.1-postconf-explicit-settings
  area: Postfix main.cf, master.cf
  command: postconf
  en: With Postfix's own tool, list only the parameters that are explicitly set in `main.cf`.
  ja: Postfix 付属のツールで、`main.cf` に明示的に設定されているパラメーターだけを一覧表示してください。
  answers:
    - postconf -n
  also:
    - postconf «opts:-n¦-f»
    - postconf «any:-n¦-c /etc/postfix«¦/»»
    - postconf «opts:-n¦-x»
    - /usr/sbin/postconf -n
  sudo: true
  explanationEn: "`postconf` (Postfix configuration) prints every parameter. `-n` (non-default) keeps only those that `main.cf` sets, without its comments."
  explanationJa: "`postconf`（Postfix configuration）は、すべてのパラメーターを表示します。`-n`（non-default）を付けると、`main.cf` で設定しているものだけをコメント抜きで表示します。"
  run:
    setup: &configure_mail_host |
      source /fixtures/helpers.sh
      configure_mail_host
    assert: |
      expect_match '^myhostname = mail.example.com$'
      expect_no_match '^message_size_limit'

- id: 211.1-postconf-default-value
  area: aliases, quotas, virtual domains
  command: postconf
  en: "`main.cf` overrides `message_size_limit`. With a single command and no pipe, show Postfix's built-in default for that parameter alone."
  ja: "`main.cf` で `message_size_limit` が変更されています。パイプを使わず1つのコマンドで、このパラメーターだけについて Postfix の組み込みの既定値を表示してください。"
  answers:
    - postconf -d message_size_limit
  also:
    - postconf «opts:-d¦-h» message_size_limit
    - postconf -d «quote:message_size_limit»
    - /usr/sbin/postconf «-d¦«opts:-d¦-h»» message_size_limit
  sudo: true
  explanationEn: "`postconf -d` (default) ignores `main.cf` and prints built-in values, and a parameter name limits the output. The default here is 10240000 bytes for one message."
  explanationJa: "`postconf -d`（default）は、`main.cf` を無視して組み込みの値を表示します。パラメーター名を指定すると、その値だけが表示されます。この既定値は、メール1通あたり 10240000 バイトです。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      postconf -e message_size_limit=30000000
      backdate_postfix_config
    assert: |
      expect_match '^(message_size_limit = )?10240000$'
      expect_equal "$(wc -l <"$OUT")" 1

- id: 211.1-postconf-edit-parameter
  area: Postfix main.cf, master.cf
  command: postconf
  en: With Postfix's own tool, set `myorigin` to `example.com` in `main.cf`. Do not reload yet.
  ja: Postfix 付属のツールで、`main.cf` の `myorigin` を `example.com` に設定してください。再読み込みはまだ行いません。
  answers:
    - postconf «-e ¦»«quote?:myorigin=example.com»
  also:
    - postconf «-e ¦»«quote:myorigin = example.com»
    - postconf «-e ¦»myorigin=«quote:example.com»
    - /usr/sbin/postconf -e «myorigin=example.com¦«quote:myorigin = example.com»»
  sudo: true
  explanationEn: "`postconf -e` (edit) replaces the parameter's line in `main.cf`, or adds one. Quote the argument if it has spaces or a `$`. Since Postfix 2.8, `-e` may be left out."
  explanationJa: "`postconf -e`（edit）は、`main.cf` の該当する行を書き換え、なければ追加します。空白や `$` を含む場合は引数を引用符で囲みます。Postfix 2.8 以降では `-e` を省略できます。"
  run:
    setup: *configure_mail_host
    assert: expect_equal "$(get_parameter myorigin)" example.com

- id: 211.1-postconf-master-services
  area: Postfix main.cf, master.cf
  command: postconf
  en: With Postfix's own tool, list all the service entries of `master.cf`, without the comments.
  ja: Postfix 付属のツールで、`master.cf` のすべてのサービスのエントリをコメント抜きで一覧表示してください。
  answers:
    - postconf -M
  also:
    - postconf «opts:-M¦-f»
    - postconf «any:-M¦-c /etc/postfix«¦/»»
    - /usr/sbin/postconf -M
  sudo: true
  explanationEn: "`postconf -M` (master) prints `master.cf` instead of `main.cf`, and `-f` (fold) wraps long lines. Lowercase `-m` lists the supported lookup table types."
  explanationJa: "`postconf -M`（master）は、`main.cf` の代わりに `master.cf` の内容を表示します。`-f`（fold）で長い行を折り返せます。小文字の `-m` は、対応している検索テーブルの種類を表示します。"
  run:
    setup: *configure_mail_host
    assert: |
      expect_match '^smtp +inet .* smtpd$'
      expect_match '^pickup +unix '

- id: 211.1-postfix-reload
  area: Postfix main.cf, master.cf
  command: postfix
  en: Make the running Postfix reread its configuration without stopping. Use Postfix's own control command, not the service manager.
  ja: 動作中の Postfix に、停止させずに設定を読み直させてください。サービスマネージャーではなく、Postfix 自身の制御コマンドを使います。
  answers:
    - postfix reload
  also:
    - «/usr/sbin/postfix¦postfix -v¦postfix -c /etc/postfix» reload
  sudo: true
  explanationEn: "`postfix reload` signals the `master` process to reread `main.cf` and `master.cf`. The other daemons finish their current work and are replaced."
  explanationJa: "`postfix reload` は、`master` プロセスにシグナルを送り、`main.cf` と `master.cf` を読み直させます。ほかのデーモンは、処理中の作業を終えてから入れ替わります。"
  run:
    setup: &start_postfix |
      source /fixtures/helpers.sh
      configure_mail_host
      start_postfix
    assert: |
      # The master process handles the reload signal before it starts this delivery.
      echo "test body" | sendmail aya
      wait_until grep -qs ': removed$' /var/log/mail.log
      expect_match 'reload -- version' /var/log/mail.log

- id: 211.1-postfix-check
  area: Postfix main.cf, master.cf
  command: postfix
  en: Without starting Postfix, have it warn about configuration mistakes and bad file ownership or permissions, and create any missing queue directories.
  ja: Postfix を起動せずに、設定の誤りやファイルの所有者・パーミッションの問題を警告させ、足りないキューディレクトリを作成させてください。
  answers:
    - postfix check
  also:
    - «/usr/sbin/postfix¦postfix -v¦postfix -c /etc/postfix» check
  sudo: true
  explanationEn: "`postfix check` inspects the installation and prints nothing when all is well. It only reports wrong permissions; `postfix set-permissions` repairs them."
  explanationJa: "`postfix check` はインストールの状態を検査し、問題がなければ何も表示しません。パーミッションの誤りは報告するだけで、修復には `postfix set-permissions` を使います。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      rmdir /var/spool/postfix/incoming
    assert: |
      test -d /var/spool/postfix/incoming
      expect_failure postfix status

- id: 211.1-postmap-build-table
  area: aliases, quotas, virtual domains
  command: postmap
  en: You have edited `/etc/postfix/virtual`, a table of the default type `hash`. Rebuild its indexed file, giving the full path.
  ja: 既定の種類である `hash` のテーブル `/etc/postfix/virtual` を編集しました。フルパスを指定して、データベースファイルを再構築してください。
  answers:
    - postmap «¦hash:»/etc/postfix/virtual
  also:
    - «/usr/sbin/postmap¦postmap -v» «¦hash:»/etc/postfix/virtual
    - postmap «quote:«¦hash:»/etc/postfix/virtual»
  sudo: true
  explanationEn: "`postmap` (Postfix map) compiles the text file into `virtual.db`, which is what Postfix reads. The daemons notice the new file without a reload."
  explanationJa: "`postmap`（Postfix map）は、テキストファイルを Postfix が実際に参照する `virtual.db` に変換します。再読み込みをしなくても、デーモンは新しいファイルを検出します。"
  run:
    setup: *configure_mail_host
    assert: expect_equal "$(postmap -q info@example.org hash:/etc/postfix/virtual)" aya

- id: 211.1-postmap-query-key
  area: aliases, quotas, virtual domains
  command: postmap
  en: Look up `info@example.org` in the compiled form of the table `/etc/postfix/virtual`, which has the default type `hash`.
  ja: 既定の種類である `hash` のテーブル `/etc/postfix/virtual` について、変換済みのデータベースから `info@example.org` を検索してください。
  answers:
    - postmap -q «quote?:info@example.org» «¦hash:»/etc/postfix/virtual
  also:
    - «/usr/sbin/postmap -q¦postmap -v -q¦postmap -vq» info@example.org «¦hash:»/etc/postfix/virtual
    - echo info@example.org | postmap -q - «¦hash:»/etc/postfix/virtual
  sudo: true
  explanationEn: "`postmap -q` (query) takes a key and a table, named without `.db`, and prints the value. It looks up exactly that key and does not fall back to `@domain` as delivery would."
  explanationJa: "`postmap -q`（query）にキーとテーブル名（`.db` は付けません）を渡すと、値が表示されます。検索するのは指定したキーだけで、配送時のように `@ドメイン` を続けて探すことはありません。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      postmap /etc/postfix/virtual
    assert: expect_match '^(info@example\.org\s+)?aya$'

- id: 211.1-postcat-queued-message
  area: relaying and mail monitoring
  command: postcat
  en: Show the envelope, headers and body of the message with the Postfix queue ID `4F2A1C`, without giving a path.
  ja: Postfix のキュー ID が `4F2A1C` のメールについて、パスを指定せずに、エンベロープ、ヘッダー、本文を表示してください。
  answers:
    - postcat -q 4F2A1C
  also:
    - postcat «opts:-v¦-q» 4F2A1C
    - postcat -q «quote:4F2A1C»
    - /usr/sbin/postcat -q 4F2A1C
    - postcat «-«ehb¦ebh¦beh¦bhe»«q¦ -q»¦-q«¦ -»«ehb¦ebh¦beh¦bhe»» 4F2A1C
    - postcat «any:-q¦-e -h -b» 4F2A1C
  sudo: true
  explanationEn: "`postcat` prints a queue file in readable form. `-q` (queue) searches the queue directories for the ID instead of treating it as a file name."
  explanationJa: "`postcat` は、キューファイルを読める形式で表示します。`-q`（queue）を付けると、引数をファイル名ではなくキュー ID とみなして、キューディレクトリから探します。"
  run:
    setup: &populate_queue |
      source /fixtures/helpers.sh
      configure_mail_host
      populate_queue
    assert: |
      expect_match 'recipient: rin@example.net'
      expect_match 'Subject: Invoice'
      expect_match 'test body'

- id: 211.1-postsuper-delete-message
  area: relaying and mail monitoring
  command: postsuper
  en: With a single command and no pipe, delete the message with the ID `4F2A1C` from the Postfix queue.
  ja: パイプを使わず1つのコマンドで、ID が `4F2A1C` のメールを、Postfix のキューから削除してください。
  answers:
    - postsuper «opts:-d=4F2A1C»
  also:
    - postsuper -d «quote:4F2A1C»
    - «/usr/sbin/postsuper -d¦postsuper -v -d¦postsuper -vd» 4F2A1C
    - postsuper -d 4F2A1C -v
  sudo: true
  explanationEn: "`postsuper` (Postfix superintendent) maintains the queue and needs root. `-d` (delete) removes the message without notifying its sender."
  explanationJa: "`postsuper`（Postfix superintendent）はキューを保守するコマンドで、root 権限が必要です。`-d`（delete）は、送信者に通知せずにメールを削除します。"
  run:
    setup: *populate_queue
    assert: |
      expect_equal "$(list_queue_ids deferred)" 7B3D9E
      expect_equal "$(find /var/spool/postfix -name 4F2A1C)" ""

- id: 211.1-postsuper-delete-deferred
  area: relaying and mail monitoring
  command: postsuper
  en: With a single Postfix command, delete every message in the `deferred` queue and leave the other queues alone.
  ja: Postfix のコマンド1つで、ほかのキューには手を付けずに、`deferred` キューのメールをすべて削除してください。
  answers:
    - postsuper «opts:-d=ALL» deferred
  also:
    - postsuper -d «quote:ALL» deferred
    - «/usr/sbin/postsuper -d¦postsuper -v -d¦postsuper -vd» ALL deferred
  sudo: true
  explanationEn: "`-d ALL` (delete) removes every message, and `ALL` must be in capitals as a safeguard. The queue name limits it; without one, new and held mail is deleted too."
  explanationJa: "`-d ALL`（delete）はすべてのメールを削除します。誤操作を防ぐため、`ALL` は大文字で指定します。キュー名を省くと、新着や保留中のメールも削除されます。"
  run:
    setup: *populate_queue
    assert: |
      expect_equal "$(list_queue_ids deferred)" ""
      expect_equal "$(list_queue_ids maildrop)" ""
      expect_equal "$(list_queue_ids hold)" 9C5E2B

- id: 211.1-postsuper-hold-message
  area: relaying and mail monitoring
  command: postsuper
  en: The queued message `7B3D9E` looks suspicious. Keep it, but stop Postfix from trying to deliver it until you release it. Use no pipe.
  ja: キューにあるメール `7B3D9E` が不審です。削除はせず、解除するまで Postfix が配送を試みないようにしてください。パイプは使いません。
  answers:
    - postsuper «opts:-h=7B3D9E»
  also:
    - postsuper -h «quote:7B3D9E»
    - «/usr/sbin/postsuper -h¦postsuper -v -h¦postsuper -vh» 7B3D9E
    - postsuper -h 7B3D9E -v
  sudo: true
  explanationEn: "`postsuper -h` (hold) moves the message to the hold queue, where it is neither delivered nor expired. Uppercase `-H` releases it."
  explanationJa: "`postsuper -h`（hold）は、メールを hold キューに移します。保留中は配送されず、期限切れにもなりません。大文字の `-H` で解除します。"
  run:
    setup: *populate_queue
    assert: expect_equal "$(list_queue_ids hold)" "7B3D9E 9C5E2B"

- id: 211.1-s-client-starttls
  area: Postfix TLS basics
  command: openssl
  en: With OpenSSL, connect to the mail server at `localhost:25` and upgrade the plain SMTP session to TLS, so that you can see the certificate. Add no other option.
  ja: 証明書を確認するため、OpenSSL で `localhost:25` のメールサーバーに接続し、平文の SMTP セッションを TLS に切り替えてください。ほかのオプションは付けません。
  answers:
    - openssl s_client «any:-starttls smtp¦-connect localhost:25»
  also:
    - openssl s_client -starttls smtp localhost:25
    - openssl s_client «any:-starttls smtp¦-connect localhost:25» < /dev/null
    - openssl s_client «any:-starttls smtp¦-connect «localhost:smtp¦127.0.0.1:25»»
    - echo | openssl s_client «any:-starttls smtp¦-connect localhost:25»
  explanationEn: "`s_client` (SSL client) connects to the address after `-connect`. `-starttls smtp` makes it send `EHLO` and `STARTTLS` before the handshake. Port 465 starts with TLS and needs no such option."
  explanationJa: "`s_client`（SSL client）は `-connect` の宛先に接続します。`-starttls smtp` を付けると、ハンドシェイクの前に `EHLO` と `STARTTLS` を送ります。最初から TLS を使う465番ポートでは、このオプションは不要です。"
  run:
    setup: *start_postfix
    assert: expect_match 'BEGIN CERTIFICATE'

- id: 211.1-tls-key-parameter
  area: Postfix TLS basics
  en: Postfix's SMTP server has its RSA certificate and its private key in separate files. Which `main.cf` parameter names only the private key's file? Type the parameter name.
  ja: Postfix の SMTP サーバーで、RSA の証明書と秘密鍵を別々のファイルに置いています。秘密鍵のファイルだけを指定する `main.cf` のパラメーターは何ですか。パラメーター名を入力してください。
  answers:
    - smtpd_tls_key_file
  explanationEn: "`smtpd_tls_key_file` pairs with `smtpd_tls_cert_file`; the `d` (daemon) marks the receiving side. The key must have no passphrase and should be readable by root only."
  explanationJa: "`smtpd_tls_key_file` は `smtpd_tls_cert_file` と組で使います。`d`（daemon）は受信側を表します。秘密鍵にはパスフレーズを付けず、root だけが読めるようにします。"
  config:
    checker: postfix
    template: "%KEY% = /etc/ssl/private/mail.key"

- id: 211.1-local-domains-parameter
  area: Postfix main.cf, master.cf
  en: Which `main.cf` parameter lists the domains whose mail Postfix delivers to the host's own UNIX accounts through the `local` agent? Type the parameter name.
  ja: Postfix が `local` エージェントを使って、ホスト自身の UNIX アカウントに配送するドメインを列挙する `main.cf` のパラメーターは何ですか。パラメーター名を入力してください。
  answers:
    - mydestination
  explanationEn: "`mydestination` names the domains for which this host is the final destination. The default has the host's own name and `localhost`, so a domain's mail server must add `$mydomain`."
  explanationJa: "`mydestination` には、このホストを最終的な配送先とするドメインを指定します。既定値はホスト自身の名前と `localhost` なので、ドメインのメールサーバーでは `$mydomain` を追加します。"
  config:
    checker: postfix
    template: "%KEY% = $myhostname, $mydomain"

- id: 211.1-smtp-abort-transaction
  area: SMTP dialogue basics
  en: In a manual SMTP session you have given the wrong envelope sender. Which command exists only to abandon the current transaction while the connection stays open?
  ja: 手動の SMTP セッションで、エンベロープの送信者を間違えました。接続を保ったまま現在のトランザクションを破棄するための専用のコマンドは何ですか。
  answers:
    - «RSET¦rset¦Rset»
  explanationEn: "`RSET` (reset) clears the sender and the recipients, so you can start again with `MAIL FROM`. SMTP commands are not case-sensitive."
  explanationJa: "`RSET`（reset）は送信者と宛先を消去するので、`MAIL FROM` からやり直せます。SMTP のコマンドでは、大文字と小文字は区別されません。"

- id: 211.1-red-hat-mail-log
  area: relaying and mail monitoring
  en: On a Red Hat-family host with the default rsyslog rules, which file records Postfix's deliveries and rejections? Type the full path.
  ja: rsyslog の既定の規則を使う Red Hat 系のホストで、Postfix の配送や拒否が記録されるファイルは何ですか。フルパスで入力してください。
  answers:
    - /var/log/maillog
  explanationEn: "Postfix logs to the syslog facility `mail`. Red Hat-family systems write it to `/var/log/maillog` and Debian-family systems to `/var/log/mail.log`. Without a syslog daemon, read it with `journalctl`."
  explanationJa: "Postfix は、syslog のファシリティ `mail` にログを出力します。Red Hat 系では `/var/log/maillog`、Debian 系では `/var/log/mail.log` に書き込まれます。syslog デーモンがない場合は、`journalctl` で参照します。"
