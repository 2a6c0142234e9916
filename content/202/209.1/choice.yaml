- id: 209.1-manual-global-and-share-marks
  area: Samba 4 manuals
  en: What do the letters in these two headings of the smb.conf(5) manual page tell you?
  ja: マニュアルページ smb.conf(5) のこの2つの見出しに付いている文字から、何がわかりますか。
  listing: |
    guest account (G)
    guest ok (S)
  options:
    - en: "Only `guest ok` can differ from share to share"
      ja: "共有ごとに変えられるのは `guest ok` だけである"
      key: true
      noteEn: "`S` is a service parameter, and `G` is valid only in `[global]`."
      noteJa: "`S` はサービス（共有）単位、`G` は `[global]` 専用のパラメーターです。"
    - en: "Only `guest account` accepts a group name"
      ja: "グループ名を書けるのは `guest account` だけである"
      noteEn: "`G` stands for global. The parameter names one Linux user."
      noteJa: "`G` は global の意味です。このパラメーターには Linux ユーザーを1つ指定します。"
    - en: "`guest ok` is a syntax error in the `[global]` section"
      ja: "`guest ok` を `[global]` に書くと構文エラーになる"
      noteEn: There it is valid and sets the default of every share.
      noteJa: "`[global]` にも記述でき、全共有のデフォルト値になります。"
    - en: "`guest ok` works only on a standalone server"
      ja: "`guest ok` はスタンドアロン専用である"
      noteEn: "`S` stands for service and says nothing about the server's role."
      noteJa: "`S` は service の意味で、サーバーの役割とは関係ありません。"
  explanationEn: "smb.conf(5) marks each parameter as global (`G`) or per service (`S`). A service parameter may stand in a share, or in `[global]` as the default for all shares. A global parameter inside a share is ignored, and `testparm` warns about it."
  explanationJa: "smb.conf(5) では、各パラメーターにグローバル（`G`）かサービス単位（`S`）かが示されています。サービス単位のパラメーターは共有セクションに記述するほか、`[global]` に記述して全共有のデフォルトにもできます。グローバルパラメーターを共有セクションに書くと無視され、`testparm` が警告します。"

- id: 209.1-manual-idmap-backend
  area: Samba 4 manuals
  en: "A member server has the line `idmap config CORP : backend = ad`. Which command opens the manual page that describes the options of this backend?"
  ja: "メンバーサーバーに `idmap config CORP : backend = ad` という行があります。このバックエンドのオプションを説明したマニュアルページを開くコマンドはどれですか。"
  options:
    - en: "`man 8 idmap_ad`"
      key: true
      noteEn: Each ID mapping backend has a page of its own.
      noteJa: ID マッピングのバックエンドには、それぞれ専用のページがあります。
    - en: "`man 5 idmapd.conf`"
      noteEn: It describes NFSv4's name mapping, which is no part of Samba.
      noteJa: NFSv4 の名前マッピングの設定で、Samba のものではありません。
    - en: "`man 8 samba-tool`"
      noteEn: It describes the tool that administers a Samba domain controller.
      noteJa: Samba のドメインコントローラーを管理するツールのページです。
    - en: "`man 5 nsswitch.conf`"
      noteEn: It describes the C library's choice of name services.
      noteJa: C ライブラリが使うネームサービスの選択を説明したページです。
  explanationEn: "samba(7) introduces the suite and smb.conf(5) lists the core parameters. Loadable modules are documented separately in section 8: ID mapping backends as `idmap_ad` or `idmap_rid`, and VFS modules as `vfs_recycle` or `vfs_acl_xattr`."
  explanationJa: "samba(7) は Samba 全体の概要を、smb.conf(5) は基本のパラメーターを説明しています。モジュールの説明はセクション8に分かれており、ID マッピングのバックエンドは `idmap_ad` や `idmap_rid`、VFS モジュールは `vfs_recycle` や `vfs_acl_xattr` というページ名です。"

- id: 209.1-write-list-overrides
  area: smb.conf file, printer shares
  en: "`aya` and `ken` are in the group `staff`, and `visitor` is not. All three have Samba passwords, and the directory's mode is `0777`. Who can create files in this share?"
  ja: "`aya` と `ken` はグループ `staff` に所属し、`visitor` は所属していません。3人とも Samba のパスワードがあり、ディレクトリのモードは `0777` です。この共有にファイルを作成できるのは誰ですか。"
  listing: |
    [manuals]
        path = /srv/manuals
        read only = yes
        valid users = @staff
        write list = aya, visitor
  options:
    - en: "Only `aya`"
      ja: "`aya` だけ"
      key: true
      noteEn: She is admitted by `valid users` and named in `write list`.
      noteJa: "`valid users` で接続を許可され、`write list` にも含まれています。"
    - en: "`aya` and `visitor`"
      ja: "`aya` と `visitor`"
      noteEn: "`visitor` is not in `valid users`, so cannot even connect."
      noteJa: "`visitor` は `valid users` に含まれないため、接続自体ができません。"
    - en: "`aya` and `ken`"
      ja: "`aya` と `ken`"
      noteEn: "`ken` can connect, but `read only = yes` applies to him."
      noteJa: "`ken` は接続できますが、`read only = yes` が適用されます。"
    - en: None of the three
      ja: 誰も作成できない
      noteEn: "`write list` overrides `read only = yes`."
      noteJa: "`write list` は `read only = yes` より優先されます。"
  explanationEn: "`valid users` decides who may connect at all; `@` marks a group. Among those who connect, `write list` grants write access whatever `read only` says, and `read list` takes it away."
  explanationJa: "`valid users` は接続できるユーザーを決めます（`@` はグループの指定です）。接続できたユーザーのうち、`write list` に含まれるユーザーは `read only` の値にかかわらず書き込めます。逆に `read list` は読み取り専用に制限します。"
  config: { checker: samba }
  run:
    setup: |
      source /fixtures/install-samba.sh
      mkdir -m 777 /srv/manuals
      cat "$LISTING" >> /etc/samba/smb.conf
      start_smbd
    script: for user in aya ken visitor; do upload_file manuals "$user"; done
    assert: expect_equal "$(ls /srv/manuals)" aya.txt

- id: 209.1-create-mask-and-force-mode
  area: smb.conf file, printer shares
  en: A client uploads a new, ordinary file to this share. No ACLs are involved. Which mode does the file get on the server?
  ja: クライアントがこの共有に通常のファイルを新しくアップロードします。ACL は使われていません。サーバー上でのファイルのモードはどれになりますか。
  listing: |
    [team]
        path = /srv/team
        read only = no
        create mask = 0640
        force create mode = 0020
  options:
    - en: "`660`"
      key: true
      noteEn: The mask leaves `640`, and the forced bit adds group write.
      noteJa: マスクで `640` になり、そこにグループの書き込み権が追加されます。
    - en: "`640`"
      noteEn: The result of `create mask` alone.
      noteJa: "`create mask` だけを適用した結果です。"
    - en: "`026`"
      noteEn: The result of treating `create mask` as a umask.
      noteJa: "`create mask` を umask のように扱った場合の値です。"
    - en: "`020`"
      noteEn: "`force create mode` adds bits; it does not replace the mode."
      noteJa: "`force create mode` はビットを追加するもので、モードを置き換えません。"
  explanationEn: "Unlike a umask, `create mask` lists the bits that may remain: Samba ANDs it with the mode derived from the DOS attributes. It then ORs in `force create mode`. `directory mask` and `force directory mode` do the same for directories."
  explanationJa: "`create mask` は umask とは逆に、残してよいビットを指定します。Samba は DOS 属性から求めたモードとこの値の論理積を取り、続いて `force create mode` との論理和を取ります。ディレクトリには `directory mask` と `force directory mode` を使います。"
  config: { checker: samba }
  run:
    setup: |
      source /fixtures/install-samba.sh
      mkdir -m 777 /srv/team
      cat "$LISTING" >> /etc/samba/smb.conf
      start_smbd
      upload_file team aya
    script: stat -c %a /srv/team/aya.txt

- id: 209.1-filesystem-denies-write
  area: smb.conf file, printer shares
  en: The user `aya` can open the share `team`, but every upload fails with `NT_STATUS_ACCESS_DENIED`. What is the cause?
  ja: ユーザー `aya` は共有 `team` を開けますが、アップロードは必ず `NT_STATUS_ACCESS_DENIED` で失敗します。原因は何ですか。
  listing: |
    # testparm -s --section-name=team 2>/dev/null
    [team]
            path = /srv/team
            read only = No
    # ls -ld /srv/team
    drwxr-xr-x 2 root root 40 Jan  8 10:59 /srv/team
  options:
    - en: Her Linux account may not write to the directory
      ja: Linux アカウントにディレクトリへの書き込み権がない
      key: true
      noteEn: Only root can write to a root-owned directory of mode `755`.
      noteJa: root 所有でモード `755` のディレクトリに書き込めるのは root だけです。
    - en: The share also needs `writable = yes`
      ja: 共有に `writable = yes` も必要である
      noteEn: That is only another way to write `read only = no`.
      noteJa: "`read only = no` の別の書き方にすぎません。"
    - en: She is not named in a `write list`
      ja: "`write list` に登録されていない"
      noteEn: A share that is already writable needs no `write list`.
      noteJa: 書き込み可能な共有では `write list` は不要です。
    - en: The share has no `create mask`
      ja: 共有に `create mask` の指定がない
      noteEn: It has a default, and only shapes the mode of new files.
      noteJa: デフォルト値があり、新規ファイルのモードを決めるだけです。
  explanationEn: "`smbd` accesses files as the Linux user behind the session. A write must therefore pass both the share's settings and the filesystem's permissions. Give the directory a suitable group and mode, such as `2775`."
  explanationJa: "`smbd` は、セッションに対応する Linux ユーザーの権限でファイルにアクセスします。そのため書き込みには、共有の設定とファイルシステムのパーミッションの両方の許可が必要です。ディレクトリに適切なグループと `2775` などのモードを設定します。"

