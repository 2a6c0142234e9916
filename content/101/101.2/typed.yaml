- id: 101.2-dmesg-print-buffer
  area: reading boot messages
  command: dmesg
  en: Print the whole kernel ring buffer with the util-linux tool made for that, with no options and no pipe.
  ja: util-linux の専用ツールで、カーネルのリングバッファー全体を表示してください。オプションやパイプは使いません。
  answers:
    - dmesg
  also:
    - «/bin/¦/usr/bin/»dmesg
  sudo: true
  explanationEn: "`dmesg` (diagnostic messages) prints the kernel ring buffer, which begins with hardware detection at boot. Many distributions let only root read it."
  explanationJa: "`dmesg`（diagnostic messages）は、起動時のハードウェア検出から始まるカーネルのリングバッファーを表示します。多くのディストリビューションでは、root だけが読み取れます。"

- id: 101.2-dmesg-wall-clock-time
  area: reading boot messages
  command: dmesg
  en: With `dmesg`, print the kernel messages with a timestamp such as `[Tue May 14 09:12:00 2024]` on every line.
  ja: "`dmesg` で、すべての行に `[Tue May 14 09:12:00 2024]` のような日時を付けてカーネルメッセージを表示してください。"
  answers:
    - dmesg «-T¦--ctime»
  also:
    - dmesg «opts:--time-format=ctime»
    - dmesg «opts:-T¦«-x¦-k¦-w»»
    - dmesg «-T¦--ctime» | «less¦more»
    - «/bin/¦/usr/bin/»dmesg -T
  sudo: true
  explanationEn: "`-T` (`--ctime`) converts the seconds since boot into calendar time. Lowercase `-t` (`--notime`) removes the timestamps instead."
  explanationJa: "`-T`（`--ctime`）は、起動からの経過秒数を日時に変換します。小文字の `-t`（`--notime`）は、逆にタイムスタンプを表示しないオプションです。"

- id: 101.2-journalctl-current-boot
  area: reading boot messages
  command: journalctl
  en: Show all journal entries from the current boot, and none from earlier boots.
  ja: 過去の起動の分を除き、現在の起動のジャーナルをすべて表示してください。
  answers:
    - journalctl «-b¦--boot»
  also:
    - journalctl «opts:-b,--boot=0»
    - journalctl -b -0
    - journalctl «any:«-b¦-b 0¦-b0¦--boot¦--boot=0»¦--no-pager»
    - journalctl «-b¦-b 0¦--boot» | «less¦more»
    - journalctl «any:-b¦«-x¦-a¦-r»»
    - journalctl «-xb¦-ab¦-rb» «¦0»
    - journalctl --this-boot
    - «/bin/¦/usr/bin/»journalctl -b
  sudo: true
  explanationEn: "`-b` (boot) limits the output to one boot, and with no value that is the current one. Without it, `journalctl` starts at the oldest stored entry."
  explanationJa: "`-b`（boot）は出力を1回の起動分に絞り、値を省略すると現在の起動が対象になります。`-b` がなければ、`journalctl` は保存されている最も古いエントリから表示します。"
  run:
    setup: &load-journal source /fixtures/load-journal.sh
    assert: |
      expect_match 'current kernel'
      expect_match 'current info'
      expect_no_match '(oldest|previous) info'

- id: 101.2-journalctl-previous-boot
  area: reading boot messages
  command: journalctl
  en: A server has just restarted unexpectedly. Show all journal entries from the boot before the current one.
  ja: サーバーが予期せず再起動しました。現在の1つ前の起動のジャーナルをすべて表示してください。
  answers:
    - journalctl «opts:-b,--boot=-1»
  also:
    - journalctl «opts:-b,--boot=-1¦--no-pager»
    - journalctl «opts:-b,--boot=-1» | «less¦more»
    - journalctl «opts:-b=-1¦«-x¦-a¦-r»»
    - «/bin/¦/usr/bin/»journalctl -b -1
  sudo: true
  explanationEn: "`-b` (boot) takes an offset, and `-1` is the previous boot. It needs a persistent journal. Without the minus sign, `1` means the oldest recorded boot."
  explanationJa: "`-b`（boot）にはオフセットを指定でき、`-1` は1つ前の起動です。ジャーナルが永続化されている必要があります。マイナスを付けない `1` は、記録されている最も古い起動を意味します。"
  run:
    setup: *load-journal
    assert: |
      expect_match 'previous kernel'
      expect_match 'previous info'
      expect_no_match '(oldest|current) info'

