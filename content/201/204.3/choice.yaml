- id: 204.3-extent-count-size
  area: pv*, vg*, lv* commands
  en: How large is the volume that `lvcreate -l 320 -n logs vg0` creates in this volume group?
  ja: このボリュームグループで `lvcreate -l 320 -n logs vg0` を実行すると、作成されるボリュームのサイズはいくつですか。
  listing: |
    # vgdisplay vg0 | grep -E 'Size|PE'
      VG Size               99.98 GiB
      PE Size               16.00 MiB
      Total PE              6399
      Alloc PE / Size       2560 / 40.00 GiB
      Free  PE / Size       3839 / 59.98 GiB
  options:
    - en: 5 GiB
      key: true
      noteEn: 320 extents of 16 MiB make 5120 MiB.
      noteJa: 16 MiB のエクステントが320個で、5120 MiB です。
    - en: 320 MiB
      noteEn: The result of the upper-case `-L 320`.
      noteJa: 大文字の `-L 320` を指定した場合のサイズです。
    - en: 1.25 GiB
      noteEn: The result with the default extent size of 4 MiB.
      noteJa: エクステントがデフォルトの 4 MiB の場合のサイズです。
    - en: 20 GiB
      noteEn: That would take 1280 extents in this group.
      noteJa: このグループでは、1280個のエクステントが必要なサイズです。
  explanationEn: LVM allocates space in physical extents (PE), whose size is set for the whole group by `vgcreate -s`. The lower-case `-l` counts extents or takes a percentage. The upper-case `-L` takes a size, in MiB unless a unit is given, and rounds it up to whole extents.
  explanationJa: LVM は物理エクステント（PE）単位で領域を割り当て、その大きさは `vgcreate -s` でグループごとに決めます。小文字の `-l` には、エクステントの個数か割合を指定します。大文字の `-L` にはサイズ（単位の省略時は MiB）を指定し、エクステント単位に切り上げられます。

- id: 204.3-striped-volume-space
  area: pv*, vg*, lv* commands
  en: With these physical volumes, `lvcreate -i 2 -L 60G -n scratch vg0` fails for lack of suitable extents. Why?
  ja: 物理ボリュームが次の状態のとき、`lvcreate -i 2 -L 60G -n scratch vg0` は、割り当て可能なエクステントの不足で失敗します。なぜですか。
  listing: |
    # pvs
      PV         VG  Fmt  Attr PSize    PFree
      /dev/sdb1  vg0 lvm2 a--  <100.00g  <25.00g
      /dev/sdc1  vg0 lvm2 a--  <100.00g <100.00g
  options:
    - en: It needs 30 GiB on each of two PVs
      ja: 2つの PV に 30 GiB ずつ必要だから
      key: true
      noteEn: "`/dev/sdb1` cannot hold its half."
      noteJa: "`/dev/sdb1` には、半分を格納できる空きがありません。"
    - en: It needs 60 GiB on each of two PVs
      ja: 2つの PV に 60 GiB ずつ必要だから
      noteEn: That is true of a mirror made with `-m 1`.
      noteJa: "`-m 1` で作成するミラーの場合です。"
    - en: It needs a third PV to hold the parity
      ja: パリティ用に3つ目の PV が必要だから
      noteEn: Parity comes only with a type such as `--type raid5`.
      noteJa: パリティを使うのは、`--type raid5` などを指定した場合だけです。
    - en: It needs two completely empty PVs
      ja: まったく使われていない PV が2つ必要だから
      noteEn: Stripes can share a PV with other volumes.
      noteJa: ストライプは、ほかのボリュームと同じ PV にも配置できます。
  explanationEn: "`-i` (`--stripes`) spreads a volume evenly over that many physical volumes, like RAID 0. Each must have room for its share, so the group's total free space is not enough to judge by. A linear volume of 60 GiB, the default type, would fit."
  explanationJa: "`-i`（`--stripes`）は、RAID 0 のように、指定した数の物理ボリュームへボリュームを均等に分散します。それぞれに分担分の空きが必要なため、グループ全体の空き容量だけでは判断できません。デフォルトのリニアボリュームなら、60 GiB でも作成できます。"

- id: 204.3-mapper-name-hyphens
  area: pv*, vg*, lv* commands
  en: Which other path refers to the logical volume that is mounted here?
  ja: ここにマウントされている論理ボリュームを指す、別のパスはどれですか。
  listing: |
    # mount | grep /srv
    /dev/mapper/web--prod-app--logs on /srv/logs type ext4 (rw,relatime)
  options:
    - en: "`/dev/web-prod/app-logs`"
      key: true
      noteEn: The single hyphen separates the group from the volume.
      noteJa: 単独のハイフンが、グループ名とボリューム名の区切りです。
    - en: "`/dev/web--prod/app--logs`"
      noteEn: The doubling exists only in the device-mapper name.
      noteJa: ハイフンが二重になるのは、デバイスマッパーの名前だけです。
    - en: "`/dev/web/prod-app-logs`"
      noteEn: That volume would be mapped as `web-prod--app--logs`.
      noteJa: このボリュームなら、`web-prod--app--logs` という名前になります。
    - en: "`/dev/web-prod-app/logs`"
      noteEn: That volume would be mapped as `web--prod--app-logs`.
      noteJa: このボリュームなら、`web--prod--app-logs` という名前になります。
  explanationEn: An active logical volume appears as `/dev/VG/LV` and as `/dev/mapper/VG-LV`. Because a hyphen joins the two names under `/dev/mapper/`, each hyphen inside a name is doubled there. Both paths lead to the same `/dev/dm-N` node.
  explanationJa: アクティブな論理ボリュームは、`/dev/VG名/LV名` と `/dev/mapper/VG名-LV名` で参照できます。`/dev/mapper/` では2つの名前をハイフンでつなぐため、名前に含まれるハイフンは二重になります。どちらのパスも、同じ `/dev/dm-N` を指します。

