- id: 107.3-variable-precedence
  area: locales and their variables
  en: All the named locales are installed. Which one decides how `date` formats its output here?
  ja: ここに登場するロケールはすべてインストール済みです。`date` の出力形式を決めるのはどのロケールですか。
  listing: |
    export LC_ALL=en_US.UTF-8
    export LANG=de_DE.UTF-8
    export LC_TIME=ja_JP.UTF-8
    export LC_MESSAGES=fr_FR.UTF-8
    date
  options:
    - en: "`en_US.UTF-8`"
      key: true
      noteEn: "`LC_ALL` overrides every category."
      noteJa: "`LC_ALL` はすべてのカテゴリーより優先されます。"
    - en: "`ja_JP.UTF-8`"
      noteEn: "`LC_TIME` would decide if `LC_ALL` were unset or empty."
      noteJa: "`LC_ALL` が未設定か空であれば、`LC_TIME` が使われます。"
    - en: "`de_DE.UTF-8`"
      noteEn: "`LANG` is only the fallback for categories that are not set."
      noteJa: "`LANG` は、未設定のカテゴリーに使われる既定値です。"
    - en: "`fr_FR.UTF-8`"
      noteEn: "`LC_MESSAGES` is for messages, and being set last gives no priority."
      noteJa: "`LC_MESSAGES` はメッセージ用です。最後に設定しても優先されません。"
  explanationEn: For each category a program uses `LC_ALL` if it has a value, then the category's own variable, and then `LANG`. With none of them set it uses the `C` locale. The order of the assignments does not matter.
  explanationJa: 各カテゴリーのロケールは、`LC_ALL`、そのカテゴリーの変数、`LANG` の優先順で決まります。どれも設定されていなければ `C` ロケールになります。設定した順序は関係ありません。
  run:
    script: source "$LISTING" >/dev/null; date -d @0
    assert: expect_output "$(env -i LANG="$KEY" date -d @0)"

- id: 107.3-locale-output-quotes
  area: locales and their variables
  en: Why is the value of `LC_TIME` printed without the quotes that the other categories have?
  ja: ほかのカテゴリーと違い、`LC_TIME` の値に引用符が付いていないのはなぜですか。
  listing: |
    $ locale | head -6
    LANG=en_US.UTF-8
    LANGUAGE=
    LC_CTYPE="en_US.UTF-8"
    LC_NUMERIC="en_US.UTF-8"
    LC_TIME=ja_JP.UTF-8
    LC_COLLATE="en_US.UTF-8"
  options:
    - en: It is set explicitly in the environment
      ja: 環境変数として明示的に設定されているため
      key: true
      noteEn: Unquoted values come from the variable of that name.
      noteJa: 引用符のない値は、その名前の環境変数から得たものです。
    - en: Its locale is not installed
      ja: そのロケールがインストールされていないため
      noteEn: A missing locale produces "Cannot set" warnings instead.
      noteJa: ロケールがない場合は「Cannot set」という警告が表示されます。
    - en: It is overridden by `LC_ALL`
      ja: "`LC_ALL` で上書きされたため"
      noteEn: "`LC_ALL` would give all the categories the same value."
      noteJa: "`LC_ALL` が設定されていれば、全カテゴリーが同じ値になります。"
    - en: It is derived from the time zone
      ja: タイムゾーンから決まる値のため
      noteEn: The time zone and the locale are independent settings.
      noteJa: タイムゾーンとロケールは互いに独立した設定です。
  explanationEn: "`locale` prints the effective value of every category. A value implied by `LANG` or `LC_ALL` is quoted, and one taken from the category's own variable is not."
  explanationJa: "`locale` は、各カテゴリーで実際に有効な値を表示します。`LANG` や `LC_ALL` から決まった値には引用符が付き、そのカテゴリーの変数で設定された値には付きません。"
  run:
    setup: export LANG=en_US.UTF-8 LC_TIME=ja_JP.UTF-8
    script: locale | head -6
    assert: expect_output "$(tail -n +2 "$LISTING")"

