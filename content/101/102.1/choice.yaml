- id: 102.1-mail-server-var
  area: layout by server role
  en: You are partitioning a mail relay whose queue and logs can grow suddenly. Which directory most needs its own filesystem, so that this growth cannot fill the root filesystem?
  ja: キューとログが急増することのあるメール中継サーバーのパーティションを設計しています。その増加でルートファイルシステムがあふれないよう、最優先で独立したファイルシステムにすべきディレクトリはどれですか。
  options:
    - en: "`/var`"
      key: true
      noteEn: Holds variable data, including `/var/spool` and `/var/log`.
      noteJa: "`/var/spool` や `/var/log` などの可変データを格納します。"
    - en: "`/usr`"
      noteEn: Holds programs and libraries, and grows only when software is installed.
      noteJa: プログラムやライブラリを格納し、増えるのはソフトウェアの導入時だけです。
    - en: "`/home`"
      noteEn: Holds users' own files, of which a relay has very few.
      noteJa: ユーザーのファイルを格納しますが、中継サーバーではほとんど使いません。
    - en: "`/opt`"
      noteEn: Holds add-on software, not queues or system logs.
      noteJa: 追加ソフトウェアの置き場所で、キューやシステムログは置きません。
  explanationEn: Logs, mail and print queues, caches and many databases live under `/var`. On its own filesystem, runaway growth fills only that filesystem, and the rest of the system can still write.
  explanationJa: ログ、メールや印刷のキュー、キャッシュ、多くのデータベースは `/var` 以下に置かれます。独立したファイルシステムにしておけば、急増しても満杯になるのはそこだけで、ほかの領域には書き込みを続けられます。

- id: 102.1-separate-home-benefits
  area: layout by server role
  en: A shared development server has `/home` on its own partition. What are the benefits of this layout?
  ja: 共用の開発サーバーで、`/home` を独立したパーティションにしています。この構成の利点はどれですか。
  options:
    - en: The OS can be reinstalled without reformatting the users' data
      ja: ユーザーのデータをフォーマットせずに OS を再インストールできる
      key: true
      noteEn: The installer formats `/` and only mounts the existing `/home`.
      noteJa: "`/` だけをフォーマットし、既存の `/home` はマウントするだけで済みます。"
    - en: Large home directories cannot fill the root filesystem
      ja: ホームディレクトリが肥大化してもルートファイルシステムはあふれない
      key: true
      noteEn: Each filesystem has its own free space.
      noteJa: 空き容量はファイルシステムごとに独立しています。
    - en: The users' data survives a hardware failure of the disk
      ja: ディスクが物理的に故障してもユーザーのデータが残る
      noteEn: A partition adds no redundancy; that takes RAID or backups.
      noteJa: パーティションに冗長性はありません。RAID やバックアップが必要です。
    - en: "`/home` borrows free space from other partitions when it is full"
      ja: "`/home` が満杯になると、ほかのパーティションの空きが使われる"
      noteEn: Partitions have fixed sizes and never share free space.
      noteJa: パーティションのサイズは固定で、空き容量は共有されません。
  explanationEn: A separate `/home` isolates user data from the system, both in space and across reinstallations. It also allows mount options and quotas that apply to user data alone. The price is that free space in one partition cannot be used by another.
  explanationJa: "`/home` を分けると、容量の面でも再インストールの際にも、ユーザーのデータをシステムから切り離せます。ユーザー領域だけにマウントオプションやクォータを設定することもできます。その代わり、パーティション間で空き容量を融通することはできません。"

