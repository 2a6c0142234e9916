- id: 102.6-shared-kernel
  area: VMs versus containers
  en: A Debian host must run an old application that needs a different kernel version from the host's. Which kind of guest can provide that?
  ja: Debian のホストで、ホストとは異なるバージョンのカーネルを必要とする古いアプリケーションを動かします。これを実現できる実行環境はどれですか。
  options:
    - en: A virtual machine
      ja: 仮想マシン
      key: true
      noteEn: Boots its own kernel on virtual hardware.
      noteJa: 仮想ハードウェア上で、独自のカーネルを起動します。
    - en: A Linux container
      ja: Linux コンテナ
      noteEn: Has a whole distribution's user space, but runs on the host's kernel.
      noteJa: ディストリビューション一式のユーザー空間を持ちますが、カーネルはホストのものです。
    - en: An application container
      ja: アプリケーションコンテナ
      noteEn: Packages one program with its libraries, but no kernel.
      noteJa: 1つのプログラムとライブラリをまとめたもので、カーネルは含みません。
    - en: A chroot environment
      ja: chroot 環境
      noteEn: Changes only the root directory that a process sees.
      noteJa: プロセスから見えるルートディレクトリを変えるだけです。
  explanationEn: Containers are processes of the host, isolated by namespaces and limited by cgroups, so they all share its kernel. That makes them small and quick to start. A different kernel or operating system needs a virtual machine on a hypervisor.
  explanationJa: コンテナは、名前空間で隔離され cgroups で制限されたホスト上のプロセスなので、すべてホストのカーネルを共有します。そのため軽量で、起動も高速です。別のカーネルや OS を動かすには、ハイパーバイザー上の仮想マシンが必要です。

- id: 102.6-application-container-processes
  area: VMs versus containers
  en: Root runs this command inside a guest and gets the complete process list. What kind of guest is it most likely to be?
  ja: あるゲストの中で root がこのコマンドを実行し、全プロセスを表示しました。このゲストの種類として最も可能性が高いものはどれですか。
  listing: |
    # ps -e
      PID TTY          TIME CMD
        1 ?        00:00:00 nginx
       29 ?        00:00:00 nginx
       35 pts/0    00:00:00 sh
       41 pts/0    00:00:00 ps
  options:
    - en: An application container
      ja: アプリケーションコンテナ
      key: true
      noteEn: The application itself is PID 1.
      noteJa: アプリケーション自体が PID 1 になっています。
    - en: A system container
      ja: システムコンテナ
      noteEn: Runs an init system as PID 1, with the usual services.
      noteJa: PID 1 は init システムで、通常のサービス群も動きます。
    - en: A paravirtualized VM
      ja: 準仮想化の仮想マシン
      noteEn: Has its own kernel, so kernel threads such as `kthreadd` would be listed.
      noteJa: 独自のカーネルを持つため、`kthreadd` などのカーネルスレッドが表示されます。
    - en: A fully virtualized VM
      ja: 完全仮想化の仮想マシン
      noteEn: Looks like a physical machine, with init and kernel threads.
      noteJa: 物理マシンと同様に、init やカーネルスレッドが表示されます。
  explanationEn: An application container, as run by Docker or Podman, starts one program and stops when that program exits. A system container, as run by LXC, boots an init system and is managed like a small server. Neither shows kernel threads, because the kernel belongs to the host.
  explanationJa: Docker や Podman のアプリケーションコンテナは、1つのプログラムを起動し、その終了とともに停止します。LXC などのシステムコンテナは init システムを起動し、小さなサーバーのように管理します。カーネルはホストのものなので、どちらにもカーネルスレッドは見えません。

