- id: 104.3-target-busy
  area: mounting, unmounting by hand
  en: No other process is using `/data`. What will let this unmount succeed?
  ja: "`/data` を使用しているプロセスは他にありません。アンマウントを成功させるにはどうすればよいですか。"
  listing: |
    # pwd
    /data/reports
    # umount /data
    umount: /data: target is busy.
  options:
    - en: Run `cd /` first
      ja: 先に `cd /` を実行する
      key: true
      noteEn: The shell's own working directory is keeping the filesystem busy.
      noteJa: シェル自身のカレントディレクトリが、使用中になっている原因です。
    - en: Run `sync` to flush the cache
      ja: "`sync` でキャッシュを書き出す"
      noteEn: "`umount` flushes pending writes by itself."
      noteJa: 未書き込みのデータは `umount` 自身が書き出します。
    - en: Name the device instead of `/data`
      ja: "`/data` の代わりにデバイス名を指定する"
      noteEn: Both forms refer to the same mount and fail in the same way.
      noteJa: どちらも同じマウントを指すため、同じように失敗します。
    - en: Remove its `/etc/fstab` entry
      ja: "`/etc/fstab` からエントリを削除する"
      noteEn: Editing that file does not release a filesystem that is in use.
      noteJa: このファイルを編集しても、使用中の状態は解消されません。
  explanationEn: A filesystem cannot be unmounted while any process has a file open on it or its working directory in it. Your own shell counts too. `fuser -m /data` or `lsof /data` lists such processes.
  explanationJa: ファイルを開いているプロセスや、その中をカレントディレクトリにしているプロセスがある間は、ファイルシステムをアンマウントできません。自分のシェルも例外ではありません。該当するプロセスは `fuser -m /data` や `lsof /data` で調べられます。

- id: 104.3-mount-hides-contents
  area: mounting, unmounting by hand
  en: Root runs these commands. What does the final `ls` print?
  ja: root で次のコマンドを実行します。最後の `ls` は何を出力しますか。
  listing: |
    mkdir /mnt/work
    touch /mnt/work/old.txt
    mount -t tmpfs tmpfs /mnt/work
    touch /mnt/work/new.txt
    umount /mnt/work
    ls /mnt/work
  options:
    - en: "`old.txt`"
      key: true
      noteEn: It was only hidden while the other filesystem was mounted.
      noteJa: 別のファイルシステムがマウントされている間、隠れていただけです。
    - en: "`new.txt`"
      noteEn: That is what `ls` would have shown before the `umount`.
      noteJa: "`umount` の前に `ls` を実行した場合の結果です。"
    - en: "`new.txt old.txt`"
      noteEn: Mounting does not merge the two sets of files.
      noteJa: マウントしても、両方の内容が統合されることはありません。
    - en: Nothing at all
      ja: 何も出力されない
      noteEn: Mounting does not delete what the directory held.
      noteJa: マウントしても、ディレクトリの元の内容は削除されません。
  explanationEn: A mount point need not be empty. Its existing contents are hidden while a filesystem is mounted on it, and they return after the unmount. Files created in between go to the mounted filesystem.
  explanationJa: マウントポイントは空でなくてもかまいません。元の内容はマウント中は見えなくなり、アンマウントすると再び現れます。マウント中に作成したファイルは、マウントしたファイルシステムの側に保存されます。
  run: {}

- id: 104.3-list-current-mounts
  area: mounting, unmounting by hand
  en: Which commands list the filesystems that are mounted right now?
  ja: 現在マウントされているファイルシステムを一覧表示するコマンドはどれですか。
  options:
    - en: "`mount`"
      key: true
      noteEn: With no arguments it prints every current mount.
      noteJa: 引数なしで実行すると、現在のマウントをすべて表示します。
    - en: "`cat /proc/mounts`"
      key: true
      noteEn: The kernel's own table of mounts.
      noteJa: カーネルが管理しているマウントの一覧です。
    - en: "`cat /etc/fstab`"
      noteEn: Shows what is configured, whether it is mounted or not.
      noteJa: 実際のマウント状態とは関係なく、設定内容を表示します。
    - en: "`mount -a`"
      noteEn: Mounts the entries of `/etc/fstab` and lists nothing.
      noteJa: "`/etc/fstab` のエントリをマウントするもので、一覧は表示しません。"
  explanationEn: "`/etc/fstab` is configuration, while `/proc/mounts` is the present state. `mount` with no arguments and `findmnt` both show that state. On current systems `/etc/mtab` is a symbolic link to the kernel's table."
  explanationJa: "`/etc/fstab` は設定、`/proc/mounts` は現在の状態です。現在の状態は、引数なしの `mount` や `findmnt` でも表示できます。現在のシステムでは、`/etc/mtab` はカーネルの一覧へのシンボリックリンクです。"

