ideas:
  - en: "Syslinux is a family of small loaders with one configuration syntax: SYSLINUX for FAT, EXTLINUX for Linux filesystems, ISOLINUX for optical discs and PXELINUX for the network. Each `LABEL` block has a `KERNEL` and an `APPEND` line, and `DEFAULT` picks one."
    ja: Syslinux は設定の書式が共通する小さなローダー群で、FAT 用の SYSLINUX、Linux のファイルシステム用の EXTLINUX、光学ディスク用の ISOLINUX、ネットワーク用の PXELINUX があります。`LABEL` ブロックごとに `KERNEL` と `APPEND` の行を書き、`DEFAULT` でその1つを選びます。
  - en: One ISO image can boot in three ways. A BIOS starts `isolinux.bin` from a disc, or reaches it through the MBR code `isohdpfx.bin` on a USB stick. UEFI firmware uses the loader inside the FAT image `efiboot.img`.
    ja: 1つの ISO イメージは3通りの方法で起動できます。BIOS は、光学ディスクでは `isolinux.bin` を直接実行し、USB メモリでは MBR のコードである `isohdpfx.bin` を経由します。UEFI ファームウェアは、FAT のイメージである `efiboot.img` 内のローダーを使います。
  - en: A PXE client learns the boot server (`next-server`) and boot file (`filename`) from DHCP, and fetches the file by TFTP. BIOS clients get `pxelinux.0`. UEFI clients get an EFI program, with Secure Boot `shim.efi`, which verifies and starts `grubx64.efi`.
    ja: PXE クライアントは、ブートサーバー（`next-server`）とブートファイル（`filename`）を DHCP で受け取り、TFTP でファイルを取得します。BIOS のクライアントには `pxelinux.0` を渡します。UEFI のクライアントには EFI のプログラムを渡し、セキュアブートでは `shim.efi` が `grubx64.efi` を検証して起動します。
  - en: systemd-boot is a UEFI-only boot manager with one file per entry in `loader/entries/`. U-Boot is the usual loader on embedded boards and keeps its settings in environment variables such as `bootargs`.
    ja: systemd-boot は UEFI 専用のブートマネージャーで、`loader/entries/` にエントリごとのファイルを置きます。U-Boot は組み込みボードで広く使われるローダーで、`bootargs` などの環境変数に設定を保持します。
table:
  - code: syslinux --install DEVICE
    en: Install to a FAT partition; reads `syslinux.cfg`
    ja: FAT のパーティションにインストールする。設定は `syslinux.cfg`
  - code: extlinux --install DIR
    en: Install to a mounted directory; reads `extlinux.conf`
    ja: マウント済みのディレクトリにインストールする。設定は `extlinux.conf`
  - code: isolinux.bin, isolinux.cfg
    en: The loader for optical discs and its configuration
    ja: 光学ディスク用のローダーとその設定ファイル
  - code: isohdpfx.bin
    en: MBR code of a hybrid ISO image
    ja: ハイブリッド ISO イメージの MBR のコード
  - code: isohybrid FILE
    en: Make a finished ISO image bootable from USB
    ja: 作成済みの ISO イメージを USB から起動可能にする
  - code: efiboot.img
    en: FAT image with the UEFI loader of an ISO image
    ja: ISO イメージの UEFI 用ローダーを含む FAT のイメージ
  - code: pxelinux.0
    en: Network loader for BIOS clients
    ja: BIOS のクライアント用のネットワークローダー
  - code: pxelinux.cfg/
    en: Searched by UUID, MAC address, hexadecimal IP address, then `default`
    ja: UUID、MAC アドレス、16進数の IP アドレス、`default` の順に検索される
  - code: LOCALBOOT 0
    en: Leave PXELINUX and boot from a local device
    ja: PXELINUX を終了し、ローカルのデバイスから起動する
  - code: shim.efi, grubx64.efi
    en: The Secure Boot first stage, and GRUB for x86-64 UEFI
    ja: セキュアブートの第1段階のローダーと、x86-64 の UEFI 用の GRUB
  - code: bootctl install, bootctl list
    en: Install systemd-boot; show its entries
    ja: systemd-boot のインストール、エントリの表示
  - code: setenv, saveenv
    en: Change and store U-Boot variables
    ja: U-Boot の環境変数の変更と保存
traps:
  - en: "`syslinux` takes a device, but `extlinux` takes a directory on a mounted filesystem."
    ja: "`syslinux` にはデバイスを、`extlinux` にはマウント済みのファイルシステム上のディレクトリを指定します。"
  - en: Both installers write the partition's boot sector. The disk still needs MBR code and an active partition.
    ja: どちらのインストーラーも、書き込むのはパーティションのブートセクターです。ディスクには別途、MBR のコードとアクティブなパーティションが必要です。
  - en: "`TIMEOUT` counts tenths of a second, and `TIMEOUT 0` waits forever."
    ja: "`TIMEOUT` の単位は 0.1 秒で、`TIMEOUT 0` は無期限に待機します。"
  - en: "`pxelinux.cfg` is a directory. Its MAC-based names are lowercase and start with `01-`, and its IP-based names are uppercase."
    ja: "`pxelinux.cfg` はディレクトリです。MAC アドレスに基づく名前は `01-` で始まる小文字、IP アドレスに基づく名前は大文字です。"