- id: 204.3-volumes-on-disk
  area: pv*, vg*, lv* commands
  en: The disk behind the physical volume `/dev/sdc1` reports errors. Which commands show which logical volumes have extents on it?
  ja: 物理ボリューム `/dev/sdc1` のディスクでエラーが発生しています。どの論理ボリュームのエクステントがそこに配置されているかを表示するコマンドはどれですか。
  options:
    - en: "`pvdisplay -m /dev/sdc1`"
      key: true
      noteEn: Maps each range of the PV's extents to a logical volume.
      noteJa: PV のエクステントの範囲ごとに、対応する論理ボリュームを表示します。
    - en: "`lvs -o +devices`"
      key: true
      noteEn: Adds a column with the devices under each logical volume.
      noteJa: 各論理ボリュームが使用しているデバイスの列を追加します。
    - en: "`pvck /dev/sdc1`"
      noteEn: Checks the LVM label and metadata on the device.
      noteJa: デバイス上の LVM のラベルとメタデータを検査します。
    - en: "`lvscan --all`"
      noteEn: Lists the volumes with their state and size, but no PVs.
      noteJa: ボリュームの状態とサイズを表示しますが、PV は表示しません。
  explanationEn: The default reports do not say where extents lie. `-m` (`--maps`) adds that to `pvdisplay` and `lvdisplay`. For `pvs`, `vgs` and `lvs`, `-o +FIELD` appends columns to the usual ones.
  explanationJa: デフォルトの表示では、エクステントの配置はわかりません。`pvdisplay` と `lvdisplay` では、`-m`（`--maps`）で配置を表示できます。`pvs`、`vgs`、`lvs` では、`-o +フィールド名` で通常の列に項目を追加できます。

- id: 204.3-conf-filter
  area: pv*, vg*, lv* commands
  en: A host that uses no LVM devices file (`system.devices`) has this in `lvm.conf`. Which devices does LVM scan for physical volumes?
  ja: LVM のデバイスファイル（`system.devices`）を使わないホストで、`lvm.conf` に次の設定があります。LVM が物理ボリュームを探すデバイスはどれですか。
  listing: |
    devices {
        filter = [ "a|^/dev/sda2$|", "a|^/dev/md|", "r|.*|" ]
    }
  options:
    - en: Only `/dev/sda2` and the md arrays
      ja: "`/dev/sda2` と md アレイだけ"
      key: true
      noteEn: They are accepted before the final pattern rejects the rest.
      noteJa: これらは先に許可され、残りは最後のパターンで拒否されます。
    - en: All but `/dev/sda2` and the md arrays
      ja: "`/dev/sda2` と md アレイ以外のすべて"
      noteEn: That would need `r` on the first two patterns and `a` on the last.
      noteJa: 最初の2つが `r`、最後が `a` の場合の動作です。
    - en: None, as the last pattern overrides the others
      ja: 最後のパターンが優先されるため、対象はない
      noteEn: The first matching pattern decides, not the last.
      noteJa: 最後ではなく、最初に一致したパターンで決まります。
    - en: All, with the unlisted ones read-only
      ja: すべて（列挙されていないものは読み取り専用）
      noteEn: "`r` stands for reject, not read-only."
      noteJa: "`r` は読み取り専用ではなく、拒否（reject）の意味です。"
  explanationEn: "`filter` in the `devices` section of `/etc/lvm/lvm.conf` is a list of regular expressions that accept (`a`) or reject (`r`) device paths. The first match decides, and a device that matches nothing is accepted. Filters keep LVM away from guests' disks and from the single paths of a multipath device."
  explanationJa: "`/etc/lvm/lvm.conf` の `devices` セクションの `filter` は、デバイスのパスを許可（`a`）または拒否（`r`）する正規表現のリストです。最初に一致したものが適用され、どれにも一致しないデバイスは許可されます。仮想マシンのディスクやマルチパスの個々のパスを、LVM の対象から外すときに使います。"

