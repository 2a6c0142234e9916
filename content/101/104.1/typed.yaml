- id: 104.1-fdisk-list
  area: MBR and GPT partitioning
  command: fdisk
  en: With `fdisk`, print the partition table of `/dev/sdb` without entering interactive mode.
  ja: "`fdisk` で、対話モードに入らずに `/dev/sdb` のパーティションテーブルを表示してください。"
  answers:
    - fdisk «opts:-l,--list¦/dev/sdb»
  also:
    - «/sbin¦/usr/sbin»/fdisk -l /dev/sdb
    - fdisk «-lu¦-l -u¦-u -l» /dev/sdb
  sudo: true
  explanationEn: "`-l` (list) prints the partition table and exits. Name the whole disk, not a partition; with no device, `fdisk` lists every disk. `gdisk -l` does the same for one GPT disk."
  explanationJa: "`-l`（list）はパーティションテーブルを表示して終了します。パーティションではなくディスク全体を指定し、省略するとすべてのディスクが対象になります。GPT のディスクは `gdisk -l` でも表示できます。"
  run:
    setup: |
      truncate -s 64M /dev/sdb
      echo ',20M,83' | sfdisk -q --no-reread --no-tell-kernel /dev/sdb
    assert: expect_match '^/dev/sdb1 .* 20M 83 Linux'

- id: 104.1-gdisk-open
  area: MBR and GPT partitioning
  command: gdisk
  en: Open `/dev/sdc` in the interactive partition editor that was written for GPT and copies the one-letter commands of `fdisk`.
  ja: GPT 用に作られ、`fdisk` と同様の1文字のコマンドで操作する対話型パーティション編集ツールで、`/dev/sdc` を開いてください。
  answers:
    - gdisk /dev/sdc
  also:
    - «/sbin¦/usr/sbin»/gdisk /dev/sdc
  sudo: true
  explanationEn: "`gdisk` (GPT fdisk) takes the whole disk as its argument. As in `fdisk`, `p` prints, `n` creates, `d` deletes, `t` sets the type and `w` writes. Current versions of `fdisk` can edit GPT too."
  explanationJa: "`gdisk`（GPT fdisk）の引数にはディスク全体を指定します。`fdisk` と同じく、`p` で表示、`n` で作成、`d` で削除、`t` でタイプの変更、`w` で保存します。現在の `fdisk` も GPT を編集できます。"
  run:
    setup: |
      truncate -s 64M /dev/sdc
      exec <<<q
    assert: |
      expect_match '^GPT fdisk'
      expect_match '^Command \(\? for help\)'

- id: 104.1-parted-mklabel
  area: MBR and GPT partitioning
  command: parted
  en: With one `parted` command line, create an empty GUID partition table on the blank disk `/dev/sdb`.
  ja: "`parted` の1行のコマンドで、未使用のディスク `/dev/sdb` に空の GUID パーティションテーブルを作成してください。"
  answers:
    - parted «¦-s¦--script» /dev/sdb «mklabel¦mktable» gpt
  also:
    - parted /dev/sdb «¦-s¦--script» «¦--» «mklabel¦mktable» gpt
    - parted /dev/sdb «mklabel¦mktable» gpt «-s¦--script»
    - parted «-s¦--script» «/dev/sdb --¦-- /dev/sdb» «mklabel¦mktable» gpt
    - parted «¦-s¦--script» /dev/sdb ««quote:mklabel gpt»¦mklabel «quote:gpt»¦mklabel GPT»
    - parted «any:«¦-s¦--script»¦-a «optimal¦opt»» /dev/sdb mklabel gpt
    - «/sbin¦/usr/sbin»/parted «¦-s» /dev/sdb mklabel gpt
  sudo: true
  explanationEn: "`parted` takes the disk first and then a command. `mklabel` (make disk label) writes a new partition table: `gpt` for GPT, or `msdos` for MBR. `-s` (script) suppresses any questions."
  explanationJa: "`parted` には、ディスク、サブコマンドの順に指定します。`mklabel`（make disk label）は新しいパーティションテーブルを作成し、GPT なら `gpt`、MBR なら `msdos` を指定します。`-s`（script）を付けると確認が省略されます。"
  run:
    setup: truncate -s 64M /dev/sdb
    assert: expect_equal "$(blkid -p -o value -s PTTYPE /dev/sdb)" gpt