- id: 102.1-etc-stays-on-root
  area: splitting filesystems and swap
  en: In a conventional Linux layout, which directory must stay on the root filesystem rather than get its own partition?
  ja: 一般的な Linux の構成で、別パーティションにせず、ルートファイルシステムに置く必要があるディレクトリはどれですか。
  options:
    - en: "`/etc`"
      key: true
      noteEn: Holds `/etc/fstab`, which is needed to mount everything else.
      noteJa: ほかのファイルシステムのマウントに必要な `/etc/fstab` を含みます。
    - en: "`/tmp`"
      noteEn: Often a separate partition or a tmpfs.
      noteJa: 別パーティションや tmpfs にすることがよくあります。
    - en: "`/boot`"
      noteEn: Often separate, since the boot loader reads it without mounting it.
      noteJa: ブートローダーはマウントせずに直接読むため、よく分離されます。
    - en: "`/var/log`"
      noteEn: Often split off on servers to contain log growth.
      noteJa: サーバーではログの増加に備えてよく分離されます。
  explanationEn: Whatever is needed to mount the other filesystems has to be on the root filesystem. That means `/etc`, and traditionally `/bin`, `/sbin` and `/lib`. `/home`, `/var`, `/tmp` and `/boot` can be mounted later.
  explanationJa: ほかのファイルシステムをマウントするために必要なものは、ルートファイルシステムに置きます。`/etc` のほか、伝統的には `/bin`、`/sbin`、`/lib` が該当します。`/home`、`/var`、`/tmp`、`/boot` は後からマウントできます。

- id: 102.1-df-find-filesystem
  area: splitting filesystems and swap
  en: A server has only these partitions and mount points. On which partition is `/var/lib/mysql/ibdata1` stored?
  ja: サーバーのパーティションとマウントポイントは次のものだけです。`/var/lib/mysql/ibdata1` はどのパーティションに格納されますか。
  listing: |
    Filesystem  Size  Used Avail Use% Mounted on
    /dev/sda2    20G  6.1G   13G  33% /
    /dev/sda3    50G   21G   27G  44% /var
    /dev/sda4    10G  1.2G  8.3G  13% /var/log
    /dev/sdb1   200G   48G  142G  26% /srv/mysql
  options:
    - en: "`/dev/sda3`"
      key: true
      noteEn: "`/var` is the deepest mount point on the file's path."
      noteJa: このファイルのパス上で最も深いマウントポイントは `/var` です。
    - en: "`/dev/sda2`"
      noteEn: Holds only the paths that no other mount point covers.
      noteJa: ほかのマウントポイントの配下にないパスだけを格納します。
    - en: "`/dev/sda4`"
      noteEn: Holds only what is under `/var/log`.
      noteJa: "`/var/log` 以下だけを格納します。"
    - en: "`/dev/sdb1`"
      noteEn: Mounted at `/srv/mysql`, which is not part of the path.
      noteJa: マウント先の `/srv/mysql` は、このパスには含まれません。
  explanationEn: A mount point is the directory where a filesystem is attached to the tree. A file belongs to the filesystem with the deepest mount point on its path. `df` with a path as its argument shows that filesystem.
  explanationJa: マウントポイントは、ファイルシステムをディレクトリツリーに接続するディレクトリです。ファイルは、パス上で最も深いマウントポイントのファイルシステムに属します。`df` の引数にパスを渡すと、そのファイルシステムを確認できます。

- id: 102.1-mount-hides-files
  area: splitting filesystems and swap
  en: To give `/home` more space, you mount a new, empty filesystem on it without copying anything first. What happens to the home directories that were already there?
  ja: "`/home` の容量を増やすため、何もコピーせずに新しい空のファイルシステムを `/home` にマウントしました。元からあったホームディレクトリはどうなりますか。"
  options:
    - en: They are hidden until it is unmounted
      ja: アンマウントするまで見えなくなる
      key: true
      noteEn: They stay on the old filesystem and still use its space.
      noteJa: 元のファイルシステムに残り、容量も使ったままです。
    - en: They are moved to the new filesystem
      ja: 新しいファイルシステムへ移動される
      noteEn: "`mount` never copies or moves data."
      noteJa: "`mount` はデータのコピーも移動も行いません。"
    - en: They are permanently deleted
      ja: 完全に削除される
      noteEn: Mounting does not modify the underlying filesystem.
      noteJa: マウントしても、元のファイルシステムの内容は変わりません。
    - en: They are listed together with the new files
      ja: 新しいファイルと一緒に表示される
      noteEn: Only a union filesystem such as OverlayFS merges directories.
      noteJa: 内容を重ねて見せるのは、OverlayFS などのユニオンファイルシステムだけです。
  explanationEn: A mounted filesystem covers the previous contents of its mount point. To move `/home`, mount the new filesystem somewhere temporary, copy the data, and only then mount it on `/home`.
  explanationJa: ファイルシステムをマウントすると、マウントポイントの元の内容は隠れます。`/home` を移すには、新しいファイルシステムを一時的な場所にマウントしてデータをコピーし、その後で `/home` にマウントします。

