- id: 104.2-df-var
  area: space and inode usage
  command: df
  en: Show the total, used and available space of the filesystem that holds `/var`, in human-readable form (powers of 1024).
  ja: "`/var` を含むファイルシステムの総容量、使用量、空き容量を、人が読みやすい形式（1024の累乗の単位）で表示してください。"
  answers:
    - df «opts:-h,--human-readable¦/var«¦/»»
  also:
    - df «opts:-h¦-T¦/var«¦/»»
    - df «-kh¦-Ph¦-hP¦-P -h¦-h -P¦-PTh¦-hPT¦-hTP» /var«¦/»
    - df «any:--human-readable¦--print-type» /var«¦/»
  sudo: true
  explanationEn: "`df` (disk free) reports on whole filesystems, and a path selects the one that holds it. `-h` (human-readable) prints K, M and G in powers of 1024, while `-H` uses powers of 1000. To measure the directory's own contents, use `du`."
  explanationJa: "`df`（disk free）はファイルシステム単位で容量を表示し、パスを指定するとそれを含むファイルシステムだけが対象になります。`-h`（human-readable）は1024の累乗、`-H` は1000の累乗で K、M、G を表示します。ディレクトリの中身の使用量は `du` で調べます。"
  run:
    setup: mount -t tmpfs -o size=8G /dev/sda3 /var
    assert: |
      expect_match '^/dev/sda3 .* 8\.0G .* /var$'
      expect_equal "$(wc -l <"$OUT")" 2

- id: 104.2-du-var
  area: space and inode usage
  command: du
  en: Show how much disk space the directory `/var` and its contents use, as a single total in human-readable form (powers of 1024).
  ja: ディレクトリ `/var` とその中身が使用しているディスク容量を、合計の1行だけ、人が読みやすい形式（1024の累乗の単位）で表示してください。
  answers:
    - du «opts:-s,--summarize¦-h,--human-readable¦/var«¦/»»
  also:
    - du «opts:-h¦-d,--max-depth=0» /var«¦/»
    - du -h /var«¦/» «-d 0¦-d0¦--max-depth=0»
    - du «-shx¦-sxh¦-xsh¦-hsx¦-xhs¦-hxs» /var«¦/»
    - du «-sh¦-hs¦-s -h» /var«¦/» 2>/dev/null
  sudo: true
  explanationEn: "`du` (disk usage) walks a directory and adds up its files. `-s` (summarize) prints only the total instead of a line for every subdirectory, and `-h` (human-readable) adds units. `df` would report the whole filesystem instead."
  explanationJa: "`du`（disk usage）はディレクトリをたどってファイルの使用量を合計します。`-s`（summarize）はサブディレクトリごとの行を省いて合計だけを表示し、`-h`（human-readable）は単位を付けます。`df` ではファイルシステム全体の値になります。"
  run:
    setup: |
      mount -t tmpfs /dev/sda3 /var
      mkdir /var/log /var/cache
      head -c 2M /dev/zero >/var/log/app.log
      head -c 1M /dev/zero >/var/cache/index
    assert: |
      expect_match '^3\.0M\s+/var/?$'
      expect_no_match /var/log

- id: 104.2-df-inodes
  area: space and inode usage
  command: df
  en: Show the numbers of used and free inodes on the filesystem that holds `/home`, and on no other.
  ja: "`/home` を含むファイルシステムだけについて、inode の使用数と空き数を表示してください。"
  answers:
    - df «opts:-i,--inodes¦/home«¦/»»
  also:
    - df «opts:-i,--inodes¦-h,--human-readable¦/home«¦/»»
    - df ««opts:-i¦-T»¦-iP¦-Pi¦-ihT¦-iTh¦-hiT¦-hTi¦-Thi¦-Tih» /home«¦/»
  sudo: true
  explanationEn: "`-i` (inodes) makes `df` count inodes instead of blocks. When `IUse%` reaches 100%, no new file can be created, however much space is free."
  explanationJa: "`-i`（inodes）を付けると、`df` はブロックではなく inode の数を表示します。`IUse%` が100%になると、空き容量があっても新しいファイルを作成できません。"
  run:
    setup: mount -t tmpfs -o nr_inodes=900 /dev/sda4 /home
    assert: |
      expect_match IFree
      expect_match '^/dev/sda4 +(tmpfs +)?900 .* /home$'
      expect_equal "$(wc -l <"$OUT")" 2

