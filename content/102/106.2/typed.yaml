- id: 106.2-print-current-desktop
  area: common desktops (awareness)
  command: echo
  en: Print only the value of the freedesktop.org variable that names the running desktop environment as a colon-separated list, such as `ubuntu:GNOME`.
  ja: 実行中のデスクトップ環境の名前を `ubuntu:GNOME` のようなコロン区切りのリストで保持する、freedesktop.org 標準の変数の値だけを表示してください。
  answers:
    - echo «$XDG_CURRENT_DESKTOP¦"$XDG_CURRENT_DESKTOP"¦${XDG_CURRENT_DESKTOP}¦"${XDG_CURRENT_DESKTOP}"»
    - printenv XDG_CURRENT_DESKTOP
  also:
    - printf «quote:%s«\n¦»» «$XDG_CURRENT_DESKTOP¦"$XDG_CURRENT_DESKTOP"¦${XDG_CURRENT_DESKTOP}¦"${XDG_CURRENT_DESKTOP}"»
  explanationEn: "`XDG_CURRENT_DESKTOP` is set at graphical login, to a value such as `GNOME`, `KDE` or `XFCE`. XDG (X Desktop Group) is the former name of freedesktop.org. `XDG_SESSION_TYPE` tells whether the session uses `x11` or `wayland`."
  explanationJa: "`XDG_CURRENT_DESKTOP` には、グラフィカルログインの際に `GNOME`、`KDE`、`XFCE` などの値が設定されます。XDG（X Desktop Group）は freedesktop.org の旧称です。セッションが `x11` か `wayland` かは、`XDG_SESSION_TYPE` で確認できます。"
  run:
    setup: export XDG_CURRENT_DESKTOP=ubuntu:GNOME XDG_SESSION_DESKTOP=ubuntu DESKTOP_SESSION=ubuntu
    assert: expect_output ubuntu:GNOME

- id: 106.2-vnc-viewer-connect
  area: remote desktop protocols (awareness)
  command: vncviewer
  en: With TigerVNC's client, connect to VNC display `2` of the host `app1`. Use no options.
  ja: TigerVNC のクライアントで、ホスト `app1` の VNC のディスプレイ `2` に接続してください。オプションは指定しません。
  answers:
    - vncviewer app1:2
    - vncviewer app1::5902
  also:
    - «vncviewer¦xtigervncviewer¦xvncviewer» app1«:2¦::5902¦:5902»
  explanationEn: "`vncviewer` takes `host:display`, or `host::port` with two colons. Display 2 is TCP port 5902, that is 5900 plus the display number. Debian installs TigerVNC's client as `xtigervncviewer`."
  explanationJa: "`vncviewer` には「ホスト名:ディスプレイ番号」か、コロンを2つ使う「ホスト名::ポート番号」を指定します。ディスプレイ2は、5900に2を足した TCP の5902番ポートです。Debian では、TigerVNC のクライアントは `xtigervncviewer` という名前でインストールされます。"

- id: 106.2-remote-login-protocol
  area: remote desktop protocols (awareness)
  en: "`X :1 -query app1` shows the graphical login screen of `app1` on your monitor. Which protocol does the X server use to request it? Give the abbreviation."
  ja: "`X :1 -query app1` を実行すると、`app1` のグラフィカルなログイン画面が手元のモニターに表示されます。X サーバーがこれを要求するのに使うプロトコルは何ですか。略称で答えてください。"
  answers:
    - «XDMCP¦xdmcp¦Xdmcp»
  explanationEn: XDMCP is the X Display Manager Control Protocol, on UDP port 177. `-query` asks the display manager of one host, and `-broadcast` takes the first one on the network that answers.
  explanationJa: XDMCP は X Display Manager Control Protocol の略で、UDP の177番ポートを使います。`-query` は特定のホストのディスプレイマネージャーに要求し、`-broadcast` はネットワーク上で最初に応答したものを使います。

- id: 106.2-windows-client-protocol
  area: remote desktop protocols (awareness)
  en: Windows users are to reach a Linux desktop with their built-in client, `mstsc.exe`. Which protocol must the Linux host serve? Give the abbreviation.
  ja: Windows のユーザーが、標準のクライアント `mstsc.exe` で Linux のデスクトップに接続します。Linux のホストは、どのプロトコルを提供する必要がありますか。略称で答えてください。
  answers:
    - «RDP¦rdp¦Rdp»
  explanationEn: RDP is Microsoft's Remote Desktop Protocol, on port 3389. On Linux, xrdp is a server for it, and Remmina and `xfreerdp` are clients.
  explanationJa: RDP は Microsoft の Remote Desktop Protocol で、3389番ポートを使います。Linux では、サーバーに xrdp、クライアントに Remmina や `xfreerdp` があります。
