- id: 206.2-exclude-runtime-directories
  area: what to back up
  en: You are planning a file-level backup from which a whole server can be rebuilt. Which directories have contents that you should exclude?
  ja: サーバー全体を復旧できるように、ファイル単位のバックアップを計画しています。内容をバックアップの対象から除外すべきディレクトリはどれですか。
  options:
    - en: "`/proc/`"
      key: true
      noteEn: The kernel generates these files on demand; none of them is on disk.
      noteJa: カーネルが必要に応じて生成するファイルで、ディスク上には存在しません。
    - en: "`/run/`"
      key: true
      noteEn: This tmpfs holds PID files and sockets that are valid for one boot only.
      noteJa: 起動中にだけ有効な PID ファイルやソケットを置く tmpfs です。
    - en: "`/var/`"
      noteEn: It holds databases, mail, logs and users' crontabs.
      noteJa: データベース、メール、ログ、ユーザーの crontab が置かれています。
    - en: "`/opt/`"
      noteEn: It holds add-on software that the distribution cannot reinstall.
      noteJa: ディストリビューションからは再インストールできない追加ソフトウェアが置かれています。
  explanationEn: Back up what cannot be recreated, above all `/etc/`, `/home/`, `/var/`, `/srv/` and locally installed software. The contents of `/proc/`, `/sys/`, `/dev/` and `/run/` are created anew at each boot. A restored system needs only their empty mount points.
  explanationJa: バックアップが必要なのは再作成できないもので、特に `/etc/`、`/home/`、`/var/`、`/srv/` と、独自にインストールしたソフトウェアです。`/proc/`、`/sys/`、`/dev/`、`/run/` の内容は起動のたびに作り直されます。復元先には、空のマウントポイントがあれば十分です。

- id: 206.2-live-database
  area: what to back up
  en: A nightly `tar` job archives the data directory of a busy database server and often warns `file changed as we read it`. Which change gives a backup that restores reliably?
  ja: 更新の多いデータベースサーバーのデータディレクトリを毎晩 `tar` でアーカイブしていますが、`file changed as we read it` という警告がよく出ます。確実に復元できるバックアップにするための変更はどれですか。
  options:
    - en: Archive a dump made by the database's own tool
      ja: データベースに付属するツールでダンプを作成し、それをアーカイブする
      key: true
      noteEn: A tool such as `pg_dump` exports the data as of a single point in time.
      noteJa: "`pg_dump` などのツールは、ある一時点のデータを書き出します。"
    - en: Run `sync` just before `tar` starts
      ja: "`tar` の直前に `sync` を実行する"
      noteEn: It flushes cached writes once, but the database keeps writing.
      noteJa: キャッシュを一度ディスクに書き出すだけで、データベースの書き込みは続きます。
    - en: Copy the directory with `rsync -a` instead
      ja: 代わりに `rsync -a` でコピーする
      noteEn: "`rsync` also reads the changing files one after another."
      noteJa: "`rsync` も、更新中のファイルを1つずつ順に読み取ります。"
    - en: Give `tar` the `--ignore-failed-read` option
      ja: "`tar` に `--ignore-failed-read` を付ける"
      noteEn: It affects how `tar` reports problems, not what ends up in the archive.
      noteJa: "`tar` による問題の報告方法が変わるだけで、アーカイブの内容は変わりません。"
  explanationEn: A file-level copy reads each part at a different moment, so the files of a running database do not match one another. Use the database's dump tool, stop the service, or copy from an atomic snapshot such as one made by LVM.
  explanationJa: ファイル単位のコピーでは読み取る時点が部分ごとに異なるため、稼働中のデータベースのファイルは整合性が取れません。データベースのダンプツールを使うか、サービスを停止するか、LVM などのスナップショットからコピーします。

- id: 206.2-one-file-system
  area: what to back up
  en: All the filesystems in this `/etc/fstab` are mounted when the backup runs. Which file is missing from the archive?
  ja: この `/etc/fstab` のファイルシステムがすべてマウントされた状態で、バックアップを実行しました。アーカイブに含まれないファイルはどれですか。
  listing: |
    # cat /etc/fstab
    /dev/vg0/root  /        ext4  defaults  0 1
    /dev/vg0/home  /home    ext4  defaults  0 2
    /dev/vg0/var   /var     ext4  defaults  0 2
    /dev/sdb1      /backup  ext4  defaults  0 2
    # tar --one-file-system -czf /backup/all.tgz / /home
  options:
    - en: "`/var/mail/aya`"
      key: true
      noteEn: "`/var` is a separate filesystem that the command does not name."
      noteJa: "`/var` は別のファイルシステムで、コマンドの引数に指定されていません。"
    - en: "`/home/aya/.profile`"
      noteEn: "`/home` is a separate filesystem, but it is an operand of its own."
      noteJa: "`/home` は別のファイルシステムですが、引数に指定されています。"
    - en: "`/srv/www/index.html`"
      noteEn: "`/srv` is an ordinary directory of the root filesystem here."
      noteJa: この構成の `/srv` は、ルートファイルシステム上の通常のディレクトリです。
    - en: "`/boot/grub/grub.cfg`"
      noteEn: This host has no separate `/boot` filesystem.
      noteJa: このホストでは、`/boot` は独立したファイルシステムではありません。
  explanationEn: "`--one-file-system` keeps `tar` from descending into other filesystems mounted below an operand. That conveniently skips `/proc`, `/sys` and the backup disk, but every data filesystem must then be listed. `rsync -x` behaves in the same way."
  explanationJa: "`--one-file-system` を指定すると、`tar` は引数のディレクトリの下にマウントされた別のファイルシステムをたどりません。`/proc`、`/sys`、バックアップ先のディスクを除外できて便利ですが、データのあるファイルシステムはすべて列挙する必要があります。`rsync -x` も同じ動作です。"

