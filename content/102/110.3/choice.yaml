- id: 110.3-which-key-to-install
  area: SSH client setup, use
  en: You created an Ed25519 key pair on your laptop and want to log in to a server with it. What has to be added on the server?
  ja: ノート PC で Ed25519 の鍵ペアを作成しました。この鍵でサーバーにログインするには、サーバー側で何を追加しますか。
  options:
    - en: "`id_ed25519.pub` to `~/.ssh/authorized_keys`"
      ja: "`id_ed25519.pub` を `~/.ssh/authorized_keys` に"
      key: true
      noteEn: This file lists the public keys that may log in to the account.
      noteJa: このファイルには、そのアカウントへのログインを許可する公開鍵を列挙します。
    - en: "`id_ed25519` to `~/.ssh/authorized_keys`"
      ja: "`id_ed25519` を `~/.ssh/authorized_keys` に"
      noteEn: The file without `.pub` is the private key, which stays on the laptop.
      noteJa: "`.pub` のないファイルは秘密鍵で、ノート PC の外には出しません。"
    - en: "`id_ed25519.pub` to `~/.ssh/known_hosts`"
      ja: "`id_ed25519.pub` を `~/.ssh/known_hosts` に"
      noteEn: "`known_hosts` holds the keys of servers, not of users."
      noteJa: "`known_hosts` に保存するのは、ユーザーの鍵ではなくサーバーの鍵です。"
    - en: "`id_ed25519` to `/etc/ssh/ssh_known_hosts`"
      ja: "`id_ed25519` を `/etc/ssh/ssh_known_hosts` に"
      noteEn: This would publish the private key in a world-readable list of host keys.
      noteJa: 誰でも読めるホスト鍵の一覧に、秘密鍵を公開してしまいます。
  explanationEn: In public key authentication the client proves that it holds the private key, and the server checks the proof against the public keys in the account's `~/.ssh/authorized_keys`. The private key is never sent. `ssh-copy-id` appends the public key for you.
  explanationJa: 公開鍵認証では、クライアントが秘密鍵を持っていることを証明し、サーバーがそのアカウントの `~/.ssh/authorized_keys` にある公開鍵で検証します。秘密鍵が送信されることはありません。公開鍵の追記には `ssh-copy-id` が使えます。

- id: 110.3-keygen-default-files
  area: SSH client setup, use
  en: An ordinary user runs `ssh-keygen -t ecdsa` and accepts the default location. Which files are created?
  ja: 一般ユーザーが `ssh-keygen -t ecdsa` を実行し、保存先はデフォルトのままにしました。作成されるファイルはどれですか。
  options:
    - en: "`~/.ssh/id_ecdsa`"
      key: true
      noteEn: This is the user's private key.
      noteJa: ユーザーの秘密鍵です。
    - en: "`~/.ssh/id_ecdsa.pub`"
      key: true
      noteEn: This is the user's public key.
      noteJa: ユーザーの公開鍵です。
    - en: "`~/.ssh/id_dsa.pub`"
      noteEn: This is the public key of the older DSA type.
      noteJa: 古い DSA 形式の公開鍵です。
    - en: "`~/.ssh/authorized_keys`"
      noteEn: "`ssh-keygen` does not authorize the key anywhere; that is a separate step."
      noteJa: "`ssh-keygen` は鍵の登録までは行いません。登録は別の作業です。"
  explanationEn: A user's key pair is saved as `~/.ssh/id_TYPE` and `~/.ssh/id_TYPE.pub`, where the type is `rsa`, `ecdsa`, `ed25519` or the obsolete `dsa`. `ssh` tries these default names by itself. A key with another name needs `-i` or `IdentityFile`.
  explanationJa: ユーザーの鍵ペアは `~/.ssh/id_種類` と `~/.ssh/id_種類.pub` に保存されます。種類は `rsa`、`ecdsa`、`ed25519`、および廃止された `dsa` です。`ssh` はこれらのデフォルト名の鍵を自動的に試します。別の名前の鍵は `-i` や `IdentityFile` で指定します。
  run:
    script: ssh-keygen -t ecdsa <<< $'\n\n'
    assert: expect_equal "$(ls ~/.ssh | xargs)" 'id_ecdsa id_ecdsa.pub'

- id: 110.3-private-key-mode
  area: SSH client setup, use
  en: Since you restored `~/.ssh` from a backup, `ssh` prints a warning and ignores your key. Which command, run in that directory, fixes it?
  ja: "`~/.ssh` をバックアップから復元して以来、`ssh` が警告を表示して鍵を無視します。このディレクトリで実行すると解決するコマンドはどれですか。"
  listing: |
    -rw-r--r-- 1 alice alice  112 Mar  3 09:12 config
    -rw-r--r-- 1 alice alice 2602 Mar  3 09:12 id_rsa
    -rw-r--r-- 1 alice alice  571 Mar  3 09:12 id_rsa.pub
    -rw-r--r-- 1 alice alice  978 Mar  3 09:12 known_hosts
  options:
    - en: "`chmod 600 id_rsa`"
      key: true
      noteEn: Only the owner can then access the private key.
      noteJa: 秘密鍵にアクセスできるのが所有者だけになります。
    - en: "`chmod 640 id_rsa`"
      noteEn: Read access for the group is still too open.
      noteJa: グループに読み取り権が残るため、引き続き拒否されます。
    - en: "`chmod 600 id_rsa.pub`"
      noteEn: The public key may be readable by anyone.
      noteJa: 公開鍵は誰に読まれても問題ありません。
    - en: "`chmod 600 config`"
      noteEn: "`config` is refused only when others can write to it."
      noteJa: "`config` が拒否されるのは、ほかのユーザーが書き込める場合だけです。"
  explanationEn: "`ssh` warns \"UNPROTECTED PRIVATE KEY FILE\" and skips a private key that the group or others can access. Use mode 600 for private keys and 700 for `~/.ssh`."
  explanationJa: 秘密鍵にグループやその他のユーザーのアクセス権があると、`ssh` は「UNPROTECTED PRIVATE KEY FILE」と警告してその鍵を使いません。秘密鍵のモードは 600、`~/.ssh` は 700 にします。

- id: 110.3-obsolete-key-type
  area: SSH client setup, use
  en: A user has four private keys under their default names. Which one is of a type that OpenSSH has disabled by default since version 7.0?
  ja: あるユーザーが、デフォルトの名前の秘密鍵を4つ持っています。OpenSSH 7.0 以降、デフォルトで無効になっている種類の鍵はどれですか。
  options:
    - en: "`id_dsa`"
      key: true
      noteEn: DSA keys in SSH are limited to 1024 bits and SHA-1.
      noteJa: SSH の DSA 鍵は、鍵長が1024ビット、ハッシュが SHA-1 に固定されています。
    - en: "`id_rsa`"
      noteEn: RSA keys still work; version 8.8 disabled only their SHA-1 signatures.
      noteJa: RSA 鍵は現在も使えます。8.8 で無効になったのは SHA-1 による署名だけです。
    - en: "`id_ecdsa`"
      noteEn: ECDSA is a separate, elliptic-curve type that is still enabled.
      noteJa: ECDSA は楕円曲線を使う別の種類で、現在も有効です。
    - en: "`id_ed25519`"
      noteEn: Ed25519 has been the default of `ssh-keygen` since version 9.5.
      noteJa: Ed25519 は、9.5 以降の `ssh-keygen` のデフォルトです。
  explanationEn: DSA (`ssh-dss`) is too weak for current use. OpenSSH disabled it by default in 7.0 and removed it in 10.0, although the exam still lists its file names. Replace such keys with Ed25519 or RSA keys.
  explanationJa: DSA（`ssh-dss`）は、現在では強度が不十分です。試験範囲にはファイル名が残っていますが、OpenSSH は 7.0 でデフォルトで無効にし、10.0 で削除しました。Ed25519 や RSA の鍵に置き換えます。

