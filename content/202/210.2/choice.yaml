- id: 210.2-required-then-sufficient
  area: PAM stacks and modules
  en: Alice's login shell is not in `/etc/shells`, so `pam_shells` fails for her. She knows her password. What happens when she uses the service with this stack?
  ja: alice のログインシェルは `/etc/shells` にないため、`pam_shells` は失敗します。alice は正しいパスワードを知っています。このスタックのサービスを利用すると、どうなりますか。
  listing: |
    auth  required    pam_shells.so
    auth  sufficient  pam_unix.so
    auth  required    pam_deny.so
  options:
    - en: She is asked for the password and then refused
      ja: パスワードを尋ねられた後、拒否される
      key: true
      noteEn: The stack goes on after a `required` failure, but its result is already fixed.
      noteJa: "`required` が失敗しても処理は続きますが、結果は失敗に確定しています。"
    - en: She is asked for the password and then admitted
      ja: パスワードを尋ねられた後、利用を許可される
      noteEn: A `sufficient` success cannot undo an earlier `required` failure.
      noteJa: "`sufficient` が成功しても、先の `required` の失敗は取り消せません。"
    - en: She is refused before any password prompt
      ja: パスワードの入力前に拒否される
      noteEn: That would happen if `pam_shells` were `requisite`.
      noteJa: "`pam_shells` が `requisite` の場合の動作です。"
    - en: She is admitted with `/bin/sh` as a fallback shell
      ja: シェルが `/bin/sh` に変更され、利用を許可される
      noteEn: The module only reports success or failure; it changes no shell.
      noteJa: このモジュールは成否を返すだけで、シェルは変更しません。
  explanationEn: When a `required` module fails, the stack will fail, but the remaining modules still run, so the user cannot tell which check refused them. `requisite` returns the failure at once. `sufficient` ends the stack with success only if no earlier `required` module has failed.
  explanationJa: "`required` のモジュールが失敗すると全体の結果は失敗になりますが、残りのモジュールも実行されるため、どの検査で拒否されたかは利用者に分かりません。`requisite` は直ちに失敗を返します。`sufficient` が成功で処理を終えられるのは、それ以前の `required` が失敗していない場合だけです。"
  run:
    setup: |
      source /fixtures/pam-helpers.sh
      echo /bin/sh > /etc/shells
      install_su_stack "$LISTING"
    script: print_login_result alice secret
    assert: |
      expect_output 'alice denied'
      expect_match 'Password:' "$ERR"

- id: 210.2-su-wheel-stack
  area: PAM stacks and modules
  en: These are the `auth` rules of `/etc/pam.d/su`. Alice is in the group `wheel` and Bob is not. Which statements are true?
  ja: "`/etc/pam.d/su` の `auth` の設定は次のとおりです。alice は `wheel` グループに所属し、bob は所属していません。正しい説明はどれですか。"
  listing: |
    auth  sufficient  pam_rootok.so
    auth  required    pam_wheel.so use_uid
    auth  required    pam_unix.so
  options:
    - en: Root becomes Bob without a password
      ja: root はパスワードなしで bob になれる
      key: true
      noteEn: "`pam_rootok` succeeds for UID 0, and `sufficient` ends the stack there."
      noteJa: UID 0 では `pam_rootok` が成功し、`sufficient` によりそこで処理が終わります。
    - en: Alice becomes root with root's password
      ja: alice は root のパスワードで root になれる
      key: true
      noteEn: She passes both `required` modules.
      noteJa: 2つの `required` のモジュールが両方とも成功します。
    - en: Alice becomes root without a password
      ja: alice はパスワードなしで root になれる
      noteEn: That needs `sufficient pam_wheel.so trust`.
      noteJa: それには `sufficient pam_wheel.so trust` の設定が必要です。
    - en: Bob becomes root with root's password
      ja: bob は root のパスワードで root になれる
      noteEn: "`pam_wheel` fails for him, whatever password he types."
      noteJa: どのパスワードを入力しても、`pam_wheel` が失敗します。
  explanationEn: The failure of a `sufficient` module is ignored, so ordinary users pass on from `pam_rootok` to the next rule. They must then satisfy every `required` module. Here that means membership of `wheel` and the target account's password.
  explanationJa: "`sufficient` のモジュールの失敗は無視されるため、一般ユーザーは `pam_rootok` の次の行へ進みます。その後は、`required` のモジュールすべてに成功する必要があります。この例では、`wheel` への所属と、切り替え先アカウントのパスワードの両方が必要です。"

