- id: 202.2-efibootmgr-boot-next
  area: BIOS versus UEFI
  command: efibootmgr
  en: Make the UEFI firmware use its entry `Boot0003` for the next boot only, without changing the permanent order.
  ja: 恒久的な起動順序は変えずに、次回の起動に限り UEFI ファームウェアがエントリ `Boot0003` を使うようにしてください。
  answers:
    - efibootmgr «opts:-n,--bootnext=«0003¦3»»
  also:
    - efibootmgr «opts:«-v¦-q»¦-n=«0003¦3»»
    - «/sbin¦/usr/sbin»/efibootmgr -n «0003¦3»
  sudo: true
  explanationEn: "`-n` (`--bootnext`) sets the `BootNext` variable, which the firmware uses once and then deletes. Entry numbers are hexadecimal, and leading zeros are optional. `-N` cancels the request."
  explanationJa: "`-n`（`--bootnext`）は `BootNext` 変数を設定し、ファームウェアはこれを1回使うと削除します。エントリ番号は16進数で、先頭の 0 は省略できます。`-N` で設定を取り消せます。"

- id: 202.2-efibootmgr-boot-order
  area: BIOS versus UEFI
  command: efibootmgr
  en: From Linux, permanently make the UEFI firmware try `Boot0002` first and then `Boot0001`, with no other entries in the sequence.
  ja: Linux から、UEFI ファームウェアが `Boot0002`、`Boot0001` の順に試すよう恒久的に設定してください。ほかのエントリは順序に含めません。
  answers:
    - efibootmgr «opts:-o,--bootorder=«0002,0001¦2,1»»
  also:
    - efibootmgr «opts:«-v¦-q»¦-o=«0002,0001¦2,1»»
    - efibootmgr «-o¦--bootorder» «quote:0002,0001»
    - «/sbin¦/usr/sbin»/efibootmgr -o «0002,0001¦2,1»
  sudo: true
  explanationEn: "`-o` (`--bootorder`) replaces the `BootOrder` variable with a comma-separated list of entry numbers. Entries that you leave out are not deleted. The capital `-O` deletes `BootOrder` itself."
  explanationJa: "`-o`（`--bootorder`）は、カンマで区切ったエントリ番号のリストで `BootOrder` 変数を置き換えます。リストに含めなかったエントリが削除されるわけではありません。大文字の `-O` は `BootOrder` 自体を削除します。"

- id: 202.2-efibootmgr-delete-entry
  area: BIOS versus UEFI
  command: efibootmgr
  en: From Linux, delete the obsolete entry `Boot0004` from the UEFI firmware's NVRAM.
  ja: Linux から、不要になったエントリ `Boot0004` を UEFI ファームウェアの NVRAM から削除してください。
  answers:
    - efibootmgr -b 0004 -B
  also:
    - efibootmgr «opts:-b,--bootnum=«0004¦4»¦-B,--delete-bootnum»
    - efibootmgr «any:«-v¦-q»¦-b «0004¦4»¦-B»
    - «/sbin¦/usr/sbin»/efibootmgr «any:-b «0004¦4»¦-B»
  sudo: true
  explanationEn: "`-b` (`--bootnum`) selects the entry, and `-B` (`--delete-bootnum`) deletes it and removes it from `BootOrder`. The loader's files stay on the ESP."
  explanationJa: "`-b`（`--bootnum`）でエントリを選び、`-B`（`--delete-bootnum`）で削除すると、`BootOrder` からも取り除かれます。ESP 上のローダーのファイルは残ります。"

- id: 202.2-grub-install-efi-directory
  area: where bootloaders are installed
  command: grub-install
  en: On a Debian system booted in UEFI mode, reinstall GRUB to the ESP, which is mounted on `/efi`. Type the command with just one option, the one that names this mount point.
  ja: UEFI モードで起動した Debian のシステムで、`/efi` にマウントされている ESP に GRUB を再インストールしてください。コマンドに付けるオプションは、このマウントポイントを示す1つだけです。
  answers:
    - grub-install --efi-directory«=¦ »/efi«¦/»
  also:
    - grub-install «any:--target«=¦ »x86_64-efi¦--efi-directory«=¦ »/efi«¦/»»
    - grub-install --efi-directory«=¦ »«quote:/efi»
    - «/sbin¦/usr/sbin»/grub-install --efi-directory=/efi
  sudo: true
  explanationEn: "`--efi-directory` names the mount point of the EFI System Partition, normally `/boot/efi`. No disk operand is needed, because `grub-install` copies an `.efi` file there and registers it in NVRAM. `--boot-directory` is different: it says where `grub/` with the modules goes."
  explanationJa: "`--efi-directory` には、EFI システムパーティションのマウントポイント（通常は `/boot/efi`）を指定します。`grub-install` はそこに `.efi` ファイルをコピーして NVRAM に登録するため、ディスクの指定は不要です。`--boot-directory` は別のオプションで、モジュールを含む `grub/` の配置先を指定します。"

