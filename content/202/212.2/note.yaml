ideas:
  - en: FTP uses a control connection to port 21 and a new data connection for each transfer or listing. In active mode (`PORT`) the server connects to the client from port 20. In passive mode (`PASV`) the client connects to a port that the server announces, which suits clients behind NAT.
    ja: FTP は、21 番ポートへの制御接続と、転送や一覧表示のたびに張るデータ接続を使います。アクティブモード（`PORT`）では、サーバーが 20 番ポートからクライアントへ接続します。パッシブモード（`PASV`）では、サーバーが通知したポートへクライアントが接続するため、NAT の内側のクライアントに適しています。
  - en: vsftpd reads `name=value` lines from `vsftpd.conf`. Pure-FTPd takes command-line options. ProFTPD reads Apache-style directives and sections from `proftpd.conf`.
    ja: vsftpd は `vsftpd.conf` の `名前=値` の行で、Pure-FTPd はコマンドラインオプションで設定します。ProFTPD は、`proftpd.conf` の Apache 風のディレクティブとセクションで設定します。
  - en: Allow anonymous uploads only into one subdirectory that visitors cannot list or download from, preferably on its own file system. The top of the anonymous area must not be writable by `ftp`.
    ja: 匿名アップロードは、一覧表示もダウンロードもできない1つのサブディレクトリに限定し、できれば専用のファイルシステムに置きます。匿名領域の最上位ディレクトリは、`ftp` から書き込めないようにします。
table:
  - code: listen=YES
    en: Run vsftpd standalone
    ja: vsftpd をスタンドアロンで動作させる
  - code: anonymous_enable, local_enable
    en: Allow anonymous or local logins
    ja: 匿名ユーザー、ローカルユーザーのログインを許可する
  - code: write_enable
    en: Allow any command that changes files
    ja: ファイルを変更するコマンド全般を許可する
  - code: anon_upload_enable
    en: Allow anonymous uploads
    ja: 匿名アップロードを許可する
  - code: chown_uploads, chown_username
    en: Give anonymous uploads to another account
    ja: 匿名アップロードの所有者を別のアカウントに変える
  - code: chroot_local_user, chroot_list_enable
    en: Confine users to their homes, with a list of exceptions
    ja: ユーザーをホーム内に制限する、例外のリストを使う
  - code: userlist_enable, userlist_deny
    en: Use a list of denied or allowed users
    ja: ユーザーの拒否リストまたは許可リストを使う
  - code: pasv_min_port, pasv_max_port, pasv_address
    en: Passive port range and announced address
    ja: パッシブ用のポート範囲と通知するアドレス
  - code: pure-ftpd -e, -E
    en: Anonymous logins only, or none
    ja: 匿名ログインだけを許可する、匿名ログインを拒否する
  - code: pure-ftpd -A, -B
    en: Chroot everyone but root; run in the background
    ja: root 以外を chroot する、バックグラウンドで動作する
  - code: pure-ftpd -i, -s
    en: Forbid anonymous uploads, or anonymous downloads of them
    ja: 匿名アップロードを禁止する、その匿名ダウンロードを禁止する
  - code: pure-ftpd -c, -C
    en: Limit clients in total, or per address
    ja: 接続数を全体で、アドレスごとに制限する
  - code: pure-ftpd -p, -P
    en: Passive port range and announced address
    ja: パッシブ用のポート範囲と通知するアドレス
traps:
  - en: A login that works, followed by a listing that hangs, means that the data connection is blocked.
    ja: ログインできるのに一覧表示が止まる場合は、データ接続が遮断されています。
  - en: "`anon_upload_enable=YES` does nothing without `write_enable=YES`."
    ja: "`anon_upload_enable=YES` は、`write_enable=YES` がなければ機能しません。"
  - en: With `chroot_local_user=YES`, the chroot list names the users who are not confined.
    ja: "`chroot_local_user=YES` のとき、chroot リストは制限されないユーザーを表します。"
  - en: Plain FTP sends passwords in clear text. FTPS is FTP over TLS, while SFTP is a different protocol that belongs to SSH.
    ja: 通常の FTP はパスワードを平文で送ります。FTPS は FTP over TLS で、SFTP は SSH に属する別のプロトコルです。
