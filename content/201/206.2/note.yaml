ideas:
  - en: "Back up what cannot be reinstalled: `/etc/`, `/home/`, `/root/`, `/var/`, `/srv/`, `/opt/` and `/usr/local/`. Skip the contents of `/proc/`, `/sys/`, `/dev/`, `/run/` and `/tmp/`. Save a running database through its dump tool or a snapshot."
    ja: バックアップするのは、`/etc/`、`/home/`、`/root/`、`/var/`、`/srv/`、`/opt/`、`/usr/local/` など、再インストールでは戻せないものです。`/proc/`、`/sys/`、`/dev/`、`/run/`、`/tmp/` の内容は除外します。稼働中のデータベースは、ダンプツールやスナップショットを使って保存します。
  - en: A differential backup holds the changes since the last full one, so a restore needs the full backup and the latest differential. An incremental backup holds the changes since the previous backup, so a restore needs the whole chain in order.
    ja: 差分バックアップは直近のフルバックアップ以降の変更を保存するため、復元にはフルバックアップと最新の差分が必要です。増分バックアップは直前のバックアップ以降の変更を保存するため、復元には一連のバックアップを順番にすべて適用します。
  - en: Tape is cheap in bulk and easy to keep offline, but sequential. Disks restore quickly but are exposed while online, optical discs are small, and remote storage depends on bandwidth. Keep one copy off-site, and test restores regularly.
    ja: テープは大容量では安価でオフラインで保管しやすい一方、シーケンシャルアクセスです。ディスクは復元が速いもののオンラインの間は被害を受けやすく、光ディスクは容量が小さく、リモートストレージは回線の帯域に左右されます。コピーの1つは遠隔地に置き、定期的に復元を試します。
  - en: Amanda runs `tar` or `dump` on its clients from one server. Bacula and its fork Bareos consist of a Director, a Storage Daemon and a File Daemon on each client. BackupPC needs no agent, pools identical files on disk and has a web interface.
    ja: Amanda は、1台のサーバーから各クライアントの `tar` や `dump` を実行します。Bacula とその派生の Bareos は、Director、Storage Daemon、各クライアントの File Daemon で構成されます。BackupPC はエージェントが不要で、同じ内容のファイルをディスク上で共有し、Web インターフェースを備えています。
table:
  - code: /dev/st0, /dev/nst0
    en: First SCSI tape drive, with and without rewind on close
    ja: 1台目の SCSI テープドライブ（クローズ時の巻き戻しあり、なし）
  - code: mt -f DEVICE status
    en: Show the drive's state and the tape position
    ja: ドライブの状態とテープの位置を表示する
  - code: mt rewind, mt offline
    en: Rewind; rewind and eject
    ja: 巻き戻す、巻き戻して排出する
  - code: mt fsf N, mt asf N
    en: Skip N files; go to file number N, counted from 0
    ja: N ファイル分進める、ファイル番号 N（0から数える）に移動する
  - code: mt eod
    en: Go to the end of the data (`eom` in GNU `mt`)
    ja: データの末尾に移動する（GNU の `mt` では `eom`）
  - code: tar -g FILE
    en: Incremental backup with a snapshot file
    ja: スナップショットファイルを使って増分バックアップを行う
  - code: tar -t, tar -d
    en: List an archive; compare it with the disk
    ja: アーカイブの内容を一覧表示する、ディスク上のファイルと比較する
  - code: tar --one-file-system
    en: Do not cross mount points
    ja: 別のファイルシステムをたどらない
  - code: tar --numeric-owner
    en: Use UIDs and GIDs rather than names
    ja: 名前ではなく UID と GID を使う
  - code: gzip -t
    en: Test the integrity of a compressed file
    ja: 圧縮ファイルの整合性を検査する
  - code: rsync -aHAX
    en: Archive mode, plus hard links, ACLs and extended attributes
    ja: アーカイブモードに加え、ハードリンク、ACL、拡張属性を保持する
  - code: rsync --delete
    en: Remove files that are not in the source
    ja: コピー元にないファイルを削除する
  - code: rsync -n, -c, -z
    en: Dry run; compare by checksum; compress in transit
    ja: 変更せずに試行する、チェックサムで比較する、転送時に圧縮する
  - code: rsync --link-dest=DIR
    en: Hard-link unchanged files to an earlier backup
    ja: 未変更のファイルを以前のバックアップへのハードリンクにする
  - code: dd conv=noerror,sync
    en: Continue after read errors and pad with zeros
    ja: 読み取りエラーの後も続行し、ゼロで埋める
traps:
  - en: "`/dev/st0` rewinds after every command, so a second archive overwrites the first. Position and append with `/dev/nst0`."
    ja: "`/dev/st0` はコマンドのたびに巻き戻すため、2つ目のアーカイブが1つ目を上書きします。位置の移動や追記には `/dev/nst0` を使います。"
  - en: "`rsync -a src/ dst` copies the contents of `src`, while `rsync -a src dst` creates `dst/src`."
    ja: "`rsync -a src/ dst` は `src` の中身をコピーし、`rsync -a src dst` は `dst/src` を作成します。"
  - en: RAID and mirrors replicate deletions, and snapshots are lost with their volume. None of them replaces a backup.
    ja: RAID やミラーには削除も反映され、スナップショットは元のボリュームと一緒に失われます。どれもバックアップの代わりにはなりません。
  - en: "`/bin/sh` may not be Bash, and `tar … | gzip` returns the exit status of `gzip` only."
    ja: "`/bin/sh` は Bash とは限りません。また、`tar … | gzip` が返すのは `gzip` の終了ステータスだけです。"
