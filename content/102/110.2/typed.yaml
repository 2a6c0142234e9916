- id: 110.2-create-nologin
  area: disabling unneeded services
  command: touch
  en: Block new logins by everyone except root, by creating an empty file in `/etc`.
  ja: "`/etc` に空のファイルを作成して、root 以外のユーザーの新規ログインを禁止してください。"
  answers:
    - touch /etc/nologin
  also:
    - sudo touch /etc/nologin
    - "«¦:» > /etc/nologin"
    - «¦sudo» cp /dev/null /etc/nologin
    - «true¦cat /dev/null¦echo -n» > /etc/nologin
    - «¦sudo» truncate «-s 0¦-s0» /etc/nologin
    - «¦sudo» install -m «644¦0644» /dev/null /etc/nologin
    - «¦sudo» tee /etc/nologin < /dev/null
    - sudo «sh¦bash» -c «quote:>«¦ »/etc/nologin»
  explanationEn: "`pam_nologin` refuses every user except root while `/etc/nologin` exists. `touch` creates it empty; any text in it is shown to the refused users."
  explanationJa: "`/etc/nologin` が存在する間、`pam_nologin` は root 以外のログインを拒否します。`touch` は空のファイルを作成します。ファイルに文章を書いておくと、拒否されたユーザーに表示されます。"
  run:
    assert: test -f /etc/nologin

- id: 110.2-remove-nologin
  area: disabling unneeded services
  command: rm
  en: Maintenance is over, but a file left in `/etc` still lets only root log in. Delete it, giving its full path.
  ja: メンテナンスは終わりましたが、`/etc` に残ったファイルのせいで root しかログインできません。そのファイルをフルパスで指定して削除してください。
  answers:
    - rm «¦-f¦-v¦--force¦-rf» /etc/nologin
  also:
    - unlink /etc/nologin
    - rm «-fv¦-vf¦-fr¦-f -v¦--verbose¦--» /etc/nologin
    - «/bin/¦/usr/bin/»rm «¦-f» /etc/nologin
  sudo: true
  explanationEn: Logins are blocked by the existence of `/etc/nologin`, so emptying it is not enough. Once `rm` (remove) deletes it, users can log in again with no restart.
  explanationJa: ログインが禁止されるのは `/etc/nologin` が存在するためなので、中身を空にしても解除されません。`rm`（remove）で削除すれば、何も再起動しなくてもログインできるようになります。
  run:
    setup: echo Maintenance > /etc/nologin
    assert: expect_failure test -e /etc/nologin

- id: 110.2-convert-to-shadow
  area: shadow passwords (awareness)
  command: pwconv
  en: An old host still keeps password hashes in `/etc/passwd`. Move them to the shadow file with the standard, distribution-independent command.
  ja: 古いホストで、パスワードのハッシュが `/etc/passwd` に保存されたままです。ディストリビューション共通の標準コマンドで、シャドウファイルに移行してください。
  answers:
    - pwconv
  also:
    - «/sbin/¦/usr/sbin/»pwconv
  sudo: true
  explanationEn: "`pwconv` (password convert) creates or updates `/etc/shadow` and replaces each hash in `/etc/passwd` with `x`. `pwunconv` reverses that, and `grpconv` does the same for groups."
  explanationJa: "`pwconv`（password convert）は `/etc/shadow` を作成または更新し、`/etc/passwd` のハッシュを `x` に置き換えます。元に戻すには `pwunconv`、グループについて同じ処理を行うには `grpconv` を使います。"
  run:
    setup: |
      useradd -p '$6$salt$hash' alice
      pwunconv
    assert: |
      expect_match '^alice:x:' /etc/passwd
      expect_match '^alice:\$6\$salt\$hash:' /etc/shadow

- id: 110.2-query-shadow-entry
  area: shadow passwords (awareness)
  command: getent
  en: With `getent`, print the entry that holds the password hash and aging fields of `alice`.
  ja: "`getent` で、`alice` のパスワードのハッシュと有効期限が入っているエントリを表示してください。"
  answers:
    - getent shadow alice
  also:
    - getent shadow | grep «alice¦-w alice¦«quote?:^alice«¦:»»»
    - getent «-s files¦--service=files» shadow alice
    - getent shadow «quote:alice»
  sudo: true
  explanationEn: "`getent` (get entries) takes a database and a key. The `shadow` database corresponds to `/etc/shadow`, so an ordinary user gets no output. `getent passwd` would show only the placeholder `x`."
  explanationJa: "`getent`（get entries）には、データベース名とキーを指定します。`shadow` データベースは `/etc/shadow` に対応するため、一般ユーザーが実行しても何も表示されません。`getent passwd` では、ハッシュの代わりに `x` が表示されるだけです。"
  run:
    setup: useradd -p '$6$salt$hash' alice
    assert: expect_output "$(grep '^alice:' /etc/shadow)"

