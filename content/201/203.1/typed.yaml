# A user namespace cannot mount block filesystems or activate swap, so the mount checks use tmpfs.
- id: 203.1-mount-bind
  area: fstab fields and options
  command: mount
  en: Mount the directory `/srv/data` so that its contents also appear at the existing directory `/export`. Leave out any mounts below it.
  ja: ディレクトリ `/srv/data` の内容が既存のディレクトリ `/export` からも見えるようにマウントしてください。配下にある別のマウントは含めません。
  answers:
    - mount «opts:--bind,-B¦/srv/data«¦/»¦/export«¦/»»
    - mount «opts:-o,--options=bind¦/srv/data«¦/»¦/export«¦/»»
  also:
    - mount «any:-t none¦-o bind» /srv/data /export
    - mount «any:«-v¦--verbose»¦«--bind¦-B¦-o bind»» /srv/data /export
    - mount -o «bind,rw¦rw,bind¦defaults,bind» /srv/data /export
    - mount /srv/data /export «any:-t none¦-o bind»
  sudo: true
  explanationEn: "`--bind` (`-B`, or `-o bind`) attaches an existing directory at a second path, source first. Both paths lead to the same files. `--rbind` would include the mounts below the source."
  explanationJa: "`--bind`（`-B`、`-o bind` も同じ）は、既存のディレクトリを別のパスにマウントします。マウント元を先に指定し、どちらのパスからも同じファイルにアクセスできます。配下のマウントも含める場合は `--rbind` を使います。"
  run:
    setup: |
      mkdir -p /srv/data/cache /export
      touch /srv/data/report.txt
      mount -t tmpfs tmpfs /srv/data/cache
    assert: |
      test /export/report.txt -ef /srv/data/report.txt
      expect_failure mountpoint /export/cache

- id: 203.1-mount-move
  area: fstab fields and options
  command: mount
  en: A filesystem is mounted at `/mnt`, and mount propagation is private. Relocate it to the existing directory `/data` without unmounting it.
  ja: ファイルシステムが `/mnt` にマウントされており、マウントの伝播は private です。アンマウントせずに、マウント先を既存のディレクトリ `/data` に付け替えてください。
  answers:
    - mount «opts:--move,-M¦/mnt«¦/»¦/data«¦/»»
  also:
    - mount «opts:-o,--options=move¦/mnt«¦/»¦/data«¦/»»
    - mount «any:«-v¦--verbose»¦«--move¦-M»» /mnt /data
  sudo: true
  explanationEn: "`--move` (`-M`) takes the old mount point and then the new one, and open files stay open. It fails when the parent mount is shared, which is systemd's default; `mount --make-private` changes that."
  explanationJa: "`--move`（`-M`）には、元のマウントポイント、新しいマウントポイントの順に指定します。開いているファイルはそのまま使えます。親のマウントが shared（systemd のデフォルト）の場合は失敗するため、`mount --make-private` で変更します。"
  run:
    setup: |
      mkdir /data
      mount -t tmpfs tmpfs /mnt
      touch /mnt/report.txt
    assert: |
      test -f /data/report.txt
      expect_failure mountpoint /mnt

