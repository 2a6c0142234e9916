- id: 109.2-hostnamectl-set-name
  area: host name, IP settings
  command: hostnamectl
  en: With systemd's tool, change the host name to `web01` so that it survives a reboot.
  ja: systemd のコマンドで、再起動後も維持されるようにホスト名を `web01` に変更してください。
  answers:
    - hostnamectl set-hostname «quote?:web01»
    - hostnamectl hostname «quote?:web01»
  also:
    - hostnamectl «set-hostname¦hostname» «opts:--static¦«quote?:web01»»
    - hostnamectl --static «set-hostname¦hostname» «quote?:web01»
    - hostnamectl «set-hostname¦hostname» «any:--static¦--transient» web01
    - hostnamectl «any:--static¦--transient» «set-hostname¦hostname» web01
  sudo: true
  explanationEn: "`hostnamectl set-hostname` changes the running name and writes `/etc/hostname`. Since systemd 249 the verb can be shortened to `hostname`."
  explanationJa: "`hostnamectl set-hostname` は実行中のホスト名を変更し、`/etc/hostname` にも書き込みます。systemd 249 以降では、サブコマンドを `hostname` とも書けます。"

- id: 109.2-hostnamectl-status
  area: host name, IP settings
  command: hostnamectl
  en: With one systemd command, show the static host name together with the machine ID, operating system and kernel.
  ja: systemd のコマンド1つで、静的ホスト名をマシン ID、OS、カーネルの情報と一緒に表示してください。
  answers:
    - hostnamectl «¦status»
  sudo: true
  explanationEn: "`hostnamectl` (host name control) runs `status` when no verb is given. It adds the pretty and transient names when they differ from the static one."
  explanationJa: "`hostnamectl`（host name control）は、サブコマンドを省略すると `status` を実行します。pretty や transient のホスト名は、静的ホスト名と異なる場合に表示されます。"

- id: 109.2-ifup-one-interface
  area: host name, IP settings
  command: ifup
  en: Activate `eth0` with the settings stored for it in `/etc/network/interfaces`.
  ja: "`/etc/network/interfaces` に保存されている設定で `eth0` を有効にしてください。"
  answers:
    - ifup «¦-v¦--verbose» eth0
  also:
    - ifup «opts:«-v,--verbose¦-f,--force»¦eth0»
    - ifup «opts:-i,--interfaces=/etc/network/interfaces¦eth0»
    - «/usr¦»/sbin/ifup eth0
  sudo: true
  explanationEn: "`ifup` (interface up) reads the interface's stanza, enables the link and applies its addresses and routes."
  explanationJa: "`ifup`（interface up）はインターフェースの定義を読み込み、リンクを有効にしてアドレスと経路を設定します。"
  run:
    setup: source /fixtures/interfaces.sh
    assert: |
      expect_match '192\.168\.1\.10/24' <(ip addr show eth0)
      expect_no_match 'inet ' <(ip addr show eth1)

- id: 109.2-ifdown-one-interface
  area: host name, IP settings
  command: ifdown
  en: On a Debian server that uses `/etc/network/interfaces`, deconfigure and stop `eth1` with the tool that reads that file.
  ja: "`/etc/network/interfaces` を使う Debian サーバーで、このファイルを読むコマンドを使って `eth1` の設定を解除し、停止してください。"
  answers:
    - ifdown «¦-v¦--verbose¦--force» eth1
  also:
    - ifdown «opts:«-v,--verbose¦-f,--force»¦eth1»
    - ifdown «opts:-i,--interfaces=/etc/network/interfaces¦eth1»
    - «/usr¦»/sbin/ifdown eth1
  sudo: true
  explanationEn: "`ifdown` (interface down) removes what `ifup` configured and disables the link. Run it before you edit the stanza, since it uses the file to know what to undo."
  explanationJa: "`ifdown`（interface down）は `ifup` が行った設定を解除し、リンクを無効にします。解除する内容をファイルから判断するため、定義を編集する前に実行します。"
  run:
    setup: |
      source /fixtures/interfaces.sh
      ifup eth0 eth1
    assert: |
      expect_no_match 'inet ' <(ip addr show eth1)
      expect_equal "$(ifquery --state)" eth0=eth0

