- id: 110.1-find-suid
  area: locating SUID/SGID files
  command: find
  en: Print the path of everything under `/opt` that has the SUID bit, whatever its other permissions. Do not filter by file type.
  ja: "`/opt` 以下で SUID ビットが設定されているものを、ほかのパーミッションに関係なく検索し、パスを表示してください。ファイルの種類では絞り込みません。"
  answers:
    - find /opt«¦/» -perm «-4000¦/4000¦-04000¦/04000»«¦ -print»
    - find /opt«¦/» -perm «-u+s¦-u=s¦/u+s¦/u=s»«¦ -print»
  also:
    - find /opt«¦/» -perm «-4000¦/4000¦-u+s¦-u=s¦/u+s¦/u=s» 2>/dev/null
    - find /opt -perm «-4000¦/4000¦-u+s¦-u=s¦/u+s¦/u=s» «-print 2>/dev/null¦-ls»
  sudo: true
  explanationEn: "`-perm` (permissions) tests the mode, and 4000, or `u+s`, is the SUID bit. The leading `-` means \"at least these bits\"; with no prefix the whole mode would have to be 4000."
  explanationJa: "`-perm`（permissions）はモードを調べる条件で、4000（`u+s`）が SUID ビットです。先頭の `-` は「少なくともこのビットを持つ」という意味で、接頭辞がないとモード全体が 4000 のものだけに一致します。"
  run:
    setup: &create_special_files |
      install -m 4755 /dev/null /opt/suid-file
      install -m 2755 /dev/null /opt/sgid-file
      mkdir -m 2775 /opt/sgid-directory
    assert: expect_equal "$(grep -o '/opt.*' "$OUT")" /opt/suid-file

- id: 110.1-find-sgid-files
  area: locating SUID/SGID files
  command: find
  en: Print the paths of only the regular files under `/opt` that have the SGID bit, whatever their other permissions.
  ja: "`/opt` 以下で SGID ビットが設定されている通常ファイルだけを、ほかのパーミッションに関係なく検索し、パスを表示してください。"
  answers:
    - find /opt«¦/» «any:-type f¦-perm «-2000¦/2000»»
    - find /opt«¦/» «any:-type f¦-perm «-g+s¦-g=s¦/g+s¦/g=s»»
  also:
    - find /opt«¦/» «any:-type f¦-perm «-2000¦/2000¦-g+s¦-g=s¦/g+s¦/g=s»» -print
    - find /opt «any:-type f¦-perm «-02000¦/02000»»
    - find /opt «any:-type f¦-perm «-2000¦/2000¦-g+s¦-g=s¦/g+s¦/g=s»» 2>/dev/null
    - find /opt/ -type f -perm «-2000¦/2000¦-g+s¦-g=s» 2>/dev/null
  sudo: true
  explanationEn: "`-perm -2000`, or `-perm -g+s`, matches a mode that includes the SGID bit. `-type f` (file) leaves out directories, where SGID only passes the group on to new files."
  explanationJa: "`-perm -2000`（`-perm -g+s`）は SGID ビットを含むモードに一致します。`-type f`（file）でディレクトリを除きます。ディレクトリの SGID は、新しいファイルに所有グループを引き継ぐための設定です。"
  run:
    setup: *create_special_files
    assert: expect_output /opt/sgid-file

- id: 110.1-password-status
  area: passwords and expiry
  command: passwd
  en: With `passwd`, print the one-line summary that tells whether the password of `alice` is usable, locked or empty.
  ja: "`passwd` で、`alice` のパスワードが使用可能、ロック中、未設定のいずれであるかを示す1行の情報を表示してください。"
  answers:
    - passwd «opts:-S,--status¦alice»
  sudo: true
  explanationEn: "`passwd -S` (status) shows `P` for a usable password, `L` for a locked one and `NP` for none, followed by the aging values. `chage -l` shows the expiry dates in full."
  explanationJa: "`passwd -S`（status）は、使用可能なら `P`、ロック中なら `L`、未設定なら `NP` と表示し、続けて有効期限の設定値を示します。期限の日付は `chage -l` で確認できます。"
  run:
    setup: useradd -p '!$6$salt$hash' alice
    assert: expect_match '^alice L '

