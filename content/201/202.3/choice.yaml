- id: 202.3-loader-for-each-medium
  area: SYSLINUX loader family
  en: You are preparing boot media for BIOS machines. Which pairs of a medium and a Syslinux loader are suitable?
  ja: BIOS のマシン用に起動メディアを準備します。メディアと Syslinux のローダーの組み合わせとして適切なものはどれですか。
  options:
    - en: An ext4 partition and EXTLINUX
      ja: ext4 のパーティションと EXTLINUX
      key: true
      noteEn: EXTLINUX reads Linux filesystems such as ext2, ext3, ext4 and Btrfs.
      noteJa: EXTLINUX は、ext2、ext3、ext4、Btrfs などの Linux のファイルシステムを読み取れます。
    - en: A FAT32 USB stick and SYSLINUX
      ja: FAT32 の USB メモリと SYSLINUX
      key: true
      noteEn: SYSLINUX is the variant for FAT filesystems.
      noteJa: SYSLINUX は FAT ファイルシステム用のローダーです。
    - en: A Btrfs partition and ISOLINUX
      ja: Btrfs のパーティションと ISOLINUX
      noteEn: ISOLINUX reads only ISO 9660 filesystems.
      noteJa: ISOLINUX が読み取れるのは ISO 9660 ファイルシステムだけです。
    - en: An ISO 9660 disc and PXELINUX
      ja: ISO 9660 の光学ディスクと PXELINUX
      noteEn: PXELINUX is loaded over the network and reads no local medium.
      noteJa: PXELINUX はネットワーク経由で読み込まれ、ローカルのメディアは読み取りません。
  explanationEn: "The Syslinux project has one loader for each kind of medium: SYSLINUX for FAT, EXTLINUX for Linux filesystems, ISOLINUX for optical discs and PXELINUX for the network. All four share one configuration syntax."
  explanationJa: Syslinux プロジェクトにはメディアの種類ごとにローダーがあり、FAT には SYSLINUX、Linux のファイルシステムには EXTLINUX、光学ディスクには ISOLINUX、ネットワークには PXELINUX を使います。設定ファイルの書式は4つとも共通です。

- id: 202.3-syslinux-timeout-units
  area: SYSLINUX loader family
  en: A rescue CD has this `isolinux.cfg`. What happens if nobody presses a key?
  ja: レスキュー CD の `isolinux.cfg` がこのようになっています。誰もキーを押さなかった場合、どうなりますか。
  listing: |
    DEFAULT live
    PROMPT 1
    TIMEOUT 150

    LABEL rescue
      KERNEL /live/vmlinuz
      APPEND initrd=/live/initrd.img boot=live single

    LABEL live
      KERNEL /live/vmlinuz
      APPEND initrd=/live/initrd.img boot=live
  options:
    - en: "`live` boots after 15 seconds"
      ja: 15秒後に `live` が起動する
      key: true
      noteEn: "`DEFAULT` names the label, and 150 tenths are 15 seconds."
      noteJa: "`DEFAULT` がラベルを指定し、150 は 0.1 秒単位で15秒です。"
    - en: "`live` boots after 150 seconds"
      ja: 150秒後に `live` が起動する
      noteEn: That would need `TIMEOUT 1500`.
      noteJa: その場合は `TIMEOUT 1500` と指定します。
    - en: "`rescue` boots after 15 seconds"
      ja: 15秒後に `rescue` が起動する
      noteEn: Being listed first does not override `DEFAULT`.
      noteJa: 先に記述されていても、`DEFAULT` の指定より優先されることはありません。
    - en: The prompt waits indefinitely
      ja: プロンプトのまま無期限に待機する
      noteEn: That is the effect of `TIMEOUT 0`.
      noteJa: "`TIMEOUT 0` を指定した場合の動作です。"
  explanationEn: In all Syslinux loaders, `TIMEOUT` counts tenths of a second, and 0 disables the timeout. `PROMPT 1` always shows the `boot:` prompt, where you can type a label. When the time runs out, the label named by `DEFAULT` is booted.
  explanationJa: Syslinux 系のローダーでは、`TIMEOUT` の単位は 0.1 秒で、0 を指定するとタイムアウトしません。`PROMPT 1` は、ラベルを入力できる `boot:` プロンプトを常に表示します。時間切れになると、`DEFAULT` で指定したラベルが起動します。

