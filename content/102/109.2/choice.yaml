- id: 109.2-hostname-survives-reboot
  area: host name, IP settings
  en: On a systemd host, which commands make `web01` the host name that is in effect after the next reboot?
  ja: systemd のホストで、次回の再起動後のホスト名が `web01` になるコマンドはどれですか。
  options:
    - en: "`hostnamectl set-hostname web01`"
      key: true
      noteEn: It changes the running name and writes `/etc/hostname`.
      noteJa: 実行中のホスト名を変更し、`/etc/hostname` にも書き込みます。
    - en: "`echo web01 > /etc/hostname`"
      key: true
      noteEn: The file is read at boot to set the host name.
      noteJa: このファイルは起動時に読み込まれ、ホスト名が設定されます。
    - en: "`hostname web01`"
      noteEn: It changes only the kernel's current name, which is lost at reboot.
      noteJa: カーネルが保持する現在の名前だけを変更するため、再起動で失われます。
    - en: "`echo web01 >> /etc/hosts`"
      noteEn: That file maps addresses to names and does not name the system.
      noteJa: アドレスと名前を対応付けるファイルで、ホスト名は設定しません。
  explanationEn: The persistent, or static, host name is the single name in `/etc/hostname`. `hostnamectl` writes that file and applies the name at once, while `hostname` affects only the running system.
  explanationJa: 永続的な（静的）ホスト名は、`/etc/hostname` に書かれた1つの名前です。`hostnamectl` はこのファイルを書き換えてすぐに反映しますが、`hostname` は実行中のシステムにしか影響しません。

- id: 109.2-hostnamectl-three-names
  area: host name, IP settings
  en: Given this output, what does `/etc/hostname` contain?
  ja: この出力が得られるとき、`/etc/hostname` の内容はどれですか。
  listing: |
    $ hostnamectl | head -n 4
       Static hostname: db1
       Pretty hostname: Sales Database
    Transient hostname: restore-test
             Icon name: computer-vm
  options:
    - en: "`db1`"
      key: true
      noteEn: The file holds the static name and nothing else.
      noteJa: このファイルには静的ホスト名だけを書きます。
    - en: "`HOSTNAME=db1`"
      noteEn: This is the syntax of `/etc/sysconfig/network` on old Red Hat systems.
      noteJa: 古い Red Hat 系の `/etc/sysconfig/network` の書式です。
    - en: "`Sales Database`"
      noteEn: The pretty name is kept in `/etc/machine-info`.
      noteJa: pretty ホスト名は `/etc/machine-info` に保存されます。
    - en: "`restore-test`"
      noteEn: The transient name exists only at run time.
      noteJa: 一時的なホスト名は実行中にだけ存在します。
  explanationEn: systemd knows three host names. The static one is stored in `/etc/hostname`, the pretty one is free text for display, and the transient one is set at run time, for example by `hostname` or DHCP.
  explanationJa: systemd には3種類のホスト名があります。static は `/etc/hostname` に保存される名前、pretty は表示用の自由な文字列、transient は `hostname` コマンドや DHCP などで実行中に設定される名前です。

- id: 109.2-rename-leaves-hosts-stale
  area: host name, IP settings
  en: "Since this Debian server was renamed, `sudo` warns that it is unable to resolve the host. Its `nsswitch.conf` says `hosts: files dns`. What removes the warning?"
  ja: "この Debian サーバーの名前を変更してから、`sudo` がホストを解決できないと警告します。`nsswitch.conf` の設定は `hosts: files dns` です。警告を解消する方法はどれですか。"
  listing: |
    $ cat /etc/hostname
    app2
    $ cat /etc/hosts
    127.0.0.1   localhost
    127.0.1.1   app1
  options:
    - en: Change `app1` to `app2` in `/etc/hosts`
      ja: "`/etc/hosts` の `app1` を `app2` に変更する"
      key: true
      noteEn: The new name then resolves locally.
      noteJa: 新しい名前をローカルで解決できるようになります。
    - en: Put `127.0.1.1` before `app2` in `/etc/hostname`
      ja: "`/etc/hostname` の `app2` の前に `127.0.1.1` を書く"
      noteEn: That file holds only a name, never an address.
      noteJa: このファイルに書くのは名前だけで、アドレスは書きません。
    - en: Add `search app2` to `/etc/resolv.conf`
      ja: "`/etc/resolv.conf` に `search app2` を追加する"
      noteEn: "`search` lists domains to append to short names."
      noteJa: "`search` は、短い名前に補うドメインを指定します。"
    - en: Run `hostname app2` again
      ja: "`hostname app2` を再実行する"
      noteEn: The name is already set; what is missing is an address for it.
      noteJa: 名前は設定済みで、足りないのは対応するアドレスです。
  explanationEn: Setting a host name does not make it resolvable, and neither `hostname` nor `hostnamectl` edits `/etc/hosts`. After a rename, update the entry there; Debian uses `127.0.1.1` for the machine's own name.
  explanationJa: ホスト名を設定しても名前解決できるようにはならず、`hostname` も `hostnamectl` も `/etc/hosts` は編集しません。名前を変えたらこのファイルも更新します。Debian では自ホストの名前に `127.0.1.1` を使います。

- id: 109.2-hosts-line-format
  area: host name, IP settings
  en: Which line of `/etc/hosts` makes both `nas.example.com` and `nas` resolve to `10.0.0.8`?
  ja: "`nas.example.com` と `nas` の両方を `10.0.0.8` に解決させる `/etc/hosts` の行はどれですか。"
  options:
    - en: "`10.0.0.8 nas.example.com nas`"
      key: true
      noteEn: The address comes first, then the canonical name and an alias.
      noteJa: アドレス、正式なホスト名、別名の順に並んでいます。
    - en: "`nas.example.com nas 10.0.0.8`"
      noteEn: A line that does not start with an address is ignored.
      noteJa: アドレスで始まらない行は無視されます。
    - en: "`10.0.0.8 nas.example.com,nas`"
      noteEn: A comma is no separator, so this defines one odd name.
      noteJa: カンマは区切り文字ではないため、全体が1つの名前になります。
    - en: "`nas.example.com. IN A 10.0.0.8`"
      noteEn: This is a record in a DNS zone file.
      noteJa: DNS のゾーンファイルのレコードの書式です。
  explanationEn: Each line of `/etc/hosts` has one IPv4 or IPv6 address, the canonical host name and any aliases, separated by spaces or tabs. Changes normally apply at once.
  explanationJa: "`/etc/hosts` の各行には、IPv4 または IPv6 のアドレス1つ、正式なホスト名、別名を、空白かタブで区切って書きます。変更は通常すぐに反映されます。"
  run:
    setup: |
      echo 'hosts: files' > /etc/nsswitch.conf
      echo "$KEY" > /etc/hosts
    script: getent hosts nas nas.example.com
    assert: expect_equal "$(grep -c '^10\.0\.0\.8 ' "$OUT")" 2