- id: 204.3-restore-metadata
  area: pv*, vg*, lv* commands
  en: You have just deleted the wrong linear volume with `lvremove`. Nothing has been written or discarded since. Which command can bring it back from a file in `/etc/lvm/archive/`?
  ja: "`lvremove` で誤ったリニアボリュームを削除してしまいました。その後、書き込みや discard は行われていません。`/etc/lvm/archive/` のファイルを使って元に戻せるコマンドはどれですか。"
  options:
    - en: "`vgcfgrestore`"
      key: true
      noteEn: Writes an earlier version of the group's metadata back to its PVs.
      noteJa: グループの以前のメタデータを、PV に書き戻します。
    - en: "`vgimport`"
      noteEn: Makes an exported volume group usable again.
      noteJa: エクスポートされたボリュームグループを、再び使えるようにします。
    - en: "`vgmknodes`"
      noteEn: Recreates the device files of volumes that still exist.
      noteJa: 存在しているボリュームのデバイスファイルを再作成します。
    - en: "`lvconvert`"
      noteEn: Changes a volume's type or merges a snapshot.
      noteJa: ボリュームの種類の変更や、スナップショットのマージを行います。
  explanationEn: LVM saves a group's metadata in `/etc/lvm/archive/` before each change and in `/etc/lvm/backup/` after it. `vgcfgrestore --list` shows the versions and `-f` restores one, after which you activate the volume. The files hold only the layout, so the data must still be intact on the extents.
  explanationJa: LVM はグループのメタデータを、変更の前に `/etc/lvm/archive/` へ、変更の後に `/etc/lvm/backup/` へ保存します。`vgcfgrestore --list` で履歴を確認し、`-f` で復元してから、ボリュームをアクティブにします。保存されるのは配置の情報だけなので、エクステント上のデータが残っている必要があります。

- id: 204.3-extend-absolute-size
  area: PV/VG/LV lifecycle and resizing
  en: The volume group has 100 GiB free, and an ext4 filesystem fills this volume. What are their sizes after `lvextend -L 30G /dev/vg0/data`?
  ja: ボリュームグループには 100 GiB の空きがあり、このボリューム全体を ext4 ファイルシステムが使用しています。`lvextend -L 30G /dev/vg0/data` の実行後、それぞれのサイズはどうなりますか。
  listing: |
    # lvdisplay /dev/vg0/data | grep -E 'Path|Status|Size|LE'
      LV Path                /dev/vg0/data
      LV Status              available
      LV Size                20.00 GiB
      Current LE             5120
  options:
    - en: Volume 30 GiB, filesystem 20 GiB
      ja: ボリュームは 30 GiB、ファイルシステムは 20 GiB
      key: true
      noteEn: The size is absolute, and the filesystem is not touched.
      noteJa: サイズは絶対値の指定で、ファイルシステムは変更されません。
    - en: Volume 30 GiB, filesystem 30 GiB
      ja: ボリュームは 30 GiB、ファイルシステムは 30 GiB
      noteEn: The result of `-r -L 30G`.
      noteJa: "`-r -L 30G` を指定した場合の結果です。"
    - en: Volume 50 GiB, filesystem 20 GiB
      ja: ボリュームは 50 GiB、ファイルシステムは 20 GiB
      noteEn: The result of `-L +30G`.
      noteJa: "`-L +30G` を指定した場合の結果です。"
    - en: Volume 50 GiB, filesystem 50 GiB
      ja: ボリュームは 50 GiB、ファイルシステムは 50 GiB
      noteEn: The result of `-r -L +30G`.
      noteJa: "`-r -L +30G` を指定した場合の結果です。"
  explanationEn: "`-L 30G` sets the new size, and `-L +30G` adds to the current one. `lvextend` enlarges only the block device, so `df` shows no change until you run `resize2fs`. `-r` (`--resizefs`) does both in one step."
  explanationJa: "`-L 30G` は変更後のサイズを、`-L +30G` は追加するサイズを表します。`lvextend` が拡張するのはブロックデバイスだけなので、`resize2fs` を実行するまで `df` の表示は変わりません。`-r`（`--resizefs`）を付けると、両方を一度に行えます。"

- id: 204.3-shrink-order
  area: PV/VG/LV lifecycle and resizing
  en: You must shrink a mounted ext4 logical volume by hand, without `lvreduce -r`. Which order keeps the data safe?
  ja: マウント中の ext4 の論理ボリュームを、`lvreduce -r` を使わずに手作業で縮小します。データを失わない手順はどれですか。
  options:
    - en: "`umount` → `e2fsck -f` → `resize2fs` → `lvreduce`"
      key: true
      noteEn: The filesystem vacates the space before the volume gives it up.
      noteJa: ファイルシステムが領域を空けてから、ボリュームを縮小します。
    - en: "`umount` → `lvreduce` → `e2fsck -f` → `resize2fs`"
      noteEn: Cuts off the end of the filesystem before it has moved its data.
      noteJa: データを移動する前に、ファイルシステムの末尾を切り捨ててしまいます。
    - en: "`resize2fs` → `umount` → `lvreduce` → `e2fsck -f`"
      noteEn: ext4 cannot shrink while mounted, so the first step fails.
      noteJa: ext4 はマウント中には縮小できないため、最初の手順が失敗します。
    - en: "`umount` → `e2fsck -f` → `lvreduce` → `resize2fs`"
      noteEn: Volume first and filesystem second is the order for growing.
      noteJa: ボリュームの後にファイルシステムを変更するのは、拡張の場合の順序です。
  explanationEn: A filesystem must never be larger than its device, so shrink the filesystem first and the volume second. ext4 shrinks only while unmounted, and `resize2fs` asks for a forced check beforehand. Growing goes in the opposite order and works online.
  explanationJa: ファイルシステムがデバイスより大きくなってはならないため、縮小はファイルシステム、ボリュームの順に行います。ext4 の縮小はアンマウント中にしかできず、`resize2fs` は事前の強制チェックを要求します。拡張は逆の順序で、マウントしたまま行えます。