- id: 209.1-homes-valid-users
  area: smb.conf file, printer shares
  en: What does the last line of this section achieve?
  ja: このセクションの最後の行には、どのような効果がありますか。
  listing: |
    [homes]
        browseable = no
        read only = no
        valid users = %S
  options:
    - en: Each home share admits only its own user
      ja: 各ホーム共有に本人だけが接続できる
      key: true
      noteEn: "`%S` is the share's name, which here is the owner's user name."
      noteJa: "`%S` は共有名で、ここでは持ち主のユーザー名と同じです。"
    - en: Only users with a valid login shell can connect
      ja: 有効なログインシェルを持つ人だけが接続できる
      noteEn: Samba does not look at the login shell.
      noteJa: Samba はログインシェルを確認しません。
    - en: Any authenticated user can open any home
      ja: 認証済みなら誰のホームにも接続できる
      noteEn: Without the line this is so, as far as file permissions allow.
      noteJa: この行がない場合の動作です（パーミッションが許す範囲に限ります）。
    - en: Only the local subnet can connect
      ja: 同じサブネットからだけ接続できる
      noteEn: Clients are limited by address with `hosts allow`.
      noteJa: アドレスによる制限には `hosts allow` を使います。
  explanationEn: "When a requested share is not defined but matches a user name, `[homes]` creates it for that user's home directory. By default `ken` could then connect to `//server/aya`. `valid users = %S` (service name) prevents that. `browseable = no` hides only the name `homes`, so users still see their own share."
  explanationJa: "要求された共有が未定義でユーザー名と一致する場合、`[homes]` はそのユーザーのホームディレクトリの共有を作成します。デフォルトでは `ken` も `//server/aya` に接続できてしまうため、`valid users = %S`（サービス名）で防ぎます。`browseable = no` で隠れるのは `homes` という名前だけで、自分の共有は表示されます。"
  config: { checker: samba }

- id: 209.1-hide-share
  area: smb.conf file, printer shares
  en: The share `[backup]` should not appear in the server's share list in Windows Explorer, yet stay usable for those who type its path. Which changes each achieve this?
  ja: 共有 `[backup]` を Windows のエクスプローラーの共有一覧に表示せず、パスを直接入力すれば使えるようにします。それぞれ単独でこれを実現できる変更はどれですか。
  options:
    - en: Add `browseable = no`
      ja: "`browseable = no` を追加する"
      key: true
      noteEn: The server leaves the share out of its list.
      noteJa: サーバーが共有一覧にこの共有を含めなくなります。
    - en: Rename it to `[backup$]`
      ja: 名前を `[backup$]` に変える
      key: true
      noteEn: Windows does not display shares whose names end in `$`.
      noteJa: Windows は名前が `$` で終わる共有を表示しません。
    - en: Add `available = no`
      ja: "`available = no` を追加する"
      noteEn: It turns the share off, so every connection fails.
      noteJa: 共有そのものが無効になり、接続できなくなります。
    - en: Add `public = no`
      ja: "`public = no` を追加する"
      noteEn: A synonym of `guest ok = no`, which is the default.
      noteJa: "`guest ok = no` の同義語で、デフォルトの設定です。"
  explanationEn: "`browseable = no` hides a share on the server's side. A trailing `$` is a convention that Windows clients honor, while `smbclient -L` still shows such a share. Neither is access control: use `valid users` for that."
  explanationJa: "`browseable = no` は、サーバー側で共有を一覧から外します。末尾の `$` は Windows クライアント側の慣習で、`smbclient -L` では表示されます。どちらもアクセス制御ではないため、接続の制限には `valid users` を使います。"

- id: 209.1-writable-synonyms
  area: smb.conf file, printer shares
  en: Which lines in a share's section have the same meaning as `read only = no`?
  ja: 共有セクションで `read only = no` と同じ意味になる行はどれですか。
  options:
    - en: "`writeable = yes`"
      key: true
      noteEn: An inverted synonym, also spelled `writable`.
      noteJa: 値が逆になる同義語で、`writable` とも書けます。
    - en: "`write ok = yes`"
      key: true
      noteEn: Another inverted synonym of `read only`.
      noteJa: これも `read only` と値が逆になる同義語です。
    - en: "`write list = yes`"
      noteEn: It takes a list of users, so this names a user called `yes`.
      noteJa: ユーザーのリストを取るため、`yes` という名前のユーザーの指定になります。
    - en: "`public = yes`"
      noteEn: A synonym of `guest ok`; it does not allow writing.
      noteJa: "`guest ok` の同義語で、書き込みは許可しません。"
  explanationEn: "Shares are read-only by default. `writeable`, `writable` and `write ok` all set the same switch as `read only`, with the opposite value. If several of them appear in one section, the last one wins, and `testparm` prints the result as `read only`."
  explanationJa: "共有はデフォルトで読み取り専用です。`writeable`、`writable`、`write ok` は、いずれも `read only` と同じ設定を逆の値で指定します。1つのセクションに複数あれば最後の行が有効になり、`testparm` は結果を `read only` で表示します。"
  config:
    checker: samba
    template: &share-template "[data]\npath = /srv\n%KEY%"

- id: 209.1-veto-files
  area: smb.conf file, printer shares
  en: Clients must be unable to see or open files ending in `.mp3` or `.avi` in a share, even when they know a file's name. Which line does this?
  ja: 共有内の `.mp3` と `.avi` で終わるファイルを、ファイル名を知っていてもクライアントから表示もオープンもできないようにします。どの行を使いますか。
  options:
    - en: "`veto files = /*.mp3/*.avi/`"
      key: true
      noteEn: Matching files are neither visible nor accessible.
      noteJa: 一致するファイルは表示もアクセスもできなくなります。
    - en: "`hide files = /*.mp3/*.avi/`"
      noteEn: It only sets the DOS hidden attribute; the files can still be opened.
      noteJa: DOS の隠し属性を付けるだけで、ファイルは開けます。
    - en: "`veto files = *.mp3, *.avi`"
      noteEn: This list is separated by slashes, not by commas.
      noteJa: このリストの区切りは、カンマではなくスラッシュです。
    - en: "`veto oplock files = /*.mp3/*.avi/`"
      noteEn: It only denies clients the locks that let them cache those files.
      noteJa: クライアントでキャッシュするためのロック（oplock）を与えないだけです。
  explanationEn: "`veto files` blocks matching names completely, whereas `hide files` merely marks them hidden. Both take patterns with `*` and `?`, separated by `/` so that a pattern may contain spaces."
  explanationJa: "`veto files` は一致する名前へのアクセスを完全に禁止し、`hide files` は隠し属性を付けるだけです。どちらも `*` と `?` を使ったパターンを指定でき、空白を含められるように `/` で区切ります。"
  config: { checker: samba, template: *share-template }

- id: 209.1-hosts-allow-except
  area: smb.conf file, printer shares
  en: There is no other `hosts allow` or `hosts deny` line in the configuration. From which address can a valid user connect to this share?
  ja: 設定には、ほかに `hosts allow` や `hosts deny` の行はありません。正規のユーザーがこの共有に接続できる接続元アドレスはどれですか。
  listing: |
    [finance]
        path = /srv/finance
        hosts allow = 10.1. EXCEPT 10.1.20.
  options:
    - en: "`10.1.200.7`"
      key: true
      noteEn: It starts with `10.1.` but not with `10.1.20.`.
      noteJa: "`10.1.` で始まり、`10.1.20.` には一致しません。"
    - en: "`10.1.20.107`"
      noteEn: "`EXCEPT` takes this subnet out of the list."
      noteJa: "`EXCEPT` でリストから除外されたサブネットです。"
    - en: "`10.10.1.107`"
      noteEn: The trailing dot makes `10.1.` match whole octets only.
      noteJa: 末尾にドットがあるため、`10.1.` はオクテット単位で一致します。
    - en: "`10.200.1.20`"
      noteEn: With only an allow list, unlisted hosts are refused.
      noteJa: 許可リストだけがある場合、リストにないホストは拒否されます。
  explanationEn: "`hosts allow` uses the client patterns of TCP wrappers. Unlike `/etc/hosts.allow`, it refuses every unlisted host by itself when there is no `hosts deny`; only the loopback address stays allowed. `testparm FILE NAME ADDRESS` prints the verdict for a client."
  explanationJa: "`hosts allow` には、TCP Wrapper と同じ形式でクライアントを指定します。`/etc/hosts.allow` と異なり、`hosts deny` がなくても、リストにないホストはループバックアドレスを除いてすべて拒否されます。`testparm ファイル ホスト名 アドレス` で判定結果を確認できます。"
  config: { checker: samba }
  run:
    script: |
      for address in 10.1.200.7 10.1.20.107 10.10.1.107 10.200.1.20; do
        testparm -s "$LISTING" client "$address" 2>&1 | grep -q '^Allow' && echo "$address"
      done

