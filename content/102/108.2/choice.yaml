- id: 108.2-selector-priority-threshold
  area: facility, priority, action rules
  en: This rule is in `/etc/rsyslog.conf`. Which messages does it write to `/var/log/mail.warn`?
  ja: "`/etc/rsyslog.conf` に次のルールがあります。`/var/log/mail.warn` に書き込まれるメッセージはどれですか。"
  listing: |
    mail.warning    /var/log/mail.warn
  options:
    - en: "`mail.warning`"
      key: true
      noteEn: The named priority itself is included.
      noteJa: 指定したプライオリティそのものも対象です。
    - en: "`mail.crit`"
      key: true
      noteEn: "`crit` is more severe than `warning`."
      noteJa: "`crit` は `warning` より重要度が高いプライオリティです。"
    - en: "`mail.notice`"
      noteEn: "`notice` is one step less severe than `warning`."
      noteJa: "`notice` は `warning` より1段階低いプライオリティです。"
    - en: "`daemon.err`"
      noteEn: It is severe enough, but comes from another facility.
      noteJa: 重要度は十分ですが、ファシリティが異なります。
  explanationEn: A selector `facility.priority` matches that priority and every more severe one. From least to most severe the order is `debug`, `info`, `notice`, `warning`, `err`, `crit`, `alert`, `emerg`.
  explanationJa: セレクターの `ファシリティ.プライオリティ` は、指定したプライオリティ以上のすべてのメッセージに一致します。重要度は低い順に `debug`、`info`、`notice`、`warning`、`err`、`crit`、`alert`、`emerg` です。
  run:
    setup: &start_rsyslogd_with_listing |
      source /fixtures/helpers.sh
      start_rsyslogd <"$LISTING"
    script: |
      for selector in mail.notice daemon.err mail.warning mail.crit; do logger -p $selector $selector; done
      wait_until grep -qs mail.crit /var/log/mail.warn
      awk '{print $NF}' /var/log/mail.warn | xargs
    assert: expect_output 'mail.warning mail.crit'

- id: 108.2-selector-exact-priority
  area: facility, priority, action rules
  en: Which rsyslog selector matches kernel messages of priority `err` and of no other priority?
  ja: カーネルのメッセージのうち、プライオリティが `err` のものだけに一致する rsyslog のセレクターはどれですか。
  options:
    - en: "`kern.=err`"
      key: true
      noteEn: "`=` limits the match to exactly that priority."
      noteJa: "`=` を付けると、そのプライオリティだけに一致します。"
    - en: "`kern.err`"
      noteEn: It also matches `crit`, `alert` and `emerg`.
      noteJa: "`crit`、`alert`、`emerg` にも一致します。"
    - en: "`kern.!err`"
      noteEn: "`!` excludes `err` and everything more severe."
      noteJa: "`!` は `err` 以上のプライオリティを除外します。"
    - en: "`kern.err;kern.none`"
      noteEn: The later `none` removes every kernel message again.
      noteJa: 後ろの `none` によって、カーネルのメッセージがすべて除外されます。
  explanationEn: A plain priority means "this or more severe". Put `=` before it for that priority alone, or `!` to exclude it and everything more severe. `!=` excludes just the one priority.
  explanationJa: プライオリティをそのまま書くと「それ以上」の意味になります。前に `=` を付けるとそのプライオリティだけに一致し、`!` を付けるとそれ以上を除外します。`!=` は、そのプライオリティだけを除外します。
  run:
    setup: |
      source /fixtures/helpers.sh
      # logger cannot send with the kern facility, so the check substitutes local0.
      start_rsyslogd <<<"${KEY/kern/local0} /var/log/selected"
    script: |
      for priority in crit warning err; do logger -p local0.$priority $priority; done
      wait_until grep -qs 'err$' /var/log/selected
      awk '{print $NF}' /var/log/selected
    assert: expect_output err

- id: 108.2-rules-all-apply
  area: facility, priority, action rules
  en: These are the only rsyslog rules. Which files receive a message sent as `authpriv.crit`?
  ja: rsyslog のルールは次のものだけです。`authpriv.crit` のメッセージが書き込まれるファイルはどれですか。
  listing: |
    *.info;authpriv.none    /var/log/messages
    authpriv.*              /var/log/secure
    *.err                   /var/log/errors
    *.alert                 /var/log/urgent
  options:
    - en: "`/var/log/secure`"
      key: true
      noteEn: "`authpriv.*` matches every priority of that facility."
      noteJa: "`authpriv.*` は、このファシリティのすべてのプライオリティに一致します。"
    - en: "`/var/log/errors`"
      key: true
      noteEn: "`*.err` matches `err` and above from any facility."
      noteJa: "`*.err` は、すべてのファシリティの `err` 以上に一致します。"
    - en: "`/var/log/messages`"
      noteEn: "`authpriv.none` excludes the facility from this rule."
      noteJa: "`authpriv.none` により、このルールの対象から除外されています。"
    - en: "`/var/log/urgent`"
      noteEn: "`*.alert` matches only `alert` and `emerg`, which are above `crit`."
      noteJa: "`*.alert` が一致するのは、`crit` より高い `alert` と `emerg` だけです。"
  explanationEn: rsyslog tests each message against every rule, so one message can reach several files; the first match does not end processing. A semicolon joins selectors, and the priority `none` excludes a facility from that one rule only.
  explanationJa: rsyslog はメッセージをすべてのルールと照合します。最初に一致したルールで処理が終わるわけではないため、1つのメッセージが複数のファイルに書き込まれることがあります。セレクターはセミコロンでつなげ、`none` はそのルールに限ってファシリティを除外します。
  run:
    setup: *start_rsyslogd_with_listing
    script: |
      logger -p authpriv.crit "test message"
      logger -p authpriv.emerg "end marker"
      logger -p user.emerg "end marker"
      for name in messages secure errors urgent; do wait_until grep -qs "end marker" /var/log/$name; done
      grep -l "test message" /var/log/{messages,secure,errors,urgent} | xargs
    assert: expect_output '/var/log/secure /var/log/errors'

- id: 108.2-custom-facility
  area: facility, priority, action rules
  en: An in-house application logs through syslog, and you want a rule that selects its messages by facility. Which facility is reserved for such site-specific use?
  ja: 自社開発のアプリケーションが syslog でログを出力します。そのメッセージをファシリティで振り分けたいとき、このような独自の用途のために予約されているファシリティはどれですか。
  options:
    - en: "`local3`"
      key: true
      noteEn: It is one of the eight facilities `local0` to `local7`.
      noteJa: "`local0` から `local7` までの8つのファシリティの1つです。"
    - en: "`daemon`"
      noteEn: It is shared by system services that have no facility of their own.
      noteJa: 専用のファシリティを持たないシステムサービスが共用します。
    - en: "`syslog`"
      noteEn: It is for the logging daemon's own messages.
      noteJa: ログデーモン自身のメッセージ用です。
    - en: "`authpriv`"
      noteEn: It is for authentication messages that must stay private.
      noteJa: 公開すべきでない認証関連のメッセージ用です。
  explanationEn: Facilities form a fixed list, so you cannot invent one. Most name a subsystem, such as `kern`, `mail`, `cron` or `lpr`, while `local0` to `local7` are left for the administrator to assign.
  explanationJa: ファシリティの種類は決まっており、新しく作ることはできません。多くは `kern`、`mail`、`cron`、`lpr` のようにサブシステムを表しますが、`local0` から `local7` は管理者が自由に割り当てられます。

