- id: 201.3-modules-dep-load-order
  area: inserting and removing modules
  en: In a rescue shell that has `insmod` but no `modprobe`, none of these modules is loaded. According to this excerpt of `modules.dep`, in which order can you insert them?
  ja: "`insmod` はあるものの `modprobe` がないレスキューシェルで、これらのモジュールはどれもロードされていません。この `modules.dep` の抜粋によると、どの順序ならロードできますか。"
  listing: |
    kernel/net/bridge/bridge.ko: kernel/net/802/stp.ko kernel/net/llc/llc.ko
    kernel/net/802/stp.ko: kernel/net/llc/llc.ko
    kernel/net/llc/llc.ko:
  options:
    - en: "`llc.ko`, `stp.ko`, `bridge.ko`"
      key: true
      noteEn: Each module finds the symbols that it needs already in the kernel.
      noteJa: どのモジュールも、必要なシンボルがすでにカーネルにある状態でロードされます。
    - en: "`bridge.ko`, `stp.ko`, `llc.ko`"
      noteEn: This is the order for removing them.
      noteJa: これはアンロードするときの順序です。
    - en: "`stp.ko`, `llc.ko`, `bridge.ko`"
      noteEn: "`stp.ko` itself needs `llc.ko`."
      noteJa: "`stp.ko` 自身が `llc.ko` を必要とします。"
    - en: "`llc.ko`, `bridge.ko`, `stp.ko`"
      noteEn: "`bridge.ko` needs both modules after its colon, not just one."
      noteJa: "`bridge.ko` には、コロンの後の両方のモジュールが必要です。"
  explanationEn: Each line of `modules.dep` names a module, a colon, and all the modules that it needs. `modprobe` loads that list from right to left and the module itself last. `insmod` reads no index, so the order is up to you.
  explanationJa: "`modules.dep` の各行には、モジュール、コロン、そのモジュールが必要とするすべてのモジュールが並びます。`modprobe` はこの一覧を右から左にロードし、最後に対象のモジュールをロードします。`insmod` はインデックスを読まないため、順序は自分で決める必要があります。"

- id: 201.3-module-not-indexed
  area: inserting and removing modules
  en: The module was compiled for the running kernel. Which command makes the failing `modprobe` call work?
  ja: このモジュールは実行中のカーネル用にコンパイルされています。失敗した `modprobe` を成功させるには、どのコマンドを実行しますか。
  listing: |
    # cp acme.ko /lib/modules/$(uname -r)/extra/
    # modprobe acme
    modprobe: FATAL: Module acme not found in directory /lib/modules/4.19.20
  options:
    - en: "`depmod -a`"
      key: true
      noteEn: Scans the directory and adds the new file to the index.
      noteJa: ディレクトリを走査し、新しいファイルをインデックスに追加します。
    - en: "`ldconfig -v`"
      noteEn: Rebuilds the cache of shared libraries.
      noteJa: 共有ライブラリのキャッシュを再作成します。
    - en: "`modprobe -c`"
      noteEn: Prints the effective configuration and changes nothing.
      noteJa: 有効な設定を表示するだけで、何も変更しません。
    - en: "`udevadm trigger`"
      noteEn: Replays device events, whose module lookups use the same outdated index.
      noteJa: デバイスイベントを再発行しますが、モジュールの検索には同じ古いインデックスが使われます。
  explanationEn: "`modprobe` does not search the directory. It looks the name up in `modules.dep.bin`, the binary form of `modules.dep`. `depmod` regenerates both, so neither should be edited by hand."
  explanationJa: "`modprobe` はディレクトリを検索せず、`modules.dep` のバイナリ版である `modules.dep.bin` で名前を調べます。どちらも `depmod` が再生成するファイルなので、手作業では編集しません。"

- id: 201.3-vermagic-mismatch
  area: inspecting kernel and modules
  en: What is the proper fix for this failure?
  ja: この失敗に対する適切な対処はどれですか。
  listing: |
    # insmod ./acme.ko
    insmod: ERROR: could not insert module ./acme.ko: Invalid module format
    # modinfo ./acme.ko
    filename:       /root/./acme.ko
    license:        GPL
    depends:
    name:           acme
    vermagic:       4.14.36 SMP mod_unload
    # uname -r
    4.19.20
  options:
    - en: Rebuild the module for 4.19.20
      ja: 4.19.20 用に再ビルドする
      key: true
      noteEn: "`vermagic` shows that it was built for 4.14.36."
      noteJa: "`vermagic` から、4.14.36 用にビルドされたことが分かります。"
    - en: Load the module's dependencies first
      ja: 依存先のモジュールを先にロードする
      noteEn: "`depends` is empty, and a missing dependency gives `Unknown symbol in module`."
      noteJa: "`depends` は空です。依存モジュールの不足では `Unknown symbol in module` になります。"
    - en: Move the file to `/lib/modules/4.19.20/`
      ja: ファイルを `/lib/modules/4.19.20/` に移動する
      noteEn: The kernel checks the contents of a module, wherever the file is.
      noteJa: カーネルは、ファイルの場所に関係なくモジュールの内容を検査します。
    - en: Give `insmod` the name without `.ko`
      ja: "`.ko` を除いた名前を `insmod` に渡す"
      noteEn: "`insmod` takes a file path. Bare names are for `modprobe`."
      noteJa: "`insmod` にはファイルのパスを指定します。名前だけで指定するのは `modprobe` です。"
  explanationEn: Every module records the kernel release and key options that it was built with in its `vermagic` string. When they do not fit the running kernel, loading fails with `Invalid module format`, and `dmesg` gives the detail. Build the module against the running kernel's headers.
  explanationJa: 各モジュールの `vermagic` 文字列には、ビルド時のカーネルリリースと主要なオプションが記録されています。実行中のカーネルと合わない場合は `Invalid module format` でロードに失敗し、詳細は `dmesg` に出力されます。実行中のカーネルのヘッダーを使ってビルドし直します。

- id: 201.3-insmod-versus-modprobe
  area: inserting and removing modules
  en: A boot script loads a driver with `modprobe`. Which behaviours are lost if you change it to `insmod` with the module's full path?
  ja: 起動スクリプトが `modprobe` でドライバーをロードしています。これをモジュールのフルパスを指定した `insmod` に変更すると、失われる動作はどれですか。
  options:
    - en: Loading the modules that the driver needs
      ja: ドライバーが必要とするモジュールのロード
      key: true
      noteEn: Only `modprobe` consults the dependency index.
      noteJa: 依存関係のインデックスを参照するのは `modprobe` だけです。
    - en: Applying `options` lines from `/etc/modprobe.d/`
      ja: "`/etc/modprobe.d/` の `options` 行の適用"
      key: true
      noteEn: "`insmod` reads no configuration files."
      noteJa: "`insmod` は設定ファイルを読み込みません。"
    - en: Passing `name=value` arguments to the driver
      ja: 引数で指定した `name=value` のドライバーへの受け渡し
      noteEn: Both commands accept parameters after the module.
      noteJa: どちらのコマンドでも、モジュールの後にパラメーターを指定できます。
    - en: Having the driver appear in the output of `lsmod`
      ja: "`lsmod` の出力へのドライバーの表示"
      noteEn: The kernel lists every loaded module, however it was loaded.
      noteJa: ロード方法に関係なく、カーネルはすべてのロード済みモジュールを一覧に載せます。
  explanationEn: "`insmod` hands one file and its arguments to the kernel. `modprobe` adds the lookup by name or alias, the dependencies and the configuration in `/etc/modprobe.d/`. `rmmod` and `modprobe -r` differ in the same way."
  explanationJa: "`insmod` は、1つのファイルと引数をカーネルに渡すだけです。`modprobe` はそれに加えて、名前やエイリアスによる検索、依存関係の解決、`/etc/modprobe.d/` の設定の適用を行います。`rmmod` と `modprobe -r` の違いも同様です。"

