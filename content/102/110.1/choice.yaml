- id: 110.1-read-suid-bit
  area: locating SUID/SGID files
  en: An ordinary user starts each of these programs. Which one runs with the effective user ID of root?
  ja: 一般ユーザーが次の各プログラムを起動します。実効ユーザー ID が root になるのはどれですか。
  listing: |
    -rwxr-sr-x 1 root shadow   79992 Dec 15 16:29 /usr/bin/chage
    -rwxr-sr-x 1 root crontab  43648 Mar  2  2023 /usr/bin/crontab
    -rwxr-xr-x 1 root root    224848 Jan  8  2023 /usr/bin/find
    -rwsr-xr-x 1 root root     67736 Dec 15 16:29 /usr/bin/passwd
  options:
    - en: "`passwd`"
      key: true
      noteEn: The `s` in the owner's permissions is the SUID bit, and the owner is root.
      noteJa: 所有者のパーミッションにある `s` は SUID ビットで、所有者は root です。
    - en: "`chage`"
      noteEn: Its `s` is the SGID bit, so it gains only the group `shadow`.
      noteJa: この `s` は SGID ビットなので、得られるのは `shadow` グループの権限だけです。
    - en: "`crontab`"
      noteEn: It is SGID here and runs with the group `crontab`; the user ID is unchanged.
      noteJa: ここでは SGID により `crontab` グループで動作します。ユーザー ID は変わりません。
    - en: "`find`"
      noteEn: It has no special bit. Being owned by root grants a program nothing.
      noteJa: 特殊なビットはありません。所有者が root というだけでは権限は得られません。
  explanationEn: A program with the SUID bit runs with the user ID of the file's owner, and one with the SGID bit runs with the file's group. `ls -l` shows them as `s` in the owner's or the group's execute position. A flaw in a SUID root program can give root to any user, so such files are audited regularly.
  explanationJa: SUID ビットのあるプログラムはファイルの所有者の権限で、SGID ビットのあるプログラムは所有グループの権限で動作します。`ls -l` では、所有者またはグループの実行権の位置に `s` と表示されます。root 所有の SUID プログラムに欠陥があると root 権限を奪われるおそれがあるため、定期的に点検します。

- id: 110.1-find-any-special-bit
  area: locating SUID/SGID files
  en: These commands run in an empty directory, with GNU find. Which files does `find` list?
  ja: 空のディレクトリで次のコマンドを実行します。GNU の `find` が表示するファイルはどれですか。
  listing: |
    touch a b c d
    chmod 4755 a
    chmod 2755 b
    chmod 6755 c
    chmod 1755 d
    find . -type f -perm /6000
  options:
    - en: "`a`, `b` and `c`"
      ja: "`a`、`b`、`c`"
      key: true
      noteEn: Each has SUID, SGID or both, and one bit is enough after `/`.
      noteJa: いずれも SUID と SGID の一方または両方を持ちます。`/` では1つ一致すれば十分です。
    - en: "`c` only"
      ja: "`c` のみ"
      noteEn: This is the result of `-perm -6000`, which requires both bits.
      noteJa: 両方のビットを必要とする `-perm -6000` の結果です。
    - en: "`a` and `c`"
      ja: "`a` と `c`"
      noteEn: This is the result of `-perm -4000`, which tests SUID alone.
      noteJa: SUID だけを調べる `-perm -4000` の結果です。
    - en: "`a`, `b`, `c` and `d`"
      ja: "`a`、`b`、`c`、`d`"
      noteEn: "`d` has the sticky bit (1000), which is not part of 6000."
      noteJa: "`d` にあるのはスティッキービット（1000）で、6000 には含まれません。"
  explanationEn: SUID is 4000 and SGID is 2000, so 6000 stands for both. `-perm /MODE` matches a file that has any of the bits, and `-perm -MODE` one that has all of them. `-perm /6000` therefore finds SUID and SGID files in one pass.
  explanationJa: SUID は 4000、SGID は 2000 なので、6000 はその両方を表します。`-perm /モード` はいずれかのビットを持つファイルに、`-perm -モード` はすべてのビットを持つファイルに一致します。そのため `-perm /6000` なら SUID と SGID を一度に検索できます。
  run:
    assert: expect_equal "$(sort "$OUT" | xargs)" './a ./b ./c'