- id: 209.1-printable-share
  area: smb.conf file, printer shares
  en: This section is meant to share the CUPS queue `laser2f`, but clients see it as a disk share. Which line is missing?
  ja: このセクションは CUPS のキュー `laser2f` を共有するためのものですが、クライアントからはファイル共有に見えます。不足している行はどれですか。
  listing: |
    [laser]
        path = /var/spool/samba
        printer name = laser2f
  options:
    - en: "`printable = yes`"
      key: true
      noteEn: It turns the section into a printer share.
      noteJa: このセクションをプリンター共有にします。
    - en: "`printing = cups`"
      noteEn: It selects the print system, not the type of the share.
      noteJa: 印刷システムを選ぶもので、共有の種類は変わりません。
    - en: "`load printers = yes`"
      noteEn: A global parameter that lists the system's queues automatically.
      noteJa: システムのキューを自動で一覧に載せるグローバルパラメーターです。
    - en: "`read only = no`"
      noteEn: It would make this a writable disk share.
      noteJa: 書き込み可能なファイル共有になるだけです。
  explanationEn: "`printable = yes`, or its synonym `print ok`, is what makes a share a printer. Clients may then submit jobs even though the share is read-only. `printer name` names the local queue, and `path` is the directory where jobs are spooled on their way to it."
  explanationJa: "共有をプリンターにするのは `printable = yes`（同義語は `print ok`）です。この指定があれば、読み取り専用の共有でもクライアントは印刷ジョブを送れます。`printer name` はローカルのキュー名、`path` はキューに渡すまでジョブを置くスプールディレクトリです。"
  config: { checker: samba, template: "%LISTING%\n%KEY%" }

- id: 209.1-printer-sections
  area: smb.conf file, printer shares
  en: A Samba server uses CUPS and has these two sections. Which statements about them are true?
  ja: CUPS を使う Samba サーバーに、この2つのセクションがあります。正しい記述はどれですか。
  listing: |
    [printers]
        path = /var/tmp
        printable = yes
        browseable = no

    [print$]
        path = /var/lib/samba/printers
        write list = @lpadmin
  options:
    - en: CUPS queues are shared without a section for each
      ja: CUPS のキューは、個別のセクションがなくても共有される
      key: true
      noteEn: "`[printers]` is the template for every queue on the system."
      noteJa: "`[printers]` は、システム上の全キューのひな形になります。"
    - en: Windows clients download drivers from `[print$]`
      ja: Windows クライアントは `[print$]` からドライバーを取得する
      key: true
      noteEn: Windows expects printer drivers in a share of exactly this name.
      noteJa: Windows は、この名前の共有からプリンタードライバーを探します。
    - en: Print jobs are spooled in the directory of `[print$]`
      ja: 印刷ジョブは `[print$]` のディレクトリにスプールされる
      noteEn: They are spooled in the `path` of `[printers]`.
      noteJa: スプール先は `[printers]` の `path` です。
    - en: Only members of `lpadmin` can print
      ja: 印刷できるのは `lpadmin` のメンバーだけである
      noteEn: That `write list` decides who may upload drivers.
      noteJa: この `write list` は、ドライバーをアップロードできるユーザーの指定です。
  explanationEn: "`[printers]` works like `[homes]`: a requested name that matches a local queue becomes a printer share with these settings. `[print$]` is a disk share that holds Windows drivers for automatic download, known as Point and Print."
  explanationJa: "`[printers]` は `[homes]` と同様の仕組みで、要求された名前がローカルのキューと一致すると、この設定でプリンター共有を作成します。`[print$]` は Windows 用ドライバーを置くファイル共有で、ドライバーの自動ダウンロード（ポイントアンドプリント）に使われます。"
  config: { checker: samba }

- id: 209.1-log-file-per-client
  area: smb.conf file, printer shares
  en: The user `aya` connects from `pc7` (`192.168.1.21`) to the server `fs1` (`192.168.1.10`). Which file in `/var/log/samba/` gets the messages about her session?
  ja: ユーザー `aya` が `pc7`（`192.168.1.21`）からサーバー `fs1`（`192.168.1.10`）に接続します。このセッションのメッセージは、`/var/log/samba/` のどのファイルに記録されますか。
  listing: |
    [global]
        log file = /var/log/samba/log.%I
        log level = 2
        max log size = 1000
  options:
    - en: "`log.192.168.1.21`"
      key: true
      noteEn: "`%I` is the client's IP address."
      noteJa: "`%I` はクライアントの IP アドレスです。"
    - en: "`log.192.168.1.10`"
      noteEn: The server's own address is the lowercase `%i`.
      noteJa: サーバー側のアドレスは小文字の `%i` です。
    - en: "`log.pc7`"
      noteEn: The client's NetBIOS name is `%m`.
      noteJa: クライアントの NetBIOS 名は `%m` です。
    - en: "`log.aya`"
      noteEn: The session's user name is `%U`.
      noteJa: セッションのユーザー名は `%U` です。
  explanationEn: "Samba expands `%` variables for each connection, so one `log file` line can give every client its own log. `max log size` is in kilobytes: a file that grows past it is renamed with the suffix `.old`."
  explanationJa: "Samba は `%` で始まる変数を接続ごとに展開するため、`log file` の1行でクライアント別のログを作れます。`max log size` の単位はキロバイトで、これを超えたファイルは末尾に `.old` を付けた名前に変更されます。"
  config: { checker: samba }

- id: 209.1-testparm-unknown-parameter
  area: Samba commands and daemons
  en: An administrator meant to limit a share to the group `hr`, and then ran this check (some lines omitted). What happens when `smbd` is started with this configuration?
  ja: 管理者は共有をグループ `hr` に限定するつもりで設定し、このチェックを実行しました（一部の行は省略）。この設定で `smbd` を起動するとどうなりますか。
  listing: |
    # testparm -s
    Load smb config files from /etc/samba/smb.conf
    Unknown parameter encountered: "valid user"
    Ignoring unknown parameter "valid user"
    Loaded services file OK.
    Server role: ROLE_STANDALONE

    [hr]
            path = /srv/hr
            read only = No
  options:
    - en: Samba admits every authenticated user to the share
      ja: Samba は認証されたすべてのユーザーに接続を許可する
      key: true
      noteEn: "`valid users` stays empty, which means no restriction."
      noteJa: "`valid users` は空のままで、制限なしという意味になります。"
    - en: It refuses to start until the line is fixed
      ja: その行を直すまで起動しない
      noteEn: An unknown parameter only causes a warning.
      noteJa: 未知のパラメーターは警告になるだけです。
    - en: Samba admits nobody to the share
      ja: Samba は誰にも接続を許可しない
      noteEn: An empty `valid users` does not mean nobody.
      noteJa: 空の `valid users` は、全員拒否という意味ではありません。
    - en: Samba admits only the group `hr`
      ja: Samba はグループ `hr` だけに接続を許可する
      noteEn: That needs the right name, `valid users`.
      noteJa: そのためには、正しい名前の `valid users` で指定する必要があります。
  explanationEn: "Samba skips a misspelled parameter and uses the default, and `testparm` still reports that the file loaded. A typing error can therefore remove a restriction. Read the warnings, and check that each setting appears in the dump."
  explanationJa: "Samba はつづりの誤ったパラメーターを読み飛ばしてデフォルト値を使い、`testparm` も読み込み成功と表示します。そのため、入力ミスで制限が外れてしまうことがあります。警告を読み、各設定が出力に含まれていることを確認します。"

- id: 209.1-nmbd-not-running
  area: Samba commands and daemons
  en: Shares on this standalone server open by IP address, but `nmblookup fs1` on the same subnet finds nothing. These are all its listening IPv4 sockets. Which daemon has to be started?
  ja: このスタンドアロンサーバーの共有は IP アドレスでは開けますが、同じサブネットから `nmblookup fs1` を実行しても見つかりません。待ち受け中の IPv4 ソケットはこれですべてです。起動する必要があるデーモンはどれですか。
  listing: |
    # ss -4tuln
    Netid State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    tcp   LISTEN 0      50           0.0.0.0:445       0.0.0.0:*
    tcp   LISTEN 0      50           0.0.0.0:139       0.0.0.0:*
  options:
    - en: "`nmbd`"
      key: true
      noteEn: It answers NetBIOS name queries on UDP port 137.
      noteJa: UDP 137 番ポートで NetBIOS 名の問い合わせに応答します。
    - en: "`smbd`"
      noteEn: It owns TCP ports 445 and 139, so it is already running.
      noteJa: TCP 445 番と 139 番を使うデーモンで、すでに動作しています。
    - en: "`winbindd`"
      noteEn: It resolves domain users and groups, and answers no name queries from the network.
      noteJa: ドメインのユーザーとグループを解決するもので、ネットワークからの名前の問い合わせには応答しません。
    - en: "`named`"
      noteEn: A DNS server, which `nmblookup` does not ask.
      noteJa: DNS サーバーで、`nmblookup` の問い合わせ先ではありません。
  explanationEn: "`smbd` serves files and printers on TCP 445 and 139. `nmbd` provides NetBIOS name service and browsing on UDP 137 and 138, and is the WINS server when `wins support = yes` is set. A network that finds its servers through DNS alone can do without `nmbd`."
  explanationJa: "`smbd` は TCP 445 番と 139 番でファイルとプリンターの共有を提供します。`nmbd` は UDP 137 番と 138 番で NetBIOS の名前解決とブラウジングを担当し、`wins support = yes` の場合は WINS サーバーにもなります。DNS だけでサーバーを探すネットワークでは、`nmbd` は不要です。"

