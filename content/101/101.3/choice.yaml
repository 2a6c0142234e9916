- id: 101.3-inittab-reboot-loop
  area: choosing default target/runlevel
  en: A colleague has edited `/etc/inittab` on a SysVinit server as shown. What happens at the next boot?
  ja: 同僚が SysVinit のサーバーの `/etc/inittab` をこのように編集しました。次回の起動時にどうなりますか。
  listing: |
    id:6:initdefault:
    si::sysinit:/etc/init.d/rcS
    l0:0:wait:/etc/init.d/rc 0
    l1:1:wait:/etc/init.d/rc 1
    l5:5:wait:/etc/init.d/rc 5
    l6:6:wait:/etc/init.d/rc 6
  options:
    - en: It reboots over and over
      ja: 再起動を繰り返す
      key: true
      noteEn: Runlevel 6 is reboot, and every boot enters it again.
      noteJa: ランレベル 6 は再起動で、起動のたびにそこへ移行します。
    - en: It halts as soon as it starts
      ja: 起動した直後に停止する
      noteEn: That happens with a default runlevel of 0.
      noteJa: デフォルトのランレベルが 0 の場合の動作です。
    - en: It shows a graphical login
      ja: グラフィカルログインになる
      noteEn: On the Red Hat family that is runlevel 5.
      noteJa: Red Hat 系ではランレベル 5 の動作です。
    - en: It enters single-user mode
      ja: シングルユーザーモードになる
      noteEn: Single-user mode is runlevel 1 or S.
      noteJa: シングルユーザーモードはランレベル 1 または S です。
  explanationEn: The second field of the `initdefault` entry is the runlevel that init enters after boot. It must never be 0 (halt) or 6 (reboot). To recover, give another runlevel on the kernel command line, which overrides the file.
  explanationJa: "`initdefault` のエントリの2番目のフィールドは、起動後に init が移行するランレベルです。0（停止）や 6（再起動）を指定してはいけません。復旧するには、このファイルより優先されるカーネルコマンドラインで別のランレベルを指定します。"

- id: 101.3-default-target-link
  area: choosing default target/runlevel
  en: Which command printed this message?
  ja: このメッセージを出力したコマンドはどれですか。
  listing: |
    Created symlink /etc/systemd/system/default.target → /lib/systemd/system/graphical.target.
  options:
    - en: "`systemctl set-default graphical.target`"
      key: true
      noteEn: Points the `default.target` link at the given target.
      noteJa: "`default.target` のリンク先を、指定したターゲットにします。"
    - en: "`systemctl isolate graphical.target`"
      noteEn: Switches to the target now and changes no file.
      noteJa: 今すぐターゲットを切り替えますが、ファイルは変更しません。
    - en: "`systemctl mask graphical.target`"
      noteEn: Creates a link named `graphical.target` that points to `/dev/null`.
      noteJa: "`/dev/null` を指す `graphical.target` という名前のリンクを作成します。"
    - en: "`systemctl default`"
      noteEn: Switches to whichever target is already the default.
      noteJa: すでにデフォルトになっているターゲットへ切り替えます。
  explanationEn: At boot systemd starts `default.target`, which is a symbolic link to a real target. `systemctl set-default` replaces that link in `/etc/systemd/system/`. The running system does not change until the next boot.
  explanationJa: systemd は起動時に `default.target` を起動しますが、これは実際のターゲットへのシンボリックリンクです。`systemctl set-default` は `/etc/systemd/system/` にあるこのリンクを張り替えます。稼働中のシステムの状態は、次回の起動まで変わりません。
  run:
    script: eval "$KEY"
    assert: expect_match '^Created symlink /etc/systemd/system/default.target .*/graphical.target' "$ERR"

- id: 101.3-inittab-ignored-by-systemd
  area: choosing default target/runlevel
  en: On a host that boots with systemd, you write `id:3:initdefault:` to `/etc/inittab` and reboot. The graphical login still appears. Why?
  ja: systemd で起動するホストの `/etc/inittab` に `id:3:initdefault:` と記述して再起動しましたが、グラフィカルログインのままです。なぜですか。
  options:
    - en: systemd does not read `/etc/inittab`
      ja: systemd は `/etc/inittab` を読み込まないため
      key: true
      noteEn: The `default.target` link takes the place of `initdefault`.
      noteJa: "`initdefault` の役割は `default.target` のリンクが担います。"
    - en: "`telinit q` was not run before the reboot"
      ja: 再起動する前に `telinit q` コマンドを実行しなかったため
      noteEn: That makes SysVinit reread the file without a reboot. It would not help here.
      noteJa: SysVinit に再起動なしでファイルを再読み込みさせるもので、ここでは効果がありません。
    - en: systemd treats runlevel 3 as graphical
      ja: systemd ではランレベル 3 が GUI になるため
      noteEn: Runlevel 3 maps to `multi-user.target`, which has no graphical login.
      noteJa: ランレベル 3 は、グラフィカルログインのない `multi-user.target` に対応します。
    - en: The entry has no process field
      ja: エントリにプロセスの指定がないため
      noteEn: An `initdefault` entry needs no process, even under SysVinit.
      noteJa: SysVinit でも、`initdefault` のエントリにプロセスは必要ありません。
  explanationEn: "`/etc/inittab` belongs to SysVinit, and systemd ignores it even when it exists. The equivalent of default runlevel 3 is `systemctl set-default multi-user.target`."
  explanationJa: "`/etc/inittab` は SysVinit の設定ファイルで、存在していても systemd は参照しません。デフォルトのランレベルを 3 にするのと同じ設定は、`systemctl set-default multi-user.target` で行います。"

