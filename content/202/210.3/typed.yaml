- id: 210.3-search-one-attribute
  area: searches and filters
  command: ldapsearch
  en: With an anonymous simple bind, fetch only the `mail` attribute of the entry whose `uid` is `aya`. The server and base are set in `ldap.conf`.
  ja: 匿名の簡易認証で、`uid` が `aya` のエントリの `mail` 属性だけを取得してください。サーバーとベースは `ldap.conf` に設定済みです。
  answers:
    - ldapsearch «-x¦-x -LLL¦-LLL -x¦-xLLL» ««quote?:uid=aya»¦«quote:(uid=aya)»» mail
  also:
    - ldapsearch ««any:-x¦«-L¦-LL»»¦-xL¦-xLL¦-LLLx» ««quote?:uid=aya»¦«quote:(uid=aya)»» mail
    - ldapsearch -x ««quote?:uid=aya»¦«quote:(uid=aya)»» mail -LLL
    - ldapsearch ««quote?:uid=aya»¦«quote:(uid=aya)»» mail -x
  explanationEn: "`-x` selects simple authentication instead of SASL. The first operand is the filter, and the rest are the attributes to return. Add `-LLL` for plain LDIF without comments."
  explanationJa: "`-x` は SASL ではなく簡易認証を選びます。最初の引数がフィルターで、その後ろが取得する属性です。`-LLL` を付けると、コメントのない LDIF で表示されます。"
  run:
    setup: source /fixtures/start-slapd.sh
    assert: |
      expect_match '^mail: aya@example.com'
      expect_no_match '^cn:|yui'

- id: 210.3-search-server-and-base
  area: searches and filters
  command: ldapsearch
  en: With an anonymous simple bind and no filter, list the whole tree `dc=example,dc=com` on the server with the URI `ldap://ldap1`. There are no client defaults.
  ja: 匿名の簡易認証で、URI が `ldap://ldap1` のサーバーにあるツリー `dc=example,dc=com` の全体を、フィルターを指定せずに表示してください。クライアントのデフォルト設定はありません。
  answers:
    - ldapsearch «any:-x¦-H ldap://ldap1¦-b «quote?:dc=example,dc=com»»
  also:
    - ldapsearch «-x¦-x -LLL¦-LLL -x¦-xLLL» «any:-H ldap://ldap1«¦/»¦-b «quote?:dc=example,dc=com»»
    - ldapsearch -H ldap://ldap1«¦/» «any:«-x¦-x -LLL¦-xLLL»¦-b «quote?:dc=example,dc=com»»
    - ldapsearch ««any:-x¦«-L¦-LL»»¦-LLLx» -H ldap://ldap1 -b «quote?:dc=example,dc=com»
    - ldapsearch «-xH ldap://ldap1«¦/»¦-x -H «quote:ldap://ldap1»¦-x -H ldap://ldap1:389» -b «quote?:dc=example,dc=com»
    - ldapsearch «any:-H ldap://ldap1¦-xb «quote?:dc=example,dc=com»»
    - ldapsearch -x -H ldap://ldap1 «any:-b «quote?:dc=example,dc=com»¦«-s sub¦-LLL»»
    - ldapsearch «-x -LLL¦-xLLL» -H ldap://ldap1 -b «quote?:dc=example,dc=com» -s sub
  explanationEn: "`-H` takes the server's URI and `-b` (base) the entry where the search starts. `-x` selects a simple bind. The older `-h` (host) and `-p` (port) are gone from current releases."
  explanationJa: "`-H` でサーバーの URI を、`-b`（base）で検索の起点を指定します。`-x` は簡易認証です。以前の `-h`（host）と `-p`（port）は、現在のバージョンでは廃止されています。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      echo '127.0.0.1 ldap1' >> /etc/hosts
      # Nothing listens on the default URI, so the answer needs -H.
      echo 'URI ldap://127.0.0.1:3890' > ~/.ldaprc
    assert: expect_equal "$(grep -c '^dn:' "$OUT")" 8

