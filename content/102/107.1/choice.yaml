- id: 107.1-passwd-fourth-field
  area: account database fields
  en: What does `1500` stand for in this line from `/etc/passwd`?
  ja: "`/etc/passwd` のこの行で、`1500` は何を表していますか。"
  listing: |
    mika:x:1004:1500:Mika Sato:/home/mika:/bin/bash
  options:
    - en: The ID of the primary group
      ja: プライマリグループの ID
      key: true
      noteEn: The fourth field is the GID of the primary group.
      noteJa: 第4フィールドはプライマリグループの GID です。
    - en: The ID of the user
      ja: ユーザーの ID
      noteEn: The UID is the third field, here `1004`.
      noteJa: UID は第3フィールドで、ここでは `1004` です。
    - en: The ID of a supplementary group
      ja: 補助グループの ID
      noteEn: Supplementary memberships are recorded in `/etc/group`.
      noteJa: 補助グループへの所属は `/etc/group` に記録されます。
    - en: The password's maximum age
      ja: パスワードの最大有効日数
      noteEn: Password aging is recorded in `/etc/shadow`.
      noteJa: パスワードの期限は `/etc/shadow` に記録されます。
  explanationEn: "A line of `/etc/passwd` has seven fields: name, password placeholder, UID, GID, comment (GECOS), home directory and login shell. The GID names the primary group, which the user's new files normally belong to."
  explanationJa: "`/etc/passwd` の各行は、ユーザー名、パスワード欄、UID、GID、コメント（GECOS）、ホームディレクトリ、ログインシェルの7フィールドです。GID はプライマリグループを示し、そのユーザーが作成するファイルは通常このグループの所有になります。"

- id: 107.1-passwd-x-placeholder
  area: account database fields
  en: The second field of a user's line in `/etc/passwd` is `x`. What does that mean?
  ja: "`/etc/passwd` で、あるユーザーの第2フィールドが `x` になっています。これは何を意味しますか。"
  options:
    - en: The hash is kept in `/etc/shadow`
      ja: ハッシュは `/etc/shadow` で管理される
      key: true
      noteEn: "`x` tells programs to look in the shadow file."
      noteJa: "`x` はシャドウファイルを参照させるための印です。"
    - en: The password has been locked
      ja: パスワードがロックされている
      noteEn: A lock is a `!` in front of the hash.
      noteJa: ロックはハッシュの先頭の `!` で表されます。
    - en: No password is needed to log in
      ja: パスワードなしでログインできる
      noteEn: That is the meaning of an empty password field.
      noteJa: これはパスワード欄が空の場合の意味です。
    - en: The account has expired
      ja: アカウントの有効期限が切れている
      noteEn: Account expiry is the eighth field of `/etc/shadow`.
      noteJa: アカウントの有効期限は `/etc/shadow` の第8フィールドです。
  explanationEn: "`/etc/passwd` must be readable by everyone, because programs such as `ls` use it to turn UIDs into names. Shadow passwords move the hashes to a file that ordinary users cannot read and leave `x` behind. The `x` says nothing about the state of the password."
  explanationJa: "`ls` などが UID を名前に変換するために使うので、`/etc/passwd` は全ユーザーが読める必要があります。シャドウパスワードでは、ハッシュを一般ユーザーが読めないファイルに移し、元の欄には `x` を置きます。`x` からパスワードの状態は分かりません。"

- id: 107.1-shadow-warning-field
  area: account database fields
  en: According to this `/etc/shadow` line (hash shortened), how many days before the password expires do the warnings begin?
  ja: "`/etc/shadow` のこの行（ハッシュは一部省略）では、パスワードの期限切れの何日前から警告が表示されますか。"
  listing: |
    ken:$6$Qm3v...:20148:10:60:14:30::
  options:
    - en: "`14`"
      key: true
      noteEn: The sixth field is the warning period.
      noteJa: 第6フィールドは警告日数です。
    - en: "`10`"
      noteEn: The fourth field is the minimum number of days between changes.
      noteJa: 第4フィールドは、再変更できるまでの最短日数です。
    - en: "`60`"
      noteEn: The fifth field is the maximum password age.
      noteJa: 第5フィールドはパスワードの最大有効日数です。
    - en: "`30`"
      noteEn: The seventh field is the inactivity period after expiry.
      noteJa: 第7フィールドは期限切れ後の猶予日数です。
  explanationEn: After the name and the hash come the date of the last change, minimum age, maximum age, warning period, inactivity period and account expiry date. `chage` sets them with `-d`, `-m`, `-M`, `-W`, `-I` and `-E`, in that order.
  explanationJa: ユーザー名とハッシュの後には、最終変更日、最短日数、最大有効日数、警告日数、猶予日数、アカウントの有効期限が続きます。`chage` では、順に `-d`、`-m`、`-M`、`-W`、`-I`、`-E` で設定します。
  run:
    setup: |
      useradd ken
      sed -i '/^ken:/d' /etc/shadow
      cat "$LISTING" >> /etc/shadow
    script: chage -l ken
    assert: 'expect_match "warning.*: $KEY$"'

- id: 107.1-shadow-lock-prefix
  area: account database fields
  en: What does this entry (hash shortened) show about `mika`?
  ja: このエントリ（ハッシュは一部省略）から、`mika` について何が分かりますか。
  listing: |
    # getent shadow mika
    mika:!$6$Qm3v...:20148:0:99999:7:::
  options:
    - en: Her password is locked
      ja: パスワードがロック中である
      key: true
      noteEn: With `!` in front, no password can match the hash.
      noteJa: 先頭に `!` があると、どのパスワードもハッシュに一致しません。
    - en: She has never had a password
      ja: パスワードを一度も設定していない
      noteEn: The field would then hold only `!` or `!!`, with no hash.
      noteJa: その場合は `!` や `!!` だけで、ハッシュがありません。
    - en: She must change her password at the next login
      ja: 次回のログイン時にパスワードの変更が必要である
      noteEn: That is shown by `0` in the third field, not the fourth.
      noteJa: それを示すのは、第4ではなく第3フィールドの `0` です。
    - en: Her account expires in seven days
      ja: アカウントが7日後に期限切れになる
      noteEn: "`7` is the warning period, and the expiry field is empty."
      noteJa: "`7` は警告日数で、有効期限の欄は空です。"
  explanationEn: Locking puts `!` in front of the stored hash, so password authentication always fails. The hash itself is kept, and unlocking brings the old password back.
  explanationJa: ロックするとハッシュの先頭に `!` が付き、パスワード認証は必ず失敗します。ハッシュ自体は残るため、ロックを解除すれば元のパスワードを再び使えます。

