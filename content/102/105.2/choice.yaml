- id: 105.2-for-seq-increment
  area: loops and conditionals
  en: What total does this script print?
  ja: このスクリプトが出力する合計はどれですか。
  listing: |
    total=0
    for number in $(seq 2 3 9); do
        total=$((total + number))
    done
    echo "$total"
  options:
    - en: "`15`"
      key: true
      noteEn: The loop adds 2, 5 and 8.
      noteJa: ループは2、5、8を加算します。
    - en: "`24`"
      noteEn: The sum of 3, 5, 7 and 9, which `seq 3 2 9` would produce.
      noteJa: "`seq 3 2 9` が出力する3、5、7、9の合計です。"
    - en: "`14`"
      noteEn: The sum of the operands themselves, as with `for number in 2 3 9`.
      noteJa: "`for number in 2 3 9` のように、引数そのものを合計した値です。"
    - en: "`258`"
      noteEn: This joins the numbers as text, whereas `$(( ))` does arithmetic.
      noteJa: 数字を文字列として連結した値です。`$(( ))` は算術演算を行います。
  explanationEn: With three operands, `seq` takes the first value, the increment and the limit, in that order. It stops before passing the limit. `for` runs its body once for each word that the command substitution produces.
  explanationJa: "`seq` に引数を3つ指定すると、順に開始値、増分、終了値になります。終了値を超える値は出力されません。`for` は、コマンド置換で得られた単語ごとに本体を1回実行します。"
  run: {}

- id: 105.2-for-unmatched-glob
  area: loops and conditionals
  en: This loop runs in an empty directory, with Bash's default options. What happens?
  ja: Bash の既定のオプションのまま、空のディレクトリでこのループを実行します。どうなりますか。
  listing: |
    for file in *.log; do
        echo "found $file"
    done
  options:
    - en: It prints `found *.log`
      ja: "`found *.log` と出力される"
      key: true
      noteEn: The unmatched pattern stays as one literal word.
      noteJa: 一致しなかったパターンは、そのまま1つの単語として残ります。
    - en: It prints only `found`
      ja: "`found` とだけ出力される"
      noteEn: An unmatched pattern does not become an empty string.
      noteJa: 一致しなかったパターンが空文字列になることはありません。
    - en: It prints nothing
      ja: 何も出力されない
      noteEn: That is the behaviour after `shopt -s nullglob`.
      noteJa: "`shopt -s nullglob` を設定した場合の動作です。"
    - en: It fails with `no match`
      ja: "`no match` というエラーになる"
      noteEn: That is the behaviour after `shopt -s failglob`.
      noteJa: "`shopt -s failglob` を設定した場合の動作です。"
  explanationEn: When a wildcard matches no file, Bash leaves the pattern unchanged, so the loop runs once with the pattern itself. Scripts guard against this with `[ -e "$file" ] || continue` or with the `nullglob` option.
  explanationJa: ワイルドカードに一致するファイルがない場合、Bash はパターンをそのまま残すため、ループはパターン自体を値として1回実行されます。これを防ぐには、`[ -e "$file" ] || continue` や `nullglob` オプションを使います。
  run:
    assert: expect_output 'found *.log'

- id: 105.2-while-continue-break
  area: loops and conditionals
  en: Which digits does this `while` loop print?
  ja: この `while` ループが出力する数字はどれですか。
  listing: |
    count=0
    while [ "$count" -lt 5 ]; do
        count=$((count + 1))
        [ "$count" -eq 2 ] && continue
        [ "$count" -eq 4 ] && break
        echo -n "$count"
    done
  options:
    - en: "`13`"
      key: true
      noteEn: 2 is skipped, and the loop ends before 4 is printed.
      noteJa: 2は飛ばされ、4を出力する前にループが終了します。
    - en: "`135`"
      noteEn: The output if both tests were followed by `continue`.
      noteJa: どちらの判定の後も `continue` だった場合の出力です。
    - en: "`134`"
      noteEn: "`break` acts at once, so the `echo` of that iteration never runs."
      noteJa: "`break` は直ちにループを抜けるため、その回の `echo` は実行されません。"
    - en: "`123`"
      noteEn: "`continue` starts the next iteration rather than the next line."
      noteJa: "`continue` は次の行ではなく、次の繰り返しに進みます。"
  explanationEn: "`while` repeats its body as long as the condition command succeeds, and `until` as long as it fails. `continue` skips the rest of the current iteration. `break` leaves the loop altogether."
  explanationJa: "`while` は条件のコマンドが成功する間、`until` は失敗する間、本体を繰り返します。`continue` はその回の残りの処理を飛ばします。`break` はループ自体を抜けます。"
  run: {}

- id: 105.2-read-remaining-fields
  area: loops and conditionals
  en: The file `hosts.txt` holds the single line `192.0.2.10 web1 www intranet`. What does this loop print?
  ja: "`hosts.txt` の内容は `192.0.2.10 web1 www intranet` の1行だけです。このループは何を出力しますか。"
  listing: |
    while read -r address name; do
        echo "$name"
    done < hosts.txt
  options:
    - en: "`web1 www intranet`"
      key: true
      noteEn: The last variable receives everything that is left of the line.
      noteJa: 最後の変数には、行の残りがすべて代入されます。
    - en: "`web1`"
      noteEn: The output if a third variable had been given to take the rest.
      noteJa: 残りを受け取る3つ目の変数を指定した場合の出力です。
    - en: "`intranet`"
      noteEn: Extra words do not overwrite one another; they are kept together.
      noteJa: 余った単語は順に上書きされるのではなく、まとめて代入されます。
    - en: "`192.0.2.10 web1`"
      noteEn: The first word goes to `address` and is not part of `name`.
      noteJa: 最初の単語は `address` に代入され、`name` には含まれません。
  explanationEn: "`read` takes one line, splits it at the characters in `IFS` and gives one field to each variable, with the remainder going to the last. It fails at end of file, which ends the loop. `-r` (raw) keeps backslashes literal."
  explanationJa: "`read` は1行を読み込んで `IFS` の文字で分割し、各変数に1つずつ代入します。残りはすべて最後の変数に入ります。ファイルの終端では失敗を返すため、ループが終了します。`-r`（raw）はバックスラッシュをそのまま扱います。"
  run:
    setup: echo '192.0.2.10 web1 www intranet' >hosts.txt

