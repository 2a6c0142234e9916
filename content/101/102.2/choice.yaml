- id: 102.2-grub2-partition-name
  area: editing GRUB 2 settings
  en: GRUB 2 and Linux see the disks in the same order. Which Linux device does the `set root` line of this entry refer to?
  ja: GRUB 2 と Linux は、ディスクを同じ順序で認識しています。このエントリの `set root` 行が指す Linux のデバイスはどれですか。
  listing: |
    menuentry "Rescue" {
        set root=(hd1,2)
        linux /vmlinuz root=LABEL=rescue ro
        initrd /initrd.img
    }
  options:
    - en: "`/dev/sdb2`"
      key: true
      noteEn: The second partition of the second disk.
      noteJa: 2台目のディスクの第2パーティションです。
    - en: "`/dev/sdb3`"
      noteEn: What `(hd1,2)` means in GRUB Legacy.
      noteJa: GRUB Legacy での `(hd1,2)` の意味です。
    - en: "`/dev/sda2`"
      noteEn: GRUB 2 calls this `(hd0,2)`.
      noteJa: GRUB 2 では `(hd0,2)` と表します。
    - en: "`/dev/sda3`"
      noteEn: GRUB 2 calls this `(hd0,3)`.
      noteJa: GRUB 2 では `(hd0,3)` と表します。
  explanationEn: GRUB 2 counts disks from 0 and partitions from 1. The partition number may carry the table type, as in `(hd1,msdos2)` or `(hd1,gpt2)`.
  explanationJa: GRUB 2 は、ディスクを 0 から、パーティションを 1 から数えます。`(hd1,msdos2)` や `(hd1,gpt2)` のように、パーティションテーブルの種類を付けることもできます。

- id: 102.2-legacy-default-entry
  area: GRUB Legacy setup
  en: With this `menu.lst`, what does GRUB Legacy do if nobody presses a key?
  ja: この `menu.lst` で、何もキーを押さなかった場合、GRUB Legacy はどう動作しますか。
  listing: |
    default 1
    timeout 10

    title Stable
      root (hd0,0)
      kernel /vmlinuz-2.6.18 ro root=/dev/sda2
    title Update
      root (hd0,0)
      kernel /vmlinuz-2.6.32 ro root=/dev/sda2
  options:
    - en: It boots Update after 10 seconds
      ja: 10秒後に Update を起動する
      key: true
      noteEn: "`default 1` selects the second `title`."
      noteJa: "`default 1` は2つ目の `title` を選びます。"
    - en: It boots Stable after 10 seconds
      ja: 10秒後に Stable を起動する
      noteEn: That would be `default 0`.
      noteJa: "`default 0` の場合の動作です。"
    - en: It boots Update after 1 second
      ja: 1秒後に Update を起動する
      noteEn: LILO counts its timeout in tenths of a second; GRUB counts seconds.
      noteJa: 0.1秒単位で指定するのは LILO で、GRUB は秒単位です。
    - en: It boots Stable after 1 second
      ja: 1秒後に Stable を起動する
      noteEn: That would be `default 0` with `timeout 1`.
      noteJa: "`default 0`、`timeout 1` の場合の動作です。"
  explanationEn: In GRUB Legacy each `title` line starts a menu entry, and entries are numbered from 0. `default` names the entry to boot once `timeout` seconds have passed.
  explanationJa: GRUB Legacy では `title` 行ごとにメニューエントリが始まり、番号は 0 から数えます。`timeout` の秒数が過ぎると、`default` で指定したエントリを起動します。