- id: 209.1-smbpasswd-needs-linux-account
  area: Samba commands and daemons
  en: On a standalone server with the default password backend, this command fails although both passwords were typed correctly. What most likely has to be run first?
  ja: デフォルトのパスワードバックエンドを使うスタンドアロンサーバーで、パスワードを2回とも正しく入力したのに、このコマンドが失敗します。先に実行する必要がある可能性が最も高いのはどれですか。
  listing: |
    # smbpasswd -a rin
    New SMB password:
    Retype new SMB password:
    Failed to add entry for user rin.
  options:
    - en: "`useradd rin`"
      key: true
      noteEn: A Samba account must belong to an existing Linux account.
      noteJa: Samba のアカウントには、対応する Linux アカウントが必要です。
    - en: "`smbpasswd -e rin`"
      noteEn: It enables a Samba account that already exists.
      noteJa: 既存の Samba アカウントを有効にするコマンドです。
    - en: "`pdbedit -a rin`"
      noteEn: It does the same job and fails for the same reason.
      noteJa: 同じ処理をするコマンドで、同じ理由で失敗します。
    - en: "`systemctl start smbd`"
      noteEn: Run by root, `smbpasswd` edits the database without the daemon.
      noteJa: root が実行する `smbpasswd` は、デーモンを介さずデータベースを更新します。
  explanationEn: "Samba keeps its own password hashes, but it needs a UID under which to access files. Create the Linux account first, then add it with `smbpasswd -a`. The Linux account needs neither a password nor a login shell."
  explanationJa: "Samba はパスワードのハッシュを独自に管理しますが、ファイルへのアクセスには UID が必要です。先に Linux アカウントを作成してから、`smbpasswd -a` で追加します。Linux アカウントのパスワードやログインシェルは必要ありません。"

- id: 209.1-smbstatus-open-file
  area: Samba commands and daemons
  en: Given this `smbstatus` output (shortened), which command ends only the session that has `budget.ods` open?
  ja: "`smbstatus` の出力は次のとおりです（一部省略）。`budget.ods` を開いているセッションだけを終了させるコマンドはどれですか。"
  listing: |
    PID     Username     Group        Machine
    ----------------------------------------------
    2183    aya          aya          192.168.1.21
    2182    ken          ken          192.168.1.22

    Locked files:
    Pid    User(ID)   DenyMode   R/W    SharePath   Name
    ----------------------------------------------------------
    2183   1000       DENY_NONE  RDWR   /srv/docs   plan.odt
    2182   1001       DENY_NONE  RDWR   /srv/docs   budget.ods
  options:
    - en: "`smbcontrol 2182 shutdown`"
      key: true
      noteEn: It stops the one `smbd` process that serves `ken`.
      noteJa: "`ken` の接続を処理している `smbd` プロセスだけを終了させます。"
    - en: "`smbcontrol 1001 shutdown`"
      noteEn: "`1001` is the user's UID, not a process ID."
      noteJa: "`1001` はユーザーの UID で、プロセス ID ではありません。"
    - en: "`smbcontrol smbd close-share docs`"
      noteEn: It disconnects everyone from the share, `aya` included.
      noteJa: "`aya` を含め、その共有への接続をすべて切断します。"
    - en: "`smbpasswd -d ken`"
      noteEn: It blocks new logons and leaves the present session open.
      noteJa: 新しいログオンを禁止するだけで、現在のセッションは残ります。
  explanationEn: "`smbd` forks one process for each client connection, and the PID links the tables of `smbstatus`. `smbcontrol` takes a PID, a daemon's name or `all` as its destination. Ending a session can lose the user's unsaved changes."
  explanationJa: "`smbd` はクライアントの接続ごとにプロセスを生成し、`smbstatus` の各表は PID で対応付けられます。`smbcontrol` の宛先には、PID、デーモン名、`all` を指定できます。セッションを終了させると、ユーザーの未保存の変更が失われることがあります。"

- id: 209.1-bad-network-name
  area: Samba commands and daemons
  en: What should you check first after this error?
  ja: このエラーが出たとき、最初に確認すべきものはどれですか。
  listing: |
    $ smbclient //fs1/doc -U aya
    Password for [OFFICE\aya]:
    tree connect failed: NT_STATUS_BAD_NETWORK_NAME
  options:
    - en: The share's name and its `path`
      ja: 共有名とその `path`
      key: true
      noteEn: The server has no such share, or cannot find its directory.
      noteJa: その名前の共有がないか、共有のディレクトリが見つからない状態です。
    - en: The name resolution of the host `fs1`
      ja: ホスト `fs1` の名前解決
      noteEn: The server was found, since it sent this reply.
      noteJa: サーバーが応答しているため、名前解決はできています。
    - en: The Samba password of the user `aya`
      ja: ユーザー `aya` の Samba パスワード
      noteEn: A wrong one fails earlier, with `NT_STATUS_LOGON_FAILURE`.
      noteJa: 誤っていれば、もっと前の段階で `NT_STATUS_LOGON_FAILURE` になります。
    - en: The workgroup name set on the client
      ja: クライアントのワークグループ名
      noteEn: It plays no part in looking up a share.
      noteJa: 共有の検索には関係しません。
  explanationEn: "An SMB client connects to the host, authenticates in the session setup, and then attaches to a share in the tree connect. The stage in the message locates the fault. The network name here is the share's, and `smbclient -L fs1` lists the names on offer."
  explanationJa: "SMB クライアントは、ホストへの接続、認証（session setup）、共有への接続（tree connect）の順に処理を進めます。メッセージに示された段階から、原因の箇所を絞り込めます。ここでのネットワーク名は共有名のことで、`smbclient -L fs1` で一覧を確認できます。"

- id: 209.1-nmblookup-name-table
  area: Samba commands and daemons
  en: Which conclusions does this output support?
  ja: この出力からわかることはどれですか。
  listing: |
    $ nmblookup -A 192.168.1.10
    Looking up status of 192.168.1.10
            ATLAS           <00> -         B <ACTIVE>
            ATLAS           <03> -         B <ACTIVE>
            ATLAS           <20> -         B <ACTIVE>
            TOKYO           <00> - <GROUP> B <ACTIVE>
            TOKYO           <1e> - <GROUP> B <ACTIVE>

            MAC Address = 00-00-00-00-00-00
  options:
    - en: The host's workgroup or domain is `TOKYO`
      ja: ワークグループまたはドメインは `TOKYO` である
      key: true
      noteEn: "`<GROUP>` marks a name that several hosts share."
      noteJa: "`<GROUP>` は、複数のホストが共有する名前を示します。"
    - en: The host offers the file server service as `ATLAS`
      ja: "`ATLAS` という名前でファイルサーバーを提供している"
      key: true
      noteEn: The suffix `<20>` is the server service.
      noteJa: サフィックス `<20>` はサーバーサービスを表します。
    - en: The host is the local master browser
      ja: このホストはローカルマスターブラウザーである
      noteEn: That role registers `<1d>`; `<1e>` is only for browser elections.
      noteJa: その場合は `<1d>` が登録されます。`<1e>` はブラウザーの選定用です。
    - en: The host has three active client sessions
      ja: クライアントのセッションが3つ接続中である
      noteEn: The rows are registered names. `smbstatus` shows sessions.
      noteJa: 各行は登録済みの名前です。セッションは `smbstatus` で確認します。
  explanationEn: "`nmblookup -A` asks an address for its NetBIOS name table. A NetBIOS name has up to 15 characters and a suffix for the service: `<00>` workstation, `<20>` file server, `<1d>` local master browser. Samba always reports a MAC address of zeros."
  explanationJa: "`nmblookup -A` は、指定したアドレスのホストに NetBIOS 名テーブルを問い合わせます。NetBIOS 名は最大15文字で、サービスを示すサフィックスが付きます（`<00>` はワークステーション、`<20>` はファイルサーバー、`<1d>` はローカルマスターブラウザー）。Samba が返す MAC アドレスは常にゼロです。"