- id: 110.3-read-client-config
  area: SSH client setup, use
  en: The local user `alice` has this `~/.ssh/config`. As which user, and to which port, does `ssh web` connect?
  ja: ローカルユーザー `alice` の `~/.ssh/config` は次のとおりです。`ssh web` は、どのユーザーでどのポートに接続しますか。
  listing: |
    Host web
        HostName web1.example.com
        User deploy

    Host *
        User admin
        Port 2222
  options:
    - en: "`deploy`, port 2222"
      ja: "`deploy`、2222番ポート"
      key: true
      noteEn: The user comes from the first block, and the port from the second.
      noteJa: ユーザーは1つ目のブロック、ポートは2つ目のブロックの値になります。
    - en: "`deploy`, port 22"
      ja: "`deploy`、22番ポート"
      noteEn: "`Host *` also matches and supplies the settings that are still unset."
      noteJa: "`Host *` にも一致するため、未設定の項目にはその値が使われます。"
    - en: "`admin`, port 2222"
      ja: "`admin`、2222番ポート"
      noteEn: A later block does not override a value that is already set.
      noteJa: 後のブロックは、すでに決まった値を上書きしません。
    - en: "`alice`, port 22"
      ja: "`alice`、22番ポート"
      noteEn: These are the defaults when no configuration applies.
      noteJa: 該当する設定がない場合のデフォルトです。
  explanationEn: "`ssh` applies every `Host` block that matches and keeps the first value that it finds for each setting. It reads the command line, then `~/.ssh/config`, then `/etc/ssh/ssh_config`. Specific hosts therefore go at the top and `Host *` at the end."
  explanationJa: "`ssh` は一致するすべての `Host` ブロックを適用し、項目ごとに最初に見つかった値を採用します。読み込む順序は、コマンドライン、`~/.ssh/config`、`/etc/ssh/ssh_config` です。そのため、個別のホストを先に、`Host *` を最後に記述します。"
  run:
    script: ssh -G -F "$LISTING" web
    assert: |
      expect_match '^user deploy$'
      expect_match '^port 2222$'

- id: 110.3-login-name-forms
  area: SSH client setup, use
  en: Which commands log in to the host `web1` as the user `bob`?
  ja: ホスト `web1` にユーザー `bob` としてログインするコマンドはどれですか。
  options:
    - en: "`ssh bob@web1`"
      key: true
      noteEn: The user name goes before the `@`.
      noteJa: "`@` の前にユーザー名を書きます。"
    - en: "`ssh -l bob web1`"
      key: true
      noteEn: "`-l` gives the login name."
      noteJa: "`-l` でログイン名を指定します。"
    - en: "`ssh -u bob web1`"
      noteEn: "`-u` selects the user in `sudo`, but `ssh` has no such option."
      noteJa: "`-u` でユーザーを指定するのは `sudo` で、`ssh` にこのオプションはありません。"
    - en: "`ssh -i bob web1`"
      noteEn: "`-i` names an identity file, that is, a private key."
      noteJa: "`-i` は秘密鍵のファイル（identity file）を指定します。"
  explanationEn: Unless told otherwise, `ssh` logs in under your local user name. Name another account with `user@host`, with `-l`, or with `User` in `~/.ssh/config`.
  explanationJa: 特に指定しなければ、`ssh` はローカルと同じユーザー名でログインします。別のアカウントは、`ユーザー@ホスト`、`-l`、または `~/.ssh/config` の `User` で指定します。

- id: 110.3-remote-command-redirect
  area: SSH client setup, use
  en: On your laptop you run `ssh web1 df -h > usage.txt`. What is the result?
  ja: ノート PC で `ssh web1 df -h > usage.txt` を実行します。結果はどうなりますか。
  options:
    - en: The disk usage of `web1` is saved on the laptop
      ja: "`web1` のディスク使用量がノート PC に保存される"
      key: true
      noteEn: "`df` runs remotely, and the local shell redirects the output of `ssh`."
      noteJa: "`df` はリモートで実行され、`ssh` の出力をローカルのシェルがリダイレクトします。"
    - en: The disk usage of `web1` is saved on `web1`
      ja: "`web1` のディスク使用量が `web1` に保存される"
      noteEn: "That needs quotes: `ssh web1 'df -h > usage.txt'`."
      noteJa: そうするには `ssh web1 'df -h > usage.txt'` のように引用符で囲みます。
    - en: The disk usage of the laptop is saved on `web1`
      ja: ノート PC のディスク使用量が `web1` に保存される
      noteEn: That would be `df -h | ssh web1 'cat > usage.txt'`.
      noteJa: それは `df -h | ssh web1 'cat > usage.txt'` の動作です。
    - en: The help text of `ssh` itself is saved on the laptop
      ja: "`ssh` 自体のヘルプメッセージがノート PC に保存される"
      noteEn: Everything from the command name on, `-h` included, is sent to the server.
      noteJa: コマンド名以降は、`-h` も含めてサーバーに渡されます。
  explanationEn: Given a command after the host name, `ssh` runs it on the server instead of opening an interactive shell, and relays its output. Unquoted redirections and pipes are handled by the local shell before `ssh` starts.
  explanationJa: ホスト名の後にコマンドを指定すると、`ssh` は対話型のシェルを開かずにサーバー上でそのコマンドを実行し、出力を中継します。引用符で囲んでいないリダイレクトやパイプは、`ssh` の起動前にローカルのシェルが解釈します。

- id: 110.3-agent-purpose
  area: SSH client setup, use
  en: What does `ssh-agent` keep in memory?
  ja: "`ssh-agent` がメモリ上に保持するものはどれですか。"
  options:
    - en: Decrypted private keys
      ja: 復号済みの秘密鍵
      key: true
      noteEn: It signs authentication requests with them on behalf of `ssh`.
      noteJa: この鍵を使い、`ssh` に代わって認証用の署名を行います。
    - en: Passwords of remote accounts
      ja: リモートアカウントのパスワード
      noteEn: The agent plays no part in password authentication.
      noteJa: エージェントはパスワード認証には関与しません。
    - en: Host keys of visited servers
      ja: 接続したサーバーのホスト鍵
      noteEn: Those are stored in `~/.ssh/known_hosts`.
      noteJa: それらは `~/.ssh/known_hosts` に保存されます。
    - en: Open connections for reuse
      ja: 再利用するための接続
      noteEn: Connection sharing is the `ControlMaster` feature of `ssh`.
      noteJa: 接続の共有は、`ssh` の `ControlMaster` の機能です。
  explanationEn: "`ssh-add` asks for a key's passphrase once and gives the decrypted key to `ssh-agent`. Later logins need no passphrase, while the file on disk stays encrypted. The keys are forgotten when the agent exits."
  explanationJa: "`ssh-add` は鍵のパスフレーズを一度だけ尋ね、復号した鍵を `ssh-agent` に渡します。以後のログインではパスフレーズが不要になり、ディスク上のファイルは暗号化されたままです。エージェントが終了すると、登録した鍵は失われます。"

