- id: 103.3-rename-file
  area: single copy, move, delete
  command: mv
  en: Rename `draft.txt` to `final.txt`.
  ja: "`draft.txt` の名前を `final.txt` に変更してください。"
  answers:
    - mv «¦-i ¦-v ¦-n ¦-f »draft.txt final.txt
  also:
    - mv «¦-i ¦-v »«¦./»draft.txt «¦./»final.txt
    - mv «-iv¦-vi¦-nv¦-vn¦-T¦--¦--verbose¦--interactive¦--no-clobber» draft.txt final.txt
    - mv «¦-i ¦-v »{draft,final}.txt
  explanationEn: Renaming is a move within one directory, so it is done with `mv` (move). The old name comes first and the new name second.
  explanationJa: 名前の変更は同じディレクトリ内での移動なので、`mv`（move）を使います。現在の名前、新しい名前の順に指定します。
  run:
    setup: echo text > draft.txt
    assert: expect_equal "$(ls)" final.txt

- id: 103.3-create-parent-directories
  area: single copy, move, delete
  command: mkdir
  en: In one command, create the directory `app/log/old` together with its missing parents.
  ja: 1つのコマンドで、ディレクトリ `app/log/old` を、存在しない親ディレクトリごと作成してください。
  answers:
    - mkdir «opts:-p,--parents¦app/log/old«¦/»»
  also:
    - mkdir «opts:-p,--parents¦./app/log/old«¦/»»
    - mkdir «opts:-p,--parents¦-v,--verbose» «¦./»app/log/old«¦/»
    - mkdir -p «quote:app/log/old»
    - install -d «¦./»app/log/old«¦/»
  explanationEn: "`-p` (parents) makes `mkdir` create every missing directory in the path. It also keeps quiet when the directory already exists."
  explanationJa: "`-p`（parents）を付けると、`mkdir` はパスの途中の存在しないディレクトリもすべて作成します。すでに存在していてもエラーになりません。"
  run:
    assert: test -d app/log/old

- id: 103.3-list-directory-itself
  area: single copy, move, delete
  command: ls
  en: Show the long-format listing line of the directory `/etc` itself, not of its contents.
  ja: ディレクトリ `/etc` の中身ではなく、ディレクトリ自体の情報を詳細形式の一覧で表示してください。
  answers:
    - ls «opts:-l¦-d,--directory¦/etc«¦/»»
  also:
    - ls «opts:-l¦-d¦-a,-h» /etc«¦/»
    - ls «any:--format=long¦«-d¦--directory»» /etc«¦/»
  explanationEn: "`-l` (long) shows permissions, owner, size and time. `-d` (directory) lists a directory like any other entry instead of opening it."
  explanationJa: "`-l`（long）はパーミッション、所有者、サイズ、日時を表示します。`-d`（directory）は、ディレクトリの中身ではなくそれ自体を表示します。"
  run:
    assert: expect_match '^drwx.* /etc/?$'

- id: 103.3-copy-timestamps
  area: single copy, move, delete
  command: touch
  en: Give the existing file `new.txt` the same access and modification times as `old.txt`, without changing its contents.
  ja: 既存のファイル `new.txt` の内容は変えずに、アクセス日時と更新日時を `old.txt` と同じにしてください。
  answers:
    - touch «opts:-r,--reference=old.txt¦new.txt»
  also:
    - touch «opts:-a¦-m¦-r=old.txt» new.txt
    - touch «opts:-c¦-r=old.txt» new.txt
    - touch «-am¦-c¦--no-create» --reference=old.txt new.txt
    - touch «-r ¦--reference=»./old.txt ./new.txt
  explanationEn: "`touch -r` (reference) takes the times from another file instead of the clock. `-t` and `-d` take an explicit time."
  explanationJa: "`touch -r`（reference）は、現在時刻の代わりに別のファイルの日時を使います。日時を直接指定するには `-t` や `-d` を使います。"
  run:
    setup: touch -d @1000000000 old.txt; echo text > new.txt
    assert: expect_equal "$(stat -c '%X %Y %s' new.txt)" '1000000000 1000000000 5'

