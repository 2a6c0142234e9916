- id: 201.1-bzimage-name
  area: kernel image formats
  en: What does the `b` in the name `bzImage` tell you about an x86 kernel image?
  ja: x86 のカーネルイメージの名前 `bzImage` の `b` は、何を表していますか。
  options:
    - en: It may be larger than a `zImage`
      ja: "`zImage` より大きなサイズにできること"
      key: true
      noteEn: The name is short for big zImage.
      noteJa: この名前は big zImage の略です。
    - en: It is compressed with `bzip2`
      ja: "`bzip2` で圧縮されていること"
      noteEn: The compressor is a separate build option, and gzip is the default.
      noteJa: 圧縮方式は別のビルドオプションで決まり、デフォルトは gzip です。
    - en: It has all of its modules built in
      ja: すべてのモジュールが組み込まれていること
      noteEn: Whether a driver is built in is set in `.config`, whatever the image format.
      noteJa: ドライバーを組み込むかどうかは、イメージ形式に関係なく `.config` で決まります。
    - en: It comes from a beta release
      ja: ベータ版から作られていること
      noteEn: Test releases are marked by `-rc` in the version, not in the image name.
      noteJa: テスト版はイメージ名ではなく、バージョンの `-rc` で示されます。
  explanationEn: "`bzImage` means big zImage. The format was introduced when kernels outgrew the roughly 512 KB that a `zImage` allows. Its name stays the same whichever compressor is used."
  explanationJa: "`bzImage` は big zImage の意味です。カーネルが `zImage` の上限である約 512 KB に収まらなくなったため導入されました。どの圧縮方式を使っても名前は変わりません。"

- id: 201.1-image-load-memory
  area: kernel image formats
  en: You maintain an old x86 appliance whose early 2.6 source tree can build both `zImage` and `bzImage`. Which statements about the two formats are true?
  ja: 古い x86 アプライアンスを保守しています。その 2.6 系初期のソースツリーでは、`zImage` と `bzImage` の両方をビルドできます。2つの形式の説明として正しいものはどれですか。
  options:
    - en: A `zImage` is loaded into the first 640 KB of memory
      ja: "`zImage` はメモリの先頭 640 KB 内にロードされる"
      key: true
      noteEn: Having to fit into low memory is what limits its size.
      noteJa: 下位メモリに収める必要があるため、サイズが制限されます。
    - en: Both contain the code that decompresses them
      ja: どちらも自身を展開するコードを含んでいる
      key: true
      noteEn: A small decompressor runs first and then starts the real kernel.
      noteJa: 小さな展開ルーチンが最初に実行され、その後カーネル本体を起動します。
    - en: Only a `bzImage` kernel can load modules
      ja: モジュールをロードできるのは `bzImage` のカーネルだけである
      noteEn: Module support depends on `CONFIG_MODULES`, not on the image format.
      noteJa: モジュールへの対応は、イメージ形式ではなく `CONFIG_MODULES` で決まります。
    - en: Both must be unpacked with `gunzip` before installation
      ja: どちらもインストール前に `gunzip` で展開する必要がある
      noteEn: The image is copied to `/boot/` exactly as it was built.
      noteJa: イメージはビルドされたままの状態で `/boot/` にコピーします。
  explanationEn: Both formats are compressed, self-extracting kernels. The bootloader puts a `zImage` in low memory, while the main part of a `bzImage` goes into high memory, from 1 MB upwards. Support for `zImage` on x86 was removed in 2.6.30, but 32-bit ARM still uses the name.
  explanationJa: どちらの形式も、圧縮された自己展開型のカーネルです。ブートローダーは `zImage` を下位メモリに、`bzImage` の本体を 1 MB 以降の上位メモリにロードします。x86 の `zImage` は 2.6.30 で廃止されましたが、32 ビット ARM では現在もこの名前が使われています。

