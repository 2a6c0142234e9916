- id: 110.3-ssh-port-and-user
  area: SSH client setup, use
  command: ssh
  en: Log in as `alice` to the host `web1`, whose SSH server listens on port `2222`.
  ja: SSH サーバーが `2222` 番ポートで待ち受けているホスト `web1` に、ユーザー `alice` でログインしてください。
  answers:
    - ssh «opts:-p=2222¦alice@web1»
    - ssh «opts:-p=2222¦-l=alice¦web1»
  also:
    - ssh «-l alice web1 -p 2222¦-p 2222 web1 -l alice»
    - ssh «opts:-o=«quote?:Port=2222»¦alice@web1»
    - ssh -o «quote:Port 2222» alice@web1
    - ssh «any:«-p 2222¦-o Port=2222»¦«-l alice¦-o User=alice»» web1
    - ssh ssh://alice@web1:2222
  explanationEn: "`-p` (port) selects the server's port, and `alice@` or `-l alice` (login name) the account. `scp` and `sftp` use an upper-case `-P` for the port."
  explanationJa: "`-p`（port）でサーバーのポートを、`alice@` または `-l alice`（login name）でアカウントを指定します。`scp` と `sftp` では、ポートの指定は大文字の `-P` です。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      exec <<< 'echo "$USER $SSH_CONNECTION"'
    assert: expect_match '^alice .* 2222$'

- id: 110.3-ssh-identity-file
  area: SSH client setup, use
  command: ssh
  en: Log in to `web1` under your current user name, with the private key `~/.ssh/deploy`.
  ja: 秘密鍵 `~/.ssh/deploy` を使い、現在と同じユーザー名で `web1` にログインしてください。
  answers:
    - ssh «opts:-i=~/.ssh/deploy¦web1»
  also:
    - ssh «any:-i «$HOME/.ssh/deploy¦"$HOME/.ssh/deploy"¦${HOME}/.ssh/deploy¦"${HOME}/.ssh/deploy"»¦web1»
    - ssh -i ~/.ssh/deploy «$USER@web1¦"$USER"@web1¦${USER}@web1¦$(whoami)@web1¦-l $USER web1»
    - ssh «opts:-o=«quote?:IdentityFile=~/.ssh/deploy»» web1
    - ssh «any:-i ~/.ssh/deploy¦-o IdentitiesOnly=yes» web1
  explanationEn: "`-i` (identity file) names the private key, not the `.pub` file. It is needed for keys that have no default name such as `id_ed25519`; `IdentityFile` in `~/.ssh/config` makes the choice permanent."
  explanationJa: "`-i`（identity file）には、`.pub` ファイルではなく秘密鍵を指定します。`id_ed25519` などのデフォルト名でない鍵に必要です。`~/.ssh/config` の `IdentityFile` に書いておけば、毎回の指定を省けます。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      mv ~/.ssh/id_ed25519 ~/.ssh/deploy
      exec <<< 'echo "$USER $SSH_CONNECTION"'
    assert: expect_match '^root .* 22$'

- id: 110.3-keygen-ed25519
  area: SSH client setup, use
  command: ssh-keygen
  en: Create an SSH key pair, stating the type `ed25519` explicitly and giving no other option.
  ja: 鍵の種類 `ed25519` を明示して、SSH の鍵ペアを作成してください。ほかのオプションは付けません。
  answers:
    - ssh-keygen «opts:-t=ed25519»
  explanationEn: "`ssh-keygen` (key generator) takes the algorithm with `-t` (type). It asks for a location and a passphrase, and by default writes `~/.ssh/id_ed25519` and `id_ed25519.pub`."
  explanationJa: "`ssh-keygen`（key generator）では、`-t`（type）でアルゴリズムを指定します。保存先とパスフレーズを尋ねられ、デフォルトでは `~/.ssh/id_ed25519` と `id_ed25519.pub` が作成されます。"
  run:
    setup: &accept_keygen_defaults exec <<< $'\n\n'
    assert: expect_match '^ssh-ed25519 ' ~/.ssh/id_ed25519.pub

