ideas:
  - en: "`mkfs` and `fsck` are front ends that call `mkfs.TYPE` and `fsck.TYPE`. For ext2/3/4, `dumpe2fs` shows the superblock and block groups, `tune2fs` changes settings, and `debugfs` reaches individual inodes and blocks. The block size and inode ratio are fixed at creation."
    ja: "`mkfs` と `fsck` は、`mkfs.種類` と `fsck.種類` を呼び出すフロントエンドです。ext2/3/4 では、`dumpe2fs` でスーパーブロックとブロックグループを表示し、`tune2fs` で設定を変更し、`debugfs` で個々の inode やブロックを操作します。ブロックサイズと inode の比率は作成時に決まります。"
  - en: Btrfs is a copy-on-write filesystem made of subvolumes, each of which can be mounted with `subvol=`. A snapshot is a subvolume that shares its blocks with the source. ZFS offers similar features from outside the mainline kernel, managed with `zpool` and `zfs`.
    ja: Btrfs はサブボリュームで構成されるコピーオンライトのファイルシステムで、各サブボリュームは `subvol=` でマウントできます。スナップショットは、作成元とブロックを共有するサブボリュームです。ZFS も同様の機能を持ちますが、メインラインのカーネルには含まれず、`zpool` と `zfs` で管理します。
  - en: XFS has its own tools. `xfs_repair` works on an unmounted filesystem, and `xfs_repair -n` has replaced `xfs_check`. `xfsdump` backs up a mounted one at levels 0 to 9, and `xfsrestore` reads the dumps.
    ja: XFS には専用のツールがあります。`xfs_repair` は未マウントの状態で使い、`xfs_check` は `xfs_repair -n` に置き換えられました。`xfsdump` はマウント中のファイルシステムをレベル0〜9でバックアップし、`xfsrestore` で復元します。
  - en: SMART is a drive's own health monitoring. `smartctl` queries it and starts self-tests on demand. The daemon `smartd` polls every 30 minutes by default, and logs or mails warnings as `smartd.conf` says.
    ja: SMART は、ドライブ自身が持つ自己診断機能です。`smartctl` は、必要なときに情報の表示やセルフテストの開始を行います。デーモンの `smartd` はデフォルトで30分ごとに状態を調べ、`smartd.conf` に従って警告をログやメールで通知します。
table:
  - code: mkfs.ext4 -i BYTES
    en: Bytes per inode; smaller gives more inodes
    ja: inode あたりのバイト数。小さいほど inode が増える
  - code: e2fsck -c
    en: Scan for bad blocks and record them
    ja: 不良ブロックを検査して登録する
  - code: dumpe2fs -h
    en: Show only the superblock
    ja: スーパーブロックだけを表示する
  - code: tune2fs -i, -e, -U, -O
    en: Set the check interval, error behaviour, UUID, features
    ja: チェック間隔、エラー時の動作、UUID、機能を設定する
  - code: debugfs -w, -R
    en: Open for writing; run one request
    ja: 書き込み可能で開く、コマンドを1つ実行する
  - code: btrfs subvolume snapshot -r
    en: Create a read-only snapshot
    ja: 読み取り専用のスナップショットを作成する
  - code: btrfs subvolume list, delete
    en: List or remove subvolumes and snapshots
    ja: サブボリュームとスナップショットを一覧表示する、削除する
  - code: btrfs scrub start
    en: Verify checksums while mounted
    ja: マウントしたままチェックサムを検証する
  - code: btrfs-convert
    en: Convert ext2/3/4 in place; `-r` rolls back
    ja: ext2/3/4 をその場で変換する。`-r` で元に戻す
  - code: xfs_info
    en: Show the geometry of an XFS filesystem
    ja: XFS の構成情報を表示する
  - code: xfs_repair -n, -L
    en: Check only; zero the log as a last resort
    ja: チェックのみ行う、最終手段としてログを消去する
  - code: xfsdump -l N -f DEST FS
    en: Dump what changed since the last lower level
    ja: より小さいレベルの直近のダンプ以降の変更を保存する
  - code: xfsrestore -f DUMP DIR
    en: Restore; `-t` lists, `-r` applies increments
    ja: 復元する。`-t` は一覧、`-r` は増分の適用
  - code: smartctl -H, -A, -a
    en: Show the health verdict, the attributes, everything
    ja: 総合判定、属性、すべての情報を表示する
  - code: smartctl -t short|long
    en: Start a self-test; `-l selftest` shows the results
    ja: セルフテストを開始する。結果は `-l selftest` で確認する
traps:
  - en: Exit status 1 from `fsck` means that errors were corrected. 4 means that some remain.
    ja: "`fsck` の終了ステータス1は、エラーを修正したという意味です。エラーが残っている場合は4です。"
  - en: A plain `fsck` on XFS succeeds without checking anything.
    ja: XFS に対して単に `fsck` を実行しても、何もチェックされずに正常終了します。
  - en: A Btrfs snapshot is writable by default, omits nested subvolumes and is no backup.
    ja: Btrfs のスナップショットはデフォルトで書き込み可能で、入れ子のサブボリュームを含まず、バックアップの代わりにもなりません。
  - en: In SMART attributes, `Pre-fail` is a kind and not a state. Compare `VALUE` with `THRESH`, and read counts from `RAW_VALUE`.
    ja: SMART 属性の `Pre-fail` は種別であり、状態ではありません。`VALUE` を `THRESH` と比較し、個数は `RAW_VALUE` で確認します。