- id: 101.2-journalctl-kernel-messages
  area: reading boot messages
  command: journalctl
  en: From the systemd journal, show only the kernel messages of the current boot.
  ja: systemd のジャーナルから、現在の起動のカーネルメッセージだけを表示してください。
  answers:
    - journalctl «-k¦--dmesg»
  also:
    - journalctl «any:«-k¦--dmesg»¦«-b¦-b 0¦-b0¦-b -0¦--boot¦--boot=0¦--boot 0»»
    - journalctl «-kb¦-kb 0¦-kb0»
    - journalctl «any:«-b¦-b 0¦--boot»¦_TRANSPORT=kernel»
    - journalctl «any:-b¦-t kernel»
    - journalctl «any:«-k¦--dmesg¦-kb¦-k -b¦-b -k»¦--no-pager»
    - journalctl -k | «less¦more»
    - «/bin/¦/usr/bin/»journalctl -k
  sudo: true
  explanationEn: "`-k` (kernel, also `--dmesg`) shows the journal's copy of the kernel messages. It implies `-b`, so it covers the current boot unless you name another."
  explanationJa: "`-k`（kernel、`--dmesg` も同じ）は、ジャーナルに記録されたカーネルメッセージを表示します。`-b` の意味を含むため、ほかの起動を指定しない限り現在の起動が対象です。"
  run:
    setup: *load-journal
    assert: |
      expect_match 'current kernel'
      expect_no_match 'previous kernel|current info'

- id: 101.2-journalctl-list-boots
  area: reading boot messages
  command: journalctl
  en: List the boots recorded in the journal, with their offsets, IDs and time ranges.
  ja: ジャーナルに記録されている起動を、オフセット、ID、期間とともに一覧表示してください。
  answers:
    - journalctl --list-boots
  also:
    - journalctl «any:--list-boots¦--no-pager»
    - journalctl --list-boots | «less¦more»
    - «/bin/¦/usr/bin/»journalctl --list-boots
  sudo: true
  explanationEn: "`--list-boots` prints one line for each boot, with the times of its first and last entries. Either the offset or the ID can then be given to `-b`."
  explanationJa: "`--list-boots` は、起動ごとに最初と最後のエントリの日時を1行で表示します。表示されたオフセットまたは ID を `-b` に指定できます。"
  run:
    setup: *load-journal
    assert: |
      expect_match '^ *-2 5d0c7a4193be4f128c6d27e1b0a9f384 '
      expect_match '^ *0 2b1e6f0a52c44d8e9a37c1f2d3e4a5b6 '

- id: 101.2-journalctl-boot-errors
  area: reading boot messages
  command: journalctl
  en: Show the journal entries of the current boot whose priority is `err` or more severe.
  ja: 現在の起動のジャーナルから、プライオリティが `err` 以上のエントリを表示してください。
  answers:
    - journalctl «any:-b¦-p «err¦3»»
  also:
    - journalctl «any:«-b¦--boot»¦«-p ¦--priority=»«err¦3¦0..3¦emerg..err»»
    - journalctl «any:«-b¦--boot»¦--priority «err¦3»»
    - journalctl «any:«-b¦-b0»¦«-perr¦-p3»»
    - journalctl «any:-b¦-p «err..emerg¦3..0»»
    - journalctl «any:«-b 0¦-b0¦-xb»¦-p «err¦3»»
    - journalctl «any:-b 0¦-p «0..3¦emerg..err»»
    - journalctl «any:«-b 0¦--boot=0»¦--priority=«err¦3»»
    - journalctl «any:-b¦-p «err¦3»» «--no-pager¦-x»
    - journalctl --no-pager -b -p «err¦3»
    - journalctl -b -p err | less
    - «/bin/¦/usr/bin/»journalctl -b -p err
  sudo: true
  explanationEn: "`-b` (boot) selects the current boot. `-p` (priority) with one level shows that level and all more severe ones, so `err`, or `3`, includes `crit`, `alert` and `emerg`."
  explanationJa: "`-b`（boot）で現在の起動を選びます。`-p`（priority）にレベルを1つ指定すると、そのレベル以上が表示されるため、`err`（`3`）には `crit`、`alert`、`emerg` も含まれます。"
  run:
    setup: *load-journal
    assert: |
      expect_match 'current err'
      expect_match 'current crit'
      expect_no_match 'current warning|previous err'