- id: 102.1-swap-for-hibernation
  area: splitting filesystems and swap
  en: Which requirement calls for a laptop's swap space to be about as large as its RAM, or larger?
  ja: ノート PC で、RAM と同程度以上のスワップ領域が必要になる要件はどれですか。
  options:
    - en: Hibernation
      ja: ハイバネーション
      key: true
      noteEn: Writes the contents of memory to swap before powering off.
      noteJa: メモリの内容をスワップに書き出してから電源を切ります。
    - en: Suspend to RAM
      ja: RAM へのサスペンド
      noteEn: Keeps memory powered and writes no image to disk.
      noteJa: メモリへの通電を続けるため、ディスクへの書き出しは不要です。
    - en: Full-disk encryption
      ja: ディスク全体の暗号化
      noteEn: Encrypts blocks as they are written and needs no swap.
      noteJa: 書き込み時にブロックを暗号化するもので、スワップは不要です。
    - en: UEFI Secure Boot
      ja: UEFI セキュアブート
      noteEn: Checks the signatures of boot code and needs no swap.
      noteJa: ブートコードの署名を検証するもので、スワップは不要です。
  explanationEn: Swap is disk space to which the kernel moves memory pages when RAM is short. Hibernation (suspend to disk) also stores the memory image there, so swap must be able to hold it. Without hibernation, a machine with plenty of RAM needs far less than the old rule of twice the RAM.
  explanationJa: スワップは、RAM が不足したときにカーネルがメモリページを退避するディスク領域です。ハイバネーション（ディスクへのサスペンド）ではメモリイメージもここに保存するため、それが収まる容量が必要です。ハイバネーションを使わず RAM も十分なら、「RAM の2倍」という昔の目安よりずっと少なくて済みます。

- id: 102.1-swap-priority-listing
  area: splitting filesystems and swap
  en: What does this output say about how the kernel uses the two swap areas?
  ja: この出力から、カーネルが2つのスワップ領域をどのように使うと分かりますか。
  listing: |
    $ swapon --show
    NAME      TYPE      SIZE USED PRIO
    /dev/sda3 partition   4G   0B    5
    /swapfile file        2G   0B   10
  options:
    - en: It uses the file first, because its priority value is higher
      ja: 優先度の値が大きいため、スワップファイルから先に使う
      key: true
      noteEn: A higher number means a higher swap priority.
      noteJa: スワップの優先度は、値が大きいほど高くなります。
    - en: It uses the partition first, because it is larger
      ja: サイズが大きいため、パーティションから先に使う
      noteEn: Size has no effect on the order of use.
      noteJa: サイズは使用順に影響しません。
    - en: It spreads pages evenly across both areas
      ja: 両方の領域に均等にページを振り分ける
      noteEn: That happens only between areas of equal priority.
      noteJa: 均等に使われるのは、優先度が同じ場合だけです。
    - en: It reserves the file for hibernation images
      ja: ファイルはハイバネーション専用に確保する
      noteEn: An active swap file takes pages just as a partition does.
      noteJa: 有効なスワップファイルは、パーティションと同様にページの退避に使われます。
  explanationEn: A system can have several swap areas, and each can be a partition or a file. The kernel fills the one with the highest priority first and alternates between those of equal priority. A swap file is the easy way to add swap without repartitioning.
  explanationJa: スワップ領域は複数持つことができ、パーティションでもファイルでも構いません。カーネルは優先度の最も高い領域から使い、同じ優先度の領域は交互に使います。スワップファイルなら、パーティションを切り直さずにスワップを追加できます。

