- id: 209.2-space-before-options
  area: NFSv3 export setup
  en: What access does this line of `/etc/exports` grant?
  ja: "`/etc/exports` のこの行は、どのようなアクセスを許可しますか。"
  listing: |
    /srv/data  web1.example.com (rw)
  options:
    - en: Read-only for `web1`, read-write for every other host
      ja: "`web1` は読み取り専用、ほかのすべてのホストは読み書き可能"
      key: true
      noteEn: The space makes two entries, and the second has no host name.
      noteJa: 空白によって2つのエントリになり、後のほうにはホスト名がありません。
    - en: Read-write for `web1`, none for other hosts
      ja: "`web1` は読み書き可能、ほかのホストはアクセス不可"
      noteEn: That is `web1.example.com(rw)`, without the space.
      noteJa: 空白のない `web1.example.com(rw)` の場合です。
    - en: Read-only for `web1`, none for other hosts
      ja: "`web1` は読み取り専用、ほかのホストはアクセス不可"
      noteEn: The detached `(rw)` is not ignored.
      noteJa: 離れて書かれた `(rw)` は無視されません。
    - en: None, because the line is rejected
      ja: 行がエラーになり、何も許可されない
      noteEn: "`exportfs` prints warnings but exports the directory."
      noteJa: "`exportfs` は警告を出しますが、エクスポートは行います。"
  explanationEn: "White space separates the clients of an export, so options must follow their client directly. A client with no options gets the defaults, which include `ro`. Options with no client apply to every host."
  explanationJa: "空白はクライアントの区切りなので、オプションはクライアントの直後に続けて書く必要があります。オプションのないクライアントには、`ro` を含むデフォルトが適用されます。クライアントのないオプションは、すべてのホストに適用されます。"

- id: 209.2-default-export-options
  area: export and mount options
  en: With current nfs-utils, `/etc/exports` has the line `/srv/iso 10.0.0.0/24`, with no option list. Which options are in effect?
  ja: 現在の nfs-utils で、`/etc/exports` にオプションなしの `/srv/iso 10.0.0.0/24` という行があります。有効になるオプションはどれですか。
  options:
    - en: "`ro`"
      key: true
      noteEn: Writing must be allowed explicitly with `rw`.
      noteJa: 書き込みは `rw` で明示的に許可する必要があります。
    - en: "`root_squash`"
      key: true
      noteEn: A client's root is mapped to the anonymous user.
      noteJa: クライアントの root は匿名ユーザーとして扱われます。
    - en: "`async`"
      noteEn: It was the default only up to nfs-utils 1.0.0.
      noteJa: デフォルトだったのは nfs-utils 1.0.0 までです。
    - en: "`all_squash`"
      noteEn: By default ordinary users keep their UIDs.
      noteJa: デフォルトでは、一般ユーザーの UID はそのまま使われます。
  explanationEn: "The defaults are the cautious choices: `ro`, `sync`, `root_squash` and `secure`, along with `wdelay` and `no_subtree_check`. `exportfs -v` shows the options in effect, including those that were not written."
  explanationJa: "デフォルトは安全側の `ro`、`sync`、`root_squash`、`secure` と、`wdelay`、`no_subtree_check` です。`exportfs -v` を使うと、記述していないものも含めて有効なオプションを確認できます。"

- id: 209.2-root-squash-backup
  area: export and mount options
  en: A backup job runs as root on `10.0.0.5` and must keep the owners of the files that it copies to this export. Files are created, but every `chown` fails. Which export option solves this?
  ja: "`10.0.0.5` の root で動くバックアップジョブが、所有者を保ったままファイルをこのエクスポートにコピーします。ファイルは作成されますが、`chown` はすべて失敗します。これを解決するエクスポートオプションはどれですか。"
  listing: |
    /srv/backup  10.0.0.5(rw,sync,no_subtree_check)
  options:
    - en: "`no_root_squash`"
      key: true
      noteEn: The client's root stays UID 0 on the server.
      noteJa: クライアントの root が、サーバー上でも UID 0 のまま扱われます。
    - en: "`no_all_squash`"
      noteEn: Already the default, and it concerns ordinary users.
      noteJa: デフォルトで有効で、一般ユーザーに関する設定です。
    - en: "`insecure`"
      noteEn: It accepts requests from unprivileged source ports.
      noteJa: 非特権ポートからの要求を受け付けます。
    - en: "`no_wdelay`"
      noteEn: It stops the server from delaying writes in order to group them.
      noteJa: 書き込みをまとめるための遅延を無効にします。
  explanationEn: "By default `root_squash` maps UID 0 to the anonymous user, 65534, who may not give files away. `no_root_squash` lifts that and gives the client's root full control of the export, so grant it only to single, trusted hosts."
  explanationJa: "デフォルトの `root_squash` は UID 0 を匿名ユーザー（65534）に変換するため、所有者を変更できません。`no_root_squash` はこの変換をやめ、クライアントの root にエクスポート全体の操作を許します。信頼できる個別のホストにだけ指定します。"

