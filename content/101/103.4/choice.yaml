- id: 103.4-descriptor-numbers
  area: stdin, stdout, stderr redirection
  en: Which streams belong to file descriptors 0, 1 and 2, in that order?
  ja: ファイルディスクリプター0、1、2に対応するストリームを、この順に並べたものはどれですか。
  options:
    - en: stdin, stdout, stderr
      ja: 標準入力、標準出力、標準エラー出力
      key: true
      noteEn: Input is 0, normal output 1 and diagnostics 2.
      noteJa: 入力が0、通常の出力が1、エラーメッセージが2です。
    - en: stdout, stdin, stderr
      ja: 標準出力、標準入力、標準エラー出力
      noteEn: Descriptor 0 is read from, as in `0<`.
      noteJa: 0は `0<` のように読み込みに使うディスクリプターです。
    - en: stdin, stderr, stdout
      ja: 標準入力、標準エラー出力、標準出力
      noteEn: Errors use descriptor 2, as in `2>`.
      noteJa: エラーには、`2>` のとおりディスクリプター2を使います。
    - en: stdout, stderr, stdin
      ja: 標準出力、標準エラー出力、標準入力
      noteEn: Input has the lowest number, not the highest.
      noteJa: 入力の番号は最大ではなく最小です。
  explanationEn: A process normally starts with three open streams. `<` is short for `0<` and `>` for `1>`, so only standard error needs its number written out.
  explanationJa: プロセスは通常、3つのストリームが開かれた状態で起動します。`<` は `0<`、`>` は `1>` の省略形なので、番号を明記する必要があるのは標準エラー出力だけです。

- id: 103.4-overwrite-then-append
  area: stdin, stdout, stderr redirection
  en: What does the final `cat` print?
  ja: 最後の `cat` は何を出力しますか。
  listing: |
    printf A > out
    printf B >> out
    printf C > out
    printf D >> out
    cat out
  options:
    - en: "`CD`"
      key: true
      noteEn: The second `>` discarded `AB`.
      noteJa: 2回目の `>` で `AB` が消えています。
    - en: "`ABCD`"
      noteEn: This needs `>>` on the third line.
      noteJa: 3行目が `>>` の場合の結果です。
    - en: "`CBD`"
      noteEn: "`>` empties the file rather than writing over its start."
      noteJa: "`>` は先頭から上書きするのではなく、ファイルを空にします。"
    - en: "`D`"
      noteEn: This needs `>` on the fourth line.
      noteJa: 4行目が `>` の場合の結果です。
  explanationEn: "`>` truncates the file to zero length before writing, and `>>` adds to its end. Both create the file if it is missing."
  explanationJa: "`>` はファイルを空にしてから書き込み、`>>` は末尾に追記します。どちらも、ファイルがなければ作成します。"
  run: {}

- id: 103.4-error-stays-on-terminal
  area: stdin, stdout, stderr redirection
  en: Why does the message appear on the terminal despite the redirection?
  ja: リダイレクトしているのに、メッセージが端末に表示される理由はどれですか。
  listing: |
    $ ls /etc/hosts /nope > list.txt
    ls: cannot access '/nope': No such file or directory
  options:
    - en: It was written to standard error
      ja: メッセージが標準エラー出力に書き込まれたため
      key: true
      noteEn: "`>` redirects standard output only."
      noteJa: "`>` がリダイレクトするのは標準出力だけです。"
    - en: The failure cancelled the redirection
      ja: 失敗によりリダイレクトが取り消されたため
      noteEn: The redirection held, and `list.txt` contains `/etc/hosts`.
      noteJa: リダイレクトは有効で、`list.txt` には `/etc/hosts` が入っています。
    - en: It was printed by the shell, not `ls`
      ja: "`ls` ではなくシェルが表示したため"
      noteEn: The prefix `ls:` shows which program wrote it.
      noteJa: 先頭の `ls:` が、出力したプログラムを示しています。
    - en: "`>` writes to both file and terminal"
      ja: "`>` はファイルと端末の両方に書き込むため"
      noteEn: That is what `tee` does.
      noteJa: それは `tee` の動作です。
  explanationEn: Programs send results to standard output and diagnostics to standard error, so that errors stay visible when results are saved. Redirect errors separately with `2>`.
  explanationJa: プログラムは処理結果を標準出力に、エラーメッセージを標準エラー出力に書くため、結果を保存してもエラーは画面で確認できます。エラーは `2>` で別にリダイレクトします。

- id: 103.4-both-streams-to-file
  area: stdin, stdout, stderr redirection
  en: Which Bash commands put both the output and the error messages of `make` into `build.log`?
  ja: "`make` の出力とエラーメッセージの両方を `build.log` に保存するBashのコマンドはどれですか。"
  options:
    - en: "`make > build.log 2>&1`"
      key: true
      noteEn: Output goes to the file, and errors are then sent to the same place.
      noteJa: 標準出力をファイルに向け、続いてエラーも同じ出力先に向けます。
    - en: "`make &> build.log`"
      key: true
      noteEn: Bash's short form for both streams.
      noteJa: 両方のストリームをリダイレクトするBashの短縮形です。
    - en: "`make > build.log 2>1`"
      noteEn: Without `&`, the errors go to a file named `1`.
      noteJa: "`&` がないため、エラーは `1` という名前のファイルに入ります。"
    - en: "`make 2>> build.log`"
      noteEn: Appends the errors only.
      noteJa: エラーだけを追記します。
  explanationEn: "`2>&1` makes descriptor 2 a copy of descriptor 1, and the ampersand is what marks `1` as a descriptor. Bash's `&> file` means the same as `> file 2>&1`."
  explanationJa: "`2>&1` はディスクリプター2を1の複製にします。`1` がディスクリプターであることを示すのがアンパサンドです。Bashの `&> file` は `> file 2>&1` と同じ意味です。"