- id: 202.3-el-torito-boot-image
  area: SYSLINUX loader family
  en: This command should build a CD image that boots on BIOS machines. Which file name belongs in place of `FILE`?
  ja: このコマンドで、BIOS のマシンで起動できる CD イメージを作成します。`FILE` の部分に入るファイル名はどれですか。
  listing: |
    mkisofs -o rescue.iso \
      -b isolinux/FILE -c isolinux/boot.cat \
      -no-emul-boot -boot-load-size 4 -boot-info-table \
      cdroot
  options:
    - en: "`isolinux.bin`"
      key: true
      noteEn: The loader itself, which the BIOS starts as the El Torito boot image.
      noteJa: ローダー本体で、BIOS が El Torito のブートイメージとして実行します。
    - en: "`isolinux.cfg`"
      noteEn: The text configuration, which the loader reads once it is running.
      noteJa: テキストの設定ファイルで、起動したローダーが読み込みます。
    - en: "`isohdpfx.bin`"
      noteEn: MBR code for booting the same image from a USB stick.
      noteJa: 同じイメージを USB メモリから起動するための MBR のコードです。
    - en: "`ldlinux.c32`"
      noteEn: A core module that the loader reads from the disc after it starts.
      noteJa: 起動したローダーがディスクから読み込むコアモジュールです。
  explanationEn: "`-b` names the El Torito boot image, relative to the source directory, and `-c` names the boot catalog that `mkisofs` creates. ISOLINUX runs without floppy emulation, hence `-no-emul-boot`. Put `isolinux.cfg`, and since Syslinux 5 also `ldlinux.c32`, beside `isolinux.bin`."
  explanationJa: "`-b` には El Torito のブートイメージを元ディレクトリからの相対パスで指定し、`-c` には `mkisofs` が作成するブートカタログを指定します。ISOLINUX はフロッピーのエミュレーションを使わないため、`-no-emul-boot` を付けます。`isolinux.bin` と同じ場所に `isolinux.cfg` を置き、Syslinux 5 以降では `ldlinux.c32` も置きます。"

- id: 202.3-hybrid-mbr-template
  area: SYSLINUX loader family
  en: Your ISOLINUX image boots on BIOS machines from a DVD, but not after you copy it to a USB stick with `dd`. Which file do you pass to the `-isohybrid-mbr` option of `xorriso -as mkisofs` when you rebuild it?
  ja: ISOLINUX のイメージが、BIOS のマシンで DVD からは起動しますが、`dd` で USB メモリにコピーすると起動しません。イメージを作り直すとき、`xorriso -as mkisofs` の `-isohybrid-mbr` オプションに指定するファイルはどれですか。
  options:
    - en: "`isohdpfx.bin`"
      key: true
      noteEn: MBR code that loads `isolinux.bin` when the image is used as a disk.
      noteJa: イメージがディスクとして使われたときに `isolinux.bin` を読み込む MBR のコードです。
    - en: "`gptmbr.bin`"
      noteEn: MBR code that starts a bootable partition on a GPT disk.
      noteJa: GPT ディスクの起動可能なパーティションを起動する MBR のコードです。
    - en: "`efiboot.img`"
      noteEn: The boot image for UEFI firmware, which a BIOS does not use.
      noteJa: UEFI ファームウェア用のブートイメージで、BIOS では使われません。
    - en: "`ldlinux.sys`"
      noteEn: The loader that `syslinux` and `extlinux` install in a filesystem.
      noteJa: "`syslinux` や `extlinux` がファイルシステムにインストールするローダー本体です。"
  explanationEn: A BIOS boots an optical disc through its El Torito catalog, but treats a USB stick as a hard disk and runs its MBR. A hybrid image has both, with `isohdpfx.bin` as the MBR code at its start. The `isohybrid` command adds the same code to a finished image.
  explanationJa: BIOS は、光学ディスクは El Torito のカタログから起動しますが、USB メモリはハードディスクとして扱い MBR を実行します。ハイブリッドイメージは両方を備えており、先頭の MBR のコードが `isohdpfx.bin` です。`isohybrid` コマンドを使うと、作成済みのイメージに同じコードを追加できます。

