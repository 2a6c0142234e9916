ideas:
  - en: The shebang on line 1, such as `#!/bin/bash`, selects the interpreter. Running a script directly takes read and execute permission, while `bash FILE` takes only read permission. Scripts for all users go in `/usr/local/bin`, writable only by root.
    ja: インタープリターは、`#!/bin/bash` のような1行目のシバンで決まります。スクリプトを直接実行するには読み取り権限と実行権限が必要ですが、`bash FILE` なら読み取り権限だけで実行できます。全ユーザー向けのスクリプトは `/usr/local/bin` に置き、root だけが書き込めるようにします。
  - en: Every command returns an exit status, and 0 means success. `if`, `while`, `until`, `&&` and `||` all act on it. `test`, also written `[ ]`, turns a check of files, strings or integers into a status.
    ja: すべてのコマンドは終了ステータスを返し、0が成功を表します。`if`、`while`、`until`、`&&`、`||` は、いずれもこの値で動作を決めます。`test`（`[ ]`）は、ファイル、文字列、整数の判定結果を終了ステータスとして返します。
  - en: Data comes in through the arguments (`$1`, `"$@"`, with the count in `$#`), through `read`, and through command substitution with `$( )`. Put expansions in double quotes so that empty values and spaces survive.
    ja: データは、引数（`$1`、`"$@"`、個数は `$#`）、`read`、コマンド置換 `$( )` で受け取ります。空の値や空白を正しく扱うため、展開はダブルクォートで囲みます。
  - en: To alert the administrator, join a condition to `mail`, as in `./backup || mail -s Failed root < err.log`. The body comes from standard input.
    ja: 管理者に通知するには、`./backup || mail -s Failed root < err.log` のように条件と `mail` を組み合わせます。本文は標準入力から渡します。
table:
  - code: if A; then B; else C; fi
    en: Branch on exit status; `elif` adds a condition
    ja: 終了ステータスで分岐する。条件の追加は `elif`
  - code: case $x in P) A ;; esac
    en: Run the branch of the first matching pattern
    ja: 最初に一致したパターンの処理を実行する
  - code: for x in LIST; do A; done
    en: Repeat for each word
    ja: 単語ごとに繰り返す
  - code: while A; do B; done
    en: Repeat while `A` succeeds; `until` is the reverse
    ja: "`A` が成功する間繰り返す。`until` はその逆"
  - code: test -e -f -d -s -x -L
    en: Exists, regular file, directory, not empty, executable, symbolic link
    ja: 存在、通常のファイル、ディレクトリ、空でない、実行可能、シンボリックリンク
  - code: test -eq -ne -lt -le -gt -ge
    en: Compare integers
    ja: 整数を比較する
  - code: test = != -z -n
    en: Strings are equal, different, empty, not empty
    ja: 文字列が等しい、異なる、空、空でない
  - code: A && B
    en: Run `B` only if `A` succeeds
    ja: "`A` が成功した場合だけ `B` を実行する"
  - code: A || B
    en: Run `B` only if `A` fails
    ja: "`A` が失敗した場合だけ `B` を実行する"
  - code: read NAME
    en: Read a line; `-p` prompt, `-s` silent, `-r` raw
    ja: 1行を読み込む。`-p` はプロンプト、`-s` は非表示、`-r` はエスケープ無効
  - code: seq FIRST STEP LAST
    en: Print a sequence of numbers
    ja: 連続した数値を出力する
  - code: shift
    en: Discard `$1` and renumber the arguments
    ja: "`$1` を捨てて引数を前にずらす"
  - code: exec COMMAND
    en: Replace the shell with the command
    ja: シェルをコマンドで置き換える
  - code: set -o pipefail
    en: Fail a pipeline if any of its commands fails
    ja: いずれかのコマンドが失敗したらパイプラインを失敗とする
  - code: bash -x FILE
    en: Trace a script; `-n` only checks its syntax
    ja: スクリプトをトレースする。`-n` は構文の確認のみ
traps:
  - en: Every command overwrites `$?`, even `echo` and `[`.
    ja: "`$?` は、`echo` や `[` を含め、コマンドを実行するたびに上書きされます。"
  - en: "`[` needs spaces inside the brackets, and an unquoted `>` there is a redirection. Use `-gt` for numbers."
    ja: "`[ ]` の内側には空白が必要です。クォートしていない `>` はリダイレクトになるため、数値の比較には `-gt` を使います。"
  - en: A loop at the end of a pipe runs in a subshell, so its variables are lost.
    ja: パイプの後ろのループはサブシェルで実行されるため、そこで設定した変数は残りません。
  - en: "`/bin/sh` is dash on Debian, where Bash syntax such as `[[ ]]` fails."
    ja: Debian の `/bin/sh` は dash なので、`[[ ]]` などの Bash の構文は使えません。
  - en: Linux ignores the SUID bit on scripts. Use a `sudo` rule instead.
    ja: Linux はスクリプトの SUID ビットを無視します。代わりに `sudo` のルールを使います。
