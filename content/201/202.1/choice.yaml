- id: 202.1-delta-full-override
  area: systemd units and targets
  en: This is part of the output of `systemd-delta`. Which unit can still be started, but will ignore future package updates to its vendor unit file?
  ja: "`systemd-delta` の出力の一部です。起動は可能であるものの、今後パッケージがベンダーのユニットファイルを更新しても、その内容が反映されないユニットはどれですか。"
  listing: |
    [MASKED]     /etc/systemd/system/atd.service → /usr/lib/systemd/system/atd.service
    [OVERRIDDEN] /etc/systemd/system/cron.service → /usr/lib/systemd/system/cron.service
    [EXTENDED]   /usr/lib/systemd/system/rc-local.service → /usr/lib/systemd/system/rc-local.service.d/debian.conf
    [EXTENDED]   /usr/lib/systemd/system/ssh.service → /etc/systemd/system/ssh.service.d/override.conf
  options:
    - en: "`cron.service`"
      key: true
      noteEn: A complete local file hides the vendor file, which is no longer read.
      noteJa: ローカルのファイルが全体を置き換えており、ベンダーのファイルは読み込まれません。
    - en: "`atd.service`"
      noteEn: It is masked, so it cannot be started at all.
      noteJa: マスクされているため、そもそも起動できません。
    - en: "`ssh.service`"
      noteEn: Its local drop-in is applied on top of the current vendor file.
      noteJa: その時点のベンダーのファイルに、ローカルのドロップインが重ねて適用されます。
    - en: "`rc-local.service`"
      noteEn: The distribution's own drop-in extends it, and the vendor file is still read.
      noteJa: ディストリビューションのドロップインで拡張されており、ベンダーのファイルも読み込まれます。
  explanationEn: "`systemd-delta` reports files that override or extend other configuration files. `OVERRIDDEN` means that a file of the same name with different content replaces the original, `EXTENDED` that a drop-in adds to it, and `MASKED` that a link to `/dev/null` disables it. Prefer drop-ins, because vendor fixes then keep reaching the unit."
  explanationJa: "`systemd-delta` は、ほかの設定ファイルを上書きまたは拡張しているファイルを表示します。`OVERRIDDEN` は内容の異なる同名のファイルによる置き換え、`EXTENDED` はドロップインによる追加、`MASKED` は `/dev/null` へのリンクによる無効化を表します。ドロップインを使えば、ベンダーによる修正が引き続き反映されます。"

- id: 202.1-drop-in-reset-execstart
  area: systemd units and targets
  en: You wrote this drop-in to replace the command line of the cron daemon, and the unit no longer loads. Which change to the drop-in achieves what you intended?
  ja: cron デーモンのコマンドラインを置き換えるためにこのドロップインを作成したところ、ユニットを読み込めなくなりました。目的を達成するには、ドロップインをどのように変更しますか。
  listing: |
    # cat /etc/systemd/system/cron.service.d/override.conf
    [Service]
    ExecStart=/usr/sbin/cron -f -L 15
    # systemd-analyze verify cron.service
    cron.service: Service has more than one ExecStart= setting, which is only allowed for Type=oneshot services. Refusing.
    Unit cron.service has a bad unit file setting.
  options:
    - en: Add an empty `ExecStart=` before the new line
      ja: 新しい行の前に、値が空の `ExecStart=` を追加する
      key: true
      noteEn: An empty assignment clears the commands read so far.
      noteJa: 空の値を代入すると、それまでに読み込まれたコマンドが消去されます。
    - en: Add `Type=oneshot` before the new line
      ja: 新しい行の前に `Type=oneshot` を追加する
      noteEn: The unit would load, but run the vendor command first and wait for it to exit.
      noteJa: 読み込みはできますが、先にベンダーのコマンドを実行し、その終了を待ち続けます。
    - en: Rename the setting to `ExecStartPre=`
      ja: 設定名を `ExecStartPre=` に変更する
      noteEn: That adds a preparation step and leaves the vendor command in place.
      noteJa: 起動前の処理が追加されるだけで、ベンダーのコマンドは残ります。
    - en: Move the line to a `[Unit]` section
      ja: この行を `[Unit]` セクションへ移動する
      noteEn: "`ExecStart=` is unknown in that section and would be ignored."
      noteJa: このセクションでは `ExecStart=` は不明な設定として無視されます。
  explanationEn: "`ExecStart=` is a list, so a drop-in appends to the vendor's value instead of replacing it. To replace the command, first reset the list with an empty `ExecStart=`, then assign the new one. Single-value settings such as `Restart=` need no reset."
  explanationJa: "`ExecStart=` はリスト型の設定のため、ドロップインの値はベンダーの値を置き換えずに追加されます。コマンドを置き換えるには、空の `ExecStart=` でリストを消去してから新しい値を指定します。`Restart=` のように値が1つの設定では、消去は不要です。"
  run:
    setup: |
      mkdir /etc/systemd/system/cron.service.d
      printf '[Service]\nExecStart=\nExecStart=/usr/sbin/cron -f -L 15\n' > /etc/systemd/system/cron.service.d/override.conf
    script: systemd-analyze verify --man=no cron.service
    assert: |
      expect_equal "$STATUS" 0
      expect_no_match 'more than one ExecStart' "$ERR"

