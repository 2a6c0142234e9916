ideas:
  - en: "`sshd` reads `/etc/ssh/sshd_config`. For most keywords the first value wins, even if it comes from an included file. A `Match` block overrides the global values and runs to the next `Match` or the end of the file."
    ja: "`sshd` は `/etc/ssh/sshd_config` を読み込みます。ほとんどの項目では、インクルードされたファイルも含めて最初の値が採用されます。`Match` ブロックは全体の値を上書きし、次の `Match` かファイルの末尾まで続きます。"
  - en: Host keys in `/etc/ssh/` prove the server's identity, and user keys prove the user's. In both cases the private key stays where it was made, and only the public key is copied, to `known_hosts` or `authorized_keys`.
    ja: "`/etc/ssh/` のホスト鍵はサーバーの身元を、ユーザー鍵はユーザーの身元を証明します。どちらも秘密鍵は作成した場所に置いたままにし、公開鍵だけを `known_hosts` や `authorized_keys` に登録します。"
  - en: A reload affects only new connections. To change a remote server safely, run `sshd -t`, reload, and keep your session open until a second login has worked.
    ja: リロードの影響を受けるのは新しい接続だけです。リモートのサーバーを安全に変更するには、`sshd -t` を実行してからリロードし、別の接続でログインできるまで現在のセッションを残します。
  - en: "`-L` listens on the client, `-R` listens on the server, and `-D` makes a SOCKS proxy. Only the path between the SSH client and the SSH server is encrypted."
    ja: "`-L` はクライアント側で、`-R` はサーバー側で待ち受け、`-D` は SOCKS プロキシを作ります。暗号化されるのは、SSH クライアントと SSH サーバーの間だけです。"
table:
  - code: sshd -t, sshd -T
    en: Check the configuration; also print the effective values
    ja: 設定をチェックする、実際の値も表示する
  - code: Port, ListenAddress
    en: Where to listen; both may be repeated
    ja: 待ち受けるポートとアドレス（複数指定可）
  - code: Protocol 2
    en: Refuse SSH version 1; ignored by current OpenSSH
    ja: SSH バージョン 1 を拒否する（現在の OpenSSH では無視される）
  - code: PermitRootLogin
    en: "`yes`, `prohibit-password`, `forced-commands-only` or `no`"
    ja: "`yes`、`prohibit-password`、`forced-commands-only`、`no` のいずれか"
  - code: PubkeyAuthentication, PasswordAuthentication
    en: Enable or disable a login method
    ja: 認証方式を有効または無効にする
  - code: AllowUsers, DenyUsers, AllowGroups, DenyGroups
    en: Limit who may log in
    ja: ログインできるユーザーを制限する
  - code: ChrootDirectory, ForceCommand
    en: Confine a session to a directory or a command
    ja: セッションを特定のディレクトリやコマンドに制限する
  - code: AllowTcpForwarding, PermitOpen
    en: Limit the directions and destinations of tunnels
    ja: トンネルの方向と宛先を制限する
  - code: GatewayPorts
    en: Let other hosts use a `-R` port
    ja: "`-R` のポートをほかのホストにも使わせる"
  - code: ssh-keygen -A
    en: Create missing host keys
    ja: 存在しないホスト鍵を作成する
  - code: ssh-keygen -y, -p
    en: Print a private key's public key; change its passphrase
    ja: 秘密鍵から公開鍵を出力する、パスフレーズを変更する
  - code: ssh-keyscan
    en: Fetch a server's public host keys
    ja: サーバーのホスト公開鍵を取得する
  - code: ssh -J, -A
    en: Go through a jump host; forward the agent
    ja: 踏み台を経由する、エージェントを転送する
  - code: ssh -fN
    en: Keep only the tunnels, in the background
    ja: バックグラウンドでトンネルだけを維持する
traps:
  - en: "`AllowUsers` refuses everyone it does not list, root included, and its names are separated by spaces."
    ja: "`AllowUsers` は、root も含めて記載のないユーザーをすべて拒否します。名前は空白で区切ります。"
  - en: With PAM, `PasswordAuthentication no` is not enough while `KbdInteractiveAuthentication` is on.
    ja: PAM を使う場合、`KbdInteractiveAuthentication` が有効なままでは `PasswordAuthentication no` だけでは不十分です。
  - en: "`sshd` ignores `authorized_keys` if others can write to it, to `~/.ssh` or to the home directory."
    ja: "`authorized_keys`、`~/.ssh`、ホームディレクトリにほかのユーザーが書き込めると、`sshd` は鍵を無視します。"
  - en: "`without-password` means that root cannot use a password, not that root needs none."
    ja: "`without-password` は、root がパスワードを使えないという意味で、パスワードなしで入れるという意味ではありません。"