- id: 210.2-success-jump
  area: PAM stacks and modules
  en: A Debian host has this `/etc/pam.d/common-auth`. A local user types the right password, and `pam_unix` succeeds. Which module runs next?
  ja: Debian のホストの `/etc/pam.d/common-auth` は次のとおりです。ローカルユーザーが正しいパスワードを入力し、`pam_unix` が成功しました。次に実行されるモジュールはどれですか。
  listing: |
    auth  [success=2 default=ignore]  pam_unix.so nullok
    auth  [success=1 default=ignore]  pam_sss.so use_first_pass
    auth  requisite                   pam_deny.so
    auth  required                    pam_permit.so
    auth  optional                    pam_cap.so
  options:
    - en: "`pam_permit.so`"
      key: true
      noteEn: The two rules after `pam_unix` are skipped.
      noteJa: "`pam_unix` に続く2行が飛ばされます。"
    - en: "`pam_sss.so`"
      noteEn: It runs only when `pam_unix` does not succeed.
      noteJa: "`pam_unix` が成功しなかったときにだけ実行されます。"
    - en: "`pam_deny.so`"
      noteEn: It is reached only when both password checks fail.
      noteJa: 両方のパスワード検査に失敗したときにだけ到達します。
    - en: "`pam_cap.so`"
      noteEn: Jumping straight to it would take `success=3`.
      noteJa: ここへ直接進むのは `success=3` の場合です。
  explanationEn: The bracket syntax maps each return value to an action, and a number means "skip that many rules". `default=ignore` lets any other result fall through. Each password source thus jumps over `pam_deny` on success, and a user whom none accepts runs into it.
  explanationJa: 角かっこの書式では戻り値ごとに動作を指定し、数値は「続く行をその数だけ飛ばす」ことを表します。`default=ignore` により、それ以外の結果では次の行へ進みます。どちらかの認証に成功すれば `pam_deny` を飛び越え、すべて失敗すると `pam_deny` で拒否されます。
  run:
    setup: |
      source /fixtures/pam-helpers.sh
      # pam_echo replaces each module after pam_unix and prints that module's name.
      sed -E '2,$ s/pam_\w+\.so/pam_echo.so &/' "$LISTING" > stack
      install_su_stack stack
    script: print_login_result alice secret | grep -m 1 '^pam_'

- id: 210.2-account-type
  area: PAM stacks and modules
  en: A user types the correct password, but `pam_unix` refuses the login because the expiry date in `/etc/shadow` has passed. Which module type made that check?
  ja: ユーザーが正しいパスワードを入力しましたが、`/etc/shadow` の有効期限を過ぎていたため、`pam_unix` がログインを拒否しました。この検査を行ったモジュールタイプはどれですか。
  options:
    - en: "`account`"
      key: true
      noteEn: It decides whether an identified user may use the service now.
      noteJa: 本人と確認されたユーザーが、今サービスを使ってよいかを判定します。
    - en: "`auth`"
      noteEn: It verifies identity, which succeeded here.
      noteJa: 本人確認を行うタイプで、この例では成功しています。
    - en: "`password`"
      noteEn: It runs when a password is being changed.
      noteJa: パスワードを変更するときに実行されます。
    - en: "`session`"
      noteEn: It sets up and cleans up around a granted login.
      noteJa: 許可されたログインの前後で、準備と後始末を行います。
  explanationEn: Each of the four types is a separate stack, and one module can do a different job in each. `pam_unix` compares the hash as `auth`, checks expiry and aging as `account`, stores a new hash as `password` and logs the login as `session`.
  explanationJa: 4つのタイプはそれぞれ独立したスタックで、同じモジュールでもタイプごとに役割が異なります。`pam_unix` は、`auth` でハッシュの照合、`account` で有効期限の確認、`password` で新しいハッシュの保存、`session` でログインの記録を行います。

- id: 210.2-pam-conf-versus-directory
  area: PAM stacks and modules
  en: A vendor's guide has rules for `/etc/pam.conf`, but your host uses `/etc/pam.d/`. Which statements about upstream Linux-PAM are true?
  ja: ベンダーの手順書には `/etc/pam.conf` 用の設定が載っていますが、自分のホストは `/etc/pam.d/` を使っています。アップストリームの Linux-PAM について、正しい説明はどれですか。
  options:
    - en: A `pam.conf` rule begins with the service name
      ja: "`pam.conf` の各行はサービス名で始まる"
      key: true
      noteEn: In the directory, the file name takes the place of this field.
      noteJa: ディレクトリ形式では、ファイル名がこのフィールドの代わりになります。
    - en: "`pam.conf` is ignored when the directory exists"
      ja: ディレクトリが存在すると `pam.conf` は無視される
      key: true
      noteEn: The single file is only the older alternative.
      noteJa: 単一ファイルは、ディレクトリがない場合の古い方式です。
    - en: "`pam.conf` must load the directory with `include`"
      ja: "`pam.conf` の `include` でディレクトリを読み込む必要がある"
      noteEn: The library finds the directory by itself.
      noteJa: ディレクトリはライブラリが自動的に参照します。
    - en: A PAM daemon must be restarted after either is edited
      ja: どちらを編集しても PAM デーモンの再起動が必要である
      noteEn: PAM is a library, which reads the rules anew for each login.
      noteJa: PAM はライブラリで、ログインのたびに設定を読み込みます。
  explanationEn: A `pam.conf` rule has the fields service, type, control, module and arguments. To move it to `/etc/pam.d/`, drop the first field and put the rest in the file named after the service. Changes apply at once, so keep a root shell open while you test them.
  explanationJa: "`pam.conf` の各行は、サービス、タイプ、コントロール、モジュール、引数の順に書きます。`/etc/pam.d/` に移すときは、先頭のフィールドを除いた残りを、サービス名のファイルに書きます。変更は直ちに反映されるため、root のシェルを開いたままテストします。"

