- id: 102.2-install-to-mbr
  area: fallback boot entries, locations
  command: grub-install
  en: On a running Debian BIOS system, write the GRUB 2 boot code to the MBR of `/dev/sda`.
  ja: BIOS マシン上で稼働中の Debian で、GRUB 2 のブートコードを `/dev/sda` の MBR に書き込んでください。
  answers:
    - grub-install /dev/sda
  also:
    - grub-install «opts:--target=i386-pc¦/dev/sda»
    - grub-install «opts:--recheck¦/dev/sda»
    - grub-install «opts:--target=i386-pc¦--recheck¦/dev/sda»
    - grub-install «opts:-v,--verbose¦/dev/sda»
    - grub-install «opts:--boot-directory=/boot«¦/»¦/dev/sda»
    - grub-install «any:--target=i386-pc¦--boot-directory=/boot» /dev/sda
    - «/sbin/¦/usr/sbin/»grub-install /dev/sda
  sudo: true
  explanationEn: "`grub-install` writes the boot code to the named disk and copies GRUB's modules to `/boot/grub`. It does not create the menu. Red Hat and SUSE call it `grub2-install`."
  explanationJa: "`grub-install` は、指定したディスクにブートコードを書き込み、GRUB のモジュールを `/boot/grub` にコピーします。メニューは作成しません。Red Hat 系や SUSE では `grub2-install` という名前です。"

- id: 102.2-install-from-rescue
  area: fallback boot entries, locations
  command: grub-install
  en: From a Debian live system in BIOS mode, you have mounted the installed system's `/boot` partition at `/mnt`. Without `chroot`, reinstall GRUB 2 on `/dev/sda` so that its files go to that partition.
  ja: BIOS モードで起動した Debian のライブシステムで、インストール済みシステムの `/boot` パーティションを `/mnt` にマウントしました。`chroot` を使わず、GRUB 2 のファイルがそのパーティションに置かれるように、`/dev/sda` へ再インストールしてください。
  answers:
    - grub-install «opts:--boot-directory=/mnt«¦/»¦/dev/sda»
  also:
    - grub-install «opts:--boot-directory=/mnt«¦/»¦--target=i386-pc¦/dev/sda»
    - grub-install «opts:--boot-directory=/mnt«¦/»¦--recheck¦/dev/sda»
    - grub-install «any:--boot-directory=/mnt«¦/»¦--target=i386-pc¦--recheck» /dev/sda
    - grub-install --target=i386-pc /dev/sda --boot-directory=/mnt«¦/»
    - «/sbin/¦/usr/sbin/»grub-install --boot-directory=/mnt«¦/» /dev/sda
  sudo: true
  explanationEn: "`--boot-directory` names the directory that stands in for `/boot`, so the files go to `/mnt/grub`. Without it, they would go to the live system's own `/boot`."
  explanationJa: "`--boot-directory` には `/boot` の代わりになるディレクトリを指定します。この場合、ファイルは `/mnt/grub` に置かれます。省略すると、ライブシステム自身の `/boot` が対象になります。"

- id: 102.2-regenerate-debian-menu
  area: editing GRUB 2 settings
  command: grub-mkconfig
  en: On Debian, regenerate `/boot/grub/grub.cfg` after changing GRUB's settings.
  ja: Debian で GRUB の設定を変更しました。`/boot/grub/grub.cfg` を再生成してください。
  answers:
    - grub-mkconfig «-o ¦--output=¦--output »/boot/grub/grub.cfg
    - update-grub«¦2»
  also:
    - grub-mkconfig > /boot/grub/grub.cfg
    - sudo grub-mkconfig «-o ¦--output=¦--output »/boot/grub/grub.cfg
    - sudo update-grub«¦2»
    - sudo grub-mkconfig | sudo tee /boot/grub/grub.cfg
    - sudo sh -c «quote:grub-mkconfig > /boot/grub/grub.cfg»
    - «¦sudo» «/sbin/¦/usr/sbin/»«update-grub¦grub-mkconfig -o /boot/grub/grub.cfg»
  explanationEn: "`grub-mkconfig` (make configuration) builds the menu from `/etc/default/grub` and `/etc/grub.d/`, and `-o` (output) names the file to write. Debian's `update-grub` is a wrapper for exactly this command."
  explanationJa: "`grub-mkconfig`（make configuration）は `/etc/default/grub` と `/etc/grub.d/` からメニューを生成し、`-o`（output）で書き込み先を指定します。Debian の `update-grub` は、このコマンドのラッパーです。"

- id: 102.2-regenerate-red-hat-menu
  area: editing GRUB 2 settings
  command: grub2-mkconfig
  en: On CentOS 7 with BIOS firmware, rebuild the boot menu file at its standard location.
  ja: BIOS で起動する CentOS 7 で、ブートメニューの設定ファイルを標準の場所に再生成してください。
  answers:
    - «¦sudo» grub2-mkconfig «-o ¦--output=¦--output »«/boot/grub2/grub.cfg¦/etc/grub2.cfg»
  also:
    - grub2-mkconfig > «/boot/grub2/grub.cfg¦/etc/grub2.cfg»
    - sudo grub2-mkconfig | sudo tee /boot/grub2/grub.cfg
    - sudo sh -c «quote:grub2-mkconfig > /boot/grub2/grub.cfg»
    - «¦sudo» «/sbin/¦/usr/sbin/»grub2-mkconfig -o /boot/grub2/grub.cfg
  explanationEn: Red Hat systems name the GRUB 2 tools `grub2-*` and keep the menu in `/boot/grub2/grub.cfg`. `-o` (output) names the file to write. They have no `update-grub`.
  explanationJa: Red Hat 系では GRUB 2 のツールは `grub2-*` という名前で、メニューは `/boot/grub2/grub.cfg` にあります。`-o`（output）で書き込み先を指定します。`update-grub` はありません。

