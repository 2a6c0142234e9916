- id: 206.1-configure-prefix
  area: configure script options
  command: configure
  en: You are at the top of an unpacked Autoconf source tree. Prepare the build so that everything will be installed under `/opt/probe`.
  ja: 展開した Autoconf のソースツリーの最上位にいます。すべてのファイルが `/opt/probe` 以下にインストールされるように、ビルドの設定を行ってください。
  answers:
    - ./configure --prefix=/opt/probe
  also:
    - «./¦sh ¦sh ./¦bash ¦bash ./»configure --prefix«=¦ »«quote?:/opt/probe«¦/»»
    - ./configure «quote:--prefix=/opt/probe»
  sudo: true
  # The option belongs to configure, which has no manual page, and not to the shell.
  undocumented: [--prefix]
  explanationEn: "`--prefix` sets the base of `bin`, `lib`, `share` and the other installation directories, in place of `/usr/local`. The script needs `./` because the current directory is not in `PATH`."
  explanationJa: "`--prefix` は、`bin`、`lib`、`share` などのインストール先の基点を `/usr/local` から変更します。カレントディレクトリは `PATH` に含まれないため、スクリプト名の前に `./` を付けます。"

- id: 206.1-configure-help
  area: configure script options
  command: configure
  en: At the top of an unpacked Autoconf source tree, have its setup script list the options that it accepts. Use no pipe.
  ja: 展開した Autoconf のソースツリーの最上位で、設定スクリプトに指定できるオプションの一覧を表示してください。パイプは使いません。
  answers:
    - ./configure --help
  also:
    - «./¦sh ¦sh ./¦bash ¦bash ./»configure «--help¦-h¦--help=short¦--help=recursive»
  # The options belong to configure, which has no manual page, and not to the shell.
  undocumented: [--help, -h]
  explanationEn: "`--help` lists the installation directories, the package's own `--enable-*` and `--with-*` options, and influential variables such as `CC` and `CFLAGS`. It configures nothing."
  explanationJa: "`--help` は、インストール先のディレクトリ、パッケージ固有の `--enable-*` と `--with-*` オプション、`CC` や `CFLAGS` などビルドに影響する変数を表示します。設定は行いません。"

- id: 206.1-configure-log
  area: configure script options
  en: "`./configure` stops with `C compiler cannot create executables`. Which file in the build directory records the test command and the compiler's own error message? Give the name only."
  ja: "`./configure` が `C compiler cannot create executables` と表示して停止しました。テストで実行したコマンドとコンパイラー自身のエラーメッセージは、ビルドディレクトリのどのファイルに記録されますか。ファイル名だけを答えてください。"
  answers:
    - config.log
  also:
    - ./config.log
  explanationEn: "`config.log` records how `configure` was called, each test that it ran and the test's output. `config.status` is a different file: a script that regenerates the makefiles with the same settings."
  explanationJa: "`config.log` には、`configure` の実行時の引数、実行した各テスト、その出力が記録されます。名前の似た `config.status` は、同じ設定で Makefile を再生成するスクリプトです。"

- id: 206.1-make-dry-run
  area: building with make
  command: make
  en: In a built source tree, print the commands that the `install` target would run, without running them.
  ja: ビルド済みのソースツリーで、`install` ターゲットが実行するコマンドを、実際には実行せずに表示してください。
  answers:
    - make «opts:-n,--dry-run,--just-print,--recon¦install»
  sudo: true
  explanationEn: "`-n` (no execution, also `--dry-run`) prints each recipe instead of running it. Use it to see where files will go before you run `make install` as root."
  explanationJa: "`-n`（no execution、`--dry-run` も同じ）は、レシピを実行せずに表示します。root で `make install` を実行する前に、ファイルの配置先を確認できます。"
  run:
    setup: &built_tree |
      echo binary > probe
      printf 'all: probe\ninstall: probe\n\tinstall -D probe $(DESTDIR)/usr/local/bin/probe\n' > Makefile
    assert: |
      expect_output 'install -D probe /usr/local/bin/probe'
      expect_failure test -e /usr/local/bin/probe