- id: 209.2-all-squash-owner
  area: export and mount options
  en: A user with UID `1200` on the client `192.168.1.40` creates a file in this export. Which UID owns the file on the server?
  ja: クライアント `192.168.1.40` の UID `1200` のユーザーが、このエクスポートにファイルを作成します。サーバー上でのファイルの所有者の UID はどれですか。
  listing: |
    /srv/scans  192.168.1.0/24(rw,all_squash,anonuid=150,anongid=100)
  options:
    - en: "`150`"
      key: true
      noteEn: Every user is mapped to the UID in `anonuid`.
      noteJa: すべてのユーザーが `anonuid` の UID に変換されます。
    - en: "`1200`"
      noteEn: The UID would be kept without `all_squash`.
      noteJa: "`all_squash` がなければ、この UID のままです。"
    - en: "`65534`"
      noteEn: The anonymous UID when `anonuid` is not set.
      noteJa: "`anonuid` を指定しない場合の匿名ユーザーの UID です。"
    - en: "`100`"
      noteEn: "`anongid` sets the file's group, not its owner."
      noteJa: "`anongid` で決まるのは、所有者ではなくグループです。"
  explanationEn: "`all_squash` maps every client user to the anonymous account, and `anonuid` and `anongid` choose that account. This suits a shared drop directory, or clients whose UIDs do not match the server's."
  explanationJa: "`all_squash` はクライアントのすべてのユーザーを匿名アカウントに変換し、そのアカウントは `anonuid` と `anongid` で指定します。共用の受け渡しディレクトリや、UID がサーバーと一致しないクライアントに適しています。"

- id: 209.2-uid-mismatch
  area: NFSv3 export setup
  en: The client mounts a world-writable directory over NFSv3, exported with `rw` and otherwise default options. `aya` creates a file there on the client. Whom does `ls -l` on the server show as its owner?
  ja: 誰でも書き込めるディレクトリを `rw`（ほかはデフォルト）でエクスポートし、クライアントから NFSv3 でマウントしています。クライアントの `aya` がそこにファイルを作成すると、サーバーの `ls -l` では所有者が誰と表示されますか。
  listing: |
    client$ id -u aya
    1001
    server$ getent passwd aya ken
    aya:x:1000:1000::/home/aya:/bin/sh
    ken:x:1001:1001::/home/ken:/bin/sh
  options:
    - en: "`ken`"
      key: true
      noteEn: The request carries UID 1001, which is `ken` on the server.
      noteJa: 要求には UID 1001 が含まれ、これはサーバーでは `ken` です。
    - en: "`aya`"
      noteEn: NFSv3 sends numbers and never compares user names.
      noteJa: NFSv3 は番号だけを送り、ユーザー名は照合しません。
    - en: "`nobody`"
      noteEn: By default only root is mapped to the anonymous user.
      noteJa: デフォルトで匿名ユーザーに変換されるのは root だけです。
    - en: "`root`"
      noteEn: The server acts with the caller's UID, not with its own.
      noteJa: サーバーは自身の権限ではなく、要求元の UID で処理します。
  explanationEn: "With the default `sec=sys`, the server trusts the numeric UID and GIDs in each request and asks for no password. Accounts must therefore have the same numbers on every host, which is usually arranged with LDAP or NIS."
  explanationJa: "デフォルトの `sec=sys` では、サーバーは要求に含まれる UID と GID の番号をそのまま信頼し、パスワードは確認しません。そのため、アカウントの番号を全ホストでそろえる必要があり、通常は LDAP や NIS で管理します。"

- id: 209.2-async-risk
  area: export and mount options
  en: To speed up writes, a colleague changes an export from `sync` to `async`. What is the risk?
  ja: 書き込みを高速化するため、同僚がエクスポートの `sync` を `async` に変更しました。どのような危険がありますか。
  options:
    - en: A server crash can lose confirmed writes
      ja: サーバーの障害で、完了済みの書き込みが失われる
      key: true
      noteEn: The server replies before the data reaches the disk.
      noteJa: サーバーは、データがディスクに届く前に応答を返します。
    - en: File locks no longer reach other clients
      ja: ファイルロックがほかのクライアントに伝わらなくなる
      noteEn: That is the effect of the mount option `nolock`.
      noteJa: マウントオプション `nolock` の影響です。
    - en: Programs get I/O errors when the server is slow
      ja: サーバーが遅いと、プログラムが I/O エラーを受け取る
      noteEn: That is the risk of the mount option `soft`.
      noteJa: マウントオプション `soft` の危険性です。
    - en: Unprivileged ports are accepted
      ja: 非特権ポートからの要求が通る
      noteEn: That is the export option `insecure`.
      noteJa: エクスポートオプション `insecure` の効果です。
  explanationEn: "With `sync`, the server reports data as committed only once it is on stable storage. `async` reports it at once, so the client discards its copy. If the server then crashes, that data is lost and no program is told."
  explanationJa: "`sync` では、データをディスクに書き終えてから完了を通知します。`async` ではすぐに完了を通知するため、クライアントは手元のデータを破棄します。その直後にサーバーが停止するとデータは失われ、プログラムにも通知されません。"