- id: 102.2-boot-entry-once
  area: fallback boot entries, locations
  command: grub-reboot
  en: On Debian, use GRUB's dedicated tool to select the menu entry with index `2` for the next boot only. Do not restart yet.
  ja: Debian で GRUB の専用ツールを使い、次回の起動に限って、番号 `2` のメニューエントリが選ばれるようにしてください。再起動はまだ行いません。
  answers:
    - grub-reboot «quote?:2»
  also:
    - «/sbin/¦/usr/sbin/»grub-reboot 2
  sudo: true
  explanationEn: "`grub-reboot` stores a one-time entry in `grubenv` and, despite its name, does not restart the machine. If a new kernel hangs, the following boot returns to the usual default. `grub-set-default` makes a lasting choice, but only with `GRUB_DEFAULT=saved`."
  explanationJa: "`grub-reboot` は1回限りのエントリを `grubenv` に保存します。名前に反して、再起動は行いません。新しいカーネルがハングアップしても、その次の起動では通常の既定に戻ります。恒久的に変更するのは `grub-set-default` ですが、`GRUB_DEFAULT=saved` の設定が必要です。"

- id: 102.2-legacy-partition-name
  area: GRUB Legacy setup
  en: How does GRUB Legacy write `/dev/sda3`, the third partition of the first disk?
  ja: 1台目のディスクの第3パーティションである `/dev/sda3` は、GRUB Legacy ではどう表記しますか。
  answers:
    - (hd0,2)
  also:
    - hd0,2
  explanationEn: GRUB Legacy counts both disks and partitions from 0, so the third partition is `2`. GRUB 2 counts partitions from 1 and calls the same partition `(hd0,3)`.
  explanationJa: GRUB Legacy はディスクもパーティションも 0 から数えるため、第3パーティションは `2` です。GRUB 2 はパーティションを 1 から数えるので、同じパーティションが `(hd0,3)` になります。

- id: 102.2-settings-file-path
  area: editing GRUB 2 settings
  en: Which is the main file in which you set variables such as `GRUB_TIMEOUT` and `GRUB_CMDLINE_LINUX`? Give the full path.
  ja: "`GRUB_TIMEOUT` や `GRUB_CMDLINE_LINUX` などの変数を設定する主なファイルは何ですか。絶対パスで答えてください。"
  answers:
    - /etc/default/grub
  explanationEn: "`/etc/default/grub` is a file of shell variables that `grub-mkconfig` reads. A change takes effect only after `grub.cfg` has been regenerated."
  explanationJa: "`/etc/default/grub` は、`grub-mkconfig` が読み込むシェル変数のファイルです。変更は、`grub.cfg` を再生成して初めて反映されます。"

- id: 102.2-back-up-mbr
  area: fallback boot entries, locations
  command: dd
  en: With `dd` and its own operands, save only the MBR of `/dev/sda`, partition table included, to the file `mbr.bak`.
  ja: "`dd` とそのオペランドだけを使い、`/dev/sda` の MBR だけを、パーティションテーブルも含めてファイル `mbr.bak` に保存してください。"
  answers:
    - dd «any:if=/dev/sda¦of=mbr.bak¦bs=512¦count=1»
  also:
    - dd «any:if=/dev/sda¦of=./mbr.bak¦bs=512¦count=1»
    - dd «any:if=/dev/sda¦of=«¦./»mbr.bak¦count=1»
    - dd «any:if=/dev/sda of=«¦./»mbr.bak¦bs=1¦count=512»
    - dd if=/dev/sda of=mbr.bak bs=512 count=1 status=progress
    - «/bin/¦/usr/bin/»dd if=/dev/sda of=mbr.bak bs=512 count=1
  sudo: true
  explanationEn: The MBR is the first 512 bytes of the disk. `if` (input file) and `of` (output file) name the source and the copy, and `bs=512` (block size) with `count=1` copies one block. 512 is also the default block size.
  explanationJa: MBR はディスクの先頭 512 バイトです。`if`（input file）と `of`（output file）でコピー元とコピー先を指定し、`bs=512`（block size）と `count=1` で1ブロックだけコピーします。512 はブロックサイズの既定値でもあります。
  run:
    setup: seq 1000 >/dev/sda
    assert: head -c 512 /dev/sda | cmp - mbr.bak

- id: 102.2-open-grub-shell
  area: boot menu and shell
  en: Which key opens GRUB's command line from the boot menu?
  ja: ブートメニューから GRUB のコマンドラインを開くキーは何ですか。
  answers:
    - «c¦C»
  explanationEn: "`c` (command line) opens the `grub>` prompt, where `ls`, `set`, `linux`, `initrd` and `boot` can start a system by hand. `e` (edit) changes the selected entry instead."
  explanationJa: "`c`（command line）で `grub>` プロンプトが開き、`ls`、`set`、`linux`、`initrd`、`boot` を使って手動で起動できます。選択中のエントリを変更するのは `e`（edit）です。"