- id: 202.2-remount-root-writable
  area: overriding boot options interactively
  command: mount
  en: You booted with `init=/bin/bash`, and `/` is mounted read-only. Make it writable so that you can edit `/etc/fstab`.
  ja: "`init=/bin/bash` を指定して起動したところ、`/` は読み取り専用でマウントされています。`/etc/fstab` を編集できるよう、書き込み可能にしてください。"
  answers:
    - mount «opts:-o,--options=«remount,rw¦rw,remount»¦/»
  also:
    - mount «-n -o¦-no¦-v -o¦-vo» «remount,rw¦rw,remount» /
    - mount -o «remount,rw¦rw,remount» «any:-n¦/»
    - mount «any:-o remount¦«-w¦-rw¦--rw¦--read-write¦-o rw»» /
    - mount -wo remount /
    - mount -o «quote:remount,rw¦rw,remount» /
    - «/bin¦/usr/bin»/mount -o «remount,rw¦rw,remount» /
  sudo: true
  explanationEn: "`-o` (options) with `remount` changes a filesystem that is already mounted, and `rw` means read-write. No init is running to shut the system down cleanly, so remount it with `ro` again before you reset the machine."
  explanationJa: "`-o`（options）に `remount` を指定するとマウント済みのファイルシステムの設定を変更でき、`rw` は read-write の意味です。システムを正常に終了させる init が動作していないため、リセットする前に `ro` で再マウントしておきます。"
  run:
    setup: |
      # A separate mount keeps $OUT and $ERR writable while / is read-only.
      mount --rbind /run /run
      mount -o remount,bind,ro /
    assert: touch /etc/fstab

- id: 202.2-bind-dev-for-chroot
  area: where bootloaders are installed
  command: mount
  en: A broken system's root is mounted on `/mnt`. Before you enter it to reinstall GRUB, make the rescue system's existing `/dev` tree also appear at `/mnt/dev`.
  ja: 故障したシステムのルートが `/mnt` にマウントされています。その環境に入って GRUB を再インストールする前に、レスキューシステムの既存の `/dev` ツリーが `/mnt/dev` にも見えるようにしてください。
  answers:
    - mount «--bind¦-B¦--rbind¦-R» /dev«¦/» /mnt/dev«¦/»
    - mount -o «bind¦rbind» /dev«¦/» /mnt/dev«¦/»
  also:
    - mount /dev /mnt/dev«¦/» «--bind¦--rbind¦-B¦-R¦-o bind¦-o rbind»
    - mount «-t none -o bind¦-o bind -t none¦-obind¦--options bind¦--rbind --make-rslave¦--make-rslave --rbind¦-o rbind,rslave» /dev /mnt/dev«¦/»
    - mount -v «--bind¦--rbind¦-o bind» /dev /mnt/dev
  sudo: true
  explanationEn: "`--bind` attaches an existing directory tree at a second location, and `--rbind` (recursive) includes the mounts beneath it. Tools such as `grub-install` need the device nodes inside the chroot. Do the same for `/proc` and `/sys`."
  explanationJa: "`--bind` は既存のディレクトリツリーを別の場所にもマウントし、`--rbind`（recursive）はその下のマウントも含めます。`grub-install` などのツールは、chroot 環境の中にデバイスファイルを必要とします。`/proc` と `/sys` も同様にマウントします。"
  run:
    setup: mkdir /mnt/dev
    assert: test /mnt/dev -ef /dev