- id: 101.3-runlevel-target-pairs
  area: choosing default target/runlevel
  en: Which pairs of a SysV runlevel and its systemd target are right?
  ja: SysV のランレベルと、それに対応する systemd のターゲットの組み合わせとして正しいものはどれですか。
  options:
    - en: 0 and `poweroff.target`
      ja: 0 と `poweroff.target`
      key: true
      noteEn: "`runlevel0.target` is an alias of `poweroff.target`."
      noteJa: "`runlevel0.target` は `poweroff.target` の別名です。"
    - en: 5 and `graphical.target`
      ja: 5 と `graphical.target`
      key: true
      noteEn: This is multi-user mode plus a display manager.
      noteJa: マルチユーザーモードにディスプレイマネージャーを加えた状態です。
    - en: 1 and `emergency.target`
      ja: 1 と `emergency.target`
      noteEn: Runlevel 1 is `rescue.target`. Emergency mode has no runlevel number.
      noteJa: ランレベル 1 は `rescue.target` です。緊急モードに対応する番号はありません。
    - en: 6 and `halt.target`
      ja: 6 と `halt.target`
      noteEn: Runlevel 6 is `reboot.target`.
      noteJa: ランレベル 6 は `reboot.target` です。
  explanationEn: systemd maps runlevel 0 to `poweroff.target`, 1 to `rescue.target`, 5 to `graphical.target` and 6 to `reboot.target`. Runlevels 2, 3 and 4 all map to `multi-user.target`.
  explanationJa: systemd では、ランレベル 0 が `poweroff.target`、1 が `rescue.target`、5 が `graphical.target`、6 が `reboot.target` に対応します。ランレベル 2、3、4 は、いずれも `multi-user.target` です。

- id: 101.3-unit-directory-precedence
  area: choosing default target/runlevel
  en: "`backup.service` starts as part of the default target, and these two files differ. What does systemd do at boot?"
  ja: "`backup.service` はデフォルトターゲットの一部として起動します。この2つのファイルの内容が異なる場合、systemd は起動時にどうしますか。"
  listing: |
    $ find /etc/systemd/ /usr/lib/systemd/ -type f -name backup.service
    /etc/systemd/system/backup.service
    /usr/lib/systemd/system/backup.service
  options:
    - en: It uses only the file under `/etc/systemd/`
      ja: "`/etc/systemd/` 以下のファイルだけを使う"
      key: true
      noteEn: The administrator's directory has the higher priority.
      noteJa: 管理者用のディレクトリのほうが優先されます。
    - en: It uses only the file under `/usr/lib/systemd/`
      ja: "`/usr/lib/systemd/` 以下のファイルだけを使う"
      noteEn: The packaged file is used only when nothing overrides it.
      noteJa: パッケージのファイルは、優先されるファイルがない場合にだけ使われます。
    - en: It merges the settings of both files
      ja: 両方のファイルの設定をマージする
      noteEn: Only drop-ins, such as `backup.service.d/*.conf`, are merged.
      noteJa: マージされるのは、`backup.service.d/*.conf` のようなドロップインだけです。
    - en: It uses the file that was modified last
      ja: 更新日時が新しいほうのファイルを使う
      noteEn: The directory decides, not the modification time.
      noteJa: 優先順位は更新日時ではなく、ディレクトリで決まります。
  explanationEn: Packages install units in `/usr/lib/systemd/system/`, where upgrades overwrite any edits. A file of the same name in `/etc/systemd/system/` replaces the packaged one completely. Local changes therefore belong under `/etc/systemd/`.
  explanationJa: パッケージのユニットは `/usr/lib/systemd/system/` にインストールされ、そこを編集しても更新時に上書きされます。`/etc/systemd/system/` に同名のファイルがあると、パッケージのものの代わりにそちらだけが使われます。そのため、独自の変更は `/etc/systemd/` 以下で行います。