- id: 102.2-legacy-config-names
  area: GRUB Legacy setup
  en: Depending on the distribution, which files hold the boot menu of GRUB Legacy?
  ja: ディストリビューションによって異なりますが、GRUB Legacy のブートメニューを記述するファイルはどれですか。
  options:
    - en: "`/boot/grub/menu.lst`"
      key: true
      noteEn: The original name, used by Debian and SUSE.
      noteJa: 本来の名前で、Debian や SUSE で使われました。
    - en: "`/boot/grub/grub.conf`"
      key: true
      noteEn: The name on Red Hat systems up to RHEL 6.
      noteJa: RHEL 6 までの Red Hat 系での名前です。
    - en: "`/boot/grub/grub.cfg`"
      noteEn: The generated menu of GRUB 2.
      noteJa: GRUB 2 の自動生成されるメニューです。
    - en: "`/boot/grub/device.map`"
      noteEn: Maps GRUB drive names to Linux devices and has no menu entries.
      noteJa: GRUB のドライブ名と Linux のデバイスの対応表で、メニューは含みません。
  explanationEn: GRUB Legacy reads `menu.lst`; Red Hat names the file `grub.conf` and makes `menu.lst` a link to it. You edit this file directly, and the change applies at the next boot with no further command.
  explanationJa: GRUB Legacy は `menu.lst` を読みます。Red Hat 系ではファイル名が `grub.conf` で、`menu.lst` はそこへのリンクです。このファイルは直接編集し、コマンドを実行しなくても次回の起動から反映されます。

- id: 102.2-legacy-chainloader
  area: GRUB Legacy setup
  en: What does the last line of this GRUB Legacy entry do?
  ja: この GRUB Legacy のエントリで、最終行は何を行いますか。
  listing: |
    title Windows
      rootnoverify (hd0,1)
      makeactive
      chainloader +1
  options:
    - en: Loads the boot code in the partition's first sector
      ja: パーティションの先頭セクターのブートコードを読み込む
      key: true
      noteEn: "`+1` is a block list: one sector from the start of the root device."
      noteJa: "`+1` はブロックリストで、ルートデバイスの先頭から1セクターを表します。"
    - en: Continues with the following entry of the menu
      ja: メニューの次のエントリへ処理を移す
      noteEn: Trying another entry after a failure is the job of `fallback`.
      noteJa: 失敗時に別のエントリを試すのは `fallback` です。
    - en: Loads the boot code in the second disk's MBR
      ja: 2台目のディスクの MBR を読み込む
      noteEn: That would be `chainloader (hd1)+1`.
      noteJa: その場合は `chainloader (hd1)+1` と書きます。
    - en: Sets the boot flag on the selected partition
      ja: 選択したパーティションにブートフラグを設定する
      noteEn: "`makeactive` does that."
      noteJa: それは `makeactive` の役割です。
  explanationEn: Chain loading hands control to another boot loader, which is how GRUB starts systems whose kernels it cannot load. `rootnoverify` selects the partition without reading its filesystem, and `chainloader +1` loads its boot sector.
  explanationJa: チェーンロードは別のブートローダーに制御を渡す仕組みで、GRUB がカーネルを直接読み込めない OS の起動に使います。`rootnoverify` でファイルシステムを読まずにパーティションを選び、`chainloader +1` でそのブートセクターを読み込みます。

- id: 102.2-defaults-not-applied
  area: editing GRUB 2 settings
  en: On Debian, you changed `GRUB_TIMEOUT` from 5 to 15 in `/etc/default/grub`, saved the file and rebooted at once. The menu still waits 5 seconds. Why?
  ja: Debian で `/etc/default/grub` の `GRUB_TIMEOUT` を 5 から 15 に変更して保存し、すぐに再起動しました。しかしメニューの待ち時間は5秒のままです。原因は何ですか。
  options:
    - en: "`grub.cfg` was not regenerated"
      ja: "`grub.cfg` を再生成していない"
      key: true
      noteEn: GRUB reads `grub.cfg` at boot, never `/etc/default/grub`.
      noteJa: GRUB が起動時に読むのは `grub.cfg` で、`/etc/default/grub` は読みません。
    - en: The initramfs was not regenerated
      ja: initramfs を再生成していない
      noteEn: The initramfs is used only after the menu has finished.
      noteJa: initramfs が使われるのは、メニューの処理が終わった後です。
    - en: GRUB was not written to the MBR again
      ja: GRUB を MBR に書き込み直していない
      noteEn: The boot code holds no menu settings.
      noteJa: ブートコードにメニューの設定は含まれません。
    - en: "`systemctl daemon-reload` was not run"
      ja: "`systemctl daemon-reload` を実行していない"
      noteEn: Reloads systemd's unit files; GRUB runs before systemd.
      noteJa: systemd のユニットファイルを読み直すコマンドです。GRUB は systemd より前に動きます。
  explanationEn: "`/etc/default/grub` and the scripts in `/etc/grub.d/` are only input for `grub-mkconfig`. After editing them, run `grub-mkconfig -o /boot/grub/grub.cfg`, or Debian's wrapper `update-grub`."
  explanationJa: "`/etc/default/grub` と `/etc/grub.d/` のスクリプトは、`grub-mkconfig` への入力にすぎません。編集した後は、`grub-mkconfig -o /boot/grub/grub.cfg` か、Debian のラッパーである `update-grub` を実行します。"