- id: 105.2-piped-loop-subshell
  area: loops and conditionals
  en: With Bash's default options, this script prints `0` instead of `3`. Why?
  ja: Bash の既定のオプションでは、このスクリプトは `3` ではなく `0` を出力します。原因はどれですか。
  listing: |
    count=0
    seq 3 | while read -r line; do
        count=$((count + 1))
    done
    echo "$count"
  options:
    - en: The loop runs in a subshell
      ja: ループがサブシェルで実行される
      key: true
      noteEn: It increments a copy of `count`, which is lost when the pipeline ends.
      noteJa: 増えるのは `count` のコピーで、パイプラインの終了時に失われます。
    - en: "`count` was not exported"
      ja: "`count` がエクスポートされていない"
      noteEn: Exporting passes a value to children, never back to the parent.
      noteJa: エクスポートは値を子プロセスに渡すもので、親に戻すことはできません。
    - en: "`read` cannot read from a pipe"
      ja: "`read` はパイプから読み込めない"
      noteEn: It reads any standard input, and the body does run three times.
      noteJa: 標準入力であれば読み込めます。本体も実際に3回実行されています。
    - en: Variables are local to any loop
      ja: ループ内の変数は常にローカルになる
      noteEn: A loop has no scope of its own. Without the pipe, the value would remain.
      noteJa: ループに独自のスコープはありません。パイプがなければ値は残ります。
  explanationEn: Bash runs each command of a pipeline in a subshell, so variables set there do not reach the rest of the script. Feed the loop with a redirection instead, such as `done < file` or `done < <(seq 3)`.
  explanationJa: Bash はパイプラインの各コマンドをサブシェルで実行するため、そこで設定した変数は後続の処理に反映されません。`done < file` や `done < <(seq 3)` のように、リダイレクトでループに入力を渡します。
  run:
    assert: expect_output 0

- id: 105.2-numeric-comparison-forms
  area: loops and conditionals
  en: The variable `usage` holds an integer from 0 to 100. Which conditions succeed exactly when it is greater than 90?
  ja: 変数 `usage` には0から100までの整数が入っています。値が90より大きければ真、それ以外では偽になる条件はどれですか。
  options:
    - en: '`[ "$usage" -gt 90 ]`'
      key: true
      noteEn: "`-gt` (greater than) compares integers."
      noteJa: "`-gt`（greater than）は整数を比較します。"
    - en: '`test 90 -lt "$usage"`'
      key: true
      noteEn: The same comparison reversed, with `-lt` (less than).
      noteJa: "`-lt`（less than）を使い、左右を入れ替えた同じ比較です。"
    - en: '`[ "$usage" > 90 ]`'
      noteEn: "`>` is a redirection here: it creates a file named `90`, and the test is true."
      noteJa: この `>` はリダイレクトです。`90` というファイルが作られ、判定は真になります。
    - en: '`test "$usage" -ge 90`'
      noteEn: "`-ge` (greater or equal) is also true for 90 itself."
      noteJa: "`-ge`（greater or equal）は、ちょうど90の場合も真になります。"
  explanationEn: "`test` and `[` are the same command, except that `[` needs a closing `]`. Integers are compared with `-eq`, `-ne`, `-lt`, `-le`, `-gt` and `-ge`. `=` and `!=` compare strings, and an unquoted `<` or `>` is taken by the shell as a redirection."
  explanationJa: "`test` と `[` は同じコマンドですが、`[` には最後に `]` が必要です。整数の比較には `-eq`、`-ne`、`-lt`、`-le`、`-gt`、`-ge` を使います。`=` と `!=` は文字列の比較で、クォートしていない `<` や `>` はリダイレクトとして解釈されます。"

