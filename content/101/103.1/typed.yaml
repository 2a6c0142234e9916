- id: 103.1-print-kernel-release
  area: commands and one-liners
  command: uname
  en: Print only the release number of the running kernel, with the command that reports system information.
  ja: システム情報を表示するコマンドで、実行中のカーネルのリリース番号だけを表示してください。
  answers:
    - uname «-r¦--kernel-release»
  explanationEn: "`uname` (Unix name) prints system information. `-r` (release) selects the kernel release, while `-v` gives the build string."
  explanationJa: "`uname`（Unix name）はシステム情報を表示します。`-r`（release）はカーネルのリリース番号で、`-v` はビルド情報です。"
  run:
    assert: expect_output "$(</proc/sys/kernel/osrelease)"

- id: 103.1-print-all-system-information
  area: commands and one-liners
  command: uname
  en: With one command and a single option, print the kernel name, host name, kernel release, architecture and the remaining system information on one line.
  ja: 1つのコマンドと1つのオプションで、カーネル名、ホスト名、カーネルのリリース、アーキテクチャなどのシステム情報をまとめて1行に表示してください。
  answers:
    - uname «-a¦--all»
  explanationEn: "`-a` (all) makes `uname` print every field that it knows. Without an option it prints only the kernel name."
  explanationJa: "`-a`（all）を付けると、`uname` はすべての項目を表示します。オプションなしではカーネル名だけです。"
  run:
    assert: expect_match '^Linux sandbox .* GNU/Linux$'

- id: 103.1-print-working-directory
  area: commands and one-liners
  command: pwd
  en: Print the absolute path of the current directory, with the builtin made for that.
  ja: 専用の組み込みコマンドで、カレントディレクトリの絶対パスを表示してください。
  answers:
    - pwd«¦ -L¦ -P»
  explanationEn: "`pwd` stands for print working directory. Add `-P` (physical) to resolve symbolic links in the path."
  explanationJa: "`pwd` はprint working directoryの略です。`-P`（physical）を付けると、パス中のシンボリックリンクを解決して表示します。"
  run:
    setup: cd /usr/share
    assert: expect_output /usr/share

- id: 103.1-open-file-format-page
  area: commands and one-liners
  command: man
  en: Open the manual page that describes the format of the `passwd` file, not the command of the same name.
  ja: 同名のコマンドではなく、`passwd` ファイルの書式を説明したマニュアルページを開いてください。
  answers:
    - man 5 passwd
  also:
    - man passwd.5
    - man «-s 5¦-s5¦-S 5¦-S5¦--sections=5» passwd
    - man «quote:passwd(5)»
    - man --sections 5 passwd
    - man passwd\(5\)
  explanationEn: A number before the name selects the manual section, and section 5 holds file formats. Plain `man passwd` opens the command's page in section 1.
  explanationJa: 名前の前の数字でマニュアルのセクションを選びます。ファイルの書式はセクション5です。`man passwd` だけでは、セクション1にあるコマンドのページが開きます。
  run:
    assert: expect_match '^PASSWD\(5\)'

- id: 103.1-search-manual-summaries
  area: commands and one-liners
  command: man
  en: List the manual pages whose name or short description contains `compress`.
  ja: 名前または要約に `compress` を含むマニュアルページを一覧表示してください。
  answers:
    - man «-k¦--apropos» «quote?:compress»
    - apropos «quote?:compress»
  explanationEn: "`man -k` (keyword) searches page names and one-line descriptions, exactly as `apropos` does. Upper-case `-K` searches the full text instead."
  explanationJa: "`man -k`（keyword）は、`apropos` と同じくページ名と1行の要約を検索します。大文字の `-K` は本文全体の検索です。"
  run:
    assert: expect_match '^gzip \(1\)'

- id: 103.1-echo-without-newline
  area: commands and one-liners
  command: echo
  en: With `echo` and one option, print `ready` without a trailing newline.
  ja: "`echo` にオプションを1つ付けて、末尾の改行なしで `ready` と表示してください。"
  answers:
    - echo -n «quote?:ready»
  also:
    - echo -e «quote:ready\c»
    - echo -e ready\\c
  explanationEn: "`echo` normally ends its output with a newline. `-n` (no newline) omits it, so the next output continues on the same line."
  explanationJa: "`echo` は通常、出力の最後に改行を付けます。`-n`（no newline）で改行を省くと、次の出力が同じ行に続きます。"
  run:
    assert: printf ready | cmp - "$OUT"

- id: 103.1-export-new-variable
  area: shell and environment variables
  command: export
  en: In one command, set `APP_MODE` to `debug` so that every program started from this shell afterwards inherits it.
  ja: 1つのコマンドで `APP_MODE` に `debug` を設定し、以後このシェルから起動するすべてのプログラムに引き継がれるようにしてください。
  answers:
    - export APP_MODE=«quote?:debug»
  also:
    - «declare¦typeset» -x APP_MODE=«quote?:debug»
    - export «quote:APP_MODE=debug»
  explanationEn: "`export NAME=value` assigns a variable and makes it an environment variable in one step. There must be no spaces around `=`."
  explanationJa: "`export NAME=value` は、変数への代入と環境変数への変更を同時に行います。`=` の前後に空白を入れてはいけません。"
  run:
    assert: expect_equal "$(printenv APP_MODE)" debug

