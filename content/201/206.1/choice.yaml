- id: 206.1-misnamed-archive
  area: extracting source archives
  en: A downloaded source archive fails to unpack with GNU `tar`, as shown. Which commands extract it?
  ja: ダウンロードしたソースアーカイブを GNU `tar` で展開しようとすると、次のように失敗しました。展開できるコマンドはどれですか。
  listing: |
    $ tar -xzf probe-2.4.tar.gz

    gzip: stdin: not in gzip format
    tar: Child returned status 1
    tar: Error is not recoverable: exiting now
    $ file probe-2.4.tar.gz
    probe-2.4.tar.gz: XZ compressed data, checksum CRC64
  options:
    - en: "`tar -xf probe-2.4.tar.gz`"
      key: true
      noteEn: With no compression option, GNU `tar` detects the format from the file's contents.
      noteJa: 圧縮オプションがなければ、GNU `tar` はファイルの内容から形式を判別します。
    - en: "`tar -xJf probe-2.4.tar.gz`"
      key: true
      noteEn: Uppercase `-J` filters the archive through `xz`, whatever its name is.
      noteJa: 大文字の `-J` は、ファイル名に関係なくアーカイブを `xz` で処理します。
    - en: "`tar -xjf probe-2.4.tar.gz`"
      noteEn: Lowercase `-j` selects `bzip2`, which rejects xz data.
      noteJa: 小文字の `-j` は `bzip2` の指定で、xz 形式のデータは処理できません。
    - en: "`gunzip -c probe-2.4.tar.gz | tar -xf -`"
      noteEn: This runs the same decompressor as `-z` and fails in the same way.
      noteJa: "`-z` と同じ展開プログラムを使うため、同じように失敗します。"
  explanationEn: A suffix is only a convention, and `file` reports the real format. An explicit `-z`, `-j` or `-J` forces one decompressor. Without one, GNU `tar` chooses the decompressor itself when it reads an archive file.
  explanationJa: 拡張子は慣習にすぎず、実際の形式は `file` で確認できます。`-z`、`-j`、`-J` を明示すると、その展開プログラムが必ず使われます。省略した場合、GNU `tar` はアーカイブファイルを読み込むときに展開プログラムを自動で選びます。
  run:
    setup: |
      echo source > main.c
      tar -cJf probe-2.4.tar.gz main.c
    script: |
      tar -xOf probe-2.4.tar.gz
      tar -xOJf probe-2.4.tar.gz
    assert: |
      expect_output $'source\nsource'
      expect_failure tar -xjf probe-2.4.tar.gz
      expect_failure gunzip -c probe-2.4.tar.gz

- id: 206.1-decompress-into-pipe
  area: extracting source archives
  en: The minimal `tar` on an appliance has no compression support. Which pipeline unpacks the bzip2-compressed `probe.tar.bz2` there?
  ja: あるアプライアンスの `tar` は最小構成で、圧縮に対応していません。この環境で、bzip2 形式の `probe.tar.bz2` を展開できるパイプラインはどれですか。
  options:
    - en: "`bzip2 -dc probe.tar.bz2 | tar -xf -`"
      key: true
      noteEn: "`-d` decompresses and `-c` sends the result to standard output."
      noteJa: "`-d` で展開し、`-c` で結果を標準出力に送ります。"
    - en: "`bzip2 -d probe.tar.bz2 | tar -xf -`"
      noteEn: This replaces the file with `probe.tar` and writes nothing to the pipe.
      noteJa: ファイルを `probe.tar` に置き換えるだけで、パイプには何も書き込みません。
    - en: "`xz -dc probe.tar.bz2 | tar -xf -`"
      noteEn: "`xz` is for `.xz` and `.lzma` files and does not recognize this one."
      noteJa: "`xz` は `.xz` や `.lzma` のファイル用で、この形式は認識できません。"
    - en: "`gzip -dc probe.tar.bz2 | tar -xf -`"
      noteEn: "`gzip` cannot read the bzip2 format."
      noteJa: "`gzip` は bzip2 形式を読み込めません。"
  explanationEn: "`gzip`, `bzip2` and `xz` share the options `-d` (decompress) and `-c` (to standard output), but none reads the formats of the other two. `-f -` makes `tar` read the archive from standard input. `bzcat` is the same as `bzip2 -dc`."
  explanationJa: "`gzip`、`bzip2`、`xz` には共通のオプション `-d`（展開）と `-c`（標準出力へ出力）がありますが、互いの形式は読み込めません。`-f -` を指定すると、`tar` は標準入力からアーカイブを読み込みます。`bzcat` は `bzip2 -dc` と同じです。"
  run:
    setup: |
      echo source > main.c
      tar -cjf probe.tar.bz2 --remove-files main.c
    script: eval "$KEY"
    assert: expect_equal "$(cat main.c)" source

