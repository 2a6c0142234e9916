- id: 203.1-errors-remount-ro
  area: fstab fields and options
  en: A server ran normally for weeks, but writes to `/srv` now fail for every user. Nobody has run `mount` since boot. What is the most likely cause?
  ja: 数週間正常に稼働していたサーバーで、どのユーザーも `/srv` に書き込めなくなりました。起動後に `mount` を実行した人はいません。最も可能性の高い原因はどれですか。
  listing: |
    # grep /srv /etc/fstab
    /dev/sdb1  /srv  ext4  errors=remount-ro  0  2
    # grep /srv /proc/mounts
    /dev/sdb1 /srv ext4 ro,relatime,errors=remount-ro 0 0
  options:
    - en: The kernel detected a filesystem error
      ja: カーネルがファイルシステムのエラーを検出した
      key: true
      noteEn: That is the event on which `errors=remount-ro` stops further writes.
      noteJa: "`errors=remount-ro` は、エラーの検出をきっかけに書き込みを止めます。"
    - en: The filesystem ran out of free inodes
      ja: ファイルシステムの空き inode がすべてなくなった
      noteEn: That gives "No space left on device", and the mount stays `rw`.
      noteJa: その場合は「No space left on device」となり、マウントは `rw` のままです。
    - en: The entry lacks both `rw` and `defaults`
      ja: エントリに `rw` も `defaults` もない
      noteEn: "`rw` applies even when it is not written."
      noteJa: "`rw` は記述しなくても適用されます。"
    - en: The maximum mount count has been reached
      ja: 最大マウント回数に達した
      noteEn: That only triggers a full check the next time `fsck` runs.
      noteJa: 次回の `fsck` で完全なチェックが行われるだけです。
  explanationEn: "`/etc/fstab` shows what was requested, and `/proc/mounts` shows the present state. `errors=` tells ext2/3/4 how to react to corruption or an I/O error in its metadata: `continue`, `remount-ro` or `panic`. Read `dmesg`, then unmount and check the filesystem before writing to it again."
  explanationJa: "`/etc/fstab` は設定内容を、`/proc/mounts` は現在の状態を示します。`errors=` は、メタデータの破損や I/O エラーに対する ext2/3/4 の動作を `continue`、`remount-ro`、`panic` から指定します。書き込みを再開する前に `dmesg` を確認し、アンマウントしてチェックします。"

- id: 203.1-relatime-update
  area: fstab fields and options
  en: A file under `/home` was last read at 09:00 and modified at 10:00. It is read again at 11:00 and at 12:00 on the same day. What is its access time afterwards?
  ja: "`/home` 配下のあるファイルは、09:00に読み取られ、10:00に更新されました。同じ日の11:00と12:00にも読み取られた場合、その後のアクセス時刻はどれですか。"
  listing: |
    $ grep /home /proc/mounts
    /dev/sda3 /home ext4 rw,nosuid,nodev,relatime 0 0
  options:
    - en: "11:00"
      key: true
      noteEn: The first read after a modification is recorded.
      noteJa: 更新後の最初の読み取りは記録されます。
    - en: "09:00"
      noteEn: This is the result with `noatime`, which records no reads.
      noteJa: 読み取りを一切記録しない `noatime` の場合の結果です。
    - en: "10:00"
      noteEn: A write sets the modification and change times, not the access time.
      noteJa: 書き込みで変わるのは mtime と ctime で、アクセス時刻ではありません。
    - en: "12:00"
      noteEn: This is the result with `strictatime`, which records every read.
      noteJa: すべての読み取りを記録する `strictatime` の場合の結果です。
  explanationEn: With `relatime`, the kernel's default, a read updates the access time only if it is not newer than the modification or change time, or is more than a day old. This saves most of the writes while programs can still tell whether a file was read since it last changed.
  explanationJa: カーネルのデフォルトである `relatime` では、アクセス時刻が mtime や ctime 以前の場合か、1日以上前の場合にだけ、読み取りでアクセス時刻が更新されます。書き込みを大幅に減らしながら、「更新後に読まれたかどうか」は判別できます。

- id: 203.1-netdev-iscsi
  area: fstab fields and options
  en: This filesystem is on an iSCSI disk. It mounts by hand, but at boot the system waits for it before the network is up and times out. Which option makes it mount at the right stage of the boot?
  ja: このファイルシステムは iSCSI ディスク上にあります。手動ではマウントできますが、起動時にはネットワークが有効になる前にマウントを待ち、タイムアウトします。起動中の適切な段階でマウントさせるオプションはどれですか。
  listing: |
    LABEL=vmstore  /srv/vm  xfs  defaults  0  0
  options:
    - en: "`_netdev`"
      key: true
      noteEn: Marks the device as one that needs the network.
      noteJa: ネットワークを必要とするデバイスであることを示します。
    - en: "`noauto`"
      noteEn: Avoids the timeout only by not mounting at boot at all.
      noteJa: タイムアウトはなくなりますが、起動時にマウントされなくなります。
    - en: "`nodev`"
      noteEn: Stops device files on the filesystem from working.
      noteJa: ファイルシステム上のデバイスファイルを無効にします。
    - en: "`bg`"
      noteEn: Retries in the background, but it is an NFS option that XFS rejects.
      noteJa: バックグラウンドで再試行する NFS 用のオプションで、XFS ではエラーになります。
  explanationEn: Types such as `nfs` and `cifs` are known to need the network, but XFS or ext4 on an iSCSI disk looks local. `_netdev` has it mounted after the network is up and unmounted before the network goes down. Under systemd the entry then belongs to `remote-fs.target`.
  explanationJa: "`nfs` や `cifs` は種類からネットワークが必要と判断されますが、iSCSI ディスク上の XFS や ext4 はローカルのものと区別できません。`_netdev` を付けると、ネットワークの起動後にマウントされ、停止前にアンマウントされます。systemd では `remote-fs.target` に属するようになります。"

- id: 203.1-noexec-interpreter
  area: fstab fields and options
  en: What does this script print on standard output when root runs it?
  ja: root がこのスクリプトを実行すると、標準出力には何が表示されますか。
  listing: |
    mount -t tmpfs -o noexec tmpfs /mnt
    printf '#!/bin/sh\necho ran\n' > /mnt/job.sh
    chmod 755 /mnt/job.sh
    direct=$(/mnt/job.sh || echo denied)
    via_shell=$(sh /mnt/job.sh || echo denied)
    echo "$direct $via_shell"
  options:
    - en: "`denied ran`"
      key: true
      noteEn: Direct execution fails, but `sh` merely reads the file.
      noteJa: 直接の実行は失敗しますが、`sh` はファイルを読み取るだけです。
    - en: "`denied denied`"
      noteEn: "`noexec` does not stop an interpreter stored elsewhere from reading a script."
      noteJa: "`noexec` は、別の場所にあるインタープリターがスクリプトを読むことまでは防ぎません。"
    - en: "`ran ran`"
      noteEn: This is the output without `noexec`; root is not exempt from the option.
      noteJa: "`noexec` がない場合の出力です。このオプションは root にも適用されます。"
    - en: "`ran denied`"
      noteEn: Execute permission on the file does not override the mount option.
      noteJa: ファイルに実行権があっても、マウントオプションの制限は解除されません。
  explanationEn: "`noexec` makes the kernel refuse to execute files on that mount, whatever their permissions and whoever asks. With `sh /mnt/job.sh` the executed program is `sh`, and the script is only its input. So `noexec` on `/tmp` is useful hardening, but no complete barrier."
  explanationJa: "`noexec` を指定すると、パーミッションやユーザーに関係なく、そのマウント上のファイルの実行をカーネルが拒否します。`sh /mnt/job.sh` で実行されるのは `sh` であり、スクリプトは入力にすぎません。`/tmp` の `noexec` は有効な対策ですが、完全な防御にはなりません。"
  run: {}

