- id: 212.3-test-configuration
  area: avoiding lockout when reconfiguring
  command: sshd
  en: Check the OpenSSH server's default configuration file and host keys without starting the server. Nothing should be printed if they are valid.
  ja: OpenSSH サーバーを起動せずに、デフォルトの設定ファイルとホスト鍵をチェックしてください。問題がなければ何も表示されない方法を使います。
  answers:
    - «¦/usr/sbin/»sshd -t
  also:
    - «¦/usr/sbin/»sshd «-t -f¦-tf» /etc/ssh/sshd_config
    - «¦/usr/sbin/»sshd -f /etc/ssh/sshd_config -t
  sudo: true
  explanationEn: "`sshd -t` (test) reports the file and line of each error and exits with a non-zero status. Add `-f` (file) to check a copy before you install it."
  explanationJa: "`sshd -t`（test）は、誤りのあるファイルと行を表示し、0 以外のステータスで終了します。`-f`（file）を付けると、配置する前のファイルもチェックできます。"
  run:
    setup: echo 'AllowUser alice' >> /etc/ssh/sshd_config
    assert: |
      expect_match 'Bad configuration option: AllowUser' "$ERR"

- id: 212.3-print-effective-configuration
  area: sshd setup and tools
  command: sshd
  en: With its extended test mode, make the OpenSSH server print every effective setting, defaults included.
  ja: OpenSSH サーバーの拡張テストモードで、デフォルト値も含めた実際の設定をすべて表示してください。
  answers:
    - «¦/usr/sbin/»sshd -T
  also:
    - «¦/usr/sbin/»sshd ««any:-T¦-f /etc/ssh/sshd_config»¦-Tf /etc/ssh/sshd_config»
  sudo: true
  explanationEn: "`-T` (extended test) checks the configuration and prints the result with lower-case keywords. `-C user=alice` (connection) also applies the `Match` blocks for such a connection."
  explanationJa: "`-T`（extended test）は設定をチェックし、項目名を小文字にして結果を出力します。`-C user=alice`（connection）を付けると、その接続に該当する `Match` ブロックも反映されます。"
  run:
    setup: mkdir -p /run/sshd
    assert: expect_match '^maxauthtries 6$'

- id: 212.3-spare-daemon
  area: avoiding lockout when reconfiguring
  command: sshd
  en: Before a risky change, start a spare instance of `/usr/sbin/sshd` as a daemon on port `2222`. Use that full path and just one option.
  ja: 危険を伴う変更の前に、予備の `/usr/sbin/sshd` を `2222` 番ポートでデーモンとして起動してください。このフルパスを使い、オプションは1つだけ指定します。
  answers:
    - /usr/sbin/sshd «opts:-p=2222»
  also:
    - /usr/sbin/sshd -o« ¦»Port=2222
    - /usr/sbin/sshd -o «quote:Port« ¦=»2222»
  sudo: true
  explanationEn: "`-p` (port) overrides the `Port` lines of the configuration. The spare daemon keeps the settings that it started with, so it still lets you in if the main one fails. With `-d` (debug) it would stay in the foreground and serve one connection."
  explanationJa: "`-p`（port）は設定ファイルの `Port` より優先されます。予備のデーモンは起動時の設定を保つため、本来のデーモンに問題が起きてもログインできます。`-d`（debug）を付けると、フォアグラウンドで1接続だけを処理します。"
  run:
    setup: mkdir -p /run/sshd
    assert: |
      pgrep -x sshd
      timeout 10 sh -c 'until nc -z 127.0.0.1 2222; do sleep 0.01; done'

- id: 212.3-find-hashed-host
  area: host and user keys
  command: ssh-keygen
  en: The host names in your default `known_hosts` file are hashed, so `grep` finds nothing. Print the entry for `db1`.
  ja: デフォルトの `known_hosts` はホスト名がハッシュ化されており、`grep` では検索できません。`db1` のエントリを表示してください。
  answers:
    - ssh-keygen «opts:-F=db1»
  also:
    - ssh-keygen -F «quote:db1»
    - ssh-keygen «any:-F db1¦«-H¦-f «~¦$HOME»/.ssh/known_hosts»»
    - ssh-keygen «-HF db1¦-H -F db1 -f ~/.ssh/known_hosts»
  explanationEn: "`-F` (find) searches `known_hosts` for a host, hashed or not. `-H` (hash) hashes the names in an existing file, so that an intruder cannot read from it which hosts you use."
  explanationJa: "`-F`（find）は、ハッシュ化の有無に関係なく `known_hosts` からホストを検索します。`-H`（hash）は既存のファイルのホスト名をハッシュ化し、接続先を侵入者に読み取られないようにします。"
  run:
    setup: |
      mkdir -p ~/.ssh
      echo "db1 $(</etc/ssh/ssh_host_ed25519_key.pub)" > ~/.ssh/known_hosts
      ssh-keygen -H
    assert: expect_match '^\|1\|.* ssh-ed25519 '

