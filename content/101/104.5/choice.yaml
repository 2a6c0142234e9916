- id: 104.5-read-mode-as-octal
  area: file and directory modes
  en: Which numeric mode does this file have?
  ja: このファイルのパーミッションを数値で表したものはどれですか。
  listing: |
    $ ls -l deploy.sh
    -rwxr-xr-- 1 alice dev 412 Jan  5 09:30 deploy.sh
  options:
    - en: "`754`"
      key: true
      noteEn: "`rwx` is 7, `r-x` is 5 and `r--` is 4."
      noteJa: "`rwx` が7、`r-x` が5、`r--` が4です。"
    - en: "`751`"
      noteEn: That is `rwxr-x--x`, where others may only execute.
      noteJa: "`rwxr-x--x` で、その他のユーザーは実行だけができます。"
    - en: "`764`"
      noteEn: That is `rwxrw-r--`, where the group may write.
      noteJa: "`rwxrw-r--` で、グループに書き込み権があります。"
    - en: "`745`"
      noteEn: That is `rwxr--r-x`, with the group and others swapped.
      noteJa: "`rwxr--r-x` で、グループとその他が逆です。"
  explanationEn: "After the file type come three sets of three characters: owner, group and others. In each set, add 4 for read, 2 for write and 1 for execute."
  explanationJa: 先頭のファイルの種類に続いて、所有者、グループ、その他の順に3文字ずつ並びます。それぞれについて、読み取りを4、書き込みを2、実行を1として合計します。
  run:
    setup: touch deploy.sh
    script: chmod "$KEY" deploy.sh; stat -c %A deploy.sh
    assert: expect_output -rwxr-xr--

- id: 104.5-symbolic-operators
  area: file and directory modes
  en: What does the last command print?
  ja: 最後のコマンドは何を出力しますか。
  listing: |
    touch report
    chmod 664 report
    chmod u+x,g=x,o-w report
    stat -c %A report
  options:
    - en: "`-rwx--xr--`"
      key: true
      noteEn: The owner gains `x`, the group has only `x`, and others are unchanged.
      noteJa: 所有者に `x` が加わり、グループは `x` だけになり、その他は変わりません。
    - en: "`-rwxrwxr--`"
      noteEn: That would follow from `g+x`, which keeps the existing bits.
      noteJa: 既存の権限を残す `g+x` の場合の結果です。
    - en: "`---x--xr--`"
      noteEn: That would follow from `u=x` in place of `u+x`.
      noteJa: "`u+x` ではなく `u=x` とした場合の結果です。"
    - en: "`-rwx--x---`"
      noteEn: "`o-w` removes only write permission, so `r` stays."
      noteJa: "`o-w` が外すのは書き込み権だけで、`r` は残ります。"
  explanationEn: In a symbolic mode, `+` adds bits and `-` removes them, leaving the rest alone. `=` sets exactly the listed bits and clears the others for that class. Removing a bit that is not set does nothing.
  explanationJa: シンボリックモードの `+` は権限を追加し、`-` は削除しますが、どちらも他の権限には影響しません。`=` は指定した権限だけを設定し、その対象の残りの権限を外します。もともとない権限を削除しても何も起こりません。
  run: {}

- id: 104.5-exact-mode-640
  area: file and directory modes
  en: Which commands give `app.conf` the permissions `rw-r-----`, whatever permissions it had before?
  ja: 元のパーミッションにかかわらず、`app.conf` を `rw-r-----` にするコマンドはどれですか。
  options:
    - en: "`chmod 640 app.conf`"
      key: true
      noteEn: A numeric mode sets all nine bits at once.
      noteJa: 数値モードは9つの権限を一度にすべて設定します。
    - en: "`chmod u=rw,g=r,o= app.conf`"
      key: true
      noteEn: "`=` sets each class exactly, and an empty list clears it."
      noteJa: "`=` は権限を指定どおりに設定し、右辺が空ならすべて外します。"
    - en: "`chmod u+rw,g+r app.conf`"
      noteEn: Only adds bits, so any extra permissions stay.
      noteJa: 追加するだけなので、余分な権限があっても残ります。
    - en: "`chmod 620 app.conf`"
      noteEn: Gives `rw--w----`, because 2 is write and 4 is read.
      noteJa: 2は書き込み、4が読み取りなので、`rw--w----` になります。
  explanationEn: Numeric modes and the `=` operator are absolute, so the result does not depend on the old mode. `+` and `-` are relative, which suits changing one bit while keeping the rest.
  explanationJa: 数値モードと `=` は絶対指定なので、結果は元のパーミッションに左右されません。`+` と `-` は相対指定で、他の権限を保ったまま一部だけを変えたいときに適しています。

