- id: 202.2-efibootmgr-inactive-entry
  area: BIOS versus UEFI
  en: According to this `efibootmgr` output, which entry does the firmware try first at the next unattended boot?
  ja: この `efibootmgr` の出力によると、次回、操作せずに起動したときにファームウェアが最初に試すエントリはどれですか。
  listing: |
    BootCurrent: 0001
    Timeout: 2 seconds
    BootOrder: 0003,0002,0001,0000
    Boot0000* UEFI Shell
    Boot0001* debian
    Boot0002* Rocky Linux
    Boot0003  PXE IPv4
  options:
    - en: "`Rocky Linux`"
      key: true
      noteEn: It is the first active entry in `BootOrder`.
      noteJa: "`BootOrder` の中で最初のアクティブなエントリです。"
    - en: "`PXE IPv4`"
      noteEn: It heads `BootOrder`, but has no asterisk and is skipped as inactive.
      noteJa: "`BootOrder` の先頭ですが、アスタリスクのない非アクティブなエントリなので飛ばされます。"
    - en: "`debian`"
      noteEn: "`BootCurrent` only records the entry that started the running system."
      noteJa: "`BootCurrent` は、稼働中のシステムを起動したエントリの記録にすぎません。"
    - en: "`UEFI Shell`"
      noteEn: Its number is the lowest, but numbers are identifiers, not priorities.
      noteJa: 番号は最小ですが、番号は識別子であり優先順位ではありません。
  explanationEn: The UEFI boot manager tries the entries in `BootOrder` from left to right and skips inactive ones. `efibootmgr` marks active entries with `*`, and `-a` and `-A` set and clear that flag. A `BootNext` variable, when present, takes precedence for one boot.
  explanationJa: UEFI のブートマネージャーは `BootOrder` のエントリを左から順に試し、非アクティブなものは飛ばします。`efibootmgr` はアクティブなエントリに `*` を付けて表示し、このフラグは `-a` で設定、`-A` で解除します。`BootNext` 変数がある場合は、1回の起動に限りそちらが優先されます。

- id: 202.2-efi-variables-unavailable
  area: BIOS versus UEFI
  en: You started a UEFI server from a rescue USB stick to recreate its firmware boot entry, and see this in the rescue system itself, outside any chroot. What should you do?
  ja: ファームウェアのブートエントリを作り直すため、UEFI のサーバーをレスキュー用の USB メモリから起動しました。chroot していないレスキューシステム上で、このように表示されます。どうすべきですか。
  listing: |
    # efibootmgr
    EFI variables are not supported on this system.
    # ls /sys/firmware
    acpi  dmi  memmap
  options:
    - en: Boot the stick again in UEFI mode
      ja: USB メモリから UEFI モードで起動し直す
      key: true
      noteEn: The missing `efi` directory points to a boot in legacy BIOS mode.
      noteJa: "`efi` ディレクトリがないことから、レガシー BIOS モードで起動したと考えられます。"
    - en: Mount the ESP on `/boot/efi/`
      ja: ESP を `/boot/efi/` にマウントする
      noteEn: The ESP holds loader files, while the variables are in NVRAM.
      noteJa: ESP にあるのはローダーのファイルで、変数は NVRAM にあります。
    - en: Run `efibootmgr` inside a chroot
      ja: chroot 環境で `efibootmgr` を実行する
      noteEn: A chroot shares the running kernel, and so has the same limitation.
      noteJa: chroot 環境でも同じカーネルを使うため、制約は変わりません。
    - en: Set the boot flag on the root partition
      ja: ルートパーティションにブートフラグを設定する
      noteEn: Partition flags have no effect on access to firmware variables.
      noteJa: パーティションのフラグは、ファームウェアの変数へのアクセスとは無関係です。
  explanationEn: "`efibootmgr` reaches NVRAM through `/sys/firmware/efi/efivars/`, which exists only if the kernel was started through UEFI. Many rescue images can boot in both modes, and a boot through the Compatibility Support Module (CSM) gives no access to UEFI services. Choose the stick's UEFI entry in the firmware's boot menu."
  explanationJa: "`efibootmgr` は `/sys/firmware/efi/efivars/` を通じて NVRAM にアクセスしますが、このディレクトリはカーネルが UEFI で起動された場合にのみ存在します。レスキューイメージの多くは両方のモードで起動でき、CSM（Compatibility Support Module）経由で起動すると UEFI のサービスを利用できません。ファームウェアの起動メニューで、USB メモリの UEFI 用のエントリを選びます。"

- id: 202.2-efibootmgr-create-entry
  area: BIOS versus UEFI
  en: After a mainboard replacement, the NVRAM boot entries are gone. The ESP is `/dev/sda2`, mounted on `/boot/efi/`, and the loader is `/boot/efi/EFI/debian/grubx64.efi`. Which options complete `efibootmgr -c -d /dev/sda -L debian`?
  ja: マザーボードの交換で NVRAM のブートエントリが失われました。ESP は `/dev/sda2` で `/boot/efi/` にマウントされており、ローダーは `/boot/efi/EFI/debian/grubx64.efi` です。`efibootmgr -c -d /dev/sda -L debian` に続けるオプションはどれですか。
  options:
    - en: "`-p 2 -l '\\EFI\\debian\\grubx64.efi'`"
      key: true
      noteEn: Names partition 2 and the loader's path from the root of the ESP.
      noteJa: パーティション 2 と、ESP のルートから見たローダーのパスを指定しています。
    - en: "`-p 2 -l '\\boot\\efi\\EFI\\debian\\grubx64.efi'`"
      noteEn: Includes the Linux mount point, which does not exist inside the ESP.
      noteJa: ESP の中には存在しない、Linux のマウントポイントを含んでいます。
    - en: "`-p 1 -l '\\EFI\\debian\\grubx64.efi'`"
      noteEn: Partitions count from 1, so this refers to `/dev/sda1`.
      noteJa: パーティション番号は 1 から始まるため、`/dev/sda1` を指します。
    - en: "`-p 1 -l '\\boot\\efi\\EFI\\debian\\grubx64.efi'`"
      noteEn: Refers to `/dev/sda1`, and to a path that only Linux sees.
      noteJa: "`/dev/sda1` を指しており、パスも Linux から見たものです。"
  explanationEn: "`-c` creates an entry from a disk (`-d`), a partition number (`-p`), a label (`-L`) and a loader path (`-l`), and puts it first in `BootOrder`. The firmware knows nothing about Linux mount points, so the path starts at the root of the ESP. Quote it to protect the backslashes from the shell."
  explanationJa: "`-c` は、ディスク（`-d`）、パーティション番号（`-p`）、ラベル（`-L`）、ローダーのパス（`-l`）からエントリを作成し、`BootOrder` の先頭に追加します。ファームウェアは Linux のマウントポイントを認識しないため、パスは ESP のルートから指定します。バックスラッシュがシェルに解釈されないよう、引用符で囲みます。"

