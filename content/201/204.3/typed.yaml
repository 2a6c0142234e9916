- id: 204.3-vgcreate-extent-size
  area: pv*, vg*, lv* commands
  command: vgcreate
  en: You have run `pvcreate` on `/dev/md0`. Make the volume group `vg1` from it, with physical extents of `16M`.
  ja: "`/dev/md0` には `pvcreate` を実行済みです。これを使って、物理エクステントのサイズが `16M` のボリュームグループ `vg1` を作成してください。"
  answers:
    - vgcreate «opts:-s,--physicalextentsize=16«M¦m¦¦MB¦MiB»¦vg1¦/dev/md0»
  also:
    - vgcreate vg1 «opts:-s,--physicalextentsize=16«M¦m¦»» /dev/md0
    - lvm vgcreate -s 16M vg1 /dev/md0
    - vgcreate «any:«-v¦--verbose»¦-s 16«M¦m»» vg1 /dev/md0
  sudo: true
  undocumented: [lvm]
  explanationEn: "`-s` (`--physicalextentsize`) sets the unit in which the group allocates space, 4 MiB by default. Every logical volume is a whole number of extents, and the size is hard to change later."
  explanationJa: "`-s`（`--physicalextentsize`）は、グループが領域を割り当てる単位を指定します。デフォルトは 4 MiB です。論理ボリュームのサイズは常にエクステントの整数倍で、この単位を後から変更するのは困難です。"

- id: 204.3-lvcreate-size-name
  area: pv*, vg*, lv* commands
  command: lvcreate
  en: Create a logical volume named `web`, of size `10G`, in the volume group `vg0`.
  ja: ボリュームグループ `vg0` に、名前が `web`、サイズが `10G` の論理ボリュームを作成してください。
  answers:
    - lvcreate «opts:-L,--size=10G¦-n,--name=web» vg0
  also:
    - lvcreate «any:«opts:-L=10«G¦g»»¦-n web¦vg0»
    - lvcreate «any:«-L¦--size» 10G¦--name web¦vg0»
    - lvcreate «any:«-L¦--size» 10«g¦GB»¦«-n¦--name» web» vg0
    - lvcreate «any:«opts:-L=10«G¦g»»¦-n web» /dev/vg0
    - lvcreate «any:--size 10«G¦g»¦--name web» /dev/vg0
    - lvcreate /dev/vg0 «any:-L 10G¦-n web»
    - lvcreate «any:-L 10GiB¦-n web» vg0
    - lvcreate «any:-L 10G¦-n vg0/web»
    - «lvcreate -y¦lvcreate -v¦lvm lvcreate» «any:-L 10G¦-n web» vg0
  sudo: true
  undocumented: [lvm]
  explanationEn: "`-L` (`--size`) gives the size and `-n` (name) the name, and the operand is the volume group. The lower-case `-l` takes extents or a percentage such as `100%FREE`. The new device is `/dev/vg0/web`."
  explanationJa: "`-L`（`--size`）でサイズを、`-n`（name）で名前を指定し、引数にはボリュームグループを指定します。小文字の `-l` には、エクステント数や `100%FREE` などの割合を指定します。作成されるデバイスは `/dev/vg0/web` です。"

- id: 204.3-vgextend-add-pv
  area: PV/VG/LV lifecycle and resizing
  command: vgextend
  en: The volume group `vg0` is full. Add the physical volume `/dev/sdd1` to it.
  ja: ボリュームグループ `vg0` に空きがありません。物理ボリューム `/dev/sdd1` を追加してください。
  answers:
    - «vgextend¦vgextend -v¦lvm vgextend» «¦/dev/»vg0 /dev/sdd1
  also:
    - vgextend «opts:-v,--verbose¦«¦/dev/»vg0¦/dev/sdd1»
  sudo: true
  explanationEn: "`vgextend` (volume group extend) takes the group first and then the devices. Their extents become free space, which `lvextend` or `lvcreate` can then allocate."
  explanationJa: "`vgextend`（volume group extend）には、グループ名、デバイスの順に指定します。追加されたエクステントは空き領域になり、`lvextend` や `lvcreate` で割り当てられます。"

