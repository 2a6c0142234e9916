ideas:
  - en: A directory is a tree of entries. Each is named by a DN, which is its RDN followed by its parent's DN, and the top entry is the suffix. Object classes say which attributes an entry must and may have. Schema files define both and identify them by OIDs.
    ja: ディレクトリはエントリのツリーです。各エントリは、自分の RDN に親の DN を続けた DN で識別され、最上位はサフィックスと呼ばれます。必須の属性と任意の属性はオブジェクトクラスで決まります。クラスと属性はスキーマファイルで定義され、OID で識別されます。
  - en: "`slapd` keeps its settings in the `cn=config` tree, stored under `slapd.d/`, and you change them live with `ldapmodify`. The older `slapd.conf` has much the same settings without the `olc` prefix, and needs a restart."
    ja: "`slapd` の設定は `cn=config` のツリーとして `slapd.d/` に保存され、稼働中に `ldapmodify` で変更します。従来の `slapd.conf` では、ほぼ同じ設定を接頭辞 `olc` なしで書き、反映には再起動が必要です。"
  - en: The `slap*` tools work directly on the files in `/var/lib/ldap/`, with no bind and no access rules. Stop the daemon before those that write. The `ldap*` tools go through the running server.
    ja: "`slap*` のツールは、バインドもアクセス制御も経ずに `/var/lib/ldap/` のファイルを直接扱います。書き込むツールは、デーモンを停止してから使います。`ldap*` のツールは稼働中のサーバーを経由します。"
  - en: An access rule reads `to WHAT by WHO LEVEL`. The first matching `to` is used, then its first matching `by`, and anyone left over is denied. The main levels are `none`, `auth`, `compare`, `search`, `read` and `write`, each including those before it.
    ja: アクセス制御は `to 対象 by 誰 レベル` の形で書きます。最初に一致した `to` の中で最初に一致した `by` が適用され、どれにも一致しなければ拒否されます。主なレベルは `none`、`auth`、`compare`、`search`、`read`、`write` で、上位は下位を含みます。
  - en: In LDIF, an empty line separates records, a leading space continues a line, and `::` marks Base64. `changetype` is `add`, `delete`, `modify` or `modrdn`, and a line with `-` separates the steps of a `modify`.
    ja: LDIF では、空行がレコードの区切り、行頭の空白が前の行の続き、`::` が Base64 を表します。`changetype` には `add`、`delete`、`modify`、`modrdn` があり、`modify` の中の操作は `-` の行で区切ります。
table:
  - code: slapcat -n 0 -l FILE
    en: Export database 0, the configuration, as LDIF
    ja: 0 番（設定）のデータベースを LDIF に書き出す
  - code: slapadd -b SUFFIX -l FILE
    en: Load LDIF offline
    ja: LDIF をオフラインで取り込む
  - code: slapindex
    en: Rebuild the indexes
    ja: インデックスを再構築する
  - code: slaptest -f FILE -F DIR
    en: Check `slapd.conf` and convert it to `cn=config`
    ja: "`slapd.conf` を検査し、`cn=config` 形式に変換する"
  - code: slappasswd
    en: Print a password hash
    ja: パスワードのハッシュを表示する
  - code: -Y EXTERNAL -H ldapi:///
    en: Bind as the local system user
    ja: ローカルの OS のユーザーとしてバインドする
  - code: olcSuffix
    en: The DN at the top of a database
    ja: データベースの最上位の DN
  - code: olcRootDN, olcRootPW
    en: Its administrator and password
    ja: データベースの管理者とそのパスワード
  - code: olcAccess
    en: Access rules, ordered by `{N}`
    ja: アクセス制御。`{N}` の順に評価する
  - code: olcLogLevel
    en: A sum of subsystems, such as `stats` (256) and `acl` (128)
    ja: "`stats`（256）や `acl`（128）など、記録する機能の合計"
  - code: core, cosine
    en: Base schemas, with `person`, `organizationalUnit` and `account`
    ja: 基本のスキーマ。`person`、`organizationalUnit`、`account` など
  - code: inetorgperson
    en: The schema for white pages
    ja: ホワイトページ用のスキーマ
  - code: nis
    en: The schema with `posixAccount`, `shadowAccount` and `posixGroup`
    ja: "`posixAccount`、`shadowAccount`、`posixGroup` のスキーマ"
traps:
  - en: Files created by `slapadd` as root are unreadable to the daemon. Fix their owner.
    ja: root が `slapadd` で作成したファイルは、デーモンから読めません。所有者を変更します。
  - en: "`to *` placed first hides every later rule, including the one that protects `userPassword`."
    ja: "`to *` を先頭に書くと、`userPassword` を保護する設定も含め、後続の設定が評価されません。"
  - en: The root DN ignores access rules, so never test them with it.
    ja: ルート DN にはアクセス制御が適用されないため、設定のテストには使えません。
  - en: "`replace` discards all the values of an attribute, not just one."
    ja: "`replace` は1つの値だけでなく、その属性のすべての値を置き換えます。"
  - en: "`posixAccount` is auxiliary: the entry also needs a structural class."
    ja: "`posixAccount` は補助型です。エントリには構造型のクラスも必要です。"
