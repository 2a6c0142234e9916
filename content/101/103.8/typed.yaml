- id: 103.8-open-at-line
  area: vi cursor movement
  command: vi
  en: From the shell, open `app.conf` in `vi` with the cursor on line `25`.
  ja: シェルから、カーソルを `25` 行目に置いた状態で `app.conf` を `vi` で開いてください。
  answers:
    - «vi¦vim» «any:«+25¦+:25»¦app.conf»
  also:
    - «vi¦vim» -c «quote?:25¦:25» app.conf
    - «vi¦vim» app.conf -c «25¦:25»
    - «vi¦vim» «+25 ./app.conf¦-c25 app.conf¦«quote:+25» app.conf»
  explanationEn: An argument that starts with `+` is a command to run after loading the file, and a bare number goes to that line. A `+` alone goes to the last line.
  explanationJa: "`+` で始まる引数は、ファイルの読み込み後に実行するコマンドで、数値だけならその行へ移動します。`+` だけの場合は最終行へ移動します。"
  run:
    setup: &report-editor-state |
      seq 40 | sed '30s/.*/Listen 80/' > app.conf
      # Without a terminal on stdin and stdout, Vim pauses for two seconds at start-up.
      exec 0<>/dev/ptmx
      OUT=/dev/ptmx
      # The EXIT trap reads $OUT, which would block on a terminal.
      trap - EXIT
      echo 'autocmd VimEnter * call writefile([expand("%"), "line=" . line("."), "readonly=" . &readonly], "state") | quit' > ~/.vimrc
    assert: expect_match '^line=25$' state

- id: 103.8-open-at-match
  area: vi editing and searching
  command: vi
  en: From the shell, open `app.conf` in `vi` with the cursor on the first line that contains `Listen`.
  ja: シェルから、`Listen` を含む最初の行にカーソルを置いた状態で `app.conf` を `vi` で開いてください。
  answers:
    - «vi¦vim» «any:+/Listen¦app.conf»
  also:
    - «vi¦vim» «+«quote:/Listen»¦«quote:+/Listen»¦+/«quote:Listen»¦-c «quote?:/Listen»» app.conf
    - «vi¦vim» app.conf «+«quote:/Listen»¦«quote:+/Listen»¦-c «quote?:/Listen»»
    - «vi¦vim» +/Listen ./app.conf
  explanationEn: "`+` passes a start-up command, and `/Listen` is an ordinary forward search. Press `n` afterwards for the next match."
  explanationJa: "`+` は起動時に実行するコマンドの指定で、`/Listen` は通常の末尾方向への検索です。起動後に `n` を押すと、次の一致箇所へ移動します。"
  run:
    setup: *report-editor-state
    assert: expect_match '^line=30$' state

- id: 103.8-open-read-only
  area: vi editing and searching
  command: vi
  en: From the shell, open `app.conf` in the read-only mode of `vi`.
  ja: シェルから、`app.conf` を `vi` の読み取り専用モードで開いてください。
  answers:
    - «vi¦vim» «any:-R¦app.conf»
    - view app.conf
  also:
    - «vi -R¦vim -R¦view» ./app.conf
  explanationEn: "`-R` (read-only) makes a plain `:w` fail, which guards against accidental changes. `view` is the same editor started in that mode."
  explanationJa: "`-R`（read-only）では通常の `:w` が失敗するため、誤った変更を防げます。`view` は、同じエディターをこのモードで起動するコマンドです。"
  run:
    setup: *report-editor-state
    assert: |
      expect_match '^(\./)?app.conf$' state
      expect_match '^readonly=1$' state

- id: 103.8-export-default-editor
  area: choosing the default editor
  command: export
  en: With one command, set the environment variable that makes `nano` the default editor for programs started from this shell.
  ja: 1つのコマンドで環境変数を設定し、このシェルから起動するプログラムのデフォルトのエディターを `nano` にしてください。
  answers:
    - export «EDITOR¦VISUAL»=«quote?:nano¦/usr/bin/nano¦/bin/nano»
  also:
    - export «any:EDITOR=nano¦VISUAL=nano»
    - export «any:EDITOR="nano"¦VISUAL="nano"»
    - export «any:EDITOR=/usr/bin/nano¦VISUAL=/usr/bin/nano»
    - export «EDITOR¦VISUAL»=«$(«which¦command -v» nano)¦"$(«which¦command -v» nano)"¦`which nano`»
    - export «quote:EDITOR=nano»
    - «declare¦typeset» -x «EDITOR¦VISUAL»=«quote?:nano¦/usr/bin/nano»
  explanationEn: Programs such as `crontab -e` read `EDITOR`, and `export` passes it to them. `VISUAL` has the same purpose and usually takes precedence.
  explanationJa: "`crontab -e` などのプログラムは `EDITOR` を参照し、`export` によってその値が渡されます。`VISUAL` も同じ目的の変数で、通常はこちらが優先されます。"
  run:
    assert: expect_match 'GNU nano' <(sh -c '${VISUAL:-$EDITOR} --version')

- id: 103.8-choose-system-editor
  area: choosing the default editor
  command: update-alternatives
  en: On Debian, as root, open the interactive menu that chooses which program the system-wide `editor` link points to.
  ja: Debianでrootとして、システム全体の `editor` リンクが指すプログラムを選ぶ対話形式のメニューを開いてください。
  answers:
    - update-alternatives --config editor
  sudo: true
  explanationEn: Debian programs fall back on `/usr/bin/editor` when the user has chosen no editor. `update-alternatives --config` lists the candidates for that link and asks for one.
  explanationJa: Debianのプログラムは、ユーザーがエディターを指定していない場合に `/usr/bin/editor` を使います。`update-alternatives --config` は、このリンクの候補を表示して選択を求めます。
  run:
    assert: expect_match 'choices for the alternative editor'