- id: 202.2-chroot-into-system
  area: rescue and emergency targets
  command: chroot
  en: In a rescue system, the installed system and its virtual filesystems are mounted under `/mnt`. With the coreutils command, start a shell that has `/mnt` as its root directory.
  ja: レスキューシステムで、インストール済みのシステムと仮想ファイルシステムが `/mnt` 以下にマウントされています。coreutils のコマンドで、`/mnt` をルートディレクトリとするシェルを起動してください。
  answers:
    - chroot /mnt«¦/»
    - chroot /mnt«¦/» «/bin/bash¦bash¦/bin/sh¦sh¦/usr/bin/bash»
  also:
    - chroot /mnt«¦/» «/bin/bash¦bash¦/usr/bin/bash» «-l¦--login¦-i»
    - chroot /mnt«¦/» «/bin/sh¦sh» «-l¦-i»
    - /usr/sbin/chroot /mnt «¦/bin/bash»
  sudo: true
  explanationEn: "`chroot` (change root) runs a command with the given directory as `/`, and starts an interactive shell if you name none. Programs inside then use the installed system's files, while still running on the rescue system's kernel."
  explanationJa: "`chroot`（change root）は、指定したディレクトリを `/` としてコマンドを実行し、コマンドを省略すると対話シェルを起動します。その中のプログラムは、レスキューシステムのカーネル上で動作しながら、インストール済みのシステムのファイルを使います。"
  run:
    setup: |
      mkdir /mnt/usr
      mount --rbind /usr /mnt/usr
      cp -P /bin /lib* /mnt/
      echo 'touch /created-in-chroot' > shell-input
      exec < shell-input
    assert: test -e /mnt/created-in-chroot

- id: 202.2-fsck-nvme-partition
  area: booting from NVMe
  command: fsck
  en: From rescue media, check the unmounted ext4 root without changing it, declining every repair in advance. It is partition 2 of the first namespace on the first NVMe controller.
  ja: レスキューメディアから、アンマウント状態の ext4 のルートを、変更を加えずに検査してください。修復の問い合わせはすべて自動的に拒否します。対象は、最初の NVMe コントローラーの最初の名前空間にあるパーティション 2 です。
  answers:
    - fsck «opts:-n¦/dev/nvme0n1p2»
  also:
    - «e2fsck¦fsck.ext4» «opts:-n¦/dev/nvme0n1p2»
    - «fsck¦e2fsck¦fsck.ext4» «opts:«-f¦-v»¦-n» /dev/nvme0n1p2
    - «fsck¦e2fsck¦fsck.ext4» «-nfv¦-nvf¦-fnv¦-fvn¦-vnf¦-vfn¦-n -f -v¦-f -n -v» /dev/nvme0n1p2
    - fsck «any:-t ext4¦«-n¦-fn¦-nf¦-f -n¦-n -f»» /dev/nvme0n1p2
    - /sbin/«fsck¦e2fsck¦fsck.ext4» -n /dev/nvme0n1p2
  sudo: true
  explanationEn: "`fsck` (filesystem check) passes `-n` (no) to the ext4 checker, which opens the filesystem read-only. In the device name, the controller counts from 0 (`nvme0`), while the namespace (`n1`) and the partition (`p2`) count from 1."
  explanationJa: "`fsck`（filesystem check）は `-n`（no）を ext4 の検査プログラムに渡し、ファイルシステムは読み取り専用で開かれます。デバイス名のうち、コントローラーの番号は 0 から（`nvme0`）、名前空間（`n1`）とパーティション（`p2`）の番号は 1 から始まります。"
  run:
    setup: |
      truncate -s 8M /dev/nvme0n1p2
      mkfs.ext4 -q -L nvme-root /dev/nvme0n1p2
      printf 'write /etc/passwd orphan\nunlink orphan\nssv state 2\n' | debugfs -w -f - /dev/nvme0n1p2
      cp /dev/nvme0n1p2 original.img
    assert: |
      expect_match 'Connect to /lost\+found\? no'
      cmp original.img /dev/nvme0n1p2

- id: 202.2-systemctl-disable-offline
  area: service start stage
  command: systemctl
  en: "`sensor.service` hangs the boot of a system whose root you have mounted on `/mnt`. With `systemctl` and no chroot, turn off its automatic start in that system, leaving manual starts possible."
  ja: "`sensor.service` が原因で起動できないシステムのルートを `/mnt` にマウントしました。chroot せずに `systemctl` で、そのシステムでの自動起動を無効にしてください。手動での起動はできるままにします。"
  answers:
    - systemctl «any:--root«=¦ »/mnt«¦/»¦disable sensor«.service¦»»
  also:
    - systemctl disable --root«=¦ »/mnt«¦/» sensor«.service¦»
  sudo: true
  explanationEn: "`--root` makes `systemctl` change the links under another root directory directly, without contacting a running systemd. It works with verbs that only touch files, such as `enable`, `disable`, `mask` and `set-default`."
  explanationJa: "`--root` を指定すると、`systemctl` は稼働中の systemd と通信せず、別のルートディレクトリ以下のリンクを直接変更します。`enable`、`disable`、`mask`、`set-default` など、ファイルの操作だけで完結するサブコマンドで使えます。"
  run:
    setup: |
      mkdir -p /mnt/etc/systemd/system
      printf '[Service]\nExecStart=/opt/sensor\n[Install]\nWantedBy=multi-user.target\n' > /mnt/etc/systemd/system/sensor.service
      systemctl --root=/mnt enable sensor.service
    assert: expect_equal "$(systemctl --root=/mnt is-enabled sensor.service || true)" disabled

