- id: 102.6-regenerate-host-keys
  area: resetting identity after cloning
  command: ssh-keygen
  en: You have deleted the SSH host keys on a cloned VM. With one OpenSSH command, create new ones of all default types.
  ja: 複製した仮想マシンで SSH ホスト鍵を削除しました。OpenSSH のコマンド1つで、既定のすべての種類のホスト鍵を新しく作成してください。
  answers:
    - ssh-keygen -A
  also:
    - ssh-keygen «opts:-A¦-v»
    - ssh-keygen «any:-A¦-q»
    - /usr/bin/ssh-keygen -A
  sudo: true
  explanationEn: "`-A` (all) creates each default type of host key that is missing from `/etc/ssh/`, with an empty passphrase. It never replaces an existing key, so delete the cloned ones first."
  explanationJa: "`-A`（all）は、既定の種類のホスト鍵のうち `/etc/ssh/` にないものを、パスフレーズなしで作成します。既存の鍵は置き換えないため、複製された鍵を先に削除しておきます。"
  run:
    setup: rm -f /etc/ssh/ssh_host_*
    assert: |
      test -s /etc/ssh/ssh_host_ed25519_key
      test -s /etc/ssh/ssh_host_ecdsa_key
      test -s /etc/ssh/ssh_host_rsa_key

- id: 102.6-print-machine-id
  area: resetting identity after cloning
  command: dbus-uuidgen
  en: With D-Bus's own utility, print this system's existing D-Bus machine id.
  ja: D-Bus 付属のユーティリティで、このシステムの現在の D-Bus マシン ID を表示してください。
  answers:
    - dbus-uuidgen --get«¦=/var/lib/dbus/machine-id¦=/etc/machine-id»
  also:
    - /usr/bin/dbus-uuidgen --get
  sudo: true
  explanationEn: "`dbus-uuidgen --get` prints the stored id, 32 hexadecimal digits. Without an option, it prints a new random id and saves nothing."
  explanationJa: "`dbus-uuidgen --get` は、保存されている16進数32桁の ID を表示します。オプションなしでは新しいランダムな ID を表示するだけで、保存はしません。"
  run:
    setup: |
      dbus-uuidgen >/etc/machine-id
      mkdir -p /var/lib/dbus
      ln -sf /etc/machine-id /var/lib/dbus/machine-id
    assert: expect_output "$(cat /etc/machine-id)"

- id: 102.6-create-machine-id
  area: resetting identity after cloning
  command: dbus-uuidgen
  en: On a clone, you have deleted every copy of the old machine id. With a D-Bus or systemd tool, generate a new one in `/etc/machine-id`.
  ja: 複製したマシンで、古いマシン ID のファイルをすべて削除しました。D-Bus または systemd のツールで、新しい ID を `/etc/machine-id` に生成してください。
  answers:
    - «¦sudo» dbus-uuidgen --ensure=/etc/machine-id
    - «¦sudo» systemd-machine-id-setup «¦--print»
  also:
    - «dbus-uuidgen¦systemd-id128 new» > /etc/machine-id
    - «¦sudo» «dbus-uuidgen¦systemd-id128 new» | sudo tee /etc/machine-id
    - dbus-uuidgen | tee /etc/machine-id
    - sudo «sh¦bash» -c «quote:dbus-uuidgen > /etc/machine-id»
    - «¦sudo» systemd-firstboot --setup-machine-id
    - «¦sudo» /usr/bin/«systemd-machine-id-setup¦dbus-uuidgen --ensure=/etc/machine-id»
  explanationEn: "`--ensure=FILE` writes a new id only if the file does not exist; without a file name it uses `/var/lib/dbus/machine-id`. `systemd-machine-id-setup` initializes `/etc/machine-id` when that is missing or empty."
  explanationJa: "`--ensure=FILE` は、ファイルが存在しない場合にだけ新しい ID を書き込みます。ファイル名を省略すると `/var/lib/dbus/machine-id` が対象です。`systemd-machine-id-setup` は、`/etc/machine-id` がないか空の場合に初期化します。"
  run:
    setup: rm -f /etc/machine-id /var/lib/dbus/machine-id
    assert: expect_match '^[0-9a-f]{32}$' /etc/machine-id

- id: 102.6-detect-virtualization
  area: VMs versus containers
  command: systemd-detect-virt
  en: With the systemd tool made for it, print only the name of the hypervisor or container technology that this system runs in.
  ja: systemd の専用ツールで、このシステムが動作しているハイパーバイザーまたはコンテナ技術の名前だけを表示してください。
  answers:
    - systemd-detect-virt
  also:
    - /usr/bin/systemd-detect-virt
  sudo: true
  explanationEn: "`systemd-detect-virt` (detect virtualization) prints a name such as `kvm`, `vmware`, `lxc` or `docker`, or `none` on physical hardware. It tells you which guest tools to install."
  explanationJa: "`systemd-detect-virt`（detect virtualization）は、`kvm`、`vmware`、`lxc`、`docker` などの名前を表示し、物理マシンでは `none` と表示します。導入すべきゲストツールの判断に役立ちます。"
  run:
    setup: |
      mkdir -p /run/host
      echo lxc >/run/host/container-manager
    assert: expect_output lxc

- id: 102.6-first-boot-tool
  area: cloud-init (awareness)
  en: Which vendor-neutral tool, included in most distributions' IaaS images, reads user data on the first boot to set the host name, users and SSH keys?
  ja: 多くのディストリビューションの IaaS 向けイメージに含まれ、初回起動時にユーザーデータを読んでホスト名、ユーザー、SSH 鍵を設定する、ベンダー中立のツールは何ですか。
  answers:
    - cloud-init
  also:
    - Cloud-«init¦Init»
  explanationEn: "`cloud-init` (cloud initialization) lets one generic image serve many instances. Its own settings are in `/etc/cloud/cloud.cfg`, and user data is usually YAML that starts with `#cloud-config`."
  explanationJa: "`cloud-init`（cloud initialization）により、1つの汎用イメージを多数のインスタンスに使えます。本体の設定は `/etc/cloud/cloud.cfg` にあり、ユーザーデータは通常 `#cloud-config` で始まる YAML です。"
