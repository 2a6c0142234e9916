- id: 201.3-modinfo-parameters
  area: listing module parameters
  command: modinfo
  en: With one command and no pipe, list only the parameters that the module `e1000e` accepts. The module is not loaded.
  ja: パイプを使わず1つのコマンドで、モジュール `e1000e` に指定できるパラメーターだけを一覧表示してください。モジュールはロードされていません。
  answers:
    - modinfo «opts:-p,--parameters¦e1000e»
    - modinfo «opts:-F,--field=parm¦e1000e»
  also:
    - «/sbin¦/usr/sbin»/modinfo «-p¦-F parm» e1000e
  sudo: true
  explanationEn: "`modinfo` reads the module's file, so it works whether or not the module is loaded. `-p` (parameters) is a shortcut for `-F parm` (field)."
  explanationJa: "`modinfo` はモジュールのファイルを読み取るため、ロードされていなくても使えます。`-p`（parameters）は `-F parm`（field）の短縮形です。"

- id: 201.3-modinfo-filename
  area: root, boot, module directories
  command: modinfo
  en: With the tool that shows a module's details, and no pipe, print only the path of the file that holds the module `xfs`.
  ja: モジュールの詳細を表示するツールで、パイプを使わずに、モジュール `xfs` のファイルのパスだけを表示してください。
  answers:
    - modinfo «opts:-n,--filename¦xfs»
    - modinfo «opts:-F,--field=filename¦xfs»
  also:
    - «/sbin¦/usr/sbin»/modinfo «-n¦-F filename» xfs
  sudo: true
  explanationEn: "`-n` (filename) prints the path under `/lib/modules/VERSION/` that `modprobe` would load. It shows whether an added driver has taken precedence over the kernel's own."
  explanationJa: "`-n`（filename）は、`modprobe` がロードする `/lib/modules/VERSION/` 以下のパスを表示します。追加したドライバーがカーネル付属のものより優先されているかどうかを確認できます。"

- id: 201.3-insmod-with-parameter
  area: inserting and removing modules
  command: insmod
  en: With the low-level tool that resolves no dependencies, load the file `acme.ko` in the current directory, setting its parameter `debug` to `1`.
  ja: 依存関係を解決しない低レベルのツールで、カレントディレクトリのファイル `acme.ko` を、パラメーター `debug` に `1` を指定してロードしてください。
  answers:
    - insmod «¦./»acme.ko debug=1
  also:
    - insmod «¦./»acme.ko «debug=«quote:1»¦«quote:debug=1»»
    - insmod «$PWD¦$(pwd)»/acme.ko debug=1
    - «/sbin¦/usr/sbin»/insmod «¦./»acme.ko debug=1
  sudo: true
  explanationEn: "`insmod` (insert module) takes the path of a module file, followed by `name=value` parameters. The file need not be under `/lib/modules/`, which is handy for trying a fresh build."
  explanationJa: "`insmod`（insert module）には、モジュールファイルのパスと、`name=value` 形式のパラメーターを指定します。ファイルが `/lib/modules/` 以下になくてもよいため、ビルド直後のテストに便利です。"

- id: 201.3-rmmod-in-order
  area: module use counts
  command: rmmod
  en: "`lsmod` shows that `kvm` is used only by `kvm_intel`, whose use count is 0. Unload both with one call of the low-level tool that resolves no dependencies."
  ja: "`lsmod` によると、`kvm` を使用しているのは `kvm_intel` だけで、`kvm_intel` の使用数は 0 です。依存関係を解決しない低レベルのツールを1回実行して、両方をアンロードしてください。"
  answers:
    - rmmod «kvm_intel¦kvm-intel» kvm
  also:
    - rmmod «opts:-v,--verbose¦«kvm_intel¦kvm-intel» kvm»
    - «/sbin¦/usr/sbin»/rmmod «kvm_intel¦kvm-intel» kvm
  sudo: true
  explanationEn: "`rmmod` (remove module) works through its operands from left to right. `kvm_intel` must come first, because `kvm` is in use until it is gone."
  explanationJa: "`rmmod`（remove module）は、引数を左から順に処理します。`kvm_intel` がアンロードされるまで `kvm` は使用中のため、`kvm_intel` を先に指定します。"