- id: 202.2-systemctl-list-failed
  area: service start stage
  command: systemctl
  en: After a boot, systemd reports the system as `degraded`. With `systemctl` and no pipe, list only the units, of any type, that are responsible.
  ja: 起動後、systemd がシステムの状態を `degraded` と報告しています。パイプを使わずに `systemctl` で、原因となっているユニットだけを、種類を問わず一覧表示してください。
  answers:
    - systemctl --failed
    - systemctl list-units --state=failed
  also:
    - systemctl «¦list-units» «any:«--failed¦--state=failed¦--state failed»¦«¦--all¦-a¦--no-pager¦--no-legend¦-l»»
    - systemctl «--failed¦--state=failed¦--state failed» list-units
    - systemctl «--no-pager¦--all¦--system» «¦list-units» «--failed¦--state=failed»
    - systemctl «¦list-units» «--failed¦--state=failed» «--plain¦--full»
  undocumented: [--no-legend]
  sudo: true
  explanationEn: "`degraded` means that at least one unit has failed. `--failed` is short for `--state=failed`, and `list-units` is the default verb. Inspect each unit with `systemctl status`, and clear the state with `systemctl reset-failed`."
  explanationJa: "`degraded` は、1つ以上のユニットが失敗していることを表します。`--failed` は `--state=failed` の短縮形で、サブコマンドを省略すると `list-units` になります。各ユニットは `systemctl status` で調べ、失敗の状態は `systemctl reset-failed` で消去します。"

- id: 202.2-systemctl-list-jobs
  area: service start stage
  command: systemctl
  en: A boot is stuck, and you have a debug shell. With `systemctl`, show the queue of start and stop operations that are still running or waiting.
  ja: 起動が途中で止まっており、デバッグ用のシェルが使えます。`systemctl` で、実行中または待機中の起動・停止処理のキューを表示してください。
  answers:
    - systemctl list-jobs
  also:
    - systemctl «any:list-jobs¦«--no-pager¦--system¦--all¦-a¦--full¦-l¦--after¦--before¦«any:--after¦--before»»»
  sudo: true
  explanationEn: "`list-jobs` shows systemd's pending jobs. A job in the state `running` is the one that has not finished, and jobs marked `waiting` are queued behind others."
  explanationJa: "`list-jobs` は、systemd の未完了のジョブを表示します。状態が `running` のジョブが終わっていない処理で、`waiting` のジョブはほかのジョブの完了を待っています。"

- id: 202.2-systemctl-leave-emergency
  area: rescue and emergency targets
  command: systemctl
  en: You have fixed the fault from systemd's emergency shell. With `systemctl`, continue to whichever target the system normally boots into, without rebooting.
  ja: systemd の緊急モードのシェルで障害を修正しました。再起動せずに `systemctl` で、通常の起動先として設定されているターゲットへ移行してください。どのターゲットが設定されていても使える形で入力します。
  answers:
    - systemctl default
    - systemctl isolate default«.target¦»
  also:
    - systemctl start default.target
    - systemctl «any:«--no-block¦--system»¦«default¦isolate default.target»»
  sudo: true
  explanationEn: "`systemctl default` is short for `systemctl isolate default.target`. Its counterparts `systemctl rescue` and `systemctl emergency` enter the two repair modes. If you edited `/etc/fstab`, run `systemctl daemon-reload` first."
  explanationJa: "`systemctl default` は `systemctl isolate default.target` の短縮形です。逆に修復用のモードへ移行するには、`systemctl rescue` や `systemctl emergency` を使います。`/etc/fstab` を編集した場合は、先に `systemctl daemon-reload` を実行します。"

- id: 202.2-telinit-leave-single-user
  area: service start stage
  command: telinit
  en: You have finished a repair in single-user mode on a SysVinit host whose `inittab` has `id:2:initdefault:`. With SysVinit's own control command, enter the normal runlevel without rebooting.
  ja: "`inittab` に `id:2:initdefault:` がある SysVinit のホストで、シングルユーザーモードでの修復を終えました。再起動せずに、SysVinit 自身の制御コマンドで通常のランレベルへ移行してください。"
  answers:
    - telinit 2
    - init 2
  also:
    - «/sbin¦/usr/sbin»/«telinit¦init» 2
  sudo: true
  explanationEn: The second field of the `initdefault` entry is the normal runlevel, here 2. `telinit` (tell init) asks PID 1 to enter it, which runs that level's scripts and starts the login prompts.
  explanationJa: "`initdefault` のエントリの2番目のフィールドが通常のランレベルで、ここでは 2 です。`telinit`（tell init）で PID 1 に移行を指示すると、そのランレベルのスクリプトが実行され、ログインプロンプトが起動します。"

