- id: 108.4-web-interface-address
  area: local, network printer setup
  en: The CUPS web interface is enabled with its default settings. At which address do you open it to add a printer?
  ja: CUPS の Web インターフェースが既定の設定で有効になっています。プリンターを追加するには、どのアドレスを開きますか。
  options:
    - en: "`http://localhost:631`"
      key: true
      noteEn: "`cupsd` serves both IPP and its web pages on port 631."
      noteJa: "`cupsd` は、IPP と Web ページの両方を631番ポートで提供します。"
    - en: "`http://localhost:515`"
      noteEn: Port 515 belongs to the legacy LPD protocol.
      noteJa: 515番は、従来の LPD プロトコルのポートです。
    - en: "`http://localhost:9100`"
      noteEn: Port 9100 is where network printers accept raw AppSocket data.
      noteJa: 9100番は、ネットワークプリンターが AppSocket のデータを受け取るポートです。
    - en: "`http://localhost:139`"
      noteEn: Port 139 carries Windows file and printer sharing over NetBIOS.
      noteJa: 139番は、NetBIOS による Windows のファイル・プリンター共有のポートです。
  explanationEn: CUPS speaks the Internet Printing Protocol (IPP), which is built on HTTP and uses TCP port 631. The same port serves a web interface for managing printers and jobs, switched by `WebInterface` in `cupsd.conf`.
  explanationJa: CUPS は、HTTP をベースにした IPP（Internet Printing Protocol）を TCP の631番ポートで使います。同じポートでプリンターやジョブを管理する Web インターフェースも提供され、`cupsd.conf` の `WebInterface` で有効・無効を切り替えます。

- id: 108.4-printers-conf-excerpt
  area: local, network printer setup
  en: Which file in `/etc/cups/` does this excerpt come from?
  ja: 次の抜粋は、`/etc/cups/` にあるどのファイルのものですか。
  listing: |
    <DefaultPrinter office>
    Info Office laser
    Location 2nd floor
    DeviceURI ipp://192.168.10.40/ipp/print
    State Idle
    Accepting Yes
    Shared Yes
    </DefaultPrinter>
  options:
    - en: "`printers.conf`"
      key: true
      noteEn: It defines each queue, with its device and state.
      noteJa: 各キューを、デバイスや状態とともに定義します。
    - en: "`cupsd.conf`"
      noteEn: It sets the scheduler's listening addresses, access rules and log level.
      noteJa: スケジューラーの待ち受けアドレス、アクセス制御、ログレベルを設定します。
    - en: "`classes.conf`"
      noteEn: It defines classes, which group printers and have no device URI.
      noteJa: プリンターをまとめたクラスを定義します。クラスにデバイス URI はありません。
    - en: "`cups-files.conf`"
      noteEn: It sets the paths, user and groups that the scheduler uses.
      noteJa: スケジューラーが使うパス、ユーザー、グループを設定します。
  explanationEn: "`/etc/cups/printers.conf` lists the queues, while `cupsd.conf` configures the server itself. `cupsd` rewrites `printers.conf` as it runs, so change queues with `lpadmin` or the web interface instead of an editor."
  explanationJa: "`/etc/cups/printers.conf` はキューの定義、`cupsd.conf` はサーバー自体の設定です。`printers.conf` は動作中の `cupsd` が書き換えるため、キューの変更にはエディターではなく `lpadmin` や Web インターフェースを使います。"