- id: 203.1-fstab-bind-entry
  area: fstab fields and options
  en: The contents of the directory `/data/www` must also appear at `/var/www` after every boot. Which `/etc/fstab` line does this?
  ja: ディレクトリ `/data/www` の内容を、起動のたびに `/var/www` からも参照できるようにします。`/etc/fstab` の記述として正しいものはどれですか。
  options:
    - en: "`/data/www /var/www none bind 0 0`"
      key: true
      noteEn: The existing directory is the source, and `bind` is an option.
      noteJa: 既存のディレクトリをマウント元とし、オプションに `bind` を指定しています。
    - en: "`/var/www /data/www none bind 0 0`"
      noteEn: This is reversed, and hides the data behind the contents of `/var/www`.
      noteJa: 向きが逆で、データが `/var/www` の内容で隠れてしまいます。
    - en: "`/data/www /var/www auto loop 0 0`"
      noteEn: "`loop` mounts an image file, not a directory."
      noteJa: "`loop` でマウントするのはイメージファイルで、ディレクトリではありません。"
    - en: "`/data/www /var/www none remount 0 0`"
      noteEn: "`remount` changes the options of something already mounted."
      noteJa: "`remount` は、マウント済みのファイルシステムのオプションを変更します。"
  explanationEn: A bind mount shows an existing directory at a second path. The directory goes in the device field, the type is the placeholder `none`, and the option is `bind`. Unlike a symbolic link, it also works from inside a chroot.
  explanationJa: バインドマウントは、既存のディレクトリを別のパスにも見せる機能です。デバイスのフィールドにディレクトリ、種類に `none`、オプションに `bind` を記述します。シンボリックリンクと異なり、chroot 環境の中からも利用できます。

- id: 203.1-bind-omits-submounts
  area: fstab fields and options
  en: The directory `/srv/cache` is empty at first. What does the last command print?
  ja: ディレクトリ `/srv/cache` は最初は空です。最後のコマンドは何を出力しますか。
  listing: |
    touch /srv/cache/disk.txt
    mount -t tmpfs tmpfs /srv/cache
    touch /srv/cache/memory.txt
    mount --bind /srv /mnt
    ls /mnt/cache
  options:
    - en: "`disk.txt`"
      key: true
      noteEn: The tmpfs is not carried over, so the directory beneath it shows.
      noteJa: tmpfs は引き継がれないため、その下にあるディレクトリが見えます。
    - en: "`memory.txt`"
      noteEn: This is the result with `--rbind`, which includes submounts.
      noteJa: サブマウントも含める `--rbind` の場合の結果です。
    - en: "`disk.txt  memory.txt`"
      noteEn: A mount covers a directory; it does not merge with it.
      noteJa: マウントはディレクトリを覆い隠すもので、内容を合成しません。
    - en: Nothing at all
      ja: 何も出力されない
      noteEn: Mounting the tmpfs only hid `disk.txt` and did not delete it.
      noteJa: tmpfs のマウントで `disk.txt` は隠れただけで、削除されていません。
  explanationEn: "`mount --bind` attaches a directory of one filesystem only, without the mounts that are below it. `mount --rbind` (recursive bind) takes those too. A plain bind mount is therefore a handy way to find files that are hidden under a mount point."
  explanationJa: "`mount --bind` は1つのファイルシステムのディレクトリだけを対象とし、その配下にあるマウントは含めません。配下のマウントも含めるには `mount --rbind`（recursive bind）を使います。この性質は、マウントポイントの下に隠れたファイルを調べるときに役立ちます。"
  run:
    setup: mkdir -p /srv/cache

- id: 203.1-mtab-symlink
  area: fstab fields and options
  en: On this system you mount a filesystem with `mount -n`. What does `/etc/mtab` show afterwards?
  ja: このシステムで、`mount -n` を使ってファイルシステムをマウントしました。その後の `/etc/mtab` の内容はどうなりますか。
  listing: |
    $ ls -l /etc/mtab
    lrwxrwxrwx 1 root root 19 Jan  8 10:34 /etc/mtab -> ../proc/self/mounts
  options:
    - en: It lists the new mount at once
      ja: 新しいマウントがすぐに現れる
      key: true
      noteEn: Reading it reads the kernel's own mount table.
      noteJa: このファイルを読むと、カーネル自身のマウントテーブルが読み出されます。
    - en: It omits the new mount, because of `-n`
      ja: "`-n` を指定したため、新しいマウントは現れない"
      noteEn: That was so when `/etc/mtab` was a regular file written by `mount`.
      noteJa: "`/etc/mtab` が `mount` の書き込む通常ファイルだった頃の動作です。"
    - en: It lists the new mount only after `sync`
      ja: "`sync` を実行して初めて新しいマウントが現れる"
      noteEn: "`sync` flushes cached writes, and `/proc` is not stored on disk."
      noteJa: "`sync` はキャッシュを書き出しますが、`/proc` はディスク上にありません。"
    - en: It lists the mount only if `/etc/fstab` does
      ja: "`/etc/fstab` に記述がある場合にだけ現れる"
      noteEn: The table of current mounts does not depend on `/etc/fstab`.
      noteJa: 現在のマウントの一覧は、`/etc/fstab` の記述とは無関係です。
  explanationEn: Traditionally `mount` and `umount` kept `/etc/mtab` up to date themselves, and `-n` (`--no-mtab`) skipped that write. On current systems it is a symbolic link to `/proc/self/mounts`, so it always agrees with `/proc/mounts` and cannot be edited.
  explanationJa: 従来の `/etc/mtab` は `mount` と `umount` が更新するファイルで、`-n`（`--no-mtab`）はその書き込みを省くオプションでした。現在のシステムでは `/proc/self/mounts` へのシンボリックリンクなので、内容は常に `/proc/mounts` と一致し、編集はできません。

- id: 203.1-stale-mtab
  area: fstab fields and options
  en: An old server, on which `/etc/mtab` is a regular file, has booted with its root filesystem read-only. Which file reliably shows what is mounted and with which options?
  ja: "`/etc/mtab` が通常ファイルである古いサーバーを起動したところ、ルートファイルシステムが読み取り専用になっていました。何がどのオプションでマウントされているかを確実に示すファイルはどれですか。"
  options:
    - en: "`/proc/mounts`"
      key: true
      noteEn: The kernel generates it each time it is read.
      noteJa: 読み取るたびにカーネルが内容を生成します。
    - en: "`/etc/mtab`"
      noteEn: It cannot be updated on a read-only root, so it may be stale.
      noteJa: ルートが読み取り専用だと更新できず、古い内容が残っている場合があります。
    - en: "`/etc/fstab`"
      noteEn: Says what should be mounted, not what is.
      noteJa: マウントすべきものの設定であり、現在の状態ではありません。
    - en: "`/proc/filesystems`"
      noteEn: Lists the filesystem types that the kernel supports.
      noteJa: カーネルが対応しているファイルシステムの種類の一覧です。
  explanationEn: A regular `/etc/mtab` is only a record kept by `mount`, and it goes wrong when it cannot be written. Old versions of `mount` and `df` print from that record. `/proc/mounts` has the same six-field format but comes straight from the kernel.
  explanationJa: 通常ファイルの `/etc/mtab` は `mount` が付ける記録にすぎず、書き込めない状況では実態とずれます。古いバージョンの `mount` や `df` は、この記録をもとに表示します。`/proc/mounts` は同じ6フィールドの形式ですが、カーネルから直接得られる情報です。