- id: 202.3-efiboot-image-content
  area: SYSLINUX loader family
  en: This command builds an installer image for both BIOS and UEFI machines. What must `efiboot.img` be?
  ja: このコマンドは、BIOS と UEFI の両方のマシンに対応するインストーラーのイメージを作成します。`efiboot.img` はどのようなファイルである必要がありますか。
  listing: |
    xorriso -as mkisofs -o installer.iso \
      -b isolinux/isolinux.bin -c isolinux/boot.cat \
      -no-emul-boot -boot-load-size 4 -boot-info-table \
      -eltorito-alt-boot -e images/efiboot.img -no-emul-boot \
      cdroot
  options:
    - en: A FAT filesystem image that holds an EFI loader
      ja: EFI のローダーを格納した FAT ファイルシステムのイメージ
      key: true
      noteEn: The firmware treats it as the disc's EFI System Partition.
      noteJa: ファームウェアは、これをディスクの EFI システムパーティションとして扱います。
    - en: A cpio archive that holds the EFI drivers
      ja: EFI のドライバーを格納した cpio アーカイブ
      noteEn: cpio is the format of an initramfs, which the firmware cannot read.
      noteJa: cpio は initramfs の形式で、ファームウェアは読み取れません。
    - en: A signed copy of `isolinux.bin`
      ja: "`isolinux.bin` に署名を付けたコピー"
      noteEn: "`isolinux.bin` is BIOS code and cannot run as an EFI application."
      noteJa: "`isolinux.bin` は BIOS 用のコードで、EFI アプリケーションとしては実行できません。"
    - en: A dump of the NVRAM boot entries
      ja: NVRAM のブートエントリのダンプ
      noteEn: Removable media boot from a fixed path and need no NVRAM entries.
      noteJa: リムーバブルメディアは決まったパスから起動するため、NVRAM のエントリは不要です。
  explanationEn: "`-eltorito-alt-boot` begins a second entry in the boot catalog, and `-e` marks its image as one for EFI. That image is a small FAT filesystem with `EFI/BOOT/BOOTX64.EFI`, usually shim or GRUB. UEFI machines therefore do not run ISOLINUX or read `isolinux.cfg`."
  explanationJa: "`-eltorito-alt-boot` はブートカタログの2つ目のエントリを開始し、`-e` はそのイメージを EFI 用として登録します。このイメージは `EFI/BOOT/BOOTX64.EFI`（通常は shim か GRUB）を含む小さな FAT ファイルシステムです。そのため UEFI のマシンでは ISOLINUX は実行されず、`isolinux.cfg` も読み込まれません。"