- id: 209.2-client-precedence
  area: limiting exports by client
  en: The client `build.example.com` has the address `10.0.0.8` and matches all three entries of this export. Which options apply to it?
  ja: クライアント `build.example.com` のアドレスは `10.0.0.8` で、このエクスポートの3つのエントリすべてに一致します。適用されるオプションはどれですか。
  listing: |
    /srv/repo  *.example.com(ro,all_squash) \
               10.0.0.8(rw) \
               10.0.0.0/24(ro)
  options:
    - en: Those of the single address
      ja: 単一アドレスのオプション
      key: true
      noteEn: A single host outranks every other kind of entry.
      noteJa: 単一ホストの指定は、ほかのどの形式よりも優先されます。
    - en: Those of the wildcard
      ja: ワイルドカードのオプション
      noteEn: Position decides only between entries of the same kind.
      noteJa: 記述順が意味を持つのは、同じ形式のエントリどうしだけです。
    - en: Those of the network
      ja: ネットワーク指定のオプション
      noteEn: They apply to the other hosts of that subnet.
      noteJa: そのサブネットのほかのホストに適用されます。
    - en: The strictest of each entry, combined
      ja: 各エントリの最も厳しい設定の組み合わせ
      noteEn: One entry is chosen; options are never merged.
      noteJa: 選ばれるエントリは1つで、オプションは合成されません。
  explanationEn: "When a client matches several entries, the kind of entry decides: single host, IP network, wildcard name, netgroup, and last the bare `*`. This lets you export read-only to a subnet and read-write to one of its hosts."
  explanationJa: "クライアントが複数のエントリに一致する場合は、単一ホスト、IP ネットワーク、ワイルドカード、ネットグループ、単独の `*` の順に優先されます。これにより、サブネットには読み取り専用、その中の1台には読み書き可能というエクスポートができます。"

- id: 209.2-subnet-notations
  area: limiting exports by client
  en: Which client entries in `/etc/exports` reliably match all hosts from `172.16.4.0` to `172.16.4.255`?
  ja: "`/etc/exports` のクライアントの指定のうち、`172.16.4.0` から `172.16.4.255` までの全ホストに確実に一致するものはどれですか。"
  options:
    - en: "`172.16.4.0/24(ro)`"
      key: true
      noteEn: A network with a prefix length.
      noteJa: プレフィックス長によるネットワークの指定です。
    - en: "`172.16.4.0/255.255.255.0(ro)`"
      key: true
      noteEn: The same network with a dotted netmask.
      noteJa: 同じネットワークをネットマスクで指定しています。
    - en: "`172.16.4.*(ro)`"
      noteEn: Wildcards are for host names and match an address only by accident.
      noteJa: ワイルドカードはホスト名用で、アドレスには偶然にしか一致しません。
    - en: "`172.16.4.(ro)`"
      noteEn: The trailing dot is the syntax of TCP wrappers and Samba.
      noteJa: 末尾のドットは、TCP Wrapper や Samba の書式です。
  explanationEn: "A client is a host name or address, a network as `address/length` or `address/netmask`, a name with wildcards, or a netgroup as `@name`. Wildcards are compared with the name that the client's address resolves to, so they depend on reverse lookups."
  explanationJa: "クライアントには、ホスト名かアドレス、`アドレス/プレフィックス長` または `アドレス/ネットマスク` のネットワーク、ワイルドカード付きの名前、`@名前` のネットグループを指定できます。ワイルドカードはクライアントのアドレスから得た名前と照合されるため、逆引きに依存します。"

- id: 209.2-netgroup-client
  area: limiting exports by client
  en: Who may mount the export `/srv/src @devel(rw)`?
  ja: "`/srv/src @devel(rw)` というエクスポートをマウントできるのは誰ですか。"
  options:
    - en: Hosts in the netgroup `devel`
      ja: ネットグループ `devel` のホスト
      key: true
      noteEn: "`@` introduces a netgroup, of which only the host parts count."
      noteJa: "`@` はネットグループを表し、そのホスト部分だけが使われます。"
    - en: Users in the Linux group `devel`
      ja: Linux のグループ `devel` のユーザー
      noteEn: "`@` can mean that in `smb.conf`, but exports name only hosts."
      noteJa: "`smb.conf` ではその意味になりますが、エクスポートに指定できるのはホストだけです。"
    - en: Hosts in the DNS domain `devel`
      ja: DNS ドメイン `devel` 内のホスト
      noteEn: A domain is matched with a wildcard such as `*.devel`.
      noteJa: ドメインは `*.devel` のようなワイルドカードで指定します。
    - en: The user `devel`, from any client host
      ja: 任意のホストのユーザー `devel`
      noteEn: The client list has no syntax for users.
      noteJa: クライアントの一覧にユーザーを指定する書式はありません。
  explanationEn: "NFS exports are granted to machines, and file permissions then decide what each user can do. A netgroup, defined in NIS, LDAP or `/etc/netgroup`, gives a set of hosts one name that many exports can share."
  explanationJa: "NFS のエクスポートはホスト単位で許可し、各ユーザーにできる操作はファイルのパーミッションで決まります。ネットグループは NIS、LDAP、`/etc/netgroup` で定義し、複数のホストを1つの名前にまとめて各エクスポートで使えます。"

