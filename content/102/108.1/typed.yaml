- id: 108.1-date-show-utc
  area: adjusting the system clock
  command: date
  en: The host is set to Tokyo time. Print the current date and time in UTC instead, using one option of `date` and no format string.
  ja: ホストは東京の時刻に設定されています。`date` のオプションを1つ使い、書式は指定せずに、現在の日時を UTC で表示してください。
  answers:
    - date «-u¦--utc¦--universal»
  explanationEn: "`date` prints the system clock in the local zone. `-u` (UTC) prints it in Coordinated Universal Time without changing any setting."
  explanationJa: "`date` はシステムクロックの時刻をローカルタイムで表示します。`-u`（UTC）を付けると、設定を変えずに協定世界時で表示します。"
  run:
    setup: ln -sf /usr/share/zoneinfo/Asia/Tokyo /etc/localtime
    assert: expect_match ':[0-9]{2} UTC [0-9]{4}$'

- id: 108.1-date-epoch-seconds
  area: adjusting the system clock
  command: date
  en: With `date`, print the system clock as the number of seconds since 1970-01-01 00:00:00 UTC.
  ja: "`date` を使い、システムクロックの時刻を 1970-01-01 00:00:00 UTC からの秒数で表示してください。"
  answers:
    - date «¦-u¦--utc» «+%s¦«quote:+%s»¦+«quote:%s»»
  also:
    - date +%s «-u¦--utc»
    - date «--universal¦-d «quote?:now»¦--date=«quote?:now»» +%s
  explanationEn: An operand that starts with `+` is an output format. `%s` (seconds) is the count since the Unix epoch, whereas a capital `%S` is the second within the minute.
  explanationJa: "`+` で始まる引数は出力の書式です。`%s`（seconds）は UNIX エポックからの秒数で、大文字の `%S` は時刻の「秒」の部分です。"
  run:
    setup: start_seconds=$(date +%s)
    assert: |
      expect_match '^[0-9]+$'
      test "$(<"$OUT")" -ge "$start_seconds"
      test "$(<"$OUT")" -le "$(date +%s)"

- id: 108.1-date-compact-stamp
  area: adjusting the system clock
  command: date
  en: Print today's local date as eight digits in year, month, day order, such as `20250310`.
  ja: 今日の日付（ローカルタイム）を、`20250310` のように年、月、日の順の8桁で表示してください。
  answers:
    - date «+%Y%m%d¦«quote:+%Y%m%d»¦+«quote:%Y%m%d»»
  also:
    - date «-d ¦--date=»«today¦now» +%Y%m%d
    - date «+%F¦-I» | tr -d «quote?:-»
    - printf «quote:%(%Y%m%d)T\n» «¦-1»
  explanationEn: "`+` starts the format. `%Y` is the four-digit year, `%m` the month and `%d` the day of the month. A capital `%M` would give the minute."
  explanationJa: "`+` に続けて書式を指定します。`%Y`（year）は4桁の年、`%m`（month）は月、`%d`（day）は日です。大文字の `%M` は分になります。"
  run:
    setup: start_date=$(date -I | tr -d -)
    assert: expect_match "^($start_date|$(date -I | tr -d -))$"

- id: 108.1-date-convert-epoch
  area: adjusting the system clock
  command: date
  en: A log records the Unix timestamp `1700000000`. Show it as a local date and time in the default format of GNU `date`, without changing the clock.
  ja: ログに UNIX タイムスタンプ `1700000000` が記録されています。クロックは変更せずに、GNU `date` の既定の書式でローカルの日時として表示してください。
  answers:
    - date «opts:-d,--date=«quote?:@1700000000»»
  also:
    - date -d @«quote:1700000000»
  explanationEn: "`-d` (date) displays the given time instead of the current one. A leading `@` marks the number as seconds since the epoch. `-s` would set the clock to it."
  explanationJa: "`-d`（date）は、現在時刻の代わりに指定した日時を表示します。先頭の `@` は、数値がエポックからの秒数であることを示します。`-s` を使うとクロックが変更されてしまいます。"
  run:
    setup: ln -sf /usr/share/zoneinfo/Asia/Tokyo /etc/localtime
    assert: expect_output 'Wed Nov 15 07:13:20 JST 2023'

