- id: 201.2-make-menuconfig
  area: tailoring kernel options
  command: make
  en: At the top of the kernel source tree, open the classic ncurses interface for choosing kernel options.
  ja: カーネルソースツリーの最上位で、カーネルの設定項目を選ぶための、ncurses を使った定番の画面を開いてください。
  answers:
    - make menuconfig
  also:
    - make nconfig
  sudo: true
  explanationEn: "`menuconfig` shows the options as menus in the terminal and saves them to `.config`. Press `y`, `m` or `n` to set an option and `/` to search. `nconfig` is a newer ncurses alternative."
  explanationJa: "`menuconfig` は端末内に設定項目をメニューで表示し、結果を `.config` に保存します。`y`、`m`、`n` で値を設定し、`/` で検索します。ncurses を使う新しい画面として `nconfig` もあります。"

- id: 201.2-make-mrproper
  area: kernel build targets
  command: make
  en: At the top of the kernel source tree, delete all generated files and `.config` with one target, but keep editor backups and patch leftovers.
  ja: カーネルソースツリーの最上位で、1つのターゲットを使い、生成されたすべてのファイルと `.config` を削除してください。エディターのバックアップやパッチの残骸は残します。
  answers:
    - make mrproper
  sudo: true
  explanationEn: "`mrproper`, named after a cleaning product, returns the tree to its unconfigured state. `clean` would keep `.config`, and `distclean` would also delete files such as `*.orig` and `*.rej`."
  explanationJa: "`mrproper`（洗剤の商品名が由来）は、ツリーを設定前の状態に戻します。`clean` では `.config` が残り、`distclean` では `*.orig` や `*.rej` なども削除されます。"

- id: 201.2-running-config
  area: tailoring kernel options
  command: zcat
  en: The running kernel exposes its compressed build configuration in procfs. With a redirection and no pipe, save it decompressed as `.config` in the current directory.
  ja: 実行中のカーネルは、圧縮されたビルド設定を procfs に公開しています。パイプを使わずリダイレクトで、展開した内容をカレントディレクトリの `.config` に保存してください。
  answers:
    - zcat /proc/config.gz > «¦./».config
    - «gzip -dc¦gzip -cd¦gunzip -c» /proc/config.gz > «¦./».config
  also:
    - «gzip -d -c¦gzip -c -d¦gzip «any:--decompress¦--stdout»¦gunzip --stdout¦gunzip --to-stdout¦gunzip -dc¦gunzip -cd» /proc/config.gz > «¦./».config
    - «zcat¦gunzip¦gunzip -c¦gzip -d¦gzip -dc¦gzip -cd¦gzip -d -c» < /proc/config.gz > «¦./».config
    - sudo «zcat¦gzip -dc¦gzip -cd¦gunzip -c» /proc/config.gz > «¦./».config
  explanationEn: "`/proc/config.gz` exists when the kernel was built with `CONFIG_IKCONFIG_PROC`. `zcat`, the same as `gzip -dc`, decompresses it to standard output. Many distributions ship the same text as `/boot/config-VERSION`."
  explanationJa: "`/proc/config.gz` は、`CONFIG_IKCONFIG_PROC` を有効にしてビルドしたカーネルに存在します。`zcat` は `gzip -dc` と同じで、展開した内容を標準出力に書き出します。多くのディストリビューションでは、同じ内容が `/boot/config-VERSION` にあります。"
  run:
    setup: |
      # A tmpfs over /proc makes the check independent of the host's CONFIG_IKCONFIG_PROC.
      mount -t tmpfs tmpfs /proc
      echo CONFIG_XFS_FS=y | gzip > /proc/config.gz
    assert: expect_equal "$(cat .config)" CONFIG_XFS_FS=y

- id: 201.2-make-modules-parallel
  area: compiling image and modules
  command: make
  en: In a configured kernel tree, run the target that compiles just the features set to `m`, with `4` parallel jobs.
  ja: 設定済みのカーネルツリーで、`m` に設定した機能だけをコンパイルするターゲットを、並列ジョブ数 `4` で実行してください。
  answers:
    - make modules «-j4¦-j 4¦--jobs=4¦--jobs 4»
  also:
    - make «-j4¦-j 4¦--jobs=4¦--jobs 4» modules
  sudo: true
  explanationEn: "The `modules` target builds the `.ko` files inside the tree and installs nothing. `-j` (jobs) sets how many compilations run at once, usually about the number of CPU cores."
  explanationJa: "`modules` ターゲットはツリー内に `.ko` ファイルを作成し、インストールは行いません。`-j`（jobs）は同時に実行するコンパイルの数で、通常は CPU のコア数程度にします。"

