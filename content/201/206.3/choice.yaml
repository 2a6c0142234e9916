- id: 206.3-issue-escapes
  area: login banners
  en: The host `db1` runs kernel `6.1.0-18-amd64`, and its `/etc/issue` holds this line. What does `agetty` show above the login prompt on the second virtual console?
  ja: ホスト `db1` はカーネル `6.1.0-18-amd64` で動作しており、`/etc/issue` の内容は次のとおりです。2番目の仮想コンソールで、`agetty` はログインプロンプトの前に何を表示しますか。
  listing: |
    \n \s \l
  options:
    - en: "`db1 Linux tty2`"
      key: true
      noteEn: These are the node name, the system name and the terminal line.
      noteJa: 順にノード名、システム名、端末名です。
    - en: "`Linux tty2`"
      noteEn: This assumes that `\n` is a newline, as it is for `printf`.
      noteJa: '`\n` を、`printf` と同じ改行だと解釈した場合の表示です。'
    - en: "`db1 6.1.0-18-amd64 tty2`"
      noteEn: The kernel release is `\r`, not `\s`.
      noteJa: カーネルのリリース番号は、`\s` ではなく `\r` です。
    - en: "`db1 Linux 6.1.0-18-amd64`"
      noteEn: This is the expansion of `\n \s \r`.
      noteJa: '`\n \s \r` を展開した結果です。'
  explanationEn: '`agetty` prints `/etc/issue` before the login prompt of a local terminal and expands its escape codes. `\n`, `\s`, `\r` and `\m` match the `uname` options with the same letters. `\l` is the terminal line, `\d` the date and `\t` the time.'
  explanationJa: '`agetty` は、ローカル端末のログインプロンプトの前に `/etc/issue` を表示し、エスケープコードを展開します。`\n`、`\s`、`\r`、`\m` は、同じ文字の `uname` のオプションに対応します。`\l` は端末名、`\d` は日付、`\t` は時刻です。'
  run:
    setup: |
      hostname db1
      printf '%s\n' '\n \s \l' > /etc/issue
    script: script -qc 'agetty --show-issue' /dev/null
    assert: expect_match '^db1 Linux tty[0-9]'

- id: 206.3-ssh-banner-verbatim
  area: login banners
  en: An OpenSSH server runs with these settings. What happens to the text of `/etc/issue.net` when a user connects with `ssh`?
  ja: OpenSSH サーバーが次の設定で動作しています。ユーザーが `ssh` で接続したとき、`/etc/issue.net` の内容はどのように扱われますか。
  listing: |
    # grep ^Banner /etc/ssh/sshd_config
    Banner /etc/issue.net
    # cat /etc/issue.net
    Authorized use only. Kernel \r on \m
  options:
    - en: It appears before authentication, with the escapes unchanged
      ja: 認証の前に、エスケープコードが展開されないまま表示される
      key: true
      noteEn: "`sshd` sends the banner file as it is."
      noteJa: "`sshd` は、バナーのファイルをそのまま送信します。"
    - en: It appears before authentication, with the escapes expanded
      ja: 認証の前に、エスケープコードが展開されて表示される
      noteEn: That is how `agetty` treats `/etc/issue` on a local terminal.
      noteJa: ローカル端末で `agetty` が `/etc/issue` を表示するときの動作です。
    - en: It appears after authentication, with the escapes unchanged
      ja: 認証の後に、エスケープコードのまま表示される
      noteEn: That is how `/etc/motd` is shown.
      noteJa: "`/etc/motd` が表示されるときの動作です。"
    - en: It does not appear, since only Telnet servers can use it
      ja: Telnet サーバー専用のため、表示されない
      noteEn: The file originated with Telnet, but `Banner` accepts any file.
      noteJa: もとは Telnet 用のファイルですが、`Banner` には任意のファイルを指定できます。
  explanationEn: "`/etc/issue.net` is the traditional pre-login banner for network logins. OpenSSH shows it only when `Banner` names it, and does not interpret the escape codes of `agetty`. Anyone who can connect can read it, so leave version details out."
  explanationJa: "`/etc/issue.net` は、ネットワーク経由のログインの前に表示する伝統的なバナーです。OpenSSH は `Banner` で指定された場合にだけ表示し、`agetty` のエスケープコードは解釈しません。接続できる人なら誰でも読めるため、バージョン情報は書かないようにします。"
  config:
    checker: sshd
    template: Banner /etc/issue.net

