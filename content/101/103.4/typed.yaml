- id: 103.4-save-output
  area: stdin, stdout, stderr redirection
  command: bash
  en: Run `./job` and redirect its standard output to `out.txt`, replacing what the file held.
  ja: "`./job` を実行し、標準出力を `out.txt` にリダイレクトしてください。ファイルの元の内容は上書きします。"
  answers:
    - ./job «>¦1>¦>|» out.txt
  also:
    - ./job «>¦1>» ./out.txt
    - "> out.txt ./job"
  explanationEn: "`>` sends standard output, descriptor 1, to a file and empties the file first. Error messages still go to the terminal."
  explanationJa: "`>` はファイルを空にしてから、標準出力（ディスクリプター1）をそこへ送ります。エラーメッセージは端末に表示されたままです。"
  run:
    setup: &job-script |
      printf '#!/bin/sh\necho result\necho failure >&2\ntouch finished\n' > job
      chmod +x job
      echo previous | tee out.txt err.txt all.log > /dev/null
    assert: expect_equal "$(<out.txt)" result

- id: 103.4-append-output
  area: stdin, stdout, stderr redirection
  command: bash
  en: With a redirection, add the output of `hostname` to the end of `hosts.txt`, keeping the existing lines.
  ja: リダイレクトを使い、既存の行を残したまま `hostname` の出力を `hosts.txt` の末尾に追加してください。
  answers:
    - hostname «>>¦1>>» hosts.txt
  also:
    - hostname «>>¦1>>» ./hosts.txt
    - ">> hosts.txt hostname"
    - echo «$(hostname)¦"$(hostname)"¦`hostname`¦"`hostname`"» >> hosts.txt
  explanationEn: "`>>` opens the file for appending and creates it if it is missing. A single `>` would erase the existing lines."
  explanationJa: "`>>` はファイルを追記モードで開き、存在しなければ作成します。`>` では既存の行が消えてしまいます。"
  run:
    setup: echo web > hosts.txt
    assert: expect_equal "$(<hosts.txt)" "web"$'\n'"$(hostname)"

- id: 103.4-discard-errors
  area: stdin, stdout, stderr redirection
  command: bash
  en: Run `./job` with its error messages sent to the null device and its normal output left on the terminal.
  ja: "`./job` を実行し、エラーメッセージはヌルデバイスに捨て、通常の出力は端末に表示してください。"
  answers:
    - ./job «2>¦2>>» /dev/null
  also:
    - 2> /dev/null ./job
  explanationEn: "`2>` redirects standard error, descriptor 2, and `/dev/null` discards it. There must be no space between `2` and `>`."
  explanationJa: "`2>` は標準エラー出力（ディスクリプター2）をリダイレクトし、`/dev/null` はそれを捨てます。`2` と `>` の間に空白を入れてはいけません。"
  run:
    setup: *job-script
    assert: |
      expect_output result
      expect_no_match failure "$ERR"

- id: 103.4-separate-streams
  area: stdin, stdout, stderr redirection
  command: bash
  en: Run `./job`, overwriting `out.txt` with its normal output and `err.txt` with its error messages.
  ja: "`./job` を実行し、通常の出力で `out.txt` を、エラーメッセージで `err.txt` をそれぞれ上書きしてください。"
  answers:
    - ./job «any:«>¦1>» out.txt¦2> err.txt»
  also:
    - ./job «any:«>¦1>» ./out.txt¦2> ./err.txt»
  explanationEn: One command can have several redirections. `>` handles descriptor 1 and `2>` descriptor 2, and with two different files their order does not matter.
  explanationJa: 1つのコマンドに複数のリダイレクトを指定できます。`>` はディスクリプター1、`2>` はディスクリプター2が対象で、出力先が別々のファイルなら順序は問いません。
  run:
    setup: *job-script
    assert: |
      expect_equal "$(<out.txt)" result
      expect_equal "$(<err.txt)" failure

- id: 103.4-append-both-streams
  area: stdin, stdout, stderr redirection
  command: bash
  en: In Bash, run `./job` and append both its standard output and its standard error to `all.log`, using no pipe.
  ja: Bashで `./job` を実行し、パイプを使わずに標準出力と標準エラー出力の両方を `all.log` に追記してください。
  answers:
    - ./job «>>¦1>>» all.log 2>&1
    - ./job &>> all.log
  also:
    - ./job 2>> all.log «1>&2¦>&2»
    - ./job «any:«>>¦1>>» all.log¦2>> all.log»
    - ./job «>> ./all.log 2>&1¦&>> ./all.log»
  explanationEn: "`>>` appends standard output, and `2>&1` then points standard error at the same place, so it must come second. `&>>` is Bash's short form."
  explanationJa: "`>>` で標準出力を追記し、続く `2>&1` で標準エラー出力も同じ出力先に向けます。この順序で書く必要があります。`&>>` はBashの短縮形です。"
  run:
    setup: *job-script
    assert: expect_equal "$(<all.log)" $'previous\nresult\nfailure'