- id: 202.3-extlinux-config-change
  area: SYSLINUX loader family
  en: You installed a loader with `extlinux --install /boot/extlinux` and maintain its `extlinux.conf` by hand. You have just added a `LABEL` for a new kernel. What else is needed before that label can be booted?
  ja: "`extlinux --install /boot/extlinux` でローダーをインストールし、`extlinux.conf` は手作業で管理しています。新しいカーネルの `LABEL` を追加しました。このラベルで起動できるようにするには、ほかに何が必要ですか。"
  options:
    - en: Nothing, as the file is read at each boot
      ja: 起動のたびにファイルが読み込まれるため、何も必要ない
      key: true
      noteEn: EXTLINUX understands the filesystem and opens the file by name.
      noteJa: EXTLINUX はファイルシステムを解釈し、ファイルを名前で開きます。
    - en: Running `extlinux --update /boot/extlinux`
      ja: "`extlinux --update /boot/extlinux` を実行する"
      noteEn: That replaces the loader code after an upgrade of Syslinux.
      noteJa: Syslinux のアップグレード後に、ローダーのコードを置き換える操作です。
    - en: Writing `mbr.bin` to the disk again
      ja: "`mbr.bin` をディスクに書き込み直す"
      noteEn: The MBR code only starts the active partition and knows no labels.
      noteJa: MBR のコードはアクティブなパーティションを起動するだけで、ラベルは扱いません。
    - en: Copying the kernel to a FAT partition
      ja: カーネルを FAT のパーティションにコピーする
      noteEn: EXTLINUX loads kernels from the filesystem in which it is installed.
      noteJa: EXTLINUX は、自身がインストールされたファイルシステムからカーネルを読み込みます。
  explanationEn: EXTLINUX reads `extlinux.conf` from its installation directory at boot, so edits take effect without reinstalling, unlike with LILO. It can read only that one filesystem. The kernel and initramfs must therefore be on the same partition as the loader.
  explanationJa: EXTLINUX は起動時にインストール先のディレクトリの `extlinux.conf` を読み込むため、LILO と異なり、編集後の再インストールは不要です。読み取れるのはそのファイルシステムだけです。そのため、カーネルと initramfs はローダーと同じパーティションに置く必要があります。

- id: 202.3-pxe-required-services
  area: BIOS/UEFI network boot (PXE)
  en: BIOS machines with a standard PXE ROM are to load `pxelinux.0` over the network. Which services must be available for that?
  ja: 標準的な PXE ROM を搭載した BIOS のマシンに、ネットワーク経由で `pxelinux.0` を読み込ませます。そのために必要なサービスはどれですか。
  options:
    - en: DHCP
      key: true
      noteEn: Supplies an address, the boot server and the name of the boot file.
      noteJa: アドレス、ブートサーバー、ブートファイルの名前を通知します。
    - en: TFTP
      key: true
      noteEn: Delivers the boot file, with requests on UDP port 69.
      noteJa: UDP のポート 69 で要求を受け付け、ブートファイルを転送します。
    - en: NFS
      noteEn: May provide a root filesystem later, but the ROM does not use it.
      noteJa: 後でルートファイルシステムの提供に使うことはありますが、ROM は使用しません。
    - en: FTP
      noteEn: A different, TCP-based protocol that a standard PXE ROM does not speak.
      noteJa: TCP を使う別のプロトコルで、標準的な PXE ROM は対応していません。
  explanationEn: A Preboot Execution Environment (PXE) client broadcasts a DHCP request, then fetches the boot file named in the reply by TFTP and runs it. PXELINUX goes on to fetch its configuration, the kernel and the initramfs. NFS or HTTP often serve the later stages, but are not needed to start the loader.
  explanationJa: PXE（Preboot Execution Environment）のクライアントは DHCP の要求をブロードキャストし、応答で指定されたブートファイルを TFTP で取得して実行します。続いて PXELINUX が設定ファイル、カーネル、initramfs を取得します。以降の段階では NFS や HTTP もよく使われますが、ローダーの起動には必要ありません。

