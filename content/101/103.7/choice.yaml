- id: 103.7-dot-one-character
  area: writing simple patterns
  en: Which of these lines does `grep 'b.t'` print?
  ja: "`grep 'b.t'` で表示される行はどれですか。"
  options:
    - en: "`robot`"
      key: true
      noteEn: It contains `bot`, and a match may start anywhere.
      noteJa: "`bot` を含みます。一致する位置は行のどこでもかまいません。"
    - en: "`b-tree`"
      key: true
      noteEn: The dot matches a hyphen as readily as a letter.
      noteJa: ドットは英字だけでなくハイフンにも一致します。
    - en: "`boot`"
      noteEn: There are two characters between `b` and `t`.
      noteJa: "`b` と `t` の間に2文字あります。"
    - en: "`debt`"
      noteEn: There is no character between `b` and `t`.
      noteJa: "`b` と `t` の間に文字がありません。"
  explanationEn: In a regular expression, a dot stands for exactly one character of any kind. `grep` prints a line when the pattern matches any part of it.
  explanationJa: 正規表現のドットは、任意のちょうど1文字を表します。`grep` は、行の一部でもパターンに一致すればその行を表示します。
  run:
    script: printf '%s\n' robot b-tree boot debt | grep 'b.t'
    assert: expect_output $'robot\nb-tree'

- id: 103.7-star-is-not-a-glob
  area: metacharacters, classes, repetition, anchoring
  en: How many lines does this `grep` count?
  ja: 次の `grep` が数える行数はいくつですか。
  listing: |
    printf '%s\n' ac abc abbc axc | grep -c 'ab*c'
  options:
    - en: "`3`"
      key: true
      noteEn: "`ac`, `abc` and `abbc` match."
      noteJa: "`ac`、`abc`、`abbc` が一致します。"
    - en: "`2`"
      noteEn: This overlooks `ac`, where `b` occurs zero times.
      noteJa: "`b` が0回である `ac` を見落としています。"
    - en: "`4`"
      noteEn: Matching `axc` too would take `a.*c`.
      noteJa: "`axc` にも一致させるには `a.*c` が必要です。"
    - en: "`0`"
      noteEn: That is the count with `-F`, where the asterisk is literal.
      noteJa: アスタリスクを通常の文字として扱う `-F` の場合です。
  explanationEn: In a regular expression, `*` repeats the preceding item zero or more times. The equivalent of the shell's `*`, any string, is `.*`.
  explanationJa: 正規表現の `*` は、直前の要素の0回以上の繰り返しです。任意の文字列を表すシェルの `*` に相当するのは `.*` です。
  run: {}

- id: 103.7-literal-suffix-pattern
  area: writing simple patterns
  en: A file lists one path per line. Which regular expression matches exactly the lines that end in `.sh`?
  ja: ファイルにパスが1行に1つずつ書かれています。`.sh` で終わる行だけに一致する正規表現はどれですか。
  options:
    - en: '`\.sh$`'
      key: true
      noteEn: A literal dot and `sh` at the end of the line.
      noteJa: 行末にある、文字としてのドットと `sh` です。
    - en: "`.*.sh$`"
      noteEn: The dot is not escaped, so `/bin/bash` matches too.
      noteJa: ドットをエスケープしていないため、`/bin/bash` にも一致します。
    - en: '`.*\.sh`'
      noteEn: With no anchor, `run.sh.bak` matches too.
      noteJa: 行末の指定がないため、`run.sh.bak` にも一致します。
    - en: "`[.sh]$`"
      noteEn: Matches any line whose last character is a dot, `s` or `h`.
      noteJa: 最後の1文字がドット、`s`、`h` のいずれかである行に一致します。
  explanationEn: A backslash makes a metacharacter literal, and `$` ties the match to the end of the line. A leading `.*` is unnecessary, because a match may start anywhere.
  explanationJa: バックスラッシュはメタ文字を通常の文字にし、`$` は一致する位置を行末に限定します。一致は行のどこから始まってもよいため、先頭の `.*` は不要です。
  run:
    script: printf '%s\n' run.sh /bin/bash run.sh.bak | grep "$KEY"
    assert: expect_output run.sh

