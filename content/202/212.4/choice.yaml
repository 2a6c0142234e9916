- id: 212.4-syn-scan-mechanism
  area: port scanning and probing
  en: How does `nmap -sS` differ from `nmap -sT` when it finds an open port?
  ja: 開いているポートを調べるとき、`nmap -sS` は `nmap -sT` とどう違いますか。
  options:
    - en: It never completes the TCP handshake
      ja: TCP のハンドシェイクを完了させない
      key: true
      noteEn: The server's SYN/ACK is answered with a reset.
      noteJa: サーバーの SYN/ACK にはリセットが返されます。
    - en: It negotiates TLS after connecting to the port
      ja: ポートに接続した後で TLS のネゴシエーションを行う
      noteEn: The `S` stands for SYN, not for SSL.
      noteJa: "`S` は SSL ではなく SYN を表します。"
    - en: It reads the service's banner after connecting
      ja: 接続した後でサービスのバナーを読み取る
      noteEn: That is part of version detection, `-sV`.
      noteJa: これはバージョン検出（`-sV`）の動作です。
    - en: It hides the scanner behind a forged source address
      ja: 送信元アドレスを偽装してスキャン元を隠す
      noteEn: A SYN scan uses the real address, since it needs the replies.
      noteJa: SYN スキャンは応答を受け取る必要があり、本来のアドレスを使います。
  explanationEn: A SYN or half-open scan sends raw packets, so it needs root, and it is the default for root. `-sT` uses the `connect()` system call, works for any user and tends to appear in the service's log. Firewalls and intrusion detection systems can see both.
  explanationJa: SYN スキャン（ハーフオープンスキャン）は raw パケットを送るため root 権限が必要で、root で実行したときのデフォルトです。`-sT` は `connect()` システムコールを使うので一般ユーザーでも実行でき、サービスのログに残りやすくなります。ファイアウォールや侵入検知システムは、どちらも検出できます。

- id: 212.4-scans-that-need-root
  area: port scanning and probing
  en: You audit your own server from an ordinary Linux account with no special capabilities. Which commands quit because they require root privileges?
  ja: 特別なケーパビリティのない Linux の一般アカウントから、自分のサーバーを監査します。root 権限が必要なために終了してしまうコマンドはどれですか。
  options:
    - en: "`nmap -sU web1`"
      key: true
      noteEn: The UDP scan works with raw packets.
      noteJa: UDP スキャンは raw パケットを使います。
    - en: "`nmap -O web1`"
      key: true
      noteEn: OS detection sends specially built packets.
      noteJa: OS の検出では、特別に組み立てたパケットを送ります。
    - en: "`nmap -sV web1`"
      noteEn: Version detection talks to services over normal connections.
      noteJa: バージョン検出は、通常の接続でサービスと通信します。
    - en: "`nmap -p 1-1023 web1`"
      noteEn: Listening on a low port takes privileges; connecting to one does not.
      noteJa: 特権ポートで権限が必要なのは待ち受けで、接続には不要です。
  explanationEn: Scans that build their own packets, such as `-sS`, `-sU`, `-sA` and `-O`, need raw sockets. Without that privilege and without a scan type, `nmap` falls back to the TCP connect scan, `-sT`.
  explanationJa: "`-sS`、`-sU`、`-sA`、`-O` など、パケットを自分で組み立てるスキャンには raw ソケットが必要です。その権限がなく、スキャンの種類も指定しない場合、`nmap` は TCP コネクトスキャン（`-sT`）を行います。"

- id: 212.4-udp-open-filtered
  area: port scanning and probing
  en: What did `nmap` receive in response to its probes of port 514?
  ja: 514 番ポートへのプローブに対して、`nmap` は何を受信しましたか。
  listing: |
    # nmap -n -sU -p 69,514 192.0.2.10
    Nmap scan report for 192.0.2.10
    Host is up (0.000024s latency).

    PORT    STATE         SERVICE
    69/udp  closed        tftp
    514/udp open|filtered syslog
  options:
    - en: No reply at all
      ja: 何も受信していない
      key: true
      noteEn: A silent service and a dropping firewall look the same.
      noteJa: 応答しないサービスと、破棄するファイアウォールは区別できません。
    - en: An ICMP port-unreachable message
      ja: ICMP のポート到達不能メッセージ
      noteEn: That gives `closed`, as for port 69.
      noteJa: その場合は、69 番ポートのように `closed` になります。
    - en: A UDP reply from the syslog daemon
      ja: syslog デーモンからの UDP の応答
      noteEn: Any UDP reply gives plain `open`.
      noteJa: UDP の応答があれば `open` になります。
    - en: An ICMP administratively-prohibited message
      ja: ICMP の管理上の禁止を示すメッセージ
      noteEn: That gives plain `filtered`.
      noteJa: その場合は `filtered` になります。
  explanationEn: UDP has no handshake, and many services ignore a probe that they do not understand. After several tries without an answer, `nmap` reports `open|filtered`. Adding `-sV` sends service-specific probes that can settle the question for services that reply.
  explanationJa: UDP にはハンドシェイクがなく、多くのサービスは理解できないプローブを無視します。何度送っても応答がないと、`nmap` は `open|filtered` と表示します。`-sV` を付けるとサービスごとのプローブが送られ、応答を返すサービスなら判別できます。

