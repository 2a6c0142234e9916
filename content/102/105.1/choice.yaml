- id: 105.1-first-personal-login-file
  area: variables in startup files
  en: A user has `~/.bash_login`, `~/.profile` and `~/.bashrc`, but no `~/.bash_profile`. No startup file sources any of them. Which of them does an interactive Bash login shell read?
  ja: あるユーザーには `~/.bash_login`、`~/.profile`、`~/.bashrc` があり、`~/.bash_profile` はありません。これらをほかの設定ファイルから読み込む記述もありません。対話型のログインシェルとして起動した Bash が読み込むものはどれですか。
  options:
    - en: Only `~/.bash_login`
      ja: "`~/.bash_login` のみ"
      key: true
      noteEn: It is the first personal login file that exists, so the search ends there.
      noteJa: 個人用のログイン設定ファイルのうち最初に見つかるため、検索はここで終わります。
    - en: Only `~/.profile`
      ja: "`~/.profile` のみ"
      noteEn: This is the fallback for when both Bash-specific login files are absent.
      noteJa: Bash 専用のログイン設定ファイルが2つともない場合に読み込まれます。
    - en: "`~/.bash_login`, then `~/.profile`"
      ja: "`~/.bash_login` と `~/.profile`"
      noteEn: Bash reads one personal login file, not every one that exists.
      noteJa: 個人用のログイン設定ファイルは、複数あっても1つしか読み込まれません。
    - en: "`~/.profile`, then `~/.bashrc`"
      ja: "`~/.profile` と `~/.bashrc`"
      noteEn: That happens with Debian's default files, where `~/.profile` sources `~/.bashrc`.
      noteJa: "`~/.profile` が `~/.bashrc` を読み込む、Debian の既定の構成での動作です。"
  explanationEn: After `/etc/profile`, a login shell looks for `~/.bash_profile`, `~/.bash_login` and `~/.profile`, in that order. It runs only the first readable one. Creating a file that comes earlier therefore silently disables the later ones.
  explanationJa: ログインシェルは `/etc/profile` の後、`~/.bash_profile`、`~/.bash_login`、`~/.profile` の順にファイルを探します。実行されるのは、最初に見つかった読み取り可能な1つだけです。そのため、優先順位の高いファイルを作成すると、残りは警告なしに読み込まれなくなります。
  run:
    setup: |
      echo 'echo bash_login' >~/.bash_login
      echo 'echo profile' >~/.profile
      echo 'echo bashrc' >~/.bashrc
    script: bash -lic true
    assert: expect_output bash_login