- id: 103.7-two-caret-meanings
  area: metacharacters, classes, repetition, anchoring
  en: Which lines does `grep '^[^#]' app.conf` print?
  ja: "`grep '^[^#]' app.conf` で表示されるのは、どのような行ですか。"
  options:
    - en: Non-empty lines that do not start with `#`
      ja: "`#` で始まらない行（空行は除く）"
      key: true
      noteEn: There must be a first character, and it must not be a hash.
      noteJa: 先頭に1文字あり、それが `#` 以外である必要があります。
    - en: Lines that do not start with `#`, even empty ones
      ja: "`#` で始まらない行（空行も含む）"
      noteEn: That is the result of `grep -v '^#'`.
      noteJa: "`grep -v '^#'` の結果です。"
    - en: Lines that have no `#` anywhere
      ja: "`#` をどこにも含まない行"
      noteEn: That is the pattern `^[^#]*$`.
      noteJa: パターン `^[^#]*$` の結果です。
    - en: Lines that start with `^` or `#`
      ja: "`^` または `#` で始まる行"
      noteEn: The caret is literal only when it is not first, as in `^[#^]`.
      noteJa: キャレットが通常の文字になるのは、`^[#^]` のように先頭以外に置いた場合です。
  explanationEn: Outside brackets, `^` anchors the match to the start of the line. As the first character inside brackets, it negates the set. A negated set still needs one character to match.
  explanationJa: 角かっこの外の `^` は行頭を表し、角かっこ内の先頭の `^` は否定を表します。否定の場合でも、一致するには1文字が必要です。
  run:
    setup: printf '#comment\n\nport=80#http\n' > app.conf
    script: grep '^[^#]' app.conf
    assert: expect_output 'port=80#http'

- id: 103.7-digit-classes
  area: metacharacters, classes, repetition, anchoring
  en: Which patterns, given to GNU `grep` with no options, match any single decimal digit?
  ja: オプションなしのGNU `grep` で、任意の数字1文字に一致するパターンはどれですか。
  options:
    - en: "`[0-9]`"
      key: true
      noteEn: A range inside a bracket expression.
      noteJa: 角かっこ内での範囲指定です。
    - en: "`[[:digit:]]`"
      key: true
      noteEn: A POSIX character class inside a bracket expression.
      noteJa: 角かっこの中に置いたPOSIX文字クラスです。
    - en: "`[:digit:]`"
      noteEn: The outer brackets are missing, and GNU `grep` reports an error.
      noteJa: 外側の角かっこがないため、GNU `grep` ではエラーになります。
    - en: '`\d`'
      noteEn: Perl syntax, which works only with `grep -P`.
      noteJa: Perlの記法で、`grep -P` でのみ使えます。
  explanationEn: Classes such as `[:digit:]`, `[:alpha:]` and `[:space:]` are valid only inside a bracket expression, hence the doubled brackets. Neither basic nor extended expressions know `\d`.
  explanationJa: '`[:digit:]`、`[:alpha:]`、`[:space:]` などの文字クラスは角かっこの中でのみ有効なので、かっこが二重になります。`\d` は基本正規表現でも拡張正規表現でも使えません。'

- id: 103.7-interval-bounds
  area: metacharacters, classes, repetition, anchoring
  en: Which line passes this filter?
  ja: 次のフィルターを通過する行はどれですか。
  listing: |
    printf '%s\n' A1 B204 AB12 C12345 |
      grep -E '^[A-Z][0-9]{2,4}$'
  options:
    - en: "`B204`"
      key: true
      noteEn: One letter and three digits.
      noteJa: 英字1文字と数字3桁です。
    - en: "`A1`"
      noteEn: One digit is fewer than the minimum.
      noteJa: 数字が1桁で、下限に足りません。
    - en: "`AB12`"
      noteEn: The interval repeats only the digit, not the letter.
      noteJa: 繰り返しの対象は数字だけで、英字は含まれません。
    - en: "`C12345`"
      noteEn: Five digits would pass only without the `$`.
      noteJa: 5桁でも一致するのは、`$` がない場合です。
  explanationEn: "`{m,n}` repeats the preceding item at least m and at most n times. `{n}` means exactly n, and `{m,}` sets no maximum. The two anchors make the pattern cover the whole line."
  explanationJa: "`{m,n}` は、直前の要素のm回以上n回以下の繰り返しです。`{n}` はちょうどn回、`{m,}` はm回以上を表します。行頭と行末を指定しているため、行全体が一致する必要があります。"
  run: {}

