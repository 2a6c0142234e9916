- id: 108.1-date-numeric-operand
  area: adjusting the system clock
  en: Root runs `date 031011052025`. To what is the system clock set?
  ja: root が `date 031011052025` を実行しました。システムクロックはいつに設定されますか。
  options:
    - en: "`2025-03-10 11:05`"
      key: true
      noteEn: The digits are month 03, day 10, hour 11, minute 05 and year 2025.
      noteJa: 数字は順に、03月、10日、11時、05分、2025年を表します。
    - en: "`2025-10-03 11:05`"
      noteEn: This reads the day first; that date is written `100311052025`.
      noteJa: 日を先に読んだ解釈です。この日時なら `100311052025` と書きます。
    - en: "`2025-11-05 03:10`"
      noteEn: This reads the time first; that date is written `110503102025`.
      noteJa: 時刻を先に読んだ解釈です。この日時なら `110503102025` と書きます。
    - en: "`2003-10-11 05:20`"
      noteEn: This reads the year first, but the optional year follows the minute.
      noteJa: 年を先に読んだ解釈です。年は省略可能で、分の後に書きます。
  explanationEn: An operand of `date` that does not start with `+` sets the clock, in the form `MMDDhhmm[[CC]YY][.ss]`. The order is month, day, hour, minute, then an optional year and seconds. GNU `date` also takes a readable string with `-s`.
  explanationJa: "`+` で始まらない引数を `date` に渡すと、`MMDDhhmm[[CC]YY][.ss]` の書式で時刻を設定します。順序は月、日、時、分で、続く年と秒は省略できます。GNU の `date` では、`-s` で読みやすい文字列を指定することもできます。"

- id: 108.1-date-month-and-minute
  area: adjusting the system clock
  en: What does this command print?
  ja: このコマンドは何を出力しますか。
  listing: |
    date -d '2025-03-10 14:45' +%y%M%d
  options:
    - en: "`254510`"
      key: true
      noteEn: "`%y` is the two-digit year, `%M` the minute and `%d` the day."
      noteJa: "`%y` は2桁の年、`%M` は分、`%d` は日です。"
    - en: "`250310`"
      noteEn: This comes from `+%y%m%d`, with a lowercase `%m` for the month.
      noteJa: 月を表す小文字の `%m` を使った `+%y%m%d` の出力です。
    - en: "`20250310`"
      noteEn: This comes from `+%Y%m%d`, the usual stamp for file names.
      noteJa: ファイル名によく使われる `+%Y%m%d` の出力です。
    - en: "`20254510`"
      noteEn: This comes from `+%Y%M%d`; only a capital `%Y` gives four digits.
      noteJa: "`+%Y%M%d` の出力です。年が4桁になるのは大文字の `%Y` です。"
  explanationEn: Format letters are case-sensitive. `%Y` is the four-digit year and `%y` the two-digit year, while `%m` is the month and `%M` the minute. `-d` formats the given time instead of the current one, and does not change the clock.
  explanationJa: 書式の文字は大文字と小文字で意味が異なります。`%Y` は4桁の年、`%y` は2桁の年、`%m` は月、`%M` は分です。`-d` は現在時刻の代わりに指定した日時を表示するオプションで、クロックは変更しません。
  run: {}

- id: 108.1-set-time-refused
  area: adjusting the system clock
  en: You need to set a test machine's clock by hand, but get this error. Which command must you run first?
  ja: テスト用マシンの時刻を手動で設定しようとしたところ、次のエラーになりました。先に実行する必要があるコマンドはどれですか。
  listing: |
    # timedatectl set-time '2025-03-10 14:30:00'
    Failed to set time: Automatic time synchronization is enabled
  options:
    - en: "`timedatectl set-ntp false`"
      key: true
      noteEn: It stops and disables the network time service.
      noteJa: ネットワーク時刻同期のサービスを停止し、無効にします。
    - en: "`timedatectl set-local-rtc false`"
      noteEn: It keeps the hardware clock in UTC and leaves synchronization on.
      noteJa: ハードウェアクロックを UTC で管理する設定で、同期は有効なままです。
    - en: "`timedatectl set-timezone UTC`"
      noteEn: It changes only the zone in which times are displayed.
      noteJa: 時刻の表示に使うタイムゾーンを変更するだけです。
    - en: "`systemctl stop systemd-timedated`"
      noteEn: That service answers `timedatectl` and starts again on demand.
      noteJa: "`timedatectl` の要求を処理するサービスで、止めても必要時に再び起動します。"
  explanationEn: "`timedatectl set-time` is refused while network time synchronization is on, since the service would undo the change. Turn it off with `set-ntp false`, set the time, and use `set-ntp true` to go back to automatic time."
  explanationJa: ネットワーク時刻同期が有効な間は、変更しても元に戻されるため、`timedatectl set-time` は拒否されます。`set-ntp false` で同期を無効にしてから時刻を設定します。自動同期に戻すには `set-ntp true` を使います。