- id: 202.3-pxelinux-config-search
  area: BIOS/UEFI network boot (PXE)
  en: A PXELINUX client has the MAC address `52:54:00:3a:7c:19` and is given the address `192.168.10.37` (`C0A80A25` in hexadecimal). Which of these files in `pxelinux.cfg/` does it use?
  ja: PXELINUX のクライアントの MAC アドレスは `52:54:00:3a:7c:19` で、アドレス `192.168.10.37`（16進数で `C0A80A25`）が割り当てられました。`pxelinux.cfg/` にあるこれらのファイルのうち、使用されるものはどれですか。
  listing: |
    $ ls -1 /srv/tftp/pxelinux.cfg/
    01-52-54-00-3a-7c-20
    C0A8
    C0A80A
    C0A80A26
    default
  options:
    - en: "`C0A80A`"
      key: true
      noteEn: The longest existing prefix of the client's hexadecimal address.
      noteJa: クライアントの16進数のアドレスに前方一致するもののうち、最も長い名前です。
    - en: "`C0A8`"
      noteEn: It also matches, but the search ends before the name gets this short.
      noteJa: これも一致しますが、ここまで短くなる前に検索が終わります。
    - en: "`C0A80A26`"
      noteEn: This file is for `192.168.10.38` only.
      noteJa: "`192.168.10.38` 専用のファイルです。"
    - en: "`default`"
      noteEn: Used only when no more specific file exists.
      noteJa: より具体的な名前のファイルがない場合にのみ使われます。
  explanationEn: PXELINUX tries the client's UUID, then `01-` followed by its MAC address, and then its IPv4 address in uppercase hexadecimal. It drops one digit at a time from the end of that address, and finally tries `default`. The first file found is used, so `C0A80A` serves all of `192.168.10.0/24`.
  explanationJa: PXELINUX は、クライアントの UUID、`01-` に MAC アドレスを続けた名前、IPv4 アドレスを大文字の16進数にした名前の順に探します。アドレスは末尾から1桁ずつ短くして試し、最後に `default` を探します。最初に見つかったファイルが使われるため、`C0A80A` は `192.168.10.0/24` 全体の設定になります。

- id: 202.3-dhcp-next-server
  area: BIOS/UEFI network boot (PXE)
  en: ISC DHCP runs on `192.168.10.2` with this configuration, and the boot files are on a TFTP server at `192.168.10.5`. PXE clients get an address but never contact that server. Which statement is missing?
  ja: ISC DHCP がこの設定で `192.168.10.2` 上で動作し、ブートファイルは `192.168.10.5` の TFTP サーバーにあります。PXE クライアントはアドレスを取得しますが、この TFTP サーバーには接続しません。不足している設定はどれですか。
  listing: |
    subnet 192.168.10.0 netmask 255.255.255.0 {
      range 192.168.10.100 192.168.10.200;
      option routers 192.168.10.1;
      filename "pxelinux.0";
    }
  options:
    - en: "`next-server 192.168.10.5;`"
      key: true
      noteEn: Names the server from which the boot file is loaded.
      noteJa: ブートファイルを取得するサーバーを指定します。
    - en: "`server-identifier 192.168.10.5;`"
      noteEn: Sets the address that clients use for the DHCP server itself.
      noteJa: クライアントが DHCP サーバー自体との通信に使うアドレスを指定します。
    - en: "`fixed-address 192.168.10.5;`"
      noteEn: Reserves an address for a client in a `host` block.
      noteJa: "`host` ブロックで、クライアントに固定のアドレスを割り当てます。"
    - en: '`option root-path "192.168.10.5";`'
      noteEn: Tells a diskless system where its root filesystem is.
      noteJa: ディスクレスのシステムに、ルートファイルシステムの場所を通知します。
  explanationEn: "A PXE client needs two values from DHCP: `next-server` is the address of the TFTP server, and `filename` is the loader's path on it. The path is normally relative to the directory that the TFTP server exports."
  explanationJa: PXE クライアントが DHCP から受け取る必要がある値は2つで、`next-server` は TFTP サーバーのアドレス、`filename` はそのサーバー上のローダーのパスです。パスは通常、TFTP サーバーが公開するディレクトリからの相対パスで指定します。
  config:
    checker: dhcpd
    template: |
      %KEY%
      %LISTING%