- id: 202.1-requires-without-ordering
  area: systemd units and targets
  en: "`app.service` and `db.service` are both stopped, and no other dependency links them. What does `systemctl start app.service` do?"
  ja: "`app.service` と `db.service` はどちらも停止しており、両者の間にほかの依存関係はありません。`systemctl start app.service` を実行するとどうなりますか。"
  listing: |
    # /etc/systemd/system/app.service
    [Unit]
    Description=Order application
    Requires=db.service

    [Service]
    ExecStart=/opt/app/bin/server
  options:
    - en: It starts both units in parallel
      ja: 両方のユニットを並列に起動する
      key: true
      noteEn: "`Requires=` pulls the other unit in, but sets no order."
      noteJa: "`Requires=` は相手のユニットも起動させますが、順序は決めません。"
    - en: It starts `app` once `db` has started
      ja: "`db` の起動が完了してから `app` を起動する"
      noteEn: That needs `After=db.service` as well.
      noteJa: そのためには `After=db.service` も必要です。
    - en: It starts `app` and leaves `db` stopped
      ja: "`db` は停止したまま `app` だけを起動する"
      noteEn: That would happen with only `After=db.service`.
      noteJa: "`After=db.service` だけを指定した場合の動作です。"
    - en: It fails because `db` is not yet active
      ja: "`db` がまだ稼働していないため失敗する"
      noteEn: That is how `Requisite=` behaves.
      noteJa: "`Requisite=` を指定した場合の動作です。"
  explanationEn: systemd keeps requirement and order separate. `Wants=` and `Requires=` decide which units are started, while `After=` and `Before=` decide which one waits. A service that needs a running database therefore sets both `Requires=` and `After=`.
  explanationJa: systemd では、要求の依存関係と順序の依存関係は独立しています。`Wants=` と `Requires=` はどのユニットを起動するかを、`After=` と `Before=` はどちらが待つかを決めます。データベースの稼働を前提とするサービスには、`Requires=` と `After=` の両方を指定します。

- id: 202.1-runtime-unit-directory
  area: systemd units and targets
  en: You copy a unit from `/usr/lib/systemd/system/` to `/run/systemd/system/`, edit the copy and reload systemd. There is no unit file of that name under `/etc/systemd/`. Which file defines the unit?
  ja: ユニットを `/usr/lib/systemd/system/` から `/run/systemd/system/` へコピーして編集し、systemd に再読み込みさせました。`/etc/systemd/` 以下に同名のユニットファイルはありません。ユニットの定義に使われるのはどのファイルですか。
  options:
    - en: The copy now, and the original after a reboot
      ja: 現在はコピー、再起動後は元のファイル
      key: true
      noteEn: "`/run/` outranks `/usr/lib/`, but is held in memory only."
      noteJa: "`/run/` は `/usr/lib/` より優先されますが、メモリ上にしか存在しません。"
    - en: The original now, and the copy after a reboot
      ja: 現在は元のファイル、再起動後はコピー
      noteEn: The reload already picks up the copy, and a reboot discards it.
      noteJa: コピーは再読み込みの時点で使われ、再起動すると失われます。
    - en: The copy, both now and after a reboot
      ja: 現在も再起動後もコピー
      noteEn: That is the result of copying it to `/etc/systemd/system/`.
      noteJa: "`/etc/systemd/system/` へコピーした場合の結果です。"
    - en: The original, both now and after a reboot
      ja: 現在も再起動後も元のファイル
      noteEn: The vendor directory has the lowest priority of the three.
      noteJa: ベンダーのディレクトリは、3つの中で優先度が最も低くなります。
  explanationEn: For unit files of the same name, `/etc/systemd/system/` wins over `/run/systemd/system/`, which wins over `/usr/lib/systemd/system/`. `/run/` is a tmpfs, so it suits an experiment that a reboot should undo. The `--runtime` option of `systemctl` writes there.
  explanationJa: 同名のユニットファイルは、`/etc/systemd/system/`、`/run/systemd/system/`、`/usr/lib/systemd/system/` の順に優先されます。`/run/` は tmpfs のため、再起動で元に戻したい一時的な変更に適しています。`systemctl` の `--runtime` オプションはここに書き込みます。

- id: 202.1-enable-required-by-link
  area: systemd units and targets
  en: In which subdirectory of `/etc/systemd/system/` does `systemctl enable ledger.service` create a link for this unit?
  ja: このユニットに対して `systemctl enable ledger.service` を実行すると、`/etc/systemd/system/` のどのサブディレクトリにリンクが作成されますか。
  listing: |
    [Unit]
    Wants=network-online.target
    After=network-online.target

    [Service]
    ExecStart=/opt/ledger/bin/server

    [Install]
    RequiredBy=multi-user.target
  options:
    - en: "`multi-user.target.requires/`"
      key: true
      noteEn: "`RequiredBy=` produces a link in the named unit's `.requires/` directory."
      noteJa: "`RequiredBy=` では、指定したユニットの `.requires/` ディレクトリにリンクが作成されます。"
    - en: "`multi-user.target.wants/`"
      noteEn: That directory is used for `WantedBy=multi-user.target`.
      noteJa: "`WantedBy=multi-user.target` の場合に使われるディレクトリです。"
    - en: "`network-online.target.wants/`"
      noteEn: "`Wants=` is read directly from the unit file and creates no link."
      noteJa: "`Wants=` はユニットファイルから直接読み込まれ、リンクは作成されません。"
    - en: "`ledger.service.requires/`"
      noteEn: Links there would name units that `ledger.service` itself requires.
      noteJa: "`ledger.service` 自身が必要とするユニットのリンクを置くディレクトリです。"
  explanationEn: "`systemctl enable` acts on the `[Install]` section. `WantedBy=` and `RequiredBy=` become links in the target's `.wants/` and `.requires/` directories, which give the target a `Wants=` or `Requires=` dependency on the unit. Most services use `WantedBy=`, so that their failure does not affect the target."
  explanationJa: "`systemctl enable` は `[Install]` セクションに従って動作します。`WantedBy=` はターゲットの `.wants/`、`RequiredBy=` は `.requires/` ディレクトリのリンクになり、ターゲットからそのユニットへの `Wants=` または `Requires=` の依存関係ができます。多くのサービスは、失敗してもターゲットに影響しないよう `WantedBy=` を使います。"
  run:
    setup: printf '[Unit]\nWants=network-online.target\nAfter=network-online.target\n[Service]\nExecStart=/opt/ledger/bin/server\n[Install]\nRequiredBy=multi-user.target\n' > /etc/systemd/system/ledger.service
    script: |
      systemctl enable ledger.service
      cd /etc/systemd/system
      find * -type l -name ledger.service -printf '%h/\n'