- id: 108.4-lpadmin-enable-option
  area: local, network printer setup
  en: What does `-E` do in this command?
  ja: このコマンドの `-E` は何をしますか。
  listing: |
    lpadmin -p office -E -v ipp://192.168.10.40/ipp/print -m everywhere
  options:
    - en: It enables the queue and makes it accept jobs
      ja: キューを有効にし、ジョブを受け付ける状態にする
      key: true
      noteEn: After `-p`, it does the work of `cupsenable` and `cupsaccept`.
      noteJa: "`-p` より後に書くと、`cupsenable` と `cupsaccept` を兼ねます。"
    - en: It encrypts the connection to the scheduler
      ja: スケジューラーとの通信を暗号化する
      noteEn: It has that meaning only before `-p`, `-d` or `-x`.
      noteJa: この意味になるのは、`-p`、`-d`、`-x` より前に書いた場合だけです。
    - en: It makes the queue the default destination
      ja: キューを既定の出力先にする
      noteEn: That is `lpadmin -d office`.
      noteJa: これは `lpadmin -d office` の動作です。
    - en: It exports the queue to other hosts
      ja: キューをほかのホストに公開する
      noteEn: Sharing is set with `-o printer-is-shared=true`.
      noteJa: 共有は `-o printer-is-shared=true` で設定します。
  explanationEn: "`lpadmin -p` creates or changes a queue, `-v` gives its device URI and `-m` its driver, where `everywhere` means driverless IPP. A new queue is stopped and rejects jobs unless `-E` follows the `-p` option."
  explanationJa: "`lpadmin -p` はキューを作成または変更し、`-v` でデバイス URI、`-m` でドライバーを指定します。`everywhere` はドライバー不要の IPP 印刷を表します。`-p` の後に `-E` を付けないと、新しいキューは停止したままで、ジョブも受け付けません。"

- id: 108.4-legacy-device-uri
  area: local, network printer setup
  en: An old print server accepts jobs only with the Berkeley printing protocol, on TCP port 515. Which device URI lets CUPS print to it?
  ja: 古いプリントサーバーが、TCP の515番ポートを使う BSD 由来の印刷プロトコルでしかジョブを受け付けません。CUPS から印刷するためのデバイス URI はどれですか。
  options:
    - en: "`lpd://192.168.10.41/lp`"
      key: true
      noteEn: It selects the Line Printer Daemon protocol and the remote queue `lp`.
      noteJa: LPD（Line Printer Daemon）プロトコルで、リモートのキュー `lp` に送ります。
    - en: "`ipp://192.168.10.41/lp`"
      noteEn: It selects the Internet Printing Protocol, on port 631.
      noteJa: 631番ポートの IPP（Internet Printing Protocol）を使います。
    - en: "`socket://192.168.10.41:515`"
      noteEn: It sends raw AppSocket data, which a Berkeley server does not understand.
      noteJa: AppSocket のデータをそのまま送るため、BSD 方式のサーバーは解釈できません。
    - en: "`smb://192.168.10.41/lp`"
      noteEn: It prints to a Windows or Samba printer share.
      noteJa: Windows や Samba の共有プリンターに印刷します。
  explanationEn: The scheme of a device URI selects the backend that carries the job to the printer, such as `usb`, `ipp`, `socket` or `lpd`. LPD was the BSD printing system before CUPS. CUPS keeps both its protocol and its commands `lpr`, `lpq` and `lprm`.
  explanationJa: デバイス URI のスキームは、ジョブをプリンターに送るバックエンド（`usb`、`ipp`、`socket`、`lpd` など）を決めます。LPD は CUPS 以前の BSD の印刷システムです。CUPS はそのプロトコルと、`lpr`、`lpq`、`lprm` コマンドを引き継いでいます。

- id: 108.4-ppd-purpose
  area: local, network printer setup
  en: What does the file `/etc/cups/ppd/office.ppd` contain?
  ja: "`/etc/cups/ppd/office.ppd` には何が書かれていますか。"
  options:
    - en: The printer's capabilities
      ja: そのプリンターが対応している機能の情報
      key: true
      noteEn: It lists paper sizes, resolutions, duplex modes and the filters to use.
      noteJa: 用紙サイズ、解像度、両面印刷、使用するフィルターなどが記述されています。
    - en: The documents waiting in the queue
      ja: キューで印刷を待っている文書
      noteEn: Spooled jobs are kept in `/var/spool/cups/`.
      noteJa: スプールされたジョブは `/var/spool/cups/` に置かれます。
    - en: The users who may print to the queue
      ja: キューへの印刷を許可されたユーザー
      noteEn: That list is set with `lpadmin -u` and stored in `printers.conf`.
      noteJa: これは `lpadmin -u` で設定し、`printers.conf` に保存されます。
    - en: A record of the pages printed so far
      ja: これまでに印刷したページの記録
      noteEn: That is `/var/log/cups/page_log`.
      noteJa: これは `/var/log/cups/page_log` の内容です。
  explanationEn: A PPD (PostScript Printer Description) file tells CUPS what a printer can do, and is used for non-PostScript printers too. `lpoptions -l` lists the options that it defines. Current CUPS deprecates PPD drivers in favour of asking the printer over IPP.
  explanationJa: PPD（PostScript Printer Description）ファイルはプリンターの機能を CUPS に伝えるもので、PostScript 以外のプリンターにも使われます。定義されているオプションは `lpoptions -l` で確認できます。現在の CUPS では PPD のドライバーは非推奨で、IPP でプリンターに問い合わせる方式が推奨されます。

