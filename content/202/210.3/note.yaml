ideas:
  - en: The `ldap*` tools talk to a running server and share their connection options. `-H` names the server, `-x` selects a simple bind instead of SASL, `-D` gives the bind DN and `-W` prompts for its password. `-x` alone is anonymous. Defaults come from `ldap.conf` and `~/.ldaprc`.
    ja: "`ldap*` のツールは稼働中のサーバーと通信し、接続用のオプションは共通です。`-H` はサーバー、`-x` は SASL ではなく簡易認証、`-D` はバインド DN、`-W` はパスワードの対話入力です。`-x` だけなら匿名になります。デフォルト値は `ldap.conf` と `~/.ldaprc` に設定します。"
  - en: A search is a base, a scope, a filter and a list of attributes. Filters put the operator first, as in `(&(ou=sales)(!(mail=*)))`. `*` matches any substring, and alone it tests that the attribute is present.
    ja: 検索は、ベース、スコープ、フィルター、取得する属性で決まります。フィルターは `(&(ou=sales)(!(mail=*)))` のように演算子を先頭に書きます。`*` は任意の文字列に一致し、単独では属性の有無を調べます。
  - en: "`ldapadd` and `ldapmodify` read LDIF, while `ldapdelete` and `ldappasswd` take a DN as an operand. Learn the common results: 32 no such object, 49 invalid credentials, 50 insufficient access, 66 not a leaf and 68 already exists."
    ja: "`ldapadd` と `ldapmodify` は LDIF を読み、`ldapdelete` と `ldappasswd` は DN を引数に取ります。主な結果コードは、32（エントリがない）、49（認証失敗）、50（権限不足）、66（リーフではない）、68（既に存在する）です。"
table:
  - code: ldapsearch -x -b BASE FILTER ATTR
    en: Search anonymously and return the named attributes
    ja: 匿名で検索し、指定した属性を取得する
  - code: -s base|one|sub
    en: The base only, its children, or the subtree (default)
    ja: ベースのみ、直下のみ、サブツリー全体（デフォルト）
  - code: -LLL
    en: Print LDIF without comments or version
    ja: コメントとバージョンのない LDIF で表示する
  - code: -ZZ
    en: Require StartTLS
    ja: StartTLS を必須にする
  - code: ldapadd -f FILE
    en: Add entries; the same as `ldapmodify -a`
    ja: エントリを追加する。`ldapmodify -a` と同じ
  - code: ldapmodify -c -f FILE
    en: Apply changes and continue after errors
    ja: 変更を適用し、エラーがあっても続行する
  - code: ldapdelete -r DN
    en: Delete an entry with its subtree
    ja: エントリをサブツリーごと削除する
  - code: ldapmodrdn -r DN RDN
    en: Rename an entry and drop the old value
    ja: エントリの名前を変更し、古い値を削除する
  - code: ldappasswd -S DN
    en: Set a password, prompting for it
    ja: 新しいパスワードを対話入力で設定する
  - code: ldapwhoami
    en: Test a bind
    ja: バインドを確認する
traps:
  - en: Without `-x` the tools try SASL, which often fails before the search begins.
    ja: "`-x` を付けないと SASL が試され、検索の前に失敗することがよくあります。"
  - en: Lower-case `-w` and `-s` take a password on the command line, and upper-case `-W` and `-S` prompt. In `ldapsearch`, though, `-s` is the scope.
    ja: 小文字の `-w` と `-s` はパスワードをコマンドラインで受け取り、大文字の `-W` と `-S` は対話入力です。ただし、`ldapsearch` の `-s` はスコープです。
  - en: "`ldappasswd` with no new password has the server generate one."
    ja: "`ldappasswd` に新しいパスワードを指定しないと、サーバーが自動生成します。"
  - en: A filter that matches nothing is a success. Error 32 means that the base is missing or hidden from you.
    ja: フィルターに一致するものがなくても検索は成功です。エラー 32 は、ベースが存在しないか、参照する権限がないことを示します。
