- id: 108.4-lpr-named-printer
  area: submitting and cancelling jobs
  command: lpr
  en: With the BSD-style command, print `report.pdf` on the printer `office`.
  ja: BSD 系のコマンドで、`report.pdf` をプリンター `office` で印刷してください。
  answers:
    - lpr «opts:-P=office¦«¦./»report.pdf»
  also:
    - lpr «opts:-P=office» < report.pdf
    - cat report.pdf | lpr «opts:-P=office»
    - lpr -P «quote?:office» «quote?:report.pdf»
  sudo: true
  explanationEn: "`lpr` (line printer) submits a file as a print job. A capital `-P` (printer) names the queue. The System V equivalent is `lp -d`."
  explanationJa: "`lpr`（line printer）は、ファイルを印刷ジョブとして送信します。大文字の `-P`（printer）でキューを指定します。System V 系では `lp -d` に当たります。"

- id: 108.4-lpr-copies
  area: submitting and cancelling jobs
  command: lpr
  en: Print `3` copies of `memo.txt` on the default printer, with the option for the number of copies.
  ja: 部数を指定するオプションを使い、`memo.txt` を既定のプリンターで `3` 部印刷してください。
  answers:
    - lpr «any:«-#3¦-# 3»¦memo.txt»
    - lp «opts:-n=3¦memo.txt»
  also:
    - «lpr -#¦lp -n»«3¦ 3» «./memo.txt¦«quote:memo.txt»¦< memo.txt»
    - cat memo.txt | «lpr -#¦lp -n»«3¦ 3»
    - lpr «quote:-#3» memo.txt
    - «lp¦lpr» -o copies=3 memo.txt
  undocumented: ["-#"]
  explanationEn: "`lpr` takes the number of copies with `-#`, and `lp` with `-n` (number). With no printer named, the job goes to the default destination."
  explanationJa: 部数は、`lpr` では `-#`、`lp` では `-n`（number）で指定します。プリンターを指定しなければ、既定の出力先に送られます。

- id: 108.4-lpq-named-printer
  area: print queue control
  command: lpq
  en: With the BSD-style command, show the status and waiting jobs of the printer `office`.
  ja: BSD 系のコマンドで、プリンター `office` の状態と待機中のジョブを表示してください。
  answers:
    - lpq «opts:-P=office»
  also:
    - lpq «opts:-l¦-P=office»
    - lpq -P «quote:office»
  sudo: true
  explanationEn: "`lpq` (line printer queue) lists each job's rank, owner and ID. `-P` (printer) selects the queue, and `-a` (all) would show every printer's jobs."
  explanationJa: "`lpq`（line printer queue）は、各ジョブの順位、所有者、ID を表示します。`-P`（printer）でキューを指定し、`-a`（all）ならすべてのプリンターのジョブを表示します。"

- id: 108.4-lprm-all-jobs
  area: submitting and cancelling jobs
  command: lprm
  en: As root, cancel every job on the printer `office` with the BSD-style command of CUPS.
  ja: root として、CUPS の BSD 系のコマンドで、プリンター `office` のすべてのジョブを取り消してください。
  answers:
    - lprm «opts:-P=office» -
  also:
    - lprm -P «quote:office» -
  sudo: true
  explanationEn: "`lprm` (line printer remove) cancels jobs. `-P` (printer) selects the queue, and a lone `-` after it stands for all jobs. The System V equivalent is `cancel -a office`."
  explanationJa: "`lprm`（line printer remove）はジョブを取り消します。`-P`（printer）でキューを指定し、その後の `-` だけの引数がすべてのジョブを表します。System V 系では `cancel -a office` に当たります。"

- id: 108.4-pause-queue
  area: print queue control
  command: cupsdisable
  en: Stop the CUPS queue `office` from printing right now, while it goes on accepting jobs. Give no reason text.
  ja: CUPS のキュー `office` で、ジョブの受け付けは続けたまま、印刷を今すぐ停止してください。理由の文字列は指定しません。
  answers:
    - cupsdisable office
  also:
    - cupsdisable «quote:office»
    - /usr/sbin/cupsdisable office
  sudo: true
  explanationEn: "`cupsdisable` stops output to the printer, and jobs wait until `cupsenable`. To refuse new jobs instead, use `cupsreject`."
  explanationJa: "`cupsdisable` はプリンターへの出力を停止し、ジョブは `cupsenable` を実行するまで待機します。新しいジョブを拒否するには `cupsreject` を使います。"

- id: 108.4-set-server-default
  area: local, network printer setup
  command: lpadmin
  en: With the CUPS command that also creates and deletes queues, make `office` the server's default printer.
  ja: キューの作成や削除にも使う CUPS のコマンドで、`office` をサーバーの既定のプリンターに設定してください。
  answers:
    - lpadmin «opts:-d=office»
  also:
    - lpadmin -d «quote:office»
    - /usr/sbin/lpadmin -d office
  sudo: true
  explanationEn: "`lpadmin -d` (default) sets the destination for jobs that name no printer. `-p` adds or changes a queue and `-x` deletes one. `lpstat -d` shows the result."
  explanationJa: "`lpadmin -d`（default）は、プリンターの指定がないジョブの出力先を設定します。`-p` はキューの追加や変更、`-x` は削除です。設定は `lpstat -d` で確認できます。"

- id: 108.4-term-cupsd-conf
  area: local, network printer setup
  en: Type the full path of the CUPS file that holds the scheduler's `Listen`, `LogLevel` and `<Location>` settings.
  ja: CUPS のスケジューラーの `Listen`、`LogLevel`、`<Location>` を設定するファイルを、フルパスで入力してください。
  answers:
    - /etc/cups/cupsd.conf
  explanationEn: "`/etc/cups/cupsd.conf` configures the daemon `cupsd`, in a syntax like Apache's. The queues are defined separately, in `printers.conf`."
  explanationJa: "`/etc/cups/cupsd.conf` はデーモン `cupsd` の設定ファイルで、Apache に似た書式です。キューは別のファイル `printers.conf` に定義されます。"

- id: 108.4-term-spool-directory
  area: diagnosing printing faults
  en: Stuck print jobs are filling the disk. In which directory does CUPS keep queued jobs by default? Type the full path.
  ja: 滞留した印刷ジョブでディスクが圧迫されています。CUPS が既定でキューのジョブを保存するディレクトリはどこですか。フルパスで入力してください。
  answers:
    - /var/spool/cups«¦/»
  explanationEn: CUPS spools each job in `/var/spool/cups/`, as a control file and one or more data files. Remove jobs with `lprm` or `cancel` rather than by deleting the files.
  explanationJa: CUPS は各ジョブを、制御ファイルとデータファイルとして `/var/spool/cups/` にスプールします。ジョブはファイルを直接削除せず、`lprm` や `cancel` で取り消します。
