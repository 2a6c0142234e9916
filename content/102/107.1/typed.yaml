- id: 107.1-useradd-home-and-shell
  area: user and group lifecycle
  command: useradd
  en: With the low-level tool that all distributions share, create the user `ren` with the login shell `/bin/bash`, explicitly asking for the home directory to be created at its default path.
  ja: ディストリビューション共通の低レベルコマンドで、ログインシェルが `/bin/bash` のユーザー `ren` を作成してください。ホームディレクトリ（場所は既定のまま）の作成も明示的に指定します。
  answers:
    - useradd «opts:-m,--create-home¦-s,--shell=/bin/bash¦ren»
  also:
    - useradd «-m -s¦-ms¦--create-home --shell» «quote:/bin/bash» ren
    - useradd «any:-m¦-d /home/ren¦-s /bin/bash» ren
    - useradd «any:-md /home/ren¦-s /bin/bash» ren
    - useradd «-m -U¦-U -m¦-mU» -s /bin/bash ren
    - useradd -m ren -s /bin/bash
  sudo: true
  explanationEn: "`-m` (make the home directory) creates it and copies `/etc/skel` into it. `-s` (shell) sets the login shell. Without `-m`, Red Hat systems create the home anyway, while Debian does not."
  explanationJa: "`-m`（make）はホームディレクトリを作成し、`/etc/skel` の内容をコピーします。`-s`（shell）はログインシェルの指定です。`-m` を省略すると、Red Hat 系では作成されますが、Debian では作成されません。"
  run:
    assert: |
      expect_match '^ren:.*:/home/ren:/bin/bash$' /etc/passwd
      test -f /home/ren/.profile

- id: 107.1-useradd-system-account
  area: system and restricted accounts
  command: useradd
  en: With the low-level tool that all distributions share, create `metrics` as a system account. Give only the one option that this needs.
  ja: ディストリビューション共通の低レベルコマンドで、`metrics` をシステムアカウントとして作成してください。オプションは必要な1つだけを指定します。
  answers:
    - useradd «opts:-r,--system¦metrics»
  sudo: true
  explanationEn: "`-r` (`--system`) takes the UID from the system range, below `UID_MIN`. It sets no password aging and creates no home directory."
  explanationJa: "`-r`（`--system`）は、`UID_MIN` 未満のシステム用の範囲から UID を割り当てます。パスワードの期限は設定されず、ホームディレクトリも作成されません。"
  run:
    assert: test "$(id -u metrics)" -lt 1000

- id: 107.1-usermod-append-group
  area: user and group lifecycle
  command: usermod
  en: Add the existing user `mika` to the supplementary group `dev`, keeping her other groups.
  ja: 既存のユーザー `mika` を、ほかの所属グループを維持したまま補助グループ `dev` に追加してください。
  answers:
    - usermod «opts:-a,--append¦-G,--groups=dev¦mika»
    - gpasswd «opts:-a,--add=mika¦dev»
  also:
    - usermod «-aG¦-a -G» «quote:dev» mika
    - usermod -a mika -G dev
    - adduser mika dev
    - groupmod «-aU mika¦-a -U mika¦-U mika -a¦--append --users« ¦=»mika» dev
  sudo: true
  explanationEn: "`-G` (groups) names supplementary groups and `-a` (append) adds them to the current ones. Without `-a` the list is replaced. `gpasswd -a` (add) does the same, with the user before the group."
  explanationJa: "`-G`（groups）で補助グループを指定し、`-a`（append）で現在の所属に追加します。`-a` がないと一覧が置き換わります。`gpasswd -a`（add）でも追加できますが、引数はユーザー、グループの順です。"
  run:
    setup: &create-mika-and-dev |
      groupadd dev
      useradd -G audio mika
    assert: expect_equal "$(id -Gn mika)" 'mika audio dev'

- id: 107.1-usermod-primary-group
  area: user and group lifecycle
  command: usermod
  en: Make the existing group `dev` the primary group in the account of `mika`.
  ja: アカウント `mika` のプライマリグループを、既存のグループ `dev` に変更してください。
  answers:
    - usermod «opts:-g,--gid=dev¦mika»
  also:
    - usermod «-g ¦--gid ¦--gid=»«quote:dev» mika
  sudo: true
  explanationEn: Lowercase `-g` (GID) takes a group name or number and writes it to the fourth field of `/etc/passwd`. Uppercase `-G` would set the supplementary groups instead.
  explanationJa: 小文字の `-g`（GID）にグループ名か番号を指定すると、`/etc/passwd` の第4フィールドが変更されます。大文字の `-G` は補助グループの指定です。
  run:
    setup: *create-mika-and-dev
    assert: expect_equal "$(id -Gn mika)" 'dev audio'

