- id: 101.2-boot-stage-order
  area: firmware-to-login boot stages
  en: In which order do these components get control when a BIOS-based PC boots Linux?
  ja: BIOS の PC で Linux が起動するとき、制御が移る順序として正しいものはどれですか。
  options:
    - en: BIOS → bootloader → kernel → init
      ja: BIOS → ブートローダー → カーネル → init
      key: true
      noteEn: Each stage loads and starts the next.
      noteJa: 各段階が次の段階を読み込んで起動します。
    - en: Bootloader → BIOS → kernel → init
      ja: ブートローダー → BIOS → カーネル → init
      noteEn: The bootloader is on disk, so the firmware must run first to load it.
      noteJa: ブートローダーはディスク上にあるため、先にファームウェアが動いて読み込む必要があります。
    - en: BIOS → bootloader → init → kernel
      ja: BIOS → ブートローダー → init → カーネル
      noteEn: init is a process, and no process can run before the kernel.
      noteJa: init はプロセスなので、カーネルより先には動作できません。
    - en: BIOS → kernel → bootloader → init
      ja: BIOS → カーネル → ブートローダー → init
      noteEn: A BIOS cannot read filesystems, so it needs a bootloader to find the kernel.
      noteJa: BIOS はファイルシステムを読めないため、カーネルを見つけるにはブートローダーが必要です。
  explanationEn: The firmware tests the hardware (POST) and starts the bootloader from the boot device. The bootloader loads the kernel and the initramfs into memory. The kernel initializes the hardware and starts init as PID 1, which brings up the services and the login prompt.
  explanationJa: ファームウェアはハードウェアを検査（POST）し、起動デバイスのブートローダーを実行します。ブートローダーはカーネルと initramfs をメモリに読み込みます。カーネルはハードウェアを初期化して init を PID 1 として起動し、init がサービスとログインプロンプトを立ち上げます。

- id: 101.2-bios-first-stage
  area: firmware-to-login boot stages
  en: A legacy BIOS has finished its power-on self-test and selected a hard disk. Where does it read the first code to run from?
  ja: レガシー BIOS が電源投入時の自己診断を終え、起動するハードディスクを選びました。最初に実行するコードをどこから読み込みますか。
  options:
    - en: The disk's first sector
      ja: ディスクの先頭セクター
      key: true
      noteEn: This is the MBR, which holds the first stage of the bootloader.
      noteJa: これが MBR で、ブートローダーの第1段階が格納されています。
    - en: The EFI System Partition
      ja: EFI システムパーティション
      noteEn: UEFI firmware loads bootloaders from there, but a BIOS does not.
      noteJa: ここからブートローダーを読み込むのは UEFI で、BIOS は使いません。
    - en: The file `/boot/grub/grub.cfg`
      ja: "`/boot/grub/grub.cfg` ファイル"
      noteEn: GRUB 2 reads this menu configuration once it is running.
      noteJa: GRUB 2 が起動した後に読み込むメニューの設定です。
    - en: The kernel image in `/boot/`
      ja: "`/boot/` のカーネルイメージ"
      noteEn: The bootloader loads the kernel at a later stage.
      noteJa: カーネルは、後の段階でブートローダーが読み込みます。
  explanationEn: A BIOS knows nothing about filesystems. It loads the 512-byte master boot record (MBR) and runs the boot code in it. That code is too small to do more than load the rest of the bootloader.
  explanationJa: BIOS はファイルシステムを解釈しません。512バイトのマスターブートレコード（MBR）を読み込み、その中のブートコードを実行します。このコードは非常に小さく、ブートローダーの残りの部分を読み込むことだけを行います。

- id: 101.2-uefi-boot-method
  area: firmware-to-login boot stages
  en: Which statements describe a native UEFI boot?
  ja: UEFI ネイティブの起動の説明として正しいものはどれですか。
  options:
    - en: The boot entries and their order are kept in NVRAM
      ja: 起動エントリとその順序は NVRAM に保存される
      key: true
      noteEn: Each entry names a partition and a file. `efibootmgr` lists them.
      noteJa: 各エントリはパーティションとファイルを指しており、`efibootmgr` で確認できます。
    - en: The firmware runs an `.efi` file from a FAT partition
      ja: ファームウェアが FAT パーティション上の `.efi` ファイルを実行する
      key: true
      noteEn: That partition is the EFI System Partition (ESP).
      noteJa: このパーティションが EFI システムパーティション（ESP）です。
    - en: The firmware runs the boot code stored in the MBR
      ja: ファームウェアが MBR に格納されたブートコードを実行する
      noteEn: That is a BIOS boot, or UEFI's legacy compatibility mode.
      noteJa: これは BIOS、または UEFI のレガシー互換モードでの起動です。
    - en: The firmware mounts the root filesystem and starts init
      ja: ファームウェアがルートファイルシステムをマウントして init を起動する
      noteEn: The kernel and the initramfs do this, whatever the firmware.
      noteJa: ファームウェアの種類にかかわらず、これはカーネルと initramfs が行います。
  explanationEn: UEFI firmware understands partition tables and FAT filesystems. It follows the boot entries in NVRAM and runs an EFI application, usually a bootloader, from the EFI System Partition. Linux commonly mounts that partition at `/boot/efi`.
  explanationJa: UEFI はパーティションテーブルと FAT ファイルシステムを解釈できます。NVRAM の起動エントリに従い、EFI システムパーティションにある EFI アプリケーション（通常はブートローダー）を実行します。Linux では、このパーティションを `/boot/efi` にマウントするのが一般的です。

