- id: 201.2-makefile-release-string
  area: Makefile structure, variables
  en: A kernel is built from a release archive with these settings. Into which directory does `make modules_install` put the modules?
  ja: リリースのアーカイブから、この設定でカーネルをビルドします。`make modules_install` はモジュールをどのディレクトリに配置しますか。
  listing: |
    $ sed -n 2,5p Makefile
    VERSION = 4
    PATCHLEVEL = 19
    SUBLEVEL = 20
    EXTRAVERSION = -lab
    $ grep LOCALVERSION .config
    CONFIG_LOCALVERSION="-db"
    # CONFIG_LOCALVERSION_AUTO is not set
  options:
    - en: "`/lib/modules/4.19.20-lab-db/`"
      key: true
      noteEn: "`EXTRAVERSION` follows the three numbers, and the local version comes last."
      noteJa: 3つの数字の後に `EXTRAVERSION` が続き、最後にローカルバージョンが付きます。
    - en: "`/lib/modules/4.19.20-db-lab/`"
      noteEn: This puts the local version before `EXTRAVERSION`.
      noteJa: ローカルバージョンを `EXTRAVERSION` より前に置いた名前です。
    - en: "`/lib/modules/4.20.19-lab-db/`"
      noteEn: This swaps `PATCHLEVEL` and `SUBLEVEL`.
      noteJa: "`PATCHLEVEL` と `SUBLEVEL` を入れ替えた名前です。"
    - en: "`/lib/modules/4.19.20-lab/`"
      noteEn: This would be the directory if `CONFIG_LOCALVERSION` were empty.
      noteJa: "`CONFIG_LOCALVERSION` が空の場合のディレクトリです。"
  explanationEn: The release string is `VERSION.PATCHLEVEL.SUBLEVEL`, then `EXTRAVERSION`, then `CONFIG_LOCALVERSION`. It is what `uname -r` prints, and it names the module directory. A suffix of your own keeps a new build from overwriting the modules of a working kernel.
  explanationJa: リリース文字列は、`VERSION.PATCHLEVEL.SUBLEVEL`、`EXTRAVERSION`、`CONFIG_LOCALVERSION` の順に連結したものです。これが `uname -r` の出力とモジュールのディレクトリ名になります。独自の接尾辞を付ければ、正常に動作しているカーネルのモジュールを上書きせずに済みます。

- id: 201.2-cross-compile-variables
  area: Makefile structure, variables
  en: On an x86-64 workstation you build a kernel for a 64-bit ARM board with `aarch64-linux-gnu-gcc`. Which variable settings do you pass to `make`?
  ja: x86-64 のワークステーションで、`aarch64-linux-gnu-gcc` を使って 64 ビット ARM ボード用のカーネルをビルドします。`make` に渡す変数の設定はどれですか。
  options:
    - en: "`ARCH=arm64`"
      key: true
      noteEn: Selects the code and options under `arch/arm64/`.
      noteJa: "`arch/arm64/` 以下のコードと設定項目を選択します。"
    - en: "`CROSS_COMPILE=aarch64-linux-gnu-`"
      key: true
      noteEn: The prefix that is put before `gcc`, `ld` and the other tools.
      noteJa: "`gcc` や `ld` などのツール名の前に付ける接頭辞です。"
    - en: "`HOSTCC=aarch64-linux-gnu-gcc`"
      noteEn: "`HOSTCC` compiles the build's own utilities, which must run on the workstation."
      noteJa: "`HOSTCC` は、ワークステーション上で動かすビルド用ユーティリティのコンパイラーです。"
    - en: "`EXTRAVERSION=-arm64`"
      noteEn: Only adds text to the release string.
      noteJa: リリース文字列に文字を追加するだけです。
  explanationEn: By default the top-level `Makefile` builds for the machine that it runs on. `ARCH` chooses another architecture and `CROSS_COMPILE` its toolchain. Give both to every `make` call, including the configuration step.
  explanationJa: 最上位の `Makefile` は、デフォルトでは実行中のマシン向けにビルドします。`ARCH` で別のアーキテクチャを、`CROSS_COMPILE` でそのツールチェーンを指定します。設定の段階も含め、すべての `make` の実行で両方を指定します。

- id: 201.2-config-tristate
  area: tailoring kernel options
  en: A kernel is built from this `.config` and booted without an initramfs. The disk driver is built in. Which filesystem can it mount as its root?
  ja: この `.config` でビルドしたカーネルを initramfs なしで起動します。ディスクのドライバーは組み込み済みです。ルートとしてマウントできるファイルシステムはどれですか。
  listing: |
    CONFIG_EXT4_FS=m
    # CONFIG_JFS_FS is not set
    CONFIG_XFS_FS=y
    CONFIG_BTRFS_FS=m
    CONFIG_BTRFS_FS_POSIX_ACL=y
  options:
    - en: XFS
      key: true
      noteEn: "`y` compiles the driver into the kernel image."
      noteJa: "`y` のため、ドライバーはカーネルイメージに組み込まれます。"
    - en: ext4
      noteEn: Its module would be stored on the filesystem that is not yet mounted.
      noteJa: モジュールが、まだマウントされていないファイルシステム上に置かれてしまいます。
    - en: Btrfs
      noteEn: The `y` on the ACL line only adds a feature to the Btrfs module.
      noteJa: ACL の行の `y` は、Btrfs のモジュールに機能を追加するだけです。
    - en: JFS
      noteEn: An option that is not set is not compiled at all.
      noteJa: "`is not set` の項目は、まったくコンパイルされません。"
  explanationEn: In `.config`, `y` builds a feature in, `m` builds it as a loadable module, and `is not set` leaves it out. Whatever is needed to mount the root filesystem must be built in or be supplied by an initramfs.
  explanationJa: "`.config` では、`y` は組み込み、`m` はローダブルモジュール、`is not set` は無効を表します。ルートファイルシステムのマウントに必要な機能は、組み込むか initramfs で提供する必要があります。"