- id: 108.1-two-clocks
  area: adjusting the system clock
  en: On a host with no time service, root corrects the time with `date -s`. Which clocks has that command changed?
  ja: 時刻同期サービスのないホストで、root が `date -s` で時刻を修正しました。このコマンドで変更されたクロックはどれですか。
  options:
    - en: The system clock only
      ja: システムクロックのみ
      key: true
      noteEn: "`date` sets the clock that the kernel keeps in memory."
      noteJa: "`date` が設定するのは、カーネルがメモリ上で管理するクロックです。"
    - en: The hardware clock only
      ja: ハードウェアクロックのみ
      noteEn: That is what `hwclock --set --date` does.
      noteJa: これは `hwclock --set --date` の動作です。
    - en: Both the system and hardware clocks
      ja: システムクロックとハードウェアクロックの両方
      noteEn: That is what `timedatectl set-time` does.
      noteJa: これは `timedatectl set-time` の動作です。
    - en: Neither, until the host is rebooted
      ja: 再起動するまではどちらも変更されない
      noteEn: The new time applies at once; a reboot can lose it.
      noteJa: 新しい時刻はすぐに反映されます。再起動すると逆に失われることがあります。
  explanationEn: The battery-backed hardware clock (RTC) runs while the machine is off and gives the system clock its first value at boot. After that the two run independently. `date` sets only the system clock, so save the result with `hwclock --systohc`.
  explanationJa: ハードウェアクロック（RTC）は電源が切れている間も電池で動作し、起動時にシステムクロックの初期値になります。起動後、2つのクロックは独立して進みます。`date` はシステムクロックだけを設定するため、`hwclock --systohc` で結果を保存します。

- id: 108.1-copy-rtc-to-system
  area: adjusting the system clock
  en: The hardware clock is right but the system clock is wrong. Which commands correct the system clock?
  ja: ハードウェアクロックは正確ですが、システムクロックがずれています。システムクロックを修正できるコマンドはどれですか。
  options:
    - en: "`hwclock --hctosys`"
      key: true
      noteEn: It copies the hardware clock to the system clock.
      noteJa: ハードウェアクロックの時刻をシステムクロックに設定します。
    - en: "`hwclock -s`"
      key: true
      noteEn: It is the short form of `--hctosys`.
      noteJa: "`--hctosys` の短い形式です。"
    - en: "`hwclock --systohc`"
      noteEn: It overwrites the hardware clock with the wrong system time.
      noteJa: ずれたシステムクロックの時刻でハードウェアクロックを上書きします。
    - en: "`hwclock -r`"
      noteEn: It only reads and prints the hardware clock, like `--show`.
      noteJa: "`--show` と同じく、ハードウェアクロックを読み取って表示するだけです。"
  explanationEn: The long options name the source first. `--hctosys` (`-s`) is "hardware clock to system", and `--systohc` (`-w`) is "system to hardware clock". With `-r` or no option, `hwclock` changes nothing.
  explanationJa: 長いオプションの名前は、コピー元が先に来ます。`--hctosys`（`-s`）は「hardware clock to system」、`--systohc`（`-w`）は「system to hardware clock」です。`-r` を付けた場合やオプションなしの場合は、何も変更しません。

- id: 108.1-adjtime-local
  area: RTC kept in UTC
  en: What does the last line of this file say about the host?
  ja: このファイルの最終行は、ホストについて何を示していますか。
  listing: |
    $ cat /etc/adjtime
    0.000000 1741584600 0.000000
    1741584600
    LOCAL
  options:
    - en: Its hardware clock holds local time instead of UTC
      ja: ハードウェアクロックが UTC ではなくローカルタイムを保持している
      key: true
      noteEn: The third line is the RTC's timescale, either `UTC` or `LOCAL`.
      noteJa: 3行目は RTC の時刻の基準で、`UTC` か `LOCAL` のどちらかです。
    - en: It takes its time from an NTP server on the LAN
      ja: LAN 内の NTP サーバーから時刻を取得している
      noteEn: Time sources are named in `ntp.conf` or `chrony.conf`.
      noteJa: 時刻の取得先は `ntp.conf` や `chrony.conf` で指定します。
    - en: Its system clock was last set by hand
      ja: システムクロックが最後に手動で設定された
      noteEn: The file describes the hardware clock, not how the system clock was set.
      noteJa: このファイルはハードウェアクロックの情報で、システムクロックの設定方法は記録しません。
    - en: It answers NTP queries from localhost only
      ja: localhost からの NTP 問い合わせにだけ応答する
      noteEn: That is controlled by `restrict` in ntpd and `allow` in chrony.
      noteJa: これは ntpd の `restrict` や chrony の `allow` で制御します。
  explanationEn: The hardware clock stores no time zone, so `/etc/adjtime` records how to read it. The first two lines hold drift and calibration data, and the third is `UTC` or `LOCAL`. UTC is recommended, because it never has to be moved for daylight saving time.
  explanationJa: ハードウェアクロックはタイムゾーンの情報を持たないため、どう解釈するかを `/etc/adjtime` に記録します。最初の2行はずれと較正の情報で、3行目が `UTC` または `LOCAL` です。夏時間の切り替えで変更する必要がないため、UTC が推奨されます。