- id: 110.3-agent-variables-unset
  area: SSH client setup, use
  en: Why does `ssh-add` fail in this session?
  ja: 次の操作で `ssh-add` が失敗する理由はどれですか。
  listing: |
    $ ssh-agent
    SSH_AUTH_SOCK=/tmp/ssh-9r0irijRrjRp/agent.2132; export SSH_AUTH_SOCK;
    SSH_AGENT_PID=2133; export SSH_AGENT_PID;
    echo Agent pid 2133;
    $ ssh-add
    Could not open a connection to your authentication agent.
  options:
    - en: The variables were printed but not set
      ja: 変数が表示されただけで、設定されていない
      key: true
      noteEn: Without `SSH_AUTH_SOCK`, `ssh-add` cannot find the agent's socket.
      noteJa: "`SSH_AUTH_SOCK` がないため、`ssh-add` はエージェントのソケットを見つけられません。"
    - en: The agent exited because it held no keys
      ja: 鍵が未登録のため、エージェントが終了した
      noteEn: The agent always starts empty and keeps running in the background.
      noteJa: エージェントは常に鍵のない状態で起動し、バックグラウンドで動作し続けます。
    - en: No key file was given as an operand
      ja: 引数に鍵ファイルを指定していない
      noteEn: With no operand, `ssh-add` loads the keys that have default names.
      noteJa: 引数を省略すると、`ssh-add` はデフォルト名の鍵を登録します。
    - en: "`sshd` is not running on the local host"
      ja: ローカルホストで `sshd` が動作していない
      noteEn: The agent is a client-side program and needs no SSH server.
      noteJa: エージェントはクライアント側のプログラムで、SSH サーバーは不要です。
  explanationEn: A child process cannot change its parent shell's environment, so `ssh-agent` only prints the commands that would. Run them with `eval "$(ssh-agent)"`, or start a new shell under the agent with `ssh-agent bash`.
  explanationJa: 子プロセスは親のシェルの環境変数を変更できないため、`ssh-agent` は設定用のコマンドを表示するだけです。`eval "$(ssh-agent)"` でそれを実行するか、`ssh-agent bash` でエージェントを使える新しいシェルを起動します。

- id: 110.3-forgotten-passphrase
  area: SSH client setup, use
  en: A user has forgotten the passphrase of `~/.ssh/id_rsa`, and no agent holds the key. How does she get key-based logins working again?
  ja: ユーザーが `~/.ssh/id_rsa` のパスフレーズを忘れました。鍵はエージェントにも登録されていません。再び公開鍵認証でログインするにはどうしますか。
  options:
    - en: Create a new key pair and install its public key
      ja: 鍵ペアを作り直し、公開鍵を登録する
      key: true
      noteEn: The old private key cannot be decrypted any more.
      noteJa: 古い秘密鍵は、もう復号できません。
    - en: Have root reset it with `ssh-keygen -p`
      ja: root が `ssh-keygen -p` で再設定する
      noteEn: "`-p` changes a passphrase, but asks even root for the old one."
      noteJa: "`-p` はパスフレーズを変更しますが、root でも現在のパスフレーズが必要です。"
    - en: Rebuild the private key from `id_rsa.pub`
      ja: "`id_rsa.pub` から秘密鍵を復元する"
      noteEn: A public key can be derived from the private key, but not the reverse.
      noteJa: 秘密鍵から公開鍵は求められますが、その逆はできません。
    - en: Have root run `passwd` for her on the server
      ja: サーバーの root が `passwd` で再設定する
      noteEn: The account's password is unrelated to the key's passphrase.
      noteJa: アカウントのパスワードと鍵のパスフレーズは無関係です。
  explanationEn: The passphrase encrypts the private key file on the client. It is never sent to a server and nobody can reset it. Create a new pair, and replace the old line in each `authorized_keys` file.
  explanationJa: パスフレーズは、クライアント上の秘密鍵ファイルを暗号化するためのものです。サーバーには送信されず、誰も再設定できません。新しい鍵ペアを作成し、各サーバーの `authorized_keys` にある古い行を置き換えます。

- id: 110.3-host-key-purpose
  area: purpose of host keys
  en: What does `sshd` use `/etc/ssh/ssh_host_ed25519_key` for?
  ja: "`sshd` は `/etc/ssh/ssh_host_ed25519_key` を何に使いますか。"
  options:
    - en: To prove the server's identity
      ja: サーバーが本物であることの証明
      key: true
      noteEn: It signs the key exchange, and the client verifies the signature.
      noteJa: この鍵で鍵交換の内容に署名し、クライアントがそれを検証します。
    - en: To encrypt the data of each session
      ja: 各セッションの通信データの暗号化
      noteEn: Data is encrypted with symmetric keys that are negotiated per session.
      noteJa: 通信データは、セッションごとに生成する共通鍵で暗号化されます。
    - en: To verify the keys that users offer
      ja: ユーザーが提示した公開鍵の照合
      noteEn: Users' keys are checked against `authorized_keys`.
      noteJa: ユーザーの鍵は `authorized_keys` と照合されます。
    - en: To encrypt stored user passwords
      ja: 保存されているパスワードの暗号化
      noteEn: Passwords are stored as hashes in `/etc/shadow`, independently of SSH.
      noteJa: パスワードは SSH とは関係なく、ハッシュとして `/etc/shadow` に保存されます。
  explanationEn: SSH authenticates in both directions. First the server proves with its private host key that it is the host recorded in the client's `known_hosts`; only then does the user authenticate. This keeps a man in the middle from posing as the server.
  explanationJa: SSH の認証は双方向です。まずサーバーがホスト秘密鍵を使って、クライアントの `known_hosts` に記録されたホストであることを証明し（ホスト認証）、その後でユーザー認証を行います。これにより、中間者によるサーバーのなりすましを防ぎます。