- id: 201.2-make-modules-install
  area: installing image and modules
  command: make
  en: The kernel build has finished. From the top of the tree, run the target that copies the compiled `.ko` files to their system directory.
  ja: カーネルのビルドが完了しました。ツリーの最上位で、コンパイル済みの `.ko` ファイルをシステムの所定のディレクトリにコピーするターゲットを実行してください。
  answers:
    - make modules_install
  also:
    - make «any:«-j«¦ »«2¦4¦8¦16¦$(nproc)¦"$(nproc)"¦`nproc`»¦--jobs=«4¦8¦$(nproc)»»¦modules_install»
    - make «any:INSTALL_MOD_STRIP=1¦modules_install»
  sudo: true
  explanationEn: "`modules_install`, with an underscore, copies the modules to `/lib/modules/VERSION/` and runs `depmod`. Run it as root before `make install`."
  explanationJa: "`modules_install`（区切りはアンダースコア）は、モジュールを `/lib/modules/VERSION/` にコピーして `depmod` を実行します。`make install` の前に root で実行します。"

- id: 201.2-make-deb-pkg
  area: kernel build targets
  command: make
  en: In a configured 4.19 kernel tree, run the target that builds both source and binary Debian packages.
  ja: 設定済みの 4.19 のカーネルツリーで、Debian のソースパッケージとバイナリパッケージの両方を作成するターゲットを実行してください。
  answers:
    - make deb-pkg
  also:
    - «¦fakeroot» make «any:«-j«¦ »«2¦4¦8¦16¦$(nproc)¦"$(nproc)"¦`nproc`»¦--jobs=«4¦8¦$(nproc)»»¦deb-pkg»
    - fakeroot make deb-pkg
  sudo: true
  explanationEn: "`deb-pkg` (Debian package) compiles the kernel and writes `linux-image` and other packages to the parent directory, ready for `dpkg -i`. `bindeb-pkg` leaves out the source package."
  explanationJa: "`deb-pkg`（Debian package）はカーネルをコンパイルし、`dpkg -i` でインストールできる `linux-image` などのパッケージを親ディレクトリに作成します。`bindeb-pkg` ではソースパッケージを作成しません。"

- id: 201.2-mkinitramfs-output
  area: installing image and modules
  command: mkinitramfs
  en: With the low-level tool of Debian's initramfs-tools, write an initramfs for kernel `4.19.20` to `/boot/new.img`.
  ja: Debian の initramfs-tools の低レベルツールで、カーネル `4.19.20` 用の initramfs を `/boot/new.img` に作成してください。
  answers:
    - mkinitramfs «opts:-o=/boot/new.img¦4.19.20»
  also:
    - mkinitramfs «opts:-v¦-o=/boot/new.img¦4.19.20»
    - «/sbin¦/usr/sbin»/mkinitramfs -o /boot/new.img 4.19.20
  sudo: true
  explanationEn: "`-o` (outfile) names the image. The operand selects the modules in `/lib/modules/4.19.20/`; without it, the running kernel's are used. `update-initramfs -c -k 4.19.20` calls this tool with the standard file name."
  explanationJa: "`-o`（outfile）で出力するイメージを指定します。引数のバージョンにより `/lib/modules/4.19.20/` のモジュールが使われ、省略すると実行中のカーネルが対象になります。`update-initramfs -c -k 4.19.20` は、標準のファイル名でこのツールを呼び出します。"

- id: 201.2-copy-system-map
  area: installing image and modules
  command: cp
  en: You are installing kernel `4.19.20` by hand from the top of its build tree. With `cp`, copy its text symbol table into `/boot` under the conventional versioned name.
  ja: ビルドツリーの最上位から、カーネル `4.19.20` を手作業でインストールしています。テキスト形式のシンボルテーブルを、バージョン付きの慣例の名前で `cp` を使って `/boot` にコピーしてください。
  answers:
    - cp «¦./»System.map /boot/System.map-4.19.20
  also:
    - cp «-v¦--verbose¦-p¦-a¦-i¦-f¦«opts:«-i¦-p¦-a¦-f»¦-v»» «¦./»System.map /boot/System.map-4.19.20
  sudo: true
  explanationEn: "`System.map` lists the address of every kernel symbol and is valid for one build only. Like `vmlinuz` and `config`, it gets a hyphen and the release in `/boot/`, so that several kernels can coexist."
  explanationJa: "`System.map` はカーネルの各シンボルのアドレスの一覧で、そのビルドにだけ有効です。複数のカーネルを共存させるため、`vmlinuz` や `config` と同様に、`/boot/` ではハイフンとリリースを名前に付けます。"
  run:
    setup: |
      mkdir -p /boot
      echo 'ffffffff81000000 T _text' > System.map
      echo '0x00000000 printk vmlinux EXPORT_SYMBOL' > Module.symvers
    assert: cmp System.map /boot/System.map-4.19.20