- id: 103.4-redirection-order
  area: stdin, stdout, stderr redirection
  en: You run `./job 2>&1 > job.log` at a terminal. Where do the two output streams go?
  ja: 端末で `./job 2>&1 > job.log` を実行します。2つの出力ストリームはどこへ送られますか。
  options:
    - en: Output to the file, errors to the terminal
      ja: 標準出力はファイル、エラーは端末
      key: true
      noteEn: Errors were tied to the terminal before output was moved.
      noteJa: 標準出力を切り替える前に、エラーの出力先が端末に決まっています。
    - en: Errors to the file, output to the terminal
      ja: エラーはファイル、標準出力は端末
      noteEn: That is the effect of `2> job.log`.
      noteJa: "`2> job.log` とした場合の動作です。"
    - en: Both output and errors to the file
      ja: 標準出力もエラーもファイル
      noteEn: That needs the order `> job.log 2>&1`.
      noteJa: "`> job.log 2>&1` の順に書いた場合の動作です。"
    - en: Both output and errors to the terminal
      ja: 標準出力もエラーも端末
      noteEn: The later `> job.log` still takes effect.
      noteJa: 後ろの `> job.log` も有効です。
  explanationEn: Redirections are processed from left to right. `2>&1` copies the destination that standard output has at that moment, and it does not follow later changes.
  explanationJa: リダイレクトは左から順に処理されます。`2>&1` はその時点の標準出力の出力先を複製するもので、その後の変更には追従しません。
  run:
    setup: printf '#!/bin/sh\necho result\necho failure >&2\n' > job; chmod +x job
    script: ./job 2>&1 > job.log
    assert: |
      expect_output failure
      expect_equal "$(<job.log)" result

- id: 103.4-same-file-truncated
  area: stdin, stdout, stderr redirection
  en: What does `names` contain after these commands?
  ja: 次のコマンドの実行後、`names` の内容はどうなっていますか。
  listing: |
    printf 'yui\naki\n' > names
    sort names > names
  options:
    - en: Nothing at all
      ja: 空のファイルになっている
      key: true
      noteEn: The shell emptied the file before `sort` read it.
      noteJa: "`sort` が読み込む前に、シェルがファイルを空にしています。"
    - en: The two lines, sorted
      ja: ソートされた2行
      noteEn: That is the result of `sort -o names names`.
      noteJa: "`sort -o names names` とした場合の結果です。"
    - en: The two lines, unchanged
      ja: 元の順序のままの2行
      noteEn: The shell refuses the redirection only under `noclobber`.
      noteJa: シェルがリダイレクトを拒否するのは、`noclobber` が有効な場合だけです。
    - en: Four lines in total
      ja: 元の2行とソート後の2行
      noteEn: That is the result of appending with `>>`.
      noteJa: "`>>` で追記した場合の結果です。"
  explanationEn: The shell sets up redirections before it starts the command, so `>` destroys a file that is also the input. Write to another file and rename it, or use an option such as `sort -o`.
  explanationJa: シェルはコマンドの起動前にリダイレクトを準備するため、入力と同じファイルに `>` を使うと内容が失われます。別のファイルに書き出して名前を変えるか、`sort -o` のようなオプションを使います。
  run:
    assert: expect_equal "$(stat -c %s names)" 0

- id: 103.4-hide-permission-errors
  area: stdin, stdout, stderr redirection
  en: What do you append to this command so that only the line `/etc/hosts` is shown?
  ja: "`/etc/hosts` の行だけが表示されるようにするには、次のコマンドの末尾に何を付けますか。"
  listing: |
    $ find /etc -name hosts
    find: '/etc/ssl/private': Permission denied
    /etc/hosts
    find: '/etc/sudoers.d': Permission denied
  options:
    - en: "`2> /dev/null`"
      key: true
      noteEn: Discards standard error and keeps the results.
      noteJa: 標準エラー出力を捨て、検索結果は残します。
    - en: "`> /dev/null`"
      noteEn: Discards the results and keeps the errors.
      noteJa: 検索結果を捨て、エラーを残します。
    - en: "`&> /dev/null`"
      noteEn: Discards both streams.
      noteJa: 両方のストリームを捨てます。
    - en: "`| grep -v denied`"
      noteEn: The errors do not enter the pipe, so they still appear.
      noteJa: エラーはパイプを通らないため、表示されたままです。
  explanationEn: "`/dev/null` accepts and discards whatever is written to it. Sending descriptor 2 there hides the diagnostics while standard output still reaches the terminal."
  explanationJa: "`/dev/null` は、書き込まれた内容をすべて捨てます。ディスクリプター2をそこへ向けるとエラーメッセージだけが消え、標準出力は端末に表示されます。"

- id: 103.4-noclobber-override
  area: stdin, stdout, stderr redirection
  en: In this shell, which commands still succeed in writing to the existing file `stamp`?
  ja: 次のシェルで、既存のファイル `stamp` への書き込みに成功するコマンドはどれですか。
  listing: |
    $ set -o noclobber
    $ date > stamp
    bash: stamp: cannot overwrite existing file
  options:
    - en: "`date >| stamp`"
      key: true
      noteEn: Overrides `noclobber` for this one redirection.
      noteJa: このリダイレクトに限って `noclobber` を無視します。
    - en: "`date >> stamp`"
      key: true
      noteEn: Appending destroys nothing, so it is allowed.
      noteJa: 追記では内容が失われないため、許可されます。
    - en: "`date 1> stamp`"
      noteEn: The same as `>`, and refused in the same way.
      noteJa: "`>` と同じ意味なので、同様に拒否されます。"
    - en: "`date &> stamp`"
      noteEn: This would truncate the file too, so it is refused.
      noteJa: これもファイルを空にする操作なので、拒否されます。
  explanationEn: "`noclobber` stops redirections from truncating an existing regular file. `>|` forces the overwrite, and `set +o noclobber` turns the protection off."
  explanationJa: "`noclobber` は、リダイレクトによる既存の通常ファイルの上書きを防ぎます。`>|` で強制的に上書きでき、`set +o noclobber` で保護を解除できます。"