- id: 101.2-detect-uefi-boot
  area: firmware-to-login boot stages
  en: Which finding proves that the running system was booted in UEFI mode rather than in legacy BIOS mode?
  ja: 稼働中のシステムがレガシー BIOS モードではなく UEFI モードで起動したと断定できる事実はどれですか。
  options:
    - en: The directory `/sys/firmware/efi/` exists
      ja: "`/sys/firmware/efi/` ディレクトリが存在する"
      key: true
      noteEn: The kernel creates it only when it was started through UEFI.
      noteJa: カーネルは、UEFI 経由で起動されたときにだけこのディレクトリを作成します。
    - en: The boot disk has a GPT
      ja: 起動ディスクが GPT 形式である
      noteEn: A BIOS can boot a GPT disk too, with a BIOS boot partition for GRUB.
      noteJa: GRUB 用の BIOS ブートパーティションがあれば、BIOS でも GPT ディスクから起動できます。
    - en: The bootloader in use is GRUB 2
      ja: ブートローダーが GRUB 2 である
      noteEn: GRUB 2 has builds for both BIOS and UEFI.
      noteJa: GRUB 2 には BIOS 用と UEFI 用の両方があります。
    - en: "`/boot/` holds an initramfs image"
      ja: "`/boot/` に initramfs イメージがある"
      noteEn: An initramfs is used with either kind of firmware.
      noteJa: initramfs はどちらのファームウェアでも使われます。
  explanationEn: The contents of a disk show only how it could be booted. `/sys/` reflects the running kernel, and `/sys/firmware/efi/` appears there only after a UEFI boot. `efibootmgr` depends on it and fails after a BIOS boot.
  explanationJa: ディスクの内容から分かるのは、どの方式で起動できるかだけです。`/sys/` は実行中のカーネルの状態を反映しており、`/sys/firmware/efi/` は UEFI で起動したときにだけ現れます。`efibootmgr` もこれを利用するため、BIOS で起動した場合は失敗します。

- id: 101.2-initramfs-purpose
  area: firmware-to-login boot stages
  en: A server's root filesystem is on an LVM logical volume. Why does it need an initramfs to boot?
  ja: ルートファイルシステムが LVM の論理ボリューム上にあるサーバーがあります。起動に initramfs が必要なのはなぜですか。
  options:
    - en: It holds the modules and tools that make the root filesystem reachable
      ja: ルートファイルシステムを使うためのモジュールとツールが入っているため
      key: true
      noteEn: They cannot be read from a filesystem that is not mounted yet.
      noteJa: まだマウントされていないファイルシステムからは、これらを読み込めません。
    - en: It holds the menu from which the bootloader selects a kernel
      ja: ブートローダーがカーネルを選ぶためのメニューが入っているため
      noteEn: The menu is in the bootloader's configuration, such as `grub.cfg`.
      noteJa: メニューは `grub.cfg` など、ブートローダーの設定ファイルにあります。
    - en: It serves as swap space until the disks are ready
      ja: ディスクが使えるまでスワップ領域の代わりになるため
      noteEn: An initramfs is a temporary root filesystem, and booting needs no swap.
      noteJa: initramfs は一時的なルートファイルシステムです。起動にスワップは必要ありません。
    - en: It lets the firmware read files from logical volumes
      ja: ファームウェアが論理ボリュームを読めるようにするため
      noteEn: The firmware has handed over control before the initramfs is unpacked.
      noteJa: initramfs が展開される時点で、ファームウェアはすでに制御を渡しています。
  explanationEn: The initramfs is a cpio archive that the bootloader loads and the kernel unpacks into memory as a temporary root. Its programs load storage drivers, activate LVM, RAID or encryption, and mount the real root filesystem. It then switches to that root and runs the real init.
  explanationJa: initramfs は cpio 形式のアーカイブで、ブートローダーが読み込み、カーネルが一時的なルートとしてメモリ上に展開します。その中のプログラムがストレージのドライバーをロードし、LVM、RAID、暗号化を有効にして、本来のルートファイルシステムをマウントします。その後ルートを切り替え、本来の init を実行します。