- id: 201.1-vmlinux-for-debugger
  area: kernel image formats
  en: A debugger needs the kernel as an uncompressed ELF file with symbols, and rejects this file. Which file from the kernel's build tree do you give it?
  ja: デバッガーはシンボル付きで非圧縮の ELF 形式のカーネルを必要としており、このファイルを受け付けません。カーネルのビルドツリーにあるどのファイルを指定しますか。
  listing: |
    $ file -b /boot/vmlinuz-4.19.20
    Linux kernel x86 boot executable bzImage, version 4.19.20 (builder@build.example.com) #3 SMP Mon Feb 11 10:24:31 UTC 2019, RO-rootFS, swap_dev 0X4, Normal VGA
  options:
    - en: "`vmlinux`"
      key: true
      noteEn: The linked kernel, at the top of the tree, before stripping and compression.
      noteJa: ツリーの最上位にある、シンボル除去と圧縮を行う前のリンク済みカーネルです。
    - en: "`System.map`"
      noteEn: A text list of symbols and addresses, with no code in it.
      noteJa: シンボルとアドレスを並べたテキストで、コードは含まれません。
    - en: "`arch/x86/boot/bzImage`"
      noteEn: The compressed image of which the rejected file is a copy.
      noteJa: 受け付けられなかったファイルのコピー元である圧縮イメージです。
    - en: "`Module.symvers`"
      noteEn: A list of exported symbols that is used when building modules.
      noteJa: モジュールのビルド時に使われる、エクスポート済みシンボルの一覧です。
  explanationEn: The build first links `vmlinux`, an ordinary ELF executable. It then strips and compresses a copy and adds boot code to make `bzImage`, which is installed as `vmlinuz-VERSION`. The final `z` marks the compressed form.
  explanationJa: ビルドでは、まず通常の ELF 実行ファイルである `vmlinux` がリンクされます。そのコピーからシンボルを除いて圧縮し、起動用のコードを付けたものが `bzImage` で、`vmlinuz-VERSION` という名前でインストールされます。末尾の `z` は圧縮されていることを示します。

- id: 201.1-kernel-xz-option
  area: kernel image formats
  en: An x86 kernel is built with these settings. What do they cause to be compressed with `xz`?
  ja: この設定で x86 のカーネルをビルドします。この設定によって `xz` で圧縮されるものはどれですか。
  listing: |
    # CONFIG_KERNEL_GZIP is not set
    # CONFIG_KERNEL_BZIP2 is not set
    # CONFIG_KERNEL_LZMA is not set
    CONFIG_KERNEL_XZ=y
    # CONFIG_KERNEL_LZO is not set
    # CONFIG_KERNEL_LZ4 is not set
  options:
    - en: The kernel proper inside `bzImage`
      ja: "`bzImage` の中にあるカーネル本体"
      key: true
      noteEn: The image also gets a matching decompressor.
      noteJa: イメージには、対応する展開ルーチンも組み込まれます。
    - en: Each installed module file
      ja: インストールされる各モジュールファイル
      noteEn: "`CONFIG_MODULE_COMPRESS_XZ` is what produces `.ko.xz` files."
      noteJa: "`.ko.xz` ファイルを作るのは `CONFIG_MODULE_COMPRESS_XZ` です。"
    - en: The initramfs in `/boot/`
      ja: "`/boot/` に置かれる initramfs"
      noteEn: The initramfs tool chooses that format, and `CONFIG_RD_XZ` lets the kernel read it.
      noteJa: その形式は initramfs の作成ツールが決め、カーネルは `CONFIG_RD_XZ` で読めるようになります。
    - en: The embedded copy of `.config`
      ja: 埋め込まれる `.config` のコピー
      noteEn: That copy, seen as `/proc/config.gz`, always uses gzip.
      noteJa: "`/proc/config.gz` として見えるこのコピーは、常に gzip 形式です。"
  explanationEn: "Exactly one `CONFIG_KERNEL_*` compressor is chosen for the kernel image. `xz` gives a clearly smaller image than gzip, at the cost of slower compression and decompression. The result is still called `bzImage`, and the bootloader needs no `xz` support."
  explanationJa: "カーネルイメージの圧縮方式は、`CONFIG_KERNEL_*` から1つだけ選びます。`xz` は gzip よりイメージがかなり小さくなる一方、圧縮と展開に時間がかかります。生成されるファイルの名前は `bzImage` のままで、ブートローダーが `xz` に対応している必要はありません。"

