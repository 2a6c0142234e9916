ideas:
  - en: "`cp` and `rm` need `-r` to work on a directory, while `mv` does not. If the destination of `cp` or `mv` is an existing directory, the source goes inside it. All three overwrite or delete writable files without asking unless you add `-i`."
    ja: ディレクトリを扱うとき、`cp` と `rm` には `-r` が必要ですが、`mv` には不要です。`cp` や `mv` の宛先が既存のディレクトリなら、その中に入ります。いずれも `-i` を付けなければ、書き込み可能なファイルを確認なしで上書きまたは削除します。
  - en: The shell expands globs before the command starts. `*` is any string, `?` is one character, and `[a-c]` or `[!a-c]` is one character in or outside a set. None of them matches a leading dot.
    ja: ワイルドカードは、コマンドの起動前にシェルが展開します。`*` は任意の文字列、`?` は任意の1文字、`[a-c]` と `[!a-c]` は集合に含まれる1文字と含まれない1文字です。いずれも先頭のドットには一致しません。
  - en: "`find` takes a starting directory, tests and actions, and evaluates them from left to right. In numeric tests `+N` means more than N and `-N` less than N."
    ja: "`find` には開始ディレクトリ、条件、アクションを指定し、左から順に評価されます。数値の条件では、`+N` がNより大きい、`-N` がN未満を表します。"
  - en: Archiving and compressing are separate jobs. `tar` and `cpio` bundle many files into one, `gzip`, `bzip2` and `xz` shrink single files, and `dd` copies raw blocks with no regard to files.
    ja: アーカイブと圧縮は別の処理です。`tar` と `cpio` は複数のファイルを1つにまとめ、`gzip`、`bzip2`、`xz` は個々のファイルを圧縮します。`dd` はファイルの構造に関係なく、ブロックをそのままコピーします。
table:
  - code: cp -r, -p, -a
    en: Recursive; keep attributes; both, and keep links
    ja: 再帰、属性を保持、その両方に加えてリンクも保持
  - code: rm -rf DIR
    en: Delete a tree without prompts
    ja: 確認なしでディレクトリごと削除する
  - code: mkdir -p, rmdir -p
    en: Create parents; remove empty parents
    ja: 親も作成する、空の親も削除する
  - code: ls -a, -d, -t, -S
    en: Hidden files; the directory itself; by time; by size
    ja: 隠しファイル、ディレクトリ自体、日時順、サイズ順
  - code: touch
    en: Update timestamps or create an empty file
    ja: タイムスタンプの更新、または空ファイルの作成
  - code: file
    en: Identify a format from the contents
    ja: 内容からファイル形式を判定する
  - code: find -name, -type, -size, -mtime
    en: Test name, type, size, days since modification
    ja: 名前、種類、サイズ、更新からの日数で検索する
  - code: find -exec CMD {} \;
    en: Run a command on each match
    ja: 一致したファイルごとにコマンドを実行する
  - code: tar -c, -t, -x
    en: Create, list, extract; `-f` names the archive
    ja: 作成、一覧、展開。アーカイブ名は `-f` で指定する
  - code: tar -z, -j, -J
    en: Compress with gzip, bzip2, xz
    ja: gzip、bzip2、xzで圧縮する
  - code: gunzip, bunzip2, unxz
    en: Decompress, like `-d`
    ja: 展開する（`-d` と同じ）
  - code: cpio -o, -i, -p
    en: Create; extract; copy to a directory
    ja: 作成、展開、ディレクトリへのコピー
  - code: dd if= of= bs= count=
    en: Input, output, block size, number of blocks
    ja: 入力、出力、ブロックサイズ、ブロック数
traps:
  - en: Quote the pattern in `find -name '*.log'`, or the shell may expand it first.
    ja: "`find -name '*.log'` のパターンは、クォートしないとシェルが先に展開することがあります。"
  - en: In `tar -czf`, `f` comes last, because the archive name follows it.
    ja: "`tar -czf` では、直後にアーカイブ名が続くため `f` を最後に置きます。"
  - en: "`gzip`, `bzip2` and `xz` remove the original unless you add `-k` or `-c`."
    ja: "`gzip`、`bzip2`、`xz` は、`-k` か `-c` を付けないと元のファイルを削除します。"
  - en: "`cpio -o` reads file names from standard input, not from its arguments."
    ja: "`cpio -o` は、ファイル名を引数ではなく標準入力から読み込みます。"