- id: 101.2-panic-unable-to-mount-root
  area: firmware-to-login boot stages
  en: After you add a bootloader entry by hand, booting it ends with these messages. What is the most likely cause?
  ja: ブートローダーのエントリを手作業で追加して起動したところ、このメッセージで停止しました。原因として最も可能性が高いものはどれですか。
  listing: |
    [    1.204117] Please append a correct "root=" boot option; here are the available partitions:
    [    1.205342] Kernel panic - not syncing: VFS: Unable to mount root fs on unknown-block(0,0)
  options:
    - en: The entry loads no initramfs
      ja: エントリに initramfs の指定がない
      key: true
      noteEn: Without it the kernel lacks the disk driver, so it finds no partitions.
      noteJa: initramfs がないとディスクのドライバーを使えず、パーティションが見つかりません。
    - en: The entry's kernel path is wrong
      ja: エントリに書いたカーネルのパスが間違っている
      noteEn: The bootloader would report that, and no kernel message would appear.
      noteJa: その場合はブートローダーがエラーを出し、カーネルのメッセージは表示されません。
    - en: The default systemd target is missing
      ja: systemd のデフォルトターゲットが存在しない
      noteEn: The default target is read only after the root filesystem is mounted.
      noteJa: デフォルトターゲットが参照されるのは、ルートファイルシステムのマウント後です。
    - en: "`/etc/fstab` has a syntax error"
      ja: "`/etc/fstab` の記述に構文エラーがある"
      noteEn: The kernel does not read this file, which is on the unmounted root.
      noteJa: このファイルは未マウントのルート上にあり、カーネルが読むこともありません。
  explanationEn: The messages come from the kernel, so the firmware and the bootloader did their work. The empty partition list and `unknown-block(0,0)` mean that the kernel sees no root device. Check that the entry loads the initramfs that matches the kernel, and that `root=` is right.
  explanationJa: メッセージを出しているのはカーネルなので、ファームウェアとブートローダーは正常に動作しています。パーティションの一覧が空で `unknown-block(0,0)` と表示されるのは、カーネルからルートデバイスが見えていないためです。カーネルに対応する initramfs を読み込んでいるか、`root=` が正しいかを確認します。

- id: 101.2-read-kernel-command-line
  area: bootloader commands, kernel parameters
  en: Which statements about this boot follow from the kernel command line?
  ja: このカーネルコマンドラインから、今回の起動について分かることはどれですか。
  listing: |
    $ cat /proc/cmdline
    BOOT_IMAGE=/vmlinuz-6.1.0-18-amd64 root=/dev/sda2 ro quiet
  options:
    - en: The root filesystem was first mounted read-only
      ja: ルートファイルシステムは最初に読み取り専用でマウントされた
      key: true
      noteEn: "`ro` lets it be checked safely before it is remounted read-write."
      noteJa: "`ro` により、読み書き可能で再マウントする前に安全にチェックできます。"
    - en: Most kernel messages were kept off the console
      ja: カーネルメッセージの大半はコンソールに表示されなかった
      key: true
      noteEn: "`quiet` limits the console to serious messages."
      noteJa: "`quiet` は、コンソールへの表示を重大なメッセージだけに絞ります。"
    - en: No messages were stored in the kernel ring buffer
      ja: カーネルのリングバッファーにメッセージが記録されなかった
      noteEn: "`quiet` affects only the console, so `dmesg` still shows them."
      noteJa: "`quiet` が影響するのはコンソールだけで、`dmesg` では確認できます。"
    - en: "`/dev/sda2` holds only the root user's home directory"
      ja: "`/dev/sda2` には root ユーザーのホームディレクトリだけがある"
      noteEn: "`root=` names the filesystem for `/`, not the root user's home directory."
      noteJa: "`root=` が指定するのは `/` のファイルシステムで、root ユーザーのホームではありません。"
  explanationEn: "`/proc/cmdline` shows the parameters that the bootloader passed to the running kernel. `root=` names the root filesystem, `ro` or `rw` sets how it is first mounted, and `quiet` reduces console output without changing what is logged."
  explanationJa: "`/proc/cmdline` には、ブートローダーが実行中のカーネルに渡したパラメーターが表示されます。`root=` はルートファイルシステム、`ro` と `rw` は最初のマウント方法を指定します。`quiet` はコンソールへの出力を減らしますが、記録される内容は変わりません。"

- id: 101.2-bypass-init-with-shell
  area: bootloader commands, kernel parameters
  en: You must repair a system whose init program crashes at startup. Which kernel parameter runs Bash as PID 1 in its place?
  ja: 起動時に init プログラムが異常終了するシステムを修復します。その代わりに Bash を PID 1 として実行するカーネルパラメーターはどれですか。
  options:
    - en: "`init=/bin/bash`"
      key: true
      noteEn: Names the program to run instead of `/sbin/init`.
      noteJa: "`/sbin/init` の代わりに実行するプログラムを指定します。"
    - en: "`root=/bin/bash`"
      noteEn: "`root=` expects the device that holds the root filesystem."
      noteJa: "`root=` には、ルートファイルシステムのあるデバイスを指定します。"
    - en: "`single`"
      noteEn: Asks the usual init for single-user mode, so init must still work.
      noteJa: 通常の init にシングルユーザーモードを指示するため、init が動作する必要があります。
    - en: "`systemd.unit=emergency.target`"
      noteEn: Gives a minimal shell, but systemd still runs as PID 1.
      noteJa: 最小限のシェルは使えますが、PID 1 は systemd のままです。
  explanationEn: "`init=` replaces the first process on the real root filesystem. With a shell there, no services start and no login is asked for. The root filesystem is usually still read-only, so run `mount -o remount,rw /` before changing files."
  explanationJa: "`init=` は、本来のルートファイルシステムで最初に実行されるプロセスを置き換えます。シェルを指定すると、サービスは起動せず、ログインも求められません。ルートは通常読み取り専用のままなので、ファイルを変更する前に `mount -o remount,rw /` を実行します。"