- id: 201.1-choose-longterm-series
  area: stable versus longterm releases
  en: An appliance must stay on one kernel series and receive upstream fixes for several years. On the day that you choose, kernel.org lists these releases. Which one fits?
  ja: あるアプライアンスでは、同じカーネル系列を使い続けながら、アップストリームの修正を数年間受け取る必要があります。選定時に kernel.org にはこのリリースが掲載されていました。適切なものはどれですか。
  listing: |
    mainline:    4.17-rc2
    stable:      4.16.4
    stable:      4.15.18 [EOL]
    longterm:    4.14.36
    linux-next:  next-20180424
  options:
    - en: "`4.14.36`"
      key: true
      noteEn: A longterm series receives backported fixes for years.
      noteJa: longterm 系列には、数年にわたって修正がバックポートされます。
    - en: "`4.16.4`"
      noteEn: An ordinary stable series ends soon after the next mainline release.
      noteJa: 通常の stable 系列は、次の mainline がリリースされると間もなく終了します。
    - en: "`4.15.18`"
      noteEn: EOL (end of life) means that this series gets no more fixes.
      noteJa: EOL（end of life）は、この系列にもう修正が提供されないことを示します。
    - en: "`4.17-rc2`"
      noteEn: A release candidate of the next mainline kernel, meant for testing.
      noteJa: 次期 mainline カーネルのリリース候補で、テスト用です。
  explanationEn: A new mainline kernel appears every nine or ten weeks and then becomes the stable series. Most stable series are maintained for only a few months. A few are named longterm and keep receiving important fixes for two years or more.
  explanationJa: mainline カーネルは9〜10週間ごとにリリースされ、その後 stable 系列になります。ほとんどの stable 系列の保守期間は数か月だけです。一部の系列は longterm に指定され、2年以上にわたって重要な修正が提供されます。

- id: 201.1-stable-update-contents
  area: stable versus longterm releases
  en: You plan to move a server from kernel.org's 4.19.20 to 4.19.21. Which kinds of change do the rules for stable releases admit into such an update?
  ja: サーバーのカーネルを kernel.org の 4.19.20 から 4.19.21 に更新する予定です。stable リリースの規則で、このような更新に含めてよいとされる変更はどれですか。
  options:
    - en: A fix for data corruption in a filesystem
      ja: ファイルシステムのデータ破損の修正
      key: true
      noteEn: Real bugs such as crashes, corruption and security holes are the purpose of these updates.
      noteJa: クラッシュ、データ破損、脆弱性といった実害のあるバグの修正が、この更新の目的です。
    - en: A new device ID for an existing driver
      ja: 既存のドライバーへのデバイス ID の追加
      key: true
      noteEn: Device IDs and hardware quirks are small enough to be allowed explicitly.
      noteJa: デバイス ID やハードウェア固有の回避策は小さな変更のため、明示的に認められています。
    - en: A newly written filesystem
      ja: 新しく開発されたファイルシステムの追加
      noteEn: New features enter through the merge window of the next mainline release.
      noteJa: 新機能は、次期 mainline のマージウィンドウで取り込まれます。
    - en: A whitespace clean-up across a whole subsystem
      ja: サブシステム全体にわたる空白文字の整理
      noteEn: Trivial changes with no benefit to users are excluded.
      noteJa: ユーザーに利点のない些細な変更は対象外です。
  explanationEn: Since 3.0, the third number counts the bug-fix updates of one series. Stable and longterm updates take only small, tested changes that are already in mainline. New features need a new series, such as 4.20.
  explanationJa: 3.0 以降、3番目の数字は同じ系列内でのバグ修正の更新回数を表します。stable と longterm の更新に入るのは、mainline に取り込み済みの、小さくテストされた変更だけです。新機能を使うには 4.20 のような新しい系列が必要です。

