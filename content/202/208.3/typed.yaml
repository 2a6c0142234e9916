- id: 208.3-squid-parse
  area: Squid 3 setup, tools
  command: squid
  en: Squid is not running yet. With its own binary, check the default configuration file for errors without starting the proxy.
  ja: Squid はまだ起動していません。Squid 自身のコマンドで、プロキシを起動せずにデフォルトの設定ファイルの誤りを検査してください。
  answers:
    - squid «opts:-k=parse»
  also:
    - «¦/usr/sbin/»squid «any:-k parse¦-f /etc/squid/squid.conf»
    - /usr/sbin/squid -k parse
  sudo: true
  explanationEn: "`-k parse` reads `squid.conf`, reports errors and exits. Unlike the other actions of `-k` (kill, that is, send a signal), `check` included, it needs no running Squid."
  explanationJa: "`-k parse` は `squid.conf` を読み、誤りを報告して終了します。`check` など `-k`（kill、シグナルの送信）のほかの動作とは異なり、Squid が稼働している必要はありません。"
  run:
    assert: expect_match 'Processing Configuration File' "$ERR"

- id: 208.3-squid-reconfigure
  area: Squid 3 setup, tools
  command: squid
  en: You have edited the ACLs. With Squid's own binary, make the running proxy reread its configuration.
  ja: ACL を編集しました。Squid 自身のコマンドで、稼働中のプロキシに設定を再読み込みさせてください。
  answers:
    - squid «opts:-k=reconfigure»
  also:
    - squid -k «reconfig¦reconf¦rec»
    - squid «any:-k reconfigure¦-f /etc/squid/squid.conf»
    - /usr/sbin/squid -k reconfigure
  sudo: true
  explanationEn: "`-k` (kill) signals the running copy, and `reconfigure` selects `SIGHUP`. The process and its cache stay in place. Squid has no action named `reload`."
  explanationJa: "`-k`（kill）は稼働中の Squid にシグナルを送り、`reconfigure` は `SIGHUP` に当たります。プロセスとキャッシュはそのまま維持されます。Squid に `reload` という動作はありません。"
  run:
    setup: &start_and_suspend_squid |
      source /fixtures/squid.sh
      start_squid
      suspend_process "$squid_pid"
    assert: |
      expect_pending_signal "$squid_pid"
      resume_process "$squid_pid"
      wait_for_log 'Reconfiguring Squid Cache' "$SQUID_LOG"

- id: 208.3-squid-rotate
  area: Squid 3 setup, tools
  command: squid
  en: With Squid's own binary, make the running proxy close its log files and begin new ones.
  ja: Squid 自身のコマンドで、稼働中のプロキシに現在のログファイルを閉じさせ、新しいファイルへ切り替えさせてください。
  answers:
    - squid «opts:-k=rotate»
  also:
    - squid -k rot
    - squid «any:-k rotate¦-f /etc/squid/squid.conf»
    - /usr/sbin/squid -k rotate
  sudo: true
  explanationEn: "`-k rotate` sends `SIGUSR1`, and Squid keeps as many old generations as `logfile_rotate` says. With `logfile_rotate 0` it only reopens the files, leaving the renaming to logrotate."
  explanationJa: "`-k rotate` は `SIGUSR1` を送り、Squid は `logfile_rotate` で指定した世代数だけ古いログを残します。`logfile_rotate 0` ではファイルを開き直すだけで、名前の変更は logrotate に任せます。"
  run:
    setup: *start_and_suspend_squid
    assert: |
      expect_pending_signal "$squid_pid"
      resume_process "$squid_pid"
      wait_for_log logfileRotate "$SQUID_LOG"