- id: 204.3-lvextend-with-filesystem
  area: PV/VG/LV lifecycle and resizing
  command: lvextend
  en: With a single LVM command, make `/dev/vg0/home` larger by `5G` and grow its filesystem too. Write the size and path as given.
  ja: LVM のコマンド1つで、`/dev/vg0/home` を `5G` 大きくし、ファイルシステムも同時に拡張してください。サイズの単位とパスは、この表記のまま指定します。
  answers:
    - «lvextend¦lvresize» «opts:-r,--resizefs¦-L=+5G¦/dev/vg0/home»
  also:
    - «lvextend¦lvresize» «any:«-r¦--resizefs»¦«-L +5G¦-L+5G¦--size +5G»¦/dev/vg0/home»
    - «lvextend¦lvresize» «any:«-r¦--resizefs»¦--size=+5G» /dev/vg0/home
    - «lvextend¦lvresize» «any:-r¦-L +5G» «vg0/home¦/dev/mapper/vg0-home»
    - lvextend «any:--resizefs¦--size=+5G¦/dev/vg0/home»
  sudo: true
  explanationEn: "`-L +5G` adds to the current size; without the plus sign it would be the new total. `-r` (`--resizefs`) then runs the right tool for the filesystem. `lvresize` takes the same options and can also shrink."
  explanationJa: "`-L +5G` は現在のサイズへの追加で、プラス記号がなければ変更後のサイズの意味になります。`-r`（`--resizefs`）は、続けてファイルシステムに合ったツールを実行します。`lvresize` も同じオプションを使え、縮小にも対応します。"

- id: 204.3-lvextend-all-free
  area: PV/VG/LV lifecycle and resizing
  command: lvextend
  en: Add all the unallocated space of its volume group to `/dev/vg0/data`, as a percentage of that space. Leave the filesystem as it is.
  ja: ボリュームグループの未割り当て領域のすべてを、その領域に対する割合の指定で `/dev/vg0/data` に追加してください。ファイルシステムは変更しません。
  answers:
    - «lvextend¦lvresize» «opts:-l,--extents=+100%«FREE¦free»¦«/dev/vg0/data¦vg0/data¦/dev/mapper/vg0-data»»
  also:
    - «lvextend -v¦lvm lvextend» -l +100%FREE /dev/vg0/data
  sudo: true
  undocumented: [lvm]
  explanationEn: "Percentages go with the lower-case `-l` (`--extents`). `%FREE` refers to the group's free space, and the plus sign adds it. Without the plus sign, the amount of free space is taken as the volume's new total size."
  explanationJa: 割合は、小文字の `-l`（`--extents`）で指定します。`%FREE` はグループの空き領域に対する割合で、プラス記号はその分の追加を意味します。プラス記号がないと、空き領域の量が変更後のサイズとして扱われます。

- id: 204.3-resize2fs-fill-volume
  area: PV/VG/LV lifecycle and resizing
  command: resize2fs
  en: You have extended `/dev/vg0/data`, but `df` shows the old size. With the ext4 tool, grow the filesystem to fill the volume.
  ja: "`/dev/vg0/data` を拡張しましたが、`df` には以前のサイズが表示されます。ext4 用のツールで、ファイルシステムをボリューム全体まで拡張してください。"
  answers:
    - resize2fs «¦-p» «/dev/vg0/data¦/dev/mapper/vg0-data»
  also:
    - resize2fs «/dev/vg0/data¦/dev/mapper/vg0-data» -p
  sudo: true
  explanationEn: "`resize2fs` with no size grows an ext filesystem to the size of its device, and ext4 may stay mounted. For XFS, run `xfs_growfs` on the mount point."
  explanationJa: "`resize2fs` は、サイズを省略すると ext 系のファイルシステムをデバイスのサイズまで拡張します。ext4 はマウントしたままでかまいません。XFS では、マウントポイントを指定して `xfs_growfs` を実行します。"
  run:
    setup: |
      mkdir -p /dev/vg0 /dev/mapper
      truncate -s 16M /dev/mapper/vg0-data
      ln -s ../mapper/vg0-data /dev/vg0/data
      mkfs.ext4 -q -b 4096 /dev/vg0/data
      truncate -s 32M /dev/mapper/vg0-data
    assert: expect_match '^Block count:\s+8192$' <(tune2fs -l /dev/vg0/data)

- id: 204.3-resize2fs-before-reduce
  area: PV/VG/LV lifecycle and resizing
  command: resize2fs
  en: "`/dev/vg0/home` is unmounted and freshly checked. Before reducing the volume, shrink only its filesystem to `8G` with the ext4 tool."
  ja: "`/dev/vg0/home` はアンマウント済みで、チェックも終えています。ボリュームを縮小する前に、ext4 用のツールでファイルシステムだけを `8G` に縮小してください。"
  answers:
    - resize2fs «¦-p» «/dev/vg0/home¦/dev/mapper/vg0-home» 8«G¦g»
  also:
    - resize2fs «/dev/vg0/home¦/dev/mapper/vg0-home» «8G -p¦8192M»
  sudo: true
  explanationEn: The new size follows the device, with no option. A number without a unit would count filesystem blocks. Afterwards, `lvreduce -L 8G` can safely cut the volume to the same size.
  explanationJa: 変更後のサイズは、オプションを付けずにデバイスの後に指定します。単位を省略すると、ファイルシステムのブロック数とみなされます。この後であれば、`lvreduce -L 8G` でボリュームを同じサイズまで安全に縮小できます。
  run:
    setup: |
      mkdir -p /dev/vg0 /dev/mapper
      truncate -s 10G /dev/mapper/vg0-home
      ln -s ../mapper/vg0-home /dev/vg0/home
      mkfs.ext4 -q -b 4096 -N 1024 -J size=4 /dev/vg0/home
    assert: expect_match '^Block count:\s+2097152$' <(tune2fs -l /dev/vg0/home)