- id: 101.2-boot-to-text-login-once
  area: bootloader commands, kernel parameters
  en: A systemd workstation freezes when its display manager starts. Which kernel parameters each boot it to a text login with the normal services and networking?
  ja: systemd のワークステーションが、ディスプレイマネージャーの起動時にフリーズします。単独で指定すると、通常のサービスとネットワークが動くテキストログインで起動できるカーネルパラメーターはどれですか。
  options:
    - en: "`systemd.unit=multi-user.target`"
      key: true
      noteEn: Overrides the default target for this boot.
      noteJa: 今回の起動に限り、デフォルトターゲットの代わりに使われます。
    - en: "`3`"
      key: true
      noteEn: systemd maps this SysV runlevel to `multi-user.target`.
      noteJa: systemd は、この SysV のランレベルを `multi-user.target` として扱います。
    - en: "`init=multi-user.target`"
      noteEn: "`init=` takes the path of a program, not a unit name."
      noteJa: "`init=` に指定するのはプログラムのパスで、ユニット名ではありません。"
    - en: "`1`"
      noteEn: Selects `rescue.target`, which has no networking or normal services.
      noteJa: "`rescue.target` になり、ネットワークや通常のサービスは起動しません。"
  explanationEn: systemd reads the kernel command line, and `systemd.unit=` tells it which unit to start instead of `default.target`. For compatibility it also accepts runlevels, so `3` means `multi-user.target` and `5` means `graphical.target`. `1`, `S` and `single` mean `rescue.target`.
  explanationJa: systemd はカーネルコマンドラインを読み、`systemd.unit=` があれば `default.target` の代わりにそのユニットを起動します。互換性のためランレベルも指定でき、`3` は `multi-user.target`、`5` は `graphical.target` になります。`1`、`S`、`single` は `rescue.target` です。

- id: 101.2-built-in-driver-option
  area: bootloader commands, kernel parameters
  en: The `usbcore` driver is compiled into your kernel rather than built as a module. How do you set its `autosuspend` option to `-1` at boot?
  ja: "`usbcore` ドライバーが、モジュールではなくカーネル本体に組み込まれています。起動時にそのオプション `autosuspend` を `-1` にするには、どうしますか。"
  options:
    - en: Pass `usbcore.autosuspend=-1` to the kernel
      ja: カーネルに `usbcore.autosuspend=-1` を渡す
      key: true
      noteEn: On the kernel command line, a driver's option is written `driver.option=value`.
      noteJa: カーネルコマンドラインでは、「ドライバー名.オプション=値」の形式で指定します。
    - en: Put `options usbcore autosuspend=-1` in `/etc/modprobe.d/usb.conf`
      ja: "`/etc/modprobe.d/usb.conf` に `options usbcore autosuspend=-1` と書く"
      noteEn: "`modprobe` applies this only when it loads a module."
      noteJa: この設定が使われるのは、`modprobe` がモジュールをロードするときだけです。
    - en: Put `usbcore.autosuspend=-1` in `/etc/sysctl.conf`
      ja: "`/etc/sysctl.conf` に `usbcore.autosuspend=-1` と書く"
      noteEn: This file sets values under `/proc/sys/`, which has no such entry.
      noteJa: このファイルは `/proc/sys/` 以下の値を設定しますが、そこに該当する項目はありません。
    - en: Put `usbcore autosuspend=-1` in `/etc/modules`
      ja: "`/etc/modules` に `usbcore autosuspend=-1` と書く"
      noteEn: This Debian file lists modules to load, and a built-in driver is never loaded.
      noteJa: Debian 系でロードするモジュールを列挙するファイルで、組み込みのドライバーには効果がありません。
  explanationEn: A built-in driver starts with the kernel, before any file in `/etc` is read, so its boot-time options must come from the bootloader. The `driver.option=value` form works for loadable modules too, because `modprobe` also reads the kernel command line.
  explanationJa: 組み込みのドライバーは、`/etc` のファイルが読まれるより前にカーネルとともに初期化されるため、起動時のオプションはブートローダーから渡す必要があります。`modprobe` もカーネルコマンドラインを参照するので、この形式はローダブルモジュールにも使えます。

