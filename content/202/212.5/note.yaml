ideas:
  - en: One program, `openvpn`, is both server and client. It reads a file under `/etc/openvpn/`, whose directives are its command-line options without the hyphens, and uses UDP port 1194 by default.
    ja: "`openvpn` は、1つのプログラムがサーバーにもクライアントにもなります。設定ファイルは `/etc/openvpn/` 以下に置き、ディレクティブはコマンドラインオプションからハイフンを除いたものです。デフォルトでは UDP の 1194 番ポートを使います。"
  - en: A static key joins exactly two peers and is now deprecated. In TLS mode, one server accepts many clients, and each side has the CA certificate, its own certificate and its own private key.
    ja: 静的鍵は1対1の接続専用で、現在は非推奨です。TLS モードでは1台のサーバーが複数のクライアントを受け付け、それぞれが認証局の証明書、自分の証明書、自分の秘密鍵を持ちます。
  - en: A tunnel by itself connects only its two ends. To join networks, push a route for the server's LAN, use `route` with `iroute` for a client's LAN, turn on forwarding, and give the LAN hosts a way back.
    ja: トンネルだけでつながるのは両端のホストです。ネットワーク同士をつなぐには、サーバー側の LAN の経路を `push` で配布し、クライアント側の LAN には `route` と `iroute` を設定します。転送の有効化と、LAN のホストからの戻りの経路も必要です。
table:
  - code: openvpn --config FILE
    en: Run with a configuration file
    ja: 設定ファイルを指定して実行する
  - code: openvpn --genkey secret FILE
    en: Create a static key (`--genkey --secret` up to 2.4)
    ja: 静的鍵を作成する（2.4 までは `--genkey --secret`）
  - code: dev tun, dev tap
    en: Routed (layer 3) or bridged (layer 2) tunnel
    ja: ルーティング型（レイヤー 3）、ブリッジ型（レイヤー 2）
  - code: ifconfig LOCAL REMOTE
    en: Tunnel addresses of a point-to-point link
    ja: ポイントツーポイント接続のトンネルのアドレス
  - code: server 10.8.0.0 255.255.255.0
    en: Multi-client server and its address pool
    ja: 複数クライアント用のサーバーとアドレスプール
  - code: client, remote HOST PORT
    en: Act as a client of that server
    ja: 指定したサーバーのクライアントとして動作する
  - code: ca, cert, key, dh
    en: TLS files; `dh` is for the server only
    ja: TLS 用のファイル（`dh` はサーバーだけ）
  - code: push "route NET MASK"
    en: Give clients a route
    ja: クライアントに経路を配布する
  - code: push "redirect-gateway def1"
    en: Send all client traffic through the VPN
    ja: クライアントの全通信を VPN 経由にする
  - code: client-config-dir, iroute
    en: Per-client files, and the subnet behind a client
    ja: クライアントごとの設定と、その背後のサブネット
  - code: client-to-client
    en: Relay between clients inside OpenVPN
    ja: クライアント同士の通信を OpenVPN 内で中継する
  - code: tls-auth, crl-verify
    en: Drop packets without a valid HMAC; refuse revoked certificates
    ja: HMAC が不正なパケットを破棄する、失効した証明書を拒否する
  - code: keepalive 10 120
    en: Ping interval and restart timeout, in seconds
    ja: ping の間隔と再接続までの時間（秒）
  - code: status FILE
    en: Write the list of connected clients to a file
    ja: 接続中のクライアントの一覧をファイルに書き出す
traps:
  - en: Both ends must agree on `dev` type and `proto`, but their `ifconfig` addresses are swapped.
    ja: "`dev` の種類と `proto` は両端で合わせますが、`ifconfig` のアドレスは逆順に書きます。"
  - en: "`route` changes the local kernel's table, a pushed `route` the client's, and `iroute` only OpenVPN's internal one."
    ja: "`route` は自ホストのカーネルの経路を、`push` した `route` はクライアントの経路を、`iroute` は OpenVPN 内部の経路だけを変更します。"
  - en: A TLS negotiation timeout usually means a blocked port or a wrong `tls-auth` key, so check those before the certificates.
    ja: TLS のネゴシエーションのタイムアウトは、ポートの遮断や `tls-auth` の鍵の誤りが原因であることが多いため、証明書より先に確認します。
  - en: Revoking a certificate has no effect until the server reads the new CRL through `crl-verify`.
    ja: 証明書を失効させても、サーバーが `crl-verify` で新しい CRL を読み込むまでは効果がありません。