- id: 104.5-directory-execute-only
  area: file and directory modes
  en: What can the ordinary user bob, who is not in the group `alice`, do here?
  ja: グループ `alice` に属していない一般ユーザー bob ができる操作はどれですか。
  listing: |
    # ls -ld /srv/docs /srv/docs/plan.txt
    drwx--x--x 2 alice alice 4096 Jan  5 09:30 /srv/docs
    -rw-r--r-- 1 alice alice  230 Jan  5 09:30 /srv/docs/plan.txt
  options:
    - en: Read `plan.txt` by giving its full path
      ja: フルパスを指定して `plan.txt` の内容を読む
      key: true
      noteEn: "`x` on the directory lets him reach the file by name, and the file grants `r`."
      noteJa: ディレクトリの `x` で名前を指定して到達でき、ファイルには `r` があります。
    - en: List the directory
      ja: ディレクトリの内容を一覧表示する
      noteEn: Listing the names needs `r` on the directory.
      noteJa: 名前の一覧表示には、ディレクトリの `r` が必要です。
    - en: Rename `plan.txt`
      ja: "`plan.txt` の名前を変える"
      noteEn: Renaming needs `w` and `x` on the directory.
      noteJa: 名前の変更には、ディレクトリの `w` と `x` が必要です。
    - en: Run `plan.txt` as a program
      ja: "`plan.txt` をプログラムとして実行する"
      noteEn: That needs `x` on the file; the directory's `x` has another meaning.
      noteJa: ファイル自体の `x` が必要です。ディレクトリの `x` は意味が異なります。
  explanationEn: On a directory, `r` allows listing the names, `w` allows adding, removing and renaming entries, and `x` allows passing through it. With `x` alone, a user can open a file whose name they already know.
  explanationJa: ディレクトリでは、`r` は名前の一覧表示、`w` はエントリの作成・削除・名前の変更、`x` は中へのアクセスを許可します。`x` だけでも、名前を知っているファイルは開くことができます。

- id: 104.5-delete-needs-directory-write
  area: file and directory modes
  en: The ordinary user alice runs `rm -f /srv/work/root.log`. What happens?
  ja: 一般ユーザー alice が `rm -f /srv/work/root.log` を実行すると、どうなりますか。
  listing: |
    $ ls -ld /srv/work /srv/work/root.log
    drwxr-xr-x 2 alice alice 4096 Jan  5 09:30 /srv/work
    -r-------- 1 root  root   918 Jan  5 09:30 /srv/work/root.log
  options:
    - en: The file is deleted with no error
      ja: エラーにならずファイルは削除される
      key: true
      noteEn: She has write and execute permission on the directory.
      noteJa: alice にはディレクトリの書き込み権と実行権があります。
    - en: It fails because root owns the file
      ja: 所有者が root なので失敗する
      noteEn: The file's owner matters only in a directory with the sticky bit.
      noteJa: ファイルの所有者が関係するのは、スティッキービット付きのディレクトリだけです。
    - en: It fails because the file is read-only
      ja: 読み取り専用なので失敗する
      noteEn: A file's `w` bit governs its contents, not its name.
      noteJa: ファイルの `w` が制御するのは内容の変更で、名前の削除ではありません。
    - en: The file is emptied but stays
      ja: 内容は空になるがファイルは残る
      noteEn: "`rm` removes a name and never truncates a file."
      noteJa: "`rm` は名前を削除するもので、内容を切り詰めることはありません。"
  explanationEn: Deleting a file removes an entry from its directory, so the directory's permissions decide. Anyone with `w` and `x` there can delete any file in it, unless the sticky bit is set.
  explanationJa: ファイルの削除はディレクトリからエントリを取り除く操作なので、可否はディレクトリのパーミッションで決まります。スティッキービットがなければ、ディレクトリに `w` と `x` を持つユーザーは中のどのファイルでも削除できます。
  run:
    setup: |
      useradd alice
      install -d -o alice -g alice /srv/work
      install -m 400 /dev/null /srv/work/root.log
    script: runuser -u alice -- rm -f /srv/work/root.log
    assert: expect_failure test -e /srv/work/root.log

