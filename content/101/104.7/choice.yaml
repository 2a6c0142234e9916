- id: 104.7-locate-misses-new-file
  area: locating files and commands
  en: "`locate` prints nothing for a file that clearly exists. Which command, run as root, makes the search succeed?"
  ja: 確かに存在するファイルを `locate` で検索しても、何も表示されません。検索できるようにするために root で実行するコマンドはどれですか。
  listing: |
    # touch /etc/billing.conf
    # locate billing.conf
    # ls /etc/billing.conf
    /etc/billing.conf
  options:
    - en: "`updatedb`"
      key: true
      noteEn: Rebuilds the database of file names that `locate` searches.
      noteJa: "`locate` が検索するファイル名のデータベースを更新します。"
    - en: "`mandb`"
      noteEn: Rebuilds the index of manual pages for `apropos` and `whatis`.
      noteJa: "`apropos` や `whatis` が使うマニュアルの索引を更新します。"
    - en: "`ldconfig -v`"
      noteEn: Rebuilds the cache of shared libraries.
      noteJa: 共有ライブラリのキャッシュを更新します。
    - en: "`hash -r`"
      noteEn: Clears the shell's memory of where commands are.
      noteJa: シェルが記憶しているコマンドの場所を消去します。
  explanationEn: "`locate` is fast because it searches a database instead of the disk. `updatedb` refreshes that database, normally once a day from cron or a systemd timer. Newer files are found only by `find` until then."
  explanationJa: "`locate` は、ディスクではなくデータベースを検索するため高速です。データベースは `updatedb` が更新し、通常は cron や systemd のタイマーで1日1回実行されます。それまでの間、新しいファイルを探すには `find` を使います。"

- id: 104.7-updatedb-conf-pruning
  area: locating files and commands
  en: With this `/etc/updatedb.conf`, root runs `updatedb`. `/mnt/nas` is an NFS mount, and everything else is on ext4. Which file can `locate` then find?
  ja: この `/etc/updatedb.conf` で root が `updatedb` を実行しました。`/mnt/nas` は NFS でマウントされており、それ以外は ext4 です。`locate` で見つかるファイルはどれですか。
  listing: |
    PRUNE_BIND_MOUNTS="yes"
    PRUNENAMES=".git .svn"
    PRUNEPATHS="/tmp /var/spool /media"
    PRUNEFS="nfs nfs4 proc sysfs tmpfs"
  options:
    - en: "`/var/tmp/build/a.txt`"
      key: true
      noteEn: "`PRUNEPATHS` holds whole paths, so `/tmp` does not match `/var/tmp`."
      noteJa: "`PRUNEPATHS` はパス全体で比較されるため、`/tmp` は `/var/tmp` に一致しません。"
    - en: "`/media/usb/a.txt`"
      noteEn: Everything below `/media` is skipped because of `PRUNEPATHS`.
      noteJa: "`PRUNEPATHS` により、`/media` 配下はすべて除外されます。"
    - en: "`/srv/app/.git/a.txt`"
      noteEn: "`PRUNENAMES` skips a directory called `.git` wherever it is."
      noteJa: "`PRUNENAMES` により、`.git` という名前のディレクトリは場所を問わず除外されます。"
    - en: "`/mnt/nas/docs/a.txt`"
      noteEn: "`PRUNEFS` skips NFS filesystems."
      noteJa: "`PRUNEFS` により、NFS のファイルシステムは除外されます。"
  explanationEn: "`/etc/updatedb.conf` lists what to leave out of the database. `PRUNEPATHS` takes directory paths, `PRUNENAMES` directory names and `PRUNEFS` filesystem types, each separated by spaces."
  explanationJa: "`/etc/updatedb.conf` には、データベースから除外する対象を記述します。`PRUNEPATHS` にはディレクトリのパス、`PRUNENAMES` にはディレクトリ名、`PRUNEFS` にはファイルシステムの種類を、空白区切りで指定します。"