- id: 102.6-template-cleanup
  area: resetting identity after cloning
  en: You are turning a VM into a template from which many servers will be cloned. Which items must be generated afresh on each clone?
  ja: 仮想マシンをテンプレートにして、多数のサーバーを複製します。複製ごとに生成し直す必要があるものはどれですか。
  options:
    - en: The SSH host keys
      ja: SSH ホスト鍵
      key: true
      noteEn: With shared private keys, any clone can impersonate the others.
      noteJa: 秘密鍵が共通だと、どの複製もほかの複製になりすませます。
    - en: The D-Bus machine id
      ja: D-Bus マシン ID
      key: true
      noteEn: Identifies one installation to D-Bus, the journal and some DHCP clients.
      noteJa: D-Bus、ジャーナル、一部の DHCP クライアントが、システムの識別に使います。
    - en: The repository signing keys
      ja: リポジトリの署名鍵
      noteEn: The distribution's public keys, which are the same on every machine.
      noteJa: ディストリビューションの公開鍵で、どのマシンでも同じです。
    - en: The linker cache
      ja: リンカーのキャッシュ
      noteEn: Depends only on the installed libraries and identifies nothing.
      noteJa: 導入済みのライブラリだけで決まり、識別には使われません。
  explanationEn: A clone copies everything, including the values that should identify one machine. Remove the SSH host keys and clear the machine id in the template, so that each clone creates its own. The host name, MAC address and any static IP address must differ too.
  explanationJa: 複製では、マシンを識別するための値まですべてコピーされます。テンプレートでは SSH ホスト鍵を削除し、マシン ID を空にして、複製ごとに生成されるようにします。ホスト名、MAC アドレス、固定 IP アドレスも重複させてはいけません。

- id: 102.6-virtio-devices
  area: hypervisor guest tools
  en: A KVM guest shows these devices. Why are they preferred to an emulated Intel network card and IDE controller?
  ja: KVM のゲストで、次のデバイスが表示されました。エミュレートされた Intel 製 NIC や IDE コントローラーよりも、これらが推奨されるのはなぜですか。
  listing: |
    $ lspci | grep Virtio
    00:03.0 Ethernet controller: Red Hat, Inc. Virtio network device
    00:05.0 SCSI storage controller: Red Hat, Inc. Virtio block device
  options:
    - en: Their guest drivers do I/O with less overhead
      ja: ゲストドライバーが少ないオーバーヘッドで I/O を行える
      key: true
      noteEn: They cooperate with the hypervisor instead of driving imitated hardware.
      noteJa: 模倣されたハードウェアを操作せず、ハイパーバイザーと協調して動作します。
    - en: They work without any driver in the guest
      ja: ゲスト側にドライバーがなくても動作する
      noteEn: The guest needs drivers such as `virtio_net` and `virtio_blk`.
      noteJa: ゲストには `virtio_net` や `virtio_blk` などのドライバーが必要です。
    - en: They give the guest sole use of a physical device
      ja: ゲストが物理デバイスを占有できる
      noteEn: That is PCI passthrough.
      noteJa: それは PCI パススルーです。
    - en: They encrypt all data that leaves the guest
      ja: ゲストから出るデータがすべて暗号化される
      noteEn: Virtio network and block devices add no encryption.
      noteJa: Virtio のネットワークデバイスやブロックデバイスは、暗号化を行いません。
  explanationEn: Emulating real hardware is compatible but slow. Paravirtualized guest drivers exchange data with the hypervisor through shared memory instead. KVM uses Virtio; VMware, Hyper-V, Xen and VirtualBox have their own drivers and guest tools.
  explanationJa: 実在するハードウェアのエミュレーションは、互換性は高いものの低速です。準仮想化のゲストドライバーは、共有メモリを通じてハイパーバイザーとデータをやり取りします。KVM は Virtio を使い、VMware、Hyper-V、Xen、VirtualBox にもそれぞれのドライバーやゲストツールがあります。

- id: 102.6-cloud-config-timing
  area: cloud-init (awareness)
  en: You pass this user data when creating an instance from a cloud image. By default, when does cloud-init install the package and run the command?
  ja: クラウドイメージからインスタンスを作成する際に、このユーザーデータを渡しました。既定では、cloud-init はいつパッケージの導入とコマンドの実行を行いますか。
  listing: |
    #cloud-config
    hostname: web01
    packages:
      - nginx
    runcmd:
      - systemctl enable --now nginx
  options:
    - en: On the instance's first boot
      ja: インスタンスの初回起動時
      key: true
      noteEn: These modules run once for each instance.
      noteJa: これらのモジュールは、インスタンスごとに1回だけ実行されます。
    - en: On every boot of the instance
      ja: インスタンスが起動するたび
      noteEn: That is how `bootcmd` works, not `runcmd` or `packages`.
      noteJa: 毎回実行されるのは `bootcmd` で、`runcmd` や `packages` は違います。
    - en: While the image is being built
      ja: イメージのビルド時
      noteEn: The image stays generic; user data arrives only at launch.
      noteJa: イメージは汎用のままで、ユーザーデータはインスタンスの作成時に渡されます。
    - en: When a user first logs in over SSH
      ja: SSH での初回ログイン時
      noteEn: cloud-init runs as boot services and does not wait for a login.
      noteJa: cloud-init は起動時のサービスとして動き、ログインを待ちません。
  explanationEn: cloud-init turns a generic image into a configured server. On the first boot it reads the provider's metadata and your user data, and sets up the host name, users, SSH keys, network and packages. User data that starts with `#cloud-config` is YAML.
  explanationJa: cloud-init は、汎用のイメージを設定済みのサーバーに仕上げます。初回起動時にプロバイダーのメタデータとユーザーデータを読み、ホスト名、ユーザー、SSH 鍵、ネットワーク、パッケージを設定します。`#cloud-config` で始まるユーザーデータは YAML 形式です。