- id: 110.3-changed-host-key-causes
  area: purpose of host keys
  en: "`ssh web1` worked last week and now prints a warning that includes these lines. Which events could explain it?"
  ja: 先週まで使えていた `ssh web1` が、次の行を含む警告を表示するようになりました。原因として考えられるものはどれですか。
  listing: |
    @    WARNING: REMOTE HOST IDENTIFICATION HAS CHANGED!     @
    Offending ED25519 key in /home/alice/.ssh/known_hosts:1
    Host key verification failed.
  options:
    - en: The server was reinstalled
      ja: サーバーが再インストールされた
      key: true
      noteEn: A fresh installation generates new host keys.
      noteJa: インストールし直すと、ホスト鍵が新しく生成されます。
    - en: Another machine is intercepting the connection
      ja: 別のマシンが接続を横取りしている
      key: true
      noteEn: An impostor lacks the real private host key and has to present its own.
      noteJa: 偽のサーバーは本物のホスト秘密鍵を持たないため、別の鍵を提示します。
    - en: Your key was removed from `authorized_keys`
      ja: 自分の鍵が `authorized_keys` から削除された
      noteEn: That makes user authentication fail, after the host has been verified.
      noteJa: その場合は、ホスト認証の後のユーザー認証で失敗します。
    - en: You generated a new `id_ed25519`
      ja: "`id_ed25519` を作り直した"
      noteEn: The user's own key plays no part in host verification.
      noteJa: ユーザー自身の鍵は、ホスト認証には使われません。
  explanationEn: The key that the server presented differs from the one saved in `known_hosts`, and `ssh` cannot tell a harmless change from an attack. Confirm the new fingerprint with the server's administrator. Only then remove the old entry with `ssh-keygen -R web1`.
  explanationJa: サーバーが提示した鍵が `known_hosts` に保存された鍵と異なっています。`ssh` には、正当な変更か攻撃かを区別できません。サーバーの管理者に新しいフィンガープリントを確認してから、`ssh-keygen -R web1` で古いエントリを削除します。

- id: 110.3-first-connection-fingerprint
  area: purpose of host keys
  en: You see this at your first connection to `web1`. On the server's console, which file do you pass to `ssh-keygen -lf` to get the fingerprint to compare?
  ja: "`web1` への初回接続時に次のように表示されました。照合用のフィンガープリントを得るには、サーバーのコンソールでどのファイルを `ssh-keygen -lf` に指定しますか。"
  listing: |
    The authenticity of host 'web1 (192.0.2.10)' can't be established.
    ECDSA key fingerprint is SHA256:cpGB4ZyGsvkTt++why/BfXA1dGaT5n5K4ViQ5PPtzyE.
    This key is not known by any other names.
    Are you sure you want to continue connecting (yes/no/[fingerprint])?
  options:
    - en: "`/etc/ssh/ssh_host_ecdsa_key.pub`"
      key: true
      noteEn: This is the public host key of the type that the message names.
      noteJa: メッセージに表示された種類のホスト公開鍵です。
    - en: "`/etc/ssh/ssh_host_ed25519_key.pub`"
      noteEn: The Ed25519 host key is a different key with its own fingerprint.
      noteJa: Ed25519 のホスト鍵は別の鍵で、フィンガープリントも異なります。
    - en: "`/etc/ssh/ssh_host_dsa_key.pub`"
      noteEn: DSA is an obsolete type, distinct from ECDSA.
      noteJa: DSA は廃止された種類で、ECDSA とは別のものです。
    - en: "`/root/.ssh/id_ecdsa.pub`"
      noteEn: This is root's user key, for logging in to other hosts.
      noteJa: root がほかのホストにログインするためのユーザー鍵です。
  explanationEn: A server has one host key pair per type in `/etc/ssh/`, and the message says which type is in use. Compare the fingerprint over a trusted channel before you answer `yes`. The key is then saved in `~/.ssh/known_hosts` and checked at every later connection.
  explanationJa: サーバーは `/etc/ssh/` に種類ごとのホスト鍵ペアを持ち、どの種類が使われたかはメッセージに表示されます。`yes` と答える前に、信頼できる経路でフィンガープリントを照合します。受け入れた鍵は `~/.ssh/known_hosts` に保存され、以後の接続のたびに確認されます。

- id: 110.3-secret-host-files
  area: purpose of host keys
  en: A copy of a server's `/etc/ssh` directory has leaked. Which files would let someone impersonate that server?
  ja: サーバーの `/etc/ssh` ディレクトリのコピーが流出しました。このサーバーへのなりすましを可能にするファイルはどれですか。
  options:
    - en: "`ssh_host_rsa_key`"
      key: true
      noteEn: This is the private RSA host key.
      noteJa: RSA のホスト秘密鍵です。
    - en: "`ssh_host_ecdsa_key`"
      key: true
      noteEn: This is the private ECDSA host key.
      noteJa: ECDSA のホスト秘密鍵です。
    - en: "`ssh_host_rsa_key.pub`"
      noteEn: The server gives this public key to any client that asks.
      noteJa: この公開鍵は、要求したどのクライアントにも渡されるものです。
    - en: "`ssh_known_hosts`"
      noteEn: It lists only the public keys of hosts.
      noteJa: ホストの公開鍵が列挙されているだけです。
  explanationEn: Host keys are named `ssh_host_TYPE_key`, and the matching public keys end in `.pub`. The private ones have no passphrase, so that `sshd` can start unattended, and are protected only by their permissions. After a leak, generate new keys and update the clients.
  explanationJa: ホスト秘密鍵の名前は `ssh_host_種類_key` で、対応する公開鍵には `.pub` が付きます。`sshd` を自動起動できるよう秘密鍵にはパスフレーズがなく、パーミッションだけで保護されています。流出した場合は鍵を作り直し、クライアント側の記録も更新します。

- id: 110.3-hostkey-directive
  area: purpose of host keys
  en: An old server's `sshd_config` has these lines. What is the effect of deleting the line with `ssh_host_dsa_key` and reloading `sshd`?
  ja: 古いサーバーの `sshd_config` に次の行があります。`ssh_host_dsa_key` の行を削除して `sshd` をリロードすると、どうなりますか。
  listing: |
    HostKey /etc/ssh/ssh_host_rsa_key
    HostKey /etc/ssh/ssh_host_dsa_key
    HostKey /etc/ssh/ssh_host_ed25519_key
  options:
    - en: The server identifies itself with the other two keys
      ja: サーバーは残りの2つの鍵でホスト認証を行う
      key: true
      noteEn: Each connection uses one of the host key types that both sides support.
      noteJa: 接続ごとに、双方が対応している種類のホスト鍵が1つ使われます。
    - en: Users' DSA keys are deleted from `authorized_keys`
      ja: ユーザーの DSA 鍵が `authorized_keys` から消える
      noteEn: "`HostKey` concerns the server's own keys, not those of its users."
      noteJa: "`HostKey` はサーバー自身の鍵の設定で、ユーザーの鍵には関係しません。"
    - en: Clients that saved the RSA key report a changed key
      ja: RSA 鍵を保存済みのクライアントに警告が出る
      noteEn: The RSA host key is unchanged, so it still matches.
      noteJa: RSA のホスト鍵は変わっていないため、引き続き一致します。
    - en: The daemon exits because one of the key types is missing
      ja: 鍵の種類が足りないためデーモンが終了する
      noteEn: "`sshd` needs only one usable host key."
      noteJa: "`sshd` は、使用できるホスト鍵が1つあれば動作します。"
  explanationEn: Each `HostKey` line names a private key with which the server can identify itself. Several types are offered so that old and new clients find one in common. DSA is obsolete, so its line should be removed.
  explanationJa: "`HostKey` の各行には、サーバーがホスト認証に使う秘密鍵を指定します。複数の種類を用意するのは、新旧どのクライアントとも共通の種類を選べるようにするためです。DSA は廃止されているので、その行は削除します。"
  config:
    checker: sshd
    setup: ssh-keygen -q -t dsa -N '' -f /etc/ssh/ssh_host_dsa_key