- id: 104.2-du-depth
  area: space and inode usage
  command: du
  en: Without a wildcard, show the disk usage of `/srv` and of each directory directly inside it, but no deeper ones, in human-readable form.
  ja: ワイルドカードを使わずに、`/srv` とその直下の各ディレクトリのディスク使用量を、人が読みやすい形式で表示してください。それより深い階層は表示しません。
  answers:
    - du -h -d 1 /srv
  also:
    - du «opts:-h,--human-readable¦-d,--max-depth=1» /srv«¦/»
    - du «any:-h¦--max-depth«=¦ »1» /srv«¦/»
    - du /srv«¦/» ««opts:-h¦-d=1»¦«any:-h¦--max-depth«=¦ »1»»
    - du -h /srv«¦/» «opts:-d,--max-depth=1»
    - du «-xh¦-hx» «-d 1¦-d1¦--max-depth=1» /srv«¦/»
    - du «-xhd¦-hxd»«1¦ 1» /srv
    - du «-h -d 1¦-h -d1¦-hd1¦-hd 1¦-h --max-depth=1¦--max-depth=1 -h» /srv 2>/dev/null
  sudo: true
  explanationEn: "`-d 1` (`--max-depth=1`) limits the lines that `du` prints to one level below the argument; deeper files still count toward the totals. `-h` (human-readable) adds units. `-d 0` is the same as `-s`."
  explanationJa: "`-d 1`（`--max-depth=1`）は、`du` の表示を引数の1階層下までに制限します。より深いファイルも合計には含まれます。`-h`（human-readable）は単位を付け、`-d 0` は `-s` と同じ意味です。"
  run:
    setup: |
      mount -t tmpfs /dev/sda5 /srv
      mkdir -p /srv/www/img
      head -c 2M /dev/urandom >/srv/www/img/logo.png
    assert: |
      expect_match '^2\.[0-9]M\s+/srv/www$'
      expect_no_match /srv/www/img

- id: 104.2-fsck-yes
  area: basic filesystem repair
  command: fsck
  en: Check and repair the unmounted ext4 filesystem on `/dev/sdb1`, agreeing in advance to every repair that the checker proposes.
  ja: アンマウント済みの `/dev/sdb1` の ext4 ファイルシステムをチェックし、修復してください。修復の問い合わせはすべて自動的に承認します。
  answers:
    - fsck «opts:-y¦/dev/sdb1»
    - e2fsck «opts:-y¦/dev/sdb1»
  also:
    - fsck.ext4 «opts:-y¦/dev/sdb1»
    - «fsck¦e2fsck¦fsck.ext4» «opts:«-f¦-v»¦-y» /dev/sdb1
    - «fsck¦e2fsck¦fsck.ext4» «-fvy¦-fyv¦-vfy¦-vyf¦-yfv¦-yvf¦-f -v -y¦-f -y -v¦-y -f -v¦-v -f -y» /dev/sdb1
    - «fsck¦e2fsck¦fsck.ext4» /dev/sdb1 «opts:-f¦-y»
    - fsck «any:-t ext4¦«-y¦«opts:-f¦-y»»» /dev/sdb1
    - fsck -t ext4 /dev/sdb1 -y
    - «/sbin¦/usr/sbin»/«fsck¦e2fsck¦fsck.ext4» -y /dev/sdb1
  sudo: true
  explanationEn: "`fsck` (filesystem check) detects the type and runs the matching checker, which is `e2fsck` for ext4. `-y` (yes) answers yes to every question. `-p` would make only the safe repairs, and `-n` none."
  explanationJa: "`fsck`（filesystem check）は種類を判別して対応するプログラムを呼び出し、ext4 では `e2fsck` が動きます。`-y`（yes）はすべての問い合わせに yes と答えます。`-p` は安全な修復だけを行い、`-n` は何も修復しません。"
  run:
    setup: |
      truncate -s 16M /dev/sdb1
      mkfs.ext4 -q /dev/sdb1
      printf 'write /etc/passwd orphan\nunlink orphan\nssv state 2\n' | debugfs -w -f - /dev/sdb1
    assert: |
      expect_match 'Connect to /lost\+found\? yes'
      e2fsck -fn /dev/sdb1

