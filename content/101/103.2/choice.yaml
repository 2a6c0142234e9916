- id: 103.2-sort-text-order
  area: transforming text with filters
  en: What does this pipeline print?
  ja: 次のパイプラインは何を出力しますか。
  listing: |
    printf '25\n100\n9\n3\n' | sort | head -n 1
  options:
    - en: "`100`"
      key: true
      noteEn: As text it sorts first, because it starts with `1`.
      noteJa: "`1` で始まるため、文字列としては先頭に並びます。"
    - en: "`3`"
      noteEn: The smallest value comes first only with `sort -n`.
      noteJa: 最小の値が先頭になるのは `sort -n` の場合です。
    - en: "`9`"
      noteEn: This line comes first with `sort -r`.
      noteJa: "`sort -r` の場合に先頭になる行です。"
    - en: "`25`"
      noteEn: This is the first line before sorting.
      noteJa: 並べ替える前の先頭行です。
  explanationEn: By default `sort` compares lines as text, character by character, so `100` precedes `25`. Use `-n` for numeric order, or `-h` for sizes such as `2K` and `1G`.
  explanationJa: "`sort` はデフォルトでは行を文字列として1文字ずつ比較するため、`100` は `25` より前になります。数値順には `-n` を、`2K` や `1G` のようなサイズには `-h` を使います。"
  run: {}

- id: 103.2-distinct-lines
  area: transforming text with filters
  en: The unsorted file `ips.txt` has repeated lines scattered through it. Which commands print every distinct line exactly once?
  ja: 未ソートのファイル `ips.txt` には、同じ内容の行があちこちに含まれています。すべての種類の行を1回ずつ表示するコマンドはどれですか。
  options:
    - en: "`sort ips.txt | uniq`"
      key: true
      noteEn: Sorting makes equal lines adjacent, and `uniq` merges them.
      noteJa: ソートで同じ行が隣り合い、それを `uniq` がまとめます。
    - en: "`sort -u ips.txt`"
      key: true
      noteEn: "`-u` keeps one line from each set of equal lines."
      noteJa: "`-u` は同じ内容の行を1行だけ残します。"
    - en: "`uniq ips.txt | sort`"
      noteEn: "`uniq` runs too early and misses duplicates that are not adjacent."
      noteJa: "`uniq` が先に実行されるため、離れた位置の重複が残ります。"
    - en: "`sort ips.txt | uniq -u`"
      noteEn: Prints only lines that occur once, so repeated lines vanish entirely.
      noteJa: 1回しか現れない行だけを表示するため、重複した行は1行も残りません。
  explanationEn: "`uniq` compares only adjacent lines, so its input is normally sorted first. `sort -u` does both steps. The `-u` of `uniq` means something else: it drops every line that has a duplicate."
  explanationJa: "`uniq` は隣り合う行だけを比較するため、通常は先にソートします。`sort -u` はこの2つを一度に行います。`uniq` の `-u` は意味が異なり、重複のある行をすべて除外します。"

- id: 103.2-cut-field-list
  area: transforming text with filters
  en: Which text does `cut` extract here?
  ja: 次の `cut` が取り出す文字列はどれですか。
  listing: |
    echo 'ken:x:1001:100:Ken:/home/ken' | cut -d: -f1,3
  options:
    - en: "`ken:1001`"
      key: true
      noteEn: Fields 1 and 3, joined by the same delimiter.
      noteJa: 第1と第3フィールドが、同じ区切り文字でつながれます。
    - en: "`ken:x:1001`"
      noteEn: This is the range `-f1-3`.
      noteJa: 範囲指定の `-f1-3` の結果です。
    - en: "`ken 1001`"
      noteEn: A space appears only if `--output-delimiter` asks for it.
      noteJa: 空白で区切られるのは、`--output-delimiter` で指定した場合だけです。
    - en: "`x:100`"
      noteEn: These are fields 2 and 4, since counting starts at 1.
      noteJa: 番号は1から数えるため、これは第2と第4フィールドです。
  explanationEn: "`-d` sets the delimiter, which is a tab by default, and `-f` selects fields counted from 1. A comma lists separate fields and a hyphen gives a range."
  explanationJa: "`-d` で区切り文字（デフォルトはタブ）を、`-f` で1から数えたフィールド番号を指定します。カンマは個別の列挙、ハイフンは範囲を表します。"
  run: {}

