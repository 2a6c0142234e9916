ideas:
  - en: Every file has an owner, a group and three sets of permissions, for the owner (`u`), the group (`g`) and others (`o`). Read is 4, write is 2 and execute is 1. Only the first set that matches the user applies.
    ja: ファイルには所有者と所有グループがあり、所有者（`u`）、グループ（`g`）、その他（`o`）の3組の権限が設定されます。読み取りは4、書き込みは2、実行は1です。ユーザーには、最初に該当した1組だけが適用されます。
  - en: On a directory, `r` lists the names, `x` lets you enter and reach the files, and `w` with `x` lets you create, rename and delete them.
    ja: ディレクトリでは、`r` は名前の一覧表示、`x` は中への移動とファイルへのアクセスを許可します。`w` と `x` の両方があれば、ファイルの作成、名前の変更、削除ができます。
  - en: SUID and SGID make a program run as its owner or with its group. On a directory, SGID passes the group on to new files, and the sticky bit stops users from deleting each other's files.
    ja: SUID と SGID は、プログラムを所有者や所有グループの権限で実行させます。ディレクトリでは、SGID は新しいファイルにグループを継承させ、スティッキービットは他人のファイルの削除を禁止します。
  - en: The umask clears bits from 666 for new files and from 777 for new directories. A shared directory needs a common group, SGID, and a umask such as 002 that leaves group write.
    ja: umask は、新しいファイルでは666から、ディレクトリでは777から指定の権限を外します。共有ディレクトリには、共通のグループ、SGID、そしてグループの書き込み権を残す002などの umask が必要です。
table:
  - code: chmod 640 FILE
    en: Set the whole mode to `rw-r-----`
    ja: パーミッション全体を `rw-r-----` にする
  - code: chmod u+x,go-w FILE
    en: Add and remove single permissions
    ja: 個別の権限を追加、削除する
  - code: chmod o= FILE
    en: Set a class exactly, here to nothing
    ja: 権限を指定どおりにする（この例では権限なし）
  - code: chmod -R a+rX DIR
    en: Recursive; `X` skips non-executable files
    ja: 再帰的に変更する（`X` は実行権のないファイルを除く）
  - code: u+s, 4000
    en: SUID
    ja: SUID を設定する
  - code: g+s, 2000
    en: SGID
    ja: SGID を設定する
  - code: o+t, 1000
    en: Sticky bit
    ja: スティッキービットを設定する
  - code: umask 022
    en: Files 644, directories 755
    ja: ファイルは644、ディレクトリは755になる
  - code: umask -S
    en: Show the allowed permissions in letters
    ja: 許可される権限を記号で表示する
  - code: chown USER:GROUP FILE
    en: Change the owner and the group
    ja: 所有者と所有グループを変更する
  - code: chgrp GROUP FILE
    en: Change the group, like `chown :GROUP`
    ja: 所有グループを変更する（`chown :GROUP` と同じ）
traps:
  - en: "`o` means others. The owner is `u`."
    ja: "`o` は「その他」です。所有者は `u` で指定します。"
  - en: Deleting a file depends on the directory's permissions, not on the file's.
    ja: ファイルを削除できるかどうかは、ファイルではなくディレクトリのパーミッションで決まります。
  - en: "The umask is not subtracted: with 033, a new file gets 644, not 633."
    ja: umask は引き算ではありません。033の場合、新しいファイルは633ではなく644になります。
  - en: An uppercase `S` or `T` means that the special bit is set without the execute bit.
    ja: 大文字の `S` や `T` は、実行権がないまま特殊なビットが設定されていることを示します。
  - en: Only root can change an owner. An owner can change the group only to one of their own.
    ja: 所有者を変更できるのは root だけです。所有者が変更できるグループは、自分が属しているものに限られます。