- id: 104.7-recognize-whereis
  area: locating files and commands
  en: Which command produced this output?
  ja: この出力を表示したコマンドはどれですか。
  listing: |
    tar: /usr/bin/tar /usr/share/man/man1/tar.1.gz
  options:
    - en: "`whereis tar`"
      key: true
      noteEn: Prints the name, then its binary, source and manual page on one line.
      noteJa: 名前に続けて、バイナリ、ソース、マニュアルの場所を1行で表示します。
    - en: "`which -a tar`"
      noteEn: Prints only the executables in `PATH`, one to a line.
      noteJa: "`PATH` 上の実行ファイルだけを1行に1つずつ表示します。"
    - en: "`type -a tar`"
      noteEn: Prints sentences such as `tar is /usr/bin/tar`.
      noteJa: "`tar is /usr/bin/tar` のような文で表示します。"
    - en: "`locate -b tar`"
      noteEn: Prints every indexed file whose name contains `tar`, one to a line.
      noteJa: 名前に `tar` を含む登録済みのファイルを、1行に1つずつすべて表示します。
  explanationEn: "`whereis` looks in the standard system directories and reports manual pages and sources as well as programs. `-b`, `-m` and `-s` restrict it to binaries, manuals or sources."
  explanationJa: "`whereis` はシステムの標準的なディレクトリを検索し、プログラムに加えてマニュアルやソースの場所も表示します。`-b`、`-m`、`-s` で、それぞれバイナリ、マニュアル、ソースだけに絞り込めます。"
  run:
    script: eval "$KEY"
    assert: expect_output "$(cat "$LISTING")"

- id: 104.7-which-misses-function
  area: locating files and commands
  en: In Bash on Debian, `deploy` runs when you type it, but `which deploy` prints nothing. Which explanations are possible?
  ja: Debian の Bash で、`deploy` と入力すると実行できるのに、`which deploy` は何も表示しません。考えられる理由はどれですか。
  options:
    - en: It is a shell function
      ja: シェル関数である
      key: true
      noteEn: A function exists only inside the shell, where `which` cannot see it.
      noteJa: 関数はシェルの内部にだけ存在し、`which` からは見えません。
    - en: It is an alias
      ja: エイリアスである
      key: true
      noteEn: An alias is expanded by the shell and is not a file.
      noteJa: エイリアスはシェルが展開するもので、ファイルではありません。
    - en: It was installed after the last `updatedb`
      ja: 前回の `updatedb` の後にインストールされた
      noteEn: That affects `locate`; `which` searches `PATH` directly.
      noteJa: 影響を受けるのは `locate` です。`which` は `PATH` を直接検索します。
    - en: It is an executable script in `PATH`, not a binary
      ja: バイナリではなく、`PATH` 上の実行可能なスクリプトである
      noteEn: "`which` reports any executable file, scripts included."
      noteJa: "`which` は、スクリプトを含むすべての実行可能ファイルを表示します。"
  explanationEn: "`which` is an external program that only searches the directories in `PATH`. The builtin `type` asks the shell itself, so it also identifies aliases, functions, builtins and keywords."
  explanationJa: "`which` は外部プログラムで、`PATH` のディレクトリを検索するだけです。組み込みコマンドの `type` はシェル自身が調べるため、エイリアス、関数、組み込みコマンド、予約語も判別できます。"

- id: 104.7-which-path-order
  area: locating files and commands
  en: No other file is named `report`. What does the last command print?
  ja: "`report` という名前のファイルは他にありません。最後のコマンドは何を出力しますか。"
  listing: |
    chmod 644 /usr/local/bin/report
    chmod 755 /usr/bin/report /opt/tools/bin/report /opt/report
    PATH=/usr/local/bin:/usr/bin:/opt/tools/bin
    which report
  options:
    - en: "`/usr/bin/report`"
      key: true
      noteEn: The first executable match in the order of `PATH`.
      noteJa: "`PATH` の順で最初に見つかる実行可能ファイルです。"
    - en: "`/usr/local/bin/report`"
      noteEn: Its directory comes first, but the file is not executable.
      noteJa: ディレクトリは先頭にありますが、ファイルに実行権がありません。
    - en: "`/opt/tools/bin/report`"
      noteEn: A later match, which only `which -a` would show.
      noteJa: 後から見つかるもので、`which -a` の場合にだけ表示されます。
    - en: "`/opt/report`"
      noteEn: Its directory is not in `PATH`.
      noteJa: このディレクトリは `PATH` に含まれていません。
  explanationEn: "`which` goes through `PATH` from left to right and stops at the first executable file of that name. Files without execute permission and directories outside `PATH` are ignored."
  explanationJa: "`which` は `PATH` を左から順に調べ、その名前の実行可能ファイルが最初に見つかった時点で終了します。実行権のないファイルや、`PATH` にないディレクトリは対象外です。"
  run:
    setup: |
      mkdir -p /opt/tools/bin
      touch /usr/local/bin/report /usr/bin/report /opt/tools/bin/report /opt/report

