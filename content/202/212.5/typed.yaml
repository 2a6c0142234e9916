- id: 212.5-generate-static-key
  area: point-to-point, site-to-site tunnels
  command: openvpn
  en: With OpenVPN itself, create a pre-shared key for a point-to-point tunnel in the file `static.key`, without shell redirection.
  ja: OpenVPN 自身のコマンドで、ポイントツーポイントのトンネル用の事前共有鍵をファイル `static.key` に作成してください。リダイレクトは使いません。
  answers:
    - openvpn --genkey secret «¦./»static.key
    - openvpn «any:--genkey¦--secret «¦./»static.key»
  also:
    - openvpn --genkey «tls-auth¦tls-crypt» static.key
    - /usr/sbin/openvpn --genkey «secret¦--secret» static.key
  sudo: true
  explanationEn: "`--genkey` (generate key) writes a random 2048-bit key. OpenVPN 2.5 and later take the key type `secret` and the file name; up to 2.4 the form is `--genkey --secret FILE`. The same kind of key serves `tls-auth`."
  explanationJa: "`--genkey`（generate key）は、ランダムな2048ビットの鍵を書き出します。OpenVPN 2.5 以降は鍵の種類 `secret` とファイル名を続け、2.4 までは `--genkey --secret ファイル` と書きます。同じ形式の鍵を `tls-auth` にも使います。"
  run:
    assert: expect_match 'BEGIN OpenVPN Static key V1' static.key

- id: 212.5-run-in-foreground
  area: OpenVPN server, client setup
  command: openvpn
  en: Run OpenVPN in the foreground with the settings in `office.conf`, which is in the current directory.
  ja: カレントディレクトリにある `office.conf` の設定で、OpenVPN をフォアグラウンドで実行してください。
  answers:
    - openvpn --config «¦./»office.conf
    - openvpn «¦./»office.conf
  also:
    - /usr/sbin/openvpn «--config¦» «¦./»office.conf
  sudo: true
  explanationEn: "`--config` (configuration) names the file, and may be left out when the file is the only argument. Each directive in the file is a command-line option without its two hyphens."
  explanationJa: "`--config`（configuration）で設定ファイルを指定します。引数がファイルだけなら `--config` は省略できます。ファイル内のディレクティブは、コマンドラインオプションから先頭の2つのハイフンを除いたものです。"
  run:
    setup: |
      cp /fixtures/office.conf .
      (until grep -q 'link remote' "$OUT"; do sleep 0.02; done; kill "$(</run/openvpn.pid)") &
    assert: |
      expect_match 'link local \(bound\): \[AF_INET\]127\.0\.0\.1:1194'

- id: 212.5-run-as-daemon
  area: OpenVPN server, client setup
  command: openvpn
  en: Start OpenVPN with `office.conf` from the current directory, using its own option to detach into the background.
  ja: カレントディレクトリの `office.conf` で OpenVPN を起動してください。OpenVPN 自身のオプションでバックグラウンドに移行させます。
  answers:
    - openvpn «any:--config «¦./»office.conf¦--daemon»
  also:
    - /usr/sbin/openvpn «any:--config office.conf¦--daemon»
    - openvpn «any:--config office.conf¦--daemon office»
  sudo: true
  explanationEn: "`--daemon` detaches the process and sends its messages to syslog. With a second option on the command line, `--config` can no longer be left out."
  explanationJa: "`--daemon` はプロセスを端末から切り離し、メッセージを syslog に送ります。ほかのオプションと併用する場合、`--config` は省略できません。"
  run:
    setup: cp /fixtures/office.conf .
    assert: |
      pgrep -x openvpn
      timeout 10 sh -c 'until ss -Hlun | grep -q 127.0.0.1:1194; do sleep 0.02; done'

- id: 212.5-enable-server-instance
  area: OpenVPN server, client setup
  command: systemctl
  en: With the template unit that OpenVPN ships, make the server configured in `/etc/openvpn/server/office.conf` start at every boot. Do not start it now.
  ja: OpenVPN 付属のテンプレートユニットを使い、`/etc/openvpn/server/office.conf` で設定したサーバーが OS の起動時に毎回開始されるようにしてください。今すぐには開始しません。
  answers:
    - systemctl enable openvpn-server@office«¦.service»
  also:
    - systemctl enable «quote:openvpn-server@office«¦.service»»
  sudo: true
  explanationEn: "The instance name after `@` is the file name without `.conf`. `openvpn-server@` reads `/etc/openvpn/server/` and `openvpn-client@` reads `/etc/openvpn/client/`, while Debian's older `openvpn@` reads `/etc/openvpn/` itself."
  explanationJa: "`@` の後のインスタンス名は、ファイル名から `.conf` を除いたものです。`openvpn-server@` は `/etc/openvpn/server/`、`openvpn-client@` は `/etc/openvpn/client/`、Debian の従来の `openvpn@` は `/etc/openvpn/` 直下のファイルを読み込みます。"
  run:
    assert: test -L /etc/systemd/system/multi-user.target.wants/openvpn-server@office.service

