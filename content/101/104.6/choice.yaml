- id: 104.6-identify-hard-link
  area: recognising link types
  en: Which name is a hard link to the same file as `a.txt`?
  ja: "`a.txt` と同じファイルを指すハードリンクはどれですか。"
  listing: |
    $ ls -li
    total 16
    5274 -rw-r--r-- 2 alice alice 6 Jan  5 09:30 a.txt
    5275 -rw-r--r-- 2 alice alice 6 Jan  5 09:30 b.txt
    5274 -rw-r--r-- 2 alice alice 6 Jan  5 09:30 c.txt
    5276 lrwxrwxrwx 1 alice alice 5 Jan  5 09:30 d.txt -> a.txt
    5277 -rw-r--r-- 1 alice alice 6 Jan  5 09:30 e.txt
  options:
    - en: "`c.txt`"
      key: true
      noteEn: It has the same inode number, 5274.
      noteJa: inode 番号が同じ5274です。
    - en: "`b.txt`"
      noteEn: It also has two links, but to another inode; its second name is elsewhere.
      noteJa: リンク数は2ですが inode が異なり、もう1つの名前は別の場所にあります。
    - en: "`d.txt`"
      noteEn: A symbolic link, with an inode of its own.
      noteJa: 独自の inode を持つシンボリックリンクです。
    - en: "`e.txt`"
      noteEn: A separate file of the same size, with only one name.
      noteJa: サイズが同じだけの別のファイルで、名前は1つだけです。
  explanationEn: Hard links are names for one inode, so on one filesystem they show the same number in the first column of `ls -li`. The link count after the permissions tells how many names exist, but not which ones they are.
  explanationJa: ハードリンクは同じ inode に付けられた名前なので、同じファイルシステム上では `ls -li` の先頭列の番号が一致します。パーミッションの次のリンク数で名前の個数は分かりますが、どの名前かまでは分かりません。

- id: 104.6-remove-original
  area: copies compared with links
  en: After these commands, which names still give the text `hello` when you read them with `cat`?
  ja: 次のコマンドを実行した後、`cat` で `hello` という内容を読み出せるものはどれですか。
  listing: |
    echo hello > original
    ln original one
    ln -s original two
    cp original three
    ln -s two four
    rm original
  options:
    - en: "`one`"
      key: true
      noteEn: A hard link keeps the inode and its data alive.
      noteJa: ハードリンクが残っているため、inode とデータは保持されます。
    - en: "`three`"
      key: true
      noteEn: A copy is an independent file.
      noteJa: コピーは独立したファイルです。
    - en: "`two`"
      noteEn: A symbolic link to a name that no longer exists.
      noteJa: すでに存在しない名前を指すシンボリックリンクです。
    - en: "`four`"
      noteEn: It leads to `two`, and from there to the missing name.
      noteJa: "`two` を経由して、存在しない名前に行き着きます。"
  explanationEn: "`rm` removes one name, and the data is freed only when no hard link is left. A symbolic link stores just a path and does not count as a link to the inode, so it is left dangling."
  explanationJa: "`rm` が削除するのは名前1つで、データはハードリンクがすべてなくなって初めて解放されます。シンボリックリンクはパスを保持しているだけでリンク数に含まれないため、リンク切れになります。"
  run:
    script: source "$LISTING"; grep -sl hello one two three four
    assert: expect_output $'one\nthree'

