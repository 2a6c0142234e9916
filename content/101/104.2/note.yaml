ideas:
  - en: "`df` asks a filesystem how full it is; `du` walks a directory and adds up its files. Use `df` to find which filesystem is full, then `du` to find what fills it."
    ja: "`df` はファイルシステムの使用状況を表示し、`du` はディレクトリをたどってファイルの使用量を合計します。まず `df` で満杯のファイルシステムを見つけ、次に `du` で原因を探します。"
  - en: A filesystem can run out of blocks or of inodes, and both give "No space left on device". Every file takes one inode, and on ext filesystems their number is set at creation.
    ja: ファイルシステムではブロックも inode も枯渇することがあり、どちらも No space left on device というエラーになります。ファイルは inode を1つずつ使い、ext 系ではその総数が作成時に決まります。
  - en: "`fsck` is a front end that runs the checker for the filesystem's type. For ext2, ext3 and ext4, `mke2fs` creates, `tune2fs` adjusts and `e2fsck` checks and repairs. Unmount before any repair; recovered files appear in `lost+found`."
    ja: "`fsck` は、種類に応じたチェックプログラムを呼び出すフロントエンドです。ext2/ext3/ext4 では、`mke2fs` で作成、`tune2fs` で調整、`e2fsck` でチェックと修復を行います。修復の前には必ずアンマウントし、回収されたファイルは `lost+found` で確認します。"
  - en: "XFS replays its log when it is mounted and has its own tools: `xfs_repair` checks and repairs, `xfs_db` inspects and `xfs_fsr` defragments."
    ja: XFS はマウント時にログを再生します。専用のツールがあり、`xfs_repair` でチェックと修復、`xfs_db` で調査、`xfs_fsr` でデフラグを行います。
table:
  - code: df -h
    en: Space on each filesystem, in human-readable units
    ja: ファイルシステムごとの容量を読みやすい単位で表示する
  - code: df -i
    en: Used and free inodes
    ja: inode の使用数と空き数を表示する
  - code: du -sh DIR
    en: One total for a directory
    ja: ディレクトリの合計だけを表示する
  - code: du -h -d 1 DIR
    en: Totals down to one level below
    ja: 1階層下までの合計を表示する
  - code: fsck -A
    en: Check the filesystems in `/etc/fstab`
    ja: "`/etc/fstab` のファイルシステムをチェックする"
  - code: e2fsck -f
    en: Check even when marked clean
    ja: clean と記録されていてもチェックする
  - code: e2fsck -p, -y, -n
    en: Make safe repairs, all repairs, or none
    ja: 安全な修復のみ、すべて修復、修復なし
  - code: e2fsck -b BLOCK
    en: Use a backup superblock
    ja: バックアップスーパーブロックを使う
  - code: mke2fs -n
    en: Dry run that shows the backup superblocks
    ja: 作成せずにバックアップスーパーブロックの位置を表示する
  - code: tune2fs -l
    en: List the superblock
    ja: スーパーブロックの内容を表示する
  - code: tune2fs -c, -i
    en: Schedule checks by mount count or by time
    ja: チェックの周期をマウント回数、時間で設定する
  - code: tune2fs -j, -L, -m
    en: Add a journal, set the label, set the reserved percentage
    ja: ジャーナルの追加、ラベルの設定、予約領域の割合の設定
  - code: xfs_repair -n
    en: Check XFS without changing it
    ja: XFS を変更せずにチェックする
  - code: xfs_db
    en: Inspect XFS metadata
    ja: XFS のメタデータを調べる
  - code: xfs_fsr
    en: Defragment a mounted XFS filesystem
    ja: マウント中の XFS をデフラグする
traps:
  - en: A deleted file that a process still has open counts in `df` but not in `du`.
    ja: プロセスが開いたまま削除されたファイルは、`df` には計上されますが `du` には計上されません。
  - en: "`tune2fs -j` adds a journal and keeps the data; `mke2fs -j` creates a new, empty filesystem."
    ja: "`tune2fs -j` はデータを保ってジャーナルを追加しますが、`mke2fs -j` は空のファイルシステムを新しく作成します。"
  - en: "Case matters: `tune2fs -l` lists and `-L` labels; `fsck -A` checks all and `-a` repairs automatically."
    ja: 大文字と小文字に注意します。`tune2fs` の `-l` は表示、`-L` はラベル、`fsck` の `-A` はすべてチェック、`-a` は自動修復です。
  - en: "Run by hand, `fsck.xfs` reports success without checking anything. Use `xfs_repair`."
    ja: "`fsck.xfs` を手動で実行しても、何もチェックせずに正常終了します。`xfs_repair` を使います。"
