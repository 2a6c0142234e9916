- id: 203.2-dumpe2fs-header
  area: ext2/3/4 maintenance
  command: dumpe2fs
  en: With the ext tool that by default also lists every block group, print only the superblock information of `/dev/sdb1`.
  ja: デフォルトでは全ブロックグループの情報も表示する ext 系のツールで、`/dev/sdb1` のスーパーブロックの情報だけを表示してください。
  answers:
    - dumpe2fs «opts:-h¦/dev/sdb1»
  also:
    - dumpe2fs -h /dev/sdb1 2>/dev/null
  sudo: true
  explanationEn: "`dumpe2fs` prints the superblock and then each block group. `-h` (header) stops after the superblock. Leave it out when you need the locations of the backup superblocks."
  explanationJa: "`dumpe2fs` は、スーパーブロックに続けて各ブロックグループの情報を表示します。`-h`（header）を付けるとスーパーブロックだけになります。バックアップスーパーブロックの位置を調べるときは、`-h` を付けずに実行します。"
  run:
    setup: &ext4-device |
      mkdir files
      echo quarterly >files/report.txt
      truncate -s 16M /dev/sdb1
      mkfs.ext4 -q -d files -U 8d88a289-7c8b-45f7-aeba-86465f9775a4 /dev/sdb1
    assert: |
      expect_match '^Inode count:'
      expect_no_match '^Group 0:'

- id: 203.2-tune2fs-interval
  area: ext2/3/4 maintenance
  command: tune2fs
  en: Make the ext4 filesystem on `/dev/sdb1` due for a check every `30` days.
  ja: "`/dev/sdb1` の ext4 ファイルシステムが、`30` 日ごとにチェックの対象になるように設定してください。"
  answers:
    - tune2fs «opts:-i=«30d¦30¦1m»¦/dev/sdb1»
  sudo: true
  explanationEn: "`-i` (interval) sets the longest time between checks, in days (`d`, the default), weeks (`w`) or months (`m`). `0` turns it off. The check happens the next time `fsck` runs after that, normally at boot."
  explanationJa: "`-i`（interval）はチェックの最大間隔を、日（`d`、省略時の単位）、週（`w`）、月（`m`）で指定します。`0` で無効になります。実際のチェックは、期間の経過後に `fsck` が実行されたとき（通常は起動時）に行われます。"
  run:
    setup: *ext4-device
    assert: expect_match '^Check interval:\s+2592000 ' <(tune2fs -l /dev/sdb1)

- id: 203.2-tune2fs-new-uuid
  area: ext2/3/4 maintenance
  command: tune2fs
  en: "`/dev/sdb1` is an unmounted, freshly checked clone of an ext4 filesystem. Give it a newly generated UUID, keeping its files and without calling `uuidgen`."
  ja: "`/dev/sdb1` は ext4 ファイルシステムの複製で、未マウントかつチェック済みです。`uuidgen` を使わずに、ファイルを残したまま、新しく生成した UUID を設定してください。"
  answers:
    - tune2fs «opts:-U=«random¦time»¦/dev/sdb1»
  also:
    - tune2fs «any:-f¦-U random» /dev/sdb1
  sudo: true
  explanationEn: "`-U` (UUID) takes a UUID or a keyword: `random` and `time` generate one, and `clear` removes it. Update any `/etc/fstab` entry that should refer to the clone. For XFS, use `xfs_admin -U generate`."
  explanationJa: "`-U`（UUID）には UUID かキーワードを指定します。`random` と `time` は新しい値を生成し、`clear` は消去します。複製を参照する `/etc/fstab` のエントリも更新します。XFS では `xfs_admin -U generate` を使います。"
  run:
    setup: *ext4-device
    assert: |
      tune2fs -l /dev/sdb1 >superblock.txt
      expect_match '^Filesystem UUID:\s+[0-9a-f-]{36}$' superblock.txt
      expect_no_match 8d88a289-7c8b-45f7-aeba-86465f9775a4 superblock.txt
      expect_match quarterly <(debugfs -R 'cat report.txt' /dev/sdb1)

- id: 203.2-tune2fs-error-behaviour
  area: ext2/3/4 maintenance
  command: tune2fs
  en: Set the error behaviour in the superblock of the ext4 filesystem on `/dev/sdb1`, so that the kernel makes it read-only when it detects an error.
  ja: "`/dev/sdb1` の ext4 ファイルシステムのスーパーブロックにエラー時の動作を設定し、カーネルがエラーを検出したら読み取り専用になるようにしてください。"
  answers:
    - tune2fs «opts:-e=remount-ro¦/dev/sdb1»
  sudo: true
  explanationEn: "`-e` (error behaviour) takes `continue`, `remount-ro` or `panic`. It is the filesystem's own default, and the mount option `errors=` overrides it."
  explanationJa: "`-e`（error behavior）には `continue`、`remount-ro`、`panic` のいずれかを指定します。これはファイルシステム自体のデフォルトで、マウントオプションの `errors=` があればそちらが優先されます。"
  run:
    setup: *ext4-device
    assert: expect_match '^Errors behavior:\s+Remount read-only' <(tune2fs -l /dev/sdb1)