- id: 103.4-input-redirect-no-name
  area: stdin, stdout, stderr redirection
  en: Why is the file name missing from the second result?
  ja: 2つ目の結果にファイル名が表示されない理由はどれですか。
  listing: |
    $ wc -l /etc/services
    361 /etc/services
    $ wc -l < /etc/services
    361
  options:
    - en: The shell opened the file, so `wc` never got its name
      ja: ファイルを開いたのはシェルで、`wc` には名前が渡らないため
      key: true
      noteEn: "`wc` had no operand and read standard input."
      noteJa: "`wc` にはファイルの引数がなく、標準入力を読んでいます。"
    - en: "`wc` wrote the name to standard error instead"
      ja: "`wc` が名前を標準エラー出力に書いたため"
      noteEn: Standard error is the terminal here, so it would be visible.
      noteJa: ここでは標準エラー出力も端末なので、書かれていれば表示されます。
    - en: The shell removed the name from the output
      ja: シェルが出力から名前を取り除いたため
      noteEn: The shell does not edit what a command prints.
      noteJa: シェルがコマンドの出力を加工することはありません。
    - en: "`wc` took `<` as an option for brief output"
      ja: "`wc` が `<` を簡易表示の指定と解釈したため"
      noteEn: Redirections are removed from the arguments before the command starts.
      noteJa: リダイレクトの記述は、コマンドの起動前に引数から取り除かれます。
  explanationEn: With `<`, the shell opens the file and connects it to standard input. The program receives only the data, which is how commands such as `tr` can read files at all.
  explanationJa: "`<` を使うと、シェルがファイルを開いて標準入力につなぎます。プログラムが受け取るのはデータだけです。`tr` のようなコマンドも、この方法でファイルを読み込めます。"

- id: 103.4-here-document-quoted
  area: stdin, stdout, stderr redirection
  en: What does this here document print?
  ja: 次のヒアドキュメントは何を出力しますか。
  listing: |
    name=Aoi
    cat <<'END'
    Hi $name
    END
  options:
    - en: "`Hi $name`"
      key: true
      noteEn: A quoted delimiter turns off expansion in the body.
      noteJa: 終端文字列をクォートすると、本文は展開されません。
    - en: "`Hi Aoi`"
      noteEn: This is the output with an unquoted `<<END`.
      noteJa: クォートせずに `<<END` と書いた場合の出力です。
    - en: "`Hi $name END`"
      noteEn: The delimiter line is never part of the input.
      noteJa: 終端の行は入力には含まれません。
    - en: "`Hi`"
      noteEn: This needs an unquoted delimiter and an unset variable.
      noteJa: 終端文字列をクォートせず、変数も未設定の場合の出力です。
  explanationEn: "`<<WORD` feeds the following lines to standard input, up to a line that holds only the word. Variables and command substitutions expand in the body unless the word is quoted."
  explanationJa: "`<<WORD` は、その文字列だけの行が現れるまでの内容を標準入力に渡します。本文中の変数やコマンド置換は、終端文字列をクォートしない限り展開されます。"
  run: {}

- id: 103.4-here-string-operator
  area: stdin, stdout, stderr redirection
  en: Which Bash command gives the text `hello` itself to `md5sum` on standard input?
  ja: "`hello` という文字列そのものを、標準入力から `md5sum` に渡すBashのコマンドはどれですか。"
  options:
    - en: "`md5sum <<< hello`"
      key: true
      noteEn: A here string supplies the word and a newline.
      noteJa: ヒアストリングは、文字列に改行を付けて渡します。
    - en: "`md5sum << hello`"
      noteEn: Starts a here document that ends at a line `hello`.
      noteJa: "`hello` の行で終わるヒアドキュメントを開始します。"
    - en: "`md5sum < hello`"
      noteEn: Reads a file named `hello`.
      noteJa: "`hello` という名前のファイルを読み込みます。"
    - en: "`hello | md5sum`"
      noteEn: Runs a command named `hello`.
      noteJa: "`hello` という名前のコマンドを実行します。"
  explanationEn: The word after `<` is a file name, after `<<` an end marker, and after `<<<` the data itself. A here string has the same effect as `echo hello |` in front of the command.
  explanationJa: "`<` の後ろはファイル名、`<<` の後ろは終端文字列、`<<<` の後ろはデータそのものです。ヒアストリングは、コマンドの前に `echo hello |` を置くのと同じ効果があります。"
  run:
    script: eval "$KEY"
    assert: expect_output "$(echo hello | md5sum)"

- id: 103.4-redirect-command-group
  area: stdin, stdout, stderr redirection
  en: Which command lines leave the output of both `date` and `uptime` in `s.txt`?
  ja: "`date` と `uptime` の両方の出力が `s.txt` に残るコマンドラインはどれですか。"
  options:
    - en: "`(date; uptime) > s.txt`"
      key: true
      noteEn: The redirection applies to the whole group.
      noteJa: リダイレクトがグループ全体に適用されます。
    - en: "`date > s.txt; uptime >> s.txt`"
      key: true
      noteEn: The second command appends to what the first wrote.
      noteJa: 1つ目が書いた内容に、2つ目が追記します。
    - en: "`date; uptime > s.txt`"
      noteEn: Only `uptime` is redirected, and the date goes to the terminal.
      noteJa: リダイレクトされるのは `uptime` だけで、日時は端末に表示されます。
    - en: "`date | uptime > s.txt`"
      noteEn: "`uptime` does not read its input, so the date is lost."
      noteJa: "`uptime` は標準入力を読まないため、日時は失われます。"
  explanationEn: A redirection belongs to a single command. To collect the output of several, group them in parentheses or braces, or append with `>>`.
  explanationJa: リダイレクトは1つのコマンドにだけ作用します。複数のコマンドの出力をまとめるには、丸かっこや波かっこでグループ化するか、`>>` で追記します。