- id: 201.3-use-count-without-names
  area: module use counts
  en: What most likely has to happen before this module can be removed?
  ja: このモジュールをアンロードする前に必要な作業として、最も可能性が高いものはどれですか。
  listing: |
    # lsmod | grep -E 'Module|xfs'
    Module                  Size  Used by
    xfs                  1458176  2
    libcrc32c              16384  1 xfs
    # rmmod xfs
    rmmod: ERROR: Module xfs is in use
  options:
    - en: Unmounting the XFS filesystems
      ja: XFS ファイルシステムをアンマウントする
      key: true
      noteEn: Each mounted filesystem holds a reference to its driver.
      noteJa: マウント中のファイルシステムは、それぞれドライバーへの参照を保持します。
    - en: Removing the `libcrc32c` module
      ja: "`libcrc32c` モジュールをアンロードする"
      noteEn: "`xfs` uses `libcrc32c`, so that module can only go afterwards."
      noteJa: "`xfs` が `libcrc32c` を使っているため、こちらは後でなければアンロードできません。"
    - en: Blacklisting the `xfs` module
      ja: "`xfs` をブラックリストに登録する"
      noteEn: A blacklist affects future loading, not current references.
      noteJa: ブラックリストは今後のロードに影響するだけで、現在の参照は減りません。
    - en: Deleting its line from `modules.dep`
      ja: "`modules.dep` から該当の行を削除する"
      noteEn: The count is kept by the kernel, which never reads that file.
      noteJa: 使用数を管理するのはカーネルで、カーネルはこのファイルを読みません。
  explanationEn: The number under `Used by` counts all references, but only other modules are named after it. A count with no names comes from something else, such as a mount or an open device file. A module can be removed once its count is 0.
  explanationJa: "`Used by` の数字はすべての参照の数ですが、その後に名前が表示されるのは他のモジュールだけです。名前のない参照は、マウントや開かれているデバイスファイルなどによるものです。使用数が 0 になればアンロードできます。"

- id: 201.3-rmmod-leaves-dependencies
  area: module use counts
  en: Starting from this state, you run `rmmod vfat`. What does `lsmod` then show for `fat`?
  ja: この状態で `rmmod vfat` を実行します。その後、`lsmod` で `fat` はどのように表示されますか。
  listing: |
    Module                  Size  Used by
    vfat                   20480  0
    fat                    86016  1 vfat
  options:
    - en: It is listed with a use count of 0
      ja: 使用数 0 で表示される
      key: true
      noteEn: Its only user is gone, but nothing has asked to remove it.
      noteJa: 唯一の利用元はなくなりますが、`fat` のアンロードは要求されていません。
    - en: It is listed with a use count of 1
      ja: 使用数 1 で表示される
      noteEn: The kernel drops the reference when `vfat` is removed.
      noteJa: "`vfat` のアンロード時に、カーネルが参照を減らします。"
    - en: It is listed with `vfat` still as its user
      ja: 利用元が `vfat` のまま表示される
      noteEn: The removal succeeds, since the count of `vfat` is 0.
      noteJa: "`vfat` の使用数は 0 なので、アンロードは成功します。"
    - en: It is no longer listed
      ja: 一覧に表示されなくなる
      noteEn: That is the result of `modprobe -r vfat`.
      noteJa: これは `modprobe -r vfat` を実行した場合の結果です。
  explanationEn: "`rmmod` removes only the modules that you name. Their dependencies stay loaded with a lower use count, and the kernel does not unload idle modules by itself. `modprobe -r` also removes dependencies that have become unused."
  explanationJa: "`rmmod` は指定されたモジュールだけをアンロードします。依存先のモジュールは使用数が減った状態で残り、カーネルが未使用のモジュールを自動でアンロードすることはありません。`modprobe -r` は、使われなくなった依存先もアンロードします。"

- id: 201.3-persistent-module-option
  area: listing module parameters
  en: Which line in `/etc/modprobe.d/nbd.conf` sets the number of devices to 4 whenever `modprobe` loads this module?
  ja: "`modprobe` がこのモジュールをロードするたびにデバイス数を 4 にするには、`/etc/modprobe.d/nbd.conf` にどの行を書きますか。"
  listing: |
    # modinfo nbd | grep ^parm
    parm:           nbds_max:number of network block devices to initialize (default: 16) (int)
    parm:           max_part:number of partitions per device (default: 16) (int)
  options:
    - en: "`options nbd nbds_max=4`"
      key: true
      noteEn: The keyword, the module and then its parameters.
      noteJa: キーワード、モジュール名、パラメーターの順に記述します。
    - en: "`parm nbd nbds_max=4`"
      noteEn: "`parm` is a field of `modinfo` output, not a directive."
      noteJa: "`parm` は `modinfo` の出力のフィールド名で、ディレクティブではありません。"
    - en: "`nbd.nbds_max=4`"
      noteEn: This is the form for the kernel command line.
      noteJa: カーネルのコマンドラインで使う形式です。
    - en: "`modprobe nbd nbds_max=4`"
      noteEn: A shell command that sets the value for one load.
      noteJa: 1回のロードに限って値を設定するシェルのコマンドです。
  explanationEn: Each `parm` line of `modinfo` gives a parameter's name, description and type. An `options` line in a `.conf` file in `/etc/modprobe.d/` passes values at every load. A module that is already loaded must be reloaded to get them.
  explanationJa: "`modinfo` の各 `parm` 行には、パラメーターの名前、説明、型が表示されます。`/etc/modprobe.d/` の `.conf` ファイルに `options` 行を書くと、ロードのたびに値が渡されます。ロード済みのモジュールに反映するには、ロードし直す必要があります。"

- id: 201.3-current-parameter-value
  area: listing module parameters
  en: The `kvm_intel` module is loaded. Which command shows the value that its `nested` parameter has right now?
  ja: "`kvm_intel` モジュールがロードされています。その `nested` パラメーターの現在の値を表示するコマンドはどれですか。"
  options:
    - en: "`cat /sys/module/kvm_intel/parameters/nested`"
      key: true
      noteEn: sysfs reads the value from the loaded module.
      noteJa: sysfs は、ロード済みのモジュールから値を読み取ります。
    - en: "`modinfo -p kvm_intel | grep nested`"
      noteEn: Shows the parameter's name and type from the file on disk.
      noteJa: ディスク上のファイルから、パラメーターの名前と型を表示します。
    - en: "`sysctl kernel.kvm_intel.nested`"
      noteEn: Module parameters are not part of `/proc/sys/`.
      noteJa: モジュールのパラメーターは `/proc/sys/` には含まれません。
    - en: "`grep kvm_intel /proc/modules`"
      noteEn: Shows the size, use count and state, but no parameters.
      noteJa: サイズ、使用数、状態は分かりますが、パラメーターは表示されません。
  explanationEn: "`modinfo` tells you which parameters exist, and `/sys/module/NAME/parameters/` tells you their current values. The module decides which of them appear there and which can be written while it is loaded."
  explanationJa: どのようなパラメーターがあるかは `modinfo` で、現在の値は `/sys/module/NAME/parameters/` で確認します。どのパラメーターをそこに公開し、ロード中の書き換えを許可するかは、モジュールごとに決まっています。

