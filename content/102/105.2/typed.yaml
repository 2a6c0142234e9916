- id: 105.2-seq-step
  area: loops and conditionals
  command: seq
  en: With the coreutils program for number sequences, print the numbers from `10` through `50` in steps of 5, one per line.
  ja: 連続した数値を生成する coreutils のコマンドで、`10` から `50` までの数を5刻みで1行に1つずつ表示してください。
  answers:
    - seq 10 5 50
  also:
    - «/usr/bin¦/bin»/seq 10 5 50
  explanationEn: "`seq` (sequence) takes the first value, the increment and the last value. With two operands the increment is 1, and with one the sequence also starts at 1."
  explanationJa: "`seq`（sequence）には、開始値、増分、終了値の順に指定します。引数が2つの場合は増分が1になり、1つの場合は開始値も1になります。"
  run:
    assert: expect_output "$(printf '%s\n' {10..50..5})"

- id: 105.2-for-word-list
  area: loops and conditionals
  command: for
  en: On one line, write a loop that sets the variable `h` to `web` and then `db`, and prints its value with `echo` each time.
  ja: 変数 `h` に `web`、`db` を順に代入し、そのたびに値を `echo` で表示するループを、1行で書いてください。
  answers:
    - for h in «web db¦"web" "db"¦'web' 'db'¦{web,db}»; do echo «"$h"¦$h¦"${h}"¦${h}»; done
  explanationEn: "`for NAME in WORDS` assigns each word in turn and runs the commands between `do` and `done`. On one line, a semicolon goes before `do` and before `done`, but not after `do`."
  explanationJa: "`for NAME in WORDS` は単語を順に変数へ代入し、`do` と `done` の間のコマンドを実行します。1行で書く場合は `do` と `done` の前にセミコロンを置き、`do` の後には置きません。"
  run:
    assert: |
      expect_output $'web\ndb'
      expect_equal "$h" db

- id: 105.2-test-directory
  area: loops and conditionals
  command: test
  en: Evaluate one conditional expression that succeeds only if `/backup` is a directory. Print nothing, and leave out `if`.
  ja: "`/backup` がディレクトリである場合にだけ真になる条件式を、1つ評価してください。何も出力せず、`if` も付けません。"
  answers:
    - test -d «quote?:/backup«¦/»»
    - "[ -d «quote?:/backup«¦/»» ]"
  also:
    - "[[ -d «quote?:/backup«¦/»» ]]"
  explanationEn: "`test`, also written `[ ]`, answers through its exit status. `-d` (directory) checks for a directory, `-f` (file) for a regular file and `-e` (exists) for any type."
  explanationJa: "`test`（`[ ]` とも書きます）は、結果を終了ステータスで返します。`-d`（directory）はディレクトリ、`-f`（file）は通常のファイル、`-e`（exists）は種類を問わず存在するかを調べます。"
  run:
    setup: touch /backup
    assert: expect_equal "$STATUS" 1

- id: 105.2-test-empty-string
  area: loops and conditionals
  command: test
  en: With a unary operator and no negation, evaluate a condition that succeeds only if the variable `name` is empty or unset. A value of only spaces is not empty. Print nothing, and leave out `if`.
  ja: 否定を使わず単項演算子で、変数 `name` が空または未定義の場合にだけ真になる条件式を評価してください。空白だけの値は空とみなしません。何も出力せず、`if` も付けません。
  answers:
    - test -z "«$name¦${name}¦${name:-}¦${name-}»"
    - '[ -z "«$name¦${name}¦${name:-}¦${name-}»" ]'
  also:
    - '[[ -z «$name¦${name}¦${name:-}¦${name-}¦"$name"¦"${name}"¦"${name:-}"¦"${name-}"» ]]'
  explanationEn: "`-z` (zero length) is true for an empty string, and `-n` (non-zero length) is its opposite. With `test` and `[`, quote the variable: unquoted, a value of only spaces counts as empty, and one of several words is split."
  explanationJa: "`-z`（zero length）は文字列が空の場合に真になり、`-n`（non-zero length）はその逆です。`test` と `[` では変数をクォートします。クォートしないと、空白だけの値は空と判定され、複数の単語からなる値は分割されます。"
  run:
    setup: name=' '
    assert: expect_equal "$STATUS" 1