- id: 110.2-init-script-stop
  area: disabling unneeded services
  command: /etc/init.d/atd
  en: On a Debian host with SysV init, stop the `atd` service by running its init script directly, by its full path.
  ja: SysV init の Debian ホストで、`atd` サービスの起動スクリプトをフルパスで直接実行して、サービスを停止してください。
  answers:
    - /etc/init.d/atd stop
  sudo: true
  explanationEn: Scripts in `/etc/init.d/` take an action such as `start`, `stop`, `restart` or `status`. Stopping a service does not keep it from starting at the next boot.
  explanationJa: "`/etc/init.d/` のスクリプトには、`start`、`stop`、`restart`、`status` などのアクションを指定します。停止しただけでは、次回の起動時にサービスが再び起動します。"
  run:
    setup: |
      /etc/init.d/atd start
      until [[ -s /run/atd.pid ]]; do sleep 0.01; done
    assert: |
      expect_match 'Stopping'
      timeout 10 sh -c 'while pgrep -x atd; do sleep 0.01; done'

- id: 110.2-update-rc-disable
  area: disabling unneeded services
  command: update-rc.d
  en: On a Debian host with SysV init, keep `apache2` from starting at boot by turning its start links into stop links.
  ja: SysV init の Debian ホストで、`apache2` の起動用リンクを停止用リンクに変更して、自動起動しないようにしてください。
  answers:
    - update-rc.d «¦-f» apache2 disable«¦ 2 3 4 5»
  also:
    - «/sbin/¦/usr/sbin/»update-rc.d apache2 disable
  sudo: true
  explanationEn: "`update-rc.d` manages the links in `/etc/rc?.d/`, and `disable` renames the `S` (start) links to `K` (kill) links. Unlike `systemctl`, it takes the service name before the action."
  explanationJa: "`update-rc.d` は `/etc/rc?.d/` のリンクを管理するコマンドで、`disable` は `S`（start）のリンクを `K`（kill）のリンクに変更します。`systemctl` とは異なり、サービス名をアクションの前に書きます。"
  run:
    assert: |
      test -L /etc/rc2.d/K01apache2
      expect_failure test -L /etc/rc2.d/S01apache2

- id: 110.2-list-sockets
  area: disabling unneeded services
  command: systemctl
  en: With `systemctl`, show the addresses that systemd itself listens on, together with the unit that each one activates.
  ja: "`systemctl` で、systemd 自身が待ち受けているアドレスを、それぞれが起動するユニットとともに一覧表示してください。"
  answers:
    - systemctl list-sockets
  also:
    - systemctl «opts:-a,--all¦list-sockets»
    - systemctl «any:list-sockets¦«--no-pager¦--show-types¦-l¦--full»»
    - systemctl list-sockets «any:«-a¦--all»¦«--no-pager¦--show-types»»
  sudo: true
  explanationEn: "`systemctl list-sockets` prints the columns LISTEN, UNIT and ACTIVATES. It reveals services that are not running now but would start on the first connection."
  explanationJa: "`systemctl list-sockets` は、LISTEN、UNIT、ACTIVATES の各列を表示します。現在は動作していなくても、接続があれば起動するサービスを見つけられます。"

- id: 110.2-disable-socket-now
  area: disabling unneeded services
  command: systemctl
  en: With one invocation of `systemctl`, stop the socket unit of `cups` and keep that unit from starting at boot. Do not mask it.
  ja: "`systemctl` を1回だけ実行して、`cups` のソケットユニットを停止し、自動起動も無効にしてください。マスクはしません。"
  answers:
    - systemctl disable --now cups.socket
  also:
    - systemctl --now disable cups.socket
    - systemctl disable cups.socket --now
  sudo: true
  explanationEn: "`disable` removes the unit from the boot sequence, and `--now` also stops it. The suffix `.socket` is required, because a bare name means the `.service` unit."
  explanationJa: "`disable` は自動起動を無効にし、`--now` を付けると同時に停止もします。拡張子を省略すると `.service` ユニットとみなされるため、`.socket` は省略できません。"

- id: 110.2-mask-socket
  area: disabling unneeded services
  command: systemctl
  en: The unit `dovecot.socket` is already stopped. With `systemctl`, make it impossible to start, whether by hand or as a dependency.
  ja: ユニット `dovecot.socket` は停止済みです。`systemctl` で、手動でも依存関係によっても起動できないようにしてください。
  answers:
    - systemctl mask dovecot.socket
  also:
    - systemctl «any:mask¦--now» dovecot.socket
    - systemctl mask dovecot.socket --now
  sudo: true
  explanationEn: "`mask` links the unit's name in `/etc/systemd/system/` to `/dev/null`, so that nothing can start it. A unit that is only disabled can still be started by hand or by another unit. `unmask` removes the link."
  explanationJa: "`mask` は `/etc/systemd/system/` にユニット名で `/dev/null` へのリンクを作成し、どの方法でも起動できないようにします。`disable` しただけのユニットは、手動やほかのユニットから起動できます。解除するには `unmask` を使います。"
  run:
    assert: expect_equal "$(readlink /etc/systemd/system/dovecot.socket)" /dev/null