- id: 110.1-password-maximum-age
  area: passwords and expiry
  command: chage
  en: Make each password of `alice` valid for at most `60` days.
  ja: "`alice` のパスワードの最大有効日数を `60` 日に設定してください。"
  answers:
    - chage «opts:-M,--maxdays=60¦alice»
    - passwd «opts:-x,--maxdays=60¦alice»
  sudo: true
  explanationEn: "`chage -M` (maximum days) sets how long a password stays valid, as does `passwd -x`. The lower-case `chage -m` is the minimum number of days between changes."
  explanationJa: "`chage -M`（maximum days）はパスワードの最大有効日数を設定します。`passwd -x` でも同じです。小文字の `chage -m` は、次に変更できるまでの最小日数です。"
  run:
    setup: &create_alice useradd -p '$6$salt$hash' alice
    assert: expect_equal "$(getent shadow alice | cut -d':' -f5)" 60

- id: 110.1-password-warning-period
  area: passwords and expiry
  command: chage
  en: Have `alice` warned at login from `10` days before her password expires.
  ja: "`alice` のパスワードが期限切れになる `10` 日前から、ログイン時に警告が表示されるようにしてください。"
  answers:
    - chage «opts:-W,--warndays=10¦alice»
    - passwd «opts:-w,--warndays=10¦alice»
  sudo: true
  explanationEn: "`chage` (change age) sets the warning period with an upper-case `-W` (warn days), and `passwd` with a lower-case `-w`. Warnings appear only if the password has a maximum age."
  explanationJa: "警告日数は、`chage`（change age）では大文字の `-W`（warn days）、`passwd` では小文字の `-w` で設定します。警告が表示されるのは、最大有効日数が設定されている場合だけです。"
  run:
    setup: *create_alice
    assert: expect_equal "$(getent shadow alice | cut -d':' -f6)" 10

- id: 110.1-lock-password
  area: passwords and expiry
  command: usermod
  en: Lock the password of `alice`, so that the same password can be enabled again later. Change nothing else.
  ja: 後で同じパスワードを再び使えるような方法で、`alice` のパスワードをロックしてください。ほかの設定は変更しません。
  answers:
    - usermod «opts:-L,--lock¦alice»
    - passwd «opts:-l,--lock¦alice»
  also:
    - «/sbin/¦/usr/sbin/»usermod «-L¦--lock» alice
  sudo: true
  explanationEn: "`usermod -L` and `passwd -l` (lock) put a `!` in front of the hash, and `usermod -U` or `passwd -u` removes it. SSH key logins normally keep working; to stop those too, expire the account."
  explanationJa: "`usermod -L` と `passwd -l`（lock）は、ハッシュの先頭に `!` を付けます。解除するには `usermod -U` か `passwd -u` を使います。SSH の公開鍵認証は通常そのまま使えるため、それも止めるにはアカウントを期限切れにします。"
  run:
    setup: *create_alice
    assert: expect_equal "$(getent shadow alice | cut -d':' -f2)" '!$6$salt$hash'

