- id: 104.1-extended-holds-no-filesystem
  area: MBR and GPT partitioning
  en: Which statement about this disk is true?
  ja: このディスクについて正しい説明はどれですか。
  listing: |
    # fdisk -l /dev/sdb | tail -n 9
    Disklabel type: dos
    Disk identifier: 0x1b4c7b8a

    Device     Boot     Start       End   Sectors Size Id Type
    /dev/sdb1            2048  41945087  41943040  20G 83 Linux
    /dev/sdb2        41945088  50333695   8388608   4G 82 Linux swap / Solaris
    /dev/sdb3        50333696 209715199 159381504  76G  5 Extended
    /dev/sdb5        50335744 113250303  62914560  30G 83 Linux
    /dev/sdb6       113252352 134223871  20971520  10G 8e Linux LVM
  options:
    - en: "`/dev/sdb5` is a logical partition inside `/dev/sdb3`"
      ja: "`/dev/sdb5` は `/dev/sdb3` の中の論理パーティションである"
      key: true
      noteEn: Its sectors lie within the range of the extended partition.
      noteJa: セクターの範囲が拡張パーティションの内側にあります。
    - en: "`/dev/sdb3` is ready to be formatted with `mkfs`"
      ja: "`/dev/sdb3` は `mkfs` でフォーマットして使える"
      noteEn: An extended partition is only a container and holds no filesystem itself.
      noteJa: 拡張パーティションは入れ物であり、それ自体にはファイルシステムを作りません。
    - en: "`/dev/sdb4` must have been deleted"
      ja: "`/dev/sdb4` は削除されたはずである"
      noteEn: Logical partitions start at 5 even when the fourth slot was never used.
      noteJa: 4番が一度も使われていなくても、論理パーティションは5番から始まります。
    - en: The disk has five primary partitions
      ja: 基本パーティションが5つある
      noteEn: MBR allows at most four, and only `sdb1` and `sdb2` are ordinary primary ones.
      noteJa: MBR では最大4つで、通常の基本パーティションは `sdb1` と `sdb2` だけです。
  explanationEn: "`Disklabel type: dos` means MBR, which has four slots, numbered 1 to 4. One of them may be an extended partition that contains logical partitions. Logical partitions are always numbered from 5."
  explanationJa: "`Disklabel type: dos` は MBR を表し、MBR には1〜4番の4つのエントリがあります。そのうち1つを拡張パーティションにすると、中に論理パーティションを作成できます。論理パーティションの番号は必ず5から始まります。"

- id: 104.1-gpt-advantages
  area: MBR and GPT partitioning
  en: On a disk with 512-byte sectors, which features does GPT have that MBR lacks?
  ja: セクターサイズが512バイトのディスクで、GPT にあって MBR にない特徴はどれですか。
  options:
    - en: Partitions larger than 2 TiB
      ja: 2 TiB を超えるパーティション
      key: true
      noteEn: GPT uses 64-bit sector numbers, where MBR uses 32 bits.
      noteJa: セクター番号は、MBR の32ビットに対して GPT では64ビットです。
    - en: A backup copy of the partition table
      ja: パーティションテーブルのバックアップ
      key: true
      noteEn: GPT keeps a second header and table at the end of the disk.
      noteJa: GPT はディスクの末尾にもヘッダーとテーブルを保持します。
    - en: Extended and logical partitions
      ja: 拡張パーティションと論理パーティション
      noteEn: These are MBR's way around its four slots; GPT does not have them.
      noteJa: MBR で4つの制限を回避するための仕組みで、GPT にはありません。
    - en: Built-in encryption of each partition
      ja: パーティションごとの暗号化機能
      noteEn: Encryption is a separate layer, such as LUKS, under either scheme.
      noteJa: どちらの方式でも、暗号化は LUKS など別の仕組みで行います。
  explanationEn: MBR is limited to 2 TiB and four primary partitions. GPT (GUID Partition Table) handles far larger disks, has 128 entries by default, and protects its table with checksums and a backup copy.
  explanationJa: MBR には、2 TiB までという容量の制限と、基本パーティションは4つまでという制限があります。GPT（GUID Partition Table）ははるかに大きなディスクを扱え、デフォルトで128個のエントリを持ち、チェックサムとバックアップでテーブルを保護します。