- id: 201.2-oldconfig-prompts
  area: kernel build targets
  en: You copied the previous kernel's `.config` into a newer tree and ran `make` with one target. It filled in the existing answers by itself, and waits for input only at lines marked `(NEW)`. Which target was it?
  ja: 以前のカーネルの `.config` を新しいツリーにコピーし、あるターゲットで `make` を実行しました。既存の項目には自動的に回答され、`(NEW)` の付いた行でだけ入力を求められます。どのターゲットですか。
  listing: |
    *
    * Restart config...
    *
    *
    * IO Schedulers
    *
    Deadline I/O scheduler (IOSCHED_DEADLINE) [Y/n/m/?] y
    CFQ I/O scheduler (IOSCHED_CFQ) [Y/n/m/?] y
    ...
    Kyber I/O scheduler (MQ_IOSCHED_KYBER) [Y/n/m/?] (NEW)
  options:
    - en: "`oldconfig`"
      key: true
      noteEn: Keeps the existing answers and asks about new options only.
      noteJa: 既存の設定を引き継ぎ、新しい項目だけを質問します。
    - en: "`config`"
      noteEn: Stops for an answer at every option, old or new.
      noteJa: 新旧を問わず、すべての項目で入力を求めます。
    - en: "`olddefconfig`"
      noteEn: Gives new options their defaults without asking.
      noteJa: 質問せずに、新しい項目をデフォルト値にします。
    - en: "`defconfig`"
      noteEn: Replaces `.config` with the architecture's defaults.
      noteJa: "`.config` をアーキテクチャのデフォルト設定で置き換えます。"
  explanationEn: "`make oldconfig` carries a configuration over to a newer source tree. At each prompt the capital letter is the default, and `?` shows the help text. The previous file is kept as `.config.old`."
  explanationJa: "`make oldconfig` は、既存の設定を新しいソースツリーに引き継ぎます。各プロンプトでは大文字がデフォルト値で、`?` を入力するとヘルプが表示されます。以前のファイルは `.config.old` として残ります。"

- id: 201.2-graphical-config-targets
  area: tailoring kernel options
  en: You are logged in to a build server over SSH, with no X forwarding or other graphical display. Which commands cannot show their configuration interface?
  ja: ビルドサーバーに SSH でログインしています。X 転送などのグラフィカルな表示環境はありません。設定画面を表示できないコマンドはどれですか。
  options:
    - en: "`make xconfig`"
      key: true
      noteEn: Opens a window with the Qt toolkit.
      noteJa: Qt ツールキットでウィンドウを開きます。
    - en: "`make gconfig`"
      key: true
      noteEn: Opens a window with the GTK toolkit.
      noteJa: GTK ツールキットでウィンドウを開きます。
    - en: "`make menuconfig`"
      noteEn: Draws its menus in the terminal with ncurses.
      noteJa: ncurses を使い、端末内にメニューを表示します。
    - en: "`make config`"
      noteEn: Asks one question after another as plain text.
      noteJa: テキストで1項目ずつ順に質問します。
  explanationEn: All four targets edit the same `.config` and differ only in their interface. `xconfig` and `gconfig` need a graphical display and their toolkit's development files. `menuconfig` needs only a terminal and the ncurses development files.
  explanationJa: 4つのターゲットはどれも同じ `.config` を編集し、違いはインターフェースだけです。`xconfig` と `gconfig` には、グラフィカルな表示環境と各ツールキットの開発用ファイルが必要です。`menuconfig` は、端末と ncurses の開発用ファイルがあれば使えます。

- id: 201.2-clean-keeps-config
  area: kernel build targets
  en: The disk is almost full after a kernel build. You want to delete the object files but keep the `.config` that took you an hour to tune. Which command do you run?
  ja: カーネルのビルド後、ディスクがほぼ満杯になりました。オブジェクトファイルは削除し、1時間かけて調整した `.config` は残したいと考えています。どのコマンドを実行しますか。
  options:
    - en: "`make clean`"
      key: true
      noteEn: Removes most generated files and leaves the configuration.
      noteJa: 生成されたファイルの大半を削除し、設定は残します。
    - en: "`make mrproper`"
      noteEn: Removes all generated files, including `.config`.
      noteJa: "`.config` を含め、生成されたファイルをすべて削除します。"
    - en: "`make distclean`"
      noteEn: Does what `mrproper` does, and removes editor backups and patch leftovers too.
      noteJa: "`mrproper` の処理に加え、エディターのバックアップやパッチの残骸も削除します。"
    - en: "`make allnoconfig`"
      noteEn: Overwrites `.config`, answering no wherever it can.
      noteJa: 可能な項目をすべて無効にして、`.config` を上書きします。
  explanationEn: The cleaning targets go further in the order `clean`, `mrproper`, `distclean`. Only `clean` keeps `.config` and enough files to build external modules. Copy `.config` out of the tree before using the other two.
  explanationJa: クリーンアップのターゲットは、`clean`、`mrproper`、`distclean` の順に削除範囲が広がります。`.config` と外部モジュールのビルドに必要なファイルを残すのは `clean` だけです。他の2つを使う前には、`.config` をツリーの外にコピーしておきます。

