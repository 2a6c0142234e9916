- id: 106.1-print-display-variable
  area: X client-server model
  command: echo
  en: Print only the value of the environment variable that tells X clients which server to connect to.
  ja: X クライアントに接続先のサーバーを指示する環境変数の、値だけを表示してください。
  answers:
    - echo «$DISPLAY¦"$DISPLAY"¦${DISPLAY}¦"${DISPLAY}"»
    - printenv DISPLAY
  also:
    - printf «quote:%s«\n¦»» «$DISPLAY¦"$DISPLAY"¦${DISPLAY}¦"${DISPLAY}"»
  explanationEn: "`DISPLAY` names the X server as `host:display.screen`, and is usually `:0` in a local session. When it is empty, X clients fail with an error such as `Can't open display`."
  explanationJa: "`DISPLAY` は X サーバーを「ホスト名:ディスプレイ番号.スクリーン番号」で表し、ローカルのセッションでは通常 `:0` です。値が空だと、X クライアントは `Can't open display` などのエラーで終了します。"
  run:
    setup: export DISPLAY=ws1:2.1
    assert: expect_output ws1:2.1

- id: 106.1-export-remote-display
  area: X authorisation, remote display
  command: export
  en: In Bash, make every X client started from this shell from now on use display `0` of the host `ws1`.
  ja: Bash で、今後このシェルから起動するすべての X クライアントが、ホスト `ws1` のディスプレイ `0` を使うようにしてください。
  answers:
    - export DISPLAY=«quote?:ws1:0«¦.0»»
  also:
    - DISPLAY=«quote?:ws1:0«¦.0»»«;¦ &&» export DISPLAY
    - «declare¦typeset» -x DISPLAY=«quote?:ws1:0«¦.0»»
    - export «quote:DISPLAY=ws1:0«¦.0»»
    - export DISPLAY; DISPLAY=ws1:0«¦.0»
  explanationEn: The value of `DISPLAY` is the host, a colon and the display number; the screen number `.0` is optional. `export` passes the variable to the programs that the shell starts. The X server on `ws1` must also allow the connection.
  explanationJa: "`DISPLAY` には、ホスト名、コロン、ディスプレイ番号の順に指定します。スクリーン番号の `.0` は省略できます。`export` により、シェルから起動するプログラムに変数が引き継がれます。`ws1` の X サーバー側でも接続の許可が必要です。"
  run:
    setup: unset DISPLAY
    assert: |
      printenv DISPLAY > exported_value
      expect_match '^ws1:0(\.0)?$' exported_value

- id: 106.1-xhost-allow-host
  area: X authorisation, remote display
  command: xhost
  en: Allow every user on the host `app1` to connect to your X server.
  ja: ホスト `app1` のすべてのユーザーに、自分の X サーバーへの接続を許可してください。
  answers:
    - xhost +app1
  also:
    - xhost app1
    - xhost «+¦»«inet¦INET¦si:hostname¦SI:hostname»:app1
  explanationEn: "`xhost` edits the server's list of allowed hosts: `+app1` adds the host, and `-app1` removes it. Put no space after the plus sign, because a lone `+` admits every host."
  explanationJa: "`xhost` は、接続を許可するホストのリストを変更します。`+app1` で追加、`-app1` で削除です。単独の `+` はすべてのホストを許可してしまうため、プラス記号の後に空白を入れてはいけません。"

- id: 106.1-xhost-enable-access-control
  area: X authorisation, remote display
  command: xhost
  en: Your X server reports `access control disabled, clients can connect from any host`. Turn access control back on.
  ja: X サーバーの状態が `access control disabled, clients can connect from any host` と表示されます。アクセス制御を再び有効にしてください。
  answers:
    - xhost -
  explanationEn: With no name, `xhost -` enables access control and `xhost +` disables it. Hosts already on the list stay allowed, and so do clients that hold a valid cookie.
  explanationJa: 名前を付けない `xhost -` はアクセス制御を有効にし、`xhost +` は無効にします。リストに登録済みのホストや、正しいクッキーを持つクライアントは、引き続き接続できます。

