- id: 103.3-cp-preserve-attributes
  area: single copy, move, delete
  en: As root you copy another user's file. Which command gives the copy the original's owner, permissions and modification time?
  ja: rootで他のユーザーのファイルをコピーします。所有者、パーミッション、更新日時を元のファイルと同じにするコマンドはどれですか。
  options:
    - en: "`cp -p data data.bak`"
      key: true
      noteEn: "`-p` preserves mode, ownership and timestamps."
      noteJa: "`-p` はパーミッション、所有者、タイムスタンプを保持します。"
    - en: "`cp -P data data.bak`"
      noteEn: Upper-case `-P` only stops symbolic links from being followed.
      noteJa: 大文字の `-P` は、シンボリックリンクをたどらないようにするだけです。
    - en: "`cp -u data data.bak`"
      noteEn: "`-u` copies only if the destination is older or missing."
      noteJa: "`-u` はコピー先が古いか存在しない場合だけコピーします。"
    - en: "`cp -f data data.bak`"
      noteEn: "`-f` removes a destination that cannot be opened and tries again."
      noteJa: "`-f` はコピー先を開けない場合に、それを削除して再試行します。"
  explanationEn: A new copy normally belongs to the user who made it and carries the current time. `-p` keeps the original's attributes, and `-a` does so for a whole tree.
  explanationJa: 通常、新しいコピーの所有者はコピーしたユーザーになり、更新日時は現在時刻になります。`-p` は元の属性を保持し、`-a` はそれをディレクトリツリー全体に対して行います。

- id: 103.3-mv-existing-directory
  area: single copy, move, delete
  en: These commands run in an empty directory. What does `find` print?
  ja: 空のディレクトリで次のコマンドを実行します。`find` は何を出力しますか。
  listing: |
    mkdir old new
    touch old/a
    mv old new
    find . -type f
  options:
    - en: "`./new/old/a`"
      key: true
      noteEn: "`new` exists, so `old` moves into it."
      noteJa: "`new` が存在するため、`old` はその中へ移動します。"
    - en: "`./new/a`"
      noteEn: This is the result when `new` does not exist and `old` is renamed.
      noteJa: "`new` が存在せず、`old` の名前が変更された場合の結果です。"
    - en: "`./old/a`"
      noteEn: This would mean that `mv` failed, but it needs no option for directories.
      noteJa: "`mv` が失敗した場合の結果ですが、ディレクトリの移動にオプションは不要です。"
    - en: Both `./old/a` and `./new/a`
      ja: "`./old/a` と `./new/a` の両方"
      noteEn: Only a copy leaves the source in place.
      noteJa: 元のファイルが残るのはコピーの場合だけです。
  explanationEn: When the last operand of `mv` is an existing directory, the sources move into it. Otherwise the source is renamed. Unlike `cp`, `mv` has no recursive option and needs none.
  explanationJa: "`mv` の最後の引数が既存のディレクトリなら、移動元はその中へ移動します。そうでなければ名前の変更になります。`cp` と異なり、`mv` に再帰オプションはなく、必要もありません。"
  run: {}

- id: 103.3-mv-protect-destination
  area: single copy, move, delete
  en: Both `new.conf` and `app.conf` exist. Which commands keep `app.conf` from being replaced without your consent?
  ja: "`new.conf` と `app.conf` はどちらも存在します。`app.conf` が無断で上書きされるのを防げるコマンドはどれですか。"
  options:
    - en: "`mv -i new.conf app.conf`"
      key: true
      noteEn: "`-i` (interactive) asks before it overwrites."
      noteJa: "`-i`（interactive）は上書きの前に確認します。"
    - en: "`mv -n new.conf app.conf`"
      key: true
      noteEn: "`-n` (no clobber) never overwrites."
      noteJa: "`-n`（no clobber）は上書きを行いません。"
    - en: "`mv -f new.conf app.conf`"
      noteEn: "`-f` (force) overwrites without any question."
      noteJa: "`-f`（force）は確認せずに上書きします。"
    - en: "`mv -v new.conf app.conf`"
      noteEn: "`-v` (verbose) only reports the move that it makes."
      noteJa: "`-v`（verbose）は実行した移動を表示するだけです。"
  explanationEn: By default `mv` and `cp` silently replace an existing writable file. Both accept `-i` to ask first and `-n` to skip the file.
  explanationJa: "`mv` と `cp` はデフォルトで、書き込み可能な既存のファイルを確認なしに上書きします。どちらも `-i` で事前に確認でき、`-n` で上書きせずにスキップできます。"

- id: 103.3-rm-hyphen-name
  area: single copy, move, delete
  en: A file in the current directory is named `-old.txt`. Which commands delete it?
  ja: カレントディレクトリに `-old.txt` という名前のファイルがあります。これを削除できるコマンドはどれですか。
  options:
    - en: "`rm -- -old.txt`"
      key: true
      noteEn: "`--` marks the end of the options."
      noteJa: "`--` はオプションの終わりを示します。"
    - en: "`rm ./-old.txt`"
      key: true
      noteEn: With a directory in front, the argument no longer starts with a hyphen.
      noteJa: ディレクトリを前に付けると、引数がハイフンで始まらなくなります。
    - en: "`rm '-old.txt'`"
      noteEn: The shell removes the quotes, and `rm` still sees options.
      noteJa: クォートはシェルが取り除くため、`rm` にはやはりオプションに見えます。
    - en: '`rm \-old.txt`'
      noteEn: The shell removes the backslash before `rm` starts.
      noteJa: バックスラッシュは、`rm` の起動前にシェルが取り除きます。
  explanationEn: A leading hyphen is special to `rm`, not to the shell, so quoting does not help. End the options with `--`, or write a path that starts with another character.
  explanationJa: 先頭のハイフンを特別扱いするのはシェルではなく `rm` なので、クォートしても効果はありません。`--` でオプションを終了するか、別の文字で始まるパスで指定します。

