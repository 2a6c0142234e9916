- id: 108.3-alias-line-syntax
  area: defining mail aliases
  en: Which line in `/etc/aliases` delivers mail for `webmaster` to the local user `alice`?
  ja: "`webmaster` 宛てのメールをローカルユーザー `alice` に配送する `/etc/aliases` の行はどれですか。"
  options:
    - en: "`webmaster: alice`"
      key: true
      noteEn: The alias comes first, then a colon and the destination.
      noteJa: エイリアス名、コロン、配送先の順に書きます。
    - en: "`alice: webmaster`"
      noteEn: It redirects mail for `alice` to `webmaster`.
      noteJa: "`alice` 宛てのメールを `webmaster` に転送する設定です。"
    - en: "`webmaster=alice`"
      noteEn: It has the form of a shell variable assignment.
      noteJa: シェル変数への代入の書式です。
    - en: "`alias webmaster alice`"
      noteEn: This is `~/.mailrc` syntax, which affects only one user's outgoing mail.
      noteJa: "`~/.mailrc` の書式で、そのユーザーが送信するメールにだけ影響します。"
  explanationEn: "Each line of `/etc/aliases` has the form `name: destination, destination`. The name is a local address without a domain, and needs no user account. A destination may be a user, another alias, a remote address, a file or a command."
  explanationJa: "`/etc/aliases` の各行は `名前: 配送先, 配送先` の形式です。名前はドメインを含まないローカルのアドレスで、対応するユーザーアカウントは不要です。配送先には、ユーザー、別のエイリアス、外部のアドレス、ファイル、コマンドを指定できます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      echo "$KEY" >/etc/aliases
      newaliases
      start_postfix
    script: send_test_message webmaster; ls /var/mail
    assert: expect_output alice

- id: 108.3-alias-chain
  area: defining mail aliases
  en: These aliases are active, and no user has a forwarding file. Whose mailboxes receive a message sent to `postmaster`?
  ja: 次のエイリアスが有効で、転送用のファイルを持つユーザーはいません。`postmaster` 宛てのメールは、どのユーザーのメールボックスに届きますか。
  listing: |
    postmaster: root
    webmaster: carol
    root: admins
    admins: alice, bob
  options:
    - en: "`alice`"
      key: true
      noteEn: The chain leads from `postmaster` through `root` and `admins` to her.
      noteJa: "`postmaster` から `root`、`admins` と展開された先の配送先です。"
    - en: "`bob`"
      key: true
      noteEn: Every destination in a comma-separated list gets a copy.
      noteJa: カンマで区切ったすべての配送先にメールが届きます。
    - en: "`root`"
      noteEn: "`root` is itself an alias here, so its own mailbox is bypassed."
      noteJa: "`root` 自身もエイリアスになっているため、そのメールボックスには届きません。"
    - en: "`carol`"
      noteEn: She receives mail for `webmaster`, which is not in the chain.
      noteJa: "`webmaster` 宛ての配送先で、今回の展開には含まれません。"
  explanationEn: Aliases are expanded repeatedly until only real destinations remain. A name that has an alias gets no copy itself, even if an account of that name exists. This is how mail for `root` is normally routed to the people who administer the host.
  explanationJa: エイリアスは、実際の配送先だけになるまで繰り返し展開されます。エイリアスが定義された名前には、同名のアカウントがあってもメールは届きません。`root` 宛てのメールは、通常この方法で管理者に届けます。
  run:
    setup: &start_postfix_with_aliases |
      source /fixtures/helpers.sh
      configure_mail_host
      cp "$LISTING" /etc/aliases
      newaliases
      start_postfix
    script: send_test_message postmaster; ls /var/mail | xargs
    assert: expect_output 'alice bob'

- id: 108.3-stale-alias-database
  area: defining mail aliases
  en: A Postfix host rejects mail for `sales` as an unknown user. Which command fixes this?
  ja: Postfix のホストで、`sales` 宛てのメールが宛先不明として拒否されます。これを解決するコマンドはどれですか。
  listing: |
    # grep sales /etc/aliases
    sales: alice, bob
    # ls -l /etc/aliases*
    -rw-r--r-- 1 root root    69 Mar 10 14:30 /etc/aliases
    -rw-r--r-- 1 root root 12288 Jan  8 10:34 /etc/aliases.db
  options:
    - en: "`newaliases`"
      key: true
      noteEn: It rebuilds `/etc/aliases.db` from the text file.
      noteJa: テキストファイルから `/etc/aliases.db` を再構築します。
    - en: "`postfix reload`"
      noteEn: It rereads the configuration, but does not rebuild the database.
      noteJa: 設定を読み込み直しますが、データベースは再構築しません。
    - en: "`sendmail -q`"
      noteEn: It retries queued mail, still with the old database.
      noteJa: キューのメールの再送を試みますが、データベースは古いままです。
    - en: "`source /etc/aliases`"
      noteEn: It runs the file as a shell script; mail aliases are not shell aliases.
      noteJa: ファイルをシェルスクリプトとして実行します。メールのエイリアスはシェルとは無関係です。
  explanationEn: Postfix and Sendmail look names up in an indexed database, not in the text of `/etc/aliases`. The timestamps show that the database is older than the last edit. Run `newaliases` after every change; no restart is needed.
  explanationJa: Postfix や Sendmail が参照するのは `/etc/aliases` のテキストではなく、インデックス化されたデータベースです。タイムスタンプから、データベースが最後の編集より古いことがわかります。変更のたびに `newaliases` を実行します。MTA の再起動は不要です。

