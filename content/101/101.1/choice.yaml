- id: 101.1-disable-onboard-audio
  area: toggling onboard devices
  en: A dual-boot PC has a new sound card. You want the onboard audio controller to be invisible to both operating systems. What do you do?
  ja: デュアルブートの PC にサウンドカードを増設しました。オンボードのオーディオコントローラーをどちらの OS からも見えなくするには、どうすればよいですか。
  options:
    - en: Disable it in the BIOS/UEFI setup utility
      ja: BIOS/UEFI のセットアップユーティリティで無効にする
      key: true
      noteEn: The firmware switches the device off before any operating system starts.
      noteJa: どの OS が起動するよりも前に、ファームウェアがデバイスを無効にします。
    - en: Blacklist its kernel module
      ja: カーネルモジュールをブラックリストに登録する
      noteEn: This only stops Linux from loading the driver automatically. The device stays on the bus.
      noteJa: Linux がドライバーを自動でロードしなくなるだけで、デバイスはバス上に残ります。
    - en: Delete its device files under `/dev/`
      ja: "`/dev/` 以下のデバイスファイルを削除する"
      noteEn: Device files are created again at the next boot.
      noteJa: デバイスファイルは次回の起動時に再作成されます。
    - en: Unload its driver with `modprobe -r`
      ja: "`modprobe -r` でドライバーをアンロードする"
      noteEn: This affects only the running Linux kernel, until the module is loaded again.
      noteJa: 実行中の Linux カーネルにだけ、次にロードされるまでの間だけ効果があります。
  explanationEn: Integrated peripherals such as audio, network and serial controllers are enabled and disabled in the firmware setup. A PCI device disabled there no longer appears in `lspci`. Module settings only decide whether Linux drives a device that is present.
  explanationJa: オーディオ、ネットワーク、シリアルなどの内蔵デバイスは、ファームウェアのセットアップ画面で有効・無効を切り替えます。そこで無効にした PCI デバイスは `lspci` にも表示されません。モジュールの設定は、存在するデバイスを Linux が使うかどうかを決めるだけです。

- id: 101.1-lspci-driver-not-bound
  area: hardware listing commands
  en: Wi-Fi does not work on a laptop. What does this output show about the wireless adapter?
  ja: ノート PC で Wi-Fi が使えません。この出力から、無線アダプターについて何が分かりますか。
  listing: |
    $ lspci -k
    00:1f.6 Ethernet controller: Intel Corporation Ethernet Connection I219-V (rev 21)
            Subsystem: Lenovo Ethernet Connection I219-V
            Kernel driver in use: e1000e
            Kernel modules: e1000e
    02:00.0 Network controller: Intel Corporation Wireless 8260 (rev 3a)
            Subsystem: Intel Corporation Wireless 8260
            Kernel modules: iwlwifi
  options:
    - en: No driver is bound to it
      ja: ドライバーが割り当てられていない
      key: true
      noteEn: Its entry has no `Kernel driver in use` line.
      noteJa: このデバイスには `Kernel driver in use` の行がありません。
    - en: It is being driven by `iwlwifi`
      ja: "`iwlwifi` によって制御されている"
      noteEn: "`Kernel modules` lists the modules that could handle a device, loaded or not."
      noteJa: "`Kernel modules` は、ロード済みかどうかに関係なく、対応できるモジュールを示します。"
    - en: It is disabled in the firmware setup
      ja: ファームウェアの設定で無効にされている
      noteEn: A device that the firmware removes from the bus is not listed at all.
      noteJa: ファームウェアがバスから切り離したデバイスは、一覧に表示されません。
    - en: No installed module supports it
      ja: 対応するモジュールがインストールされていない
      noteEn: "`iwlwifi` is named because it is installed and matches the device's ID."
      noteJa: "`iwlwifi` が表示されるのは、インストール済みでデバイスの ID に一致するためです。"
  explanationEn: "`lspci` lists every device on the PCI bus, with or without a driver. With `-k`, `Kernel driver in use` names the driver that is bound now, and `Kernel modules` names the candidates. The next steps here are `modprobe iwlwifi` and a look at `dmesg`."
  explanationJa: "`lspci` は、ドライバーの有無にかかわらず PCI バス上のデバイスを表示します。`-k` を付けると、`Kernel driver in use` に現在使用中のドライバー、`Kernel modules` に候補のモジュールが表示されます。この場合は `modprobe iwlwifi` を実行し、`dmesg` を確認します。"