- id: 108.4-listen-localhost
  area: diagnosing printing faults
  en: Printing works on the CUPS server itself, but clients on the same LAN get "connection refused". Which line of this `cupsd.conf` is the cause?
  ja: CUPS サーバー上では印刷できますが、同じ LAN のクライアントからは接続が拒否されます（connection refused）。原因は `cupsd.conf` のどの行ですか。
  listing: |
    Listen localhost:631
    Listen /run/cups/cups.sock
    Browsing No
    DefaultAuthType Basic
    <Location />
      Order allow,deny
      Allow @LOCAL
    </Location>
  options:
    - en: "`Listen localhost:631`"
      key: true
      noteEn: It opens port 631 on the loopback interface only.
      noteJa: 631番ポートをループバックインターフェースでだけ開きます。
    - en: "`Browsing No`"
      noteEn: It stops printers from being advertised, but refuses no connection.
      noteJa: プリンターの告知を止めるだけで、接続は拒否しません。
    - en: "`DefaultAuthType Basic`"
      noteEn: It chooses how users log in where authentication is required.
      noteJa: 認証が必要な場面で使う認証方式の指定です。
    - en: "`Allow @LOCAL`"
      noteEn: It permits the local subnets, which include these clients.
      noteJa: ローカルのサブネットを許可する指定で、このクライアントも含まれます。
  explanationEn: To serve other hosts, `cupsd` must listen on a network address, as with `Port 631`, and a `<Location>` block must allow the clients. By default it listens on localhost only. `cupsctl --share-printers` makes both changes.
  explanationJa: ほかのホストから利用させるには、`Port 631` などで `cupsd` をネットワーク側でも待ち受けさせ、`<Location>` ブロックでクライアントを許可する必要があります。既定では localhost でしか待ち受けません。`cupsctl --share-printers` は、この両方を設定します。

- id: 108.4-stopped-queue
  area: diagnosing printing faults
  en: A paper jam has been cleared, but jobs keep piling up on `office`. Which command gets them printed?
  ja: 紙詰まりは解消しましたが、`office` にジョブがたまり続けています。ジョブが印刷されるようにするコマンドはどれですか。
  listing: |
    $ lpstat -p office
    printer office disabled since Mon Mar 10 09:12:40 2025 -
            Paused
    $ lpstat -a office
    office accepting requests since Mon Mar 10 09:12:40 2025
  options:
    - en: "`cupsenable office`"
      key: true
      noteEn: It restarts the stopped queue, which then prints its jobs.
      noteJa: 停止したキューを再開し、たまっているジョブを印刷します。
    - en: "`cupsaccept office`"
      noteEn: It lets the queue take new jobs, which it already does.
      noteJa: 新しいジョブの受け付けを許可しますが、すでに受け付けています。
    - en: "`lpadmin -d office`"
      noteEn: It makes `office` the default destination and leaves it stopped.
      noteJa: "`office` を既定の出力先にするだけで、停止したままです。"
    - en: "`lprm -P office -`"
      noteEn: It cancels the jobs instead of printing them.
      noteJa: ジョブを印刷せずに取り消します。
  explanationEn: A queue has two independent switches. `lpstat -a` shows whether it accepts new jobs, and `lpstat -p` whether it is enabled to send them to the printer. CUPS may stop a queue after a printer error, and `cupsenable` starts it again.
  explanationJa: キューには独立した2つの状態があります。新しいジョブを受け付けるかどうかは `lpstat -a` で、プリンターへの出力が有効かどうかは `lpstat -p` で確認します。プリンターのエラーで CUPS がキューを停止した場合は、`cupsenable` で再開します。