- id: 103.3-copy-tree-archive-mode
  area: recursive copying
  command: cp
  en: With `cp` and a single option, copy the directory `site` to the new name `site.bak`, keeping all attributes and symbolic links.
  ja: "`cp` にオプションを1つだけ付けて、すべての属性とシンボリックリンクを保持したまま、ディレクトリ `site` を新しい名前 `site.bak` でコピーしてください。"
  answers:
    - cp «-a¦--archive» site«¦/» site.bak«¦/»
  also:
    - cp site«¦/» site.bak«¦/» «-a¦--archive»
    - cp «-a¦--archive» «¦./»site«¦/¦/.» «¦./»site.bak«¦/»
  sudo: true
  explanationEn: "`-a` (archive) copies recursively, keeps links as links, and preserves owners, permissions and times. Plain `-r` gives the copies your ownership and the current time."
  explanationJa: "`-a`（archive）は再帰的にコピーし、リンクをリンクのまま残して、所有者、パーミッション、日時を保持します。`-r` だけでは、所有者は実行したユーザーに、日時は現在時刻になります。"
  run:
    setup: mkdir site; touch -d @1000000000 site/page; chown nobody site/page; ln -s page site/link
    assert: |
      expect_equal "$(stat -c '%U %Y' site.bak/page)" 'nobody 1000000000'
      test -L site.bak/link

- id: 103.3-delete-tree-without-prompts
  area: recursive deletion
  command: rm
  en: Delete the directory `build` and everything in it, with no prompts even for read-only files.
  ja: ディレクトリ `build` を中身ごと削除してください。読み取り専用のファイルがあっても確認を求められないようにします。
  answers:
    - rm «opts:-r,-R,--recursive¦-f,--force» build«¦/»
  also:
    - rm «opts:-r,-R¦-f» ./build«¦/»
    - rm --recursive --force ./build«¦/»
    - rm «-rfv¦-rvf¦-vrf¦-frv¦-Rfv¦-rf --» «¦./»build«¦/»
    - rm «-fvr¦-vfr¦-Rvf¦-rf -v¦-r -f -v¦-fr --» build«¦/»
    - rm build«¦/» «-rf¦-fr¦-Rf¦-r -f»
  sudo: true
  explanationEn: "`-r` (recursive) descends into the directory, and `-f` (force) suppresses every prompt. There is no undo, so check the path first."
  explanationJa: "`-r`（recursive）はディレクトリの中を再帰的に削除し、`-f`（force）は確認をすべて省きます。元には戻せないため、先にパスを確かめてください。"
  run:
    setup: mkdir -p build/obj; touch build/obj/main.o keep
    assert: expect_equal "$(ls)" keep

- id: 103.3-remove-empty-directory
  area: recursive deletion
  command: rmdir
  en: Remove the directory `spool` with a command that fails if it still has contents.
  ja: 中身が残っている場合は失敗するコマンドで、ディレクトリ `spool` を削除してください。
  answers:
    - rmdir «¦./»spool«¦/»
    - rm «-d¦--dir» spool«¦/»
  also:
    - rmdir «-v¦--verbose¦--» «¦./»spool«¦/»
    - rm «-d¦--dir» ./spool«¦/»
    - rm «opts:-d¦-v» spool«¦/»
  explanationEn: "`rmdir` (remove directory) deletes only empty directories, which makes it a safe choice. `rm -d` (directory) does the same."
  explanationJa: "`rmdir`（remove directory）は空のディレクトリしか削除しないため安全です。`rm -d`（directory）も同じ動作をします。"
  run:
    setup: mkdir spool
    assert: expect_failure test -e spool

- id: 103.3-glob-two-characters
  area: glob patterns
  en: Write the shortest shell glob that matches names made of `img`, then exactly two characters of any kind, then `.png`.
  ja: "`img`、任意のちょうど2文字、`.png` の順に並ぶ名前に一致する、最も短いシェルのワイルドカードパターンを書いてください。"
  answers:
    - img??.png
  explanationEn: Each `?` matches exactly one character. In a glob the dot is an ordinary character and needs no escape.
  explanationJa: "`?` は1つにつき任意の1文字に一致します。ワイルドカードではドットは通常の文字なので、エスケープは不要です。"

