- id: 102.1-mkswap-swap-file
  area: splitting filesystems and swap
  command: mkswap
  en: You have allocated `/swapfile` and set its mode to 600. Initialize it as a swap area, without enabling it yet.
  ja: "`/swapfile` を作成し、パーミッションを 600 にしました。まだ有効にはせず、スワップ領域として初期化してください。"
  answers:
    - mkswap /swapfile
  also:
    - mkswap «-f¦--force¦-c¦--check¦--verbose¦-L swap» /swapfile
    - «/sbin/¦/usr/sbin/»mkswap /swapfile
  sudo: true
  explanationEn: "`mkswap` (make swap) writes a swap header to a file or partition. The kernel does not use the area until `swapon` enables it."
  explanationJa: "`mkswap`（make swap）は、ファイルやパーティションにスワップのヘッダーを書き込みます。`swapon` で有効にするまで、カーネルはその領域を使いません。"
  run:
    setup: |
      head -c 1M /dev/zero >/swapfile
      chmod 600 /swapfile
    assert: expect_equal "$(blkid -p -o value -s TYPE /swapfile)" swap

- id: 102.1-swapon-partition
  area: splitting filesystems and swap
  command: swapon
  en: "`/dev/sda3` is formatted as swap but is not in `/etc/fstab`. Make the kernel start using it now."
  ja: "`/dev/sda3` はスワップとして初期化済みですが、`/etc/fstab` には記述されていません。今すぐ有効にしてください。"
  answers:
    - swapon /dev/sda3
  also:
    - swapon «opts:-v,--verbose¦/dev/sda3»
    - «/sbin/¦/usr/sbin/»swapon «¦-v» /dev/sda3
  sudo: true
  explanationEn: "`swapon` enables a swap area until the next boot, and `swapoff` disables it. Swap has no mount point, so `mount` is not used."
  explanationJa: "`swapon` はスワップ領域を次回の起動まで有効にし、`swapoff` は無効にします。スワップにはマウントポイントがないため、`mount` は使いません。"

- id: 102.1-list-swap-areas
  area: splitting filesystems and swap
  command: swapon
  en: List each active swap area with its size, usage and priority.
  ja: 有効なスワップ領域を、サイズ、使用量、優先度とともに一覧表示してください。
  answers:
    - swapon «--show¦-s¦--summary¦»
    - «cat¦less¦more» /proc/swaps
  also:
    - swapon --show=NAME,«¦TYPE,»SIZE,USED,PRIO
    - swapon --show --bytes
    - «/sbin/¦/usr/sbin/»swapon «--show¦-s¦--summary¦»
    - cat < /proc/swaps
  sudo: true
  explanationEn: "`swapon --show`, or the older `-s` (summary), prints one line for each area from `/proc/swaps`. `free` shows only the total."
  explanationJa: "`swapon --show` や従来の `-s`（summary）は、`/proc/swaps` の内容を領域ごとに1行で表示します。`free` で分かるのは合計だけです。"

- id: 102.1-pvcreate-partition
  area: LVM basics
  command: pvcreate
  en: Initialize the empty partition `/dev/sda5` for use by LVM, without adding it to a volume group.
  ja: 空のパーティション `/dev/sda5` を、ボリュームグループには追加せず、LVM で使えるように初期化してください。
  answers:
    - «pvcreate¦pvcreate -v¦lvm pvcreate» /dev/sda5
  also:
    - pvcreate «opts:«-v,--verbose¦-y,--yes¦-f,--force»¦/dev/sda5»
    - «/sbin/¦/usr/sbin/»pvcreate /dev/sda5
  sudo: true
  explanationEn: "`pvcreate` (physical volume create) writes an LVM label to a disk or partition. It is the first step, before `vgcreate` and `lvcreate`."
  explanationJa: "`pvcreate`（physical volume create）は、ディスクやパーティションに LVM のラベルを書き込みます。`vgcreate`、`lvcreate` に先立つ最初の手順です。"

- id: 102.1-vgcreate-group
  area: LVM basics
  command: vgcreate
  en: Make a new LVM volume group named `system` from the physical volume `/dev/sda5`.
  ja: 物理ボリューム `/dev/sda5` から、`system` という名前の LVM ボリュームグループを新しく作成してください。
  answers:
    - «vgcreate¦vgcreate -v¦lvm vgcreate» system /dev/sda5
  also:
    - vgcreate «opts:«-v,--verbose¦-y,--yes»¦system¦/dev/sda5»
    - vgcreate «quote:system» /dev/sda5
    - «/sbin/¦/usr/sbin/»vgcreate system /dev/sda5
  sudo: true
  explanationEn: "`vgcreate` (volume group create) takes the new group's name first, then one or more physical volumes. Logical volumes are allocated from this pool."
  explanationJa: "`vgcreate`（volume group create）には、新しいグループ名に続けて1つ以上の物理ボリュームを指定します。論理ボリュームは、このグループから割り当てます。"

- id: 102.1-list-logical-volumes
  area: LVM basics
  command: lvs
  en: With an LVM command and no options, list every logical volume and its size.
  ja: LVM のコマンドをオプションなしで使い、すべての論理ボリュームとそのサイズを表示してください。
  answers:
    - «¦lvm» lvs
    - «¦lvm» lvdisplay
    - «¦lvm» lvscan
  also:
    - «/sbin/¦/usr/sbin/»«lvs¦lvdisplay¦lvscan»
    - «lvs¦lvdisplay» | «less¦more»
  sudo: true
  explanationEn: "`lvs` (logical volumes) prints one line for each volume, and `lvdisplay` prints the details. `pvs` and `vgs` do the same for the two lower layers."
  explanationJa: "`lvs`（logical volumes）はボリュームごとに1行で、`lvdisplay` は詳細を表示します。下位の2つの層には、同様に `pvs` と `vgs` があります。"

- id: 102.1-esp-mount-point
  area: /boot placement constraints
  en: On Debian and Red Hat systems that boot with GRUB, where is the EFI System Partition mounted by default? Give the full path.
  ja: GRUB で起動する Debian や Red Hat のシステムで、EFI システムパーティションは既定でどこにマウントされますか。絶対パスで答えてください。
  answers:
    - /boot/efi«¦/»
  explanationEn: The ESP is mounted at `/boot/efi`, so a boot loader has a path such as `/boot/efi/EFI/debian/grubx64.efi`. Systems with systemd-boot often use `/efi` or `/boot` instead.
  explanationJa: ESP は `/boot/efi` にマウントされ、ブートローダーのパスは `/boot/efi/EFI/debian/grubx64.efi` のようになります。systemd-boot のシステムでは、`/efi` や `/boot` もよく使われます。

- id: 102.1-logical-volume-path
  area: LVM basics
  en: The volume group `vg0` has a logical volume named `home`. Give the full device path, built from those names, with which you would mount it.
  ja: ボリュームグループ `vg0` に `home` という論理ボリュームがあります。マウント時に指定する、これらの名前に基づくデバイスのパスを絶対パスで答えてください。
  answers:
    - /dev/vg0/home
    - /dev/mapper/vg0-home
  explanationEn: A logical volume appears as `/dev/GROUP/VOLUME` and as `/dev/mapper/GROUP-VOLUME`. Both point to a device-mapper node such as `/dev/dm-2`, whose number can change between boots.
  explanationJa: 論理ボリュームは `/dev/グループ名/ボリューム名` と `/dev/mapper/グループ名-ボリューム名` で参照できます。どちらも `/dev/dm-2` などのデバイスマッパーのノードを指しますが、その番号は起動のたびに変わることがあります。
