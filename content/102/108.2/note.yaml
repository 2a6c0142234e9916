ideas:
  - en: On a systemd host, `systemd-journald` collects messages from the kernel, services and the syslog socket into a binary journal, read with `journalctl`. rsyslog gets them from journald and writes text files under `/var/log/`. The older `syslogd` and `syslog-ng` do the same job as rsyslog.
    ja: systemd のホストでは、`systemd-journald` がカーネル、サービス、syslog のソケットからメッセージを集めてバイナリ形式のジャーナルに保存し、`journalctl` で参照します。rsyslog は journald からメッセージを受け取り、`/var/log/` 以下のテキストファイルに書き込みます。従来の `syslogd` や `syslog-ng` も、rsyslog と同じ役割のデーモンです。
  - en: A rule in `/etc/rsyslog.conf` is `facility.priority action`. Facilities include `kern`, `authpriv`, `cron`, `mail`, `user` and `local0` to `local7`. The priorities, from 0 to 7, are `emerg`, `alert`, `crit`, `err`, `warning`, `notice`, `info` and `debug`. Every matching rule applies.
    ja: "`/etc/rsyslog.conf` のルールは `ファシリティ.プライオリティ アクション` の形式です。ファシリティには `kern`、`authpriv`、`cron`、`mail`、`user`、`local0`〜`local7` などがあります。プライオリティは 0 から 7 の順に `emerg`、`alert`、`crit`、`err`、`warning`、`notice`、`info`、`debug` です。一致したルールはすべて適用されます。"
  - en: The journal survives a reboot in `/var/log/journal/`, but not in `/run/log/journal/`. In `/etc/systemd/journald.conf`, `Storage=` chooses the place, `SystemMaxUse=` limits the size and `ForwardToSyslog=` feeds a syslog daemon.
    ja: ジャーナルは `/var/log/journal/` にあれば再起動後も残り、`/run/log/journal/` にあれば失われます。`/etc/systemd/journald.conf` では、`Storage=` で保存先、`SystemMaxUse=` でサイズの上限、`ForwardToSyslog=` で syslog デーモンへの転送を設定します。
  - en: "`logrotate` runs once a day and renames, compresses and expires text logs. `/etc/logrotate.conf` holds the defaults, and the files in `/etc/logrotate.d/` override them for each log."
    ja: "`logrotate` は1日1回実行され、テキストのログの名前変更、圧縮、削除を行います。既定値は `/etc/logrotate.conf` に書き、`/etc/logrotate.d/` のファイルでログごとに上書きします。"
table:
  - code: mail.=err
    en: Only that priority; `mail.none` excludes the facility
    ja: そのプライオリティのみ（`mail.none` はファシリティを除外）
  - code: "*.* @@HOST"
    en: Forward over TCP; a single `@` is UDP
    ja: TCP で転送する（`@` が1つなら UDP）
  - code: logger -p local3.err -t TAG TEXT
    en: Send a message to syslog
    ja: syslog にメッセージを送る
  - code: systemd-cat COMMAND
    en: Send a command's output to the journal
    ja: コマンドの出力をジャーナルに記録する
  - code: journalctl -u UNIT
    en: Entries of one unit
    ja: 指定したユニットのエントリを表示する
  - code: journalctl -b -p err
    en: Errors and worse from this boot; `-b -1` is the previous boot
    ja: 今回の起動の `err` 以上を表示する（`-b -1` は前回の起動）
  - code: journalctl -S TIME -U TIME
    en: Entries in a period (`--since`, `--until`)
    ja: 期間を指定して表示する（`--since`、`--until`）
  - code: journalctl -f
    en: Follow new entries; `-n 20` shows the last 20
    ja: 新しいエントリを表示し続ける（`-n 20` は最新の20件）
  - code: journalctl _UID=1000
    en: Filter on a field
    ja: フィールドで絞り込む
  - code: journalctl -D DIR
    en: Read another system's journal files
    ja: ほかのシステムのジャーナルファイルを読む
  - code: journalctl --vacuum-size=500M
    en: Delete old archives; also `--vacuum-time`, `--vacuum-files`
    ja: 古いアーカイブを削除する（`--vacuum-time`、`--vacuum-files` も可）
  - code: rotate 4
    en: Keep four archives, made `daily`, `weekly` or `monthly`
    ja: 4世代を保存する（周期は `daily`、`weekly`、`monthly`）
  - code: postrotate … endscript
    en: Commands to run after rotating
    ja: ローテーションの後に実行するコマンド
  - code: logrotate -f FILE
    en: Force a rotation; `-d` is a dry run
    ja: 強制的にローテーションする（`-d` は動作の確認のみ）
traps:
  - en: "`mail.err` and `journalctl -p err` both mean `err` and everything more severe."
    ja: "`mail.err` も `journalctl -p err` も、`err` だけでなく、それより重要度の高いものをすべて含みます。"
  - en: With `Storage=auto`, the journal is persistent only if `/var/log/journal/` already exists.
    ja: "`Storage=auto` でジャーナルが永続化されるのは、`/var/log/journal/` がすでに存在する場合だけです。"
  - en: Vacuuming deletes only archived journal files. Run `journalctl --rotate` first to include the active ones.
    ja: vacuum が削除するのはアーカイブ済みのファイルだけです。使用中のファイルも対象にするには、先に `journalctl --rotate` を実行します。
  - en: A daemon keeps writing to a renamed log until it is told to reopen it. Use `postrotate` or `copytruncate`.
    ja: デーモンは、開き直しを指示されるまで名前変更後のログに書き込み続けます。`postrotate` か `copytruncate` を使います。