- id: 104.5-owner-class-wins
  area: file and directory modes
  en: The ordinary users alice and bob are both in the group `dev`. With the mode left as it is, who can read this file?
  ja: 一般ユーザーの alice と bob は、どちらもグループ `dev` に属しています。パーミッションがこのままの場合、ファイルを読めるのは誰ですか。
  listing: |
    $ ls -l notes.txt
    ----rw-r-- 1 alice dev 86 Jan  5 09:30 notes.txt
  options:
    - en: bob, but not alice
      ja: bob は読めるが alice は読めない
      key: true
      noteEn: alice gets the owner's empty set, and bob gets the group's `rw-`.
      noteJa: alice には所有者の `---` が、bob にはグループの `rw-` が適用されます。
    - en: alice, but not bob
      ja: alice は読めるが bob は読めない
      noteEn: Owning a file lets her change its mode, but does not grant reading.
      noteJa: 所有者はパーミッションを変更できますが、無条件に読めるわけではありません。
    - en: Both alice and bob can
      ja: alice と bob のどちらも読むことができる
      noteEn: The permissions of the three classes are not added together.
      noteJa: 所有者、グループ、その他の権限が合算されることはありません。
    - en: Neither alice nor bob
      ja: alice と bob のどちらも読むことができない
      noteEn: The owner's bits do not limit what the group may do.
      noteJa: 所有者の権限がグループの権限を制限することはありません。
  explanationEn: "The kernel uses exactly one class: the owner's bits for the owner, otherwise the group's bits for a member, otherwise the bits for others. It does not fall through to a more generous class."
  explanationJa: カーネルが適用する権限は1組だけです。所有者なら所有者の権限、そうでなくグループのメンバーならグループの権限、どちらでもなければその他の権限を使います。より緩い権限が後から適用されることはありません。

- id: 104.5-capital-x
  area: file and directory modes
  en: Under `/srv/www`, all directories have mode 700 and all files 600. Which command changes the directories to 755 and the files to 644?
  ja: "`/srv/www` 配下のパーミッションは、ディレクトリがすべて700、ファイルがすべて600です。ディレクトリを755、ファイルを644にするコマンドはどれですか。"
  options:
    - en: "`chmod -R a+rX /srv/www`"
      key: true
      noteEn: Uppercase `X` skips files that have no execute bit yet.
      noteJa: 大文字の `X` は、実行権がまったくないファイルには作用しません。
    - en: "`chmod -R go+rx /srv/www`"
      noteEn: Lowercase `x` applies to the files too, making them 655.
      noteJa: 小文字の `x` はファイルにも作用し、655になります。
    - en: "`chmod -R u=rw,go=r /srv/www`"
      noteEn: Sets 644 on directories too, so they cannot be entered.
      noteJa: ディレクトリも644になり、中に入れなくなります。
    - en: "`chmod -R 0755 /srv/www`"
      noteEn: Sets 755 on everything, making every file executable.
      noteJa: すべてが755になり、ファイルにも実行権が付きます。
  explanationEn: "`-R` (recursive) applies one mode to files and directories alike. `X` adds execute permission only to directories and to files that someone can already execute, which makes it the safe choice for a whole tree."
  explanationJa: "`-R`（recursive）は、ファイルにもディレクトリにも同じ指定を適用します。`X` は、ディレクトリと、すでに誰かに実行権があるファイルにだけ実行権を付けるため、ツリー全体の変更に適しています。"
  run:
    setup: |
      install -d -m 700 /srv/www
      install -m 600 /dev/null /srv/www/index.html
    script: eval "$KEY"; stat -c %a /srv/www /srv/www/index.html
    assert: expect_output $'755\n644'

- id: 104.5-suid-passwd
  area: SUID, SGID, sticky bit
  en: What does the `s` in this listing do when an ordinary user runs the program?
  ja: 一般ユーザーがこのプログラムを実行するとき、パーミッションの `s` はどのように働きますか。
  listing: |
    $ ls -l /usr/bin/passwd
    -rwsr-xr-x 1 root root 67736 Dec 15 16:29 /usr/bin/passwd
  options:
    - en: The process runs as the user root
      ja: プロセスがユーザー root の権限で動く
      key: true
      noteEn: SUID sets the effective user ID to the file's owner.
      noteJa: SUID は、実効ユーザー ID をファイルの所有者にします。
    - en: The process runs with the group root
      ja: プロセスが所有グループ root の権限で動く
      noteEn: That is SGID, whose `s` stands in the group's execute position.
      noteJa: これは SGID の働きで、`s` はグループの実行権の位置に表示されます。
    - en: The user is asked for root's password
      ja: 実行時に root のパスワードの入力を求められる
      noteEn: SUID takes effect with no authentication.
      noteJa: SUID は認証なしで働きます。
    - en: The program stays in memory after it exits
      ja: 終了した後もプログラムがメモリ上に保持される
      noteEn: That was the sticky bit's purpose on old Unix systems.
      noteJa: 昔の UNIX でのスティッキービットの働きです。
  explanationEn: An `s` in the owner's execute position is SUID (set user ID, 4000). The program runs with the rights of the file's owner, not of the caller. That is how `passwd` can update `/etc/shadow` for an ordinary user.
  explanationJa: 所有者の実行権の位置にある `s` は SUID（set user ID、4000）です。プログラムは、実行したユーザーではなくファイルの所有者の権限で動作します。一般ユーザーが `passwd` で `/etc/shadow` を更新できるのは、この仕組みによります。