- id: 105.1-profile-drop-in-name
  area: variables in startup files
  en: On Debian 12, `/etc/profile` ends with these lines. In which file do you export a proxy variable so that this loop loads it at every user's login?
  ja: Debian 12 の `/etc/profile` の末尾は次のとおりです。全ユーザーのログイン時にこの処理で読み込まれるようにするには、プロキシの変数をどのファイルでエクスポートしますか。
  listing: |
    if [ -d /etc/profile.d ]; then
      for i in /etc/profile.d/*.sh; do
        if [ -r $i ]; then
          . $i
        fi
      done
      unset i
    fi
  options:
    - en: "`/etc/profile.d/proxy.sh`"
      key: true
      noteEn: The name matches `*.sh`, and read permission is enough for `.`.
      noteJa: 名前が `*.sh` に一致します。`.` での読み込みには読み取り権限があれば十分です。
    - en: "`/etc/profile.d/proxy.conf`"
      noteEn: Many drop-in directories use `.conf`, but this loop skips it.
      noteJa: "`.conf` を使う設定ディレクトリは多くありますが、このループでは対象外です。"
    - en: "`/etc/profile.d/proxy.bash`"
      noteEn: The pattern needs a dot directly before `sh`.
      noteJa: パターンに一致するには、`sh` の直前がドットである必要があります。
    - en: "`/etc/profile.d/site/proxy.sh`"
      noteEn: "`*` does not match a slash, so subdirectories are not searched."
      noteJa: "`*` はスラッシュに一致しないため、サブディレクトリは検索されません。"
  explanationEn: "`/etc/profile` is the system-wide file for login shells, and it sources each readable `*.sh` file in `/etc/profile.d/`. A separate file there keeps local settings out of the file that the distribution supplies. It needs neither a shebang nor execute permission."
  explanationJa: "`/etc/profile` はログインシェル用のシステム全体の設定ファイルで、`/etc/profile.d/` にある読み取り可能な `*.sh` ファイルを順に読み込みます。ここにファイルを置けば、ディストリビューションが提供するファイルを編集せずに設定を追加できます。シバンも実行権限も不要です。"
  run:
    setup: |
      mkdir /etc/profile.d/site
      for file in /etc/profile.d/{proxy.{sh,conf,bash},site/proxy.sh}; do echo "echo $file" >"$file"; done

- id: 105.1-non-login-shell-files
  area: variables in startup files
  en: On Debian you are already logged in, and you enter `bash` with no arguments. Which files does the new shell read as it starts?
  ja: Debian にログインした状態で、`bash` を引数なしで実行しました。新しいシェルが起動時に読み込むファイルはどれですか。
  options:
    - en: "`/etc/bash.bashrc`"
      key: true
      noteEn: Debian's system-wide file for interactive shells.
      noteJa: Debian で対話型シェルが読み込む、システム全体の設定ファイルです。
    - en: "`~/.bashrc`"
      key: true
      noteEn: The personal file for interactive non-login shells.
      noteJa: ログインシェル以外の対話型シェルが読み込む、個人用の設定ファイルです。
    - en: "`/etc/profile`"
      noteEn: The system-wide file for login shells.
      noteJa: ログインシェルが読み込む、システム全体の設定ファイルです。
    - en: "`~/.profile`"
      noteEn: A personal login file. The new shell only inherits what it exported earlier.
      noteJa: 個人用のログイン設定ファイルです。新しいシェルは、エクスポート済みの変数を引き継ぐだけです。
  explanationEn: Plain `bash` starts an interactive non-login shell, which skips the profile files. On Debian it reads `/etc/bash.bashrc` and then `~/.bashrc`. Red Hat systems have `/etc/bashrc` instead, which the default `~/.bashrc` sources.
  explanationJa: 引数なしの `bash` はログインシェルではない対話型シェルを起動するため、profile 系のファイルは読み込まれません。Debian では `/etc/bash.bashrc`、`~/.bashrc` の順に読み込みます。Red Hat 系には代わりに `/etc/bashrc` があり、既定の `~/.bashrc` から読み込まれます。
  run:
    setup: for file in /etc/{profile,bash.bashrc} ~/.{profile,bashrc}; do echo "echo $file" >"$file"; done
    script: bash -ic true
    assert: expect_output $'/etc/bash.bashrc\n/root/.bashrc'

- id: 105.1-aliases-missing-at-login
  area: variables in startup files
  en: The aliases in your `~/.bashrc` work in desktop terminal windows, but are missing after you log in on a text console. Which line in `~/.bash_profile` fixes this?
  ja: "`~/.bashrc` に定義したエイリアスが、デスクトップの端末ウィンドウでは使えるのに、テキストコンソールからログインすると使えません。`~/.bash_profile` にどの行を追加すれば解決しますか。"
  options:
    - en: "`. ~/.bashrc`"
      key: true
      noteEn: Runs the file in the login shell itself, so the aliases remain.
      noteJa: ログインシェル自身がファイルを実行するため、エイリアスが残ります。
    - en: "`bash ~/.bashrc`"
      noteEn: Runs the file in a child shell, whose aliases vanish when it exits.
      noteJa: 子シェルで実行するため、終了と同時にエイリアスも消えます。
    - en: "`exec ~/.bashrc`"
      noteEn: Tries to replace the login shell with the file, as if it were a program.
      noteJa: ファイルをプログラムとして扱い、ログインシェルと置き換えようとします。
    - en: "`export ~/.bashrc`"
      noteEn: "`export` takes variable names and rejects a path as an invalid identifier."
      noteJa: "`export` に指定するのは変数名です。パスは無効な識別子としてエラーになります。"
  explanationEn: A login shell does not read `~/.bashrc` by itself. The usual arrangement is for the personal login file to load it with `.` or `source`. Aliases and functions are then defined once and available in both kinds of interactive shell.
  explanationJa: ログインシェルは `~/.bashrc` を自動では読み込みません。そのため、個人用のログイン設定ファイルから `.` または `source` で読み込むのが一般的です。こうすると、1か所に定義したエイリアスや関数をどちらの対話型シェルでも使えます。

- id: 105.1-logout-file-trigger
  area: variables in startup files
  en: You put a command that deletes temporary files in `~/.bash_logout`. When does Bash run it?
  ja: 一時ファイルを削除するコマンドを `~/.bash_logout` に記述しました。Bash がこれを実行するのはいつですか。
  options:
    - en: Each time you exit a login shell
      ja: ログインシェルを終了するたび
      key: true
      noteEn: Leaving a console login or an interactive SSH login triggers it.
      noteJa: コンソールや SSH の対話的なログインを終了すると実行されます。
    - en: Each time you exit any interactive shell
      ja: 種類を問わず対話型シェルを終了するたび
      noteEn: A non-login shell exits without reading this file.
      noteJa: ログインシェル以外は、このファイルを読み込まずに終了します。
    - en: Only when your last session ends
      ja: 最後のセッションを終了したときだけ
      noteEn: Bash does not track the user's other sessions.
      noteJa: Bash は、同じユーザーのほかのセッションを把握していません。
    - en: Each time a script ends
      ja: スクリプトが終わるたび
      noteEn: A script sets up its own cleanup, with `trap` on `EXIT`.
      noteJa: スクリプトの後処理は、`trap` で `EXIT` を指定して行います。
  explanationEn: "`~/.bash_logout` is the counterpart of the login files: Bash runs it when a login shell exits. Each login shell does so independently, so the cleanup can run while you are still logged in elsewhere."
  explanationJa: "`~/.bash_logout` はログイン設定ファイルと対になるもので、ログインシェルの終了時に実行されます。ログインシェルごとに実行されるため、別の端末でまだログインしている間にも後処理が行われることがあります。"

- id: 105.1-script-startup-variable
  area: variables in startup files
  en: Scripts started as `bash job.sh` should first load `/opt/site/common.sh`, without being edited. Which environment variable do you set to that path?
  ja: "`bash job.sh` の形で起動するスクリプトに、スクリプト自体を編集せず、最初に `/opt/site/common.sh` を読み込ませます。このパスを設定する環境変数はどれですか。"
  options:
    - en: "`BASH_ENV`"
      key: true
      noteEn: Names the startup file of non-interactive Bash.
      noteJa: 非対話型の Bash が起動時に読み込むファイルを指定します。
    - en: "`ENV`"
      noteEn: Names the startup file of an interactive `sh` or POSIX-mode shell.
      noteJa: 対話型の `sh` や POSIX モードのシェルが起動時に読み込むファイルを指定します。
    - en: "`BASH_SOURCE`"
      noteEn: An array in which Bash reports the files that it is executing.
      noteJa: 実行中のファイルの名前を Bash が格納する配列です。
    - en: "`INPUTRC`"
      noteEn: Names the Readline file that holds key bindings.
      noteJa: キー割り当てを記述する Readline の設定ファイルを指定します。
  explanationEn: A shell that runs a script is non-interactive, so it reads neither the profile files nor `~/.bashrc`. If `BASH_ENV` is in its environment, Bash sources that file before the script's first line.
  explanationJa: スクリプトを実行するシェルは非対話型なので、profile 系のファイルも `~/.bashrc` も読み込みません。環境変数 `BASH_ENV` が設定されていれば、Bash はスクリプトの1行目より前にそのファイルを読み込みます。
  run:
    setup: |
      echo 'echo common' >common.sh
      echo 'echo job' >job.sh
    script: env "$KEY=$PWD/common.sh" bash job.sh
    assert: expect_output $'common\njob'

- id: 105.1-start-login-shell
  area: variables in startup files
  en: You want to test a change to `/etc/profile` without logging out. All accounts use Bash. Which commands start a shell that reads that file?
  ja: ログアウトせずに `/etc/profile` の変更を確認します。どのアカウントも Bash を使っています。このファイルを読み込むシェルを起動するコマンドはどれですか。
  options:
    - en: "`bash -l`"
      key: true
      noteEn: "`-l` (login) makes Bash behave as a login shell."
      noteJa: "`-l`（login）を付けると、Bash はログインシェルとして動作します。"
    - en: "`su - mika`"
      key: true
      noteEn: The hyphen asks for a login shell with a fresh environment.
      noteJa: ハイフンを付けると、環境を初期化してログインシェルを起動します。
    - en: "`bash -i`"
      noteEn: "`-i` (interactive) starts a non-login shell that reads the bashrc files."
      noteJa: "`-i`（interactive）ではログインシェルにならず、bashrc 系のファイルを読み込みます。"
    - en: "`su mika`"
      noteEn: Switches user in a non-login shell and keeps most of the environment.
      noteJa: 環境の大部分を引き継いだまま、ログインシェルではないシェルでユーザーを切り替えます。
  explanationEn: Only login shells read `/etc/profile` automatically. Besides console and interactive SSH logins, you get one from `bash -l`, `su -` and `sudo -i`. Being asked for a password does not make a shell a login shell.
  explanationJa: "`/etc/profile` を自動的に読み込むのはログインシェルだけです。コンソールや SSH での対話的なログインのほか、`bash -l`、`su -`、`sudo -i` でもログインシェルが起動します。パスワードを求められるかどうかは関係ありません。"

- id: 105.1-last-assignment-wins
  area: variables in startup files
  en: These are the only lines in four startup files that affect `EDITOR`. What is its value after a console login with Bash?
  ja: 4つの設定ファイルのうち、`EDITOR` に影響する行は次のものだけです。コンソールから Bash でログインした後の値はどれですか。
  listing: |
    # /etc/profile
    export EDITOR=nano

    # ~/.bash_profile
    source ~/.bashrc
    export EDITOR=emacs

    # ~/.bashrc
    export EDITOR=vim

    # ~/.profile
    export EDITOR=ed
  options:
    - en: "`emacs`"
      key: true
      noteEn: This assignment runs last, after `source` has returned.
      noteJa: "`source` の処理が終わった後、この代入が最後に実行されます。"
    - en: "`vim`"
      noteEn: It would be the result if `source` came after the other assignment.
      noteJa: "`source` の行が代入より後にあれば、この値になります。"
    - en: "`nano`"
      noteEn: The system-wide file runs first, so it only supplies a default.
      noteJa: システム全体の設定は最初に実行されるため、既定値にしかなりません。
    - en: "`ed`"
      noteEn: "`~/.profile` is skipped because `~/.bash_profile` exists."
      noteJa: "`~/.bash_profile` があるため、`~/.profile` は読み込まれません。"
  explanationEn: Startup files are ordinary commands run in sequence, so the last assignment decides the value. Bash runs `/etc/profile` and then `~/.bash_profile`. That file runs `~/.bashrc` at its `source` line and then continues with its own next line.
  explanationJa: 設定ファイルの内容は通常のコマンドとして順に実行されるため、最後の代入で値が決まります。Bash は `/etc/profile`、`~/.bash_profile` の順に実行します。`~/.bash_profile` は `source` の行で `~/.bashrc` を実行した後、自身の次の行に進みます。
  run:
    setup: |
      sed -n 2p "$LISTING" >/etc/profile
      sed -n 5,6p "$LISTING" >~/.bash_profile
      sed -n 9p "$LISTING" >~/.bashrc
      sed -n 12p "$LISTING" >~/.profile
    script: bash -lic 'echo "$EDITOR"'

- id: 105.1-source-versus-child
  area: variables in startup files
  en: The file `step.sh` holds the single line `count=$((count + 1))`. What do these commands print in Bash?
  ja: "`step.sh` の内容は `count=$((count + 1))` の1行だけです。Bash でこれらのコマンドを実行すると何が出力されますか。"
  listing: |
    export count=0
    bash ./step.sh
    . ./step.sh
    source ./step.sh
    echo "$count"
  options:
    - en: "`2`"
      key: true
      noteEn: "`.` and `source` each increment the current shell's variable."
      noteJa: "`.` と `source` が、現在のシェルの変数を1ずつ増やします。"
    - en: "`3`"
      noteEn: "`bash ./step.sh` increments only the child's copy, even of an exported variable."
      noteJa: エクスポート済みの変数でも、`bash ./step.sh` が変更するのは子プロセス側のコピーだけです。
    - en: "`1`"
      noteEn: This assumes that `.` starts a child shell, but it is the same as `source`.
      noteJa: "`.` が子シェルを起動すると考えた場合の値です。実際は `source` と同じ動作です。"
    - en: "`0`"
      noteEn: The result if all three lines ran the file in a child shell.
      noteJa: 3行とも子シェルでファイルを実行した場合の値です。
  explanationEn: "`source` and its POSIX name `.` run a file's commands in the current shell, so assignments remain afterwards. `bash FILE` starts a new process, which cannot change its parent's variables. That is why settings files are sourced rather than executed."
  explanationJa: "`source` と、その POSIX での名前である `.` は、ファイル内のコマンドを現在のシェルで実行するため、代入の結果が残ります。`bash FILE` は新しいプロセスを起動するので、親の変数は変更できません。設定ファイルを実行ではなく `source` で読み込むのはこのためです。"
  run:
    setup: echo 'count=$((count + 1))' >step.sh

- id: 105.1-read-export-attribute
  area: variables in startup files
  en: You inspect four variables after logging in. Which of them does `env` list when run from this shell?
  ja: ログイン後に4つの変数を調べました。このシェルから `env` を実行したときに表示される変数はどれですか。
  listing: |
    $ declare -p EDITOR PAGER SITE TMOUT
    declare -x EDITOR="vim"
    declare -- PAGER="less"
    declare -rx SITE="tokyo"
    declare -r TMOUT="900"
  options:
    - en: "`EDITOR`"
      key: true
      noteEn: "`-x` is the export attribute."
      noteJa: "`-x` はエクスポート属性です。"
    - en: "`SITE`"
      key: true
      noteEn: "`-rx` means both read-only and exported."
      noteJa: "`-rx` は、読み取り専用でエクスポート済みであることを示します。"
    - en: "`PAGER`"
      noteEn: "`--` means no attributes: it is a plain shell variable."
      noteJa: "`--` は属性がないこと、つまり通常のシェル変数であることを示します。"
    - en: "`TMOUT`"
      noteEn: "`-r` makes it read-only, which does not export it."
      noteJa: "`-r` は読み取り専用の属性で、エクスポートはされていません。"
  explanationEn: "`env` is an external program, so it sees only the variables that the shell exports. `declare -p` marks those with `x`. An uppercase name is just a convention and exports nothing."
  explanationJa: "`env` は外部コマンドなので、シェルがエクスポートした変数しか参照できません。`declare -p` の出力では、そのような変数に `x` が付きます。変数名を大文字にするのは慣習にすぎず、それだけではエクスポートされません。"
  run:
    setup: source <(tail -n +2 "$LISTING")
    script: env | grep -Eo '^(EDITOR|PAGER|SITE|TMOUT)' | sort
    assert: expect_output $'EDITOR\nSITE'

- id: 105.1-read-only-timeout
  area: variables in startup files
  en: A user tries to disable the idle timeout that `/etc/profile` sets. Which line in that file explains these messages?
  ja: ユーザーが、`/etc/profile` で設定された無操作時のタイムアウトを無効にしようとしました。これらのメッセージの原因となっている行はどれですか。
  listing: |
    $ unset TMOUT
    bash: unset: TMOUT: cannot unset: readonly variable
    $ TMOUT=0
    bash: TMOUT: readonly variable
  options:
    - en: "`declare -r TMOUT=900`"
      key: true
      noteEn: "`-r` sets the read-only attribute, as the `readonly` builtin does."
      noteJa: "`-r` は、組み込みコマンド `readonly` と同じく読み取り専用の属性を付けます。"
    - en: "`declare -x TMOUT=900`"
      noteEn: "`-x` exports the variable and leaves it writable."
      noteJa: "`-x` は変数をエクスポートしますが、変更は可能なままです。"
    - en: "`export -n TMOUT=900`"
      noteEn: Assigns the value and removes the export attribute.
      noteJa: 値を代入し、エクスポート属性を外します。
    - en: "`set -u TMOUT=900`"
      noteEn: Enables `nounset` and stores the text `TMOUT=900` in `$1`.
      noteJa: "`nounset` を有効にし、`TMOUT=900` という文字列を `$1` に設定します。"
  explanationEn: A variable marked with `readonly` or `declare -r` can be neither changed nor unset for the rest of that shell's life. It is often used for `TMOUT`, the number of idle seconds after which an interactive Bash exits.
  explanationJa: "`readonly` や `declare -r` で読み取り専用にした変数は、そのシェルが終了するまで変更も削除もできません。対話型の Bash が無操作で終了するまでの秒数を指定する `TMOUT` によく使われます。"
  run:
    script: bash -c "$KEY; unset TMOUT"
    assert: "expect_match 'cannot unset: readonly variable' \"$ERR\""

- id: 105.1-export-sourced-settings
  area: variables in startup files
  en: "`app.env` holds plain assignments such as `PORT=8080`, with no `export`. None of the variables exists yet. Which Bash command line passes them to the program `./app`?"
  ja: "`app.env` には `PORT=8080` のような代入だけが書かれており、`export` はありません。どの変数もまだ存在しません。これらをプログラム `./app` に渡す Bash のコマンドラインはどれですか。"
  options:
    - en: "`set -a; source ./app.env; ./app`"
      key: true
      noteEn: With `allexport` on, each assignment in the file is exported.
      noteJa: "`allexport` が有効なので、ファイル内で代入した変数がすべてエクスポートされます。"
    - en: "`source ./app.env && ./app`"
      noteEn: Creates shell variables, which the program does not inherit.
      noteJa: シェル変数が作られるだけで、プログラムには引き継がれません。
    - en: "`set -x; . ./app.env; ./app`"
      noteEn: For `set`, `-x` traces commands. It means export only for `declare`.
      noteJa: "`set` の `-x` はコマンドのトレースです。エクスポートを意味するのは `declare` の `-x` です。"
    - en: "`set -a; bash ./app.env; ./app`"
      noteEn: The assignments happen in a child shell that exits before the program starts.
      noteJa: 代入は子シェルで行われ、その子シェルはプログラムの起動前に終了します。
  explanationEn: The assignments must run in the current shell, and the variables must be exported. `source` does the former, and `set -a` (allexport) the latter for every variable assigned afterwards. `set +a` turns the option off again.
  explanationJa: 代入を現在のシェルで実行することと、変数をエクスポートすることの両方が必要です。前者は `source` で行い、後者は以降に代入した変数をすべてエクスポートする `set -a`（allexport）で行います。このオプションは `set +a` で無効に戻せます。
  run:
    setup: |
      echo PORT=8080 >app.env
      printf '#!/bin/sh\nprintenv PORT\n' >app
      chmod +x app
    script: eval "$KEY"
    assert: expect_output 8080

- id: 105.1-bashrc-interactive-guard
  area: variables in startup files
  en: Debian's default `~/.bashrc` has these lines near the top. What do they do?
  ja: Debian の既定の `~/.bashrc` には、先頭付近に次の記述があります。この記述の働きはどれですか。
  listing: |
    case $- in
        *i*) ;;
          *) return;;
    esac
  options:
    - en: Skip the rest of the file in a non-interactive shell
      ja: 対話型シェルでなければ、ファイルの残りを読み飛ばす
      key: true
      noteEn: Without the flag `i`, the second pattern matches and `return` runs.
      noteJa: フラグ `i` がなければ2つ目のパターンに一致し、`return` が実行されます。
    - en: Skip the rest of the file in every login shell
      ja: ログインシェルでは常に、ファイルの残りを読み飛ばす
      noteEn: An interactive login shell has the flag `i` too, and reads on.
      noteJa: 対話型のログインシェルにもフラグ `i` があるため、続きも読み込まれます。
    - en: Terminate the shell if it is non-interactive
      ja: 対話型シェルでなければ、シェル自体を終了する
      noteEn: That would take `exit`. `return` leaves only the sourced file.
      noteJa: それは `exit` の動作です。`return` は読み込み中のファイルから戻るだけです。
    - en: Stop the file from being sourced twice
      ja: ファイルが2回読み込まれるのを防ぐ
      noteEn: "`$-` holds option flags, not a record of the files already read."
      noteJa: "`$-` の内容はオプションのフラグで、読み込み済みファイルの記録ではありません。"
  explanationEn: "`$-` lists the shell's current option flags and includes `i` when the shell is interactive. In a sourced file, `return` stops reading that file. Variables set below these lines are therefore missing in a cron script, even if it sources `~/.bashrc`."
  explanationJa: "`$-` はシェルの現在のオプションフラグを表し、対話型シェルでは `i` を含みます。`source` で読み込まれたファイル内の `return` は、そのファイルの読み込みを終了します。そのため、これより後の行で設定した変数は、cron のスクリプトから `~/.bashrc` を読み込んでも設定されません。"
  run:
    setup: |
      cat "$LISTING" >guarded.sh
      echo 'echo loaded' >>guarded.sh
    script: bash -c '. ./guarded.sh; echo running'
    assert: expect_output running

- id: 105.1-prompt-escapes
  area: variables in startup files
  en: The Bash prompt should show the user name, the host name and the path of the working directory, such as `/var/log`. Which line belongs in `~/.bashrc`?
  ja: Bash のプロンプトに、ユーザー名、ホスト名、`/var/log` のようなカレントディレクトリのパスを表示します。`~/.bashrc` に記述する行はどれですか。
  options:
    - en: |-
        `PS1='\u@\h:\w\$ '`
      key: true
      noteEn: '`\w` expands to the path of the working directory.'
      noteJa: '`\w` はカレントディレクトリのパスに展開されます。'
    - en: |-
        `PS1='\u@\h:\W\$ '`
      noteEn: '`\W` shows only the last component, such as `log`.'
      noteJa: '`\W` は、`log` のようにパスの最後の要素だけを表示します。'
    - en: |-
        `PS1='\u@\h:\d\$ '`
      noteEn: '`\d` is the date, not the directory.'
      noteJa: '`\d` はディレクトリではなく日付です。'
    - en: |-
        `PS1='\n@\h:\w\$ '`
      noteEn: '`\n` is a newline, not the user name.'
      noteJa: '`\n` はユーザー名ではなく改行です。'
  explanationEn: '`PS1` defines the primary prompt. `\u` is the user, `\h` the short host name and `\w` the working directory, while `\$` shows `#` for root and `$` for anyone else. `PS2` is the prompt for continuation lines.'
  explanationJa: '`PS1` は通常のプロンプトを定義します。`\u` はユーザー名、`\h` は短いホスト名、`\w` はカレントディレクトリで、`\$` は root なら `#`、それ以外なら `$` になります。継続行のプロンプトは `PS2` で定義します。'
  run:
    script: cd /var/log; eval "$KEY"; echo "${PS1@P}"
    assert: expect_match '^root@[^:]+:/var/log# $'

- id: 105.1-function-own-arguments
  area: defining shell functions
  en: This script is run as `bash show.sh red green`. What does it print?
  ja: このスクリプトを `bash show.sh red green` として実行します。何が出力されますか。
  listing: |
    function print_pair {
        echo "$1 $2"
    }
    print_pair "$2" blue
  options:
    - en: "`green blue`"
      key: true
      noteEn: The script's second argument becomes the function's first.
      noteJa: スクリプトの第2引数が、関数の第1引数になります。
    - en: "`red green`"
      noteEn: These are the script's arguments, which the function's own replace during the call.
      noteJa: スクリプトの引数です。関数の実行中は、関数自身の引数に置き換わります。
    - en: "`red blue`"
      noteEn: The output if the call had passed `"$1"`.
      noteJa: 呼び出し時に `"$1"` を渡した場合の出力です。
    - en: "`print_pair green`"
      noteEn: The function's name is not one of its arguments.
      noteJa: 関数名は引数に含まれません。
  explanationEn: A function is called like any command, with its arguments after its name. While it runs, `$1`, `$2`, `$#` and `$@` describe those arguments rather than the script's. The script's values are restored when it returns.
  explanationJa: 関数は通常のコマンドと同様に、名前の後に引数を並べて呼び出します。関数の実行中、`$1`、`$2`、`$#`、`$@` はスクリプトではなく関数の引数を表します。関数から戻ると、スクリプトの値に戻ります。
  run:
    script: bash "$LISTING" red green

- id: 105.1-function-variable-scope
  area: defining shell functions
  en: The function assigns to two variables. What does this Bash script print?
  ja: 関数の中で2つの変数に代入しています。この Bash スクリプトは何を出力しますか。
  listing: |
    host=web
    port=80
    select_database() {
        local host=db
        port=5432
    }
    select_database
    echo "$host:$port"
  options:
    - en: "`web:5432`"
      key: true
      noteEn: The local `host` is discarded, and the change to `port` remains.
      noteJa: ローカル変数の `host` は破棄され、`port` の変更は残ります。
    - en: "`web:80`"
      noteEn: The output if both variables had been declared local.
      noteJa: 両方の変数をローカルとして宣言した場合の出力です。
    - en: "`db:5432`"
      noteEn: The output without the word `local`.
      noteJa: "`local` を付けなかった場合の出力です。"
    - en: "`db:80`"
      noteEn: The output if only `port` had been declared local.
      noteJa: "`port` だけをローカルとして宣言した場合の出力です。"
  explanationEn: A function runs in the current shell, and its variables are global by default. `local` creates a variable that hides the outer one until the function returns. Use it so that a function does not overwrite its caller's variables.
  explanationJa: 関数は現在のシェルで実行され、関数内の変数は既定でグローバルになります。`local` で宣言した変数は、関数から戻るまでの間だけ外側の同名の変数を隠します。呼び出し元の変数を上書きしないために使います。
  run: {}

- id: 105.1-valid-function-definitions
  area: defining shell functions
  en: Which lines are complete, valid function definitions in Bash?
  ja: Bash の関数定義として、正しく完結している行はどれですか。
  options:
    - en: '`greet() { echo "Hi $1"; }`'
      key: true
      noteEn: The POSIX form, with empty parentheses after the name.
      noteJa: 名前の後に空の丸括弧を付ける、POSIX の書式です。
    - en: '`function greet { echo "Hi $1"; }`'
      key: true
      noteEn: With the keyword `function`, the parentheses are optional.
      noteJa: キーワード `function` を使う場合、丸括弧は省略できます。
    - en: '`function greet(name) { echo "Hi $name"; }`'
      noteEn: Shell functions have no named parameters, so this is a syntax error.
      noteJa: シェル関数には名前付きの仮引数がないため、構文エラーになります。
    - en: '`greet() { echo "Hi $1" }`'
      noteEn: Without a semicolon, `}` is an argument of `echo` and the body stays open.
      noteJa: セミコロンがないため `}` が `echo` の引数になり、関数の本体が閉じません。
  explanationEn: Bash accepts both `name() { …; }` and `function name { …; }`. The parentheses always stay empty, because arguments arrive as `$1`, `$2` and so on. Put a space after the opening brace, and a semicolon or newline before the closing one.
  explanationJa: Bash では `name() { …; }` と `function name { …; }` のどちらの書式も使えます。引数は `$1`、`$2` などで受け取るため、丸括弧の中は常に空です。開き波括弧の後には空白を、閉じ波括弧の前にはセミコロンか改行を入れます。

- id: 105.1-function-return-status
  area: defining shell functions
  en: A function in your `~/.bashrc` must stop and report failure when its argument is missing, without closing your shell. Which command does it run at that point?
  ja: "`~/.bashrc` に定義した関数で、引数がない場合は処理を中止して失敗を返すようにします。シェル自体は終了させません。その箇所で実行するコマンドはどれですか。"
  options:
    - en: "`return 1`"
      key: true
      noteEn: Ends the function and gives the caller exit status 1.
      noteJa: 関数を終了し、呼び出し元に終了ステータス1を返します。
    - en: "`exit 1`"
      noteEn: Ends the shell in which the function is running.
      noteJa: 関数を実行しているシェル自体を終了します。
    - en: "`break 1`"
      noteEn: Leaves the innermost loop, not a function.
      noteJa: 関数ではなく、最も内側のループを抜けます。
    - en: "`false`"
      noteEn: Sets the exit status to 1, but the function goes on to its next command.
      noteJa: 終了ステータスは1になりますが、関数は次のコマンドに進みます。
  explanationEn: "`return N` leaves a function and sets its exit status, where 0 is success and anything else is failure. `exit` would close your terminal session, because a function has no process of its own. A function without `return` has the status of its last command."
  explanationJa: "`return N` は関数を抜けて終了ステータスを設定します。0は成功、それ以外は失敗です。関数は独立したプロセスではないため、`exit` を使うと端末のセッションが終了してしまいます。`return` がない場合は、最後のコマンドの終了ステータスが返ります。"

- id: 105.1-name-lookup-order
  area: defining shell functions
  en: In an interactive Bash shell, `pwd` exists as an alias, a function, a builtin and a file in `PATH`. What is their order of precedence, highest first?
  ja: 対話型の Bash で、`pwd` という名前のエイリアス、関数、組み込みコマンド、`PATH` 上のファイルがすべて存在します。優先順位の高い順に並べたものはどれですか。
  options:
    - en: Alias, function, builtin, file
      ja: エイリアス、関数、組み込みコマンド、ファイル
      key: true
      noteEn: "`type -a pwd` lists them in this order."
      noteJa: "`type -a pwd` もこの順に表示します。"
    - en: Function, alias, builtin, file
      ja: 関数、エイリアス、組み込みコマンド、ファイル
      noteEn: Aliases are expanded before Bash looks for any function.
      noteJa: エイリアスは、関数の検索より前に展開されます。
    - en: Builtin, alias, function, file
      ja: 組み込みコマンド、エイリアス、関数、ファイル
      noteEn: Both an alias and a function can override a builtin.
      noteJa: エイリアスも関数も、組み込みコマンドより優先されます。
    - en: Alias, function, file, builtin
      ja: エイリアス、関数、ファイル、組み込みコマンド
      noteEn: "`PATH` is searched only when no builtin has the name."
      noteJa: "`PATH` が検索されるのは、同名の組み込みコマンドがない場合だけです。"
  explanationEn: Bash replaces an alias while it reads the line. It then looks the command name up among functions, then builtins, and finally the directories in `PATH`. A name that contains a slash, such as `/bin/pwd`, runs that file directly.
  explanationJa: Bash は、行を読み込む段階でエイリアスを置き換えます。その後、関数、組み込みコマンド、`PATH` のディレクトリの順にコマンド名を検索します。`/bin/pwd` のようにスラッシュを含む名前を指定すると、そのファイルが直接実行されます。
  run:
    setup: |
      pwd() { :; }
      alias pwd='pwd -P'
    script: type -at pwd | uniq | xargs
    assert: expect_output 'alias function builtin file'

- id: 105.1-wrapper-recursion
  area: defining shell functions
  en: This function should add an option to the `df` program, but it calls itself endlessly. Which body fixes it, and returns you to the prompt afterwards?
  ja: この関数は `df` プログラムにオプションを追加するためのものですが、自分自身を無限に呼び出してしまいます。正しく動作し、実行後にプロンプトへ戻るようにするには、関数の本体をどれに書き換えますか。
  listing: |
    df() {
        df -h "$@"
    }
  options:
    - en: '`command df -h "$@"`'
      key: true
      noteEn: "`command` skips functions when it looks up the name."
      noteJa: "`command` は、関数を除外して名前を検索します。"
    - en: '`builtin df -h "$@"`'
      noteEn: "`builtin` runs only shell builtins, and `df` is an external program."
      noteJa: "`builtin` で実行できるのは組み込みコマンドだけで、`df` は外部コマンドです。"
    - en: '`\df -h "$@"`'
      noteEn: A backslash prevents alias expansion, but the function is still found.
      noteJa: バックスラッシュはエイリアスの展開を防ぎますが、関数は呼び出されます。
    - en: '`exec df -h "$@"`'
      noteEn: Runs the program in place of the shell, which ends your session.
      noteJa: シェルをプログラムで置き換えるため、セッションが終了します。
  explanationEn: A function takes precedence over a program of the same name, even inside its own body. `command NAME` considers only builtins and files in `PATH`, so it is the usual way to write a wrapper. `"$@"` passes the function's arguments on unchanged.
  explanationJa: 関数は、その関数の本体の中でも同名のプログラムより優先されます。`command NAME` は組み込みコマンドと `PATH` 上のファイルだけを検索するため、ラッパー関数でよく使われます。`"$@"` は、関数の引数をそのまま渡します。
  run:
    script: FUNCNEST=5; eval "df() { $KEY; }"; df /
    assert: expect_match 'Size +Used +Avail'

- id: 105.1-bypass-alias-once
  area: defining shell functions
  en: Your `~/.bashrc` has `alias rm='rm -i'`. Which commands delete your writable file `old.log` without the confirmation, and leave the alias defined?
  ja: "`~/.bashrc` に `alias rm='rm -i'` と記述されています。エイリアスの定義を残したまま、書き込み可能な自分のファイル `old.log` を確認なしで削除するコマンドはどれですか。"
  options:
    - en: '`\rm old.log`'
      key: true
      noteEn: Quoting any character of the name prevents alias expansion.
      noteJa: 名前の一部でもクォートすると、エイリアスは展開されません。
    - en: "`/bin/rm old.log`"
      key: true
      noteEn: The word `/bin/rm` is not the alias's name, so the program runs directly.
      noteJa: "`/bin/rm` はエイリアス名と一致しないため、プログラムが直接実行されます。"
    - en: "`builtin rm old.log`"
      noteEn: Fails, because `rm` is not a shell builtin.
      noteJa: "`rm` は組み込みコマンドではないため、エラーになります。"
    - en: "`rm -- old.log`"
      noteEn: Expands to `rm -i -- old.log`, which still asks.
      noteJa: "`rm -i -- old.log` に展開されるため、確認を求められます。"
  explanationEn: Bash expands an alias only when the command word is unquoted and matches its name exactly. A backslash, a full path or `command rm` avoids it for one command. `unalias rm` removes it for the rest of the session.
  explanationJa: エイリアスが展開されるのは、コマンド名がクォートされておらず、エイリアス名と完全に一致する場合だけです。バックスラッシュ、絶対パス、`command rm` を使うと、その1回だけエイリアスを回避できます。`unalias rm` は、現在のシェルから定義そのものを削除します。

- id: 105.1-alias-expansion-time
  area: defining shell functions
  en: You enter these lines at an interactive Bash prompt. What does the last one print?
  ja: 対話型の Bash でこれらの行を入力します。最後の行は何を出力しますか。
  listing: |
    cd /etc
    alias here="echo $PWD"
    cd /var/log
    here
  options:
    - en: "`/etc`"
      key: true
      noteEn: The variable was expanded once, when the alias was defined.
      noteJa: 変数は、エイリアスを定義した時点で展開されています。
    - en: "`/var/log`"
      noteEn: The output if the definition had used single quotes.
      noteJa: シングルクォートで定義した場合の出力です。
    - en: "`$PWD`"
      noteEn: Double quotes do not keep a dollar sign literal.
      noteJa: ダブルクォートの中でも、ドル記号による展開は行われます。
    - en: "`echo /etc`"
      noteEn: This is the alias's stored text, which is run rather than printed.
      noteJa: エイリアスに保存された文字列です。表示されるのではなく実行されます。
  explanationEn: The argument of `alias` is expanded like that of any command. Inside double quotes `$PWD` is replaced at once, so the alias stores `echo /etc`. Use single quotes when a variable should be expanded each time the alias runs.
  explanationJa: "`alias` の引数も、ほかのコマンドの引数と同様に展開されます。ダブルクォート内の `$PWD` はその場で置き換えられるため、保存されるのは `echo /etc` です。実行のたびに変数を展開させるには、シングルクォートを使います。"
  run: {}

- id: 105.1-function-instead-of-script
  area: defining shell functions
  en: Why is `mkcd` written as a function rather than as an executable script in `~/bin`?
  ja: "`mkcd` を、`~/bin` に置く実行可能なスクリプトではなく関数として作成する理由はどれですか。"
  listing: |
    $ type mkcd
    mkcd is a function
    mkcd ()
    {
        mkdir -p "$1" && cd "$1"
    }
  options:
    - en: A script's `cd` would not affect the calling shell
      ja: スクリプト内の `cd` は呼び出し元のシェルに影響しないため
      key: true
      noteEn: The working directory belongs to each process, and a script has its own.
      noteJa: カレントディレクトリはプロセスごとの属性で、スクリプトは別のプロセスで動作します。
    - en: A script cannot run shell builtins such as `cd`
      ja: スクリプトでは `cd` などの組み込みコマンドを使えないため
      noteEn: Builtins work in scripts, and act on the script's own shell.
      noteJa: 組み込みコマンドはスクリプトでも使え、そのスクリプトのシェルに作用します。
    - en: A script cannot read an argument as `$1`
      ja: スクリプトでは引数を `$1` で参照できないため
      noteEn: Scripts and functions both receive positional parameters.
      noteJa: スクリプトも関数も、引数を位置パラメーターで受け取ります。
    - en: A script would resolve relative paths against `~/bin`
      ja: スクリプトでは相対パスが `~/bin` を基準に解釈されるため
      noteEn: A script starts in its caller's working directory, wherever it is stored.
      noteJa: スクリプトは保存場所に関係なく、呼び出し元のカレントディレクトリで開始します。
  explanationEn: A function runs inside the current shell, so it can change that shell's directory, variables and options. An executed script is a child process, and such changes end with it. An alias would not do either, since it cannot use an argument twice.
  explanationJa: 関数は現在のシェルの中で実行されるため、そのシェルのカレントディレクトリ、変数、オプションを変更できます。実行されたスクリプトは子プロセスなので、これらの変更は終了時に失われます。また、エイリアスでは同じ引数を2回使えません。

- id: 105.1-what-child-bash-inherits
  area: defining shell functions
  en: You enter these lines in a new Bash shell and then run `bash job.sh`. Which definitions can the script use?
  ja: 新しい Bash でこれらの行を入力した後、`bash job.sh` を実行します。スクリプトから利用できる定義はどれですか。
  listing: |
    alias ll='ls -l'
    log_info() { echo "INFO: $*"; }
    log_error() { echo "ERROR: $*"; }
    export -f log_info
    export log_level
    log_level=debug
  options:
    - en: The function `log_info`
      ja: 関数 `log_info`
      key: true
      noteEn: "`export -f` passes a function to child Bash processes."
      noteJa: "`export -f` は、関数を子プロセスの Bash に渡します。"
    - en: The variable `log_level`
      ja: 変数 `log_level`
      key: true
      noteEn: The export attribute also applies to a value assigned later.
      noteJa: エクスポート属性は、後から代入した値にも適用されます。
    - en: The function `log_error`
      ja: 関数 `log_error`
      noteEn: It was not exported, so it exists only in the parent shell.
      noteJa: エクスポートされていないため、親のシェルにしか存在しません。
    - en: The alias `ll`
      ja: エイリアス `ll`
      noteEn: Aliases are not part of the environment and cannot be exported.
      noteJa: エイリアスは環境に含まれず、エクスポートもできません。
  explanationEn: A new Bash process receives only exported variables and exported functions. `export` marks a name rather than a value, so it may come before or after the assignment. Aliases are never inherited, which is why each interactive shell defines them again from `~/.bashrc`.
  explanationJa: 新しい Bash プロセスに引き継がれる定義は、エクスポートされた変数と関数だけです。`export` は値ではなく名前に属性を付けるため、代入の前後どちらに実行してもかまいません。エイリアスは引き継がれないので、対話型シェルごとに `~/.bashrc` で定義し直します。
  run:
    setup: source "$LISTING"
    script: bash -c 'command -v ll log_info log_error; echo "$log_level"'
    assert: expect_output $'log_info\ndebug'

- id: 105.1-skel-starter-aliases
  area: /etc/skel templates
  en: On this Debian host, accounts created from now on should start with a few aliases in a file that each user can edit. Existing accounts must not change. Where do you add the aliases?
  ja: この Debian ホストで、今後作成するアカウントにいくつかのエイリアスを用意します。定義は各ユーザーが編集できるファイルに置き、既存のアカウントには影響させません。どこに追加しますか。
  listing: |
    $ ls -A /etc/skel
    .bash_logout  .bashrc  .profile
  options:
    - en: "`/etc/skel/.bashrc`"
      key: true
      noteEn: It becomes `~/.bashrc` in each new home directory.
      noteJa: 新しいホームディレクトリに `~/.bashrc` としてコピーされます。
    - en: "`/etc/skel/.bash_logout`"
      noteEn: Its copy runs only as a login shell exits, too late for aliases.
      noteJa: コピーされたファイルはログインシェルの終了時に実行されるため、エイリアスには使えません。
    - en: "`/etc/bash.bashrc`"
      noteEn: It affects existing accounts too, and only root can edit it.
      noteJa: 既存のアカウントにも影響し、編集できるのも root だけです。
    - en: "`/etc/default/useradd`"
      noteEn: It holds defaults such as the login shell, and Bash does not read it.
      noteJa: ログインシェルなどの既定値を設定するファイルで、Bash は読み込みません。
  explanationEn: "`/etc/skel` is the template that is copied when a home directory is created. Shells read the copies, never the template, so editing it affects only later accounts. A setting for all users, existing ones included, belongs in a system-wide startup file."
  explanationJa: "`/etc/skel` は、ホームディレクトリの作成時にコピーされるひな形です。シェルが読み込むのはコピーのほうなので、ひな形の編集は以降に作成するアカウントにだけ影響します。既存のユーザーを含む全員向けの設定は、システム全体の設定ファイルに記述します。"

- id: 105.1-skel-subdirectory-owner
  area: /etc/skel templates
  en: As root you create the script `/etc/skel/bin/hello`, and then run `useradd -m ren`. What is at `/home/ren/bin/hello`?
  ja: root でスクリプト `/etc/skel/bin/hello` を作成した後、`useradd -m ren` を実行しました。`/home/ren/bin/hello` はどうなりますか。
  options:
    - en: A copy that is owned by `ren`
      ja: "`ren` が所有するコピーが作られる"
      key: true
      noteEn: The whole tree is copied and handed over to the new account.
      noteJa: ディレクトリツリー全体がコピーされ、新しいアカウントの所有になります。
    - en: A copy that is owned by `root`
      ja: "`root` が所有するコピーが作られる"
      noteEn: Only the original in `/etc/skel` stays with root.
      noteJa: root の所有のままなのは、`/etc/skel` にある元のファイルだけです。
    - en: A symbolic link to the template
      ja: ひな形へのシンボリックリンクが作られる
      noteEn: Regular files are copied, so later edits to the template do not reach users.
      noteJa: 通常のファイルはコピーされるため、後でひな形を編集してもユーザーには反映されません。
    - en: Nothing, as only dotfiles are copied
      ja: ドットファイルではないため何も作られない
      noteEn: The default contents happen to be dotfiles, but any name is copied.
      noteJa: 既定の内容がドットファイルであるだけで、どの名前でもコピーされます。
  explanationEn: "`useradd -m` copies everything in the skeleton directory, subdirectories included. The copies belong to the new user, who can edit or delete them freely. `-k` selects a skeleton directory other than `/etc/skel`."
  explanationJa: "`useradd -m` は、ひな形ディレクトリの内容をサブディレクトリも含めてすべてコピーします。コピーは新しいユーザーの所有になり、自由に編集や削除ができます。`/etc/skel` 以外のひな形は `-k` で指定します。"
  run:
    setup: install -D /dev/null /etc/skel/bin/hello
    script: useradd -m ren; stat -c %U /home/ren/bin/hello
    assert: expect_output ren

- id: 105.1-private-bin-after-login
  area: adjusting PATH
  en: Your `~/.profile` has these lines. After logging in, you create `~/bin` and put the executable script `report` there, but entering `report` gives "command not found". Why?
  ja: "`~/.profile` に次の記述があります。ログイン後に `~/bin` を作成して実行可能なスクリプト `report` を置きましたが、`report` と入力してもコマンドが見つかりません。原因はどれですか。"
  listing: |
    if [ -d "$HOME/bin" ] ; then
        PATH="$HOME/bin:$PATH"
    fi
  options:
    - en: "`~/bin` did not exist at login"
      ja: ログイン時には `~/bin` がなかった
      key: true
      noteEn: The `-d` test was false at login, so `PATH` was left alone.
      noteJa: ログイン時には `-d` の判定が偽だったため、`PATH` は変更されていません。
    - en: The assignment has no effect without `export`
      ja: "`export` がないため、代入が有効にならない"
      noteEn: The shell uses its own `PATH` regardless, and it is already exported.
      noteJa: シェル自身の検索にエクスポートは不要です。また、`PATH` はすでにエクスポートされています。
    - en: The double quotes stop `$HOME` from expanding
      ja: ダブルクォートのため、`$HOME` が展開されない
      noteEn: Variables expand inside double quotes. Single quotes would prevent it.
      noteJa: ダブルクォート内でも変数は展開されます。展開を防ぐのはシングルクォートです。
    - en: The directory must come last in `PATH`
      ja: ディレクトリが `PATH` の末尾にない
      noteEn: Any position works. It matters only when two commands share a name.
      noteJa: どの位置でも検索されます。位置が問題になるのは同名のコマンドがある場合だけです。
  explanationEn: A login file runs once, at login, and its conditions are not evaluated again. Log in again or run `source ~/.profile`, and `~/bin` is placed at the front of `PATH`.
  explanationJa: ログイン設定ファイルはログイン時に1回だけ実行され、条件が後から再評価されることはありません。ログインし直すか `source ~/.profile` を実行すると、`~/bin` が `PATH` の先頭に追加されます。

- id: 105.1-path-current-directory
  area: adjusting PATH
  en: You are reviewing startup files for settings that make Bash search the current directory for commands, whichever directory that is. Which settings do so?
  ja: どのディレクトリにいても Bash がカレントディレクトリからコマンドを検索してしまう設定がないか、設定ファイルを点検しています。該当する設定はどれですか。
  options:
    - en: "`PATH=.:/usr/bin:/bin`"
      key: true
      noteEn: The entry `.` names the current directory explicitly.
      noteJa: "`.` はカレントディレクトリを明示的に指定しています。"
    - en: "`PATH=/usr/bin:/bin:`"
      key: true
      noteEn: The trailing colon creates an empty entry, which means the current directory.
      noteJa: 末尾のコロンで空の要素ができ、カレントディレクトリとして扱われます。
    - en: "`PATH=~:/usr/bin:/bin`"
      noteEn: "`~` expands to the home directory, a fixed path."
      noteJa: "`~` は、固定のパスであるホームディレクトリに展開されます。"
    - en: "`PATH=/usr/bin:/bin:$PWD`"
      noteEn: "`$PWD` expands once, at the assignment, and does not follow a later `cd`."
      noteJa: "`$PWD` は代入時に1回だけ展開され、その後の `cd` には追従しません。"
  explanationEn: In `PATH`, both `.` and an empty entry stand for the current directory. An empty entry comes from a leading, trailing or doubled colon. Avoid both, especially for root, since a file that someone left in a shared directory could run as a command.
  explanationJa: "`PATH` では、`.` と空の要素はどちらもカレントディレクトリを表します。空の要素は、先頭や末尾のコロン、連続したコロンで生じます。共有ディレクトリに他人が置いたファイルを実行してしまうおそれがあるため、特に root ではどちらも避けます。"

- id: 105.1-path-prefer-new-version
  area: adjusting PATH
  en: Both `/usr/bin` and `/opt/jdk/bin` contain `java`. Which line in `~/.bash_profile` makes the one under `/opt` run by default, with all other commands still found?
  ja: "`/usr/bin` と `/opt/jdk/bin` の両方に `java` があります。ほかのコマンドも使える状態のまま、`/opt` 以下の `java` が既定で実行されるようにするには、`~/.bash_profile` にどの行を記述しますか。"
  options:
    - en: '`PATH="/opt/jdk/bin:$PATH"`'
      key: true
      noteEn: Puts the directory in front of the existing list.
      noteJa: 既存のリストの前にディレクトリを追加します。
    - en: '`PATH="$PATH:/opt/jdk/bin"`'
      noteEn: Appends the directory, so `/usr/bin/java` is still found first.
      noteJa: 末尾に追加するため、`/usr/bin/java` が先に見つかります。
    - en: "`PATH='/opt/jdk/bin:$PATH'`"
      noteEn: Single quotes keep `$PATH` literal, so the existing directories are lost.
      noteJa: シングルクォートでは `$PATH` が展開されず、既存のディレクトリが失われます。
    - en: '`PATH="/opt/jdk/bin/java:$PATH"`'
      noteEn: Entries must be directories. One that names a file matches nothing.
      noteJa: 指定できるのはディレクトリです。ファイルを指定しても何も見つかりません。
  explanationEn: The shell searches the colon-separated directories of `PATH` from left to right and runs the first match. Prepend a directory to override existing commands, or append it only to add new ones. Placing the line in a login file applies it to every later login.
  explanationJa: シェルは、コロンで区切られた `PATH` のディレクトリを左から順に検索し、最初に見つかったものを実行します。既存のコマンドより優先するなら先頭に、コマンドを増やすだけなら末尾に追加します。ログイン設定ファイルに記述すると、以降のログインで毎回適用されます。
