- id: 211.3-doveconf-changed-settings
  area: running Dovecot IMAP/POP3
  command: doveconf
  en: Print only the Dovecot settings that differ from their defaults.
  ja: Dovecot の設定のうち、既定値と異なるものだけを表示してください。
  answers:
    - doveconf -n
    - dovecot -n
  also:
    - doveadm config -n
    - doveconf «any:-n¦-c /etc/dovecot/dovecot.conf»
    - /usr/sbin/dovecot -n
  sudo: true
  explanationEn: "`doveconf` (Dovecot configuration) merges `dovecot.conf` with its included files and reports syntax errors. `-n` (non-default) shows the changed settings, and `-a` (all) shows every one."
  explanationJa: "`doveconf`（Dovecot configuration）は、`dovecot.conf` とインクルードされたファイルをまとめて解釈し、構文の誤りも報告します。`-n`（non-default）は変更された設定だけを、`-a`（all）はすべての設定を表示します。"
  run:
    setup: &configure_dovecot |
      source /fixtures/helpers.sh
      configure_dovecot
    assert: |
      expect_match '^mail_location = maildir:~/Maildir$'
      expect_no_match '^auth_mechanisms'

- id: 211.3-doveconf-one-setting
  area: running Dovecot IMAP/POP3
  command: doveconf
  en: With a single Dovecot command and no pipe, show the configured value of the setting `protocols` and no other setting.
  ja: パイプを使わず Dovecot のコマンド1つで、設定項目 `protocols` の現在の値だけを表示してください。
  answers:
    - doveconf «¦-h »protocols
  also:
    - doveadm config «¦-h »protocols
    - doveconf «-n¦-a» protocols
    - doveconf «¦-h »«quote:protocols»
  sudo: true
  explanationEn: "Given a setting's name, `doveconf` prints its value after all the included files have been applied. `-h` (hide) leaves out the name, and `-d` (default) shows the built-in value instead."
  explanationJa: "`doveconf` に設定項目の名前を渡すと、インクルードされたファイルをすべて反映した値が表示されます。`-h`（hide）は名前を省き、`-d`（default）は組み込みの既定値を表示します。"
  run:
    setup: *configure_dovecot
    assert: |
      expect_match '^(protocols = )?imap pop3$'
      expect_equal "$(wc -l <"$OUT")" 1

- id: 211.3-doveadm-reload
  area: running Dovecot IMAP/POP3
  command: doveadm
  en: Make the running Dovecot reread its configuration. Use Dovecot's own tool, not the service manager.
  ja: 動作中の Dovecot に設定を読み直させてください。サービスマネージャーではなく、Dovecot 付属のツールを使います。
  answers:
    - doveadm reload
    - dovecot reload
  also:
    - /usr/sbin/dovecot reload
  sudo: true
  explanationEn: "`doveadm` (Dovecot administration) controls the running server. `reload` makes the master process reread the configuration, for example after a certificate is renewed, and `stop` shuts it down."
  explanationJa: "`doveadm`（Dovecot administration）は、動作中のサーバーを操作します。`reload` は、証明書の更新後などにマスタープロセスに設定を読み直させ、`stop` はサーバーを停止します。"
  run:
    setup: &start_dovecot |
      source /fixtures/helpers.sh
      start_dovecot
    assert: |
      # The master process handles the reload signal before this login completes.
      open_imap_session
      wait_until grep -q 'Login: user=<aya>' /var/log/dovecot.log
      expect_match 'reloading configuration' /var/log/dovecot.log

- id: 211.3-doveadm-who
  area: running Dovecot IMAP/POP3
  command: doveadm
  en: With Dovecot's own tool, list all the users who are logged in over IMAP or POP3 right now.
  ja: Dovecot 付属のツールで、現在 IMAP または POP3 でログインしているすべてのユーザーを一覧表示してください。
  answers:
    - doveadm who«¦ -1»
  also:
    - doveadm who «quote:*»
  sudo: true
  explanationEn: "`doveadm who` shows each user's connection count, protocol, process IDs and client addresses. `-1` prints one line for each connection."
  explanationJa: "`doveadm who` は、ユーザーごとの接続数、プロトコル、プロセス ID、クライアントのアドレスを表示します。`-1` を付けると、接続ごとに1行ずつ表示します。"
  run:
    setup: &open_imap_session |
      source /fixtures/helpers.sh
      start_dovecot
      open_imap_session
    assert: expect_match '^aya .*imap .*127.0.0.1'

- id: 211.3-doveadm-kick
  area: running Dovecot IMAP/POP3
  command: doveadm
  en: You have changed the password of `aya` after her phone was lost. With Dovecot's own tool, disconnect all her open sessions.
  ja: スマートフォンを紛失した `aya` のパスワードを変更しました。Dovecot 付属のツールで、このユーザーの接続中のセッションをすべて切断してください。
  answers:
    - doveadm kick aya
  also:
    - doveadm kick «-f aya¦«quote:aya»»
  sudo: true
  explanationEn: "`doveadm kick` closes the connections of a user, or of an IP address or network. A password change alone does not end sessions that are already logged in."
  explanationJa: "`doveadm kick` は、指定したユーザー、IP アドレス、ネットワークの接続を切断します。パスワードを変更しただけでは、ログイン済みのセッションは終了しません。"
  run:
    setup: *open_imap_session
    assert: |
      expect_match 'kicked connections'
      wait_until grep -q 'imap(aya).*Disconnected' /var/log/dovecot.log

