- id: 209.2-exportfs-reexport
  area: NFS admin commands
  command: exportfs
  en: You added some lines to `/etc/exports` and deleted others. With the tool that maintains the export table, apply both kinds of change at once.
  ja: "`/etc/exports` に行を追加し、別の行を削除しました。エクスポートテーブルを管理するツールで、両方の変更を一度に反映してください。"
  answers:
    - exportfs «opts:-r¦-a»
    - exportfs -r
  also:
    - exportfs «opts:-r¦-v»
    - exportfs «opts:-r¦-a¦-v»
    - /usr/sbin/exportfs «-r¦-ra¦-ar»
  sudo: true
  explanationEn: "`-r` (re-export) synchronizes the export table with `/etc/exports`, without a restart. `-a` (all) is added by habit; alone it adds entries but removes none."
  explanationJa: "`-r`（re-export）は、再起動せずにエクスポートテーブルを `/etc/exports` と同期します。`-a`（all）は慣習的に併用されますが、単独ではエントリを追加するだけで削除はしません。"

- id: 209.2-exportfs-list-options
  area: NFS admin commands
  command: exportfs
  en: With the tool that maintains the export table, list the current exports together with their options, changing nothing.
  ja: エクスポートテーブルを管理するツールで、何も変更せずに、現在のエクスポートをオプション付きで一覧表示してください。
  answers:
    - exportfs -v
    - exportfs -s
  also:
    - exportfs «opts:-s¦-v»
    - /usr/sbin/exportfs «-v¦-s»
  sudo: true
  explanationEn: "Plain `exportfs` lists only directories and clients. `-v` (verbose) adds the options in effect, defaults included. `-s` prints the list in a form that suits `/etc/exports`."
  explanationJa: "オプションなしの `exportfs` は、ディレクトリとクライアントだけを表示します。`-v`（verbose）を付けると、デフォルトを含む有効なオプションも表示されます。`-s` は `/etc/exports` に使える形式で出力します。"

- id: 209.2-exportfs-temporary
  area: NFSv3 export setup
  command: exportfs
  en: Without editing any file, export `/srv/tmp` to the host `10.0.0.5` for reading and writing. Set no other export option.
  ja: ファイルを編集せずに、`/srv/tmp` をホスト `10.0.0.5` に読み書き可能でエクスポートしてください。ほかのエクスポートオプションは指定しません。
  answers:
    - exportfs «opts:-o=rw¦10.0.0.5:/srv/tmp»
  also:
    - exportfs «any:-o rw¦«10.0.0.5:/srv/tmp/¦«quote:10.0.0.5:/srv/tmp»¦10.0.0.5/32:/srv/tmp»»
    - exportfs -o «quote:rw» 10.0.0.5:/srv/tmp
    - exportfs «opts:-i¦-o=rw¦10.0.0.5:/srv/tmp»
    - exportfs «opts:-v¦-o=rw¦10.0.0.5:/srv/tmp»
    - exportfs «-i¦-v¦-iv¦-vi¦-i -v¦-v -i» «any:-o rw¦10.0.0.5:/srv/tmp«¦/»»
    - /usr/sbin/exportfs -o rw 10.0.0.5:/srv/tmp
  sudo: true
  explanationEn: "The operand is `client:/directory`, and `-o` (options) takes the same options as `/etc/exports`. Such an export is temporary: the next `exportfs -r` or restart of the service removes it."
  explanationJa: "対象は `クライアント:/ディレクトリ` の形式で指定し、`-o`（options）には `/etc/exports` と同じオプションを書きます。このエクスポートは一時的なもので、次の `exportfs -r` やサービスの再起動で消えます。"

- id: 209.2-exportfs-unexport-one
  area: limiting exports by client
  command: exportfs
  en: Without editing any file, stop exporting `/srv/data` to the host `web1`, leaving the other exports alone.
  ja: ファイルを編集せずに、ホスト `web1` への `/srv/data` のエクスポートだけを取り消してください。
  answers:
    - exportfs «opts:-u¦web1:/srv/data»
  also:
    - exportfs -u «web1:/srv/data/¦«quote:web1:/srv/data»»
    - exportfs «opts:-u¦-v» «web1:/srv/data/¦«quote?:web1:/srv/data»»
    - /usr/sbin/exportfs -u web1:/srv/data
  sudo: true
  explanationEn: "`-u` (unexport) removes one `client:/directory` pair from the export table. If the line stays in `/etc/exports`, the next `exportfs -r` brings the export back."
  explanationJa: "`-u`（unexport）は、指定した `クライアント:/ディレクトリ` の組をエクスポートテーブルから削除します。`/etc/exports` に行が残っていれば、次の `exportfs -r` で再びエクスポートされます。"

