- id: 106.3-one-finger-shortcuts
  area: assistive input/output tools
  en: A user types with one finger and cannot press Ctrl, Alt and T together. Which feature lets her press them one after another?
  ja: 1本の指で入力するユーザーが、Ctrl、Alt、T を同時に押せずに困っています。これらを1つずつ順に押せるようにする機能はどれですか。
  options:
    - en: Sticky keys
      ja: スティッキーキー
      key: true
      noteEn: A modifier stays active until the next ordinary key is pressed.
      noteJa: 次に通常のキーを押すまで、修飾キーを押した状態に保ちます。
    - en: Slow keys
      ja: スローキー
      noteEn: A key counts only after it has been held for a set time.
      noteJa: 一定時間押し続けたキーだけを入力として扱います。
    - en: Toggle keys
      ja: トグルキー
      noteEn: A sound plays when Caps Lock or Num Lock changes.
      noteJa: Caps Lock や Num Lock が切り替わると音を鳴らします。
    - en: Mouse keys
      ja: マウスキー
      noteEn: The numeric keypad controls the pointer.
      noteJa: テンキーでポインターを操作します。
  explanationEn: Sticky keys latches the modifiers, such as Shift, Ctrl and Alt, so that a combination can be typed as a sequence. Where the keyboard activation gestures are enabled, pressing Shift five times in a row turns it on.
  explanationJa: スティッキーキー（固定キー）は、Shift、Ctrl、Alt などの修飾キーを押した状態に保ち、同時押しの代わりに順番に入力できるようにします。キーボード操作による有効化（アクティベーションジェスチャー）が許可されていれば、Shift を5回続けて押すと有効になります。

- id: 106.3-brushed-neighbour-keys
  area: assistive input/output tools
  en: While reaching for a key, a user briefly brushes several different keys, and each of them is typed. Which feature filters these out?
  ja: 目的のキーを押すまでに別々のキーに一瞬触れてしまい、それらがすべて入力されるユーザーがいます。この誤入力を防ぐ機能はどれですか。
  options:
    - en: Slow keys
      ja: スローキー
      key: true
      noteEn: It discards any press that is shorter than the acceptance delay.
      noteJa: 設定した時間より短いキー入力を無視します。
    - en: Bounce keys
      ja: バウンスキー
      noteEn: It discards only a quick second press of the same key.
      noteJa: 同じキーをすぐに押し直した場合だけ無視します。
    - en: Repeat keys
      ja: リピートキー
      noteEn: It sets whether, and how fast, a held key repeats.
      noteJa: 押し続けたキーを繰り返し入力するかどうかと、その速さを設定します。
    - en: Sticky keys
      ja: スティッキーキー
      noteEn: It latches modifiers and discards nothing.
      noteJa: 修飾キーの状態を保持する機能で、入力を無視することはありません。
  explanationEn: With slow keys, a key has to be held for a set time before it is accepted, so accidental touches type nothing. If a keyboard suddenly seems dead, check this setting, because holding Shift for eight seconds can turn it on.
  explanationJa: スローキーを有効にすると、キーを一定時間押し続けなければ入力されないため、誤って触れたキーは無視されます。Shift を8秒間押し続けると有効になる場合があるので、キーボードが急に反応しなくなったときはこの設定を確認します。

- id: 106.3-bounce-keys-setting
  area: assistive input/output tools
  en: You run these commands in a user's GNOME session. How does the keyboard behave afterwards?
  ja: ユーザーの GNOME セッションで次のコマンドを実行しました。キーボードの動作はどうなりますか。
  listing: |
    schema=org.gnome.desktop.a11y.keyboard
    gsettings set $schema bouncekeys-enable true
    gsettings set $schema bouncekeys-delay 400
  options:
    - en: A key pressed again within 400 ms is ignored
      ja: 400ミリ秒以内に同じキーをもう一度押しても無視される
      key: true
      noteEn: Bounce keys accepts the first press and drops the quick second one.
      noteJa: バウンスキーは1回目の入力を受け付け、直後の2回目を無視します。
    - en: A key held for less than 400 ms is ignored
      ja: 押した時間が400ミリ秒未満のキーは無視される
      noteEn: That is the acceptance delay of slow keys.
      noteJa: これはスローキーの動作です。
    - en: A held key starts repeating after 400 ms
      ja: キーを400ミリ秒押し続けると連続入力が始まる
      noteEn: That is the delay of repeat keys.
      noteJa: これはリピートキーの動作です。
    - en: A modifier stays active for 400 ms
      ja: 修飾キーが400ミリ秒間押したままになる
      noteEn: Latching modifiers is the job of sticky keys, which waits for the next key.
      noteJa: 修飾キーの保持はスティッキーキーの機能で、次のキーを押すまで続きます。
  explanationEn: Bounce keys disables a key for a short time after it is released. It helps a user whose hand tremor turns one keystroke into several. `a11y` is the usual abbreviation of accessibility.
  explanationJa: バウンスキーは、離した直後のキーを短時間だけ無効にします。手の震えなどで、同じキーを意図せず何度も押してしまうユーザーに役立ちます。`a11y` は accessibility の一般的な略記です。

