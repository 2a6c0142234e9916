- id: 209.1-testparm-no-prompt
  area: Samba commands and daemons
  command: testparm
  en: Check Samba's default configuration file and print the settings that it makes, without being asked to press Enter.
  ja: Samba のデフォルトの設定ファイルを検査し、Enter キーの入力を求められることなく、設定内容を表示してください。
  answers:
    - testparm «-s¦--suppress-prompt»
  also:
    - testparm «opts:-s,--suppress-prompt¦/etc/samba/smb.conf»
  sudo: true
  explanationEn: "`testparm` (test parameters) parses `smb.conf`, warns about mistakes and prints the settings that differ from the defaults. `-s` (suppress prompt) skips the pause before that dump."
  explanationJa: "`testparm`（test parameters）は `smb.conf` を解析して誤りを警告し、デフォルトと異なる設定を表示します。`-s`（suppress prompt）は、表示の前の入力待ちを省略します。"
  run:
    setup: &stopped-server source /fixtures/install-samba.sh
    assert: |
      expect_match 'path = /srv/docs'
      expect_no_match 'Press enter' "$ERR"
      expect_no_match 'Press enter|passdb backend'

- id: 209.1-testparm-with-defaults
  area: Samba commands and daemons
  command: testparm
  en: Print Samba's effective configuration, including every parameter that is left at its default value.
  ja: Samba の有効な設定を、デフォルト値のままのパラメーターもすべて含めて表示してください。
  answers:
    - testparm «-v¦--verbose»
    - testparm «opts:-s,--suppress-prompt¦-v,--verbose»
  also:
    - testparm «opts:-v,--verbose¦/etc/samba/smb.conf»
    - testparm «opts:-s,--suppress-prompt¦-v,--verbose» /etc/samba/smb.conf
    - testparm /etc/samba/smb.conf «opts:-s¦-v»
  sudo: true
  explanationEn: "`-v` (verbose) adds the parameters that `smb.conf` does not set, which shows the defaults of the installed version. Add `-s` (suppress prompt) when the output goes to a pipe."
  explanationJa: "`-v`（verbose）を付けると `smb.conf` に書かれていないパラメーターも表示され、インストールされているバージョンのデフォルト値を確認できます。出力をパイプに渡すときは `-s`（suppress prompt）も付けます。"
  run:
    setup: *stopped-server
    assert: expect_match 'passdb backend = tdbsam'

- id: 209.1-smbpasswd-add
  area: Samba commands and daemons
  command: smbpasswd
  en: Add the existing Linux user `rin` to the password database of a standalone Samba server. The password is entered at a prompt.
  ja: 既存の Linux ユーザー `rin` を、スタンドアロン Samba サーバーのパスワードデータベースに追加してください。パスワードはプロンプトで入力します。
  answers:
    - smbpasswd -a rin
    - pdbedit «-a -u¦-a¦-au¦--create --user¦--create» rin
  also:
    - smbpasswd «rin -a¦«opts:-L¦-a» rin»
    - pdbedit «opts:-a,--create¦-u,--user=rin»
  sudo: true
  explanationEn: "`-a` (add) creates the Samba account and asks for its password, which is separate from the Linux one. Without `-a`, `smbpasswd rin` only changes the password of an existing Samba account."
  explanationJa: "`-a`（add）は Samba のアカウントを作成し、Linux とは別に管理されるパスワードの入力を求めます。`-a` のない `smbpasswd rin` は、既存の Samba アカウントのパスワードを変更するだけです。"
  run:
    setup: |
      source /fixtures/install-samba.sh
      exec <<< $'secret\nsecret'
    assert: pdbedit -L | grep '^rin:'