- id: 103.3-touch-existing-file
  area: single copy, move, delete
  en: "`report.txt` already exists and holds text. What does `touch report.txt` do to it?"
  ja: "`report.txt` はすでに存在し、テキストが書かれています。`touch report.txt` を実行するとどうなりますか。"
  options:
    - en: It updates the access and modification times
      ja: アクセス日時と更新日時が現在時刻になる
      key: true
      noteEn: Both are set to now, and the contents stay as they are.
      noteJa: どちらも現在時刻に設定され、内容は変わりません。
    - en: It updates the modification time only
      ja: 更新日時だけが現在時刻になる
      noteEn: Leaving the access time alone takes `-m`.
      noteJa: アクセス日時を変えないためには `-m` が必要です。
    - en: It truncates the file to zero bytes
      ja: ファイルのサイズが0になる
      noteEn: That is the effect of `> report.txt`.
      noteJa: "`> report.txt` を実行した場合の結果です。"
    - en: It fails because the file exists
      ja: すでに存在するためエラーになる
      noteEn: "`mkdir` fails on an existing name, but `touch` does not."
      noteJa: 既存の名前でエラーになるのは `mkdir` で、`touch` はなりません。
  explanationEn: "`touch` changes timestamps, and it creates an empty file only when the name does not exist. `-a` and `-m` select one of the two times, and `-t` or `-d` gives a time other than now."
  explanationJa: "`touch` はタイムスタンプを変更するコマンドで、ファイルが存在しないときだけ空のファイルを作成します。`-a` と `-m` でどちらか一方の日時を選び、`-t` や `-d` で現在以外の時刻を指定できます。"

- id: 103.3-ls-sort-order
  area: single copy, move, delete
  en: Which command lists these three files in the order shown?
  ja: 3つのファイルを次の順序で表示するコマンドはどれですか。
  listing: |
    -rw-r--r-- 1 root root 5200 Mar  2 09:10 c.log
    -rw-r--r-- 1 root root  900 Mar  5 14:32 a.log
    -rw-r--r-- 1 root root 3100 Mar  9 08:05 b.log
  options:
    - en: "`ls -ltr *.log`"
      key: true
      noteEn: Sorts by modification time, reversed so that the oldest is first.
      noteJa: 更新日時順を逆にして、古いものから表示します。
    - en: "`ls -lt *.log`"
      noteEn: Puts the newest file, `b.log`, first.
      noteJa: 最も新しい `b.log` が先頭になります。
    - en: "`ls -lS *.log`"
      noteEn: Sorts by size, so `a.log` would be last.
      noteJa: サイズの大きい順なので、`a.log` が最後になります。
    - en: "`ls -lSr *.log`"
      noteEn: Puts the smallest file, `a.log`, first.
      noteJa: 最も小さい `a.log` が先頭になります。
  explanationEn: "`ls` sorts by name unless told otherwise. `-t` puts the newest first, `-S` puts the largest first, and `-r` reverses whichever order applies."
  explanationJa: "`ls` はデフォルトで名前順に表示します。`-t` は新しい順、`-S` は大きい順で、`-r` はそれらの順序を逆にします。"
  run:
    setup: |
      truncate -s 5200 c.log; touch -d '9 days ago' c.log
      truncate -s 900 a.log; touch -d '6 days ago' a.log
      truncate -s 3100 b.log; touch -d '2 days ago' b.log
    script: eval "$KEY" | grep -o '.\.log$'
    assert: expect_output $'c.log\na.log\nb.log'

- id: 103.3-file-ignores-suffix
  area: archives and raw copies
  en: Which command printed this line about a file that has no suffix?
  ja: 拡張子のないファイルについて、次の行を出力したコマンドはどれですか。
  listing: |
    backup: XZ compressed data, checksum CRC64
  options:
    - en: "`file backup`"
      key: true
      noteEn: Identifies the format from the contents.
      noteJa: 内容からファイルの形式を判定します。
    - en: "`type backup`"
      noteEn: Tells how the shell would interpret a command name.
      noteJa: シェルがコマンド名をどう解釈するかを表示します。
    - en: "`stat backup`"
      noteEn: Shows metadata such as size, inode and timestamps.
      noteJa: サイズ、iノード、タイムスタンプなどのメタデータを表示します。
    - en: "`ls -F backup`"
      noteEn: Only adds a mark to directories, executables, links and the like.
      noteJa: ディレクトリ、実行ファイル、リンクなどに記号を付けるだけです。
  explanationEn: "`file` compares the bytes of a file with a database of magic numbers. The name plays no part, so it also sees through a missing or misleading suffix."
  explanationJa: "`file` は、ファイル内のバイト列をマジックナンバーのデータベースと照合します。名前は判定に使わないため、拡張子がない場合や誤っている場合でも形式が分かります。"
  run:
    setup: echo data | xz > backup
    script: eval "$KEY"
    assert: expect_output "$(<"$LISTING")"

- id: 103.3-cp-omitting-directory
  area: recursive copying
  en: "`cp site /srv/` refuses to copy, because `site` is a directory. Which commands copy it with everything inside?"
  ja: "`site` がディレクトリであるため、`cp site /srv/` ではコピーできませんでした。中身ごとコピーできるコマンドはどれですか。"
  options:
    - en: "`cp -R site /srv/`"
      key: true
      noteEn: "`-R`, like `-r`, copies recursively."
      noteJa: "`-R` は `-r` と同じく再帰的にコピーします。"
    - en: "`cp -a site /srv/`"
      key: true
      noteEn: Archive mode includes recursion.
      noteJa: アーカイブモードには再帰コピーが含まれます。
    - en: "`cp -d site /srv/`"
      noteEn: "`-d` preserves links; it does not stand for directory."
      noteJa: "`-d` はリンクを保持するオプションで、ディレクトリの意味ではありません。"
    - en: "`cp -p site /srv/`"
      noteEn: "`-p` preserves attributes but still omits directories."
      noteJa: "`-p` は属性を保持しますが、ディレクトリはコピーしません。"
  explanationEn: "`cp` skips directories unless it is told to recurse with `-r`, `-R` or `-a`. `-a` is short for `-dR --preserve=all`."
  explanationJa: "`cp` は、`-r`、`-R`、`-a` のいずれかで再帰を指定しない限りディレクトリをスキップします。`-a` は `-dR --preserve=all` と同じ意味です。"