- id: 201.3-modprobe-show-depends
  area: inserting and removing modules
  command: modprobe
  en: Without loading anything, print the `insmod` commands that loading the module `bridge` would take. Neither it nor its dependencies are loaded.
  ja: 実際には何もロードせずに、モジュール `bridge` のロードに必要な `insmod` コマンドを表示してください。このモジュールも依存先もロードされていません。
  answers:
    - modprobe «any:--show-depends¦bridge»
    - modprobe «opts:-n,--dry-run,--show¦-v,--verbose¦bridge»
  also:
    - modprobe «any:-D¦bridge»
    - modprobe «any:«-n¦--dry-run¦-v¦-nv¦-n -v»¦--show-depends» bridge
    - «/sbin¦/usr/sbin»/modprobe «--show-depends¦-nv¦-n -v» bridge
  undocumented: [-D]
  sudo: true
  explanationEn: "`--show-depends` lists the module and its dependencies in loading order. `-n` (dry run) with `-v` (verbose) prints the same lines, but leaves out modules that are already loaded."
  explanationJa: "`--show-depends` は、モジュールとその依存先をロードする順に表示します。`-n`（dry run）と `-v`（verbose）の組み合わせでも同じ行が表示されますが、ロード済みのモジュールは省かれます。"

- id: 201.3-sysctl-value-only
  area: procfs contents
  command: sysctl
  en: With `sysctl` and no pipe, print the value of `kernel.pid_max` without its name.
  ja: "`sysctl` で、パイプを使わずに、`kernel.pid_max` の値だけを名前なしで表示してください。"
  answers:
    - sysctl «opts:-n,--values¦kernel.pid_max»
  also:
    - sysctl «-n¦--values» «kernel/pid_max¦«quote:kernel.pid_max»»
    - sysctl «opts:-b,--binary¦kernel.pid_max»
    - «/sbin¦/usr/sbin»/sysctl -n kernel.pid_max
  sudo: true
  explanationEn: "`sysctl NAME` prints `name = value`. `-n` (no name, `--values`) leaves only the value, which suits scripts. Capital `-N` prints only the name."
  explanationJa: "`sysctl NAME` は `name = value` の形式で表示します。`-n`（no name、`--values`）を付けると値だけになり、スクリプトで扱いやすくなります。大文字の `-N` は名前だけを表示します。"
  run:
    assert: expect_output "$(cat /proc/sys/kernel/pid_max)"

- id: 201.3-sysctl-list-all
  area: procfs contents
  command: sysctl
  en: With the tool made for them, list all the run-time kernel parameters under `/proc/sys/` with their current values.
  ja: 専用のツールで、`/proc/sys/` 以下にある実行時のカーネルパラメーターをすべて、現在の値とともに一覧表示してください。
  answers:
    - sysctl «-a¦--all¦-A¦-X»
  also:
    - «/sbin¦/usr/sbin»/sysctl -a
  sudo: true
  explanationEn: "`-a` (all) walks `/proc/sys/` and prints each entry as `name = value`. Naming a branch, as in `sysctl kernel`, lists only that part."
  explanationJa: "`-a`（all）は `/proc/sys/` 全体をたどり、各項目を `name = value` の形式で表示します。`sysctl kernel` のように階層を指定すると、その部分だけが表示されます。"
  run:
    assert: |
      expect_match '^kernel\.ostype = Linux$'
      expect_match '^vm\.swappiness = [0-9]+$'