- id: 209.1-smbpasswd-disable
  area: Samba commands and daemons
  command: smbpasswd
  en: With Samba's password-changing tool, block SMB logons by `ken` for the time being, keeping his entry in the database.
  ja: Samba のパスワード変更ツールで、データベースのエントリは残したまま、`ken` の SMB ログオンを一時的に禁止してください。
  answers:
    - smbpasswd -d ken
  also:
    - smbpasswd «ken -d¦«opts:-L¦-d» ken»
  sudo: true
  explanationEn: "`-d` (disable) sets the account flag `D`, and logons then fail with `NT_STATUS_ACCOUNT_DISABLED`. `-e` (enable) clears it. The Linux account is not affected."
  explanationJa: "`-d`（disable）はアカウントフラグ `D` を設定し、以後のログオンは `NT_STATUS_ACCOUNT_DISABLED` で失敗します。`-e`（enable）で元に戻せます。Linux のアカウントには影響しません。"
  run:
    setup: *stopped-server
    assert: pdbedit -v ken | grep 'Account Flags:.*\[DU'

- id: 209.1-smbpasswd-delete
  area: Samba commands and daemons
  command: smbpasswd
  en: Remove `ken` from the password database of a standalone Samba server, leaving his Linux account in place.
  ja: Linux のアカウントは残したまま、スタンドアロン Samba サーバーのパスワードデータベースから `ken` を削除してください。
  answers:
    - smbpasswd -x ken
    - pdbedit «-x -u¦-x¦-xu¦--delete --user¦--delete» ken
  also:
    - smbpasswd «ken -x¦«opts:-L¦-x» ken»
    - pdbedit «opts:-x,--delete¦-u,--user=ken»
  sudo: true
  explanationEn: "`-x` deletes the entry, in both `smbpasswd` and `pdbedit`. Do not confuse it with `smbpasswd -d`, which stands for disable."
  explanationJa: "`smbpasswd` でも `pdbedit` でも、エントリの削除は `-x` です。無効化（disable）を意味する `smbpasswd -d` と混同しないようにします。"
  run:
    setup: *stopped-server
    assert: expect_equal "$(pdbedit -L | cut -d ':' -f 1 | sort | xargs)" 'aya visitor'

- id: 209.1-pdbedit-list
  area: Samba commands and daemons
  command: pdbedit
  en: With the tool that edits Samba's local account database, list all its users, one line each.
  ja: Samba のローカルのアカウントデータベースを編集するツールで、登録されている全ユーザーを1行ずつ一覧表示してください。
  answers:
    - pdbedit «-L¦--list»
  also:
    - pdbedit «opts:-L,--list¦-w,--smbpasswd-style»
  sudo: true
  explanationEn: "`pdbedit` (password database edit) works with any `passdb backend`. `-L` (list) prints each name, UID and full name, and `-v` (verbose) adds the SID, account flags and password dates."
  explanationJa: "`pdbedit`（password database edit）は、どの `passdb backend` でも使えます。`-L`（list）はユーザー名、UID、フルネームを表示し、`-v`（verbose）を加えると SID、アカウントフラグ、パスワードの日付も表示します。"
  run:
    setup: *stopped-server
    assert: |
      expect_match '^aya:[0-9]+:'
      expect_no_match '^rin:'

- id: 209.1-smbcontrol-reload
  area: Samba commands and daemons
  command: smbcontrol
  en: With Samba's own messaging tool, tell every running Samba daemon to read `smb.conf` again.
  ja: Samba 付属のメッセージ送信ツールで、動作中のすべての Samba デーモンに `smb.conf` を再読み込みさせてください。
  answers:
    - smbcontrol all reload-config
  sudo: true
  explanationEn: "`smbcontrol` takes a destination and a message. `all` addresses every Samba process, and `reload-config` has them read the configuration without dropping any session."
  explanationJa: "`smbcontrol` には宛先とメッセージを指定します。`all` はすべての Samba プロセスを表し、`reload-config` はセッションを切断せずに設定を再読み込みさせます。"
  run:
    setup: |
      source /fixtures/install-samba.sh
      start_smbd
      smbcontrol smbd ping
      printf '[global]\nlog level = 2\n' >> /etc/samba/smb.conf
    assert: smbcontrol smbd debuglevel | grep 'all:2'

