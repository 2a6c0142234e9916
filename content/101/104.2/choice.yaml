- id: 104.2-inodes-exhausted
  area: space and inode usage
  en: Even root cannot create an empty file in `/data`. Which command is most likely to reveal the cause?
  ja: root でも `/data` に空のファイルを作成できません。原因を特定できる可能性が最も高いコマンドはどれですか。
  listing: |
    # touch /data/new
    touch: cannot touch '/data/new': No space left on device
    # df -h /data
    Filesystem      Size  Used Avail Use% Mounted on
    /dev/sdb1       100M   31M   69M  31% /data
  options:
    - en: "`df -i /data`"
      key: true
      noteEn: Shows how many inodes are used and free.
      noteJa: 使用中の inode と空き inode の数を表示します。
    - en: "`du -sh /data`"
      noteEn: Adds up the blocks that the files use, and blocks are not short here.
      noteJa: ファイルが使うブロックを合計しますが、ブロックは不足していません。
    - en: "`ls -ld /data`"
      noteEn: Shows the permissions, which would cause "Permission denied" instead.
      noteJa: パーミッションを表示します。権限が原因なら Permission denied になります。
    - en: "`df -Th /data`"
      noteEn: Only adds the filesystem type to the same block figures.
      noteJa: 同じ容量の表示にファイルシステムの種類が加わるだけです。
  explanationEn: Every file needs an inode, even when it has no data. A filesystem with very many small files can run out of inodes while blocks remain, and the error message is the same. `df -i` then shows 100% under `IUse%`.
  explanationJa: データが空でも、ファイルには必ず inode が1つ必要です。小さなファイルが大量にあると、ブロックが残っていても inode が枯渇し、容量不足と同じエラーになります。このとき `df -i` の `IUse%` は100%を示します。

- id: 104.2-du-nested-totals
  area: space and inode usage
  en: According to this output, how much space does `/srv/www` use, including everything below it?
  ja: この出力によると、`/srv/www` は配下のすべてを含めてどれだけの容量を使用していますか。
  listing: |
    # du -h /srv/www
    25M     /srv/www/logs
    12M     /srv/www/img/thumbs
    52M     /srv/www/img
    77M     /srv/www
  options:
    - en: 77 MiB
      key: true
      noteEn: The line for `/srv/www` already holds the total of the whole tree.
      noteJa: "`/srv/www` の行がすでにツリー全体の合計です。"
    - en: 166 MiB
      noteEn: The sum of all four lines, which counts the same files several times.
      noteJa: 4行すべての和で、同じファイルを何度も数えています。
    - en: 89 MiB
      noteEn: Counts `thumbs` twice, since it is already part of `img`.
      noteJa: "`img` に含まれている `thumbs` を二重に数えています。"
    - en: 52 MiB
      noteEn: The total of `img` alone, without `logs`.
      noteJa: "`logs` を含まない、`img` だけの合計です。"
  explanationEn: "`du` prints one line for each directory, and each figure includes that directory's subdirectories. The directory that you named comes last and holds the total. `du -s` prints only that line."
  explanationJa: "`du` はディレクトリごとに1行を表示し、各値にはサブディレクトリの分も含まれます。指定したディレクトリは最後に表示され、その値が合計です。`du -s` はこの行だけを表示します。"

