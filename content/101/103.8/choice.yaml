- id: 103.8-home-row-movement
  area: vi cursor movement
  en: In `vi`, the cursor is on the `A` of this text in command mode. Which letter is it on after you type `jjlk`?
  ja: "`vi` のコマンドモードで、カーソルは次のテキストの `A` にあります。`jjlk` と入力すると、カーソルはどの文字に移動しますか。"
  listing: |
    ABC
    DEF
    GHI
  options:
    - en: "`E`"
      key: true
      noteEn: Down twice, right once and up once.
      noteJa: 下へ2回、右へ1回、上へ1回移動します。
    - en: "`I`"
      noteEn: This is where `jjll` leads.
      noteJa: "`jjll` の場合の位置です。"
    - en: "`G`"
      noteEn: This is where `jjlh` leads.
      noteJa: "`jjlh` の場合の位置です。"
    - en: "`D`"
      noteEn: This takes `l` to mean left, but it moves right.
      noteJa: "`l` を左への移動と考えた場合の位置ですが、実際は右へ移動します。"
  explanationEn: The four keys lie side by side on the keyboard. `h` moves left, `j` down, `k` up and `l` right.
  explanationJa: この4つのキーはキーボード上で横に並んでいます。`h` は左、`j` は下、`k` は上、`l` は右へ移動します。
  run:
    script: vim -es -c 1 -c 'normal! jjlkyl' -c 'call setline(1, @0)' -c '1print' -c 'q!' "$LISTING"

- id: 103.8-count-with-motion
  area: vi cursor movement
  en: In the command mode of `vi` you type `8` and then one more key, and the cursor moves eight characters to the left. Which key was it?
  ja: "`vi` のコマンドモードで `8` に続けてキーを1つ押すと、カーソルが左へ8文字移動しました。押したキーはどれですか。"
  options:
    - en: "`h`"
      key: true
      noteEn: Moves left by characters.
      noteJa: 文字単位で左へ移動します。
    - en: "`l`"
      noteEn: Moves right, despite its initial.
      noteJa: leftの頭文字ですが、右へ移動します。
    - en: "`j`"
      noteEn: Would move eight lines down.
      noteJa: 8行下へ移動します。
    - en: "`k`"
      noteEn: Would move eight lines up.
      noteJa: 8行上へ移動します。
  explanationEn: A number typed before a command is a count that repeats it. Counts work for movements such as `8h` and for edits such as `3dd`.
  explanationJa: コマンドの前に入力した数値は、繰り返しの回数になります。`8h` のような移動にも、`3dd` のような編集にも使えます。

- id: 103.8-go-to-last-line
  area: vi cursor movement
  en: You are at the top of a file of 900 lines. Which `vi` commands move the cursor to its last line?
  ja: 900行のファイルの先頭にカーソルがあります。ファイルの最終行へ移動する `vi` のコマンドはどれですか。
  options:
    - en: "`G`"
      key: true
      noteEn: Without a count, it goes to the last line.
      noteJa: 数値を付けなければ、最終行へ移動します。
    - en: "`:$`"
      key: true
      noteEn: As a line address, the dollar sign is the last line.
      noteJa: 行の指定では、ドル記号は最終行を表します。
    - en: "`L`"
      noteEn: Goes to the bottom of the screen, not of the file.
      noteJa: ファイルではなく、画面の最下部へ移動します。
    - en: "`$`"
      noteEn: Goes to the end of the current line.
      noteJa: 現在の行の末尾へ移動します。
  explanationEn: "`G` jumps to the line given by its count, or to the end of the file. `1G` goes to the first line, as does `gg` in Vim. `H`, `M` and `L` move within the visible screen."
  explanationJa: "`G` は数値で指定した行へ、指定がなければ最終行へ移動します。先頭行へは `1G` で、Vimでは `gg` も使えます。`H`、`M`、`L` は表示中の画面内での移動です。"