- id: 104.3-lazy-unmount
  area: mounting, unmounting by hand
  en: A process still has a file open under `/mnt/share`. What does `umount -l /mnt/share` do?
  ja: あるプロセスが `/mnt/share` 配下のファイルを開いています。`umount -l /mnt/share` の動作はどれですか。
  options:
    - en: Detaches it now and finishes once it is no longer in use
      ja: すぐに切り離し、使用されなくなった時点で後処理を行う
      key: true
      noteEn: This is a lazy unmount.
      noteJa: 遅延アンマウント（lazy unmount）と呼ばれる動作です。
    - en: Kills the processes that use it, then unmounts it
      ja: 使用中のプロセスを終了させてからアンマウントする
      noteEn: "`umount` never kills processes; `fuser -km` does."
      noteJa: "`umount` はプロセスを終了させません。それを行うのは `fuser -km` です。"
    - en: Lists the processes that are using it
      ja: 使用中のプロセスを一覧表示する
      noteEn: That is the job of `lsof` or `fuser -m`.
      noteJa: これは `lsof` や `fuser -m` の役割です。
    - en: Remounts it read-only because it is busy
      ja: 使用中のため、読み取り専用で再マウントする
      noteEn: "`umount -r` tries that when the unmount fails."
      noteJa: アンマウントの失敗時にこれを試みるのは `umount -r` です。
  explanationEn: "`-l` (lazy) removes the filesystem from the directory tree at once, but processes keep the files that they have open. The real unmount happens when the last one is closed, so it is not yet safe to unplug the device."
  explanationJa: "`-l`（lazy）はファイルシステムをディレクトリツリーから直ちに切り離しますが、プロセスは開いているファイルを使い続けられます。実際のアンマウントはすべて閉じられた時点で行われるため、それまではデバイスを取り外してはいけません。"

- id: 104.3-mount-iso-image
  area: mounting, unmounting by hand
  en: Which command lets you browse the files inside the image `install.iso` under `/mnt`?
  ja: イメージファイル `install.iso` の中のファイルを、`/mnt` で参照できるようにするコマンドはどれですか。
  options:
    - en: "`mount -o loop install.iso /mnt`"
      key: true
      noteEn: Attaches the file to a loop device and mounts that.
      noteJa: ファイルをループデバイスに割り当ててマウントします。
    - en: "`mount -o bind install.iso /mnt`"
      noteEn: A bind mount shows an existing path elsewhere and does not open an image.
      noteJa: バインドマウントは既存のパスを別の場所に見せるもので、イメージの中は読みません。
    - en: "`mount -t loop install.iso /mnt`"
      noteEn: "`-t` takes a filesystem type, which here would be `iso9660`."
      noteJa: "`-t` に指定するのはファイルシステムの種類で、この場合は `iso9660` です。"
    - en: "`mount -L install.iso /mnt`"
      noteEn: Looks for a filesystem whose label is `install.iso`.
      noteJa: ラベルが `install.iso` のファイルシステムを探します。
  explanationEn: A loop device presents a regular file as a block device, so that the filesystem inside it can be mounted. `-o loop` requests one. Current versions of `mount` also set one up by themselves when the source is a regular file.
  explanationJa: ループデバイスは通常のファイルをブロックデバイスとして見せる仕組みで、ファイルの中のファイルシステムをマウントできます。`-o loop` で指定します。現在の `mount` は、マウント元が通常のファイルなら自動的にループデバイスを用意します。

- id: 104.3-fstab-field-order
  area: boot-time fstab entries
  en: Which `/etc/fstab` line mounts the ext4 filesystem on `/dev/sdb1` at `/srv` during boot?
  ja: "`/dev/sdb1` の ext4 ファイルシステムを、起動時に `/srv` へマウントする `/etc/fstab` の行はどれですか。"
  options:
    - en: "`/dev/sdb1 /srv ext4 defaults 0 2`"
      key: true
      noteEn: Device, mount point, type, options, dump and pass.
      noteJa: デバイス、マウントポイント、種類、オプション、dump、pass の順です。
    - en: "`/srv /dev/sdb1 ext4 defaults 0 2`"
      noteEn: The device and the mount point are swapped.
      noteJa: デバイスとマウントポイントが逆です。
    - en: "`/dev/sdb1 ext4 /srv defaults 0 2`"
      noteEn: The type stands where the mount point belongs.
      noteJa: マウントポイントの位置に種類が書かれています。
    - en: "`/dev/sdb1 /srv defaults ext4 0 2`"
      noteEn: The options and the type are swapped.
      noteJa: オプションと種類が逆です。
  explanationEn: "An `/etc/fstab` line has six fields separated by spaces or tabs: what to mount, where, its type, its options, the `dump` flag and the `fsck` order. The first two are in the same order as on the `mount` command line."
  explanationJa: "`/etc/fstab` の各行は、空白またはタブで区切った6つのフィールドからなります。順に、デバイス、マウントポイント、種類、オプション、`dump` の対象かどうか、`fsck` の順序です。最初の2つは `mount` コマンドの引数と同じ順です。"

