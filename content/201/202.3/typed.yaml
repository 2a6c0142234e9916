- id: 202.3-syslinux-install-fat
  area: SYSLINUX loader family
  command: syslinux
  en: With the Syslinux project's installer for FAT, put the loader in the top directory of the unmounted partition `/dev/sdb1`, which has no loader yet. Leave the MBR alone.
  ja: Syslinux プロジェクトの FAT 用のインストーラーで、アンマウント状態のパーティション `/dev/sdb1` の最上位ディレクトリにローダーを新規に書き込んでください。MBR は変更しません。
  answers:
    - syslinux «any:«--install¦-i»¦/dev/sdb1»
    - syslinux /dev/sdb1
  also:
    - syslinux «opts:-i,--install¦-f,--force» /dev/sdb1
    - syslinux «opts:-i¦-s» /dev/sdb1
    - syslinux «-f¦-s» /dev/sdb1
    - syslinux «any:«-i¦--install»¦«-d¦--directory» /» /dev/sdb1
  sudo: true
  explanationEn: "`syslinux` takes the device of a FAT filesystem, rewrites its boot sector and copies `ldlinux.sys` into it. `--install` (`-i`) asks for a new installation. You then supply `syslinux.cfg` and the kernel yourself."
  explanationJa: "`syslinux` には FAT ファイルシステムのデバイスを指定し、ブートセクターの書き換えと `ldlinux.sys` のコピーが行われます。`--install`（`-i`）は新規インストールの指定です。`syslinux.cfg` とカーネルは別途用意します。"

- id: 202.3-extlinux-install-directory
  area: SYSLINUX loader family
  command: extlinux
  en: An ext4 partition with no loader is mounted on `/mnt`. Put the Syslinux project's loader for that filesystem into the existing directory `/mnt/boot`.
  ja: ローダーのない ext4 のパーティションが `/mnt` にマウントされています。このファイルシステム用の Syslinux プロジェクトのローダーを、既存のディレクトリ `/mnt/boot` に書き込んでください。
  answers:
    - extlinux «any:«--install¦-i»¦/mnt/boot«¦/»»
  sudo: true
  explanationEn: "`extlinux --install` (`-i`) takes a directory on a mounted filesystem, whereas `syslinux` takes a device. It writes the partition's boot sector and puts `ldlinux.sys` in the directory, where `extlinux.conf` also belongs."
  explanationJa: "`syslinux` にはデバイスを指定しますが、`extlinux --install`（`-i`）にはマウント済みのファイルシステム上のディレクトリを指定します。パーティションのブートセクターが書き込まれ、ディレクトリに `ldlinux.sys` が置かれます。`extlinux.conf` も同じ場所に作成します。"

- id: 202.3-parted-mark-active
  area: SYSLINUX loader family
  command: parted
  en: The Syslinux MBR code on `/dev/sdb` finds no active partition in the disk's DOS partition table. With one `parted` command line, mark partition `1` as active.
  ja: "`/dev/sdb` の Syslinux の MBR コードが、DOS 形式のパーティションテーブルからアクティブなパーティションを見つけられません。`parted` のコマンドライン1つで、パーティション `1` をアクティブにしてください。"
  answers:
    - parted /dev/sdb set 1 boot on
  also:
    - parted «/dev/sdb¦«any:«-s¦--script»¦/dev/sdb»» «set 1 boot on¦toggle 1 boot¦-- set 1 boot on¦«quote:set 1 boot on»»
    - parted /dev/sdb set 1 boot on «-s¦--script¦print»
    - parted «-s¦--script» -- /dev/sdb set 1 boot on
    - «/sbin¦/usr/sbin»/parted «¦-s» /dev/sdb set 1 boot on
  sudo: true
  explanationEn: "`set` takes the partition number, a flag and its state. On a DOS partition table the `boot` flag is the active flag. Syslinux's `mbr.bin` only runs the boot sector of the active partition, so it needs this flag, unlike GRUB."
  explanationJa: "`set` には、パーティション番号、フラグ、状態を順に指定します。DOS 形式のパーティションテーブルでは、`boot` フラグがアクティブフラグです。Syslinux の `mbr.bin` はアクティブなパーティションのブートセクターを実行するだけなので、GRUB と異なりこのフラグが必要です。"
  run:
    setup: |
      truncate -s 8M /dev/sdb
      echo ',,c' | sfdisk -q --no-reread --no-tell-kernel /dev/sdb
    assert: |
      sfdisk --dump /dev/sdb > partition-table
      expect_match 'sdb1 .*type=c, bootable' partition-table