- id: 104.1-fdisk-quit-discards
  area: MBR and GPT partitioning
  en: An `fdisk /dev/sdb` session on an empty disk ends like this. What is the state of the disk afterwards?
  ja: 空のディスクに対する `fdisk /dev/sdb` の操作を、次のように終えました。その後のディスクの状態はどれですか。
  listing: |
    Created a new partition 1 of type 'Linux' and of size 10 GiB.

    Command (m for help): q
  options:
    - en: It still has no partitions
      ja: パーティションはないままである
      key: true
      noteEn: "`q` quits and discards the changes held in memory."
      noteJa: "`q` はメモリ上の変更を破棄して終了します。"
    - en: It has an unformatted 10 GiB partition
      ja: 未フォーマットの 10 GiB のパーティションがある
      noteEn: That would be the result of leaving with `w`.
      noteJa: "`w` で終了した場合の結果です。"
    - en: It has a 10 GiB ext4 filesystem
      ja: 10 GiB の ext4 ファイルシステムがある
      noteEn: "`fdisk` never creates filesystems; `Linux` is only a type code."
      noteJa: "`fdisk` はファイルシステムを作成しません。`Linux` はタイプの名前です。"
    - en: It gets the partition at the next reboot
      ja: 次回の再起動時にパーティションが作成される
      noteEn: Nothing was saved, so a reboot has nothing to apply.
      noteJa: 何も保存されていないため、再起動しても変わりません。
  explanationEn: "`fdisk` and `gdisk` edit a copy of the partition table in memory. `w` (write) saves it to the disk, and `q` (quit) leaves without saving. `parted`, in contrast, applies each command at once."
  explanationJa: "`fdisk` と `gdisk` は、メモリ上のパーティションテーブルを編集します。`w`（write）でディスクに保存し、`q`（quit）では保存せずに終了します。これに対して `parted` は、各コマンドをすぐに反映します。"

- id: 104.1-mbr-swap-type
  area: MBR and GPT partitioning
  en: You are using the `t` command of `fdisk` on an MBR disk. Which type code marks a partition as Linux swap?
  ja: MBR のディスクで `fdisk` の `t` コマンドを使っています。パーティションを Linux のスワップに設定するタイプコードはどれですか。
  options:
    - en: "`82`"
      key: true
      noteEn: Linux swap.
      noteJa: Linux のスワップです。
    - en: "`83`"
      noteEn: An ordinary Linux filesystem, the default for a new partition.
      noteJa: 通常の Linux ファイルシステム用で、新規パーティションのデフォルトです。
    - en: "`8e`"
      noteEn: A physical volume for Linux LVM.
      noteJa: Linux LVM の物理ボリューム用です。
    - en: "`ef`"
      noteEn: An EFI System Partition.
      noteJa: EFI システムパーティションです。
  explanationEn: The type code records what a partition is meant for. `gdisk` uses four-digit forms of the same codes, such as `8200`, `8300`, `8e00` and `ef00`. Setting the type formats nothing, so `mkswap` is still needed.
  explanationJa: タイプコードはパーティションの用途を表します。`gdisk` では、`8200`、`8300`、`8e00`、`ef00` のように4桁で指定します。タイプを設定してもフォーマットはされないため、別途 `mkswap` が必要です。

