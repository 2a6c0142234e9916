ideas:
  - en: LVM pools physical volumes (PV) into a volume group (VG) and allocates logical volumes (LV) from it in extents, 4 MiB each by default. A command's prefix names its layer. Build upwards with `pvcreate`, `vgcreate` and `lvcreate`, then make a filesystem and `mount` it.
    ja: LVM は、物理ボリューム（PV）をボリュームグループ（VG）にまとめ、そこから論理ボリューム（LV）をエクステント（デフォルトは 4 MiB）単位で割り当てます。コマンドの接頭辞は、対象の層を表します。`pvcreate`、`vgcreate`、`lvcreate` の順に構築し、ファイルシステムを作成して `mount` します。
  - en: A volume and its filesystem have separate sizes. To grow, extend the volume and then the filesystem, both online. To shrink, unmount, shrink the filesystem and only then reduce the volume. `-r` does both in the right order.
    ja: ボリュームとファイルシステムのサイズは別々に管理されます。拡張はボリューム、ファイルシステムの順で、マウントしたまま行えます。縮小は、アンマウントしてから、ファイルシステム、ボリュームの順に行います。`-r` を付けると、両方が正しい順序で実行されます。
  - en: A classic snapshot saves each block of its origin just before that block first changes. It needs room only for the changes, and becomes invalid when that room runs out. Remove it to keep the present state, or merge it to roll back.
    ja: 従来型のスナップショットは、元のボリュームのブロックが初めて変更される直前に、その内容を退避します。必要な容量は変更分だけですが、使い切ると無効になります。現在の状態を残すなら削除し、作成時点に戻すならマージします。
  - en: Only an active volume has its devices, `/dev/VG/LV` and `/dev/mapper/VG-LV`. The layout is stored on the physical volumes themselves, so a rescue system needs only `vgchange -ay`. `/etc/lvm/lvm.conf` configures the tools, such as which devices they scan.
    ja: デバイスの `/dev/VG名/LV名` と `/dev/mapper/VG名-LV名` は、アクティブなボリュームにだけ存在します。構成情報は物理ボリューム自体に保存されているため、レスキューシステムでも `vgchange -ay` だけで使えます。`/etc/lvm/lvm.conf` では、検索するデバイスなど、ツールの動作を設定します。
table:
  - code: pvs, vgs, lvs
    en: One line for each; `-o +FIELD` adds columns
    ja: 1件を1行で表示する。`-o +フィールド名` で列を追加する
  - code: pvdisplay, vgdisplay, lvdisplay
    en: Details; `-m` maps the extents of a PV or LV
    ja: 詳細を表示する。PV と LV では `-m` でエクステントの配置も表示する
  - code: vgcreate -s SIZE VG PV
    en: Create a group with that extent size
    ja: エクステントのサイズを指定してグループを作成する
  - code: vgextend, vgreduce VG PV
    en: Add a PV; remove an empty one
    ja: PV を追加する、空の PV を外す
  - code: pvmove SOURCE [DEST]
    en: Move extents online within a group
    ja: 稼働したまま、グループ内でエクステントを移動する
  - code: pvresize PV
    en: Adopt the new size of the device
    ja: デバイスの新しいサイズを反映する
  - code: lvcreate -L SIZE -n NAME VG
    en: Create a volume; `-l` takes extents or a percentage
    ja: ボリュームを作成する。`-l` はエクステント数か割合
  - code: lvextend, lvreduce -r
    en: Resize a volume together with its filesystem
    ja: ボリュームをファイルシステムごと拡張・縮小する
  - code: lvrename, lvremove
    en: Rename or delete a volume
    ja: ボリュームの名前を変更する、削除する
  - code: lvcreate -s -L SIZE ORIGIN
    en: Create a snapshot
    ja: スナップショットを作成する
  - code: lvconvert --merge SNAPSHOT
    en: Roll the origin back
    ja: 元のボリュームを作成時点に戻す
  - code: vgchange -a y|n
    en: Activate or deactivate a group's volumes
    ja: グループのボリュームをアクティブ、非アクティブにする
  - code: vgexport, vgimport
    en: Hand a group over to another host
    ja: グループを別のホストへ引き渡す
  - code: vgcfgrestore
    en: Restore a group's metadata, not its data
    ja: グループのメタデータを復元する（データは対象外）
traps:
  - en: "`-L 5G` is a new total, `-L +5G` an increase, and `-l 5` five extents."
    ja: "`-L 5G` は変更後のサイズ、`-L +5G` は追加するサイズ、`-l 5` はエクステント5個です。"
  - en: XFS can grow but has no general way to shrink.
    ja: XFS は拡張できますが、一般的な縮小の手段はありません。
  - en: "`vgreduce` takes one PV out of a group, and `vgremove` deletes the group."
    ja: "`vgreduce` はグループから PV を外し、`vgremove` はグループ自体を削除します。"
  - en: A snapshot shares unchanged blocks with its origin, so it does not survive the loss of that disk.
    ja: スナップショットは変更のないブロックを元のボリュームと共有するため、そのディスクが故障すると一緒に失われます。
  - en: Under `/dev/mapper/`, a hyphen inside a group or volume name is doubled.
    ja: "`/dev/mapper/` では、グループ名やボリューム名に含まれるハイフンが二重になります。"
