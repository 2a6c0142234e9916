- id: 104.6-ln-hard
  area: making links with ln
  command: ln
  en: Create a hard link named `data.bak` to the existing file `data.txt`.
  ja: 既存のファイル `data.txt` のハードリンクを、`data.bak` という名前で作成してください。
  answers:
    - ln «¦-v» data.txt data.bak
  also:
    - ln «¦-v» «¦./»data.txt «¦./»data.bak
    - ln «--verbose¦-T¦-P¦-f» data.txt data.bak
    - ln «'data.txt' 'data.bak'¦"data.txt" "data.bak"»
    - «link¦cp -l¦cp --link¦cp -al¦cp -la» data.txt data.bak
  sudo: true
  explanationEn: "`ln` (link) makes a hard link unless you ask for a symbolic one. As with `cp`, the existing file comes first and the new name second. Both names then share one inode."
  explanationJa: "`ln`（link）は、オプションなしではハードリンクを作成します。`cp` と同じく、既存のファイル、新しい名前の順に指定します。2つの名前は同じ inode を共有します。"
  run:
    setup: echo hello >data.txt
    assert: expect_equal "$(stat -c %i data.bak)" "$(stat -c %i data.txt)"

- id: 104.6-ln-symbolic
  area: making links with ln
  command: ln
  en: Create the symbolic link `/opt/app`, pointing to the absolute path `/opt/app-2.1`.
  ja: 絶対パス `/opt/app-2.1` を指すシンボリックリンク `/opt/app` を作成してください。
  answers:
    - ln «opts:-s,--symbolic¦/opt/app-2.1«¦/»¦/opt/app»
  also:
    - ln «opts:-s¦«-f¦-n¦-v¦-T»» /opt/app-2.1«¦/» /opt/app
    - ln «-sfn¦-snf¦-nsf¦-nfs¦-fsn¦-fns¦-s -f -n¦-sfv¦-svf¦-sfT¦-sTf¦-sfnv¦-snfv» /opt/app-2.1«¦/» /opt/app
  sudo: true
  explanationEn: "`-s` (symbolic) makes a link that stores a path. The target comes first and the link's name second, the reverse of how `ls -l` shows them (`app -> /opt/app-2.1`)."
  explanationJa: "`-s`（symbolic）は、パスを保持するリンクを作成します。引数はリンク先、リンク名の順で、`ls -l` の表示（`app -> /opt/app-2.1`）とは逆です。"
  run:
    setup: mkdir /opt/app-2.1
    assert: expect_match '^/opt/app-2\.1/?$' <(readlink /opt/app)

- id: 104.6-ln-replace
  area: administrative uses of links
  command: ln
  en: The symbolic link `app.conf` points to the file `test.conf`. With one command, make it point to `prod.conf` in the same directory instead.
  ja: シンボリックリンク `app.conf` は、ファイル `test.conf` を指しています。1つのコマンドで、同じディレクトリの `prod.conf` を指すように変更してください。
  answers:
    - ln «opts:-s,--symbolic¦-f,--force¦prod.conf¦app.conf»
  also:
    - ln «opts:-s¦-f¦-n» prod.conf app.conf
    - ln «-sfT¦-sTf¦-Tsf¦-Tfs¦-fsT¦-sfv¦-svf¦-vsf¦-fsv¦-sfr¦-srf¦-rsf¦-sfnv¦-snfv» «¦./»prod.conf app.conf
    - ln «-sf¦-fs¦-s -f¦-sfn¦-snf¦-nsf» «¦./»prod.conf «¦./»app.conf
    - ln «-sf -T¦-sf -v¦--symbolic --force --no-dereference» prod.conf app.conf
  sudo: true
  explanationEn: "`ln` refuses to overwrite an existing name, so add `-f` (force) to `-s` (symbolic). When the old link points to a directory, `-n` (no dereference) is needed as well."
  explanationJa: "`ln` は既存の名前を上書きしないため、`-s`（symbolic）に `-f`（force）を加えます。既存のリンクがディレクトリを指している場合は、さらに `-n`（no dereference）が必要です。"
  run:
    setup: |
      echo test >test.conf
      echo prod >prod.conf
      ln -s test.conf app.conf
    assert: |
      expect_match '^(\./)?prod\.conf$' <(readlink app.conf)
      expect_equal "$(cat test.conf)" test