- id: 110.3-keygen-type-and-size
  area: SSH client setup, use
  command: ssh-keygen
  en: Generate an `ecdsa` key pair of `521` bits for SSH. Leave the file name and passphrase to the prompts.
  ja: 鍵長 `521` ビットの `ecdsa` の SSH 鍵ペアを生成してください。ファイル名とパスフレーズは対話形式で入力するものとします。
  answers:
    - ssh-keygen «opts:-t=ecdsa¦-b=521»
  explanationEn: "`-t` (type) selects the algorithm and `-b` (bits) the key size. ECDSA allows 256, 384 or 521 bits. For RSA, `-b 4096` is common, and Ed25519 has a fixed size."
  explanationJa: "`-t`（type）でアルゴリズムを、`-b`（bits）で鍵長を指定します。ECDSA で指定できるのは 256、384、521 ビットです。RSA では `-b 4096` がよく使われ、Ed25519 の鍵長は固定です。"
  run:
    setup: *accept_keygen_defaults
    assert: expect_match '^ecdsa-sha2-nistp521 ' ~/.ssh/id_ecdsa.pub

- id: 110.3-copy-public-key
  area: SSH client setup, use
  command: ssh-copy-id
  en: With the OpenSSH helper made for it, install your default public key in the account `alice` on `web1`. Do not name a key file.
  ja: OpenSSH の専用コマンドで、自分のデフォルトの公開鍵を `web1` のアカウント `alice` に登録してください。鍵ファイルは指定しません。
  answers:
    - ssh-copy-id alice@web1
  also:
    - ssh-copy-id «-f¦-p 22» alice@web1
    - ssh-copy-id -o User=alice web1
  explanationEn: "`ssh-copy-id` (copy identity) logs in, usually with the password, and appends your public key to the account's `~/.ssh/authorized_keys`. `-i` (identity file) selects a particular key."
  explanationJa: "`ssh-copy-id`（copy identity）は、通常はパスワードでログインし、そのアカウントの `~/.ssh/authorized_keys` に公開鍵を追記します。特定の鍵を選ぶには `-i`（identity file）を使います。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      rm ~/.ssh/id_ed25519
      ssh-keygen -q -t ed25519 -N '' -f ~/.ssh/id_ed25519
      usermod -p "$(openssl passwd -6 drill-password)" alice
      printf '#!/bin/sh\necho drill-password\n' > /tmp/print-password
      chmod +x /tmp/print-password
      export SSH_ASKPASS=/tmp/print-password SSH_ASKPASS_REQUIRE=force
    assert: cmp ~/.ssh/id_ed25519.pub /home/alice/.ssh/authorized_keys

- id: 110.3-agent-start-shell
  area: SSH client setup, use
  command: ssh-agent
  en: Start OpenSSH's key-holding daemon together with a new `bash` that can use it, in one command and without `eval`.
  ja: "`eval` を使わず1つのコマンドで、OpenSSH の鍵を保持するデーモンと、それを利用できる新しい `bash` を起動してください。"
  answers:
    - ssh-agent «bash¦/bin/bash¦/usr/bin/bash¦$SHELL¦"$SHELL"»
  also:
    - exec ssh-agent «bash¦/bin/bash¦/usr/bin/bash¦$SHELL¦"$SHELL"»
    - /usr/bin/ssh-agent «bash¦/bin/bash»
    - ssh-agent «-- bash¦bash -l¦bash --login¦bash -i»
  explanationEn: Given a command, `ssh-agent` runs it with `SSH_AUTH_SOCK` set and exits when that command ends. To use an agent in the current shell instead, run `eval "$(ssh-agent)"`.
  explanationJa: "`ssh-agent` にコマンドを指定すると、`SSH_AUTH_SOCK` を設定した状態でそのコマンドを実行し、コマンドが終わるとエージェントも終了します。現在のシェルで使う場合は `eval \"$(ssh-agent)\"` を実行します。"
  run:
    setup: |
      exec <<< 'ssh-add -l'
      # An answer's exec runs in a subshell, so that it does not replace the shell that asserts.
      exec() (builtin exec "$@")
    assert: expect_output 'The agent has no identities.'

