ideas:
  - en: SSH uses two kinds of key pair. The server's host key, in `/etc/ssh/`, proves its identity to clients, which remember it in `known_hosts`. A user's key, in `~/.ssh/`, proves the user's identity to servers, which list it in `authorized_keys`. Only the `.pub` half is ever copied.
    ja: SSH は2種類の鍵ペアを使います。`/etc/ssh/` にあるホスト鍵はサーバーが本物であることを証明し、クライアントの `known_hosts` に記録されます。`~/.ssh/` にあるユーザー鍵は本人であることを証明し、サーバーの `authorized_keys` に登録されます。相手に渡すのは `.pub` の公開鍵だけです。
  - en: A passphrase encrypts a private key on disk. `ssh-agent` holds the keys that `ssh-add` has unlocked, so that you type it once. `gpg-agent` does a similar job for GnuPG and starts by itself.
    ja: パスフレーズは、ディスク上の秘密鍵を暗号化します。`ssh-add` で復号した鍵を `ssh-agent` が保持するため、入力は一度で済みます。GnuPG では `gpg-agent` が同様の役割を担い、自動的に起動します。
  - en: A forwarded port is written `port:host:hostport`. With `-L` the client listens and the server connects to the destination. With `-R` the server listens and the client connects. `-X` forwards X11 if the server has `X11Forwarding yes`.
    ja: ポート転送は `ポート:ホスト:転送先ポート` の形式で指定します。`-L` ではクライアントが待ち受けてサーバーが転送先に接続し、`-R` ではサーバーが待ち受けてクライアントが転送先に接続します。`-X` は、サーバーが `X11Forwarding yes` のときに X11 を転送します。
  - en: In GnuPG you encrypt with the recipient's public key and sign with your own secret key. To revoke a key, import its revocation certificate and publish the key again. Make the certificate early, because making it needs the secret key.
    ja: GnuPG では、受信者の公開鍵で暗号化し、自分の秘密鍵で署名します。鍵を失効させるには、失効証明書をインポートして、公開鍵を再配布します。証明書の作成には秘密鍵が必要なので、早めに作成しておきます。
table:
  - code: ssh -p PORT -i KEY USER@HOST
    en: Log in with a given port and private key
    ja: ポートと秘密鍵を指定してログインする
  - code: ssh-keygen -t TYPE -b BITS
    en: Create `~/.ssh/id_TYPE` and `id_TYPE.pub`
    ja: "`~/.ssh/id_TYPE` と `id_TYPE.pub` を作成する"
  - code: ssh-keygen -lf FILE
    en: Show a key's fingerprint
    ja: 鍵のフィンガープリントを表示する
  - code: ssh-keygen -R HOST
    en: Remove a host from `known_hosts`
    ja: "`known_hosts` からホストを削除する"
  - code: ssh-copy-id USER@HOST
    en: Append your public key to `authorized_keys`
    ja: 公開鍵を `authorized_keys` に追記する
  - code: ssh-add
    en: Add a key to the agent; `-l` lists, `-D` removes all
    ja: エージェントに鍵を登録する（`-l` で一覧、`-D` で全削除）
  - code: /etc/ssh/ssh_host_TYPE_key
    en: Private host key (`rsa`, `ecdsa`, `ed25519`, formerly `dsa`)
    ja: ホスト秘密鍵（`rsa`、`ecdsa`、`ed25519`、かつては `dsa` も）
  - code: /etc/ssh/ssh_known_hosts
    en: Host keys trusted for all local users
    ja: 全ユーザーに共通の、信頼するホスト鍵
  - code: ssh -L 8080:wiki:80 HOST
    en: Forward a local port; `-N` starts no remote shell
    ja: ローカルのポートを転送する（`-N` でシェルを起動しない）
  - code: gpg --gen-key
    en: Create a key pair in `~/.gnupg/`
    ja: "`~/.gnupg/` に鍵ペアを作成する"
  - code: gpg -k, -K
    en: List public keys, secret keys
    ja: 公開鍵の一覧、秘密鍵の一覧
  - code: gpg --export -a, --import
    en: Write a public key as text, add one to the keyring
    ja: 公開鍵のテキスト出力、鍵リングへの取り込み
  - code: gpg --gen-revoke ID
    en: Create a revocation certificate
    ja: 失効証明書を作成する
  - code: gpg -e -r ID, -c, -d
    en: Encrypt for a recipient, encrypt with a passphrase, decrypt
    ja: 受信者宛ての暗号化、パスフレーズによる暗号化、復号
  - code: gpg -s, --clearsign, -b
    en: Binary, cleartext and detached signature
    ja: バイナリ形式の署名、クリアテキスト署名、分離署名
  - code: gpg --verify SIG FILE
    en: Check a detached signature
    ja: 分離署名を検証する
traps:
  - en: "`known_hosts` is on the client and holds host keys. `authorized_keys` is on the server and holds user keys."
    ja: "`known_hosts` はクライアント側でホスト鍵を、`authorized_keys` はサーバー側でユーザー鍵を保存します。"
  - en: "`ssh` ignores a private key that the group or others can access. Use mode 600."
    ja: グループやその他のユーザーがアクセスできる秘密鍵を、`ssh` は使用しません。モードは 600 にします。
  - en: "Case matters in `ssh`: `-l` is the login name and `-L` a forwarded port; `-X` turns X11 forwarding on and `-x` turns it off."
    ja: "`ssh` のオプションは大文字と小文字で意味が異なります。`-l` はログイン名、`-L` はポート転送です。`-X` は X11 転送を有効に、`-x` は無効にします。"
  - en: A signature does not hide the data, and `Good signature` does not prove who owns the key.
    ja: 署名してもデータは秘匿されません。また、`Good signature` は鍵の持ち主までは保証しません。
  - en: The exam lists DSA key files, but OpenSSH disabled DSA in 7.0 and removed it in 10.0.
    ja: 試験範囲には DSA の鍵ファイルがありますが、OpenSSH は DSA を 7.0 で無効にし、10.0 で削除しました。