- id: 107.1-group-primary-member
  area: account database fields
  en: Which of these users get the access rights of the group `sales` when they log in?
  ja: これらのユーザーのうち、ログイン時にグループ `sales` のアクセス権を得るのは誰ですか。
  listing: |
    $ getent group sales
    sales:x:1500:ken
    $ getent passwd ken mika yui
    ken:x:1001:1001::/home/ken:/bin/bash
    mika:x:1002:1500::/home/mika:/bin/bash
    yui:x:1500:1003::/home/yui:/bin/bash
  options:
    - en: "`ken` and `mika`"
      ja: "`ken` と `mika`"
      key: true
      noteEn: "`sales` is a supplementary group of `ken` and the primary group of `mika`."
      noteJa: "`sales` は `ken` の補助グループであり、`mika` のプライマリグループです。"
    - en: Only `ken`
      ja: "`ken` のみ"
      noteEn: The member list need not name users whose primary group this is.
      noteJa: プライマリグループとして所属するユーザーは、メンバー欄になくても所属しています。
    - en: "`ken` and `yui`"
      ja: "`ken` と `yui`"
      noteEn: The `1500` of `yui` is a UID, which is unrelated to GID 1500.
      noteJa: "`yui` の `1500` は UID で、GID 1500 とは無関係です。"
    - en: "`ken`, `mika` and `yui`"
      ja: "`ken`、`mika`、`yui` の全員"
      noteEn: "`yui` has primary GID 1003 and is not in the member list."
      noteJa: "`yui` のプライマリ GID は 1003 で、メンバー欄にも名前がありません。"
  explanationEn: "Membership comes from two places: the GID field of `/etc/passwd` and the member list in the fourth field of `/etc/group`. Reading only one of them misses members. `id` combines both for a given user."
  explanationJa: グループへの所属は、`/etc/passwd` の GID 欄と、`/etc/group` の第4フィールド（メンバー欄）の2か所で決まります。片方だけを見るとメンバーを見落とします。`id` は指定したユーザーについて両方をまとめて表示します。

- id: 107.1-usermod-groups-replaced
  area: user and group lifecycle
  en: The groups `staff`, `dev` and `ops` exist. What does this script print when root runs it?
  ja: グループ `staff`、`dev`、`ops` は作成済みです。root がこのスクリプトを実行すると何が出力されますか。
  listing: |
    useradd -g staff -G dev ken
    usermod -G ops ken
    id -Gn ken
  options:
    - en: "`staff ops`"
      key: true
      noteEn: The primary group stays and the supplementary list is replaced.
      noteJa: プライマリグループは残り、補助グループの一覧が置き換わります。
    - en: "`staff dev ops`"
      noteEn: Keeping `dev` would take `usermod -aG ops ken`.
      noteJa: "`dev` を残すには `usermod -aG ops ken` とします。"
    - en: "`ops dev`"
      noteEn: That is the result of lowercase `-g`, which changes the primary group.
      noteJa: プライマリグループを変更する小文字の `-g` を使った場合の結果です。
    - en: "`ops`"
      noteEn: "`-G` never removes the primary group."
      noteJa: "`-G` でプライマリグループが外れることはありません。"
  explanationEn: "`usermod -G` sets the complete list of supplementary groups, so the user leaves any that are not named. Add `-a` (append) to keep the current ones."
  explanationJa: "`usermod -G` は補助グループの一覧全体を設定するため、指定しなかった補助グループからは外れます。現在の所属を残すには `-a`（append）を併用します。"
  run:
    setup: |
      groupadd dev
      groupadd ops

- id: 107.1-chage-inactivity-period
  area: account database fields
  en: "`mika` logs in at the console on 5 May 2025 with her correct password. What happens?"
  ja: "`mika` が2025年5月5日に、正しいパスワードでコンソールからログインします。どうなりますか。"
  listing: |
    # chage -l mika | head -4 | tr -d '\t'
    Last password change: Mar 01, 2025
    Password expires: Apr 30, 2025
    Password inactive: May 14, 2025
    Account expires: never
  options:
    - en: She must set a new password before she gets a shell
      ja: 新しいパスワードを設定しないとシェルが起動しない
      key: true
      noteEn: The password has expired, but the inactivity period is still running.
      noteJa: パスワードは期限切れですが、まだ猶予期間内です。
    - en: She is refused until an administrator resets the password
      ja: 管理者がパスワードを再設定するまでログインを拒否される
      noteEn: That happens only once the inactivity period has ended.
      noteJa: そうなるのは猶予期間が終わった後です。
    - en: She sees a warning and may keep the password
      ja: 警告は出るが、パスワードは変更せずに済む
      noteEn: Mere warnings come in the days before the password expires.
      noteJa: 警告だけで済むのは、期限切れになる前の期間です。
    - en: She logs in as usual, with no message
      ja: 何も表示されず通常どおりログインできる
      noteEn: "`never` applies to the account, not to the password."
      noteJa: "`never` はアカウントの期限で、パスワードの期限ではありません。"
  explanationEn: Between "Password expires" and "Password inactive", the old password is accepted only in order to change it. After that it no longer works and an administrator has to step in. `chage -I` sets the length of this period.
  explanationJa: 「Password expires」から「Password inactive」までの間は、古いパスワードで認証できますが、その場で変更を求められます。この期間を過ぎると使えなくなり、管理者の対応が必要です。期間の長さは `chage -I` で設定します。
  run:
    setup: |
      useradd mika
      chage -d 2025-03-01 -M 60 -I 14 mika
    script: chage -l mika | head -4 | tr -d '\t'
    assert: expect_output "$(tail -n +2 "$LISTING")"

- id: 107.1-skel-copy-time
  area: user and group lifecycle
  en: You add a file named `.vimrc` to `/etc/skel/`. Who receives a copy?
  ja: "`/etc/skel/` に `.vimrc` というファイルを追加しました。このファイルは、どのユーザーのホームディレクトリにコピーされますか。"
  options:
    - en: Users created with `useradd -m` from now on
      ja: 今後 `useradd -m` で作成するユーザー
      key: true
      noteEn: The skeleton is copied when the home directory is created.
      noteJa: ひな形はホームディレクトリの作成時にコピーされます。
    - en: Every existing user, at the next login
      ja: 次回ログインした既存の全ユーザー
      noteEn: Logging in does not refresh an existing home directory.
      noteJa: ログインしても既存のホームディレクトリは更新されません。
    - en: Users whose home is later moved with `usermod -m`
      ja: 今後 `usermod -m` でホームを移動するユーザー
      noteEn: "`usermod -m` moves the current contents and adds nothing."
      noteJa: "`usermod -m` は現在の内容を移動するだけで、何も追加しません。"
    - en: Existing users who have no `.vimrc` yet
      ja: まだ `.vimrc` がない既存のユーザー
      noteEn: Nothing compares existing homes with the skeleton.
      noteJa: 既存のホームディレクトリをひな形と比較する仕組みはありません。
  explanationEn: "`/etc/skel/` is the template for new home directories. Its contents are copied once and given to the new user, so later changes never reach existing homes."
  explanationJa: "`/etc/skel/` は新しいホームディレクトリのひな形です。内容は作成時に一度だけコピーされて新しいユーザーの所有になるため、後から変更しても既存のホームディレクトリには反映されません。"