- id: 210.2-include-one-type
  area: PAM stacks and modules
  en: On a Red Hat system, a service's file in `/etc/pam.d/` has this line. What does it bring into the service's configuration?
  ja: Red Hat 系のシステムで、`/etc/pam.d/` にあるサービスのファイルに次の行があります。この行によって、サービスの設定に取り込まれるものはどれですか。
  listing: |
    account  include  system-auth
  options:
    - en: The `account` rules of `system-auth`
      ja: "`system-auth` の `account` の行"
      key: true
      noteEn: "`include` takes only the rules of the line's own type."
      noteJa: "`include` は、その行と同じタイプの設定だけを取り込みます。"
    - en: The rules of all four types in `system-auth`
      ja: "`system-auth` の4タイプすべての行"
      noteEn: Debian's `@include` directive inserts a whole file.
      noteJa: ファイル全体を取り込むのは、Debian の `@include` です。
    - en: The module `system-auth.so`
      ja: モジュール `system-auth.so`
      noteEn: After `include`, the third field is a configuration file.
      noteJa: "`include` の場合、3番目のフィールドは設定ファイル名です。"
    - en: A check for the group `system-auth`
      ja: "`system-auth` グループに所属しているかの検査"
      noteEn: Group checks are the job of modules such as `pam_succeed_if`.
      noteJa: グループの検査は `pam_succeed_if` などのモジュールで行います。
  explanationEn: Shared files let one change reach every service. Red Hat systems use `system-auth` and `password-auth`, with one `include` or `substack` line for each type. Debian splits them by type into `common-auth`, `common-account`, `common-password` and `common-session`.
  explanationJa: 共通ファイルを使うと、1か所の変更をすべてのサービスに反映できます。Red Hat 系では `system-auth` と `password-auth` を、タイプごとに `include` や `substack` で取り込みます。Debian 系では、タイプ別の `common-auth`、`common-account`、`common-password`、`common-session` に分かれています。

- id: 210.2-listfile-ftpusers
  area: PAM stacks and modules
  en: "`/etc/pam.d/vsftpd` begins with this rule, followed by the usual password check. What effects does the rule have?"
  ja: "`/etc/pam.d/vsftpd` の先頭に次の設定があり、その後に通常のパスワード検査が続きます。この設定の効果はどれですか。"
  listing: |
    auth  required  pam_listfile.so item=user sense=deny \
          file=/etc/ftpusers onerr=succeed
  options:
    - en: Users named in the file cannot log in
      ja: ファイルに記載されたユーザーはログインできない
      key: true
      noteEn: "`sense=deny` makes the module fail for a listed name."
      noteJa: "`sense=deny` では、記載された名前に対してモジュールが失敗します。"
    - en: If the file is missing, the rule blocks nobody
      ja: ファイルがない場合、この設定では誰も拒否されない
      key: true
      noteEn: "`onerr=succeed` turns an unreadable list into success."
      noteJa: "`onerr=succeed` により、リストを読めないときは成功になります。"
    - en: Only users named in the file can log in
      ja: ファイルに記載されたユーザーだけがログインできる
      noteEn: That is the meaning of `sense=allow`.
      noteJa: それは `sense=allow` の場合です。
    - en: Users not named in the file need no password
      ja: ファイルに記載のないユーザーはパスワードが不要になる
      noteEn: After a `required` success the rest of the stack still runs.
      noteJa: "`required` が成功しても、残りのスタックは実行されます。"
  explanationEn: "`pam_listfile` looks up an `item`, such as `user`, `group`, `tty` or `rhost`, in a file with one value a line. `sense` gives the result when it is found, and the opposite applies when it is not. `onerr` decides when the file cannot be read; an allow list should use `onerr=fail`."
  explanationJa: "`pam_listfile` は、`user`、`group`、`tty`、`rhost` などの `item` を、1行に1つ値を書いたファイルから探します。見つかったときの結果は `sense` で指定し、見つからなければその逆になります。ファイルを読めないときの結果は `onerr` で決まり、許可リストでは `onerr=fail` にします。"
  run:
    setup: |
      source /fixtures/pam-helpers.sh
      install_su_stack "$LISTING"
      echo 'auth required pam_unix.so nodelay' >> /etc/pam.d/su
    script: |
      echo alice > /etc/ftpusers
      print_login_result alice secret
      rm /etc/ftpusers
      print_login_result alice secret
    assert: expect_output $'alice denied\nalice granted'

- id: 210.2-ssh-keys-skip-auth
  area: PAM stacks and modules
  en: "`sshd` runs with `UsePAM yes`, and `/etc/pam.d/sshd` has this rule. Unlisted users are refused with a password, but still get in with an SSH key. Which change stops them?"
  ja: "`sshd` は `UsePAM yes` で動作し、`/etc/pam.d/sshd` に次の設定があります。リストにないユーザーは、パスワードでは拒否されますが、SSH の鍵ではログインできてしまいます。これを防ぐ変更はどれですか。"
  listing: |
    auth  required  pam_listfile.so item=user sense=allow \
          file=/etc/ssh/allowed onerr=fail
  options:
    - en: Change `auth` to `account`
      ja: "`auth` を `account` に変える"
      key: true
      noteEn: "`sshd` runs the `account` stack for every authentication method."
      noteJa: "`sshd` は、どの認証方式でも `account` のスタックを実行します。"
    - en: Change `auth` to `password`
      ja: "`auth` を `password` に変える"
      noteEn: That stack runs only when a password is changed.
      noteJa: このスタックはパスワードの変更時にだけ実行されます。
    - en: Change `required` to `requisite`
      ja: "`required` を `requisite` に変える"
      noteEn: This fails sooner, but in a stack that key logins do not authenticate with.
      noteJa: 失敗が早まるだけで、鍵によるログインの認証にはこのスタックが使われません。
    - en: Change `item=user` to `item=ruser`
      ja: "`item=user` を `item=ruser` に変える"
      noteEn: This looks up the requesting user's name instead of the account.
      noteJa: ログイン先のアカウントではなく、要求元のユーザー名を調べる指定です。
  explanationEn: "`sshd` verifies public keys itself and does not ask PAM to authenticate them. It still runs the `account` and `session` stacks. A rule about who may log in at all therefore belongs under `account`."
  explanationJa: "`sshd` は公開鍵を自分で検証し、PAM に認証を依頼しません。一方、`account` と `session` のスタックは実行します。そのため、ログインそのものの可否を決める設定は `account` に書きます。"