- id: 204.3-reduced-below-filesystem
  area: PV/VG/LV lifecycle and resizing
  en: After maintenance on this 20 GiB volume, `mount` fails and a check reports the following. Which command caused it?
  ja: 20 GiB のボリュームの保守作業の後、`mount` が失敗し、チェックすると次のように表示されました。原因となったコマンドはどれですか。
  listing: |
    # e2fsck -fn /dev/vg0/home
    e2fsck 1.47.0 (5-Feb-2023)
    The filesystem size (according to the superblock) is 5242880 blocks
    The physical size of the device is 3932160 blocks
    Either the superblock or the partition table is likely to be corrupt!
    Abort? no
  options:
    - en: "`lvreduce -L 15G /dev/vg0/home`"
      key: true
      noteEn: Shrank the volume and left the filesystem at 20 GiB.
      noteJa: ファイルシステムは 20 GiB のまま、ボリュームだけを縮小しています。
    - en: "`lvreduce -r -L 15G /dev/vg0/home`"
      noteEn: Shrinks the filesystem first, so the sizes would agree.
      noteJa: 先にファイルシステムを縮小するため、サイズは一致します。
    - en: "`resize2fs /dev/vg0/home 15G`"
      noteEn: Leaves the filesystem smaller than the device, which is harmless.
      noteJa: ファイルシステムがデバイスより小さくなるだけで、問題はありません。
    - en: "`lvextend -L +5G /dev/vg0/home`"
      noteEn: Makes the device the larger of the two.
      noteJa: デバイスのほうが大きくなります。
  explanationEn: The superblock describes 20 GiB in 4 KiB blocks, but the device now ends at 15 GiB. Do not repair the filesystem yet, and first give it back the same extents, most reliably with `vgcfgrestore`. Older LVM releases only warn before such a reduction, and recent ones refuse it by default.
  explanationJa: スーパーブロック上のサイズは 4 KiB ブロックで 20 GiB ですが、デバイスは 15 GiB しかありません。すぐに修復はせず、まず `vgcfgrestore` などで元と同じエクステントを割り当て直します。このような縮小に対し、古い LVM は警告するだけですが、最近のバージョンはデフォルトで拒否します。

- id: 204.3-xfs-resize-limits
  area: PV/VG/LV lifecycle and resizing
  en: A 500 GiB logical volume holds an XFS filesystem with 40 GiB of data. How do you reduce the volume to 100 GiB and keep the data?
  ja: 500 GiB の論理ボリュームに XFS ファイルシステムがあり、40 GiB のデータが入っています。データを残したまま、ボリュームを 100 GiB に縮小する方法はどれですか。
  options:
    - en: Back up, reduce, run `mkfs.xfs` and restore
      ja: バックアップして縮小し、`mkfs.xfs` の後に復元する
      key: true
      noteEn: A much smaller XFS filesystem has to be made anew.
      noteJa: XFS を大幅に小さくするには、作り直すしかありません。
    - en: Unmount it and run `lvreduce -r`
      ja: アンマウントして `lvreduce -r` を実行する
      noteEn: The filesystem step fails on XFS, so nothing is reduced.
      noteJa: XFS ではファイルシステムの縮小に失敗し、何も変更されません。
    - en: Run `resize2fs`, then `lvreduce`
      ja: "`resize2fs` の後に `lvreduce` を実行する"
      noteEn: "`resize2fs` handles only ext2, ext3 and ext4."
      noteJa: "`resize2fs` が扱えるのは ext2、ext3、ext4 だけです。"
    - en: Run `lvreduce`, then `xfs_repair`
      ja: "`lvreduce` の後に `xfs_repair` を実行する"
      noteEn: XFS spreads data over the whole device, so this destroys files.
      noteJa: XFS はデバイス全体にデータを分散するため、ファイルが失われます。
  explanationEn: LVM can resize any volume, but the filesystem sets the limits. XFS grows while mounted with `xfs_growfs` and has no general way to shrink. Start XFS volumes small and leave the spare space in the volume group.
  explanationJa: LVM はどのボリュームのサイズも変更できますが、実際の可否はファイルシステムで決まります。XFS は `xfs_growfs` でマウントしたまま拡張できますが、一般的な縮小の手段はありません。XFS のボリュームは小さめに作成し、余った領域はボリュームグループに残しておきます。

- id: 204.3-retire-physical-volume
  area: PV/VG/LV lifecycle and resizing
  en: You want to take `/dev/sdb1` out of LVM while all volumes stay in use. In which order do you run the commands?
  ja: すべてのボリュームを使用したまま、`/dev/sdb1` を LVM から取り外します。コマンドを実行する順序はどれですか。
  listing: |
    # pvs -o +pv_used
      PV         VG  Fmt  Attr PSize    PFree    Used
      /dev/sdb1  vg0 lvm2 a--  <100.00g  <40.00g 60.00g
      /dev/sdc1  vg0 lvm2 a--  <500.00g <480.00g 20.00g
  options:
    - en: "`pvmove` → `vgreduce` → `pvremove`"
      key: true
      noteEn: Empties the PV, drops it from the group and wipes its label.
      noteJa: PV を空にし、グループから外して、ラベルを消去します。
    - en: "`vgreduce` → `pvmove` → `pvremove`"
      noteEn: "`vgreduce` refuses a PV that is still in use."
      noteJa: "`vgreduce` は、使用中の PV を外せません。"
    - en: "`pvmove` → `vgremove` → `pvremove`"
      noteEn: "`vgremove` deletes the whole volume group."
      noteJa: "`vgremove` は、ボリュームグループ全体を削除します。"
    - en: "`lvreduce` → `pvremove` → `vgreduce`"
      noteEn: "`lvreduce` discards extents instead of moving them."
      noteJa: "`lvreduce` は、エクステントを移動せずに切り捨てます。"
  explanationEn: "`pvmove` copies the 60 GiB of allocated extents to free space in the same group while the volumes stay online. `vgreduce` then removes the empty PV from the group, and `pvremove` erases its LVM label. If the other PVs lack room, run `vgextend` first."
  explanationJa: "`pvmove` は、ボリュームを使用したまま、割り当て済みの 60 GiB のエクステントを同じグループの空き領域へ移動します。次に `vgreduce` で空の PV をグループから外し、`pvremove` で LVM のラベルを消去します。ほかの PV に空きが足りなければ、先に `vgextend` を実行します。"