- id: 201.3-block-explicit-load
  area: module aliases, modprobe configuration
  en: Despite this file, `modprobe usb-storage` still loads the driver. Which additional line stops that command from loading it?
  ja: このファイルがあっても、`modprobe usb-storage` でドライバーがロードされます。このコマンドでロードされないようにするには、どの行を追加しますか。
  listing: |
    # cat /etc/modprobe.d/no-usb.conf
    blacklist usb-storage
  options:
    - en: "`install usb-storage /bin/false`"
      key: true
      noteEn: "`modprobe` runs this command in place of inserting the module."
      noteJa: "`modprobe` は、モジュールをロードする代わりにこのコマンドを実行します。"
    - en: "`remove usb-storage /bin/false`"
      noteEn: Replaces what `modprobe -r` does.
      noteJa: "`modprobe -r` の動作を置き換えます。"
    - en: "`blacklist usb_storage`"
      noteEn: Hyphens and underscores are equal in module names, so this repeats the existing line.
      noteJa: モジュール名のハイフンとアンダースコアは同一視されるため、既存の行と同じ意味です。
    - en: "`options usb-storage blacklist=1`"
      noteEn: Passes a parameter that the driver does not have, which current kernels ignore.
      noteJa: ドライバーに存在しないパラメーターを渡すだけで、現在のカーネルでは無視されます。
  explanationEn: "`blacklist` only makes `modprobe` ignore a module's built-in aliases, which stops automatic loading for a device. A request by name, or as a dependency, still succeeds. An `install` line replaces the loading itself, although root can still use `insmod`."
  explanationJa: "`blacklist` はモジュールに内蔵されたエイリアスを無視させるだけで、デバイス検出時の自動ロードを防ぐものです。名前の指定や依存関係によるロードは成功します。`install` 行はロード処理そのものを置き換えますが、root が `insmod` を使うことまでは防げません。"

- id: 201.3-alias-with-options
  area: module aliases, modprobe configuration
  en: With this configuration, and `bonding` not yet loaded, you run `modprobe uplink`. Which statements are true?
  ja: この設定があり、`bonding` がまだロードされていない状態で `modprobe uplink` を実行します。正しい説明はどれですか。
  listing: |
    # cat /etc/modprobe.d/uplink.conf
    alias uplink bonding
    options uplink mode=1
    options bonding miimon=100
  options:
    - en: "`lsmod` lists the module as `bonding`"
      ja: "`lsmod` には `bonding` という名前で表示される"
      key: true
      noteEn: The kernel knows a module by its real name only.
      noteJa: カーネルは、モジュールを本来の名前でのみ管理します。
    - en: The module receives both `mode=1` and `miimon=100`
      ja: モジュールには `mode=1` と `miimon=100` の両方が渡される
      key: true
      noteEn: The options of the alias and of the module are added together.
      noteJa: エイリアスのオプションとモジュールのオプションは、合わせて渡されます。
    - en: "`modprobe` looks for a file named `uplink.ko`"
      ja: "`modprobe` は `uplink.ko` というファイルを探す"
      noteEn: In an `alias` line, the new name comes first and the real module second.
      noteJa: "`alias` 行では、別名を先に、実際のモジュール名を後に書きます。"
    - en: The network interface that appears is named `uplink`
      ja: 作成されるネットワークインターフェースの名前が `uplink` になる
      noteEn: The driver never sees the alias, and names its interfaces `bond0` and so on.
      noteJa: エイリアスはドライバーに伝わらず、インターフェース名は `bond0` などになります。
  explanationEn: "`alias NAME MODULE` lets `modprobe` load a module under another name. Options from the alias, from the module and from the command line are all passed on. `modprobe -c` prints the combined configuration."
  explanationJa: "`alias NAME MODULE` を書くと、`modprobe` で別名を指定してモジュールをロードできます。エイリアス、モジュール、コマンドラインのオプションはすべて渡されます。設定の全体は `modprobe -c` で表示できます。"

- id: 201.3-modalias-lookup
  area: module aliases, modprobe configuration
  en: When this network card is detected, its driver is loaded automatically. Which file in `/lib/modules/4.19.20/` lists the patterns that map this string to the driver?
  ja: このネットワークカードが検出されると、ドライバーが自動的にロードされます。この文字列をドライバーに対応付けるパターンが記載されているのは、`/lib/modules/4.19.20/` のどのファイルですか。
  listing: |
    $ cat /sys/bus/pci/devices/0000:03:00.0/modalias
    pci:v00008086d000010D3sv00008086sd0000A01Fbc02sc00i00
  options:
    - en: "`modules.alias`"
      key: true
      noteEn: "`depmod` collects the device patterns of all modules into it."
      noteJa: "`depmod` が、全モジュールの対応デバイスのパターンをここに集めます。"
    - en: "`modules.dep`"
      noteEn: Maps a module to the modules that it needs.
      noteJa: モジュールと、それが必要とするモジュールを対応付けます。
    - en: "`modules.symbols`"
      noteEn: Maps an exported symbol to the module that provides it.
      noteJa: エクスポートされたシンボルと、それを提供するモジュールを対応付けます。
    - en: "`modules.devname`"
      noteEn: Lists static device nodes, such as `fuse`, whose first use loads a module.
      noteJa: "`fuse` など、最初の使用時にモジュールをロードさせる静的なデバイスノードの一覧です。"
  explanationEn: The kernel describes each device with a modalias string that includes its vendor and device IDs. Drivers declare matching patterns, which `modinfo` shows as `alias` lines. udev looks the string up in the binary form of `modules.alias` and loads the match.
  explanationJa: カーネルは各デバイスを、ベンダー ID やデバイス ID を含む modalias 文字列で表します。ドライバーは対応するパターンを宣言しており、`modinfo` の `alias` 行で確認できます。udev はこの文字列を `modules.alias` のバイナリ版で検索し、一致したモジュールをロードします。

- id: 201.3-options-in-initramfs
  area: root, boot, module directories
  en: You add a valid `options` line in `/etc/modprobe.d/raid.conf` for the module that drives the root disk's controller. After a reboot, the module still has its default value. What was forgotten?
  ja: ルートディスクのコントローラーを制御するモジュールについて、`/etc/modprobe.d/raid.conf` に正しい `options` 行を追加しました。再起動後も値はデフォルトのままです。何を忘れていますか。
  options:
    - en: Rebuilding the initramfs
      ja: initramfs の再作成
      key: true
      noteEn: The image in `/boot/` has its own copy of the modprobe configuration.
      noteJa: "`/boot/` のイメージには、modprobe の設定のコピーが含まれています。"
    - en: Regenerating `modules.dep`
      ja: "`modules.dep` の再生成"
      noteEn: That index records dependencies, not options.
      noteJa: このインデックスに記録されるのは依存関係で、オプションではありません。
    - en: Running `sysctl --system`
      ja: "`sysctl --system` の実行"
      noteEn: That applies the settings under `/proc/sys/`.
      noteJa: "`/proc/sys/` 以下の設定を適用するコマンドです。"
    - en: Making the file executable
      ja: ファイルへの実行権限の付与
      noteEn: "`modprobe` only reads its configuration files."
      noteJa: "`modprobe` は設定ファイルを読み込むだけで、実行はしません。"
  explanationEn: A driver that is needed to reach the root filesystem is loaded from the initramfs, before the real `/etc/` is available. After changing its options or blacklisting it, rebuild the image with `update-initramfs -u` or `dracut -f`.
  explanationJa: ルートファイルシステムへのアクセスに必要なドライバーは、本来の `/etc/` が読めるようになる前に initramfs からロードされます。オプションやブラックリストを変更したら、`update-initramfs -u` や `dracut -f` でイメージを再作成します。

