ideas:
  - en: "Postfix is a set of small daemons started by `master`. In `/etc/postfix/`, `master.cf` defines the services and `main.cf` holds the parameters. Mail enters through `smtpd` or `pickup`, waits under `/var/spool/postfix/`, and leaves through `smtp`, `local` or `virtual`. Sendmail (`/etc/mail`, `m4` macros) and Exim (ACLs, routers, transports) each do this work in one program."
    ja: "Postfix は、`master` が起動する小さなデーモンの集まりです。`/etc/postfix/` の `master.cf` でサービスを定義し、`main.cf` でパラメーターを設定します。メールは `smtpd` または `pickup` から入り、`/var/spool/postfix/` で待機して、`smtp`、`local`、`virtual` で配送されます。Sendmail（`/etc/mail`、`m4` マクロ）と Exim（ACL、ルーター、トランスポート）は、同じ処理を単一のプログラムで行います。"
  - en: "Anyone may send to the domains that the server handles: `mydestination` (UNIX accounts and `/etc/aliases`), `virtual_alias_domains` (rewritten to other addresses), `virtual_mailbox_domains` (mailboxes without accounts) and `relay_domains` (passed on). Only clients in `mynetworks` and authenticated users may send anywhere else."
    ja: "サーバーが扱うドメインには、誰でも送信できます。該当するのは、`mydestination`（UNIX アカウントと `/etc/aliases`）、`virtual_alias_domains`（別のアドレスに書き換え）、`virtual_mailbox_domains`（アカウントのないメールボックス）、`relay_domains`（別のサーバーへ中継）です。それ以外の宛先に送れるのは、`mynetworks` のクライアントと認証済みのユーザーだけです。"
  - en: "An SMTP session is `EHLO`, `MAIL FROM`, `RCPT TO`, `DATA` and `QUIT`. The envelope, not the headers, decides delivery. A 2xx reply is success, 4xx means try again later, and 5xx is final. Follow a message by its queue ID in `/var/log/mail.log` or `/var/log/maillog`."
    ja: "SMTP のセッションは、`EHLO`、`MAIL FROM`、`RCPT TO`、`DATA`、`QUIT` の順に進みます。配送先を決めるのは、ヘッダーではなくエンベロープです。応答の 2xx は成功、4xx は一時的なエラー、5xx は恒久的なエラーです。メールは、`/var/log/mail.log` や `/var/log/maillog` でキュー ID を使って追跡します。"
  - en: "TLS for incoming mail needs `smtpd_tls_cert_file`, `smtpd_tls_key_file` and a security level: `may` offers `STARTTLS` and `encrypt` requires it. Use `may` on port 25, and require TLS on the submission port 587 with `-o` in `master.cf`."
    ja: "受信で TLS を使うには、`smtpd_tls_cert_file`、`smtpd_tls_key_file` とセキュリティレベルを設定します。`may` は `STARTTLS` を提示し、`encrypt` は必須にします。25番ポートでは `may` を使い、サブミッションポート（587番）では `master.cf` の `-o` で TLS を必須にします。"
table:
  - code: postconf -n / -d / -M
    en: Show explicit settings, defaults or `master.cf` services
    ja: 明示的な設定、既定値、`master.cf` のサービスを表示する
  - code: postconf -e name=value
    en: Edit `main.cf`
    ja: "`main.cf` を編集する"
  - code: postfix check / reload
    en: Check the installation, or reread the configuration
    ja: インストールの状態を検査する、設定を読み直す
  - code: postmap FILE
    en: Compile a lookup table; `-q KEY` queries it
    ja: 検索テーブルを変換する。`-q KEY` で検索する
  - code: postalias FILE
    en: Compile a file in the `/etc/aliases` format
    ja: "`/etc/aliases` の書式のファイルを変換する"
  - code: postqueue -p / -f
    en: List or flush the queue
    ja: キューを一覧表示する、フラッシュする
  - code: postcat -q ID
    en: Show a queued message
    ja: キューにあるメールを表示する
  - code: postsuper -d / -h / -H / -r
    en: Delete, hold, release or requeue a message, or `ALL`
    ja: メールを削除、保留、保留解除、再投入する。`ALL` ですべてが対象
  - code: myorigin
    en: Domain appended to local addresses that have none
    ja: ドメインのないローカルのアドレスに補うドメイン
  - code: relayhost = [host]:587
    en: Next hop for outgoing mail; brackets skip the MX lookup
    ja: 送信メールの転送先。角かっこで MX の検索を省く
  - code: transport_maps
    en: Next hop for each domain
    ja: ドメインごとの転送先
  - code: virtual_alias_maps
    en: Aliases by full address; `@domain` is a catch-all
    ja: アドレス全体によるエイリアス。`@domain` はキャッチオール
  - code: home_mailbox = Maildir/
    en: Deliver to the home directory; the slash means Maildir
    ja: ホームディレクトリに配送する。スラッシュで Maildir 形式になる
  - code: message_size_limit
    en: Largest message, in bytes
    ja: メール1通の上限（バイト）
  - code: mailbox_size_limit
    en: Largest local mailbox file, in bytes
    ja: ローカルのメールボックスファイルの上限（バイト）
  - code: smtpd_relay_restrictions
    en: Who may relay; the first matching rule decides
    ja: 中継の可否。最初に一致した規則で決まる
traps:
  - en: "`smtpd_` parameters are for receiving and `smtp_` parameters for sending."
    ja: "`smtpd_` のパラメーターは受信用、`smtp_` のパラメーターは送信用です。"
  - en: "`postfix reload` does not rebuild a `hash` table, and a change to `inet_interfaces` needs a full restart."
    ja: "`postfix reload` では `hash` のテーブルは再構築されません。また、`inet_interfaces` の変更には再起動が必要です。"
  - en: "`mynetworks` lists trusted clients, `relay_domains` accepted destinations, and `relayhost` the server that you send through."
    ja: "`mynetworks` は信頼するクライアント、`relay_domains` は中継を受け付ける宛先、`relayhost` は送信時に経由するサーバーです。"
  - en: Never list a virtual domain in `mydestination` as well.
    ja: バーチャルドメインを `mydestination` に重ねて指定してはいけません。
  - en: In `main.cf` and `master.cf`, a line that starts with whitespace continues the line before it.
    ja: "`main.cf` と `master.cf` では、空白で始まる行は直前の行の続きになります。"
