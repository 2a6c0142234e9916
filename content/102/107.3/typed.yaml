- id: 107.3-locale-show-settings
  area: locales and their variables
  command: locale
  en: Print `LANG` and the effective value of every `LC_*` category, including those not set as variables.
  ja: "`LANG` と、すべての `LC_*` カテゴリーで現在有効な値を、変数として未設定のものも含めて表示してください。"
  answers:
    - locale
  explanationEn: Without arguments, `locale` shows the settings in force for the current environment. Values in quotes are implied by `LANG` or `LC_ALL`.
  explanationJa: 引数なしの `locale` は、現在の環境で有効な設定を表示します。引用符付きの値は、`LANG` または `LC_ALL` から決まったものです。
  run:
    setup: export LANG=en_US.UTF-8
    assert: expect_match '^LC_TIME="en_US.UTF-8"$'

- id: 107.3-locale-list-available
  area: locales and their variables
  command: locale
  en: List the names of all the locales available on this system, without using a systemd tool.
  ja: systemd のツールを使わずに、このシステムで利用できるすべてのロケールの名前を一覧表示してください。
  answers:
    - locale «-a¦--all-locales¦--all»
  also:
    - locale -a | «less¦sort»
  explanationEn: "`-a` (all locales) lists the installed locales, which are the valid values for `LANG` and `LC_*`. `C` and `POSIX` are always among them."
  explanationJa: "`-a`（all locales）はインストール済みのロケールを一覧表示します。これらが `LANG` や `LC_*` に指定できる値です。`C` と `POSIX` は必ず含まれます。"
  run:
    assert: |
      expect_match '^POSIX$'
      expect_match '^ja_JP.utf8$'

- id: 107.3-iconv-latin1-to-utf8
  area: locales and their variables
  command: iconv
  en: Convert `old.txt` from `ISO-8859-1` to `UTF-8` and print the result on standard output. Name both encodings and give the file as an argument.
  ja: "`old.txt` を `ISO-8859-1` から `UTF-8` に変換し、結果を標準出力に表示してください。文字コードは両方とも指定し、ファイルは引数で渡します。"
  answers:
    - iconv «opts:-f,--from-code=ISO-8859-1¦-t,--to-code=UTF-8» old.txt
  also:
    - iconv «any:-f «ISO-8859-1¦iso-8859-1¦ISO8859-1¦iso8859-1¦latin1¦LATIN1»¦-t «UTF-8¦utf-8¦UTF8¦utf8»» old.txt
    - iconv --from-code=«ISO-8859-1¦iso-8859-1¦latin1¦LATIN1» --to-code=«UTF-8¦utf-8¦UTF8¦utf8» old.txt
    - iconv --from-code «ISO-8859-1¦iso-8859-1¦latin1¦LATIN1» --to-code «UTF-8¦utf-8¦UTF8¦utf8» old.txt
    - iconv «-f "ISO-8859-1" -t "UTF-8"¦-f 'ISO-8859-1' -t 'UTF-8'» old.txt
    - iconv old.txt «-f ISO-8859-1 -t UTF-8¦-f iso-8859-1 -t utf-8»
    - iconv «-f ISO-8859-1 -t UTF-8¦-f iso-8859-1 -t utf-8» «./old.txt¦«quote:old.txt»»
  explanationEn: "`-f` (from) names the current encoding and `-t` (to) the new one. The file itself is not changed; save the result with a redirection or `-o` (output)."
  explanationJa: "`-f`（from）で変換元、`-t`（to）で変換先の文字コードを指定します。元のファイルは変更されないため、結果はリダイレクトか `-o`（output）で保存します。"
  run:
    setup: printf 'caf\xe9\n' > old.txt
    assert: expect_output café

- id: 107.3-iconv-list-encodings
  area: locales and their variables
  command: iconv
  en: List all the character encodings that the standard encoding converter knows.
  ja: 標準の文字コード変換コマンドが扱えるすべての文字コードを一覧表示してください。
  answers:
    - iconv «-l¦--list»
  also:
    - iconv «-l¦--list» | less
  explanationEn: "`-l` (list) prints every name that `-f` and `-t` accept. Many are aliases: `LATIN1` and `ISO-8859-1` are the same encoding."
  explanationJa: "`-l`（list）は、`-f` と `-t` に指定できる名前をすべて表示します。別名も多く、たとえば `LATIN1` と `ISO-8859-1` は同じ文字コードです。"
  run:
    assert: expect_match '^LATIN1//$'

