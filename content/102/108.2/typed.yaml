- id: 108.2-journal-by-unit
  area: journal time/unit/priority filters
  command: journalctl
  en: Show every journal entry for the unit `nginx.service`, with the option made for that.
  ja: 専用のオプションを使い、ユニット `nginx.service` に関するジャーナルのエントリをすべて表示してください。
  answers:
    - journalctl «opts:-u,--unit=nginx«¦.service»»
  also:
    - journalctl «any:--no-pager¦«-u ¦--unit ¦--unit=»nginx«¦.service»»
    - journalctl «-u ¦--unit=»«quote:nginx«¦.service»»
    - journalctl «-xu¦-x -u» nginx«¦.service»
  sudo: true
  explanationEn: "`-u` (unit) selects what a unit logged, together with systemd's own messages about it. The `.service` suffix may be left out."
  explanationJa: "`-u`（unit）は、そのユニットが出力したログと、ユニットに関する systemd のメッセージを表示します。末尾の `.service` は省略できます。"
  run:
    setup: &install_recorded_journal |
      source /fixtures/helpers.sh
      install_recorded_journal
    assert: |
      expect_match 'previous boot: nginx err'
      expect_match 'current boot: nginx info'
      expect_no_match cron

- id: 108.2-journal-follow
  area: reading the journal
  command: journalctl
  en: Watch the whole journal live, so that new entries are printed as they arrive. Give no number of entries.
  ja: ジャーナル全体を監視し、新しいエントリが追加されるたびに表示され続けるようにしてください。表示件数は指定しません。
  answers:
    - journalctl «-f¦--follow»
  also:
    - journalctl «-ef¦-fe¦-xf¦-fx¦-xef¦-xfe¦-e -f¦-f -e»
    - journalctl «any:-f¦-x»
    - journalctl «any:--no-pager¦«-f¦--follow»»
  sudo: true
  explanationEn: "`-f` (follow) prints the latest entries and then waits for more, like `tail -f`. Press Ctrl+C to stop."
  explanationJa: "`-f`（follow）は、`tail -f` と同じように最新のエントリを表示した後、追加されるエントリを待ち続けます。終了するには Ctrl+C を押します。"
  run:
    setup: |
      source /fixtures/helpers.sh
      start_journald
      {
        wait_until test -s "$OUT"
        logger "entry after start"
        wait_until grep -q "entry after start" "$OUT"
        kill "$(pgrep --parent $$ --exact 'journalctl|sudo')"
      } &
    assert: expect_match 'entry after start'

- id: 108.2-journal-last-entries
  area: reading the journal
  command: journalctl
  en: Show only the `20` most recent journal entries, without a pipe.
  ja: パイプを使わずに、ジャーナルの最新のエントリ `20` 件だけを表示してください。
  answers:
    - journalctl «opts:-n,--lines=20»
  also:
    - journalctl «opts:-n,--lines=20¦«--no-pager¦-r,--reverse»»
    - journalctl «-r -n 20¦-n 20 -r¦-rn 20» --no-pager
    - journalctl «-e -n 20¦-n 20 -e¦-en 20»
  sudo: true
  explanationEn: "`-n` (number of lines) limits the output to the newest entries, 10 if no number is given. Add `-r` (reverse) to put the newest first."
  explanationJa: "`-n`（number）は、表示を最新のエントリだけに絞ります。件数を省略すると10件です。`-r`（reverse）を加えると新しい順に表示されます。"
  run:
    setup: *install_recorded_journal
    assert: |
      expect_equal "$(wc -l <"$OUT")" 20
      expect_match 'cron job 30$'

