- id: 104.5-chmod-numeric-private
  area: file and directory modes
  command: chmod
  en: In numeric mode, let the owner read and write `secret.key`, and remove every other permission.
  ja: 数値モードで、`secret.key` を所有者だけが読み書きできるようにし、それ以外の権限はすべて外してください。
  answers:
    - chmod «600¦0600» «¦./»secret.key
  also:
    - chmod «-v¦-c¦--verbose» «600¦0600» «¦./»secret.key
    - chmod «600¦0600» «quote:secret.key»
  sudo: true
  explanationEn: "`chmod` (change mode) takes one digit each for the owner, the group and others. Read (4) plus write (2) is 6, and 0 grants nothing."
  explanationJa: "`chmod`（change mode）には、所有者、グループ、その他の順に1桁ずつ指定します。読み取り（4）と書き込み（2）の合計が6で、0は権限なしです。"
  run:
    setup: install -m 755 /dev/null secret.key
    assert: expect_equal "$(stat -c %a secret.key)" 600

- id: 104.5-chmod-numeric-from-string
  area: file and directory modes
  command: chmod
  en: Using an octal number, set the permissions of `backup.sh` to `rwxr-x---`.
  ja: 8進数を使って、`backup.sh` のパーミッションを `rwxr-x---` に設定してください。
  answers:
    - chmod «750¦0750» «¦./»backup.sh
  also:
    - chmod «-v¦-c¦--verbose» «750¦0750» «¦./»backup.sh
    - chmod «750¦0750» «quote:backup.sh»
  sudo: true
  explanationEn: Add 4 for `r` (read), 2 for `w` (write) and 1 for `x` (execute) in each set of three. `rwx` is 7, `r-x` is 5 and `---` is 0.
  explanationJa: 3文字ごとに、`r`（read）を4、`w`（write）を2、`x`（execute）を1として合計します。`rwx` は7、`r-x` は5、`---` は0です。
  run:
    setup: touch backup.sh
    assert: expect_equal "$(stat -c %A backup.sh)" -rwxr-x---

- id: 104.5-chmod-owner-execute
  area: file and directory modes
  command: chmod
  en: Add execute permission on `run.sh` for its owner only, leaving all other permissions as they are.
  ja: 他の権限は変えずに、`run.sh` の所有者にだけ実行権を追加してください。
  answers:
    - chmod u+x «¦./»run.sh
  also:
    - chmod «-v¦-c¦--verbose» u+x «¦./»run.sh
    - chmod «u+x «quote:run.sh»¦«quote:u+x» run.sh»
  sudo: true
  explanationEn: "`u` (user) is the owner, `+` adds and `x` is execute. `o` means others, not owner. A bare `+x` would apply to all three classes, as far as the umask allows."
  explanationJa: "`u`（user）は所有者、`+` は追加、`x` は実行権です。`o` は owner ではなく others（その他）を表します。対象を省略した `+x` は、umask が許す範囲で全員に適用されます。"
  run:
    setup: install -m 664 /dev/null run.sh
    assert: expect_equal "$(stat -c %a run.sh)" 764

- id: 104.5-chmod-remove-write
  area: file and directory modes
  command: chmod
  en: Take write permission on `data.csv` away from the group and from others, without changing anything else.
  ja: 他の権限は変えずに、`data.csv` のグループとその他のユーザーから書き込み権を外してください。
  answers:
    - chmod «go-w¦og-w¦g-w,o-w¦o-w,g-w» «¦./»data.csv
  also:
    - chmod «-v¦-c¦--verbose» «go-w¦og-w¦g-w,o-w» «¦./»data.csv
    - chmod «go-w «quote:data.csv»¦«quote:go-w» data.csv»
    - chmod -022 data.csv
  sudo: true
  explanationEn: "`g` (group) and `o` (others) can share one clause, and `-w` removes write permission. Separate clauses are joined with a comma and no space, as in `g-w,o-w`."
  explanationJa: "`g`（group）と `o`（others）はまとめて指定でき、`-w` で書き込み権を外します。別々に指定する場合は、`g-w,o-w` のように空白を入れずカンマでつなぎます。"
  run:
    setup: install -m 676 /dev/null data.csv
    assert: expect_equal "$(stat -c %a data.csv)" 654