- id: 201.3-confirm-built-in
  area: root, boot, module directories
  en: The root filesystem is ext4, yet `lsmod` does not list `ext4`. Which findings each confirm that the driver is built into the running 4.19.20 kernel?
  ja: ルートファイルシステムは ext4 ですが、`lsmod` に `ext4` が表示されません。実行中の 4.19.20 カーネルにドライバーが組み込まれていることを確認できるものはどれですか。
  options:
    - en: "`/boot/config-4.19.20` has `CONFIG_EXT4_FS=y`"
      ja: "`/boot/config-4.19.20` に `CONFIG_EXT4_FS=y` がある"
      key: true
      noteEn: This file is a copy of the configuration that the kernel was built with.
      noteJa: このファイルは、カーネルのビルドに使われた設定のコピーです。
    - en: Its `modules.builtin` lists `ext4.ko`
      ja: そのカーネルの `modules.builtin` に `ext4.ko` がある
      key: true
      noteEn: This file names the modules that were compiled into the image.
      noteJa: イメージに組み込まれたモジュールを列挙したファイルです。
    - en: Its `modules.dep` lists `ext4.ko`
      ja: そのカーネルの `modules.dep` に `ext4.ko` がある
      noteEn: This index covers loadable module files only.
      noteJa: このインデックスの対象は、ローダブルモジュールのファイルだけです。
    - en: "`/etc/modules` has a line with `ext4`"
      ja: "`/etc/modules` に `ext4` の行がある"
      noteEn: This is a request to load a module, and says nothing about the build.
      noteJa: モジュールのロードを要求する設定で、ビルド方法については何も分かりません。
  explanationEn: "`lsmod` formats `/proc/modules`, which holds loadable modules only. Built-in drivers are recorded in `/lib/modules/VERSION/modules.builtin`, so that `modprobe` succeeds for them without loading anything. They cannot be unloaded."
  explanationJa: "`lsmod` は `/proc/modules` を整形して表示するため、ローダブルモジュールしか表示されません。組み込みのドライバーは `/lib/modules/VERSION/modules.builtin` に記録され、`modprobe` は何もロードせずに成功します。組み込みのドライバーはアンロードできません。"

- id: 201.3-running-modules-removed
  area: root, boot, module directories
  en: After a package upgrade replaced the kernel, loaded drivers keep working but no further module can be loaded. What solves the problem?
  ja: パッケージの更新でカーネルが置き換えられた後、ロード済みのドライバーは動作していますが、新たなモジュールをロードできません。どうすれば解決しますか。
  listing: |
    # modprobe vfat
    modprobe: FATAL: Module vfat not found in directory /lib/modules/4.14.36
    # uname -r
    4.14.36
    # ls /lib/modules
    4.19.20
  options:
    - en: Booting the 4.19.20 kernel
      ja: 4.19.20 のカーネルで起動する
      key: true
      noteEn: The running release then matches the installed modules.
      noteJa: 実行中のリリースが、インストール済みのモジュールと一致します。
    - en: Running `depmod -a 4.19.20`
      ja: "`depmod -a 4.19.20` を実行する"
      noteEn: This refreshes an index that is not consulted for the running kernel.
      noteJa: 実行中のカーネルでは参照されないインデックスを更新するだけです。
    - en: Renaming the directory to `4.14.36`
      ja: ディレクトリ名を `4.14.36` に変更する
      noteEn: The files would be found, but refused as built for another kernel.
      noteJa: ファイルは見つかりますが、別のカーネル用であるため拒否されます。
    - en: Restarting `systemd-udevd`
      ja: "`systemd-udevd` を再起動する"
      noteEn: udev loads modules from the same missing directory.
      noteJa: udev も、存在しない同じディレクトリからモジュールをロードします。
  explanationEn: "`modprobe` uses the directory in `/lib/modules/` that is named after `uname -r`. Installing a kernel does not change the one that is running. If the upgrade removed the old modules, reboot or reinstall the old package."
  explanationJa: "`modprobe` は、`/lib/modules/` のうち `uname -r` と同じ名前のディレクトリを使います。カーネルをインストールしても、実行中のカーネルは変わりません。更新で古いモジュールが削除された場合は、再起動するか古いパッケージを再インストールします。"

- id: 201.3-uname-version-field
  area: inspecting kernel and modules
  en: After rebuilding a kernel with an unchanged release string, you check that the new build is running. Which command printed exactly this line?
  ja: リリース文字列を変えずにカーネルを再ビルドし、新しいビルドで動作していることを確認します。この行だけを出力したコマンドはどれですか。
  listing: |
    #3 SMP Mon Feb 11 10:24:31 UTC 2019
  options:
    - en: "`uname -v`"
      key: true
      noteEn: The kernel version field holds the build number and date.
      noteJa: カーネルバージョンの欄には、ビルド番号と日時が入っています。
    - en: "`uname -r`"
      noteEn: Prints the release, such as `4.19.20`.
      noteJa: "`4.19.20` などのリリースを表示します。"
    - en: "`uname -s`"
      noteEn: Prints the kernel name, `Linux`.
      noteJa: カーネル名の `Linux` を表示します。
    - en: "`uname -m`"
      noteEn: Prints the machine type, such as `x86_64`.
      noteJa: "`x86_64` などのマシンの種類を表示します。"
  explanationEn: What people call the kernel version is the release, `uname -r`. `uname -v` prints the build number and time, which tell two builds of one release apart. The same strings are in `osrelease` and `version` in `/proc/sys/kernel/`.
  explanationJa: 一般にカーネルのバージョンと呼ばれるものはリリースで、`uname -r` で表示します。`uname -v` はビルド番号と日時を表示するため、同じリリースの別のビルドを区別できます。同じ文字列は、`/proc/sys/kernel/` の `osrelease` と `version` でも確認できます。