- id: 209.2-removed-line-still-exported
  area: NFS admin commands
  en: You delete the line for `/srv/old` from `/etc/exports` and run `exportfs -a`, but the directory is still exported. Which command withdraws it and keeps the other exports?
  ja: "`/etc/exports` から `/srv/old` の行を削除して `exportfs -a` を実行しましたが、まだエクスポートされたままです。ほかのエクスポートは残したまま、これを取り消すコマンドはどれですか。"
  options:
    - en: "`exportfs -r`"
      key: true
      noteEn: It synchronizes the export table with the file, removals included.
      noteJa: 削除された行も含めて、エクスポートテーブルをファイルと同期します。
    - en: "`exportfs -ua`"
      noteEn: It withdraws every export.
      noteJa: すべてのエクスポートを取り消します。
    - en: "`exportfs -f`"
      noteEn: It flushes the kernel's cache, which is refilled from the same table.
      noteJa: カーネルのキャッシュを消去しますが、同じテーブルから再び登録されます。
    - en: "`exportfs -av`"
      noteEn: It only adds entries again, and reports them.
      noteJa: 経過を表示しながら、再びエントリを追加するだけです。
  explanationEn: "The active export table is `/var/lib/nfs/etab`, which `exportfs` maintains and `rpc.mountd` reads. `-a` adds what `/etc/exports` and `/etc/exports.d/*.exports` list. `-r` also removes whatever they no longer list."
  explanationJa: "有効なエクスポートテーブルは `/var/lib/nfs/etab` で、`exportfs` が管理し、`rpc.mountd` が参照します。`-a` は `/etc/exports` と `/etc/exports.d/*.exports` の内容を追加します。`-r` は、これらのファイルにないエントリの削除も行います。"

- id: 209.2-access-denied-by-server
  area: limiting exports by client
  en: These commands were run on the client `192.168.2.15`. Why does the mount fail?
  ja: クライアント `192.168.2.15` でこれらのコマンドを実行しました。マウントに失敗する理由は何ですか。
  listing: |
    # showmount -e nfs1
    Export list for nfs1:
    /srv/iso  *
    /srv/data 192.168.0.0/23
    # mount -t nfs -o vers=3 nfs1:/srv/data /mnt
    mount.nfs: access denied by server while mounting nfs1:/srv/data
  options:
    - en: The client is outside the permitted network
      ja: クライアントが、許可されたネットワークの範囲外にある
      key: true
      noteEn: The `/23` ends at `192.168.1.255`.
      noteJa: この `/23` の範囲は `192.168.1.255` までです。
    - en: A firewall blocks the portmapper
      ja: ポートマッパーへの通信が遮断されている
      noteEn: "`showmount` has just used it successfully."
      noteJa: 直前の `showmount` がポートマッパーを利用できています。
    - en: "`mountd` is not running on the server"
      ja: サーバーで `mountd` が動作していない
      noteEn: It is `mountd` that supplied the export list.
      noteJa: エクスポートの一覧を返したのが `mountd` です。
    - en: "`root_squash` forbids mounts by root"
      ja: "`root_squash` がマウントを禁じている"
      noteEn: It changes root's identity for file access and does not forbid mounting.
      noteJa: ファイルアクセス時の root の扱いを変えるもので、マウントは禁止しません。
  explanationEn: "`mountd` compares the source address of a mount request with the export's client list and refuses a client that does not match. `showmount -e` shows the whole list to anyone, so seeing an export does not mean that you may mount it."
  explanationJa: "`mountd` は、マウント要求の送信元アドレスをエクスポートのクライアント一覧と照合し、一致しなければ拒否します。`showmount -e` は誰に対しても一覧全体を返すため、表示されたエクスポートをマウントできるとは限りません。"