- id: 212.3-derive-public-key
  area: host and user keys
  command: ssh-keygen
  en: The `.pub` file of the OpenSSH private key `deploy` in the current directory is lost. Print its public key to standard output.
  ja: カレントディレクトリにある OpenSSH の秘密鍵 `deploy` の `.pub` ファイルを紛失しました。対応する公開鍵を標準出力に表示してください。
  answers:
    - ssh-keygen «opts:-y¦-f=«¦./»deploy»
  explanationEn: "`-y` reads the private key named by `-f` (file) and prints the public key in `authorized_keys` format. The reverse is impossible: a lost private key cannot be recovered."
  explanationJa: "`-y` は、`-f`（file）で指定した秘密鍵を読み、公開鍵を `authorized_keys` の形式で出力します。逆はできないため、紛失した秘密鍵は復元できません。"
  run:
    setup: install -m 600 /fixtures/user_key deploy
    assert: expect_output "$(</fixtures/user_key.pub)"

- id: 212.3-change-passphrase
  area: host and user keys
  command: ssh-keygen
  en: Change the passphrase of the OpenSSH private key `deploy` in the current directory. Name the file on the command line and leave the passphrases to the prompts.
  ja: カレントディレクトリにある OpenSSH の秘密鍵 `deploy` のパスフレーズを変更してください。ファイルはコマンドラインで指定し、パスフレーズは対話形式で入力するものとします。
  answers:
    - ssh-keygen «opts:-p¦-f=deploy»
  also:
    - ssh-keygen «-p -f ./deploy¦-pf ./deploy¦-f ./deploy -p»
  explanationEn: "`-p` (passphrase) encrypts the key in `-f` (file) again with a new passphrase. The key pair stays the same, so nothing changes on the servers."
  explanationJa: "`-p`（passphrase）は、`-f`（file）の鍵を新しいパスフレーズで暗号化し直します。鍵ペア自体は変わらないため、サーバー側の変更は不要です。"
  run:
    setup: |
      install -m 600 /fixtures/user_key deploy
      exec <<< $'new-passphrase\nnew-passphrase'
    assert: expect_match 'bcrypt' <(sed '1d;$d' deploy | base64 -d)

- id: 212.3-fetch-host-key
  area: host and user keys
  command: ssh-keyscan
  en: Without logging in, fetch only the `ed25519` host key of `db1` and print it in `known_hosts` format.
  ja: ログインせずに `db1` の `ed25519` のホスト鍵だけを取得し、`known_hosts` の形式で表示してください。
  answers:
    - ssh-keyscan «opts:-t=ed25519» db1
  also:
    - ssh-keyscan «any:-H¦-t ed25519» db1
    - ssh-keyscan -t «ssh-ed25519¦«quote:ed25519»» db1
    - ssh-keyscan «-Ht ed25519¦«any:-t ed25519¦-p 22»» db1
    - ssh-keyscan -t ed25519 db1 2>/dev/null
  explanationEn: "`ssh-keyscan` collects public host keys, and `-t` (type) selects the algorithm. It does not authenticate what it receives, so verify the fingerprint before you trust the key."
  explanationJa: "`ssh-keyscan` はホストの公開鍵を収集し、`-t`（type）でアルゴリズムを選びます。取得した鍵が本物かどうかは検証されないため、信頼する前にフィンガープリントを確認します。"
  run:
    setup: source /fixtures/start-sshd.sh
    assert: |
      expect_match ' ssh-ed25519 '
      expect_no_match 'ecdsa-sha2'