- id: 104.3-fstab-pass-zero
  area: boot-time fstab entries
  en: With this `/etc/fstab`, which filesystem is left out of the `fsck` run at boot?
  ja: この `/etc/fstab` で、起動時の `fsck` の対象にならないファイルシステムはどれですか。
  listing: |
    /dev/sda2  /      ext4  errors=remount-ro  1  1
    /dev/sda3  /home  ext4  defaults           0  2
    /dev/sdb1  /srv   ext4  defaults           1  0
    /dev/sdb2  /opt   ext4  ro                 0  2
  options:
    - en: "`/srv`"
      key: true
      noteEn: Its sixth field is 0.
      noteJa: 第6フィールドが0です。
    - en: "`/home`"
      noteEn: Its 0 is in the fifth field, which concerns `dump`.
      noteJa: 0なのは `dump` 用の第5フィールドです。
    - en: "`/opt`"
      noteEn: Being read-only does not exempt it, and its sixth field is 2.
      noteJa: 読み取り専用でも除外はされず、第6フィールドは2です。
    - en: "`/`"
      noteEn: Its sixth field is 1, so it is checked first.
      noteJa: 第6フィールドが1なので、最初にチェックされます。
  explanationEn: "The sixth field, pass, controls the check at boot: 1 for the root filesystem, 2 for the others, and 0 for no check. The fifth field only tells the `dump` program whether to back the filesystem up."
  explanationJa: 第6フィールド（pass）は起動時のチェックを制御し、ルートファイルシステムは1、その他は2、チェックしない場合は0にします。第5フィールドは、`dump` によるバックアップの対象かどうかを示すだけです。

- id: 104.3-mount-all-skips-noauto
  area: boot-time fstab entries
  en: All four devices are present and none of them is mounted. Which mount point is still unmounted after root runs `mount -a` with this `/etc/fstab`?
  ja: 4つのデバイスはすべて接続済みで、どれもマウントされていません。この `/etc/fstab` で root が `mount -a` を実行した後も、マウントされないままのものはどれですか。
  listing: |
    LABEL=archive  /archive  ext4  noauto,rw       0  0
    LABEL=backup   /backup   xfs   nofail,noatime  0  0
    LABEL=data     /data     ext4  ro,nouser       0  2
    LABEL=share    /share    ext4  user,noexec     0  0
  options:
    - en: "`/archive`"
      key: true
      noteEn: "`noauto` excludes it from `mount -a` and from mounting at boot."
      noteJa: "`noauto` により、`mount -a` と起動時のマウントの対象外になります。"
    - en: "`/backup`"
      noteEn: "`nofail` matters only when the device is missing."
      noteJa: "`nofail` が意味を持つのは、デバイスが存在しない場合です。"
    - en: "`/data`"
      noteEn: "`nouser` allows only root to mount it, and root is running the command."
      noteJa: "`nouser` は root だけにマウントを許可する指定で、実行者は root です。"
    - en: "`/share`"
      noteEn: "`user` lets ordinary users mount it too, and does not imply `noauto`."
      noteJa: "`user` は一般ユーザーにもマウントを許可する指定で、`noauto` は含みません。"
  explanationEn: "`mount -a` mounts every entry except those marked `noauto`. Such an entry is still useful, because `mount /archive` takes the device, type and options from it."
  explanationJa: "`mount -a` は、`noauto` が指定されたもの以外のすべてのエントリをマウントします。`noauto` のエントリも、`mount /archive` と実行したときにデバイス、種類、オプションを補うために使われます。"

