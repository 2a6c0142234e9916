ideas:
  - en: A local account is spread over three files. `/etc/passwd` holds the identity and is readable by all. `/etc/shadow` holds the password hash and the aging values and is closed to ordinary users. `/etc/group` holds the groups and their supplementary members.
    ja: ローカルアカウントの情報は3つのファイルに分かれています。`/etc/passwd` は基本情報で、全ユーザーが読めます。`/etc/shadow` はパスワードのハッシュと期限情報で、一般ユーザーは読めません。`/etc/group` はグループと、補助グループとして所属するメンバーの一覧です。
  - en: The system works with numbers. Files store a UID and a GID, so renaming is harmless, while renumbering or deleting leaves files without an owner. Each user has one primary group and any number of supplementary groups, which take effect at login.
    ja: システムは名前ではなく番号で管理します。ファイルには UID と GID が記録されるため、名前の変更は影響しませんが、番号の変更や削除では所有者のないファイルが残ります。ユーザーは1つのプライマリグループと任意の数の補助グループに所属し、所属はログイン時に反映されます。
  - en: UID 0 is the superuser. System accounts, usually below 1000, run daemons and have no usable password and `nologin` or `false` as their shell. The ranges are set in `/etc/login.defs`.
    ja: UID 0 はスーパーユーザーです。システムアカウント（通常は 1000 未満）はデーモンの実行用で、有効なパスワードを持たず、シェルは `nologin` や `false` です。UID の範囲は `/etc/login.defs` で設定します。
  - en: Passwords and accounts expire separately. An expired password must be changed at login, and stops working after the inactivity period. An expired account cannot log in at all.
    ja: パスワードの期限とアカウントの期限は別のものです。期限切れのパスワードはログイン時に変更を求められ、猶予期間を過ぎると使えなくなります。期限切れのアカウントは一切ログインできません。
table:
  - code: /etc/passwd
    en: Name, `x`, UID, GID, comment, home, shell
    ja: ユーザー名、`x`、UID、GID、コメント、ホーム、シェル
  - code: /etc/shadow
    en: Name, hash, last change, minimum, maximum, warning, inactivity, expiry, reserved
    ja: ユーザー名、ハッシュ、最終変更日、最短、最大、警告、猶予、有効期限、予約
  - code: /etc/group
    en: Name, `x`, GID, members
    ja: グループ名、`x`、GID、メンバー
  - code: /etc/skel/
    en: Copied into each new home directory
    ja: 新しいホームディレクトリにコピーされるひな形
  - code: useradd -m -s SHELL
    en: Create a user with a home; `-r` system account, `-D` defaults
    ja: ホーム付きでユーザーを作成する。`-r` はシステムアカウント、`-D` は既定値
  - code: usermod -aG GROUP
    en: Add a supplementary group; `-g` sets the primary group
    ja: 補助グループを追加する。`-g` はプライマリグループの変更
  - code: usermod -d DIR -m
    en: Move the home directory; `-l` renames, `-u` changes the UID
    ja: ホームを移動する。`-l` は名前、`-u` は UID の変更
  - code: userdel -r
    en: Delete a user with the home directory and mail spool
    ja: ホームとメールスプールごとユーザーを削除する
  - code: groupadd -g GID
    en: Create a group; `groupdel` deletes one
    ja: グループを作成する。削除は `groupdel`
  - code: groupmod -n NEW OLD
    en: Rename a group
    ja: グループ名を変更する
  - code: passwd -l, -u, -e, -S
    en: Lock, unlock, expire now, show the status
    ja: ロック、ロック解除、即時に期限切れ、状態の表示
  - code: chage -m, -M, -W, -I
    en: Minimum, maximum, warning and inactivity days
    ja: 最短日数、最大有効日数、警告日数、猶予日数
  - code: chage -l, -E DATE, -d 0
    en: List, set the account expiry, force a password change
    ja: 一覧表示、アカウントの有効期限の設定、パスワード変更の強制
  - code: getent passwd NAME
    en: Look an entry up in every configured source, LDAP included
    ja: LDAP を含む、設定されたすべての情報源から検索する
traps:
  - en: "`usermod -G` without `-a` removes the user from every supplementary group that is not listed."
    ja: "`-a` のない `usermod -G` は、指定しなかったすべての補助グループからユーザーを外します。"
  - en: "`-l` locks with `passwd`, lists with `chage` and renames with `usermod`, which locks with `-L`."
    ja: "`-l` は、`passwd` ではロック、`chage` では一覧表示、`usermod` では名前の変更です。`usermod` のロックは `-L` です。"
  - en: A locked password usually does not stop SSH keys. Expire the account to block every login.
    ja: パスワードをロックしても、通常 SSH の鍵認証は止まりません。すべてのログインを禁止するには、アカウントを失効させます。
  - en: A primary group comes from `/etc/passwd`, so its users may be missing from the member list in `/etc/group`. `groupdel` refuses to delete such a group.
    ja: プライマリグループは `/etc/passwd` で決まるため、`/etc/group` のメンバー欄に名前がないことがあります。`groupdel` はこのようなグループの削除を拒否します。
