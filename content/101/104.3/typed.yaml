# A user namespace cannot mount block filesystems, so the checks mount tmpfs under a device name.
- id: 104.3-mount-device
  area: mounting, unmounting by hand
  command: mount
  en: Attach the filesystem on `/dev/sdb1`, which has no `/etc/fstab` entry, to the directory `/mnt`. Let its type be detected.
  ja: "`/etc/fstab` に記述のない `/dev/sdb1` のファイルシステムを、ディレクトリ `/mnt` にマウントしてください。種類は自動判別に任せます。"
  answers:
    - mount «¦-t auto¦-v» /dev/sdb1 /mnt«¦/»
  also:
    - mount --source«=¦ »/dev/sdb1 --target«=¦ »/mnt«¦/»
    - mount «--verbose¦--types auto¦--types=auto¦-o defaults¦-o rw» /dev/sdb1 /mnt«¦/»
    - mount /dev/sdb1 /mnt«¦/» «-t auto¦-v»
  sudo: true
  explanationEn: "`mount` takes the device first and the mount point second. The directory must already exist, and the type is normally detected. The mount lasts until you unmount it or reboot."
  explanationJa: "`mount` には、デバイス、マウントポイントの順に指定します。ディレクトリはあらかじめ存在している必要があり、種類は通常自動的に判別されます。マウントは、アンマウントか再起動まで有効です。"

- id: 104.3-mount-type
  area: user mounts, removable media
  command: mount
  en: Mount `/dev/sdc1` on `/media/usb`, stating explicitly that its filesystem is `vfat`.
  ja: ファイルシステムが `vfat` であることを明示して、`/dev/sdc1` を `/media/usb` にマウントしてください。
  answers:
    - mount «opts:-t,--types=vfat¦/dev/sdc1¦/media/usb«¦/»»
  also:
    - mount /dev/sdc1 -t vfat /media/usb«¦/»
    - mount «opts:-v¦-t=vfat» /dev/sdc1 /media/usb«¦/»
    - mount -t «quote:vfat» /dev/sdc1 /media/usb
    - mount «-t¦--types» vfat --source /dev/sdc1 --target /media/usb
  sudo: true
  explanationEn: "`-t` (type) names the filesystem instead of leaving it to detection. `vfat` covers FAT12, FAT16 and FAT32 with long file names. Removable media is mounted under `/media/` by convention."
  explanationJa: "`-t`（type）は、自動判別に任せずファイルシステムの種類を指定します。`vfat` は、長いファイル名に対応した FAT12、FAT16、FAT32 を扱います。リムーバブルメディアは、慣例として `/media/` 配下にマウントします。"

- id: 104.3-mount-all
  area: boot-time fstab entries
  command: mount
  en: You have added several entries to `/etc/fstab`. Mount everything in that file that is not yet mounted, without rebooting or using `systemctl`.
  ja: "`/etc/fstab` にいくつかのエントリを追加しました。再起動や `systemctl` を使わずに、このファイルに記述された未マウントのものをまとめてマウントしてください。"
  answers:
    - mount «-a¦--all»
  also:
    - mount «opts:-a,--all¦-v,--verbose»
  sudo: true
  explanationEn: "`-a` (all) mounts every `/etc/fstab` entry that is not marked `noauto` and is not mounted already. It is the usual way to find a mistake in the file before it breaks the next boot."
  explanationJa: "`-a`（all）は、`/etc/fstab` のうち `noauto` の指定がなく、まだマウントされていないエントリをすべてマウントします。次回の起動で問題になる前に、記述の誤りを見つける方法としてよく使われます。"
  run:
    setup: &fstab-entries |
      mkdir /data /backup
      printf '%s\n' '/dev/sdb1 /data tmpfs defaults 0 0' '/dev/sdb2 /backup tmpfs defaults 0 0' >/etc/fstab
    assert: |
      mountpoint /data
      mountpoint /backup