- id: 108.3-newaliases-equivalent
  area: defining mail aliases
  en: Which invocation of `sendmail` does the same as `newaliases`?
  ja: "`newaliases` と同じ動作をする `sendmail` の実行方法はどれですか。"
  options:
    - en: "`sendmail -bi`"
      key: true
      noteEn: It initializes the alias database.
      noteJa: エイリアスデータベースを初期化（initialize）します。
    - en: "`sendmail -bp`"
      noteEn: It prints the mail queue, like `mailq`.
      noteJa: "`mailq` と同じく、メールキューを表示（print）します。"
    - en: "`sendmail -bd`"
      noteEn: It starts the MTA as a daemon.
      noteJa: MTA をデーモン（daemon）として起動します。
    - en: "`sendmail -bs`"
      noteEn: It speaks SMTP on standard input and output.
      noteJa: 標準入出力で SMTP の通信を行います。
  explanationEn: "The `-b` option of `sendmail` selects a mode of operation. `newaliases` and `mailq` are traditionally just other names for the same program: one stands for `-bi` and the other for `-bp`."
  explanationJa: "`sendmail` の `-b` オプションは動作モードを選びます。`newaliases` と `mailq` は伝統的に同じプログラムの別名で、それぞれ `-bi` と `-bp` に相当します。"

- id: 108.3-alias-pipe
  area: defining mail aliases
  en: With this line in `/etc/aliases`, what happens to a message for `support`?
  ja: "`/etc/aliases` に次の行があるとき、`support` 宛てのメールはどうなりますか。"
  listing: |
    support: "|/usr/local/bin/new-ticket"
  options:
    - en: It is fed to the standard input of `new-ticket`
      ja: "`new-ticket` の標準入力に渡される"
      key: true
      noteEn: A destination that starts with `|` is a command to pipe the message to.
      noteJa: "`|` で始まる配送先は、メールをパイプで渡すコマンドです。"
    - en: It is appended to the file `new-ticket`
      ja: ファイル `new-ticket` の末尾に追記される
      noteEn: That happens when the path has no `|` before it.
      noteJa: これは、パスの前に `|` がない場合の動作です。
    - en: It is sent to the addresses listed in `new-ticket`
      ja: "`new-ticket` に列挙されたアドレスに送られる"
      noteEn: That is the job of `:include:` followed by a path.
      noteJa: これは、`:include:` に続けてパスを書いた場合の動作です。
    - en: It is sent to the address that `new-ticket` prints
      ja: "`new-ticket` が出力したアドレスに送られる"
      noteEn: The command is the final destination; its output is not an address.
      noteJa: コマンド自体が最終的な配送先で、出力が宛先になることはありません。
  explanationEn: An alias can hand mail to a program, which is how ticket systems and list managers receive it. The MTA runs the command and writes the whole message, headers included, to its standard input. Double quotes are required when the command contains spaces.
  explanationJa: エイリアスではメールをプログラムに渡すこともでき、チケット管理やメーリングリストのソフトウェアで使われます。MTA はコマンドを実行し、ヘッダーを含むメール全体をその標準入力に書き込みます。コマンドが空白を含む場合は二重引用符が必要です。

- id: 108.3-alias-include-list
  area: defining mail aliases
  en: This alias already works on a Postfix host. You add a member's address to `/etc/mail/staff.list`. What else is needed before that member receives mail for `staff`?
  ja: Postfix のホストで次のエイリアスがすでに機能しています。`/etc/mail/staff.list` にメンバーのアドレスを追加しました。そのメンバーに `staff` 宛てのメールが届くようにするには、ほかに何が必要ですか。
  listing: |
    staff: :include:/etc/mail/staff.list
  options:
    - en: Nothing, as the list is read at each delivery
      ja: リストは配送のたびに読まれるため、何も必要ない
      key: true
      noteEn: The alias database stores only the path of the list.
      noteJa: エイリアスデータベースに格納されるのは、リストのパスだけです。
    - en: Rebuilding the database with `newaliases`
      ja: "`newaliases` でデータベースを再構築する"
      noteEn: That is needed only when `/etc/aliases` itself changes.
      noteJa: これが必要なのは、`/etc/aliases` 自体を変更したときだけです。
    - en: Adding the member to the Unix group `staff`
      ja: メンバーを UNIX の `staff` グループに追加する
      noteEn: Mail aliases have nothing to do with Unix groups.
      noteJa: メールのエイリアスは、UNIX のグループとは無関係です。
    - en: Restarting the Postfix service
      ja: Postfix のサービスを再起動する
      noteEn: Postfix keeps no copy of the list that a restart would refresh.
      noteJa: Postfix はリストの内容を保持しないため、再起動しても何も変わりません。
  explanationEn: "`:include:` takes an alias's destinations from a separate text file, which the MTA reads whenever it delivers to that alias. Someone who may edit that file can therefore maintain a simple mailing list without root rights or `newaliases`."
  explanationJa: "`:include:` は、エイリアスの配送先を別のテキストファイルから取り込みます。MTA は配送のたびにこのファイルを読むため、ファイルを編集できる人は、root 権限や `newaliases` なしで簡単なメーリングリストを管理できます。"
  run:
    setup: *start_postfix_with_aliases
    script: |
      mkdir -p /etc/mail
      echo alice >/etc/mail/staff.list
      send_test_message staff
      echo bob >>/etc/mail/staff.list
      send_test_message staff
      ls /var/mail | xargs
    assert: expect_output 'alice bob'

