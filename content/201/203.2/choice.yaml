- id: 203.2-fsck-exit-status
  area: ext2/3/4 maintenance
  en: A maintenance script checks an unmounted data filesystem, with this output. Which exit status does `fsck` return?
  ja: 保守スクリプトで未マウントのデータ用ファイルシステムをチェックしたところ、次のように出力されました。`fsck` が返す終了ステータスはどれですか。
  listing: |
    # fsck -f -y /dev/sdb1
    fsck from util-linux 2.38.1
    e2fsck 1.47.0 (5-Feb-2023)
    Pass 1: Checking inodes, blocks, and sizes
    Pass 2: Checking directory structure
    Pass 3: Checking directory connectivity
    Pass 4: Checking reference counts
    Inode 12 ref count is 3, should be 1.  Fix? yes

    Pass 5: Checking group summary information

    data: ***** FILE SYSTEM WAS MODIFIED *****
    data: 12/131072 files (0.0% non-contiguous), 26157/524288 blocks
  options:
    - en: "`1`"
      key: true
      noteEn: Errors were found and corrected.
      noteJa: エラーが見つかり、修正されたことを示します。
    - en: "`0`"
      noteEn: No errors were found.
      noteJa: エラーがなかったことを示します。
    - en: "`4`"
      noteEn: Errors were left uncorrected, as with `-n`.
      noteJa: "`-n` の場合など、エラーが未修正のまま残ったことを示します。"
    - en: "`8`"
      noteEn: An operational error, such as a device that cannot be opened.
      noteJa: デバイスを開けないなど、実行上のエラーを示します。
  explanationEn: "The exit status of `fsck` is a sum of flags: 1 for errors corrected, 2 for reboot needed, 4 for errors left uncorrected and 8 for an operational error. A script that treats every non-zero status as failure would misread this successful repair."
  explanationJa: "`fsck` の終了ステータスは、1（エラーを修正した）、2（再起動が必要）、4（未修正のエラーがある）、8（実行上のエラー）などの値の合計です。0以外をすべて失敗とみなすスクリプトでは、この例のような修復の成功を誤って判定してしまいます。"
  run:
    setup: |
      truncate -s 16M /dev/sdb1
      mkfs.ext4 -q /dev/sdb1
      debugfs -w -R 'write /etc/passwd report.txt' /dev/sdb1
      debugfs -w -R 'set_inode_field report.txt links_count 3' /dev/sdb1
    script: fsck -f -y /dev/sdb1 >/dev/null; echo $?

- id: 203.2-features-no-journal
  area: ext2/3/4 maintenance
  en: After every power failure, this filesystem needs a long full check. Which command removes the cause?
  ja: このファイルシステムは、停電のたびに時間のかかる完全なチェックが必要になります。原因を取り除くコマンドはどれですか。
  listing: |
    # dumpe2fs -h /dev/sdb1 | grep -E 'features|Maximum|interval'
    dumpe2fs 1.47.0 (5-Feb-2023)
    Filesystem features:      ext_attr resize_inode dir_index filetype sparse_super large_file
    Maximum mount count:      -1
    Check interval:           0 (<none>)
  options:
    - en: "`tune2fs -O has_journal /dev/sdb1`"
      key: true
      noteEn: Adds the journal that the feature list lacks, as `-j` does.
      noteJa: "`-j` と同様に、機能の一覧にないジャーナルを追加します。"
    - en: "`tune2fs -c 0 -i 0 /dev/sdb1`"
      noteEn: Disables periodic checks, which are already off.
      noteJa: 定期チェックを無効にしますが、すでに無効になっています。
    - en: "`tune2fs -O ^dir_index /dev/sdb1`"
      noteEn: The caret clears a feature, here the hashed directory index.
      noteJa: "`^` は機能を解除する指定で、ここではディレクトリのハッシュインデックスを無効にします。"
    - en: "`tune2fs -e continue /dev/sdb1`"
      noteEn: Sets how the kernel reacts to errors while the filesystem is mounted.
      noteJa: マウント中にエラーを検出したときのカーネルの動作を設定します。
  explanationEn: Without `has_journal` this is an ext2 filesystem, and the only way to recover from an unclean shutdown is to scan all of it. With a journal, replaying the last transactions is enough. `tune2fs -O` sets a feature, and a leading `^` clears it.
  explanationJa: "`has_journal` がないため、これは ext2 ファイルシステムであり、異常終了から回復するには全体を走査するしかありません。ジャーナルがあれば、直前のトランザクションを再生するだけで済みます。`tune2fs -O` は機能を有効にし、先頭に `^` を付けると無効にします。"