- id: 109.2-interfaces-missing-auto
  area: host name, IP settings
  en: This is the whole `/etc/network/interfaces` of a Debian server. After each boot `eth0` stays down until someone runs `ifup eth0`. Which line is missing?
  ja: これは Debian サーバーの `/etc/network/interfaces` の全内容です。起動のたびに、`ifup eth0` を実行するまで `eth0` が停止したままです。足りない行はどれですか。
  listing: |
    auto lo
    iface lo inet loopback

    iface eth0 inet static
        address 192.168.1.10/24
        gateway 192.168.1.1
  options:
    - en: "`auto eth0`"
      key: true
      noteEn: It includes the interface in the `ifup -a` that runs at boot.
      noteJa: 起動時に実行される `ifup -a` の対象になります。
    - en: "`ONBOOT=yes`"
      noteEn: This does the same job in Red Hat's `ifcfg` files.
      noteJa: Red Hat 系の `ifcfg` ファイルで同じ役割を持つ設定です。
    - en: "`autoconnect=true`"
      noteEn: This belongs in a NetworkManager connection profile.
      noteJa: NetworkManager の接続プロファイルの設定です。
    - en: "`iface eth0 inet manual`"
      noteEn: This defines an interface that gets no address from ifupdown.
      noteJa: ifupdown がアドレスを設定しないインターフェースの定義です。
  explanationEn: An `iface` stanza says how to configure an interface, but not when. An `auto` line brings it up at boot, and `allow-hotplug` does so when the kernel detects the device.
  explanationJa: "`iface` の定義は設定内容を示すだけで、いつ有効にするかは決めません。`auto` の行があれば起動時に、`allow-hotplug` の行があればカーネルがデバイスを検出したときに有効になります。"

- id: 109.2-interfaces-static-ipv6
  area: host name, IP settings
  en: Which line of Debian's `/etc/network/interfaces` begins a stanza that gives `eth0` a fixed IPv6 address?
  ja: Debian の `/etc/network/interfaces` で、`eth0` に固定の IPv6 アドレスを設定する定義の先頭行はどれですか。
  options:
    - en: "`iface eth0 inet6 static`"
      key: true
      noteEn: The family is `inet6`, and `static` takes an `address` line.
      noteJa: ファミリーは `inet6` で、`static` には `address` の行を続けます。
    - en: "`iface eth0 inet static`"
      noteEn: The `inet` family is IPv4.
      noteJa: "`inet` ファミリーは IPv4 です。"
    - en: "`iface eth0 inet6 auto`"
      noteEn: This takes the address from router advertisements (SLAAC).
      noteJa: ルーター広告からアドレスを自動設定します（SLAAC）。
    - en: "`iface eth0 inet6 dhcp`"
      noteEn: This leases the address from a DHCPv6 server.
      noteJa: DHCPv6 サーバーからアドレスを取得します。
  explanationEn: A stanza starts with `iface`, the interface, the address family and the method. A dual-stack interface has one stanza for `inet` and another for `inet6`.
  explanationJa: 定義は `iface`、インターフェース名、アドレスファミリー、設定方式の順に書きます。デュアルスタックでは、`inet` と `inet6` の定義を1つずつ記述します。

- id: 109.2-ifup-unknown-interface
  area: host name, IP settings
  en: A second network card was added to a Debian server that uses ifupdown. Why does `ifup` fail?
  ja: ifupdown を使っている Debian サーバーに2枚目のネットワークカードを追加しました。`ifup` が失敗するのはなぜですか。
  listing: |
    # ip -br link show eth1
    eth1   DOWN   52:54:00:9a:10:02 <BROADCAST,MULTICAST>
    # ifup eth1
    ifup: unknown interface eth1
  options:
    - en: "`/etc/network/interfaces` has no stanza for `eth1`"
      ja: "`/etc/network/interfaces` に `eth1` の定義がない"
      key: true
      noteEn: "`ifup` knows only the interfaces that its configuration defines."
      noteJa: "`ifup` が扱えるのは、設定で定義されたインターフェースだけです。"
    - en: The kernel has no driver for the new card
      ja: 新しいカードのドライバーがカーネルにない
      noteEn: Without a driver, `ip link` would not list the device.
      noteJa: ドライバーがなければ、`ip link` にデバイスが表示されません。
    - en: No cable is plugged into the new card
      ja: 新しいカードにケーブルが接続されていない
      noteEn: A missing carrier does not make an interface unknown.
      noteJa: キャリアがなくても、不明なインターフェースとは扱われません。
    - en: "`ip link set eth1 up` must be run first"
      ja: 先に `ip link set eth1 up` を実行する必要がある
      noteEn: "`ifup` activates the link itself."
      noteJa: リンクの有効化は `ifup` 自身が行います。
  explanationEn: "`ifup` and `ifdown` apply and remove a stored configuration, so they need an `iface` stanza for the interface. `ip` works directly on any device that the kernel knows."
  explanationJa: "`ifup` と `ifdown` は保存された設定を適用、解除するコマンドなので、`iface` の定義が必要です。一方 `ip` は、カーネルが認識しているデバイスを直接操作します。"
  run:
    setup: ip link add eth1 type veth peer name peer1
    script: ifup eth1
    assert: expect_match 'unknown interface eth1' "$ERR"