- id: 201.1-odd-development-series
  area: stable versus longterm releases
  en: An inventory of old machines turns up these kernel versions. Which one belongs to a development series that was not meant for production?
  ja: 古いマシンを棚卸ししたところ、次のバージョンのカーネルが見つかりました。本番運用向けではない開発版の系列に属するものはどれですか。
  options:
    - en: "`2.5.75`"
      key: true
      noteEn: 2.5 was the development series that led to 2.6.
      noteJa: 2.5 は、2.6 に向けた開発版の系列でした。
    - en: "`2.6.27`"
      noteEn: A regular 2.6 release. An odd third number has no special meaning.
      noteJa: 2.6 系の通常のリリースです。3番目の数字が奇数でも特別な意味はありません。
    - en: "`3.11.6`"
      noteEn: The sixth stable update of 3.11.
      noteJa: 3.11 の6回目の stable 更新です。
    - en: "`4.9.33`"
      noteEn: An update of 4.9, which was a longterm series.
      noteJa: longterm 系列だった 4.9 の更新版です。
  explanationEn: Before 2.6, an odd second number marked a development series (2.1, 2.3, 2.5) and an even one a stable series. That scheme ended with 2.6. Development versions now carry an `-rc` suffix.
  explanationJa: 2.6 より前は、2番目の数字が奇数なら開発版（2.1、2.3、2.5）、偶数なら安定版の系列でした。この方式は 2.6 で廃止されました。現在、開発中のバージョンには末尾に `-rc` が付きます。

- id: 201.1-release-order
  area: stable versus longterm releases
  en: In which order did kernel.org publish these releases of the 4.19 series?
  ja: kernel.org で 4.19 系列のリリースが公開された順序はどれですか。
  options:
    - en: "`4.19-rc1`, `4.19-rc8`, `4.19`, `4.19.1`"
      key: true
      noteEn: Release candidates, then the mainline release, then stable updates.
      noteJa: リリース候補、mainline リリース、stable 更新の順です。
    - en: "`4.19`, `4.19-rc1`, `4.19-rc8`, `4.19.1`"
      noteEn: This reads `-rc1` as a revision of 4.19, like a package's release number.
      noteJa: "`-rc1` を、パッケージのリリース番号のような 4.19 の改訂版と解釈した順序です。"
    - en: "`4.19-rc8`, `4.19-rc1`, `4.19`, `4.19.1`"
      noteEn: Release candidates count upwards, not down to the release.
      noteJa: リリース候補の番号は、減っていくのではなく増えていきます。
    - en: "`4.19-rc1`, `4.19.1`, `4.19-rc8`, `4.19`"
      noteEn: Stable updates begin only after the mainline release.
      noteJa: stable 更新が始まるのは、mainline リリースの後です。
  explanationEn: A two-week merge window ends with `-rc1` (release candidate 1). Weekly candidates follow until the mainline release, which has no suffix. The stable maintainers then publish fixes as 4.19.1, 4.19.2 and so on.
  explanationJa: 2週間のマージウィンドウが終わると `-rc1`（release candidate 1）が公開されます。その後は毎週リリース候補が続き、接尾辞のない mainline リリースに至ります。以降は stable のメンテナーが、4.19.1、4.19.2 という形で修正を公開します。

