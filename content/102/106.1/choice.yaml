- id: 106.1-client-server-roles
  area: X client-server model
  en: You sit at `ws1` and use Wireshark, which runs on `app1` and shows its window on your monitor through X11. Where do the X server and the X client run?
  ja: "`ws1` の前に座り、`app1` で動作する Wireshark のウィンドウを X11 で手元のモニターに表示しています。X サーバーと X クライアントは、どこで動作していますか。"
  options:
    - en: The server on `ws1`, the client on `app1`
      ja: サーバーは `ws1`、クライアントは `app1`
      key: true
      noteEn: "`ws1` provides the screen and input devices, and Wireshark uses them."
      noteJa: "`ws1` が画面と入力デバイスを提供し、Wireshark がそれを利用します。"
    - en: The server on `app1`, the client on `ws1`
      ja: サーバーは `app1`、クライアントは `ws1`
      noteEn: Those are the roles in SSH or VNC, the reverse of X11.
      noteJa: これは SSH や VNC での役割で、X11 とは逆です。
    - en: Both the server and the client on `ws1`
      ja: サーバーもクライアントも `ws1`
      noteEn: That describes an application started locally.
      noteJa: アプリケーションを手元で起動した場合の構成です。
    - en: Both the server and the client on `app1`
      ja: サーバーもクライアントも `app1`
      noteEn: The window would then open on a display of `app1`.
      noteJa: この場合、ウィンドウは `app1` のディスプレイに表示されます。
  explanationEn: The X server controls the monitor, keyboard and mouse, so it runs where the user sits. Every graphical application is an X client, which sends drawing requests to the server and receives input events from it, even from another host.
  explanationJa: X サーバーはモニター、キーボード、マウスを制御するため、ユーザーの手元のマシンで動作します。GUI アプリケーションは X クライアントで、別のホストからでも、サーバーに描画を要求して入力イベントを受け取れます。

- id: 106.1-display-value-fields
  area: X authorisation, remote display
  en: Where does `xclock` try to open its window?
  ja: "`xclock` は、ウィンドウをどこに表示しようとしますか。"
  listing: |
    $ echo $DISPLAY
    ws1.example.com:2.1
    $ xclock &
  options:
    - en: On screen 1 of display 2
      ja: ディスプレイ2のスクリーン1
      key: true
      noteEn: The display number follows the colon, and the screen number follows the dot.
      noteJa: コロンの後がディスプレイ番号、ドットの後がスクリーン番号です。
    - en: On screen 2 of display 1
      ja: ディスプレイ1のスクリーン2
      noteEn: That would be written `:1.2`.
      noteJa: この場合は `:1.2` と書きます。
    - en: On workspace 1 of display 2
      ja: ディスプレイ2のワークスペース1
      noteEn: Workspaces belong to the window manager and are not part of `DISPLAY`.
      noteJa: ワークスペースはウィンドウマネージャーの機能で、`DISPLAY` では指定しません。
    - en: On screen 1 of `tty2`
      ja: "`tty2` のスクリーン1"
      noteEn: A display number identifies an X server, whichever virtual console it uses.
      noteJa: ディスプレイ番号は X サーバーの識別番号で、仮想コンソールの番号とは別のものです。
  explanationEn: "`DISPLAY` has the form `host:display.screen`. The display number selects one X server on the host, and the screen number selects one of its screens; both count from 0. An omitted host means the local machine, and an omitted screen means screen 0."
  explanationJa: "`DISPLAY` の書式は「ホスト名:ディスプレイ番号.スクリーン番号」です。ディスプレイ番号でホスト上の X サーバーを、スクリーン番号でそのサーバーのスクリーンを選び、どちらも0から数えます。ホスト名を省略するとローカルのマシン、スクリーン番号を省略すると0になります。"

