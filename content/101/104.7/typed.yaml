- id: 104.7-locate-name
  area: locating files and commands
  command: locate
  en: Using the prebuilt database of file names, list every path that contains `invoice`.
  ja: あらかじめ作成されたファイル名のデータベースを使って、`invoice` を含むパスをすべて表示してください。
  answers:
    - «locate¦plocate» «quote?:invoice»
  also:
    - «locate¦plocate» «quote:*invoice*»
    - locate \*invoice\*
    - locate «-r¦--regex¦--regexp¦-w» «quote?:invoice»
  sudo: true
  explanationEn: "`locate` searches the database that `updatedb` builds. A pattern without wildcards matches anywhere in the path, as if it were `*invoice*`."
  explanationJa: "`locate` は、`updatedb` が作成したデータベースを検索します。ワイルドカードを含まないパターンは、`*invoice*` と同様にパスのどの部分にも一致します。"
  run:
    setup: &locate-database cp /fixtures/plocate.db /var/lib/plocate/plocate.db
    assert: expect_output $'/srv/docs/invoice-01.pdf\n/srv/docs/invoice-02.pdf'

- id: 104.7-locate-ignore-case
  area: locating files and commands
  command: locate
  en: Search the file name database for `readme`, matching uppercase and lowercase letters alike.
  ja: ファイル名のデータベースから、大文字と小文字を区別せずに `readme` を検索してください。
  answers:
    - locate «opts:-i,--ignore-case¦«quote?:readme»»
  also:
    - plocate «opts:-i,--ignore-case¦«quote?:readme»»
    - «locate¦plocate» «-i¦--ignore-case» ««quote?:README»¦«quote:*readme*»»
  sudo: true
  explanationEn: "`locate` is case-sensitive by default. `-i` (ignore case) makes it find `README.md` as well as `readme.txt`."
  explanationJa: "`locate` は、デフォルトでは大文字と小文字を区別します。`-i`（ignore case）を付けると、`readme.txt` だけでなく `README.md` も見つかります。"
  run:
    setup: *locate-database
    assert: expect_output $'/srv/docs/README.md\n/srv/docs/readme.txt'

- id: 104.7-updatedb-refresh
  area: locating files and commands
  command: updatedb
  en: Refresh the database that `locate` searches now, by running the indexing program directly.
  ja: 索引を作成するプログラムを直接実行して、`locate` が検索するデータベースを今すぐ更新してください。
  answers:
    - updatedb«¦ -v¦ --verbose»
  also:
    - «/usr/bin/updatedb¦/bin/updatedb¦updatedb.plocate¦/usr/sbin/updatedb.plocate»
  sudo: true
  explanationEn: "`updatedb` (update database) scans the filesystems and records every path, except what `/etc/updatedb.conf` excludes. It needs root to read all directories and to write the system's database."
  explanationJa: "`updatedb`（update database）はファイルシステムを走査し、`/etc/updatedb.conf` で除外されたもの以外のパスを記録します。すべてのディレクトリを読み、システムのデータベースに書き込むため、root 権限が必要です。"
  run:
    setup: |
      echo 'PRUNEPATHS="/usr /var /proc /dev /etc"' >/etc/updatedb.conf
      touch /opt/new-report.txt
    assert: expect_equal "$(locate new-report.txt)" /opt/new-report.txt

- id: 104.7-whereis-all
  area: locating files and commands
  command: whereis
  en: With one command, show where the binary, the source and the manual pages of `crontab` are.
  ja: 1つのコマンドで、`crontab` のバイナリ、ソース、マニュアルページの場所をまとめて表示してください。
  answers:
    - whereis «¦-bms¦-bsm¦-b -m -s¦-b -s -m» crontab
  also:
    - whereis «opts:-b¦-m¦-s» crontab
    - whereis «quote:crontab»
    - /usr/bin/whereis crontab
  explanationEn: "`whereis` searches the standard directories for all three kinds of file and prints those that exist on one line. `which` would show only the executable."
  explanationJa: "`whereis` は標準的なディレクトリから3種類のファイルを探し、見つかったものを1行で表示します。`which` で表示されるのは実行ファイルだけです。"
  run:
    assert: expect_match '/usr/bin/crontab .*/man1/crontab\.1\.gz'

- id: 104.7-whereis-manuals
  area: locating files and commands
  command: whereis
  en: With `whereis`, show only the locations of the manual pages for `passwd`.
  ja: "`whereis` で、`passwd` のマニュアルページの場所だけを表示してください。"
  answers:
    - whereis -m passwd
  also:
    - whereis -m «quote:passwd»
    - /usr/bin/whereis -m passwd
  explanationEn: "`-m` (manuals) limits the search to manual pages, as `-b` does to binaries and `-s` to sources. The option applies to the names after it, so it must come first."
  explanationJa: "`-m`（manuals）は検索対象をマニュアルページに限定します。同様に、`-b` はバイナリ、`-s` はソースに限定します。オプションはその後に続く名前に適用されるため、名前より前に書きます。"
  run:
    assert: |
      expect_match '/man5/passwd\.5\.gz'
      expect_no_match /usr/bin/passwd

