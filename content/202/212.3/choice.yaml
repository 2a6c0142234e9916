- id: 212.3-first-value-wins
  area: sshd setup and tools
  en: "`sshd` has been reloaded, but this server still accepts passwords. Why?"
  ja: "`sshd` をリロードしたのに、このサーバーではパスワード認証が通ってしまいます。原因はどれですか。"
  listing: |
    # cd /etc/ssh/
    # grep -E '^(Include|Password)' sshd_config
    Include /etc/ssh/sshd_config.d/*.conf
    PasswordAuthentication no
    # cat sshd_config.d/50-cloud-init.conf
    PasswordAuthentication yes
  options:
    - en: "`sshd` keeps the first value that it reads"
      ja: "`sshd` は最初に読み込んだ値を採用するため"
      key: true
      noteEn: The included file is read before the line that says `no`.
      noteJa: インクルードされたファイルは、`no` の行より先に読み込まれます。
    - en: "`sshd` reads included files last, and the last value wins"
      ja: インクルードされたファイルは最後に読まれ、後の値が優先されるため
      noteEn: Files are read at the position of the `Include` line.
      noteJa: ファイルは `Include` の行の位置で読み込まれます。
    - en: When values conflict, the more permissive one wins
      ja: 値が矛盾する場合は、制限の緩いほうが優先されるため
      noteEn: Only the order counts, not the value.
      noteJa: 値の内容ではなく、順序だけで決まります。
    - en: This keyword needs a restart rather than a reload
      ja: この項目の反映にはリロードではなく再起動が必要なため
      noteEn: A reload makes `sshd` read its whole configuration again.
      noteJa: リロードすれば、`sshd` は設定全体を読み直します。
  explanationEn: For most keywords, `sshd` uses the first value and ignores later ones. An `Include` at the top therefore lets drop-in files override the main file. `sshd -T` prints the values that result.
  explanationJa: "`sshd` は、ほとんどの項目で最初の値を採用し、後の値は無視します。そのため、先頭に `Include` があると、追加のファイルがメインのファイルより優先されます。最終的な値は `sshd -T` で確認できます。"
  run:
    setup: |
      mkdir -p /run/sshd
      printf 'Include /etc/ssh/sshd_config.d/*.conf\nPasswordAuthentication no\n' > /etc/ssh/sshd_config
      echo 'PasswordAuthentication yes' > /etc/ssh/sshd_config.d/50-cloud-init.conf
    script: sshd -T
    assert: expect_match '^passwordauthentication yes$'

- id: 212.3-match-block-extent
  area: sshd setup and tools
  en: An administrator appended the last line of this excerpt to `/etc/ssh/sshd_config`. Whose TCP forwarding does it disable?
  ja: 管理者が、この抜粋の最終行を `/etc/ssh/sshd_config` の末尾に追記しました。TCP 転送が無効になるのは誰ですか。
  listing: |
    PermitRootLogin no

    Match User backup
        PasswordAuthentication no

    AllowTcpForwarding no
  options:
    - en: Only that of `backup`
      ja: "`backup` だけ"
      key: true
      noteEn: The line is still inside the `Match` block.
      noteJa: この行も `Match` ブロックの中にあります。
    - en: That of every user
      ja: すべてのユーザー
      noteEn: The line would have to stand before the first `Match`.
      noteJa: そうするには、最初の `Match` より前に書く必要があります。
    - en: That of every user except `backup`
      ja: "`backup` 以外のすべてのユーザー"
      noteEn: A `Match` block has no "else" part.
      noteJa: "`Match` ブロックに「それ以外」の部分はありません。"
    - en: Nobody's, because it is a syntax error
      ja: 構文エラーになるため誰にも適用されない
      noteEn: "`AllowTcpForwarding` is one of the keywords that `Match` allows."
      noteJa: "`AllowTcpForwarding` は `Match` の中で使える項目です。"
  explanationEn: A `Match` block runs to the next `Match` line or to the end of the file; indentation and blank lines mean nothing. Put global settings before the first block. `sshd -T -C user=alice` shows what applies to a given user.
  explanationJa: "`Match` ブロックは、次の `Match` の行かファイルの末尾まで続きます。インデントや空行に意味はないため、全体の設定は最初のブロックより前に書きます。特定のユーザーに適用される値は `sshd -T -C user=alice` で確認できます。"
  config: &sshd_checker
    checker: sshd
  run:
    setup: mkdir -p /run/sshd
    script: for user in backup alice; do sshd -T -f "$LISTING" -C "user=$user" | grep allowtcpforwarding; done
    assert: expect_output $'allowtcpforwarding no\nallowtcpforwarding yes'

- id: 212.3-protocol-directive
  area: sshd setup and tools
  en: An audit of an old OpenSSH 5 server flags the line `Protocol 2,1` in `sshd_config`. What is the problem?
  ja: 古い OpenSSH 5 のサーバーの監査で、`sshd_config` の `Protocol 2,1` という行が指摘されました。何が問題ですか。
  options:
    - en: Clients can still connect with the insecure SSH version 1
      ja: 安全でない SSH バージョン 1 でもクライアントが接続できてしまう
      key: true
      noteEn: The server offers both versions, and the client chooses.
      noteJa: サーバーは両方のバージョンを提示し、クライアントが選択します。
    - en: Only the last value counts, so version 2 is off
      ja: 最後の値だけが有効になり、バージョン 2 が使えない
      noteEn: The value is a list, and its order has no meaning.
      noteJa: この値はリストで、順序に意味はありません。
    - en: The server listens on UDP as well as on TCP
      ja: サーバーが TCP に加えて UDP でも待ち受ける
      noteEn: The numbers are SSH versions, and both run over TCP.
      noteJa: 数値は SSH のバージョンで、どちらも TCP を使います。
    - en: A second authentication factor is optional
      ja: 2つ目の認証要素が必須になっていない
      noteEn: Multiple factors are required with `AuthenticationMethods`.
      noteJa: 複数の認証を要求するのは `AuthenticationMethods` です。
  explanationEn: SSH version 1 has design flaws, including weak integrity checking, so old servers should say `Protocol 2`. OpenSSH removed version 1 from the server in 7.4 and from the client in 7.6, and now ignores the keyword.
  explanationJa: SSH バージョン 1 には完全性チェックの弱さなど設計上の欠陥があるため、古いサーバーでは `Protocol 2` とします。OpenSSH は 7.4 でサーバーから、7.6 でクライアントからバージョン 1 を削除しており、現在この項目は無視されます。

- id: 212.3-listen-on-management-address
  area: sshd setup and tools
  en: A server has a public address and the management address `10.0.0.5`. Which `sshd_config` line makes `sshd` open its socket on the management address only?
  ja: サーバーにグローバルアドレスと管理用アドレス `10.0.0.5` があります。`sshd` が管理用アドレスでだけソケットを開くようにする `sshd_config` の行はどれですか。
  options:
    - en: "`ListenAddress 10.0.0.5`"
      key: true
      noteEn: Names a local address to listen on.
      noteJa: 待ち受けるローカルアドレスを指定します。
    - en: "`BindAddress 10.0.0.5`"
      noteEn: A client keyword that sets the source address.
      noteJa: 送信元アドレスを指定するクライアント側の項目です。
    - en: "`PermitListen 10.0.0.5:22`"
      noteEn: Limits where remote port forwardings may listen.
      noteJa: リモートポート転送で待ち受けできる場所を制限します。
    - en: "`Match Address 10.0.0.5`"
      noteEn: Starts a block for clients that connect from that address.
      noteJa: そのアドレスから接続するクライアント向けのブロックを開始します。
  explanationEn: By default `sshd` listens on all local addresses. Once a `ListenAddress` line exists, only the listed addresses are used; the keyword may be repeated and may include a port.
  explanationJa: デフォルトの `sshd` は、すべてのローカルアドレスで待ち受けます。`ListenAddress` を書くと、指定したアドレスだけが使われます。この項目は複数行書くことができ、ポートも指定できます。
  config: *sshd_checker

- id: 212.3-client-alive-timeout
  area: sshd setup and tools
  en: What do these `sshd_config` lines do?
  ja: "`sshd_config` のこれらの行には、どのような効果がありますか。"
  listing: |
    ClientAliveInterval 60
    ClientAliveCountMax 3
  options:
    - en: Disconnect a client that has not responded for about 3 minutes
      ja: 約3分間応答のないクライアントを切断する
      key: true
      noteEn: Three probes, 60 seconds apart, have then gone unanswered.
      noteJa: 60秒間隔の確認メッセージに3回応答がなかった場合です。
    - en: Log out a connected user who has typed nothing for about 3 minutes
      ja: 接続中でも約3分間入力のないユーザーをログアウトさせる
      noteEn: A working client answers the probes without any typing.
      noteJa: 正常なクライアントは、入力がなくても確認メッセージに応答します。
    - en: Allow 3 password attempts within 60 seconds
      ja: 60秒以内に3回までパスワードの入力を許可する
      noteEn: Those limits are `MaxAuthTries` and `LoginGraceTime`.
      noteJa: それらの制限は `MaxAuthTries` と `LoginGraceTime` です。
    - en: Accept at most 3 new connections a minute
      ja: 新しい接続を毎分3つに制限する
      noteEn: A connection rate is limited in the firewall.
      noteJa: 接続の頻度はファイアウォールで制限します。
  explanationEn: After `ClientAliveInterval` seconds of silence, `sshd` sends a probe through the encrypted channel, and it gives up after `ClientAliveCountMax` unanswered ones. That clears dead sessions and keeps NAT entries alive, but it is not an idle timeout.
  explanationJa: "`sshd` は、通信のない状態が `ClientAliveInterval` 秒続くと暗号化された経路で確認メッセージを送り、`ClientAliveCountMax` 回応答がなければ切断します。切れたセッションの回収や NAT のエントリの維持に役立ちますが、無操作のタイムアウトではありません。"
  config: *sshd_checker

- id: 212.3-sftp-chroot-ownership
  area: limiting root, user logins
  en: With this configuration, members of `sftponly` are disconnected right after authenticating, and the log says `bad ownership or modes for chroot directory`. What does `sshd` require of `/srv/sftp/alice`?
  ja: この設定では、`sftponly` のメンバーが認証の直後に切断され、ログに `bad ownership or modes for chroot directory` と記録されます。`sshd` が `/srv/sftp/alice` に求める条件はどれですか。
  listing: |
    Subsystem sftp internal-sftp
    Match Group sftponly
        ChrootDirectory /srv/sftp/%u
        ForceCommand internal-sftp
  options:
    - en: Owned by root and writable by no one else
      ja: 所有者が root で、ほかの誰も書き込めないこと
      key: true
      noteEn: The same holds for every directory above it.
      noteJa: 上位のすべてのディレクトリにも同じ条件が適用されます。
    - en: Owned by `alice` and writable by no one else
      ja: 所有者が `alice` で、ほかの誰も書き込めないこと
      noteEn: That suits a home directory, but is refused for a chroot.
      noteJa: ホームディレクトリには適切ですが、chroot 先としては拒否されます。
    - en: Owned by root and writable by the group `sftponly`
      ja: 所有者が root で、`sftponly` グループが書き込めること
      noteEn: Group write permission causes this very error.
      noteJa: グループの書き込み権限は、まさにこのエラーの原因になります。
    - en: Owned by the `sshd` account, with the sticky bit set
      ja: 所有者が `sshd` アカウントで、スティッキービットがあること
      noteEn: That account only runs the unprivileged process before login.
      noteJa: このアカウントは、ログイン前の非特権プロセスの実行にだけ使われます。
  explanationEn: Every component of a `ChrootDirectory` path must belong to root and be closed to writing by others, so users upload into a subdirectory that they own. `internal-sftp` runs inside `sshd` and needs no programs in the chroot.
  explanationJa: "`ChrootDirectory` のパスは、すべての階層が root の所有で、ほかのユーザーが書き込めない必要があります。アップロードには、ユーザーが所有するサブディレクトリを用意します。`internal-sftp` は `sshd` の内部で動作するため、chroot 内にプログラムを置く必要はありません。"
  config: *sshd_checker

- id: 212.3-root-key-only
  area: limiting root, user logins
  en: Both `root` and `alice` have a password and an authorized key on this server. Which SSH login is refused?
  ja: このサーバーでは、`root` と `alice` の両方にパスワードと登録済みの公開鍵があります。拒否される SSH ログインはどれですか。
  listing: |
    PermitRootLogin prohibit-password
    PubkeyAuthentication yes
    PasswordAuthentication yes
  options:
    - en: "`root` with the password"
      ja: "`root` のパスワード認証"
      key: true
      noteEn: "`PermitRootLogin` restricts root beyond `PasswordAuthentication`."
      noteJa: root には、`PasswordAuthentication` に加えて `PermitRootLogin` の制限がかかります。
    - en: "`root` with the key"
      ja: "`root` の公開鍵認証"
      noteEn: Allowed; `PermitRootLogin no` would refuse it.
      noteJa: 許可されます。拒否するには `PermitRootLogin no` とします。
    - en: "`alice` with the password"
      ja: "`alice` のパスワード認証"
      noteEn: Allowed by `PasswordAuthentication yes`.
      noteJa: "`PasswordAuthentication yes` により許可されます。"
    - en: "`alice` with the key"
      ja: "`alice` の公開鍵認証"
      noteEn: Allowed by `PubkeyAuthentication yes`.
      noteJa: "`PubkeyAuthentication yes` により許可されます。"
  explanationEn: "`prohibit-password` turns off password and keyboard-interactive logins for root only, and is OpenSSH's default. Its older name, `without-password`, means the same and never meant a login with no authentication."
  explanationJa: "`prohibit-password` は、root に限ってパスワード認証とキーボードインタラクティブ認証を無効にする値で、OpenSSH のデフォルトです。旧称の `without-password` も同じ意味で、認証なしでログインできるという意味ではありません。"
  config: *sshd_checker

- id: 212.3-root-forced-command
  area: limiting root, user logins
  en: A backup server must run one script as root over SSH, but root must never get an interactive SSH login. Which settings together achieve that?
  ja: バックアップサーバーから SSH 経由で1つのスクリプトを root として実行する必要がありますが、root の対話的な SSH ログインは認めません。組み合わせてこれを実現する設定はどれですか。
  options:
    - en: "`PermitRootLogin forced-commands-only` in `sshd_config`"
      ja: "`sshd_config` の `PermitRootLogin forced-commands-only`"
      key: true
      noteEn: Admits root only with a key that is tied to a command.
      noteJa: コマンドが指定された鍵でだけ root のログインを許可します。
    - en: A `command=` option on the key in `authorized_keys`
      ja: "`authorized_keys` の鍵に付けた `command=` オプション"
      key: true
      noteEn: Runs that command in place of whatever the client requests.
      noteJa: クライアントの要求に関係なく、指定したコマンドを実行します。
    - en: "`PermitRootLogin no` in `sshd_config`"
      ja: "`sshd_config` の `PermitRootLogin no`"
      noteEn: Refuses root entirely, remote commands included.
      noteJa: リモートコマンドも含め、root を完全に拒否します。
    - en: "`RemoteCommand` in the client's `ssh_config`"
      ja: "クライアントの `ssh_config` の `RemoteCommand`"
      noteEn: A convenience on the client, which the server cannot enforce.
      noteJa: クライアント側の便宜的な設定で、サーバーからは強制できません。
  explanationEn: "`forced-commands-only` allows public key logins for root only if the key's line has a `command=` option. A stolen backup key can then run nothing but that script. Add `restrict` to the line to turn off forwarding and terminals too."
  explanationJa: "`forced-commands-only` は、鍵の行に `command=` オプションがある場合に限り、root の公開鍵認証を許可します。バックアップ用の鍵が盗まれても、実行できるのはそのスクリプトだけです。行に `restrict` を加えると、転送や端末の割り当ても禁止できます。"
  config:
    checker: sshd
    template: PermitRootLogin forced-commands-only

- id: 212.3-allowusers-with-host
  area: limiting root, user logins
  en: All of these users have valid credentials. Which logins does this `sshd_config` allow?
  ja: どのユーザーも有効な認証情報を持っています。この `sshd_config` で許可されるログインはどれですか。
  listing: |
    PermitRootLogin yes
    AllowUsers alice bob@192.168.1.*
  options:
    - en: "`alice` from `203.0.113.9`"
      ja: "`203.0.113.9` からの `alice`"
      key: true
      noteEn: A name without a host part is allowed from anywhere.
      noteJa: ホストの指定がない名前は、どこからでも許可されます。
    - en: "`bob` from `192.168.1.40`"
      ja: "`192.168.1.40` からの `bob`"
      key: true
      noteEn: Both the user and the client address match.
      noteJa: ユーザー名と接続元アドレスの両方が一致します。
    - en: "`bob` from `203.0.113.9`"
      ja: "`203.0.113.9` からの `bob`"
      noteEn: The address does not match his pattern.
      noteJa: 接続元アドレスがパターンに一致しません。
    - en: "`root` from `192.168.1.40`"
      ja: "`192.168.1.40` からの `root`"
      noteEn: "`PermitRootLogin yes` does not exempt root from `AllowUsers`."
      noteJa: "`PermitRootLogin yes` でも、root は `AllowUsers` の対象になります。"
  explanationEn: As soon as `AllowUsers` is present, every account that it does not match is refused, root included. In `user@host`, the host is the client that the connection comes from, and it may be a wildcard pattern or a CIDR block.
  explanationJa: "`AllowUsers` を書くと、一致しないアカウントは root も含めてすべて拒否されます。`ユーザー@ホスト` のホストは接続元のクライアントを表し、ワイルドカードや CIDR 表記も使えます。"
  config: *sshd_checker

- id: 212.3-allowusers-comma
  area: limiting root, user logins
  en: Since the `AllowUsers` line was added, neither `alice` nor `bob` can log in. What is wrong?
  ja: "`AllowUsers` の行を追加してから、`alice` も `bob` もログインできません。誤りはどれですか。"
  listing: |
    # sshd -T | grep allowusers
    allowusers alice,bob
    # journalctl -u ssh -o cat | grep AllowUsers
    User alice from 192.0.2.40 not allowed because not listed in AllowUsers
  options:
    - en: The names must be separated by spaces
      ja: 名前は空白で区切る必要がある
      key: true
      noteEn: "`alice,bob` is read as a single user name."
      noteJa: "`alice,bob` は1つのユーザー名として扱われます。"
    - en: Each name needs a host part, as in `alice@*`
      ja: "`alice@*` のように、各名前にホストの指定が必要である"
      noteEn: The host part is optional.
      noteJa: ホストの指定は任意です。
    - en: The users must be given by their numeric UIDs
      ja: ユーザーは数値の UID で指定する必要がある
      noteEn: Only names are recognized, never UIDs.
      noteJa: 認識されるのは名前だけで、UID は使えません。
    - en: A `DenyUsers *` line must come before it
      ja: その前に `DenyUsers *` の行が必要である
      noteEn: That would refuse everyone, whatever `AllowUsers` says.
      noteJa: "`AllowUsers` の内容に関係なく、全員が拒否されてしまいます。"
  explanationEn: "`AllowUsers`, `DenyUsers`, `AllowGroups` and `DenyGroups` take patterns separated by spaces. A comma is no syntax error, so `sshd -t` passes while everyone is locked out. Only a real test login reveals such a mistake."
  explanationJa: "`AllowUsers`、`DenyUsers`、`AllowGroups`、`DenyGroups` では、パターンを空白で区切ります。カンマは構文エラーにならないため、`sshd -t` に通っても全員が締め出されます。このような誤りは、実際にログインを試して確かめます。"

- id: 212.3-deny-before-allow
  area: limiting root, user logins
  en: "`alice` and `bob` are members of the group `ops`, and `carol` is not. Who of the three can log in with this `sshd_config`?"
  ja: "`alice` と `bob` は `ops` グループに属し、`carol` は属していません。この `sshd_config` で、3人のうちログインできるのは誰ですか。"
  listing: |
    AllowGroups ops
    AllowUsers alice bob carol
    DenyUsers bob
  options:
    - en: Only `alice`
      ja: "`alice` だけ"
      key: true
      noteEn: She is not denied and satisfies both allow lists.
      noteJa: 拒否の対象ではなく、両方の許可リストを満たしています。
    - en: "`alice` and `bob`"
      ja: "`alice` と `bob`"
      noteEn: "`DenyUsers` refuses `bob` wherever the line stands."
      noteJa: "`DenyUsers` は、行の位置に関係なく `bob` を拒否します。"
    - en: "`alice` and `carol`"
      ja: "`alice` と `carol`"
      noteEn: "`carol` passes `AllowUsers` but fails `AllowGroups`."
      noteJa: "`carol` は `AllowUsers` を満たしますが、`AllowGroups` を満たしません。"
    - en: "`alice`, `bob` and `carol`"
      ja: "`alice`、`bob`、`carol` の全員"
      noteEn: The result with the `AllowUsers` line alone.
      noteJa: "`AllowUsers` の行だけがある場合の結果です。"
  explanationEn: "`sshd` checks `DenyUsers`, `AllowUsers`, `DenyGroups` and `AllowGroups` in that order, and a user must pass every list that is set. Two kinds of allow list therefore narrow access rather than add up."
  explanationJa: "`sshd` は `DenyUsers`、`AllowUsers`、`DenyGroups`、`AllowGroups` の順に調べ、設定されているすべてのリストを通過したユーザーだけを許可します。2種類の許可リストを併用すると、対象は広がるのではなく狭まります。"
  config: *sshd_checker
  run:
    setup: |
      groupadd ops
      useradd -p '*' -G ops alice
      useradd -p '*' -G ops bob
      useradd -p '*' carol
      mkdir -p /run/sshd
      /usr/sbin/sshd -f "$LISTING" -o ListenAddress=127.0.0.1 -o AuthorizedKeysFile=/fixtures/user_key.pub -o KexAlgorithms=curve25519-sha256
      until [[ -s /run/sshd.pid ]]; do sleep 0.01; done
    script: for user in alice bob carol; do ssh -i /fixtures/user_key -o BatchMode=yes -o StrictHostKeyChecking=accept-new "$user@127.0.0.1" whoami; done
    assert: expect_output alice

- id: 212.3-passwords-from-lan-only
  area: limiting root, user logins
  en: "`alice` has a password but no key. What happens when she connects to this server from `10.1.2.3` and from `203.0.113.9`?"
  ja: "`alice` にはパスワードがありますが、鍵はありません。`10.1.2.3` と `203.0.113.9` からこのサーバーに接続すると、どうなりますか。"
  listing: |
    PasswordAuthentication no
    KbdInteractiveAuthentication no

    Match Address 10.0.0.0/8
        PasswordAuthentication yes
  options:
    - en: She can log in only from `10.1.2.3`
      ja: "`10.1.2.3` からだけログインできる"
      key: true
      noteEn: The matching block overrides the global value.
      noteJa: 一致したブロックの値が、全体の値より優先されます。
    - en: She can log in only from `203.0.113.9`
      ja: "`203.0.113.9` からだけログインできる"
      noteEn: That address is outside the block, so the global `no` applies.
      noteJa: このアドレスはブロックの対象外なので、全体の `no` が適用されます。
    - en: She can log in from both
      ja: どちらからもログインできる
      noteEn: "`Match Address` tests the client's address, not the server's."
      noteJa: "`Match Address` が調べるのは、サーバーではなくクライアントのアドレスです。"
    - en: She can log in from neither
      ja: どちらからもログインできない
      noteEn: The first-value rule does not stop a `Match` block from overriding.
      noteJa: 最初の値を採用する規則があっても、`Match` ブロックによる上書きは有効です。
  explanationEn: When its criteria are met, a `Match` block overrides the global section for that connection. The criteria include `User`, `Group`, `Address` and `LocalPort`. This server thus requires keys from everywhere but the internal network.
  explanationJa: "`Match` ブロックは、条件を満たす接続について全体の設定を上書きします。条件には `User`、`Group`、`Address`、`LocalPort` などを使えます。このサーバーは、内部ネットワーク以外からの接続に鍵を要求します。"
  config: *sshd_checker
  run:
    setup: mkdir -p /run/sshd
    script: for address in 10.1.2.3 203.0.113.9; do sshd -T -f "$LISTING" -C "addr=$address" | grep ^passwordauthentication; done
    assert: expect_output $'passwordauthentication yes\npasswordauthentication no'

- id: 212.3-disable-all-password-prompts
  area: limiting root, user logins
  en: A server with `UsePAM yes` and otherwise default OpenSSH settings must stop accepting account passwords by any method. Which lines do you add?
  ja: "`UsePAM yes` 以外は OpenSSH のデフォルト設定のサーバーで、どの認証方式でもアカウントのパスワードを受け付けないようにします。追加する行はどれですか。"
  options:
    - en: "`PasswordAuthentication no`"
      key: true
      noteEn: Turns off SSH's `password` method.
      noteJa: SSH の `password` 方式を無効にします。
    - en: "`KbdInteractiveAuthentication no`"
      key: true
      noteEn: Turns off the method through which PAM can prompt for the password.
      noteJa: PAM がパスワードを尋ねるのに使える方式を無効にします。
    - en: "`PermitEmptyPasswords no`"
      noteEn: The default, which affects only accounts with an empty password.
      noteJa: デフォルトの値で、パスワードが空のアカウントにだけ関係します。
    - en: "`PubkeyAuthentication yes`"
      noteEn: The default, which enables keys without disabling anything.
      noteJa: デフォルトの値で、公開鍵認証を有効にするだけです。
  explanationEn: Two methods can carry a password, `password` and `keyboard-interactive`, and OpenSSH enables both unless the configuration says otherwise. Older files control the second with `ChallengeResponseAuthentication`, which is now an alias.
  explanationJa: パスワードを送れる認証方式は `password` と `keyboard-interactive` の2つで、OpenSSH は設定がなければ両方を有効にします。古い設定ファイルでは後者を `ChallengeResponseAuthentication` で指定しており、現在は別名として扱われます。
  config: *sshd_checker

- id: 212.3-key-and-password
  area: limiting root, user logins
  en: What does `AuthenticationMethods publickey,password` in `sshd_config` require of a user?
  ja: "`sshd_config` の `AuthenticationMethods publickey,password` は、ユーザーに何を要求しますか。"
  options:
    - en: A valid key and then the password
      ja: 有効な鍵と、それに続くパスワード
      key: true
      noteEn: All methods in a comma-separated list must succeed, in order.
      noteJa: カンマで区切った方式には、順番にすべて成功する必要があります。
    - en: Either a valid key or the password
      ja: 有効な鍵かパスワードのどちらか一方
      noteEn: Alternatives are separated by a space.
      noteJa: どちらか一方でよい場合は、空白で区切ります。
    - en: A private key that is protected by a passphrase
      ja: パスフレーズで保護されている秘密鍵
      noteEn: The passphrase is used on the client, and the server cannot see it.
      noteJa: パスフレーズはクライアント側で使われ、サーバーからは確認できません。
    - en: The password only if no key is installed
      ja: 鍵が登録されていない場合に限りパスワード
      noteEn: A user without a key cannot complete the first step.
      noteJa: 鍵のないユーザーは、最初の段階を通過できません。
  explanationEn: Normally one successful method is enough. `AuthenticationMethods` names lists of methods, and the user must complete one whole list, which gives two-factor logins. Each listed method must also be enabled by its own keyword.
  explanationJa: 通常は、1つの認証方式に成功すればログインできます。`AuthenticationMethods` で方式のリストを指定すると、そのリストのすべてに成功する必要があり、2要素認証を実現できます。各方式は、それぞれの項目でも有効にしておきます。
  config:
    checker: sshd
    template: AuthenticationMethods publickey,password

- id: 212.3-strict-modes-home
  area: host and user keys
  en: The public key of `alice` is in her `authorized_keys`, yet the server ignores it. Which command on the server fixes the cause?
  ja: "`alice` の公開鍵は `authorized_keys` に登録されていますが、サーバーに無視されます。サーバーで実行して原因を解消するコマンドはどれですか。"
  listing: |
    # journalctl -u ssh -o cat | grep refused
    Authentication refused: bad ownership or modes for directory /home/alice
    # stat -c '%A %U %n' /home/alice{,/.ssh}
    drwxrwxrwx alice /home/alice
    drwx------ alice /home/alice/.ssh
  options:
    - en: "`chmod go-w /home/alice`"
      key: true
      noteEn: Leaves only the owner able to write to the home directory.
      noteJa: ホームディレクトリに書き込めるのを所有者だけにします。
    - en: "`chmod go-r /home/alice`"
      noteEn: Read permission is not what `sshd` objects to.
      noteJa: "`sshd` が問題にしているのは読み取り権限ではありません。"
    - en: "`chmod 755 /home/alice/.ssh`"
      noteEn: Loosens a directory whose mode was fine.
      noteJa: 問題のないディレクトリの権限を緩めるだけです。
    - en: "`chown root:root /home/alice`"
      noteEn: Changes the owner and leaves the directory world-writable.
      noteJa: 所有者が変わるだけで、誰でも書き込める状態のままです。
  explanationEn: With `StrictModes yes`, the default, `sshd` distrusts `authorized_keys` if other users can write to it, to `~/.ssh` or to the home directory, since they could replace it. The client is not told why, so look in the server's log.
  explanationJa: デフォルトの `StrictModes yes` では、`authorized_keys`、`~/.ssh`、ホームディレクトリのいずれかにほかのユーザーが書き込めると、差し替えの恐れがあるため `sshd` は鍵を使いません。理由はクライアントに通知されないので、サーバーのログを確認します。

- id: 212.3-host-key-mode
  area: host and user keys
  en: After a careless `chmod -R a+r /etc/ssh/`, `sshd` no longer starts. Which command, run in that directory, lets it start again?
  ja: 誤って `chmod -R a+r /etc/ssh/` を実行してから、`sshd` が起動しなくなりました。そのディレクトリで実行すると、再び起動できるようになるコマンドはどれですか。
  listing: |
    # sshd -t 2>&1 | tail -n 2
    This private key will be ignored.
    sshd: no hostkeys available -- exiting.
  options:
    - en: "`chmod 600 ssh_host_*_key`"
      key: true
      noteEn: Makes the private host keys readable by root alone.
      noteJa: ホストの秘密鍵を root だけが読めるようにします。
    - en: "`chmod 600 ssh_host_*_key.pub`"
      noteEn: Changes the public keys, which anyone may read.
      noteJa: 誰が読んでもよい公開鍵の権限を変更します。
    - en: "`chmod 600 sshd_config`"
      noteEn: "`sshd` does not mind a readable configuration file."
      noteJa: 設定ファイルが読み取り可能でも、`sshd` は問題にしません。
    - en: "`ssh-keygen -A`"
      noteEn: Creates only missing host keys and leaves these untouched.
      noteJa: 存在しないホスト鍵を作るだけで、既存の鍵には触れません。
  explanationEn: "`sshd` ignores a private host key that other users can read, and exits if no key is left. Whoever copied such a key can impersonate the server, so replace the keys if untrusted users had access in the meantime."
  explanationJa: "`sshd` は、ほかのユーザーが読めるホストの秘密鍵を無視し、使える鍵がなければ終了します。鍵をコピーした人はサーバーになりすませるため、その間に信頼できないユーザーがアクセスできた場合は鍵を作り直します。"
  run:
    setup: |
      mkdir -p /run/sshd
      cd /etc/ssh
      chmod -R a+r .
      expect_failure sshd -t
    script: eval "$KEY"
    assert: sshd -t

- id: 212.3-cloned-host-keys
  area: host and user keys
  en: Twenty virtual machines cloned from one image all present the same SSH fingerprint. What should be done on each of them?
  ja: 1つのイメージから複製した20台の仮想マシンが、すべて同じ SSH のフィンガープリントを提示します。各マシンで行うべきことはどれですか。
  options:
    - en: Delete `/etc/ssh/ssh_host_*`, run `ssh-keygen -A` and restart `sshd`
      ja: "`/etc/ssh/ssh_host_*` を削除し、`ssh-keygen -A` を実行して `sshd` を再起動する"
      key: true
      noteEn: Gives the machine host keys of its own.
      noteJa: そのマシン固有のホスト鍵を作成します。
    - en: Set a unique host name with `hostnamectl` and restart `sshd`
      ja: "`hostnamectl` で固有のホスト名を設定して `sshd` を再起動する"
      noteEn: A fingerprint is a hash of the key and does not involve the name.
      noteJa: フィンガープリントは鍵のハッシュ値で、ホスト名とは無関係です。
    - en: Delete `/root/.ssh/id_*`, run `ssh-keygen` and restart `sshd`
      ja: "`/root/.ssh/id_*` を削除し、`ssh-keygen` を実行して `sshd` を再起動する"
      noteEn: Replaces root's user key, which serves outgoing logins.
      noteJa: ほかのホストへのログインに使う root のユーザー鍵を作り直すだけです。
    - en: Empty `/etc/ssh/ssh_known_hosts` and restart `sshd`
      ja: "`/etc/ssh/ssh_known_hosts` を空にして `sshd` を再起動する"
      noteEn: Forgets the keys of other servers.
      noteJa: ほかのサーバーの鍵の記録を消すだけです。
  explanationEn: Clones share the private host keys of their image, so an intruder on one can impersonate all the others. `ssh-keygen -A` creates each default key type that is missing, which is why the old files must go first.
  explanationJa: 複製したマシンはイメージのホストの秘密鍵を共有するため、1台に侵入されるとほかのすべてになりすまされます。`ssh-keygen -A` は存在しない種類の鍵だけを作成するので、先に古いファイルを削除します。

- id: 212.3-authorized-key-options
  area: host and user keys
  en: This line, shown with a shortened key, is in the `authorized_keys` of the account `deploy`. Which statements about logins with that key are true?
  ja: アカウント `deploy` の `authorized_keys` に、この行があります（鍵は途中を省略）。この鍵によるログインについての正しい説明はどれですか。
  listing: |
    from="10.0.5.0/24",no-port-forwarding ssh-ed25519 AAAAC3Nz...G8PzD ci@build1
  options:
    - en: They succeed only from `10.0.5.0/24`
      ja: "`10.0.5.0/24` からだけ成功する"
      key: true
      noteEn: "`from=` is compared with the client's address."
      noteJa: "`from=` はクライアントのアドレスと照合されます。"
    - en: They cannot open `-L` or `-R` tunnels
      ja: "`-L` や `-R` のトンネルは使えない"
      key: true
      noteEn: "`no-port-forwarding` refuses both directions."
      noteJa: "`no-port-forwarding` は両方向の転送を拒否します。"
    - en: They succeed only for the user `ci` on `build1`
      ja: "`build1` のユーザー `ci` からだけ成功する"
      noteEn: The text after the key is a comment and is never checked.
      noteJa: 鍵の後の文字列はコメントで、照合には使われません。
    - en: They cannot start an interactive shell
      ja: 対話的なシェルは起動できない
      noteEn: Only a `command=` option would replace the shell.
      noteJa: シェルを使わせないためには `command=` オプションが必要です。
  explanationEn: A line in `authorized_keys` consists of optional comma-separated options, the key type, the public key and a comment. The options limit that one key, which matters most for automation keys that have no passphrase.
  explanationJa: "`authorized_keys` の行は、カンマ区切りのオプション（任意）、鍵の種類、公開鍵、コメントからなります。オプションはその鍵だけを制限するもので、パスフレーズのない自動処理用の鍵では特に重要です。"

- id: 212.3-too-many-agent-keys
  area: host and user keys
  en: Your agent holds eight keys that `web1` does not know. The key `~/.ssh/web1` is authorized there, but is not in the agent. Which client option makes this login work?
  ja: エージェントには、`web1` に登録されていない鍵が8つ入っています。鍵 `~/.ssh/web1` は `web1` に登録済みですが、エージェントには入っていません。このログインを成功させるクライアントのオプションはどれですか。
  listing: |
    $ ssh -i ~/.ssh/web1 alice@web1
    Received disconnect from 192.0.2.10 port 22:2: Too many authentication failures
    Disconnected from 192.0.2.10 port 22
  options:
    - en: "`-o IdentitiesOnly=yes`"
      key: true
      noteEn: Offers only the keys named with `-i` or `IdentityFile`.
      noteJa: "`-i` や `IdentityFile` で指定した鍵だけを提示します。"
    - en: "`-o ConnectionAttempts=10`"
      noteEn: Retries the TCP connection, not the authentication.
      noteJa: 認証ではなく、TCP 接続を再試行します。
    - en: "`-o PubkeyAuthentication=yes`"
      noteEn: The default, under which the agent's keys are offered.
      noteJa: デフォルトの値で、エージェントの鍵も提示されます。
    - en: "`-o StrictHostKeyChecking=no`"
      noteEn: Relaxes the check of the server's key, which has already passed.
      noteJa: すでに通過しているホスト鍵の確認を緩める設定です。
  explanationEn: The client offers the agent's keys before a key file that the agent does not hold. Each refused key counts against the server's `MaxAuthTries`, 6 by default, so the connection ends before the right key is tried.
  explanationJa: クライアントは、エージェントに入っていない鍵ファイルより先に、エージェントの鍵を提示します。拒否された鍵は1つずつサーバーの `MaxAuthTries`（デフォルトは 6）に数えられるため、正しい鍵を試す前に切断されます。

- id: 212.3-central-authorized-keys
  area: host and user keys
  en: Users must no longer be able to authorize keys for themselves. Root will keep one file of public keys per user in `/etc/ssh/keys/`. Which `sshd_config` line does that?
  ja: ユーザーが自分で鍵を登録できないようにし、root がユーザーごとの公開鍵ファイルを `/etc/ssh/keys/` で管理します。そのための `sshd_config` の行はどれですか。
  options:
    - en: "`AuthorizedKeysFile /etc/ssh/keys/%u`"
      key: true
      noteEn: Replaces the default `.ssh/authorized_keys`.
      noteJa: デフォルトの `.ssh/authorized_keys` を置き換えます。
    - en: "`TrustedUserCAKeys /etc/ssh/keys/%u`"
      noteEn: Names the authorities that may sign user certificates.
      noteJa: ユーザー証明書に署名できる認証局を指定する項目です。
    - en: "`IdentityFile /etc/ssh/keys/%u`"
      noteEn: A client keyword that selects a private key.
      noteJa: 秘密鍵を選ぶクライアント側の項目です。
    - en: "`HostKey /etc/ssh/keys/%u`"
      noteEn: Names a private key of the server itself.
      noteJa: サーバー自身の秘密鍵を指定する項目です。
  explanationEn: "`AuthorizedKeysFile` says where `sshd` looks for a user's public keys. `%u` stands for the user name and `%h` for the home directory, and a relative path starts at the home directory."
  explanationJa: "`AuthorizedKeysFile` は、`sshd` がユーザーの公開鍵を探す場所を指定します。`%u` はユーザー名、`%h` はホームディレクトリに置き換えられ、相対パスはホームディレクトリが起点になります。"
  config: *sshd_checker

- id: 212.3-safe-remote-change
  area: avoiding lockout when reconfiguring
  en: You are editing `sshd_config` on a server that you can reach only over SSH. Which practices protect you from being locked out?
  ja: SSH でしか接続できないサーバーで `sshd_config` を編集しています。締め出されるのを防ぐ手順はどれですか。
  options:
    - en: Run `sshd -t` before reloading
      ja: リロードの前に `sshd -t` を実行する
      key: true
      noteEn: Finds errors that would keep the daemon from starting.
      noteJa: デーモンが起動できなくなる誤りを検出します。
    - en: Stay logged in until a second login has worked
      ja: 別の接続でログインできるまで、現在のセッションを残す
      key: true
      noteEn: The old session lets you undo a valid but mistaken setting.
      noteJa: 構文は正しくても内容が誤っていた設定を、元のセッションから戻せます。
    - en: Log out first, so that the file is not in use
      ja: ファイルが使用中にならないよう、先にログアウトする
      noteEn: Sessions do not hold the file, and you would lose your way back.
      noteJa: セッションはファイルを占有しません。復旧の手段を失うだけです。
    - en: Run `ssh -t localhost` before reloading
      ja: リロードの前に `ssh -t localhost` を実行する
      noteEn: The client's `-t` allocates a terminal, and the old settings still apply.
      noteJa: クライアントの `-t` は端末の割り当てで、この時点では古い設定のままです。
  explanationEn: Check the syntax, reload, and then prove from another terminal that a new login works. A syntax check alone cannot tell that `AllowUsers` omits you or that your key is not installed.
  explanationJa: 構文をチェックしてリロードし、別の端末から新しくログインできることを確かめます。`AllowUsers` に自分を書き忘れたことや、鍵を登録していないことは、構文チェックだけではわかりません。

- id: 212.3-reload-keeps-sessions
  area: avoiding lockout when reconfiguring
  en: While `bob` is logged in over SSH, you add `DenyUsers bob` to `sshd_config` and send `SIGHUP` to the listening `sshd` process. What is the result?
  ja: "`bob` が SSH でログインしている間に、`sshd_config` に `DenyUsers bob` を追加し、待ち受け中の `sshd` プロセスに `SIGHUP` を送りました。結果はどうなりますか。"
  options:
    - en: His session continues, and his next login is refused
      ja: "`bob` のセッションは続き、次回のログインは拒否される"
      key: true
      noteEn: The new settings apply to new connections only.
      noteJa: 新しい設定は、新しい接続にだけ適用されます。
    - en: His session ends, and his next login is refused
      ja: "`bob` は切断され、次回のログインも拒否される"
      noteEn: Access lists are checked only during authentication.
      noteJa: アクセス制限のリストは、認証のときにだけ照合されます。
    - en: All sessions end, and the others can reconnect
      ja: 全員が切断され、`bob` 以外は再接続できる
      noteEn: Sessions run in their own processes, which get no signal.
      noteJa: セッションは別のプロセスで動作しており、シグナルは届きません。
    - en: Nothing changes until `sshd` is restarted
      ja: "`sshd` を再起動するまで何も変わらない"
      noteEn: "`SIGHUP` is enough to make `sshd` reread the file."
      noteJa: "`sshd` は `SIGHUP` でファイルを読み直します。"
  explanationEn: On `SIGHUP`, which is what `systemctl reload` sends, the listener executes itself again and rereads its configuration. Each connection has its own process and keeps the settings it started with. That is why an open session is your way back after a bad change.
  explanationJa: 待ち受けプロセスは、`systemctl reload` などで `SIGHUP` を受けると自身を再実行して設定を読み直します。各接続は専用のプロセスで動作し、開始時の設定を保ちます。設定を誤っても、開いているセッションから復旧できるのはこのためです。

- id: 212.3-two-ports-during-move
  area: avoiding lockout when reconfiguring
  en: While moving a remote server's SSH service to a new port, you reload `sshd` with these lines and no `ListenAddress`. Where does it listen?
  ja: リモートのサーバーの SSH を新しいポートへ移行する途中で、これらの行を設定して `sshd` をリロードしました。`ListenAddress` はありません。どのポートで待ち受けますか。
  listing: |
    Port 22
    Port 2222
  options:
    - en: On both ports
      ja: 両方のポート
      key: true
      noteEn: Each `Port` line adds a listening port.
      noteJa: "`Port` の行ごとに待ち受けポートが追加されます。"
    - en: On port 22 only
      ja: 22 番ポートだけ
      noteEn: The first value wins for most keywords, but `Port` is cumulative.
      noteJa: 多くの項目は最初の値が採用されますが、`Port` は累積されます。
    - en: On port 2222 only
      ja: 2222 番ポートだけ
      noteEn: That happens once the line for port 22 is removed.
      noteJa: 22 番の行を削除した後の状態です。
    - en: On 2222 only if 22 is in use
      ja: 22 番が使用中の場合だけ 2222 番
      noteEn: "`sshd` has no fallback ports; it tries to bind all of them."
      noteJa: "`sshd` に予備のポートという仕組みはなく、すべてのポートを開こうとします。"
  explanationEn: "`Port`, like `ListenAddress` and `HostKey`, may be repeated. Keep the old port until a login on the new one has worked, because a firewall or an SELinux policy may still block it."
  explanationJa: "`Port` は、`ListenAddress` や `HostKey` と同様に複数行書けます。新しいポートはファイアウォールや SELinux のポリシーで遮断されることがあるため、ログインを確認できるまでは古いポートも残します。"
  config: *sshd_checker

- id: 212.3-gateway-ports
  area: tunnelling application traffic
  en: From your laptop you ran `ssh -R 8080:localhost:80 gw1`. The tunnel works on `gw1` itself, but other hosts cannot connect to its port 8080. Which line in the `sshd_config` of `gw1` changes that?
  ja: ノート PC で `ssh -R 8080:localhost:80 gw1` を実行しました。トンネルは `gw1` 自身からは使えますが、ほかのホストからは `gw1` の 8080 番ポートに接続できません。これを解決する `gw1` の `sshd_config` の行はどれですか。
  listing: |
    gw1$ ss -Hltn 'sport = 8080'
    LISTEN 0      128    127.0.0.1:8080 0.0.0.0:*
    LISTEN 0      128        [::1]:8080    [::]:*
  options:
    - en: "`GatewayPorts yes`"
      key: true
      noteEn: Binds remote forwardings to all addresses.
      noteJa: リモート転送のポートをすべてのアドレスで待ち受けます。
    - en: "`AllowTcpForwarding remote`"
      noteEn: Permits only `-R` forwardings and leaves their address unchanged.
      noteJa: "`-R` の転送だけを許可する設定で、待ち受けアドレスは変わりません。"
    - en: "`ListenAddress 0.0.0.0:8080`"
      noteEn: Makes `sshd` wait for SSH logins on that port.
      noteJa: "`sshd` がそのポートで SSH のログインを待ち受けてしまいます。"
    - en: "`PermitTunnel point-to-point`"
      noteEn: Allows `tun` devices, requested with `ssh -w`.
      noteJa: "`ssh -w` で要求する `tun` デバイスを許可します。"
  explanationEn: By default `sshd` binds a remote forwarding to the loopback address, so that users cannot publish internal services by accident. `GatewayPorts yes` forces all addresses, and `clientspecified` lets the client choose one.
  explanationJa: 内部のサービスが不用意に公開されないよう、`sshd` はデフォルトでリモート転送をループバックアドレスだけで待ち受けます。`GatewayPorts yes` ではすべてのアドレスで待ち受け、`clientspecified` ではクライアントがアドレスを選べます。
  config:
    checker: sshd
    template: "%KEY%"

- id: 212.3-forwarding-prohibited
  area: tunnelling application traffic
  en: The login succeeds, but this message appears whenever a program connects to local port 5433. What is the cause?
  ja: ログインには成功しますが、プログラムがローカルの 5433 番ポートに接続するたびに、このメッセージが表示されます。原因はどれですか。
  listing: |
    $ ssh -L 5433:db1:5432 gw1
    gw1$
    channel 3: open failed: administratively prohibited: open failed
  options:
    - en: "`sshd` on `gw1` does not permit this forwarding"
      ja: "`gw1` の `sshd` がこの転送を許可していない"
      key: true
      noteEn: "`AllowTcpForwarding`, `PermitOpen` or a key option forbids it."
      noteJa: "`AllowTcpForwarding`、`PermitOpen`、鍵のオプションなどで禁止されています。"
    - en: Nothing is listening on port 5432 of `db1`
      ja: "`db1` の 5432 番ポートで何も待ち受けていない"
      noteEn: "That gives `connect failed: Connection refused`."
      noteJa: "その場合は `connect failed: Connection refused` と表示されます。"
    - en: Another local program already uses port 5433
      ja: ローカルの 5433 番ポートが使用中である
      noteEn: That gives `Address already in use` when `ssh` starts.
      noteJa: その場合は `ssh` の起動時に `Address already in use` と表示されます。
    - en: The database on `db1` rejects the user's password
      ja: "`db1` のデータベースがユーザーのパスワードを拒否している"
      noteEn: The database client would report that, through a working tunnel.
      noteJa: その場合、トンネルは機能し、データベースのクライアントがエラーを表示します。
  explanationEn: With `-L`, the client listens by itself and asks the server for a channel only when a connection arrives, so a refusal shows up late. `administratively prohibited` is the server's policy, whereas `connect failed` is a problem with the destination.
  explanationJa: "`-L` ではクライアント自身が待ち受け、接続が来たときに初めてサーバーへチャネルを要求するため、拒否は後から判明します。`administratively prohibited` はサーバーのポリシーによる拒否、`connect failed` は転送先の問題を表します。"

- id: 212.3-limit-forwarding-destination
  area: tunnelling application traffic
  en: Contractors without a shell may use `ssh -L` through your gateway, but only to reach `db1:5432`. Which line belongs in their `Match` block?
  ja: シェルを持たない協力会社のユーザーに、ゲートウェイ経由の `ssh -L` を `db1:5432` 宛てに限って許可します。そのユーザー向けの `Match` ブロックに書く行はどれですか。
  options:
    - en: "`PermitOpen db1:5432`"
      key: true
      noteEn: Lists the destinations to which the server will forward.
      noteJa: サーバーが転送してよい宛先を指定します。
    - en: "`PermitListen db1:5432`"
      noteEn: Limits the listening side of `-R` forwardings.
      noteJa: "`-R` の転送で待ち受ける側を制限します。"
    - en: "`LocalForward 5432 db1:5432`"
      noteEn: The client keyword that corresponds to `-L`.
      noteJa: "`-L` に相当するクライアント側の項目です。"
    - en: "`AllowTcpForwarding local`"
      noteEn: Allows `-L` forwardings to any destination.
      noteJa: 任意の宛先への `-L` の転送を許可します。
  explanationEn: By default, anyone who can log in can tunnel to every host that the server can reach. `AllowTcpForwarding` selects the permitted directions, and `PermitOpen` narrows local forwardings to the listed hosts and ports.
  explanationJa: デフォルトでは、ログインできるユーザーは、サーバーから到達できるすべてのホストへトンネルを張れます。`AllowTcpForwarding` で許可する方向を選び、`PermitOpen` でローカル転送の宛先のホストとポートを限定します。
  config: *sshd_checker

- id: 212.3-tunnel-last-hop
  area: tunnelling application traffic
  en: A mail client on your laptop speaks plain IMAP through the tunnel `ssh -L 1143:mail1:143 gw1`. The laptop, `gw1` and `mail1` are three different hosts. Which statements are true?
  ja: ノート PC のメールクライアントが、`ssh -L 1143:mail1:143 gw1` のトンネルを通して平文の IMAP で通信します。ノート PC、`gw1`、`mail1` は別々のホストです。正しい説明はどれですか。
  options:
    - en: Traffic between `gw1` and `mail1` is not encrypted
      ja: "`gw1` と `mail1` の間の通信は暗号化されない"
      key: true
      noteEn: SSH protects only the path from the laptop to `gw1`.
      noteJa: SSH が保護するのは、ノート PC から `gw1` までの区間だけです。
    - en: The name `mail1` is resolved on `gw1`
      ja: "`mail1` という名前は `gw1` で解決される"
      key: true
      noteEn: The client passes the name to the server as text.
      noteJa: クライアントは、名前を文字列のままサーバーに渡します。
    - en: "`mail1` must run an SSH server too"
      ja: "`mail1` でも SSH サーバーが動作している必要がある"
      noteEn: It receives an ordinary TCP connection on port 143.
      noteJa: "`mail1` が受けるのは、143 番ポートへの通常の TCP 接続です。"
    - en: "`mail1` logs the laptop's address as the client"
      ja: "`mail1` には接続元としてノート PC のアドレスが記録される"
      noteEn: The connection that it sees comes from `gw1`.
      noteJa: "`mail1` から見た接続元は `gw1` です。"
  explanationEn: The tunnel ends at the SSH server, which resolves the destination and opens a normal connection to it. For encryption all the way, log in to the mail host itself and forward to `localhost:143`.
  explanationJa: トンネルの終点は SSH サーバーで、そのサーバーが宛先の名前を解決し、通常の接続を行います。全区間を暗号化するには、メールサーバー自体にログインして `localhost:143` へ転送します。

- id: 212.3-agent-forwarding-risk
  area: tunnelling application traffic
  en: To reach `db1` through the shared gateway `gw1`, why is `ssh -J gw1 db1` safer than `ssh -A gw1` followed by `ssh db1`?
  ja: 共用のゲートウェイ `gw1` を経由して `db1` に接続するとき、`ssh -A gw1` の後で `ssh db1` を実行するより `ssh -J gw1 db1` のほうが安全なのはなぜですか。
  options:
    - en: With `-A`, root on `gw1` can use your agent to log in as you
      ja: "`-A` では、`gw1` の root がエージェントを使って本人になりすませるため"
      key: true
      noteEn: The forwarded socket signs for anyone who can open it.
      noteJa: 転送されたソケットを開ける人は、誰でも署名を要求できます。
    - en: With `-A`, your private key is copied to a file on `gw1`
      ja: "`-A` では、秘密鍵が `gw1` 上のファイルにコピーされるため"
      noteEn: The key stays in the agent; only signing requests travel.
      noteJa: 鍵はエージェントから出ず、署名の要求だけがやり取りされます。
    - en: With `-A`, the hop from `gw1` to `db1` is not encrypted
      ja: "`-A` では、`gw1` から `db1` までが暗号化されないため"
      noteEn: That hop is a full SSH connection of its own.
      noteJa: その区間も独立した SSH 接続です。
    - en: With `-A`, the host key of `db1` is not checked
      ja: "`-A` では、`db1` のホスト鍵が確認されないため"
      noteEn: The client on `gw1` checks it against its own `known_hosts`.
      noteJa: "`gw1` 上のクライアントが、自身の `known_hosts` で確認します。"
  explanationEn: Agent forwarding puts a socket to your agent on the gateway for as long as you are connected. `-J` (`ProxyJump`) uses the gateway only as a TCP relay, so authentication and encryption run end to end between your machine and `db1`.
  explanationJa: エージェント転送では、接続している間、自分のエージェントにつながるソケットがゲートウェイ上に置かれます。`-J`（`ProxyJump`）はゲートウェイを TCP の中継にだけ使うため、認証も暗号化も手元のマシンと `db1` の間で直接行われます。
