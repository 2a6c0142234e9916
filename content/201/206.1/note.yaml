ideas:
  - en: Source code comes as a `tar` archive compressed with `gzip`, `bzip2` or `xz`. By convention it is unpacked under `/usr/src/` or `/usr/local/src/`. Read `README` and `INSTALL` first.
    ja: ソースコードは、`gzip`、`bzip2`、`xz` のいずれかで圧縮した `tar` アーカイブで配布されます。慣例では `/usr/src/` や `/usr/local/src/` の下に展開します。まず `README` と `INSTALL` を読みます。
  - en: "`./configure` checks for the compiler, headers and libraries, and generates `Makefile` from `Makefile.in`. `make` compiles, and `make install` copies the results under the prefix, `/usr/local` by default. Only that last step needs root."
    ja: "`./configure` はコンパイラー、ヘッダー、ライブラリを確認し、`Makefile.in` から `Makefile` を生成します。`make` でコンパイルし、`make install` で成果物をプレフィックス（既定は `/usr/local`）以下にコピーします。root 権限が必要なのは、この最後の手順だけです。"
  - en: A makefile rule has a target, prerequisites and a recipe indented with a tab. `make` builds the first target unless you name another, and rebuilds only what is missing or older than its prerequisites.
    ja: Makefile のルールは、ターゲット、依存ファイル、タブで字下げしたレシピで構成されます。`make` は指定がなければ最初のターゲットをビルドし、存在しないものと依存ファイルより古いものだけを再生成します。
  - en: "`patch` applies a diff to the source before the build. `-p` sets how many leading components to strip from the file names in it. Hunks that do not fit are saved in `.rej` files, and the rest stay applied."
    ja: "`patch` は、ビルドの前に差分をソースへ適用します。`-p` で、差分内のファイル名の先頭から取り除く階層数を指定します。適用できないハンクは `.rej` ファイルに保存され、それ以外は適用されたままになります。"
table:
  - code: tar -xzf, -xjf, -xJf
    en: Extract a gzip, bzip2 or xz archive
    ja: gzip、bzip2、xz 形式のアーカイブを展開する
  - code: gunzip -c, bzip2 -dc, xz -dc
    en: Decompress to standard output
    ja: 展開して標準出力に書き出す
  - code: ./configure --prefix=DIR
    en: Set the base installation directory
    ja: インストール先の基点を指定する
  - code: --enable-X, --disable-X
    en: Turn a feature on or off
    ja: 機能を有効または無効にする
  - code: --with-X, --without-X
    en: Use or omit external software
    ja: 外部のソフトウェアを使う、または使わない
  - code: config.log
    en: The tests that `configure` ran, with their errors
    ja: "`configure` が実行したテストとエラーの記録"
  - code: make -n
    en: Print the commands without running them
    ja: コマンドを実行せずに表示する
  - code: make install DESTDIR=DIR
    en: Install below a staging root
    ja: 仮のルート以下にインストールする
  - code: make clean, make distclean
    en: Delete build output; `distclean` also deletes the configuration
    ja: ビルド結果を削除する。`distclean` は設定結果も削除する
  - code: make uninstall
    en: Delete the installed files, if the target exists
    ja: インストールしたファイルを削除する（ターゲットがある場合）
  - code: install -m MODE -o USER
    en: Copy a file and set its mode and owner
    ja: ファイルをコピーし、モードと所有者を設定する
  - code: patch -p1 < FILE
    en: Apply a patch; `-R` reverses it and `--dry-run` tests it
    ja: パッチを適用する。`-R` で取り消し、`--dry-run` で事前確認する
  - code: uname -m, uname -r
    en: Print the hardware name or the kernel release
    ja: ハードウェア名、カーネルのリリース番号を表示する
traps:
  - en: An installed library is not enough to compile against. Its headers are in the `-dev` or `-devel` package.
    ja: ライブラリがインストールされているだけではコンパイルできません。ヘッダーは `-dev` または `-devel` パッケージに含まれます。
  - en: "`--prefix` decides where the program will run from. `DESTDIR` only redirects the copying."
    ja: "`--prefix` は、プログラムを実際に使うときの配置先を決めます。`DESTDIR` はコピー先をずらすだけです。"
  - en: "`make clean` does not uninstall, and the package manager knows nothing of `make install`."
    ja: "`make clean` ではアンインストールされません。また、`make install` の結果はパッケージマネージャーに記録されません。"
  - en: "`install` sets mode `755` unless `-m` is given, even on a configuration file."
    ja: "`install` は、`-m` を指定しなければ設定ファイルにもモード `755` を設定します。"