- id: 106.1-screen-section-excerpt
  area: xorg.conf sections
  en: Which section name belongs in the blank in this excerpt from `/etc/X11/xorg.conf`?
  ja: 次の `/etc/X11/xorg.conf` の抜粋で、空欄に入るセクション名はどれですか。
  listing: |
    Section "______"
        Identifier   "Main"
        Device       "Card0"
        Monitor      "Panel0"
        DefaultDepth 24
        SubSection "Display"
            Depth 24
            Modes "1920x1080" "1280x720"
        EndSubSection
    EndSection
  options:
    - en: "`Screen`"
      key: true
      noteEn: It pairs a graphics card with a monitor and sets the colour depth.
      noteJa: ビデオカードとモニターを組み合わせ、色深度を設定します。
    - en: "`Monitor`"
      noteEn: It describes one monitor, with entries such as `HorizSync` and `VertRefresh`.
      noteJa: "`HorizSync` や `VertRefresh` などで、1台のモニターの特性を記述します。"
    - en: "`ServerLayout`"
      noteEn: It combines screens with input devices.
      noteJa: スクリーンと入力デバイスを組み合わせます。
    - en: "`OutputClass`"
      noteEn: It applies settings to every graphics device that uses a given kernel driver.
      noteJa: 指定したカーネルドライバーを使うすべてのグラフィックスデバイスに設定を適用します。
  explanationEn: A `Screen` section refers to a `Device` section and a `Monitor` section by their `Identifier`. Each `Display` subsection lists the resolutions for one colour depth, and `DefaultDepth` chooses among them.
  explanationJa: "`Screen` セクションは、`Device` セクションと `Monitor` セクションを `Identifier` の名前で参照します。`Display` サブセクションには色深度ごとの解像度を並べ、どれを使うかを `DefaultDepth` で選びます。"

- id: 106.1-video-driver-section
  area: xorg.conf sections
  en: Xorg picks an unsuitable driver for the graphics card. In which section of `xorg.conf` do you write `Driver "modesetting"`?
  ja: Xorg がビデオカードに適さないドライバーを選択してしまいます。`Driver "modesetting"` は、`xorg.conf` のどのセクションに記述しますか。
  options:
    - en: "`Device`"
      key: true
      noteEn: It describes a graphics card, with its driver and bus address.
      noteJa: ドライバーやバスアドレスなど、ビデオカードの設定を記述します。
    - en: "`Module`"
      noteEn: It loads server extension modules, with lines such as `Load "glx"`.
      noteJa: '`Load "glx"` などの行で、サーバーの拡張モジュールを読み込みます。'
    - en: "`Files`"
      noteEn: It sets search paths, such as `FontPath` and `ModulePath`.
      noteJa: "`FontPath` や `ModulePath` などの検索パスを設定します。"
    - en: "`InputDevice`"
      noteEn: Its `Driver` line is for a keyboard or a pointing device.
      noteJa: このセクションの `Driver` 行は、キーボードやポインティングデバイス用です。
  explanationEn: In `xorg.conf`, `Device` always means a graphics card. The section needs an `Identifier` and a `Driver`, and `BusID` tells cards apart when there are several. Check that the driver supports the card before you select it.
  explanationJa: "`xorg.conf` の `Device` は、常にビデオカードを指します。このセクションには `Identifier` と `Driver` を記述し、カードが複数あるときは `BusID` で区別します。ドライバーを指定する前に、そのカードに対応しているかを確認します。"

- id: 106.1-keyboard-layout-option
  area: Xorg overrides, keyboard layout
  en: This file should give every keyboard the German key arrangement in X. Which option name belongs in the blank?
  ja: 次のファイルで、X のすべてのキーボードをドイツ語配列にします。空欄に入るオプション名はどれですか。
  listing: |
    # /etc/X11/xorg.conf.d/00-keyboard.conf
    Section "InputClass"
        Identifier "system-keyboard"
        MatchIsKeyboard "on"
        Option "______" "de"
    EndSection
  options:
    - en: "`XkbLayout`"
      key: true
      noteEn: It selects the layout, such as `us`, `de` or `jp`.
      noteJa: "`us`、`de`、`jp` などの配列を選びます。"
    - en: "`XkbModel`"
      noteEn: It names the physical keyboard type, such as `pc105`.
      noteJa: "`pc105` など、キーボードの物理的な種類を指定します。"
    - en: "`XkbVariant`"
      noteEn: It selects a variation within a layout, such as `nodeadkeys`.
      noteJa: "`nodeadkeys` など、配列の派生形を選びます。"
    - en: "`XkbOptions`"
      noteEn: It changes the behaviour of particular keys, as `ctrl:nocaps` does.
      noteJa: "`ctrl:nocaps` のように、特定のキーの動作を変更します。"
  explanationEn: An `InputClass` section applies its options to every device that matches, including those plugged in later. `XkbLayout` sets the layout of the X Keyboard Extension (XKB). On Fedora and RHEL, `localectl set-x11-keymap de` writes this file, while Debian keeps the layout in `/etc/default/keyboard`.
  explanationJa: "`InputClass` セクションのオプションは、後から接続したものも含め、条件に一致するすべてのデバイスに適用されます。`XkbLayout` は、XKB（X Keyboard Extension）の配列を指定します。Fedora や RHEL では `localectl set-x11-keymap de` がこのファイルを作成し、Debian では配列を `/etc/default/keyboard` に保存します。"

