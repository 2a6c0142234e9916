ideas:
  - en: The Filesystem Hierarchy Standard (FHS) sorts files by whether they change and whether hosts can share them. Configuration goes in `/etc`, installed software in `/usr`, and data that changes at run time in `/var`.
    ja: FHS（Filesystem Hierarchy Standard）は、変化するかどうかとホスト間で共有できるかどうかでファイルを分類します。設定は `/etc`、インストールしたソフトウェアは `/usr`、稼働中に変化するデータは `/var` に置きます。
  - en: "`bin` is for all users and `sbin` for administration. Under `/` they hold the essential commands, under `/usr` the rest of the distribution's, and under `/usr/local` your own."
    ja: "`bin` は全ユーザー向け、`sbin` はシステム管理向けです。`/` 直下には必須のコマンド、`/usr` にはディストリビューションのその他のコマンド、`/usr/local` には独自に導入したコマンドを置きます。"
  - en: "`find` walks the live filesystem and can test any attribute. `locate` searches only names, in a database that `updatedb` builds, so it is fast but can be out of date."
    ja: "`find` は実際のファイルシステムをたどり、さまざまな属性を条件にできます。`locate` は `updatedb` が作成したデータベースから名前だけを検索するため、高速ですが結果が古いことがあります。"
  - en: For commands, `which` searches `PATH`, `whereis` adds manual pages and sources, and `type` tells what the shell would really run.
    ja: コマンドを探す場合、`which` は `PATH` を検索し、`whereis` はマニュアルやソースの場所も表示し、`type` はシェルが実際に何を実行するかを示します。
table:
  - code: find DIR -name 'PATTERN'
    en: Search a tree by name
    ja: ディレクトリツリーを名前で検索する
  - code: locate -i TEXT
    en: Search the database, ignoring case
    ja: 大文字と小文字を区別せずにデータベースを検索する
  - code: updatedb
    en: Refresh the database
    ja: データベースを更新する
  - code: /etc/updatedb.conf
    en: Exclusions, in `PRUNEPATHS`, `PRUNENAMES` and `PRUNEFS`
    ja: 除外の設定（`PRUNEPATHS`、`PRUNENAMES`、`PRUNEFS`）
  - code: which -a
    en: Every match in `PATH`
    ja: "`PATH` 上で一致するものをすべて表示する"
  - code: whereis -b, -m, -s
    en: Only binaries, manuals or sources
    ja: バイナリ、マニュアル、ソースだけを表示する
  - code: type -a
    en: Aliases, functions, builtins and files
    ja: エイリアス、関数、組み込みコマンド、ファイルを表示する
  - code: /usr/local
    en: Software installed by the administrator
    ja: 管理者が独自にインストールしたソフトウェア
  - code: /usr/share
    en: Manuals and other architecture-independent data
    ja: マニュアルなど、アーキテクチャに依存しないデータ
  - code: /opt
    en: Self-contained add-on packages
    ja: 独立したツリーを持つ追加パッケージ
  - code: /srv
    en: Data that the host serves
    ja: ホストがサービスとして提供するデータ
  - code: /var/log, /var/spool, /var/lib
    en: Logs, queues and program state
    ja: ログ、処理待ちのデータ、プログラムの状態
  - code: /run
    en: Run-time data, cleared at boot
    ja: 起動時に消去される実行時データ
  - code: /media, /mnt
    en: Removable media; temporary mounts
    ja: リムーバブルメディア用、一時的なマウント用
traps:
  - en: "`locate` does not find a file that was created after the last `updatedb`."
    ja: 前回の `updatedb` より後に作成したファイルは、`locate` では見つかりません。
  - en: The `which` program does not see aliases, functions or builtins; `type` does.
    ja: 外部プログラムの `which` では、エイリアス、関数、組み込みコマンドは分かりません。`type` を使います。
  - en: Quote wildcards in `find -name`, or the shell expands them first.
    ja: "`find -name` のワイルドカードは、引用符で囲まないと先にシェルが展開します。"
  - en: "`/tmp` may be emptied at boot, while `/var/tmp` is preserved."
    ja: "`/tmp` は起動時に消去されることがありますが、`/var/tmp` は保持されます。"