- id: 103.3-cp-contents-with-dotfiles
  area: recursive copying
  en: The directory `dst` exists. With Bash's default settings, which command copies everything in `src`, hidden files included, directly into `dst` without creating `dst/src`?
  ja: ディレクトリ `dst` はすでに存在します。Bashがデフォルト設定の場合、`dst/src` を作らずに、隠しファイルを含む `src` の中身すべてを `dst` の直下へコピーするコマンドはどれですか。
  options:
    - en: "`cp -r src/. dst`"
      key: true
      noteEn: Copies the entry `.`, whose contents merge into `dst`.
      noteJa: "`.` をコピーするため、その中身が `dst` に直接入ります。"
    - en: "`cp -r src/* dst`"
      noteEn: The glob skips names that start with a dot.
      noteJa: ワイルドカードは、ドットで始まる名前に一致しません。
    - en: "`cp -r src dst`"
      noteEn: Creates `dst/src`, because `dst` exists.
      noteJa: "`dst` が存在するため、`dst/src` が作成されます。"
    - en: "`cp -r src/*.* dst`"
      noteEn: Copies only non-hidden names that contain a dot.
      noteJa: 隠しファイル以外で、名前にドットを含むものだけをコピーします。
  explanationEn: A recursive copy into an existing directory puts the source directory itself inside it. Naming `src/.` copies the contents instead, and since no glob is involved, hidden files come too.
  explanationJa: 既存のディレクトリへ再帰コピーすると、コピー元のディレクトリ自体がその中に作成されます。`src/.` と指定すれば中身だけがコピーされ、ワイルドカードを使わないので隠しファイルも含まれます。
  run:
    setup: mkdir src dst; touch src/.env src/main
    script: eval "$KEY"; ls -A dst
    assert: expect_output $'.env\nmain'

- id: 103.3-rmdir-hidden-entry
  area: recursive deletion
  en: What is the most likely reason for this error?
  ja: 次のエラーの原因として、最も可能性が高いものはどれですか。
  listing: |
    $ ls cache
    $ rmdir cache
    rmdir: failed to remove 'cache': Directory not empty
  options:
    - en: "`cache` holds a hidden file"
      ja: "`cache` に隠しファイルがある"
      key: true
      noteEn: Plain `ls` omits names that start with a dot.
      noteJa: オプションなしの `ls` は、ドットで始まる名前を表示しません。
    - en: "`cache` still has `.` and `..`"
      ja: "`cache` に `.` と `..` が残っている"
      noteEn: Every directory has these two, and they do not count.
      noteJa: この2つはどのディレクトリにもあり、中身とはみなされません。
    - en: "`cache` is a symbolic link"
      ja: "`cache` がシンボリックリンクである"
      noteEn: The message would then be `Not a directory`.
      noteJa: その場合のメッセージは `Not a directory` です。
    - en: Its parent directory is not writable
      ja: 親ディレクトリに対する書き込み権限がない
      noteEn: The message would then be `Permission denied`.
      noteJa: その場合のメッセージは `Permission denied` です。
  explanationEn: "`rmdir` removes only empty directories, and hidden files count as contents. Look with `ls -A`, or remove the directory with its contents using `rm -r`."
  explanationJa: "`rmdir` が削除できるのは空のディレクトリだけで、隠しファイルも中身に数えられます。`ls -A` で確認するか、`rm -r` で中身ごと削除します。"

- id: 103.3-rmdir-parents
  area: recursive deletion
  en: Which of the directories are left after these commands?
  ja: 次のコマンドの実行後に残るディレクトリはどれですか。
  listing: |
    mkdir -p a/b/c
    touch a/keep
    rmdir -p a/b/c
  options:
    - en: Only `a`
      ja: "`a` だけ"
      key: true
      noteEn: "`rmdir` stops at `a`, which holds a file."
      noteJa: ファイルが入っている `a` で `rmdir` が止まります。
    - en: "`a` and `a/b`"
      ja: "`a` と `a/b`"
      noteEn: This is the result without `-p`.
      noteJa: "`-p` を付けなかった場合の結果です。"
    - en: All three
      ja: 3つすべて
      noteEn: The failure at `a` does not undo the earlier removals.
      noteJa: "`a` で失敗しても、それまでの削除は取り消されません。"
    - en: None
      ja: 何も残らない
      noteEn: That would take `rm -r a`, since `rmdir` never deletes files.
      noteJa: "`rmdir` はファイルを削除しないため、それには `rm -r a` が必要です。"
  explanationEn: "`rmdir -p` (parents) removes the last directory of the path and then each parent in turn. It stops with an error at the first one that is not empty."
  explanationJa: "`rmdir -p`（parents）は、パスの末端のディレクトリから親へ向かって順に削除します。空でないディレクトリに達すると、そこでエラーになって止まります。"
  run:
    script: source "$LISTING"; find . -mindepth 1 -type d
    assert: expect_output ./a