- id: 107.3-date-in-other-zone
  area: time zone selection
  command: date
  en: Print the current date and time in the zone `Europe/London`, in the default format, without affecting later commands.
  ja: 以降のコマンドに影響を与えずに、タイムゾーン `Europe/London` の現在の日時を既定の書式で表示してください。
  answers:
    - TZ=«quote?:Europe/London» date
  also:
    - env TZ=«quote?:Europe/London» date
    - «¦env »TZ=«quote?:«:¦/usr/share/zoneinfo/¦:/usr/share/zoneinfo/»Europe/London» date
    - env «quote:TZ=Europe/London» date
    - (export TZ=«quote?:Europe/London»«;¦ &&» date)
  explanationEn: "`TZ` (time zone) overrides the system's zone. An assignment in front of a command goes only into that command's environment."
  explanationJa: "`TZ`（time zone）はシステムのタイムゾーンより優先されます。コマンドの前に書いた代入は、そのコマンドの環境にだけ適用されます。"
  run:
    assert: |
      expect_match ' (GMT|BST) '
      expect_equal "${TZ:-}" ''

- id: 107.3-export-session-zone
  area: time zone selection
  command: export
  en: Make every program started from the current Bash session use the time zone `Asia/Seoul`, leaving the system setting alone.
  ja: システムの設定は変えずに、現在の Bash セッションから起動するすべてのプログラムがタイムゾーン `Asia/Seoul` を使うようにしてください。
  answers:
    - export TZ=«quote?:«¦:»Asia/Seoul»
  also:
    - TZ=«quote?:Asia/Seoul»«;¦ &&» export TZ
    - «declare¦typeset» -x TZ=«quote?:Asia/Seoul»
    - export TZ=«¦:»/usr/share/zoneinfo/Asia/Seoul
    - export «quote:TZ=Asia/Seoul»
  explanationEn: "`TZ` takes a zone name relative to `/usr/share/zoneinfo/`, and `export` passes it on to child processes. Put the line in `~/.profile` to keep it across logins."
  explanationJa: "`TZ` には `/usr/share/zoneinfo/` からの相対パスに当たるタイムゾーン名を指定し、`export` で子プロセスに引き継ぎます。次回以降のログインでも使うには `~/.profile` に記述します。"
  run:
    assert: expect_equal "$(date +%Z)" KST

- id: 107.3-sort-in-c-locale
  area: LANG=C in scripts
  command: sort
  en: Sort `names.txt` by byte value, setting the one variable that overrides all other locale settings, for this command only.
  ja: ほかのすべてのロケール設定より優先される変数をこのコマンドにだけ設定して、`names.txt` をバイト値の順に並べ替えてください。
  answers:
    - «¦env »LC_ALL=«quote?:«C¦POSIX»» sort names.txt
  also:
    - «¦env »LC_ALL=«C.UTF-8¦C.utf8» sort names.txt
    - «¦env »LC_ALL=«C¦POSIX» sort «./¦< »names.txt
    - cat names.txt | «¦env »LC_ALL=«C¦POSIX» sort
    - (export LC_ALL=C«;¦ &&» sort names.txt)
  explanationEn: The `C` locale, also named `POSIX`, compares bytes. `LC_ALL` overrides both `LC_COLLATE` and `LANG`, so the order is the same in anyone's environment.
  explanationJa: "`C` ロケール（別名 `POSIX`）はバイト値で比較します。`LC_ALL` は `LC_COLLATE` と `LANG` のどちらよりも優先されるため、誰の環境でも同じ順序になります。"
  run:
    setup: |
      export LC_COLLATE=en_US.UTF-8
      printf '%s\n' b A a B > names.txt
    assert: |
      expect_output $'A\nB\na\nb'
      expect_equal "${LC_ALL:-}" ''

