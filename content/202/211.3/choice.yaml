- id: 211.3-protocols-imap-only
  area: running Dovecot IMAP/POP3
  en: Dovecot 2.3 listens on these ports. Which value of `protocols` closes 110 and 995 and keeps the other two?
  ja: Dovecot 2.3 が次のポートで待ち受けています。110番と995番を閉じ、残りの2つはそのままにする `protocols` の設定はどれですか。
  listing: |
    # ss -ltn4
    State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    LISTEN 0      100          0.0.0.0:143       0.0.0.0:*
    LISTEN 0      100          0.0.0.0:110       0.0.0.0:*
    LISTEN 0      100          0.0.0.0:993       0.0.0.0:*
    LISTEN 0      100          0.0.0.0:995       0.0.0.0:*
  options:
    - en: "`protocols = imap`"
      key: true
      noteEn: Serves IMAP on 143 and, with TLS enabled, on 993.
      noteJa: IMAP を143番で提供し、TLS が有効なら993番でも提供します。
    - en: "`protocols = pop3`"
      noteEn: Keeps 110 and 995 and closes the IMAP ports.
      noteJa: 110番と995番が残り、IMAP のポートが閉じます。
    - en: "`protocols = imap pop3`"
      noteEn: Keeps all four ports open.
      noteJa: 4つのポートがすべて開いたままになります。
    - en: "`protocols = pop3 lmtp`"
      noteEn: Serves POP3, and LMTP for deliveries from the MTA.
      noteJa: POP3 と、MTA からの配送を受ける LMTP を提供します。
  explanationEn: "IMAP uses port 143, and 993 with implicit TLS; POP3 uses 110 and 995. `protocols` selects which of them Dovecot serves. The TLS ports are listeners of the same two protocols and need no entry of their own."
  explanationJa: "IMAP は143番と、最初から TLS を使う993番を使い、POP3 は110番と995番を使います。Dovecot がどれを提供するかは `protocols` で選びます。TLS 用のポートは同じプロトコルのリスナーなので、別に指定する必要はありません。"
  config: &check_key
    checker: dovecot
    template: "%KEY%"

- id: 211.3-mail-location-mismatch
  area: running Dovecot IMAP/POP3
  en: Postfix delivers mail successfully and users can log in to Dovecot 2.3, but their inboxes look empty. Which Dovecot setting fixes this?
  ja: Postfix の配送は成功しており、ユーザーは Dovecot 2.3 にログインできますが、受信トレイが空に見えます。これを解決する Dovecot の設定はどれですか。
  listing: |
    # postconf home_mailbox mailbox_command
    home_mailbox = Maildir/
    mailbox_command =
    # doveconf mail_location
    mail_location = mbox:~/mail:INBOX=/var/mail/%u
  options:
    - en: "`mail_location = maildir:~/Maildir`"
      key: true
      noteEn: Matches both the format and the path that Postfix uses.
      noteJa: 形式とパスの両方が Postfix の配送先と一致します。
    - en: "`mail_location = mbox:~/Maildir`"
      noteEn: Has the right path but reads it as mbox files.
      noteJa: パスは合っていますが、mbox 形式として読み込みます。
    - en: "`mail_location = maildir:/var/mail/%u`"
      noteEn: Has the right format but looks outside the home directory.
      noteJa: 形式は合っていますが、ホームディレクトリの外を参照します。
    - en: "`mail_home = /home/%u/Maildir`"
      noteEn: Moves the home directory and leaves the inbox in `/var/mail`.
      noteJa: ホームディレクトリが変わるだけで、受信トレイは `/var/mail` のままです。
  explanationEn: "`mail_location` is written `format:path` and must name the place where mail is delivered. `~` is the user's home directory and `%u` the user name. Dovecot 2.4 splits the setting into `mail_driver` and `mail_path`."
  explanationJa: "`mail_location` は `形式:パス` の形で書き、メールの配送先と一致させる必要があります。`~` はユーザーのホームディレクトリ、`%u` はユーザー名です。Dovecot 2.4 では、この設定が `mail_driver` と `mail_path` に分かれています。"
  config: *check_key