- id: 109.2-ifup-versus-ip-link
  area: host name, IP settings
  en: "`eth0` has a static stanza in `/etc/network/interfaces`. What does `ifup eth0` do that `ip link set eth0 up` does not?"
  ja: "`/etc/network/interfaces` に `eth0` の static の定義があります。`ifup eth0` が行い、`ip link set eth0 up` は行わないことはどれですか。"
  options:
    - en: It assigns the stored address and gateway
      ja: 保存されたアドレスとゲートウェイを設定する
      key: true
      noteEn: It reads the stanza and runs the matching `ip` commands.
      noteJa: 定義を読み込み、対応する `ip` コマンドを実行します。
    - en: It saves the current address to the file
      ja: 現在のアドレスをファイルに保存する
      noteEn: ifupdown only reads its configuration.
      noteJa: ifupdown は設定ファイルを読むだけです。
    - en: It marks the interface to start at every boot
      ja: 毎回の起動時にインターフェースが有効になるようにする
      noteEn: That takes an `auto` line in the file.
      noteJa: それにはファイルに `auto` の行が必要です。
    - en: It sets the UP flag of the interface
      ja: インターフェースの UP フラグを立てる
      noteEn: Both commands do this.
      noteJa: これはどちらのコマンドも行います。
  explanationEn: "`ip link set eth0 up` only enables the link. `ifup` also applies everything in the stanza, such as addresses, the default route and hook commands, and `ifdown` undoes it."
  explanationJa: "`ip link set eth0 up` はリンクを有効にするだけです。`ifup` はさらに、アドレス、デフォルトルート、フックのコマンドなど定義の内容をすべて適用し、`ifdown` はそれを解除します。"

- id: 109.2-ifcfg-reading
  area: host name, IP settings
  en: Which statements describe this interface configuration on CentOS 7?
  ja: CentOS 7 のこのインターフェース設定について、正しい説明はどれですか。
  listing: |
    $ cat /etc/sysconfig/network-scripts/ifcfg-eth0
    TYPE=Ethernet
    DEVICE=eth0
    BOOTPROTO=none
    ONBOOT=no
    IPADDR=10.0.5.20
    PREFIX=16
    GATEWAY=10.0.0.1
  options:
    - en: The address is assigned statically
      ja: アドレスは静的に設定される
      key: true
      noteEn: "`BOOTPROTO=none` turns DHCP off, and `IPADDR` gives the address."
      noteJa: "`BOOTPROTO=none` で DHCP を使わず、`IPADDR` のアドレスを設定します。"
    - en: The interface is not activated at boot
      ja: 起動時にはインターフェースが有効にならない
      key: true
      noteEn: "`ONBOOT=no` leaves it to be activated by hand."
      noteJa: "`ONBOOT=no` なので、手動で有効にする必要があります。"
    - en: The gateway is outside the subnet
      ja: ゲートウェイがサブネットの外にある
      noteEn: With `PREFIX=16`, both addresses are in `10.0.0.0/16`.
      noteJa: "`PREFIX=16` なので、どちらも `10.0.0.0/16` に属します。"
    - en: The address is used only if DHCP fails
      ja: アドレスは DHCP に失敗したときだけ使われる
      noteEn: DHCP is tried only with `BOOTPROTO=dhcp`.
      noteJa: DHCP を使うのは `BOOTPROTO=dhcp` の場合です。
  explanationEn: In an `ifcfg` file, `BOOTPROTO` chooses how the address is obtained and `ONBOOT` whether the interface starts at boot. RHEL 9 and later store new profiles as NetworkManager keyfiles instead.
  explanationJa: "`ifcfg` ファイルでは、`BOOTPROTO` でアドレスの取得方法を、`ONBOOT` で起動時に有効にするかを指定します。RHEL 9 以降では、新しいプロファイルは NetworkManager のキーファイル形式で保存されます。"

- id: 109.2-nsswitch-role
  area: host name, IP settings
  en: An isolated appliance must resolve host names from its local table only, and the C library must not even try DNS. In which file do you set that?
  ja: 隔離された機器で、ホスト名をローカルの対応表だけで解決し、C ライブラリが DNS を試みることもないようにします。どのファイルで設定しますか。
  options:
    - en: "`/etc/nsswitch.conf`"
      key: true
      noteEn: "The line `hosts: files` leaves DNS out."
      noteJa: "`hosts: files` と書けば DNS は使われません。"
    - en: "`/etc/resolv.conf`"
      noteEn: Even when it is empty, the resolver tries a DNS server on the local machine.
      noteJa: 空にしても、リゾルバーはローカルホストの DNS サーバーに問い合わせます。
    - en: "`/etc/hosts`"
      noteEn: This is the table itself; it cannot switch other sources off.
      noteJa: 対応表そのもので、ほかの情報源を無効にはできません。
    - en: "`/etc/networks`"
      noteEn: It gives names to network addresses.
      noteJa: ネットワークアドレスに名前を付けるファイルです。
  explanationEn: "`/etc/nsswitch.conf` lists the sources for each kind of name, such as users, groups and hosts. On the `hosts` line, `files` means `/etc/hosts` and `dns` means the servers in `/etc/resolv.conf`."
  explanationJa: "`/etc/nsswitch.conf` には、ユーザー、グループ、ホストなどの種類ごとに情報源を列挙します。`hosts` の行の `files` は `/etc/hosts`、`dns` は `/etc/resolv.conf` のサーバーを意味します。"

- id: 109.2-predictable-interface-name
  area: host name, IP settings
  en: Under systemd's predictable naming, what does the interface name `enp3s0` tell you?
  ja: systemd の予測可能なインターフェース名の規則では、`enp3s0` という名前は何を表しますか。
  options:
    - en: Ethernet, on PCI bus 3 in slot 0
      ja: PCI バス3、スロット0のイーサネット
      key: true
      noteEn: "`en` is Ethernet, `p3` the bus and `s0` the slot."
      noteJa: "`en` はイーサネット、`p3` はバス、`s0` はスロットです。"
    - en: Ethernet, the third card detected at boot
      ja: 起動時に3番目に検出されたイーサネット
      noteEn: Detection order gives the traditional names, such as `eth2`.
      noteJa: 検出順で決まるのは、`eth2` のような従来の名前です。
    - en: Ethernet, on-board port 3
      ja: オンボードの3番のイーサネット
      noteEn: An on-board index gives a name such as `eno3`.
      noteJa: オンボードの番号による名前は `eno3` のようになります。
    - en: Wireless LAN, on PCI bus 3 in slot 0
      ja: PCI バス3、スロット0の無線 LAN
      noteEn: Wireless LAN names start with `wl`, as in `wlp3s0`.
      noteJa: 無線 LAN の名前は `wlp3s0` のように `wl` で始まります。
  explanationEn: Predictable names combine the type (`en`, `wl`) with the device's location. Unlike `eth0` and `eth1`, they do not depend on the order of detection, so a stored configuration keeps applying to the same card.
  explanationJa: 予測可能な名前は、種類（`en`、`wl`）とデバイスの位置を組み合わせたものです。`eth0` や `eth1` と違って検出順に左右されないため、保存した設定が常に同じカードに適用されます。