- id: 105.2-bracket-needs-space
  area: loops and conditionals
  en: Which change makes this `if` statement work?
  ja: この `if` 文を正しく動作させる修正はどれですか。
  listing: |
    $ count=3
    $ if [$count -gt 1 ]; then echo many; fi
    bash: [3: command not found
  options:
    - en: Add a space after `[`
      ja: "`[` の後に空白を入れる"
      key: true
      noteEn: The command name `[` then becomes a word of its own.
      noteJa: コマンド名の `[` が独立した単語になります。
    - en: Put `$count` in quotes
      ja: "`$count` をクォートする"
      noteEn: Quotes do not separate words, so the operand is still joined to `[`.
      noteJa: クォートは単語を区切らないため、`[` とつながったままです。
    - en: Replace `-gt` with `>`
      ja: "`-gt` を `>` に変える"
      noteEn: That adds a redirection and leaves the command name broken.
      noteJa: リダイレクトになるだけで、コマンド名は誤ったままです。
    - en: Remove the `;` before `then`
      ja: "`then` の前の `;` を削除する"
      noteEn: A semicolon or a newline is required there.
      noteJa: この位置にはセミコロンか改行が必要です。
  explanationEn: "`[` is a command, not punctuation, so it needs spaces around it like any command name. Here the shell joined it to the value and looked for a command named `[3`. The closing `]` must be a separate argument too."
  explanationJa: "`[` は記号ではなくコマンドなので、ほかのコマンド名と同様に空白で区切る必要があります。この例では値とつながり、`[3` というコマンドが検索されています。最後の `]` も独立した引数にする必要があります。"

- id: 105.2-empty-operand-quoting
  area: loops and conditionals
  en: This test reports an error when `answer` is empty. Which replacement avoids the error and is true only when the value is `yes`?
  ja: この判定は、`answer` が空のときにエラーになります。エラーにならず、値が `yes` の場合にだけ真になる書き方はどれですか。
  listing: |
    $ answer=
    $ [ $answer = yes ] && echo confirmed
    bash: [: =: unary operator expected
  options:
    - en: '`[ "$answer" = yes ]`'
      key: true
      noteEn: The quotes keep an empty value as one empty argument.
      noteJa: クォートにより、空の値も1つの引数として残ります。
    - en: '`[ $answer == "yes" ]`'
      noteEn: The unquoted variable still disappears, whichever operator is used.
      noteJa: 演算子を変えても、クォートしていない変数は消えてしまいます。
    - en: '`[ "$answer" -eq yes ]`'
      noteEn: "`-eq` needs integers and reports an error for text."
      noteJa: "`-eq` は整数用なので、文字列ではエラーになります。"
    - en: '`[ "$answer"=yes ]`'
      noteEn: Without spaces this is one non-empty string, which is always true.
      noteJa: 空白がないと全体が1つの空でない文字列になり、常に真になります。
  explanationEn: An unquoted empty variable expands to no argument at all, so `[` received only `=` and `yes`. Double quotes keep the operand in place, and also protect values that contain spaces. The operator must be a separate word.
  explanationJa: クォートしていない空の変数は展開後に引数ごと消えるため、`[` には `=` と `yes` しか渡されません。ダブルクォートで囲めば引数が残り、空白を含む値も正しく扱えます。演算子の前後には空白が必要です。

- id: 105.2-elif-first-true-branch
  area: loops and conditionals
  en: These commands run in an empty directory. Which word is printed?
  ja: 空のディレクトリでこれらのコマンドを実行します。出力される単語はどれですか。
  listing: |
    touch data
    ln -s data current
    if [ -d current ]; then
        echo directory
    elif [ -s current ]; then
        echo content
    elif [ -f current ]; then
        echo regular
    elif [ -L current ]; then
        echo link
    fi
  options:
    - en: "`regular`"
      key: true
      noteEn: "`-f` follows the link and finds a regular file."
      noteJa: "`-f` はリンクをたどり、リンク先が通常のファイルなので真になります。"
    - en: "`link`"
      noteEn: "`-L` would be true, but an earlier branch has already been taken."
      noteJa: "`-L` も真になりますが、その前の分岐がすでに選ばれています。"
    - en: "`content`"
      noteEn: "`-s` needs a size greater than zero, and the target is empty."
      noteJa: "`-s` はサイズが0より大きい場合に真になりますが、リンク先は空です。"
    - en: "`directory`"
      noteEn: "`-d` is true only for a directory or a link to one."
      noteJa: "`-d` が真になるのは、ディレクトリかディレクトリへのリンクだけです。"
  explanationEn: An `if` statement runs only the first branch whose condition succeeds. File tests follow symbolic links, except for `-L` and its synonym `-h`. To tell links apart, test `-L` first.
  explanationJa: "`if` 文では、最初に条件が真になった分岐だけが実行されます。ファイルの判定は、`-L` とその同義の `-h` の2つを除き、シンボリックリンクのリンク先を調べます。リンクを区別するには、`-L` を最初に判定します。"
  run: {}

- id: 105.2-case-first-pattern
  area: loops and conditionals
  en: What does this `case` statement print?
  ja: この `case` 文は何を出力しますか。
  listing: |
    file=site.tar.gz
    case "$file" in
        *.tar)      echo archive ;;
        *.gz|*.xz)  echo compressed ;;
        *.tar.gz)   echo tarball ;;
        *)          echo other ;;
    esac
  options:
    - en: "`compressed`"
      key: true
      noteEn: "`*.gz` is the first pattern that matches the whole value."
      noteJa: 値の全体に最初に一致するパターンは `*.gz` です。
    - en: "`tarball`"
      noteEn: Its pattern is more specific, but it is never reached.
      noteJa: より具体的なパターンですが、そこまで判定が進みません。
    - en: "`archive`"
      noteEn: "`*.tar` matches only a value that ends in `.tar`."
      noteJa: "`*.tar` は、`.tar` で終わる値にしか一致しません。"
    - en: "`other`"
      noteEn: "`*` is the default, used only when nothing before it matched."
      noteJa: "`*` は、それまでのどのパターンにも一致しない場合に使われます。"
  explanationEn: "`case` compares a value with wildcard patterns from top to bottom and runs only the first match. `|` separates alternatives, `;;` ends a branch and `esac` ends the statement. Put specific patterns before general ones."
  explanationJa: "`case` は値をワイルドカードのパターンと上から順に比較し、最初に一致した分岐だけを実行します。`|` は複数のパターンの区切り、`;;` は分岐の終わり、`esac` は文の終わりです。具体的なパターンほど先に書きます。"
  run: {}

- id: 105.2-loop-over-arguments
  area: loops and conditionals
  en: A script is run as `./pack.sh "annual report.txt" notes.txt`. Which loop header iterates exactly twice, once for each file name?
  ja: スクリプトを `./pack.sh "annual report.txt" notes.txt` として実行します。ファイル名ごとに1回ずつ、ちょうど2回繰り返すループの書き出しはどれですか。
  options:
    - en: '`for file in "$@"`'
      key: true
      noteEn: Expands to one word per argument, with spaces preserved.
      noteJa: 空白を保ったまま、引数ごとに1つの単語に展開されます。
    - en: '`for file in "$*"`'
      noteEn: Joins all arguments into one word, so the loop runs once.
      noteJa: すべての引数が1つの単語に連結されるため、繰り返しは1回です。
    - en: "`for file in $@`"
      noteEn: Unquoted, the first name is split at its space, giving three iterations.
      noteJa: クォートがないと最初の名前が空白で分割され、繰り返しは3回になります。
    - en: '`for file in "$#"`'
      noteEn: Runs once, with the argument count `2` as the value.
      noteJa: 引数の個数である `2` を値として、1回だけ実行されます。
  explanationEn: '`"$@"` reproduces the arguments exactly as they were passed. `"$*"` makes a single string of them, and either form without quotes is split again at whitespace. `for file; do` is a shorthand for `for file in "$@"; do`.'
  explanationJa: '`"$@"` は、引数を渡されたとおりに展開します。`"$*"` は全体を1つの文字列にし、クォートしない場合はどちらも空白で再分割されます。`for file; do` は `for file in "$@"; do` の省略形です。'
  run:
    setup: set -- "annual report.txt" notes.txt
    script: eval "$KEY"'; do echo "$file"; done'
    assert: expect_output $'annual report.txt\nnotes.txt'

- id: 105.2-shift-arguments
  area: loops and conditionals
  en: This script is run as `./deploy.sh -v web db cache`. What does it print?
  ja: このスクリプトを `./deploy.sh -v web db cache` として実行します。何が出力されますか。
  listing: |
    #!/bin/bash
    if [ "$1" = -v ]; then
        shift
    fi
    echo "$# $2"
  options:
    - en: "`3 db`"
      key: true
      noteEn: Three arguments remain, and `db` is now the second.
      noteJa: 残る引数は3つで、2番目は `db` になります。
    - en: "`4 web`"
      noteEn: These are the values before `shift`.
      noteJa: "`shift` を実行する前の値です。"
    - en: "`4 db`"
      noteEn: "`shift` lowers the count too, and `$0` is never counted."
      noteJa: "`shift` は引数の個数も減らします。`$0` は個数に含まれません。"
    - en: "`3 web`"
      noteEn: After `shift`, `web` is in `$1`.
      noteJa: "`shift` の後、`web` は `$1` に入ります。"
  explanationEn: "`$1`, `$2` and so on hold the arguments, `$#` their count and `$0` the script's name. `shift` discards `$1`, renumbers the rest and reduces `$#` by one. Scripts use it to consume options before handling operands."
  explanationJa: "`$1`、`$2` などは引数、`$#` は引数の個数、`$0` はスクリプト名を表します。`shift` は `$1` を捨てて残りを1つずつ前にずらし、`$#` を1減らします。オプションを処理してから残りの引数を扱う場合によく使われます。"
  run:
    script: bash "$LISTING" -v web db cache