- id: 212.4-service-column-is-a-guess
  area: port scanning and probing
  en: No IMAP server is installed on this host. What does the word `imaps` in the scan result tell you?
  ja: このホストに IMAP サーバーはインストールされていません。スキャン結果の `imaps` という表示からわかることはどれですか。
  listing: |
    # nmap -p 993 192.0.2.10
    Nmap scan report for 192.0.2.10
    Host is up (0.000065s latency).

    PORT    STATE SERVICE
    993/tcp open  imaps
  options:
    - en: Only which service normally uses that port number
      ja: そのポート番号を通常使うサービスの名前だけ
      key: true
      noteEn: The name comes from the table `nmap-services`.
      noteJa: この名前は `nmap-services` の対応表から取られます。
    - en: That the listener sent an IMAP greeting
      ja: IMAP の応答メッセージが返されたこと
      noteEn: A plain port scan reads no application data.
      noteJa: 通常のポートスキャンは、アプリケーションのデータを読みません。
    - en: That a TLS handshake was completed
      ja: TLS のハンドシェイクが完了したこと
      noteEn: TLS is tried only by version detection or scripts.
      noteJa: TLS を試すのは、バージョン検出やスクリプトだけです。
    - en: The name of the listening process
      ja: 待ち受けているプロセスの名前
      noteEn: Process names are visible only on the host, for example with `ss -p`.
      noteJa: プロセス名は、そのホスト上で `ss -p` などを使わないとわかりません。
  explanationEn: Without `-sV`, the `SERVICE` column is a lookup by port number, so any program can hide behind a familiar name. Investigate an unexpected open port with `nmap -sV` from outside and `ss -ltnp` on the host.
  explanationJa: "`-sV` を付けない場合、`SERVICE` 列はポート番号から引いた名前にすぎず、実際には別のプログラムが動いていることもあります。想定外のポートが開いていたら、外部からは `nmap -sV`、ホスト上では `ss -ltnp` で調べます。"

- id: 212.4-skip-host-discovery
  area: port scanning and probing
  en: Your server on another network offers only port 8443 and drops all other packets. `nmap -p 8443` reports `Host seems down` and scans nothing. Which option makes it scan the port anyway?
  ja: 別のネットワークにある自分のサーバーは、8443 番ポートだけを公開し、ほかのパケットはすべて破棄します。`nmap -p 8443` は `Host seems down` と表示し、スキャンを行いません。それでもポートをスキャンさせるオプションはどれですか。
  options:
    - en: "`-Pn`"
      key: true
      noteEn: Skips host discovery and treats the target as up.
      noteJa: ホストの検出を省き、稼働中として扱います。
    - en: "`-sn`"
      noteEn: Does host discovery and skips the port scan.
      noteJa: ホストの検出だけを行い、ポートスキャンを省きます。
    - en: "`-PE`"
      noteEn: Discovers hosts with ICMP echo requests, which this one drops.
      noteJa: ICMP エコー要求でホストを検出しますが、このサーバーは破棄します。
    - en: "`-sL`"
      noteEn: Lists the targets without sending them anything.
      noteJa: 対象には何も送信せず、一覧を表示するだけです。
  explanationEn: "`nmap` first checks whether a host is up, with ICMP and probes to ports 80 and 443, and scans only hosts that answer. `-Pn` (no ping) skips that step. Older versions spell it `-P0` or `-PN`."
  explanationJa: "`nmap` は、まず ICMP と 80 番・443 番ポートへのプローブでホストの稼働を確認し、応答したホストだけをスキャンします。`-Pn`（no ping）はこの段階を省きます。古いバージョンでは `-P0` や `-PN` と書きます。"

- id: 212.4-rule-behind-scan-result
  area: port scanning and probing
  en: A web server is listening on all addresses of this host, on port 80. Which `iptables` target for that port explains the scan result?
  ja: このホストでは、Web サーバーがすべてのアドレスの 80 番ポートで待ち受けています。このスキャン結果になる、80 番ポートに対する `iptables` のターゲットはどれですか。
  listing: |
    # nmap -n -sS -p 22,80 192.0.2.10
    Nmap scan report for 192.0.2.10
    Host is up (0.000046s latency).

    PORT   STATE  SERVICE
    22/tcp open   ssh
    80/tcp closed http
  options:
    - en: "`-j REJECT --reject-with tcp-reset`"
      key: true
      noteEn: Sends the same reset as a port with no listener.
      noteJa: 待ち受けのないポートと同じリセットを返します。
    - en: "`-j REJECT --reject-with icmp-host-prohibited`"
      noteEn: An ICMP error makes a SYN scan report `filtered`.
      noteJa: ICMP エラーが返ると、SYN スキャンでは `filtered` になります。
    - en: "`-j DROP`"
      noteEn: Silence makes the scan report `filtered`.
      noteJa: 応答がないと `filtered` になります。
    - en: "`-j LOG --log-level warning`"
      noteEn: Only records the probe and sends no reset.
      noteJa: プローブを記録するだけで、リセットは返しません。
  explanationEn: A SYN scan reads a SYN/ACK as `open`, a reset as `closed`, and silence or an ICMP error as `filtered`. The states describe the replies, so `closed` does not prove that no service is running behind a firewall.
  explanationJa: SYN スキャンは、SYN/ACK を `open`、リセットを `closed`、無応答や ICMP エラーを `filtered` と判定します。状態は応答の種類を表すだけなので、`closed` でもファイアウォールの内側でサービスが動いていることがあります。
  run:
    setup: |
      source /fixtures/create-target.sh
      nc -lk 80 &
      wait_for_listener 80
      iptables -A INPUT -p tcp --dport 80 $KEY
    script: nmap -n -sS -p 80 192.0.2.10
    assert: expect_match '^80/tcp closed'