- id: 201.2-make-all-products
  area: compiling image and modules
  en: "`make all` has just finished in a configured x86 source tree with module support. What has it produced?"
  ja: モジュール機能を有効にして設定した x86 のソースツリーで、`make all` が完了しました。作成されたものはどれですか。
  options:
    - en: A `bzImage` inside the source tree
      ja: ソースツリー内の `bzImage`
      key: true
      noteEn: The compressed image is the default image target on x86.
      noteJa: x86 では、この圧縮イメージがデフォルトのターゲットです。
    - en: "`.ko` files inside the source tree"
      ja: ソースツリー内の `.ko` ファイル
      key: true
      noteEn: Each module is built next to its source files.
      noteJa: 各モジュールは、そのソースファイルと同じ場所に作成されます。
    - en: A new directory in `/lib/modules/`
      ja: "`/lib/modules/` 内の新しいディレクトリ"
      noteEn: "`make modules_install` creates that."
      noteJa: これを作成するのは `make modules_install` です。
    - en: An initramfs image in `/boot/`
      ja: "`/boot/` 内の initramfs イメージ"
      noteEn: A distribution tool makes that after the modules are installed.
      noteJa: モジュールのインストール後に、ディストリビューションのツールで作成します。
  explanationEn: Since 2.6, `make all`, or plain `make`, builds `vmlinux`, the boot image and the modules, so separate `make bzImage` and `make modules` steps are optional. It installs nothing, and does not need root.
  explanationJa: 2.6 以降、`make all`（または引数なしの `make`）は `vmlinux`、起動イメージ、モジュールをビルドするため、`make bzImage` と `make modules` を個別に実行する必要はありません。インストールは行わず、root 権限も不要です。

- id: 201.2-zimage-target-removed
  area: compiling image and modules
  en: An old build script fails like this in a configured 4.19 tree on x86-64. Which target should it use to build the compressed boot image?
  ja: x86-64 上の設定済みの 4.19 のツリーで、古いビルドスクリプトがこのように失敗します。圧縮された起動イメージをビルドするには、どのターゲットを使うべきですか。
  listing: |
    $ make zImage
    make: *** No rule to make target 'zImage'.  Stop.
  options:
    - en: "`bzImage`"
      key: true
      noteEn: Builds the compressed x86 image, without the modules.
      noteJa: x86 の圧縮イメージをビルドします。モジュールはビルドしません。
    - en: "`vmlinux`"
      noteEn: Stops at the uncompressed ELF kernel.
      noteJa: 非圧縮の ELF 形式のカーネルまでをビルドします。
    - en: "`vmlinuz`"
      noteEn: The name of the installed file, which is not an x86 target.
      noteJa: インストール後のファイル名であり、x86 のターゲットではありません。
    - en: "`uImage`"
      noteEn: An image for the U-Boot loader, on architectures such as 32-bit ARM.
      noteJa: 32 ビット ARM などで使われる、U-Boot 用のイメージです。
  explanationEn: Image targets are defined by each architecture's `Makefile` under `arch/`. x86 dropped `zImage` during the 2.6 series, leaving `bzImage`. `make help` lists the targets of the current architecture.
  explanationJa: イメージのターゲットは、`arch/` 以下にあるアーキテクチャごとの `Makefile` で定義されます。x86 では 2.6 系の途中で `zImage` が廃止され、`bzImage` が残りました。現在のアーキテクチャで使えるターゲットは `make help` で確認できます。

- id: 201.2-image-path-in-tree
  area: kernel source tree
  en: You install a freshly built x86-64 kernel by hand. Which file of the source tree do you copy to `/boot/vmlinuz-4.19.20`?
  ja: ビルドしたばかりの x86-64 カーネルを手作業でインストールします。ソースツリーのどのファイルを `/boot/vmlinuz-4.19.20` にコピーしますか。
  options:
    - en: "`arch/x86/boot/bzImage`"
      key: true
      noteEn: The boot image for both 32-bit and 64-bit x86.
      noteJa: 32 ビットと 64 ビットの x86 に共通する起動イメージの場所です。
    - en: "`kernel/bzImage`"
      noteEn: "`kernel/` holds core code such as the scheduler, and no image."
      noteJa: "`kernel/` にあるのはスケジューラーなどの中核のコードで、イメージはありません。"
    - en: "`arch/x86/boot/setup.bin`"
      noteEn: Only the real-mode set-up code that forms the start of the image.
      noteJa: イメージの先頭部分になる、リアルモードのセットアップコードだけです。
    - en: "`init/vmlinuz`"
      noteEn: "`init/` holds the source of the kernel's start-up code, and no image."
      noteJa: "`init/` にあるのはカーネルの初期化コードのソースで、イメージはありません。"
  explanationEn: Everything that depends on the processor, including the boot image, is under `arch/`. A manual installation copies `bzImage`, and usually `System.map` and `.config`, to `/boot/` with the release added to each name.
  explanationJa: 起動イメージを含め、プロセッサーに依存するものはすべて `arch/` 以下にあります。手作業のインストールでは、`bzImage` と、通常は `System.map` と `.config` も、名前にリリースを付けて `/boot/` にコピーします。

