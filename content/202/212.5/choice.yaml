- id: 212.5-tap-for-bridging
  area: point-to-point, site-to-site tunnels
  en: Two sites must share one Ethernet segment over OpenVPN, because an old application relies on broadcasts and non-IP frames. Which directive do both ends need?
  ja: 古いアプリケーションがブロードキャストと IP 以外のフレームを使うため、OpenVPN で2つの拠点を1つのイーサネットセグメントにする必要があります。両端に必要なディレクティブはどれですか。
  options:
    - en: "`dev tap`"
      key: true
      noteEn: A layer 2 device that carries Ethernet frames and can join a bridge.
      noteJa: イーサネットフレームを運び、ブリッジに参加できるレイヤー 2 のデバイスです。
    - en: "`dev tun`"
      noteEn: A layer 3 device that carries only IP packets.
      noteJa: IP パケットだけを運ぶレイヤー 3 のデバイスです。
    - en: "`topology subnet`"
      noteEn: Sets how addresses are assigned on a routed tunnel.
      noteJa: ルーティング型のトンネルでのアドレスの割り当て方を指定します。
    - en: "`proto tcp`"
      noteEn: Sets the transport between the peers, not what the tunnel carries.
      noteJa: トンネルの中身ではなく、両端の間の通信プロトコルを指定します。
  explanationEn: "`tun` makes a routed VPN and `tap` a bridged one, and both ends must use the same type. Prefer `tun` unless layer 2 is really needed, since bridging sends every broadcast across the link."
  explanationJa: "`tun` はルーティング型、`tap` はブリッジ型の VPN を作り、両端で種類を合わせる必要があります。ブリッジではすべてのブロードキャストが回線を流れるため、レイヤー 2 が本当に必要な場合以外は `tun` を使います。"

- id: 212.5-mirror-ifconfig
  area: point-to-point, site-to-site tunnels
  en: This is one end of a static-key point-to-point tunnel. Which line belongs in the configuration of the other end?
  ja: これは、静的鍵によるポイントツーポイントのトンネルの一方の設定です。もう一方の設定に書く行はどれですか。
  listing: |
    dev tun
    ifconfig 10.8.0.1 10.8.0.2
    secret static.key
    cipher AES-256-CBC
  options:
    - en: "`ifconfig 10.8.0.2 10.8.0.1`"
      key: true
      noteEn: Its own tunnel address first, then the peer's.
      noteJa: 自分側、相手側の順にトンネルのアドレスを書きます。
    - en: "`ifconfig 10.8.0.1 10.8.0.2`"
      noteEn: Would give both ends the address `10.8.0.1`.
      noteJa: 両端のアドレスがどちらも `10.8.0.1` になってしまいます。
    - en: "`server 10.8.0.0 255.255.255.0`"
      noteEn: Sets up a multi-client server, which needs TLS instead of a static key.
      noteJa: 複数クライアント用のサーバーの設定で、静的鍵ではなく TLS が必要です。
    - en: "`remote 10.8.0.1`"
      noteEn: "`remote` takes the peer's real address, not one inside the tunnel."
      noteJa: "`remote` には、トンネル内ではなく相手の実際のアドレスを指定します。"
  explanationEn: On a point-to-point `tun` device, `ifconfig` takes the local and then the remote tunnel address, so the two ends mirror each other. At least one end also needs `remote` with the other's real address. Static-key mode is deprecated since OpenVPN 2.6 in favor of TLS.
  explanationJa: ポイントツーポイントの `tun` デバイスでは、`ifconfig` に自分側、相手側の順でアドレスを書くため、両端で順序が逆になります。少なくとも一方には、相手の実際のアドレスを示す `remote` も必要です。静的鍵モードは OpenVPN 2.6 から非推奨で、TLS の使用が推奨されています。