- id: 109.2-ifup-all-auto
  area: host name, IP settings
  command: ifup
  en: Bring up every interface that is marked `auto` in `/etc/network/interfaces`, without going through a service.
  ja: サービスを経由せずに、`/etc/network/interfaces` で `auto` が指定されたインターフェースをすべて有効にしてください。
  answers:
    - ifup «-a¦--all»
  also:
    - ifup «opts:-a,--all¦«-v,--verbose¦-f,--force»»
    - ifup «any:-a¦«-i /etc/network/interfaces¦--allow=auto¦--allow auto»»
    - «/usr¦»/sbin/ifup «-a¦--all»
  sudo: true
  explanationEn: "`-a` (all) makes `ifup` process every interface on an `auto` line. Debian's networking service runs this at boot."
  explanationJa: "`-a`（all）を付けると、`ifup` は `auto` の行にあるすべてのインターフェースを処理します。Debian の networking サービスも起動時にこれを実行します。"
  run:
    setup: source /fixtures/interfaces.sh
    assert: |
      expect_match '192\.168\.1\.10/24' <(ip addr show eth0)
      expect_match '10\.9\.0\.5/24' <(ip addr show eth1)

- id: 109.2-nmcli-list-profiles
  area: NetworkManager wired and wireless
  command: nmcli
  en: List all of NetworkManager's saved profiles, active or not, with its command-line client.
  ja: NetworkManager のコマンドラインツールで、保存されているプロファイルを、有効かどうかに関係なくすべて一覧表示してください。
  answers:
    - nmcli «connection¦con¦conn¦c» «show¦¦s¦sh»
  also:
    - nmcli «co¦connect» «¦show¦s¦sh»
    - nmcli «-p¦--pretty¦-t¦--terse» «connection¦con¦c» «¦show¦s»
  sudo: true
  explanationEn: The `connection` object stands for profiles, and `show` is its default command. Words may be abbreviated, down to `nmcli c`.
  explanationJa: "`connection` オブジェクトはプロファイルを表し、`show` はそのデフォルトの動作です。各語は省略でき、`nmcli c` とも書けます。"

- id: 109.2-nmcli-device-status
  area: NetworkManager wired and wireless
  command: nmcli
  en: Show NetworkManager's table of network interfaces, one line each with its type, state and active profile.
  ja: NetworkManager が認識しているインターフェースの種類、状態、有効なプロファイルを、1行ずつの表で表示してください。
  answers:
    - nmcli «device¦dev¦d» «status¦¦s¦st¦stat»
  also:
    - nmcli «-p¦--pretty¦-f DEVICE,TYPE,STATE,CONNECTION» «device¦dev¦d» «¦status¦s»
  sudo: true
  explanationEn: The `device` object stands for interfaces, and `status`, its default command, prints the summary table. `device show` prints the details, addresses included.
  explanationJa: "`device` オブジェクトはインターフェースを表し、デフォルトの動作である `status` は一覧表を表示します。アドレスなどの詳細は `device show` で表示します。"

- id: 109.2-nmcli-activate-profile
  area: NetworkManager wired and wireless
  command: nmcli
  en: Activate the saved profile `office` with NetworkManager's command-line client.
  ja: NetworkManager のコマンドラインツールで、保存済みのプロファイル `office` を有効化してください。
  answers:
    - nmcli «connection¦con¦conn¦c» «up¦u» «¦id» «quote?:office»
  sudo: true
  explanationEn: "`connection up` applies a profile to a suitable device, and `connection down` deactivates it. Both take the profile's name, not the interface's."
  explanationJa: "`connection up` はプロファイルを適切なデバイスに適用し、`connection down` は無効化します。どちらもインターフェース名ではなくプロファイル名を指定します。"