- id: 203.1-mount-tmpfs
  area: fstab fields and options
  command: mount
  en: Mount a new tmpfs limited to `512M` on `/cache`, with `tmpfs` as the source name.
  ja: 上限が `512M` の tmpfs を、マウント元の名前を `tmpfs` として `/cache` に新しくマウントしてください。
  answers:
    - mount -t tmpfs -o size=512M tmpfs /cache
  also:
    - mount «any:-t tmpfs¦-o size=512«M¦m»¦tmpfs /cache«¦/»»
    - mount «any:-t tmpfs¦-o size=512«M¦m»¦tmpfs» /cache«¦/»
    - mount «opts:-t,--types=tmpfs¦-o,--options=size=512M» tmpfs /cache
    - mount «--types¦--type» tmpfs --options size=512«M¦m» tmpfs /cache
    - mount tmpfs «any:/cache«¦/»¦-t tmpfs¦-o size=512«M¦m»»
    - mount -t tmpfs -osize=512m tmpfs /cache
    - mount «any:-t tmpfs¦-o «rw¦defaults»,size=512«M¦m»» tmpfs /cache
    - mount -t tmpfs tmpfs /cache -o «rw¦defaults»,size=512«M¦m»
    - mount -t tmpfs -o «size=512«M¦m»,«rw¦mode=1777»¦«quote:size=512M»» tmpfs /cache
  sudo: true
  explanationEn: "`-t tmpfs` (type) selects the memory-backed filesystem, and `-o size=` sets its upper limit. There is no device, so the source is only a name that shows in `df` and `/proc/mounts`."
  explanationJa: "`-t tmpfs`（type）でメモリ上のファイルシステムを選び、`-o size=` で上限を指定します。デバイスは存在しないため、マウント元は `df` や `/proc/mounts` に表示される名前にすぎません。"
  run:
    setup: mkdir /cache
    assert: expect_match '^tmpfs /cache tmpfs .*size=524288k' /proc/mounts

- id: 203.1-remount-tmpfs-size
  area: fstab fields and options
  command: mount
  en: The tmpfs on `/cache` is full. Raise its limit to `2G` without losing its files, naming only the mount point.
  ja: "`/cache` の tmpfs がいっぱいになりました。対象にはマウントポイントだけを指定し、ファイルを失わずに上限を `2G` に引き上げてください。"
  answers:
    - mount «opts:-o=«remount,size=2«G¦g»¦size=2«G¦g»,remount»¦/cache«¦/»»
  also:
    - mount «opts:--options=«remount,size=2«G¦g»¦size=2«G¦g»,remount»» /cache«¦/»
    - mount /cache «opts:--options=remount,size=2G»
    - mount «any:-o remount¦-o size=2«G¦g»¦/cache«¦/»»
    - mount -o «remount,rw¦rw,remount»,size=2«G¦g» /cache«¦/»
    - mount -o «remount,size=2G,rw¦remount,size=2048«M¦m»¦«quote:remount,size=2G»» /cache
    - mount «any:-t tmpfs¦-o remount,size=2«G¦g»» /cache«¦/»
  sudo: true
  explanationEn: "`-o remount` changes the options of a mounted filesystem, and `size=` is the tmpfs limit. Unmounting would discard the files. Put the new size in `/etc/fstab` too, or it lasts only until the next boot."
  explanationJa: "`-o remount` はマウントしたままオプションを変更し、`size=` は tmpfs の上限を指定します。アンマウントするとファイルは失われます。再起動後も有効にするには、`/etc/fstab` のサイズも変更します。"
  run:
    setup: |
      mkdir /cache
      # Without an fstab entry, remount reuses a uid= value that is invalid in a user namespace.
      echo 'tmpfs /cache tmpfs size=1M 0 0' >/etc/fstab
      mount /cache
      touch /cache/index.db
    assert: |
      expect_match ' /cache tmpfs .*size=2097152k' /proc/mounts
      test -f /cache/index.db

- id: 203.1-umount-recursive
  area: fstab fields and options
  command: umount
  en: After a rescue in a chroot, `/mnt` still has several filesystems mounted below it. Unmount them and `/mnt` itself in one command, without a lazy unmount.
  ja: chroot での復旧作業を終えましたが、`/mnt` の配下に複数のファイルシステムがマウントされたままです。遅延アンマウントを使わずに、それらと `/mnt` 自体を1つのコマンドでアンマウントしてください。
  answers:
    - umount «opts:-R,--recursive¦/mnt«¦/»»
  also:
    - umount «opts:-R,--recursive¦-v,--verbose¦/mnt«¦/»»
  sudo: true
  explanationEn: "`-R` (recursive) unmounts the deepest mounts first and the named one last, and stops at the first failure. Lowercase `-r` is different: it remounts read-only if unmounting fails."
  explanationJa: "`-R`（recursive）は、深い階層のマウントから順に、指定したマウントポイントまでをアンマウントします。途中で失敗するとそこで停止します。小文字の `-r` は、アンマウントに失敗したときに読み取り専用で再マウントするオプションです。"
  run:
    setup: |
      mount -t tmpfs tmpfs /mnt
      mkdir /mnt/boot /mnt/run
      mount -t tmpfs tmpfs /mnt/boot
      mount -t tmpfs tmpfs /mnt/run
    assert: expect_no_match ' /mnt[ /]' /proc/mounts

