- id: 103.1-single-double-quotes
  area: commands and one-liners
  en: These commands use two kinds of quoting. What do they print?
  ja: 次のコマンドでは2種類のクォートを使っています。何が出力されますか。
  listing: |
    city=Osaka
    echo "$city" '$city'
  options:
    - en: "`Osaka $city`"
      key: true
      noteEn: The variable expands in double quotes and stays literal in single quotes.
      noteJa: 変数はダブルクォート内では展開され、シングルクォート内では文字のまま残ります。
    - en: "`Osaka Osaka`"
      noteEn: This would need both words in double quotes or unquoted.
      noteJa: 両方をダブルクォートで囲むか、クォートしなかった場合の出力です。
    - en: "`$city Osaka`"
      noteEn: This is the output with the two kinds of quotes swapped.
      noteJa: 2種類のクォートを入れ替えた場合の出力です。
    - en: "`$city $city`"
      noteEn: This would need both words in single quotes.
      noteJa: 両方をシングルクォートで囲んだ場合の出力です。
  explanationEn: Single quotes keep every character between them literal. Double quotes stop word splitting and globbing, but variables and command substitutions still expand inside them.
  explanationJa: シングルクォートは、囲んだ文字をすべてそのまま扱います。ダブルクォートは単語分割とワイルドカードの展開を抑止しますが、変数やコマンド置換は展開されます。
  run: {}

- id: 103.1-literal-dollar-sign
  area: commands and one-liners
  en: Which commands print the five characters `$HOME` rather than a directory name?
  ja: ディレクトリ名ではなく、`$HOME` という5文字をそのまま表示するコマンドはどれですか。
  options:
    - en: '`echo \$HOME`'
      key: true
      noteEn: The backslash removes the special meaning of the dollar sign.
      noteJa: バックスラッシュがドル記号の特別な意味を打ち消します。
    - en: "`echo '$HOME'`"
      key: true
      noteEn: Nothing expands inside single quotes.
      noteJa: シングルクォートの中では何も展開されません。
    - en: "`echo ${HOME}`"
      noteEn: Braces only mark where the name ends, so the variable expands.
      noteJa: 波かっこは変数名の範囲を示すだけなので、変数は展開されます。
    - en: |-
        `echo "'$HOME'"`
      noteEn: Inside double quotes, single quotes are ordinary characters and protect nothing.
      noteJa: ダブルクォート内のシングルクォートは通常の文字で、展開を防ぎません。
  explanationEn: A backslash quotes the one character after it, and single quotes quote everything between them. When quotes are nested, the outer pair decides what expands.
  explanationJa: バックスラッシュは直後の1文字を、シングルクォートは囲んだ範囲全体を通常の文字にします。クォートを入れ子にした場合、展開されるかどうかは外側のクォートで決まります。
  run:
    script: echo \$HOME; echo '$HOME'
    assert: expect_output $'$HOME\n$HOME'

- id: 103.1-unquoted-word-splitting
  area: commands and one-liners
  en: These commands run in an empty directory. How many files do they create?
  ja: 空のディレクトリで次のコマンドを実行します。ファイルはいくつ作成されますか。
  listing: |
    title="sales report"
    touch $title meeting\ notes
  options:
    - en: "`3`"
      key: true
      noteEn: The files are `sales`, `report` and `meeting notes`.
      noteJa: "`sales`、`report`、`meeting notes` が作成されます。"
    - en: "`2`"
      noteEn: That is the result when the variable is written as `"$title"`.
      noteJa: 変数を `"$title"` と書いた場合の結果です。
    - en: "`4`"
      noteEn: That is the result without the backslash.
      noteJa: バックスラッシュがない場合の結果です。
    - en: "`1`"
      noteEn: That would need one pair of quotes around all the arguments.
      noteJa: 引数全体を1組のクォートで囲んだ場合の結果です。
  explanationEn: The quotes in an assignment are not stored in the variable. When the variable is later used without quotes, its value is split at spaces into separate arguments. A space after a backslash does not split.
  explanationJa: 代入時のクォートは変数の値には含まれません。その変数をクォートせずに参照すると、値は空白で分割されて別々の引数になります。バックスラッシュの直後の空白では分割されません。
  run:
    script: source "$LISTING"; ls | wc -l

- id: 103.1-semicolon-after-failure
  area: commands and one-liners
  en: The directory `/srv/cache` does not exist. What happens when you enter `cd /srv/cache; ls` at a Bash prompt?
  ja: ディレクトリ `/srv/cache` は存在しません。Bashのプロンプトで `cd /srv/cache; ls` と入力すると、どうなりますか。
  options:
    - en: "`cd` fails and `ls` lists the current directory"
      ja: "`cd` は失敗し、`ls` はカレントディレクトリを表示する"
      key: true
      noteEn: A semicolon ignores the exit status of the command before it.
      noteJa: セミコロンは直前のコマンドの終了ステータスを考慮しません。
    - en: "`cd` fails and `ls` is not run at all"
      ja: "`cd` は失敗し、`ls` は実行されない"
      noteEn: That is how the line behaves with `&&`.
      noteJa: "`&&` でつないだ場合の動作です。"
    - en: "`cd` fails and `ls` lists the home directory"
      ja: "`cd` は失敗し、`ls` はホームディレクトリを表示する"
      noteEn: "`cd` goes home when it has no argument, not when it fails."
      noteJa: "`cd` がホームに移動するのは引数がないときで、失敗したときではありません。"
    - en: "`cd` stops at `/srv` and `ls` lists it"
      ja: "`cd` は `/srv` まで移動し、`ls` はそこを表示する"
      noteEn: A failed `cd` leaves the working directory unchanged.
      noteJa: "`cd` が失敗した場合、カレントディレクトリは変わりません。"
  explanationEn: Commands separated by `;` run one after another whatever their results. Use `&&` when the second must run only after the first succeeds, which matters most before a destructive command such as `rm`.
  explanationJa: "`;` で区切ったコマンドは、結果にかかわらず順に実行されます。前のコマンドが成功したときだけ次を実行するには `&&` を使います。`rm` のような破壊的なコマンドの前では特に重要です。"
  run:
    setup: touch marker
    script: cd /srv/cache; ls
    assert: expect_output marker