- id: 202.1-static-unit-state
  area: systemd units and targets
  en: What does this output say about `logrotate.service`?
  ja: この出力から、`logrotate.service` について何がわかりますか。
  listing: |
    # systemctl is-enabled logrotate.service
    static
  options:
    - en: It has no `[Install]` settings to enable it with
      ja: 有効化に使う `[Install]` の設定がない
      key: true
      noteEn: It runs when a timer, another unit or an administrator starts it.
      noteJa: タイマーやほかのユニット、または管理者が起動したときに実行されます。
    - en: It is a link to `/dev/null` and cannot be started
      ja: "`/dev/null` へのリンクであり、起動できない"
      noteEn: That state is reported as `masked`.
      noteJa: その状態は `masked` と表示されます。
    - en: It was converted from a SysV init script
      ja: SysV の起動スクリプトから変換された
      noteEn: Units that a generator creates have the state `generated`.
      noteJa: ジェネレーターが作成したユニットの状態は `generated` です。
    - en: It cannot be changed by a drop-in
      ja: ドロップインでは変更できない
      noteEn: Drop-ins apply to a unit whatever its enablement state.
      noteJa: ドロップインは、有効化の状態に関係なく適用されます。
  explanationEn: A static unit has no `WantedBy=` or similar setting, so `systemctl enable` has no link to create. It is meant to be activated by another unit, here `logrotate.timer`. To keep it from running, disable the unit that activates it, or mask it.
  explanationJa: static のユニットには `WantedBy=` などの設定がないため、`systemctl enable` で作成されるリンクはありません。ほかのユニット（この例では `logrotate.timer`）から起動されることを前提としています。実行させたくない場合は、起動元のユニットを無効にするか、このユニットをマスクします。

- id: 202.1-forking-service-type
  area: systemd units and targets
  en: At startup, `legacyd` creates a background child that does the work, and the parent exits. With this unit, systemd stops the child as soon as the parent exits. Which setting should you add to `[Service]`?
  ja: "`legacyd` は起動時に、実際の処理を行う子プロセスをバックグラウンドに作成し、親プロセスは終了します。このユニットでは、親の終了直後に systemd が子プロセスを停止してしまいます。`[Service]` に追加すべき設定はどれですか。"
  listing: |
    [Unit]
    Description=Legacy queue daemon

    [Service]
    ExecStart=/usr/local/sbin/legacyd
    PIDFile=/run/legacyd.pid
  options:
    - en: "`Type=forking`"
      key: true
      noteEn: The parent's exit marks the end of startup, and the child becomes the main process.
      noteJa: 親の終了を起動の完了とみなし、子をメインプロセスとして扱います。
    - en: "`Type=simple`"
      noteEn: This is already the default, and treats the first process as the daemon.
      noteJa: すでにデフォルトで使われており、最初のプロセスをデーモン本体として扱います。
    - en: "`Type=notify`"
      noteEn: It waits for a readiness message that the program must send with `sd_notify`.
      noteJa: プログラムが `sd_notify` で送る準備完了の通知を待ちます。
    - en: "`Restart=always`"
      noteEn: The service would be started and stopped repeatedly until it hit the start limit.
      noteJa: 起動回数の上限に達するまで、起動と停止を繰り返すことになります。
  explanationEn: "`Type=` tells systemd when a service has started and which process to supervise. With the default `simple`, the exit of the `ExecStart=` process ends the service, and its remaining processes are killed. A traditional daemon that detaches needs `Type=forking`, preferably with `PIDFile=`."
  explanationJa: "`Type=` は、起動完了の判定方法と監視するプロセスを systemd に伝えます。デフォルトの `simple` では、`ExecStart=` のプロセスが終了するとサービスも終了し、残りのプロセスは停止されます。自らバックグラウンドに移る従来型のデーモンには `Type=forking` を指定し、`PIDFile=` も併用します。"

- id: 202.1-wait-for-network
  area: systemd units and targets
  en: A service fails at boot because it starts before the host has an IP address. The network manager's wait-online service is enabled. Which lines should you add together to the `[Unit]` section?
  ja: ホストに IP アドレスが設定される前に起動するため、システムの起動時に失敗するサービスがあります。ネットワーク管理ツールの wait-online サービスは有効です。`[Unit]` セクションに組み合わせて追加すべき行はどれですか。
  options:
    - en: "`Wants=network-online.target`"
      key: true
      noteEn: Pulls the target, and with it the wait-online service, into the boot.
      noteJa: このターゲットと wait-online サービスを起動の対象に加えます。
    - en: "`After=network-online.target`"
      key: true
      noteEn: Delays the service until the target has been reached.
      noteJa: ターゲットに到達するまでサービスの起動を遅らせます。
    - en: "`WantedBy=network-online.target`"
      noteEn: An `[Install]` setting that makes the target pull in the service.
      noteJa: "`[Install]` の設定で、ターゲットの側からサービスを起動させます。"
    - en: "`After=network.target`"
      noteEn: Waits only for the network manager to start, not for an address.
      noteJa: ネットワーク管理ツールの起動を待つだけで、アドレスの設定は待ちません。
  explanationEn: "`network-online.target` is reached when the network has been configured, but it is part of the boot only if some unit asks for it. `Wants=` asks for it and `After=` waits for it. `network.target` gives no guarantee that any interface is configured."
  explanationJa: "`network-online.target` はネットワークの設定が完了すると到達するターゲットですが、いずれかのユニットが要求しない限り起動処理に含まれません。`Wants=` で要求し、`After=` で到達を待ちます。`network.target` は、インターフェースが設定済みであることを保証しません。"