- id: 110.1-find-exact-mode
  area: locating SUID/SGID files
  en: "Run by root, `find /usr/bin -perm 4000` prints nothing, although the directory holds several SUID programs. Why?"
  ja: "`/usr/bin` には SUID のプログラムが複数あるのに、root で `find /usr/bin -perm 4000` を実行しても何も表示されません。原因はどれですか。"
  options:
    - en: A mode with no prefix has to match exactly
      ja: 接頭辞のないモードは完全一致で比較されるため
      key: true
      noteEn: Real SUID programs have modes such as 4755, which is not equal to 4000.
      noteJa: 実際の SUID プログラムのモードは 4755 などで、4000 とは一致しません。
    - en: The value 4000 stands for the SGID bit
      ja: 4000 は SGID ビットを表す値であるため
      noteEn: SGID is 2000; 4000 is indeed SUID.
      noteJa: SGID は 2000 です。4000 は確かに SUID を表します。
    - en: "`-perm` works only along with `-type f`"
      ja: "`-perm` には `-type f` の併用が必要なため"
      noteEn: "`-type f` is an independent test that can only narrow the result."
      noteJa: "`-type f` は独立した条件で、結果を絞り込むだけです。"
    - en: Nothing is shown without `-print`
      ja: "`-print` がないと表示されないため"
      noteEn: "`-print` is the default action when no other is given."
      noteJa: アクションを省略すると `-print` が使われます。
  explanationEn: "`-perm 4000` matches only a file whose whole mode is `--S------`. To test the SUID bit and ignore the other permissions, write `-perm -4000` or `-perm -u+s`."
  explanationJa: "`-perm 4000` は、モード全体が `--S------` のファイルにしか一致しません。ほかのパーミッションを問わずに SUID ビットを調べるには、`-perm -4000` または `-perm -u+s` と指定します。"

- id: 110.1-inactivity-policy
  area: passwords and expiry
  en: Passwords on a host expire after 90 days. If `alice` has still not changed hers 14 days after it expired, it must stop being accepted at all. Which command sets that?
  ja: あるホストでは、パスワードが90日で期限切れになります。`alice` が期限切れから14日たっても変更しなければ、そのパスワードを一切受け付けないようにします。適切なコマンドはどれですか。
  options:
    - en: "`chage -I 14 alice`"
      key: true
      noteEn: "`-I` (inactive) sets the grace period that follows the password's expiry."
      noteJa: "`-I`（inactive）は、パスワードが期限切れになった後の猶予日数を設定します。"
    - en: "`chage -W 14 alice`"
      noteEn: "`-W` starts the warnings 14 days before the password expires."
      noteJa: "`-W` は、期限切れの14日前から警告を表示する設定です。"
    - en: "`chage -E 14 alice`"
      noteEn: "`-E` takes a date; day 14 is in January 1970, so the account expires at once."
      noteJa: "`-E` の値は日付です。14 は1970年1月を意味するため、アカウントは直ちに期限切れになります。"
    - en: "`chage -m 14 alice`"
      noteEn: "`-m` makes her wait 14 days between password changes."
      noteJa: "`-m` は、パスワードを変更してから14日間は再変更できないようにします。"
  explanationEn: An expired password is still accepted at login, though only to choose a new one. The inactivity period limits how long that lasts, so that an abandoned account cannot be taken over with an old password. `passwd -i` and `usermod -f` set the same field.
  explanationJa: 期限切れのパスワードも、新しいパスワードに変更するためであればログイン時に受け付けられます。猶予日数はその期間を制限し、放置されたアカウントが古いパスワードで乗っ取られるのを防ぎます。`passwd -i` や `usermod -f` でも同じ項目を設定できます。

- id: 110.1-read-passwd-status
  area: passwords and expiry
  en: What does this output say about the password of `alice`?
  ja: 次の出力から、`alice` のパスワードについてわかることはどれですか。
  listing: |
    # passwd -S alice
    alice L 2025-03-01 1 90 7 14
  options:
    - en: It is currently locked
      ja: 現在ロックされている
      key: true
      noteEn: "`L` in the second field means locked; Red Hat systems may print `LK`."
      noteJa: 第2フィールドの `L` は locked を表します。Red Hat 系では `LK` と表示されることもあります。
    - en: It expired on March 1, 2025
      ja: 2025年3月1日に期限が切れた
      noteEn: The date is that of the last password change.
      noteJa: この日付はパスワードの最終変更日です。
    - en: It must be changed every 14 days
      ja: 14日ごとに変更する必要がある
      noteEn: 14 is the inactivity period; the maximum age is 90 days.
      noteJa: 14 は期限切れ後の猶予日数です。最大有効日数は90日です。
    - en: It needs at least 7 characters
      ja: 7文字以上にする必要がある
      noteEn: 7 is the number of warning days. Length rules are set in PAM.
      noteJa: 7 は警告日数です。文字数の規則は PAM で設定します。
  explanationEn: "`passwd -S` (status) prints the user name, the password's state, the date of the last change, and the minimum age, maximum age, warning period and inactivity period in days. The state is `P` for a usable password, `L` for a locked one and `NP` for none."
  explanationJa: "`passwd -S`（status）は、ユーザー名、パスワードの状態、最終変更日に続けて、最小日数、最大有効日数、警告日数、猶予日数を表示します。状態は、使用可能なら `P`、ロック中なら `L`、パスワードなしなら `NP` です。"

