- id: 212.2-disable-anonymous
  area: vsftpd settings, Pure-FTPd options
  en: Write the `vsftpd.conf` line that turns anonymous logins off.
  ja: 匿名ログインを無効にする `vsftpd.conf` の行を書いてください。
  answers:
    - anonymous_enable=«NO¦no¦No¦FALSE¦false¦0»
  explanationEn: "`anonymous_enable` governs logins under the names `anonymous` and `ftp`; system accounts have their own setting, `local_enable`. vsftpd allows no spaces around `=`."
  explanationJa: "`anonymous_enable` は、`anonymous` と `ftp` という名前でのログインを制御します。システムのアカウントは `local_enable` で別に設定します。vsftpd では `=` の前後に空白を入れられません。"

- id: 212.2-confine-local-users
  area: vsftpd settings, Pure-FTPd options
  en: Write the `vsftpd.conf` line that confines all local users to their home directories after login.
  ja: ログイン後のすべてのローカルユーザーを、各自のホームディレクトリ内に制限する `vsftpd.conf` の行を書いてください。
  answers:
    - chroot_local_user=«YES¦yes¦Yes¦TRUE¦true¦1»
  explanationEn: "`chroot_local_user` (change root) makes the home directory appear as `/`. Note the singular `user`. Exceptions go in the list that `chroot_list_enable` activates."
  explanationJa: "`chroot_local_user`（change root）は、ホームディレクトリを `/` として見せます。`user` は単数形です。例外は、`chroot_list_enable` で有効にするリストに書きます。"

- id: 212.2-advertised-passive-address
  area: active versus passive mode
  en: A vsftpd server behind NAT tells passive-mode clients to connect to its private address. Write the `vsftpd.conf` line that makes it announce `203.0.113.21` instead.
  ja: NAT の内側にある vsftpd サーバーが、パッシブモードのクライアントにプライベートアドレスを通知しています。代わりに `203.0.113.21` を通知させる `vsftpd.conf` の行を書いてください。
  answers:
    - pasv_address=203.0.113.21
  explanationEn: "`pasv_address` (passive address) replaces the address in the reply to `PASV`. The router must also forward the range from `pasv_min_port` to `pasv_max_port`. Pure-FTPd's equivalent is `-P`."
  explanationJa: "`pasv_address`（passive address）は、`PASV` への応答に含めるアドレスを置き換えます。ルーターでは `pasv_min_port` から `pasv_max_port` までの範囲も転送します。Pure-FTPd では `-P` が相当します。"

- id: 212.2-change-upload-owner
  area: anonymous upload precautions
  en: The account that should own anonymously uploaded files is already named in `vsftpd.conf`. Write the line that switches the change of owner on.
  ja: 匿名でアップロードされたファイルの所有者にするアカウントは、`vsftpd.conf` で指定済みです。所有者の変更を有効にする行を書いてください。
  answers:
    - chown_uploads=«YES¦yes¦Yes¦TRUE¦true¦1»
  explanationEn: "`chown_uploads` (change owner) gives each anonymous upload to the account in `chown_username`, which puts it out of reach of later anonymous sessions. Choose an unprivileged account, not the default `root`."
  explanationJa: "`chown_uploads`（change owner）は、匿名でアップロードされたファイルの所有者を `chown_username` のアカウントに変え、以後の匿名セッションから読み書きできないようにします。デフォルトの `root` ではなく、特権のないアカウントを指定します。"

- id: 212.2-pure-ftpd-private-server
  area: vsftpd settings, Pure-FTPd options
  command: pure-ftpd
  en: Start `pure-ftpd` with just two options, so that it refuses anonymous logins and confines every user except root to the home directory.
  ja: オプションを2つだけ指定して、匿名ログインを拒否し、root 以外の全ユーザーをホームディレクトリ内に制限するように `pure-ftpd` を起動してください。
  answers:
    - «¦/usr/sbin/»pure-ftpd «opts:-E,--noanonymous¦-A,--chrooteveryone»
  also:
    - «¦/usr/sbin/»pure-ftpd ««opts:-E¦-A»¦«any:--noanonymous¦--chrooteveryone»» &
  sudo: true
  explanationEn: "`-E` is `--noanonymous`, and `-A` is `--chrooteveryone`. In lower case they differ: `-e` allows only anonymous logins, and `-a` exempts one group from the chroot."
  explanationJa: "`-E` は `--noanonymous`、`-A` は `--chrooteveryone` です。小文字では意味が変わり、`-e` は匿名ログインだけを許可し、`-a` は指定したグループを chroot の対象外にします。"

- id: 212.2-pure-ftpd-passive-ports
  area: active versus passive mode
  command: pure-ftpd
  en: Start `pure-ftpd` with just one option, so that passive-mode transfers use only the ports from `50000` to `50100`.
  ja: オプションを1つだけ指定して、パッシブモードの転送に `50000` から `50100` までのポートだけを使うように `pure-ftpd` を起動してください。
  answers:
    - «¦/usr/sbin/»pure-ftpd «opts:-p,--passiveportrange=50000:50100»
  also:
    - «¦/usr/sbin/»pure-ftpd «opts:-p,--passiveportrange=50000:50100» &
    - pure-ftpd -p «quote:50000:50100»
  sudo: true
  explanationEn: "`-p` (passive port range) takes the first and last port, separated by a colon. It does not set the listening port, which is the job of `-S`."
  explanationJa: "`-p`（passive port range）には、最初と最後のポートをコロンで区切って指定します。待ち受けポートの指定ではなく、そちらには `-S` を使います。"

- id: 212.2-pure-ftpd-sessions
  area: vsftpd settings, Pure-FTPd options
  command: pure-ftpwho
  en: With Pure-FTPd's own tool, show the clients that are connected now and what they are transferring.
  ja: Pure-FTPd 付属のコマンドで、現在接続しているクライアントと転送中の内容を表示してください。
  answers:
    - pure-ftpwho «¦-v¦-n¦-H»
  also:
    - /usr/sbin/pure-ftpwho «¦-v¦-n¦-H»
    - pure-ftpwho «-s¦«opts:-v¦-n,-H»»
  sudo: true
  explanationEn: "`pure-ftpwho` is `who` for FTP sessions: it shows each one's process ID, user, state, file and client address. ProFTPD has a similar tool named `ftpwho`."
  explanationJa: "`pure-ftpwho` は FTP セッション版の `who` で、プロセス ID、ユーザー、状態、ファイル、クライアントのアドレスを表示します。ProFTPD にも同様の `ftpwho` があります。"

- id: 212.2-vsftpd-second-instance
  area: vsftpd settings, Pure-FTPd options
  command: vsftpd
  en: Start the vsftpd daemon directly, without a service manager, so that it reads `/etc/ftp2.conf` instead of its default configuration.
  ja: サービスマネージャーを使わずに vsftpd のデーモンを直接起動し、デフォルトの設定ファイルの代わりに `/etc/ftp2.conf` を読み込ませてください。
  answers:
    - «¦/usr/sbin/»vsftpd /etc/ftp2.conf«¦ &»
  sudo: true
  explanationEn: "`vsftpd` takes its configuration file as a plain argument, with no option letter, and the file must belong to root. The usual file is `/etc/vsftpd.conf` on Debian and `/etc/vsftpd/vsftpd.conf` on RHEL."
  explanationJa: "`vsftpd` には、設定ファイルをオプションなしの引数で渡します。ファイルの所有者は root でなければなりません。通常の設定ファイルは、Debian では `/etc/vsftpd.conf`、RHEL では `/etc/vsftpd/vsftpd.conf` です。"
