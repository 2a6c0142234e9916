- id: 106.2-gtk-desktops
  area: common desktops (awareness)
  en: Your in-house applications use the GTK toolkit, and you want a desktop whose own applications use it too. Which desktop environments fit?
  ja: 社内のアプリケーションは GTK ツールキットを使っているため、標準のアプリケーションも GTK で作られたデスクトップを選びます。該当するデスクトップ環境はどれですか。
  options:
    - en: GNOME
      key: true
      noteEn: Its project also maintains GTK.
      noteJa: GTK は、GNOME プロジェクトが開発しています。
    - en: Xfce
      key: true
      noteEn: Its panel and its file manager, Thunar, are GTK programs.
      noteJa: パネルやファイルマネージャーの Thunar は、GTK で作られています。
    - en: KDE Plasma
      noteEn: It is built on Qt and the KDE Frameworks.
      noteJa: Qt と KDE Frameworks をベースにしています。
    - en: LXQt
      noteEn: It is a lightweight desktop built on Qt.
      noteJa: Qt をベースにした軽量なデスクトップ環境です。
  explanationEn: A toolkit supplies the buttons, menus and dialogs that give a desktop's applications a common look. GNOME, Xfce, MATE and Cinnamon use GTK, while KDE Plasma and LXQt use Qt. An application runs on any of them once its libraries are installed.
  explanationJa: ツールキットはボタン、メニュー、ダイアログなどの部品を提供し、アプリケーションの外観を統一します。GNOME、Xfce、MATE、Cinnamon は GTK を、KDE Plasma と LXQt は Qt を使います。必要なライブラリがあれば、アプリケーションはどのデスクトップ環境でも動作します。

- id: 106.2-lightweight-desktop
  area: common desktops (awareness)
  en: Some old PCs need a complete desktop environment, with a panel, a file manager and settings tools. Which one is designed to use few resources?
  ja: 古い PC に、パネル、ファイルマネージャー、設定ツールのそろったデスクトップ環境を導入します。少ないリソースで動作するように設計されたものはどれですか。
  options:
    - en: Xfce
      key: true
      noteEn: It is a complete, modular desktop that aims to be fast and light.
      noteJa: 高速で軽量であることを目指した、モジュール構成のデスクトップ環境です。
    - en: GNOME
      noteEn: It is a complete desktop, but expects more memory and accelerated graphics.
      noteJa: デスクトップ環境ですが、より多くのメモリと描画性能を前提とします。
    - en: Openbox
      noteEn: It is light, but only a window manager.
      noteJa: 軽量ですが、ウィンドウマネージャーの機能しかありません。
    - en: LightDM
      noteEn: It is a display manager, which shows the login screen.
      noteJa: ログイン画面を表示するディスプレイマネージャーです。
  explanationEn: A desktop environment bundles a window manager with a panel, a file manager, settings tools and basic applications. Xfce does so with modest use of memory and CPU, as do LXDE and LXQt.
  explanationJa: デスクトップ環境は、ウィンドウマネージャーに、パネル、ファイルマネージャー、設定ツール、基本的なアプリケーションを組み合わせたものです。Xfce は、LXDE や LXQt と同様に、メモリや CPU の消費を抑えてこれらを提供します。

- id: 106.2-identify-desktop-processes
  area: common desktops (awareness)
  en: These are some of a user's processes. Which desktop environment is she logged in to?
  ja: 次は、あるユーザーのプロセスの一部です。ログインしているデスクトップ環境はどれですか。
  listing: |2
        PID TTY          TIME CMD
       1412 ?        00:00:01 ksmserver
       1418 ?        00:02:37 kwin_x11
       1463 ?        00:01:52 plasmashell
       2210 ?        00:00:06 dolphin
       2387 ?        00:00:03 konsole
  options:
    - en: KDE
      key: true
      noteEn: KWin, Dolphin and Konsole are its window manager, file manager and terminal.
      noteJa: KWin はウィンドウマネージャー、Dolphin はファイルマネージャー、Konsole は端末です。
    - en: GNOME
      noteEn: Its session runs `gnome-shell`, and its file manager is `nautilus`.
      noteJa: セッションでは `gnome-shell` が動作し、ファイルマネージャーは `nautilus` です。
    - en: Xfce
      noteEn: Its session runs `xfwm4` and `xfce4-panel`.
      noteJa: セッションでは `xfwm4` や `xfce4-panel` が動作します。
    - en: MATE
      noteEn: This continuation of GNOME 2 runs `marco` and `caja`.
      noteJa: GNOME 2 から派生した環境で、`marco` や `caja` が動作します。
  explanationEn: KDE's desktop is called Plasma; `plasmashell` draws its panels, and KWin manages its windows. The shell and the session manager identify a desktop more reliably than applications such as Dolphin, which also run on other desktops.
  explanationJa: KDE のデスクトップは Plasma と呼ばれ、`plasmashell` がパネルを描画し、KWin がウィンドウを管理します。Dolphin などのアプリケーションはほかの環境でも動作するため、デスクトップシェルやセッションマネージャーで判断するのが確実です。