- id: 110.1-lsof-port
  area: finding listening ports
  command: lsof
  en: With the tool that lists open files, show the sockets that use port `8080`, whether TCP or UDP. Use no pipe.
  ja: オープン中のファイルを一覧表示するツールで、TCP か UDP かを問わず `8080` 番ポートを使っているソケットを表示してください。パイプは使いません。
  answers:
    - lsof -i« ¦»:8080
  also:
    - lsof «-n¦-P¦-nP¦-Pn¦-n -P¦-P -n» -i« ¦»:8080
    - lsof -i« ¦»:8080 «-n¦-P¦-nP¦-Pn¦-n -P¦-P -n»
    - lsof «-ni¦-Pi¦-nPi¦-Pni»« ¦»:8080
    - lsof «¦-nP» «-i tcp:8080 -i udp:8080¦-i TCP:8080 -i UDP:8080¦-iTCP:8080 -iUDP:8080»
  sudo: true
  explanationEn: "`lsof` (list open files) treats sockets as files, and `-i` (Internet) selects them by `[protocol][@host][:port]`. The colon marks the number as a port. `-n` and `-P` keep addresses and ports numeric."
  explanationJa: "`lsof`（list open files）はソケットもファイルとして扱い、`-i`（Internet）に `[プロトコル][@ホスト][:ポート]` を指定して絞り込みます。ポート番号の前にはコロンが必要です。`-n` と `-P` を付けると、アドレスとポートを数値のまま表示します。"
  run:
    setup: &start_listeners |
      nc -lk 127.0.0.1 8080 &
      listener_pid=$!
      nc -lk 127.0.0.1 9090 &
      nc -lu 127.0.0.1 123 &
      until [[ $(ss -Htuln | wc -l) == 3 ]]; do sleep 0.01; done
    assert: |
      expect_match "^nc +$listener_pid .*LISTEN"
      expect_no_match ':9090'

- id: 110.1-fuser-port
  area: finding listening ports
  command: fuser
  en: With `fuser`, show which process uses TCP port `8080`.
  ja: "`fuser` で、TCP の `8080` 番ポートを使用しているプロセスを表示してください。"
  answers:
    - fuser «¦-v¦--verbose¦-u¦-uv¦-vu» 8080/tcp
    - fuser «-n¦--namespace» tcp 8080
  also:
    - fuser «-v -n tcp¦-vn tcp¦-n tcp -v¦--verbose --namespace tcp¦--namespace tcp --verbose» 8080
    - fuser «-u -n¦-un¦-uvn¦-vun¦-uv -n¦-vu -n¦-u -v -n¦-v -u -n» tcp 8080
    - fuser -n tcp «-u¦-uv¦-vu» 8080
    - fuser «-u -v¦-v -u¦-av¦-va» 8080/tcp
    - fuser «8080/tcp¦-n tcp 8080» «-v¦-u¦-uv¦-vu»
  sudo: true
  explanationEn: "`fuser` (file user) prints the PIDs that use a file or a port. Write the port as `8080/tcp`, or select the protocol with `-n` (namespace). `-v` (verbose) adds the user and the command name."
  explanationJa: "`fuser`（file user）は、ファイルやポートを使用しているプロセスの PID を表示します。ポートは `8080/tcp` と書くか、`-n`（namespace）でプロトコルを指定します。`-v`（verbose）を付けると、ユーザーとコマンド名も表示します。"
  run:
    setup: *start_listeners
    assert: expect_equal "$(xargs < "$OUT")" "$listener_pid"

- id: 110.1-netstat-udp-listeners
  area: finding listening ports
  command: netstat
  en: With `netstat`, list only the listening UDP sockets, in numeric form, with the process that owns each.
  ja: "`netstat` で、待ち受け中の UDP ソケットだけを、使用しているプロセスとともに数値形式で表示してください。"
  answers:
    - netstat «opts:-u,--udp¦-l,--listening¦-n,--numeric¦-p,--program»
  also:
    - netstat --udp --listening --numeric --programs
  sudo: true
  explanationEn: "`-u` selects UDP, `-l` listening sockets, `-n` numeric output and `-p` the program. Adding `-t` includes TCP. Root is needed to see other users' processes."
  explanationJa: "`-u` は UDP、`-l`（listening）は待ち受け中のソケット、`-n`（numeric）は数値表示、`-p`（program）はプロセスの表示です。`-t` を加えると TCP も対象になります。ほかのユーザーのプロセスを表示するには root 権限が必要です。"
  run:
    setup: *start_listeners
    assert: |
      expect_match 'only servers'
      expect_match '^udp .*127\.0\.0\.1:123 .*/nc'
      expect_no_match '^tcp'