- id: 203.2-bytes-per-inode
  area: ext2/3/4 maintenance
  en: This new filesystem must hold about 400,000 files of 2 KiB each. Which `mkfs.ext4` option should you add when you create it again?
  ja: この新しいファイルシステムには、2 KiB のファイルを約40万個保存する予定です。作成し直すときに `mkfs.ext4` に追加すべきオプションはどれですか。
  listing: |
    # mkfs.ext4 /dev/sdb1
    mke2fs 1.47.0 (5-Feb-2023)
    Creating filesystem with 524288 4k blocks and 131072 inodes
  options:
    - en: "`-i 4096`"
      key: true
      noteEn: One inode per 4096 bytes gives 524288 inodes.
      noteJa: 4096バイトごとに inode を1つ作るので、524288個になります。
    - en: "`-i 65536`"
      noteEn: A larger bytes-per-inode ratio gives even fewer inodes, 32768.
      noteJa: inode あたりのバイト数を大きくすると、32768個とさらに少なくなります。
    - en: "`-I 1024`"
      noteEn: Makes each inode larger without adding any.
      noteJa: inode 1つのサイズを大きくするだけで、数は増えません。
    - en: "`-T largefile`"
      noteEn: A profile for big files, with one inode per MiB.
      noteJa: 大きなファイル向けの設定で、inode は 1 MiB ごとに1つです。
  explanationEn: Each file needs an inode, and the default of one per 16 KiB gives only 131072 here. `-i` sets the bytes per inode, so a smaller value means more inodes; `-N` sets the number directly. The ratio cannot be changed after the filesystem is created.
  explanationJa: ファイルごとに inode が1つ必要ですが、デフォルトの 16 KiB ごとに1つでは131072個しか作られません。`-i` は inode あたりのバイト数を指定し、値が小さいほど inode が増えます。`-N` で個数を直接指定することもできます。この比率は、ファイルシステムの作成後には変更できません。

- id: 203.2-debugfs-read-only
  area: ext2/3/4 maintenance
  en: You try to remove a damaged file from an unmounted ext4 filesystem. What must you do for the request to succeed?
  ja: 未マウントの ext4 ファイルシステムから、破損したファイルを削除しようとしました。この操作を成功させるには何が必要ですか。
  listing: |
    # debugfs /dev/sdb1
    debugfs 1.47.0 (5-Feb-2023)
    debugfs:  rm broken.dat
    rm: Filesystem opened read/only
  options:
    - en: Start `debugfs` with `-w`
      ja: "`debugfs` を `-w` 付きで起動する"
      key: true
      noteEn: Opens the filesystem read-write.
      noteJa: ファイルシステムを読み書き可能で開きます。
    - en: Mount the filesystem with `-o rw` first
      ja: 先にファイルシステムを `-o rw` でマウントする
      noteEn: "`debugfs` opens the device itself, whatever the mount options."
      noteJa: "`debugfs` はマウントオプションに関係なく、デバイスを直接開きます。"
    - en: Start `debugfs` with `-c` to force it
      ja: "`debugfs` を `-c` 付きで強制的に起動する"
      noteEn: Catastrophic mode skips the bitmaps and does not enable writing.
      noteJa: ビットマップを読まずに開くモードで、書き込みは可能になりません。
    - en: Run `tune2fs -e continue` first
      ja: 先に `tune2fs -e continue` を実行する
      noteEn: Sets the kernel's error behaviour, which `debugfs` does not use.
      noteJa: エラー時のカーネルの動作を設定するもので、`debugfs` には影響しません。
  explanationEn: "`debugfs` examines and changes ext2/3/4 structures directly, without mounting. It opens the device read-only unless `-w` (write) is given, so `ls`, `stat` and `dump` are safe. Never use `-w` on a mounted filesystem, and run `e2fsck` after a change."
  explanationJa: "`debugfs` は、マウントせずに ext2/3/4 の内部構造を直接調査、変更するツールです。`-w`（write）を付けない限り読み取り専用で開くため、`ls`、`stat`、`dump` は安全に使えます。マウント中のファイルシステムには `-w` を使わず、変更後は `e2fsck` を実行します。"

- id: 203.2-debugfs-block-to-path
  area: ext2/3/4 maintenance
  en: You have worked out that block 81920 of an ext4 filesystem is unreadable. Which `debugfs` requests, in order, reveal the path of the affected file?
  ja: ext4 ファイルシステムのブロック81920が読み取れないことがわかりました。影響を受けるファイルのパスを調べるには、`debugfs` のコマンドをどの順に使いますか。
  options:
    - en: "`icheck` → `ncheck`"
      key: true
      noteEn: Maps the block to an inode, and the inode to its names.
      noteJa: ブロックから inode を求め、inode から名前を求めます。
    - en: "`ncheck` → `icheck`"
      noteEn: "`ncheck` needs an inode number, which is not known yet."
      noteJa: "`ncheck` には inode 番号が必要ですが、この時点ではわかっていません。"
    - en: "`lsdel` → `undel`"
      noteEn: Lists deleted inodes and restores one, which is useful mainly on ext2.
      noteJa: 削除された inode を一覧して復元する手順で、主に ext2 で役立ちます。
    - en: "`testb` → `stats`"
      noteEn: Tells whether the block is in use, then prints the superblock.
      noteJa: ブロックが使用中かどうかを調べ、スーパーブロックの内容を表示します。
  explanationEn: "`icheck BLOCK` prints the inode that uses a block, and `ncheck INODE` prints the path names of an inode. Together they tell you which file to restore from backup after a disk reports a bad sector."
  explanationJa: "`icheck ブロック番号` はそのブロックを使っている inode を、`ncheck inode番号` はその inode のパス名を表示します。この2つを組み合わせると、不良セクターが報告されたときに、どのファイルをバックアップから復元すべきかがわかります。"