- id: 103.3-find-by-name
  area: find tests and actions
  command: find
  en: Walk the tree `/srv` and list every entry whose name ends in `.conf`, testing only the name.
  ja: "`/srv` 以下をたどり、名前が `.conf` で終わるものをすべて表示してください。検索条件は名前だけにします。"
  answers:
    - find /srv«¦/» -name ««quote:*.conf»¦\*.conf»«¦ -print»
  also:
    - find /srv«¦/» -name «'*'.conf¦"*".conf»
    - find /srv«¦/» -«name «quote:*\.conf»¦regex «quote:.*\.conf«¦$»»»
  sudo: true
  explanationEn: "`find` takes the starting directory first and then its tests. `-name` matches a glob, which must be quoted to keep the shell from expanding it."
  explanationJa: "`find` には、検索を開始するディレクトリ、条件の順に指定します。`-name` はワイルドカードで照合しますが、シェルに展開されないようクォートが必要です。"
  run:
    setup: mkdir /srv/app; touch /srv/app/{a.conf,b.conf.bak} local.conf
    assert: expect_equal "$(sort "$OUT")" "/srv/app/a.conf"$'\n'"$PWD/local.conf"

- id: 103.3-find-large-files
  area: find tests and actions
  command: find
  en: List the paths of the regular files under `/home` that are larger than `100` MiB.
  ja: "`/home` 以下にある、`100` MiBより大きい通常ファイルのパスを表示してください。"
  answers:
    - find /home«¦/» «any:-type f¦-size +100M»«¦ -print»
  also:
    - find /home«¦/» «any:-type f¦-size +«102400k¦104857600c¦204800»»«¦ -print»
  sudo: true
  explanationEn: "`-type f` (file) selects regular files. In `-size +100M` the plus sign means more than, and the upper-case `M` means mebibytes."
  explanationJa: "`-type f`（file）は通常ファイルを選びます。`-size +100M` のプラス記号は「より大きい」、大文字の `M` はMiBを表します。"
  run:
    setup: truncate -s 101M /home/large; truncate -s 100M /home/limit
    assert: expect_output /home/large

- id: 103.3-find-delete-empty-files
  area: find tests and actions
  command: find
  en: Remove all zero-length regular files under `/data`, using a built-in action of `find` rather than another program.
  ja: "`/data` 以下にあるサイズ0の通常ファイルをすべて削除してください。別のプログラムは呼び出さず、`find` 自身のアクションを使います。"
  answers:
    - find /data«¦/» «any:-type f¦«-empty¦-size 0¦-size 0c»» -delete
  also:
    - find /data«¦/» «any:-type f¦-size «-1¦-1c¦0k¦0b»» -delete
    - find /data«¦/» «any:-type f¦«-empty¦-size 0¦-size 0c»» «any:-print¦-delete»
  sudo: true
  explanationEn: "`-empty` also matches empty directories, so `-type f` restricts it to files. `-delete` must come last, because `find` evaluates from left to right and would otherwise delete before testing."
  explanationJa: "`-empty` は空のディレクトリにも一致するため、`-type f` でファイルに限定します。`find` は左から順に評価するので、`-delete` は最後に書かないと条件の判定前に削除されてしまいます。"
  run:
    setup: mkdir -p /data/spool; touch /data/spool/empty; echo text > /data/keep
    assert: expect_equal "$(find /data -mindepth 1 | sort)" $'/data/keep\n/data/spool'