- id: 107.1-userdel-default-scope
  area: user and group lifecycle
  en: Root runs `userdel ken` with no options. What is still there afterwards?
  ja: root がオプションなしで `userdel ken` を実行しました。実行後も残っているものはどれですか。
  options:
    - en: His home directory
      ja: ホームディレクトリ
      key: true
      noteEn: The home directory and mail spool are removed only with `-r`.
      noteJa: ホームディレクトリとメールスプールは、`-r` を付けた場合だけ削除されます。
    - en: His line in `/etc/shadow`
      ja: "`/etc/shadow` のエントリ"
      noteEn: The hash and aging data are deleted with the account.
      noteJa: ハッシュと期限情報はアカウントと一緒に削除されます。
    - en: His name in the member lists of `/etc/group`
      ja: "`/etc/group` のメンバー欄のユーザー名"
      noteEn: "`userdel` takes the user out of every supplementary group."
      noteJa: "`userdel` はユーザーをすべての補助グループから外します。"
    - en: A disabled line in `/etc/passwd`
      ja: "`/etc/passwd` の無効化されたエントリ"
      noteEn: The line is deleted, not disabled.
      noteJa: エントリは無効化ではなく削除されます。
  explanationEn: Plain `userdel` edits only the account databases. `userdel -r` also removes the home directory and mail spool. Files elsewhere stay in both cases.
  explanationJa: オプションなしの `userdel` は、アカウント情報のファイルだけを変更します。`userdel -r` はホームディレクトリとメールスプールも削除します。それ以外の場所のファイルは、どちらの場合も残ります。

- id: 107.1-groupdel-primary-group
  area: user and group lifecycle
  en: Which command removes the cause of this error?
  ja: このエラーの原因を取り除くコマンドはどれですか。
  listing: |
    # groupdel interns
    groupdel: cannot remove the primary group of user 'yui'
  options:
    - en: "`usermod -g staff yui`"
      key: true
      noteEn: It gives `yui` another primary group.
      noteJa: "`yui` のプライマリグループを別のグループに変更します。"
    - en: "`usermod -aG staff yui`"
      noteEn: It adds a supplementary group and leaves the primary one.
      noteJa: 補助グループを追加するだけで、プライマリグループは変わりません。
    - en: "`gpasswd -d yui interns`"
      noteEn: It edits the member list, not the GID in `/etc/passwd`.
      noteJa: メンバー欄を編集するコマンドで、`/etc/passwd` の GID は変わりません。
    - en: "`groupmod -g 2500 interns`"
      noteEn: It renumbers the group, and the user's primary GID follows.
      noteJa: グループの GID を変更しますが、ユーザーのプライマリ GID も追随します。
  explanationEn: "`groupdel` refuses to delete a group while it is some user's primary group. Move that user to another primary group, or delete the user, first. Supplementary members do not prevent the deletion."
  explanationJa: "`groupdel` は、いずれかのユーザーのプライマリグループになっているグループの削除を拒否します。先にそのユーザーのプライマリグループを変更するか、ユーザーを削除します。補助グループとしてのメンバーがいても削除はできます。"
  run:
    setup: |
      groupadd interns
      useradd -g interns yui
      expect_failure groupdel interns
    script: eval "$KEY"
    assert: groupdel interns

- id: 107.1-getent-directory-user
  area: account database fields
  en: "`grep` finds nothing, yet `getent` prints an entry. What explains the difference?"
  ja: "`grep` では何も見つかりませんが、`getent` はエントリを表示します。この違いの理由はどれですか。"
  listing: |
    $ grep hana /etc/passwd
    $ getent passwd hana
    hana:*:20017:20000:Hana Ito:/home/hana:/bin/bash
  options:
    - en: The account comes from another source, such as LDAP
      ja: アカウントが LDAP など別の情報源で管理されている
      key: true
      noteEn: "`getent` consults the sources named in `/etc/nsswitch.conf`."
      noteJa: "`getent` は `/etc/nsswitch.conf` に指定された情報源を参照します。"
    - en: The account is recorded only in `/etc/shadow`
      ja: アカウントが `/etc/shadow` にだけある
      noteEn: That file holds no UID, home directory or shell.
      noteJa: このファイルには UID、ホームディレクトリ、シェルの情報がありません。
    - en: Only root can see locked accounts in the file
      ja: ロック中のアカウントは root にしか見えない
      noteEn: Every line of `/etc/passwd` is readable by everyone.
      noteJa: "`/etc/passwd` はすべての行を全ユーザーが読めます。"
    - en: The line is written at the user's first login
      ja: エントリは初回ログイン時に書き込まれる
      noteEn: A local account gets its line when it is created.
      noteJa: ローカルアカウントのエントリは作成時に書き込まれます。
  explanationEn: "`getent` looks entries up through the Name Service Switch, as other programs do. It therefore sees accounts from LDAP, SSSD or NIS as well as local ones, while `grep` sees only the file."
  explanationJa: "`getent` は、ほかのプログラムと同じくネームサービススイッチ（NSS）を通して検索します。そのため、ローカルのアカウントに加えて LDAP、SSSD、NIS のアカウントも表示できます。`grep` が調べるのはファイルの内容だけです。"

- id: 107.1-lock-password-commands
  area: system and restricted accounts
  en: Which commands lock the password of `ken`?
  ja: "`ken` のパスワードをロックするコマンドはどれですか。"
  options:
    - en: "`passwd -l ken`"
      key: true
      noteEn: For `passwd`, lowercase `-l` means lock.
      noteJa: "`passwd` では小文字の `-l` がロックです。"
    - en: "`usermod -L ken`"
      key: true
      noteEn: For `usermod`, uppercase `-L` means lock.
      noteJa: "`usermod` では大文字の `-L` がロックです。"
    - en: "`chage -l ken`"
      noteEn: It lists the aging information and changes nothing.
      noteJa: 期限情報を表示するだけで、何も変更しません。
    - en: "`passwd -d ken`"
      noteEn: It empties the password, which can allow login without one.
      noteJa: パスワードを空にします。パスワードなしでログインできる場合があります。
  explanationEn: "`passwd -l` and `usermod -L` both put `!` before the hash; `passwd -u` and `usermod -U` remove it. Mind the case, because `usermod -l` changes the login name."
  explanationJa: "`passwd -l` と `usermod -L` は、どちらもハッシュの先頭に `!` を付けます。解除は `passwd -u` または `usermod -U` です。小文字の `usermod -l` はユーザー名の変更なので注意してください。"

- id: 107.1-non-login-shells
  area: system and restricted accounts
  en: Which values in the shell field of `/etc/passwd` keep an account from getting an interactive shell at login?
  ja: "`/etc/passwd` のシェル欄の値のうち、ログインしても対話シェルを使えなくなるものはどれですか。"
  options:
    - en: "`/usr/sbin/nologin`"
      key: true
      noteEn: It prints a refusal and exits.
      noteJa: 利用できない旨のメッセージを表示して終了します。
    - en: "`/bin/false`"
      key: true
      noteEn: It exits at once with a failure status and no message.
      noteJa: メッセージを出さず、失敗の終了ステータスですぐに終了します。
    - en: "`/bin/rbash`"
      noteEn: Restricted Bash limits what can be done but is still interactive.
      noteJa: 制限付きの Bash です。操作は制限されますが、対話的に使えます。
    - en: An empty field
      ja: 空欄
      noteEn: An empty shell field means `/bin/sh`.
      noteJa: シェル欄が空の場合は `/bin/sh` が使われます。
  explanationEn: After authentication the program in the seventh field is started, and the session ends when it exits. Service accounts are therefore given `nologin` or `false`. Daemons can still run under such an account.
  explanationJa: 認証後には第7フィールドのプログラムが起動し、それが終了するとセッションも終わります。そのため、サービス用アカウントには `nologin` や `false` を指定します。この設定でも、そのアカウントの権限でデーモンを実行できます。