- id: 101.3-enable-does-not-start
  area: choosing default target/runlevel
  en: "`report.service` was stopped and disabled. What is its state right after this command?"
  ja: "`report.service` は停止中で、自動起動も無効でした。このコマンドを実行した直後の状態はどれですか。"
  listing: |
    # systemctl enable report.service
    Created symlink /etc/systemd/system/multi-user.target.wants/report.service → /etc/systemd/system/report.service.
  options:
    - en: Stopped, and set to start at boot
      ja: 停止中で、自動起動は有効
      key: true
      noteEn: The link makes `multi-user.target` pull the service in.
      noteJa: このリンクにより、`multi-user.target` とともにサービスが起動されるようになります。
    - en: Running, and set to start at boot
      ja: 実行中で、自動起動は有効
      noteEn: That is the result of `systemctl enable --now`.
      noteJa: "`systemctl enable --now` を実行した場合の状態です。"
    - en: Running, but not set to start at boot
      ja: 実行中で、自動起動は無効
      noteEn: That is the result of `systemctl start`.
      noteJa: "`systemctl start` を実行した場合の状態です。"
    - en: Stopped, and impossible to start
      ja: 停止中で、起動は禁止
      noteEn: That is the result of `systemctl mask`.
      noteJa: "`systemctl mask` を実行した場合の状態です。"
  explanationEn: "`enable` reads `WantedBy=` in the unit's `[Install]` section and links the unit into that target's `.wants` directory. `enable` and `disable` decide what happens at boot, while `start` and `stop` act now. `--now` does both."
  explanationJa: "`enable` はユニットの `[Install]` セクションの `WantedBy=` を読み、そのターゲットの `.wants` ディレクトリにリンクを作成します。`enable` と `disable` は起動時の動作を、`start` と `stop` は現在の状態を変えます。`--now` を付けると両方を行います。"
  run:
    setup: printf '[Service]\nExecStart=/bin/true\n[Install]\nWantedBy=multi-user.target\n' > /etc/systemd/system/report.service
    script: systemctl enable report.service
    assert: |
      expect_match '^Created symlink /etc/systemd/system/multi-user.target.wants/report.service ' "$ERR"
      expect_equal "$(systemctl is-enabled report.service)" enabled

- id: 101.3-read-runlevel-output
  area: switching targets, single-user mode
  en: What does this output say about a SysVinit system?
  ja: SysVinit のシステムで、この出力から何が分かりますか。
  listing: |
    # runlevel
    5 3
  options:
    - en: It is in runlevel 3, and was in runlevel 5 before
      ja: 現在のランレベルは 3 で、その前は 5 だった
      key: true
      noteEn: The previous runlevel comes first and the current one second.
      noteJa: 直前のランレベル、現在のランレベルの順に表示されます。
    - en: It is in runlevel 5, and was in runlevel 3 before
      ja: 現在のランレベルは 5 で、その前は 3 だった
      noteEn: That would be printed as `3 5`.
      noteJa: その場合は `3 5` と表示されます。
    - en: It is in runlevel 5, and its default is 3
      ja: 現在のランレベルは 5 で、デフォルトは 3
      noteEn: The default is in `/etc/inittab`, and `runlevel` does not report it.
      noteJa: デフォルトは `/etc/inittab` に書かれており、`runlevel` では表示されません。
    - en: It is in runlevel 5, with 3 users logged in
      ja: ランレベル 5 で、3人がログイン中
      noteEn: Logged-in users are shown by `who` and `w`.
      noteJa: ログイン中のユーザーは `who` や `w` で確認します。
  explanationEn: "`runlevel` prints the previous runlevel and then the current one. An `N` (none) in the first position means that the runlevel has not changed since boot. `who -r` reads the same record."
  explanationJa: "`runlevel` は、直前のランレベルと現在のランレベルをこの順に表示します。1つ目が `N`（none）なら、起動してからランレベルは変更されていません。`who -r` も同じ記録を参照します。"

- id: 101.3-sysv-enter-single-user
  area: switching targets, single-user mode
  en: A SysVinit server is in runlevel 3. Which commands take it to single-user mode without a reboot?
  ja: SysVinit のサーバーがランレベル 3 で稼働しています。再起動せずにシングルユーザーモードへ移行するコマンドはどれですか。
  options:
    - en: "`init 1`"
      key: true
      noteEn: Run from a shell, `init` acts like `telinit` and requests the runlevel.
      noteJa: シェルから実行した `init` は `telinit` と同様に動作し、ランレベルの変更を要求します。
    - en: "`telinit 1`"
      key: true
      noteEn: Tells the running init to enter runlevel 1.
      noteJa: 実行中の init に、ランレベル 1 への移行を指示します。
    - en: "`runlevel 1`"
      noteEn: "`runlevel` only reports, and takes its argument as a utmp file name."
      noteJa: "`runlevel` は表示専用で、引数は utmp のファイル名として扱われます。"
    - en: "`telinit 0`"
      noteEn: Runlevel 0 halts the system.
      noteJa: ランレベル 0 はシステムの停止です。
  explanationEn: "`telinit` and `init` both change the runlevel of a running system. Runlevel 1 stops the normal services and leaves a root shell on the console, so remote sessions are lost. Unlike `shutdown`, neither command gives users advance notice."
  explanationJa: "`telinit` と `init` は、どちらも稼働中のシステムのランレベルを変更します。ランレベル 1 では通常のサービスが停止してコンソールの root シェルだけが残るため、リモート接続は切断されます。`shutdown` と違い、どちらもユーザーへの事前の通知は行いません。"