- id: 103.1-or-list-output
  area: commands and one-liners
  en: What does this command line print?
  ja: 次のコマンドラインは何を出力しますか。
  listing: |
    false && echo -n A; false || echo -n B; echo C
  options:
    - en: "`BC`"
      key: true
      noteEn: After a failure, `&&` skips its right side and `||` runs it.
      noteJa: 失敗の後では、`&&` の右側は実行されず、`||` の右側は実行されます。
    - en: "`AC`"
      noteEn: This is the output with `true` in place of each `false`.
      noteJa: "`false` をどちらも `true` にした場合の出力です。"
    - en: "`ABC`"
      noteEn: This is the output when only semicolons separate the commands.
      noteJa: すべてのコマンドをセミコロンで区切った場合の出力です。
    - en: "`C`"
      noteEn: This is the output with `&&` in both lists.
      noteJa: どちらも `&&` でつないだ場合の出力です。
  explanationEn: "`false` always exits with status 1. `&&` runs the next command only after status 0, and `||` only after a non-zero status. `echo -n` omits the newline, so the letters share one line."
  explanationJa: "`false` は常に終了ステータス1を返します。`&&` は0のときだけ、`||` は0以外のときだけ次のコマンドを実行します。`echo -n` は改行を出力しないため、文字は同じ行に並びます。"
  run: {}

- id: 103.1-trailing-backslash
  area: commands and one-liners
  en: What does the backslash at the end of the first line do?
  ja: 1行目の末尾にあるバックスラッシュの働きはどれですか。
  listing: |
    cp /etc/hosts /etc/fstab \
    /srv/backup
  options:
    - en: It continues the command
      ja: 1つのコマンドを次の行に継続する
      key: true
      noteEn: The shell removes the backslash and the newline and reads one command.
      noteJa: シェルはバックスラッシュと改行を取り除き、1つのコマンドとして読みます。
    - en: It separates two commands
      ja: 2つのコマンドの区切りになる
      noteEn: A plain newline or a semicolon separates commands.
      noteJa: コマンドを区切るのは通常の改行やセミコロンです。
    - en: It comments out the next line
      ja: 次の行をコメントとして扱わせる
      noteEn: A comment starts with `#` and ends with its own line.
      noteJa: コメントは `#` で始まり、その行の末尾で終わります。
    - en: It runs `cp` in the background
      ja: "`cp` をバックグラウンドで実行する"
      noteEn: A trailing `&` does that.
      noteJa: それは末尾に付けた `&` の働きです。
  explanationEn: A backslash directly before a newline is a line continuation, so a long command can span several lines. Nothing may follow it, not even a space, or it escapes that character instead.
  explanationJa: 改行の直前のバックスラッシュは行の継続を表し、長いコマンドを複数行に分けて書けます。後ろに空白などが1文字でもあると、その文字のエスケープになってしまいます。

- id: 103.1-echo-escape-option
  area: commands and one-liners
  en: With Bash's default settings, which command prints `one` and `two` on separate lines?
  ja: Bashのデフォルト設定で、`one` と `two` を別々の行に表示するコマンドはどれですか。
  options:
    - en: '`echo -e "one\ntwo"`'
      key: true
      noteEn: '`-e` enables backslash escapes such as `\n`.'
      noteJa: '`-e` は `\n` などのエスケープシーケンスを有効にします。'
    - en: '`echo -n "one\ntwo"`'
      noteEn: "`-n` only omits the final newline."
      noteJa: "`-n` は末尾の改行を省くだけです。"
    - en: '`echo -E "one\ntwo"`'
      noteEn: "`-E` disables backslash escapes, which is the default."
      noteJa: "`-E` はエスケープシーケンスを無効にします。これはデフォルトの動作です。"
    - en: '`echo -e one\ntwo`'
      noteEn: Without quotes the shell removes the backslash, and `onentwo` is printed.
      noteJa: クォートがないとシェルがバックスラッシュを取り除くため、`onentwo` と表示されます。
  explanationEn: Bash's `echo` interprets `\n` and `\t` only with `-e`. The text must also be quoted so that the backslash reaches `echo`.
  explanationJa: Bashの `echo` は、`-e` を付けたときだけ `\n` や `\t` を解釈します。また、バックスラッシュを `echo` まで届けるために文字列をクォートする必要があります。
  run:
    script: eval "$KEY"
    assert: expect_output $'one\ntwo'