- id: 104.6-symlink-abilities
  area: making links with ln
  en: Which things can a symbolic link do that a hard link made with `ln` cannot?
  ja: シンボリックリンクでは可能で、`ln` で作成するハードリンクでは不可能なことはどれですか。
  options:
    - en: Refer to a file on another filesystem
      ja: 別のファイルシステム上のファイルを指す
      key: true
      noteEn: A path can lead anywhere, while an inode number is valid in one filesystem only.
      noteJa: パスはどこでも指せますが、inode 番号は同じファイルシステム内でしか通用しません。
    - en: Refer to a directory
      ja: ディレクトリを指す
      key: true
      noteEn: Linux refuses hard links to directories, even for root.
      noteJa: Linux では、root でもディレクトリのハードリンクは作成できません。
    - en: Stay valid when the original is renamed
      ja: 元のファイルの名前が変わっても有効であり続ける
      noteEn: That is a strength of hard links; a symbolic link breaks.
      noteJa: これはハードリンクの特長で、シンボリックリンクはリンク切れになります。
    - en: Live in a different directory from the original
      ja: 元のファイルとは別のディレクトリに置く
      noteEn: Both kinds can, as long as a hard link stays on the same filesystem.
      noteJa: 同じファイルシステム内であれば、ハードリンクでも可能です。
  explanationEn: A hard link is a directory entry for an existing inode, so it is limited to non-directories on the same filesystem. A symbolic link holds a path, which may name a directory, another filesystem or something that does not exist yet.
  explanationJa: ハードリンクは既存の inode を指すディレクトリエントリなので、同じファイルシステム上のディレクトリ以外のファイルに限られます。シンボリックリンクはパスを保持するため、ディレクトリ、別のファイルシステム、まだ存在しないものも指せます。

- id: 104.6-cross-device-error
  area: making links with ln
  en: Which option of `ln` lets you create a link in spite of this error?
  ja: このエラーが出る状況でもリンクを作成できる `ln` のオプションはどれですか。
  listing: |
    # ln /data/big.iso /root/big.iso
    ln: failed to create hard link '/root/big.iso' => '/data/big.iso': Invalid cross-device link
  options:
    - en: "`-s`"
      key: true
      noteEn: Makes a symbolic link, which can cross filesystems.
      noteJa: ファイルシステムをまたげるシンボリックリンクを作成します。
    - en: "`-f`"
      noteEn: Replaces an existing destination, but lifts no limit of hard links.
      noteJa: 既存のファイルを置き換えますが、ハードリンクの制限は回避できません。
    - en: "`-d`"
      noteEn: Attempts a hard link to a directory, which Linux refuses.
      noteJa: ディレクトリのハードリンクを試みますが、Linux では拒否されます。
    - en: "`-b`"
      noteEn: Makes a backup of an existing destination.
      noteJa: 作成先に既存のファイルがあればバックアップします。
  explanationEn: "\"Invalid cross-device link\" means that the two paths are on different filesystems. Each filesystem numbers its own inodes, so no option or privilege makes a hard link possible there. Use a symbolic link or a copy."
  explanationJa: Invalid cross-device link は、2つのパスが別々のファイルシステムにあることを示します。inode 番号はファイルシステムごとに管理されるため、どのオプションや権限でもハードリンクは作成できません。シンボリックリンクかコピーを使います。

- id: 104.6-link-count
  area: recognising link types
  en: "`stat -c %h` prints the number of hard links. What does the last command print?"
  ja: "`stat -c %h` はハードリンクの数を表示します。最後のコマンドは何を出力しますか。"
  listing: |
    touch a
    ln a b
    ln b c
    ln -s a d
    cp a e
    stat -c %h a
  options:
    - en: "`3`"
      key: true
      noteEn: "`a`, `b` and `c` all name the same inode."
      noteJa: "`a`、`b`、`c` が同じ inode を指しています。"
    - en: "`2`"
      noteEn: Misses a name; a hard link to `b` is equally a link to `a`.
      noteJa: 1つ数え落としています。`b` へのハードリンクは `a` へのリンクでもあります。
    - en: "`4`"
      noteEn: Counts the symbolic link, which has its own inode.
      noteJa: 独自の inode を持つシンボリックリンクまで数えています。
    - en: "`5`"
      noteEn: Counts both the symbolic link and the copy.
      noteJa: シンボリックリンクとコピーの両方を数えています。
  explanationEn: The link count is the number of names that an inode has, starting at 1 for a new file. All hard links are equal, and none is the original. Symbolic links and copies leave the count unchanged.
  explanationJa: リンク数は inode に付いている名前の数で、新しいファイルでは1です。ハードリンクはすべて対等で、元のファイルという区別はありません。シンボリックリンクやコピーを作っても、リンク数は変わりません。
  run: {}