- id: 101.1-lsmod-used-by
  area: hardware listing commands
  en: According to this excerpt of `lsmod` output, which module can be unloaded now, without unloading another one first?
  ja: "`lsmod` の出力の抜粋です。ほかのモジュールを先にアンロードしなくても、今すぐアンロードできるモジュールはどれですか。"
  listing: |
    Module                  Size  Used by
    uas                    32768  0
    usb_storage            81920  1 uas
    usbcore               348160  2 usb_storage,uas
    usb_common             16384  1 usbcore
  options:
    - en: "`uas`"
      key: true
      noteEn: Its use count is 0, so nothing depends on it.
      noteJa: 使用数が 0 なので、これに依存しているものはありません。
    - en: "`usb_storage`"
      noteEn: "`uas` uses it, so `uas` must be unloaded first."
      noteJa: "`uas` が使用しているため、先に `uas` をアンロードする必要があります。"
    - en: "`usbcore`"
      noteEn: Both `usb_storage` and `uas` depend on it.
      noteJa: "`usb_storage` と `uas` の両方がこれに依存しています。"
    - en: "`usb_common`"
      noteEn: "`usbcore` depends on it, so it is the last that can be unloaded."
      noteJa: "`usbcore` が依存しているため、アンロードできるのは最後です。"
  explanationEn: "`lsmod` formats `/proc/modules`. The `Used by` column gives a use count and the modules that depend on the one in that row, not the ones it needs. A module can be unloaded only when its count is 0."
  explanationJa: "`lsmod` は `/proc/modules` の内容を整形して表示します。`Used by` 列は使用数と、その行のモジュールに依存しているモジュールを示します（その行のモジュールが必要とするものではありません）。アンロードできるのは、使用数が 0 のモジュールだけです。"

- id: 101.1-read-interrupt-counts
  area: IRQ, DMA, I/O ports
  en: What does the number `48211` mean in this excerpt of `/proc/interrupts`?
  ja: "`/proc/interrupts` の抜粋です。`48211` という数値は何を表していますか。"
  listing: |2
               CPU0       CPU1
      1:          9          0   IO-APIC   1-edge      i8042
      8:          0          1   IO-APIC   8-edge      rtc0
     19:        312      48211   IO-APIC  19-fasteoi   eth0
  options:
    - en: Interrupts on IRQ 19 that CPU1 has handled
      ja: CPU1 が処理した IRQ 19 の割り込み回数
      key: true
      noteEn: Each CPU column is a running count since boot.
      noteJa: CPU ごとの列は、起動してからの累計回数です。
    - en: The IRQ number assigned to `eth0`
      ja: "`eth0` に割り当てられた IRQ 番号"
      noteEn: The IRQ number is in the leftmost column, here 19.
      noteJa: IRQ 番号は左端の列で、ここでは 19 です。
    - en: The first I/O port address that `eth0` uses
      ja: "`eth0` が使用している I/O ポートの先頭アドレス"
      noteEn: I/O port ranges are listed in hexadecimal in `/proc/ioports`.
      noteJa: I/O ポートの範囲は `/proc/ioports` に16進数で表示されます。
    - en: Bytes that `eth0` has transferred by DMA
      ja: "`eth0` が DMA で転送したバイト数"
      noteEn: This file counts events. Network byte counts are in `/proc/net/dev`.
      noteJa: このファイルが示すのは回数です。通信のバイト数は `/proc/net/dev` にあります。
  explanationEn: A device raises an IRQ (interrupt request) when it needs the CPU's attention. Each row of `/proc/interrupts` gives the IRQ number, a count for every CPU, the interrupt controller and the device or driver that uses the line.
  explanationJa: デバイスは CPU に処理を求めるときに IRQ（割り込み要求）を発生させます。`/proc/interrupts` の各行には、IRQ 番号、CPU ごとの回数、割り込みコントローラー、その IRQ を使うデバイスやドライバーが並びます。