- id: 203.1-untrusted-disk-options
  area: fstab fields and options
  en: Users need to run ordinary programs from an ext4 disk supplied by a customer. Which mount options keep them from gaining privileges through files prepared on that disk, while still letting the programs run?
  ja: 顧客から預かった ext4 のディスク上にある通常のプログラムを、ユーザーが実行する必要があります。実行は許可したまま、ディスクに仕込まれたファイルによる権限の奪取を防ぐマウントオプションはどれですか。
  options:
    - en: "`nosuid`"
      key: true
      noteEn: Programs run, but their SUID and SGID bits are ignored.
      noteJa: プログラムは実行できますが、SUID と SGID は無視されます。
    - en: "`nodev`"
      key: true
      noteEn: Device files on the disk cannot be used to reach hardware.
      noteJa: ディスク上のデバイスファイルからハードウェアにアクセスできなくなります。
    - en: "`noexec`"
      noteEn: Also blocks the programs that the users need.
      noteJa: ユーザーに必要なプログラムまで実行できなくなります。
    - en: "`nouser`"
      noteEn: Only says that ordinary users may not mount the filesystem.
      noteJa: 一般ユーザーによるマウントを禁止するだけです。
  explanationEn: Whoever prepared a disk controls the owners and modes on it. A SUID-root shell, or a world-writable device file for the system disk, would give any user full control. `nosuid` and `nodev` disable both and leave normal execution alone.
  explanationJa: ディスク上の所有者やパーミッションは、そのディスクを作った人が自由に設定できます。root 所有の SUID 付きシェルや、システムディスクを指す誰でも書き込めるデバイスファイルがあれば、一般ユーザーが全権を得られます。`nosuid` と `nodev` は、通常の実行を妨げずにこの2つを無効にします。

- id: 203.1-verify-type-mismatch
  area: fstab fields and options
  en: You check an edited `/etc/fstab` before rebooting, and the report includes these lines. Which field of the `/srv/data` entry must be corrected?
  ja: 編集した `/etc/fstab` を再起動の前に検査したところ、次の行が報告されました。`/srv/data` のエントリのうち、修正が必要なフィールドはどれですか。
  listing: |
    # findmnt --verify
    /srv/data
       [E] xfs does not match with on-disk ext4
  options:
    - en: The third, which should be `ext4`
      ja: 第3フィールドで、正しくは `ext4`
      key: true
      noteEn: The type field must agree with what is on the device.
      noteJa: 種類のフィールドは、デバイス上の実際の種類と一致させます。
    - en: The third, which should be `xfs`
      ja: 第3フィールドで、正しくは `xfs`
      noteEn: "`xfs` is what the entry says now."
      noteJa: "`xfs` は、現在エントリに書かれている値です。"
    - en: The fourth, which should be `ext4`
      ja: 第4フィールドで、正しくは `ext4`
      noteEn: The fourth field holds mount options.
      noteJa: 第4フィールドはマウントオプションです。
    - en: The fifth, which should be `xfs`
      ja: 第5フィールドで、正しくは `xfs`
      noteEn: The fifth field is the numeric flag for `dump`.
      noteJa: 第5フィールドは `dump` 用の数値のフラグです。
  explanationEn: "`findmnt --verify` compares `/etc/fstab` with the devices and directories that really exist, without mounting anything. Here the entry claims `xfs`, but the device holds ext4. Left uncorrected, a failed local mount without `nofail` sends a systemd machine into emergency mode."
  explanationJa: "`findmnt --verify` は、何もマウントせずに `/etc/fstab` を実際のデバイスやディレクトリと照合します。この例では、エントリは `xfs` ですが、デバイス上にあるのは ext4 です。`nofail` のないローカルのマウントが起動時に失敗すると、systemd は緊急モードに入ります。"

- id: 203.1-tmpfs-size-limit
  area: fstab fields and options
  en: Which statements about the filesystem defined by this `/etc/fstab` entry are true?
  ja: この `/etc/fstab` のエントリで定義されるファイルシステムについて、正しい説明はどれですか。
  listing: |
    tmpfs  /srv/cache  tmpfs  size=2G,mode=1777  0  0
  options:
    - en: Its contents can be paged out to swap
      ja: 内容がスワップ領域に退避されることがある
      key: true
      noteEn: tmpfs lives in virtual memory, which includes swap.
      noteJa: tmpfs は、スワップを含む仮想メモリ上に置かれます。
    - en: Its files are lost when it is unmounted
      ja: アンマウントするとファイルが失われる
      key: true
      noteEn: No device keeps the data, so every mount starts empty.
      noteJa: データを保持するデバイスがないため、マウントのたびに空になります。
    - en: It takes 2 GiB of RAM as soon as it is mounted
      ja: マウントした時点で 2 GiB のメモリを消費する
      noteEn: "`size=` is an upper limit; only stored data takes memory."
      noteJa: "`size=` は上限であり、メモリを使うのは保存したデータの分だけです。"
    - en: It must be formatted with `mkfs` first
      ja: 事前に `mkfs` でフォーマットする必要がある
      noteEn: Mounting creates it, and there is no device to format.
      noteJa: マウントと同時に作られ、フォーマットするデバイスはありません。
  explanationEn: tmpfs keeps files in memory and grows and shrinks with its contents, up to `size=`, which defaults to half of the RAM. The first field is only a name. `mode=1777` gives its top directory the same permissions as `/tmp`.
  explanationJa: tmpfs はファイルをメモリ上に保持し、`size=`（デフォルトは物理メモリの半分）を上限として内容に応じて増減します。第1フィールドは単なる名前です。`mode=1777` は、最上位のディレクトリを `/tmp` と同じパーミッションにします。

- id: 203.1-sync-after-copy
  area: fstab fields and options
  en: "`cp` has just finished copying a large file to a mounted USB disk, but the disk's light is still flashing. What does running `sync` do now?"
  ja: マウント中の USB ディスクへ大きなファイルをコピーし、`cp` は終了しましたが、アクセスランプがまだ点滅しています。ここで `sync` を実行するとどうなりますか。
  options:
    - en: It returns once the cached writes have reached the disk
      ja: キャッシュ上の変更をディスクに書き終えてから終了する
      key: true
      noteEn: On Linux, `sync` waits for the write-back to complete.
      noteJa: Linux の `sync` は、書き出しの完了を待ちます。
    - en: It compares the copy with the original file
      ja: コピーしたファイルを元のファイルと比較する
      noteEn: Comparing is the job of `cmp` or a checksum.
      noteJa: 比較には `cmp` やチェックサムを使います。
    - en: It unmounts the disk as soon as it is idle
      ja: アクセスがなくなり次第、ディスクをアンマウントする
      noteEn: The filesystem stays mounted until `umount` is run.
      noteJa: "`umount` を実行するまで、マウントされたままです。"
    - en: It makes all later writes to the disk synchronous
      ja: 以降の書き込みをすべて同期書き込みにする
      noteEn: That is the mount option `sync`, not the command.
      noteJa: コマンドではなく、マウントオプションの `sync` の働きです。
  explanationEn: A write normally ends in the page cache, and the kernel sends it to the device later. `sync` forces that write-back once and waits for it. `umount` flushes too and also marks the filesystem clean, so still unmount before unplugging.
  explanationJa: 書き込みは通常ページキャッシュに入った時点で完了し、デバイスへは後からカーネルが書き出します。`sync` はこの書き出しをその場で実行し、完了を待ちます。`umount` は書き出しに加えてファイルシステムをクリーンな状態にするため、取り外す前には必ずアンマウントします。