- id: 103.1-uname-release-output
  area: commands and one-liners
  en: Which command printed this line?
  ja: 次の行を出力したコマンドはどれですか。
  listing: |
    6.1.0-18-amd64
  options:
    - en: "`uname -r`"
      key: true
      noteEn: Prints the kernel release.
      noteJa: カーネルのリリース番号を表示します。
    - en: "`uname -v`"
      noteEn: Prints the kernel's build string, which starts with something like `#1 SMP`.
      noteJa: "`#1 SMP` などで始まるカーネルのビルド情報を表示します。"
    - en: "`uname -m`"
      noteEn: Prints the machine architecture, such as `x86_64`.
      noteJa: "`x86_64` などのマシンのアーキテクチャを表示します。"
    - en: "`uname -s`"
      noteEn: Prints the kernel name, `Linux`.
      noteJa: カーネル名である `Linux` を表示します。
  explanationEn: What people call the kernel version is the release in the terms of `uname`, shown by `-r`. The same string names the kernel's directory under `/lib/modules`.
  explanationJa: 一般にカーネルのバージョンと呼ばれる値は、`uname` ではリリースと呼ばれ、`-r` で表示します。同じ文字列が `/lib/modules` 以下のディレクトリ名にも使われます。

- id: 103.1-uname-all-fields
  area: commands and one-liners
  en: Which pieces of information does `uname -a` show?
  ja: "`uname -a` で表示される情報はどれですか。"
  options:
    - en: The host name
      ja: ホスト名
      key: true
      noteEn: It is the node name, which `-n` prints by itself.
      noteJa: ノード名として表示され、`-n` で単独でも表示できます。
    - en: The hardware architecture
      ja: ハードウェアのアーキテクチャ
      key: true
      noteEn: It is the machine field, which `-m` prints by itself.
      noteJa: マシンの欄に表示され、`-m` で単独でも表示できます。
    - en: The name of the current user
      ja: 現在のユーザー名
      noteEn: "`whoami` and `id` show that; the u in `uname` stands for Unix."
      noteJa: "`whoami` や `id` で表示します。`uname` のuはUnixの意味です。"
    - en: The time since the last boot
      ja: 起動してからの経過時間
      noteEn: "`uptime` shows that; the date in `uname -a` belongs to the kernel build."
      noteJa: "`uptime` で表示します。`uname -a` に含まれる日付はカーネルのビルド情報です。"
  explanationEn: "`uname -a` prints the kernel name, host name, kernel release and build string, architecture and operating system. It describes the kernel and the machine, not users or activity."
  explanationJa: "`uname -a` は、カーネル名、ホスト名、カーネルのリリースとビルド情報、アーキテクチャ、OS名を表示します。カーネルとマシンの情報であり、ユーザーや稼働状況は含まれません。"

- id: 103.1-man-section-choice
  area: commands and one-liners
  en: Given this output, which command opens the page on the format of a crontab file?
  ja: 次の出力が得られました。crontabファイルの書式を説明したページを開くコマンドはどれですか。
  listing: |
    $ whatis crontab
    crontab (1)          - maintain crontab files for individual users (Vixie Cron)
    crontab (5)          - tables for driving cron
  options:
    - en: "`man 5 crontab`"
      key: true
      noteEn: Section 5 covers file formats.
      noteJa: セクション5はファイルの書式を扱います。
    - en: "`man 1 crontab`"
      noteEn: Section 1 describes the `crontab` command.
      noteJa: セクション1は `crontab` コマンドの説明です。
    - en: "`man -f crontab`"
      noteEn: Prints the same one-line summaries as `whatis`.
      noteJa: "`whatis` と同じ1行の要約を表示します。"
    - en: "`man -w crontab`"
      noteEn: Prints the path of the page's source file.
      noteJa: マニュアルのソースファイルのパスを表示します。
  explanationEn: A name can have pages in several sections, and `man` shows only the first that it finds. Put the section before the name to choose one. Section 1 is user commands, 5 file formats and 8 administration commands.
  explanationJa: 同じ名前のページが複数のセクションにある場合、`man` は最初に見つけたものだけを表示します。名前の前にセクション番号を書くと選択できます。1はユーザーコマンド、5はファイルの書式、8は管理コマンドです。

- id: 103.1-manual-keyword-search
  area: commands and one-liners
  en: You need a tool for partitions but do not know its name. Which commands search the names and short descriptions of all manual pages for the keyword?
  ja: パーティションを扱うツールを探していますが、名前が分かりません。すべてのマニュアルページの名前と要約をキーワードで検索するコマンドはどれですか。
  options:
    - en: "`man -k partition`"
      key: true
      noteEn: "`-k` searches by keyword."
      noteJa: "`-k` はキーワードで検索します。"
    - en: "`apropos partition`"
      key: true
      noteEn: The stand-alone command for the keyword search.
      noteJa: キーワード検索専用のコマンドです。
    - en: "`whatis partition`"
      noteEn: Finds only a page whose name is exactly `partition`.
      noteJa: 名前が `partition` に完全一致するページしか検索しません。
    - en: "`man -a partition`"
      noteEn: Opens every page named `partition`, one section after another.
      noteJa: "`partition` という名前のページを、全セクションから順に開きます。"
  explanationEn: "`man -k` and `apropos` match a keyword anywhere in the page names and one-line descriptions. `man -f` and `whatis` need the exact name. All four read the index that `mandb` builds."
  explanationJa: "`man -k` と `apropos` は、ページ名と1行の要約を部分一致で検索します。`man -f` と `whatis` には正確な名前が必要です。いずれも `mandb` が作成する索引を参照します。"