- id: 110.3-system-wide-known-hosts
  area: purpose of host keys
  en: You have verified the host keys of your servers. Where on a shared workstation do you put them, so that none of its users is asked to confirm them?
  ja: 各サーバーのホスト鍵を確認済みです。共用ワークステーションのどのユーザーも確認を求められないようにするには、鍵をどこに登録しますか。
  options:
    - en: "`/etc/ssh/ssh_known_hosts`"
      key: true
      noteEn: This is the system-wide list of trusted host keys.
      noteJa: 信頼するホスト鍵を登録する、システム全体のファイルです。
    - en: "`/root/.ssh/known_hosts`"
      noteEn: It applies only to connections that root makes.
      noteJa: root が接続するときにだけ使われます。
    - en: "`/etc/ssh/sshd_config`"
      noteEn: It configures the workstation's own SSH server.
      noteJa: ワークステーション自身の SSH サーバーの設定ファイルです。
    - en: "`/root/.ssh/authorized_keys`"
      noteEn: It lists the user keys that may log in as root.
      noteJa: root としてのログインを許可するユーザー鍵の一覧です。
  explanationEn: "`ssh` looks a server's key up both in the user's `~/.ssh/known_hosts` and in `/etc/ssh/ssh_known_hosts`. The system-wide file is maintained by the administrator. `ssh-keyscan` collects keys in the right format, but does not verify them."
  explanationJa: "`ssh` はサーバーの鍵を、ユーザーの `~/.ssh/known_hosts` と `/etc/ssh/ssh_known_hosts` の両方から探します。システム全体のファイルは管理者が管理します。`ssh-keyscan` でこの形式の鍵を収集できますが、鍵が本物かどうかは検証されません。"

- id: 110.3-local-forward-endpoint
  area: SSH port/X11 forwarding
  en: This command is running on your laptop. Where does a database client on the laptop connect in order to use the tunnel?
  ja: ノート PC で次のコマンドを実行しています。ノート PC 上のデータベースクライアントがこのトンネルを使うには、どこに接続しますか。
  listing: |
    ssh -N -L 6543:db.example.com:5432 alice@gateway
  options:
    - en: "`localhost:6543`"
      key: true
      noteEn: "`-L` listens on the first port, on the machine that runs `ssh`."
      noteJa: "`-L` は、`ssh` を実行したマシン上で1つ目のポートを待ち受けます。"
    - en: "`localhost:5432`"
      noteEn: 5432 is the destination port; `ssh` does not listen on it.
      noteJa: 5432 は転送先のポートで、`ssh` は待ち受けていません。
    - en: "`gateway:6543`"
      noteEn: A listener on the server is what `-R` creates.
      noteJa: サーバー側で待ち受けるのは `-R` の場合です。
    - en: "`db.example.com:5432`"
      noteEn: This is a direct connection that does not use the tunnel.
      noteJa: トンネルを通らない直接の接続になります。
  explanationEn: "`-L port:host:hostport` listens on a local port and carries each connection to the SSH server, which then connects to `host:hostport`. Only the part between the client and the SSH server is encrypted by SSH. `-N` runs no remote command."
  explanationJa: "`-L ポート:ホスト:転送先ポート` はローカルのポートで待ち受け、接続を SSH サーバーまで運びます。そこから SSH サーバーが転送先に接続します。SSH で暗号化されるのは、クライアントと SSH サーバーの間だけです。`-N` はリモートでコマンドを実行しない指定です。"

- id: 110.3-remote-forward-direction
  area: SSH port/X11 forwarding
  en: You run `ssh -R 7000:localhost:5000 web1` on your laptop. Which connections are forwarded, and where to?
  ja: ノート PC で `ssh -R 7000:localhost:5000 web1` を実行します。どこへの接続が、どこに転送されますか。
  options:
    - en: Port 7000 on `web1` to port 5000 on the laptop
      ja: "`web1` の7000番からノート PC の5000番へ"
      key: true
      noteEn: With `-R` the server listens, and the client makes the final connection.
      noteJa: "`-R` ではサーバーが待ち受け、クライアントが転送先に接続します。"
    - en: Port 7000 on the laptop to port 5000 on `web1`
      ja: ノート PC の7000番から `web1` の5000番へ
      noteEn: That is `-L 7000:localhost:5000`.
      noteJa: それは `-L 7000:localhost:5000` の動作です。
    - en: Port 5000 on `web1` to port 7000 on the laptop
      ja: "`web1` の5000番からノート PC の7000番へ"
      noteEn: That is `-R 5000:localhost:7000`; the listening port comes first.
      noteJa: それは `-R 5000:localhost:7000` の動作です。待ち受けるポートを先に書きます。
    - en: Port 5000 on the laptop to port 7000 on `web1`
      ja: ノート PC の5000番から `web1` の7000番へ
      noteEn: That is `-L 5000:localhost:7000`.
      noteJa: それは `-L 5000:localhost:7000` の動作です。
  explanationEn: "The letter says where the listening port is: `-L` local, `-R` remote. The destination is resolved at the other end of the tunnel, so with `-R`, `localhost` is the client. By default the remote port listens only on the server's loopback address; `GatewayPorts` changes that."
  explanationJa: オプションの文字は待ち受ける側を表し、`-L` はローカル、`-R` はリモートです。転送先はトンネルの反対側から見た名前なので、`-R` の `localhost` はクライアントを指します。リモート側のポートは、デフォルトではサーバーのループバックアドレスだけで待ち受け、`GatewayPorts` で変更できます。

- id: 110.3-x11-requirements
  area: SSH port/X11 forwarding
  en: From a desktop that runs an X server, you want to start a graphical program on `web1` over SSH and see its window locally. Which steps set that up?
  ja: X サーバーが動作しているデスクトップから SSH で `web1` の GUI プログラムを起動し、ウィンドウを手元に表示します。そのための手順はどれですか。
  options:
    - en: Set `X11Forwarding yes` in `sshd_config` on `web1`
      ja: "`web1` の `sshd_config` で `X11Forwarding yes` にする"
      key: true
      noteEn: The server has to permit X11 forwarding.
      noteJa: サーバー側で X11 転送を許可する必要があります。
    - en: Connect with `ssh -X web1`
      ja: "`ssh -X web1` で接続する"
      key: true
      noteEn: The upper-case `-X` requests X11 forwarding.
      noteJa: 大文字の `-X` で X11 転送を要求します。
    - en: Set `ForwardX11 yes` in `sshd_config` on `web1`
      ja: "`web1` の `sshd_config` で `ForwardX11 yes` にする"
      noteEn: "`ForwardX11` is a client setting, and `sshd` rejects it."
      noteJa: "`ForwardX11` はクライアント側の設定で、`sshd` ではエラーになります。"
    - en: Run `export DISPLAY=:0` on `web1`
      ja: "`web1` で `export DISPLAY=:0` を実行する"
      noteEn: That selects the server's own display instead of the tunnel.
      noteJa: トンネルではなく、サーバー自身のディスプレイを指定してしまいます。
  explanationEn: X11 forwarding has to be allowed by the server and requested by the client. `sshd` then sets `DISPLAY` and an `xauth` cookie for the session, so `xhost` is not needed. `-Y` is the trusted variant, without the X11 security restrictions.
  explanationJa: X11 転送には、サーバー側の許可とクライアント側の要求の両方が必要です。`sshd` がセッションの `DISPLAY` と `xauth` のクッキーを設定するため、`xhost` は不要です。`-Y` は、X11 のセキュリティ制限を適用しない信頼された転送です。