- id: 201.1-four-part-version
  area: stable versus longterm releases
  en: A legacy server runs an unmodified kernel.org kernel. What does the `71` in this output count?
  ja: 古いサーバーで、kernel.org のカーネルが無変更のまま動作しています。この出力の `71` は何の回数ですか。
  listing: |
    $ uname -r
    2.6.32.71
  options:
    - en: Bug-fix updates to 2.6.32
      ja: 2.6.32 の修正更新
      key: true
      noteEn: 2.6.32 was a longterm series, so the number grew large.
      noteJa: 2.6.32 は longterm 系列だったため、大きな数字になりました。
    - en: Feature releases since 2.6.0
      ja: 2.6.0 以降の機能リリース
      noteEn: In the 2.6 scheme that is the third number, 32.
      noteJa: 2.6 系の方式では、3番目の数字の 32 がこれに当たります。
    - en: Release candidates of 2.6.33
      ja: 2.6.33 のリリース候補
      noteEn: Those were named `2.6.33-rc1` and so on.
      noteJa: リリース候補は `2.6.33-rc1` のような名前でした。
    - en: Builds made in this source tree
      ja: このソースツリーでのビルド
      noteEn: The build count follows `#` in the output of `uname -v`.
      noteJa: ビルド回数は、`uname -v` の出力で `#` の後に表示されます。
  explanationEn: In the 2.6 series the third number was the feature release and the fourth its stable update. Version 3.0, which followed 2.6.39, dropped one part without any break in compatibility. Since then the stable update is the third number.
  explanationJa: 2.6 系では、3番目の数字が機能リリース、4番目の数字がその stable 更新を表していました。2.6.39 の次の 3.0 では、互換性を保ったまま数字が1つ減りました。それ以降、stable 更新は3番目の数字で表されます。

- id: 201.1-stable-patch-base
  area: stable versus longterm releases
  en: "`/usr/src/linux/` holds the 4.19.19 source. You have downloaded these ordinary, non-incremental patches from kernel.org. How do you bring the tree to 4.19.20?"
  ja: "`/usr/src/linux/` には 4.19.19 のソースがあります。kernel.org から、インクリメンタルではない通常のパッチをダウンロードしました。ツリーを 4.19.20 にするにはどうしますか。"
  listing: |
    $ ls -1 /usr/src
    linux
    patch-4.19.19.xz
    patch-4.19.20.xz
  options:
    - en: Reverse `patch-4.19.19`, then apply `patch-4.19.20`
      ja: "`patch-4.19.19` を取り消してから `patch-4.19.20` を適用する"
      key: true
      noteEn: This returns the tree to 4.19, the base that the new patch expects.
      noteJa: ツリーをいったん、新しいパッチが前提とする 4.19 に戻します。
    - en: Apply `patch-4.19.20` to the tree as it is
      ja: 現在のツリーにそのまま `patch-4.19.20` を適用する
      noteEn: Most of its changes are already there, so `patch` reports them as previously applied.
      noteJa: 変更の大半がすでに入っているため、`patch` は適用済みだと報告します。
    - en: Apply `patch-4.19.19`, then apply `patch-4.19.20`
      ja: "`patch-4.19.19` を適用してから `patch-4.19.20` を適用する"
      noteEn: The tree already contains the older patch, and the patches do not stack.
      noteJa: 古いパッチの内容はすでにツリーに含まれており、これらは重ねて適用できません。
    - en: Reverse `patch-4.19.20` and do nothing else
      ja: "`patch-4.19.20` の取り消しだけを行う"
      noteEn: That is the way from 4.19.20 back to 4.19.
      noteJa: これは 4.19.20 から 4.19 に戻す手順です。
  explanationEn: A stable patch holds every change since the base release, so `patch-4.19.20` applies to plain 4.19. Undo the previous stable patch with `patch -R` first. Patches from one update to the next are published separately, in the `incr/` directory.
  explanationJa: stable のパッチにはベースリリース以降の変更がすべて含まれるため、`patch-4.19.20` は素の 4.19 に適用します。先に `patch -R` で以前の stable パッチを取り消します。直前の更新版との差分は、`incr/` ディレクトリで別に公開されています。

