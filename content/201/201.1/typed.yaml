- id: 201.1-extract-documentation
  area: kernel docs, 2.6-4.x
  command: tar
  en: With one command and no pipe, extract only the directory `linux-4.9/Documentation` from `linux-4.9.tar.xz` into the current directory.
  ja: パイプを使わず1つのコマンドで、`linux-4.9.tar.xz` からディレクトリ `linux-4.9/Documentation` だけをカレントディレクトリに展開してください。
  answers:
    - tar «-¦»«xJf¦Jxf¦xJvf¦xvJf¦Jxvf» linux-4.9.tar.xz linux-4.9/Documentation«¦/»
    - tar «-¦»«xf¦xvf» linux-4.9.tar.xz linux-4.9/Documentation«¦/»
  also:
    - tar «xfJ¦xvfJ¦xfvJ¦xfv¦Jxfv¦«-¦»vxf¦-x -f¦-x -v -f¦-x -J -f¦-J -xf¦--xz -xf¦--xz -xvf» linux-4.9.tar.xz linux-4.9/Documentation«¦/»
    - tar --extract «¦--xz ¦--verbose »--file«=¦ »linux-4.9.tar.xz linux-4.9/Documentation«¦/»
    - tar «-J -x -f¦-x -J -v -f¦-x -v -J -f¦-xJ -f¦-xv -f¦-x --xz -f¦«-¦»«xaf¦axf¦xavf¦vxJf»» linux-4.9.tar.xz linux-4.9/Documentation
    - tar --xz --extract --file«=¦ »linux-4.9.tar.xz linux-4.9/Documentation
    - tar «xf¦-xf¦-xvf¦-xJf» linux-4.9.tar.xz «-C . linux-4.9/Documentation¦«quote:linux-4.9/Documentation»¦--wildcards 'linux-4.9/Documentation/*'»
  sudo: true
  explanationEn: "`-x` (extract) unpacks, `-J` selects `xz` and `-f` (file) names the archive. A member name after it limits the extraction to that directory. GNU tar also detects the compression without `-J`."
  explanationJa: "`-x`（extract）で展開し、`-J` で `xz` 形式を、`-f`（file）でアーカイブを指定します。続けてメンバー名を書くと、そのディレクトリだけが展開されます。GNU tar は `-J` がなくても圧縮形式を自動判別します。"
  run:
    setup: cp /fixtures/linux-4.9.tar.xz .
    assert: |
      test -f linux-4.9/Documentation/sysctl/vm.txt
      expect_equal "$(ls linux-4.9)" Documentation

- id: 201.1-apply-xz-patch
  area: stable versus longterm releases
  command: patch
  en: You are at the top of the 4.9 source tree. With one pipe, apply kernel.org's `../patch-4.9.1.xz` without writing a decompressed copy to disk.
  ja: 4.9 のソースツリーの最上位にいます。パイプを1つ使い、展開したファイルをディスクに作らずに、kernel.org の `../patch-4.9.1.xz` を適用してください。
  answers:
    - xzcat ../patch-4.9.1.xz | patch «-p1¦-p 1¦--strip=1¦-Np1»
    - xz «-dc¦-cd» ../patch-4.9.1.xz | patch «-p1¦-p 1»
  also:
    - «xzcat¦xz -dc¦xz -cd¦xz -d -c¦unxz -c» ../patch-4.9.1.xz | «¦sudo» patch «-p1¦-p 1¦-Np1»
    - «xzcat¦xz -dc¦xz -cd» ../patch-4.9.1.xz | patch «--strip=1¦-N -p1¦-p1 -N¦-s -p1»
    - «xz -c -d¦xz -dkc¦xz -dck¦unxz --stdout¦unxz --to-stdout» ../patch-4.9.1.xz | patch -p1
    - xz «any:--decompress¦--stdout» ../patch-4.9.1.xz | patch «-p1¦--strip=1»
    - «xzcat¦unxz¦unxz -c¦xz -d¦xz -dc¦xz -cd» < ../patch-4.9.1.xz | patch -p1
  explanationEn: "`xzcat`, the same as `xz -dc` (decompress, to standard output), feeds the patch to `patch`. `-p1` strips the leading `a/` or `b/` from each path."
  explanationJa: "`xzcat` は `xz -dc`（decompress、標準出力へ）と同じで、パッチの内容を `patch` に渡します。`-p1` は各パスの先頭にある `a/` や `b/` を取り除きます。"
  run:
    setup: |
      cp -r /fixtures/linux-4.9 /fixtures/patch-4.9.1.xz .
      cd linux-4.9
    assert: |
      expect_match '^SUBLEVEL = 1$' Makefile
      expect_match '= 30;' mm/vmscan.c
      expect_failure test -e ../patch-4.9.1