- id: 110.3-agent-add-key
  area: SSH client setup, use
  command: ssh-add
  en: Load the private key `~/.ssh/deploy` into the running SSH agent.
  ja: 動作中の SSH エージェントに、秘密鍵 `~/.ssh/deploy` を登録してください。
  answers:
    - ssh-add ~/.ssh/deploy
  also:
    - ssh-add «$HOME/.ssh/deploy¦"$HOME/.ssh/deploy"¦${HOME}/.ssh/deploy¦"${HOME}/.ssh/deploy"»
    - ssh-add «-k¦-q» ~/.ssh/deploy
  explanationEn: "`ssh-add` asks for the key's passphrase once and adds the key to the agent. With no operand it loads the keys that have default names, such as `~/.ssh/id_rsa`."
  explanationJa: "`ssh-add` は鍵のパスフレーズを一度だけ尋ね、鍵をエージェントに登録します。引数を省略すると、`~/.ssh/id_rsa` などのデフォルト名の鍵を登録します。"
  run:
    setup: |
      install -D -m 600 /fixtures/user_key ~/.ssh/deploy
      eval "$(ssh-agent -s)"
    assert: expect_equal "$(ssh-add -L)" "$(</fixtures/user_key.pub)"

- id: 110.3-agent-list-keys
  area: SSH client setup, use
  command: ssh-add
  en: Show the fingerprints of the keys that the SSH agent currently holds.
  ja: SSH エージェントが現在保持している鍵のフィンガープリントを表示してください。
  answers:
    - ssh-add -l
  also:
    - ssh-add «opts:-l¦-E=«sha256¦md5»»
    - ssh-add -L | ssh-keygen «-lf¦-l -f» -
  explanationEn: "`ssh-add -l` (list) prints one fingerprint per key, and `-L` prints the whole public keys. `-d` (delete) removes one key from the agent, and `-D` removes all."
  explanationJa: "`ssh-add -l`（list）は鍵ごとのフィンガープリントを、`-L` は公開鍵全体を表示します。`-d`（delete）は鍵を1つ、`-D` はすべての鍵をエージェントから削除します。"
  run:
    setup: |
      eval "$(ssh-agent -s)"
      ssh-add /fixtures/user_key
    assert: |
      expect_match '^256 (SHA256|MD5):'
      hash_algorithm=$(grep -oE 'SHA256:|MD5:' "$OUT" | tr -d :)
      expect_output "$(ssh-keygen -E "$hash_algorithm" -lf /fixtures/user_key.pub)"

- id: 110.3-remove-known-host
  area: purpose of host keys
  command: ssh-keygen
  en: The host `web1` was reinstalled. With an OpenSSH tool, delete its old keys from your default known hosts file.
  ja: ホスト `web1` が再インストールされました。OpenSSH のツールで、自分のデフォルトの known_hosts ファイルから古い鍵を削除してください。
  answers:
    - ssh-keygen «opts:-R=«quote?:web1»»
  also:
    - ssh-keygen «any:-f «~/.ssh/known_hosts¦$HOME/.ssh/known_hosts¦"$HOME/.ssh/known_hosts"¦"${HOME}/.ssh/known_hosts"»¦-R «quote?:web1»»
  explanationEn: "`ssh-keygen -R` (remove) deletes every key of that host from `~/.ssh/known_hosts`, even when the host names in it are hashed. `-F` (find) only shows the entries."
  explanationJa: "`ssh-keygen -R`（remove）は、`~/.ssh/known_hosts` からそのホストの鍵をすべて削除します。ホスト名がハッシュ化されていても削除できます。`-F`（find）はエントリの表示だけを行います。"
  run:
    setup: |
      mkdir -p ~/.ssh
      echo "web1 $(</etc/ssh/ssh_host_ed25519_key.pub)" > ~/.ssh/known_hosts
      echo "web2 $(</etc/ssh/ssh_host_ecdsa_key.pub)" >> ~/.ssh/known_hosts
    assert: expect_equal "$(cut -d' ' -f1 ~/.ssh/known_hosts)" web2

- id: 110.3-host-key-fingerprint
  area: purpose of host keys
  command: ssh-keygen
  en: You are in `/etc/ssh`. Print the fingerprint of the key in `ssh_host_rsa_key.pub`.
  ja: カレントディレクトリは `/etc/ssh` です。`ssh_host_rsa_key.pub` にある鍵のフィンガープリントを表示してください。
  answers:
    - ssh-keygen «opts:-l¦-f=«¦./¦/etc/ssh/»ssh_host_rsa_key.pub»
  also:
    - ssh-keygen «any:-E «sha256¦md5»¦«-lf¦-l -f» «¦./¦/etc/ssh/»ssh_host_rsa_key.pub»
    - ssh-keygen -l -E «sha256¦md5» -f «¦./¦/etc/ssh/»ssh_host_rsa_key.pub
    - ssh-keygen «-lvf¦-lv -f» ssh_host_rsa_key.pub
  sudo: true
  explanationEn: "`ssh-keygen -l` lists the fingerprint of the key named with `-f` (file). Users compare it with the one that `ssh` shows at their first connection."
  explanationJa: "`ssh-keygen -l`（list）は、`-f`（file）で指定した鍵のフィンガープリントを表示します。ユーザーはこの値を、初回接続時に `ssh` が表示する値と照合します。"
  run:
    setup: cd /etc/ssh
    assert: expect_match '^[0-9]+ (SHA256|MD5):.*\(RSA\)$'