- id: 108.1-date-set-string
  area: adjusting the system clock
  command: date
  en: On a host without systemd, set the system clock to `2025-03-10 14:30:00`, passing the time exactly as written.
  ja: systemd のないホストで、システムクロックを `2025-03-10 14:30:00` に設定してください。日時はこの表記のまま渡します。
  answers:
    - date «opts:-s,--set=«quote:2025-03-10 14:30«:00¦»»»
  also:
    - date «-s ¦--set ¦--set=»2025-03-10\ 14:30:00
  sudo: true
  explanationEn: "`date -s` (set) sets the system clock from a readable string, which needs quotes because it holds a space. The hardware clock is not changed."
  explanationJa: "`date -s`（set）は、文字列で指定した日時をシステムクロックに設定します。空白を含むため引用符で囲みます。ハードウェアクロックは変更されません。"

- id: 108.1-hwclock-save-system-time
  area: RTC kept in UTC
  command: hwclock
  en: You have just corrected the system clock. Copy its time to the hardware clock, which is already recorded as being in UTC.
  ja: システムクロックを修正しました。その時刻をハードウェアクロックに書き込んでください。ハードウェアクロックは UTC として設定済みです。
  answers:
    - hwclock --systohc
    - hwclock -w
  also:
    - hwclock «opts:-w,--systohc¦-u,--utc»
    - hwclock «opts:-w,--systohc¦-v,--verbose»
  sudo: true
  explanationEn: "`--systohc` (system to hardware clock), or `-w` (write), saves the system time in the RTC so that it survives a power-off. `--hctosys` copies in the other direction."
  explanationJa: "`--systohc`（system to hardware clock）または `-w`（write）は、電源を切っても時刻が残るようにシステムクロックの時刻を RTC に保存します。逆方向のコピーは `--hctosys` です。"

- id: 108.1-timedatectl-rtc-utc
  area: RTC kept in UTC
  command: timedatectl
  en: The hardware clock is kept in local time. With systemd's tool, have it kept in UTC from now on, leaving the system clock as it is.
  ja: ハードウェアクロックがローカルタイムで管理されています。systemd のツールを使い、システムクロックは変更せずに、今後は UTC で管理されるようにしてください。
  answers:
    - timedatectl set-local-rtc «0¦false¦no¦off¦n¦f»
  sudo: true
  explanationEn: "`set-local-rtc` takes a boolean: is the real-time clock in local time? `0` (or `false`) selects UTC, rewrites the RTC from the system clock and updates `/etc/adjtime`."
  explanationJa: "`set-local-rtc` には、RTC（real-time clock）をローカルタイムにするかどうかを真偽値で指定します。`0`（`false`）を指定すると UTC になり、RTC がシステムクロックから設定し直され、`/etc/adjtime` も更新されます。"

- id: 108.1-timedatectl-enable-ntp
  area: ntpd and chrony setup
  command: timedatectl
  en: Turn on network time synchronization with systemd's tool for clock settings, without naming a service.
  ja: systemd の時刻設定用ツールを使い、サービス名は指定せずに、ネットワーク時刻同期を有効にしてください。
  answers:
    - timedatectl set-ntp «true¦yes¦on¦1¦y¦t¦True»
  sudo: true
  explanationEn: "`set-ntp true` enables and starts the installed time service, such as `systemd-timesyncd` or `chronyd`. `set-ntp false` stops and disables it."
  explanationJa: "`set-ntp true` は、`systemd-timesyncd` や `chronyd` など、インストール済みの時刻同期サービスを有効にして起動します。`set-ntp false` は停止して無効にします。"