- id: 209.2-exportfs-unexport-all
  area: NFS admin commands
  command: exportfs
  en: Withdraw every NFS export of this server for maintenance, without stopping the service or editing a file.
  ja: メンテナンスのため、サービスの停止やファイルの編集をせずに、このサーバーのすべての NFS エクスポートを取り消してください。
  answers:
    - exportfs «opts:-u¦-a»
  also:
    - exportfs «opts:-u¦-a¦-v»
    - /usr/sbin/exportfs «-ua¦-au»
  sudo: true
  explanationEn: "`-u` (unexport) with `-a` (all) empties the export table. `/etc/exports` is untouched, so `exportfs -a` restores its exports afterwards."
  explanationJa: "`-u`（unexport）と `-a`（all）を組み合わせると、エクスポートテーブルが空になります。`/etc/exports` は変更されないため、作業後は `exportfs -a` で元に戻せます。"

- id: 209.2-showmount-exports
  area: NFS admin commands
  command: showmount
  en: From a client, list the directories that the NFSv3 server `nfs1` offers and the hosts that may mount them.
  ja: クライアントから、NFSv3 サーバー `nfs1` が公開しているディレクトリと、マウントを許可されたホストを一覧表示してください。
  answers:
    - showmount «opts:-e,--exports¦nfs1»
  also:
    - showmount «opts:-e,--exports¦--no-headers¦nfs1»
    - showmount «-e¦--exports» nfs1 --no-headers
    - /usr/sbin/showmount -e nfs1
  sudo: true
  explanationEn: "`-e` (exports) asks the server's `mountd` for its export list. A server that offers only NFSv4 may not answer, because that version has no MOUNT protocol."
  explanationJa: "`-e`（exports）は、サーバーの `mountd` にエクスポートの一覧を問い合わせます。NFSv4 には MOUNT プロトコルがないため、NFSv4 専用のサーバーは応答しないことがあります。"

- id: 209.2-showmount-client-pairs
  area: NFS admin commands
  command: showmount
  en: Ask the NFSv3 server `nfs1` which clients have mounted which directories, as `host:directory` pairs.
  ja: NFSv3 サーバー `nfs1` に、どのクライアントがどのディレクトリをマウントしているかを問い合わせ、`host:directory` の形式で表示してください。
  answers:
    - showmount «opts:-a,--all¦nfs1»
  also:
    - showmount «opts:-a,--all¦--no-headers¦nfs1»
    - showmount «-a¦--all» nfs1 --no-headers
    - /usr/sbin/showmount -a nfs1
  sudo: true
  explanationEn: "`-a` (all) prints both the client and the directory. With no option only the clients are listed, and with `-d` (directories) only the directories."
  explanationJa: "`-a`（all）は、クライアントとディレクトリの両方を表示します。オプションなしではクライアントだけ、`-d`（directories）ではディレクトリだけが表示されます。"

- id: 209.2-rpcinfo-ports
  area: NFS admin commands
  command: rpcinfo
  en: List the RPC programs registered with the portmapper of `nfs1`, in the table that has a column of plain port numbers.
  ja: "`nfs1` のポートマッパーに登録されている RPC プログラムを、ポート番号の列がある表の形式で一覧表示してください。"
  answers:
    - rpcinfo -p nfs1
  also:
    - rpcinfo nfs1 -p
    - /usr/sbin/rpcinfo -p nfs1
  sudo: true
  explanationEn: "`-p` (probe the portmapper) prints each program's number, version, protocol, port and name. A working NFSv3 server shows `portmapper`, `mountd` and `nfs`, and usually `nlockmgr` and `status`."
  explanationJa: "`-p`（probe）は、各プログラムの番号、バージョン、プロトコル、ポート、名前を表示します。正常な NFSv3 サーバーでは `portmapper`、`mountd`、`nfs` が表示され、通常は `nlockmgr` と `status` もあります。"

- id: 209.2-nfsstat-server
  area: NFS admin commands
  command: nfsstat
  en: With the NFS statistics tool, show this host's NFS and RPC counters for the server side only.
  ja: NFS の統計ツールで、このホストの NFS と RPC の統計を、サーバー側のものだけ表示してください。
  answers:
    - nfsstat «-s¦--server»
  also:
    - nfsstat «opts:-s¦-n¦-r»
    - nfsstat «any:--server¦--nfs¦--rpc»
    - nfsstat -s «any:-o nfs¦-o rpc»
    - /usr/sbin/nfsstat -s
  sudo: true
  explanationEn: "`-s` (server) and `-c` (client) choose the side, and `-n` (NFS) and `-r` (RPC) narrow the output to one layer. The counters are cumulative, so compare two readings."
  explanationJa: "`-s`（server）と `-c`（client）でどちら側かを選び、`-n`（NFS）と `-r`（RPC）で片方の層に絞り込めます。値は累積なので、2回の測定結果を比較して判断します。"