- id: 109.2-persistent-address-methods
  area: host name, IP settings
  en: Which ways of setting an IPv4 address survive a reboot, provided that the matching network service manages the interface?
  ja: 対応するネットワークサービスがインターフェースを管理しているものとして、再起動後も IPv4 アドレスの設定が残る方法はどれですか。
  options:
    - en: Running `nmcli connection modify`
      ja: "`nmcli connection modify` を実行する"
      key: true
      noteEn: It writes the change to the profile on disk.
      noteJa: 変更をディスク上のプロファイルに書き込みます。
    - en: Editing `/etc/network/interfaces`
      ja: "`/etc/network/interfaces` を編集する"
      key: true
      noteEn: ifupdown reads this file at every boot.
      noteJa: ifupdown が起動のたびにこのファイルを読み込みます。
    - en: Running `nmcli device modify`
      ja: "`nmcli device modify` を実行する"
      noteEn: It changes the live device and leaves the profile alone.
      noteJa: 動作中のデバイスだけを変更し、プロファイルは書き換えません。
    - en: Running `ip address add` as root
      ja: root で `ip address add` を実行する
      noteEn: It changes only the state of the running kernel.
      noteJa: 実行中のカーネルの状態だけを変更します。
  explanationEn: The kernel forgets addresses and routes at shutdown. A setting persists only when it is stored in a file that a service such as NetworkManager, ifupdown or systemd-networkd applies at boot.
  explanationJa: カーネルが保持するアドレスや経路は、シャットダウンで失われます。設定が残るのは、NetworkManager、ifupdown、systemd-networkd などが起動時に適用するファイルに保存した場合だけです。

- id: 109.2-resolv-conf-overwritten
  area: NetworkManager wired and wireless
  en: A name server that you add to `/etc/resolv.conf` by hand disappears whenever the network reconnects. What is the proper way to keep it?
  ja: "`/etc/resolv.conf` に手動で追加したネームサーバーが、ネットワークに再接続するたびに消えてしまいます。設定を維持する適切な方法はどれですか。"
  listing: |
    $ cat /etc/resolv.conf
    # Generated by NetworkManager
    search example.com
    nameserver 192.168.1.1
  options:
    - en: Set it as `ipv4.dns` in the connection profile
      ja: 接続プロファイルの `ipv4.dns` に設定する
      key: true
      noteEn: NetworkManager then writes it into the file each time.
      noteJa: NetworkManager が毎回ファイルに書き出すようになります。
    - en: Remove the comment line from the file
      ja: ファイルからコメント行を削除する
      noteEn: The comment is only a notice, and the file is rewritten anyway.
      noteJa: コメントは単なる注意書きで、削除してもファイルは上書きされます。
    - en: Add its address to `/etc/nsswitch.conf`
      ja: アドレスを `/etc/nsswitch.conf` に追加する
      noteEn: That file lists kinds of sources, not server addresses.
      noteJa: 情報源の種類を書くファイルで、サーバーのアドレスは書きません。
    - en: Move the `nameserver` line to `/etc/hosts`
      ja: "`nameserver` の行を `/etc/hosts` に移す"
      noteEn: That file holds only addresses with their host names.
      noteJa: アドレスとホスト名の対応だけを書くファイルです。
  explanationEn: NetworkManager generates `/etc/resolv.conf` from its active profiles and from DHCP, so manual edits are overwritten. Store the server in the profile with `nmcli connection modify` and activate the profile again.
  explanationJa: NetworkManager は有効なプロファイルと DHCP の情報から `/etc/resolv.conf` を生成するため、手動の編集は上書きされます。`nmcli connection modify` でプロファイルにサーバーを保存し、有効化し直します。

- id: 109.2-modify-needs-activation
  area: NetworkManager wired and wireless
  en: The profile `office` is active on `eth0`. Which command puts its new address into effect?
  ja: プロファイル `office` は `eth0` で有効になっています。新しいアドレスを反映するコマンドはどれですか。
  listing: |
    # nmcli con mod office ipv4.addresses 10.0.0.30/24
    # ip -br -4 addr show eth0
    eth0    UP    10.0.0.20/24
  options:
    - en: "`nmcli con up office`"
      key: true
      noteEn: It activates the profile again with its current settings.
      noteJa: 現在の設定内容でプロファイルを有効化し直します。
    - en: "`nmcli con reload`"
      noteEn: It rereads profile files, but does not reconfigure devices.
      noteJa: プロファイルのファイルを読み直すだけで、デバイスは再設定しません。
    - en: "`nmcli con edit office`"
      noteEn: It opens the interactive profile editor.
      noteJa: 対話型のプロファイルエディターを開きます。
    - en: "`nmcli networking on`"
      noteEn: It enables networking, which is already enabled.
      noteJa: ネットワーク機能を有効にしますが、すでに有効です。
  explanationEn: "`nmcli connection modify` changes the stored profile, not the running device. Activate the profile again with `connection up`, or run `nmcli device reapply eth0`."
  explanationJa: "`nmcli connection modify` が変更するのは保存されたプロファイルで、動作中のデバイスではありません。`connection up` で有効化し直すか、`nmcli device reapply eth0` を実行します。"