- id: 108.1-dual-boot-offset
  area: RTC kept in UTC
  en: An offline dual-boot PC has both Windows and Linux set to Tokyo time (UTC+9). Whenever the time is corrected in Windows, Linux then starts exactly nine hours ahead. What is the cause?
  ja: オフラインのデュアルブート PC で、Windows と Linux の両方を東京の時刻（UTC+9）に設定しています。Windows で時刻を合わせるたびに、その後に起動した Linux の時刻がちょうど9時間進みます。原因は何ですか。
  options:
    - en: Windows writes local time to the RTC, and Linux reads it as UTC
      ja: Windows が RTC にローカルタイムを書き込み、Linux がそれを UTC として読んでいる
      key: true
      noteEn: Linux adds nine hours to a value that already includes them.
      noteJa: すでに9時間を加えた値に、Linux がさらに9時間を加えています。
    - en: Windows writes UTC to the RTC, and Linux reads it as local time
      ja: Windows が RTC に UTC を書き込み、Linux がそれをローカルタイムとして読んでいる
      noteEn: That would leave Linux nine hours behind.
      noteJa: この場合、Linux の時刻は9時間遅れます。
    - en: The battery that powers the RTC is nearly flat
      ja: RTC を動かす電池が消耗している
      noteEn: A flat battery stops or resets the RTC for both systems.
      noteJa: 電池が切れると RTC が停止または初期化され、両方の OS に影響します。
    - en: The NTP drift file holds an outdated value
      ja: NTP のドリフトファイルの値が古くなっている
      noteEn: Drift is a few parts per million and cannot cause a jump of hours.
      noteJa: ドリフトは ppm 単位の誤差で、何時間ものずれを急に生むことはありません。
  explanationEn: An error equal to the zone's UTC offset means that two systems disagree about the RTC's timescale. Windows keeps it in local time by default, and Linux in UTC. Make them agree, preferably on UTC; `timedatectl set-local-rtc 1` makes Linux follow Windows instead.
  explanationJa: UTC との時差と同じだけずれる場合は、RTC の時刻の基準が OS 間で食い違っています。既定では、Windows はローカルタイム、Linux は UTC で RTC を管理します。できれば UTC に統一しますが、`timedatectl set-local-rtc 1` で Linux 側を Windows に合わせることもできます。

- id: 108.1-timedatectl-status
  area: RTC kept in UTC
  en: Which statement about this host is correct?
  ja: このホストの説明として正しいものはどれですか。
  listing: |
    $ timedatectl
                   Local time: Mon 2025-03-10 14:30:00 JST
               Universal time: Mon 2025-03-10 05:30:00 UTC
                     RTC time: Mon 2025-03-10 05:30:00
                    Time zone: Asia/Tokyo (JST, +0900)
    System clock synchronized: no
                  NTP service: inactive
              RTC in local TZ: no
  options:
    - en: The hardware clock agrees with the system clock
      ja: ハードウェアクロックはシステムクロックと一致している
      key: true
      noteEn: The RTC is kept in UTC and equals the universal time.
      noteJa: RTC は UTC で管理されており、Universal time と一致しています。
    - en: The hardware clock has drifted and is nine hours slow
      ja: ハードウェアクロックに誤差が蓄積し、9時間遅れている
      noteEn: The nine hours are only Tokyo's offset from UTC.
      noteJa: 9時間の差は、東京と UTC の時差にすぎません。
    - en: The system clock is being corrected over NTP
      ja: システムクロックは NTP で補正されている
      noteEn: The NTP service is inactive and the clock is not synchronized.
      noteJa: NTP サービスは inactive で、クロックは同期されていません。
    - en: The time zone applies only after a reboot
      ja: タイムゾーンは再起動するまで反映されない
      noteEn: The local time is already shown in JST.
      noteJa: ローカルタイムはすでに JST で表示されています。
  explanationEn: "`RTC in local TZ: no` means that the hardware clock is kept in UTC, the recommended setting. `RTC time` should therefore be compared with `Universal time`, not `Local time`. The `synchronized` and `NTP service` lines report network time separately."
  explanationJa: "`RTC in local TZ: no` は、ハードウェアクロックが推奨どおり UTC で管理されていることを示します。したがって `RTC time` は、`Local time` ではなく `Universal time` と比べます。ネットワーク時刻同期の状態は、`synchronized` と `NTP service` の行に表示されます。"

- id: 108.1-zone-files
  area: time zone selection
  en: Which statements about the time zone files of Debian 12 are correct?
  ja: Debian 12 のタイムゾーン関連ファイルの説明として正しいものはどれですか。
  options:
    - en: "`/etc/localtime` links to a file under `/usr/share/zoneinfo/`"
      ja: "`/etc/localtime` は `/usr/share/zoneinfo/` 以下のファイルへのリンクである"
      key: true
      noteEn: The C library reads the zone's rules through this link.
      noteJa: C ライブラリは、このリンクを通してタイムゾーンの規則を読み込みます。
    - en: "`/etc/timezone` holds the zone's name as plain text"
      ja: "`/etc/timezone` にはタイムゾーン名がテキストで書かれている"
      key: true
      noteEn: It is a single line such as `Asia/Tokyo`.
      noteJa: 内容は `Asia/Tokyo` のような1行です。
    - en: "`/etc/localtime` stores the current time at each shutdown"
      ja: "`/etc/localtime` にはシャットダウンのたびに現在時刻が保存される"
      noteEn: It holds conversion rules; the hardware clock keeps the time.
      noteJa: 内容は時刻の変換規則です。時刻を保持するのはハードウェアクロックです。
    - en: "`/etc/timezone` says whether the hardware clock is in UTC"
      ja: "`/etc/timezone` はハードウェアクロックが UTC かどうかを示す"
      noteEn: That is recorded in `/etc/adjtime`.
      noteJa: これは `/etc/adjtime` に記録されます。
  explanationEn: "`/usr/share/zoneinfo/` holds one binary rule file per zone, and `/etc/localtime` selects one of them for the system. Debian-based systems have traditionally also kept the zone's name in `/etc/timezone`. Their newest releases drop that file and rely on the link alone."
  explanationJa: "`/usr/share/zoneinfo/` にはタイムゾーンごとのバイナリファイルがあり、そのうちの1つを `/etc/localtime` でシステム用に選びます。Debian 系では従来、`/etc/timezone` にもタイムゾーン名を記録してきました。最新のリリースではこのファイルが廃止され、リンクだけを使います。"