- id: 212.3-jump-host
  area: tunnelling application traffic
  command: ssh
  en: With a single `ssh` command and its jump-host option, log in to `db1` by way of `gw1`. Your user name is the same everywhere.
  ja: 1つの `ssh` コマンドで踏み台用のオプションを使い、`gw1` を経由して `db1` にログインしてください。ユーザー名はどのホストでも同じです。
  answers:
    - ssh «opts:-J=gw1¦db1»
    - ssh «opts:-o=ProxyJump=gw1» db1
  also:
    - ssh -o «quote:ProxyJump« ¦=»gw1» db1
    - ssh db1 -o ProxyJump=gw1
  explanationEn: "`-J` (jump) logs in to `gw1` and has it forward a TCP connection to `db1`, through which your client logs in directly. In `~/.ssh/config` the keyword is `ProxyJump`."
  explanationJa: "`-J`（jump）は、`gw1` にログインして `db1` への TCP 接続を中継させ、その上で手元のクライアントが直接ログインします。`~/.ssh/config` では `ProxyJump` と書きます。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      exec <<< 'echo "$SSH_CONNECTION"'
    assert: |
      expect_match ' 127\.0\.0\.3 22$'
      expect_match 'Connection from .* on 127\.0\.0\.2 ' /run/sshd.log

- id: 212.3-socks-proxy
  area: tunnelling application traffic
  command: ssh
  en: Log in to `gw1` with `ssh` and just one option, so that local port `1080` becomes a SOCKS proxy through that host.
  ja: "`ssh` にオプションを1つだけ付けて `gw1` にログインし、ローカルの `1080` 番ポートを、そのホストを経由する SOCKS プロキシにしてください。"
  answers:
    - ssh «opts:-D=1080¦gw1»
  also:
    - ssh «any:-D «localhost¦127.0.0.1»:1080¦gw1»
    - ssh -o «DynamicForward=1080¦«quote:DynamicForward« ¦=»1080»» gw1
  explanationEn: "`-D` (dynamic forwarding) needs no fixed destination, unlike `-L`. Each application names its own through SOCKS, and `gw1` makes the connection."
  explanationJa: "`-D`（dynamic forwarding）では、`-L` と違って宛先を固定しません。アプリケーションが SOCKS で宛先を伝え、`gw1` がそこへ接続します。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      exec <<< 'nc -N -X 5 -x 127.0.0.1:1080 db1 22 </dev/null'
    assert: expect_match '^SSH-2\.0-'

- id: 212.3-background-tunnel
  area: tunnelling application traffic
  command: ssh
  en: Your `~/.ssh/config` already defines a port forwarding for `db1`. Connect with two options, so that `ssh` runs no remote command and puts itself in the background after authenticating.
  ja: "`~/.ssh/config` には `db1` のポート転送が設定済みです。オプションを2つ指定し、リモートコマンドを実行せず、認証後に `ssh` 自身がバックグラウンドへ移るように接続してください。"
  answers:
    - ssh «opts:-f¦-N¦db1»
  explanationEn: "`-N` (no command) opens only the forwardings, and `-f` (fork) goes to the background once any prompts are answered. The tunnel lasts until you end that process."
  explanationJa: "`-N`（no command）は転送だけを行い、`-f`（fork）は認証の入力が終わってからバックグラウンドに移ります。トンネルは、そのプロセスを終了するまで維持されます。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      printf 'Host db1\n  LocalForward 2200 gw1:22\n' > ~/.ssh/config
    assert: |
      expect_match '^SSH-2\.0-' <(nc -N 127.0.0.1 2200)
      expect_no_match 'Starting session' /run/sshd.log

- id: 212.3-forward-agent
  area: host and user keys
  command: ssh
  en: Log in to `gw1` so that `ssh` commands run there can use the keys in your local authentication agent.
  ja: "`gw1` 上で実行する `ssh` から手元の認証エージェントの鍵を使えるようにして、`gw1` にログインしてください。"
  answers:
    - ssh «opts:-A¦gw1»
    - ssh «opts:-o=ForwardAgent=yes» gw1
  also:
    - ssh -o «quote:ForwardAgent« ¦=»yes» gw1
    - ssh gw1 -o ForwardAgent=yes
  explanationEn: "`-A` (agent forwarding) creates a socket on `gw1` that leads back to your agent; a lower-case `-a` turns that off. Root on `gw1` can use the socket too, so forward only to hosts that you trust."
  explanationJa: "`-A`（agent forwarding）は、手元のエージェントにつながるソケットを `gw1` 上に作ります。小文字の `-a` は転送を無効にします。`gw1` の root もこのソケットを使えるため、信頼できるホストにだけ転送します。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      eval "$(ssh-agent)"
      ssh-add
      exec <<< 'ssh-add -l'
    assert: expect_match 'admin@example\.com \(ED25519\)'

