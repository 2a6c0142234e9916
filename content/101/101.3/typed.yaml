- id: 101.3-systemctl-get-default
  area: choosing default target/runlevel
  command: systemctl
  en: With systemd's control tool, print the name of the target that the system normally boots into.
  ja: systemd の管理ツールで、システムが通常起動するときのターゲットの名前を表示してください。
  answers:
    - systemctl get-default
  also:
    - systemctl «any:get-default¦--no-pager»
    - «/bin/¦/usr/bin/»systemctl get-default
  sudo: true
  explanationEn: "`get-default` prints the target that the `default.target` link points to. It does not tell you which target is active now."
  explanationJa: "`get-default` は、`default.target` のリンク先のターゲットを表示します。現在どのターゲットで稼働しているかを示すものではありません。"
  run:
    setup: ln -s /usr/lib/systemd/system/rescue.target /etc/systemd/system/default.target
    assert: expect_output rescue.target

- id: 101.3-systemctl-set-default
  area: choosing default target/runlevel
  command: systemctl
  en: With systemd's control tool, make future boots go to `multi-user.target`, without changing the running system.
  ja: systemd の管理ツールで、稼働中の状態は変えずに、次回以降は `multi-user.target` で起動するように設定してください。
  answers:
    - systemctl set-default multi-user«.target¦»
  also:
    - systemctl set-default runlevel3«.target¦»
    - systemctl «opts:-f,--force¦set-default multi-user.target»
    - systemctl set-default «-f¦--force» multi-user.target
    - «/bin/¦/usr/bin/»systemctl set-default multi-user.target
  sudo: true
  explanationEn: "`set-default` points the link `/etc/systemd/system/default.target` at the target. `multi-user.target` is a full system without a graphical login, like runlevel 3."
  explanationJa: "`set-default` は、`/etc/systemd/system/default.target` のリンク先を指定したターゲットにします。`multi-user.target` はグラフィカルログインのない通常の稼働状態で、ランレベル 3 に相当します。"
  run:
    assert: expect_equal "$(readlink -f /etc/systemd/system/default.target)" /usr/lib/systemd/system/multi-user.target

- id: 101.3-systemctl-disable-service
  area: choosing default target/runlevel
  command: systemctl
  en: Stop `cron.service` from starting automatically at boot under systemd. Leave it running now, and keep manual starts possible.
  ja: systemd で、`cron.service` がシステムの起動時に自動起動しないようにしてください。現在の動作は止めず、手動での起動もできるままにします。
  answers:
    - systemctl disable cron«.service¦»
  also:
    - «/bin/¦/usr/bin/»systemctl disable cron«.service¦»
  sudo: true
  explanationEn: "`disable` removes the unit's link from the target's `.wants` directory. `--now` would stop it as well, and `mask` would forbid manual starts too."
  explanationJa: "`disable` は、ターゲットの `.wants` ディレクトリからユニットのリンクを削除します。`--now` を付けると同時に停止し、`mask` を使うと手動での起動も禁止されます。"
  run:
    assert: expect_equal "$(systemctl is-enabled cron.service || true)" disabled

- id: 101.3-systemctl-enter-rescue
  area: switching targets, single-user mode
  command: systemctl
  en: With `systemctl`, switch the running system to systemd's equivalent of runlevel 1.
  ja: "`systemctl` で、稼働中のシステムをランレベル 1 に相当する状態へ切り替えてください。"
  answers:
    - systemctl isolate rescue«.target¦»
    - systemctl rescue
  also:
    - systemctl isolate runlevel1«.target¦»
    - systemctl «any:rescue¦--no-wall»
    - «/bin/¦/usr/bin/»systemctl «isolate rescue.target¦rescue»
  sudo: true
  explanationEn: "`isolate` starts a target and stops the units that it does not need. `rescue.target` is single-user mode, and `systemctl rescue` is the short form."
  explanationJa: "`isolate` はターゲットを起動し、それに必要のないユニットを停止します。`rescue.target` はシングルユーザーモードで、`systemctl rescue` と短く書くこともできます。"