- id: 104.5-special-digit-three
  area: SUID, SGID, sticky bit
  en: Which mode string does `stat` print for the directory?
  ja: "`stat` が表示するディレクトリのパーミッションはどれですか。"
  listing: |
    mkdir team
    chmod 3775 team
    stat -c %A team
  options:
    - en: "`drwxrwsr-t`"
      key: true
      noteEn: 3 is SGID (2) plus the sticky bit (1).
      noteJa: 3は SGID（2）とスティッキービット（1）の合計です。
    - en: "`drwsrwsr-x`"
      noteEn: SUID plus SGID, which is 6775.
      noteJa: SUID と SGID の組み合わせで、6775です。
    - en: "`drwsrwxr-t`"
      noteEn: SUID plus the sticky bit, which is 5775.
      noteJa: SUID とスティッキービットの組み合わせで、5775です。
    - en: "`drwxrwxr-t`"
      noteEn: The sticky bit alone, which is 1775.
      noteJa: スティッキービットだけの場合で、1775です。
  explanationEn: In a four-digit mode, the leading digit adds 4 for SUID, 2 for SGID and 1 for the sticky bit. They appear in the execute positions of the owner (`s`), the group (`s`) and others (`t`).
  explanationJa: 4桁のモードの先頭の桁は、SUID を4、SGID を2、スティッキービットを1として合計した値です。それぞれ、所有者（`s`）、グループ（`s`）、その他（`t`）の実行権の位置に表示されます。
  run: {}

- id: 104.5-uppercase-s
  area: SUID, SGID, sticky bit
  en: "`ls -l` shows a file's mode as `-rwSr--r--`. What does the uppercase `S` mean?"
  ja: "`ls -l` で、あるファイルのパーミッションが `-rwSr--r--` と表示されました。大文字の `S` の意味はどれですか。"
  options:
    - en: SUID is set, but the owner's execute bit is not
      ja: SUID は設定されているが、所有者の実行権がない
      key: true
      noteEn: The numeric mode is 4644.
      noteJa: 数値では4644です。
    - en: SUID and the owner's execute bit are both set
      ja: SUID と所有者の実行権の両方がある
      noteEn: That combination is shown as a lowercase `s`.
      noteJa: この組み合わせは小文字の `s` で表示されます。
    - en: SUID and SGID are both set
      ja: SUID と SGID の両方が設定されている
      noteEn: SGID would show separately, in the group's execute position.
      noteJa: SGID は、グループの実行権の位置に別に表示されます。
    - en: The sticky bit is set
      ja: スティッキービットが設定されている
      noteEn: The sticky bit is a `t` or `T` at the very end.
      noteJa: スティッキービットは、末尾の `t` または `T` で表示されます。
  explanationEn: A special bit shares its position with an execute bit. Lowercase `s` or `t` means that the execute bit is set as well, and uppercase `S` or `T` means that it is not.
  explanationJa: 特殊なビットは、実行権と同じ位置に表示されます。小文字の `s` や `t` は実行権もあることを、大文字の `S` や `T` は実行権がないことを示します。

- id: 104.5-sticky-who-deletes
  area: SUID, SGID, sticky bit
  en: alice, bob, carol and dave are ordinary users, and only bob and carol are in the group `dev`. Which of them can delete `draft.txt`?
  ja: alice、bob、carol、dave は一般ユーザーで、グループ `dev` に属しているのは bob と carol だけです。`draft.txt` を削除できるのは誰ですか。
  listing: |
    $ ls -ld /srv/drop /srv/drop/draft.txt
    drwxrwxrwt 2 alice dev 4096 Jan  5 09:30 /srv/drop
    -rw-rw-rw- 1 bob   dev  152 Jan  5 09:30 /srv/drop/draft.txt
  options:
    - en: alice
      key: true
      noteEn: She owns the directory.
      noteJa: ディレクトリの所有者です。
    - en: bob
      key: true
      noteEn: He owns the file.
      noteJa: ファイルの所有者です。
    - en: carol
      noteEn: Write permission through the group does not allow deletion here.
      noteJa: グループの書き込み権があっても、ここでは削除できません。
    - en: dave
      noteEn: He can create files there, but can delete only his own.
      noteJa: ファイルは作成できますが、削除できるのは自分のものだけです。
  explanationEn: The final `t` is the sticky bit, as on `/tmp`. In such a directory, only the file's owner, the directory's owner and root can delete or rename a file. It does not protect the file's contents.
  explanationJa: 末尾の `t` は、`/tmp` にも設定されているスティッキービットです。このディレクトリでファイルの削除や名前の変更ができるのは、ファイルの所有者、ディレクトリの所有者、root だけです。ファイルの内容が保護されるわけではありません。