- id: 104.7-find-not-locate
  area: locating files and commands
  en: Which searches need `find`, because `locate` cannot do them?
  ja: "`locate` では行えず、`find` が必要になる検索はどれですか。"
  options:
    - en: Files that belong to a certain user
      ja: 特定のユーザーが所有するファイルの検索
      key: true
      noteEn: "`find -user` reads each file's owner."
      noteJa: "`find -user` は各ファイルの所有者を調べます。"
    - en: Files larger than 100 MiB
      ja: 100 MiB より大きいファイルの検索
      key: true
      noteEn: "`find -size +100M` reads each file's size."
      noteJa: "`find -size +100M` は各ファイルのサイズを調べます。"
    - en: Names that match regardless of case
      ja: 大文字と小文字を区別しない名前の検索
      noteEn: "`locate -i` does that."
      noteJa: "`locate -i` で検索できます。"
    - en: Paths that match a regular expression
      ja: 正規表現に一致するパスの検索
      noteEn: "`locate -r` does that."
      noteJa: "`locate -r` で検索できます。"
  explanationEn: "`locate` can match only path names, which is all that its database offers. `find` examines the live filesystem, so it is slower but can test the owner, size, type, permissions and times."
  explanationJa: "`locate` のデータベースで検索できるのはパス名だけです。`find` は実際のファイルシステムを調べるため時間はかかりますが、所有者、サイズ、種類、パーミッション、時刻を条件にできます。"

- id: 104.7-find-unquoted-pattern
  area: locating files and commands
  en: Starting in an empty directory, what does the `find` command print in Bash?
  ja: 空のディレクトリで次のコマンドを Bash から実行すると、`find` は何を出力しますか。
  listing: |
    mkdir etc
    touch a.conf etc/b.conf
    find . -name *.conf
  options:
    - en: "`./a.conf`"
      key: true
      noteEn: The shell turns the command into `find . -name a.conf`.
      noteJa: シェルによって `find . -name a.conf` に展開されます。
    - en: "`./a.conf` and `./etc/b.conf`"
      ja: "`./a.conf` と `./etc/b.conf`"
      noteEn: The result when the pattern is quoted.
      noteJa: パターンを引用符で囲んだ場合の結果です。
    - en: "`./etc/b.conf`"
      noteEn: "`find` searches the starting directory too, not only those below it."
      noteJa: "`find` は、サブディレクトリだけでなく開始ディレクトリも検索します。"
    - en: A syntax error message
      ja: 構文エラーのメッセージ
      noteEn: That happens when the shell expands the pattern to two or more names.
      noteJa: シェルがパターンを2つ以上の名前に展開した場合に起こります。
  explanationEn: The shell expands an unquoted wildcard against the working directory before `find` starts. Quote the pattern, as in `-name '*.conf'`, so that `find` applies it in every directory.
  explanationJa: 引用符のないワイルドカードは、`find` の起動前にシェルがカレントディレクトリのファイル名に展開します。`-name '*.conf'` のように引用符で囲むと、`find` が各ディレクトリでパターンを照合します。
  run: {}