- id: 104.3-defaults-contents
  area: boot-time fstab entries
  en: Which mount options are part of `defaults`?
  ja: "`defaults` に含まれるマウントオプションはどれですか。"
  options:
    - en: "`suid`"
      key: true
      noteEn: SUID and SGID bits take effect.
      noteJa: SUID と SGID を有効にします。
    - en: "`async`"
      key: true
      noteEn: Writes are buffered and reach the device later.
      noteJa: 書き込みをバッファーにため、後でデバイスに反映します。
    - en: "`user`"
      noteEn: The default is `nouser`, so only root may mount.
      noteJa: デフォルトは `nouser` で、マウントできるのは root だけです。
    - en: "`noexec`"
      noteEn: The default is `exec`, so programs may be run.
      noteJa: デフォルトは `exec` で、プログラムを実行できます。
  explanationEn: "`defaults` stands for `rw,suid,dev,exec,auto,nouser,async`. Options written after it override single parts, as in `defaults,noexec`."
  explanationJa: "`defaults` は `rw,suid,dev,exec,auto,nouser,async` を表します。`defaults,noexec` のように後ろにオプションを続けると、その部分だけを変更できます。"

- id: 104.3-nofail-external-disk
  area: boot-time fstab entries
  en: A systemd server drops into emergency mode whenever it boots without its external backup disk. Which `/etc/fstab` option lets it boot normally, yet still mounts the disk at boot when it is connected?
  ja: systemd を使うサーバーを、バックアップ用の外付けディスクを外した状態で起動すると、緊急モードに入ってしまいます。ディスクがなくても正常に起動し、接続されていれば起動時にマウントされるようにする `/etc/fstab` のオプションはどれですか。
  options:
    - en: "`nofail`"
      key: true
      noteEn: The mount is attempted, but the boot does not depend on it.
      noteJa: マウントは試みますが、失敗しても起動は続行されます。
    - en: "`noauto`"
      noteEn: Avoids the failure, but the disk is then never mounted at boot.
      noteJa: 失敗は避けられますが、接続されていても起動時にマウントされません。
    - en: "`nodev`"
      noteEn: Ignores device files stored on the filesystem.
      noteJa: ファイルシステム上のデバイスファイルを無効にします。
    - en: "`errors=continue`"
      noteEn: Sets the reaction to errors inside a mounted ext filesystem.
      noteJa: マウント中の ext 系ファイルシステムでエラーが起きたときの動作を指定します。
  explanationEn: systemd treats an ordinary local entry in `/etc/fstab` as required, so a missing device stops the boot. `nofail` makes the entry optional. It suits external and other non-essential disks.
  explanationJa: systemd は `/etc/fstab` の通常のローカルエントリを必須として扱うため、デバイスが見つからないと起動が止まります。`nofail` を付けると、そのエントリは必須ではなくなります。外付けディスクなど、なくても困らないディスクに適しています。

- id: 104.3-fstab-space-in-options
  area: boot-time fstab entries
  en: "`mount -a` reports a parse error for this `/etc/fstab` line. What is wrong with it?"
  ja: "`/etc/fstab` のこの行に対して、`mount -a` が構文エラーを報告します。原因はどれですか。"
  listing: |
    LABEL=web  /var/www  ext4  nosuid, nodev  0  2
  options:
    - en: The option list contains a space
      ja: オプションの並びに空白が入っている
      key: true
      noteEn: "`nodev` is read as the fifth field, which must be a number."
      noteJa: "`nodev` が、数値であるべき第5フィールドとして読まれます。"
    - en: The options do not begin with `defaults`
      ja: オプションが `defaults` で始まっていない
      noteEn: "`defaults` is needed only as a filler when there is no other option."
      noteJa: "`defaults` は、他に書くオプションがないときに指定すれば十分です。"
    - en: The label is not in quotes
      ja: ラベルに引用符がない
      noteEn: Quotes around a label are optional.
      noteJa: ラベルを囲む引用符は省略できます。
    - en: The fields are not separated by tabs
      ja: フィールドがタブで区切られていない
      noteEn: Any run of spaces or tabs separates fields.
      noteJa: フィールドの区切りには、空白もタブも使えます。
  explanationEn: "White space separates the fields of `/etc/fstab`, so options are joined with commas alone: `nosuid,nodev`. After editing the file, test it with `mount -a` or `findmnt --verify` before you reboot."
  explanationJa: "`/etc/fstab` では空白がフィールドの区切りになるため、オプションは `nosuid,nodev` のようにカンマだけでつなぎます。編集後は、再起動する前に `mount -a` や `findmnt --verify` で確認します。"
  run:
    script: cp "$LISTING" /etc/fstab; mount -a
    assert: expect_match 'parse error at line 1' "$ERR"