- id: 210.2-limits-not-applied
  area: PAM stacks and modules
  en: The values in `/etc/security/limits.conf` apply to console logins but not to one other PAM service. Which line does that service's file lack?
  ja: "`/etc/security/limits.conf` の値が、コンソールからのログインには適用されるのに、ある PAM 対応サービスには適用されません。そのサービスのファイルに足りない行はどれですか。"
  options:
    - en: "`session required pam_limits.so`"
      key: true
      noteEn: The limits are set when the session opens.
      noteJa: 制限はセッションの開始時に設定されます。
    - en: "`auth required pam_limits.so`"
      noteEn: The module has no `auth` function, so this breaks authentication.
      noteJa: このモジュールに `auth` の機能はなく、認証が失敗するようになります。
    - en: "`session required pam_env.so`"
      noteEn: This sets environment variables.
      noteJa: 環境変数を設定するモジュールです。
    - en: "`account required pam_time.so`"
      noteEn: This restricts login hours according to `time.conf`.
      noteJa: "`time.conf` に従って、ログインできる時間帯を制限します。"
  explanationEn: "`limits.conf` and the files in `limits.d/` are read by `pam_limits`, which provides only the `session` type. A service that does not call the module gets none of those limits. That includes ordinary systemd services, which use settings such as `LimitNOFILE=` instead."
  explanationJa: "`limits.conf` と `limits.d/` のファイルを読むのは `pam_limits` で、対応するタイプは `session` だけです。このモジュールを呼び出さないサービスには、制限が適用されません。通常の systemd のサービスも同様で、代わりに `LimitNOFILE=` などで設定します。"
  run:
    setup: |
      source /fixtures/pam-helpers.sh
      printf 'auth sufficient pam_rootok.so\n%s\n' "$KEY" > stack
      install_su_stack stack
      echo 'alice hard nofile 300' > /etc/security/limits.conf
    script: su alice -c 'ulimit -Hn'
    assert: expect_output 300

- id: 210.2-limits-precedence
  area: PAM stacks and modules
  en: Alice is in the group `dev`, and `pam_limits` applies this `limits.conf` when she logs in. What does `ulimit -Hn` print in her shell?
  ja: alice は `dev` グループに所属し、ログイン時に `pam_limits` が次の `limits.conf` を適用します。alice のシェルで `ulimit -Hn` を実行すると、何が表示されますか。
  listing: |
    alice  soft  nofile  200
    alice  hard  nofile  600
    @dev   hard  nofile  800
    *      hard  nofile  400
  options:
    - en: "`600`"
      key: true
      noteEn: The line with her own name outranks the group and the wildcard.
      noteJa: ユーザー名の行は、グループやワイルドカードより優先されます。
    - en: "`800`"
      noteEn: This applies to members of `dev` who have no line of their own.
      noteJa: 個別の行がない `dev` のメンバーに適用される値です。
    - en: "`400`"
      noteEn: The wildcard is only a default, even on the last line.
      noteJa: ワイルドカードは、最後の行に書いてもデフォルト値にすぎません。
    - en: "`200`"
      noteEn: This is her soft limit, which `ulimit -Sn` prints.
      noteJa: "`ulimit -Sn` で表示されるソフトリミットです。"
  explanationEn: "`pam_limits` prefers a user entry to a `@group` entry, and a group entry to `*`, whatever their order. Soft and hard limits are chosen separately, and the type `-` sets both."
  explanationJa: "`pam_limits` は行の順序に関係なく、ユーザー、`@グループ`、`*` の順に優先します。ソフトリミットとハードリミットは別々に決まり、種類に `-` を指定すると両方を設定できます。"
  run:
    setup: |
      groupadd dev
      useradd -s /bin/bash -G dev alice
      cp "$LISTING" /etc/security/limits.conf
    script: su alice -c 'ulimit -Hn'

- id: 210.2-cracklib-negative-credit
  area: local password databases
  en: What does `dcredit=-2` demand of a new password in this rule?
  ja: この設定の `dcredit=-2` は、新しいパスワードに何を要求しますか。
  listing: |
    password  requisite  pam_cracklib.so retry=3 minlen=12 dcredit=-2
  options:
    - en: At least two digits
      ja: 数字を2文字以上含む
      key: true
      noteEn: A negative credit is a required minimum count.
      noteJa: 負のクレジットは、最低限必要な文字数を表します。
    - en: No more than two digits
      ja: 数字は2文字までに抑える
      noteEn: No credit setting limits how many digits may be used.
      noteJa: クレジットの設定で数字の個数に上限を設けることはできません。
    - en: Two changes from the old password
      ja: 以前のパスワードと2文字以上異なる
      noteEn: That is `difok=2`.
      noteJa: それは `difok=2` です。
    - en: Two different character classes
      ja: 2種類以上の文字種を含む
      noteEn: That is `minclass=2`.
      noteJa: それは `minclass=2` です。
  explanationEn: "`dcredit`, `ucredit`, `lcredit` and `ocredit` cover digits, upper case, lower case and other characters. A negative value requires that many, while a positive one lets them count extra toward `minlen`. Current systems have replaced `pam_cracklib` with `pam_pwquality`, which takes the same arguments."
  explanationJa: "`dcredit`、`ucredit`、`lcredit`、`ocredit` は、それぞれ数字、大文字、小文字、記号に対応します。負の値は必要な文字数を、正の値は `minlen` の判定で加点する上限を表します。現在は `pam_cracklib` に代わり、同じ引数を使える `pam_pwquality` が使われています。"