- id: 110.3-local-forward
  area: SSH port/X11 forwarding
  command: ssh
  en: Open a normal shell session on `web1` that also forwards port `8080` of your machine to port `80` of the host `wiki`, as reached from `web1`.
  ja: "`web1` に通常のシェルセッションで接続し、同時に手元のマシンの `8080` 番ポートを、`web1` 経由でホスト `wiki` の `80` 番ポートに転送してください。"
  answers:
    - ssh «opts:-L=«¦localhost:¦127.0.0.1:»8080:wiki:80¦web1»
  also:
    - ssh -o «quote:LocalForward«=¦ »8080 wiki:80» web1
    - ssh -o LocalForward=«quote:8080 wiki:80» web1
  explanationEn: "`-L` (local) takes `port:host:hostport`: the local port to listen on, and then the destination as the SSH server sees it. A browser then reaches the wiki at `localhost:8080`."
  explanationJa: "`-L`（local）には、待ち受けるローカルのポートと、SSH サーバーから見た転送先を `ポート:ホスト:転送先ポート` の形式で指定します。ブラウザーで `localhost:8080` を開くと wiki に接続できます。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      echo '127.0.0.2 wiki' >> /etc/hosts
      echo 'wiki response' | nc -lN 127.0.0.2 80 &
      until [[ $(ss -Htln 'sport = 80') ]]; do sleep 0.01; done
      exec <<< 'nc -d 127.0.0.1 8080; ss -Htlnp "sport = 8080"'
    assert: |
      expect_match '^wiki response$'
      expect_match '"ssh",pid='

- id: 110.3-remote-forward
  area: SSH port/X11 forwarding
  command: ssh
  en: Log in to `web1` with a normal shell, so that during the session connections to its port `9000` reach `localhost` port `3000` on your own machine.
  ja: "`web1` に通常のシェルでログインし、セッションの間、`web1` の `9000` 番ポートへの接続が手元のマシン（`localhost`）の `3000` 番ポートに届くようにしてください。"
  answers:
    - ssh «opts:-R=9000:«localhost¦127.0.0.1»:3000¦web1»
  also:
    - ssh «any:-R «localhost¦127.0.0.1»:9000:«localhost¦127.0.0.1»:3000¦web1»
    - ssh -o «quote:RemoteForward«=¦ »9000 localhost:3000» web1
    - ssh -o RemoteForward=«quote:9000 localhost:3000» web1
  explanationEn: "`-R` (remote) makes the SSH server listen on the first port. Each connection comes back through the tunnel, and the client passes it to `host:hostport`, so `localhost` here is your own machine."
  explanationJa: "`-R`（remote）を指定すると、SSH サーバーが1つ目のポートで待ち受けます。接続はトンネルを通ってクライアントに届き、そこから転送先に渡されます。そのため、ここでの `localhost` は手元のマシンです。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      echo 'client response' | nc -lN 127.0.0.1 3000 &
      until [[ $(ss -Htln 'sport = 3000') ]]; do sleep 0.01; done
      exec <<< 'nc -d 127.0.0.1 9000; ss -Htlnp "sport = 9000"'
    assert: |
      expect_match '^client response$'
      expect_match '"sshd",pid='