- id: 101.3-isolate-effect
  area: switching targets, single-user mode
  en: A workstation is running in `graphical.target`. What does `systemctl isolate multi-user.target` do?
  ja: ワークステーションが `graphical.target` で稼働しています。`systemctl isolate multi-user.target` を実行するとどうなりますか。
  options:
    - en: It stops the graphical session now and leaves the default target as it is
      ja: GUI のセッションがすぐに終了し、デフォルトターゲットは変わらない
      key: true
      noteEn: Units that the new target does not need are stopped.
      noteJa: 新しいターゲットに必要のないユニットが停止されます。
    - en: It stops the graphical session now and changes the default target
      ja: GUI のセッションがすぐに終了し、デフォルトターゲットも変わる
      noteEn: Changing the default takes a separate `set-default`.
      noteJa: デフォルトを変えるには、別に `set-default` が必要です。
    - en: It keeps the graphical session and changes the default target
      ja: GUI のセッションは続き、デフォルトターゲットが変わる
      noteEn: That is what `systemctl set-default` does.
      noteJa: これは `systemctl set-default` の動作です。
    - en: It keeps the graphical session and cuts off the network
      ja: GUI のセッションは続き、ネットワークが切断される
      noteEn: Networking belongs to `multi-user.target` too, so it stays up.
      noteJa: ネットワークは `multi-user.target` にも含まれるため、切断されません。
  explanationEn: "`isolate` is systemd's way of changing runlevel: it starts the target with its dependencies and stops other units. `systemctl start` would stop nothing here, since `graphical.target` already includes `multi-user.target`. The next boot uses the default target again."
  explanationJa: "`isolate` は systemd でのランレベル変更に当たり、ターゲットとその依存ユニットを起動して、それ以外を停止します。`graphical.target` は `multi-user.target` を含むため、`systemctl start` では何も停止しません。次回の起動では、再びデフォルトターゲットが使われます。"

- id: 101.3-emergency-versus-rescue
  area: switching targets, single-user mode
  en: You need a root shell from systemd without any attempt to mount the other filesystems in `/etc/fstab`. Which target do you boot into?
  ja: "`/etc/fstab` にあるほかのファイルシステムを一切マウントさせずに、systemd で root のシェルを使いたいと考えています。どのターゲットで起動しますか。"
  options:
    - en: "`emergency.target`"
      key: true
      noteEn: Starts only a shell on the console, with the root filesystem often read-only.
      noteJa: コンソールのシェルだけを起動します。ルートは多くの場合、読み取り専用のままです。
    - en: "`rescue.target`"
      noteEn: Single-user mode, which first mounts the local filesystems.
      noteJa: シングルユーザーモードで、先にローカルのファイルシステムをマウントします。
    - en: "`basic.target`"
      noteEn: A synchronization point in a normal boot, reached after local mounts.
      noteJa: 通常の起動の途中にある同期点で、ローカルのマウントが済んだ後に到達します。
    - en: "`sysinit.target`"
      noteEn: Early initialization, which includes local mounts and offers no shell.
      noteJa: ローカルのマウントを含む初期化の段階で、シェルは起動しません。
  explanationEn: "`rescue.target` runs basic initialization and mounts the local filesystems before it opens a shell. `emergency.target` skips even that, so it works when a mount is the problem. Both normally ask for the root password."
  explanationJa: "`rescue.target` は、基本的な初期化とローカルファイルシステムのマウントを行ってからシェルを起動します。`emergency.target` はそれも省くため、マウントに問題がある場合でも使えます。どちらも通常は root のパスワードを求めます。"