- id: 104.6-ln-into-directory
  area: administrative uses of links
  command: ln
  en: Make the program `/opt/go/bin/go` available under the same name in `/usr/local/bin`, through a symbolic link to its absolute path.
  ja: プログラム `/opt/go/bin/go` の絶対パスを指すシンボリックリンクを、`/usr/local/bin` に同じ名前で作成してください。
  answers:
    - ln «-s¦--symbolic¦-sf¦-sv» /opt/go/bin/go /usr/local/bin«/¦¦/go¦/.»
  also:
    - ln «-fs¦-vs¦-s -f¦-s -v¦-sfn¦-snf¦-sfv¦-svf» /opt/go/bin/go /usr/local/bin«/¦¦/go»
    - ln «-sT¦-sfT¦-sn» /opt/go/bin/go /usr/local/bin/go
    - ln /opt/go/bin/go /usr/local/bin«/¦¦/go» -s
    - ln «-s -t ¦-st ¦«-s¦--symbolic» --target-directory«=¦ »»/usr/local/bin«¦/» /opt/go/bin/go
    - ln -s /opt/go/bin/go -t /usr/local/bin«¦/»
    - cp -s /opt/go/bin/go /usr/local/bin«/¦¦/go»
  sudo: true
  explanationEn: When the last operand is a directory, `ln -s` creates the link inside it under the target's own name. This puts a program on the search path without copying it or changing `PATH`.
  explanationJa: 最後の引数がディレクトリの場合、`ln -s` はその中にリンク先と同じ名前でリンクを作成します。コピーや `PATH` の変更をせずに、プログラムをコマンド検索パス上に置けます。
  run:
    setup: install -D /dev/null /opt/go/bin/go
    assert: expect_equal "$(readlink /usr/local/bin/go)" /opt/go/bin/go

- id: 104.6-ls-inode
  area: recognising link types
  command: ls
  en: With `ls`, show the inode number of `data.txt`.
  ja: "`ls` で、`data.txt` の inode 番号を表示してください。"
  answers:
    - ls «opts:-i,--inode¦«¦./»data.txt»
  also:
    - ls «opts:-l¦-i,--inode¦«¦./»data.txt»
    - ls «opts:-i¦«-a¦-d¦-1¦-h»» data.txt
    - ls «-lai¦-lia¦-ali¦-ail¦-ila¦-ial¦-lih¦-lhi¦-ilh¦-hil¦-lid¦-ldi¦-ild¦-lahi¦-liah¦-laih¦-alhi¦-ilah¦-lisa» data.txt
    - ls «-i¦-li» «quote:data.txt»
  explanationEn: "`-i` (inode) prints the inode number before each name. Names on one filesystem that have the same number are hard links to one file. Add `-l` to see the link count too."
  explanationJa: "`-i`（inode）は、名前の前に inode 番号を表示します。同じファイルシステム上で番号が一致する名前は、同じファイルのハードリンクです。`-l` を加えるとリンク数も確認できます。"
  run:
    setup: touch data.txt
    assert: expect_match "^ *$(stat -c %i data.txt) .*data\.txt$"

- id: 104.6-ls-link-target
  area: recognising link types
  command: ls
  en: "`/opt/app` is a symbolic link to a directory. With `ls`, show the link itself and where it points, and nothing else."
  ja: "`/opt/app` はディレクトリへのシンボリックリンクです。`ls` で、このリンク自体とそのリンク先だけを表示してください。"
  answers:
    - ls «opts:-l¦/opt/app»
  also:
    - ls «opts:-l¦-d,--directory¦/opt/app»
    - ls «-la¦-al¦-lh¦-hl¦-lah¦-alh¦-lha¦-li¦-il¦-lad¦-lda¦-ald¦-dla¦-ldh¦-lhd¦-dlh¦-lid¦-ldi¦-lahd¦-ladh¦-l -a¦-l -h» /opt/app
  explanationEn: "`-l` (long) shows a symbolic link with the type `l` and an arrow to its target. Leave off the trailing slash: with `/opt/app/`, `ls` follows the link and lists the directory."
  explanationJa: "`-l`（long）では、シンボリックリンクは種類 `l` とリンク先への矢印付きで表示されます。`/opt/app/` のように末尾にスラッシュを付けると、`ls` はリンクをたどってディレクトリの中身を表示してしまいます。"
  run:
    setup: &directory-link |
      install -D /dev/null /opt/app-2.1/README
      ln -s /opt/app-2.1 /opt/app
    assert: |
      expect_match ' /opt/app -> /opt/app-2\.1$'
      expect_no_match README