- id: 104.2-e2fsck-force
  area: filesystem consistency checks
  command: e2fsck
  en: Run a full, interactive check of the unmounted ext4 filesystem on `/dev/sdb2`, even though it is marked clean.
  ja: アンマウント済みの `/dev/sdb2` の ext4 ファイルシステムは clean と記録されています。それでも完全なチェックを対話形式で実行してください。
  answers:
    - e2fsck «opts:-f¦/dev/sdb2»
    - fsck «opts:-f¦/dev/sdb2»
  also:
    - fsck.ext4 «opts:-f¦/dev/sdb2»
    - fsck «any:-t ext4¦-f» /dev/sdb2
    - fsck -t ext4 /dev/sdb2 -f
    - fsck «¦-t ext4» /dev/sdb2 -- -f
    - «e2fsck¦fsck¦fsck.ext4» «opts:-f¦-v» /dev/sdb2
    - «e2fsck¦fsck.ext4» «opts:-f¦«-C=0¦-r»» /dev/sdb2
    - «/sbin¦/usr/sbin»/«e2fsck¦fsck¦fsck.ext4» -f /dev/sdb2
  sudo: true
  explanationEn: "`e2fsck` checks ext2, ext3 and ext4, but normally skips a filesystem that is marked clean. `-f` (force) makes it run all five passes anyway. `fsck` hands the option on to `e2fsck`."
  explanationJa: "`e2fsck` は ext2/ext3/ext4 をチェックしますが、clean と記録されていれば通常は省略します。`-f`（force）を付けると、5段階の検査（Pass 1〜5）をすべて実行します。`fsck` に指定した場合も `e2fsck` に渡されます。"
  run:
    setup: |
      # Without this variable, e2fsck requires a terminal for interactive mode.
      export E2FSCK_FORCE_INTERACTIVE=1
      echo 'Defaults env_keep += E2FSCK_FORCE_INTERACTIVE' >/etc/sudoers.d/e2fsck
      truncate -s 16M /dev/sdb2
      mkfs.ext4 -q /dev/sdb2
    assert: expect_match '^Pass 5'

- id: 104.2-tune2fs-list
  area: filesystem consistency checks
  command: tune2fs
  en: Print the superblock of the ext4 filesystem on `/dev/sda2`, with its state, mount count and last check, and without the block group details.
  ja: "`/dev/sda2` の ext4 ファイルシステムについて、状態、マウント回数、最終チェック日時などのスーパーブロックの内容を表示してください。ブロックグループの詳細は表示しません。"
  answers:
    - tune2fs «opts:-l¦/dev/sda2»
    - dumpe2fs «opts:-h¦/dev/sda2»
  also:
    - «/sbin¦/usr/sbin»/«tune2fs -l¦dumpe2fs -h» /dev/sda2
    - debugfs -R «quote:«stats¦show_super_stats» -h» /dev/sda2
  sudo: true
  explanationEn: "`tune2fs -l` (list) prints the superblock and changes nothing; uppercase `-L` would set the label. `dumpe2fs -h` (header) prints the same information."
  explanationJa: "`tune2fs -l`（list）はスーパーブロックの内容を表示するだけで、何も変更しません。大文字の `-L` はラベルの設定です。`dumpe2fs -h`（header）でも同じ情報を表示できます。"
  run:
    setup: |
      truncate -s 16M /dev/sda2
      mkfs.ext4 -q /dev/sda2
    assert: |
      expect_match '^Mount count:'
      expect_no_match '^Group 0'

