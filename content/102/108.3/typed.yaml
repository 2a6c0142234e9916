- id: 108.3-rebuild-aliases
  area: defining mail aliases
  command: newaliases
  en: You have edited `/etc/aliases` on a Postfix host. Rebuild the database so that the change takes effect.
  ja: Postfix のホストで `/etc/aliases` を編集しました。変更が反映されるよう、データベースを再構築してください。
  answers:
    - newaliases
    - sendmail «-bi¦-I»
    - postalias «¦hash:»/etc/aliases
  also:
    - /usr/bin/newaliases
    - /usr/sbin/sendmail -bi
    - /usr/sbin/postalias /etc/aliases
  sudo: true
  explanationEn: "`newaliases` (new aliases) compiles `/etc/aliases` into the indexed file that the MTA reads. It is the same as `sendmail -bi`; `postalias` is Postfix's native tool."
  explanationJa: "`newaliases`（new aliases）は、`/etc/aliases` を MTA が参照するデータベースに変換します。`sendmail -bi` と同じ動作です。`postalias` は Postfix 独自のコマンドです。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      echo 'sales: alice' >>/etc/aliases
    assert: expect_equal "$(postalias -q sales /etc/aliases)" alice

- id: 108.3-append-alias
  area: defining mail aliases
  command: echo
  en: As root, use `echo` and a redirection to add a line to `/etc/aliases` that sends mail for `sales` to `alice`. Do not rebuild the database yet.
  ja: root として、`echo` とリダイレクトを使い、`sales` 宛てのメールを `alice` に配送する行を `/etc/aliases` に追加してください。データベースの再構築はまだ行いません。
  answers:
    - "echo «'sales: alice'¦\"sales: alice\"¦sales: alice» >> /etc/aliases"
  also:
    - echo «quote?:sales:alice» >> /etc/aliases
    - echo -e «quote:sales:\talice» >> /etc/aliases
    - "sudo «sh¦bash» -c «'echo \"sales: alice\" >> /etc/aliases'¦\"echo 'sales: alice' >> /etc/aliases\"»"
  explanationEn: "An alias is written `name: destination`. `>>` appends the line, whereas `>` would erase the existing aliases. It takes effect after `newaliases`."
  explanationJa: "エイリアスは `名前: 配送先` の形式で書きます。`>>` は行を追記します。`>` では既存のエイリアスが消えてしまいます。反映するには `newaliases` を実行します。"
  run:
    setup: &configure_mail_host |
      source /fixtures/helpers.sh
      configure_mail_host
    assert: |
      newaliases
      expect_equal "$(postalias -q sales /etc/aliases)" alice
      expect_match '^postmaster:' /etc/aliases

- id: 108.3-create-forward
  area: per-user mail forwarding
  command: echo
  en: As an ordinary user in your home directory, use `echo` and a redirection to create the file that sends all your mail on to `me@example.net`.
  ja: 一般ユーザーとしてホームディレクトリで作業しています。`echo` とリダイレクトを使い、自分宛てのメールをすべて `me@example.net` に転送するためのファイルを作成してください。
  answers:
    - echo «quote?:me@example.net» «>¦>>» «~/¦¦./¦$HOME/».forward
  also:
    - echo «quote?:me@example.net» «>¦>>» «"$HOME/.forward"¦"$HOME"/.forward¦${HOME}/.forward»
  explanationEn: "`~/.forward` lists the destinations that replace your own mailbox. The MTA reads it at each delivery, so no further command is needed."
  explanationJa: "`~/.forward` には、自分のメールボックスの代わりに配送する宛先を書きます。MTA が配送のたびに読み込むため、ほかのコマンドを実行する必要はありません。"
  run:
    setup: cd
    assert: expect_equal "$(<~/.forward)" me@example.net

- id: 108.3-list-queue
  area: Postfix, Sendmail, Exim (awareness)
  command: mailq
  en: On a Postfix host, print the traditional listing of the messages that are still waiting for delivery.
  ja: Postfix のホストで、配送を待っているメールの一覧を従来の形式で表示してください。
  answers:
    - mailq
    - sendmail -bp
    - postqueue -p
  also:
    - /usr/sbin/«sendmail -bp¦postqueue -p»
  sudo: true
  explanationEn: "`mailq` (mail queue) shows each undelivered message with its ID, sender, recipients and the reason for the delay. It equals `sendmail -bp` and works with the other common MTAs too."
  explanationJa: "`mailq`（mail queue）は、未配送のメールの ID、送信者、宛先、遅延の理由を表示します。`sendmail -bp` と同じ動作で、ほかの主要な MTA でも使えます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      echo "test body" | sendmail carol@example.net
    assert: |
      expect_match '^-Queue ID-'
      expect_match carol@example.net