- id: 104.7-locally-built-program
  area: FHS file placement
  en: You compile a small tool from source for all users of one machine. Under the FHS, where does its executable belong, so that package upgrades never overwrite it?
  ja: あるマシンの全ユーザー向けに、小さなツールをソースからコンパイルしました。FHS に従い、パッケージの更新で上書きされないようにするには、実行ファイルをどこに置きますか。
  options:
    - en: "`/usr/local/bin`"
      key: true
      noteEn: For programs that the local administrator installs.
      noteJa: 管理者が独自にインストールするプログラム用です。
    - en: "`/usr/bin`"
      noteEn: Holds the distribution's commands and is managed by its packages.
      noteJa: ディストリビューションのコマンド用で、パッケージによって管理されます。
    - en: "`/usr/local/share`"
      noteEn: For local data that does not depend on the architecture, such as manuals.
      noteJa: マニュアルなど、アーキテクチャに依存しないローカルのデータ用です。
    - en: "`/var/local`"
      noteEn: For the variable data of programs in `/usr/local`.
      noteJa: "`/usr/local` のプログラムが使う可変データ用です。"
  explanationEn: "`/usr/local` mirrors the layout of `/usr`, with its own `bin`, `sbin`, `lib` and `share`. The distribution leaves it alone, which is why `make install` uses it by default."
  explanationJa: "`/usr/local` には、`/usr` と同様に `bin`、`sbin`、`lib`、`share` があります。ディストリビューションはこの領域に手を加えないため、`make install` のデフォルトのインストール先になっています。"

- id: 104.7-temporary-across-reboots
  area: FHS file placement
  en: A batch job writes temporary files that must still be there after a reboot. Which directory does the FHS provide for them?
  ja: バッチ処理が作成する一時ファイルを、再起動後も残す必要があります。FHS でこの用途に定められているディレクトリはどれですか。
  options:
    - en: "`/var/tmp`"
      key: true
      noteEn: Temporary files that are preserved between reboots.
      noteJa: 再起動をまたいで保持される一時ファイル用です。
    - en: "`/tmp`"
      noteEn: May be emptied at any boot, and is often held in memory.
      noteJa: 起動時に消去されることがあり、メモリ上に置かれる場合もあります。
    - en: "`/run`"
      noteEn: Run-time data such as PID files, cleared at every boot.
      noteJa: PID ファイルなどの実行時データ用で、起動のたびに消去されます。
    - en: "`/var/lock`"
      noteEn: Lock files; on current systems it leads into `/run`.
      noteJa: ロックファイル用で、現在のシステムでは `/run` 配下へのリンクです。
  explanationEn: Both `/tmp` and `/var/tmp` are writable by everyone. Programs must not expect files in `/tmp` to last, whereas `/var/tmp` must not be cleared at boot and is cleaned less often.
  explanationJa: "`/tmp` と `/var/tmp` は、どちらも全ユーザーが書き込めます。`/tmp` のファイルは残ることを前提にできませんが、`/var/tmp` は起動時に消去してはならないと定められており、古いファイルを削除する間隔も長めです。"

- id: 104.7-usr-read-only
  area: key FHS directory purposes
  en: Which hierarchy does the FHS define as shareable and static, so that it can be mounted read-only and used by several hosts?
  ja: FHS で共有可能かつ静的とされ、読み取り専用でマウントして複数のホストから利用できる階層はどれですか。
  options:
    - en: "`/usr`"
      key: true
      noteEn: Programs, libraries and documentation that change only on installation.
      noteJa: インストール時にしか変化しないプログラム、ライブラリ、文書を置きます。
    - en: "`/boot`"
      noteEn: Static, but the kernel and boot loader files are specific to the host.
      noteJa: 静的ですが、カーネルやブートローダーのファイルはホスト固有です。
    - en: "`/var/mail`"
      noteEn: Shareable, but mailboxes change all the time.
      noteJa: 共有は可能ですが、メールボックスは常に変化します。
    - en: "`/var/lock`"
      noteEn: Both variable and specific to the host.
      noteJa: 可変であり、ホスト固有でもあります。
  explanationEn: The FHS sorts files by whether they can be shared between hosts and whether they change in normal operation. Host configuration goes in `/etc` and changing data in `/var`, which leaves `/usr` static and shareable.
  explanationJa: FHS は、ホスト間で共有できるかどうかと、通常の運用中に変化するかどうかでファイルを分類します。ホスト固有の設定を `/etc` に、変化するデータを `/var` に分けることで、`/usr` は静的で共有可能になります。