- id: 108.2-journal-warnings-and-above
  area: journal time/unit/priority filters
  command: journalctl
  en: From the whole journal, show the entries whose priority is `warning` or more severe.
  ja: ジャーナル全体から、プライオリティが `warning` 以上のエントリを表示してください。
  answers:
    - journalctl «opts:-p,--priority=warning»
    - journalctl «opts:-p,--priority=4»
  also:
    - journalctl «-p ¦--priority ¦--priority=»«0..4¦4..0¦emerg..warning¦warning..emerg¦«quote:warning»»
    - journalctl «opts:-p,--priority=«warning¦4»¦--no-pager»
    - journalctl «any:--no-pager¦-p «0..4¦emerg..warning»»
  sudo: true
  explanationEn: "`-p` (priority) takes a level by name or number. `warning` is level 4, so this also keeps `err`, `crit`, `alert` and `emerg`. Add `-u` or `-b` to narrow the result further."
  explanationJa: "`-p`（priority）には、レベルを名前か数値で指定します。`warning` は 4 で、`err`、`crit`、`alert`、`emerg` も表示されます。`-u` や `-b` を加えると、さらに絞り込めます。"
  run:
    setup: *install_recorded_journal
    assert: |
      expect_match 'previous boot: nginx err'
      expect_match 'current boot: nginx warning'
      expect_match 'current boot: smartd crit'
      expect_no_match 'nginx info|UID 1000'

- id: 108.2-journal-last-hour
  area: journal time/unit/priority filters
  command: journalctl
  en: Show the journal entries of the last hour, using a relative time.
  ja: 相対的な時間の指定を使い、直近1時間のジャーナルのエントリを表示してください。
  answers:
    - journalctl «--since ¦--since=¦-S »«"1 hour ago"¦'1 hour ago'»
    - journalctl «--since ¦--since=¦-S »-1h
  also:
    - journalctl «--since ¦--since=¦-S »«quote:1h ago¦1hour ago¦1 hours ago¦-1h¦-1 hour¦60 minutes ago¦60 min ago¦60min ago»
    - journalctl «--since ¦--since=¦-S »«-1hour¦-60m¦-60min»
    - journalctl «any:--no-pager¦«--since ¦--since=¦-S »«-1h¦«quote:1 hour ago»»»
    - journalctl --since «-1h¦«quote:1 hour ago»» --until now
    - journalctl -S-1h
  sudo: true
  explanationEn: "`--since` (`-S`) sets the start of the period. It takes a date, a word such as `today`, or a span followed by `ago` or preceded by `-`. A value with spaces needs quotes."
  explanationJa: "`--since`（`-S`）は表示する期間の開始を指定します。日時や `today` などの語のほか、時間の後に `ago` を付けるか前に `-` を付けた相対指定が使えます。空白を含む値は引用符で囲みます。"
  run:
    setup: *install_recorded_journal
    assert: |
      expect_match 'current boot: nginx info'
      expect_no_match 'previous boot'

- id: 108.2-journal-date-range
  area: journal time/unit/priority filters
  command: journalctl
  en: Show the journal entries from the start of `2024-03-02` up to the start of `2024-03-03`. Give the dates without times.
  ja: "`2024-03-02` の0時から `2024-03-03` の0時までのジャーナルのエントリを表示してください。時刻は付けず、日付だけを指定します。"
  answers:
    - journalctl «any:--since 2024-03-02¦--until 2024-03-03»
    - journalctl «any:-S 2024-03-02¦-U 2024-03-03»
  also:
    - journalctl «any:--since=2024-03-02¦--until=2024-03-03»
    - journalctl «--since "2024-03-02" --until "2024-03-03"¦--since '2024-03-02' --until '2024-03-03'»
    - journalctl «--since="2024-03-02" --until="2024-03-03"¦--since='2024-03-02' --until='2024-03-03'»
    - journalctl «-S "2024-03-02" -U "2024-03-03"¦-S '2024-03-02' -U '2024-03-03'¦-S2024-03-02 -U2024-03-03»
    - journalctl «any:--no-pager¦«--since 2024-03-02 --until 2024-03-03¦--since=2024-03-02 --until=2024-03-03»»
    - journalctl «any:--no-pager¦«--since "2024-03-02" --until "2024-03-03"¦-S 2024-03-02 -U 2024-03-03»»
  sudo: true
  explanationEn: "`--since` (`-S`) and `--until` (`-U`) set the two ends of the period. A date without a time means 00:00:00, so this shows exactly one day."
  explanationJa: "`--since`（`-S`）と `--until`（`-U`）で期間の開始と終了を指定します。時刻を省略すると 00:00:00 になるため、ちょうど1日分が表示されます。"
  run:
    setup: *install_recorded_journal
    assert: |
      expect_match 'job of 2024-03-02'
      expect_no_match 'job of 2024-03-0[13]|current boot'