- id: 108.3-flush-queue
  area: Postfix, Sendmail, Exim (awareness)
  command: sendmail
  en: A network outage is over. Make Postfix try to deliver all its queued mail now.
  ja: ネットワーク障害が復旧しました。キューにあるすべてのメールの配送を、Postfix に今すぐ試行させてください。
  answers:
    - sendmail -q
    - postqueue -f
    - postfix flush
  also:
    - /usr/sbin/«sendmail -q¦postqueue -f»
    - mailq -q
  sudo: true
  explanationEn: "`sendmail -q` (queue) processes the queue at once instead of waiting for the next retry, with any of the common MTAs. `postqueue -f` (flush) is Postfix's native form."
  explanationJa: "`sendmail -q`（queue）は、次の再送を待たずにキューをすぐ処理します。主要な MTA で共通に使えます。`postqueue -f`（flush）は Postfix 独自のコマンドです。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      # A deferred transport delivers only when the queue is flushed.
      postconf -e defer_transports=local
      backdate_postfix_config
      start_postfix
      send_test_message alice
    assert: |
      # The queue manager handles the flush request before this later message.
      send_test_message bob
      expect_match 'test body' /var/mail/alice

- id: 108.3-mail-send-file
  area: Postfix, Sendmail, Exim (awareness)
  command: mail
  en: With the traditional command-line mail client, send `alice` a message with the subject `Report` and the contents of `report.txt` as its body.
  ja: 従来のコマンドラインのメールクライアントで、件名が `Report`、本文が `report.txt` の内容のメールを `alice` に送信してください。
  answers:
    - «mail¦mailx» -s «quote?:Report» alice < report.txt
    - cat report.txt | «mail¦mailx» -s «quote?:Report» alice
  also:
    - mail «--subject=Report¦--subject="Report"¦--subject Report¦-sReport» alice < report.txt
    - mail alice -s «quote?:Report» < report.txt
    - mail -s «quote?:Report» «alice@localhost < ¦alice < ./»report.txt
    - cat report.txt | mail «--subject=«quote?:Report» alice¦alice -s «quote?:Report»»
  explanationEn: "`mail` takes the subject from `-s` (subject) and the recipient as an operand. It reads the body from standard input, which `<` connects to the file."
  explanationJa: "`mail` では、件名を `-s`（subject）で、宛先を引数で指定します。本文は標準入力から読み込まれるため、`<` でファイルを渡します。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      echo "All backups succeeded." >report.txt
    assert: |
      print_submitted_messages >submitted.txt
      expect_match '^Subject: Report$' submitted.txt
      expect_match '^All backups succeeded' submitted.txt
      expect_match '^recipient: alice' submitted.txt

- id: 108.3-mail-two-recipients
  area: Postfix, Sendmail, Exim (awareness)
  command: mail
  en: With `mail`, start one message with the subject `Outage`, with both `alice` and `bob` as its To recipients. You will type the body afterwards.
  ja: "`mail` を使い、`alice` と `bob` の両方を宛先（To）とする、件名が `Outage` のメールを1通書き始めてください。本文はその後で入力します。"
  answers:
    - mail -s «quote?:Outage» «alice bob¦bob alice¦alice,bob¦bob,alice¦alice, bob»
  also:
    - mail «--subject=Outage¦--subject="Outage"¦--subject Outage¦-sOutage» «alice bob¦alice,bob»
    - mail «alice bob¦alice,bob» -s «quote?:Outage»
    - mail -s «quote?:Outage» «quote:alice,«¦ »bob»
    - mail -s «quote?:Outage» alice@localhost« ¦,»bob@localhost
    - mail --subject«='Outage'¦ «quote:Outage»» «alice bob¦alice,bob»
    - mailx -s «quote?:Outage» «alice bob¦alice,bob»
  explanationEn: Every operand of `mail` is a recipient, and `-s` (subject) sets the subject. With no redirection you type the body, then press Ctrl+D at the start of a line to send it.
  explanationJa: "`mail` の引数はすべて宛先になり、件名は `-s`（subject）で指定します。リダイレクトしない場合は続けて本文を入力し、行頭で Ctrl+D を押すと送信されます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      exec <<<"The network is down."
    assert: |
      print_submitted_messages >submitted.txt
      expect_match '^Subject: Outage$' submitted.txt
      expect_match '^recipient: alice' submitted.txt
      expect_match '^recipient: bob' submitted.txt

