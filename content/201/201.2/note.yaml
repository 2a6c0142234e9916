ideas:
  - en: "A build has a fixed order: configure, compile, install the modules, install the image, create the initramfs and update the bootloader. Root is needed only from the installation onwards. Keep the old kernel in the menu until the new one has booted."
    ja: ビルドは、設定、コンパイル、モジュールのインストール、イメージのインストール、initramfs の作成、ブートローダーの更新の順に行います。root 権限が必要なのはインストール以降だけです。新しいカーネルの起動を確認するまで、古いカーネルをメニューに残します。
  - en: "Every configuration target writes `.config`, where `y` is built in, `m` is a module and `is not set` is left out. Start from `/boot/config-VERSION` or `/proc/config.gz`. The drivers for the root filesystem must be built in or be in the initramfs."
    ja: どの設定用ターゲットも `.config` に書き込みます。`y` は組み込み、`m` はモジュール、`is not set` は無効です。`/boot/config-VERSION` や `/proc/config.gz` を出発点にします。ルートファイルシステム用のドライバーは、組み込むか initramfs に含める必要があります。
  - en: The release string joins the `Makefile` variables `VERSION`, `PATCHLEVEL`, `SUBLEVEL` and `EXTRAVERSION`, and then `CONFIG_LOCALVERSION`. It names the directory in `/lib/modules/` and the files in `/boot/`.
    ja: リリース文字列は、`Makefile` の変数 `VERSION`、`PATCHLEVEL`、`SUBLEVEL`、`EXTRAVERSION` に `CONFIG_LOCALVERSION` を連結したものです。`/lib/modules/` のディレクトリ名や `/boot/` のファイル名に使われます。
  - en: DKMS rebuilds out-of-tree modules for each new kernel. It needs the source and `dkms.conf` in `/usr/src/NAME-VERSION/`, and that kernel's headers. A module goes from `added` to `built` to `installed`.
    ja: DKMS は、ツリー外のモジュールを新しいカーネルごとに再ビルドします。`/usr/src/NAME-VERSION/` のソースと `dkms.conf`、および対象カーネルのヘッダーが必要です。状態は `added`、`built`、`installed` の順に進みます。
table:
  - code: make config
    en: Ask about every option in turn
    ja: すべての項目を順に質問する
  - code: make menuconfig
    en: Terminal menus (`xconfig` uses Qt, `gconfig` GTK)
    ja: 端末のメニューで設定する（`xconfig` は Qt、`gconfig` は GTK）
  - code: make oldconfig
    en: Keep `.config` and ask about new options
    ja: "`.config` を引き継ぎ、新しい項目だけ質問する"
  - code: make all
    en: Build the image (`bzImage`) and the `modules`
    ja: イメージ（`bzImage`）とモジュール（`modules`）をビルドする
  - code: make modules_install
    en: Copy modules to `/lib/modules/VERSION/`
    ja: モジュールを `/lib/modules/VERSION/` にコピーする
  - code: make install
    en: Install the image in `/boot/`
    ja: イメージを `/boot/` にインストールする
  - code: make mrproper
    en: Delete generated files and `.config`
    ja: 生成されたファイルと `.config` を削除する
  - code: make rpm-pkg
    en: Source and binary RPMs (`binrpm-pkg` for binary only)
    ja: ソースとバイナリの RPM を作成する（バイナリのみは `binrpm-pkg`）
  - code: make deb-pkg
    en: Debian packages
    ja: Debian パッケージを作成する
  - code: depmod VERSION
    en: Rebuild that kernel's module indexes
    ja: 指定したカーネルのモジュールのインデックスを再作成する
  - code: mkinitramfs -o IMAGE VERSION
    en: Create an initramfs on Debian
    ja: Debian 系で initramfs を作成する
  - code: dracut IMAGE VERSION
    en: The same on Red Hat, formerly `mkinitrd`
    ja: Red Hat 系で作成する（以前は `mkinitrd`）
  - code: dkms install NAME/VERSION
    en: Build and install an out-of-tree module
    ja: ツリー外のモジュールをビルドしてインストールする
  - code: /etc/modules-load.d/
    en: Modules to load at boot
    ja: 起動時にロードするモジュール
traps:
  - en: "`make clean` keeps `.config`. `make mrproper` and `make distclean` delete it."
    ja: "`make clean` は `.config` を残しますが、`make mrproper` と `make distclean` は削除します。"
  - en: "`make install` does not install the modules. Run `make modules_install` first."
    ja: "`make install` はモジュールをインストールしません。先に `make modules_install` を実行します。"
  - en: "`mkinitramfs` needs `-o` before the image. Red Hat's `mkinitrd` and `dracut` take it as an operand."
    ja: "`mkinitramfs` ではイメージ名の前に `-o` が必要です。Red Hat 系の `mkinitrd` と `dracut` では引数として指定します。"
  - en: "`depmod`, `mkinitramfs`, `dracut` and `dkms install` work on the running kernel unless you name another."
    ja: "`depmod`、`mkinitramfs`、`dracut`、`dkms install` は、指定しない限り実行中のカーネルを対象にします。"