- id: 203.1-findmnt-verify
  area: fstab fields and options
  command: findmnt
  en: With `findmnt`, check `/etc/fstab` for mistakes such as missing devices or mount points.
  ja: "`findmnt` を使って、存在しないデバイスやマウントポイントなどの誤りが `/etc/fstab` にないかを検査してください。"
  answers:
    - findmnt «--verify¦-x»
  also:
    - findmnt «any:«--verify¦-x»¦«--verbose¦-v¦--fstab¦-s¦«opts:-F,--tab-file=/etc/fstab»»»
    - findmnt «--verify¦-x» «any:--verbose¦«--fstab¦-s¦-F /etc/fstab¦--tab-file /etc/fstab»»
    - findmnt «-xs¦-sx¦-xv¦-xF /etc/fstab»
  sudo: true
  explanationEn: "`--verify` (`-x`) parses `/etc/fstab` and checks each source, mount point and type. Unlike `mount -a` it mounts nothing, and it also covers entries that are already mounted. `--verbose` shows the checks that passed."
  explanationJa: "`--verify`（`-x`）は `/etc/fstab` を解析し、マウント元、マウントポイント、種類を検査します。`mount -a` と異なり実際にはマウントせず、マウント済みのエントリも対象になります。`--verbose` を付けると、問題のなかった項目も表示されます。"
  run:
    setup: echo 'tmpfs /missing tmpfs defaults 0 0' >/etc/fstab
    assert: expect_match 'unreachable on boot required target'

- id: 203.1-sync-all
  area: fstab fields and options
  command: sync
  en: Write all modified data that is still cached in memory to the disks, leaving every filesystem mounted.
  ja: すべてのファイルシステムをマウントしたまま、メモリ上のキャッシュに残っている変更をすべてディスクに書き出してください。
  answers:
    - sync
  also:
    - sync «;¦&&» sync
    - sync ; sync ; sync
  sudo: true
  explanationEn: "`sync` (synchronize) with no operand flushes the cached writes of all filesystems and waits until they are done. `sync -f PATH` limits it to the filesystem that holds the path."
  explanationJa: "`sync`（synchronize）を引数なしで実行すると、すべてのファイルシステムのキャッシュを書き出し、完了を待ちます。`sync -f パス` とすると、そのパスを含むファイルシステムだけが対象になります。"

- id: 203.1-blkid-uuid-value
  area: mounting by UUID
  command: blkid
  en: With `blkid` and no pipe, print just the filesystem UUID of `/dev/sdb1`, without the tag name or quotes.
  ja: "`blkid` を使い、パイプを使わずに、`/dev/sdb1` のファイルシステムの UUID だけをタグ名や引用符なしで表示してください。"
  answers:
    - blkid «opts:-s,--match-tag=UUID¦-o,--output=value¦/dev/sdb1»
  also:
    - blkid «any:-s «quote?:UUID»¦-o value¦/dev/sdb1»
    - blkid «any:-p¦-s UUID¦-o value» /dev/sdb1
  sudo: true
  explanationEn: "`-s UUID` (show) selects the tag, and `-o value` (output format) prints its bare value. This is the form for scripts that write `/etc/fstab` entries."
  explanationJa: "`-s UUID`（show）で表示するタグを選び、`-o value`（output）で値だけを出力します。スクリプトで `/etc/fstab` のエントリを作るときに便利な形式です。"
  run:
    setup: |
      truncate -s 8M /dev/sdb1
      mkfs.ext2 -q -L data -U 8d88a289-7c8b-45f7-aeba-86465f9775a4 /dev/sdb1
    assert: expect_output 8d88a289-7c8b-45f7-aeba-86465f9775a4