- id: 104.1-mkfs-ext4
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  command: mkfs
  en: Create an ext4 filesystem on `/dev/sdb1`.
  ja: "`/dev/sdb1` に ext4 ファイルシステムを作成してください。"
  answers:
    - mkfs «opts:-t,--type=ext4» /dev/sdb1
    - mkfs.ext4 /dev/sdb1
    - mke2fs «opts:-t=ext4¦/dev/sdb1»
  also:
    - «mkfs.ext4¦mkfs -t ext4¦mke2fs -t ext4» «-F¦-v¦-q¦-j» /dev/sdb1
    - «/sbin¦/usr/sbin»/«mkfs.ext4¦mkfs -t ext4¦mke2fs -t ext4» /dev/sdb1
  sudo: true
  explanationEn: "`mkfs` (make filesystem) with `-t` (type) runs `mkfs.ext4`, which is another name for `mke2fs`. All three forms give the same result and erase what the partition held."
  explanationJa: "`mkfs`（make filesystem）に `-t`（type）を指定すると `mkfs.ext4` が呼び出され、その実体は `mke2fs` です。3つの形式の結果は同じで、パーティションの既存の内容は失われます。"
  run:
    setup: truncate -s 16M /dev/sdb1
    assert: expect_equal "$(blkid -p -o value -s TYPE /dev/sdb1)" ext4

- id: 104.1-mkfs-xfs-overwrite
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  command: mkfs
  en: The unmounted partition `/dev/sdb2` still holds an old ext4 filesystem. Replace it with XFS in a single command.
  ja: アンマウント済みのパーティション `/dev/sdb2` に、古い ext4 ファイルシステムが残っています。1つのコマンドで XFS に作り直してください。
  answers:
    - mkfs.xfs «opts:-f¦/dev/sdb2»
    - mkfs «opts:-t,--type=xfs» -f /dev/sdb2
  also:
    - «/sbin¦/usr/sbin»/mkfs.xfs -f /dev/sdb2
  sudo: true
  explanationEn: "`mkfs.xfs` creates an XFS filesystem, but refuses a device on which it finds an existing one. `-f` (force) overwrites it. With the `mkfs` front end, `-f` goes after `-t xfs`."
  explanationJa: "`mkfs.xfs` は XFS を作成しますが、既存のファイルシステムを検出すると中止します。`-f`（force）を付けると上書きします。フロントエンドの `mkfs` では、`-f` を `-t xfs` の後に書きます。"
  run:
    setup: |
      truncate -s 300M /dev/sdb2
      mkfs.ext4 -q /dev/sdb2
    assert: expect_equal "$(blkid -p -o value -s TYPE /dev/sdb2)" xfs

- id: 104.1-mkfs-fat32
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  command: mkfs
  en: Format `/dev/sdc1` as FAT32, stating the FAT size explicitly instead of letting the tool choose it.
  ja: "`/dev/sdc1` を FAT32 でフォーマットしてください。FAT のサイズ（ビット数）は自動選択に任せず、明示的に指定します。"
  answers:
    - mkfs.vfat «opts:-F=32¦/dev/sdc1»
    - mkfs -t «vfat¦fat¦msdos» -F 32 /dev/sdc1
  also:
    - «mkfs.fat¦mkfs.msdos¦mkdosfs» «opts:-F=32¦/dev/sdc1»
    - mkfs «opts:-t,--type=«vfat¦fat¦msdos»» -F 32 /dev/sdc1
    - «mkfs.vfat¦mkfs.fat» «opts:-v¦-F=32» /dev/sdc1
    - «/sbin¦/usr/sbin»/«mkfs.vfat¦mkfs.fat» -F 32 /dev/sdc1
  sudo: true
  explanationEn: "`mkfs.vfat`, also named `mkfs.fat`, creates FAT filesystems. `-F` (FAT size) selects 12, 16 or 32 bits; without it the tool chooses by the size of the partition."
  explanationJa: "`mkfs.vfat`（別名 `mkfs.fat`）は FAT ファイルシステムを作成します。`-F`（FAT size）で12、16、32ビットのいずれかを選びます。省略すると、パーティションの大きさに応じて自動的に決まります。"
  run:
    setup: truncate -s 64M /dev/sdc1
    assert: expect_equal "$(blkid -p -o value -s VERSION /dev/sdc1)" FAT32

- id: 104.1-mkswap-partition
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  command: mkswap
  en: Format `/dev/sdb3` as swap space with the label `swap1`, without activating it.
  ja: "`/dev/sdb3` を、ラベル `swap1` を付けてスワップ領域として初期化してください。有効化は行いません。"
  answers:
    - mkswap «opts:-L,--label=swap1¦/dev/sdb3»
  also:
    - mkswap «opts:-L,--label=«quote:swap1»¦/dev/sdb3»
    - mkswap «opts:-f¦-L=swap1» /dev/sdb3
    - «/sbin¦/usr/sbin»/mkswap -L swap1 /dev/sdb3
  sudo: true
  explanationEn: "`mkswap` (make swap) writes a swap header to a partition or file, and `-L` (label) names it. `swapon` then activates the space, by device or by label."
  explanationJa: "`mkswap`（make swap）はパーティションやファイルにスワップのヘッダーを書き込み、`-L`（label）でラベルを付けます。その後、`swapon` にデバイス名かラベルを指定して有効にします。"
  run:
    setup: truncate -s 16M /dev/sdb3
    assert: |
      expect_equal "$(blkid -p -o value -s TYPE /dev/sdb3)" swap
      expect_equal "$(blkid -p -o value -s LABEL /dev/sdb3)" swap1