- id: 104.3-fstab-swap-line
  area: boot-time fstab entries
  en: You add this line to `/etc/fstab` for a partition that `mkswap` has prepared. Which command puts it into use without a reboot?
  ja: "`mkswap` で初期化済みのパーティションについて、`/etc/fstab` に次の行を追加しました。再起動せずに使用を開始するコマンドはどれですか。"
  listing: |
    UUID=f987b9cf-b1cc-4905-800b-149227008b22  none  swap  sw  0  0
  options:
    - en: "`swapon -a`"
      key: true
      noteEn: Activates the entries of type `swap` in `/etc/fstab`.
      noteJa: "`/etc/fstab` にある種類が `swap` のエントリを有効にします。"
    - en: "`mount -a`"
      noteEn: Mounts filesystems and ignores swap entries.
      noteJa: ファイルシステムをマウントしますが、スワップのエントリは無視します。
    - en: "`swapon -s`"
      noteEn: Only prints a summary of the swap space in use.
      noteJa: 使用中のスワップ領域の概要を表示するだけです。
    - en: "`fsck -A`"
      noteEn: Checks the filesystems in `/etc/fstab` and activates nothing.
      noteJa: "`/etc/fstab` のファイルシステムをチェックするだけで、有効化はしません。"
  explanationEn: Swap space is listed in `/etc/fstab` but is not mounted, so its second field is `none` or `swap` and its last two are 0. `swapon -a` does for these entries what `mount -a` does for filesystems.
  explanationJa: スワップ領域も `/etc/fstab` に記述しますが、マウントはしないため、第2フィールドは `none` や `swap`、最後の2つは0にします。ファイルシステムでの `mount -a` に相当するのが `swapon -a` です。

- id: 104.3-user-versus-users
  area: user mounts, removable media
  en: On a shared workstation, any ordinary user must be able to mount a drive, and also to unmount it when someone else mounted it. Which `/etc/fstab` option allows that?
  ja: 共用のワークステーションで、どの一般ユーザーでもドライブをマウントでき、他のユーザーがマウントした場合でもアンマウントできるようにします。`/etc/fstab` に指定するオプションはどれですか。
  options:
    - en: "`users`"
      key: true
      noteEn: Anyone may mount, and anyone may unmount.
      noteJa: 誰でもマウントでき、誰でもアンマウントできます。
    - en: "`user`"
      noteEn: Anyone may mount, but only that same user or root may unmount.
      noteJa: 誰でもマウントできますが、アンマウントは本人と root に限られます。
    - en: "`owner`"
      noteEn: Only the owner of the device file may mount.
      noteJa: デバイスファイルの所有者にだけマウントを許可します。
    - en: "`auto`"
      noteEn: Includes the entry in `mount -a` and gives users no rights.
      noteJa: "`mount -a` の対象にする指定で、ユーザーに権限は与えません。"
  explanationEn: By default (`nouser`) only root can mount. `user` opens an entry to ordinary users and records who mounted it, so that no other ordinary user can unmount it. `users` drops that restriction.
  explanationJa: デフォルト（`nouser`）では root だけがマウントできます。`user` は一般ユーザーにマウントを許可し、誰がマウントしたかを記録して、他の一般ユーザーによるアンマウントを禁止します。`users` にはこの制限がありません。

- id: 104.3-user-implies-noexec
  area: user mounts, removable media
  en: An ordinary user mounts this `/etc/fstab` entry. Running `/media/usb/setup`, a program with mode 755, then fails with "Permission denied". Why?
  ja: 一般ユーザーが `/etc/fstab` のこのエントリをマウントしました。モードが755のプログラム `/media/usb/setup` を実行すると、Permission denied で失敗します。理由はどれですか。
  listing: |
    /dev/sdc1  /media/usb  ext4  ro,user,noauto  0  0
  options:
    - en: "`user` implies `noexec`"
      ja: "`user` が `noexec` を含むため"
      key: true
      noteEn: It also implies `nosuid` and `nodev`.
      noteJa: "`nosuid` と `nodev` も同時に有効になります。"
    - en: "`noauto` implies `noexec`"
      ja: "`noauto` が `noexec` を含むため"
      noteEn: "`noauto` only prevents automatic mounting."
      noteJa: "`noauto` は自動的なマウントを止めるだけです。"
    - en: "`ro` forbids running programs"
      ja: "`ro` がプログラムの実行も禁止するため"
      noteEn: "`ro` forbids writing; programs can run from read-only media."
      noteJa: "`ro` が禁止するのは書き込みで、実行は可能です。"
    - en: Programs under `/media` never run
      ja: "`/media` 配下では常に実行できないため"
      noteEn: The mount options decide that, not the location.
      noteJa: 実行できるかどうかは、場所ではなくマウントオプションで決まります。
  explanationEn: Media that users can mount is not trusted, so `user` and `users` turn on `noexec`, `nosuid` and `nodev`. A later option overrides an earlier one, so `user,exec` allows programs again.
  explanationJa: ユーザーがマウントできるメディアは信頼できないため、`user` と `users` は `noexec`、`nosuid`、`nodev` を暗黙に有効にします。オプションは後に書いたものが優先されるので、`user,exec` とすれば実行を許可できます。