- id: 104.2-deleted-open-file
  area: space and inode usage
  en: You delete a 5 GiB log file with `rm`. The total from `du` drops by 5 GiB, but `df` still shows the ext4 filesystem as full. What is the most likely cause?
  ja: 5 GiB のログファイルを `rm` で削除しました。`du` の合計は 5 GiB 減りましたが、`df` では ext4 ファイルシステムが満杯のままです。最も可能性の高い原因はどれですか。
  options:
    - en: A running process still has the file open
      ja: 実行中のプロセスがファイルを開いたままである
      key: true
      noteEn: The blocks are freed only when the last process closes the file.
      noteJa: ブロックは、すべてのプロセスがファイルを閉じた時点で解放されます。
    - en: The file was moved to `lost+found`
      ja: ファイルが `lost+found` に移動された
      noteEn: Only a filesystem check puts files there.
      noteJa: そこへファイルを置くのはファイルシステムのチェックだけです。
    - en: "`df` reads a database that is updated once a day"
      ja: "`df` が1日1回更新されるデータベースを参照している"
      noteEn: "`locate` works that way; `df` asks the kernel each time."
      noteJa: それは `locate` の仕組みです。`df` は毎回カーネルに問い合わせます。
    - en: The journal keeps a copy of the file
      ja: ジャーナルに複製が残っている
      noteEn: The journal has a fixed size and does not keep deleted files.
      noteJa: ジャーナルは固定サイズで、削除したファイルを保管しません。
  explanationEn: "`du` adds up the files that it can reach by name, while `df` reports the blocks that the filesystem has allocated. A deleted file that is still open has no name but keeps its blocks. Find the process with `lsof +L1`, then restart it or make it reopen its log."
  explanationJa: "`du` は名前でたどれるファイルを合計し、`df` はファイルシステムが割り当て済みのブロックを報告します。開かれたまま削除されたファイルは、名前がなくてもブロックを保持します。`lsof +L1` でプロセスを特定し、再起動するかログを開き直させます。"

- id: 104.2-du-per-home
  area: space and inode usage
  en: "`/home` is filling up. Which commands print one usage total for each user's directory directly under `/home`?"
  ja: "`/home` の空きが減っています。`/home` 直下にある各ユーザーのディレクトリごとに使用量の合計を表示するコマンドはどれですか。"
  options:
    - en: "`du -sh /home/*`"
      key: true
      noteEn: The shell passes each directory, and `-s` prints one total for each.
      noteJa: シェルが各ディレクトリに展開し、`-s` がそれぞれの合計を表示します。
    - en: "`du -h -d 1 /home`"
      key: true
      noteEn: Prints totals down to one level below `/home`.
      noteJa: "`/home` の1階層下までの合計を表示します。"
    - en: "`df -h /home/*`"
      noteEn: Repeats the figures of the whole filesystem for each directory.
      noteJa: ディレクトリごとに、ファイルシステム全体の値を繰り返すだけです。
    - en: "`ls -lhd /home/*`"
      noteEn: Shows the size of each directory's own list of entries, not of its contents.
      noteJa: 中身ではなく、ディレクトリ自体（エントリの一覧）のサイズを表示します。
  explanationEn: Only `du` walks a tree and adds up what is in it. `-s` (summarize) gives one line for each argument, and `-d 1` (`--max-depth=1`) gives one line for each immediate subdirectory, plus the total. Deeper files are still counted in both cases.
  explanationJa: ツリーをたどって中身を合計するのは `du` です。`-s`（summarize）は引数ごとに1行、`-d 1`（`--max-depth=1`）は直下のサブディレクトリごとに1行と全体の合計を表示します。どちらも、より深い階層のファイルは合計に含まれます。