- id: 202.3-isohybrid-bios-image
  area: SYSLINUX loader family
  command: isohybrid
  en: With the Syslinux utility made for it, modify the finished ISOLINUX image `rescue.iso` in place, so that BIOS machines can also boot it from a USB stick.
  ja: Syslinux の専用ユーティリティで、作成済みの ISOLINUX のイメージ `rescue.iso` を直接書き換え、BIOS のマシンで USB メモリからも起動できるようにしてください。
  answers:
    - isohybrid «¦./»rescue.iso
  also:
    - isohybrid «any:«-v¦--verbose¦--partok»¦«¦./»rescue.iso»
  sudo: true
  explanationEn: "`isohybrid` writes MBR code and a partition table into the unused start of the ISO image, making it a hybrid of a CD and a disk image. Add `--uefi` only if the image already has an EFI boot image such as `efiboot.img`."
  explanationJa: "`isohybrid` は、ISO イメージの先頭の未使用領域に MBR のコードとパーティションテーブルを書き込み、CD とディスクの両方として使えるハイブリッドイメージにします。`--uefi` は、イメージに `efiboot.img` などの EFI 用のブートイメージがある場合にのみ指定します。"

- id: 202.3-bootctl-install
  area: systemd-boot, U-Boot (awareness)
  command: bootctl
  en: Set up systemd-boot for the first time on a UEFI machine whose ESP is mounted where it is detected automatically.
  ja: UEFI のマシンに systemd-boot を初めて導入してください。ESP は自動的に検出される場所にマウントされています。
  answers:
    - bootctl install
  sudo: true
  explanationEn: "`bootctl install` copies systemd-boot to the ESP, also as the fallback loader, and adds a firmware boot entry. It looks for the ESP on `/efi`, `/boot` and `/boot/efi`. `bootctl update` later replaces the loader with a newer version."
  explanationJa: "`bootctl install` は systemd-boot を ESP（フォールバック用のパスを含む）にコピーし、ファームウェアのブートエントリを追加します。ESP は `/efi`、`/boot`、`/boot/efi` から検出されます。新しいバージョンへの置き換えには `bootctl update` を使います。"

- id: 202.3-bootctl-list-entries
  area: systemd-boot, U-Boot (awareness)
  command: bootctl
  en: With systemd-boot's own tool, show all the entries that its menu will offer.
  ja: systemd-boot の専用ツールで、メニューに表示されるすべてのエントリを表示してください。
  answers:
    - bootctl list
  also:
    - bootctl «any:list¦--no-pager»
  sudo: true
  explanationEn: "`bootctl list` shows each entry with its title, kernel and options, and marks the default. `bootctl` alone runs `status`, which describes the firmware and the installed loader. The firmware's own entries are a separate list, which `efibootmgr` manages."
  explanationJa: "`bootctl list` は、各エントリのタイトル、カーネル、オプションを表示し、デフォルトのエントリを示します。`bootctl` だけを実行すると `status` となり、ファームウェアとインストール済みのローダーの情報を表示します。ファームウェア自体のエントリはこれとは別で、`efibootmgr` で管理します。"

- id: 202.3-pxelinux-mac-file-name
  area: BIOS/UEFI network boot (PXE)
  en: Which file in `pxelinux.cfg/` applies only to the Ethernet client with the MAC address `52:54:00:AB:CD:EF`? Type the file name.
  ja: "`pxelinux.cfg/` で、MAC アドレスが `52:54:00:AB:CD:EF` のイーサネットのクライアントだけに適用されるファイルは何ですか。ファイル名を入力してください。"
  answers:
    - «¦pxelinux.cfg/»01-52-54-00-ab-cd-ef
  explanationEn: The name is the ARP hardware type, `01` for Ethernet, followed by the MAC address in lowercase with hyphens. Names based on the IP address use uppercase hexadecimal instead.
  explanationJa: ファイル名は、ARP のハードウェアタイプ（イーサネットは `01`）に、小文字の MAC アドレスをハイフン区切りで続けたものです。IP アドレスに基づく名前では、これと異なり大文字の16進数を使います。

- id: 202.3-append-directive
  area: SYSLINUX loader family
  en: In a `LABEL` block of `syslinux.cfg`, which directive passes parameters such as `root=/dev/sda2` to the kernel? Type only the keyword.
  ja: "`syslinux.cfg` の `LABEL` ブロックで、`root=/dev/sda2` などのパラメーターをカーネルに渡すディレクティブは何ですか。キーワードだけを入力してください。"
  answers:
    - «APPEND¦append¦Append»
  explanationEn: "`APPEND` adds its text to the command line of the kernel that `KERNEL` or `LINUX` names. The initramfs is given there as `initrd=`, or on an `INITRD` line of its own. Keywords are not case-sensitive."
  explanationJa: "`APPEND` は、`KERNEL` または `LINUX` で指定したカーネルのコマンドラインに文字列を追加します。initramfs は、ここに `initrd=` として書くか、独立した `INITRD` の行で指定します。キーワードの大文字と小文字は区別されません。"