- id: 209.1-password-not-synchronized
  area: user/share/AD security modes
  en: On a standalone Samba server with default settings, root sets a new password with `passwd aya`. Her shares still accept only the old password. Why?
  ja: デフォルト設定のスタンドアロン Samba サーバーで、root が `passwd aya` で新しいパスワードを設定しました。しかし共有には古いパスワードでしか接続できません。理由は何ですか。
  options:
    - en: Samba checks its own password database
      ja: Samba は独自のパスワードデータベースで照合するため
      key: true
      noteEn: The hash in `passdb.tdb` is changed with `smbpasswd`.
      noteJa: "`passdb.tdb` のハッシュは `smbpasswd` で変更します。"
    - en: "`smbd` reads `/etc/shadow` only at start-up"
      ja: "`smbd` は `/etc/shadow` を起動時にしか読まないため"
      noteEn: SMB logons are not checked against that file at all.
      noteJa: SMB のログオンの照合に、このファイルは使われません。
    - en: "`unix password sync` is off"
      ja: "`unix password sync` が無効なため"
      noteEn: It works the other way, passing a Samba password change on to Linux.
      noteJa: これは逆方向の設定で、Samba 側での変更を Linux に反映します。
    - en: "`nmbd` has cached the old password"
      ja: "`nmbd` が古いパスワードをキャッシュしているため"
      noteEn: "`nmbd` handles names and never sees passwords."
      noteJa: "`nmbd` は名前を扱うデーモンで、パスワードには関与しません。"
  explanationEn: "SMB's challenge-response authentication needs the NT hash of a password, which cannot be derived from `/etc/shadow`. With `security = user`, Samba stores it in the database chosen by `passdb backend`, by default `tdbsam`. The alternatives are the old `smbpasswd` text file and `ldapsam`."
  explanationJa: "SMB のチャレンジレスポンス認証にはパスワードの NT ハッシュが必要で、これは `/etc/shadow` からは求められません。`security = user` の Samba は、`passdb backend` で選んだデータベース（デフォルトは `tdbsam`）にハッシュを保存します。ほかに、旧来のテキスト形式の `smbpasswd` と `ldapsam` があります。"

- id: 209.1-provision-domain
  area: Samba commands and daemons
  en: Which command creates a new Active Directory domain with this Samba 4 host as its first domain controller?
  ja: この Samba 4 ホストを最初のドメインコントローラーとして、新しい Active Directory ドメインを作成するコマンドはどれですか。
  options:
    - en: "`samba-tool domain provision`"
      key: true
      noteEn: It creates the directory database and a matching `smb.conf`.
      noteJa: ディレクトリのデータベースと、対応する `smb.conf` を作成します。
    - en: "`samba-tool domain join`"
      noteEn: It adds the host to a domain that already exists.
      noteJa: 既存のドメインにホストを参加させます。
    - en: "`samba-tool domain level`"
      noteEn: It shows or raises the functional level of an existing domain.
      noteJa: 既存のドメインの機能レベルを表示したり、引き上げたりします。
    - en: "`net ads join`"
      noteEn: It makes the host a member server of an existing domain.
      noteJa: ホストを既存のドメインのメンバーサーバーにします。
  explanationEn: "`samba-tool` administers Samba as an AD domain controller: the domain, its users, groups, DNS records and group policies. `domain provision` sets up a new domain, and asks for the realm and other settings with `--interactive`. A domain controller is then run by the `samba` daemon, which starts `smbd` and `winbindd` itself."
  explanationJa: "`samba-tool` は、AD ドメインコントローラーとしての Samba のドメイン、ユーザー、グループ、DNS レコード、グループポリシーを管理します。`domain provision` は新しいドメインを構築し、`--interactive` を付けるとレルムなどを対話的に指定できます。ドメインコントローラーでは `samba` デーモンを起動し、これが `smbd` と `winbindd` を起動します。"

- id: 209.1-smbclient-scripted-download
  area: Samba commands and daemons
  en: A cron job must download `report.csv` from a share without mounting it. The credentials are in the file `auth`. Which command does this?
  ja: cron のジョブで、共有をマウントせずに `report.csv` をダウンロードします。認証情報はファイル `auth` にあります。どのコマンドを使いますか。
  options:
    - en: "`smbclient //fs1/docs -A auth -c 'get report.csv'`"
      key: true
      noteEn: "`-A` reads the credentials, and `-c` runs the command and exits."
      noteJa: "`-A` で認証情報を読み込み、`-c` でコマンドを実行して終了します。"
    - en: "`smbclient //fs1/docs -U auth -c 'get report.csv'`"
      noteEn: "`-U` takes a user name, not a file."
      noteJa: "`-U` に指定するのはファイルではなくユーザー名です。"
    - en: "`smbclient //fs1/docs -A auth -c 'mput report.csv'`"
      noteEn: "`put` and `mput` upload to the server."
      noteJa: "`put` と `mput` はサーバーへのアップロードです。"
    - en: "`smbclient -L //fs1/docs/report.csv -A auth`"
      noteEn: "`-L` lists a server's shares and transfers no file."
      noteJa: "`-L` はサーバーの共有一覧を表示するもので、ファイルは転送しません。"
  explanationEn: "`smbclient` works like an FTP client, with `ls`, `cd`, `get` and `put`. `-c` (command) runs a list of them, separated by semicolons. `-A` (authentication file) keeps the password out of the command line."
  explanationJa: "`smbclient` は FTP クライアントのように `ls`、`cd`、`get`、`put` で操作します。`-c`（command）には、これらをセミコロンで区切って指定できます。`-A`（authentication file）を使うと、コマンドラインにパスワードを書かずに済みます。"
  run:
    setup: |
      source /fixtures/install-samba.sh
      echo total > /srv/docs/report.csv
      printf 'username = aya\npassword = secret\n' > auth
      start_smbd
    script: eval "$KEY"
    assert: expect_match total report.csv

- id: 209.1-cifs-credentials-file
  area: client-side CIFS mounts
  en: Every local user can read the password in this `/etc/fstab` line. The share must still mount unattended as `aya`. What should replace the two options?
  ja: この `/etc/fstab` の行のパスワードは、ローカルの全ユーザーが読めてしまいます。引き続き `aya` として自動でマウントするには、2つのオプションを何に置き換えますか。
  listing: |
    //fs1/docs  /mnt/docs  cifs  username=aya,password=S3cret  0 0
  options:
    - en: "`credentials=/root/fs1.auth`"
      key: true
      noteEn: "`mount.cifs` reads the user name and password from that file."
      noteJa: "`mount.cifs` がそのファイルからユーザー名とパスワードを読み込みます。"
    - en: "`username=aya,password=/root/fs1.auth`"
      noteEn: The path itself would be used as the password.
      noteJa: パスの文字列そのものがパスワードとして使われます。
    - en: "`username=aya,guest`"
      noteEn: "`guest` only suppresses the prompt, so no password is supplied."
      noteJa: "`guest` は入力を求めなくするだけで、パスワードは渡されません。"
    - en: "`username=aya,sec=ntlmssp`"
      noteEn: It selects the authentication method, which still needs a password.
      noteJa: 認証方式の指定で、パスワードは別に必要です。
  explanationEn: "A credentials file holds `username=`, `password=` and optionally `domain=`, one to a line. The password is still plain text, so give the file to root with mode `600`."
  explanationJa: "認証情報ファイルには、`username=`、`password=`、必要に応じて `domain=` を1行ずつ記述します。パスワードは平文のままなので、ファイルは root の所有にしてモードを `600` にします。"

- id: 209.1-cifs-local-owner
  area: client-side CIFS mounts
  en: A Windows share was mounted with `mount.cifs` and `-o username=aya`. The account may write on the server, yet the local user `aya` gets this result. Which additional mount option fixes it?
  ja: Windows の共有を `mount.cifs` と `-o username=aya` でマウントしました。このアカウントにはサーバー上で書き込み権がありますが、ローカルユーザー `aya` ではこの結果になります。追加すれば解決するマウントオプションはどれですか。
  listing: |
    $ ls -ld /mnt/docs
    drwxr-xr-x 2 root root 0 Jan  8 10:59 /mnt/docs
    $ touch /mnt/docs/memo.txt
    touch: cannot touch '/mnt/docs/memo.txt': Permission denied
  options:
    - en: "`uid=aya`"
      key: true
      noteEn: The files then appear to belong to the local user.
      noteJa: ファイルがローカルユーザーの所有として扱われます。
    - en: "`user=aya`"
      noteEn: A short form of `username=`, the account on the server.
      noteJa: "`username=` の短縮形で、サーバー側のアカウントの指定です。"
    - en: "`rw`"
      noteEn: Already the default; a read-only mount gives another error.
      noteJa: デフォルトで有効です。読み取り専用のマウントなら別のエラーになります。
    - en: "`file_mode=0666`"
      noteEn: It affects files, but creating one needs write access to the directory.
      noteJa: ファイルのモードの指定です。作成にはディレクトリへの書き込み権が必要です。
  explanationEn: "When the server supplies no Unix ownership, the client shows every file as owned by `uid=` and `gid=`, by default root, with the modes `file_mode=` and `dir_mode=`. The client checks these local permissions first. The server then checks the rights of the account given in `username=`."
  explanationJa: "サーバーが Unix の所有者情報を提供しない場合、クライアントではすべてのファイルが `uid=` と `gid=`（デフォルトは root）の所有になり、モードは `file_mode=` と `dir_mode=` で決まります。クライアントは、まずこのローカルのパーミッションを検査します。そのうえで、サーバーが `username=` のアカウントの権限を検査します。"