- id: 110.3-x11-display-value
  area: SSH port/X11 forwarding
  en: Where does a graphical program that is started in this remote shell show its window?
  ja: 次のリモートシェルで GUI プログラムを起動すると、ウィンドウはどこに表示されますか。
  listing: |
    alice@laptop:~$ ssh -X web1
    alice@web1:~$ echo $DISPLAY
    localhost:10.0
  options:
    - en: On the X server of `laptop`
      ja: "`laptop` の X サーバー"
      key: true
      noteEn: Display 10 is a proxy that `sshd` forwards to the client.
      noteJa: ディスプレイ 10 は、`sshd` がクライアントへ中継するプロキシです。
    - en: On the monitor attached to `web1`
      ja: "`web1` に接続されたモニター"
      noteEn: The server's own display would normally be `:0`.
      noteJa: サーバー自身のディスプレイは、通常 `:0` です。
    - en: On virtual console 10 of `web1`
      ja: "`web1` の10番目の仮想コンソール"
      noteEn: A display number is not the number of a virtual console.
      noteJa: ディスプレイ番号は、仮想コンソールの番号ではありません。
    - en: In a VNC session running on `web1`
      ja: "`web1` 上の VNC セッション"
      noteEn: X11 forwarding does not involve VNC or any X server on the remote host.
      noteJa: X11 転送では、VNC もリモートホスト上の X サーバーも使いません。
  explanationEn: With X11 forwarding, `sshd` listens as a proxy display on the remote host, numbered from 10 by default, and sets `DISPLAY` to it. The program runs on the remote host, and its windows are drawn by the X server of the SSH client's machine.
  explanationJa: X11 転送では、`sshd` がリモートホスト上でプロキシのディスプレイ（デフォルトでは10番から）として待ち受け、`DISPLAY` にその値を設定します。プログラムはリモートホストで動作し、ウィンドウは SSH クライアント側の X サーバーが描画します。

- id: 110.3-tunnel-without-command
  area: SSH port/X11 forwarding
  en: You open an SSH connection only for its port forwarding. Which option tells `ssh` not to start a remote shell or command?
  ja: ポート転送だけを目的に SSH で接続します。リモートでシェルやコマンドを起動しないようにする `ssh` のオプションはどれですか。
  options:
    - en: "`-N`"
      key: true
      noteEn: It runs no remote command and just keeps the connection open.
      noteJa: リモートでコマンドを実行せず、接続だけを維持します。
    - en: "`-T`"
      noteEn: It allocates no terminal, but a remote shell still starts.
      noteJa: 端末を割り当てないだけで、リモートのシェルは起動します。
    - en: "`-f`"
      noteEn: It moves `ssh` to the background after authentication.
      noteJa: 認証の後で `ssh` をバックグラウンドに移します。
    - en: "`-g`"
      noteEn: It lets other hosts connect to your locally forwarded ports.
      noteJa: ローカルの転送用ポートに、ほかのホストからも接続できるようにします。
  explanationEn: "`-N` makes a connection that carries only forwarded ports. It is often combined with `-f`, as in `ssh -fN -L 8080:localhost:80 web1`, to leave the tunnel running in the background."
  explanationJa: "`-N` を付けると、ポート転送だけを行う接続になります。`ssh -fN -L 8080:localhost:80 web1` のように `-f` と組み合わせて、トンネルをバックグラウンドで維持する使い方が一般的です。"

- id: 110.3-read-secret-key-list
  area: GnuPG keys and revocation
  en: Which command printed this entry?
  ja: 次のエントリを表示したコマンドはどれですか。
  listing: |
    /home/alice/.gnupg/pubring.kbx
    ------------------------------
    sec   ed25519 2025-03-01 [SC]
          7F31B3FEDFF5B479F255C7007D1EA0484F8308AA
    uid           [ultimate] Alice <alice@example.com>
    ssb   cv25519 2025-03-01 [E]
  options:
    - en: "`gpg --list-secret-keys`"
      key: true
      noteEn: "`sec` and `ssb` mark a secret primary key and a secret subkey."
      noteJa: "`sec` は主鍵の秘密鍵、`ssb` は副鍵の秘密鍵を表します。"
    - en: "`gpg --list-keys`"
      noteEn: It lists public keys, labeled `pub` and `sub`.
      noteJa: 公開鍵を `pub` と `sub` という見出しで表示します。
    - en: "`gpg --list-signatures`"
      noteEn: It lists public keys with a `sig` line for each signature.
      noteJa: 公開鍵を、署名ごとの `sig` の行とともに表示します。
    - en: "`gpg --export --armor`"
      noteEn: It prints the keys themselves as a block of Base64 text.
      noteJa: 鍵そのものを Base64 のテキストとして出力します。
  explanationEn: "`gpg --list-secret-keys`, or `-K`, shows the keys whose private part you hold, and `--list-keys`, or `-k`, shows all public keys. The letters in brackets are each key's uses: sign, certify and encrypt. The long hexadecimal string is the fingerprint."
  explanationJa: "`gpg --list-secret-keys`（`-K`）は秘密鍵を持っている鍵を、`--list-keys`（`-k`）はすべての公開鍵を表示します。角かっこ内の文字は鍵の用途で、S は署名、C は鍵の証明、E は暗号化です。長い16進数はフィンガープリントです。"
  run:
    setup: cp -a /fixtures/.gnupg ~
    script: $KEY
    assert: expect_match '^ssb +cv25519'

- id: 110.3-imported-key-location
  area: GnuPG keys and revocation
  en: This is the GnuPG 2.2 home directory of a user. Where is a colleague's public key stored when she imports it?
  ja: 次は、あるユーザーの GnuPG 2.2 のホームディレクトリです。同僚の公開鍵をインポートすると、どこに保存されますか。
  listing: |
    $ ls -F ~/.gnupg/
    openpgp-revocs.d/  private-keys-v1.d/  pubring.kbx  trustdb.gpg
  options:
    - en: "`pubring.kbx`"
      key: true
      noteEn: This is the public keyring, for her own and other people's keys.
      noteJa: 自分と他人の公開鍵を保存する公開鍵リングです。
    - en: "`trustdb.gpg`"
      noteEn: It records how far each key's owner is trusted, not the keys.
      noteJa: 鍵そのものではなく、鍵の所有者に対する信頼度を記録します。
    - en: "`private-keys-v1.d/`"
      noteEn: It holds her own secret keys, which `gpg-agent` manages.
      noteJa: "`gpg-agent` が管理する、自分の秘密鍵が入っています。"
    - en: "`openpgp-revocs.d/`"
      noteEn: It holds the revocation certificates made along with her own keys.
      noteJa: 自分の鍵の作成時に生成された失効証明書が入っています。
  explanationEn: GnuPG keeps each user's keys and settings in `~/.gnupg/`, which should have mode 700. Since version 2.1, public keys are in `pubring.kbx` and secret keys in `private-keys-v1.d/`. Older versions used `pubring.gpg` and `secring.gpg`.
  explanationJa: GnuPG はユーザーの鍵と設定を `~/.gnupg/` に保存します。このディレクトリのモードは 700 にします。バージョン 2.1 以降、公開鍵は `pubring.kbx`、秘密鍵は `private-keys-v1.d/` に保存されます。それ以前は `pubring.gpg` と `secring.gpg` でした。