- id: 108.3-alias-discard
  area: defining mail aliases
  en: On a Postfix host, mail for `noreply` should be accepted and silently thrown away. Which `/etc/aliases` line does that?
  ja: Postfix のホストで、`noreply` 宛てのメールを受け取ったうえで、通知せずに破棄します。適切な `/etc/aliases` の行はどれですか。
  options:
    - en: "`noreply: /dev/null`"
      key: true
      noteEn: A destination that starts with `/` is a file to append the message to.
      noteJa: "`/` で始まる配送先は、メールを追記するファイルです。"
    - en: "`noreply: |/dev/null`"
      noteEn: It tries to run `/dev/null` as a command, so delivery fails.
      noteJa: "`/dev/null` をコマンドとして実行しようとするため、配送に失敗します。"
    - en: "`noreply: nobody`"
      noteEn: It passes the mail to the account or alias named `nobody`.
      noteJa: "`nobody` という名前のアカウントやエイリアスにメールを渡します。"
    - en: "`#noreply: root`"
      noteEn: It is a comment, so the address is unknown and mail bounces.
      noteJa: コメント行なので、宛先不明としてエラーになります。
  explanationEn: When an alias destination is an absolute path, the MTA appends each message to that file. An ordinary file makes a simple archive, and `/dev/null` discards the mail while the delivery still counts as successful.
  explanationJa: エイリアスの配送先に絶対パスを書くと、MTA はメールをそのファイルに追記します。通常のファイルなら簡単なアーカイブになり、`/dev/null` なら配送は成功したものとしてメールが破棄されます。

- id: 108.3-alias-before-forward
  area: per-user mail forwarding
  en: On this Postfix host the alias database is up to date, and only `alice` has a forwarding file. Who receives a message sent to `alice`?
  ja: この Postfix のホストでは、エイリアスデータベースは最新で、転送用のファイルを持つのは `alice` だけです。`alice` 宛てのメールを受け取るのは誰ですか。
  listing: |
    # grep alice /etc/aliases
    alice: bob
    # cat /home/alice/.forward
    carol
  options:
    - en: Only `bob`
      ja: "`bob` のみ"
      key: true
      noteEn: The alias replaces the recipient before any `.forward` is read.
      noteJa: "`.forward` が読まれる前に、エイリアスによって宛先が置き換えられます。"
    - en: Only `carol`
      ja: "`carol` のみ"
      noteEn: That would be the result without the alias.
      noteJa: エイリアスがない場合の結果です。
    - en: Both `bob` and `carol`
      ja: "`bob` と `carol`"
      noteEn: "That would need the alias `alice: alice, bob`."
      noteJa: "こうなるのは、エイリアスが `alice: alice, bob` の場合です。"
    - en: Both `alice` and `bob`
      ja: "`alice` と `bob`"
      noteEn: An alias redirects mail and leaves no copy behind.
      noteJa: エイリアスは宛先を置き換えるもので、元の宛先にコピーは残しません。
  explanationEn: Local delivery looks at the system aliases first, then at the `~/.forward` of each resulting user, and last at the mailbox. Here the alias turns `alice` into `bob`, so only his forwarding file would be consulted.
  explanationJa: ローカル配送では、まずシステムのエイリアス、次に展開後の各ユーザーの `~/.forward` が参照され、最後にメールボックスへ配送されます。この例ではエイリアスで `alice` が `bob` に置き換わるため、参照されるのは `bob` の転送設定だけです。
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      echo 'alice: bob' >/etc/aliases
      echo carol >/home/alice/.forward
      newaliases
      start_postfix
    script: send_test_message alice; ls /var/mail
    assert: expect_output bob

