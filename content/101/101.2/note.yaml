ideas:
  - en: "Booting has four stages: firmware, bootloader, kernel and init. A BIOS runs the code in the disk's first sector, the MBR. UEFI follows its boot entries in NVRAM and runs an `.efi` file from the EFI System Partition."
    ja: 起動は、ファームウェア、ブートローダー、カーネル、init の4段階で進みます。BIOS はディスクの先頭セクター（MBR）のコードを実行します。UEFI は NVRAM の起動エントリに従い、EFI システムパーティションの `.efi` ファイルを実行します。
  - en: The bootloader loads the kernel and the initramfs and passes the kernel its parameters. The initramfs is a temporary root with the drivers and tools needed to mount the real one. In the GRUB 2 menu, press `e`, edit the `linux` line and boot with Ctrl+X.
    ja: ブートローダーはカーネルと initramfs を読み込み、カーネルにパラメーターを渡します。initramfs は、本来のルートをマウントするためのドライバーとツールを収めた一時的なルートです。GRUB 2 のメニューでは、`e` を押して `linux` の行を編集し、Ctrl+X で起動します。
  - en: init is PID 1. SysVinit reads `/etc/inittab` and runs a runlevel's scripts in order. Upstart starts the jobs in `/etc/init/` when events occur. systemd starts the units of `default.target` in parallel, and others on demand.
    ja: init は PID 1 のプロセスです。SysVinit は `/etc/inittab` を読み、ランレベルのスクリプトを順に実行します。Upstart はイベントに応じて `/etc/init/` のジョブを起動します。systemd は `default.target` に必要なユニットを並列に起動し、そのほかは必要に応じて起動します。
  - en: "`dmesg` reads the kernel ring buffer, which is in memory and has a fixed size. `journalctl` reads the journal, which also has the messages of services and, when it is persistent, those of earlier boots."
    ja: "`dmesg` は、メモリ上にある固定サイズのカーネルのリングバッファーを読みます。`journalctl` が読むジャーナルにはサービスのメッセージも含まれ、永続化されていれば過去の起動の分も残ります。"
table:
  - code: dmesg -T
    en: Kernel ring buffer, with dates and times
    ja: カーネルのリングバッファーを日時付きで表示する
  - code: journalctl -k
    en: Kernel messages of this boot
    ja: 現在の起動のカーネルメッセージを表示する
  - code: journalctl -b
    en: All messages of this boot
    ja: 現在の起動のメッセージをすべて表示する
  - code: journalctl -b -1
    en: Messages of the previous boot
    ja: 1つ前の起動のメッセージを表示する
  - code: journalctl -b -p err
    en: Errors and worse in this boot
    ja: 現在の起動の err 以上のメッセージを表示する
  - code: journalctl --list-boots
    en: Recorded boots and their offsets
    ja: 記録されている起動とオフセットを表示する
  - code: systemd-analyze blame
    en: Units by startup time
    ja: ユニットを起動時間の順に表示する
  - code: /proc/cmdline
    en: Parameters of the running kernel
    ja: 実行中のカーネルのパラメーター
  - code: /sys/firmware/efi/
    en: Exists only after a UEFI boot
    ja: UEFI で起動したときにだけ存在する
  - code: root=/dev/sda2 ro
    en: Root filesystem, first mounted read-only
    ja: ルートファイルシステムを指定し、最初は読み取り専用にする
  - code: init=/bin/bash
    en: Run a shell instead of init
    ja: init の代わりにシェルを実行する
  - code: systemd.unit=rescue.target
    en: Boot into the given target
    ja: 指定したターゲットで起動する
  - code: single
    en: Single-user mode, like `1` and `S`
    ja: シングルユーザーモード（`1`、`S` も同様）
  - code: quiet
    en: Fewer messages on the console
    ja: コンソールへのメッセージを減らす
  - code: maxcpus=1 mem=2G
    en: Limit CPUs and memory
    ja: CPU 数とメモリを制限する
traps:
  - en: An edit in the GRUB menu lasts for one boot.
    ja: GRUB のメニューでの編集は、その1回の起動にだけ有効です。
  - en: "`journalctl -b -1` is the previous boot, but `journalctl -b 1` is the oldest."
    ja: "`journalctl -b -1` は1つ前の起動ですが、`journalctl -b 1` は最も古い起動です。"
  - en: "`dmesg` cannot show an earlier boot, and the journal can only if it is stored in `/var/log/journal/`."
    ja: "`dmesg` では過去の起動を確認できません。ジャーナルでも、`/var/log/journal/` に保存されている場合に限られます。"
  - en: "`/etc/init/` holds Upstart jobs, and `/etc/init.d/` holds SysVinit scripts."
    ja: "`/etc/init/` は Upstart のジョブ、`/etc/init.d/` は SysVinit のスクリプトの置き場所です。"