- id: 211.3-doveadm-auth-test
  area: running Dovecot IMAP/POP3
  command: doveadm
  en: With Dovecot's own tool, check whether the test account `aya` can authenticate with the password `secret`. Give both on the command line.
  ja: Dovecot 付属のツールで、テスト用アカウント `aya` がパスワード `secret` で認証できるか確認してください。どちらもコマンドラインで指定します。
  answers:
    - doveadm auth test aya «quote?:secret»
  also:
    - doveadm auth login aya «quote?:secret»
    - doveadm auth test «'aya' 'secret'¦"aya" "secret"»
    - doveadm auth test -x service=imap aya «quote?:secret»
  sudo: true
  explanationEn: "`doveadm auth test` asks the running server's `passdb`, with no mail client involved; `auth login` adds the `userdb` lookup. Leave out a real password, and you are prompted for it, which keeps it out of the shell history."
  explanationJa: "`doveadm auth test` は、メールクライアントを使わずに、動作中のサーバーの `passdb` で認証を試します。`auth login` は `userdb` の検索も行います。パスワードを省くと入力を求められるので、実際のパスワードをシェルの履歴に残さずに済みます。"
  run:
    setup: *start_dovecot
    assert: expect_match 'aya auth succeeded'

- id: 211.3-doveadm-password-hash
  area: running Dovecot IMAP/POP3
  command: doveadm
  en: With Dovecot's own tool, generate a password hash in the scheme `SHA512-CRYPT`. Let it prompt for the password.
  ja: Dovecot 付属のツールで、`SHA512-CRYPT` 方式のパスワードハッシュを生成してください。パスワードは、実行後に求められてから入力します。
  answers:
    - doveadm pw -s «quote?:SHA512-CRYPT»
  also:
    - doveadm pw «-s sha512-crypt¦-sSHA512-CRYPT»
  sudo: true
  explanationEn: "`doveadm pw` (password) prints a hash for a `passwd-file` or SQL `passdb`, with the scheme as a prefix in braces. `-s` (scheme) selects the algorithm, and `-l` (list) shows the available ones."
  explanationJa: "`doveadm pw`（password）は、`passwd-file` や SQL の `passdb` に登録するハッシュを、波かっこで囲んだ方式名を先頭に付けて出力します。`-s`（scheme）で方式を選び、`-l`（list）で使える方式を確認できます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_dovecot
      # Without a terminal, doveadm reads the password and its confirmation from standard input.
      printf 'secret\nsecret\n' >passwords.txt
      exec <passwords.txt
    assert: |
      expect_match '^\{SHA512-CRYPT\}\$6\$'
      doveadm pw -t "$(<"$OUT")" -p secret

- id: 211.3-s-client-imaps
  area: Dovecot TLS basics
  command: openssl
  en: With OpenSSL, connect to `localhost` on the standard port for IMAP with implicit TLS, to see Dovecot's certificate. Add no other option.
  ja: Dovecot の証明書を確認するため、OpenSSL で `localhost` の、最初から TLS を使う IMAP の標準ポートに接続してください。ほかのオプションは付けません。
  answers:
    - openssl s_client «-connect ¦»localhost:«993¦imaps»
  also:
    - openssl s_client -connect localhost:«993¦imaps» < /dev/null
    - openssl s_client -connect 127.0.0.1:993
    - echo | openssl s_client -connect localhost:«993¦imaps»
  explanationEn: "`s_client` (SSL client) connects to the host and port after `-connect`, prints the certificate and then lets you type IMAP commands. IMAPS is port 993; on port 143 you would add `-starttls imap`."
  explanationJa: "`s_client`（SSL client）は `-connect` のホストとポートに接続して証明書を表示し、続けて IMAP のコマンドを入力できます。IMAPS は993番ポートです。143番ポートの場合は `-starttls imap` を付けます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_dovecot
      # With POP3 disabled, only port 993 completes an implicit TLS handshake.
      echo 'protocols = imap' >>/etc/dovecot/dovecot.conf
      dovecot
    assert: expect_match 'BEGIN CERTIFICATE'

- id: 211.3-main-config-file
  area: running Dovecot IMAP/POP3
  en: On Debian and Red Hat systems, which file is Dovecot's main configuration file, the one that includes those in `conf.d`? Type the full path.
  ja: Debian や Red Hat のシステムで、`conf.d` のファイルをインクルードする Dovecot のメインの設定ファイルは何ですか。フルパスで入力してください。
  answers:
    - /etc/dovecot/dovecot.conf
  explanationEn: "Dovecot reads `/etc/dovecot/dovecot.conf`, which includes the files in `/etc/dovecot/conf.d/`, such as `10-auth.conf`, `10-mail.conf` and `10-ssl.conf`."
  explanationJa: "Dovecot は `/etc/dovecot/dovecot.conf` を読み込みます。このファイルが、`/etc/dovecot/conf.d/` にある `10-auth.conf`、`10-mail.conf`、`10-ssl.conf` などをインクルードします。"