- id: 108.1-relink-localtime
  area: time zone selection
  command: ln
  en: In a container without systemd, switch the system time zone to `Europe/Paris` by replacing the existing symbolic link in one command. Use absolute paths.
  ja: systemd のないコンテナで、既存のシンボリックリンクを1つのコマンドで置き換え、システムのタイムゾーンを `Europe/Paris` に変更してください。パスは絶対パスで指定します。
  answers:
    - ln «opts:-s,--symbolic¦-f,--force¦/usr/share/zoneinfo/Europe/Paris¦/etc/localtime»
  also:
    - ln «opts:-s¦-f¦-n» /usr/share/zoneinfo/Europe/Paris /etc/localtime
    - ln -«sfv¦svf¦fsv¦vsf¦sfT¦sTf¦fsT¦snfv¦sfnv» /usr/share/zoneinfo/Europe/Paris /etc/localtime
    - ln -sf «quote:/usr/share/zoneinfo/Europe/Paris» /etc/localtime
  sudo: true
  explanationEn: "`/etc/localtime` points to the zone's file under `/usr/share/zoneinfo/`. `-s` (symbolic) makes the link and `-f` (force) replaces the old one. The target comes first and the link name second."
  explanationJa: "`/etc/localtime` は、`/usr/share/zoneinfo/` 以下のタイムゾーンファイルを指します。`-s`（symbolic）でシンボリックリンクを作り、`-f`（force）で既存のリンクを置き換えます。リンク先、リンク名の順に指定します。"
  run:
    assert: |
      expect_equal "$(readlink /etc/localtime)" /usr/share/zoneinfo/Europe/Paris
      expect_equal "$(date -d 2025-01-15 +%Z)" CET

- id: 108.1-chronyc-list-sources
  area: ntpd and chrony setup
  command: chronyc
  en: List the time servers that `chronyd` is polling, with the mark that shows which one is selected.
  ja: "`chronyd` が問い合わせている時刻サーバーの一覧を、どれが選択されているかを示す記号付きで表示してください。"
  answers:
    - chronyc «¦-n¦-N» sources «¦-v¦-a¦-a -v¦-v -a»
  also:
    - chronyc «quote:sources«¦ -v»»
    - chronyc «¦-n» selectdata «¦-v»
  sudo: true
  explanationEn: "`chronyc` is the command-line client of `chronyd`. `sources` prints one line per time source and marks the selected one with `*`; `-v` (verbose) adds a legend."
  explanationJa: "`chronyc` は `chronyd` を操作するコマンドです。`sources` は時刻ソースを1行ずつ表示し、選択中のものに `*` を付けます。`-v`（verbose）を付けると凡例も表示されます。"

- id: 108.1-ntpq-list-peers
  area: ntpq (awareness)
  command: ntpq
  en: With the standard query program of `ntpd`, print the local daemon's table of peers without entering interactive mode.
  ja: "`ntpd` の標準の照会プログラムを使い、対話モードに入らずに、ローカルのデーモンが参照しているサーバー（ピア）の一覧を表示してください。"
  answers:
    - ntpq «-p¦--peers» «¦localhost¦127.0.0.1»
    - ntpq «¦-n» -c «peers¦pe¦«quote:peers»»
  also:
    - ntpq «opts:-p,--peers¦-n,--numeric» «¦localhost¦127.0.0.1»
    - ntpq «-nc peers¦-c peers -n¦-c peers localhost¦--command=peers¦--command peers¦-pw¦-wp»
    - ntpq «opts:-p¦«-4¦-w»»
    - ntpq -«pnw¦npw¦wnp¦wpn¦4pn¦4np»
    - ntpq «¦-n» -c «lpeers¦opeers¦apeers»
  sudo: true
  explanationEn: "`ntpq` (NTP query) asks a running `ntpd` for its state. `-p` (peers) prints its time sources with their stratum, reach and offset, and `-n` (numeric) skips name lookups."
  explanationJa: "`ntpq`（NTP query）は、動作中の `ntpd` に状態を問い合わせます。`-p`（peers）は時刻ソースを stratum、reach、offset とともに表示し、`-n`（numeric）は名前解決を省略します。"