- id: 104.7-essential-admin-binaries
  area: key FHS directory purposes
  en: According to the FHS, which directory holds the system administration commands, such as `fsck`, that are essential for booting and repairing the system?
  ja: FHS で、`fsck` のようにシステムの起動や修復に不可欠なシステム管理用コマンドを置くディレクトリはどれですか。
  options:
    - en: "`/sbin`"
      key: true
      noteEn: Essential system binaries.
      noteJa: 必須のシステム管理用コマンドを置きます。
    - en: "`/usr/sbin`"
      noteEn: Administration commands that are not essential, such as network daemons.
      noteJa: ネットワークデーモンなど、必須ではない管理用コマンドを置きます。
    - en: "`/bin`"
      noteEn: Essential commands for all users, such as `ls` and `cp`.
      noteJa: "`ls` や `cp` など、全ユーザー向けの必須コマンドを置きます。"
    - en: "`/boot`"
      noteEn: The kernel and the boot loader's files, not commands.
      noteJa: コマンドではなく、カーネルやブートローダーのファイルを置きます。
  explanationEn: "`bin` directories are for everyone, and `sbin` directories are for administration. Those directly under `/` hold what must work before `/usr` is mounted. Most current distributions make `/bin` and `/sbin` symbolic links into `/usr`."
  explanationJa: "`bin` は全ユーザー向け、`sbin` はシステム管理向けです。`/` 直下のものには、`/usr` のマウント前にも必要なコマンドを置きます。現在の多くのディストリビューションでは、`/bin` と `/sbin` は `/usr` 配下へのシンボリックリンクです。"

- id: 104.7-var-contents
  area: key FHS directory purposes
  en: Which kinds of files does the FHS place under `/var`?
  ja: FHS で `/var` 配下に置くとされているものはどれですか。
  options:
    - en: Print jobs waiting in a queue
      ja: キューで待機している印刷ジョブ
      key: true
      noteEn: Queues of pending work are kept in `/var/spool`.
      noteJa: 処理待ちのデータは `/var/spool` に置きます。
    - en: The package manager's database
      ja: パッケージ管理システムのデータベース
      key: true
      noteEn: The lasting state of programs is kept in `/var/lib`.
      noteJa: プログラムの永続的な状態は `/var/lib` に置きます。
    - en: Loadable kernel modules
      ja: ローダブルカーネルモジュール
      noteEn: They are static files in `/lib/modules`.
      noteJa: 静的なファイルで、`/lib/modules` に置きます。
    - en: The configuration files of services
      ja: サービスの設定ファイル
      noteEn: Host-specific configuration belongs in `/etc`.
      noteJa: ホスト固有の設定は `/etc` に置きます。
  explanationEn: "`/var` (variable) holds data that the system changes as it runs: logs in `log`, queues in `spool`, program state in `lib` and data that can be regenerated in `cache`."
  explanationJa: "`/var`（variable）には、システムの稼働中に変化するデータを置きます。`log` はログ、`spool` は処理待ちのデータ、`lib` はプログラムの状態、`cache` は再生成できるデータ用です。"