- id: 212.5-static-key-limits
  area: point-to-point, site-to-site tunnels
  en: Which statements are true of an OpenVPN tunnel that uses `secret static.key` instead of TLS?
  ja: TLS ではなく `secret static.key` を使う OpenVPN のトンネルについて、正しい説明はどれですか。
  options:
    - en: It connects exactly two peers
      ja: 接続できるのは1対1だけである
      key: true
      noteEn: The multi-client server mode requires TLS.
      noteJa: 複数クライアント用のサーバーモードには TLS が必要です。
    - en: A leaked key also exposes traffic recorded earlier
      ja: 鍵が漏れると、過去に記録された通信も解読される
      key: true
      noteEn: No session keys are negotiated, so there is no forward secrecy.
      noteJa: セッション鍵を交換しないため、前方秘匿性がありません。
    - en: Each peer generates a different key file
      ja: 両端でそれぞれ別の鍵ファイルを生成する
      noteEn: One file is generated and copied to the other peer.
      noteJa: 1つのファイルを生成し、相手側にコピーします。
    - en: The key must be signed by a certificate authority
      ja: 鍵には認証局の署名が必要である
      noteEn: Needing no CA is the attraction of this mode.
      noteJa: 認証局が不要なことが、このモードの利点です。
  explanationEn: A static key is a shared secret that must be copied over a secure channel such as SSH. It is quick to set up for one link but neither scales nor protects past sessions, which is why current OpenVPN deprecates it.
  explanationJa: 静的鍵は両端で共有する共通鍵で、SSH などの安全な経路でコピーする必要があります。1本の接続なら手軽ですが、台数を増やせず過去の通信も保護できないため、現在の OpenVPN では非推奨です。

- id: 212.5-server-directive-address
  area: OpenVPN server, client setup
  en: With this configuration, which address does the OpenVPN server give its own tunnel interface?
  ja: この設定で、OpenVPN サーバー自身のトンネルインターフェースに割り当てられるアドレスはどれですか。
  listing: |
    local 192.0.2.10
    dev tun
    topology subnet
    server 10.8.0.0 255.255.255.0
    ca ca.crt
    cert server.crt
    key server.key
    dh dh.pem
  options:
    - en: "`10.8.0.1`"
      key: true
      noteEn: The first host address of the network in `server`.
      noteJa: "`server` で指定したネットワークの最初のホストアドレスです。"
    - en: "`10.8.0.2`"
      noteEn: The first address of the pool for clients.
      noteJa: クライアント用のプールの最初のアドレスです。
    - en: "`10.8.0.254`"
      noteEn: The last host address, which the server does not take.
      noteJa: 最後のホストアドレスで、サーバーには使われません。
    - en: "`192.0.2.10`"
      noteEn: The real address on which the server listens.
      noteJa: サーバーが待ち受ける実際のアドレスです。
  explanationEn: "`server NETWORK NETMASK` turns on multi-client TLS mode, takes the first address for the server and hands out the rest to clients. Choose a network that overlaps neither the office LAN nor the networks that clients connect from."
  explanationJa: "`server ネットワーク ネットマスク` は、複数クライアント用の TLS モードを有効にし、最初のアドレスをサーバーに、残りをクライアントに割り当てます。社内の LAN やクライアントの接続元と重複しないネットワークを選びます。"

- id: 212.5-client-files
  area: OpenVPN server, client setup
  en: Alice's laptop already has her certificate `alice.crt`. Which other files does it need to connect to an OpenVPN server that authenticates with certificates from your CA?
  ja: Alice のノート PC には、本人の証明書 `alice.crt` がすでにあります。自社の認証局の証明書で認証する OpenVPN サーバーに接続するために、ほかに必要なファイルはどれですか。
  options:
    - en: "`ca.crt`"
      key: true
      noteEn: The CA certificate, used to verify the server.
      noteJa: サーバーの検証に使う認証局の証明書です。
    - en: "`alice.key`"
      key: true
      noteEn: The private key that proves that the certificate is hers.
      noteJa: 証明書の持ち主であることを証明する秘密鍵です。
    - en: "`ca.key`"
      noteEn: Signs certificates and must stay on the CA machine.
      noteJa: 証明書の署名に使う鍵で、認証局のマシンから出してはいけません。
    - en: "`dh.pem`"
      noteEn: Diffie-Hellman parameters, which only the server reads.
      noteJa: サーバーだけが読み込む Diffie-Hellman パラメーターです。
  explanationEn: Each side names three files with `ca`, `cert` and `key`, namely the CA certificate, its own certificate and its own private key. The peer's certificate arrives during the handshake. Easy-RSA is the usual tool for creating all of them.
  explanationJa: サーバーもクライアントも、認証局の証明書、自分の証明書、自分の秘密鍵の3つを `ca`、`cert`、`key` で指定します。相手の証明書はハンドシェイクの中で受け取ります。これらの作成には、通常 Easy-RSA を使います。