- id: 106.3-toggle-keys-purpose
  area: assistive input/output tools
  en: A user asks you to turn on toggle keys. What will it do?
  ja: ユーザーから、トグルキーを有効にしてほしいと頼まれました。これはどのような機能ですか。
  options:
    - en: Beep when Caps Lock or Num Lock changes state
      ja: Caps Lock や Num Lock の切り替えを音で知らせる
      key: true
      noteEn: The sound replaces the keyboard's indicator lights.
      noteJa: キーボードのランプの代わりに、音で状態を伝えます。
    - en: Keep Shift or Ctrl active after it has been released
      ja: Shift や Ctrl などを、指を離した後も押したままの状態にする
      noteEn: That is sticky keys.
      noteJa: これはスティッキーキーの機能です。
    - en: Flash the screen when an alert sounds
      ja: 警告音が鳴ったときに画面を点滅させる
      noteEn: That is the visual alert, for users who cannot hear the sound.
      noteJa: これは、音が聞こえにくいユーザー向けの視覚警告です。
    - en: Switch between two keyboard layouts
      ja: 2つのキーボード配列を交互に切り替える
      noteEn: That is an XKB option, such as `grp:alt_shift_toggle`.
      noteJa: これは、`grp:alt_shift_toggle` などの XKB のオプションの機能です。
  explanationEn: Toggle keys gives audible feedback when a lock key is turned on or off. A user who cannot see the indicator lights then notices an accidental Caps Lock, for example before typing a password.
  explanationJa: トグルキー（切り替えキー）は、ロックキーのオンとオフを音で知らせます。ランプが見えないユーザーでも、パスワードの入力前などに、誤って Caps Lock を押したことに気付けます。

- id: 106.3-pointer-from-keypad
  area: assistive input/output tools
  en: A user reports that the numeric keypad no longer types digits and moves the pointer instead. Which feature has been turned on?
  ja: テンキーを押しても数字が入力されず、ポインターが動いてしまうとユーザーから報告がありました。有効になっている機能はどれですか。
  options:
    - en: Mouse keys
      ja: マウスキー
      key: true
      noteEn: It turns the numeric keypad into a pointing device.
      noteJa: テンキーをポインティングデバイスとして使えるようにします。
    - en: Gestures
      ja: ジェスチャー
      noteEn: They trigger actions from patterns of input, such as a swipe on a touchpad.
      noteJa: タッチパッドのスワイプなど、決まった動きで操作を実行します。
    - en: Hover click
      ja: ホバークリック
      noteEn: It clicks when the pointer rests in one place.
      noteJa: ポインターを同じ位置に止めておくとクリックします。
    - en: Repeat keys
      ja: リピートキー
      noteEn: It types a character repeatedly while its key is held.
      noteJa: キーを押している間、同じ文字を繰り返し入力します。
  explanationEn: Mouse keys is for people who find a mouse hard to use. The keys around 5 on the numeric keypad move the pointer in their direction, and 5 clicks.
  explanationJa: マウスキーは、マウスの操作が難しいユーザー向けの機能です。テンキーの5の周囲のキーでポインターをその方向に動かし、5でクリックします。