- id: 103.7-optional-character
  area: metacharacters, classes, repetition, anchoring
  en: Which extended regular expression matches both `http:` and `https:`, but not `httpss:`?
  ja: "`http:` と `https:` の両方に一致し、`httpss:` には一致しない拡張正規表現はどれですか。"
  options:
    - en: "`http(s)?:`"
      key: true
      noteEn: The `s` may occur once or not at all.
      noteJa: "`s` が0回または1回であることを表します。"
    - en: "`https*:`"
      noteEn: Allows any number of `s`, so `httpss:` matches.
      noteJa: "`s` が何回でもよいため、`httpss:` にも一致します。"
    - en: "`http[s]+:`"
      noteEn: Needs at least one `s`, so `http:` fails.
      noteJa: "`s` が1回以上必要なので、`http:` に一致しません。"
    - en: "`http[s?]:`"
      noteEn: Needs one character, either `s` or a question mark.
      noteJa: "`s` か疑問符のどちらか1文字が必要です。"
  explanationEn: "`?` means zero or one of the preceding item, `+` one or more, and `*` zero or more. Inside brackets all three are ordinary characters."
  explanationJa: "`?` は直前の要素の0回または1回、`+` は1回以上、`*` は0回以上を表します。角かっこの中では、いずれも通常の文字です。"
  run:
    script: printf '%s:\n' http https httpss | grep -E "$KEY"
    assert: expect_output $'http:\nhttps:'

- id: 103.7-whole-word-match
  area: metacharacters, classes, repetition, anchoring
  en: The file `conf` has these three lines. Which GNU `grep` commands print only `port 22`?
  ja: ファイル `conf` の内容は次の3行です。`port 22` の行だけを表示するGNU `grep` のコマンドはどれですか。
  listing: |
    port 22
    portal on
    export yes
  options:
    - en: "`grep -w port conf`"
      key: true
      noteEn: "`-w` accepts only matches that form a whole word."
      noteJa: "`-w` は単語全体としての一致だけを認めます。"
    - en: |-
        `grep '\<port\>' conf`
      key: true
      noteEn: The pattern is anchored to the start and end of a word.
      noteJa: パターンの位置を単語の先頭と末尾に限定しています。
    - en: "`grep -x port conf`"
      noteEn: "`-x` needs the whole line to match, so nothing is printed."
      noteJa: "`-x` は行全体の一致を求めるため、何も表示されません。"
    - en: "`grep '^port' conf`"
      noteEn: Also prints `portal on`.
      noteJa: "`portal on` も表示されます。"
  explanationEn: '`\<` and `\>` match at the edges of a word, as `^` and `$` do at the edges of a line. A word consists of letters, digits and underscores.'
  explanationJa: '`^` と `$` が行の両端に一致するのと同様に、`\<` と `\>` は単語の両端に一致します。単語とは、英字、数字、アンダースコアの並びです。'
  run:
    setup: cp "$LISTING" conf
    script: grep -w port conf; grep '\<port\>' conf
    assert: expect_output $'port 22\nport 22'

- id: 103.7-plus-in-basic-syntax
  area: BRE versus ERE
  en: What does `grep`, used without options, print here?
  ja: オプションなしの `grep` は、次の例で何を出力しますか。
  listing: |
    printf '%s\n' ab aab a+b | grep 'a+b'
  options:
    - en: "`a+b`"
      key: true
      noteEn: In a basic expression the plus sign is an ordinary character.
      noteJa: 基本正規表現では、プラス記号は通常の文字です。
    - en: "`ab` and `aab`"
      ja: "`ab` と `aab`"
      noteEn: That is the output of `grep -E`.
      noteJa: "`grep -E` の場合の出力です。"
    - en: All three lines
      ja: 3行すべて
      noteEn: The plus sign cannot be literal and an operator at once.
      noteJa: プラス記号が通常の文字と演算子を兼ねることはありません。
    - en: A syntax error
      ja: 構文エラー
      noteEn: The pattern is valid in both syntaxes.
      noteJa: このパターンは、どちらの正規表現としても有効です。
  explanationEn: Plain `grep` and `sed` use basic regular expressions, where `+`, `?`, `|`, braces and parentheses are literal. They become operators with `-E` or, in the GNU tools, after a backslash.
  explanationJa: オプションなしの `grep` と `sed` は基本正規表現を使い、`+`、`?`、`|`、波かっこ、丸かっこは通常の文字です。`-E` を付けるか、GNUのツールでは直前にバックスラッシュを置くと演算子になります。
  run: {}