- id: 203.1-blkid-find-uuid
  area: mounting by UUID
  command: blkid
  en: With one util-linux command and no pipe, print only the name of the device whose unmounted filesystem has the UUID `7A3C-91F2`. Give no path as an argument.
  ja: util-linux のコマンド1つで、パイプを使わずに、UUID が `7A3C-91F2` である未マウントのファイルシステムのデバイス名だけを表示してください。引数にパスは指定しません。
  answers:
    - blkid «opts:-U,--uuid=«quote?:7A3C-91F2»»
    - findfs UUID=«quote?:7A3C-91F2»
  also:
    - blkid «¦-l» «any:-t «UUID=«quote?:7A3C-91F2»¦«quote:UUID=7A3C-91F2»»¦-o device»
    - blkid «any:-l¦-t UUID=7A3C-91F2¦-o device»
    - blkid «any:-lt UUID=«quote?:7A3C-91F2»¦-o device»
    - blkid «¦--list-one» «opts:--match-token=UUID=7A3C-91F2¦--output=device»
    - findfs «quote:UUID=7A3C-91F2»
  sudo: true
  explanationEn: "`blkid -U` (UUID) looks a device up by UUID, and `-L` (label) by label. `findfs` does the same with the tag written as in `/etc/fstab`."
  explanationJa: "`blkid -U`（UUID）は UUID から、`-L`（label）はラベルからデバイスを検索します。`findfs` でも、`/etc/fstab` と同じ書式のタグで検索できます。"
  run:
    setup: |
      truncate -s 4M /dev/sdb1 /dev/sdc1
      mkfs.vfat -i 11112222 /dev/sdb1
      mkfs.vfat -i 7A3C91F2 /dev/sdc1
      # Image files are found only through the blkid cache.
      blkid /dev/sdb1 /dev/sdc1
    assert: expect_output /dev/sdc1

- id: 203.1-mount-by-uuid
  area: mounting by UUID
  command: mount
  en: Mount the filesystem whose UUID is `7A3C-91F2` on `/mnt`, without looking up its kernel device name.
  ja: UUID が `7A3C-91F2` のファイルシステムを、カーネルのデバイス名を調べずに `/mnt` にマウントしてください。
  answers:
    - mount UUID=«quote?:7A3C-91F2» /mnt«¦/»
    - mount «opts:-U,--uuid=«quote?:7A3C-91F2»¦/mnt«¦/»»
  also:
    - mount «quote:UUID=7A3C-91F2» /mnt«¦/»
    - mount /dev/disk/by-uuid/7A3C-91F2 /mnt«¦/»
    - mount «-t vfat¦-t auto¦-v» «UUID=¦-U ¦--uuid ¦/dev/disk/by-uuid/»7A3C-91F2 /mnt«¦/»
    - mount -t vfat UUID=«quote:7A3C-91F2» /mnt
    - mount --source UUID=7A3C-91F2 «¦--target» /mnt
  sudo: true
  explanationEn: "`mount` accepts `UUID=` in place of a device, as `/etc/fstab` does, and `-U` (UUID) means the same. The value is compared as text, so a FAT serial number must stay in upper case."
  explanationJa: "`mount` では、`/etc/fstab` と同様にデバイス名の代わりに `UUID=` を指定でき、`-U`（UUID）も同じ意味です。値は文字列として比較されるため、FAT のシリアル番号は大文字のまま指定します。"