- id: 109.2-device-unmanaged
  area: NetworkManager wired and wireless
  en: Which device does NetworkManager leave entirely to other tools?
  ja: NetworkManager がまったく制御せず、ほかのツールに任せているデバイスはどれですか。
  listing: |
    $ nmcli device status
    DEVICE  TYPE      STATE         CONNECTION
    enp1s0  ethernet  connected     office
    wlp4s0  wifi      disconnected  --
    enp2s0  ethernet  unavailable   --
    enp3s0  ethernet  unmanaged     --
  options:
    - en: "`enp3s0`"
      key: true
      noteEn: NetworkManager sees an unmanaged device but does not configure it.
      noteJa: unmanaged のデバイスは、認識されていても設定の対象になりません。
    - en: "`enp2s0`"
      noteEn: It is managed but not ready, typically because it has no cable.
      noteJa: 管理対象ですが、ケーブル未接続などで使用できない状態です。
    - en: "`wlp4s0`"
      noteEn: It is managed and ready, with no profile active.
      noteJa: 管理対象で使用可能ですが、有効なプロファイルがありません。
    - en: "`enp1s0`"
      noteEn: NetworkManager has activated the profile `office` on it.
      noteJa: NetworkManager がプロファイル `office` を有効にしています。
  explanationEn: "`nmcli device status` shows each interface with its state and active profile. On Debian, interfaces that are defined in `/etc/network/interfaces` are unmanaged by default, so that two tools do not compete for them."
  explanationJa: "`nmcli device status` は、各インターフェースの状態と有効なプロファイルを表示します。Debian では2つのツールが競合しないよう、`/etc/network/interfaces` に定義されたインターフェースはデフォルトで管理対象外になります。"

- id: 109.2-inactive-profile
  area: NetworkManager wired and wireless
  en: What does this output say about `lab`?
  ja: この出力から、`lab` について何がわかりますか。
  listing: |
    $ nmcli -f NAME,TYPE,DEVICE connection show
    NAME    TYPE      DEVICE
    office  ethernet  enp1s0
    lab     ethernet  --
  options:
    - en: It is saved, but not active now
      ja: 保存されているが、現在は有効でない
      key: true
      noteEn: The DEVICE column is filled only while a profile is active.
      noteJa: DEVICE 列が表示されるのは、プロファイルが有効な間だけです。
    - en: It is active on every Ethernet device
      ja: すべてのイーサネットデバイスで有効である
      noteEn: An active profile always shows the device that it runs on.
      noteJa: 有効なプロファイルには、必ず使用中のデバイスが表示されます。
    - en: It is a network card without a driver
      ja: ドライバーのないネットワークカードである
      noteEn: This list holds profiles; `nmcli device` lists the cards.
      noteJa: これはプロファイルの一覧で、カードは `nmcli device` で表示します。
    - en: It was deleted and will go at the next boot
      ja: 削除済みで、次回の起動時に消える
      noteEn: A deleted profile leaves the list at once.
      noteJa: 削除したプロファイルは、すぐに一覧から消えます。
  explanationEn: In NetworkManager a device is an interface, and a connection is a saved set of settings. Several connections may suit one device, but only one is active on it at a time.
  explanationJa: NetworkManager では、デバイスはインターフェース、接続（connection）は保存された設定の組を指します。1つのデバイスに複数の接続を用意できますが、同時に有効にできるのは1つだけです。

- id: 109.2-method-auto-with-address
  area: NetworkManager wired and wireless
  en: This profile should give the server only its fixed address, but after activation the interface has a DHCP address as well. Which setting corrects that?
  ja: このプロファイルでサーバーに固定アドレスだけを設定したいのですが、有効化すると DHCP のアドレスも付きます。これを直す設定はどれですか。
  listing: |
    $ nmcli -f ipv4.method,ipv4.addresses con show office
    ipv4.method:       auto
    ipv4.addresses:    10.0.0.20/24
  options:
    - en: "`ipv4.method manual`"
      key: true
      noteEn: Only the addresses in the profile are used.
      noteJa: プロファイルに書かれたアドレスだけを使います。
    - en: "`ipv4.method disabled`"
      noteEn: This turns IPv4 off for the profile.
      noteJa: プロファイルの IPv4 自体を無効にします。
    - en: "`ipv4.may-fail no`"
      noteEn: This makes activation fail unless IPv4 is configured.
      noteJa: IPv4 を設定できないときに、有効化を失敗させる設定です。
    - en: "`ipv4.never-default yes`"
      noteEn: This only keeps the profile from providing the default route.
      noteJa: デフォルトルートに使われないようにするだけです。
  explanationEn: With `ipv4.method auto`, NetworkManager runs DHCP and adds any `ipv4.addresses` on top. A purely static profile needs the method `manual` and at least one address.
  explanationJa: "`ipv4.method auto` では DHCP が動作し、`ipv4.addresses` のアドレスはそれに追加されます。固定アドレスだけにするには、方式を `manual` にし、アドレスを1つ以上指定します。"

- id: 109.2-append-dns-server
  area: NetworkManager wired and wireless
  en: The profile `lan` already lists one DNS server. Which command adds `10.0.0.54` and keeps the existing one?
  ja: プロファイル `lan` には DNS サーバーが1つ設定されています。それを残したまま `10.0.0.54` を追加するコマンドはどれですか。
  options:
    - en: "`nmcli con mod lan +ipv4.dns 10.0.0.54`"
      key: true
      noteEn: A plus sign before the property appends the value.
      noteJa: プロパティの前のプラス記号で値を追加します。
    - en: "`nmcli con mod lan ipv4.dns 10.0.0.54`"
      noteEn: Without a sign, the value replaces the whole list.
      noteJa: 記号がない場合は、リスト全体を置き換えます。
    - en: "`nmcli con add lan ipv4.dns 10.0.0.54`"
      noteEn: "`add` creates a new profile and needs a type."
      noteJa: "`add` は新しいプロファイルを作るサブコマンドで、タイプの指定が必要です。"
    - en: "`nmcli con mod lan -ipv4.dns 10.0.0.54`"
      noteEn: A minus sign removes the value from the list.
      noteJa: マイナス記号はリストから値を削除します。
  explanationEn: Properties such as `ipv4.dns`, `ipv4.addresses` and `ipv4.routes` hold lists. Prefix the property with `+` to append or `-` to remove; the bare name replaces everything.
  explanationJa: "`ipv4.dns`、`ipv4.addresses`、`ipv4.routes` などは複数の値を持つプロパティです。名前の前に `+` を付けると追加、`-` を付けると削除になり、何も付けないと全体を置き換えます。"