- id: 103.7-alternation-commands
  area: BRE versus ERE
  en: Which commands print the lines of `log` that contain either `warn` or `fail`?
  ja: "`log` から、`warn` か `fail` のどちらかを含む行を表示するコマンドはどれですか。"
  options:
    - en: "`egrep 'warn|fail' log`"
      key: true
      noteEn: In an extended expression, the bar means or.
      noteJa: 拡張正規表現では、縦線は「または」を表します。
    - en: "`grep -e warn -e fail log`"
      key: true
      noteEn: A line is printed if any `-e` pattern matches.
      noteJa: "`-e` で指定したパターンのどれかに一致すれば表示されます。"
    - en: "`grep 'warn|fail' log`"
      noteEn: In a basic expression, the bar is literal.
      noteJa: 基本正規表現では、縦線は通常の文字です。
    - en: "`grep warn log | grep fail`"
      noteEn: Prints only lines that contain both words.
      noteJa: 両方の単語を含む行だけを表示します。
  explanationEn: Alternation with a bare `|` needs extended syntax, while repeating `-e` works with any syntax. `egrep` is the old name for `grep -E`, and recent GNU releases call it obsolescent.
  explanationJa: "`|` をそのまま「または」として使うには拡張正規表現が必要ですが、`-e` を並べる方法はどの構文でも使えます。`egrep` は `grep -E` の古い名前で、最近のGNU grepでは非推奨とされています。"

- id: 103.7-basic-syntax-equivalent
  area: BRE versus ERE
  en: Which basic regular expression means the same as the extended expression `(ab){2}`?
  ja: 拡張正規表現 `(ab){2}` と同じ意味の基本正規表現はどれですか。
  options:
    - en: '`\(ab\)\{2\}`'
      key: true
      noteEn: Both the group and the interval get backslashes.
      noteJa: グループと繰り返しの両方にバックスラッシュを付けています。
    - en: '`(ab)\{2\}`'
      noteEn: The parentheses are literal, so it matches `(ab))`.
      noteJa: 丸かっこが通常の文字になるため、`(ab))` に一致します。
    - en: '`\(ab\){2}`'
      noteEn: The braces are literal, so it matches `ab{2}`.
      noteJa: 波かっこが通常の文字になるため、`ab{2}` に一致します。
    - en: '`[ab]\{2\}`'
      noteEn: Matches any two letters from the set, such as `ba`.
      noteJa: "`ba` など、集合内の任意の2文字に一致します。"
  explanationEn: Basic expressions can group and count too, but the backslash works the other way round. It makes parentheses and braces special in basic syntax and literal in extended syntax.
  explanationJa: 基本正規表現でもグループ化や回数の指定はできますが、バックスラッシュの働きが逆です。丸かっこや波かっこに付けると、基本正規表現では特殊文字に、拡張正規表現では通常の文字になります。
  run:
    script: printf '%s\n' abab ba '(ab))' 'ab{2}' | grep "$KEY"
    assert: expect_output abab

- id: 103.7-alternation-precedence
  area: BRE versus ERE
  en: Which of these lines match the extended expression `^cat|dog$`?
  ja: 拡張正規表現 `^cat|dog$` に一致する行はどれですか。
  options:
    - en: "`catalog`"
      key: true
      noteEn: It starts with `cat`.
      noteJa: "`cat` で始まっています。"
    - en: "`watchdog`"
      key: true
      noteEn: It ends with `dog`.
      noteJa: "`dog` で終わっています。"
    - en: "`tomcat`"
      noteEn: Its `cat` is not at the start of the line.
      noteJa: "`cat` が行頭にありません。"
    - en: "`dogma`"
      noteEn: Its `dog` is not at the end of the line.
      noteJa: "`dog` が行末にありません。"
  explanationEn: Alternation has the lowest precedence, so the alternatives are `^cat` and `dog$`. To apply both anchors to both words, group them as `^(cat|dog)$`.
  explanationJa: "`|` は優先順位が最も低いため、この式は `^cat` または `dog$` という意味になります。行頭と行末の指定を両方の単語に適用するには、`^(cat|dog)$` とグループ化します。"
  run:
    script: printf '%s\n' catalog watchdog tomcat dogma | grep -E '^cat|dog$'
    assert: expect_output $'catalog\nwatchdog'

- id: 103.7-fixed-string-search
  area: searching files by pattern
  en: Which command finds the lines of `main.c` that contain the exact text `buf[0]`?
  ja: "`main.c` から、`buf[0]` という文字列そのものを含む行を検索するコマンドはどれですか。"
  options:
    - en: "`fgrep 'buf[0]' main.c`"
      key: true
      noteEn: Treats the pattern as a fixed string.
      noteJa: パターンを固定文字列として扱います。
    - en: "`grep -e 'buf[0]' main.c`"
      noteEn: The brackets form a set, so it finds `buf0`.
      noteJa: 角かっこが文字の集合になるため、`buf0` を検索します。
    - en: "`grep -f 'buf[0]' main.c`"
      noteEn: Lower-case `-f` reads patterns from a file of that name.
      noteJa: 小文字の `-f` は、その名前のファイルからパターンを読み込みます。
    - en: "`grep -x 'buf[0]' main.c`"
      noteEn: Finds lines that consist only of `buf0`.
      noteJa: 行全体が `buf0` である行を検索します。
  explanationEn: Quotes protect a pattern from the shell, but `grep` still interprets its metacharacters. `fgrep`, now written `grep -F`, turns regular expressions off.
  explanationJa: クォートはパターンをシェルから保護しますが、`grep` はメタ文字を解釈します。`fgrep`（現在の書き方は `grep -F`）は、正規表現を使わずに検索します。
  run:
    setup: printf '%s\n' 'buf[0] = 1;' buf0 > main.c
    script: eval "$KEY"
    assert: expect_output 'buf[0] = 1;'