- id: 104.2-reserved-blocks
  area: space and inode usage
  en: The ext4 filesystem on `/dev/sdb1` holds only archives. Which command lowers the space reserved for root from 5% to 1% and keeps the data?
  ja: "`/dev/sdb1` の ext4 ファイルシステムはアーカイブ専用です。データを保ったまま、root 用の予約領域を5%から1%に減らすコマンドはどれですか。"
  options:
    - en: "`tune2fs -m 1 /dev/sdb1`"
      key: true
      noteEn: Sets the reserved percentage of an existing filesystem.
      noteJa: 既存のファイルシステムの予約領域を割合で設定します。
    - en: "`tune2fs -r 1 /dev/sdb1`"
      noteEn: "`-r` takes a number of blocks, so this reserves a single block."
      noteJa: "`-r` はブロック数の指定なので、1ブロックだけが予約されます。"
    - en: "`mke2fs -m 1 /dev/sdb1`"
      noteEn: Creates a new, empty filesystem with 1% reserved.
      noteJa: 予約領域が1%の空のファイルシステムを新しく作成します。
    - en: "`tune2fs -i 1 /dev/sdb1`"
      noteEn: Sets the interval between checks to one day.
      noteJa: チェックの間隔を1日に設定します。
  explanationEn: ext2, ext3 and ext4 reserve 5% of their blocks for root by default, which is why `Used` and `Avail` in `df` add up to less than `Size`. `-m` sets the percentage, with `mke2fs` at creation and with `tune2fs` afterwards.
  explanationJa: ext2/ext3/ext4 は、デフォルトでブロックの5%を root 用に予約します。`df` の `Used` と `Avail` の和が `Size` より小さいのはこのためです。割合は `-m` で指定し、作成時は `mke2fs`、作成後は `tune2fs` を使います。

- id: 104.2-unmount-before-repair
  area: basic filesystem repair
  en: The kernel logs errors for the ext4 filesystem on `/dev/sdb1`, which is mounted at `/srv`. What should you do before repairing it with `fsck`?
  ja: "`/srv` にマウントされている `/dev/sdb1` の ext4 ファイルシステムについて、カーネルがエラーを記録しています。`fsck` で修復する前に行うべきことはどれですか。"
  options:
    - en: Unmount the filesystem
      ja: アンマウントする
      key: true
      noteEn: The checker then has the device to itself.
      noteJa: チェックプログラムだけがデバイスを操作する状態になります。
    - en: Flush the caches with `sync`
      ja: "`sync` でキャッシュを書き出す"
      noteEn: Writes out pending data, but the kernel goes on changing the filesystem.
      noteJa: 未書き込みのデータは反映されますが、カーネルはその後も変更を続けます。
    - en: Remove the journal with `tune2fs`
      ja: "`tune2fs` でジャーナルを削除する"
      noteEn: The checker replays the journal to recover recent changes, so it must stay.
      noteJa: ジャーナルは直近の変更の復旧に使われるため、残しておきます。
    - en: Rewrite the superblock with `mke2fs`
      ja: "`mke2fs` でスーパーブロックを書き直す"
      noteEn: "`mke2fs` creates a new filesystem over the old one."
      noteJa: "`mke2fs` は既存のファイルシステムの上に新しいものを作成します。"
  explanationEn: "`fsck` reads and writes the device directly. On a mounted filesystem the kernel changes the same structures at the same time, so a repair can cause severe damage. Unmount first; check the root filesystem at boot or from a rescue system."
  explanationJa: "`fsck` はデバイスを直接読み書きします。マウント中はカーネルも同じ管理情報を変更するため、修復によって深刻な破損が起こるおそれがあります。先にアンマウントし、ルートファイルシステムは起動時かレスキュー環境でチェックします。"