- id: 108.2-journal-by-uid
  area: reading the journal
  command: journalctl
  en: With a field match, show the journal entries from processes that ran with user ID `1000`.
  ja: フィールドによる絞り込みを使い、ユーザー ID `1000` で動作したプロセスのジャーナルのエントリを表示してください。
  answers:
    - journalctl «quote?:_UID=1000»
  also:
    - journalctl _UID=«quote:1000»
    - journalctl «any:--no-pager¦«_UID=«quote?:1000»¦«quote:_UID=1000»»»
  sudo: true
  explanationEn: An operand of the form `FIELD=value` filters on that field. `_UID` (user ID) is in capitals and starts with an underscore, like the other fields that journald adds, such as `_PID`.
  explanationJa: "`フィールド=値` の形式の引数で、フィールドによる絞り込みができます。`_UID`（user ID）は、`_PID` など journald が付けるほかのフィールドと同じく、アンダースコアで始まり大文字で書きます。"
  run:
    setup: *install_recorded_journal
    assert: |
      expect_match 'UID 1000'
      expect_no_match 'nginx|cron'

- id: 108.2-journal-disk-usage
  area: journal persistence, size limits
  command: journalctl
  en: Ask the journal's own tool how much space all the journal files take up.
  ja: ジャーナル専用のツールで、ジャーナルファイル全体が使用している容量を表示してください。
  answers:
    - journalctl --disk-usage
  also:
    - journalctl «any:--no-pager¦--disk-usage»
  sudo: true
  explanationEn: "`--disk-usage` prints the total size of the active and archived journal files. Check it before and after vacuuming."
  explanationJa: "`--disk-usage` は、使用中のファイルとアーカイブ済みのファイルを合わせたジャーナルのサイズを表示します。vacuum の前後の確認に使います。"
  run:
    setup: *install_recorded_journal
    assert: expect_match 'journals take up [0-9.]+[KM] '