- id: 103.4-echo-to-stderr
  area: stdin, stdout, stderr redirection
  command: echo
  en: With `echo`, write the word `failed` to standard error instead of standard output.
  ja: "`echo` で、`failed` という単語を標準出力ではなく標準エラー出力に書き出してください。"
  answers:
    - echo «quote?:failed» «>&2¦1>&2»
  also:
    - «>&2¦1>&2» echo «quote?:failed»
    - echo >&2 «quote?:failed»
    - echo «quote?:failed»>&2
    - echo «quote?:failed» «>¦>>» /dev/stderr
    - echo «quote?:failed» 1> /dev/stderr
    - echo «quote?:failed» > «/dev/fd/2¦/proc/self/fd/2»
    - echo 1>&2 «quote?:failed»
  explanationEn: "`>&2` is short for `1>&2`, which makes standard output a copy of descriptor 2. Without `&`, the text would go to a file named `2`."
  explanationJa: "`>&2` は `1>&2` の省略形で、標準出力をディスクリプター2の複製にします。`&` がないと、`2` という名前のファイルに書き込まれます。"
  run:
    assert: |
      expect_output ''
      expect_equal "$(<"$ERR")" failed

- id: 103.4-feed-file-to-stdin
  area: stdin, stdout, stderr redirection
  command: bash
  en: "`./import` reads only standard input. Run it on the contents of `users.csv`, using no pipe."
  ja: "`./import` は標準入力だけを読み込みます。パイプを使わずに、`users.csv` の内容を渡して実行してください。"
  answers:
    - ./import «<¦0<» users.csv
  also:
    - < users.csv ./import
    - ./import 0<users.csv
    - ./import «<¦0<» ./users.csv
  explanationEn: "`<` makes the shell open the file as standard input, descriptor 0. The program never sees the file name."
  explanationJa: "`<` を使うと、シェルがファイルを標準入力（ディスクリプター0）として開きます。プログラムにファイル名は渡りません。"
  run:
    setup: printf '#!/bin/sh\nwc -l\n' > import; chmod +x import; seq 4 > users.csv
    assert: expect_output 4

- id: 103.4-here-document-operator
  area: stdin, stdout, stderr redirection
  en: Which redirection operator starts a here document? Give the operator only, without a delimiter word.
  ja: ヒアドキュメントを開始するリダイレクト演算子は何ですか。終端文字列は付けず、演算子だけを答えてください。
  answers:
    - "«<<¦<<-»"
  explanationEn: "`<<` is followed by a delimiter such as `EOF`, and the lines up to that delimiter become standard input. The variant `<<-` also strips leading tabs."
  explanationJa: "`<<` の後ろに `EOF` などの終端文字列を書くと、それが現れるまでの行が標準入力になります。`<<-` では行頭のタブも取り除かれます。"

- id: 103.4-overwrite-protection-option
  area: stdin, stdout, stderr redirection
  en: Which option name, given to `set -o`, stops `>` from overwriting existing files?
  ja: "`>` による既存ファイルの上書きを禁止するために、`set -o` に指定するオプション名は何ですか。"
  answers:
    - «¦set -o »noclobber
  explanationEn: To clobber a file is to overwrite it by accident. With `noclobber`, also set by `set -C`, `>` fails on an existing regular file, while `>>` and `>|` still work.
  explanationJa: clobberは、ファイルを誤って上書きすることを指します。`noclobber`（`set -C` でも設定可能）が有効だと既存の通常ファイルへの `>` は失敗しますが、`>>` と `>|` は使えます。

- id: 103.4-count-output-lines
  area: building pipelines
  command: wc
  en: With a pipe and the counting filter, print how many lines `ls /etc` outputs.
  ja: パイプと集計用のフィルターを使い、`ls /etc` が出力する行数を表示してください。
  answers:
    - ls «¦-1 »/etc«¦/» | wc «-l¦--lines»
  also:
    - ls /etc«¦/» -1 | wc «-l¦--lines»
  explanationEn: "`|` feeds the output of `ls` to `wc -l` (lines). When its output is a pipe, `ls` prints one name per line, so this counts the entries."
  explanationJa: "`|` で `ls` の出力を `wc -l`（lines）に渡します。出力先がパイプのとき `ls` は1行に1つずつ名前を出力するため、項目数を数えられます。"
  run:
    assert: expect_output "$(ls /etc | grep -c .)"