- id: 110.1-account-end-date
  area: passwords and expiry
  en: The account of the contractor `bob` must expire on March 31, 2030. Which commands arrange that?
  ja: 契約社員のアカウント `bob` の有効期限を2030年3月31日に設定します。適切なコマンドはどれですか。
  options:
    - en: "`chage -E 2030-03-31 bob`"
      key: true
      noteEn: "`-E` (expiredate) sets the account's expiry date."
      noteJa: "`-E`（expiredate）はアカウントの有効期限を設定します。"
    - en: "`usermod -e 2030-03-31 bob`"
      key: true
      noteEn: "`usermod` sets the same field with a lower-case `-e`."
      noteJa: "`usermod` では小文字の `-e` で同じフィールドを設定します。"
    - en: "`passwd -e 2030-03-31 bob`"
      noteEn: "`passwd -e` takes no date; it expires the password immediately."
      noteJa: "`passwd -e` は日付を取りません。パスワードを直ちに期限切れにするオプションです。"
    - en: "`chage -d 2030-03-31 bob`"
      noteEn: "`-d` sets the date of the last password change."
      noteJa: "`-d` はパスワードの最終変更日を設定します。"
  explanationEn: Account expiry is the eighth field of `/etc/shadow`, and both `chage -E` and `usermod -e` write it. Unlike an expired password, an expired account cannot be renewed by its user. `chage -E -1` removes the date.
  explanationJa: アカウントの有効期限は `/etc/shadow` の第8フィールドで、`chage -E` と `usermod -e` のどちらでも設定できます。パスワードの期限切れとは異なり、ユーザー自身では更新できません。`chage -E -1` で無期限に戻せます。

- id: 110.1-read-netstat-exposure
  area: finding listening ports
  en: This is the output of `netstat -tlnp` on a host with no firewall. Which program can other hosts connect to directly?
  ja: 次は、ファイアウォールのないホストでの `netstat -tlnp` の出力です。ほかのホストから直接接続できるプログラムはどれですか。
  listing: |
    Active Internet connections (only servers)
    Proto Recv-Q Send-Q Local Address           Foreign Address         State       PID/Program name
    tcp        0      0 127.0.0.1:25            0.0.0.0:*               LISTEN      912/master
    tcp        0      0 0.0.0.0:8080            0.0.0.0:*               LISTEN      1207/apache2
    tcp        0      0 127.0.0.1:3306          0.0.0.0:*               LISTEN      745/mariadbd
    tcp6       0      0 ::1:631                 :::*                    LISTEN      603/cupsd
  options:
    - en: "`apache2`"
      key: true
      noteEn: The local address `0.0.0.0` means every IPv4 address of the host.
      noteJa: ローカルアドレスの `0.0.0.0` は、ホストのすべての IPv4 アドレスを意味します。
    - en: "`master`"
      noteEn: This Postfix process listens on the loopback address only.
      noteJa: この Postfix のプロセスは、ループバックアドレスだけで待ち受けています。
    - en: "`mariadbd`"
      noteEn: It is bound to `127.0.0.1`; `0.0.0.0:*` only says that there is no peer yet.
      noteJa: "`127.0.0.1` で待ち受けています。`0.0.0.0:*` は接続相手が未定であることを示すだけです。"
    - en: "`cupsd`"
      noteEn: "`::1` is the IPv6 loopback address."
      noteJa: "`::1` は IPv6 のループバックアドレスです。"
  explanationEn: The Local Address column decides who can reach a listening socket. `0.0.0.0` and `::` accept connections on every interface, while `127.0.0.1` and `::1` accept them only from the host itself. On current systems `ss -tlnp` gives the same information.
  explanationJa: 待ち受けソケットにどこから接続できるかは、Local Address の列で決まります。`0.0.0.0` と `::` はすべてのインターフェースで、`127.0.0.1` と `::1` は自ホストからのみ接続を受け付けます。現在のシステムでは `ss -tlnp` で同じ情報を確認できます。

- id: 110.1-nmap-filtered-state
  area: finding listening ports
  en: You scan one of your own servers with `nmap`. What does the result mean for port 80?
  ja: 自分が管理するサーバーを `nmap` でスキャンしました。80番ポートの結果は何を意味しますか。
  listing: |
    PORT   STATE    SERVICE
    22/tcp open     ssh
    23/tcp closed   telnet
    80/tcp filtered http
  options:
    - en: Probes were blocked, so a listener may or may not exist
      ja: パケットが遮断され、待ち受けの有無を判定できない
      key: true
      noteEn: No reply or an ICMP error came back, typically because of a firewall.
      noteJa: 応答がないか ICMP エラーが返った状態で、多くの場合ファイアウォールが原因です。
    - en: The host replied that nothing is listening there
      ja: 待ち受けがないとホストが応答した
      noteEn: That is the state `closed`, as shown for port 23.
      noteJa: これは23番ポートに表示されている `closed` の状態です。
    - en: A web server replied and asked for a password
      ja: Web サーバーが応答し、認証を要求した
      noteEn: A server that accepts the connection is reported as `open`.
      noteJa: 接続を受け付けるサーバーがあれば `open` と表示されます。
    - en: The port was skipped because of a scan option
      ja: オプションの指定でスキャン対象から外れた
      noteEn: A port that is not scanned does not appear in the table.
      noteJa: スキャンしなかったポートは一覧に表示されません。
  explanationEn: "`nmap` reports a port as `open` when a program accepts connections, `closed` when the host refuses them, and `filtered` when a packet filter hides the answer. Without `-sV`, the SERVICE column is only the customary name of the port number."
  explanationJa: "`nmap` は、接続を受け付けるポートを `open`、ホストが接続を拒否したポートを `closed`、パケットフィルターのために判定できないポートを `filtered` と表示します。`-sV` を付けない場合、SERVICE の列はポート番号に対応する一般的な名前にすぎません。"