- id: 104.2-clean-flag-skips-check
  area: filesystem consistency checks
  en: This command finishes at once. What does its output mean?
  ja: このコマンドは一瞬で終了しました。出力の意味として正しいものはどれですか。
  listing: |
    # e2fsck /dev/sdb1
    e2fsck 1.47.0 (5-Feb-2023)
    data: clean, 11/131072 files, 26156/524288 blocks
  options:
    - en: The filesystem is marked clean, so the full check was skipped
      ja: 正常と記録されているため、完全なチェックは省略された
      key: true
      noteEn: "`clean` is the state stored in the superblock; `-f` would force the check."
      noteJa: "`clean` はスーパーブロックに記録された状態です。`-f` でチェックを強制できます。"
    - en: Every inode was examined and no error was found
      ja: すべての inode を検査し、エラーはなかった
      noteEn: A full check prints the lines `Pass 1` to `Pass 5`.
      noteJa: 完全なチェックでは `Pass 1` から `Pass 5` までの行が表示されます。
    - en: 11 damaged files were cleaned up
      ja: 破損した11個のファイルが除去された
      noteEn: "`11/131072` is the number of used inodes out of the total."
      noteJa: "`11/131072` は inode の使用数と総数です。"
    - en: The check stopped after 26156 of the 524288 blocks
      ja: 26156ブロック目でチェックが中断した
      noteEn: Those figures are the used and total blocks, not progress.
      noteJa: この数値はブロックの使用数と総数で、進捗ではありません。
  explanationEn: "`e2fsck` first reads the superblock. If the filesystem is marked clean and no periodic check is due, it prints a one-line summary and exits. Use `-f` (force) when you suspect damage that the kernel has not noticed."
  explanationJa: "`e2fsck` は最初にスーパーブロックを読みます。正常と記録されていて定期チェックの時期でもなければ、1行の要約を表示して終了します。カーネルが検出していない破損が疑われるときは `-f`（force）を指定します。"

- id: 104.2-mount-count-reached
  area: filesystem consistency checks
  en: This ext4 filesystem has `2` in the sixth field of its `/etc/fstab` entry. What happens to it at the next boot?
  ja: この ext4 ファイルシステムは、`/etc/fstab` の第6フィールドが `2` です。次回の起動時にどうなりますか。
  listing: |
    # tune2fs -l /dev/sdb1 | grep -Ei 'state|mount count|interval'
    Filesystem state:         clean
    Mount count:              20
    Maximum mount count:      20
    Check interval:           0 (<none>)
  options:
    - en: It is fully checked and then mounted
      ja: 完全なチェックの後にマウントされる
      key: true
      noteEn: Reaching the maximum mount count forces a check.
      noteJa: 最大マウント回数に達すると、チェックが強制されます。
    - en: It is mounted without a check
      ja: チェックなしでマウントされる
      noteEn: A clean state skips the check only while neither limit has been reached.
      noteJa: 状態が clean でも、回数か間隔の上限に達していれば省略されません。
    - en: It is mounted read-only
      ja: 読み取り専用でマウントされる
      noteEn: That is the reaction to errors with `errors=remount-ro`.
      noteJa: これは `errors=remount-ro` を指定した場合のエラー時の動作です。
    - en: It cannot be mounted until the limit is raised
      ja: 上限を引き上げるまでマウントできない
      noteEn: The maximum only schedules checks and never blocks a mount.
      noteJa: 最大マウント回数はチェックの時期を決めるだけで、マウントは制限しません。
  explanationEn: "An ext filesystem has two triggers for a periodic check: the mount count (`tune2fs -c`) and the time since the last check (`tune2fs -i`). Either one makes the boot-time `fsck` run a full check, which resets the count. Current versions of `mke2fs` disable both by default."
  explanationJa: ext 系ファイルシステムの定期チェックの条件には、マウント回数（`tune2fs -c`）と前回のチェックからの経過時間（`tune2fs -i`）があります。どちらかに達すると起動時の `fsck` が完全なチェックを行い、回数はリセットされます。現在の `mke2fs` では、どちらもデフォルトで無効です。