- id: 104.1-mkfs-btrfs-two-devices
  area: Btrfs subvolumes, compression, multi-device (basics)
  command: mkfs
  en: Create one Btrfs filesystem that spans the blank partitions `/dev/sdb1` and `/dev/sdc1`, with the default profiles.
  ja: 未フォーマットのパーティション `/dev/sdb1` と `/dev/sdc1` にまたがる1つの Btrfs ファイルシステムを、デフォルトのプロファイルで作成してください。
  answers:
    - mkfs.btrfs «¦-f» «any:/dev/sdb1¦/dev/sdc1»
    - mkfs «-t btrfs¦--type btrfs¦--type=btrfs» «any:/dev/sdb1¦/dev/sdc1»
  also:
    - «mkfs.btrfs¦mkfs.btrfs -f¦mkfs -t btrfs» «/dev/sd[bc]1¦/dev/sd{b,c}1¦/dev/sd{b1,c1}¦/dev/{sdb1,sdc1}»
    - «mkfs.btrfs --force¦mkfs -t btrfs -f¦«/sbin¦/usr/sbin»/mkfs.btrfs» /dev/sdb1 /dev/sdc1
  sudo: true
  explanationEn: "`mkfs.btrfs` joins every device that you list into one filesystem, with no need for LVM or `mdadm`. `-d` (data) and `-m` (metadata) would select profiles such as `raid0` or `raid1`."
  explanationJa: "`mkfs.btrfs` は、列挙したすべてのデバイスを1つのファイルシステムにまとめます。LVM や `mdadm` は不要です。`raid0` や `raid1` などのプロファイルは、`-d`（data）と `-m`（metadata）で指定できます。"
  run:
    setup: truncate -s 256M /dev/sdb1 /dev/sdc1
    assert: expect_match '^num_devices\s+2$' <(btrfs inspect-internal dump-super /dev/sdc1)

- id: 104.1-btrfs-subvolume-create
  area: Btrfs subvolumes, compression, multi-device (basics)
  command: btrfs
  en: A Btrfs filesystem is mounted at `/data`. Make the new, empty subvolume `/data/www`.
  ja: Btrfs ファイルシステムが `/data` にマウントされています。空のサブボリューム `/data/www` を新しく作成してください。
  answers:
    - btrfs «subvolume¦subvol¦sub¦su» «create¦cr» /data/www«¦/»
  also:
    - btrfs subv create /data/www«¦/»
    - btrfs «subvolume¦subvol¦sub¦su» c /data/www
  sudo: true
  explanationEn: "`btrfs subvolume create` takes a path inside the mounted filesystem, and no size. The same command group has `list`, `snapshot` and `delete`."
  explanationJa: "`btrfs subvolume create` には、マウント済みのファイルシステム内のパスを指定します。サイズの指定は不要です。同じコマンド群に `list`、`snapshot`、`delete` があります。"

- id: 104.1-fdisk-new-key
  area: MBR and GPT partitioning
  en: At the interactive prompt of `fdisk`, which one-letter command adds a partition?
  ja: "`fdisk` の対話モードで、パーティションを追加する1文字のコマンドは何ですか。"
  answers:
    - n
  explanationEn: "`n` (new) asks for the partition's number, start and end. `a` does not mean add: on an MBR disk it toggles the bootable flag. Nothing is saved until `w` (write)."
  explanationJa: "`n`（new）を入力すると、パーティションの番号、開始位置、終了位置を尋ねられます。`a` は追加ではなく、MBR のディスクでブートフラグを切り替えるコマンドです。`w`（write）を実行するまでは保存されません。"

- id: 104.1-parted-mkpart-name
  area: MBR and GPT partitioning
  en: Which command at the `(parted)` prompt creates a partition? Give only the command's name.
  ja: "`(parted)` プロンプトでパーティションを作成するコマンドは何ですか。コマンド名だけを答えてください。"
  answers:
    - mkpart
  explanationEn: "`mkpart` (make partition) takes a start and an end, as in `mkpart primary ext4 1MiB 10GiB`. On GPT its first argument is a name instead of `primary`. It does not create the filesystem."
  explanationJa: "`mkpart`（make partition）には、`mkpart primary ext4 1MiB 10GiB` のように開始位置と終了位置を指定します。GPT では、最初の引数は `primary` などの種別ではなく名前です。ファイルシステムは作成されません。"