- id: 209.2-rpcinfo-missing-mountd
  area: NFS admin commands
  en: No client can make a new NFSv3 mount from `nfs1`. According to this output, which daemon is missing?
  ja: どのクライアントも、`nfs1` を NFSv3 で新しくマウントできません。この出力によると、動作していないデーモンはどれですか。
  listing: |
    $ rpcinfo -p nfs1
       program vers proto   port  service
        100000    4   tcp    111  portmapper
        100000    3   tcp    111  portmapper
        100000    2   tcp    111  portmapper
        100000    4   udp    111  portmapper
        100000    3   udp    111  portmapper
        100000    2   udp    111  portmapper
        100024    1   udp  41562  status
        100024    1   tcp  52817  status
        100003    3   tcp   2049  nfs
        100227    3   tcp   2049  nfs_acl
        100021    1   udp  38204  nlockmgr
        100021    3   udp  38204  nlockmgr
        100021    4   udp  38204  nlockmgr
        100021    1   tcp  44391  nlockmgr
        100021    3   tcp  44391  nlockmgr
        100021    4   tcp  44391  nlockmgr
  options:
    - en: "`rpc.mountd`"
      key: true
      noteEn: Program 100005, `mountd`, is not registered.
      noteJa: プログラム番号 100005 の `mountd` が登録されていません。
    - en: "`rpc.statd`"
      noteEn: It is registered, under the name `status`.
      noteJa: "`status` という名前で登録されています。"
    - en: "`rpcbind`"
      noteEn: It answered this query and is listed as `portmapper`.
      noteJa: この問い合わせに応答しており、`portmapper` と表示されています。
    - en: "`rpc.idmapd`"
      noteEn: It maps names for NFSv4 and never registers a port.
      noteJa: NFSv4 の名前の変換を行うデーモンで、ポートは登録しません。
  explanationEn: "An NFSv3 client asks the portmapper for the port of `mountd`, gets the export's first file handle from `mountd`, and then talks to `nfs` on port 2049. `nlockmgr` provides locks, and `status` reports reboots so that locks can be recovered."
  explanationJa: "NFSv3 のクライアントは、ポートマッパーに `mountd` のポートを問い合わせ、`mountd` からエクスポートの最初のファイルハンドルを受け取り、その後 2049 番ポートの `nfs` と通信します。`nlockmgr` はロックを提供し、`status` はロックを回復できるように再起動を通知します。"

- id: 209.2-firewall-mountd-port
  area: NFSv3 export setup
  en: A firewall passes only ports 111 and 2049 to an NFS server. NFSv4 mounts work, but NFSv3 mounts time out. What lets them succeed?
  ja: ファイアウォールが、NFS サーバーへの通信を 111 番と 2049 番のポートだけ許可しています。NFSv4 のマウントは成功しますが、NFSv3 ではタイムアウトします。どうすれば成功しますか。
  options:
    - en: Give `mountd` a fixed port and open it
      ja: "`mountd` のポートを固定して開放する"
      key: true
      noteEn: The mount request goes to that separate port.
      noteJa: マウント要求は、この別のポートに送られます。
    - en: Add the `insecure` option to each export
      ja: 各エクスポートに `insecure` を追加する
      noteEn: It concerns the client's source port, not the firewall.
      noteJa: クライアントの送信元ポートに関する設定で、ファイアウォールとは無関係です。
    - en: Mount with the `nolock` option
      ja: "`nolock` を付けてマウントする"
      noteEn: It avoids the lock service, but `mountd` is still needed.
      noteJa: ロックのサービスは不要になりますが、`mountd` は必要なままです。
    - en: Open ports 139 and 445 as well
      ja: 139 番と 445 番も開放する
      noteEn: Those ports belong to SMB.
      noteJa: これらは SMB のポートです。
  explanationEn: "NFSv3 relies on helper services whose ports can change at each start, which is why clients ask the portmapper on port 111. Fix the port with `rpc.mountd -p` or with `port=` under `[mountd]` in `/etc/nfs.conf`. For locking, do the same for `statd` and `lockd`."
  explanationJa: "NFSv3 の補助サービスは起動のたびにポートが変わることがあるため、クライアントは 111 番ポートのポートマッパーに問い合わせます。ポートは `rpc.mountd -p` か、`/etc/nfs.conf` の `[mountd]` の `port=` で固定します。ロックを使う場合は、`statd` と `lockd` も同様に固定します。"

- id: 209.2-showmount-unreliable
  area: NFS admin commands
  en: Before maintenance you run this on a server that offers NFSv3 and NFSv4. Which statements about the output are true?
  ja: メンテナンスの前に、NFSv3 と NFSv4 を提供するサーバーでこのコマンドを実行しました。出力について正しい記述はどれですか。
  listing: |
    # showmount -a
    All mount points on nfs1:
    10.0.0.5:/srv/backup
    10.0.0.8:/srv/repo
  options:
    - en: NFSv4 clients may be active without being listed
      ja: 表示されていない NFSv4 クライアントが使用中の可能性がある
      key: true
      noteEn: They do not use the MOUNT protocol, so they leave no record.
      noteJa: NFSv4 は MOUNT プロトコルを使わないため、記録に残りません。
    - en: A listed client may no longer have its mount
      ja: 表示されたクライアントが、もうマウントしていない可能性がある
      key: true
      noteEn: A client that crashed never sent its unmount request.
      noteJa: 異常終了したクライアントは、アンマウントの要求を送っていません。
    - en: Only these two directories are exported
      ja: エクスポートされているのは、この2つのディレクトリだけである
      noteEn: The export list comes from `showmount -e`.
      noteJa: エクスポートの一覧は `showmount -e` で表示します。
    - en: Both clients have files open at this moment
      ja: どちらのクライアントも、現在ファイルを開いている
      noteEn: "`mountd` knows nothing about open files."
      noteJa: "`mountd` は、開かれているファイルを把握していません。"
  explanationEn: "`showmount -a` prints the record that `mountd` keeps in `/var/lib/nfs/rmtab`: an entry is added for each mount request and removed on an unmount request. Treat it as a hint. Established connections to port 2049, shown by `ss`, are a useful cross-check."
  explanationJa: "`showmount -a` は、`mountd` が `/var/lib/nfs/rmtab` に残した記録を表示します。エントリはマウント要求で追加され、アンマウント要求で削除されるだけなので、目安と考えます。`ss` で 2049 番ポートへの接続も確認すると確実性が高まります。"

