ideas:
  - en: "When a device does not work, ask two questions. Is it detected? `lspci` and `lsusb` answer that, and an onboard device that is missing may be disabled in the BIOS/UEFI setup. Does it have a driver? `lspci -k`, `lsusb -t` and `lsmod` answer that, and `modprobe` loads one."
    ja: デバイスが動かないときは、2点を確認します。まず、検出されているかを `lspci` や `lsusb` で調べます。オンボードのデバイスが見つからなければ、BIOS/UEFI で無効になっている可能性があります。次に、ドライバーの有無を `lspci -k`、`lsusb -t`、`lsmod` で調べ、必要なら `modprobe` でロードします。
  - en: Devices use three classic resources. An IRQ gets the CPU's attention, I/O ports are addresses for exchanging data with the CPU, and DMA moves data to and from memory without the CPU.
    ja: デバイスが使う代表的なリソースは3つです。IRQ は CPU への割り込み要求、I/O ポートは CPU とデータをやり取りするアドレス、DMA は CPU を介さないメモリとのデータ転送です。
  - en: The kernel describes devices in `/sys/` and keeps process and system summaries in `/proc/`. udev reacts to the kernel's device events and manages links and permissions in `/dev/`. D-Bus carries the news between services and applications.
    ja: カーネルはデバイスの情報を `/sys/` に、プロセスとシステム全体の情報を `/proc/` に公開します。udev はカーネルのデバイスイベントを受けて、`/dev/` のリンクやパーミッションを管理します。D-Bus はサービスとアプリケーションの間で通知を運びます。
  - en: SATA, SAS and USB disks are all named like `/dev/sda`. An NVMe drive is `/dev/nvme0n1`, an SD card in a native slot `/dev/mmcblk0`, and an optical drive `/dev/sr0`.
    ja: SATA、SAS、USB のディスクは、いずれも `/dev/sda` のような名前になります。NVMe ドライブは `/dev/nvme0n1`、専用スロットの SD カードは `/dev/mmcblk0`、光学ドライブは `/dev/sr0` です。
table:
  - code: lspci -k
    en: PCI devices with their drivers
    ja: PCI デバイスとドライバーを表示する
  - code: lspci -v -s 03:00.0
    en: Details of one PCI device
    ja: 特定の PCI デバイスの詳細を表示する
  - code: lsusb -t
    en: USB devices as a tree
    ja: USB デバイスをツリー形式で表示する
  - code: lsusb -v -d 0781:5581
    en: Details by vendor and product ID
    ja: ベンダー ID とプロダクト ID を指定して詳細を表示する
  - code: lsmod
    en: Loaded modules, from `/proc/modules`
    ja: ロード済みのモジュール（`/proc/modules`）を表示する
  - code: modprobe NAME
    en: Load a module with its dependencies
    ja: 依存関係を解決してモジュールをロードする
  - code: modprobe -r NAME
    en: Unload a module and its unused dependencies
    ja: モジュールと不要な依存モジュールをアンロードする
  - code: /etc/modprobe.d/
    en: Module options and blacklists
    ja: モジュールのオプションとブラックリスト
  - code: /proc/cpuinfo
    en: Processor models and flags
    ja: プロセッサーのモデルと機能フラグ
  - code: /proc/interrupts
    en: IRQs and their counts
    ja: IRQ と割り込み回数
  - code: /proc/ioports
    en: I/O port ranges
    ja: I/O ポートの範囲
  - code: /proc/dma
    en: ISA DMA channels
    ja: ISA の DMA チャネル
  - code: udevadm monitor
    en: Watch device events
    ja: デバイスのイベントを監視する
  - code: /etc/udev/rules.d/
    en: Local udev rules
    ja: 独自の udev ルール
traps:
  - en: A device listed by `lspci` or `lsusb` is detected, but may still have no driver.
    ja: "`lspci` や `lsusb` に表示されても、検出されているだけでドライバーがない場合があります。"
  - en: In `lsmod`, `Used by` names the modules that need this one, not the ones that it needs.
    ja: "`lsmod` の `Used by` は、そのモジュールを必要としている側のモジュールです。"
  - en: In both `lspci` and `lsusb`, `-s` selects by position on the bus and `-d` by ID.
    ja: "`lspci` でも `lsusb` でも、`-s` はバス上の位置、`-d` は ID による指定です。"
  - en: "`blacklist` stops automatic loading only. `modprobe NAME` still loads the module."
    ja: "`blacklist` が防ぐのは自動ロードだけです。`modprobe NAME` を実行すればロードされます。"
