- id: 212.2-active-data-connection
  area: active versus passive mode
  en: How is the data connection opened in active-mode FTP with the standard ports?
  ja: 標準のポートを使うアクティブモードの FTP では、データ接続はどのように確立されますか。
  options:
    - en: The server connects from port 20 to a port that the client names
      ja: サーバーが 20 番ポートから、クライアントの指定したポートへ接続する
      key: true
      noteEn: The client announces its address and port with `PORT` or `EPRT`.
      noteJa: クライアントは `PORT` または `EPRT` で自分のアドレスとポートを通知します。
    - en: The client connects to a high port that the server names
      ja: クライアントが、サーバーの指定した大きい番号のポートへ接続する
      noteEn: That is passive mode.
      noteJa: これはパッシブモードの動作です。
    - en: The client connects from a high port to the server's port 20
      ja: クライアントが、サーバーの 20 番ポートへ接続する
      noteEn: Port 20 is the server's source port; nothing listens on it.
      noteJa: 20 番はサーバー側の送信元ポートで、待ち受けには使われません。
    - en: The server connects from port 21 to the client's port 20
      ja: サーバーが 21 番ポートから、クライアントの 20 番へ接続する
      noteEn: Port 21 carries only the control connection.
      noteJa: 21 番ポートは制御接続にだけ使われます。
  explanationEn: The client always opens the control connection to port 21. In active mode the server opens each data connection back to the client, which a firewall or NAT router on the client's side usually blocks. In passive mode the client opens both.
  explanationJa: 21 番ポートへの制御接続は、常にクライアントが開始します。アクティブモードではデータ接続をサーバーからクライアントへ張るため、クライアント側のファイアウォールや NAT ルーターで遮断されがちです。パッシブモードでは、どちらの接続もクライアントが開始します。

- id: 212.2-read-passive-reply
  area: active versus passive mode
  en: An FTP client's debug output shows this exchange. To which port of the server does the client open the data connection?
  ja: FTP クライアントのデバッグ出力に、このやり取りが表示されました。クライアントはサーバーのどのポートへデータ接続を行いますか。
  listing: |
    ---> PASV
    227 Entering Passive Mode (192,0,2,21,156,64).
  options:
    - en: "`40000`"
      key: true
      noteEn: The result of 156 × 256 + 64.
      noteJa: 156 × 256 + 64 の計算結果です。
    - en: "`15664`"
      noteEn: The two numbers written side by side, although each is one byte.
      noteJa: 1バイトずつの2つの値を、そのまま並べた数です。
    - en: "`16540`"
      noteEn: The result of 64 × 256 + 156, with the bytes swapped.
      noteJa: バイトの順序を逆にした 64 × 256 + 156 の値です。
    - en: "`20`"
      noteEn: The server's source port in active mode.
      noteJa: アクティブモードでのサーバー側の送信元ポートです。
  explanationEn: The reply to `PASV` holds six bytes, four for the IPv4 address and two for the port, high byte first. Because the address and port travel inside the control connection, firewalls and NAT routers need a helper or a fixed port range for FTP.
  explanationJa: "`PASV` への応答には6バイトの値が含まれ、4つが IPv4 アドレス、残りの2つが上位・下位の順のポート番号です。アドレスとポートが制御接続の中で伝えられるため、ファイアウォールや NAT ルーターでは、FTP 用のヘルパーかポート範囲の固定が必要になります。"