- id: 209.1-cifs-multiuser
  area: client-side CIFS mounts
  en: Several domain users with Kerberos tickets work on one CIFS mount. The server treats all their access as coming from the account that mounted it. Which mount option gives each user a session of their own?
  ja: Kerberos のチケットを持つ複数のドメインユーザーが、1つの CIFS マウントを使っています。サーバーでは、すべてのアクセスがマウント時のアカウントによるものとして扱われます。ユーザーごとに別のセッションを使わせるマウントオプションはどれですか。
  options:
    - en: "`multiuser`"
      key: true
      noteEn: The kernel opens a session with each user's own credentials.
      noteJa: カーネルが、各ユーザー自身の認証情報でセッションを開きます。
    - en: "`users`"
      noteEn: A generic option that lets any user mount and unmount.
      noteJa: 任意のユーザーにマウントとアンマウントを許可する汎用オプションです。
    - en: "`noperm`"
      noteEn: It turns off the permission check on the client.
      noteJa: クライアント側のパーミッション検査を無効にします。
    - en: "`forceuid`"
      noteEn: It shows the `uid=` value as the owner, whatever the server reports.
      noteJa: サーバーの情報にかかわらず、`uid=` の値を所有者として表示します。
  explanationEn: "A CIFS mount normally has one session, authenticated with the mount credentials. With `multiuser`, usually combined with `sec=krb5`, each local user is authenticated separately. The server can then apply its own permissions to each person."
  explanationJa: "CIFS のマウントは通常、マウント時の認証情報による1つのセッションを使います。`multiuser`（多くは `sec=krb5` と併用します）を指定すると、ローカルユーザーごとに認証が行われます。これにより、サーバー側のアクセス権をユーザーごとに適用できます。"

- id: 209.1-cifs-old-dialect
  area: client-side CIFS mounts
  en: After an upgrade from kernel 3.10 to 5.14, `mount -t cifs` no longer works with an old NAS that speaks only the original CIFS dialect. Which mount option restores access?
  ja: カーネルを 3.10 から 5.14 に更新したところ、初期の CIFS ダイアレクトにしか対応しない古い NAS を `mount -t cifs` でマウントできなくなりました。再び接続できるようにするマウントオプションはどれですか。
  options:
    - en: "`vers=1.0`"
      key: true
      noteEn: It requests SMB1, which is no longer offered by default.
      noteJa: デフォルトでは使われなくなった SMB1 を要求します。
    - en: "`vers=2.0`"
      noteEn: SMB2 came with Windows Vista and is newer than CIFS.
      noteJa: SMB2 は Windows Vista で導入された、CIFS より新しいダイアレクトです。
    - en: "`vers=default`"
      noteEn: It negotiates SMB 2.1 or later, as happens without the option.
      noteJa: 省略時と同じく、SMB 2.1 以降をネゴシエーションします。
    - en: "`nounix`"
      noteEn: It turns off the Unix extensions and leaves the dialect alone.
      noteJa: Unix 拡張を無効にするもので、ダイアレクトは変わりません。
  explanationEn: "CIFS is the SMB1 dialect, which Samba calls `NT1`. The Linux client stopped using it by default in kernel 4.13, and Samba in version 4.11. `vers=` selects a dialect explicitly, but SMB1 is insecure, so treat it as a temporary measure."
  explanationJa: "CIFS は SMB1 のダイアレクトで、Samba では `NT1` と呼ばれます。Linux のクライアントはカーネル 4.13 から、Samba はバージョン 4.11 から、デフォルトでは使用しません。`vers=` でダイアレクトを明示できますが、SMB1 は安全ではないため一時的な対処にとどめます。"

- id: 209.1-username-map-line
  area: Windows-to-Linux username maps
  en: A user logs on to a standalone Samba server with the Windows name `Ken Mori` and should act as the Linux user `ken`. Which line belongs in the user name map file?
  ja: スタンドアロンの Samba サーバーに Windows のユーザー名 `Ken Mori` でログオンするユーザーを、Linux ユーザー `ken` として扱います。ユーザー名のマップファイルに記述する行はどれですか。
  options:
    - en: '`ken = "Ken Mori"`'
      key: true
      noteEn: The Linux name is on the left, and the quotes keep the Windows name together.
      noteJa: 左辺が Linux のユーザー名で、Windows のユーザー名は引用符で1つにまとめます。
    - en: '`"Ken Mori" = ken`'
      noteEn: The two sides are reversed.
      noteJa: 左辺と右辺が逆です。
    - en: "`ken = Ken Mori`"
      noteEn: It maps two separate names, `Ken` and `Mori`.
      noteJa: "`Ken` と `Mori` という2つの別々の名前を対応付けます。"
    - en: '`ken = "@Ken Mori"`'
      noteEn: "`@` makes it the name of a group whose members are mapped."
      noteJa: "`@` を付けるとグループ名になり、そのメンバーが対象になります。"
  explanationEn: "Each line of the map has one Linux user, `=`, and a list of client names separated by spaces. A name that contains a space needs double quotes. On a standalone server the map is applied before authentication, so the password is the Samba password of `ken`."
  explanationJa: "マップの各行には、Linux ユーザーを1つ、`=`、空白で区切ったクライアント側の名前の順に記述します。空白を含む名前は二重引用符で囲みます。スタンドアロンサーバーでは認証の前にマップが適用されるため、パスワードは `ken` の Samba パスワードです。"
  run:
    setup: |
      source /fixtures/install-samba.sh
      echo "$KEY" > /etc/samba/smbusers
      printf '[global]\nusername map = /etc/samba/smbusers\n' >> /etc/samba/smb.conf
      start_smbd
    script: upload_file docs 'Ken Mori'
    assert: expect_equal "$(stat -c %U /srv/docs/Ken*)" ken

- id: 209.1-username-map-wildcard
  area: Windows-to-Linux username maps
  en: With this user name map on a standalone server, the Windows user `asato` is mapped to `visitor` instead of `aya`. Which change fixes that?
  ja: スタンドアロンサーバーでこのユーザー名マップを使うと、Windows ユーザー `asato` が `aya` ではなく `visitor` に対応付けられます。どう変更すれば解決しますか。
  listing: |
    aya = asato
    visitor = *
  options:
    - en: Start the line for `aya` with `!`
      ja: "`aya` の行の先頭に `!` を付ける"
      key: true
      noteEn: Processing stops when a line marked with `!` matches.
      noteJa: "`!` を付けた行が一致すると、そこで処理が終わります。"
    - en: Put `@` before `asato`
      ja: "`asato` の前に `@` を付ける"
      noteEn: That would match the members of a group called `asato`.
      noteJa: "`asato` というグループのメンバーの指定になります。"
    - en: Put `asato` in double quotes
      ja: "`asato` を二重引用符で囲む"
      noteEn: Quotes matter only for names that contain spaces.
      noteJa: 引用符が意味を持つのは、空白を含む名前だけです。
    - en: Start the line for `visitor` with `!`
      ja: "`visitor` の行の先頭に `!` を付ける"
      noteEn: "`!` is no negation, so the wildcard still matches."
      noteJa: "`!` は否定ではないため、ワイルドカードは変わらず一致します。"
  explanationEn: "Samba does not stop at the first match: it replaces the name and goes on to the next line, where `*` matches anything. A leading `!` ends the processing once that line has mapped the name. Put it on every specific line that comes before a wildcard."
  explanationJa: "Samba は最初に一致した行で止まらず、名前を置き換えて次の行に進むため、どの名前も `*` に一致します。行頭に `!` を付けると、その行で対応付けが行われた時点で処理が終わります。ワイルドカードより前にある個別の行には、すべて `!` を付けます。"
  run:
    setup: |
      source /fixtures/install-samba.sh
      cp "$LISTING" /etc/samba/smbusers
      printf '[global]\nusername map = /etc/samba/smbusers\n' >> /etc/samba/smb.conf
      start_smbd
    script: |
      upload_file docs asato
      mv /srv/docs/asato.txt /srv/docs/before.txt
      sed -i 's/^aya/!aya/' /etc/samba/smbusers
      upload_file docs asato
    assert: |
      expect_equal "$(stat -c %U /srv/docs/before.txt)" visitor
      expect_equal "$(stat -c %U /srv/docs/asato.txt)" aya