- id: 110.1-nmap-port-range
  area: finding listening ports
  command: nmap
  en: With the standard port scanner and its default scan type, scan TCP ports `8000` to `8100` of `localhost`.
  ja: 代表的なポートスキャナーをデフォルトのスキャン方式で使い、`localhost` の TCP ポート `8000`〜`8100` 番をスキャンしてください。
  answers:
    - nmap «opts:-p=8000-8100¦«localhost¦127.0.0.1»»
  also:
    - nmap «opts:-p=T:8000-8100¦«localhost¦127.0.0.1»»
    - nmap «any:«-sT¦-sS»¦-p« ¦»8000-8100» «localhost¦127.0.0.1»
    - nmap «any:«-Pn¦-n¦-v¦-T4»¦-p 8000-8100» localhost
  sudo: true
  explanationEn: "`nmap` (network mapper) probes a host's ports. `-p` (ports) takes a range such as `8000-8100` or a list such as `22,80`; without it, the 1,000 most common ports are scanned."
  explanationJa: "`nmap`（network mapper）はホストのポートを調べます。`-p`（ports）には `8000-8100` のような範囲や `22,80` のようなリストを指定します。省略すると、よく使われる1,000個のポートが対象になります。"
  run:
    setup: *start_listeners
    assert: |
      expect_match '^8080/tcp +open'
      expect_match ' 100 closed tcp ports'

- id: 110.1-ulimit-show-all
  area: per-user resource limits
  command: ulimit
  en: With a Bash builtin, show all the resource limits in force for the current shell.
  ja: Bash の組み込みコマンドで、現在のシェルに適用されているリソース制限をすべて表示してください。
  answers:
    - ulimit -a
  also:
    - ulimit «opts:-S¦-a»
    - builtin ulimit -a
  explanationEn: "`ulimit -a` (all) lists every soft limit with its unit and the option that changes it. Add `-H` to see the hard limits."
  explanationJa: "`ulimit -a`（all）は、すべてのソフトリミットを、単位と変更用のオプションとともに表示します。`-H` を加えるとハードリミットを表示します。"
  run:
    setup: ulimit -Sn 777
    assert: |
      expect_match '^open files.* 777$'
      expect_match '^max user processes'

- id: 110.1-ulimit-soft-open-files
  area: per-user resource limits
  command: ulimit
  en: With a Bash builtin, set the current shell's soft limit on open files to `512`, leaving the hard limit unchanged.
  ja: Bash の組み込みコマンドで、現在のシェルが開けるファイル数のソフトリミットを `512` に設定してください。ハードリミットは変更しません。
  answers:
    - ulimit «-Sn¦-S -n»« ¦»512
  also:
    - ulimit «-n 512 -S¦-n -S 512»
  explanationEn: "`-S` selects the soft limit and `-n` the number of open file descriptors. Without `-S`, Bash would lower the hard limit too, and an ordinary user could not raise it again."
  explanationJa: "`-S`（soft）はソフトリミット、`-n`（number）は開けるファイルディスクリプターの数です。`-S` を省くとハードリミットも下がり、一般ユーザーは元に戻せなくなります。"
  run:
    setup: ulimit -n 1024
    assert: |
      expect_equal "$(ulimit -Sn)" 512
      expect_equal "$(ulimit -Hn)" 1024