- id: 203.2-superblock-readers
  area: ext2/3/4 maintenance
  en: Which commands show the mount count and the time of the last check of the ext4 filesystem on `/dev/sdb1`?
  ja: "`/dev/sdb1` の ext4 ファイルシステムについて、マウント回数と最後にチェックした日時を表示するコマンドはどれですか。"
  options:
    - en: "`dumpe2fs -h /dev/sdb1`"
      key: true
      noteEn: Prints the superblock without the block groups.
      noteJa: ブロックグループの情報を省いて、スーパーブロックの内容を表示します。
    - en: "`debugfs -R stats /dev/sdb1`"
      key: true
      noteEn: Runs the one request that prints the superblock and group summaries.
      noteJa: スーパーブロックとグループの概要を表示するコマンドを1つだけ実行します。
    - en: "`dumpe2fs -b /dev/sdb1`"
      noteEn: Prints only the blocks that are marked as bad.
      noteJa: 不良ブロックとして登録されたブロックだけを表示します。
    - en: "`fsck -N /dev/sdb1`"
      noteEn: Prints the checker command that would be run.
      noteJa: 実行される予定のチェックコマンドを表示するだけです。
  explanationEn: The superblock records the state, features, mount count and check times of an ext filesystem. `dumpe2fs -h`, `tune2fs -l` and the `stats` request of `debugfs` all print it, and all are safe while the filesystem is mounted.
  explanationJa: ext 系ファイルシステムのスーパーブロックには、状態、機能、マウント回数、チェック日時などが記録されています。`dumpe2fs -h`、`tune2fs -l`、`debugfs` の `stats` はいずれもその内容を表示し、マウント中でも安全に実行できます。

- id: 203.2-badblocks-via-e2fsck
  area: ext2/3/4 maintenance
  en: You suspect bad sectors under the unmounted ext4 filesystem on `/dev/sdb1`. Which command scans for them and stops the filesystem from using them, while keeping its files?
  ja: 未マウントの ext4 ファイルシステム `/dev/sdb1` に不良セクターの疑いがあります。ファイルを残したまま不良ブロックを検査し、以後使われないようにするコマンドはどれですか。
  options:
    - en: "`e2fsck -c /dev/sdb1`"
      key: true
      noteEn: Runs `badblocks` read-only and adds its findings to the bad block inode.
      noteJa: "`badblocks` を読み取り専用で実行し、結果を不良ブロック用の inode に登録します。"
    - en: "`mkfs.ext4 -c /dev/sdb1`"
      noteEn: Scans too, but then creates a new, empty filesystem.
      noteJa: 検査は行いますが、空のファイルシステムを新しく作成してしまいます。
    - en: "`badblocks -w /dev/sdb1`"
      noteEn: The write test overwrites the whole partition with patterns.
      noteJa: 書き込みテストで、パーティション全体をテストパターンで上書きします。
    - en: "`mkswap -c /dev/sdb1`"
      noteEn: Scans too, but then turns the partition into a swap area.
      noteJa: 検査は行いますが、パーティションをスワップ領域にしてしまいます。
  explanationEn: "`-c` (check) means a bad block scan in `e2fsck`, `mke2fs` and `mkswap` alike, but only `e2fsck` keeps the contents. It is safer than running `badblocks` yourself, since it passes the right block size. A disk that shows bad blocks should be replaced soon."
  explanationJa: "`-c`（check）は `e2fsck`、`mke2fs`、`mkswap` のいずれでも不良ブロックの検査を意味しますが、内容が残るのは `e2fsck` だけです。正しいブロックサイズが自動的に渡されるため、`badblocks` を直接実行するより安全です。不良ブロックが出たディスクは早めに交換します。"

- id: 203.2-btrfs-nested-snapshot
  area: Btrfs subvolumes, snapshots
  en: "`/data/www/uploads` contains many files. What is at `/data/snap/uploads` after these commands?"
  ja: "`/data/www/uploads` には多数のファイルがあります。次のコマンドの実行後、`/data/snap/uploads` はどうなっていますか。"
  listing: |
    # btrfs subvolume list /data
    ID 256 gen 41 top level 5 path www
    ID 257 gen 41 top level 256 path www/uploads
    # btrfs subvolume snapshot /data/www /data/snap
    Create a snapshot of '/data/www' in '/data/snap'
  options:
    - en: An empty directory
      ja: 空のディレクトリになっている
      key: true
      noteEn: A snapshot stops at the boundary of a nested subvolume.
      noteJa: スナップショットは、入れ子のサブボリュームの中までは及びません。
    - en: The files as they were at that moment
      ja: 作成時点のファイルが入っている
      noteEn: That would be so if `uploads` were an ordinary directory.
      noteJa: "`uploads` が通常のディレクトリであれば、こうなります。"
    - en: A live view of the original files
      ja: 元のファイルの最新の状態が見える
      noteEn: That is how a bind mount behaves, not a snapshot.
      noteJa: スナップショットではなく、バインドマウントの動作です。
    - en: A symbolic link to the original
      ja: 元の場所へのシンボリックリンクになっている
      noteEn: Btrfs leaves an empty stub there and creates no link.
      noteJa: Btrfs は空のディレクトリを残すだけで、リンクは作りません。
  explanationEn: The list shows that `uploads` is a subvolume of its own, inside `www`. Btrfs snapshots are not recursive, so each nested subvolume needs its own snapshot. This is also the usual way to keep logs or caches out of snapshots.
  explanationJa: 一覧から、`uploads` は `www` の中にある独立したサブボリュームだとわかります。Btrfs のスナップショットは再帰的ではないため、入れ子のサブボリュームには個別にスナップショットが必要です。この性質は、ログやキャッシュをスナップショットの対象から外す目的にも使われます。

