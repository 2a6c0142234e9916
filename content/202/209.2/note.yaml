ideas:
  - en: "NFSv3 is a set of RPC services. A client asks the portmapper (`rpcbind`, port 111) where `mountd` listens, gets a file handle from `mountd`, and then talks to the kernel's `nfsd` on port 2049. `lockd` and `statd` add file locking."
    ja: "NFSv3 は、複数の RPC サービスで構成されます。クライアントはポートマッパー（`rpcbind`、111 番ポート）に `mountd` のポートを問い合わせ、`mountd` からファイルハンドルを受け取り、2049 番ポートのカーネル内の `nfsd` と通信します。ファイルロックは `lockd` と `statd` が担当します。"
  - en: "Each line of `/etc/exports` reads `directory client(options) client(options)`. A client is a host, a network, a wildcard name, an `@netgroup` or `*`, and that is also their order of precedence. The defaults are `ro`, `sync` and `root_squash`."
    ja: "`/etc/exports` の各行は `ディレクトリ クライアント(オプション) クライアント(オプション)` の形式です。クライアントにはホスト、ネットワーク、ワイルドカード付きの名前、`@ネットグループ`、`*` を指定でき、この順に優先されます。デフォルトは `ro`、`sync`、`root_squash` です。"
  - en: "The server admits hosts, not users, and trusts the numeric UIDs that they send. Squashing maps root, or everyone, to an anonymous user. TCP wrappers can guard `rpcbind`, `mountd` and `statd`, but not `nfsd`."
    ja: "サーバーはユーザーではなくホスト単位でアクセスを許可し、送られてきた UID の番号を信頼します。squash 系のオプションは、root または全ユーザーを匿名ユーザーに変換します。TCP Wrapper で保護できるのは `rpcbind`、`mountd`、`statd` で、`nfsd` は対象外です。"
  - en: "NFSv4 needs only TCP port 2049. Mounting and locking are part of the protocol, and all exports form one tree, whose root `fsid=0` can choose."
    ja: "NFSv4 が使うのは TCP 2049 番ポートだけです。マウントとロックはプロトコルに含まれ、すべてのエクスポートは1つのツリーになります。そのルートは `fsid=0` で指定できます。"
table:
  - code: exportfs -ra
    en: Synchronize the export table with `/etc/exports`
    ja: エクスポートテーブルを `/etc/exports` と同期する
  - code: exportfs -v
    en: List the exports with their options
    ja: エクスポートをオプション付きで一覧表示する
  - code: exportfs -o rw HOST:/DIR
    en: Export temporarily; `-u` withdraws one export, `-ua` all
    ja: 一時的にエクスポートする。取り消しは `-u`、すべてなら `-ua`
  - code: showmount -e HOST
    en: A server's export list; `-a` shows clients and their mounts
    ja: サーバーのエクスポート一覧。`-a` はクライアントとマウント中のディレクトリ
  - code: rpcinfo -p HOST
    en: Registered RPC programs and their ports
    ja: 登録されている RPC プログラムとポート
  - code: nfsstat
    en: Counters of the server (`-s`) or client (`-c`); `-m` shows mounts
    ja: サーバー（`-s`）やクライアント（`-c`）の統計。`-m` はマウント情報
  - code: no_root_squash
    en: The client's root stays root on the export
    ja: クライアントの root を root のまま扱う
  - code: all_squash
    en: Map every user to `anonuid` and `anongid`
    ja: 全ユーザーを `anonuid` と `anongid` に変換する
  - code: sync / async
    en: Reply after, or before, the data is on disk
    ja: ディスクへの書き込みの後に応答する／前に応答する
  - code: hard / soft
    en: Retry requests without limit, or return an error
    ja: 要求を無期限に再試行する／エラーを返す
  - code: bg
    en: Retry a failed mount in the background
    ja: 失敗したマウントをバックグラウンドで再試行する
  - code: nfs1:/srv/data /data nfs defaults 0 0
    en: An NFS line in `/etc/fstab`
    ja: "`/etc/fstab` の NFS の行"
  - code: /proc/mounts
    en: The mount options really in effect
    ja: 実際に有効なマウントオプション
traps:
  - en: "`host (rw)` with a space gives that host the defaults, and every other host write access."
    ja: "`host (rw)` のように空白を入れると、そのホストにはデフォルトが適用され、ほかの全ホストに書き込みが許可されます。"
  - en: "`exportfs -a` does not withdraw a deleted line; `exportfs -r` does."
    ja: "削除した行は `exportfs -a` では取り消されません。`exportfs -r` を使います。"
  - en: "Wildcards are for names. Write a subnet as `10.0.0.0/24`, not `10.0.0.*`."
    ja: "ワイルドカードは名前用です。サブネットは `10.0.0.*` ではなく `10.0.0.0/24` と書きます。"
  - en: "`showmount -a` misses NFSv4 clients and can list clients that are gone."
    ja: "`showmount -a` には NFSv4 のクライアントが表示されず、すでに使っていないクライアントが残ることもあります。"