- id: 206.3-lasting-login-notice
  area: login banners
  en: On a Debian 12 server with these PAM lines, you added a maintenance notice to `/run/motd.dynamic`, but it was gone at the next login. Which actions make the notice appear after every interactive SSH login?
  ja: 次の PAM 設定がある Debian 12 のサーバーで、`/run/motd.dynamic` にメンテナンスの告知を追記しましたが、次のログイン時には消えていました。SSH で対話的にログインした後に毎回告知を表示する方法はどれですか。
  listing: |
    $ grep '^session.*motd' /etc/pam.d/sshd
    session    optional     pam_motd.so  motd=/run/motd.dynamic
    session    optional     pam_motd.so noupdate
  options:
    - en: Write it in `/etc/motd`
      ja: "`/etc/motd` に記述する"
      key: true
      noteEn: The second `pam_motd` line shows this static file.
      noteJa: この静的なファイルは、2行目の `pam_motd` が表示します。
    - en: Print it from an executable script in `/etc/update-motd.d/`
      ja: "`/etc/update-motd.d/` に置いた実行可能なスクリプトで出力する"
      key: true
      noteEn: The output of these scripts becomes `/run/motd.dynamic`.
      noteJa: これらのスクリプトの出力が `/run/motd.dynamic` になります。
    - en: Write it in `/etc/issue`
      ja: "`/etc/issue` に記述する"
      noteEn: This file appears on local terminals, before login.
      noteJa: このファイルは、ローカル端末でログインの前に表示されます。
    - en: Send it once with `wall` as root
      ja: root として `wall` で1回送信する
      noteEn: "`wall` reaches only the terminals that are logged in at that moment."
      noteJa: "`wall` が届くのは、その時点でログインしている端末だけです。"
  explanationEn: "`pam_motd` shows the message of the day after a successful login. On Debian and Ubuntu it first regenerates `/run/motd.dynamic` from the scripts in `/etc/update-motd.d/`, which discards manual edits. Fixed text belongs in `/etc/motd`."
  explanationJa: "`pam_motd` は、ログインの成功後に「今日のメッセージ」（message of the day）を表示します。Debian や Ubuntu では、その前に `/etc/update-motd.d/` のスクリプトから `/run/motd.dynamic` を再生成するため、手作業での編集は失われます。固定の文面は `/etc/motd` に記述します。"

- id: 206.3-motd-shown-twice
  area: login banners
  en: Users see the text of `/etc/motd` twice after each SSH login, but once after a console login. Which `sshd_config` setting removes the duplicate?
  ja: SSH でログインすると `/etc/motd` の内容が2回表示されますが、コンソールでは1回だけです。重複をなくす `sshd_config` の設定はどれですか。
  listing: |
    # grep '^session.*motd' /etc/pam.d/sshd
    session    optional     pam_motd.so
    # grep -v '^#' /etc/ssh/sshd_config
    UsePAM yes
    Banner /etc/issue.net
  options:
    - en: "`PrintMotd no`"
      key: true
      noteEn: It stops `sshd` from printing the file itself, which leaves the PAM copy.
      noteJa: "`sshd` 自身による表示を止め、PAM による表示だけを残します。"
    - en: "`Banner none`"
      noteEn: It removes the text sent before authentication, which is a different file.
      noteJa: 認証の前に送信される、別のファイルの表示を止めます。
    - en: "`PrintLastLog no`"
      noteEn: It hides the date and origin of the user's previous login.
      noteJa: 前回のログイン日時と接続元の表示を止めます。
    - en: "`LogLevel QUIET`"
      noteEn: It silences the server's own logging, not what users see.
      noteJa: サーバー自身のログ出力を止める設定で、ユーザーへの表示は変わりません。
  explanationEn: Both `sshd` and `pam_motd` can print `/etc/motd`. `PrintMotd` defaults to `yes`, so distributions that use the PAM module ship `PrintMotd no`. The duplicate appears when that line is lost.
  explanationJa: "`/etc/motd` は、`sshd` と `pam_motd` のどちらでも表示できます。`PrintMotd` の既定値は `yes` なので、PAM モジュールを使うディストリビューションでは `PrintMotd no` が設定されています。この行がなくなると、表示が重複します。"
  config:
    checker: sshd
    template: |
      UsePAM yes
      Banner /etc/issue.net
      %KEY%

- id: 206.3-hushed-login
  area: login banners
  en: You announced an outage in `/etc/motd`. One user never sees the announcement at a console login, although everyone else does. What is the most likely cause?
  ja: "`/etc/motd` でサービス停止を告知しました。ほかのユーザーには表示されますが、1人だけはコンソールからログインしても告知が表示されません。最も可能性の高い原因はどれですか。"
  options:
    - en: The user has a `~/.hushlogin` file
      ja: ホームディレクトリに `.hushlogin` というファイルがある
      key: true
      noteEn: The mere existence of this file makes the login quiet.
      noteJa: このファイルが存在するだけで、ログイン時のメッセージが抑止されます。
    - en: The user's `~/.profile` runs `mesg n`
      ja: "`~/.profile` で `mesg n` を実行している"
      noteEn: That refuses messages that other users write to the terminal.
      noteJa: ほかのユーザーから端末へのメッセージの書き込みを拒否する設定です。
    - en: The user is not in the `tty` group
      ja: "`tty` グループに所属していない"
      noteEn: That group lets programs such as `write` open other users' terminals.
      noteJa: "`write` などのプログラムが、ほかのユーザーの端末に書き込むためのグループです。"
    - en: The user is listed in `/etc/nologin`
      ja: "`/etc/nologin` にユーザー名が書かれている"
      noteEn: This file is not a user list; it blocks all logins except root's.
      noteJa: このファイルはユーザーの一覧ではなく、root 以外のすべてのログインを拒否します。
  explanationEn: When `.hushlogin` exists in the home directory, `login` omits the message of the day, the last login time and the mail notice. `sshd` honors the file too. An important outage therefore needs another channel besides `/etc/motd`.
  explanationJa: ホームディレクトリに `.hushlogin` があると、`login` は「今日のメッセージ」、前回のログイン日時、メールの通知を表示しません。`sshd` もこのファイルに従います。そのため、重要な告知には `/etc/motd` 以外の手段も併用します。

