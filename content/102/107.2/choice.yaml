- id: 107.2-crontab-field-order
  area: recurring and one-off jobs
  en: When does this crontab entry run?
  ja: この crontab のエントリはいつ実行されますか。
  listing: |
    15 4 1 * * /usr/local/bin/invoice
  options:
    - en: At 04:15 on the 1st of each month
      ja: 毎月1日の4時15分
      key: true
      noteEn: The fields are minute 15, hour 4 and day of month 1.
      noteJa: 分が 15、時が 4、日が 1 です。
    - en: At 15:04 on the 1st of each month
      ja: 毎月1日の15時4分
      noteEn: That would be `4 15 1 * *`; the minute comes first.
      noteJa: この場合は `4 15 1 * *` です。先頭のフィールドは分です。
    - en: At 04:15 every Monday
      ja: 毎週月曜の4時15分
      noteEn: That would be `15 4 * * 1`.
      noteJa: この場合は `15 4 * * 1` です。
    - en: At 04:15 every day in January
      ja: 1月の毎日4時15分
      noteEn: That would be `15 4 * 1 *`.
      noteJa: この場合は `15 4 * 1 *` です。
  explanationEn: The five time fields are minute, hour, day of month, month and day of week. An asterisk matches every value of its field.
  explanationJa: 日時を指定する5つのフィールドは、分、時、日、月、曜日の順です。アスタリスクは、そのフィールドのすべての値に一致します。

- id: 107.2-crontab-step-and-range
  area: recurring and one-off jobs
  en: How many times does this crontab entry run on a Tuesday?
  ja: この crontab のエントリは、火曜日に何回実行されますか。
  listing: |
    */20 9-11 * * 1-5 /usr/local/bin/poll
  options:
    - en: "`9`"
      key: true
      noteEn: It runs at minutes 0, 20 and 40 of the hours 9, 10 and 11.
      noteJa: 9時、10時、11時の 0分、20分、40分に実行されます。
    - en: "`6`"
      noteEn: That leaves out hour 11, but a range includes both ends.
      noteJa: 11時台を除いた回数ですが、範囲は両端を含みます。
    - en: "`7`"
      noteEn: That stops at 11:00, but 11:20 and 11:40 match too.
      noteJa: 11:00 までの回数ですが、11:20 と 11:40 も一致します。
    - en: "`3`"
      noteEn: That would be a plain `20` in the minute field.
      noteJa: 分のフィールドが単に `20` の場合の回数です。
  explanationEn: "`*/20` is a step: every twentieth value, starting at 0. `9-11` is an inclusive range, and `1-5` is Monday to Friday. Each field is matched separately, so the last run is at 11:40."
  explanationJa: "`*/20` は間隔の指定で、0 から 20 ごとの値を表します。`9-11` は両端を含む範囲、`1-5` は月曜日から金曜日です。各フィールドは別々に照合されるため、最後の実行は 11:40 です。"

- id: 107.2-crontab-sunday-values
  area: recurring and one-off jobs
  en: Which crontab schedules run a job every Sunday at 03:00?
  ja: 毎週日曜日の 3:00 にジョブを実行する crontab の指定はどれですか。
  options:
    - en: "`0 3 * * 0`"
      key: true
      noteEn: Day of week 0 is Sunday.
      noteJa: 曜日の 0 は日曜日です。
    - en: "`0 3 * * 7`"
      key: true
      noteEn: Day of week 7 is Sunday as well.
      noteJa: 曜日の 7 も日曜日です。
    - en: "`0 3 * * 1`"
      noteEn: Day of week 1 is Monday.
      noteJa: 曜日の 1 は月曜日です。
    - en: "`0 3 * 7 *`"
      noteEn: It runs at 03:00 every day in July.
      noteJa: 7月の毎日 3:00 に実行されます。
  explanationEn: The fifth field counts from Sunday as 0 to Saturday as 6, and the usual Linux cron daemons accept 7 for Sunday too. Three-letter English names such as `sun` also work.
  explanationJa: 第5フィールドの曜日は、日曜日の 0 から土曜日の 6 までで、Linux の一般的な cron では 7 も日曜日です。`sun` のような英語3文字の名前も使えます。

- id: 107.2-crontab-day-fields-union
  area: recurring and one-off jobs
  en: On which days does this crontab entry run?
  ja: この crontab のエントリが実行されるのはどの日ですか。
  listing: |
    0 6 13 * 5 /usr/local/bin/audit
  options:
    - en: On every 13th and also on every Friday
      ja: 毎月13日および毎週金曜日
      key: true
      noteEn: When both day fields are restricted, either one is enough.
      noteJa: 日と曜日の両方を指定すると、どちらかに一致すれば実行されます。
    - en: Only on a 13th that falls on a Friday
      ja: 13日と金曜日がちょうど重なる日だけ
      noteEn: That needs an extra test of the date inside the command.
      noteJa: そうするには、コマンド側で日付を判定する必要があります。
    - en: Only on the 13th of May
      ja: 毎年5月13日だけ
      noteEn: That would be `0 6 13 5 *`.
      noteJa: この場合は `0 6 13 5 *` です。
    - en: Only on the 13th of each month
      ja: 曜日に関係なく毎月13日だけ
      noteEn: That would need `*` in the day-of-week field.
      noteJa: そうするには、曜日のフィールドを `*` にします。
  explanationEn: "Normally all five fields must match. The day of month and day of week are the exception: if neither starts with `*`, the job runs when either of them matches."
  explanationJa: 通常は5つのフィールドがすべて一致したときに実行されます。ただし日と曜日は例外で、どちらも `*` で始まらない場合は、いずれか一方に一致すれば実行されます。