- id: 101.2-grub-parameter-position
  area: bootloader commands, kernel parameters
  en: You are editing this entry in the GRUB 2 menu. Where do you add `acpi=off` so that the kernel receives it?
  ja: GRUB 2 のメニューでこのエントリを編集しています。カーネルに `acpi=off` を渡すには、どこに追加しますか。
  listing: |
    insmod part_gpt
    insmod ext2
    set root='hd0,gpt2'
    linux /vmlinuz-6.1.0-18-amd64 root=/dev/sda3 ro quiet
    initrd /initrd.img-6.1.0-18-amd64
  options:
    - en: At the end of the `linux` line
      ja: "`linux` の行の末尾"
      key: true
      noteEn: Everything after the image path becomes the kernel command line.
      noteJa: イメージのパスより後ろが、すべてカーネルコマンドラインになります。
    - en: At the end of the `initrd` line
      ja: "`initrd` の行の末尾"
      noteEn: GRUB would treat it as the name of a further initramfs file.
      noteJa: GRUB は追加の initramfs のファイル名として解釈します。
    - en: At the end of the `set root` line
      ja: "`set root` の行の末尾"
      noteEn: This line only tells GRUB which partition holds the files to load.
      noteJa: この行は、読み込むファイルのあるパーティションを GRUB に伝えるだけです。
    - en: On a line of its own after `initrd`
      ja: "`initrd` の後の独立した行"
      noteEn: That sets a GRUB variable, which the kernel never sees.
      noteJa: GRUB の変数が設定されるだけで、カーネルには渡りません。
  explanationEn: GRUB 2's `linux` command loads a kernel and passes it the rest of the line, with parameters separated by spaces. GRUB Legacy called this command `kernel`. GRUB's own `root` variable and the kernel's `root=` parameter are separate things, and differ when `/boot` has its own partition.
  explanationJa: GRUB 2 の `linux` コマンドはカーネルを読み込み、行の残りを空白区切りのパラメーターとして渡します。GRUB Legacy では `kernel` というコマンドでした。GRUB の変数 `root` とカーネルの `root=` は別物で、`/boot` が独立したパーティションの場合は指す先が異なります。

- id: 101.2-limit-cpus-and-memory
  area: bootloader commands, kernel parameters
  en: To reproduce a fault, you want a large x86 server to boot with one CPU and at most 2 GB of RAM. Which kernel parameters do you add?
  ja: 障害を再現するため、大型の x86 サーバーを CPU 1個、メモリ 2GB 以下で起動します。追加するカーネルパラメーターはどれですか。
  options:
    - en: "`maxcpus=1`"
      key: true
      noteEn: Limits how many processors the kernel brings up at boot.
      noteJa: 起動時にカーネルが有効にするプロセッサーの数を制限します。
    - en: "`mem=2G`"
      key: true
      noteEn: Limits the memory that the kernel uses.
      noteJa: カーネルが使用するメモリを制限します。
    - en: "`isolcpus=1`"
      noteEn: Keeps ordinary tasks off CPU number 1. All CPUs still come up.
      noteJa: CPU 1 を通常のスケジューリングから外す指定で、CPU はすべて有効になります。
    - en: "`crashkernel=2G`"
      noteEn: Reserves 2 GB for a crash-dump kernel and leaves the rest usable.
      noteJa: クラッシュダンプ用のカーネルに 2GB を予約する指定で、残りはすべて使えます。
  explanationEn: Kernel parameters can restrict hardware without removing it. `maxcpus=` caps the number of CPUs started at boot, and `mem=` caps memory, with a suffix such as `M` or `G`. `nosmp` turns multiprocessor support off altogether.
  explanationJa: カーネルパラメーターを使うと、ハードウェアを取り外さずに使用を制限できます。`maxcpus=` は起動時に有効にする CPU の数、`mem=` はメモリの上限（`M` や `G` を付けて指定）です。`nosmp` はマルチプロセッサー機能そのものを無効にします。

- id: 101.2-identify-init-system
  area: SysVinit versus systemd
  en: This system was booted without an `init=` parameter. What does the output show?
  ja: このシステムは `init=` パラメーターなしで起動しています。この出力から何が分かりますか。
  listing: |
    $ ps -p 1 -o pid,args
        PID COMMAND
          1 /sbin/init
    $ readlink -f /sbin/init
    /usr/lib/systemd/systemd
  options:
    - en: systemd is running as the first process
      ja: systemd が最初のプロセスとして動作している
      key: true
      noteEn: It was started through the link `/sbin/init`.
      noteJa: リンクである `/sbin/init` を通じて起動されています。
    - en: SysVinit is running and has started systemd
      ja: SysVinit が動作し、そこから systemd が起動された
      noteEn: The name `/sbin/init` does not imply SysVinit. Here it is only a link.
      noteJa: "`/sbin/init` という名前でも SysVinit とは限りません。ここでは単なるリンクです。"
    - en: systemd is installed but not in use
      ja: systemd は導入済みだが使われていない
      noteEn: The program of PID 1 resolves to the systemd binary.
      noteJa: PID 1 のプログラムの実体は systemd のバイナリです。
    - en: The kernel itself is running as PID 1
      ja: カーネル自身が PID 1 として動作している
      noteEn: PID 1 is a user-space program that the kernel starts.
      noteJa: PID 1 は、カーネルが起動するユーザー空間のプログラムです。
  explanationEn: By default `/sbin/init` is run as PID 1, the ancestor of all other user-space processes. On systemd distributions that path is a symbolic link to the systemd binary. Follow the link rather than trusting the name.
  explanationJa: デフォルトでは `/sbin/init` が PID 1 として実行され、ユーザー空間のほかのすべてのプロセスの祖先になります。systemd を採用したディストリビューションでは、このパスは systemd 本体へのシンボリックリンクです。名前だけで判断せず、リンク先を確認します。