- id: 212.3-server-configuration-file
  area: sshd setup and tools
  en: In which main configuration file does `PermitRootLogin` belong? Give the full path.
  ja: "`PermitRootLogin` を記述するメインの設定ファイルは何ですか。フルパスで答えてください。"
  answers:
    - /etc/ssh/sshd_config
  explanationEn: "`sshd_config`, with a `d` for daemon, configures the server. `ssh_config` in the same directory holds the client's defaults."
  explanationJa: "デーモンを表す `d` の付いた `sshd_config` がサーバーの設定ファイルです。同じディレクトリの `ssh_config` は、クライアントのデフォルト設定です。"

- id: 212.3-refuse-root
  area: limiting root, user logins
  en: Write the `sshd_config` line that refuses every SSH login as root, using the keyword made for that account.
  ja: root 専用の設定項目を使って、root の SSH ログインをすべて拒否する `sshd_config` の行を書いてください。
  answers:
    - «PermitRootLogin¦permitrootlogin» no
  also:
    - PermitRootLogin« No¦ NO¦=no»
  explanationEn: "`PermitRootLogin no` refuses root whatever the method. The other values are `yes`, `prohibit-password` and `forced-commands-only`. `su` and `sudo` after a normal login are not affected."
  explanationJa: "`PermitRootLogin no` は、認証方式に関係なく root を拒否します。ほかの値は `yes`、`prohibit-password`、`forced-commands-only` です。一般ユーザーでログインした後の `su` や `sudo` には影響しません。"
  config: &sshd_checker
    checker: sshd

- id: 212.3-allow-two-users
  area: limiting root, user logins
  en: Write the single `sshd_config` line that limits SSH logins, by user name, to `alice` and `bob`.
  ja: SSH でログインできるユーザーを、ユーザー名で `alice` と `bob` に限定する `sshd_config` の1行を書いてください。
  answers:
    - «AllowUsers¦allowusers¦Allowusers» «any:alice¦bob»
  explanationEn: "`AllowUsers` takes names separated by spaces, not commas, and refuses everyone else. For a team that changes often, `AllowGroups` saves editing the file."
  explanationJa: "`AllowUsers` には名前をカンマではなく空白で区切って並べ、それ以外のユーザーは拒否されます。メンバーの入れ替わりが多い場合は、`AllowGroups` を使うとファイルの編集を省けます。"
  config: *sshd_checker

- id: 212.3-disable-password-method
  area: limiting root, user logins
  en: Write the `sshd_config` line that turns off the `password` login method for all users and leaves the other methods as they are.
  ja: ほかの認証方式は変更せずに、すべてのユーザーで `password` 方式のログインを無効にする `sshd_config` の行を書いてください。
  answers:
    - «PasswordAuthentication¦passwordauthentication» no
  also:
    - PasswordAuthentication« No¦ NO¦=no»
  explanationEn: "`PasswordAuthentication` defaults to `yes`, so commenting the line out does not disable it. Confirm that a key login works before you set it to `no`."
  explanationJa: "`PasswordAuthentication` のデフォルトは `yes` なので、行をコメントアウトしても無効にはなりません。`no` にする前に、鍵でログインできることを確認します。"
  config: *sshd_checker

- id: 212.3-enable-key-method
  area: host and user keys
  en: Write the `sshd_config` line, with the value `yes`, that explicitly enables logins with a user's public key.
  ja: ユーザーの公開鍵によるログインを明示的に有効にする `sshd_config` の行を、値を `yes` として書いてください。
  answers:
    - «PubkeyAuthentication¦PubKeyAuthentication¦pubkeyauthentication» yes
  also:
    - PubkeyAuthentication=yes
  explanationEn: "The keyword is `PubkeyAuthentication`, with `Pubkey` rather than `PublicKey`, and `yes` is its default. The accepted keys are read from the file that `AuthorizedKeysFile` names."
  explanationJa: "項目名は `PublicKey` ではなく `Pubkey` で始まる `PubkeyAuthentication` で、デフォルトは `yes` です。許可する鍵は、`AuthorizedKeysFile` で指定したファイルから読み込まれます。"
  config: *sshd_checker
