ideas:
  - en: Linux joins all filesystems into one tree. The root filesystem is mounted first, and every other one is attached at a directory, its mount point. Splitting contains growth, allows different mount options and lets data outlive a reinstallation.
    ja: Linux は、すべてのファイルシステムを1つのツリーにまとめます。最初にルートファイルシステムをマウントし、ほかはマウントポイントと呼ぶディレクトリに接続します。分割すると、容量増加の影響を限定でき、マウントオプションを使い分けられ、再インストール時にもデータを残せます。
  - en: Let the role decide the layout. Mail, web, log and database servers write under `/var`; file servers and shared machines need a large `/home`. Swap is a partition or file, and it must hold the memory image if the machine hibernates.
    ja: レイアウトは役割に合わせて決めます。メール、Web、ログ、データベースのサーバーは `/var` 以下に書き込み、ファイルサーバーや共用マシンには大きな `/home` が必要です。スワップはパーティションかファイルで用意し、ハイバネーションを使うならメモリイメージが収まる容量にします。
  - en: The boot loader must be able to read `/boot`, so keep it on a plain partition when `/` is encrypted or beyond an old BIOS's reach. UEFI machines also need a FAT-formatted EFI System Partition (ESP) for the boot loader itself.
    ja: "`/boot` はブートローダーが読める必要があるため、`/` を暗号化する場合や古い BIOS の読める範囲を超える場合は、通常のパーティションに分けます。UEFI マシンには、ブートローダー自体を置く FAT 形式の EFI システムパーティション（ESP）も必要です。"
  - en: LVM pools physical volumes in a volume group and allocates logical volumes from it. Logical volumes can span disks, grow while in use and have snapshots.
    ja: LVM は、物理ボリュームをボリュームグループにまとめ、そこから論理ボリュームを割り当てます。論理ボリュームは複数のディスクにまたがることができ、使用中の拡張やスナップショットも可能です。
table:
  - code: /
    en: Root filesystem; must include `/etc`
    ja: ルートファイルシステム。`/etc` を含める必要がある
  - code: /boot
    en: Kernels, initramfs images and GRUB's files
    ja: カーネル、initramfs、GRUB のファイル
  - code: /boot/efi
    en: Usual mount point of the ESP
    ja: ESP の一般的なマウントポイント
  - code: /home
    en: Users' files
    ja: ユーザーのファイル
  - code: /var
    en: Logs, queues, caches and databases
    ja: ログ、キュー、キャッシュ、データベース
  - code: mkswap, swapon
    en: Initialize and enable a swap area
    ja: スワップ領域を初期化する、有効にする
  - code: swapon --show
    en: List the active swap areas
    ja: 有効なスワップ領域を一覧表示する
  - code: pvcreate, vgcreate, lvcreate
    en: Create the three LVM layers, in this order
    ja: LVM の3つの層をこの順に作成する
  - code: pvs, vgs, lvs
    en: List each LVM layer
    ja: LVM の各層を一覧表示する
  - code: vgextend, lvextend
    en: Add a physical volume to a group; grow a logical volume
    ja: グループに物理ボリュームを追加する、論理ボリュームを拡張する
traps:
  - en: "`/boot` and the ESP are different things: GRUB reads `/boot`, and the firmware reads the ESP."
    ja: "`/boot` と ESP は別物です。`/boot` を読むのは GRUB、ESP を読むのはファームウェアです。"
  - en: Mounting on a directory hides its previous contents, which still use space.
    ja: ディレクトリにマウントすると元の内容は隠れますが、容量は使ったままです。
  - en: Swap has no mount point and no filesystem.
    ja: スワップにはマウントポイントもファイルシステムもありません。
  - en: Neither partitioning nor default LVM protects against a disk failure.
    ja: パーティションの分割も既定の LVM も、ディスク障害への対策にはなりません。
