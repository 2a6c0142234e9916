- id: 202.1-systemctl-daemon-reload
  area: systemd units and targets
  command: systemctl
  en: You have edited a unit file by hand. With `systemctl`, make the service manager reread all unit files, without re-executing it.
  ja: ユニットファイルを直接編集しました。`systemctl` で、サービスマネージャーを再実行することなく、すべてのユニットファイルを再読み込みさせてください。
  answers:
    - systemctl daemon-reload
  also:
    - systemctl «any:--system¦daemon-reload»
    - «/bin¦/usr/bin»/systemctl daemon-reload
  sudo: true
  explanationEn: "`daemon-reload` reruns the generators, rereads every unit file and rebuilds the dependency tree. It restarts no service. `systemctl reload name` is different: it asks one service to reread its own configuration."
  explanationJa: "`daemon-reload` はジェネレーターを再実行し、すべてのユニットファイルを読み込み直して依存関係を再構築します。サービスは再起動されません。`systemctl reload name` は別の操作で、1つのサービスにそのサービス自身の設定を再読み込みさせます。"

- id: 202.1-systemctl-edit-drop-in
  area: systemd units and targets
  command: systemctl
  en: With `systemctl`, create or open a persistent drop-in with the default file name for `nginx.service`, so that you can type overrides into it.
  ja: "`systemctl` で、`nginx.service` の恒久的なドロップインをデフォルトのファイル名で作成または開き、上書きする設定を入力できるようにしてください。"
  answers:
    - systemctl edit nginx«.service¦»
  also:
    - systemctl --system edit nginx«.service¦»
  sudo: true
  explanationEn: "`edit` opens `/etc/systemd/system/nginx.service.d/override.conf` in an editor and reloads systemd afterwards. With `--full`, it copies the whole unit file to `/etc/systemd/system/` instead."
  explanationJa: "`edit` は `/etc/systemd/system/nginx.service.d/override.conf` をエディターで開き、終了後に systemd に再読み込みさせます。`--full` を付けると、ユニットファイル全体を `/etc/systemd/system/` にコピーして編集します。"

- id: 202.1-systemctl-cat-unit
  area: systemd units and targets
  command: systemctl
  en: Print the text of the unit file of `ssh.service` and of all its drop-ins, without having to know their paths.
  ja: "`ssh.service` のユニットファイルとすべてのドロップインの内容を、パスを指定せずに表示してください。"
  answers:
    - systemctl cat ssh«.service¦»
  also:
    - systemctl «any:«--no-pager¦--system»¦cat ssh«.service¦»»
    - systemctl cat --no-pager ssh«.service¦»
  sudo: true
  explanationEn: "`cat` (concatenate) prints the main file and then each drop-in, with its path in a comment. `systemctl show` prints the resulting properties instead, including defaults."
  explanationJa: "`cat`（concatenate）は、ユニットファイル本体と各ドロップインを、パスを示すコメント付きで順に表示します。`systemctl show` は、デフォルト値を含む適用後のプロパティを表示します。"

- id: 202.1-systemctl-revert-unit
  area: systemd units and targets
  command: systemctl
  en: With one `systemctl` command, delete the local copy and all local drop-ins of `cron.service`, so that the vendor's version applies again.
  ja: "`systemctl` のコマンド1つで、`cron.service` のローカルのコピーとローカルのドロップインをすべて削除し、ベンダー提供の状態に戻してください。"
  answers:
    - systemctl revert cron«.service¦»
  also:
    - systemctl --system revert cron«.service¦»
  sudo: true
  explanationEn: "`revert` removes the unit's drop-ins and overriding files under `/etc/systemd/` and `/run/systemd/`, and unmasks it. It undoes `systemctl edit`, but does not enable or disable the unit."
  explanationJa: "`revert` は、`/etc/systemd/` と `/run/systemd/` 以下にあるドロップインや上書き用のファイルを削除し、マスクも解除します。`systemctl edit` による変更を取り消す操作で、ユニットの有効化や無効化は行いません。"
  run:
    setup: &local-overrides |
      sed 's/on-failure/always/' /usr/lib/systemd/system/cron.service > /etc/systemd/system/cron.service
      mkdir /etc/systemd/system/cron.service.d
      printf '[Service]\nNice=5\n' > /etc/systemd/system/cron.service.d/override.conf
    assert: |
      expect_failure test -e /etc/systemd/system/cron.service
      expect_failure test -e /etc/systemd/system/cron.service.d