- id: 108.1-zone-change-and-epoch
  area: time zone selection
  en: You change a server's time zone from UTC to `Asia/Tokyo` (UTC+9). How does the change affect the number that `date +%s` prints?
  ja: サーバーのタイムゾーンを UTC から `Asia/Tokyo`（UTC+9）に変更しました。この変更は、`date +%s` が出力する数値にどう影響しますか。
  options:
    - en: It does not jump
      ja: 値は飛ばず、そのまま増え続ける
      key: true
      noteEn: Seconds since the epoch are the same in every zone.
      noteJa: エポックからの秒数は、どのタイムゾーンでも同じです。
    - en: It jumps forward by 32400
      ja: 値が一度に32400増える
      noteEn: Only the displayed local time moves nine hours forward.
      noteJa: 9時間進むのは、表示されるローカルタイムだけです。
    - en: It jumps back by 32400
      ja: 値が一度に32400減る
      noteEn: That would take setting the clock itself back nine hours.
      noteJa: こうなるのは、クロック自体を9時間戻した場合です。
    - en: It starts again from 0
      ja: 値が0から数え直しになる
      noteEn: Zero is fixed at 1970-01-01 00:00:00 UTC.
      noteJa: 0 は 1970-01-01 00:00:00 UTC に固定されています。
  explanationEn: The system clock counts seconds since the Unix epoch, in UTC. A time zone is only a rule for displaying that count, so changing it neither sets the clock nor disturbs NTP. If local time is off by whole hours, check the zone before you touch the clock.
  explanationJa: システムクロックは、UNIX エポックからの秒数を UTC で数えています。タイムゾーンはその値を表示するための規則にすぎず、変更してもクロックや NTP には影響しません。ローカルタイムが時間単位でずれている場合は、クロックを変更する前にタイムゾーンを確認します。

- id: 108.1-ntp-driftfile
  area: ntpd and chrony setup
  en: This is an excerpt from `/etc/ntp.conf`. What does `ntpd` store in `/var/lib/ntp/ntp.drift`?
  ja: 次は `/etc/ntp.conf` の抜粋です。`ntpd` は `/var/lib/ntp/ntp.drift` に何を保存しますか。
  listing: |
    driftfile /var/lib/ntp/ntp.drift
    server ntp1.example.com iburst
    server ntp2.example.com iburst
    restrict default nomodify noquery
    restrict 127.0.0.1
  options:
    - en: The frequency error of the local clock
      ja: ローカルのクロックの周波数誤差
      key: true
      noteEn: It is one number, in parts per million.
      noteJa: ppm（100万分の1）単位の数値が1つ保存されます。
    - en: The last time received from each server
      ja: 各サーバーから最後に受信した時刻
      noteEn: Samples are kept in memory and summarized by `ntpq -p`.
      noteJa: 測定値はメモリ上に保持され、`ntpq -p` で概要を確認できます。
    - en: The addresses of refused clients
      ja: 拒否したクライアントのアドレス一覧
      noteEn: Access is governed by `restrict` lines, which write no such list.
      noteJa: アクセス制御は `restrict` 行で行い、このような一覧は作られません。
    - en: The daemon's error messages
      ja: デーモンのエラーメッセージ
      noteEn: Those go to syslog or to the file named by `logfile`.
      noteJa: これは syslog か、`logfile` で指定したファイルに出力されます。
  explanationEn: Every clock runs slightly fast or slow. `ntpd` measures that drift and saves it in the `driftfile`, so that after a restart it can compensate at once instead of measuring again. `server` lines name the time sources and `restrict` lines control access.
  explanationJa: どのクロックも、わずかに進んだり遅れたりします。`ntpd` はこのずれ（ドリフト）を測定して `driftfile` に保存し、再起動後に測定し直さなくてもすぐに補正できるようにします。`server` 行は時刻の取得先、`restrict` 行はアクセス制御の指定です。

- id: 108.1-chrony-makestep-directive
  area: ntpd and chrony setup
  en: With this `/etc/chrony.conf`, `chronyd` finds at its first update after boot that the clock is 40 seconds slow. What does it do?
  ja: 次の `/etc/chrony.conf` を使う `chronyd` が、起動後の最初の更新でクロックが40秒遅れていることを検出しました。どのように動作しますか。
  listing: |
    pool pool.ntp.org iburst
    driftfile /var/lib/chrony/drift
    makestep 1.0 3
    rtcsync
  options:
    - en: It corrects the clock in one jump
      ja: 時刻を一度に修正する
      key: true
      noteEn: The offset is over 1 second and this is one of the first 3 updates.
      noteJa: ずれが1秒を超えており、最初の3回以内の更新に当たります。
    - en: It speeds the clock up until it catches up
      ja: 追いつくまでクロックの進み方を速める
      noteEn: This is slewing, used for smaller offsets and after the third update.
      noteJa: これは slew 調整で、ずれが小さい場合や4回目以降の更新で使われます。
    - en: It adds 1 second every 3 seconds
      ja: 3秒ごとに1秒ずつ時刻を進める
      noteEn: The two numbers are a threshold and a count of updates, not a rate.
      noteJa: 2つの数値はしきい値と更新回数で、補正の速さではありません。
    - en: It logs an error and exits
      ja: エラーを記録して終了する
      noteEn: "`chronyd` gives up on a large offset only if `maxchange` is set."
      noteJa: "`chronyd` が大きなずれで終了するのは、`maxchange` を設定した場合だけです。"
  explanationEn: "`chronyd` normally slews the clock, changing its speed so that time never jumps. `makestep 1.0 3` lets it step instead when the offset exceeds 1.0 second, but only in the first 3 updates. This fixes a large error quickly at boot without surprising running programs later."
  explanationJa: "`chronyd` は通常、時刻が飛ばないようにクロックの速さを変えて徐々に補正します（slew）。`makestep 1.0 3` は、最初の3回の更新に限り、ずれが1.0秒を超えていれば一度に修正する（step）という設定です。起動時の大きなずれはすぐに直し、稼働中のプログラムには影響を与えません。"