- id: 108.2-vacuum-by-size
  area: vacuuming the journal
  command: journalctl
  en: With one option of the journal's own tool, delete the oldest archived journal files until the journal takes up no more than `500M`.
  ja: ジャーナル専用のツールのオプションを1つ使い、ジャーナルの使用量が `500M` 以下になるまで、アーカイブ済みのジャーナルファイルを古い順に削除してください。
  answers:
    - journalctl «opts:--vacuum-size=500M»
  also:
    - journalctl «opts:--vacuum-size=«quote:500M»»
  sudo: true
  explanationEn: "`--vacuum-size` removes archived files, oldest first, until the total fits. It acts once; `SystemMaxUse` in `journald.conf` sets a lasting limit."
  explanationJa: "`--vacuum-size` は、合計が指定したサイズに収まるまで、アーカイブ済みのファイルを古い順に削除します。効果は1回限りで、恒久的な上限は `journald.conf` の `SystemMaxUse` で設定します。"
  run:
    setup: |
      source /fixtures/helpers.sh
      install_recorded_journal
      cd /var/log/journal/*/
      # journalctl counts each hard link in full, so 130 links to 4 MB stand for 520 MB.
      archives=(system@*.journal)
      fallocate --length 4M "${archives[0]}"
      perl -e 'link $ARGV[0], sprintf("system\@%016x-%016x.journal~", $_, $_) for 1 .. 130' "${archives[0]}"
    assert: |
      total_megabytes=$(du --count-links -sm . | cut -f1)
      test "$total_megabytes" -le 502
      test "$total_megabytes" -ge 490

- id: 108.2-vacuum-by-age
  area: vacuuming the journal
  command: journalctl
  en: With one option of the journal's own tool, delete the archived journal files that are older than `30` days.
  ja: ジャーナル専用のツールのオプションを1つ使い、`30` 日より古いアーカイブ済みのジャーナルファイルを削除してください。
  answers:
    - journalctl «opts:--vacuum-time=«30d¦30days¦30day¦«quote:30 days¦30d¦30days»»»
  also:
    - journalctl «opts:--vacuum-time=720h»
  sudo: true
  explanationEn: "`--vacuum-time` removes archived files older than the given span. Write the unit, such as `d`, `weeks` or `months`, because a bare number means seconds."
  explanationJa: "`--vacuum-time` は、指定した期間より古いアーカイブ済みのファイルを削除します。数値だけでは秒と解釈されるため、`d`、`weeks`、`months` などの単位を付けます。"
  run:
    setup: *install_recorded_journal
    assert: |
      journalctl >remaining.txt
      expect_no_match 'job of 2024' remaining.txt
      expect_match 'previous boot' remaining.txt

- id: 108.2-journal-from-directory
  area: reading offline journals
  command: journalctl
  en: Journal files from a failed server have been copied into `/srv/rescue`. Show their entries by naming that directory.
  ja: 故障したサーバーのジャーナルファイルを `/srv/rescue` にコピーしました。このディレクトリを指定して、エントリを表示してください。
  answers:
    - journalctl «opts:-D,--directory=/srv/rescue«¦/»»
  also:
    - journalctl «any:--no-pager¦«-D ¦--directory ¦--directory=»/srv/rescue«¦/»»
    - journalctl «-D ¦--directory ¦--directory=»«quote:/srv/rescue»
  sudo: true
  explanationEn: "`-D` (directory) reads the journal files in the given directory instead of the running system's own. `--file` does the same for single files."
  explanationJa: "`-D`（directory）は、稼働中のシステムのジャーナルの代わりに、指定したディレクトリのジャーナルファイルを読み込みます。個々のファイルを指定するには `--file` を使います。"
  run:
    setup: |
      mkdir /srv/rescue
      cp /fixtures/journal/*/*.journal /srv/rescue
    assert: expect_match 'job of 2024-03-01'

- id: 108.2-logger-priority
  area: facility, priority, action rules
  command: logger
  en: To test an rsyslog rule, send the message `test` to syslog with facility `local3` and priority `err`.
  ja: rsyslog のルールをテストするため、ファシリティ `local3`、プライオリティ `err` で、メッセージ `test` を syslog に送ってください。
  answers:
    - logger «opts:-p,--priority=local3.err¦«quote?:test»»
  also:
    - logger «-p ¦--priority ¦--priority=»local3.error «quote?:test»
    - logger -p «"local3.err" «test¦"test"»¦'local3.err' «test¦'test'»»
    - logger -p local3.err -- test
    - echo «quote?:test» | logger -p local3.«err¦error»
    - echo test | logger --priority« ¦=»local3.err
  sudo: true
  explanationEn: "`logger` sends its operands to the system log. `-p` (priority) takes `facility.priority`, written as in a selector; the default is `user.notice`."
  explanationJa: "`logger` は引数の文字列をシステムログに送ります。`-p`（priority）には、セレクターと同じ `ファシリティ.プライオリティ` の形式で指定します。既定値は `user.notice` です。"
  run:
    setup: |
      source /fixtures/helpers.sh
      start_rsyslogd <<<'local3.=err /var/log/selected'
    assert: |
      logger -p local3.err "end marker"
      wait_until grep -qs "end marker" /var/log/selected
      expect_match ': test$' /var/log/selected