- id: 107.1-uid-zero-account
  area: system and restricted accounts
  en: An audit turns up these lines in `/etc/passwd`. Which account has full superuser privileges?
  ja: 監査で `/etc/passwd` に次の行が見つかりました。スーパーユーザーの全権限を持つアカウントはどれですか。
  listing: |
    admin:x:1000:1000:root:/home/admin:/bin/bash
    maint:x:0:1001::/home/maint:/bin/sh
    operator:x:11:0::/root:/bin/bash
    sys:x:3:3:sys:/dev:/usr/sbin/nologin
  options:
    - en: "`maint`"
      key: true
      noteEn: Its UID, the third field, is 0.
      noteJa: 第3フィールドの UID が 0 です。
    - en: "`admin`"
      noteEn: The word `root` is only in its comment field.
      noteJa: "`root` という文字列はコメント欄にあるだけです。"
    - en: "`operator`"
      noteEn: GID 0 gives only the file permissions of the group `root`.
      noteJa: GID 0 で得られるのは、`root` グループとしてのアクセス権だけです。
    - en: "`sys`"
      noteEn: A low UID marks a system account but grants no privilege.
      noteJa: 小さい UID はシステムアカウントを示しますが、特権はありません。
  explanationEn: The kernel grants superuser privileges to UID 0, whatever the account is called. The name, comment, group and home directory play no part. Normally `root` is the only account with that UID.
  explanationJa: カーネルは、アカウント名に関係なく UID 0 にスーパーユーザー権限を与えます。名前、コメント、グループ、ホームディレクトリは関係ありません。通常、UID 0 のアカウントは `root` だけです。

- id: 107.1-uid-range-file
  area: system and restricted accounts
  en: From now on `useradd` should number ordinary users from 5000 upward. Which file do you edit?
  ja: 今後 `useradd` で作成する一般ユーザーに、5000 以降の UID を割り当てたいと考えています。編集するファイルはどれですか。
  options:
    - en: "`/etc/login.defs`"
      key: true
      noteEn: It holds `UID_MIN` and `UID_MAX`.
      noteJa: "`UID_MIN` と `UID_MAX` を設定するファイルです。"
    - en: "`/etc/default/useradd`"
      noteEn: It holds defaults such as the shell and home base, but no UID range.
      noteJa: シェルやホームの作成先などの既定値を設定しますが、UID の範囲はありません。
    - en: "`/etc/subuid`"
      noteEn: It assigns subordinate UIDs for user namespaces.
      noteJa: ユーザー名前空間で使う従属 UID を割り当てるファイルです。
    - en: "`/etc/nsswitch.conf`"
      noteEn: It selects the sources in which accounts are looked up.
      noteJa: アカウントなどを検索する情報源を指定するファイルです。
  explanationEn: "`/etc/login.defs` sets the UID range of ordinary users (`UID_MIN`, `UID_MAX`) and of system accounts (`SYS_UID_MIN`, `SYS_UID_MAX`). On most current distributions ordinary users start at 1000. Changes affect only accounts created afterwards."
  explanationJa: "`/etc/login.defs` では、一般ユーザー（`UID_MIN`、`UID_MAX`）とシステムアカウント（`SYS_UID_MIN`、`SYS_UID_MAX`）の UID の範囲を設定します。現在の多くのディストリビューションでは、一般ユーザーは 1000 から始まります。変更は、その後に作成するアカウントにだけ適用されます。"

- id: 107.1-system-account-properties
  area: system and restricted accounts
  en: Which statements describe the account that `useradd -r metrics` creates with default settings?
  ja: 既定の設定で `useradd -r metrics` を実行して作成されるアカウントの説明として、正しいものはどれですか。
  options:
    - en: Its UID is below the range of ordinary users
      ja: UID は一般ユーザーの範囲より小さい
      key: true
      noteEn: The UID is taken from the system range.
      noteJa: UID はシステムアカウント用の範囲から選ばれます。
    - en: No home directory is created for it
      ja: ホームディレクトリは作成されない
      key: true
      noteEn: With `-r`, a home is created only if `-m` is given too.
      noteJa: "`-r` では、`-m` も指定した場合にだけ作成されます。"
    - en: It is made a member of the group `root`
      ja: "`root` グループのメンバーになる"
      noteEn: "`-r` stands for a system account and grants no privileges."
      noteJa: "`-r` はシステムアカウントの指定で、特権は与えません。"
    - en: Its login shell is restricted Bash
      ja: ログインシェルは制限付きの Bash になる
      noteEn: "`-r` does not affect the shell; `-s` sets it."
      noteJa: "`-r` はシェルに影響しません。シェルは `-s` で指定します。"
  explanationEn: "`useradd -r` creates a system account: a UID below `UID_MIN`, no password aging and no home directory. It keeps the usual default shell, so add `-s /usr/sbin/nologin` for a daemon."
  explanationJa: "`useradd -r` はシステムアカウントを作成します。UID は `UID_MIN` 未満になり、パスワードの期限は設定されず、ホームディレクトリも作成されません。シェルは通常の既定値のままなので、デーモン用には `-s /usr/sbin/nologin` を付けます。"

- id: 107.1-rename-keeps-home
  area: user and group lifecycle
  en: What does this script print when root runs it?
  ja: root がこのスクリプトを実行すると何が出力されますか。
  listing: |
    useradd -m -u 1200 sato
    usermod -l kato sato
    getent passwd 1200 | cut -d: -f1,6
  options:
    - en: "`kato:/home/sato`"
      key: true
      noteEn: Only the login name changes.
      noteJa: 変わるのはユーザー名だけです。
    - en: "`kato:/home/kato`"
      noteEn: That would also need `-d /home/kato`.
      noteJa: こうするには `-d /home/kato` も必要です。
    - en: "`sato:/home/sato`"
      noteEn: Lowercase `-l` renames the account; it does not lock it.
      noteJa: 小文字の `-l` はロックではなく、名前を変更します。
    - en: "`sato:/home/kato`"
      noteEn: That is the result of `usermod -d /home/kato sato`.
      noteJa: "`usermod -d /home/kato sato` を実行した場合の結果です。"
  explanationEn: "`usermod -l NEW OLD` changes the login name and keeps the UID, so file ownership is unaffected. The home directory and the user's private group keep their old names until you change them with `usermod -d … -m` and `groupmod -n`."
  explanationJa: "`usermod -l 新しい名前 現在の名前` はユーザー名を変更します。UID は同じなので、ファイルの所有権には影響しません。ホームディレクトリとユーザー専用グループの名前は、`usermod -d … -m` や `groupmod -n` で変更するまで元のままです。"
  run: {}