- id: 212.2-passive-range-firewall
  area: active versus passive mode
  en: The firewall of this vsftpd server admits new connections only to port 21. Passive-mode clients can log in, but directory listings time out. Which incoming traffic must also be allowed?
  ja: この vsftpd サーバーのファイアウォールは、21 番ポートへの新しい接続だけを許可しています。パッシブモードのクライアントはログインできますが、ディレクトリの一覧表示がタイムアウトします。追加で許可すべき受信トラフィックはどれですか。
  listing: |
    listen=YES
    local_enable=YES
    connect_from_port_20=YES
    pasv_min_port=50000
    pasv_max_port=50100
  options:
    - en: TCP to ports 50000–50100
      ja: 宛先ポートが 50000〜50100 の TCP
      key: true
      noteEn: The range in which vsftpd waits for passive data connections.
      noteJa: vsftpd がパッシブモードのデータ接続を待ち受ける範囲です。
    - en: UDP to ports 50000–50100
      ja: 宛先ポートが 50000〜50100 の UDP
      noteEn: FTP uses TCP for data as well; it is TFTP that uses UDP.
      noteJa: FTP はデータにも TCP を使います。UDP を使うのは TFTP です。
    - en: TCP from ports 50000–50100
      ja: 送信元ポートが 50000〜50100 の TCP
      noteEn: The range applies to the server; clients pick their own source ports.
      noteJa: この範囲はサーバー側のもので、送信元ポートはクライアントが決めます。
    - en: TCP to port 20
      ja: 宛先ポートが 20 の TCP
      noteEn: "`connect_from_port_20` concerns outgoing connections in active mode."
      noteJa: "`connect_from_port_20` は、アクティブモードの外向きの接続に関する設定です。"
  explanationEn: A listing needs a data connection just as a file transfer does, so a login that works followed by a hang points to the data ports. `pasv_min_port` and `pasv_max_port` confine them to a range that the firewall can open.
  explanationJa: 一覧表示にもファイル転送と同じくデータ接続が必要なので、ログイン後に応答がなくなる場合はデータ用のポートを疑います。`pasv_min_port` と `pasv_max_port` で範囲を限定し、その範囲をファイアウォールで許可します。

- id: 212.2-tls-defeats-helper
  area: active versus passive mode
  en: A firewall admits FTP data connections as `RELATED`, using the `nf_conntrack_ftp` helper. Since `ssl_enable=YES` was set in `vsftpd.conf`, users still log in but all transfers time out. Why?
  ja: ファイアウォールは `nf_conntrack_ftp` ヘルパーを使い、FTP のデータ接続を `RELATED` として許可しています。`vsftpd.conf` に `ssl_enable=YES` を設定してから、ログインはできるのに転送がすべてタイムアウトします。原因はどれですか。
  options:
    - en: The helper cannot read the negotiated ports
      ja: 通知されるポート番号をヘルパーが読み取れないため
      key: true
      noteEn: "`PORT` commands and `PASV` replies are now encrypted."
      noteJa: "`PORT` コマンドや `PASV` への応答が暗号化されています。"
    - en: Transfers have moved to the SFTP service on port 22
      ja: 転送が 22 番ポートの SFTP サービスに切り替わるため
      noteEn: SFTP is part of SSH and is unrelated to FTP over TLS.
      noteJa: SFTP は SSH の機能で、FTP over TLS とは別のものです。
    - en: Encrypted file data is sent over UDP instead of TCP
      ja: 暗号化されたデータは TCP ではなく UDP で送られるため
      noteEn: FTP over TLS keeps both connections on TCP.
      noteJa: FTP over TLS でも、両方の接続に TCP を使います。
    - en: vsftpd turns passive mode off when TLS is enabled
      ja: TLS を有効にすると vsftpd がパッシブモードを無効にするため
      noteEn: Passive mode is controlled by `pasv_enable` alone.
      noteJa: パッシブモードの可否は `pasv_enable` だけで決まります。
  explanationEn: The helper learns each data port by reading the control connection, which TLS makes impossible. For FTPS, give the server a fixed passive port range and open that range explicitly.
  explanationJa: ヘルパーは制御接続の内容を読んでデータ用のポートを把握しますが、TLS で暗号化されると読めません。FTPS では、サーバーのパッシブ用ポートの範囲を固定し、その範囲を明示的に許可します。

- id: 212.2-chroot-list-exceptions
  area: vsftpd settings, Pure-FTPd options
  en: With this `vsftpd.conf`, the file `/etc/vsftpd.chroot_list` contains only `alice`. Which local users are confined to their home directories?
  ja: この `vsftpd.conf` を使い、`/etc/vsftpd.chroot_list` には `alice` だけが書かれています。ホームディレクトリの外へ移動できないローカルユーザーは誰ですか。
  listing: |
    local_enable=YES
    chroot_local_user=YES
    chroot_list_enable=YES
    chroot_list_file=/etc/vsftpd.chroot_list
  options:
    - en: Everyone except `alice`
      ja: "`alice` 以外の全員"
      key: true
      noteEn: The list names the exceptions to `chroot_local_user`.
      noteJa: リストは `chroot_local_user` の例外を表します。
    - en: Only `alice`
      ja: "`alice` だけ"
      noteEn: The result with `chroot_local_user=NO`.
      noteJa: "`chroot_local_user=NO` の場合の結果です。"
    - en: Everyone, including `alice`
      ja: "`alice` も含めた全員"
      noteEn: The result with `chroot_list_enable=NO`.
      noteJa: "`chroot_list_enable=NO` の場合の結果です。"
    - en: Nobody
      ja: 誰もいない
      noteEn: The default, with both settings off.
      noteJa: 両方の設定が無効なデフォルトの状態です。
  explanationEn: "`chroot_local_user` sets the rule for all local users, and the chroot list always holds the exceptions. With `YES`, the listed users are free to leave their homes; with `NO`, they are the only ones confined."
  explanationJa: "`chroot_local_user` が全ローカルユーザーの原則を決め、chroot リストには常にその例外を書きます。`YES` ならリストのユーザーだけが制限されず、`NO` ならリストのユーザーだけが制限されます。"