- id: 203.2-btrfs-snapshot-properties
  area: Btrfs subvolumes, snapshots
  en: Which statements are true of a snapshot made by `btrfs subvolume snapshot` with no options?
  ja: オプションなしの `btrfs subvolume snapshot` で作成したスナップショットについて、正しい説明はどれですか。
  options:
    - en: It shares unchanged data blocks with its source
      ja: 変更のないデータブロックを作成元と共有する
      key: true
      noteEn: Copy-on-write allocates new blocks only for changes.
      noteJa: コピーオンライトにより、変更された部分にだけ新しいブロックが割り当てられます。
    - en: Its files can be modified
      ja: 中のファイルを変更できる
      key: true
      noteEn: A snapshot is writable unless it is created with `-r`.
      noteJa: "`-r` を付けて作成しない限り、書き込み可能です。"
    - en: It becomes invalid if its source is deleted
      ja: 作成元を削除すると使えなくなる
      noteEn: Shared blocks stay for as long as any subvolume refers to them.
      noteJa: 共有されたブロックは、参照するサブボリュームがある限り残ります。
    - en: It can be created on another Btrfs filesystem
      ja: 別の Btrfs ファイルシステム上に作成できる
      noteEn: Copying one elsewhere takes `btrfs send` and `btrfs receive`.
      noteJa: 別の場所へ複製するには、`btrfs send` と `btrfs receive` を使います。
  explanationEn: A snapshot is a subvolume that starts out with the same contents as another, in the same filesystem. It is created at once and takes almost no space at first. It is not a backup, since damage to a shared block affects both.
  explanationJa: スナップショットは、同じファイルシステム内に作られる、作成元と同じ内容から始まるサブボリュームです。瞬時に作成でき、最初はほとんど容量を使いません。共有しているブロックが壊れると両方に影響するため、バックアップの代わりにはなりません。

- id: 203.2-btrfs-set-default
  area: Btrfs subvolumes, snapshots
  en: The `/etc/fstab` entry for `/data` names no subvolume. Which command makes the snapshot appear as `/data` from the next mount on?
  ja: "`/etc/fstab` の `/data` のエントリでは、サブボリュームを指定していません。次回のマウントから、このスナップショットが `/data` として見えるようにするコマンドはどれですか。"
  listing: |
    # btrfs subvolume list /data
    ID 258 gen 112 top level 5 path before-upgrade
  options:
    - en: "`btrfs subvolume set-default 258 /data`"
      key: true
      noteEn: Makes the subvolume with that ID the one mounted by default.
      noteJa: この ID のサブボリュームを、デフォルトでマウントされるものにします。
    - en: "`btrfs subvolume set-default 5 /data`"
      noteEn: ID 5 is the top-level subvolume, the initial default.
      noteJa: ID 5はトップレベルのサブボリュームで、初期状態のデフォルトです。
    - en: "`btrfs subvolume find-new /data 112`"
      noteEn: Lists the files changed since generation 112.
      noteJa: 世代112以降に変更されたファイルを一覧表示します。
    - en: "`btrfs subvolume sync /data 258`"
      noteEn: Waits until a deleted subvolume has been cleaned up.
      noteJa: 削除したサブボリュームの後処理が終わるまで待ちます。
  explanationEn: The mount options `subvol=` and `subvolid=` choose a subvolume, and without them Btrfs mounts the default one. `set-default` changes that default, which is one way to roll back to a snapshot. `get-default` shows the current setting.
  explanationJa: マウントするサブボリュームはオプションの `subvol=` や `subvolid=` で選び、指定がなければデフォルトのサブボリュームがマウントされます。`set-default` はこのデフォルトを変更するもので、スナップショットへのロールバックにも使われます。現在の設定は `get-default` で確認します。

