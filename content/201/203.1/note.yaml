ideas:
  - en: "`/etc/fstab` says what should be mounted, in six fields: source, mount point, type, options, dump flag and fsck order. `/proc/mounts` is the kernel's view of what is mounted now. `/etc/mtab` was once `mount`'s own record, and is now a link to the kernel's."
    ja: "`/etc/fstab` は、マウントすべきものをマウント元、マウントポイント、種類、オプション、dump フラグ、fsck の順序の6フィールドで定義します。`/proc/mounts` はカーネルが示す現在のマウント状態です。`/etc/mtab` はかつて `mount` 自身の記録でしたが、現在はカーネルの情報へのリンクです。"
  - en: Device names depend on detection order, so name a filesystem by `UUID=` or `LABEL=`. Both are stored in the filesystem, so `mkfs` replaces them and `dd` duplicates them. `PARTUUID=` is stored in the partition table and survives formatting.
    ja: デバイス名は検出の順序で変わるため、ファイルシステムは `UUID=` や `LABEL=` で指定します。どちらもファイルシステム内に記録されるので、`mkfs` で置き換わり、`dd` で複製されます。`PARTUUID=` はパーティションテーブルに記録され、フォーマットしても変わりません。
  - en: A swap area is a partition or a fully allocated file with mode 600. `mkswap` initializes it, `swapon` activates it, and `swapoff` moves its pages back into memory. Higher priorities fill first, and equal ones share the load.
    ja: スワップ領域には、パーティションか、全ブロックを割り当てたパーミッション600のファイルを使います。`mkswap` で初期化し、`swapon` で有効にし、`swapoff` でページをメモリに戻して無効にします。優先度の高い領域から使われ、同じ優先度なら分散して使われます。
  - en: "systemd turns each `/etc/fstab` entry into a unit at boot and on `daemon-reload`. You can also write a `.mount` unit with `What=`, `Where=`, `Type=` and `Options=`. Its name must match the mount point: `/srv/data` is `srv-data.mount`."
    ja: systemd は、起動時と `daemon-reload` の際に `/etc/fstab` の各エントリをユニットに変換します。`What=`、`Where=`、`Type=`、`Options=` を使って `.mount` ユニットを自分で書くこともできます。名前はマウントポイントに対応させ、`/srv/data` なら `srv-data.mount` とします。
table:
  - code: mount UUID=… DIR
    en: Mount by UUID; `-U` is the same
    ja: UUID でマウントする。`-U` も同じ
  - code: mount --bind OLD NEW
    en: Show a directory at a second path; `--rbind` includes submounts
    ja: ディレクトリを別のパスにも見せる。`--rbind` は配下のマウントも含む
  - code: mount -o remount,…
    en: Change options without unmounting
    ja: アンマウントせずにオプションを変更する
  - code: umount -R DIR
    en: Unmount a whole tree of mounts
    ja: 配下のマウントごとアンマウントする
  - code: fuser -vm DIR
    en: List the processes that keep a filesystem busy
    ja: ファイルシステムを使用中のプロセスを表示する
  - code: findmnt --verify
    en: Check `/etc/fstab` without mounting
    ja: マウントせずに `/etc/fstab` を検査する
  - code: blkid -s UUID -o value DEV
    en: Print a device's bare UUID
    ja: デバイスの UUID の値だけを表示する
  - code: blkid -U UUID
    en: Find the device that has a UUID
    ja: UUID からデバイスを検索する
  - code: sync
    en: Flush cached writes to disk
    ja: キャッシュ上の変更をディスクに書き出す
  - code: swapon -a, swapoff -a
    en: Activate all swap in `/etc/fstab`; deactivate all swap
    ja: "`/etc/fstab` のスワップをすべて有効にする、すべてのスワップを無効にする"
  - code: swapon -p N
    en: Set the priority; `pri=N` in `/etc/fstab`
    ja: 優先度を指定する。`/etc/fstab` では `pri=N`
  - code: /proc/swaps
    en: The active swap areas
    ja: 有効なスワップ領域の一覧
  - code: noatime, relatime
    en: Update access times never, or rarely (the default)
    ja: アクセス時刻を更新しない、必要なときだけ更新する（デフォルト）
  - code: nosuid, nodev, noexec
    en: Disable SUID and SGID, device files, direct execution
    ja: SUID と SGID、デバイスファイル、直接の実行を無効にする
  - code: _netdev
    en: Mount only after the network is up
    ja: ネットワークの起動後にマウントする
  - code: errors=remount-ro
    en: Make ext2/3/4 read-only when an error is detected
    ja: エラーの検出時に ext2/3/4 を読み取り専用にする
traps:
  - en: Running `mkswap` or `mkfs` again changes the UUID, and the old `/etc/fstab` entry stops matching.
    ja: "`mkswap` や `mkfs` を再実行すると UUID が変わり、`/etc/fstab` の既存のエントリと一致しなくなります。"
  - en: "`swapoff` needs room in RAM or other swap for everything in the area."
    ja: "`swapoff` には、その領域の内容が収まるだけの空きメモリか、別のスワップ領域が必要です。"
  - en: The command `sync` flushes once. The mount option `sync` makes every write synchronous.
    ja: コマンドの `sync` は1回だけ書き出します。マウントオプションの `sync` は、すべての書き込みを同期的にします。
  - en: A `.mount` unit that you write needs `WantedBy=` and `systemctl enable` to be mounted at boot.
    ja: 自分で作成した `.mount` ユニットを起動時にマウントするには、`WantedBy=` と `systemctl enable` が必要です。
