- id: 106.3-gnome-screen-reader
  area: assistive input/output tools
  en: Which program is the screen reader of the GNOME desktop? Give its name only.
  ja: GNOME デスクトップのスクリーンリーダーは何というプログラムですか。名前だけを答えてください。
  answers:
    - «orca¦Orca¦ORCA»
  explanationEn: Orca presents the screen as speech or braille, using what applications report through the accessibility interface AT-SPI. Its command is `orca`, and in GNOME Super+Alt+S turns it on and off.
  explanationJa: Orca は、アクセシビリティ用のインターフェース AT-SPI でアプリケーションから情報を取得し、画面の内容を音声や点字で伝えます。コマンド名は `orca` で、GNOME では Super+Alt+S でオンとオフを切り替えられます。

- id: 106.3-braille-daemon
  area: assistive input/output tools
  en: Which daemon shows the Linux text console on a braille display, even without a graphical desktop? Give its name only.
  ja: グラフィカルなデスクトップがなくても、Linux のテキストコンソールの内容を点字ディスプレイに出力するデーモンは何ですか。名前だけを答えてください。
  answers:
    - «brltty¦BRLTTY¦Brltty¦BrlTTY»
  also:
    - brltty.service
  explanationEn: "`brltty` (braille TTY) reads the console and drives a refreshable braille display. Its configuration file is `/etc/brltty.conf`. In a graphical session, Orca sends its braille output through the same daemon."
  explanationJa: "`brltty`（braille TTY）は、コンソールの内容を読み取って点字ディスプレイを制御します。設定ファイルは `/etc/brltty.conf` です。グラフィカルなセッションでは、Orca もこのデーモンを介して点字を出力します。"

- id: 106.3-disable-repeat-keys
  area: assistive input/output tools
  command: xset
  en: A user cannot release keys quickly. With X's user preference utility, turn off repeat keys (autorepeat) for the whole keyboard.
  ja: キーをすぐに離せないユーザーがいます。X のユーザー設定ユーティリティで、キーボード全体のリピートキー（オートリピート）を無効にしてください。
  answers:
    - xset r off
    - xset -r
  explanationEn: "`xset` changes settings of the running X server. `r off` (repeat) makes a held key type only once, and `r on` restores the repetition. `xset r rate 1000 10` would instead wait 1000 ms and then repeat 10 times a second."
  explanationJa: "`xset` は、動作中の X サーバーの設定を変更します。`r off`（repeat）でキーを押し続けても1回しか入力されなくなり、`r on` で元に戻ります。`xset r rate 1000 10` とすれば、1000ミリ秒待ってから毎秒10回繰り返す設定になります。"

- id: 106.3-low-vision-colour-setting
  area: low-vision display options
  en: A user with low vision cannot tell grey text and pale buttons from their background. Which accessibility setting of GNOME makes them stand out without changing their size? Give its two-word English name.
  ja: 弱視のユーザーが、灰色の文字や淡い色のボタンを背景と見分けられません。大きさは変えずにこれらを際立たせる、GNOME のアクセシビリティの設定は何ですか。英語の2語で答えてください。
  answers:
    - «High Contrast¦high contrast¦High contrast¦HIGH CONTRAST»
  also:
    - «high-contrast¦High-Contrast¦High-contrast¦HighContrast¦highcontrast»
  explanationEn: High Contrast draws text, icons and borders in colours that differ strongly from the background. It can be combined with Large Text, GNOME's large print setting, which changes the size but not the colours.
  explanationJa: High Contrast（ハイコントラスト）は、文字、アイコン、枠線を背景とはっきり異なる色で描画します。色は変えずに文字を大きくする Large Text（大きな文字）と組み合わせることもできます。