- id: 212.2-userlist-as-allow-list
  area: vsftpd settings, Pure-FTPd options
  en: With this `vsftpd.conf`, the file `/etc/vsftpd.user_list` contains only `alice`. What happens when the local user `bob` tries to log in?
  ja: この `vsftpd.conf` を使い、`/etc/vsftpd.user_list` には `alice` だけが書かれています。ローカルユーザー `bob` がログインしようとするとどうなりますか。
  listing: |
    local_enable=YES
    userlist_enable=YES
    userlist_deny=NO
    userlist_file=/etc/vsftpd.user_list
  options:
    - en: He is refused before being asked for a password
      ja: パスワードを求められる前に拒否される
      key: true
      noteEn: The list is checked as soon as the user name is sent.
      noteJa: リストは、ユーザー名が送られた時点で照合されます。
    - en: He is refused after entering his password
      ja: パスワードの入力後に拒否される
      noteEn: That is how PAM treats the users listed in `ftpusers`.
      noteJa: これは、`ftpusers` に書かれたユーザーを PAM が拒否する場合の動作です。
    - en: He logs in with his own password
      ja: 自分のパスワードでログインできる
      noteEn: The result with the default, `userlist_deny=YES`.
      noteJa: デフォルトの `userlist_deny=YES` の場合の結果です。
    - en: He is logged in as a guest user
      ja: ゲストとしてログインする
      noteEn: Mapping logins to a guest account needs `guest_enable=YES`.
      noteJa: ゲストアカウントへの割り当てには `guest_enable=YES` が必要です。
  explanationEn: "`userlist_enable=YES` activates the list, and `userlist_deny=NO` turns it from a deny list into an allow list. vsftpd refuses at the user name, so the password of a barred account is not sent over the network in clear text."
  explanationJa: "`userlist_enable=YES` でリストが有効になり、`userlist_deny=NO` で拒否リストから許可リストに変わります。vsftpd はユーザー名の段階で拒否するため、禁止されたアカウントのパスワードが平文でネットワークに流れずに済みます。"

- id: 212.2-writable-chroot
  area: vsftpd settings, Pure-FTPd options
  en: After `chroot_local_user=YES` is set on vsftpd 3, `alice` gets this error. Which changes each let her log in while she stays confined to her home directory?
  ja: vsftpd 3 で `chroot_local_user=YES` を設定したところ、`alice` にこのエラーが表示されました。ホームディレクトリ内に制限したまま、それぞれ単独でログインできるようにする変更はどれですか。
  listing: |
    Name (ftp.example.com:alice): alice
    331 Please specify the password.
    Password:
    500 OOPS: vsftpd: refusing to run with writable root inside chroot()
  options:
    - en: Run `chmod a-w /home/alice`
      ja: "`chmod a-w /home/alice` を実行する"
      key: true
      noteEn: Makes the top directory read-only; uploads go to a subdirectory.
      noteJa: 最上位を書き込み不可にします。アップロードにはサブディレクトリを使います。
    - en: Set `allow_writeable_chroot=YES`
      ja: "`allow_writeable_chroot=YES` を設定する"
      key: true
      noteEn: Turns this safety check off.
      noteJa: この安全性のチェックを無効にします。
    - en: Run `chmod 700 /home/alice`
      ja: "`chmod 700 /home/alice` を実行する"
      noteEn: Shuts others out, but she can still write there.
      noteJa: ほかのユーザーは締め出せますが、本人は書き込めるままです。
    - en: Set `write_enable=YES`
      ja: "`write_enable=YES` を設定する"
      noteEn: Permits FTP's write commands and does not affect the check.
      noteJa: FTP の書き込み系コマンドを許可する設定で、このチェックには影響しません。
  explanationEn: A user who can write to the top of a chroot can plant files, such as a false `/etc` or `/lib`, that system libraries would trust. vsftpd therefore refuses the session. A read-only top directory with a writable subdirectory is the safer of the two fixes.
  explanationJa: chroot の最上位に書き込めるユーザーは、偽の `/etc` や `/lib` など、システムのライブラリが信頼してしまうファイルを置けます。そのため vsftpd はセッションを拒否します。最上位を書き込み不可にして、書き込み用のサブディレクトリを作るほうが安全です。