- id: 206.2-bacula-client-component
  area: Amanda, Bacula, Bareos, BackupPC (awareness)
  en: You add a new web server to an existing Bacula installation so that its data is backed up. Which component must run on the web server?
  ja: 既存の Bacula 環境に、新しい Web サーバーをバックアップ対象として追加します。この Web サーバーで動作させる必要があるコンポーネントはどれですか。
  options:
    - en: File Daemon
      key: true
      noteEn: "`bacula-fd` is the client agent that reads and restores the host's files."
      noteJa: "`bacula-fd` は、ホストのファイルの読み取りと復元を行うクライアントのエージェントです。"
    - en: Storage Daemon
      noteEn: "`bacula-sd` runs on the host that has the tape drive or backup disks."
      noteJa: "`bacula-sd` は、テープドライブやバックアップ用ディスクのあるホストで動作します。"
    - en: Director
      noteEn: "`bacula-dir` schedules and controls all the jobs from a central host."
      noteJa: "`bacula-dir` は、中央のホストですべてのジョブのスケジュールと制御を行います。"
    - en: Catalog
      noteEn: It is the SQL database that records which file is on which volume.
      noteJa: どのファイルがどのボリュームにあるかを記録する SQL データベースです。
  explanationEn: Bacula splits the work among network services. The Director starts a job, the File Daemon on the client sends the data to the Storage Daemon, and the Catalog indexes the result. Bareos has the same components.
  explanationJa: Bacula は、複数のネットワークサービスで処理を分担します。Director がジョブを開始し、クライアントの File Daemon がデータを Storage Daemon に送り、結果が Catalog に記録されます。Bareos も同じ構成です。

- id: 206.2-agentless-pooled-backup
  area: Amanda, Bacula, Bareos, BackupPC (awareness)
  en: Which backup system has no client agent of its own, fetches files over SMB, `rsync` or `tar`, and keeps identical files from all hosts only once in a disk pool?
  ja: 専用のクライアントエージェントを持たず、SMB、`rsync`、`tar` でファイルを取得し、全ホストで内容が同じファイルをディスク上のプールに1つだけ保存するバックアップシステムはどれですか。
  options:
    - en: BackupPC
      key: true
      noteEn: It is a disk-based server with file deduplication and a web interface.
      noteJa: ファイルの重複排除と Web インターフェースを備えた、ディスクに保存するサーバーです。
    - en: Amanda
      noteEn: Its client runs `tar` or `dump`, and the server writes the images to real or virtual tapes.
      noteJa: クライアントが `tar` や `dump` を実行し、サーバーがそのイメージをテープや仮想テープに書き込みます。
    - en: Bareos
      noteEn: It is a fork of Bacula and uses a File Daemon on its clients.
      noteJa: Bacula から派生したシステムで、クライアントでは File Daemon を使います。
    - en: Clonezilla
      noteEn: It makes images of whole disks or partitions.
      noteJa: ディスクやパーティション全体のイメージを作成するツールです。
  explanationEn: BackupPC pulls files with standard protocols, so it suits many similar PCs and laptops. Pooling saves space, and users can restore their own files from a browser. Amanda, Bacula and Bareos have their own client software and also manage tapes.
  explanationJa: BackupPC は標準的なプロトコルでファイルを取得するため、構成の似た多数の PC のバックアップに適しています。プールによって容量を節約でき、ユーザーはブラウザーから自分のファイルを復元できます。Amanda、Bacula、Bareos には専用のクライアントソフトウェアがあり、テープの管理もできます。

- id: 206.2-amanda-design
  area: Amanda, Bacula, Bareos, BackupPC (awareness)
  en: Which statements describe Amanda?
  ja: Amanda の説明として正しいものはどれですか。
  options:
    - en: One server backs up many hosts over the network
      ja: 1台のサーバーが、ネットワーク経由で多数のホストをバックアップする
      key: true
      noteEn: The server plans the full and incremental runs of all its clients.
      noteJa: サーバーが、全クライアントのフルバックアップと増分バックアップを計画します。
    - en: It creates its images with standard tools such as `tar`
      ja: "`tar` などの標準的なツールでイメージを作成する"
      key: true
      noteEn: Its backups can therefore be read even without Amanda installed.
      noteJa: そのため、Amanda がない環境でもバックアップを読み出せます。
    - en: It began as a fork of the Bacula source code
      ja: Bacula のソースコードから派生した
      noteEn: That is Bareos; Amanda is older and came from the University of Maryland.
      noteJa: Bareos の説明です。Amanda はそれより古く、メリーランド大学で開発されました。
    - en: It needs a tape drive and cannot keep its backups on disk
      ja: テープドライブが必須で、ディスクにはバックアップを保存できない
      noteEn: Amanda can also write to virtual tapes on disk and to cloud storage.
      noteJa: Amanda は、ディスク上の仮想テープやクラウドストレージにも書き込めます。
  explanationEn: Amanda (Advanced Maryland Automatic Network Disk Archiver) is a client-server backup system. It schedules `tar` or `dump` on each client, collects the images on a holding disk, and writes them to tape, disk or cloud storage.
  explanationJa: Amanda（Advanced Maryland Automatic Network Disk Archiver）は、クライアント・サーバー型のバックアップシステムです。各クライアントで `tar` や `dump` を計画的に実行し、イメージを一時保管用のディスクに集めてから、テープ、ディスク、クラウドストレージに書き込みます。