- id: 105.2-read-silently
  area: loops and conditionals
  command: read
  en: With one Bash builtin, store a line typed at the terminal in the variable `pin` without showing the typed characters. Display no prompt.
  ja: Bash の組み込みコマンド1つで、端末から入力された1行を、入力文字を表示せずに変数 `pin` に格納してください。プロンプトは表示しません。
  answers:
    - read -s pin
  also:
    - «¦IFS= ¦IFS='' ¦IFS="" »read «-s¦«opts:-r¦-s»» pin
    - read -s «quote:pin»
  explanationEn: "`read` stores a line of input in the named variable, which is written without `$`. `-s` (silent) turns off terminal echo, and `-p` (prompt) would show a message first."
  explanationJa: "`read` は、入力された1行を指定した変数に格納します。変数名に `$` は付けません。`-s`（silent）は入力文字の表示を止めます。先にメッセージを表示するには `-p`（prompt）を使います。"
  run:
    setup: exec <<<4821
    assert: expect_equal "$pin" 4821

- id: 105.2-capture-kernel-release
  area: capturing command output
  command: bash
  en: With a plain assignment, store the output of `uname -r` in the shell variable `kernel`.
  ja: 単純な代入で、`uname -r` の出力をシェル変数 `kernel` に格納してください。
  answers:
    - kernel=«$(uname -r)¦"$(uname -r)"¦$( uname -r )¦"$( uname -r )"»
    - kernel=«`uname -r`¦"`uname -r`"»
  also:
    - kernel=«$(uname --kernel-release)¦"$(uname --kernel-release)"»
  explanationEn: "`$( )` is command substitution: it runs the command and is replaced by its standard output. Backquotes are the older form. No spaces are allowed around `=`."
  explanationJa: "`$( )` はコマンド置換で、コマンドを実行してその標準出力に置き換えられます。バッククォートは古い書式です。`=` の前後に空白は入れられません。"
  run:
    assert: expect_equal "$kernel" "$(uname -r)"

- id: 105.2-print-exit-status
  area: checking exit status
  command: echo
  en: Print the exit status of the command that has just finished.
  ja: 直前に終了したコマンドの終了ステータスを表示してください。
  answers:
    - echo «$?¦"$?"¦${?}¦"${?}"»
  also:
    - printf «quote:%«d¦s¦i»\n» «$?¦"$?"»
    - printf "$?\n"
  explanationEn: "`$?` expands to the last exit status: 0 for success, and 1 to 255 for failure. The shell uses 126 for a file that cannot be executed and 127 for a command that is not found."
  explanationJa: "`$?` は直前の終了ステータスに展開されます。0は成功、1〜255は失敗です。シェルは、ファイルを実行できない場合に126、コマンドが見つからない場合に127を返します。"
  run:
    assert: expect_output 0

- id: 105.2-run-after-success
  area: command lists and chaining
  command: bash
  en: On one line and without `if`, run `./build`, and then run `./deploy` only if it succeeded.
  ja: "`if` を使わずに1行で、`./build` を実行し、成功した場合にだけ `./deploy` を実行してください。"
  answers:
    - ./build && ./deploy
  explanationEn: "`&&` (AND) runs the command on its right only when the one on its left exits with status 0. `;` would run it in either case."
  explanationJa: "`&&`（AND）は、左側のコマンドの終了ステータスが0の場合にだけ、右側のコマンドを実行します。`;` では結果に関係なく実行されます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      create_script build 'echo build; exit 3'
      create_script deploy 'echo deploy'
    assert: |
      expect_output build
      expect_equal "$STATUS" 3