- id: 109.2-ignore-dhcp-dns
  area: NetworkManager wired and wireless
  en: An IPv4-only workstation must keep getting its address by DHCP, but use `10.0.0.53` as its only DNS server instead of the ones that DHCP offers. Which profile settings do you need?
  ja: IPv4 だけを使うワークステーションで、アドレスは引き続き DHCP で取得し、DNS サーバーは DHCP が配布するものではなく `10.0.0.53` だけを使います。必要なプロファイルの設定はどれですか。
  options:
    - en: "`ipv4.dns 10.0.0.53`"
      key: true
      noteEn: It adds the server to the profile.
      noteJa: プロファイルに DNS サーバーを設定します。
    - en: "`ipv4.ignore-auto-dns yes`"
      key: true
      noteEn: It discards the DNS settings that arrive by DHCP.
      noteJa: DHCP で受け取った DNS の設定を無視します。
    - en: "`ipv4.method manual`"
      noteEn: It stops DHCP altogether, for the address too.
      noteJa: アドレスの取得も含め、DHCP を使わなくなります。
    - en: "`ipv4.dns-search 10.0.0.53`"
      noteEn: This property takes search domains, not servers.
      noteJa: 検索ドメインを指定するプロパティで、サーバーは指定しません。
  explanationEn: Servers in `ipv4.dns` are used in addition to those from DHCP. `ipv4.ignore-auto-dns` drops the automatic ones while the method stays `auto`.
  explanationJa: "`ipv4.dns` のサーバーは、DHCP で得たサーバーと併用されます。`ipv4.ignore-auto-dns` を使うと、方式を `auto` にしたまま自動取得の DNS 設定だけを無視できます。"

- id: 109.2-create-ethernet-profile
  area: NetworkManager wired and wireless
  en: Which command creates a wired profile named `lab` for the interface `eth1`?
  ja: インターフェース `eth1` 用に、`lab` という名前の有線プロファイルを作成するコマンドはどれですか。
  options:
    - en: "`nmcli con add type ethernet con-name lab ifname eth1`"
      key: true
      noteEn: "`con-name` names the profile and `ifname` the interface."
      noteJa: "`con-name` がプロファイル名、`ifname` がインターフェース名です。"
    - en: "`nmcli con add type ethernet con-name eth1 ifname lab`"
      noteEn: This makes a profile `eth1` for an interface called `lab`.
      noteJa: "`lab` というインターフェース用のプロファイル `eth1` ができます。"
    - en: "`nmcli dev add type ethernet con-name lab ifname eth1`"
      noteEn: The `device` object has no `add` command.
      noteJa: "`device` オブジェクトに `add` はありません。"
    - en: "`nmcli con up lab ifname eth1`"
      noteEn: This activates a profile that must already exist.
      noteJa: 既存のプロファイルを有効化するコマンドです。
  explanationEn: Profiles are created with `nmcli connection add` and a `type`. Without address settings the new profile uses DHCP, and it connects automatically by default.
  explanationJa: プロファイルは `nmcli connection add` に `type` を指定して作成します。アドレスを指定しなければ DHCP を使い、デフォルトで自動接続されます。

- id: 109.2-keyfile-edited-by-hand
  area: NetworkManager wired and wireless
  en: You edited a profile under `/etc/NetworkManager/system-connections/` with a text editor, but `nmcli` still shows the old values. Which command makes NetworkManager read the file?
  ja: "`/etc/NetworkManager/system-connections/` のプロファイルをエディターで編集しましたが、`nmcli` には古い値が表示されます。NetworkManager にファイルを読み込ませるコマンドはどれですか。"
  options:
    - en: "`nmcli connection reload`"
      key: true
      noteEn: It rereads all profile files from disk.
      noteJa: すべてのプロファイルをディスクから読み直します。
    - en: "`nmcli general reload`"
      noteEn: It rereads `NetworkManager.conf` and refreshes DNS, but not profiles.
      noteJa: "`NetworkManager.conf` や DNS 設定を読み直しますが、プロファイルは対象外です。"
    - en: "`networkctl reload`"
      noteEn: It rereads the files of systemd-networkd.
      noteJa: systemd-networkd の設定ファイルを読み直します。
    - en: "`nmcli device monitor`"
      noteEn: It prints a line whenever a device changes state.
      noteJa: デバイスの状態が変わるたびに表示するコマンドです。
  explanationEn: NetworkManager does not watch its profile files, so tell it about manual edits with `nmcli connection reload`. An active connection must then be activated again to use the new values.
  explanationJa: NetworkManager はプロファイルのファイルを監視しないため、手動で編集したら `nmcli connection reload` で知らせます。使用中の接続に新しい値を反映するには、その後で有効化し直します。

- id: 109.2-keyfile-no-autoconnect
  area: NetworkManager wired and wireless
  en: This is the only NetworkManager profile for `eth1`, and the cable is plugged in. What is the state of `eth1` after a reboot?
  ja: これは `eth1` 用の唯一の NetworkManager プロファイルで、ケーブルは接続されています。再起動後の `eth1` はどうなりますか。
  listing: |
    [connection]
    id=backup
    type=ethernet
    interface-name=eth1
    autoconnect=false

    [ipv4]
    method=manual
    address1=10.9.0.5/24
  options:
    - en: It has no IPv4 address until `backup` is activated
      ja: "`backup` を有効化するまで IPv4 アドレスは付かない"
      key: true
      noteEn: The profile waits for `nmcli connection up backup`.
      noteJa: "`nmcli connection up backup` を実行するまで使われません。"
    - en: It is connected with the address `10.9.0.5`
      ja: アドレス `10.9.0.5` で接続される
      noteEn: That would happen without the `autoconnect=false` line.
      noteJa: "`autoconnect=false` の行がなければ、このようになります。"
    - en: It is connected with an address from DHCP
      ja: DHCP で取得したアドレスで接続される
      noteEn: That needs an active profile with `method=auto`.
      noteJa: "`method=auto` のプロファイルが有効になっている必要があります。"
    - en: It is renamed to `backup` and left down
      ja: 名前が `backup` に変わり、停止したままになる
      noteEn: "`id` names the profile, not the interface."
      noteJa: "`id` はプロファイルの名前で、インターフェース名ではありません。"
  explanationEn: "`autoconnect` decides whether NetworkManager activates a profile by itself, and it is on by default. `method=manual` is unrelated to that; it only means static addressing."
  explanationJa: "`autoconnect` は、NetworkManager がプロファイルを自動で有効化するかどうかを決める設定で、デフォルトは有効です。`method=manual` はこれとは関係なく、アドレスを静的に設定するという意味です。"