- id: 104.1-parted-immediate
  area: MBR and GPT partitioning
  en: At the interactive prompt of `parted /dev/sdb`, you enter `rm 2` for a partition that is not in use. When is the partition table on the disk changed?
  ja: "`parted /dev/sdb` の対話モードで、使用されていないパーティションに対して `rm 2` と入力しました。ディスク上のパーティションテーブルが変更されるのはいつですか。"
  options:
    - en: As soon as you enter the command
      ja: コマンドを入力した直後
      key: true
      noteEn: "`parted` writes each change straight to the disk."
      noteJa: "`parted` は変更をそのつどディスクに書き込みます。"
    - en: When you enter `write`
      ja: "`write` と入力したとき"
      noteEn: "`parted` has no such command; `w` belongs to `fdisk` and `gdisk`."
      noteJa: "`parted` にこのコマンドはありません。`w` で保存するのは `fdisk` と `gdisk` です。"
    - en: When you leave with `quit`
      ja: "`quit` で終了したとき"
      noteEn: "`quit` only exits, and neither saves nor discards anything."
      noteJa: "`quit` は終了するだけで、保存も破棄も行いません。"
    - en: When you next run `partprobe`
      ja: 次に `partprobe` を実行したとき
      noteEn: "`partprobe` makes the kernel reread a table; it does not write one."
      noteJa: "`partprobe` はカーネルにテーブルを再読み込みさせるだけで、書き込みません。"
  explanationEn: "`parted` has no separate save step: `mklabel`, `mkpart` and `rm` take effect immediately. Check the device and the partition number with `print` first. Its `rescue` command can search for a partition that was removed by mistake."
  explanationJa: "`parted` には保存の操作がなく、`mklabel`、`mkpart`、`rm` は直ちに反映されます。事前に `print` でデバイスとパーティション番号を確認します。誤って削除したパーティションは、`rescue` コマンドで探索できます。"

- id: 104.1-mkpart-does-not-format
  area: MBR and GPT partitioning
  en: You run these commands on a new disk. What must you run next before `/dev/sdb1` can be mounted?
  ja: 新しいディスクに対して次のコマンドを実行しました。`/dev/sdb1` をマウントできるようにするには、続けて何を実行する必要がありますか。
  listing: |
    # parted -s /dev/sdb mklabel gpt
    # parted -s /dev/sdb mkpart data ext4 1MiB 100%
    # parted -s /dev/sdb print | tail -n 3
    Number  Start   End     Size    File system  Name  Flags
     1      1049kB  4398GB  4398GB               data
  options:
    - en: "`mkfs -t ext4 /dev/sdb1`"
      key: true
      noteEn: Creates the filesystem inside the new partition.
      noteJa: 新しいパーティションにファイルシステムを作成します。
    - en: "`mkfs -t ext4 /dev/sdb`"
      noteEn: Formats the whole disk and destroys the partition table.
      noteJa: ディスク全体をフォーマットし、パーティションテーブルを破壊します。
    - en: "`fsck -t ext4 /dev/sdb1`"
      noteEn: Checks an existing filesystem, and there is none yet.
      noteJa: 既存のファイルシステムをチェックしますが、まだ存在しません。
    - en: "`tune2fs -j /dev/sdb1`"
      noteEn: Adds a journal to an ext2 filesystem that already exists.
      noteJa: 既存の ext2 ファイルシステムにジャーナルを追加します。
  explanationEn: The filesystem name given to `mkpart` is only a hint for the partition's type code. The empty `File system` column shows that nothing has been formatted. The order is always partition, `mkfs`, then `mount`.
  explanationJa: "`mkpart` に渡すファイルシステム名は、パーティションのタイプを決めるためのヒントにすぎません。`File system` 列が空であることから、未フォーマットだと分かります。手順は、パーティションの作成、`mkfs`、`mount` の順です。"
  run:
    setup: truncate -s 4T /dev/sdb
    script: eval "$(sed -n 's/^# //p' "$LISTING")"
    assert: expect_output "$(grep -v '^#' "$LISTING")"