- id: 110.3-x11-forwarding
  area: SSH port/X11 forwarding
  command: ssh
  en: Log in to `web1` over SSH so that graphical programs started there open their windows on your X display.
  ja: "`web1` で起動した GUI プログラムのウィンドウが手元の X ディスプレイに表示されるように、SSH でログインしてください。"
  answers:
    - ssh «opts:-X¦web1»
    - ssh «opts:-Y¦web1»
  also:
    - ssh «opts:-o=«quote?:ForwardX11=yes»» web1
    - ssh -o «quote:ForwardX11 yes» web1
    - ssh «opts:-X,-Y¦-C» web1
    - ssh «opts:-X¦-Y» web1
  explanationEn: "`-X` turns on X11 forwarding, and `-Y` does so without the X11 security restrictions. The lower-case `-x` turns it off. The server needs `X11Forwarding yes`."
  explanationJa: "`-X` は X11 転送を有効にし、`-Y` は X11 のセキュリティ制限なしで有効にします。小文字の `-x` は無効にする指定です。サーバー側には `X11Forwarding yes` が必要です。"
  run:
    setup: |
      source /fixtures/start-sshd.sh
      export DISPLAY=:0
      exec <<< 'echo "$DISPLAY"'
    assert: expect_match '^localhost:10\.0$'

- id: 110.3-gpg-generate-key
  area: GnuPG keys and revocation
  command: gpg
  en: With `gpg`, start the interactive dialog that creates a new key pair.
  ja: "`gpg` で、新しい鍵ペアの作成を対話形式で開始してください。"
  answers:
    - gpg «--gen-key¦--generate-key»
    - gpg «--full-generate-key¦--full-gen-key»
  also:
    - gpg «any:--expert¦«--full-generate-key¦--full-gen-key¦--gen-key»»
  explanationEn: "`--gen-key` (generate key) asks for a name, an email address and a passphrase, and uses defaults for the rest. `--full-generate-key` also asks for the algorithm, the size and the expiry date."
  explanationJa: "`--gen-key`（generate key）は名前、メールアドレス、パスフレーズを尋ね、ほかの項目にはデフォルト値を使います。`--full-generate-key` では、アルゴリズム、鍵長、有効期限も指定できます。"
  run:
    setup: |
      mkdir -m 700 ~/.gnupg
      echo batch > ~/.gnupg/gpg.conf
      exec <<'PARAMETERS'
      %no-protection
      Key-Type: eddsa
      Key-Curve: ed25519
      Name-Email: carol@example.com
      PARAMETERS
    assert: gpg --list-secret-keys carol@example.com

- id: 110.3-gpg-list-public-keys
  area: GnuPG keys and revocation
  command: gpg
  en: With `gpg`, list all the public keys in your keyring.
  ja: "`gpg` で、鍵リングにあるすべての公開鍵を一覧表示してください。"
  answers:
    - gpg «--list-keys¦--list-public-keys¦--list-key»
    - gpg -k
  also:
    - gpg «--fingerprint¦--list-sigs¦--list-signatures»
    - gpg «any:«--list-keys¦--list-public-keys¦-k»¦«--keyid-format«=¦ »«long¦LONG¦short¦0xlong»¦--fingerprint¦--with-fingerprint»»
  explanationEn: "`--list-keys`, or `-k`, shows each public key with its fingerprint and user IDs. The upper-case `-K` stands for `--list-secret-keys`."
  explanationJa: "`--list-keys`（`-k`）は、公開鍵をフィンガープリントやユーザー ID とともに表示します。大文字の `-K` は、秘密鍵を表示する `--list-secret-keys` です。"
  run:
    setup: &install_keyring |
      cp -a /fixtures/.gnupg ~
      cp /fixtures/report.txt .
    assert: |
      expect_match '^pub '
      expect_match 'bob@example\.com'

- id: 110.3-gpg-export-armored
  area: GnuPG keys and revocation
  command: gpg
  en: With `gpg`, print the public key of `alice@example.com` to standard output as ASCII text that others can import.
  ja: "`gpg` で、`alice@example.com` の公開鍵を、ほかの人がインポートできる ASCII テキスト形式で標準出力に出力してください。"
  answers:
    - gpg «any:--export¦«-a¦--armor¦--armour»» «quote?:alice@example.com»
  also:
    - gpg «any:--export¦-a¦-o -» alice@example.com
    - gpg «any:--export¦--armor¦--output -» alice@example.com
  explanationEn: "`--export` writes a public key, in binary unless `-a` (armor) asks for text. Save it with `-o` (output) or a redirection. Secret keys are written only by `--export-secret-keys`."
  explanationJa: "`--export` は公開鍵を出力します。デフォルトはバイナリ形式で、`-a`（armor）を付けるとテキスト形式になります。保存するには `-o`（output）かリダイレクトを使います。秘密鍵は `--export-secret-keys` を指定しない限り出力されません。"
  run:
    setup: *install_keyring
    assert: |
      expect_match 'BEGIN PGP PUBLIC KEY BLOCK'
      expect_equal "$(gpg --show-keys "$OUT" | grep -o '<.*>')" '<alice@example.com>'