- id: 203.2-btrfs-scrub
  area: Btrfs subvolumes, snapshots
  en: A Btrfs RAID 1 filesystem is mounted at `/data`. Which command is meant for verifying the checksums of every copy of its data and repairing bad blocks from the good copy?
  ja: RAID 1 構成の Btrfs が `/data` にマウントされています。データのすべてのコピーのチェックサムを検証し、壊れたブロックを正常なコピーから修復するためのコマンドはどれですか。
  options:
    - en: "`btrfs scrub start /data`"
      key: true
      noteEn: Reads all data and metadata in the background while the filesystem is in use.
      noteJa: 使用中のまま、バックグラウンドですべてのデータとメタデータを読み取ります。
    - en: "`btrfs check --repair /data`"
      noteEn: A last-resort structural repair, run on an unmounted device.
      noteJa: 未マウントのデバイスに対して行う、最終手段の構造修復です。
    - en: "`btrfs balance start /data`"
      noteEn: Redistributes block groups across the devices.
      noteJa: ブロックグループをデバイス間で再配置します。
    - en: "`btrfs device stats /data`"
      noteEn: Prints the error counters that have been recorded so far.
      noteJa: これまでに記録されたエラーの件数を表示します。
  explanationEn: Btrfs stores a checksum for data and metadata blocks. A scrub reads them all and, where the profile keeps a second copy, rewrites the damaged one. Follow its progress with `btrfs scrub status`.
  explanationJa: Btrfs は、データとメタデータのブロックごとにチェックサムを保持しています。スクラブはそれらをすべて読み取り、冗長なコピーがあれば壊れたほうを書き直します。進行状況は `btrfs scrub status` で確認します。

- id: 203.2-btrfs-convert-saved
  area: Btrfs subvolumes, snapshots
  en: "`btrfs-convert` turned this filesystem from ext4 into Btrfs. What is the consequence of deleting the subvolume shown?"
  ja: このファイルシステムは `btrfs-convert` で ext4 から Btrfs に変換したものです。表示されているサブボリュームを削除するとどうなりますか。
  listing: |
    # btrfs subvolume list /data
    ID 256 gen 3 top level 5 path ext2_saved
    # ls /data/ext2_saved
    image
  options:
    - en: The conversion can no longer be rolled back
      ja: 変換前の状態にロールバックできなくなる
      key: true
      noteEn: "`btrfs-convert -r` restores the old filesystem from this image."
      noteJa: "`btrfs-convert -r` は、このイメージから元のファイルシステムを復元します。"
    - en: The files from before the conversion are lost
      ja: 変換前からあったファイルがすべて失われる
      noteEn: Btrfs has its own references to their data blocks.
      noteJa: それらのデータブロックは、Btrfs 側からも参照されています。
    - en: The filesystem turns back into ext4
      ja: ファイルシステムが ext4 に戻る
      noteEn: Going back takes `btrfs-convert -r`, with the image intact.
      noteJa: 元に戻すには、イメージを残したまま `btrfs-convert -r` を実行します。
    - en: Snapshots can no longer be created
      ja: スナップショットを作成できなくなる
      noteEn: Snapshots do not depend on the saved image.
      noteJa: スナップショットは、保存されたイメージとは無関係です。
  explanationEn: "`btrfs-convert` writes Btrfs metadata into the free space of an unmounted ext2/3/4 filesystem and keeps the original as `ext2_saved/image`. Deleting that subvolume frees its space and makes the conversion final. A rollback discards everything changed since the conversion."
  explanationJa: "`btrfs-convert` は、未マウントの ext2/3/4 の空き領域に Btrfs のメタデータを書き込み、元のファイルシステムを `ext2_saved/image` として残します。このサブボリュームを削除すると容量が解放され、変換が確定します。なお、ロールバックすると変換後の変更はすべて失われます。"

- id: 203.2-xfs-info-size
  area: XFS maintenance
  en: According to this `xfs_info` excerpt, how large is the data section of the filesystem?
  ja: この `xfs_info` の出力（抜粋）によると、ファイルシステムのデータセクションのサイズはどれですか。
  listing: |
    meta-data=/dev/sdc1     isize=512    agcount=4, agsize=131072 blks
             =              sectsz=512   attr=2, projid32bit=1
    data     =              bsize=4096   blocks=524288, imaxpct=25
             =              sunit=0      swidth=0 blks
    naming   =version 2     bsize=4096   ascii-ci=0, ftype=1
    log      =internal log  bsize=4096   blocks=16384, version=2
    realtime =none          extsz=4096   blocks=0, rtextents=0
  options:
    - en: 2048 MiB
      key: true
      noteEn: 524288 blocks of 4096 bytes.
      noteJa: 4096バイトのブロックが524288個あります。
    - en: 512 MiB
      noteEn: The size of one of the four allocation groups.
      noteJa: 4つあるアロケーショングループの1つ分のサイズです。
    - en: 256 MiB
      noteEn: Multiplies the block count by the sector size instead of the block size.
      noteJa: ブロック数に、ブロックサイズではなくセクターサイズを掛けた値です。
    - en: 64 MiB
      noteEn: The size of the log, which is the XFS journal.
      noteJa: XFS のジャーナルであるログのサイズです。
  explanationEn: "`xfs_info` prints the geometry of an XFS filesystem. On the `data` line, `bsize` times `blocks` is its size. The space is divided into `agcount` allocation groups that manage their own inodes and free space, so that they can work in parallel."
  explanationJa: "`xfs_info` は XFS ファイルシステムの構成情報を表示します。`data` の行の `bsize` と `blocks` の積がサイズです。領域は `agcount` 個のアロケーショングループに分かれ、それぞれが inode と空き領域を管理するため、並列に処理できます。"

