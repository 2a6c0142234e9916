ideas:
  - en: First find the stage that failed. `grub rescue>` means that GRUB cannot load its modules, and `grub>` that it has no menu. An initramfs shell means that the kernel runs but cannot use the root filesystem. Emergency mode after the switch to the real root usually points to `/etc/fstab` or a failed check.
    ja: まず、どの段階で失敗したかを見極めます。`grub rescue>` は GRUB がモジュールを読み込めない状態、`grub>` はメニューがない状態です。initramfs のシェルは、カーネルは動作しているもののルートファイルシステムを使えない状態です。本来のルートに切り替わった後の緊急モードは、多くの場合 `/etc/fstab` か検査の失敗が原因です。
  - en: With a BIOS, GRUB 2 puts `boot.img` in the master boot record and `core.img` in the gap after it, or in a BIOS boot partition on GPT. With UEFI, the loader is an `.efi` file on the FAT-formatted EFI System Partition, usually mounted on `/boot/efi/`, and NVRAM entries point to it. Modules and the menu live in `/boot/grub/`.
    ja: BIOS では、GRUB 2 は `boot.img` をマスターブートレコードに、`core.img` をその直後の空き領域（GPT では BIOS ブートパーティション）に置きます。UEFI では、ローダーは FAT の EFI システムパーティション（通常は `/boot/efi/` にマウント）上の `.efi` ファイルで、NVRAM のエントリがこれを指します。モジュールとメニューは `/boot/grub/` にあります。
  - en: GRUB hands the kernel a command line and an initramfs of the same version. From then on Linux needs its own drivers. Booting from NVMe therefore takes support in the firmware and the `nvme` driver in the kernel or initramfs.
    ja: GRUB は、コマンドラインと、同じバージョン用の initramfs をカーネルに渡します。それ以降は Linux 自身のドライバーが必要です。そのため NVMe から起動するには、ファームウェアの対応に加えて、カーネルまたは initramfs に `nvme` ドライバーが必要です。
  - en: To repair from rescue media, mount the root filesystem, then `/boot/` and the ESP inside it, bind `/dev/`, `/proc/` and `/sys/`, and enter it with `chroot`. If the system still starts, `rescue.target` gives a shell with local filesystems mounted, and `emergency.target` a shell with almost nothing else.
    ja: レスキューメディアから修復するには、ルートファイルシステムと、その中の `/boot/` と ESP をマウントし、`/dev/`、`/proc/`、`/sys/` をバインドマウントして `chroot` します。システムがまだ起動できる場合、`rescue.target` ではローカルファイルシステムがマウントされたシェルを、`emergency.target` では最小限のシェルを使えます。
table:
  - code: efibootmgr -o 2,1
    en: Set the boot order; `-n` sets the next boot only
    ja: 起動順序を設定する。`-n` は次回の起動だけを指定する
  - code: efibootmgr -b 4 -B
    en: Delete an entry; `-c` creates one
    ja: エントリを削除する。作成は `-c`
  - code: grub-install --efi-directory=DIR
    en: Install GRUB to the ESP mounted on that directory
    ja: 指定したディレクトリにマウントされた ESP に GRUB をインストールする
  - code: \EFI\BOOT\BOOTX64.EFI
    en: Fallback loader that needs no NVRAM entry
    ja: NVRAM のエントリを必要としないフォールバック用のローダー
  - code: map, FS0:, startup.nsh
    en: "UEFI shell: list filesystems, select one, startup script"
    ja: UEFI シェルのファイルシステム一覧、切り替え、自動実行スクリプト
  - code: set prefix=(hd0,2)/grub
    en: Tell GRUB where its modules are
    ja: GRUB にモジュールの場所を指定する
  - code: linux, initrd, boot
    en: Boot by hand, in this order; GRUB Legacy uses `kernel`
    ja: この順に入力して手動で起動する。GRUB Legacy では `kernel` を使う
  - code: configfile FILE
    en: Load a GRUB menu from a file
    ja: ファイルから GRUB のメニューを読み込む
  - code: /dev/nvme0n1p2
    en: Controller 0, namespace 1, partition 2
    ja: コントローラー 0、名前空間 1、パーティション 2
  - code: rd.break
    en: Stop in a dracut initramfs, with the root on `/sysroot`
    ja: dracut の initramfs で停止する。ルートは `/sysroot` にある
  - code: systemd.mask=UNIT
    en: Boot once without a unit
    ja: 指定したユニットを除いて1回だけ起動する
  - code: fsck.mode=force
    en: Force filesystem checks at boot
    ja: 起動時にファイルシステムの検査を強制する
  - code: mount -o remount,rw /
    en: Make the root filesystem writable
    ja: ルートファイルシステムを書き込み可能にする
  - code: systemctl --failed
    en: List failed units; `list-jobs` shows unfinished jobs
    ja: 失敗したユニットを一覧表示する。未完了のジョブは `list-jobs`
  - code: systemctl --root=/mnt disable UNIT
    en: Disable a unit in a system that is not running
    ja: 稼働していないシステムのユニットを無効にする
  - code: systemctl default
    en: Leave rescue or emergency mode
    ja: レスキューモードや緊急モードから通常の状態へ移行する
traps:
  - en: GRUB's `root` variable is where GRUB reads files. The kernel's `root=` is what Linux mounts on `/`.
    ja: GRUB の変数 `root` は GRUB がファイルを読み込む場所で、カーネルの `root=` は Linux が `/` にマウントするデバイスです。
  - en: GRUB and the firmware know no Linux mount points. Paths start at the top of the partition.
    ja: GRUB とファームウェアは Linux のマウントポイントを認識しません。パスはパーティションの最上位から記述します。
  - en: "`efibootmgr` works only if the running system, including a rescue system, was booted in UEFI mode."
    ja: "`efibootmgr` は、レスキューシステムの場合も含め、UEFI モードで起動したシステムでのみ動作します。"
  - en: A BIOS boot partition (`EF02`, no filesystem) is neither an ESP (`EF00`, FAT) nor `/boot/`.
    ja: BIOS ブートパーティション（`EF02`、ファイルシステムなし）は、ESP（`EF00`、FAT）とも `/boot/` とも別のものです。
  - en: Never repair a filesystem with `fsck` while it is mounted read-write.
    ja: 読み書き可能でマウントされているファイルシステムを `fsck` で修復してはいけません。
