- id: 107.2-crontab-edit-own
  area: recurring and one-off jobs
  command: crontab
  en: Open your own table of cron jobs in your default editor.
  ja: 自分の cron ジョブの設定を、既定のエディターで開いてください。
  answers:
    - crontab -e
  also:
    - crontab «any:-e¦-u «$USER¦"$USER"¦$(whoami)¦"$(whoami)"»»
  explanationEn: "`-e` (edit) opens a copy of your crontab in the editor named by `VISUAL` or `EDITOR`. On exit the syntax is checked and the table is installed; cron needs no restart."
  explanationJa: "`-e`（edit）は、`VISUAL` または `EDITOR` で指定したエディターで crontab のコピーを開きます。終了時に構文が検査されて登録されるので、cron の再起動は不要です。"
  run:
    setup: |
      echo '0 1 * * * sync' | crontab -
      # crontab detects an edit by its modification time, in whole seconds.
      printf '#!/bin/sh\necho "0 2 * * * df" >> "$1"\ntouch -d "+1 minute" "$1"\n' > append-job
      chmod +x append-job
      export EDITOR=$PWD/append-job
    assert: expect_equal "$(crontab -l)" $'0 1 * * * sync\n0 2 * * * df'

- id: 107.2-crontab-list-other-user
  area: recurring and one-off jobs
  command: crontab
  en: As root, print the cron jobs of the user `ken`, without switching user or reading the spool file directly.
  ja: root として、ユーザー `ken` の cron ジョブを表示してください。ユーザーの切り替えやスプールファイルの直接参照はしません。
  answers:
    - crontab «opts:-u=ken¦-l»
  also:
    - crontab «any:-u «quote:ken»¦-l»
  sudo: true
  explanationEn: "`-l` (list) prints a crontab and `-u` (user) says whose. Only root may name another user."
  explanationJa: "`-l`（list）は crontab を表示し、`-u`（user）は対象のユーザーを指定します。ほかのユーザーを指定できるのは root だけです。"
  run:
    setup: |
      useradd ken
      echo '0 1 * * * sync' | crontab -
      echo '0 2 * * * df' | crontab -u ken -
    assert: expect_output '0 2 * * * df'

- id: 107.2-crontab-remove-own
  area: recurring and one-off jobs
  command: crontab
  en: Delete all of your own cron jobs at once, with no confirmation prompt.
  ja: 自分の cron ジョブを、確認なしで一度にすべて削除してください。
  answers:
    - crontab -r
  also:
    - crontab «any:-r¦-u «$USER¦"$USER"¦$(whoami)¦"$(whoami)"»»
  explanationEn: "`-r` (remove) deletes the whole crontab without asking; adding `-i` (interactive) asks first. To delete a single job, use `-e` instead."
  explanationJa: "`-r`（remove）は確認なしで crontab 全体を削除します。`-i`（interactive）を加えると確認を求められます。ジョブを1つだけ削除するには `-e` を使います。"
  run:
    setup: echo '0 1 * * * sync' | crontab -
    assert: expect_failure crontab -l

- id: 107.2-crontab-install-file
  area: recurring and one-off jobs
  command: crontab
  en: Replace your own cron jobs with those in the file `jobs.txt`.
  ja: 自分の cron ジョブを、ファイル `jobs.txt` の内容で置き換えてください。
  answers:
    - crontab «¦./»jobs.txt
  also:
    - crontab «quote:jobs.txt»
    - crontab -u «$USER¦"$USER"¦$(whoami)¦"$(whoami)"» jobs.txt
    - crontab «-¦» < «¦./»jobs.txt
    - cat «¦./»jobs.txt | crontab «-¦»
  explanationEn: Given a file name and no option, `crontab` installs that file as the whole table. `-` reads it from standard input. This is how a copy saved with `crontab -l` is restored.
  explanationJa: "`crontab` にオプションなしでファイル名を指定すると、その内容で crontab 全体を置き換えます。`-` を指定すると標準入力から読み込みます。`crontab -l` で保存した内容の復元に使えます。"
  run:
    setup: |
      echo '0 1 * * * sync' | crontab -
      echo '0 2 * * * df' > jobs.txt
    assert: expect_equal "$(crontab -l)" '0 2 * * * df'