- id: 104.3-user-mount-commands
  area: user mounts, removable media
  en: Given this `/etc/fstab` entry, which commands can an ordinary user run to mount the disc?
  ja: "`/etc/fstab` に次のエントリがあります。一般ユーザーがディスクをマウントできるコマンドはどれですか。"
  listing: |
    /dev/sr0  /media/cdrom  udf,iso9660  ro,user,noauto  0  0
  options:
    - en: "`mount /media/cdrom`"
      key: true
      noteEn: Finds the entry by its mount point.
      noteJa: マウントポイントからエントリを検索します。
    - en: "`mount /dev/sr0`"
      key: true
      noteEn: Finds the entry by its device.
      noteJa: デバイス名からエントリを検索します。
    - en: "`mount /dev/sr0 /mnt`"
      noteEn: A mount point other than the configured one needs root.
      noteJa: 設定と異なるマウントポイントの指定には root 権限が必要です。
    - en: "`mount -a`"
      noteEn: Skips the entry because of `noauto`.
      noteJa: "`noauto` があるため、このエントリは対象になりません。"
  explanationEn: Given only a device or only a mount point, `mount` takes the rest from `/etc/fstab`. The `user` option permits exactly that configured mount, so an ordinary user cannot choose another directory or other options.
  explanationJa: デバイス名かマウントポイントの一方だけを指定すると、`mount` は残りを `/etc/fstab` から補います。`user` オプションが許可するのは記述どおりのマウントだけで、一般ユーザーが別のディレクトリやオプションを選ぶことはできません。

- id: 104.3-vfat-ownership
  area: user mounts, removable media
  en: Root mounted a VFAT USB drive under `/media/`. Every file on it belongs to root, and `chown` fails. Which mount option makes the files belong to the user with ID 1000?
  ja: root が VFAT の USB ドライブを `/media/` 配下にマウントしました。ファイルの所有者はすべて root で、`chown` は失敗します。ID が1000のユーザーを所有者にするマウントオプションはどれですか。
  options:
    - en: "`uid=1000`"
      key: true
      noteEn: Sets the owner that every file appears to have.
      noteJa: すべてのファイルの見かけ上の所有者を指定します。
    - en: "`gid=1000`"
      noteEn: Sets the group of the files, not their owner.
      noteJa: 所有者ではなく、所有グループを指定します。
    - en: "`user`"
      noteEn: Permits ordinary users to mount; a mount by root still gives root's files.
      noteJa: 一般ユーザーにマウントを許可する指定で、root がマウントすれば所有者は root です。
    - en: "`umask=000`"
      noteEn: Gives everyone full permissions but leaves root as the owner.
      noteJa: 全員にすべての権限を与えますが、所有者は root のままです。
  explanationEn: VFAT and exFAT store no Linux owners or permissions, so the kernel presents the same ones for every file. They come from the `uid=`, `gid=` and `umask=` mount options, and default to those of the process that mounts.
  explanationJa: VFAT と exFAT は Linux の所有者やパーミッションを保存しないため、カーネルはすべてのファイルに同じ値を適用します。値はマウントオプションの `uid=`、`gid=`、`umask=` で指定し、省略時はマウントしたプロセスのものになります。

- id: 104.3-why-uuid
  area: mounting by label/UUID
  en: What is the advantage of writing `UUID=` instead of a name such as `/dev/sdb1` in `/etc/fstab`?
  ja: "`/etc/fstab` で、`/dev/sdb1` のような名前の代わりに `UUID=` を使う利点はどれですか。"
  options:
    - en: The entry still works if the disks are detected in another order
      ja: ディスクの認識順が変わっても、エントリをそのまま使える
      key: true
      noteEn: The UUID is stored in the filesystem and moves with it.
      noteJa: UUID はファイルシステム内に記録されており、デバイス名に左右されません。
    - en: The entry still works after the partition is reformatted
      ja: 再フォーマットした後も、エントリをそのまま使える
      noteEn: "`mkfs` generates a new UUID, so the entry must be updated."
      noteJa: "`mkfs` は新しい UUID を生成するため、エントリの修正が必要です。"
    - en: The mount point field can be left out
      ja: マウントポイントのフィールドを省略できる
      noteEn: A UUID replaces only the device field.
      noteJa: UUID で置き換えられるのはデバイスのフィールドだけです。
    - en: A disk cloned with `dd` can be told from the original
      ja: "`dd` で複製したディスクを元のディスクと区別できる"
      noteEn: A block-level copy has the same UUID as the original.
      noteJa: ブロック単位の複製では、UUID も元と同じになります。
  explanationEn: The kernel hands out names such as `sda` and `sdb` in the order in which it finds the disks, and that order can change. A UUID or label identifies the filesystem itself, wherever it is attached.
  explanationJa: カーネルは検出した順に `sda`、`sdb` などの名前を割り当てますが、この順序は変わることがあります。UUID やラベルは、どこに接続されていてもファイルシステムそのものを識別します。