- id: 106.1-xauth-list-entries
  area: X authorisation, remote display
  command: xauth
  en: Show every entry in your X authority file as text, with its display, protocol name and cookie.
  ja: 自分の X の認証ファイルにあるすべてのエントリ（ディスプレイ、プロトコル名、クッキー）を、テキスト形式で表示してください。
  answers:
    - xauth list
  also:
    - xauth «-n¦-v¦-i¦-q» list
    - xauth -f «~/.Xauthority¦$HOME/.Xauthority¦"$HOME/.Xauthority"» list
  explanationEn: "`xauth` (X authority) works on `~/.Xauthority`, or on the file named in `XAUTHORITY`. `list` prints every entry, or only those of a display named after it."
  explanationJa: "`xauth`（X authority）は、`~/.Xauthority` か、`XAUTHORITY` で指定されたファイルを操作します。`list` はすべてのエントリを表示し、後ろにディスプレイ名を付けるとそのエントリだけを表示します。"
  run:
    setup: &two_entries |
      touch ~/.Xauthority
      xauth add :0 . 1162773c8a7b713f7900006077a649b4
      xauth add :1 . e162d3a6369fac8874ed78e9e62386ee
    assert: |
      expect_match ':0 +MIT-MAGIC-COOKIE-1 +1162773c8a7b713f7900006077a649b4'
      expect_match ':1 +MIT-MAGIC-COOKIE-1 +e162d3a6369fac8874ed78e9e62386ee'

- id: 106.1-xauth-extract-entry
  area: X authorisation, remote display
  command: xauth
  en: Write your X authorisation entry for display `:0`, and no other, to the new file `cookie` in binary format.
  ja: 自分の X の認証エントリのうちディスプレイ `:0` のものだけを、新しいファイル `cookie` にバイナリ形式で書き出してください。
  answers:
    - xauth extract «¦./»cookie «:0¦:0.0»
  also:
    - xauth extract - «:0¦:0.0» > «¦./»cookie
    - xauth extract «¦./»cookie «unix:0¦$(hostname)/unix:0¦"$(hostname)/unix:0"¦$HOSTNAME/unix:0¦«quote::0»»
    - xauth «-v¦-q¦-f «~/.Xauthority¦$HOME/.Xauthority¦"$HOME/.Xauthority"»» extract «¦./»cookie :0
  explanationEn: "`xauth extract` takes the output file first and then the display. The file name `-` means standard output, which suits a pipe to `xauth merge -` on another host. `nextract` (numeric) writes hexadecimal text instead."
  explanationJa: "`xauth extract` には、出力ファイル、ディスプレイの順に指定します。ファイル名を `-` にすると標準出力に書き出されるので、別のホストの `xauth merge -` にパイプで渡せます。`nextract`（numeric）は16進数のテキストで書き出します。"
  run:
    setup: *two_entries
    assert: |
      expect_equal "$(xauth -f cookie list)" "$(hostname)/unix:0  MIT-MAGIC-COOKIE-1  1162773c8a7b713f7900006077a649b4"

- id: 106.1-xauth-merge-entries
  area: X authorisation, remote display
  command: xauth
  en: The binary file `ws1.auth` holds X cookies from another account. Bring them into your own authority file, keeping its other entries.
  ja: バイナリファイル `ws1.auth` に、別のアカウントの X のクッキーが入っています。ほかのエントリは残したまま、自分の認証ファイルに取り込んでください。
  answers:
    - xauth merge «¦./»ws1.auth
  also:
    - xauth merge - < «¦./»ws1.auth
    - cat «¦./»ws1.auth | xauth merge -
    - xauth «-v¦-q¦-f «~/.Xauthority¦$HOME/.Xauthority¦"$HOME/.Xauthority"»» merge «¦./»ws1.auth
  explanationEn: "`xauth merge` adds the entries of a file written by `xauth extract`, replacing only those that match. This gives one account access to a display, whereas `xhost +HOST` admits every user of a host."
  explanationJa: "`xauth merge` は、`xauth extract` で書き出したファイルのエントリを追加し、一致するエントリだけを置き換えます。ホストの全ユーザーを許可する `xhost +HOST` と違い、特定のアカウントだけにディスプレイを使わせることができます。"
  run:
    setup: |
      touch ~/.Xauthority ws1.auth
      xauth add app1/unix:10 . e162d3a6369fac8874ed78e9e62386ee
      xauth -f ws1.auth add ws1/unix:0 . 1162773c8a7b713f7900006077a649b4
    assert: |
      xauth list > merged_entries
      expect_match '^ws1/unix:0 .* 1162773c8a7b713f7900006077a649b4$' merged_entries
      expect_match '^app1/unix:10 .* e162d3a6369fac8874ed78e9e62386ee$' merged_entries