- id: 107.3-locale-name-parts
  area: locales and their variables
  en: In the locale name `fr_CA.UTF-8`, what does `CA` specify?
  ja: ロケール名 `fr_CA.UTF-8` の `CA` は何を指定していますか。
  options:
    - en: The country
      ja: 国や地域
      key: true
      noteEn: "`CA` is the ISO 3166 code of Canada."
      noteJa: "`CA` はカナダを表す ISO 3166 のコードです。"
    - en: The language
      ja: 使用する言語
      noteEn: The language is the lowercase `fr`, French.
      noteJa: 言語は小文字の `fr`（フランス語）です。
    - en: The time zone
      ja: タイムゾーン
      noteEn: A locale name holds no time zone.
      noteJa: ロケール名にタイムゾーンは含まれません。
    - en: The encoding
      ja: 文字コード
      noteEn: The encoding follows the dot, here `UTF-8`.
      noteJa: 文字コードはドットの後の `UTF-8` です。
  explanationEn: A locale name has the form `language_TERRITORY.encoding`, with an optional `@modifier`. The territory selects regional conventions, so `fr_CA` and `fr_FR` share a language but differ in currency and paper size.
  explanationJa: ロケール名は `言語_地域.文字コード` の形式で、`@修飾子` が付くこともあります。地域はその土地の慣習を決めるため、`fr_CA` と `fr_FR` は言語が同じでも通貨や用紙サイズが異なります。

- id: 107.3-english-messages-only
  area: locales and their variables
  en: The only locale variable that a user has set is `LANG=ja_JP.UTF-8`. She wants error messages in English while dates stay Japanese. Which setting should she export?
  ja: あるユーザーが設定しているロケール変数は `LANG=ja_JP.UTF-8` だけです。日付は日本語のまま、エラーメッセージを英語にするには、どの設定をエクスポートしますか。
  options:
    - en: "`LC_MESSAGES=C`"
      key: true
      noteEn: It changes only the language of messages.
      noteJa: メッセージの言語だけを変更します。
    - en: "`LC_ALL=C`"
      noteEn: It changes every category, dates included.
      noteJa: 日付を含むすべてのカテゴリーが変わります。
    - en: "`LC_CTYPE=C`"
      noteEn: It sets character classes and encoding, and would garble Japanese text.
      noteJa: 文字の種類と文字コードの設定で、日本語が正しく表示されなくなります。
    - en: "`LC_COLLATE=C`"
      noteEn: It changes only the sort order.
      noteJa: 並べ替えの順序だけを変更します。
  explanationEn: Each `LC_*` variable overrides `LANG` for one category. `LC_MESSAGES` selects the translation of program messages, and the `C` locale leaves them untranslated.
  explanationJa: 個々の `LC_*` 変数は、1つのカテゴリーについて `LANG` より優先されます。`LC_MESSAGES` はメッセージの翻訳を選ぶ変数で、`C` ロケールでは翻訳されない英語のままになります。
  run:
    script: export LANG=ja_JP.UTF-8 "$KEY"; date -d 2025-01-06 +%A; ls missing
    assert: |
      expect_output 月曜日
      expect_match 'No such file' "$ERR"

- id: 107.3-decimal-separator-category
  area: locales and their variables
  en: Under a German locale, a script's `printf '%.2f' 3` prints `3,00`, which breaks a CSV file. Which category is responsible?
  ja: ドイツ語のロケールでは、スクリプト内の `printf '%.2f' 3` が `3,00` と出力し、CSV ファイルが壊れてしまいます。原因のカテゴリーはどれですか。
  options:
    - en: "`LC_NUMERIC`"
      key: true
      noteEn: It defines the decimal and thousands separators.
      noteJa: 小数点と桁区切りの文字を定義します。
    - en: "`LC_MONETARY`"
      noteEn: It applies only to amounts formatted as money.
      noteJa: 金額として書式化する場合にだけ使われます。
    - en: "`LC_MEASUREMENT`"
      noteEn: It says whether metric or US units are used.
      noteJa: メートル法かヤード・ポンド法かを示します。
    - en: "`LC_CTYPE`"
      noteEn: It defines character classes and case conversion.
      noteJa: 文字の種類や大文字と小文字の変換を定義します。
  explanationEn: "`LC_NUMERIC` controls how ordinary numbers are printed and parsed, and many locales use a decimal comma. A script that writes data for other programs should run with this category set to `C`."
  explanationJa: "`LC_NUMERIC` は通常の数値の出力と解釈を制御します。小数点にカンマを使うロケールは少なくありません。ほかのプログラム向けのデータを出力するスクリプトでは、このカテゴリーを `C` にします。"