- id: 212.4-ack-scan-result
  area: port scanning and probing
  en: What does this scan establish about port 110?
  ja: このスキャンから、110 番ポートについてわかることはどれですか。
  listing: |
    # nmap -n -sA -p 22,23,110 192.0.2.10
    Nmap scan report for 192.0.2.10
    Host is up (0.000052s latency).

    PORT    STATE      SERVICE
    22/tcp  unfiltered ssh
    23/tcp  filtered   telnet
    110/tcp unfiltered pop3
  options:
    - en: The probe was not dropped, but the port may be open or closed
      ja: プローブは破棄されなかったが、ポートが開いているかどうかは不明である
      key: true
      noteEn: Open and closed ports both answer a stray ACK with a reset.
      noteJa: 開いたポートも閉じたポートも、無関係な ACK にはリセットを返します。
    - en: A service is listening there, and no firewall protects it
      ja: サービスが待ち受けており、ファイアウォールで保護されていない
      noteEn: An ACK scan never finds out whether anything listens.
      noteJa: ACK スキャンでは、待ち受けの有無はわかりません。
    - en: Nothing is listening there, so the host refused the probe
      ja: 待ち受けがないため、ホストがプローブを拒否した
      noteEn: A listening port would have given the same result.
      noteJa: 待ち受け中のポートでも同じ結果になります。
    - en: The service there accepts logins without encryption
      ja: そのサービスは暗号化なしのログインを受け付ける
      noteEn: The state concerns packet filtering, not the application.
      noteJa: この状態はパケットフィルターに関するもので、アプリケーションとは無関係です。
  explanationEn: "`-sA` sends bare ACK packets to map firewall rules. A reset gives `unfiltered`, and silence or an ICMP error gives `filtered`. Follow it with a SYN or connect scan to learn which ports are open."
  explanationJa: "`-sA` は ACK だけのパケットを送り、ファイアウォールのルールを調べます。リセットが返れば `unfiltered`、無応答か ICMP エラーなら `filtered` です。開いているポートは、SYN スキャンやコネクトスキャンで別に調べます。"

- id: 212.4-scan-from-outside
  area: port scanning and probing
  en: Both scans were run on the server `192.0.2.10`, which has no firewall rules. What explains the difference?
  ja: どちらのスキャンも、ファイアウォールのルールがないサーバー `192.0.2.10` 上で実行しました。結果が異なる理由はどれですか。
  listing: |
    # nmap localhost | grep open
    22/tcp   open  ssh
    80/tcp   open  http
    443/tcp  open  https
    3306/tcp open  mysql
    # nmap 192.0.2.10 | grep open
    22/tcp  open  ssh
    80/tcp  open  http
    443/tcp open  https
  options:
    - en: The database listens only on the loopback address
      ja: データベースがループバックアドレスでだけ待ち受けている
      key: true
      noteEn: A socket bound to `127.0.0.1` is closed on every other address.
      noteJa: "`127.0.0.1` にバインドしたポートは、ほかのアドレスでは閉じています。"
    - en: Only ports below 1024 are scanned on other addresses
      ja: ほかのアドレスでは 1024 未満のポートだけがスキャンされる
      noteEn: The same 1,000 common ports are scanned on any target.
      noteJa: どの対象でも、よく使われる同じ 1,000 ポートがスキャンされます。
    - en: The database has no account for remote clients
      ja: データベースにリモート用のアカウントがない
      noteEn: Accounts are checked after connecting, so the port would show as open.
      noteJa: アカウントの確認は接続後なので、ポートは open と表示されます。
    - en: For `localhost`, `nmap` lists Unix domain sockets too
      ja: "`localhost` では UNIX ドメインソケットも表示される"
      noteEn: "`nmap` probes network ports only, whatever the target."
      noteJa: "`nmap` は、対象に関係なくネットワークのポートだけを調べます。"
  explanationEn: A scan shows what is reachable at one address from one place. Scanning `localhost` includes private listeners and bypasses external firewalls, so judge a server's exposure by scanning its public address from another host.
  explanationJa: スキャンでわかるのは、ある場所からあるアドレスに到達できるポートです。`localhost` のスキャンには内部専用のポートも含まれ、外部のファイアウォールも通りません。サーバーの公開状況は、別のホストから公開アドレスをスキャンして判断します。