- id: 201.3-sysctl-write
  area: procfs contents
  command: sysctl
  en: With the tool made for kernel parameters, set the one at `/proc/sys/kernel/sysrq` to `1` until the next boot.
  ja: カーネルパラメーター専用のツールで、`/proc/sys/kernel/sysrq` に対応するパラメーターを、次回の起動までの間 `1` に設定してください。
  answers:
    - sysctl «-w¦--write¦» «quote?:kernel.sysrq=1»
  also:
    - sysctl «-w¦--write¦» «kernel/sysrq=1¦kernel.sysrq="1"¦kernel.sysrq='1'»
    - sysctl kernel.sysrq=1 «-w¦--write»
    - sysctl «-q¦«opts:-q¦-w»» kernel.sysrq=1
    - «/sbin¦/usr/sbin»/sysctl «-w¦» kernel.sysrq=1
  sudo: true
  explanationEn: "Drop `/proc/sys/` and turn the slashes into dots to get the name. `-w` (write) takes `name=value` with no spaces around `=`."
  explanationJa: "パスから `/proc/sys/` を除き、スラッシュをドットに置き換えるとパラメーター名になります。`-w`（write）には、`=` の前後に空白を入れずに `name=value` を指定します。"

- id: 201.3-sysctl-system
  area: procfs contents
  command: sysctl
  en: With `sysctl`, apply the settings from all the standard configuration directories, including `/etc/sysctl.d/`, and from `/etc/sysctl.conf`.
  ja: "`sysctl` で、`/etc/sysctl.d/` を含むすべての標準の設定ディレクトリと `/etc/sysctl.conf` の設定を適用してください。"
  answers:
    - sysctl --system
  also:
    - sysctl «any:«-p¦--load¦-q¦--quiet¦-e»¦--system»
    - «/sbin¦/usr/sbin»/sysctl --system
  sudo: true
  explanationEn: "`--system` loads the `.conf` files of every `sysctl.d` directory in name order, and `/etc/sysctl.conf` last. `-p` alone would load only `/etc/sysctl.conf`."
  explanationJa: "`--system` は、すべての `sysctl.d` ディレクトリの `.conf` ファイルを名前順に読み込み、最後に `/etc/sysctl.conf` を読み込みます。`-p` だけでは `/etc/sysctl.conf` しか読み込まれません。"

- id: 201.3-proc-osrelease
  area: procfs contents
  command: cat
  en: With `cat`, print the procfs file that holds the running kernel's release string, such as `4.19.20`, and nothing else.
  ja: "`4.19.20` のような実行中のカーネルのリリース文字列だけを保持している procfs のファイルを、`cat` で表示してください。"
  answers:
    - cat /proc/sys/kernel/osrelease
  also:
    - cat < /proc/sys/kernel/osrelease
    - «/bin¦/usr/bin»/cat /proc/sys/kernel/osrelease
  sudo: true
  explanationEn: "`osrelease` in `/proc/sys/kernel/` is read-only and equals `uname -r`. `/proc/version` is a longer line that adds the compiler and the build date."
  explanationJa: "`/proc/sys/kernel/` の `osrelease` は読み取り専用で、内容は `uname -r` と同じです。`/proc/version` には、コンパイラーやビルド日時も含む長い行が入っています。"
  run:
    assert: expect_output "$(uname -r)"