- id: 104.7-vendor-package
  area: FHS file placement
  en: A vendor ships the add-on application `acme` as one self-contained tree, with its own `bin` and `lib` directories. Where does the FHS put it?
  ja: あるベンダーの追加アプリケーション `acme` は、独自の `bin` や `lib` を含む1つのディレクトリツリーとして提供されます。FHS に従った配置先はどれですか。
  options:
    - en: "`/opt/acme`"
      key: true
      noteEn: "`/opt` holds add-on software packages, each in its own directory."
      noteJa: "`/opt` には、追加のソフトウェアをパッケージごとのディレクトリに置きます。"
    - en: "`/srv/acme`"
      noteEn: "`/srv` is for data that the host serves, such as web or FTP content."
      noteJa: "`/srv` は、Web や FTP などでホストが提供するデータ用です。"
    - en: "`/var/lib/acme`"
      noteEn: "`/var/lib` is for state that programs change as they run."
      noteJa: "`/var/lib` は、プログラムが実行中に更新する状態データ用です。"
    - en: "`/usr/share/acme`"
      noteEn: "`/usr/share` is for data that does not depend on the architecture."
      noteJa: "`/usr/share` は、アーキテクチャに依存しないデータ用です。"
  explanationEn: A package in `/opt` keeps its static files together under `/opt/NAME` instead of spreading them over `/usr`. Its configuration belongs in `/etc/opt/NAME` and its variable data in `/var/opt/NAME`.
  explanationJa: "`/opt` のパッケージは、静的なファイルを `/usr` に分散させず `/opt/NAME` にまとめます。設定は `/etc/opt/NAME` に、可変データは `/var/opt/NAME` に置きます。"

- id: 104.7-temporary-mount-point
  area: key FHS directory purposes
  en: An administrator wants to mount an NFS export by hand for a few minutes to copy some files. Which directory does the FHS provide for that?
  ja: 管理者がファイルをコピーするために、NFS の共有を数分間だけ手動でマウントします。FHS でこの用途に定められているディレクトリはどれですか。
  options:
    - en: "`/mnt`"
      key: true
      noteEn: The mount point for a temporarily mounted filesystem.
      noteJa: ファイルシステムを一時的にマウントするための場所です。
    - en: "`/media`"
      noteEn: Holds mount points for removable media such as USB drives and discs.
      noteJa: USB ドライブや光学ディスクなど、リムーバブルメディアのマウントポイントを置きます。
    - en: "`/var/tmp`"
      noteEn: For temporary files, which a mount there would hide.
      noteJa: 一時ファイル用です。ここにマウントすると既存のファイルが隠れます。
    - en: "`/proc`"
      noteEn: A virtual filesystem with process and kernel information.
      noteJa: プロセスやカーネルの情報を提供する仮想ファイルシステムです。
  explanationEn: The FHS has two locations for mounts. `/mnt` is for the administrator's temporary use, and `/media` has a subdirectory for each piece of removable media, often created automatically by the desktop.
  explanationJa: FHS には、マウント用の場所が2つあります。`/mnt` は管理者が一時的に使う場所です。`/media` にはリムーバブルメディアごとのサブディレクトリを置き、多くの場合デスクトップ環境が自動的に作成します。

- id: 104.7-package-manual-pages
  area: FHS file placement
  en: You are building a distribution package that installs `/usr/bin/report`. Under the FHS, in which directory does its manual page `report.1.gz` belong?
  ja: "`/usr/bin/report` をインストールするディストリビューション用のパッケージを作成しています。FHS に従うと、マニュアルページ `report.1.gz` はどのディレクトリに置きますか。"
  options:
    - en: "`/usr/share/man/man1`"
      key: true
      noteEn: Section 1 of the manual for software in `/usr`.
      noteJa: "`/usr` のソフトウェア用のマニュアルの、セクション1です。"
    - en: "`/usr/share/doc/report`"
      noteEn: For other documentation, such as READMEs; `man` does not look there.
      noteJa: README などの文書用で、`man` はここを検索しません。
    - en: "`/usr/local/share/man/man1`"
      noteEn: For the manuals of software that the administrator installs locally.
      noteJa: 管理者が独自にインストールしたソフトウェアのマニュアル用です。
    - en: "`/var/cache/man/cat1`"
      noteEn: A cache of formatted pages, which may be deleted at any time.
      noteJa: 整形済みページのキャッシュで、いつ削除されてもよい場所です。
  explanationEn: "`/usr/share` holds read-only data that is the same on every architecture, such as manual pages, documentation and time zones. Manual pages are sorted by section into `man1` to `man8`."
  explanationJa: "`/usr/share` には、マニュアルページ、文書、タイムゾーンなど、アーキテクチャに依存しない読み取り専用のデータを置きます。マニュアルページは、セクションごとに `man1` から `man8` に分けられます。"