- id: 212.4-netcat-udp-false-positive
  area: port scanning and probing
  en: You test an SNMP port with OpenBSD netcat. What can you conclude from this result?
  ja: OpenBSD 版の netcat で SNMP のポートを調べました。この結果から言えることはどれですか。
  listing: |
    $ nc -zvu 192.0.2.10 161
    Connection to 192.0.2.10 161 port [udp/snmp] succeeded!
  options:
    - en: Only that no port-unreachable error came back
      ja: ポート到達不能のエラーが返らなかったことだけ
      key: true
      noteEn: A firewall that drops the packets gives the same message.
      noteJa: ファイアウォールがパケットを破棄した場合も、同じ表示になります。
    - en: That an SNMP agent answered a query
      ja: SNMP エージェントが問い合わせに応答したこと
      noteEn: "`nc` sends no SNMP query; the name is from `/etc/services`."
      noteJa: "`nc` は SNMP の問い合わせを送りません。名前は `/etc/services` のものです。"
    - en: That a three-way handshake was completed
      ja: 3ウェイハンドシェイクが完了したこと
      noteEn: Only TCP has a handshake, and `-u` selects UDP.
      noteJa: ハンドシェイクがあるのは TCP で、`-u` は UDP の指定です。
    - en: That no firewall blocks the port
      ja: ファイアウォールで遮断されていないこと
      noteEn: Silent dropping cannot be told from delivery.
      noteJa: 応答なしの破棄と、正常な到達は区別できません。
  explanationEn: For UDP, `nc -z` sends a few bytes and reports success unless the host refuses them with an ICMP error. To prove that a UDP service works, query it with its own client, such as `snmpget` or `dig`.
  explanationJa: UDP の場合、`nc -z` は数バイトを送り、ICMP エラーで拒否されなければ成功と表示します。UDP のサービスの動作を確かめるには、`snmpget` や `dig` など、そのサービスのクライアントで問い合わせます。

- id: 212.4-telnet-to-tls-port
  area: port scanning and probing
  en: You probe an HTTPS server, and nothing more is printed after these lines. What have you learned?
  ja: HTTPS サーバーを調べたところ、これらの行の後には何も表示されません。わかったことはどれですか。
  listing: |
    $ telnet 192.0.2.10 443
    Trying 192.0.2.10...
    Connected to 192.0.2.10.
    Escape character is '^]'.
  options:
    - en: The port accepts TCP connections
      ja: そのポートに TCP で接続できる
      key: true
      noteEn: "`Connected` appears once the TCP handshake is complete."
      noteJa: "`Connected` は、TCP のハンドシェイクが完了すると表示されます。"
    - en: The server's TLS certificate is valid
      ja: サーバーの TLS 証明書は有効である
      noteEn: "`telnet` has not started TLS, so no certificate was sent."
      noteJa: "`telnet` は TLS を開始していないため、証明書は送られていません。"
    - en: A Telnet daemon is running on that port
      ja: そのポートで Telnet デーモンが動作している
      noteEn: All three lines are printed by the client.
      noteJa: 3行とも、クライアントが表示したものです。
    - en: The web server has hung, as it sends no banner
      ja: バナーがないので Web サーバーは応答不能である
      noteEn: In HTTP and TLS, the client speaks first.
      noteJa: HTTP や TLS では、クライアントが先にデータを送ります。
  explanationEn: "`telnet HOST PORT` tests whether a TCP port is reachable and lets you type a text protocol such as SMTP or HTTP. For a TLS service, use `openssl s_client -connect`. Ctrl+] followed by `quit` ends the session."
  explanationJa: "`telnet ホスト ポート` では、TCP ポートに到達できるかを確かめ、SMTP や HTTP などのテキストのプロトコルを手で入力できます。TLS のサービスには `openssl s_client -connect` を使います。終了するには Ctrl+] の後に `quit` と入力します。"

- id: 212.4-open-relay-test
  area: port scanning and probing
  en: Your mail server is responsible only for `example.com`. You test it from an untrusted outside address, without authenticating. What does this dialogue suggest?
  ja: 自社のメールサーバーが担当するドメインは `example.com` だけです。信頼されていない外部のアドレスから、認証せずにテストしました。このやり取りから疑われることはどれですか。
  listing: |
    $ nc -C mail.example.com 25
    220 mail.example.com ESMTP Postfix
    HELO test.example.org
    250 mail.example.com
    MAIL FROM:<a@example.org>
    250 2.1.0 Ok
    RCPT TO:<b@example.net>
    250 2.1.5 Ok
  options:
    - en: The server is an open relay
      ja: サーバーが第三者中継を許している
      key: true
      noteEn: It accepts a stranger's mail for a foreign domain.
      noteJa: 部外者からの、ほかのドメイン宛てのメールを受け付けています。
    - en: The server reveals which local users exist
      ja: サーバーがローカルユーザーの有無を漏らしている
      noteEn: No local address was tried here.
      noteJa: ここではローカルのアドレスを試していません。
    - en: The server greylists unknown senders
      ja: サーバーが未知の送信者をグレイリストで保留している
      noteEn: Greylisting answers with a temporary 4xx code.
      noteJa: グレイリストでは、一時エラーの 4xx が返されます。
    - en: The server requires TLS before any mail
      ja: サーバーがメールの受信前に TLS を要求している
      noteEn: Such a server would answer `MAIL FROM` with code 530.
      noteJa: その場合は `MAIL FROM` に 530 が返されます。
  explanationEn: "`nc` or `telnet` lets you check a text protocol exactly as an outsider sees it. A properly restricted server answers this `RCPT TO` with an error such as `Relay access denied`. An open relay is soon abused for spam and put on block lists."
  explanationJa: "`nc` や `telnet` を使うと、テキストのプロトコルを部外者と同じ立場で確認できます。正しく制限されたサーバーは、この `RCPT TO` に `Relay access denied` などのエラーを返します。第三者中継を許すサーバーは迷惑メールに悪用され、ブロックリストに登録されます。"