- id: 107.1-disable-key-login
  area: system and restricted accounts
  en: A contractor's password is locked, but he still logs in as `ken` with an SSH key. Which command blocks those logins too?
  ja: 契約社員のパスワードをロックしましたが、SSH の鍵認証では `ken` としてログインできています。このログインも禁止するコマンドはどれですか。
  options:
    - en: "`chage -E 1 ken`"
      key: true
      noteEn: It expires the account itself, as of 2 January 1970.
      noteJa: アカウント自体の有効期限を1970年1月2日にして失効させます。
    - en: "`usermod -L ken`"
      noteEn: It is one more way to lock only the password.
      noteJa: これもパスワードだけをロックする方法です。
    - en: "`chage -E -1 ken`"
      noteEn: "`-1` removes the account's expiry date."
      noteJa: "`-1` はアカウントの有効期限を解除します。"
    - en: "`passwd -n 999 ken`"
      noteEn: It only stops him from changing the password for 999 days.
      noteJa: パスワードを999日間変更できなくするだけです。
  explanationEn: A password lock affects only password authentication, so on a typical server that uses PAM a key still works. An expired account is refused whatever the authentication method. Set a past date with `chage -E` or `usermod -e`.
  explanationJa: パスワードのロックはパスワード認証にしか効かないため、PAM を使う一般的なサーバーでは鍵認証でログインできます。有効期限が切れたアカウントは、認証方式に関係なく拒否されます。`chage -E` または `usermod -e` で過去の日付を設定します。

- id: 107.1-new-group-needs-login
  area: user and group lifecycle
  en: Root has just added `mika` to the group `dev`, but her open shell is still denied access to the group's files. What solves this?
  ja: root が `mika` をグループ `dev` に追加しましたが、使用中のシェルではそのグループのファイルにアクセスできません。解決する方法はどれですか。
  listing: |
    $ id -Gn
    mika
    $ id -Gn mika
    mika dev
  options:
    - en: She logs in again
      ja: 本人がログインし直す
      key: true
      noteEn: A new login reads the group database again.
      noteJa: ログイン時にグループ情報が読み込み直されます。
    - en: She runs `source ~/.profile`
      ja: 本人が `source ~/.profile` を実行する
      noteEn: Rereading a startup file does not change a process's groups.
      noteJa: 設定ファイルを読み直しても、プロセスのグループは変わりません。
    - en: She runs `exec bash`
      ja: 本人が `exec bash` を実行する
      noteEn: The new shell inherits the same list of groups.
      noteJa: 新しいシェルも同じグループの一覧を引き継ぎます。
    - en: Root runs `grpconv` once
      ja: root が `grpconv` を実行する
      noteEn: It builds `/etc/gshadow` and does not touch running processes.
      noteJa: "`/etc/gshadow` を作成するコマンドで、実行中のプロセスには影響しません。"
  explanationEn: Groups are assigned at login and inherited by child processes. `id` without a name shows the groups of the current process, while `id mika` reads the database. Log in again, or start a shell with `newgrp dev`.
  explanationJa: 所属グループはログイン時に設定され、子プロセスに引き継がれます。引数なしの `id` は現在のプロセスのグループを、`id mika` は登録されている情報を表示します。反映するには、ログインし直すか、`newgrp dev` でシェルを起動します。

- id: 107.1-shadow-last-change-unit
  area: account database fields
  en: The third field of a line in `/etc/shadow` is `20148`. What is this number?
  ja: "`/etc/shadow` のある行の第3フィールドが `20148` です。この数値は何ですか。"
  options:
    - en: The last password change, in days since 1970
      ja: パスワードの最終変更日（1970年からの日数）
      key: true
      noteEn: Day 20148 is 1 March 2025.
      noteJa: 20148 は2025年3月1日に当たります。
    - en: The account's expiry, in days since 1970
      ja: アカウントが失効する日付（1970年からの日数）
      noteEn: That date has the same unit but is the eighth field.
      noteJa: 単位は同じですが、第8フィールドです。
    - en: The last login, in days since 1970
      ja: 最終ログイン日（1970年からの日数）
      noteEn: Logins are recorded in files such as `/var/log/wtmp`.
      noteJa: ログインの記録は `/var/log/wtmp` などにあります。
    - en: The UID that links it to `/etc/passwd`
      ja: "`/etc/passwd` と共通の UID"
      noteEn: The two files are linked by the login name.
      noteJa: 2つのファイルはユーザー名で対応付けられます。
  explanationEn: Dates in `/etc/shadow` are counted in days from 1 January 1970. The third field is the last password change, from which the minimum and maximum ages are measured. `chage -l` prints it as a calendar date.
  explanationJa: "`/etc/shadow` の日付は、1970年1月1日からの日数で表されます。第3フィールドはパスワードの最終変更日で、最短日数と最大有効日数の起点になります。`chage -l` を使うと通常の日付で表示できます。"

- id: 107.1-passwd-status-minimum-age
  area: account database fields
  en: On 3 March 2025 `yui` tries to change her password and is refused. According to this status line, why?
  ja: 2025年3月3日に `yui` がパスワードを変更しようとしたところ、拒否されました。この状態表示から分かる理由はどれですか。
  listing: |
    # passwd -S yui
    yui P 2025-03-01 5 90 7 -1
  options:
    - en: The minimum age has not passed
      ja: 最短日数がまだ経過していない
      key: true
      noteEn: Five days must pass after the change on 1 March.
      noteJa: 3月1日の変更から5日が経過する必要があります。
    - en: The password is locked
      ja: パスワードがロックされている
      noteEn: A locked password shows `L`; `P` is a usable one.
      noteJa: ロック中は `L` と表示されます。`P` は使用可能な状態です。
    - en: The warning period has not begun
      ja: 警告期間がまだ始まっていない
      noteEn: The seven-day warning period does not limit changes.
      noteJa: 7日間の警告期間は、変更できる時期を制限しません。
    - en: The account expired one day ago
      ja: アカウントが前日に失効した
      noteEn: "`-1` means that no inactivity period is set."
      noteJa: "`-1` は猶予日数が未設定であることを示します。"
  explanationEn: "`passwd -S` prints the name, the password state, the last change, and the minimum, maximum, warning and inactivity periods in days. The minimum age stops users from changing straight back to an old password. Root is not bound by it."
  explanationJa: "`passwd -S` は、ユーザー名、パスワードの状態、最終変更日、最短日数、最大有効日数、警告日数、猶予日数を表示します。最短日数は、変更直後に元のパスワードへ戻すことを防ぎます。root はこの制限を受けません。"

- id: 107.1-maximum-age-commands
  area: user and group lifecycle
  en: Policy says that `yui` must change her password at least every 60 days. Which commands enforce that?
  ja: 規定により、`yui` は少なくとも60日ごとにパスワードを変更する必要があります。これを設定するコマンドはどれですか。
  options:
    - en: "`chage -M 60 yui`"
      key: true
      noteEn: Uppercase `-M` is the maximum age for `chage`.
      noteJa: "`chage` では大文字の `-M` が最大有効日数です。"
    - en: "`passwd -x 60 yui`"
      key: true
      noteEn: "`-x` is the maximum age for `passwd`."
      noteJa: "`passwd` では `-x` が最大有効日数です。"
    - en: "`chage -m 60 yui`"
      noteEn: Lowercase `-m` forbids another change for 60 days.
      noteJa: 小文字の `-m` は、60日間の再変更を禁止します。
    - en: "`usermod -f 60 yui`"
      noteEn: It sets the inactivity period that follows password expiry.
      noteJa: パスワードの期限切れ後の猶予日数を設定します。
  explanationEn: Both `chage` and `passwd` edit the aging fields of `/etc/shadow`, with different letters. Minimum, maximum and warning days are `-m`, `-M` and `-W` for `chage`, and `-n`, `-x` and `-w` for `passwd`.
  explanationJa: "`chage` と `passwd` はどちらも `/etc/shadow` の期限情報を変更できますが、オプションが異なります。最短日数、最大有効日数、警告日数は、`chage` では `-m`、`-M`、`-W`、`passwd` では `-n`、`-x`、`-w` です。"