- id: 203.2-debugfs-open
  area: ext2/3/4 maintenance
  command: debugfs
  en: Open the ext4 filesystem on `/dev/sdb1` read-only in the interactive tool for examining its inodes and blocks.
  ja: inode やブロックを対話的に調べるツールで、`/dev/sdb1` の ext4 ファイルシステムを読み取り専用で開いてください。
  answers:
    - debugfs /dev/sdb1
  sudo: true
  explanationEn: "`debugfs` (filesystem debugger) is read-only unless you add `-w`. At its prompt, `ls` lists a directory, `stat` shows an inode, `dump` copies a file out and `quit` leaves. `-R` runs one request without the prompt."
  explanationJa: "`debugfs`（filesystem debugger）は、`-w` を付けない限り読み取り専用で動作します。プロンプトでは、`ls` で一覧、`stat` で inode の表示、`dump` でファイルの取り出し、`quit` で終了ができます。`-R` を使うと、対話せずにコマンドを1つ実行します。"
  run:
    setup: |
      truncate -s 16M /dev/sdb1
      mkfs.ext4 -q /dev/sdb1
      exec <<<'params'
    assert: |
      expect_match 'Open mode: read-only'
      expect_match 'Filesystem in use: /dev/sdb1'

- id: 203.2-btrfs-snapshot-read-only
  area: Btrfs subvolumes, snapshots
  command: btrfs
  en: Create a read-only snapshot of the Btrfs subvolume `/home` as `/snap`.
  ja: Btrfs のサブボリューム `/home` の読み取り専用スナップショットを、`/snap` として作成してください。
  answers:
    - btrfs «subvolume¦subvol¦subv¦sub¦su» «snapshot¦snap¦sn» -r /home«¦/» /snap«¦/»
  also:
    - btrfs «subvolume¦subvol¦sub» «snapshot¦snap» /home«¦/» /snap«¦/» -r
  sudo: true
  explanationEn: "`subvolume snapshot` takes the source and then the destination, which must be in the same filesystem. `-r` (read-only) freezes the snapshot, as `btrfs send` requires. Subcommands can be shortened while they stay unambiguous."
  explanationJa: "`subvolume snapshot` には作成元、作成先の順に指定し、どちらも同じファイルシステム内である必要があります。`-r`（read-only）で読み取り専用になり、`btrfs send` で転送できるようになります。サブコマンドは、一意に決まる範囲で短縮できます。"

- id: 203.2-btrfs-subvolume-list
  area: Btrfs subvolumes, snapshots
  command: btrfs
  en: Show all subvolumes and snapshots of the Btrfs filesystem mounted at `/data`, one per line with its ID.
  ja: "`/data` にマウントされた Btrfs ファイルシステムのすべてのサブボリュームとスナップショットを、ID 付きで1行ずつ表示してください。"
  answers:
    - btrfs «subvolume¦subvol¦subv¦sub¦su» «list¦li¦l» /data«¦/»
  also:
    - btrfs «subvolume¦subvol¦sub» list «-a¦-t¦-p» /data«¦/»
    - btrfs «subv¦sub¦su» «list¦li¦l» «-a¦-t¦-p» /data
    - btrfs «subvolume¦subvol¦sub» list /data «-a¦-t¦-p»
    - btrfs subvolume list «opts:-a¦«-t¦-p»» /data
  sudo: true
  explanationEn: "`subvolume list` prints the ID, generation, parent and path of each subvolume. Snapshots are subvolumes too, and `-s` lists only them. The ID is what `subvolid=` and `set-default` take."
  explanationJa: "`subvolume list` は、各サブボリュームの ID、世代、親、パスを表示します。スナップショットもサブボリュームの一種で、`-s` を付けるとスナップショットだけになります。この ID は `subvolid=` や `set-default` で使います。"