- id: 103.3-tar-create-gzip
  area: archives and raw copies
  command: tar
  en: With a single command, pack the directory `site` into the gzip-compressed archive `site.tar.gz`.
  ja: 1つのコマンドで、ディレクトリ `site` をgzip圧縮のアーカイブ `site.tar.gz` にまとめてください。
  answers:
    - tar «-¦»«czf¦zcf¦czvf¦cvzf¦zcvf¦zvcf¦vczf¦caf¦cavf¦cvaf¦acf» site.tar.gz «site¦site/¦./site»
  also:
    - tar «cfz¦cvfz¦cfvz¦cfzv¦czfv¦-c -z -f¦-z -c -f¦-cz -f¦-c -z -v -f» site.tar.gz site«¦/»
    - tar «any:--create¦--gzip» --file«=¦ »site.tar.gz site«¦/»
    - tar «-¦»«czf¦zcf¦czvf¦cvzf¦zcvf¦caf» site.tar.gz ./site/
    - tar «-¦»«vzcf¦acvf» site.tar.gz site«¦/»
    - tar «-c -v -z -f¦-z -c -v -f¦-czv -f¦-cvz -f¦-zcv -f¦-zc -f¦-z -cf¦-z -cvf¦--gzip -cf¦--gzip -cvf¦-c --gzip -f¦--create --gzip -f¦-c -a -f» site.tar.gz site«¦/»
    - tar -«cf¦cvf» site.tar.gz «any:«-z¦--gzip»¦site«¦/»»
    - tar --create --file«=¦ »site.tar.gz --gzip site«¦/»
    - tar --create ««any:--gzip¦--verbose»¦--auto-compress» --file«=¦ »site.tar.gz site«¦/»
  explanationEn: "`c` (create) makes an archive, `z` compresses it with gzip, and `f` (file) names it. The archive name comes directly after `f`, followed by what to pack."
  explanationJa: "`c`（create）でアーカイブを作成し、`z` でgzip圧縮し、`f`（file）で名前を指定します。`f` の直後にアーカイブ名、その後に格納する対象を書きます。"
  run:
    setup: mkdir site; touch site/index.html
    assert: gzip -dc site.tar.gz | tar -t | grep site/index.html

- id: 103.3-tar-list-bzip2
  area: archives and raw copies
  command: tar
  en: With a single command, list the files stored in `logs.tar.bz2` without extracting them.
  ja: 1つのコマンドで、`logs.tar.bz2` に格納されているファイルを、展開せずに一覧表示してください。
  answers:
    - tar «-¦»«tjf¦jtf¦tjvf¦tvjf¦jtvf¦jvtf¦vtjf» logs.tar.bz2
    - tar «-¦»«tf¦tvf¦vtf» logs.tar.bz2
  also:
    - tar «tfj¦tvfj¦tfv¦-t -f¦-t -j -f¦-t -v -f¦--list -f» logs.tar.bz2
    - tar --list «¦--bzip2 ¦--verbose »--file«=¦ »logs.tar.bz2
    - tar «-¦»«tf¦tvf¦tjf¦jtf¦tjvf¦tvjf¦jtvf» ./logs.tar.bz2
    - tar «-¦»«vjtf¦taf¦tavf¦tvaf» logs.tar.bz2
    - tar «tfvj¦tfjv¦tjfv¦-j -t -f¦-t -j -v -f¦-t -v -j -f¦-tj -f¦-tv -f¦-tjv -f¦-tvj -f¦-j -tf¦-j -tvf¦--bzip2 -tf¦--bzip2 -tvf¦--list --bzip2 -f¦--list -jf¦--list -vf» logs.tar.bz2
    - tar «-t¦--bzip2 --list¦--list «any:--bzip2¦--verbose»» --file«=¦ »logs.tar.bz2
    - tar --list --file«=¦ »logs.tar.bz2 --bzip2
  explanationEn: "`t` (list, the table of contents) shows the members, `j` selects bzip2, and `f` (file) names the archive. GNU `tar` detects the compression when reading, so `j` is optional."
  explanationJa: "`t`（list）でメンバーを一覧表示し、`j` でbzip2を、`f`（file）でアーカイブを指定します。GNU `tar` は読み込み時に圧縮形式を判別するため、`j` は省略できます。"
  run:
    setup: touch mail.log; tar --remove-files -cjf logs.tar.bz2 mail.log
    assert: |
      expect_match 'mail\.log$'
      expect_failure test -e mail.log