- id: 103.4-read-job-redirections
  area: stdin, stdout, stderr redirection
  en: This line runs every night. What do the two files hold after a week?
  ja: 次の行を毎晩実行しています。1週間後、2つのファイルには何が残っていますか。
  listing: |
    /usr/local/bin/backup >> run.log 2> err.log
  options:
    - en: Every night's output and the last night's errors
      ja: 毎晩の出力と、最後の晩のエラー
      key: true
      noteEn: Output is appended, while errors are overwritten.
      noteJa: 標準出力は追記され、エラーは上書きされます。
    - en: The last night's output and every night's errors
      ja: 最後の晩の出力と、毎晩のエラー
      noteEn: That would be `> run.log 2>> err.log`.
      noteJa: "`> run.log 2>> err.log` とした場合です。"
    - en: Every night's output and every night's errors
      ja: 毎晩の出力と、毎晩のエラー
      noteEn: Keeping all the errors needs `2>>`.
      noteJa: エラーをすべて残すには `2>>` が必要です。
    - en: The last night's output and the last night's errors
      ja: 最後の晩の出力と、最後の晩のエラー
      noteEn: That would be `> run.log 2> err.log`.
      noteJa: "`> run.log 2> err.log` とした場合です。"
  explanationEn: Each redirection has its own mode. `2>` empties its file at the start of every run, even a run without errors, whereas `>>` and `2>>` keep what is there.
  explanationJa: 上書きか追記かは、リダイレクトごとに決まります。`2>` はエラーの有無にかかわらず実行のたびにファイルを空にしますが、`>>` と `2>>` は既存の内容を残します。
  run:
    setup: |
      printf '#!/bin/sh\necho result\necho failure >&2\n' > /usr/local/bin/backup
      chmod +x /usr/local/bin/backup
    script: source "$LISTING"; source "$LISTING"
    assert: |
      expect_equal "$(<run.log)" $'result\nresult'
      expect_equal "$(<err.log)" failure

- id: 103.4-pipe-carries-stdout-only
  area: building pipelines
  en: "`/etc/hosts` exists, but `/x` and `/y` do not. Which number does `wc` print?"
  ja: "`/etc/hosts` は存在しますが、`/x` と `/y` は存在しません。`wc` が出力する数値はどれですか。"
  listing: |
    ls /etc/hosts /x /y | wc -l
  options:
    - en: "`1`"
      key: true
      noteEn: Only the line for `/etc/hosts` enters the pipe.
      noteJa: パイプに入るのは `/etc/hosts` の行だけです。
    - en: "`3`"
      noteEn: That is the count with `2>&1` before the pipe.
      noteJa: パイプの前に `2>&1` を付けた場合の行数です。
    - en: "`2`"
      noteEn: That is the number of error lines, which go to the terminal.
      noteJa: 端末に表示されるエラーの行数です。
    - en: "`0`"
      noteEn: A failing command still passes on the output that it produced.
      noteJa: コマンドが失敗しても、出力した内容は次へ渡されます。
  explanationEn: A pipe connects the standard output of the left command to the standard input of the right one. Standard error bypasses it unless you redirect it.
  explanationJa: パイプは、左のコマンドの標準出力を右のコマンドの標準入力につなぎます。標準エラー出力は、リダイレクトしない限りパイプを通りません。
  run: {}

- id: 103.4-page-both-streams
  area: building pipelines
  en: Compiler errors scroll past too quickly. Which Bash commands let you read both the output and the errors of `make` in `less`?
  ja: コンパイラーのエラーがすぐに流れてしまいます。`make` の出力とエラーの両方を `less` で読めるBashのコマンドはどれですか。
  options:
    - en: "`make 2>&1 | less`"
      key: true
      noteEn: Errors join standard output, which is already the pipe.
      noteJa: すでにパイプにつながっている標準出力に、エラーを合流させます。
    - en: "`make |& less`"
      key: true
      noteEn: Bash's short form of `2>&1 |`.
      noteJa: "`2>&1 |` を表すBashの短縮形です。"
    - en: "`make | less 2>&1`"
      noteEn: Redirects the errors of `less`, not those of `make`.
      noteJa: "`make` ではなく、`less` のエラーをリダイレクトします。"
    - en: "`make 1>&2 | less`"
      noteEn: Sends everything to standard error, so the pipe stays empty.
      noteJa: すべて標準エラー出力へ送るため、パイプには何も入りません。
  explanationEn: The shell connects the pipe first and then applies each command's own redirections. `2>&1` on the left command therefore sends its errors into the pipe.
  explanationJa: シェルは先にパイプをつなぎ、その後で各コマンドのリダイレクトを適用します。そのため、左のコマンドに `2>&1` を付けるとエラーもパイプに入ります。

