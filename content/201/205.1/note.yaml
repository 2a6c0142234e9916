ideas:
  - en: "A wired interface needs three things: a link that is up, an address with its prefix length, and a default route. The kernel adds the route to the local subnet by itself. Nothing set with `ip`, `ifconfig`, `route` or `arp` survives a reboot."
    ja: 有線インターフェースに必要なのは、有効なリンク、プレフィックス長付きのアドレス、デフォルトルートの3つです。自分のサブネットへの経路はカーネルが自動的に追加します。`ip`、`ifconfig`、`route`、`arp` での設定は再起動すると消えます。
  - en: "`ip` keeps a list of addresses on each interface. `ifconfig` sees one IPv4 address per name, so it needs aliases such as `eth0:1`, which `ip` calls labels."
    ja: "`ip` はインターフェースごとに複数のアドレスを扱えます。`ifconfig` は名前1つにつき IPv4 アドレスを1つしか扱えないため、`eth0:1` のようなエイリアス（`ip` ではラベル）を使います。"
  - en: "The neighbour table maps the IP addresses of the local link to MAC addresses. `arp` shows its IPv4 part, and `ip neigh` shows IPv6 too. `REACHABLE` and `STALE` are healthy; `FAILED` means that nobody answered."
    ja: 近隣テーブルは、同じリンク上の IP アドレスと MAC アドレスの対応表です。`arp` は IPv4 の分を、`ip neigh` は IPv6 の分も表示します。`REACHABLE` と `STALE` は正常で、`FAILED` は応答がなかったことを示します。
  - en: "To join a wireless network, bring the interface up, scan, associate, and then get an address. `iw` replaces the deprecated `iwconfig` and `iwlist`. A WPA network also needs `wpa_supplicant`."
    ja: 無線ネットワークには、インターフェースの有効化、スキャン、接続、アドレスの取得の順で参加します。`iw` は非推奨の `iwconfig` と `iwlist` の後継です。WPA のネットワークには `wpa_supplicant` も必要です。
table:
  - code: ip addr flush dev eth0
    en: Remove every address
    ja: アドレスをすべて削除する
  - code: ifconfig eth0:1 ADDRESS
    en: Add an address as an alias
    ja: エイリアスとしてアドレスを追加する
  - code: ip link set eth0 address MAC
    en: Change the MAC address (`ifconfig eth0 hw ether MAC`)
    ja: MAC アドレスを変更する（`ifconfig eth0 hw ether MAC`）
  - code: arp -s ADDRESS MAC
    en: Add a static ARP entry; `-d` deletes one
    ja: 静的な ARP エントリを追加する。削除は `-d`
  - code: ip neigh flush dev eth0
    en: Discard learned neighbour entries
    ja: 学習した近隣エントリを消去する
  - code: iw list
    en: Capabilities of each radio
    ja: 無線デバイスの対応機能
  - code: iw dev wlan0 scan
    en: Search for access points (`iwlist wlan0 scan`)
    ja: アクセスポイントを検索する（`iwlist wlan0 scan`）
  - code: iw dev wlan0 connect SSID
    en: Join an open network (`iwconfig wlan0 essid SSID`)
    ja: オープンなネットワークに接続する（`iwconfig wlan0 essid SSID`）
  - code: iw dev wlan0 link
    en: Current connection and signal
    ja: 現在の接続と信号強度
  - code: iw dev wlan0 set type TYPE
    en: Choose `managed`, `ibss` or `monitor`
    ja: "`managed`、`ibss`、`monitor` を切り替える"
  - code: iwlist wlan0 channel
    en: Usable channels
    ja: 使用できるチャンネル
  - code: wpa_passphrase SSID
    en: Generate a block for `wpa_supplicant.conf`
    ja: "`wpa_supplicant.conf` 用のブロックを生成する"
traps:
  - en: "`ifconfig eth0 ADDRESS` replaces the address; `ip addr add` adds one."
    ja: "`ifconfig eth0 ADDRESS` はアドレスを置き換え、`ip addr add` は追加します。"
  - en: Without a mask, `ifconfig` assumes the address class and `ip` assumes `/32`.
    ja: マスクを省略すると、`ifconfig` ではアドレスクラスに応じた値、`ip` では `/32` になります。
  - en: "`iwconfig wlan0 key` sets a WEP key, not a WPA passphrase."
    ja: "`iwconfig wlan0 key` で設定するのは WEP キーで、WPA のパスフレーズではありません。"
  - en: "`iw list` describes the hardware, and `iwlist` is a different program."
    ja: "`iw list` はハードウェアの情報を表示するもので、`iwlist` とは別のプログラムです。"