- id: 104.5-chmod-recursive-group-write
  area: group-based file sharing
  command: chmod
  en: Without `find`, add write permission for the group to `/srv/team` and everything below it, keeping the other permissions.
  ja: "`find` を使わずに、`/srv/team` とその配下のすべてにグループの書き込み権を追加してください。他の権限は変えません。"
  answers:
    - chmod «opts:-R,--recursive¦g+w¦/srv/team«¦/»»
  also:
    - chmod g+w «-R¦--recursive» /srv/team«¦/»
    - chmod «opts:-R¦«-v¦-c»» g+w /srv/team«¦/»
    - chmod -R «quote:g+w» /srv/team
  sudo: true
  explanationEn: "`-R` (recursive) descends through the tree, and `g+w` adds group write. The option must be uppercase, because `chmod` reads `-r` as \"remove read permission\"."
  explanationJa: "`-R`（recursive）は配下を再帰的に処理し、`g+w` はグループに書き込み権を追加します。小文字の `-r` は「読み取り権を外す」と解釈されるため、必ず大文字にします。"
  run:
    setup: install -D -m 640 /dev/null /srv/team/docs/plan.txt
    assert: |
      expect_equal "$(stat -c %a /srv/team)" 775
      expect_equal "$(stat -c %a /srv/team/docs/plan.txt)" 660

- id: 104.5-chmod-suid-numeric
  area: SUID, SGID, sticky bit
  command: chmod
  en: With one numeric mode, give the program `/opt/probe` the permissions `rwxr-xr-x` and make it run with its owner's rights.
  ja: 1つの数値モードで、プログラム `/opt/probe` のパーミッションを `rwxr-xr-x` にし、さらに所有者の権限で実行されるようにしてください。
  answers:
    - chmod «4755¦04755» /opt/probe
  also:
    - chmod «-v¦-c¦--verbose» «4755¦04755» /opt/probe
  sudo: true
  explanationEn: A leading 4 is SUID (set user ID), and 755 is `rwxr-xr-x`. `ls -l` then shows `rwsr-xr-x`. The symbolic way to add the bit is `u+s`.
  explanationJa: 先頭の4が SUID（set user ID）、755が `rwxr-xr-x` です。`ls -l` では `rwsr-xr-x` と表示されます。シンボリックモードでは `u+s` で追加します。
  run:
    setup: touch /opt/probe
    assert: expect_equal "$(stat -c %A /opt/probe)" -rwsr-xr-x

- id: 104.5-chmod-sgid-directory
  area: group-based file sharing
  command: chmod
  en: In symbolic mode, make files created in the directory `/srv/share` inherit its group. Keep its other permissions.
  ja: シンボリックモードで、ディレクトリ `/srv/share` に作成されるファイルがその所有グループを継承するようにしてください。他の権限は変えません。
  answers:
    - chmod g+s /srv/share«¦/»
  also:
    - chmod «-v¦-c¦--verbose» g+s /srv/share«¦/»
    - chmod «quote:g+s» /srv/share
  sudo: true
  explanationEn: "`g+s` sets SGID (set group ID). On a directory it gives new files the directory's group instead of their creator's primary group. Files that are already there do not change."
  explanationJa: "`g+s` は SGID（set group ID）を設定します。ディレクトリに設定すると、新しいファイルのグループは作成者のプライマリグループではなく、ディレクトリの所有グループになります。既存のファイルは変わりません。"
  run:
    setup: install -d -m 770 -g staff /srv/share
    assert: |
      touch /srv/share/new-file
      expect_equal "$(stat -c %G /srv/share/new-file)" staff
      expect_equal "$(stat -c %a /srv/share)" 2770