- id: 212.4-how-fail2ban-works
  area: intrusion detection tooling
  en: Which statements describe how fail2ban protects a service?
  ja: fail2ban がサービスを保護する仕組みの説明として正しいものはどれですか。
  options:
    - en: It matches log entries against regular expressions
      ja: ログの内容を正規表現と照合する
      key: true
      noteEn: The filters in `filter.d` pick out failures and their source address.
      noteJa: "`filter.d` のフィルターが、失敗の記録と接続元アドレスを取り出します。"
    - en: It blocks offending addresses with firewall rules
      ja: 問題のあるアドレスをファイアウォールのルールで遮断する
      key: true
      noteEn: The actions in `action.d` call tools such as `iptables`.
      noteJa: "`action.d` のアクションが `iptables` などを呼び出します。"
    - en: It inspects packets for attack signatures
      ja: パケットを攻撃のシグネチャと照合する
      noteEn: That is a network IDS such as Snort.
      noteJa: これは Snort などのネットワーク型 IDS の動作です。
    - en: It locks the user account that is under attack
      ja: 攻撃を受けているユーザーアカウントをロックする
      noteEn: That is what `pam_faillock` does.
      noteJa: これは `pam_faillock` の動作です。
  explanationEn: A fail2ban jail combines a log source, a filter and one or more actions. It reacts only after failures have been logged, and counts them per address, so it slows down password guessing but cannot replace strong authentication.
  explanationJa: fail2ban の jail は、ログ、フィルター、1つ以上のアクションを組み合わせたものです。失敗がログに記録されてからアドレス単位で対処するため、パスワードの総当たりは抑えられますが、強固な認証の代わりにはなりません。

- id: 212.4-read-jail-thresholds
  area: intrusion detection tooling
  en: With this `jail.local`, when is an address banned, and for how long?
  ja: この `jail.local` では、アドレスはどの条件で、どれだけの間遮断されますか。
  listing: |
    [DEFAULT]
    bantime  = 3600
    findtime = 600
    maxretry = 5

    [sshd]
    enabled  = true
    maxretry = 3
  options:
    - en: After 3 SSH failures within 10 minutes, for 1 hour
      ja: 10分以内に SSH で3回失敗すると、1時間
      key: true
      noteEn: The jail sets its own `maxretry` and inherits both times.
      noteJa: "`maxretry` は jail の値が使われ、2つの時間は継承されます。"
    - en: After 5 SSH failures within 10 minutes, for 1 hour
      ja: 10分以内に SSH で5回失敗すると、1時間
      noteEn: That applies to jails without a `maxretry` of their own.
      noteJa: 独自の `maxretry` がない jail の動作です。
    - en: After 3 SSH failures within 1 hour, for 10 minutes
      ja: 1時間以内に SSH で3回失敗すると、10分間
      noteEn: Confuses `findtime` with `bantime`.
      noteJa: "`findtime` と `bantime` を取り違えています。"
    - en: After 5 SSH failures within 1 hour, for 10 minutes
      ja: 1時間以内に SSH で5回失敗すると、10分間
      noteEn: Ignores the jail's own limit and swaps the two times.
      noteJa: jail 独自の回数を見落とし、2つの時間も取り違えています。
  explanationEn: An address that reaches `maxretry` failures within `findtime` is banned for `bantime`. Plain numbers are seconds, and current versions also accept forms such as `10m` and `1h`. A jail's own values override those in `[DEFAULT]`.
  explanationJa: "`findtime` の間に失敗が `maxretry` 回に達したアドレスは、`bantime` の間遮断されます。数値だけの場合の単位は秒で、現在のバージョンでは `10m` や `1h` とも書けます。jail ごとの値は `[DEFAULT]` の値より優先されます。"

- id: 212.4-ban-misses-moved-port
  area: intrusion detection tooling
  en: "`sshd` on this server listens on port 2222. fail2ban has banned `198.51.100.7`, yet that address keeps trying passwords. What fixes it?"
  ja: このサーバーの `sshd` は 2222 番ポートで待ち受けています。fail2ban は `198.51.100.7` を遮断しましたが、そのアドレスからのパスワードの試行が続いています。解決する方法はどれですか。
  listing: |
    # iptables -S | grep f2b
    -N f2b-sshd
    -A INPUT -p tcp -m multiport --dports 22 -j f2b-sshd
    -A f2b-sshd -s 198.51.100.7/32 -j REJECT --reject-with icmp-port-unreachable
    -A f2b-sshd -j RETURN
  options:
    - en: Set `port = 2222` in the jail and restart it
      ja: jail に `port = 2222` を設定し、その jail を再起動する
      key: true
      noteEn: Only packets for the jail's ports are sent to its chain.
      noteJa: jail のチェインに送られるのは、指定したポート宛てのパケットだけです。
    - en: Set `bantime = -1` in the jail and restart it
      ja: jail に `bantime = -1` を設定し、その jail を再起動する
      noteEn: Makes the ban permanent, still for port 22 only.
      noteJa: 遮断は無期限になりますが、対象は 22 番ポートのままです。
    - en: Set `backend = systemd` in the jail and restart it
      ja: jail に `backend = systemd` を設定し、その jail を再起動する
      noteEn: Changes the log source, although detection already works.
      noteJa: ログの取得元を変える設定ですが、検出はすでに機能しています。
    - en: Delete the chain's `RETURN` rule
      ja: チェインの `RETURN` のルールを削除する
      noteEn: Packets for port 2222 never enter that chain.
      noteJa: 2222 番ポート宛てのパケットは、このチェインを通りません。
  explanationEn: fail2ban detects failures from the log, whatever the port, but its default action blocks only the ports in the jail's `port` setting. For the `sshd` jail that is `ssh`, meaning 22. It does not read `sshd_config`.
  explanationJa: fail2ban はポートに関係なくログから失敗を検出しますが、デフォルトのアクションが遮断するのは jail の `port` に指定したポートだけです。`sshd` の jail では `ssh`、つまり 22 番です。`sshd_config` は参照されません。