- id: 101.1-identify-ioports
  area: IRQ, DMA, I/O ports
  en: These lines were read as root on an x86 PC. Which file under `/proc/` do they come from?
  ja: x86 の PC で root として表示した内容です。`/proc/` 以下のどのファイルのものですか。
  listing: |
    0000-0cf7 : PCI Bus 0000:00
      0000-001f : dma1
      0020-0021 : pic1
      0040-0043 : timer0
      0060-0060 : keyboard
      0070-0071 : rtc0
      03f8-03ff : serial
  options:
    - en: "`/proc/ioports`"
      key: true
      noteEn: Lists the I/O port ranges in use and who registered each.
      noteJa: 使用中の I/O ポートの範囲と、その使用元を示します。
    - en: "`/proc/dma`"
      noteEn: "Lists ISA DMA channels by number, such as `4: cascade`."
      noteJa: "`4: cascade` のように、ISA の DMA チャネルを番号で示します。"
    - en: "`/proc/interrupts`"
      noteEn: Lists IRQ numbers with a count for each CPU.
      noteJa: IRQ 番号と CPU ごとの割り込み回数を示します。
    - en: "`/proc/devices`"
      noteEn: Lists the major numbers of character and block drivers.
      noteJa: キャラクターデバイスとブロックデバイスのメジャー番号を示します。
  explanationEn: I/O ports are addresses through which the CPU exchanges data with a device. On x86 they are 16 bits wide, so `/proc/ioports` shows four-digit hexadecimal ranges, such as `03f8-03ff` for the first serial port. Current kernels show zeros instead of addresses to ordinary users.
  explanationJa: I/O ポートは、CPU がデバイスとデータをやり取りするためのアドレスです。x86 では16ビットなので、`/proc/ioports` には最初のシリアルポートの `03f8-03ff` のように、4桁の16進数の範囲が並びます。現在のカーネルでは、一般ユーザーにはアドレスが 0 で表示されます。

- id: 101.1-dma-purpose
  area: IRQ, DMA, I/O ports
  en: A disk controller uses DMA. What does that let it do?
  ja: ディスクコントローラーが DMA を使うと、何ができるようになりますか。
  options:
    - en: Move data to RAM without the CPU copying it
      ja: CPU を介さずにメモリへデータを転送する
      key: true
      noteEn: This is direct memory access. The CPU only sets up the transfer.
      noteJa: これが Direct Memory Access です。CPU は転送の準備だけを行います。
    - en: Signal the CPU that a request has been completed
      ja: 要求された処理の完了を CPU に信号で知らせる
      noteEn: That is the job of an interrupt (IRQ).
      noteJa: これは割り込み（IRQ）の役割です。
    - en: Accept new disks while the system is running
      ja: システムの稼働中に新しいディスクを接続する
      noteEn: That is hotplugging.
      noteJa: これはホットプラグの説明です。
    - en: Present several disks as one device
      ja: 複数のディスクを1台に見せる
      noteEn: That is what RAID does.
      noteJa: これは RAID の機能です。
  explanationEn: With DMA (direct memory access) a device reads and writes main memory by itself, which frees the CPU for other work. It normally raises an interrupt when the transfer ends. `/proc/dma` lists only the old ISA DMA channels, so it is nearly empty on a modern PC.
  explanationJa: DMA（Direct Memory Access）では、デバイスがメインメモリを直接読み書きするため、その間 CPU は別の処理を行えます。転送が終わると、通常は割り込みで通知します。`/proc/dma` に表示されるのは旧来の ISA の DMA チャネルだけなので、現在の PC ではほとんど空です。

- id: 101.1-lsusb-select-device
  area: handling USB devices
  en: Which commands show the detailed descriptors of the SanDisk drive and of no other device?
  ja: SanDisk のドライブだけについて、詳細なディスクリプターを表示するコマンドはどれですか。
  listing: |
    $ lsusb
    Bus 002 Device 004: ID 0781:5581 SanDisk Corp. Ultra
    Bus 002 Device 001: ID 1d6b:0003 Linux Foundation 3.0 root hub
    Bus 001 Device 003: ID 046d:c52b Logitech, Inc. Unifying Receiver
    Bus 001 Device 001: ID 1d6b:0002 Linux Foundation 2.0 root hub
  options:
    - en: "`lsusb -v -d 0781:5581`"
      key: true
      noteEn: "`-d` selects by vendor ID and product ID."
      noteJa: "`-d` はベンダー ID とプロダクト ID で絞り込みます。"
    - en: "`lsusb -v -s 002:004`"
      key: true
      noteEn: "`-s` selects by bus number and device number."
      noteJa: "`-s` はバス番号とデバイス番号で絞り込みます。"
    - en: "`lsusb -v -s 0781:5581`"
      noteEn: This looks for bus 781, which does not exist.
      noteJa: 存在しないバス 781 を探すことになります。
    - en: "`lsusb -v -d 002:004`"
      noteEn: This looks for vendor ID 0002, which no listed device has.
      noteJa: どのデバイスにも該当しないベンダー ID 0002 を探すことになります。
  explanationEn: Each `lsusb` line gives the bus and device numbers, then the ID as vendor:product in hexadecimal. `-s` takes the first pair and `-d` the second, and `-v` (verbose) prints the descriptors. The device number changes when the device is plugged in again, but the ID does not.
  explanationJa: "`lsusb` の各行には、バス番号とデバイス番号に続いて、16進数の「ベンダー ID:プロダクト ID」が表示されます。前者は `-s`、後者は `-d` で指定し、`-v`（verbose）でディスクリプターを表示します。デバイス番号は挿し直すと変わりますが、ID は変わりません。"