- id: 209.1-smbcontrol-debug
  area: Samba commands and daemons
  command: smbcontrol
  en: Raise the log level of the running `smbd` to `3`, without editing a file or restarting it.
  ja: ファイルの編集や再起動をせずに、動作中の `smbd` のログレベルを `3` に上げてください。
  answers:
    - smbcontrol smbd debug 3
  also:
    - smbcontrol smbd debug «quote?:3¦all:3»
    - smbcontrol all debug 3
  sudo: true
  explanationEn: "The `debug` message sets the log level of the destination, here `smbd`, and `debuglevel` asks for the present one. The change is not saved; the permanent setting is `log level` in `smb.conf`."
  explanationJa: "`debug` メッセージは宛先（ここでは `smbd`）のログレベルを設定し、`debuglevel` は現在の値を問い合わせます。この変更は保存されません。恒久的な設定には `smb.conf` の `log level` を使います。"
  run:
    setup: &running-server |
      source /fixtures/install-samba.sh
      start_smbd
    assert: smbcontrol smbd debuglevel | grep 'all:3'

- id: 209.1-smbstatus-locks
  area: Samba commands and daemons
  command: smbstatus
  en: On a Samba server, show only the table of files that clients have open and locked.
  ja: Samba サーバーで、クライアントが開いてロックしているファイルの表だけを表示してください。
  answers:
    - smbstatus «-L¦--locks»
  also:
    - smbstatus «opts:-L¦-n»
  sudo: true
  explanationEn: "`smbstatus` prints three tables: sessions, shares in use and locked files. `-L` (locks) keeps only the last. Its PID column leads to the user and client in the session table."
  explanationJa: "`smbstatus` は、セッション、使用中の共有、ロックされたファイルの3つの表を出力します。`-L`（locks）は、ロックの表だけを表示します。PID をセッションの表と照らし合わせると、ユーザーとクライアントがわかります。"
  run:
    setup: &connected-client |
      source /fixtures/install-samba.sh
      start_smbd
      open_client_session
    assert: |
      expect_match 'plan\.txt'
      expect_no_match '^Service|Username'

- id: 209.1-smbstatus-shares
  area: Samba commands and daemons
  command: smbstatus
  en: With Samba's connection-reporting tool, show only the table of shares that clients are connected to now.
  ja: Samba の接続状況を報告するツールで、現在クライアントが接続している共有の表だけを表示してください。
  answers:
    - smbstatus «-S¦--shares»
  also:
    - smbstatus «opts:-S¦-n»
  sudo: true
  explanationEn: "`-S` (shares) lists each connection to a share with its PID, client and start time. Shares that nobody is using do not appear. The lowercase `-s` names a configuration file instead."
  explanationJa: "`-S`（shares）は、共有への各接続を PID、クライアント、接続時刻とともに表示します。誰も使っていない共有は表示されません。小文字の `-s` は設定ファイルの指定です。"
  run:
    setup: *connected-client
    assert: |
      expect_match '^docs '
      expect_no_match 'Locked files|Username'

- id: 209.1-smbclient-list
  area: Samba commands and daemons
  command: smbclient
  en: With Samba's FTP-like client, list the shares of the server `fs1`. Give no user name, and suppress the password prompt.
  ja: Samba の FTP 風のクライアントで、サーバー `fs1` の共有を一覧表示してください。ユーザー名は指定せず、パスワードの入力も省略します。
  answers:
    - smbclient «any:-L «fs1¦//fs1»¦-N»
  also:
    - smbclient -NL «fs1¦//fs1¦//fs1/»
    - smbclient «any:«-L //fs1/¦-Lfs1¦-L \\\\fs1¦-L '\\fs1'»¦-N»
    - smbclient «any:--list«=¦ »«fs1¦//fs1»¦--no-pass»
    - smbclient --list«=¦ »fs1 -N
    - smbclient «any:-L «fs1¦//fs1»¦«--no-pass¦-U%¦-U %»»
  explanationEn: "`-L` (list) takes the server's name and prints its browseable shares. `-N` (no password) skips the prompt, so the session is anonymous or a guest's. The name must follow `-L` directly."
  explanationJa: "`-L`（list）にサーバー名を指定すると、ブラウズ可能な共有が表示されます。`-N`（no password）はパスワードの入力を省略し、匿名またはゲストとして接続します。サーバー名は `-L` の直後に書きます。"
  run:
    setup: *running-server
    assert: |
      expect_match 'docs +Disk'
      expect_no_match 'Password for'