- id: 212.5-negotiation-timeout
  area: OpenVPN server, client setup
  en: An OpenVPN client repeats these lines and never logs a packet from the server. Which causes fit?
  ja: OpenVPN のクライアントがこれらの行を繰り返し出力し、サーバーからのパケットは一度も記録されません。原因として考えられるものはどれですか。
  listing: |
    UDPv4 link local: (not bound)
    UDPv4 link remote: [AF_INET]203.0.113.1:1194
    TLS Error: TLS key negotiation failed to occur within 60 seconds (check your network connectivity)
    TLS Error: TLS handshake failed
    SIGUSR1[soft,tls-error] received, process restarting
  options:
    - en: A firewall opens port 1194 for TCP only
      ja: ファイアウォールが 1194 番ポートの TCP だけを許可している
      key: true
      noteEn: The client's UDP packets never reach the server.
      noteJa: クライアントの UDP パケットがサーバーに届きません。
    - en: The client has a different `tls-auth` key
      ja: クライアントの `tls-auth` の鍵がサーバーと異なる
      key: true
      noteEn: The server discards packets with a wrong HMAC without replying.
      noteJa: サーバーは、HMAC が合わないパケットを応答せずに破棄します。
    - en: The server's certificate has expired
      ja: サーバーの証明書の有効期限が切れている
      noteEn: The client would receive it and log `VERIFY ERROR`.
      noteJa: その場合、クライアントは証明書を受信して `VERIFY ERROR` を記録します。
    - en: The name in `remote` cannot be resolved
      ja: "`remote` のホスト名を解決できない"
      noteEn: The log shows that the client already has the address.
      noteJa: ログから、アドレスはすでに得られていることがわかります。
  explanationEn: Despite the words `TLS Error`, this timeout usually means that nothing came back. Check the address, port and protocol, every firewall on the way, and the `tls-auth` or `tls-crypt` key. The server's log shows whether the packets arrive.
  explanationJa: "`TLS Error` と表示されますが、このタイムアウトは多くの場合、応答がまったくないことを意味します。アドレス、ポート、プロトコル、経路上のファイアウォール、`tls-auth` や `tls-crypt` の鍵を確認します。パケットが届いているかどうかは、サーバーのログでわかります。"

- id: 212.5-verify-server-role
  area: OpenVPN server, client setup
  en: A client with this configuration connects but warns `No server certificate verification method has been enabled`. Which line addresses the warning?
  ja: この設定のクライアントは接続できますが、`No server certificate verification method has been enabled` と警告されます。この警告に対処する行はどれですか。
  listing: |
    client
    dev tun
    remote vpn.example.com 1194
    nobind
    ca ca.crt
    cert alice.crt
    key alice.key
  options:
    - en: "`remote-cert-tls server`"
      key: true
      noteEn: Requires the peer's certificate to be issued for server use.
      noteJa: 相手の証明書がサーバー用に発行されたものであることを要求します。
    - en: "`tls-auth ta.key 1`"
      noteEn: Adds an HMAC with a key that every client shares.
      noteJa: 全クライアントが共有する鍵で HMAC を付加します。
    - en: "`auth-user-pass`"
      noteEn: Sends a user name and password to the server.
      noteJa: ユーザー名とパスワードをサーバーに送ります。
    - en: "`tls-server`"
      noteEn: Makes this end take the server role in the handshake.
      noteJa: 自分がハンドシェイクのサーバー側になる設定です。
  explanationEn: "`ca` alone accepts any certificate signed by that CA, including those of other clients, so one of them could pose as the server. `remote-cert-tls server` checks the certificate's key usage as well. `verify-x509-name` can pin the server's name."
  explanationJa: "`ca` だけでは、その認証局が署名した証明書をほかのクライアントのものまで受け入れるため、サーバーになりすまされる恐れがあります。`remote-cert-tls server` は、証明書の用途も確認します。`verify-x509-name` でサーバーの名前を限定することもできます。"