- id: 103.7-count-lines-not-matches
  area: searching files by pattern
  en: The file `log` has these four lines. What does `grep -c error log` print?
  ja: ファイル `log` の内容は次の4行です。`grep -c error log` は何を出力しますか。
  listing: |
    error: read error on sda
    ERROR: disk full
    3 errors found
    done
  options:
    - en: "`2`"
      key: true
      noteEn: The first and third lines match.
      noteJa: 1行目と3行目が一致します。
    - en: "`3`"
      noteEn: This counts each occurrence, or the lines found with `-i`.
      noteJa: 出現回数、または `-i` を付けた場合の行数です。
    - en: "`1`"
      noteEn: That is the count with `-w`, which excludes `errors`.
      noteJa: "`errors` を除外する `-w` を付けた場合の行数です。"
    - en: "`4`"
      noteEn: This counts each occurrence regardless of case.
      noteJa: 大文字と小文字を区別しない場合の出現回数です。
  explanationEn: "`-c` counts matching lines, so a line with two matches counts once. Matching is case-sensitive and includes parts of words unless you add `-i` or `-w`."
  explanationJa: "`-c` が数えるのは一致した行数なので、2か所で一致する行も1と数えます。`-i` や `-w` を付けない限り、大文字と小文字は区別され、単語の一部にも一致します。"
  run:
    script: grep -c error "$LISTING"

- id: 103.7-print-matched-part
  area: searching files by pattern
  en: The file `log` holds this line. Which command prints just `port 52114`?
  ja: ファイル `log` に次の行があります。`port 52114` の部分だけを表示するコマンドはどれですか。
  listing: |
    Accepted publickey for mika from 192.0.2.7 port 52114 ssh2
  options:
    - en: "`grep -o 'port [0-9]*' log`"
      key: true
      noteEn: "`-o` prints only the matching part."
      noteJa: "`-o` は一致した部分だけを表示します。"
    - en: "`grep -w 'port [0-9]*' log`"
      noteEn: Requires word boundaries but prints the whole line.
      noteJa: 単語単位で照合しますが、表示されるのは行全体です。
    - en: "`grep -E '(port [0-9]+)' log`"
      noteEn: Parentheses group, but they do not change what is printed.
      noteJa: 丸かっこはグループ化するだけで、表示内容は変わりません。
    - en: "`grep -o 'port [0-9].*' log`"
      noteEn: "`.*` runs to the end of the line, so `ssh2` is included."
      noteJa: "`.*` が行末まで一致するため、`ssh2` も含まれます。"
  explanationEn: "`grep` normally prints whole lines. With `-o` (only matching) it prints each match on a line of its own, so the pattern must cover exactly the text that you want."
  explanationJa: "`grep` は通常、行全体を表示します。`-o`（only matching）では一致した部分を1つずつ別の行に表示するため、必要な範囲だけに一致するパターンを書きます。"
  run:
    setup: cp "$LISTING" log
    script: eval "$KEY"
    assert: expect_output 'port 52114'

- id: 103.7-context-lines
  area: searching files by pattern
  en: Which command produced this output from the middle of a long log?
  ja: 長いログの途中から、次の出力が得られるコマンドはどれですか。
  listing: |
    41:panic: out of memory
    42-worker stopped
    43-restarting
  options:
    - en: "`grep -n -A 2 panic log`"
      key: true
      noteEn: Line numbers, and two lines after the match.
      noteJa: 行番号を付け、一致した行の後ろの2行も表示します。
    - en: "`grep -n -B 2 panic log`"
      noteEn: Would show lines 39 to 41.
      noteJa: 39〜41行目が表示されます。
    - en: "`grep -n -C 2 panic log`"
      noteEn: Would show lines 39 to 43.
      noteJa: 39〜43行目が表示されます。
    - en: "`grep -n -m 3 panic log`"
      noteEn: Stops after three matching lines and shows no context.
      noteJa: 3行一致した時点で終了し、前後の行は表示しません。
  explanationEn: "`-A` (after), `-B` (before) and `-C` (context on both sides) add neighboring lines. With `-n`, a colon follows the number of a matching line and a hyphen that of a context line."
  explanationJa: "`-A`（after）は後ろ、`-B`（before）は前、`-C`（context）は前後の行も表示します。`-n` を付けると、行番号の後ろが一致した行ではコロン、前後の行ではハイフンになります。"
  run:
    setup: |
      { seq 40; printf '%s\n' 'panic: out of memory' 'worker stopped' restarting ready; } > log
    script: eval "$KEY"
    assert: expect_output "$(<"$LISTING")"