- id: 108.3-forward-keep-copy
  area: per-user mail forwarding
  en: This is the `~/.forward` of the user `alice`. What happens to her incoming mail?
  ja: 次はユーザー `alice` の `~/.forward` です。`alice` 宛てのメールはどうなりますか。
  listing: |
    \alice, bob
  options:
    - en: It is stored in her mailbox and also sent to `bob`
      ja: 自分のメールボックスに保存され、`bob` にも送られる
      key: true
      noteEn: "`\\alice` means her local mailbox, with no further expansion."
      noteJa: "`\\alice` は、それ以上展開せずにローカルのメールボックスへ配送する指定です。"
    - en: It is sent to `bob` and not stored for her
      ja: "`bob` に送られ、自分には保存されない"
      noteEn: That is the result when the file holds only `bob`.
      noteJa: ファイルに `bob` だけを書いた場合の結果です。
    - en: It loops until the MTA returns it to the sender
      ja: 転送がループし、最後は MTA が送信者に返送する
      noteEn: Her own name in her own file ends in her mailbox, so there is no loop.
      noteJa: 自分のファイルに書いた自分の名前はメールボックスへの配送になり、ループしません。
    - en: It goes to `bob` only if her mailbox is full
      ja: メールボックスが満杯のときだけ `bob` に送られる
      noteEn: The entries are not fallbacks; each one gets a copy.
      noteJa: 列挙した宛先は予備ではなく、すべてにメールが届きます。
  explanationEn: A `~/.forward` file replaces normal delivery with the destinations that it lists, separated by commas or line breaks. To keep a copy, users list their own name too, traditionally with a backslash that stops further expansion.
  explanationJa: "`~/.forward` があると、通常の配送の代わりに、カンマまたは改行で区切って列挙した宛先へ配送されます。手元にもメールを残すには自分のユーザー名も書きます。その際、再展開を防ぐバックスラッシュを前に付けるのが慣例です。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      install -o alice -m 644 "$LISTING" /home/alice/.forward
      start_postfix
    script: |
      send_test_message alice
      wait_until test -s /var/mail/bob
      ls /var/mail | xargs
    assert: expect_output 'alice bob'

- id: 108.3-forward-file-content
  area: per-user mail forwarding
  en: The user `bob` wants all his mail sent on to `bob@example.net`. What should his `~/.forward` contain?
  ja: ユーザー `bob` が、自分宛てのメールをすべて `bob@example.net` に転送しようとしています。`~/.forward` には何と書きますか。
  options:
    - en: "`bob@example.net`"
      key: true
      noteEn: The file holds destinations and nothing else.
      noteJa: このファイルには転送先だけを書きます。
    - en: "`bob -> bob@example.net`"
      noteEn: Neither `.forward` nor the alias file has an arrow syntax.
      noteJa: "`.forward` にもエイリアスファイルにも、矢印を使う書式はありません。"
    - en: "`MAILTO=bob@example.net`"
      noteEn: This is a crontab line that says where job output goes.
      noteJa: ジョブの出力の送り先を指定する crontab の行です。
    - en: "`:include:bob@example.net`"
      noteEn: "`:include:` expects the path of a file that lists addresses."
      noteJa: "`:include:` には、アドレスを列挙したファイルのパスを指定します。"
  explanationEn: "`~/.forward` has the syntax of the right-hand side of an alias: addresses, files or commands. It needs no name or keyword, because the home directory already says whose mail is meant."
  explanationJa: "`~/.forward` の書式はエイリアスの右辺と同じで、アドレス、ファイル、コマンドを書きます。誰のメールかはホームディレクトリで決まるため、名前やキーワードは不要です。"

- id: 108.3-forward-properties
  area: per-user mail forwarding
  en: Which statements about `~/.forward` are correct?
  ja: "`~/.forward` の説明として正しいものはどれですか。"
  options:
    - en: A user can set it up without root rights
      ja: root 権限がなくてもユーザー自身で設定できる
      key: true
      noteEn: It is an ordinary file in the user's own home directory.
      noteJa: ユーザー自身のホームディレクトリに置く通常のファイルです。
    - en: A change applies from the next delivery
      ja: 変更は次の配送から反映される
      key: true
      noteEn: The MTA reads the text file each time it delivers to that user.
      noteJa: MTA は、そのユーザーへの配送のたびにファイルを読みます。
    - en: It must be compiled with `newaliases`
      ja: "`newaliases` で変換する必要がある"
      noteEn: "`newaliases` handles only the system-wide alias file."
      noteJa: "`newaliases` が扱うのは、システム全体のエイリアスファイルだけです。"
    - en: It also forwards mail already in the mailbox
      ja: メールボックスにすでにあるメールも転送される
      noteEn: It is consulted at delivery, so stored mail stays where it is.
      noteJa: 配送時に参照されるため、保存済みのメールはそのまま残ります。
  explanationEn: "`/etc/aliases` is system-wide, edited by root and compiled into a database. `~/.forward` is its per-user counterpart, which takes effect as soon as it is saved. Deleting it restores normal delivery."
  explanationJa: "`/etc/aliases` はシステム全体の設定で、root が編集してデータベースに変換します。`~/.forward` はそのユーザー版で、保存するとすぐに有効になります。ファイルを削除すれば通常の配送に戻ります。"