- id: 104.1-gdisk-on-mbr-disk
  area: MBR and GPT partitioning
  en: "`gdisk /dev/sdb` starts with this report. What happens if you enter `w` and confirm, without any other command?"
  ja: "`gdisk /dev/sdb` を起動すると次のように表示されました。他の操作をせずに `w` を入力して確定すると、どうなりますか。"
  listing: |
    Partition table scan:
      MBR: MBR only
      BSD: not present
      APM: not present
      GPT: not present
  options:
    - en: The disk is converted to GPT and keeps its partitions
      ja: パーティションを保ったまま、ディスクが GPT に変換される
      key: true
      noteEn: "`gdisk` converts the table in memory at start-up, and `w` saves the result."
      noteJa: "`gdisk` は起動時にメモリ上で変換し、`w` がその結果を保存します。"
    - en: The same MBR table is written back unchanged
      ja: 同じ MBR のテーブルがそのまま書き戻される
      noteEn: "`fdisk` would do that; the `w` of `gdisk` writes a GPT."
      noteJa: "`fdisk` の場合の動作です。`gdisk` の `w` は GPT を書き込みます。"
    - en: An empty GPT replaces all the partitions
      ja: 全パーティションが消え、空の GPT になる
      noteEn: That needs the `o` command before `w`.
      noteJa: "`w` の前に `o` コマンドを実行した場合の結果です。"
    - en: The write is refused because there is no GPT
      ja: GPT がないため、書き込みが拒否される
      noteEn: "`gdisk` warns about the conversion but carries it out."
      noteJa: "`gdisk` は変換について警告しますが、書き込みは行います。"
  explanationEn: "`gdisk` (GPT fdisk) is an editor for GPT with much the same one-letter commands as `fdisk`. Given an MBR disk, it converts the table in memory. Saving that can make a boot disk unbootable, so leave with `q` unless you want the conversion."
  explanationJa: "`gdisk`（GPT fdisk）は、`fdisk` とほぼ同じ1文字のコマンドで操作する GPT 用のツールです。MBR のディスクを開くと、メモリ上でテーブルを変換します。保存すると起動ディスクが起動できなくなる場合があるため、変換が目的でなければ `q` で終了します。"

- id: 104.1-mkfs-default-type
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  en: With the `mkfs` of util-linux and its default settings, what does the second command print?
  ja: util-linux の `mkfs` をデフォルトの設定で使う場合、2つ目のコマンドは何を出力しますか。
  listing: |
    mkfs /dev/sdb1 > /dev/null 2>&1
    blkid -o value -s TYPE /dev/sdb1
  options:
    - en: "`ext2`"
      key: true
      noteEn: The type that `mkfs` uses when none is given.
      noteJa: 種類を省略したときに `mkfs` が作成するファイルシステムです。
    - en: "`ext4`"
      noteEn: The usual choice of installers, but `mkfs` needs `-t ext4` for it.
      noteJa: インストーラーでは一般的ですが、`mkfs` では `-t ext4` が必要です。
    - en: "`ext3`"
      noteEn: Needs `-t ext3`, or `-j` with `mke2fs`.
      noteJa: "`-t ext3`、または `mke2fs` の `-j` が必要です。"
    - en: "`xfs`"
      noteEn: The default of the Red Hat installer, not of `mkfs`.
      noteJa: Red Hat 系インストーラーのデフォルトで、`mkfs` のデフォルトではありません。
  explanationEn: "`mkfs` is a front end: `mkfs -t TYPE` runs the program `mkfs.TYPE`. Without `-t` it falls back to ext2, which has no journal, so always name the type."
  explanationJa: "`mkfs` はフロントエンドで、`mkfs -t TYPE` は `mkfs.TYPE` というプログラムを呼び出します。`-t` を省略するとジャーナルのない ext2 になるため、種類は必ず指定します。"
  run:
    setup: truncate -s 16M /dev/sdb1