- id: 203.1-find-mount-users
  area: fstab fields and options
  en: Which commands list the processes that cause this error?
  ja: このエラーの原因となっているプロセスを一覧表示するコマンドはどれですか。
  listing: |
    # umount /srv/data
    umount: /srv/data: target is busy.
  options:
    - en: "`fuser -vm /srv/data`"
      key: true
      noteEn: "`-m` covers every process that uses anything on that filesystem."
      noteJa: "`-m` は、そのファイルシステムを使用しているすべてのプロセスを対象にします。"
    - en: "`lsof /srv/data`"
      key: true
      noteEn: Given a mount point, `lsof` lists all open files on the filesystem.
      noteJa: マウントポイントを指定すると、そのファイルシステム上の開かれたファイルをすべて表示します。
    - en: "`findmnt /srv/data`"
      noteEn: Shows the mount's source, type and options, but no processes.
      noteJa: マウント元、種類、オプションを表示しますが、プロセスは表示しません。
    - en: "`umount -v /srv/data`"
      noteEn: Tries again verbosely, and fails without naming a process.
      noteJa: 詳細表示で再試行しますが、プロセス名は示さずに失敗します。
  explanationEn: A filesystem is busy while a process has a file open on it, runs a program from it or has its current directory there. `fuser -m` and `lsof` find such processes. If there are none, look for a swap file, a loop device or another mount on top of it.
  explanationJa: プロセスがファイルを開いている、その上のプログラムを実行している、カレントディレクトリにしている、のいずれかの場合、ファイルシステムは使用中になります。該当するプロセスは `fuser -m` や `lsof` で調べます。見つからない場合は、スワップファイル、ループデバイス、配下の別のマウントを確認します。

- id: 203.1-ext4-data-journal
  area: fstab fields and options
  en: Which ext4 mount option writes the contents of files to the journal as well as their metadata?
  ja: メタデータだけでなくファイルの内容もジャーナルに書き込む、ext4 のマウントオプションはどれですか。
  options:
    - en: "`data=journal`"
      key: true
      noteEn: Data goes to the journal first and to its final location afterwards.
      noteJa: データをまずジャーナルに、その後で本来の位置に書き込みます。
    - en: "`data=ordered`"
      noteEn: The default, which writes data in place before its metadata is committed.
      noteJa: デフォルトのモードで、メタデータのコミット前にデータを本来の位置へ書き込みます。
    - en: "`data=writeback`"
      noteEn: Journals metadata only, with no ordering of the data.
      noteJa: メタデータだけを記録し、データの書き込み順序は保証しません。
    - en: "`journal_checksum`"
      noteEn: Adds checksums to transactions without changing what is journaled.
      noteJa: トランザクションにチェックサムを付けますが、記録する対象は変わりません。
  explanationEn: ext3 and ext4 have three journaling modes, and all of them journal metadata. `journal` adds the data and so writes it twice, `ordered` is the default compromise, and `writeback` can leave stale contents in files after a crash.
  explanationJa: ext3 と ext4 には3つのジャーナリングモードがあり、メタデータはどのモードでも記録されます。`journal` はデータも記録するため書き込みが2回になり、`ordered` は安全性と速度を両立したデフォルト、`writeback` はクラッシュ後にファイルに古い内容が残ることがあります。

- id: 203.1-discard-option
  area: fstab fields and options
  en: An ext4 filesystem is on thin-provisioned storage. Which mount option tells the device about freed blocks whenever files are deleted?
  ja: ext4 ファイルシステムがシンプロビジョニングのストレージ上にあります。ファイルを削除するたびに、解放されたブロックをデバイスへ通知するマウントオプションはどれですか。
  options:
    - en: "`discard`"
      key: true
      noteEn: Issues TRIM or UNMAP requests as blocks are freed.
      noteJa: ブロックの解放時に TRIM や UNMAP の要求を発行します。
    - en: "`dirsync`"
      noteEn: Makes directory updates synchronous.
      noteJa: ディレクトリの更新を同期的に行います。
    - en: "`lazytime`"
      noteEn: Keeps timestamp updates in memory for longer.
      noteJa: タイムスタンプの更新をメモリ上にとどめ、書き出しを遅らせます。
    - en: "`nodelalloc`"
      noteEn: Turns off delayed allocation of blocks.
      noteJa: ブロックの遅延割り当てを無効にします。
  explanationEn: Deleting a file normally changes only the filesystem's own records, so an SSD or thin volume still treats the blocks as used. `discard` reports them continuously. Running `fstrim` periodically, as `fstrim.timer` does, is the common alternative.
  explanationJa: ファイルを削除しても通常はファイルシステムの管理情報が変わるだけで、SSD やシンボリュームはそのブロックを使用中として扱います。`discard` は、解放されたブロックをその都度通知します。代わりに `fstrim.timer` などで `fstrim` を定期実行する方法も一般的です。

- id: 203.1-swap-equal-priority
  area: managing swap areas
  en: All three swap areas in this `/etc/fstab` are active. How does the kernel fill them?
  ja: この `/etc/fstab` の3つのスワップ領域はすべて有効です。カーネルはどの順序で使用しますか。
  listing: |
    /swapfile  none  swap  pri=1   0  0
    /dev/sdb2  none  swap  pri=10  0  0
    /dev/sdc2  none  swap  pri=10  0  0
  options:
    - en: Both partitions in alternation, then the file
      ja: 2つのパーティションを交互に使い、その後でファイルを使う
      key: true
      noteEn: Areas that share the highest priority are used round-robin.
      noteJa: 優先度が最も高く同じ値の領域は、ラウンドロビンで使われます。
    - en: The file, then both partitions in alternation
      ja: ファイルを使い切ってから、2つのパーティションを交互に使う
      noteEn: A larger number is a higher priority, so the file comes last.
      noteJa: 数値が大きいほど優先度が高いため、ファイルは最後です。
    - en: All of `/dev/sdb2`, then `/dev/sdc2`, then the file
      ja: "`/dev/sdb2`、`/dev/sdc2`、ファイルの順に使い切る"
      noteEn: That would need a different priority for each partition.
      noteJa: この動作にするには、パーティションごとに異なる優先度が必要です。
    - en: All three at once, in the ratio 1:10:10
      ja: 3つを同時に、1対10対10の比率で使う
      noteEn: A priority is a rank, not a weight.
      noteJa: 優先度は順位であり、重みではありません。
  explanationEn: "`pri=` sets a swap area's priority, up to 32767. Higher-priority areas are exhausted before a lower one is touched, and pages are spread round-robin over areas of equal priority. Giving partitions on separate disks the same value spreads the I/O much like striping."
  explanationJa: "`pri=` はスワップ領域の優先度（最大32767）を指定します。優先度の高い領域を使い切ってから低い領域が使われ、同じ優先度の領域にはラウンドロビンでページが割り当てられます。別々のディスク上のパーティションを同じ値にすると、ストライピングのように I/O を分散できます。"