- id: 107.2-crontab-wildcard-minute
  area: recurring and one-off jobs
  en: This job was meant to run once every six hours, but it runs 240 times a day. Which schedule does what was intended?
  ja: このジョブは6時間に1回実行するつもりでしたが、1日に240回実行されています。意図どおりになる指定はどれですか。
  listing: |
    $ crontab -l
    * */6 * * * /usr/local/bin/mirror
  options:
    - en: "`0 */6 * * *`"
      key: true
      noteEn: It runs at 00:00, 06:00, 12:00 and 18:00.
      noteJa: 0:00、6:00、12:00、18:00 に実行されます。
    - en: "`*/360 * * * *`"
      noteEn: A step cannot reach beyond its own field, here minutes 0 to 59.
      noteJa: 間隔は、そのフィールドの範囲（分は 0〜59）を超えられません。
    - en: "`0 6 * * *`"
      noteEn: It runs once a day, at 06:00.
      noteJa: 1日1回、6:00 に実行されます。
    - en: "`* 0,6,12,18 * * *`"
      noteEn: It is the same faulty schedule, written as a list.
      noteJa: 元の誤った指定をリストで書き直しただけです。
  explanationEn: An asterisk in the minute field matches all 60 minutes of each selected hour. To run once in those hours, give the minute a fixed value.
  explanationJa: 分のフィールドがアスタリスクだと、該当する時間帯の60分すべてに一致します。その時間帯に1回だけ実行するには、分に固定の値を指定します。

- id: 107.2-files-with-user-field
  area: recurring and one-off jobs
  en: In which files does a job line have a user name between the five time fields and the command?
  ja: ジョブの行で、5つの日時フィールドとコマンドの間にユーザー名を記述するファイルはどれですか。
  options:
    - en: "`/etc/crontab`"
      key: true
      noteEn: The system crontab names the account for each job.
      noteJa: システムの crontab で、ジョブごとに実行ユーザーを指定します。
    - en: Files in `/etc/cron.d/`
      ja: "`/etc/cron.d/` 内のファイル"
      key: true
      noteEn: They have the same format as the system crontab.
      noteJa: システムの crontab と同じ書式です。
    - en: Files under `/var/spool/cron/`
      ja: "`/var/spool/cron/` 以下のファイル"
      noteEn: A user's crontab runs as the user whom the file is named after.
      noteJa: ユーザーの crontab は、ファイル名と同じユーザーの権限で実行されます。
    - en: Files in `/etc/cron.hourly/`
      ja: "`/etc/cron.hourly/` 内のファイル"
      noteEn: They are ordinary scripts with no time fields at all.
      noteJa: 通常のスクリプトで、日時のフィールド自体がありません。
  explanationEn: System crontabs can run jobs under any account, so their sixth field is the user. A line copied there from a personal crontab fails, because its command is read as a user name.
  explanationJa: システムの crontab は任意のユーザーでジョブを実行できるため、第6フィールドにユーザー名を書きます。個人の crontab の行をそのままコピーすると、コマンドがユーザー名と解釈されて実行されません。

- id: 107.2-user-field-in-user-crontab
  area: recurring and one-off jobs
  en: Root added this line with `crontab -e`, but the backup never happens. Why?
  ja: root が `crontab -e` でこの行を追加しましたが、バックアップが実行されません。原因はどれですか。
  listing: |
    30 1 * * * root /usr/local/sbin/backup
  options:
    - en: "`root` is run as the command"
      ja: "`root` がコマンドと解釈される"
      key: true
      noteEn: In a personal crontab the command starts at the sixth field.
      noteJa: 個人の crontab では、第6フィールドからがコマンドです。
    - en: The cron daemon was not restarted
      ja: 編集後に cron デーモンを再起動していない
      noteEn: The daemon notices changed crontabs by itself.
      noteJa: デーモンは crontab の変更を自動的に検出します。
    - en: The hour must be written as `01`
      ja: 時のフィールドを `01` と書いていない
      noteEn: Leading zeros are optional.
      noteJa: 先頭の 0 は省略できます。
    - en: Root's jobs must be in `/etc/crontab`
      ja: root のジョブは `/etc/crontab` にしか書けない
      noteEn: Root can have a personal crontab like any other user.
      noteJa: root もほかのユーザーと同様に個人の crontab を持てます。
  explanationEn: "`crontab -e` edits a personal crontab, even for root, and that format has no user field. The shell is therefore asked to run a program named `root` and reports that it is not found."
  explanationJa: "`crontab -e` が編集するのは、root の場合も個人の crontab で、この書式にユーザー名のフィールドはありません。そのため、シェルは `root` という名前のプログラムを実行しようとしてエラーになります。"

- id: 107.2-run-parts-file-name
  area: recurring and one-off jobs
  en: On Debian, which of these scripts in `/etc/cron.daily/` are skipped by the daily run?
  ja: Debian で、`/etc/cron.daily/` にあるこれらのスクリプトのうち、日次処理で実行されないものはどれですか。
  listing: |
    # stat -c '%A %U %n' *
    -rwxr-xr-x root 10-sync
    -rwxr-xr-x root backup.sh
    -rw-r--r-- root cleanup
    -rwx------ root db_dump
  options:
    - en: "`backup.sh`"
      key: true
      noteEn: Debian's `run-parts` ignores names that contain a dot.
      noteJa: Debian の `run-parts` は、ドットを含む名前を無視します。
    - en: "`cleanup`"
      key: true
      noteEn: It has no execute permission.
      noteJa: 実行権がありません。
    - en: "`10-sync`"
      noteEn: Digits and hyphens are allowed, and help to set the order.
      noteJa: 数字とハイフンは使用でき、実行順の調整に役立ちます。
    - en: "`db_dump`"
      noteEn: Underscores are allowed, and mode 700 is enough for root.
      noteJa: アンダースコアは使用でき、root が実行するのでモード 700 で十分です。
  explanationEn: The periodic directories are processed by `run-parts`, which runs each executable file in name order. On Debian a name may hold only letters, digits, underscores and hyphens. `run-parts --test DIR` lists what would run.
  explanationJa: 定期実行用のディレクトリは `run-parts` が処理し、実行権のあるファイルを名前順に実行します。Debian では、名前に使えるのは英数字、アンダースコア、ハイフンだけです。`run-parts --test ディレクトリ` で実行対象を確認できます。
  run:
    setup: |
      touch 10-sync backup.sh cleanup db_dump
      chmod 755 10-sync backup.sh
      chmod 700 db_dump
    script: run-parts --test .
    assert: expect_output $'./10-sync\n./db_dump'

