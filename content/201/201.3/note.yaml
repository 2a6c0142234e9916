ideas:
  - en: "`insmod` and `rmmod` act only on what you name. `modprobe` finds a module by name or alias in `/lib/modules/$(uname -r)/`, follows the dependencies that `depmod` recorded in `modules.dep`, and applies `/etc/modprobe.d/`. A module can be removed only when its use count is 0."
    ja: "`insmod` と `rmmod` は、指定されたものだけを処理します。`modprobe` は `/lib/modules/$(uname -r)/` から名前やエイリアスでモジュールを探し、`depmod` が `modules.dep` に記録した依存関係と `/etc/modprobe.d/` の設定に従います。アンロードできるのは、使用数が 0 のモジュールだけです。"
  - en: "`sysctl` reads and writes the files under `/proc/sys/`, so `kernel.panic` is `/proc/sys/kernel/panic`. Changes last until the next boot. Permanent values go in `/etc/sysctl.conf` or `/etc/sysctl.d/*.conf`, where the last assignment wins."
    ja: "`sysctl` は `/proc/sys/` 以下のファイルを読み書きします。たとえば `kernel.panic` は `/proc/sys/kernel/panic` です。変更は再起動までの間だけ有効です。永続化するには `/etc/sysctl.conf` か `/etc/sysctl.d/*.conf` に記述し、最後に設定された値が有効になります。"
  - en: When a driver fails, read the error message and `dmesg`. `Unknown symbol` suggests a missing dependency, `Invalid module format` a module built for another kernel, and a failed firmware load a missing file in `/lib/firmware/`. `lspci`, `lsusb` and `lsdev` show what the kernel sees.
    ja: ドライバーに問題があるときは、エラーメッセージと `dmesg` を確認します。`Unknown symbol` は依存モジュールの不足、`Invalid module format` は別のカーネル用のモジュール、ファームウェアのロード失敗は `/lib/firmware/` のファイル不足が疑われます。カーネルが認識しているデバイスは、`lspci`、`lsusb`、`lsdev` で確認できます。
  - en: A udev rule has match keys (`==`, `!=`) and assignments (`=`, `+=`, `:=`). Rule files are processed in name order, and one in `/etc/udev/rules.d/` replaces a packaged file of the same name. Rules run only when an event arrives.
    ja: udev ルールは、照合キー（`==`、`!=`）と代入（`=`、`+=`、`:=`）で構成されます。ルールファイルは名前順に処理され、`/etc/udev/rules.d/` のファイルはパッケージの同名のファイルを置き換えます。ルールが実行されるのは、イベントの発生時だけです。
table:
  - code: modinfo -p NAME
    en: Parameters that a module accepts (`-n` for its file)
    ja: モジュールのパラメーターを表示する（`-n` はファイルのパス）
  - code: /sys/module/NAME/parameters/
    en: Current parameter values
    ja: パラメーターの現在の値
  - code: insmod FILE name=value
    en: Load one module file
    ja: モジュールファイルを1つロードする
  - code: rmmod NAME
    en: Unload a module, leaving its dependencies
    ja: 依存先を残してモジュールをアンロードする
  - code: modprobe --show-depends NAME
    en: Show what loading would take
    ja: ロードに必要なモジュールを表示する
  - code: /etc/modprobe.d/*.conf
    en: "`options`, `alias`, `blacklist`, `install` and `softdep` lines"
    ja: "`options`、`alias`、`blacklist`、`install`、`softdep` の設定"
  - code: sysctl -a
    en: List all parameters (`-n NAME` for one value)
    ja: すべてのパラメーターを表示する（`-n NAME` は値のみ）
  - code: sysctl -w NAME=VALUE
    en: Change a value until the next boot
    ja: 再起動までの間、値を変更する
  - code: sysctl --system
    en: Load all configuration files
    ja: すべての設定ファイルを読み込む
  - code: dmesg -l err,warn
    en: Filter by level (`-n` sets the console level)
    ja: レベルで絞り込む（`-n` はコンソールのレベルの設定）
  - code: lspci -nn
    en: PCI names with numeric IDs
    ja: PCI デバイスの名前と数値の ID を表示する
  - code: lsdev
    en: DMA channels, IRQs and I/O ports by device
    ja: デバイスごとの DMA、IRQ、I/O ポートを表示する
  - code: udevadm info -a -n DEVICE
    en: Attributes to match in a rule
    ja: ルールの照合に使える属性を表示する
  - code: udevadm monitor
    en: Watch events, formerly `udevmonitor`
    ja: イベントを監視する（旧 `udevmonitor`）
  - code: udevadm trigger
    en: Run the rules for devices already present
    ja: 接続済みのデバイスにルールを適用する
traps:
  - en: "`blacklist` stops automatic loading only. `install NAME /bin/false` also stops `modprobe NAME`."
    ja: "`blacklist` が防ぐのは自動ロードだけです。`install NAME /bin/false` なら `modprobe NAME` も防げます。"
  - en: "`sysctl -p` without a file name does not read `/etc/sysctl.d/`."
    ja: ファイル名を省略した `sysctl -p` は、`/etc/sysctl.d/` を読み込みません。
  - en: Built-in drivers never appear in `lsmod`. Look in `modules.builtin`.
    ja: 組み込みのドライバーは `lsmod` に表示されません。`modules.builtin` で確認します。
  - en: "`uname -r` prints the version number. `uname -v` prints the build number and date."
    ja: バージョン番号を表示するのは `uname -r` です。`uname -v` はビルド番号と日時を表示します。
  - en: "`ATTR` tests the device itself, while `ATTRS` also searches its parents."
    ja: "`ATTR` はデバイス自身だけを、`ATTRS` は親デバイスも調べます。"