- id: 103.1-remove-proxy-variable
  area: shell and environment variables
  command: unset
  en: Remove the variable `http_proxy` from the current shell completely.
  ja: 現在のシェルから変数 `http_proxy` を完全に削除してください。
  answers:
    - unset «¦-v »http_proxy
  also:
    - unset «¦-v »«quote:http_proxy»
  explanationEn: "`unset` takes the name without `$` and removes the variable. `http_proxy=` would leave it defined with an empty value."
  explanationJa: "`unset` には `$` を付けずに名前を指定し、変数を削除します。`http_proxy=` では、値が空になるだけで変数は残ります。"
  run:
    setup: export http_proxy=http://proxy.example.com:3128
    assert: expect_failure declare -p http_proxy

- id: 103.1-run-with-empty-environment
  area: shell and environment variables
  command: env
  en: Run `./check.sh` with a completely empty environment, leaving the current shell as it is.
  ja: 現在のシェルはそのままで、環境変数をまったく引き継がずに `./check.sh` を実行してください。
  answers:
    - env «-i¦-¦--ignore-environment» ./check.sh
  also:
    - env «-i¦--ignore-environment» -- ./check.sh
    - env «-i¦-» «bash¦sh¦/bin/bash¦/bin/sh» «¦./»check.sh
    - /usr/bin/env -i ./check.sh
    - (exec -c ./check.sh)
    - ( exec -c ./check.sh )
  explanationEn: "`env` runs a command in a modified environment. `-i` (ignore environment) starts from an empty one, whereas `-u NAME` drops a single variable."
  explanationJa: "`env` は環境を変更してコマンドを実行します。`-i`（ignore environment）は空の環境から始め、`-u NAME` は変数を1つだけ取り除きます。"
  run:
    setup: &environment-script |
      printf '#!/bin/sh\necho "home=${HOME-unset} debug=${DEBUG-unset}"\n' > check.sh
      chmod +x check.sh
      export DEBUG=1
    assert: expect_output 'home=unset debug=unset'

- id: 103.1-run-without-one-variable
  area: shell and environment variables
  command: env
  en: With a single command, run `./check.sh` with only the variable `DEBUG` removed from its environment. The current shell must keep the variable.
  ja: 1つのコマンドで、環境変数 `DEBUG` だけを取り除いて `./check.sh` を実行してください。現在のシェルには変数を残します。
  answers:
    - env «opts:-u,--unset=DEBUG» ./check.sh
  also:
    - env «-u DEBUG¦--unset=DEBUG» -- ./check.sh
    - env -u «quote:DEBUG» ./check.sh
    - env -u DEBUG «bash¦sh» «¦./»check.sh
    - /usr/bin/env -u DEBUG ./check.sh
    - (unset DEBUG«;¦ &&» ./check.sh)
    - ( unset DEBUG«;¦ &&» ./check.sh )
  explanationEn: "`env -u` (unset) removes one variable from the environment of the command that it runs. `DEBUG= ./check.sh` would pass the variable with an empty value instead."
  explanationJa: "`env -u`（unset）は、実行するコマンドの環境から変数を1つ取り除きます。`DEBUG= ./check.sh` では、値が空の変数として渡されてしまいます。"
  run:
    setup: *environment-script
    assert: |
      expect_output 'home=/root debug=unset'
      expect_equal "$DEBUG" 1

- id: 103.1-append-path-directory
  area: PATH lookup, explicit paths
  command: export
  en: In the current shell, add `/opt/bin` to the end of the command search path, keeping the existing directories.
  ja: 現在のシェルで、既存のディレクトリを残したまま、コマンド検索パスの末尾に `/opt/bin` を追加してください。
  answers:
    - «export ¦»PATH=«$PATH¦${PATH}¦"$PATH"¦"${PATH}"»:/opt/bin«¦/»
  also:
    - «export ¦»PATH="«$PATH¦${PATH}»:/opt/bin«¦/»"
    - «export ¦»PATH+=«quote?::/opt/bin«¦/»»
    - export "PATH=«$PATH¦${PATH}»:/opt/bin"
    - «export ¦»PATH=$PATH«:«quote:/opt/bin»¦«quote::/opt/bin»»
    - «declare¦typeset» -x PATH=«$PATH:/opt/bin¦"$PATH:/opt/bin"»
    - PATH=«$PATH:/opt/bin¦"$PATH:/opt/bin"»«;¦ &&» export PATH
  explanationEn: "`$PATH` expands to the current list, and a colon separates the new directory from it. `PATH` is already exported, so the word `export` is optional."
  explanationJa: "`$PATH` は現在の値に展開され、新しいディレクトリをコロンで区切って続けます。`PATH` はすでに環境変数なので、`export` は省略できます。"
  run:
    setup: original_path=$PATH
    assert: expect_equal "${PATH%/}" "$original_path:/opt/bin"