- id: 105.2-wait-for-file
  area: loops and conditionals
  en: A script must pause until the file `ready` appears, and then go on. Which loops do that?
  ja: ファイル `ready` が作成されるまで待ち、その後に処理を続けます。この動作をするループはどれですか。
  options:
    - en: "`until [ -e ready ]; do sleep 1; done`"
      key: true
      noteEn: Repeats while the test fails, that is, while the file is absent.
      noteJa: 判定が偽の間、つまりファイルがない間繰り返します。
    - en: "`while [ ! -e ready ]; do sleep 1; done`"
      key: true
      noteEn: "`!` negates the test, so it is true while the file is absent."
      noteJa: "`!` で判定を反転しているため、ファイルがない間は真になります。"
    - en: "`while [ -e ready ]; do sleep 1; done`"
      noteEn: Waits for an existing file to disappear.
      noteJa: 存在するファイルがなくなるまで待ちます。
    - en: "`until [ -n ready ]; do sleep 1; done`"
      noteEn: "`-n` tests the string `ready`, which is never empty, so nothing waits."
      noteJa: "`-n` は文字列 `ready` が空でないかを調べるため、待たずに終了します。"
  explanationEn: "`while` repeats as long as its condition succeeds, and `until` as long as it fails. Negating the condition with `!` turns one into the other. Both test before the first iteration, so the body may not run at all."
  explanationJa: "`while` は条件が真の間、`until` は条件が偽の間繰り返します。`!` で条件を反転すれば、互いに書き換えられます。どちらも最初の繰り返しの前に判定するため、本体が1回も実行されないことがあります。"

- id: 105.2-substitution-captures-stdout
  area: capturing command output
  en: The script `./probe` writes `up` to standard output and `slow` to standard error, then exits with status 3. After `result=$(./probe)`, what does `result` hold?
  ja: スクリプト `./probe` は、標準出力に `up`、標準エラー出力に `slow` を出力し、終了ステータス3で終了します。`result=$(./probe)` を実行した後、`result` の内容はどれですか。
  options:
    - en: Only `up`
      ja: 文字列 `up` だけ
      key: true
      noteEn: Standard output is captured, whatever the exit status.
      noteJa: 終了ステータスに関係なく、標準出力が取り込まれます。
    - en: Both `up` and `slow`
      ja: "`up` と `slow` の両方"
      noteEn: That takes `2>&1` inside the parentheses.
      noteJa: 両方を取り込むには、丸括弧の中に `2>&1` が必要です。
    - en: The exit status `3`
      ja: 終了ステータスの `3`
      noteEn: The status is available separately, in `$?`.
      noteJa: 終了ステータスは、別途 `$?` で参照します。
    - en: An empty string
      ja: 空の文字列
      noteEn: A failing command's output is not discarded.
      noteJa: コマンドが失敗しても、出力は捨てられません。
  explanationEn: Command substitution is replaced by the command's standard output, without trailing newlines. Standard error still goes to the terminal. After a plain assignment like this one, `$?` holds the command's exit status.
  explanationJa: コマンド置換は、コマンドの標準出力から末尾の改行を除いたものに置き換えられます。標準エラー出力はそのまま端末に表示されます。このような単純な代入の直後では、`$?` にコマンドの終了ステータスが入ります。
  run:
    setup: |
      source /fixtures/helpers.sh
      create_script probe 'echo up; echo slow >&2; exit 3'
    script: result=$(./probe)
    assert: expect_equal "$result $STATUS" 'up 3'

- id: 105.2-store-output-forms
  area: capturing command output
  en: Which lines store the output of the command `hostname` in the variable `name`?
  ja: コマンド `hostname` の出力を変数 `name` に格納する行はどれですか。
  options:
    - en: '`name="$(hostname)"`'
      key: true
      noteEn: Command substitution also works inside double quotes.
      noteJa: コマンド置換はダブルクォートの中でも行われます。
    - en: "`` name=`hostname` ``"
      key: true
      noteEn: Backquotes are the older form of command substitution.
      noteJa: バッククォートは、コマンド置換の古い書式です。
    - en: '`name="${hostname}"`'
      noteEn: Braces expand a variable named `hostname` and run nothing.
      noteJa: 波括弧は `hostname` という変数を展開するだけで、コマンドは実行しません。
    - en: "`name=$((hostname))`"
      noteEn: Double parentheses do arithmetic, where an unset name counts as 0.
      noteJa: 二重の丸括弧は算術式展開です。未定義の名前は0として扱われます。
  explanationEn: "`$(command)` and backquotes both run a command and substitute its output. The `$( )` form is preferred because it nests without escaping. Do not confuse it with `${ }` for variables or `$(( ))` for arithmetic."
  explanationJa: "`$(command)` とバッククォートは、どちらもコマンドを実行してその出力に置き換えます。エスケープなしで入れ子にできるため、`$( )` が推奨されます。変数展開の `${ }` や算術式展開の `$(( ))` と混同しないようにします。"

- id: 105.2-captured-newlines
  area: capturing command output
  en: This script counts the lines of captured output in two ways. What does it print?
  ja: このスクリプトは、取り込んだ出力の行数を2通りの方法で数えます。何が出力されますか。
  listing: |
    numbers=$(seq 3)
    unquoted=$(echo $numbers | wc -l)
    quoted=$(echo "$numbers" | wc -l)
    echo "$unquoted $quoted"
  options:
    - en: "`1 3`"
      key: true
      noteEn: Only the quoted expansion keeps the newlines between the numbers.
      noteJa: 数字の間の改行が保たれるのは、クォートした場合だけです。
    - en: "`3 3`"
      noteEn: Unquoted, the value becomes three arguments that `echo` prints on one line.
      noteJa: クォートしないと値は3つの引数になり、`echo` は1行で出力します。
    - en: "`1 1`"
      noteEn: The variable does keep the inner newlines of the output.
      noteJa: 出力の途中にある改行は、変数の中に保持されています。
    - en: "`1 4`"
      noteEn: The trailing newline is removed on capture, so no blank line appears.
      noteJa: 末尾の改行は取り込む際に削除されるため、空行は生じません。
  explanationEn: Command substitution removes trailing newlines and keeps the inner ones. Expanding the variable without quotes then splits it into words at spaces, tabs and newlines. Use double quotes to preserve multi-line output.
  explanationJa: コマンド置換は末尾の改行だけを削除し、途中の改行は保持します。その変数をクォートせずに展開すると、空白、タブ、改行で単語に分割されます。複数行の出力を保つには、ダブルクォートで囲みます。
  run: {}