- id: 103.1-pwd-physical-path
  area: commands and one-liners
  en: What is printed when root runs these commands in Bash?
  ja: rootがBashで次のコマンドを実行すると、何が出力されますか。
  listing: |
    mkdir -p /opt/v2
    ln -s /opt/v2 /srv/current
    cd /srv/current
    pwd -P
  options:
    - en: "`/opt/v2`"
      key: true
      noteEn: "`-P` resolves symbolic links to the physical path."
      noteJa: "`-P` はシンボリックリンクを解決した物理パスを表示します。"
    - en: "`/srv/current`"
      noteEn: This logical path comes from plain `pwd` or `pwd -L`.
      noteJa: オプションなしの `pwd` や `pwd -L` が表示する論理パスです。
    - en: "`/srv/current/v2`"
      noteEn: The link stands for the directory `v2` and does not contain it.
      noteJa: リンクはディレクトリ `v2` 自体を指しており、その親ではありません。
    - en: "`/srv/opt/v2`"
      noteEn: An absolute link target is not appended to the link's directory.
      noteJa: 絶対パスのリンク先が、リンクのあるディレクトリに連結されることはありません。
  explanationEn: Bash remembers the path that you gave to `cd`, and its `pwd` prints that logical path by default. `pwd -P` prints the physical path, with every symbolic link resolved.
  explanationJa: Bashは `cd` に指定されたパスを覚えており、`pwd` はデフォルトでその論理パスを表示します。`pwd -P` はシンボリックリンクをすべて解決した物理パスを表示します。
  run: {}

- id: 103.1-child-sees-exported
  area: shell and environment variables
  en: Neither variable is set beforehand. What do these commands print?
  ja: どちらの変数も事前には設定されていません。次のコマンドは何を出力しますか。
  listing: |
    A=red
    export B=blue
    bash -c 'echo "[$A][$B]"'
  options:
    - en: "`[][blue]`"
      key: true
      noteEn: Only `B` is in the environment of the child shell.
      noteJa: 子シェルの環境に入るのは `B` だけです。
    - en: "`[red][blue]`"
      noteEn: This is what the parent shell itself would print.
      noteJa: 親シェル自身で `echo` を実行した場合の出力です。
    - en: "`[red][]`"
      noteEn: This would need `A` exported instead of `B`.
      noteJa: "`B` ではなく `A` をエクスポートした場合の出力です。"
    - en: "`[$A][$B]`"
      noteEn: The single quotes stop only the parent from expanding the variables.
      noteJa: シングルクォートが防ぐのは親シェルによる展開だけです。
  explanationEn: A plain assignment makes a shell variable, which exists only in the current shell. `export` makes it an environment variable, which each child process receives as a copy. An unset variable expands to nothing.
  explanationJa: 代入しただけの変数はシェル変数で、現在のシェルの中だけで有効です。`export` すると環境変数になり、子プロセスにコピーが渡されます。未設定の変数は空文字列に展開されます。
  run: {}

- id: 103.1-child-cannot-change-parent
  area: shell and environment variables
  en: What does the final `echo` print?
  ja: 最後の `echo` は何を出力しますか。
  listing: |
    export STAGE=test
    bash -c 'export STAGE=production'
    echo "$STAGE"
  options:
    - en: "`test`"
      key: true
      noteEn: The child changed only its own copy.
      noteJa: 子シェルが変更したのは自分のコピーだけです。
    - en: "`production`"
      noteEn: That value disappeared when the child shell exited.
      noteJa: この値は子シェルの終了とともに消えます。
    - en: "`test production`"
      noteEn: An assignment replaces a value and never appends by itself.
      noteJa: 代入は値を置き換えるもので、自動的に追加されることはありません。
    - en: An empty line
      ja: 空行が1行だけ
      noteEn: The exit of a child does not unset the parent's variables.
      noteJa: 子シェルが終了しても、親シェルの変数は削除されません。
  explanationEn: The environment passes one way, from parent to child. Even with `export`, a child process cannot change the variables of the shell that started it.
  explanationJa: 環境変数は親から子への一方向にだけ引き継がれます。`export` を使っても、子プロセスから起動元のシェルの変数を変更することはできません。
  run: {}

- id: 103.1-one-command-environment
  area: shell and environment variables
  en: Which commands run `date` with `TZ` set to `UTC` and leave the variables of the current shell unchanged?
  ja: 現在のシェルの変数を変更せずに、`TZ` を `UTC` にして `date` を実行するコマンドはどれですか。
  options:
    - en: "`TZ=UTC date`"
      key: true
      noteEn: An assignment in front of a command applies to that command only.
      noteJa: コマンドの直前に書いた代入は、そのコマンドにだけ適用されます。
    - en: "`env TZ=UTC date`"
      key: true
      noteEn: "`env` changes its own environment and then runs the command."
      noteJa: "`env` は自身の環境を変更してからコマンドを実行します。"
    - en: "`export TZ=UTC; date`"
      noteEn: This keeps `TZ` set for the rest of the shell's life.
      noteJa: シェルを終了するまで `TZ` が設定されたままになります。
    - en: "`set TZ=UTC date`"
      noteEn: This sets the positional parameters `$1` and `$2` and runs nothing.
      noteJa: 位置パラメーター `$1` と `$2` を設定するだけで、何も実行しません。
  explanationEn: Both `NAME=value command` and `env NAME=value command` put the variable into the environment of one command. The calling shell keeps its previous value.
  explanationJa: "`NAME=value command` と `env NAME=value command` は、どちらも1つのコマンドの環境にだけ変数を設定します。呼び出し元のシェルの値は変わりません。"

