- id: 103.7-search-ignoring-case
  area: searching files by pattern
  command: grep
  en: With `grep`, print the lines of `app.log` that contain `error` in any mix of upper and lower case.
  ja: "`grep` で、`app.log` から `error` を含む行を、大文字と小文字を区別せずに表示してください。"
  answers:
    - grep «opts:-i,--ignore-case¦«quote?:error»¦app.log»
  also:
    - grep «opts:-i,--ignore-case» «quote?:ERROR¦Error» app.log
    - grep «quote?:error» -i app.log
    - grep -i «quote?:error» «./¦< »app.log
    - «egrep -i¦fgrep -i¦grep «opts:-i¦-E,-F»¦grep -i -e¦grep -ie¦grep -i --» «quote?:error» app.log
    - grep «quote:[Ee][Rr][Rr][Oo][Rr]¦[eE][rR][rR][oO][rR]» app.log
    - cat app.log | grep «-i¦--ignore-case» «quote?:error»
  explanationEn: "`grep` takes the pattern first and then the files. `-i` (ignore case) makes `error` match `Error` and `ERROR` too."
  explanationJa: "`grep` には、パターン、ファイルの順に指定します。`-i`（ignore case）を付けると、`Error` や `ERROR` にも一致します。"
  run:
    setup: printf '%s\n' error ok ERROR > app.log
    assert: expect_output $'error\nERROR'