- id: 202.1-delta-extended-only
  area: systemd units and targets
  command: systemd-delta
  en: With systemd's tool for finding overridden configuration files, list only the units that have drop-ins. Use its own filter option, and no pipe or path.
  ja: 上書きされている設定ファイルを探す systemd のツールで、ドロップインがあるユニットだけを一覧表示してください。ツール自身の絞り込みオプションを使い、パイプやパスは指定しません。
  answers:
    - systemd-delta «--type=¦--type ¦-t ¦-t»extended
  also:
    - systemd-delta «any:«--no-pager¦--diff=false»¦«--type=¦--type ¦-t ¦-t»extended»
  sudo: true
  explanationEn: "`systemd-delta` compares the configuration directories under `/etc/`, `/run/` and `/usr/lib/`. `--type` (`-t`) selects the kind of difference: `extended` for drop-ins, `overridden` for changed copies and `masked` for masked files."
  explanationJa: "`systemd-delta` は、`/etc/`、`/run/`、`/usr/lib/` 以下の設定ディレクトリを比較します。`--type`（`-t`）で差分の種類を選び、`extended` はドロップイン、`overridden` は内容を変更したコピー、`masked` はマスクされたファイルを表します。"
  run:
    setup: *local-overrides
    assert: |
      expect_match 'EXTENDED.*cron\.service\.d/override\.conf'
      expect_no_match OVERRIDDEN

- id: 202.1-systemctl-add-wants
  area: systemd units and targets
  command: systemctl
  en: With one `systemctl` command and no editor, give `maint.target` a permanent weak dependency on `ssh.service`, whose `[Install]` section does not name that target.
  ja: エディターを使わずに `systemctl` のコマンド1つで、`maint.target` から `ssh.service` への弱い依存関係を恒久的に追加してください。`ssh.service` の `[Install]` セクションに、このターゲットの指定はありません。
  answers:
    - systemctl add-wants maint«.target¦» ssh«.service¦»
  also:
    - systemctl --system add-wants maint.target ssh«.service¦»
  sudo: true
  explanationEn: "`add-wants` takes the target first and then the units, and links them into `/etc/systemd/system/maint.target.wants/`. `add-requires` creates a strong dependency in the same way."
  explanationJa: "`add-wants` にはターゲット、ユニットの順に指定し、`/etc/systemd/system/maint.target.wants/` にリンクが作成されます。`add-requires` を使うと、同様に強い依存関係を追加できます。"
  run:
    setup: printf '[Unit]\nDescription=Maintenance\n' > /etc/systemd/system/maint.target
    assert: test -L /etc/systemd/system/maint.target.wants/ssh.service

- id: 202.1-systemctl-mask-runtime
  area: systemd units and targets
  command: systemctl
  en: "`atd.service` is stopped. With `systemctl`, make it impossible to start, even by hand, but only until the next reboot."
  ja: "`atd.service` は停止しています。`systemctl` で、次の再起動までの間に限り、手動でも起動できないようにしてください。"
  answers:
    - systemctl mask «any:--runtime¦atd«.service¦»»
  also:
    - systemctl «¦--system» --runtime mask atd«.service¦»
    - systemctl --system mask --runtime atd«.service¦»
    - systemctl mask «any:--runtime¦--now¦atd«.service¦»»
    - systemctl «any:--runtime¦--now¦mask» atd«.service¦»
  sudo: true
  explanationEn: "`mask` links the unit name to `/dev/null`. `--runtime` puts the link in `/run/systemd/system/` instead of `/etc/systemd/system/`, so it disappears at reboot."
  explanationJa: "`mask` は、ユニット名を `/dev/null` へのリンクにします。`--runtime` を付けると、リンクが `/etc/systemd/system/` ではなく `/run/systemd/system/` に作成されるため、再起動すると消えます。"
  run:
    assert: |
      expect_equal "$(readlink /run/systemd/system/atd.service)" /dev/null
      expect_failure test -L /etc/systemd/system/atd.service