- id: 101.1-usb3-host-controller
  area: handling USB devices
  en: Which kernel module drives a USB 3 host controller?
  ja: USB 3 のホストコントローラーを制御するカーネルモジュールはどれですか。
  options:
    - en: "`xhci_hcd`"
      key: true
      noteEn: xHCI is the USB 3 controller interface, and it handles the slower speeds too.
      noteJa: xHCI は USB 3 のコントローラー規格で、それより低速なデバイスも扱います。
    - en: "`ehci_hcd`"
      noteEn: EHCI is the USB 2.0 controller interface.
      noteJa: EHCI は USB 2.0 のコントローラー規格です。
    - en: "`uhci_hcd`"
      noteEn: UHCI is Intel's USB 1.1 controller interface.
      noteJa: UHCI は Intel による USB 1.1 のコントローラー規格です。
    - en: "`ohci_hcd`"
      noteEn: OHCI is the open USB 1.1 controller interface.
      noteJa: OHCI は USB 1.1 のオープンなコントローラー規格です。
  explanationEn: "A USB device needs two drivers. The host controller driver follows the USB generation: OHCI or UHCI for 1.1, EHCI for 2.0 and xHCI for 3. A class driver then handles the kind of device, such as `usbhid` for keyboards and `usb_storage` for drives."
  explanationJa: USB デバイスには2種類のドライバーが必要です。ホストコントローラードライバーは USB の世代で決まり、1.1 は OHCI か UHCI、2.0 は EHCI、3 は xHCI です。その上で、キーボードなら `usbhid`、ドライブなら `usb_storage` といったクラスドライバーがデバイスを扱います。

- id: 101.1-nvme-partition-name
  area: telling storage types apart
  en: A server has one NVMe SSD with a single namespace. Which device file is its second partition?
  ja: サーバーに、名前空間が1つの NVMe SSD が1台あります。その2番目のパーティションのデバイスファイルはどれですか。
  options:
    - en: "`/dev/nvme0n1p2`"
      key: true
      noteEn: Controller 0, namespace 1, partition 2.
      noteJa: コントローラー 0、名前空間 1、パーティション 2 です。
    - en: "`/dev/nvme0n2p1`"
      noteEn: The first partition of a second namespace.
      noteJa: 2番目の名前空間の最初のパーティションです。
    - en: "`/dev/sda2`"
      noteEn: The second partition of the first SATA, SCSI or USB disk.
      noteJa: 1台目の SATA、SCSI、USB ディスクの2番目のパーティションです。
    - en: "`/dev/mmcblk0p2`"
      noteEn: The second partition of an SD card or eMMC device.
      noteJa: SD カードや eMMC の2番目のパーティションです。
  explanationEn: NVMe drives sit directly on PCI Express and are not named like SCSI disks. The name holds the controller (counted from 0), the namespace after `n` and the partition after `p` (both counted from 1). SATA, SAS and USB disks all appear as `/dev/sda`, `/dev/sdb` and so on.
  explanationJa: NVMe ドライブは PCI Express に直接接続され、SCSI ディスクとは別の規則で命名されます。名前はコントローラー番号（0 から）、`n` に続く名前空間、`p` に続くパーティション番号（どちらも 1 から）で構成されます。SATA、SAS、USB のディスクは、いずれも `/dev/sda`、`/dev/sdb` のようになります。

