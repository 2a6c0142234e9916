ideas:
  - en: A desktop environment bundles a window manager, a panel, a file manager, settings tools and applications, built with one toolkit. GNOME and KDE Plasma are the full-featured ones, and Xfce is the best-known lightweight one.
    ja: デスクトップ環境は、ウィンドウマネージャー、パネル、ファイルマネージャー、設定ツール、アプリケーションを、共通のツールキットでまとめたものです。多機能なものに GNOME と KDE Plasma があり、軽量なものの代表が Xfce です。
  - en: X11 works across a network by itself, one application at a time. XDMCP extends this to a whole session, by letting your X server request the login screen of a remote display manager. Neither encrypts the session.
    ja: X11 には、アプリケーション単位でネットワーク越しに表示する機能があります。XDMCP を使うと、手元の X サーバーからリモートのディスプレイマネージャーにログイン画面を要求し、セッション全体を表示できます。どちらもセッションを暗号化しません。
  - en: VNC, RDP and SPICE keep the desktop on the remote side and send its image to a client. VNC is simple and available on most platforms, RDP is built into Windows, and SPICE is made for virtual machines.
    ja: VNC、RDP、SPICE は、デスクトップをリモート側に保持し、その画面をクライアントに送ります。VNC は単純で多くのプラットフォームに対応し、RDP は Windows に標準で搭載され、SPICE は仮想マシン向けに作られています。
table:
  - code: GNOME
    en: GTK; Mutter window manager, GDM display manager
    ja: GTK ベース。ウィンドウマネージャーは Mutter、ディスプレイマネージャーは GDM
  - code: KDE Plasma
    en: Qt; KWin window manager, commonly with SDDM
    ja: Qt ベース。ウィンドウマネージャーは KWin で、SDDM とよく組み合わせる
  - code: Xfce
    en: GTK; lightweight, with the Xfwm window manager
    ja: GTK ベースで軽量。ウィンドウマネージャーは Xfwm
  - code: XDG_CURRENT_DESKTOP
    en: Variable that names the running desktop
    ja: 実行中のデスクトップ環境の名前を持つ変数
  - code: X11
    en: Remote windows; TCP 6000 plus the display number
    ja: ウィンドウのリモート表示。TCP の6000番＋ディスプレイ番号
  - code: XDMCP
    en: Remote graphical login; UDP 177
    ja: リモートのグラフィカルログイン。UDP の177番
  - code: VNC
    en: Screen sharing with the RFB protocol; TCP 5900 plus the display number
    ja: RFB プロトコルによる画面共有。TCP の5900番＋ディスプレイ番号
  - code: vncviewer HOST:1
    en: Connect to VNC display 1, on port 5901
    ja: VNC のディスプレイ1（5901番ポート）に接続する
  - code: RDP
    en: Windows Remote Desktop; port 3389, served on Linux by xrdp
    ja: Windows のリモートデスクトップ。3389番ポートで、Linux 用のサーバーは xrdp
  - code: SPICE
    en: Console of QEMU/KVM guests, with audio and USB redirection
    ja: QEMU/KVM のゲストのコンソール。音声や USB デバイスも転送できる
traps:
  - en: Openbox is a window manager and LightDM a display manager. Neither is a desktop environment.
    ja: Openbox はウィンドウマネージャー、LightDM はディスプレイマネージャーで、どちらもデスクトップ環境ではありません。
  - en: With X11 the server is on your own machine. With VNC, RDP and SPICE it is on the remote one.
    ja: X11 ではサーバーが手元のマシンにあり、VNC、RDP、SPICE ではリモートのマシンにあります。
  - en: A VNC password does not encrypt the session. Use TLS or an SSH tunnel.
    ja: VNC にパスワードを設定しても、セッションは暗号化されません。TLS か SSH のトンネルを使います。