- id: 202.1-update-rcd-defaults
  area: SysV runlevels and scripts
  command: update-rc.d
  en: With the tool that Debian's package scripts call for this, create the runlevel links for the new script `/etc/init.d/report` as its LSB header specifies.
  ja: Debian のパッケージのスクリプトがこの目的で呼び出すツールを使い、新しいスクリプト `/etc/init.d/report` のランレベルごとのリンクを、LSB ヘッダーの指定どおりに作成してください。
  answers:
    - update-rc.d report defaults
  also:
    - update-rc.d -f report defaults
    - «/sbin¦/usr/sbin»/update-rc.d report defaults
  sudo: true
  explanationEn: "`update-rc.d` takes the script's name, not its path, followed by the action. `defaults` creates `S` links for the runlevels in `Default-Start` and `K` links for those in `Default-Stop`."
  explanationJa: "`update-rc.d` には、パスではなくスクリプト名を指定し、その後にアクションを続けます。`defaults` は、`Default-Start` のランレベルに `S` のリンクを、`Default-Stop` のランレベルに `K` のリンクを作成します。"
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
    assert: |
      test -L /etc/rc3.d/S01report
      test -L /etc/rc0.d/K01report

- id: 202.1-update-rcd-disable-runlevel
  area: SysV runlevels and scripts
  command: update-rc.d
  en: With Debian's standard tool for SysV links, keep `cron` from starting in runlevel `2`, and leave the other runlevels as they are.
  ja: SysV のリンクを管理する Debian の標準ツールで、`cron` がランレベル `2` では起動しないようにしてください。ほかのランレベルは変更しません。
  answers:
    - update-rc.d cron disable 2
  also:
    - update-rc.d -f cron disable 2
    - «/sbin¦/usr/sbin»/update-rc.d cron disable 2
  sudo: true
  explanationEn: "`disable` renames the `S` link to a `K` link in the given runlevels, or in all start runlevels if you give none. `enable` reverses it. Unlike `remove`, the change survives package upgrades."
  explanationJa: "`disable` は、指定したランレベル（省略時は起動対象のすべてのランレベル）の `S` のリンクを `K` に変更します。`enable` で元に戻せます。`remove` と異なり、パッケージをアップグレードしても変更は維持されます。"
  run:
    assert: |
      test -L /etc/rc2.d/K01cron
      test -L /etc/rc3.d/S01cron

- id: 202.1-chkconfig-selected-levels
  area: SysV runlevels and scripts
  command: chkconfig
  en: On RHEL 6, with one non-interactive command, set the registered service `httpd` to start in runlevels `3` and `5`, and leave the other runlevels as they are.
  ja: RHEL 6 で、対話形式ではないコマンド1つを使い、登録済みのサービス `httpd` がランレベル `3` と `5` で起動するように設定してください。ほかのランレベルは変更しません。
  answers:
    - chkconfig --level 35 httpd on
  also:
    - chkconfig «any:--level«¦s»« ¦=»«35¦53»¦httpd on»
    - chkconfig httpd --level«¦s»« ¦=»35 on
    - /sbin/chkconfig «any:--level«¦s»« ¦=»35¦httpd on»
  sudo: true
  explanationEn: "`--level` takes the runlevels as one string of digits, with no commas. `on` puts start links in those runlevels and `off` puts kill links. Neither starts or stops the service now."
  explanationJa: "`--level` には、ランレベルの数字をカンマで区切らずに続けて指定します。`on` はそのランレベルに起動用のリンクを、`off` は停止用のリンクを作成します。どちらも、その場でサービスを起動または停止することはありません。"