- id: 206.1-no-makefile-yet
  area: building with make
  en: You have just unpacked a source release. Which command must you run before `make` can work?
  ja: ソースのリリースアーカイブを展開した直後です。`make` でビルドできるようにするには、先にどのコマンドを実行する必要がありますか。
  listing: |
    $ ls
    INSTALL      Makefile.in  configure     install-sh
    Makefile.am  README       configure.ac  src
    $ make
    make: *** No targets specified and no makefile found.  Stop.
  options:
    - en: "`./configure`"
      key: true
      noteEn: It examines the system and generates `Makefile` from `Makefile.in`.
      noteJa: システムを調べて、`Makefile.in` から `Makefile` を生成します。
    - en: "`make configure`"
      noteEn: With no makefile, `make` has no rule to run for the existing file `configure`.
      noteJa: Makefile がないため、既存のファイル `configure` に対して実行するルールがありません。
    - en: "`./install-sh`"
      noteEn: This is a fallback for systems that lack a usable `install` program.
      noteJa: 使用できる `install` コマンドがないシステム向けの代替スクリプトです。
    - en: "`cp Makefile.in Makefile`"
      noteEn: The template still holds unexpanded placeholders such as `@CC@`.
      noteJa: テンプレートには `@CC@` などのプレースホルダーが未置換のまま残っています。
  explanationEn: An Autoconf release ships the template `Makefile.in`, not a finished `Makefile`. `configure` finds the compiler, headers and libraries, then fills in the template. The usual order is `./configure`, `make` and `make install`.
  explanationJa: Autoconf を使ったリリースに含まれるのは、完成した `Makefile` ではなくテンプレートの `Makefile.in` です。`configure` がコンパイラー、ヘッダー、ライブラリを検出し、テンプレートに値を埋め込みます。通常は `./configure`、`make`、`make install` の順に実行します。

- id: 206.1-default-prefix
  area: configure script options
  en: A package follows the Autoconf defaults and is built as shown. Where is its user command `probe` installed?
  ja: Autoconf の既定値に従うパッケージを、次のようにビルドしました。一般ユーザー向けのコマンド `probe` はどこにインストールされますか。
  listing: |
    $ cd /usr/src/probe
    $ ./configure --sysconfdir=/etc --libdir=/opt/probe/lib
    $ make
    $ sudo make install
  options:
    - en: "`/usr/local/bin/`"
      key: true
      noteEn: "`bindir` derives from the prefix, which is still `/usr/local`."
      noteJa: "`bindir` はプレフィックスから決まり、プレフィックスは `/usr/local` のままです。"
    - en: "`/usr/bin/`"
      noteEn: This needs `--prefix=/usr`, which distribution packages use.
      noteJa: ディストリビューションのパッケージのように、`--prefix=/usr` を指定した場合の場所です。
    - en: "`/opt/probe/bin/`"
      noteEn: This needs `--prefix=/opt/probe`; `--libdir` moves only the libraries.
      noteJa: "`--prefix=/opt/probe` を指定した場合の場所です。`--libdir` で変わるのはライブラリの配置先だけです。"
    - en: "`/usr/src/probe/bin/`"
      noteEn: The location of the source tree has no effect on the installation paths.
      noteJa: ソースツリーの場所は、インストール先に影響しません。
  explanationEn: The installation directories derive from `--prefix`, whose default is `/usr/local`. Options such as `--bindir`, `--libdir` and `--sysconfdir` each override one directory and leave the others alone.
  explanationJa: インストール先の各ディレクトリは `--prefix` を基に決まり、その既定値は `/usr/local` です。`--bindir`、`--libdir`、`--sysconfdir` などのオプションは、それぞれ1つのディレクトリだけを変更し、ほかには影響しません。

