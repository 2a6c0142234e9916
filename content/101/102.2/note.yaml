ideas:
  - en: A boot loader loads the kernel and initramfs and passes the kernel its parameters. On a BIOS machine GRUB starts from the MBR, the disk's first 512 bytes; on UEFI it is a file on the ESP. `grub-install` puts it there, and running it on a second disk gives a fallback.
    ja: ブートローダーは、カーネルと initramfs を読み込み、カーネルにパラメーターを渡します。GRUB は、BIOS マシンではディスク先頭 512 バイトの MBR から、UEFI では ESP 上のファイルから起動します。そこへ配置するのが `grub-install` で、2台目のディスクにも実行しておくと予備になります。
  - en: GRUB 2 reads `grub.cfg`, a generated file. Edit `/etc/default/grub` or the scripts in `/etc/grub.d/`, then run `grub-mkconfig -o`. Red Hat and SUSE use `grub2-*` commands and `/boot/grub2/`.
    ja: GRUB 2 が読む `grub.cfg` は自動生成されるファイルです。`/etc/default/grub` や `/etc/grub.d/` のスクリプトを編集してから、`grub-mkconfig -o` を実行します。Red Hat 系と SUSE では、`grub2-*` コマンドと `/boot/grub2/` を使います。
  - en: GRUB Legacy reads `menu.lst` or `grub.conf`, which you edit directly. Its entries use `title`, `root` and `kernel` where GRUB 2 uses `menuentry`, `set root` and `linux`. Both have `initrd` and `chainloader`.
    ja: GRUB Legacy は `menu.lst` または `grub.conf` を読み、これは直接編集します。エントリには `title`、`root`、`kernel` を使い、GRUB 2 の `menuentry`、`set root`、`linux` に対応します。`initrd` と `chainloader` は共通です。
  - en: At the menu, `e` edits an entry for one boot and `c` opens a shell. To boot GRUB 2 by hand, find the partition with `ls`, then run `set root`, `linux`, `initrd` and `boot`.
    ja: メニューでは、`e` でエントリを1回限り編集でき、`c` でシェルを開けます。GRUB 2 で手動起動するには、`ls` でパーティションを探し、`set root`、`linux`、`initrd`、`boot` の順に実行します。
table:
  - code: grub-install /dev/sda
    en: Install the boot code on a disk
    ja: ディスクにブートコードをインストールする
  - code: --boot-directory=DIR
    en: Make `grub-install` use `DIR` instead of `/boot`
    ja: "`grub-install` で `/boot` の代わりに `DIR` を使う"
  - code: grub-mkconfig -o FILE
    en: Generate the GRUB 2 menu (`update-grub` on Debian)
    ja: GRUB 2 のメニューを生成する（Debian では `update-grub`）
  - code: /boot/grub/grub.cfg
    en: Generated GRUB 2 menu
    ja: 自動生成される GRUB 2 のメニュー
  - code: /etc/default/grub
    en: GRUB 2 settings
    ja: GRUB 2 の設定
  - code: /etc/grub.d/40_custom
    en: Your own menu entries
    ja: 独自のメニューエントリ
  - code: GRUB_DEFAULT, GRUB_TIMEOUT
    en: Default entry; seconds to wait
    ja: 既定のエントリ、待ち時間（秒）
  - code: GRUB_CMDLINE_LINUX
    en: Kernel parameters for every Linux entry
    ja: すべての Linux エントリに付けるカーネルパラメーター
  - code: GRUB_CMDLINE_LINUX_DEFAULT
    en: Kernel parameters for all but recovery entries
    ja: リカバリー用以外のエントリに付けるカーネルパラメーター
  - code: grub-reboot, grub-set-default
    en: Choose an entry for the next boot; for every boot, with `GRUB_DEFAULT=saved`
    ja: 次回だけ、または毎回起動するエントリを選ぶ（後者は `GRUB_DEFAULT=saved` が必要）
  - code: menu.lst, grub.conf
    en: GRUB Legacy menu, in `/boot/grub/`
    ja: "`/boot/grub/` にある GRUB Legacy のメニュー"
traps:
  - en: "`/dev/sda1` is `(hd0,0)` in GRUB Legacy and `(hd0,1)` in GRUB 2. Both count disks and menu entries from 0."
    ja: "`/dev/sda1` は、GRUB Legacy では `(hd0,0)`、GRUB 2 では `(hd0,1)` です。ディスクとメニューエントリは、どちらも 0 から数えます。"
  - en: "`grub.conf` is GRUB Legacy; `grub.cfg` is GRUB 2."
    ja: "`grub.conf` は GRUB Legacy、`grub.cfg` は GRUB 2 のファイルです。"
  - en: Without `-o`, `grub-mkconfig` only prints the menu.
    ja: "`-o` を付けないと、`grub-mkconfig` はメニューを表示するだけです。"
  - en: GRUB's `root` is where the kernel file is. The kernel's `root=` is the filesystem mounted as `/`.
    ja: GRUB の `root` はカーネルのファイルがある場所、カーネルの `root=` は `/` にマウントするファイルシステムです。