- id: 102.2-mkconfig-without-output
  area: editing GRUB 2 settings
  en: What happens when root runs `grub-mkconfig` with no arguments?
  ja: root が `grub-mkconfig` を引数なしで実行するとどうなりますか。
  options:
    - en: The configuration goes to standard output
      ja: 生成した設定が標準出力に表示される
      key: true
      noteEn: The installed `grub.cfg` stays as it was.
      noteJa: 使用中の `grub.cfg` は変更されません。
    - en: "`/boot/grub/grub.cfg` is overwritten"
      ja: "`/boot/grub/grub.cfg` が上書きされる"
      noteEn: That takes `-o /boot/grub/grub.cfg`, which `update-grub` supplies.
      noteJa: "`-o /boot/grub/grub.cfg` が必要です。`update-grub` はこれを付けて実行します。"
    - en: "`/etc/default/grub` is reset to its defaults"
      ja: "`/etc/default/grub` が初期状態に戻る"
      noteEn: That file is read, never written.
      noteJa: このファイルは読み込まれるだけで、書き換えられません。
    - en: The boot code in the MBR is replaced
      ja: MBR のブートコードが置き換えられる
      noteEn: That is the job of `grub-install`.
      noteJa: それは `grub-install` の役割です。
  explanationEn: "`grub-mkconfig` prints the generated configuration unless `-o` (output) names a file. Running it without `-o` is therefore a safe way to preview a change."
  explanationJa: "`grub-mkconfig` は、`-o`（output）でファイルを指定しない限り、生成した設定を標準出力に表示します。そのため、`-o` なしで実行すれば変更内容を安全に確認できます。"

- id: 102.2-custom-entry-file
  area: editing GRUB 2 settings
  en: You want to add your own `menuentry` block to GRUB 2 so that it survives kernel updates. In which file does it belong?
  ja: GRUB 2 に独自の `menuentry` ブロックを追加し、カーネルの更新後も残るようにしたいと考えています。どのファイルに記述しますか。
  options:
    - en: "`/etc/grub.d/40_custom`"
      key: true
      noteEn: Its entries are copied into every generated menu.
      noteJa: ここに書いたエントリは、メニューの生成時に毎回取り込まれます。
    - en: "`/boot/grub/grub.cfg`"
      noteEn: A generated file; manual edits are lost when it is regenerated.
      noteJa: 自動生成されるファイルで、手作業の変更は再生成時に失われます。
    - en: "`/etc/default/grub`"
      noteEn: Holds shell variables, not menu entries.
      noteJa: シェル変数を設定するファイルで、エントリは書けません。
    - en: "`/boot/grub/menu.lst`"
      noteEn: The menu of GRUB Legacy, which has no `menuentry` command.
      noteJa: GRUB Legacy のメニューで、`menuentry` は使えません。
  explanationEn: "`grub-mkconfig` runs the executable scripts in `/etc/grub.d/` in name order and joins their output. `40_custom` is provided for hand-written entries. Regenerate `grub.cfg` after editing it."
  explanationJa: "`grub-mkconfig` は、`/etc/grub.d/` の実行可能なスクリプトを名前順に実行し、その出力を連結します。手書きのエントリ用には `40_custom` が用意されています。編集後は `grub.cfg` を再生成します。"