- id: 210.2-use-authtok
  area: local password databases
  en: In this stack, what does `use_authtok` make `pam_unix` do?
  ja: このスタックで、`use_authtok` を指定された `pam_unix` はどのように動作しますか。
  listing: |
    password  requisite  pam_pwquality.so retry=3
    password  required   pam_unix.so use_authtok sha512 shadow
  options:
    - en: Store the new password that the earlier module checked
      ja: 前のモジュールが検査した新しいパスワードを保存する
      key: true
      noteEn: It does not ask for a new password of its own.
      noteJa: 新しいパスワードを自分では尋ねません。
    - en: Ask the user for a one-time token before making the change
      ja: 変更の前にワンタイムトークンを要求する
      noteEn: In PAM, "authentication token" simply means the password.
      noteJa: PAM の「認証トークン」は、単にパスワードを指します。
    - en: Refuse passwords that the user has had before
      ja: 過去に使ったパスワードを拒否する
      noteEn: That is done by `remember=N` or `pam_pwhistory`.
      noteJa: それは `remember=N` や `pam_pwhistory` の機能です。
    - en: Make root type the user's current password too
      ja: root にも現在のパスワードを入力させる
      noteEn: Root is not asked for a local user's old password, with or without it.
      noteJa: この引数の有無にかかわらず、root はローカルユーザーの旧パスワードを尋ねられません。
  explanationEn: The quality module prompts for the new password and judges it, but stores nothing. `use_authtok` forces `pam_unix` to take that same password, which it hashes with `sha512` and writes to `/etc/shadow`. The quality module must therefore come first.
  explanationJa: 品質検査のモジュールは新しいパスワードを尋ねて判定しますが、保存はしません。`use_authtok` により `pam_unix` は同じパスワードを引き継ぎ、`sha512` でハッシュ化して `/etc/shadow` に書き込みます。そのため、品質検査のモジュールを先に書く必要があります。

- id: 210.2-remove-nullok
  area: local password databases
  en: An audit finds that accounts with an empty password field in `/etc/shadow` can log in at the console. Which argument should you remove from this rule?
  ja: 監査で、`/etc/shadow` のパスワード欄が空のアカウントがコンソールからログインできると指摘されました。この設定から削除すべき引数はどれですか。
  listing: |
    auth  required  pam_unix.so try_first_pass nullok nodelay audit
  options:
    - en: "`nullok`"
      key: true
      noteEn: It admits accounts whose password is blank.
      noteJa: パスワードが空のアカウントを許可する引数です。
    - en: "`try_first_pass`"
      noteEn: It tries a password that an earlier module collected before prompting.
      noteJa: 入力を求める前に、前のモジュールが受け取ったパスワードを試します。
    - en: "`nodelay`"
      noteEn: It drops the pause after a failed attempt.
      noteJa: 認証に失敗した後の待ち時間をなくします。
    - en: "`audit`"
      noteEn: It logs more detail than `debug`.
      noteJa: "`debug` よりも詳しいログを出力します。"
  explanationEn: By default `pam_unix` denies an account whose stored password is empty. `nullok` (null is OK) overrides that, and many distributions ship it in their shared `auth` file. Removing it does not affect accounts that have a password.
  explanationJa: "`pam_unix` はデフォルトで、パスワードが空のアカウントを拒否します。これを許可するのが `nullok`（null OK）で、多くのディストリビューションでは共通の `auth` の設定に含まれています。削除しても、パスワードのあるアカウントには影響しません。"
  run:
    setup: |
      source /fixtures/pam-helpers.sh
      passwd -d alice
      install_su_stack "$LISTING"
    script: |
      print_login_result alice ''
      sed -i "s/ $KEY//" /etc/pam.d/su
      print_login_result alice ''
    assert: expect_output $'alice granted\nalice denied'

- id: 210.2-change-hash-method
  area: local password databases
  en: On an inherited server you replace `md5` with `sha512` in the `password` rule of `pam_unix`. What happens to the existing `$1$` hashes in `/etc/shadow`?
  ja: 引き継いだサーバーで、`pam_unix` の `password` の行にある `md5` を `sha512` に変更しました。`/etc/shadow` にある既存の `$1$` のハッシュはどうなりますか。
  options:
    - en: Each stays valid until that password is changed
      ja: パスワードを変更するまで、そのまま使われる
      key: true
      noteEn: The argument only selects how new hashes are made.
      noteJa: この引数は、新しいハッシュの作り方を決めるだけです。
    - en: Each is upgraded at the user's next login
      ja: 次回のログイン時に新しい方式に更新される
      noteEn: A login compares the hash and does not rewrite it.
      noteJa: ログイン時はハッシュを照合するだけで、書き換えません。
    - en: All are converted the next time that root runs `pwconv`
      ja: 次に `pwconv` を実行したときに一括で変換される
      noteEn: "`pwconv` moves hashes; none can be converted without the password."
      noteJa: "`pwconv` はハッシュを移すだけです。元のパスワードなしに変換はできません。"
    - en: All are rejected until root resets them
      ja: root が再設定するまで使えなくなる
      noteEn: Verification follows each hash's own prefix, so they still work.
      noteJa: 照合は各ハッシュの接頭辞に従うため、引き続き使えます。
  explanationEn: Every hash names its own method, so old and new ones can coexist. `pam_unix` uses the configured method only when it stores a new password. To retire the weak hashes, force a change, for example with `chage -d 0`.
  explanationJa: ハッシュにはそれぞれ方式が記録されているため、新旧の方式は混在できます。`pam_unix` が設定された方式を使うのは、新しいパスワードを保存するときだけです。弱いハッシュをなくすには、`chage -d 0` などでパスワードの変更を強制します。