- id: 204.3-pvmove-to-destination
  area: PV/VG/LV lifecycle and resizing
  command: pvmove
  en: Relocate all allocated extents from `/dev/sdb1` to `/dev/sdd1`, which is in the same volume group.
  ja: "`/dev/sdb1` の割り当て済みのエクステントをすべて、同じボリュームグループの `/dev/sdd1` へ移してください。"
  answers:
    - «pvmove¦lvm pvmove» «¦-v¦--verbose¦-b¦--background» /dev/sdb1 /dev/sdd1
  also:
    - pvmove /dev/sdb1 /dev/sdd1 «-v¦--verbose¦-b¦--background»
    - pvmove ««opts:-b¦-v»¦«opts:-i=«1¦5¦10»»¦--atomic» /dev/sdb1 /dev/sdd1
  sudo: true
  undocumented: [lvm]
  explanationEn: "`pvmove` (physical volume move) takes the source and then the destination. Without a destination it uses any free extents in the group. The volumes stay usable throughout."
  explanationJa: "`pvmove`（physical volume move）には、移動元、移動先の順に指定します。移動先を省略すると、グループ内の空きエクステントが使われます。移動中もボリュームは使用できます。"

- id: 204.3-vgreduce-empty-pv
  area: PV/VG/LV lifecycle and resizing
  command: vgreduce
  en: The physical volume `/dev/sdb1` no longer holds any allocated extents. Take it, and no other, out of the volume group `vg0`.
  ja: 物理ボリューム `/dev/sdb1` には、割り当て済みのエクステントがもうありません。この物理ボリュームだけを、ボリュームグループ `vg0` から外してください。
  answers:
    - «vgreduce¦vgreduce -v¦lvm vgreduce» «¦/dev/»vg0 /dev/sdb1
  also:
    - vgreduce «opts:-v,--verbose¦«¦/dev/»vg0¦/dev/sdb1»
  sudo: true
  explanationEn: "`vgreduce` (volume group reduce) is the reverse of `vgextend`. The device remains a physical volume that belongs to no group, until `pvremove` wipes its label."
  explanationJa: "`vgreduce`（volume group reduce）は、`vgextend` の逆の操作です。`pvremove` でラベルを消去するまで、デバイスはどのグループにも属さない物理ボリュームとして残ります。"

- id: 204.3-lvrename-volume
  area: PV/VG/LV lifecycle and resizing
  command: lvrename
  en: In the volume group `vg0`, change the name of the logical volume `lvol0` to `logs`.
  ja: ボリュームグループ `vg0` の論理ボリューム `lvol0` の名前を、`logs` に変更してください。
  answers:
    - «¦lvm» lvrename «¦/dev/»vg0 lvol0 logs
    - «¦lvm» lvrename «/dev/¦»vg0/lvol0 «/dev/vg0/¦vg0/¦»logs
  also:
    - lvrename /dev/mapper/vg0-lvol0 «¦/dev/mapper/vg0-»logs
  sudo: true
  explanationEn: "`lvrename` takes the group, the old name and the new name, or else two paths. `lvol0` is the name that `lvcreate` generates when `-n` is left out."
  explanationJa: "`lvrename` には、グループ名、現在の名前、新しい名前の3つか、2つのパスを指定します。`lvol0` は、`lvcreate` で `-n` を省略したときに自動的に付く名前です。"

- id: 204.3-lvcreate-snapshot
  area: LVM snapshots
  command: lvcreate
  en: Take a snapshot named `snap` of `/dev/vg0/db`, with `2G` of room for changes. Write the size as given, and end the command with that path.
  ja: "`/dev/vg0/db` のスナップショットを、名前は `snap`、変更を保存する領域は `2G` で作成してください。サイズはこの表記のまま、パスはコマンドの最後に指定します。"
  answers:
    - lvcreate «any:-s¦«opts:-L=2«G¦g»»¦-n snap» /dev/vg0/db
  also:
    - lvcreate «any:-sL« ¦»2«G¦g»¦-n snap» /dev/vg0/db
    - lvcreate «any:«opts:-L=2«G¦g»»¦-sn snap» /dev/vg0/db
    - lvcreate «any:«-s¦--snapshot»¦«-L¦--size» 2G¦«-n¦--name» snap» /dev/vg0/db
    - lvcreate «any:--snapshot¦--size=2G¦--name=snap» /dev/vg0/db
    - lvcreate «any:-s¦-L2G¦-nsnap» /dev/vg0/db
    - lvcreate «any:-s¦-L 2G¦-n snap» vg0/db
  sudo: true
  explanationEn: "With `-s` (snapshot), the operand is the origin volume instead of a group. `-L` (`--size`) reserves the copy-on-write area in the same group, and `-n` (name) names the snapshot."
  explanationJa: "`-s`（snapshot）を付けた場合、引数にはグループではなく元のボリュームを指定します。`-L`（`--size`）は同じグループ内に確保するコピーオンライト領域のサイズ、`-n`（name）はスナップショットの名前です。"