- id: 202.2-uefi-shell-start-loader
  area: BIOS versus UEFI
  en: A virtual machine has lost its boot entry and stops in the UEFI shell. `map` shows the ESP as `FS0`. Which input starts the GRUB that is installed there?
  ja: ブートエントリを失った仮想マシンが UEFI シェルで停止しています。`map` では ESP が `FS0` と表示されます。そこにインストールされている GRUB を起動する入力はどれですか。
  options:
    - en: '`FS0:\EFI\debian\grubx64.efi`'
      key: true
      noteEn: The shell runs an EFI application when you type its path.
      noteJa: UEFI シェルでは、パスを入力すると EFI アプリケーションが実行されます。
    - en: '`boot FS0:\EFI\debian\grubx64.efi`'
      noteEn: "`boot` is a command of GRUB, not of the UEFI shell."
      noteJa: "`boot` は GRUB のコマンドで、UEFI シェルにはありません。"
    - en: '`chainloader \EFI\debian\grubx64.efi`'
      noteEn: "`chainloader` is available only once GRUB is already running."
      noteJa: "`chainloader` は、GRUB が起動した後でなければ使えません。"
    - en: "`(hd0,gpt1)/EFI/debian/grubx64.efi`"
      noteEn: This is GRUB's notation for a file, which the firmware does not understand.
      noteJa: GRUB でのファイルの表記で、ファームウェアは解釈できません。
  explanationEn: The UEFI shell names the filesystems that it can read `FS0:`, `FS1:` and so on, and separates directories with backslashes. You can browse them with `ls` and `cd`, and run an `.efi` file by typing its name. Restore the entry afterwards with `efibootmgr`, or from the shell with `bcfg boot add`.
  explanationJa: UEFI シェルは、読み取れるファイルシステムに `FS0:`、`FS1:` などの名前を付け、ディレクトリをバックスラッシュで区切ります。`ls` や `cd` で内容を確認でき、`.efi` ファイルは名前を入力すると実行されます。エントリは、起動後に `efibootmgr` で、またはシェルの `bcfg boot add` で登録し直します。

- id: 202.2-recreate-esp
  area: where bootloaders are installed
  en: You are recreating the EFI System Partition as `/dev/sdb1` on a replacement GPT disk. Which steps belong to that job?
  ja: 交換した GPT ディスクに、EFI システムパーティションを `/dev/sdb1` として作り直します。この作業に含まれる手順はどれですか。
  options:
    - en: Give it the type code `EF00` in `gdisk`
      ja: "`gdisk` でタイプコードを `EF00` にする"
      key: true
      noteEn: This code sets the partition type GUID of an ESP.
      noteJa: ESP を表すパーティションタイプ GUID を設定するコードです。
    - en: Format it with `mkfs.fat -F 32`
      ja: "`mkfs.fat -F 32` でフォーマットする"
      key: true
      noteEn: FAT is the filesystem that UEFI firmware must be able to read.
      noteJa: FAT は、UEFI ファームウェアが必ず読み取れるファイルシステムです。
    - en: Give it the type code `EF02` in `gdisk`
      ja: "`gdisk` でタイプコードを `EF02` にする"
      noteEn: This code marks a BIOS boot partition.
      noteJa: BIOS ブートパーティションを表すコードです。
    - en: Write `boot.img` to its first sector
      ja: 先頭セクターに `boot.img` を書き込む
      noteEn: "`boot.img` is GRUB's BIOS boot code, and UEFI runs no boot sector."
      noteJa: "`boot.img` は GRUB の BIOS 用のブートコードで、UEFI はブートセクターを実行しません。"
  explanationEn: The ESP is identified by its partition type and holds a FAT filesystem, with each system's loaders in a subdirectory of `EFI/`. Linux usually mounts it on `/boot/efi/`. A new filesystem has a new UUID, so update `/etc/fstab` and then reinstall the bootloader.
  explanationJa: ESP はパーティションタイプで識別される FAT のパーティションで、各 OS のローダーは `EFI/` のサブディレクトリに置かれます。Linux では通常 `/boot/efi/` にマウントします。ファイルシステムを作り直すと UUID が変わるため、`/etc/fstab` を更新してからブートローダーを再インストールします。

- id: 202.2-bios-boot-partition-content
  area: where bootloaders are installed
  en: This server boots GRUB 2 in BIOS mode from a GPT disk. What does `grub-install` store in `/dev/sda1`?
  ja: このサーバーは、GPT ディスクから BIOS モードで GRUB 2 を起動します。`grub-install` が `/dev/sda1` に格納するものは何ですか。
  listing: |
    Device       Start      End  Sectors Size Type
    /dev/sda1     2048     4095     2048   1M BIOS boot
    /dev/sda2     4096  2101247  2097152   1G Linux filesystem
    /dev/sda3  2101248 83884031 81782784  39G Linux LVM
  options:
    - en: "`core.img`, as raw data"
      ja: "`core.img` の生データ"
      key: true
      noteEn: The boot code in the first sector loads it by its sector address.
      noteJa: 先頭セクターのブートコードが、セクター位置を指定して読み込みます。
    - en: "`boot.img`, as raw data"
      ja: "`boot.img` の生データ"
      noteEn: It goes into the disk's first sector, the protective MBR.
      noteJa: ディスクの先頭セクター（保護 MBR）に書き込まれます。
    - en: "`grubx64.efi`, on a FAT filesystem"
      ja: FAT 上の `grubx64.efi`
      noteEn: That file belongs on an ESP and is used only by UEFI.
      noteJa: ESP に置かれるファイルで、UEFI でのみ使われます。
    - en: "`grub.cfg`, on an ext2 filesystem"
      ja: ext2 上の `grub.cfg`
      noteEn: The menu is an ordinary file under `/boot/grub/`.
      noteJa: メニューの設定は、`/boot/grub/` 以下の通常のファイルです。
  explanationEn: On a disk with an MBR partition table, GRUB embeds `core.img` in the gap after the first sector. GPT keeps its own table there, so a BIOS installation needs a small BIOS boot partition instead. That partition has no filesystem and must never be formatted or mounted.
  explanationJa: MBR 形式のディスクでは、GRUB は先頭セクター直後の空き領域に `core.img` を埋め込みます。GPT ではその位置にパーティションテーブルがあるため、BIOS で起動するには小さな BIOS ブートパーティションが必要です。このパーティションにファイルシステムはなく、フォーマットやマウントをしてはいけません。

- id: 202.2-grub-install-missing-esp
  area: where bootloaders are installed
  en: From rescue media booted in UEFI mode, you run these commands. The disk has an ESP (`/dev/sda1`) and a root partition that includes `/boot/` (`/dev/sda2`). What resolves the error?
  ja: UEFI モードで起動したレスキューメディアから、これらのコマンドを実行しました。ディスクには ESP（`/dev/sda1`）と、`/boot/` を含むルートパーティション（`/dev/sda2`）があります。エラーを解消する方法はどれですか。
  listing: |
    # mount /dev/sda2 /mnt
    # for d in dev proc sys; do mount --rbind /$d /mnt/$d; done
    # chroot /mnt
    # grub-install
    Installing for x86_64-efi platform.
    grub-install: error: cannot find EFI directory.
  options:
    - en: Run `mount /dev/sda1 /boot/efi` first
      ja: 先に `mount /dev/sda1 /boot/efi` を実行する
      key: true
      noteEn: "`grub-install` copies the loader to the mounted ESP."
      noteJa: "`grub-install` は、マウントされた ESP にローダーをコピーします。"
    - en: Run `grub-install /dev/sda` instead
      ja: 代わりに `grub-install /dev/sda` を実行する
      noteEn: A device operand does not locate the ESP in a UEFI installation.
      noteJa: UEFI 用のインストールでは、デバイスを指定しても ESP は見つかりません。
    - en: Run `update-grub` first
      ja: 先に `update-grub` を実行する
      noteEn: It regenerates `grub.cfg` and mounts nothing for the installer.
      noteJa: "`grub.cfg` を再生成するだけで、ESP はマウントされません。"
    - en: Run `efibootmgr -c` first
      ja: 先に `efibootmgr -c` を実行する
      noteEn: It creates an NVRAM entry, which `grub-install` does itself at the end.
      noteJa: NVRAM にエントリを作成しますが、これは `grub-install` 自身が最後に行う処理です。
  explanationEn: On UEFI, `grub-install` writes an `.efi` file to the ESP, which it expects on `/boot/efi/` unless `--efi-directory` says otherwise. A repair chroot therefore needs the root filesystem, any separate `/boot/`, the ESP, and `/dev/`, `/proc/` and `/sys/`.
  explanationJa: UEFI では、`grub-install` は ESP に `.efi` ファイルを書き込み、`--efi-directory` の指定がなければ `/boot/efi/` を ESP とみなします。そのため修復用の chroot 環境には、ルートファイルシステム、独立している場合は `/boot/`、ESP、そして `/dev/`、`/proc/`、`/sys/` のマウントが必要です。