- id: 106.1-override-vendor-file
  area: Xorg overrides, keyboard layout
  en: A package ships Xorg's touchpad defaults in `40-libinput.conf`. Which directory is meant for the administrator's own file that overrides one of these options?
  ja: Xorg のタッチパッドの既定値が、パッケージの `40-libinput.conf` で提供されています。そのオプションの1つを上書きする管理者独自のファイルは、どのディレクトリに置くべきですか。
  options:
    - en: "`/etc/X11/xorg.conf.d/`"
      key: true
      noteEn: It holds local configuration fragments for the X server.
      noteJa: X サーバー用のローカルな設定ファイルを置くディレクトリです。
    - en: "`/usr/share/X11/xorg.conf.d/`"
      noteEn: It is reserved for the defaults of packages, which upgrades replace.
      noteJa: パッケージの既定の設定用で、そのファイルはアップグレードで置き換えられます。
    - en: "`/etc/X11/Xsession.d/`"
      noteEn: On Debian, it holds shell scripts that run when a session starts.
      noteJa: Debian で、セッションの開始時に実行するシェルスクリプトを置きます。
    - en: "`/etc/X11/app-defaults/`"
      noteEn: It holds default X resources for clients such as `xterm`.
      noteJa: "`xterm` などのクライアントが使う X リソースの既定値を置きます。"
  explanationEn: Xorg reads the files that end in `.conf` in both `xorg.conf.d` directories. The one under `/usr/share` belongs to packages, and the one under `/etc` to the administrator. A file needs only the section to be changed, and takes effect when the X server next starts.
  explanationJa: Xorg は、2つの `xorg.conf.d` ディレクトリから、名前が `.conf` で終わるファイルを読み込みます。`/usr/share` 以下はパッケージ用、`/etc` 以下は管理者用です。ファイルには変更したいセクションだけを書けばよく、X サーバーの次回の起動時に反映されます。

- id: 106.1-no-configuration-file
  area: xorg.conf sections
  en: A newly installed workstation has no `/etc/X11/xorg.conf`. What does a current Xorg server do when it starts?
  ja: インストールしたばかりのワークステーションに `/etc/X11/xorg.conf` がありません。現在の Xorg サーバーは、起動時にどう動作しますか。
  options:
    - en: It detects the hardware and runs without the file
      ja: ハードウェアを自動検出し、ファイルなしで動作する
      key: true
      noteEn: Automatic configuration is repeated at every start.
      noteJa: 自動設定は、起動のたびに行われます。
    - en: It detects the hardware and writes the file
      ja: ハードウェアを自動検出し、ファイルを作成する
      noteEn: Only `Xorg -configure` writes a file, and it is named `xorg.conf.new`.
      noteJa: ファイルを作成するのは `Xorg -configure` の場合だけで、名前は `xorg.conf.new` です。
    - en: It exits with a `no screens found` error
      ja: "`no screens found` で終了する"
      noteEn: That error means that no driver could use the graphics hardware.
      noteJa: これは、グラフィックスハードウェアを扱えるドライバーがないときのエラーです。
    - en: It hands the session over to Wayland
      ja: セッションを Wayland に引き継ぐ
      noteEn: The session type is chosen in the display manager, not by Xorg.
      noteJa: セッションの種類は、Xorg ではなくディスプレイマネージャーで選びます。
  explanationEn: Xorg detects graphics cards, monitors and input devices by itself, so most systems have no `xorg.conf`. Create the file, or a fragment in `/etc/X11/xorg.conf.d/`, only to override what it chooses.
  explanationJa: Xorg はビデオカード、モニター、入力デバイスを自動検出するため、多くのシステムには `xorg.conf` がありません。自動設定を上書きしたいときにだけ、このファイルか `/etc/X11/xorg.conf.d/` 以下のファイルを作成します。