- id: 107.2-package-exact-schedule
  area: recurring and one-off jobs
  en: A package needs to install one file that runs a job at exactly 02:10 on the 1st and 15th of each month. Where does the file belong?
  ja: あるパッケージで、毎月1日と15日の 2:10 ちょうどにジョブを実行するファイルを1つ配置します。配置先はどれですか。
  options:
    - en: "`/etc/cron.d/`"
      key: true
      noteEn: Its files are crontab fragments with their own schedules.
      noteJa: 独自のスケジュールを crontab の書式で記述したファイルを置きます。
    - en: "`/etc/cron.monthly/`"
      noteEn: Its scripts run once a month, at a time that the system chooses.
      noteJa: ここのスクリプトは月1回、システム側で決めた時刻に実行されます。
    - en: "`/etc/cron.weekly/`"
      noteEn: Its scripts run once a week, whatever the date.
      noteJa: ここのスクリプトは日付に関係なく週1回実行されます。
    - en: "`/etc/cron.daily/`"
      noteEn: Its scripts run once a day and cannot choose their start time.
      noteJa: ここのスクリプトは1日1回実行され、開始時刻を個別に指定できません。
  explanationEn: The hourly, daily, weekly and monthly directories hold plain scripts that share one schedule. A job that needs its own time or user goes in `/etc/cron.d/`, so the package does not have to edit `/etc/crontab`.
  explanationJa: hourly、daily、weekly、monthly の各ディレクトリには、共通のスケジュールで実行するスクリプトを置きます。時刻や実行ユーザーを個別に指定するジョブは `/etc/cron.d/` に置けば、`/etc/crontab` を編集せずに済みます。

- id: 107.2-user-crontab-location
  area: recurring and one-off jobs
  en: You are migrating a server and must copy the crontabs that users made with `crontab -e`. Under which directory are they stored?
  ja: サーバーの移行で、ユーザーが `crontab -e` で作成した crontab をコピーします。どのディレクトリ以下に保存されていますか。
  options:
    - en: "`/var/spool/cron/`"
      key: true
      noteEn: It holds one file per user, directly or in a subdirectory.
      noteJa: 直下またはサブディレクトリに、ユーザーごとのファイルがあります。
    - en: "`/var/spool/anacron/`"
      noteEn: It holds anacron's timestamps of the last runs.
      noteJa: anacron が最終実行日を記録するディレクトリです。
    - en: "`/etc/cron.d/`"
      noteEn: It holds system crontabs, which `crontab` does not manage.
      noteJa: システムの crontab を置く場所で、`crontab` コマンドの管理対象外です。
    - en: "`/home/`"
      noteEn: Crontabs are not kept in home directories.
      noteJa: crontab はホームディレクトリには保存されません。
  explanationEn: A personal crontab is named after its user. Red Hat systems keep it directly in `/var/spool/cron/`, and Debian in `/var/spool/cron/crontabs/`. Install it with the `crontab` command, which checks the syntax, rather than editing it there.
  explanationJa: 個人の crontab は、ユーザー名と同じ名前のファイルです。Red Hat 系では `/var/spool/cron/` の直下、Debian では `/var/spool/cron/crontabs/` にあります。直接編集せず、構文を検査する `crontab` コマンドで登録します。

- id: 107.2-crontab-install-replaces
  area: recurring and one-off jobs
  en: What does this script print?
  ja: このスクリプトは何を出力しますか。
  listing: |
    printf '0 1 * * * sync\n0 2 * * * df\n' > old.txt
    printf '0 3 * * * uptime\n' > new.txt
    crontab old.txt
    crontab new.txt
    crontab -l | grep -c '^0'
  options:
    - en: "`1`"
      key: true
      noteEn: Only the job from `new.txt` is left.
      noteJa: "`new.txt` のジョブだけが残ります。"
    - en: "`3`"
      noteEn: That assumes that the second file is appended.
      noteJa: 2つ目のファイルが追記されると考えた場合の数です。
    - en: "`2`"
      noteEn: That assumes that an existing crontab is protected.
      noteJa: 既存の crontab が上書きされないと考えた場合の数です。
    - en: "`0`"
      noteEn: That assumes that installing a file needs an option.
      noteJa: ファイルからの登録にオプションが必要だと考えた場合の数です。
  explanationEn: Each user has exactly one crontab, and `crontab FILE` replaces all of it without asking. To add a job, use `crontab -e`, or save the output of `crontab -l`, extend it and install the result.
  explanationJa: crontab はユーザーごとに1つだけで、`crontab ファイル` は確認なしに全体を置き換えます。ジョブを追加するには、`crontab -e` を使うか、`crontab -l` の出力を保存して追記してから登録します。
  run: {}

- id: 107.2-cron-mail-stderr
  area: recurring and one-off jobs
  en: This is the crontab of `ken` on a host with working mail. The job writes to both standard output and standard error. What is mailed?
  ja: メールを送信できるホストにある `ken` の crontab です。ジョブは標準出力と標準エラー出力の両方に出力します。メールで送られるものはどれですか。
  listing: |
    MAILTO=ops
    0 5 * * * /home/ken/bin/export > /dev/null
  options:
    - en: Only the errors, to `ops`
      ja: エラー出力だけが `ops` に届く
      key: true
      noteEn: Standard error is not redirected, and `MAILTO` names the recipient.
      noteJa: 標準エラー出力はリダイレクトされておらず、宛先は `MAILTO` で決まります。
    - en: Only the errors, to `ken`
      ja: エラー出力だけが `ken` に届く
      noteEn: The owner is the recipient only when `MAILTO` is not set.
      noteJa: 所有者に届くのは `MAILTO` が未設定の場合です。
    - en: Both kinds of output, to `ops`
      ja: 両方の出力がまとめて `ops` に届く
      noteEn: Standard output is discarded by the redirection.
      noteJa: 標準出力はリダイレクトで捨てられます。
    - en: Nothing at all
      ja: メールは何も届かない
      noteEn: That would take `2>&1` as well, or `MAILTO=""`.
      noteJa: そうするには `2>&1` の追加か `MAILTO=""` が必要です。
  explanationEn: Cron mails whatever a job prints to the crontab's owner, or to the address in `MAILTO`. Discarding only standard output is a common way to get mail just when something goes wrong.
  explanationJa: cron はジョブの出力を、crontab の所有者または `MAILTO` の宛先にメールで送ります。標準出力だけを捨てる書き方は、問題が起きたときだけ通知を受けるためによく使われます。