- id: 103.7-quiet-exit-status
  area: searching files by pattern
  en: What do these two commands print in total?
  ja: 次の2つのコマンドで、全体として何が出力されますか。
  listing: |
    echo 'status ok' | grep -q '^ok'
    echo $?
  options:
    - en: "`1`"
      key: true
      noteEn: No line starts with `ok`.
      noteJa: "`ok` で始まる行がありません。"
    - en: "`0`"
      noteEn: That is the status when a line matches, as with `ok$`.
      noteJa: "`ok$` のように、一致する行がある場合の値です。"
    - en: "`2`"
      noteEn: That is the status for an error such as a missing file.
      noteJa: ファイルがないなど、エラーの場合の値です。
    - en: Nothing
      ja: 何も出力されない
      noteEn: "`-q` silences `grep` only, not the following `echo`."
      noteJa: "`-q` が抑止するのは `grep` の出力だけで、続く `echo` には影響しません。"
  explanationEn: "`grep` exits with 0 when it selects a line, 1 when it selects none and 2 on an error. `-q` (quiet) suppresses the output for scripts that need only this status."
  explanationJa: "`grep` の終了ステータスは、該当する行があれば0、なければ1、エラーなら2です。`-q`（quiet）は出力を抑止するので、終了ステータスだけが必要なスクリプトで使います。"
  run: {}

- id: 103.7-unquoted-pattern-expanded
  area: searching files by pattern
  en: "`notes` contains the line `backup done`. Why does this search print nothing?"
  ja: "`notes` には `backup done` という行があります。次の検索で何も表示されない理由はどれですか。"
  listing: |
    $ ls
    back.txt  notes
    $ grep back.* notes
  options:
    - en: The shell expanded the pattern
      ja: シェルがパターンをファイル名に展開したため
      key: true
      noteEn: The command that ran was `grep back.txt notes`.
      noteJa: 実際に実行されたのは `grep back.txt notes` です。
    - en: "`.*` needs extended syntax to work"
      ja: "`.*` には拡張正規表現が必要なため"
      noteEn: The dot and the asterisk are special in basic syntax too.
      noteJa: ドットとアスタリスクは、基本正規表現でも特殊文字です。
    - en: The dot matches only a literal dot
      ja: ドットが文字としてのドットにしか一致しないため
      noteEn: That is true in a glob, not in a regular expression.
      noteJa: それはワイルドカードの場合で、正規表現では任意の1文字です。
    - en: "`.*` cannot match across a space"
      ja: "`.*` は空白をまたいで一致できないため"
      noteEn: The dot matches a space like any other character.
      noteJa: ドットは、他の文字と同様に空白にも一致します。
  explanationEn: Many regular expression characters are also special to the shell, which sees them first. Put patterns in single quotes so that they reach `grep` unchanged.
  explanationJa: 正規表現のメタ文字の多くはシェルの特殊文字でもあり、先に解釈するのはシェルです。パターンがそのまま `grep` に渡るよう、シングルクォートで囲みます。

- id: 103.7-syntax-manual-page
  area: writing simple patterns
  en: Which command opens the Linux manual page that describes the syntax of POSIX regular expressions?
  ja: POSIX正規表現の構文を説明した、Linuxのマニュアルページを開くコマンドはどれですか。
  options:
    - en: "`man 7 regex`"
      key: true
      noteEn: Section 7 holds overviews and conventions.
      noteJa: セクション7には、概要や規約の説明があります。
    - en: "`man 3 regex`"
      noteEn: Describes C library functions such as `regcomp`.
      noteJa: "`regcomp` などのCライブラリ関数の説明です。"
    - en: "`man 7 glob`"
      noteEn: Describes the wildcard patterns for path names.
      noteJa: パス名に使うワイルドカードの説明です。
    - en: "`man 5 magic`"
      noteEn: Describes the pattern file of the `file` command.
      noteJa: "`file` コマンドが使うパターンファイルの説明です。"
  explanationEn: "`regex(7)` defines both POSIX forms. It calls extended expressions modern and basic ones obsolete, although basic syntax is still the default of `grep` and `sed`."
  explanationJa: "`regex(7)` には、POSIXの2種類の正規表現が定義されています。拡張正規表現は「新しい」、基本正規表現は「古い」形式と説明されていますが、`grep` と `sed` のデフォルトは今も基本正規表現です。"