- id: 209.2-nfsstat-retransmissions
  area: NFS admin commands
  en: Users report that an NFS mount is slow. What does this output on the client suggest?
  ja: NFS マウントが遅いという報告がありました。クライアントでのこの出力から、何が考えられますか。
  listing: |
    $ nfsstat -rc
    Client rpc stats:
    calls      retrans    authrefrsh
    482113     61870      482160
  options:
    - en: Packet loss or an overloaded server
      ja: パケットの損失かサーバーの過負荷
      key: true
      noteEn: There is about one retransmission for every eight calls.
      noteJa: 呼び出し約8回につき1回の割合で再送が発生しています。
    - en: Authentication failing on most calls
      ja: ほとんどの呼び出しでの認証の失敗
      noteEn: "`authrefrsh` normally grows in step with `calls`."
      noteJa: "`authrefrsh` が `calls` とほぼ同じ値になるのは正常です。"
    - en: Many writes refused by a read-only export
      ja: 読み取り専用エクスポートによる書き込みの拒否
      noteEn: A refusal is a reply, so it causes no retransmission.
      noteJa: 拒否も応答の一種なので、再送は発生しません。
    - en: Too short an attribute cache time
      ja: 属性キャッシュの時間の不足
      noteEn: That raises the number of calls, not the share that is resent.
      noteJa: その場合は呼び出しの回数が増えますが、再送の割合は増えません。
  explanationEn: "`nfsstat -rc` shows the client's RPC counters. `retrans` counts requests that were sent again because no reply came, and should stay near zero. If it is high, check the network and the server's load, including its number of `nfsd` threads."
  explanationJa: "`nfsstat -rc` は、クライアントの RPC の統計を表示します。`retrans` は応答がなく再送した要求の数で、通常はほぼゼロです。値が大きい場合は、ネットワークと、`nfsd` のスレッド数を含むサーバーの負荷を調べます。"

- id: 209.2-proc-mounts-hard
  area: export and mount options
  en: The server `nfs1` goes down for 20 minutes. What happens to a program that is reading uncached data from this mount (options shortened)?
  ja: サーバー `nfs1` が20分間停止します。このマウント（オプションは一部省略）から、キャッシュにないデータを読み込み中のプログラムはどうなりますか。
  listing: |
    $ grep /data /proc/mounts
    nfs1:/srv/data /data nfs rw,vers=3,hard,proto=tcp,timeo=600,retrans=2,sec=sys 0 0
  options:
    - en: It blocks, and resumes when the server is back
      ja: 待ち続け、サーバーが復旧すると処理を再開する
      key: true
      noteEn: A `hard` mount retries without limit.
      noteJa: "`hard` マウントは、無期限に再試行します。"
    - en: It gets an I/O error after two retries
      ja: 2回の再試行の後に I/O エラーになる
      noteEn: "`retrans` ends a request only on a `soft` mount."
      noteJa: "`retrans` の回数で要求が失敗するのは、`soft` マウントの場合だけです。"
    - en: It gets an I/O error after 600 seconds
      ja: 600秒後に I/O エラーになる
      noteEn: "`timeo` is the wait before a retry, in tenths of a second."
      noteJa: "`timeo` は再試行までの待ち時間で、単位は10分の1秒です。"
    - en: It reads from the local directory instead
      ja: 代わりにローカルのディレクトリの内容を読み込む
      noteEn: The filesystem stays mounted during the outage.
      noteJa: サーバーの停止中も、ファイルシステムはマウントされたままです。
  explanationEn: "`/proc/mounts` shows the options in effect, including defaults such as `hard`. On a hard mount the kernel logs that the server is not responding and keeps trying, so no data is lost. `soft` returns an error instead, which can corrupt data. The old `intr` option is ignored by current kernels."
  explanationJa: "`/proc/mounts` には、`hard` などのデフォルトを含む、実際に有効なオプションが表示されます。ハードマウントでは、カーネルはサーバーの無応答をログに記録して再試行を続けるため、データは失われません。`soft` はエラーを返すので、データが壊れることがあります。かつての `intr` オプションは、現在のカーネルでは無視されます。"