- id: 202.1-drop-in-file-order
  area: systemd units and targets
  en: These are all the files that set `LimitNOFILE=` for `web.service`. Which value takes effect?
  ja: "`web.service` の `LimitNOFILE=` を設定しているファイルはこれですべてです。有効になる値はどれですか。"
  listing: |
    /etc/systemd/system/web.service:LimitNOFILE=1024
    /etc/systemd/system/web.service.d/10-site.conf:LimitNOFILE=8192
    /run/systemd/system/web.service.d/90-test.conf:LimitNOFILE=2048
    /usr/lib/systemd/system/web.service.d/50-vendor.conf:LimitNOFILE=4096
  options:
    - en: "`2048`"
      key: true
      noteEn: "`90-test.conf` sorts last by name, so it is applied last."
      noteJa: "`90-test.conf` は名前順で最後になるため、最後に適用されます。"
    - en: "`8192`"
      noteEn: Being under `/etc/` matters only between drop-ins of the same name.
      noteJa: "`/etc/` 以下のものが優先されるのは、ドロップインの名前が同じ場合だけです。"
    - en: "`4096`"
      noteEn: "`50-vendor.conf` overrides `10-site.conf`, but is itself overridden."
      noteJa: "`50-vendor.conf` は `10-site.conf` の値を上書きしますが、その後さらに上書きされます。"
    - en: "`1024`"
      noteEn: The main unit file is read before every drop-in, wherever it is stored.
      noteJa: ユニットファイル本体は、置き場所にかかわらずどのドロップインよりも先に読み込まれます。
  explanationEn: systemd reads the main unit file, then the drop-ins from all directories in the lexical order of their file names. For a single-value setting, the last assignment wins. The priority of `/etc/` over `/run/` over `/usr/lib/` only decides between files that have the same name.
  explanationJa: systemd はユニットファイル本体を読み込んだ後、すべてのディレクトリのドロップインをファイル名の辞書順に適用します。値が1つの設定では、最後の指定が有効になります。`/etc/`、`/run/`、`/usr/lib/` の優先順位は、同名のファイルの間でのみ使われます。
  run:
    setup: |
      mkdir -p /{etc,run,usr/lib}/systemd/system/web.service.d
      printf '[Service]\nExecStart=/bin/true\nLimitNOFILE=1024\n' > /etc/systemd/system/web.service
      printf '[Service]\nLimitNOFILE=8192\n' > /etc/systemd/system/web.service.d/10-site.conf
      printf '[Service]\nLimitNOFILE=2048\n' > /run/systemd/system/web.service.d/90-test.conf
      printf '[Service]\nLimitNOFILE=4096\n' > /usr/lib/systemd/system/web.service.d/50-vendor.conf
    script: |
      # At log level debug, verify prints the effective settings of the unit.
      SYSTEMD_LOG_LEVEL=debug systemd-analyze verify web.service | awk '$1 == "LimitNOFILE:" { print $2 }'

- id: 202.1-template-instance
  area: systemd units and targets
  en: Given this unit file, which command runs `/opt/queue/worker --queue mail`?
  ja: このユニットファイルがあるとき、`/opt/queue/worker --queue mail` が実行されるコマンドはどれですか。
  listing: |
    # /etc/systemd/system/worker@.service
    [Unit]
    Description=Worker for the %i queue

    [Service]
    ExecStart=/opt/queue/worker --queue %i
  options:
    - en: "`systemctl start worker@mail`"
      key: true
      noteEn: The text after `@` is the instance name, which replaces `%i`.
      noteJa: "`@` の後ろの文字列がインスタンス名となり、`%i` に展開されます。"
    - en: "`systemctl start mail@worker`"
      noteEn: This looks for a template named `mail@.service`.
      noteJa: "`mail@.service` という名前のテンプレートを探します。"
    - en: "`systemctl start worker@ mail`"
      noteEn: Each argument is a separate unit name, and neither names an instance.
      noteJa: 引数はそれぞれ別のユニット名として扱われ、インスタンスの指定にはなりません。
    - en: "`systemctl start worker --queue=mail`"
      noteEn: "`systemctl` parses the option itself and passes nothing to the service."
      noteJa: オプションは `systemctl` 自身が解釈し、サービスには渡されません。
  explanationEn: A unit file whose name has `@` just before the suffix is a template. Starting `name@instance.service` loads the template and substitutes the instance name for `%i`. One file can thus run many copies of a service, as `getty@tty1.service` and `getty@tty2.service` do.
  explanationJa: 拡張子の直前に `@` が付いたユニットファイルはテンプレートです。`name@instance.service` を起動するとテンプレートが読み込まれ、`%i` がインスタンス名に置き換えられます。`getty@tty1.service` と `getty@tty2.service` のように、1つのファイルから複数のサービスを実行できます。

- id: 202.1-read-target-dependencies
  area: systemd units and targets
  en: Which statements follow from this definition of `graphical.target`?
  ja: この `graphical.target` の定義から読み取れることはどれですか。
  listing: |
    [Unit]
    Description=Graphical Interface
    Documentation=man:systemd.special(7)
    Requires=multi-user.target
    Wants=display-manager.service
    Conflicts=rescue.service rescue.target
    After=multi-user.target rescue.service rescue.target display-manager.service
    AllowIsolate=yes
  options:
    - en: It is reached even if the display manager fails
      ja: ディスプレイマネージャーが失敗しても到達できる
      key: true
      noteEn: "`Wants=` tolerates the failure of the listed unit."
      noteJa: "`Wants=` では、指定したユニットが失敗しても影響を受けません。"
    - en: Starting it stops `rescue.target`
      ja: 起動すると `rescue.target` が停止する
      key: true
      noteEn: Starting one of two conflicting units stops the other.
      noteJa: 競合するユニットの一方を起動すると、もう一方は停止します。
    - en: Starting it first starts `rescue.service`
      ja: 起動すると、先に `rescue.service` が起動する
      noteEn: "`After=` only orders jobs and never starts a unit."
      noteJa: "`After=` は順序を決めるだけで、ユニットを起動することはありません。"
    - en: Starting it stops the services of `multi-user.target`
      ja: 起動すると `multi-user.target` のサービスが停止する
      noteEn: "`Requires=` makes those services part of this target too."
      noteJa: "`Requires=` により、それらのサービスもこのターゲットに含まれます。"
  explanationEn: A target groups other units through dependencies. `Requires=` is a strong dependency, `Wants=` a weak one and `Conflicts=` a negative one, while `After=` sets only the order. `AllowIsolate=yes` permits `systemctl isolate` for the target.
  explanationJa: ターゲットは、依存関係によってほかのユニットをまとめます。`Requires=` は強い依存、`Wants=` は弱い依存、`Conflicts=` は競合を表し、`After=` は順序だけを決めます。`AllowIsolate=yes` は、このターゲットに対する `systemctl isolate` を許可します。