- id: 103.2-tail-from-line
  area: transforming text with filters
  en: Which command prints all of `users.csv` except its first line, however long the file is?
  ja: ファイルの行数にかかわらず、`users.csv` の1行目を除くすべての行を表示するコマンドはどれですか。
  options:
    - en: "`tail -n +2 users.csv`"
      key: true
      noteEn: Prints from line 2 to the end.
      noteJa: 2行目から末尾までを表示します。
    - en: "`tail -n +1 users.csv`"
      noteEn: Starts at line 1, so it prints the whole file.
      noteJa: 1行目から始まるため、ファイル全体を表示します。
    - en: "`head -n -1 users.csv`"
      noteEn: Prints everything except the last line.
      noteJa: 最終行を除くすべての行を表示します。
    - en: "`tail -n -1 users.csv`"
      noteEn: Prints only the last line.
      noteJa: 最終行だけを表示します。
  explanationEn: "`tail -n N` prints the last N lines, but `tail -n +N` starts at line N and continues to the end. Skipping one header line therefore takes `+2`."
  explanationJa: "`tail -n N` は末尾のN行を表示しますが、`tail -n +N` はN行目から末尾までを表示します。したがって、見出しの1行を飛ばすには `+2` を指定します。"
  run:
    setup: seq 20 > users.csv
    script: eval "$KEY"
    assert: expect_output "$(seq 2 20)"

- id: 103.2-tr-squeeze
  area: transforming text with filters
  en: What is the output of this `tr` command?
  ja: 次の `tr` コマンドの出力はどれですか。
  listing: |
    echo 'aa--bb---cc' | tr -s '-'
  options:
    - en: "`aa-bb-cc`"
      key: true
      noteEn: Each run of hyphens becomes one hyphen.
      noteJa: 連続するハイフンがそれぞれ1つになります。
    - en: "`aabbcc`"
      noteEn: This is the result of deleting hyphens with `-d`.
      noteJa: "`-d` でハイフンを削除した場合の結果です。"
    - en: "`a-b-c`"
      noteEn: The letters would be squeezed only if they were in the set.
      noteJa: 英字がまとめられるのは、それらも対象に指定した場合だけです。
    - en: "`aa-bb---cc`"
      noteEn: "`tr` acts on every occurrence, not just the first on a line."
      noteJa: "`tr` は行内の最初の箇所だけでなく、すべての箇所に作用します。"
  explanationEn: "`tr -s` (squeeze) replaces each run of a listed character with a single one. It is often used on spaces so that `cut` can split aligned columns."
  explanationJa: "`tr -s`（squeeze）は、指定した文字の連続を1文字にまとめます。桁ぞろえされた出力を `cut` で分割する前に、空白に対してよく使われます。"
  run: {}

- id: 103.2-od-carriage-returns
  area: transforming text with filters
  en: This dump shows why a list copied from Windows is misread. Which command prints the list with Unix line endings?
  ja: Windowsからコピーした一覧が正しく読み込まれず、調べると次のとおりでした。この一覧をUnixの改行コードで出力するコマンドはどれですか。
  listing: |
    $ od -c list
    0000000   a  \r  \n   b  \r  \n
    0000006
  options:
    - en: |-
        `tr -d '\r' < list`
      key: true
      noteEn: Deletes the carriage returns and keeps the line feeds.
      noteJa: CRを削除し、LFを残します。
    - en: |-
        `tr -d '\n' < list`
      noteEn: Deletes the line feeds, which Unix needs.
      noteJa: Unixで必要なLFのほうを削除してしまいます。
    - en: |-
        `tr -d '\r' list`
      noteEn: Fails with an extra operand, since `tr` takes no file names.
      noteJa: "`tr` はファイル名を引数に取らないため、余分なオペランドとしてエラーになります。"
    - en: |-
        `tr '\n' '\r' < list`
      noteEn: Turns each line feed into a second carriage return.
      noteJa: LFをCRに変換するため、CRが2つ並びます。
  explanationEn: '`od -c` shows each byte as a character or escape, revealing the Windows line ending `\r\n`. Unix uses `\n` alone. `tr` reads only standard input, so the file has to be redirected or piped.'
  explanationJa: '`od -c` は各バイトを文字やエスケープ表記で表示するため、Windowsの改行コード `\r\n` を確認できます。Unixの改行は `\n` だけです。`tr` は標準入力しか読まないので、リダイレクトかパイプでファイルを渡します。'
  run:
    setup: printf 'a\r\nb\r\n' > list
    script: eval "$KEY"
    assert: expect_output $'a\nb'