- id: 103.8-first-nonblank-character
  area: vi cursor movement
  en: In the command mode of `vi`, the cursor is at the end of the indented second line. Which key moves it to the `l` of `listen`?
  ja: "`vi` のコマンドモードで、カーソルはインデントされた2行目の末尾にあります。`listen` の `l` へ移動するキーはどれですか。"
  listing: |
    server {
        listen 80 default_server;
    }
  options:
    - en: "`^`"
      key: true
      noteEn: Goes to the first non-blank character of the line.
      noteJa: 行内の、空白以外の最初の文字へ移動します。
    - en: "`0`"
      noteEn: Goes to the first column, in the indentation.
      noteJa: インデント部分である1桁目へ移動します。
    - en: "`b`"
      noteEn: Goes back only one word.
      noteJa: 単語1つ分だけ戻ります。
    - en: "`H`"
      noteEn: Goes to the top line of the screen.
      noteJa: 画面の最上行へ移動します。
  explanationEn: "`0` moves to the very start of the line, `^` to its first visible character and `$` to its end. `w` and `b` move forward and back by words."
  explanationJa: "`0` は行の先頭へ、`^` は空白以外の最初の文字へ、`$` は行末へ移動します。`w` と `b` は、単語単位で進んだり戻ったりします。"

- id: 103.8-scroll-one-screen
  area: vi cursor movement
  en: Which keys scroll forward by one full screen in the command mode of `vi`?
  ja: "`vi` のコマンドモードで、ファイルの末尾方向へ1画面分スクロールするキー操作はどれですか。"
  options:
    - en: Ctrl+F
      key: true
      noteEn: Forward one screen.
      noteJa: 1画面分進みます（forward）。
    - en: Ctrl+B
      noteEn: Back one screen.
      noteJa: 1画面分戻ります（back）。
    - en: Ctrl+D
      noteEn: Down half a screen.
      noteJa: 半画面分進みます（down）。
    - en: Ctrl+G
      noteEn: Shows the file name and your position in it.
      noteJa: ファイル名と現在の位置を表示します。
  explanationEn: Ctrl+F and Ctrl+B page forward and back. Ctrl+D and Ctrl+U scroll down and up by half a screen.
  explanationJa: Ctrl+FとCtrl+Bは、1画面ずつ進んだり戻ったりします。Ctrl+DとCtrl+Uは、半画面ずつのスクロールです。

- id: 103.8-append-after-cursor
  area: switching vi modes
  en: In `vi`, a line reads `cat`, and the cursor is on the `c` in command mode. You press `a`, type `o` and press Esc. What does the line read now?
  ja: "`vi` のコマンドモードで、カーソルは `cat` という行の `c` にあります。`a` を押し、`o` と入力してEscを押すと、行はどうなりますか。"
  options:
    - en: "`coat`"
      key: true
      noteEn: "`a` appends after the character under the cursor."
      noteJa: "`a` は、カーソル位置の文字の後ろから入力を始めます。"
    - en: "`ocat`"
      noteEn: This is the result of `i`, which inserts before the cursor.
      noteJa: カーソルの前に挿入する `i` の場合の結果です。
    - en: "`cato`"
      noteEn: This is the result of `A`, which appends at the end of the line.
      noteJa: 行末に追加する `A` の場合の結果です。
    - en: "`oat`"
      noteEn: This is the result of `r`, which replaces one character.
      noteJa: 1文字を置き換える `r` の場合の結果です。
  explanationEn: "`i` and `a` both enter insert mode, before and after the cursor respectively. Their upper-case forms start at the beginning and the end of the line."
  explanationJa: "`i` と `a` はどちらも入力モードに切り替え、それぞれカーソルの前と後ろから入力を始めます。大文字の `I` と `A` では、行の先頭と末尾からになります。"
  run:
    setup: echo cat > text
    script: vim -es -c 'normal! 0ao' -c wq text; cat text