- id: 106.1-session-error-file
  area: display versus window managers
  en: On a Debian workstation with LightDM and Xfce, one user's password is accepted, but the login screen returns at once. Which file holds the messages from that user's start-up scripts and desktop programs?
  ja: LightDM と Xfce を使う Debian のワークステーションで、あるユーザーだけが、パスワードの認証後すぐにログイン画面に戻されます。このユーザーの起動スクリプトやデスクトップのプログラムのメッセージは、どのファイルに記録されますか。
  options:
    - en: "`~/.xsession-errors`"
      key: true
      noteEn: It receives the standard output and standard error of the X session.
      noteJa: X セッションの標準出力と標準エラー出力が記録されます。
    - en: "`/var/log/Xorg.0.log`"
      noteEn: It is the X server's own log, about drivers and devices.
      noteJa: ドライバーやデバイスに関する、X サーバー自体のログです。
    - en: "`~/.Xauthority`"
      noteEn: It stores the cookies that authorise connections to a display.
      noteJa: ディスプレイへの接続を認証するクッキーを保存します。
    - en: "`~/.xsessionrc`"
      noteEn: It is a start-up script that the session reads, not a log.
      noteJa: セッションが読み込む起動スクリプトで、ログではありません。
  explanationEn: A graphical session has no terminal, so the output of its scripts and clients is redirected to `~/.xsession-errors`. When the session ends, the display manager shows the login screen again. Current GDM sends these messages to the systemd journal instead.
  explanationJa: グラフィカルなセッションには端末がないため、スクリプトやクライアントの出力は `~/.xsession-errors` にリダイレクトされます。セッションが終了すると、ディスプレイマネージャーは再びログイン画面を表示します。なお、現在の GDM は、これらのメッセージを systemd のジャーナルに送ります。

- id: 106.1-graphical-login-programs
  area: display versus window managers
  en: A workstation should show a graphical login screen after booting. Which programs can provide it?
  ja: ワークステーションの起動後に、グラフィカルなログイン画面を表示したいと考えています。これを提供できるプログラムはどれですか。
  options:
    - en: SDDM
      key: true
      noteEn: It is the display manager commonly used with KDE Plasma.
      noteJa: KDE Plasma でよく使われるディスプレイマネージャーです。
    - en: LightDM
      key: true
      noteEn: It is a display manager that is tied to no particular desktop.
      noteJa: 特定のデスクトップ環境に依存しないディスプレイマネージャーです。
    - en: IceWM
      noteEn: It is a lightweight window manager with its own taskbar.
      noteJa: タスクバーを備えた軽量なウィンドウマネージャーです。
    - en: FVWM
      noteEn: It is a traditional window manager derived from `twm`.
      noteJa: "`twm` から派生した、古くからあるウィンドウマネージャーです。"
  explanationEn: A display manager, such as GDM, SDDM, LightDM or XDM, shows the login screen, authenticates the user and starts the session. A window manager runs inside that session and arranges its windows.
  explanationJa: GDM、SDDM、LightDM、XDM などのディスプレイマネージャーは、ログイン画面を表示し、ユーザーを認証してセッションを開始します。ウィンドウマネージャーは、そのセッションの中でウィンドウを管理します。

- id: 106.1-windows-without-frames
  area: display versus window managers
  en: A user runs `startx` with this `~/.xinitrc`. Both windows appear, but they have no title bars and cannot be dragged or resized. What is missing?
  ja: 次の `~/.xinitrc` で `startx` を実行しました。ウィンドウは2つとも表示されますが、タイトルバーがなく、ドラッグもサイズ変更もできません。足りないものは何ですか。
  listing: |
    #!/bin/sh
    xsetroot -solid grey
    xclock -geometry 120x120-0+0 &
    exec xterm
  options:
    - en: A window manager
      ja: ウィンドウマネージャー
      key: true
      noteEn: It draws the frames and lets the user move and resize windows.
      noteJa: ウィンドウの枠を描画し、移動やサイズ変更をできるようにします。
    - en: A display manager
      ja: ディスプレイマネージャー
      noteEn: It provides a graphical login, which `startx` does not need.
      noteJa: グラフィカルなログインを提供するもので、`startx` には必要ありません。
    - en: A font server
      ja: フォントサーバー
      noteEn: It is a legacy service that supplies fonts to X servers.
      noteJa: X サーバーにフォントを提供する旧来のサービスです。
    - en: An X server
      ja: X サーバー
      noteEn: "`startx` has started one, or no window would appear."
      noteJa: ウィンドウが表示されているので、`startx` によってすでに起動されています。
  explanationEn: The X server only draws what its clients request. Title bars, placement, resizing and focus are the work of a special client, the window manager, such as `twm` or Openbox. This script starts none.
  explanationJa: X サーバーは、クライアントから要求されたものを描画するだけです。タイトルバー、配置、サイズ変更、フォーカスは、`twm` や Openbox などのウィンドウマネージャーという特別なクライアントが担当します。このスクリプトは、それを起動していません。