- id: 201.2-kconfig-dependency
  area: kernel source tree
  en: A vendor patch adds this entry to a `Kconfig` file in the source tree. Your `.config` has `CONFIG_I2C=m`. Which values can you choose for the new option?
  ja: ベンダーのパッチにより、ソースツリーの `Kconfig` ファイルにこの項目が追加されました。`.config` には `CONFIG_I2C=m` と設定されています。新しい項目に選択できる値はどれですか。
  listing: |
    config SENSORS_ACME
            tristate "Acme temperature sensor"
            depends on I2C
            help
              Driver for the Acme I2C temperature sensor.
  options:
    - en: "`m` or `n`"
      ja: "`m` または `n`"
      key: true
      noteEn: A dependency that is a module limits the option to a module.
      noteJa: 依存先がモジュールの場合、この項目もモジュールまでに制限されます。
    - en: "`y` or `n`"
      ja: "`y` または `n`"
      noteEn: These are the values of an option of type `bool`.
      noteJa: "`bool` 型の項目で選べる値です。"
    - en: "`y`, `m` or `n`"
      ja: "`y`、`m`、`n` のいずれか"
      noteEn: All three are offered only with `CONFIG_I2C=y`.
      noteJa: 3つとも選べるのは `CONFIG_I2C=y` の場合だけです。
    - en: Only `n`
      ja: "`n` のみ"
      noteEn: The option is hidden and off when I2C is not set.
      noteJa: I2C が無効の場合は、この項目は表示されず無効になります。
  explanationEn: The `Kconfig` files throughout the tree define the options and their dependencies, and `.config` records your answers. A `tristate` option can be no higher than what it depends on, since built-in code cannot call a module. The configuration tools enforce this, which is why they are safer than editing `.config`.
  explanationJa: ツリー内の各 `Kconfig` ファイルが設定項目と依存関係を定義し、選んだ値は `.config` に記録されます。組み込みのコードからはモジュールを呼び出せないため、`tristate` の項目は依存先より上の値にできません。設定ツールはこの制約を守るので、`.config` を直接編集するより安全です。

- id: 201.2-localmodconfig-side-effect
  area: tailoring kernel options
  en: You ran `make localmodconfig` on a laptop and built the kernel. It boots, but it has no driver for a USB serial adapter that works with the distribution's kernel. What is the most likely reason?
  ja: ノート PC で `make localmodconfig` を実行し、カーネルをビルドしました。起動はしますが、ディストリビューションのカーネルでは使える USB シリアルアダプターのドライバーがありません。最も可能性の高い理由はどれですか。
  options:
    - en: Its module was not loaded at the time
      ja: 設定時にそのモジュールがロードされていなかった
      key: true
      noteEn: Modules that `lsmod` does not list are switched off.
      noteJa: "`lsmod` に表示されないモジュールは無効にされます。"
    - en: The target turns off loadable module support
      ja: このターゲットはローダブルモジュール機能を無効にする
      noteEn: Module support stays on, and the loaded drivers remain modules.
      noteJa: モジュール機能は有効のままで、ロード済みのドライバーもモジュールとして残ります。
    - en: The target keeps only the modules named in `/etc/modules`
      ja: このターゲットは `/etc/modules` に書かれたモジュールだけを残す
      noteEn: That file lists modules to load at boot, and the build does not read it.
      noteJa: これは起動時にロードするモジュールの一覧で、ビルドでは参照されません。
    - en: The target leaves out every hot-pluggable bus
      ja: このターゲットはホットプラグ対応のバスをすべて除外する
      noteEn: USB drivers that were in use at the time are kept.
      noteJa: 設定時に使われていた USB のドライバーは残ります。
  explanationEn: "`make localmodconfig` starts from the current configuration and disables the modules that are not loaded, which shortens the build greatly. Connect every device and use every filesystem that you need before running it."
  explanationJa: "`make localmodconfig` は現在の設定を基に、ロードされていないモジュールを無効にするため、ビルド時間を大幅に短縮できます。実行前に、必要なデバイスをすべて接続し、必要なファイルシステムも使用しておきます。"

- id: 201.2-build-step-order
  area: installing image and modules
  en: On a distribution where `make install` also generates the initramfs, which order of targets builds and installs a working modular kernel?
  ja: "`make install` が initramfs の生成も行うディストリビューションで、モジュールを使うカーネルを正しくビルドしてインストールできるターゲットの順序はどれですか。"
  options:
    - en: "`oldconfig`, `all`, `modules_install`, `install`"
      key: true
      noteEn: The modules are in place when the initramfs is generated.
      noteJa: initramfs の生成時に、モジュールが配置済みになります。
    - en: "`oldconfig`, `modules_install`, `all`, `install`"
      noteEn: "`modules_install` compiles nothing, so it has no modules to copy yet."
      noteJa: "`modules_install` はコンパイルを行わないため、この時点ではコピーするモジュールがありません。"
    - en: "`oldconfig`, `bzImage`, `modules`, `install`"
      noteEn: The modules are compiled but never copied to `/lib/modules/`.
      noteJa: モジュールはコンパイルされますが、`/lib/modules/` にコピーされません。
    - en: "`oldconfig`, `mrproper`, `all`, `modules_install`, `install`"
      noteEn: "`mrproper` deletes the configuration that was just made."
      noteJa: "`mrproper` が、作成したばかりの設定を削除してしまいます。"
  explanationEn: Configure, compile, install the modules, then install the image. `make install` calls the distribution's `installkernel` script, which copies the image to `/boot/` and usually builds the initramfs from `/lib/modules/VERSION/` and updates the bootloader.
  explanationJa: 設定、コンパイル、モジュールのインストール、イメージのインストールの順に行います。`make install` はディストリビューションの `installkernel` スクリプトを呼び出します。このスクリプトはイメージを `/boot/` にコピーし、通常は `/lib/modules/VERSION/` を基にした initramfs の作成とブートローダーの更新も行います。

