- id: 101.1-lspci-kernel-drivers
  area: hardware listing commands
  command: lspci
  en: List all PCI devices with the kernel driver that each one uses, without the other verbose details.
  ja: すべての PCI デバイスを、それぞれが使用しているカーネルドライバーとともに一覧表示してください。それ以外の詳細情報は表示しません。
  answers:
    - lspci -k
  also:
    - lspci «-nnk¦-knn¦-nn -k¦-k -nn»
    - lspci «opts:-k¦«-n¦-D»»
    - lspci «-k¦-nnk» | «less¦more»
    - «/sbin/¦/usr/sbin/¦/usr/bin/»lspci -k
  sudo: true
  explanationEn: "`lspci` lists the devices on the PCI bus. `-k` (kernel) adds the driver in use and the modules that could handle each device."
  explanationJa: "`lspci` は PCI バス上のデバイスを一覧表示します。`-k`（kernel）を付けると、使用中のドライバーと対応可能なモジュールも表示されます。"

- id: 101.1-lspci-one-slot
  area: IRQ, DMA, I/O ports
  command: lspci
  en: Show verbose details, including the IRQ and I/O ports, of only the PCI device at address `03:00.0`.
  ja: アドレス `03:00.0` の PCI デバイスだけについて、IRQ や I/O ポートを含む詳細情報を表示してください。
  answers:
    - lspci «opts:-v¦-s=03:00.0»
  also:
    - lspci «any:«-vv¦-vvv»¦-s« ¦»03:00.0»
    - lspci «-vvs¦-vvvs» 03:00.0
    - lspci «any:«-v¦-vv¦-vvv»¦-s «0000:03:00.0¦3:00.0»»
    - lspci «-vs¦-vvs¦-vvvs» «0000:03:00.0¦3:00.0»
    - lspci «any:-«v¦vv¦vvv»«nn¦k¦ -nn¦ -k»¦-s 03:00.0»
    - lspci «any:-«nn¦k»«v¦vv¦vvv»¦-s 03:00.0»
    - lspci -«v¦vv¦vvv»nn -s 0000:03:00.0
    - «/sbin/¦/usr/sbin/¦/usr/bin/»lspci «-vs¦-v -s» 03:00.0
  sudo: true
  explanationEn: "`-s` (slot) selects a device by bus:device.function, the address at the start of each `lspci` line. `-v` (verbose) adds its resources and driver, and `-vv` shows still more."
  explanationJa: "`-s`（slot）には、`lspci` の行頭に表示される「バス:デバイス.ファンクション」のアドレスを指定します。`-v`（verbose）でリソースとドライバーが表示され、`-vv` ではさらに詳しくなります。"

- id: 101.1-lsusb-tree
  area: handling USB devices
  command: lsusb
  en: Show the connected USB devices as a tree of hubs and ports.
  ja: 接続されている USB デバイスを、ハブとポートのツリー形式で表示してください。
  answers:
    - lsusb «-t¦--tree»
  also:
    - lsusb «opts:-t,--tree¦-v,--verbose»
    - lsusb «-tvv¦-vvt¦-t -vv»
    - lsusb -t | «less¦more»
    - /usr/bin/lsusb -t
  sudo: true
  explanationEn: "`lsusb` lists USB devices. `-t` (tree) shows the physical hierarchy, with the class, driver and speed of each interface."
  explanationJa: "`lsusb` は USB デバイスを一覧表示します。`-t`（tree）を付けると、物理的な接続の階層が、インターフェースごとのクラス、ドライバー、速度とともに表示されます。"

- id: 101.1-lsmod-list
  area: hardware listing commands
  command: lsmod
  en: List the loaded kernel modules as a table with column headings, showing their sizes and use counts.
  ja: ロード済みのカーネルモジュールを、サイズと使用数を含む見出し付きの表で一覧表示してください。
  answers:
    - lsmod
  also:
    - kmod list
    - lsmod | «less¦more»
    - lsmod | column -t
    - «/sbin/¦/usr/sbin/¦/usr/bin/»lsmod
  sudo: true
  explanationEn: "`lsmod` (list modules) takes no arguments. It formats `/proc/modules` into the columns `Module`, `Size` and `Used by`."
  explanationJa: "`lsmod`（list modules）は引数を取りません。`/proc/modules` の内容を `Module`、`Size`、`Used by` の列に整形して表示します。"

- id: 101.1-modprobe-load
  area: handling USB devices
  command: modprobe
  en: Load the USB serial driver `ftdi_sio` together with the modules that it depends on.
  ja: USB シリアルのドライバー `ftdi_sio` を、依存するモジュールとともにロードしてください。
  answers:
    - modprobe ftdi_sio
  also:
    - «¦/sbin/¦/usr/sbin/»modprobe «¦-v¦--verbose¦-a¦--all» ftdi«_¦-»sio
    - modprobe «opts:-a¦-v» ftdi_sio
    - modprobe ftdi_sio «-v¦--verbose»
  sudo: true
  explanationEn: "`modprobe` takes a module name, with no path and no `.ko`, and loads its dependencies first. `insmod` needs a file name and loads only that file."
  explanationJa: "`modprobe` にはパスや `.ko` を付けずにモジュール名を指定します。依存するモジュールは先にロードされます。`insmod` はファイル名の指定が必要で、そのファイルしかロードしません。"