- id: 204.3-enlarged-virtual-disk
  area: PV/VG/LV lifecycle and resizing
  en: A virtual machine's disk was enlarged from 100 GiB to 200 GiB. Which command gives the new space to `vg0`?
  ja: 仮想マシンのディスクを 100 GiB から 200 GiB に拡張しました。増えた領域を `vg0` で使えるようにするコマンドはどれですか。
  listing: |
    # pvs -o +dev_size
      PV         VG  Fmt  Attr PSize    PFree DevSize
      /dev/sdb   vg0 lvm2 a--  <100.00g    0  200.00g
  options:
    - en: "`pvresize /dev/sdb`"
      key: true
      noteEn: Grows the PV to the present size of its device.
      noteJa: PV を、デバイスの現在のサイズまで拡張します。
    - en: "`vgextend vg0 /dev/sdb`"
      noteEn: Adds a new PV, but this one is already in the group.
      noteJa: 新しい PV を追加するコマンドで、この PV はすでにグループに属しています。
    - en: "`pvscan --cache /dev/sdb`"
      noteEn: Records that the PV is online and leaves its size alone.
      noteJa: PV がオンラインであることを記録するだけで、サイズは変えません。
    - en: "`vgchange --refresh vg0`"
      noteEn: Reloads the active volumes from the unchanged metadata.
      noteJa: 既存のメタデータを基に、アクティブなボリュームを再読み込みします。
  explanationEn: A physical volume's size is stored in the LVM metadata and does not follow the device. `pvresize` updates it online, and the added extents become free space in the group. When the PV is a partition, enlarge the partition first.
  explanationJa: 物理ボリュームのサイズは LVM のメタデータに記録されており、デバイスを拡張しても自動的には変わりません。`pvresize` は稼働中にこれを更新し、増えたエクステントはグループの空き領域になります。PV がパーティションの場合は、先にパーティションを拡張します。

- id: 204.3-pvmove-properties
  area: PV/VG/LV lifecycle and resizing
  en: You plan to migrate a database volume to a new disk with `pvmove`. Which statements are true?
  ja: "`pvmove` で、データベースのボリュームを新しいディスクへ移行する予定です。正しい説明はどれですか。"
  options:
    - en: The filesystem can stay mounted and writable
      ja: ファイルシステムは書き込み可能でマウントしたままでよい
      key: true
      noteEn: A temporary mirror keeps both locations current during the copy.
      noteJa: コピー中は、一時的なミラーによって移動元と移動先が同期されます。
    - en: An interrupted move can be resumed
      ja: 中断された移動は再開できる
      key: true
      noteEn: "`pvmove` with no arguments continues from the last checkpoint."
      noteJa: 引数なしの `pvmove` で、最後のチェックポイントから再開します。
    - en: The new disk may be in another volume group
      ja: 新しいディスクは別のボリュームグループに属していてもよい
      noteEn: Extents move only between PVs of one group.
      noteJa: エクステントは、同じグループの PV の間でしか移動できません。
    - en: The volume's device path changes afterwards
      ja: 移動後はボリュームのデバイスのパスが変わる
      noteEn: Only the mapping beneath the volume changes.
      noteJa: 変わるのは、ボリュームの下位のエクステントの対応付けだけです。
  explanationEn: "`pvmove` changes which physical extents back a logical volume, so applications notice nothing but the extra I/O. Its progress is recorded in the group's metadata and survives a crash. `-n` limits the move to one volume, and `--abort` cancels it."
  explanationJa: "`pvmove` は論理ボリュームに対応する物理エクステントを付け替えるだけなので、I/O が増える以外、アプリケーションには影響しません。進捗はグループのメタデータに記録され、クラッシュしても失われません。`-n` で対象を1つのボリュームに限定でき、`--abort` で中止できます。"