- id: 108.4-drain-queue
  area: print queue control
  en: The printer `lab` is being retired. Its queued jobs should still print, but new ones must be refused. Which command does this?
  ja: プリンター `lab` を撤去する予定です。キューにあるジョブは印刷し、新しいジョブは拒否するようにします。適切なコマンドはどれですか。
  options:
    - en: "`cupsreject lab`"
      key: true
      noteEn: It closes the queue to new jobs while printing continues.
      noteJa: 印刷は続けたまま、新しいジョブの受け付けを止めます。
    - en: "`cupsdisable lab`"
      noteEn: It stops printing, while new jobs are still accepted.
      noteJa: 印刷を止めますが、新しいジョブは受け付け続けます。
    - en: "`lpadmin -x lab`"
      noteEn: It deletes the queue together with its pending jobs.
      noteJa: 待機中のジョブごとキューを削除します。
    - en: "`cancel -a lab`"
      noteEn: It cancels the queued jobs and still accepts new ones.
      noteJa: キューのジョブを取り消しますが、新しいジョブは受け付け続けます。
  explanationEn: "`cupsaccept` and `cupsreject` control whether jobs may enter a queue. `cupsenable` and `cupsdisable` control whether they leave it for the printer. Reject to let a queue run empty, and disable for a short pause such as a toner change."
  explanationJa: "`cupsaccept` と `cupsreject` はキューへのジョブの受け付けを、`cupsenable` と `cupsdisable` はキューからプリンターへの出力を制御します。キューを空にしたいときは reject、トナー交換などで一時停止したいときは disable を使います。"

- id: 108.4-cancel-listed-job
  area: submitting and cancelling jobs
  en: "`office` is the default printer. Which commands let root cancel the job of `bob`, and only that job?"
  ja: "`office` は既定のプリンターです。root が `bob` のジョブだけを取り消せるコマンドはどれですか。"
  listing: |
    # lpq
    office is ready and printing
    Rank    Owner   Job     File(s)                         Total Size
    active  alice   41      report.pdf                      182272 bytes
    1st     carol   42      invoice.pdf                     48128 bytes
    2nd     bob     43      manual.pdf                      9437184 bytes
  options:
    - en: "`lprm 43`"
      key: true
      noteEn: The BSD command takes the number in the `Job` column.
      noteJa: BSD 系のコマンドで、`Job` 列の番号を指定します。
    - en: "`cancel office-43`"
      key: true
      noteEn: The System V command takes the job number, with or without the queue name.
      noteJa: System V 系のコマンドで、ジョブ番号を指定します。キュー名は省略できます。
    - en: "`lprm 2`"
      noteEn: "2 is the job's rank in the queue, not its ID."
      noteJa: 2 はキュー内の順位で、ジョブ ID ではありません。
    - en: "`cancel -a office`"
      noteEn: It cancels every job on the printer.
      noteJa: このプリンターのすべてのジョブを取り消します。
  explanationEn: Find the job ID with `lpq` or `lpstat -o`, then pass it to `lprm` or `cancel`. With no operand, `lprm` cancels the current job of the default printer. Ordinary users may cancel only their own jobs by default.
  explanationJa: "`lpq` や `lpstat -o` でジョブ ID を調べ、`lprm` または `cancel` に指定します。引数なしの `lprm` は、既定のプリンターの現在のジョブを取り消します。既定では、一般ユーザーが取り消せるのは自分のジョブだけです。"

