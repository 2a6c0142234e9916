ideas:
  - en: "`rpm` is the low-level tool of Red Hat and SUSE systems. It works on package files and the database in `/var/lib/rpm/`, and it checks dependencies without fetching them. Its first option sets the mode: install, upgrade, erase, query or verify."
    ja: "`rpm` は、Red Hat 系と SUSE の低レベルのツールです。パッケージファイルと `/var/lib/rpm/` のデータベースを扱い、依存関係は検査するだけで取得はしません。最初のオプションで、インストール、アップグレード、削除、照会、検証のモードを選びます。"
  - en: A query is `-q` plus which package (a name, `-a`, `-f FILE` or `-p PACKAGE_FILE`) plus what to show (`-i`, `-l`, `-c`, `-d`, `-R`, `--changelog`).
    ja: 照会は、`-q` に対象（パッケージ名、`-a`、`-f FILE`、`-p PACKAGE_FILE`）と表示内容（`-i`、`-l`、`-c`、`-d`、`-R`、`--changelog`）を組み合わせます。
  - en: "`yum` resolves dependencies from the repositories defined in `/etc/yum.repos.d/*.repo`, with global options in `/etc/yum.conf`. Its successor `dnf` has the same common subcommands and reads the same repository files."
    ja: "`yum` は、`/etc/yum.repos.d/*.repo` で定義したリポジトリを使って依存関係を解決します。全体の設定は `/etc/yum.conf` です。後継の `dnf` も主なサブコマンドは同じで、同じリポジトリファイルを読みます。"
  - en: SUSE uses `zypper`, with repositories in `/etc/zypp/repos.d/`. Most subcommands have a short form, such as `in`, `rm`, `up`, `se` and `ref`.
    ja: SUSE では `zypper` を使い、リポジトリは `/etc/zypp/repos.d/` で定義します。多くのサブコマンドに、`in`、`rm`、`up`、`se`、`ref` などの短縮形があります。
table:
  - code: rpm -i, -U, -F
    en: Install; upgrade or install; upgrade only
    ja: インストール、更新または新規導入、更新のみ
  - code: rpm -e
    en: Erase a package
    ja: パッケージを削除する
  - code: rpm -qa, -qi
    en: List all packages; show one package's details
    ja: 全パッケージの一覧、パッケージの詳細を表示する
  - code: rpm -ql, -qc, -qd
    en: All files; configuration files; documentation
    ja: 全ファイル、設定ファイル、ドキュメントを表示する
  - code: rpm -qf FILE
    en: Package that owns a file
    ja: ファイルを所有するパッケージを調べる
  - code: rpm -qpR FILE
    en: Requirements of a package file
    ja: パッケージファイルの依存関係を表示する
  - code: rpm -V
    en: "Changed files: `S` size, `M` mode, `5` digest, `U` user, `G` group, `T` time"
    ja: 変更の検査。`S` サイズ、`M` モード、`5` ダイジェスト、`U` 所有者、`G` グループ、`T` 時刻
  - code: rpm -K, --import
    en: Check a package file's signature; add a public key
    ja: パッケージファイルの署名を検査する、公開鍵を登録する
  - code: rpm2cpio FILE | cpio -id
    en: Extract files without installing
    ja: インストールせずにファイルを取り出す
  - code: yum install, remove, update
    en: Change packages, resolving dependencies
    ja: 依存関係を解決してインストール、削除、更新する
  - code: yum check-update
    en: List the available updates
    ja: 利用可能な更新を一覧表示する
  - code: yum search, info, provides
    en: Find by keyword; show details; find by file
    ja: キーワードで検索、詳細の表示、ファイルから検索
  - code: zypper in, rm, up, se
    en: Install, remove, update, search
    ja: インストール、削除、更新、検索
  - code: zypper ref, lr, ar
    en: Refresh, list and add repositories
    ja: リポジトリの情報更新、一覧表示、追加
traps:
  - en: "`rpm -i` installs, but `rpm -qi` shows information."
    ja: "`rpm -i` はインストール、`rpm -qi` は情報の表示です。"
  - en: "`-V` verifies installed files, `-K` checks a package file's signature, and `-v` is only verbose."
    ja: "`-V` はインストール済みファイルの検証、`-K` はパッケージファイルの署名の検査で、`-v` は詳細表示にすぎません。"
  - en: "`yum update` and `zypper update` install packages, unlike `apt-get update`."
    ja: "`apt-get update` と違い、`yum update` と `zypper update` はパッケージをインストールします。"
  - en: "`rpm -qf` knows only installed packages. For the others, use `yum provides`."
    ja: "`rpm -qf` の対象はインストール済みのパッケージだけです。それ以外は `yum provides` で調べます。"