- id: 104.5-set-sgid-commands
  area: SUID, SGID, sticky bit
  en: The directory `/srv/team` has mode 770. Which commands set its SGID bit?
  ja: ディレクトリ `/srv/team` のパーミッションは770です。SGID を設定するコマンドはどれですか。
  options:
    - en: "`chmod 2770 /srv/team`"
      key: true
      noteEn: A leading 2 is SGID.
      noteJa: 先頭の2が SGID です。
    - en: "`chmod g+s /srv/team`"
      key: true
      noteEn: "`s` for the group class is SGID."
      noteJa: グループに対する `s` が SGID です。
    - en: "`chmod 4770 /srv/team`"
      noteEn: A leading 4 is SUID, which Linux ignores on directories.
      noteJa: 先頭の4は SUID で、Linux ではディレクトリに付けても効果がありません。
    - en: "`chmod o+t /srv/team`"
      noteEn: Sets the sticky bit.
      noteJa: スティッキービットを設定します。
  explanationEn: SUID is `u+s` or 4000, SGID is `g+s` or 2000, and the sticky bit is `o+t` or 1000. The symbolic forms keep the other bits, while the numeric forms restate the whole mode.
  explanationJa: SUID は `u+s` または4000、SGID は `g+s` または2000、スティッキービットは `o+t` または1000で設定します。シンボリックモードでは他の権限が保たれ、数値モードではパーミッション全体を指定し直します。

- id: 104.5-suid-script-ignored
  area: SUID, SGID, sticky bit
  en: "`backup` is a Bash script, and the other three files are compiled programs. On Linux, which one runs with root as its effective user when the ordinary user bob starts it?"
  ja: "`backup` は Bash スクリプトで、他の3つはコンパイル済みのプログラムです。Linux で一般ユーザー bob が実行したとき、実効ユーザーが root になるものはどれですか。"
  listing: |
    $ stat -c '%A %U:%G %n' *
    -rwsr-xr-x root:root backup
    -rwxr-sr-x root:root notify
    -rwsr-xr-x root:staff report
    -rwsr-xr-x alice:root upload
  options:
    - en: "`report`"
      key: true
      noteEn: A binary with SUID whose owner is root; its group does not matter.
      noteJa: 所有者が root の SUID 付きバイナリです。所有グループは関係しません。
    - en: "`backup`"
      noteEn: The kernel ignores SUID on interpreted scripts, so it runs as bob.
      noteJa: カーネルはスクリプトの SUID を無視するため、bob の権限で動作します。
    - en: "`notify`"
      noteEn: Its `s` is SGID, which changes only the effective group.
      noteJa: この `s` は SGID で、変わるのは実効グループだけです。
    - en: "`upload`"
      noteEn: SUID makes it run as its owner, alice.
      noteJa: SUID により、所有者である alice の権限で動作します。
  explanationEn: SUID, an `s` in the owner's execute position, makes the file's owner the effective user. Linux honors SUID and SGID only on binary executables, so on a script the bits have no effect. Use `sudo` to let a user run a script as root.
  explanationJa: SUID（所有者の実行権の位置の `s`）は、ファイルの所有者を実効ユーザーにします。Linux で SUID や SGID が有効になるのはバイナリの実行ファイルだけで、スクリプトに設定しても効果はありません。スクリプトを root として実行させるには `sudo` を使います。

- id: 104.5-umask-file-and-directory
  area: setting the umask
  en: Which modes does this print for the new file and the new directory?
  ja: 新しく作成したファイルとディレクトリのパーミッションとして、何が出力されますか。
  listing: |
    umask 027
    touch file
    mkdir dir
    echo $(stat -c %a file dir)
  options:
    - en: "`640 750`"
      key: true
      noteEn: The mask is removed from 666 for the file and from 777 for the directory.
      noteJa: ファイルは666から、ディレクトリは777からマスクの権限を除きます。
    - en: "`750 750`"
      noteEn: "`touch` never asks for execute permission, so a file starts from 666."
      noteJa: "`touch` は実行権を要求しないため、ファイルの基準は666です。"
    - en: "`640 640`"
      noteEn: A directory starts from 777 and keeps the execute bits that the mask allows.
      noteJa: ディレクトリの基準は777で、マスクされていない実行権は残ります。
    - en: "`644 755`"
      noteEn: The result of the common mask 022.
      noteJa: 一般的なマスク値022の場合の結果です。
  explanationEn: The umask lists the permissions to withhold from new files and directories. 027 withholds nothing from the owner, write from the group and everything from others.
  explanationJa: umask は、新しいファイルやディレクトリに与えない権限を表します。027では、所有者からは何も除かず、グループからは書き込み権を、その他からはすべての権限を除きます。
  run: {}