- id: 108.1-chronyc-selected-source
  area: ntpd and chrony setup
  en: Which server has `chronyd` selected as its best source?
  ja: "`chronyd` が最良の時刻ソースとして選択しているサーバーはどれですか。"
  listing: |
    $ chronyc -n sources
    MS Name/IP address         Stratum Poll Reach LastRx Last sample
    ===============================================================================
    ^+ 192.0.2.11                    2   6   377    35   -412us[ -398us] +/-   11ms
    ^- 192.0.2.12                    1   6   377    33  +2871us[+2871us] +/-   86ms
    ^* 192.0.2.13                    2   6   377    34   +105us[ +119us] +/- 7204us
    ^? 192.0.2.14                    0   8     0     -     +0ns[   +0ns] +/-    0ns
  options:
    - en: "`192.0.2.13`"
      key: true
      noteEn: "`*` marks the best source, the one selected for synchronization."
      noteJa: "`*` は、同期先として選択された最良のソースを示します。"
    - en: "`192.0.2.11`"
      noteEn: "`+` marks a good source that is combined with the best one."
      noteJa: "`+` は、最良のソースと組み合わせて使われる良好なソースを示します。"
    - en: "`192.0.2.12`"
      noteEn: "`-` marks a usable source that is not in use, despite its stratum of 1."
      noteJa: stratum は 1 ですが、`-` は利用可能でも使われていないソースを示します。
    - en: "`192.0.2.14`"
      noteEn: "`?` with a reach of 0 marks a source that has not answered."
      noteJa: "`?` が付き Reach が 0 なので、応答のないソースです。"
  explanationEn: In `chronyc sources`, the first character is the kind of source (`^` is a server) and the second is its state. `*` is the selected source, `+` is combined with it, `-` is not used, `x` disagrees with the majority and `?` is unusable. The lowest stratum does not always win, since the error estimate counts too.
  explanationJa: "`chronyc sources` の1文字目はソースの種類（`^` はサーバー）、2文字目は状態です。`*` は選択中、`+` は併用、`-` は不使用、`x` は多数のソースと不一致、`?` は利用不可を表します。誤差の推定値も考慮されるため、stratum が最小のソースが選ばれるとは限りません。"

- id: 108.1-chronyc-tracking-output
  area: ntpd and chrony setup
  en: Which command prints a report that begins like this?
  ja: 次の内容で始まるレポートを出力するコマンドはどれですか。
  listing: |
    Reference ID    : C000020D (ntp3.example.com)
    Stratum         : 3
    Ref time (UTC)  : Mon Mar 10 05:29:26 2025
    System time     : 0.000021408 seconds fast of NTP time
    Last offset     : +0.000014127 seconds
    RMS offset      : 0.000088315 seconds
    Frequency       : 11.482 ppm slow
  options:
    - en: "`chronyc tracking`"
      key: true
      noteEn: It reports how well the system clock follows its reference.
      noteJa: システムクロックが参照先にどの程度追従しているかを表示します。
    - en: "`chronyc sources`"
      noteEn: It prints a table with one line per time source.
      noteJa: 時刻ソースを1行に1つずつ表形式で表示します。
    - en: "`chronyc sourcestats`"
      noteEn: It prints a table of drift and offset estimates per source.
      noteJa: ソースごとのドリフトとオフセットの推定値を表形式で表示します。
    - en: "`chronyc activity`"
      noteEn: It counts how many sources are online and offline.
      noteJa: オンラインとオフラインのソースの数を表示します。
  explanationEn: "`chronyc` is the client that queries and controls the `chronyd` daemon. `tracking` describes the local clock: its reference, stratum, current offset and frequency error. `sources` and `sourcestats` describe the servers instead."
  explanationJa: "`chronyc` は、`chronyd` デーモンの状態確認と操作を行うクライアントです。`tracking` は、参照先、stratum、現在のずれ、周波数誤差といったローカルのクロックの状態を表示します。`sources` と `sourcestats` はサーバー側の情報を表示します。"