- id: 109.2-nmcli-set-gateway
  area: NetworkManager wired and wireless
  command: nmcli
  en: Store `10.0.0.1` as the IPv4 default gateway in the existing NetworkManager profile `lan`. Do not activate it yet.
  ja: NetworkManager の既存のプロファイル `lan` に、IPv4 のデフォルトゲートウェイとして `10.0.0.1` を保存してください。有効化はまだ行いません。
  answers:
    - nmcli «connection¦con¦conn¦c» «modify¦mod¦m» «¦id» lan ipv4.gateway 10.0.0.1
  also:
    - nmcli «connection¦con¦conn¦c» «modify¦mod¦m» «¦id» lan gw4 10.0.0.1
    - nmcli «connection modify¦con modify¦con mod¦c mod¦c m» «quote?:lan» ipv4.gateway «quote?:10.0.0.1»
    - nmcli «connection modify¦con mod» id «lan¦"lan"» ipv4.gateway «10.0.0.1¦"10.0.0.1"»
    - nmcli «connection modify¦con mod» id «lan¦'lan'» ipv4.gateway «10.0.0.1¦'10.0.0.1'»
  sudo: true
  explanationEn: "`connection modify` takes the profile, then pairs of property and value. `ipv4.gateway` goes with `ipv4.addresses` and `ipv4.method manual` in a static setup."
  explanationJa: "`connection modify` には、プロファイル名に続けてプロパティと値の組を指定します。固定アドレスの設定では、`ipv4.gateway` を `ipv4.addresses` や `ipv4.method manual` と組み合わせます。"

- id: 109.2-nmcli-delete-profile
  area: NetworkManager wired and wireless
  command: nmcli
  en: Make NetworkManager forget the profile `hotel` for good, using its command-line client.
  ja: NetworkManager のコマンドラインツールで、プロファイル `hotel` を完全に消去してください。
  answers:
    - nmcli «connection¦con¦conn¦c» «delete¦del» «¦id» «quote?:hotel»
  sudo: true
  explanationEn: "`connection delete` removes the profile and its file, stored passwords included. `connection down` would only deactivate it."
  explanationJa: "`connection delete` は、保存されたパスワードも含めてプロファイルとそのファイルを削除します。`connection down` は無効化するだけです。"

- id: 109.2-nmcli-wifi-list
  area: NetworkManager wired and wireless
  command: nmcli
  en: Ask NetworkManager which wireless access points are in range.
  ja: NetworkManager で、電波の届く無線アクセスポイントを一覧表示してください。
  answers:
    - nmcli «device¦dev¦d» «wifi¦w» «list¦¦l»
  also:
    - nmcli «device¦dev¦d» «wifi¦w» «list¦l» --rescan «yes¦auto»
    - nmcli «-p¦--pretty¦-f ALL¦-f all» «device¦dev¦d» wifi «¦list»
  sudo: true
  explanationEn: "`device wifi list` prints each access point with its SSID, channel, signal and security. `list` is the default and may be left out."
  explanationJa: "`device wifi list` は、各アクセスポイントの SSID、チャネル、電波強度、セキュリティを表示します。`list` はデフォルトの動作なので省略できます。"

- id: 109.2-nmcli-wifi-connect
  area: NetworkManager wired and wireless
  command: nmcli
  en: With one NetworkManager command, join the wireless network `Cafe` for the first time, giving its passphrase `espresso` on the command line.
  ja: NetworkManager のコマンド1つで、無線ネットワーク `Cafe` に初めて接続してください。パスフレーズ `espresso` はコマンドラインで指定します。
  answers:
    - nmcli «device¦dev¦d» wifi «connect¦con¦c» «quote?:Cafe» password «quote?:espresso»
  also:
    - nmcli «device¦dev¦d» w «connect¦con¦c» Cafe password espresso
    - nmcli «device¦dev¦d» wifi conn Cafe password espresso
    - nmcli d w «connect¦c» «"Cafe" password "espresso"¦'Cafe' password 'espresso'»
  sudo: true
  explanationEn: "`device wifi connect` takes the SSID, and `password` the passphrase. It saves a profile and activates it. `nmcli --ask` prompts instead, which keeps the passphrase out of the shell history."
  explanationJa: "`device wifi connect` に SSID を、`password` にパスフレーズを指定すると、プロファイルが保存されて有効になります。`nmcli --ask` で対話的に入力すれば、シェルの履歴に残りません。"

- id: 109.2-nmcli-radio-off
  area: NetworkManager wired and wireless
  command: nmcli
  en: With NetworkManager's client, switch off the Wi-Fi transmitter, leaving wired and mobile broadband connections alone.
  ja: NetworkManager のコマンドで、有線やモバイルブロードバンドには影響を与えずに、Wi-Fi の電波を停止してください。
  answers:
    - nmcli «radio¦r¦rad» «wifi¦w» off
  sudo: true
  explanationEn: The `radio` object controls the wireless switches, and `wifi off` disables Wi-Fi only. `nmcli networking off` would take down every managed interface.
  explanationJa: "`radio` オブジェクトは無線のスイッチを操作し、`wifi off` は Wi-Fi だけを無効にします。`nmcli networking off` では、管理対象のすべてのインターフェースが停止します。"

