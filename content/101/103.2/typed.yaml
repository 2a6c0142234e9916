- id: 103.2-head-first-lines
  area: transforming text with filters
  command: head
  en: Print the first `5` lines of `app.log`, with the filter made for that.
  ja: 専用のフィルターで、`app.log` の先頭 `5` 行を表示してください。
  answers:
    - head «opts:-n,--lines=5¦app.log»
    - head -5 app.log
  also:
    - head «opts:-n,--lines=5¦./app.log»
    - head -5 ./app.log
    - cat app.log | head ««opts:-n,--lines=5»¦-5»
    - head ««opts:-n,--lines=5»¦-5» < app.log
  explanationEn: "`head` prints the start of a file, 10 lines by default. `-n` (number of lines) sets how many."
  explanationJa: "`head` はファイルの先頭を表示し、デフォルトは10行です。`-n`（number）で行数を指定します。"
  run:
    setup: seq 20 > app.log
    assert: expect_output "$(seq 5)"

- id: 103.2-tail-follow-log
  area: transforming text with filters
  command: tail
  en: Without a pager, print the end of `app.log` and keep printing new lines as they are appended. Leave the initial number of lines at its default.
  ja: ページャーを使わずに `app.log` の末尾を表示し、その後も追記される行を表示し続けてください。最初に表示する行数はデフォルトのままにします。
  answers:
    - tail «opts:-f,-F,--follow¦app.log»
  also:
    - tail «opts:-f,-F,--follow¦./app.log»
    - tail «any:--follow=«name¦descriptor»¦«¦./»app.log»
    - tail «any:«-f¦--follow¦--follow=name»¦--retry» «¦./»app.log
    - tail «opts:-f,-F¦-n=10» «¦./»app.log
    - tail -10f «¦./»app.log
    - tail -f < «¦./»app.log
  explanationEn: "`tail -f` (follow) keeps the file open and prints what is added until you press Ctrl+C. `-F` also reopens the file after log rotation."
  explanationJa: "`tail -f`（follow）はファイルを開いたままにし、Ctrl+Cを押すまで追記された内容を表示します。`-F` なら、ログのローテーション後もファイルを開き直します。"
  run:
    setup: |
      wait_for_output() { timeout 10 sh -c "until grep -q $1 $OUT; do sleep 0.02; done"; }
      # On the overlay filesystem tail polls once a second; on tmpfs it uses inotify.
      cd /dev/shm
      echo existing > app.log
      {
        wait_for_output existing
        echo appended >> app.log
        wait_for_output appended || true
        kill "$(pgrep -P $$ -x tail)"
      } &
    assert: expect_output $'existing\nappended'

- id: 103.2-cut-user-names
  area: transforming text with filters
  command: cut
  en: Print only the first colon-separated field of each line of `/etc/passwd`. Use the filter made for extracting fields, with no pipe.
  ja: "`/etc/passwd` の各行から、コロンで区切られた最初のフィールドだけを表示してください。フィールドの切り出し専用のフィルターを使い、パイプは使いません。"
  answers:
    - "cut -d: -f1 /etc/passwd"
  also:
    - cut «opts:-d,--delimiter=«quote?::»¦-f,--fields=1» /etc/passwd
    - cut «opts:-d=\:¦-f=1» /etc/passwd
    - cut «opts:-d=«quote?::»¦-f=1» < /etc/passwd
    - cut --delimiter=«quote?::» --fields=1 < /etc/passwd
    - cut /etc/passwd «opts:-d=«:¦':'»¦-f=1»
  explanationEn: "`cut` extracts parts of each line. `-d` (delimiter) sets the separator and `-f` (fields) picks fields, counted from 1."
  explanationJa: "`cut` は各行の一部を切り出します。`-d`（delimiter）で区切り文字を、`-f`（fields）で1から数えたフィールド番号を指定します。"
  run:
    assert: expect_output "$(sed 's/:.*//' /etc/passwd)"