- id: 106.2-listening-ports
  area: remote desktop protocols (awareness)
  en: Going by the usual port numbers, which remote desktop protocols does this host offer?
  ja: 標準的なポート番号から判断すると、次のホストが提供しているリモートデスクトップのプロトコルはどれですか。
  listing: |
    $ ss -tuln
    Netid State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    tcp   LISTEN 0      5            0.0.0.0:5901      0.0.0.0:*
    tcp   LISTEN 0      2            0.0.0.0:3389      0.0.0.0:*
    tcp   LISTEN 0      128          0.0.0.0:22        0.0.0.0:*
  options:
    - en: VNC and RDP
      ja: VNC と RDP
      key: true
      noteEn: Port 5901 is VNC display 1, and 3389 is the port of RDP.
      noteJa: 5901番は VNC のディスプレイ1、3389番は RDP のポートです。
    - en: VNC and XDMCP
      ja: VNC と XDMCP
      noteEn: XDMCP would appear on UDP port 177.
      noteJa: XDMCP なら、UDP の177番ポートが表示されます。
    - en: X11 and RDP
      ja: X11 と RDP
      noteEn: An X server for display 1 would listen on port 6001.
      noteJa: ディスプレイ1の X サーバーなら、6001番ポートで待ち受けます。
    - en: X11 and XDMCP
      ja: X11 と XDMCP
      noteEn: They use TCP ports from 6000 upwards and UDP port 177.
      noteJa: それぞれ、TCP の6000番以降と UDP の177番を使います。
  explanationEn: VNC (Virtual Network Computing) listens on TCP port 5900 plus the display number. RDP (Remote Desktop Protocol), which comes from Windows, uses port 3389 and is served on Linux by programs such as xrdp. Port 22 is SSH.
  explanationJa: VNC（Virtual Network Computing）は、5900にディスプレイ番号を足した TCP ポートで待ち受けます。Windows 由来の RDP（Remote Desktop Protocol）は3389番ポートを使い、Linux では xrdp などがサーバーになります。22番は SSH です。

- id: 106.2-lightdm-xdmcp-setting
  area: remote desktop protocols (awareness)
  en: You find that XDMCP is enabled on the host `app1`. What does this make possible?
  ja: ホスト `app1` で、次のように XDMCP が有効になっています。これによって何ができますか。
  listing: |
    # /etc/lightdm/lightdm.conf
    [XDMCPServer]
    enabled=true
    port=177
  options:
    - en: X servers on other hosts can request a login screen
      ja: ほかのホストの X サーバーがログイン画面を要求できる
      key: true
      noteEn: The session then runs on `app1` and is drawn by the remote X server.
      noteJa: セッションは `app1` で動作し、リモートの X サーバーに描画されます。
    - en: Remote viewers can watch the console session
      ja: リモートのビューアーでコンソール画面を共有できる
      noteEn: Sharing an existing screen is the job of a VNC server such as `x11vnc`.
      noteJa: 既存の画面の共有は、`x11vnc` などの VNC サーバーの役割です。
    - en: Windows Remote Desktop clients can log in
      ja: Windows のリモートデスクトップで接続できる
      noteEn: Those clients speak RDP, which needs a server such as xrdp.
      noteJa: このクライアントは RDP を使うため、xrdp などのサーバーが必要です。
    - en: X11 connections can be encrypted
      ja: X11 の通信を暗号化できる
      noteEn: XDMCP does not encrypt the session; X11 forwarding in SSH does.
      noteJa: XDMCP はセッションを暗号化しません。暗号化には SSH の X11 転送を使います。
  explanationEn: With the X Display Manager Control Protocol, an X server asks a display manager on UDP port 177 to manage its display. The login and the session then use plain X11, so keystrokes and passwords cross the network unencrypted. It is disabled by default for that reason.
  explanationJa: XDMCP（X Display Manager Control Protocol）では、X サーバーが UDP の177番ポートでディスプレイマネージャーにセッションを要求します。ログインとその後のセッションには X11 をそのまま使うため、キー入力やパスワードが暗号化されずに流れます。このため、既定では無効になっています。