- id: 103.7-sed-first-match-only
  area: pattern-based replacement, deletion
  en: What does this substitution print?
  ja: 次の置換は何を出力しますか。
  listing: |
    echo 'a-b-c-d' | sed 's/-/:/'
  options:
    - en: "`a:b-c-d`"
      key: true
      noteEn: Only the first match on the line is replaced.
      noteJa: 行内で最初に一致した箇所だけが置換されます。
    - en: "`a:b:c:d`"
      noteEn: This needs the `g` flag.
      noteJa: "`g` フラグを付けた場合の出力です。"
    - en: "`a-b:c-d`"
      noteEn: This is the result of the flag `2`.
      noteJa: フラグに `2` を指定した場合の出力です。
    - en: "`a-b-c-d`"
      noteEn: The output is edited even without `-i`, which only affects files.
      noteJa: "`-i` はファイルを書き換える指定で、なくても出力は置換されます。"
  explanationEn: The `s` command works on every line but replaces only the first match in each. Add `g` (global) for all matches, or a number for one particular match.
  explanationJa: "`s` コマンドはすべての行に作用しますが、置換するのは各行で最初に一致した箇所だけです。すべて置換するには `g`（global）を、特定の箇所だけなら何番目かを示す数値を付けます。"
  run: {}

- id: 103.7-sed-greedy-match
  area: pattern-based replacement, deletion
  en: What is left of the path after this command?
  ja: 次のコマンドを実行すると、パスのどの部分が残りますか。
  listing: |
    echo 'usr/share/doc/bash' | sed 's|.*/||'
  options:
    - en: "`bash`"
      key: true
      noteEn: The match extends to the last slash.
      noteJa: 最後のスラッシュまでが一致します。
    - en: "`share/doc/bash`"
      noteEn: Stopping at the first slash takes `[^/]*/`.
      noteJa: 最初のスラッシュで止めるには `[^/]*/` と書きます。
    - en: "`usr/share/doc/`"
      noteEn: This is the part that matches and is removed.
      noteJa: これは、一致して削除される部分です。
    - en: "`usrsharedocbash`"
      noteEn: This is the result of `s|/||g`.
      noteJa: "`s|/||g` の結果です。"
  explanationEn: Repetition is greedy, so `.*` takes the longest text that still lets the pattern match. The character after `s` is the delimiter, and using `|` avoids escaping slashes.
  explanationJa: 繰り返しは最長一致なので、`.*` はパターンが成り立つ範囲で最も長い文字列に一致します。`s` の直後の文字が区切り文字になり、`|` などを使えばスラッシュのエスケープが不要です。
  run: {}

- id: 103.7-sed-ampersand
  area: pattern-based replacement, deletion
  en: What is the output of this `sed` command?
  ja: 次の `sed` コマンドの出力はどれですか。
  listing: |
    echo 'port 80' | sed -E 's/[0-9]+/(&)/'
  options:
    - en: "`port (80)`"
      key: true
      noteEn: The ampersand stands for the matched digits.
      noteJa: アンパサンドが、一致した数字に置き換わります。
    - en: "`port (&)`"
      noteEn: A literal ampersand is written `\&`.
      noteJa: 文字としてのアンパサンドは `\&` と書きます。
    - en: "`port (8)(0)`"
      noteEn: This is the result of `s/[0-9]/(&)/g`.
      noteJa: "`s/[0-9]/(&)/g` の結果です。"
    - en: "`port (port 80)`"
      noteEn: The ampersand is the match, not the whole line.
      noteJa: アンパサンドが表すのは一致した部分で、行全体ではありません。
  explanationEn: In the replacement, `&` inserts whatever the pattern matched. The replacement is not a regular expression, so its parentheses are ordinary text.
  explanationJa: 置換文字列の `&` は、パターンに一致した文字列を表します。置換文字列は正規表現ではないため、丸かっこは通常の文字です。
  run: {}