- id: 103.2-sort-numbers-descending
  area: transforming text with filters
  command: sort
  en: "`sizes.txt` has one integer per line. With a single command, print the lines from the largest value to the smallest."
  ja: "`sizes.txt` には整数が1行に1つずつ入っています。1つのコマンドで、値の大きい順に表示してください。"
  answers:
    - sort «opts:-n,--numeric-sort¦-r,--reverse¦sizes.txt»
  also:
    - sort «opts:-n¦-r» ./sizes.txt
    - sort «opts:-g,-h,--general-numeric-sort,--human-numeric-sort¦-r,--reverse» sizes.txt
    - sort «any:--sort=numeric¦«-r¦--reverse»» sizes.txt
    - sort «opts:-n,-g,-h¦-r» < sizes.txt
    - sort «any:--numeric-sort¦--reverse» < sizes.txt
    - sort «any:«-nr¦-rn¦-n -r¦-r -n»¦«-k1¦-k 1¦-k1,1»» sizes.txt
    - sort «-k1nr¦-k1rn¦-k1,1nr¦-k1,1rn¦-nrk1¦-rnk1» sizes.txt
  explanationEn: "`-n` (numeric) compares values instead of text, and `-r` (reverse) puts the largest first. Without `-n`, `9` would rank higher than `100`."
  explanationJa: "`-n`（numeric）は文字列ではなく数値として比較し、`-r`（reverse）は降順にします。`-n` がないと、`9` が `100` より大きいものとして扱われます。"
  run:
    setup: printf '%s\n' 25 100 9 > sizes.txt
    assert: expect_output $'100\n25\n9'

- id: 103.2-count-lines
  area: transforming text with filters
  command: wc
  en: With the filter made for counting, print the number of lines in `access.log` and no other count.
  ja: 集計専用のフィルターで、`access.log` の行数を表示してください。行数以外の数は表示しません。
  answers:
    - wc «opts:-l,--lines¦access.log»
  also:
    - wc «-l¦--lines» «./¦< »access.log
    - cat access.log | wc «-l¦--lines»
    - < access.log wc -l
  explanationEn: "`wc` (word count) with `-l` (lines) counts newlines. `-w` counts words and `-c` bytes."
  explanationJa: "`wc`（word count）に `-l`（lines）を付けると改行の数を数えます。`-w` は単語数、`-c` はバイト数です。"
  run:
    setup: printf 'GET /a\nGET /b\nGET /c\n' > access.log
    assert: expect_match '^3( (\./)?access.log)?$'

- id: 103.2-count-repeated-lines
  area: transforming text with filters
  command: uniq
  en: "`ips.txt` is already sorted. Print each distinct line once, preceded by the number of times that it occurs."
  ja: "`ips.txt` はソート済みです。同じ内容の行を1行にまとめ、先頭に出現回数を付けて表示してください。"
  answers:
    - uniq «opts:-c,--count¦ips.txt»
  also:
    - «cat¦sort» ips.txt | uniq «-c¦--count»
    - cat ips.txt | sort | uniq -c
    - uniq «-c¦--count» «./¦< »ips.txt
  explanationEn: "`uniq` merges adjacent equal lines, and `-c` (count) puts the size of each group in front. Unsorted input needs `sort` first."
  explanationJa: "`uniq` は隣り合う同じ行をまとめ、`-c`（count）はその行数を先頭に付けます。未ソートの入力には、先に `sort` が必要です。"
  run:
    setup: printf '192.0.2.%s\n' 1 1 1 2 > ips.txt
    assert: expect_output $'      3 192.0.2.1\n      1 192.0.2.2'