- id: 210.2-faillock-records
  area: local password databases
  en: The `auth` stack uses `pam_faillock` with `deny=3 unlock_time=600`. At 10:50 Alice's correct password is refused, and you see this. If nobody intervenes, when can she log in again?
  ja: "`auth` のスタックで、`pam_faillock` を `deny=3 unlock_time=600` の設定で使っています。10:50 に alice が正しいパスワードを拒否され、確認すると次のとおりでした。誰も操作しない場合、再びログインできるのはいつですか。"
  listing: |
    # faillock --user alice
    alice:
    When                Type  Source                                           Valid
    2025-03-07 10:48:45 SVC   su                                                   V
    2025-03-07 10:48:52 SVC   su                                                   V
    2025-03-07 10:49:00 SVC   su                                                   V
  options:
    - en: From about 10:59
      ja: 10:59 ごろから
      key: true
      noteEn: The lock ends 600 seconds after the last recorded failure.
      noteJa: 最後に記録された失敗の 600 秒後にロックが解けます。
    - en: From about 20:49
      ja: 20:49 ごろから
      noteEn: This reads 600 as minutes, but the unit is seconds.
      noteJa: 600 を分と読んだ値ですが、単位は秒です。
    - en: From midnight
      ja: 翌日の0時から
      noteEn: The records are not reset by the calendar.
      noteJa: 日付が変わっても、記録はリセットされません。
    - en: Not until root unlocks her
      ja: root が解除するまでできない
      noteEn: That is the effect of `unlock_time=0`.
      noteJa: それは `unlock_time=0` の場合です。
  explanationEn: "`pam_faillock` locks an account after `deny` consecutive failures, for `unlock_time` seconds. It keeps its own records, so `/etc/shadow` shows no lock and `passwd -u` does not help; the `faillock` command clears them. It replaces the older `pam_tally2`."
  explanationJa: "`pam_faillock` は、認証に `deny` 回続けて失敗したアカウントを `unlock_time` 秒間ロックします。記録は独自に管理されるため、`/etc/shadow` には現れず、`passwd -u` ではなく `faillock` コマンドで解除します。以前の `pam_tally2` の後継です。"

- id: 210.2-read-auth-log
  area: LDAP logins through SSSD
  en: Each time the LDAP user `hana` logs in over SSH, the log has these two lines (shortened). What explains the failure?
  ja: LDAP ユーザーの `hana` が SSH でログインするたびに、次の2行がログに記録されます（一部省略）。失敗が記録される理由はどれですか。
  listing: |
    sshd[2114]: pam_unix(sshd:auth): authentication failure; ... user=hana
    sshd[2114]: pam_sss(sshd:auth): authentication success; ... user=hana
  options:
    - en: The local files are tried first and lack her hash
      ja: 先に調べるローカルのファイルにハッシュがない
      key: true
      noteEn: The stack ignores that failure and goes on to SSSD.
      noteJa: スタックはこの失敗を無視して SSSD に進みます。
    - en: The LDAP server is down, so the cache is used
      ja: LDAP サーバーが停止し、キャッシュを使っている
      noteEn: "`pam_unix` never binds to the LDAP server, so its failure says nothing about it."
      noteJa: "`pam_unix` は LDAP サーバーにバインドしないため、その状態とは無関係です。"
    - en: Her account has passed its expiry date
      ja: アカウントの有効期限が切れている
      noteEn: That would be logged under `sshd:account` and would stop the login.
      noteJa: その場合は `sshd:account` として記録され、ログインできません。
    - en: Her SSH key is rejected before the password
      ja: パスワードの前に SSH の鍵が拒否されている
      noteEn: "`sshd` checks keys itself, without a PAM module."
      noteJa: 鍵は PAM のモジュールではなく `sshd` 自身が検証します。
  explanationEn: PAM log lines start with `module(service:type)`. A typical stack offers the password to `pam_unix` and then to `pam_sss`, and either success is enough. For a directory user the first line is therefore harmless.
  explanationJa: PAM のログは `モジュール(サービス:タイプ)` の形で始まります。一般的なスタックでは、パスワードを `pam_unix`、`pam_sss` の順に渡し、どちらかが成功すれば認証されます。そのため、ディレクトリのユーザーでは1行目の失敗は問題ありません。