- id: 110.1-identify-port-owner
  area: finding listening ports
  en: A daemon cannot start because TCP port 8080 is in use. Which commands, run as root, show the PID of the process that holds the port?
  ja: TCP の8080番ポートが使用中のため、デーモンを起動できません。root で実行したとき、このポートを使っているプロセスの PID がわかるコマンドはどれですか。
  options:
    - en: "`lsof -i TCP:8080`"
      key: true
      noteEn: It lists the command, PID and user of each matching socket.
      noteJa: 該当するソケットごとに、コマンド名、PID、ユーザーを表示します。
    - en: "`fuser -n tcp 8080`"
      key: true
      noteEn: "`-n tcp` makes `fuser` treat the operand as a TCP port."
      noteJa: "`-n tcp` を付けると、`fuser` は引数を TCP ポートとして扱います。"
    - en: "`nmap -p 8080 localhost`"
      noteEn: A scan shows that the port is open but knows nothing about PIDs.
      noteJa: ポートが開いていることはわかりますが、PID はわかりません。
    - en: "`netstat -tln`"
      noteEn: It lists the port, but the process appears only with `-p`.
      noteJa: ポートは表示されますが、プロセスの表示には `-p` が必要です。
  explanationEn: "`lsof`, `fuser`, `netstat -p` and `ss -p` ask the local kernel, so they can tie a socket to a process. They need root to see other users' processes. `nmap` sees only what a network client would see."
  explanationJa: "`lsof`、`fuser`、`netstat -p`、`ss -p` はローカルのカーネルから情報を得るため、ソケットとプロセスを対応付けられます。ほかのユーザーのプロセスを調べるには root 権限が必要です。`nmap` でわかるのは、ネットワーク越しに見える情報だけです。"

- id: 110.1-fuser-kill-effect
  area: finding listening ports
  en: What does `fuser -k 8080/tcp` do when root runs it?
  ja: root で `fuser -k 8080/tcp` を実行すると、どうなりますか。
  options:
    - en: It sends SIGKILL to the processes using the port
      ja: ポートを使用中のプロセスに SIGKILL を送る
      key: true
      noteEn: SIGKILL is the default signal of `-k` (kill).
      noteJa: "`-k`（kill）がデフォルトで送るシグナルは SIGKILL です。"
    - en: It sends SIGHUP to the processes using the port
      ja: ポートを使用中のプロセスに SIGHUP を送る
      noteEn: Another signal has to be named, as in `fuser -k -HUP`.
      noteJa: 別のシグナルを送るには `fuser -k -HUP` のように指定します。
    - en: It closes the port and leaves its process running
      ja: プロセスは動かしたままポートだけを閉じる
      noteEn: "`fuser` acts on processes and cannot close a single socket."
      noteJa: "`fuser` の操作対象はプロセスで、ソケットだけを閉じることはできません。"
    - en: It adds a kernel firewall rule that blocks the port
      ja: ポートを遮断するルールをファイアウォールに追加する
      noteEn: Firewall rules are managed with `iptables` or `nft`.
      noteJa: ファイアウォールのルールは `iptables` や `nft` で管理します。
  explanationEn: "`fuser` finds the processes that use a file, a file system or a port, and `-k` kills them. Unlike `kill`, it sends SIGKILL by default, which leaves no chance to clean up. Check with `-v` first, or add `-i` to be asked about each process."
  explanationJa: "`fuser` はファイル、ファイルシステム、ポートを使用しているプロセスを調べるコマンドで、`-k` を付けるとそれらを終了させます。`kill` とは異なりデフォルトが SIGKILL なので、プロセスは終了処理を行えません。事前に `-v` で確認するか、`-i` を付けて1つずつ確認します。"

- id: 110.1-nmap-default-ports
  area: finding listening ports
  en: An NTP server that you manage answers clients on UDP port 123, yet `nmap 192.0.2.10` from one of those clients does not list the port. Which option does the scan need?
  ja: 管理している NTP サーバーは UDP の123番ポートでクライアントに応答していますが、そのクライアントから `nmap 192.0.2.10` を実行してもこのポートが表示されません。必要なオプションはどれですか。
  options:
    - en: "`-sU`"
      key: true
      noteEn: It selects a UDP scan, which needs root.
      noteJa: UDP スキャンを行います。root 権限が必要です。
    - en: "`-sT`"
      noteEn: It scans TCP ports with complete connections.
      noteJa: 接続を確立する方式で TCP ポートをスキャンします。
    - en: "`-sn`"
      noteEn: It only checks which hosts are up and scans no ports.
      noteJa: ホストが稼働しているかだけを調べ、ポートはスキャンしません。
    - en: "`-p-`"
      noteEn: It widens the scan to ports 1 to 65535, still over TCP.
      noteJa: 対象を1〜65535番に広げますが、プロトコルは TCP のままです。
  explanationEn: By default `nmap` probes only the 1,000 most common TCP ports. UDP services need `-sU`, and unusual port numbers need `-p`. Scan only hosts that you are authorized to test.
  explanationJa: "`nmap` がデフォルトで調べるのは、よく使われる1,000個の TCP ポートだけです。UDP のサービスには `-sU`、一般的でないポート番号には `-p` が必要です。スキャンは許可されたホストに対してのみ行います。"