- id: 201.3-runtime-sysctl-change
  area: procfs contents
  en: Which commands, run as root, each change the running kernel's `kernel.pid_max` to 65536 at once?
  ja: root で実行したとき、実行中のカーネルの `kernel.pid_max` を直ちに 65536 に変更するコマンドはどれですか。
  options:
    - en: "`sysctl kernel.pid_max=65536`"
      key: true
      noteEn: An argument with `=` is written even without `-w`.
      noteJa: "`=` を含む引数は、`-w` がなくても書き込みとして扱われます。"
    - en: "`echo 65536 > /proc/sys/kernel/pid_max`"
      key: true
      noteEn: This is the file that `sysctl` itself writes.
      noteJa: "`sysctl` 自身が書き込むのと同じファイルです。"
    - en: "`sysctl -w kernel.pid_max 65536`"
      noteEn: Without `=`, the name and the value are two malformed settings.
      noteJa: "`=` がないため、名前と値がそれぞれ不正な形式の設定として扱われます。"
    - en: "`echo kernel.pid_max=65536 >> /etc/sysctl.conf`"
      noteEn: The file has no effect until it is loaded.
      noteJa: ファイルが読み込まれるまでは反映されません。
  explanationEn: A sysctl name is a path under `/proc/sys/` with dots in place of slashes. Writing that file and using `sysctl` are equivalent, and both last until the next boot. Configuration files make a value permanent but do not apply it by themselves.
  explanationJa: sysctl の名前は、`/proc/sys/` 以下のパスのスラッシュをドットに置き換えたものです。このファイルへの書き込みと `sysctl` による変更は同等で、どちらも再起動までの間だけ有効です。設定ファイルに書くと永続化できますが、それだけでは反映されません。

- id: 201.3-sysctl-file-order
  area: procfs contents
  en: No other file sets `vm.swappiness`. What is its value after `sysctl --system`?
  ja: "`vm.swappiness` を設定するファイルはほかにありません。`sysctl --system` の実行後、値はいくつになりますか。"
  listing: |
    # grep -r swappiness /etc/sysctl.d/ /usr/lib/sysctl.d/
    /etc/sysctl.d/10-db.conf:vm.swappiness = 10
    /etc/sysctl.d/40-site.conf:vm.swappiness = 20
    /etc/sysctl.d/99-test.conf.bak:vm.swappiness = 40
    /usr/lib/sysctl.d/50-vendor.conf:vm.swappiness = 30
  options:
    - en: "`30`"
      key: true
      noteEn: "`50-vendor.conf` sorts last among the files that are read."
      noteJa: 読み込まれるファイルの中では、`50-vendor.conf` が名前順で最後です。
    - en: "`10`"
      noteEn: "`10-db.conf` is applied first and then overwritten."
      noteJa: "`10-db.conf` は最初に適用され、その後上書きされます。"
    - en: "`20`"
      noteEn: A file in `/etc/` outranks a vendor file only when their names are the same.
      noteJa: "`/etc/` のファイルがベンダーのファイルより優先されるのは、同じ名前の場合だけです。"
    - en: "`40`"
      noteEn: A file whose name does not end in `.conf` is ignored.
      noteJa: 名前が `.conf` で終わらないファイルは無視されます。
  explanationEn: The `.conf` files of all the `sysctl.d` directories are sorted together by name, and the last assignment wins. Give local overrides a high number, such as `90-local.conf`. `sysctl --system` reads `/etc/sysctl.conf` after all of them.
  explanationJa: すべての `sysctl.d` ディレクトリの `.conf` ファイルはまとめて名前順に処理され、最後に設定された値が有効になります。独自の設定には `90-local.conf` のような大きい番号を付けます。`sysctl --system` は、それらの後に `/etc/sysctl.conf` を読み込みます。

- id: 201.3-sysctl-p-default-file
  area: procfs contents
  en: Why is the value unchanged?
  ja: 値が変わっていないのはなぜですか。
  listing: |
    # cat /etc/sysctl.d/90-pid.conf
    kernel.pid_max = 65536
    # sysctl -p
    # sysctl kernel.pid_max
    kernel.pid_max = 32768
  options:
    - en: "`-p` without a file name loads only `/etc/sysctl.conf`"
      ja: "`-p` だけでは `/etc/sysctl.conf` しか読み込まれない"
      key: true
      noteEn: Any other file has to be named after `-p`.
      noteJa: それ以外のファイルは、`-p` の後に指定する必要があります。
    - en: "`-p` prints settings without applying them"
      ja: "`-p` は設定を表示するだけで、適用しない"
      noteEn: "`-p` is `--load`. It applies each setting and echoes it."
      noteJa: "`-p` は `--load` のことで、各設定を適用して表示します。"
    - en: The file must not have spaces around `=`
      ja: ファイルでは `=` の前後に空白を入れられない
      noteEn: Spaces are allowed in files. Only on the command line do they split the argument.
      noteJa: ファイルでは空白を入れられます。引数が分かれてしまうのはコマンドラインの場合だけです。
    - en: This parameter can only be set at boot
      ja: このパラメーターは起動時にしか設定できない
      noteEn: Root can write `pid_max` at any time.
      noteJa: "`pid_max` は、root ならいつでも変更できます。"
  explanationEn: "`sysctl -p` without a file name reads `/etc/sysctl.conf` and nothing from `/etc/sysctl.d/`. Its empty output here shows that it set nothing. Use `sysctl -p /etc/sysctl.d/90-pid.conf`, or `sysctl --system` for all files."
  explanationJa: "ファイル名を省略した `sysctl -p` は `/etc/sysctl.conf` だけを読み込み、`/etc/sysctl.d/` は読み込みません。出力が空であることから、何も設定されなかったと分かります。`sysctl -p /etc/sysctl.d/90-pid.conf` を実行するか、`sysctl --system` ですべてのファイルを読み込みます。"

- id: 201.3-panic-settings
  area: procfs contents
  en: A driver bug causes a kernel oops on a server with these values in `/proc/sys/kernel/`. No crash kernel is loaded. What happens?
  ja: "`/proc/sys/kernel/` がこの値になっているサーバーで、ドライバーのバグによりカーネルの oops が発生しました。クラッシュカーネルはロードされていません。どうなりますか。"
  listing: |
    $ cd /proc/sys/kernel
    $ grep . panic panic_on_oops
    panic:30
    panic_on_oops:1
  options:
    - en: It panics, and reboots by itself after 30 seconds
      ja: パニックになり、30 秒後に再起動する
      key: true
      noteEn: The oops becomes a panic, and `panic` is the delay before the reboot.
      noteJa: oops がパニックとして扱われ、`panic` の値が再起動までの待ち時間になります。
    - en: It panics, and stays halted until it is reset
      ja: パニックになり、リセットされるまで停止する
      noteEn: That is the behaviour with `panic` set to 0.
      noteJa: "`panic` が 0 の場合の動作です。"
    - en: It kills the faulting task and keeps running
      ja: 問題のタスクを終了させて動作を続ける
      noteEn: That is what the kernel tries with `panic_on_oops` set to 0.
      noteJa: "`panic_on_oops` が 0 の場合に、カーネルが試みる動作です。"
    - en: It keeps running until the 30th oops
      ja: 30 回目の oops までは動作を続ける
      noteEn: "`panic` is a number of seconds, not a count of events."
      noteJa: "`panic` の値は秒数で、発生回数ではありません。"
  explanationEn: An oops is a kernel error that the system may survive, and a panic stops it. `kernel.panic_on_oops=1` turns every oops into a panic. A positive `kernel.panic` reboots after that many seconds, which suits unattended servers.
  explanationJa: oops はシステムが動作を続けられる可能性のあるカーネルのエラーで、パニックはシステムを停止させます。`kernel.panic_on_oops=1` は、すべての oops をパニックとして扱います。`kernel.panic` を正の値にするとその秒数後に再起動するため、無人のサーバーに適しています。