- id: 104.6-remove-symlink
  area: administrative uses of links
  command: rm
  en: Delete the symbolic link `/opt/app`, leaving the directory that it points to and its contents untouched.
  ja: リンク先のディレクトリとその中身は残したまま、シンボリックリンク `/opt/app` を削除してください。
  answers:
    - rm «¦-f¦-v¦--» /opt/app
    - unlink /opt/app
  also:
    - rm «-fv¦-vf¦--force¦--verbose¦-r¦-rf¦-fr» /opt/app
    - rm /opt/app «-f¦-v»
  sudo: true
  explanationEn: A symbolic link is a file even when it points to a directory, so plain `rm` or `unlink` removes it. Do not add a trailing slash, which refers to the directory; `rm -r /opt/app/` would delete its contents.
  explanationJa: シンボリックリンクは、ディレクトリを指していても1つのファイルなので、オプションなしの `rm` や `unlink` で削除できます。末尾にスラッシュを付けるとリンク先のディレクトリを意味し、`rm -r /opt/app/` ではその中身が削除されてしまいます。
  run:
    setup: *directory-link
    assert: |
      expect_failure test -L /opt/app
      test -f /opt/app-2.1/README

- id: 104.6-find-symlinks
  area: recognising link types
  command: find
  en: With a single command and no pipe, print the path of every symbolic link under `/srv`, at any depth.
  ja: パイプを使わない1つのコマンドで、`/srv` 配下のすべての階層にあるシンボリックリンクのパスを表示してください。
  answers:
    - find /srv«¦/» -type l«¦ -print¦ -ls»
  also:
    - find /srv«¦/» -type l«¦ -print¦ -ls» 2>/dev/null
    - find -P /srv«¦/» -type l«¦ -print»
    - find /srv«¦/» -type l -printf «quote:%p\n»
  sudo: true
  explanationEn: "`-type l` (link) matches symbolic links, which `find` does not follow by default. Hard links have no type of their own; find them with `-samefile` or `-inum`."
  explanationJa: "`-type l`（link）はシンボリックリンクに一致します。`find` はデフォルトではリンクをたどりません。ハードリンクには専用の種類がないため、`-samefile` や `-inum` で検索します。"
  run:
    setup: |
      install -D /dev/null /srv/www/site/index.html
      ln -s index.html /srv/www/site/home.html
    assert: |
      expect_match /srv/www/site/home.html
      expect_equal "$(wc -l <"$OUT")" 1

- id: 104.6-symlink-type-character
  area: recognising link types
  en: In the output of `ls -l`, which character begins the line of a symbolic link?
  ja: "`ls -l` の出力で、シンボリックリンクの行の先頭に表示される1文字は何ですか。"
  answers:
    - l
  explanationEn: "The first character is the file type: `l` for a symbolic link, `d` for a directory and `-` for a regular file. A hard link is just another name for a regular file, so it shows `-`."
  explanationJa: 先頭の1文字はファイルの種類で、`l` はシンボリックリンク、`d` はディレクトリ、`-` は通常のファイルです。ハードリンクは通常のファイルの別名にすぎないため、`-` と表示されます。

- id: 104.6-inode-term
  area: copies compared with links
  en: Which on-disk structure holds a file's owner, permissions and data locations, and is shared by its hard links but not by a copy? Answer with one English word.
  ja: ファイルの所有者、パーミッション、データの位置を保持し、ハードリンクとは共有されるがコピーとは共有されないディスク上の管理情報を何と呼びますか。英単語1語で答えてください。
  answers:
    - «inode¦Inode¦INODE¦i-node¦I-node¦inodes»
  explanationEn: An inode (index node) holds everything about a file except its name. Directories map names to inode numbers, so `ln` adds a name for an existing inode, while `cp` creates a new inode with its own data.
  explanationJa: inode（index node）は、名前以外のファイルの情報をすべて保持します。ディレクトリは名前と inode 番号の対応表であり、`ln` は既存の inode に名前を追加し、`cp` は独自のデータを持つ新しい inode を作成します。