- id: 209.2-nfsstat-mounts
  area: export and mount options
  command: nfsstat
  en: With the NFS statistics tool, show each NFS filesystem mounted on this client and the options in effect for it.
  ja: NFS の統計ツールで、このクライアントにマウントされている各 NFS ファイルシステムと、有効なオプションを表示してください。
  answers:
    - nfsstat «-m¦--mounts»
  also:
    - /usr/sbin/nfsstat -m
  sudo: true
  explanationEn: "`-m` (mounts) prints the NFS entries of `/proc/mounts`. They show what was negotiated with the server, such as `vers`, `rsize` and `wsize`, which can differ from the request in `/etc/fstab`."
  explanationJa: "`-m`（mounts）は、`/proc/mounts` の NFS のエントリを表示します。`vers`、`rsize`、`wsize` など、サーバーとのネゴシエーションの結果がわかり、これは `/etc/fstab` での指定と異なることがあります。"

- id: 209.2-mount-version-three
  area: export and mount options
  command: mount
  en: Mount the export `/srv/data` of the server `nfs1` on `/mnt`, forcing NFS version `3`. Set no other mount option.
  ja: サーバー `nfs1` のエクスポート `/srv/data` を、NFS のバージョンを `3` に固定して `/mnt` にマウントしてください。ほかのマウントオプションは指定しません。
  answers:
    - mount «-t nfs ¦»«any:-o «vers¦nfsvers»=3¦nfs1:/srv/data /mnt«¦/»»
  also:
    - mount -o «vers¦nfsvers»=3 -t nfs nfs1:/srv/data /mnt«¦/»
    - mount nfs1:/srv/data /mnt«¦/» «any:-t nfs¦-o «vers¦nfsvers»=3»
    - mount «-t nfs ¦»-o «vers¦nfsvers»=3 nfs1:/srv/data/ /mnt«¦/»
    - mount «-t nfs ¦»«any:«-o v3¦-o«vers¦nfsvers»=3¦-o «quote:«vers¦nfsvers»=3»»¦nfs1:/srv/data /mnt»
    - mount --types«=¦ »nfs --options«=¦ »«vers¦nfsvers»=3 nfs1:/srv/data /mnt
    - mount.nfs «any:nfs1:/srv/data /mnt«¦/»¦-o «vers¦nfsvers»=3»
    - «/usr¦»/sbin/mount.nfs nfs1:/srv/data /mnt -o «vers¦nfsvers»=3
  sudo: true
  explanationEn: "An NFS source is written `server:/path`, and `-t nfs` (type) can be inferred from it. `-o vers=3` (version), or `nfsvers=3`, fixes the protocol. Otherwise a current client tries 4.2 first and negotiates downwards."
  explanationJa: "NFS のマウント元は `サーバー:/パス` の形式で書き、この形式なら `-t nfs`（type）は省略できます。`-o vers=3`（version）または `nfsvers=3` でバージョンを固定します。指定しない場合、現在のクライアントは 4.2 から順に下位のバージョンを試します。"

- id: 209.2-exports-line-two-clients
  area: limiting exports by client
  en: Write the `/etc/exports` line that exports `/data` read-write to the host `app1` and read-only to the host `app2`. Give each host just the one option that says so.
  ja: "`/data` をホスト `app1` には読み書き可能で、ホスト `app2` には読み取り専用でエクスポートする `/etc/exports` の行を書いてください。各ホストには、それを表すオプションを1つだけ指定します。"
  answers:
    - /data «any:app1(rw)¦app2(ro)»
  also:
    - «/data/¦"/data"» «any:app1(rw)¦app2(ro)»
  explanationEn: "A line has the directory and then its clients, separated by spaces. Each client's options follow it in parentheses with no space in between: `rw` (read-write) or `ro` (read-only)."
  explanationJa: "ディレクトリに続けて、クライアントを空白で区切って並べます。`rw`（read-write）や `ro`（read-only）などのオプションは、各クライアントの直後に空白を入れず、かっこで囲んで書きます。"

- id: 209.2-wrappers-mountd-line
  area: TCP wrappers for NFS
  en: "`rpc.mountd` is built with TCP wrappers. Write the two-field line for `/etc/hosts.allow` that admits the host `10.0.0.5` to that daemon alone."
  ja: "`rpc.mountd` は TCP Wrapper に対応しています。ホスト `10.0.0.5` にこのデーモンへのアクセスだけを許可する、2フィールドの `/etc/hosts.allow` の行を書いてください。"
  answers:
    - "mountd«: ¦:¦ : ¦ :»10.0.0.5"
  explanationEn: "The daemon checks the rules under the name `mountd`, although its program is called `rpc.mountd`. Likewise `rpc.statd` uses `statd`. The portmapper is `rpcbind`, or `portmap` on old systems."
  explanationJa: "プログラム名は `rpc.mountd` ですが、ルールの照合にはデーモン名 `mountd` が使われます。同様に `rpc.statd` は `statd` です。ポートマッパーは `rpcbind`（古いシステムでは `portmap`）と書きます。"