- id: 103.1-list-unexported-variable
  area: shell and environment variables
  en: You create a new variable with `retries=3` and do not export it. Which command, run without arguments, includes it in its output?
  ja: "`retries=3` で新しい変数を作成し、エクスポートはしていません。引数なしで実行したときに、この変数が出力に含まれるコマンドはどれですか。"
  options:
    - en: "`set`"
      key: true
      noteEn: Lists all variables of the shell, and its functions too.
      noteJa: シェルのすべての変数に加え、関数も一覧表示します。
    - en: "`env`"
      noteEn: An external program, which sees only exported variables.
      noteJa: 外部プログラムなので、エクスポートされた変数しか参照できません。
    - en: "`printenv`"
      noteEn: Prints environment variables only.
      noteJa: 環境変数だけを表示します。
    - en: "`export`"
      noteEn: Lists only the variables marked for export.
      noteJa: エクスポートされた変数だけを一覧表示します。
  explanationEn: The builtin `set` shows both shell variables and environment variables. `env`, `printenv` and `export` show only those that child processes inherit.
  explanationJa: 組み込みコマンドの `set` は、シェル変数と環境変数の両方を表示します。`env`、`printenv`、`export` が表示するのは、子プロセスに引き継がれる変数だけです。

- id: 103.1-assignment-with-spaces
  area: shell and environment variables
  en: Why does this assignment fail?
  ja: 次の代入が失敗する理由はどれですか。
  listing: |
    $ port = 8080
    bash: port: command not found
  options:
    - en: There are spaces around `=`
      ja: "`=` の前後に空白が入っている"
      key: true
      noteEn: The shell reads `port` as a command with two arguments.
      noteJa: シェルは `port` を、引数が2つあるコマンドと解釈します。
    - en: The name is not in upper case
      ja: 変数名が大文字ではない
      noteEn: Upper case is only a convention for environment variables.
      noteJa: 大文字にするのは環境変数の慣習にすぎません。
    - en: The name lacks a leading `$`
      ja: 変数名の先頭に `$` がない
      noteEn: "`$` is for reading a variable, never for assigning it."
      noteJa: "`$` は変数を参照するときに付け、代入するときには付けません。"
    - en: The value is not quoted
      ja: 値がクォートされていない
      noteEn: Quotes are needed only for spaces and special characters.
      noteJa: クォートが必要なのは、値に空白や特殊文字がある場合だけです。
  explanationEn: An assignment must be a single word, as in `port=8080`. With a space before `=`, the shell takes the name for a command and searches for it.
  explanationJa: 代入は `port=8080` のように、空白を入れず1語で書きます。`=` の前に空白があると、シェルは変数名をコマンド名とみなして検索します。

- id: 103.1-unset-with-dollar
  area: shell and environment variables
  en: What is the output after this use of `unset`?
  ja: 次のように `unset` を使った場合、何が出力されますか。
  listing: |
    a=b
    b=c
    unset $a
    echo "a=$a b=$b"
  options:
    - en: "`a=b b=`"
      key: true
      noteEn: "`$a` expands first, so the command is `unset b`."
      noteJa: 先に `$a` が展開されるため、実行されるのは `unset b` です。
    - en: "`a= b=c`"
      noteEn: This is the result of `unset a`, without the dollar sign.
      noteJa: ドル記号を付けずに `unset a` とした場合の結果です。
    - en: "`a= b=`"
      noteEn: This is the result of `unset a b`.
      noteJa: "`unset a b` とした場合の結果です。"
    - en: "`a=b b=c`"
      noteEn: This is the output when no variable is removed.
      noteJa: どの変数も削除しなかった場合の出力です。
  explanationEn: "`unset` takes variable names, written without `$`. With a dollar sign the shell substitutes the value first, and `unset` removes whichever variable has that name."
  explanationJa: "`unset` には `$` を付けずに変数名を指定します。ドル記号を付けると先に値へ展開されるため、その値と同じ名前の変数が削除されてしまいます。"
  run: {}

- id: 103.1-braces-around-name
  area: shell and environment variables
  en: The variable `host` holds `web`. Which command prints `web_old`?
  ja: 変数 `host` の値は `web` です。`web_old` と表示するコマンドはどれですか。
  options:
    - en: "`echo ${host}_old`"
      key: true
      noteEn: The braces end the variable name before the underscore.
      noteJa: 波かっこにより、変数名がアンダースコアの前で終わります。
    - en: "`echo $host_old`"
      noteEn: This reads a different variable, `host_old`.
      noteJa: "`host_old` という別の変数を参照します。"
    - en: "`echo $(host)_old`"
      noteEn: This runs the command `host` and inserts its output.
      noteJa: "`host` コマンドを実行し、その出力を埋め込みます。"
    - en: "`echo {$host}_old`"
      noteEn: These braces are literal, so it prints `{web}_old`.
      noteJa: この波かっこは通常の文字なので、`{web}_old` と表示されます。
  explanationEn: Letters, digits and underscores all count as part of a variable name. Write `${name}` when one of them directly follows the variable.
  explanationJa: 英字、数字、アンダースコアはすべて変数名の一部とみなされます。変数の直後にこれらの文字が続く場合は `${name}` と書きます。
  run:
    setup: host=web
    script: eval "$KEY"
    assert: expect_output web_old