- id: 201.3-tainted-kernel
  area: inspecting kernel and modules
  en: After these messages you unload `acme` successfully. What does `/proc/sys/kernel/tainted` contain then?
  ja: このメッセージが出力された後、`acme` を正常にアンロードしました。このとき `/proc/sys/kernel/tainted` の内容はどうなっていますか。
  listing: |
    # dmesg | grep acme
    [  412.071533] acme: loading out-of-tree module taints kernel.
    [  412.071541] acme: module license 'Proprietary' taints kernel.
  options:
    - en: A number other than 0
      ja: 0 以外の数値
      key: true
      noteEn: Each reason sets a bit, and unloading does not clear it.
      noteJa: 理由ごとにビットが立ち、アンロードしても消えません。
    - en: The number 0
      ja: 数値の 0
      noteEn: This means that the kernel has not been tainted since it booted.
      noteJa: 起動してから一度も汚染されていないことを表す値です。
    - en: The module name `acme`
      ja: モジュール名の `acme`
      noteEn: The file records the kinds of taint, not what caused them.
      noteJa: このファイルに記録されるのは汚染の種類で、原因のモジュールではありません。
    - en: The license name `Proprietary`
      ja: ライセンス名の `Proprietary`
      noteEn: That text is what `modinfo -l acme` prints.
      noteJa: この文字列は `modinfo -l acme` で表示されるものです。
  explanationEn: The kernel marks itself as tainted after events that make bug reports less reliable, such as loading a proprietary or out-of-tree module. The module still works. The flags form a bit mask in `/proc/sys/kernel/tainted` and stay set until the next boot.
  explanationJa: プロプライエタリなモジュールやツリー外のモジュールのロードなど、バグ報告の信頼性に影響する事象があると、カーネルは自身を汚染（tainted）状態として記録します。モジュール自体は動作します。フラグは `/proc/sys/kernel/tainted` にビットマスクで保持され、再起動まで残ります。

- id: 201.3-dmesg-console-level
  area: inspecting kernel and modules
  en: Kernel warnings keep overwriting your work on a server's text console. Which command keeps them off the console while they are still recorded in the ring buffer?
  ja: サーバーのテキストコンソールにカーネルの警告が次々と表示され、作業の妨げになっています。リングバッファーへの記録は続けたまま、コンソールへの表示を止めるコマンドはどれですか。
  options:
    - en: "`dmesg -n 1`"
      key: true
      noteEn: Lowers the console level so that only emergency messages appear.
      noteJa: コンソールのログレベルを下げ、緊急のメッセージだけが表示されるようにします。
    - en: "`dmesg -C`"
      noteEn: Empties the ring buffer. New warnings still reach the console.
      noteJa: リングバッファーを消去します。新しい警告は引き続きコンソールに表示されます。
    - en: "`dmesg -l emerg`"
      noteEn: Filters the output of this one `dmesg` call.
      noteJa: その `dmesg` の出力を絞り込むだけです。
    - en: "`dmesg -w`"
      noteEn: Waits and prints new messages as they arrive.
      noteJa: 新しいメッセージを待ち受けて表示し続けます。
  explanationEn: The kernel prints a message on the console only when it is more urgent than the console log level. `dmesg -n` sets that level, which is the first number in `/proc/sys/kernel/printk`. The ring buffer receives the messages either way.
  explanationJa: カーネルは、コンソールのログレベルより緊急度の高いメッセージだけをコンソールに表示します。`dmesg -n` はこのレベルを設定し、値は `/proc/sys/kernel/printk` の最初の数字で確認できます。リングバッファーには、レベルに関係なく記録されます。

- id: 201.3-missing-firmware
  area: inspecting kernel and modules
  en: A network interface exists but cannot be brought up. According to these messages, what does it need?
  ja: ネットワークインターフェースは存在しますが、有効にできません。このメッセージによると、何が必要ですか。
  listing: |
    # dmesg | grep bnx2 | tail -2
    [    9.418207] bnx2 0000:02:00.0: Direct firmware load for bnx2/bnx2-mips-09-6.2.1b.fw failed with error -2
    [    9.418215] bnx2: Can't load firmware file "bnx2/bnx2-mips-09-6.2.1b.fw"
  options:
    - en: A file under `/lib/firmware/`
      ja: "`/lib/firmware/` 以下のファイル"
      key: true
      noteEn: Error -2 is ENOENT, so the requested file was not found.
      noteJa: エラー -2 は ENOENT で、要求されたファイルが見つからなかったことを示します。
    - en: A module under `/lib/modules/`
      ja: "`/lib/modules/` 以下のモジュール"
      noteEn: The driver is already running, since it wrote these messages.
      noteJa: このメッセージを出力しているので、ドライバーはすでに動作しています。
    - en: A device node under `/dev/`
      ja: "`/dev/` 以下のデバイスノード"
      noteEn: Network interfaces have no device nodes.
      noteJa: ネットワークインターフェースにデバイスノードはありません。
    - en: An update of the system BIOS
      ja: システム BIOS の更新
      noteEn: This firmware is read from disk and sent to the card by the driver.
      noteJa: このファームウェアは、ドライバーがディスクから読み込んでカードに転送するものです。
  explanationEn: Many drivers upload firmware to their device, and the kernel looks for it under `/lib/firmware/`. Distributions package these files separately from the modules. `modinfo -F firmware bnx2` lists the ones that this driver may request.
  explanationJa: 多くのドライバーはデバイスにファームウェアを転送し、カーネルはそのファイルを `/lib/firmware/` 以下から探します。ディストリビューションでは、モジュールとは別のパッケージで提供されます。このドライバーが要求するファイルは、`modinfo -F firmware bnx2` で一覧表示できます。

- id: 201.3-lsdev-output
  area: hardware inspection tools
  en: Which command produced this summary?
  ja: この一覧を出力したコマンドはどれですか。
  listing: |
    Device            DMA   IRQ  I/O Ports
    ------------------------------------------------
    cascade             4
    floppy              2     6  03f2-03f2 03f4-03f5 03f7-03f7
    keyboard                     0060-0060 0064-0064
    parport0                  7  0378-037a
    rtc0                      8  0070-0071
  options:
    - en: "`lsdev`"
      key: true
      noteEn: Merges the DMA, IRQ and I/O port tables by device name.
      noteJa: DMA、IRQ、I/O ポートの情報をデバイス名ごとにまとめます。
    - en: "`lspci`"
      noteEn: Lists PCI devices by their bus address.
      noteJa: PCI デバイスをバスのアドレス順に表示します。
    - en: "`lsusb`"
      noteEn: Lists USB devices with their bus, device number and IDs.
      noteJa: USB デバイスを、バス、デバイス番号、ID とともに表示します。
    - en: "`lsmod`"
      noteEn: Lists loaded modules with their sizes and use counts.
      noteJa: ロード済みのモジュールを、サイズと使用数とともに表示します。
  explanationEn: "`lsdev`, from the procinfo package, combines `/proc/dma`, `/proc/interrupts` and `/proc/ioports` into one table. It takes no options, and shows only the resources that the kernel has registered."
  explanationJa: "procinfo パッケージの `lsdev` は、`/proc/dma`、`/proc/interrupts`、`/proc/ioports` の内容を1つの表にまとめます。オプションはなく、カーネルに登録されているリソースだけを表示します。"