- id: 103.3-tar-extract-to-directory
  area: archives and raw copies
  command: tar
  en: With a single command, extract `app.tar.xz` from the current directory into the existing directory `/opt`.
  ja: 1つのコマンドで、カレントディレクトリの `app.tar.xz` を既存のディレクトリ `/opt` に展開してください。
  answers:
    - tar «-¦»«xJf¦Jxf¦xJvf¦xvJf¦Jxvf» app.tar.xz -C /opt«¦/»
    - tar «-¦»«xf¦xvf» app.tar.xz «-C ¦--directory=¦--directory »/opt«¦/»
  also:
    - tar -C /opt«¦/» -«xf¦xvf¦xJf¦xJvf¦xvJf¦Jxf» app.tar.xz
    - tar «xfJ¦xvfJ¦-x -f¦-x -J -f» app.tar.xz -C /opt
    - tar -xJf app.tar.xz --directory«=¦ »/opt
    - tar --extract «¦--xz »«--file=app.tar.xz --directory=/opt¦--file app.tar.xz --directory /opt»
    - tar «-¦»«xf¦xvf¦xJf» ./app.tar.xz -C /opt
    - tar «-¦»«xaf¦xavf» app.tar.xz -C /opt
    - tar -«xf¦xJf» app.tar.xz -C/opt
    - tar -C /opt«¦/» -Jxvf app.tar.xz
    - tar «-x¦-xJ» -C /opt -f app.tar.xz
    - tar --directory«=¦ »/opt -«xf¦xJf» app.tar.xz
    - tar «xJf¦-xJvf¦-xvJf» app.tar.xz --directory«=¦ »/opt
    - tar --extract «-f ¦--file=¦--file »app.tar.xz -C /opt
  sudo: true
  explanationEn: "`x` (extract) unpacks, `J` selects xz, and `f` (file) names the archive. `-C` (change directory) sets where the members go. GNU `tar` also detects xz without `J`."
  explanationJa: "`x`（extract）で展開し、`J` でxzを、`f`（file）でアーカイブを指定します。`-C`（change directory）は展開先です。GNU `tar` は `J` がなくてもxz形式を判別します。"
  run:
    setup: echo text > readme; XZ_OPT=-0 tar --remove-files -cJf app.tar.xz readme
    assert: expect_equal "$(</opt/readme)" text

- id: 103.3-bzip2-keep-original
  area: archives and raw copies
  command: bzip2
  en: Compress `dump.sql` to `dump.sql.bz2` and keep the original file.
  ja: 元のファイルを残したまま、`dump.sql` を `dump.sql.bz2` に圧縮してください。
  answers:
    - bzip2 «opts:-k,--keep¦dump.sql»
    - bzip2 «-c¦--stdout¦<» dump.sql > dump.sql.bz2
  also:
    - bzip2 «opts:-k¦-z,-v,-9» dump.sql
    - cat dump.sql | bzip2 > dump.sql.bz2
    - bzip2 «-k¦--keep» ./dump.sql
    - bzip2 «any:«-k¦--keep»¦«--compress¦--verbose¦--best»» dump.sql
    - bzip2 «opts:-c¦-k,-z,-9» dump.sql > dump.sql.bz2
    - bzip2 «-c < dump.sql¦dump.sql -c» > dump.sql.bz2
    - cat dump.sql | bzip2 «-c¦-9» > dump.sql.bz2
  explanationEn: "`bzip2` normally deletes its input, and `-k` (keep) prevents that. `-c` writes to standard output, which also leaves the input alone."
  explanationJa: "`bzip2` は通常、元のファイルを削除しますが、`-k`（keep）を付けると残します。標準出力に書き出す `-c` でも、元のファイルは残ります。"
  run:
    setup: echo text > dump.sql
    assert: |
      expect_equal "$(bzcat dump.sql.bz2)" text
      test -f dump.sql