- id: 206.2-tape-advantages
  area: backup media trade-offs
  en: A company must keep hundreds of terabytes for ten years. What are the advantages of LTO tape over an always-online disk array?
  ja: ある企業では、数百テラバイトのデータを10年間保管する必要があります。常時オンラインのディスクアレイと比べた、LTO テープの利点はどれですか。
  options:
    - en: Ejected media are out of reach of ransomware
      ja: 取り出したメディアはランサムウェアの被害を受けない
      key: true
      noteEn: No host can write to a cartridge that is on a shelf.
      noteJa: 棚に保管したカートリッジには、どのホストからも書き込めません。
    - en: The media cost less per terabyte
      ja: メディアの容量あたりの単価が安い
      key: true
      noteEn: Drives are expensive, but cartridges are cheap and use no power in storage.
      noteJa: ドライブは高価ですが、カートリッジは安価で、保管中に電力も使いません。
    - en: A single small file is restored sooner
      ja: 小さなファイル1つをより短時間で復元できる
      noteEn: A tape must be loaded and wound to the file, while a disk has random access.
      noteJa: ディスクはランダムアクセスできますが、テープは装填して目的の位置まで送る必要があります。
    - en: Any later drive generation can read the media
      ja: 後継のどの世代のドライブでもメディアを読み取れる
      noteEn: An LTO drive reads at most two earlier generations.
      noteJa: LTO ドライブが読み取れるのは、最大でも2世代前のメディアまでです。
  explanationEn: Tape is cheap in bulk, durable and easy to store off-site, but its access is sequential. Disks restore individual files quickly, and optical discs hold too little for large servers. Many sites keep recent backups on disk and move older ones to tape.
  explanationJa: テープは大容量では安価で、耐久性があり遠隔地にも保管しやすい一方、シーケンシャルアクセスしかできません。ディスクは個々のファイルをすばやく復元でき、光ディスクは大規模なサーバーには容量が足りません。直近のバックアップをディスクに置き、古いものをテープに移す運用がよく行われます。

- id: 206.2-independent-copy
  area: backup media trade-offs
  en: A file server's data must be recoverable both after a deletion that is noticed three days later and after the loss of its whole disk array. Which measure covers both cases?
  ja: ファイルサーバーのデータを、誤削除に3日後に気付いた場合にも、ディスクアレイ全体が故障した場合にも復旧できるようにします。両方に対応できる対策はどれですか。
  options:
    - en: A week of nightly archives on another host
      ja: 毎晩のアーカイブを別のホストに1週間分保存する
      key: true
      noteEn: The copies are on independent storage and include older generations.
      noteJa: コピーが独立したストレージにあり、過去の世代も残っています。
    - en: A week of nightly LVM snapshots of the volume
      ja: ボリュームの LVM スナップショットを毎晩作成して1週間分残す
      noteEn: Snapshots depend on the original volume and are lost with it.
      noteJa: スナップショットは元のボリュームに依存するため、一緒に失われます。
    - en: A nightly `rsync --delete` mirror on another host
      ja: 毎晩 `rsync --delete` で別のホストにミラーリングする
      noteEn: The next run deletes the file from the mirror too.
      noteJa: 次回の実行で、ミラー側のファイルも削除されます。
    - en: RAID 1 mirroring to a second disk array
      ja: 2台目のディスクアレイと RAID 1 を構成する
      noteEn: RAID survives a hardware failure but replicates a deletion at once.
      noteJa: RAID はハードウェアの故障には耐えますが、削除は即座に反映されます。
  explanationEn: A backup needs both independence from the original storage and a history of generations. Mirrors lack the history, and snapshots lack the independence. The 3-2-1 rule asks for three copies, on two kinds of media, with one off-site.
  explanationJa: バックアップには、元のストレージからの独立性と、世代の管理の両方が必要です。ミラーには過去の世代がなく、スナップショットには独立性がありません。3-2-1 ルールでは、3つのコピーを2種類のメディアに保存し、1つを遠隔地に置きます。

- id: 206.2-rewinding-device-overwrites
  area: backup media trade-offs
  en: This script runs without errors on a blank tape. What does its last command list?
  ja: 空のテープに対してこのスクリプトを実行し、エラーなく終了しました。最後のコマンドは何を一覧表示しますか。
  listing: |
    #!/bin/sh
    cd /
    tar -cf /dev/st0 etc
    tar -cf /dev/st0 home
    tar -tf /dev/st0
  options:
    - en: Only the files of `home`
      ja: "`home` のファイルだけ"
      key: true
      noteEn: The second archive was written from the start of the tape, over the first.
      noteJa: 2つ目のアーカイブがテープの先頭から書き込まれ、1つ目を上書きしています。
    - en: Only the files of `etc`
      ja: "`etc` のファイルだけ"
      noteEn: That would be the result if the first `tar` had written to `/dev/nst0`.
      noteJa: 最初の `tar` が `/dev/nst0` に書き込んでいた場合の結果です。
    - en: The files of `etc`, then those of `home`
      ja: "`etc` のファイルと、それに続く `home` のファイル"
      noteEn: "`-c` starts a new archive; it does not add to an existing one."
      noteJa: "`-c` は新しいアーカイブを作成する指定で、既存のアーカイブには追加しません。"
    - en: Nothing, as the tape is at the end of the data
      ja: テープがデータの末尾にあるため、何も表示しない
      noteEn: The tape would stay there only with the non-rewinding device.
      noteJa: テープがその位置にとどまるのは、巻き戻しをしないデバイスを使った場合です。
  explanationEn: "`/dev/st0` rewinds the tape each time it is closed, so every command starts at the beginning. `/dev/nst0` is the same drive without the automatic rewind. Use it to store several archives one after another."
  explanationJa: "`/dev/st0` はクローズのたびにテープを巻き戻すため、どのコマンドも先頭から処理を始めます。`/dev/nst0` は同じドライブを指しますが、自動では巻き戻しません。複数のアーカイブを続けて保存するときは、こちらを使います。"