- id: 108.1-ntpdate-socket-in-use
  area: ntpd and chrony setup
  en: What is the most likely cause of this error?
  ja: このエラーの原因として最も可能性が高いものはどれですか。
  listing: |
    # ntpdate ntp1.example.com
    10 Mar 14:30:02 ntpdate[2817]: the NTP socket is in use, exiting
  options:
    - en: "`ntpd` is running on this host"
      ja: このホストで `ntpd` が動作している
      key: true
      noteEn: The daemon holds local UDP port 123, which `ntpdate` tries to bind.
      noteJa: "`ntpdate` が使おうとするローカルの UDP 123番ポートを、デーモンが使用しています。"
    - en: A firewall is dropping the server's replies
      ja: ファイアウォールがサーバーの応答を破棄している
      noteEn: That gives `no server suitable for synchronization found`.
      noteJa: この場合は `no server suitable for synchronization found` と表示されます。
    - en: The server is busy with another client
      ja: サーバーが別のクライアントを処理している
      noteEn: The message is about a local socket; a server answers many clients at once.
      noteJa: これはローカルのソケットに関するエラーです。サーバーは多数のクライアントに応答できます。
    - en: The clock is more than 1000 seconds off
      ja: クロックのずれが1000秒を超えている
      noteEn: That limit belongs to `ntpd`; `ntpdate` corrects large offsets.
      noteJa: これは `ntpd` の制限です。`ntpdate` は大きなずれも修正できます。
  explanationEn: The classic `ntpdate` sets the clock once and sends from UDP port 123, so it conflicts with a running `ntpd`. Stop the daemon first, or use `-u` to send from an unprivileged port. `ntpdate` is deprecated in favour of `ntpd -gq` or `chronyd -q`.
  explanationJa: 従来の `ntpdate` は時刻を1回だけ合わせるコマンドで、UDP 123番ポートから送信するため、動作中の `ntpd` と競合します。先にデーモンを停止するか、`-u` で非特権ポートを使います。`ntpdate` は現在非推奨で、代わりに `ntpd -gq` や `chronyd -q` を使います。

- id: 108.1-ntpd-panic-threshold
  area: ntpd and chrony setup
  en: A server's clock is two hours wrong, and `ntpd` exits soon after each start because the offset is too large. Which actions let it synchronize?
  ja: サーバーのクロックが2時間ずれており、ずれが大きすぎるため `ntpd` が起動後すぐに終了します。同期できるようにする対処はどれですか。
  options:
    - en: Start `ntpd` with the `-g` option
      ja: "`-g` オプションを付けて `ntpd` を起動する"
      key: true
      noteEn: It allows the first correction to be of any size.
      noteJa: 最初の1回に限り、どれだけ大きな補正でも許可します。
    - en: Set the clock with `ntpdate` before starting `ntpd`
      ja: "`ntpd` の起動前に `ntpdate` で時刻を合わせる"
      key: true
      noteEn: It steps the clock, which leaves the daemon only a tiny offset.
      noteJa: 時刻を一度に修正するため、デーモンが扱うずれはごくわずかになります。
    - en: Add `iburst` to every `server` line
      ja: すべての `server` 行に `iburst` を追加する
      noteEn: It speeds up the first measurements but does not lift the limit.
      noteJa: 最初の測定は速くなりますが、ずれの上限は変わりません。
    - en: Delete the drift file before starting `ntpd`
      ja: "`ntpd` の起動前にドリフトファイルを削除する"
      noteEn: It only makes the daemon measure the frequency error again.
      noteJa: デーモンが周波数誤差を測定し直すだけです。
  explanationEn: "`ntpd` treats an offset above its panic threshold, 1000 seconds by default, as a fault and exits. Either bring the clock close first or pass `-g`, which waives the check once. Most distributions start the daemon with `-g`."
  explanationJa: "`ntpd` は、ずれがパニックしきい値（既定で1000秒）を超えると異常とみなして終了します。先に時刻をおおよそ合わせるか、このチェックを1回だけ省略する `-g` を指定します。多くのディストリビューションは `-g` を付けてデーモンを起動します。"

- id: 108.1-ntp-port
  area: ntpd and chrony setup
  en: A firewall blocks all outgoing traffic by default. Which destination port must it allow so that `chronyd` can poll ordinary NTP servers?
  ja: 外向きの通信を既定ですべて遮断するファイアウォールがあります。`chronyd` が通常の NTP サーバーに問い合わせるには、どの宛先ポートを許可する必要がありますか。
  options:
    - en: "`123/udp`"
      key: true
      noteEn: NTP requests and replies are UDP datagrams on port 123.
      noteJa: NTP の要求と応答は、123番ポートの UDP データグラムです。
    - en: "`123/tcp`"
      noteEn: The number is NTP's, but time is not exchanged over TCP.
      noteJa: ポート番号は NTP のものですが、時刻の交換に TCP は使いません。
    - en: "`323/udp`"
      noteEn: This is the command port on which `chronyc` reaches `chronyd`.
      noteJa: "`chronyc` が `chronyd` と通信するためのコマンド用ポートです。"
    - en: "`161/udp`"
      noteEn: This is the port of SNMP agents.
      noteJa: SNMP エージェントのポートです。
  explanationEn: NTP uses UDP port 123, whether the software is ntpd, chrony or systemd-timesyncd. When the port is blocked the daemon keeps running, but its sources stay unreachable and the clock is never corrected.
  explanationJa: ntpd、chrony、systemd-timesyncd のどれを使っても、NTP の通信は UDP の123番ポートで行われます。このポートが遮断されていると、デーモンは動作し続けますが時刻ソースに到達できず、クロックは補正されません。