- id: 201.2-modules-install-depmod
  area: installing image and modules
  en: What does the last step in this output do?
  ja: この出力の最後の処理は何を行っていますか。
  listing: |
    # make modules_install
      INSTALL drivers/net/ethernet/intel/e1000e/e1000e.ko
      INSTALL fs/fat/fat.ko
      INSTALL fs/fat/vfat.ko
      DEPMOD  4.19.20
  options:
    - en: It indexes the module dependencies
      ja: 依存関係のインデックスを作る
      key: true
      noteEn: "`depmod` writes `modules.dep` and related files in `/lib/modules/4.19.20/`."
      noteJa: "`depmod` が `/lib/modules/4.19.20/` に `modules.dep` などを作成します。"
    - en: It loads the new modules into the running kernel
      ja: 新しいモジュールを実行中のカーネルにロードする
      noteEn: Installation loads nothing. These modules belong to the new kernel.
      noteJa: インストールでは何もロードされません。これらは新しいカーネル用のモジュールです。
    - en: It deletes the modules of older kernels
      ja: 古いカーネルのモジュールを削除する
      noteEn: Every release keeps its own directory in `/lib/modules/`.
      noteJa: "`/lib/modules/` には、リリースごとのディレクトリがそのまま残ります。"
    - en: It packs the modules into an initramfs
      ja: モジュールを initramfs に格納する
      noteEn: That is the job of `mkinitramfs`, `mkinitrd` or `dracut`.
      noteJa: これは `mkinitramfs`、`mkinitrd`、`dracut` の役割です。
  explanationEn: "`make modules_install` copies the `.ko` files under `/lib/modules/VERSION/kernel/` and then runs `depmod` for that version. `modprobe` relies on the resulting index. You need to run `depmod` yourself only after adding or removing module files by hand."
  explanationJa: "`make modules_install` は `.ko` ファイルを `/lib/modules/VERSION/kernel/` 以下にコピーし、そのバージョンに対して `depmod` を実行します。`modprobe` はこのインデックスを利用します。自分で `depmod` を実行する必要があるのは、モジュールファイルを手作業で追加・削除したときです。"

- id: 201.2-binary-rpm-target
  area: kernel build targets
  en: You want to distribute a custom 4.19 kernel to RHEL servers as RPM packages, and you do not want a source RPM to be built. Which command do you run?
  ja: 独自の 4.19 カーネルを RPM パッケージにして RHEL サーバーに配布します。ソース RPM は作成したくありません。どのコマンドを実行しますか。
  options:
    - en: "`make binrpm-pkg`"
      key: true
      noteEn: Builds binary RPM packages only.
      noteJa: バイナリの RPM パッケージだけを作成します。
    - en: "`make rpm-pkg`"
      noteEn: Builds a source RPM as well as the binary ones.
      noteJa: バイナリ RPM に加えて、ソース RPM も作成します。
    - en: "`make deb-pkg`"
      noteEn: Builds source and binary packages for Debian systems.
      noteJa: Debian 系向けのソースパッケージとバイナリパッケージを作成します。
    - en: "`make tarbz2-pkg`"
      noteEn: Packs the built kernel into a tar archive compressed with `bzip2`.
      noteJa: ビルドしたカーネルを、`bzip2` で圧縮した tar アーカイブにまとめます。
  explanationEn: The `-pkg` targets compile the kernel and package the image with its modules, so that the package manager can install and remove them. `rpm-pkg` and `deb-pkg` include a source package. `binrpm-pkg` and `bindeb-pkg` skip it.
  explanationJa: "`-pkg` で終わるターゲットは、カーネルをコンパイルしてイメージとモジュールをパッケージ化し、パッケージマネージャーで導入・削除できるようにします。`rpm-pkg` と `deb-pkg` はソースパッケージも作成します。`binrpm-pkg` と `bindeb-pkg` は作成しません。"

- id: 201.2-grub-entry-old-initrd
  area: bootloader entry for kernel
  en: On Debian, you copied a new kernel image to `/boot/` by hand and regenerated the GRUB 2 menu as shown. What does the new menu offer for 4.19.20?
  ja: Debian で、新しいカーネルイメージを手作業で `/boot/` にコピーし、このように GRUB 2 のメニューを再生成しました。新しいメニューで、4.19.20 のエントリはどうなっていますか。
  listing: |
    # update-grub
    Generating grub configuration file ...
    Found linux image: /boot/vmlinuz-4.19.20
    Found linux image: /boot/vmlinuz-4.9.0-8-amd64
    Found initrd image: /boot/initrd.img-4.9.0-8-amd64
    done
  options:
    - en: An entry that loads the kernel without an initramfs
      ja: initramfs を使わずに、カーネルだけをロードする
      key: true
      noteEn: No `Found initrd image` line follows that kernel, so its entry has no `initrd` line.
      noteJa: このカーネルの直後に `Found initrd image` の行がないため、エントリに `initrd` 行はありません。
    - en: An entry that loads the initramfs of the older kernel
      ja: 古いカーネル用の initramfs をロードする
      noteEn: That image is paired only with the kernel of the same version.
      noteJa: そのイメージは、同じバージョンのカーネルにだけ対応付けられます。
    - en: An entry that loads a newly generated initramfs
      ja: 新しく生成された initramfs をロードする
      noteEn: "`update-grub` only looks for existing images and creates none."
      noteJa: "`update-grub` は既存のイメージを探すだけで、作成はしません。"
    - en: No entry, until a matching initramfs exists
      ja: 対応する initramfs がないため作成されない
      noteEn: Every kernel that is found gets an entry, since an initramfs is optional.
      noteJa: initramfs は必須ではないため、見つかったカーネルにはすべてエントリが作成されます。
  explanationEn: "`grub-mkconfig`, which `update-grub` runs, pairs the files in `/boot/` by their version suffix. A kernel with no matching initramfs still gets an entry, and can mount its root only if the necessary drivers are built in. Otherwise run `update-initramfs -c -k 4.19.20` and generate the menu again."
  explanationJa: "`update-grub` が実行する `grub-mkconfig` は、`/boot/` のファイルを末尾のバージョンで対応付けます。対応する initramfs がないカーネルにもエントリは作成されますが、ルートをマウントできるのは必要なドライバーが組み込まれている場合だけです。組み込まれていない場合は、`update-initramfs -c -k 4.19.20` を実行してからメニューを再生成します。"