- id: 107.1-usermod-move-home
  area: user and group lifecycle
  command: usermod
  en: With one command, change the home directory of `ken` to `/srv/ken` and move his files there.
  ja: 1つのコマンドで、`ken` のホームディレクトリを `/srv/ken` に変更し、中のファイルも移動してください。
  answers:
    - usermod «opts:-d,--home=/srv/ken¦-m,--move-home¦ken»
  also:
    - usermod «any:-m¦-d «/srv/ken/¦«quote:/srv/ken»»» ken
    - usermod -md «/srv/ken/¦«quote:/srv/ken»» ken
    - usermod «any:--move-home¦--home« ¦=»/srv/ken/» ken
  sudo: true
  explanationEn: "`-d` (directory) records the new home in `/etc/passwd`, and `-m` (move) moves the contents. With `-d` alone the files stay at the old path."
  explanationJa: "`-d`（directory）は新しいホームディレクトリを `/etc/passwd` に記録し、`-m`（move）は中身を移動します。`-d` だけでは、ファイルは元の場所に残ります。"
  run:
    setup: useradd -m ken
    assert: |
      expect_match '^ken:.*:/srv/ken/?:' /etc/passwd
      test -f /srv/ken/.profile
      expect_failure test -e /home/ken

- id: 107.1-usermod-nologin-shell
  area: system and restricted accounts
  command: usermod
  en: Change the login shell of the existing account `deploy` to `/sbin/nologin`.
  ja: 既存のアカウント `deploy` のログインシェルを `/sbin/nologin` に変更してください。
  answers:
    - usermod «opts:-s,--shell=/sbin/nologin¦deploy»
    - chsh «opts:-s,--shell=/sbin/nologin¦deploy»
  also:
    - «usermod¦chsh» «-s ¦--shell ¦--shell=»«quote:/sbin/nologin» deploy
  sudo: true
  explanationEn: "`-s` (shell) sets the seventh field of `/etc/passwd`, with both `usermod` and `chsh` (change shell). `nologin` prints a refusal and exits, so the account gets no interactive session."
  explanationJa: "`usermod` でも `chsh`（change shell）でも、`-s`（shell）で `/etc/passwd` の第7フィールドを設定します。`nologin` はメッセージを表示して終了するため、対話的なログインはできなくなります。"
  run:
    setup: useradd deploy
    assert: expect_match '^deploy:.*:/sbin/nologin$' /etc/passwd

- id: 107.1-userdel-with-home
  area: user and group lifecycle
  command: userdel
  en: With the low-level tool that all distributions share, delete the user `ken` together with his home directory and mail spool. He is not logged in.
  ja: ディストリビューション共通の低レベルコマンドで、ユーザー `ken` をホームディレクトリとメールスプールごと削除してください。`ken` はログインしていません。
  answers:
    - userdel «opts:-r,--remove¦ken»
  also:
    - userdel «opts:-r,--remove¦-f,--force¦ken»
  sudo: true
  explanationEn: "`userdel` deletes the account, and `-r` (remove) also deletes the home directory and mail spool. Files that the user owns elsewhere remain."
  explanationJa: "`userdel` はアカウントを削除し、`-r`（remove）を付けるとホームディレクトリとメールスプールも削除します。ほかの場所にある所有ファイルは残ります。"
  run:
    setup: |
      useradd -m ken
      install -o ken /dev/null /var/mail/ken
    assert: |
      expect_no_match '^ken:' /etc/passwd
      expect_failure test -e /home/ken
      expect_failure test -e /var/mail/ken

- id: 107.1-groupadd-with-gid
  area: user and group lifecycle
  command: groupadd
  en: Create the group `finance` with the GID `2500`.
  ja: GID が `2500` のグループ `finance` を作成してください。
  answers:
    - groupadd «opts:-g,--gid=2500¦finance»
  also:
    - addgroup «opts:--gid=2500¦finance»
  sudo: true
  explanationEn: "`groupadd` adds a line to `/etc/group`. `-g` (GID) chooses the number; without it one is assigned from the range in `/etc/login.defs`."
  explanationJa: "`groupadd` は `/etc/group` に行を追加します。`-g`（GID）で番号を指定します。省略すると、`/etc/login.defs` の範囲から自動で割り当てられます。"
  run:
    assert: expect_match '^finance:x:2500:' /etc/group

- id: 107.1-groupmod-rename
  area: user and group lifecycle
  command: groupmod
  en: Rename the group `web` to `frontend`.
  ja: グループ `web` の名前を `frontend` に変更してください。
  answers:
    - groupmod «opts:-n,--new-name=frontend¦web»
  also:
    - groupmod «-n ¦--new-name ¦--new-name=»«quote:frontend» web
  sudo: true
  explanationEn: "`groupmod` modifies a group. `-n` (new name) is followed by the new name, and the current name is the operand. The GID and members stay the same."
  explanationJa: "`groupmod` はグループの設定を変更します。`-n`（new name）の直後に新しい名前を、引数に現在の名前を指定します。GID とメンバーは変わりません。"
  run:
    setup: groupadd -g 2500 web
    assert: expect_equal "$(getent group 2500)" 'frontend:x:2500:'