- id: 203.2-btrfs-subvolume-delete
  area: Btrfs subvolumes, snapshots
  command: btrfs
  en: Remove the read-only Btrfs snapshot `/data/old`.
  ja: Btrfs の読み取り専用スナップショット `/data/old` を削除してください。
  answers:
    - btrfs «subvolume¦subvol¦subv¦sub¦su» «delete¦del¦d» /data/old«¦/»
  also:
    - btrfs «subvolume¦subvol¦sub» «delete¦del» «-c¦--commit-after¦-C¦--commit-each¦-v» /data/old«¦/»
    - btrfs «subv¦su» «del¦d» -c /data/old
    - btrfs subvolume delete /data/old «-c¦--commit-after»
    - btrfs «-v¦--verbose» subvolume delete /data/old
  sudo: true
  explanationEn: A snapshot is a subvolume, so `subvolume delete` removes it, even when it is read-only and `rm -r` fails. The command returns at once, and the space is freed in the background.
  explanationJa: スナップショットはサブボリュームなので、`subvolume delete` で削除します。`rm -r` では消せない読み取り専用のものも削除できます。コマンドはすぐに終了し、容量はバックグラウンドで解放されます。

- id: 203.2-btrfs-convert-ext4
  area: Btrfs subvolumes, snapshots
  command: btrfs-convert
  en: Turn the unmounted ext4 filesystem on `/dev/sdb1` into Btrfs in place, keeping its files.
  ja: "`/dev/sdb1` の未マウントの ext4 ファイルシステムを、ファイルを残したままその場で Btrfs に変換してください。"
  answers:
    - btrfs-convert «¦-p¦--progress¦-L¦--copy-label» /dev/sdb1
  sudo: true
  explanationEn: "`btrfs-convert` is a program of its own, not a subcommand of `btrfs`. Run `e2fsck -f` first, and update the type and UUID in `/etc/fstab` afterwards. `-r` (rollback) undoes the conversion."
  explanationJa: "`btrfs-convert` は独立したプログラムで、`btrfs` のサブコマンドではありません。事前に `e2fsck -f` を実行し、変換後は `/etc/fstab` の種類と UUID を更新します。`-r`（rollback）で変換を取り消せます。"
  run:
    setup: |
      mkdir files restored
      echo quarterly >files/report.txt
      truncate -s 256M /dev/sdb1
      mkfs.ext4 -q -b 4096 -d files /dev/sdb1
    assert: |
      expect_equal "$(blkid -p -s TYPE -o value /dev/sdb1)" btrfs
      btrfs restore --path-regex '^/(|report.txt)$' /dev/sdb1 restored
      expect_match quarterly restored/report.txt

- id: 203.2-xfs-info-geometry
  area: XFS maintenance
  command: xfs_info
  en: With the XFS tool made for it, show the block size, allocation groups and log size of the filesystem on `/dev/sdc1`.
  ja: 専用の XFS ツールで、`/dev/sdc1` のファイルシステムのブロックサイズ、アロケーショングループ、ログのサイズを表示してください。
  answers:
    - xfs_info /dev/sdc1
  sudo: true
  explanationEn: "`xfs_info` prints the same geometry that `mkfs.xfs` showed at creation. Current versions take a mount point or a device; older ones worked on mounted filesystems only."
  explanationJa: "`xfs_info` は、`mkfs.xfs` が作成時に表示したものと同じ構成情報を表示します。現在のバージョンではマウントポイントとデバイスのどちらも指定できますが、古いバージョンではマウント中のファイルシステムだけが対象でした。"
  run:
    setup: |
      truncate -s 320M /dev/sdc1
      mkfs.xfs -q /dev/sdc1
    assert: expect_match '^data +=\s+bsize=4096 +blocks=81920'

- id: 203.2-xfsdump-incremental
  area: XFS maintenance
  command: xfsdump
  en: With the XFS backup tool, write a level `1` dump of `/home` to the tape drive `/dev/st0`. Give no labels.
  ja: XFS のバックアップツールで、`/home` のレベル `1` のダンプをテープドライブ `/dev/st0` に書き込んでください。ラベルは指定しません。
  answers:
    - xfsdump «opts:-l=1¦-f=/dev/st0¦/home»
  also:
    - xfsdump «any:«-l 1¦-l1»¦-f /dev/st0¦/home»
    - xfsdump «any:-F¦«-l 1¦-l1»¦-f /dev/st0» /home
  sudo: true
  explanationEn: "`-l` (level) 1 dumps what has changed since the last level 0, and `-f` (file) names the destination. Write the mount point without a trailing slash. `xfsdump` asks for session and media labels unless `-L` and `-M` give them."
  explanationJa: "`-l`（level）の1は直近のレベル0以降の変更をダンプし、`-f`（file）は出力先を指定します。マウントポイントの末尾にスラッシュは付けません。`-L` と `-M` を省略すると、セッションラベルとメディアラベルの入力を求められます。"