- id: 107.1-account-file-modes
  area: account database fields
  en: After a restore, a Debian server shows these modes. Which file has permissions that are too open?
  ja: リストア後の Debian サーバーで、パーミッションが次のようになっています。権限が緩すぎるファイルはどれですか。
  listing: |
    # cd /etc
    # stat -c '%A %U:%G %n' passwd shadow group gshadow
    -rw-r--r-- root:root passwd
    -rw-r--r-- root:shadow shadow
    -rw-r--r-- root:root group
    -rw-r----- root:shadow gshadow
  options:
    - en: "`/etc/shadow`"
      key: true
      noteEn: Every user can now read the password hashes.
      noteJa: 全ユーザーがパスワードのハッシュを読める状態です。
    - en: "`/etc/passwd`"
      noteEn: It has to be world-readable so that UIDs resolve to names.
      noteJa: UID を名前に変換するため、全ユーザーが読める必要があります。
    - en: "`/etc/group`"
      noteEn: It has to be world-readable so that GIDs resolve to names.
      noteJa: GID を名前に変換するため、全ユーザーが読める必要があります。
    - en: "`/etc/gshadow`"
      noteEn: Mode 640 with the group `shadow` is Debian's default.
      noteJa: グループ `shadow` でモード 640 は Debian の既定値です。
  explanationEn: The shadow files exist to keep hashes from ordinary users, who could otherwise guess passwords offline. Debian gives them mode 640 and the group `shadow`; Red Hat systems use mode 000. `/etc/passwd` and `/etc/group` are 644.
  explanationJa: シャドウファイルの目的は、ハッシュを一般ユーザーから隠し、オフラインでの解析を防ぐことです。Debian ではグループ `shadow` でモード 640、Red Hat 系ではモード 000 です。`/etc/passwd` と `/etc/group` は 644 です。

- id: 107.1-root-resets-password
  area: user and group lifecycle
  en: "`ken` has forgotten the password of his local account, so root runs `passwd ken`. What does the command ask for?"
  ja: "`ken` がローカルアカウントのパスワードを忘れたため、root が `passwd ken` を実行します。入力を求められるものはどれですか。"
  options:
    - en: Only the new password, twice
      ja: 新しいパスワードのみ（2回）
      key: true
      noteEn: Root may set any local password without knowing the old one.
      noteJa: root は元のパスワードを知らなくても設定できます。
    - en: His old password, then the new one
      ja: 本人の元のパスワードと新しいパスワード
      noteEn: That is asked of ordinary users who change their own password.
      noteJa: 一般ユーザーが自分のパスワードを変更する場合の動作です。
    - en: Root's password, then the new one
      ja: root のパスワードと新しいパスワード
      noteEn: "`passwd` does not authenticate root again."
      noteJa: "`passwd` は root を改めて認証しません。"
    - en: The new password and its expiry date
      ja: 新しいパスワードとその有効期限
      noteEn: Aging values are prompted for by `chage` without options.
      noteJa: 期限を対話的に尋ねるのは、オプションなしの `chage` です。
  explanationEn: A hash cannot be turned back into the password, so a forgotten password is replaced rather than recovered. Root can do that for any local account. Ordinary users can change only their own password, and must give the current one first.
  explanationJa: ハッシュから元のパスワードは復元できないため、忘れた場合は再設定します。root はどのローカルアカウントでも再設定できます。一般ユーザーは自分のパスワードしか変更できず、先に現在のパスワードの入力が必要です。

- id: 107.1-uid-change-ownership
  area: user and group lifecycle
  en: "`ken` owns files in his home directory `/home/ken` and in `/srv/data`. Which of them does `usermod -u 2001 ken` give to the new UID?"
  ja: "`ken` は、ホームディレクトリ `/home/ken` と `/srv/data` にファイルを所有しています。`usermod -u 2001 ken` で所有者が新しい UID に変わるのはどれですか。"
  options:
    - en: Only those in `/home/ken`
      ja: "`/home/ken` のファイルだけ"
      key: true
      noteEn: "`usermod` updates the home directory and the mailbox."
      noteJa: "`usermod` はホームディレクトリとメールボックスを更新します。"
    - en: Only those in `/srv/data`
      ja: "`/srv/data` のファイルだけ"
      noteEn: Files outside the home directory keep the old UID.
      noteJa: ホームディレクトリの外のファイルは古い UID のままです。
    - en: Those in both directories
      ja: 両方のディレクトリにあるすべてのファイル
      noteEn: "`usermod` does not search the whole filesystem."
      noteJa: "`usermod` はファイルシステム全体を検索しません。"
    - en: None of them
      ja: どのファイルも変わらない
      noteEn: That would be the result of editing `/etc/passwd` by hand.
      noteJa: "`/etc/passwd` を直接編集した場合の結果です。"
  explanationEn: Files record their owner as a number, not as a name. `usermod -u` changes the owner of the user's files in the home directory, but files elsewhere must be found with `find -uid` and fixed with `chown`.
  explanationJa: ファイルの所有者は、名前ではなく数値で記録されています。`usermod -u` はホームディレクトリ内にある本人のファイルの所有者を変更しますが、それ以外は `find -uid` で探して `chown` で修正する必要があります。

- id: 107.1-group-rename-effects
  area: user and group lifecycle
  en: Which statements are true after `groupmod -n support helpdesk` succeeds?
  ja: "`groupmod -n support helpdesk` が成功した後の説明として、正しいものはどれですか。"
  options:
    - en: The group keeps its GID
      ja: グループの GID は変わらない
      key: true
      noteEn: "`-n` changes only the name; `-g` would change the GID."
      noteJa: "`-n` は名前だけを変更します。GID の変更は `-g` です。"
    - en: "`ls -l` shows `support` for the group's files"
      ja: グループのファイルは `ls -l` で `support` と表示される
      key: true
      noteEn: Files store the GID, which now resolves to the new name.
      noteJa: ファイルに記録された GID が、新しい名前に変換されます。
    - en: The group is now named `helpdesk`
      ja: グループ名は `helpdesk` になる
      noteEn: The new name follows `-n`; the last argument is the old name.
      noteJa: "`-n` の直後が新しい名前で、最後の引数は元の名前です。"
    - en: The members have to be added again
      ja: メンバーを登録し直す必要がある
      noteEn: The member list is carried over unchanged.
      noteJa: メンバー欄はそのまま引き継がれます。
  explanationEn: "`groupmod -n NEW OLD` changes only the name field of the group. Files and primary-group settings refer to the GID, so they need no update. Changing the GID is different: existing files keep the old number."
  explanationJa: "`groupmod -n 新しい名前 現在の名前` は、グループ名の欄だけを変更します。ファイルやプライマリグループの設定は GID を参照しているので、修正は不要です。一方、GID を変更した場合は、既存のファイルに古い番号が残ります。"