- id: 206.1-missing-header
  area: building with make
  en: A build stops on a Debian server, as shown. What fixes it?
  ja: Debian のサーバーで、ビルドが次のように停止しました。解決する方法はどれですか。
  listing: |
    $ make
    gcc -O2 -c pack.c
    pack.c:2:10: fatal error: zlib.h: No such file or directory
        2 | #include <zlib.h>
          |          ^~~~~~~~
    compilation terminated.
    make: *** [Makefile:5: pack.o] Error 1
    $ /sbin/ldconfig -p | grep libz.so
            libz.so.1 (libc6,x86-64) => /lib/x86_64-linux-gnu/libz.so.1
  options:
    - en: Installing the development package of zlib
      ja: zlib の開発用パッケージをインストールする
      key: true
      noteEn: "`zlib1g-dev` provides `/usr/include/zlib.h` and the `libz.so` link."
      noteJa: "`zlib1g-dev` に、`/usr/include/zlib.h` とリンク `libz.so` が含まれます。"
    - en: Rebuilding the cache with `ldconfig`
      ja: "`ldconfig` でキャッシュを再構築する"
      noteEn: The cache lists shared libraries for run time, and it already has this one.
      noteJa: キャッシュは実行時に使う共有ライブラリの一覧で、このライブラリは登録済みです。
    - en: Installing the kernel headers package
      ja: カーネルヘッダーをインストールする
      noteEn: It is for building kernel modules and supplies no user-space library headers.
      noteJa: カーネルモジュールのビルド用で、ユーザー空間のライブラリのヘッダーは提供しません。
    - en: Setting `LD_LIBRARY_PATH`
      ja: "`LD_LIBRARY_PATH` を設定する"
      noteEn: The variable locates shared libraries, not header files.
      noteJa: この変数で指定するのは、ヘッダーファイルではなく共有ライブラリの場所です。
  explanationEn: Running a program needs only the shared library, but compiling against it also needs its header files. Distributions ship those in a separate package, whose name ends in `-dev` on Debian and `-devel` on Red Hat systems.
  explanationJa: プログラムの実行には共有ライブラリがあれば十分ですが、コンパイルにはヘッダーファイルも必要です。ヘッダーは別パッケージで提供され、その名前は Debian 系では `-dev`、Red Hat 系では `-devel` で終わります。

