- id: 210.2-faillock-reset
  area: local password databases
  command: faillock
  en: PAM has locked `alice` out after too many wrong passwords. Clear her failure records only, with the tool that replaced `pam_tally2`.
  ja: パスワードを何度も間違えた `alice` が PAM にロックされました。`pam_tally2` の後継のツールで、このユーザーの失敗記録だけを消去してください。
  answers:
    - faillock «any:--user alice¦--reset»
  also:
    - /usr/sbin/faillock «any:--user alice¦--reset»
  sudo: true
  explanationEn: "`faillock` manages the records of `pam_faillock`. `--user` selects the account and `--reset` clears its failures. Without `--reset` it only shows them, and without `--user` it acts on everyone."
  explanationJa: "`faillock` は `pam_faillock` の記録を管理します。`--user` でアカウントを選び、`--reset` で失敗記録を消去します。`--reset` がなければ表示だけを行い、`--user` がなければ全ユーザーが対象になります。"
  run:
    setup: |
      useradd alice
      useradd bob
      mkdir -p /run/faillock
      # A failure record is 64 bytes.
      truncate -s 64 /run/faillock/alice /run/faillock/bob
    assert: |
      expect_failure test -s /run/faillock/alice
      test -s /run/faillock/bob

- id: 210.2-pwck-read-only
  area: local password databases
  command: pwck
  en: Verify that `/etc/passwd` and `/etc/shadow` are well formed and agree with each other, in read-only mode.
  ja: "`/etc/passwd` と `/etc/shadow` の書式が正しく、互いに整合していることを、読み取り専用モードで検査してください。"
  answers:
    - pwck «-r¦--read-only» «¦/etc/passwd /etc/shadow»
  also:
    - pwck /etc/passwd /etc/shadow «-r¦--read-only»
    - pwck «opts:-r¦-q» «¦/etc/passwd /etc/shadow»
    - /usr/sbin/pwck -r
  sudo: true
  explanationEn: "`pwck` (password check) finds wrong field counts, duplicate names and accounts without a shadow entry, which `pam_unix` cannot authenticate. `-r` (read-only) reports without offering repairs. `grpck` does the same for groups."
  explanationJa: "`pwck`（password check）は、フィールド数の誤り、名前の重複、シャドウのエントリがなく `pam_unix` で認証できないアカウントなどを検出します。`-r`（read-only）では修正せずに報告だけを行います。グループの検査には `grpck` を使います。"
  run:
    setup: echo 'batch:x:1100:100::/tmp:/bin/sh' >> /etc/passwd
    assert: expect_match "add user 'batch' in /etc/shadow\\? No"

- id: 210.2-vipw-shadow
  area: local password databases
  command: vipw
  en: A damaged line in `/etc/shadow` makes `pam_unix` reject a user. Open that file in an editor with the tool that locks it against other account commands.
  ja: "`/etc/shadow` の行が壊れているため、あるユーザーが `pam_unix` に拒否されます。ほかのアカウント管理コマンドと競合しないようロックをかけるツールで、このファイルをエディターで開いてください。"
  answers:
    - vipw «-s¦--shadow»
  also:
    - vipw «-ps¦-sp¦-p -s¦-s -p»
    - /usr/sbin/vipw -s
  sudo: true
  explanationEn: "`vipw` (vi passwd) takes the same lock as `passwd` and `useradd` before it starts the editor. `-s` (shadow) selects `/etc/shadow` instead of `/etc/passwd`."
  explanationJa: "`vipw`（vi passwd）は、`passwd` や `useradd` と同じロックを取得してからエディターを起動します。`-s`（shadow）を付けると、`/etc/passwd` ではなく `/etc/shadow` が対象になります。"
  run:
    setup: |
      # vipw discards an edit that leaves the modification time unchanged.
      touch -d yesterday /etc/shadow
      export EDITOR='sed -i s/^daemon:[^:]*:/daemon:edited:/'
      echo 'Defaults env_keep += EDITOR' > /etc/sudoers.d/editor
    assert: expect_match '^daemon:edited:' /etc/shadow