- id: 110.3-gpg-agent-role
  area: GnuPG keys and revocation
  en: You sign two files a minute apart with GnuPG 2, and are asked for the passphrase only the first time. Which program cached it?
  ja: GnuPG 2 で2つのファイルに1分の間隔で署名したところ、パスフレーズを求められたのは1回目だけでした。パスフレーズをキャッシュしていたプログラムはどれですか。
  options:
    - en: "`gpg-agent`"
      key: true
      noteEn: It manages secret keys and caches passphrases, for 10 minutes by default.
      noteJa: 秘密鍵を管理し、パスフレーズをデフォルトで10分間キャッシュします。
    - en: "`ssh-agent`"
      noteEn: It holds SSH keys and is not used by `gpg`.
      noteJa: SSH の鍵を保持するプログラムで、`gpg` は使用しません。
    - en: "`dirmngr`"
      noteEn: It handles GnuPG's network access, such as keyservers.
      noteJa: 鍵サーバーへの接続など、GnuPG のネットワークアクセスを担当します。
    - en: "`pinentry-tty`"
      noteEn: It only prompts for the passphrase and then exits.
      noteJa: パスフレーズの入力を受け付けるだけで、すぐに終了します。
  explanationEn: GnuPG 2 leaves every secret key operation to `gpg-agent`, which it starts on demand. The cache lifetime is set with `default-cache-ttl` in `~/.gnupg/gpg-agent.conf`.
  explanationJa: GnuPG 2 は秘密鍵を使う処理をすべて `gpg-agent` に任せ、必要に応じて自動的に起動します。キャッシュの有効時間は、`~/.gnupg/gpg-agent.conf` の `default-cache-ttl` で設定します。

- id: 110.3-revocation-in-advance
  area: GnuPG keys and revocation
  en: Why is a revocation certificate best created and stored away as soon as a GnuPG key is generated?
  ja: GnuPG の鍵を作成したら、すぐに失効証明書を作成して保管しておくべき理由はどれですか。
  options:
    - en: It cannot be created once the secret key is lost
      ja: 秘密鍵を紛失した後では作成できないため
      key: true
      noteEn: The certificate is signed with the secret key that it revokes.
      noteJa: 失効証明書は、失効させる鍵の秘密鍵で署名して作成します。
    - en: It can restore a forgotten passphrase
      ja: 忘れたパスフレーズの復元に使えるため
      noteEn: It only marks the key as invalid and recovers nothing.
      noteJa: 鍵を無効にするためのもので、何かを復元することはできません。
    - en: Keyservers require it with each new key
      ja: 鍵サーバーへの登録時に必要になるため
      noteEn: Publishing the certificate would revoke the key.
      noteJa: 失効証明書を公開すると、鍵が失効してしまいます。
    - en: It is needed to extend the expiry date
      ja: 有効期限の延長に必要になるため
      noteEn: Changing the expiry date needs only the secret key.
      noteJa: 有効期限の変更に必要なのは秘密鍵だけです。
  explanationEn: Creating a revocation certificate takes the secret key and its passphrase, but using one takes neither. Store it safely, since anyone who has it can revoke the key. GnuPG 2.1 and later write one to `~/.gnupg/openpgp-revocs.d/` automatically.
  explanationJa: 失効証明書の作成には秘密鍵とパスフレーズが必要ですが、使用するときにはどちらも不要です。入手した人は誰でも鍵を失効させられるため、安全に保管します。GnuPG 2.1 以降では、`~/.gnupg/openpgp-revocs.d/` に自動的に作成されます。

- id: 110.3-publish-revocation
  area: GnuPG keys and revocation
  en: Your secret key was stolen. You have its revocation certificate in `revoke.asc`, and its ID is in `$KEYID`. Which commands together revoke the key and tell the keyserver?
  ja: 秘密鍵が盗まれました。失効証明書は `revoke.asc` にあり、鍵 ID は `$KEYID` に入っています。鍵を失効させて鍵サーバーに反映するために、組み合わせて使うコマンドはどれですか。
  options:
    - en: "`gpg --import revoke.asc`"
      key: true
      noteEn: Importing the certificate marks the key in your keyring as revoked.
      noteJa: 失効証明書をインポートすると、鍵リング内の鍵が失効します。
    - en: "`gpg --send-keys $KEYID`"
      key: true
      noteEn: It uploads the public key together with its revocation.
      noteJa: 失効情報の付いた公開鍵を鍵サーバーに送信します。
    - en: "`gpg --delete-keys $KEYID`"
      noteEn: It removes only your local copy; other people's copies stay valid.
      noteJa: 手元の鍵を削除するだけで、ほかの人が持つ鍵は有効なままです。
    - en: "`gpg --sign revoke.asc`"
      noteEn: It makes a signed copy of the file and does not change the keyring.
      noteJa: 署名付きのファイルを作成するだけで、鍵リングは変わりません。
  explanationEn: A revocation certificate does nothing until it is imported. The revoked public key then has to reach everyone who uses it, through a keyserver or directly. Revocation warns others off the key, but the thief can still decrypt what was encrypted to it.
  explanationJa: 失効証明書は、インポートして初めて効力を持ちます。その後、失効した公開鍵を鍵サーバー経由などで利用者全員に届ける必要があります。失効は今後の使用をやめるよう知らせるもので、その鍵宛てに暗号化済みのデータは盗んだ相手にも復号できます。

- id: 110.3-keys-for-sign-and-encrypt
  area: GPG encryption and signatures
  en: Alice runs `gpg --sign --encrypt -r bob@example.com plan.txt`. Which keys does GnuPG use for the two operations?
  ja: Alice が `gpg --sign --encrypt -r bob@example.com plan.txt` を実行します。GnuPG は2つの処理にそれぞれどの鍵を使いますか。
  options:
    - en: Her secret key to sign, his public key to encrypt
      ja: 署名に Alice の秘密鍵、暗号化に Bob の公開鍵
      key: true
      noteEn: Only Alice can make the signature, and only Bob can decrypt.
      noteJa: 署名できるのは Alice だけ、復号できるのは Bob だけになります。
    - en: Her public key to sign, his secret key to encrypt
      ja: 署名に Alice の公開鍵、暗号化に Bob の秘密鍵
      noteEn: These are the keys that Bob uses to verify and to decrypt.
      noteJa: これらは、Bob が検証と復号に使う鍵です。
    - en: His public key to sign, her secret key to encrypt
      ja: 署名に Bob の公開鍵、暗号化に Alice の秘密鍵
      noteEn: A public key cannot sign; if it could, anyone could forge the signature.
      noteJa: 公開鍵では署名できません。できるとすれば、誰でも署名を偽造できてしまいます。
    - en: His secret key to sign, her public key to encrypt
      ja: 署名に Bob の秘密鍵、暗号化に Alice の公開鍵
      noteEn: These are the keys for a reply from Bob to Alice.
      noteJa: これらは、Bob が Alice に返信するときに使う鍵です。
  explanationEn: Data is encrypted with the recipient's public key and decrypted with the recipient's secret key. A signature is made with the sender's secret key and verified with the sender's public key. Secret keys are never exchanged.
  explanationJa: データは受信者の公開鍵で暗号化し、受信者の秘密鍵で復号します。署名は送信者の秘密鍵で作成し、送信者の公開鍵で検証します。秘密鍵を相手に渡すことはありません。