- id: 206.3-wall-recipients
  area: broadcasting maintenance notices
  en: Root runs `wall "NFS restarts at 12:00"` while these sessions are open. The user `mika` logs in a minute later. Who receives the message?
  ja: 次のセッションが開いている状態で、root が `wall "NFS restarts at 12:00"` を実行しました。その1分後に、ユーザー `mika` がログインします。メッセージを受け取るのは誰ですか。
  listing: |
    # who -T
    aya      + pts/0        2024-05-14 09:12 (192.0.2.21)
    ken      - pts/1        2024-05-14 10:40 (192.0.2.35)
  options:
    - en: "`aya` and `ken`"
      ja: "`aya` と `ken`"
      key: true
      noteEn: Root can write even to a terminal that refuses messages.
      noteJa: root は、メッセージを拒否している端末にも書き込めます。
    - en: Only `aya`
      ja: "`aya` だけ"
      noteEn: The `-` shows that `ken` ran `mesg n`, which stops only ordinary senders.
      noteJa: "`-` は `ken` が `mesg n` の状態であることを示しますが、拒否できるのは一般ユーザーからの送信だけです。"
    - en: "`aya` and `mika`"
      ja: "`aya` と `mika`"
      noteEn: This assumes that `mesg n` stops root and that messages are queued.
      noteJa: "`mesg n` が root にも有効で、メッセージが保存されると考えた場合の答えです。"
    - en: "`aya`, `ken` and `mika`"
      ja: "`aya`、`ken`、`mika`"
      noteEn: "`wall` stores nothing for sessions that start later."
      noteJa: "`wall` は、後から始まるセッションのためにメッセージを保存しません。"
  explanationEn: "`wall` writes once to the terminals of the users who are logged in now. `who -T` marks a terminal that accepts messages with `+` and one that refuses them with `-`, but root overrides the refusal. To reach later logins, put the notice in `/etc/motd` as well."
  explanationJa: "`wall` は、現在ログインしているユーザーの端末に1回だけ書き込みます。`who -T` はメッセージを受け付ける端末を `+`、拒否する端末を `-` で示しますが、root からの送信は拒否できません。後からログインするユーザーにも知らせるには、`/etc/motd` にも記述します。"

- id: 206.3-reboot-with-reminders
  area: broadcasting maintenance notices
  en: A systemd server must reboot in 45 minutes. Until then, logged-in users should get repeated warnings that give the reason. Which command arranges both?
  ja: systemd のサーバーを45分後に再起動します。それまでの間、ログイン中のユーザーには理由を添えた警告を繰り返し送ります。この両方を実現するコマンドはどれですか。
  options:
    - en: '`shutdown -r +45 "New kernel"`'
      key: true
      noteEn: The text after the time is included in each countdown warning.
      noteJa: 時刻の後ろに書いた文字列が、予告の警告に毎回含まれます。
    - en: '`shutdown -r -k +45 "New kernel"`'
      noteEn: "`-k` sends the warnings but leaves the system running."
      noteJa: "`-k` を付けると警告を送るだけで、システムは動作を続けます。"
    - en: '`systemctl reboot --message="New kernel"`'
      noteEn: This logs the reason and reboots immediately.
      noteJa: 理由をログに記録して、直ちに再起動します。
    - en: '`wall -t 45 "New kernel"; reboot`'
      noteEn: "`-t` is a write timeout in seconds, so one message is followed by an immediate reboot."
      noteJa: "`-t` は書き込みのタイムアウト（秒）なので、1回通知した直後に再起動します。"
  explanationEn: "`shutdown` takes a time and then an optional message, which is broadcast more often as the time approaches. A message cannot be given without a time. `systemctl reboot` acts at once, unless you use `--when=`, which was added in systemd 254."
  explanationJa: "`shutdown` には、時刻に続けてメッセージを指定でき、予定時刻が近づくほど短い間隔で全員に通知されます。メッセージを指定する場合、時刻は省略できません。`systemctl reboot` は、systemd 254 で追加された `--when=` を使わない限り直ちに実行されます。"