- id: 104.2-fsck-all
  area: filesystem consistency checks
  en: Which filesystems does `fsck -A` check?
  ja: "`fsck -A` がチェックするファイルシステムはどれですか。"
  options:
    - en: Those in `/etc/fstab` whose sixth field is not 0
      ja: "`/etc/fstab` の第6フィールドが0以外のもの"
      key: true
      noteEn: The sixth field, pass, gives the order, and 0 means skip.
      noteJa: 第6フィールド（pass）はチェックの順序で、0は対象外です。
    - en: Those in `/etc/fstab` whose fifth field is not 0
      ja: "`/etc/fstab` の第5フィールドが0以外のもの"
      noteEn: The fifth field is read by the `dump` backup program.
      noteJa: 第5フィールドはバックアップ用の `dump` が参照します。
    - en: Those listed in `/proc/partitions`
      ja: "`/proc/partitions` にあるもの"
      noteEn: That is the kernel's list of block devices, which `-A` does not go through.
      noteJa: カーネルが認識しているブロックデバイスの一覧で、`-A` の対象ではありません。
    - en: Those that are currently mounted
      ja: 現在マウントされているもの
      noteEn: Mounted filesystems are the ones to avoid; `-M` skips them.
      noteJa: マウント中のものはむしろ避けるべきで、`-M` で除外できます。
  explanationEn: "`fsck -A` (all) goes through `/etc/fstab`, starting with the root filesystem and continuing in the order of the pass field. Entries with pass 0 are skipped. Lowercase `-a` is different: it asks for automatic repair."
  explanationJa: "`fsck -A`（all）は `/etc/fstab` を読み、ルートファイルシステムから始めて pass フィールドの順にチェックします。値が0のエントリは対象外です。小文字の `-a` は別のオプションで、自動修復を指定します。"

- id: 104.2-e2fsck-unattended
  area: basic filesystem repair
  en: Which `e2fsck` options make it repair problems without asking any questions?
  ja: 問い合わせをせずに問題を修復する `e2fsck` のオプションはどれですか。
  options:
    - en: "`-p`"
      key: true
      noteEn: Preen mode fixes what is safe to fix and stops at anything serious.
      noteJa: 安全に直せる問題を自動で修復し、深刻な問題があれば停止します（preen）。
    - en: "`-y`"
      key: true
      noteEn: Answers yes to every question.
      noteJa: すべての問い合わせに yes と答えます。
    - en: "`-n`"
      noteEn: Asks nothing either, but answers no and repairs nothing.
      noteJa: 問い合わせはありませんが、すべて no と答えるため修復しません。
    - en: "`-f`"
      noteEn: Forces a check of a clean filesystem, and still asks before each repair.
      noteJa: 正常と記録されていてもチェックしますが、修復の前には問い合わせます。
  explanationEn: By default `e2fsck` asks before each repair. `-p` (preen), which is used at boot, makes only the safe repairs, and `-y` (yes) accepts every one. `-n` (no) opens the filesystem read-only and only reports.
  explanationJa: "`e2fsck` は、デフォルトでは修復のたびに確認します。起動時に使われる `-p`（preen）は安全な修復だけを行い、`-y`（yes）はすべての修復を承認します。`-n`（no）は読み取り専用で開き、報告だけを行います。"

- id: 104.2-backup-superblock
  area: basic filesystem repair
  en: The primary superblock of `/dev/sdb1` is damaged, so you run this command. Which command should come next to repair the filesystem?
  ja: "`/dev/sdb1` のプライマリスーパーブロックが破損したため、次のコマンドを実行しました。修復のために続けて実行するコマンドはどれですか。"
  listing: |
    # mke2fs -n -t ext4 /dev/sdb1
    mke2fs 1.47.0 (5-Feb-2023)
    Creating filesystem with 524288 4k blocks and 131072 inodes
    Filesystem UUID: 31836199-0b78-4869-959c-d0ebbf17fec6
    Superblock backups stored on blocks:
            32768, 98304, 163840, 229376, 294912
  options:
    - en: "`e2fsck -b 32768 /dev/sdb1`"
      key: true
      noteEn: Checks the filesystem from the backup superblock in block 32768.
      noteJa: ブロック32768のバックアップスーパーブロックを使ってチェックします。
    - en: "`e2fsck -b 131072 /dev/sdb1`"
      noteEn: 131072 is the number of inodes, not the location of a backup.
      noteJa: 131072は inode の数で、バックアップの位置ではありません。
    - en: "`mke2fs -b 32768 /dev/sdb1`"
      noteEn: For `mke2fs`, `-b` is the block size of a new filesystem.
      noteJa: "`mke2fs` の `-b` は、新しく作るファイルシステムのブロックサイズです。"
    - en: "`mke2fs -t ext4 /dev/sdb1`"
      noteEn: Without `-n` it really formats the partition, and the data is lost.
      noteJa: "`-n` がないと実際にフォーマットされ、データが失われます。"
  explanationEn: "`mke2fs -n` writes nothing and only shows what it would do. Given the same options as at creation, it reveals where the backup superblocks are. Pass one of those block numbers to `e2fsck -b`, which restores the primary superblock after the check."
  explanationJa: "`mke2fs -n` は何も書き込まず、実行した場合の内容だけを表示します。作成時と同じオプションを指定すれば、バックアップスーパーブロックの位置が分かります。そのブロック番号を `e2fsck -b` に渡すと、チェック後にプライマリスーパーブロックが復元されます。"