- id: 212.4-read-jail-status
  area: intrusion detection tooling
  en: Which command printed this output, shown without its first line?
  ja: この出力（先頭の1行は省略）を表示したコマンドはどれですか。
  listing: |
    |- Filter
    |  |- Currently failed: 1
    |  |- Total failed:     7
    |  `- File list:        /var/log/auth.log
    `- Actions
       |- Currently banned: 1
       |- Total banned:     1
       `- Banned IP list:   198.51.100.7
  options:
    - en: "`fail2ban-client status sshd`"
      key: true
      noteEn: Shows one jail's counters, log files and banned addresses.
      noteJa: 1つの jail のカウンター、ログファイル、遮断中のアドレスを表示します。
    - en: "`fail2ban-client status`"
      noteEn: Shows only the number and names of the running jails.
      noteJa: 動作中の jail の数と名前だけを表示します。
    - en: "`systemctl status fail2ban`"
      noteEn: Shows the state of the service and its latest log lines.
      noteJa: サービスの状態と直近のログを表示します。
    - en: "`fail2ban-client -t`"
      noteEn: Tests the configuration files.
      noteJa: 設定ファイルをテストします。
  explanationEn: "`fail2ban-client` talks to the running server. In a jail's status, `Filter` counts what was found in the log and `Actions` counts the bans. If `Total failed` stays at 0 during an attack, the log source or the filter is wrong."
  explanationJa: "`fail2ban-client` は動作中のサーバーと通信します。jail の状態のうち、`Filter` はログから検出した数、`Actions` は遮断した数です。攻撃を受けているのに `Total failed` が 0 のままなら、ログの指定かフィルターが誤っています。"

- id: 212.4-local-jail-files
  area: intrusion detection tooling
  en: In which files under `/etc/fail2ban/` can you enable a jail without editing a file that package upgrades replace?
  ja: パッケージの更新で置き換えられるファイルを編集せずに jail を有効にできる、`/etc/fail2ban/` 以下のファイルはどれですか。
  options:
    - en: "`jail.local`"
      key: true
      noteEn: Is read after `jail.conf` and overrides it.
      noteJa: "`jail.conf` の後に読み込まれ、その値を上書きします。"
    - en: "`jail.d/web.conf`"
      key: true
      noteEn: Your own drop-in file, also read after `jail.conf`.
      noteJa: 自分で追加するファイルで、これも `jail.conf` の後に読み込まれます。
    - en: "`jail.conf`"
      noteEn: The packaged defaults, which should stay unedited.
      noteJa: パッケージが提供するデフォルト値で、編集すべきではありません。
    - en: "`filter.d/sshd.local`"
      noteEn: Overrides a filter's patterns and cannot enable a jail.
      noteJa: フィルターのパターンを上書きするファイルで、jail は有効にできません。
  explanationEn: fail2ban reads `jail.conf`, `jail.d/*.conf`, `jail.local` and `jail.d/*.local` in that order, and later values win. Your own file needs only the section name and the settings that differ.
  explanationJa: fail2ban は `jail.conf`、`jail.d/*.conf`、`jail.local`、`jail.d/*.local` の順に読み込み、後の値を優先します。自分のファイルには、セクション名と変更する項目だけを書けば十分です。

- id: 212.4-recent-match-rate-limit
  area: intrusion detection tooling
  en: These are the only rules in an `INPUT` chain whose policy is `ACCEPT`. What do they do?
  ja: ポリシーが `ACCEPT` の `INPUT` チェインに、これらのルールだけがあります。どのように動作しますか。
  listing: |
    iptables -A INPUT -p tcp --dport 22 --syn \
      -m recent --name ssh --set
    iptables -A INPUT -p tcp --dport 22 --syn \
      -m recent --name ssh --rcheck \
      --seconds 60 --hitcount 4 -j DROP
  options:
    - en: Drop an address's SSH connection attempts from the fourth in a minute
      ja: 同じアドレスからの SSH の接続要求を、1分間の4回目から破棄する
      key: true
      noteEn: The first rule records each SYN, and the second counts them per source.
      noteJa: 1つ目のルールが SYN を記録し、2つ目が送信元ごとに数えます。
    - en: Drop an address's SSH packets after four wrong passwords in a minute
      ja: 1分間に4回パスワードを誤ったアドレスからの SSH のパケットを破棄する
      noteEn: The packet filter cannot see the result of a login.
      noteJa: パケットフィルターには、ログインの成否はわかりません。
    - en: Drop SSH connection attempts once all clients together make four in a minute
      ja: 全クライアントの合計が1分間に4回に達すると、SSH の接続要求を破棄する
      noteEn: One shared rate is what `-m limit` measures.
      noteJa: 全体の頻度を測るのは `-m limit` です。
    - en: Drop SSH sessions that have been idle for four minutes
      ja: 4分間操作のない SSH セッションを切断する
      noteEn: "`--syn` matches only the packet that opens a connection."
      noteJa: "`--syn` は、接続を開始するパケットにだけ一致します。"
  explanationEn: The `recent` match keeps a list of source addresses with timestamps, so `iptables` can slow down brute-force attempts by itself. Unlike fail2ban, it counts connections rather than failures, so a script that logs in rapidly is blocked too.
  explanationJa: "`recent` マッチは送信元アドレスと時刻のリストを保持するため、`iptables` だけで総当たり攻撃を抑えられます。fail2ban と違って失敗ではなく接続の回数を数えるので、短時間に何度もログインする正規のスクリプトも遮断されます。"

- id: 212.4-read-snort-rule
  area: OpenVAS, Snort (awareness)
  en: What does Snort do with traffic that matches this rule?
  ja: このルールに一致する通信に対して、Snort は何を行いますか。
  listing: |
    alert tcp $EXTERNAL_NET any -> $HOME_NET 23 (msg:"Telnet attempt"; flags:S; sid:1000001; rev:1;)
  options:
    - en: Reports inbound Telnet attempts and lets them pass
      ja: 外部からの Telnet の接続要求を通知し、通信は通す
      key: true
      noteEn: "`alert` raises an alert and logs the packet."
      noteJa: "`alert` は警告を出し、パケットを記録します。"
    - en: Reports inbound Telnet attempts and blocks them
      ja: 外部からの Telnet の接続要求を通知し、通信を遮断する
      noteEn: Blocking takes the `drop` action and inline mode.
      noteJa: 遮断するには、`drop` アクションとインラインモードが必要です。
    - en: Reports outbound Telnet attempts and lets them pass
      ja: 外部への Telnet の接続要求を通知し、通信は通す
      noteEn: The arrow points from the external network to the home network.
      noteJa: 矢印は、外部ネットワークから内部ネットワークへ向いています。
    - en: Reports outbound Telnet attempts and blocks them
      ja: 外部への Telnet の接続要求を通知し、通信を遮断する
      noteEn: That needs both another action and the opposite direction.
      noteJa: そのためには、アクションと方向の両方を変える必要があります。
  explanationEn: Snort is a network intrusion detection system that compares captured packets with rules. A rule's header gives the action, protocol, source, direction and destination. The options in parentheses add conditions, the message and a unique `sid`.
  explanationJa: Snort は、キャプチャしたパケットをルールと照合するネットワーク型の侵入検知システムです。ルールのヘッダーには、アクション、プロトコル、送信元、方向、宛先を書きます。括弧内のオプションで、追加の条件、メッセージ、一意の `sid` を指定します。

- id: 212.4-vulnerability-scanner
  area: OpenVAS, Snort (awareness)
  en: You need a monthly report of the known vulnerabilities on your servers, found by actively testing them over the network and ranked by severity. Which tool is made for that?
  ja: ネットワーク経由でサーバーを能動的に検査し、既知の脆弱性を深刻度別にまとめたレポートが毎月必要です。この用途のためのツールはどれですか。
  options:
    - en: OpenVAS
      key: true
      noteEn: A vulnerability scanner with a regularly updated feed of tests.
      noteJa: 定期的に更新される検査項目のフィードを使う脆弱性スキャナーです。
    - en: Snort
      noteEn: Watches passing traffic for attacks and tests nothing itself.
      noteJa: 流れる通信から攻撃を検知するもので、自分からは検査しません。
    - en: fail2ban
      noteEn: Bans addresses that cause repeated failures in logs.
      noteJa: ログに失敗を繰り返し残すアドレスを遮断します。
    - en: Tripwire
      noteEn: Detects changed files by comparing them with a baseline.
      noteJa: 基準のデータベースと比較して、ファイルの改ざんを検知します。
  explanationEn: OpenVAS, a fork of Nessus that is now part of Greenbone's suite, runs network vulnerability tests (NVTs) against its targets. It finds only what its feed knows, so update the feed before scanning, and scan only systems that you are authorized to test.
  explanationJa: OpenVAS は Nessus から派生したスキャナーで、現在は Greenbone の製品群の一部です。対象に NVT（Network Vulnerability Test）を実行します。フィードにある脆弱性しか検出できないため事前に更新し、検査の許可を得たシステムだけをスキャンします。

- id: 212.4-cert-role
  area: "advisory sources: CERT, Bugtraq"
  en: What does an organization such as CERT/CC or JPCERT/CC do?
  ja: CERT/CC や JPCERT/CC のような組織の役割はどれですか。
  options:
    - en: It coordinates the handling of vulnerabilities and publishes advisories
      ja: 脆弱性への対応を関係者の間で調整し、注意喚起を公開する
      key: true
      noteEn: It mediates between those who find flaws and the affected vendors.
      noteJa: 脆弱性の発見者と、影響を受けるベンダーの間を仲介します。
    - en: It verifies the owners of domains and issues TLS certificates
      ja: ドメインの所有者を確認し、TLS 証明書を発行する
      noteEn: That is a certificate authority.
      noteJa: これは認証局の役割です。
    - en: It builds and signs the security updates of Linux distributions
      ja: Linux ディストリビューションの更新パッケージを作成して署名する
      noteEn: Each distribution's own security team does that.
      noteJa: これは各ディストリビューションのセキュリティチームの役割です。
    - en: It assigns port numbers and protocol numbers
      ja: ポート番号やプロトコル番号を割り当てる
      noteEn: That is IANA.
      noteJa: これは IANA の役割です。
  explanationEn: The CERT Coordination Center was founded at Carnegie Mellon University in 1988, and many countries have a similar response team. Their advisories name the affected products, the impact and the remedy. Follow them together with your distribution's security announcements.
  explanationJa: CERT Coordination Center は1988年にカーネギーメロン大学に設立され、同様の対応チームが各国にあります。注意喚起には、影響を受ける製品、影響、対策が記載されます。ディストリビューションのセキュリティ情報とあわせて確認します。

- id: 212.4-bugtraq-identity
  area: "advisory sources: CERT, Bugtraq"
  en: An old security procedure tells administrators to follow Bugtraq. What kind of source does it refer to?
  ja: 古いセキュリティ手順書に、Bugtraq を確認するよう書かれています。これはどのような情報源ですか。
  options:
    - en: A mailing list for disclosing vulnerabilities
      ja: 脆弱性を公表するためのメーリングリスト
      key: true
      noteEn: It carried detailed reports and advisories for products of all vendors.
      noteJa: ベンダーを問わず、詳細な報告や勧告が投稿されていました。
    - en: The bug tracker of the Linux kernel
      ja: Linux カーネルのバグ管理システム
      noteEn: The kernel uses its own mailing lists and a Bugzilla.
      noteJa: カーネルの開発には、独自のメーリングリストと Bugzilla が使われます。
    - en: The registry that assigns CVE identifiers
      ja: CVE 識別番号を割り当てる登録機関
      noteEn: Those come from MITRE and the CVE numbering authorities.
      noteJa: CVE 識別番号は、MITRE と各採番機関が割り当てます。
    - en: A block list of addresses that attack servers
      ja: サーバーを攻撃するアドレスのブロックリスト
      noteEn: Such lists feed firewalls and describe no software flaws.
      noteJa: ファイアウォールなどで使うもので、ソフトウェアの欠陥は扱いません。
  explanationEn: Bugtraq was started in 1993 as a full-disclosure list and was long hosted by SecurityFocus, which stopped running it in 2021. Lists such as oss-security and the distributions' announcement lists serve the same purpose.
  explanationJa: Bugtraq は、脆弱性の詳細を公開するメーリングリストとして1993年に始まり、長く SecurityFocus が運営していましたが、その運営は2021年に終了しました。oss-security や各ディストリビューションのアナウンス用リストが、同様の役割を果たしています。

- id: 212.4-backported-fix
  area: "advisory sources: CERT, Bugtraq"
  en: Going by the version in the SSH banner, a scanner reports that your updated Debian stable server is affected by a CVE. Which sources tell you whether the installed package already has the fix?
  ja: スキャナーが SSH のバナーのバージョンをもとに、更新済みの Debian 安定版のサーバーに CVE の脆弱性があると報告しました。インストール済みのパッケージが修正済みかどうかを確認できる情報源はどれですか。
  options:
    - en: Debian's security advisory for that CVE
      ja: その CVE に関する Debian のセキュリティ勧告
      key: true
      noteEn: Names the package version that fixes it in each release.
      noteJa: リリースごとに、修正されたパッケージのバージョンが記載されています。
    - en: The Debian changelog of the installed package
      ja: インストール済みパッケージの Debian の変更履歴
      key: true
      noteEn: Lists the CVE identifiers that each revision fixed.
      noteJa: 各リビジョンで修正された CVE 識別番号が記載されています。
    - en: The latest version number on the OpenSSH site
      ja: OpenSSH の公式サイトにある最新のバージョン番号
      noteEn: Says nothing about the patches that Debian has added.
      noteJa: Debian が適用したパッチについては何もわかりません。
    - en: The CVSS base score of that CVE
      ja: その CVE の CVSS 基本値
      noteEn: Rates the severity, not whether your system is affected.
      noteJa: 深刻度の評価であり、自分のシステムが該当するかは示しません。
  explanationEn: Stable distributions backport security fixes and keep the upstream version number, so findings based on a banner are often false positives. The CVE identifier is the common key that links a scanner's report, a CERT advisory and the vendor's fix.
  explanationJa: 安定版のディストリビューションは、上流のバージョン番号を変えずに修正をバックポートするため、バナーに基づく指摘は誤検知であることが少なくありません。CVE 識別番号を使えば、スキャナーの報告、CERT の注意喚起、ベンダーの修正を突き合わせられます。