- id: 101.2-systemd-versus-sysvinit
  area: SysVinit versus systemd
  en: Which features belong to systemd rather than to classic SysVinit?
  ja: 従来の SysVinit ではなく、systemd の特徴であるものはどれですか。
  options:
    - en: Starting a service when its socket unit receives a connection
      ja: ソケットユニットへの接続を契機にサービスを起動する
      key: true
      noteEn: This is socket activation, one way of starting services on demand.
      noteJa: ソケットアクティベーションと呼ばれる、オンデマンド起動の仕組みです。
    - en: Tracking each service's processes in a cgroup
      ja: サービスごとのプロセスを cgroup で追跡する
      key: true
      noteEn: Even forked children stay in the service's control group.
      noteJa: fork した子プロセスも、そのサービスのコントロールグループに属します。
    - en: Ordering services by the numbers in link names
      ja: リンク名に含まれる番号でサービスの起動順を決める
      noteEn: SysVinit's `rc` script does this with names such as `S20ssh`.
      noteJa: SysVinit の `rc` スクリプトが、`S20ssh` のような名前を使って行う方法です。
    - en: Reading the processes to respawn from `/etc/inittab`
      ja: 再起動するプロセスを `/etc/inittab` から読み込む
      noteEn: This is SysVinit's configuration file, which systemd ignores.
      noteJa: これは SysVinit の設定ファイルで、systemd は参照しません。
  explanationEn: Classic SysVinit runs a runlevel's shell scripts one after another. systemd reads declarative unit files and starts units in parallel as far as their ordering allows, or on demand. It uses control groups to know which processes belong to a service.
  explanationJa: 従来の SysVinit は、ランレベルごとのシェルスクリプトを順番に実行します。systemd は宣言的なユニットファイルを読み、順序関係が許す限り並列に、または必要になった時点でユニットを起動します。どのプロセスがどのサービスに属するかは、コントロールグループで把握します。

- id: 101.2-sysvinit-startup-sequence
  area: SysVinit versus systemd
  en: A SysVinit system boots with this `/etc/inittab`. Which program does init run first?
  ja: SysVinit のシステムが、この `/etc/inittab` で起動します。init が最初に実行するプログラムはどれですか。
  listing: |
    id:3:initdefault:
    l1:1:wait:/etc/init.d/rc 1
    l3:3:wait:/etc/init.d/rc 3
    si::sysinit:/etc/init.d/rcS
    1:2345:respawn:/sbin/getty 38400 tty1
  options:
    - en: "`/etc/init.d/rcS`"
      key: true
      noteEn: A `sysinit` entry runs at boot before any runlevel is entered.
      noteJa: "`sysinit` のエントリは、起動時にどのランレベルに入るよりも前に実行されます。"
    - en: "`/etc/init.d/rc 1`"
      noteEn: init goes straight to runlevel 3 and does not pass through 1.
      noteJa: init は直接ランレベル 3 に入り、ランレベル 1 は経由しません。
    - en: "`/etc/init.d/rc 3`"
      noteEn: This runs next, when init enters the default runlevel.
      noteJa: その次に、デフォルトのランレベルに入るときに実行されます。
    - en: "`/sbin/getty 38400 tty1`"
      noteEn: The login prompt starts after the runlevel's scripts have finished.
      noteJa: ログインプロンプトは、ランレベルのスクリプトが終わった後に起動します。
  explanationEn: SysVinit first runs the `sysinit` entries, wherever they are in the file, to do one-time work such as checking and mounting filesystems. It then enters the `initdefault` runlevel and runs that level's entries in file order. Runlevels are separate states, not steps to climb.
  explanationJa: SysVinit は、ファイル内の位置にかかわらず `sysinit` のエントリを最初に実行し、ファイルシステムのチェックやマウントなどの初期化を行います。その後 `initdefault` のランレベルに入り、該当するエントリを記述順に実行します。ランレベルはそれぞれ独立した状態で、順に上がっていく段階ではありません。

- id: 101.2-recognize-upstart-job
  area: Upstart (awareness)
  en: You find this file on an old server. Which init system was it written for?
  ja: 古いサーバーでこのファイルを見つけました。どの init システム用のものですか。
  listing: |
    # /etc/init/report.conf
    description "Report daemon"
    start on filesystem and net-device-up IFACE=eth0
    stop on runlevel [016]
    respawn
    exec /usr/local/sbin/reportd
  options:
    - en: Upstart
      key: true
      noteEn: Its jobs are `.conf` files in `/etc/init/` that react to events.
      noteJa: ジョブは `/etc/init/` の `.conf` ファイルで定義され、イベントに応じて動作します。
    - en: SysVinit
      noteEn: Uses shell scripts in `/etc/init.d/`.
      noteJa: "`/etc/init.d/` のシェルスクリプトを使います。"
    - en: systemd
      noteEn: Uses unit files with sections such as `[Unit]` and `[Service]`.
      noteJa: "`[Unit]` や `[Service]` などのセクションを持つユニットファイルを使います。"
    - en: OpenRC
      noteEn: Uses scripts in `/etc/init.d/` that declare dependencies in `depend()`.
      noteJa: "`depend()` で依存関係を宣言する `/etc/init.d/` のスクリプトを使います。"
  explanationEn: Upstart is an event-driven init system, in which `start on` and `stop on` name the events that control a job. Ubuntu up to 14.10 and RHEL 6 used it by default. Both have since moved to systemd.
  explanationJa: Upstart はイベント駆動型の init システムで、`start on` と `stop on` にジョブを制御するイベントを記述します。Ubuntu 14.10 までと RHEL 6 で標準採用されていましたが、現在はどちらも systemd に移行しています。

