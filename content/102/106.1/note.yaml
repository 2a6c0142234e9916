ideas:
  - en: X11 is a client-server system. The X server, Xorg, runs where the user sits and controls the screen, keyboard and mouse. Applications are its clients and may run on other hosts. They find the server through `DISPLAY`, written `host:display.screen`.
    ja: X11 はクライアント・サーバー方式です。X サーバーの Xorg はユーザーの手元で動作し、画面、キーボード、マウスを制御します。アプリケーションはそのクライアントで、別のホストでも実行できます。接続先は、`DISPLAY` に「ホスト名:ディスプレイ番号.スクリーン番号」の形式で指定します。
  - en: Xorg detects most hardware by itself, so `/etc/X11/xorg.conf` is optional. To override one setting, such as the keyboard layout, put just that section in a `.conf` file in `/etc/X11/xorg.conf.d/`.
    ja: Xorg はほとんどのハードウェアを自動検出するため、`/etc/X11/xorg.conf` は必須ではありません。キーボード配列など一部の設定を上書きするには、そのセクションだけを `/etc/X11/xorg.conf.d/` 以下の `.conf` ファイルに記述します。
  - en: A display manager (GDM, SDDM, LightDM, XDM) shows the login screen and starts the session. A window manager (Mutter, KWin, Openbox, `twm`) frames, moves and resizes the windows in that session.
    ja: ディスプレイマネージャー（GDM、SDDM、LightDM、XDM）は、ログイン画面を表示してセッションを開始します。ウィンドウマネージャー（Mutter、KWin、Openbox、`twm`）は、セッション内のウィンドウの枠、移動、サイズ変更を担当します。
  - en: Wayland is the protocol designed to replace X11. One program, the compositor, is both display server and window manager. X11 applications run on it through Xwayland.
    ja: Wayland は、X11 の後継として設計されたプロトコルです。コンポジターという1つのプログラムが、ディスプレイサーバーとウィンドウマネージャーを兼ねます。X11 用のアプリケーションは Xwayland を介して動作します。
table:
  - code: Section "Device"
    en: Graphics card and its driver
    ja: ビデオカードとそのドライバー
  - code: Section "Monitor"
    en: A monitor's frequencies and modes
    ja: モニターの周波数や表示モード
  - code: Section "Screen"
    en: Card plus monitor, with colour depth and resolutions
    ja: ビデオカードとモニターの組み合わせ、色深度、解像度
  - code: Section "InputClass"
    en: Options for matching input devices, such as `XkbLayout`
    ja: 条件に一致する入力デバイスのオプション（`XkbLayout` など）
  - code: Section "ServerLayout"
    en: Screens plus input devices
    ja: スクリーンと入力デバイスの組み合わせ
  - code: Section "Files"
    en: Search paths for fonts and modules
    ja: フォントやモジュールの検索パス
  - code: Xorg -configure
    en: Probe the hardware and write `xorg.conf.new`
    ja: ハードウェアを検出して `xorg.conf.new` を生成する
  - code: setxkbmap LAYOUT
    en: Change the keyboard layout for this session
    ja: 現在のセッションのキーボード配列を変更する
  - code: export DISPLAY=HOST:0
    en: Send clients to display 0 of a host
    ja: クライアントの表示先を、指定したホストのディスプレイ0にする
  - code: xhost +HOST, xhost -HOST
    en: Add or remove an allowed host
    ja: 接続を許可するホストを追加・削除する
  - code: xhost +, xhost -
    en: Disable or enable access control
    ja: アクセス制御を無効・有効にする
  - code: xauth list
    en: Show the cookies in `~/.Xauthority`
    ja: "`~/.Xauthority` のクッキーを表示する"
  - code: xauth extract FILE :0
    en: Export a cookie; `xauth merge FILE` imports it
    ja: クッキーを書き出す（取り込みは `xauth merge FILE`）
  - code: ~/.xsession-errors
    en: Messages from the user's session and its clients
    ja: ユーザーのセッションとクライアントのメッセージ
  - code: /var/log/Xorg.0.log
    en: The X server's log; in `~/.local/share/xorg/` when it runs without root
    ja: X サーバーのログ（root 以外で動作する場合は `~/.local/share/xorg/` 以下）
traps:
  - en: The X server is on your desk, and the client may be in the data centre. Run `xhost` on the server's side, and set `DISPLAY` on the client's.
    ja: X サーバーは手元のマシンにあり、リモートで動くのはクライアントです。`xhost` はサーバー側で実行し、`DISPLAY` はクライアント側で設定します。
  - en: "`xhost +app1` admits every user of `app1`, and `xhost + app1`, with a space, admits everyone. `xauth` limits access to those who hold the cookie."
    ja: "`xhost +app1` は `app1` の全ユーザーを許可し、空白を入れた `xhost + app1` はすべての接続を許可します。`xauth` なら、クッキーを持つユーザーだけに限定できます。"
  - en: "`Device` is the graphics card. Keyboards and mice go in `InputDevice` or `InputClass`."
    ja: "`Device` はビデオカードのセクションです。キーボードやマウスは `InputDevice` か `InputClass` に記述します。"
  - en: A Wayland compositor does not read `xorg.conf`, even though `DISPLAY` is set in its session.
    ja: Wayland のセッションでも `DISPLAY` は設定されますが、コンポジターは `xorg.conf` を読み込みません。