- id: 202.2-restore-mbr-boot-code
  area: where bootloaders are installed
  en: The boot code in the master boot record of `/dev/sda` was overwritten. `mbr.bak` is a 512-byte backup of that sector, but you have added a primary partition since. Which command restores the boot code and keeps the current partition table?
  ja: "`/dev/sda` のマスターブートレコードのブートコードが上書きされました。`mbr.bak` はこのセクター（512 バイト）のバックアップですが、取得後に基本パーティションを追加しています。現在のパーティションテーブルを残したままブートコードを復元するコマンドはどれですか。"
  options:
    - en: "`dd if=mbr.bak of=/dev/sda bs=446 count=1`"
      key: true
      noteEn: Stops just before the partition table.
      noteJa: パーティションテーブルの直前までを書き込みます。
    - en: "`dd if=mbr.bak of=/dev/sda bs=512 count=1`"
      noteEn: Restores the old table too, so the new partition disappears.
      noteJa: 古いテーブルも復元されるため、追加したパーティションが見えなくなります。
    - en: "`dd if=mbr.bak of=/dev/sda1 bs=446 count=1`"
      noteEn: Overwrites the start of the first partition instead of the MBR.
      noteJa: MBR ではなく、最初のパーティションの先頭を上書きします。
    - en: "`dd if=mbr.bak of=/dev/sda bs=64 count=1`"
      noteEn: 64 bytes is the size of the table, and only a fraction of the code.
      noteJa: 64 バイトはテーブルのサイズで、ブートコードの一部しか復元されません。
  explanationEn: The first 446 bytes of the MBR hold the boot code and the disk signature. The 64-byte partition table and the 2-byte boot signature follow. Writing only 446 bytes therefore leaves the partitions alone, as does reinstalling the code with `grub-install`.
  explanationJa: MBR の先頭 446 バイトには、ブートコードとディスク署名があります。その後に 64 バイトのパーティションテーブルと 2 バイトのブートシグネチャが続きます。446 バイトだけを書き込めばパーティションには影響せず、`grub-install` で再インストールする場合も同様です。

- id: 202.2-nvme-device-name
  area: booting from NVMe
  en: A server's ESP is `/dev/nvme1n2p3`. What does the `n2` in that name identify?
  ja: あるサーバーの ESP は `/dev/nvme1n2p3` です。この名前の `n2` は何を表していますか。
  options:
    - en: The namespace
      ja: 名前空間
      key: true
      noteEn: A namespace is a range of storage that appears as its own disk.
      noteJa: 名前空間は、独立したディスクとして見える記憶領域です。
    - en: The controller
      ja: コントローラー
      noteEn: That is `nvme1`, and controllers count from 0.
      noteJa: "`nvme1` の部分が表し、番号は 0 から始まります。"
    - en: The GPT partition
      ja: GPT のパーティション
      noteEn: That is `p3`, and partitions count from 1.
      noteJa: "`p3` の部分が表し、番号は 1 から始まります。"
    - en: The PCI Express slot
      ja: PCI Express のスロット
      noteEn: The name does not encode a slot; the links in `/dev/disk/by-path/` show the PCI address.
      noteJa: この名前にスロットの情報はありません。PCI アドレスは `/dev/disk/by-path/` のリンクでわかります。
  explanationEn: NVMe block devices are named by controller, namespace and partition. The namespace, such as `/dev/nvme0n1`, is the equivalent of a whole disk like `/dev/sda` and holds the partition table. `/dev/nvme0` is a character device for managing the controller.
  explanationJa: NVMe のブロックデバイスの名前は、コントローラー、名前空間、パーティションの番号で構成されます。`/dev/nvme0n1` などの名前空間が `/dev/sda` のようなディスク全体に相当し、パーティションテーブルもここに置かれます。`/dev/nvme0` は、コントローラーを管理するためのキャラクターデバイスです。

- id: 202.2-nvme-without-firmware-support
  area: booting from NVMe
  en: You add an NVMe drive to an older server. Linux can use it, but the firmware has no NVMe support and cannot see it. Which layout lets GRUB boot a root filesystem on that drive?
  ja: 古いサーバーに NVMe ドライブを増設しました。Linux からは使えますが、ファームウェアは NVMe に対応しておらず、ドライブを認識しません。このドライブ上のルートファイルシステムを GRUB で起動できる構成はどれですか。
  options:
    - en: GRUB and `/boot/` both on a SATA disk
      ja: GRUB と `/boot/` の両方を SATA ディスクに置く
      key: true
      noteEn: The kernel and initramfs load from SATA, and Linux's own driver then reaches the root.
      noteJa: カーネルと initramfs を SATA から読み込み、その後は Linux のドライバーでルートにアクセスします。
    - en: GRUB on a SATA disk, `/boot/` on the NVMe drive
      ja: GRUB を SATA ディスクに、`/boot/` を NVMe ドライブに置く
      noteEn: GRUB reads disks through the firmware, so it could not load the kernel.
      noteJa: GRUB はファームウェア経由でディスクを読むため、カーネルを読み込めません。
    - en: GRUB in the MBR of the NVMe drive
      ja: GRUB を NVMe ドライブの MBR に置く
      noteEn: The firmware cannot read even the first sector of that drive.
      noteJa: ファームウェアは、このドライブの先頭セクターも読み取れません。
    - en: GRUB in an ESP on the NVMe drive
      ja: GRUB を NVMe ドライブの ESP に置く
      noteEn: An ESP is of no use on a drive for which the firmware has no driver.
      noteJa: ファームウェアにドライバーがないドライブでは、ESP があっても利用できません。
  explanationEn: Booting directly from NVMe needs an NVMe driver in the firmware, which current UEFI systems have. Without it, everything that is read before the kernel runs must be on a disk that the firmware supports. The kernel or its initramfs must also contain the `nvme` driver to mount the root filesystem.
  explanationJa: NVMe から直接起動するにはファームウェアに NVMe ドライバーが必要で、現在の UEFI システムはこれを備えています。ドライバーがない場合、カーネルの実行前に読み込むものはすべて、ファームウェアが対応するディスクに置きます。また、ルートファイルシステムをマウントするには、カーネルまたは initramfs に `nvme` ドライバーが必要です。