- id: 203.2-xfs-check-replacement
  area: XFS maintenance
  en: An old script runs `xfs_check /dev/sdc1`, a command that current xfsprogs no longer ships. Which command does the same job?
  ja: 古いスクリプトが `xfs_check /dev/sdc1` を実行していますが、現在の xfsprogs にこのコマンドはありません。同じ役割を果たすコマンドはどれですか。
  options:
    - en: "`xfs_repair -n /dev/sdc1`"
      key: true
      noteEn: No-modify mode reports inconsistencies and changes nothing.
      noteJa: 何も変更せず、不整合の報告だけを行います。
    - en: "`xfs_repair -L /dev/sdc1`"
      noteEn: Zeroes the log and repairs, which can lose recent changes.
      noteJa: ログを消去して修復するため、直前の変更が失われることがあります。
    - en: "`fsck.xfs /dev/sdc1`"
      noteEn: Exits successfully without checking anything.
      noteJa: 何もチェックせずに正常終了します。
    - en: "`xfs_info /dev/sdc1`"
      noteEn: Prints the geometry and makes no consistency check.
      noteJa: 構成情報を表示するだけで、整合性はチェックしません。
  explanationEn: "`xfs_check` checked an unmounted XFS filesystem without repairing it, and `xfs_repair -n` has replaced it. `fsck.xfs` exists only so that boot-time checks succeed, since XFS recovers by replaying its log when it is mounted."
  explanationJa: "`xfs_check` は未マウントの XFS を修復せずにチェックするコマンドで、現在は `xfs_repair -n` に置き換えられています。XFS はマウント時にログを再生して回復するため、`fsck.xfs` は起動時のチェックを成功させるためだけに存在します。"

- id: 203.2-xfsdump-levels
  area: XFS maintenance
  en: These dumps were taken on four successive nights. After restoring `sun.dump`, which dumps are the fewest needed to reach Wednesday's state?
  ja: 4晩続けて次のダンプを取得しました。`sun.dump` を復元した後、水曜日の状態に戻すために最低限必要なダンプはどれですか。
  listing: |
    xfsdump -l 0 -f /backup/sun.dump /home
    xfsdump -l 1 -f /backup/mon.dump /home
    xfsdump -l 2 -f /backup/tue.dump /home
    xfsdump -l 2 -f /backup/wed.dump /home
  options:
    - en: "`mon.dump` → `wed.dump`"
      key: true
      noteEn: Wednesday's level 2 holds everything since Monday's level 1.
      noteJa: 水曜日のレベル2には、月曜日のレベル1以降の変更がすべて入っています。
    - en: "`wed.dump`"
      noteEn: Lacks the changes between Sunday and Monday.
      noteJa: 日曜日から月曜日までの変更が欠けます。
    - en: "`tue.dump` → `wed.dump`"
      noteEn: Both are based on Monday's dump, which is missing.
      noteJa: どちらも月曜日のダンプを基準としていますが、それが抜けています。
    - en: "`mon.dump` → `tue.dump` → `wed.dump`"
      noteEn: Tuesday's dump would be needed only if Wednesday's were level 3 or higher.
      noteJa: 火曜日のダンプが必要になるのは、水曜日がレベル3以上の場合です。
  explanationEn: Level 0 is a full dump. Levels 1 to 9 hold what has changed since the most recent dump of a lower level, which `xfsdump` finds in its inventory. Apply the chain in order with `xfsrestore -r`, the cumulative mode.
  explanationJa: レベル0はフルダンプです。レベル1〜9には、それより小さいレベルの直近のダンプ以降の変更が入り、基準となるダンプは `xfsdump` がインベントリから判断します。復元するときは、累積モードの `xfsrestore -r` で順に適用します。

- id: 203.2-xfs-tools-mounted
  area: XFS maintenance
  en: Which tools require the XFS filesystem that they work on to be mounted?
  ja: 対象の XFS ファイルシステムがマウントされていることを必要とするツールはどれですか。
  options:
    - en: "`xfsdump`"
      key: true
      noteEn: Reads the files through the kernel, so it dumps mounted filesystems only.
      noteJa: カーネルを通じてファイルを読むため、マウント中のものだけをダンプできます。
    - en: "`xfs_growfs`"
      key: true
      noteEn: Asks the kernel to enlarge a mounted filesystem.
      noteJa: マウント中のファイルシステムの拡張をカーネルに要求します。
    - en: "`xfs_repair`"
      noteEn: Writes to the device directly and needs it unmounted.
      noteJa: デバイスに直接書き込むため、アンマウントが必要です。
    - en: "`xfs_admin -U`"
      noteEn: Changes the UUID, and refuses a mounted filesystem.
      noteJa: UUID を変更するもので、マウント中は実行できません。
  explanationEn: Backing up, growing and defragmenting XFS are online operations, done with `xfsdump`, `xfs_growfs` and `xfs_fsr`. Repairing it or changing its UUID edits the structures on the device, so the filesystem must be unmounted.
  explanationJa: XFS のバックアップ、拡張、デフラグはマウントしたまま行う操作で、それぞれ `xfsdump`、`xfs_growfs`、`xfs_fsr` を使います。修復や UUID の変更はデバイス上の構造を直接書き換えるため、アンマウントしてから行います。