- id: 103.4-pipeline-exit-status
  area: building pipelines
  en: "`/nope` does not exist, so `ls` exits with status 2. With Bash's default settings, what does `echo` print?"
  ja: "`/nope` は存在しないため、`ls` は終了ステータス2で終了します。Bashがデフォルト設定の場合、`echo` は何を出力しますか。"
  listing: |
    ls /nope | sort
    echo $?
  options:
    - en: "`0`"
      key: true
      noteEn: "`sort` succeeds on empty input, and it is the last command."
      noteJa: 最後のコマンドである `sort` は、入力が空でも成功します。
    - en: "`2`"
      noteEn: That is the status under `set -o pipefail`.
      noteJa: "`set -o pipefail` が有効な場合の値です。"
    - en: "`1`"
      noteEn: Neither command exits with this status.
      noteJa: どちらのコマンドも、この値では終了していません。
    - en: "`2 0`"
      noteEn: Both statuses are in the array `PIPESTATUS`, not in `$?`.
      noteJa: 両方の値が入るのは、`$?` ではなく配列 `PIPESTATUS` です。
  explanationEn: The exit status of a pipeline is that of its last command, so an earlier failure can go unnoticed. With `set -o pipefail`, the pipeline fails when any of its commands does.
  explanationJa: パイプラインの終了ステータスは最後のコマンドのものなので、途中の失敗を見逃すことがあります。`set -o pipefail` を設定すると、どれか1つでも失敗すればパイプライン全体が失敗になります。
  run: {}

- id: 103.4-redirect-before-pipe
  area: building pipelines
  en: What is the result of `seq 3 > nums | wc -l` in Bash?
  ja: Bashで `seq 3 > nums | wc -l` を実行した結果はどれですか。
  options:
    - en: "`nums` has 3 lines and `0` is printed"
      ja: "`nums` は3行になり、`0` と表示される"
      key: true
      noteEn: The file replaces the pipe as the destination.
      noteJa: 出力先がパイプからファイルに置き換わります。
    - en: "`nums` has 3 lines and `3` is printed"
      ja: "`nums` は3行になり、`3` と表示される"
      noteEn: That needs `seq 3 | tee nums | wc -l`.
      noteJa: "`seq 3 | tee nums | wc -l` とした場合の結果です。"
    - en: "`nums` is empty and `3` is printed"
      ja: "`nums` は空になり、`3` と表示される"
      noteEn: The redirection is applied after the pipe, so the file wins.
      noteJa: リダイレクトはパイプの後に適用されるため、ファイルが優先されます。
    - en: "`nums` holds `3` and nothing is printed"
      ja: "`nums` の内容は `3` になり、何も表示されない"
      noteEn: That is the result of `seq 3 | wc -l > nums`.
      noteJa: "`seq 3 | wc -l > nums` とした場合の結果です。"
  explanationEn: A file descriptor has one destination at a time. Once standard output goes to a file, nothing is left for the pipe. Use `tee` to feed both.
  explanationJa: 1つのファイルディスクリプターの出力先は常に1つです。標準出力をファイルに向けると、パイプには何も流れません。両方に送るには `tee` を使います。
  run:
    script: seq 3 > nums | wc -l
    assert: |
      expect_output 0
      expect_equal "$(<nums)" "$(seq 3)"

- id: 103.4-select-line-range
  area: building pipelines
  en: "`log` has 100 lines. Which pipeline prints exactly lines 11 to 15?"
  ja: "`log` は100行のファイルです。11〜15行目だけを表示するパイプラインはどれですか。"
  options:
    - en: "`head -n 15 log | tail -n 5`"
      key: true
      noteEn: The last 5 of the first 15 lines.
      noteJa: 先頭15行のうち、最後の5行です。
    - en: "`tail -n 15 log | head -n 5`"
      noteEn: Prints lines 86 to 90.
      noteJa: 86〜90行目を表示します。
    - en: "`head -n 15 log | tail -n 11`"
      noteEn: Prints lines 5 to 15.
      noteJa: 5〜15行目を表示します。
    - en: "`head -n 15 log | tail -n 5 log`"
      noteEn: Given a file, `tail` ignores the pipe and prints lines 96 to 100.
      noteJa: ファイルを指定された `tail` はパイプを読まず、96〜100行目を表示します。
  explanationEn: Each stage of a pipeline sees only what the stage before it printed. Only the first command should name the file, since a filter with a file operand does not read standard input.
  explanationJa: パイプラインの各コマンドが受け取るのは、直前のコマンドの出力だけです。ファイルを指定されたフィルターは標準入力を読まないため、ファイル名は最初のコマンドにだけ指定します。
  run:
    setup: seq 100 > log
    script: eval "$KEY"
    assert: expect_output "$(seq 11 15)"

- id: 103.4-rank-by-frequency
  area: building pipelines
  en: "Which stages, placed after `cut -d: -f7 /etc/passwd |`, rank the login shells by frequency as shown?"
  ja: "`cut -d: -f7 /etc/passwd |` の後ろにつなぐと、次のようにログインシェルを件数の多い順に集計できるものはどれですか。"
  listing: |2
         24 /usr/sbin/nologin
          5 /bin/bash
          3 /bin/false
          1 /bin/sync
  options:
    - en: "`sort | uniq -c | sort -nr`"
      key: true
      noteEn: Groups equal lines, counts them and orders by the count.
      noteJa: 同じ行をまとめて数え、件数の順に並べます。
    - en: "`uniq -c | sort | sort -nr`"
      noteEn: Counts before grouping, so one shell can appear on several lines.
      noteJa: 並べ替える前に数えるため、同じシェルが複数の行に分かれます。
    - en: "`sort -u | uniq -c | sort -nr`"
      noteEn: Removes the duplicates first, so every count is 1.
      noteJa: 先に重複を取り除くため、件数はすべて1になります。
    - en: "`sort | wc -l | sort -nr`"
      noteEn: Reduces everything to one total.
      noteJa: 全体の行数が1つ表示されるだけです。
  explanationEn: The order of stages matters. The first `sort` makes equal lines adjacent for `uniq -c`, and the second sorts numerically in reverse on the counts that `uniq` put in front.
  explanationJa: パイプラインではコマンドの順序が重要です。最初の `sort` は `uniq -c` のために同じ行を隣り合わせにし、2つ目の `sort` は行頭に付いた件数を数値の降順で並べます。
  run:
    setup: awk '{ while ($1--) print $2 }' "$LISTING" | shuf > shells
    script: eval "$KEY" < shells
    assert: expect_output "$(<"$LISTING")"

