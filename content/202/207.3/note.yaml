ideas:
  - en: Restrict each service separately in `/etc/named.conf`, with `allow-query`, `allow-recursion`, `allow-transfer` and `allow-update`. Each takes an address match list in which the first match decides. To limit the damage of a break-in, run `named` in a chroot, under an account in `/etc/passwd` that has no login shell.
    ja: "`/etc/named.conf` では、`allow-query`、`allow-recursion`、`allow-transfer`、`allow-update` で機能ごとにアクセスを制限します。いずれもアドレスマッチリストを取り、最初に一致した要素で結果が決まります。侵入時の被害を抑えるため、`named` は `/etc/passwd` でログインシェルを持たないアカウントを使い、chroot 環境で動かします。"
  - en: Split DNS hides internal names from the Internet. Either run separate servers, with the internal one sending outside queries to its `forwarders`, or give one server a `view` for each group of clients.
    ja: スプリット DNS は、内部の名前をインターネットから隠します。サーバーを分けて内部のサーバーから外部の名前の問い合わせを `forwarders` に転送する方法と、1台のサーバーでクライアントごとに `view` を分ける方法があります。
  - en: TSIG authenticates messages between two hosts with a shared secret. DNSSEC signs the zone's records with private keys, so that any resolver can verify them. The ZSK signs the data, the KSK signs the keys, and a DS record in the parent vouches for the KSK.
    ja: TSIG は、共有鍵で2つのホスト間のメッセージを認証します。DNSSEC はゾーンのレコードに秘密鍵で署名し、どのリゾルバーでも検証できるようにします。ZSK はデータに、KSK は鍵に署名し、親ゾーンの DS レコードが KSK を保証します。
  - en: DANE builds on DNSSEC. A TLSA record at a name such as `_443._tcp.www.example.com` says which certificate or key the TLS service must present.
    ja: DANE は DNSSEC を前提とする仕組みです。`_443._tcp.www.example.com` のような名前の TLSA レコードで、TLS のサービスが提示すべき証明書や鍵を示します。
table:
  - code: allow-recursion { 10.0.0.0/8; };
    en: Resolve names for these clients only
    ja: 再帰問い合わせを指定のクライアントに限定する
  - code: allow-transfer { key xfer; };
    en: Require a TSIG key for zone transfers
    ja: ゾーン転送に TSIG 鍵を要求する
  - code: server IP { keys { xfer; }; };
    en: Sign the requests sent to that server
    ja: そのサーバーへの要求に署名する
  - code: blackhole
    en: Addresses that get no response at all
    ja: 一切応答しないアドレス
  - code: version "unknown";
    en: Hide the version from `version.bind` queries
    ja: "`version.bind` の問い合わせに対してバージョンを隠す"
  - code: forward only;
    en: Use the forwarders with no fallback; the default is `first`
    ja: フォワーダーだけを使う。デフォルトは `first`
  - code: view, match-clients
    en: Serve different data to different clients
    ja: クライアントごとに異なるデータを提供する
  - code: named -u USER -t DIR
    en: Drop privileges and chroot
    ja: 権限を落として chroot する
  - code: tsig-keygen NAME
    en: Print a `key` statement with a new secret
    ja: 新しい共有鍵の `key` ステートメントを出力する
  - code: dnssec-keygen -a ALG [-f KSK] ZONE
    en: Create a ZSK or a KSK
    ja: ZSK または KSK を作成する
  - code: dnssec-signzone -o ZONE FILE
    en: Write `FILE.signed` and the DS record
    ja: "`FILE.signed` と DS レコードを出力する"
  - code: DNSKEY, RRSIG, DS
    en: Public key, signature, and key digest in the parent
    ja: 公開鍵、署名、親ゾーンに置く鍵のダイジェスト
  - code: NSEC, NSEC3
    en: Proof of non-existence, with plain or hashed names
    ja: 不在証明。名前は平文またはハッシュ値
  - code: dig +dnssec NAME
    en: Request the signatures too
    ja: 署名も合わせて要求する
traps:
  - en: Neither TSIG nor DNSSEC encrypts anything.
    ja: TSIG も DNSSEC も、通信を暗号化しません。
  - en: Order matters. Put `!` exceptions before the wider network, and the view that matches `any` last.
    ja: 記述順が重要です。`!` の例外は広いネットワークより前に、`any` に一致するビューは最後に書きます。
  - en: With `-t`, every path in the configuration is inside the chroot, and so is `named.conf` itself.
    ja: "`-t` を使うと、設定内のすべてのパスも `named.conf` 自体も、chroot 環境の中で解釈されます。"
  - en: TSIG needs the same key name, algorithm and secret at both ends, and clocks within five minutes of each other.
    ja: TSIG では、両側で鍵の名前、アルゴリズム、secret の値が一致し、時刻のずれが5分以内である必要があります。
  - en: Older BIND versions made TSIG keys with `dnssec-keygen -n HOST`. Current versions need `tsig-keygen`.
    ja: 以前の BIND では TSIG 鍵を `dnssec-keygen -n HOST` で作成しましたが、現在は `tsig-keygen` を使います。