- id: 201.3-list-module-directory
  area: root, boot, module directories
  command: uname
  en: With `ls` and no options, list the top of the running kernel's module directory. Use command substitution with `uname`, so that the line works for any kernel.
  ja: オプションなしの `ls` で、実行中のカーネルのモジュールディレクトリの直下を一覧表示してください。どのカーネルでも使えるよう、`uname` のコマンド置換を使います。
  answers:
    - ls «¦/usr»/lib/modules/«$(uname -r)¦`uname -r`¦"$(uname -r)"»«¦/»
  also:
    - ls "«¦/usr»/lib/modules/«$(uname -r)¦`uname -r`»«"¦/"¦"/»
    - ls «¦/usr»/lib/modules/$(uname --kernel-release)«¦/»
    - ls "«¦/usr»/lib/modules/$(uname --kernel-release)«¦/»"
  sudo: true
  explanationEn: "`uname -r` (release) prints the name of the running kernel's directory in `/lib/modules/`. It holds the modules under `kernel/`, and indexes such as `modules.dep` and `modules.alias`."
  explanationJa: "`uname -r`（release）の出力は、`/lib/modules/` にある実行中のカーネル用ディレクトリの名前です。その中には、`kernel/` 以下のモジュールと、`modules.dep` や `modules.alias` などのインデックスがあります。"
  run:
    setup: |
      mkdir -p "/lib/modules/$(uname -r)/kernel" /lib/modules/2.6.32
      touch "/lib/modules/$(uname -r)/modules.dep"
    assert: expect_output $'kernel\nmodules.dep'

- id: 201.3-dmesg-levels
  area: inspecting kernel and modules
  command: dmesg
  en: With `dmesg` and no pipe, print only the kernel messages of the levels `err` and `warn`.
  ja: "`dmesg` で、パイプを使わずに、レベルが `err` と `warn` のカーネルメッセージだけを表示してください。"
  answers:
    - dmesg «-l ¦-l¦--level=¦--level »«err,warn¦warn,err»
  also:
    - dmesg «any:-l err¦-l warn»
    - dmesg ««any:--level=err¦--level=warn»¦«any:--level err¦--level warn»»
    - dmesg «-l ¦--level=¦--level »«3,4¦4,3¦«quote:err,warn»»
    - dmesg «any:«-k¦-T¦-x¦-H»¦«-l ¦--level=¦--level »«err,warn¦warn,err»»
    - dmesg «-kl¦-Tl¦-xl¦-Hl¦-xT -l¦-Tx -l¦-t -l» «err,warn¦warn,err»
    - dmesg «--ctime¦--decode¦--human¦--kernel» --level«=¦ »err,warn
  sudo: true
  explanationEn: "`-l` (level) takes a comma-separated list and prints exactly those levels. Unlike `journalctl -p`, it does not add the more severe ones."
  explanationJa: "`-l`（level）にはコンマ区切りでレベルを指定し、そのレベルのメッセージだけを表示します。`journalctl -p` と異なり、より重大なレベルは含まれません。"

- id: 201.3-lspci-names-and-ids
  area: hardware inspection tools
  command: lspci
  en: To look for a driver, list all PCI devices, one a line, with both their names and their numeric vendor and device IDs.
  ja: ドライバーを探すために、すべての PCI デバイスを、名前と数値のベンダー ID・デバイス ID の両方を付けて1行ずつ表示してください。
  answers:
    - lspci -nn
  also:
    - lspci «-n -n¦-Dnn¦-nnD¦-D -nn¦-nn -D»
    - lspci «-mmnn¦-nnmm¦-mnn¦-nnm¦«any:«-mm¦-m»¦-nn»»
    - lspci «-nnq¦-qnn¦«any:-q¦-nn»»
  sudo: true
  explanationEn: "`-n` (numeric) shows IDs in place of names, and `-nn` shows both, as in `[8086:10d3]`. Drivers are matched to devices by these IDs."
  explanationJa: "`-n`（numeric）は名前の代わりに ID を表示し、`-nn` は名前に加えて `[8086:10d3]` のように ID も表示します。ドライバーとデバイスは、この ID で対応付けられます。"