- id: 102.2-recovery-entry-parameters
  area: editing GRUB 2 settings
  en: A Debian system's menu is generated from these settings. Which of the two parameters does the recovery mode entry pass to the kernel?
  ja: Debian で、次の設定からメニューを生成しました。リカバリーモードのエントリは、2つのパラメーターのうちどれをカーネルに渡しますか。
  listing: |
    GRUB_DEFAULT=0
    GRUB_TIMEOUT=5
    GRUB_CMDLINE_LINUX_DEFAULT="quiet"
    GRUB_CMDLINE_LINUX="audit=1"
  options:
    - en: Only `audit=1`
      ja: "`audit=1` だけ"
      key: true
      noteEn: "`GRUB_CMDLINE_LINUX` applies to every Linux entry."
      noteJa: "`GRUB_CMDLINE_LINUX` は、すべての Linux エントリに適用されます。"
    - en: Only `quiet`
      ja: "`quiet` だけ"
      noteEn: "`GRUB_CMDLINE_LINUX_DEFAULT` is left out of recovery entries."
      noteJa: "`GRUB_CMDLINE_LINUX_DEFAULT` は、リカバリー用のエントリには付きません。"
    - en: Both `audit=1` and `quiet`
      ja: "`audit=1` と `quiet` の両方"
      noteEn: That is what the normal entries get.
      noteJa: 両方が付くのは通常のエントリです。
    - en: Neither parameter
      ja: どちらも渡さない
      noteEn: A recovery entry drops only the `_DEFAULT` variable.
      noteJa: リカバリー用で省かれるのは、`_DEFAULT` の付く変数だけです。
  explanationEn: "`GRUB_CMDLINE_LINUX` is added to all Linux entries, and `GRUB_CMDLINE_LINUX_DEFAULT` only to the normal ones. Put parameters that the machine needs in order to boot in the former, and cosmetic ones such as `quiet` in the latter."
  explanationJa: "`GRUB_CMDLINE_LINUX` はすべての Linux エントリに、`GRUB_CMDLINE_LINUX_DEFAULT` は通常のエントリだけに追加されます。起動に欠かせないパラメーターは前者に、`quiet` など表示に関するものは後者に書きます。"

- id: 102.2-mbr-contents
  area: fallback boot entries, locations
  en: You back up the 512-byte MBR of a BIOS machine that boots with GRUB. Which items does the backup contain?
  ja: GRUB で起動する BIOS マシンの MBR（512 バイト）をバックアップしました。このバックアップに含まれるものはどれですか。
  options:
    - en: The first stage of the boot loader
      ja: ブートローダーの第1段階
      key: true
      noteEn: The boot code occupies at most the first 446 bytes.
      noteJa: ブートコードは、先頭の最大 446 バイトを占めます。
    - en: The table of primary partitions
      ja: 基本パーティションのテーブル
      key: true
      noteEn: Four entries of 16 bytes follow the boot code.
      noteJa: ブートコードの後に、16 バイトのエントリが4つ続きます。
    - en: The entries of the boot menu
      ja: ブートメニューのエントリ
      noteEn: These are in a regular file under `/boot`.
      noteJa: "`/boot` 以下の通常のファイルにあります。"
    - en: The filesystem drivers of the boot loader
      ja: ブートローダーのファイルシステムドライバー
      noteEn: These are in `core.img` or stage 1.5, stored after the MBR.
      noteJa: MBR より後ろに置かれる `core.img` やステージ 1.5 に含まれます。
  explanationEn: "The MBR is the first sector of the disk: boot code, a 64-byte partition table and a 2-byte signature. The code is only large enough to load the next stage. Restoring all 512 bytes also restores the old partition table."
  explanationJa: MBR はディスクの先頭セクターで、ブートコード、64 バイトのパーティションテーブル、2 バイトのシグネチャで構成されます。このコードにできるのは、次の段階を読み込むことだけです。512 バイトすべてを書き戻すと、パーティションテーブルも当時の内容に戻ります。