- id: 212.5-list-ciphers
  area: OpenVPN server, client setup
  command: openvpn
  en: Make OpenVPN list the ciphers that it can use to encrypt the data channel.
  ja: OpenVPN がデータチャネルの暗号化に使える暗号方式を一覧表示してください。
  answers:
    - openvpn --show-ciphers
  also:
    - /usr/sbin/openvpn --show-ciphers
  sudo: true
  explanationEn: "`--show-ciphers` prints the names that `cipher` and `data-ciphers` accept. `--show-digests` lists the values for `auth`, and `--show-tls` the cipher suites of the control channel."
  explanationJa: "`--show-ciphers` は、`cipher` や `data-ciphers` に指定できる名前を表示します。`auth` に指定できる値は `--show-digests`、制御チャネルの暗号スイートは `--show-tls` で確認します。"
  run:
    assert: expect_match '^AES-256-GCM '

- id: 212.5-default-port
  area: OpenVPN server, client setup
  en: On which port number does an OpenVPN server listen by default?
  ja: OpenVPN サーバーがデフォルトで待ち受けるポート番号は何番ですか。
  answers:
    - 1194«¦/udp¦/UDP»
  also:
    - «udp¦UDP»« ¦/»1194
  explanationEn: "OpenVPN uses UDP port 1194 unless `port` and `proto` say otherwise. That one port carries both the control channel and the data channel."
  explanationJa: "OpenVPN は、`port` と `proto` で変更しない限り UDP の 1194 番ポートを使います。この1つのポートで、制御チャネルとデータチャネルの両方を運びます。"

- id: 212.5-client-remote-line
  area: OpenVPN server, client setup
  en: Write the line of an OpenVPN client's configuration that names `vpn.example.com`, on the default port, as the server to connect to.
  ja: 接続先のサーバーとして `vpn.example.com`（ポートはデフォルト）を指定する、OpenVPN クライアントの設定の行を書いてください。
  answers:
    - remote vpn.example.com«¦ 1194¦ 1194 udp»
  explanationEn: "`remote` takes the host and, optionally, a port and protocol, all separated by spaces. With several `remote` lines, the client tries them in turn."
  explanationJa: "`remote` には、ホストと、必要に応じてポートとプロトコルを空白で区切って指定します。`remote` を複数行書くと、クライアントは順に接続を試みます。"

- id: 212.5-push-lan-route
  area: point-to-point, site-to-site tunnels
  en: Write the line of an OpenVPN server's configuration that gives every client a route through the tunnel to `10.1.0.0` with the netmask `255.255.0.0`.
  ja: ネットワーク `10.1.0.0`（ネットマスク `255.255.0.0`）へのトンネル経由の経路をすべてのクライアントに配布する、OpenVPN サーバーの設定の行を書いてください。
  answers:
    - push "route 10.1.0.0 255.255.0.0«¦ vpn_gateway»"
  also:
    - push 'route 10.1.0.0 255.255.0.0'
  explanationEn: "`push` sends one quoted directive to each client, which applies it as its own. `route` takes a dotted netmask, not a prefix length; without `push` it would change the server's routing table."
  explanationJa: "`push` は、引用符で囲んだディレクティブを各クライアントに送り、クライアント側の設定として適用させます。`route` にはプレフィックス長ではなくネットマスクを書きます。`push` がないと、サーバー自身の経路が変更されます。"

- id: 212.5-relay-between-clients
  area: OpenVPN server, client setup
  en: Which server directive makes the OpenVPN process itself pass traffic between its connected clients?
  ja: 接続中のクライアント同士の通信を、OpenVPN のプロセス自身が中継するようにするサーバーのディレクティブは何ですか。
  answers:
    - «¦--»client-to-client
  explanationEn: "`client-to-client` relays such packets inside OpenVPN, so the server's firewall never sees them. Without it, on a routed VPN they go to the kernel, where forwarding and `FORWARD` rules decide."
  explanationJa: "`client-to-client` では、パケットが OpenVPN の内部で中継されるため、サーバーのファイアウォールを通りません。指定しない場合、ルーティング型の VPN ではパケットがカーネルに渡され、転送の設定と `FORWARD` のルールで可否が決まります。"