- id: 208.3-squid-create-cache-directories
  area: Squid 3 setup, tools
  command: squid
  en: Squid is stopped and you have added a `cache_dir` line. With Squid's own binary, create the cache's directory structure.
  ja: Squid を停止し、`cache_dir` の行を追加しました。Squid 自身のコマンドで、キャッシュのディレクトリ構造を作成してください。
  answers:
    - squid -z
  also:
    - squid «opts:-N¦-z»
    - squid «any:--foreground¦-z»
    - squid «any:-z¦-f /etc/squid/squid.conf»
    - /usr/sbin/squid «¦-N» -z
  sudo: true
  explanationEn: "`-z` creates the missing swap directories, Squid's name for the disk cache, and exits. `-N` (no daemon) keeps it in the foreground until that is done."
  explanationJa: "`-z` は、不足しているスワップディレクトリ（Squid でのディスクキャッシュの呼び名）を作成して終了します。`-N`（no daemon）を付けると、完了するまでフォアグラウンドで動作します。"
  run:
    setup: |
      source /fixtures/squid.sh
      echo 'cache_dir ufs /var/spool/squid 100 2 2' >> /etc/squid/squid.conf
    assert: |
      while pgrep --runstates R,S,D squid > /dev/null; do sleep 0.02; done
      test -d /var/spool/squid/01/01

- id: 208.3-acl-source-network
  area: ACL syntax and order
  en: Write the `squid.conf` line that defines an ACL named `lan` for clients whose address is in `10.0.0.0/8`.
  ja: アドレスが `10.0.0.0/8` に含まれるクライアントを表す、`lan` という名前の ACL を定義する `squid.conf` の行を書いてください。
  answers:
    - acl lan src 10.0.0.0/8
  explanationEn: "`acl` (access control list) takes a name, a type and values, and `src` (source) is the client's address. The line permits nothing until an `http_access` rule uses it."
  explanationJa: "`acl`（access control list）には名前、タイプ、値を指定します。`src`（source）はクライアントのアドレスです。`http_access` の規則で使うまで、この行だけでは何も許可されません。"
  config:
    checker: squid

- id: 208.3-deny-outside-acl
  area: limiting proxy access
  en: Write the single `squid.conf` rule that refuses every HTTP request that does not match the ACL `lan`, leaving the others to later rules.
  ja: ACL `lan` に一致しない HTTP リクエストをすべて拒否し、それ以外は後続の規則に任せる `squid.conf` の規則を1行で書いてください。
  answers:
    - http_access deny !lan
  also:
    - http_access deny «any:!lan¦all»
  explanationEn: "`http_access` takes `allow` or `deny` and ACL names, and `!` directly before a name negates it. Unlike `http_access allow lan`, this line lets later rules still restrict the LAN's requests."
  explanationJa: "`http_access` には `allow` か `deny` と ACL 名を指定し、名前の直前の `!` は否定を表します。`http_access allow lan` とは異なり、LAN からのリクエストを後続の規則でさらに制限できます。"
  config:
    checker: squid
    template: "acl lan src 10.0.0.0/8\n%KEY%"

- id: 208.3-auth-param
  area: authenticating proxy users
  en: Name the `squid.conf` directive that configures an authentication scheme, including its helper program and realm.
  ja: ヘルパープログラムやレルムなど、認証方式の設定を行う `squid.conf` のディレクティブの名前を答えてください。
  answers:
    - auth_param
  explanationEn: "`auth_param` (authentication parameter) is followed by a scheme (`basic`, `digest`, `ntlm` or `negotiate`) and one setting, such as `program`, `children` or `realm`. It must come before any `proxy_auth` ACL."
  explanationJa: "`auth_param`（authentication parameter）の後には、認証方式（`basic`、`digest`、`ntlm`、`negotiate`）と、`program`、`children`、`realm` などの設定項目を1つ書きます。`proxy_auth` の ACL より前に置く必要があります。"
  config:
    checker: squid
    template: "%KEY% basic program /usr/lib/squid/basic_ncsa_auth /etc/squid/passwd"

- id: 208.3-url-regex-type
  area: limiting proxy access
  en: Name the Squid ACL type that matches a regular expression against the whole requested URL, including its scheme and host.
  ja: スキームやホスト名を含む、要求された URL 全体を正規表現で照合する Squid の ACL タイプの名前を答えてください。
  answers:
    - url_regex
  explanationEn: "`url_regex` sees the whole URL, whereas `urlpath_regex` sees only what follows the host; `-i` ignores case. For tunnelled HTTPS, Squid knows only the host and port."
  explanationJa: "`url_regex` は URL 全体を、`urlpath_regex` はホスト名より後ろの部分だけを照合します。`-i` で大文字と小文字を区別しなくなります。トンネルされる HTTPS では、Squid に分かるのはホスト名とポートだけです。"
  config:
    checker: squid
    template: acl downloads %KEY% -i ^http://files