- id: 107.2-cron-minimal-path
  area: recurring and one-off jobs
  en: "`report` is in `/opt/tools`, which your `~/.bashrc` adds to `PATH`. It works in your terminal, but as a cron job it is \"not found\". Which changes fix the job?"
  ja: "`report` は `/opt/tools` にあり、このディレクトリは `~/.bashrc` で `PATH` に追加しています。端末では動作しますが、cron ジョブでは「not found」になります。解決できる変更はどれですか。"
  options:
    - en: Call it as `/opt/tools/report` in the job
      ja: ジョブに `/opt/tools/report` と記述する
      key: true
      noteEn: An absolute path needs no search.
      noteJa: 絶対パスなら検索は不要です。
    - en: Set `PATH=/opt/tools:/usr/bin:/bin` on an earlier crontab line
      ja: crontab のジョブより前の行で `PATH=/opt/tools:/usr/bin:/bin` を設定する
      key: true
      noteEn: Variables set in a crontab apply to the jobs that follow.
      noteJa: crontab で設定した変数は、それ以降のジョブに適用されます。
    - en: Move the `PATH` setting to `~/.bash_profile`
      ja: "`PATH` の設定を `~/.bash_profile` に移す"
      noteEn: Cron does not start a login shell, so that file is not read either.
      noteJa: cron はログインシェルを起動しないため、このファイルも読まれません。
    - en: Run `export PATH` just before `crontab -e`
      ja: "`crontab -e` の直前に `export PATH` を実行する"
      noteEn: "`crontab` does not save the caller's environment."
      noteJa: "`crontab` は実行時の環境変数を保存しません。"
  explanationEn: Cron runs commands with `/bin/sh` in a minimal environment and reads none of your startup files. Use absolute paths or set variables in the crontab. `at` differs, since it saves most of the environment when a job is submitted.
  explanationJa: cron は最小限の環境で `/bin/sh` を使ってコマンドを実行し、ユーザーの設定ファイルは読み込みません。絶対パスを使うか、crontab 内で変数を設定します。一方、`at` はジョブ登録時の環境変数の大部分を保存します。

- id: 107.2-crontab-percent-sign
  area: recurring and one-off jobs
  en: The command in this crontab entry works at a shell prompt but fails under cron. What fixes it?
  ja: この crontab のコマンドは、シェルでは動作しますが cron では失敗します。修正方法はどれですか。
  listing: |
    0 0 * * * df > /var/tmp/df-$(date +%F).txt
  options:
    - en: Putting a backslash before the `%`
      ja: "`%` の直前にバックスラッシュを付ける"
      key: true
      noteEn: "`\\%` passes a literal percent sign to the shell."
      noteJa: "`\\%` と書くと、パーセント記号がそのままシェルに渡されます。"
    - en: Putting `+%F` in single quotes
      ja: "`+%F` を単一引用符で囲む"
      noteEn: Cron handles `%` before the shell sees any quotes.
      noteJa: cron は、シェルが引用符を解釈する前に `%` を処理します。
    - en: Using backticks for `$( )`
      ja: "`$( )` をバッククォートにする"
      noteEn: "`/bin/sh` understands both forms of command substitution."
      noteJa: "`/bin/sh` はどちらの形式のコマンド置換も解釈できます。"
    - en: Writing `>>` instead of `>`
      ja: "`>` の代わりに `>>` を使う"
      noteEn: It would append, but the command would still be cut short.
      noteJa: 追記になるだけで、コマンドが途中で切れる点は変わりません。
  explanationEn: In a crontab command, an unescaped `%` ends the command and the rest becomes its standard input. The shell here receives an unclosed `$(date +` and reports a syntax error. Escape each `%`, or move the command into a script.
  explanationJa: crontab のコマンドでは、エスケープしていない `%` でコマンドが終わり、残りは標準入力として渡されます。この例では、閉じていない `$(date +` がシェルに渡されて構文エラーになります。`%` をエスケープするか、コマンドをスクリプトに移します。

- id: 107.2-crontab-daily-nickname
  area: recurring and one-off jobs
  en: Which five fields mean the same as `@daily` in a crontab?
  ja: crontab の `@daily` と同じ意味になる指定はどれですか。
  options:
    - en: "`0 0 * * *`"
      key: true
      noteEn: It runs every day at midnight.
      noteJa: 毎日 0:00 に実行されます。
    - en: "`0 * * * *`"
      noteEn: That is `@hourly`.
      noteJa: "`@hourly` に相当します。"
    - en: "`0 0 * * 0`"
      noteEn: That is `@weekly`.
      noteJa: "`@weekly` に相当します。"
    - en: "`0 0 1 * *`"
      noteEn: That is `@monthly`.
      noteJa: "`@monthly` に相当します。"
  explanationEn: A keyword that starts with `@` replaces all five time fields. `@hourly`, `@daily`, `@weekly`, `@monthly` and `@yearly` run in the first minute of their period.
  explanationJa: "`@` で始まるキーワードは、5つの日時フィールド全体の代わりになります。`@hourly`、`@daily`、`@weekly`、`@monthly`、`@yearly` は、それぞれの期間の最初の分に実行されます。"