- id: 103.4-redirect-instead-of-pipe
  area: building pipelines
  en: In your home directory you type `ls > sort`, meaning to type `ls | sort`. What happens?
  ja: ホームディレクトリで、`ls | sort` のつもりで `ls > sort` と入力しました。どうなりますか。
  options:
    - en: A file named `sort` is created there
      ja: その場に `sort` というファイルができる
      key: true
      noteEn: It receives the listing, and nothing is displayed.
      noteJa: 一覧はそのファイルに入り、画面には何も表示されません。
    - en: The sorted listing is shown as usual
      ja: 通常どおり、ソートされた一覧が画面に表示される
      noteEn: Only `|` starts a second command.
      noteJa: 2つ目のコマンドを起動するのは `|` だけです。
    - en: The program `/usr/bin/sort` is overwritten
      ja: プログラム `/usr/bin/sort` が上書きされる
      noteEn: The target of a redirection is not looked up in `PATH`.
      noteJa: リダイレクト先が `PATH` から検索されることはありません。
    - en: The shell rejects it as a syntax error
      ja: シェルが構文エラーとしてコマンドの実行を拒否する
      noteEn: Any word is a valid file name, so the line is legal.
      noteJa: どの単語もファイル名として有効なので、構文は正しいものです。
  explanationEn: The word after `>` is always a file name, relative to the current directory unless it is absolute. The word after `|` is always a command.
  explanationJa: "`>` の後ろの単語は常にファイル名で、絶対パスでなければカレントディレクトリが基準になります。`|` の後ろの単語は常にコマンドです。"

- id: 103.4-command-substitution-forms
  area: turning output into arguments
  en: Which commands run `ls -l` on the path that `which ssh` prints?
  ja: "`which ssh` が出力したパスに対して `ls -l` を実行するコマンドはどれですか。"
  options:
    - en: "`ls -l $(which ssh)`"
      key: true
      noteEn: Command substitution puts the output on the command line.
      noteJa: コマンド置換により、出力がコマンドラインに埋め込まれます。
    - en: "`which ssh | xargs ls -l`"
      key: true
      noteEn: "`xargs` turns its input into arguments."
      noteJa: "`xargs` が入力を引数に変換します。"
    - en: "`which ssh | ls -l`"
      noteEn: "`ls` ignores standard input and lists the current directory."
      noteJa: "`ls` は標準入力を読まず、カレントディレクトリを表示します。"
    - en: "`ls -l ${which ssh}`"
      noteEn: This is the syntax for variables, and it fails as a bad substitution.
      noteJa: 変数展開の構文なので、不正な置換としてエラーになります。
  explanationEn: Commands such as `ls`, `rm` and `kill` take their targets as arguments, so a plain pipe gives them nothing. Use command substitution or `xargs` to turn output into arguments.
  explanationJa: "`ls`、`rm`、`kill` などは対象を引数で受け取るため、パイプでつなぐだけでは何も渡りません。出力を引数にするには、コマンド置換か `xargs` を使います。"

- id: 103.4-backquote-substitution
  area: turning output into arguments
  en: What does this line from an old script print?
  ja: 古いスクリプトにある次の行は、何を出力しますか。
  listing: |
    echo "OS: `uname`"
  options:
    - en: "`OS: Linux`"
      key: true
      noteEn: The backquoted command is replaced by its output.
      noteJa: バッククォートで囲んだコマンドが、その出力に置き換えられます。
    - en: "`OS: uname`"
      noteEn: Backquotes run the word; they do not merely quote it.
      noteJa: バッククォートは単なる引用符ではなく、中身を実行します。
    - en: "`OS: /usr/bin/uname`"
      noteEn: That would be the output of `which uname`.
      noteJa: "`which uname` を埋め込んだ場合の出力です。"
    - en: "`OS: 0`"
      noteEn: A substitution yields the output, not the exit status.
      noteJa: コマンド置換の結果は出力であり、終了ステータスではありません。
  explanationEn: Backquotes are the older form of command substitution and work inside double quotes. `$(command)` does the same and is easier to nest.
  explanationJa: バッククォートはコマンド置換の古い書き方で、ダブルクォートの中でも有効です。`$(command)` も同じ働きをし、こちらのほうが入れ子にしやすくなっています。
  run: {}

- id: 103.4-xargs-batch-size
  area: turning output into arguments
  en: What is the last line that this pipeline prints?
  ja: 次のパイプラインが最後に出力する行はどれですか。
  listing: |
    echo a b c d e | xargs -n 2 echo run
  options:
    - en: "`run e`"
      key: true
      noteEn: The third run gets the one item that is left.
      noteJa: 3回目の実行には、残った1つの項目が渡されます。
    - en: "`run d e`"
      noteEn: Items are grouped from the start, so `d` goes with `c`.
      noteJa: 項目は先頭から区切られるため、`d` は `c` と組になります。
    - en: "`run c d`"
      noteEn: This is the second line; an incomplete group still runs.
      noteJa: これは2行目です。個数に満たない残りも実行されます。
    - en: "`run a b c d e`"
      noteEn: This is the only line when `-n` is omitted.
      noteJa: "`-n` を付けない場合に出力される唯一の行です。"
  explanationEn: "`xargs` normally passes as many items as fit on one command line. `-n 2` limits each run to at most two and repeats the command until the input is used up."
  explanationJa: "`xargs` は通常、1つのコマンドラインに収まるだけの項目をまとめて渡します。`-n 2` は1回あたり最大2個に制限し、入力がなくなるまでコマンドを繰り返します。"
  run:
    assert: expect_equal "$(tail -n 1 "$OUT")" "$KEY"