- id: 210.2-nsswitch-lacks-sss
  area: LDAP logins through SSSD
  en: SSSD is running and `pam_sss` is in the PAM stack, but the LDAP user `hana` cannot log in. Going by this output, which file needs a change?
  ja: SSSD は動作しており、PAM のスタックに `pam_sss` もありますが、LDAP ユーザーの `hana` がログインできません。この出力から判断して、変更が必要なファイルはどれですか。
  listing: |
    # id hana
    id: 'hana': no such user
    # getent -s sss passwd hana
    hana:*:20017:20000:Hana Ito:/home/hana:/bin/bash
  options:
    - en: "`/etc/nsswitch.conf`"
      key: true
      noteEn: Its `passwd` and `group` lines must list the source `sss`.
      noteJa: "`passwd` と `group` の行に、情報源として `sss` が必要です。"
    - en: "`/etc/sssd/sssd.conf`"
      noteEn: SSSD finds her when it is asked directly, so its lookups work.
      noteJa: 直接問い合わせれば見つかるので、SSSD の検索は正常です。
    - en: "`/etc/pam.d/login`"
      noteEn: "`id` does not use PAM, and it fails too."
      noteJa: PAM を使わない `id` でも失敗しています。
    - en: "`/etc/ldap/ldap.conf`"
      noteEn: It holds LDAP client defaults, and the directory is already being reached.
      noteJa: LDAP クライアントのデフォルト設定ですが、ディレクトリの情報は既に取得できています。
  explanationEn: A login needs both NSS, which supplies the UID, groups, home and shell, and PAM, which checks the password. `getent -s sss` bypasses `nsswitch.conf`, so its success shows that only the switch is missing SSSD. The fix is `files sss` on the `passwd` and `group` lines.
  explanationJa: ログインには、UID、グループ、ホーム、シェルを返す NSS と、パスワードを検査する PAM の両方が必要です。`getent -s sss` は `nsswitch.conf` の指定を使わないため、これが成功するなら足りないのは NSS の設定です。`passwd` と `group` の行を `files sss` にします。

- id: 210.2-sssd-conf-mode
  area: LDAP logins through SSSD
  en: You copied a working `sssd.conf` to a new host, where SSSD now refuses to start. Which command, run in `/etc/sssd`, fixes it?
  ja: 動作実績のある `sssd.conf` を新しいホストにコピーしましたが、SSSD が起動しません。`/etc/sssd` で実行すると解決するコマンドはどれですか。
  listing: |
    # ls -l sssd.conf
    -rw-r--r-- 1 root root 412 Mar  7 10:12 sssd.conf
  options:
    - en: "`chmod 600 sssd.conf`"
      key: true
      noteEn: Only root can then read the file.
      noteJa: ファイルを読めるのが root だけになります。
    - en: "`chmod 444 sssd.conf`"
      noteEn: The file becomes read-only but stays readable by everyone.
      noteJa: 読み取り専用になりますが、誰でも読める状態のままです。
    - en: "`chown ldap sssd.conf`"
      noteEn: That account belongs to the OpenLDAP server, not to SSSD.
      noteJa: OpenLDAP サーバー用のアカウントで、SSSD とは関係ありません。
    - en: "`mv sssd.conf /etc/`"
      noteEn: The file is already where SSSD looks for it.
      noteJa: ファイルは既に SSSD が参照する場所にあります。
  explanationEn: "`sssd.conf` can hold the password that SSSD binds with, so the daemon checks its owner and mode at start-up. It refuses a file that other users can read. Mode `600` and the owner root also apply to snippets in `conf.d/`."
  explanationJa: "`sssd.conf` にはバインド用のパスワードを書くことがあるため、デーモンは起動時に所有者とパーミッションを検査します。ほかのユーザーが読めるファイルは拒否されます。`conf.d/` のファイルも、所有者を root、パーミッションを `600` にします。"

- id: 210.2-sssd-offline-login
  area: LDAP logins through SSSD
  en: Laptops use this `sssd.conf`. Users who have logged in before must also be able to log in while the LDAP server is unreachable. Which line do you add to the domain section?
  ja: ノート PC で次の `sssd.conf` を使っています。ログインしたことのあるユーザーは、LDAP サーバーに接続できないときもログインできるようにします。ドメインのセクションに追加する行はどれですか。
  listing: |
    [sssd]
    services = nss, pam
    domains = example

    [domain/example]
    id_provider = ldap
    auth_provider = ldap
    ldap_uri = ldaps://ldap.example.com
    ldap_search_base = dc=example,dc=com
  options:
    - en: "`cache_credentials = true`"
      key: true
      noteEn: SSSD then keeps a hash of each password that was accepted online.
      noteJa: オンラインで認証できたパスワードのハッシュを保存するようになります。
    - en: "`enumerate = true`"
      noteEn: This downloads the list of all users and groups, but no passwords.
      noteJa: 全ユーザーとグループの一覧を取得しますが、パスワードは含みません。
    - en: "`entry_cache_timeout = 0`"
      noteEn: This sets how long cached identity data counts as fresh.
      noteJa: キャッシュしたユーザー情報を有効と見なす時間の設定です。
    - en: "`offline_timeout = 60`"
      noteEn: This sets how soon SSSD tries to go back online.
      noteJa: オンラインへの復帰を試みるまでの時間の設定です。
  explanationEn: SSSD always caches identity data such as UIDs and groups, but by default no credentials. With `cache_credentials = true`, `pam_sss` can check a password against the hash from the user's last online login. Restart SSSD after editing the file.
  explanationJa: SSSD は UID やグループなどの情報を常にキャッシュしますが、デフォルトでは認証情報を保存しません。`cache_credentials = true` にすると、`pam_sss` は前回のオンラインでのログイン時のハッシュでパスワードを照合できます。編集後は SSSD を再起動します。