- id: 104.1-create-ext3
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  en: Which commands create an ext3 filesystem on the blank partition `/dev/sdb1`?
  ja: 未フォーマットのパーティション `/dev/sdb1` に ext3 ファイルシステムを作成するコマンドはどれですか。
  options:
    - en: "`mke2fs -j /dev/sdb1`"
      key: true
      noteEn: "`-j` creates the filesystem with an ext3 journal."
      noteJa: "`-j` は ext3 のジャーナル付きで作成します。"
    - en: "`mkfs -t ext3 /dev/sdb1`"
      key: true
      noteEn: The front end runs `mkfs.ext3`.
      noteJa: フロントエンドが `mkfs.ext3` を呼び出します。
    - en: "`mke2fs -L ext3 /dev/sdb1`"
      noteEn: Creates an ext2 filesystem whose label is "ext3".
      noteJa: ラベルが「ext3」の ext2 ファイルシステムを作成します。
    - en: "`fdisk -t ext3 /dev/sdb1`"
      noteEn: "`fdisk` edits partition tables, and its `-t` selects a table type."
      noteJa: "`fdisk` はパーティションの編集用で、`-t` はテーブルの種類の指定です。"
  explanationEn: "`mke2fs` creates all three ext types, and `mkfs.ext2`, `mkfs.ext3` and `mkfs.ext4` are links to it. It makes ext2 by default. ext3 is ext2 plus a journal, so `-j` and `-t ext3` give the same result."
  explanationJa: "`mke2fs` は ext 系の3種類すべてを作成でき、`mkfs.ext2`、`mkfs.ext3`、`mkfs.ext4` はそのリンクです。デフォルトでは ext2 を作成します。ext3 は ext2 にジャーナルを加えたものなので、`-j` と `-t ext3` は同じ結果になります。"

- id: 104.1-large-file-on-removable-media
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  en: A USB drive must carry a 9 GiB video file and be writable on Windows and macOS without extra software. How should you format `/dev/sdc1`?
  ja: 9 GiB の動画ファイルを保存でき、追加のソフトウェアなしで Windows と macOS から書き込める USB ドライブが必要です。`/dev/sdc1` をフォーマットするコマンドとして適切なものはどれですか。
  options:
    - en: "`mkfs.exfat /dev/sdc1`"
      key: true
      noteEn: exFAT is supported by both systems and allows very large files.
      noteJa: exFAT はどちらの OS でも使え、非常に大きなファイルも扱えます。
    - en: "`mkfs.vfat -F 32 /dev/sdc1`"
      noteEn: FAT32 is portable, but a file must be smaller than 4 GiB.
      noteJa: FAT32 は互換性が高いものの、4 GiB 以上のファイルを保存できません。
    - en: "`mkfs.ext4 /dev/sdc1`"
      noteEn: Holds large files, but neither system reads ext4 by itself.
      noteJa: 大きなファイルは扱えますが、どちらの OS も標準では ext4 を読めません。
    - en: "`mkfs.xfs /dev/sdc1`"
      noteEn: XFS suits Linux servers and is not supported by either system.
      noteJa: XFS は Linux サーバー向けで、どちらの OS も対応していません。
  explanationEn: VFAT and exFAT are the usual formats for exchanging removable media. FAT32 limits a file to just under 4 GiB, and exFAT removes that limit. Neither stores Linux owners or permissions.
  explanationJa: リムーバブルメディアでのデータ交換には、VFAT や exFAT がよく使われます。FAT32 のファイルサイズは 4 GiB 未満に制限されますが、exFAT にはこの制限がありません。どちらも Linux の所有者やパーミッションは保存しません。