- id: 107.3-c-locale-sort-order
  area: LANG=C in scripts
  en: In which order does this pipeline print the four letters?
  ja: このパイプラインは、4つの文字をどの順序で出力しますか。
  listing: |
    printf '%s\n' b A a B | LC_ALL=C sort | xargs
  options:
    - en: "`A B a b`"
      key: true
      noteEn: In ASCII all uppercase letters come before the lowercase ones.
      noteJa: ASCII では、すべての大文字が小文字より前にあります。
    - en: "`a A b B`"
      noteEn: That is the dictionary order of a locale such as `en_US.UTF-8`.
      noteJa: "`en_US.UTF-8` などのロケールでの辞書順です。"
    - en: "`a b A B`"
      noteEn: Lowercase letters have the higher codes, so they come last.
      noteJa: 小文字のほうがコードが大きいため、後ろに並びます。
    - en: "`A a B b`"
      noteEn: That would be the result of `sort -f`, which ignores case.
      noteJa: 大文字と小文字を区別しない `sort -f` の場合の結果です。
  explanationEn: The `C` locale compares text by byte value, while most other locales use dictionary rules from `LC_COLLATE`. Scripts choose `C` to get the same order on every machine.
  explanationJa: "`C` ロケールは文字列をバイト値で比較しますが、ほかの多くのロケールは `LC_COLLATE` の辞書順の規則を使います。どのマシンでも同じ順序にするため、スクリプトでは `C` を指定します。"
  run: {}

- id: 107.3-lang-c-effects
  area: LANG=C in scripts
  en: A script begins with `export LANG=C`, and no other locale variable is set. Which effects does that have on the commands that it runs?
  ja: スクリプトの先頭に `export LANG=C` があり、ほかのロケール変数は未設定です。スクリプトが実行するコマンドへの効果はどれですか。
  options:
    - en: Messages are not translated
      ja: メッセージが翻訳されなくなる
      key: true
      noteEn: Patterns that match English messages work for every user.
      noteJa: 英語のメッセージを前提としたパターンが、どのユーザーでも一致します。
    - en: Dates use English month names
      ja: 日付の月名が英語になる
      key: true
      noteEn: The `C` locale has fixed English names and formats.
      noteJa: "`C` ロケールの名前と書式は英語で固定されています。"
    - en: Times are shown in UTC
      ja: 時刻が UTC で表示される
      noteEn: The time zone comes from `TZ` or `/etc/localtime`.
      noteJa: タイムゾーンは `TZ` または `/etc/localtime` で決まります。
    - en: Input files are converted to ASCII
      ja: 入力ファイルが ASCII に変換される
      noteEn: The locale changes how bytes are interpreted, not the bytes.
      noteJa: ロケールはバイト列の解釈を変えるだけで、データは変換しません。
  explanationEn: Messages, dates, numbers and sort order all vary with the locale, which breaks scripts that parse command output. The `C` locale is always available and behaves the same everywhere.
  explanationJa: メッセージ、日付、数値、並び順はロケールによって変わるため、コマンドの出力を解析するスクリプトが誤動作する原因になります。`C` ロケールは必ず利用でき、どの環境でも同じ動作になります。

- id: 107.3-lang-c-overridden
  area: LANG=C in scripts
  en: A script expects English weekday names but gets this result in one user's session. Which prefix makes `date` print `Monday` there?
  ja: 英語の曜日名を前提とするスクリプトが、あるユーザーの環境では次の結果になります。この環境で `date` に `Monday` と出力させるには、コマンドの前に何を付けますか。
  listing: |
    $ env | grep -E '^(LANG|LC_)'
    LANG=en_US.UTF-8
    LC_TIME=ja_JP.UTF-8
    $ LANG=C date -d 2025-01-06 +%A
    月曜日
  options:
    - en: "`LC_ALL=C`"
      key: true
      noteEn: It takes priority over the inherited `LC_TIME`.
      noteJa: 引き継がれた `LC_TIME` より優先されます。
    - en: "`LANG=POSIX`"
      noteEn: It is the same as `LANG=C` and loses to `LC_TIME`.
      noteJa: "`LANG=C` と同じ意味で、`LC_TIME` のほうが優先されます。"
    - en: "`LC_MESSAGES=C`"
      noteEn: Weekday names belong to `LC_TIME`, not to messages.
      noteJa: 曜日名はメッセージではなく `LC_TIME` で決まります。
    - en: "`LANGUAGE=en`"
      noteEn: This GNU variable only selects message translations.
      noteJa: メッセージの翻訳だけを選ぶ GNU の変数です。
  explanationEn: "`LANG` has the lowest priority, so `LANG=C` does nothing for a category that the caller has set through an `LC_*` variable. A script that must not depend on its caller sets `LC_ALL=C`."
  explanationJa: "`LANG` は優先順位が最も低いため、呼び出し元が `LC_*` 変数で設定したカテゴリーには `LANG=C` が効きません。呼び出し元の環境に左右されたくないスクリプトでは、`LC_ALL=C` を設定します。"
  run:
    setup: export LANG=en_US.UTF-8 LC_TIME=ja_JP.UTF-8
    script: LANG=C date -d 2025-01-06 +%A; env "$KEY" date -d 2025-01-06 +%A
    assert: expect_output $'月曜日\nMonday'