- id: 108.4-copies-bsd-and-sysv
  area: submitting and cancelling jobs
  en: Which commands print two copies of `memo.pdf` on the printer `lab`?
  ja: "`memo.pdf` をプリンター `lab` で2部印刷するコマンドはどれですか。"
  options:
    - en: "`lpr -P lab -#2 memo.pdf`"
      key: true
      noteEn: "`lpr` takes the printer with `-P` and the copies with `-#`."
      noteJa: "`lpr` では、プリンターを `-P`、部数を `-#` で指定します。"
    - en: "`lp -d lab -n 2 memo.pdf`"
      key: true
      noteEn: "`lp` takes the destination with `-d` and the copies with `-n`."
      noteJa: "`lp` では、出力先を `-d`、部数を `-n` で指定します。"
    - en: "`lpr -d lab -n 2 memo.pdf`"
      noteEn: These are the options of `lp`, which the CUPS `lpr` does not support.
      noteJa: これらは `lp` のオプションで、CUPS の `lpr` では使えません。
    - en: "`lp -d lab -P 2 memo.pdf`"
      noteEn: For `lp`, `-P` selects pages, so this prints page 2 once.
      noteJa: "`lp` の `-P` はページの指定なので、2ページ目を1部印刷します。"
  explanationEn: CUPS provides both the BSD commands (`lpr`, `lpq`, `lprm`) and the System V commands (`lp`, `lpstat`, `cancel`). They work on the same queues, but their options differ.
  explanationJa: CUPS には、BSD 系のコマンド（`lpr`、`lpq`、`lprm`）と System V 系のコマンド（`lp`、`lpstat`、`cancel`）の両方があります。操作するキューは同じですが、オプションは異なります。

- id: 108.4-lprm-without-operand
  area: submitting and cancelling jobs
  en: You have three jobs on the default CUPS printer, and the first is printing. What does `lprm` do when run with no operands?
  ja: CUPS の既定のプリンターに自分のジョブが3つあり、1つ目を印刷中です。引数なしで `lprm` を実行するとどうなりますか。
  options:
    - en: It cancels the job that is printing
      ja: 印刷中のジョブを取り消す
      key: true
      noteEn: The default target is the current job of the default destination.
      noteJa: 対象を省略すると、既定の出力先の現在のジョブが対象になります。
    - en: It cancels all three jobs
      ja: 3つのジョブをすべて取り消す
      noteEn: That is `lprm -`, with a lone hyphen.
      noteJa: これは、ハイフンだけを付けた `lprm -` の動作です。
    - en: It cancels the newest job
      ja: 最後に送ったジョブを取り消す
      noteEn: That job must be named by its ID.
      noteJa: そのジョブを取り消すには、ID の指定が必要です。
    - en: It only lists the three jobs
      ja: 3つのジョブを一覧表示するだけである
      noteEn: Listing jobs is what `lpq` does.
      noteJa: ジョブの一覧表示は `lpq` の機能です。
  explanationEn: "`lprm` removes jobs from a print queue. It takes job IDs, or `-` for all jobs, and with neither it cancels the current job. `-P` selects a printer other than the default."
  explanationJa: "`lprm` は印刷キューからジョブを削除します。ジョブ ID を指定するか、すべてのジョブなら `-` を指定し、どちらもなければ現在のジョブを取り消します。既定以外のプリンターは `-P` で指定します。"

- id: 108.4-personal-default-printer
  area: local, network printer setup
  en: The system's default printer is `office`. A user wants her own `lpr` jobs to go to `lab`, without affecting anyone else. Which commands achieve this?
  ja: システムの既定のプリンターは `office` です。あるユーザーが、ほかのユーザーに影響を与えずに、自分の `lpr` のジョブだけを `lab` に送るようにします。適切なコマンドはどれですか。
  options:
    - en: "`lpoptions -d lab`"
      key: true
      noteEn: It saves a personal default in `~/.cups/lpoptions`.
      noteJa: 個人用の既定のプリンターを `~/.cups/lpoptions` に保存します。
    - en: "`export PRINTER=lab`"
      key: true
      noteEn: It overrides the saved defaults for commands run from that shell.
      noteJa: そのシェルから実行するコマンドで、保存された既定値より優先されます。
    - en: "`lpadmin -d lab`"
      noteEn: It changes the default for all users and needs administrator rights.
      noteJa: 全ユーザーの既定値を変更するコマンドで、管理者権限が必要です。
    - en: "`lpstat -d lab`"
      noteEn: "`lpstat -d` displays the default destination and sets nothing."
      noteJa: "`lpstat -d` は既定の出力先を表示するだけで、設定はしません。"
  explanationEn: CUPS looks for the default destination in the variables `LPDEST` and `PRINTER` first, then in the setting made with `lpoptions -d`. The server default from `lpadmin -d` applies only when there is neither.
  explanationJa: CUPS は既定の出力先を、まず環境変数の `LPDEST` と `PRINTER`、次に `lpoptions -d` の設定から探します。`lpadmin -d` で設定したサーバーの既定値は、どちらもない場合に使われます。