- id: 106.1-xauth-remove-entry
  area: X authorisation, remote display
  command: xauth
  en: Delete the stale cookie for display `:1` from your X authority file.
  ja: 自分の X の認証ファイルから、不要になったディスプレイ `:1` のクッキーを削除してください。
  answers:
    - xauth remove «:1¦:1.0»
  also:
    - xauth remove «unix:1¦$(hostname)/unix:1¦"$(hostname)/unix:1"¦$HOSTNAME/unix:1¦«quote::1»»
    - xauth «-v¦-q¦-f «~/.Xauthority¦$HOME/.Xauthority¦"$HOME/.Xauthority"»» remove :1
  explanationEn: "`xauth remove` deletes the entries that match a display name. It changes only the file, so a running X server does not disconnect its clients."
  explanationJa: "`xauth remove` は、ディスプレイ名に一致するエントリを削除します。変更するのはファイルだけで、動作中の X サーバーに接続済みのクライアントは切断されません。"
  run:
    setup: *two_entries
    assert: |
      expect_equal "$(xauth list)" "$(hostname)/unix:0  MIT-MAGIC-COOKIE-1  1162773c8a7b713f7900006077a649b4"

- id: 106.1-setxkbmap-layout
  area: Xorg overrides, keyboard layout
  command: setxkbmap
  en: Switch the keyboard layout to `jp` for the running X session only, with X's own tool.
  ja: X 付属のツールで、実行中の X セッションに限り、キーボード配列を `jp` に切り替えてください。
  answers:
    - setxkbmap jp
  also:
    - setxkbmap «¦-layout» «quote?:jp»
    - setxkbmap «any:-model «jp106¦pc105»¦«-layout jp¦jp»»
  explanationEn: "`setxkbmap` (set XKB map) takes the layout as its first argument or after `-layout`. The change ends with the session. To keep it, set `XkbLayout` in a file in `/etc/X11/xorg.conf.d/`."
  explanationJa: "`setxkbmap`（set XKB map）には、最初の引数か `-layout` で配列を指定します。変更はセッションの終了とともに失われます。恒久的に設定するには、`/etc/X11/xorg.conf.d/` 以下のファイルに `XkbLayout` を記述します。"

- id: 106.1-generate-configuration
  area: xorg.conf sections
  command: Xorg
  en: No X server is running. As root, have the X server probe the hardware and write an initial configuration file.
  ja: X サーバーは動作していません。root として、X サーバーにハードウェアを検出させ、設定ファイルのひな形を生成してください。
  answers:
    - Xorg -configure
    - X -configure
  also:
    - «Xorg¦X» «any:«:0¦:1»¦-configure»
    - /usr/bin/«Xorg¦X» -configure
  sudo: true
  explanationEn: "`Xorg -configure`, with a single hyphen, writes `xorg.conf.new` in root's home directory. Review it and copy it to `/etc/X11/xorg.conf`. `X` is normally a link to `Xorg`, and the similar `-config` names a file to read."
  explanationJa: "`Xorg -configure`（ハイフンは1つ）は、root のホームディレクトリに `xorg.conf.new` を生成します。内容を確認して `/etc/X11/xorg.conf` にコピーします。`X` は通常 `Xorg` へのリンクです。よく似た `-config` は、読み込むファイルの指定です。"

- id: 106.1-main-configuration-path
  area: xorg.conf sections
  en: Give the usual full path of the Xorg server's main configuration file.
  ja: Xorg サーバーのメインの設定ファイルを、標準的なフルパスで答えてください。
  answers:
    - /etc/X11/xorg.conf
  explanationEn: "`/etc/X11/xorg.conf` consists of blocks between `Section` and `EndSection`. The directory name has a capital `X`, and the file name is in lower case."
  explanationJa: "`/etc/X11/xorg.conf` は、`Section` と `EndSection` で囲んだブロックで構成されます。ディレクトリ名の `X` は大文字、ファイル名はすべて小文字です。"

- id: 106.1-top-level-section
  area: xorg.conf sections
  en: Which section of `xorg.conf` binds screens and input devices together into one complete configuration? Give its name only.
  ja: "`xorg.conf` で、スクリーンと入力デバイスを結び付けて全体の構成を定義するセクションは何ですか。名前だけを答えてください。"
  answers:
    - «ServerLayout¦serverlayout¦Serverlayout¦serverLayout¦SERVERLAYOUT»
  also:
    - «"ServerLayout"¦Server Layout¦server layout»
  explanationEn: "`ServerLayout` is the top level of the configuration. It refers to `Screen` and `InputDevice` sections by their `Identifier`, and sets the relative position of the screens."
  explanationJa: "`ServerLayout` は、設定の最上位に当たるセクションです。`Screen` セクションと `InputDevice` セクションを `Identifier` の名前で参照し、スクリーンどうしの位置関係も指定します。"