- id: 107.2-at-job-from-file
  area: recurring and one-off jobs
  command: at
  en: Without a pipe, queue the commands in the file `job.sh` for `atd` to run once at `23:30`.
  ja: パイプを使わずに、ファイル `job.sh` に書かれたコマンドを、`atd` が `23:30` に1回実行するよう予約してください。
  answers:
    - at «opts:-f=«¦./»job.sh¦23:30»
    - at 23:30 < «¦./»job.sh
  also:
    - at «any:-f job.sh¦«2330¦11:30«¦ »«pm¦PM»¦«quote:23:30»»»
    - at «2330¦11:30«¦ »«pm¦PM»¦«quote:23:30»» < job.sh
    - at -f «quote:job.sh» 23:30
  sudo: true
  explanationEn: "`at` takes the time as its operand and reads the commands from standard input, or from the file given with `-f` (file). The contents are copied when the job is queued, so later edits have no effect."
  explanationJa: "`at` は引数に日時を取り、コマンドを標準入力または `-f`（file）で指定したファイルから読み込みます。内容は登録時にコピーされるため、後でファイルを編集しても反映されません。"
  run:
    setup: echo 'touch finished' > job.sh
    assert: |
      atq > queue.txt
      expect_match ' 23:30:00 ' queue.txt
      at -c 1 > job.txt
      expect_match '^touch finished$' job.txt

- id: 107.2-at-relative-time
  area: recurring and one-off jobs
  command: at
  en: Start entering a one-off job that `atd` will run `45` minutes from the present time. The job's commands will be typed afterwards.
  ja: 現在から `45` 分後に `atd` が1回実行するジョブの入力を開始してください。ジョブのコマンドは後から入力します。
  answers:
    - at now« + ¦ +¦+»45« ¦»«minutes¦minute¦min»
  also:
    - at «quote:now« + ¦ +¦+»45« ¦»«minutes¦minute¦min»»
  sudo: true
  explanationEn: A relative time is a base, a plus sign, a count and a unit (`minutes`, `hours`, `days` or `weeks`). `at` then reads commands at the `at>` prompt until Ctrl+D.
  explanationJa: 相対時刻は、基準の時刻、プラス記号、数値、単位（`minutes`、`hours`、`days`、`weeks`）の順に書きます。続いて `at>` プロンプトでコマンドを入力し、Ctrl+D で終了します。
  run:
    setup: start_minute=$(($(date +%s) / 60))
    assert: |
      expect_match '^job 1 at ' "$ERR"
      job_minute=$(($(date -d "$(sed -n 's/^job 1 at //p' "$ERR")" +%s) / 60))
      test "$job_minute" -ge $((start_minute + 45))
      test "$job_minute" -le $(($(date +%s) / 60 + 45))

- id: 107.2-atq-list-jobs
  area: recurring and one-off jobs
  command: atq
  en: List the one-off jobs that are waiting for `atd`.
  ja: "`atd` による実行を待っているジョブを一覧表示してください。"
  answers:
    - atq
    - at -l
  sudo: true
  explanationEn: "`atq` (at queue), or `at -l` (list), shows the number, time, queue and owner of each pending job. Ordinary users see their own jobs and root sees all."
  explanationJa: "`atq`（at queue）または `at -l`（list）は、実行待ちのジョブの番号、日時、キュー、所有者を表示します。一般ユーザーには自分のジョブだけ、root にはすべてのジョブが表示されます。"
  run:
    setup: echo true | at 23:30
    assert: expect_match '^1\s.* 23:30:00 .* a root$'

- id: 107.2-atrm-delete-job
  area: recurring and one-off jobs
  command: atrm
  en: Remove job number `3` from the queue of `atd`.
  ja: "`atd` のキューから、ジョブ番号 `3` のジョブを削除してください。"
  answers:
    - atrm 3
    - at «-d¦-r» 3
  sudo: true
  explanationEn: "`atrm` (at remove) deletes jobs by the numbers that `atq` shows. `at -d` (delete) and `at -r` (remove) do the same."
  explanationJa: "`atrm`（at remove）は、`atq` で表示される番号を指定してジョブを削除します。`at -d`（delete）と `at -r`（remove）も同じ動作です。"
  run:
    setup: &queue-three-jobs |
      echo sync | at 21:00
      echo uptime | at 22:00
      echo df | at 23:00
    assert: expect_equal "$(atq | cut -f1 | sort)" $'1\n2'

