ideas:
  - en: "`vi` starts in command mode, also called normal mode, where each key is a command. `i`, `a` or `o` enters insert mode, and Esc returns. A colon opens the bottom line for commands such as saving and quitting."
    ja: "`vi` は、各キーがコマンドとして働くコマンドモード（ノーマルモード）で起動します。`i`、`a`、`o` で入力モードに入り、Escで戻ります。コロンを押すと、最下行で保存や終了などのコマンドを入力できます。"
  - en: Edits combine a count, an operator and a movement. `d` deletes, `y` copies and `c` changes, so `d2w` deletes two words. Doubling the operator works on whole lines, as in `3yy`.
    ja: 編集は、回数、オペレーター、移動コマンドの組み合わせです。`d` は削除、`y` はコピー、`c` は変更で、`d2w` なら2単語の削除です。`3yy` のようにオペレーターを2回続けると行単位になります。
  - en: Vim is an extended `vi`. nano and Emacs have no separate insert mode. nano saves with Ctrl+O and exits with Ctrl+X, while Emacs uses Ctrl+X Ctrl+S and Ctrl+X Ctrl+C.
    ja: Vimは `vi` の拡張版です。nanoとEmacsには、入力モードへの切り替えがありません。nanoはCtrl+Oで保存、Ctrl+Xで終了し、EmacsはCtrl+X Ctrl+Sで保存、Ctrl+X Ctrl+Cで終了します。
  - en: Programs that open an editor for you, such as `crontab -e`, take its name from the environment variable `VISUAL` or else `EDITOR`.
    ja: "`crontab -e` のようにエディターを起動するプログラムは、環境変数 `VISUAL`、なければ `EDITOR` からエディターを決めます。"
table:
  - code: h j k l
    en: Left, down, up, right
    ja: 左、下、上、右へ移動する
  - code: 0 ^ $
    en: Line start, first non-blank character, line end
    ja: 行頭、空白以外の最初の文字、行末
  - code: 1G, 42G, G
    en: First line, line 42, last line
    ja: 先頭行、42行目、最終行
  - code: i a I A
    en: Insert before or after the cursor, at the line's start or end
    ja: カーソルの前、後ろ、行の先頭、行末から入力する
  - code: o O
    en: Open a line after or before the current one
    ja: 下または上に新しい行を作って入力する
  - code: x, dw, dd
    en: Delete a character, a word, a line
    ja: 1文字、1単語、1行を削除する
  - code: yy, p, P
    en: Copy a line; paste after; paste before
    ja: 行をコピーする、後ろに貼り付ける、前に貼り付ける
  - code: u .
    en: Undo; repeat the last change
    ja: 取り消す、直前の変更を繰り返す
  - code: /text, ?text, n, N
    en: Search forward or backward; repeat; repeat in reverse
    ja: 末尾方向、先頭方向へ検索する。同じ方向、逆方向に再検索する
  - code: ":%s/old/new/g"
    en: Replace throughout the file
    ja: ファイル全体で置換する
  - code: ":w, :w!"
    en: Save; force the save
    ja: 保存する、強制的に保存する
  - code: ":wq, :x, ZZ"
    en: Save and exit
    ja: 保存して終了する
  - code: ":q!, :e!"
    en: Discard changes and exit, or reload the file
    ja: 変更を破棄して終了する、破棄して読み込み直す
traps:
  - en: "`l` moves right. Left is `h`."
    ja: "`l` は右への移動です。左は `h` です。"
  - en: "`ZZ` takes no colon, and it saves. To leave without saving, use `:q!`."
    ja: "`ZZ` にコロンは付けず、変更は保存されます。保存せずに終了するには `:q!` を使います。"
  - en: "`n` follows the direction of the last search, so after `?` it moves toward the start."
    ja: "`n` は直前の検索と同じ方向に進むため、`?` の後では先頭方向へ移動します。"
  - en: A deletion replaces what you yanked as the text that `p` pastes.
    ja: コピーの後に削除を行うと、`p` で貼り付けられるのは削除した内容になります。