- id: 202.2-initramfs-missing-nvme-driver
  area: hardware bring-up stage
  en: You cloned a Debian system block for block from a SATA disk to an NVMe drive. GRUB loads the kernel from the new drive, but the boot ends as shown. A live system can mount the drive. What fixes the boot?
  ja: Debian のシステムを SATA ディスクから NVMe ドライブへブロック単位で複製しました。GRUB は新しいドライブからカーネルを読み込みますが、起動はこのように停止します。ライブシステムからはドライブをマウントできます。起動できるようにする方法はどれですか。
  listing: |
    Gave up waiting for root file system device.
    ALERT!  UUID=7c1e52d4-90ab-4f63-8d27-b5e0a3c9f148 does not exist.  Dropping to a shell!
    (initramfs) ls /dev/nvme*
    ls: /dev/nvme*: No such file or directory
  options:
    - en: Rebuild the initramfs with the `nvme` module
      ja: "`nvme` モジュールを含めて initramfs を再作成する"
      key: true
      noteEn: The absence of any NVMe device node shows that the driver is missing.
      noteJa: NVMe のデバイスファイルが1つもないことから、ドライバーの不足がわかります。
    - en: Boot with `root=/dev/nvme0n1p2`
      ja: "`root=/dev/nvme0n1p2` を指定して起動する"
      noteEn: That device does not exist in the initramfs either.
      noteJa: そのデバイスも initramfs の環境には存在しません。
    - en: Update the root UUID in `/etc/fstab`
      ja: "`/etc/fstab` のルートの UUID を更新する"
      noteEn: A block-level clone keeps the UUID, and the file is on the unreachable root.
      noteJa: ブロック単位の複製では UUID は変わらず、このファイルもアクセスできないルート上にあります。
    - en: Reinstall GRUB on the NVMe drive
      ja: NVMe ドライブに GRUB を再インストールする
      noteEn: GRUB has already done its job by the time this shell appears.
      noteJa: このシェルが表示された時点で、GRUB の処理は正常に終わっています。
  explanationEn: GRUB reads the drive through the firmware, but the kernel needs its own driver. An initramfs tailored to the old hardware lacks that module, so the root device never appears. From a chroot, add `nvme` to `/etc/initramfs-tools/modules` and run `update-initramfs -u`.
  explanationJa: GRUB はファームウェア経由でドライブを読み取りますが、カーネルには自身のドライバーが必要です。以前のハードウェア向けに作られた initramfs にはそのモジュールがないため、ルートデバイスが現れません。chroot 環境で `/etc/initramfs-tools/modules` に `nvme` を追加し、`update-initramfs -u` を実行します。

- id: 202.2-nomodeset-blank-screen
  area: hardware bring-up stage
  en: A machine shows its first kernel messages, but the screen goes blank when the graphics driver takes over the console. It is still reachable over SSH. Which kernel parameter should you try for one boot to keep the display working?
  ja: 起動直後のカーネルメッセージは表示されますが、グラフィックスドライバーがコンソールを引き継ぐと画面が真っ暗になるマシンがあります。SSH では接続できます。表示を維持するために、一時的に試すべきカーネルパラメーターはどれですか。
  options:
    - en: "`nomodeset`"
      key: true
      noteEn: Disables kernel mode setting, so the firmware's display mode stays in use.
      noteJa: カーネルモード設定を無効にし、ファームウェアが設定した表示モードを使い続けます。
    - en: "`noresume`"
      noteEn: Skips resuming from a hibernation image.
      noteJa: ハイバネーションのイメージからの復帰を行いません。
    - en: "`loglevel=7`"
      noteEn: Prints more messages, but to the same blank screen.
      noteJa: メッセージは増えますが、画面は映らないままです。
    - en: "`rootdelay=10`"
      noteEn: Waits 10 seconds before mounting the root filesystem.
      noteJa: ルートファイルシステムをマウントする前に10秒待機します。
  explanationEn: During hardware initialization, udev loads drivers for the detected devices, and the graphics driver switches the display mode. `nomodeset` prevents that switch, which gives you a basic console from which to repair the driver or its firmware. It also disables graphics acceleration, so remove it afterwards.
  explanationJa: ハードウェアの初期化では、検出されたデバイスのドライバーを udev が読み込み、グラフィックスドライバーが表示モードを切り替えます。`nomodeset` はこの切り替えを抑止するため、基本的なコンソールからドライバーやファームウェアを修復できます。グラフィックスのアクセラレーションも使えなくなるので、修復後は指定を外します。

- id: 202.2-convert-legacy-entry
  area: GRUB 2 versus Legacy
  en: You are rewriting this GRUB Legacy entry as a GRUB 2 `menuentry` for the same disk. Which lines belong in the new entry?
  ja: この GRUB Legacy のエントリを、同じディスク用の GRUB 2 の `menuentry` に書き換えます。新しいエントリに記述する行はどれですか。
  listing: |
    title Maintenance
        root (hd1,4)
        kernel /vmlinuz root=/dev/sdb6 ro
        initrd /initrd.img
  options:
    - en: "`set root=(hd1,msdos5)`"
      key: true
      noteEn: The disk number is unchanged, and the partition number goes up by one.
      noteJa: ディスク番号は変わらず、パーティション番号は 1 増えます。
    - en: "`linux /vmlinuz root=/dev/sdb6 ro`"
      key: true
      noteEn: "`linux` replaces `kernel`, with the same parameters."
      noteJa: "`kernel` が `linux` に変わり、パラメーターは同じです。"
    - en: "`set root=(hd2,msdos5)`"
      noteEn: Disks still count from 0, so this is the third disk.
      noteJa: ディスク番号は GRUB 2 でも 0 から始まるため、3台目のディスクを指します。
    - en: "`linux /vmlinuz root=(hd1,msdos6) ro`"
      noteEn: The `root=` parameter is read by Linux, which does not know GRUB's device names.
      noteJa: "`root=` パラメーターを解釈するのは Linux で、GRUB のデバイス名は使えません。"
  explanationEn: GRUB 2 uses `menuentry` for `title`, `set root=` for `root` and `linux` for `kernel`, and keeps `initrd`. It counts partitions from 1 where GRUB Legacy counts from 0, while both count disks from 0. GRUB's `root` is where it reads files, and the kernel's `root=` is what Linux mounts on `/`.
  explanationJa: GRUB 2 では `title` が `menuentry`、`root` が `set root=`、`kernel` が `linux` になり、`initrd` は変わりません。パーティション番号は GRUB Legacy では 0 から、GRUB 2 では 1 から始まり、ディスク番号はどちらも 0 からです。GRUB の `root` はファイルを読み込む場所、カーネルの `root=` は Linux が `/` にマウントするデバイスです。

- id: 202.2-legacy-stage-files
  area: GRUB 2 versus Legacy
  en: You find these files in `/boot/grub/` on an old server. What is the job of `e2fs_stage1_5`?
  ja: 古いサーバーの `/boot/grub/` に、これらのファイルがあります。`e2fs_stage1_5` の役割は何ですか。
  listing: |
    device.map     grub.conf  stage2
    e2fs_stage1_5  menu.lst   xfs_stage1_5
    fat_stage1_5   stage1
  options:
    - en: Loading `stage2` from an ext2 or ext3 filesystem
      ja: ext2 や ext3 のファイルシステムから `stage2` を読み込む
      key: true
      noteEn: It contains just enough filesystem code to find that file by name.
      noteJa: ファイルを名前で探すための最小限のファイルシステム処理を備えています。
    - en: Checking `/boot/` before `stage2` is loaded
      ja: "`stage2` を読み込む前に `/boot/` を検査する"
      noteEn: GRUB never checks filesystems; `fsck` does that later under Linux.
      noteJa: GRUB はファイルシステムを検査しません。検査は後で Linux 上の `fsck` が行います。
    - en: Serving as the boot code inside the MBR
      ja: MBR 内のブートコードとして動作する
      noteEn: That is `stage1`, which fits into one sector.
      noteJa: 1セクターに収まる `stage1` の役割です。
    - en: Showing the menu and loading the kernel
      ja: メニューを表示してカーネルを読み込む
      noteEn: That is `stage2`, the main part of GRUB Legacy.
      noteJa: GRUB Legacy の本体である `stage2` の役割です。
  explanationEn: In GRUB Legacy, `stage1` in the MBR loads a filesystem-specific stage 1.5 from the sectors that follow, and that loads `stage2` from `/boot/grub/`. GRUB 2 has no stage files. On BIOS systems it uses `boot.img`, a `core.img` built for the machine, and `.mod` modules.
  explanationJa: GRUB Legacy では、MBR の `stage1` が後続のセクターからファイルシステム別のステージ 1.5 を読み込み、それが `/boot/grub/` の `stage2` を読み込みます。GRUB 2 にステージのファイルはありません。BIOS のシステムでは、`boot.img`、マシンに合わせて生成される `core.img`、`.mod` のモジュールを使います。