- id: 209.1-force-user-owner
  area: Windows-to-Linux username maps
  en: The user `aya`, a member of `staff`, saves a new file in this share on a standalone server. Whose Samba password does she give, and who owns the file?
  ja: "`staff` のメンバーであるユーザー `aya` が、スタンドアロンサーバーのこの共有に新しいファイルを保存します。入力する Samba パスワードと、ファイルの所有者の組み合わせはどれですか。"
  listing: |
    [web]
        path = /srv/www
        read only = no
        valid users = @staff
        force user = www-data
  options:
    - en: Her own password; `www-data` owns it
      ja: "`aya` のパスワード、所有者は `www-data`"
      key: true
      noteEn: The identity is switched after she has been admitted.
      noteJa: 接続が許可された後で、ユーザーが切り替わります。
    - en: Her own password; `aya` owns it
      ja: "`aya` のパスワード、所有者も `aya`"
      noteEn: That is the behavior without `force user`.
      noteJa: "`force user` がない場合の動作です。"
    - en: The password of `www-data`; `www-data` owns it
      ja: "`www-data` のパスワード、所有者も `www-data`"
      noteEn: That is the effect of a user name map, which acts before authentication.
      noteJa: 認証の前に適用されるユーザー名マップを使った場合の動作です。
    - en: The password of `www-data`; `aya` owns it
      ja: "`www-data` のパスワード、所有者は `aya`"
      noteEn: "`force user` plays no part in authentication."
      noteJa: "`force user` は認証には関与しません。"
  explanationEn: "`force user` applies to one share: users authenticate as themselves, and every file operation then runs as the forced account. `username map` is global and replaces the name for the whole session. `force group` does the same as `force user` for the primary group."
  explanationJa: "`force user` は共有単位の設定で、ユーザーは本人として認証を受け、その後のファイル操作はすべて指定したアカウントの権限で行われます。`username map` はグローバルな設定で、セッション全体のユーザー名を置き換えます。プライマリグループを固定するには `force group` を使います。"
  config: { checker: samba }
  run:
    setup: |
      source /fixtures/install-samba.sh
      install -d -o www-data /srv/www
      cat "$LISTING" >> /etc/samba/smb.conf
      start_smbd
    script: upload_file web aya
    assert: expect_equal "$(stat -c %U /srv/www/aya.txt)" www-data

- id: 209.1-share-security-removed
  area: user/share/AD security modes
  en: This Samba 3 configuration let anyone read `[public]` without an account, whatever user name their client sent. Samba 4 refuses to load it. What should replace the `security` line?
  ja: この Samba 3 の設定では、クライアントがどのユーザー名を送っても、アカウントなしで `[public]` を読めました。Samba 4 はこの設定を読み込めません。`security` の行を何に置き換えますか。
  listing: |
    [global]
        security = share

    [public]
        path = /srv/public
        guest ok = yes
  options:
    - en: "`security = user` and `map to guest = Bad User`"
      ja: "`security = user` と `map to guest = Bad User`"
      key: true
      noteEn: Logons with an unknown user name become guest sessions.
      noteJa: 存在しないユーザー名でのログオンが、ゲストとして扱われます。
    - en: "`security = user` and `map to guest = Never`"
      ja: "`security = user` と `map to guest = Never`"
      noteEn: The default, under which unknown user names are refused.
      noteJa: デフォルトの設定で、存在しないユーザー名は拒否されます。
    - en: "`security = server` and `guest only = yes`"
      ja: "`security = server` と `guest only = yes`"
      noteEn: Server-level security was removed in Samba 4 as well.
      noteJa: サーバーレベルのセキュリティも Samba 4 で廃止されました。
    - en: "`security = auto` and `public = yes`"
      ja: "`security = auto` と `public = yes`"
      noteEn: "`public` repeats `guest ok`; unknown names are still refused."
      noteJa: "`public` は `guest ok` と同じ意味で、存在しないユーザー名は拒否されたままです。"
  explanationEn: "Share-level security tied a password, or none, to each share and was removed in Samba 4. In user-level security the client logs on before it names a share. Guest access therefore takes two steps: `map to guest` turns the failed logon into a guest session, and `guest ok` admits guests to the share."
  explanationJa: "共有ごとにパスワードを設定する共有レベルのセキュリティは、Samba 4 で廃止されました。ユーザーレベルのセキュリティでは、クライアントは共有を指定する前にログオンします。そのためゲストアクセスには、失敗したログオンをゲスト扱いにする `map to guest` と、共有でゲストを許可する `guest ok` の両方が必要です。"
  config: { checker: samba, invalid: true }

- id: 209.1-map-to-guest-bad-user
  area: user/share/AD security modes
  en: "`aya` has a Samba account on this server, and `taro` has no account at all. Which connection attempts succeed?"
  ja: このサーバーに `aya` の Samba アカウントはありますが、`taro` のアカウントはありません。成功する接続はどれですか。
  listing: |
    [global]
        security = user
        map to guest = Bad User

    [public]
        path = /srv/public
        guest ok = yes

    [sales]
        path = /srv/sales
  options:
    - en: "`taro` to `public`, with any password"
      ja: "`taro` が任意のパスワードで `public` に接続"
      key: true
      noteEn: The unknown name becomes a guest, and the share admits guests.
      noteJa: 存在しないユーザーはゲストになり、この共有はゲストを許可しています。
    - en: "`aya` to `sales`, with her password"
      ja: "`aya` が正しいパスワードで `sales` に接続"
      key: true
      noteEn: Without `valid users`, any authenticated user is admitted.
      noteJa: "`valid users` がないため、認証されたユーザーは誰でも接続できます。"
    - en: "`aya` to `public`, with a wrong password"
      ja: "`aya` が誤ったパスワードで `public` に接続"
      noteEn: A known user with a wrong password is refused at logon.
      noteJa: 存在するユーザーのパスワードが誤っていると、ログオンの時点で拒否されます。
    - en: "`taro` to `sales`, with any password"
      ja: "`taro` が任意のパスワードで `sales` に接続"
      noteEn: He becomes a guest, but `guest ok` is `no` by default.
      noteJa: ゲストにはなりますが、`guest ok` のデフォルトは `no` です。
  explanationEn: "`Bad User` maps only unknown user names to the guest. `Bad Password` maps wrong passwords too, so that a typing error silently gives guest rights. Guests access files as the Linux user in `guest account`, by default `nobody`."
  explanationJa: "`Bad User` は、存在しないユーザー名だけをゲストとして扱います。`Bad Password` ではパスワードの誤りもゲスト扱いになるため、入力ミスに気付かないままゲスト権限で接続してしまいます。ゲストは、`guest account` で指定した Linux ユーザー（デフォルトは `nobody`）の権限でファイルにアクセスします。"
  config: { checker: samba }
  run:
    setup: |
      source /fixtures/install-samba.sh
      mkdir /srv/public /srv/sales
      cat "$LISTING" >> /etc/samba/smb.conf
      start_smbd
    script: smbclient //fs1/public -U taro%any -c quit && smbclient //fs1/sales -U aya%secret -c quit
    assert: |
      expect_equal "$STATUS" 0
      expect_failure smbclient //fs1/public -U aya%wrong -c quit
      expect_failure smbclient //fs1/sales -U taro%any -c quit

- id: 209.1-ad-member-settings
  area: user/share/AD security modes
  en: A file server is to become a Kerberos-enabled member of the Active Directory domain `corp.example.com`. Its `[global]` section already has `workgroup = CORP`. Which lines should be added?
  ja: ファイルサーバーを Active Directory ドメイン `corp.example.com` のメンバーにして、Kerberos 認証を使います。`[global]` セクションには、すでに `workgroup = CORP` があります。追加する行はどれですか。
  options:
    - en: "`security = ads`"
      key: true
      noteEn: It selects membership in Active Directory.
      noteJa: Active Directory のメンバーとして動作させます。
    - en: "`realm = CORP.EXAMPLE.COM`"
      key: true
      noteEn: The Kerberos realm is the domain's DNS name in capitals.
      noteJa: Kerberos のレルムは、ドメインの DNS 名を大文字にしたものです。
    - en: "`security = domain`"
      noteEn: Membership in an NT4-style domain, through RPC and NTLM.
      noteJa: RPC と NTLM を使う、NT4 形式のドメインのメンバーの設定です。
    - en: "`domain logons = yes`"
      noteEn: It makes the host an NT4-style domain controller.
      noteJa: ホストを NT4 形式のドメインコントローラーにします。
  explanationEn: "An AD member needs `security = ads`, the Kerberos `realm`, and the domain's short NetBIOS name in `workgroup`. After `idmap config` ranges have been added, `net ads join` creates its computer account. From then on domain controllers, not the local password database, vouch for domain users."
  explanationJa: "AD のメンバーには、`security = ads`、Kerberos の `realm`、そしてドメインの NetBIOS 名を指定した `workgroup` が必要です。`idmap config` で ID の範囲を設定してから、`net ads join` でコンピューターアカウントを作成します。以後、ドメインユーザーの認証は、ローカルのパスワードデータベースではなくドメインコントローラーが担います。"
  config:
    checker: samba
    template: "[global]\nworkgroup = CORP\nrealm = CORP.EXAMPLE.COM\nidmap config * : range = 3000-7999\n%KEY%"