- id: 103.1-set-plus-option
  area: shell and environment variables
  en: You enabled a shell option with `set -o allexport`. Which command disables it again?
  ja: "`set -o allexport` でシェルオプションを有効にしました。これを無効に戻すコマンドはどれですか。"
  options:
    - en: "`set +o allexport`"
      key: true
      noteEn: A plus sign turns a `set` option off.
      noteJa: プラス記号は `set` のオプションを無効にします。
    - en: "`unset allexport`"
      noteEn: Removes a variable or function of that name, not an option.
      noteJa: その名前の変数や関数を削除するもので、オプションには作用しません。
    - en: "`set -u allexport`"
      noteEn: Turns on `nounset` and sets `$1` to `allexport`.
      noteJa: "`nounset` を有効にし、`$1` に `allexport` を設定します。"
    - en: "`export -n allexport`"
      noteEn: Removes the export attribute from a variable of that name.
      noteJa: その名前の変数からエクスポート属性を取り除きます。
  explanationEn: "`set -o NAME` turns an option on and `set +o NAME` turns it off, the reverse of what the signs suggest. `set -o` alone lists the state of every option. `allexport` exports each variable as it is assigned."
  explanationJa: "`set -o NAME` で有効、`set +o NAME` で無効になり、符号の印象とは逆です。`set -o` だけで実行すると全オプションの状態を確認できます。`allexport` は、代入した変数を自動的にエクスポートするオプションです。"

- id: 103.1-history-rerun-entry
  area: recalling earlier commands
  en: You have just run `history`, and its output ends as shown. Which history expansions, typed next, run `df -h` again?
  ja: "`history` を実行した直後で、出力の末尾は次のとおりです。続けて入力すると `df -h` を再実行する履歴展開はどれですか。"
  listing: |2
       41  df -h
       42  du -sh /var
       43  uptime
       44  history
  options:
    - en: "`!41`"
      key: true
      noteEn: Runs the entry with history number 41.
      noteJa: 履歴番号41のコマンドを実行します。
    - en: "`!df`"
      key: true
      noteEn: Runs the most recent command that starts with `df`.
      noteJa: "`df` で始まる直近のコマンドを実行します。"
    - en: "`!d`"
      noteEn: The most recent command that starts with `d` is `du -sh /var`.
      noteJa: "`d` で始まる直近のコマンドは `du -sh /var` です。"
    - en: "`!-3`"
      noteEn: Three commands back is entry 42, because `history` counts too.
      noteJa: "`history` も数えるため、3つ前は42番のコマンドです。"
  explanationEn: "`!N` selects a command by its number, `!-N` counts back from the line being typed, and `!text` finds the newest command that starts with the text. Bash runs the result at once."
  explanationJa: "`!N` は履歴番号で、`!-N` は入力中の行からさかのぼった数で、`!text` はその文字列で始まる最新のコマンドを指定します。展開されたコマンドはすぐに実行されます。"

- id: 103.1-history-last-argument
  area: recalling earlier commands
  en: You enter these two lines at an interactive Bash prompt. What does `echo` print?
  ja: 対話型のBashで次の2行を入力します。`echo` は何を出力しますか。
  listing: |
    touch alpha beta gamma
    echo !$
  options:
    - en: "`gamma`"
      key: true
      noteEn: "`!$` is the last word of the previous command."
      noteJa: "`!$` は直前のコマンドの最後の単語です。"
    - en: "`alpha`"
      noteEn: The first argument is `!^`.
      noteJa: 最初の引数は `!^` です。
    - en: "`alpha beta gamma`"
      noteEn: All the arguments together are `!*`.
      noteJa: すべての引数は `!*` です。
    - en: The PID of `touch`
      ja: "`touch` のPID"
      noteEn: It is `$!` that holds a PID, that of the last background job.
      noteJa: PIDが入るのは `$!` で、直近のバックグラウンドジョブのものです。
  explanationEn: History expansion can reuse parts of a command. `!$` gives the last argument of the previous line, which saves retyping a long path.
  explanationJa: 履歴展開では、コマンドの一部だけを再利用することもできます。`!$` は直前の行の最後の引数になるため、長いパスを入力し直す手間が省けます。
  run:
    script: bash --norc -i <"$LISTING"

- id: 103.1-history-file-write-time
  area: recalling earlier commands
  en: A command that you ran a minute ago appears in `history` but not in `~/.bash_history`. With Bash's default settings, why?
  ja: 1分前に実行したコマンドが `history` には表示されますが、`~/.bash_history` にはありません。Bashがデフォルト設定の場合、その理由はどれですか。
  options:
    - en: The file is not written until the shell exits
      ja: ファイルにはシェルの終了時まで書き込まれないため
      key: true
      noteEn: Until then, new entries exist only in the shell's memory.
      noteJa: それまで、新しい履歴はシェルのメモリ上にだけ存在します。
    - en: The file records only successful commands
      ja: ファイルには成功したコマンドだけが残るため
      noteEn: Commands are recorded whatever their exit status.
      noteJa: コマンドは終了ステータスに関係なく記録されます。
    - en: The file is updated hourly by a cron job
      ja: ファイルはcronが1時間ごとに更新するため
      noteEn: Bash writes the file itself, and no scheduler is involved.
      noteJa: ファイルはBash自身が書き込み、スケジューラーは関与しません。
    - en: The file is used only by login shells
      ja: ファイルはログインシェル専用であるため
      noteEn: Every interactive Bash uses it, login shell or not.
      noteJa: ログインシェルかどうかにかかわらず、対話型のBashはこのファイルを使います。
  explanationEn: Bash loads the history file at start-up, keeps the list in memory and saves it on exit. `history -a` appends the new entries to the file straight away.
  explanationJa: Bashは起動時に履歴ファイルを読み込み、履歴をメモリ上で管理して、終了時に保存します。`history -a` を実行すると、新しい履歴をすぐにファイルへ追記できます。