- id: 201.1-patch-strip-level
  area: kernel docs, 2.6-4.x
  en: You are at the top of a kernel source tree, which has its `Makefile`. Which option, in place of `-p0`, makes this patch apply?
  ja: "`Makefile` のあるカーネルソースツリーの最上位で作業しています。`-p0` の代わりにどのオプションを指定すると、このパッチを適用できますか。"
  listing: |
    $ patch -p0 < ../fix.patch
    can't find file to patch at input line 3
    Perhaps you used the wrong -p or --strip option?
    The text leading up to this was:
    --------------------------
    |--- a/Makefile
    |+++ b/Makefile
    --------------------------
    File to patch:
  options:
    - en: "`-p1`"
      key: true
      noteEn: Removes the leading `a/` or `b/`, leaving `Makefile`.
      noteJa: 先頭の `a/` や `b/` を取り除き、`Makefile` とします。
    - en: "`-p2`"
      noteEn: Removes two leading directories, but these paths have only one.
      noteJa: 先頭のディレクトリを2つ取り除きますが、このパスには1つしかありません。
    - en: "`-R`"
      noteEn: Reverses a patch that has already been applied.
      noteJa: 適用済みのパッチを取り消します。
    - en: "`-d a`"
      noteEn: Changes into a directory named `a`, which the tree does not have.
      noteJa: "`a` というディレクトリに移動しますが、ツリーには存在しません。"
  explanationEn: Kernel patches name each file with one extra leading directory, usually `a/` and `b/`. `-pN` strips N leading components, so the kernel's documentation tells you to run `patch -p1` from the top of the tree.
  explanationJa: カーネルのパッチでは、各ファイル名の先頭に `a/` や `b/` などのディレクトリが1つ余分に付いています。`-pN` は先頭から N 個の要素を取り除くため、カーネルのドキュメントではツリーの最上位で `patch -p1` を実行するよう説明されています。
  run:
    setup: |
      cp -r /fixtures/linux-4.9 .
      cp /fixtures/patch-4.9.1 fix.patch
      cd linux-4.9
    script: patch $KEY < ../fix.patch
    assert: expect_match '^SUBLEVEL = 1$' Makefile

- id: 201.1-boot-parameter-docs
  area: kernel docs, 2.6-4.x
  en: A vendor tells you to boot with `pci=nomsi`. In a 3.x source tree, which file in `/usr/src/linux/Documentation/` is the reference list of such boot options?
  ja: ベンダーから `pci=nomsi` を付けて起動するよう指示されました。3.x のソースツリーの `/usr/src/linux/Documentation/` で、このような起動オプションを一覧にしたリファレンスはどれですか。
  options:
    - en: "`kernel-parameters.txt`"
      key: true
      noteEn: Lists the kernel command-line parameters in alphabetical order.
      noteJa: カーネルのコマンドラインパラメーターをアルファベット順に掲載しています。
    - en: "`sysctl/kernel.txt`"
      noteEn: Describes the run-time settings in `/proc/sys/kernel/`.
      noteJa: "`/proc/sys/kernel/` にある実行時の設定を説明しています。"
    - en: "`devices.txt`"
      noteEn: The registry of major and minor device numbers.
      noteJa: デバイスのメジャー番号とマイナー番号の一覧です。
    - en: "`kbuild/kconfig.txt`"
      noteEn: Explains the configuration tools that are used before a build.
      noteJa: ビルド前に使う設定ツールを説明しています。
  explanationEn: "`Documentation/` describes exactly the version of the source that it comes with. Boot options are in `kernel-parameters.txt`, which moved to the `admin-guide/` subdirectory in 4.10."
  explanationJa: "`Documentation/` には、そのソースのバージョンに対応した説明が収められています。起動オプションは `kernel-parameters.txt` に記載されており、このファイルは 4.10 でサブディレクトリの `admin-guide/` に移動しました。"