- id: 102.2-mirror-second-disk
  area: fallback boot entries, locations
  en: A BIOS server mirrors its partitions across `/dev/sda` and `/dev/sdb` with software RAID 1, but it does not boot when `/dev/sda` is removed. Which command, run while both disks are present, prevents this?
  ja: BIOS のサーバーで、`/dev/sda` と `/dev/sdb` のパーティションをソフトウェア RAID 1 でミラーリングしていますが、`/dev/sda` を外すと起動しません。両方のディスクがある状態で実行しておけば、これを防げるコマンドはどれですか。
  options:
    - en: "`grub-install /dev/sdb`"
      key: true
      noteEn: Writes the boot code to the second disk's MBR.
      noteJa: 2台目のディスクの MBR にブートコードを書き込みます。
    - en: "`grub-install /dev/sdb1`"
      noteEn: Targets a partition's boot sector, which the BIOS does not start by itself.
      noteJa: パーティションのブートセクターが対象になりますが、BIOS はそこを直接起動しません。
    - en: "`grub-mkconfig -o /dev/sdb`"
      noteEn: "`-o` names the file for the menu text; this installs no boot code."
      noteJa: "`-o` はメニューのテキストの出力先ファイルで、ブートコードは導入されません。"
    - en: "`grub-set-default /dev/sdb`"
      noteEn: Chooses a default menu entry, not a boot disk.
      noteJa: 既定のメニューエントリを選ぶコマンドで、起動ディスクは指定できません。
  explanationEn: The MBR lies outside every partition, so mirroring partitions does not copy the boot code. Install GRUB on each disk that the BIOS may boot from, and give the whole disk rather than a partition.
  explanationJa: MBR はどのパーティションにも含まれないため、パーティションをミラーリングしてもブートコードは複製されません。BIOS が起動に使う可能性のあるすべてのディスクに GRUB をインストールします。指定するのはパーティションではなくディスク全体です。

- id: 102.2-remember-last-entry
  area: fallback boot entries, locations
  en: On a dual-boot machine, GRUB 2 should preselect whichever entry was chosen last time. Which lines are needed together in `/etc/default/grub`?
  ja: デュアルブートのマシンで、前回選んだエントリを GRUB 2 の既定にしたいと考えています。`/etc/default/grub` に組み合わせて記述する必要がある行はどれですか。
  options:
    - en: "`GRUB_DEFAULT=saved`"
      key: true
      noteEn: Takes the default from `saved_entry` in `grubenv`.
      noteJa: "`grubenv` の `saved_entry` を既定のエントリとして使います。"
    - en: "`GRUB_SAVEDEFAULT=true`"
      key: true
      noteEn: Records each chosen entry as `saved_entry`.
      noteJa: 選んだエントリを、そのつど `saved_entry` に記録します。
    - en: "`GRUB_TIMEOUT=-1`"
      noteEn: Makes the menu wait indefinitely.
      noteJa: メニューで無期限に入力を待ちます。
    - en: "`GRUB_DISABLE_SUBMENU=true`"
      noteEn: Puts every kernel in the top-level menu.
      noteJa: すべてのカーネルを最上位のメニューに並べます。
  explanationEn: GRUB 2 keeps a little state between boots in the `grubenv` file. `GRUB_SAVEDEFAULT=true` writes the chosen entry there, and `GRUB_DEFAULT=saved` reads it back. `grub-set-default` writes the same value from the running system.
  explanationJa: GRUB 2 は、起動をまたいで保持する値を `grubenv` ファイルに保存します。`GRUB_SAVEDEFAULT=true` で選んだエントリを書き込み、`GRUB_DEFAULT=saved` でそれを読み出します。稼働中のシステムからは `grub-set-default` で同じ値を設定できます。