- id: 212.2-upload-needs-write-enable
  area: anonymous upload precautions
  en: The `incoming` directory is writable by the `ftp` account, yet anonymous uploads fail with `550 Permission denied`. This is the whole `vsftpd.conf`. Which line is missing?
  ja: "`incoming` ディレクトリには `ftp` アカウントの書き込み権限がありますが、匿名でのアップロードが `550 Permission denied` で失敗します。`vsftpd.conf` の内容はこれですべてです。足りない行はどれですか。"
  listing: |
    listen=YES
    anonymous_enable=YES
    anon_root=/srv/ftp
    anon_upload_enable=YES
    xferlog_enable=YES
  options:
    - en: "`write_enable=YES`"
      key: true
      noteEn: Required for every command that changes the file system.
      noteJa: ファイルシステムを変更するすべてのコマンドに必要です。
    - en: "`anon_other_write_enable=YES`"
      noteEn: Lets anonymous users delete and rename files.
      noteJa: 匿名ユーザーに削除や名前の変更を許可します。
    - en: "`anon_mkdir_write_enable=YES`"
      noteEn: Lets anonymous users create directories.
      noteJa: 匿名ユーザーにディレクトリの作成を許可します。
    - en: "`chown_uploads=YES`"
      noteEn: Changes the owner of files once uploading is allowed.
      noteJa: アップロードが許可されている場合に、ファイルの所有者を変更します。
  explanationEn: "An anonymous upload needs three things: `write_enable=YES`, `anon_upload_enable=YES` and a directory that the `ftp` account can write to. `write_enable` defaults to `NO` and applies to local users as well."
  explanationJa: 匿名アップロードには、`write_enable=YES`、`anon_upload_enable=YES`、`ftp` アカウントが書き込めるディレクトリの3つが必要です。`write_enable` のデフォルトは `NO` で、ローカルユーザーにも適用されます。

- id: 212.2-drop-box-mode
  area: anonymous upload precautions
  en: The directory `/srv/ftp/incoming` belongs to `root:ftp`, and anonymous sessions run as the user and group `ftp`. Which mode lets visitors upload files there but not list its contents?
  ja: ディレクトリ `/srv/ftp/incoming` の所有者は `root:ftp` で、匿名セッションはユーザー、グループともに `ftp` で動作します。アップロードはできても内容の一覧は表示できないようにするモードはどれですか。
  options:
    - en: "`0730`"
      key: true
      noteEn: The group may enter the directory and create files, but not read it.
      noteJa: グループはディレクトリへの移動とファイルの作成ができ、読み取りはできません。
    - en: "`0720`"
      noteEn: Write permission is useless on a directory without execute permission.
      noteJa: ディレクトリの書き込み権限は、実行権限がなければ役に立ちません。
    - en: "`0750`"
      noteEn: Allows listing and forbids uploads.
      noteJa: 一覧表示はできますが、アップロードはできません。
    - en: "`1777`"
      noteEn: The sticky bit limits deletion, but anyone can list the files.
      noteJa: スティッキービットで削除は制限されますが、誰でも一覧を表示できます。
  explanationEn: Creating a file takes write and execute permission on the directory, while listing takes read permission. An upload directory that visitors can browse and download from is soon used to distribute illegal files, so keep both it and the uploaded files unreadable.
  explanationJa: ファイルの作成にはディレクトリの書き込み権限と実行権限が、一覧表示には読み取り権限が必要です。閲覧やダウンロードもできるアップロード用ディレクトリは違法なファイルの配布に悪用されるため、ディレクトリもアップロードされたファイルも読めないようにします。