- id: 107.2-at-show-job
  area: recurring and one-off jobs
  command: at
  en: Print the commands that `atd` will execute for the pending job number `2`.
  ja: 実行待ちのジョブ番号 `2` について、`atd` が実行するコマンドの内容を表示してください。
  answers:
    - at -c 2
  sudo: true
  explanationEn: "`-c` (cat) prints the job's script: the saved environment and working directory, followed by the commands. `atq` does not show what a job will do."
  explanationJa: "`-c`（cat）はジョブのスクリプトを表示します。保存された環境変数と作業ディレクトリの後に、コマンドが続きます。`atq` ではジョブの内容は分かりません。"
  run:
    setup: *queue-three-jobs
    assert: |
      expect_match '^uptime$'
      expect_no_match '^(sync|df)$'

- id: 107.2-systemctl-list-timers
  area: systemd .timer files
  command: systemctl
  en: Show a table of only the active systemd timers, with their next and last run times.
  ja: アクティブな systemd タイマーだけを、次回と前回の実行時刻とともに一覧表示してください。
  answers:
    - systemctl list-timers
  also:
    - systemctl «any:list-timers¦«--no-pager¦--state=active¦--state active¦-l¦--full¦--system»»
    - systemctl «any:list-timers¦--no-pager¦«--state=active¦-l¦--full»»
    - systemctl list-timers «quote:*.timer»
  sudo: true
  explanationEn: "`list-timers` shows each timer's next and last run and the unit that it activates. `--all` adds inactive timers. `list-units --type=timer` shows no times."
  explanationJa: "`list-timers` は、各タイマーの次回と前回の実行時刻、起動するユニットを表示します。`--all` を付けると停止中のタイマーも表示されます。`list-units --type=timer` では時刻は表示されません。"

- id: 107.2-systemctl-enable-timer
  area: systemd .timer files
  command: systemctl
  en: You have written `backup.service` and `backup.timer`. With one command, make the schedule take effect at every boot, without starting anything now.
  ja: "`backup.service` と `backup.timer` を作成しました。今は何も起動せず、システムの起動時に毎回スケジュールが有効になるよう、1つのコマンドで設定してください。"
  answers:
    - systemctl enable backup.timer
  also:
    - systemctl enable «quote:backup.timer»
    - systemctl enable /etc/systemd/system/backup.timer
    - systemctl «--system enable¦reenable» backup.timer
  sudo: true
  explanationEn: "`enable` links the timer into the target named by its `WantedBy=`, normally `timers.target`. The `.timer` suffix is required, because a bare name means the service."
  explanationJa: "`enable` は、`WantedBy=` で指定したターゲット（通常は `timers.target`）にタイマーをリンクします。拡張子を省略するとサービスと解釈されるため、`.timer` は省略できません。"
  run:
    setup: |
      printf '[Service]\nExecStart=/bin/true\n' > /etc/systemd/system/backup.service
      printf '[Timer]\nOnCalendar=daily\n[Install]\nWantedBy=timers.target\n' > /etc/systemd/system/backup.timer
    assert: test -L /etc/systemd/system/timers.target.wants/backup.timer