- id: 103.3-rm-force-meaning
  area: recursive deletion
  en: A clean-up script uses `rm -rf build` rather than `rm -r build`. Which effects does `-f` add?
  ja: 後片付け用のスクリプトで、`rm -r build` ではなく `rm -rf build` を使っています。`-f` によって加わる効果はどれですか。
  options:
    - en: A missing `build` is not an error
      ja: "`build` が存在しなくてもエラーにならない"
      key: true
      noteEn: Nonexistent operands are ignored, and the exit status is 0.
      noteJa: 存在しない引数は無視され、終了ステータスは0になります。
    - en: Read-only files cause no prompt
      ja: 読み取り専用のファイルでも確認されない
      key: true
      noteEn: Without `-f`, `rm` asks about them when run from a terminal.
      noteJa: "`-f` がないと、端末から実行した `rm` は確認を求めます。"
    - en: Directory permissions are bypassed
      ja: ディレクトリのパーミッションが無視される
      noteEn: The kernel enforces permissions, and no option overrides them.
      noteJa: パーミッションはカーネルが検査するため、オプションでは回避できません。
    - en: Targets of symbolic links are deleted
      ja: シンボリックリンクのリンク先も削除される
      noteEn: "`rm` removes a link itself and does not follow it."
      noteJa: "`rm` はリンク自体を削除し、リンク先はたどりません。"
  explanationEn: "`-f` (force) means never prompt and ignore files that do not exist. It grants no extra rights, and the recursion comes from `-r` alone."
  explanationJa: "`-f`（force）は、確認を行わず、存在しないファイルを無視するという意味です。権限が増えるわけではなく、再帰的な削除は `-r` の働きです。"

