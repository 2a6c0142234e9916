ideas:
  - en: Three files reach users as they log in. `/etc/issue` appears before the login prompt of a local terminal, `/etc/issue.net` before a network login, and `/etc/motd` after a successful login of either kind.
    ja: ログイン時の通知には3つのファイルを使います。`/etc/issue` はローカル端末のログインプロンプトの前に、`/etc/issue.net` はネットワーク経由のログインの前に、`/etc/motd` はどちらの場合もログインの成功後に表示されます。
  - en: "`wall` reaches the users who are already logged in. It writes to their terminals once and stores nothing, so announce planned work in `/etc/motd` too."
    ja: すでにログインしているユーザーには `wall` で通知します。端末に1回書き込むだけで保存はされないため、予定している作業は `/etc/motd` でも告知します。
  - en: "`shutdown` with a time and a message repeats its warning during the countdown, and blocks new logins by ordinary users for the last five minutes. `systemctl reboot` and `systemctl poweroff` broadcast one notice and act at once."
    ja: "`shutdown` に時刻とメッセージを指定すると、予定時刻まで警告が繰り返され、最後の5分間は一般ユーザーの新規ログインが拒否されます。`systemctl reboot` と `systemctl poweroff` は、1回通知して直ちに実行されます。"
table:
  - code: /etc/issue
    en: Local banner before login, shown by `agetty`
    ja: "`agetty` がログイン前に表示するローカル用のバナー"
  - code: \n \s \r \m \l
    en: Host name, OS name, kernel release, architecture and terminal
    ja: ホスト名、OS 名、カーネルのリリース番号、アーキテクチャ、端末名
  - code: Banner /etc/issue.net
    en: Make `sshd` send the file before authentication
    ja: "`sshd` が認証の前にこのファイルを送信する"
  - code: /etc/motd
    en: Message of the day, shown after login
    ja: ログイン後に表示される「今日のメッセージ」
  - code: /etc/update-motd.d/
    en: Scripts that generate the dynamic message on Debian and Ubuntu
    ja: Debian や Ubuntu で動的なメッセージを生成するスクリプト
  - code: wall -g GROUP
    en: Broadcast to the members of one group
    ja: 特定のグループのメンバーに一斉送信する
  - code: wall -n
    en: Omit the header that names the sender (root only)
    ja: 送信者を示す見出しを省く（root のみ）
  - code: shutdown -r +30 MESSAGE
    en: Schedule a reboot and give users the reason
    ja: 再起動を予約し、ユーザーに理由を通知する
  - code: shutdown -k TIME MESSAGE
    en: Send the warnings without shutting down
    ja: 停止せずに警告だけを送る
  - code: systemctl reboot --no-wall
    en: Reboot without the broadcast
    ja: 一斉通知を行わずに再起動する
traps:
  - en: "`sshd` ignores `/etc/issue.net` unless `Banner` names it, and never expands its escape codes."
    ja: "`sshd` は、`Banner` で指定しない限り `/etc/issue.net` を表示せず、エスケープコードも展開しません。"
  - en: In `/etc/issue`, `\n` is the host name, not a newline.
    ja: '`/etc/issue` の `\n` は、改行ではなくホスト名です。'
  - en: "`mesg n` does not block a `wall` from root, but `~/.hushlogin` does hide `/etc/motd`."
    ja: "`mesg n` では root からの `wall` を拒否できません。一方、`~/.hushlogin` があると `/etc/motd` は表示されません。"