- id: 103.8-keys-entering-insert-mode
  area: switching vi modes
  en: Which keys switch `vi` from command mode to insert mode?
  ja: "`vi` をコマンドモードから入力モードに切り替えるキーはどれですか。"
  options:
    - en: "`i`"
      key: true
      noteEn: Starts inserting before the cursor.
      noteJa: カーソルの前から入力を始めます。
    - en: "`o`"
      key: true
      noteEn: Opens a new line below and starts inserting there.
      noteJa: 下に新しい行を作り、そこから入力を始めます。
    - en: "`p`"
      noteEn: Puts yanked text and stays in command mode.
      noteJa: コピーしたテキストを貼り付けますが、コマンドモードのままです。
    - en: "`e`"
      noteEn: Moves to the end of a word.
      noteJa: 単語の末尾へ移動します。
  explanationEn: "`vi` starts in command mode, also called normal mode, where letters are commands. `i`, `a`, `o` and their upper-case forms enter insert mode, and Esc leaves it."
  explanationJa: "`vi` は、文字キーがコマンドとして働くコマンドモード（ノーマルモード）で起動します。`i`、`a`、`o` とその大文字で入力モードに入り、Escで戻ります。"

- id: 103.8-command-typed-as-text
  area: switching vi modes
  en: You tried to save in Vim, and the screen now looks like this. What must you press before Vim accepts such a command?
  ja: Vimで保存しようとしたところ、画面が次のようになりました。このようなコマンドを受け付けさせるために、先に押すキーはどれですか。
  listing: |
    PermitRootLogin no:wq
    ~
    ~
    -- INSERT --
  options:
    - en: Esc
      key: true
      noteEn: Returns to command mode.
      noteJa: コマンドモードに戻ります。
    - en: Enter
      noteEn: Inserts a line break into the text.
      noteJa: テキストに改行が入ります。
    - en: Insert
      noteEn: Toggles between inserting and overwriting.
      noteJa: 挿入と上書きを切り替えます。
    - en: Ctrl+D
      noteEn: Reduces the indentation of the line.
      noteJa: 行のインデントを減らします。
  explanationEn: In insert mode a colon is ordinary text. Press Esc, delete the stray `:wq` and then enter the command, which appears on the bottom line of the screen.
  explanationJa: 入力モードでは、コロンも通常の文字として入力されます。Escを押し、誤って入った `:wq` を削除してからコマンドを入力します。コマンドは画面の最下行に表示されます。

- id: 103.8-swap-two-lines
  area: vi editing and searching
  en: In `vi`, the cursor is on the first line in command mode. In what order are the lines after you type `dd` and then `p`?
  ja: "`vi` のコマンドモードで、カーソルは1行目にあります。`dd`、`p` の順に入力すると、行はどの順序になりますか。"
  listing: |
    red
    green
    blue
  options:
    - en: "`green red blue`"
      key: true
      noteEn: The deleted line is put below `green`.
      noteJa: 削除した行が `green` の下に貼り付けられます。
    - en: "`red green blue`"
      noteEn: This is the result of `ddP`.
      noteJa: "`ddP` の場合の結果です。"
    - en: "`red red green blue`"
      noteEn: This is the result of `yyp`.
      noteJa: "`yyp` の場合の結果です。"
    - en: "`green blue red`"
      noteEn: This is the result of `ddGp`.
      noteJa: "`ddGp` の場合の結果です。"
  explanationEn: Deleted text is kept in a register, so `dd` works as a cut. For whole lines, `p` puts the text below the current line and `P` puts it above.
  explanationJa: 削除したテキストはレジスターに残るため、`dd` は切り取りとして使えます。行単位の場合、`p` は現在の行の下に、`P` は上に貼り付けます。
  run:
    script: vim -es -c 1 -c 'normal! ddp' -c wq "$LISTING"; xargs < "$LISTING"

- id: 103.8-yank-three-lines
  area: vi editing and searching
  en: Which `vi` commands copy exactly three lines, the current one and the two after it, without changing the text?
  ja: テキストを変更せずに、現在の行とそれに続く2行の、ちょうど3行をコピーする `vi` のコマンドはどれですか。
  options:
    - en: "`3yy`"
      key: true
      noteEn: Yanks three lines, counting the current one.
      noteJa: 現在の行を含めて3行をコピーします。
    - en: "`y2j`"
      key: true
      noteEn: Yanks from this line through the line two down.
      noteJa: 現在の行から2行下までをコピーします。
    - en: "`3cc`"
      noteEn: "`c` means change; it removes the lines and enters insert mode."
      noteJa: "`c` はchangeの意味で、行を削除して入力モードに入ります。"
    - en: "`yy3p`"
      noteEn: Yanks one line and puts three copies of it.
      noteJa: 1行をコピーし、それを3回貼り付けます。
  explanationEn: Copying is called yanking in `vi`. An operator such as `y` or `d` takes a movement that gives its extent, and doubling the operator applies it to whole lines.
  explanationJa: "`vi` ではコピーをヤンク（yank）と呼びます。`y` や `d` などのオペレーターは、続く移動コマンドで範囲を指定し、2回続けると行単位の操作になります。"