- id: 110.2-list-daemon-libraries
  area: TCP wrappers access rules
  command: ldd
  en: To see whether `/usr/sbin/sshd` supports TCP wrappers, list all the shared libraries that it loads, with their resolved paths. Use no pipe.
  ja: "`/usr/sbin/sshd` が TCP ラッパーに対応しているか調べるため、読み込まれるすべての共有ライブラリを実際のパスとともに表示してください。パイプは使いません。"
  answers:
    - ldd /usr/sbin/sshd
  also:
    - ldd «$(which sshd)¦"$(which sshd)"¦`which sshd`¦$(command -v sshd)¦"$(command -v sshd)"»
    - ldd «-v¦--verbose» /usr/sbin/sshd
    - /usr/bin/ldd /usr/sbin/sshd
  sudo: true
  explanationEn: "`ldd` (list dynamic dependencies) prints a program's shared libraries, and `libwrap.so` among them means TCP wrappers support. From OpenSSH 9.8, connections are handled by the separate program `sshd-session`, so check that one."
  explanationJa: "`ldd`（list dynamic dependencies）はプログラムが使う共有ライブラリを表示します。その中に `libwrap.so` があれば TCP ラッパーに対応しています。OpenSSH 9.8 以降では別のプログラム `sshd-session` が接続を処理するため、そちらを調べます。"
  run:
    assert: expect_match 'libwrap\.so\.0 => /'

- id: 110.2-deny-everything-rule
  area: TCP wrappers access rules
  en: Write the two-field line for `/etc/hosts.deny` that matches every wrapped service and every client.
  ja: "`/etc/hosts.deny` に記述する、TCP ラッパーを使うすべてのサービスとすべてのクライアントに一致する行を、2つのフィールドで答えてください。"
  answers:
    - "ALL«: ¦:¦ : ¦ :»ALL"
  also:
    - "all«: ¦:¦ : ¦ :»all"
  explanationEn: "A rule reads `daemons: clients`, and the wildcard `ALL` matches anything on either side. With this line in `/etc/hosts.deny`, only what `/etc/hosts.allow` lists gets through."
  explanationJa: "ルールは `デーモン: クライアント` の形式で、ワイルドカード `ALL` はどちら側でもすべてに一致します。この行を `/etc/hosts.deny` に記述すると、`/etc/hosts.allow` に列挙した接続だけが許可されます。"

- id: 110.2-allow-domain-rule
  area: TCP wrappers access rules
  en: Write the line for `/etc/hosts.allow` that admits every host under the domain `example.com` to the daemon `sshd`.
  ja: ドメイン `example.com` に属するすべてのホストにデーモン `sshd` への接続を許可する、`/etc/hosts.allow` の行を答えてください。
  answers:
    - "sshd«: ¦:¦ : ¦ :»«¦*».example.com«¦«: ¦:¦ : »«allow¦ALLOW»»"
  explanationEn: The daemon's process name comes before the colon, and the clients after it. A pattern that starts with a dot matches every host name that ends in it, so the rule depends on reverse DNS.
  explanationJa: コロンの前にデーモンのプロセス名、後ろにクライアントを記述します。ドットで始まるパターンは、その文字列で終わるすべてのホスト名に一致します。そのため、このルールは DNS の逆引きに依存します。

- id: 110.2-xinetd-service-directory
  area: disabling unneeded services
  en: Give the full path of the directory that conventionally holds one xinetd configuration file per service.
  ja: xinetd のサービスごとの設定ファイルを置く標準的なディレクトリを、フルパスで答えてください。
  answers:
    - /etc/xinetd.d«/¦»
  explanationEn: "`/etc/xinetd.conf` holds the defaults and reads `/etc/xinetd.d/` with `includedir`. The older inetd keeps all of its services in `/etc/inetd.conf`, one per line."
  explanationJa: "`/etc/xinetd.conf` には共通の設定を記述し、`includedir` で `/etc/xinetd.d/` を読み込みます。従来の inetd では、すべてのサービスを `/etc/inetd.conf` に1行ずつ記述します。"

- id: 110.2-socket-tcp-directive
  area: disabling unneeded services
  en: Which directive in the `[Socket]` section of a systemd unit sets the TCP port to listen on? Give its name only.
  ja: systemd ユニットの `[Socket]` セクションで、待ち受ける TCP ポートを指定するディレクティブは何ですか。名前だけを答えてください。
  answers:
    - ListenStream«¦=»
  explanationEn: "`ListenStream=` opens a stream socket, which is TCP for a port number, and `ListenDatagram=` opens a UDP one. `ListenStream=127.0.0.1:631` limits the listener to the local host."
  explanationJa: "`ListenStream=` はストリームソケット（ポート番号を指定した場合は TCP）を、`ListenDatagram=` は UDP のソケットを開きます。`ListenStream=127.0.0.1:631` と記述すると、自ホストからの接続だけに限定できます。"