- id: 206.2-tape-position
  area: full and selective restores
  en: A tape holds five `tar` archives, one per tape file. Given this status, which command positions it at the start of the fourth archive?
  ja: テープに5つの `tar` アーカイブが、それぞれ1つのテープファイルとして記録されています。次の状態から、4つ目のアーカイブの先頭に移動するコマンドはどれですか。
  listing: |
    # mt -f /dev/nst0 status
    SCSI 2 tape drive:
    File number=1, block number=0, partition=0.
    Tape block size 0 bytes. Density code 0x58 (LTO-5).
    Soft error count since last status=0
    General status bits on (81010000):
     EOF ONLINE IM_REP_EN
  options:
    - en: "`mt -f /dev/nst0 fsf 2`"
      key: true
      noteEn: It moves from file 1 to file 3, which is the fourth archive.
      noteJa: ファイル番号1から3へ移動します。これが4つ目のアーカイブです。
    - en: "`mt -f /dev/nst0 fsf 3`"
      noteEn: From here it reaches the fifth archive; the count would fit a rewound tape.
      noteJa: この位置からでは5つ目に移動します。巻き戻した状態であれば正しい数です。
    - en: "`mt -f /dev/nst0 asf 4`"
      noteEn: It goes to absolute file number 4, which is the fifth archive.
      noteJa: 絶対位置のファイル番号4、つまり5つ目のアーカイブに移動します。
    - en: "`mt -f /dev/nst0 fsr 2`"
      noteEn: It skips two records (blocks) inside the current archive.
      noteJa: 現在のアーカイブ内で、レコード（ブロック）を2つ進めます。
  explanationEn: Tape files are numbered from 0, so file 1, block 0 is the start of the second archive. `fsf` (forward space files) moves relative to the current position, and `asf` counts from the beginning of the tape.
  explanationJa: テープのファイル番号は0から始まるため、ファイル1のブロック0は2つ目のアーカイブの先頭です。`fsf`（forward space files）は現在位置から相対的に移動し、`asf` はテープの先頭から数えて移動します。

- id: 206.2-rsync-trailing-slash
  area: selective, hand-run backups
  en: "`/srv/www` holds only `index.html`, and `/backup/www` is an empty directory. What does the last command print?"
  ja: "`/srv/www` には `index.html` だけがあり、`/backup/www` は空のディレクトリです。最後のコマンドは何を出力しますか。"
  listing: |
    rsync -a /srv/www /backup/www/
    find /backup -type f
  options:
    - en: "`/backup/www/www/index.html`"
      key: true
      noteEn: A source without a trailing slash is copied as a directory of that name.
      noteJa: 末尾にスラッシュのないコピー元は、その名前のディレクトリごとコピーされます。
    - en: "`/backup/www/index.html`"
      noteEn: This needs the source to be written `/srv/www/`.
      noteJa: コピー元を `/srv/www/` と書いた場合の結果です。
    - en: "`/backup/www/srv/www/index.html`"
      noteEn: The whole source path is reproduced only with `-R` (relative).
      noteJa: コピー元のパス全体が再現されるのは、`-R`（relative）を指定した場合です。
    - en: "`/backup/index.html`"
      noteEn: This is the result of `rsync -a /srv/www/ /backup/`.
      noteJa: "`rsync -a /srv/www/ /backup/` を実行した場合の結果です。"
  explanationEn: For `rsync`, a trailing slash on the source means the contents of the directory, and no slash means the directory itself. When a directory is copied, a slash on the destination makes no difference.
  explanationJa: "`rsync` では、コピー元の末尾にスラッシュがあればディレクトリの中身を、なければディレクトリ自体をコピーします。ディレクトリをコピーする場合、コピー先の末尾のスラッシュは結果に影響しません。"
  run:
    setup: |
      mkdir -p /srv/www /backup/www
      touch /srv/www/index.html

- id: 206.2-rsync-itemized-dry-run
  area: checking backup archives
  en: You compare a directory with its backup, as shown. What is true after the command has finished?
  ja: 次のようにして、ディレクトリとそのバックアップを比較しました。コマンドの終了後の状態として正しいものはどれですか。
  listing: |
    # rsync -ain --delete /srv/www/ /backup/www/
    *deleting   old.css
    .d..t...... ./
    >f.st...... index.html
    >f+++++++++ new.css
    .f...p..... run.sh
  options:
    - en: "`old.css` exists only in the backup"
      ja: "`old.css` はバックアップ側にだけある"
      key: true
      noteEn: It is gone from the source, and `-n` kept it from being deleted.
      noteJa: コピー元には存在せず、`-n` があるため削除も実行されていません。
    - en: "`new.css` exists in both directories"
      ja: "`new.css` は両方のディレクトリに存在する"
      noteEn: The plus signs mark a file that a real run would create.
      noteJa: プラス記号は、実際に実行すれば新規作成されるファイルを示します。
    - en: "`index.html` is the same size on both sides"
      ja: "`index.html` のサイズは両側で同じである"
      noteEn: "`s` and `t` report that the size and the modification time differ."
      noteJa: "`s` と `t` は、サイズと更新日時が異なることを示します。"
    - en: "`run.sh` has a different owner in the backup"
      ja: "`run.sh` の所有者がバックアップ側では異なる"
      noteEn: "`p` stands for permissions; a different owner would show as `o`."
      noteJa: "`p` はパーミッションの違いです。所有者の違いは `o` で示されます。"
  explanationEn: "`-n` (dry run) changes nothing, and `-i` (itemize) prints one line for each difference. Together they show how far a mirror is from its source. Run such a preview before any command with `--delete`."
  explanationJa: "`-n`（dry run）は何も変更せず、`-i`（itemize）は相違点を1行ずつ表示します。組み合わせると、ミラーとコピー元の違いを確認できます。`--delete` を使う前には、このように結果を確認します。"
  run:
    setup: |
      mkdir -p /srv/www /backup
      touch -d yesterday /srv/www/{index.html,old.css,run.sh} /srv/www
      cp -a /srv/www /backup
      echo edited > /srv/www/index.html
      mv /srv/www/old.css /srv/www/new.css
      chmod +x /srv/www/run.sh
    script: rsync -ain --delete /srv/www/ /backup/www/
    assert: |
      expect_output "$(printf '%s\n' '*deleting   old.css' '.d..t...... ./' '>f.st...... index.html' '>f+++++++++ new.css' '.f...p..... run.sh')"
      expect_equal "$(ls /backup/www | xargs)" 'index.html old.css run.sh'