- id: 104.5-chmod-sticky
  area: SUID, SGID, sticky bit
  command: chmod
  en: The directory `/srv/drop` has mode 777. Keep it writable by all, but stop users from deleting each other's files in it.
  ja: ディレクトリ `/srv/drop` のパーミッションは777です。誰でも書き込める状態のまま、他のユーザーのファイルは削除できないようにしてください。
  answers:
    - chmod «o+t¦+t¦a+t» /srv/drop«¦/»
    - chmod «1777¦01777» /srv/drop«¦/»
  also:
    - chmod «-v¦-c¦--verbose» «o+t¦+t¦1777» /srv/drop«¦/»
    - chmod «a+rwxt¦a=rwxt¦a=rwx,o+t¦a+rwx,o+t¦o=rwxt» /srv/drop«¦/»
  sudo: true
  explanationEn: "`t` is the sticky bit, a leading 1 in numeric mode. Only a file's owner, the directory's owner and root can then delete or rename the file. `/tmp` has this mode, shown as `drwxrwxrwt`."
  explanationJa: "`t` はスティッキービットで、数値モードでは先頭の1です。設定すると、削除や名前の変更はファイルの所有者、ディレクトリの所有者、root に限られます。`/tmp` も同じ設定で、`drwxrwxrwt` と表示されます。"
  run:
    setup: install -d -m 777 /srv/drop
    assert: expect_equal "$(stat -c %a /srv/drop)" 1777

- id: 104.5-umask-set-private
  area: setting the umask
  command: umask
  en: Using an octal value, make the current shell create new files as `rw-------` and new directories as `rwx------`.
  ja: 8進数の値を使って、現在のシェルで新しいファイルが `rw-------`、新しいディレクトリが `rwx------` で作成されるようにしてください。
  answers:
    - umask «077¦0077¦77»
  explanationEn: "`umask` (user file-creation mask) names the permissions to withhold. 0 withholds nothing from the owner, and each 7 withholds everything from the group and from others."
  explanationJa: "`umask`（user file-creation mask）には、与えない権限を指定します。0は所有者から何も除かず、2つの7はグループとその他からすべての権限を除きます。"
  run:
    setup: umask 022
    assert: |
      touch file
      mkdir directory
      expect_equal "$(stat -c %a file)" 600
      expect_equal "$(stat -c %a directory)" 700

- id: 104.5-umask-show-symbolic
  area: setting the umask
  command: umask
  en: Display the shell's file creation mask in the form `u=rwx,g=rx,o=rx` instead of as a number.
  ja: シェルのファイル作成マスクを、数値ではなく `u=rwx,g=rx,o=rx` のような形式で表示してください。
  answers:
    - umask -S
  explanationEn: "`umask` alone prints the mask in octal, and `-S` (symbolic) prints it in letters. The symbolic form lists the permissions that are allowed, whereas the number lists those that are withheld."
  explanationJa: "`umask` だけならマスクを8進数で、`-S`（symbolic）を付けると記号で表示します。数値は除かれる権限を表しますが、記号の形式は許可される権限を表します。"
  run:
    setup: umask 027
    assert: expect_output u=rwx,g=rx,o=

- id: 104.5-chown-owner
  area: group-based file sharing
  command: chown
  en: Make the user `bob` the owner of `report.txt`, leaving its group unchanged.
  ja: 所有グループは変えずに、`report.txt` の所有者をユーザー `bob` に変更してください。
  answers:
    - chown bob «¦./»report.txt
  also:
    - chown «-v¦-c¦--verbose» bob «¦./»report.txt
    - chown «bob «quote:report.txt»¦«quote:bob» report.txt»
  sudo: true
  explanationEn: "`chown` (change owner) takes the new owner and then the files, and needs root. Leave out the colon: `bob:` would also change the group to bob's login group."
  explanationJa: "`chown`（change owner）には新しい所有者、ファイルの順に指定し、実行には root 権限が必要です。`bob:` のようにコロンを付けると、グループも bob のログイングループに変わります。"
  run:
    setup: |
      useradd bob
      install -g staff /dev/null report.txt
    assert: expect_equal "$(stat -c %U:%G report.txt)" bob:staff