- id: 110.1-ulimit-soft-and-hard
  area: per-user resource limits
  en: A Bash shell starts with a soft limit of 1024 and a hard limit of 4096 open files. What do these commands print?
  ja: オープンできるファイル数のソフトリミットが 1024、ハードリミットが 4096 の Bash があります。次のコマンドは何を出力しますか。
  listing: |
    ulimit -n 2048
    ulimit -Sn 1500
    echo "$(ulimit -n) $(ulimit -Hn)"
  options:
    - en: "`1500 2048`"
      key: true
      noteEn: The first line sets both limits, and the second lowers only the soft one.
      noteJa: 1行目で両方が設定され、2行目でソフトリミットだけが下がります。
    - en: "`1500 4096`"
      noteEn: The hard limit would stay at 4096 only if the first line had `-S`.
      noteJa: ハードリミットが 4096 のままになるのは、1行目に `-S` がある場合です。
    - en: "`2048 2048`"
      noteEn: These are the values before the second line lowers the soft limit.
      noteJa: 2行目でソフトリミットを下げる前の値です。
    - en: "`1500 1500`"
      noteEn: Both would be 1500 if the second line had no `-S`.
      noteJa: 両方が 1500 になるのは、2行目に `-S` がない場合です。
  explanationEn: Without `-S` or `-H`, Bash's `ulimit` sets both the soft and the hard limit, but displays only the soft one. An ordinary user cannot raise a hard limit again, so use `-S` for a change that you may want to undo.
  explanationJa: Bash の `ulimit` は、`-S` も `-H` も付けないと、設定時にはソフトリミットとハードリミットの両方を変更し、表示時にはソフトリミットを示します。一般ユーザーは下げたハードリミットを戻せないため、元に戻す可能性があるときは `-S` を使います。
  run:
    setup: |
      ulimit -Sn 1024
      ulimit -Hn 4096

- id: 110.1-read-limits-conf
  area: per-user resource limits
  en: "`/etc/security/limits.conf` has these lines. What applies to an ordinary user in the group `dev` after the next login?"
  ja: "`/etc/security/limits.conf` に次の行があります。`dev` グループの一般ユーザーが次にログインしたとき、どのように制限されますか。"
  listing: |
    @dev    soft    nproc    200
    @dev    hard    nproc    400
  options:
    - en: 200 processes, which the user can raise to 400
      ja: プロセス数は 200 までで、自分で 400 まで増やせる
      key: true
      noteEn: The soft limit is in force, and `ulimit -u` can raise it up to the hard limit.
      noteJa: 適用されるのはソフトリミットで、`ulimit -u` でハードリミットまで引き上げられます。
    - en: 200 open files, which the user can raise to 400
      ja: 開けるファイル数は 200 までで、自分で 400 まで増やせる
      noteEn: The item for open files is `nofile`.
      noteJa: 開けるファイル数を表す項目は `nofile` です。
    - en: 400 processes, with a warning after 200
      ja: プロセス数は 400 までで、200 を超えると警告される
      noteEn: Disk quotas work like that; a soft `nproc` limit is enforced.
      noteJa: それはディスククォータの考え方です。`nproc` のソフトリミットは実際に強制されます。
    - en: 400 processes, shared by the whole group
      ja: プロセス数はグループ全体の合計で 400 までになる
      noteEn: "`@dev` selects the users; each is then counted separately."
      noteJa: "`@dev` は対象ユーザーの指定で、プロセスはユーザーごとに数えられます。"
  explanationEn: Each line of `limits.conf` has a user or `@group`, the type `soft` or `hard`, an item and a value. The PAM module `pam_limits` applies them at login. The kernel enforces the soft limit, and the hard limit is the most that the user may raise it to.
  explanationJa: "`limits.conf` の各行には、ユーザー名または `@グループ名`、種別（`soft` か `hard`）、項目、値を記述します。設定はログイン時に PAM モジュールの `pam_limits` が適用します。カーネルが強制するのはソフトリミットで、ハードリミットはユーザーが引き上げられる上限です。"