- id: 105.2-mail-root-on-failure
  area: mailing root on conditions
  command: mail
  en: On one line and without `if`, run `./backup` and, only if it fails, use `mail` to send `root` the existing file `err.log` as the body, with the subject `Failed`.
  ja: "`if` を使わずに1行で、`./backup` を実行し、失敗した場合にだけ、件名が `Failed`、本文が既存のファイル `err.log` の内容のメールを `mail` で `root` に送信してください。"
  answers:
    - ./backup || mail -s «quote?:Failed» root < err.log
  also:
    - ./backup || cat err.log | mail -s «quote?:Failed» root
    - ./backup || mail --subject«=Failed¦="Failed"¦ Failed» root < err.log
    - ./backup || mail -s «Failed¦"Failed"» root@localhost < err.log
  explanationEn: "`||` (OR) runs the command on its right only after a non-zero exit status. `mail` takes the subject from `-s` (subject) and the body from standard input."
  explanationJa: "`||`（OR）は、左側の終了ステータスが0以外の場合にだけ、右側のコマンドを実行します。`mail` の件名は `-s`（subject）で指定し、本文は標準入力から渡します。"
  run:
    setup: |
      source /fixtures/helpers.sh
      write_postfix_config
      create_script backup 'echo started; exit 1'
      echo 'disk full' >err.log
    assert: |
      expect_output started
      print_submitted_messages >submitted.txt
      expect_match '^Subject: Failed$' submitted.txt
      expect_match '^recipient: root' submitted.txt
      expect_match '^disk full$' submitted.txt

- id: 105.2-exec-program
  area: command lists and chaining
  command: exec
  en: Write the last line of a wrapper script, which starts `./server` with no arguments in place of the shell, keeping the same PID.
  ja: ラッパースクリプトの最後の行として、同じ PID のままシェルを置き換える形で、`./server` を引数なしで起動してください。
  answers:
    - exec «quote?:./server»
  explanationEn: "`exec` (execute) replaces the shell with the program instead of starting a child process. With only redirections, as in `exec >log`, it redirects the rest of the script."
  explanationJa: "`exec`（execute）は、子プロセスを起動せずにシェルをプログラムで置き換えます。`exec >log` のようにリダイレクトだけを指定すると、スクリプトの以降の入出力先を変更します。"

- id: 105.2-trace-script
  area: shebang interpreter choice
  command: bash
  en: Without editing `job.sh`, run it with Bash so that each command is printed after expansion and before it runs.
  ja: "`job.sh` を編集せずに、各コマンドが展開後の形で実行前に表示されるようにして、Bash で実行してください。"
  answers:
    - «¦/bin/»bash «-x¦-o xtrace» «¦./»job.sh
  also:
    - bash «opts:-x¦-v» «¦./»job.sh
    - /usr/bin/bash -x «¦./»job.sh
    - bash -x «quote:job.sh»
  explanationEn: "`-x` (xtrace) prints each expanded command to standard error, prefixed with `+`. `-v` (verbose) prints lines as they are read, before expansion. Inside a script, `set -x` starts the trace."
  explanationJa: "`-x`（xtrace）は、展開後の各コマンドに `+` を付けて標準エラー出力に表示します。`-v`（verbose）は、読み込んだ行を展開前の形で表示します。スクリプトの中では `set -x` でトレースを開始できます。"
  run:
    setup: echo 'echo $((2 + 3))' >job.sh
    assert: |
      expect_output 5
      expect_match '^\+ echo 5$' "$ERR"

- id: 105.2-check-script-syntax
  area: shebang interpreter choice
  command: bash
  en: Have Bash itself check `deploy.sh` for syntax errors, without running any of its commands.
  ja: "`deploy.sh` 内のコマンドを一切実行せずに、構文エラーの有無を Bash 自体で確認してください。"
  answers:
    - «¦/bin/»bash «-n¦-o noexec» «¦./»deploy.sh
  also:
    - bash «opts:-n¦-v» «¦./»deploy.sh
    - /usr/bin/bash -n «¦./»deploy.sh
    - bash -n ««quote:deploy.sh»¦< deploy.sh»
  explanationEn: "`-n` (noexec) reads and parses the script but executes nothing. It finds a missing `fi` or `done`, though not a mistyped command name."
  explanationJa: "`-n`（noexec）は、スクリプトを読み込んで構文を解析するだけで、実行はしません。`fi` や `done` の不足は検出できますが、コマンド名の誤りは検出できません。"
  run:
    setup: printf 'touch deployed\nif true; then\n' >deploy.sh
    assert: |
      expect_match 'syntax error' "$ERR"
      expect_failure test -e deployed