- id: 103.4-pipe-errors-only
  area: building pipelines
  command: bash
  en: Pipe only the error messages of `./job` into `sort`, and send its normal output to `/dev/null`.
  ja: "`./job` のエラーメッセージだけをパイプで `sort` に渡し、通常の出力は `/dev/null` に捨ててください。"
  answers:
    - ./job 2>&1 «>¦1>» /dev/null | sort
  also:
    - ./job 2>&1 >> /dev/null | sort
    - «(./job > /dev/null)¦( ./job > /dev/null )¦(./job 1> /dev/null)¦{ ./job > /dev/null; }¦{ ./job 1> /dev/null; }» «2>&1 |¦|&» sort
    - ./job 3>&1 «any:«>¦1>» /dev/null¦2>&3» | sort
  explanationEn: "`2>&1` comes first, while standard output is still the pipe, so the errors go there. `> /dev/null` then moves standard output alone. In the opposite order both would be discarded."
  explanationJa: 標準出力がまだパイプを指している間に `2>&1` を書くと、エラーがパイプへ向かいます。続く `> /dev/null` は標準出力だけを切り替えます。順序が逆だと両方とも捨てられます。
  run:
    setup: printf '#!/bin/sh\necho result\necho timeout >&2\necho failure >&2\n' > job; chmod +x job
    assert: expect_output $'failure\ntimeout'

- id: 103.4-show-and-save
  area: duplicating output with tee
  command: tee
  en: Run `./job` so that its standard output appears on the terminal and also overwrites `out.txt`.
  ja: "`./job` を実行し、標準出力を端末に表示すると同時に `out.txt` にも上書き保存してください。"
  answers:
    - ./job | tee «¦./»out.txt
  explanationEn: "`tee`, named after a T-shaped pipe fitting, copies its input to the named file and to standard output."
  explanationJa: "`tee` はT字形の配管継手に由来する名前で、入力を指定したファイルと標準出力の両方へコピーします。"
  run:
    setup: *job-script
    assert: |
      expect_output result
      expect_equal "$(<out.txt)" result

- id: 103.4-show-and-append
  area: duplicating output with tee
  command: tee
  en: Display the output of `uptime` and, in the same pipeline, add it to the end of `load.log`.
  ja: "`uptime` の出力を表示し、同じパイプラインで `load.log` の末尾にも追加してください。"
  answers:
    - uptime | tee «opts:-a,--append¦load.log»
  also:
    - uptime | tee «-a¦--append» ./load.log
  explanationEn: "`tee` overwrites its file by default. `-a` (append) keeps the existing contents, as `>>` does."
  explanationJa: "`tee` はデフォルトでファイルを上書きします。`-a`（append）を付けると、`>>` と同じように既存の内容を残します。"
  run:
    setup: echo previous > load.log
    assert: |
      expect_match 'load average'
      expect_equal "$(<load.log)" "previous"$'\n'"$(<"$OUT")"

- id: 103.4-tee-both-streams
  area: duplicating output with tee
  command: tee
  en: In Bash, watch both the normal output and the errors of `./job` on the terminal while both also overwrite `all.log`.
  ja: Bashで、`./job` の通常の出力とエラーの両方を端末に表示しながら、両方を `all.log` にも上書き保存してください。
  answers:
    - ./job 2>&1« ¦»| tee all.log
    - ./job |& tee all.log
  also:
    - ./job «2>&1 |¦2>&1|¦|&» tee ./all.log
  explanationEn: "`tee` sees only what comes through the pipe, so `2>&1` merges standard error into it first. `|&` is Bash's short form."
  explanationJa: "`tee` が受け取るのはパイプを通った内容だけなので、先に `2>&1` で標準エラー出力を合流させます。`|&` はBashの短縮形です。"
  run:
    setup: *job-script
    assert: |
      expect_output $'result\nfailure'
      expect_equal "$(<all.log)" $'result\nfailure'

- id: 103.4-xargs-remove-listed
  area: turning output into arguments
  command: xargs
  en: "`old.txt` lists file names without spaces. Pass them all to a plain `rm`, with the program that builds command lines from its input."
  ja: "`old.txt` には、空白を含まないファイル名が並んでいます。入力からコマンドラインを組み立てるプログラムで、それらをオプションなしの `rm` に渡してください。"
  answers:
    - xargs «¦-r »rm < old.txt
    - cat old.txt | xargs «¦-r »rm
    - xargs «opts:-a,--arg-file=old.txt» rm
  also:
    - < old.txt xargs rm
    - xargs < old.txt rm
    - xargs «rm --¦-r rm --¦-n 1 rm¦-n1 rm¦-I {} rm {}¦-I{} rm {}¦-d '\n' rm¦--no-run-if-empty rm» < old.txt
    - cat old.txt | xargs «rm --¦-r rm --¦-n 1 rm¦-n1 rm¦-I {} rm {}¦-I{} rm {}¦-d '\n' rm¦--no-run-if-empty rm»
    - xargs «opts:-r¦-a=old.txt» rm
    - xargs -a «old.txt rm --¦./old.txt rm»
    - «xargs rm < ./old.txt¦cat ./old.txt | xargs rm»
  explanationEn: "`xargs` reads words from standard input and appends them to the given command. `-a` (argument file) reads them from a file instead."
  explanationJa: "`xargs` は標準入力から単語を読み、指定したコマンドの引数として追加します。`-a`（argument file）ではファイルから読み込みます。"
  run:
    setup: touch a b keep; printf 'a\nb\n' > old.txt
    assert: expect_equal "$(echo *)" 'keep old.txt'