- id: 202.1-telinit-reexecute
  area: SysV runlevels and scripts
  command: telinit
  en: You have upgraded the C library on a SysVinit host. With SysVinit's own control command, make PID 1 re-execute itself while preserving its state.
  ja: SysVinit のホストで C ライブラリをアップグレードしました。SysVinit 自身の制御コマンドで、状態を保ったまま PID 1 に自分自身を再実行させてください。
  answers:
    - telinit «u¦U»
    - init «u¦U»
  also:
    - «/sbin¦/usr/sbin»/«telinit¦init» «u¦U»
  sudo: true
  explanationEn: "`telinit u` makes init re-execute its binary, so that it uses upgraded code without a reboot. It does not reread `/etc/inittab`; that is what `telinit q` does."
  explanationJa: "`telinit u` は init に自身のバイナリを再実行させ、システムを再起動せずに更新後のコードを使わせます。`/etc/inittab` は読み込み直しません。再読み込みには `telinit q` を使います。"

- id: 202.1-inittab-wait-action
  area: SysV runlevels and scripts
  en: Which `/etc/inittab` action runs a process once when a listed runlevel is entered, and holds back the following entries until it exits?
  ja: "`/etc/inittab` で、指定したランレベルへの移行時にプロセスを1回実行し、その終了まで後続のエントリを処理しないアクションは何ですか。"
  answers:
    - wait
  explanationEn: "`wait` is used for the runlevel scripts, as in `l3:3:wait:/etc/init.d/rc 3`. `once` also runs a process one time but does not wait for it. `sysinit` and `bootwait` wait too, but run at boot and ignore the runlevel field."
  explanationJa: "`wait` は、`l3:3:wait:/etc/init.d/rc 3` のようにランレベルのスクリプトの実行に使われます。`once` も1回だけ実行しますが、終了を待ちません。`sysinit` と `bootwait` も終了を待ちますが、システムの起動時に実行され、ランレベルのフィールドは無視されます。"

- id: 202.1-lsb-default-start
  area: LSB init conventions
  en: Which keyword in the LSB header of an init script lists the runlevels that get `S` links? Type only the keyword.
  ja: 起動スクリプトの LSB ヘッダーで、`S` のリンクを作成するランレベルを列挙するキーワードは何ですか。キーワードだけを入力してください。
  answers:
    - Default-Start«¦:»
  also:
    - «default-start¦Default-start»«¦:»
  explanationEn: "`Default-Start` lists the runlevels in which the service starts, typically `2 3 4 5`, and `Default-Stop` those in which it stops, typically `0 1 6`. `Required-Start` lists facilities, not runlevels."
  explanationJa: "`Default-Start` にはサービスを起動するランレベル（通常は `2 3 4 5`）を、`Default-Stop` には停止するランレベル（通常は `0 1 6`）を列挙します。`Required-Start` に指定するのは、ランレベルではなくファシリティです。"

- id: 202.1-lsb-init-functions
  area: LSB init conventions
  en: Which file does an LSB init script source to get `start_daemon`, `killproc` and `log_success_msg`? Type the full path.
  ja: LSB の起動スクリプトが `start_daemon`、`killproc`、`log_success_msg` を使うために読み込むファイルは何ですか。フルパスで入力してください。
  answers:
    - /lib/lsb/init-functions
  also:
    - /usr/lib/lsb/init-functions
  explanationEn: The LSB defines these shell functions in `/lib/lsb/init-functions`, so that one script works on any compliant distribution. Red Hat's own scripts use a similar library, `/etc/rc.d/init.d/functions`.
  explanationJa: LSB では、準拠するどのディストリビューションでも同じスクリプトが動くよう、これらのシェル関数を `/lib/lsb/init-functions` で提供すると定めています。Red Hat 独自のスクリプトは、同様のライブラリである `/etc/rc.d/init.d/functions` を使います。