- id: 202.3-uefi-client-boot-file
  area: BIOS/UEFI network boot (PXE)
  en: Why does this ISC DHCP configuration hand out two different boot files?
  ja: この ISC DHCP の設定で、2種類のブートファイルを使い分けているのはなぜですか。
  listing: |
    option arch code 93 = unsigned integer 16;
    subnet 192.168.20.0 netmask 255.255.255.0 {
      range 192.168.20.100 192.168.20.200;
      next-server 192.168.20.5;
      if option arch = 00:07 {
        filename "uefi/shim.efi";
      } else {
        filename "pxelinux.0";
      }
    }
  options:
    - en: Native UEFI clients cannot execute `pxelinux.0`
      ja: UEFI ネイティブのクライアントは `pxelinux.0` を実行できないため
      key: true
      noteEn: It is BIOS code, and UEFI firmware runs only EFI applications.
      noteJa: これは BIOS 用のコードで、UEFI ファームウェアは EFI アプリケーションしか実行しません。
    - en: Native UEFI clients cannot use TFTP
      ja: UEFI ネイティブのクライアントは TFTP を使えないため
      noteEn: PXE uses TFTP under UEFI too.
      noteJa: UEFI の PXE でも TFTP を使います。
    - en: "`pxelinux.0` cannot load a 64-bit kernel"
      ja: "`pxelinux.0` は64ビットのカーネルを読み込めないため"
      noteEn: It loads both 32-bit and 64-bit x86 kernels.
      noteJa: x86 の32ビットと64ビットのどちらのカーネルも読み込めます。
    - en: "`shim.efi` has to verify `pxelinux.0` first"
      ja: 先に `shim.efi` が `pxelinux.0` を検証するため
      noteEn: Each client gets only one of the files, and shim goes on to load GRUB.
      noteJa: 各クライアントが受け取るのは一方だけで、shim が次に読み込むのは GRUB です。
  explanationEn: "A PXE client reports its firmware type in DHCP option 93: 0 for a BIOS, and usually 7 for x86-64 UEFI. The server must answer with a loader built for that firmware. UEFI clients commonly get `shim.efi`, which fetches `grubx64.efi` from the same directory."
  explanationJa: PXE クライアントは DHCP のオプション 93 でファームウェアの種類を通知し、BIOS は 0、x86-64 の UEFI は通常 7 です。サーバーは、そのファームウェア用のローダーを指定する必要があります。UEFI のクライアントには `shim.efi` を渡すのが一般的で、shim は同じディレクトリから `grubx64.efi` を取得します。
  config:
    checker: dhcpd

- id: 202.3-secure-boot-chain
  area: BIOS/UEFI network boot (PXE)
  en: A PC with Secure Boot enabled and only its factory keys boots a distribution's installer over the network. In which order do these programs run?
  ja: セキュアブートが有効で、工場出荷時の鍵だけを持つ PC で、ディストリビューションのインストーラーをネットワークから起動します。これらのプログラムはどの順に実行されますか。
  options:
    - en: "`shim.efi` → `grubx64.efi` → `vmlinuz`"
      key: true
      noteEn: The firmware trusts shim, and shim trusts the distribution's signatures.
      noteJa: ファームウェアが shim を信頼し、shim がディストリビューションの署名を信頼します。
    - en: "`grubx64.efi` → `shim.efi` → `vmlinuz`"
      noteEn: The firmware does not know the key that signed GRUB, and would refuse it.
      noteJa: ファームウェアは GRUB の署名鍵を知らないため、実行を拒否します。
    - en: "`shim.efi` → `pxelinux.0` → `vmlinuz`"
      noteEn: "`pxelinux.0` is an unsigned BIOS program, which shim cannot start."
      noteJa: "`pxelinux.0` は署名のない BIOS 用のプログラムで、shim からは起動できません。"
    - en: "`pxelinux.0` → `grubx64.efi` → `vmlinuz`"
      noteEn: UEFI firmware cannot run `pxelinux.0` at all.
      noteJa: UEFI ファームウェアは、そもそも `pxelinux.0` を実行できません。
  explanationEn: shim is a small first-stage loader signed by Microsoft's UEFI certificate authority, which most PCs trust out of the box. It contains the distribution's certificate, with which GRUB and the kernel are verified. On current x86-64 systems the file is usually named `shimx64.efi`.
  explanationJa: shim は、多くの PC が出荷時から信頼している Microsoft の UEFI 認証局によって署名された、小さな第1段階のローダーです。ディストリビューションの証明書を内蔵しており、GRUB とカーネルはこの証明書で検証されます。現在の x86-64 のシステムでは、ファイル名は通常 `shimx64.efi` です。