- id: 101.2-dmesg-timestamps
  area: reading boot messages
  en: What do the numbers in square brackets at the start of these `dmesg` lines mean?
  ja: この `dmesg` の出力で、行頭の角かっこ内の数値は何を表していますか。
  listing: |
    [    1.482310] ata1: SATA link up 6.0 Gbps (SStatus 133 SControl 300)
    [    1.530871]  sda: sda1 sda2 sda3
    [    4.918245] EXT4-fs (sda2): re-mounted. Quota mode: none.
  options:
    - en: Seconds elapsed since the kernel started
      ja: カーネル起動からの経過秒数
      key: true
      noteEn: The count begins at 0 on each boot and is shown to the microsecond.
      noteJa: 起動のたびに 0 から始まり、マイクロ秒単位まで表示されます。
    - en: Seconds that each operation took
      ja: それぞれの処理にかかった秒数
      noteEn: They are points in time. `dmesg -d` adds the gap between messages.
      noteJa: 所要時間ではなく時点です。メッセージの間隔は `dmesg -d` で表示できます。
    - en: The facility and priority of each message
      ja: 各メッセージのファシリティとプライオリティ
      noteEn: These are hidden by default. `dmesg -x` shows them as words.
      noteJa: デフォルトでは表示されず、`dmesg -x` で名前として表示されます。
    - en: The load average at that moment
      ja: その時点のロードアベレージ
      noteEn: Load averages are shown by `uptime`, not in kernel messages.
      noteJa: ロードアベレージは `uptime` で確認するもので、カーネルメッセージには含まれません。
  explanationEn: The kernel stamps each message with the time since it started, so a large jump between lines points to a slow step in the boot. `dmesg -T` converts the stamps to dates and times, which can be off after a suspend.
  explanationJa: カーネルは各メッセージに起動からの経過時間を付けます。行の間で値が大きく飛んでいれば、そこに時間のかかった処理があると分かります。`dmesg -T` で日時に変換できますが、サスペンドの後はずれることがあります。

- id: 101.2-ring-buffer-overwritten
  area: reading boot messages
  en: A firewall has been up for months and logs every dropped packet through the kernel. `dmesg` now shows only those entries and none of the boot messages. Why?
  ja: 数か月間稼働しているファイアウォールで、破棄したパケットをすべてカーネル経由で記録しています。`dmesg` にはその記録だけが表示され、起動時のメッセージがありません。なぜですか。
  options:
    - en: Newer messages overwrote them in a fixed-size buffer
      ja: 固定長のバッファーが新しいメッセージで上書きされたため
      key: true
      noteEn: A full ring buffer discards its oldest entries.
      noteJa: リングバッファーは、いっぱいになると古いものから破棄します。
    - en: "`logrotate` has moved them to a compressed file"
      ja: "`logrotate` が圧縮ファイルに移動したため"
      noteEn: "`logrotate` handles log files, not kernel memory."
      noteJa: "`logrotate` が扱うのはログファイルで、カーネルのメモリではありません。"
    - en: "`dmesg` shows only the last 24 hours by default"
      ja: "`dmesg` はデフォルトで直近24時間分だけを表示するため"
      noteEn: With no options it prints the whole buffer, whatever its age.
      noteJa: オプションなしでは、古さに関係なくバッファー全体を表示します。
    - en: Each run of `dmesg` deletes the messages that it has printed
      ja: "`dmesg` は表示したメッセージを毎回削除するため"
      noteEn: Only `-c` or `-C` clears the buffer.
      noteJa: バッファーが消去されるのは `-c` や `-C` を指定したときだけです。
  explanationEn: "`dmesg` reads the kernel ring buffer, a fixed amount of memory that wraps around and is lost at reboot. Older messages survive only where a logging daemon has saved them, in the journal or in a file such as `/var/log/kern.log` or `/var/log/messages`."
  explanationJa: "`dmesg` が読むカーネルのリングバッファーは固定サイズのメモリ領域で、古いものから上書きされ、再起動すると失われます。過去のメッセージは、ログデーモンが保存したジャーナルや、`/var/log/kern.log`、`/var/log/messages` などのファイルにだけ残ります。"

