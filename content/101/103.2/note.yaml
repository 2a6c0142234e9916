ideas:
  - en: A filter reads files or standard input and writes the result to standard output. The input file stays unchanged, so keep a result by redirecting it to another file.
    ja: フィルターはファイルや標準入力を読み、結果を標準出力に書き出します。入力ファイルは変更されないため、結果を残すには別のファイルへリダイレクトします。
  - en: Choose the tool by the unit of work. `head`, `tail`, `sort` and `uniq` handle whole lines, `cut` and `paste` columns, `tr` single characters, and `sed` strings and line ranges.
    ja: ツールは処理の単位で選びます。行は `head`、`tail`、`sort`、`uniq`、列は `cut` と `paste`、文字は `tr`、文字列や行の範囲は `sed` です。
  - en: Filters gain their power in pipelines. `sort | uniq -c | sort -nr` ranks lines by frequency, and `zcat`, `bzcat` or `xzcat` feeds in a compressed file without unpacking it on disk.
    ja: フィルターはパイプでつなぐと力を発揮します。`sort | uniq -c | sort -nr` で行を出現回数順に並べられ、`zcat`、`bzcat`、`xzcat` を使えば圧縮ファイルをディスクに展開せずに入力できます。
table:
  - code: head -n 5, tail -n 5
    en: First or last 5 lines (10 by default)
    ja: 先頭または末尾の5行（デフォルトは10行）
  - code: tail -f
    en: Keep printing appended lines
    ja: 追記される行を表示し続ける
  - code: "cut -d: -f1,3"
    en: Fields 1 and 3; `-c` selects character positions
    ja: 第1と第3フィールド。`-c` は文字位置で指定する
  - code: paste -d, A B
    en: Join files side by side
    ja: ファイルを横に連結する
  - code: "sort -t: -k3 -n"
    en: Sort numerically by field 3; `-r` reverses
    ja: 第3フィールドの数値順に並べる。`-r` で逆順
  - code: uniq -c, -d, -u
    en: Count; only repeated lines; only unrepeated lines
    ja: 回数を数える、重複行のみ、重複のない行のみ
  - code: tr -d, tr -s
    en: Delete characters; squeeze repeats
    ja: 文字を削除する、連続を1文字にまとめる
  - code: sed -n '2,4p'
    en: Print only lines 2 to 4
    ja: 2〜4行目だけを表示する
  - code: wc -l, -w, -c
    en: Count lines, words, bytes
    ja: 行数、単語数、バイト数を数える
  - code: nl, cat -n
    en: Number non-empty lines; number all lines
    ja: 空行以外に行番号を付ける、全行に付ける
  - code: od -c
    en: Dump bytes as characters (octal by default)
    ja: バイト列を文字で表示する（デフォルトは8進数）
  - code: split -l, split -b
    en: Split by lines or bytes (1,000 lines by default)
    ja: 行数またはバイト数で分割する（デフォルトは1,000行）
  - code: sha256sum -c LIST
    en: Verify hashes; likewise `md5sum` and `sha512sum`
    ja: ハッシュ値を照合する。`md5sum` と `sha512sum` も同様
  - code: less
    en: Page through text (`/` search, `G` end, `q` quit)
    ja: 1画面ずつ表示する（`/` で検索、`G` で末尾、`q` で終了）
traps:
  - en: "`uniq` compares adjacent lines only, so sort first."
    ja: "`uniq` は隣り合う行だけを比較するため、先にソートします。"
  - en: Without `-n`, `sort` puts `100` before `25`.
    ja: "`-n` がないと、`sort` は `100` を `25` より前に並べます。"
  - en: "`tr` takes no file name. Use `<` or a pipe."
    ja: "`tr` にはファイル名を指定できません。`<` かパイプを使います。"
  - en: "`tail -n 2` prints the last two lines, but `tail -n +2` prints from line 2 onward."
    ja: "`tail -n 2` は末尾の2行ですが、`tail -n +2` は2行目以降です。"