- id: 110.1-ulimit-scope
  area: per-user resource limits
  en: An ordinary user runs `ulimit -u 100` in one Bash session. Which statements are true?
  ja: 一般ユーザーが、ある Bash セッションで `ulimit -u 100` を実行しました。正しい記述はどれですか。
  options:
    - en: Programs started from that shell afterwards inherit the limit
      ja: その後このシェルから起動するプログラムに制限が引き継がれる
      key: true
      noteEn: A child process receives a copy of its parent's limits.
      noteJa: 子プロセスは親プロセスの制限値を引き継ぎます。
    - en: The user cannot raise the limit again in that shell
      ja: このシェルでは制限値を再び引き上げられない
      key: true
      noteEn: Without `-S` the hard limit was lowered too, and raising it needs root.
      noteJa: "`-S` がないためハードリミットも下がっており、引き上げには root 権限が必要です。"
    - en: The user's other open shells get the same limit
      ja: 同じユーザーが開いているほかのシェルの制限値も変わる
      noteEn: Limits are attributes of a process, so other shells keep their own.
      noteJa: 制限値はプロセスの属性なので、ほかのシェルの値は変わりません。
    - en: The limit is saved and applied again at the user's next login
      ja: 制限値は保存され、次回のログイン時にも適用される
      noteEn: "`ulimit` writes no file; permanent limits go in `limits.conf`."
      noteJa: "`ulimit` はファイルに保存しません。恒久的な制限は `limits.conf` に記述します。"
  explanationEn: "`ulimit` is a shell builtin that changes the limits of the current shell and of the processes that it starts later. `-u` is the number of processes, `-n` the number of open files, `-v` virtual memory and `-c` the size of core dumps. `ulimit -a` shows them all."
  explanationJa: "`ulimit` はシェルの組み込みコマンドで、現在のシェルと、その後そこから起動するプロセスの制限値を変更します。`-u` はプロセス数、`-n` は開けるファイル数、`-v` は仮想メモリ、`-c` はコアファイルのサイズです。`ulimit -a` ですべての制限値を表示できます。"

- id: 110.1-identify-login-history
  area: current and past logins
  en: Which command produced this output?
  ja: 次の出力を表示したコマンドはどれですか。
  listing: |
    bob      pts/1        192.0.2.44       Mon Mar  3 10:15 - 11:02  (00:47)
    alice    pts/0        192.0.2.31       Mon Mar  3 09:00 - 17:30  (08:30)
    alice    tty1                          Sun Mar  2 14:10 - 14:25  (00:15)
  options:
    - en: "`last`"
      key: true
      noteEn: It lists sessions, newest first, with their start, end and duration.
      noteJa: セッションの開始時刻、終了時刻、継続時間を新しい順に表示します。
    - en: "`lastlog`"
      noteEn: It prints one line per account, with only the latest login.
      noteJa: アカウントごとに1行で、最後のログインだけを表示します。
    - en: "`who`"
      noteEn: It lists current sessions, which have no logout time.
      noteJa: 現在のセッションを表示するため、ログアウト時刻はありません。
    - en: "`w`"
      noteEn: It lists current sessions with their idle time and running command.
      noteJa: 現在のセッションを、アイドル時間や実行中のコマンドとともに表示します。
  explanationEn: "`last` reads the history of logins, logouts and reboots from `/var/log/wtmp`, so one user can appear many times. `last alice` narrows it to a user, and `last reboot` to system boots. Some recent distributions keep this history in `wtmpdb` instead."
  explanationJa: "`last` は `/var/log/wtmp` からログイン、ログアウト、再起動の履歴を読み取るため、同じユーザーが何度も現れます。`last alice` で特定のユーザーに、`last reboot` で起動の記録に絞り込めます。最近は、この履歴を `wtmpdb` で管理するディストリビューションもあります。"

- id: 110.1-current-sessions
  area: current and past logins
  en: Before a reboot you want to see which users are logged in right now, and on which terminals. Which commands show that?
  ja: 再起動の前に、現在ログインしているユーザーとその端末を確認します。適切なコマンドはどれですか。
  options:
    - en: "`who`"
      key: true
      noteEn: It prints the user, terminal, login time and origin of each session.
      noteJa: セッションごとに、ユーザー、端末、ログイン時刻、接続元を表示します。
    - en: "`w`"
      key: true
      noteEn: It lists the sessions and adds what each one is running.
      noteJa: セッションの一覧に加えて、それぞれが実行中のコマンドも表示します。
    - en: "`whoami`"
      noteEn: It prints only your own effective user name.
      noteJa: 自分の実効ユーザー名だけを表示します。
    - en: "`lastb`"
      noteEn: It lists failed login attempts from `/var/log/btmp`.
      noteJa: "`/var/log/btmp` に記録された、失敗したログインを表示します。"
  explanationEn: "`who` and `w` report the current sessions, which are traditionally recorded in `/var/run/utmp`. `w` also shows the uptime, the load averages, and each session's idle time and command."
  explanationJa: "`who` と `w` は現在のセッションを表示します。この情報は従来から `/var/run/utmp` に記録されています。`w` はさらに、稼働時間、ロードアベレージ、各セッションのアイドル時間と実行中のコマンドも表示します。"