- id: 108.2-logger-tag
  area: rsyslog setup
  command: logger
  en: With the traditional syslog client, log the message `finished` under the tag `backup`.
  ja: 従来の syslog 用のコマンドを使い、タグ `backup` を付けて、メッセージ `finished` をログに記録してください。
  answers:
    - logger «opts:-t,--tag=backup¦«quote?:finished»»
  also:
    - logger «-t ¦--tag ¦--tag=»«quote:backup» «quote?:finished»
    - logger -t backup -- finished
    - echo «quote?:finished» | logger -t backup
    - echo finished | logger --tag« ¦=»backup
  sudo: true
  explanationEn: "`-t` (tag) sets the name that precedes the message in the log, in place of your user name. `journalctl -t backup` finds such entries later."
  explanationJa: "`-t`（tag）は、ログでメッセージの前に付く名前を指定します。省略時はユーザー名です。記録したエントリは `journalctl -t backup` で検索できます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      start_rsyslogd <<<'user.* /var/log/user.log'
    assert: |
      logger "end marker"
      wait_until grep -qs "end marker" /var/log/user.log
      expect_match ' backup: finished$' /var/log/user.log

- id: 108.2-systemd-cat-command
  area: reading the journal
  command: systemd-cat
  en: Run `uptime` and send its output to the journal with systemd's own tool, using no options.
  ja: systemd 付属のツールをオプションなしで使い、`uptime` の実行結果をジャーナルに記録してください。
  answers:
    - systemd-cat uptime
    - uptime | systemd-cat
  also:
    - sudo systemd-cat uptime
    - systemd-cat «/usr¦»/bin/uptime
    - uptime «2>&1 |¦|&» systemd-cat
    - uptime | sudo systemd-cat
  explanationEn: "`systemd-cat COMMAND` runs the command with its standard output and standard error connected to the journal. At the end of a pipe, it logs whatever it reads."
  explanationJa: "`systemd-cat コマンド` は、標準出力と標準エラー出力をジャーナルにつないでコマンドを実行します。パイプの後ろに置いた場合は、受け取った内容を記録します。"
  run:
    setup: |
      source /fixtures/helpers.sh
      start_journald
    assert: |
      systemd-cat echo "end marker"
      wait_until journalctl --quiet --grep "end marker"
      journalctl --sync
      journalctl --quiet --grep "load average"