- id: 201.3-lsusb-tree-diagnosis
  area: hardware inspection tools
  en: A USB 3 backup disk is slow, and a USB measuring device does not work. Which conclusions does this output support?
  ja: USB 3 のバックアップ用ディスクが遅く、USB の計測機器は動作しません。この出力から判断できることはどれですか。
  listing: |
    $ lsusb -t
    /:  Bus 02.Port 1: Dev 1, Class=root_hub, Driver=xhci_hcd/4p, 5000M
    /:  Bus 01.Port 1: Dev 1, Class=root_hub, Driver=xhci_hcd/8p, 480M
        |__ Port 2: Dev 3, If 0, Class=Mass Storage, Driver=usb-storage, 480M
        |__ Port 5: Dev 4, If 0, Class=Vendor Specific Class, Driver=, 12M
  options:
    - en: The disk is connected at USB 2.0 speed
      ja: ディスクは USB 2.0 の速度で接続されている
      key: true
      noteEn: "`480M` is High Speed. A USB 3 link shows `5000M` or more."
      noteJa: "`480M` は High Speed です。USB 3 の接続では `5000M` 以上になります。"
    - en: No kernel driver is bound to device 4
      ja: デバイス 4 にカーネルドライバーが割り当てられていない
      key: true
      noteEn: Its `Driver=` field is empty.
      noteJa: "`Driver=` の欄が空になっています。"
    - en: The host has no USB 3 controller
      ja: ホストに USB 3 のコントローラーがない
      noteEn: Bus 02 is a `5000M` root hub with nothing attached.
      noteJa: Bus 02 は `5000M` のルートハブで、何も接続されていないだけです。
    - en: The measuring device failed to get a bus address
      ja: 計測機器はバス上のアドレスを取得できていない
      noteEn: The vendor-specific device was enumerated as `Dev 4`.
      noteJa: ベンダー固有クラスのデバイスは、`Dev 4` として認識されています。
  explanationEn: "`lsusb -t` shows the driver and the negotiated speed of each interface. A USB 3 disk at `480M` points to a USB 2.0 port, hub or cable. A listed device with no driver was detected, but no loaded module has claimed it."
  explanationJa: "`lsusb -t` は、インターフェースごとのドライバーと実際の接続速度を表示します。USB 3 のディスクが `480M` なら、USB 2.0 のポート、ハブ、ケーブルが疑われます。ドライバーのないデバイスは、検出はされたものの、どのモジュールにも制御されていません。"

- id: 201.3-lspci-unknown-name
  area: hardware inspection tools
  en: The second card works, but `lspci` shows no model name for it. Why?
  ja: 2枚目のカードは動作していますが、`lspci` にモデル名が表示されません。なぜですか。
  listing: |
    $ lspci | grep Ethernet
    03:00.0 Ethernet controller: Intel Corporation 82574L Gigabit Network Connection
    04:00.0 Ethernet controller: Intel Corporation Device 125c (rev 04)
  options:
    - en: The `pci.ids` file is outdated
      ja: "`pci.ids` ファイルが古い"
      key: true
      noteEn: The device ID `125c` is printed because the local list has no name for it.
      noteJa: ローカルの一覧に名前がないため、デバイス ID の `125c` がそのまま表示されています。
    - en: The `modules.dep` file is outdated
      ja: "`modules.dep` ファイルが古い"
      noteEn: That file lists module dependencies and has no product names.
      noteJa: モジュールの依存関係のファイルで、製品名は含まれません。
    - en: The command was not run as root
      ja: コマンドを root で実行していない
      noteEn: Root is needed for details such as capabilities, not for names.
      noteJa: root 権限が必要なのはケーパビリティなどの詳細で、名前の表示には不要です。
    - en: Its driver is built into the kernel
      ja: ドライバーがカーネルに組み込まれている
      noteEn: Names do not come from the driver.
      noteJa: 名前はドライバーから取得されるものではありません。
  explanationEn: A PCI device identifies itself with numeric vendor and device IDs, which `lspci` translates with the `pci.ids` list. Drivers match the numbers, so a missing name does no harm. `update-pciids` downloads a current list.
  explanationJa: PCI デバイスは数値のベンダー ID とデバイス ID で識別され、`lspci` は `pci.ids` の一覧を使って名前に変換します。ドライバーは数値で照合されるため、名前がなくても動作には影響しません。最新の一覧は `update-pciids` で取得できます。

- id: 201.3-udev-symlink-effect
  area: writing, debugging udev rules
  en: A matching adapter is plugged in, and the kernel names it `ttyUSB0`. What are the effects of this rule?
  ja: 条件に一致するアダプターを接続すると、カーネルは `ttyUSB0` という名前を付けました。このルールの効果はどれですか。
  listing: |
    # cat /etc/udev/rules.d/99-ups.rules
    SUBSYSTEM=="tty", ATTRS{idVendor}=="0403", \
      SYMLINK+="ups", GROUP="nut", MODE="0660"
  options:
    - en: "`/dev/ups` points to `/dev/ttyUSB0`"
      ja: "`/dev/ups` が `/dev/ttyUSB0` を指す"
      key: true
      noteEn: "`SYMLINK` names are relative to `/dev/`."
      noteJa: "`SYMLINK` の名前は `/dev/` からの相対パスです。"
    - en: The group `nut` can read and write the device
      ja: グループ `nut` がデバイスを読み書きできる
      key: true
      noteEn: "`GROUP` and `MODE` are applied to the device node."
      noteJa: "`GROUP` と `MODE` がデバイスノードに適用されます。"
    - en: "`/dev/ttyUSB0` is renamed to `/dev/ups`"
      ja: "`/dev/ttyUSB0` の名前が `/dev/ups` に変わる"
      noteEn: The node keeps the name that the kernel gave it.
      noteJa: デバイスノードの名前は、カーネルが付けたままです。
    - en: The adapter's links in `/dev/serial/` are dropped
      ja: "`/dev/serial/` にあるアダプターのリンクがなくなる"
      noteEn: "`+=` adds to the list of links. Plain `=` would replace it."
      noteJa: "`+=` はリンクの一覧に追加します。一覧を置き換えるのは `=` です。"
  explanationEn: When all the match keys (`==`) of a rule fit, udev carries out its assignments (`=`, `+=`). A symbolic link gives a device a stable name whatever number the kernel assigns. Current udev uses `NAME` only to rename network interfaces.
  explanationJa: ルールの照合キー（`==`）がすべて一致すると、udev は代入（`=`、`+=`）を実行します。シンボリックリンクを作れば、カーネルが割り当てる番号に関係なく固定の名前を使えます。現在の udev で `NAME` により名前を変更できるのは、ネットワークインターフェースだけです。