- id: 203.2-xfs-repair-zero-log
  area: XFS maintenance
  en: "`xfs_repair` refuses to run because the log holds changes to replay, but every attempt to mount the filesystem fails too. You have made an image of the device. Which option lets the repair proceed?"
  ja: ログに未反映の変更があるため `xfs_repair` が実行を拒否しますが、マウントも毎回失敗します。デバイスのイメージは取得済みです。修復を進めるためのオプションはどれですか。
  options:
    - en: "`-L`"
      key: true
      noteEn: Forces the log to be zeroed, giving up the changes in it.
      noteJa: ログを強制的に消去し、その中の変更を破棄します。
    - en: "`-l`"
      noteEn: Names the device of an external log.
      noteJa: 外部ログのデバイスを指定します。
    - en: "`-f`"
      noteEn: Says that the filesystem is in a regular file; it does not mean force.
      noteJa: 対象が通常ファイルであることを示すもので、強制の意味ではありません。
    - en: "`-n`"
      noteEn: Only reports what would be repaired.
      noteJa: 修復する予定の内容を報告するだけです。
  explanationEn: Only the kernel can replay an XFS log, so the first remedy is to mount and unmount the filesystem. If that is impossible, `xfs_repair -L` discards the log. Metadata updates that were in progress are lost, so it is a last resort.
  explanationJa: XFS のログを再生できるのはカーネルだけなので、まずはマウントとアンマウントを試します。それができない場合は、`xfs_repair -L` でログを破棄します。処理中だったメタデータの更新が失われるため、最終手段です。

- id: 203.2-zfs-characteristics
  area: ZFS (awareness)
  en: Which statements about ZFS on Linux are true?
  ja: Linux 上の ZFS について、正しい説明はどれですか。
  options:
    - en: Its filesystems draw space from a shared pool of disks
      ja: 各ファイルシステムは、ディスクをまとめたプールの容量を共有する
      key: true
      noteEn: ZFS combines the volume manager, RAID and the filesystem.
      noteJa: ZFS は、ボリューム管理、RAID、ファイルシステムを統合しています。
    - en: It is maintained outside the mainline kernel
      ja: メインラインのカーネルとは別に開発されている
      key: true
      noteEn: OpenZFS is under the CDDL and ships as a separate module.
      noteJa: OpenZFS のライセンスは CDDL で、別のモジュールとして提供されます。
    - en: It needs `mdadm` underneath for redundancy
      ja: 冗長化するには、下位に `mdadm` が必要である
      noteEn: Mirrors and RAID-Z are built in.
      noteJa: ミラーと RAID-Z の機能を内蔵しています。
    - en: It must be checked offline with `fsck` after a crash
      ja: クラッシュ後は、アンマウントして `fsck` でチェックする必要がある
      noteEn: Copy-on-write keeps it consistent, and `zpool scrub` verifies it online.
      noteJa: コピーオンライトで整合性が保たれ、検証は `zpool scrub` でオンラインのまま行います。
  explanationEn: ZFS came from Sun's Solaris and offers pooled storage, checksums, snapshots and RAID-Z. `zpool` manages pools, and `zfs` manages the datasets in them. Its licence is generally held to be incompatible with the GPL, so unlike Btrfs it is not part of Linux itself.
  explanationJa: ZFS は Sun の Solaris に由来し、ストレージプール、チェックサム、スナップショット、RAID-Z などを備えています。プールは `zpool` で、その中のデータセットは `zfs` で管理します。ライセンスが GPL と両立しないとされているため、Btrfs と異なり Linux 本体には含まれていません。