- id: 101.2-select-boot-by-offset
  area: reading boot messages
  en: This server crashed on the night of 8 May. Which command shows the journal of the boot that ended then?
  ja: このサーバーは5月8日の夜にクラッシュしました。そのクラッシュで終わった回の起動について、ジャーナルを表示するコマンドはどれですか。
  listing: |
    # journalctl --list-boots
    IDX BOOT ID                          FIRST ENTRY                 LAST ENTRY
     -2 5d0c7a4193be4f128c6d27e1b0a9f384 Wed 2024-05-01 08:02:11 UTC Wed 2024-05-08 23:41:07 UTC
     -1 a8e3f9201c574b6ab0d46f92c3e7d815 Thu 2024-05-09 07:15:40 UTC Mon 2024-05-13 18:00:26 UTC
      0 2b1e6f0a52c44d8e9a37c1f2d3e4a5b6 Mon 2024-05-13 18:01:03 UTC Tue 2024-05-14 09:12:54 UTC
  options:
    - en: "`journalctl -b -2`"
      key: true
      noteEn: Selects the boot two before the current one.
      noteJa: 現在から2つ前の起動を選択します。
    - en: "`journalctl -b 2`"
      noteEn: A positive number counts from the oldest boot, so this is the one from 9 May.
      noteJa: 正の数は最も古い起動から数えるため、5月9日からの起動になります。
    - en: "`journalctl -b -1`"
      noteEn: Selects the previous boot, which began after the crash.
      noteJa: 1つ前の起動で、クラッシュの後に始まったものです。
    - en: "`journalctl -k -n 2`"
      noteEn: Shows the last two kernel messages of the current boot.
      noteJa: 現在の起動のカーネルメッセージから、最後の2件を表示します。
  explanationEn: "`--list-boots` gives each recorded boot an offset: 0 is the current one, -1 the one before, and so on. Pass that offset, or the boot ID, to `-b`. Positive numbers count the other way, with 1 as the oldest boot in the journal."
  explanationJa: "`--list-boots` は記録されている起動をオフセット付きで表示します。0 が現在、-1 がその1つ前です。このオフセットかブート ID を `-b` に指定します。正の数は逆向きに数え、1 がジャーナル内で最も古い起動になります。"
  run:
    setup: source /fixtures/load-journal.sh
    script: eval "$KEY"
    assert: |
      expect_match 'oldest kernel'
      expect_no_match '(previous|current) kernel'

- id: 101.2-journal-not-persistent
  area: reading boot messages
  en: "`journalctl --list-boots` only ever lists the current boot. `journald.conf` has `Storage=auto`. What makes messages survive future reboots?"
  ja: "`journalctl --list-boots` には、いつも現在の起動しか表示されません。`journald.conf` の設定は `Storage=auto` です。今後、再起動してもメッセージが残るようにするにはどうしますか。"
  options:
    - en: Creating the directory `/var/log/journal/`
      ja: "`/var/log/journal/` ディレクトリを作成する"
      key: true
      noteEn: With `auto`, journald writes to disk only if this directory exists.
      noteJa: "`auto` では、このディレクトリが存在する場合にだけディスクへ保存されます。"
    - en: Creating the directory `/run/log/journal/`
      ja: "`/run/log/journal/` ディレクトリを作成する"
      noteEn: This is the volatile location, which is in memory.
      noteJa: メモリ上にある一時的な保存先です。
    - en: Changing the setting to `Storage=volatile`
      ja: 設定を `Storage=volatile` に変更する
      noteEn: This keeps the journal in memory in every case.
      noteJa: ジャーナルを常にメモリ上だけに保存する設定です。
    - en: Booting with `log_buf_len=16M`
      ja: "`log_buf_len=16M` を付けて起動する"
      noteEn: This enlarges the kernel ring buffer, which is still lost at reboot.
      noteJa: カーネルのリングバッファーは大きくなりますが、再起動で失われる点は同じです。
  explanationEn: Earlier boots can be read only from a persistent journal. With `Storage=auto`, journald uses `/var/log/journal/` if it exists and otherwise `/run/log/journal/`, which is emptied at reboot. `Storage=persistent` creates the directory on disk by itself.
  explanationJa: 過去の起動のメッセージを読むには、ジャーナルの永続化が必要です。`Storage=auto` の場合、journald は `/var/log/journal/` があればそこに、なければ再起動で消える `/run/log/journal/` に保存します。`Storage=persistent` なら、ディスク上のディレクトリが自動的に作成されます。

- id: 101.2-find-service-boot-error
  area: reading boot messages
  en: On a systemd host, `nginx.service` failed during this boot because of a typo in its configuration. Which command shows the error that it printed?
  ja: systemd のホストで、今回の起動中に `nginx.service` が設定の記述ミスで失敗しました。出力されたエラーを確認できるコマンドはどれですか。
  options:
    - en: "`journalctl -b -u nginx.service`"
      key: true
      noteEn: Shows this boot's messages from and about that unit.
      noteJa: 今回の起動のうち、そのユニットに関するメッセージを表示します。
    - en: "`journalctl -k | grep nginx`"
      noteEn: "`-k` limits the journal to kernel messages."
      noteJa: "`-k` はジャーナルをカーネルメッセージだけに絞り込みます。"
    - en: "`dmesg --level=err`"
      noteEn: Shows errors in the kernel ring buffer, where a service's output does not go.
      noteJa: リングバッファー内のエラーを表示しますが、サービスの出力はそこには入りません。
    - en: "`systemctl cat nginx.service`"
      noteEn: Prints the unit file, not its log.
      noteJa: ログではなく、ユニットファイルの内容を表示します。
  explanationEn: The journal collects kernel messages, syslog messages and the standard output and error of services. `dmesg` and `journalctl -k` cover only the kernel's part. For a service, filter by boot with `-b` and by unit with `-u`.
  explanationJa: ジャーナルには、カーネルメッセージ、syslog のメッセージ、サービスの標準出力と標準エラー出力が集められます。`dmesg` や `journalctl -k` で見られるのはカーネルの分だけです。サービスについては、`-b` で起動を、`-u` でユニットを絞り込みます。