- id: 104.2-lost-found
  area: basic filesystem repair
  en: While repairing the ext4 filesystem that is normally mounted at `/home`, `e2fsck` reconnects files that no directory referred to. Where do you find them after mounting it again?
  ja: 通常 `/home` にマウントしている ext4 ファイルシステムの修復中に、`e2fsck` がどのディレクトリからも参照されていないファイルを回収しました。再びマウントした後、それらはどこにありますか。
  options:
    - en: "`/home/lost+found`"
      key: true
      noteEn: The directory at the top of the repaired filesystem.
      noteJa: 修復したファイルシステムの最上位にあるディレクトリです。
    - en: "`/lost+found`"
      noteEn: Belongs to the root filesystem and receives only its files.
      noteJa: ルートファイルシステム用で、他のファイルシステムのファイルは入りません。
    - en: "`/var/log/fsck`"
      noteEn: Holds the logs of boot-time checks on some systems, not recovered files.
      noteJa: 一部のシステムで起動時のチェックのログが置かれる場所です。
    - en: "`/home/.Trash-0/files`"
      noteEn: A desktop's trash directory, which `e2fsck` does not use.
      noteJa: デスクトップ環境のごみ箱で、`e2fsck` は使いません。
  explanationEn: "Each ext filesystem has its own `lost+found` directory at its top. `e2fsck` links inodes that have lost their names there. The original names are unknown, so each file is named after its inode number, such as `#1312`."
  explanationJa: "ext 系ファイルシステムには、それぞれの最上位に `lost+found` ディレクトリがあります。`e2fsck` は名前を失った inode をここにリンクします。元の名前は分からないため、`#1312` のように inode 番号が名前になります。"

- id: 104.2-xfs-dirty-log
  area: basic filesystem repair
  en: After a power failure, `xfs_repair /dev/sdc1` refuses to run because the log holds changes that have not been replayed. What should you try first?
  ja: 停電の後、ログに未反映の変更が残っているという理由で `xfs_repair /dev/sdc1` を実行できません。最初に試すべきことはどれですか。
  options:
    - en: Mount the filesystem, then unmount it
      ja: 一度マウントしてからアンマウントする
      key: true
      noteEn: The kernel replays the log when it mounts the filesystem.
      noteJa: マウント時にカーネルがログを再生します。
    - en: Run `xfs_repair -L /dev/sdc1`
      ja: "`xfs_repair -L /dev/sdc1` を実行する"
      noteEn: Discards the log and can lose data, so it is the last resort.
      noteJa: ログを破棄するためデータを失うおそれがあり、最後の手段です。
    - en: Run `fsck.xfs /dev/sdc1`
      ja: "`fsck.xfs /dev/sdc1` を実行する"
      noteEn: Only prints a pointer to `xfs_repair` and exits.
      noteJa: "`xfs_repair` を案内するメッセージを表示して終了するだけです。"
    - en: Reorganize the filesystem with `xfs_fsr`
      ja: "`xfs_fsr` で再編成する"
      noteEn: Defragments files on a mounted filesystem and repairs nothing.
      noteJa: マウント中のファイルシステムをデフラグするもので、修復はしません。
  explanationEn: Only the kernel can replay an XFS log, and it does so at mount time. Mount and unmount the filesystem, then run `xfs_repair` again. Zero the log with `-L` only when the mount fails.
  explanationJa: XFS のログを再生できるのはカーネルだけで、再生はマウント時に行われます。マウントとアンマウントを行ってから、改めて `xfs_repair` を実行します。`-L` でログを消去するのは、マウントに失敗する場合だけにします。