- id: 104.5-umask-is-not-subtraction
  area: setting the umask
  en: The mask here has odd digits. What does `stat` print?
  ja: このマスク値には奇数の桁があります。`stat` は何を出力しますか。
  listing: |
    umask 033
    echo hello > greeting.txt
    stat -c %a greeting.txt
  options:
    - en: "`644`"
      key: true
      noteEn: 3 clears write and execute, and `rw-` without them is `r--`.
      noteJa: 3は書き込み権と実行権を外すため、`rw-` は `r--` になります。
    - en: "`633`"
      noteEn: Comes from subtracting 033 from 666, but a mask clears bits.
      noteJa: 666から033を引き算した値ですが、マスクはビット単位で権限を外します。
    - en: "`744`"
      noteEn: The mode that a new directory would get.
      noteJa: ディレクトリを作成した場合の値です。
    - en: "`622`"
      noteEn: Would need a mask that clears read, such as 044.
      noteJa: 読み取り権を外す044などのマスクの場合の値です。
  explanationEn: The umask switches bits off; it is not subtracted. Clearing an execute bit that a new file never had changes nothing, so 033 and 022 give files the same mode. They differ only for directories and programs.
  explanationJa: umask は引き算ではなく、該当するビットを外す処理です。新しいファイルにはもともと実行権がないため、033でも022でもファイルのパーミッションは同じになります。違いが出るのはディレクトリや実行ファイルの場合です。
  run: {}

- id: 104.5-umask-scope
  area: setting the umask
  en: You run `umask 077` in an interactive shell. Which files are affected?
  ja: 対話シェルで `umask 077` を実行しました。影響を受けるファイルはどれですか。
  options:
    - en: Files that this shell creates from now on
      ja: このシェルがこれから作成するファイル
      key: true
      noteEn: The mask belongs to the shell process and applies to its redirections.
      noteJa: マスクはシェルのプロセスの属性で、リダイレクトによる作成に適用されます。
    - en: New files of programs later started from this shell
      ja: この後このシェルから起動したプログラムが作成するファイル
      key: true
      noteEn: A child process inherits its parent's mask.
      noteJa: 子プロセスは親のマスクを引き継ぎます。
    - en: Files that already exist in the working directory
      ja: カレントディレクトリにすでにあるファイル
      noteEn: The mask is applied at creation; existing files need `chmod`.
      noteJa: マスクは作成時に適用されます。既存のファイルには `chmod` を使います。
    - en: Files that you create after your next login
      ja: 次回ログインした後に作成するファイル
      noteEn: The setting ends with the shell, unless a start-up file repeats it.
      noteJa: 起動時の設定ファイルに書かない限り、シェルの終了とともに失われます。
  explanationEn: Each process has its own umask and hands it to its children, which is why `umask` is a shell builtin. To keep a value, put the command in a start-up file such as `~/.profile` or `/etc/profile`.
  explanationJa: umask はプロセスごとの属性で、子プロセスに引き継がれます。`umask` がシェルの組み込みコマンドなのはこのためです。値を永続化するには、`~/.profile` や `/etc/profile` などに記述します。

- id: 104.5-umask-for-team
  area: setting the umask
  en: New files should be created as `rw-rw----` and new directories as `rwxrwx---`. Which command arranges that?
  ja: 新しいファイルが `rw-rw----`、新しいディレクトリが `rwxrwx---` で作成されるようにするコマンドはどれですか。
  options:
    - en: "`umask 007`"
      key: true
      noteEn: Withholds everything from others and nothing from the owner or group.
      noteJa: その他のユーザーからすべての権限を除き、所有者とグループからは何も除きません。
    - en: "`umask 770`"
      noteEn: That is the desired mode; as a mask it locks out the owner and group.
      noteJa: 目的のパーミッションそのものです。マスクにすると所有者とグループの権限がなくなります。
    - en: "`umask 006`"
      noteEn: Right for files, but directories become `rwxrwx--x`.
      noteJa: ファイルは目的どおりですが、ディレクトリが `rwxrwx--x` になります。
    - en: "`umask 117`"
      noteEn: Right for files, but directories lose their execute bits.
      noteJa: ファイルは目的どおりですが、ディレクトリの実行権がなくなります。
  explanationEn: Work out a mask from the directory mode that you want, since it uses all nine bits. The mask is what 777 has and that mode lacks, so 770 needs 007. Files then get 660.
  explanationJa: マスク値は、9つの権限すべてが関係するディレクトリのパーミッションから求めます。777のうち与えたくない権限がマスク値なので、770にするには007です。このときファイルは660になります。
  run:
    script: eval "$KEY"; touch file; mkdir dir; stat -c %A file dir
    assert: expect_output $'-rw-rw----\ndrwxrwx---'