- id: 107.1-groupdel-unused-group
  area: user and group lifecycle
  command: groupdel
  en: Delete the group `interns`, which is nobody's primary group.
  ja: グループ `interns` を削除してください。このグループをプライマリグループとするユーザーはいません。
  answers:
    - groupdel interns
  also:
    - «delgroup¦deluser --group» interns
  sudo: true
  explanationEn: "`groupdel` (group delete) removes the group from `/etc/group` and `/etc/gshadow`. Its members' accounts remain, and its files keep the numeric GID."
  explanationJa: "`groupdel`（group delete）は、`/etc/group` と `/etc/gshadow` からグループを削除します。メンバーのアカウントは残り、ファイルには数値の GID が残ります。"
  run:
    setup: groupadd interns
    assert: expect_no_match '^interns:' /etc/group

- id: 107.1-passwd-unlock
  area: system and restricted accounts
  command: passwd
  en: The password of `yui` was locked during her leave. Unlock it so that her old password works again.
  ja: 休職中にロックしていた `yui` のパスワードのロックを解除し、元のパスワードを再び使えるようにしてください。
  answers:
    - passwd «opts:-u,--unlock¦yui»
    - usermod «opts:-U,--unlock¦yui»
  sudo: true
  explanationEn: "`passwd -u` (unlock) and `usermod -U` remove the `!` in front of the hash in `/etc/shadow`. They undo `passwd -l` and `usermod -L`."
  explanationJa: "`passwd -u`（unlock）と `usermod -U` は、`/etc/shadow` のハッシュの先頭にある `!` を取り除きます。`passwd -l` や `usermod -L` の逆の操作です。"
  run:
    setup: useradd -p '!$6$salt$hash' yui
    assert: expect_match '^yui:\$6\$salt\$hash:' /etc/shadow

- id: 107.1-chage-force-change
  area: user and group lifecycle
  command: chage
  en: Force `ren` to choose a new password at the next login.
  ja: "`ren` が次回のログイン時に必ずパスワードを変更するよう設定してください。"
  answers:
    - chage «opts:-d,--lastday=0¦ren»
    - passwd «opts:-e,--expire¦ren»
  also:
    - chage -d 1970-01-01 ren
  sudo: true
  explanationEn: "`chage -d` (last day) sets the date of the last password change, and the special value `0` demands a change at the next login. `passwd -e` (expire) writes the same value."
  explanationJa: "`chage -d`（last day）はパスワードの最終変更日を設定します。`0` は特別な値で、次回ログイン時の変更を強制します。`passwd -e`（expire）も同じ値を書き込みます。"
  run:
    setup: useradd ren
    assert: expect_match '^ren:[^:]*:0:' /etc/shadow

- id: 107.1-chage-account-expiry
  area: user and group lifecycle
  command: chage
  en: Make the existing account `ken` expire on `2035-03-31`.
  ja: 既存のアカウント `ken` の有効期限を `2035-03-31` に設定してください。
  answers:
    - chage «opts:-E,--expiredate=2035-03-31¦ken»
    - usermod «opts:-e,--expiredate=2035-03-31¦ken»
  also:
    - chage «-E ¦--expiredate ¦--expiredate=»«quote:2035-03-31» ken
    - usermod «-e ¦--expiredate ¦--expiredate=»«quote:2035-03-31» ken
  sudo: true
  explanationEn: "`chage -E` (expire date) sets the eighth field of `/etc/shadow`; `usermod` uses lowercase `-e`. It ends the account itself, whatever the age of the password."
  explanationJa: "`chage -E`（expire date）は `/etc/shadow` の第8フィールドを設定します。`usermod` では小文字の `-e` です。パスワードの期限とは関係なく、アカウント自体が失効します。"
  run:
    setup: useradd ken
    assert: |
      chage -l ken > aging.txt
      expect_match '^Account expires.*Mar 31, 2035' aging.txt

- id: 107.1-chage-list-aging
  area: account database fields
  command: chage
  en: Show, as labeled lines with calendar dates, when the password and the account of `mika` expire.
  ja: "`mika` のパスワードとアカウントの有効期限を、項目名と日付が並ぶ一覧形式で表示してください。"
  answers:
    - chage «opts:-l,--list¦mika»
  also:
    - chage «opts:-l,--list¦-i,--iso8601» mika
    - chage -l mika | grep «¦-i» expires
  sudo: true
  explanationEn: "`chage` (change age) with `-l` (list) turns the day counts in `/etc/shadow` into dates. Ordinary users may run it for their own account."
  explanationJa: "`chage`（change age）の `-l`（list）は、`/etc/shadow` の日数を日付に直して表示します。自分のアカウントについては一般ユーザーでも実行できます。"
  run:
    setup: useradd -e 2035-03-31 mika
    assert: expect_match '^Account expires.*2035'