- id: 103.4-xargs-null-separated
  area: turning output into arguments
  command: xargs
  en: Complete the pipeline `find . -type f -print0 |` so that the names found become arguments of `gzip`. Give only the part after the pipe.
  ja: 見つかったファイル名が `gzip` の引数になるよう、パイプライン `find . -type f -print0 |` を完成させてください。パイプより後ろの部分だけを答えます。
  answers:
    - xargs «-0¦--null» gzip
  also:
    - xargs «opts:-0,--null¦-r,--no-run-if-empty» gzip«¦ --»
    - xargs «-0¦--null» gzip --
    - xargs «opts:-0,--null¦-n=1» gzip
    - xargs «opts:-0,--null¦-I={}» gzip «quote?:{}»
    - xargs -0 -I «'{}' gzip '{}'¦% gzip %»
    - xargs «opts:-d,--delimiter=«quote:\0»» gzip
  explanationEn: "`-print0` ends each name with a null byte, and `xargs -0` (null) splits only there. Names with spaces or newlines therefore arrive intact."
  explanationJa: "`-print0` は各ファイル名の末尾にヌル文字を付け、`xargs -0`（null）はその位置でだけ分割します。そのため、空白や改行を含む名前も正しく渡ります。"
  run:
    setup: touch 'old notes'; exec < <(printf './old notes\0')
    assert: test -f 'old notes.gz'

- id: 103.4-xargs-one-per-run
  area: turning output into arguments
  command: xargs
  en: Standard input carries several host names on one line, separated by spaces. Give the `xargs` command that runs `./check` separately for each name.
  ja: 標準入力から、空白で区切られた複数のホスト名が1行で渡されます。ホスト名ごとに `./check` を1回ずつ実行する `xargs` コマンドを答えてください。
  answers:
    - xargs «opts:-n,--max-args=1» ./check
  also:
    - xargs «opts:-r,--no-run-if-empty,-t¦-n,--max-args=1» ./check
    - xargs «-n 1¦-n1» -- ./check
  explanationEn: "`-n 1` (number of arguments) passes one item to each run. `-I` and `-L` work line by line, so they would pass the whole line at once."
  explanationJa: "`-n 1`（number）は、1回の実行に項目を1つだけ渡します。`-I` と `-L` は行単位で動作するため、1行分がまとめて渡されてしまいます。"
  run:
    setup: printf '#!/bin/sh\necho "checked $*"\n' > check; chmod +x check; exec <<<'web db'
    assert: expect_output $'checked web\nchecked db'

- id: 103.4-substitute-directory-name
  area: turning output into arguments
  command: mkdir
  en: Using command substitution, create a directory here whose name is the output of `hostname`.
  ja: コマンド置換を使い、`hostname` の出力を名前とするディレクトリをカレントディレクトリに作成してください。
  answers:
    - mkdir «¦-p »«$(hostname)¦"$(hostname)"¦./$(hostname)¦"./$(hostname)"¦./"$(hostname)"»
  also:
    - mkdir «¦-p »«`hostname`¦"`hostname`"»
    - mkdir «-v¦-pv¦--¦-p --» «$(hostname)¦"$(hostname)"¦`hostname`»
    - mkdir «¦-p »«./`hostname`¦$( hostname )¦"$( hostname )"¦$(hostname)/»
  explanationEn: The shell runs the command inside `$( )` first and puts its output, without the trailing newline, on the command line. Backquotes are the older spelling.
  explanationJa: シェルは `$( )` の中のコマンドを先に実行し、末尾の改行を除いた出力をコマンドラインに埋め込みます。バッククォートは同じ機能の古い書き方です。
  run:
    assert: test -d "$(hostname)"

- id: 103.4-xargs-default-command
  area: turning output into arguments
  en: Which command does `xargs` run when you name none? Give its name only.
  ja: コマンドを指定しなかった場合に `xargs` が実行するコマンドは何ですか。名前だけを答えてください。
  answers:
    - «¦/bin/¦/usr/bin/»echo
  explanationEn: The default command is `echo`. A bare `xargs` therefore joins its input into one line, which is a safe way to preview the arguments.
  explanationJa: デフォルトのコマンドは `echo` です。そのため `xargs` だけで実行すると入力が1行にまとめて表示され、渡される引数を安全に確認できます。