- id: 104.6-relative-target
  area: making links with ln
  en: Which file does the final `cat` try to open through the link?
  ja: 最後の `cat` が、リンクをたどって開こうとするファイルはどれですか。
  listing: |
    cd /srv
    ln -s app.conf /etc/current.conf
    cd /tmp
    cat /etc/current.conf
  options:
    - en: "`/etc/app.conf`"
      key: true
      noteEn: The target is looked up from the directory that holds the link.
      noteJa: リンク先は、リンクが置かれているディレクトリを基準に解決されます。
    - en: "`/srv/app.conf`"
      noteEn: The working directory at creation is not recorded in the link.
      noteJa: 作成時のカレントディレクトリは、リンクには記録されません。
    - en: "`/tmp/app.conf`"
      noteEn: The reader's working directory plays no part in following a link.
      noteJa: 参照する側のカレントディレクトリは、リンクの解決に関係しません。
    - en: "`/srv/current.conf`"
      noteEn: "`current.conf` is the name of the link, not of its target."
      noteJa: "`current.conf` はリンク自体の名前で、リンク先ではありません。"
  explanationEn: "`ln -s` stores the target exactly as you typed it and does not check that it exists. A relative target is resolved from the link's own directory. Use an absolute path, or let `ln -sr` work out the relative one."
  explanationJa: "`ln -s` は入力されたリンク先をそのまま保存し、存在するかどうかも確認しません。相対パスは、リンク自身があるディレクトリを基準に解決されます。絶対パスを指定するか、`ln -sr` で相対パスを計算させます。"
  run:
    script: source "$LISTING"; readlink -m /etc/current.conf

- id: 104.6-symlink-size
  area: recognising link types
  en: What is the `24` in this listing?
  ja: この出力の `24` は何を表していますか。
  listing: |
    $ ls -l /usr/bin/editor
    lrwxrwxrwx 1 root root 24 Jan 16  2023 /usr/bin/editor -> /etc/alternatives/editor
  options:
    - en: The target path's length in bytes
      ja: リンク先のパスの長さ（バイト数）
      key: true
      noteEn: "`/etc/alternatives/editor` is 24 bytes long."
      noteJa: "`/etc/alternatives/editor` は24バイトです。"
    - en: The size of the target file in KiB
      ja: リンク先のファイルのサイズ（KiB）
      noteEn: "`ls -l` describes the link itself; `ls -lL` would describe the target."
      noteJa: "`ls -l` はリンク自体の情報を表示します。リンク先の情報は `ls -lL` で表示します。"
    - en: The inode number of the target
      ja: リンク先の inode 番号
      noteEn: A symbolic link does not store an inode number.
      noteJa: シンボリックリンクは inode 番号を保持しません。
    - en: The number of links to the target
      ja: リンク先を指しているリンクの数
      noteEn: The link count is the `1` after the permissions, and it is the link's own.
      noteJa: リンク数はパーミッションの次の `1` で、これもリンク自体の値です。
  explanationEn: A symbolic link is a small file whose content is a path, so its size is the length of that path. `ls -l` marks it with the type `l` and an arrow to the target.
  explanationJa: シンボリックリンクはパスを内容とする小さなファイルなので、サイズはそのパスの長さになります。`ls -l` では、先頭の `l` とリンク先への矢印で見分けられます。

- id: 104.6-write-through-links
  area: copies compared with links
  en: What does the final `echo` print?
  ja: 最後の `echo` は何を出力しますか。
  listing: |
    echo old > file
    cp file copy
    ln file hard
    ln -s file soft
    echo new > file
    echo $(cat copy hard soft)
  options:
    - en: "`old new new`"
      key: true
      noteEn: Both links reach the rewritten file, and only the copy is separate.
      noteJa: どちらのリンクも書き換えられたファイルを指し、コピーだけが独立しています。
    - en: "`old old new`"
      noteEn: That would result from deleting `file` before creating it again.
      noteJa: "`file` をいったん削除してから作り直した場合の結果です。"
    - en: "`new new new`"
      noteEn: A copy has its own inode and does not follow later changes.
      noteJa: コピーは別の inode を持つため、その後の変更は反映されません。
    - en: "`old new old`"
      noteEn: A symbolic link holds no data of its own that could stay old.
      noteJa: シンボリックリンクは、古い内容を自分で保持することはありません。
  explanationEn: "`>` empties and rewrites the existing inode. A hard link is that same inode, and a symbolic link leads to it by name, so both show the new text. A copy keeps the contents from the moment it was made."
  explanationJa: "`>` は既存の inode の内容を空にして書き直します。ハードリンクは同じ inode そのもので、シンボリックリンクは名前を通じてそこへ到達するため、どちらも新しい内容になります。コピーは作成した時点の内容のままです。"
  run: {}