- id: 203.1-swapon-priority
  area: managing swap areas
  command: swapon
  en: Activate the prepared swap partition `/dev/sdb2` with priority `10`.
  ja: 初期化済みのスワップパーティション `/dev/sdb2` を、優先度 `10` で有効にしてください。
  answers:
    - swapon «opts:-p,--priority=10¦/dev/sdb2»
  also:
    - swapon «opts:-o,--options=pri=10¦/dev/sdb2»
    - swapon «opts:-v,--verbose¦-p,--priority=10¦/dev/sdb2»
  sudo: true
  explanationEn: "`-p` (priority) ranks the area, and higher numbers are used first. Without it the kernel assigns a negative priority. In `/etc/fstab` the same setting is `pri=10`."
  explanationJa: "`-p`（priority）で優先度を指定し、数値の大きい領域から使われます。省略すると、カーネルが負の優先度を割り当てます。`/etc/fstab` では `pri=10` と記述します。"

- id: 203.1-swapon-all
  area: managing swap areas
  command: swapon
  en: You added two swap entries to `/etc/fstab`. Activate every swap area in that file with one command, without using `systemctl`.
  ja: "`/etc/fstab` にスワップのエントリを2つ追加しました。`systemctl` を使わずに、このファイルにあるすべてのスワップ領域を1つのコマンドで有効にしてください。"
  answers:
    - swapon «-a¦--all»
  also:
    - swapon «opts:-a,--all¦-v,--verbose»
  sudo: true
  explanationEn: "`-a` (all) activates every entry of type `swap` that is not marked `noauto`, and skips those already in use. `mount -a` ignores swap entries."
  explanationJa: "`-a`（all）は、種類が `swap` で `noauto` の指定がないエントリをすべて有効にし、使用中のものは読み飛ばします。`mount -a` はスワップのエントリを処理しません。"

- id: 203.1-swapoff-file
  area: managing swap areas
  command: swapoff
  en: You are going to delete `/swapfile`. Without `systemctl`, first stop the kernel from using it, and leave the other swap areas active.
  ja: "`/swapfile` を削除する予定です。`systemctl` を使わずに、他のスワップ領域は有効なまま、このファイルの使用だけを停止してください。"
  answers:
    - swapoff «¦-v¦--verbose» /swapfile
  also:
    - swapoff /swapfile «-v¦--verbose»
  sudo: true
  explanationEn: "`swapoff` reads the area's pages back into memory and then releases it, which can take minutes. An active swap file cannot be deleted. Remove its `/etc/fstab` entry as well."
  explanationJa: "`swapoff` は、領域内のページをメモリに読み戻してから領域を解放するため、数分かかることもあります。使用中のスワップファイルは削除できません。`/etc/fstab` のエントリも忘れずに削除します。"

- id: 203.1-swapoff-all
  area: managing swap areas
  command: swapoff
  en: Deactivate every swap partition and swap file that is in use, without using `systemctl`.
  ja: "`systemctl` を使わずに、使用中のスワップパーティションとスワップファイルをすべて無効にしてください。"
  answers:
    - swapoff «-a¦--all»
  also:
    - swapoff «opts:-a,--all¦-v,--verbose»
  sudo: true
  explanationEn: "`-a` (all) deactivates every area listed in `/proc/swaps`, including those that were activated by hand. The ones in `/etc/fstab` come back at the next boot."
  explanationJa: "`-a`（all）は、手動で有効にしたものも含め、`/proc/swaps` にあるすべての領域を無効にします。`/etc/fstab` に記述された領域は、次回の起動時に再び有効になります。"