- id: 203.1-swapoff-needs-memory
  area: managing swap areas
  en: The disk with the only swap area, `/dev/sdb2`, must be replaced while all services keep running. What should you do before `swapoff /dev/sdb2`?
  ja: 唯一のスワップ領域 `/dev/sdb2` があるディスクを、すべてのサービスを動かしたまま交換します。`swapoff /dev/sdb2` の前に行うべきことはどれですか。
  listing: |
    # free -m
                   total        used        free      shared  buff/cache   available
    Mem:            3915        3602         118          12         402         313
    Swap:           4095        2870        1225
  options:
    - en: Activate a 4 GiB swap file on another disk
      ja: 別のディスクに 4 GiB のスワップファイルを作って有効にする
      key: true
      noteEn: The pages that do not fit in RAM then have somewhere to go.
      noteJa: 物理メモリに収まらないページの退避先ができます。
    - en: Run `sync` to empty the swap area
      ja: "`sync` を実行してスワップ領域を空にする"
      noteEn: "`sync` writes out cached file data and leaves swap alone."
      noteJa: "`sync` はファイルのキャッシュを書き出すもので、スワップには影響しません。"
    - en: Set `vm.swappiness` to 0
      ja: "`vm.swappiness` を0に設定する"
      noteEn: Discourages new swapping, but makes no room for what is swapped out.
      noteJa: 新たなスワップアウトは抑えますが、退避済みのページを戻す場所は増えません。
    - en: Remove the swap entry from `/etc/fstab`
      ja: "`/etc/fstab` からスワップのエントリを削除する"
      noteEn: Matters for the next boot, but frees no memory now.
      noteJa: 次回の起動には関係しますが、現在のメモリは空きません。
  explanationEn: "`swapoff` reads every page in the area back into memory. Here 2870 MiB is swapped out and only 313 MiB is available, so it would fail or trigger the OOM killer. Add another swap area first, or reduce memory use."
  explanationJa: "`swapoff` は、その領域にあるすべてのページをメモリに読み戻します。この例では 2870 MiB が退避されているのに対し、利用可能なメモリは 313 MiB しかないため、失敗するか OOM キラーが動作します。先に別のスワップ領域を追加するか、メモリの使用量を減らします。"

- id: 203.1-swap-file-holes
  area: managing swap areas
  en: On an ext4 filesystem, the last line of this script fails. Which change fixes it?
  ja: ext4 ファイルシステム上で、このスクリプトの最終行が失敗します。どのように修正すればよいですか。
  listing: |
    truncate -s 1G /swapfile
    chmod 600 /swapfile
    mkswap /swapfile
    swapon /swapfile
  options:
    - en: Create the file with `dd` from `/dev/zero`
      ja: "`dd` で `/dev/zero` からファイルを作成する"
      key: true
      noteEn: Writing real zeros allocates every block of the file.
      noteJa: 実際にゼロを書き込むので、すべてのブロックが割り当てられます。
    - en: Run `mkfs.ext4` on the file before `mkswap`
      ja: "`mkswap` の前にファイルに `mkfs.ext4` を実行する"
      noteEn: A swap area holds no filesystem.
      noteJa: スワップ領域にファイルシステムは不要です。
    - en: Add the file to `/etc/fstab` before `swapon`
      ja: "`swapon` の前にファイルを `/etc/fstab` に記述する"
      noteEn: An entry is needed only for `swapon -a` and for activation at boot.
      noteJa: エントリが必要なのは、`swapon -a` や起動時に有効化する場合だけです。
    - en: Change the file's mode from 600 to 700
      ja: パーミッションを600から700に変更する
      noteEn: Swap is never executed, and 600 is the recommended mode.
      noteJa: スワップに実行権は不要で、600が推奨の値です。
  explanationEn: The kernel writes to a swap file's blocks directly, so they must all be allocated. `truncate` makes a sparse file, which `swapon` skips because "it appears to have holes". `dd if=/dev/zero of=/swapfile bs=1M count=1024` creates a usable one.
  explanationJa: カーネルはスワップファイルのブロックへ直接書き込むため、すべてのブロックが割り当て済みでなければなりません。`truncate` が作るのはスパースファイルで、`swapon` は「it appears to have holes」と表示して拒否します。`dd if=/dev/zero of=/swapfile bs=1M count=1024` なら使用できるファイルになります。

- id: 203.1-swap-volume-extended
  area: managing swap areas
  en: You extended the active swap volume `/dev/vg0/swap` from 2 GiB to 8 GiB, but `free` still shows 2 GiB. Which commands, run on the volume in order, make the new size usable?
  ja: 使用中のスワップボリューム `/dev/vg0/swap` を 2 GiB から 8 GiB に拡張しましたが、`free` の表示は 2 GiB のままです。新しいサイズを使えるようにするには、このボリュームに対してどの順にコマンドを実行しますか。
  options:
    - en: "`swapoff` → `mkswap` → `swapon`"
      key: true
      noteEn: Writes a new header with the new size while the area is inactive.
      noteJa: 領域を無効にしている間に、新しいサイズでヘッダーを書き直します。
    - en: "`swapoff` → `resize2fs` → `swapon`"
      noteEn: "`resize2fs` resizes ext filesystems, and swap is not one."
      noteJa: "`resize2fs` は ext 系ファイルシステム用で、スワップには使えません。"
    - en: "`mkswap` → `swapoff` → `swapon`"
      noteEn: An area that is in use cannot be initialized again.
      noteJa: 使用中の領域を初期化し直すことはできません。
    - en: "`swapoff` → `sync` → `swapon`"
      noteEn: The header still says 2 GiB, so the size does not change.
      noteJa: ヘッダーの記録が 2 GiB のままなので、サイズは変わりません。
  explanationEn: The usable size of a swap area is recorded in the header that `mkswap` writes, so a larger device changes nothing by itself. Deactivate the area, initialize it again and activate it. No data needs preserving, since `swapoff` has emptied it.
  explanationJa: スワップ領域の使用可能なサイズは `mkswap` が書き込むヘッダーに記録されているため、デバイスを拡張しただけでは変わりません。無効化、再初期化、有効化の順に実行します。`swapoff` で領域は空になるので、データを保存しておく必要はありません。

- id: 203.1-swapon-all-selection
  area: managing swap areas
  en: No swap is active, and all four areas have been initialized with `mkswap`. Which ones does `swapon -a` activate with this `/etc/fstab`?
  ja: 現在有効なスワップはなく、4つの領域はすべて `mkswap` で初期化済みです。この `/etc/fstab` で `swapon -a` を実行すると、有効になるのはどれですか。
  listing: |
    /dev/sda3   none  swap  sw            0  0
    /dev/sdb2   none  swap  noauto,pri=5  0  0
    /dev/sdc2   swap  swap  nofail        0  0
    #/dev/sdd2  none  swap  defaults      0  0
  options:
    - en: "`/dev/sda3`"
      key: true
      noteEn: "`sw` is a traditional placeholder that changes nothing."
      noteJa: "`sw` は慣例的な記述で、動作には影響しません。"
    - en: "`/dev/sdc2`"
      key: true
      noteEn: "`nofail` only silences the error when the device is absent."
      noteJa: "`nofail` は、デバイスがない場合にエラーにしないだけです。"
    - en: "`/dev/sdb2`"
      noteEn: "`noauto` excludes it, whatever its priority."
      noteJa: 優先度にかかわらず、`noauto` により対象外になります。
    - en: "`/dev/sdd2`"
      noteEn: Its line is a comment, and `swapon -a` does not scan disks.
      noteJa: この行はコメントであり、`swapon -a` はディスクを探索しません。
  explanationEn: "`swapon -a` activates each `/etc/fstab` entry whose type is `swap`, except those marked `noauto`. Swap has no mount point, so the second field is ignored: Debian writes `none` there, and older Red Hat systems write `swap`."
  explanationJa: "`swapon -a` は、`/etc/fstab` で種類が `swap` のエントリのうち、`noauto` 以外のものをすべて有効にします。スワップにはマウントポイントがないため第2フィールドは無視され、Debian では `none`、以前の Red Hat 系では `swap` と書かれます。"