- id: 107.3-locale-not-generated
  area: locales and their variables
  en: On this Debian server, `locale` warns "Cannot set LC_CTYPE to default locale" after `export LANG=de_DE.UTF-8`. What makes the German setting work?
  ja: この Debian サーバーで `export LANG=de_DE.UTF-8` を実行すると、`locale` が「Cannot set LC_CTYPE to default locale」という警告を出すようになります。ドイツ語の設定を使えるようにする方法はどれですか。
  listing: |
    $ locale -a
    C
    C.utf8
    POSIX
    en_US.utf8
    ja_JP.utf8
  options:
    - en: Generating the missing locale
      ja: 不足しているロケールを生成する
      key: true
      noteEn: Only locales that `locale -a` lists can be used.
      noteJa: 使用できるのは `locale -a` に表示されるロケールだけです。
    - en: Spelling the value `de_DE.utf8`
      ja: 値を `de_DE.utf8` と表記する
      noteEn: Both spellings name the same locale, which is absent.
      noteJa: どちらの表記も同じロケールを指し、そのロケールがありません。
    - en: Setting `LC_ALL` instead
      ja: 代わりに `LC_ALL` を設定する
      noteEn: A variable of higher priority cannot supply missing data.
      noteJa: 優先順位の高い変数を使っても、存在しないデータは補えません。
    - en: Changing the zone to `Europe/Berlin`
      ja: タイムゾーンを `Europe/Berlin` にする
      noteEn: The time zone has no bearing on which locales exist.
      noteJa: タイムゾーンは、利用できるロケールとは無関係です。
  explanationEn: A locale variable only names data that must be installed, and programs fall back to `C` when it is missing. On Debian, enable the locale in `/etc/locale.gen` and run `locale-gen`, or use `dpkg-reconfigure locales`.
  explanationJa: ロケール変数はインストール済みのデータの名前を指定するだけで、データがなければプログラムは `C` ロケールで動作します。Debian では、`/etc/locale.gen` で有効にして `locale-gen` を実行するか、`dpkg-reconfigure locales` を使います。

- id: 107.3-utf8-properties
  area: locales and their variables
  en: Which statements about UTF-8 are true?
  ja: UTF-8 の説明として正しいものはどれですか。
  options:
    - en: Any ASCII file is also valid UTF-8
      ja: ASCII のファイルは、そのまま UTF-8 としても正しい
      key: true
      noteEn: The 128 ASCII characters keep their single-byte codes.
      noteJa: ASCII の128文字は、同じ1バイトのコードで表されます。
    - en: A character takes one to four bytes
      ja: 1文字を1〜4バイトで表す
      key: true
      noteEn: The length depends on the character's code point.
      noteJa: 長さは文字のコードポイントによって決まります。
    - en: Any ISO-8859-1 file is also valid UTF-8
      ja: ISO-8859-1 のファイルは、常に UTF-8 としても正しい
      noteEn: Characters beyond ASCII, such as `é`, are encoded differently.
      noteJa: "`é` など ASCII 以外の文字は、符号化の方法が異なります。"
    - en: A file must start with a byte order mark
      ja: ファイルの先頭にバイトオーダーマーク（BOM）が必要である
      noteEn: UTF-8 has one byte order, and Linux files normally omit the mark.
      noteJa: UTF-8 にバイト順の違いはなく、Linux では通常このマークを付けません。
  explanationEn: UTF-8 is a variable-length encoding of all of Unicode. ASCII characters take one byte, most accented Latin letters two, and most Japanese characters three. Its compatibility with ASCII made it the default on Linux.
  explanationJa: UTF-8 は、Unicode 全体を表現できる可変長の符号化方式です。ASCII の文字は1バイト、アクセント付きラテン文字の多くは2バイト、日本語の文字の多くは3バイトです。ASCII と互換性があるため、Linux の標準になっています。