- id: 103.7-exclude-comment-lines
  area: writing simple patterns
  command: grep
  en: With `grep`, print every line of `app.conf` except those whose first character is `#`. Keep the empty lines.
  ja: "`grep` で、`app.conf` から先頭の文字が `#` である行を除いて表示してください。空行は残します。"
  answers:
    - grep «opts:-v,--invert-match¦««quote:^#»¦^#»¦app.conf»
  also:
    - «egrep -v¦grep «opts:-v¦-E»¦grep -v -e¦grep -ve¦grep -v --» «quote?:^#» app.conf
    - grep «quote?:^#» -v app.conf
    - grep -v «quote?:^#» «./¦< »app.conf
    - grep -v «^\#¦^«quote:#»¦«quote:^[#]¦^#.*¦^#.*$»» app.conf
    - «grep -E¦egrep» «quote:^([^#]|$)¦^[^#]|^$¦^$|^[^#]¦^($|[^#])» app.conf
    - cat app.conf | grep -v «quote?:^#»
  explanationEn: "`^` anchors the pattern to the start of the line, and `-v` (invert match) selects the lines that do not match."
  explanationJa: "`^` はパターンの位置を行頭に限定し、`-v`（invert match）は一致しない行を選びます。"
  run:
    setup: printf '#comment\nmode=1\n\nport=80#http\n' > app.conf
    assert: expect_output $'mode=1\n\nport=80#http'

- id: 103.7-match-line-end
  area: metacharacters, classes, repetition, anchoring
  command: grep
  en: With `grep`, print the lines of `/etc/passwd` that end with `bash`.
  ja: "`grep` で、`/etc/passwd` から `bash` で終わる行を表示してください。"
  answers:
    - grep ««quote:bash$»¦bash$¦bash\$» /etc/passwd
  also:
    - «egrep¦grep -E¦grep -e¦grep -P¦grep --» «quote?:bash$» /etc/passwd
    - grep «¦-E »«quote:.*bash$¦^.*bash$» /etc/passwd
    - grep -x «quote:.*bash» /etc/passwd
    - grep «quote:bash»$ /etc/passwd
    - grep «quote?:bash$» < /etc/passwd
    - cat /etc/passwd | grep «¦-E »«quote?:bash$»
  explanationEn: At the end of a pattern, `$` matches the end of the line. Without it, `bash` would match anywhere in a line.
  explanationJa: パターンの末尾の `$` は行末に一致します。付けないと、`bash` が行のどこにあっても一致します。
  run:
    setup: printf '%s\n' 'root:x:0:0::/root:/bin/bash' 'bashir:x:1000:1000::/home/bashir:/bin/sh' > /etc/passwd
    assert: expect_output 'root:x:0:0::/root:/bin/bash'

- id: 103.7-list-matching-files
  area: searching files by pattern
  command: grep
  en: With `grep` alone, search all files under the directory `src` for `TODO` and print only the names of the files that contain it.
  ja: "`grep` だけを使い、ディレクトリ `src` 以下のすべてのファイルから `TODO` を検索して、それを含むファイルの名前だけを表示してください。"
  answers:
    - grep «opts:-r,-R¦-l» «quote?:TODO» src«¦/»
  also:
    - grep «opts:-r,-R¦-l» «quote?:TODO» ./src
    - grep «-rl¦-lr¦-Rl» «quote?:TODO» ./src/
    - grep «any:--recursive¦--files-with-matches» «quote?:TODO» src«¦/»
    - grep ««any:-r¦--files-with-matches»¦«any:--recursive¦-l»» TODO src«¦/»
    - grep «-rlF¦-Frl¦-rFl¦-rle¦-rl -e¦-rl --» «quote?:TODO» src«¦/»
    - grep TODO «any:src«¦/»¦«-rl¦-lr»»
    - grep -r «quote?:TODO» «any:src«¦/»¦-l»
    - grep -l TODO «any:src«¦/»¦-r»
    - grep -rl src«¦/» -e «quote?:TODO»
  explanationEn: "`-r` (recursive) searches a whole directory tree. `-l` (list files with matches) prints each file's name once, and `-L` lists the files without a match."
  explanationJa: "`-r`（recursive）はディレクトリツリー全体を検索します。`-l`（list）は一致したファイルの名前を1回ずつ表示し、`-L` は一致しなかったファイルを表示します。"
  run:
    setup: mkdir -p src/lib; echo TODO > src/lib/list.c; echo done > src/main.c
    assert: expect_equal "$(sed 's|^\./||' "$OUT")" src/lib/list.c

- id: 103.7-show-line-numbers
  area: searching files by pattern
  command: grep
  en: With `grep` alone, print the lines of `web.conf` that contain `Listen`, each preceded by its line number.
  ja: "`grep` だけを使い、`web.conf` から `Listen` を含む行を、行番号を付けて表示してください。"
  answers:
    - grep «opts:-n,--line-number¦«quote?:Listen»¦web.conf»
  also:
    - «egrep -n¦fgrep -n¦grep «opts:-n¦-E,-F»¦grep -n -e¦grep -ne¦grep -n --» «quote?:Listen» web.conf
    - grep «quote?:Listen» «-n¦--line-number» web.conf
    - grep -n «quote?:Listen» «./¦< »web.conf
  explanationEn: "`-n` (line number) prefixes each match with its position in the file. You can then open that line with, for example, `vi +12 web.conf`."
  explanationJa: "`-n`（line number）は、一致した行の先頭にファイル内の行番号を付けます。その行は、`vi +12 web.conf` のようにして直接開けます。"
  run:
    setup: printf 'Timeout 60\nListen 80\n' > web.conf
    assert: expect_output '2:Listen 80'

- id: 103.7-count-empty-lines
  area: writing simple patterns
  command: grep
  en: With `grep` alone, print the number of completely empty lines in `notes.txt`.
  ja: "`grep` だけを使い、`notes.txt` にある、1文字も含まない空行の数を表示してください。"
  answers:
    - grep «opts:-c,--count¦««quote:^$»¦^$»¦notes.txt»
  also:
    - «egrep -c¦grep «opts:-c¦-E,-x»¦grep -c -e¦grep -ce» «quote?:^$» notes.txt
    - grep «quote?:^$» -c notes.txt
    - grep -c «quote?:^$» «./¦< »notes.txt
    - grep «opts:-c,--count¦-v,--invert-match» «quote?:.» notes.txt
    - grep «opts:-c,--count¦-x,--line-regexp» «''¦""» notes.txt
  explanationEn: "`^$` matches a line whose start is directly followed by its end. `-c` (count) prints the number of matching lines instead of the lines."
  explanationJa: "`^$` は、行頭の直後が行末である行に一致します。`-c`（count）は、一致した行の代わりにその行数を表示します。"
  run:
    setup: printf 'a\n\n \n\nb\n' > notes.txt
    assert: expect_output 2

- id: 103.7-search-fixed-string
  area: searching files by pattern
  command: grep
  en: Print the lines of `rules` that contain the literal text `*.*`. Turn regular expressions off instead of escaping characters.
  ja: "`rules` から、`*.*` という文字列そのものを含む行を表示してください。文字をエスケープするのではなく、正規表現を無効にします。"
  answers:
    - grep «opts:-F,--fixed-strings¦«quote:*.*»¦rules»
    - fgrep «quote:*.*» rules
  also:
    - «grep -F -e¦grep -Fe¦grep -F --¦grep --fixed-strings -e¦grep --fixed-strings --¦fgrep -e¦fgrep --» «quote:*.*» rules
    - grep «quote:*.*» -F rules
    - «grep -F¦fgrep» «quote:*.*» «./¦< »rules
    - cat rules | «grep -F¦fgrep» «quote:*.*»
  explanationEn: "`-F` (fixed strings) makes every character of the pattern literal, as the older `fgrep` does. The quotes are still needed to stop the shell's globbing."
  explanationJa: "`-F`（fixed strings）は、従来の `fgrep` と同じくパターンのすべての文字を通常の文字として扱います。シェルによる展開を防ぐため、クォートは必要です。"
  run:
    setup: printf '%s\n' '*.* /var/log/all' 'mail.* /var/log/mail' '*.err /var/log/errors' > rules; touch other.txt
    assert: expect_output '*.* /var/log/all'

- id: 103.7-match-either-word
  area: BRE versus ERE
  command: grep
  en: With `grep` and one extended regular expression, print the lines of `ports.txt` that contain `tcp` or `udp`.
  ja: "`grep` と1つの拡張正規表現で、`ports.txt` から `tcp` または `udp` を含む行を表示してください。"
  answers:
    - grep «-E¦--extended-regexp» «quote:tcp|udp¦udp|tcp¦(tcp|udp)¦(udp|tcp)¦(tc|ud)p» ports.txt
    - egrep «quote:tcp|udp¦udp|tcp¦(tcp|udp)¦(udp|tcp)¦(tc|ud)p» ports.txt
  also:
    - «grep -E¦egrep» tcp\|udp ports.txt
    - «grep -E¦egrep» «quote:(tcp)|(udp)¦(ud|tc)p» ports.txt
    - «grep -E¦egrep» «quote:tcp|udp¦(tcp|udp)» «./¦< »ports.txt
    - grep «-E -e¦-Ee¦-E --» «quote:tcp|udp¦(tcp|udp)» ports.txt
    - grep «quote:tcp|udp¦(tcp|udp)» «any:-E¦ports.txt»
    - cat ports.txt | «grep -E¦egrep» «quote:tcp|udp¦udp|tcp¦(tcp|udp)»
  explanationEn: "`-E` (extended) makes `|` mean or. The quotes keep the shell from reading the bar as a pipe."
  explanationJa: "`-E`（extended）を付けると、`|` が「または」の意味になります。シェルに縦線をパイプと解釈されないよう、クォートします。"
  run:
    setup: printf '%s\n' 22/tcp 1/ddp 53/udp > ports.txt
    assert: expect_output $'22/tcp\n53/udp'

- id: 103.7-replace-every-occurrence
  area: pattern-based replacement, deletion
  command: sed
  en: With the stream editor, print `urls.txt` with every `ftp` replaced by `https`, even when a line has several. Leave the file unchanged.
  ja: ストリームエディターで、`urls.txt` の `ftp` をすべて `https` に置換して表示してください。1行に複数ある場合もすべて置換し、ファイル自体は変更しません。
  answers:
    - sed «¦-e ¦-E »««quote:s/ftp/https/g»¦s/ftp/https/g» urls.txt
  also:
    - sed «¦-e ¦-E »«quote:s|ftp|https|g¦s#ftp#https#g¦s,ftp,https,g¦s@ftp@https@g¦s:ftp:https:g¦s%ftp%https%g» urls.txt
    - sed «-r ¦--expression=¦--expression »«quote?:s/ftp/https/g» urls.txt
    - sed «¦-e »«quote?:s/ftp/https/g» «./¦< »urls.txt
    - cat urls.txt | sed «¦-e »«quote?:s/ftp/https/g»
  explanationEn: "`s/old/new/` is the substitute command, and the flag `g` (global) applies it to every match on a line. The result goes to standard output."
  explanationJa: "`s/old/new/` は置換（substitute）コマンドで、`g`（global）フラグを付けると行内のすべての一致箇所が対象になります。結果は標準出力に書き出されます。"
  run:
    setup: echo 'ftp://example.com ftp://example.org' > urls.txt
    assert: |
      expect_output 'https://example.com https://example.org'
      expect_match ftp urls.txt

- id: 103.7-delete-lines-in-place
  area: pattern-based replacement, deletion
  command: sed
  en: With GNU `sed`, delete the lines that contain `DEBUG` from the file `app.log` itself, keeping no backup.
  ja: GNU `sed` で `app.log` を直接書き換え、`DEBUG` を含む行を削除してください。バックアップは作成しません。
  answers:
    - sed «-i¦--in-place» «¦-e »««quote:/DEBUG/d»¦/DEBUG/d» app.log
  also:
    - sed «¦-e »«quote?:/DEBUG/d» «any:«-i¦--in-place»¦app.log»
    - sed «-i¦--in-place» «¦-e »«quote:/DEBUG/ d¦/.*DEBUG.*/d¦/^.*DEBUG.*$/d¦/DEBUG/{d}» app.log
    - sed «-i¦--in-place» «¦-e »«quote?:/DEBUG/d» ./app.log
    - sed «-i¦--in-place» --expression«=¦ »«quote?:/DEBUG/d» app.log
    - sed «-Ei¦-E -i¦-i -E¦-ri¦-r -i¦-i -r¦-i''¦-i""» «¦-e »«quote:/DEBUG/d» app.log
    - sed «-ni¦-n -i¦-i -n» '/DEBUG/!p' app.log
  explanationEn: The address `/DEBUG/` selects the matching lines, and `d` (delete) drops them. `-i` (in place) writes the result back to the file.
  explanationJa: アドレス `/DEBUG/` で一致する行を選び、`d`（delete）で削除します。`-i`（in place）は結果を元のファイルに書き戻します。
  run:
    setup: printf '%s\n' '1 INFO' '2 DEBUG' '3 WARN' > app.log
    assert: |
      expect_equal "$(<app.log)" $'1 INFO\n3 WARN'
      expect_equal "$(ls)" app.log

- id: 103.7-prefix-every-line
  area: pattern-based replacement, deletion
  command: sed
  en: With one `sed` substitution, print `jobs.txt` with `#` inserted at the start of every line. Leave the file unchanged.
  ja: "`sed` の置換を1つ使い、`jobs.txt` のすべての行の先頭に `#` を挿入して表示してください。ファイル自体は変更しません。"
  answers:
    - sed «¦-e »«quote:s/^/#/«¦g»» jobs.txt
  also:
    - sed «¦-e »«quote:s/.*/#&/¦s/^.*/#&/¦s/^.*$/#&/¦s/.*/#&/g¦s/^/\#/¦s/\(.*\)/#\1/¦s/^\(.*\)/#\1/¦s/^\(.*\)$/#\1/» jobs.txt
    - sed «¦-e »«quote:«s|^|#|¦s,^,#,¦s@^@#@¦s:^:#:»«¦g»» jobs.txt
    - sed «-E¦-r» «quote:s/^/#/¦s/.*/#&/¦s/(.*)/#\1/¦s/^(.*)/#\1/¦s/^(.*)$/#\1/» jobs.txt
    - sed «¦-e »«s/^/#/«¦g»¦s/^/\#/¦'1,$s/^/#/'» jobs.txt
    - sed --expression«=¦ »«quote:s/^/#/» jobs.txt
    - sed «¦-e »«quote:s/^/#/«¦g»» «./¦< »jobs.txt
    - cat jobs.txt | sed «¦-e »«quote:s/^/#/«¦g»»
  explanationEn: "`^` matches the empty position at the start of a line, so substituting it inserts text without removing any. `s/$/text/` appends in the same way."
  explanationJa: "`^` は行頭という位置に一致するため、置換すると何も削除せずに文字列を挿入できます。同様に、`s/$/text/` で行末に追加できます。"
  run:
    setup: printf 'backup\n\nreport\n' > jobs.txt
    assert: expect_output $'#backup\n#\n#report'

- id: 103.7-one-or-more-operator
  area: BRE versus ERE
  en: In an extended regular expression, which single character means one or more of the preceding item?
  ja: 拡張正規表現で、直前の要素の1回以上の繰り返しを表す1文字は何ですか。
  answers:
    - "+"
  explanationEn: '`a+` is the same as `aa*` or `a{1,}`. In a basic expression, the GNU tools spell it `\+`.'
  explanationJa: '`a+` は、`aa*` や `a{1,}` と同じ意味です。GNUのツールの基本正規表現では `\+` と書きます。'

- id: 103.7-whitespace-class
  area: metacharacters, classes, repetition, anchoring
  en: Which POSIX character class matches any white-space character, including tabs and carriage returns? Write it with its brackets.
  ja: タブやCRも含め、あらゆる空白文字に一致するPOSIX文字クラスは何ですか。角かっこも付けて答えてください。
  answers:
    - "«[[:space:]]¦[:space:]»"
  explanationEn: The class is `[:space:]`, and in a pattern it goes inside a bracket expression, giving `[[:space:]]`. The narrower `[:blank:]` covers only spaces and tabs.
  explanationJa: 文字クラスは `[:space:]` で、パターンでは角かっこの中に入れて `[[:space:]]` と書きます。`[:blank:]` はスペースとタブだけが対象です。