- id: 203.1-swap-file-mode
  area: managing swap areas
  en: Why does `mkswap` print this warning?
  ja: "`mkswap` がこの警告を表示するのはなぜですか。"
  listing: |
    # mkswap /swapfile
    mkswap: /swapfile: insecure permissions 0644, fix with: chmod 0600 /swapfile
    Setting up swapspace version 1, size = 2 GiB (2147479552 bytes)
    no label, UUID=4d91fa04-b79e-456f-a3ac-b28b1e592253
  options:
    - en: Any user could read other processes' memory
      ja: どのユーザーも、他のプロセスのメモリを読めるため
      key: true
      noteEn: Swapped-out pages are stored in the file as they are.
      noteJa: スワップアウトされたページは、そのままファイルに保存されます。
    - en: The kernel refuses to swap to a file with this mode
      ja: このパーミッションでは、カーネルが使用を拒否するため
      noteEn: "`swapon` warns too, but activates the file anyway."
      noteJa: "`swapon` も警告を表示しますが、有効化は行われます。"
    - en: Any user could deactivate the file with `swapoff`
      ja: どのユーザーも、`swapoff` で無効にできてしまうため
      noteEn: "`swapoff` needs root privileges, whatever the file's mode."
      noteJa: パーミッションにかかわらず、`swapoff` には root 権限が必要です。
    - en: Any user could overwrite the swap header
      ja: どのユーザーも、ヘッダーを上書きできてしまうため
      noteEn: Mode 0644 lets only the owner write.
      noteJa: 0644で書き込めるのは所有者だけです。
  explanationEn: Swap holds pages of process memory, which can include passwords and private keys. A swap file must therefore belong to root and have mode 600. With the usual umask a new file is world-readable, so run `chmod` before activating it.
  explanationJa: スワップにはプロセスのメモリの内容が入り、パスワードや秘密鍵が含まれることもあります。そのため、スワップファイルは所有者を root、パーミッションを600にします。通常の umask では誰でも読めるファイルができるので、有効化の前に `chmod` を実行します。

- id: 203.1-swap-uuid-changed
  area: mounting by UUID
  en: After `mkswap` was run again on `/dev/sdb2`, this swap area is no longer activated at boot. Which actions would each fix it?
  ja: "`/dev/sdb2` に `mkswap` を再実行して以来、このスワップ領域が起動時に有効になりません。単独でこの問題を解決できる対処はどれですか。"
  listing: |
    # grep swap /etc/fstab
    UUID=6e2df393-17cb-47ea-a06e-c714abc609e2 none swap sw 0 0
    # blkid /dev/sdb2
    /dev/sdb2: UUID="4d91fa04-b79e-456f-a3ac-b28b1e592253" TYPE="swap"
  options:
    - en: Put the UUID that `blkid` shows in the entry
      ja: "`blkid` が示す UUID をエントリに記述する"
      key: true
      noteEn: The entry then names the area as it is now.
      noteJa: エントリが現在の領域を指すようになります。
    - en: Run `mkswap -U` with the entry's UUID
      ja: エントリの UUID を指定して `mkswap -U` を実行する
      key: true
      noteEn: The area gets back the UUID that the entry expects.
      noteJa: 領域の UUID が、エントリに書かれた値に戻ります。
    - en: Run `tune2fs -U` with the entry's UUID
      ja: エントリの UUID を指定して `tune2fs -U` を実行する
      noteEn: "`tune2fs` works on ext filesystems only."
      noteJa: "`tune2fs` は ext 系ファイルシステム専用です。"
    - en: Add `nofail` to the options of the entry
      ja: エントリのオプションに `nofail` を追加する
      noteEn: Hides the failure, but the area is still not found.
      noteJa: エラーにはならなくなりますが、領域は見つからないままです。
  explanationEn: Like `mkfs`, `mkswap` generates a new UUID each time it runs, which breaks references to the old one. Either update `/etc/fstab`, or restore the old value with `mkswap -U` or `swaplabel -U`.
  explanationJa: "`mkfs` と同様に、`mkswap` は実行のたびに新しい UUID を生成するため、古い UUID による参照は無効になります。`/etc/fstab` を書き換えるか、`mkswap -U` または `swaplabel -U` で元の値に戻します。"

- id: 203.1-cloned-uuid
  area: mounting by UUID
  en: "`/dev/sdb1` was copied to `/dev/sdc1` with `dd`, and both disks stay connected. `/etc/fstab` mounts `/data` by UUID. What is the risk at the next boot?"
  ja: "`dd` で `/dev/sdb1` を `/dev/sdc1` に複製し、両方のディスクを接続したままにしています。`/etc/fstab` では `/data` を UUID でマウントしています。次回の起動時に起こり得る問題はどれですか。"
  listing: |
    # blkid -s UUID -s TYPE /dev/sdb1 /dev/sdc1
    /dev/sdb1: UUID="8d88a289-7c8b-45f7-aeba-86465f9775a4" TYPE="ext4"
    /dev/sdc1: UUID="8d88a289-7c8b-45f7-aeba-86465f9775a4" TYPE="ext4"
  options:
    - en: The copy may be mounted instead
      ja: 複製のほうがマウントされる
      key: true
      noteEn: Both partitions match the entry equally well.
      noteJa: どちらのパーティションもエントリに一致します。
    - en: The two may be joined as a RAID 1 mirror
      ja: 2つが RAID 1 のミラーとして構成される
      noteEn: An array is assembled from RAID metadata, which neither has.
      noteJa: アレイは RAID のメタデータをもとに構成されますが、どちらにもありません。
    - en: udev may give the original a new UUID
      ja: udev が複製元に新しい UUID を割り当てる
      noteEn: udev only reads UUIDs to create links.
      noteJa: udev はリンクを作るために UUID を読み取るだけです。
    - en: "`fsck` may erase the copy as a duplicate"
      ja: "`fsck` が重複とみなして複製を消去する"
      noteEn: "`fsck` checks one filesystem at a time and compares none."
      noteJa: "`fsck` は個々のファイルシステムをチェックするもので、比較は行いません。"
  explanationEn: The UUID is stored in the superblock, so a block-level copy or an LVM snapshot has the same one. Which device the UUID then resolves to depends on detection order. Give the copy a new UUID with `tune2fs -U random`, or `xfs_admin -U generate` for XFS.
  explanationJa: UUID はスーパーブロックに記録されているため、ブロック単位の複製や LVM のスナップショットは同じ UUID を持ちます。その UUID がどちらのデバイスを指すかは、検出の順序しだいです。複製には `tune2fs -U random`（XFS では `xfs_admin -U generate`）で新しい UUID を設定します。