- id: 209.2-fstab-background
  area: export and mount options
  en: A client stalls during boot whenever its NFS server is down. Which option in `/etc/fstab` lets the boot go on while the mount keeps being retried?
  ja: NFS サーバーが停止していると、クライアントの起動が途中で止まります。マウントの再試行を続けながら起動を先に進める `/etc/fstab` のオプションはどれですか。
  options:
    - en: "`bg`"
      key: true
      noteEn: After a failed attempt, the retries continue in the background.
      noteJa: 最初の試行に失敗すると、バックグラウンドで再試行を続けます。
    - en: "`noauto`"
      noteEn: The mount is not attempted at boot at all.
      noteJa: 起動時にマウント自体を行わなくなります。
    - en: "`_netdev`"
      noteEn: It waits for the network, as NFS mounts do anyway.
      noteJa: ネットワークの起動を待つ指定で、NFS ではもともとそう扱われます。
    - en: "`hard`"
      noteEn: It governs requests on a filesystem that is already mounted.
      noteJa: マウント済みのファイルシステムへの要求に関する指定です。
  explanationEn: "`fg`, the default, and `bg` decide what happens when the mount itself fails, and `retry=` sets for how many minutes it is tried. `hard` and `soft` apply only after the mount has succeeded. An automounter is another way to avoid the wait."
  explanationJa: "デフォルトの `fg` と `bg` は、マウント自体に失敗したときの動作を決め、再試行する時間は `retry=` に分単位で指定します。`hard` と `soft` は、マウントが成功した後の動作の指定です。オートマウントを使って待ちを避ける方法もあります。"

- id: 209.2-client-nosuid
  area: export and mount options
  en: A client mounts tools from a server that another team controls. The programs must run, but none may gain privileges through its set-user-ID bit. What achieves this?
  ja: 別のチームが管理するサーバーから、ツール類をマウントします。プログラムは実行できるようにしつつ、SUID ビットによる権限の昇格は防ぐ必要があります。どの設定を使いますか。
  options:
    - en: "`nosuid` in the client's `/etc/fstab`"
      ja: クライアントの `/etc/fstab` に `nosuid`
      key: true
      noteEn: The client's kernel then ignores the SUID and SGID bits.
      noteJa: クライアントのカーネルが SUID と SGID のビットを無視します。
    - en: "`ro` in the client's `/etc/fstab`"
      ja: クライアントの `/etc/fstab` に `ro`
      noteEn: SUID programs work on a read-only mount too.
      noteJa: 読み取り専用のマウントでも、SUID のプログラムは動作します。
    - en: "`root_squash` in the server's `/etc/exports`"
      ja: サーバーの `/etc/exports` に `root_squash`
      noteEn: It protects the server's files from the client's root.
      noteJa: クライアントの root から、サーバーのファイルを守る設定です。
    - en: "`secure` in the server's `/etc/exports`"
      ja: サーバーの `/etc/exports` に `secure`
      noteEn: It requires requests to come from a port below 1024.
      noteJa: 1024 未満のポートからの要求だけを受け付ける設定です。
  explanationEn: "Export options protect the server, and mount options protect the client. A program on an NFS mount runs on the client, so a SUID-root file placed on the server gives root there unless the mount has `nosuid`. `nodev` is usually added with it."
  explanationJa: "エクスポートオプションはサーバーを、マウントオプションはクライアントを保護します。NFS 上のプログラムはクライアントで実行されるため、`nosuid` がないと、サーバーに置かれた root 所有の SUID ファイルでクライアントの root 権限を得られます。通常は `nodev` も併せて指定します。"

- id: 209.2-wrappers-scope
  area: TCP wrappers for NFS
  en: On this server `rpcbind` and `rpc.mountd` are built with TCP wrappers, and `/srv/iso` is exported to `*`. Which action from `10.9.0.4` still succeeds?
  ja: このサーバーの `rpcbind` と `rpc.mountd` は TCP Wrapper に対応しており、`/srv/iso` は `*` にエクスポートされています。`10.9.0.4` から行っても成功する操作はどれですか。
  listing: |
    # cat /etc/hosts.allow
    rpcbind: 192.168.1.
    # cat /etc/hosts.deny
    rpcbind: ALL
  options:
    - en: Mounting with `-o vers=4`
      ja: "`-o vers=4` でのマウント"
      key: true
      noteEn: It goes straight to the kernel's server on port 2049.
      noteJa: 2049 番ポートのカーネル内のサーバーに直接接続します。
    - en: Mounting with only `-o vers=3`
      ja: "`-o vers=3` だけを指定したマウント"
      noteEn: The client cannot learn the port of `mountd`.
      noteJa: クライアントは `mountd` のポートを取得できません。
    - en: Listing exports with `showmount -e`
      ja: "`showmount -e` でのエクスポートの確認"
      noteEn: It has to ask `rpcbind` where `mountd` listens.
      noteJa: "`mountd` のポートを `rpcbind` に問い合わせる必要があります。"
    - en: Listing ports with `rpcinfo -p`
      ja: "`rpcinfo -p` でのポートの確認"
      noteEn: It queries `rpcbind` itself, which refuses this address.
      noteJa: "`rpcbind` への問い合わせそのもので、このアドレスは拒否されます。"
  explanationEn: "TCP wrappers are a user-space library, so they can guard `rpcbind`, `mountd` and `statd`, but not `nfsd` in the kernel. An NFSv4 client contacts none of those three. Restrict access in `/etc/exports` and with a packet filter; many current distributions have dropped TCP wrappers."
  explanationJa: "TCP Wrapper はユーザー空間のライブラリなので、`rpcbind`、`mountd`、`statd` は保護できますが、カーネル内の `nfsd` は保護できません。NFSv4 のクライアントは、この3つのどれにも接続しません。アクセスは `/etc/exports` とパケットフィルターで制限します。現在は TCP Wrapper を廃止したディストリビューションも多くあります。"

