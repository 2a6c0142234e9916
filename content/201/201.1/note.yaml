ideas:
  - en: The kernel source is published as a `.tar.xz` archive and is conventionally unpacked under `/usr/src/`, with `/usr/src/linux` as a symbolic link to it. Its `Documentation/` directory describes exactly that version.
    ja: カーネルソースは `.tar.xz` 形式のアーカイブで公開されます。慣例として `/usr/src/` 以下に展開し、シンボリックリンク `/usr/src/linux` を作ります。その中の `Documentation/` には、そのバージョンに対応した説明があります。
  - en: A build links the uncompressed `vmlinux` and wraps it in a compressed, self-extracting image. The old x86 `zImage` had to fit into low memory. `bzImage` (big zImage) is loaded from 1 MB upwards, and is installed as `/boot/vmlinuz-VERSION`.
    ja: ビルドでは非圧縮の `vmlinux` をリンクし、それを圧縮して自己展開型のイメージにします。x86 の古い `zImage` は下位メモリに収まる必要がありました。`bzImage`（big zImage）は 1 MB 以降にロードされ、`/boot/vmlinuz-VERSION` としてインストールされます。
  - en: Release candidates (`4.19-rc1`) lead to a mainline release (`4.19`), which then gets stable updates (`4.19.1`) for a few months. A series that is named longterm gets fixes for years. In the 2.6 series the stable update was a fourth number.
    ja: リリース候補（`4.19-rc1`）を経て mainline（`4.19`）がリリースされ、その後の数か月間は stable 更新（`4.19.1`）が提供されます。longterm に指定された系列には、数年間修正が提供されます。2.6 系では4番目の数字が stable 更新を表していました。
table:
  - code: /usr/src/linux/
    en: Conventional path of the source tree
    ja: ソースツリーの慣例上のパス
  - code: Documentation/
    en: Documents shipped with the source
    ja: ソースに付属するドキュメント
  - code: kernel-parameters.txt
    en: Reference of boot parameters
    ja: 起動パラメーターのリファレンス
  - code: process/changes.rst
    en: Minimum tool versions, formerly `Changes`
    ja: ツールの必要最低バージョン（旧 `Changes`）
  - code: make htmldocs
    en: Build the documents as HTML
    ja: ドキュメントを HTML 形式でビルドする
  - code: vmlinux
    en: Uncompressed ELF kernel, for debugging
    ja: 非圧縮の ELF 形式のカーネル（デバッグ用）
  - code: zImage
    en: Old x86 image of up to about 512 KB
    ja: 約 512 KB までの x86 の古いイメージ
  - code: bzImage
    en: Current x86 image, loaded into high memory
    ja: 上位メモリにロードされる現在の x86 のイメージ
  - code: CONFIG_KERNEL_XZ=y
    en: Compress the kernel image with `xz`
    ja: カーネルイメージを `xz` で圧縮する
  - code: file IMAGE
    en: Show an x86 image's format and version
    ja: x86 のイメージの形式とバージョンを表示する
  - code: xzcat PATCH.xz | patch -p1
    en: Apply a patch at the top of the tree
    ja: ツリーの最上位でパッチを適用する
  - code: patch -R -p1 < PATCH
    en: Undo a patch
    ja: パッチを取り消す
traps:
  - en: The `bz` in `bzImage` has nothing to do with `bzip2`.
    ja: "`bzImage` の `bz` は `bzip2` とは無関係です。"
  - en: An odd second number meant a development series only before 2.6. Both 4.9 and 4.19 were longterm series.
    ja: 2番目の数字が奇数なら開発版だったのは、2.6 より前だけです。4.9 と 4.19 はどちらも longterm 系列でした。
  - en: "`patch-4.19.20` applies to 4.19, not to 4.19.19."
    ja: "`patch-4.19.20` の適用先は、4.19.19 ではなく 4.19 です。"
  - en: Stable does not mean supported for long. Only longterm series are.
    ja: stable は長期サポートの意味ではありません。長期間保守されるのは longterm 系列だけです。