- id: 103.4-xargs-names-with-spaces
  area: turning output into arguments
  en: The file is named `old notes.tmp`. Which change makes this pipeline delete it?
  ja: ファイル名は `old notes.tmp` です。次のパイプラインでこれを削除できるようにする変更はどれですか。
  listing: |
    $ find . -name '*.tmp' | xargs rm
    rm: cannot remove './old': No such file or directory
    rm: cannot remove 'notes.tmp': No such file or directory
  options:
    - en: Add `-print0` to `find` and `-0` to `xargs`
      ja: "`find` に `-print0`、`xargs` に `-0` を付ける"
      key: true
      noteEn: Both sides then separate names with a null byte.
      noteJa: 両方のコマンドが、名前をヌル文字で区切るようになります。
    - en: Add `-print` to `find` and `-n 1` to `xargs`
      ja: "`find` に `-print`、`xargs` に `-n 1` を付ける"
      noteEn: The name is still split, and `rm` runs once for each half.
      noteJa: 名前は分割されたままで、それぞれに `rm` が実行されます。
    - en: Put the pattern in double quotes
      ja: パターンをダブルクォートで囲む
      noteEn: The pattern already works; the split happens in `xargs`.
      noteJa: パターンは正しく働いています。分割しているのは `xargs` です。
    - en: Add `-r` to `xargs` and `-f` to `rm`
      ja: "`xargs` に `-r`、`rm` に `-f` を付ける"
      noteEn: This hides the errors but leaves the file.
      noteJa: エラーが表示されなくなるだけで、ファイルは残ります。
  explanationEn: By default `xargs` splits its input at spaces and newlines. The null byte cannot occur in a path, so `-print0` with `-0` is safe for any file name.
  explanationJa: "`xargs` はデフォルトで、入力を空白と改行で分割します。ヌル文字はパスに含められないため、`-print0` と `-0` の組み合わせならどのようなファイル名でも安全です。"

- id: 103.4-xargs-replace-string
  area: turning output into arguments
  en: "`list` holds one file name per line. Which command moves each of those files into the directory `/old`?"
  ja: "`list` にはファイル名が1行に1つずつ書かれています。それらのファイルをディレクトリ `/old` へ移動するコマンドはどれですか。"
  options:
    - en: "`xargs -I {} mv {} /old < list`"
      key: true
      noteEn: Each line replaces `{}` in a separate run of `mv`.
      noteJa: 1行ごとに `{}` を置き換えて `mv` を実行します。
    - en: "`xargs -n 1 mv {} /old < list`"
      noteEn: Without `-I`, the braces are a literal argument.
      noteJa: "`-I` がないと、波かっこはそのまま引数になります。"
    - en: "`xargs mv /old < list`"
      noteEn: The names are appended, so `/old` becomes a source.
      noteJa: 名前は末尾に追加されるため、`/old` が移動元になります。
    - en: "`cat list | mv - /old`"
      noteEn: "`mv` does not read names from standard input."
      noteJa: "`mv` は標準入力からファイル名を読み込みません。"
  explanationEn: "`xargs` appends items to the end of the command. When they belong elsewhere, `-I` defines a placeholder, and the command then runs once per input line."
  explanationJa: "`xargs` は項目をコマンドの末尾に追加します。別の位置に入れたい場合は `-I` で置換文字列を定義します。このときコマンドは入力1行ごとに実行されます。"
  run:
    setup: mkdir /old; touch a b; printf 'a\nb\n' > list
    script: eval "$KEY"; ls /old
    assert: expect_output $'a\nb'

- id: 103.4-xargs-empty-input
  area: turning output into arguments
  en: "`find . -name '*.core' | xargs ls -l` finds nothing, yet it lists the whole current directory. Which option of GNU `xargs` skips the command when there is no input?"
  ja: "`find . -name '*.core' | xargs ls -l` で何も見つからなかったのに、カレントディレクトリ全体が表示されました。入力がないときはコマンドを実行しないようにする、GNU `xargs` のオプションはどれですか。"
  options:
    - en: "`-r`"
      key: true
      noteEn: Short for `--no-run-if-empty`.
      noteJa: "`--no-run-if-empty` の短縮形です。"
    - en: "`-t`"
      noteEn: Prints each command before running it.
      noteJa: 実行する前に各コマンドを表示します。
    - en: "`-0`"
      noteEn: Expects items separated by null bytes.
      noteJa: 項目がヌル文字で区切られているものとして扱います。
    - en: "`-x`"
      noteEn: Exits when a command line would exceed the size limit.
      noteJa: コマンドラインが長さの上限を超える場合に終了します。
  explanationEn: GNU `xargs` runs the command once even with empty input, and `ls -l` without operands lists the current directory. `-r` suppresses that run.
  explanationJa: GNU `xargs` は入力が空でもコマンドを1回実行し、引数のない `ls -l` はカレントディレクトリを表示します。`-r` を付けると、この実行を抑止できます。