- id: 104.3-blkid-to-fstab
  area: mounting by label/UUID
  en: Which values can stand in the first field of `/etc/fstab` to identify this filesystem?
  ja: このファイルシステムを指定するために、`/etc/fstab` の第1フィールドに記述できるものはどれですか。
  listing: |
    # blkid /dev/sdc1
    /dev/sdc1: LABEL_FATBOOT="USB" LABEL="USB" UUID="C6CD-D3D2" BLOCK_SIZE="512" TYPE="vfat" PARTUUID="5e2a91c4-01"
  options:
    - en: "`LABEL=USB`"
      key: true
      noteEn: Selects the filesystem by its label.
      noteJa: ラベルでファイルシステムを指定します。
    - en: "`UUID=C6CD-D3D2`"
      key: true
      noteEn: On FAT, this short volume ID serves as the UUID.
      noteJa: FAT では、この短いボリューム ID が UUID として使われます。
    - en: "`TYPE=vfat`"
      noteEn: The type identifies no device and belongs in the third field, as `vfat`.
      noteJa: 種類ではデバイスを特定できません。第3フィールドに `vfat` と書きます。
    - en: "`PARTUUID=C6CD-D3D2`"
      noteEn: "`PARTUUID` is a different identifier, taken from the partition table."
      noteJa: "`PARTUUID` は、パーティションテーブルに由来する別の識別子です。"
  explanationEn: "`blkid` prints the label, UUID and type of a filesystem. `LABEL=` and `UUID=` can replace the device name in `/etc/fstab` and on the `mount` command line. Labels are easier to read, but nothing keeps them unique."
  explanationJa: "`blkid` はファイルシステムのラベル、UUID、種類を表示します。`LABEL=` と `UUID=` は、`/etc/fstab` でも `mount` コマンドでもデバイス名の代わりに使えます。ラベルは読みやすい反面、重複しない保証はありません。"

- id: 104.3-lsblk-unmounted
  area: mounting by label/UUID
  en: You have just plugged in a USB disk, and nothing on it is mounted. Which command shows its device name, size and partitions?
  ja: USB ディスクを接続したところで、まだ何もマウントされていません。そのデバイス名、サイズ、パーティションを表示するコマンドはどれですか。
  options:
    - en: "`lsblk`"
      key: true
      noteEn: Lists block devices as a tree, mounted or not.
      noteJa: マウントの有無にかかわらず、ブロックデバイスをツリー形式で表示します。
    - en: "`lsusb`"
      noteEn: Shows the USB vendor and product, but no block device or partitions.
      noteJa: USB のベンダーや製品は表示しますが、パーティションは表示しません。
    - en: "`df -h`"
      noteEn: Reports only mounted filesystems.
      noteJa: マウント済みのファイルシステムだけを表示します。
    - en: "`findmnt`"
      noteEn: Shows the tree of current mounts.
      noteJa: 現在のマウントをツリー形式で表示します。
  explanationEn: "`lsblk` (list block devices) shows each disk with its partitions, their sizes and any mount points. An empty mount point column means that the partition is not mounted. `-f` adds the filesystem type, label and UUID."
  explanationJa: "`lsblk`（list block devices）は、各ディスクとそのパーティション、サイズ、マウントポイントを表示します。マウントポイントの列が空なら、そのパーティションは未マウントです。`-f` を付けると、ファイルシステムの種類、ラベル、UUID を確認できます。"