- id: 203.2-smart-attributes
  area: SMART disk monitoring
  en: These are selected columns of `smartctl -A` for a hard disk. What do they show?
  ja: これは、ハードディスクに対する `smartctl -A` の出力から一部の列を抜き出したものです。読み取れることはどれですか。
  listing: |
    ID# ATTRIBUTE_NAME          VALUE WORST THRESH TYPE      RAW_VALUE
      5 Reallocated_Sector_Ct   100   100   010    Pre-fail  0
    194 Temperature_Celsius     112   098   000    Old_age   38
    197 Current_Pending_Sector  099   099   000    Old_age   24
    199 UDMA_CRC_Error_Count    200   200   000    Old_age   0
  options:
    - en: 24 sectors could not be read and may be remapped
      ja: 読み取れず、代替処理を保留中のセクターが24個ある
      key: true
      noteEn: The raw value of attribute 197 counts such sectors.
      noteJa: 属性197の生の値は、そのようなセクターの個数です。
    - en: 100 sectors have already been remapped
      ja: 代替処理済みのセクターが100個ある
      noteEn: 100 is a normalized score; the raw count is 0.
      noteJa: 100は正規化された値で、実際の個数は0です。
    - en: "`Pre-fail` means that attribute 5 has failed"
      ja: "`Pre-fail` とあるので、属性5は異常である"
      noteEn: "`Pre-fail` is the attribute's kind, and its value is far above the threshold."
      noteJa: "`Pre-fail` は属性の種別であり、値はしきい値を大きく上回っています。"
    - en: A faulty cable has caused 200 data transfer errors
      ja: ケーブルの不良によるデータ転送エラーが200回発生している
      noteEn: The raw count of CRC errors is 0.
      noteJa: CRC エラーの実際の回数は0です。
  explanationEn: "`VALUE` is a normalized score where higher is better, and an attribute fails when it falls to `THRESH` or below. `RAW_VALUE` holds the actual count or temperature. Pending or reallocated sectors are an early warning even while the overall health is `PASSED`."
  explanationJa: "`VALUE` は大きいほど良好な正規化値で、`THRESH` 以下になるとその属性は異常と判定されます。実際の個数や温度は `RAW_VALUE` に表示されます。総合判定が `PASSED` でも、代替処理保留中や代替処理済みのセクターは故障の前兆です。"

- id: 203.2-smartd-schedule
  area: SMART disk monitoring
  en: Which self-test does `smartd` schedule with this line of `smartd.conf`?
  ja: "`smartd.conf` のこの行によって、`smartd` はどのセルフテストを実行しますか。"
  listing: |
    /dev/sda -a -m admin@example.com -s L/../../7/03
  options:
    - en: A long test on Sundays, from 03:00
      ja: 毎週日曜日の3時台に長時間テスト
      key: true
      noteEn: The 7 is the day of the week, and 03 is the hour.
      noteJa: 7は曜日、03は時を表します。
    - en: A long test every day, from 07:03
      ja: 毎日7時3分に長時間テスト
      noteEn: The pattern has no field for minutes.
      noteJa: このパターンに分のフィールドはありません。
    - en: A long test on the 7th of each month, from 03:00
      ja: 毎月7日の3時台に長時間テスト
      noteEn: That would be `L/../07/./03`.
      noteJa: その場合は `L/../07/./03` と記述します。
    - en: A long test on Wednesdays, from 07:00
      ja: 毎週水曜日の7時台に長時間テスト
      noteEn: That would be `L/../../3/07`.
      noteJa: その場合は `L/../../3/07` と記述します。
  explanationEn: "`-s` takes a regular expression for `T/MM/DD/d/HH`: test type (`S` short, `L` long), month, day, weekday (1 is Monday, 7 is Sunday) and hour. `-a` turns on the usual monitoring, and `-m` mails warnings to the address."
  explanationJa: "`-s` には `T/MM/DD/d/HH` に一致する正規表現を指定します。順に、テストの種類（`S` は短時間、`L` は長時間）、月、日、曜日（1が月曜、7が日曜）、時です。`-a` は標準的な監視を有効にし、`-m` は警告メールの宛先を指定します。"

- id: 203.2-smart-test-background
  area: SMART disk monitoring
  en: You run `smartctl -t long /dev/sda` on a disk with mounted filesystems, and the prompt returns within a second. What is happening?
  ja: ファイルシステムをマウント中のディスクに `smartctl -t long /dev/sda` を実行したところ、すぐにプロンプトが戻りました。どのような状態ですか。
  options:
    - en: The drive is testing itself while it serves I/O
      ja: ドライブが I/O を処理しながら自身をテストしている
      key: true
      noteEn: The firmware runs the test and records the result in its own log.
      noteJa: ファームウェアがテストを実行し、結果をドライブ内のログに記録します。
    - en: The test is waiting until the disk is unmounted
      ja: アンマウントされるまでテストが保留されている
      noteEn: A self-test does not alter data and needs no unmounting.
      noteJa: セルフテストはデータを変更しないため、アンマウントは不要です。
    - en: "`smartd` is reading every sector in the background"
      ja: "`smartd` がバックグラウンドで全セクターを読み取っている"
      noteEn: "`smartd` polls and schedules, and need not be running at all."
      noteJa: "`smartd` は定期的な監視とテストの予約を行うもので、動いていなくてもかまいません。"
    - en: The test has finished without any error
      ja: テストがエラーなしで完了している
      noteEn: A long test scans the whole surface and can take hours.
      noteJa: 長時間テストは全領域を走査するため、数時間かかることもあります。
  explanationEn: "`smartctl -t` only tells the drive to start a self-test, and prints the expected duration. The disk stays usable, if somewhat slower. Read the outcome later with `smartctl -l selftest`, or abort the test with `-X`."
  explanationJa: "`smartctl -t` は、ドライブにセルフテストの開始を指示し、所要時間の目安を表示するだけです。多少遅くなりますが、ディスクはそのまま使用できます。結果は後から `smartctl -l selftest` で確認し、中止するには `-X` を使います。"