- id: 102.2-rescue-prompt
  area: boot menu and shell
  en: After repartitioning, GRUB 2 stops at its rescue prompt. You have pointed it at the right partition as shown. Which sequence of commands now brings up the boot menu?
  ja: パーティションを変更した後、GRUB 2 がレスキュープロンプトで停止しました。次のように正しいパーティションを指定しました。続けてブートメニューを表示するコマンドの順序はどれですか。
  listing: |
    error: no such partition.
    Entering rescue mode...
    grub rescue> set root=(hd0,msdos2)
    grub rescue> set prefix=(hd0,msdos2)/boot/grub
  options:
    - en: "`insmod normal`, `normal`"
      key: true
      noteEn: Leaves rescue mode and reads `grub.cfg` from `prefix`.
      noteJa: レスキューモードを抜け、`prefix` の場所から `grub.cfg` を読み込みます。
    - en: "`grub-install`, `update-grub`"
      noteEn: Programs of the running Linux system, not GRUB commands.
      noteJa: 起動後の Linux 上のプログラムで、GRUB のコマンドではありません。
    - en: "`root (hd0,1)`, `setup (hd0)`"
      noteEn: Installs GRUB Legacy from its own shell.
      noteJa: GRUB Legacy のシェルで、GRUB をインストールするコマンドです。
    - en: "`insmod part_msdos`, `boot`"
      noteEn: "`boot` starts a kernel that is already loaded and shows no menu."
      noteJa: "`boot` は読み込み済みのカーネルを起動するコマンドで、メニューは表示しません。"
  explanationEn: "`grub rescue>` means that GRUB could not load its modules from the directory in `prefix`. Correct the variable, load the module with `insmod normal` and run `normal`. The repair lasts for one boot, so run `grub-install` once the system is up."
  explanationJa: "`grub rescue>` は、GRUB が `prefix` のディレクトリからモジュールを読み込めなかったことを表します。変数を修正し、`insmod normal` でモジュールを読み込んでから `normal` を実行します。この対処は1回限りなので、起動後に `grub-install` を実行します。"

- id: 102.2-shell-load-kernel
  area: boot menu and shell
  en: You are booting by hand from the GRUB 2 shell. `/dev/sda1` is the `/boot` partition and `/dev/sda2` is the root filesystem. Which command loads the kernel correctly?
  ja: GRUB 2 のシェルから手動で起動します。`/dev/sda1` は `/boot` パーティション、`/dev/sda2` はルートファイルシステムです。カーネルを正しく読み込むコマンドはどれですか。
  listing: |
    grub> ls
    (hd0) (hd0,msdos2) (hd0,msdos1)
    grub> set root=(hd0,msdos1)
    grub> ls /
    lost+found/ grub/ vmlinuz initrd.img
  options:
    - en: "`linux /vmlinuz root=/dev/sda2`"
      key: true
      noteEn: The path is on GRUB's root, and `root=` names the root filesystem of Linux.
      noteJa: パスは GRUB のルートを基準にし、`root=` には Linux のルートファイルシステムを指定します。
    - en: "`linux /boot/vmlinuz root=/dev/sda2`"
      noteEn: This partition has no `boot` directory; the file is at its top level.
      noteJa: このパーティションに `boot` ディレクトリはなく、ファイルは最上位にあります。
    - en: "`linux /vmlinuz root=(hd0,2)`"
      noteEn: The kernel does not understand GRUB's device names.
      noteJa: カーネルは GRUB のデバイス名を解釈できません。
    - en: "`kernel /vmlinuz root=/dev/sda2`"
      noteEn: "`kernel` is the GRUB Legacy command."
      noteJa: "`kernel` は GRUB Legacy のコマンドです。"
  explanationEn: GRUB's `root` variable is the partition that it reads files from, while the kernel's `root=` parameter is the filesystem to mount as `/`. With a separate `/boot` they differ, and GRUB's paths have no `/boot` prefix. Follow `linux` with `initrd` and then `boot`.
  explanationJa: GRUB の `root` 変数はファイルを読むパーティションを、カーネルの `root=` パラメーターは `/` にマウントするファイルシステムを表します。`/boot` が独立していると両者は異なり、GRUB のパスに `/boot` は付きません。`linux` の後は、`initrd`、`boot` の順に実行します。
