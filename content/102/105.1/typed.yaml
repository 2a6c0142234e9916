- id: 105.1-reload-bashrc
  area: variables in startup files
  command: source
  en: You are in `/tmp` and have just edited `~/.bashrc`. Run that file in the current shell, without starting a new one.
  ja: "`/tmp` で作業中に `~/.bashrc` を編集しました。新しいシェルを起動せずに、このファイルを現在のシェルで実行してください。"
  answers:
    - source ~/.bashrc
    - . ~/.bashrc
  also:
    - «source¦.» «$HOME/.bashrc¦"$HOME/.bashrc"¦"$HOME"/.bashrc¦${HOME}/.bashrc¦"${HOME}/.bashrc"¦"${HOME}"/.bashrc»
  explanationEn: "`source`, or its POSIX name `.`, runs a file's commands in the current shell, so its variables, aliases and functions take effect at once."
  explanationJa: "`source`（POSIX では `.`）は、ファイル内のコマンドを現在のシェルで実行します。変数、エイリアス、関数の定義がすぐに反映されます。"
  run:
    setup: |
      echo 'site=tokyo' >~/.bashrc
      cd /tmp
    assert: expect_equal "$site" tokyo

- id: 105.1-define-alias
  area: defining shell functions
  command: alias
  en: In the current shell, make `ll` a shorthand for `ls -l`, without defining a function.
  ja: 関数を定義せずに、現在のシェルで `ll` を `ls -l` の別名にしてください。
  answers:
    - alias ll=«quote:ls -l»
  also:
    - alias «quote:ll=ls -l»
    - alias ll=ls\ -l
  explanationEn: "`alias NAME=TEXT` defines an alias, with no spaces around `=`. The quotes keep `ls -l` together as one value. Put the line in `~/.bashrc` to keep it."
  explanationJa: "`alias NAME=TEXT` でエイリアスを定義します。`=` の前後に空白は入れません。`ls -l` は空白を含むため、クォートで囲みます。常に使うには `~/.bashrc` に記述します。"
  run:
    assert: expect_equal "${BASH_ALIASES[ll]}" 'ls -l'

- id: 105.1-list-aliases
  area: defining shell functions
  command: alias
  en: The startup files gave you shorthands such as `ll` and `la`, which are not functions. List all such shorthands with the text that each stands for.
  ja: 設定ファイルにより、`ll` や `la` などの別名（関数ではありません）が定義されています。このような別名を、その内容とともにすべて表示してください。
  answers:
    - alias«¦ -p»
  explanationEn: "`alias` with no arguments, or with `-p` (print), lists every alias in a form that can be entered again. `alias ll` shows just one."
  explanationJa: "`alias` を引数なし、または `-p`（print）付きで実行すると、すべてのエイリアスが再入力できる形式で表示されます。`alias ll` とすると1つだけ表示します。"
  run:
    setup: &define_aliases alias ll='ls -l' la='ls -A'
    assert: |
      expect_match "^alias ll='ls -l'$"
      expect_match "^alias la='ls -A'$"

- id: 105.1-remove-alias
  area: defining shell functions
  command: unalias
  en: Remove the alias `la` from the current shell, and keep the other aliases.
  ja: ほかのエイリアスは残したまま、現在のシェルからエイリアス `la` を削除してください。
  answers:
    - unalias «quote?:la»
  explanationEn: "`unalias NAME` removes one alias, and `-a` (all) removes every one. `unset` does not work on aliases. A definition in a startup file returns with the next shell."
  explanationJa: "`unalias NAME` はエイリアスを1つ削除し、`-a`（all）はすべて削除します。`unset` ではエイリアスを削除できません。設定ファイルにある定義は、次に起動したシェルで再び有効になります。"
  run:
    setup: *define_aliases
    assert: expect_equal "${!BASH_ALIASES[*]}" ll