- id: 108.4-filter-failure-log
  area: diagnosing printing faults
  en: A job stops with "Filter failed". CUPS logs to its default files. After `cupsctl --debug-logging` and another try, where do you find the details?
  ja: ジョブが「Filter failed」で停止しました。CUPS は既定のファイルにログを出力しています。`cupsctl --debug-logging` を実行して再度印刷した後、詳細はどこで確認できますか。
  options:
    - en: "`/var/log/cups/error_log`"
      key: true
      noteEn: It holds the messages of the scheduler, filters and backends.
      noteJa: スケジューラー、フィルター、バックエンドのメッセージが記録されます。
    - en: "`/var/log/cups/access_log`"
      noteEn: It lists HTTP and IPP requests, like a web server's log.
      noteJa: Web サーバーのログと同様に、HTTP と IPP のリクエストが記録されます。
    - en: "`/var/log/cups/page_log`"
      noteEn: It counts printed pages, for accounting.
      noteJa: 集計用に、印刷したページが記録されます。
    - en: "`/etc/cups/printers.conf`"
      noteEn: It holds the queue definitions, and no debugging output.
      noteJa: キューの定義ファイルで、デバッグ出力は記録されません。
  explanationEn: CUPS passes each job through filters that convert it for the printer, then through a backend that sends it. Their messages go to `error_log`, in as much detail as `LogLevel` in `cupsd.conf` allows. Turn the extra output off again with `cupsctl --no-debug-logging`.
  explanationJa: CUPS は、ジョブをフィルターでプリンター用の形式に変換し、バックエンドで送信します。これらのメッセージは `error_log` に記録され、詳しさは `cupsd.conf` の `LogLevel` で決まります。調査後は `cupsctl --no-debug-logging` で元に戻します。

- id: 108.4-scheduler-not-running
  area: diagnosing printing faults
  en: No user of this workstation can print to its USB printer. Given this output, what should you run first?
  ja: このワークステーションでは、どのユーザーも USB プリンターで印刷できません。次の出力を踏まえて、最初に実行すべきコマンドはどれですか。
  listing: |
    # lpstat -r
    scheduler is not running
  options:
    - en: "`systemctl start cups`"
      key: true
      noteEn: It starts `cupsd`, which CUPS calls the scheduler.
      noteJa: CUPS でスケジューラーと呼ばれる `cupsd` を起動します。
    - en: "`systemctl start cron`"
      noteEn: cron schedules periodic commands and has no part in printing.
      noteJa: cron は定期的なコマンドの実行用で、印刷には関係しません。
    - en: "`systemctl start lpd`"
      noteEn: "`lpd` is the daemon of the legacy BSD system, which CUPS replaces."
      noteJa: "`lpd` は、CUPS に置き換えられた従来の BSD 印刷システムのデーモンです。"
    - en: "`cupsenable office`"
      noteEn: It sends a request to the scheduler, so it fails while that is down.
      noteJa: スケジューラーに要求を送るコマンドなので、停止中は失敗します。
  explanationEn: The scheduler `cupsd` owns every queue, and commands such as `lpr`, `lpstat` and `lpadmin` are only its clients. When nothing prints, check it first with `lpstat -r`, then the queues with `lpstat -t`.
  explanationJa: キューはすべてスケジューラーの `cupsd` が管理しており、`lpr`、`lpstat`、`lpadmin` などはそのクライアントにすぎません。まったく印刷できないときは、まず `lpstat -r` でスケジューラーを、次に `lpstat -t` でキューを確認します。