- id: 212.5-iroute-for-branch
  area: point-to-point, site-to-site tunnels
  en: The LAN `192.168.20.0/24` lies behind the OpenVPN client whose certificate name is `branch`. Given this server excerpt, which line must `/etc/openvpn/ccd/branch` contain for that LAN to be reachable?
  ja: LAN `192.168.20.0/24` は、証明書の名前が `branch` である OpenVPN クライアントの背後にあります。サーバーの設定がこの抜粋のとおりのとき、その LAN に到達するために `/etc/openvpn/ccd/branch` に必要な行はどれですか。
  listing: |
    dev tun
    server 10.8.0.0 255.255.255.0
    client-config-dir /etc/openvpn/ccd
    route 192.168.20.0 255.255.255.0
  options:
    - en: "`iroute 192.168.20.0 255.255.255.0`"
      key: true
      noteEn: Tells the OpenVPN process which client owns the subnet.
      noteJa: そのサブネットがどのクライアントの先にあるかを OpenVPN に教えます。
    - en: "`route 192.168.20.0 255.255.255.0`"
      noteEn: Adds a kernel route and belongs in the main file, where it already is.
      noteJa: カーネルの経路を追加する行で、メインの設定ファイルにすでにあります。
    - en: '`push "route 192.168.20.0 255.255.255.0"`'
      noteEn: Is for the other clients, which need a route to that LAN.
      noteJa: その LAN への経路を必要とする、ほかのクライアント向けの設定です。
    - en: "`ifconfig-push 192.168.20.1 255.255.255.0`"
      noteEn: Sets the client's own tunnel address.
      noteJa: クライアント自身のトンネルのアドレスを指定します。
  explanationEn: A network behind a client needs two entries. `route` brings its packets from the kernel to the `tun` device, and `iroute` (internal route) selects the client inside OpenVPN. The file in `client-config-dir` is named after the certificate's common name.
  explanationJa: クライアントの背後のネットワークには、2つの設定が必要です。`route` でパケットをカーネルから `tun` デバイスへ送り、`iroute`（internal route）で OpenVPN 内部の送り先のクライアントを決めます。`client-config-dir` のファイル名は、証明書のコモンネームに合わせます。

- id: 212.5-lan-return-route
  area: point-to-point, site-to-site tunnels
  en: This OpenVPN server is `192.168.10.5` on a LAN whose default gateway is another router. It forwards packets and has no firewall or NAT rules. Clients' pings arrive at LAN hosts, but no replies come back. What is missing?
  ja: この OpenVPN サーバーの LAN 側のアドレスは `192.168.10.5` で、LAN のデフォルトゲートウェイは別のルーターです。サーバーの転送は有効で、ファイアウォールや NAT のルールはありません。クライアントの ping は LAN のホストに届きますが、応答が戻りません。足りないものはどれですか。
  listing: |
    dev tun
    server 10.8.0.0 255.255.255.0
    push "route 192.168.10.0 255.255.255.0"
  options:
    - en: A route to `10.8.0.0/24` via `192.168.10.5` on the LAN's router
      ja: LAN のルーターに設定する、`192.168.10.5` 経由の `10.8.0.0/24` への経路
      key: true
      noteEn: Brings the replies back to the VPN server.
      noteJa: 応答が VPN サーバーに戻るようになります。
    - en: "`route 192.168.10.0 255.255.255.0` in the server's file"
      ja: サーバーの設定の `route 192.168.10.0 255.255.255.0`
      noteEn: Would point the server's own LAN into the tunnel.
      noteJa: サーバー自身の LAN への経路をトンネルに向ける設定です。
    - en: "`redirect-gateway def1` in each client's file"
      ja: 各クライアントの設定の `redirect-gateway def1`
      noteEn: Changes what clients send, although their packets already arrive.
      noteJa: クライアントからの経路を変える設定ですが、パケットはすでに届いています。
    - en: "`client-to-client` in the server's file"
      ja: サーバーの設定の `client-to-client`
      noteEn: Concerns traffic between two VPN clients.
      noteJa: VPN クライアント同士の通信に関する設定です。
  explanationEn: LAN hosts see the clients' tunnel addresses and send the replies to their default gateway, which knows nothing of that network. Add a return route there, or masquerade the VPN network on the OpenVPN server.
  explanationJa: LAN のホストにはクライアントのトンネルのアドレスが見えるため、応答はそのネットワークを知らないデフォルトゲートウェイへ送られます。ゲートウェイに戻りの経路を追加するか、OpenVPN サーバーで VPN のネットワークをマスカレードします。