- id: 201.1-minimum-tool-versions
  area: kernel docs, 2.6-4.x
  en: Before building 4.19 on an old host, you want the table of the minimum versions of gcc, make and binutils. Which of these files has it?
  ja: 古いホストで 4.19 をビルドする前に、gcc、make、binutils の必要最低バージョンの一覧表を確認します。どのファイルに記載されていますか。
  options:
    - en: "`Documentation/process/changes.rst`"
      key: true
      noteEn: Despite its name, it lists the minimal requirements for compiling the kernel.
      noteJa: 名前に反して、カーネルのコンパイルに必要な最低要件を掲載しています。
    - en: "`Documentation/kbuild/modules.txt`"
      noteEn: Explains how to build a module outside the kernel tree.
      noteJa: カーネルツリーの外でモジュールをビルドする方法を説明しています。
    - en: "`Documentation/process/coding-style.rst`"
      noteEn: The formatting and naming rules for kernel code.
      noteJa: カーネルのコードの書式や命名の規則です。
    - en: "`Documentation/x86/boot.txt`"
      noteEn: The protocol between a bootloader and an x86 kernel image.
      noteJa: ブートローダーと x86 カーネルイメージの間のプロトコルです。
  explanationEn: The required tool versions are in `Documentation/Changes` in 2.6 and 3.x trees, and in `Documentation/process/changes.rst` from 4.10. The file is not a change log. It also gives the command that prints each tool's version.
  explanationJa: 必要なツールのバージョンは、2.6 系と 3.x では `Documentation/Changes`、4.10 以降では `Documentation/process/changes.rst` に記載されています。このファイルは変更履歴ではありません。各ツールのバージョンを確認するコマンドも掲載されています。

- id: 201.1-documentation-missing
  area: kernel docs, 2.6-4.x
  en: You get this result on a server that runs its distribution's binary kernel. Which actions each give you a local copy of the kernel's documentation?
  ja: ディストリビューションのバイナリカーネルで動作するサーバーで、この結果になりました。カーネルのドキュメントをローカルに用意できる方法はどれですか。
  listing: |
    $ ls /usr/src/linux/Documentation/
    ls: cannot access '/usr/src/linux/Documentation/': No such file or directory
  options:
    - en: Unpack the source archive of that kernel version
      ja: 同じバージョンのカーネルのソースアーカイブを展開する
      key: true
      noteEn: Every source release includes `Documentation/`.
      noteJa: どのソースリリースにも `Documentation/` が含まれています。
    - en: Install the `linux-doc` or `kernel-doc` package
      ja: "`linux-doc` または `kernel-doc` パッケージをインストールする"
      key: true
      noteEn: The Debian and Red Hat packages put the same documents under `/usr/share/doc/`.
      noteJa: Debian 系と Red Hat 系のパッケージで、同じ文書を `/usr/share/doc/` 以下に配置します。
    - en: Extract it from the `vmlinuz` file in `/boot/`
      ja: "`/boot/` の `vmlinuz` ファイルから取り出す"
      noteEn: The image holds the compiled kernel and no documents.
      noteJa: イメージの中身はコンパイル済みのカーネルで、文書は含まれません。
    - en: Rebuild the manual page index by running `mandb`
      ja: "`mandb` を実行してマニュアルのインデックスを再作成する"
      noteEn: This only indexes manual pages that are already installed.
      noteJa: インストール済みのマニュアルページのインデックスを作るだけです。
  explanationEn: The documentation is part of the kernel source, which a binary kernel does not need. `/usr/src/linux/` is only a convention, usually a symbolic link that the administrator points at a tree such as `/usr/src/linux-4.19.20/`.
  explanationJa: ドキュメントはカーネルソースの一部であり、バイナリカーネルの動作にソースは不要です。`/usr/src/linux/` は慣例上の場所にすぎず、通常は管理者が `/usr/src/linux-4.19.20/` などのツリーに向けて作るシンボリックリンクです。