- id: 104.7-which-all
  area: locating files and commands
  command: which
  en: On Debian, several directories in `PATH` hold an executable named `java`. Print the paths of all of them, not only the first, without searching directories outside `PATH`.
  ja: Debian で、`PATH` 上の複数のディレクトリに `java` という実行ファイルがあります。`PATH` にないディレクトリは検索せずに、最初の1つだけでなくすべてのパスを表示してください。
  answers:
    - which -a java
    - type «-a¦«opts:-a¦-p,-P»» java
  also:
    - «which¦type» -a «quote:java»
    - /usr/bin/which -a java
  explanationEn: "`which` normally stops at the first match in `PATH`, which is the one that runs. `-a` (all) prints every match in order, and so reveals a version that is hidden by an earlier one. Debian's `which` has no long options."
  explanationJa: "`which` は通常、実際に実行される最初の1つだけを表示します。`-a`（all）を付けると `PATH` の順にすべて表示されるため、手前のものに隠れているバージョンも確認できます。Debian の `which` にロングオプションはありません。"
  run:
    setup: |
      install /dev/null /usr/local/bin/java
      install /dev/null /usr/bin/java
    assert: |
      expect_match '/usr/local/bin/java$'
      expect_match '/usr/bin/java$'

- id: 104.7-type-all
  area: locating files and commands
  command: type
  en: In Bash, list every meaning of the name `echo`, including any alias, function or builtin as well as the files in `PATH`.
  ja: Bash で、`echo` という名前に該当するものを、`PATH` 上のファイルだけでなくエイリアス、関数、組み込みコマンドも含めてすべて表示してください。
  answers:
    - type -a echo
  also:
    - type -a «quote:echo»
    - builtin type -a echo
  explanationEn: "`type` tells how the shell would interpret a name, and `-a` (all) lists every candidate in order of precedence. The builtin `echo` comes first, so `/usr/bin/echo` is not the one that normally runs."
  explanationJa: "`type` はシェルが名前をどう解釈するかを表示し、`-a`（all）は該当するものを優先順にすべて表示します。組み込みの `echo` が優先されるため、通常 `/usr/bin/echo` は実行されません。"
  run:
    assert: |
      expect_match '^echo is a shell builtin$'
      expect_match '^echo is /usr/bin/echo$'

- id: 104.7-find-exact-name
  area: locating files and commands
  command: find
  en: Without a database or a pipe, search the whole tree under `/usr/local` for files named exactly `php.ini`.
  ja: データベースやパイプを使わずに、`/usr/local` 配下のすべての階層から、名前が `php.ini` と完全に一致するファイルを検索してください。
  answers:
    - find /usr/local«¦/» -name «quote?:php.ini»«¦ -print»
  also:
    - find /usr/local«¦/» «any:-type f¦-name «quote?:php.ini»»«¦ -print»
    - find /usr/local«¦/» «¦-type f» -name «quote?:php.ini» 2>/dev/null
  sudo: true
  explanationEn: "`find` takes the starting directory and then the tests. `-name` compares the whole file name, whereas `locate` matches any part of a path. It reads the live filesystem, so it also finds files that were just created."
  explanationJa: "`find` には、開始ディレクトリ、検索条件の順に指定します。パスの一部に一致する `locate` と異なり、`-name` はファイル名全体と比較します。実際のファイルシステムを調べるため、作成直後のファイルも見つかります。"
  run:
    setup: |
      mkdir -p /usr/local/etc/php
      touch /usr/local/etc/php/php.ini /usr/local/etc/php/php.ini.bak
    assert: expect_output /usr/local/etc/php/php.ini

- id: 104.7-updatedb-conf-path
  area: locating files and commands
  en: Which file sets the directories and filesystem types that are left out of the `locate` database? Give the full path.
  ja: "`locate` のデータベースから除外するディレクトリやファイルシステムの種類を設定するファイルは何ですか。絶対パスで答えてください。"
  answers:
    - /etc/updatedb.conf
  explanationEn: The file is named after `updatedb`, the program that reads it. `PRUNEPATHS` lists directories and `PRUNEFS` filesystem types. A change takes effect the next time `updatedb` runs.
  explanationJa: ファイル名は、これを読み込む `updatedb` に由来します。`PRUNEPATHS` にディレクトリを、`PRUNEFS` にファイルシステムの種類を列挙します。変更は、次に `updatedb` を実行したときに反映されます。

- id: 104.7-local-admin-directory
  area: FHS file placement
  en: You wrote a system administration script that only root will run and that belongs to no package. In which directory under `/usr` does the FHS put it? Give the full path.
  ja: root だけが実行する、どのパッケージにも属さないシステム管理用スクリプトを作成しました。FHS に従うと、`/usr` 配下のどのディレクトリに置きますか。絶対パスで答えてください。
  answers:
    - /usr/local/sbin«¦/»
  explanationEn: "`/usr/local` is reserved for what the local administrator installs, and `sbin` (system binaries) is for administration commands. Local programs for all users go in `/usr/local/bin`."
  explanationJa: "`/usr/local` は管理者が独自にインストールするもの専用の領域で、`sbin`（system binaries）はシステム管理用のコマンドを置く場所です。全ユーザー向けのプログラムは `/usr/local/bin` に置きます。"

- id: 104.7-served-data-directory
  area: key FHS directory purposes
  en: Which top-level directory does the FHS reserve for site-specific data that the system offers through services such as FTP or the web? Give the full path.
  ja: FTP や Web などのサービスでシステムが提供するサイト固有のデータ用として、FHS が定めている最上位のディレクトリは何ですか。絶対パスで答えてください。
  answers:
    - /srv«¦/»
  explanationEn: "`/srv` (service data) holds what the host serves, often arranged as `/srv/www` and `/srv/ftp`. Many distributions still default to `/var/www`, which the FHS does not define."
  explanationJa: "`/srv`（service data）にはホストが提供するデータを置き、`/srv/www` や `/srv/ftp` のように分けて使います。多くのディストリビューションは現在も `/var/www` をデフォルトにしていますが、これは FHS の定義にはありません。"