- id: 107.3-unicode-and-encodings
  area: locales and their variables
  en: What is Unicode?
  ja: Unicode の説明として正しいものはどれですか。
  options:
    - en: A standard that numbers the characters of all scripts
      ja: 世界中の文字に番号を割り当てる規格
      key: true
      noteEn: Each character has a code point, such as U+3042.
      noteJa: 各文字に U+3042 のようなコードポイントがあります。
    - en: A family of 8-bit sets, each for one group of languages
      ja: 言語圏ごとに分かれた8ビットの文字コード群
      noteEn: That describes ISO-8859.
      noteJa: ISO-8859 の説明です。
    - en: A 7-bit code for English letters, digits and symbols
      ja: 英数字と記号を表す7ビットの文字コード
      noteEn: That describes ASCII.
      noteJa: ASCII の説明です。
    - en: A set of regional rules for dates and numbers
      ja: 日付や数値の書式を地域ごとに定めた規則
      noteEn: That describes a locale.
      noteJa: ロケールの説明です。
  explanationEn: Unicode assigns a code point to each character of the world's writing systems, so one text can mix any languages. UTF-8, UTF-16 and UTF-32 are different ways to store those code points as bytes.
  explanationJa: Unicode は世界中の文字にコードポイントを割り当てており、1つの文書に複数の言語を混在させられます。UTF-8、UTF-16、UTF-32 は、そのコードポイントをバイト列にする符号化方式です。

- id: 107.3-single-byte-encodings
  area: locales and their variables
  en: In which encodings does every character fit in a single byte?
  ja: すべての文字が1バイトに収まる文字コードはどれですか。
  options:
    - en: ASCII
      key: true
      noteEn: It uses 7 bits for 128 characters.
      noteJa: 7ビットで128文字を表します。
    - en: ISO-8859-15
      key: true
      noteEn: It is an 8-bit set for Western Europe that includes the euro sign.
      noteJa: ユーロ記号を含む、西ヨーロッパ向けの8ビットの文字コードです。
    - en: UTF-8
      noteEn: Its unit is 8 bits, but a character takes up to four of them.
      noteJa: 単位は8ビットですが、1文字に最大4バイトを使います。
    - en: EUC-JP
      noteEn: It needs at least two bytes for each kana or kanji.
      noteJa: かなや漢字には2バイト以上を使います。
  explanationEn: ASCII defines the codes 0 to 127. Each part of ISO-8859 keeps those and uses the upper half of the byte for one group of languages. A byte has only 256 values, so Japanese and Unicode need multibyte encodings.
  explanationJa: ASCII は 0〜127 のコードを定義しています。ISO-8859 の各パートはこれを引き継ぎ、残りの範囲を言語圏ごとの文字に使います。1バイトでは256通りしか表せないため、日本語や Unicode にはマルチバイトの符号化方式が必要です。

- id: 107.3-iconv-byte-count
  area: locales and their variables
  en: In ISO-8859-1 the byte `\xe9` is `é`. What does this Bash pipeline print?
  ja: ISO-8859-1 では、バイト `\xe9` は `é` を表します。Bash でこのパイプラインは何を出力しますか。
  listing: |
    printf 'caf\xe9' | iconv -f ISO-8859-1 -t UTF-8 | wc -c
  options:
    - en: "`5`"
      key: true
      noteEn: Three ASCII letters take one byte each, and `é` takes two.
      noteJa: ASCII の3文字は各1バイト、`é` は2バイトです。
    - en: "`4`"
      noteEn: That is the size before the conversion.
      noteJa: 変換前のバイト数です。
    - en: "`6`"
      noteEn: That counts three bytes for `é`, as for a kana.
      noteJa: "`é` を、かなと同じ3バイトと数えた場合の値です。"
    - en: "`8`"
      noteEn: That is two bytes per character, as in UTF-16LE.
      noteJa: UTF-16LE のように、各文字が2バイトの場合の値です。
  explanationEn: "`iconv` keeps the characters and changes the bytes that represent them, from the encoding after `-f` to the one after `-t`. ASCII letters are identical in both encodings, while the accented letters of ISO-8859-1 grow to two bytes in UTF-8."
  explanationJa: "`iconv` は、文字はそのままに、バイト表現を `-f` の文字コードから `-t` の文字コードへ変換します。ASCII の文字はどちらでも同じですが、ISO-8859-1 のアクセント付き文字は UTF-8 では2バイトになります。"
  run: {}