- id: 110.3-gpg-import-key
  area: GnuPG keys and revocation
  command: gpg
  en: With `gpg`, add the public key in the file `bob.asc` to your keyring.
  ja: "`gpg` で、ファイル `bob.asc` にある公開鍵を自分の鍵リングに追加してください。"
  answers:
    - gpg --import «¦./»bob.asc
  also:
    - gpg --import < bob.asc
    - cat bob.asc | gpg --import
    - gpg «any:--import¦«-a¦--armor¦-v»» bob.asc
    - cat bob.asc | gpg --import -
  explanationEn: "`--import` merges the keys in a file into your keyring. An imported key is not yet considered valid: check its fingerprint with the owner, and then certify it with `--sign-key`."
  explanationJa: "`--import` は、ファイル内の鍵を鍵リングに取り込みます。取り込んだだけでは本人の鍵とはみなされません。持ち主にフィンガープリントを確認してから、`--sign-key` で署名します。"
  run:
    setup: cp /fixtures/bob.asc .
    assert: gpg --list-keys bob@example.com

- id: 110.3-gpg-revocation-certificate
  area: GnuPG keys and revocation
  command: gpg
  en: With `gpg`, create a revocation certificate for your key `alice@example.com` and let it print to standard output.
  ja: "`gpg` で、自分の鍵 `alice@example.com` の失効証明書を作成し、標準出力に出力してください。"
  answers:
    - gpg «--gen-revoke¦--generate-revocation» «quote?:alice@example.com»
  also:
    - gpg «any:«-a¦--armor»¦«--gen-revoke¦--generate-revocation»» «quote?:alice@example.com»
    - gpg «-o -¦--output -» «--gen-revoke¦--generate-revocation» alice@example.com
  explanationEn: "`--gen-revoke` (generate revocation) asks for a reason and prints the certificate; `-o` (output) saves it to a file. The key stays valid until the certificate is imported."
  explanationJa: "`--gen-revoke`（generate revocation）は、失効の理由を尋ねてから証明書を出力します。ファイルに保存するには `-o`（output）を使います。証明書をインポートするまで、鍵は有効なままです。"
  run:
    setup: |
      cp -a /fixtures/.gnupg ~
      printf 'no-tty\ncommand-fd 0\n' > ~/.gnupg/gpg.conf
      exec <<< $'y\n0\n\ny'
    assert: |
      gpg --import "$OUT"
      gpg --list-keys alice@example.com > key-list.txt
      expect_match revoked key-list.txt

- id: 110.3-gpg-encrypt-for-recipient
  area: GPG encryption and signatures
  command: gpg
  en: With `gpg`, encrypt `report.txt` for `bob@example.com`, unsigned and with the default output format and file name.
  ja: "`gpg` で、`report.txt` を `bob@example.com` 宛てに暗号化してください。署名は付けず、出力の形式とファイル名はデフォルトのままにします。"
  answers:
    - gpg «opts:-e,--encrypt¦-r,--recipient=bob@example.com» report.txt
  also:
    - gpg «any:«-e¦--encrypt»¦«-r¦--recipient» «quote:bob@example.com»» report.txt
    - gpg -er «quote:bob@example.com» report.txt
    - gpg «-e -r¦-er¦--encrypt --recipient» bob@example.com ./report.txt
  explanationEn: "`-e` (encrypt) uses the public key of each `-r` (recipient) and writes `report.txt.gpg`. The original file is left in place. Options have to come before the file name."
  explanationJa: "`-e`（encrypt）は、`-r`（recipient）で指定した受信者の公開鍵で暗号化し、`report.txt.gpg` を作成します。元のファイルはそのまま残ります。オプションはファイル名より前に書く必要があります。"
  run:
    setup: *install_keyring
    assert: |
      gpg --list-only --decrypt report.txt.gpg 2> recipients.txt
      expect_match 'bob@example\.com' recipients.txt