- id: 104.6-rotate-and-recreate
  area: administrative uses of links
  en: "`hard.log` is a hard link and `soft.log` a symbolic link to `app.log`. Log rotation renames `app.log` to `app.log.1` and creates a new `app.log`. Which link now leads to the new file?"
  ja: "`hard.log` は `app.log` のハードリンク、`soft.log` は `app.log` へのシンボリックリンクです。ログのローテーションで `app.log` が `app.log.1` に改名され、新しい `app.log` が作成されました。新しいファイルを指すリンクはどれですか。"
  options:
    - en: Only `soft.log`
      ja: "`soft.log` だけ"
      key: true
      noteEn: It looks up the name `app.log` on every access.
      noteJa: アクセスのたびに `app.log` という名前をたどります。
    - en: Only `hard.log`
      ja: "`hard.log` だけ"
      noteEn: It stays with the old inode, which is now `app.log.1`.
      noteJa: 現在は `app.log.1` となった古い inode を指したままです。
    - en: Both of the links
      ja: どちらのリンクも新しいファイルを指す
      noteEn: A hard link never moves to another inode.
      noteJa: ハードリンクが別の inode に切り替わることはありません。
    - en: Neither of the links
      ja: どちらのリンクも新しいファイルを指さない
      noteEn: A dangling symbolic link works again as soon as its target name exists.
      noteJa: リンク切れのシンボリックリンクも、同じ名前のファイルができれば再び有効になります。
  explanationEn: A hard link is tied to the inode, and a symbolic link to the name. When a file is replaced instead of rewritten, as in log rotation or a package upgrade, only symbolic links follow the replacement.
  explanationJa: ハードリンクは inode に、シンボリックリンクは名前に結び付いています。ログのローテーションやパッケージの更新のように、ファイルが上書きではなく置き換えられる場合、新しいファイルに追従するのはシンボリックリンクだけです。

- id: 104.6-cp-keeps-symlink
  area: copies compared with links
  en: "`latest` is a symbolic link to a regular file. With GNU `cp`, which commands make `/backup/latest` a symbolic link too, instead of copying the file's data?"
  ja: "`latest` は通常のファイルへのシンボリックリンクです。GNU の `cp` で、ファイルのデータを複製せずに、`/backup/latest` もシンボリックリンクとして作成するコマンドはどれですか。"
  options:
    - en: "`cp -d latest /backup/`"
      key: true
      noteEn: "`-d` copies links as links."
      noteJa: "`-d` はリンクをリンクのままコピーします。"
    - en: "`cp -a latest /backup/`"
      key: true
      noteEn: Archive mode includes `-d`.
      noteJa: アーカイブモードには `-d` が含まれます。
    - en: "`cp -p latest /backup/`"
      noteEn: Keeps the mode, owner and times, but still follows the link.
      noteJa: パーミッション、所有者、時刻は保持しますが、リンクはたどります。
    - en: "`cp -L latest /backup/`"
      noteEn: Always follows links and copies the data.
      noteJa: 常にリンクをたどり、データをコピーします。
  explanationEn: A plain `cp` follows a symbolic link and produces a regular file with the target's contents. `-d`, `-P` (no dereference) and `-a` (archive) copy the link itself. A relative link may dangle in its new directory.
  explanationJa: オプションなしの `cp` はシンボリックリンクをたどり、リンク先の内容を持つ通常のファイルを作成します。`-d`、`-P`（no dereference）、`-a`（archive）はリンク自体をコピーします。相対パスのリンクは、コピー先でリンク切れになることがあります。