- id: 202.1-reenable-after-install-change
  area: systemd units and targets
  en: In the enabled unit `kiosk.service`, you changed `WantedBy=` from `multi-user.target` to `graphical.target`. Which command both removes the old link and creates the new one?
  ja: 有効化済みの `kiosk.service` で、`WantedBy=` を `multi-user.target` から `graphical.target` に変更しました。古いリンクの削除と新しいリンクの作成を両方行うコマンドはどれですか。
  options:
    - en: "`systemctl reenable kiosk`"
      key: true
      noteEn: Runs `disable` and then `enable`.
      noteJa: "`disable` に続けて `enable` を実行します。"
    - en: "`systemctl enable kiosk`"
      noteEn: Adds the new link but leaves the old one.
      noteJa: 新しいリンクを追加しますが、古いリンクは残ります。
    - en: "`systemctl daemon-reload`"
      noteEn: Rereads unit files without applying their `[Install]` sections.
      noteJa: ユニットファイルを再読み込みしますが、`[Install]` セクションは適用しません。
    - en: "`systemctl reload kiosk`"
      noteEn: Asks the running service to reread its own configuration.
      noteJa: 稼働中のサービスに、サービス自身の設定を再読み込みさせます。
  explanationEn: At boot, systemd follows the links in `.wants/` directories and does not consult `[Install]`. Editing that section therefore changes nothing until the links are rebuilt. `reenable` removes the unit's existing links and creates those that `[Install]` now describes.
  explanationJa: 起動時に systemd が参照するのは `.wants/` ディレクトリのリンクであり、`[Install]` ではありません。そのため、このセクションを編集しても、リンクを作り直すまでは何も変わりません。`reenable` は既存のリンクを削除し、現在の `[Install]` の内容に従って作成し直します。

- id: 202.1-inittab-runlevel-field
  area: SysV runlevels and scripts
  en: A SysVinit server with these lines in `/etc/inittab` is in runlevel 3, with `monitor` and `exporter` running. What happens to the two programs when you run `telinit 2`?
  ja: "`/etc/inittab` にこれらの行がある SysVinit のサーバーがランレベル 3 で稼働し、`monitor` と `exporter` が動作しています。`telinit 2` を実行すると、この2つのプログラムはどうなりますか。"
  listing: |
    l2:2:wait:/etc/init.d/rc 2
    l3:3:wait:/etc/init.d/rc 3
    m3:2345:respawn:/usr/local/sbin/monitor
    e2:35:respawn:/usr/local/sbin/exporter
  options:
    - en: Only `exporter` is terminated
      ja: "`exporter` だけが終了する"
      key: true
      noteEn: Its runlevel field, `35`, does not include 2.
      noteJa: ランレベルのフィールド `35` に 2 が含まれていません。
    - en: Only `monitor` is terminated
      ja: "`monitor` だけが終了する"
      noteEn: "`m3` is only an identifier, and the field `2345` includes 2."
      noteJa: "`m3` は識別子にすぎず、フィールド `2345` には 2 が含まれています。"
    - en: Both are terminated and respawned
      ja: 両方とも終了し、再び起動される
      noteEn: init leaves a process alone if its entry covers the new runlevel.
      noteJa: エントリが新しいランレベルを含んでいれば、init はそのプロセスに何もしません。
    - en: Both keep running
      ja: 両方とも動作し続ける
      noteEn: "`respawn` applies only in the runlevels that the entry lists."
      noteJa: "`respawn` が有効なのは、エントリに指定されたランレベルだけです。"
  explanationEn: An inittab entry has the form `id:runlevels:action:process`, and each character of the second field is one runlevel. On a runlevel change, `init` sends SIGTERM, and later SIGKILL, to its processes whose entries do not list the new level.
  explanationJa: inittab のエントリの書式は `id:runlevels:action:process` で、2番目のフィールドは1文字が1つのランレベルを表します。ランレベルが変わると、`init` は新しいランレベルを含まないエントリのプロセスに SIGTERM を送り、終了しなければ SIGKILL を送ります。

- id: 202.1-chkconfig-header-links
  area: SysV runlevels and scripts
  en: On RHEL 6, the script `/etc/init.d/report` begins as shown and has no LSB header. Which links are among those that `chkconfig --add report` creates?
  ja: RHEL 6 で、スクリプト `/etc/init.d/report` の先頭はこのようになっており、LSB ヘッダーはありません。`chkconfig --add report` で作成されるリンクに含まれるものはどれですか。
  listing: |
    #!/bin/sh
    # chkconfig: 345 85 15
    # description: Report server
  options:
    - en: "`/etc/rc.d/rc3.d/S85report`"
      key: true
      noteEn: Runlevel 3 is listed, and 85 is the start priority.
      noteJa: ランレベル 3 は指定に含まれており、85 は起動の優先順位です。
    - en: "`/etc/rc.d/rc2.d/K15report`"
      key: true
      noteEn: Runlevel 2 is not listed, so it gets a kill link with the stop priority.
      noteJa: ランレベル 2 は指定にないため、停止の優先順位で停止用のリンクが作成されます。
    - en: "`/etc/rc.d/rc5.d/S15report`"
      noteEn: 15 is the stop priority, so the link in runlevel 5 is `S85report`.
      noteJa: 15 は停止の優先順位です。ランレベル 5 のリンクは `S85report` になります。
    - en: "`/etc/rc.d/rc0.d/K85report`"
      noteEn: 85 is the start priority, so the link in runlevel 0 is `K15report`.
      noteJa: 85 は起動の優先順位です。ランレベル 0 のリンクは `K15report` になります。
  explanationEn: The `chkconfig:` comment gives the runlevels to start in, the start priority and the stop priority. `chkconfig --add` creates an `S` link in each listed runlevel and a `K` link in every other one. A hyphen in place of the runlevels means that the service starts in none by default.
  explanationJa: "`chkconfig:` のコメント行には、起動するランレベル、起動の優先順位、停止の優先順位を順に記述します。`chkconfig --add` は、指定されたランレベルに `S` のリンクを、それ以外に `K` のリンクを作成します。ランレベルの代わりにハイフンを書くと、デフォルトではどのランレベルでも起動しません。"