- id: 201.2-add-kernel-to-grub-menu
  area: bootloader entry for kernel
  en: On Debian with GRUB 2, you installed the files of a 4.19.20 kernel by hand. After `update-grub`, the menu still offers only the old kernel. Why?
  ja: GRUB 2 を使う Debian で、4.19.20 カーネルのファイルを手作業でインストールしました。`update-grub` の実行後も、メニューには古いカーネルしか表示されません。なぜですか。
  listing: |
    $ ls -1 /boot
    bzImage-4.19.20
    config-4.9.0-8-amd64
    grub
    initrd.img-4.19.20
    initrd.img-4.9.0-8-amd64
    System.map-4.9.0-8-amd64
    vmlinuz-4.9.0-8-amd64
  options:
    - en: The image is not named `vmlinuz-4.19.20`
      ja: イメージの名前が `vmlinuz-4.19.20` になっていない
      key: true
      noteEn: The script looks for names such as `vmlinuz-*`, and `bzImage-*` is not among them.
      noteJa: スクリプトは `vmlinuz-*` などの名前を探し、`bzImage-*` は対象にしません。
    - en: There is no `System.map-4.19.20`
      ja: "`System.map-4.19.20` がない"
      noteEn: The symbol table helps with debugging and is not needed for an entry.
      noteJa: シンボルテーブルはデバッグ用で、エントリの作成には不要です。
    - en: There is no `config-4.19.20`
      ja: "`config-4.19.20` がない"
      noteEn: The copy of the configuration is optional.
      noteJa: 設定のコピーは、なくてもかまいません。
    - en: "`grub-install` has not been run again"
      ja: "`grub-install` を再実行していない"
      noteEn: That installs GRUB's own boot code, which a new kernel does not change.
      noteJa: GRUB 自体の起動コードを書き込むコマンドで、カーネルの追加時には不要です。
  explanationEn: "`update-grub` runs `grub-mkconfig`, whose `/etc/grub.d/10_linux` script finds kernels by file name. It takes the version from the name and adds the initramfs with the same version. Rename the image and generate the menu again."
  explanationJa: "`update-grub` は `grub-mkconfig` を実行し、その `/etc/grub.d/10_linux` スクリプトがファイル名でカーネルを探します。名前からバージョンを取り出し、同じバージョンの initramfs を組み合わせます。イメージの名前を変更し、メニューを再生成します。"

- id: 201.2-initramfs-tool-syntax
  area: dracut (awareness)
  en: Which commands create `/boot/new.img` as the initial RAM disk for kernel 2.6.32, each on a Red Hat or Debian system that provides the tool?
  ja: カーネル 2.6.32 用の初期 RAM ディスクを `/boot/new.img` として作成するコマンドはどれですか。それぞれ、そのツールを備えた Red Hat 系または Debian 系のシステムで実行するものとします。
  options:
    - en: "`mkinitrd /boot/new.img 2.6.32`"
      key: true
      noteEn: Red Hat's traditional tool takes the image and then the version.
      noteJa: Red Hat 系の従来のツールで、イメージ、バージョンの順に指定します。
    - en: "`dracut /boot/new.img 2.6.32`"
      key: true
      noteEn: The successor to `mkinitrd` takes the same two operands.
      noteJa: "`mkinitrd` の後継で、同じ2つの引数を取ります。"
    - en: "`mkinitramfs /boot/new.img 2.6.32`"
      noteEn: Debian's tool requires `-o` before the output file.
      noteJa: Debian 系のこのツールでは、出力ファイルの前に `-o` が必要です。
    - en: "`depmod /boot/new.img 2.6.32`"
      noteEn: "`depmod` writes module indexes, not images."
      noteJa: "`depmod` が作成するのはモジュールのインデックスで、イメージではありません。"
  explanationEn: Red Hat systems used `mkinitrd IMAGE VERSION` until `dracut` replaced it in RHEL 6. `dracut` assembles an initramfs from its own modules and uses udev to find the root device. Debian uses `mkinitramfs -o IMAGE VERSION`, usually through `update-initramfs`.
  explanationJa: Red Hat 系では `mkinitrd IMAGE VERSION` が使われていましたが、RHEL 6 で `dracut` に置き換えられました。`dracut` は独自のモジュールを組み合わせて initramfs を作り、ルートデバイスの検出に udev を使います。Debian 系では `mkinitramfs -o IMAGE VERSION` を、通常は `update-initramfs` 経由で使います。