- id: 211.3-include-order
  area: running Dovecot IMAP/POP3
  en: "`/etc/dovecot/dovecot.conf` ends like this. `conf.d/10-master.conf` sets `default_process_limit` to `300`, `conf.d/90-site.conf` sets it to `150`, and `local.conf` does not exist. Which value is in effect?"
  ja: "`/etc/dovecot/dovecot.conf` の末尾は次のとおりです。`default_process_limit` は、`conf.d/10-master.conf` で `300`、`conf.d/90-site.conf` で `150` に設定されており、`local.conf` は存在しません。有効になる値はどれですか。"
  listing: |
    default_process_limit = 1000
    !include conf.d/*.conf
    !include_try local.conf
  options:
    - en: "`150`"
      key: true
      noteEn: "`90-site.conf` is the last file read that sets it."
      noteJa: この設定を含むファイルのうち、最後に読み込まれるのは `90-site.conf` です。
    - en: "`300`"
      noteEn: A lower number in the file name means read earlier, not a higher priority.
      noteJa: ファイル名の番号が小さいものは先に読み込まれるだけで、優先されるわけではありません。
    - en: "`1000`"
      noteEn: Set before the includes; `!` does not start a comment.
      noteJa: インクルードより前の設定です。`!` はコメントの記号ではありません。
    - en: "`100`"
      noteEn: The built-in default, used only when no file sets a value.
      noteJa: 組み込みの既定値で、どのファイルにも設定がない場合に使われます。
  explanationEn: "Dovecot reads `dovecot.conf` from the top and inserts included files at that point, sorted by name. The last value read wins. `!include_try` differs from `!include` only in ignoring a missing file, and `doveconf` shows the combined result."
  explanationJa: "Dovecot は `dovecot.conf` を先頭から読み、インクルードするファイルをその位置に名前順で取り込みます。有効になるのは、最後に読み込まれた値です。`!include_try` は、ファイルがなくてもエラーにしない点だけが `!include` と異なります。最終的な設定は `doveconf` で確認できます。"
  run:
    setup: |
      cp "$LISTING" /etc/dovecot/dovecot.conf
      echo 'default_process_limit = 300' >>/etc/dovecot/conf.d/10-master.conf
      echo 'default_process_limit = 150' >/etc/dovecot/conf.d/90-site.conf
    script: doveconf -h default_process_limit

- id: 211.3-passdb-and-userdb
  area: running Dovecot IMAP/POP3
  en: These are the only authentication databases of a Dovecot 2.3 server. Which statements are correct?
  ja: Dovecot 2.3 のサーバーに設定されている認証用のデータベースは、次のものだけです。正しい説明はどれですか。
  listing: |
    passdb {
      driver = passwd-file
      args = /etc/dovecot/users
    }
    userdb {
      driver = static
      args = uid=vmail gid=vmail home=/srv/vmail/%d/%n
    }
  options:
    - en: The home of `mei@example.org` is `/srv/vmail/example.org/mei`
      ja: "`mei@example.org` のホームは `/srv/vmail/example.org/mei` になる"
      key: true
      noteEn: "`%d` is the domain and `%n` the part before the `@`."
      noteJa: "`%d` はドメイン、`%n` は `@` より前の部分です。"
    - en: Every mailbox is accessed as the system user `vmail`
      ja: すべてのメールボックスに、システムユーザー `vmail` の権限でアクセスする
      key: true
      noteEn: The `static` driver returns the same UID and GID for everyone.
      noteJa: "`static` ドライバーは、全員に同じ UID と GID を返します。"
    - en: Each mail user also needs an entry in `/etc/passwd`
      ja: 各メールユーザーには `/etc/passwd` のエントリも必要である
      noteEn: "`passwd-file` only borrows that file's format."
      noteJa: "`passwd-file` は、そのファイルと同じ書式を使うだけです。"
    - en: A user missing from `/etc/dovecot/users` is checked through PAM
      ja: "`/etc/dovecot/users` にないユーザーは PAM で認証される"
      noteEn: That would need a second `passdb` block with `driver = pam`.
      noteJa: そのためには、`driver = pam` の `passdb` ブロックがもう1つ必要です。
  explanationEn: "A `passdb` verifies the password, and a `userdb` then supplies the UID, GID and home directory. System accounts usually use the drivers `pam` and `passwd`. Virtual users come from a file, SQL or LDAP and commonly share one system account."
  explanationJa: "`passdb` はパスワードを検証し、`userdb` はその後に UID、GID、ホームディレクトリを提供します。システムのアカウントには、通常 `pam` と `passwd` のドライバーを使います。バーチャルユーザーはファイル、SQL、LDAP で管理し、1つのシステムアカウントを共有するのが一般的です。"
  config:
    checker: dovecot

- id: 211.3-connection-limit
  area: running Dovecot IMAP/POP3
  en: With this limit and these sessions on a Dovecot server, which new IMAP login is refused?
  ja: Dovecot のサーバーの上限値とセッションが次のとおりであるとき、拒否される新しい IMAP ログインはどれですか。
  listing: |
    # doveconf mail_max_userip_connections
    mail_max_userip_connections = 3
    # doveadm who
    username # proto (pids)           (ips)
    aya      3 imap  (2153 2148 2158) (198.51.100.7)
    ken      1 pop3  (2171)           (203.0.113.9)
  options:
    - en: "`aya` from `198.51.100.7`"
      ja: "`198.51.100.7` からの `aya`"
      key: true
      noteEn: This user already has three IMAP sessions from this address.
      noteJa: このユーザーは、このアドレスからすでに3つの IMAP セッションを開いています。
    - en: "`aya` from `203.0.113.9`"
      ja: "`203.0.113.9` からの `aya`"
      noteEn: Each of a user's addresses is counted separately.
      noteJa: 同じユーザーでも、アドレスが違えば別に数えられます。
    - en: "`ken` from `198.51.100.7`"
      ja: "`198.51.100.7` からの `ken`"
      noteEn: Users who share an address are counted separately.
      noteJa: 同じアドレスでも、ユーザーが違えば別に数えられます。
    - en: "`ken` from `203.0.113.9`"
      ja: "`203.0.113.9` からの `ken`"
      noteEn: An open POP3 session does not prevent an IMAP login.
      noteJa: POP3 のセッションがあっても、IMAP のログインは妨げられません。
  explanationEn: "`mail_max_userip_connections` limits the connections of one user from one IP address, and defaults to 10. The `#` column of `doveadm who` counts the open connections. IMAP clients open several each, so a few devices behind one NAT router can reach the limit."
  explanationJa: "`mail_max_userip_connections` は、1人のユーザーが1つの IP アドレスから張れる接続数を制限し、既定値は10です。`doveadm who` の `#` の列は、現在の接続数です。IMAP クライアントは複数の接続を開くため、同じ NAT ルーターの内側に数台の端末があると上限に達することがあります。"

- id: 211.3-postfix-auth-socket
  area: running Dovecot IMAP/POP3
  en: What is the purpose of this block in Dovecot's `10-master.conf`?
  ja: Dovecot の `10-master.conf` にある次のブロックの目的は何ですか。
  listing: |
    service auth {
      unix_listener /var/spool/postfix/private/auth {
        mode = 0660
        user = postfix
        group = postfix
      }
    }
  options:
    - en: Postfix can verify SMTP logins through Dovecot
      ja: Postfix が SMTP 認証を Dovecot で検証できるようにする
      key: true
      noteEn: The socket exposes Dovecot's SASL service to `smtpd`.
      noteJa: このソケットで、Dovecot の SASL サービスを `smtpd` に提供します。
    - en: Postfix can hand incoming messages to Dovecot
      ja: Postfix が受信メールを Dovecot に渡せるようにする
      noteEn: Delivery uses a socket of `service lmtp`.
      noteJa: 配送には `service lmtp` のソケットを使います。
    - en: Dovecot can verify IMAP passwords through Postfix
      ja: Dovecot が IMAP のパスワードを Postfix で検証できるようにする
      noteEn: Postfix has no password database to offer.
      noteJa: Postfix には、提供できるパスワードのデータベースがありません。
    - en: Dovecot can read the messages in Postfix's queue
      ja: Dovecot が Postfix のキューのメールを読めるようにする
      noteEn: The path is only the location of a socket.
      noteJa: このパスは、ソケットを置く場所にすぎません。
  explanationEn: "Postfix leaves SMTP authentication to a SASL provider. With `smtpd_sasl_type = dovecot` and `smtpd_sasl_path = private/auth`, it uses the same accounts as IMAP and POP3. The socket is under `/var/spool/postfix` so that a chrooted `smtpd` can reach it."
  explanationJa: "Postfix は、SMTP 認証を外部の SASL 実装に任せます。`smtpd_sasl_type = dovecot` と `smtpd_sasl_path = private/auth` を設定すると、IMAP や POP3 と同じアカウントを使えます。ソケットを `/var/spool/postfix` の下に置くのは、chroot された `smtpd` から参照できるようにするためです。"
  config:
    checker: dovecot

- id: 211.3-auth-mechanisms-login
  area: running Dovecot IMAP/POP3
  en: Dovecot 2.3 offers only the SASL method `PLAIN`, and an old mail client supports only `LOGIN`. Which setting offers both?
  ja: Dovecot 2.3 が提示する SASL の認証方式は `PLAIN` だけですが、古いメールクライアントは `LOGIN` にしか対応していません。両方を提示する設定はどれですか。
  options:
    - en: "`auth_mechanisms = plain login`"
      key: true
      noteEn: Lists the SASL mechanisms that clients may use.
      noteJa: クライアントが使える SASL の認証メカニズムを列挙します。
    - en: "`disable_plaintext_auth = no`"
      noteEn: Allows passwords without TLS but adds no mechanism.
      noteJa: TLS なしのパスワード送信を許可しますが、メカニズムは増えません。
    - en: "`auth_realms = plain login`"
      noteEn: Lists SASL realms, which are domain names.
      noteJa: SASL のレルム（ドメイン名）を列挙する設定です。
    - en: "`protocols = imap login`"
      noteEn: "`protocols` selects services such as `imap` and `pop3`."
      noteJa: "`protocols` は、`imap` や `pop3` などのサービスを選ぶ設定です。"
  explanationEn: "`auth_mechanisms`, in `10-auth.conf`, decides how a client presents its credentials, independently of how the `passdb` stores them. `PLAIN` and `LOGIN` both send the password itself, so they need TLS. In return they work with any stored hash, which `CRAM-MD5` does not."
  explanationJa: "`10-auth.conf` の `auth_mechanisms` は、クライアントが認証情報を送る方式を決めるもので、`passdb` での保存形式とは別の設定です。`PLAIN` と `LOGIN` はパスワードそのものを送るため、TLS が必要です。その代わり、`CRAM-MD5` と違って、どのハッシュ形式で保存していても使えます。"
  config: *check_key

- id: 211.3-pop3-delete-without-quit
  area: running Dovecot IMAP/POP3
  en: You test Dovecot's POP3 service by hand, and the connection drops right after these lines. What is in the mailbox at the next login?
  ja: Dovecot の POP3 サービスを手動でテストしていたところ、次のやり取りの直後に接続が切れました。次にログインしたとき、メールボックスには何が残っていますか。
  listing: |
    +OK Dovecot (Debian) ready.
    USER ken
    +OK
    PASS secret
    +OK Logged in.
    LIST
    +OK 2 messages:
    1 2104
    2 2761
    .
    DELE 1
    +OK Marked to be deleted.
  options:
    - en: Both messages
      ja: 両方のメール
      key: true
      noteEn: Without `QUIT`, the deletion mark is dropped.
      noteJa: "`QUIT` がなければ、削除マークは破棄されます。"
    - en: Only message 2
      ja: メール 2 だけ
      noteEn: That would be the result after `QUIT`.
      noteJa: "`QUIT` で終了した場合の結果です。"
    - en: Only message 1
      ja: メール 1 だけ
      noteEn: "`DELE` names the message to remove, and message 2 was not touched."
      noteJa: "`DELE` には削除するメールを指定します。メール 2 は操作されていません。"
    - en: Neither message
      ja: どちらも残っていない
      noteEn: "`LIST` shows numbers and sizes and removes nothing."
      noteJa: "`LIST` は番号とサイズを表示するだけで、何も削除しません。"
  explanationEn: "A POP3 client logs in with `USER` and `PASS`, lists with `LIST`, downloads with `RETR` and marks with `DELE`. Marked messages are removed only when the client sends `QUIT`. A broken connection therefore never loses mail."
  explanationJa: "POP3 のクライアントは、`USER` と `PASS` でログインし、`LIST` で一覧を表示し、`RETR` で取得し、`DELE` で削除マークを付けます。マークされたメールが実際に削除されるのは、`QUIT` を送ったときだけです。そのため、接続が途中で切れてもメールは失われません。"

- id: 211.3-imap-versus-pop3
  area: running Dovecot IMAP/POP3
  en: You are moving users from Dovecot's POP3 service to its IMAP service. Which abilities do they gain?
  ja: ユーザーを Dovecot の POP3 サービスから IMAP サービスに移行します。新たにできるようになることはどれですか。
  options:
    - en: Organizing mail in several folders on the server
      ja: サーバー上の複数のフォルダーでメールを整理する
      key: true
      noteEn: POP3 sees only one mailbox, the inbox.
      noteJa: POP3 で扱えるメールボックスは受信トレイだけです。
    - en: Sharing read and answered flags between devices
      ja: 既読や返信済みのフラグを端末間で共有する
      key: true
      noteEn: IMAP stores these flags on the server.
      noteJa: IMAP は、これらのフラグをサーバーに保存します。
    - en: Encrypting the session and the password with TLS
      ja: セッションとパスワードを TLS で暗号化する
      noteEn: POP3 has that too, with `STLS` or on port 995.
      noteJa: POP3 でも、`STLS` や995番ポートで暗号化できます。
    - en: Leaving a downloaded message on the server
      ja: ダウンロードしたメールをサーバーに残す
      noteEn: A POP3 client can do so by not sending `DELE`.
      noteJa: POP3 でも、`DELE` を送らなければメールは残ります。
  explanationEn: "POP3 is made for downloading one inbox to one client. IMAP keeps the messages, folders and flags on the server, so every device sees the same state. Expect more disk use and more long-lived connections after the move."
  explanationJa: "POP3 は、1つの受信トレイを1台のクライアントにダウンロードするためのプロトコルです。IMAP はメール、フォルダー、フラグをサーバーで管理するため、どの端末からも同じ状態が見えます。移行後は、ディスク使用量と長時間の接続が増えることを見込んでおきます。"

- id: 211.3-login-disabled-capability
  area: Dovecot TLS basics
  en: A login to port 143 works on the Dovecot server itself, but from another host it fails like this (long lines are wrapped). What should the remote client do?
  ja: 143番ポートへのログインは Dovecot のサーバー上では成功しますが、別のホストからは次のように失敗します（長い行は折り返しています）。リモートのクライアントはどうすべきですか。
  listing: |
    * OK [CAPABILITY IMAP4rev1 SASL-IR LOGIN-REFERRALS ID
      ENABLE IDLE LITERAL+ STARTTLS LOGINDISABLED]
      Dovecot (Debian) ready.
    a LOGIN aya secret
    ...
    a NO [PRIVACYREQUIRED] Plaintext authentication
      disallowed on non-secure (SSL/TLS) connections.
  options:
    - en: Send `STARTTLS` before logging in
      ja: ログインの前に `STARTTLS` を送る
      key: true
      noteEn: Inside TLS, the same login is allowed.
      noteJa: TLS の中であれば、同じ方法でログインできます。
    - en: Log in with `AUTHENTICATE PLAIN`
      ja: "`AUTHENTICATE PLAIN` でログインする"
      noteEn: Base64 is no encryption, so this is refused too.
      noteJa: Base64 は暗号化ではないため、これも拒否されます。
    - en: Repeat the login over TLS on port 995
      ja: 995番ポートに TLS で接続して同じログインを行う
      noteEn: Port 995 speaks POP3; IMAP over TLS is on 993.
      noteJa: 995番ポートは POP3 用です。TLS を使う IMAP は993番です。
    - en: Give the full address as the user name
      ja: ユーザー名としてメールアドレス全体を指定する
      noteEn: The login is refused before any name is looked up.
      noteJa: ユーザー名が検索される前に、ログインが拒否されています。
  explanationEn: "With `disable_plaintext_auth = yes`, the default in Dovecot 2.3, the server announces `LOGINDISABLED` until the connection is encrypted. Connections from the server's own address count as secure, so a local test hides the problem. Dovecot 2.4 expresses the same rule as `auth_allow_cleartext = no`."
  explanationJa: "Dovecot 2.3 の既定である `disable_plaintext_auth = yes` では、接続が暗号化されるまで、サーバーは `LOGINDISABLED` を提示します。サーバー自身のアドレスからの接続は安全とみなされるため、ローカルのテストではこの問題に気付けません。Dovecot 2.4 では、同じ設定を `auth_allow_cleartext = no` と書きます。"

- id: 211.3-ssl-cert-file-prefix
  area: Dovecot TLS basics
  en: Both files are valid PEM files, yet Dovecot 2.3 logs `There is no valid PEM certificate` for each TLS connection. What must change in this excerpt from `10-ssl.conf`?
  ja: どちらのファイルも正しい PEM 形式ですが、Dovecot 2.3 は TLS 接続のたびに `There is no valid PEM certificate` とログに記録します。次の `10-ssl.conf` の抜粋は、どのように修正しますか。
  listing: |
    ssl = yes
    ssl_cert = /etc/dovecot/private/mail.pem
    ssl_key = /etc/dovecot/private/mail.key
  options:
    - en: Put `<` before each path
      ja: 各パスの前に `<` を付ける
      key: true
      noteEn: The value is then read from the file.
      noteJa: 値がファイルから読み込まれるようになります。
    - en: Put `file:` before each path
      ja: 各パスの前に `file:` を付ける
      noteEn: That prefix is for locations such as those of Sieve scripts.
      noteJa: これは、Sieve スクリプトなどの場所の指定に使う接頭辞です。
    - en: Put each path in double quotes
      ja: 各パスを二重引用符で囲む
      noteEn: The value would still be the path's own text.
      noteJa: 値はパスの文字列のままです。
    - en: Change `yes` to `required`
      ja: "`yes` を `required` に変更する"
      noteEn: That demands TLS but does not load the certificate.
      noteJa: TLS が必須になるだけで、証明書は読み込まれません。
  explanationEn: "In Dovecot 2.3, `ssl_cert` and `ssl_key` hold the PEM data itself, and `<` means read the value from this file. Without it, the path is parsed as if it were a certificate. Dovecot 2.4 takes plain paths in `ssl_server_cert_file` and `ssl_server_key_file`."
  explanationJa: "Dovecot 2.3 の `ssl_cert` と `ssl_key` の値は PEM データそのもので、`<` は「このファイルから値を読み込む」という意味です。`<` がないと、パスの文字列が証明書として解釈されます。Dovecot 2.4 では、`ssl_server_cert_file` と `ssl_server_key_file` にパスをそのまま指定します。"

- id: 211.3-disable-plain-listener
  area: Dovecot TLS basics
  en: Dovecot has a working certificate. How can IMAP clients connect with this configuration?
  ja: Dovecot には有効な証明書が設定されています。次の設定では、IMAP クライアントはどの方法で接続できますか。
  listing: |
    service imap-login {
      inet_listener imap {
        port = 0
      }
      inet_listener imaps {
        port = 993
        ssl = yes
      }
    }
  options:
    - en: Only on port 993, with TLS from the first byte
      ja: 993番ポートだけで、接続直後から TLS を使う
      key: true
      noteEn: "`ssl = yes` in a listener means implicit TLS."
      noteJa: リスナーの `ssl = yes` は、最初から TLS を使うことを意味します。
    - en: Only on port 993, upgrading with `STARTTLS`
      ja: 993番ポートだけで、`STARTTLS` で切り替える
      noteEn: This listener expects a handshake before any IMAP command.
      noteJa: このリスナーは、IMAP のコマンドより先にハンドシェイクを待ちます。
    - en: On port 993, or on the default port 143
      ja: 993番ポートか、既定の143番ポートを使う
      noteEn: Port 143 is used when `port` is not set, not when it is `0`.
      noteJa: 143番が使われるのは、`port` が `0` のときではなく未設定のときです。
    - en: On port 993, or on a randomly chosen port
      ja: 993番ポートか、ランダムなポートを使う
      noteEn: Dovecot opens no socket for a listener with port `0`.
      noteJa: ポートが `0` のリスナーには、ソケットは作られません。
  explanationEn: "The listeners of `imap-login` and `pop3-login` are defined in `10-master.conf`, and `port = 0` disables one. Here the plain listener, which also serves `STARTTLS`, is off. Only IMAPS remains, where the TLS handshake comes before the greeting."
  explanationJa: "`imap-login` と `pop3-login` のリスナーは `10-master.conf` で定義し、`port = 0` で無効にします。ここでは、`STARTTLS` にも使われる平文のリスナーが無効です。残るのは、サーバーのグリーティングより先に TLS ハンドシェイクを行う IMAPS だけです。"
  config:
    checker: dovecot

- id: 211.3-tls-policy-settings
  area: Dovecot TLS basics
  en: An audit of a Dovecot 2.3 server demands that no remote client can log in without TLS, whatever the mechanism, and that TLS 1.1 and older are refused. Which settings meet these demands?
  ja: Dovecot 2.3 のサーバーの監査で、認証メカニズムを問わずリモートのクライアントが TLS なしでログインできないことと、TLS 1.1 以前を拒否することを求められました。これらを満たす設定はどれですか。
  options:
    - en: "`ssl = required`"
      key: true
      noteEn: Demands TLS before any kind of authentication.
      noteJa: どの認証方式でも、認証の前に TLS を要求します。
    - en: "`ssl_min_protocol = TLSv1.2`"
      key: true
      noteEn: Sets the oldest protocol version that is accepted.
      noteJa: 受け付ける最も古いプロトコルのバージョンを指定します。
    - en: "`ssl = yes`"
      noteEn: Offers TLS, but mechanisms such as `CRAM-MD5` still work without it.
      noteJa: TLS を提供しますが、`CRAM-MD5` などは TLS なしでも使えます。
    - en: "`ssl_prefer_server_ciphers = yes`"
      noteEn: Uses the server's order of ciphers and excludes no version.
      noteJa: サーバー側の暗号の優先順位を使う設定で、バージョンは制限しません。
  explanationEn: "`ssl` is `no`, `yes` or `required`. `disable_plaintext_auth` protects only the mechanisms that send the password itself, whereas `required` covers every login. `ssl_min_protocol` replaced the older `ssl_protocols` list in Dovecot 2.3."
  explanationJa: "`ssl` の値は `no`、`yes`、`required` のいずれかです。`disable_plaintext_auth` が保護するのはパスワードそのものを送るメカニズムだけですが、`required` はすべてのログインが対象です。`ssl_min_protocol` は、Dovecot 2.3 で従来の `ssl_protocols` に代わって導入されました。"
  config:
    checker: dovecot
    template: |
      ssl_cert = </etc/ssl/certs/ssl-cert-snakeoil.pem
      ssl_key = </etc/ssl/private/ssl-cert-snakeoil.key
      %KEY%

- id: 211.3-courier-maildir-only
  area: Courier (awareness)
  en: Postfix delivers to mbox files in `/var/mail`. What must change before Courier's IMAP server can serve this mail?
  ja: Postfix が `/var/mail` の mbox ファイルに配送しています。このメールを Courier の IMAP サーバーで提供するには、何を変更する必要がありますか。
  options:
    - en: The mail must be stored as Maildir
      ja: 保存形式を Maildir にする
      key: true
      noteEn: Maildir is the only format that Courier IMAP reads.
      noteJa: Courier IMAP が読める形式は Maildir だけです。
    - en: Postfix must give way to Courier's MTA
      ja: Postfix を Courier の MTA に替える
      noteEn: Courier's IMAP and POP3 servers work with any MTA.
      noteJa: Courier の IMAP と POP3 のサーバーは、どの MTA とも組み合わせられます。
    - en: The files must be indexed with `doveadm`
      ja: "`doveadm` でインデックスを作成する"
      noteEn: Those indexes are Dovecot's, and Courier does not use them.
      noteJa: これは Dovecot のインデックスで、Courier は使いません。
    - en: The mbox files must move to each home
      ja: mbox ファイルを各ホームに移動する
      noteEn: The obstacle is the format, not the location.
      noteJa: 問題は保存場所ではなく形式です。
  explanationEn: "Courier is a mail suite whose IMAP and POP3 servers are often installed on their own. They support only Maildir, whereas Dovecot also reads mbox. On Debian, their settings are in files such as `imapd` and `pop3d` in `/etc/courier`, and `authdaemond` checks the passwords."
  explanationJa: "Courier はメールサーバーのスイートで、IMAP と POP3 のサーバーだけを単独で導入することもよくあります。対応する形式は Maildir だけで、mbox も読める Dovecot とは異なります。Debian では `/etc/courier` の `imapd` や `pop3d` などのファイルで設定し、パスワードは `authdaemond` が検証します。"

- id: 211.3-expunge-old-trash
  area: running Dovecot IMAP/POP3
  en: What does this cron job do on a Dovecot server?
  ja: Dovecot のサーバーで、次の cron ジョブは何を行いますか。
  listing: |
    30 3 * * * root doveadm expunge -A mailbox Trash savedbefore 30d
  options:
    - en: Deletes all users' mail that has been in `Trash` for over 30 days
      ja: 全ユーザーの `Trash` から、保存後30日を過ぎたメールを削除する
      key: true
      noteEn: "`-A` selects all users, and the rest is a search query."
      noteJa: "`-A` は全ユーザーを表し、残りの部分は検索条件です。"
    - en: Moves all users' mail that is over 30 days old into `Trash`
      ja: 全ユーザーの30日を過ぎたメールを `Trash` に移動する
      noteEn: Moving is `doveadm move`; here `mailbox Trash` says where to search.
      noteJa: 移動は `doveadm move` です。ここでの `mailbox Trash` は検索する場所です。
    - en: Deletes all users' mail put in `Trash` in the last 30 days
      ja: 全ユーザーの `Trash` から、保存後30日以内のメールを削除する
      noteEn: That query would use `savedsince`.
      noteJa: その場合の検索条件は `savedsince` です。
    - en: Deletes only root's mail that has been in `Trash` for over 30 days
      ja: root の `Trash` だけから、保存後30日を過ぎたメールを削除する
      noteEn: "`root` is the account that runs the job; one mail user is chosen with `-u`."
      noteJa: "`root` はジョブを実行するアカウントです。対象を1人にするには `-u` を使います。"
  explanationEn: "`doveadm expunge` permanently removes the messages that match a search query, for one user with `-u` or for all with `-A`. Unlike deleting files by hand, it keeps Dovecot's indexes and quotas correct. Try the query with `doveadm search` first."
  explanationJa: "`doveadm expunge` は、検索条件に一致するメールを完全に削除します。対象は、`-u` なら1人のユーザー、`-A` なら全ユーザーです。ファイルを手作業で削除する場合と違い、Dovecot のインデックスやクォータも正しく保たれます。検索条件は、先に `doveadm search` で確かめておきます。"