- id: 210.3-search-or-filter
  area: searches and filters
  command: ldapsearch
  en: In one search with an anonymous simple bind, show the entries whose `uid` is `aya` or `ken`. The server and base are set in `ldap.conf`.
  ja: 匿名の簡易認証による1回の検索で、`uid` が `aya` または `ken` のエントリを表示してください。サーバーとベースは `ldap.conf` に設定済みです。
  answers:
    - ldapsearch «-x¦-x -LLL¦-LLL -x¦-xLLL» «quote:(|(uid=aya)(uid=ken))¦(|(uid=ken)(uid=aya))»
  also:
    - ldapsearch ««any:-x¦«-L¦-LL»»¦-xL¦-xLL¦-LLLx» «quote:(|(uid=aya)(uid=ken))¦(|(uid=ken)(uid=aya))»
    - ldapsearch -x «quote:(|(uid=aya)(uid=ken))¦(|(uid=ken)(uid=aya))» -LLL
    - ldapsearch «quote:(|(uid=aya)(uid=ken))¦(|(uid=ken)(uid=aya))» -x
  explanationEn: The OR operator `|` comes before its operands, each in its own parentheses. Quote the filter, because the shell gives `|` and parentheses their own meaning.
  explanationJa: OR の演算子 `|` は条件の前に置き、各条件をかっこで囲みます。`|` やかっこはシェルの特殊文字なので、フィルター全体を引用符で囲みます。
  run:
    setup: source /fixtures/start-slapd.sh
    assert: expect_equal "$(awk '/^uid:/ { print $2 }' "$OUT" | sort | xargs)" 'aya ken'

- id: 210.3-search-one-level
  area: searches and filters
  command: ldapsearch
  en: With an anonymous simple bind, show only the entries directly below the search base. The server and base are set in `ldap.conf`; give no filter or attribute list.
  ja: 匿名の簡易認証で、検索ベースの直下にあるエントリだけを表示してください。サーバーとベースは `ldap.conf` に設定済みで、フィルターや属性は指定しません。
  answers:
    - ldapsearch «opts:-x¦-s=«one¦onelevel»»
  also:
    - ldapsearch «any:-x¦-LLL¦-s «one¦onelevel»»
    - ldapsearch «any:«-xLLL¦-LLLx»¦-s «one¦onelevel»»
    - ldapsearch ««any:-x¦«-L¦-LL»»¦-xL¦-xLL» -s one
    - ldapsearch -xLLLs one
  explanationEn: "`-s` (scope) `one` returns the immediate children and not the base itself. `base` returns only the base, `sub` the whole subtree, and `children` the subtree without the base."
  explanationJa: "`-s`（scope）に `one` を指定すると、ベース自身を除いた直下のエントリが返ります。`base` はベースだけ、`sub` はサブツリー全体、`children` はベースを除くサブツリーが対象です。"
  run:
    setup: source /fixtures/start-slapd.sh
    assert: expect_equal "$(grep -c '^dn:' "$OUT")" 3

- id: 210.3-add-from-file
  area: adding, changing, deleting entries
  command: ldapadd
  en: Create the entries in `users.ldif` on the running server. Use a simple bind that prompts for the password; the server and bind DN are set in `~/.ldaprc`.
  ja: "`users.ldif` のエントリを、稼働中のサーバーに追加してください。簡易認証を使い、パスワードは対話的に入力します。サーバーとバインド DN は `~/.ldaprc` に設定済みです。"
  answers:
    - ldapadd «any:-x¦-W¦-f users.ldif»
    - ldapmodify «any:-a¦-x¦-W» -f users.ldif
  also:
    - ldapadd «any:-x¦-W¦-f ./users.ldif»
    - ldapadd «any:«-xW¦-Wx»¦-f «¦./»users.ldif»
    - ldapadd «-xWf¦-Wxf¦-x -Wf¦-W -xf» «¦./»users.ldif
    - ldapadd ««any:-x¦-W¦-v»¦-xWv¦-xvW¦-vxW» -f users.ldif
    - ldapadd «opts:-x¦-W» < «¦./»users.ldif
    - cat users.ldif | ldapadd «opts:-x¦-W»
    - ldapadd «any:-x¦-W¦-c» -f users.ldif
    - ldapmodify «opts:-a¦-x¦-W» -f users.ldif
    - ldapmodify «-axWf¦-xWaf¦-xaWf» users.ldif
    - ldapmodify «-a -x -W¦-x -W -a¦-axW» «-f ./users.ldif¦< users.ldif»
  explanationEn: "`ldapadd` reads LDIF from the file given with `-f` (file), or from standard input. `-x` selects a simple bind and `-W` prompts for its password. Without a default bind DN you would add `-D`."
  explanationJa: "`ldapadd` は、`-f`（file）で指定したファイルか標準入力から LDIF を読みます。`-x` は簡易認証、`-W` はパスワードの対話入力です。バインド DN のデフォルト設定がなければ `-D` も指定します。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      printf 'dn: uid=rin,ou=people,dc=example,dc=com\nobjectClass: account\n' > users.ldif
      set_terminal_input secret
    assert: ldapsearch -x -b uid=rin,ou=people,dc=example,dc=com

