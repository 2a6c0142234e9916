ideas:
  - en: "A new disk is prepared in three steps: partition the disk (`/dev/sdb`), create a filesystem on the partition (`/dev/sdb1`), and mount it. Swap space takes `mkswap` and `swapon` instead of the last two."
    ja: 新しいディスクは、ディスク（`/dev/sdb`）のパーティション分割、パーティション（`/dev/sdb1`）へのファイルシステムの作成、マウントの3段階で準備します。スワップ領域では、後の2つの代わりに `mkswap` と `swapon` を使います。
  - en: MBR covers up to 2 TiB and has four primary partitions; one can be an extended partition that holds logical ones, numbered from 5. GPT covers larger disks and has 128 entries by default, with no extended or logical partitions.
    ja: MBR で扱えるのは 2 TiB までで、基本パーティションは4つです。そのうち1つを拡張パーティションにすると、5番から始まる論理パーティションを作成できます。GPT はより大きなディスクに対応し、デフォルトで128個のエントリを持ち、拡張や論理の区別はありません。
  - en: ext2 has no journal; ext3, ext4 and XFS do. VFAT and exFAT are for media shared with other systems, and only exFAT holds files of 4 GiB or more.
    ja: ext2 にはジャーナルがなく、ext3、ext4、XFS にはあります。VFAT と exFAT は他の OS と共用するメディア向けで、このうち 4 GiB 以上のファイルを保存できるのは exFAT だけです。
  - en: Btrfs is a copy-on-write filesystem that can span several devices and compress files transparently. Its subvolumes share one pool of space and can be mounted and snapshotted separately.
    ja: Btrfs はコピーオンライト方式のファイルシステムで、複数デバイスにまたがる構成や透過的な圧縮が可能です。サブボリュームは空き領域を共有しつつ、個別にマウントやスナップショットの取得ができます。
table:
  - code: fdisk -l
    en: List partition tables
    ja: パーティションテーブルを表示する
  - code: p, n, d, t
    en: Print, new, delete and type, in `fdisk` and `gdisk`
    ja: "`fdisk` と `gdisk` での表示、作成、削除、タイプ変更"
  - code: w, q
    en: Save and exit; exit without saving
    ja: 保存して終了、保存せずに終了
  - code: 83, 82, 8e
    en: MBR type codes for Linux, swap and LVM
    ja: MBR のタイプコード（Linux、スワップ、LVM）
  - code: gdisk DISK
    en: Edit a GPT disk
    ja: GPT のディスクを編集する
  - code: parted DISK mklabel gpt
    en: New partition table (`msdos` for MBR)
    ja: パーティションテーブルを作成する（MBR は `msdos`）
  - code: parted DISK mkpart
    en: Create a partition
    ja: パーティションを作成する
  - code: mkfs -t TYPE
    en: Run `mkfs.TYPE`; ext2 without `-t`
    ja: "`mkfs.TYPE` を呼び出す（`-t` の省略時は ext2）"
  - code: mke2fs -j
    en: Create ext3
    ja: ext3 を作成する
  - code: mkfs.xfs -f
    en: Create XFS over an existing filesystem
    ja: 既存のファイルシステムを上書きして XFS を作成する
  - code: mkfs.vfat -F 32
    en: Create FAT32
    ja: FAT32 を作成する
  - code: mkfs.exfat
    en: Create exFAT
    ja: exFAT を作成する
  - code: mkfs.btrfs -d raid1
    en: Create Btrfs with mirrored data
    ja: データをミラーリングする Btrfs を作成する
  - code: btrfs subvolume create
    en: Create a subvolume
    ja: サブボリュームを作成する
  - code: mkswap
    en: Format swap space
    ja: スワップ領域を初期化する
traps:
  - en: "`fdisk` and `gdisk` save only on `w`; `parted` applies every command immediately."
    ja: "`fdisk` と `gdisk` は `w` で初めて保存しますが、`parted` は各コマンドを直ちに反映します。"
  - en: Neither a type code nor the filesystem name in `mkpart` formats anything.
    ja: タイプコードを設定しても、`mkpart` にファイルシステム名を指定しても、フォーマットはされません。
  - en: "`mklabel` in `parted` replaces the whole partition table. It has nothing to do with a filesystem label."
    ja: "`parted` の `mklabel` はパーティションテーブル全体を作り直します。ファイルシステムのラベルとは無関係です。"
  - en: "`mkswap` does not activate the space; `swapon` does."
    ja: "`mkswap` だけではスワップ領域は有効になりません。`swapon` が必要です。"