- id: 107.3-iconv-transliterate
  area: locales and their variables
  en: The locale is `en_US.UTF-8`. What should replace `-t ASCII` so that the command prints `EUR5`?
  ja: ロケールは `en_US.UTF-8` です。`EUR5` と出力させるには、`-t ASCII` を何に置き換えますか。
  listing: |
    $ cat price.txt
    €5
    $ iconv -f UTF-8 -t ASCII price.txt
    iconv: illegal input sequence at position 0
  options:
    - en: "`-t ASCII//TRANSLIT`"
      key: true
      noteEn: It substitutes similar characters that the target does have.
      noteJa: 変換先にある似た文字で置き換えます。
    - en: "`-t ASCII//IGNORE`"
      noteEn: It drops the euro sign and prints `5`.
      noteJa: ユーロ記号を捨てて `5` と出力します。
    - en: "`-c -t ASCII`"
      noteEn: "`-c` also discards characters that cannot be converted."
      noteJa: "`-c` も、変換できない文字を捨てる指定です。"
    - en: "`-t ISO-8859-1`"
      noteEn: ISO-8859-1 has no euro sign either, so the error remains.
      noteJa: ISO-8859-1 にもユーロ記号がないため、同じエラーになります。
  explanationEn: By default `iconv` stops at the first character that the target encoding lacks. The suffix `//TRANSLIT` (transliterate) approximates such characters, while `//IGNORE` and `-c` leave them out.
  explanationJa: "`iconv` は既定では、変換先の文字コードにない文字が現れた時点で停止します。`//TRANSLIT`（transliterate）を付けると近い表記に置き換え、`//IGNORE` や `-c` ではその文字を省きます。"
  run:
    setup: echo '€5' > price.txt
    script: LC_ALL=en_US.UTF-8 iconv -f UTF-8 $KEY price.txt
    assert: expect_output EUR5

- id: 107.3-tz-single-command
  area: time zone selection
  en: Tokyo is nine hours ahead of UTC, and `@0` is midnight UTC. What does this script print?
  ja: 東京は UTC より9時間進んでおり、`@0` は UTC の午前0時です。このスクリプトは何を出力しますか。
  listing: |
    export TZ=UTC
    {
      TZ=Asia/Tokyo date -d @0 +%H
      date -d @0 +%H
    } | xargs
  options:
    - en: "`09 00`"
      key: true
      noteEn: The prefix applies to the first `date` only.
      noteJa: コマンドの前の代入は、1つ目の `date` にだけ適用されます。
    - en: "`09 09`"
      noteEn: That would need the assignment on a line of its own.
      noteJa: 代入を単独の行に書いた場合の結果です。
    - en: "`00 00`"
      noteEn: A prefix overrides the exported value for its command.
      noteJa: コマンドの前の代入は、エクスポート済みの値より優先されます。
    - en: "`15 00`"
      noteEn: That is a zone nine hours behind UTC.
      noteJa: UTC より9時間遅れたタイムゾーンの場合の結果です。
  explanationEn: "`TZ` selects the time zone in which a process displays times, without touching the clock or the system setting. Written in front of a command, it holds for that command alone."
  explanationJa: "`TZ` は、時計やシステムの設定を変えずに、プロセスが時刻を表示するときのタイムゾーンを指定します。コマンドの前に書くと、そのコマンドにだけ適用されます。"
  run: {}

- id: 107.3-tz-posix-offset-sign
  area: time zone selection
  en: Which values of `TZ` make `date` show Japan time, nine hours ahead of UTC?
  ja: "`date` の表示が日本時間（UTC より9時間進んだ時刻）になる `TZ` の値はどれですか。"
  options:
    - en: "`Asia/Tokyo`"
      key: true
      noteEn: It names a file under `/usr/share/zoneinfo/`.
      noteJa: "`/usr/share/zoneinfo/` 以下のファイルを指す名前です。"
    - en: "`JST-9`"
      key: true
      noteEn: In the POSIX form, zones east of Greenwich have a negative offset.
      noteJa: POSIX 形式では、グリニッジより東の時差を負の値で書きます。
    - en: "`UTC+9`"
      noteEn: In the POSIX form this is nine hours behind UTC.
      noteJa: POSIX 形式では、UTC より9時間遅れた時刻になります。
    - en: "`ja_JP`"
      noteEn: It is a locale name and selects no time zone.
      noteJa: ロケール名であり、タイムゾーンの指定にはなりません。
  explanationEn: "`TZ` takes a zone name, or a POSIX string made of an abbreviation and an offset. That offset is what must be added to local time to reach UTC, so its sign is the opposite of everyday usage. Zone names avoid the confusion and include daylight saving rules."
  explanationJa: "`TZ` には、タイムゾーン名か、略称と時差からなる POSIX 形式の文字列を指定します。この時差は現地時刻に足すと UTC になる値なので、日常の表記とは符号が逆です。タイムゾーン名なら混乱がなく、夏時間の規則も反映されます。"
  run:
    script: for zone in Asia/Tokyo JST-9 UTC+9 ja_JP; do TZ=$zone date -d @0 +%H; done | xargs
    assert: expect_output '09 09 15 00'