- id: 104.3-mount-fstab-entry
  area: boot-time fstab entries
  command: mount
  en: "`/etc/fstab` has an entry for the mount point `/backup`. Mount that entry alone, without using `systemctl`."
  ja: "`/etc/fstab` にマウントポイント `/backup` のエントリがあります。`systemctl` を使わずに、このエントリだけをマウントしてください。"
  answers:
    - mount «¦-v¦--target» /backup«¦/»
  also:
    - mount --target=/backup«¦/»
    - mount «opts:-v,--verbose¦/backup«¦/»»
  sudo: true
  explanationEn: Given a single argument, `mount` looks it up in `/etc/fstab` and takes the device, type and options from the entry. The argument may be the mount point or the device.
  explanationJa: 引数が1つだけの場合、`mount` はそれを `/etc/fstab` から検索し、デバイス、種類、オプションをエントリから補います。引数はマウントポイントでもデバイス名でもかまいません。
  run:
    setup: *fstab-entries
    assert: |
      mountpoint /backup
      expect_failure mountpoint /data

- id: 104.3-mount-read-only
  area: mounting, unmounting by hand
  command: mount
  en: "`/data` has an entry in `/etc/fstab` and is not mounted. Mount it read-only this once."
  ja: "`/data` は `/etc/fstab` に記述されており、現在はマウントされていません。今回だけ読み取り専用でマウントしてください。"
  answers:
    - mount «opts:-o,--options=ro¦/data«¦/»»
    - mount «opts:-r,--read-only¦/data«¦/»»
  also:
    - mount «opts:-v¦«-o=ro¦-r»» /data«¦/»
    - mount «any:«-o ro¦-r¦--read-only»¦--target /data»
    - mount -o «quote:ro» /data
  sudo: true
  explanationEn: "`-o` (options) passes mount options, which override those in `/etc/fstab`, and `ro` means read-only. `-r` is a short form of `-o ro`."
  explanationJa: "`-o`（options）で指定したマウントオプションは `/etc/fstab` の設定より優先され、`ro`（read-only）は読み取り専用を意味します。`-r` は `-o ro` の短縮形です。"
  run:
    setup: *fstab-entries
    assert: expect_match '^ro,' <(findmnt -n -o OPTIONS /data)

- id: 104.3-remount-writable
  area: mounting, unmounting by hand
  command: mount
  en: "`/srv` is mounted read-only. Make it writable without unmounting it."
  ja: "`/srv` は読み取り専用でマウントされています。アンマウントせずに、書き込み可能に変更してください。"
  answers:
    - mount «opts:-o,--options=«remount,rw¦rw,remount»¦/srv»
  also:
    - mount «opts:-o,--options=«remount,rw¦rw,remount»¦/srv/»
    - mount «any:-o remount¦«-w¦--rw¦--read-write¦-o rw»» /srv«¦/»
    - mount -wo remount /srv«¦/»
    - mount «opts:-v¦-o=«remount,rw¦rw,remount»» /srv
    - mount -o «quote:«remount,rw¦rw,remount»» /srv
    - mount -o «remount,rw¦rw,remount» --target /srv
  sudo: true
  explanationEn: "The `remount` option changes the options of a filesystem while it stays mounted, and `rw` means read-write. Options after `-o` are joined with commas and no spaces. In rescue work the same command is used on `/`."
  explanationJa: "`remount` はマウントしたままオプションを変更する指定で、`rw`（read-write）は読み書き可能を意味します。`-o` の後のオプションは、空白を入れずにカンマでつなぎます。レスキュー作業では `/` に対してよく使います。"
  run:
    setup: |
      echo '/dev/sdb1 /srv tmpfs ro 0 0' >/etc/fstab
      mount /srv
    assert: touch /srv/new-file