- id: 201.2-dkms-install
  area: DKMS module builds
  command: dkms
  en: Version `1.4` of the module `acme` has been added to DKMS. With one command that names it, build it and put it in the running kernel's module directory.
  ja: モジュール `acme` のバージョン `1.4` を DKMS に追加済みです。このモジュールを指定した1つのコマンドで、ビルドから実行中のカーネルのモジュールディレクトリへの配置までを行ってください。
  answers:
    - dkms install acme/1.4
    - dkms install «any:-m acme¦-v 1.4»
  also:
    - dkms install «-m acme/1.4¦acme -v 1.4»
    - dkms install «any:«acme/1.4¦-m acme/1.4¦-m acme -v 1.4»¦«--force¦-k «$(uname -r)¦"$(uname -r)"»»»
    - dkms «-m acme/1.4¦-m acme -v 1.4» install
    - «/sbin¦/usr/sbin»/dkms install «acme/1.4¦-m acme -v 1.4»
  sudo: true
  explanationEn: "`install` builds the module first if necessary, copies it under `/lib/modules/` and runs `depmod`. Name it as `module/version`, or with `-m` (module) and `-v` (version). `-k` (kernel) selects a kernel other than the running one."
  explanationJa: "`install` は必要ならモジュールをビルドしてから `/lib/modules/` 以下にコピーし、`depmod` を実行します。対象は `module/version` の形式か、`-m`（module）と `-v`（version）で指定します。実行中以外のカーネルは `-k`（kernel）で指定します。"

- id: 201.2-depmod-other-kernel
  area: installing image and modules
  command: depmod
  en: You copied an extra module into `/lib/modules/4.19.20/` while an older kernel is running. Regenerate the module dependency files for `4.19.20`.
  ja: 古いカーネルで動作中に、`/lib/modules/4.19.20/` へモジュールを追加でコピーしました。`4.19.20` 用のモジュールの依存関係ファイルを再生成してください。
  answers:
    - depmod 4.19.20
  also:
    - depmod «opts:-a,--all¦4.19.20»
    - depmod «opts:-A,--quick¦4.19.20»
    - depmod «opts:-v,--verbose¦4.19.20»
    - depmod «opts:-a,--all¦-v,--verbose» 4.19.20
    - «/sbin¦/usr/sbin»/depmod «¦-a» 4.19.20
  sudo: true
  explanationEn: "`depmod` rewrites `modules.dep` and the related indexes. Without a version operand it works on the running kernel's directory. `-a` (all) is the default."
  explanationJa: "`depmod` は `modules.dep` と関連するインデックスを作り直します。バージョンを指定しないと、実行中のカーネルのディレクトリが対象になります。`-a`（all）はデフォルトの動作です。"

- id: 201.2-extraversion-variable
  area: Makefile structure, variables
  en: Which variable at the start of the kernel's top-level `Makefile` holds the `-rc3` of version `4.19.0-rc3`? Give its name.
  ja: カーネルの最上位の `Makefile` の冒頭で、バージョン `4.19.0-rc3` の `-rc3` を保持する変数は何ですか。変数名を答えてください。
  answers:
    - EXTRAVERSION
  explanationEn: "`VERSION`, `PATCHLEVEL` and `SUBLEVEL` hold the three numbers, and `EXTRAVERSION` is appended to them as it is. Administrators also set it to give a custom build a release string of its own."
  explanationJa: "`VERSION`、`PATCHLEVEL`、`SUBLEVEL` が3つの数字を保持し、その後に `EXTRAVERSION` がそのまま連結されます。独自のビルドに固有のリリース文字列を付けるためにも使われます。"

- id: 201.2-initramfs-module-list
  area: module settings files
  en: On Debian, in which file does an administrator list extra modules that `mkinitramfs` must put in the image and load early in the boot? Give the full path.
  ja: Debian で、`mkinitramfs` がイメージに含めて起動の初期にロードする追加のモジュールを、管理者が列挙するファイルは何ですか。フルパスで答えてください。
  answers:
    - /etc/initramfs-tools/modules
  explanationEn: Each line names a module, optionally with parameters. The change takes effect only after the image is rebuilt, for example with `update-initramfs -u`. `/etc/modules` is read later, from the real root filesystem.
  explanationJa: 各行にモジュール名と、必要ならパラメーターを記述します。変更は、`update-initramfs -u` などでイメージを再作成した後に有効になります。`/etc/modules` は、その後に本来のルートファイルシステムから読み込まれます。
