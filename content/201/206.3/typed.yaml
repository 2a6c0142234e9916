- id: 206.3-wall-group
  area: broadcasting maintenance notices
  command: wall
  en: As root, broadcast the contents of `notice.txt` to the terminals of only those logged-in users who belong to the group `dba`.
  ja: root として、ログイン中のユーザーのうちグループ `dba` のメンバーの端末にだけ、`notice.txt` の内容を一斉送信してください。
  answers:
    - wall «opts:-g,--group=dba¦notice.txt»
    - wall «opts:-g,--group=dba» < notice.txt
  also:
    - wall -g dba «¦< »./notice.txt
    - wall < notice.txt -g dba
    - cat notice.txt | «¦sudo »wall «opts:-g,--group=dba»
    - wall «-g ¦--group ¦--group=»dba "$(cat notice.txt)"
  sudo: true
  explanationEn: In the util-linux `wall`, `-g` (group) limits the recipients to the members of one group. The message can be an argument, a file or standard input.
  explanationJa: util-linux の `wall` では、`-g`（group）で送信先を特定のグループのメンバーに限定します。メッセージは、引数、ファイル、標準入力のいずれでも渡せます。
  run:
    setup: |
      # The run with no answer waits for the whole timeout.
      WAIT_TIMEOUT_SECONDS=7
      open_session() {
        local user=$1 terminal
        mkfifo "$user.fifo"
        script -qfc "tty > $user.fifo; exec sleep infinity" "$user.log" > /dev/null 2>&1 &
        read -r terminal < "$user.fifo"
        ln -s "$terminal" "$user.tty"
        echo "[7] [00100] [${terminal: -4}] [$user ] [${terminal#/dev/} ] [ ] [0.0.0.0] [2024-05-14T09:12:00,000000+00:00]" | utmpdump -r >> /run/utmp
      }
      printf '%s\n' aya:x:2001:2001::/:/bin/sh ken:x:2002:100::/:/bin/sh >> /etc/passwd
      echo dba:x:2001:aya >> /etc/group
      echo 'Database restart' > notice.txt
      open_session aya
      open_session ken
    assert: |
      wait_until grep -q '^Database restart' aya.log
      # Once the marker is logged, all earlier output to the terminal is logged too.
      echo marker > ken.tty
      wait_until grep -q marker ken.log
      expect_no_match 'Database restart' ken.log

- id: 206.3-shutdown-warning-only
  area: broadcasting maintenance notices
  command: shutdown
  en: For a rehearsal, have `shutdown` warn users that the system goes down in `15` minutes, with the message `Drill`, but never actually stop it.
  ja: 訓練のため、`shutdown` で `15` 分後にシステムが停止するという警告を、メッセージ `Drill` を添えて送ってください。実際には停止させません。
  answers:
    - shutdown -k +15 Drill
  also:
    - shutdown «-k¦-hk¦-kh¦-h -k¦-k -h¦-rk¦-kr¦-r -k¦-k -r¦-P -k¦-k -P¦-H -k¦-k -H» «+15¦15» «quote?:Drill»
    - shutdown +15 «any:-k¦«quote?:Drill»»
    - shutdown -k «"+15" "Drill"¦'+15' 'Drill'»
    - «/sbin/¦/usr/sbin/»shutdown -k +15 «quote?:Drill»
  sudo: true
  explanationEn: '`-k` (often remembered as "kidding") sends the warnings without halting or rebooting. `+15` is the delay in minutes, and the words after the time are the message.'
  explanationJa: "`-k`（kidding と覚えます）は、停止や再起動をせずに警告だけを送ります。`+15` は15分後を表し、時刻の後ろの文字列がメッセージになります。"

- id: 206.3-systemctl-no-wall
  area: broadcasting maintenance notices
  command: systemctl
  en: Users have already been told about the maintenance. With `systemctl`, reboot now and suppress the usual broadcast to their terminals.
  ja: メンテナンスについては、ユーザーに通知済みです。`systemctl` で、端末への通常の一斉通知を行わずに、直ちに再起動してください。
  answers:
    - systemctl «any:reboot¦--no-wall»
  also:
    - systemctl «any:«start¦isolate» reboot.target¦--no-wall»
  sudo: true
  explanationEn: "`systemctl halt`, `poweroff` and `reboot` normally send a wall message to all logged-in users first. `--no-wall` suppresses it. The `shutdown` command of systemd accepts the same option."
  explanationJa: "`systemctl` の `halt`、`poweroff`、`reboot` は、通常はログイン中の全ユーザーに wall メッセージを送ってから実行されます。`--no-wall` はこの通知を抑止します。systemd の `shutdown` コマンドにも同じオプションがあります。"

- id: 206.3-append-motd
  area: login banners
  command: echo
  en: In a root shell, use `echo` and a redirection to add the line `Outage on Friday` to the end of the static file that users see just after they log in.
  ja: root のシェルで `echo` とリダイレクトを使い、ログインの直後に表示される静的なファイルの末尾に、`Outage on Friday` という行を追加してください。
  answers:
    - echo ««quote:Outage on Friday»¦Outage on Friday» >> /etc/motd
  also:
    - echo -e «quote:Outage on Friday» >> /etc/motd
  explanationEn: "`/etc/motd` (message of the day) is shown after a successful login. `>>` appends, whereas `>` would replace the existing text. The file is read at each login, so no service needs a restart."
  explanationJa: "`/etc/motd`（message of the day）は、ログインの成功後に表示されます。`>>` は追記で、`>` では既存の内容が置き換えられます。ファイルはログインのたびに読み込まれるため、サービスの再起動は不要です。"
  run:
    setup: echo Welcome > /etc/motd
    assert: expect_equal "$(cat /etc/motd)" $'Welcome\nOutage on Friday'

- id: 206.3-console-banner-file
  area: login banners
  en: A legal warning must appear on the local text consoles before anyone types a user name. Which file traditionally holds that text? Give the full path.
  ja: ローカルのテキストコンソールで、ユーザー名を入力する前に法的な警告文を表示します。この文面を記述する伝統的なファイルは何ですか。フルパスで答えてください。
  answers:
    - /etc/issue
  explanationEn: "`agetty` prints `/etc/issue` before the login prompt. `/etc/issue.net` is its counterpart for network logins, and `/etc/motd` appears only after authentication."
  explanationJa: "`agetty` は、ログインプロンプトの前に `/etc/issue` を表示します。ネットワーク経由のログインでこれに相当するのが `/etc/issue.net` で、`/etc/motd` は認証の後にだけ表示されます。"