- id: 210.3-modify-from-file
  area: adding, changing, deleting entries
  command: ldapmodify
  en: Apply `mail.ldif` with the client tool made for changing existing entries. Use a simple bind that prompts for the password; the server and bind DN are set in `~/.ldaprc`.
  ja: 既存のエントリを変更するためのクライアントツールで、`mail.ldif` を適用してください。簡易認証を使い、パスワードは対話的に入力します。サーバーとバインド DN は `~/.ldaprc` に設定済みです。
  answers:
    - ldapmodify «any:-x¦-W¦-f mail.ldif»
  also:
    - ldapmodify «any:-x¦-W¦-f ./mail.ldif»
    - ldapmodify «any:«-xW¦-Wx»¦-f «¦./»mail.ldif»
    - ldapmodify «-xWf¦-Wxf¦-x -Wf¦-W -xf» «¦./»mail.ldif
    - ldapmodify ««any:-x¦-W¦-v»¦-xWv¦-xvW¦-vxW» -f mail.ldif
    - ldapmodify «opts:-x¦-W» < «¦./»mail.ldif
    - cat mail.ldif | ldapmodify «opts:-x¦-W»
    - ldapmodify «any:-x¦-W¦-c» -f mail.ldif
  explanationEn: "`ldapmodify` sends the change records in the file named by `-f` (file), binding with `-x` (simple) and `-W` (prompt). The entry and attributes to change are in the LDIF, not on the command line. Add `-n` for a dry run."
  explanationJa: "`ldapmodify` は、`-x`（簡易認証）と `-W`（対話入力）でバインドし、`-f`（file）のファイルの変更レコードを送信します。対象のエントリと属性は、コマンドラインではなく LDIF に書きます。`-n` を付けると、変更せずに内容を確認できます。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      cat > mail.ldif <<'LDIF'
      dn: uid=ken,ou=people,dc=example,dc=com
      changetype: modify
      add: mail
      mail: ken@example.com
      LDIF
      set_terminal_input secret
    assert: expect_match ken@example.com <(ldapsearch -x uid=ken mail)

- id: 210.3-delete-subtree
  area: adding, changing, deleting entries
  command: ldapdelete
  en: Remove `ou=old,dc=example,dc=com` and everything below it. Use a simple bind that prompts for the password; the server and bind DN are set in `~/.ldaprc`.
  ja: "`ou=old,dc=example,dc=com` を配下のエントリごと削除してください。簡易認証を使い、パスワードは対話的に入力します。サーバーとバインド DN は `~/.ldaprc` に設定済みです。"
  answers:
    - ldapdelete ««any:-x¦-W¦-r»¦«any:-xW¦-r»¦-xWr¦-xrW¦-rxW» «quote?:ou=old,dc=example,dc=com»
  also:
    - ldapdelete «opts:-x¦-W¦-r» «quote?:ou=old,dc=example,dc=com»
    - ldapdelete «any:-v¦«-x -W -r¦-x -r -W¦-r -x -W»» «quote?:ou=old,dc=example,dc=com»
    - ldapdelete «-xWrv¦-rvxW¦-vxWr» «quote?:ou=old,dc=example,dc=com»
    - ldapdelete «any:-x¦-r» «quote?:ou=old,dc=example,dc=com» -W
    - ldapdelete «any:-x¦-W» «quote?:ou=old,dc=example,dc=com» -r
  explanationEn: "`ldapdelete` takes the DN as an operand. `-r` (recursive) deletes the children first, without asking for confirmation. `-x` selects a simple bind and `-W` prompts for its password."
  explanationJa: "`ldapdelete` には DN を引数で渡します。`-r`（recursive）は、確認を求めずに配下のエントリから順に削除します。`-x` は簡易認証、`-W` はパスワードの対話入力です。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      exec <<< secret
    assert: |
      ldapsearch -x -LLL dn > remaining.ldif
      expect_match ou=people remaining.ldif
      expect_no_match ou=old remaining.ldif