- id: 203.1-enable-mount-unit
  area: systemd .mount files
  command: systemctl
  en: You wrote a mount unit for `/srv/data`, with an `[Install]` section, and systemd has reloaded its units. In one command that gives the unit's name, have it mounted at every boot, but not now.
  ja: "`/srv/data` 用のマウントユニットを、`[Install]` セクション付きで作成し、systemd に読み込ませました。ユニット名を指定した1つのコマンドで、今すぐにはマウントせず、起動のたびにマウントされるように設定してください。"
  answers:
    - systemctl enable «quote?:srv-data.mount»
  sudo: true
  explanationEn: The unit for `/srv/data` is `srv-data.mount`, and `enable` links it into the target named by `WantedBy=`. The suffix is needed, because `systemctl` otherwise assumes `.service`.
  explanationJa: "`/srv/data` のユニット名は `srv-data.mount` で、`enable` は `WantedBy=` のターゲットにリンクを作成します。接尾辞を省略すると `.service` とみなされるため、`.mount` まで指定します。"
  run:
    setup: |
      printf '%s\n' '[Mount]' What=/dev/sdb1 Where=/srv/data '[Install]' WantedBy=local-fs.target \
        >/etc/systemd/system/srv-data.mount
    assert: test -L /etc/systemd/system/local-fs.target.wants/srv-data.mount

- id: 203.1-term-proc-swaps
  area: managing swap areas
  en: Which file provided by the kernel lists each active swap area with its size, usage and priority? Give the full path.
  ja: 有効なスワップ領域ごとのサイズ、使用量、優先度を示す、カーネルが提供するファイルは何ですか。フルパスで答えてください。
  answers:
    - /proc/swaps
  explanationEn: "`/proc/swaps` has one line for each active area, with sizes in KiB, and `swapon --show` reads it. `/proc/meminfo` and `free` give only the totals."
  explanationJa: "`/proc/swaps` には有効な領域が1行ずつ KiB 単位で示され、`swapon --show` もこのファイルを読み取ります。`/proc/meminfo` や `free` でわかるのは合計だけです。"

- id: 203.1-term-mtab
  area: fstab fields and options
  en: In which file under `/etc` did `mount` traditionally record the filesystems that are currently mounted? Give the full path.
  ja: 現在マウントされているファイルシステムを `mount` が従来記録してきた、`/etc` 配下のファイルは何ですか。フルパスで答えてください。
  answers:
    - /etc/mtab
  explanationEn: "`/etc/mtab` (mount table) has the format of `/etc/fstab`, but describes the present state and is never edited by hand. Today it is a symbolic link to `/proc/self/mounts`."
  explanationJa: "`/etc/mtab`（mount table）は `/etc/fstab` と同じ書式ですが、現在の状態を示すもので、手作業では編集しません。現在は `/proc/self/mounts` へのシンボリックリンクになっています。"

- id: 203.1-term-noatime
  area: fstab fields and options
  en: Which mount option stops reads from ever updating the access time, for files and directories alike?
  ja: ファイルとディレクトリのどちらについても、読み取りによるアクセス時刻の更新を完全に止めるマウントオプションは何ですか。
  answers:
    - noatime
  also:
    - -o noatime
  explanationEn: "`noatime` (no access time) saves the inode writes that reads would cause. It implies `nodiratime`, which covers directories only. The default, `relatime`, still updates the time occasionally."
  explanationJa: "`noatime`（no access time）は、読み取りに伴う inode の書き込みをなくします。ディレクトリだけを対象とする `nodiratime` の効果も含みます。デフォルトの `relatime` では、条件によって時刻が更新されます。"

- id: 203.1-term-unit-options
  area: systemd .mount files
  en: Which directive in the `[Mount]` section of a systemd unit corresponds to the fourth field of `/etc/fstab`? Give its name.
  ja: systemd ユニットの `[Mount]` セクションで、`/etc/fstab` の第4フィールドに相当するディレクティブは何ですか。名前を答えてください。
  answers:
    - Options«¦=»
  explanationEn: "`Options=` takes the comma-separated mount options. `What=`, `Where=` and `Type=` correspond to the first three fields, and only `What=` and `Where=` are mandatory. Directive names are case-sensitive."
  explanationJa: "`Options=` には、マウントオプションをカンマ区切りで指定します。第1〜第3フィールドには `What=`、`Where=`、`Type=` が対応し、必須なのは `What=` と `Where=` だけです。ディレクティブ名は大文字と小文字が区別されます。"