- id: 108.1-daemons-that-serve-time
  area: ntpd and chrony setup
  en: One host is to fetch the time from the Internet and serve it to the rest of the LAN. Which programs can do both?
  ja: 1台のホストでインターネットから時刻を取得し、LAN 内のほかのホストに提供します。この両方を行えるプログラムはどれですか。
  options:
    - en: "`chronyd`"
      key: true
      noteEn: It serves clients once an `allow` line names their network.
      noteJa: "`allow` 行でネットワークを指定すると、クライアントに時刻を提供します。"
    - en: "`ntpd`"
      key: true
      noteEn: It is both client and server, with access limited by `restrict` lines.
      noteJa: クライアントとサーバーを兼ね、アクセスは `restrict` 行で制限します。
    - en: "`systemd-timesyncd`"
      noteEn: It is a simple SNTP client and answers no queries.
      noteJa: 簡易な SNTP クライアントで、問い合わせには応答しません。
    - en: "`ntpdate`"
      noteEn: It sets the local clock once and exits.
      noteJa: ローカルのクロックを1回合わせて終了します。
  explanationEn: "`ntpd` and `chronyd` are full NTP implementations, which keep the local clock in step and can pass the time on. `systemd-timesyncd` and `ntpdate` are clients only. Run just one time daemon on a host, or they will fight over the clock."
  explanationJa: "`ntpd` と `chronyd` は NTP の完全な実装で、ローカルのクロックを同期しながら、ほかのホストにも時刻を提供できます。`systemd-timesyncd` と `ntpdate` はクライアント専用です。補正が競合するため、1台のホストで動かす時刻同期デーモンは1つだけにします。"

- id: 108.1-chrony-allow-clients
  area: ntpd and chrony setup
  en: "`chronyd` is synchronized and the firewall is open, but clients in `192.168.10.0/24` get no time from it. Which line is missing from `/etc/chrony.conf`?"
  ja: "`chronyd` は同期済みでファイアウォールも開いていますが、`192.168.10.0/24` のクライアントが時刻を取得できません。`/etc/chrony.conf` に不足している行はどれですか。"
  options:
    - en: "`allow 192.168.10.0/24`"
      key: true
      noteEn: It lets that subnet use the host as an NTP server.
      noteJa: そのサブネットに、NTP サーバーとしての利用を許可します。
    - en: "`restrict 192.168.10.0/24`"
      noteEn: "`restrict` is ntpd's access directive, which chrony does not have."
      noteJa: "`restrict` は ntpd のアクセス制御用ディレクティブで、chrony にはありません。"
    - en: "`cmdallow 192.168.10.0/24`"
      noteEn: It permits remote monitoring with `chronyc`, not time requests.
      noteJa: "`chronyc` によるリモート監視の許可で、時刻の問い合わせは対象外です。"
    - en: "`pool 192.168.10.0/24`"
      noteEn: "`pool` takes a DNS name of upstream servers, not a client network."
      noteJa: "`pool` には上位サーバー群の DNS 名を指定します。クライアントの指定ではありません。"
  explanationEn: By default `chronyd` is a client only and answers nobody. An `allow` line turns it into a server for the given hosts or subnet, and `deny` makes exceptions. On Debian-based systems the file is `/etc/chrony/chrony.conf`.
  explanationJa: "`chronyd` は既定ではクライアントとしてだけ動作し、問い合わせには応答しません。`allow` 行を書くと、指定したホストやサブネットに対するサーバーになり、`deny` で例外を指定できます。Debian 系の設定ファイルは `/etc/chrony/chrony.conf` です。"

- id: 108.1-pool-changing-addresses
  area: public NTP pool
  en: Looking up `pool.ntp.org` returns different IP addresses every few minutes. Why?
  ja: "`pool.ntp.org` を名前解決すると、数分ごとに異なる IP アドレスが返されます。なぜですか。"
  options:
    - en: DNS spreads clients over many servers run by volunteers
      ja: ボランティアが運用する多数のサーバーに DNS でクライアントを分散しているため
      key: true
      noteEn: Each answer is a changing selection of nearby pool members.
      noteJa: 応答には、プールに参加する近くのサーバーが入れ替わりで選ばれます。
    - en: The name belongs to one server with a dynamic address
      ja: 動的なアドレスを持つ1台のサーバーの名前であるため
      noteEn: The name stands for thousands of servers, not for one machine.
      noteJa: この名前は1台ではなく、数千台のサーバーを表します。
    - en: Each address gives the time of a different time zone
      ja: アドレスごとに異なるタイムゾーンの時刻を提供しているため
      noteEn: NTP always carries UTC, and the client applies its own zone.
      noteJa: NTP が伝えるのは常に UTC で、タイムゾーンはクライアント側で適用します。
    - en: Clients are moved down one stratum at each lookup
      ja: 名前解決のたびにクライアントを1つ下の階層へ移しているため
      noteEn: A stratum is the distance from a reference clock, and DNS does not assign it.
      noteJa: 階層（stratum）は基準時計からの距離で、DNS が割り当てるものではありません。
  explanationEn: The NTP Pool Project is a large cluster of volunteer time servers behind rotating DNS answers. Names such as `0.pool.ntp.org` and `1.pool.ntp.org` yield different sets, and zones such as `jp.pool.ntp.org` narrow them to a country. Configure the names rather than the addresses, since members come and go.
  explanationJa: NTP Pool Project は、ボランティアが運用する多数の時刻サーバーを、DNS の応答を入れ替えながら提供する仕組みです。`0.pool.ntp.org` や `1.pool.ntp.org` はそれぞれ別のサーバー群を返し、`jp.pool.ntp.org` のように国を絞ることもできます。参加サーバーは入れ替わるため、アドレスではなく名前で設定します。

