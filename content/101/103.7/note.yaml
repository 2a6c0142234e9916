ideas:
  - en: A regular expression is built from items that match one character, operators that repeat the preceding item, and anchors that match a position. It may match anywhere in a line, and repetition takes as much as it can.
    ja: 正規表現は、1文字に一致する要素、直前の要素を繰り返す演算子、位置に一致するアンカーで組み立てます。行のどの部分に一致してもよく、繰り返しは最長一致です。
  - en: "`grep` and `sed` use basic syntax (BRE) by default, and `-E` selects extended syntax (ERE). In ERE, `+ ? | ( ) { }` are operators as they stand. In GNU BRE each needs a backslash."
    ja: "`grep` と `sed` のデフォルトは基本正規表現（BRE）で、`-E` を付けると拡張正規表現（ERE）になります。`+ ? | ( ) { }` は、EREではそのまま演算子になり、GNUのBREではバックスラッシュが必要です。"
  - en: "`grep` selects lines, and `sed` edits them. A `sed` command can have an address, a line range or `/pattern/`, that limits where it applies. The file changes only with `-i`."
    ja: "`grep` は行を選び、`sed` は行を編集します。`sed` のコマンドには、行の範囲や `/pattern/` というアドレスを付けて対象を限定できます。ファイル自体が変わるのは `-i` を付けたときだけです。"
table:
  - code: .
    en: Any one character
    ja: 任意の1文字
  - code: "[a-z], [^a-z]"
    en: One character in, or not in, the set
    ja: 集合に含まれる1文字、含まれない1文字
  - code: "[[:digit:]]"
    en: A character class; also `alpha`, `alnum`, `space`, `upper`
    ja: 文字クラス。ほかに `alpha`、`alnum`、`space`、`upper` など
  - code: ^, $, \<, \>
    en: Start and end of a line; start and end of a word
    ja: 行頭、行末、単語の先頭、単語の末尾
  - code: "*"
    en: Zero or more of the preceding item
    ja: 直前の要素の0回以上の繰り返し
  - code: "+, ?, {2,4}"
    en: One or more; zero or one; two to four (ERE)
    ja: 1回以上、0回か1回、2〜4回（ERE）
  - code: (a|b)
    en: Grouping and alternation (ERE)
    ja: グループ化と「または」（ERE）
  - code: grep -E, grep -F
    en: Extended syntax (`egrep`); fixed strings (`fgrep`)
    ja: 拡張正規表現（`egrep`）、固定文字列（`fgrep`）
  - code: grep -i, -v, -w
    en: Ignore case; invert; whole words
    ja: 大文字と小文字を区別しない、一致しない行、単語単位
  - code: grep -c, -n, -l, -o
    en: Count lines; number them; file names; matched part
    ja: 行数、行番号、ファイル名、一致した部分
  - code: grep -r
    en: Search a directory tree
    ja: ディレクトリ以下を再帰的に検索する
  - code: sed 's/old/new/g'
    en: Replace all matches; `&` is the match and `\1` a group
    ja: すべて置換する。`&` は一致した文字列、`\1` はグループ
  - code: sed '/pattern/d'
    en: Delete the matching lines
    ja: 一致した行を削除する
  - code: man 7 regex
    en: The syntax reference
    ja: 構文のリファレンス
traps:
  - en: A regular expression is not a glob. The shell's `*` is `.*`, and its `?` is a dot.
    ja: 正規表現はワイルドカードとは別物です。シェルの `*` は `.*` に、`?` はドットに相当します。
  - en: Put patterns in single quotes, or the shell may interpret them first.
    ja: パターンはシングルクォートで囲まないと、シェルが先に解釈することがあります。
  - en: Without `g`, `sed` replaces only the first match on each line.
    ja: "`g` がないと、`sed` は各行で最初に一致した箇所しか置換しません。"
  - en: "`grep -c` counts lines, not matches."
    ja: "`grep -c` が数えるのは行数で、一致した回数ではありません。"
