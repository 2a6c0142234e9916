ideas:
  - en: A locale sets the language and regional formats and is named `language_TERRITORY.encoding`, as in `ja_JP.UTF-8`. For each category `LC_ALL` comes first, then the category's own `LC_*` variable, then `LANG`.
    ja: ロケールは言語と地域ごとの書式を決めるもので、`ja_JP.UTF-8` のように `言語_地域.文字コード` の形式で表します。各カテゴリーの値は、`LC_ALL`、個別の `LC_*` 変数、`LANG` の優先順で決まります。
  - en: The `C` locale, also named `POSIX`, is always present. It gives untranslated messages, fixed formats and sorting by byte value, so scripts use it to get output that they can parse anywhere.
    ja: "`C` ロケール（別名 `POSIX`）は必ず利用できます。メッセージは翻訳されず、書式は固定で、並び順はバイト値の順になるため、スクリプトで環境に依存しない出力を得るのに使います。"
  - en: ASCII has 128 characters in 7 bits. Each part of ISO-8859 extends it to 8 bits for one group of languages. Unicode numbers the characters of all scripts, and UTF-8 stores them in one to four bytes while staying compatible with ASCII.
    ja: ASCII は7ビットで128文字を表します。ISO-8859 の各パートは、これを言語圏ごとに8ビットへ拡張したものです。Unicode は世界中の文字に番号を割り当てる規格で、UTF-8 はそれを ASCII と互換性のある1〜4バイトで符号化します。
  - en: The system clock runs in UTC, and the time zone only changes how it is shown. `/etc/localtime` selects the system's zone from `/usr/share/zoneinfo/`, and `TZ` overrides it for a user or a single command.
    ja: システムクロックは UTC で動作し、タイムゾーンは表示だけを変えます。システムのタイムゾーンは、`/usr/share/zoneinfo/` のファイルを指す `/etc/localtime` で決まり、ユーザーやコマンドの単位では `TZ` で上書きできます。
table:
  - code: locale, locale -a
    en: Show the current settings; list the installed locales
    ja: 現在の設定の表示、インストール済みロケールの一覧
  - code: LC_MESSAGES
    en: Language of messages
    ja: メッセージの言語
  - code: LC_COLLATE, LC_CTYPE
    en: Sort order; character classes and encoding
    ja: 照合順序、文字の種類と文字コード
  - code: LC_TIME, LC_NUMERIC, LC_MONETARY
    en: Formats of dates, numbers and money
    ja: 日時、数値、通貨の書式
  - code: /etc/locale.conf
    en: System default locale; traditionally `/etc/default/locale` on Debian
    ja: システムの既定のロケール。Debian では従来 `/etc/default/locale`
  - code: iconv -f FROM -t TO FILE
    en: Convert an encoding to standard output; `-l` lists the names
    ja: 文字コードを変換して標準出力に出力する。`-l` は名前の一覧
  - code: /etc/localtime
    en: Link to, or copy of, the system's binary zone file
    ja: システムのタイムゾーンのバイナリファイルへのリンクまたはコピー
  - code: /etc/timezone
    en: The zone's name as text, on Debian systems
    ja: タイムゾーン名を記録するテキストファイル（Debian 系）
  - code: TZ=Asia/Tokyo date
    en: Use another zone for one command
    ja: 1つのコマンドだけ別のタイムゾーンで実行する
  - code: tzselect
    en: Find a zone's name through menus
    ja: メニュー形式でタイムゾーン名を調べる
  - code: timedatectl set-timezone ZONE
    en: Set the system's zone; `list-timezones` lists the names
    ja: システムのタイムゾーンを設定する。一覧は `list-timezones`
traps:
  - en: "`LANG=C` loses to any `LC_*` variable that is set. `LC_ALL=C` overrides them all."
    ja: "`LANG=C` よりも、設定済みの `LC_*` 変数が優先されます。すべてを上書きするのは `LC_ALL=C` です。"
  - en: "`LC_TIME` changes the format of a time, not its zone."
    ja: "`LC_TIME` が変えるのは日時の書式で、タイムゾーンではありません。"
  - en: "`tzselect` prints a name and changes nothing."
    ja: "`tzselect` は名前を表示するだけで、設定は変更しません。"
  - en: "A POSIX offset has the reverse sign: Japan is `TZ=JST-9`, and `TZ=UTC+9` is nine hours behind UTC."
    ja: POSIX 形式の時差は符号が逆です。日本は `TZ=JST-9` で、`TZ=UTC+9` は UTC より9時間遅れた時刻になります。