- id: 212.2-uploads-not-downloadable
  area: anonymous upload precautions
  en: On a vsftpd server, anonymous uploads stay owned by `ftp`. Which settings together keep other anonymous users from downloading them?
  ja: ある vsftpd サーバーでは、匿名でアップロードされたファイルの所有者は `ftp` のままです。組み合わせることで、ほかの匿名ユーザーによるダウンロードを防げる設定はどれですか。
  options:
    - en: "`anon_umask=077`"
      key: true
      noteEn: Creates uploads with no permissions for the group and others.
      noteJa: グループとその他のユーザーの権限を付けずにファイルを作成します。
    - en: "`anon_world_readable_only=YES`"
      key: true
      noteEn: Serves anonymous users only the files that everyone may read.
      noteJa: 匿名ユーザーには、全員が読めるファイルだけを渡します。
    - en: "`local_umask=077`"
      noteEn: Applies to the uploads of local users.
      noteJa: ローカルユーザーのアップロードに適用されます。
    - en: "`hide_ids=YES`"
      noteEn: Only shows every owner as `ftp` in listings.
      noteJa: 一覧表示で所有者をすべて `ftp` と見せるだけです。
  explanationEn: All anonymous sessions share one account, so file ownership alone would let any visitor read an upload. The umask removes world read permission, and `anon_world_readable_only` refuses such files even to their owner. Both values are the defaults; `chown_uploads` is a further safeguard.
  explanationJa: 匿名セッションはすべて同じアカウントで動作するため、所有者の権限だけでは誰でもファイルを読めてしまいます。umask で全員向けの読み取り権限を外すと、`anon_world_readable_only` により所有者であってもダウンロードできません。どちらもデフォルトの値で、さらに `chown_uploads` も対策になります。

- id: 212.2-read-pure-ftpd-options
  area: vsftpd settings, Pure-FTPd options
  en: Pure-FTPd is started with this command. Which statements about the server are true?
  ja: Pure-FTPd をこのコマンドで起動しました。このサーバーについての正しい説明はどれですか。
  listing: |
    /usr/sbin/pure-ftpd -B -e -i -c 100 -C 4
  options:
    - en: Only anonymous users can log in
      ja: 匿名ユーザーだけがログインできる
      key: true
      noteEn: "`-e` is `--anonymousonly`."
      noteJa: "`-e` は `--anonymousonly` です。"
    - en: One IP address can hold up to 4 connections
      ja: 1つの IP アドレスからの同時接続は 4 までである
      key: true
      noteEn: "`-C` is `--maxclientsperip`; `-c` sets the overall limit."
      noteJa: "`-C` は `--maxclientsperip` で、全体の上限は `-c` です。"
    - en: Anonymous users can upload files
      ja: 匿名ユーザーはファイルをアップロードできる
      noteEn: "`-i` forbids that, whatever the directory permissions are."
      noteJa: "`-i` により、ディレクトリの権限に関係なく禁止されます。"
    - en: Idle sessions end after 100 minutes
      ja: 無操作のセッションは 100 分で切断される
      noteEn: The idle timeout is set with `-I` and defaults to 15 minutes.
      noteJa: 無操作のタイムアウトは `-I` で指定し、デフォルトは15分です。
  explanationEn: Pure-FTPd is traditionally configured with command-line options, and case matters. This is a download-only public server that runs in the background (`-B`). An upper-case `-E` would do the opposite of `-e` and refuse anonymous logins.
  explanationJa: Pure-FTPd は伝統的にコマンドラインオプションで設定し、大文字と小文字で意味が変わります。この例は、バックグラウンド（`-B`）で動作するダウンロード専用の公開サーバーです。大文字の `-E` は `-e` とは逆に、匿名ログインを拒否します。

- id: 212.2-pure-ftpd-disk-limit
  area: anonymous upload precautions
  en: Anonymous uploads to a Pure-FTPd server once filled its partition. Which option makes it refuse uploads when the partition is more than 90% full?
  ja: Pure-FTPd サーバーで、匿名アップロードによりパーティションが満杯になったことがあります。使用率が 90% を超えたらアップロードを拒否するオプションはどれですか。
  options:
    - en: "`-k 90`"
      key: true
      noteEn: The short form of `--maxdiskusagepct`.
      noteJa: "`--maxdiskusagepct` の短い形式です。"
    - en: "`-m 90`"
      noteEn: Stops anonymous downloads above a load average (`--maxload`).
      noteJa: 負荷が指定値を超えると匿名のダウンロードを止めます（`--maxload`）。
    - en: "`-t 90`"
      noteEn: Limits anonymous bandwidth in kilobytes per second (`--anonymousbandwidth`).
      noteJa: 匿名ユーザーの帯域をキロバイト毎秒で制限します（`--anonymousbandwidth`）。
    - en: "`-u 90`"
      noteEn: Refuses accounts with a lower UID (`--minuid`).
      noteJa: UID が指定値未満のアカウントを拒否します（`--minuid`）。
  explanationEn: Anyone who can upload can exhaust the disk, so set `-k` and keep the upload area on a file system of its own. Add `-s` (`--antiwarez`) so that anonymous users cannot download what other anonymous users have uploaded.
  explanationJa: アップロードできる人は誰でもディスクを使い切れるため、`-k` を指定し、アップロード領域は専用のファイルシステムに置きます。さらに `-s`（`--antiwarez`）を付けると、匿名でアップロードされたファイルを匿名ユーザーがダウンロードできなくなります。