- id: 108.3-forward-world-writable
  area: per-user mail forwarding
  en: Postfix keeps delivering mail for `alice` to her local mailbox instead of forwarding it. What fixes this?
  ja: Postfix が `alice` 宛てのメールを転送せず、ローカルのメールボックスに配送し続けています。解決する方法はどれですか。
  listing: |
    $ cat ~/.forward
    alice@example.net
    $ ls -l ~/.forward
    -rw-rw-rw- 1 alice alice 18 Mar 10 14:30 /home/alice/.forward
  options:
    - en: "`chmod 644 ~/.forward`"
      key: true
      noteEn: It removes the write permission that made Postfix distrust the file.
      noteJa: Postfix がファイルを無視する原因になっている書き込み権限を取り除きます。
    - en: "`chmod +x ~/.forward`"
      noteEn: The file is read, not executed, and would stay writable by all.
      noteJa: このファイルは実行されるものではなく、誰でも書き込める状態も変わりません。
    - en: "`sudo chown postfix ~/.forward`"
      noteEn: The owner must be the user or root, so this adds a second fault.
      noteJa: 所有者は本人か root である必要があり、問題がもう1つ増えます。
    - en: "`sudo newaliases`"
      noteEn: It rebuilds the system aliases and never reads `.forward` files.
      noteJa: システムのエイリアスを再構築するだけで、`.forward` は読みません。
  explanationEn: Anyone who can write to a `.forward` file can steal the user's mail or run commands as that user. Postfix therefore ignores the file when it is world-writable or belongs to neither the user nor root, and logs a warning.
  explanationJa: "`.forward` に書き込める人は、そのユーザーのメールを盗んだり、そのユーザーの権限でコマンドを実行したりできます。そのため Postfix は、誰でも書き込める場合や、所有者が本人でも root でもない場合にはファイルを無視し、警告をログに記録します。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
      install -o alice -m 666 <(echo alice@example.net) /home/alice/.forward
      start_postfix
      send_test_message alice
      rm /var/mail/alice
    script: runuser -l alice -c "$KEY"; send_test_message alice
    assert: |
      wait_until grep -rqs alice@example.net /var/spool/postfix/deferred
      expect_failure test -e /var/mail/alice

- id: 108.3-alias-for-deleted-account
  area: defining mail aliases
  en: The account `dave` and its home directory have been deleted. Mail for `dave` should now reach `dave@example.net`. Where do you configure this?
  ja: アカウント `dave` をホームディレクトリごと削除しました。今後は `dave` 宛てのメールを `dave@example.net` に届けます。どこに設定しますか。
  options:
    - en: "`/etc/aliases`"
      key: true
      noteEn: An alias works whether or not an account of that name exists.
      noteJa: エイリアスは、同名のアカウントの有無に関係なく機能します。
    - en: "`/home/dave/.forward`"
      noteEn: The MTA finds this file through the account, which no longer exists.
      noteJa: MTA はアカウント情報からこのファイルを探しますが、そのアカウントがありません。
    - en: "`/etc/skel/.forward`"
      noteEn: It would be copied to every new user's home directory.
      noteJa: 新しく作成するすべてのユーザーのホームディレクトリにコピーされます。
    - en: "`/var/mail/dave`"
      noteEn: It is a mailbox, which holds messages and no settings.
      noteJa: メールを保存するメールボックスで、設定を書く場所ではありません。
  explanationEn: "Per-user forwarding needs an existing account with a home directory. For former users and role addresses, add a line such as `dave: dave@example.net` to `/etc/aliases` and run `newaliases`."
  explanationJa: "ユーザーごとの転送には、アカウントとホームディレクトリが必要です。退職者や役割用のアドレスには、`/etc/aliases` に `dave: dave@example.net` のような行を追加し、`newaliases` を実行します。"

- id: 108.3-identify-mtas
  area: Postfix, Sendmail, Exim (awareness)
  en: Which programs are mail transfer agents?
  ja: メール転送エージェント（MTA）であるプログラムはどれですか。
  options:
    - en: Exim
      key: true
      noteEn: It is an MTA, long the default one on Debian.
      noteJa: Debian で長く標準として使われている MTA です。
    - en: Postfix
      key: true
      noteEn: It is an MTA designed as a secure alternative to Sendmail.
      noteJa: Sendmail の安全な代替として設計された MTA です。
    - en: Dovecot
      noteEn: It is an IMAP and POP3 server that gives access to stored mail.
      noteJa: 保存されたメールへのアクセスを提供する IMAP・POP3 サーバーです。
    - en: Mutt
      noteEn: It is a mail user agent for reading and writing mail.
      noteJa: メールを読み書きするためのメールユーザーエージェント（MUA）です。
  explanationEn: An MTA accepts mail and routes it between hosts over SMTP; the common ones are Postfix, Sendmail and Exim. People read and write mail in a user agent (MUA), which may fetch it from an IMAP or POP3 server.
  explanationJa: MTA はメールを受け付け、SMTP でホスト間を転送します。代表的なものは Postfix、Sendmail、Exim です。利用者はメールユーザーエージェント（MUA）でメールを読み書きし、MUA は IMAP や POP3 のサーバーからメールを取得します。