- id: 110.3-gpg-decrypt
  area: GPG encryption and signatures
  command: gpg
  en: With `gpg`, print the plaintext of `report.txt.gpg` to standard output.
  ja: "`gpg` で、`report.txt.gpg` の平文を標準出力に表示してください。"
  answers:
    - gpg «-d¦--decrypt» «¦./»report.txt.gpg
  also:
    - gpg «-d¦--decrypt» < report.txt.gpg
    - cat report.txt.gpg | gpg «-d¦--decrypt»
    - gpg «opts:-q,--quiet¦-d,--decrypt» report.txt.gpg
    - gpg «any:«-o¦--output» -¦«-d¦--decrypt¦»» report.txt.gpg
  explanationEn: "`-d` (decrypt) finds the matching secret key by itself and writes the plaintext to standard output. `-o` (output) writes it to a file instead."
  explanationJa: "`-d`（decrypt）は対応する秘密鍵を自動的に選び、平文を標準出力に出力します。ファイルに保存するには `-o`（output）を使います。"
  run:
    setup: |
      cp -a /fixtures/.gnupg ~
      cp /fixtures/report.txt.gpg .
    assert: expect_output 'quarterly figures'

- id: 110.3-gpg-clear-sign
  area: GPG encryption and signatures
  command: gpg
  en: With `gpg` and your default key, sign `report.txt` so that one file, with the default name, holds both the still readable text and its signature.
  ja: "`gpg` とデフォルトの鍵で `report.txt` に署名し、そのまま読める本文と署名を1つのファイルにまとめてください。出力ファイル名はデフォルトのままにします。"
  answers:
    - gpg «--clearsign¦--clear-sign» «¦./»report.txt
  also:
    - gpg «any:«-a¦--armor»¦«--clearsign¦--clear-sign»» report.txt
  explanationEn: "`--clearsign` (cleartext signature) writes `report.txt.asc`, with the text followed by an ASCII signature. `-s` (sign) would produce a binary file, and `-b` (detach-sign) a file with only the signature."
  explanationJa: "`--clearsign`（クリアテキスト署名）は、本文の後ろに ASCII 形式の署名を付けた `report.txt.asc` を作成します。`-s`（sign）ではバイナリ形式のファイルが、`-b`（detach-sign）では署名だけのファイルが作成されます。"
  run:
    setup: *install_keyring
    assert: |
      expect_match '^quarterly figures$' report.txt.asc
      gpg --verify report.txt.asc

- id: 110.3-gpg-verify-detached
  area: GPG encryption and signatures
  command: gpg
  en: With `gpg`, check the file `report.txt` against its detached signature `report.txt.sig`.
  ja: "`gpg` で、ファイル `report.txt` を分離署名 `report.txt.sig` と照合してください。"
  answers:
    - gpg --verify report.txt.sig« report.txt¦»
  also:
    - gpg --verify ./report.txt.sig«¦ ./report.txt»
    - gpg «any:--verify¦«-v¦--verbose»» report.txt.sig report.txt
    - gpg --verify report.txt.sig - < report.txt
  explanationEn: "`--verify` takes the signature first and the signed file second, and needs the signer's public key. If the second name is left out, `gpg` derives it by dropping `.sig`, but naming it is safer."
  explanationJa: "`--verify` には、署名ファイル、署名対象のファイルの順に指定します。検証には署名者の公開鍵が必要です。2つ目を省略すると `.sig` を除いた名前が使われますが、明示するほうが安全です。"
  run:
    setup: |
      cp -a /fixtures/.gnupg ~
      cp /fixtures/report.txt /fixtures/report.txt.sig .
    assert: expect_match 'Good signature from "Bob' "$ERR"

- id: 110.3-authorized-keys-file
  area: SSH client setup, use
  en: Which file in an account's `~/.ssh` on the server lists the public keys that may log in to it? Give the file name only.
  ja: サーバー上のアカウントの `~/.ssh` にあり、ログインを許可する公開鍵を列挙するファイルは何ですか。ファイル名だけを答えてください。
  answers:
    - «¦~/.ssh/¦.ssh/»authorized_keys
  explanationEn: "`~/.ssh/authorized_keys` has one public key per line. By default `sshd` ignores it if other users can write to it, to `~/.ssh` or to the home directory."
  explanationJa: "`~/.ssh/authorized_keys` には、公開鍵を1行に1つずつ記述します。このファイル、`~/.ssh`、ホームディレクトリのいずれかにほかのユーザーが書き込める場合、`sshd` はデフォルトでこのファイルを無視します。"

