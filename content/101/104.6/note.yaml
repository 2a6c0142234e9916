ideas:
  - en: A file is an inode, and its name is a directory entry that points to it. A hard link is one more name for the same inode, with the same data, owner and permissions. The data lives until the last name is removed.
    ja: ファイルの実体は inode で、名前はそれを指すディレクトリエントリです。ハードリンクは同じ inode に付けたもう1つの名前で、データ、所有者、パーミッションを共有します。データは最後の名前が削除されるまで残ります。
  - en: A symbolic link is a separate small file that holds a path. It can point to a directory or across filesystems, which a hard link cannot, but it dangles when the target is moved or deleted.
    ja: シンボリックリンクは、パスを保持する独立した小さなファイルです。ハードリンクと違ってディレクトリや別のファイルシステムも指せますが、リンク先を移動または削除するとリンク切れになります。
  - en: A copy has its own inode and data, so it takes space and does not follow later changes. Administrators use symbolic links for stable names, such as library versions and the current release, and hard links for backups that store unchanged files once.
    ja: コピーは独自の inode とデータを持つため、容量を消費し、その後の変更も反映されません。システム管理では、ライブラリのバージョンや現行リリースに固定の名前を付けるためにシンボリックリンクを、変更のないファイルを重複させないバックアップにハードリンクを使います。
table:
  - code: ln TARGET NAME
    en: Create a hard link
    ja: ハードリンクを作成する
  - code: ln -s TARGET NAME
    en: Create a symbolic link
    ja: シンボリックリンクを作成する
  - code: ln -sf
    en: Replace an existing link
    ja: 既存のリンクを置き換える
  - code: ln -sfn
    en: Replace a link that points to a directory
    ja: ディレクトリを指すリンクを置き換える
  - code: ls -l
    en: Show the type, link count and target
    ja: 種類、リンク数、リンク先を表示する
  - code: ls -i
    en: Show inode numbers
    ja: inode 番号を表示する
  - code: readlink -f
    en: Follow a chain of links to its end
    ja: リンクを最後までたどったパスを表示する
  - code: find -type l
    en: Find symbolic links
    ja: シンボリックリンクを検索する
  - code: find -samefile FILE
    en: Find the hard links of a file
    ja: ファイルのハードリンクを検索する
  - code: cp -d, cp -a
    en: Copy symbolic links as links
    ja: シンボリックリンクをリンクのままコピーする
traps:
  - en: The target comes first and the new name second, as with `cp`.
    ja: 引数は `cp` と同じく、リンク先、新しい名前の順です。
  - en: A relative target is resolved from the link's directory, not from where you ran `ln`.
    ja: 相対パスのリンク先は、`ln` を実行した場所ではなく、リンクがあるディレクトリを基準に解決されます。
  - en: "`lrwxrwxrwx` grants nothing; the target's permissions apply."
    ja: "`lrwxrwxrwx` という表示に意味はなく、リンク先のパーミッションが適用されます。"
  - en: Symbolic links do not raise the link count, and `ls -l` has no special mark for hard links.
    ja: シンボリックリンクを作ってもリンク数は増えません。また、`ls -l` にハードリンク専用の記号はありません。