- id: 201.2-initramfs-compression
  area: tailoring kernel options
  en: A custom kernel was built with these settings. Which program can you compress its initramfs with?
  ja: この設定で独自のカーネルをビルドしました。その initramfs の圧縮に使えるプログラムはどれですか。
  listing: |
    CONFIG_KERNEL_BZIP2=y
    CONFIG_BLK_DEV_INITRD=y
    CONFIG_RD_GZIP=y
    # CONFIG_RD_BZIP2 is not set
    # CONFIG_RD_XZ is not set
    # CONFIG_RD_LZ4 is not set
    CONFIG_MODULE_COMPRESS_XZ=y
  options:
    - en: "`gzip`"
      key: true
      noteEn: "`CONFIG_RD_GZIP` builds in a gzip decompressor for the RAM disk."
      noteJa: "`CONFIG_RD_GZIP` により、RAM ディスク用の gzip 展開機能が組み込まれます。"
    - en: "`bzip2`"
      noteEn: "`CONFIG_KERNEL_BZIP2` applies to the kernel image only."
      noteJa: "`CONFIG_KERNEL_BZIP2` の対象はカーネルイメージだけです。"
    - en: "`xz`"
      noteEn: "`CONFIG_MODULE_COMPRESS_XZ` applies to installed module files only."
      noteJa: "`CONFIG_MODULE_COMPRESS_XZ` の対象は、インストールされるモジュールファイルだけです。"
    - en: "`lz4`"
      noteEn: This would need `CONFIG_RD_LZ4=y`.
      noteJa: これを使うには `CONFIG_RD_LZ4=y` が必要です。
  explanationEn: An initramfs is a cpio archive, usually compressed, that the kernel itself unpacks. The `CONFIG_RD_*` options decide which formats it can read, independently of how the image and the modules are compressed. With any other format, unpacking fails at boot.
  explanationJa: initramfs は通常は圧縮された cpio アーカイブで、カーネル自身が展開します。読み込める形式は `CONFIG_RD_*` で決まり、イメージやモジュールの圧縮方式とは無関係です。それ以外の形式では、起動時の展開に失敗します。

- id: 201.2-dkms-status-reading
  area: DKMS module builds
  en: What does this output say about the `acme` driver for kernel `5.10.0-21-amd64`?
  ja: この出力から、カーネル `5.10.0-21-amd64` 用の `acme` ドライバーについて何が分かりますか。
  listing: |
    # dkms status
    acme/1.4, 5.10.0-20-amd64, x86_64: installed
    acme/1.4, 5.10.0-21-amd64, x86_64: built
  options:
    - en: It is compiled, but not yet in `/lib/modules/`
      ja: コンパイル済みだが、`/lib/modules/` には未配置である
      key: true
      noteEn: The result waits under `/var/lib/dkms/` until `dkms install` copies it.
      noteJa: "`dkms install` でコピーされるまで、成果物は `/var/lib/dkms/` 以下にあります。"
    - en: It is built into that kernel's image
      ja: そのカーネルのイメージに組み込まれている
      noteEn: DKMS only produces loadable modules.
      noteJa: DKMS が作成するのはローダブルモジュールだけです。
    - en: Its source is registered, but not yet compiled
      ja: ソースは登録済みだが、まだコンパイルされていない
      noteEn: That state is shown as `added`.
      noteJa: その状態は `added` と表示されます。
    - en: It is ready for `modprobe` once that kernel boots
      ja: そのカーネルで起動すれば、すぐに `modprobe` でロードできる
      noteEn: That state is shown as `installed`.
      noteJa: その状態は `installed` と表示されます。
  explanationEn: A DKMS module passes through `added`, `built` and `installed`, and the last two are tracked for each kernel. Here `dkms install acme/1.4 -k 5.10.0-21-amd64` is still needed before booting the newer kernel.
  explanationJa: DKMS のモジュールは `added`、`built`、`installed` の順に状態が進み、後の2つはカーネルごとに管理されます。この場合、新しいカーネルで起動する前に `dkms install acme/1.4 -k 5.10.0-21-amd64` が必要です。

- id: 201.2-dkms-source-directory
  area: DKMS module builds
  en: A vendor's driver source comes with this `dkms.conf`. In which directory does `dkms add -m acme -v 1.4` expect the source and this file?
  ja: ベンダーのドライバーのソースに、この `dkms.conf` が付属しています。`dkms add -m acme -v 1.4` を実行するには、ソースとこのファイルをどのディレクトリに置きますか。
  listing: |
    PACKAGE_NAME="acme"
    PACKAGE_VERSION="1.4"
    BUILT_MODULE_NAME[0]="acme_hba"
    DEST_MODULE_LOCATION[0]="/kernel/drivers/scsi"
    AUTOINSTALL="yes"
  options:
    - en: "`/usr/src/acme-1.4/`"
      key: true
      noteEn: The package name and version, joined by a hyphen.
      noteJa: パッケージ名とバージョンをハイフンでつないだ名前です。
    - en: "`/usr/src/acme_hba-1.4/`"
      noteEn: "`BUILT_MODULE_NAME` names the resulting `.ko` file, not the directory."
      noteJa: "`BUILT_MODULE_NAME` は生成される `.ko` ファイルの名前で、ディレクトリ名ではありません。"
    - en: "`/var/lib/dkms/acme/1.4/`"
      noteEn: DKMS creates this directory itself for its builds.
      noteJa: DKMS がビルド用に自分で作成するディレクトリです。
    - en: "`/usr/src/linux/drivers/scsi/`"
      noteEn: This holds in-tree drivers. DKMS keeps its sources outside the kernel tree.
      noteJa: カーネル付属のドライバーの場所です。DKMS のソースはカーネルツリーの外に置きます。
  explanationEn: DKMS (Dynamic Kernel Module Support) reads a module's source and `dkms.conf` from `/usr/src/NAME-VERSION/` and builds under `/var/lib/dkms/`. Because the source stays on the system, the module can be rebuilt for each new kernel.
  explanationJa: DKMS（Dynamic Kernel Module Support）は、モジュールのソースと `dkms.conf` を `/usr/src/NAME-VERSION/` から読み込み、`/var/lib/dkms/` 以下でビルドします。ソースがシステムに残るため、新しいカーネルごとにモジュールを再ビルドできます。