- id: 102.1-esp-filesystem
  area: /boot placement constraints
  en: You are partitioning a disk by hand for a UEFI machine. Which filesystem should the EFI System Partition have?
  ja: UEFI マシンのディスクを手動でパーティション分割しています。EFI システムパーティションに使うべきファイルシステムはどれですか。
  options:
    - en: FAT32
      key: true
      noteEn: The UEFI specification requires firmware to read FAT.
      noteJa: UEFI の仕様で、ファームウェアは FAT を読めることが必須とされています。
    - en: ext4
      noteEn: Suits `/boot` or `/`, but standard firmware cannot read it.
      noteJa: "`/boot` や `/` には適しますが、標準的なファームウェアは読めません。"
    - en: XFS
      noteEn: The Red Hat default for `/`; standard firmware cannot read it.
      noteJa: Red Hat 系で `/` の既定ですが、標準的なファームウェアは読めません。
    - en: ISO 9660
      noteEn: The read-only filesystem of optical discs.
      noteJa: 光学ディスク用の読み取り専用ファイルシステムです。
  explanationEn: The firmware itself reads the ESP to start a boot loader, before any Linux driver exists. It is therefore formatted as FAT, normally FAT32, which Linux mounts as type `vfat`.
  explanationJa: ESP は、Linux のドライバーが動き出す前に、ファームウェア自身がブートローダーを起動するために読みます。そのため FAT（通常は FAT32）でフォーマットし、Linux からは `vfat` としてマウントします。

- id: 102.1-esp-contents
  area: /boot placement constraints
  en: On this Debian server, what is stored on `sda1`?
  ja: この Debian サーバーの `sda1` には何が格納されていますか。
  listing: |
    $ lsblk -o NAME,SIZE,FSTYPE,MOUNTPOINT
    NAME    SIZE FSTYPE MOUNTPOINT
    sda     100G
    ├─sda1  512M vfat   /boot/efi
    ├─sda2    1G ext4   /boot
    ├─sda3 94.5G ext4   /
    └─sda4    4G swap   [SWAP]
  options:
    - en: Boot loaders that the firmware starts
      ja: ファームウェアが起動するブートローダー
      key: true
      noteEn: For example, `EFI/debian/grubx64.efi`.
      noteJa: たとえば `EFI/debian/grubx64.efi` です。
    - en: The firmware's boot order variables
      ja: ファームウェアの起動順序の変数
      noteEn: These are kept in NVRAM on the mainboard.
      noteJa: マザーボード上の NVRAM に保存されます。
    - en: The kernel's loadable modules
      ja: カーネルのローダブルモジュール
      noteEn: These are under `/lib/modules`, here on `sda3`.
      noteJa: "`/lib/modules` 以下、この例では `sda3` にあります。"
    - en: The backup copy of the partition table
      ja: パーティションテーブルのバックアップコピー
      noteEn: GPT keeps its backup at the end of the disk, outside every partition.
      noteJa: GPT の予備は、どのパーティションにも属さないディスク末尾にあります。
  explanationEn: A small `vfat` partition mounted at `/boot/efi` is the EFI System Partition (ESP). Each operating system keeps its `.efi` boot loader in its own directory there. With GRUB, the kernel and initramfs stay in `/boot`.
  explanationJa: "`/boot/efi` にマウントされた小さな `vfat` パーティションは、EFI システムパーティション（ESP）です。各 OS は、その中の専用ディレクトリに `.efi` 形式のブートローダーを置きます。GRUB を使う場合、カーネルと initramfs は `/boot` に置かれます。"