- id: 203.1-partuuid-survives-mkfs
  area: mounting by UUID
  en: A scratch partition on a GPT disk is reformatted every week with `mkfs.ext4` and no options. Which kind of `/etc/fstab` source keeps matching it, even if the disks are detected in another order?
  ja: GPT ディスク上の作業用パーティションを、毎週オプションなしの `mkfs.ext4` でフォーマットし直しています。ディスクの検出順が変わっても、このパーティションを指し続ける `/etc/fstab` の指定方法はどれですか。
  options:
    - en: "`PARTUUID=`"
      key: true
      noteEn: Is stored in the partition table, which `mkfs` does not touch.
      noteJa: "`mkfs` が変更しないパーティションテーブルに記録されています。"
    - en: "`UUID=`"
      noteEn: Belongs to the filesystem, and each `mkfs` generates a new one.
      noteJa: ファイルシステムの情報で、`mkfs` のたびに新しく生成されます。
    - en: "`LABEL=`"
      noteEn: Belongs to the filesystem, and is lost unless `-L` sets it again.
      noteJa: ファイルシステムの情報で、`-L` で再設定しなければ失われます。
    - en: "`/dev/sdXN`"
      noteEn: Survives formatting, but depends on the order of detection.
      noteJa: フォーマットでは変わりませんが、検出の順序に左右されます。
  explanationEn: "`UUID=` and `LABEL=` identify a filesystem, while `PARTUUID=` and `PARTLABEL=` identify the partition that holds it. `blkid` shows both kinds, and `mount` and `/etc/fstab` accept all four."
  explanationJa: "`UUID=` と `LABEL=` はファイルシステムを、`PARTUUID=` と `PARTLABEL=` はそれを格納するパーティションを識別します。どちらも `blkid` で確認でき、4つとも `mount` と `/etc/fstab` で使用できます。"

- id: 203.1-by-uuid-links
  area: mounting by UUID
  en: What creates these links and keeps them pointing at the right devices?
  ja: これらのリンクを作成し、正しいデバイスを指すように維持しているのはどれですか。
  listing: |
    $ ls -l /dev/disk/by-uuid
    total 0
    lrwxrwxrwx 1 root root 10 Mar  3 08:12 7A3C-91F2 -> ../../sda1
    lrwxrwxrwx 1 root root 10 Mar  3 08:12 8d88a289-7c8b-45f7-aeba-86465f9775a4 -> ../../sda2
  options:
    - en: udev, whenever a block device appears or changes
      ja: ブロックデバイスの追加や変更を処理する udev
      key: true
      noteEn: Its rules probe each device and name a link after the UUID found.
      noteJa: ルールに従って各デバイスを調べ、見つかった UUID の名前でリンクを作ります。
    - en: "`mount`, whenever it mounts a filesystem"
      ja: ファイルシステムをマウントする `mount`
      noteEn: Uses the links, which exist for unmounted filesystems too.
      noteJa: リンクを利用する側です。リンクは未マウントのファイルシステムにもあります。
    - en: "`mkfs`, once, when it formats a partition"
      ja: パーティションをフォーマットする `mkfs`
      noteEn: Writes the UUID to the superblock, but creates nothing in `/dev`.
      noteJa: UUID をスーパーブロックに書き込みますが、`/dev` には何も作りません。
    - en: GRUB, before it starts the kernel
      ja: カーネルを起動する GRUB
      noteEn: Can search by UUID itself, but runs before `/dev` exists.
      noteJa: 自身も UUID で検索できますが、`/dev` ができる前に動作します。
  explanationEn: udev rebuilds `/dev/disk/by-uuid/`, `by-label/`, `by-partuuid/` and `by-id/` at every boot and hotplug event. A path there can stand in for the device name anywhere, which helps with programs that do not understand `UUID=`. The short ID is a FAT volume's serial number.
  explanationJa: udev は、起動時やデバイスの接続時に `/dev/disk/by-uuid/`、`by-label/`、`by-partuuid/`、`by-id/` のリンクを作成します。これらのパスはデバイス名の代わりに使えるため、`UUID=` を解釈できないプログラムにも指定できます。短い ID は FAT のボリュームシリアル番号です。

- id: 203.1-unit-name-mismatch
  area: systemd .mount files
  en: systemd refuses to load this unit because of a bad setting. The filesystem must be mounted at `/srv/data`. What fixes it?
  ja: systemd が、設定の誤りを理由にこのユニットの読み込みを拒否します。マウント先は `/srv/data` でなければなりません。正しい対処はどれですか。
  listing: |
    # /etc/systemd/system/data.mount
    [Mount]
    What=/dev/sdb1
    Where=/srv/data
    Type=ext4
  options:
    - en: Rename the file to `srv-data.mount`
      ja: ファイル名を `srv-data.mount` に変更する
      key: true
      noteEn: The name is then the escaped form of `Where=`.
      noteJa: ユニット名が、`Where=` のパスを変換した名前と一致します。
    - en: Rename the file to `dev-sdb1.mount`
      ja: ファイル名を `dev-sdb1.mount` に変更する
      noteEn: Swap and device units are named after the device; mount units are not.
      noteJa: デバイスにちなんだ名前を付けるのは、スワップユニットやデバイスユニットです。
    - en: Add `Options=defaults` to the `[Mount]` section
      ja: "`[Mount]` セクションに `Options=defaults` を追加する"
      noteEn: "`Options=` is optional, like `Type=`."
      noteJa: "`Options=` は、`Type=` と同じく省略できます。"
    - en: Exchange the values of `What=` and `Where=`
      ja: "`What=` の値と `Where=` の値を互いに入れ替える"
      noteEn: The device belongs in `What=` and the mount point in `Where=`, as written.
      noteJa: "`What=` がデバイス、`Where=` がマウントポイントで、現在の記述で合っています。"
  explanationEn: A mount unit must be named after its mount point, or systemd reports "Where= setting doesn't match unit name". Drop the leading slash and turn the others into hyphens. A hyphen in the path becomes `\x2d`, so let `systemd-escape -p --suffix=mount` work out the name.
  explanationJa: マウントユニットの名前はマウントポイントと対応している必要があり、異なると「Where= setting doesn't match unit name」というエラーになります。先頭のスラッシュを除き、残りのスラッシュをハイフンに置き換えます。パス中のハイフンは `\x2d` になるため、`systemd-escape -p --suffix=mount` で名前を求めると確実です。