- id: 206.2-link-dest-expiry
  area: selective, hand-run backups
  en: "`report.odt` did not change between these two backups, which are on the same filesystem. What happens to its copy under `/backup/tue` when you delete `/backup/mon`?"
  ja: この2つのバックアップは同じファイルシステム上にあり、その間に `report.odt` は変更されていません。`/backup/mon` を削除すると、`/backup/tue` にあるこのファイルはどうなりますか。
  listing: |
    # Monday
    rsync -a /home/aya/ /backup/mon/
    # Tuesday
    rsync -a --link-dest=/backup/mon /home/aya/ /backup/tue/
  options:
    - en: It stays fully readable
      ja: 引き続きファイルの内容をすべて読み取れる
      key: true
      noteEn: It is a hard link, and the data lasts until the last link is removed.
      noteJa: ハードリンクなので、最後のリンクが削除されるまでデータは残ります。
    - en: It becomes a dangling symbolic link
      ja: リンク切れのシンボリックリンクになる
      noteEn: "`--link-dest` creates hard links, not symbolic ones."
      noteJa: "`--link-dest` が作成するのは、シンボリックリンクではなくハードリンクです。"
    - en: It is deleted along with Monday's copy
      ja: 月曜日のコピーと一緒に削除される
      noteEn: Removing one name only lowers the inode's link count.
      noteJa: 名前を1つ削除しても、inode のリンク数が減るだけです。
    - en: It becomes a delta with no base file
      ja: 基準のファイルがない差分データになる
      noteEn: "`rsync` uses deltas only in transit and always stores whole files."
      noteJa: "`rsync` が差分を使うのは転送時だけで、保存するのは常にファイル全体です。"
  explanationEn: With `--link-dest`, `rsync` hard-links each unchanged file to the copy in an earlier backup and transfers only the rest. Each directory looks like a full backup but takes the space of an incremental one. Any generation can be deleted without harming the others.
  explanationJa: "`--link-dest` を指定すると、`rsync` は変更のないファイルを以前のバックアップへのハードリンクにし、それ以外だけを転送します。各ディレクトリはフルバックアップに見えますが、使う容量は増分の分だけです。どの世代を削除しても、ほかの世代には影響しません。"
  run:
    setup: |
      mkdir -p /home/aya /backup
      echo report > /home/aya/report.odt
    assert: |
      expect_equal "$(stat -c %h /backup/tue/report.odt)" 2
      rm -r /backup/mon
      expect_equal "$(cat /backup/tue/report.odt)" report

- id: 206.2-rsync-archive-omissions
  area: selective, hand-run backups
  en: Root copies a file server's data with `rsync -a` and no other options. Which properties are not preserved in the copy?
  ja: root が、ほかのオプションを付けずに `rsync -a` でファイルサーバーのデータをコピーします。コピー先で保持されないものはどれですか。
  options:
    - en: Hard links between files
      ja: ファイル間のハードリンク
      key: true
      noteEn: Without `-H`, each name becomes a separate file.
      noteJa: "`-H` がないと、それぞれの名前が別々のファイルになります。"
    - en: POSIX ACLs
      ja: POSIX ACL
      key: true
      noteEn: Access control lists need `-A`.
      noteJa: アクセス制御リストの保持には `-A` が必要です。
    - en: Symbolic links
      ja: シンボリックリンク
      noteEn: "`-l`, which `-a` includes, copies them as links."
      noteJa: "`-a` に含まれる `-l` によって、リンクのままコピーされます。"
    - en: Modification times
      ja: 更新日時
      noteEn: "`-t`, which `-a` includes, preserves them."
      noteJa: "`-a` に含まれる `-t` によって保持されます。"
  explanationEn: "`-a` (archive) equals `-rlptgoD`: recursion, symbolic links, permissions, times, group, owner, and device and special files. It omits hard links (`-H`), ACLs (`-A`) and extended attributes (`-X`). System backups therefore commonly use `-aHAX`."
  explanationJa: "`-a`（archive）は `-rlptgoD` と同じで、再帰的にコピーし、シンボリックリンク、パーミッション、更新日時、グループ、所有者、デバイスなどの特殊ファイルを保持します。ハードリンク（`-H`）、ACL（`-A`）、拡張属性（`-X`）は含まれません。そのため、システムのバックアップではよく `-aHAX` を使います。"