- id: 107.3-tzselect-result
  area: time zone selection
  en: Root runs `tzselect`, picks a region and a country from its menus, and confirms. What does the program then do?
  ja: root が `tzselect` を実行し、メニューから地域と国を選んで確定しました。このプログラムは何を行いますか。
  options:
    - en: It prints the zone's name
      ja: タイムゾーン名を表示する
      key: true
      noteEn: It writes a value for `TZ` to standard output.
      noteJa: "`TZ` に設定できる値を標準出力に出力します。"
    - en: It replaces `/etc/localtime`
      ja: "`/etc/localtime` を置き換える"
      noteEn: "`timedatectl set-timezone` does that."
      noteJa: これを行うのは `timedatectl set-timezone` です。
    - en: It sets `TZ` in the calling shell
      ja: 呼び出し元のシェルに `TZ` を設定する
      noteEn: A child process cannot change its parent's environment.
      noteJa: 子プロセスは親プロセスの環境変数を変更できません。
    - en: It adds a line to `~/.profile`
      ja: "`~/.profile` に設定を追記する"
      noteEn: It suggests such a line but edits no file.
      noteJa: 追記する行を案内しますが、ファイルは編集しません。
  explanationEn: "`tzselect` only helps you find the right zone name and changes nothing, even for root. Put the result in `TZ` for one user, or pass it to `timedatectl set-timezone` for the system."
  explanationJa: "`tzselect` は正しいタイムゾーン名を調べるためのツールで、root が実行しても設定は変わりません。結果は、ユーザー単位なら `TZ` に設定し、システム全体なら `timedatectl set-timezone` に渡します。"

- id: 107.3-localtime-versus-timezone
  area: time zone selection
  en: On this Debian 12 host someone edited `/etc/timezone` by hand. `TZ` is not set. Which zone does `date` use?
  ja: この Debian 12 のホストでは、誰かが `/etc/timezone` を直接編集しました。`TZ` は未設定です。`date` が使うタイムゾーンはどれですか。
  listing: |
    $ cat /etc/timezone
    Europe/Paris
    $ readlink /etc/localtime
    /usr/share/zoneinfo/Asia/Tokyo
    $ echo $LANG
    en_GB.UTF-8
  options:
    - en: "`Asia/Tokyo`"
      key: true
      noteEn: The C library reads the zone data through `/etc/localtime`.
      noteJa: C ライブラリは `/etc/localtime` からタイムゾーン情報を読み込みます。
    - en: "`Europe/Paris`"
      noteEn: "`/etc/timezone` only records a name, which `date` does not read."
      noteJa: "`/etc/timezone` は名前を記録しているだけで、`date` は参照しません。"
    - en: "`Europe/London`"
      noteEn: The country in `LANG` does not select a time zone.
      noteJa: "`LANG` の国名でタイムゾーンが決まることはありません。"
    - en: "`Etc/UTC`"
      noteEn: UTC is the fallback when `/etc/localtime` is missing.
      noteJa: UTC になるのは `/etc/localtime` がない場合です。
  explanationEn: "`/etc/localtime` is a link to, or a copy of, a binary file under `/usr/share/zoneinfo/`, and it decides the system time zone. `/etc/timezone` is a Debian text file that holds only the name. Newer releases are phasing it out."
  explanationJa: "システムのタイムゾーンを決めるのは `/etc/localtime` で、これは `/usr/share/zoneinfo/` 以下のバイナリファイルへのリンクまたはコピーです。`/etc/timezone` は名前だけを記録する Debian 系のテキストファイルで、新しいリリースでは廃止が進んでいます。"
  run:
    setup: |
      echo Europe/Paris > /etc/timezone
      ln -sf /usr/share/zoneinfo/Asia/Tokyo /etc/localtime
    script: date +%Z
    assert: expect_output "$(TZ=$KEY date +%Z)"