- id: 101.3-rc-link-names
  area: switching targets, single-user mode
  en: These are links to scripts in `/etc/init.d/`. Only NFS is running. Which things happen when this SysVinit system changes to runlevel 3?
  ja: これらは `/etc/init.d/` のスクリプトへのリンクで、現在は NFS だけが動作しています。この SysVinit のシステムがランレベル 3 に移行するときに起こることはどれですか。
  listing: |
    $ ls /etc/rc3.d
    K20nfs  S10network  S55sshd  S80postfix
  options:
    - en: The `nfs` script is run with `stop`
      ja: "`nfs` のスクリプトが引数 `stop` で実行される"
      key: true
      noteEn: "`K` (kill) marks a service to stop in this runlevel."
      noteJa: "`K`（kill）は、このランレベルで停止するサービスを表します。"
    - en: "`network` is started before `sshd`"
      ja: "`network` が `sshd` より先に起動される"
      key: true
      noteEn: "`S` (start) links run in ascending order of their numbers."
      noteJa: "`S`（start）のリンクは、番号の小さい順に実行されます。"
    - en: "`postfix` is started before `sshd`"
      ja: "`postfix` が `sshd` より先に起動される"
      noteEn: A higher number means later, not more important.
      noteJa: 番号が大きいほど後に実行されます。重要度ではありません。
    - en: "`sshd` is started after a 55-second wait"
      ja: "`sshd` が55秒待ってから起動される"
      noteEn: The number sets only the order.
      noteJa: 番号が表すのは順序だけです。
  explanationEn: The real scripts are in `/etc/init.d/`, and each runlevel has a directory of links to them. On entering a runlevel, the `K` links are run with `stop` and then the `S` links with `start`, each in numerical order. `update-rc.d` (Debian) and `chkconfig` (Red Hat) manage the links.
  explanationJa: スクリプトの実体は `/etc/init.d/` にあり、ランレベルごとのディレクトリにはそのリンクが置かれます。ランレベルに入ると、`K` のリンクが `stop` で、続いて `S` のリンクが `start` で、それぞれ番号順に実行されます。リンクは `update-rc.d`（Debian 系）や `chkconfig`（Red Hat 系）で管理します。

- id: 101.3-inittab-ctrlaltdel
  area: power-off and restart commands
  en: On a SysVinit server you change the `ca` entry in `/etc/inittab` as shown, and have init reread the file. What does Ctrl+Alt+Del on the console do now?
  ja: SysVinit のサーバーで `/etc/inittab` の `ca` エントリをこのように変更し、init に再読み込みさせました。コンソールで Ctrl+Alt+Del を押すとどうなりますか。
  listing: |
    #ca:12345:ctrlaltdel:/sbin/shutdown -t1 -a -r now
    ca:12345:ctrlaltdel:/usr/bin/logger "Ctrl+Alt+Del pressed"
  options:
    - en: It only logs a message
      ja: ログへの記録だけを行う
      key: true
      noteEn: init runs the entry's process and nothing more.
      noteJa: init はエントリに書かれたプロセスを実行するだけです。
    - en: It logs a message and then reboots
      ja: ログに記録してから再起動する
      noteEn: The reboot came from `shutdown -r`, which is now commented out.
      noteJa: 再起動していたのは `shutdown -r` によるもので、その行はコメントになっています。
    - en: It reboots without stopping services
      ja: サービスを停止せずに再起動する
      noteEn: init has the kernel send it a signal instead of rebooting at once.
      noteJa: init は、即座に再起動する代わりにシグナルを送るようカーネルに設定しています。
    - en: It logs out the console user
      ja: コンソールのユーザーをログアウトさせる
      noteEn: "`logger` writes to the system log and does not end sessions."
      noteJa: "`logger` はシステムログに書き込むコマンドで、セッションは終了しません。"
  explanationEn: An inittab entry has the form `id:runlevels:action:process`. The `ctrlaltdel` action runs its process when the keys are pressed, so replacing `shutdown` prevents accidental reboots. Under systemd the keys start `ctrl-alt-del.target` instead.
  explanationJa: inittab のエントリの書式は `id:runlevels:action:process` です。`ctrlaltdel` アクションはキーが押されたときにプロセスを実行するため、`shutdown` を別のコマンドに替えれば誤操作による再起動を防げます。systemd では、代わりに `ctrl-alt-del.target` が起動されます。

- id: 101.3-commands-that-reboot
  area: power-off and restart commands
  en: Which commands restart the whole machine?
  ja: マシン全体を再起動するコマンドはどれですか。
  options:
    - en: "`telinit 6`"
      key: true
      noteEn: Runlevel 6 is reboot.
      noteJa: ランレベル 6 は再起動です。
    - en: "`systemctl reboot`"
      key: true
      noteEn: Starts `reboot.target` under systemd.
      noteJa: systemd で `reboot.target` を起動します。
    - en: "`systemctl daemon-reexec`"
      noteEn: Re-executes only the systemd manager, while services keep running.
      noteJa: systemd 本体だけを再実行します。サービスは動作し続けます。
    - en: "`shutdown -h now`"
      noteEn: Halts or powers off the machine. Rebooting takes `-r`.
      noteJa: マシンを停止するか電源を切ります。再起動には `-r` を使います。
  explanationEn: "`shutdown -r now`, `reboot`, `telinit 6` and `systemctl reboot` all stop the services, unmount the filesystems and restart the machine. The counterparts for powering off are `shutdown -h now`, `poweroff`, `telinit 0` and `systemctl poweroff`. The newest systemd releases no longer provide `telinit`."
  explanationJa: "`shutdown -r now`、`reboot`、`telinit 6`、`systemctl reboot` は、いずれもサービスを停止し、ファイルシステムをアンマウントしてから再起動します。電源を切る場合は、それぞれ `shutdown -h now`、`poweroff`、`telinit 0`、`systemctl poweroff` です。なお、最新の systemd では `telinit` は提供されていません。"