- id: 103.1-history-file-size
  area: recalling earlier commands
  en: Bash should keep 1,000 commands in memory but up to 20,000 lines in `~/.bash_history`. Which variable do you set to `20000`?
  ja: Bashの履歴をメモリ上には1,000件、`~/.bash_history` には最大20,000行保持したいと考えています。`20000` を設定する変数はどれですか。
  options:
    - en: "`HISTFILESIZE`"
      key: true
      noteEn: The maximum number of lines in the history file.
      noteJa: 履歴ファイルの最大行数です。
    - en: "`HISTSIZE`"
      noteEn: The number of commands kept in memory.
      noteJa: メモリ上に保持するコマンドの数です。
    - en: "`HISTFILE`"
      noteEn: The path of the history file.
      noteJa: 履歴ファイルのパスです。
    - en: "`HISTCONTROL`"
      noteEn: Decides whether duplicates and lines that start with a space are recorded.
      noteJa: 重複した行や空白で始まる行を記録するかどうかを決めます。
  explanationEn: "`HISTSIZE` limits the list in the running shell, and `HISTFILESIZE` limits the file that `HISTFILE` names. When the file exceeds the limit, Bash removes its oldest lines."
  explanationJa: "`HISTSIZE` は実行中のシェルが持つ履歴の件数を、`HISTFILESIZE` は `HISTFILE` が示すファイルの行数を制限します。上限を超えると古い行から削除されます。"