- id: 102.1-separate-boot-reasons
  area: /boot placement constraints
  en: In which situations does a separate `/boot` partition solve the problem?
  ja: 独立した `/boot` パーティションを用意することで問題を解決できるのは、どの場合ですか。
  options:
    - en: The root filesystem is encrypted in a way that the boot loader cannot read
      ja: ルートファイルシステムが、ブートローダーの読めない方式で暗号化されている
      key: true
      noteEn: The kernel and initramfs are loaded from a plain `/boot` and then unlock `/`.
      noteJa: 暗号化していない `/boot` からカーネルと initramfs を読み込み、その後で `/` を解錠します。
    - en: An old BIOS can address only the first 1024 cylinders of the disk
      ja: 古い BIOS が、ディスクの先頭 1024 シリンダーまでしか読めない
      key: true
      noteEn: A small partition at the start keeps the boot files within reach.
      noteJa: 先頭の小さなパーティションに置けば、起動用ファイルが読める範囲に収まります。
    - en: The firmware refuses an unsigned boot loader because Secure Boot is enabled
      ja: セキュアブートが有効で、署名のないブートローダーが拒否される
      noteEn: This needs a signed boot loader; its location makes no difference.
      noteJa: 必要なのは署名済みのブートローダーで、置き場所は関係ありません。
    - en: An MBR partition table cannot address all of a 4 TB disk
      ja: MBR のパーティションテーブルでは 4 TB のディスク全体を扱えない
      noteEn: This needs GPT, not another partition.
      noteJa: 必要なのはパーティションの追加ではなく GPT です。
  explanationEn: The boot loader has to read the kernel and initramfs with only the firmware's help and its own drivers. A separate `/boot` puts those files where it can, whatever the position, filesystem or encryption of `/`.
  explanationJa: ブートローダーは、ファームウェアの機能と自前のドライバーだけでカーネルと initramfs を読む必要があります。`/boot` を分ければ、`/` の位置、ファイルシステム、暗号化に関係なく、これらを読める場所に置けます。

- id: 102.1-boot-full
  area: /boot placement constraints
  en: A kernel update fails with "No space left on device". Given this output, which action is most likely to fix it?
  ja: カーネルの更新が「No space left on device」で失敗しました。この出力から、解決できる可能性が最も高い対処はどれですか。
  listing: |
    Filesystem  Size  Used Avail Use% Mounted on
    /dev/sda3    40G   12G   26G  32% /
    /dev/sda2   456M  441M     0 100% /boot
    /dev/sda1   511M  5.9M  506M   2% /boot/efi
    /dev/sda4    30G   19G  9.5G  67% /var
  options:
    - en: Remove old kernel packages
      ja: 古いカーネルパッケージを削除する
      key: true
      noteEn: Each one keeps a kernel image and an initramfs in `/boot`.
      noteJa: カーネルごとに、イメージと initramfs が `/boot` に置かれています。
    - en: Enlarge the ESP
      ja: ESP を拡張する
      noteEn: The ESP at `/boot/efi` is a separate filesystem and is almost empty.
      noteJa: "`/boot/efi` の ESP は別のファイルシステムで、ほとんど空いています。"
    - en: Delete rotated logs in `/var/log`
      ja: "`/var/log` の古いログを削除する"
      noteEn: Frees space on `/var` only.
      noteJa: 空きが増えるのは `/var` だけです。
    - en: Clear the package cache
      ja: パッケージのキャッシュを消去する
      noteEn: The cache is under `/var/cache`, not on the full filesystem.
      noteJa: キャッシュは `/var/cache` 以下にあり、満杯の領域とは別です。
  explanationEn: Several kernel versions are installed side by side, so a small `/boot` fills up over time. Free space on other filesystems does not help. Size `/boot` for several kernels; about 1 GiB is common today.
  explanationJa: カーネルは複数のバージョンが並行してインストールされるため、小さな `/boot` はやがて満杯になります。ほかのファイルシステムに空きがあっても役に立ちません。`/boot` には複数のカーネルが収まる容量を確保します。現在は 1 GiB 程度が一般的です。