- id: 210.2-sssd-restrict-to-group
  area: LDAP logins through SSSD
  en: Of all LDAP users, only members of the group `ops` may log in to a server that uses SSSD. Which lines in the domain section of `sssd.conf` achieve this together?
  ja: SSSD を使うサーバーに、LDAP ユーザーのうち `ops` グループのメンバーだけがログインできるようにします。`sssd.conf` のドメインのセクションに組み合わせて書く行はどれですか。
  options:
    - en: "`access_provider = simple`"
      key: true
      noteEn: This turns on the allow and deny lists.
      noteJa: 許可リストと拒否リストによる制御を有効にします。
    - en: "`simple_allow_groups = ops`"
      key: true
      noteEn: Once an allow list exists, everyone outside it is denied.
      noteJa: 許可リストを設定すると、それ以外のユーザーは拒否されます。
    - en: "`access_provider = permit`"
      noteEn: This is the default, which admits everyone and reads no list.
      noteJa: 全員を許可するデフォルトの設定で、リストは参照されません。
    - en: "`filter_groups = ops`"
      noteEn: This hides the group from NSS lookups.
      noteJa: そのグループを NSS の検索結果から除外する設定です。
  explanationEn: "An SSSD domain has a provider for each question: `id_provider` for who a user is, `auth_provider` for the password, and `access_provider` for whether they may log in here. The access decision is enforced by `pam_sss` in the `account` stack."
  explanationJa: SSSD のドメインには役割ごとのプロバイダーがあり、`id_provider` がユーザー情報、`auth_provider` がパスワードの検査、`access_provider` がログインの可否を担当します。アクセスの判定は、`account` のスタックの `pam_sss` によって適用されます。

- id: 210.2-sssd-no-enumeration
  area: LDAP logins through SSSD
  en: On a host that uses SSSD, LDAP users can log in and `getent passwd hana` prints her entry. Yet plain `getent passwd` lists only local accounts. Why?
  ja: SSSD を使うホストで、LDAP ユーザーはログインでき、`getent passwd hana` でもエントリが表示されます。しかし、ユーザー名を付けない `getent passwd` ではローカルのアカウントしか表示されません。理由はどれですか。
  options:
    - en: Enumeration is off by default
      ja: デフォルトでは列挙が無効である
      key: true
      noteEn: SSSD answers lookups by name or ID, but does not list a whole domain.
      noteJa: SSSD は名前や ID での検索には応じますが、ドメイン全体の一覧は返しません。
    - en: "`files` precedes `sss` in `nsswitch.conf`"
      ja: "`nsswitch.conf` で `files` が `sss` より前にある"
      noteEn: A full listing goes through every source, in any order.
      noteJa: 一覧表示では、順序に関係なくすべての情報源が使われます。
    - en: "`pam_sss` is missing from the `session` stack"
      ja: "`session` のスタックに `pam_sss` がない"
      noteEn: "`getent` uses NSS only and never calls PAM."
      noteJa: "`getent` が使うのは NSS だけで、PAM は呼び出しません。"
    - en: The entries lack the `posixAccount` class
      ja: エントリに `posixAccount` クラスがない
      noteEn: The lookup by name would then fail as well.
      noteJa: その場合は、名前での検索も失敗します。
  explanationEn: Listing every account would make each client download the whole directory, so `enumerate` defaults to `false`. Test an SSSD set-up with a specific name, using `getent passwd NAME` or `id NAME`.
  explanationJa: 全アカウントを列挙すると各クライアントがディレクトリ全体を取得することになるため、`enumerate` のデフォルトは `false` です。SSSD の動作は、`getent passwd ユーザー名` や `id ユーザー名` のように名前を指定して確認します。

- id: 210.2-first-login-home
  area: LDAP logins through SSSD
  en: An LDAP user logs in to a new server for the first time and sees this message. Home directories are on the local disk. Which module in the `session` stack solves this for all such users?
  ja: LDAP ユーザーが新しいサーバーに初めてログインすると、次のメッセージが表示されます。ホームディレクトリはローカルディスクに置きます。`session` のスタックに追加すると、同様のユーザー全員について解決するモジュールはどれですか。
  listing: |
    Could not chdir to home directory /home/hana: No such file or directory
  options:
    - en: "`pam_mkhomedir.so`"
      key: true
      noteEn: It creates a missing home directory from `/etc/skel`.
      noteJa: ホームディレクトリがなければ、`/etc/skel` を基に作成します。
    - en: "`pam_sss.so`"
      noteEn: It passes requests to SSSD, which creates no directories.
      noteJa: 要求を SSSD に渡すモジュールで、ディレクトリは作成しません。
    - en: "`pam_systemd.so`"
      noteEn: It registers the session and provides `/run/user/UID`.
      noteJa: セッションを登録し、`/run/user/UID` を用意します。
    - en: "`pam_umask.so`"
      noteEn: It sets the session's file creation mask.
      noteJa: セッションのファイル作成マスクを設定します。
  explanationEn: The directory supplies only the path of a home, and no `useradd` ever runs on the client. `pam_mkhomedir` creates the home when the first session opens. Red Hat systems usually use `pam_oddjob_mkhomedir` for the same purpose.
  explanationJa: LDAP から得られるのはホームのパスだけで、クライアント上で `useradd` が実行されることはありません。`pam_mkhomedir` は、最初のセッションの開始時にホームを作成します。Red Hat 系では、同じ目的に通常 `pam_oddjob_mkhomedir` を使います。
  run:
    setup: |
      useradd -M hana
      echo "session required $KEY" >> /etc/pam.d/su
    script: su hana -c true
    assert: test -f /home/hana/.profile