- id: 107.2-missed-jobs-after-downtime
  area: recurring and one-off jobs
  en: A server is powered off from 01:00 to 06:00. An entry in a user's crontab and an `at` job were both due at 03:00. What runs shortly after the boot?
  ja: サーバーの電源が 1:00 から 6:00 まで切れていました。ユーザーの crontab のジョブと `at` のジョブは、どちらも 3:00 に実行される予定でした。起動後まもなく実行されるものはどれですか。
  options:
    - en: Only the `at` job
      ja: "`at` のジョブだけ"
      key: true
      noteEn: "`atd` runs queued jobs whose time has passed."
      noteJa: "`atd` は、予定時刻を過ぎたキュー内のジョブを実行します。"
    - en: Only the cron job
      ja: cron のジョブだけ
      noteEn: Cron waits for the next time that matches the entry.
      noteJa: cron は、次に日時が一致するまで実行しません。
    - en: Both of the jobs
      ja: 両方のジョブが実行される
      noteEn: Cron keeps no record of runs missed during a shutdown.
      noteJa: cron は停止中に実行できなかったジョブを記録しません。
    - en: Neither of the jobs
      ja: どちらも実行されない
      noteEn: An `at` job is a spool file and survives a reboot.
      noteJa: "`at` のジョブはスプールファイルなので、再起動後も残ります。"
  explanationEn: Cron only compares its entries with the current time, so a run missed during a shutdown is lost. An `at` job stays queued until it has run. For recurring jobs that must catch up, use anacron or a persistent systemd timer.
  explanationJa: cron はエントリを現在時刻と照合するだけなので、停止中の予定は実行されません。`at` のジョブは実行されるまでキューに残ります。定期ジョブの実行漏れを補うには、anacron や `Persistent=true` の systemd タイマーを使います。

- id: 107.2-at-submit-command
  area: recurring and one-off jobs
  en: Which command line runs the binary `/usr/bin/sync` once, at 22:00?
  ja: バイナリ `/usr/bin/sync` を 22:00 に1回だけ実行するコマンドラインはどれですか。
  options:
    - en: "`echo /usr/bin/sync | at 22:00`"
      key: true
      noteEn: "`at` reads the text of the command from standard input."
      noteJa: "`at` は実行するコマンドの文字列を標準入力から読み込みます。"
    - en: "`at 22:00 /usr/bin/sync`"
      noteEn: All operands are parsed as the time, so this is a syntax error.
      noteJa: 引数はすべて日時として解釈されるため、構文エラーになります。
    - en: "`/usr/bin/sync | at 22:00`"
      noteEn: It runs the program now and queues its output as the job.
      noteJa: プログラムを今すぐ実行し、その出力をジョブとして登録します。
    - en: "`at -c /usr/bin/sync 22:00`"
      noteEn: "`-c` prints a job that is already queued."
      noteJa: "`-c` は登録済みのジョブの内容を表示します。"
  explanationEn: The operands of `at` give only the time. The commands come from standard input or from a file named with `-f`. When typing them at the `at>` prompt, finish with Ctrl+D.
  explanationJa: "`at` の引数には日時だけを指定します。実行するコマンドは、標準入力か、`-f` で指定したファイルから読み込まれます。`at>` プロンプトで入力する場合は、Ctrl+D で終了します。"
  run:
    script: eval "$KEY"; at -c 1
    assert: expect_match '^/usr/bin/sync$'

- id: 107.2-cancel-at-job
  area: recurring and one-off jobs
  en: Which commands cancel only the job of `ken`?
  ja: "`ken` のジョブだけを取り消すコマンドはどれですか。"
  listing: |
    # atq
    7	Mon Mar  3 23:00:00 2025 a root
    8	Tue Mar  4 06:30:00 2025 a ken
  options:
    - en: "`atrm 8`"
      key: true
      noteEn: It removes the job with that number.
      noteJa: 指定した番号のジョブを削除します。
    - en: "`at -d 8`"
      key: true
      noteEn: "`at -d` is another name for `atrm`."
      noteJa: "`at -d` は `atrm` と同じ動作です。"
    - en: "`at -c 8`"
      noteEn: "`-c` means cat, not cancel: it prints the job."
      noteJa: "`-c` は cancel ではなく cat の意味で、ジョブの内容を表示します。"
    - en: "`atrm ken`"
      noteEn: "`atrm` takes job numbers, not user names."
      noteJa: "`atrm` に指定するのはユーザー名ではなくジョブ番号です。"
  explanationEn: Each line of `atq` shows the job number, the scheduled time, the queue letter and the owner. Root sees and can remove everyone's jobs. `atrm`, `at -d` and `at -r` all delete by job number.
  explanationJa: "`atq` の各行は、ジョブ番号、実行予定日時、キュー名、所有者です。root は全ユーザーのジョブを表示、削除できます。`atrm`、`at -d`、`at -r` は、いずれもジョブ番号を指定して削除します。"

- id: 107.2-at-time-specifications
  area: recurring and one-off jobs
  en: It is 14:00. Which commands schedule a job for 16:00 today?
  ja: 現在は 14:00 です。今日の 16:00 にジョブを予約するコマンドはどれですか。
  options:
    - en: "`at now + 2 hours`"
      key: true
      noteEn: An offset is added to a base time, here `now`.
      noteJa: 基準の時刻（ここでは `now`）に時間を加算する指定です。
    - en: "`at teatime`"
      key: true
      noteEn: "`teatime` is the keyword for 16:00."
      noteJa: "`teatime` は 16:00 を表すキーワードです。"
    - en: "`at 4:00`"
      noteEn: Without `pm` it means 04:00, which is tomorrow morning.
      noteJa: "`pm` がないと午前4時の意味になり、翌朝に実行されます。"
    - en: "`at noon + 2 hours`"
      noteEn: The offset is added to 12:00, which gives 14:00.
      noteJa: 12:00 に加算されるため、14:00 になります。
  explanationEn: "`at` accepts clock times such as `16:00` or `4pm`, the keywords `midnight`, `noon` and `teatime`, and offsets in minutes, hours, days or weeks. A time that has already passed is taken to mean the next day."
  explanationJa: "`at` には、`16:00` や `4pm` などの時刻、`midnight`、`noon`、`teatime` のキーワード、minutes、hours、days、weeks による相対指定が使えます。すでに過ぎた時刻は翌日として扱われます。"