- id: 103.8-delete-words
  area: vi editing and searching
  en: In `vi`, the cursor is on the `t` of `two` in command mode. What is left after you type `d` followed by `2w`?
  ja: "`vi` のコマンドモードで、カーソルは `two` の `t` にあります。`d` に続けて `2w` と入力すると、何が残りますか。"
  listing: |
    one two three four
  options:
    - en: "`one four`"
      key: true
      noteEn: Two words are deleted, starting at the cursor.
      noteJa: カーソル位置から2単語が削除されます。
    - en: "`one three four`"
      noteEn: This is the result of `dw`.
      noteJa: "`dw` の場合の結果です。"
    - en: "`one o three four`"
      noteEn: This is the result of `2x`, which deletes two characters.
      noteJa: 2文字を削除する `2x` の場合の結果です。
    - en: "`one`"
      noteEn: This is the result of `d$`.
      noteJa: "`d$` の場合の結果です。"
  explanationEn: "`d` deletes the text that the following movement passes over. `d2w` deletes two words, `d$` the rest of the line and `dG` the rest of the file."
  explanationJa: "`d` は、続く移動コマンドで通過する範囲を削除します。`d2w` は2単語、`d$` は行末まで、`dG` はファイルの末尾までを削除します。"
  run:
    script: vim -es -c 'normal! 0wd2w' -c wq "$LISTING"; cat "$LISTING"

- id: 103.8-delete-replaces-yank
  area: vi editing and searching
  en: Starting on the first line in the command mode of `vi`, you type `yy`, `j`, `dd` and `p`. In what order are the lines now?
  ja: "`vi` のコマンドモードで1行目にカーソルを置き、`yy`、`j`、`dd`、`p` の順に入力します。行はどの順序になりますか。"
  listing: |
    web
    db
    mail
  options:
    - en: "`web mail db`"
      key: true
      noteEn: "`p` puts the line that `dd` just deleted."
      noteJa: "`p` は、直前に `dd` で削除した行を貼り付けます。"
    - en: "`web mail web`"
      noteEn: This assumes that the yanked line survives the deletion.
      noteJa: コピーした行が削除の後も残っていると考えた場合の結果です。
    - en: "`web web mail`"
      noteEn: This assumes that the yanked line takes the place of the deleted one.
      noteJa: コピーした行が、削除した行の位置に入ると考えた場合の結果です。
    - en: "`web db web mail`"
      noteEn: This is the result without the `dd`.
      noteJa: "`dd` を入力しなかった場合の結果です。"
  explanationEn: Yanks and deletions share the same unnamed register, and `p` puts whichever came last. To keep a copy safe, name a register, as in `"ayy` and `"ap`.
  explanationJa: コピーと削除は同じ無名レジスターを使い、`p` は最後に入った内容を貼り付けます。コピーした内容を残すには、`"ayy` と `"ap` のようにレジスター名を指定します。
  run:
    script: vim -es -c 1 -c 'normal! yyjddp' -c wq "$LISTING"; xargs < "$LISTING"