- id: 101.3-shutdown-absolute-time
  area: power-off and restart commands
  en: At 22:00 you run `shutdown -r 1:30`. When does the system reboot?
  ja: 22:00 に `shutdown -r 1:30` を実行しました。システムはいつ再起動しますか。
  options:
    - en: At 01:30 on the following day
      ja: 日付が変わった後の 1:30
      key: true
      noteEn: "`hh:mm` is the next occurrence of that time on the 24-hour clock."
      noteJa: "`hh:mm` は24時間制の時刻で、次にその時刻になったときを指します。"
    - en: At 23:30 on the same day
      ja: 同じ日の 23:30
      noteEn: A delay of 90 minutes is written `+90`.
      noteJa: 90分後を指定するには `+90` と書きます。
    - en: After 90 seconds
      ja: 90秒後
      noteEn: The time argument has no seconds.
      noteJa: 時間の引数に秒は指定できません。
    - en: At once, as 01:30 has passed
      ja: 時刻を過ぎているため即時
      noteEn: A time that has passed today is taken as tomorrow's.
      noteJa: その日にすでに過ぎた時刻は、翌日の時刻として扱われます。
  explanationEn: "`shutdown` takes a clock time as `hh:mm`, a delay in minutes as `+m`, or `now`, which is `+0`. Any words after the time are sent to logged-in users as a warning."
  explanationJa: "`shutdown` の時間は、時刻なら `hh:mm`、何分後かなら `+m`、即時なら `now`（`+0` と同じ）で指定します。時間の後に書いた文字列は、警告としてログイン中のユーザーに送られます。"

- id: 101.3-shutdown-without-arguments
  area: power-off and restart commands
  en: On a systemd host, root runs `shutdown` with no options or arguments. What happens?
  ja: systemd のホストで、root がオプションも引数も付けずに `shutdown` を実行しました。どうなりますか。
  options:
    - en: The system powers off in one minute
      ja: 1分後にシステムの電源が切れる
      key: true
      noteEn: The default action is power-off, and the default time is `+1`.
      noteJa: デフォルトの動作は電源オフで、デフォルトの時間は `+1` です。
    - en: The system powers off at once
      ja: すぐに電源が切れる
      noteEn: That takes the time `now`, or the `poweroff` command.
      noteJa: そのためには時間に `now` を指定するか、`poweroff` コマンドを使います。
    - en: The system enters single-user mode
      ja: シングルユーザーモードに移行する
      noteEn: SysVinit's `shutdown` does that when given a time but neither `-h` nor `-r`.
      noteJa: SysVinit の `shutdown` で、`-h` も `-r` も付けずに時間を指定した場合の動作です。
    - en: An error says that a time is required
      ja: 時間の指定が必要だというエラーになる
      noteEn: The time is mandatory only in SysVinit's and Upstart's `shutdown`.
      noteJa: 時間の指定が必須なのは、SysVinit や Upstart の `shutdown` です。
  explanationEn: systemd's `shutdown` assumes `+1` when no time is given, and powers off unless told otherwise. That minute leaves time for `shutdown -c`. Give both the action and the time, as in `shutdown -h now`, for a command that works under any init system.
  explanationJa: systemd の `shutdown` は、時間を省略すると `+1` とみなし、動作の指定がなければ電源を切ります。この1分の間なら `shutdown -c` で取り消せます。`shutdown -h now` のように動作と時間の両方を指定すれば、どの init システムでも通用します。

- id: 101.3-warn-without-shutdown
  area: warning logged-in users
  en: You want a notice to appear now on the terminals of logged-in users, without the system going down. Which commands do that?
  ja: システムを停止させずに、ログイン中のユーザーの端末へ今すぐお知らせを表示したいと考えています。これを行えるコマンドはどれですか。
  options:
    - en: '`echo "Save your work" | wall`'
      key: true
      noteEn: With no argument, `wall` broadcasts its standard input.
      noteJa: "`wall` は、引数がなければ標準入力の内容を全員に送ります。"
    - en: '`shutdown -k +5 "Save your work"`'
      key: true
      noteEn: "`-k` sends the shutdown warning but does not shut down."
      noteJa: "`-k` はシャットダウンの警告だけを送り、実際には停止しません。"
    - en: '`echo "Save your work" > /etc/motd`'
      noteEn: The message of the day is shown only at the next login.
      noteJa: "`/etc/motd` の内容が表示されるのは、次にログインしたときです。"
    - en: '`shutdown -H +5 "Save your work"`'
      noteEn: This warns users, but also halts the system after five minutes.
      noteJa: 警告は送られますが、5分後にシステムが停止します。
  explanationEn: "`wall` (write to all) prints a message on the terminals of everyone who is logged in. `shutdown` broadcasts in the same way, and with `-k` the system stays up. `/etc/motd` and `/etc/issue` reach only people who log in later."
  explanationJa: "`wall`（write to all）は、ログイン中の全ユーザーの端末にメッセージを表示します。`shutdown` も同じように通知を行い、`-k` を付ければシステムは停止しません。`/etc/motd` や `/etc/issue` の内容は、後からログインする人にしか届きません。"