- id: 206.1-missing-separator
  area: building with make
  en: You pasted this `Makefile` from a web page, and GNU `make` rejects it. Which change fixes it?
  ja: Web ページから貼り付けたこの `Makefile` が、GNU `make` でエラーになります。どのように修正すればよいですか。
  listing: |
    $ cat Makefile
    CC = gcc

    probe: main.c
        $(CC) -o probe main.c
    $ make
    Makefile:4: *** missing separator.  Stop.
  options:
    - en: Indent line 4 with a tab
      ja: 4行目をタブで字下げする
      key: true
      noteEn: A leading tab character marks a line as part of a recipe.
      noteJa: 行頭のタブ文字が、その行がレシピの一部であることを示します。
    - en: End line 4 with a semicolon
      ja: 4行目の末尾にセミコロンを付ける
      noteEn: A recipe line needs no terminator; the newline ends it.
      noteJa: レシピの行は改行で終わるため、終端の記号は不要です。
    - en: Write `${CC}` in place of `$(CC)`
      ja: "`$(CC)` を `${CC}` に書き換える"
      noteEn: Both forms expand the same `make` variable.
      noteJa: どちらの書き方でも、同じ `make` の変数が展開されます。
    - en: Delete the blank line before the rule
      ja: ルールの前にある空行を削除する
      noteEn: "`make` ignores blank lines."
      noteJa: "`make` は空行を無視します。"
  explanationEn: "A rule is a `target: prerequisites` line followed by recipe lines, each of which starts with a tab. Browsers and editors often turn tabs into spaces. `make` then cannot parse the line and reports `missing separator`."
  explanationJa: "ルールは「ターゲット: 依存ファイル」の行と、それに続くタブで始まるレシピの行で構成されます。ブラウザーやエディターは、タブをスペースに変換することがよくあります。その場合、`make` は行を解釈できず `missing separator` と報告します。"
  run:
    setup: |
      touch main.c
      printf 'CC = gcc\n\nprobe: main.c\n    $(CC) -o probe main.c\n' > Makefile
    script: make
    assert: |
      expect_equal "$(cat "$ERR")" 'Makefile:4: *** missing separator.  Stop.'
      sed -i '4s/^ */\t/' Makefile
      expect_equal "$(make -n)" 'gcc -o probe main.c'

- id: 206.1-rebuild-after-header-change
  area: building with make
  en: Everything in this `Makefile` is up to date. You edit `net.h` and run `make`. Which files are rebuilt?
  ja: この `Makefile` のターゲットはすべて最新の状態です。`net.h` を編集して `make` を実行すると、どのファイルが再生成されますか。
  listing: |
    probe: main.o net.o
    	gcc -o probe main.o net.o
    nettest: test.c net.o
    	gcc -o nettest test.c net.o
    main.o: main.c
    	gcc -c main.c
    net.o: net.c net.h
    	gcc -c net.c
  options:
    - en: "`net.o`"
      key: true
      noteEn: Its prerequisite `net.h` is now newer than it is.
      noteJa: 依存ファイルの `net.h` のほうが新しくなっています。
    - en: "`probe`"
      key: true
      noteEn: It is the default goal, and it depends on the rebuilt `net.o`.
      noteJa: 既定のターゲットであり、再生成された `net.o` に依存しています。
    - en: "`nettest`"
      noteEn: It is out of date, but the default goal does not depend on it.
      noteJa: 古い状態にはなりますが、既定のターゲットはこれに依存していません。
    - en: "`main.o`"
      noteEn: Its only prerequisite, `main.c`, has not changed.
      noteJa: 唯一の依存ファイルである `main.c` は変更されていません。
  explanationEn: With no argument, `make` builds the first target of the makefile and whatever that target depends on. It rebuilds a file only when the file is missing or older than one of its prerequisites. Other targets must be named, as in `make nettest`.
  explanationJa: 引数がない場合、`make` は Makefile の最初のターゲットと、それが依存するものをビルドします。再生成されるのは、存在しないファイルと、依存ファイルより古いファイルだけです。ほかのターゲットは、`make nettest` のように名前を指定する必要があります。
  run:
    setup: |
      printf '%s\n\ttouch $@\n' 'probe: main.o net.o' 'nettest: test.c net.o' 'main.o: main.c' 'net.o: net.c net.h' > Makefile
      touch -d '1 hour ago' main.c net.c test.c main.o net.o probe nettest
      touch net.h
    script: make
    assert: expect_output $'touch net.o\ntouch probe'

