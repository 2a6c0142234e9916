ideas:
  - en: "systemd looks for a unit in three main directories: `/etc/systemd/system/` for the administrator, `/run/systemd/system/` for the current boot and `/usr/lib/systemd/system/` for packages, in that order of priority. A file of the same name replaces the whole unit. A drop-in, `name.service.d/*.conf`, changes only the settings that it holds."
    ja: systemd は主に3つのディレクトリからユニットを探します。優先度の高い順に、管理者用の `/etc/systemd/system/`、今回の起動中だけ有効な `/run/systemd/system/`、パッケージ用の `/usr/lib/systemd/system/` です。同名のファイルはユニット全体を置き換え、ドロップイン（`name.service.d/*.conf`）は記述した設定だけを変更します。
  - en: Requirement and order are separate. `Wants=` (weak) and `Requires=` (strong) pull other units in, and `After=` and `Before=` order them. `[Install]` tells `systemctl enable` which links to create, such as one in `multi-user.target.wants/`.
    ja: 要求と順序は別々に指定します。`Wants=`（弱い依存）と `Requires=`（強い依存）はほかのユニットを起動の対象に加え、`After=` と `Before=` は順序を決めます。`[Install]` は、`multi-user.target.wants/` などのどこにリンクを作成するかを `systemctl enable` に伝えます。
  - en: SysVinit reads `/etc/inittab`, whose entries are `id:runlevels:action:process`. Scripts live in `/etc/init.d/`, and each runlevel has a directory of `S` and `K` links to them, under `/etc/rc.d/` on the Red Hat family. Manage the links with `chkconfig` there, and with `update-rc.d` on Debian.
    ja: SysVinit は `/etc/inittab` を読み込み、エントリの書式は `id:runlevels:action:process` です。スクリプトは `/etc/init.d/` に置かれ、ランレベルごとのディレクトリ（Red Hat 系では `/etc/rc.d/` 以下）に `S` と `K` のリンクがあります。リンクは、Red Hat 系では `chkconfig`、Debian では `update-rc.d` で管理します。
  - en: An LSB init script declares its dependencies and runlevels in a comment block that begins with `### BEGIN INIT INFO`. It supports `start`, `stop`, `restart`, `force-reload` and `status`, and `status` returns 0 for running and 3 for stopped.
    ja: LSB の起動スクリプトは、`### BEGIN INIT INFO` で始まるコメントブロックで依存関係とランレベルを宣言します。`start`、`stop`、`restart`、`force-reload`、`status` に対応し、`status` は動作中なら 0、停止中なら 3 を返します。
table:
  - code: systemctl daemon-reload
    en: Reread all unit files
    ja: すべてのユニットファイルを再読み込みする
  - code: systemctl cat UNIT
    en: Show the unit file and its drop-ins
    ja: ユニットファイルとドロップインを表示する
  - code: systemctl edit UNIT
    en: Edit a drop-in; `--full` edits a complete copy
    ja: ドロップインを編集する。`--full` では全体のコピーを編集する
  - code: systemctl revert UNIT
    en: Return to the vendor's version
    ja: ベンダー提供の状態に戻す
  - code: systemctl reenable UNIT
    en: Rebuild the links from `[Install]`
    ja: "`[Install]` に従ってリンクを作り直す"
  - code: systemctl add-wants TARGET UNIT
    en: Make a target pull in a unit
    ja: ターゲットの起動対象にユニットを加える
  - code: systemctl mask --runtime UNIT
    en: Forbid starting until the next reboot
    ja: 次の再起動まで起動を禁止する
  - code: systemd-delta
    en: List overridden, extended and masked files
    ja: 上書き、拡張、マスクされたファイルを一覧表示する
  - code: chkconfig --add NAME
    en: Register a script (Red Hat)
    ja: スクリプトを登録する（Red Hat 系）
  - code: chkconfig --level 35 NAME on
    en: Start in runlevels 3 and 5; the default is 2 to 5
    ja: ランレベル 3 と 5 で起動する。省略時は 2〜5
  - code: update-rc.d NAME defaults
    en: Create links from the LSB header (Debian)
    ja: LSB ヘッダーに従ってリンクを作成する（Debian）
  - code: update-rc.d NAME disable
    en: Turn `S` links into `K` links
    ja: "`S` のリンクを `K` に変更する"
  - code: telinit q, telinit u
    en: Reread `/etc/inittab`; re-execute init
    ja: "`/etc/inittab` の再読み込み、init の再実行"
  - code: Required-Start, Should-Start
    en: Mandatory and optional dependencies in an LSB header
    ja: LSB ヘッダーの必須の依存関係と任意の依存関係
  - code: Default-Start, Default-Stop
    en: Runlevels in which a script starts and stops
    ja: スクリプトを起動、停止するランレベル
  - code: /lib/lsb/init-functions
    en: Shell functions for LSB init scripts
    ja: LSB の起動スクリプト用のシェル関数
traps:
  - en: "`Requires=` without `After=` starts both units in parallel, and `After=` alone starts nothing."
    ja: "`After=` のない `Requires=` では両方のユニットが並列に起動します。`After=` だけでは相手は起動されません。"
  - en: To replace `ExecStart=` in a drop-in, clear it first with an empty `ExecStart=` line.
    ja: ドロップインで `ExecStart=` を置き換えるには、先に空の `ExecStart=` の行で消去します。
  - en: "`daemon-reload` rereads unit files, while `reload` makes a service reread its own configuration."
    ja: "`daemon-reload` はユニットファイルを、`reload` はサービス自身の設定を再読み込みします。"
  - en: "`chkconfig` and `update-rc.d` change links only. They do not start or stop the service."
    ja: "`chkconfig` と `update-rc.d` はリンクを変更するだけで、サービスの起動や停止は行いません。"
  - en: Links deleted with `update-rc.d NAME remove` come back at the next package upgrade. Use `disable`.
    ja: "`update-rc.d NAME remove` で削除したリンクは、パッケージの次のアップグレードで再作成されます。無効にするには `disable` を使います。"