- id: 204.3-rename-breaks-fstab
  area: PV/VG/LV lifecycle and resizing
  en: You run `lvrename vg0 data archive`. Which ways of naming that filesystem in `/etc/fstab` would fail at the next boot unless edited?
  ja: "`lvrename vg0 data archive` を実行しました。`/etc/fstab` でのこのファイルシステムの指定方法のうち、修正しないと次回の起動時に失敗するものはどれですか。"
  options:
    - en: "`/dev/vg0/data`"
      key: true
      noteEn: This link is now `/dev/vg0/archive`.
      noteJa: このリンクは `/dev/vg0/archive` に変わります。
    - en: "`/dev/mapper/vg0-data`"
      key: true
      noteEn: The device-mapper name is now `vg0-archive`.
      noteJa: デバイスマッパーの名前は `vg0-archive` に変わります。
    - en: "`LABEL=data`"
      noteEn: The label is in the filesystem, which LVM does not touch.
      noteJa: ラベルはファイルシステム内にあり、LVM は変更しません。
    - en: "`UUID=` with the filesystem's UUID"
      ja: "`UUID=` とファイルシステムの UUID"
      noteEn: The UUID is in the superblock and stays the same.
      noteJa: UUID はスーパーブロックにあり、変わりません。
  explanationEn: "`lvrename` changes both device paths at once, even while the volume is mounted, and edits no configuration file. Update every reference to the old paths. For a root or swap volume, that includes the kernel command line and the initramfs."
  explanationJa: "`lvrename` は、マウント中でも2つのデバイスのパスを直ちに変更しますが、設定ファイルは書き換えません。古いパスを参照している箇所はすべて修正します。ルートやスワップのボリュームでは、カーネルのコマンドラインと initramfs も対象です。"

- id: 204.3-remove-open-volume
  area: PV/VG/LV lifecycle and resizing
  en: Which volume does `lvremove -f` refuse to delete in its present state?
  ja: 現在の状態では、`lvremove -f` で削除できないボリュームはどれですか。
  listing: |
    # lvs -o lv_name,lv_attr,lv_size vg0
      LV    Attr       LSize
      build -wi-a----- 20.00g
      iso   -ri-a----- 10.00g
      mail  -wi------- 40.00g
      www   -wi-ao---- 15.00g
  options:
    - en: "`www`"
      key: true
      noteEn: The `o` shows that the device is open, for example mounted.
      noteJa: "`o` は、マウントなどでデバイスがオープンされていることを示します。"
    - en: "`build`"
      noteEn: Active but not open, so `-f` deactivates and removes it.
      noteJa: アクティブですがオープンされていないため、`-f` で非アクティブ化してから削除されます。
    - en: "`iso`"
      noteEn: The `r` makes its contents read-only but does not prevent removal.
      noteJa: "`r` は内容が読み取り専用という意味で、削除は防げません。"
    - en: "`mail`"
      noteEn: Inactive, and a volume need not be active to be removed.
      noteJa: 非アクティブですが、削除のためにアクティブにする必要はありません。
  explanationEn: In the `Attr` column, the second character is the permission, the fifth is `a` for active and the sixth is `o` for open. LVM neither removes nor deactivates an open volume, and `-f` only skips the question. Unmount it, or stop whatever holds it, first.
  explanationJa: "`Attr` 列の2文字目はアクセス権、5文字目の `a` はアクティブ、6文字目の `o` はオープン中を表します。オープン中のボリュームは削除も非アクティブ化もできず、`-f` は確認を省略するだけです。先にアンマウントするか、使用しているプロセスを停止します。"

- id: 204.3-snapshot-filling
  area: LVM snapshots
  en: A backup is still reading from `dbsnap`, and its `Data%` keeps rising. Automatic extension is off. What happens at 100%?
  ja: バックアップ処理が `dbsnap` を読み取っている間も、`Data%` が増え続けています。自動拡張は無効です。100% に達するとどうなりますか。
  listing: |
    # lvs -o lv_name,lv_attr,lv_size,origin,data_percent vg0
      LV     Attr       LSize  Origin Data%
      db     owi-aos--- 80.00g
      dbsnap swi-aos---  2.00g db     93.41
  options:
    - en: The snapshot becomes invalid
      ja: スナップショットが無効になる
      key: true
      noteEn: It can no longer be read, and the origin carries on unharmed.
      noteJa: 読み取れなくなりますが、元のボリュームには影響しません。
    - en: Writes to `db` fail for lack of space
      ja: "`db` への書き込みが容量不足で失敗する"
      noteEn: LVM gives up the snapshot and keeps the origin writable.
      noteJa: LVM はスナップショットを放棄し、元のボリュームへの書き込みを続けます。
    - en: The oldest saved blocks are overwritten
      ja: 退避済みのブロックが古い順に上書きされる
      noteEn: The snapshot needs every saved block and never recycles them.
      noteJa: 退避したブロックはすべて必要なため、再利用されることはありません。
    - en: The snapshot is merged into `db`
      ja: スナップショットが `db` にマージされる
      noteEn: Only `lvconvert` starts a merge.
      noteJa: マージは `lvconvert` を実行したときだけ行われます。
  explanationEn: "`Data%` is how much of a classic snapshot's copy-on-write area is used. Once it cannot save another block of the origin, the snapshot is invalid and can only be removed. Enlarge it with `lvextend` before that happens."
  explanationJa: "`Data%` は、従来型のスナップショットのコピーオンライト領域の使用率です。元のボリュームのブロックを退避できなくなると、スナップショットは無効になり、削除するしかありません。そうなる前に `lvextend` で拡張します。"