- id: 202.3-pxelinux-local-boot
  area: BIOS/UEFI network boot (PXE)
  en: BIOS servers have the network first in their boot order, followed by their own disk, and all receive this PXELINUX file. What does an unattended reboot do?
  ja: BIOS のサーバー群は起動順序がネットワーク、内蔵ディスクの順で、すべてこの PXELINUX の設定ファイルを受け取ります。操作せずに再起動するとどうなりますか。
  listing: |
    DEFAULT standard
    PROMPT 1
    TIMEOUT 50

    LABEL install
      KERNEL debian/linux
      APPEND initrd=debian/initrd.gz

    LABEL standard
      LOCALBOOT 0
  options:
    - en: It returns to the BIOS, which boots the disk
      ja: BIOS に制御が戻り、ディスクから起動する
      key: true
      noteEn: "`LOCALBOOT` ends the network boot, so the next boot device is tried."
      noteJa: "`LOCALBOOT` でネットワークブートが終了し、次の起動デバイスが試されます。"
    - en: It boots entry number 0, the installer
      ja: 0 番のエントリのインストーラーが起動する
      noteEn: The 0 selects the normal kind of local boot and is not an entry number.
      noteJa: この 0 は通常のローカルブートを表す値で、エントリの番号ではありません。
    - en: It stays at `boot:`, as local boot is turned off
      ja: ローカルブートが無効なため、`boot:` で止まる
      noteEn: The argument is a type, not an on or off switch.
      noteJa: 引数は種類の指定であり、有効・無効の切り替えではありません。
    - en: It runs `debian/linux` with the disk as its root
      ja: ディスクをルートとして `debian/linux` が起動する
      noteEn: That kernel belongs to the other label and is not loaded.
      noteJa: このカーネルは別のラベルのもので、読み込まれません。
  explanationEn: A label with `LOCALBOOT 0` loads no kernel, but makes PXELINUX exit so that the machine boots from a local device. As the default, it keeps servers from being reinstalled by accident. To reinstall one, type the other label at the prompt or give that server a file of its own.
  explanationJa: "`LOCALBOOT 0` を指定したラベルはカーネルを読み込まず、PXELINUX を終了してローカルのデバイスから起動させます。これをデフォルトにしておくと、誤って再インストールされることを防げます。再インストールするときは、プロンプトでもう一方のラベルを入力するか、そのサーバー専用の設定ファイルを用意します。"

- id: 202.3-recognize-systemd-boot-entry
  area: systemd-boot, U-Boot (awareness)
  en: A machine uses systemd-boot, with its ESP mounted on `/boot`. Where does this boot entry belong?
  ja: systemd-boot を使うマシンで、ESP は `/boot` にマウントされています。このブートエントリを記述するファイルはどれですか。
  listing: |
    title   Linux (maintenance)
    linux   /vmlinuz-linux
    initrd  /initramfs-linux.img
    options root=LABEL=root rw systemd.unit=rescue.target
  options:
    - en: "`/boot/loader/entries/maint.conf`"
      key: true
      noteEn: Each file in this directory defines one menu entry.
      noteJa: このディレクトリのファイル1つが、メニューエントリ1つを定義します。
    - en: "`/boot/loader/loader.conf`"
      noteEn: Holds general settings such as `default` and `timeout`.
      noteJa: "`default` や `timeout` など、全体の設定を記述するファイルです。"
    - en: "`/etc/systemd/system.conf`"
      noteEn: Configures the service manager, and is not read by the loader.
      noteJa: サービスマネージャーの設定ファイルで、ローダーは読み込みません。
    - en: "`/boot/EFI/systemd/maint.conf`"
      noteEn: That directory holds the loader's binary, not its entries.
      noteJa: このディレクトリに置かれるのはローダーのバイナリで、エントリではありません。
  explanationEn: systemd-boot builds its menu at each boot from the `.conf` files in `loader/entries/`, so there is no menu to regenerate. `linux` and `initrd` are paths on the same partition, and `options` is the kernel command line. `bootctl list` shows the entries that it will find.
  explanationJa: systemd-boot は、起動のたびに `loader/entries/` の `.conf` ファイルからメニューを作成するため、メニューの再生成は不要です。`linux` と `initrd` は同じパーティション上のパス、`options` はカーネルコマンドラインです。認識されるエントリは `bootctl list` で確認できます。