- id: 106.3-text-entry-with-pointer
  area: assistive input/output tools
  en: A user controls the pointer with a head tracker, but can neither press keys nor speak clearly. What lets him enter text?
  ja: 頭の動きでポインターを操作できますが、キーを押すことも、はっきり発話することも難しいユーザーがいます。文字を入力できるようにするものはどれですか。
  options:
    - en: An on-screen keyboard
      ja: オンスクリーンキーボード
      key: true
      noteEn: Its keys are selected with any pointing device.
      noteJa: 画面上のキーを、任意のポインティングデバイスで選択します。
    - en: Voice recognition
      ja: 音声認識
      noteEn: It turns speech into text and commands, so it needs clear speech.
      noteJa: 音声を文字やコマンドに変換するため、明瞭な発話が必要です。
    - en: A screen reader
      ja: スクリーンリーダー
      noteEn: It is an output aid that speaks what is on the screen.
      noteJa: 画面の内容を読み上げる、出力側の支援ツールです。
    - en: Mouse keys
      ja: マウスキー
      noteEn: It does the opposite, moving the pointer with the keyboard.
      noteJa: 逆に、キーボードでポインターを動かす機能です。
  explanationEn: An on-screen keyboard and voice recognition both replace the physical keyboard, one through pointing and the other through speech. GNOME Shell has a built-in on-screen keyboard. Onboard is a separate one, and older GNOME releases used GOK.
  explanationJa: オンスクリーンキーボードはポインターの操作で、音声認識は発話で、物理的なキーボードの代わりをします。GNOME Shell にはオンスクリーンキーボードが組み込まれています。単体のものには Onboard があり、以前の GNOME では GOK が使われていました。

- id: 106.3-output-without-sight
  area: assistive input/output tools
  en: A new employee has no sight at all. Which aids let her read the text in desktop applications?
  ja: 全盲の社員が入社します。デスクトップのアプリケーションの文字を読めるようにするものはどれですか。
  options:
    - en: A screen reader
      ja: スクリーンリーダー
      key: true
      noteEn: It speaks text and the names of controls.
      noteJa: 文字やボタンなどの名前を音声で読み上げます。
    - en: A braille display
      ja: 点字ディスプレイ
      key: true
      noteEn: It raises pins to form a line of braille that is read by touch.
      noteJa: ピンを上下させて点字を作り、指で読めるようにします。
    - en: A screen magnifier
      ja: 画面拡大鏡
      noteEn: It enlarges part of the screen for users with some sight.
      noteJa: 弱視のユーザー向けに、画面の一部を拡大します。
    - en: A large print theme
      ja: 大きな文字のテーマ
      noteEn: It increases the font size, which still has to be seen.
      noteJa: フォントを大きくしますが、目で見る必要があります。
  explanationEn: A blind user needs the screen's content as speech or braille. The screen reader Orca obtains it from applications and speaks it, or sends it to a braille display through BRLTTY. Magnifiers and themes serve users with low vision.
  explanationJa: 全盲のユーザーには、画面の内容を音声か点字で伝える必要があります。スクリーンリーダーの Orca は、アプリケーションから取得した内容を読み上げたり、BRLTTY を介して点字ディスプレイに送ったりします。拡大鏡やテーマは、弱視のユーザー向けです。

- id: 106.3-enlarge-image-detail
  area: low-vision display options
  en: A user with low vision needs a much closer view of whatever is under the pointer, including the labels inside scanned diagrams. What do you turn on?
  ja: 弱視のユーザーが、スキャンした図の中の文字も含め、ポインターの位置にあるものを細部まで見たいと希望しています。何を有効にしますか。
  options:
    - en: A screen magnifier
      ja: 画面拡大鏡
      key: true
      noteEn: It enlarges the pixels of an area, whatever they show.
      noteJa: 表示内容にかかわらず、画面の一部をそのまま拡大します。
    - en: A large print theme
      ja: 大きな文字のテーマ
      noteEn: It enlarges the interface's fonts, but not text inside images.
      noteJa: 画面のフォントは大きくなりますが、画像の中の文字は変わりません。
    - en: A high contrast theme
      ja: ハイコントラストのテーマ
      noteEn: It makes text and controls stand out by colour, at the same size.
      noteJa: 大きさは変えずに、配色で文字やボタンを見分けやすくします。
    - en: Visual alerts
      ja: 視覚警告
      noteEn: They flash the window or the screen when an alert sounds.
      noteJa: 警告音が鳴ったときに、ウィンドウや画面を点滅させます。
  explanationEn: A screen magnifier, such as GNOME's Zoom or KDE's KMag, enlarges part of the screen and follows the pointer. High contrast and large print themes change only how the desktop draws its own text and controls, so pictures stay as they are.
  explanationJa: GNOME のズームや KDE の KMag などの画面拡大鏡は、ポインターに追従して画面の一部を拡大します。ハイコントラストや大きな文字のテーマは、デスクトップが描画する文字やボタンだけを変えるため、画像には効果がありません。