- id: 104.2-xfs-db-purpose
  area: filesystem consistency checks
  en: Which tool opens an interactive prompt for examining the superblock, inodes and other internal structures of an XFS filesystem?
  ja: XFS ファイルシステムのスーパーブロックや inode などの内部構造を、対話的に調べるツールはどれですか。
  options:
    - en: "`xfs_db`"
      key: true
      noteEn: The XFS debugger.
      noteJa: XFS のデバッガーです。
    - en: "`xfs_fsr`"
      noteEn: The filesystem reorganizer, which defragments files.
      noteJa: ファイルの断片化を解消するツールです。
    - en: "`debugfs`"
      noteEn: The interactive debugger for ext2, ext3 and ext4.
      noteJa: ext2/ext3/ext4 用の対話型デバッガーです。
    - en: "`xfs_info`"
      noteEn: Prints the filesystem's geometry and exits.
      noteJa: ファイルシステムの構成情報を表示して終了します。
  explanationEn: "`xfs_db` (debug) reads XFS metadata through commands such as `sb`, `inode`, `print` and `frag`. `-r` opens the device read-only, and `-c` runs a command without the prompt. Repairs are the job of `xfs_repair`."
  explanationJa: "`xfs_db`（debug）は、`sb`、`inode`、`print`、`frag` などのサブコマンドで XFS のメタデータを調べます。`-r` は読み取り専用で開き、`-c` は対話せずにサブコマンドを実行します。修復には `xfs_repair` を使います。"

- id: 104.2-tune2fs-abilities
  area: filesystem consistency checks
  en: Which changes can `tune2fs` make to an existing ext4 filesystem?
  ja: 既存の ext4 ファイルシステムに対して、`tune2fs` で行える変更はどれですか。
  options:
    - en: Setting the time between periodic checks
      ja: 定期チェックの間隔の設定
      key: true
      noteEn: "`-i` (interval) takes days, weeks or months, as in `-i 2w`."
      noteJa: "`-i`（interval）に `-i 2w` のように日、週、月で指定します。"
    - en: Changing the volume label
      ja: ボリュームラベルの変更
      key: true
      noteEn: "`-L` sets the label, as `e2label` does."
      noteJa: "`-L` で設定します。`e2label` でも変更できます。"
    - en: Changing the block size
      ja: ブロックサイズの変更
      noteEn: The block size is fixed at creation by `mke2fs -b`.
      noteJa: ブロックサイズは作成時に `mke2fs -b` で決まり、後から変更できません。
    - en: Growing it to fill a larger partition
      ja: 拡大したパーティションに合わせた拡張
      noteEn: That is the job of `resize2fs`.
      noteJa: これは `resize2fs` の役割です。
  explanationEn: "`tune2fs` changes the parameters in an ext superblock without touching the files: the check schedule (`-c`, `-i`), the label (`-L`), the reserved space (`-m`) and the journal (`-j`). It neither resizes nor repairs a filesystem."
  explanationJa: "`tune2fs` は、ファイルを保ったまま ext 系のスーパーブロックのパラメーターを変更します。チェックの周期（`-c`、`-i`）、ラベル（`-L`）、予約領域（`-m`）、ジャーナル（`-j`）などが対象です。サイズの変更や修復は行いません。"