- id: 202.3-systemd-boot-limits
  area: systemd-boot, U-Boot (awareness)
  en: You are considering systemd-boot as a replacement for GRUB 2. Which statements about it are true?
  ja: GRUB 2 の代わりに systemd-boot を使うことを検討しています。systemd-boot の説明として正しいものはどれですか。
  options:
    - en: It runs only on UEFI firmware
      ja: UEFI ファームウェアでのみ動作する
      key: true
      noteEn: It is an EFI application and has no BIOS version.
      noteJa: EFI アプリケーションであり、BIOS 版はありません。
    - en: It needs kernels that are built with the EFI stub
      ja: EFI スタブを有効にしてビルドしたカーネルが必要である
      key: true
      noteEn: The stub makes a kernel an EFI executable that the loader can start.
      noteJa: スタブにより、カーネルはローダーから起動できる EFI の実行ファイルになります。
    - en: It has its own drivers to read kernels from LVM
      ja: LVM 上のカーネルを読み込む独自のドライバーを備える
      noteEn: GRUB has such modules, while systemd-boot relies on the firmware's drivers.
      noteJa: GRUB にはそのモジュールがありますが、systemd-boot はファームウェアのドライバーに依存します。
    - en: It is started by systemd as an early service
      ja: systemd が起動の初期にサービスとして実行する
      noteEn: It runs before the kernel, when no service manager exists yet.
      noteJa: カーネルより前に実行され、その時点ではサービスマネージャーは存在しません。
  explanationEn: systemd-boot, formerly gummiboot, is a small UEFI boot manager that selects and starts other EFI executables. It reads files through the firmware, so kernels normally sit on the ESP. It is installed and managed with `bootctl`.
  explanationJa: systemd-boot（旧称 gummiboot）は、ほかの EFI の実行ファイルを選んで起動する小さな UEFI ブートマネージャーです。ファイルはファームウェア経由で読み込むため、カーネルは通常 ESP に置きます。インストールと管理には `bootctl` を使います。

- id: 202.3-u-boot-save-environment
  area: systemd-boot, U-Boot (awareness)
  en: On the serial console of an ARM board, you have changed the kernel command line in U-Boot as shown. Which command makes the change survive a reset?
  ja: ARM ボードのシリアルコンソールで、U-Boot のカーネルコマンドラインをこのように変更しました。リセット後も変更が残るようにするコマンドはどれですか。
  listing: |
    Hit any key to stop autoboot:  0
    => setenv bootargs console=ttyS0,115200 root=/dev/mmcblk0p2 rootwait
    =>
  options:
    - en: "`saveenv`"
      key: true
      noteEn: Writes the environment to persistent storage such as flash.
      noteJa: 環境変数をフラッシュメモリなどの不揮発性の領域に書き込みます。
    - en: "`printenv`"
      noteEn: Displays the variables that are now in memory.
      noteJa: 現在メモリ上にある環境変数を表示します。
    - en: "`bootm`"
      noteEn: Boots an image that has been loaded into memory.
      noteJa: メモリに読み込み済みのイメージを起動します。
    - en: "`bootctl update`"
      noteEn: A Linux command that updates systemd-boot.
      noteJa: systemd-boot を更新する Linux のコマンドです。
  explanationEn: U-Boot is the usual bootloader on embedded boards, and is configured through environment variables. `bootargs` holds the kernel command line, and `bootcmd` the commands that run after the countdown. `setenv` changes only the copy in RAM until you run `saveenv`.
  explanationJa: U-Boot は組み込みボードで広く使われるブートローダーで、環境変数によって設定します。`bootargs` にはカーネルコマンドラインを、`bootcmd` にはカウントダウンの後に実行するコマンドを指定します。`setenv` による変更は、`saveenv` を実行するまで RAM 上にしかありません。