- id: 209.1-smbclient-connect
  area: Samba commands and daemons
  command: smbclient
  en: Open an interactive, FTP-like session to the share `docs` on the server `fs1` as the user `aya`. The password is entered at a prompt.
  ja: サーバー `fs1` の共有 `docs` に、ユーザー `aya` として FTP 風の対話セッションを開いてください。パスワードはプロンプトで入力します。
  answers:
    - smbclient //fs1/docs -U aya
  also:
    - smbclient «opts:-U,--user=aya¦//fs1/docs»
    - smbclient «any:«//fs1/docs/¦\\\\fs1\\docs¦'\\fs1\docs'»¦-U aya»
    - smbclient «any:«quote://fs1/docs»¦-U aya»
  explanationEn: "A share is written `//server/share`; forward slashes avoid the shell's handling of backslashes. `-U` (user) names the account. At the `smb: \\>` prompt, use `ls`, `get`, `put` and `quit`."
  explanationJa: "共有は `//サーバー/共有名` の形式で指定します。スラッシュを使えば、シェルでバックスラッシュをエスケープせずに済みます。`-U`（user）はアカウントの指定で、接続後は `smb: \\>` プロンプトで `ls`、`get`、`put`、`quit` を使います。"
  run:
    setup: |
      source /fixtures/install-samba.sh
      start_smbd
      exec <<< $'secret\nput upload.txt'
    assert: expect_equal "$(stat -c %U /srv/docs/upload.txt)" aya

- id: 209.1-nmblookup-by-address
  area: Samba commands and daemons
  command: nmblookup
  en: With Samba's name query tool, show the NetBIOS names that the host at `192.168.1.30` has registered.
  ja: Samba の名前問い合わせツールで、`192.168.1.30` のホストが登録している NetBIOS 名を表示してください。
  answers:
    - nmblookup «opts:-A,--lookup-by-ip¦192.168.1.30»
  also:
    - nmblookup «opts:-S¦-A» 192.168.1.30
  explanationEn: "`nmblookup NAME` resolves a NetBIOS name to an address. `-A` (address) goes the other way: it sends a node status query to the address and prints that host's name table."
  explanationJa: "`nmblookup 名前` は、NetBIOS 名からアドレスを調べます。`-A`（address）はその逆で、指定したアドレスにノードステータスを問い合わせ、そのホストの名前テーブルを表示します。"
  run:
    setup: |
      source /fixtures/install-samba.sh
      ip link add eth0 type veth peer name eth1
      ip address add 192.168.1.30/32 dev eth0
      ip link set eth0 up
      nmbd -D --option=interfaces=192.168.1.30/32
      wait_until nmblookup -U 192.168.1.30 OFFICE
    assert: expect_match 'OFFICE +<00> - <GROUP>'

- id: 209.1-nmblookup-master-browser
  area: Samba commands and daemons
  command: nmblookup
  en: With Samba's name query tool, find the IP address of the local master browser of the workgroup `OFFICE`.
  ja: Samba の名前問い合わせツールで、ワークグループ `OFFICE` のローカルマスターブラウザーの IP アドレスを調べてください。
  answers:
    - nmblookup «opts:-M,--master-browser¦OFFICE»
  also:
    - nmblookup -M «office¦-- OFFICE»
    - nmblookup «quote?:OFFICE#1«d¦D»»
  explanationEn: "`-M` (master browser) looks up the workgroup's name with the suffix `<1d>`. The host that answers keeps the list of servers on its subnet."
  explanationJa: "`-M`（master browser）は、サフィックス `<1d>` の付いたワークグループ名を検索します。応答したホストが、そのサブネットのサーバーの一覧（ブラウズリスト）を管理しています。"