- id: 101.3-telinit-reload-inittab
  area: switching targets, single-user mode
  command: telinit
  en: With SysVinit's own control command, make init reread `/etc/inittab` without changing the runlevel.
  ja: SysVinit の制御コマンドで、ランレベルを変えずに init に `/etc/inittab` を再読み込みさせてください。
  answers:
    - telinit «q¦Q»
    - init «q¦Q»
  also:
    - «/sbin/¦/usr/sbin/»«telinit¦init» «q¦Q»
  sudo: true
  explanationEn: "`telinit` (tell init) sends a request to PID 1. A digit changes the runlevel, and `q` or `Q` makes init examine `/etc/inittab` again. The systemd counterpart is `systemctl daemon-reload`."
  explanationJa: "`telinit`（tell init）は PID 1 に要求を送ります。数字ならランレベルの変更、`q` または `Q` なら `/etc/inittab` の再読み込みです。systemd では `systemctl daemon-reload` がこれに相当します。"

- id: 101.3-who-runlevel
  area: switching targets, single-user mode
  command: who
  en: With `who`, show only the current runlevel and the time at which it was entered.
  ja: "`who` で、現在のランレベルとそこに移行した日時だけを表示してください。"
  answers:
    - who «-r¦--runlevel»
  also:
    - /usr/bin/who -r
  sudo: true
  explanationEn: "`-r` (runlevel) prints the runlevel record from the utmp file, with the previous level after `last=`. The `runlevel` command prints the same two levels without the time."
  explanationJa: "`-r`（runlevel）は utmp ファイルにあるランレベルの記録を表示し、`last=` の後に直前のランレベルを示します。`runlevel` コマンドは、同じ2つのランレベルを日時なしで表示します。"
  run:
    setup: |
      # The PID field encodes both runlevels in ASCII: 13619 = '5' * 256 + '3'.
      echo '[1] [13619] [~~  ] [runlevel] [~ ] [6.1.0] [0.0.0.0] [2024-05-14T09:12:00,000000+00:00]' | utmpdump -r > /run/utmp
    assert: expect_match 'run-level 3 .*last=5'

- id: 101.3-shutdown-reboot-delayed
  area: power-off and restart commands
  command: shutdown
  en: Schedule a reboot for `10` minutes from now, with the command that works under both SysVinit and systemd. Add no message of your own.
  ja: SysVinit と systemd のどちらでも使えるコマンドで、`10` 分後の再起動を予約してください。独自のメッセージは付けません。
  answers:
    - shutdown «opts:-r,--reboot¦+10»
  also:
    - shutdown «opts:-r,--reboot¦10»
    - shutdown -r «quote:+10»
    - «/sbin/¦/usr/sbin/»shutdown «-r¦--reboot» «+10¦10»
  sudo: true
  undocumented: [--reboot]
  explanationEn: "`-r` (reboot) restarts the machine, and `+10` is a delay in minutes. Logged-in users are warned while it counts down. `-h` (halt) would shut the machine down instead."
  explanationJa: "`-r`（reboot）は再起動の指定で、`+10` は10分後を表します。それまでの間、ログイン中のユーザーに警告が送られます。`-h`（halt）にすると、再起動ではなく停止になります。"

- id: 101.3-shutdown-power-off-now
  area: power-off and restart commands
  command: shutdown
  en: With `shutdown`, power off a systemd host immediately. Add no message of your own.
  ja: "`shutdown` で、systemd のホストの電源を直ちに切ってください。独自のメッセージは付けません。"
  answers:
    - shutdown -h «now¦+0¦0»
    - shutdown «-P¦--poweroff» «now¦+0¦0»
  also:
    - shutdown «¦«opts:-h¦-P»» «now¦+0¦0»
    - shutdown «now¦+0¦0» «-h¦-P¦--poweroff»
    - «/sbin/¦/usr/sbin/»shutdown «¦-h¦-P¦--poweroff» «now¦+0¦0»
  sudo: true
  undocumented: [--poweroff]
  explanationEn: Under systemd, `-h` (halt) and `-P` (power off) both cut the power, which is also the default action. `now` means `+0`. Uppercase `-H` stops the system but leaves the power on.
  explanationJa: systemd では、`-h`（halt）と `-P`（power off）はどちらも電源を切る指定で、これはデフォルトの動作でもあります。`now` は `+0` と同じです。大文字の `-H` は、電源を入れたままシステムを停止します。