- id: 201.3-udevadm-attribute-walk
  area: writing, debugging udev rules
  command: udevadm
  en: Print the sysfs attributes of `/dev/sdb` and of all its parent devices, in the form that udev rules use.
  ja: "`/dev/sdb` とそのすべての親デバイスの sysfs 属性を、udev ルールで使える形式で表示してください。"
  answers:
    - udevadm info «opts:-a,--attribute-walk¦-n,--name=/dev/sdb»
    - udevadm info «opts:-a,--attribute-walk¦/dev/sdb»
  also:
    - udevadm info «opts:-a,--attribute-walk¦-n,--name=sdb»
    - udevadm info «-a -p ¦-ap ¦-a ¦--attribute-walk --path=»/sys«¦/class»/block/sdb«¦/»
    - udevadm info --attribute-walk «¦--path» /sys«¦/class»/block/sdb
    - udevadm info «-p /sys«¦/class»/block/sdb -a¦--path=/sys«¦/class»/block/sdb --attribute-walk»
    - udevadm info «-a -p¦-ap» «¦/class»/block/sdb
    - udevadm info «-a -p¦-ap» «$(udevadm info -q path -n /dev/sdb)¦"$(udevadm info -q path -n /dev/sdb)"¦`udevadm info -q path -n /dev/sdb`»
    - udevadm info --attribute-walk --path=$(udevadm info --query=path --name=/dev/sdb)
  sudo: true
  explanationEn: "`info` queries a device, and `-a` (attribute walk) climbs from it through each parent. `-n` (name) gives the device node, and current versions also accept it as a plain operand."
  explanationJa: "`info` はデバイスの情報を問い合わせ、`-a`（attribute walk）は親デバイスを順にさかのぼって表示します。`-n`（name）でデバイスノードを指定しますが、現在のバージョンでは引数として直接指定することもできます。"

- id: 201.3-softdep-directive
  area: module aliases, modprobe configuration
  en: Which directive in `/etc/modprobe.d/` takes `pre:` and `post:` lists of optional modules to load before and after a module? Give the keyword.
  ja: "`/etc/modprobe.d/` で、あるモジュールの前後にロードする、必須ではないモジュールを `pre:` と `post:` で指定するディレクティブは何ですか。キーワードを答えてください。"
  answers:
    - softdep
  explanationEn: "`softdep` (soft dependency) declares an order that `depmod` cannot derive from symbols. With `softdep c pre: a post: b`, `modprobe c` loads `a`, `c` and `b` in that order."
  explanationJa: "`softdep`（soft dependency）は、`depmod` がシンボルから判断できないロード順を宣言します。`softdep c pre: a post: b` と書くと、`modprobe c` は `a`、`c`、`b` の順にロードします。"

- id: 201.3-udev-run-key
  area: writing, debugging udev rules
  en: Which key in a udev rule names a program to execute after all the rules for the event have been processed? Give the key without its operator.
  ja: udev ルールで、イベントに対するすべてのルールの処理後に実行するプログラムを指定するキーは何ですか。演算子を付けずに答えてください。
  answers:
    - RUN
  also:
    - RUN{program}
  explanationEn: '`RUN+="/usr/local/bin/notify"` adds a program to the list for the event. It must finish quickly, since udev kills long-running processes. `PROGRAM` is different: it runs during matching, to decide whether the rule applies.'
  explanationJa: '`RUN+="/usr/local/bin/notify"` は、そのイベントで実行するプログラムを追加します。長時間動作するプロセスは udev に終了させられるため、短時間で終わる処理に限ります。`PROGRAM` はこれと異なり、ルールを適用するかどうかを判定するために照合時に実行されます。'

- id: 201.3-dependency-file
  area: root, boot, module directories
  en: Which text file in `/lib/modules/VERSION/` lists, for each module, the other modules whose symbols it needs? Give only the file name.
  ja: "`/lib/modules/VERSION/` で、モジュールごとに、必要なシンボルを提供する他のモジュールを列挙しているテキストファイルは何ですか。ファイル名だけを答えてください。"
  answers:
    - modules.dep
  explanationEn: "`depmod` writes `modules.dep` (dependencies) for people and scripts, and `modules.dep.bin` with the same contents for `modprobe`."
  explanationJa: "`depmod` は、人やスクリプトが読むための `modules.dep`（dependencies）と、同じ内容で `modprobe` が使う `modules.dep.bin` を作成します。"