- id: 104.5-chown-recursive
  area: group-based file sharing
  command: chown
  en: With one command, give `/srv/app` and everything below it the owner `alice` and the group `dev`.
  ja: 1つのコマンドで、`/srv/app` とその配下のすべての所有者を `alice`、所有グループを `dev` に変更してください。
  answers:
    - chown «opts:-R,--recursive¦alice:dev¦/srv/app«¦/»»
  also:
    - chown alice:dev «-R¦--recursive» /srv/app«¦/»
    - chown -R «alice.dev¦«quote:alice:dev»» /srv/app«¦/»
    - chown «opts:-R¦«-v¦-c¦-h»» alice:dev /srv/app«¦/»
  sudo: true
  explanationEn: "`OWNER:GROUP` changes both at once, and `-R` (recursive) covers the whole tree. The older spelling with a dot, `alice.dev`, still works but is discouraged."
  explanationJa: "`所有者:グループ` の形式で両方を同時に変更でき、`-R`（recursive）で配下すべてが対象になります。ドットで区切る古い書式の `alice.dev` も動作しますが、推奨されません。"
  run:
    setup: |
      useradd alice
      groupadd dev
      install -D /dev/null /srv/app/lib/main.py
    assert: |
      expect_equal "$(stat -c %U:%G /srv/app)" alice:dev
      expect_equal "$(stat -c %U:%G /srv/app/lib/main.py)" alice:dev

- id: 104.5-chgrp-file
  area: group-based file sharing
  command: chgrp
  en: Change the group of `budget.ods` to `staff`, keeping its owner.
  ja: 所有者は変えずに、`budget.ods` の所有グループを `staff` に変更してください。
  answers:
    - chgrp staff «¦./»budget.ods
    - chown «:¦.»staff «¦./»budget.ods
  also:
    - chgrp «-v¦-c¦--verbose» staff «¦./»budget.ods
    - chown «-v¦-c¦--verbose» :staff «¦./»budget.ods
    - chgrp «staff «quote:budget.ods»¦«quote:staff» budget.ods»
    - chown «quote::staff» budget.ods
  sudo: true
  explanationEn: "`chgrp` (change group) takes the group and then the files; `chown` does the same when the name follows a colon. An ordinary user must own the file and belong to the new group."
  explanationJa: "`chgrp`（change group）にはグループ、ファイルの順に指定します。`chown` でも、コロンの後にグループ名を書けば同じ結果になります。一般ユーザーの場合は、ファイルの所有者であり、変更先のグループに属している必要があります。"
  run:
    setup: install -o nobody /dev/null budget.ods
    assert: expect_equal "$(stat -c %U:%G budget.ods)" nobody:staff

- id: 104.5-octal-from-sgid-string
  area: SUID, SGID, sticky bit
  en: "`ls -l` shows a program as `-rwxr-s--x`. What is its mode as a four-digit octal number?"
  ja: "`ls -l` で `-rwxr-s--x` と表示されるプログラムのパーミッションを、4桁の8進数で答えてください。"
  answers:
    - "2751"
  explanationEn: The `s` in the group's set is SGID, which makes the leading digit 2. Because it is lowercase, the group also has execute permission, so the other digits are 7, 5 and 1.
  explanationJa: グループの位置の `s` は SGID なので、先頭の桁は2です。小文字であることからグループには実行権もあり、残りの桁は7、5、1になります。

- id: 104.5-umask-from-modes
  area: setting the umask
  en: A user's new directories are created as `rwxr-x--x`. What is the user's umask, in octal?
  ja: あるユーザーが作成するディレクトリのパーミッションは `rwxr-x--x` になります。このユーザーの umask 値を8進数で答えてください。
  answers:
    - «026¦0026¦26»
  explanationEn: Directories start from 777, and the mask holds the bits that are missing. The group lacks write (2), and others lack read and write (6). New files get 640 with this mask.
  explanationJa: ディレクトリの基準は777で、そこから欠けている権限がマスク値です。グループは書き込み（2）、その他は読み取りと書き込み（6）が欠けています。このマスクでは、新しいファイルは640になります。