- id: 103.2-number-nonblank-lines
  area: transforming text with filters
  en: The second line of `memo` is empty. Which commands number the file as shown?
  ja: "`memo` の2行目は空行です。次のように行番号を付けるコマンドはどれですか。"
  listing: |2
         1  alpha

         2  beta
  options:
    - en: "`nl memo`"
      key: true
      noteEn: By default `nl` numbers only non-empty lines.
      noteJa: "`nl` はデフォルトで空行以外にだけ番号を付けます。"
    - en: "`cat -b memo`"
      key: true
      noteEn: "`-b` numbers the non-blank lines."
      noteJa: "`-b` は空行以外に番号を付けます。"
    - en: "`cat -n memo`"
      noteEn: Numbers every line, so `beta` would be line 3.
      noteJa: すべての行に番号を付けるため、`beta` は3になります。
    - en: "`nl -b a memo`"
      noteEn: The body style `a` numbers all lines, empty ones included.
      noteJa: 本文のスタイル `a` は、空行を含むすべての行に番号を付けます。
  explanationEn: Plain `nl` and `cat -b` skip empty lines when they count. `nl -b a` and `cat -n` number every line, which matches the line numbers of an editor.
  explanationJa: オプションなしの `nl` と `cat -b` は、空行を飛ばして番号を付けます。`nl -b a` と `cat -n` はすべての行に番号を付けるため、エディターの行番号と一致します。
  run:
    setup: printf 'alpha\n\nbeta\n' > memo
    script: eval "$KEY" | expand | sed 's/ *$//'
    assert: expect_output "$(<"$LISTING")"

- id: 103.2-wc-columns
  area: transforming text with filters
  en: What does `1773` count in this output?
  ja: 次の出力の `1773` は何の数ですか。
  listing: |
    $ wc /etc/services
      361  1773 12813 /etc/services
  options:
    - en: Words
      ja: 単語数
      key: true
      noteEn: The middle column, which `wc -w` prints alone.
      noteJa: 中央の列で、`wc -w` で単独表示できます。
    - en: Lines
      ja: 行数
      noteEn: The file has 361 lines, as `wc -l` would show.
      noteJa: 行数は361で、`wc -l` で表示できます。
    - en: Bytes
      ja: バイト数
      noteEn: The file has 12813 bytes, as `wc -c` would show.
      noteJa: バイト数は12813で、`wc -c` で表示できます。
    - en: Characters
      ja: 文字数
      noteEn: Characters are counted only with `wc -m`.
      noteJa: 文字数は `wc -m` を指定したときだけ表示されます。
  explanationEn: Without options `wc` prints lines, words and bytes, in that order. A word is any run of characters between white space.
  explanationJa: オプションなしの `wc` は、行数、単語数、バイト数の順に表示します。単語とは、空白文字で区切られた文字の並びのことです。

- id: 103.2-paste-side-by-side
  area: transforming text with filters
  en: "`names` holds three host names and `ips` holds three addresses, one per line. Which command produced this output?"
  ja: "`names` には3つのホスト名が、`ips` には3つのアドレスが1行に1つずつ入っています。次の出力が得られるコマンドはどれですか。"
  listing: |
    web,192.0.2.10
    db,192.0.2.11
    mail,192.0.2.12
  options:
    - en: "`paste -d, names ips`"
      key: true
      noteEn: Joins lines with the same line number, with a comma between them.
      noteJa: 同じ行番号の行どうしを、カンマで区切って連結します。
    - en: "`paste -sd, names ips`"
      noteEn: "`-s` turns each file into one line, giving two lines in all."
      noteJa: "`-s` はファイルごとに1行へまとめるため、出力は2行になります。"
    - en: "`cut -d, -f1 names ips`"
      noteEn: Reads the files one after the other and prints six lines.
      noteJa: ファイルを順番に読むため、6行が出力されます。
    - en: "`sort -t, names ips`"
      noteEn: Sorts the six lines together without joining any.
      noteJa: 6行をまとめて並べ替えるだけで、連結はしません。
  explanationEn: "`paste` combines files side by side, whereas `cat` puts one after another. The separator is a tab unless `-d` sets another."
  explanationJa: "`cat` がファイルを縦につなぐのに対し、`paste` は横に並べて連結します。区切り文字は、`-d` で指定しなければタブです。"
  run:
    setup: |
      printf '%s\n' web db mail > names
      printf '192.0.2.%s\n' 10 11 12 > ips
    script: eval "$KEY"
    assert: expect_output "$(<"$LISTING")"