- id: 206.2-script-brace-expansion
  area: selective, hand-run backups
  en: On Debian, this `tar` line works when root types it in Bash, but the script fails. Why?
  ja: Debian で、この `tar` の行は root が Bash に入力すると成功しますが、スクリプトでは失敗します。原因はどれですか。
  listing: |
    # cat backup.sh
    #!/bin/sh
    tar -czf /backup/srv.tgz -C /srv {www,git}
    # ./backup.sh
    tar: {www,git}: Cannot stat: No such file or directory
    tar: Exiting with failure status due to previous errors
  options:
    - en: "`/bin/sh` is a shell that has no brace expansion"
      ja: "`/bin/sh` がブレース展開に対応していないシェルである"
      key: true
      noteEn: Debian's `/bin/sh` is `dash`, which passes the braces on unchanged.
      noteJa: Debian の `/bin/sh` は `dash` で、波括弧をそのままコマンドに渡します。
    - en: The script runs without root's privileges
      ja: スクリプトが root 権限なしで実行されている
      noteEn: A script runs as its caller, and the error would be `Permission denied`.
      noteJa: スクリプトは呼び出したユーザーの権限で動作します。権限の問題なら `Permission denied` になります。
    - en: "`-C` works only in an interactive shell"
      ja: "`-C` は対話的なシェルでしか機能しない"
      noteEn: "`tar` changes the directory itself, whatever started it."
      noteJa: ディレクトリの移動は、起動元に関係なく `tar` 自身が行います。
    - en: The script does not set `PATH`
      ja: スクリプトで `PATH` を設定していない
      noteEn: "`tar` was found, since the messages come from it."
      noteJa: メッセージは `tar` が出力しているので、コマンドは見つかっています。
  explanationEn: A script that starts with `#!/bin/sh` can rely only on POSIX shell features. Brace expansion, arrays and `[[ ]]` are extensions found in Bash. Write `www git` in full, or change the first line to `#!/bin/bash`.
  explanationJa: "`#!/bin/sh` で始まるスクリプトで確実に使えるのは、POSIX シェルの機能だけです。ブレース展開、配列、`[[ ]]` は Bash などの拡張機能です。`www git` と列挙するか、1行目を `#!/bin/bash` に変更します。"
  run:
    setup: mkdir -p /backup /srv/www /srv/git
    script: sh -c 'tar -czf /backup/srv.tgz -C /srv {www,git}'
    assert: |
      expect_equal "$(head -n 1 "$ERR")" 'tar: {www,git}: Cannot stat: No such file or directory'
      bash -c 'tar -czf /backup/srv.tgz -C /srv {www,git}'

- id: 206.2-snapshot-file-copy
  area: selective, hand-run backups
  en: "`full.snar` did not exist before Sunday's GNU `tar` run. Which files of `/srv` are stored in `tue.tar`?"
  ja: 日曜日に GNU `tar` を実行するまで、`full.snar` は存在しませんでした。`tue.tar` に保存されるのは、`/srv` のどのファイルですか。
  listing: |
    # Sunday
    tar -g full.snar -cf sun.tar /srv
    # Monday
    cp full.snar work.snar
    tar -g work.snar -cf mon.tar /srv
    # Tuesday
    cp full.snar work.snar
    tar -g work.snar -cf tue.tar /srv
  options:
    - en: Those changed since Sunday's run
      ja: 日曜日の実行以降に変更されたファイル
      key: true
      noteEn: Each run starts from a fresh copy of the state recorded on Sunday.
      noteJa: 毎回、日曜日に記録した状態のコピーを基準にしています。
    - en: Those changed since Monday's run
      ja: 月曜日の実行以降に変更されたファイル
      noteEn: That would be so if Tuesday's `cp` were left out.
      noteJa: 火曜日の `cp` を実行しなかった場合の結果です。
    - en: Those changed since midnight
      ja: 当日の0時以降に変更されたファイル
      noteEn: Selecting by a given time is the job of `--newer`.
      noteJa: 日時を指定して選択するのは `--newer` の機能です。
    - en: All of them, changed or not
      ja: 変更の有無にかかわらず、すべてのファイル
      noteEn: "`tar` makes a full backup when the snapshot file is missing or empty."
      noteJa: フルバックアップになるのは、スナップショットファイルが存在しないか空の場合です。
  explanationEn: "`-g` (`--listed-incremental`) archives what has changed since the state in the snapshot file, and then updates that file. Reusing one file gives a chain of incremental backups. Starting each time from a copy of the full backup's file gives differential backups."
  explanationJa: "`-g`（`--listed-incremental`）は、スナップショットファイルに記録された状態からの変更分をアーカイブし、そのファイルを更新します。同じファイルを使い続けると増分バックアップになります。毎回フルバックアップ時のファイルのコピーを使うと、差分バックアップになります。"
  run:
    script: |
      # The delays keep each file's timestamps clearly apart from the start times of the backups.
      create_file() { sleep 0.05; touch "/srv/$1"; sleep 0.05; }
      create_file sunday
      tar -g full.snar -cf sun.tar /srv
      create_file monday
      cp full.snar work.snar
      tar -g work.snar -cf mon.tar /srv
      create_file tuesday
      cp full.snar work.snar
      tar -g work.snar -cf tue.tar /srv
    assert: expect_equal "$(tar -tf tue.tar | grep day | xargs)" 'srv/monday srv/tuesday'

- id: 206.2-tar-compare-limits
  area: checking backup archives
  en: You check last week's archive of `site` with GNU `tar`. Which kind of change since the backup would this command not report?
  ja: 先週作成した `site` のアーカイブを、GNU `tar` で確認しています。バックアップ後の変更のうち、このコマンドでは報告されないものはどれですか。
  listing: |
    # tar -df site.tar
    site/app.conf: Mod time differs
    site/app.conf: Size differs
    site/run.sh: Mode differs
  options:
    - en: A file was created in `site`
      ja: "`site` にファイルが新規作成された"
      key: true
      noteEn: A file that is not a member of the archive is never examined.
      noteJa: アーカイブに含まれていないファイルは、調べられません。
    - en: A file was deleted from `site`
      ja: "`site` からファイルが削除された"
      noteEn: "`tar` warns that it cannot stat the file."
      noteJa: ファイルの情報を取得できない（Cannot stat）という警告が表示されます。
    - en: A file got a new owner
      ja: ファイルの所有者が変更された
      noteEn: This is reported as `Uid differs`.
      noteJa: "`Uid differs` と報告されます。"
    - en: A file was edited but kept its size
      ja: ファイルが同じサイズのまま書き換えられた
      noteEn: "`tar` compares the data too, and reports `Contents differ`."
      noteJa: "`tar` はデータも比較し、`Contents differ` と報告します。"
  explanationEn: "`-d` (`--diff`, `--compare`) walks through the members of the archive and compares each with the file on disk: size, mode, owner, modification time and contents. It shows whether the members are current, but not whether the archive is complete."
  explanationJa: "`-d`（`--diff`、`--compare`）は、アーカイブ内のファイルを順にディスク上のファイルと比較します。比較するのはサイズ、モード、所有者、更新日時、内容です。保存済みのファイルが最新かどうかは分かりますが、保存漏れがないかどうかは分かりません。"
  run:
    setup: |
      mkdir site
      echo old | tee site/deleted site/owned site/edited > /dev/null
      tar -cf site.tar site
      rm site/deleted
      chown 1000 site/owned
      echo new | tee site/edited site/created > /dev/null
    script: tar -df site.tar 2>&1
    assert: |
      expect_no_match created
      expect_match 'deleted.*Cannot stat'
      expect_match 'owned: Uid differs'
      expect_match 'edited: Contents differ'