- id: 103.8-jump-to-line
  area: vi cursor movement
  en: In the command mode of `vi`, what do you type to jump to line `42`?
  ja: "`vi` のコマンドモードで、`42` 行目へ移動するには何と入力しますか。"
  answers:
    - 42G
    - ":42"
  also:
    - 42gg
  explanationEn: "`G` (go) takes the line number as its count. A colon followed by the number does the same, as does `42gg` in Vim."
  explanationJa: "`G`（go）は、前に付けた数値の行へ移動します。コロンに続けて行番号を入力しても同じで、Vimでは `42gg` も使えます。"

- id: 103.8-open-line-before
  area: switching vi modes
  en: Which single key in `vi` opens a new line before the current one and enters insert mode?
  ja: "`vi` で、現在の行の上に新しい行を作って入力モードに入るキーは何ですか。1文字で答えてください。"
  answers:
    - O
  explanationEn: Upper-case `O` (open) adds the line before the current one, and lower-case `o` adds it after.
  explanationJa: 大文字の `O`（open）は現在の行の上に、小文字の `o` は下に新しい行を作ります。

- id: 103.8-append-at-line-end
  area: switching vi modes
  en: Which single key in `vi` enters insert mode at the end of the current line, wherever the cursor is?
  ja: "`vi` で、カーソルの位置にかかわらず、現在の行の末尾から入力モードに入るキーは何ですか。1文字で答えてください。"
  answers:
    - A
  explanationEn: Upper-case `A` (append) is the same as `$` followed by `a`. Its counterpart `I` inserts before the first non-blank character.
  explanationJa: 大文字の `A`（append）は、`$` に続けて `a` を押すのと同じです。対になる `I` は、空白以外の最初の文字の前から入力を始めます。

- id: 103.8-delete-five-lines
  area: vi editing and searching
  en: In the command mode of `vi`, delete `5` lines starting with the current one, in three keystrokes.
  ja: "`vi` のコマンドモードで、現在の行から `5` 行を、3回のキー入力で削除してください。"
  answers:
    - 5dd
  also:
    - «d5d¦d4j¦4dj»
  explanationEn: "`dd` (delete) removes a line, and the count in front includes the current line. The lines can be put back elsewhere with `p`."
  explanationJa: "`dd`（delete）は行を削除し、前に付ける行数には現在の行も含まれます。削除した行は、`p` で別の場所に貼り付けられます。"

- id: 103.8-duplicate-line
  area: vi editing and searching
  en: In the command mode of `vi`, copy the current line and paste it directly below. Type the keys without spaces.
  ja: "`vi` のコマンドモードで、現在の行をコピーしてすぐ下に貼り付けてください。キーは空白を入れずに続けて入力します。"
  answers:
    - yyp
  also:
    - «yy p¦Yp¦1yyp¦y_p¦Vyp»
    - ":«¦.»«t¦co¦copy»«¦ »."
  explanationEn: "`yy` (yank) copies the line, and `p` (put) pastes it below the cursor. A count, as in `yy3p`, makes several copies."
  explanationJa: "`yy`（yank）で行をコピーし、`p`（put）でカーソルの下に貼り付けます。`yy3p` のように回数を付けると、複数回貼り付けられます。"

- id: 103.8-search-forward-key
  area: vi editing and searching
  en: In the command mode of `vi`, which character do you type before a pattern to search toward the end of the file?
  ja: "`vi` のコマンドモードで、ファイルの末尾方向へ検索するとき、パターンの前に入力する文字は何ですか。"
  answers:
    - /
  explanationEn: Type `/`, a regular expression and Enter to search forward. `?` searches backward, and `n` repeats the search.
  explanationJa: "`/` に続けて正規表現を入力してEnterを押すと、末尾方向へ検索します。`?` は先頭方向への検索で、`n` で検索を繰り返します。"

- id: 103.8-quit-discarding-changes
  area: vi editing and searching
  en: In the command mode of `vi`, what do you type to exit and discard your unsaved changes?
  ja: "`vi` のコマンドモードで、未保存の変更を破棄して終了するには何と入力しますか。"
  answers:
    - ":«q¦quit¦qa¦qall»!"
  also:
    - ZQ
    - ":«quitall!¦cq»"
  explanationEn: "`:q` (quit) refuses to exit while there are unsaved changes. The `!` forces it, and the file keeps its last saved contents."
  explanationJa: "`:q`（quit）は、未保存の変更があると終了を拒否します。`!` を付けると強制的に終了し、ファイルは最後に保存した内容のままになります。"

- id: 103.8-replace-in-whole-file
  area: vi editing and searching
  en: From the command mode of `vi`, replace every `old` in the whole file with `new`, without confirmation.
  ja: "`vi` のコマンドモードから、ファイル全体のすべての `old` を、確認なしで `new` に置換してください。"
  answers:
    - ":«%¦1,$»«¦ »s/old/new/g"
  also:
    - ":«¦%»g/old/s/«¦old»/new/g"
    - ":«%¦1,$»s«#old#new#¦@old@new@¦,old,new,¦:old:new:¦!old!new!»g"
    - ":«%¦1,$»substitute/old/new/g"
  explanationEn: "`%` is the range of all lines, short for `1,$`. `s` (substitute) does the replacement, and `g` (global) covers every match on a line."
  explanationJa: "`%` はすべての行を表す範囲で、`1,$` の短縮形です。`s`（substitute）で置換し、`g`（global）で行内のすべての一致箇所を対象にします。"