- id: 210.3-reset-password
  area: resetting LDAP passwords
  command: ldappasswd
  en: Reset the password of `cn=app,dc=example,dc=com` with a simple bind, being prompted for both the new and the bind password. The server and the administrator's bind DN are set in `~/.ldaprc`.
  ja: 簡易認証で `cn=app,dc=example,dc=com` のパスワードを再設定してください。新しいパスワードとバインドパスワードは、どちらも対話的に入力します。サーバーと管理者のバインド DN は `~/.ldaprc` に設定済みです。
  answers:
    - ldappasswd ««any:-x¦-W¦-S»¦«any:-xW¦-S»¦-xWS¦-xSW¦-SxW» «quote?:cn=app,dc=example,dc=com»
  also:
    - ldappasswd «opts:-x¦-W¦-S» «quote?:cn=app,dc=example,dc=com»
    - ldappasswd «any:-x¦-v» «any:-W¦-S» «quote?:cn=app,dc=example,dc=com»
    - ldappasswd -x «any:-W¦-S» -v «quote?:cn=app,dc=example,dc=com»
    - ldappasswd «any:-x¦-S» «quote?:cn=app,dc=example,dc=com» -W
    - ldappasswd «any:-x¦-W» «quote?:cn=app,dc=example,dc=com» -S
  explanationEn: The operand is the entry whose password changes. `-S` prompts for the new password and `-W` for the bind password, and `-x` selects a simple bind. Without `-S` the server would generate a password.
  explanationJa: 引数には、パスワードを変更するエントリを指定します。`-S` は新しいパスワード、`-W` はバインドパスワードの対話入力で、`-x` は簡易認証です。`-S` がないと、パスワードはサーバーが生成します。
  run:
    setup: |
      source /fixtures/start-slapd.sh
      exec <<< $'Maple42\nMaple42\nsecret'
    assert: ldapwhoami -x -D cn=app,dc=example,dc=com -w Maple42

- id: 210.3-test-bind
  area: resetting LDAP passwords
  command: ldapwhoami
  en: Test the password of `cn=app,dc=example,dc=com` with the tool that only binds and prints your identity. Use a simple bind that prompts for the password; the server is set in `ldap.conf`.
  ja: バインドして自分の識別名を表示するだけのツールで、`cn=app,dc=example,dc=com` のパスワードを確認してください。簡易認証を使い、パスワードは対話的に入力します。サーバーは `ldap.conf` に設定済みです。
  answers:
    - ldapwhoami «any:-x¦-W¦-D «quote?:cn=app,dc=example,dc=com»»
  also:
    - ldapwhoami «any:«-xW¦-Wx»¦-D «quote?:cn=app,dc=example,dc=com»»
    - ldapwhoami «-xWD¦-WxD¦-x -WD¦-W -xD» «quote?:cn=app,dc=example,dc=com»
    - ldapwhoami -xD «quote?:cn=app,dc=example,dc=com» -W
    - ldapwhoami ««any:-x¦-v»¦-vx¦-xv» «any:-W¦-D «quote?:cn=app,dc=example,dc=com»»
    - ldapwhoami -x «any:-W¦-D «quote?:cn=app,dc=example,dc=com»» -v
  explanationEn: "`ldapwhoami` binds as the DN given with `-D` (distinguished name) and prints who the server takes you for. `-x` selects a simple bind and `-W` prompts for the password. A wrong one gives `Invalid credentials (49)`."
  explanationJa: "`ldapwhoami` は、`-D`（distinguished name）の DN でバインドし、サーバーが認識した識別名を表示します。`-x` は簡易認証、`-W` はパスワードの対話入力です。誤っていると `Invalid credentials (49)` になります。"
  run:
    setup: |
      source /fixtures/start-slapd.sh
      exec <<< initial
    assert: expect_match '^dn:cn=app,dc=example,dc=com$'