- id: 105.2-status-overwritten
  area: checking exit status
  en: The file `data.db` does not exist, so `cp` fails. What is the last line that this script prints?
  ja: "`data.db` が存在しないため、`cp` は失敗します。このスクリプトが最後に出力する行はどれですか。"
  listing: |
    cp data.db data.bak 2>/dev/null
    echo "status $?"
    if [ $? -eq 0 ]; then
        echo "copy succeeded"
    else
        echo "copy failed"
    fi
  options:
    - en: "`copy succeeded`"
      key: true
      noteEn: The test sees the status of the first `echo`, which is 0.
      noteJa: 判定されるのは最初の `echo` の終了ステータスで、その値は0です。
    - en: "`copy failed`"
      noteEn: The output if the test came directly after `cp`.
      noteJa: "`cp` の直後に判定した場合の出力です。"
    - en: "`status 1`"
      noteEn: This is the first line. One branch of the `if` prints another.
      noteJa: これは最初の行です。この後、`if` のどちらかの分岐がもう1行出力します。
    - en: "`status 0`"
      noteEn: Discarding the error message does not change the status of `cp`.
      noteJa: エラーメッセージを捨てても、`cp` の終了ステータスは変わりません。
  explanationEn: "`$?` holds the exit status of the most recent command, and every command replaces it, even `echo`. Save it at once with `status=$?`, or test the command directly with `if cp …; then`."
  explanationJa: "`$?` は直前のコマンドの終了ステータスで、`echo` を含め、コマンドを実行するたびに上書きされます。`status=$?` ですぐに保存するか、`if cp …; then` のようにコマンドを直接判定します。"
  run:
    assert: expect_equal "$(tail -n 1 "$OUT")" "$KEY"

- id: 105.2-if-tests-command
  area: checking exit status
  en: A script has the line `if grep -q '^deploy:' /etc/passwd; then`. What decides whether the `then` branch runs?
  ja: スクリプトに `if grep -q '^deploy:' /etc/passwd; then` という行があります。`then` 以降が実行されるのはどの場合ですか。
  options:
    - en: It runs if `grep` exits with status 0
      ja: "`grep` の終了ステータスが0の場合"
      key: true
      noteEn: "`grep` returns 0 when it finds a matching line."
      noteJa: "`grep` は、一致する行が見つかると0を返します。"
    - en: It runs if `grep` exits with status 1
      ja: "`grep` の終了ステータスが1の場合"
      noteEn: 1 means that no line matched, and any non-zero status counts as false.
      noteJa: 1は一致する行がなかったことを示します。0以外はすべて偽です。
    - en: It runs if `grep` prints a line
      ja: "`grep` が1行以上を出力した場合"
      noteEn: "`if` ignores output, and `-q` (quiet) suppresses it anyway."
      noteJa: "`if` は出力を判定しません。また、`-q`（quiet）では何も出力されません。"
    - en: It runs if `grep` prints no error message
      ja: "`grep` がエラーメッセージを出さなかった場合"
      noteEn: A search without a match prints no error and is still false.
      noteJa: 一致する行がない場合はエラーメッセージが出ませんが、結果は偽です。
  explanationEn: "`if` runs any command and treats exit status 0 as true, the reverse of many programming languages. Brackets are not part of its syntax: `[` is just one command that it can run. `grep` returns 0 for a match, 1 for none and 2 for an error."
  explanationJa: "`if` は任意のコマンドを実行し、多くのプログラミング言語とは逆に、終了ステータス0を真として扱います。角括弧は `if` の構文ではなく、`[` も条件に使えるコマンドの1つです。`grep` は、一致すれば0、一致しなければ1、エラーなら2を返します。"

- id: 105.2-script-final-status
  area: checking exit status
  en: "`VERBOSE` is unset and `touch` succeeds. With which exit status does this script end?"
  ja: "`VERBOSE` は未定義で、`touch` は成功します。このスクリプトの終了ステータスはどれですか。"
  listing: |
    #!/bin/bash
    touch last-run
    [ -n "$VERBOSE" ] && echo "updated"
  options:
    - en: "`1`"
      key: true
      noteEn: The false test is the last command that runs.
      noteJa: 最後に実行されるコマンドは、結果が偽になる判定です。
    - en: "`0`"
      noteEn: The status of `touch`, which the later test replaces.
      noteJa: "`touch` の終了ステータスですが、その後の判定で上書きされます。"
    - en: "`2`"
      noteEn: "`[` returns 2 for a malformed expression, and this one is valid."
      noteJa: "`[` が2を返すのは式に誤りがある場合で、この式は正しい形です。"
    - en: "`127`"
      noteEn: The shell's status for a command that it cannot find.
      noteJa: コマンドが見つからない場合にシェルが返す値です。
  explanationEn: A script without `exit` returns the status of the last command that it ran. Here the test fails and `echo` is skipped, so the caller sees a failure although the work was done. End with `exit 0`, or use `if`, which returns 0 when no branch runs.
  explanationJa: "`exit` のないスクリプトは、最後に実行したコマンドの終了ステータスを返します。この例では判定が偽になって `echo` が実行されないため、処理は済んでいても呼び出し元には失敗と伝わります。最後に `exit 0` を書くか、どの分岐も実行されなければ0を返す `if` を使います。"
  run:
    script: bash "$LISTING"; echo $?