- id: 103.3-decompress-gzip
  area: archives and raw copies
  command: gunzip
  en: Decompress `notes.txt.gz` so that `notes.txt` replaces it.
  ja: "`notes.txt.gz` を展開し、`notes.txt` に置き換えてください。"
  answers:
    - gunzip «¦-v ¦-f »notes.txt.gz
    - gzip «opts:-d,--decompress,--uncompress¦notes.txt.gz»
  also:
    - «gunzip¦gzip -d» «notes.txt¦./notes.txt.gz»
    - gunzip «--verbose¦--force¦-fv¦-vf» notes.txt.gz
    - gzip «opts:-d,--decompress¦-v,-f,--verbose,--force» notes.txt.gz
  explanationEn: "`gunzip` is the same as `gzip -d` (decompress). It restores the name without `.gz` and removes the compressed file."
  explanationJa: "`gunzip` は `gzip -d`（decompress）と同じです。`.gz` を除いた名前でファイルを復元し、圧縮ファイルは削除します。"
  run:
    setup: echo text | gzip > notes.txt.gz
    assert: |
      expect_equal "$(ls)" notes.txt
      expect_equal "$(<notes.txt)" text

- id: 103.3-bzip2-decompressor-name
  area: archives and raw copies
  en: Which command, with no options, does the same as `bzip2 -d`? Give its name only.
  ja: オプションなしで `bzip2 -d` と同じ動作をするコマンドは何ですか。名前だけを答えてください。
  answers:
    - bunzip2
  explanationEn: "`bunzip2` replaces a `.bz2` file with its decompressed version. `bzcat` corresponds to `bzip2 -dc` and writes to standard output."
  explanationJa: "`bunzip2` は `.bz2` ファイルを展開したファイルに置き換えます。`bzcat` は `bzip2 -dc` に相当し、標準出力に書き出します。"

- id: 103.3-cpio-extract
  area: archives and raw copies
  command: cpio
  en: Extract the archive `etc.cpio` into the current directory, creating leading directories where needed. Feed it in with input redirection.
  ja: アーカイブ `etc.cpio` を、必要な親ディレクトリを作成しながらカレントディレクトリに展開してください。アーカイブは入力リダイレクトで渡します。
  answers:
    - cpio «opts:-i,--extract¦-d,--make-directories» < etc.cpio
  also:
    - cpio «-idv¦-ivd¦-vid¦-div¦-idm¦-imd¦-idu¦-iud¦-idmv¦-idvm¦-ivdm¦-imdv¦-imvd¦-ivmd¦-iduv¦-idvu¦-idmu¦-idum¦-idmuv¦-idumv¦-idmvu» < etc.cpio
    - cpio «-i -d -v¦-i -v -d¦-i -d -m¦-i -d -m -v¦-iv --make-directories¦--extract --make-directories --verbose¦--extract --verbose --make-directories» < etc.cpio
    - cpio «-id¦-idv¦-idm¦-idmv¦--extract --make-directories» «< ./etc.cpio¦--no-absolute-filenames < etc.cpio»
  explanationEn: "`-i` (copy in) extracts the archive on standard input. `-d` (directories) creates the parent directories that the archive does not hold itself."
  explanationJa: "`-i`（copy in）は標準入力のアーカイブを展開します。`-d`（directories）は、アーカイブに含まれていない親ディレクトリを作成します。"
  run:
    setup: mkdir etc; echo text > etc/motd; echo etc/motd | cpio --quiet -o > etc.cpio; rm -r etc
    assert: expect_equal "$(<etc/motd)" text

- id: 103.3-dd-image-partition
  area: archives and raw copies
  command: dd
  en: With the block-copying tool and only its input and output operands, copy the partition `/dev/sdb1` to the image file `part.img`.
  ja: ブロック単位でコピーするツールに入力と出力の引数だけを指定して、パーティション `/dev/sdb1` をイメージファイル `part.img` にコピーしてください。
  answers:
    - dd «any:if=/dev/sdb1¦of=«¦./»part.img»
  also:
    - dd «any:if="/dev/sdb1"¦of="part.img"»
  sudo: true
  explanationEn: "`if` (input file) is the source and `of` (output file) the destination. `dd` copies every block, used or not, so the image is as large as the partition."
  explanationJa: "`if`（input file）がコピー元、`of`（output file）がコピー先です。`dd` は未使用のものも含めて全ブロックをコピーするため、イメージはパーティションと同じサイズになります。"
  run:
    setup: seq 2000 > /dev/sdb1
    assert: seq 2000 | cmp - part.img