- id: 110.1-read-sudoers-rule
  area: sudo rules and use
  en: What does this line in `/etc/sudoers` allow?
  ja: "`/etc/sudoers` の次の行は、何を許可しますか。"
  listing: |
    %dba  db1=(postgres) /usr/bin/psql
  options:
    - en: Group `dba` may run `psql` as `postgres` on host `db1`
      ja: "`dba` グループが、ホスト `db1` 上で `postgres` として `psql` を実行する"
      key: true
      noteEn: "`%` marks a group, the host comes before `=`, and the target user is in parentheses."
      noteJa: "`%` はグループ、`=` の前はホスト、かっこの中は実行時のユーザーです。"
    - en: User `dba` may run `psql` as `postgres` on host `db1`
      ja: ユーザー `dba` が、ホスト `db1` 上で `postgres` として `psql` を実行する
      noteEn: A rule for a user has no `%`.
      noteJa: ユーザーを指定する場合は `%` を付けません。
    - en: Group `dba` may run `psql` as `db1` on host `postgres`
      ja: "`dba` グループが、ホスト `postgres` 上で `db1` として `psql` を実行する"
      noteEn: That rule would be written `postgres=(db1)`.
      noteJa: その場合は `postgres=(db1)` と記述します。
    - en: Group `dba` may run `psql` as root when logged in from `db1`
      ja: "`db1` から接続した `dba` グループが、root として `psql` を実行する"
      noteEn: The host field names the machine that runs `sudo`, not the origin of the login.
      noteJa: ホストの欄は `sudo` を実行するマシンを表し、接続元ではありません。
  explanationEn: A sudoers rule reads `who host=(target user) commands`. The host field lets one file be shared between machines and is usually `ALL`. Members use this rule with `sudo -u postgres psql`.
  explanationJa: sudoers のルールは `対象者 ホスト=(実行時のユーザー) コマンド` の形式です。ホストの欄は1つのファイルを複数のマシンで共用するためのもので、通常は `ALL` にします。グループのメンバーは `sudo -u postgres psql` でこのルールを利用します。
  config:
    checker: sudoers

- id: 110.1-sudoers-arguments
  area: sudo rules and use
  en: These are the only sudoers entries that apply to `carol`. Which command may she run through `sudo`?
  ja: "`carol` に適用される sudoers の設定は次のものだけです。`sudo` で実行できるコマンドはどれですか。"
  listing: |
    Cmnd_Alias WEB = /usr/bin/systemctl reload nginx, /usr/bin/lsof
    carol ALL=(root) WEB
  options:
    - en: "`lsof -nP -i TCP:443`"
      key: true
      noteEn: "`lsof` is listed without arguments, so any arguments are allowed."
      noteJa: "`lsof` は引数なしで記述されているため、任意の引数を付けられます。"
    - en: "`systemctl restart nginx`"
      noteEn: The rule allows the verb `reload` only.
      noteJa: 許可されているサブコマンドは `reload` だけです。
    - en: "`systemctl reload sshd`"
      noteEn: The rule allows the unit `nginx` only.
      noteJa: 許可されているユニットは `nginx` だけです。
    - en: "`systemctl reload nginx.service`"
      noteEn: It means the same to systemd, but `sudo` compares the arguments as text.
      noteJa: systemd にとっては同じ意味ですが、`sudo` は引数を文字列として比較します。
  explanationEn: A command listed in sudoers with arguments may be run only with exactly those arguments. One listed by its path alone may be run with any. `Cmnd_Alias` gives a name to a comma-separated list of commands.
  explanationJa: sudoers に引数付きで記述したコマンドは、まったく同じ引数でしか実行できません。パスだけを記述したコマンドには、任意の引数を付けられます。`Cmnd_Alias` は、カンマで区切ったコマンドの一覧に名前を付けます。
  config:
    checker: sudoers
  run:
    setup: |
      useradd carol
      install -m 440 "$LISTING" /etc/sudoers.d/web
    script: sudo -l -U carol $KEY
    assert: |
      expect_output "/usr/bin/$KEY"
      expect_failure sudo -l -U carol systemctl restart nginx
      expect_failure sudo -l -U carol systemctl reload sshd
      expect_failure sudo -l -U carol systemctl reload nginx.service

