ideas:
  - en: Bash expands a line before it runs it. Single quotes keep everything literal, double quotes still expand `$name` and `$(command)`, and a backslash protects one character. Join commands with `;` (always), `&&` (after success) or `||` (after failure).
    ja: Bashは行を展開してから実行します。シングルクォートはすべてを文字として扱い、ダブルクォートは `$name` と `$(command)` を展開し、バックスラッシュは直後の1文字を保護します。コマンドは `;`（常に）、`&&`（成功時）、`||`（失敗時）でつなぎます。
  - en: "`name=value` creates a shell variable that only this shell sees. `export` turns it into an environment variable, which child processes receive as a copy. Nothing flows back from a child to its parent."
    ja: "`name=value` で作成したシェル変数は、そのシェルの中だけで有効です。`export` すると環境変数になり、子プロセスにコピーが渡されます。子プロセスでの変更が親に戻ることはありません。"
  - en: A command name is tried as an alias, a function and a builtin, and then searched for in `PATH` from left to right. A name with a slash, such as `./run.sh`, skips the search.
    ja: コマンド名はエイリアス、関数、組み込みコマンドの順に調べられ、その後 `PATH` の左から検索されます。`./run.sh` のようにスラッシュを含む名前は検索されません。
  - en: The history is kept in memory and saved to `~/.bash_history` when the shell exits. Recall a command with the arrow keys, Ctrl+R or a `!` expansion.
    ja: 履歴はメモリ上で管理され、シェルの終了時に `~/.bash_history` へ保存されます。矢印キー、Ctrl+R、`!` による履歴展開で呼び出せます。
table:
  - code: export NAME=value
    en: Set an environment variable
    ja: 環境変数を設定する
  - code: unset NAME
    en: Remove a variable
    ja: 変数を削除する
  - code: set
    en: List all variables and functions
    ja: すべての変数と関数を表示する
  - code: env
    en: List environment variables; with `-i` or `-u NAME`, run a command without them
    ja: 環境変数を表示する。`-i` や `-u NAME` では変数を除いてコマンドを実行する
  - code: echo -n, echo -e
    en: Omit the newline; interpret escapes
    ja: 改行を省く、エスケープシーケンスを解釈する
  - code: pwd -P
    en: Print the current directory with links resolved
    ja: リンクを解決したカレントディレクトリを表示する
  - code: type NAME
    en: Tell an alias, function, builtin and file apart
    ja: エイリアス、関数、組み込みコマンド、ファイルを判別する
  - code: which NAME
    en: Find an executable in `PATH`
    ja: "`PATH` から実行ファイルを探す"
  - code: uname -r, -m, -a
    en: Kernel release; architecture; everything
    ja: カーネルのリリース、アーキテクチャ、すべて
  - code: man 5 NAME
    en: Choose a section (1 commands, 5 file formats, 8 administration)
    ja: セクションを選ぶ（1はコマンド、5はファイルの書式、8は管理コマンド）
  - code: man -k, man -f
    en: The same as `apropos` and `whatis`
    ja: それぞれ `apropos`、`whatis` と同じ
  - code: "!!, !42, !ssh"
    en: Rerun the previous command, entry 42, the newest that starts with `ssh`
    ja: 直前、42番、`ssh` で始まる直近のコマンドを再実行する
  - code: HISTSIZE, HISTFILESIZE
    en: History limits in memory and in the file
    ja: メモリ上とファイル内の履歴の上限
traps:
  - en: An assignment has no spaces around `=`, and neither it nor `export` nor `unset` puts `$` before the name.
    ja: 代入では `=` の前後に空白を入れません。また、代入、`export`、`unset` では変数名に `$` を付けません。
  - en: "`PATH=/opt/bin` replaces the whole list. Write `PATH=$PATH:/opt/bin` to add to it."
    ja: "`PATH=/opt/bin` は値全体を置き換えます。追加するには `PATH=$PATH:/opt/bin` と書きます。"
  - en: "`set -o` turns an option on, and `set +o` turns it off."
    ja: オプションは `set -o` で有効、`set +o` で無効になります。
  - en: The kernel version number comes from `uname -r`, not `uname -v`.
    ja: カーネルのバージョン番号を表示するのは、`uname -v` ではなく `uname -r` です。
