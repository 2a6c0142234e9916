ideas:
  - en: Linux has two clocks. The battery-backed hardware clock (RTC) gives the kernel's system clock its first value at boot, and from then on programs use the system clock. `date` handles the system clock, `hwclock` the RTC, and `timedatectl` both.
    ja: Linux には2つのクロックがあります。電池で動くハードウェアクロック（RTC）が起動時にカーネルのシステムクロックの初期値となり、以後プログラムはシステムクロックを使います。`date` はシステムクロック、`hwclock` は RTC、`timedatectl` は両方を扱います。
  - en: Keep the RTC in UTC; `/etc/adjtime` records the choice. The time zone only affects display. `/etc/localtime` links to a zone file under `/usr/share/zoneinfo/`, and Debian-based systems have traditionally also kept the name in `/etc/timezone`.
    ja: RTC は UTC で管理するのが基本で、この設定は `/etc/adjtime` に記録されます。タイムゾーンが影響するのは表示だけです。`/etc/localtime` は `/usr/share/zoneinfo/` 以下のファイルへのリンクで、Debian 系では従来 `/etc/timezone` にも名前を記録します。
  - en: NTP passes UTC down a hierarchy over UDP port 123. A stratum 1 server has a reference clock attached, and each client is one stratum further. `pool.ntp.org` hands out volunteer servers through DNS.
    ja: NTP は UDP の123番ポートを使い、UTC の時刻を階層的に配信します。基準時計を直接接続したサーバーが stratum 1 で、クライアントになるごとに値が1つ増えます。`pool.ntp.org` は、ボランティアのサーバーを DNS で割り当てます。
  - en: "`ntpd` (queried with `ntpq`) and `chronyd` (controlled with `chronyc`) correct the clock continuously and can serve it to others. They slew small errors gradually and step large ones only when allowed. `systemd-timesyncd` is a client only, and the deprecated `ntpdate` sets the clock once."
    ja: "`ntpd`（照会は `ntpq`）と `chronyd`（操作は `chronyc`）はクロックを継続的に補正し、ほかのホストにも時刻を提供できます。小さなずれは徐々に補正し（slew）、大きなずれは許可されている場合に一度で修正します（step）。`systemd-timesyncd` はクライアント専用で、非推奨の `ntpdate` は時刻を1回だけ合わせます。"
table:
  - code: date +%Y%m%d
    en: Print the date in a format; `-u` uses UTC
    ja: 書式を指定して日付を表示する（`-u` で UTC）
  - code: date -s '2025-03-10 14:30'
    en: Set the system clock; also `date MMDDhhmmCCYY`
    ja: システムクロックを設定する（`date MMDDhhmmCCYY` も可）
  - code: hwclock --systohc
    en: Copy the system clock to the RTC (`-w`)
    ja: システムクロックの時刻を RTC に書き込む（`-w`）
  - code: hwclock --hctosys
    en: Copy the RTC to the system clock (`-s`)
    ja: RTC の時刻をシステムクロックに設定する（`-s`）
  - code: timedatectl set-timezone ZONE
    en: Change the time zone
    ja: タイムゾーンを変更する
  - code: timedatectl set-ntp true
    en: Turn on network time synchronization
    ja: ネットワーク時刻同期を有効にする
  - code: timedatectl set-local-rtc 0
    en: Keep the RTC in UTC
    ja: RTC を UTC で管理する
  - code: /etc/ntp.conf
    en: "Settings of `ntpd`: `server`, `pool`, `driftfile`, `restrict`"
    ja: "`ntpd` の設定（`server`、`pool`、`driftfile`、`restrict`）"
  - code: /etc/chrony.conf
    en: "Settings of `chronyd`: `server`, `pool`, `makestep`, `allow`"
    ja: "`chronyd` の設定（`server`、`pool`、`makestep`、`allow`）"
  - code: ntpq -p
    en: List the peers of `ntpd`; `*` is the selected one
    ja: "`ntpd` の参照先を一覧表示する（`*` が同期先）"
  - code: chronyc sources
    en: List the time sources of `chronyd`
    ja: "`chronyd` の時刻ソースを一覧表示する"
  - code: chronyc tracking
    en: Show the local clock's offset and stratum
    ja: ローカルのクロックのずれと stratum を表示する
  - code: chronyc makestep
    en: Correct the remaining offset in one jump
    ja: 残っているずれを一度に修正する
  - code: ntpdate SERVER
    en: Set the clock once; `-q` only queries
    ja: 時刻を1回だけ合わせる（`-q` は問い合わせのみ）
traps:
  - en: "`hwclock -s` sets the system clock, not the hardware clock. Read the long options as source, then destination."
    ja: "`hwclock -s` が設定するのは、ハードウェアクロックではなくシステムクロックです。長いオプションは「コピー元 to コピー先」と読みます。"
  - en: "`timedatectl set-time` fails until you run `timedatectl set-ntp false`."
    ja: "`timedatectl set-time` は、`timedatectl set-ntp false` で同期を無効にするまで失敗します。"
  - en: "`ntpd` exits when the offset exceeds 1000 seconds unless it has `-g`, and the classic `ntpdate` fails while `ntpd` holds port 123."
    ja: "`ntpd` は、`-g` がないとずれが1000秒を超えたときに終了します。また従来の `ntpdate` は、`ntpd` が123番ポートを使用中だと失敗します。"
  - en: In a `date` format, `%m` is the month and `%M` the minute.
    ja: "`date` の書式では、`%m` が月、`%M` が分です。"