- id: 107.2-batch-low-load
  area: recurring and one-off jobs
  en: A heavy job should run once, as soon as the system load is low enough. Which command queues it that way?
  ja: 負荷の高いジョブを、システムの負荷が十分に下がった時点で1回だけ実行したいと考えています。登録に使うコマンドはどれですか。
  options:
    - en: "`batch`"
      key: true
      noteEn: "`atd` holds the job until the load average is below a limit."
      noteJa: ロードアベレージが基準を下回るまで、`atd` がジョブを保留します。
    - en: "`at now`"
      noteEn: It starts the job at once, whatever the load.
      noteJa: 負荷に関係なく、すぐにジョブを開始します。
    - en: "`nice`"
      noteEn: It starts the job at once, with a lower priority.
      noteJa: 優先度を下げて、すぐにジョブを開始します。
    - en: "`anacron`"
      noteEn: It runs periodic jobs whose interval in days has passed.
      noteJa: 指定した日数が経過した定期ジョブを実行します。
  explanationEn: "`batch` reads commands like `at` but takes no time: the job starts when the load average permits. It shares `atq`, `atrm` and the allow and deny files with `at`."
  explanationJa: "`batch` は `at` と同じ方法でコマンドを読み込みますが、日時は指定せず、ロードアベレージが下がったときに実行します。`atq`、`atrm`、アクセス制御ファイルは `at` と共通です。"

- id: 107.2-cron-allow-precedence
  area: scheduler allow/deny lists
  en: The ordinary users are `ken`, `mika` and `yui`. Who may use the `crontab` command?
  ja: 一般ユーザーは `ken`、`mika`、`yui` の3人です。`crontab` コマンドを使えるのは誰ですか。
  listing: |
    # cat /etc/cron.allow
    ken
    mika
    # cat /etc/cron.deny
    mika
  options:
    - en: "`ken` and `mika`"
      ja: "`ken` と `mika`"
      key: true
      noteEn: Both are in the allow file, and the deny file is not consulted.
      noteJa: 2人とも許可ファイルにあり、拒否ファイルは参照されません。
    - en: Only `ken`
      ja: "`ken` のみ"
      noteEn: That assumes that a deny entry overrides an allow entry.
      noteJa: 拒否の記述が許可より優先されると考えた場合の結果です。
    - en: "`ken` and `yui`"
      ja: "`ken` と `yui`"
      noteEn: That would be the result if only `/etc/cron.deny` existed.
      noteJa: "`/etc/cron.deny` だけが存在する場合の結果です。"
    - en: Nobody
      ja: 誰も使えない
      noteEn: Having both files is not an error.
      noteJa: 両方のファイルがあってもエラーにはなりません。
  explanationEn: If `/etc/cron.allow` exists, only the users in it may use `crontab`, and `/etc/cron.deny` is ignored. The deny file counts only when there is no allow file.
  explanationJa: "`/etc/cron.allow` が存在する場合は、そこに記述されたユーザーだけが `crontab` を使え、`/etc/cron.deny` は無視されます。拒否ファイルが参照されるのは、許可ファイルがない場合だけです。"
  run:
    setup: |
      printf 'ken\nmika\n' > /etc/cron.allow
      echo mika > /etc/cron.deny
    script: |
      for user_name in ken mika yui; do
        useradd "$user_name"
        runuser -u "$user_name" -- crontab -l
      done
    assert: |
      expect_match 'You \(yui\) are not allowed' "$ERR"
      expect_no_match 'You \((ken|mika)\) are not allowed' "$ERR"

- id: 107.2-at-no-access-files
  area: scheduler allow/deny lists
  en: Neither `/etc/at.allow` nor `/etc/at.deny` exists. Who may submit jobs with `at`?
  ja: "`/etc/at.allow` も `/etc/at.deny` も存在しません。`at` でジョブを登録できるのは誰ですか。"
  options:
    - en: Only root
      ja: root のみ
      key: true
      noteEn: With no access file, `at` refuses every ordinary user.
      noteJa: どちらのファイルもないと、`at` は一般ユーザーをすべて拒否します。
    - en: Every user
      ja: すべてのユーザー
      noteEn: That is the effect of an empty `/etc/at.deny`.
      noteJa: 空の `/etc/at.deny` がある場合の動作です。
    - en: Nobody, not even root
      ja: root も含めて誰も登録できない
      noteEn: The superuser may always use `at`.
      noteJa: スーパーユーザーは常に `at` を使えます。
    - en: The users in `/etc/cron.allow`
      ja: "`/etc/cron.allow` にあるユーザー"
      noteEn: That file controls only `crontab`.
      noteJa: このファイルが制御するのは `crontab` だけです。
  explanationEn: "`at` checks `/etc/at.allow` first, then `/etc/at.deny`, and admits only root if neither exists. Distributions usually ship an `/etc/at.deny`, which opens `at` to everyone not listed. For cron, the rule without either file depends on the distribution."
  explanationJa: "`at` は `/etc/at.allow`、`/etc/at.deny` の順に調べ、どちらもなければ root だけに許可します。多くのディストリビューションは `/etc/at.deny` を用意しており、そこにないユーザーは全員使えます。cron でどちらのファイルもない場合の動作は、ディストリビューションによって異なります。"
  run:
    setup: |
      useradd ken
      rm -f /etc/at.allow /etc/at.deny
    script: echo true | runuser -u ken -- at noon; echo true | at noon
    assert: |
      expect_match 'do not have permission' "$ERR"
      expect_equal "$(atq | awk '{print $NF}')" root

- id: 107.2-cron-deny-existing-jobs
  area: scheduler allow/deny lists
  en: "`ken` already has a crontab, and there is no `/etc/cron.allow`. You add him to `/etc/cron.deny`. What is the effect?"
  ja: "`ken` は crontab を登録済みで、`/etc/cron.allow` はありません。`/etc/cron.deny` に `ken` を追加するとどうなりますか。"
  options:
    - en: His jobs keep running, but he cannot edit them
      ja: ジョブは実行され続けるが、本人は編集できなくなる
      key: true
      noteEn: The file restricts the `crontab` command, not the daemon.
      noteJa: このファイルが制限するのは `crontab` コマンドで、デーモンではありません。
    - en: His jobs stop, but he can still edit them
      ja: ジョブは止まるが、本人は引き続き編集できる
      noteEn: The daemon does not read the access files.
      noteJa: デーモンはアクセス制御ファイルを参照しません。
    - en: His jobs stop, and he cannot edit them
      ja: ジョブが止まり、本人は編集もできなくなる
      noteEn: Stopping the jobs takes removing his crontab as well.
      noteJa: ジョブを止めるには、crontab の削除も必要です。
    - en: Nothing changes until cron is restarted
      ja: cron を再起動するまで何も変わらない
      noteEn: "`crontab` reads the file each time it is run."
      noteJa: "`crontab` は実行のたびにこのファイルを読み込みます。"
  explanationEn: The allow and deny files decide who may run `crontab`. A crontab that is already installed is still executed. To stop its jobs, root must edit it or remove it with `crontab -u ken -r`.
  explanationJa: 許可ファイルと拒否ファイルは、`crontab` コマンドを実行できるユーザーを決めるものです。登録済みの crontab は引き続き実行されます。止めるには、root が編集するか、`crontab -u ken -r` で削除します。