- id: 109.2-enable-networkd
  area: systemd-networkd (awareness)
  command: systemctl
  en: Make the daemon that applies `.network` files start at every boot, without starting it now.
  ja: "`.network` ファイルを適用するデーモンが、毎回の起動時に開始されるようにしてください。今すぐには開始しません。"
  answers:
    - systemctl enable systemd-networkd«¦.service»
  sudo: true
  explanationEn: "`systemd-networkd` (network daemon) configures interfaces from `/etc/systemd/network/`, and `enable` starts it at boot. Let only one service manage each interface."
  explanationJa: "`systemd-networkd`（network daemon）は `/etc/systemd/network/` の内容でインターフェースを設定し、`enable` で自動起動になります。1つのインターフェースは1つのサービスだけで管理します。"
  run:
    assert: test -L /etc/systemd/system/multi-user.target.wants/systemd-networkd.service

- id: 109.2-print-static-hostname-file
  area: host name, IP settings
  command: cat
  en: With `cat`, print the file from which a systemd host takes its own name at boot.
  ja: systemd のホストが起動時に自身の名前を読み込むファイルを、`cat` で表示してください。
  answers:
    - cat /etc/hostname
  sudo: true
  explanationEn: "`/etc/hostname` holds the static host name on one line. It can differ from the output of `hostname` when the name was changed at run time."
  explanationJa: "`/etc/hostname` には静的ホスト名が1行で書かれています。実行中に名前を変更した場合は、`hostname` の出力と異なることがあります。"
  run:
    setup: echo web01 > /etc/hostname
    assert: expect_output web01

- id: 109.2-interfaces-dhcp-line
  area: host name, IP settings
  en: In Debian's `/etc/network/interfaces`, which line follows `auto eth0` so that `eth0` leases its IPv4 address automatically? Write the whole line.
  ja: Debian の `/etc/network/interfaces` で、`eth0` の IPv4 アドレスを自動取得するために `auto eth0` に続けて書く行は何ですか。行全体を答えてください。
  answers:
    - iface eth0 inet dhcp
  explanationEn: "`iface` (interface) starts a stanza, `inet` is the IPv4 family and `dhcp` is the method. The method `static` takes `address` and `gateway` lines instead."
  explanationJa: "`iface`（interface）で定義を始め、`inet` は IPv4、`dhcp` は設定方式を表します。方式が `static` の場合は、`address` や `gateway` の行を続けます。"

- id: 109.2-keyfile-directory
  area: NetworkManager wired and wireless
  en: In which directory under `/etc` does NetworkManager save profiles in its own keyfile format? Give the full path.
  ja: NetworkManager が独自のキーファイル形式でプロファイルを保存する、`/etc` 以下のディレクトリはどこですか。フルパスで答えてください。
  answers:
    - /etc/NetworkManager/system-connections«¦/»
  explanationEn: Each profile is one file in `/etc/NetworkManager/system-connections/`. The files can hold passwords, so NetworkManager ignores any that users other than root can read.
  explanationJa: 各プロファイルは `/etc/NetworkManager/system-connections/` に1ファイルずつ保存されます。パスワードを含むことがあるため、root 以外が読めるファイルは無視されます。

- id: 109.2-networkd-match-section
  area: systemd-networkd (awareness)
  en: Which section of a systemd-networkd `.network` file selects the interfaces that the file applies to? Write its name exactly as in the file.
  ja: systemd-networkd の `.network` ファイルで、適用対象のインターフェースを選ぶセクションは何ですか。ファイルに書くとおりの名前で答えてください。
  answers:
    - «[Match]¦Match»
  explanationEn: "`[Match]` selects interfaces by keys such as `Name=` or `MACAddress=`. Their settings follow in `[Network]`. Section names are case-sensitive."
  explanationJa: "`[Match]` では `Name=` や `MACAddress=` などで対象を選び、設定内容は `[Network]` に書きます。セクション名は大文字と小文字が区別されます。"