- id: 212.5-route-all-traffic
  area: OpenVPN server, client setup
  en: Staff on public Wi-Fi should send all their IPv4 Internet traffic through the company's OpenVPN server. Which line in the server's configuration arranges that?
  ja: 公衆 Wi-Fi を使う社員の IPv4 のインターネット通信を、すべて会社の OpenVPN サーバー経由にします。そのためにサーバーの設定に書く行はどれですか。
  options:
    - en: '`push "redirect-gateway def1"`'
      key: true
      noteEn: Makes the tunnel the clients' route to everywhere.
      noteJa: クライアントのすべての宛先への経路をトンネルに向けます。
    - en: '`push "route-gateway 10.8.0.1"`'
      noteEn: Names the next hop for pushed routes and adds no route itself.
      noteJa: 配布する経路のネクストホップを示すだけで、経路は追加しません。
    - en: '`push "dhcp-option DNS 10.8.0.1"`'
      noteEn: Tells clients which name server to use.
      noteJa: クライアントが使うネームサーバーを通知します。
    - en: "`route 0.0.0.0 0.0.0.0`"
      noteEn: Without `push`, it changes the server's own routing table.
      noteJa: "`push` がないため、サーバー自身の経路が変更されます。"
  explanationEn: "`redirect-gateway def1` adds routes to `0.0.0.0/1` and `128.0.0.0/1`, which beat the default route without deleting it, and keeps a direct route to the server. The server must then forward that traffic and usually masquerade it."
  explanationJa: "`redirect-gateway def1` は、`0.0.0.0/1` と `128.0.0.0/1` の経路を追加してデフォルトルートを消さずに上書きし、サーバーへの直接の経路は残します。サーバー側では、その通信の転送と、通常はマスカレードも必要です。"

- id: 212.5-shared-certificate
  area: OpenVPN server, client setup
  en: A user copied her OpenVPN profile, certificate included, to a second laptop. Now each laptop loses its connection whenever the other one connects. Why?
  ja: あるユーザーが、証明書を含む OpenVPN のプロファイルを2台目のノート PC にコピーしました。それ以来、一方が接続するたびにもう一方の接続が切れます。原因はどれですか。
  options:
    - en: The server allows one session per common name
      ja: サーバーはコモンネームごとに1接続しか許可しないため
      key: true
      noteEn: A new session replaces the old one unless `duplicate-cn` is set.
      noteJa: "`duplicate-cn` がなければ、新しい接続が古い接続を置き換えます。"
    - en: The server has reached its `max-clients` limit
      ja: サーバーが `max-clients` の上限に達しているため
      noteEn: That refuses the newcomer and leaves existing sessions alone.
      noteJa: その場合は新しい接続が拒否され、既存の接続は切れません。
    - en: The server's configuration lacks `client-to-client`
      ja: サーバーの設定に `client-to-client` がないため
      noteEn: That directive only passes traffic between clients.
      noteJa: クライアント同士の通信を中継するだけの設定です。
    - en: The server revokes a certificate that it sees twice
      ja: サーバーは2回提示された証明書を自動的に失効させるため
      noteEn: Only the CA revokes, and a revoked certificate could not reconnect.
      noteJa: 失効させるのは認証局で、失効した証明書では再接続もできません。
  explanationEn: OpenVPN identifies a client by the common name in its certificate and treats a second connection as a reconnection. `duplicate-cn` lifts the limit, but one certificate per device is better, since each can then be revoked separately.
  explanationJa: OpenVPN は証明書のコモンネームでクライアントを識別し、2つ目の接続を再接続とみなします。`duplicate-cn` で制限は外せますが、個別に失効できるよう、端末ごとに証明書を発行するほうが適切です。

- id: 212.5-revoke-stolen-laptop
  area: OpenVPN server, client setup
  en: A laptop with an OpenVPN client certificate was stolen. Which steps together shut it out while all other clients keep working?
  ja: OpenVPN のクライアント証明書が入ったノート PC が盗まれました。ほかのクライアントには影響を与えずに、その PC を締め出すために組み合わせる手順はどれですか。
  options:
    - en: Revoke the certificate at the CA and generate a new CRL
      ja: 認証局でその証明書を失効させ、CRL を生成し直す
      key: true
      noteEn: With Easy-RSA, that is `revoke` followed by `gen-crl`.
      noteJa: Easy-RSA では、`revoke` に続けて `gen-crl` を実行します。
    - en: Give the server the new CRL through `crl-verify`
      ja: 新しい CRL を `crl-verify` でサーバーに読み込ませる
      key: true
      noteEn: The server checks revocation only when this directive is set.
      noteJa: サーバーは、このディレクティブがある場合にだけ失効を確認します。
    - en: Delete the client's certificate file from the server
      ja: そのクライアントの証明書ファイルをサーバーから削除する
      noteEn: The server needs no copy; it checks the CA's signature.
      noteJa: サーバーは認証局の署名を検証するだけで、証明書のコピーは使いません。
    - en: Issue a new server certificate from the same CA
      ja: 同じ認証局でサーバーの証明書を発行し直す
      noteEn: The stolen certificate would remain as valid as before.
      noteJa: 盗まれた証明書は有効なままです。
  explanationEn: The server admits any unexpired certificate that its CA has signed, unless a certificate revocation list says otherwise. A CRL has an expiry date of its own, and an expired one makes the server refuse every client, so renew it in time.
  explanationJa: サーバーは、証明書失効リスト（CRL）に載っていない限り、認証局が署名した有効期限内の証明書をすべて受け入れます。CRL 自体にも有効期限があり、切れるとすべてのクライアントが拒否されるため、期限前に更新します。