- id: 103.4-argument-list-too-long
  area: turning output into arguments
  en: A directory holds 500,000 files with names such as `1042.tmp`. Which command deletes them despite this error?
  ja: ディレクトリに `1042.tmp` のような名前のファイルが50万個あります。次のエラーを回避して削除できるコマンドはどれですか。
  listing: |
    $ rm *.tmp
    bash: /usr/bin/rm: Argument list too long
  options:
    - en: "`find . -name '*.tmp' | xargs rm`"
      key: true
      noteEn: "`xargs` runs `rm` as often as needed to stay under the limit."
      noteJa: "`xargs` が、上限を超えないよう `rm` を複数回に分けて実行します。"
    - en: "`rm $(find . -name '*.tmp')`"
      noteEn: Builds one equally oversized command line.
      noteJa: 同じように長すぎるコマンドラインが1つできます。
    - en: "`find . -name '*.tmp' | rm -f`"
      noteEn: "`rm` does not read names from its input, so it deletes nothing."
      noteJa: "`rm` は入力から名前を読まないため、何も削除されません。"
    - en: "`rm -f '*.tmp'`"
      noteEn: Targets one file literally named `*.tmp`.
      noteJa: "`*.tmp` という名前のファイル1つが対象になります。"
  explanationEn: The kernel limits the total size of the arguments of a program, but a pipe can carry any amount. `xargs` reads the names from the pipe and splits them into command lines that fit.
  explanationJa: プログラムに渡せる引数の合計サイズにはカーネルの上限がありますが、パイプで流せる量には上限がありません。`xargs` はパイプから名前を読み、上限に収まるコマンドラインに分割します。

- id: 103.4-tee-mid-pipeline
  area: duplicating output with tee
  en: What does the file `saved` contain after this pipeline?
  ja: 次のパイプラインの実行後、ファイル `saved` の内容はどれですか。
  listing: |
    echo linux | tr a-z A-Z | tee saved | cut -c1-3
  options:
    - en: "`LINUX`"
      key: true
      noteEn: This is the data as it reaches `tee`.
      noteJa: "`tee` に届いた時点のデータです。"
    - en: "`LIN`"
      noteEn: This is what `cut` prints on the terminal.
      noteJa: "`cut` が端末に表示する内容です。"
    - en: "`linux`"
      noteEn: This would be saved by a `tee` placed before `tr`.
      noteJa: "`tee` を `tr` の前に置いた場合の内容です。"
    - en: Nothing
      ja: 何も入らない
      noteEn: "`tee` writes its file even when another command follows."
      noteJa: 後ろにコマンドが続いても、`tee` はファイルに書き込みます。
  explanationEn: "`tee` copies its input unchanged to a file and to standard output. In the middle of a pipeline it saves an intermediate result, which later stages do not affect."
  explanationJa: "`tee` は入力をそのまま、ファイルと標準出力の両方へコピーします。パイプラインの途中に置くと中間結果を保存でき、その内容は後続のコマンドの影響を受けません。"
  run:
    assert: expect_equal "$(<saved)" "$KEY"

- id: 103.4-sudo-redirect-denied
  area: duplicating output with tee
  en: A user with full `sudo` rights gets this error. Which command writes the text to the file?
  ja: "`sudo` の全権限を持つユーザーが、次のエラーになりました。ファイルに書き込めるコマンドはどれですか。"
  listing: |
    $ sudo echo Welcome > /etc/motd
    bash: /etc/motd: Permission denied
  options:
    - en: "`echo Welcome | sudo tee /etc/motd`"
      key: true
      noteEn: "`tee` runs as root and opens the file itself."
      noteJa: rootとして動く `tee` が、自分でファイルを開きます。
    - en: "`sudo echo Welcome | tee /etc/motd`"
      noteEn: Only `echo` runs as root, and `tee` is refused.
      noteJa: rootで動くのは `echo` だけで、`tee` は拒否されます。
    - en: "`sudo echo Welcome >| /etc/motd`"
      noteEn: "`>|` overrides `noclobber`, not permissions."
      noteJa: "`>|` が無視するのは `noclobber` で、パーミッションではありません。"
    - en: "`echo Welcome | sudo cat > /etc/motd`"
      noteEn: The user's own shell still opens the file.
      noteJa: ファイルを開くのは、やはりユーザー自身のシェルです。
  explanationEn: A redirection is performed by the calling shell, with its own rights, before `sudo` starts. Piping into `sudo tee` moves the opening of the file into the privileged process.
  explanationJa: リダイレクトは、`sudo` の起動前に呼び出し元のシェルが自分の権限で行います。`sudo tee` にパイプで渡せば、ファイルを開く処理がroot権限のプロセスで行われます。

- id: 103.4-tee-two-files
  area: duplicating output with tee
  en: "`a.log` and `b.log` both hold old data. Which statements describe `df | tee a.log b.log`?"
  ja: "`a.log` と `b.log` には、どちらも古いデータが入っています。`df | tee a.log b.log` の説明として正しいものはどれですか。"
  options:
    - en: Both files lose their old data
      ja: どちらのファイルも古いデータが失われる
      key: true
      noteEn: Without `-a`, `tee` truncates every file that it is given.
      noteJa: "`-a` がないと、`tee` は指定されたファイルをすべて上書きします。"
    - en: The output also appears on the terminal
      ja: 出力は端末にも表示される
      key: true
      noteEn: "`tee` always copies to standard output too."
      noteJa: "`tee` は常に標準出力にもコピーします。"
    - en: "`b.log` receives the error messages"
      ja: "`b.log` にはエラーメッセージが入る"
      noteEn: The errors of `df` do not pass through the pipe.
      noteJa: "`df` のエラーはパイプを通りません。"
    - en: The old `a.log` is copied to `b.log`
      ja: 古い `a.log` が `b.log` にコピーされる
      noteEn: Every operand of `tee` is an output.
      noteJa: "`tee` の引数はすべて出力先です。"
  explanationEn: "`tee` writes the same data to standard output and to any number of files. It overwrites them like `>`, or appends like `>>` when given `-a`."
  explanationJa: "`tee` は、同じデータを標準出力と任意の数のファイルに書き込みます。通常は `>` のように上書きし、`-a` を付けると `>>` のように追記します。"