- id: 103.8-yank-to-line-end
  area: vi editing and searching
  en: In the command mode of `vi`, what does `y` followed by `$` do?
  ja: "`vi` のコマンドモードで `y` に続けて `$` を入力すると、どうなりますか。"
  options:
    - en: It copies from the cursor to the end of the line
      ja: カーソル位置から行末までがコピーされる
      key: true
      noteEn: As a movement, the dollar sign is the end of the line.
      noteJa: 移動コマンドとしてのドル記号は行末を表します。
    - en: It copies the rest of the file
      ja: ファイルの末尾までがコピーされる
      noteEn: That is `yG`.
      noteJa: それは `yG` です。
    - en: It cuts from the cursor to the end of the line
      ja: カーソル位置から行末までが削除される
      noteEn: That is `d$`, or `D` for short.
      noteJa: それは `d$`、またはその短縮形の `D` です。
    - en: It pastes at the end of the line
      ja: 行末に貼り付けられる
      noteEn: That is `$p`, after yanking part of a line.
      noteJa: それは、行の一部をコピーした後の `$p` です。
  explanationEn: "`y` (yank) waits for a movement and copies the text that it covers. The text itself does not change until you put the copy with `p`."
  explanationJa: "`y`（yank）は移動コマンドの入力を待ち、その範囲のテキストをコピーします。`p` で貼り付けるまで、テキスト自体は変わりません。"

- id: 103.8-repeat-backward-search
  area: vi editing and searching
  en: The lines are shown with their numbers, and the `vi` cursor is on line 4. You press `?`, enter `port` and then press `n` once. On which line is the cursor?
  ja: 行番号付きで示した次のテキストで、`vi` のカーソルは4行目にあります。`?` を押して `port` を検索し、続いて `n` を1回押しました。カーソルは何行目にありますか。
  listing: |
    1 port 22
    2 host a
    3 port 80
    4 host b
    5 port 443
    6 port 8080
  options:
    - en: "`1`"
      key: true
      noteEn: The search finds line 3, and `n` continues upward.
      noteJa: 検索で3行目が見つかり、`n` でさらに上へ進みます。
    - en: "`3`"
      noteEn: This is the position before `n`.
      noteJa: "`n` を押す前の位置です。"
    - en: "`5`"
      noteEn: This is where `N` would lead, reversing the direction.
      noteJa: 逆方向に検索する `N` を押した場合の位置です。
    - en: "`6`"
      noteEn: This is the result of searching with `/`.
      noteJa: "`/` で検索した場合の位置です。"
  explanationEn: "`/` searches toward the end of the file and `?` toward the start. `n` repeats the search in the same direction, and `N` in the opposite one."
  explanationJa: "`/` はファイルの末尾方向へ、`?` は先頭方向へ検索します。`n` は同じ方向に、`N` は逆方向に検索を繰り返します。"
  run:
    script: vim -es -c 4 -c $'normal! ?port\rn' -c print -c 'q!' "$LISTING" | cut -c1

- id: 103.8-substitute-current-line
  area: vi editing and searching
  en: In `vi`, the cursor is on the first line. How many times is `no` replaced by `:s/no/yes/g`?
  ja: "`vi` で、カーソルは1行目にあります。`:s/no/yes/g` を実行すると、`no` はいくつ置換されますか。"
  listing: |
    a=no b=no
    c=no d=no
    e=no
  options:
    - en: "`2`"
      key: true
      noteEn: Every match on the current line.
      noteJa: 現在の行にあるすべての一致箇所です。
    - en: "`5`"
      noteEn: That takes `:%s/no/yes/g`.
      noteJa: "`:%s/no/yes/g` の場合です。"
    - en: "`3`"
      noteEn: That is the result of `:%s/no/yes/`.
      noteJa: "`:%s/no/yes/` の場合です。"
    - en: "`1`"
      noteEn: That is the result without `g`.
      noteJa: "`g` を付けなかった場合です。"
  explanationEn: Unlike in `sed`, a substitution without a range affects only the current line. `%` extends it to all lines, and `g` to all matches within each line.
  explanationJa: "`sed` と異なり、範囲を指定しない置換は現在の行だけが対象です。`%` で対象をすべての行に、`g` で各行のすべての一致箇所に広げます。"
  run:
    script: vim -es -c 1 -c 's/no/yes/g' -c wq "$LISTING"; grep -o yes "$LISTING" | wc -l