- id: 103.2-translate-to-upper-case
  area: transforming text with filters
  command: tr
  en: With the character-translating filter, convert the lower-case letters on standard input to upper case. Give the filter command only.
  ja: 文字変換用のフィルターで、標準入力の英小文字を大文字に変換してください。フィルターのコマンドだけを答えます。
  answers:
    - tr «a-z A-Z¦'a-z' 'A-Z'¦"a-z" "A-Z"»
    - tr «'[:lower:]' '[:upper:]'¦"[:lower:]" "[:upper:]"¦[:lower:] [:upper:]»
  also:
    - tr «'[a-z]' '[A-Z]'¦"[a-z]" "[A-Z]"¦[a-z] [A-Z]»
  explanationEn: "`tr` (translate) replaces each character of the first set with the one at the same position in the second. Quote sets with brackets so that the shell does not expand them as globs."
  explanationJa: "`tr`（translate）は、1つ目の文字セットの各文字を、2つ目の同じ位置の文字に置き換えます。角かっこを含む場合は、ワイルドカードとして展開されないようクォートします。"
  run:
    setup: exec <<<'Lazy fox 7'
    assert: expect_output 'LAZY FOX 7'

- id: 103.2-split-by-lines
  area: transforming text with filters
  command: split
  en: Divide `big.log` into files of `500` lines each, with the default output names.
  ja: "`big.log` を `500` 行ずつのファイルに分割してください。出力ファイル名はデフォルトのままにします。"
  answers:
    - split «opts:-l,--lines=500¦big.log»
  also:
    - split -500 «¦./»big.log
    - split «opts:-l,--lines=500» «./¦< »big.log
    - cat big.log | split «opts:-l,--lines=500»«¦ -»
    - split «any:-l 500¦--verbose» big.log
  explanationEn: "`-l` (lines) sets how many lines go into each piece. The pieces are named `xaa`, `xab` and so on, and `cat x??` joins them again."
  explanationJa: "`-l`（lines）で1ファイルあたりの行数を指定します。分割後の名前は `xaa`、`xab` のようになり、`cat x??` で元どおりに連結できます。"
  run:
    setup: seq 1200 > big.log
    assert: expect_equal "$(<xab)" "$(seq 501 1000)"

- id: 103.2-verify-checksum-list
  area: transforming text with filters
  command: sha512sum
  en: With the coreutils tool, verify the files listed in `SHA512SUMS` against the SHA-512 hashes recorded there.
  ja: coreutilsのツールで、`SHA512SUMS` に記載されたファイルを、そこに記録されたSHA-512のハッシュ値と照合してください。
  answers:
    - sha512sum «opts:-c,--check¦SHA512SUMS»
  also:
    - sha512sum «-c¦--check» «./¦< »SHA512SUMS
    - sha512sum «any:«-c¦--check»¦«--strict¦--ignore-missing¦-w»» SHA512SUMS
    - cat SHA512SUMS | sha512sum «-c¦--check»«¦ -»
    - cksum «any:«-a sha512¦--algorithm=sha512»¦«-c¦--check»» SHA512SUMS
  explanationEn: "`-c` (check) reads a list of hashes and file names, recomputes each hash and reports `OK` or `FAILED`. Without it, `sha512sum` would hash the list itself."
  explanationJa: "`-c`（check）はハッシュ値とファイル名の一覧を読み、各ハッシュ値を再計算して `OK` か `FAILED` を表示します。付けないと、一覧ファイル自体のハッシュ値が計算されます。"
  run:
    setup: |
      echo data > disk.iso
      sha512sum disk.iso > SHA512SUMS
    assert: "expect_output 'disk.iso: OK'"

- id: 103.2-octal-dump-program
  area: transforming text with filters
  en: Which coreutils program shows the contents of a binary file as octal numbers by default? Give its name only.
  ja: バイナリファイルの内容をデフォルトで8進数として表示する、coreutilsのプログラムは何ですか。名前だけを答えてください。
  answers:
    - od
  explanationEn: "`od` stands for octal dump. `-c` shows characters and escapes instead, and `-t x1` shows hexadecimal bytes."
  explanationJa: "`od` はoctal dumpの略です。`-c` では文字とエスケープ表記、`-t x1` では1バイトごとの16進数で表示します。"