- id: 110.1-last-user
  area: current and past logins
  command: last
  en: Show the history of logins and logouts of `alice` only, with a single command and no pipe.
  ja: パイプを使わず1つのコマンドで、`alice` だけのログインとログアウトの履歴を表示してください。
  answers:
    - last «¦-a¦-F¦-w¦-i» alice
  also:
    - last «opts:-f,--file=/var/log/wtmp¦alice»
    - last alice «-a¦-F¦-w¦-i»
    - last «-R¦-aF¦-Fa¦-ai¦-ia¦-Fw¦-wF¦-Fi¦-iF¦-aw¦-wa¦--fulltimes¦--fullnames» alice
  sudo: true
  explanationEn: "`last` reads `/var/log/wtmp` and prints sessions, newest first. A user name or a terminal as the operand narrows the list."
  explanationJa: "`last` は `/var/log/wtmp` を読み取り、セッションを新しい順に表示します。引数にユーザー名や端末名を指定すると絞り込めます。"
  run:
    setup: |
      utmpdump -r > /var/log/wtmp <<'RECORDS'
      [7] [01001] [ts/0] [alice   ] [pts/0       ] [192.0.2.31          ] [192.0.2.31     ] [2025-03-03T09:00:00,000000+00:00]
      [7] [01002] [ts/1] [bob     ] [pts/1       ] [192.0.2.44          ] [192.0.2.44     ] [2025-03-03T10:15:00,000000+00:00]
      [8] [01001] [ts/0] [        ] [pts/0       ] [                    ] [0.0.0.0        ] [2025-03-03T17:30:00,000000+00:00]
      RECORDS
    assert: |
      expect_match '^alice .*\(08:30\)'
      expect_no_match '^bob'

- id: 110.1-sudo-list-rights
  area: sudo rules and use
  command: sudo
  en: List the commands that the sudoers rules allow you to run on this host, without opening any file yourself.
  ja: ファイルを直接開かずに、このホストで sudoers のルールにより自分に許可されているコマンドを一覧表示してください。
  answers:
    - sudo «-l¦--list¦-ll¦-l -l»
  also:
    - sudo «-l -U¦-lU» «$USER¦"$USER"¦$(whoami)»
  explanationEn: "`sudo -l` (list) prints the rules that match the invoking user. Root can inspect another user's rights with `sudo -l -U alice`."
  explanationJa: "`sudo -l`（list）は、実行したユーザーに該当するルールを表示します。root は `sudo -l -U alice` でほかのユーザーの権限も確認できます。"
  run:
    setup: export USER=root
    assert: expect_match 'User root may run the following commands'

- id: 110.1-sudo-as-user
  area: sudo rules and use
  command: sudo
  en: Using your sudoers rights, run `id` directly as the user `alice`, without starting a shell.
  ja: sudoers で与えられた権限を使い、シェルを起動せずに、ユーザー `alice` として `id` を直接実行してください。
  answers:
    - sudo «opts:-u,--user=alice» «¦--» «id¦/usr/bin/id»
  also:
    - sudo «-H -u alice¦-Hu alice¦-u alice -H» id
    - sudo -u alice /bin/id
  explanationEn: "`sudo` runs a command as root unless `-u` (user) names another account. The sudoers rule has to allow that target user in its parentheses."
  explanationJa: "`sudo` は通常 root としてコマンドを実行しますが、`-u`（user）で別のユーザーを指定できます。そのユーザーは、sudoers のルールのかっこ内で許可されている必要があります。"
  run:
    setup: *create_alice
    assert: expect_match '^uid=[0-9]+\(alice\)'

- id: 110.1-su-login
  area: sudo rules and use
  command: su
  en: You know the password of `alice`. With the command made for switching users, start a login shell as her.
  ja: "`alice` のパスワードを知っています。ユーザー切り替え専用のコマンドで、`alice` のログインシェルを起動してください。"
  answers:
    - su - alice
    - su «opts:-l,--login¦alice»
  sudo: true
  explanationEn: "`su` (substitute user) starts a shell as another user. `-`, `-l` or `--login` makes it a login shell, with that user's environment and home directory."
  explanationJa: "`su`（substitute user）は別のユーザーとしてシェルを起動します。`-`、`-l`、`--login` のいずれかを付けるとログインシェルになり、環境とカレントディレクトリもそのユーザーのものになります。"
  run:
    setup: |
      useradd -m alice
      exec <<< 'echo "$(whoami) $PWD"'
    assert: expect_output 'alice /home/alice'