- id: 104.5-sgid-directory-inheritance
  area: group-based file sharing
  en: Which owner and group does the new file get?
  ja: 新しく作成したファイルの所有者と所有グループはどれになりますか。
  listing: |
    $ id
    uid=1001(bob) gid=1001(bob) groups=1001(bob),2000(sales)
    $ ls -ld /srv/sales
    drwxrws--- 2 root sales 4096 Jan  5 09:30 /srv/sales
    $ touch /srv/sales/q1.csv
  options:
    - en: "`bob:sales`"
      key: true
      noteEn: The creator is the owner, and the group comes from the directory.
      noteJa: 所有者は作成したユーザーで、グループはディレクトリから継承されます。
    - en: "`bob:bob`"
      noteEn: Without SGID, the file would get the creator's primary group.
      noteJa: SGID がなければ、作成者のプライマリグループになります。
    - en: "`root:sales`"
      noteEn: SGID passes on only the group, never the owner.
      noteJa: SGID で継承されるのはグループだけで、所有者は継承されません。
    - en: "`root:bob`"
      noteEn: No mode bit makes a file inherit its directory's owner on Linux.
      noteJa: Linux には、ディレクトリの所有者を継承させるビットはありません。
  explanationEn: In a directory with SGID, new files take the directory's group, and new subdirectories take the SGID bit as well. All members can then reach each other's files through the group permissions.
  explanationJa: SGID を設定したディレクトリでは、新しいファイルがディレクトリの所有グループを継承し、新しいサブディレクトリは SGID も継承します。これにより、メンバーはグループの権限で互いのファイルにアクセスできます。
  run:
    setup: |
      groupadd sales
      useradd -G sales bob
      install -d -m 2770 -g sales /srv/sales
    script: runuser -u bob -- touch /srv/sales/q1.csv; stat -c %U:%G /srv/sales/q1.csv

- id: 104.5-shared-files-not-writable
  area: group-based file sharing
  en: In a shared directory with mode 2775, new files get the right group but are created as `rw-r--r--`, so teammates cannot write to them. What fixes this for future files?
  ja: パーミッションが2775の共有ディレクトリで、新しいファイルのグループは正しいものの `rw-r--r--` で作成されるため、他のメンバーが書き込めません。今後作成するファイルについて解決する方法はどれですか。
  options:
    - en: Set the umask of each member to 002
      ja: 各メンバーの umask の値を002に変更しておく
      key: true
      noteEn: New files are then created as `rw-rw-r--`.
      noteJa: 新しいファイルが `rw-rw-r--` で作成されるようになります。
    - en: Change the directory's mode to 2777
      ja: ディレクトリのパーミッションを2777にする
      noteEn: A directory's permission bits are not passed on to new files.
      noteJa: ディレクトリの権限は、新しいファイルには継承されません。
    - en: Add the sticky bit to the directory
      ja: ディレクトリにスティッキービットを追加する
      noteEn: That restricts deletion and grants no write access.
      noteJa: 削除を制限するだけで、書き込み権は与えません。
    - en: Make it each member's primary group
      ja: そのグループを各メンバーのプライマリグループにする
      noteEn: The group is already right; it is the group's `w` bit that is missing.
      noteJa: グループはすでに正しく、足りないのはグループの `w` です。
  explanationEn: SGID on a directory decides the group of a new file, but the creator's umask decides its permissions. The common mask 022 removes group write, so shared work needs 002 or 007.
  explanationJa: 新しいファイルのグループはディレクトリの SGID で決まりますが、パーミッションは作成者の umask で決まります。一般的な022ではグループの書き込み権が外れるため、共同作業では002や007にします。