- id: 110.1-visudo-purpose
  area: sudo rules and use
  en: Why should `/etc/sudoers` be edited with `visudo` rather than opened directly in an editor?
  ja: "`/etc/sudoers` をエディターで直接開かず、`visudo` で編集すべき理由はどれですか。"
  options:
    - en: It locks the file and checks the syntax before installing it
      ja: ファイルをロックし、反映する前に構文を検査するため
      key: true
      noteEn: This prevents simultaneous edits and catches errors before they take effect.
      noteJa: 同時編集を防ぎ、誤りが反映される前に検出します。
    - en: It converts the file from a binary format to text
      ja: バイナリ形式のファイルをテキストに変換するため
      noteEn: "`/etc/sudoers` is plain text, normally with mode 0440."
      noteJa: "`/etc/sudoers` はテキストファイルで、通常のモードは 0440 です。"
    - en: It restarts the sudo daemon to load the new rules
      ja: sudo のデーモンを再起動して設定を読み込むため
      noteEn: There is no such daemon; `sudo` reads the file each time that it runs.
      noteJa: そのようなデーモンはありません。`sudo` は実行のたびにファイルを読み込みます。
    - en: It signs the file so that `sudo` will trust it
      ja: "`sudo` が信頼できるように署名を付けるため"
      noteEn: "`sudo` checks the file's owner and mode, not a signature."
      noteJa: "`sudo` が確認するのはファイルの所有者とモードで、署名ではありません。"
  explanationEn: A syntax error in sudoers can leave administrators unable to use `sudo`, even to repair the file. `visudo` edits a temporary copy and parses it before it replaces the original. `visudo -f` does the same for a file in `/etc/sudoers.d/`.
  explanationJa: sudoers に構文エラーがあると、その修正のための `sudo` さえ使えなくなることがあります。`visudo` は一時ファイルを編集し、構文を検査してから元のファイルを置き換えます。`/etc/sudoers.d/` 内のファイルは `visudo -f` で同様に編集できます。

- id: 110.1-su-and-sudo-passwords
  area: sudo rules and use
  en: On Debian with default settings, `alice` is allowed to use `sudo`. Whose password do `su -` and `sudo -i` ask her for?
  ja: デフォルト設定の Debian で、`alice` は `sudo` の使用を許可されています。`su -` と `sudo -i` は、それぞれ誰のパスワードを要求しますか。
  options:
    - en: "`su` asks for root's, and `sudo` for her own"
      ja: "`su` は root のもの、`sudo` は本人のもの"
      key: true
      noteEn: "`su` authenticates the target user, and `sudo` the invoking user."
      noteJa: "`su` は切り替え先のユーザーを、`sudo` は実行したユーザーを認証します。"
    - en: "`su` asks for her own, and `sudo` for root's"
      ja: "`su` は本人のもの、`sudo` は root のもの"
      noteEn: If `su` accepted the caller's password, every user could become root.
      noteJa: "`su` が本人のパスワードで通るなら、誰でも root になれてしまいます。"
    - en: Both commands ask for root's password
      ja: どちらのコマンドも root のパスワード
      noteEn: "`sudo` does so only with the sudoers option `rootpw` or `targetpw`."
      noteJa: "`sudo` がそう動作するのは、sudoers で `rootpw` か `targetpw` を設定した場合です。"
    - en: Both commands ask for her own password
      ja: どちらのコマンドも本人のパスワード
      noteEn: "`su` does not read sudoers, so her sudo rights do not affect it."
      noteJa: "`su` は sudoers を参照しないため、sudo の権限は影響しません。"
  explanationEn: "`su` requires the target account's password, so every administrator has to know root's. `sudo` checks the caller's own password, applies the rules in `/etc/sudoers` and logs each use. Access can then be granted and withdrawn per person."
  explanationJa: "`su` には切り替え先のパスワードが必要なので、管理者全員が root のパスワードを知ることになります。`sudo` は実行者本人のパスワードを確認し、`/etc/sudoers` のルールを適用して、使用をログに記録します。そのため、権限を個人単位で付与したり取り消したりできます。"

- id: 110.1-su-login-shell
  area: sudo rules and use
  en: You are in `/tmp`. What does `su - bob` do that `su bob` does not?
  ja: カレントディレクトリは `/tmp` です。`su bob` では行われず、`su - bob` では行われることはどれですか。
  options:
    - en: It moves to his home directory and reads his login profile
      ja: bob のホームディレクトリに移動し、ログイン用の設定を読み込む
      key: true
      noteEn: The hyphen, like `-l` or `--login`, starts a login shell.
      noteJa: ハイフンは `-l` や `--login` と同じく、ログインシェルを起動します。
    - en: It keeps all of your current environment variables
      ja: 現在の環境変数をすべてそのまま引き継ぐ
      noteEn: That is `su -m` or `su -p` (preserve environment).
      noteJa: それは `su -m` または `su -p`（preserve environment）の動作です。
    - en: It takes on his groups as well as his user ID
      ja: ユーザー ID に加えてグループも bob のものに切り替える
      noteEn: Both forms switch the user and the groups.
      noteJa: ユーザーとグループは、どちらの形式でも切り替わります。
    - en: It runs one command and returns to your shell
      ja: コマンドを1つ実行して元のシェルに戻る
      noteEn: That is `su -c`.
      noteJa: それは `su -c` の動作です。
  explanationEn: "`su -` resets the environment, changes to the target user's home directory and starts a login shell, much like a real login. Plain `su` keeps the working directory and most of the caller's variables. Without a user name, both switch to root."
  explanationJa: "`su -` は実際のログインと同じように、環境を初期化し、切り替え先のホームディレクトリに移動して、ログインシェルを起動します。ハイフンのない `su` は、カレントディレクトリと大半の環境変数を引き継ぎます。ユーザー名を省略すると、どちらも root に切り替わります。"