- id: 104.3-umount-directory
  area: user mounts, removable media
  command: umount
  en: Unmount the filesystem that is mounted on `/media/usb`. No process is using it.
  ja: "`/media/usb` にマウントされているファイルシステムをアンマウントしてください。使用中のプロセスはありません。"
  answers:
    - umount «¦-v» /media/usb«¦/»
  also:
    - umount «opts:-v,--verbose¦/media/usb«¦/»»
  sudo: true
  explanationEn: The command is spelled `umount`, with no "n" after the "u". It takes either the mount point or the device, and writes out cached data before it detaches the filesystem.
  explanationJa: コマンド名は unmount ではなく `umount` です。マウントポイントとデバイス名のどちらでも指定でき、キャッシュ上のデータを書き出してからファイルシステムを切り離します。
  run:
    setup: |
      mkdir -p /media/usb
      mount -t tmpfs /dev/sdc1 /media/usb
    assert: expect_failure mountpoint /media/usb

- id: 104.3-umount-all-of-type
  area: mounting, unmounting by hand
  command: umount
  en: With a single command and no pipe, unmount every mounted filesystem of type `nfs`, and no others.
  ja: パイプを使わない1つのコマンドで、マウント中のファイルシステムのうち種類が `nfs` のものだけをすべてアンマウントしてください。
  answers:
    - umount -a -t nfs
  also:
    - umount «opts:-a,--all¦-t,--types=nfs»
    - umount «opts:-a¦-v¦-t=nfs»
    - umount «-a -t¦-at» «quote:nfs»
  sudo: true
  explanationEn: "`-a` (all) selects the mounted filesystems, and `-t` (type) narrows them to one type. NFS version 4 mounts have the separate type `nfs4`. `mount -a -t nfs` is the counterpart, which mounts the matching entries of `/etc/fstab`."
  explanationJa: "`-a`（all）はマウント中のファイルシステムすべてを対象にし、`-t`（type）で種類を絞り込みます。NFS バージョン4のマウントは、`nfs4` という別の種類になります。対になる `mount -a -t nfs` は、`/etc/fstab` のうち該当するエントリをマウントします。"

- id: 104.3-mount-by-label
  area: mounting by label/UUID
  command: mount
  en: Mount the filesystem whose label is `backup` on `/mnt`, without knowing its device name.
  ja: ラベルが `backup` のファイルシステムを、デバイス名を調べずに `/mnt` にマウントしてください。
  answers:
    - mount «opts:-L,--label=backup¦/mnt«¦/»»
    - mount LABEL=«quote?:backup» /mnt«¦/»
  also:
    - mount «-L ¦--label ¦--label=»«quote:backup» /mnt«¦/»
    - mount «quote:LABEL=backup» /mnt«¦/»
    - mount «-v -L backup¦-vL backup¦-v LABEL=backup» /mnt«¦/»
    - mount --source LABEL=backup --target /mnt
    - mount /dev/disk/by-label/backup /mnt«¦/»
    - mount «$(«blkid -L backup¦findfs LABEL=backup»)¦"$(«blkid -L backup¦findfs LABEL=backup»)"» /mnt
  sudo: true
  explanationEn: "`-L` (label) makes `mount` search for the device that carries the label. The `LABEL=` form is the one that `/etc/fstab` uses. For a UUID, write `-U` or `UUID=`."
  explanationJa: "`-L`（label）を指定すると、`mount` はそのラベルを持つデバイスを探します。`LABEL=` は `/etc/fstab` でも使う書式です。UUID で指定する場合は `-U` または `UUID=` を使います。"

