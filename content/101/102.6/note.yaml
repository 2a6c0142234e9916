ideas:
  - en: A virtual machine boots its own kernel on a hypervisor. A container shares the host's kernel and is isolated by namespaces and cgroups. A Linux (system) container runs a whole user space with init; an application container runs one program.
    ja: 仮想マシンは、ハイパーバイザー上で独自のカーネルを起動します。コンテナはホストのカーネルを共有し、名前空間と cgroups で隔離されます。Linux（システム）コンテナは init を含むユーザー空間一式を、アプリケーションコンテナは1つのプログラムを動かします。
  - en: IaaS offers compute instances, block storage and virtual networks as separate resources. Instances start from a generic image, and cloud-init configures each one on its first boot.
    ja: IaaS は、コンピューティングインスタンス、ブロックストレージ、仮想ネットワークを個別のリソースとして提供します。インスタンスは汎用のイメージから作成し、初回起動時に cloud-init が個別の設定を行います。
  - en: A clone also copies the original's identity. Give each one its own SSH host keys, D-Bus machine id, host name, MAC address and IP address.
    ja: 複製では、元のマシンの識別情報もコピーされます。SSH ホスト鍵、D-Bus マシン ID、ホスト名、MAC アドレス、IP アドレスは、複製ごとに別のものにします。
  - en: Paravirtualized guest drivers talk to the hypervisor directly and are faster than emulated hardware. Guest tools add services such as clean shutdown and time synchronization.
    ja: 準仮想化のゲストドライバーはハイパーバイザーと直接やり取りするため、ハードウェアのエミュレーションより高速です。ゲストツールは、正常なシャットダウンや時刻同期などの機能を追加します。
table:
  - code: /etc/machine-id
    en: The machine id, 32 hexadecimal digits
    ja: マシン ID（16進数32桁）
  - code: /var/lib/dbus/machine-id
    en: The D-Bus machine id, usually a link to `/etc/machine-id`
    ja: D-Bus マシン ID。通常は `/etc/machine-id` へのリンク
  - code: dbus-uuidgen --get
    en: Print the machine id
    ja: マシン ID を表示する
  - code: dbus-uuidgen --ensure=FILE
    en: Create an id if the file does not exist
    ja: ファイルがなければ ID を生成する
  - code: systemd-machine-id-setup
    en: Initialize a missing or empty `/etc/machine-id`
    ja: "`/etc/machine-id` がないか空なら初期化する"
  - code: /etc/ssh/ssh_host_*
    en: SSH host keys
    ja: SSH ホスト鍵
  - code: ssh-keygen -A
    en: Create the missing host keys
    ja: 存在しないホスト鍵を作成する
  - code: systemd-detect-virt
    en: Name the hypervisor or container technology
    ja: ハイパーバイザーやコンテナ技術の名前を表示する
  - code: virtio_net, virtio_blk
    en: Network and disk guest drivers for KVM
    ja: KVM 用のネットワークとディスクのゲストドライバー
  - code: "#cloud-config"
    en: First line of cloud-init's YAML user data
    ja: cloud-init の YAML 形式のユーザーデータの1行目
traps:
  - en: A container cannot run a different kernel from its host, even when it holds another distribution.
    ja: コンテナは、中身が別のディストリビューションでも、ホストと異なるカーネルは動かせません。
  - en: "`ssh-keygen -A` and `dbus-uuidgen --ensure` keep existing values. Delete the cloned files first."
    ja: "`ssh-keygen -A` と `dbus-uuidgen --ensure` は既存の値を残します。複製されたファイルを先に削除します。"
  - en: Host keys in `/etc/ssh/` identify the server. The keys in `~/.ssh/` identify a user.
    ja: "`/etc/ssh/` のホスト鍵はサーバーを、`~/.ssh/` の鍵はユーザーを識別します。"
