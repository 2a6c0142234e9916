ideas:
  - en: CUPS is the printing system of Linux. Its scheduler, `cupsd`, spools each job in `/var/spool/cups/`, converts it with filters and sends it through the backend that the device URI names, such as `usb`, `ipp`, `socket` or `lpd`. It speaks IPP on port 631, where it also serves a web interface.
    ja: CUPS は Linux の印刷システムです。スケジューラーの `cupsd` がジョブを `/var/spool/cups/` にスプールし、フィルターで変換して、デバイス URI で指定されたバックエンド（`usb`、`ipp`、`socket`、`lpd` など）から送信します。631番ポートで IPP を使い、同じポートで Web インターフェースも提供します。
  - en: The settings are in `/etc/cups/`. `cupsd.conf` configures the server, `printers.conf` defines the queues, and the files in `ppd/` describe each printer's features.
    ja: 設定は `/etc/cups/` にあります。`cupsd.conf` はサーバーの設定、`printers.conf` はキューの定義、`ppd/` 以下のファイルは各プリンターの機能の記述です。
  - en: There are two sets of user commands. `lpr`, `lpq` and `lprm` come from the legacy BSD `lpd` system, and `lp`, `lpstat` and `cancel` from System V.
    ja: ユーザー用のコマンドは2系統あります。`lpr`、`lpq`、`lprm` は従来の BSD の `lpd` に、`lp`、`lpstat`、`cancel` は System V に由来します。
  - en: When nothing prints, check that the scheduler runs, that the queue accepts jobs and that it is enabled; `lpstat -t` shows all three. Then read `/var/log/cups/error_log`.
    ja: 印刷できないときは、スケジューラーが動作しているか、キューがジョブを受け付けているか、キューが有効かを確認します。この3つは `lpstat -t` でまとめて表示できます。次に `/var/log/cups/error_log` を調べます。
table:
  - code: lpr -P NAME -#2 FILE
    en: Print two copies (BSD)
    ja: 2部印刷する（BSD 系）
  - code: lp -d NAME -n 2 FILE
    en: Print two copies (System V)
    ja: 2部印刷する（System V 系）
  - code: lpq -P NAME
    en: List a queue's jobs; `-a` for all queues
    ja: キューのジョブを表示する（`-a` はすべてのキュー）
  - code: lprm ID
    en: Cancel a job; `lprm -` cancels all
    ja: ジョブを取り消す（`lprm -` はすべて）
  - code: lpstat -t
    en: Show the scheduler, queues and jobs
    ja: スケジューラー、キュー、ジョブの状態を表示する
  - code: lpadmin -p NAME -E -v URI -m MODEL
    en: Add and enable a queue
    ja: キューを追加して有効にする
  - code: lpadmin -d NAME
    en: Set the server's default; `-x` deletes a queue
    ja: サーバーの既定のプリンターを設定する（`-x` はキューの削除）
  - code: lpoptions -d NAME
    en: Set your own default printer
    ja: 自分の既定のプリンターを設定する
  - code: lpinfo -v
    en: List available devices; `-m` lists drivers
    ja: 利用できるデバイスを表示する（`-m` はドライバー）
  - code: cupsenable, cupsdisable
    en: Start or stop output to the printer
    ja: プリンターへの出力を再開・停止する
  - code: cupsaccept, cupsreject
    en: Accept or refuse new jobs
    ja: 新しいジョブを受け付ける・拒否する
  - code: lpmove ID NAME
    en: Move a job to another queue
    ja: ジョブを別のキューに移動する
traps:
  - en: A disabled queue still accepts jobs, and a rejecting queue still prints the ones that it has.
    ja: 無効（disable）にしたキューもジョブは受け付け、拒否（reject）にしたキューも残っているジョブは印刷します。
  - en: The printer is `-P` for `lpr` but `-d` for `lp`, whose `-P` selects pages.
    ja: プリンターの指定は `lpr` では `-P`、`lp` では `-d` です。`lp` の `-P` はページの指定です。
  - en: "`lpadmin -E` enables the queue after `-p`, but asks for encryption before it."
    ja: "`lpadmin` の `-E` は、`-p` の後ではキューの有効化、前では通信の暗号化を意味します。"
  - en: Do not edit `printers.conf` while `cupsd` runs, because the daemon overwrites it.
    ja: "`printers.conf` はデーモンが上書きするため、`cupsd` の動作中に編集してはいけません。"