- id: 104.3-blkid-device
  area: mounting by label/UUID
  command: blkid
  en: Print the UUID, label and filesystem type of `/dev/sdb1`, with the tool whose default output is one line of `NAME="value"` pairs.
  ja: デフォルトで `NAME="value"` 形式の1行を出力するツールを使い、`/dev/sdb1` の UUID、ラベル、ファイルシステムの種類を表示してください。
  answers:
    - blkid «¦-p¦-o full» /dev/sdb1
  also:
    - blkid «any:-s UUID¦-s LABEL¦-s TYPE» /dev/sdb1
    - blkid /dev/sdb1 «-s UUID -s LABEL -s TYPE¦-p¦-o full»
    - blkid «--probe¦--output full¦--output=full¦-c /dev/null» /dev/sdb1
    - «/sbin¦/usr/sbin»/blkid /dev/sdb1
  sudo: true
  explanationEn: "`blkid` (block device ID) reads the identifiers from the device, whether it is mounted or not. Without an argument it lists every device that it recognizes."
  explanationJa: "`blkid`（block device ID）は、マウントの有無にかかわらずデバイスから識別情報を読み取ります。引数を省略すると、認識できるすべてのデバイスを表示します。"
  run:
    setup: |
      truncate -s 16M /dev/sdb1
      mkfs.ext4 -q -L data /dev/sdb1
    assert: expect_match 'LABEL="data" UUID="[-0-9a-f]{36}" .*TYPE="ext4"'

- id: 104.3-lsblk-filesystems
  area: mounting by label/UUID
  command: lsblk
  en: Show the block devices as a tree, with the one option that adds each filesystem's type, label and UUID. Do not list columns by name.
  ja: ブロックデバイスをツリー形式で表示してください。列名は指定せず、ファイルシステムの種類、ラベル、UUID を表示するオプションを1つ使います。
  answers:
    - lsblk «-f¦--fs»
  also:
    - «/bin¦/usr/bin»/lsblk -f
  sudo: true
  explanationEn: "`lsblk` (list block devices) draws disks and their partitions as a tree. `-f` (filesystems) shows the type, label, UUID and mount point, which is what you need to write an `/etc/fstab` entry."
  explanationJa: "`lsblk`（list block devices）は、ディスクとパーティションをツリー形式で表示します。`-f`（filesystems）を付けると、`/etc/fstab` の記述に必要な種類、ラベル、UUID、マウントポイントを確認できます。"

- id: 104.3-fstab-path
  area: boot-time fstab entries
  en: Which file lists, one to a line, the filesystems to mount at boot? Give the full path.
  ja: 起動時にマウントするファイルシステムを1行に1つずつ記述するファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/fstab
  explanationEn: "`/etc/fstab` (filesystem table) is written by the administrator and read by `mount`, `fsck`, `swapon` and systemd. `/etc/mtab` has a similar format but shows what is mounted now."
  explanationJa: "`/etc/fstab`（filesystem table）は管理者が記述し、`mount`、`fsck`、`swapon`、systemd が参照します。`/etc/mtab` は書式が似ていますが、現在のマウント状態を示すものです。"

- id: 104.3-nosuid-option
  area: user mounts, removable media
  en: Which mount option makes the kernel ignore the set-user-ID and set-group-ID bits of programs on a filesystem, and restricts nothing else?
  ja: ファイルシステム上のプログラムの set-user-ID ビットと set-group-ID ビットを無効にし、それ以外は制限しないマウントオプションは何ですか。
  answers:
    - nosuid
  also:
    - -o nosuid
  explanationEn: With `nosuid`, programs still run, but only with the rights of the user who starts them. It is often combined with `nodev` and `noexec` on removable media and on `/tmp`.
  explanationJa: "`nosuid` を指定しても実行はできますが、プログラムは実行したユーザーの権限でしか動作しません。リムーバブルメディアや `/tmp` では、`nodev` や `noexec` とよく併用されます。"

- id: 104.3-mount-unit-what
  area: systemd mount units (awareness)
  en: In the `[Mount]` section of a systemd mount unit, which directive names the device to be mounted?
  ja: systemd のマウントユニットの `[Mount]` セクションで、マウントするデバイスを指定するディレクティブは何ですか。
  answers:
    - What«¦=»
  explanationEn: "`What=` is the device, `Where=` the mount point, `Type=` the filesystem and `Options=` the mount options. They match the first four fields of `/etc/fstab`. Directive names are case-sensitive."
  explanationJa: "`What=` はデバイス、`Where=` はマウントポイント、`Type=` は種類、`Options=` はマウントオプションで、`/etc/fstab` の最初の4フィールドに対応します。ディレクティブ名は大文字と小文字が区別されます。"