- id: 108.3-identify-postfix-processes
  area: Postfix, Sendmail, Exim (awareness)
  en: A process named `master` listens on port 25 and has these children. Which MTA is running?
  ja: "`master` というプロセスが25番ポートで待ち受けており、次の子プロセスがあります。動作している MTA はどれですか。"
  listing: |
    $ pstree -A 912
    master-+-cleanup
           |-local
           |-pickup
           |-qmgr
           `-trivial-rewrite
  options:
    - en: Postfix
      key: true
      noteEn: Its `master` daemon starts small programs such as `pickup` and `qmgr`.
      noteJa: "`master` デーモンが、`pickup` や `qmgr` などの小さなプログラムを起動します。"
    - en: Sendmail
      noteEn: It is one large program, whose processes are named `sendmail`.
      noteJa: 1つの大きなプログラムで、プロセス名は `sendmail` です。
    - en: Exim
      noteEn: It is one program, whose processes are named `exim` or `exim4`.
      noteJa: 単一のプログラムで、プロセス名は `exim` または `exim4` です。
    - en: qmail
      noteEn: It is modular too, but its processes have names such as `qmail-send`.
      noteJa: 同じくモジュール構成ですが、プロセス名は `qmail-send` などです。
  explanationEn: Postfix splits its work among small programs with few privileges, supervised by `master`, so no running process is called `postfix`. Sendmail and Exim each do everything in a single program.
  explanationJa: Postfix は処理を権限の小さな複数のプログラムに分け、`master` がそれらを管理します。そのため、`postfix` という名前の常駐プロセスはありません。Sendmail と Exim は、すべての処理を1つのプログラムで行います。

- id: 108.3-sendmail-compatibility
  area: Postfix, Sendmail, Exim (awareness)
  en: Old scripts send mail by piping it to `/usr/sbin/sendmail`. You replace Sendmail with the distribution's Postfix package. What happens to the scripts?
  ja: 古いスクリプトが、`/usr/sbin/sendmail` にパイプで渡してメールを送信しています。Sendmail をディストリビューションの Postfix パッケージに置き換えると、スクリプトはどうなりますか。
  options:
    - en: They keep working, because Postfix has its own `sendmail` command
      ja: Postfix にも互換の `sendmail` コマンドがあるため、そのまま動作する
      key: true
      noteEn: The compatible command hands the message to Postfix's queue.
      noteJa: 互換コマンドが、メールを Postfix のキューに渡します。
    - en: They fail until they are changed to pipe the mail to `postfix`
      ja: "`postfix` にパイプで渡すように書き換えるまで失敗する"
      noteEn: The `postfix` command starts and stops the system and takes no mail.
      noteJa: "`postfix` コマンドは起動や停止に使うもので、メールは受け付けません。"
    - en: They work only if the Sendmail daemon also stays running
      ja: Sendmail のデーモンも動かし続けた場合にだけ動作する
      noteEn: Sendmail is not needed, and two MTAs would compete for port 25.
      noteJa: Sendmail は不要です。MTA を2つ動かすと25番ポートが競合します。
    - en: They work once `sendmail.cf` is copied to `/etc/postfix/`
      ja: "`sendmail.cf` を `/etc/postfix/` にコピーすれば動作する"
      noteEn: The compatibility covers commands, not configuration files.
      noteJa: 互換性があるのはコマンドで、設定ファイルには互換性がありません。
  explanationEn: So many programs call `sendmail` that other MTAs provide an emulation layer. Postfix and Exim both install `sendmail`, `mailq` and `newaliases` commands, and both can use `/etc/aliases` and `~/.forward`.
  explanationJa: "`sendmail` を呼び出すプログラムは非常に多いため、ほかの MTA も互換レイヤーを用意しています。Postfix と Exim はどちらも `sendmail`、`mailq`、`newaliases` コマンドを提供し、`/etc/aliases` と `~/.forward` も利用できます。"

- id: 108.3-mailq-deferred
  area: Postfix, Sendmail, Exim (awareness)
  en: What is the state of the message in this `mailq` output from Postfix?
  ja: Postfix の `mailq` の出力が次のとき、このメールはどのような状態ですか。
  listing: |
    -Queue ID-  --Size-- ----Arrival Time---- -Sender/Recipient-------
    6F8C5751A2      323 Mon Mar 10 14:30:40  alice@example.com
            (connect to mx.example.net[192.0.2.25]:25: Connection timed out)
                                             carol@example.net

    -- 0 Kbytes in 1 Request.
  options:
    - en: It is waiting for another attempt to reach `carol`
      ja: "`carol` への再送を待っている"
      key: true
      noteEn: A timeout is a temporary failure, so the message is deferred.
      noteJa: タイムアウトは一時的なエラーなので、配送が延期されています。
    - en: It is waiting for another attempt to reach `alice`
      ja: "`alice` への再送を待っている"
      noteEn: The address on the first line is the sender.
      noteJa: 1行目のアドレスは送信者です。
    - en: It has been delivered, but `carol` has not read it
      ja: 配送済みだが、`carol` がまだ読んでいない
      noteEn: Delivered mail leaves the queue, whether or not it is read.
      noteJa: 配送されたメールは、未読かどうかに関係なくキューから消えます。
    - en: It has been returned to `alice` as undeliverable
      ja: 配送不能として `alice` に返送された
      noteEn: That happens after a permanent error or days of failed attempts.
      noteJa: 返送されるのは、恒久的なエラーの場合や、再送に何日も失敗した場合です。
  explanationEn: "`mailq` lists mail that the MTA has accepted but not yet delivered: the queue ID and sender, the reason for the last failure, then the recipients. The MTA retries temporary failures by itself. By default Postfix gives up and bounces the message after five days."
  explanationJa: "`mailq` は、MTA が受け付けたもののまだ配送していないメールについて、キュー ID と送信者、直前の失敗の理由、宛先の順に表示します。一時的なエラーであれば MTA が自動的に再送します。Postfix は既定で、5日たっても配送できないメールを送信者に返します。"

- id: 108.3-queue-listing-commands
  area: Postfix, Sendmail, Exim (awareness)
  en: Which commands list the mail queue whether the host runs Sendmail, Postfix or Exim?
  ja: ホストの MTA が Sendmail、Postfix、Exim のどれであっても、メールキューを一覧表示できるコマンドはどれですか。
  options:
    - en: "`mailq`"
      key: true
      noteEn: All three MTAs provide it.
      noteJa: 3つの MTA がいずれも提供しています。
    - en: "`sendmail -bp`"
      key: true
      noteEn: It is the mode that `mailq` stands for.
      noteJa: "`mailq` に相当する動作モードです。"
    - en: "`postqueue -p`"
      noteEn: It lists the queue, but comes only with Postfix.
      noteJa: キューを表示しますが、Postfix にしか付属しません。
    - en: "`sendmail -q`"
      noteEn: It tries to deliver the queued mail and lists nothing.
      noteJa: キューのメールの配送を試みるだけで、一覧は表示しません。
  explanationEn: "`mailq` and `sendmail -bp` belong to the Sendmail-compatible interface that the common MTAs all provide. The layout of the listing differs from one MTA to another. `-q` is easily confused with them, but it processes the queue."
  explanationJa: "`mailq` と `sendmail -bp` は、主要な MTA が共通して提供する Sendmail 互換のインターフェースです。表示の形式は MTA によって異なります。`-q` は紛らわしいですが、キューを処理するオプションです。"

- id: 108.3-smtp-loopback-only
  area: Postfix, Sendmail, Exim (awareness)
  en: These are the only sockets on which the host's MTA listens. What can it not do as a result?
  ja: このホストの MTA が待ち受けているソケットは次のものだけです。そのためにできないことはどれですか。
  listing: |
    $ ss -ltn 'sport = :25'
    State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    LISTEN 0      100        127.0.0.1:25        0.0.0.0:*
    LISTEN 0      100            [::1]:25           [::]:*
  options:
    - en: Accept mail directly from other hosts
      ja: ほかのホストからメールを直接受け取る
      key: true
      noteEn: Only local programs can connect to the loopback addresses.
      noteJa: ループバックアドレスに接続できるのは、ローカルのプログラムだけです。
    - en: Send mail on to other hosts
      ja: ほかのホストへメールを送信する
      noteEn: Outgoing connections need no listening socket.
      noteJa: 外向きの接続に、待ち受け用のソケットは必要ありません。
    - en: Deliver cron's output to local users
      ja: cron の出力をローカルユーザーに配送する
      noteEn: cron submits its mail through the local `sendmail` command.
      noteJa: cron は、ローカルの `sendmail` コマンドでメールを渡します。
    - en: Expand the names in `/etc/aliases`
      ja: "`/etc/aliases` の名前を展開する"
      noteEn: Aliases apply at local delivery, however the mail arrived.
      noteJa: エイリアスは、受け取った経路に関係なくローカル配送時に適用されます。
  explanationEn: MTAs receive mail from each other over SMTP on TCP port 25. Many distributions bind the MTA to the loopback addresses by default. That is enough for a host that only sends its own notifications, and keeps it from being reached over the network.
  explanationJa: MTA は、TCP の25番ポートの SMTP でほかの MTA からメールを受け取ります。多くのディストリビューションでは、既定でループバックアドレスだけで待ち受けます。自分の通知メールを送るだけのホストにはこれで十分で、ネットワークから接続されることもありません。

- id: 108.3-mail-command-operands
  area: Postfix, Sendmail, Exim (awareness)
  en: The subject in this command is not quoted. What is the result?
  ja: このコマンドでは、件名が引用符で囲まれていません。結果はどうなりますか。
  listing: |
    df -h | mail -s Disk report alice
  options:
    - en: The subject is `Disk`, and `report` becomes a recipient
      ja: 件名は `Disk` になり、`report` は宛先として扱われる
      key: true
      noteEn: "`-s` takes one word, and every remaining operand is an address."
      noteJa: "`-s` が受け取るのは1語だけで、残りの引数はすべて宛先になります。"
    - en: The subject is `Disk`, and `report` becomes the body
      ja: 件名は `Disk` になり、`report` は本文として扱われる
      noteEn: The body comes from standard input, here the output of `df -h`.
      noteJa: 本文は標準入力から読まれます。この例では `df -h` の出力です。
    - en: The subject is `Disk`, and the file `report` is attached
      ja: 件名は `Disk` になり、ファイル `report` が添付される
      noteEn: An attachment needs an option of its own.
      noteJa: ファイルの添付には専用のオプションが必要です。
    - en: The subject is `Disk report`, as intended
      ja: 意図したとおり、件名は `Disk report` になる
      noteEn: That needs quotes, as in `-s "Disk report"`.
      noteJa: そのためには `-s "Disk report"` のように引用符が必要です。
  explanationEn: "`mail` is a simple user agent. It takes the subject from `-s`, the recipients from its operands and the body from standard input, then hands the message to the local MTA. With no recipient it opens your mailbox instead."
  explanationJa: "`mail` は簡易なメールユーザーエージェントです。件名は `-s`、宛先は引数、本文は標準入力から受け取り、メールをローカルの MTA に渡します。宛先を指定しなければ、自分のメールボックスを開きます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_mail_host
    assert: |
      print_submitted_messages >submitted.txt
      expect_match '^Subject: Disk$' submitted.txt
      expect_match '^recipient: report' submitted.txt

- id: 108.3-local-mailbox-location
  area: Postfix, Sendmail, Exim (awareness)
  en: A Debian host delivers local mail to traditional mbox mailboxes in the default place. Where does the MTA store new mail for `alice`?
  ja: Debian のホストが、ローカルのメールを既定の場所にある従来の mbox 形式のメールボックスに配送しています。MTA は `alice` 宛ての新着メールをどこに保存しますか。
  options:
    - en: "`/var/mail/alice`"
      key: true
      noteEn: It is her system mailbox, one file to which each message is appended.
      noteJa: システムのメールボックスで、1つのファイルにメールが追記されていきます。
    - en: "`/home/alice/mbox`"
      noteEn: The `mail` command moves messages here after they are read.
      noteJa: "`mail` コマンドが既読のメールを移動する先です。"
    - en: "`/var/spool/mqueue`"
      noteEn: It is Sendmail's queue of mail that is not yet delivered.
      noteJa: 未配送のメールを置く Sendmail のキューです。
    - en: "`/var/log/mail.log`"
      noteEn: It records deliveries, but not the messages themselves.
      noteJa: 配送の記録で、メールそのものは保存されません。
  explanationEn: Local delivery appends mail to a file named after the user in `/var/mail/`, which is also reachable as `/var/spool/mail/`. Running `mail` with no operands opens that file. The Maildir format, with one file per message, is the common alternative.
  explanationJa: ローカル配送では、`/var/mail/`（`/var/spool/mail/` でも参照可能）にあるユーザー名のファイルにメールが追記されます。引数なしで `mail` を実行すると、このファイルが開かれます。1通を1ファイルに保存する Maildir 形式もよく使われます。

- id: 108.3-sendmail-m4-configuration
  area: Postfix, Sendmail, Exim (awareness)
  en: A server's documentation says to edit a `.mc` macro file and generate the MTA's `.cf` file from it with `m4`. Which MTA does the server run?
  ja: あるサーバーの手順書に、`.mc` マクロファイルを編集し、`m4` で MTA の `.cf` ファイルを生成すると書かれています。このサーバーの MTA はどれですか。
  options:
    - en: Sendmail
      key: true
      noteEn: Its `sendmail.cf` is normally generated from `sendmail.mc`.
      noteJa: "`sendmail.cf` は、通常 `sendmail.mc` から生成します。"
    - en: Postfix
      noteEn: Its `main.cf` and `master.cf` are edited directly.
      noteJa: "`main.cf` と `master.cf` を直接編集します。"
    - en: Exim
      noteEn: Its configuration file is made of sections such as routers and transports.
      noteJa: 設定ファイルは、routers や transports などのセクションで構成されます。
    - en: qmail
      noteEn: It keeps each setting in a small file of its `control` directory.
      noteJa: 設定を1項目ずつ、`control` ディレクトリの小さなファイルに保存します。
  explanationEn: Sendmail is the oldest of the common MTAs, and its configuration file is so intricate that it is generated from `m4` macros. Postfix and Exim came later, with configuration meant to be edited by hand.
  explanationJa: Sendmail は主要な MTA の中で最も歴史が古く、設定ファイルが非常に複雑なため、`m4` マクロから生成します。後から登場した Postfix と Exim は、設定ファイルを直接編集できるように設計されています。