- id: 105.2-enable-pipefail
  area: checking exit status
  command: set
  en: Enable only the Bash option that makes a pipeline fail when any of its commands fails, not just the last one.
  ja: 最後のコマンドに限らず、いずれかのコマンドが失敗したらパイプライン全体を失敗とする Bash のオプションだけを、有効にしてください。
  answers:
    - set -o pipefail
  also:
    - shopt «opts:-s¦-o» pipefail
  explanationEn: "`set -o` (option) enables a named option. With `pipefail`, a pipeline returns the status of its rightmost failing command. It is often combined with `set -e` (errexit), which ends a script when a command fails."
  explanationJa: "`set -o`（option）は、名前を指定してオプションを有効にします。`pipefail` が有効な場合、パイプラインは失敗したコマンドのうち最も右側のものの終了ステータスを返します。コマンドの失敗時にスクリプトを終了する `set -e`（errexit）とよく併用されます。"
  run:
    assert: expect_failure eval 'false | true'

- id: 105.2-bash-shebang
  area: shebang interpreter choice
  en: Write the first line of a script that makes the kernel run it directly with `/bin/bash`, with no options.
  ja: カーネルがスクリプトを直接 `/bin/bash` で実行するようにするための、1行目の記述を答えてください。オプションは付けません。
  answers:
    - "#!«¦ »/bin/bash"
  explanationEn: The shebang `#!` must be the file's first two characters, followed by the interpreter's path. `#!/usr/bin/env bash` would instead use the first `bash` in `PATH`.
  explanationJa: シバン `#!` はファイルの先頭の2文字に置き、続けてインタープリターのパスを書きます。`#!/usr/bin/env bash` と書いた場合は、`PATH` で最初に見つかった `bash` が使われます。

- id: 105.2-argument-count-parameter
  area: loops and conditionals
  en: A script should print its usage unless it was given exactly two arguments. Which special parameter holds the number to test?
  ja: 引数がちょうど2つでない場合に使い方を表示するスクリプトを作成します。判定に使う、引数の個数が入る特殊パラメーターは何ですか。
  answers:
    - '«$#¦"$#"¦${#}¦"${#}"¦#»'
  explanationEn: "`$#` is the number of positional parameters, not counting the script's name in `$0`. A typical check is `[ $# -ne 2 ]`."
  explanationJa: "`$#` は位置パラメーターの個数で、`$0` のスクリプト名は含みません。`[ $# -ne 2 ]` のように判定します。"

- id: 105.2-second-condition-keyword
  area: loops and conditionals
  en: In a Bash `if` statement, which single keyword introduces another condition that is tested only when the earlier ones were false?
  ja: Bash の `if` 文で、それまでの条件が偽だった場合にだけ判定される、次の条件を書くためのキーワード（1語）は何ですか。
  answers:
    - elif
  explanationEn: "`elif` (else if) takes its own condition and its own `then`. However many there are, one `fi` closes the whole statement."
  explanationJa: "`elif`（else if）には、それぞれ条件と `then` を書きます。`elif` がいくつあっても、文全体を閉じる `fi` は1つです。"

- id: 105.2-field-separator-variable
  area: loops and conditionals
  en: A `while read` loop should split each line of `/etc/passwd` at colons. Which shell variable do you set to `:`? Give only its name.
  ja: "`while read` のループで、`/etc/passwd` の各行をコロンで分割します。`:` を設定するシェル変数は何ですか。名前だけを答えてください。"
  answers:
    - «¦$»IFS
  explanationEn: "`IFS` (internal field separator) defaults to space, tab and newline. `while IFS=: read -r user rest` changes it for `read` alone."
  explanationJa: "`IFS`（internal field separator）の既定値は、空白、タブ、改行です。`while IFS=: read -r user rest` と書くと、`read` に対してだけ変更できます。"