- id: 107.3-per-user-time-zone
  area: time zone selection
  en: A shared server must stay on UTC, but one user wants her own login sessions to show Paris time. What is the right change?
  ja: 共用サーバーは UTC のまま運用しますが、あるユーザーが自分のログインセッションだけパリの時刻で表示したいと希望しています。適切な変更はどれですか。
  options:
    - en: Export `TZ=Europe/Paris` in her `~/.profile`
      ja: "`~/.profile` で `TZ=Europe/Paris` をエクスポートする"
      key: true
      noteEn: It affects only the processes of her sessions.
      noteJa: そのユーザーのセッションのプロセスにだけ影響します。
    - en: Export `LC_TIME=fr_FR.UTF-8` in her `~/.profile`
      ja: "`~/.profile` で `LC_TIME=fr_FR.UTF-8` をエクスポートする"
      noteEn: It gives French date formats, still in UTC.
      noteJa: 日付の書式がフランス式になるだけで、時刻は UTC のままです。
    - en: Run `timedatectl set-timezone Europe/Paris`
      ja: "`timedatectl set-timezone Europe/Paris` を実行する"
      noteEn: It changes the zone for the whole system.
      noteJa: システム全体のタイムゾーンが変わります。
    - en: Write `Europe/Paris` to `/etc/timezone`
      ja: "`/etc/timezone` に `Europe/Paris` と記述する"
      noteEn: That file is system-wide and has no per-user entries.
      noteJa: システム全体のファイルで、ユーザーごとの設定はできません。
  explanationEn: The kernel keeps one clock, in UTC, and each process converts it for display. `TZ` overrides the system default from `/etc/localtime`, so any user can choose a zone without privileges.
  explanationJa: カーネルは UTC の時計を1つだけ持ち、各プロセスが表示の際に変換します。`TZ` は `/etc/localtime` によるシステムの既定値より優先されるため、一般ユーザーでも自分のタイムゾーンを選べます。

- id: 107.3-timedatectl-wrong-zone
  area: time zone selection
  en: It is 18:00 in Tokyo, but a new server there shows 09:00. Which command makes it show Tokyo time correctly?
  ja: 東京は現在 18:00 ですが、東京に設置した新しいサーバーは 9:00 と表示します。東京の時刻を正しく表示させるコマンドはどれですか。
  listing: |
    $ timedatectl | head -5
                   Local time: Mon 2025-03-03 09:00:12 UTC
               Universal time: Mon 2025-03-03 09:00:12 UTC
                     RTC time: Mon 2025-03-03 09:00:12
                    Time zone: Etc/UTC (UTC, +0000)
    System clock synchronized: yes
  options:
    - en: "`timedatectl set-timezone Asia/Tokyo`"
      key: true
      noteEn: The clock is right, and only the zone has to change.
      noteJa: 時計は正しいので、タイムゾーンだけを変更します。
    - en: "`timedatectl set-time 18:00:00`"
      noteEn: It tries to put the clock itself nine hours ahead of the true time.
      noteJa: 時計そのものを、正しい時刻より9時間進めようとする操作です。
    - en: "`timedatectl set-local-rtc true`"
      noteEn: It changes only how the hardware clock is kept.
      noteJa: ハードウェアクロックの保持方法を変えるだけです。
    - en: "`localectl set-locale ja_JP.UTF-8`"
      noteEn: It changes the language and formats, not the zone.
      noteJa: 言語と書式を変更しますが、タイムゾーンは変わりません。
  explanationEn: 09:00 UTC and 18:00 in Tokyo are the same instant. When the universal time is right and the local time is not, change the time zone and leave the clock alone. `timedatectl set-timezone` does so by updating the link `/etc/localtime`.
  explanationJa: UTC の 9:00 と東京の 18:00 は同じ瞬間です。協定世界時が正しく現地時刻だけが違う場合は、時計ではなくタイムゾーンを変更します。`timedatectl set-timezone` は `/etc/localtime` のリンクを更新します。

- id: 107.3-system-locale-file
  area: locales and their variables
  en: On Red Hat Enterprise Linux 9, which file sets the system-wide default for `LANG`?
  ja: Red Hat Enterprise Linux 9 で、システム全体の `LANG` の既定値を設定するファイルはどれですか。
  options:
    - en: "`/etc/locale.conf`"
      key: true
      noteEn: systemd reads it at boot, and `localectl set-locale` writes it.
      noteJa: 起動時に systemd が読み込み、`localectl set-locale` で更新されます。
    - en: "`/etc/locale.gen`"
      noteEn: On Debian it lists the locales to generate.
      noteJa: Debian で、生成するロケールを列挙するファイルです。
    - en: "`/etc/localtime`"
      noteEn: It selects the system time zone.
      noteJa: システムのタイムゾーンを決めるファイルです。
    - en: "`/etc/vconsole.conf`"
      noteEn: It sets the console's keymap and font.
      noteJa: コンソールのキーマップとフォントを設定します。
  explanationEn: "`/etc/locale.conf` holds assignments such as `LANG=en_US.UTF-8`; Debian has traditionally used `/etc/default/locale`. Users override the default by exporting the variables in their own startup files."
  explanationJa: "`/etc/locale.conf` には `LANG=en_US.UTF-8` のような設定を記述します。Debian では従来 `/etc/default/locale` が使われています。各ユーザーは、自分の設定ファイルで変数をエクスポートすれば既定値を上書きできます。"