- id: 108.2-action-all-users
  area: facility, priority, action rules
  en: What does this rsyslog rule do with emergency messages?
  ja: この rsyslog のルールは、緊急（emerg）のメッセージをどのように処理しますか。
  listing: |
    *.emerg    :omusrmsg:*
  options:
    - en: Shows them to every logged-in user
      ja: ログイン中の全ユーザーに表示する
      key: true
      noteEn: "`omusrmsg` writes to users' terminals, and `*` means all users."
      noteJa: "`omusrmsg` はユーザーの端末に出力し、`*` は全ユーザーを表します。"
    - en: Mails them to every local user account
      ja: すべてのローカルユーザーにメールで送る
      noteEn: Sending mail needs the `ommail` module.
      noteJa: メールの送信には `ommail` モジュールが必要です。
    - en: Broadcasts them to every host on the LAN
      ja: LAN 内の全ホストにブロードキャストする
      noteEn: A network destination is written `@host` or `@@host`.
      noteJa: ネットワーク上の宛先は `@ホスト` や `@@ホスト` と書きます。
    - en: Appends them to every file in `/var/log/`
      ja: "`/var/log/` 内のすべてのファイルに追記する"
      noteEn: A file action is a single path that starts with `/`.
      noteJa: ファイルへの出力は、`/` で始まるパスを1つ指定します。
  explanationEn: The right-hand side of a rule is its action. It can be a file, a device such as `/dev/console`, a remote host or users' terminals. `:omusrmsg:alice` writes to one logged-in user, and `:omusrmsg:*` to all of them, like `wall`.
  explanationJa: ルールの右側はアクション（出力先）です。ファイル、`/dev/console` などのデバイス、リモートホスト、ユーザーの端末を指定できます。`:omusrmsg:alice` はログイン中の特定のユーザーに、`:omusrmsg:*` は `wall` のように全ユーザーに表示します。

- id: 108.2-forward-over-tcp
  area: central remote logging
  en: Which rsyslog rule forwards all messages to `log.example.com` over TCP?
  ja: すべてのメッセージを TCP で `log.example.com` に転送する rsyslog のルールはどれですか。
  options:
    - en: "`*.* @@log.example.com`"
      key: true
      noteEn: Two at signs select TCP.
      noteJa: アットマーク2つは TCP を表します。
    - en: "`*.* @log.example.com`"
      noteEn: One at sign selects UDP.
      noteJa: アットマーク1つは UDP を表します。
    - en: "`*.* |log.example.com`"
      noteEn: A vertical bar names a local named pipe.
      noteJa: 縦棒は、ローカルの名前付きパイプの指定です。
    - en: "`*.* @log.example.com:514`"
      noteEn: It spells out the default port, but still uses UDP.
      noteJa: 既定のポート番号を明示しただけで、UDP のままです。
  explanationEn: In the traditional rule syntax, `@host` forwards over UDP and `@@host` over TCP. Both default to port 514, and `:port` changes it. UDP loses messages silently, so TCP is the safer choice for a central log server.
  explanationJa: 従来のルールの書式では、`@ホスト` は UDP、`@@ホスト` は TCP で転送します。ポートの既定値はどちらも514で、`:ポート番号` で変更できます。UDP はメッセージが失われても検出できないため、ログの集約には TCP のほうが確実です。

- id: 108.2-central-server-udp-input
  area: central remote logging
  en: Clients forward with the rule `*.* @log.example.com`, but nothing arrives. The firewall is open, and these are the server's only inputs. What does the server need?
  ja: クライアントは `*.* @log.example.com` というルールで転送していますが、サーバーに何も記録されません。ファイアウォールは開いており、サーバーの入力設定は次のものだけです。サーバーに必要なものは何ですか。
  listing: |
    module(load="imuxsock")
    module(load="imklog")
    module(load="imtcp")
    input(type="imtcp" port="514")
  options:
    - en: An `imudp` input on port 514
      ja: 514番ポートの `imudp` 入力
      key: true
      noteEn: The clients' single `@` sends UDP, and the server listens on TCP only.
      noteJa: "`@` が1つなのでクライアントは UDP で送信しますが、サーバーは TCP でしか待ち受けていません。"
    - en: An `imtcp` input on port 6514
      ja: 6514番ポートの `imtcp` 入力
      noteEn: That port is for syslog over TLS, which these clients do not use.
      noteJa: これは TLS を使う syslog のポートで、このクライアントは使っていません。
    - en: An `imjournal` input
      ja: "`imjournal` 入力"
      noteEn: It reads the local systemd journal, not the network.
      noteJa: ネットワークではなく、ローカルの systemd ジャーナルを読み込みます。
    - en: An `omfwd` action for each client
      ja: クライアントごとの `omfwd` アクション
      noteEn: "`omfwd` is the output module that sends messages to other hosts."
      noteJa: "`omfwd` は、ほかのホストへメッセージを送信する出力モジュールです。"
  explanationEn: rsyslog accepts nothing from the network until an input for the right protocol is configured. For UDP, add `module(load="imudp")` and `input(type="imudp" port="514")`, then restart the service. Changing the clients to `@@` would also work here.
  explanationJa: rsyslog は、該当するプロトコルの入力を設定しない限り、ネットワークからのメッセージを受け付けません。UDP の場合は `module(load="imudp")` と `input(type="imudp" port="514")` を追加し、サービスを再起動します。この例では、クライアント側を `@@` に変更する方法もあります。

- id: 108.2-local-socket-module
  area: rsyslog setup
  en: Which rsyslog module receives the messages that local programs such as `logger` write to the system log socket?
  ja: "`logger` などのローカルのプログラムがシステムログ用のソケットに書き込んだメッセージを受け取る rsyslog のモジュールはどれですか。"
  options:
    - en: "`imuxsock`"
      key: true
      noteEn: It is the input module for Unix sockets such as `/dev/log`.
      noteJa: "`/dev/log` などの UNIX ソケット用の入力モジュールです。"
    - en: "`imklog`"
      noteEn: It reads the kernel's messages.
      noteJa: カーネルのメッセージを読み込みます。
    - en: "`imfile`"
      noteEn: It turns the lines of a text file into syslog messages.
      noteJa: テキストファイルの各行を syslog のメッセージとして取り込みます。
    - en: "`omusrmsg`"
      noteEn: It is an output module that writes to users' terminals.
      noteJa: ユーザーの端末に書き込む出力モジュールです。
  explanationEn: rsyslog is built from modules, loaded at the top of `/etc/rsyslog.conf`. Names that start with `im` are inputs and those with `om` are outputs. A typical Debian host loads `imuxsock` for programs and `imklog` for the kernel.
  explanationJa: rsyslog の機能はモジュールに分かれており、`/etc/rsyslog.conf` の先頭で読み込みます。名前が `im` で始まるものは入力用、`om` で始まるものは出力用です。一般的な Debian のホストは、プログラム用の `imuxsock` とカーネル用の `imklog` を読み込みます。

