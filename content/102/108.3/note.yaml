ideas:
  - en: A mail transfer agent (MTA) accepts mail, queues it, and either delivers it to a local mailbox in `/var/mail/` or passes it to another host over SMTP, on TCP port 25. People use a mail user agent such as `mail`. Even a host with no mail users needs an MTA for reports from cron.
    ja: メール転送エージェント（MTA）はメールを受け付けてキューに入れ、`/var/mail/` のローカルのメールボックスに配送するか、SMTP（TCP の25番ポート）でほかのホストに渡します。利用者が使うのは `mail` などのメールユーザーエージェントです。メールの利用者がいないホストでも、cron の通知には MTA が必要です。
  - en: Sendmail is the oldest MTA, Postfix is a set of small programs built for security, and Exim is Debian's default. All three provide the commands `sendmail`, `mailq` and `newaliases`, so scripts and habits carry over.
    ja: Sendmail は最も歴史のある MTA、Postfix は安全性を重視した小さなプログラムの集まり、Exim は Debian の標準です。どれも `sendmail`、`mailq`、`newaliases` コマンドを提供するため、スクリプトや操作方法をそのまま使えます。
  - en: Local mail can be redirected in two places. Root defines system-wide aliases in `/etc/aliases` and compiles them with `newaliases`. Each user can list destinations in `~/.forward`, which works at once. Aliases are applied first.
    ja: ローカルのメールの転送は2か所で設定できます。システム全体のエイリアスは root が `/etc/aliases` に定義し、`newaliases` で反映します。各ユーザーは `~/.forward` に転送先を書くことができ、こちらはすぐに有効になります。先に適用されるのはエイリアスです。
table:
  - code: "sales: alice, bob"
    en: Alias with two recipients
    ja: 2人に配送するエイリアス
  - code: "log: /path/file"
    en: Append each message to a file
    ja: メールをファイルに追記する
  - code: 'help: "|/path/command"'
    en: Pipe each message to a command
    ja: メールをコマンドの標準入力に渡す
  - code: "all: :include:/path/list"
    en: Read the recipients from a file
    ja: 配送先をファイルから読み込む
  - code: newaliases
    en: Rebuild the alias database (`sendmail -bi`)
    ja: エイリアスデータベースを再構築する（`sendmail -bi`）
  - code: ~/.forward
    en: A user's own forwarding destinations
    ja: ユーザーごとの転送先
  - code: mailq
    en: List undelivered mail (`sendmail -bp`)
    ja: 未配送のメールを一覧表示する（`sendmail -bp`）
  - code: sendmail -q
    en: Retry the queued mail now
    ja: キューのメールをすぐに再送する
  - code: sendmail -t < FILE
    en: Send a message to the recipients in its headers
    ja: ヘッダーに書かれた宛先にメールを送信する
  - code: mail -s SUBJECT USER
    en: Send mail, with the body from standard input
    ja: 標準入力を本文としてメールを送信する
  - code: mail
    en: Read your own mailbox
    ja: 自分のメールボックスを読む
traps:
  - en: With Postfix and Sendmail, an edit of `/etc/aliases` does nothing until you run `newaliases`. `~/.forward` and `:include:` files need no such step.
    ja: Postfix と Sendmail では、`/etc/aliases` を編集しても `newaliases` を実行するまで反映されません。`~/.forward` や `:include:` のファイルには、この操作は不要です。
  - en: Forwarding keeps no local copy unless you list yourself too, as in `\alice, alice@example.net`.
    ja: 転送すると手元にメールは残りません。残すには `\alice, alice@example.net` のように自分も列挙します。
  - en: A world-writable `~/.forward` is ignored.
    ja: 誰でも書き込める `~/.forward` は無視されます。
  - en: "`sendmail -bp` lists the queue, while `sendmail -q` processes it."
    ja: "`sendmail -bp` はキューの表示、`sendmail -q` はキューの処理です。"