- id: 104.6-chmod-through-symlink
  area: recognising link types
  en: On Linux, which modes does this print for `link` and `file`?
  ja: Linux で次のコマンドを実行すると、`link` と `file` のパーミッションとして何が出力されますか。
  listing: |
    touch file
    chmod 644 file
    ln -s file link
    chmod 600 link
    echo $(stat -c %a link file)
  options:
    - en: "`777 600`"
      key: true
      noteEn: "`chmod` follows the link and changes the target."
      noteJa: "`chmod` はリンクをたどり、リンク先を変更します。"
    - en: "`600 644`"
      noteEn: The mode of a symbolic link itself cannot be changed.
      noteJa: シンボリックリンク自体のパーミッションは変更できません。
    - en: "`600 600`"
      noteEn: The result for a hard link, where both names share one mode.
      noteJa: 2つの名前がパーミッションを共有する、ハードリンクの場合の結果です。
    - en: "`777 644`"
      noteEn: "`chmod` skips links only when it meets them during `-R`."
      noteJa: "`chmod` がリンクを無視するのは、`-R` で再帰中に見つけた場合だけです。"
  explanationEn: A symbolic link always shows `lrwxrwxrwx`, and those bits are never used. The target's permissions decide access, and `chmod` on a link changes the target.
  explanationJa: シンボリックリンクは常に `lrwxrwxrwx` と表示されますが、この権限は使われません。アクセスの可否はリンク先のパーミッションで決まり、リンクに対する `chmod` はリンク先を変更します。
  run: {}

- id: 104.6-repoint-directory-link
  area: administrative uses of links
  en: "`v1` and `v2` are directories, and `current` is a symbolic link to `v1`. With GNU `ln`, which command makes `current` point to `v2`?"
  ja: "`v1` と `v2` はディレクトリで、`current` は `v1` へのシンボリックリンクです。GNU の `ln` で、`current` が `v2` を指すようにするコマンドはどれですか。"
  options:
    - en: "`ln -sfn v2 current`"
      key: true
      noteEn: "`-n` treats the link as a plain name, so `-f` replaces it."
      noteJa: "`-n` でリンクを通常の名前として扱うため、`-f` で置き換えられます。"
    - en: "`ln -sf v2 current`"
      noteEn: Follows `current` into the directory and creates the link `v1/v2`.
      noteJa: "`current` をディレクトリとしてたどり、`v1/v2` というリンクを作成します。"
    - en: "`ln -sfn current v2`"
      noteEn: The operands are reversed, so it creates the link `v2/current`.
      noteJa: 引数の順序が逆で、`v2/current` というリンクを作成します。
    - en: "`ln -fn v2 current`"
      noteEn: Without `-s` it attempts a hard link to a directory, and fails.
      noteJa: "`-s` がないため、ディレクトリのハードリンクを作ろうとして失敗します。"
  explanationEn: When the last operand is a directory, or a link to one, `ln` creates the new link inside it. `-n` (no dereference) prevents that for a link. A `current` link switched in this way is a common method for releases and rollbacks.
  explanationJa: 最後の引数がディレクトリやそれを指すリンクの場合、`ln` はその中に新しいリンクを作成します。リンクの場合は `-n`（no dereference）でこれを防げます。`current` のようなリンクの付け替えは、リリースの切り替えや切り戻しによく使われます。
  run:
    setup: |
      mkdir v1 v2
      ln -s v1 current
    script: eval "$KEY"; readlink current
    assert: expect_output v2

- id: 104.6-hard-link-backup-space
  area: administrative uses of links
  en: A backup tool keeps seven daily directories on one filesystem and hard-links unchanged files between them. How much space does an unchanged 2 GiB file use in total after the oldest directory is deleted?
  ja: あるバックアップツールは、1つのファイルシステムに7日分のディレクトリを保持し、変更のないファイルはハードリンクで共有します。最も古いディレクトリを削除した後、変更のない 2 GiB のファイルが使用する容量は合計でいくらですか。
  options:
    - en: 2 GiB
      key: true
      noteEn: Six names remain, and they share one set of data blocks.
      noteJa: 残った6つの名前が、1組のデータブロックを共有しています。
    - en: 12 GiB
      noteEn: Six separate copies would use that much.
      noteJa: 6つの独立したコピーがある場合の容量です。
    - en: 14 GiB
      noteEn: Seven separate copies would use that much.
      noteJa: 7つの独立したコピーがある場合の容量です。
    - en: None, as the data is gone
      ja: データが失われるため 0 GiB
      noteEn: That would happen if the newer directories held symbolic links.
      noteJa: 新しいディレクトリの側がシンボリックリンクだった場合の結果です。
  explanationEn: A hard link costs only a directory entry, so each daily directory looks complete while the data is stored once. The first name has no special status, and deleting it just lowers the link count.
  explanationJa: ハードリンクに必要なのはディレクトリエントリだけなので、データは1つのまま、各日のディレクトリを完全なバックアップとして見せられます。最初の名前も特別ではなく、削除してもリンク数が1つ減るだけです。