- id: 105.1-define-function
  area: defining shell functions
  command: function
  en: On one line, define a Bash function named `up` whose only command is `cd ..`.
  ja: "`cd ..` だけを実行する `up` という名前の Bash 関数を、1行で定義してください。"
  answers:
    - up«¦ »()« ¦»{ cd ..; }
    - function up { cd ..; }
  also:
    - function up«¦ »()« ¦»{ cd ..; }
    - «up()¦function up» { cd «../¦«quote:..»»; }
  explanationEn: Write `NAME()` or `function NAME`, then the body in braces. On one line, `{` needs a space after it and `}` needs a semicolon before it.
  explanationJa: "`NAME()` または `function NAME` に続けて、本体を波括弧で囲みます。1行で書く場合は、`{` の後に空白が、`}` の前にセミコロンが必要です。"
  run:
    assert: |
      expect_equal "$(type -t up)" function
      cd /var/log
      up
      expect_equal "$PWD" /var

- id: 105.1-remove-function
  area: defining shell functions
  command: unset
  en: The shell has both a function and a variable named `backup`. Remove only the function.
  ja: シェルに `backup` という名前の関数と変数の両方があります。関数だけを削除してください。
  answers:
    - unset -f «quote?:backup»
  explanationEn: "`unset -f` (function) removes a function, and `unset -v` a variable. Without an option, `unset` removes the variable if there is one."
  explanationJa: "`unset -f`（function）は関数を、`unset -v`（variable）は変数を削除します。オプションを省略すると、同名の変数があれば変数のほうが削除されます。"
  run:
    setup: |
      backup=daily
      backup() { :; }
    assert: |
      expect_failure declare -F backup
      expect_equal "$backup" daily

- id: 105.1-export-function
  area: defining shell functions
  command: export
  en: The function `log_info` is defined in the current shell. Make it available to the Bash scripts that you start from this shell.
  ja: 現在のシェルに関数 `log_info` が定義されています。このシェルから起動する Bash スクリプトでも使えるようにしてください。
  answers:
    - export -f log_info
  also:
    - «declare¦typeset» «opts:-f¦-x» log_info
    - export -f «quote:log_info»
  explanationEn: "`export -f` (function) puts a function's definition in the environment, where child Bash processes pick it up. Without `-f`, the name is taken as a variable's."
  explanationJa: "`export -f`（function）は関数の定義を環境に入れ、子プロセスの Bash に引き継ぎます。`-f` がないと、変数名として扱われます。"
  run:
    setup: log_info() { echo "INFO $1"; }
    assert: expect_equal "$(bash -c 'log_info ready')" 'INFO ready'

- id: 105.1-show-function-body
  area: defining shell functions
  command: declare
  en: With one Bash builtin and no pipe, show the code of the function `mkcd`, and of no other function.
  ja: パイプを使わず Bash の組み込みコマンド1つで、関数 `mkcd` の定義内容だけを表示してください。
  answers:
    - «declare¦typeset» -f mkcd
    - type «¦-a »mkcd
  also:
    - «declare¦typeset» «opts:-p¦-f» mkcd
    - command -V mkcd
    - «declare -f¦typeset -f¦type» «quote:mkcd»
  explanationEn: "`declare -f` (function) prints the named function, or all of them when no name is given, while `-F` prints only names. `type` also shows the code when the name is a function."
  explanationJa: "`declare -f`（function）は指定した関数の定義を表示し、名前を省略するとすべての関数を表示します。`-F` では名前だけが表示されます。`type` も、名前が関数であればその定義を表示します。"
  run:
    setup: mkcd() { mkdir -p "$1" && cd "$1"; }
    assert: |
      expect_match 'mkdir -p'
      expect_no_match expect_output

- id: 105.1-remove-export-attribute
  area: variables in startup files
  command: export
  en: "`DEBUG` is an environment variable. With one command, stop passing it to all later child processes while keeping its value in the current shell."
  ja: "`DEBUG` は環境変数です。現在のシェルには値を残したまま、以降の子プロセスには引き継がれないように、1つのコマンドで設定してください。"
  answers:
    - export -n DEBUG
    - «declare¦typeset» +x DEBUG
  also:
    - «export -n¦declare +x» «quote:DEBUG»
  explanationEn: "`export -n` (not exported) removes the export attribute and leaves a plain shell variable, as does `declare +x`. `unset` would delete the value too."
  explanationJa: "`export -n`（not exported）はエクスポート属性を外し、通常のシェル変数に戻します。`declare +x` も同じ動作です。`unset` では値も削除されてしまいます。"
  run:
    setup: export DEBUG=1
    assert: |
      expect_equal "$DEBUG" 1
      expect_failure printenv DEBUG