- id: 204.3-lvconvert-merge
  area: LVM snapshots
  command: lvconvert
  en: An update went wrong. Roll the origin volume back to its classic snapshot `/dev/vg0/snap`.
  ja: 更新に失敗しました。元のボリュームを、従来型のスナップショット `/dev/vg0/snap` の時点の状態に戻してください。
  answers:
    - «¦lvm» lvconvert «opts:--merge,--mergesnapshot¦«/dev/vg0/snap¦vg0/snap¦/dev/mapper/vg0-snap»»
  also:
    - lvconvert «any:«--merge¦--mergesnapshot»¦«-b¦--background¦-v¦--verbose¦-y»» «/dev/¦»vg0/snap
    - lvconvert --merge «/dev/¦»vg0/snap «-b¦--background¦-v¦--verbose¦-y»
  sudo: true
  undocumented: [lvm]
  explanationEn: "`lvconvert --merge` takes the snapshot, copies its saved blocks back to the origin and then removes it. If either volume is open, the merge waits for the next activation, which for a root filesystem means a reboot."
  explanationJa: "`lvconvert --merge` にはスナップショットを指定します。退避されたブロックが元のボリュームに書き戻され、スナップショットは削除されます。どちらかがオープン中の場合、マージは次回のアクティブ化（ルートファイルシステムでは再起動）まで延期されます。"

- id: 204.3-vgchange-activate-all
  area: volume group activation
  command: vgchange
  en: In a rescue shell, make the logical volumes of every volume group available as devices, without naming a group.
  ja: レスキューシェルで、グループ名を指定せずに、すべてのボリュームグループの論理ボリュームをデバイスとして使える状態にしてください。
  answers:
    - «¦lvm» vgchange «opts:-a,--activate=y» «¦-v»
  also:
    - «¦lvm» vgchange «opts:-a,--activate=ay»
    - «¦lvm» vgchange «opts:-v,--verbose¦-a,--activate=y»
    - vgscan «&&¦;» «¦sudo» vgchange «opts:-a=y»
  sudo: true
  undocumented: [lvm]
  explanationEn: "`-a` (activate) takes `y` or `n`, and with no group named it applies to all. In an initramfs that has only the `lvm` binary, type `lvm vgchange -ay`."
  explanationJa: "`-a`（activate）には `y` か `n` を指定し、グループ名を省略するとすべてが対象になります。`lvm` コマンドしかない initramfs では、`lvm vgchange -ay` と入力します。"

- id: 204.3-config-path
  area: pv*, vg*, lv* commands
  en: Which file is the main configuration of the LVM tools, with the device filter and the metadata backup settings? Give the full path.
  ja: デバイスのフィルターやメタデータのバックアップを設定する、LVM ツールのメインの設定ファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/lvm/lvm.conf
  explanationEn: "`/etc/lvm/lvm.conf` sets how the tools behave, in sections such as `devices`, `backup` and `activation`, and `lvmconfig` prints the settings. The groups and volumes themselves are defined in metadata on the physical volumes."
  explanationJa: "`/etc/lvm/lvm.conf` では、`devices`、`backup`、`activation` などのセクションでツールの動作を設定し、内容は `lvmconfig` で表示できます。グループやボリューム自体の定義は、物理ボリューム上のメタデータにあります。"

- id: 204.3-wipe-label-command
  area: PV/VG/LV lifecycle and resizing
  en: Which LVM command undoes `pvcreate` by wiping the label from a device that is in no volume group? Give only its name.
  ja: どのボリュームグループにも属していないデバイスからラベルを消去して、`pvcreate` を取り消す LVM のコマンドは何ですか。コマンド名だけを答えてください。
  answers:
    - pvremove
  explanationEn: "`pvremove` (physical volume remove) erases the LVM label, not the data behind it. Dismantle LVM from the top down, with `lvremove`, `vgremove` and then `pvremove`."
  explanationJa: "`pvremove`（physical volume remove）が消去するのは LVM のラベルで、データ領域は消去しません。LVM の構成を解体するときは、上の層から `lvremove`、`vgremove`、`pvremove` の順に実行します。"