- id: 101.1-lsblk-sata-ssd
  area: telling storage types apart
  en: Which device in this output is a solid-state drive attached by SATA?
  ja: この出力のうち、SATA 接続の SSD はどれですか。
  listing: |
    $ lsblk -d -o NAME,TYPE,TRAN,ROTA,RM,SIZE
    NAME TYPE TRAN   ROTA RM   SIZE
    sda  disk sata      1  0   3.6T
    sdb  disk sata      0  0 465.8G
    sdc  disk usb       0  1  57.3G
    sr0  rom  sata      1  1  1024M
  options:
    - en: "`/dev/sdb`"
      key: true
      noteEn: Its transport is SATA and it does not rotate.
      noteJa: 接続方式が SATA で、回転しないデバイスです。
    - en: "`/dev/sda`"
      noteEn: "`ROTA` is 1, so this is a spinning hard disk."
      noteJa: "`ROTA` が 1 なので、回転式のハードディスクです。"
    - en: "`/dev/sdc`"
      noteEn: This is a removable drive attached by USB.
      noteJa: USB 接続のリムーバブルドライブです。
    - en: "`/dev/sr0`"
      noteEn: The type `rom` marks an optical drive.
      noteJa: タイプが `rom` なので、光学ドライブです。
  explanationEn: "An `sd` name alone does not tell a hard disk from an SSD or a USB stick. `lsblk` reads the difference from sysfs: `TRAN` is the transport, `ROTA` is 1 for rotating media and `RM` is 1 for removable media."
  explanationJa: "`sd` という名前だけでは、ハードディスク、SSD、USB メモリを区別できません。`lsblk` は sysfs から違いを読み取ります。`TRAN` は接続方式で、`ROTA` は回転式なら 1、`RM` はリムーバブルなら 1 です。"

- id: 101.1-udev-tasks
  area: sysfs, udev, D-Bus roles
  en: Which tasks does udev perform when the kernel reports a newly connected device?
  ja: 新しく接続されたデバイスをカーネルが通知したとき、udev が行う処理はどれですか。
  options:
    - en: Setting the owner and mode of its device file
      ja: デバイスファイルの所有者とパーミッションを設定する
      key: true
      noteEn: Rules do this with `OWNER`, `GROUP` and `MODE`.
      noteJa: ルールの `OWNER`、`GROUP`、`MODE` で設定します。
    - en: Creating links with stable names under `/dev/`
      ja: "`/dev/` 以下に固定の名前のリンクを作成する"
      key: true
      noteEn: The links in `/dev/disk/by-uuid/` are an example.
      noteJa: "`/dev/disk/by-uuid/` にあるリンクがその一例です。"
    - en: Creating its directory of attributes under `/sys/`
      ja: "`/sys/` 以下にデバイスの属性のディレクトリを作成する"
      noteEn: The kernel populates sysfs, and udev reads it.
      noteJa: sysfs の内容を作るのはカーネルで、udev はそれを参照します。
    - en: Assigning it an IRQ and I/O ports
      ja: IRQ と I/O ポートを割り当てる
      noteEn: The firmware and the kernel allocate hardware resources.
      noteJa: ハードウェアリソースは、ファームウェアとカーネルが割り当てます。
  explanationEn: udev is the user-space device manager. It receives an event from the kernel, matches the device's sysfs attributes against its rules, and then sets permissions, adds links, loads modules or runs programs. The same happens for devices found at boot (coldplug) and for those connected later (hotplug).
  explanationJa: udev はユーザー空間のデバイス管理機構です。カーネルからイベントを受け取り、sysfs の属性をルールと照合して、パーミッションの設定、リンクの作成、モジュールのロード、プログラムの実行を行います。起動時に検出されたデバイス（コールドプラグ）も、後から接続されたデバイス（ホットプラグ）も同じように処理されます。

- id: 101.1-dbus-notification
  area: sysfs, udev, D-Bus roles
  en: When a USB drive is plugged in, the `udisksd` daemon tells the desktop's file manager about the new volume. What carries this message between the two processes?
  ja: USB ドライブを接続すると、`udisksd` デーモンがデスクトップのファイルマネージャーに新しいボリュームを通知します。この2つのプロセス間でメッセージを運ぶ仕組みはどれですか。
  options:
    - en: D-Bus
      key: true
      noteEn: A message bus for communication between processes.
      noteJa: プロセス間通信のためのメッセージバスです。
    - en: sysfs
      noteEn: The virtual filesystem in which the kernel describes devices and drivers.
      noteJa: カーネルがデバイスやドライバーの情報を公開する仮想ファイルシステムです。
    - en: udev
      noteEn: Handles the kernel's device event, one step before `udisksd` hears of it.
      noteJa: "`udisksd` に伝わる前の段階で、カーネルのデバイスイベントを処理します。"
    - en: devtmpfs
      noteEn: The memory-backed filesystem that holds the device files in `/dev/`.
      noteJa: "`/dev/` のデバイスファイルを保持する、メモリ上のファイルシステムです。"
  explanationEn: The kernel describes a device in sysfs, udev reacts to its event, and services pass the news to applications over D-Bus. There is one system bus for the whole machine and a session bus for each logged-in user.
  explanationJa: カーネルが sysfs にデバイスの情報を公開し、udev がそのイベントを処理し、サービスが D-Bus を通じてアプリケーションに通知します。D-Bus には、マシン全体で1つのシステムバスと、ログイン中のユーザーごとのセッションバスがあります。