- id: 202.1-chkconfig-default-levels
  area: SysV runlevels and scripts
  en: On this RHEL 6 server you now run `chkconfig httpd on`. Which runlevels are shown as `on` afterwards?
  ja: この RHEL 6 のサーバーで、続けて `chkconfig httpd on` を実行します。実行後に `on` と表示されるランレベルはどれですか。
  listing: |
    # runlevel
    N 3
    # chkconfig --list httpd
    httpd           0:off   1:off   2:off   3:off   4:off   5:off   6:off
  options:
    - en: 2, 3, 4 and 5
      ja: 2、3、4、5
      key: true
      noteEn: These are the runlevels that `on` and `off` change by default.
      noteJa: "`on` と `off` がデフォルトで対象とするランレベルです。"
    - en: 1, 2, 3, 4 and 5
      ja: 1、2、3、4、5
      noteEn: Single-user mode is left alone unless `--level` names it.
      noteJa: シングルユーザーモードは、`--level` で指定しない限り変更されません。
    - en: 3 and 5
      ja: 3、5
      noteEn: That is the result of adding `--level 35`.
      noteJa: "`--level 35` を付けた場合の結果です。"
    - en: Only 3
      ja: 3 のみ
      noteEn: The current runlevel does not limit the change.
      noteJa: 変更の対象は、現在のランレベルには限定されません。
  explanationEn: Without `--level`, `chkconfig name on` and `off` affect runlevels 2, 3, 4 and 5. The command only changes the links under `/etc/rc.d/`, so the service stays stopped until you start it or a listed runlevel is next entered.
  explanationJa: "`--level` を省略すると、`chkconfig name on` と `off` はランレベル 2、3、4、5 を対象とします。このコマンドは `/etc/rc.d/` 以下のリンクを変更するだけなので、手動で起動するか、次に対象のランレベルへ移行するまで、サービスは停止したままです。"