- id: 101.1-modprobe-remove
  area: toggling onboard devices
  command: modprobe
  en: Unload the onboard webcam's driver `uvcvideo`, together with any of its dependencies that are then unused.
  ja: 内蔵カメラのドライバー `uvcvideo` を、それによって不要になる依存モジュールとともにアンロードしてください。
  answers:
    - modprobe «opts:-r,--remove¦uvcvideo»
  also:
    - modprobe «opts:-r,--remove¦-v,--verbose» uvcvideo
    - «/sbin/¦/usr/sbin/»modprobe «-r¦--remove¦-rv» uvcvideo
  sudo: true
  explanationEn: "`modprobe -r` (remove) unloads a module and then the dependencies that nothing else uses. `rmmod` unloads only the modules that you name. Both refuse a module that is in use."
  explanationJa: "`modprobe -r`（remove）はモジュールをアンロードし、ほかで使われていない依存モジュールも取り除きます。`rmmod` がアンロードするのは指定したモジュールだけです。どちらも使用中のモジュールはアンロードしません。"

- id: 101.1-cat-cpuinfo
  area: hardware listing commands
  command: cat
  en: With `cat`, print the kernel's virtual file that describes each processor, including its model and feature flags.
  ja: 各プロセッサーのモデルや機能フラグが記載されたカーネルの仮想ファイルを、`cat` で表示してください。
  answers:
    - cat /proc/cpuinfo
  also:
    - cat < /proc/cpuinfo
    - cat /proc/cpuinfo | «less¦more»
    - «/bin/¦/usr/bin/»cat /proc/cpuinfo
  sudo: true
  explanationEn: "`/proc/cpuinfo` has one block for each logical CPU. `lscpu` prints a summary of the same information, and `/proc/meminfo` is the counterpart for memory."
  explanationJa: "`/proc/cpuinfo` には、論理 CPU ごとの情報が並びます。`lscpu` は同じ情報を要約して表示します。メモリの情報は `/proc/meminfo` にあります。"
  run:
    assert: expect_match '^processor\s+:'

- id: 101.1-cat-interrupts
  area: IRQ, DMA, I/O ports
  command: cat
  en: With `cat`, print the kernel's table of which devices use which IRQs.
  ja: どのデバイスがどの IRQ を使用しているかを示すカーネルの一覧を、`cat` で表示してください。
  answers:
    - cat /proc/interrupts
  also:
    - cat < /proc/interrupts
    - cat /proc/interrupts | «less¦more»
    - «/bin/¦/usr/bin/»cat /proc/interrupts
  sudo: true
  explanationEn: "`/proc/interrupts` has a row for each IRQ (interrupt request) in use, with a count for every CPU. Several device names on one row mean that they share the IRQ."
  explanationJa: "`/proc/interrupts` には、使用中の IRQ（割り込み要求）ごとに、各 CPU が処理した回数が表示されます。1行に複数のデバイス名があれば、それらは IRQ を共有しています。"
  run:
    assert: expect_match '^ +CPU[0-9]+'

- id: 101.1-udevadm-monitor
  area: sysfs, udev, D-Bus roles
  command: udevadm
  en: With udev's management tool, watch kernel and udev events for all devices as they happen.
  ja: udev の管理ツールで、すべてのデバイスについてカーネルと udev のイベントをリアルタイムに表示してください。
  answers:
    - udevadm monitor
  also:
    - udevadm monitor «¦«opts:-k,--kernel¦-u,--udev»» «¦-p¦--property»
    - udevadm monitor «opts:-k¦-u¦-p»
    - udevadm monitor --property «any:--kernel¦--udev»
    - «/sbin/¦/usr/sbin/¦/usr/bin/»udevadm monitor
  sudo: true
  explanationEn: "`udevadm monitor` prints a `KERNEL` line for each event that the kernel sends and a `UDEV` line once the rules have processed it. Run it while plugging in a device to learn its sysfs path."
  explanationJa: "`udevadm monitor` は、カーネルが送ったイベントを `KERNEL` の行で、ルールによる処理が終わったイベントを `UDEV` の行で表示します。実行したままデバイスを接続すると、sysfs 上のパスが分かります。"

- id: 101.1-udev-rules-directory
  area: sysfs, udev, D-Bus roles
  en: In which directory does an administrator put permanent udev rules that override those from packages? Give the full path.
  ja: パッケージのルールより優先される恒久的な udev ルールを、管理者はどのディレクトリに置きますか。フルパスで答えてください。
  answers:
    - /etc/udev/rules.d«/¦»
  explanationEn: Local rules go in `/etc/udev/rules.d/`, in files ending in `.rules`. A file there replaces a packaged file of the same name in `/usr/lib/udev/rules.d/`.
  explanationJa: 独自のルールは、`/etc/udev/rules.d/` に拡張子 `.rules` のファイルとして置きます。`/usr/lib/udev/rules.d/` にパッケージの同名ファイルがあれば、その代わりに使われます。

- id: 101.1-dma-channels-file
  area: IRQ, DMA, I/O ports
  en: Which virtual file lists the ISA channels that are registered for direct memory access? Give the full path.
  ja: ダイレクトメモリアクセス用に登録されている ISA のチャネルを確認できる仮想ファイルは何ですか。フルパスで答えてください。
  answers:
    - /proc/dma
  explanationEn: "`/proc/dma` lists the DMA channels in use. The other classic resources are in `/proc/interrupts` (IRQs) and `/proc/ioports` (I/O ports)."
  explanationJa: "`/proc/dma` は使用中の DMA チャネルを示します。そのほかの代表的なリソースは、`/proc/interrupts`（IRQ）と `/proc/ioports`（I/O ポート）で確認します。"