- id: 110.3-sender-cannot-decrypt
  area: GPG encryption and signatures
  en: Alice, whose key is `alice@example.com`, encrypts a file for Bob and then cannot read the result. What should she have added to the first command so that both of them can?
  ja: 鍵 `alice@example.com` を持つ Alice が Bob 宛てにファイルを暗号化したところ、自分では復号できませんでした。2人とも復号できるようにするには、最初のコマンドに何を追加すべきでしたか。
  listing: |
    $ gpg -e -r bob@example.com plan.txt
    $ gpg -d plan.txt.gpg
    gpg: encrypted with 255-bit ECDH key, ID F979CA82309026F3, created 2025-03-01
          "Bob <bob@example.com>"
    gpg: decryption failed: No secret key
  options:
    - en: "`--recipient alice@example.com`"
      key: true
      noteEn: "`-r` or `--recipient` may be repeated, and each recipient can decrypt."
      noteJa: "`-r`（`--recipient`）は複数指定でき、どの受信者も復号できます。"
    - en: "`--local-user alice@example.com`"
      noteEn: It selects the key to sign with and adds no recipient.
      noteJa: 署名に使う鍵を選ぶオプションで、受信者は増えません。
    - en: "`--default-key alice@example.com`"
      noteEn: It sets the default signing key and adds no recipient.
      noteJa: 署名に使うデフォルトの鍵の指定で、受信者は増えません。
    - en: "`--comment alice@example.com`"
      noteEn: It only adds a comment line to ASCII-armored output.
      noteJa: ASCII 形式の出力にコメント行を加えるだけです。
  explanationEn: Only the holder of a recipient's secret key can decrypt a file, and the sender is not a recipient by default. Name yourself with a second `-r`, or set `encrypt-to` in `~/.gnupg/gpg.conf`.
  explanationJa: ファイルを復号できるのは受信者の秘密鍵を持つ人だけで、送信者はデフォルトでは受信者に含まれません。2つ目の `-r` で自分を指定するか、`~/.gnupg/gpg.conf` に `encrypt-to` を設定します。
  run:
    setup: |
      cp -a /fixtures/.gnupg ~
      echo draft > plan.txt
    script: gpg -e -r bob@example.com $KEY plan.txt
    assert: expect_equal "$(gpg -d plan.txt.gpg)" draft

- id: 110.3-good-signature-unknown-key
  area: GPG encryption and signatures
  en: What can you conclude from this output?
  ja: 次の出力からわかることはどれですか。
  listing: |
    $ gpg --verify app.tar.sig app.tar
    gpg: Signature made Sat Mar  1 09:00:00 2025 UTC
    gpg:                using EDDSA key DC2364CE93CAB9235425FF18D47695337E4E8807
    gpg: Good signature from "Bob <bob@example.com>" [unknown]
    gpg: WARNING: This key is not certified with a trusted signature!
    gpg:          There is no indication that the signature belongs to the owner.
    Primary key fingerprint: DC23 64CE 93CA B923 5425  FF18 D476 9533 7E4E 8807
  options:
    - en: The file is intact, but the key's owner is unconfirmed
      ja: ファイルは改ざんされていないが、鍵の持ち主は未確認である
      key: true
      noteEn: The signature matches, but nobody you trust has certified that the key is Bob's.
      noteJa: 署名は一致していますが、鍵が Bob のものだという信頼できる証明がありません。
    - en: The file was changed after it had been signed
      ja: ファイルは署名された後で書き換えられている
      noteEn: That is reported as `BAD signature`.
      noteJa: その場合は `BAD signature` と表示されます。
    - en: The signer's public key is not in your keyring
      ja: 署名者の公開鍵が鍵リングに登録されていない
      noteEn: That is reported as `No public key`, and nothing can be checked.
      noteJa: その場合は `No public key` と表示され、検証自体ができません。
    - en: The file is intact, but the key has been revoked
      ja: ファイルは改ざんされていないが、鍵は失効している
      noteEn: A revoked key produces a warning that says so explicitly.
      noteJa: 鍵が失効している場合は、その旨の警告が表示されます。
  explanationEn: "`Good signature` means that this key signed exactly this data. Anyone can put any name on a key, so whether it is really Bob's is a separate question. Compare the fingerprint with one from a trusted source, and then certify the key with `gpg --sign-key`."
  explanationJa: "`Good signature` は、この鍵がこのデータそのものに署名したことを意味します。鍵には誰でも好きな名前を付けられるため、本当に Bob の鍵かどうかは別の問題です。信頼できる経路で入手したフィンガープリントと照合してから、`gpg --sign-key` で鍵に署名します。"

- id: 110.3-armored-detached-file
  area: GPG encryption and signatures
  en: A directory holds only `app.tar`, and you have a GnuPG key. Which new file does `gpg --armor --detach-sign app.tar` create?
  ja: ディレクトリには `app.tar` だけがあり、GnuPG の鍵は作成済みです。`gpg --armor --detach-sign app.tar` で作成されるファイルはどれですか。
  options:
    - en: "`app.tar.asc`, with only a signature"
      ja: 署名だけを含む `app.tar.asc`
      key: true
      noteEn: The signature is detached from the data and written as text.
      noteJa: データから分離した署名が、テキスト形式で出力されます。
    - en: "`app.tar.sig`, with only a signature"
      ja: 署名だけを含む `app.tar.sig`
      noteEn: That binary file is the result without `--armor`.
      noteJa: "`--armor` を付けない場合に作成されるバイナリファイルです。"
    - en: "`app.tar.asc`, with data and a signature"
      ja: データと署名を含む `app.tar.asc`
      noteEn: That is the result of `--armor --sign`.
      noteJa: "`--armor --sign` の場合の結果です。"
    - en: "`app.tar.gpg`, with data and a signature"
      ja: データと署名を含む `app.tar.gpg`
      noteEn: That is the result of plain `--sign`.
      noteJa: "`--sign` だけを指定した場合の結果です。"
  explanationEn: "`--sign` packs the data and its signature into one `.gpg` file, and `--detach-sign` writes the signature alone to a `.sig` file. With `--armor`, either is written as ASCII text with the suffix `.asc`. Signing does not encrypt the data."
  explanationJa: "`--sign` はデータと署名を1つの `.gpg` ファイルにまとめ、`--detach-sign` は署名だけを `.sig` ファイルに出力します。`--armor` を付けると、どちらも拡張子 `.asc` の ASCII テキストになります。署名してもデータは暗号化されません。"
  run:
    setup: |
      cp -a /fixtures/.gnupg ~
      echo data > app.tar
    script: gpg --armor --detach-sign app.tar
    assert: |
      expect_equal "$(echo *)" 'app.tar app.tar.asc'
      expect_match 'BEGIN PGP SIGNATURE' app.tar.asc