- id: 103.8-undo-last-change
  area: vi editing and searching
  en: You have just deleted the wrong line with `dd` in `vi`. Which key reverses that change?
  ja: "`vi` の `dd` で誤った行を削除してしまいました。この変更を取り消すキーはどれですか。"
  options:
    - en: "`u`"
      key: true
      noteEn: Undoes the last change.
      noteJa: 直前の変更を取り消します。
    - en: "`.`"
      noteEn: Repeats the last change, deleting another line.
      noteJa: 直前の変更を繰り返すため、もう1行削除されます。
    - en: Ctrl+Z
      noteEn: Suspends the editor and returns to the shell.
      noteJa: エディターを一時停止してシェルに戻ります。
    - en: Ctrl+R
      noteEn: In Vim, redoes a change that was undone.
      noteJa: Vimで、取り消した変更をやり直します。
  explanationEn: "`u` (undo) works in command mode. Vim undoes a further change with each press, whereas in traditional `vi` a second `u` undoes the undo."
  explanationJa: "`u`（undo）はコマンドモードで使います。Vimでは押すたびにさらに前の変更を取り消しますが、従来の `vi` では2回目の `u` で取り消し自体が取り消されます。"

- id: 103.8-save-and-exit
  area: vi editing and searching
  en: You have changed a file in Vim. Which commands save it and exit?
  ja: Vimでファイルを変更しました。保存して終了するコマンドはどれですか。
  options:
    - en: "`ZZ`"
      key: true
      noteEn: Writes the file if it has changed and exits, like `:x`.
      noteJa: "`:x` と同じく、変更があれば保存して終了します。"
    - en: "`:wq`"
      key: true
      noteEn: Writes the file and quits.
      noteJa: ファイルを保存して終了します。
    - en: "`:q!`"
      noteEn: Quits and discards the changes.
      noteJa: 変更を破棄して終了します。
    - en: "`:w!`"
      noteEn: Forces a write but stays in the editor.
      noteJa: 強制的に保存しますが、終了はしません。
  explanationEn: "`:wq`, `:x` and `ZZ` all save and exit. `ZZ` is typed in command mode, with no colon and no Enter."
  explanationJa: "`:wq`、`:x`、`ZZ` は、いずれも保存して終了します。`ZZ` はコマンドモードで直接入力し、コロンもEnterも不要です。"

- id: 103.8-write-read-only-file
  area: vi editing and searching
  en: You edited a read-only file that you own, and `:w` gives this message in Vim. Which command saves your changes to that file?
  ja: 自分が所有する読み取り専用のファイルを編集し、Vimで `:w` を実行すると次のメッセージが出ました。変更をこのファイルに保存するコマンドはどれですか。
  listing: |
    E45: 'readonly' option is set (add ! to override)
  options:
    - en: "`:w!`"
      key: true
      noteEn: The exclamation mark directly after the command forces it.
      noteJa: コマンドの直後の感嘆符は、強制実行を意味します。
    - en: "`:!w`"
      noteEn: Runs the shell command `w`.
      noteJa: シェルのコマンド `w` を実行します。
    - en: "`:w !`"
      noteEn: With a space, the text is piped to a shell command instead.
      noteJa: 空白を挟むと、テキストをシェルのコマンドに渡す指定になります。
    - en: "`:e!`"
      noteEn: Reloads the file and discards the changes.
      noteJa: 変更を破棄して、ファイルを読み込み直します。
  explanationEn: "`:w!` overrides the editor's read-only protection. It gives you no extra privileges, so it cannot save a system file that only root may change."
  explanationJa: "`:w!` は、エディターによる読み取り専用の保護を無視して保存します。権限が増えるわけではないため、rootしか変更できないシステムのファイルは保存できません。"

- id: 103.8-reload-saved-version
  area: vi editing and searching
  en: After many bad edits, you want to return to the last saved version of the file without leaving `vi`. Which command does that?
  ja: 誤った編集を重ねたため、`vi` を終了せずに、最後に保存した状態へ戻したいと考えています。使用するコマンドはどれですか。
  options:
    - en: "`:e!`"
      key: true
      noteEn: Edits the file afresh, dropping unsaved changes.
      noteJa: 未保存の変更を捨てて、ファイルを開き直します。
    - en: "`:q!`"
      noteEn: Drops the changes but also exits.
      noteJa: 変更は破棄されますが、エディターも終了します。
    - en: "`:r %`"
      noteEn: Inserts a second copy of the file below the cursor.
      noteJa: カーソルの下に、同じファイルの内容をもう一度挿入します。
    - en: "`:undo`"
      noteEn: Reverses only the most recent change.
      noteJa: 直前の変更を1つ取り消すだけです。
  explanationEn: "`vi` edits a copy of the file in a buffer, and the disk changes only when you write. `:e!` (edit) reads the file into the buffer again."
  explanationJa: "`vi` が編集するのはバッファー上のコピーで、ディスク上のファイルは保存するまで変わりません。`:e!`（edit）は、ファイルをバッファーに読み込み直します。"