- id: 102.1-lvm-layers
  area: LVM basics
  en: Which statement describes how LVM organizes storage?
  ja: LVM のストレージの構成を正しく説明しているものはどれですか。
  options:
    - en: Physical volumes form a volume group, which is divided into logical volumes
      ja: 物理ボリュームをボリュームグループにまとめ、そこから論理ボリュームを切り出す
      key: true
      noteEn: The order is PV, VG, LV.
      noteJa: PV、VG、LV の順に構成します。
    - en: Logical volumes form a volume group, which is divided into physical volumes
      ja: 論理ボリュームをボリュームグループにまとめ、そこから物理ボリュームを切り出す
      noteEn: Reversed; physical volumes are the bottom layer.
      noteJa: 順序が逆です。最下層は物理ボリュームです。
    - en: Volume groups form a physical volume, which is divided into logical volumes
      ja: ボリュームグループを物理ボリュームにまとめ、そこから論理ボリュームを切り出す
      noteEn: A physical volume is one device and belongs to one volume group at most.
      noteJa: 物理ボリュームは1つのデバイスで、所属できるボリュームグループは1つだけです。
    - en: Physical volumes form a logical volume, which is divided into volume groups
      ja: 物理ボリュームを論理ボリュームにまとめ、そこからボリュームグループを切り出す
      noteEn: The pool is the volume group; a logical volume is allocated from it.
      noteJa: 容量をまとめるのはボリュームグループで、論理ボリュームはそこから割り当てます。
  explanationEn: Disks or partitions are initialized as physical volumes (PV) and pooled in a volume group (VG). Logical volumes (LV) are allocated from the pool in units called extents. A logical volume is then formatted and mounted like a partition.
  explanationJa: ディスクやパーティションを物理ボリューム（PV）として初期化し、ボリュームグループ（VG）にまとめます。論理ボリューム（LV）は、そこからエクステントという単位で割り当てます。論理ボリュームは、パーティションと同じようにフォーマットしてマウントします。

- id: 102.1-lvm-advantages
  area: LVM basics
  en: Which features does LVM offer that plain partitions do not?
  ja: 通常のパーティションにはなく、LVM で利用できる機能はどれですか。
  options:
    - en: One volume can span several disks
      ja: 1つのボリュームを複数のディスクにまたがって作成できる
      key: true
      noteEn: A logical volume can take extents from any physical volume of its group.
      noteJa: 論理ボリュームは、グループ内のどの物理ボリュームのエクステントでも使えます。
    - en: A snapshot can capture a volume while it is in use
      ja: 使用中のボリュームのスナップショットを作成できる
      key: true
      noteEn: A snapshot gives a fixed point-in-time view for a backup.
      noteJa: ある時点の状態を固定でき、バックアップに利用できます。
    - en: Data is mirrored by default when there are two disks
      ja: ディスクが2台あれば既定でミラーリングされる
      noteEn: The default volume type is linear and has no redundancy.
      noteJa: 既定はリニアボリュームで、冗長性はありません。
    - en: Files can be stored without a filesystem
      ja: ファイルシステムなしでファイルを保存できる
      noteEn: A logical volume is only a block device and still needs `mkfs`.
      noteJa: 論理ボリュームは単なるブロックデバイスなので、`mkfs` が必要です。
  explanationEn: LVM separates volumes from the physical layout of the disks. Volumes can span disks, grow while in use and have snapshots, which helps when future sizes are hard to predict. Redundancy has to be configured explicitly.
  explanationJa: LVM は、ボリュームをディスクの物理的な配置から切り離します。複数ディスクにまたがる構成、使用中の拡張、スナップショットが可能なので、将来の容量を予測しにくい場合に役立ちます。冗長化は明示的に設定する必要があります。