- id: 104.1-after-mkswap
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  en: What is the state of `/dev/sdb2` right after this command?
  ja: このコマンドを実行した直後の `/dev/sdb2` の状態はどれですか。
  listing: |
    # mkswap /dev/sdb2
    Setting up swapspace version 1, size = 2 GiB (2147479552 bytes)
    no label, UUID=f987b9cf-b1cc-4905-800b-149227008b22
  options:
    - en: It is prepared, but unused until `swapon` is run
      ja: 初期化済みだが、`swapon` を実行するまで使われない
      key: true
      noteEn: "`mkswap` only writes the swap header."
      noteJa: "`mkswap` はスワップのヘッダーを書き込むだけです。"
    - en: It is prepared, but unused until `mount` is run
      ja: 初期化済みだが、`mount` を実行するまで使われない
      noteEn: Swap space has no mount point and is never mounted.
      noteJa: スワップ領域にはマウントポイントがなく、マウントもしません。
    - en: It is in use until the next reboot
      ja: 次回の再起動まで使用される
      noteEn: That is the state after `swapon` without an `/etc/fstab` entry.
      noteJa: "`/etc/fstab` に記述せずに `swapon` を実行した後の状態です。"
    - en: It is in use and listed in `/etc/fstab`
      ja: 使用中で、`/etc/fstab` にも登録されている
      noteEn: "`mkswap` neither activates the space nor edits that file."
      noteJa: "`mkswap` は有効化も、このファイルの編集も行いません。"
  explanationEn: "`mkswap` formats a partition or file as swap space, and `swapon` hands it to the kernel. An entry of type `swap` in `/etc/fstab` activates it at every boot."
  explanationJa: "`mkswap` はパーティションやファイルをスワップ領域として初期化し、`swapon` がそれを有効にします。`/etc/fstab` に種類が `swap` のエントリを書くと、起動のたびに有効になります。"

- id: 104.1-btrfs-features
  area: Btrfs subvolumes, compression, multi-device (basics)
  en: Which features are built into Btrfs but not into ext4?
  ja: Btrfs には組み込まれていて、ext4 にはない機能はどれですか。
  options:
    - en: Transparent compression of files
      ja: ファイルの透過的な圧縮
      key: true
      noteEn: Turned on with a mount option such as `compress=zstd`.
      noteJa: "`compress=zstd` などのマウントオプションで有効にします。"
    - en: Copy-on-write snapshots
      ja: コピーオンライトによるスナップショット
      key: true
      noteEn: Made with `btrfs subvolume snapshot`; ext4 needs a layer such as LVM.
      noteJa: "`btrfs subvolume snapshot` で作成します。ext4 では LVM などが必要です。"
    - en: Extent-based allocation
      ja: エクステントによる領域の割り当て
      noteEn: Btrfs, XFS and ext4 all store files in extents.
      noteJa: Btrfs、XFS、ext4 のいずれもエクステントを使います。
    - en: POSIX access control lists
      ja: POSIX アクセス制御リスト
      noteEn: Both filesystems support ACLs.
      noteJa: どちらのファイルシステムも ACL に対応しています。
  explanationEn: Btrfs is a copy-on-write filesystem that includes functions of a volume manager. It offers subvolumes, snapshots, compression with zlib, LZO or zstd, and one filesystem across several devices.
  explanationJa: Btrfs は、ボリューム管理の機能を備えたコピーオンライト方式のファイルシステムです。サブボリューム、スナップショット、zlib・LZO・zstd による圧縮、複数デバイスにまたがる構成を利用できます。

- id: 104.1-btrfs-raid1-capacity
  area: Btrfs subvolumes, compression, multi-device (basics)
  en: "`/dev/sdb` and `/dev/sdc` are empty 1 TB disks. What does `mkfs.btrfs -d raid1 -m raid1 /dev/sdb /dev/sdc` create?"
  ja: "`/dev/sdb` と `/dev/sdc` は空の 1 TB のディスクです。`mkfs.btrfs -d raid1 -m raid1 /dev/sdb /dev/sdc` で作成されるものはどれですか。"
  options:
    - en: One mirrored filesystem of about 1 TB
      ja: ミラーリングされた約 1 TB のファイルシステム1つ
      key: true
      noteEn: Data and metadata are each stored on both disks.
      noteJa: データもメタデータも、両方のディスクに保存されます。
    - en: One striped filesystem of about 2 TB
      ja: ストライピングされた約 2 TB のファイルシステム1つ
      noteEn: That is the `raid0` profile, which has no redundancy.
      noteJa: 冗長性のない `raid0` プロファイルの場合です。
    - en: Two separate filesystems of 1 TB each
      ja: 独立した 1 TB のファイルシステム2つ
      noteEn: All the devices named in one command join one filesystem.
      noteJa: 1回のコマンドで指定したデバイスは、すべて1つのファイルシステムになります。
    - en: A software RAID device, `/dev/md0`
      ja: ソフトウェア RAID デバイス `/dev/md0`
      noteEn: "`mdadm` creates those; Btrfs needs no md device."
      noteJa: "`mdadm` が作成するものです。Btrfs に md デバイスは不要です。"
  explanationEn: Btrfs manages several devices by itself. `-d` sets the profile for data and `-m` the profile for metadata, and `raid1` keeps two copies on different devices, which halves the usable space. You can name either device when you mount it.
  explanationJa: Btrfs は複数のデバイスを自身で管理します。`-d` はデータ、`-m` はメタデータのプロファイルを指定し、`raid1` は別々のデバイスに2つの複製を置くため、使える容量は半分になります。マウント時にはどちらのデバイスを指定してもかまいません。