- id: 202.2-grub-rescue-prefix
  area: GRUB command prompt
  en: GRUB 2 has stopped at its rescue prompt, and you have found its files as shown. Which setting lets `insmod normal` succeed?
  ja: GRUB 2 がレスキュープロンプトで停止し、このように GRUB のファイルの場所を確認しました。`insmod normal` を成功させる設定はどれですか。
  listing: |
    grub rescue> ls
    (hd0) (hd0,msdos3) (hd0,msdos2) (hd0,msdos1)
    grub rescue> ls (hd0,msdos2)/
    ./ ../ lost+found/ grub/ vmlinuz-6.1.0-18-amd64 initrd.img-6.1.0-18-amd64
  options:
    - en: "`set prefix=(hd0,msdos2)/grub`"
      key: true
      noteEn: On a separate boot partition, `grub/` is at the top level.
      noteJa: 独立したブートパーティションでは、`grub/` は最上位にあります。
    - en: "`set prefix=(hd0,msdos2)/boot/grub`"
      noteEn: That path fits when `/boot/` is a directory of the root filesystem.
      noteJa: "`/boot/` がルートファイルシステム内のディレクトリである場合のパスです。"
    - en: "`set prefix=/dev/sda2/grub`"
      noteEn: GRUB does not use Linux device names.
      noteJa: GRUB では Linux のデバイス名は使えません。
    - en: "`set root=(hd0,msdos2)/grub`"
      noteEn: "`root` takes a device only, and does not set the module directory."
      noteJa: "`root` に指定できるのはデバイスだけで、モジュールのディレクトリは設定されません。"
  explanationEn: "`prefix` names the directory from which GRUB 2 loads its modules and `grub.cfg`. Paths start at the top of the given partition, regardless of where Linux mounts it. The setting lasts for this boot only, so run `grub-install` once the system is up."
  explanationJa: "`prefix` は、GRUB 2 がモジュールと `grub.cfg` を読み込むディレクトリです。パスは、Linux でのマウント先に関係なく、指定したパーティションの最上位から記述します。この設定は今回の起動に限り有効なので、システムが起動したら `grub-install` を実行します。"

- id: 202.2-grub-search-label
  area: GRUB command prompt
  en: You boot by hand from the GRUB 2 prompt with these commands. What does the `search` line do?
  ja: GRUB 2 のプロンプトから、これらのコマンドで手動で起動します。`search` の行は何をしていますか。
  listing: |
    grub> search --label --set=root BOOT
    grub> linux /vmlinuz-6.1.0-18-amd64 root=/dev/mapper/vg0-root ro
    grub> initrd /initrd.img-6.1.0-18-amd64
    grub> boot
  options:
    - en: It selects the filesystem that GRUB reads the kernel from
      ja: GRUB がカーネルを読み込むファイルシステムを選ぶ
      key: true
      noteEn: The device with the label `BOOT` is stored in GRUB's `root` variable.
      noteJa: ラベルが `BOOT` のデバイスを、GRUB の変数 `root` に設定します。
    - en: It selects the filesystem that Linux mounts as its root directory
      ja: Linux が `/` にマウントするファイルシステムを選ぶ
      noteEn: The `root=` parameter on the `linux` line does that.
      noteJa: "`linux` の行の `root=` パラメーターの役割です。"
    - en: It selects the menu entry that is titled `BOOT`
      ja: タイトルが `BOOT` のメニューエントリを選ぶ
      noteEn: "`search` examines devices, not menu entries."
      noteJa: "`search` が調べるのはデバイスで、メニューエントリではありません。"
    - en: It writes the label `BOOT` to the root partition
      ja: ルートパーティションにラベル `BOOT` を書き込む
      noteEn: "`--set` assigns a variable and changes nothing on disk."
      noteJa: "`--set` は変数に値を設定するだけで、ディスクの内容は変更しません。"
  explanationEn: "`search` finds a device by filesystem label (`--label`), by UUID (`--fs-uuid`) or by a file that it contains (`--file`). `--set=root` makes that device the default for paths that name none. Generated menus use it so that they keep working when the disk order changes."
  explanationJa: "`search` は、ファイルシステムのラベル（`--label`）、UUID（`--fs-uuid`）、または含まれるファイル（`--file`）でデバイスを探します。`--set=root` を付けると、デバイスを省略したパスはそのデバイスから読み込まれます。自動生成されるメニューも、ディスクの順序が変わっても起動できるようこのコマンドを使います。"

- id: 202.2-grub-prompt-versus-rescue
  area: GRUB command prompt
  en: A BIOS machine shows no menu and stops at `grub>`, not at `grub rescue>`. Tab completion and `help` work. What is the most likely cause?
  ja: BIOS のマシンでメニューが表示されず、`grub rescue>` ではなく `grub>` のプロンプトで停止します。タブ補完や `help` は使えます。最も可能性の高い原因はどれですか。
  options:
    - en: "`grub.cfg` is missing"
      ja: "`grub.cfg` がない"
      key: true
      noteEn: GRUB is fully loaded but has no menu to show.
      noteJa: GRUB は完全に読み込まれていますが、表示するメニューがありません。
    - en: "`normal.mod` is missing"
      ja: "`normal.mod` がない"
      noteEn: That leads to the limited `grub rescue>` prompt.
      noteJa: その場合は、機能が限られた `grub rescue>` のプロンプトになります。
    - en: The initramfs is missing
      ja: initramfs がない
      noteEn: The menu would appear, and the error would come after choosing an entry.
      noteJa: メニューは表示され、エントリを選んだ後でエラーになります。
    - en: The MBR boot code is missing
      ja: MBR のブートコードがない
      noteEn: GRUB would not start at all, so there would be no prompt.
      noteJa: GRUB 自体が起動しないため、プロンプトも表示されません。
  explanationEn: The prompt tells you how far GRUB 2 got. `grub rescue>` means that the core image could not load the `normal` module, and offers little beyond `ls`, `set` and `insmod`. `grub>` means that the module was loaded but no usable menu was found, so boot by hand and then regenerate `grub.cfg`.
  explanationJa: プロンプトの種類から、GRUB 2 がどこまで進んだかがわかります。`grub rescue>` はコアイメージが `normal` モジュールを読み込めなかった状態で、`ls`、`set`、`insmod` などしか使えません。`grub>` はモジュールは読み込めたものの有効なメニューがない状態なので、手動で起動してから `grub.cfg` を再生成します。

- id: 202.2-loader-hands-over
  area: loader-to-kernel handover
  en: Which things does GRUB 2 place in memory for the Linux kernel before it transfers control?
  ja: GRUB 2 が Linux カーネルに制御を渡す前に、カーネルのためにメモリ上に用意するものはどれですか。
  options:
    - en: The kernel command line
      ja: カーネルコマンドライン
      key: true
      noteEn: It is built from the arguments of the `linux` command.
      noteJa: "`linux` コマンドの引数から作られます。"
    - en: The initramfs image
      ja: initramfs のイメージ
      key: true
      noteEn: The `initrd` command loads it, and the kernel is told where it is.
      noteJa: "`initrd` コマンドで読み込まれ、その位置がカーネルに伝えられます。"
    - en: GRUB's filesystem modules, for use as drivers
      ja: ドライバーとして使う GRUB のファイルシステムモジュール
      noteEn: "`.mod` files work only inside GRUB, and Linux needs its own drivers."
      noteJa: "`.mod` ファイルは GRUB の中でのみ動作し、Linux には専用のドライバーが必要です。"
    - en: The mount table from `/etc/fstab`
      ja: "`/etc/fstab` から作成したマウントテーブル"
      noteEn: That file is read later by programs in user space.
      noteJa: このファイルは、後でユーザー空間のプログラムが読み込みます。
  explanationEn: The bootloader loads the kernel and the initramfs, passes the command line, and jumps to the kernel. Nothing of GRUB's own access to disks, LVM or encrypted volumes carries over. Linux has to find the root filesystem again with its own drivers.
  explanationJa: ブートローダーはカーネルと initramfs を読み込み、コマンドラインを渡してカーネルに制御を移します。ディスク、LVM、暗号化ボリュームに対する GRUB 自身のアクセス手段は引き継がれません。Linux は、自身のドライバーでルートファイルシステムを改めて探す必要があります。

