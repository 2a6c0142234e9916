ideas:
  - en: A login shell (console, SSH, `su -`, `bash -l`) reads `/etc/profile`, then the first that exists of `~/.bash_profile`, `~/.bash_login` and `~/.profile`. It runs `~/.bash_logout` as it exits. Environment variables such as `PATH` belong in the login files.
    ja: ログインシェル（コンソール、SSH、`su -`、`bash -l`）は `/etc/profile` を読み込んだ後、`~/.bash_profile`、`~/.bash_login`、`~/.profile` のうち最初に見つかった1つを読み込みます。終了時には `~/.bash_logout` を実行します。`PATH` などの環境変数は、ログイン設定ファイルに記述します。
  - en: An interactive non-login shell reads `/etc/bash.bashrc` on Debian, then `~/.bashrc`, where aliases, functions and the prompt belong. On Red Hat systems, `~/.bashrc` sources `/etc/bashrc`. A script reads only the file named by `BASH_ENV`.
    ja: ログインシェル以外の対話型シェルは、`/etc/bash.bashrc`（Debian 系）と `~/.bashrc` を読み込みます。エイリアス、関数、プロンプトはここに記述します。Red Hat 系では `~/.bashrc` が `/etc/bashrc` を読み込みます。スクリプトの実行時に読み込まれるのは、`BASH_ENV` で指定したファイルだけです。
  - en: A child process inherits only exported variables and cannot change its parent. To change the current shell, use `source` or a function. A function has its own `$1`, `$2` and so on, declares its variables with `local` and ends with `return`.
    ja: 子プロセスが引き継ぐ変数はエクスポートされたものだけで、子から親の状態は変更できません。現在のシェルを変更するには、`source` か関数を使います。関数は独自の `$1`、`$2` などを持ち、`local` でローカル変数を宣言し、`return` で終了します。
  - en: A command name is tried as an alias, a function, a builtin and finally a file in `PATH`, from left to right. New accounts get their first startup files as copies from `/etc/skel`.
    ja: コマンド名は、エイリアス、関数、組み込みコマンド、`PATH` 上のファイル（左から順）の順に解決されます。新しいアカウントの設定ファイルは、`/etc/skel` からコピーされます。
table:
  - code: source FILE
    en: Run a file in the current shell; the same as `. FILE`
    ja: ファイルを現在のシェルで実行する（`. FILE` と同じ）
  - code: export NAME=value
    en: Set an environment variable; `-n` unexports, `-f` exports a function
    ja: 環境変数を設定する。`-n` で解除、`-f` で関数をエクスポート
  - code: env
    en: List environment variables
    ja: 環境変数を一覧表示する
  - code: set
    en: List all variables and functions
    ja: すべての変数と関数を一覧表示する
  - code: set -a
    en: Export every variable assigned from now on
    ja: 以降に代入する変数をすべてエクスポートする
  - code: set -u
    en: Treat an undefined variable as an error
    ja: 未定義の変数の参照をエラーにする
  - code: unset NAME
    en: Remove a variable; `-f` removes a function
    ja: 変数を削除する。`-f` で関数を削除
  - code: readonly NAME
    en: Forbid changing or unsetting; the same as `declare -r`
    ja: 変更と削除を禁止する（`declare -r` と同じ）
  - code: alias ll='ls -l'
    en: Define an alias; `unalias` removes it
    ja: エイリアスを定義する。削除は `unalias`
  - code: up() { cd ..; }
    en: Define a function; also `function up { cd ..; }`
    ja: 関数を定義する。`function up { cd ..; }` とも書ける
  - code: declare -f NAME
    en: Show a function's code
    ja: 関数の定義を表示する
  - code: command NAME
    en: Run a command, ignoring aliases and functions
    ja: エイリアスと関数を無視してコマンドを実行する
  - code: PATH="$HOME/bin:$PATH"
    en: Search a directory before the others
    ja: ディレクトリを検索パスの先頭に追加する
  - code: PS1
    en: The prompt, with `\u` user, `\h` host and `\w` directory
    ja: プロンプト。`\u` はユーザー、`\h` はホスト、`\w` はディレクトリ
traps:
  - en: Creating `~/.bash_profile` stops Bash from reading `~/.profile`.
    ja: "`~/.bash_profile` を作成すると、Bash は `~/.profile` を読み込まなくなります。"
  - en: A login shell reads `~/.bashrc` only if a login file sources it.
    ja: ログインシェルが `~/.bashrc` を読み込むのは、ログイン設定ファイルにその記述がある場合だけです。
  - en: Aliases cannot be exported, and a backslash bypasses an alias but not a function.
    ja: エイリアスはエクスポートできません。また、バックスラッシュで回避できるのはエイリアスだけで、関数は回避できません。
  - en: Editing `/etc/skel` changes nothing for existing users.
    ja: "`/etc/skel` を編集しても、既存のユーザーには反映されません。"
  - en: A leading, trailing or doubled colon in `PATH` adds the current directory.
    ja: "`PATH` の先頭や末尾のコロン、連続したコロンは、カレントディレクトリを意味します。"