- id: 210.2-chpasswd-batch
  area: local password databases
  command: chpasswd
  en: Each line of `new.txt` has the form `user:password`, in clear text. Set the passwords of all these existing local accounts in one go.
  ja: "`new.txt` の各行は `user:password` の形式で、パスワードは平文です。これらの既存のローカルアカウントのパスワードを一括で設定してください。"
  answers:
    - chpasswd < «¦./»new.txt
    - cat new.txt | chpasswd
  also:
    - «¦sudo» «¦/usr/sbin/»chpasswd < «¦./»new.txt
    - cat «¦./»new.txt | «¦sudo» chpasswd
    - sudo cat «¦./»new.txt | sudo chpasswd
  explanationEn: "`chpasswd` (change passwords) reads the pairs from standard input and takes no file operand. On Debian it goes through the `password` stack of `/etc/pam.d/chpasswd`. With `-e` (encrypted) it takes ready-made hashes instead."
  explanationJa: "`chpasswd`（change passwords）は標準入力からユーザー名とパスワードの組を読み込み、ファイル名の引数は取りません。Debian では `/etc/pam.d/chpasswd` の `password` のスタックを経由します。`-e`（encrypted）を付けると、ハッシュ化済みの値を受け付けます。"
  run:
    setup: |
      useradd alice
      echo 'alice:Tr4in-7-sky' > new.txt
    assert: expect_match '^alice:\$' /etc/shadow

- id: 210.2-getent-files-only
  area: LDAP logins through SSSD
  command: getent
  en: You suspect that a local account hides the LDAP user `hana`. With the NSS query tool, look her up in the `passwd` database using only the source `files`, whatever `nsswitch.conf` says.
  ja: LDAP ユーザー `hana` が、同名のローカルアカウントに隠されている疑いがあります。NSS の検索ツールで、`nsswitch.conf` の設定に関係なく情報源 `files` だけを使い、`passwd` データベースからこのユーザーを検索してください。
  answers:
    - getent «opts:-s,--service=«files¦passwd:files»¦passwd hana»
  also:
    - getent passwd «opts:-s,--service=files» hana
  explanationEn: "`getent` (get entries) normally follows `nsswitch.conf`, where the first source that knows the name wins. `-s` (service) overrides the sources for one query, so `-s files` and `-s sss` show where an account comes from."
  explanationJa: "`getent`（get entries）は通常 `nsswitch.conf` に従い、最初に名前が見つかった情報源の結果を返します。`-s`（service）はその検索に限って情報源を指定するので、`-s files` と `-s sss` を比べればアカウントの出どころが分かります。"
  run:
    setup: |
      useradd hana
      # The sss module is not installed, so only an explicit source finds hana.
      echo 'passwd: sss' > /etc/nsswitch.conf
    assert: expect_output "$(grep '^hana:' /etc/passwd)"

- id: 210.2-pam-auth-update-enable
  area: PAM stacks and modules
  command: pam-auth-update
  en: On Debian, turn on the packaged profile `mkhomedir` in the shared `/etc/pam.d/common-*` files, naming it on the command line of the tool that manages them.
  ja: Debian で、共通の `/etc/pam.d/common-*` を管理するツールのコマンドラインにプロファイル `mkhomedir` を指定して、有効にしてください。
  answers:
    - pam-auth-update --enable mkhomedir
  also:
    - pam-auth-update «any:«--package¦--force»¦--enable mkhomedir»
    - /usr/sbin/pam-auth-update --enable mkhomedir
  sudo: true
  explanationEn: "`pam-auth-update` builds the `common-*` files from the profiles in `/usr/share/pam-configs/` and works out the `success=N` jumps. `--enable` turns a profile on without the menu. Red Hat's counterpart is `authselect`."
  explanationJa: "`pam-auth-update` は `/usr/share/pam-configs/` のプロファイルから `common-*` を生成し、`success=N` の値も計算します。`--enable` を使うと、メニューを開かずにプロファイルを有効にできます。Red Hat 系でこれに当たるのは `authselect` です。"
  run:
    assert: expect_match '^session.*pam_mkhomedir' /etc/pam.d/common-session

- id: 210.2-sss-cache-everything
  area: LDAP logins through SSSD
  command: sss_cache
  en: A client still shows old LDAP data. With an SSSD tool, mark every cached entry as expired, without deleting the cache files or restarting the daemon.
  ja: クライアントに古い LDAP の情報が残っています。SSSD のツールで、キャッシュファイルの削除やデーモンの再起動をせずに、キャッシュされた全エントリを期限切れにしてください。
  answers:
    - sss_cache «-E¦--everything»
    - sssctl cache-expire «-E¦--everything»
  also:
    - /usr/sbin/sss_cache -E
  undocumented: [cache-expire]
  sudo: true
  explanationEn: "`sss_cache` invalidates cached records, so that SSSD fetches them again at the next lookup. `-E` (everything) covers all kinds, while `-u` (user) and `-g` (group) take a single name."
  explanationJa: "`sss_cache` はキャッシュされたレコードを無効にし、次回の検索時に SSSD が取得し直すようにします。`-E`（everything）はすべての種類が対象で、`-u`（user）と `-g`（group）は名前を1つ指定します。"