- id: 206.1-make-variable-precedence
  area: building with make
  en: With this `Makefile`, what does `CFLAGS=-O0 make CFLAGS=-g` print?
  ja: この `Makefile` があるとき、`CFLAGS=-O0 make CFLAGS=-g` は何を出力しますか。
  listing: |
    CFLAGS = -O2
    CFLAGS += -Wall

    all:
    	@echo $(CFLAGS)
  options:
    - en: "`-g`"
      key: true
      noteEn: An assignment given as an argument overrides both lines of the makefile.
      noteJa: 引数での代入が、Makefile の2つの行のどちらよりも優先されます。
    - en: "`-g -Wall`"
      noteEn: Appending to a command-line variable needs `override CFLAGS += -Wall`.
      noteJa: コマンドラインで指定した変数に追記するには、`override CFLAGS += -Wall` が必要です。
    - en: "`-O2 -Wall`"
      noteEn: This is the result without the `CFLAGS=-g` argument.
      noteJa: 引数 `CFLAGS=-g` を指定しなかった場合の結果です。
    - en: "`-O0`"
      noteEn: The environment wins only with `make -e` and no assignment argument.
      noteJa: 環境変数が優先されるのは、引数での代入がなく `make -e` を使った場合だけです。
  explanationEn: A `NAME=value` argument beats ordinary assignments in the makefile, including `+=`, and those beat the environment. That is why overrides are written after the command, as in `make PREFIX=/opt/probe install`.
  explanationJa: 引数の `NAME=value` は、`+=` を含む Makefile 内の通常の代入より優先され、Makefile 内の代入は環境変数より優先されます。そのため、値を変更するときは `make PREFIX=/opt/probe install` のようにコマンドの後ろに書きます。
  run:
    setup: printf 'CFLAGS = -O2\nCFLAGS += -Wall\n\nall:\n\t@echo $(CFLAGS)\n' > Makefile
    script: CFLAGS=-O0 make CFLAGS=-g

- id: 206.1-install-without-root
  area: configure script options
  en: You have no root access on a shared host, and want this Autoconf package installed under `~/.local`. Which `configure` option do you rebuild it with?
  ja: root 権限のない共用ホストで、この Autoconf のパッケージを `~/.local` 以下にインストールします。`configure` にどのオプションを指定してビルドし直しますか。
  listing: |
    $ make install
    install probe /usr/local/bin
    install: cannot create regular file '/usr/local/bin/probe': Permission denied
    make: *** [Makefile:10: install] Error 1
  options:
    - en: "`--prefix=$HOME/.local`"
      key: true
      noteEn: It moves `bin`, `lib`, `share` and the rest under a directory that you own.
      noteJa: "`bin`、`lib`、`share` などの配置先を、自分が所有するディレクトリの下に変更します。"
    - en: "`--srcdir=$HOME/.local`"
      noteEn: It tells `configure` where the source files are.
      noteJa: ソースファイルの場所を `configure` に伝えるオプションです。
    - en: "`--build=$HOME/.local`"
      noteEn: It takes a system type, such as `x86_64-linux-gnu`, not a directory.
      noteJa: ディレクトリではなく、`x86_64-linux-gnu` などのシステムの種別を指定します。
    - en: "`--program-prefix=$HOME/.local`"
      noteEn: It prepends text to the programs' names, as in `gtar`.
      noteJa: "`gtar` のように、プログラム名の先頭に文字列を付けるオプションです。"
  explanationEn: Configuring and compiling need no privileges; only writing to the installation directories does. With a prefix inside your home directory, `make install` works as an ordinary user. Add the new `bin` directory to `PATH` afterward.
  explanationJa: 設定とコンパイルに特権は不要で、権限が必要になるのはインストール先への書き込みだけです。プレフィックスをホームディレクトリ内にすれば、一般ユーザーでも `make install` を実行できます。インストール後は、その `bin` ディレクトリを `PATH` に追加します。