- id: 202.1-update-rcd-keeps-existing-links
  area: SysV runlevels and scripts
  en: On this Debian system, what does `update-rc.d report defaults` do to the link in `/etc/rc2.d/`?
  ja: この Debian のシステムで `update-rc.d report defaults` を実行すると、`/etc/rc2.d/` のリンクはどうなりますか。
  listing: |
    # grep Default-Start /etc/init.d/report
    # Default-Start:     2 3 4 5
    # ls -1 /etc/rc?.d/*report
    /etc/rc0.d/K01report
    /etc/rc1.d/K01report
    /etc/rc2.d/K01report
    /etc/rc3.d/S01report
    /etc/rc4.d/S01report
    /etc/rc5.d/S01report
    /etc/rc6.d/K01report
  options:
    - en: It leaves it unchanged
      ja: 変更されない
      key: true
      noteEn: "`defaults` does not alter a script's existing start and stop settings."
      noteJa: "`defaults` は、既存の起動・停止の設定を変更しません。"
    - en: It renames it to `S01report`
      ja: 名前が `S01report` に変わる
      noteEn: That is what `update-rc.d report enable 2` does.
      noteJa: "`update-rc.d report enable 2` を実行した場合の動作です。"
    - en: It adds `S01report` beside it
      ja: 残ったまま `S01report` が追加される
      noteEn: No start link is added where the administrator has set a kill link.
      noteJa: 管理者が停止用のリンクにしたランレベルに、起動用のリンクが追加されることはありません。
    - en: It deletes it without a replacement
      ja: 削除され、代わりのリンクは作成されない
      noteEn: Deleting links is the job of the `remove` action.
      noteJa: リンクを削除するのは `remove` の役割です。
  explanationEn: Package scripts run `update-rc.d name defaults` at every upgrade, so it is designed to preserve existing links. A service disabled by turning `S` links into `K` links stays disabled. If you delete all of its links instead, the next upgrade recreates them from the LSB header.
  explanationJa: パッケージのスクリプトはアップグレードのたびに `update-rc.d name defaults` を実行するため、このコマンドは既存のリンクを維持するよう設計されています。`S` のリンクを `K` に変えて無効にしたサービスは、無効のままです。一方、リンクをすべて削除すると、次のアップグレードで LSB ヘッダーに従って再作成されます。
  run:
    setup: |
      cat > /etc/init.d/report <<'SCRIPT'
      #!/bin/sh
      ### BEGIN INIT INFO
      # Provides:          report
      # Required-Start:    $network
      # Required-Stop:     $network
      # Default-Start:     2 3 4 5
      # Default-Stop:      0 1 6
      ### END INIT INFO
      SCRIPT
      chmod +x /etc/init.d/report
      update-rc.d report defaults
      mv /etc/rc2.d/S01report /etc/rc2.d/K01report
    script: |
      update-rc.d report defaults
      ls /etc/rc2.d/*report
    assert: expect_output /etc/rc2.d/K01report

- id: 202.1-red-hat-rc-local
  area: SysV runlevels and scripts
  en: On a RHEL 5 server, one site-specific command must run at the end of each multi-user boot, after the regular services have started. Which file is intended for it?
  ja: RHEL 5 のサーバーで、マルチユーザーモードでの起動の最後、通常のサービスが起動した後に、サイト固有のコマンドを1つ実行する必要があります。そのために用意されているファイルはどれですか。
  options:
    - en: "`/etc/rc.d/rc.local`"
      key: true
      noteEn: The administrator's own script, linked as `S99local`.
      noteJa: 管理者用のスクリプトで、`S99local` としてリンクされています。
    - en: "`/etc/rc.d/rc.sysinit`"
      noteEn: Early initialization that runs before any runlevel is entered.
      noteJa: ランレベルへ移行する前に実行される初期化スクリプトです。
    - en: "`/etc/rc.d/init.d/functions`"
      noteEn: A library of shell functions that init scripts source.
      noteJa: 起動スクリプトが読み込むシェル関数のライブラリです。
    - en: "`/etc/sysconfig/init`"
      noteEn: Holds settings such as the colors of boot messages.
      noteJa: 起動メッセージの色などを設定するファイルです。
  explanationEn: On the Red Hat family with SysVinit, init runs `/etc/rc.d/rc.sysinit` first, and then `/etc/rc.d/rc`, which processes the links of the runlevel. `rc.local` comes at the end with priority 99. Under systemd, `rc-local.service` still runs the file if it is executable, but not necessarily last.
  explanationJa: SysVinit を使う Red Hat 系では、init はまず `/etc/rc.d/rc.sysinit` を実行し、続いて `/etc/rc.d/rc` がランレベルのリンクを処理します。`rc.local` は優先順位 99 で最後に実行されます。systemd でも、実行権限があれば `rc-local.service` がこのファイルを実行しますが、最後になるとは限りません。

- id: 202.1-inittab-respawn-too-fast
  area: SysV runlevels and scripts
  en: After you add this entry to `/etc/inittab`, SysVinit logs the message shown, and several copies of `agent` are running. What is the cause?
  ja: このエントリを `/etc/inittab` に追加したところ、SysVinit がこのメッセージを記録し、`agent` が複数動作しています。原因は何ですか。
  listing: |
    ag:2345:respawn:/usr/local/sbin/agent

    INIT: Id "ag" respawning too fast: disabled for 5 minutes
  options:
    - en: The program moves itself into the background
      ja: プログラムが自らバックグラウンドに移行している
      key: true
      noteEn: The process that init started exits at once, so init starts another.
      noteJa: init が起動したプロセスがすぐに終了するため、init は次のプロセスを起動します。
    - en: init starts one copy per listed runlevel
      ja: init がランレベルごとに1つ起動する
      noteEn: The field only says in which runlevels the single entry is active.
      noteJa: このフィールドは、エントリがどのランレベルで有効かを示すだけです。
    - en: The program lacks execute permission
      ja: プログラムに実行権限がない
      noteEn: That can cause the same message, but no copy would be running.
      noteJa: 同じメッセージの原因にはなりますが、その場合は1つも動作しません。
    - en: The entry's identifier is not a number
      ja: エントリの識別子が数値ではない
      noteEn: An identifier is any unique string of one to four characters.
      noteJa: 識別子には、一意な1〜4文字の文字列を指定できます。
  explanationEn: "`respawn` restarts an entry whenever the process that init launched exits. A daemon that forks and detaches looks like an immediate exit, and after more than 10 restarts in 2 minutes init suspends the entry for 5 minutes. Run such a program with its foreground option."
  explanationJa: "`respawn` は、init が起動したプロセスが終了するたびにエントリを再実行します。フォークして切り離されるデーモンは即座に終了したように見え、2分間に10回を超えて再実行されると、init はそのエントリを5分間停止します。このようなプログラムは、フォアグラウンドで動かすオプションを付けて実行します。"

- id: 202.1-lsb-should-start
  area: LSB init conventions
  en: A SysVinit system orders its scripts by their LSB headers. What does this header say about `slapd`?
  ja: LSB ヘッダーに基づいてスクリプトの順序を決める SysVinit のシステムがあります。このヘッダーは `slapd` について何を指定していますか。
  listing: |
    ### BEGIN INIT INFO
    # Provides:          cron
    # Required-Start:    $remote_fs $syslog $time
    # Required-Stop:     $remote_fs $syslog $time
    # Should-Start:      $network $named slapd autofs ypbind nscd nslcd winbind sssd
    # Default-Start:     2 3 4 5
    # Default-Stop:
    ### END INIT INFO
  options:
    - en: If it is enabled, it starts before `cron`
      ja: 有効であれば `cron` より先に起動する
      key: true
      noteEn: "`Should-Start` is an optional dependency that affects the order."
      noteJa: "`Should-Start` は、順序に影響する任意の依存関係です。"
    - en: If it is enabled, it starts after `cron`
      ja: 有効であれば `cron` の後に起動する
      noteEn: That reverse order is written with the extension `X-Start-Before`.
      noteJa: この逆の順序は、拡張キーワードの `X-Start-Before` で指定します。
    - en: If it is missing, `cron` cannot be enabled
      ja: 存在しなければ `cron` を有効にできない
      noteEn: That applies to the facilities under `Required-Start`.
      noteJa: "`Required-Start` に指定されたファシリティの場合の動作です。"
    - en: If it is stopped, `cron` starts it
      ja: 停止していれば `cron` が起動させる
      noteEn: The header orders scripts and does not start a stopped service.
      noteJa: ヘッダーは順序を決めるもので、停止中のサービスを起動することはありません。
  explanationEn: "`Required-Start` lists facilities that must be available before the script starts, and `Should-Start` lists those that come first only if they are present. Names with `$`, such as `$syslog`, are system facilities, and the others match the `Provides` line of another script. Tools such as `insserv` compute the link numbers from these lines."
  explanationJa: "`Required-Start` には起動前に必ず利用可能でなければならないファシリティを、`Should-Start` には存在する場合にのみ先に起動するものを指定します。`$syslog` のように `$` で始まる名前はシステムファシリティで、それ以外はほかのスクリプトの `Provides` に対応します。`insserv` などのツールは、これらの行からリンクの番号を計算します。"

- id: 202.1-lsb-status-exit-code
  area: LSB init conventions
  en: A cluster manager polls an LSB-compliant init script with the `status` action. The service was stopped cleanly and left no PID or lock file. Which exit status must the script return?
  ja: クラスター管理ソフトが、LSB に準拠した起動スクリプトを `status` アクションで定期的に確認しています。サービスは正常に停止され、PID ファイルもロックファイルも残っていません。スクリプトが返すべき終了ステータスはどれですか。
  options:
    - en: "`3`"
      key: true
      noteEn: The program is not running.
      noteJa: プログラムが動作していないことを表します。
    - en: "`0`"
      noteEn: The program is running, or the service is OK.
      noteJa: プログラムが動作中、またはサービスが正常であることを表します。
    - en: "`1`"
      noteEn: The program is dead, but its PID file still exists.
      noteJa: プログラムは終了しているのに PID ファイルが残っていることを表します。
    - en: "`4`"
      noteEn: The state of the service is unknown.
      noteJa: サービスの状態が不明であることを表します。
  explanationEn: "For `status`, the LSB exit code describes the service, not the success of the query: 0 is running, 1 dead with a PID file, 2 dead with a lock file, 3 not running and 4 unknown. Other actions return 0 on success, which includes stopping a service that is already stopped."
  explanationJa: LSB では、`status` の終了ステータスは問い合わせの成否ではなくサービスの状態を表し、0 は動作中、1 は PID ファイルを残して終了、2 はロックファイルを残して終了、3 は停止中、4 は不明です。ほかのアクションは成功すると 0 を返し、停止済みのサービスに対する `stop` も成功とみなされます。

- id: 202.1-lsb-mandatory-actions
  area: LSB init conventions
  en: Your init script handles the actions shown. Which further actions must it support to comply with the LSB?
  ja: 作成中の起動スクリプトは、これらのアクションを処理します。LSB に準拠するために、さらに対応が必須となるアクションはどれですか。
  listing: |
    case "$1" in
      start)   start_server ;;
      stop)    stop_server ;;
      restart) stop_server; start_server ;;
      *)       exit 2 ;;
    esac
  options:
    - en: "`status`"
      key: true
      noteEn: Prints the current state of the service, and is mandatory.
      noteJa: サービスの現在の状態を表示する必須のアクションです。
    - en: "`force-reload`"
      key: true
      noteEn: Reloads the configuration if the service can, and restarts it otherwise.
      noteJa: 可能であれば設定を再読み込みし、できなければ再起動する必須のアクションです。
    - en: "`reload`"
      noteEn: Optional, since not every daemon can reload without restarting.
      noteJa: 再起動せずに再読み込みできないデーモンもあるため、任意とされています。
    - en: "`try-restart`"
      noteEn: An optional action that restarts the service only if it is running.
      noteJa: サービスが動作中の場合にのみ再起動する、任意のアクションです。
  explanationEn: The Linux Standard Base requires `start`, `stop`, `restart`, `force-reload` and `status` in every init script. `reload` and `try-restart` are optional. A management tool can therefore rely on `force-reload` to apply a new configuration to any compliant service.
  explanationJa: Linux Standard Base では、すべての起動スクリプトで `start`、`stop`、`restart`、`force-reload`、`status` への対応が必須です。`reload` と `try-restart` は任意です。そのため管理ツールは、準拠したサービスであれば `force-reload` で新しい設定を反映できます。

- id: 202.1-sysv-generator-unit
  area: LSB init conventions
  en: On Debian 12, this is part of `/run/systemd/generator.late/report.service`. Which changes each make the service start after `postgresql` on every future boot?
  ja: Debian 12 の `/run/systemd/generator.late/report.service` の一部です。今後の起動で常に、このサービスを `postgresql` の後に起動させることができる変更はどれですか。それぞれ単独で行うものとします。
  listing: |
    # Automatically generated by systemd-sysv-generator

    [Unit]
    SourcePath=/etc/init.d/report
    Description=LSB: Report server
    After=network-online.target
    Wants=network-online.target

    [Service]
    Type=forking
    ExecStart=/etc/init.d/report start
    ExecStop=/etc/init.d/report stop
  options:
    - en: Add `postgresql` to `Required-Start` in the script
      ja: スクリプトの `Required-Start` に `postgresql` を追加する
      key: true
      noteEn: The generator converts that header line to `After=`.
      noteJa: ジェネレーターがこのヘッダー行を `After=` に変換します。
    - en: Add an `After=` line in a drop-in under `/etc/systemd/`
      ja: "`/etc/systemd/` 以下のドロップインに `After=` の行を追加する"
      key: true
      noteEn: Drop-ins apply to generated units as they do to any other.
      noteJa: ドロップインは、自動生成されたユニットにも同じように適用されます。
    - en: Add an `After=` line to the generated file
      ja: 生成されたファイルに `After=` の行を追加する
      noteEn: The file is recreated at every boot and every `daemon-reload`.
      noteJa: このファイルは、起動時と `daemon-reload` のたびに作り直されます。
    - en: Rename the script's start links to `S99report`
      ja: スクリプトの起動用リンクの名前を `S99report` に変更する
      noteEn: Link numbers set no order against native units or other LSB scripts.
      noteJa: リンクの番号は、ネイティブのユニットやほかの LSB スクリプトとの順序には影響しません。
  explanationEn: "`systemd-sysv-generator` wraps each script in `/etc/init.d/` that has no native unit in a temporary service. The order comes from the LSB header, and the `S` links decide which targets want the service. Lasting changes belong in the header, a drop-in or a native unit."
  explanationJa: "`systemd-sysv-generator` は、ネイティブのユニットがない `/etc/init.d/` のスクリプトごとに、一時的なサービスユニットを生成します。順序は LSB ヘッダーから決まり、どのターゲットで起動するかは `S` のリンクから決まります。恒久的な変更は、ヘッダー、ドロップイン、またはネイティブのユニットで行います。"
