ideas:
  - en: "Cron runs recurring jobs. A line has five time fields and a command: minute, hour, day of month, month and day of week (0 or 7 is Sunday). A field takes `*`, a list (`1,15`), a range (`9-17`) or a step (`*/10`). Output is mailed to the owner or to `MAILTO`."
    ja: cron は定期的なジョブを実行します。各行には、分、時、日、月、曜日（0 と 7 は日曜日）の5フィールドとコマンドを書きます。フィールドには `*`、リスト（`1,15`）、範囲（`9-17`）、間隔（`*/10`）を指定できます。出力は所有者または `MAILTO` の宛先にメールで送られます。
  - en: "`at` queues a job to run once. The time is its operand, and the commands come from standard input or `-f`. The job keeps the directory and most of the environment in which it was submitted, and survives a reboot."
    ja: "`at` は1回だけ実行するジョブを予約します。日時は引数で、コマンドは標準入力か `-f` で渡します。ジョブは登録時のディレクトリと環境変数の大部分を引き継ぎ、再起動後も残ります。"
  - en: If an allow file exists, only the users in it have access. Otherwise everyone outside the deny file does. With neither file, `at` is for root only, while `crontab` is open to all on Debian and root-only on Red Hat systems.
    ja: 許可ファイルがあれば、そこに記述されたユーザーだけが使えます。なければ、拒否ファイルにないユーザー全員が使えます。どちらもない場合、`at` は root だけ、`crontab` は Debian では全員、Red Hat 系では root だけが使えます。
  - en: A systemd timer starts the service of the same name. `OnCalendar=` follows the clock, while `OnBootSec=` and `OnUnitActiveSec=` count from an event. `Persistent=true` makes up a calendar run missed during a shutdown.
    ja: systemd タイマーは同じ名前のサービスを起動します。`OnCalendar=` は日時で、`OnBootSec=` と `OnUnitActiveSec=` は経過時間で指定します。`Persistent=true` を指定すると、停止中に逃した日時指定の実行を後から補います。
table:
  - code: crontab -e, -l, -r
    en: Edit, list or remove a crontab; `-u USER` for someone else's
    ja: crontab の編集、表示、削除。ほかのユーザーは `-u USER` で指定
  - code: /var/spool/cron/
    en: Personal crontabs, with no user field
    ja: 個人の crontab の保存先（ユーザー名のフィールドなし）
  - code: /etc/crontab, /etc/cron.d/
    en: System crontabs, with the user as the sixth field
    ja: システムの crontab（第6フィールドは実行ユーザー）
  - code: /etc/cron.daily/
    en: Executable scripts; likewise `cron.hourly`, `cron.weekly`, `cron.monthly`
    ja: 実行可能なスクリプトを置く。`cron.hourly`、`cron.weekly`、`cron.monthly` も同様
  - code: "@reboot, @daily"
    en: Keywords that replace the five time fields
    ja: 5つの日時フィールドの代わりに書くキーワード
  - code: at -f FILE 23:30
    en: Run once; also `now + 2 hours`, `noon`, `teatime`
    ja: 1回だけ実行する。`now + 2 hours`、`noon`、`teatime` も指定可能
  - code: atq, at -c N, atrm N
    en: List jobs, print one, remove one
    ja: ジョブの一覧、内容の表示、削除
  - code: batch
    en: Run once when the load is low
    ja: 負荷が低いときに1回実行する
  - code: /etc/cron.allow, /etc/cron.deny
    en: Who may use `crontab`
    ja: "`crontab` を使えるユーザーの制御"
  - code: /etc/at.allow, /etc/at.deny
    en: Who may use `at` and `batch`
    ja: "`at` と `batch` を使えるユーザーの制御"
  - code: OnCalendar=Mon *-*-* 04:00:00
    en: Weekday, year-month-day, hour:minute:second
    ja: 曜日、年-月-日、時:分:秒
  - code: systemctl list-timers
    en: Timers with their next and last runs
    ja: タイマーと、その次回と前回の実行時刻を表示する
  - code: systemd-run --on-active=5m CMD
    en: A transient timer, lost at reboot
    ja: 一時的なタイマーを作成する（再起動で消える）
traps:
  - en: If both the day of month and the day of week are restricted, cron runs the job when either matches.
    ja: 日と曜日の両方を指定すると、cron はどちらか一方に一致したときに実行します。
  - en: Cron jobs get a minimal `PATH` and read no startup files, and a literal `%` must be written `\%`.
    ja: cron のジョブは `PATH` が最小限で、シェルの設定ファイルも読み込みません。文字としての `%` は `\%` と書きます。
  - en: "`crontab -r` and `crontab FILE` discard the whole existing table without asking."
    ja: "`crontab -r` と `crontab ファイル` は、既存の内容全体を確認なしで破棄します。"
  - en: Listing a user in `/etc/cron.deny` does not stop a crontab that is already installed.
    ja: "`/etc/cron.deny` にユーザーを追加しても、登録済みの crontab は止まりません。"
  - en: Enable and start the `.timer` unit. Starting the service only runs the job once.
    ja: 有効化と開始の対象は `.timer` ユニットです。サービスを開始しても、ジョブが1回実行されるだけです。