- id: 209.1-member-versus-standalone
  area: standalone versus AD member
  en: A standalone Samba server is converted into an Active Directory member server. Which statements are true afterwards?
  ja: スタンドアロンの Samba サーバーを、Active Directory のメンバーサーバーに変更しました。変更後について正しい記述はどれですか。
  options:
    - en: It has a computer account in the domain
      ja: ドメインにコンピューターアカウントを持つ
      key: true
      noteEn: The join creates it and stores its password in `secrets.tdb`.
      noteJa: 参加時に作成され、そのパスワードは `secrets.tdb` に保存されます。
    - en: Domain users need no `smbpasswd` entry on it
      ja: ドメインユーザーを `smbpasswd` で登録する必要がない
      key: true
      noteEn: The domain authenticates them.
      noteJa: ドメインユーザーの認証はドメインが行います。
    - en: It holds a replica of the directory
      ja: ディレクトリの複製を保持する
      noteEn: Only domain controllers replicate the directory.
      noteJa: ディレクトリを複製するのはドメインコントローラーだけです。
    - en: It issues Kerberos tickets to its clients
      ja: クライアントに Kerberos のチケットを発行する
      noteEn: The KDC runs on domain controllers; a member only accepts tickets.
      noteJa: KDC はドメインコントローラーで動作し、メンバーはチケットを受け取るだけです。
  explanationEn: "A standalone server keeps all its accounts itself, so each server needs its own copy of every user. A member server relies on the domain for authentication and gets users and groups through `winbindd`. It still decides access with its own share settings and file permissions."
  explanationJa: "スタンドアロンサーバーはアカウントをすべて自分で管理するため、サーバーごとにユーザーの登録が必要です。メンバーサーバーは認証をドメインに任せ、ユーザーとグループの情報を `winbindd` 経由で取得します。アクセスの可否は、引き続き自身の共有設定とパーミッションで決まります。"

- id: 209.1-winbind-missing-from-nss
  area: standalone versus AD member
  en: On an AD member server, `winbindd` knows a domain user, but Linux does not. Which file most likely needs a change?
  ja: AD のメンバーサーバーで、`winbindd` はドメインユーザーを認識していますが、Linux からは認識されません。変更が必要な可能性が最も高いファイルはどれですか。
  listing: |
    # wbinfo -i 'CORP\aya'
    CORP\aya:*:11104:10513::/home/CORP/aya:/bin/false
    # getent passwd 'CORP\aya'
    # echo $?
    2
  options:
    - en: "`/etc/nsswitch.conf`"
      key: true
      noteEn: Its `passwd` and `group` lines must list `winbind`.
      noteJa: "`passwd` と `group` の行に `winbind` が必要です。"
    - en: "`/etc/krb5.conf`"
      noteEn: It configures Kerberos, which `getent` does not use.
      noteJa: Kerberos の設定で、`getent` は使用しません。
    - en: "`/etc/pam.d/common-auth`"
      noteEn: PAM checks passwords at login and does not look up accounts.
      noteJa: PAM はログイン時の認証を行うもので、アカウントの検索はしません。
    - en: "`/etc/samba/lmhosts`"
      noteEn: It maps NetBIOS host names to IP addresses.
      noteJa: NetBIOS のホスト名と IP アドレスの対応表です。
  explanationEn: "`wbinfo` talks to `winbindd` directly, while `getent` and other programs go through the Name Service Switch. If only the first works, add `winbind` to the `passwd` and `group` lines and check that `libnss_winbind` is installed. `pam_winbind` is needed only if domain users also log in to Linux."
  explanationJa: "`wbinfo` は `winbindd` に直接問い合わせますが、`getent` などのプログラムはネームサービススイッチを経由します。前者だけが成功する場合は、`passwd` と `group` の行に `winbind` を追加し、`libnss_winbind` がインストールされていることを確認します。`pam_winbind` が必要なのは、ドメインユーザーが Linux にもログインする場合だけです。"

- id: 209.1-idmap-rid-uid
  area: standalone versus AD member
  en: On this member server, which UID does a user of the domain `CORP` get whose SID ends in `-1104`?
  ja: このメンバーサーバーで、SID の末尾が `-1104` であるドメイン `CORP` のユーザーには、どの UID が割り当てられますか。
  listing: |
    [global]
        security = ads
        workgroup = CORP
        realm = CORP.EXAMPLE.COM
        idmap config * : backend = tdb
        idmap config * : range = 3000-7999
        idmap config CORP : backend = rid
        idmap config CORP : range = 10000-999999
  options:
    - en: "`11104`"
      key: true
      noteEn: The start of the domain's range plus the RID.
      noteJa: ドメインの範囲の先頭に RID を加えた値です。
    - en: "`1104`"
      noteEn: The bare RID lies outside both ranges.
      noteJa: RID そのままの値で、どちらの範囲にも入りません。
    - en: "`4104`"
      noteEn: The `*` range is for built-in accounts and other domains.
      noteJa: "`*` の範囲は、ビルトインアカウントやほかのドメイン用です。"
    - en: The lowest free UID from `10000`
      ja: "`10000` 以降で最小の空き UID"
      noteEn: Allocating in order of first use is what the `tdb` backend does.
      noteJa: 使われた順に割り当てるのは `tdb` バックエンドの動作です。
  explanationEn: "`winbindd` maps Windows SIDs to UIDs and GIDs. The `rid` backend adds the relative identifier, the last part of the SID, to the start of the range, so all members with the same range agree. The `ad` backend reads `uidNumber` from the directory instead, and `tdb` allocates IDs that differ from host to host."
  explanationJa: "`winbindd` は、Windows の SID を UID と GID に対応付けます。`rid` バックエンドは SID の末尾の相対識別子（RID）を範囲の先頭に加えるため、同じ範囲を設定したメンバー間で ID が一致します。`ad` バックエンドはディレクトリの `uidNumber` を使い、`tdb` はホストごとに異なる ID を割り当てます。"
  config: { checker: samba }

- id: 209.1-join-cannot-find-controller
  area: standalone versus AD member
  en: "`net ads join` reports that it failed to find a DC for the domain. The controller answers `ping` by address, and `realm` and `workgroup` are right. What is the most likely cause?"
  ja: "`net ads join` が、ドメインの DC が見つからないというエラーになります。ドメインコントローラーはアドレス指定の `ping` に応答し、`realm` と `workgroup` も正しく設定されています。最も可能性の高い原因は何ですか。"
  options:
    - en: The host's DNS server does not know the AD zone
      ja: 参照先の DNS サーバーが AD のゾーンを解決できない
      key: true
      noteEn: Controllers are located through the SRV records of that zone.
      noteJa: ドメインコントローラーは、そのゾーンの SRV レコードで検索されます。
    - en: The administrator's password was mistyped
      ja: 管理者のパスワードの入力を誤った
      noteEn: That gives a logon failure, after a controller has been found.
      noteJa: その場合は、DC が見つかった後でログオンの失敗になります。
    - en: "`winbindd` has not been started yet"
      ja: "`winbindd` をまだ起動していない"
      noteEn: It is started after the join, which does not need it.
      noteJa: 参加の処理には不要で、参加した後に起動します。
    - en: No computer account exists yet
      ja: コンピューターアカウントがまだない
      noteEn: The join itself creates that account.
      noteJa: このアカウントは参加の処理で作成されます。
  explanationEn: "AD clients find controllers through SRV records such as `_ldap._tcp.dc._msdcs.corp.example.com`, so `/etc/resolv.conf` must name a server that resolves the domain's zone. The other usual prerequisite is time: by default Kerberos rejects clocks that differ by more than five minutes."
  explanationJa: "AD のクライアントは `_ldap._tcp.dc._msdcs.corp.example.com` などの SRV レコードで DC を探すため、`/etc/resolv.conf` にはドメインのゾーンを解決できるサーバーを指定します。もう1つの前提条件は時刻の同期です。Kerberos は、デフォルトで5分を超える時刻のずれを拒否します。"

- id: 209.1-bind-interfaces-only
  area: smb.conf file, printer shares
  en: A server has the LAN on `eth0` and the internet on `eth1`. Although `[global]` has `interfaces = lo eth0`, `smbd` listens on `0.0.0.0:445` after a restart. Which line stops it from listening on `eth1`?
  ja: サーバーの `eth0` は LAN に、`eth1` はインターネットに接続されています。`[global]` に `interfaces = lo eth0` があるのに、再起動後も `smbd` は `0.0.0.0:445` で待ち受けています。`eth1` での待ち受けをやめさせる行はどれですか。
  options:
    - en: "`bind interfaces only = yes`"
      key: true
      noteEn: It makes `smbd` bind to the listed interfaces alone.
      noteJa: "`smbd` が、列挙したインターフェースだけにバインドするようになります。"
    - en: "`hosts deny = 0.0.0.0/0`"
      noteEn: It refuses clients after they connect; the socket stays open.
      noteJa: 接続後にクライアントを拒否するもので、待ち受けは続きます。
    - en: "`disable netbios = yes`"
      noteEn: It turns off NetBIOS and leaves port 445 as it is.
      noteJa: NetBIOS を無効にするだけで、445 番ポートは変わりません。
    - en: "`local master = no`"
      noteEn: It keeps `nmbd` from becoming the master browser.
      noteJa: "`nmbd` がマスターブラウザーにならないようにします。"
  explanationEn: "`interfaces` alone does not limit where `smbd` listens; it takes `bind interfaces only = yes` as well. Keep the loopback interface in the list, because `smbpasswd` run by an ordinary user connects to `127.0.0.1`."
  explanationJa: "`interfaces` だけでは `smbd` の待ち受け先は制限されず、`bind interfaces only = yes` も必要です。一般ユーザーが実行する `smbpasswd` は `127.0.0.1` に接続するため、リストにはループバックインターフェースを残しておきます。"
  config: { checker: samba, template: "[global]\ninterfaces = lo eth0\n%KEY%" }