- id: 202.2-initrd-version-mismatch
  area: loader-to-kernel handover
  en: All the files exist, and the disk controller's driver is a module. After these commands, the boot stops in the initramfs shell with no disks visible. Why?
  ja: 指定したファイルはすべて存在し、ディスクコントローラーのドライバーはモジュールです。これらのコマンドで起動すると、ディスクが1つも見えないまま initramfs のシェルで停止します。なぜですか。
  listing: |
    grub> set root=(hd0,gpt2)
    grub> linux /vmlinuz-6.1.0-18-amd64 root=/dev/sda3 ro
    grub> initrd /initrd.img-6.1.0-17-amd64
    grub> boot
  options:
    - en: The image holds modules for another kernel
      ja: イメージ内のモジュールが別のカーネル用である
      key: true
      noteEn: The kernel is release `6.1.0-18`, and the image was built for `6.1.0-17`.
      noteJa: カーネルは `6.1.0-18` ですが、イメージは `6.1.0-17` 用に作られています。
    - en: "`initrd` has to be entered before `linux`"
      ja: "`initrd` は `linux` より先に入力する必要がある"
      noteEn: GRUB refuses `initrd` until a kernel has been loaded.
      noteJa: カーネルを読み込む前に `initrd` を実行すると、GRUB はエラーにします。
    - en: The two `root` values name different partitions
      ja: 2つの `root` の値が別々のパーティションを指している
      noteEn: That is normal when `/boot/` is a separate partition.
      noteJa: "`/boot/` が独立したパーティションであれば正常な指定です。"
    - en: "`ro` keeps udev from creating device nodes"
      ja: "`ro` のため udev がデバイスファイルを作成できない"
      noteEn: "`ro` affects only the first mount of the root filesystem."
      noteJa: "`ro` が影響するのは、ルートファイルシステムの最初のマウントだけです。"
  explanationEn: An initramfs contains modules under `/lib/modules/` for one kernel release. GRUB does not check that the two files match, so the kernel starts but cannot load its storage driver. Always pair a kernel with the image of the same version.
  explanationJa: initramfs の `/lib/modules/` には、特定のカーネルリリース用のモジュールが入っています。GRUB は2つのファイルの対応を確認しないため、カーネルは起動してもストレージのドライバーを読み込めません。カーネルには、必ず同じバージョンのイメージを組み合わせます。

- id: 202.2-initramfs-versus-initrd
  area: kernel load stage
  en: Which statements describe an initramfs, as opposed to the older initrd mechanism?
  ja: 従来の initrd の仕組みと比べたとき、initramfs に当てはまる説明はどれですか。
  options:
    - en: It is a cpio archive that the kernel unpacks into memory
      ja: カーネルがメモリ上に展開する cpio アーカイブである
      key: true
      noteEn: Its files become the contents of the kernel's initial root filesystem.
      noteJa: 展開されたファイルが、カーネルの初期ルートファイルシステムの内容になります。
    - en: The kernel runs its `/init` as PID 1
      ja: カーネルがその中の `/init` を PID 1 として実行する
      key: true
      noteEn: That program later replaces itself with the real init.
      noteJa: このプログラムは、後で本来の init に置き換わります。
    - en: It is mounted from the block device `/dev/ram0`
      ja: ブロックデバイス `/dev/ram0` からマウントされる
      noteEn: A classic initrd is a filesystem image in a RAM disk.
      noteJa: RAM ディスク上のファイルシステムイメージを使うのは、従来の initrd です。
    - en: The kernel needs a built-in ext2 driver to read it
      ja: 読み込むにはカーネルに ext2 ドライバーの組み込みが必要である
      noteEn: Only a filesystem image needs the driver of its filesystem.
      noteJa: ファイルシステムのドライバーが必要なのは、ファイルシステムイメージの場合だけです。
  explanationEn: After decompressing itself, the kernel unpacks the initramfs and runs `/init`, which mounts the real root and switches to it. A classic initrd was a fixed-size filesystem image on a RAM disk. Today's files are initramfs archives even when they are named `initrd.img` and loaded by GRUB's `initrd` command.
  explanationJa: カーネルは自身を展開した後、initramfs を展開して `/init` を実行し、これが本来のルートをマウントして切り替えます。従来の initrd は、RAM ディスク上の固定サイズのファイルシステムイメージでした。現在は、ファイル名が `initrd.img` で GRUB の `initrd` コマンドで読み込まれていても、中身は initramfs のアーカイブです。