- id: 204.3-snapshot-copy-on-write
  area: LVM snapshots
  en: A volume has a classic (not thin) snapshot. What does LVM do the first time that a block of the origin is overwritten?
  ja: あるボリュームに、従来型の（シンではない）スナップショットがあります。元のボリュームのブロックが初めて上書きされるとき、LVM は何を行いますか。
  options:
    - en: It first copies the old block to the snapshot
      ja: 先に、変更前のブロックをスナップショットへコピーする
      key: true
      noteEn: The snapshot keeps the old contents, and the origin gets the new.
      noteJa: スナップショットには古い内容が、元のボリュームには新しい内容が入ります。
    - en: It writes the new block to the snapshot only
      ja: 新しいブロックをスナップショットだけに書き込む
      noteEn: Overlay images work that way; an LVM origin is updated in place.
      noteJa: オーバーレイ形式のイメージの動作です。LVM では元のボリュームが直接更新されます。
    - en: It writes the new block to both volumes
      ja: 新しいブロックを両方のボリュームに書き込む
      noteEn: That is a mirror, which preserves no earlier state.
      noteJa: ミラーの動作で、過去の状態は残りません。
    - en: It first copies the whole origin to the snapshot
      ja: 先に、元のボリューム全体をスナップショットへコピーする
      noteEn: Unchanged blocks are never copied; they are read from the origin.
      noteJa: 変更のないブロックはコピーされず、元のボリュームから読み取られます。
  explanationEn: A snapshot is copy-on-write, so it is created instantly and needs room only for the blocks that change during its life. The extra copy slows writes to the origin. It depends on the origin for everything else and is therefore no backup by itself.
  explanationJa: スナップショットはコピーオンライト方式なので、瞬時に作成でき、必要な容量も存在している間に変更されるブロックの分だけです。コピーが加わるため、元のボリュームへの書き込みは遅くなります。それ以外のブロックは元のボリュームに依存するので、単独ではバックアップになりません。

- id: 204.3-snapshot-autoextend
  area: LVM snapshots
  en: "`dmeventd` monitors a 10 GiB snapshot, and `lvm.conf` has these settings. What happens as the snapshot fills?"
  ja: "`dmeventd` が 10 GiB のスナップショットを監視しており、`lvm.conf` には次の設定があります。スナップショットの使用量が増えるとどうなりますか。"
  listing: |
    activation {
        snapshot_autoextend_threshold = 70
        snapshot_autoextend_percent = 20
    }
  options:
    - en: Past 7 GiB used, it grows to 12 GiB
      ja: 使用量が 7 GiB を超えると、12 GiB に拡張される
      key: true
      noteEn: Above 70% full, it gains 20% of its size.
      noteJa: 使用率が 70% を超えると、サイズの 20% が追加されます。
    - en: Past 2 GiB used, it grows to 17 GiB
      ja: 使用量が 2 GiB を超えると、17 GiB に拡張される
      noteEn: The result with the two values swapped.
      noteJa: 2つの値を入れ替えた場合の動作です。
    - en: Past 7 GiB used, it grows to 30 GiB
      ja: 使用量が 7 GiB を超えると、30 GiB に拡張される
      noteEn: The increment is a percentage, not a number of GiB.
      noteJa: 増分は GiB 単位の値ではなく、割合です。
    - en: Past 3 GiB used, it grows to 12 GiB
      ja: 使用量が 3 GiB を超えると、12 GiB に拡張される
      noteEn: The threshold refers to used space, not free space.
      noteJa: しきい値は、空き容量ではなく使用量に対する割合です。
  explanationEn: When a snapshot's usage exceeds `snapshot_autoextend_threshold` percent, LVM extends it by `snapshot_autoextend_percent` of its current size. The default threshold of 100 turns this off. The volume group must have free extents for it to work.
  explanationJa: スナップショットの使用率が `snapshot_autoextend_threshold` を超えると、LVM は現在のサイズに対して `snapshot_autoextend_percent` の割合だけ拡張します。しきい値がデフォルトの 100 の場合、この機能は無効です。拡張には、ボリュームグループに空きエクステントが必要です。

- id: 204.3-mount-xfs-snapshot
  area: LVM snapshots
  en: The origin volume is mounted, and mounting its snapshot fails with this kernel message. Which `mount` option gets past the error?
  ja: 元のボリュームをマウントしたままスナップショットをマウントすると、次のカーネルメッセージが出て失敗します。このエラーを回避する `mount` のオプションはどれですか。
  listing: |
    # dmesg -t | tail -n 1
    XFS (dm-4): Filesystem has duplicate UUID 5b1e7c02-9a4d-4f36-8c1b-e27d60a3f914 - can't mount
  options:
    - en: "`-o nouuid`"
      key: true
      noteEn: Skips XFS's check for a filesystem that is already mounted.
      noteJa: XFS による二重マウントのチェックを省略します。
    - en: "`-o ro`"
      noteEn: Sensible for a backup, but the check still applies.
      noteJa: バックアップには適していますが、チェックは行われます。
    - en: "`-o remount`"
      noteEn: Changes the options of a filesystem that is already mounted.
      noteJa: マウント済みのファイルシステムのオプションを変更します。
    - en: "`-U generate`"
      noteEn: That is `xfs_admin` syntax; `mount -U` looks a device up by UUID.
      noteJa: "`xfs_admin` の書式です。`mount -U` は UUID でデバイスを検索します。"
  explanationEn: A snapshot is a block-level image, so its filesystem has the same UUID as the origin's. XFS refuses to mount one UUID twice unless you pass `nouuid`. ext4 has no such check.
  explanationJa: スナップショットはブロック単位のイメージなので、ファイルシステムの UUID は元のボリュームと同じです。XFS は、`nouuid` を指定しない限り、同じ UUID の二重マウントを拒否します。ext4 にこのチェックはありません。