- id: 108.3-mail-read-own
  area: Postfix, Sendmail, Exim (awareness)
  command: mail
  en: A cron job has sent you its output. Open your own system mailbox with the traditional command-line client, using no options.
  ja: cron ジョブの出力がメールで届きました。従来のコマンドラインのクライアントをオプションなしで使い、自分のシステムメールボックスを開いてください。
  answers:
    - «mail¦mailx»
  explanationEn: With no recipient, `mail` lists the messages in your mailbox under `/var/mail/`. Type a message's number to read it, `d` to delete it and `q` to quit.
  explanationJa: 宛先を指定せずに `mail` を実行すると、`/var/mail/` にある自分のメールボックスの一覧が表示されます。番号を入力すると本文を表示し、`d` で削除、`q` で終了します。
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      start_postfix
      send_test_message root
      exec <<<"headers"
    assert: expect_match 'Test subject'

- id: 108.3-sendmail-header-recipients
  area: Postfix, Sendmail, Exim (awareness)
  command: sendmail
  en: The file `msg.txt` is a complete message with `To:` and `Cc:` headers. Hand it to the `sendmail` command so that the recipients are taken from those headers.
  ja: "`msg.txt` は、`To:` と `Cc:` のヘッダーを含む完全なメールです。宛先がヘッダーから読み取られるようにして、`sendmail` コマンドに渡してください。"
  answers:
    - «¦/usr/sbin/»sendmail -t < msg.txt
    - cat msg.txt | «¦/usr/sbin/»sendmail -t
  also:
    - «¦/usr/sbin/»sendmail «-t -i¦-i -t¦-ti¦-it¦-oi -t¦-t -oi» < msg.txt
    - cat msg.txt | «¦/usr/sbin/»sendmail «-t -i¦-i -t¦-ti¦-it¦-oi -t¦-t -oi»
    - sendmail «opts:-t¦-v» < msg.txt
    - sendmail -t < ./msg.txt
    - sudo sendmail -t < msg.txt
  explanationEn: "`sendmail` reads a message from standard input. `-t` (to) takes the recipients from its `To:`, `Cc:` and `Bcc:` headers. Postfix and Exim provide the same command."
  explanationJa: "`sendmail` は標準入力からメールを読み込みます。`-t`（to）を付けると、`To:`、`Cc:`、`Bcc:` ヘッダーから宛先を取得します。Postfix と Exim にも同じコマンドがあります。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      printf 'To: alice\nCc: bob\nSubject: Outage\n\nThe network is down.\n' >msg.txt
    assert: |
      print_submitted_messages >submitted.txt
      expect_match '^recipient: alice' submitted.txt
      expect_match '^recipient: bob' submitted.txt

- id: 108.3-term-aliases-file
  area: defining mail aliases
  en: On a Debian host with Postfix, which system-wide text file redirects mail for local names such as `postmaster` and `root`? Type the full path.
  ja: Postfix を使う Debian のホストで、`postmaster` や `root` などのローカルの名前宛てのメールの配送先を定義する、システム全体のテキストファイルは何ですか。フルパスで入力してください。
  answers:
    - /etc/aliases
  explanationEn: "`/etc/aliases` maps local names to their real destinations. `newaliases` compiles it into `/etc/aliases.db`, which is not edited by hand."
  explanationJa: "`/etc/aliases` は、ローカルの名前と実際の配送先を対応付けます。`newaliases` で `/etc/aliases.db` に変換され、こちらは直接編集しません。"

- id: 108.3-term-include-keyword
  area: defining mail aliases
  en: In `/etc/aliases`, which keyword goes before a path so that the recipients are read from that file? Type it with its punctuation and without the path.
  ja: "`/etc/aliases` で、配送先の一覧をファイルから読み込ませるために、パスの前に付けるキーワードは何ですか。パスは省き、記号も含めて入力してください。"
  answers:
    - ":include:"
  explanationEn: "`staff: :include:/etc/mail/staff.list` delivers to every address in the file. Without `:include:`, the messages themselves would be appended to that file."
  explanationJa: "`staff: :include:/etc/mail/staff.list` と書くと、ファイル内のすべてのアドレスに配送されます。`:include:` がないと、メールそのものがそのファイルに追記されます。"

- id: 108.3-term-debian-default-mta
  area: Postfix, Sendmail, Exim (awareness)
  en: Which MTA, written at the University of Cambridge, is Debian's default? Type its name.
  ja: ケンブリッジ大学で開発された、Debian の標準の MTA は何ですか。名前を入力してください。
  answers:
    - «exim¦Exim¦EXIM»«¦4¦ 4»
  explanationEn: Exim, packaged as `exim4`, is Debian's default MTA. Like Postfix, it provides the Sendmail-compatible commands `sendmail`, `mailq` and `newaliases`.
  explanationJa: Debian の標準の MTA は Exim で、パッケージ名は `exim4` です。Postfix と同様に、Sendmail 互換の `sendmail`、`mailq`、`newaliases` コマンドを提供します。