- id: 103.1-identify-command-kind
  area: PATH lookup, explicit paths
  command: type
  en: Ask Bash whether `cd` is an alias, a function, a builtin or an external program.
  ja: "`cd` がエイリアス、関数、組み込みコマンド、外部プログラムのどれであるかをBashで調べてください。"
  answers:
    - type «¦-a ¦-t »cd
  also:
    - command -V cd
    - type «opts:-a¦-t» cd
    - type «¦-a ¦-t »«quote:cd»
  explanationEn: "`type` reports how the shell would interpret a name. `-t` (type) prints just one word such as `builtin`, and `-a` (all) lists every match."
  explanationJa: "`type` は、シェルがその名前をどう解釈するかを表示します。`-t`（type）は `builtin` などの1語だけを、`-a`（all）は該当するものすべてを表示します。"
  run:
    assert: expect_match builtin

- id: 103.1-locate-executable
  area: PATH lookup, explicit paths
  command: which
  en: Search the directories in `PATH` for `rsync`, and print only the full path of the first executable found.
  ja: "`PATH` のディレクトリから `rsync` を検索し、最初に見つかった実行ファイルの絶対パスだけを表示してください。"
  answers:
    - which rsync
    - command -v rsync
    - type «-p¦-P» rsync
  also:
    - which «quote:rsync»
  explanationEn: "`which` searches `PATH` from left to right and prints the first executable with that name. The builtins `command -v` and `type -p` (path) do the same for an external program."
  explanationJa: "`which` は `PATH` を左から検索し、最初に見つかった実行ファイルを表示します。外部プログラムであれば、組み込みの `command -v` や `type -p`（path）でも同じ結果になります。"
  run:
    assert: expect_output /usr/bin/rsync

- id: 103.1-list-recent-history
  area: recalling earlier commands
  command: history
  en: List the `10` most recent commands of the current shell with their numbers.
  ja: 現在のシェルで実行した直近 `10` 件のコマンドを、番号付きで一覧表示してください。
  answers:
    - history 10
  also:
    - history | tail«¦ -10¦ -n 10¦ -n10»
    - history | tail --lines«=¦ »10
  explanationEn: "`history` prints the numbered history list, and a number limits it to that many recent entries. Run an entry again with `!` and its number."
  explanationJa: "`history` は履歴を番号付きで表示し、数値を指定すると直近のその件数だけに絞ります。`!` に続けて番号を入力すると再実行できます。"
  run:
    setup: &history-entries |
      HISTSIZE=100
      for entry_number in {1..15}; do history -s "echo $entry_number"; done
    assert: |
      expect_equal "$(wc -l <"$OUT")" 10
      expect_match '15 +echo 15$'

- id: 103.1-clear-history-list
  area: recalling earlier commands
  command: history
  en: Erase the whole list of earlier commands that the current Bash shell holds in memory.
  ja: 現在のBashがメモリ上に保持している、過去のコマンドの一覧をすべて消去してください。
  answers:
    - history -c
  explanationEn: "`-c` (clear) empties the history list in memory without touching the history file. `-d N` (delete) removes one entry."
  explanationJa: "`-c`（clear）は、履歴ファイルには触れずにメモリ上の履歴を空にします。1件だけ削除するには `-d N`（delete）を使います。"
  run:
    setup: *history-entries
    assert: expect_equal "$(history)" ''

- id: 103.1-previous-command-designator
  area: recalling earlier commands
  en: Which two characters does Bash's history expansion replace with the whole previous command line?
  ja: Bashの履歴展開で、直前のコマンドライン全体に置き換えられる2文字は何ですか。
  answers:
    - "!!"
  explanationEn: "`!!` is short for `!-1`, the previous command. It can be part of a longer line, as in `sudo !!`."
  explanationJa: "`!!` は直前のコマンドを表す `!-1` の短縮形です。`sudo !!` のように、行の一部としても使えます。"

- id: 103.1-history-file-name
  area: recalling earlier commands
  en: In which file in a user's home directory does Bash save past commands by default? Give the file name only.
  ja: Bashが過去のコマンドをデフォルトで保存する、ホームディレクトリ内のファイルは何ですか。ファイル名だけを答えてください。
  answers:
    - «¦~/».bash_history
  explanationEn: Bash reads the hidden file `~/.bash_history` at start-up and saves to it on exit. The variable `HISTFILE` can name another file.
  explanationJa: Bashは隠しファイル `~/.bash_history` を起動時に読み込み、終了時に保存します。変数 `HISTFILE` で別のファイルも指定できます。

- id: 103.1-history-length-variable
  area: recalling earlier commands
  en: Which Bash variable sets how many commands the running shell remembers in memory? Give its name.
  ja: 実行中のシェルがメモリ上に記憶するコマンドの件数を決めるBashの変数は何ですか。変数名を答えてください。
  answers:
    - «¦$»HISTSIZE
  explanationEn: "`HISTSIZE` (history size) limits the list in memory. The separate `HISTFILESIZE` limits the history file."
  explanationJa: "`HISTSIZE`（history size）はメモリ上の履歴の件数を制限します。履歴ファイルの上限は、別の変数 `HISTFILESIZE` で決まります。"