- id: 206.1-make-staged-install
  area: building with make
  command: make
  en: An Automake project has been built. Without changing its prefix, install it below the staging root `/tmp/pkg`, so that its programs land in `/tmp/pkg/usr/local/bin`.
  ja: Automake のプロジェクトのビルドが完了しました。プレフィックスは変更せず、`/tmp/pkg` を仮のルートとしてインストールし、プログラムが `/tmp/pkg/usr/local/bin` に配置されるようにしてください。
  answers:
    - make «any:install¦DESTDIR=«quote?:/tmp/pkg«¦/»»»
  also:
    - «¦env »DESTDIR=«quote?:/tmp/pkg«¦/»» make install
  sudo: true
  explanationEn: "`DESTDIR` (destination directory) is prepended to every installation path. Unlike `--prefix`, it does not change the paths compiled into the program, so packagers use it to collect the files."
  explanationJa: "`DESTDIR`（destination directory）は、すべてのインストール先のパスの前に付加されます。`--prefix` と違ってプログラムに埋め込まれるパスは変わらないため、パッケージに収めるファイルを集めるときに使います。"
  run:
    setup: *built_tree
    assert: |
      cmp probe /tmp/pkg/usr/local/bin/probe
      expect_failure test -e /usr/local/bin/probe

- id: 206.1-patch-dry-run
  area: extracting source archives
  command: patch
  en: The current directory holds `src/net.c` and `fix.patch`, whose headers name `a/src/net.c` and `b/src/net.c`. With GNU `patch` and no pipe, test whether the patch applies, without changing any file.
  ja: カレントディレクトリに `src/net.c` と `fix.patch` があり、パッチのヘッダーには `a/src/net.c` と `b/src/net.c` と記載されています。GNU `patch` で、ファイルを変更せずに適用の可否を確認してください。パイプは使いません。
  answers:
    - patch «any:-p1¦--dry-run» < fix.patch
    - patch «any:-p1¦--dry-run¦-i fix.patch»
  also:
    - patch «any:«-p1¦-p 1¦--strip=1¦--strip 1¦-Np1¦-N -p1»¦--dry-run» < fix.patch
    - patch «any:«-p1¦-p 1¦--strip=1¦-Np1»¦--dry-run¦«-i ¦-i ./¦--input=¦--input »fix.patch»
    - patch «any:--strip 1¦--dry-run» «-i¦--input» fix.patch
    - patch «any:«-p1¦-p 1¦--strip=1¦--strip 1¦-Np1»¦--dry-run» < ./fix.patch
    - patch «-p1¦-p 1» < fix.patch --dry-run
    - patch --dry-run src/net.c «¦< ¦-i »fix.patch
    - patch --dry-run -i fix.patch src/net.c
    - patch src/net.c fix.patch --dry-run
    - patch «any:-p1¦--dry-run» src/net.c «¦< »fix.patch
  explanationEn: "`-p1` (path strip) removes the first component, `a/` or `b/`, from the names in the patch. `--dry-run` reports the result of each hunk and writes nothing. The patch comes from standard input or from `-i` (input)."
  explanationJa: "`-p1`（path strip）は、パッチ内のファイル名から先頭の1階層（`a/` や `b/`）を取り除きます。`--dry-run` は各ハンクの適用結果を報告するだけで、何も書き込みません。パッチは標準入力または `-i`（input）で渡します。"
  run:
    setup: |
      mkdir src
      echo old > src/net.c
      printf '%s\n' '--- a/src/net.c' '+++ b/src/net.c' '@@ -1 +1 @@' -old +new > fix.patch
    assert: |
      expect_output 'checking file src/net.c'
      expect_equal "$(cat src/net.c)" old

- id: 206.1-install-with-mode
  area: building with make
  command: install
  en: With one coreutils command, copy the built program `probe` into `/usr/local/sbin` and give the copy the octal mode `750`.
  ja: coreutils のコマンド1つで、ビルドしたプログラム `probe` を `/usr/local/sbin` にコピーし、コピー先のモードを8進数で `750` に設定してください。
  answers:
    - install -m 750 probe /usr/local/sbin
  also:
    - install «-m ¦-m¦--mode=¦--mode »«750¦0750» probe /usr/local/sbin«¦/¦/probe»
    - install «-m ¦-m¦--mode=»«750¦0750» ./probe /usr/local/sbin«¦/¦/probe»
    - install probe /usr/local/sbin«¦/¦/probe» «-m 750¦-m 0750¦-m750¦--mode=750»
    - install «any:«-m ¦-m»«750¦0750»¦-t /usr/local/sbin«¦/»» probe
    - install --mode=«750¦0750» «-t ¦--target-directory=»/usr/local/sbin«¦/» probe
    - install «-Dm¦-Dm ¦-D -m ¦-D -m»«750¦0750» probe /usr/local/sbin/probe
    - install «-v -m¦-vm¦-p -m¦-c -m» 750 probe /usr/local/sbin«¦/¦/probe»
  sudo: true
  explanationEn: "`install` copies a file and sets its attributes in one step. `-m` (mode) replaces the default `755`; `-o` (owner) and `-g` (group) would set the ownership too."
  explanationJa: "`install` は、ファイルのコピーと属性の設定を一度に行います。`-m`（mode）で既定の `755` 以外のモードを指定します。`-o`（owner）と `-g`（group）を使えば、所有者とグループも設定できます。"
  run:
    setup: echo binary > probe
    assert: |
      cmp probe /usr/local/sbin/probe
      expect_equal "$(stat -c %a /usr/local/sbin/probe)" 750

