ideas:
  - en: Desktops gather these features under Accessibility or Universal Access in their settings. For each one, learn which difficulty it answers.
    ja: これらの機能は、デスクトップの設定の「アクセシビリティ」や「ユニバーサルアクセス」にまとめられています。それぞれが、どのような困難に対応する機能かを覚えます。
  - en: For low vision, high contrast changes the colours, large print enlarges the fonts, and a screen magnifier enlarges any part of the screen. A blind user needs a screen reader or a braille display instead.
    ja: 弱視のユーザー向けには、配色を変えるハイコントラスト、フォントを拡大する大きな文字、画面の一部を拡大する画面拡大鏡があります。全盲のユーザーには、スクリーンリーダーや点字ディスプレイが必要です。
  - en: The keyboard aids of X, known as AccessX, change how key presses are interpreted. For people who cannot use a keyboard at all, an on-screen keyboard or voice recognition replaces it.
    ja: X のキーボード支援機能は AccessX と呼ばれ、キー入力の解釈を変更します。キーボードをまったく使えない場合は、オンスクリーンキーボードや音声認識で代替します。
  - en: A gesture is a pattern of input that triggers an action, such as a swipe on a touchpad. AccessX has activation gestures too; five presses of Shift switch sticky keys, and holding Shift for eight seconds switches slow keys.
    ja: ジェスチャーは、タッチパッドのスワイプのように、決まった動きで操作を実行する機能です。AccessX にも有効化のためのジェスチャーがあり、Shift を5回押すとスティッキーキー、8秒間押し続けるとスローキーが切り替わります。
table:
  - code: Sticky keys
    en: Type key combinations one key at a time
    ja: スティッキーキー。同時押しを1キーずつ入力できる
  - code: Slow keys
    en: Accept a key only after it is held for a while
    ja: スローキー。一定時間押し続けたキーだけを受け付ける
  - code: Bounce keys
    en: Ignore a quick second press of the same key
    ja: バウンスキー。同じキーの素早い押し直しを無視する
  - code: Repeat keys
    en: Set whether and how fast a held key repeats
    ja: リピートキー。押し続けたキーの連続入力の有無と速さを設定する
  - code: Toggle keys
    en: Beep when Caps Lock or Num Lock changes
    ja: トグルキー。Caps Lock や Num Lock の切り替えを音で知らせる
  - code: Mouse keys
    en: Move and click with the numeric keypad
    ja: マウスキー。テンキーでポインターの移動とクリックを行う
  - code: xset r off
    en: Turn off key repetition in X
    ja: X のキーリピートを無効にする
  - code: orca
    en: Screen reader, with speech and braille output
    ja: 音声と点字で出力するスクリーンリーダー
  - code: brltty
    en: Daemon that drives braille displays
    ja: 点字ディスプレイを制御するデーモン
  - code: kmag
    en: KDE's screen magnifier; GNOME's is called Zoom
    ja: KDE の画面拡大鏡（GNOME ではズーム）
  - code: onboard
    en: On-screen keyboard; older GNOME used GOK
    ja: オンスクリーンキーボード（以前の GNOME では GOK）
traps:
  - en: Slow keys filters short presses of any key, bounce keys filters repeated presses of one key, and repeat keys concerns a key that stays down.
    ja: スローキーは短すぎる入力を、バウンスキーは同じキーの押し直しを無視します。リピートキーは、押したままのキーに関する設定です。
  - en: Toggle keys only makes a sound. It is sticky keys that keeps a modifier active.
    ja: トグルキーは音を鳴らすだけです。修飾キーを押した状態に保つのはスティッキーキーです。
  - en: Mouse keys replaces the mouse with the keyboard, and an on-screen keyboard does the reverse.
    ja: マウスキーはマウスの代わりにキーボードを使う機能で、オンスクリーンキーボードはその逆です。
  - en: A screen reader turns text into speech, and voice recognition turns speech into text.
    ja: スクリーンリーダーは文字を音声に、音声認識は音声を文字に変換します。