- id: 107.1-getent-group-entry
  area: account database fields
  command: getent
  en: With a single command and no pipe, print the entry of the group `sales`, whether it is defined locally or in LDAP.
  ja: パイプを使わず1つのコマンドで、グループ `sales` のエントリを表示してください。ローカルと LDAP のどちらで定義されていても表示できるようにします。
  answers:
    - getent group «quote?:sales»
  sudo: true
  explanationEn: "`getent` (get entries) takes a database name, such as `passwd`, `group` or `shadow`, and a key. It searches the sources listed in `/etc/nsswitch.conf`."
  explanationJa: "`getent`（get entries）には、`passwd`、`group`、`shadow` などのデータベース名と検索キーを指定します。`/etc/nsswitch.conf` に記述された情報源を検索します。"
  run:
    setup: groupadd -g 1500 sales
    assert: expect_output 'sales:x:1500:'

- id: 107.1-term-skeleton-directory
  area: user and group lifecycle
  en: By default, the initial files of a new home directory are copied from which directory? Give the full path.
  ja: 新しいホームディレクトリの初期ファイルは、既定でどのディレクトリからコピーされますか。絶対パスで答えてください。
  answers:
    - /etc/skel«/¦»
  explanationEn: "`/etc/skel/` (skeleton) holds files such as `.profile` and `.bashrc`. `useradd -m -k DIR` copies from another directory instead."
  explanationJa: "`/etc/skel/`（skeleton）には `.profile` や `.bashrc` などのひな形を置きます。`useradd -m -k ディレクトリ` とすると、別のディレクトリからコピーできます。"

- id: 107.1-term-aging-file
  area: account database fields
  en: Which file does `chage` write a user's password aging values to? Give the full path.
  ja: "`chage` は、ユーザーのパスワードの期限情報をどのファイルに書き込みますか。絶対パスで答えてください。"
  answers:
    - /etc/shadow
  explanationEn: "`/etc/shadow` has one line of nine fields per user, with the password hash, the aging values and the account expiry. Ordinary users cannot read it."
  explanationJa: "`/etc/shadow` はユーザーごとに9フィールドの行を持ち、パスワードのハッシュ、期限情報、アカウントの有効期限を保存します。一般ユーザーは読めません。"

- id: 107.1-term-membership-file
  area: account database fields
  en: Which world-readable file records the supplementary memberships of local users? Give the full path.
  ja: ローカルユーザーの補助グループへの所属を記録している、全ユーザーが読めるファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/group
  explanationEn: "A line of `/etc/group` has four fields: name, password placeholder, GID and a comma-separated member list. Group passwords and administrators are in the protected `/etc/gshadow`."
  explanationJa: "`/etc/group` の各行は、グループ名、パスワード欄、GID、カンマ区切りのメンバー一覧の4フィールドです。グループのパスワードと管理者は、保護された `/etc/gshadow` にあります。"

- id: 107.1-term-home-and-shell-file
  area: account database fields
  en: Which file records the home directory and login shell of each local account? Give the full path.
  ja: 各ローカルアカウントのホームディレクトリとログインシェルを記録しているファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/passwd
  explanationEn: They are the sixth and seventh fields of `/etc/passwd`. Despite its name, the file holds no passwords on a system with shadow passwords.
  explanationJa: ホームディレクトリとログインシェルは、`/etc/passwd` の第6、第7フィールドです。シャドウパスワードを使うシステムでは、このファイルにパスワードは保存されません。

- id: 107.1-term-default-maximum-age
  area: user and group lifecycle
  en: Which setting in `/etc/login.defs` gives new accounts their maximum password age? Give only its name.
  ja: "`/etc/login.defs` で、新規アカウントのパスワードの最大有効日数を決める設定項目は何ですか。名前だけを答えてください。"
  answers:
    - PASS_MAX_DAYS
  explanationEn: "`useradd` copies `PASS_MAX_DAYS`, `PASS_MIN_DAYS` and `PASS_WARN_AGE` into the new line of `/etc/shadow`. Existing accounts must be changed with `chage`."
  explanationJa: "`useradd` は、`PASS_MAX_DAYS`、`PASS_MIN_DAYS`、`PASS_WARN_AGE` の値を `/etc/shadow` の新しい行に書き込みます。既存のアカウントは `chage` で変更する必要があります。"
