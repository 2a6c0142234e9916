ideas:
  - en: "Samba has three main daemons. `smbd` serves files and printers on TCP 445 and 139, `nmbd` handles NetBIOS names on UDP 137 and 138, and `winbindd` turns domain accounts into Linux users. They read `/etc/samba/smb.conf` and log to `/var/log/samba/`."
    ja: "Samba の主なデーモンは3つです。`smbd` は TCP 445 番と 139 番でファイルとプリンターを共有し、`nmbd` は UDP 137 番と 138 番で NetBIOS 名を扱い、`winbindd` はドメインのアカウントを Linux のユーザーとして使えるようにします。設定ファイルは `/etc/samba/smb.conf`、ログの出力先は `/var/log/samba/` です。"
  - en: "Every section except `[global]` is a share. `[homes]` and `[printers]` are templates for all home directories and all print queues, and `[print$]` holds Windows drivers. In smb.conf(5), `(G)` marks a global parameter and `(S)` one that can be set for each share."
    ja: "`[global]` 以外のセクションは、すべて共有の定義です。`[homes]` と `[printers]` は全ホームディレクトリと全印刷キューのひな形で、`[print$]` には Windows 用のドライバーを置きます。smb.conf(5) の `(G)` はグローバル専用、`(S)` は共有ごとに設定できるパラメーターを示します。"
  - en: "A standalone server (`security = user`) checks passwords in its own database, so a user needs a Linux account and `smbpasswd -a`. An AD member has `security = ads`, `realm` and `workgroup`, joins with `net ads join`, and needs the domain's DNS, a correct clock and `winbind` in `/etc/nsswitch.conf`."
    ja: "スタンドアロンサーバー（`security = user`）は独自のデータベースでパスワードを照合するため、ユーザーには Linux アカウントと `smbpasswd -a` での登録が必要です。AD のメンバーは `security = ads`、`realm`、`workgroup` を設定して `net ads join` で参加します。ドメインの DNS、正確な時刻、`/etc/nsswitch.conf` への `winbind` の追加も必要です。"
  - en: "Access passes several checks in turn: `hosts allow`, the logon, `valid users`, then `read only` and `write list`, and finally the Linux permissions of the files."
    ja: "アクセスは、`hosts allow`、ログオン、`valid users`、`read only` と `write list`、そしてファイルの Linux パーミッションという複数の検査をすべて通る必要があります。"
table:
  - code: testparm -s
    en: Check and print the configuration; `-v` adds the defaults
    ja: 設定を検査して表示する。`-v` でデフォルト値も表示
  - code: smbpasswd -a USER
    en: Add a user; `-d` disables, `-e` enables, `-x` deletes
    ja: ユーザーを追加する。`-d` は無効化、`-e` は有効化、`-x` は削除
  - code: pdbedit -L
    en: List the Samba accounts
    ja: Samba のアカウントを一覧表示する
  - code: smbstatus
    en: Sessions, shares in use (`-S`) and locked files (`-L`)
    ja: セッション、使用中の共有（`-S`）、ロック中のファイル（`-L`）を表示する
  - code: smbcontrol all reload-config
    en: Have the daemons read `smb.conf` again
    ja: デーモンに `smb.conf` を再読み込みさせる
  - code: smbclient -L HOST
    en: List shares; `//HOST/SHARE -U USER` connects to one
    ja: 共有を一覧表示する。接続は `//HOST/SHARE -U USER`
  - code: nmblookup NAME
    en: Resolve a NetBIOS name; `-A` by address, `-M` master browser
    ja: NetBIOS 名を解決する。`-A` はアドレス指定、`-M` はマスターブラウザー
  - code: net ads join -U USER
    en: Join an AD domain; `net ads testjoin` checks it
    ja: AD ドメインに参加する。確認は `net ads testjoin`
  - code: samba-tool
    en: Administer a Samba AD domain controller
    ja: Samba の AD ドメインコントローラーを管理する
  - code: mount -t cifs
    en: Mount a share, with `username=`, `credentials=`, `uid=`, `vers=`
    ja: 共有をマウントする。オプションは `username=`、`credentials=`、`uid=`、`vers=` など
  - code: username map
    en: A file of `linuxname = windowsname` lines
    ja: "`Linux名 = Windows名` の形式の行を書いたファイルを指定する"
  - code: map to guest = Bad User
    en: Unknown users become guests, for shares with `guest ok = yes`
    ja: 存在しないユーザーをゲストにする。共有には `guest ok = yes` が必要
  - code: printable = yes
    en: Make the share a printer; `path` is its spool directory
    ja: 共有をプリンターにする。`path` はスプールディレクトリ
  - code: create mask
    en: The mode bits that a new file may keep
    ja: 新規ファイルに残してよいモードのビット
traps:
  - en: "`security = share` and `security = server` no longer exist in Samba 4."
    ja: "`security = share` と `security = server` は、Samba 4 では廃止されています。"
  - en: "`smbpasswd -d` disables an account. Deleting is `-x`."
    ja: "`smbpasswd -d` はアカウントの無効化です。削除は `-x` です。"
  - en: "`browseable = no` and `hide files` only hide. `valid users` and `veto files` deny access."
    ja: "`browseable = no` と `hide files` は隠すだけです。アクセスを禁止するのは `valid users` と `veto files` です。"
  - en: "A misspelled parameter is ignored with a warning, and `testparm` still says that the file loaded."
    ja: "つづりを誤ったパラメーターは警告付きで無視され、`testparm` は読み込み成功と表示します。"
  - en: "`passwd` does not change a Samba password."
    ja: "`passwd` では Samba のパスワードは変わりません。"