- id: 109.2-wifi-list-reading
  area: NetworkManager wired and wireless
  en: Which statements does this output support?
  ja: この出力から読み取れることはどれですか。
  listing: |
    $ nmcli -f IN-USE,SSID,CHAN,SIGNAL,SECURITY dev wifi
    IN-USE  SSID    CHAN  SIGNAL  SECURITY
            Guest   1     92      --
    *       Office  36    74      WPA2
            Lab     11    40      WPA2
  options:
    - en: The host is connected to `Office`
      ja: ホストは `Office` に接続している
      key: true
      noteEn: The asterisk marks the access point in use.
      noteJa: アスタリスクは使用中のアクセスポイントを示します。
    - en: "`Guest` uses no Wi-Fi encryption"
      ja: "`Guest` は Wi-Fi の暗号化を使っていない"
      key: true
      noteEn: An empty SECURITY column means an open network.
      noteJa: SECURITY 列が空なのはオープンなネットワークです。
    - en: "`Lab` has the strongest signal"
      ja: 電波が最も強いのは `Lab` である
      noteEn: SIGNAL runs from 0 to 100, and higher is stronger.
      noteJa: SIGNAL は0〜100で、大きいほど強い電波です。
    - en: Each network has a saved profile
      ja: どのネットワークにも保存済みのプロファイルがある
      noteEn: These are scan results; `nmcli connection show` lists profiles.
      noteJa: これはスキャン結果で、プロファイルは `nmcli connection show` で確認します。
  explanationEn: "`nmcli device wifi list` shows the access points in range, whether or not you have ever joined them. The SSID in this list is the name to pass to `nmcli device wifi connect`."
  explanationJa: "`nmcli device wifi list` は、接続したことがあるかどうかに関係なく、電波の届くアクセスポイントを表示します。この一覧の SSID を `nmcli device wifi connect` に指定します。"

- id: 109.2-wifi-radio-disabled
  area: NetworkManager wired and wireless
  en: A laptop finds no wireless networks. Given this output, which command is needed first?
  ja: ノート PC で無線ネットワークが1つも見つかりません。この出力の場合、最初に必要なコマンドはどれですか。
  listing: |
    $ nmcli radio
    WIFI-HW  WIFI      WWAN-HW  WWAN
    enabled  disabled  enabled  enabled
  options:
    - en: "`nmcli radio wifi on`"
      key: true
      noteEn: It lifts the software block shown in the WIFI column.
      noteJa: WIFI 列に示されているソフトウェア側の無効化を解除します。
    - en: "`nmcli device wifi rescan`"
      noteEn: It requests a scan, which cannot run while the radio is off.
      noteJa: スキャンを要求しますが、無線が無効の間は実行できません。
    - en: "`nmcli device connect wlan0`"
      noteEn: The device is unavailable while the radio is off.
      noteJa: 無線が無効の間、デバイスは使用できません。
    - en: "`nmcli networking connectivity`"
      noteEn: It only reports whether the Internet is reachable.
      noteJa: インターネットへの接続状態を表示するだけです。
  explanationEn: WIFI-HW reflects the hardware switch, and WIFI the software switch that `nmcli radio wifi` controls. Both must be enabled before the device can scan or connect. WWAN is mobile broadband.
  explanationJa: WIFI-HW はハードウェアスイッチ、WIFI は `nmcli radio wifi` で操作するソフトウェアスイッチの状態です。スキャンや接続には両方が有効である必要があります。WWAN はモバイルブロードバンドです。

- id: 109.2-wifi-connect-saves-profile
  area: NetworkManager wired and wireless
  en: Root joins a new network with `nmcli device wifi connect Office password tr41nride`. With default settings, what happens after a reboot within range of that network?
  ja: root が `nmcli device wifi connect Office password tr41nride` で新しいネットワークに接続しました。デフォルトの設定のまま、電波の届く場所で再起動するとどうなりますか。
  options:
    - en: The host reconnects by itself from a saved profile
      ja: 保存されたプロファイルを使って自動的に再接続する
      key: true
      noteEn: The command created a profile that holds the SSID and the key.
      noteJa: このコマンドで、SSID とキーを含むプロファイルが作成されています。
    - en: The host asks for the password again
      ja: パスワードの再入力を求められる
      noteEn: The key is stored in the profile, which only root can read.
      noteJa: キーは、root だけが読めるプロファイルに保存されます。
    - en: The host has forgotten the network
      ja: ネットワークの設定は消えている
      noteEn: The profile is written to disk and stays until it is deleted.
      noteJa: プロファイルはディスクに保存され、削除するまで残ります。
    - en: The host waits for `nmcli connection up`
      ja: "`nmcli connection up` の実行を待つ"
      noteEn: That happens only when `connection.autoconnect` is turned off.
      noteJa: そうなるのは `connection.autoconnect` を無効にした場合だけです。
  explanationEn: "`nmcli device wifi connect` creates a persistent profile, named after the SSID, and activates it. New profiles connect automatically, so the command is needed only once for a network."
  explanationJa: "`nmcli device wifi connect` は、SSID と同じ名前の永続的なプロファイルを作成して有効化します。新しいプロファイルは自動接続されるため、このコマンドが必要なのはネットワークごとに最初の1回だけです。"