- id: 103.8-nano-save-shortcut
  area: Emacs, nano, vim (awareness)
  en: An editor shows these lines at the bottom of the screen. Which editor is it, and how do you save?
  ja: エディターの画面下部に、次のように表示されています。このエディターと、保存の操作の組み合わせとして正しいものはどれですか。
  listing: |
    ^G Help    ^O Write Out  ^W Where Is  ^K Cut
    ^X Exit    ^R Read File  ^\ Replace   ^U Paste
  options:
    - en: nano, with Ctrl+O
      ja: nanoで、Ctrl+O
      key: true
      noteEn: Write Out saves the file.
      noteJa: Write Outがファイルの保存です。
    - en: nano, with Shift+O
      ja: nanoで、Shift+O
      noteEn: This just types a capital letter.
      noteJa: 大文字が入力されるだけです。
    - en: Emacs, with Ctrl+O
      ja: Emacsで、Ctrl+O
      noteEn: Emacs shows no such list, and its Ctrl+O inserts a line break.
      noteJa: Emacsにこの表示はなく、Ctrl+Oは改行の挿入です。
    - en: Emacs, with Ctrl+W
      ja: Emacsで、Ctrl+W
      noteEn: In Emacs this cuts the selected region.
      noteJa: Emacsでは、選択範囲を切り取る操作です。
  explanationEn: nano lists its main shortcuts at the bottom, where `^` stands for the Ctrl key. Ctrl+O saves, and Ctrl+X exits after offering to save.
  explanationJa: nanoは主なショートカットを画面下部に表示し、`^` はCtrlキーを表します。Ctrl+Oで保存し、Ctrl+Xでは保存するかどうかを確認してから終了します。

- id: 103.8-emacs-save-keys
  area: Emacs, nano, vim (awareness)
  en: In which editor, by default, do you save with Ctrl+X Ctrl+S and exit with Ctrl+X Ctrl+C?
  ja: デフォルトの操作で、保存がCtrl+X Ctrl+S、終了がCtrl+X Ctrl+Cであるエディターはどれですか。
  options:
    - en: Emacs
      key: true
      noteEn: Its manual writes these as `C-x C-s` and `C-x C-c`.
      noteJa: マニュアルでは `C-x C-s`、`C-x C-c` と表記されます。
    - en: nano
      noteEn: Ctrl+X alone exits nano.
      noteJa: nanoはCtrl+Xだけで終了します。
    - en: Vim
      noteEn: Saves with `:w` and exits with `:q`.
      noteJa: "`:w` で保存し、`:q` で終了します。"
    - en: ed
      noteEn: A line editor that uses the commands `w` and `q`.
      noteJa: "`w` と `q` コマンドを使うラインエディターです。"
  explanationEn: Emacs is an extensible editor whose commands are key sequences with Ctrl and Meta, usually the Alt key. Many file commands start with Ctrl+X.
  explanationJa: Emacsは拡張性の高いエディターで、CtrlキーやMetaキー（通常はAlt）との組み合わせで操作します。ファイル操作の多くはCtrl+Xで始まります。