- id: 104.6-directory-link-count
  area: recognising link types
  en: This directory is on an ext4 filesystem. What does its link count tell you?
  ja: このディレクトリは ext4 ファイルシステム上にあります。リンク数から分かることはどれですか。
  listing: |
    $ ls -ld project
    drwxr-xr-x 5 alice alice 4096 Jan  5 09:30 project
  options:
    - en: It contains three subdirectories
      ja: サブディレクトリが3つある
      key: true
      noteEn: Its own name and `.` make two, and each subdirectory's `..` adds one.
      noteJa: 自身の名前と `.` で2になり、各サブディレクトリの `..` が1ずつ加わります。
    - en: It contains five subdirectories
      ja: サブディレクトリが5つある
      noteEn: That would give a link count of 7.
      noteJa: その場合、リンク数は7になります。
    - en: It contains three regular files
      ja: 通常のファイルが3つある
      noteEn: Regular files do not change a directory's link count.
      noteJa: 通常のファイルは、ディレクトリのリンク数に影響しません。
    - en: Four symbolic links point to it
      ja: 4つのシンボリックリンクから参照されている
      noteEn: Symbolic links are never counted.
      noteJa: シンボリックリンクはリンク数に含まれません。
  explanationEn: You cannot hard-link a directory, but the filesystem does so itself with `.` and `..`. An empty directory therefore has a link count of 2, and each directory directly inside it adds 1.
  explanationJa: ユーザーはディレクトリのハードリンクを作成できませんが、`.` と `..` はファイルシステム自身が作るハードリンクです。そのため、空のディレクトリのリンク数は2で、直下のディレクトリ1つにつき1増えます。

- id: 104.6-library-symlink
  area: administrative uses of links
  en: Programs load the library `libdemo.so.1`. Why is that name kept as a symbolic link?
  ja: プログラムは `libdemo.so.1` という名前でライブラリを読み込みます。この名前をシンボリックリンクにしておく理由はどれですか。
  listing: |
    $ ls -l libdemo.so.1*
    lrwxrwxrwx 1 root root    16 Jan  5 09:30 libdemo.so.1 -> libdemo.so.1.4.2
    -rw-r--r-- 1 root root 68120 Jan  5 09:30 libdemo.so.1.4.2
  options:
    - en: The name stays the same when the version changes
      ja: ライブラリを更新しても同じ名前で参照できるため
      key: true
      noteEn: Only the link has to be pointed at the new version.
      noteJa: リンクを新しいバージョンに付け替えるだけで済みます。
    - en: The link is a spare copy if the file is deleted
      ja: ファイルを削除してもリンクが予備になるため
      noteEn: A symbolic link holds no data and would be left dangling.
      noteJa: シンボリックリンクはデータを持たず、リンク切れになります。
    - en: The link's mode lets every user update the library
      ja: リンクの権限により誰でもライブラリを更新できるため
      noteEn: The target's `rw-r--r--` applies, not the link's bits.
      noteJa: 適用されるのはリンクの権限ではなく、リンク先の `rw-r--r--` です。
    - en: The file cannot be removed while the link exists
      ja: リンクがある間はファイルを削除できなくなるため
      noteEn: A target has no record of the symbolic links that point to it.
      noteJa: リンク先のファイルは、自分を指すシンボリックリンクを把握していません。
  explanationEn: A symbolic link gives a stable name to something whose real name changes. Shared libraries, `/etc/alternatives` and enabled systemd units all use links in this way.
  explanationJa: シンボリックリンクを使うと、実体の名前が変わるものに固定の名前を付けられます。共有ライブラリ、`/etc/alternatives`、systemd のユニットの有効化などで、リンクが活用されています。