- id: 201.3-udev-parent-attribute
  area: writing, debugging udev rules
  en: You are writing a rule for this serial port, beginning with `SUBSYSTEM=="tty"`. According to this shortened output, which key matches the adapter's serial number?
  ja: このシリアルポート用に、`SUBSYSTEM=="tty"` で始まるルールを書いています。この出力（抜粋）によると、アダプターのシリアル番号に一致するキーはどれですか。
  listing: |
    # udevadm info -a -n /dev/ttyUSB0
      looking at device '/devices/.../ttyUSB0/tty/ttyUSB0':
        KERNEL=="ttyUSB0"
        SUBSYSTEM=="tty"

      looking at parent device '/devices/.../usb1/1-2':
        KERNELS=="1-2"
        SUBSYSTEMS=="usb"
        ...
    # cat /sys/bus/usb/devices/1-2/serial
    A50285BI
  options:
    - en: '`ATTRS{serial}=="A50285BI"`'
      key: true
      noteEn: Compares the attribute on the device and on each of its parents.
      noteJa: デバイス自身と、その各親デバイスの属性を比較します。
    - en: '`ATTR{serial}=="A50285BI"`'
      noteEn: Looks only at the tty device, which has no such attribute.
      noteJa: tty デバイス自身だけを調べますが、そこにこの属性はありません。
    - en: '`ATTRS{serial}="A50285BI"`'
      noteEn: A single `=` is an assignment, which is invalid for `ATTRS`.
      noteJa: "`=` が1つの場合は代入になり、`ATTRS` には使えません。"
    - en: '`SYSCTL{serial}=="A50285BI"`'
      noteEn: "`SYSCTL` compares a kernel parameter under `/proc/sys/`."
      noteJa: "`SYSCTL` は `/proc/sys/` 以下のカーネルパラメーターを比較します。"
  explanationEn: "`KERNEL`, `SUBSYSTEM`, `DRIVER` and `ATTR` test the device of the event. Their plural forms also search its parents, where USB IDs and serial numbers are. All the plural keys of one rule must match on the same device."
  explanationJa: "`KERNEL`、`SUBSYSTEM`、`DRIVER`、`ATTR` は、イベントの対象デバイス自身を調べます。末尾に S の付く形は親デバイスもさかのぼって調べるため、USB の ID やシリアル番号に使えます。1つのルール内の S の付くキーは、すべて同じデバイスで一致する必要があります。"

- id: 201.3-udev-disable-vendor-rules
  area: writing, debugging udev rules
  en: You want udev to ignore the whole of the packaged file `/usr/lib/udev/rules.d/60-acme.rules`, also after package upgrades. Which path do you create as a symbolic link to `/dev/null`?
  ja: パッケージ付属の `/usr/lib/udev/rules.d/60-acme.rules` 全体を、パッケージの更新後も udev に無視させます。`/dev/null` へのシンボリックリンクとして作成するパスはどれですか。
  options:
    - en: "`/etc/udev/rules.d/60-acme.rules`"
      key: true
      noteEn: A file of the same name in this directory replaces the packaged one.
      noteJa: このディレクトリにある同名のファイルは、パッケージのファイルを置き換えます。
    - en: "`/etc/udev/rules.d/99-acme.rules`"
      noteEn: A different name adds an empty file, and the packaged one is still read.
      noteJa: 名前が異なると空のファイルが増えるだけで、パッケージのファイルも読み込まれます。
    - en: "`/etc/udev/60-acme.rules`"
      noteEn: "`/etc/udev/` itself holds `udev.conf`. Rules are read only from `rules.d/`."
      noteJa: "`/etc/udev/` の直下は `udev.conf` などの場所で、ルールは `rules.d/` からのみ読み込まれます。"
    - en: "`/usr/lib/udev/rules.d/60-acme.rules`"
      noteEn: The next package upgrade puts the original file back.
      noteJa: 次のパッケージの更新で、元のファイルに戻ってしまいます。
  explanationEn: udev sorts the `.rules` files of all its directories together and processes them in that order. Among files of the same name, only the one with the highest priority is read, and `/etc/` ranks first. A copy there overrides a packaged file, and a link to `/dev/null` disables it.
  explanationJa: udev は、すべてのディレクトリの `.rules` ファイルをまとめて名前順に処理します。同名のファイルは優先度の最も高いものだけが読み込まれ、`/etc/` が最優先です。そこにコピーを置けばパッケージのファイルを置き換えられ、`/dev/null` へのリンクを置けば無効にできます。

- id: 201.3-udev-monitor-lines
  area: writing, debugging udev rules
  en: An old runbook says to run `udevmonitor`, so you run its current equivalent and plug in a disk. What does the line that begins with `UDEV` report?
  ja: 古い手順書に `udevmonitor` を実行すると書かれていたため、現在の同等のコマンドを実行してディスクを接続しました。`UDEV` で始まる行は何を示していますか。
  listing: |
    # udevadm monitor -s block
    ...
    KERNEL[812.304117] add      /devices/.../block/sdb (block)
    UDEV  [812.391542] add      /devices/.../block/sdb (block)
  options:
    - en: udev has finished processing its rules for the event
      ja: udev がそのイベントに対するルールの処理を終えたこと
      key: true
      noteEn: Links and permissions are in place by this time.
      noteJa: この時点で、リンクやパーミッションの設定は完了しています。
    - en: The kernel has detected the disk a second time
      ja: カーネルがディスクをもう一度検出したこと
      noteEn: Another detection would print another `KERNEL` line.
      noteJa: 再検出された場合は、`KERNEL` の行がもう1つ表示されます。
    - en: A rule in `/etc/udev/rules.d/` has matched
      ja: "`/etc/udev/rules.d/` のルールが一致したこと"
      noteEn: The line appears whether or not a local rule matches.
      noteJa: この行は、独自のルールが一致したかどうかに関係なく表示されます。
    - en: The filesystem on the disk has been mounted
      ja: ディスク上のファイルシステムがマウントされたこと
      noteEn: Mounting is done by other programs and is not part of this event.
      noteJa: マウントは別のプログラムが行うもので、このイベントには含まれません。
  explanationEn: "`udevadm monitor`, which replaced `udevmonitor`, shows each event twice. `KERNEL` is the raw uevent, and `UDEV` is the same event after rule processing. The gap between the timestamps shows how long udev took."
  explanationJa: "`udevmonitor` の後継である `udevadm monitor` は、各イベントを2回表示します。`KERNEL` はカーネルが発行した uevent、`UDEV` はルール処理後の同じイベントです。タイムスタンプの差から、udev の処理時間が分かります。"

- id: 201.3-udev-apply-to-present-device
  area: writing, debugging udev rules
  en: You add a correct rule that gives an internal disk a symbolic link, and run `udevadm control --reload`. The link does not appear. Which command creates it without a reboot?
  ja: 内蔵ディスクにシンボリックリンクを作る正しいルールを追加し、`udevadm control --reload` を実行しましたが、リンクが作成されません。再起動せずにリンクを作成するコマンドはどれですか。
  options:
    - en: "`udevadm trigger`"
      key: true
      noteEn: Asks the kernel to send events for devices that are already present.
      noteJa: 接続済みのデバイスのイベントを発行するよう、カーネルに要求します。
    - en: "`udevadm settle`"
      noteEn: Waits until the current event queue is empty.
      noteJa: 現在のイベントキューが空になるまで待ちます。
    - en: "`udevadm monitor`"
      noteEn: Prints events as they happen, and causes none.
      noteJa: 発生したイベントを表示するだけで、イベントは発行しません。
    - en: "`udevadm info -e`"
      noteEn: Exports the contents of the udev database.
      noteJa: udev のデータベースの内容を出力します。
  explanationEn: Rules run only when an event arrives, so reloading them changes nothing for existing devices. `udevadm trigger` generates `change` events. A rule that tests `ACTION=="add"` needs `--action=add`.
  explanationJa: ルールはイベントの発生時にだけ実行されるため、再読み込みしても既存のデバイスには反映されません。`udevadm trigger` は `change` イベントを発行します。`ACTION=="add"` を条件とするルールには、`--action=add` が必要です。