- id: 203.1-unit-missing-install
  area: systemd .mount files
  en: This unit works with `systemctl start`. However, `systemctl enable` creates no link for it, and nothing is mounted after a reboot. What is missing?
  ja: このユニットは `systemctl start` では動作します。しかし `systemctl enable` を実行してもリンクが作られず、再起動後にマウントされません。不足しているものはどれですか。
  listing: |
    # /etc/systemd/system/backup.mount
    [Unit]
    Description=Backup disk

    [Mount]
    What=/dev/disk/by-label/backup
    Where=/backup
    Type=xfs
  options:
    - en: "`WantedBy=local-fs.target` in `[Install]`"
      ja: "`[Install]` の `WantedBy=local-fs.target`"
      key: true
      noteEn: Tells `enable` which target should pull the unit in.
      noteJa: どのターゲットからこのユニットを起動するかを `enable` に伝えます。
    - en: "`Before=local-fs.target` in `[Unit]`"
      ja: "`[Unit]` の `Before=local-fs.target`"
      noteEn: Sets an order only, and starts nothing.
      noteJa: 順序を指定するだけで、起動のきっかけにはなりません。
    - en: "`Wants=local-fs.target` in `[Unit]`"
      ja: "`[Unit]` の `Wants=local-fs.target`"
      noteEn: Makes the mount pull in the target, which is the wrong direction.
      noteJa: マウントユニットがターゲットを起動する指定で、向きが逆です。
    - en: "`Options=auto` in `[Mount]`"
      ja: "`[Mount]` の `Options=auto`"
      noteEn: "`auto` has an effect only in `/etc/fstab`."
      noteJa: "`auto` が意味を持つのは `/etc/fstab` の中だけです。"
  explanationEn: Entries in `/etc/fstab` are attached to a boot target automatically, but a unit that you write is not. It needs an `[Install]` section with `WantedBy=`, usually `local-fs.target` or `multi-user.target`, and then `systemctl enable`.
  explanationJa: "`/etc/fstab` のエントリは自動的に起動時のターゲットへ組み込まれますが、自分で作成したユニットは組み込まれません。`[Install]` セクションに `WantedBy=`（通常は `local-fs.target` か `multi-user.target`）を記述してから、`systemctl enable` を実行します。"

- id: 203.1-generated-unit-source
  area: systemd .mount files
  en: You want to add `nodev` to this mount permanently. Which file should you edit before running `systemctl daemon-reload`?
  ja: このマウントに `nodev` を恒久的に追加します。`systemctl daemon-reload` を実行する前に編集すべきファイルはどれですか。
  listing: |
    # systemctl cat srv-data.mount | head -n 1
    # /run/systemd/generator/srv-data.mount
    # systemctl cat srv-data.mount | tail -n 5
    [Mount]
    What=/dev/disk/by-label/data
    Where=/srv/data
    Type=ext4
    Options=noatime
  options:
    - en: "`/etc/fstab`"
      key: true
      noteEn: The unit is generated from an entry in this file.
      noteJa: このファイルのエントリからユニットが生成されています。
    - en: "`/run/systemd/generator/srv-data.mount`"
      noteEn: The reload itself regenerates this file and discards the edit.
      noteJa: リロードの時点で再生成され、編集内容は失われます。
    - en: "`/etc/systemd/system.conf`"
      noteEn: Configures the service manager, not individual mounts.
      noteJa: サービスマネージャー自体の設定で、個々のマウントは扱いません。
    - en: "`/proc/self/mounts`"
      noteEn: A read-only view of the kernel's current mounts.
      noteJa: カーネルが現在のマウントを示す、読み取り専用のファイルです。
  explanationEn: Units in `/run/systemd/generator/` are rebuilt at every boot and every `daemon-reload`. `systemd-fstab-generator` makes one for each `/etc/fstab` entry and turns `LABEL=` or `UUID=` into a path under `/dev/disk/`. Change the entry, reload, and remount to apply the option.
  explanationJa: "`/run/systemd/generator/` のユニットは、起動時と `daemon-reload` のたびに作り直されます。`systemd-fstab-generator` は `/etc/fstab` のエントリごとにユニットを生成し、`LABEL=` や `UUID=` を `/dev/disk/` 配下のパスに変換します。エントリを変更してリロードし、再マウントするとオプションが反映されます。"

- id: 203.1-service-requires-mount
  area: systemd .mount files
  en: A database service must start only after `/srv/db` is mounted, and must not start if the mount fails. Which single line in its `[Unit]` section ensures both?
  ja: データベースのサービスを、`/srv/db` のマウント完了後にだけ起動し、マウントに失敗した場合は起動しないようにします。`[Unit]` セクションの1行で両方を満たす設定はどれですか。
  options:
    - en: "`RequiresMountsFor=/srv/db`"
      key: true
      noteEn: Adds `Requires=` and `After=` for every mount needed to reach the path.
      noteJa: そのパスに必要なすべてのマウントに対して、`Requires=` と `After=` を追加します。
    - en: "`ConditionPathExists=/srv/db`"
      noteEn: Is true for the empty mount point as well.
      noteJa: 未マウントの空のディレクトリでも、条件は真になります。
    - en: "`After=srv-db.mount`"
      noteEn: Sets the order, but the service starts even if the mount fails.
      noteJa: 順序は決まりますが、マウントに失敗してもサービスは起動します。
    - en: "`Wants=srv-db.mount`"
      noteEn: Starts the mount too, but neither waits for it nor needs it to succeed.
      noteJa: マウントも開始しますが、完了を待たず、失敗しても続行します。
  explanationEn: Every mount is a unit, so services can depend on it. Requirement and ordering are separate in systemd, and this case needs both. `RequiresMountsFor=` takes a path and sets up both for the mount units above it.
  explanationJa: マウントはすべてユニットとして扱われるため、サービスの依存先に指定できます。systemd では依存関係と順序関係は別のもので、この場合は両方が必要です。`RequiresMountsFor=` にパスを指定すると、必要なマウントユニットに対して両方が設定されます。

- id: 203.1-unit-overrides-fstab
  area: systemd .mount files
  en: The same mount point is configured in two places. What does systemd mount on `/backup` at boot?
  ja: 同じマウントポイントが2か所で設定されています。起動時に systemd が `/backup` にマウントするものはどれですか。
  listing: |
    # grep backup /etc/fstab
    /dev/sdb1  /backup  ext4  defaults  0  2
    # cat /etc/systemd/system/backup.mount
    [Mount]
    What=/dev/sdc1
    Where=/backup
    Type=ext4
  options:
    - en: "`/dev/sdc1` only"
      ja: "`/dev/sdc1` のみ"
      key: true
      noteEn: A unit file under `/etc` takes precedence over the generated unit.
      noteJa: "`/etc` 配下のユニットファイルは、生成されたユニットより優先されます。"
    - en: "`/dev/sdb1` only"
      ja: "`/dev/sdb1` のみ"
      noteEn: "`/etc/fstab` wins only over unit files under `/usr`."
      noteJa: "`/etc/fstab` が優先されるのは、`/usr` 配下のユニットファイルに対してだけです。"
    - en: "`/dev/sdb1`, with `/dev/sdc1` on top"
      ja: "`/dev/sdb1` と、その上に重ねた `/dev/sdc1`"
      noteEn: Both define `backup.mount`, and only one definition is loaded.
      noteJa: どちらも `backup.mount` の定義であり、読み込まれるのは一方だけです。
    - en: Nothing, because of the conflict
      ja: 競合するため何もマウントされない
      noteEn: A duplicate is settled by precedence and is not an error.
      noteJa: 重複は優先順位で解決され、エラーにはなりません。
  explanationEn: The order of precedence is unit files in `/etc/systemd/system/`, then `/etc/fstab`, then the unit files that packages install under `/usr`. The entry still makes `local-fs.target` pull in `backup.mount`, but the settings come from the administrator's file.
  explanationJa: 優先順位は、`/etc/systemd/system/` のユニットファイル、`/etc/fstab`、パッケージが `/usr` 配下に置くユニットファイルの順です。エントリがあるため `local-fs.target` から `backup.mount` が起動されますが、設定内容は管理者が作成したファイルのものが使われます。