- id: 104.2-tune2fs-max-mounts
  area: filesystem consistency checks
  command: tune2fs
  en: Make the ext4 filesystem on `/dev/sdb1` due for a check after every `30` mounts.
  ja: "`/dev/sdb1` の ext4 ファイルシステムが、`30` 回マウントされるごとにチェックされるように設定してください。"
  answers:
    - tune2fs «opts:-c=30¦/dev/sdb1»
  also:
    - «/sbin¦/usr/sbin»/tune2fs -c 30 /dev/sdb1
  sudo: true
  explanationEn: "`tune2fs -c` (count) sets the maximum number of mounts between checks, and 0 or -1 turns that off. Uppercase `-C` sets the current count, and `-i` (interval) schedules checks by time."
  explanationJa: "`tune2fs -c`（count）はチェックまでの最大マウント回数を設定し、0または-1で無効になります。大文字の `-C` は現在のマウント回数を、`-i`（interval）は時間による間隔を設定します。"
  run:
    setup: |
      truncate -s 16M /dev/sdb1
      mkfs.ext4 -q /dev/sdb1
    assert: |
      expect_match '^Maximum mount count: +30$' <(tune2fs -l /dev/sdb1)

- id: 104.2-tune2fs-journal
  area: basic filesystem repair
  command: tune2fs
  en: Convert the ext2 filesystem on `/dev/sdb3` to ext3, keeping its data.
  ja: "`/dev/sdb3` の ext2 ファイルシステムを、データを保ったまま ext3 に変換してください。"
  answers:
    - tune2fs «opts:-j¦/dev/sdb3»
    - tune2fs «opts:-O=has_journal¦/dev/sdb3»
  also:
    - tune2fs «any:-O «+has_journal¦«quote:has_journal»»¦/dev/sdb3»
    - «/sbin¦/usr/sbin»/tune2fs -j /dev/sdb3
  sudo: true
  explanationEn: "ext3 is ext2 with a journal, which makes recovery after a crash quick. `tune2fs -j` (journal) adds one to the existing filesystem. `mke2fs -j` would create a new, empty ext3 filesystem instead."
  explanationJa: ext3 は ext2 にジャーナルを加えたもので、クラッシュ後の復旧が速くなります。`tune2fs -j`（journal）は既存のファイルシステムにジャーナルを追加します。`mke2fs -j` では空の ext3 が新しく作成されてしまいます。
  run:
    setup: |
      mkdir source
      echo kept >source/data.txt
      truncate -s 16M /dev/sdb3
      mkfs.ext2 -q -d source /dev/sdb3
    assert: |
      expect_equal "$(blkid -p -o value -s TYPE /dev/sdb3)" ext3
      expect_equal "$(debugfs -R 'cat data.txt' /dev/sdb3)" kept

- id: 104.2-xfs-repair-check-only
  area: filesystem consistency checks
  command: xfs_repair
  en: With current XFS tools, check the unmounted filesystem on `/dev/sdc1` for damage without changing anything.
  ja: 現在の XFS ツールで、アンマウント済みの `/dev/sdc1` のファイルシステムに破損がないか、何も変更せずにチェックしてください。
  answers:
    - xfs_repair «opts:-n¦/dev/sdc1»
  also:
    - xfs_repair «opts:-n¦-v» /dev/sdc1
    - «/sbin¦/usr/sbin»/xfs_repair -n /dev/sdc1
  sudo: true
  explanationEn: "`xfs_repair -n` (no modify) scans the filesystem and only reports what it would repair. It replaces `xfs_check`, which has been removed. `fsck` does not check XFS."
  explanationJa: "`xfs_repair -n`（no modify）はファイルシステムを検査し、修復が必要な箇所の報告だけを行います。廃止された `xfs_check` の代わりに使います。`fsck` では XFS はチェックされません。"
  run:
    setup: |
      truncate -s 300M /dev/sdc1
      mkfs.xfs -q /dev/sdc1
    assert: expect_match 'No modify flag set, skipping filesystem flush' <(cat "$OUT" "$ERR")

- id: 104.2-xfs-fsr-name
  area: basic filesystem repair
  en: Which program defragments the files of a mounted XFS filesystem? Give only its name.
  ja: マウント中の XFS ファイルシステムでファイルの断片化を解消するプログラムは何ですか。名前だけを答えてください。
  answers:
    - xfs_fsr
  explanationEn: "`xfs_fsr` (filesystem reorganizer) rewrites fragmented files into fewer extents. It works on a mounted filesystem, whereas `xfs_repair` needs an unmounted one."
  explanationJa: "`xfs_fsr`（filesystem reorganizer）は、断片化したファイルをより少ないエクステントに配置し直します。アンマウントが必要な `xfs_repair` と異なり、マウントしたまま実行します。"