- id: 105.2-and-or-not-if-else
  area: command lists and chaining
  en: The directory `/etc` exists and `missing.conf` does not. Which of the commands after `test` are run?
  ja: ディレクトリ `/etc` は存在し、`missing.conf` は存在しません。`test` より後のコマンドのうち、実行されるものはどれですか。
  listing: |
    test -d /etc && cat missing.conf || echo "no /etc"
  options:
    - en: Both `cat` and `echo`
      ja: "`cat` と `echo` の両方"
      key: true
      noteEn: "`cat` runs because `test` succeeds, and `echo` because `cat` fails."
      noteJa: "`test` が成功するので `cat` が実行され、`cat` が失敗するので `echo` も実行されます。"
    - en: Only `cat`
      ja: "`cat` だけ"
      noteEn: That is what `if`, `then` and `else` would do.
      noteJa: "`if`、`then`、`else` で書いた場合の動作です。"
    - en: Only `echo`
      ja: "`echo` だけ"
      noteEn: That happens when `test` itself fails.
      noteJa: "`test` 自体が失敗した場合の動作です。"
    - en: Neither of them
      ja: どちらも実行されない
      noteEn: Whatever `test` returns, at least one of them runs.
      noteJa: "`test` の結果にかかわらず、少なくとも一方は実行されます。"
  explanationEn: "`&&` and `||` have equal precedence and are evaluated from left to right. In `A && B || C`, `C` runs when either `A` or `B` fails. Use an `if` statement when `C` should depend on `A` alone."
  explanationJa: "`&&` と `||` の優先順位は同じで、左から順に評価されます。`A && B || C` では、`A` と `B` のどちらが失敗しても `C` が実行されます。`A` の結果だけで分岐するには `if` 文を使います。"
  run:
    assert: |
      expect_output 'no /etc'
      expect_match '^cat: missing.conf' "$ERR"

- id: 105.2-guard-directory-change
  area: command lists and chaining
  en: A cleanup script must run `rm` if `cd` succeeds, and never if it fails. Which lines do that?
  ja: 後処理のスクリプトで、`cd` が成功した場合は `rm` を実行し、失敗した場合は実行しないようにします。この動作をする行はどれですか。
  options:
    - en: "`cd /srv/cache && rm -f *.tmp`"
      key: true
      noteEn: "`&&` runs `rm` only after a successful `cd`."
      noteJa: "`&&` は、`cd` が成功した場合にだけ `rm` を実行します。"
    - en: "`cd /srv/cache || exit 1; rm -f *.tmp`"
      key: true
      noteEn: A failed `cd` ends the script before `rm` is reached.
      noteJa: "`cd` が失敗すると、`rm` に進む前にスクリプトが終了します。"
    - en: "`cd /srv/cache; rm -f *.tmp || exit 1`"
      noteEn: "`;` runs `rm` regardless, and `||` checks only `rm`."
      noteJa: "`;` では `rm` が必ず実行されます。`||` が判定するのは `rm` の結果だけです。"
    - en: "`cd /srv/cache || (exit 1); rm -f *.tmp`"
      noteEn: The parentheses start a subshell, and `exit` ends only that.
      noteJa: 丸括弧はサブシェルを起動するため、`exit` で終了するのはサブシェルだけです。
  explanationEn: A script carries on after a failed command, so an unchecked `cd` can leave it deleting files in the wrong directory. Chain the dependent command with `&&`, or stop with `|| exit 1`. To group a message with the `exit`, use `{ …; }`, which runs in the current shell.
  explanationJa: スクリプトはコマンドが失敗しても続行するため、`cd` の結果を確認しないと別のディレクトリのファイルを削除するおそれがあります。後続のコマンドを `&&` でつなぐか、`|| exit 1` で中止します。メッセージの表示と `exit` をまとめるには、現在のシェルで実行される `{ …; }` を使います。

- id: 105.2-exec-replaces-shell
  area: command lists and chaining
  en: This script uses `exec` inside a loop. What is its complete output?
  ja: このスクリプトはループの中で `exec` を使っています。出力全体はどれですか。
  listing: |
    #!/bin/bash
    echo -n A
    for letter in B C; do
        exec echo -n "$letter"
    done
    echo -n D
  options:
    - en: "`AB`"
      key: true
      noteEn: The first `exec` replaces the shell, so nothing else in the script runs.
      noteJa: 最初の `exec` でシェルが置き換えられ、スクリプトの残りは実行されません。
    - en: "`ABCD`"
      noteEn: The output without `exec`.
      noteJa: "`exec` がない場合の出力です。"
    - en: "`ABD`"
      noteEn: The output if only the loop ended, as with `break`.
      noteJa: "`break` のようにループだけを抜けた場合の出力です。"
    - en: "`ABC`"
      noteEn: No shell is left to start a second iteration.
      noteJa: 2回目の繰り返しを行うシェルは、すでに存在しません。
  explanationEn: "`exec COMMAND` replaces the shell with the command, in the same process and with the same PID, and never returns. Wrapper scripts end with it so that no idle shell stays behind and signals reach the program directly."
  explanationJa: "`exec COMMAND` は、同じプロセス（同じ PID）のままシェルをコマンドに置き換え、元の処理には戻りません。ラッパースクリプトの最後で使うと、不要なシェルが残らず、シグナルもプログラムに直接届きます。"
  run:
    script: bash "$LISTING"

- id: 105.2-mail-on-threshold
  area: mailing root on conditions
  en: "`/var` is exactly 90% full when this script runs. What mail does root receive?"
  ja: "`/var` の使用率がちょうど90%のときに、このスクリプトを実行します。root に届くメールはどれですか。"
  listing: |
    #!/bin/bash
    usage=$(df --output=pcent /var | tr -dc 0-9)
    if [ "$usage" -gt 90 ]; then
        df -h /var | mail -s Critical root
    elif [ "$usage" -ge 80 ]; then
        echo "$usage" | mail -s Warning root
    fi
  options:
    - en: Subject `Warning`, with `90` as the body
      ja: 件名が `Warning`、本文が `90` のメール
      key: true
      noteEn: Only the `elif` condition is true, and the pipe supplies the body.
      noteJa: 真になるのは `elif` の条件だけで、本文はパイプから渡されます。
    - en: Subject `Critical`, with the `df` report
      ja: 件名が `Critical`、本文が `df` の出力のメール
      noteEn: "`-gt` excludes 90 itself, so this takes 91% or more."
      noteJa: "`-gt` は90を含まないため、91%以上の場合に送信されます。"
    - en: Subject `Warning`, with the `df` report
      ja: 件名が `Warning`、本文が `df` の出力のメール
      noteEn: The variable holds only the digits that `tr` kept.
      noteJa: 変数に入るのは、`tr` が残した数字だけです。
    - en: Subject `Warning`, with an empty body
      ja: 件名が `Warning`、本文が空のメール
      noteEn: "`mail` reads its body from standard input, which `echo` fills here."
      noteJa: "`mail` は本文を標準入力から読み込み、ここでは `echo` の出力が渡されます。"
  explanationEn: A monitoring script captures a value, tests it and mails root only when a condition holds. `mail -s SUBJECT RECIPIENT` reads the body from standard input. `-gt` excludes the boundary value, and `-ge` includes it.
  explanationJa: 監視スクリプトでは、値を取得して判定し、条件を満たした場合にだけ root にメールを送ります。`mail -s SUBJECT RECIPIENT` は本文を標準入力から読み込みます。`-gt` は境界値を含まず、`-ge` は含みます。
  run:
    setup: |
      source /fixtures/helpers.sh
      write_postfix_config
      mkdir /srv/volume
      mount -t tmpfs -o size=640k tmpfs /srv/volume
      head -c 576K /dev/zero >/srv/volume/data
      sed 's|/var|/srv/volume|' "$LISTING" >monitor.sh
    script: bash monitor.sh; print_submitted_messages
    assert: |
      expect_match '^Subject: Warning$'
      expect_match '^90$'
      expect_no_match Critical