- id: 103.3-rm-star-leaves-dotfiles
  area: recursive deletion
  en: With Bash's default settings, what does the final command print?
  ja: Bashがデフォルト設定の場合、最後のコマンドは何を出力しますか。
  listing: |
    mkdir -p app/lib
    touch app/.env app/main app/lib/.keep
    rm -r app/*
    find app -type f
  options:
    - en: "`app/.env`"
      key: true
      noteEn: The glob does not match it, so `rm` never hears of it.
      noteJa: ワイルドカードに一致しないため、`rm` には渡されません。
    - en: "`app/lib/.keep`"
      noteEn: "`rm -r` removes all of `lib`, hidden files included."
      noteJa: "`rm -r` は、隠しファイルも含めて `lib` 全体を削除します。"
    - en: Both hidden files
      ja: 2つの隠しファイルの両方
      noteEn: Only the shell's glob treats a leading dot specially; `rm` does not.
      noteJa: 先頭のドットを特別扱いするのはシェルの展開だけで、`rm` は区別しません。
    - en: Nothing
      ja: 何も出力しない
      noteEn: That would need the shell option `dotglob`.
      noteJa: シェルオプション `dotglob` が有効な場合の結果です。
  explanationEn: The shell expands `app/*` to `app/lib app/main`, leaving out names that start with a dot. `rm -r` then deletes everything below the directories that it was given.
  explanationJa: シェルは `app/*` を、ドットで始まる名前を除いた `app/lib app/main` に展開します。`rm -r` は、渡されたディレクトリ以下のものをすべて削除します。
  run: {}

- id: 103.3-glob-question-mark
  area: glob patterns
  en: These commands run in an empty directory. What does the globbing pattern expand to?
  ja: 空のディレクトリで次のコマンドを実行します。ワイルドカードのパターンは何に展開されますか。
  listing: |
    touch log log1 log12 logs
    echo log?
  options:
    - en: "`log1 logs`"
      key: true
      noteEn: Both have exactly one character after `log`.
      noteJa: どちらも `log` の後ろがちょうど1文字です。
    - en: "`log log1 logs`"
      noteEn: In a glob, `?` cannot match zero characters.
      noteJa: ワイルドカードの `?` は、0文字には一致しません。
    - en: "`log1 log12 logs`"
      noteEn: This is the expansion of `log?*`.
      noteJa: "`log?*` を展開した結果です。"
    - en: "`log1`"
      noteEn: This is the expansion of `log[0-9]`.
      noteJa: "`log[0-9]` を展開した結果です。"
  explanationEn: In a glob, `?` stands for exactly one character of any kind and `*` for any number, including none. The pattern must match the whole name.
  explanationJa: ワイルドカードの `?` は任意の1文字、`*` は0文字以上の任意の文字列を表します。パターンは名前全体に一致する必要があります。
  run: {}

- id: 103.3-glob-negated-set
  area: glob patterns
  en: Which file names does the pattern `sd[!a][1-3]` match?
  ja: パターン `sd[!a][1-3]` に一致するファイル名はどれですか。
  options:
    - en: "`sdb2`"
      key: true
      noteEn: "`b` is not `a`, and `2` is in the range."
      noteJa: "`b` は `a` 以外の文字で、`2` は範囲内です。"
    - en: "`sdc3`"
      key: true
      noteEn: A range includes both of its ends.
      noteJa: 範囲には両端の文字も含まれます。
    - en: "`sda1`"
      noteEn: "`[!a]` excludes the letter `a`."
      noteJa: "`[!a]` は `a` を除外します。"
    - en: "`sdb12`"
      noteEn: "`[1-3]` matches one character, not two."
      noteJa: "`[1-3]` が一致するのは1文字だけです。"
  explanationEn: A pair of brackets matches exactly one character from a list or range. A `!` right after the opening bracket inverts the set, and Bash accepts `^` there too.
  explanationJa: 角かっこは、列挙または範囲で示した文字のうち1文字に一致します。開きかっこの直後の `!` は否定を表し、Bashでは `^` も使えます。
  run:
    setup: touch sda1 sdb2 sdb12 sdc3
    script: echo sd[!a][1-3]
    assert: expect_output 'sdb2 sdc3'

- id: 103.3-glob-no-match
  area: glob patterns
  en: No name in the current directory ends in `.bak`. With Bash's default settings, what does `echo *.bak` print?
  ja: カレントディレクトリに `.bak` で終わる名前はありません。Bashがデフォルト設定の場合、`echo *.bak` は何を出力しますか。
  options:
    - en: "`*.bak`"
      key: true
      noteEn: A pattern that matches nothing is passed on unchanged.
      noteJa: 何にも一致しないパターンは、そのまま渡されます。
    - en: "`.bak`"
      noteEn: The asterisk is not dropped when nothing matches.
      noteJa: 一致しない場合でも、アスタリスクだけが消えることはありません。
    - en: An empty line
      ja: 空行
      noteEn: That happens with the shell option `nullglob`.
      noteJa: シェルオプション `nullglob` が有効な場合の動作です。
    - en: A no-match error
      ja: 一致なしのエラー
      noteEn: That happens with the shell option `failglob`.
      noteJa: シェルオプション `failglob` が有効な場合の動作です。
  explanationEn: The shell, not the command, expands globs. When nothing matches, Bash leaves the pattern as it is, which is why `ls *.bak` complains about a file literally named `*.bak`.
  explanationJa: ワイルドカードを展開するのは、コマンドではなくシェルです。一致するものがないとBashはパターンをそのまま残すため、`ls *.bak` では `*.bak` という名前のファイルがないというエラーになります。
  run:
    script: echo *.bak

- id: 103.3-braces-create-names
  area: glob patterns
  en: In an empty directory, which Bash command creates the three directories `q1`, `q2` and `q3`?
  ja: 空のディレクトリで、`q1`、`q2`、`q3` の3つのディレクトリを作成するBashのコマンドはどれですか。
  options:
    - en: "`mkdir q{1..3}`"
      key: true
      noteEn: Brace expansion generates the three names.
      noteJa: ブレース展開が3つの名前を生成します。
    - en: "`mkdir q[1-3]`"
      noteEn: The glob matches nothing, so one directory named `q[1-3]` is made.
      noteJa: 一致するものがないため、`q[1-3]` という名前のディレクトリが1つできます。
    - en: "`mkdir q{1-3}`"
      noteEn: Braces without a comma or `..` are literal.
      noteJa: カンマも `..` もない波かっこは展開されません。
    - en: "`mkdir q1,q2,q3`"
      noteEn: Commas do not separate arguments, so this is one name.
      noteJa: カンマは引数の区切りではないため、1つの名前になります。
  explanationEn: Globs select names that already exist and cannot invent new ones. Brace expansion, written `{1..3}` or `{1,2,3}`, generates words whether or not such files exist.
  explanationJa: ワイルドカードは既存の名前を選ぶもので、新しい名前は作れません。`{1..3}` や `{1,2,3}` と書くブレース展開は、ファイルの有無に関係なく文字列を生成します。
  run:
    script: eval "$KEY"; echo *
    assert: expect_output 'q1 q2 q3'

- id: 103.3-find-unquoted-pattern
  area: find tests and actions
  en: Why does `find` miss `old/b.log`?
  ja: "`find` が `old/b.log` を見つけられない理由はどれですか。"
  listing: |
    $ ls . old
    .:
    a.log  old

    old:
    b.log
    $ find . -name *.log
    ./a.log
  options:
    - en: The shell expanded the pattern first
      ja: "`find` の起動前にシェルがパターンを展開したため"
      key: true
      noteEn: "`find` received `-name a.log`."
      noteJa: "`find` が受け取ったのは `-name a.log` です。"
    - en: "`find` needs `-depth` to descend"
      ja: 下の階層の検索には `-depth` が必要なため
      noteEn: "`find` always descends; `-depth` only changes the order."
      noteJa: "`find` は常に下の階層も検索します。`-depth` は順序を変えるだけです。"
    - en: "`-name` is compared with the whole path"
      ja: "`-name` はパス全体と比較されるため"
      noteEn: That is `-path`; `-name` looks at the last component.
      noteJa: それは `-path` で、`-name` はパスの最後の要素と比較します。
    - en: "`find` stops after its first match"
      ja: "`find` は最初の一致で終了するため"
      noteEn: It stops early only with the action `-quit`.
      noteJa: 途中で終了するのは `-quit` を指定した場合だけです。
  explanationEn: An unquoted glob is replaced by matching names in the current directory before `find` starts. Quote it, as in `-name '*.log'`, so that `find` gets the pattern itself.
  explanationJa: クォートしていないワイルドカードは、`find` の起動前にカレントディレクトリ内の名前へ置き換えられます。`-name '*.log'` のようにクォートして、パターンそのものを `find` に渡します。

- id: 103.3-find-recently-modified
  area: find tests and actions
  en: A service broke today. Which command lists the files under `/etc` whose contents changed within the last 24 hours?
  ja: 今日になってサービスが動かなくなりました。`/etc` 以下で、過去24時間以内に内容が変更されたファイルを表示するコマンドはどれですか。
  options:
    - en: "`find /etc -mtime -1`"
      key: true
      noteEn: Modified less than one day ago.
      noteJa: 更新から1日未満のファイルです。
    - en: "`find /etc -mtime 1`"
      noteEn: Modified between 24 and 48 hours ago.
      noteJa: 24時間前から48時間前の間に更新されたファイルです。
    - en: "`find /etc -atime -1`"
      noteEn: Tests the time of the last read.
      noteJa: 最後に読み取られた日時を調べます。
    - en: "`find /etc -mtime -24`"
      noteEn: The unit is days, so this covers 24 days.
      noteJa: 単位は日なので、過去24日間が対象になります。
  explanationEn: "`-mtime` measures age in whole 24-hour periods and drops the fraction. `-N` means fewer than N, `+N` more than N, and a bare number exactly N. Use `-mmin` for minutes."
  explanationJa: "`-mtime` は経過時間を24時間単位で数え、端数を切り捨てます。`-N` はN未満、`+N` はNより大きい、符号なしはちょうどNを表します。分単位には `-mmin` を使います。"

- id: 103.3-find-size-unit
  area: find tests and actions
  en: In `find /var -size +100`, the number has no suffix. In which unit does GNU `find` read it?
  ja: "`find /var -size +100` では、数値に単位が付いていません。GNUの `find` はこれをどの単位として扱いますか。"
  options:
    - en: 512-byte blocks
      ja: 512バイトのブロック
      key: true
      noteEn: The default unit, also written with the suffix `b`.
      noteJa: デフォルトの単位で、接尾辞 `b` でも指定できます。
    - en: Single bytes
      ja: バイト
      noteEn: Bytes need the suffix `c`.
      noteJa: バイト単位には接尾辞 `c` が必要です。
    - en: Kibibytes
      ja: キビバイト（KiB）
      noteEn: These need the suffix `k`.
      noteJa: 接尾辞 `k` が必要です。
    - en: Mebibytes
      ja: メビバイト（MiB）
      noteEn: These need the suffix `M`.
      noteJa: 接尾辞 `M` が必要です。
  explanationEn: Without a suffix `-size` counts 512-byte blocks, so `+100` means larger than 50 KiB. Always give a unit, `c`, `k`, `M` or `G`, and note that `b` means blocks, not bytes.
  explanationJa: 接尾辞のない `-size` は512バイトのブロック単位なので、`+100` は50KiBより大きいという意味です。`c`、`k`、`M`、`G` の単位を必ず付けるようにします。`b` はバイトではなくブロックである点に注意してください。

- id: 103.3-find-exec-plus
  area: find tests and actions
  en: These commands run in an empty directory. What number is printed?
  ja: 空のディレクトリで次のコマンドを実行します。出力される数値はどれですか。
  listing: |
    touch a b c
    find . -type f -exec echo {} + | wc -l
  options:
    - en: "`1`"
      key: true
      noteEn: One `echo` receives all three names.
      noteJa: 1回の `echo` に3つの名前がまとめて渡されます。
    - en: "`3`"
      noteEn: That is the count with `\;`, which runs `echo` once per file.
      noteJa: ファイルごとに `echo` を実行する `\;` の場合の行数です。
    - en: "`4`"
      noteEn: That would need an explicit `-print` as well.
      noteJa: さらに `-print` も明示した場合の行数です。
    - en: "`0`"
      noteEn: The command run by `-exec` writes to the same pipe as `find`.
      noteJa: "`-exec` で実行したコマンドも、`find` と同じパイプに出力します。"
  explanationEn: '`{}` stands for the names found. Ending `-exec` with `\;` runs the command for each file, and ending it with `+` passes as many names as fit to one run.'
  explanationJa: '`{}` は見つかったファイル名に置き換えられます。`-exec` を `\;` で終えるとファイルごとにコマンドを実行し、`+` で終えると可能な限り多くの名前を1回の実行に渡します。'
  run: {}

- id: 103.3-find-combined-tests
  area: find tests and actions
  en: What does this command list?
  ja: 次のコマンドが表示するものはどれですか。
  listing: |
    find /srv -maxdepth 1 -type f ! -user root
  options:
    - en: Files directly in `/srv` that root does not own
      ja: "`/srv` の直下にある、root以外が所有するファイル"
      key: true
      noteEn: All the conditions must hold, and `!` negates the last.
      noteJa: すべての条件を満たす必要があり、`!` は最後の条件を否定します。
    - en: Files directly in `/srv` that root owns
      ja: "`/srv` の直下にある、rootが所有するファイル"
      noteEn: This is the result without `!`.
      noteJa: "`!` がない場合の結果です。"
    - en: Files at any depth that root does not own
      ja: すべての階層にある、root以外が所有するファイル
      noteEn: This is the result without `-maxdepth 1`.
      noteJa: "`-maxdepth 1` がない場合の結果です。"
    - en: Files in subdirectories that root cannot read
      ja: サブディレクトリにある、rootが読めないファイル
      noteEn: "`-user` tests ownership, not permission."
      noteJa: "`-user` が調べるのは所有者で、アクセス権ではありません。"
  explanationEn: Tests written side by side are joined by an implied AND, `-o` gives OR, and `!` or `-not` negates the next test. `-maxdepth 1` keeps `find` out of subdirectories.
  explanationJa: 並べて書いた条件は暗黙のANDで結ばれ、`-o` はOR、`!` や `-not` は直後の条件の否定です。`-maxdepth 1` を付けると、サブディレクトリの中は検索しません。
  run:
    setup: mkdir /srv/sub; touch /srv/{a,b,sub/c}; chown nobody /srv/{a,sub,sub/c}
    assert: expect_output /srv/a

- id: 103.3-tar-compression-flag
  area: archives and raw copies
  en: Which GNU `tar` command creates a bzip2-compressed archive of `docs`?
  ja: "`docs` をbzip2で圧縮したアーカイブを作成する、GNU `tar` のコマンドはどれですか。"
  options:
    - en: "`tar -cjf docs.tar.bz2 docs`"
      key: true
      noteEn: Lower-case `j` selects bzip2.
      noteJa: 小文字の `j` はbzip2を指定します。
    - en: "`tar -cJf docs.tar.bz2 docs`"
      noteEn: Upper-case `J` writes xz data, whatever the name.
      noteJa: 大文字の `J` は、名前に関係なくxz形式で書き出します。
    - en: "`tar -czf docs.tar.bz2 docs`"
      noteEn: "`z` writes gzip data."
      noteJa: "`z` はgzip形式で書き出します。"
    - en: "`tar -cvf docs.tar.bz2 docs`"
      noteEn: Writes an uncompressed archive with a misleading name.
      noteJa: 名前に反して、圧縮されていないアーカイブができます。
  explanationEn: When it creates an archive, `tar` compresses only on request, with `z` for gzip, `j` for bzip2, `J` for xz, or `a` to go by the suffix. When it reads an archive file, GNU `tar` detects the format itself.
  explanationJa: アーカイブの作成時、`tar` は指定があるときだけ圧縮します。gzipは `z`、bzip2は `j`、xzは `J` で、`a` なら拡張子から判断します。アーカイブファイルの読み込み時は、GNU `tar` が形式を自動判別します。
  run:
    setup: mkdir docs
    script: eval "$KEY"
    assert: bzip2 -t docs.tar.bz2

- id: 103.3-tar-leading-slash
  area: archives and raw copies
  en: Where does the last command put the extracted file?
  ja: 最後のコマンドで、ファイルはどこに展開されますか。
  listing: |
    # tar -cf /root/hosts.tar /etc/hosts
    tar: Removing leading `/' from member names
    # cd /tmp
    # tar -xf /root/hosts.tar
  options:
    - en: "`/tmp/etc/hosts`"
      key: true
      noteEn: The member `etc/hosts` is created below the current directory.
      noteJa: メンバー `etc/hosts` がカレントディレクトリの下に作成されます。
    - en: "`/etc/hosts`"
      noteEn: Absolute names are kept only with `-P`.
      noteJa: 絶対パスが保持されるのは `-P` を指定した場合だけです。
    - en: "`/tmp/hosts`"
      noteEn: Only the leading slash is removed, not the directory names.
      noteJa: 取り除かれるのは先頭のスラッシュだけで、ディレクトリ名は残ります。
    - en: "`/root/etc/hosts`"
      noteEn: The location of the archive does not affect extraction.
      noteJa: アーカイブの置き場所は展開先に影響しません。
  explanationEn: GNU `tar` stores relative names so that unpacking does not overwrite system files by accident. Members are extracted relative to the current directory, or to the one given with `-C`.
  explanationJa: GNU `tar` は、展開時にシステムのファイルを誤って上書きしないよう、名前を相対パスで格納します。メンバーはカレントディレクトリ、または `-C` で指定したディレクトリを基準に展開されます。
  run:
    script: tar -cf /root/hosts.tar /etc/hosts; cd /tmp; tar -xf /root/hosts.tar
    assert: cmp "$KEY" /etc/hosts

- id: 103.3-tar-option-order
  area: archives and raw copies
  en: "`site` is a directory and `site.tgz` does not exist. What happens when you run `tar -cfz site.tgz site`?"
  ja: "`site` はディレクトリで、`site.tgz` は存在しません。`tar -cfz site.tgz site` を実行するとどうなりますか。"
  options:
    - en: An archive named `z` is written, with an error
      ja: エラーが出て、`z` という名前のアーカイブができる
      key: true
      noteEn: "`z` becomes the value of `-f`, and `site.tgz` is a missing input."
      noteJa: "`z` が `-f` の値になり、`site.tgz` は存在しない入力ファイルとして扱われます。"
    - en: "`site.tgz` is written with gzip compression"
      ja: gzipで圧縮された `site.tgz` ができる
      noteEn: That needs the order `-czf`.
      noteJa: それには `-czf` の順に書く必要があります。
    - en: "`site.tgz` is written without compression"
      ja: 圧縮されていない `site.tgz` ができる
      noteEn: That is the result of `-cf` without `z`.
      noteJa: "`z` を付けずに `-cf` とした場合の結果です。"
    - en: The archive goes to standard output
      ja: アーカイブが標準出力に書き出される
      noteEn: That is the result of `-f -`.
      noteJa: "`-f -` とした場合の動作です。"
  explanationEn: "`-f` takes the archive name as its value, so in a hyphenated cluster it must come last. Any letters after it are read as the name."
  explanationJa: "`-f` はアーカイブ名を値として取るため、ハイフン付きでまとめて書くときは最後に置く必要があります。後ろに続けた文字はアーカイブ名とみなされます。"
  run:
    setup: mkdir site
    script: tar -cfz site.tgz site
    assert: |
      expect_equal "$(tar -tf z)" site/
      expect_equal "$STATUS" 2

- id: 103.3-tar-extract-one-member
  area: archives and raw copies
  en: Which command extracts only the style sheet from this archive?
  ja: 次のアーカイブから、スタイルシートだけを展開するコマンドはどれですか。
  listing: |
    $ tar -tf web.tar
    site/
    site/index.html
    site/main.css
  options:
    - en: "`tar -xf web.tar site/main.css`"
      key: true
      noteEn: Names the member exactly as it is listed.
      noteJa: 一覧に表示されたとおりのメンバー名を指定しています。
    - en: "`tar -xf web.tar main.css`"
      noteEn: No member has this name without its directory.
      noteJa: ディレクトリ名を省いた名前のメンバーは存在しません。
    - en: "`tar -rf web.tar site/main.css`"
      noteEn: "`-r` appends a file to the archive."
      noteJa: "`-r` はアーカイブにファイルを追加します。"
    - en: "`tar -xf web.tar -C site/main.css`"
      noteEn: "`-C` expects the directory to extract into."
      noteJa: "`-C` には展開先のディレクトリを指定します。"
  explanationEn: Operands after the archive name select the members to extract. They must match the stored paths, so list them with `-t` first.
  explanationJa: アーカイブ名に続く引数で、展開するメンバーを選べます。格納されているパスと一致させる必要があるため、先に `-t` で確認します。
  run:
    setup: mkdir site; touch site/index.html site/main.css; tar --remove-files -cf web.tar site
    script: eval "$KEY"; ls site
    assert: expect_output main.css

- id: 103.3-gzip-replaces-files
  area: archives and raw copies
  en: The directory holds only the files `a` and `b`. What does it hold after `gzip a b`?
  ja: ディレクトリにはファイル `a` と `b` だけがあります。`gzip a b` の実行後に存在するファイルはどれですか。
  options:
    - en: "`a.gz b.gz`"
      key: true
      noteEn: Each file is replaced by its own compressed version.
      noteJa: 各ファイルが、それぞれの圧縮ファイルに置き換えられます。
    - en: "`a a.gz b b.gz`"
      noteEn: The originals stay only with `-k`.
      noteJa: 元のファイルが残るのは `-k` を付けた場合です。
    - en: "`a.gz`"
      noteEn: "`gzip` does not bundle files; that is the job of `tar`."
      noteJa: "`gzip` は複数のファイルをまとめません。それは `tar` の役割です。"
    - en: "`a b.gz`"
      noteEn: The second operand is another input, not an output name.
      noteJa: 2番目の引数は出力先ではなく、もう1つの入力ファイルです。
  explanationEn: "`gzip`, `bzip2` and `xz` compress each file separately and remove the original. `-k` keeps it, and `-c` writes to standard output instead."
  explanationJa: "`gzip`、`bzip2`、`xz` はファイルを1つずつ圧縮し、元のファイルを削除します。`-k` で元のファイルを残し、`-c` で標準出力に書き出せます。"
  run:
    setup: touch a b
    script: gzip a b; echo *

- id: 103.3-decompress-xz
  area: archives and raw copies
  en: Which commands turn the xz-compressed file `disk.img.xz` back into `disk.img`?
  ja: xzで圧縮された `disk.img.xz` を `disk.img` に戻すコマンドはどれですか。
  options:
    - en: "`unxz disk.img.xz`"
      key: true
      noteEn: The decompressing counterpart of `xz`.
      noteJa: "`xz` に対応する展開コマンドです。"
    - en: "`xz -d disk.img.xz`"
      key: true
      noteEn: "`-d` selects decompression."
      noteJa: "`-d` は展開を指定します。"
    - en: "`xz -t disk.img.xz`"
      noteEn: Tests the file's integrity and writes nothing.
      noteJa: ファイルの整合性を検査するだけで、何も書き出しません。
    - en: "`gunzip disk.img.xz`"
      noteEn: Handles the gzip format, not xz.
      noteJa: gzip形式用で、xz形式は扱えません。
  explanationEn: Each compressor decompresses with `-d` and has a second name that does the same. The pairs are `gzip` and `gunzip`, `bzip2` and `bunzip2`, and `xz` and `unxz`.
  explanationJa: どの圧縮コマンドも `-d` で展開でき、同じ働きをする別名のコマンドがあります。`gzip` と `gunzip`、`bzip2` と `bunzip2`、`xz` と `unxz` の組み合わせです。

- id: 103.3-cpio-create
  area: archives and raw copies
  en: Which command stores the tree `site` in a new `cpio` archive?
  ja: ディレクトリツリー `site` を、新しい `cpio` アーカイブに格納するコマンドはどれですか。
  options:
    - en: "`find site | cpio -o > site.cpio`"
      key: true
      noteEn: Copy-out mode reads names and writes an archive.
      noteJa: コピーアウトモードは、ファイル名を読み込んでアーカイブを出力します。
    - en: "`find site | cpio -i > site.cpio`"
      noteEn: Copy-in mode expects an archive on its input and extracts it.
      noteJa: コピーインモードは、入力されたアーカイブを展開します。
    - en: "`find site | cpio -p site.cpio`"
      noteEn: Pass-through mode copies into a directory and makes no archive.
      noteJa: パススルーモードはディレクトリへコピーするもので、アーカイブは作りません。
    - en: "`cpio -o site > site.cpio`"
      noteEn: "`cpio -o` does not take the files as arguments."
      noteJa: "`cpio -o` は、対象のファイルを引数では受け取りません。"
  explanationEn: "`cpio` gets its list of files from standard input, usually from `find`. `-o` copies files out to an archive, and `-i` copies them back in from one."
  explanationJa: "`cpio` は対象ファイルの一覧を標準入力から受け取り、通常は `find` と組み合わせます。`-o` はファイルをアーカイブへ書き出し、`-i` はアーカイブから取り出します。"
  run:
    setup: mkdir site; touch site/index.html
    script: eval "$KEY"; cpio -t < site.cpio
    assert: expect_match '^site/index.html$'

- id: 103.3-dd-output-size
  area: archives and raw copies
  en: How large is the file that this command creates?
  ja: 次のコマンドで作成されるファイルのサイズはどれですか。
  listing: |
    dd if=/dev/zero of=blank.img bs=4K count=256
  options:
    - en: 1 MiB
      key: true
      noteEn: 256 blocks of 4 KiB each.
      noteJa: 4KiBのブロックが256個です。
    - en: 4 KiB
      noteEn: That is the size of one block.
      noteJa: ブロック1個分のサイズです。
    - en: 128 KiB
      noteEn: That is 256 blocks of the default 512 bytes.
      noteJa: デフォルトの512バイトのブロックが256個の場合です。
    - en: 256 KiB
      noteEn: "`count` is a number of blocks, not of kibibytes."
      noteJa: "`count` はブロックの個数で、KiB単位のサイズではありません。"
  explanationEn: "`dd` copies `count` blocks of `bs` bytes from `if` to `of`. Without `count` it runs to the end of the input, and `/dev/zero` has no end."
  explanationJa: "`dd` は、`bs` バイトのブロックを `count` 個、`if` から `of` へコピーします。`count` を省くと入力の終わりまでコピーしますが、`/dev/zero` には終わりがありません。"
  run:
    assert: expect_equal "$(stat -c %s blank.img)" 1048576

- id: 103.3-dd-write-image
  area: archives and raw copies
  en: A USB stick appears as `/dev/sdc`. Which command writes the bootable disk image `live.iso` to it, partition table included?
  ja: USBメモリが `/dev/sdc` として認識されています。起動可能なディスクイメージ `live.iso` を、パーティションテーブルごと書き込むコマンドはどれですか。
  options:
    - en: "`dd if=live.iso of=/dev/sdc`"
      key: true
      noteEn: Reads the image and writes from the first sector of the device.
      noteJa: イメージを読み込み、デバイスの先頭セクターから書き込みます。
    - en: "`dd if=/dev/sdc of=live.iso`"
      noteEn: Overwrites the image with the contents of the stick.
      noteJa: USBメモリの内容でイメージを上書きしてしまいます。
    - en: "`dd if=live.iso of=/dev/sdc1`"
      noteEn: Writes inside one partition and leaves the old table.
      noteJa: パーティションの中に書き込むため、元のテーブルが残ります。
    - en: "`dd -i live.iso -o /dev/sdc`"
      noteEn: "`dd` has no such options; its operands are `name=value` pairs."
      noteJa: "`dd` にこのオプションはなく、引数は `name=value` の形式で指定します。"
  explanationEn: "`if` is the input file and `of` the output file. A disk image belongs on the whole device rather than a partition. `dd` overwrites without asking, so check both names first."
  explanationJa: "`if` は入力ファイル、`of` は出力ファイルです。ディスクイメージは、パーティションではなくデバイス全体に書き込みます。`dd` は確認なしで上書きするため、実行前に両方の名前を確かめてください。"