- id: 108.1-ntpdate-query-only
  area: public NTP pool
  command: ntpdate
  en: With `ntpdate`, see how far the clock is from `pool.ntp.org`, without setting it and without debugging output.
  ja: "`ntpdate` を使い、`pool.ntp.org` とのクロックのずれを確認してください。時刻は変更せず、デバッグ出力も行いません。"
  answers:
    - ntpdate -q pool.ntp.org
  also:
    - ntpdate «opts:-q¦«-u¦-4¦-v»» pool.ntp.org
    - ntpdate -q «quote:pool.ntp.org»
    - /usr/sbin/ntpdate -q pool.ntp.org
  sudo: true
  explanationEn: "`ntpdate SERVER` sets the clock once. `-q` (query only) just prints the offset, so it needs no root rights and works while a time daemon is running."
  explanationJa: "`ntpdate サーバー名` は時刻を1回だけ合わせます。`-q`（query only）を付けるとずれを表示するだけなので、root 権限は不要で、時刻同期デーモンの動作中でも使えます。"

- id: 108.1-term-ntp-conf
  area: ntpd and chrony setup
  en: Type the full path of the default configuration file of the classic `ntpd` (the reference implementation, not NTPsec).
  ja: 従来の `ntpd`（NTPsec ではなくリファレンス実装）の既定の設定ファイルを、フルパスで入力してください。
  answers:
    - /etc/ntp.conf
  explanationEn: "`/etc/ntp.conf` holds the `server`, `pool`, `driftfile` and `restrict` lines. The file name has no `d`. Debian's NTPsec package uses `/etc/ntpsec/ntp.conf` instead."
  explanationJa: "`/etc/ntp.conf` には `server`、`pool`、`driftfile`、`restrict` などを記述します。ファイル名に `d` は付きません。Debian の NTPsec パッケージでは `/etc/ntpsec/ntp.conf` を使います。"

- id: 108.1-term-chrony-conf
  area: ntpd and chrony setup
  en: On Red Hat Enterprise Linux 9, which file do you edit to change the servers of the default NTP daemon? Type the full path.
  ja: Red Hat Enterprise Linux 9 で、標準の NTP デーモンの参照先サーバーを変更するときに編集するファイルは何ですか。フルパスで入力してください。
  answers:
    - /etc/chrony.conf
  explanationEn: Red Hat systems use chrony, whose daemon `chronyd` reads `/etc/chrony.conf`. Debian-based systems keep the same file at `/etc/chrony/chrony.conf`.
  explanationJa: Red Hat 系では chrony が使われ、デーモンの `chronyd` が `/etc/chrony.conf` を読み込みます。Debian 系では同じファイルが `/etc/chrony/chrony.conf` にあります。

- id: 108.1-term-iburst
  area: ntpd and chrony setup
  en: Which option on a `server` line makes `ntpd` or `chronyd` send its first requests in quick succession, so that it synchronizes sooner after starting? Type only the option.
  ja: "`ntpd` や `chronyd` が起動後すぐに同期できるよう、最初の問い合わせを短い間隔で連続して送らせる `server` 行のオプションは何ですか。オプションだけを入力してください。"
  answers:
    - iburst
  explanationEn: "`iburst` (initial burst) sends the first few requests about two seconds apart instead of one per polling interval. The first synchronization then takes seconds rather than minutes."
  explanationJa: "`iburst`（initial burst）は、最初の数回の問い合わせをポーリング間隔ごとではなく約2秒間隔で送ります。これにより、最初の同期が数分ではなく数秒で完了します。"