- id: 106.2-virtual-machine-console
  area: remote desktop protocols (awareness)
  en: Users of QEMU/KVM guests need a remote console, served by the hypervisor itself, with sound and redirection of their local USB devices. Which protocol was designed for this?
  ja: QEMU/KVM のゲストの利用者に、ハイパーバイザー自体が提供するリモートコンソールで、音声と手元の USB デバイスの転送を使わせたいと考えています。この用途のために設計されたプロトコルはどれですか。
  options:
    - en: SPICE
      key: true
      noteEn: It has separate channels for display, input, audio and USB.
      noteJa: 画面、入力、音声、USB をそれぞれ別のチャネルで転送します。
    - en: VNC
      noteEn: QEMU can serve it too, but it has no USB redirection.
      noteJa: QEMU は VNC も提供できますが、USB デバイスの転送機能はありません。
    - en: XDMCP
      noteEn: It requests an X login session from a display manager.
      noteJa: ディスプレイマネージャーに X のログインセッションを要求します。
    - en: X11
      noteEn: It carries drawing requests and input events for individual applications.
      noteJa: 個々のアプリケーションの描画要求と入力イベントを伝えます。
  explanationEn: SPICE (Simple Protocol for Independent Computing Environments) was made for the desktops of virtual machines. Its server is part of QEMU, so the console works even before the guest has booted. Clients include `remote-viewer` and `virt-manager`.
  explanationJa: SPICE（Simple Protocol for Independent Computing Environments）は、仮想マシンのデスクトップ向けに作られたプロトコルです。サーバーは QEMU に組み込まれているため、ゲスト OS の起動前からコンソールを使えます。クライアントには `remote-viewer` や `virt-manager` があります。

- id: 106.2-session-survives-disconnect
  area: remote desktop protocols (awareness)
  en: A graphical program on a server has to keep running while your laptop is switched off, and you want to return to its window tomorrow. How do you start it?
  ja: サーバー上の GUI プログラムを、手元のノート PC の電源を切っている間も動かし続け、翌日に同じウィンドウで作業を再開したいと考えています。どのように起動しますか。
  options:
    - en: In a VNC session on the server
      ja: サーバー上の VNC セッションの中で起動する
      key: true
      noteEn: Its display is on the server and stays when the viewer disconnects.
      noteJa: ディスプレイがサーバー側にあるため、ビューアーを切断しても残ります。
    - en: With `nohup` over `ssh -X`
      ja: "`ssh -X` で `nohup` を付けて起動する"
      noteEn: "`nohup` ignores SIGHUP, but the program still loses its X server."
      noteJa: "`nohup` で SIGHUP を無視しても、X サーバーとの接続は失われます。"
    - en: In `tmux` over `ssh -X`
      ja: "`ssh -X` で `tmux` の中から起動する"
      noteEn: "`tmux` preserves terminals, not X connections."
      noteJa: "`tmux` が保持するのは端末で、X の接続ではありません。"
    - en: With `DISPLAY=laptop:0`
      ja: "`DISPLAY=laptop:0` で起動する"
      noteEn: It uses the laptop's X server, which stops with the laptop.
      noteJa: ノート PC の X サーバーを使うため、電源を切ると接続が切れます。
  explanationEn: An X client normally exits when it loses its X server, and with remote X11 that server is on your own machine. A VNC server such as `Xvnc` keeps the whole desktop on the remote host and sends only its image. A viewer can therefore disconnect and reconnect at any time.
  explanationJa: X クライアントは通常、X サーバーとの接続が切れると終了します。X11 のリモート表示では、その X サーバーは手元のマシンにあります。一方、`Xvnc` などの VNC サーバーはデスクトップ全体をリモートのホストに保持して画像だけを送るため、ビューアーはいつでも切断、再接続できます。