- id: 105.2-mail-nonempty-log
  area: mailing root on conditions
  en: A nightly job always creates `err.log`, which stays empty when all is well. Which line mails the file to root only when it has content?
  ja: 夜間のジョブは毎回 `err.log` を作成し、問題がなければ空のままにします。ファイルに内容がある場合にだけ、それを root にメールで送る行はどれですか。
  options:
    - en: "`[ -s err.log ] && mail root < err.log`"
      key: true
      noteEn: "`-s` (size) is true for a file that exists and is not empty."
      noteJa: "`-s`（size）は、ファイルが存在し、空でない場合に真になります。"
    - en: "`[ -f err.log ] && mail root < err.log`"
      noteEn: "`-f` is true for an empty regular file too, so `mail` runs every night."
      noteJa: "`-f` は空の通常ファイルでも真になるため、毎晩 `mail` が実行されます。"
    - en: "`[ -z err.log ] || mail root < err.log`"
      noteEn: "`-z` tests the string `err.log`, which is never empty, so `mail` always runs."
      noteJa: "`-z` が調べるのは文字列 `err.log` で、空になることはないため、常に `mail` が実行されます。"
    - en: "`[ -s err.log ] || mail root < err.log`"
      noteEn: "`||` reverses the logic, and runs `mail` when the file is empty."
      noteJa: "`||` では条件が逆になり、ファイルが空の場合に `mail` が実行されます。"
  explanationEn: "`-s` examines a file's size, whereas `-z` and `-n` examine the length of a string. `&&` runs `mail` only when the test succeeds, and `<` makes the file the message body."
  explanationJa: "`-s` はファイルのサイズを調べ、`-z` と `-n` は文字列の長さを調べます。`&&` により判定が真の場合にだけ `mail` が実行され、`<` でファイルの内容が本文になります。"