- id: 107.2-systemd-run-delay
  area: systemd .timer files
  command: systemd-run
  en: Have `/opt/purge` run once, `90` seconds from now, from a transient system timer with an automatic name.
  ja: 名前を自動で付けた一時的なシステムのタイマーで、`/opt/purge` を今から `90` 秒後に1回実行してください。
  answers:
    - systemd-run --on-active«=¦ »«quote?:«90¦90s¦90sec¦90seconds¦1m30s¦1min30s»» /opt/purge
  also:
    - systemd-run --on-active«=¦ »«quote:«90 seconds¦90 sec¦1min 30s¦1m 30s»» /opt/purge
    - systemd-run --on-active=«90¦90s» -- /opt/purge
    - systemd-run --on-active=«1.5m¦1.5min» /opt/purge
    - systemd-run --system --on-active=«90¦90s» /opt/purge
    - systemd-run --on-active=«quote?:«90¦90s¦90sec»» --timer-property=AccuracySec=«1s¦100ms» /opt/purge
    - systemd-run --timer-property=AccuracySec=«1s¦100ms» --on-active=«90¦90s» /opt/purge
  sudo: true
  explanationEn: "`systemd-run` creates a transient service, and `--on-active=` adds a timer that counts from its own activation, which is now. A bare number means seconds. `--on-calendar=` takes a date and time instead."
  explanationJa: "`systemd-run` は一時的なサービスを作成します。`--on-active=` を付けると、タイマーが有効になった時点（現在）からの経過時間で実行されます。単位のない数値は秒です。日時で指定するには `--on-calendar=` を使います。"

- id: 107.2-term-weekday-schedule
  area: recurring and one-off jobs
  en: Write only the five crontab time fields for 18:45 on every Monday through Friday.
  ja: 毎週月曜日から金曜日の 18:45 を表す、crontab の5つの日時フィールドだけを書いてください。
  answers:
    - 45 18 * * 1-5
  also:
    - 45 18 * * «1,2,3,4,5¦mon-fri¦Mon-Fri¦MON-FRI¦mon,tue,wed,thu,fri¦Mon,Tue,Wed,Thu,Fri¦MON,TUE,WED,THU,FRI»
  explanationEn: The order is minute, hour, day of month, month and day of week. Monday is 1 and Friday is 5, and a hyphen makes an inclusive range.
  explanationJa: フィールドは分、時、日、月、曜日の順です。月曜日は 1、金曜日は 5 で、ハイフンは両端を含む範囲を表します。

- id: 107.2-term-startup-keyword
  area: recurring and one-off jobs
  en: Which keyword replaces the five time fields of a crontab line so that the job runs once each time the system starts? Include its leading symbol.
  ja: crontab で5つの日時フィールドの代わりに書くと、システムの起動時に毎回1回だけジョブを実行するキーワードは何ですか。先頭の記号も含めて答えてください。
  answers:
    - "@reboot"
  explanationEn: "`@reboot` runs the job when the cron daemon first starts after a boot. Other services, such as the network, may not be ready at that point."
  explanationJa: "`@reboot` は、システムの起動後に cron デーモンが最初に開始したときにジョブを実行します。その時点では、ネットワークなどほかのサービスの準備ができていないことがあります。"

- id: 107.2-term-cron-block-list
  area: scheduler allow/deny lists
  en: Every user except `guest`, future accounts included, should be able to use `crontab`. In which file do you list `guest`? Give the full path.
  ja: 今後作成するアカウントも含め、`guest` 以外の全ユーザーが `crontab` を使えるようにします。`guest` を記述するファイルを絶対パスで答えてください。
  answers:
    - /etc/cron.deny
  explanationEn: "`/etc/cron.deny` names the users who may not use `crontab`, one per line. It is consulted only while `/etc/cron.allow` does not exist."
  explanationJa: "`/etc/cron.deny` には、`crontab` の使用を禁止するユーザーを1行に1人ずつ記述します。参照されるのは `/etc/cron.allow` が存在しない場合だけです。"

- id: 107.2-term-wall-clock-directive
  area: systemd .timer files
  en: Which directive of a `[Timer]` section takes a value such as `Mon *-*-* 04:00:00`? Give only its name.
  ja: "`[Timer]` セクションで、`Mon *-*-* 04:00:00` のような値を指定するディレクティブは何ですか。名前だけを答えてください。"
  answers:
    - OnCalendar«¦=»
  explanationEn: "`OnCalendar=` defines a real-time timer, the counterpart of a cron schedule. It also accepts shorthands such as `hourly`, `daily` and `weekly`. Directive names are case-sensitive."
  explanationJa: "`OnCalendar=` は、cron のスケジュールに相当するリアルタイムタイマーを定義します。`hourly`、`daily`、`weekly` などの省略形も使えます。ディレクティブ名は大文字と小文字が区別されます。"
