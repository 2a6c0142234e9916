ideas:
  - en: Whatever `ip` or `hostname` sets is lost at reboot. A setting persists only in a file that a service applies at boot, and each interface should be managed by one service, whether NetworkManager, ifupdown or systemd-networkd.
    ja: "`ip` や `hostname` で行った設定は、再起動で失われます。永続化するには、サービスが起動時に適用するファイルに保存します。1つのインターフェースは、NetworkManager、ifupdown、systemd-networkd のいずれか1つで管理します。"
  - en: Four files deal with names. `/etc/hostname` names this machine, `/etc/hosts` maps addresses to names, `/etc/resolv.conf` lists the DNS servers, and `/etc/nsswitch.conf` sets which sources are asked in which order.
    ja: 名前に関するファイルは4つあります。`/etc/hostname` は自ホストの名前、`/etc/hosts` はアドレスと名前の対応、`/etc/resolv.conf` は DNS サーバー、`/etc/nsswitch.conf` は参照する情報源とその順序を指定します。
  - en: NetworkManager separates devices (interfaces) from connections (saved profiles). `nmcli` takes an object, such as `general`, `networking`, `radio`, `connection` or `device`, and then a command. Both may be abbreviated.
    ja: NetworkManager は、デバイス（インターフェース）と接続（保存されたプロファイル）を区別します。`nmcli` には `general`、`networking`、`radio`、`connection`、`device` などのオブジェクトとサブコマンドを指定し、どちらも省略形で書けます。
  - en: "`ifup` and `ifdown` apply a stored configuration, from `/etc/network/interfaces` on Debian or from `ifcfg` files on older Red Hat systems. systemd-networkd reads `.network` files, in which `[Match]` picks the interfaces and `[Network]` configures them."
    ja: "`ifup` と `ifdown` は、Debian では `/etc/network/interfaces`、古い Red Hat 系では `ifcfg` ファイルに保存された設定を使います。systemd-networkd は `.network` ファイルを読み、`[Match]` で選んだインターフェースに `[Network]` の設定を適用します。"
table:
  - code: hostnamectl set-hostname NAME
    en: Set the host name now and for later boots
    ja: ホスト名を即時かつ永続的に設定する
  - code: nmcli device status
    en: List interfaces and their states
    ja: インターフェースと状態を一覧表示する
  - code: nmcli connection show
    en: List profiles
    ja: プロファイルを一覧表示する
  - code: nmcli con add type ethernet con-name NAME ifname IF
    en: Create a wired profile
    ja: 有線のプロファイルを作成する
  - code: nmcli con mod NAME PROPERTY VALUE
    en: Change `ipv4.method`, `ipv4.addresses`, `ipv4.gateway` or `ipv4.dns`
    ja: "`ipv4.method`、`ipv4.addresses`、`ipv4.gateway`、`ipv4.dns` などを変更する"
  - code: nmcli con up|down|delete NAME
    en: Activate, deactivate or remove a profile
    ja: プロファイルを有効化、無効化、削除する
  - code: nmcli device wifi list
    en: Show access points in range
    ja: 周囲のアクセスポイントを表示する
  - code: nmcli device wifi connect SSID password KEY
    en: Join a wireless network and save a profile
    ja: 無線ネットワークに接続し、プロファイルを保存する
  - code: nmcli radio wifi on|off
    en: Switch Wi-Fi on or off
    ja: Wi-Fi の有効と無効を切り替える
  - code: ifup IF, ifdown IF
    en: Apply or remove an interface's stored configuration
    ja: 保存されたインターフェースの設定を適用、解除する
  - code: iface eth0 inet static|dhcp
    en: Start a stanza in `/etc/network/interfaces`
    ja: "`/etc/network/interfaces` の定義の先頭行"
  - code: /etc/NetworkManager/system-connections/
    en: NetworkManager's profiles
    ja: NetworkManager のプロファイル
  - code: /etc/systemd/network/
    en: Files for systemd-networkd; check the result with `networkctl`
    ja: systemd-networkd の設定（状態は `networkctl` で確認）
traps:
  - en: "`nmcli connection modify` only saves. The change applies after `nmcli connection up`."
    ja: "`nmcli connection modify` は保存するだけです。反映するには `nmcli connection up` を実行します。"
  - en: NetworkManager overwrites manual edits to `/etc/resolv.conf`. Put DNS servers in the profile.
    ja: "`/etc/resolv.conf` を手動で編集しても、NetworkManager に上書きされます。DNS サーバーはプロファイルに設定します。"
  - en: Renaming a host does not update `/etc/hosts`.
    ja: ホスト名を変更しても、`/etc/hosts` は更新されません。
  - en: Starting at boot is `auto eth0` in ifupdown, `ONBOOT=yes` in `ifcfg` files and `connection.autoconnect` in NetworkManager. `ipv4.method auto` means DHCP.
    ja: 起動時の有効化は、ifupdown では `auto eth0`、`ifcfg` ファイルでは `ONBOOT=yes`、NetworkManager では `connection.autoconnect` です。`ipv4.method auto` は DHCP を意味します。