- id: 206.1-optional-features
  area: configure script options
  en: According to this excerpt of `./configure --help`, which options give a build with IPv6 and with no LDAP support, on a host that has the LDAP development files?
  ja: これは `./configure --help` の抜粋です。LDAP の開発用ファイルがあるホストで、IPv6 に対応し、LDAP には対応しないようにビルドするオプションはどれですか。
  listing: |
    Optional Features:
      --enable-ipv6           support IPv6 [default=no]
      --disable-nls           do not use Native Language Support

    Optional Packages:
      --with-ldap             use OpenLDAP [default=auto]
      --with-ssl=DIR          use the OpenSSL installed in DIR
  options:
    - en: "`--enable-ipv6 --without-ldap`"
      key: true
      noteEn: "`--without-ldap` is the same as `--with-ldap=no`."
      noteJa: "`--without-ldap` は `--with-ldap=no` と同じ意味です。"
    - en: "`--enable-ipv6 --disable-ldap`"
      noteEn: No feature is named `ldap`, so `configure` warns and still detects the library.
      noteJa: "`ldap` という機能はないため、`configure` は警告を出したうえでライブラリを検出します。"
    - en: "`--with-ipv6=yes --with-ldap=no`"
      noteEn: This drops LDAP, but `--with-ipv6` is unrecognized and IPv6 stays off.
      noteJa: LDAP は除外されますが、`--with-ipv6` は認識されず、IPv6 は無効のままです。
    - en: "`--enable-ipv6`"
      noteEn: The default `auto` uses LDAP whenever its development files are found.
      noteJa: 既定値の `auto` では、開発用ファイルが見つかれば LDAP が使われます。
  explanationEn: "`--enable-NAME` and `--disable-NAME` switch a feature of the package. `--with-NAME` and `--without-NAME` choose whether external software is used. The two families are not interchangeable, and an unknown name in either causes only a warning."
  explanationJa: "`--enable-NAME` と `--disable-NAME` は、パッケージ自身の機能を切り替えます。`--with-NAME` と `--without-NAME` は、外部のソフトウェアを使うかどうかを指定します。この2系統に互換性はなく、どちらも未知の名前を指定すると警告が出るだけです。"

- id: 206.1-rejected-hunk
  area: extracting source archives
  en: You patch a freshly unpacked source tree and get this output. What is the state of `src/net.c`?
  ja: 展開したばかりのソースツリーにパッチを適用すると、次のように出力されました。`src/net.c` はどのような状態ですか。
  listing: |
    $ patch -p1 < ../fix.patch
    patching file src/net.c
    Hunk #1 succeeded at 12 (offset 3 lines).
    Hunk #2 FAILED at 57.
    1 out of 2 hunks FAILED -- saving rejects to file src/net.c.rej
  options:
    - en: It has hunk 1 but not hunk 2
      ja: ハンク1は適用済みで、ハンク2は未適用である
      key: true
      noteEn: Hunks are applied independently, and hunk 2 was saved in `src/net.c.rej`.
      noteJa: ハンクは個別に適用され、ハンク2は `src/net.c.rej` に保存されています。
    - en: It was rolled back to its original contents
      ja: 適用前の内容にロールバックされている
      noteEn: "`patch` is not atomic; the original contents are in `src/net.c.orig`."
      noteJa: "`patch` の処理はアトミックではありません。元の内容は `src/net.c.orig` にあります。"
    - en: It has conflict markers around line 57
      ja: 57行目付近に競合マーカーが挿入されている
      noteEn: GNU `patch` writes conflict markers only with `--merge`.
      noteJa: GNU `patch` が競合マーカーを書き込むのは、`--merge` を指定した場合だけです。
    - en: It was renamed to `src/net.c.rej`
      ja: 名前が `src/net.c.rej` に変更されている
      noteEn: The `.rej` file is a separate file that holds only the failed hunks.
      noteJa: "`.rej` は、適用に失敗したハンクだけを収めた別のファイルです。"
  explanationEn: "`patch` locates each hunk by its context lines, so an offset only means that the text had moved. A hunk whose context is not found goes to a `.rej` file to be applied by hand, while the other hunks stay applied. `--dry-run` reveals such failures before any file changes."
  explanationJa: "`patch` は前後の行を手がかりに各ハンク（変更のまとまり）の位置を探すため、offset は位置がずれていたことを示すだけです。該当箇所が見つからないハンクは手作業で適用できるよう `.rej` ファイルに保存され、ほかのハンクは適用されたままになります。`--dry-run` を使うと、ファイルを変更する前にこうした失敗を確認できます。"
  run:
    setup: |
      mkdir -p a/src b/src src
      seq 70 > a/src/net.c
      sed 's/^12$/first/; s/^60$/second/' a/src/net.c > b/src/net.c
      diff -u a/src/net.c b/src/net.c > fix.patch || true
      seq -2 70 | sed 's/^60$/conflict/' > src/net.c
    script: patch -p1 < fix.patch
    assert: |
      expect_match '^Hunk #1 succeeded at 12 \(offset 3 lines\)'
      expect_match '^Hunk #2 FAILED at 57'
      expect_match first src/net.c
      expect_no_match second src/net.c