- id: 105.1-list-environment
  area: variables in startup files
  command: env
  en: Check what your startup files pass on to programs. List all environment variables with their values, and no unexported shell variables.
  ja: 設定ファイルからプログラムに引き継がれる内容を確認します。エクスポートされていないシェル変数は含めずに、すべての環境変数を値とともに表示してください。
  answers:
    - env
    - printenv
    - export« -p¦»
  also:
    - «declare¦typeset» «-x¦«opts:-p¦-x»»
    - «/usr/bin¦/bin»/«env¦printenv»
    - «env¦printenv» | «sort¦less¦more»
  explanationEn: "`env` (environment) and `printenv` print the environment that they inherit, and `export -p` (print) lists the exported names. `set` would add unexported variables and functions."
  explanationJa: "`env`（environment）と `printenv` は引き継いだ環境変数を表示し、`export -p`（print）はエクスポート済みの変数を表示します。`set` では、エクスポートされていない変数や関数も表示されます。"
  run:
    setup: |
      export SITE=tokyo
      retry_count=3
    assert: |
      expect_match 'SITE="?tokyo'
      expect_no_match retry_count

- id: 105.1-enable-nounset
  area: variables in startup files
  command: set
  en: Enable only the option of the current shell that makes expanding an undefined variable an error.
  ja: 未定義の変数の展開をエラーにするオプションだけを、現在のシェルで有効にしてください。
  answers:
    - set -u
    - set -o nounset
  also:
    - shopt «opts:-s¦-o» nounset
  explanationEn: "`set -u` (unset), or `set -o nounset`, reports a mistyped variable name instead of expanding it to nothing. With `set`, a minus enables an option and a plus disables it."
  explanationJa: "`set -u`（unset）または `set -o nounset` を使うと、変数名の打ち間違いが空文字列に展開されず、エラーになります。`set` のオプションは、マイナスで有効、プラスで無効になります。"
  run:
    assert: test -o nounset

- id: 105.1-prepend-path
  area: adjusting PATH
  command: export
  en: For the current shell and its children, add `/opt/tools` to the command search path so that it is searched before all the existing directories.
  ja: 現在のシェルとその子プロセスで、既存のどのディレクトリよりも先に検索されるように、コマンド検索パスに `/opt/tools` を追加してください。
  answers:
    - «export ¦»PATH=/opt/tools«¦/»:«$PATH¦${PATH}¦"$PATH"¦"${PATH}"»
  also:
    - «export ¦»PATH="/opt/tools«¦/»:«$PATH¦${PATH}»"
    - «export ¦»PATH=«quote:/opt/tools»:«$PATH¦"$PATH"»
    - PATH=«/opt/tools«¦/»:«$PATH¦${PATH}¦"$PATH"»¦"/opt/tools«¦/»:«$PATH¦${PATH}»"»«;¦ &&» export PATH
    - «declare¦typeset» -x PATH=«/opt/tools:«$PATH¦${PATH}»¦"/opt/tools:«$PATH¦${PATH}»"»
  explanationEn: "`PATH` is searched from left to right, so the new directory goes first, then a colon and the old value `$PATH`. `export` is optional, because `PATH` is already exported."
  explanationJa: "`PATH` は左から順に検索されるため、新しいディレクトリ、コロン、元の値 `$PATH` の順に並べます。`PATH` はエクスポート済みなので、`export` は省略できます。"
  run:
    setup: original_path=$PATH
    assert: expect_match "^/opt/tools/?:$original_path$" <(printenv PATH)