- id: 101.3-shutdown-cancel
  area: power-off and restart commands
  command: shutdown
  en: A reboot was scheduled with `shutdown -r 23:00`. Call it off with the same program, adding no message.
  ja: "`shutdown -r 23:00` で予約した再起動を、同じプログラムで取り消してください。メッセージは付けません。"
  answers:
    - shutdown -c
  also:
    - «/sbin/¦/usr/sbin/»shutdown -c
  sudo: true
  explanationEn: "`-c` (cancel) calls off a pending shutdown or reboot and takes no time argument. A shutdown given `now` has already begun and cannot be cancelled."
  explanationJa: "`-c`（cancel）は予約中のシャットダウンや再起動を取り消します。時間の指定は不要です。`now` で実行した場合はすでに処理が始まっているため、取り消せません。"

- id: 101.3-systemctl-mask-ctrl-alt-del
  area: power-off and restart commands
  command: systemctl
  en: To prevent accidental reboots from the keyboard, use `systemctl` to make `ctrl-alt-del.target` permanently impossible to start.
  ja: キーボードの誤操作による再起動を防ぐため、`systemctl` で `ctrl-alt-del.target` を恒久的に起動できない状態にしてください。
  answers:
    - systemctl mask ctrl-alt-del.target
  also:
    - systemctl «opts:«--now¦-f,--force»¦mask ctrl-alt-del.target»
    - systemctl mask «--now¦-f¦--force» ctrl-alt-del.target
    - «/bin/¦/usr/bin/»systemctl mask ctrl-alt-del.target
  sudo: true
  explanationEn: "`mask` links the unit's name to `/dev/null` in `/etc/systemd/system/`, and `unmask` undoes it. The `.target` suffix is needed here, since `mask` would otherwise assume `.service`."
  explanationJa: "`mask` は、`/etc/systemd/system/` に `/dev/null` を指すユニット名のリンクを作成します。元に戻すには `unmask` を使います。`mask` は拡張子を省略すると `.service` とみなすため、ここでは `.target` が必要です。"
  run:
    assert: expect_equal "$(readlink /etc/systemd/system/ctrl-alt-del.target)" /dev/null

- id: 101.3-wall-message
  area: warning logged-in users
  command: wall
  en: Send the message `Reboot at noon` to the terminals of all logged-in users, with the tool made only for that.
  ja: 一斉通知専用のツールで、ログイン中の全ユーザーの端末に `Reboot at noon` というメッセージを送ってください。
  answers:
    - wall ««quote:Reboot at noon»¦Reboot at noon»
    - echo ««quote:Reboot at noon»¦Reboot at noon» | «wall¦sudo wall»
  also:
    - wall <<< «quote:Reboot at noon»
    - wall «-n¦--nobanner» «quote:Reboot at noon»
    - printf «quote:Reboot at noon\n» | «wall¦sudo wall»
    - /usr/bin/wall «quote:Reboot at noon»
  sudo: true
  explanationEn: "`wall` (write to all) broadcasts its argument, or its standard input, under a banner that names the sender. Only root reaches users who have refused messages with `mesg n`."
  explanationJa: "`wall`（write to all）は、引数または標準入力の内容を、送信者を示す見出し付きで全員に送ります。`mesg n` で受信を拒否しているユーザーに届けられるのは root だけです。"
  run:
    setup: |
      # The run with no answer waits for the whole timeout.
      WAIT_TIMEOUT_SECONDS=5
      mkfifo terminal_name
      script -qfc 'tty > terminal_name; exec sleep infinity' terminal.log > /dev/null 2>&1 &
      read -r terminal < terminal_name
      echo "[7] [00100] [ts/0] [root ] [${terminal#/dev/} ] [ ] [0.0.0.0] [2024-05-14T09:12:00,000000+00:00]" | utmpdump -r > /run/utmp
    assert: wait_until grep -q '^Reboot at noon' terminal.log

