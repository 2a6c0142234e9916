ideas:
  - en: Mounting attaches a filesystem to an existing directory and hides what that directory held. `umount` detaches it, but only when no process has a file or its working directory there.
    ja: マウントはファイルシステムを既存のディレクトリに接続する操作で、そのディレクトリの元の内容は見えなくなります。`umount` で切り離せるのは、ファイルやカレントディレクトリとして使用しているプロセスがない場合だけです。
  - en: "`/etc/fstab` makes mounts permanent. Its six fields are the device, mount point, type, options, `dump` flag and `fsck` order (1 for root, 2 for the others, 0 for none)."
    ja: マウントを永続化するには `/etc/fstab` に記述します。6つのフィールドは、デバイス、マウントポイント、種類、オプション、`dump` の対象かどうか、`fsck` の順序（ルートは1、その他は2、不要なら0）です。
  - en: Device names can change between boots, so identify filesystems with `UUID=` or `LABEL=`. `blkid` and `lsblk -f` show both. Removable media is mounted under `/media/`, often with `user,noauto`.
    ja: デバイス名は起動のたびに変わることがあるため、ファイルシステムは `UUID=` や `LABEL=` で指定します。どちらも `blkid` や `lsblk -f` で確認できます。リムーバブルメディアは `/media/` 配下にマウントし、`user,noauto` がよく使われます。
  - en: "systemd turns each entry into a mount unit. A unit that you write yourself has `What=`, `Where=` and `Type=`, and is named after its mount point: `/srv/data` becomes `srv-data.mount`."
    ja: systemd は各エントリをマウントユニットに変換します。自分で作成する場合は `What=`、`Where=`、`Type=` を記述し、`/srv/data` なら `srv-data.mount` のようにマウントポイントに対応した名前を付けます。
table:
  - code: mount -t TYPE DEV DIR
    en: Mount a device, naming its type
    ja: 種類を指定してデバイスをマウントする
  - code: mount -a
    en: Mount all of `/etc/fstab` except `noauto` entries
    ja: "`/etc/fstab` の `noauto` 以外をすべてマウントする"
  - code: mount -o remount,rw DIR
    en: Change options while mounted
    ja: マウントしたままオプションを変更する
  - code: mount -L, -U
    en: Mount by label or by UUID
    ja: ラベル、UUID を指定してマウントする
  - code: mount -o loop
    en: Mount an image file
    ja: イメージファイルをマウントする
  - code: umount DIR
    en: Unmount, by mount point or device
    ja: マウントポイントかデバイス名でアンマウントする
  - code: blkid, lsblk -f
    en: Show UUIDs, labels and types
    ja: UUID、ラベル、種類を表示する
  - code: /proc/mounts
    en: What is mounted now
    ja: 現在のマウント状態
  - code: defaults
    en: Stands for `rw,suid,dev,exec,auto,nouser,async`
    ja: "`rw,suid,dev,exec,auto,nouser,async` と同じ"
  - code: noauto
    en: Do not mount at boot
    ja: 起動時にマウントしない
  - code: nofail
    en: Boot even when the device is missing
    ja: デバイスがなくても起動を続ける
  - code: user, users
    en: Let ordinary users mount
    ja: 一般ユーザーにマウントを許可する
  - code: ro, noexec, nosuid
    en: No writing, no programs, no SUID or SGID
    ja: 書き込み禁止、実行禁止、SUID と SGID の無効化
traps:
  - en: With `user`, only the user who mounted (or root) can unmount; with `users`, anyone can. Both imply `noexec,nosuid,nodev`.
    ja: "`user` ではマウントした本人（と root）だけが、`users` では誰でもアンマウントできます。どちらも `noexec,nosuid,nodev` を含みます。"
  - en: The fifth field is for `dump` and the sixth for `fsck`, not the other way round.
    ja: 第5フィールドが `dump` 用、第6フィールドが `fsck` 用です。逆に覚えないようにします。
  - en: Options are separated by commas with no spaces.
    ja: オプションは、空白を入れずにカンマで区切ります。
  - en: The command is `umount`, and your own shell's working directory is enough to make the target busy.
    ja: コマンド名は `umount` です。自分のシェルのカレントディレクトリが中にあるだけでも、使用中とみなされます。