- id: 102.6-persistent-block-storage
  area: IaaS compute, storage, networking
  en: In an IaaS cloud, a database needs a disk that you can format with XFS and move to another instance after this one is deleted. What do you provision?
  ja: IaaS クラウドで、XFS でフォーマットでき、インスタンスの削除後は別のインスタンスに付け替えられるディスクがデータベースに必要です。何を用意しますか。
  options:
    - en: A block storage volume
      ja: ブロックストレージのボリューム
      key: true
      noteEn: Appears as a disk and can outlive the instance.
      noteJa: ディスクとして認識され、インスタンスとは独立して存続できます。
    - en: An object storage bucket
      ja: オブジェクトストレージのバケット
      noteEn: Stores whole objects through an HTTP API and cannot be formatted.
      noteJa: HTTP の API でオブジェクト単位に保存するもので、フォーマットはできません。
    - en: An ephemeral instance disk
      ja: インスタンスのエフェメラルディスク
      noteEn: Can be formatted, but is lost together with the instance.
      noteJa: フォーマットはできますが、インスタンスとともに失われます。
    - en: A managed NFS file share
      ja: マネージドの NFS ファイル共有
      noteEn: Persists, but is already a filesystem rather than a disk.
      noteJa: 永続的ですが、ディスクではなく、でき上がったファイルシステムです。
  explanationEn: IaaS rents out compute instances, storage and virtual networks as separate resources. A block storage volume behaves like a disk that can be attached, detached and snapshotted, so it is where an instance's lasting data belongs.
  explanationJa: IaaS では、コンピューティングインスタンス、ストレージ、仮想ネットワークを個別のリソースとして利用します。ブロックストレージのボリュームは、接続、切り離し、スナップショットが可能なディスクとして動作するため、永続的なデータの置き場所に適しています。

- id: 102.6-image-deployment
  area: deploying from images
  en: Ten VMs were deployed last month as full copies of a template image. Today you apply security updates to the template. Which machines get the updates from it?
  ja: 先月、テンプレートイメージの完全なコピーとして10台の仮想マシンを展開しました。今日、テンプレートにセキュリティ更新を適用しました。この更新が反映されるのはどのマシンですか。
  options:
    - en: Only the VMs that are deployed from now on
      ja: これから新しく展開する仮想マシンだけ
      key: true
      noteEn: Each copy starts from the image as it was at deployment.
      noteJa: 各コピーは、展開した時点のイメージの内容から始まります。
    - en: All ten VMs, at their next reboot
      ja: 次に再起動した時点で、10台すべて
      noteEn: A reboot reads the VM's own disk, not the template.
      noteJa: 再起動で読まれるのは各仮想マシンのディスクで、テンプレートではありません。
    - en: All ten VMs, immediately
      ja: ただちに10台すべて
      noteEn: A full copy keeps no link to its template.
      noteJa: 完全なコピーには、テンプレートとのつながりが残りません。
    - en: The existing VMs that have guest tools installed
      ja: ゲストツールを導入済みの既存の仮想マシン
      noteEn: Guest tools handle tasks such as clean shutdown; they do not sync disks with a template.
      noteJa: ゲストツールは正常なシャットダウンなどを担当し、テンプレートとの同期は行いません。
  explanationEn: A system image is an installed system that is copied to create machines quickly and identically. After deployment each machine is independent. Update existing machines with their package manager, or replace them with new copies.
  explanationJa: システムイメージはインストール済みのシステムで、コピーすることで同じ構成のマシンをすばやく作成できます。展開後の各マシンは独立しています。既存のマシンは、パッケージマネージャーで更新するか、新しいコピーに置き換えます。