- id: 202.2-grub-configfile-command
  area: GRUB command prompt
  en: At the `grub>` prompt you have found an intact `grub.cfg` on another partition. Which GRUB 2 command is made for loading such a file and showing its menu at once? Type only the command name.
  ja: "`grub>` プロンプトで、別のパーティションに正常な `grub.cfg` を見つけました。このようなファイルを読み込み、そのメニューをすぐに表示するための GRUB 2 のコマンドは何ですか。コマンド名だけを入力してください。"
  answers:
    - configfile
  explanationEn: "`configfile (hd0,gpt2)/grub/grub.cfg` reads the file and displays the menu entries that it defines. That saves typing the `linux` and `initrd` lines by hand."
  explanationJa: "`configfile (hd0,gpt2)/grub/grub.cfg` のように実行すると、ファイルを読み込み、定義されているメニューエントリを表示します。`linux` と `initrd` の行を手で入力する必要がなくなります。"

- id: 202.2-force-fsck-parameter
  area: overriding boot options interactively
  en: Which kernel parameter, in `name=value` form, makes systemd run full filesystem checks at boot even on filesystems that are marked clean?
  ja: clean と記録されているファイルシステムに対しても、起動時に systemd に完全な検査を実行させるカーネルパラメーターは何ですか。`name=value` の形式で入力してください。
  answers:
    - fsck.mode=force
  explanationEn: "`fsck.mode=` takes `auto`, `force` or `skip`. The separate `fsck.repair=yes` answers yes to every question, while its default, `preen`, makes only safe repairs. They replace the SysV habit of creating `/forcefsck`."
  explanationJa: "`fsck.mode=` には `auto`、`force`、`skip` を指定できます。別のパラメーターである `fsck.repair=yes` はすべての問い合わせに yes と答え、デフォルトの `preen` は安全な修復だけを行います。これらは、SysV で `/forcefsck` を作成していた方法に代わるものです。"

- id: 202.2-uefi-fallback-loader
  area: where bootloaders are installed
  en: On removable media with no NVRAM entry, x86-64 UEFI firmware looks for a loader with a fixed name in `\EFI\BOOT\`. Type that file name.
  ja: NVRAM にエントリがないリムーバブルメディアでは、x86-64 の UEFI ファームウェアは `\EFI\BOOT\` にある決まった名前のローダーを探します。そのファイル名を入力してください。
  answers:
    - BOOTX64.EFI
  also:
    - «BOOT¦boot¦Boot»«X¦x»64.«EFI¦efi»
    - «\EFI\BOOT\¦/EFI/BOOT/»«BOOTX64.EFI¦BOOTx64.EFI¦bootx64.efi»
  explanationEn: '`\EFI\BOOT\BOOTX64.EFI` is the fallback path, which most firmware also tries on fixed disks when no entry works. `grub-install --removable` installs GRUB there. FAT ignores the case of file names.'
  explanationJa: '`\EFI\BOOT\BOOTX64.EFI` はフォールバック用のパスで、多くのファームウェアは有効なエントリがないとき内蔵ディスクでもこのパスを試します。`grub-install --removable` を実行すると、GRUB がここにインストールされます。FAT ではファイル名の大文字と小文字は区別されません。'

- id: 202.2-uefi-shell-startup-script
  area: BIOS versus UEFI
  en: Which script does the UEFI shell run automatically when it starts, unless you press Esc? Type only the file name.
  ja: UEFI シェルの起動時に、Esc を押さない限り自動的に実行されるスクリプトは何ですか。ファイル名だけを入力してください。
  answers:
    - startup.nsh
  also:
    - «STARTUP.NSH¦STARTUP.nsh¦Startup.nsh¦\startup.nsh»
  explanationEn: The UEFI shell looks for `startup.nsh` in locations such as the root of the ESP. A single line with the path of a loader is enough to boot a machine that keeps losing its NVRAM entries and falls back to the shell.
  explanationJa: UEFI シェルは、ESP のルートなどから `startup.nsh` を探します。NVRAM のエントリが失われてシェルが起動してしまうマシンでも、ローダーのパスを1行書いておけば OS を起動できます。