- id: 108.2-logrotate-force
  area: log rotation rules
  command: logrotate
  en: Rotate all the logs covered by `/etc/logrotate.conf` now, even those that are not yet due.
  ja: "`/etc/logrotate.conf` の対象になっているすべてのログを、時期が来ていないものも含めて今すぐローテーションしてください。"
  answers:
    - logrotate «opts:-f,--force¦/etc/logrotate.conf»
  also:
    - logrotate «opts:-f,--force¦-v,--verbose» /etc/logrotate.conf
    - /usr/sbin/logrotate «-f¦--force» /etc/logrotate.conf
  sudo: true
  explanationEn: "`-f` (force) rotates regardless of the interval or size conditions. The operand is a configuration file, not a log file."
  explanationJa: "`-f`（force）は、周期やサイズの条件に関係なくローテーションを行います。引数に指定するのは、ログファイルではなく設定ファイルです。"
  run:
    setup: &create_rotation_rule |
      rm /etc/logrotate.d/*
      printf '/var/log/shop.log {\n  weekly\n  rotate 2\n}\n' >/etc/logrotate.d/shop
      echo "order 1" >/var/log/shop.log
    assert: expect_match 'order 1' /var/log/shop.log.1

- id: 108.2-logrotate-dry-run
  area: log rotation rules
  command: logrotate
  en: See what the rules in `/etc/logrotate.d/shop` would do on a normal run, without changing any log or the state file.
  ja: ログや状態ファイルを一切変更せずに、`/etc/logrotate.d/shop` の設定で通常どおり実行した場合の動作を確認してください。
  answers:
    - logrotate «opts:-d,--debug¦/etc/logrotate.d/shop»
  also:
    - logrotate «opts:-d,--debug¦-v,--verbose» /etc/logrotate.d/shop
    - /usr/sbin/logrotate «-d¦--debug» /etc/logrotate.d/shop
  sudo: true
  explanationEn: "`-d` (debug) is a dry run that explains each decision and changes nothing. `-v` (verbose) prints similar messages, but really rotates."
  explanationJa: "`-d`（debug）は判定の内容を表示するだけで、何も変更しません。`-v`（verbose）も同様のメッセージを表示しますが、実際にローテーションを行います。"
  run:
    setup: *create_rotation_rule
    assert: |
      expect_match 'considering log /var/log/shop.log' "$ERR"
      expect_failure test -e /var/lib/logrotate/status

- id: 108.2-term-rsyslog-conf
  area: rsyslog setup
  en: Type the full path of the main configuration file of `rsyslogd`.
  ja: "`rsyslogd` のメインの設定ファイルを、フルパスで入力してください。"
  answers:
    - /etc/rsyslog.conf
  explanationEn: "`/etc/rsyslog.conf` loads modules, sets global options and lists the rules. It usually includes `/etc/rsyslog.d/*.conf` for local additions."
  explanationJa: "`/etc/rsyslog.conf` には、モジュールの読み込み、全体の設定、ルールを記述します。通常は、追加の設定として `/etc/rsyslog.d/*.conf` も読み込みます。"

- id: 108.2-term-journald-conf
  area: journal persistence, size limits
  en: Type the full path of the main file under `/etc` in which you set the journal's `Storage=` and `SystemMaxUse=`.
  ja: ジャーナルの `Storage=` や `SystemMaxUse=` を設定する、`/etc` 以下のメインの設定ファイルをフルパスで入力してください。
  answers:
    - /etc/systemd/journald.conf
  explanationEn: "`systemd-journald` reads the `[Journal]` section of `/etc/systemd/journald.conf`. Restart the service to apply a change."
  explanationJa: "`systemd-journald` は、`/etc/systemd/journald.conf` の `[Journal]` セクションを読み込みます。変更を反映するには、サービスを再起動します。"

- id: 108.2-term-forward-to-syslog
  area: journald-rsyslog forwarding
  en: Which `journald.conf` setting makes the journal pass each message on to a traditional daemon such as rsyslog? Type the setting's name.
  ja: ジャーナルが受け取ったメッセージを rsyslog などの従来のデーモンに渡すための、`journald.conf` の設定項目は何ですか。項目名を入力してください。
  answers:
    - ForwardToSyslog«¦=¦=yes¦=true»
  explanationEn: "`ForwardToSyslog=yes` copies each message to the socket `/run/systemd/journal/syslog`, where the syslog daemon reads it. The name is case-sensitive."
  explanationJa: "`ForwardToSyslog=yes` にすると、各メッセージがソケット `/run/systemd/journal/syslog` にコピーされ、syslog デーモンがそれを読み取ります。項目名は大文字と小文字を区別します。"

- id: 108.2-term-missingok
  area: log rotation rules
  en: Which logrotate directive makes it go on to the next log without an error when a log file does not exist?
  ja: ログファイルが存在しなくてもエラーにせず、次のログの処理に進ませる logrotate のディレクティブは何ですか。
  answers:
    - missingok
  explanationEn: "`missingok` (missing is OK) silences the error for an absent log. `notifempty` is the one that skips a log that exists but is empty."
  explanationJa: "`missingok`（missing OK）は、ログが存在しない場合のエラーを抑止します。存在していても空のログをスキップするのは `notifempty` です。"