- id: 106.1-xhost-access-disabled
  area: X authorisation, remote display
  en: This X server accepts TCP connections, and no firewall is in the way. Who may open windows on it?
  ja: 次の X サーバーは TCP 接続を受け付けており、ファイアウォールによる制限もありません。ウィンドウを表示できるのは誰ですか。
  listing: |
    $ xhost
    access control disabled, clients can connect from any host
    INET:app1.example.com
    SI:localuser:alice
  options:
    - en: Every user on every host
      ja: すべてのホストの全ユーザー
      key: true
      noteEn: With access control disabled, neither the list nor a cookie is required.
      noteJa: アクセス制御が無効なので、リストへの登録もクッキーも必要ありません。
    - en: Only local `alice` and users on `app1`
      ja: ローカルの `alice` と `app1` のユーザーだけ
      noteEn: These entries matter only while access control is enabled.
      noteJa: これらのエントリが意味を持つのは、アクセス制御が有効な間だけです。
    - en: Only `alice`, connecting from `app1`
      ja: "`app1` から接続する `alice` だけ"
      noteEn: The entries are independent, and a host entry covers all of its users.
      noteJa: 各エントリは独立しており、ホストのエントリはその全ユーザーが対象です。
    - en: Only users who hold the cookie
      ja: クッキーを持っているユーザーだけ
      noteEn: That holds when access control is enabled and the list is empty.
      noteJa: アクセス制御が有効で、リストが空の場合の動作です。
  explanationEn: "`xhost +` disables access control, and the list is kept but not used. Any client that reaches the server can then also capture the screen and read keystrokes. `xhost -` enables access control again."
  explanationJa: "`xhost +` を実行するとアクセス制御が無効になり、リストは残っていても使われません。この状態では、サーバーに到達できるどのクライアントも、画面の取得やキー入力の読み取りまで行えます。`xhost -` で、アクセス制御を再び有効にします。"

- id: 106.1-xauth-list-output
  area: X authorisation, remote display
  en: The variable `XAUTHORITY` is not set. Which statements about this entry are true?
  ja: 変数 `XAUTHORITY` は設定されていません。次のエントリについて、正しい記述はどれですか。
  listing: |
    $ xauth list
    ws1/unix:0  MIT-MAGIC-COOKIE-1  1162773c8a7b713f7900006077a649b4
  options:
    - en: It is stored in `~/.Xauthority`
      ja: "`~/.Xauthority` に保存されている"
      key: true
      noteEn: That is the default authority file of `xauth` and of X clients.
      noteJa: "`xauth` と X クライアントが既定で使う認証ファイルです。"
    - en: Another local user with a copy of it can use display `:0`
      ja: コピーを持つ別のローカルユーザーも、ディスプレイ `:0` を使える
      key: true
      noteEn: The server checks the value, not the identity of the user who sends it.
      noteJa: サーバーが確認するのは値だけで、送ってきたユーザーが誰かは確認しません。
    - en: Its last field is a hash of the user's login password
      ja: 最後のフィールドは、ログインパスワードのハッシュ値である
      noteEn: The cookie is a random 128-bit value, unrelated to the password.
      noteJa: クッキーは128ビットの乱数で、パスワードとは無関係です。
    - en: It was added by running `xhost +ws1`
      ja: "`xhost +ws1` の実行によって追加された"
      noteEn: "`xhost` changes a list inside the running server and writes no file."
      noteJa: "`xhost` は動作中のサーバー内のリストを変更するだけで、ファイルには書き込みません。"
  explanationEn: With `MIT-MAGIC-COOKIE-1`, a client reads the cookie for the display from the user's authority file and presents it to the server. Whoever has the cookie is admitted, so the file must be readable only by its owner. `xauth` lists, extracts and merges these entries.
  explanationJa: "`MIT-MAGIC-COOKIE-1` では、クライアントがユーザーの認証ファイルからディスプレイのクッキーを読み取り、サーバーに提示します。クッキーがあれば誰でも接続できるため、このファイルは所有者だけが読めるようにします。エントリの表示、書き出し、取り込みには `xauth` を使います。"