- id: 206.1-patch-already-applied
  area: extracting source archives
  en: Your local bug fix applied cleanly to version 2.4. On the freshly unpacked source of 2.5, the same command prints this. What is the most likely reason?
  ja: 独自のバグ修正パッチは、バージョン 2.4 には問題なく適用できました。展開したばかりの 2.5 のソースで同じコマンドを実行すると、次のように表示されます。最も可能性の高い原因はどれですか。
  listing: |
    $ patch -p1 < ../fix.patch
    patching file src/net.c
    Reversed (or previously applied) patch detected!  Assume -R? [n]
  options:
    - en: Version 2.5 already contains the fix
      ja: 2.5 には同じ修正がすでに含まれている
      key: true
      noteEn: The file matches the new side of the diff rather than the old side.
      noteJa: ファイルの内容が、差分の変更前ではなく変更後の側と一致しています。
    - en: The strip level should now be `-p0`
      ja: 2.5 では `-p0` の指定が必要である
      noteEn: With a wrong level, `patch` cannot find the file and asks for its name.
      noteJa: 取り除く階層数が誤っていると、`patch` はファイルを見つけられず名前を尋ねます。
    - en: "`src/net.c` is read-only"
      ja: "`src/net.c` が読み取り専用になっている"
      noteEn: A read-only file causes a different warning, which says so.
      noteJa: 読み取り専用のファイルでは、その旨を示す別の警告が表示されます。
    - en: "`src/net.c` is newer than the patch file"
      ja: "`src/net.c` の更新日時がパッチより新しい"
      noteEn: "`patch` matches hunks by their text, not by modification time."
      noteJa: "`patch` は更新日時ではなく、テキストの内容でハンクを照合します。"
  explanationEn: When the first hunk does not fit, `patch` checks whether it would fit in reverse. If so, the change is usually present already. Answering `y` acts like `-R` and would remove the fix, so decline and drop the patch.
  explanationJa: 最初のハンクを適用できないとき、`patch` は逆向きなら適用できるかを調べます。適用できる場合は、通常その変更がすでに含まれています。`y` と答えると `-R` と同じ動作になって修正が取り消されるため、適用せずにそのパッチの使用をやめます。

- id: 206.1-fhs-source-directories
  area: conventional source locations
  en: Which directories does the FHS set aside for source trees?
  ja: FHS で、ソースツリーの置き場所として定められているディレクトリはどれですか。
  options:
    - en: "`/usr/src/`"
      key: true
      noteEn: It holds source code kept for reference, traditionally including the kernel's.
      noteJa: 参照用のソースコードを置く場所で、伝統的にカーネルのソースもここに置きます。
    - en: "`/usr/local/src/`"
      key: true
      noteEn: It holds the source of locally installed software.
      noteJa: ローカルにインストールするソフトウェアのソースを置く場所です。
    - en: "`/usr/share/src/`"
      noteEn: "`/usr/share/` is for architecture-independent data, and the FHS defines no `src` in it."
      noteJa: "`/usr/share/` はアーキテクチャに依存しないデータ用で、FHS はその下に `src` を定めていません。"
    - en: "`/var/lib/src/`"
      noteEn: "`/var/lib/` is for the state that programs change while they run."
      noteJa: "`/var/lib/` は、プログラムが実行中に更新する状態データを置く場所です。"
  explanationEn: Source that comes with the system goes in `/usr/src/`, and source that the administrator adds goes in `/usr/local/src/`. A build itself works in any writable directory. Keeping the configured tree lets you look up its options or run `make uninstall` later.
  explanationJa: システムに付属するソースは `/usr/src/` に、管理者が追加するソースは `/usr/local/src/` に置きます。ビルド自体は、書き込み可能な任意のディレクトリで行えます。設定済みのツリーを残しておくと、後でオプションを確認したり `make uninstall` を実行したりできます。