- id: 209.1-net-ads-join
  area: standalone versus AD member
  command: net
  en: "`smb.conf` already names the Active Directory realm. With the `net` tool, make this host a member of the domain, authenticating as `Administrator`."
  ja: "`smb.conf` には Active Directory のレルムを設定済みです。`net` ツールで、`Administrator` として認証し、このホストをドメインのメンバーにしてください。"
  answers:
    - net ads join «-U ¦-U¦--user=¦--user »«Administrator¦administrator»
  also:
    - net «-U ¦-U¦--user=¦--user »«Administrator¦administrator» ads join
    - net ads «-U ¦-U¦--user=¦--user »«Administrator¦administrator» join
    - net ads join -U «quote:Administrator¦administrator»
    - net join «¦ads »«-U ¦-U¦--user=¦--user »«Administrator¦administrator»
  sudo: true
  explanationEn: "`ads` (Active Directory services) selects the protocol, `join` creates the computer account, and `-U` (user) names a domain account that may do so. `net ads leave` undoes it."
  explanationJa: "`ads`（Active Directory services）でプロトコルを選び、`join` でコンピューターアカウントを作成します。`-U`（user）には、その権限を持つドメインのアカウントを指定します。脱退するには `net ads leave` を使います。"

- id: 209.1-net-ads-testjoin
  area: standalone versus AD member
  command: net
  en: With the `net` tool, get a short verdict on whether this server's membership in its Active Directory domain is still valid.
  ja: "`net` ツールで、このサーバーの Active Directory ドメインへの参加が現在も有効かどうかだけを確認してください。"
  answers:
    - net ads testjoin
  also:
    - net «any:ads testjoin¦«-P¦--machine-pass»»
  undocumented: [testjoin]
  sudo: true
  explanationEn: "`testjoin` logs on with the stored password of the computer account and prints `Join is OK` if that works. `net ads info` shows the controller in use and the clock offset."
  explanationJa: "`testjoin` は、保存されているコンピューターアカウントのパスワードで認証を試し、成功すると `Join is OK` と表示します。使用中のドメインコントローラーや時刻のずれは `net ads info` で確認できます。"

- id: 209.1-samba-tool-user-create
  area: Samba commands and daemons
  command: samba-tool
  en: On a Samba AD domain controller, create the domain user `mika` with its main administration tool. The password is entered at a prompt.
  ja: Samba の AD ドメインコントローラーで、主要な管理ツールを使ってドメインユーザー `mika` を作成してください。パスワードはプロンプトで入力します。
  answers:
    - samba-tool user create mika
    - samba-tool user add mika
  sudo: true
  explanationEn: "`samba-tool` takes an object and an action: `user create`, or its synonym `user add`, stores the account in the directory. Unlike `smbpasswd -a` on a standalone server, it needs no Linux account."
  explanationJa: "`samba-tool` には対象と操作を指定します。`user create`（`user add` も同じです）は、アカウントをディレクトリに登録します。スタンドアロンサーバーの `smbpasswd -a` と異なり、Linux のアカウントは不要です。"

- id: 209.1-mount-cifs-as-user
  area: client-side CIFS mounts
  command: mount
  en: Mount the SMB share `//fs1/docs` on `/mnt`, logging on as `aya`. Name the filesystem type or call its helper; the password is entered at a prompt.
  ja: SMB 共有 `//fs1/docs` を、`aya` としてログオンして `/mnt` にマウントしてください。ファイルシステムの種類を指定するか、そのヘルパーを直接実行します。パスワードはプロンプトで入力します。
  answers:
    - mount -t «cifs¦smb3» «any://fs1/docs /mnt«¦/»¦-o «username¦user»=aya»
    - mount.cifs «any://fs1/docs /mnt«¦/»¦-o «username¦user»=aya»
  also:
    - mount -o «username¦user»=aya -t «cifs¦smb3» //fs1/docs /mnt«¦/»
    - mount //fs1/docs /mnt«¦/» «any:-t cifs¦-o «username¦user»=aya»
    - mount -t cifs «any:«//fs1/docs/¦«quote://fs1/docs»» /mnt¦-o «username¦user»=aya»
    - mount -t cifs «any://fs1/docs /mnt¦-o ««quote:«username¦user»=aya»¦«username¦user»=«quote:aya»»»
    - mount --types«=¦ »cifs «any://fs1/docs /mnt¦--options«=¦ »username=aya»
    - mount.smb3 «any://fs1/docs /mnt¦-o «username¦user»=aya»
    - «/usr¦»/sbin/mount.cifs //fs1/docs /mnt -o «username¦user»=aya
  sudo: true
  explanationEn: "`-t cifs` (type) makes `mount` call `mount.cifs` from cifs-utils, which handles SMB2 and SMB3 too. `-o username=` (options) names the account on the server. Leaving out `password=` keeps the password out of the shell history."
  explanationJa: "`-t cifs`（type）を指定すると、`mount` は cifs-utils の `mount.cifs` を呼び出します。SMB2 や SMB3 もこれで扱えます。`-o username=`（options）はサーバー側のアカウントの指定で、`password=` を省けばパスワードがシェルの履歴に残りません。"