- id: 104.1-btrfs-subvolume-nature
  area: Btrfs subvolumes, compression, multi-device (basics)
  en: Which statement about a Btrfs subvolume is true?
  ja: Btrfs のサブボリュームについて正しい説明はどれですか。
  options:
    - en: It can be mounted on its own
      ja: 単独でマウントできる
      key: true
      noteEn: The mount option `subvol=` selects it.
      noteJa: マウントオプションの `subvol=` で指定します。
    - en: It is given a fixed size at creation
      ja: 作成時に固定のサイズを割り当てる
      noteEn: All subvolumes share the free space of the filesystem.
      noteJa: すべてのサブボリュームがファイルシステムの空き領域を共有します。
    - en: It has its own device file in `/dev`
      ja: "`/dev` に専用のデバイスファイルを持つ"
      noteEn: An LVM logical volume does; a subvolume is not a block device.
      noteJa: LVM の論理ボリュームとは異なり、ブロックデバイスではありません。
    - en: It must be formatted before use
      ja: 使用前にフォーマットが必要である
      noteEn: It is part of an existing filesystem and is usable at once.
      noteJa: 既存のファイルシステムの一部であり、すぐに使えます。
  explanationEn: A subvolume is a separate file tree inside a Btrfs filesystem. It looks like a directory, but it can be mounted and snapshotted independently. That is how `/` and `/home` can be kept apart on a single partition.
  explanationJa: サブボリュームは、Btrfs の中にある独立したファイルツリーです。見た目はディレクトリですが、個別にマウントしたりスナップショットを取得したりできます。1つのパーティション上で `/` と `/home` を分けて管理する場合などに使います。

- id: 104.1-no-journal
  area: formatting ext2/3/4, XFS, VFAT, exFAT
  en: Which filesystem has no journal, and so needs a full check after an unclean shutdown?
  ja: ジャーナルを持たないため、異常終了の後に全体のチェックが必要になるファイルシステムはどれですか。
  options:
    - en: ext2
      key: true
      noteEn: The ext version from before journaling was added.
      noteJa: ジャーナリング機能が加わる前の ext 系ファイルシステムです。
    - en: ext3
      noteEn: ext2 with a journal added.
      noteJa: ext2 にジャーナルを追加したものです。
    - en: ext4
      noteEn: Keeps the journal of ext3 and adds extents and larger limits.
      noteJa: ext3 のジャーナルを引き継ぎ、エクステントや大容量への対応を加えたものです。
    - en: XFS
      noteEn: A journaling filesystem from SGI, the default on Red Hat systems.
      noteJa: SGI が開発したジャーナリングファイルシステムで、Red Hat 系の標準です。
  explanationEn: A journaling filesystem records metadata changes before it applies them, so after a crash it only has to replay that record. ext3, ext4 and XFS work this way. ext2 has to be scanned in full, which is slow on a large disk.
  explanationJa: ジャーナリングファイルシステムは、メタデータの変更を反映する前に記録するため、クラッシュ後はその記録を再生するだけで済みます。ext3、ext4、XFS がこの方式です。ext2 は全体を検査する必要があり、大きなディスクでは時間がかかります。