- id: 105.1-copy-to-skeleton
  area: /etc/skel templates
  command: cp
  en: As root, use `cp` to put `/root/.vimrc` where every home directory created from now on gets a copy by default.
  ja: root として `cp` を使い、今後作成されるすべてのホームディレクトリに既定でコピーされる場所へ、`/root/.vimrc` を配置してください。
  answers:
    - cp «¦-p ¦-a ¦-v »«/root¦~»/.vimrc /etc/skel«/¦¦/.vimrc¦/.»
  also:
    - cp «-av¦-pv¦-vp¦-i¦-f» «/root¦~»/.vimrc /etc/skel«/¦¦/.vimrc»
    - cp «$HOME/.vimrc¦"$HOME/.vimrc"» /etc/skel«/¦¦/.vimrc»
    - cp «any:«-t ¦--target-directory=»/etc/skel«¦/»¦/root/.vimrc»
  sudo: true
  explanationEn: "`/etc/skel` (skeleton) is the template for new home directories. `useradd -m` copies its contents, and existing users are not affected."
  explanationJa: "`/etc/skel`（skeleton）は新しいホームディレクトリのひな形です。その内容は `useradd -m` の実行時にコピーされ、既存のユーザーには影響しません。"
  run:
    setup: echo 'set number' >/root/.vimrc
    assert: |
      useradd -m ren
      cmp /root/.vimrc /home/ren/.vimrc

- id: 105.1-system-login-file
  area: variables in startup files
  en: Which system-wide startup file does a Bash login shell read before the user's own? Give the full path.
  ja: ログインシェルの Bash が、ユーザー個人の設定ファイルより先に読み込むシステム全体の設定ファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/profile
  explanationEn: "`/etc/profile` runs first in the login shells of Bash and other Bourne-style shells. It usually goes on to source the `*.sh` files in `/etc/profile.d/`."
  explanationJa: "`/etc/profile` は、Bash などの Bourne 系のログインシェルが最初に実行するファイルです。通常は、ここから `/etc/profile.d/` の `*.sh` ファイルも読み込まれます。"

- id: 105.1-preferred-login-file
  area: variables in startup files
  en: A Bash login shell looks for three files in the home directory and reads just one. Which has the highest priority? Give the file name.
  ja: ログインシェルの Bash は、ホームディレクトリで3つのファイルを探し、そのうち1つだけを読み込みます。最も優先されるファイルの名前を答えてください。
  answers:
    - «~/¦¦$HOME/».bash_profile
  explanationEn: The order is `~/.bash_profile`, `~/.bash_login`, `~/.profile`. Once one is found, the others are ignored unless it sources them.
  explanationJa: 検索順は `~/.bash_profile`、`~/.bash_login`、`~/.profile` です。1つ見つかると、そのファイルから明示的に読み込まない限り、残りは無視されます。

- id: 105.1-debian-system-bashrc
  area: variables in startup files
  en: On Debian, which system-wide startup file does an interactive non-login Bash shell run? Give the full path.
  ja: Debian で、ログインシェルではない対話型の Bash が起動時に実行するシステム全体の設定ファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/bash.bashrc
  explanationEn: Debian's Bash reads `/etc/bash.bashrc` before `~/.bashrc`, so it suits aliases and functions for all users. The Red Hat counterpart is `/etc/bashrc`.
  explanationJa: Debian の Bash は `~/.bashrc` の前に `/etc/bash.bashrc` を読み込むため、全ユーザー向けのエイリアスや関数の定義に適しています。Red Hat 系では `/etc/bashrc` がこれに相当します。

- id: 105.1-personal-logout-file
  area: variables in startup files
  en: You want the screen cleared whenever your Bash login shell exits. Which file in your home directory is meant for such commands? Give the file name.
  ja: ログインシェルの Bash が終了するたびに画面を消去します。このようなコマンドを記述するための、ホームディレクトリにあるファイルの名前を答えてください。
  answers:
    - «~/¦¦$HOME/».bash_logout
  explanationEn: Bash runs `~/.bash_logout` as a login shell exits. Closing a non-login shell, such as most desktop terminal windows, does not run it.
  explanationJa: Bash は、ログインシェルの終了時に `~/.bash_logout` を実行します。多くのデスクトップの端末ウィンドウのように、ログインシェルではないシェルを閉じても実行されません。