- id: 210.2-fallback-service-file
  area: PAM stacks and modules
  en: Which file holds the PAM rules for a service that has no file of its own in the per-service directory? Give the full path.
  ja: サービス別のディレクトリに専用のファイルがないサービスには、どのファイルの PAM 設定が適用されますか。フルパスで答えてください。
  answers:
    - /etc/pam.d/other
  explanationEn: The service name `other` is reserved for the default rules. Red Hat systems deny everything there with `pam_deny`, while Debian includes the `common-*` files.
  explanationJa: サービス名 `other` は、デフォルトの設定用に予約されています。Red Hat 系では `pam_deny` ですべて拒否し、Debian 系では `common-*` のファイルを取り込んでいます。

- id: 210.2-control-stop-on-failure
  area: PAM stacks and modules
  en: Which one-word PAM control flag makes a module's failure end the stack at once, so that no later module asks for a password?
  ja: モジュールが失敗した時点でスタックの処理を打ち切り、後続のモジュールにパスワードを尋ねさせない PAM のコントロールフラグは何ですか。1語で答えてください。
  answers:
    - «requisite¦Requisite¦REQUISITE»
  explanationEn: "`requisite` returns a failure to the application immediately, whereas `required` runs the rest of the stack first. On success both go on to the next rule."
  explanationJa: "`requisite` は失敗を直ちにアプリケーションへ返しますが、`required` は残りのスタックを実行してから返します。成功した場合は、どちらも次の行へ進みます。"

- id: 210.2-limits-maxlogins
  area: PAM stacks and modules
  en: Which item in the configuration of `pam_limits` caps how many sessions one user may be logged in to at the same time? Give the item name only.
  ja: "`pam_limits` の設定で、1人のユーザーが同時にログインできるセッション数を制限する項目は何ですか。項目名だけを答えてください。"
  answers:
    - maxlogins
  explanationEn: A line such as `@students - maxlogins 2` allows each member two logins at a time. `maxsyslogins` caps the logins of the whole system. Neither applies to UID 0, and `ulimit` has no counterpart.
  explanationJa: "`@students - maxlogins 2` と書くと、各メンバーの同時ログインは2つまでになります。システム全体のログイン数は `maxsyslogins` で制限します。どちらも UID 0 には適用されず、`ulimit` に対応する項目はありません。"

- id: 210.2-password-history-argument
  area: local password databases
  en: Which argument of `pam_unix` or `pam_pwhistory` stops users from reusing their last `5` passwords? Give the argument with its value.
  ja: 直近 `5` 個のパスワードの再利用を禁止する、`pam_unix` または `pam_pwhistory` の引数は何ですか。値も含めて答えてください。
  answers:
    - remember=5
  explanationEn: "`remember=5` in a `password` rule keeps the old hashes in `/etc/security/opasswd` and refuses a match. Current systems prefer to set it on `pam_pwhistory`, placed before `pam_unix`."
  explanationJa: "`password` の行に `remember=5` を指定すると、過去のハッシュが `/etc/security/opasswd` に保存され、一致するパスワードは拒否されます。現在は、`pam_unix` の前に置いた `pam_pwhistory` に指定する方法が推奨されています。"

- id: 210.2-sssd-pam-module
  area: LDAP logins through SSSD
  en: Which PAM module hands authentication over to the System Security Services Daemon? Give its name.
  ja: 認証を System Security Services Daemon に委ねる PAM モジュールは何ですか。名前を答えてください。
  answers:
    - pam_sss«.so¦»
  explanationEn: "`pam_sss.so`, without the daemon's final `d`, passes requests to SSSD, which asks LDAP, Kerberos or Active Directory. The matching source in `nsswitch.conf` is `sss`."
  explanationJa: "`pam_sss.so` は要求を SSSD に渡し、SSSD が LDAP、Kerberos、Active Directory に問い合わせます。モジュール名にデーモン名の末尾の `d` は付きません。`nsswitch.conf` で対応する情報源は `sss` です。"