- id: 110.1-visudo-check
  area: sudo rules and use
  command: visudo
  en: Check the syntax of `/etc/sudoers` without opening an editor.
  ja: エディターを開かずに、`/etc/sudoers` の構文を検査してください。
  answers:
    - visudo «-c¦--check»«¦ /etc/sudoers»
  also:
    - visudo «opts:-c,--check¦-f,--file=/etc/sudoers»
    - visudo «opts:-c,--check¦-s,--strict»«¦ -f /etc/sudoers»
    - visudo «-csf¦-scf» /etc/sudoers
    - «/sbin/¦/usr/sbin/»visudo «-c¦--check¦-cf /etc/sudoers¦-c -f /etc/sudoers»
  sudo: true
  explanationEn: "`visudo -c` (check) parses `/etc/sudoers` and the files that it includes, and reports any error with its line. `-f` (file) selects another file."
  explanationJa: "`visudo -c`（check）は `/etc/sudoers` とそこから読み込まれるファイルを解析し、エラーがあれば行番号とともに報告します。別のファイルは `-f`（file）で指定します。"
  run:
    assert: |
      expect_match '^/etc/sudoers: parsed OK'

- id: 110.1-sudoers-no-password-tag
  area: sudo rules and use
  en: Which tag, written before a command in a sudoers rule, lets the user run it without authenticating?
  ja: sudoers のルールでコマンドの前に記述すると、認証なしでそのコマンドを実行できるようになるタグは何ですか。
  answers:
    - "NOPASSWD«:¦»"
  explanationEn: "`NOPASSWD:` (no password) goes between the target user and the commands, as in `alice ALL=(root) NOPASSWD: /usr/bin/lsof`. Keep it to specific commands, since anyone at that user's session can use it."
  explanationJa: "`NOPASSWD:`（no password）は、`alice ALL=(root) NOPASSWD: /usr/bin/lsof` のように、実行時のユーザーとコマンドの間に記述します。そのユーザーのセッションを操作できれば誰でも使えるため、特定のコマンドに限定します。"

- id: 110.1-limits-file
  area: per-user resource limits
  en: Give the full path of the main file from which PAM applies per-user resource limits at login.
  ja: ログイン時に PAM が適用する、ユーザーごとのリソース制限を記述する主要なファイルをフルパスで答えてください。
  answers:
    - /etc/security/limits.conf
  explanationEn: "`pam_limits` reads `/etc/security/limits.conf` and the files in `/etc/security/limits.d/`. A line such as `alice hard nproc 200` takes effect at the next login."
  explanationJa: "`pam_limits` は `/etc/security/limits.conf` と `/etc/security/limits.d/` 内のファイルを読み込みます。`alice hard nproc 200` のような設定は、次回のログインから有効になります。"

- id: 110.1-login-history-file
  area: current and past logins
  en: Give the full path of the binary log that the traditional `last` command reads by default.
  ja: 従来の `last` コマンドがデフォルトで読み取るバイナリ形式のログファイルを、フルパスで答えてください。
  answers:
    - /var/log/wtmp
  explanationEn: "`/var/log/wtmp` records logins, logouts and reboots. Current sessions are in `/var/run/utmp`, and failed attempts are in `/var/log/btmp`, which `lastb` reads."
  explanationJa: "`/var/log/wtmp` にはログイン、ログアウト、再起動が記録されます。現在のセッションは `/var/run/utmp` に、失敗したログインは `lastb` が読み取る `/var/log/btmp` に記録されます。"

- id: 110.1-session-activity-program
  area: current and past logins
  en: Which command prints the uptime and load averages, and then each logged-in user's idle time and current command? Give its name only.
  ja: 稼働時間とロードアベレージに続けて、ログイン中の各ユーザーのアイドル時間と実行中のコマンドを表示するコマンドは何ですか。コマンド名だけを答えてください。
  answers:
    - w
  explanationEn: "`w` starts with the same line as `uptime` and then lists the sessions. Its IDLE and WHAT columns show how long each terminal has been unused and what it is running."
  explanationJa: "`w` は `uptime` と同じ行を表示してから、セッションを一覧表示します。IDLE の列は端末が操作されていない時間、WHAT の列は実行中のコマンドです。"