- id: 203.2-xfsrestore-full
  area: XFS maintenance
  command: xfsrestore
  en: Extract everything in the XFS dump file `home.dump` into the directory `/mnt`. No incremental dumps will follow.
  ja: XFS のダンプファイル `home.dump` の内容を、すべてディレクトリ `/mnt` に復元してください。続けて適用する増分ダンプはありません。
  answers:
    - xfsrestore «opts:-f=«¦./»home.dump¦/mnt«¦/»»
  also:
    - xfsrestore - /mnt«¦/» < home.dump
    - cat home.dump | xfsrestore - /mnt«¦/»
  sudo: true
  explanationEn: "`-f` (file) names the dump, and the operand is the destination directory. `-t` lists the contents instead, `-i` picks files interactively, and `-r` applies a series of incremental dumps."
  explanationJa: "`-f`（file）でダンプを指定し、引数に復元先のディレクトリを指定します。`-t` は内容の一覧表示、`-i` は対話的なファイルの選択、`-r` は増分ダンプを順に適用するためのオプションです。"

- id: 203.2-smartctl-health
  area: SMART disk monitoring
  command: smartctl
  en: Show only the overall pass-or-fail SMART assessment of the disk `/dev/sda`.
  ja: ディスク `/dev/sda` について、SMART の総合的な合否判定だけを表示してください。
  answers:
    - smartctl «opts:-H,--health¦/dev/sda»
  sudo: true
  explanationEn: "`-H` (health) prints the drive's own verdict, `PASSED` or `FAILED!` on an ATA disk. Lowercase `-h` is help. `-i` shows the model, `-A` the attributes and `-a` all SMART information."
  explanationJa: "`-H`（health）はドライブ自身の判定を表示し、ATA ディスクでは `PASSED` か `FAILED!` になります。小文字の `-h` はヘルプです。`-i` は機種の情報、`-A` は属性、`-a` はすべての SMART 情報を表示します。"

- id: 203.2-smartctl-short-test
  area: SMART disk monitoring
  command: smartctl
  en: Start the routine SMART self-test of `/dev/sda` that takes only a few minutes.
  ja: "`/dev/sda` で、数分で終わる日常点検用の SMART セルフテストを開始してください。"
  answers:
    - smartctl «opts:-t,--test=short¦/dev/sda»
  sudo: true
  explanationEn: "`-t` (test) starts a self-test inside the drive. `short` checks the mechanics and a sample of the surface, while `long` reads all of it. `smartctl -l selftest` shows the result."
  explanationJa: "`-t`（test）は、ドライブ内部のセルフテストを開始します。`short` は機構部と記録面の一部を、`long` は記録面の全体を検査します。結果は `smartctl -l selftest` で確認します。"

- id: 203.2-term-devicescan
  area: SMART disk monitoring
  en: Which keyword, written in `smartd.conf` in place of a device name, makes `smartd` monitor every disk that it can find?
  ja: "`smartd.conf` でデバイス名の代わりに記述すると、検出できたすべてのディスクを `smartd` が監視するようになるキーワードは何ですか。"
  answers:
    - DEVICESCAN
  explanationEn: "`DEVICESCAN` applies the directives on its line to all detected disks. `smartd` ignores every line after it, so entries for individual disks must come first."
  explanationJa: "`DEVICESCAN` は、同じ行のディレクティブを検出されたすべてのディスクに適用します。それ以降の行は無視されるため、個々のディスクの設定はその前に記述します。"

- id: 203.2-term-zpool
  area: ZFS (awareness)
  en: Which ZFS command combines disks into mirrors or RAID-Z storage, and reports their health? Give only the program name.
  ja: ディスクをまとめてミラーや RAID-Z のストレージを構成し、その状態を表示する ZFS のコマンドは何ですか。プログラム名だけを答えてください。
  answers:
    - zpool
  explanationEn: "`zpool` manages storage pools, with subcommands such as `create`, `status` and `scrub`. The other main command, `zfs`, manages the filesystems and snapshots inside a pool."
  explanationJa: "`zpool` はストレージプールを管理するコマンドで、`create`、`status`、`scrub` などのサブコマンドがあります。プール内のファイルシステムやスナップショットは、もう1つの主要コマンドである `zfs` で管理します。"

- id: 203.2-term-subvol-option
  area: Btrfs subvolumes, snapshots
  en: Which Btrfs mount option selects the subvolume to mount by its path? Give only the option's name.
  ja: マウントするサブボリュームをパスで指定する Btrfs のマウントオプションは何ですか。オプション名だけを答えてください。
  answers:
    - subvol«¦=»
  explanationEn: "`subvol=` (subvolume) takes a path from the top level of the filesystem, as in `mount -o subvol=home /dev/sdb1 /home`. `subvolid=` selects by ID instead."
  explanationJa: "`subvol=`（subvolume）には、`mount -o subvol=home /dev/sdb1 /home` のように、ファイルシステムのトップレベルからのパスを指定します。ID で指定する場合は `subvolid=` を使います。"