- id: 101.3-logins-blocked-before-shutdown
  area: warning logged-in users
  en: On a systemd host you ran `shutdown -h +30`. With three minutes left, ordinary users can no longer log in, although existing sessions still work. What blocks them?
  ja: systemd のホストで `shutdown -h +30` を実行しました。残り3分の時点で、既存のセッションは使えるのに、一般ユーザーが新たにログインできなくなっています。原因はどれですか。
  options:
    - en: The file `/run/nologin` has been created
      ja: "`/run/nologin` ファイルが作成された"
      key: true
      noteEn: While it exists, `pam_nologin` refuses everyone except root.
      noteJa: このファイルがある間、`pam_nologin` が root 以外のログインを拒否します。
    - en: Their passwords have been locked in `/etc/shadow`
      ja: "`/etc/shadow` でパスワードがロックされた"
      noteEn: "`passwd -l` does that. A shutdown does not change accounts."
      noteJa: これは `passwd -l` の動作です。シャットダウンでアカウントは変更されません。
    - en: The system has entered `rescue.target`
      ja: "`rescue.target` に移行した"
      noteEn: That would have ended the existing sessions too.
      noteJa: その場合は、既存のセッションも終了しています。
    - en: "`/home` has been unmounted"
      ja: "`/home` がアンマウントされた"
      noteEn: Filesystems are unmounted only after the scheduled time arrives.
      noteJa: ファイルシステムのアンマウントは、予定の時刻になってから行われます。
  explanationEn: Five minutes before a scheduled shutdown, `/run/nologin` is created so that nobody starts new work. Cancelling with `shutdown -c` removes it. Because `/run` is in memory, the file is also gone after a reboot.
  explanationJa: 予約したシャットダウンの5分前になると、新たに作業を始める人が出ないように `/run/nologin` が作成されます。`shutdown -c` で取り消すと削除されます。`/run` はメモリ上にあるため、再起動後にも残りません。

- id: 101.3-stop-signal-sequence
  area: stopping processes cleanly
  en: A systemd service has no `ExecStop=` line and uses the default kill settings. How are its processes ended when the system shuts down?
  ja: "`ExecStop=` がなく、終了方法の設定もデフォルトのままの systemd のサービスがあります。システムのシャットダウン時に、そのプロセスはどのように終了されますか。"
  options:
    - en: SIGTERM, then SIGKILL after a timeout
      ja: SIGTERM を送り、タイムアウト後に SIGKILL を送る
      key: true
      noteEn: The processes get a chance to clean up before they are forced to end.
      noteJa: 強制終了の前に、プロセスに終了処理の機会が与えられます。
    - en: SIGKILL, then SIGTERM after a timeout
      ja: SIGKILL を送り、タイムアウト後に SIGTERM を送る
      noteEn: SIGKILL cannot be caught, so nothing would be left to clean up.
      noteJa: SIGKILL は捕捉できないため、終了処理を行う機会がなくなります。
    - en: SIGSTOP, then SIGKILL after a timeout
      ja: SIGSTOP を送り、タイムアウト後に SIGKILL を送る
      noteEn: SIGSTOP only suspends a process, which then cannot save anything.
      noteJa: SIGSTOP は一時停止させるだけで、プロセスはデータを保存できなくなります。
    - en: SIGHUP, repeated until they exit
      ja: 終了するまで SIGHUP を繰り返し送る
      noteEn: Many daemons take SIGHUP as a request to reload their configuration.
      noteJa: 多くのデーモンは、SIGHUP を設定の再読み込みの指示として扱います。
  explanationEn: A clean stop begins with SIGTERM, which a program can catch to save its data and exit. Whatever remains after `TimeoutStopSec=`, usually 90 seconds, gets SIGKILL. SysVinit uses the same two signals, a few seconds apart.
  explanationJa: 正常な停止は SIGTERM から始まります。プログラムはこれを捕捉し、データを保存してから終了できます。`TimeoutStopSec=`（通常は90秒）を過ぎても残っているプロセスには、SIGKILL が送られます。SysVinit も、数秒の間隔で同じ2つのシグナルを使います。