- id: 204.3-snapshot-after-upgrade
  area: LVM snapshots
  en: You took the snapshot `vg0/before` of `vg0/root`, then upgraded the system. The upgrade works and you want to keep it. Which command ends the snapshot correctly?
  ja: "`vg0/root` のスナップショット `vg0/before` を作成してから、システムをアップグレードしました。問題がなかったので、この状態を残します。スナップショットの後始末として正しいコマンドはどれですか。"
  options:
    - en: "`lvremove vg0/before`"
      key: true
      noteEn: Frees the saved blocks and leaves the origin as it is.
      noteJa: 退避したブロックを解放し、元のボリュームはそのまま残します。
    - en: "`lvconvert --merge vg0/before`"
      noteEn: Rolls the origin back, which undoes the upgrade.
      noteJa: 元のボリュームを巻き戻すため、アップグレードが取り消されます。
    - en: "`lvrename vg0 before root`"
      noteEn: Fails, because the name `root` is taken.
      noteJa: "`root` という名前は使用中のため、失敗します。"
    - en: "`lvremove vg0/root`"
      noteEn: Targets the origin, which holds the upgraded system.
      noteJa: アップグレード後のシステムがある、元のボリュームが対象になります。
  explanationEn: New data always goes to the origin, so there is nothing to commit. Removing the snapshot keeps the present state, and merging it returns to the earlier one. Remove snapshots promptly, since they slow down writes to the origin.
  explanationJa: 新しいデータは常に元のボリュームに書き込まれるため、変更を確定する操作は不要です。スナップショットを削除すれば現在の状態が残り、マージすれば作成時点の状態に戻ります。元のボリュームへの書き込みが遅くなるため、不要になったら早めに削除します。

- id: 204.3-inactive-volume-mount
  area: volume group activation
  en: You attach a server's disk to a rescue system. Which command makes this `mount` possible?
  ja: サーバーのディスクをレスキューシステムに接続しました。この `mount` を実行できるようにするコマンドはどれですか。
  listing: |
    # mount /dev/vg0/root /mnt
    mount: /mnt: special device /dev/vg0/root does not exist.
    # lvs -o lv_name,vg_name,lv_attr,lv_size
      LV   VG  Attr       LSize
      root vg0 -wi------- 30.00g
      swap vg0 -wi-------  4.00g
  options:
    - en: "`vgchange -a y vg0`"
      key: true
      noteEn: Activates the volumes, which creates their devices.
      noteJa: ボリュームをアクティブにして、デバイスを作成します。
    - en: "`vgimport vg0`"
      noteEn: Applies only to an exported group, whose volumes `lvs` would not list.
      noteJa: エクスポートされたグループ用です。その場合、`lvs` にボリュームは表示されません。
    - en: "`vgscan --mknodes`"
      noteEn: Creates missing device files only for active volumes.
      noteJa: デバイスファイルを作成するのは、アクティブなボリュームについてだけです。
    - en: "`lvchange -p rw vg0/root`"
      noteEn: Sets the write permission, which the `w` shows it already has.
      noteJa: 書き込みを許可しますが、`w` が示すとおり、すでに書き込み可能です。
  explanationEn: "`lvs` reads the metadata on the disks, so it also lists volumes that the kernel has not mapped. With no `a` as the fifth attribute, they are inactive and have no device files. `vgchange -a y` activates a whole group, and `lvchange -a y` one volume."
  explanationJa: "`lvs` はディスク上のメタデータを読むため、カーネルに登録されていないボリュームも表示します。属性の5文字目が `a` でないボリュームは非アクティブで、デバイスファイルがありません。`vgchange -a y` はグループ全体を、`lvchange -a y` は1つのボリュームをアクティブにします。"

- id: 204.3-export-volume-group
  area: volume group activation
  en: The disks of `vgdata` are moving to another server, and its filesystems are unmounted. Which commands do you run on the old server before unplugging them?
  ja: "`vgdata` のディスクを別のサーバーへ移設します。ファイルシステムはアンマウント済みです。ディスクを取り外す前に、移設元のサーバーで実行するコマンドはどれですか。"
  options:
    - en: "`vgchange -a n vgdata`"
      key: true
      noteEn: Deactivates every logical volume of the group.
      noteJa: グループのすべての論理ボリュームを非アクティブにします。
    - en: "`vgexport vgdata`"
      key: true
      noteEn: Marks the inactive group as unusable until it is imported.
      noteJa: 非アクティブなグループを、インポートされるまで使用できない状態にします。
    - en: "`vgremove vgdata`"
      noteEn: Deletes the group and its logical volumes.
      noteJa: グループとその論理ボリュームを削除します。
    - en: "`vgreduce -a vgdata`"
      noteEn: Drops all empty physical volumes from the group.
      noteJa: 空の物理ボリュームをすべてグループから外します。
  explanationEn: A group's metadata is stored on its own physical volumes and travels with the disks. Deactivate the group and then export it, so that nothing uses it during the move. On the new server, run `vgimport` and `vgchange -a y`.
  explanationJa: グループのメタデータは物理ボリューム上にあるため、ディスクと一緒に移動します。移設中に使用されないように、グループを非アクティブにしてからエクスポートします。移設先では、`vgimport` と `vgchange -a y` を実行します。