- id: 201.2-dkms-automatic-rebuild
  area: DKMS module builds
  en: An out-of-tree driver is registered with DKMS, and the compiler is installed. What else is needed for the driver to be rebuilt automatically for a new distribution kernel?
  ja: カーネルツリー外のドライバーを DKMS に登録済みで、コンパイラーもインストールされています。ディストリビューションの新しいカーネル用に自動で再ビルドされるには、ほかに何が必要ですか。
  options:
    - en: The build headers of the new kernel
      ja: 新しいカーネルのビルド用ヘッダー
      key: true
      noteEn: They come in `linux-headers-VERSION` on Debian and `kernel-devel` on Red Hat.
      noteJa: Debian 系では `linux-headers-VERSION`、Red Hat 系では `kernel-devel` に含まれます。
    - en: '`AUTOINSTALL="yes"` in `dkms.conf`'
      ja: '`dkms.conf` の `AUTOINSTALL="yes"`'
      key: true
      noteEn: This marks the module for the automatic run that follows a kernel installation.
      noteJa: カーネルのインストール後に行われる自動処理の対象にする設定です。
    - en: The module's name in `/etc/modules`
      ja: "`/etc/modules` へのモジュール名の記述"
      noteEn: This loads an existing module at boot and builds nothing.
      noteJa: 既存のモジュールを起動時にロードする設定で、ビルドは行いません。
    - en: A full source tree in `/usr/src/linux/`
      ja: "`/usr/src/linux/` の完全なソースツリー"
      noteEn: External modules compile against the headers and build files alone.
      noteJa: 外部モジュールは、ヘッダーとビルド用ファイルだけでコンパイルできます。
  explanationEn: A module is compiled for one kernel release, so an out-of-tree driver needs a new build after an upgrade. DKMS does that for modules with `AUTOINSTALL` set, using the headers at `/lib/modules/VERSION/build`. Missing headers are the usual reason that a driver disappears after an upgrade.
  explanationJa: モジュールは特定のカーネルリリース向けにコンパイルされるため、ツリー外のドライバーはカーネルの更新後に再ビルドが必要です。DKMS は `AUTOINSTALL` が設定されたモジュールを、`/lib/modules/VERSION/build` のヘッダーを使って再ビルドします。更新後にドライバーが使えなくなる原因の多くは、ヘッダーの不足です。

- id: 201.2-load-module-at-boot
  area: module settings files
  en: In your new kernel, `br_netfilter` is a module and is no longer built in. No device triggers its loading. How do you have a systemd host load it at every boot?
  ja: 新しいカーネルでは、`br_netfilter` が組み込みではなくモジュールになりました。ロードのきっかけになるデバイスはありません。systemd のホストで起動のたびにロードするにはどうしますか。
  options:
    - en: Put its name in `/etc/modules-load.d/br.conf`
      ja: "`/etc/modules-load.d/br.conf` に名前を書く"
      key: true
      noteEn: "`systemd-modules-load.service` loads each module that is listed there."
      noteJa: "`systemd-modules-load.service` が、ここに書かれた各モジュールをロードします。"
    - en: Put its name in `/etc/modprobe.d/br.conf`
      ja: "`/etc/modprobe.d/br.conf` に名前を書く"
      noteEn: These files say how a module is loaded, but do not start the loading.
      noteJa: ロード時の動作を設定するファイルで、ロード自体は行いません。
    - en: Put its name in `/etc/depmod.d/br.conf`
      ja: "`/etc/depmod.d/br.conf` に名前を書く"
      noteEn: These files set the order in which `depmod` searches directories.
      noteJa: "`depmod` がディレクトリを検索する順序を設定するファイルです。"
    - en: Put its name in `/etc/sysctl.d/br.conf`
      ja: "`/etc/sysctl.d/br.conf` に名前を書く"
      noteEn: These files set values under `/proc/sys/`.
      noteJa: "`/proc/sys/` 以下の値を設定するファイルです。"
  explanationEn: Most drivers are loaded by udev when their device appears. Other modules are listed, one a line, in `/etc/modules-load.d/*.conf`, or in `/etc/modules` on Debian. Their parameters still belong in `/etc/modprobe.d/`.
  explanationJa: ほとんどのドライバーは、デバイスの検出時に udev がロードします。それ以外のモジュールは、`/etc/modules-load.d/*.conf`（Debian 系では `/etc/modules` も可）に1行ずつ記述します。パラメーターは `/etc/modprobe.d/` で指定します。