- id: 201.1-reverse-patch
  area: stable versus longterm releases
  command: patch
  en: You are at the top of a 4.9.1 source tree. With `patch` and no pipe, return it to 4.9 by undoing kernel.org's uncompressed `../patch-4.9.1`.
  ja: 4.9.1 のソースツリーの最上位にいます。パイプを使わずに `patch` で、kernel.org の展開済みパッチ `../patch-4.9.1` を取り消して 4.9 に戻してください。
  answers:
    - patch «-R -p1¦-p1 -R¦-Rp1¦-R -p 1¦-p 1 -R» «<¦-i» ../patch-4.9.1
  also:
    - patch «any:--reverse¦«-p1¦-p 1¦--strip=1¦--strip 1»» «<¦-i» ../patch-4.9.1
    - patch «-Rp 1¦«any:-R¦--strip=1»» «<¦-i» ../patch-4.9.1
    - patch «-R -p1¦-p1 -R¦-Rp1¦--reverse --strip=1¦--strip=1 --reverse» --input«=¦ »../patch-4.9.1
    - patch «any:-R¦-p1¦-i ../patch-4.9.1»
    - patch «-p1 -Ri ../patch-4.9.1¦-i ../patch-4.9.1 -Rp1»
  sudo: true
  explanationEn: "`-R` (reverse) swaps the old and new sides of the patch, and `-p1` strips the first directory from each path. The patch comes from standard input or from `-i` (input). The next stable patch can then be applied to the base release."
  explanationJa: "`-R`（reverse）はパッチの新旧を入れ替えて適用し、`-p1` は各パスの先頭のディレクトリを取り除きます。パッチは標準入力または `-i`（input）で渡します。ベースリリースに戻せば、次の stable パッチを適用できます。"
  run:
    setup: |
      cp -r /fixtures/linux-4.9 /fixtures/patch-4.9.1 .
      cd linux-4.9
      patch -p1 < ../patch-4.9.1
    assert: |
      expect_match '^SUBLEVEL = 0$' Makefile
      expect_match '= 60;' mm/vmscan.c

- id: 201.1-identify-image
  area: kernel image formats
  command: file
  en: The name of the x86 kernel image `/boot/vmlinuz-test` does not show its version. Print its image format and version with the general tool that identifies data by its magic numbers.
  ja: x86 のカーネルイメージ `/boot/vmlinuz-test` は、名前からバージョンが分かりません。マジックナンバーでデータの種類を判別する汎用ツールで、イメージ形式とバージョンを表示してください。
  answers:
    - file /boot/vmlinuz-test
  also:
    - file «any:«-b¦--brief¦-L¦--dereference¦-s¦-k¦--keep-going¦-z»¦/boot/vmlinuz-test»
    - file «opts:«-b¦-s»¦-L» /boot/vmlinuz-test
  sudo: true
  explanationEn: "`file` reads the boot header at the start of an x86 image, which is not compressed. It reports `zImage` or `bzImage` and the version string, without booting that kernel."
  explanationJa: "`file` は、x86 のイメージの先頭にある非圧縮のブートヘッダーを読み取ります。そのカーネルを起動しなくても、`zImage` か `bzImage` かの区別とバージョン文字列が分かります。"
  run:
    setup: install -D /fixtures/bzImage /boot/vmlinuz-test
    assert: expect_match 'bzImage, version 4\.19\.20'