- id: 101.2-cat-kernel-command-line
  area: bootloader commands, kernel parameters
  command: cat
  en: With `cat`, print the parameters that the bootloader passed to the running kernel.
  ja: ブートローダーが実行中のカーネルに渡したパラメーターを、`cat` で表示してください。
  answers:
    - cat /proc/cmdline
  also:
    - cat < /proc/cmdline
    - «/bin/¦/usr/bin/»cat /proc/cmdline
  sudo: true
  explanationEn: "`/proc/cmdline` (command line) shows what this boot really used, including edits made in the boot menu. The bootloader's configuration may say something else."
  explanationJa: "`/proc/cmdline`（command line）には、ブートメニューでの編集も含め、今回の起動で実際に使われた内容が表示されます。ブートローダーの設定ファイルとは異なる場合があります。"
  run:
    assert: expect_output "$(</proc/cmdline)"

- id: 101.2-systemd-analyze-blame
  area: SysVinit versus systemd
  command: systemd-analyze
  en: A systemd host boots slowly. List its units by the time that each took to start, slowest first.
  ja: systemd のホストの起動に時間がかかります。ユニットを、起動にかかった時間の長い順に一覧表示してください。
  answers:
    - systemd-analyze blame
  also:
    - systemd-analyze «any:blame¦«--no-pager¦--system»»
    - systemd-analyze blame | «less¦more»
    - /usr/bin/systemd-analyze blame
  sudo: true
  explanationEn: "`systemd-analyze` alone prints the time spent in each boot stage, and `blame` breaks it down by unit. Units start in parallel, so a slow one does not always delay the boot."
  explanationJa: "`systemd-analyze` だけなら起動の段階ごとの所要時間を、`blame` を付けるとユニットごとの所要時間を表示します。ユニットは並列に起動するため、遅いユニットが必ず起動全体を遅らせているとは限りません。"

- id: 101.2-systemd-unit-parameter
  area: bootloader commands, kernel parameters
  en: Which kernel parameter, in the form name=value, makes systemd boot into `rescue.target`? Give the name and the value.
  ja: systemd を `rescue.target` で起動させる「名前=値」形式のカーネルパラメーターは何ですか。値まで含めて答えてください。
  answers:
    - systemd.unit=rescue.target
  also:
    - systemd.unit=runlevel1.target
  explanationEn: "`systemd.unit=` names the unit to start instead of `default.target`. For `rescue.target`, systemd also accepts the short forms `rescue`, `single`, `S` and `1`."
  explanationJa: "`systemd.unit=` には、`default.target` の代わりに起動するユニットを指定します。`rescue.target` の場合は、`rescue`、`single`、`S`、`1` という短い指定も使えます。"

- id: 101.2-quiet-parameter
  area: bootloader commands, kernel parameters
  en: Which one-word kernel parameter, with no value, stops the kernel from printing most of its boot messages to the console?
  ja: カーネルが起動メッセージの大半をコンソールに出力しないようにする、値を取らない1語のカーネルパラメーターは何ですか。
  answers:
    - quiet
  explanationEn: "`quiet` lowers the console log level. Remove it in the boot menu to see where a boot hangs. The messages reach the ring buffer either way."
  explanationJa: "`quiet` はコンソールのログレベルを下げます。起動がどこで止まるかを見たいときは、ブートメニューでこれを削除します。どちらの場合も、メッセージはリングバッファーに記録されます。"

- id: 101.2-default-init-path
  area: firmware-to-login boot stages
  en: With no `init=` parameter, which program on the real root filesystem does the kernel traditionally try first as PID 1? Give the full path.
  ja: "`init=` パラメーターがない場合に、カーネルが PID 1 として伝統的に最初に実行を試みる、本来のルートファイルシステム上のプログラムは何ですか。フルパスで答えてください。"
  answers:
    - /sbin/init
  explanationEn: "`/sbin/init` is the first user-space process on the real root filesystem. It is SysVinit's own binary on older systems, and a symbolic link to systemd on most current ones."
  explanationJa: "`/sbin/init` は、本来のルートファイルシステムで最初に動くユーザー空間のプロセスです。古いシステムでは SysVinit の本体ですが、現在の多くのシステムでは systemd へのシンボリックリンクです。"