- id: 212.2-recognize-proftpd
  area: ProFTPD (awareness)
  en: You find this configuration excerpt on a server that you have taken over. Which program is it for?
  ja: 引き継いだサーバーで、この設定を見つけました。どのプログラムの設定ですか。
  listing: |
    ServerType standalone
    DefaultRoot ~
    <Anonymous ~ftp>
      User ftp
      UserAlias anonymous ftp
      <Limit WRITE>
        DenyAll
      </Limit>
    </Anonymous>
  options:
    - en: ProFTPD
      key: true
      noteEn: Reads Apache-style directives and sections from `proftpd.conf`.
      noteJa: Apache 風のディレクティブとセクションを `proftpd.conf` から読み込みます。
    - en: vsftpd
      noteEn: Uses flat `name=value` lines.
      noteJa: "`名前=値` の形式の行を並べて設定します。"
    - en: Pure-FTPd
      noteEn: Uses command-line options, or a flat file that stands for them.
      noteJa: コマンドラインオプションか、それに対応するセクションのないファイルで設定します。
    - en: Apache httpd
      noteEn: Has a similar syntax, but no `<Anonymous>` or `DefaultRoot`.
      noteJa: 書式は似ていますが、`<Anonymous>` や `DefaultRoot` はありません。
  explanationEn: ProFTPD models its configuration on Apache's, with modules, virtual hosts and per-directory `.ftpaccess` files. Here `DefaultRoot ~` confines users to their homes, and the `<Anonymous>` section offers read-only anonymous access.
  explanationJa: ProFTPD の設定は Apache にならっており、モジュール、バーチャルホスト、ディレクトリごとの `.ftpaccess` ファイルを備えています。この例では `DefaultRoot ~` でユーザーをホームディレクトリ内に制限し、`<Anonymous>` セクションで読み取り専用の匿名アクセスを提供しています。

- id: 212.2-standalone-mode
  area: vsftpd settings, Pure-FTPd options
  en: vsftpd used to be started by xinetd, which you are removing. Which line in `vsftpd.conf` makes it accept IPv4 connections by itself?
  ja: これまで xinetd から vsftpd を起動していましたが、xinetd を廃止します。vsftpd 自身が IPv4 の接続を受け付けるようにする `vsftpd.conf` の行はどれですか。
  options:
    - en: "`listen=YES`"
      key: true
      noteEn: Selects standalone mode on an IPv4 socket.
      noteJa: IPv4 のソケットでスタンドアロンモードにします。
    - en: "`listen_port=21`"
      noteEn: Chooses the port, but only once standalone mode is on.
      noteJa: ポートの指定で、スタンドアロンモードのときだけ意味を持ちます。
    - en: "`port_enable=YES`"
      noteEn: Allows active-mode data connections.
      noteJa: アクティブモードのデータ接続を許可します。
    - en: "`tcp_wrappers=NO`"
      noteEn: Skips the `hosts.allow` and `hosts.deny` checks.
      noteJa: "`hosts.allow` と `hosts.deny` によるチェックを行いません。"
  explanationEn: With `listen=YES`, vsftpd opens the listening socket itself; under a super-server the setting must be `NO`. `listen_ipv6=YES` does the same on an IPv6 socket, and the two cannot both be enabled in one instance.
  explanationJa: "`listen=YES` では vsftpd 自身が待ち受け用のソケットを開きます。スーパーサーバーから起動する場合は `NO` にします。IPv6 のソケットには `listen_ipv6=YES` を使い、1つのインスタンスで両方を有効にすることはできません。"