- id: 206.1-uname-machine
  area: configure script options
  command: uname
  en: A build script chooses its `configure` options by hardware name, such as `x86_64` or `aarch64`. Print only that name, with a utility that POSIX defines.
  ja: ビルドスクリプトで、`x86_64` や `aarch64` などのハードウェア名に応じて `configure` のオプションを選びます。POSIX で規定されたコマンドで、この名前だけを表示してください。
  answers:
    - uname «-m¦--machine»
  explanationEn: "`-m` (machine) prints the hardware name that the kernel reports. GNU `uname` also has `-p` (processor) and `-i` (hardware platform), but they are not portable and often print `unknown`."
  explanationJa: "`-m`（machine）は、カーネルが報告するハードウェア名を表示します。GNU の `uname` には `-p`（processor）と `-i`（hardware platform）もありますが、移植性がなく、`unknown` と表示されることがよくあります。"
  run:
    assert: expect_output "$(arch)"

- id: 206.1-tar-strip-components
  area: extracting source archives
  command: tar
  en: Every member of `probe.tgz` is under `probe-2.4/`. With one GNU `tar` command, extract them into the current directory, dropping that first path element by count.
  ja: "`probe.tgz` の内容は、すべて `probe-2.4/` の下にあります。GNU `tar` のコマンド1つで、階層数を指定してパスの先頭の1階層を取り除き、カレントディレクトリに展開してください。"
  answers:
    - tar -xzf probe.tgz --strip-components=1
  also:
    - tar «-¦»«xf¦xvf¦xzf¦zxf¦xzvf¦xvzf¦zxvf¦xaf» probe.tgz «--strip-components¦--strip»«=¦ »1
    - tar «--strip-components¦--strip»«=¦ »1 -«xf¦xvf¦xzf¦zxf¦xzvf¦xvzf¦zxvf» probe.tgz
    - tar «xfz¦xvfz¦xfv¦xzfv¦-xavf¦-xpf¦-xzpf¦-xpzf¦-x -f¦-xz -f¦-x -z -f» probe.tgz --strip-components«=¦ »1
    - tar «-¦»«xf¦xzf» ./probe.tgz --strip-components=1
    - tar «-¦»«xf¦xvf¦xzf¦xzvf» probe.tgz «any:--strip-components=1¦-C .»
    - tar «-x¦-xz¦-xzv» --strip-components«=¦ »1 -f probe.tgz
    - tar --extract «¦--gzip »«any:--file«=¦ »probe.tgz¦--strip-components=1»
    - sudo tar «-¦»«xf¦xvf¦xzf¦zxf¦xzvf¦xvzf¦zxvf» probe.tgz «--strip-components=¦--strip-components ¦--strip=»1
    - sudo tar --strip-components=1 -«xf¦xvf¦xzf¦xzvf» probe.tgz
  explanationEn: "`-x` (extract) unpacks, `-z` selects gzip and `-f` (file) names the archive. `--strip-components=1` removes one leading directory from each name, much as `-p1` does for `patch`."
  explanationJa: "`-x`（extract）は展開、`-z` は gzip 形式、`-f`（file）はアーカイブの指定です。`--strip-components=1` は、`patch` の `-p1` と同じように、各ファイル名から先頭のディレクトリを1階層取り除きます。"
  run:
    setup: cp /fixtures/probe.tgz .
    assert: expect_equal "$(cat src/main.c)" source

- id: 206.1-distclean-target
  area: building with make
  en: Which standard GNU `make` target deletes the compiled files and everything that `configure` generated, but keeps all the files that came in the release archive? Give the target name only.
  ja: コンパイル結果と `configure` の生成物をすべて削除し、リリースアーカイブに含まれていたファイルはすべて残す、GNU 標準の `make` ターゲットは何ですか。ターゲット名だけを答えてください。
  answers:
    - distclean
  also:
    - make distclean
  explanationEn: "`distclean` (distribution clean) returns the tree to its state as distributed, so `./configure` must run again. `clean` deletes only what `make` built and keeps the `Makefile`."
  explanationJa: "`distclean`（distribution clean）はツリーを配布時の状態に戻すため、その後は `./configure` の再実行が必要です。`clean` は `make` がビルドしたものだけを削除し、`Makefile` は残します。"