- id: 104.3-mount-unit-name
  area: systemd mount units (awareness)
  en: What must this unit file in `/etc/systemd/system/` be called?
  ja: "`/etc/systemd/system/` に置くこのユニットファイルの名前は、何にする必要がありますか。"
  listing: |
    [Unit]
    Description=Project data

    [Mount]
    What=/dev/sdb1
    Where=/srv/projects
    Type=ext4

    [Install]
    WantedBy=multi-user.target
  options:
    - en: "`srv-projects.mount`"
      key: true
      noteEn: The mount point, with the leading slash dropped and the other turned into a hyphen.
      noteJa: マウントポイントの先頭のスラッシュを除き、残りをハイフンに変えた名前です。
    - en: "`projects.mount`"
      noteEn: That is the unit for the mount point `/projects`.
      noteJa: マウントポイントが `/projects` の場合の名前です。
    - en: "`dev-sdb1.mount`"
      noteEn: The name comes from `Where=`, not from `What=`.
      noteJa: 名前は `What=` ではなく `Where=` から決まります。
    - en: "`srv-projects.path`"
      noteEn: A path unit watches a path for changes and mounts nothing.
      noteJa: path ユニットはパスの変化を監視するもので、マウントはしません。
  explanationEn: A mount unit must be named after the path in `Where=`, or systemd refuses to load it. `systemd-escape -p --suffix=mount /srv/projects` prints the right name.
  explanationJa: マウントユニットの名前は `Where=` のパスと対応している必要があり、一致しないと systemd は読み込みを拒否します。正しい名前は `systemd-escape -p --suffix=mount /srv/projects` で確認できます。
  run:
    script: systemd-escape -p --suffix=mount "$(sed -n 's/^Where=//p' "$LISTING")"

- id: 104.3-fstab-generator
  area: systemd mount units (awareness)
  en: How does systemd treat `/etc/fstab` at boot?
  ja: systemd は起動時に `/etc/fstab` をどのように扱いますか。
  options:
    - en: It generates mount units from the entries
      ja: エントリからマウントユニットを生成する
      key: true
      noteEn: "`systemd-fstab-generator` writes them under `/run/systemd/generator/`."
      noteJa: "`systemd-fstab-generator` が `/run/systemd/generator/` に生成します。"
    - en: It ignores the file and uses only unit files
      ja: ファイルを無視し、ユニットファイルだけを使う
      noteEn: "`/etc/fstab` is still the recommended place to configure mounts."
      noteJa: マウントの設定には、現在も `/etc/fstab` が推奨されています。
    - en: It rewrites the file from its mount units
      ja: マウントユニットを基にファイルを書き換える
      noteEn: systemd only reads the file and never changes it.
      noteJa: systemd はこのファイルを読むだけで、変更しません。
    - en: It reads only the entry for `/`
      ja: "`/` のエントリだけを読み込む"
      noteEn: It processes the other filesystems and swap entries too.
      noteJa: 他のファイルシステムやスワップのエントリも処理します。
  explanationEn: systemd manages every mount as a unit, so it converts `/etc/fstab` at boot and on `systemctl daemon-reload`. That is why `systemctl list-units --type=mount` shows units that nobody wrote.
  explanationJa: systemd はすべてのマウントをユニットとして管理するため、起動時と `systemctl daemon-reload` の実行時に `/etc/fstab` を変換します。`systemctl list-units --type=mount` に作成した覚えのないユニットが表示されるのはこのためです。

- id: 104.3-automount-unit
  area: systemd mount units (awareness)
  en: You have written `data.mount`, and want systemd to mount `/data` only when something first accesses it. Which unit do you add and enable?
  ja: "`data.mount` を作成済みです。`/data` に初めてアクセスがあった時点で systemd がマウントするようにしたい場合、追加して有効にするユニットはどれですか。"
  options:
    - en: "`data.automount`"
      key: true
      noteEn: Intercepts access to the mount point and starts the mount unit.
      noteJa: マウントポイントへのアクセスを捕捉して、マウントユニットを起動します。
    - en: "`data.socket`"
      noteEn: Starts a service when a connection arrives on a socket.
      noteJa: ソケットへの接続を契機にサービスを起動します。
    - en: "`data.device`"
      noteEn: Device units represent devices that udev has announced.
      noteJa: device ユニットは、udev が通知したデバイスを表します。
    - en: "`data.timer`"
      noteEn: Starts a unit at a set time, not on access.
      noteJa: アクセスではなく、時刻を契機にユニットを起動します。
  explanationEn: An automount unit has the same base name as its mount unit and mounts it on demand. Enable the automount unit instead of the mount unit. In `/etc/fstab`, the option `x-systemd.automount` has the same effect.
  explanationJa: automount ユニットは、対応するマウントユニットと同じ名前で作成し、必要になった時点でマウントを行います。有効にするのは、マウントユニットではなく automount ユニットのほうです。`/etc/fstab` では `x-systemd.automount` オプションで同じ動作になります。