- id: 107.1-useradd-from-id-output
  area: user and group lifecycle
  en: Which command created this account?
  ja: このアカウントを作成したコマンドはどれですか。
  listing: |
    $ id ren
    uid=1300(ren) gid=2000(dev) groups=2000(dev),2001(ops)
  options:
    - en: "`useradd -u 1300 -g dev -G ops ren`"
      key: true
      noteEn: "`dev` is the primary group and `ops` a supplementary one."
      noteJa: "`dev` がプライマリグループ、`ops` が補助グループになります。"
    - en: "`useradd -u 1300 -G dev -g ops ren`"
      noteEn: It would show `gid=2001(ops)`.
      noteJa: この場合は `gid=2001(ops)` と表示されます。
    - en: "`useradd -u 1300 -U -G dev,ops ren`"
      noteEn: "`-U` would make a new group `ren` the primary group."
      noteJa: "`-U` により、新しいグループ `ren` がプライマリグループになります。"
    - en: "`useradd -u 1300 -g dev,ops ren`"
      noteEn: It fails, because `-g` takes exactly one group.
      noteJa: "`-g` に指定できるグループは1つだけなので、エラーになります。"
  explanationEn: In the output of `id`, `gid=` is the primary group and `groups=` lists all groups. Lowercase `-g` sets the single primary group; uppercase `-G` takes a comma-separated list of supplementary groups.
  explanationJa: "`id` の出力では、`gid=` がプライマリグループ、`groups=` が所属する全グループです。小文字の `-g` でプライマリグループを1つ指定し、大文字の `-G` で補助グループをカンマ区切りで指定します。"
  run:
    setup: |
      groupadd -g 2000 dev
      groupadd -g 2001 ops
    script: eval "$KEY"; id ren
    assert: expect_output "$(tail -n 1 "$LISTING")"

- id: 107.1-new-account-no-password
  area: user and group lifecycle
  en: You have just run `useradd -m -s /bin/bash ren`. Which command must follow before `ren` can log in with a password?
  ja: "`useradd -m -s /bin/bash ren` を実行しました。`ren` がパスワードでログインできるようにするには、続けてどのコマンドを実行しますか。"
  options:
    - en: "`passwd ren`"
      key: true
      noteEn: It sets the first password.
      noteJa: 最初のパスワードを設定します。
    - en: "`usermod -U ren`"
      noteEn: There is no hash to unlock yet.
      noteJa: ロックを解除する対象のハッシュがまだありません。
    - en: "`chage -d 0 ren`"
      noteEn: It demands a change at login, but the user still cannot authenticate.
      noteJa: ログイン時の変更を強制しますが、その前の認証ができません。
    - en: "`usermod -p secret ren`"
      noteEn: "`-p` expects a hash, so plain text gives no usable password."
      noteJa: "`-p` にはハッシュを指定します。平文では使えるパスワードになりません。"
  explanationEn: "`useradd` does not ask for a password and leaves the field locked. The account accepts password logins once `passwd` or `chpasswd` has stored a hash. Debian's interactive `adduser` does both steps."
  explanationJa: "`useradd` はパスワードを尋ねず、パスワード欄をロック状態にして作成します。`passwd` や `chpasswd` でハッシュを保存すると、パスワードでログインできます。Debian の対話型コマンド `adduser` は、この両方をまとめて行います。"

- id: 107.1-numeric-file-owner
  area: user and group lifecycle
  en: Why does `ls` show a number as the owner of this file?
  ja: "`ls` がこのファイルの所有者を数値で表示しているのはなぜですか。"
  listing: |
    $ ls -l plan.txt
    -rw-r--r-- 1 1007 staff 482 Mar  3 09:12 plan.txt
  options:
    - en: No account with UID 1007 exists on the system
      ja: UID 1007 のアカウントがシステムに存在しない
      key: true
      noteEn: With no entry to look up, `ls` prints the stored number.
      noteJa: 対応するエントリがないと、`ls` は記録された数値をそのまま表示します。
    - en: The owner's password is locked
      ja: 所有者のパスワードがロックされている
      noteEn: A locked account still resolves to its name.
      noteJa: ロック中のアカウントも名前に変換されます。
    - en: The owner's account has passed its expiry date
      ja: 所有者のアカウントが、設定された有効期限をすでに過ぎている
      noteEn: Expiry blocks logins but leaves the entry in place.
      noteJa: 期限切れでログインはできなくなりますが、エントリは残ります。
    - en: The owner is not a member of `staff`
      ja: 所有者が `staff` に所属していない
      noteEn: A file's owner and group are independent of each other.
      noteJa: ファイルの所有者と所有グループは互いに独立しています。
  explanationEn: Deleting a user leaves files that still carry the old UID. A later account that receives the same UID becomes their owner. Find such files with `find / -nouser` and reassign or remove them.
  explanationJa: ユーザーを削除しても、ファイルには元の UID が残ります。後から同じ UID のアカウントを作成すると、そのユーザーが所有者になってしまいます。`find / -nouser` で探して、所有者を変更するか削除します。

- id: 107.1-shadow-hash-prefix
  area: account database fields
  en: The password field of a line in `/etc/shadow` begins with `$6$`. What does the `6` identify?
  ja: "`/etc/shadow` のパスワード欄が `$6$` で始まっています。この `6` は何を示していますか。"
  options:
    - en: The algorithm that made the hash
      ja: ハッシュの生成に使ったアルゴリズム
      key: true
      noteEn: "`6` stands for the method based on SHA-512."
      noteJa: "`6` は SHA-512 に基づく方式を表します。"
    - en: The length of the password
      ja: 設定されたパスワードの文字数
      noteEn: A hash does not reveal the length of the password.
      noteJa: ハッシュからパスワードの長さは分かりません。
    - en: The salt added to the password
      ja: パスワードに付加したソルト
      noteEn: The salt is a random string that comes after this prefix.
      noteJa: ソルトは、この接頭辞の後に続くランダムな文字列です。
    - en: The number of failed logins
      ja: ログインに失敗した回数
      noteEn: Failures are counted elsewhere, for example by `pam_faillock`.
      noteJa: 失敗回数は `pam_faillock` などが別の場所に記録します。
  explanationEn: The field has the basic form `$id$salt$hash`. The id `1` is MD5, `5` is SHA-256 and `6` is SHA-512. Many current distributions use `y`, which is yescrypt.
  explanationJa: この欄の基本形は `$id$ソルト$ハッシュ` です。id の `1` は MD5、`5` は SHA-256、`6` は SHA-512 を表します。最近の多くのディストリビューションでは、yescrypt を表す `y` が使われます。

- id: 107.1-edit-passwd-with-lock
  area: account database fields
  en: You have to edit `/etc/passwd` by hand. Which command opens it in an editor and locks it against concurrent changes?
  ja: "`/etc/passwd` を直接編集する必要があります。同時に変更されないようロックしたうえで、エディターで開くコマンドはどれですか。"
  options:
    - en: "`vipw`"
      key: true
      noteEn: It takes the same lock as `useradd` and `passwd`.
      noteJa: "`useradd` や `passwd` と同じロックを取得します。"
    - en: "`visudo`"
      noteEn: It edits and checks `/etc/sudoers`.
      noteJa: "`/etc/sudoers` を編集し、構文を検査します。"
    - en: "`pwconv`"
      noteEn: It moves hashes from `/etc/passwd` to `/etc/shadow`.
      noteJa: ハッシュを `/etc/passwd` から `/etc/shadow` に移します。
    - en: "`chpasswd`"
      noteEn: It sets passwords from `name:password` lines on standard input.
      noteJa: 標準入力の `名前:パスワード` の行からパスワードを一括設定します。
  explanationEn: Prefer `usermod` and its relatives, which keep the account files consistent. When a manual edit is unavoidable, use `vipw` for `/etc/passwd` and `vigr` for `/etc/group`. With `-s` they edit the matching shadow file.
  explanationJa: 通常は、ファイル間の整合性を保つ `usermod` などのコマンドを使います。直接編集が必要なときは、`/etc/passwd` には `vipw`、`/etc/group` には `vigr` を使います。`-s` を付けると、対応するシャドウファイルを編集できます。