- id: 209.1-username-map-parameter
  area: Windows-to-Linux username maps
  en: Write the `[global]` line of `smb.conf` that makes Samba translate Windows logon names into Linux names with the file `/etc/samba/smbusers`.
  ja: ファイル `/etc/samba/smbusers` を使って Windows のログオン名を Linux のユーザー名に変換させる、`smb.conf` の `[global]` の行を書いてください。
  answers:
    - username map« = ¦=¦ =¦= »/etc/samba/smbusers
  explanationEn: "`username map` names a file of lines such as `root = administrator`, with the Linux user on the left. No file is read unless this parameter is set."
  explanationJa: "`username map` には、`root = administrator` のように左辺に Linux ユーザーを書いたファイルを指定します。このパラメーターを設定しない限り、マップファイルは読み込まれません。"
  config: { checker: samba, template: "[global]\n%KEY%" }

- id: 209.1-valid-users-group
  area: smb.conf file, printer shares
  en: Write the line for a share in `smb.conf` that lets only members of the Linux group `sales` connect.
  ja: Linux のグループ `sales` のメンバーだけに接続を許可する、`smb.conf` の共有セクションの行を書いてください。
  answers:
    - valid users« = ¦=¦ =¦= »@sales
    - valid users« = ¦=»+sales
  also:
    - valid users« = ¦=»«"@sales"¦@"sales"¦"+sales"¦+"sales"»
  explanationEn: "`valid users` lists who may connect. `@` marks a group, looked up as a netgroup and then as a Linux group, and `+` means a Linux group only. A user who is also in `invalid users` is refused."
  explanationJa: "`valid users` には、接続を許可するユーザーを列挙します。`@` はグループの指定で、ネットグループ、Linux のグループの順に検索され、`+` は Linux のグループだけを検索します。`invalid users` にも含まれるユーザーは拒否されます。"
  config: { checker: samba, template: "[sales]\npath = /srv\n%KEY%" }

- id: 209.1-server-role-standalone
  area: standalone versus AD member
  en: Which `smb.conf` parameter of Samba 4 takes values such as `standalone server` and `member server`? Give its name only.
  ja: Samba 4 の `smb.conf` で、`standalone server` や `member server` などの値を取るパラメーターは何ですか。名前だけを答えてください。
  answers:
    - server role
  also:
    - «Server Role¦Server role¦SERVER ROLE¦server role =»
  explanationEn: "`server role` sets the operating mode; a third value is `active directory domain controller`. With the default, `auto`, the role follows from `security`. `testparm` prints the resulting role."
  explanationJa: "`server role` は動作モードを指定し、ほかに `active directory domain controller` などの値があります。デフォルトの `auto` では、`security` の値から役割が決まります。決定した役割は `testparm` で確認できます。"

- id: 209.1-winbindd-daemon
  area: standalone versus AD member
  en: Which Samba daemon makes the users and groups of a Windows domain available to Linux through NSS and PAM? Give the program's name only.
  ja: Windows ドメインのユーザーとグループを、NSS と PAM を通じて Linux で使えるようにする Samba のデーモンは何ですか。プログラム名だけを答えてください。
  answers:
    - winbindd
  explanationEn: "`winbindd` talks to the domain controllers and maps SIDs to UIDs and GIDs. Its service and NSS module are called `winbind`, with one `d`. `wbinfo -u` and `wbinfo -g` list the users and groups that it sees."
  explanationJa: "`winbindd` はドメインコントローラーと通信し、SID を UID と GID に対応付けます。サービス名と NSS モジュール名は、`d` が1つの `winbind` です。認識しているユーザーとグループは `wbinfo -u` と `wbinfo -g` で確認できます。"
