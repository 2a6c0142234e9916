ideas:
  - en: A route is identified by its prefix and metric. The longest prefix wins, then the lowest metric. Each direction is routed separately, so the far end needs a route back.
    ja: 経路はプレフィックスとメトリックで識別されます。最も長いプレフィックスが優先され、同じ長さならメトリックの小さいものが使われます。経路は方向ごとに決まるため、相手側にも戻りの経路が必要です。
  - en: A multi-homed host routes for others only when `net.ipv4.ip_forward` is 1. With two uplinks, give the second its own routing table and select it by source address with `ip rule`. Otherwise replies leave by the wrong link, or `rp_filter` drops the requests.
    ja: マルチホームのホストが他のホストのパケットを中継するのは、`net.ipv4.ip_forward` が1のときだけです。回線が2本ある場合は2本目に専用のテーブルを用意し、`ip rule` で送信元アドレスにより選択します。そうしないと応答が別の回線から出たり、`rp_filter` が要求を破棄したりします。
  - en: "`ss`, `netstat` and `lsof` show sockets from inside a host. `nmap` and `nc` test them from outside, through any firewall on the way. Scan only hosts that you are responsible for."
    ja: "`ss`、`netstat`、`lsof` はホストの内側からソケットを確認します。`nmap` と `nc` は途中のファイアウォールも含めて外側から試験します。スキャンは自分が管理するホストだけに行います。"
  - en: "`tcpdump` shows what is really on the wire. A filter combines `host`, `net` and `port` with `src`, `dst`, a protocol, and `and`, `or`, `not`. A handshake reads `[S]`, `[S.]`, `[.]`, and a refusal `[R.]`."
    ja: "`tcpdump` は実際に流れているパケットを表示します。フィルターは `host`、`net`、`port` に `src`、`dst`、プロトコル名、`and`、`or`、`not` を組み合わせます。ハンドシェイクは `[S]`、`[S.]`、`[.]`、拒否は `[R.]` と表示されます。"
table:
  - code: route add -host IP gw ROUTER
    en: Route to one host; `-net` takes a mask too
    ja: 1台のホストへの経路。`-net` ではマスクも指定する
  - code: ip route replace
    en: Overwrite or create a route in one step
    ja: 経路を一度に上書きまたは作成する
  - code: ip route add blackhole PREFIX
    en: Discard silently; `unreachable` returns an error
    ja: 通知せずに破棄する。`unreachable` はエラーを返す
  - code: ip rule add from IP table N
    en: Choose a table by source address
    ja: 送信元アドレスでテーブルを選ぶ
  - code: ip -s link
    en: Interface counters (`netstat -i`)
    ja: インターフェースのカウンター（`netstat -i`）
  - code: ss -tn dst IP
    en: TCP connections with one peer
    ja: 特定の相手との TCP 接続
  - code: lsof -i @IP
    en: Processes connected to a host
    ja: 特定のホストと接続しているプロセス
  - code: ping -M do -s 1472
    en: Test an MTU of 1500 without fragmenting
    ja: フラグメント化せずに MTU 1500 を試験する
  - code: nc -lk PORT
    en: Listen for one connection after another
    ja: 接続を繰り返し待ち受ける
  - code: tcpdump -i eth0 -w FILE
    en: Save packets; `-r` reads them back
    ja: パケットを保存する。読み込みは `-r`
  - code: tcpdump -A, -X, -e
    en: Show text, hex with text, MAC addresses
    ja: テキスト、16進数とテキスト、MAC アドレスを表示する
  - code: nmap -sS, -sT, -sU
    en: SYN, connect and UDP scans
    ja: SYN スキャン、connect スキャン、UDP スキャン
  - code: nmap -sV, -O
    en: Detect service versions, the operating system
    ja: サービスのバージョン、OS を検出する
traps:
  - en: "`route` says `gw`, and `ip route` says `via`. Both need the mask to delete a network route."
    ja: "`route` では `gw`、`ip route` では `via` です。ネットワーク経路の削除には、どちらもマスクが必要です。"
  - en: "`nmap -sn` skips the port scan; `-Pn` skips host discovery."
    ja: "`nmap -sn` はポートスキャンを省略し、`-Pn` はホストの検出を省略します。"
  - en: "`lsof` joins its selections with OR unless you add `-a`."
    ja: "`lsof` の選択条件は、`-a` を付けない限り OR で結合されます。"
  - en: "Silence from a UDP port proves nothing: it may be open or filtered."
    ja: UDP ポートから応答がなくても、開いているのか遮断されているのかは分かりません。