- id: 105.2-bash-syntax-under-dash
  area: shebang interpreter choice
  en: On Debian, this condition works at the Bash prompt but fails in the script. What makes `./check.sh` work?
  ja: Debian で、この条件式は Bash のプロンプトでは動作しますが、スクリプトでは失敗します。`./check.sh` を動作させる方法はどれですか。
  listing: |
    $ cat check.sh
    #!/bin/sh
    if [[ -f /etc/passwd ]]; then echo found; fi
    $ ./check.sh
    ./check.sh: 2: [[: not found
  options:
    - en: Change line 1 to `#!/bin/bash`
      ja: 1行目を `#!/bin/bash` に変える
      key: true
      noteEn: The script then runs in a shell that knows `[[`.
      noteJa: "`[[` を解釈できるシェルでスクリプトが実行されます。"
    - en: Rename it to `check.bash`
      ja: ファイル名を `check.bash` に変える
      noteEn: The file name extension plays no part in choosing the interpreter.
      noteJa: 拡張子は、インタープリターの選択には関係しません。
    - en: Run `export SHELL=/bin/bash` first
      ja: 先に `export SHELL=/bin/bash` を実行する
      noteEn: "`SHELL` names your preferred shell and does not override a shebang."
      noteJa: "`SHELL` はユーザーの既定のシェルを示す変数で、シバンより優先されることはありません。"
    - en: Add `/usr/bin` to `PATH`
      ja: "`PATH` に `/usr/bin` を加える"
      noteEn: "`[[` is a Bash keyword, not a program in `/usr/bin`."
      noteJa: "`[[` は Bash のキーワードで、`/usr/bin` にあるプログラムではありません。"
  explanationEn: The shebang on the first line selects the interpreter, whichever shell you start the script from. On Debian `/bin/sh` is dash, which lacks Bash extensions such as `[[ ]]`, arrays and `source`. Name Bash in the shebang, or keep to POSIX syntax such as `[ ]`.
  explanationJa: どのシェルから起動しても、インタープリターは1行目のシバンで決まります。Debian の `/bin/sh` は dash で、`[[ ]]`、配列、`source` などの Bash の拡張機能はありません。シバンで Bash を指定するか、`[ ]` などの POSIX の構文だけを使います。

- id: 105.2-shebang-carriage-return
  area: shebang interpreter choice
  en: "`/bin/bash` exists and `sync.sh` is executable, yet Bash 5.2 reports this error. What is the cause?"
  ja: "`/bin/bash` は存在し、`sync.sh` には実行権限がありますが、Bash 5.2 で次のエラーになります。原因はどれですか。"
  listing: |
    $ ./sync.sh
    bash: ./sync.sh: cannot execute: required file not found
    $ cat -A sync.sh
    #!/bin/bash^M$
    echo done^M$
  options:
    - en: The file has CRLF line endings
      ja: ファイルの改行コードが CRLF である
      key: true
      noteEn: "`^M` is a carriage return, which becomes part of the interpreter's path."
      noteJa: "`^M` は復帰文字（CR）で、インタープリターのパスの一部とみなされます。"
    - en: Each line ends with a stray `$`
      ja: 各行の末尾に余分な `$` がある
      noteEn: "`cat -A` adds `$` to mark each newline. It is not in the file."
      noteJa: "`$` は `cat -A` が改行の位置に付ける印で、ファイルには含まれません。"
    - en: "`done` is used without a loop"
      ja: ループの外で `done` を使っている
      noteEn: As an argument of `echo`, it is an ordinary word.
      noteJa: "`echo` の引数なので、通常の単語として扱われます。"
    - en: The directory is missing from `PATH`
      ja: ディレクトリが `PATH` に含まれていない
      noteEn: A name with a slash, such as `./sync.sh`, is not looked up in `PATH`.
      noteJa: "`./sync.sh` のようにスラッシュを含む名前では、`PATH` は検索されません。"
  explanationEn: The kernel reads the shebang up to the newline, so with Windows line endings it looks for `/bin/bash` followed by a carriage return. Other Bash versions report this as `bad interpreter`. Remove the carriage returns with `dos2unix` or `sed -i 's/\r$//'`.
  explanationJa: カーネルはシバンを改行（LF）まで読むため、Windows の改行コードでは、末尾に CR が付いた `/bin/bash` を探してしまいます。Bash のバージョンによっては `bad interpreter` と表示されます。`dos2unix` や `sed -i 's/\r$//'` で CR を取り除きます。

- id: 105.2-run-without-execute-bit
  area: script placement, permissions, SUID
  en: You are `mika`, and your script is refused as shown. Which command lines run it?
  ja: ユーザー `mika` が自分のスクリプトを実行すると、次のように拒否されました。このスクリプトを実行できるコマンドラインはどれですか。
  listing: |
    $ stat -c '%A %U %n' backup.sh
    -rw-r--r-- mika backup.sh
    $ ./backup.sh
    bash: ./backup.sh: Permission denied
  options:
    - en: "`bash backup.sh`"
      key: true
      noteEn: The interpreter only has to read the file.
      noteJa: インタープリターがファイルを読み取れれば実行できます。
    - en: "`chmod u+x backup.sh; ./backup.sh`"
      key: true
      noteEn: Gives the owner the execute permission that direct execution needs.
      noteJa: 直接実行するために必要な実行権限を、所有者に与えます。
    - en: "`sudo ./backup.sh`"
      noteEn: Even root cannot execute a file that has no execute bit at all.
      noteJa: 実行権限が1つもないファイルは、root でも直接実行できません。
    - en: "`chmod u+s backup.sh; ./backup.sh`"
      noteEn: Sets the SUID bit, which does not grant execute permission.
      noteJa: SUID ビットが設定されるだけで、実行権限は付きません。
  explanationEn: Running a script by its path takes both read and execute permission. Passing it to an interpreter, as in `bash backup.sh`, takes only read permission. In that case the shebang is just a comment.
  explanationJa: スクリプトをパスで直接実行するには、読み取り権限と実行権限の両方が必要です。`bash backup.sh` のようにインタープリターに渡す場合は、読み取り権限だけで実行できます。この場合、シバンは単なるコメントとして扱われます。

- id: 105.2-suid-script-ignored
  area: script placement, permissions, SUID
  en: A Bash script on Linux is owned by root and has mode `4755`. What happens when the ordinary user `mika` executes it?
  ja: Linux 上に、所有者が root でパーミッションが `4755` の Bash スクリプトがあります。一般ユーザーの `mika` が実行するとどうなりますか。
  options:
    - en: It runs with the privileges of `mika`
      ja: 実行した `mika` の権限で動作する
      key: true
      noteEn: The bit can be set on a script, but it has no effect.
      noteJa: スクリプトにも SUID ビットは設定できますが、効果はありません。
    - en: It runs with the privileges of `root`
      ja: 所有者である root の権限で動作する
      noteEn: That is what SUID does for a compiled program such as `passwd`.
      noteJa: "`passwd` などのバイナリに SUID を設定した場合の動作です。"
    - en: It asks for root's password first
      ja: 最初に root のパスワードを求められる
      noteEn: Permission bits never prompt. Programs such as `su` do.
      noteJa: パーミッションによってパスワードを求められることはありません。求めるのは `su` などのプログラムです。
    - en: The kernel refuses to run it
      ja: カーネルに実行を拒否される
      noteEn: Mode `4755` lets everyone read and execute the file.
      noteJa: "`4755` では、すべてのユーザーに読み取りと実行が許可されています。"
  explanationEn: For security, Linux ignores the SUID and SGID bits on interpreted scripts. To let a user run one script as root, add a `sudo` rule for its full path, and make sure that only root can modify the file.
  explanationJa: Linux はセキュリティ上の理由から、スクリプトに設定された SUID ビットと SGID ビットを無視します。特定のスクリプトを root 権限で実行させるには、その絶対パスを `sudo` のルールで許可し、ファイルを root だけが変更できるようにします。

- id: 105.2-install-shared-script
  area: script placement, permissions, SUID
  en: All users should be able to run your root-owned Bash script by name, and only root may modify it. Which location and mode fit?
  ja: root が所有する自作の Bash スクリプトを、全ユーザーがコマンド名だけで実行でき、root だけが変更できるようにします。適切な配置場所とパーミッションはどれですか。
  options:
    - en: "`/usr/local/bin`, mode `755`"
      ja: "`/usr/local/bin` に置き、`755` にする"
      key: true
      noteEn: The directory is in the default `PATH`, and everyone can read and execute the file.
      noteJa: 既定の `PATH` に含まれるディレクトリで、全員がファイルの読み取りと実行を行えます。
    - en: "`/usr/local/bin`, mode `711`"
      ja: "`/usr/local/bin` に置き、`711` にする"
      noteEn: Enough for a binary, but the interpreter must be able to read a script.
      noteJa: バイナリなら実行できますが、スクリプトはインタープリターが読み取れる必要があります。
    - en: "`/usr/local/share`, mode `755`"
      ja: "`/usr/local/share` に置き、`755` にする"
      noteEn: This directory is for data and is not in `PATH`.
      noteJa: データ用のディレクトリで、`PATH` には含まれません。
    - en: "`/usr/bin`, mode `744`"
      ja: "`/usr/bin` に置き、`744` にする"
      noteEn: Only root could execute it, and the package manager owns this directory.
      noteJa: root しか実行できません。また、このディレクトリはパッケージ管理の対象です。
  explanationEn: Locally written commands go in `/usr/local/bin`, or in `/usr/local/sbin` if they are for administrators, where packages do not overwrite them. Users need read as well as execute permission on a script. Mode `755` grants both and leaves writing to the owner.
  explanationJa: 自作のコマンドは、パッケージに上書きされない `/usr/local/bin`（管理者用なら `/usr/local/sbin`）に置きます。スクリプトの実行には、実行権限に加えて読み取り権限も必要です。`755` は全員にその両方を与え、書き込みは所有者にだけ許可します。