- id: 206.1-install-default-mode
  area: building with make
  en: What does the last command print?
  ja: 最後のコマンドは何を出力しますか。
  listing: |
    umask 027
    chmod 600 probe.conf
    install probe.conf /usr/local/etc/
    stat -c %a /usr/local/etc/probe.conf
  options:
    - en: "`755`"
      key: true
      noteEn: This is the mode that `install` sets when `-m` is absent.
      noteJa: "`-m` を省略したときに `install` が設定するモードです。"
    - en: "`600`"
      noteEn: This is the source's mode, which `cp` would have carried over.
      noteJa: コピー元のモードです。`cp` ならこの値が引き継がれます。
    - en: "`640`"
      noteEn: This is what `touch` gives a new file under this umask.
      noteJa: この umask で `touch` が新規ファイルに設定するモードです。
    - en: "`750`"
      noteEn: This is `755` reduced by the umask, which `install` does not apply.
      noteJa: "`755` に umask を適用した値ですが、`install` は umask を適用しません。"
  explanationEn: "`install` copies a file and sets its mode in one step, which is why makefiles use it rather than `cp`. The default is `755`, regardless of the source's mode and the umask. Configuration and data files therefore need an explicit mode such as `-m 644`."
  explanationJa: "`install` はファイルのコピーとモードの設定を一度に行うため、Makefile では `cp` の代わりによく使われます。既定のモードは、コピー元のモードや umask に関係なく `755` です。そのため、設定ファイルやデータファイルには `-m 644` などを明示します。"
  run:
    setup: touch probe.conf

- id: 206.1-remove-source-install
  area: building with make
  en: On a Debian server, you installed the Automake-based program `probe` with `make install` and kept its configured source tree. Which command, run as root in that tree, removes the installed files?
  ja: Debian のサーバーに、Automake を使ったプログラム `probe` を `make install` でインストールし、設定済みのソースツリーを残してあります。そのツリーで root として実行すると、インストールしたファイルを削除できるコマンドはどれですか。
  options:
    - en: "`make uninstall`"
      key: true
      noteEn: It deletes the files that the `install` target copied under the prefix.
      noteJa: "`install` ターゲットがプレフィックス以下にコピーしたファイルを削除します。"
    - en: "`make clean`"
      noteEn: It deletes compiled files inside the source tree only.
      noteJa: ソースツリー内のコンパイル結果だけを削除します。
    - en: "`make distclean`"
      noteEn: It deletes compiled files and the output of `configure`, all inside the tree.
      noteJa: ツリー内にある、コンパイル結果と `configure` の生成物を削除します。
    - en: "`dpkg --purge probe`"
      noteEn: "`make install` records nothing in the package database."
      noteJa: "`make install` は、パッケージデータベースに何も登録しません。"
  explanationEn: The package manager neither tracks nor updates software installed from source. Automake generates an `uninstall` target, which must run with the same prefix as the installation. A handwritten makefile may lack that target.
  explanationJa: ソースからインストールしたソフトウェアは、パッケージマネージャーによる管理や更新の対象になりません。Automake は `uninstall` ターゲットを生成しますが、インストール時と同じプレフィックスで実行する必要があります。手書きの Makefile には、このターゲットがないこともあります。