- id: 107.2-at-restrict-to-one-user
  area: scheduler allow/deny lists
  en: Apart from root, only `mika` may use `at`, and that must hold for accounts created later too. What do you do?
  ja: root 以外では `mika` だけに `at` の使用を許可し、今後作成するアカウントにも使わせないようにします。適切な方法はどれですか。
  options:
    - en: List only `mika` in `/etc/at.allow`
      ja: "`/etc/at.allow` に `mika` だけを記述する"
      key: true
      noteEn: An allow file refuses everyone whom it does not name.
      noteJa: 許可ファイルがあると、記述のないユーザーはすべて拒否されます。
    - en: List all the other users in `/etc/at.deny`
      ja: "`/etc/at.deny` に `mika` 以外の全ユーザーを記述する"
      noteEn: Accounts created later would be allowed.
      noteJa: 後から作成したアカウントは許可されてしまいます。
    - en: Leave `/etc/at.deny` empty
      ja: "`/etc/at.deny` を空にする"
      noteEn: Without an allow file, that admits every user.
      noteJa: 許可ファイルがなければ、全ユーザーが使えるようになります。
    - en: Create an empty `/etc/at.allow`
      ja: 空の `/etc/at.allow` を作成する
      noteEn: That refuses `mika` too.
      noteJa: "`mika` も拒否されます。"
  explanationEn: An allow file denies by default, and a deny file permits by default. Both hold one user name per line. Cron has its own pair of files with the same format.
  explanationJa: 許可ファイルは「原則拒否」、拒否ファイルは「原則許可」の方式です。どちらも1行に1つユーザー名を記述します。cron にも同じ書式のファイルが別に用意されています。

- id: 107.2-timer-default-unit
  area: systemd .timer files
  en: Which unit does systemd start when this timer elapses?
  ja: このタイマーが設定時刻になると、systemd はどのユニットを起動しますか。
  listing: |
    # /etc/systemd/system/db-dump.timer
    [Unit]
    Description=backup

    [Timer]
    OnCalendar=daily

    [Install]
    WantedBy=timers.target
  options:
    - en: "`db-dump.service`"
      key: true
      noteEn: By default a timer starts the service with its own name.
      noteJa: タイマーは、既定で同じ名前のサービスを起動します。
    - en: "`backup.service`"
      noteEn: "`Description=` is only a label for people."
      noteJa: "`Description=` は表示用の説明にすぎません。"
    - en: "`timers.target`"
      noteEn: That target starts the enabled timers at boot.
      noteJa: 有効化されたタイマーをシステム起動時に開始するターゲットです。
    - en: "`cron.service`"
      noteEn: Timers are handled by systemd itself, without cron.
      noteJa: タイマーは cron を使わず、systemd 自身が処理します。
  explanationEn: A timer unit says only when; the command is in the `ExecStart=` line of a service unit. The two are paired by name unless `Unit=` in the `[Timer]` section names another unit.
  explanationJa: タイマーユニットには実行のタイミングだけを記述し、コマンドはサービスユニットの `ExecStart=` に記述します。`[Timer]` セクションの `Unit=` で別のユニットを指定しない限り、同じ名前のサービスが起動されます。

- id: 107.2-oncalendar-from-cron
  area: systemd .timer files
  en: You are replacing the cron schedule `30 6 1 * *` with a systemd timer. Which `OnCalendar=` value is equivalent?
  ja: cron の指定 `30 6 1 * *` を systemd タイマーに置き換えます。同じ意味になる `OnCalendar=` の値はどれですか。
  options:
    - en: "`*-*-01 06:30:00`"
      key: true
      noteEn: It matches day 1 of every month at 06:30.
      noteJa: 毎月1日の 6:30 に一致します。
    - en: "`*-01-* 06:30:00`"
      noteEn: It matches every day of January at 06:30.
      noteJa: 1月の毎日 6:30 に一致します。
    - en: "`Mon *-*-* 06:30:00`"
      noteEn: It matches every Monday at 06:30.
      noteJa: 毎週月曜日の 6:30 に一致します。
    - en: "`*-*-* 01:06:30`"
      noteEn: It matches every day at 30 seconds past 01:06.
      noteJa: 毎日1時6分30秒に一致します。
  explanationEn: A calendar expression is an optional weekday, then year-month-day, then hour:minute:second. It runs from the largest unit to the smallest, unlike cron. `systemd-analyze calendar` shows when an expression next elapses.
  explanationJa: カレンダー式は「曜日（省略可） 年-月-日 時:分:秒」の形式です。cron とは逆に、大きい単位から順に並びます。`systemd-analyze calendar` で次回の実行日時を確認できます。
  run:
    script: systemd-analyze calendar --base-time='2025-03-10 00:00' "$KEY"
    assert: "expect_match 'Next elapse: Tue 2025-04-01 06:30:00'"