- id: 102.1-volume-group-exhausted
  area: LVM basics
  en: A logical volume in `vg0` needs 20 GiB more. You have attached a new disk and initialized it as a physical volume. Which command must you run next?
  ja: "`vg0` の論理ボリュームを 20 GiB 拡張する必要があります。新しいディスクを接続し、物理ボリュームとして初期化しました。次に実行すべきコマンドはどれですか。"
  listing: |
    # pvs
      PV         VG  Fmt  Attr PSize   PFree
      /dev/sda3  vg0 lvm2 a--  <98.50g      0
      /dev/sdb       lvm2 ---  100.00g 100.00g
  options:
    - en: "`vgextend`"
      key: true
      noteEn: Adds a physical volume to an existing volume group.
      noteJa: 既存のボリュームグループに物理ボリュームを追加します。
    - en: "`lvextend`"
      noteEn: Grows a logical volume, but fails while `vg0` has no free extents.
      noteJa: 論理ボリュームを拡張しますが、`vg0` に空きがない間は失敗します。
    - en: "`vgcreate`"
      noteEn: Makes a second group, whose space the volumes of `vg0` cannot use.
      noteJa: 別のグループを作成します。その容量は `vg0` のボリュームには使えません。
    - en: "`resize2fs`"
      noteEn: Grows an ext filesystem, but only after its volume has grown.
      noteJa: ext 系ファイルシステムを拡張しますが、先にボリュームの拡張が必要です。
  explanationEn: A logical volume can use only the free extents of its own volume group. The empty `VG` column shows that `/dev/sdb` has not joined one yet. Run `vgextend`, then `lvextend`, and finally grow the filesystem.
  explanationJa: 論理ボリュームが使えるのは、所属するボリュームグループの空きエクステントだけです。`VG` 列が空欄なので、`/dev/sdb` はまだどのグループにも属していません。`vgextend`、`lvextend` の順に実行し、最後にファイルシステムを拡張します。

- id: 102.1-database-server-disks
  area: layout by server role
  en: A database server has a hard disk and a fast SSD. Its distribution-packaged database uses the default data directory and is limited by random disk I/O. Which directory benefits most from being on the SSD?
  ja: データベースサーバーに、ハードディスクと高速な SSD があります。ディストリビューション付属のデータベースを既定のデータディレクトリで使っており、ランダム I/O がボトルネックです。SSD に置くと最も効果があるディレクトリはどれですか。
  options:
    - en: "`/var/lib`"
      key: true
      noteEn: Holds application state, such as `/var/lib/mysql`.
      noteJa: "`/var/lib/mysql` など、アプリケーションの状態データを格納します。"
    - en: "`/usr/lib`"
      noteEn: Holds libraries, which are read once and then cached.
      noteJa: ライブラリを格納します。一度読まれるとキャッシュされます。
    - en: "`/var/spool`"
      noteEn: Holds mail, print and cron queues, not database files.
      noteJa: メール、印刷、cron のキューの置き場所で、データベースのファイルは置きません。
    - en: "`/boot`"
      noteEn: Used only at boot and during kernel updates.
      noteJa: 使われるのは起動時とカーネルの更新時だけです。
  explanationEn: Design the layout around where the server's role reads and writes. Packaged databases keep their data under `/var/lib`, so that is where the fastest storage belongs. A dedicated device also keeps that I/O from competing with the rest of the system.
  explanationJa: レイアウトは、サーバーの役割上どこを読み書きするかに合わせて設計します。パッケージで導入したデータベースは `/var/lib` 以下にデータを置くため、そこに最も高速なストレージを割り当てます。専用のデバイスにすれば、ほかの I/O との競合も避けられます。