- id: 107.1-commands-that-edit-passwd
  area: account database fields
  en: On a system with shadow passwords, which commands change the line of `ken` in `/etc/passwd`?
  ja: シャドウパスワードを使用しているシステムで、`/etc/passwd` の `ken` の行を変更するコマンドはどれですか。
  options:
    - en: "`usermod -c 'Ken Mori' ken`"
      key: true
      noteEn: The comment is the fifth field of `/etc/passwd`.
      noteJa: コメントは `/etc/passwd` の第5フィールドです。
    - en: "`usermod -s /bin/zsh ken`"
      key: true
      noteEn: The login shell is the seventh field of `/etc/passwd`.
      noteJa: ログインシェルは `/etc/passwd` の第7フィールドです。
    - en: "`usermod -e 2030-03-31 ken`"
      noteEn: The expiry date is written to `/etc/shadow`.
      noteJa: 有効期限は `/etc/shadow` に書き込まれます。
    - en: "`usermod -aG audio ken`"
      noteEn: Supplementary membership is written to `/etc/group` and `/etc/gshadow`.
      noteJa: 補助グループへの所属は `/etc/group` と `/etc/gshadow` に書き込まれます。
  explanationEn: An account is spread over several files. `/etc/passwd` has the UID, primary GID, comment, home and shell; `/etc/shadow` has the hash and all dates; `/etc/group` has the supplementary memberships.
  explanationJa: アカウント情報は複数のファイルに分かれています。UID、プライマリ GID、コメント、ホームディレクトリ、シェルは `/etc/passwd` に、ハッシュと期限は `/etc/shadow` に、補助グループへの所属は `/etc/group` に記録されます。

- id: 107.1-unprivileged-account-commands
  area: user and group lifecycle
  en: Which commands succeed when the ordinary user `mika` runs them without `sudo`?
  ja: 一般ユーザーの `mika` が `sudo` なしで実行して成功するコマンドはどれですか。
  options:
    - en: "`chage -l mika`"
      key: true
      noteEn: Users may list their own aging information.
      noteJa: 自分の期限情報は一般ユーザーでも表示できます。
    - en: "`getent passwd root`"
      key: true
      noteEn: The passwd database is readable by everyone.
      noteJa: passwd データベースは全ユーザーが参照できます。
    - en: "`chage -M 365 mika`"
      noteEn: Only root may change aging values, even for one's own account.
      noteJa: 自分のアカウントでも、期限を変更できるのは root だけです。
    - en: "`getent shadow mika`"
      noteEn: "`getent` has no extra privileges and cannot read `/etc/shadow`."
      noteJa: "`getent` に特権はなく、`/etc/shadow` を読めません。"
  explanationEn: Ordinary users can read the passwd and group databases but not the shadow database. `chage` and `passwd` run with raised privileges through the SUID or SGID bit, and let users see their own aging data and change their own password. Setting the policy is reserved for root.
  explanationJa: 一般ユーザーは passwd と group のデータベースを参照できますが、shadow は参照できません。`chage` と `passwd` は SUID や SGID により高い権限で動作し、自分の期限情報の表示やパスワードの変更を可能にします。期限の設定は root だけが行えます。

- id: 107.1-useradd-default-shell
  area: user and group lifecycle
  en: Accounts created with `useradd` from now on should get Bash without any extra option. Which command arranges that?
  ja: 今後 `useradd` で作成するアカウントのシェルを、オプションを付けなくても Bash にしたいと考えています。実行するコマンドはどれですか。
  listing: |
    # grep '^SHELL' /etc/default/useradd
    SHELL=/bin/sh
  options:
    - en: "`useradd -D -s /bin/bash`"
      key: true
      noteEn: "`-D` with an option stores a new default."
      noteJa: "`-D` にオプションを続けると、既定値を変更します。"
    - en: "`useradd -d /bin/bash`"
      noteEn: Lowercase `-d` names the home directory of one new user.
      noteJa: 小文字の `-d` は、作成するユーザーのホームディレクトリの指定です。
    - en: "`chsh -s /bin/bash`"
      noteEn: It changes the shell of the user who runs it.
      noteJa: 実行したユーザー自身のシェルを変更します。
    - en: "`export SHELL=/bin/bash`"
      noteEn: "`useradd` does not take its default from the environment."
      noteJa: "`useradd` は既定値を環境変数から取得しません。"
  explanationEn: "`useradd -D` (defaults) prints the values kept in `/etc/default/useradd`. Followed by an option such as `-s` or `-b`, it updates that file instead of creating a user. Existing accounts are not changed."
  explanationJa: "`useradd -D`（defaults）は、`/etc/default/useradd` にある既定値を表示します。`-s` や `-b` などを続けると、ユーザーを作成せずにこのファイルを更新します。既存のアカウントは変わりません。"
  run:
    script: eval "$KEY"
    assert: expect_match '^SHELL=/bin/bash$' /etc/default/useradd

- id: 107.1-service-account-purpose
  area: system and restricted accounts
  en: Why do packages create accounts such as `www-data` and `postfix`, which no person logs in to?
  ja: パッケージが、`www-data` や `postfix` のように誰もログインしないアカウントを作成するのはなぜですか。
  options:
    - en: To limit what a compromised daemon can access
      ja: デーモンが侵害されたときの影響範囲を限定するため
      key: true
      noteEn: Each service gets only the rights of its own UID.
      noteJa: 各サービスは自分の UID の権限だけを持ちます。
    - en: To allow a daemon to listen on ports below 1024
      ja: デーモンが 1024 未満のポートで待ち受けられるようにするため
      noteEn: By default that takes root or a capability, not a system UID.
      noteJa: 既定では root 権限かケーパビリティが必要で、システム用の UID では開けません。
    - en: To give a daemon a higher CPU priority
      ja: デーモンの CPU 優先度を上げるため
      noteEn: Priority comes from the nice value, not from the UID.
      noteJa: 優先度は UID ではなく nice 値で決まります。
    - en: To make a daemon start at boot
      ja: デーモンを自動起動させるため
      noteEn: The init system decides that, for example through `systemctl enable`.
      noteJa: 自動起動は `systemctl enable` などで init システムに設定します。
  explanationEn: A system account lets a service run without root privileges and apart from other services. It typically has a UID below 1000, no usable password and `nologin` as its shell.
  explanationJa: システムアカウントを使うと、サービスを root 権限なしで、ほかのサービスから分離して実行できます。通常、UID は 1000 未満で、有効なパスワードを持たず、シェルは `nologin` です。