- id: 108.2-drop-in-suffix
  area: rsyslog setup
  en: The rule in `shop.rules` has no effect, even after rsyslog is restarted. What fixes this?
  ja: rsyslog を再起動しても、`shop.rules` のルールが反映されません。どうすれば解決しますか。
  listing: |
    # grep '^\$Include' /etc/rsyslog.conf
    $IncludeConfig /etc/rsyslog.d/*.conf
    # cat /etc/rsyslog.d/shop.rules
    local3.*    -/var/log/shop.log
  options:
    - en: Rename the file to `shop.conf`
      ja: ファイル名を `shop.conf` に変更する
      key: true
      noteEn: Only names that match `*.conf` are included.
      noteJa: 読み込まれるのは、`*.conf` に一致する名前のファイルだけです。
    - en: Remove the hyphen before the path
      ja: パスの前のハイフンを削除する
      noteEn: The hyphen is valid; it means not syncing the file after each write.
      noteJa: ハイフンは正しい書式で、書き込みのたびに同期しないことを表します。
    - en: Create `/var/log/shop.log` by hand
      ja: "`/var/log/shop.log` を手動で作成する"
      noteEn: rsyslog creates a missing log file itself.
      noteJa: ログファイルがなければ、rsyslog が自動的に作成します。
    - en: Make the rule file executable for root
      ja: ルールのファイルに root の実行権を付ける
      noteEn: Configuration files are read, never executed.
      noteJa: 設定ファイルは読み込まれるだけで、実行はされません。
  explanationEn: "`/etc/rsyslog.conf` includes further files by a wildcard, normally `/etc/rsyslog.d/*.conf`. Files with any other suffix are ignored without a warning. Restart rsyslog after adding or renaming one."
  explanationJa: "`/etc/rsyslog.conf` は、通常 `/etc/rsyslog.d/*.conf` というワイルドカードで追加の設定を読み込みます。拡張子が異なるファイルは、警告なしに無視されます。ファイルの追加や名前の変更の後は、rsyslog を再起動します。"

- id: 108.2-binary-log-files
  area: rsyslog setup
  en: Which files under `/var/log/` are binary records, rather than text logs that rsyslog writes?
  ja: "`/var/log/` 以下のファイルのうち、rsyslog が書き込むテキストのログではなく、バイナリ形式の記録であるものはどれですか。"
  options:
    - en: "`wtmp`"
      key: true
      noteEn: It holds the login history, which `last` displays.
      noteJa: ログイン履歴の記録で、`last` で表示します。
    - en: "`btmp`"
      key: true
      noteEn: It holds failed logins, which `lastb` displays.
      noteJa: 失敗したログインの記録で、`lastb` で表示します。
    - en: "`secure`"
      noteEn: It is the text log of authentication on Red Hat systems.
      noteJa: Red Hat 系で認証関連のメッセージを記録するテキストのログです。
    - en: "`kern.log`"
      noteEn: It is the text log of kernel messages on Debian systems.
      noteJa: Debian 系でカーネルのメッセージを記録するテキストのログです。
  explanationEn: The files that rsyslog writes are plain text, so `less`, `grep` and `tail` work on them. Login programs write `wtmp`, `btmp` and `lastlog` directly in binary formats, read with `last`, `lastb` and `lastlog`.
  explanationJa: rsyslog が書き込むファイルはテキスト形式なので、`less`、`grep`、`tail` で読めます。`wtmp`、`btmp`、`lastlog` はログイン用のプログラムが直接書き込むバイナリファイルで、それぞれ `last`、`lastb`、`lastlog` で表示します。

- id: 108.2-logger-default-priority
  area: facility, priority, action rules
  en: With these rsyslog rules, root runs `logger "backup done"`. Which file receives the message?
  ja: rsyslog のルールが次のとき、root が `logger "backup done"` を実行しました。メッセージが書き込まれるファイルはどれですか。
  listing: |
    user.=info      /var/log/info.log
    user.=notice    /var/log/notice.log
    syslog.*        /var/log/internal.log
    local0.*        /var/log/local.log
  options:
    - en: "`/var/log/notice.log`"
      key: true
      noteEn: Without `-p`, `logger` sends as `user.notice`.
      noteJa: "`-p` を省略すると、`logger` は `user.notice` で送信します。"
    - en: "`/var/log/info.log`"
      noteEn: "`=info` matches only that priority, which needs `-p user.info`."
      noteJa: "`=info` は `info` だけに一致するため、`-p user.info` の指定が必要です。"
    - en: "`/var/log/internal.log`"
      noteEn: The `syslog` facility carries the daemon's own messages.
      noteJa: "`syslog` ファシリティは、デーモン自身のメッセージに使われます。"
    - en: "`/var/log/local.log`"
      noteEn: "`local0` is used only when the sender asks for it."
      noteJa: "`local0` は、送信側が指定した場合にだけ使われます。"
  explanationEn: "`logger` sends a message to the system log from the shell, which is the usual way to test a rule. Its default is `user.notice`, whoever runs it. `-p facility.priority` chooses another, and `-t` sets the tag."
  explanationJa: "`logger` はシェルからシステムログにメッセージを送るコマンドで、ルールのテストによく使われます。既定値は、実行するユーザーにかかわらず `user.notice` です。`-p ファシリティ.プライオリティ` で変更でき、`-t` でタグを指定します。"
  run:
    setup: *start_rsyslogd_with_listing
    script: |
      logger "backup done"
      wait_until grep -rl "backup done" /var/log

- id: 108.2-syslog-alternatives
  area: syslog, syslog-ng (awareness)
  en: Which programs can take the place of rsyslog as the daemon that receives messages and sorts them into log files?
  ja: メッセージを受け取ってログファイルに振り分けるデーモンとして、rsyslog の代わりに使えるプログラムはどれですか。
  options:
    - en: "`syslog-ng`"
      key: true
      noteEn: It is an alternative syslog daemon with its own configuration syntax.
      noteJa: 独自の設定書式を持つ、別の syslog デーモンです。
    - en: "`syslogd`"
      key: true
      noteEn: It is the original daemon, configured in `/etc/syslog.conf`.
      noteJa: "`/etc/syslog.conf` で設定する、従来のデーモンです。"
    - en: "`logrotate`"
      noteEn: It archives existing log files and receives no messages.
      noteJa: 既存のログファイルを世代管理するツールで、メッセージは受け取りません。
    - en: "`logger`"
      noteEn: It is a client that sends messages to the daemon.
      noteJa: デーモンにメッセージを送る側のコマンドです。
  explanationEn: The traditional `syslogd`, `syslog-ng` and rsyslog all implement the syslog protocol, so applications work with any of them. rsyslog extends the rule syntax of `syslog.conf`, while `syslog-ng` has a different one.
  explanationJa: 従来の `syslogd`、`syslog-ng`、rsyslog はいずれも syslog プロトコルを実装しており、アプリケーションはどれとでも動作します。rsyslog は `syslog.conf` のルールの書式を拡張したもので、`syslog-ng` は別の書式を使います。

- id: 108.2-syslog-ng-syntax
  area: syslog, syslog-ng (awareness)
  en: You find this logging configuration on an inherited server. Which program is it written for?
  ja: 引き継いだサーバーで、次のログ設定を見つけました。どのプログラム用の設定ですか。
  listing: |
    source s_local { system(); internal(); };
    filter f_mail { facility(mail); };
    destination d_mail { file("/var/log/mail.log"); };
    log { source(s_local); filter(f_mail); destination(d_mail); };
  options:
    - en: "`syslog-ng`"
      key: true
      noteEn: It connects named sources, filters and destinations in `log` statements.
      noteJa: 名前を付けた source、filter、destination を `log` 文で結び付けます。
    - en: "`rsyslogd`"
      noteEn: It uses selector lines and objects such as `module()` and `action()`.
      noteJa: セレクターの行と、`module()` や `action()` などを使います。
    - en: "`syslogd`"
      noteEn: It knows only lines of a selector and an action.
      noteJa: セレクターとアクションを並べた行だけを使います。
    - en: "`systemd-journald`"
      noteEn: It uses `Key=value` lines in a `[Journal]` section.
      noteJa: "`[Journal]` セクションに `キー=値` の行を書きます。"
  explanationEn: "`syslog-ng`, configured in `/etc/syslog-ng/syslog-ng.conf`, declares where messages come from, how to filter them and where they go. In rsyslog the same routing is the one rule `mail.* /var/log/mail.log`."
  explanationJa: "`syslog-ng` は `/etc/syslog-ng/syslog-ng.conf` で、メッセージの入力元、絞り込み条件、出力先を定義します。rsyslog で同じ振り分けを書くと、`mail.* /var/log/mail.log` の1行になります。"

- id: 108.2-journal-unprivileged-user
  area: reading the journal
  en: The user `alice` sees only her own entries in `journalctl`. Which group lets her read the whole system journal without becoming root?
  ja: ユーザー `alice` が `journalctl` を実行しても、自分のエントリしか表示されません。root にならずにシステムのジャーナル全体を読めるようにするには、どのグループに追加しますか。
  options:
    - en: "`systemd-journal`"
      key: true
      noteEn: The journal files belong to this group and are readable by it.
      noteJa: ジャーナルファイルの所有グループで、読み取り権限があります。
    - en: "`systemd-network`"
      noteEn: It is the group of the `systemd-networkd` service.
      noteJa: "`systemd-networkd` サービスが使うグループです。"
    - en: "`syslog`"
      noteEn: On Ubuntu rsyslog runs with this group, which has no access to the journal.
      noteJa: Ubuntu で rsyslog が使うグループで、ジャーナルへのアクセス権はありません。
    - en: "`utmp`"
      noteEn: It may write login records such as `/var/log/wtmp`.
      noteJa: "`/var/log/wtmp` などのログイン記録に書き込めるグループです。"
  explanationEn: "`journalctl` reads the journal files directly, so file permissions decide what a user sees. Root and members of `systemd-journal` can read everything. Most distributions grant the same to `adm` or `wheel`."
  explanationJa: "`journalctl` はジャーナルファイルを直接読むため、表示される範囲はファイルのアクセス権で決まります。root と `systemd-journal` グループのメンバーはすべてを読めます。多くのディストリビューションでは、`adm` や `wheel` にも同じ権限があります。"

- id: 108.2-journal-verbose-output
  area: reading the journal
  en: Which `journalctl` option shows each entry with all of its fields, as in this excerpt?
  ja: 次の抜粋のように、各エントリをすべてのフィールドとともに表示する `journalctl` のオプションはどれですか。
  listing: |
    Mon 2025-03-10 14:30:02.564693 UTC [s=b90a29f5...]
        _UID=1000
        _HOSTNAME=web1
        _TRANSPORT=syslog
        PRIORITY=5
        SYSLOG_FACILITY=1
        SYSLOG_IDENTIFIER=backup
        MESSAGE=backup done
        _PID=2817
        _COMM=logger
  options:
    - en: "`-o verbose`"
      key: true
      noteEn: It prints every field on a line of its own.
      noteJa: すべてのフィールドを1行ずつ表示します。
    - en: "`-o cat`"
      noteEn: It prints only the message text, without even a timestamp.
      noteJa: タイムスタンプも付けず、メッセージの本文だけを表示します。
    - en: "`-o json-pretty`"
      noteEn: It prints the fields too, but as JSON with quotes and braces.
      noteJa: フィールドは表示しますが、引用符と波かっこを使う JSON 形式になります。
    - en: "`--catalog`"
      noteEn: Also written `-x`, it adds explanatory help texts to known messages.
      noteJa: "`-x` と同じで、既知のメッセージに説明文を付け加えます。"
  explanationEn: A journal entry is a set of fields stored in a binary, indexed file, and `-o` chooses how to print it. `verbose` reveals the field names, each of which can be used as a filter, as in `journalctl _PID=2817`. Fields that start with an underscore are added by journald and cannot be forged by the sender.
  explanationJa: ジャーナルのエントリはフィールドの集まりで、インデックス付きのバイナリファイルに保存され、表示形式は `-o` で選びます。`verbose` で確認したフィールドは、`journalctl _PID=2817` のように絞り込みに使えます。アンダースコアで始まるフィールドは journald が付けるもので、送信側は偽装できません。

- id: 108.2-journal-field-matches
  area: reading the journal
  en: Which entries does `journalctl _UID=1000 _COMM=ssh _COMM=scp` show?
  ja: "`journalctl _UID=1000 _COMM=ssh _COMM=scp` が表示するエントリはどれですか。"
  options:
    - en: Those of `ssh` or `scp` running as UID 1000
      ja: UID 1000 で動作した `ssh` または `scp` のもの
      key: true
      noteEn: The two `_COMM` values are alternatives, and `_UID` must match as well.
      noteJa: 2つの `_COMM` はどちらか一方に一致すればよく、さらに `_UID` にも一致する必要があります。
    - en: Those of UID 1000, plus all of `ssh` and `scp`
      ja: UID 1000 のものすべてと、`ssh` と `scp` のものすべて
      noteEn: That union needs a `+` between `_UID=1000` and the rest.
      noteJa: このように合わせて表示するには、`_UID=1000` の後に `+` を挟みます。
    - en: Only those of `scp` running as UID 1000
      ja: UID 1000 で動作した `scp` のものだけ
      noteEn: A repeated field adds a value and does not replace the earlier one.
      noteJa: 同じフィールドを繰り返すと値が追加されます。前の値は置き換えられません。
    - en: None, because one entry cannot match both names
      ja: 両方の名前に一致するものはないため、何も表示しない
      noteEn: Matches on the same field are joined by OR, not AND.
      noteJa: 同じフィールドの条件は、AND ではなく OR で結合されます。
  explanationEn: "`journalctl` takes `FIELD=value` matches as operands. Matches on different fields must all hold, while several values for one field are alternatives. A lone `+` between matches joins the two sides with OR."
  explanationJa: "`journalctl` には、`フィールド=値` の条件を引数として指定できます。異なるフィールドの条件は AND、同じフィールドの条件は OR で結合されます。条件の間に `+` を置くと、その前後が OR になります。"

- id: 108.2-journal-from-script
  area: reading the journal
  en: On a systemd host, which commands record the text `backup done` in the journal?
  ja: systemd を使うホストで、`backup done` という文字列をジャーナルに記録するコマンドはどれですか。
  options:
    - en: "`echo backup done | systemd-cat`"
      key: true
      noteEn: With no command, `systemd-cat` logs its standard input.
      noteJa: コマンドを指定しない場合、`systemd-cat` は標準入力の内容を記録します。
    - en: "`logger backup done`"
      key: true
      noteEn: It writes to `/dev/log`, on which journald listens.
      noteJa: journald が待ち受けている `/dev/log` に書き込みます。
    - en: "`systemd-cat \"backup done\"`"
      noteEn: It tries to run a program named `backup done`.
      noteJa: "`backup done` という名前のプログラムを実行しようとします。"
    - en: "`echo backup done | journalctl`"
      noteEn: "`journalctl` displays the journal and ignores its standard input."
      noteJa: "`journalctl` はジャーナルを表示するコマンドで、標準入力は無視します。"
  explanationEn: The operands of `logger` are the message. The operands of `systemd-cat` are a command to run, whose output is logged; without one it reads a pipe. Both end up in the journal, because journald also owns the syslog socket.
  explanationJa: "`logger` の引数はメッセージそのものです。一方、`systemd-cat` の引数は実行するコマンドで、その出力が記録されます。引数がなければパイプからの入力を記録します。syslog 用のソケットも journald が管理しているため、どちらもジャーナルに記録されます。"

- id: 108.2-journal-numeric-priority
  area: journal time/unit/priority filters
  en: Which entries does `journalctl -p 3` show?
  ja: "`journalctl -p 3` が表示するエントリはどれですか。"
  options:
    - en: Those of priority `err` or more severe
      ja: プライオリティが `err` か、それより重要度が高いもの
      key: true
      noteEn: Level 3 is `err`, and levels 0 to 2 are included with it.
      noteJa: 3 は `err` で、0 から 2 のレベルも含まれます。
    - en: Those of priority `err` or less severe
      ja: プライオリティが `err` か、それより重要度が低いもの
      noteEn: That is the range `-p 3..7`.
      noteJa: これは `-p 3..7` という範囲指定の結果です。
    - en: Those of priority `err` and no other
      ja: プライオリティが `err` のものだけ
      noteEn: That is the range `-p 3..3`, or the match `PRIORITY=3`.
      noteJa: これは `-p 3..3` や `PRIORITY=3` の結果です。
    - en: Those of the process whose PID is 3
      ja: PID が 3 のプロセスのもの
      noteEn: That is the match `_PID=3`.
      noteJa: これは `_PID=3` の結果です。
  explanationEn: "`-p` takes a syslog priority by name or number, from 0 (`emerg`) to 7 (`debug`), so a smaller number is more severe. One level means that level and all the more severe ones, as in an rsyslog selector."
  explanationJa: "`-p` には syslog のプライオリティを名前か数値で指定します。数値は 0（`emerg`）から 7（`debug`）までで、小さいほど重要です。rsyslog のセレクターと同様に、レベルを1つ指定すると、それ以上の重要度のものがすべて表示されます。"

- id: 108.2-journal-boot-offset
  area: journal time/unit/priority filters
  en: The server froze on the night of 8 March and was restarted the next morning. Which command shows the last 50 entries before the freeze?
  ja: サーバーが3月8日の夜にフリーズし、翌朝に再起動しました。フリーズ直前の50件のエントリを表示するコマンドはどれですか。
  listing: |
    # journalctl --list-boots
    IDX BOOT ID                          FIRST ENTRY                 LAST ENTRY
     -2 1b6e0c5294d34a7f8c215e0f7a3d9b14 Sat 2025-03-01 12:00:04 UTC Sat 2025-03-08 23:41:17 UTC
     -1 7d40a9e31c584b069f72c8a35d61e0b9 Sun 2025-03-09 07:38:18 UTC Mon 2025-03-10 05:02:44 UTC
      0 c93f57a0d2e14b8a86b4f01e7c25d9a3 Mon 2025-03-10 05:03:10 UTC Mon 2025-03-10 09:15:52 UTC
  options:
    - en: "`journalctl -b -2 -n 50`"
      key: true
      noteEn: Boot -2 is the one whose last entry is from the night of 8 March.
      noteJa: 最後のエントリが3月8日の夜になっているのは、-2 の起動です。
    - en: "`journalctl -b -1 -n 50`"
      noteEn: It shows the end of the previous boot, on 10 March.
      noteJa: 前回の起動の末尾、つまり3月10日のエントリを表示します。
    - en: "`journalctl -b 2 -n 50`"
      noteEn: A positive number counts from the oldest boot, so this is the one of 9 March.
      noteJa: 正の数は最も古い起動から数えるため、3月9日の起動になります。
    - en: "`journalctl -k -r -n 50`"
      noteEn: It shows the latest kernel messages of the current boot.
      noteJa: 現在の起動の最新のカーネルメッセージを表示します。
  explanationEn: "`-b` limits the output to one boot: 0 or no number is the current one, -1 the one before, and so on. `--list-boots` gives each boot's offset and time span. Earlier boots are available only when the journal is persistent."
  explanationJa: "`-b` は表示を1回の起動分に絞ります。0 または省略時は現在の起動、-1 はその1つ前です。各起動の番号と期間は `--list-boots` で確認できます。過去の起動分を参照できるのは、ジャーナルが永続化されている場合だけです。"

- id: 108.2-journal-date-boundaries
  area: journal time/unit/priority filters
  en: Which period does `journalctl --since 2025-03-10 --until 2025-03-12` cover?
  ja: "`journalctl --since 2025-03-10 --until 2025-03-12` の表示対象になる期間はどれですか。"
  options:
    - en: All of 10 and 11 March
      ja: 3月10日と11日の終日
      key: true
      noteEn: The range runs from 00:00 on the 10th to 00:00 on the 12th.
      noteJa: 範囲は10日の0時から12日の0時までです。
    - en: All of 10, 11 and 12 March
      ja: 3月10日、11日、12日の終日
      noteEn: Including the 12th takes `--until 2025-03-13`.
      noteJa: 12日も含めるには `--until 2025-03-13` とします。
    - en: All of 11 and 12 March
      ja: 3月11日と12日の終日
      noteEn: That would need a bare date to mean the end of its day.
      noteJa: 日付だけの指定を、その日の終わりと解釈した場合の範囲です。
    - en: Only 11 March
      ja: 3月11日のみ
      noteEn: "`--since` includes the day that it names."
      noteJa: "`--since` に指定した日は範囲に含まれます。"
  explanationEn: "`--since` and `--until` take `YYYY-MM-DD HH:MM:SS`, and a missing time means 00:00:00. A bare date after `--until` therefore stops at the start of that day. Words such as `today` and `yesterday`, and relative times such as `\"1 hour ago\"`, work too."
  explanationJa: "`--since` と `--until` には `YYYY-MM-DD HH:MM:SS` の形式で日時を指定し、時刻を省略すると 00:00:00 になります。そのため、`--until` に日付だけを指定すると、その日の始まりまでが対象です。`today`、`yesterday` や、`\"1 hour ago\"` のような相対指定も使えます。"

- id: 108.2-journal-make-persistent
  area: journal persistence, size limits
  en: A host with `Storage=auto` in `/etc/systemd/journald.conf` loses its journal at every reboot. Which changes, each by itself, make the journal persistent from the next boot?
  ja: "`/etc/systemd/journald.conf` が `Storage=auto` のホストで、再起動のたびにジャーナルが失われます。次回の起動以降のジャーナルを、それぞれ単独で永続化できる変更はどれですか。"
  options:
    - en: Create the directory `/var/log/journal/`
      ja: "`/var/log/journal/` ディレクトリを作成する"
      key: true
      noteEn: With `auto`, journald writes to disk whenever this directory exists.
      noteJa: "`auto` では、このディレクトリがあればディスクに保存されます。"
    - en: Set `Storage=persistent`
      ja: "`Storage=persistent` に設定する"
      key: true
      noteEn: journald then creates the directory on disk itself.
      noteJa: journald がディスク上のディレクトリを自動的に作成します。
    - en: Create the directory `/run/log/journal/`
      ja: "`/run/log/journal/` ディレクトリを作成する"
      noteEn: "`/run` is in memory, and is where the journal is being kept now."
      noteJa: "`/run` はメモリ上にあり、現在のジャーナルはここに保存されています。"
    - en: Set `Storage=volatile`
      ja: "`Storage=volatile` に設定する"
      noteEn: It keeps the journal in memory in every case.
      noteJa: ジャーナルを常にメモリ上だけに保存する設定です。
  explanationEn: A persistent journal lives in `/var/log/journal/` and a volatile one in `/run/log/journal/`. `auto` uses the persistent directory only if it already exists, while `persistent` creates it when needed.
  explanationJa: 永続的なジャーナルは `/var/log/journal/` に、一時的なジャーナルは `/run/log/journal/` に保存されます。`auto` は永続化用のディレクトリがすでにある場合にだけそれを使い、`persistent` は必要に応じて作成します。

- id: 108.2-journal-size-limits
  area: journal persistence, size limits
  en: The disk has 80 GB free. With this `journald.conf`, about how large can `/var/log/journal/` grow in total?
  ja: ディスクの空き容量は 80 GB です。`journald.conf` が次のとき、`/var/log/journal/` は全体でおよそどこまで大きくなりますか。
  listing: |
    [Journal]
    Storage=persistent
    SystemMaxUse=800M
    SystemKeepFree=500M
    SystemMaxFileSize=100M
    RuntimeMaxUse=200M
  options:
    - en: 800 MB
      key: true
      noteEn: "`SystemMaxUse` caps all the journal files on disk together."
      noteJa: "`SystemMaxUse` は、ディスク上のジャーナルファイルの合計の上限です。"
    - en: 500 MB
      noteEn: "`SystemKeepFree` is the space to leave free for other uses."
      noteJa: "`SystemKeepFree` は、ほかの用途のために残す空き容量です。"
    - en: 100 MB
      noteEn: "`SystemMaxFileSize` is the size at which one file is rotated."
      noteJa: "`SystemMaxFileSize` は、1つのファイルをローテーションするサイズです。"
    - en: 200 MB
      noteEn: "`RuntimeMaxUse` caps the journal in `/run/log/journal/`."
      noteJa: "`RuntimeMaxUse` は、`/run/log/journal/` のジャーナルの上限です。"
  explanationEn: Settings that start with `System` apply to the journal on disk, and those with `Runtime` to the one in memory. journald honours both `MaxUse` and `KeepFree`, and deletes the oldest archived files when the stricter one is reached.
  explanationJa: "`System` で始まる設定はディスク上のジャーナルに、`Runtime` で始まる設定はメモリ上のジャーナルに適用されます。journald は `MaxUse` と `KeepFree` の両方を守り、厳しいほうの制限に達すると、アーカイブ済みのファイルを古い順に削除します。"

- id: 108.2-vacuum-active-files
  area: vacuuming the journal
  en: Why did the vacuum free no space?
  ja: この操作で容量が解放されなかったのはなぜですか。
  listing: |
    # journalctl --disk-usage
    Archived and active journals take up 96.0M in the file system.
    # journalctl --vacuum-size=20M
    Vacuuming done, freed 0B of archived journals from /run/log/journal.
    Vacuuming done, freed 0B of archived journals from /var/log/journal.
    Vacuuming done, freed 0B of archived journals from /var/log/journal/5f1c0de2a7b94c3e8d6a41b07e92c358.
  options:
    - en: All the data is in active files, which must be rotated first
      ja: データがすべて使用中のファイルにあり、先にローテーションが必要なため
      key: true
      noteEn: Vacuuming deletes archived files only.
      noteJa: vacuum が削除するのは、アーカイブ済みのファイルだけです。
    - en: The option only sets a limit for future entries
      ja: このオプションは今後のエントリの上限を設定するだけのため
      noteEn: It acts once, at once; the lasting limit is `SystemMaxUse`.
      noteJa: その場で1回だけ働くオプションです。恒久的な上限は `SystemMaxUse` で設定します。
    - en: The files are deleted only at the next boot
      ja: ファイルは次回の起動時に削除されるため
      noteEn: Eligible files are deleted immediately and listed by name.
      noteJa: 対象のファイルはすぐに削除され、その名前が表示されます。
    - en: The option must be given with `--vacuum-time`
      ja: "`--vacuum-time` と併用する必要があるため"
      noteEn: The vacuum options can be combined, but each works alone.
      noteJa: vacuum のオプションは併用もできますが、単独でも動作します。
  explanationEn: "`--vacuum-size`, `--vacuum-time` and `--vacuum-files` delete whole archived files and never the ones being written. `--disk-usage` counts both kinds. Run `journalctl --rotate` first to turn the active files into archived ones."
  explanationJa: "`--vacuum-size`、`--vacuum-time`、`--vacuum-files` は、アーカイブ済みのファイルをファイル単位で削除し、書き込み中のファイルには触れません。`--disk-usage` は両方の合計を表示します。先に `journalctl --rotate` を実行すると、使用中のファイルがアーカイブされます。"

- id: 108.2-offline-journal
  area: reading offline journals
  en: You boot a rescue system and mount the failed server's root file system at `/mnt`. Which commands show that server's persistent journal?
  ja: レスキューシステムで起動し、故障したサーバーのルートファイルシステムを `/mnt` にマウントしました。そのサーバーの永続化されたジャーナルを表示するコマンドはどれですか。
  options:
    - en: "`journalctl -D /mnt/var/log/journal`"
      key: true
      noteEn: "`-D` reads the journal files in the given directory."
      noteJa: "`-D` は、指定したディレクトリのジャーナルファイルを読み込みます。"
    - en: "`journalctl --root=/mnt`"
      key: true
      noteEn: It looks for the usual journal directories under `/mnt`.
      noteJa: "`/mnt` を起点として、通常のジャーナルのディレクトリを探します。"
    - en: "`journalctl -D /mnt/run/log/journal`"
      noteEn: "`/run` was in memory, so nothing of it is left on the disk."
      noteJa: "`/run` はメモリ上にあったため、ディスクには何も残っていません。"
    - en: "`journalctl -b -1`"
      noteEn: It searches the rescue system's own journal.
      noteJa: レスキューシステム自身のジャーナルを検索します。
  explanationEn: Journal files can be read without the system that wrote them. Point `journalctl` at a directory with `-D` (`--directory`), at a mounted root with `--root`, or at one file with `--file`. The usual filters still apply.
  explanationJa: ジャーナルファイルは、記録したシステムが動いていなくても読めます。ディレクトリは `-D`（`--directory`）、マウントしたルートは `--root`、個々のファイルは `--file` で指定します。通常の絞り込みもそのまま使えます。

- id: 108.2-journal-forward-only
  area: journald-rsyslog forwarding
  en: rsyslog listens on journald's forwarding socket. With this `journald.conf`, where are new messages stored?
  ja: rsyslog は journald の転送用ソケットで待ち受けています。`journald.conf` が次のとき、新しいメッセージはどこに保存されますか。
  listing: |
    [Journal]
    Storage=none
    ForwardToSyslog=yes
  options:
    - en: Only in rsyslog's files
      ja: rsyslog のファイルのみ
      key: true
      noteEn: journald keeps nothing, but still forwards each message.
      noteJa: journald は何も保存しませんが、転送は行います。
    - en: Only in `/run/log/journal/`
      ja: "`/run/log/journal/` のみ"
      noteEn: That is `Storage=volatile` with forwarding turned off.
      noteJa: これは `Storage=volatile` で転送を無効にした場合です。
    - en: In both the journal and rsyslog's files
      ja: ジャーナルと rsyslog のファイルの両方
      noteEn: That is the result with any other `Storage` value.
      noteJa: これは `Storage` がほかの値の場合です。
    - en: In neither the journal nor any log file
      ja: ジャーナルにもログファイルにも保存されない
      noteEn: "`Storage=none` turns off storing, not forwarding."
      noteJa: "`Storage=none` が止めるのは保存だけで、転送は止めません。"
  explanationEn: On a systemd host, journald receives log messages first. `ForwardToSyslog=yes` passes each one to a syslog daemon through a socket, whatever `Storage` says. rsyslog can instead read the journal files with its `imjournal` module, which does need them to be stored.
  explanationJa: systemd のホストでは、ログメッセージをまず journald が受け取ります。`ForwardToSyslog=yes` は、`Storage` の値に関係なく、メッセージをソケット経由で syslog デーモンに渡します。rsyslog の `imjournal` モジュールでジャーナルファイルを読む方法もありますが、その場合はジャーナルの保存が必要です。

- id: 108.2-logrotate-delaycompress
  area: log rotation rules
  en: This rule has been in use for months, and the log is written to daily. Which files exist in `/var/log/shop/`?
  ja: 次の設定で数か月運用しており、ログは毎日書き込まれています。`/var/log/shop/` に存在するファイルはどれですか。
  listing: |
    /var/log/shop/app.log {
        weekly
        rotate 3
        compress
        delaycompress
        create
    }
  options:
    - en: "`app.log.1`"
      key: true
      noteEn: "`delaycompress` leaves the newest archive uncompressed."
      noteJa: "`delaycompress` により、最新の世代は圧縮されません。"
    - en: "`app.log.3.gz`"
      key: true
      noteEn: It is the oldest of the three archives that are kept.
      noteJa: 保存される3世代のうち、最も古いものです。
    - en: "`app.log.1.gz`"
      noteEn: It would exist only without `delaycompress`.
      noteJa: "`delaycompress` がない場合に作られるファイルです。"
    - en: "`app.log.4.gz`"
      noteEn: A fourth archive exceeds `rotate 3` and is deleted.
      noteJa: 4世代目は `rotate 3` を超えるため、削除されます。
  explanationEn: "`rotate 3` keeps three archives besides the current log, and a higher number is older. `compress` gzips them, and `delaycompress` postpones that by one cycle in case a program still has the file open."
  explanationJa: "`rotate 3` は、現在のログとは別に3世代を保存します。番号が大きいほど古い世代です。`compress` は古いログを gzip で圧縮し、`delaycompress` は、プログラムがまだファイルを開いている場合に備えて圧縮を1周期遅らせます。"
  run:
    setup: mkdir /var/log/shop
    script: |
      for week in 1 2 3 4 5; do echo "week $week" >>/var/log/shop/app.log; logrotate -f "$LISTING"; done
      ls /var/log/shop | xargs
    assert: expect_output 'app.log app.log.1 app.log.2.gz app.log.3.gz'

- id: 108.2-logrotate-override
  area: log rotation rules
  en: With these two files, about how far back do the archives of `shop.log` reach?
  ja: 次の2つの設定ファイルがあるとき、`shop.log` の過去のログはおよそどれだけの期間分が残りますか。
  listing: |
    # cat /etc/logrotate.conf
    weekly
    rotate 4
    create
    include /etc/logrotate.d
    # cat /etc/logrotate.d/shop
    /var/log/shop.log {
        rotate 12
        missingok
    }
  options:
    - en: 12 weeks
      ja: 12週間
      key: true
      noteEn: The block sets its own count and inherits `weekly`.
      noteJa: 世代数はブロック内の指定が使われ、周期は `weekly` を引き継ぎます。
    - en: 4 weeks
      ja: 4週間
      noteEn: The global count applies only to logs that set none.
      noteJa: 全体の世代数は、個別の指定がないログにだけ適用されます。
    - en: 16 weeks
      ja: 16週間
      noteEn: The local count replaces the global one; they are not added.
      noteJa: 個別の世代数は全体の値を上書きします。合計はされません。
    - en: 12 days
      ja: 12日間
      noteEn: "`rotate` counts archives, so this would need `daily`."
      noteJa: "`rotate` は世代数の指定なので、こうなるのは `daily` の場合です。"
  explanationEn: "`/etc/logrotate.conf` sets defaults and then includes the per-package files in `/etc/logrotate.d/`. A directive inside a block overrides the default for those logs, and the rest is inherited. The history kept is the interval times the `rotate` count."
  explanationJa: "`/etc/logrotate.conf` は既定値を定めた後、`/etc/logrotate.d/` にあるパッケージごとの設定を読み込みます。ブロック内の指定は既定値を上書きし、指定のない項目は既定値を引き継ぎます。保存される期間は、周期と `rotate` の世代数の積です。"

- id: 108.2-logrotate-copytruncate
  area: log rotation rules
  en: After each rotation, a daemon keeps writing to `app.log.1` while the new `app.log` stays empty. It cannot be restarted or told to reopen its log. Which directive in its `/etc/logrotate.d/` file solves this?
  ja: ローテーションの後もデーモンが `app.log.1` に書き込み続け、新しい `app.log` が空のままです。このデーモンは再起動できず、ログを開き直させることもできません。`/etc/logrotate.d/` の設定ファイルにどのディレクティブを書けば解決しますか。
  options:
    - en: "`copytruncate`"
      key: true
      noteEn: It copies the log and empties the original, which stays open.
      noteJa: ログをコピーしてから、開かれたままの元のファイルを空にします。
    - en: "`delaycompress`"
      noteEn: It keeps `app.log.1` uncompressed, but the daemon still writes there.
      noteJa: "`app.log.1` の圧縮を遅らせるだけで、書き込み先は変わりません。"
    - en: "`notifempty`"
      noteEn: It skips the rotation when the log is empty.
      noteJa: ログが空の場合にローテーションを行わない指定です。
    - en: "`sharedscripts`"
      noteEn: It runs a block's scripts once instead of once per log.
      noteJa: ブロックのスクリプトを、ログごとではなく1回だけ実行します。
  explanationEn: Rotation normally renames the log, and a process that has it open keeps writing to the renamed file. The usual cure is a `postrotate` script that signals the daemon to reopen it. `copytruncate` avoids the rename, at the risk of losing lines written between the copy and the truncation.
  explanationJa: 通常のローテーションはファイル名を変更するため、ログを開いているプロセスは変更後のファイルに書き込み続けます。一般には、`postrotate` のスクリプトでデーモンにログを開き直させます。`copytruncate` は名前を変更せずに済みますが、コピーから切り詰めまでの間に書かれた行は失われることがあります。

- id: 108.2-logrotate-size-schedule
  area: log rotation rules
  en: A log's rule has `size 100M`, yet the file reaches 3 GB during the day and is rotated only at night. Why?
  ja: あるログに `size 100M` を設定していますが、日中に 3 GB まで増え、夜間にしかローテーションされません。なぜですか。
  options:
    - en: "`logrotate` checks sizes only when its daily job runs"
      ja: "`logrotate` は1日1回の実行時にしかサイズを確認しないため"
      key: true
      noteEn: It is started by cron or a systemd timer and watches nothing in between.
      noteJa: cron や systemd タイマーから起動され、それ以外の時間は何も監視しません。
    - en: "`weekly` in `/etc/logrotate.conf` overrides every size limit"
      ja: "`/etc/logrotate.conf` の `weekly` がサイズの指定より優先されるため"
      noteEn: A block's `size` takes precedence over the global interval.
      noteJa: ブロック内の `size` のほうが、全体の周期の指定より優先されます。
    - en: "`size` limits the compressed archives, not the log"
      ja: "`size` はログではなく圧縮後のファイルの上限であるため"
      noteEn: It is compared with the size of the current log file.
      noteJa: 比較されるのは、現在のログファイルのサイズです。
    - en: "`logrotate` skips a file while a process has it open"
      ja: "`logrotate` はプロセスが開いているファイルを処理しないため"
      noteEn: Open files are rotated like any other.
      noteJa: 開かれているファイルも、通常どおりローテーションされます。
  explanationEn: "`logrotate` is not a daemon. `logrotate.timer` or `/etc/cron.daily/logrotate` runs it once a day, and its conditions are tested only then. To enforce a size more tightly, run it more often."
  explanationJa: "`logrotate` はデーモンではありません。`logrotate.timer` や `/etc/cron.daily/logrotate` から1日1回実行され、条件はそのときにだけ判定されます。サイズをより厳密に制限するには、実行の頻度を上げます。"

- id: 108.2-logrotate-postrotate
  area: log rotation rules
  en: What is the purpose of the `postrotate` script in this rule?
  ja: この設定の `postrotate` スクリプトの目的は何ですか。
  listing: |
    /var/log/mail.log {
        weekly
        rotate 4
        postrotate
            systemctl kill -s HUP rsyslog.service
        endscript
    }
  options:
    - en: To make rsyslog close the renamed file and open a new one
      ja: 名前が変わったファイルを rsyslog に閉じさせ、新しいファイルを開かせる
      key: true
      noteEn: On SIGHUP rsyslog closes its output files and reopens them by name.
      noteJa: rsyslog は SIGHUP を受け取ると出力ファイルを閉じ、名前で開き直します。
    - en: To stop rsyslog until the next weekly rotation
      ja: 次の週のローテーションまで rsyslog を停止する
      noteEn: Despite the verb `kill`, SIGHUP does not end this daemon.
      noteJa: "`kill` という名前ですが、SIGHUP でこのデーモンが終了することはありません。"
    - en: To make rsyslog compress the rotated file
      ja: ローテーションしたファイルを rsyslog に圧縮させる
      noteEn: logrotate compresses archives itself, when `compress` is set.
      noteJa: 圧縮は、`compress` を指定したときに logrotate 自身が行います。
    - en: To pause rsyslog before the file is renamed
      ja: ファイル名を変更する前に rsyslog を一時停止する
      noteEn: A script that runs before the rename is a `prerotate` script.
      noteJa: 名前の変更前に実行されるのは、`prerotate` のスクリプトです。
  explanationEn: The commands between `postrotate` and `endscript` run after the log has been renamed. A daemon keeps writing to the file that it has open, whatever its name, so it must be told to reopen the log. Otherwise new messages would go to `mail.log.1`.
  explanationJa: "`postrotate` から `endscript` までのコマンドは、ログの名前を変更した後に実行されます。デーモンは名前が変わっても開いているファイルに書き込み続けるため、ログを開き直させる必要があります。そうしないと、新しいメッセージが `mail.log.1` に書き込まれます。"