- id: 202.2-kernel-file-not-found
  area: kernel load stage
  en: After someone freed space in `/boot/` by hand, choosing the default menu entry prints this. Which component is reporting the errors?
  ja: 誰かが `/boot/` の空き容量を手作業で増やした後、デフォルトのメニューエントリを選ぶとこのように表示されます。エラーを出しているのはどれですか。
  listing: |
    Loading Linux 6.1.0-18-amd64 ...
    error: file `/vmlinuz-6.1.0-18-amd64' not found.
    Loading initial ramdisk ...
    error: you need to load the kernel first.

    Press any key to continue...
  options:
    - en: The GRUB bootloader
      ja: ブートローダーの GRUB
      key: true
      noteEn: Its `linux` command failed, and so the `initrd` command failed too.
      noteJa: "`linux` コマンドが失敗し、そのため `initrd` コマンドも失敗しています。"
    - en: The kernel's decompressor
      ja: カーネルの自己展開処理
      noteEn: It is part of the kernel file, which was never read.
      noteJa: カーネルのファイルの一部ですが、そのファイル自体が読み込まれていません。
    - en: The initramfs scripts
      ja: initramfs のスクリプト
      noteEn: They can run only after the kernel has started.
      noteJa: カーネルが起動した後でなければ実行されません。
    - en: The UEFI firmware
      ja: UEFI ファームウェア
      noteEn: It has already started the loader that showed the menu.
      noteJa: メニューを表示したローダーの起動を、すでに終えています。
  explanationEn: "`grub.cfg` names each kernel file explicitly, so deleting one by hand leaves a dead entry. No kernel parameter can help, because no kernel is running. Boot another installed kernel from the menu, then reinstall the kernel package or regenerate `grub.cfg`."
  explanationJa: "`grub.cfg` にはカーネルのファイル名が直接書かれているため、手作業で削除すると起動できないエントリが残ります。カーネルが動作していないので、カーネルパラメーターでは対処できません。メニューから別のカーネルで起動し、カーネルのパッケージを再インストールするか `grub.cfg` を再生成します。"

- id: 202.2-boot-fsck-failure
  area: kernel load stage
  en: A Debian server stops in the initramfs shell with these messages. The ext4 root filesystem is not mounted. Which command should you run there to repair it?
  ja: Debian のサーバーがこのメッセージを表示し、initramfs のシェルで停止しました。ext4 のルートファイルシステムはマウントされていません。修復するために、このシェルで実行すべきコマンドはどれですか。
  listing: |
    root contains a file system with errors, check forced.
    root: Unconnected directory inode 12 (was in /)


    root: UNEXPECTED INCONSISTENCY; RUN fsck MANUALLY.
    ...
    fsck exited with status code 4
    The root filesystem on /dev/sda2 requires a manual fsck
    (initramfs)
  options:
    - en: "`fsck /dev/sda2`"
      key: true
      noteEn: Runs the checker interactively, so that you can approve each repair.
      noteJa: 対話形式で検査するため、修復を1つずつ承認できます。
    - en: "`fsck -p /dev/sda2`"
      noteEn: Repeats the automatic mode that has just given up.
      noteJa: 直前に修復を断念した自動モードを繰り返すだけです。
    - en: "`fsck -n /dev/sda2`"
      noteEn: Answers no to every question and changes nothing.
      noteJa: すべての問い合わせに no と答え、何も変更しません。
    - en: "`fsck -N /dev/sda2`"
      noteEn: Only prints which checker would be run.
      noteJa: 実行されるはずの検査プログラムを表示するだけです。
  explanationEn: The check at boot makes only repairs that are safe without a human decision. Exit status 4 means that errors were left uncorrected, whereas 1 means that they were corrected. Run `fsck` by hand while the filesystem is still unmounted, then type `exit` or reboot.
  explanationJa: 起動時の検査では、人の判断を必要としない安全な修復だけが行われます。終了ステータス 4 は未修復のエラーが残っていること、1 はエラーが修復されたことを表します。マウントされていないうちに手動で `fsck` を実行し、その後 `exit` と入力するか再起動します。

- id: 202.2-rd-break-sysroot
  area: overriding boot options interactively
  en: To reset a lost root password on RHEL 8, you add `rd.break` to the kernel line and get a shell. Which commands do you run before `passwd`?
  ja: RHEL 8 で、わからなくなった root のパスワードを再設定するため、カーネルの行に `rd.break` を追加してシェルを起動しました。`passwd` の前に実行するコマンドはどれですか。
  options:
    - en: "`mount -o remount,rw /sysroot`"
      key: true
      noteEn: The installed system is mounted there, still read-only.
      noteJa: インストール済みのシステムは、ここに読み取り専用でマウントされています。
    - en: "`chroot /sysroot`"
      key: true
      noteEn: Makes `passwd` work on the installed system's `/etc/shadow`.
      noteJa: "`passwd` が、インストール済みのシステムの `/etc/shadow` を操作するようにします。"
    - en: "`mount -o remount,rw /`"
      noteEn: Here `/` is the initramfs; this step belongs to a boot with `init=/bin/bash`.
      noteJa: この時点の `/` は initramfs です。`init=/bin/bash` で起動した場合の手順です。
    - en: "`chroot /mnt/sysimage`"
      noteEn: That mount point is used by the rescue mode of the installation media.
      noteJa: インストールメディアのレスキューモードで使われるマウントポイントです。
  explanationEn: "`rd.break` makes a dracut initramfs stop just before it switches to the real root, which is mounted read-only on `/sysroot`. Remount it writable and enter it with `chroot`. With SELinux, also run `touch /.autorelabel`, because the rewritten `/etc/shadow` has no security label."
  explanationJa: "`rd.break` を指定すると、dracut の initramfs は本来のルートへ切り替える直前で停止し、そのルートは `/sysroot` に読み取り専用でマウントされています。書き込み可能で再マウントし、`chroot` で移動します。SELinux を使っている場合は、書き換えた `/etc/shadow` にラベルが付かないため、`touch /.autorelabel` も実行します。"

- id: 202.2-grub-edit-lifetime
  area: overriding boot options interactively
  en: In the GRUB 2 menu you press `e`, add a kernel parameter and boot with Ctrl+X. The system has `GRUB_DEFAULT=saved` and `GRUB_SAVEDEFAULT=true`. For how long does the parameter apply?
  ja: GRUB 2 のメニューで `e` を押してカーネルパラメーターを追加し、Ctrl+X で起動しました。このシステムには `GRUB_DEFAULT=saved` と `GRUB_SAVEDEFAULT=true` が設定されています。パラメーターはいつまで有効ですか。
  options:
    - en: Until the next reboot
      ja: 次に再起動するまで
      key: true
      noteEn: The editor changes only a copy of the entry in memory.
      noteJa: エディターが変更するのは、メモリ上のエントリのコピーだけです。
    - en: Until `grub.cfg` is regenerated
      ja: "`grub.cfg` を再生成するまで"
      noteEn: That is the lifetime of a change made directly in `grub.cfg`.
      noteJa: "`grub.cfg` を直接編集した場合の有効期間です。"
    - en: Until another entry is chosen
      ja: 別のエントリを選ぶまで
      noteEn: "`GRUB_SAVEDEFAULT` records which entry was chosen, not its edited text."
      noteJa: "`GRUB_SAVEDEFAULT` が記録するのは選んだエントリで、編集した内容ではありません。"
    - en: Until `grub-install` is run again
      ja: "`grub-install` を再実行するまで"
      noteEn: Kernel parameters are not stored in the installed boot code.
      noteJa: カーネルパラメーターは、インストールされたブートコードには保存されません。
  explanationEn: An edit in the GRUB menu is never written to disk, which makes it a safe way to try a parameter. Ctrl+X or F10 boots the edited entry, and Esc discards the change. To keep the parameter, add it to `GRUB_CMDLINE_LINUX` in `/etc/default/grub` and regenerate the menu.
  explanationJa: GRUB のメニューでの編集はディスクに書き込まれないため、パラメーターを安全に試せます。Ctrl+X または F10 で編集後のエントリを起動し、Esc で変更を破棄します。恒久的に設定するには、`/etc/default/grub` の `GRUB_CMDLINE_LINUX` に追加してメニューを再生成します。

- id: 202.2-mask-unit-from-command-line
  area: overriding boot options interactively
  en: The enabled unit `sensor.service` freezes a server as soon as it starts. Which kernel parameter gives you one otherwise normal boot without that unit?
  ja: 有効化されている `sensor.service` が起動すると、その直後にサーバーがフリーズします。このユニットだけを除いて、1回だけ通常どおりに起動するためのカーネルパラメーターはどれですか。
  options:
    - en: "`systemd.mask=sensor.service`"
      key: true
      noteEn: Masks the unit until the next shutdown.
      noteJa: 次にシャットダウンするまで、このユニットをマスクします。
    - en: "`systemd.unit=sensor.service`"
      noteEn: Starts this very unit in place of the default target.
      noteJa: デフォルトのターゲットの代わりに、このユニットを起動してしまいます。
    - en: "`systemd.wants=sensor.service`"
      noteEn: Adds the unit to those started at boot.
      noteJa: 起動するユニットに、このユニットを追加します。
    - en: "`modprobe.blacklist=sensor.service`"
      noteEn: Applies to kernel modules, not to units.
      noteJa: 対象はカーネルモジュールで、ユニットには作用しません。
  explanationEn: "`systemd.mask=` masks a unit for the current boot only, and may be given several times. Once you are logged in, fix the unit or disable it for good. The related `systemd.debug_shell` opens a root shell on tty9 early in the boot."
  explanationJa: "`systemd.mask=` は今回の起動に限ってユニットをマスクするパラメーターで、複数回指定できます。ログインできたら、ユニットを修正するか恒久的に無効にします。関連する `systemd.debug_shell` は、起動の早い段階で tty9 に root のシェルを開きます。"

- id: 202.2-sysv-skip-startup-scripts
  area: service start stage
  en: On a SysVinit host with this `inittab`, a script that `/etc/init.d/rcS` calls hangs forever. Which word on the kernel command line makes `init` offer a root shell without running that script?
  ja: この `inittab` を使う SysVinit のホストで、`/etc/init.d/rcS` から呼び出されるスクリプトが停止したまま進みません。そのスクリプトを実行せずに `init` に root のシェルを起動させるには、カーネルコマンドラインに何を指定しますか。
  listing: |
    id:2:initdefault:
    si::sysinit:/etc/init.d/rcS
    ~~:S:wait:/sbin/sulogin
    l1:1:wait:/etc/init.d/rc 1
    l2:2:wait:/etc/init.d/rc 2
  options:
    - en: "`emergency`"
      key: true
      noteEn: Starts a single-user shell before any startup script, as does `-b`.
      noteJa: "`-b` と同じく、起動スクリプトを実行する前にシングルユーザーのシェルを起動します。"
    - en: "`single`"
      noteEn: The `sysinit` entry still runs before the single-user shell.
      noteJa: シングルユーザーのシェルの前に、`sysinit` のエントリが実行されます。
    - en: "`1`"
      noteEn: Runs the `sysinit` entry and then the scripts of runlevel 1.
      noteJa: "`sysinit` のエントリを実行した後、ランレベル 1 のスクリプトを実行します。"
    - en: "`rescue`"
      noteEn: A systemd option that SysVinit does not recognize.
      noteJa: systemd のオプションで、SysVinit は認識しません。
  explanationEn: A `sysinit` entry runs before every runlevel, including single-user mode, so choosing a runlevel cannot avoid it. `emergency` or `-b` makes SysVinit start `sulogin` first. The root filesystem is then usually still read-only.
  explanationJa: "`sysinit` のエントリは、シングルユーザーモードを含むどのランレベルよりも前に実行されるため、ランレベルの指定では回避できません。`emergency` または `-b` を指定すると、SysVinit は最初に `sulogin` を起動します。このとき、ルートファイルシステムは通常まだ読み取り専用です。"

- id: 202.2-critical-chain-delay
  area: service start stage
  en: A server boots slowly. According to this output of `systemd-analyze critical-chain`, which unit itself took the longest to start?
  ja: サーバーの起動に時間がかかります。この `systemd-analyze critical-chain` の出力によると、そのユニット自体の起動に最も時間がかかったものはどれですか。
  listing: |
    multi-user.target @52.310s
    └─orders.service @49.104s +3.201s
      └─mariadb.service @7.882s +41.215s
        └─network.target @7.870s
          └─networking.service @2.415s +5.450s
            └─local-fs.target @2.402s
  options:
    - en: "`mariadb.service`"
      key: true
      noteEn: It needed about 41 seconds, and delayed everything ordered after it.
      noteJa: 約41秒かかり、後続のユニットをすべて遅らせています。
    - en: "`orders.service`"
      noteEn: It began at 49 seconds, but needed only about 3.
      noteJa: 開始は49秒の時点ですが、所要時間は約3秒です。
    - en: "`multi-user.target`"
      noteEn: It was reached at 52 seconds, and runs nothing itself.
      noteJa: 52秒の時点で到達しただけで、ターゲット自体は何も実行しません。
    - en: "`networking.service`"
      noteEn: It is the earliest service in the chain, and needed about 5 seconds.
      noteJa: この連鎖で最初に起動したサービスで、所要時間は約5秒です。
  explanationEn: "`critical-chain` shows the sequence of units that a target had to wait for, with the earliest at the bottom. The time after `@` is when a unit started or became active, and the time after `+` is how long it took to start. Unlike `blame`, it shows which slow units really held up the boot."
  explanationJa: "`critical-chain` は、ターゲットが完了を待ったユニットの連鎖を、早いものを下にして表示します。`@` の後ろはユニットが起動を開始した（またはアクティブになった）時点、`+` の後ろは起動の所要時間です。`blame` と異なり、実際にシステムの起動を遅らせたユニットがわかります。"

- id: 202.2-missing-disk-emergency-mode
  area: rescue and emergency targets
  en: A systemd server enters emergency mode with these messages whenever its backup disk is unplugged. Which option in `/etc/fstab` lets it boot without the disk, and still mounts the disk at boot when it is present?
  ja: systemd のサーバーで、バックアップ用のディスクを外していると、このメッセージとともに緊急モードになります。ディスクがなくても起動でき、接続されていれば起動時にマウントされるようにする `/etc/fstab` のオプションはどれですか。
  listing: |
    [ TIME ] Timed out waiting for device /dev/disk/by-label/backup.
    [DEPEND] Dependency failed for /backup.
    [DEPEND] Dependency failed for Local File Systems.
  options:
    - en: "`nofail`"
      key: true
      noteEn: "`local-fs.target` then wants the mount instead of requiring it."
      noteJa: "`local-fs.target` からこのマウントへの依存が、必須ではなくなります。"
    - en: "`noauto`"
      noteEn: Avoids the failure, but the disk is then never mounted at boot.
      noteJa: 失敗は避けられますが、起動時にマウントされなくなります。
    - en: "`errors=continue`"
      noteEn: Controls how a mounted ext filesystem reacts to corruption.
      noteJa: マウント済みの ext 系ファイルシステムで破損を検出したときの動作を指定します。
    - en: "`x-systemd.device-timeout=5`"
      noteEn: Shortens the wait, after which the boot still fails.
      noteJa: 待ち時間は短くなりますが、その後やはり起動に失敗します。
  explanationEn: systemd turns each local entry of `/etc/fstab` into a mount unit that `local-fs.target` requires. If one fails, that target fails and `emergency.target` is started. Mark filesystems that the system can run without as `nofail`.
  explanationJa: systemd は `/etc/fstab` のローカルのエントリをマウントユニットに変換し、`local-fs.target` の必須の依存先にします。1つでも失敗するとこのターゲットも失敗し、`emergency.target` が起動されます。なくても稼働できるファイルシステムには `nofail` を指定します。

- id: 202.2-rescue-target-state
  area: rescue and emergency targets
  en: You boot a server into the target defined here and log in on the console. Which conditions can you expect?
  ja: ここに定義されたターゲットでサーバーを起動し、コンソールからログインしました。このときの状態として想定されるものはどれですか。
  listing: |
    [Unit]
    Description=Rescue Mode
    Documentation=man:systemd.special(7)
    Requires=sysinit.target rescue.service
    After=sysinit.target rescue.service
    AllowIsolate=yes
  options:
    - en: The local filesystems in `/etc/fstab` are mounted
      ja: "`/etc/fstab` のローカルファイルシステムがマウントされている"
      key: true
      noteEn: "`sysinit.target` pulls in `local-fs.target`."
      noteJa: "`sysinit.target` が `local-fs.target` を起動させます。"
    - en: udev and the journal are running
      ja: udev とジャーナルが動作している
      key: true
      noteEn: Both belong to the early initialization under `sysinit.target`.
      noteJa: どちらも `sysinit.target` による初期化処理に含まれます。
    - en: The enabled SSH service accepts logins
      ja: 有効化されている SSH サービスにログインできる
      noteEn: It is wanted by `multi-user.target`, which is not started.
      noteJa: SSH は `multi-user.target` から起動されますが、このターゲットは起動されません。
    - en: The other virtual consoles show login prompts
      ja: ほかの仮想コンソールにログインプロンプトが表示されている
      noteEn: The getty services are also part of `multi-user.target`.
      noteJa: getty のサービスも `multi-user.target` に含まれます。
  explanationEn: "`rescue.target` completes the basic initialization in `sysinit.target` and then opens one root shell on the console, with no ordinary services. `emergency.target` skips `sysinit.target` as well. Use the latter when the fault lies in mounting or checking filesystems."
  explanationJa: "`rescue.target` は、`sysinit.target` の基本的な初期化を終えた後、通常のサービスを起動せずにコンソールで root のシェルを1つ開きます。`emergency.target` は `sysinit.target` も実行しません。ファイルシステムのマウントや検査に問題がある場合は、後者を使います。"