- id: 103.2-split-defaults
  area: transforming text with filters
  en: "`big.log` has 2,500 lines. Which files does `split big.log` create?"
  ja: "`big.log` は2,500行のファイルです。`split big.log` で作成されるファイルはどれですか。"
  options:
    - en: "`xaa xab xac`"
      key: true
      noteEn: Two pieces of 1,000 lines and one of 500.
      noteJa: 1,000行のファイルが2つと、500行のファイルが1つです。
    - en: "`x00 x01 x02`"
      noteEn: Numeric suffixes need `-d`.
      noteJa: 接尾辞を数字にするには `-d` が必要です。
    - en: "`xaa xab xac xad xae`"
      noteEn: Five pieces would result from `-l 500`.
      noteJa: 5つに分かれるのは `-l 500` を指定した場合です。
    - en: "`big.log.1 big.log.2`"
      noteEn: These are names that log rotation makes; `split` does not reuse the input name.
      noteJa: ログのローテーションで付く名前です。`split` は入力ファイルの名前を使いません。
  explanationEn: By default `split` writes 1,000 lines to each piece and names the pieces with the prefix `x` and the suffixes `aa`, `ab` and so on. `-l` sets the lines per piece, `-b` the bytes, and a second operand the prefix.
  explanationJa: "`split` はデフォルトで1,000行ごとに分割し、接頭辞 `x` に `aa`、`ab` などの接尾辞を付けた名前にします。`-l` で行数、`-b` でバイト数、2番目の引数で接頭辞を指定できます。"
  run:
    setup: seq 2500 > big.log
    script: split big.log; echo x*

- id: 103.2-read-compressed-files
  area: transforming text with filters
  en: Each file's suffix matches its format. Which commands print the uncompressed text?
  ja: 各ファイルの拡張子は実際の形式と一致しています。展開した内容を表示できるコマンドはどれですか。
  options:
    - en: "`bzcat mail.log.bz2`"
      key: true
      noteEn: "`bzcat` reads the bzip2 format."
      noteJa: "`bzcat` はbzip2形式を読み込みます。"
    - en: "`xzcat mail.log.xz`"
      key: true
      noteEn: "`xzcat` reads the xz format."
      noteJa: "`xzcat` はxz形式を読み込みます。"
    - en: "`zcat mail.log.bz2`"
      noteEn: GNU `zcat` is for gzip data and rejects this file.
      noteJa: GNUの `zcat` はgzip形式用なので、このファイルはエラーになります。
    - en: "`cat -v mail.log.gz`"
      noteEn: Shows the compressed bytes in a printable notation.
      noteJa: 圧縮されたままのバイト列を、表示可能な表記で出力します。
  explanationEn: Each compressor has its own reader, `zcat` for gzip, `bzcat` for bzip2 and `xzcat` for xz. They write to standard output and leave the compressed file as it is.
  explanationJa: 圧縮形式ごとに専用のコマンドがあり、gzipは `zcat`、bzip2は `bzcat`、xzは `xzcat` です。いずれも標準出力に書き出し、圧縮ファイルはそのまま残します。

- id: 103.2-checksum-failed
  area: transforming text with filters
  en: What does this result say about `b.iso`?
  ja: 次の結果から、`b.iso` について分かることはどれですか。
  listing: |
    $ sha256sum -c SHA256SUMS
    a.iso: OK
    b.iso: FAILED
    sha256sum: WARNING: 1 computed checksum did NOT match
  options:
    - en: Its contents do not match the recorded hash
      ja: 内容が、記録されたハッシュ値と一致しない
      key: true
      noteEn: The hash computed now differs from the one in the list.
      noteJa: いま計算したハッシュ値が、一覧の値と異なっています。
    - en: It is missing from the current directory
      ja: カレントディレクトリに存在しない
      noteEn: A missing file is reported as `FAILED open or read`.
      noteJa: 存在しないファイルは `FAILED open or read` と報告されます。
    - en: Its permissions or owner have changed
      ja: パーミッションか所有者が変更された
      noteEn: A hash covers the contents only, not the metadata.
      noteJa: ハッシュ値の対象は内容だけで、メタデータは含まれません。
    - en: It has no entry in `SHA256SUMS`
      ja: "`SHA256SUMS` に記載がない"
      noteEn: Files that are not listed are not checked or mentioned.
      noteJa: 一覧にないファイルは検査も表示もされません。
  explanationEn: "`-c` (check) recomputes the hash of each listed file and compares it with the recorded value. A mismatch typically means a damaged or altered download. `md5sum` and `sha512sum` work the same way."
  explanationJa: "`-c`（check）は、一覧にある各ファイルのハッシュ値を計算し直し、記録された値と比較します。不一致は通常、ダウンロードしたファイルの破損や改ざんを意味します。`md5sum` と `sha512sum` も使い方は同じです。"