- id: 109.2-connectivity-portal
  area: NetworkManager wired and wireless
  en: A laptop has joined a hotel's Wi-Fi, but every web request is redirected to a sign-in page. With connectivity checking enabled, what does `nmcli networking connectivity` report?
  ja: ノート PC がホテルの Wi-Fi に接続しましたが、Web へのアクセスはすべてサインインページに転送されます。接続性チェックが有効な場合、`nmcli networking connectivity` は何を表示しますか。
  options:
    - en: "`portal`"
      key: true
      noteEn: A captive portal intercepts the traffic.
      noteJa: キャプティブポータルが通信を横取りしている状態です。
    - en: "`limited`"
      noteEn: The host is on a network with no Internet access, and no portal was found.
      noteJa: ネットワークには接続済みですが、インターネットに届かず、ポータルも検出されない状態です。
    - en: "`none`"
      noteEn: The host is not connected to any network.
      noteJa: どのネットワークにも接続していない状態です。
    - en: "`full`"
      noteEn: The host can reach the Internet.
      noteJa: インターネットに到達できる状態です。
  explanationEn: NetworkManager fetches a known web address to judge connectivity, and reports `none`, `portal`, `limited`, `full` or `unknown`. A redirected answer means a captive portal.
  explanationJa: NetworkManager は所定の URL にアクセスして接続性を判定し、`none`、`portal`、`limited`、`full`、`unknown` のいずれかを表示します。応答が転送された場合は、キャプティブポータルと判断します。

- id: 109.2-networkd-match-glob
  area: systemd-networkd (awareness)
  en: systemd-networkd is running, and this is its only configuration file. What does the file do?
  ja: systemd-networkd が動作しており、設定ファイルはこれだけです。このファイルは何を行いますか。
  listing: |
    # /etc/systemd/network/20-wired.network
    [Match]
    Name=en*

    [Network]
    DHCP=yes
  options:
    - en: It runs a DHCP client on each interface named `en…`
      ja: "`en` で始まる各インターフェースで DHCP クライアントを動かす"
      key: true
      noteEn: "`Name=` takes shell-style patterns, and `DHCP=` enables the client."
      noteJa: "`Name=` にはシェル形式のパターンを書け、`DHCP=` はクライアントを有効にします。"
    - en: It runs a DHCP server on each interface named `en…`
      ja: "`en` で始まる各インターフェースで DHCP サーバーを動かす"
      noteEn: A server is enabled with `DHCPServer=yes`.
      noteJa: サーバーを有効にするのは `DHCPServer=yes` です。
    - en: It runs a DHCP client on the interface `wired`
      ja: インターフェース `wired` で DHCP クライアントを動かす
      noteEn: The file name only decides the order in which files are tried.
      noteJa: ファイル名は、ファイルを評価する順序を決めるだけです。
    - en: It renames each interface that uses DHCP to `en…`
      ja: DHCP を使うインターフェースを `en` で始まる名前に変える
      noteEn: Interfaces are renamed by `.link` files.
      noteJa: インターフェース名の変更は `.link` ファイルで行います。
  explanationEn: In a `.network` file, `[Match]` selects the interfaces and `[Network]` says how to configure them. A static setup has `Address=`, `Gateway=` and `DNS=` in place of `DHCP=`.
  explanationJa: "`.network` ファイルでは、`[Match]` で対象のインターフェースを選び、`[Network]` に設定内容を書きます。静的に設定する場合は、`DHCP=` の代わりに `Address=`、`Gateway=`、`DNS=` を使います。"

- id: 109.2-networkd-file-location
  area: systemd-networkd (awareness)
  en: A minimal server uses systemd-networkd. Which file could hold the static IP address of its network card?
  ja: 最小構成のサーバーで systemd-networkd を使っています。ネットワークカードの固定 IP アドレスを記述できるファイルはどれですか。
  options:
    - en: "`/etc/systemd/network/10-lan.network`"
      key: true
      noteEn: A `.network` file sets addresses and routes.
      noteJa: "`.network` ファイルはアドレスや経路を設定します。"
    - en: "`/etc/systemd/network/10-lan.netdev`"
      noteEn: A `.netdev` file creates a virtual device, such as a bridge.
      noteJa: "`.netdev` ファイルはブリッジなどの仮想デバイスを作成します。"
    - en: "`/etc/systemd/network/10-lan.link`"
      noteEn: A `.link` file sets link properties, such as the name or the MTU.
      noteJa: "`.link` ファイルは名前や MTU などリンクの属性を設定します。"
    - en: "`/etc/systemd/system/10-lan.network`"
      noteEn: That directory holds units, and systemd-networkd does not read it.
      noteJa: ユニット用のディレクトリで、systemd-networkd は読み込みません。
  explanationEn: The administrator's files for systemd-networkd go in `/etc/systemd/network/`, and IP settings need the suffix `.network`. Files are sorted by name, and the first one that matches an interface is applied.
  explanationJa: 管理者が作る systemd-networkd の設定は `/etc/systemd/network/` に置き、IP の設定には拡張子 `.network` を使います。ファイルは名前順に評価され、インターフェースに最初に一致したものが適用されます。

- id: 109.2-networkctl-output
  area: systemd-networkd (awareness)
  en: On an unfamiliar server, you need to change the address of `ens3` permanently. Judging by this output, which service's configuration do you edit?
  ja: 初めて扱うサーバーで、`ens3` のアドレスを永続的に変更します。この出力から判断して、どのサービスの設定を編集しますか。
  listing: |
    $ networkctl list
    IDX LINK TYPE     OPERATIONAL SETUP
      1 lo   loopback carrier     unmanaged
      2 ens3 ether    routable    configured

    2 links listed.
  options:
    - en: systemd-networkd
      key: true
      noteEn: The SETUP value `configured` means that it set the link up.
      noteJa: SETUP 列の `configured` は、このサービスが設定したことを示します。
    - en: NetworkManager
      noteEn: Its links would appear as `unmanaged` here.
      noteJa: NetworkManager が管理するリンクは、ここでは `unmanaged` と表示されます。
    - en: systemd-resolved
      noteEn: It resolves names and assigns no addresses.
      noteJa: 名前解決のサービスで、アドレスは設定しません。
    - en: ifupdown
      noteEn: Links that `ifup` configured are `unmanaged` to `networkctl`.
      noteJa: "`ifup` で設定したリンクは、`networkctl` では `unmanaged` になります。"
  explanationEn: "`networkctl` is the client of systemd-networkd, as `nmcli` is of NetworkManager. It lists every link, and shows `configured` only for those that matched a `.network` file. On Ubuntu, Netplan generates those files."
  explanationJa: NetworkManager に対する `nmcli` と同様に、`networkctl` は systemd-networkd の操作コマンドです。すべてのリンクを表示しますが、`configured` になるのは `.network` ファイルに一致したものだけです。Ubuntu では、このファイルを Netplan が生成します。
