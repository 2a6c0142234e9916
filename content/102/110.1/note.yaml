ideas:
  - en: A SUID program (4000) runs as the file's owner, and an SGID program (2000) with the file's group. List them regularly with `find -perm` and question every new one.
    ja: SUID（4000）のプログラムはファイルの所有者の権限で、SGID（2000）のプログラムは所有グループの権限で動作します。`find -perm` で定期的に一覧を取り、増えたものがあれば理由を確認します。
  - en: Password aging is stored in `/etc/shadow` and set with `chage`, `passwd` or `usermod`. An expired password forces a change at login. An expired account allows no login at all.
    ja: パスワードの有効期限は `/etc/shadow` に保存され、`chage`、`passwd`、`usermod` で設定します。パスワードが期限切れになるとログイン時に変更を求められ、アカウントが期限切れになるとログイン自体ができなくなります。
  - en: "`netstat`, `ss`, `lsof` and `fuser` inspect ports from inside the host and can name the process. `nmap` probes from the network and shows what is reachable through the firewall."
    ja: "`netstat`、`ss`、`lsof`、`fuser` はホストの内側からポートを調べるため、プロセスを特定できます。`nmap` はネットワーク越しに調べるため、ファイアウォールを通して実際に到達できるポートがわかります。"
  - en: Each resource has a soft limit, which is enforced, and a hard limit, which only root can raise. `ulimit` changes them for one shell and its children, and `/etc/security/limits.conf` sets them at each login.
    ja: 各リソースには、実際に強制されるソフトリミットと、root だけが引き上げられるハードリミットがあります。`ulimit` は現在のシェルとその子プロセスの値を変更し、`/etc/security/limits.conf` の設定はログインのたびに適用されます。
  - en: "`su` switches user with the target's password. `sudo` takes your own password and follows `/etc/sudoers`, whose rules read `who host=(target user) commands`. `%` marks a group, and `NOPASSWD:` skips the password."
    ja: "`su` は切り替え先のパスワードでユーザーを切り替えます。`sudo` は本人のパスワードで認証し、`/etc/sudoers` のルール（`対象者 ホスト=(実行時のユーザー) コマンド`）に従います。`%` はグループを表し、`NOPASSWD:` はパスワードの入力を省略します。"
table:
  - code: find / -perm -4000
    en: Find SUID files; `-2000` for SGID, `/6000` for either
    ja: SUID のファイルを検索する（SGID は `-2000`、どちらかなら `/6000`）
  - code: chage -l
    en: Show a user's password and account expiry
    ja: パスワードとアカウントの有効期限を表示する
  - code: chage -m, -M, -W, -I, -E
    en: Minimum age, maximum age, warning days, inactivity days, account expiry
    ja: 最小日数、最大有効日数、警告日数、猶予日数、アカウントの有効期限
  - code: passwd -l, -u, -e, -S
    en: Lock, unlock, expire now, show status
    ja: ロック、ロック解除、直ちに期限切れにする、状態の表示
  - code: usermod -L, -U, -e
    en: Lock, unlock, set the account's expiry date
    ja: ロック、ロック解除、アカウントの有効期限の設定
  - code: netstat -tulnp
    en: Listening TCP and UDP ports, with their processes
    ja: 待ち受け中の TCP・UDP ポートとプロセスを表示する
  - code: lsof -i :22
    en: Sockets and processes that use a port
    ja: ポートを使用しているソケットとプロセスを表示する
  - code: fuser -v 22/tcp
    en: Processes that use a port; `-k` kills them
    ja: ポートを使用しているプロセスを表示する（`-k` で強制終了）
  - code: nmap -p 1-1024 HOST
    en: Scan TCP ports; `-sU` for UDP
    ja: TCP ポートをスキャンする（UDP は `-sU`）
  - code: ulimit -a, -n, -u, -c
    en: All limits, open files, processes, core dump size
    ja: すべての制限、開けるファイル数、プロセス数、コアファイルのサイズ
  - code: who, w
    en: Current sessions; `w` adds what each is running
    ja: 現在のセッションを表示する（`w` は実行中のコマンドも表示）
  - code: last, lastb
    en: Past logins (`wtmp`) and failed logins (`btmp`)
    ja: ログイン履歴（`wtmp`）と失敗したログイン（`btmp`）を表示する
  - code: su - USER
    en: Start a login shell as another user
    ja: 別のユーザーのログインシェルを起動する
  - code: sudo -l, -u, -i
    en: List your rights, run as a given user, start a login shell
    ja: 自分の権限の表示、ユーザーを指定した実行、ログインシェルの起動
  - code: visudo
    en: Edit sudoers with a syntax check; `-c` only checks
    ja: 構文検査付きで sudoers を編集する（`-c` は検査のみ）
traps:
  - en: "`-perm 4000` is an exact match. Write `-perm -4000` to ignore the other bits."
    ja: "`-perm 4000` は完全一致です。ほかのビットを問わない場合は `-perm -4000` と書きます。"
  - en: "`passwd -e` expires the password, but `usermod -e` and `chage -E` expire the account."
    ja: "`passwd -e` の対象はパスワードですが、`usermod -e` と `chage -E` の対象はアカウントです。"
  - en: Locking a password does not normally stop SSH key logins. Expire the account as well.
    ja: パスワードをロックしても、通常は SSH の公開鍵認証を止められません。アカウントも期限切れにします。
  - en: "`ulimit` with neither `-S` nor `-H` sets both limits, and an ordinary user cannot raise the hard one again."
    ja: "`-S` も `-H` も付けない `ulimit` は両方の制限値を設定します。一般ユーザーは下げたハードリミットを戻せません。"
  - en: The host field of a sudoers rule is the machine that runs the command, not the one that the user came from.
    ja: sudoers のホストの欄は、コマンドを実行するマシンを表します。ユーザーの接続元ではありません。