- id: 103.1-reverse-search-key
  area: recalling earlier commands
  en: Which key combination started this search at the Bash prompt?
  ja: Bashのプロンプトで、次の検索を開始したキー操作はどれですか。
  listing: |
    (reverse-i-search)`rest': systemctl restart nginx
  options:
    - en: Ctrl+R
      key: true
      noteEn: Searches backward through the history as you type.
      noteJa: 入力に合わせて履歴を過去に向かって検索します。
    - en: Ctrl+P
      noteEn: Recalls the previous command, like the up arrow.
      noteJa: 上矢印キーと同じく、1つ前のコマンドを呼び出します。
    - en: Ctrl+F
      noteEn: Moves the cursor forward one character.
      noteJa: カーソルを1文字右へ移動します。
    - en: Ctrl+H
      noteEn: Deletes the character before the cursor.
      noteJa: カーソルの直前の文字を削除します。
  explanationEn: Ctrl+R starts a reverse incremental search that matches anywhere in a command. Press it again for an older match, Enter to run the match, or Ctrl+G to cancel.
  explanationJa: Ctrl+Rは、コマンドの一部に一致する履歴をさかのぼるインクリメンタル検索を開始します。もう一度押すとさらに古い候補に移り、Enterで実行、Ctrl+Gで中止します。

- id: 103.1-run-outside-path
  area: PATH lookup, explicit paths
  en: The executable script `/home/mika/deploy` is not found, as shown. Which commands run it?
  ja: 実行可能なスクリプト `/home/mika/deploy` が、次のように見つかりません。これを実行できるコマンドはどれですか。
  listing: |
    $ pwd
    /home/mika
    $ echo $PATH
    /usr/local/bin:/usr/bin:/bin
    $ deploy
    bash: deploy: command not found
  options:
    - en: "`./deploy`"
      key: true
      noteEn: A relative path that starts at the current directory.
      noteJa: カレントディレクトリを起点とする相対パスです。
    - en: "`/home/mika/deploy`"
      key: true
      noteEn: An absolute path, which works from any directory.
      noteJa: どのディレクトリからでも使える絶対パスです。
    - en: "`../deploy`"
      noteEn: This names `/home/deploy`, in the parent directory.
      noteJa: 親ディレクトリにある `/home/deploy` を指します。
    - en: "`env deploy`"
      noteEn: "`env` searches the same `PATH` and fails too."
      noteJa: "`env` も同じ `PATH` を検索するため、やはり見つかりません。"
  explanationEn: A command name without a slash is looked up only in the directories of `PATH`, which normally omits the current directory. A name with a slash is used as a path, with no search.
  explanationJa: スラッシュを含まないコマンド名は `PATH` のディレクトリだけから検索され、通常そこにカレントディレクトリは含まれません。スラッシュを含む名前は、検索されずにそのままパスとして使われます。

- id: 103.1-path-first-match
  area: PATH lookup, explicit paths
  en: Each of the four directories in this `PATH` holds an executable named `report`. In a new shell whose current directory is `/opt/bin`, which one does `report` run?
  ja: 次の `PATH` にある4つのディレクトリすべてに、`report` という実行ファイルがあります。カレントディレクトリが `/opt/bin` の新しいシェルで `report` と入力すると、どれが実行されますか。
  listing: |
    $ echo $PATH
    /usr/local/bin:/usr/bin:/opt/bin:/srv/bin
  options:
    - en: "`/usr/local/bin/report`"
      key: true
      noteEn: Its directory is the leftmost in `PATH`.
      noteJa: "`PATH` の最も左にあるディレクトリのものです。"
    - en: "`/usr/bin/report`"
      noteEn: System directories get no priority beyond their position.
      noteJa: システムのディレクトリでも、並び順以上に優先されることはありません。
    - en: "`/opt/bin/report`"
      noteEn: Being the current directory does not move it forward in the search.
      noteJa: カレントディレクトリであっても、検索順は変わりません。
    - en: "`/srv/bin/report`"
      noteEn: Later entries do not override earlier ones.
      noteJa: 後ろのディレクトリが前のものより優先されることはありません。
  explanationEn: The shell searches the colon-separated directories of `PATH` from left to right and runs the first executable that it finds. Put a directory at the front to give its programs priority.
  explanationJa: シェルは、コロンで区切られた `PATH` のディレクトリを左から順に検索し、最初に見つかった実行ファイルを実行します。優先したいディレクトリは先頭に追加します。

- id: 103.1-path-overwritten
  area: PATH lookup, explicit paths
  en: After the mistaken assignment `PATH=/opt/empty`, most commands are no longer found. Which command still works in that Bash shell?
  ja: 誤って `PATH=/opt/empty` と代入したところ、ほとんどのコマンドが見つからなくなりました。このBashで引き続き実行できるコマンドはどれですか。
  options:
    - en: "`history`"
      key: true
      noteEn: A builtin, so it needs no `PATH` search.
      noteJa: 組み込みコマンドなので、`PATH` の検索は不要です。
    - en: "`uname`"
      noteEn: An external program from coreutils.
      noteJa: coreutilsに含まれる外部プログラムです。
    - en: "`env`"
      noteEn: An external program, unlike `set` and `export`.
      noteJa: "`set` や `export` とは異なり、外部プログラムです。"
    - en: "`ls`"
      noteEn: An external program, now reachable only by a path such as `/bin/ls`.
      noteJa: 外部プログラムなので、`/bin/ls` のようにパスを指定しないと実行できません。
  explanationEn: Builtins such as `cd`, `echo`, `pwd`, `export` and `history` are part of the shell and work with any `PATH`. To add a directory without losing the others, include the old value, as in `PATH=$PATH:/opt/bin`.
  explanationJa: "`cd`、`echo`、`pwd`、`export`、`history` などの組み込みコマンドはシェルの一部なので、`PATH` に関係なく動作します。既存のディレクトリを残して追加するには、`PATH=$PATH:/opt/bin` のように元の値を含めます。"

- id: 103.1-type-all-output
  area: PATH lookup, explicit paths
  en: Which command produced this output in Bash?
  ja: Bashで次の出力が得られるコマンドはどれですか。
  listing: |
    echo is a shell builtin
    echo is /usr/bin/echo
    echo is /bin/echo
  options:
    - en: "`type -a echo`"
      key: true
      noteEn: Lists every meaning of the name, builtins included.
      noteJa: 組み込みコマンドも含め、その名前に該当するものをすべて表示します。
    - en: "`which -a echo`"
      noteEn: Prints only the paths of the matching files in `PATH`.
      noteJa: "`PATH` 内で一致したファイルのパスだけを表示します。"
    - en: "`whereis echo`"
      noteEn: Prints the paths of the binary and manual page on one line.
      noteJa: バイナリとマニュアルページのパスを1行で表示します。
    - en: "`command -v echo`"
      noteEn: Prints only what would run, here the single word `echo`.
      noteJa: 実際に実行されるものだけを表示し、この場合は `echo` の1語です。
  explanationEn: "`type` is a builtin, so it knows the shell's aliases, functions and builtins as well as files. `-a` lists all matches in order of precedence. The external `which` searches only `PATH`."
  explanationJa: "`type` は組み込みコマンドなので、ファイルだけでなくエイリアス、関数、組み込みコマンドも判別できます。`-a` は該当するものを優先順にすべて表示します。外部コマンドの `which` が検索するのは `PATH` だけです。"
  run:
    script: eval "$KEY"
    assert: expect_output "$(<"$LISTING")"

- id: 103.1-stale-hash-entry
  area: PATH lookup, explicit paths
  en: You moved `backup` from `/usr/bin` to `/usr/local/bin`, and both directories are in `PATH`. Which command makes this shell find it again?
  ja: "`backup` を `/usr/bin` から `/usr/local/bin` へ移動しました。どちらのディレクトリも `PATH` に含まれています。このシェルで再び実行できるようにするコマンドはどれですか。"
  listing: |
    $ backup
    bash: /usr/bin/backup: No such file or directory
    $ type backup
    backup is hashed (/usr/bin/backup)
  options:
    - en: "`hash -r`"
      key: true
      noteEn: Makes Bash forget the remembered locations of commands.
      noteJa: Bashが記憶しているコマンドの場所を消去します。
    - en: "`history -c`"
      noteEn: Clears the command history, which plays no part in the search.
      noteJa: コマンド履歴を消去します。履歴は検索に関係しません。
    - en: "`unset backup`"
      noteEn: Removes a variable or function named `backup`.
      noteJa: "`backup` という名前の変数や関数を削除します。"
    - en: "`updatedb`"
      noteEn: Rebuilds the database of `locate`, which the shell never reads.
      noteJa: "`locate` のデータベースを更新します。シェルはこれを参照しません。"
  explanationEn: Bash stores the path of each external command in a hash table so that it need not search `PATH` again. After a program moves, `hash -r` empties the table and the next use searches afresh.
  explanationJa: Bashは `PATH` を毎回検索しなくて済むよう、外部コマンドのパスをハッシュテーブルに記憶します。プログラムを移動した後は `hash -r` でテーブルを空にすると、次回の実行時に検索し直されます。