- id: 104.5-change-group-only
  area: group-based file sharing
  en: Which commands, run by root, change the group of `plan.txt` to `dev` and leave its owner alone?
  ja: root で実行したとき、`plan.txt` の所有者は変えずに所有グループだけを `dev` にするコマンドはどれですか。
  options:
    - en: "`chgrp dev plan.txt`"
      key: true
      noteEn: "`chgrp` changes only the group."
      noteJa: "`chgrp` はグループだけを変更します。"
    - en: "`chown :dev plan.txt`"
      key: true
      noteEn: With nothing before the colon, `chown` changes only the group.
      noteJa: コロンの前を空にすると、`chown` はグループだけを変更します。
    - en: "`chown dev: plan.txt`"
      noteEn: Makes the user `dev` the owner and applies that user's login group.
      noteJa: 所有者をユーザー `dev` に、グループをそのユーザーのログイングループにします。
    - en: "`newgrp dev plan.txt`"
      noteEn: "`newgrp` switches the group of your shell and changes no file."
      noteJa: "`newgrp` はシェルのグループを切り替えるもので、ファイルは変更しません。"
  explanationEn: "`chown` takes `OWNER:GROUP`, and the position of the colon matters. `alice` changes the owner, `:dev` the group and `alice:dev` both. `chgrp dev` is the same as `chown :dev`."
  explanationJa: "`chown` には `所有者:グループ` の形式で指定し、コロンの位置で意味が変わります。`alice` は所有者だけ、`:dev` はグループだけ、`alice:dev` は両方を変更します。`chgrp dev` は `chown :dev` と同じです。"

- id: 104.5-ordinary-user-chgrp
  area: group-based file sharing
  en: All the users and groups named here exist. Which command succeeds when alice runs it without `sudo`?
  ja: 登場するユーザーとグループはすべて存在します。alice が `sudo` を使わずに実行して成功するコマンドはどれですか。
  listing: |
    $ id
    uid=1000(alice) gid=1000(alice) groups=1000(alice),2001(dev)
    $ ls -l a.txt b.txt
    -rw-r--r-- 1 alice alice 64 Jan  5 09:30 a.txt
    -rw-rw-rw- 1 bob   dev   71 Jan  5 09:30 b.txt
  options:
    - en: "`chgrp dev a.txt`"
      key: true
      noteEn: She owns the file and is a member of `dev`.
      noteJa: alice はファイルの所有者で、`dev` のメンバーでもあります。
    - en: "`chgrp sales a.txt`"
      noteEn: She is not a member of `sales`.
      noteJa: alice は `sales` のメンバーではありません。
    - en: "`chown bob a.txt`"
      noteEn: Only root can give a file to another user.
      noteJa: ファイルの所有者を他のユーザーに変更できるのは root だけです。
    - en: "`chmod o-rw b.txt`"
      noteEn: Changing a mode requires owning the file; write permission is not enough.
      noteJa: パーミッションの変更は所有者に限られ、書き込み権だけではできません。
  explanationEn: Only root can change a file's owner. The owner can change its mode, and can change its group to any group that they belong to.
  explanationJa: ファイルの所有者を変更できるのは root だけです。所有者は、パーミッションの変更と、自分が属しているグループへの所有グループの変更ができます。

- id: 104.5-team-directory-mode
  area: group-based file sharing
  en: A directory belongs to `root:dev`. Members of `dev` must be able to create files that inherit the group, but not to delete each other's files, and other users get no access. Which mode does that?
  ja: 所有者とグループが `root:dev` のディレクトリがあります。`dev` のメンバーには、所有グループを継承するファイルの作成を許可し、互いのファイルの削除は禁止します。その他のユーザーにはアクセスさせません。適切なモードはどれですか。
  options:
    - en: "`3770`"
      key: true
      noteEn: SGID passes on the group, and the sticky bit restricts deletion.
      noteJa: SGID でグループを継承させ、スティッキービットで削除を制限します。
    - en: "`2770`"
      noteEn: Passes on the group, but any member can delete any file.
      noteJa: グループは継承されますが、メンバーは他人のファイルも削除できます。
    - en: "`1770`"
      noteEn: Restricts deletion, but files get their creator's primary group.
      noteJa: 削除は制限されますが、ファイルのグループは作成者のプライマリグループになります。
    - en: "`3750`"
      noteEn: Has both special bits, but members cannot create files without `w`.
      noteJa: 特殊なビットは正しいものの、`w` がないためメンバーはファイルを作成できません。
  explanationEn: Members need `rwx` on the directory to create files, and others get 0, which makes 770. SGID (2) and the sticky bit (1) add up to the leading 3.
  explanationJa: メンバーがファイルを作成できるようにグループを `rwx` とし、その他を0にすると770です。これに SGID（2）とスティッキービット（1）を合計した3を先頭に付けます。
