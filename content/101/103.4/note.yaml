ideas:
  - en: A process reads standard input (descriptor 0), writes results to standard output (1) and writes diagnostics to standard error (2). All three are the terminal until the shell redirects them.
    ja: プロセスは標準入力（ディスクリプター0）から読み、結果を標準出力（1）に、エラーメッセージを標準エラー出力（2）に書きます。シェルがリダイレクトしない限り、3つとも端末につながっています。
  - en: The shell applies redirections from left to right, before the command starts. `2>&1` sends errors to wherever standard output points at that moment.
    ja: シェルはコマンドの起動前に、リダイレクトを左から順に適用します。`2>&1` は、その時点で標準出力が指している先へエラーを送ります。
  - en: A pipe joins one command's standard output to the next one's standard input. `tee` branches that stream, saving it to files while passing it on.
    ja: パイプは、コマンドの標準出力を次のコマンドの標準入力につなぎます。`tee` はその流れを分岐させ、ファイルに保存しながら次へ渡します。
  - en: Commands such as `rm`, `ls` and `kill` want arguments rather than input. `xargs` and command substitution turn output into arguments.
    ja: "`rm`、`ls`、`kill` などは、対象を標準入力ではなく引数で受け取ります。出力を引数に変えるには、`xargs` かコマンド置換を使います。"
table:
  - code: "> FILE, >> FILE"
    en: Overwrite or append with standard output
    ja: 標準出力で上書きする、追記する
  - code: 2> FILE, 2>> FILE
    en: The same for standard error
    ja: 標準エラー出力で上書きする、追記する
  - code: "> FILE 2>&1"
    en: Both streams to one file; `&> FILE` in Bash
    ja: 両方を1つのファイルへ。Bashでは `&> FILE` も可
  - code: ">&2"
    en: Write to standard error
    ja: 標準エラー出力に書く
  - code: < FILE
    en: Read standard input from a file
    ja: ファイルを標準入力にする
  - code: "<<EOF, <<< TEXT"
    en: Here document; here string
    ja: ヒアドキュメント、ヒアストリング
  - code: A | B, A |& B
    en: Pipe standard output; pipe both streams
    ja: 標準出力を渡す、両方の出力を渡す
  - code: tee -a FILE
    en: Pass data on and append it to a file
    ja: 次へ渡しながらファイルに追記する
  - code: $(COMMAND)
    en: Insert a command's output
    ja: コマンドの出力を埋め込む
  - code: xargs -n N
    en: At most N items per run
    ja: 1回の実行に最大N個を渡す
  - code: xargs -I {}
    en: Put each input line where `{}` stands
    ja: 入力の各行を `{}` の位置に入れる
  - code: xargs -0
    en: Split at null bytes, for `find -print0`
    ja: ヌル文字で区切る（`find -print0` と併用）
  - code: /dev/null
    en: Discards whatever is written
    ja: 書き込まれた内容を捨てる
traps:
  - en: "`2>&1 > file` leaves errors on the terminal. Write `> file 2>&1` to capture both."
    ja: "`2>&1 > file` ではエラーが端末に残ります。両方を保存するには `> file 2>&1` と書きます。"
  - en: "`sort data > data` empties the file before `sort` reads it."
    ja: "`sort data > data` では、`sort` が読む前にファイルが空になります。"
  - en: "`sudo` does not cover a redirection. Pipe into `sudo tee` instead."
    ja: "`sudo` の権限はリダイレクトには及びません。パイプで `sudo tee` に渡します。"
  - en: "`2>1` creates a file named `1`. A descriptor needs the ampersand."
    ja: "`2>1` は `1` という名前のファイルを作成します。ディスクリプターを指すにはアンパサンドが必要です。"