- id: 103.2-identify-hash-length
  area: transforming text with filters
  en: A download page gives this checksum of 32 hexadecimal digits. Which program computes a value to compare with it?
  ja: ダウンロードページに、16進数32桁の次のチェックサムが掲載されています。照合する値を計算できるプログラムはどれですか。
  listing: |
    b1946ac92492d2347c6235b4d2611184  tool.tar.gz
  options:
    - en: "`md5sum`"
      key: true
      noteEn: MD5 has 128 bits, or 32 hexadecimal digits.
      noteJa: MD5は128ビットで、16進数では32桁です。
    - en: "`sha1sum`"
      noteEn: SHA-1 has 160 bits, or 40 digits.
      noteJa: SHA-1は160ビットで、40桁です。
    - en: "`sha256sum`"
      noteEn: SHA-256 has 64 digits.
      noteJa: SHA-256は64桁です。
    - en: "`sha512sum`"
      noteEn: SHA-512 has 128 digits.
      noteJa: SHA-512は128桁です。
  explanationEn: Each hexadecimal digit holds 4 bits, and the length of a hash depends only on the algorithm. MD5 still detects accidental damage, but prefer SHA-256 or SHA-512 where tampering matters.
  explanationJa: 16進数の1桁は4ビットで、ハッシュ値の長さはアルゴリズムだけで決まります。MD5でも偶発的な破損は検出できますが、改ざん対策にはSHA-256やSHA-512を使います。

- id: 103.2-sed-print-without-quiet
  area: transforming text with filters
  en: "`seq 5` prints five lines. What number does this pipeline print?"
  ja: "`seq 5` は5行を出力します。次のパイプラインが出力する数値はどれですか。"
  listing: |
    seq 5 | sed '2,4p' | wc -l
  options:
    - en: "`8`"
      key: true
      noteEn: All five lines are printed, and lines 2 to 4 a second time.
      noteJa: 5行すべてが出力され、さらに2〜4行目がもう一度出力されます。
    - en: "`3`"
      noteEn: That is the count with `sed -n '2,4p'`.
      noteJa: "`sed -n '2,4p'` とした場合の行数です。"
    - en: "`2`"
      noteEn: That is the count with `sed '2,4d'`.
      noteJa: "`sed '2,4d'` とした場合の行数です。"
    - en: "`7`"
      noteEn: The address `2,4` is a range of three lines, not lines 2 and 4.
      noteJa: アドレス `2,4` は2行目と4行目ではなく、3行分の範囲です。
  explanationEn: "`sed` prints every input line by default, and the `p` command prints the selected lines once more. Add `-n` to suppress the automatic output and see only the range."
  explanationJa: "`sed` はデフォルトですべての入力行を出力し、`p` コマンドは対象の行をさらにもう一度出力します。範囲内の行だけを表示するには、`-n` で自動出力を抑止します。"
  run: {}

- id: 103.2-less-jump-to-end
  area: transforming text with filters
  en: You opened a long log with `less`. Which key jumps to its end?
  ja: 長いログを `less` で開きました。ファイルの末尾へ移動するキーはどれですか。
  options:
    - en: "`G`"
      key: true
      noteEn: Goes to the last line.
      noteJa: 最終行へ移動します。
    - en: "`g`"
      noteEn: Goes to the first line.
      noteJa: 先頭行へ移動します。
    - en: "`b`"
      noteEn: Scrolls back one screen.
      noteJa: 1画面分戻ります。
    - en: "`n`"
      noteEn: Repeats the previous search.
      noteJa: 直前の検索を繰り返します。
  explanationEn: In `less`, Space and `b` page forward and back, and `g` and `G` jump to the start and the end. `/text` searches forward and `q` quits.
  explanationJa: "`less` では、スペースキーと `b` で1画面ずつ進んだり戻ったりし、`g` と `G` で先頭と末尾へ移動します。`/text` で末尾方向へ検索し、`q` で終了します。"