- id: 101.1-proc-and-sys
  area: sysfs, udev, D-Bus roles
  en: Which statements about `/proc/` and `/sys/` are true?
  ja: "`/proc/` と `/sys/` の説明として正しいものはどれですか。"
  options:
    - en: The kernel generates the contents of both in memory
      ja: どちらの内容もカーネルがメモリ上で生成する
      key: true
      noteEn: Both are virtual filesystems that use no disk space.
      noteJa: どちらもディスク領域を使わない仮想ファイルシステムです。
    - en: "`/sys/` arranges devices by bus and by class"
      ja: "`/sys/` はデバイスをバス別、クラス別に整理している"
      key: true
      noteEn: Examples are `/sys/bus/pci/` and `/sys/class/net/`.
      noteJa: "`/sys/bus/pci/` や `/sys/class/net/` がその例です。"
    - en: Values written to them are kept after a reboot
      ja: 書き込んだ値は再起動後も保持される
      noteEn: A write changes only the running kernel.
      noteJa: 書き込みで変わるのは、実行中のカーネルの状態だけです。
    - en: "`/sys/` has a numbered directory for each process"
      ja: "`/sys/` にはプロセスごとに番号のディレクトリがある"
      noteEn: The directories named after PIDs are in `/proc/`.
      noteJa: PID を名前とするディレクトリは `/proc/` にあります。
  explanationEn: "`/proc/` (procfs) and `/sys/` (sysfs) are views of the running kernel. `/proc/` holds process information and system-wide summaries such as `cpuinfo` and `interrupts`. `/sys/` is the structured tree of devices and drivers, mostly with one value in each file."
  explanationJa: "`/proc/`（procfs）と `/sys/`（sysfs）は、実行中のカーネルの状態をファイルとして見せるものです。`/proc/` にはプロセスの情報と、`cpuinfo` や `interrupts` などシステム全体の情報があります。`/sys/` はデバイスとドライバーを体系的に表したツリーで、基本的に1ファイルに1つの値が入っています。"

- id: 101.1-blacklist-effect
  area: toggling onboard devices
  en: To silence the onboard speaker, you create this file and reboot. What is its effect on the `pcspkr` module?
  ja: オンボードのスピーカーを鳴らさないように、このファイルを作成して再起動しました。`pcspkr` モジュールはどうなりますか。
  listing: |
    $ cat /etc/modprobe.d/nobeep.conf
    blacklist pcspkr
  options:
    - en: It is not loaded when the device is detected
      ja: デバイスが検出されても自動ではロードされない
      key: true
      noteEn: The aliases that tie the hardware to the module are ignored.
      noteJa: ハードウェアとモジュールを結び付けるエイリアスが無視されます。
    - en: It cannot be loaded even by `modprobe pcspkr`
      ja: "`modprobe pcspkr` を実行してもロードできない"
      noteEn: Loading by name still works, unless `-b` (use blacklist) is given.
      noteJa: "`-b`（use blacklist）を付けない限り、名前を指定すればロードできます。"
    - en: It is deleted from `/lib/modules/`
      ja: "`/lib/modules/` から削除される"
      noteEn: The configuration of `modprobe` never changes module files.
      noteJa: "`modprobe` の設定でモジュールのファイルが変更されることはありません。"
    - en: It is loaded as usual, but left out of `lsmod` output
      ja: 通常どおりロードされるが、`lsmod` には表示されない
      noteEn: "`lsmod` lists every loaded module."
      noteJa: "`lsmod` はロード済みのモジュールをすべて表示します。"
  explanationEn: "`modprobe` reads the `.conf` files in `/etc/modprobe.d/`. A `blacklist` line prevents automatic loading for detected hardware, but the module can still be loaded by name or as a dependency. A line such as `install pcspkr /bin/false` makes a plain `modprobe pcspkr` fail too."
  explanationJa: "`modprobe` は `/etc/modprobe.d/` にある `.conf` ファイルを読み込みます。`blacklist` はハードウェア検出時の自動ロードを防ぎますが、名前を指定した場合や依存関係がある場合にはロードされます。`install pcspkr /bin/false` と書けば、通常の `modprobe pcspkr` も失敗するようになります。"