- id: 110.3-user-known-hosts-file
  area: purpose of host keys
  en: You answer `yes` at your first SSH connection to a server. In which file under `~/.ssh` is its host key saved? Give the file name only.
  ja: サーバーへの初回の SSH 接続で `yes` と答えると、ホスト鍵は `~/.ssh` のどのファイルに保存されますか。ファイル名だけを答えてください。
  answers:
    - «¦~/.ssh/¦.ssh/»known_hosts
  explanationEn: "`~/.ssh/known_hosts` on the client pairs host names with their public host keys. Its system-wide counterpart has a prefix: `/etc/ssh/ssh_known_hosts`."
  explanationJa: クライアントの `~/.ssh/known_hosts` には、ホスト名とホスト公開鍵の組が記録されます。システム全体用のファイルは、名前の先頭に `ssh_` が付いた `/etc/ssh/ssh_known_hosts` です。

- id: 110.3-private-host-key-path
  area: purpose of host keys
  en: Give the default full path of an OpenSSH server's private Ed25519 host key.
  ja: OpenSSH サーバーの Ed25519 のホスト秘密鍵について、デフォルトのフルパスを答えてください。
  answers:
    - /etc/ssh/ssh_host_ed25519_key
  explanationEn: Host keys are stored as `/etc/ssh/ssh_host_TYPE_key`, and the public key adds `.pub`. `ssh-keygen -A` generates any that are missing.
  explanationJa: ホスト鍵は `/etc/ssh/ssh_host_種類_key` に保存され、公開鍵には `.pub` が付きます。存在しないホスト鍵は `ssh-keygen -A` で生成できます。
  config:
    checker: sshd
    template: HostKey %KEY%

- id: 110.3-server-x11-directive
  area: SSH port/X11 forwarding
  en: Which directive in `sshd_config` has to be `yes` for `ssh -X` to work? Give its name only.
  ja: "`ssh -X` を使えるようにするため、`sshd_config` で `yes` にする必要があるディレクティブは何ですか。名前だけを答えてください。"
  answers:
    - «X11Forwarding¦x11forwarding¦X11forwarding¦x11Forwarding¦X11FORWARDING»
  explanationEn: "`X11Forwarding` permits X11 forwarding on the server; OpenSSH's own default is `no`. The client's counterpart in `ssh_config` is `ForwardX11`."
  explanationJa: "`X11Forwarding` は、サーバー側で X11 転送を許可する設定です。OpenSSH 本来のデフォルトは `no` です。クライアント側の `ssh_config` で対応する設定は `ForwardX11` です。"
  config:
    checker: sshd
    template: "%KEY% yes"

- id: 110.3-agent-socket-variable
  area: SSH client setup, use
  en: Which environment variable tells `ssh` and `ssh-add` the path at which to reach the agent?
  ja: "`ssh` や `ssh-add` にエージェントの接続先のパスを伝える環境変数は何ですか。"
  answers:
    - «¦$»SSH_AUTH_SOCK
  explanationEn: "`SSH_AUTH_SOCK` (authentication socket) holds the path of the agent's Unix socket. `SSH_AGENT_PID` is used only to stop the agent with `ssh-agent -k`."
  explanationJa: "`SSH_AUTH_SOCK`（authentication socket）には、エージェントの UNIX ドメインソケットのパスが入ります。`SSH_AGENT_PID` は、`ssh-agent -k` でエージェントを終了するときに使われます。"

- id: 110.3-gnupg-home-directory
  area: GnuPG keys and revocation
  en: In which directory under a user's home does `gpg` keep its keyrings and settings by default?
  ja: "`gpg` がデフォルトで鍵リングと設定を保存する、ホームディレクトリ内のディレクトリは何ですか。"
  answers:
    - «~/¦¦$HOME/».gnupg«/¦»
  explanationEn: "`~/.gnupg/` holds the public keyring, the secret keys, the trust database and `gpg.conf`. The variable `GNUPGHOME` or the option `--homedir` selects another directory."
  explanationJa: "`~/.gnupg/` には、公開鍵リング、秘密鍵、信頼データベース、`gpg.conf` が保存されます。環境変数 `GNUPGHOME` やオプション `--homedir` で別のディレクトリを指定できます。"