- id: 101.3-stop-restarting-service
  area: stopping processes cleanly
  en: This service is running as PID 812. Which command ends it cleanly and keeps it from coming straight back?
  ja: このサービスが PID 812 で動作しています。正常に終了させ、すぐに再起動されないようにするコマンドはどれですか。
  listing: |
    # /etc/systemd/system/queue.service
    [Service]
    ExecStart=/usr/local/bin/queued
    Restart=always

    [Install]
    WantedBy=multi-user.target
  options:
    - en: "`systemctl stop queue`"
      key: true
      noteEn: "`Restart=` does not apply when systemd itself stops the service."
      noteJa: systemd 自身がサービスを停止した場合、`Restart=` は適用されません。
    - en: "`systemctl disable queue`"
      noteEn: Removes it from future boots but leaves it running.
      noteJa: 次回以降の自動起動を無効にしますが、サービスは動作し続けます。
    - en: "`kill -TERM 812`"
      noteEn: The process exits, and `Restart=always` starts a new one.
      noteJa: プロセスは終了しますが、`Restart=always` により再び起動されます。
    - en: "`kill -KILL 812`"
      noteEn: Allows no cleanup, and the service is restarted anyway.
      noteJa: 終了処理が行われないうえに、サービスは再起動されます。
  explanationEn: Stop a service through the init system that manages it. systemd then ends all of the service's processes in order and knows that the stop was intended. With `Restart=always`, a process that ends in any other way is started again.
  explanationJa: サービスは、それを管理している init システムを通じて停止します。そうすれば systemd がサービスの全プロセスを正しい手順で終了させ、意図した停止であることも把握できます。`Restart=always` の場合、それ以外の方法で終了したプロセスは再び起動されます。

- id: 101.3-acpid-power-button
  area: acpid (awareness)
  en: This rule makes a server shut down cleanly when its power button is pressed. Which daemon reads it?
  ja: 電源ボタンが押されたときにサーバーを正常にシャットダウンさせるルールです。これを読み込むデーモンはどれですか。
  listing: |
    event=button/power.*
    action=/sbin/shutdown -h now
  options:
    - en: "`acpid`"
      key: true
      noteEn: Runs actions for ACPI events, following the rules in `/etc/acpi/events/`.
      noteJa: "`/etc/acpi/events/` のルールに従い、ACPI イベントに応じた処理を実行します。"
    - en: "`systemd-logind`"
      noteEn: Can handle the button too, but through `HandlePowerKey=` in `logind.conf`.
      noteJa: 電源ボタンも扱えますが、設定には `logind.conf` の `HandlePowerKey=` を使います。
    - en: "`systemd-udevd`"
      noteEn: Handles device events, with rules such as `ACTION=="add"`.
      noteJa: '`ACTION=="add"` のような書式のルールで、デバイスのイベントを処理します。'
    - en: "`dbus-daemon`"
      noteEn: Passes messages between processes and is configured in XML.
      noteJa: プロセス間のメッセージを中継するデーモンで、設定は XML で記述します。
  explanationEn: "`acpid` listens for ACPI power-management events, such as the power button, a laptop's lid or the AC adapter. Each rule pairs an `event` pattern with an `action` to run. On systemd hosts `systemd-logind` handles the common cases, so `acpid` is often not installed."
  explanationJa: "`acpid` は、電源ボタン、ノート PC のふた、AC アダプターなど、ACPI の電源管理イベントを待ち受けます。各ルールには、`event` のパターンと実行する `action` を記述します。systemd のホストでは主なイベントを `systemd-logind` が処理するため、`acpid` が導入されていないことも多くあります。"

- id: 101.3-upstart-list-jobs
  area: Upstart (awareness)
  en: Before shutting down an old server that uses Upstart, you want to see all of its native jobs and their states. Which command shows them?
  ja: Upstart を使っている古いサーバーを停止する前に、Upstart のすべてのジョブとその状態を確認します。使用するコマンドはどれですか。
  options:
    - en: "`initctl list`"
      key: true
      noteEn: Prints each job with a state such as `start/running`.
      noteJa: 各ジョブを `start/running` などの状態とともに表示します。
    - en: "`systemctl list-jobs`"
      noteEn: Lists the start and stop operations that systemd has queued.
      noteJa: systemd が処理待ちにしている起動や停止の操作を表示します。
    - en: "`chkconfig --list`"
      noteEn: Shows in which runlevels SysV scripts are enabled on the Red Hat family.
      noteJa: Red Hat 系で、SysV のスクリプトがどのランレベルで有効かを表示します。
    - en: "`telinit q`"
      noteEn: Asks init to reload its configuration.
      noteJa: init に設定の再読み込みを指示します。
  explanationEn: "`initctl` is Upstart's control tool, as `systemctl` is systemd's. It has subcommands such as `list`, `status`, `start` and `stop`. Upstart also provides `runlevel`, `telinit` and `shutdown` for compatibility with SysVinit."
  explanationJa: "`initctl` は Upstart の管理ツールで、systemd の `systemctl` に当たります。`list`、`status`、`start`、`stop` などのサブコマンドがあります。Upstart は SysVinit との互換性のため、`runlevel`、`telinit`、`shutdown` も提供しています。"