- id: 206.2-truncated-archive
  area: checking backup archives
  en: A routine check of last night's backup gives this output. What is the most likely cause?
  ja: 昨夜のバックアップを定期点検すると、次のように出力されました。最も可能性の高い原因はどれですか。
  listing: |
    # tar -tzf home.tar.gz
    home/
    home/aya/
    home/aya/mail.mbox
    home/ken/
    home/ken/mail.mbox

    gzip: stdin: unexpected end of file
    tar: Unexpected EOF in archive
    tar: Error is not recoverable: exiting now
  options:
    - en: The disk filled up while the archive was being written
      ja: アーカイブの書き込み中に保存先のディスクが満杯になった
      key: true
      noteEn: The compressed stream stops in the middle of a member.
      noteJa: 圧縮データが、ファイルの途中で途切れています。
    - en: The archive was compressed with `xz`, not `gzip`
      ja: "`gzip` ではなく `xz` で圧縮されている"
      noteEn: Then nothing would be listed, and the error would be `not in gzip format`.
      noteJa: その場合は何も一覧表示されず、エラーは `not in gzip format` になります。
    - en: A mailbox has been deleted since the backup
      ja: バックアップの後でメールボックスが削除された
      noteEn: "`-t` reads only the archive and does not look at the original files."
      noteJa: "`-t` はアーカイブだけを読み取り、元のファイルは参照しません。"
    - en: The backup job was not allowed to read a mailbox
      ja: ジョブにメールボックスの読み取り権限がなかった
      noteEn: "`tar` skips an unreadable file and still ends the archive properly."
      noteJa: "`tar` は読み取れないファイルを飛ばし、アーカイブ自体は正しく完結させます。"
  explanationEn: An unexpected end of file means that the archive is truncated, typically by a full disk or an interrupted job or transfer. Members before the cut can still be extracted. Listing with `-t` reads a compressed archive to its end, which makes it a cheap routine check.
  explanationJa: 予期しないファイルの終端は、アーカイブが途中で切れていることを示します。典型的な原因は、ディスクの容量不足や、ジョブまたは転送の中断です。切れた位置より前のファイルは取り出せます。`-t` による一覧表示は圧縮アーカイブを最後まで読むため、手軽な点検になります。

- id: 206.2-pipeline-hides-failure
  area: checking backup archives
  en: The directory `/srv/data` does not exist, and `/backup` is writable. What does this script do?
  ja: ディレクトリ `/srv/data` は存在せず、`/backup` には書き込みができます。このスクリプトはどのように動作しますか。
  listing: |
    #!/bin/sh
    if tar -cf - /srv/data | gzip > /backup/data.tgz
    then
        gzip -t /backup/data.tgz && echo OK
    else
        echo FAILED
    fi
  options:
    - en: It prints `OK` and leaves an archive with no members
      ja: "`OK` と表示し、中身が空のアーカイブを残す"
      key: true
      noteEn: "`gzip` compresses an empty `tar` archive and succeeds."
      noteJa: "`gzip` は空の `tar` アーカイブを圧縮し、正常に終了します。"
    - en: It prints `FAILED` and leaves an empty archive
      ja: "`FAILED` と表示し、中身が空のアーカイブを残す"
      noteEn: "`tar` does fail, but `if` never sees its exit status."
      noteJa: "`tar` は失敗しますが、その終了ステータスは `if` に伝わりません。"
    - en: It prints `FAILED` and creates no file
      ja: "`FAILED` と表示し、ファイルは作成しない"
      noteEn: The redirection creates the file whatever happens to `tar`.
      noteJa: ファイルは、`tar` の結果に関係なくリダイレクトによって作成されます。
    - en: It prints neither word, as `gzip -t` fails
      ja: "`gzip -t` が失敗するため、どちらも表示しない"
      noteEn: "`gzip -t` checks only the compressed stream, which is valid."
      noteJa: "`gzip -t` が検査するのは圧縮データの整合性だけで、これは正常です。"
  explanationEn: By default, a pipeline returns the status of its last command, so `gzip` hides the failure of `tar`. An integrity test does not show that the right files are inside. Let `tar -czf` do the compression so that its status is tested, and try real restores regularly.
  explanationJa: パイプラインは既定で最後のコマンドの終了ステータスを返すため、`tar` の失敗は `gzip` の成功に隠れます。整合性の検査では、必要なファイルが入っているかどうかは分かりません。`tar -czf` で圧縮まで行って終了ステータスを判定し、定期的に実際の復元も試します。
  run:
    setup: mkdir -p /backup
    assert: |
      expect_output OK
      expect_equal "$(tar -tzf /backup/data.tgz)" ""