- id: 209.2-nfsv4-differences
  area: NFSv4 (awareness)
  en: Which statements describe NFSv4 in contrast to NFSv3?
  ja: NFSv3 と比べた NFSv4 の特徴として、正しい記述はどれですか。
  options:
    - en: Clients need no portmapper to reach the server
      ja: クライアントはポートマッパーなしでサーバーに接続できる
      key: true
      noteEn: Everything goes over the well-known TCP port 2049.
      noteJa: すべての通信に、既知の TCP 2049 番ポートを使います。
    - en: File locking is part of the protocol itself
      ja: ファイルロックがプロトコル自体に含まれる
      key: true
      noteEn: The separate lock and status services are not used.
      noteJa: 独立したロックやステータスのサービスは使いません。
    - en: The server keeps no state about its clients
      ja: サーバーはクライアントの状態を保持しない
      noteEn: That describes NFSv3. NFSv4 tracks open files and locks.
      noteJa: NFSv3 の特徴です。NFSv4 はオープンやロックの状態を管理します。
    - en: All traffic is encrypted by default
      ja: デフォルトですべての通信が暗号化される
      noteEn: Encryption must be set up, for example with `sec=krb5p`.
      noteJa: 暗号化には `sec=krb5p` などの設定が必要です。
  explanationEn: "NFSv4 merges mounting and locking into one stateful protocol on one port, which makes it easy to pass through a firewall. It presents all exports as one tree and can name owners as `user@domain`. Linux still configures it in `/etc/exports`."
  explanationJa: "NFSv4 は、マウントとロックを1つのステートフルなプロトコルに統合し、使うポートも1つなので、ファイアウォールを通しやすくなっています。すべてのエクスポートを1つのツリーとして見せ、所有者を `user@domain` の形式で表せます。Linux では、設定には引き続き `/etc/exports` を使います。"

- id: 209.2-nfsv4-pseudo-root
  area: NFSv4 (awareness)
  en: The server `nfs1` has these exports. Which source does a client give to `mount -t nfs -o vers=4` to mount the home directories alone?
  ja: サーバー `nfs1` にこのエクスポートがあります。ホームディレクトリだけをマウントするには、クライアントは `mount -t nfs -o vers=4` のマウント元に何を指定しますか。
  listing: |
    /srv/nfs       10.0.0.0/24(ro,fsid=0,crossmnt)
    /srv/nfs/home  10.0.0.0/24(rw)
  options:
    - en: "`nfs1:/home`"
      key: true
      noteEn: NFSv4 paths start at the export that has `fsid=0`.
      noteJa: NFSv4 のパスは、`fsid=0` のエクスポートが起点です。
    - en: "`nfs1:/srv/nfs/home`"
      noteEn: The server's real path, which an NFSv3 client would use.
      noteJa: サーバー上の実際のパスで、NFSv3 のクライアントが指定するものです。
    - en: "`nfs1:/nfs/home`"
      noteEn: The root export's own name is no part of the path.
      noteJa: ルートになるエクスポート自身の名前は、パスに含めません。
    - en: "`//nfs1/home`"
      noteEn: The notation for an SMB share.
      noteJa: SMB の共有の書式です。
  explanationEn: "NFSv4 shows all exports under one pseudo-root, and `fsid=0` or `fsid=root` chooses it. Clients then give paths relative to that directory. Without the option, current Linux servers build the pseudo-root from `/`, and the paths are the same as for NFSv3."
  explanationJa: "NFSv4 は、すべてのエクスポートを1つの疑似ルートの下に見せます。疑似ルートは `fsid=0` または `fsid=root` で指定し、クライアントはそこからの相対パスを使います。この指定がない場合、現在の Linux サーバーは `/` を疑似ルートにするため、パスは NFSv3 と同じになります。"