- id: 107.3-export-default-locale
  area: locales and their variables
  command: export
  en: Make `ja_JP.UTF-8` the default locale of the current Bash session and its child processes, so that individual categories can still override it.
  ja: 現在の Bash セッションとその子プロセスの既定のロケールを `ja_JP.UTF-8` にしてください。カテゴリーごとの設定で上書きできる方法を使います。
  answers:
    - export LANG=«quote?:ja_JP.«UTF-8¦utf8¦utf-8»»
  also:
    - LANG=«quote?:ja_JP.UTF-8»«;¦ &&» export LANG
    - «declare¦typeset» -x LANG=«quote?:ja_JP.UTF-8»
    - export «quote:LANG=ja_JP.UTF-8»
    - export LANG=«quote?:ja_JP.UTF8»
  explanationEn: "`LANG` supplies the locale for every category that has no `LC_*` variable of its own. `LC_ALL` would not do here, because it overrides the individual categories."
  explanationJa: "`LANG` は、対応する `LC_*` 変数が未設定のすべてのカテゴリーに使われます。`LC_ALL` はカテゴリーごとの設定より優先されてしまうため、この用途には使えません。"
  run:
    setup: unset LANG
    assert: |
      expect_equal "$(date -d 2025-01-06 +%A)" 月曜日
      expect_equal "$(LC_TIME=C date -d 2025-01-06 +%A)" Monday

- id: 107.3-timedatectl-list-zones
  area: time zone selection
  command: timedatectl
  en: With systemd's tool, print the names of all the time zones that can be chosen.
  ja: systemd のツールで、選択できるすべてのタイムゾーンの名前を表示してください。
  answers:
    - timedatectl list-timezones
  also:
    - timedatectl «any:list-timezones¦--no-pager»
    - timedatectl list-timezones | «cat¦less»
  sudo: true
  explanationEn: "`list-timezones` prints one zone name per line. Any of them can be passed to `timedatectl set-timezone` or used as the value of `TZ`."
  explanationJa: "`list-timezones` は、タイムゾーン名を1行に1つずつ表示します。表示された名前は、`timedatectl set-timezone` の引数や `TZ` の値に使えます。"

- id: 107.3-term-zone-menu-program
  area: time zone selection
  en: Which program asks for a continent and a country in numbered menus and then prints a value for `TZ`? Give only its name.
  ja: 番号付きのメニューで大陸と国を尋ね、`TZ` に設定する値を表示するプログラムは何ですか。名前だけを答えてください。
  answers:
    - tzselect
  explanationEn: "`tzselect` (time zone select) finds the name of a zone interactively. It only prints the name and changes no setting."
  explanationJa: "`tzselect`（time zone select）は、対話形式でタイムゾーン名を調べます。名前を表示するだけで、設定は変更しません。"

- id: 107.3-term-zone-data-file
  area: time zone selection
  en: To select the zone `Europe/Rome` for the whole system, which file must `/etc/localtime` link to? Give the full path.
  ja: システム全体のタイムゾーンを `Europe/Rome` にするには、`/etc/localtime` のリンク先をどのファイルにしますか。絶対パスで答えてください。
  answers:
    - /usr/share/zoneinfo/Europe/Rome
  explanationEn: "`/usr/share/zoneinfo/` holds one binary file per zone, with its UTC offsets and daylight saving rules. A zone's name is its path below that directory."
  explanationJa: "`/usr/share/zoneinfo/` には、UTC との時差や夏時間の規則を収めたバイナリファイルがタイムゾーンごとにあります。このディレクトリからの相対パスが、そのままタイムゾーン名になります。"

- id: 107.3-term-sort-order-variable
  area: locales and their variables
  en: Which locale variable changes only the order in which `sort` and `ls` arrange names? Give only its name.
  ja: "`sort` や `ls` が名前を並べる順序だけを変更するロケール変数は何ですか。名前だけを答えてください。"
  answers:
    - «¦$»LC_COLLATE
  explanationEn: "`LC_COLLATE` selects the collation rules, which say how strings compare. `LC_COLLATE=C` gives byte order and leaves messages and dates in the user's language."
  explanationJa: "`LC_COLLATE` は、文字列の比較方法である照合順序を指定します。`LC_COLLATE=C` とすると、メッセージや日付の言語はそのままで、バイト値の順に並びます。"