- id: 206.2-restore-chain
  area: full and selective restores
  en: In this log, a differential backup holds the changes since the last full one, and an incremental backup those since the last backup of any kind. The disk fails on Friday morning. What is the shortest sequence that restores the latest state?
  ja: このログの差分（differential）は直近のフルバックアップ以降の変更を、増分（incremental）は種類を問わず直前のバックアップ以降の変更を保存しています。金曜日の朝にディスクが故障しました。最新の状態に復元できる最短の手順はどれですか。
  listing: |
    Sun 23:00  full          412G  OK
    Mon 23:00  incremental     6G  OK
    Tue 23:00  incremental     5G  OK
    Wed 23:00  differential   14G  OK
    Thu 23:00  incremental     4G  OK
  options:
    - en: Sun, Wed, Thu
      ja: 日、水、木
      key: true
      noteEn: Wednesday's differential covers Monday to Wednesday, and Thursday adds the rest.
      noteJa: 水曜日の差分に月曜日から水曜日までの変更が含まれ、残りは木曜日の増分で補えます。
    - en: Sun, Thu
      ja: 日、木
      noteEn: Thursday's incremental holds only the changes made after Wednesday's backup.
      noteJa: 木曜日の増分には、水曜日のバックアップ以降の変更しかありません。
    - en: Sun, Mon, Tue, Thu
      ja: 日、月、火、木
      noteEn: This loses the changes made on Wednesday.
      noteJa: 水曜日に行われた変更が失われます。
    - en: Sun, Mon, Tue, Wed, Thu
      ja: 日、月、火、水、木
      noteEn: This reaches the same state, but the differential makes Monday and Tuesday redundant.
      noteJa: 同じ状態には戻りますが、差分があるため月曜日と火曜日の分は不要です。
  explanationEn: Restore the last full backup, then the latest differential, then each later incremental in order. Incremental backups are the smallest to make but lengthen the restore. Differential backups grow each day but keep the restore short.
  explanationJa: 直近のフルバックアップ、最新の差分、それ以降の増分の順に復元します。増分バックアップはサイズが最も小さい反面、復元の手順が長くなります。差分バックアップは日ごとに大きくなりますが、復元の手順は短く済みます。

- id: 206.2-restore-numeric-owner
  area: full and selective restores
  en: As root on another distribution's rescue system, you restore a server's root filesystem with GNU `tar`. When the server boots, the files of several services belong to the wrong accounts. Which extraction option would have prevented this?
  ja: 別のディストリビューションのレスキューシステムで、root として GNU `tar` でサーバーのルートファイルシステムを復元しました。サーバーを起動すると、いくつかのサービスのファイルが別のアカウントの所有になっています。展開時にどのオプションを指定すれば防げましたか。
  options:
    - en: "`--numeric-owner`"
      key: true
      noteEn: It applies the stored UIDs and GIDs and ignores the stored names.
      noteJa: 保存されている名前を無視し、保存されている UID と GID を適用します。
    - en: "`--same-owner`"
      noteEn: This is already the default for root, and it matches owners by name.
      noteJa: root では既定で有効な動作で、所有者を名前で対応付けます。
    - en: "`--no-same-owner`"
      noteEn: It makes every file belong to the user who extracts it.
      noteJa: すべてのファイルを、展開したユーザーの所有にします。
    - en: "`--preserve-permissions`"
      noteEn: It restores the mode bits regardless of the umask.
      noteJa: umask に関係なく、モードを元どおりに復元します。
  explanationEn: An archive stores each owner as both a name and a number. By default, `tar` looks the name up on the running system, where a service account may have a different UID. `--numeric-owner` keeps the numbers that match the restored `/etc/passwd`.
  explanationJa: アーカイブには、所有者が名前と数値の両方で保存されます。既定では `tar` は実行中のシステムで名前を検索しますが、そこではサービス用アカウントの UID が異なることがあります。`--numeric-owner` を指定すると、復元した `/etc/passwd` と一致する数値がそのまま使われます。

- id: 206.2-dd-read-errors
  area: selective, hand-run backups
  en: You image a disk that has a few unreadable sectors with `dd`. Which operand makes the copy continue after a read error and keeps the later data at its original offsets?
  ja: 読み取れないセクターがいくつかあるディスクのイメージを、`dd` で作成します。読み取りエラーの後もコピーを続け、以降のデータを元と同じオフセットに保つ指定はどれですか。
  options:
    - en: "`conv=noerror,sync`"
      key: true
      noteEn: "`noerror` continues, and `sync` pads each short block with zero bytes."
      noteJa: "`noerror` で処理を続け、`sync` で足りないブロックをゼロで埋めます。"
    - en: "`conv=noerror,fsync`"
      noteEn: "`fsync` only flushes the output at the end, so the data shifts after each error."
      noteJa: "`fsync` は終了時に出力をディスクへ書き出すだけなので、エラーのたびにデータの位置がずれます。"
    - en: "`conv=notrunc,sparse`"
      noteEn: These affect how the output file is written; a read error still stops the copy.
      noteJa: どちらも出力ファイルの書き込み方の指定で、読み取りエラーが起きるとコピーは止まります。
    - en: "`iflag=direct,nonblock`"
      noteEn: These change how the input is opened, not how errors are handled.
      noteJa: どちらも入力の開き方の指定で、エラーの扱いは変わりません。
  explanationEn: "`dd` normally stops at the first read error. `noerror` alone drops the failed block, which shifts everything after it and corrupts the filesystem in the image. `sync` pads to the full block size, so a small `bs` limits how much data each error costs."
  explanationJa: "`dd` は通常、最初の読み取りエラーで停止します。`noerror` だけでは失敗したブロックが欠落して以降のデータがずれ、イメージ内のファイルシステムが壊れます。`sync` はブロックサイズ単位で埋めるため、`bs` を小さくするとエラー1回あたりの損失を抑えられます。"