- id: 103.7-sed-back-references
  area: pattern-based replacement, deletion
  en: How does this command rewrite the address?
  ja: 次のコマンドは、アドレスをどのように書き換えますか。
  listing: |
    echo 'ken@web' | sed 's/\(.*\)@\(.*\)/\2:\1/'
  options:
    - en: "`web:ken`"
      key: true
      noteEn: The second group is written first.
      noteJa: 2つ目のグループが先に出力されます。
    - en: "`ken:web`"
      noteEn: This is the replacement `\1:\2`.
      noteJa: 置換文字列が `\1:\2` の場合です。
    - en: "`(web):(ken)`"
      noteEn: The parentheses only mark groups and are not part of the text.
      noteJa: 丸かっこはグループを示すだけで、文字列には含まれません。
    - en: "`ken@web`"
      noteEn: The line would stay unchanged with `-E`, where `\(` is literal.
      noteJa: '`\(` が通常の文字になる `-E` では、一致せずこのまま出力されます。'
  explanationEn: A group remembers the text that it matched, and `\1` to `\9` recall the groups from left to right. Basic syntax writes a group as `\( \)`, and extended syntax as `( )`.
  explanationJa: グループは一致した文字列を記憶し、左から順に `\1`〜`\9` で参照できます。グループは、基本正規表現では `\( \)`、拡張正規表現では `( )` と書きます。
  run: {}

- id: 103.7-sed-like-grep
  area: pattern-based replacement, deletion
  en: Which commands print the same lines as `grep sshd log`?
  ja: "`grep sshd log` と同じ行を表示するコマンドはどれですか。"
  options:
    - en: "`sed -n '/sshd/p' log`"
      key: true
      noteEn: Suppresses the default output and prints the matching lines.
      noteJa: 自動出力を抑止し、一致した行だけを表示します。
    - en: "`sed '/sshd/!d' log`"
      key: true
      noteEn: Deletes the lines that do not match.
      noteJa: 一致しない行を削除します。
    - en: "`sed '/sshd/d' log`"
      noteEn: Deletes the matching lines, like `grep -v`.
      noteJa: "`grep -v` と同様に、一致した行を除きます。"
    - en: "`sed -n 's/sshd//p' log`"
      noteEn: Prints the matching lines with the word removed.
      noteJa: 一致した行を、その単語を取り除いたうえで表示します。
  explanationEn: A regular expression between slashes is an address that selects the lines for the command after it. A `!` after the address selects all the other lines.
  explanationJa: スラッシュで囲んだ正規表現はアドレスと呼ばれ、続くコマンドの対象行を選びます。アドレスの後ろに `!` を付けると、それ以外の行が対象になります。

- id: 103.7-sed-addressed-substitution
  area: pattern-based replacement, deletion
  en: What does this GNU `sed` command do to `app.conf`?
  ja: 次のGNU `sed` のコマンドは、`app.conf` に対して何を行いますか。
  listing: |
    sed -i.bak '/^debug/s/^/#/' app.conf
  options:
    - en: It comments out the `debug` lines and keeps a backup
      ja: "`debug` の行をコメントにし、元の内容をバックアップする"
      key: true
      noteEn: The original is saved as `app.conf.bak`.
      noteJa: 元のファイルは `app.conf.bak` として保存されます。
    - en: It comments out every line and keeps a backup
      ja: すべての行をコメントにし、元の内容をバックアップする
      noteEn: That would happen without the address `/^debug/`.
      noteJa: アドレス `/^debug/` がない場合の動作です。
    - en: It replaces `debug` with `#` and keeps a backup
      ja: "`debug` を `#` に置換し、元の内容をバックアップする"
      noteEn: That is the command `s/^debug/#/`.
      noteJa: "`s/^debug/#/` の場合の動作です。"
    - en: It leaves it alone and edits `app.conf.bak`
      ja: 元のファイルは変えず、`app.conf.bak` を編集する
      noteEn: The file with the suffix holds the old text, not the new.
      noteJa: 接尾辞の付いたファイルに入るのは、変更前の内容です。
  explanationEn: The address limits the substitution to lines that start with `debug`. `^` matches a position rather than a character, so replacing it inserts text. A suffix attached to `-i` makes a backup.
  explanationJa: アドレスにより、置換の対象は `debug` で始まる行に限られます。`^` は文字ではなく位置に一致するため、置換すると行頭への挿入になります。`-i` に続けて接尾辞を書くと、バックアップが作成されます。
  run:
    setup: printf 'debug=1\nport=80\n' > app.conf
    assert: |
      expect_equal "$(<app.conf)" $'#debug=1\nport=80'
      expect_equal "$(<app.conf.bak)" $'debug=1\nport=80'