- id: 201.1-search-documentation
  area: kernel docs, 2.6-4.x
  command: grep
  en: You are in `/usr/src/linux/`. With `grep` alone, print only the names of the files anywhere under `Documentation` that contain `swappiness`. Use a relative path.
  ja: "`/usr/src/linux/` にいます。`grep` だけを使い、`Documentation` 以下のすべての階層から `swappiness` を含むファイルの名前だけを表示してください。相対パスで指定します。"
  answers:
    - grep «opts:-r,-R¦-l» «quote?:swappiness» Documentation«¦/»
  also:
    - grep «-rl¦-lr¦-Rl¦-lR¦-r -l» «quote?:swappiness» «./Documentation«¦/¦/*»¦Documentation/*»
    - grep «-ril¦-rli¦-irl¦-Ril¦«any:--recursive¦--files-with-matches»» «quote?:swappiness» Documentation«¦/»
    - grep «-lri¦-lir¦-ilr¦-rlF¦-rFl¦-Frl¦-rIl¦-rlI¦-rl -e¦-rle¦-r --files-with-matches¦--recursive -l» swappiness Documentation«¦/»
    - grep «-r¦-R» «quote?:swappiness» Documentation«¦/» -l
    - grep «quote?:swappiness» «any:«-rl¦-lr»¦Documentation»
    - grep swappiness «any:«-rl¦-lr»¦Documentation/»
    - sudo grep «-rl¦-lr» swappiness Documentation«¦/»
  explanationEn: "`-r` (recursive) searches every subdirectory, and `-l` (files with matches) prints each matching file's name once. The kernel's documents are plain text, so this is the quickest way to find where a setting is explained."
  explanationJa: "`-r`（recursive）はすべてのサブディレクトリを検索し、`-l`（files with matches）は一致したファイルの名前だけを表示します。カーネルのドキュメントはテキストなので、設定の説明箇所をこの方法ですばやく探せます。"
  run:
    setup: |
      mkdir -p /usr/src
      cp -r /fixtures/linux-4.9 /usr/src/linux
      cd /usr/src/linux
    assert: |
      expect_match 'Documentation/sysctl/vm\.txt$'
      expect_match 'Documentation/cgroup-v1/memory\.txt$'
      expect_equal "$(wc -l < "$OUT")" 2

- id: 201.1-make-htmldocs
  area: kernel docs, 2.6-4.x
  command: make
  en: At the top of a 4.19 source tree, build the kernel's documentation as HTML pages.
  ja: 4.19 のソースツリーの最上位で、カーネルのドキュメントを HTML 形式でビルドしてください。
  answers:
    - make htmldocs
  also:
    - make «any:«-j«¦ »«2¦4¦8¦16¦$(nproc)¦"$(nproc)"¦`nproc`»¦--jobs=«4¦8¦$(nproc)»»¦htmldocs»
  sudo: true
  explanationEn: "The `htmldocs` target runs Sphinx on the reStructuredText (`.rst`) files and writes the pages under `Documentation/output/`. `pdfdocs` makes PDF files. The sources can also be read as plain text."
  explanationJa: "`htmldocs` ターゲットは reStructuredText（`.rst`）ファイルを Sphinx で処理し、`Documentation/output/` 以下にページを出力します。PDF は `pdfdocs` で作成します。元のファイルはテキストのままでも読めます。"

- id: 201.1-documentation-directory
  area: kernel docs, 2.6-4.x
  en: The kernel source is reachable at its conventional path, which has no version number. Which directory holds the documents that come with it? Give the full path.
  ja: カーネルソースは、バージョン番号を含まない慣例のパスから参照できます。付属の文書が収められているディレクトリをフルパスで答えてください。
  answers:
    - /usr/src/linux/Documentation«/¦»
  explanationEn: "`/usr/src/linux` is conventionally a symbolic link to the current source tree. Its `Documentation` directory, with a capital D, covers drivers, filesystems, boot parameters and sysctl settings."
  explanationJa: "`/usr/src/linux` は、慣例として使用中のソースツリーへのシンボリックリンクです。その中の `Documentation` ディレクトリ（D は大文字）に、ドライバー、ファイルシステム、起動パラメーター、sysctl の設定などの説明があります。"

- id: 201.1-low-memory-image
  area: kernel image formats
  en: Which old compressed x86 kernel image format is limited to about 512 KB? Give its name as the build target spells it.
  ja: サイズが約 512 KB までに制限される、x86 の古い圧縮カーネルイメージの形式は何ですか。ビルドターゲットと同じ表記で答えてください。
  answers:
    - zImage
  explanationEn: "A `zImage` has to fit into low memory, the first 640 KB. `bzImage` (big zImage) replaced it on x86. Both names have a capital I, and `make` is case-sensitive."
  explanationJa: "`zImage` は、先頭 640 KB の下位メモリに収まる必要があります。x86 では `bzImage`（big zImage）に置き換えられました。どちらも I は大文字で、`make` は大文字と小文字を区別します。"