- id: 107.2-timer-monotonic-schedule
  area: systemd .timer files
  en: A machine boots at 08:00 with this timer enabled. At about what times does its service run first and second?
  ja: このタイマーが有効なマシンを 8:00 に起動しました。サービスの1回目と2回目の実行は、およそ何時ですか。
  listing: |
    [Timer]
    OnBootSec=10min
    OnUnitActiveSec=1h
  options:
    - en: 08:10 and 09:10
      ja: 8:10 と 9:10
      key: true
      noteEn: The hour is counted from the service's last activation.
      noteJa: 1時間は、サービスが前回起動された時点から数えます。
    - en: 08:10 and 09:00
      ja: 8:10 と 9:00
      noteEn: Running on the hour would take `OnCalendar=hourly`.
      noteJa: 毎正時に実行するには `OnCalendar=hourly` を使います。
    - en: 08:10 and 08:20
      ja: 8:10 と 8:20
      noteEn: "`OnBootSec=` elapses only once per boot."
      noteJa: "`OnBootSec=` による実行は、起動ごとに1回だけです。"
    - en: 08:00 and 08:10
      ja: 8:00 と 8:10
      noteEn: Starting the timer does not itself start the service.
      noteJa: タイマーを開始しただけでは、サービスは起動されません。
  explanationEn: Monotonic timers count from an event instead of following the calendar. `OnBootSec=` counts from the boot and `OnUnitActiveSec=` from the last activation of the service. Together they give a first run and a repeat interval.
  explanationJa: モノトニックタイマーは、日時ではなく、ある時点からの経過時間で動作します。`OnBootSec=` はシステムの起動から、`OnUnitActiveSec=` はサービスの前回の起動から数えます。組み合わせると、初回の実行と繰り返しの間隔を指定できます。

- id: 107.2-timer-persistent
  area: systemd .timer files
  en: A desktop is often powered off at 03:00, when its `OnCalendar=` timer is due. Which setting makes up a missed run after the next boot, and only if one was missed?
  ja: あるデスクトップ PC は、`OnCalendar=` のタイマーが動作する 3:00 に電源が切れていることがよくあります。実行を逃した場合に限り、次回の起動後に実行させる設定はどれですか。
  options:
    - en: "`Persistent=true`"
      key: true
      noteEn: The time of the last run is stored on disk and checked at start.
      noteJa: 前回の実行時刻をディスクに保存し、タイマーの開始時に確認します。
    - en: "`OnBootSec=0`"
      noteEn: It runs the service after every boot, missed run or not.
      noteJa: 実行を逃したかどうかに関係なく、起動のたびに実行します。
    - en: "`RemainAfterElapse=true`"
      noteEn: It only keeps an elapsed timer loaded so that it can be queried.
      noteJa: 満了したタイマーを、状態を確認できるよう残しておくだけです。
    - en: "`AccuracySec=12h`"
      noteEn: It widens the window in which a running timer may fire.
      noteJa: 動作中のタイマーについて、実行時刻のずれの許容幅を広げます。
  explanationEn: With `Persistent=true`, a timer that would have elapsed while it was inactive triggers its service as soon as it is started again. This gives calendar timers the behavior of anacron. It has no effect on monotonic timers.
  explanationJa: "`Persistent=true` を指定すると、停止中に実行時刻を過ぎていた場合、タイマーの再開時にサービスが起動されます。カレンダータイマーで anacron と同様の動作を実現する設定です。モノトニックタイマーには効果がありません。"

- id: 107.2-timer-enabled-not-started
  area: systemd .timer files
  en: A new hourly timer has not fired all day. Which command puts it on its schedule without a reboot?
  ja: 新しく作成した毎時実行のタイマーが、一日中動作していません。再起動せずにスケジュールどおり動作させるコマンドはどれですか。
  listing: |
    # systemctl is-enabled mirror.timer
    enabled
    # systemctl is-active mirror.timer
    inactive
  options:
    - en: "`systemctl start mirror.timer`"
      key: true
      noteEn: Only an active timer waits for its next time.
      noteJa: 実行時刻を待ち受けるのは、アクティブなタイマーだけです。
    - en: "`systemctl start mirror.service`"
      noteEn: It runs the job once, now, and leaves the timer inactive.
      noteJa: ジョブを今すぐ1回実行するだけで、タイマーは停止したままです。
    - en: "`systemctl enable mirror.service`"
      noteEn: It concerns starting the service at boot, not the timer.
      noteJa: サービスの自動起動に関する操作で、タイマーには影響しません。
    - en: "`systemctl daemon-reload`"
      noteEn: It rereads unit files but starts no unit.
      noteJa: ユニットファイルを読み直すだけで、ユニットは起動しません。
  explanationEn: "`enable` only arranges for the timer to be started at the next boot, while `start` activates it now. `systemctl enable --now` does both. Apply them to the `.timer` unit, not to the service."
  explanationJa: "`enable` は次回のシステム起動時にタイマーを開始させる設定で、今すぐ開始するのは `start` です。`systemctl enable --now` なら両方を行えます。対象はサービスではなく `.timer` ユニットです。"

- id: 107.2-systemd-run-transient
  area: systemd .timer files
  en: Root runs `systemd-run --on-calendar=daily /usr/local/bin/report`. For how long does the schedule stay in force if nobody stops it?
  ja: root が `systemd-run --on-calendar=daily /usr/local/bin/report` を実行しました。誰も停止しない場合、このスケジュールはいつまで有効ですか。
  options:
    - en: Until the system is shut down or rebooted
      ja: システムをシャットダウンまたは再起動するまで
      key: true
      noteEn: Transient units exist only under `/run`.
      noteJa: 一時的なユニットは `/run` 以下にしか存在しません。
    - en: Until the command has run once
      ja: コマンドが1回実行されるまで
      noteEn: "`daily` repeats; `--on-active=` would run it once."
      noteJa: "`daily` は繰り返しの指定です。1回だけなら `--on-active=` などを使います。"
    - en: Until root logs out of that shell
      ja: root がログアウトするまで
      noteEn: The units belong to the system manager, not to the login session.
      noteJa: ユニットはログインセッションではなく、システムの systemd が管理します。
    - en: Indefinitely, even across reboots
      ja: 再起動後も含めて無期限
      noteEn: That takes unit files in `/etc/systemd/system/` and an enabled timer.
      noteJa: そのためには `/etc/systemd/system/` にユニットファイルを置き、タイマーを有効化します。
  explanationEn: With a timer option, `systemd-run` creates a transient timer and service, so you write no unit files. They appear in `systemctl list-timers` and log to the journal, but unlike an `at` job they do not survive a reboot.
  explanationJa: "`systemd-run` にタイマーのオプションを付けると、ユニットファイルを書かずに一時的なタイマーとサービスを作成できます。`systemctl list-timers` に表示され、出力はジャーナルに記録されますが、`at` のジョブと違って再起動すると消えます。"