- id: 103.8-modeless-editors
  area: Emacs, nano, vim (awareness)
  en: With default settings, in which editors do letters go straight into an open file's text, with no insert mode to enter first?
  ja: デフォルト設定で、入力モードに切り替えなくても、開いたファイルにそのまま文字を入力できるエディターはどれですか。
  options:
    - en: "`nano`"
      key: true
      noteEn: A small editor that takes commands through Ctrl shortcuts.
      noteJa: Ctrlキーのショートカットで操作する、軽量なエディターです。
    - en: "`emacs`"
      key: true
      noteEn: Ordinary keys insert themselves, and commands use Ctrl or Meta.
      noteJa: 通常のキーは文字の入力になり、コマンドにはCtrlやMetaを使います。
    - en: "`vim`"
      noteEn: Vi IMproved keeps the modes of `vi`.
      noteJa: "`vi` の改良版で、モードの仕組みを受け継いでいます。"
    - en: "`vi`"
      noteEn: Starts in command mode.
      noteJa: コマンドモードで起動します。
  explanationEn: "`vi` and Vim are modal, so the same key is a command in one mode and text in another. On many Linux systems the `vi` command actually starts a build of Vim."
  explanationJa: "`vi` とVimはモードを持つエディターで、同じキーがモードによってコマンドにも文字にもなります。多くのLinuxでは、`vi` コマンドで実際に起動するのはVimです。"

- id: 103.8-editor-not-exported
  area: choosing the default editor
  en: Neither `EDITOR` nor `VISUAL` was set before these commands, and `crontab` still opens `vi`. What is missing?
  ja: "`EDITOR` も `VISUAL` も未設定の状態で次のコマンドを実行しましたが、`crontab` は `vi` を起動します。足りない操作はどれですか。"
  listing: |
    $ EDITOR=/usr/bin/nano
    $ crontab -e
  options:
    - en: "`export EDITOR`"
      key: true
      noteEn: Puts the variable into the environment of `crontab`.
      noteJa: 変数が `crontab` の環境に渡るようにします。
    - en: "`export $EDITOR`"
      noteEn: Expands to a path, which is not a valid variable name.
      noteJa: パスに展開されるため、変数名として無効です。
    - en: "`source $EDITOR`"
      noteEn: Tries to read the `nano` binary as a shell script.
      noteJa: "`nano` のバイナリをシェルスクリプトとして読み込もうとします。"
    - en: "`alias vi=$EDITOR`"
      noteEn: Aliases apply only to commands typed in the shell.
      noteJa: エイリアスは、シェルに入力したコマンドにしか適用されません。
  explanationEn: Programs that start an editor look for its name in their environment, so a plain shell variable is invisible to them. To make the choice permanent, export it in a start-up file such as `~/.bash_profile`.
  explanationJa: エディターを起動するプログラムは環境変数を参照するため、シェル変数のままでは設定が伝わりません。常に有効にするには、`~/.bash_profile` などの起動ファイルでエクスポートします。

- id: 103.8-visual-precedence
  area: choosing the default editor
  en: With this environment, which program does `crontab -e` start?
  ja: 環境変数が次のとおりのとき、`crontab -e` が起動するプログラムはどれですか。
  listing: |
    $ env | grep -E 'EDIT|VISUAL|PAGER'
    EDITOR=nano
    SUDO_EDITOR=emacs
    VISUAL=vim
    PAGER=less
  options:
    - en: "`vim`"
      key: true
      noteEn: "`VISUAL` is checked first."
      noteJa: "`VISUAL` が最初に参照されます。"
    - en: "`nano`"
      noteEn: "`EDITOR` is used when `VISUAL` is not set."
      noteJa: "`EDITOR` が使われるのは、`VISUAL` が未設定の場合です。"
    - en: "`emacs`"
      noteEn: "`SUDO_EDITOR` is for `sudoedit` and `visudo`."
      noteJa: "`SUDO_EDITOR` は `sudoedit` と `visudo` が参照します。"
    - en: "`less`"
      noteEn: "`PAGER` names the viewer for programs such as `man`."
      noteJa: "`PAGER` は、`man` などが使うページャーの指定です。"
  explanationEn: Most programs try `VISUAL`, then `EDITOR`, then a built-in default. If changing `EDITOR` has no effect, check whether `VISUAL` is set.
  explanationJa: 多くのプログラムは、`VISUAL`、`EDITOR`、組み込みのデフォルトの順にエディターを決めます。`EDITOR` を変えても効果がないときは、`VISUAL` が設定されていないか確認します。