- id: 212.5-keepalive-meaning
  area: OpenVPN server, client setup
  en: An OpenVPN server has the line `keepalive 10 120`. How do its clients behave?
  ja: OpenVPN サーバーに `keepalive 10 120` という行があります。クライアントはどのように動作しますか。
  options:
    - en: They ping after 10 idle seconds and reconnect after 120 silent seconds
      ja: 無通信が10秒続くと ping を送り、120秒間受信がなければ再接続する
      key: true
      noteEn: The server pushes `ping 10` and `ping-restart 120`.
      noteJa: サーバーが `ping 10` と `ping-restart 120` を配布します。
    - en: They try to connect 10 times and wait 120 seconds between tries
      ja: 120秒の間隔をあけて、接続を10回まで試みる
      noteEn: Those are `connect-retry-max` and `connect-retry`.
      noteJa: これは `connect-retry-max` と `connect-retry` の動作です。
    - en: They ping every 120 seconds and reconnect after 10 lost replies
      ja: 120秒ごとに ping を送り、10回応答がなければ再接続する
      noteEn: Both numbers are seconds, and the interval comes first.
      noteJa: どちらの数値も秒数で、先に書くのが送信の間隔です。
    - en: They renew their keys every 10 minutes and exit after 120 minutes
      ja: 10分ごとに鍵を更新し、120分後に終了する
      noteEn: Key renewal is set with `reneg-sec`.
      noteJa: 鍵の更新間隔は `reneg-sec` で指定します。
  explanationEn: UDP gives no sign that a peer has gone, so OpenVPN sends its own ping messages and restarts the connection after the timeout. The server itself waits twice as long. The pings also keep NAT and firewall state alive.
  explanationJa: UDP では相手がいなくなったことを検知できないため、OpenVPN は独自の ping メッセージを送り、タイムアウトすると接続をやり直します。サーバー側は、その2倍の時間待ちます。この ping には、NAT やファイアウォールの状態を維持する効果もあります。

- id: 212.5-persist-after-dropping-root
  area: OpenVPN server, client setup
  en: This is part of an OpenVPN 2.6 client's configuration. Why are the last two lines needed with the first two?
  ja: これは OpenVPN 2.6 のクライアントの設定の一部です。最初の2行とあわせて、後の2行が必要になる理由はどれですか。
  listing: |
    user nobody
    group nogroup
    persist-key
    persist-tun
  options:
    - en: Without root, a reconnect could not reopen the key and device
      ja: root 権限がないと、再接続時に鍵とデバイスを開き直せないため
      key: true
      noteEn: Both are kept from the first start instead.
      noteJa: 代わりに、最初の起動時に開いたものを保持します。
    - en: Without them, the tunnel would not be started again after a reboot
      ja: これがないと、OS の再起動後にトンネルが自動で開始されないため
      noteEn: Starting at boot is the job of the service manager.
      noteJa: 起動時の自動開始は、サービスマネージャーの役割です。
    - en: They make `nobody` the owner of the key and device
      ja: 鍵とデバイスの所有者を `nobody` に変更するため
      noteEn: No ownership changes; the key stays readable by root alone.
      noteJa: 所有者は変わらず、鍵は root だけが読める状態のままです。
    - en: They stop the hourly renewal of the session keys
      ja: セッション鍵の1時間ごとの更新を止めるため
      noteEn: Renegotiation needs no privileges and continues.
      noteJa: 鍵の再交換に特権は不要で、そのまま行われます。
  explanationEn: "`user` and `group` drop root privileges once the tunnel is set up. A soft restart, caused by `SIGUSR1` or `ping-restart`, would normally reread the key and reopen the `tun` device, which the process may no longer do. The `persist` directives skip those steps."
  explanationJa: "`user` と `group` は、トンネルの準備が終わった後で root 権限を手放します。`SIGUSR1` や `ping-restart` による再接続では通常、鍵の再読み込みと `tun` デバイスの開き直しが行われますが、権限がないため失敗します。`persist` 系のディレクティブは、これらの処理を省きます。"