- id: 108.1-pool-versus-server
  area: public NTP pool
  en: In `/etc/chrony.conf`, you replace `server pool.ntp.org iburst` with `pool pool.ntp.org iburst`. What changes?
  ja: "`/etc/chrony.conf` の `server pool.ntp.org iburst` を `pool pool.ntp.org iburst` に書き換えました。何が変わりますか。"
  options:
    - en: Several of the name's addresses become sources
      ja: その名前の複数のアドレスが時刻ソースになる
      key: true
      noteEn: "`server` uses one address of a name, and `pool` uses several."
      noteJa: "`server` は名前に対応するアドレスを1つだけ、`pool` は複数使います。"
    - en: The host joins the public pool as a server
      ja: ホストがサーバーとして公開プールに参加する
      noteEn: Joining takes a registration with the project, not a directive.
      noteJa: 参加するには、設定ではなくプロジェクトへの登録が必要です。
    - en: Only stratum 1 servers are accepted
      ja: stratum 1 のサーバーだけを使うようになる
      noteEn: The directive does not filter by stratum.
      noteJa: このディレクティブは stratum による絞り込みを行いません。
    - en: The clock is set once, at boot only
      ja: 時刻を起動時に1回だけ合わせる
      noteEn: One-off setting is what `chronyd -q` does; polling continues here.
      noteJa: 1回だけ合わせるのは `chronyd -q` の動作です。この設定では問い合わせが続きます。
  explanationEn: A `pool` line expects a name that resolves to many addresses, and `chronyd` uses four of them by default. With several sources it can outvote one that gives the wrong time. Current versions of `ntpd` have a `pool` directive too.
  explanationJa: "`pool` 行には複数のアドレスに解決される名前を指定し、`chronyd` は既定でそのうち4つを使います。ソースが複数あれば、誤った時刻を返すサーバーを多数決で除外できます。現在の `ntpd` にも `pool` ディレクティブがあります。"

- id: 108.1-ntpq-local-stratum
  area: ntpq (awareness)
  en: At which stratum is the host that printed this output operating?
  ja: この出力を表示したホスト自身の階層（stratum）はいくつですか。
  listing: |
    $ ntpq -pn
         remote           refid      st t when poll reach   delay   offset  jitter
    ==============================================================================
    +192.0.2.11      198.51.100.7     3 u   41   64  377    6.204   -0.512   0.338
    *192.0.2.12      198.51.100.20    2 u   38   64  377    2.871    0.094   0.121
    -192.0.2.13      .GPS.            1 u   44   64  377  182.530   14.806   9.772
    +192.0.2.14      203.0.113.5      3 u   36   64  377    7.455    0.631   0.402
  options:
    - en: "`3`"
      key: true
      noteEn: The selected peer, marked `*`, is at stratum 2, and its client is one more.
      noteJa: "`*` の付いた同期先が stratum 2 なので、そのクライアントは1つ大きい値になります。"
    - en: "`2`"
      noteEn: This is the stratum of the selected peer itself.
      noteJa: これは同期先のサーバー自身の stratum です。
    - en: "`1`"
      noteEn: Stratum 1 needs a directly attached reference clock, such as a GPS receiver.
      noteJa: stratum 1 になるには、GPS 受信機などの基準時計を直接接続する必要があります。
    - en: "`4`"
      noteEn: This would apply if a candidate marked `+` were selected instead.
      noteJa: "`+` の付いた候補が同期先に選ばれた場合の値です。"
  explanationEn: In `ntpq -p`, `*` marks the peer that the clock is synchronized to, `+` a candidate and `-` a discarded outlier. The `st` column is each peer's stratum, its distance from a reference clock. A host's own stratum is that of its selected peer plus one.
  explanationJa: "`ntpq -p` の `*` は現在の同期先、`+` は候補、`-` は除外されたサーバーを示します。`st` 列は各サーバーの stratum で、基準時計からの距離を表します。ホスト自身の stratum は、同期先の値に1を加えたものです。"

- id: 108.1-ntpq-reach-zero
  area: ntpq (awareness)
  en: "`ntpd` has been up for an hour. What does this output show?"
  ja: "`ntpd` を起動して1時間が経過しました。この出力から何がわかりますか。"
  listing: |
    $ ntpq -pn
         remote           refid      st t when poll reach   delay   offset  jitter
    ==============================================================================
     192.0.2.11      .INIT.          16 u    -  512    0    0.000    0.000   0.000
     192.0.2.12      .INIT.          16 u    -  512    0    0.000    0.000   0.000
  options:
    - en: No usable reply has arrived from either server
      ja: どちらのサーバーからも有効な応答が届いていない
      key: true
      noteEn: A `reach` of 0 means that none of the last eight polls was answered.
      noteJa: "`reach` が 0 なので、直近8回の問い合わせに応答がありません。"
    - en: The clock matches both servers exactly
      ja: クロックが両方のサーバーと完全に一致している
      noteEn: The zeros are initial values, not measurements.
      noteJa: 並んでいる 0 は初期値で、測定結果ではありません。
    - en: Both servers are 16 network hops away
      ja: どちらのサーバーも16ホップ先にある
      noteEn: "`st` is the stratum, and 16 means unsynchronized."
      noteJa: "`st` は stratum で、16 は未同期を意味します。"
    - en: The local daemon has stopped running
      ja: ローカルのデーモンが停止している
      noteEn: The table comes from the daemon, so it is running.
      noteJa: この表はデーモンから取得したものなので、デーモンは動作しています。
  explanationEn: "`reach` is an octal record of the last eight polls: 377 means that all were answered and 0 that none was. Stratum 16 and the refid `.INIT.` show that the association has never synchronized. Check the server addresses and whether UDP port 123 is blocked."
  explanationJa: "`reach` は直近8回の問い合わせ結果を8進数で表し、377 はすべて成功、0 はすべて失敗です。stratum 16 と refid の `.INIT.` は、一度も同期していないことを示します。サーバーのアドレスと、UDP 123番ポートが遮断されていないかを確認します。"