- id: 101.3-init-script-stop
  area: stopping processes cleanly
  command: service
  en: On a SysVinit system, stop the `cron` service cleanly through its init script, either directly or with the `service` wrapper.
  ja: SysVinit のシステムで、起動スクリプトを使って `cron` サービスを正常に停止してください。直接実行しても、`service` コマンドを介してもかまいません。
  answers:
    - service cron stop
    - /etc/init.d/cron stop
  also:
    - /etc/rc.d/init.d/cron stop
    - «sh¦bash» /etc/init.d/cron stop
    - «/sbin/¦/usr/sbin/»service cron stop
  sudo: true
  explanationEn: The scripts in `/etc/init.d/` take an action such as `start`, `stop`, `restart` or `status`, and `service` runs them in a clean environment. The service name comes before the action, the reverse of `systemctl`.
  explanationJa: "`/etc/init.d/` のスクリプトは `start`、`stop`、`restart`、`status` などの引数を取り、`service` はそれを余分な環境変数のない状態で実行します。`systemctl` とは逆に、サービス名を先、操作を後に書きます。"
  run:
    setup: |
      # The Red Hat family keeps the scripts in /etc/rc.d/init.d.
      mkdir -p /etc/rc.d
      ln -s ../init.d /etc/rc.d/init.d
      /etc/init.d/cron start
      timeout 20 sh -c 'until pgrep -F /run/crond.pid -x cron; do sleep 0.05; done'
    assert: expect_failure pgrep -x --runstates R,S,D cron

- id: 101.3-inittab-default-entry
  area: choosing default target/runlevel
  en: Write the whole `/etc/inittab` line, with the identifier `id`, that makes SysVinit boot into runlevel `3`.
  ja: SysVinit をランレベル `3` で起動させる `/etc/inittab` の1行を、識別子を `id` として記述してください。
  answers:
    - "id:3:initdefault:"
  explanationEn: The fields are `id:runlevels:action:process`. The action `initdefault` runs no process, so the last field is empty and the line ends with a colon.
  explanationJa: フィールドは `id:runlevels:action:process` の順です。`initdefault` アクションはプロセスを実行しないため、最後のフィールドは空になり、行はコロンで終わります。

- id: 101.3-packaged-unit-directory
  area: choosing default target/runlevel
  en: In which directory do distribution packages install system unit files such as `graphical.target`? Give the full path.
  ja: ディストリビューションのパッケージは、`graphical.target` などのシステム用ユニットファイルをどのディレクトリにインストールしますか。フルパスで答えてください。
  answers:
    - /usr/lib/systemd/system«/¦»
    - /lib/systemd/system«/¦»
  explanationEn: Packaged units are in `/usr/lib/systemd/system/`, which the Debian family also knows as `/lib/systemd/system/`. Your own units and overrides go in `/etc/systemd/system/`.
  explanationJa: パッケージのユニットは `/usr/lib/systemd/system/`（Debian 系では `/lib/systemd/system/` とも）に置かれます。独自のユニットや上書き用の設定は `/etc/systemd/system/` に置きます。

- id: 101.3-inittab-respawn-action
  area: stopping processes cleanly
  en: Under SysVinit, a `getty` that you kill is started again at once. Which action keyword in its `/etc/inittab` entry causes that?
  ja: SysVinit では、`getty` を終了させてもすぐに再び起動されます。`/etc/inittab` のエントリでこの動作を指定しているアクションのキーワードは何ですか。
  answers:
    - respawn
  explanationEn: "`respawn` restarts the process whenever it ends, whereas `once` and `wait` run it a single time. To stop it for good, comment out the entry and run `telinit q`."
  explanationJa: "`respawn` は、プロセスが終了するたびに再起動します。`once` と `wait` は1回だけ実行します。完全に止めるには、エントリをコメントにして `telinit q` を実行します。"