- id: 106.1-direct-remote-display
  area: X authorisation, remote display
  en: On an isolated lab network, programs on `app1` should appear on display 0 of `ws1` without SSH. The X server on `ws1` already listens on TCP. Which steps together achieve this?
  ja: 隔離された検証用ネットワークで、SSH を使わずに `app1` のプログラムを `ws1` のディスプレイ0に表示します。`ws1` の X サーバーは、すでに TCP で待ち受けています。組み合わせて行う操作はどれですか。
  options:
    - en: Run `xhost +app1` on `ws1`
      ja: "`ws1` で `xhost +app1` を実行する"
      key: true
      noteEn: It makes the X server accept clients from `app1`.
      noteJa: X サーバーが `app1` のクライアントを受け入れるようにします。
    - en: Run `export DISPLAY=ws1:0` on `app1`
      ja: "`app1` で `export DISPLAY=ws1:0` を実行する"
      key: true
      noteEn: It tells the clients which X server to contact.
      noteJa: クライアントに、接続先の X サーバーを指示します。
    - en: Run `xhost +ws1` on `app1`
      ja: "`app1` で `xhost +ws1` を実行する"
      noteEn: It would admit clients from `ws1` to an X server on `app1`.
      noteJa: "`app1` の X サーバーに、`ws1` のクライアントの接続を許可する操作です。"
    - en: Run `export DISPLAY=app1:0` on `ws1`
      ja: "`ws1` で `export DISPLAY=app1:0` を実行する"
      noteEn: It would send the windows of programs on `ws1` to `app1`.
      noteJa: "`ws1` のプログラムのウィンドウを `app1` に表示させる操作です。"
  explanationEn: Access is granted where the X server runs, and `DISPLAY` is set where the client runs. Display 0 uses TCP port 6000, which current Xorg opens only with `-listen tcp`. The traffic is not encrypted, so prefer `ssh -X` on other networks.
  explanationJa: 接続の許可は X サーバー側で行い、`DISPLAY` はクライアント側で設定します。ディスプレイ0は TCP の6000番ポートを使いますが、現在の Xorg は `-listen tcp` を指定しないと待ち受けません。通信は暗号化されないため、通常のネットワークでは `ssh -X` を使います。

- id: 106.1-wayland-architecture
  area: Wayland (awareness)
  en: Which statements are true of a desktop session that gives this output?
  ja: 次のように出力されるデスクトップセッションについて、正しい記述はどれですか。
  listing: |
    $ echo $XDG_SESSION_TYPE
    wayland
    $ echo $WAYLAND_DISPLAY $DISPLAY
    wayland-0 :0
  options:
    - en: The compositor is both display server and window manager
      ja: コンポジターがディスプレイサーバーとウィンドウマネージャーを兼ねる
      key: true
      noteEn: Mutter, KWin and Weston are such compositors.
      noteJa: Mutter、KWin、Weston などがコンポジターの例です。
    - en: X11 applications can still run, through Xwayland
      ja: X11 用のアプリケーションも Xwayland を介して実行できる
      key: true
      noteEn: Xwayland is an X server that runs as a Wayland client, here as display `:0`.
      noteJa: Xwayland は Wayland のクライアントとして動く X サーバーで、ここでは `:0` です。
    - en: The monitor layout is read from `/etc/X11/xorg.conf`
      ja: モニターの配置は `/etc/X11/xorg.conf` から読み込まれる
      noteEn: That file configures Xorg, and each compositor has its own settings.
      noteJa: これは Xorg の設定ファイルで、コンポジターはそれぞれ独自の設定を使います。
    - en: Native Wayland applications send drawing requests to Xorg
      ja: Wayland 用のアプリケーションは Xorg に描画を要求する
      noteEn: They render their own windows and pass the buffers to the compositor.
      noteJa: アプリケーションが自分で描画し、そのバッファーをコンポジターに渡します。
  explanationEn: Wayland is a display protocol designed to replace X11. Its clients talk directly to a compositor through the local socket named in `WAYLAND_DISPLAY`. `DISPLAY` is still set, so that X11 clients can find Xwayland.
  explanationJa: Wayland は、X11 の後継として設計されたディスプレイプロトコルです。クライアントは、`WAYLAND_DISPLAY` が示すローカルのソケットでコンポジターと直接通信します。`DISPLAY` も設定されているのは、X11 のクライアントが Xwayland に接続できるようにするためです。
