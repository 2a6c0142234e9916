- id: 200.2-sar-record-baseline
  area: infrastructure usage monitoring
  command: sar
  en: With `sar`, take `2` live samples at an interval of `1` second, and also save them in binary form to `base.sa` for later comparison.
  ja: "`sar` で、現在の状況を `1` 秒間隔で `2` 回測定し、後で比較できるようにバイナリ形式で `base.sa` にも保存してください。"
  answers:
    - sar «any:-o «¦./»base.sa¦1 2»
  also:
    - sar «-u¦-A» «any:-o «¦./»base.sa¦1 2»
    - sar -o base.sa «-u¦-A» 1 2
  sudo: true
  explanationEn: "`-o` (output) saves the samples, and the two numbers are the interval and the count. The file holds all activities, not just the CPU report on the screen, and `sar -f base.sa` reads it back."
  explanationJa: "`-o`（output）は測定値を保存するオプションで、2つの数値は間隔と回数です。ファイルには、画面に表示される CPU だけでなくすべての項目が記録され、`sar -f base.sa` で読み出せます。"
  run:
    assert: |
      expect_match '^Average: +all '
      # sadf can skip a sample that was taken late, so the file's records are not counted.
      sadf -d base.sa > records.csv
      expect_match '^[^#].*;-1;' records.csv

- id: 200.2-sadf-export-records
  area: tracking usage growth
  command: sadf
  en: With sysstat's export tool, print the CPU data of the file `sa15` in the current directory as semicolon-separated records for a database or spreadsheet.
  ja: sysstat のエクスポート用ツールで、カレントディレクトリのファイル `sa15` の CPU データを、データベースや表計算ソフト向けのセミコロン区切りのレコードとして表示してください。
  answers:
    - sadf «any:-d¦«¦./»sa15»«¦ -- -u»
  also:
    - sadf -d -- -u «¦./»sa15
    - sadf «-dh¦-dt¦-dT¦-d -h¦-d -t¦-d -T» «¦./»sa15«¦ -- -u»
    - sadf -d «¦./»sa15 -- «-u ALL¦-P ALL¦-u -P ALL»
  sudo: true
  explanationEn: "`sadf` converts `sar` data to other formats, and `-d` (database) separates the fields with semicolons. CPU data is the default; options of `sar` after `--`, such as `-- -r`, select other reports."
  explanationJa: "`sadf` は `sar` のデータを別の形式に変換するツールで、`-d`（database）はフィールドをセミコロンで区切ります。デフォルトは CPU のデータで、`-- -r` のように `--` の後に `sar` のオプションを書くと、他のレポートを選べます。"
  run:
    setup: cp /fixtures/activity sa15
    assert: expect_match 'timestamp;CPU;%(user|usr)'

- id: 200.2-sadf-svg-chart
  area: charting usage trends
  command: sadf
  en: With `sadf`, draw the CPU data of the file `sa15` in the current directory as an SVG chart, and redirect it to `cpu.svg`.
  ja: "`sadf` で、カレントディレクトリのファイル `sa15` の CPU データを SVG のグラフにし、`cpu.svg` にリダイレクトしてください。"
  answers:
    - sadf -g «¦./»sa15«¦ -- -u» > cpu.svg
  also:
    - sadf «¦./»sa15 -g«¦ -- -u» > cpu.svg
    - sadf -g -- -u «¦./»sa15 > cpu.svg
    - sadf -g «¦./»sa15 -- «-u ALL¦-P ALL¦-u -P ALL» > cpu.svg
    - sadf -g «-t¦-T» sa15«¦ -- -u» > cpu.svg
    - sadf -g ./sa15«¦ -- -u» > ./cpu.svg
  sudo: true
  explanationEn: "`-g` (graph) writes SVG to standard output, and any web browser can display the file. It charts one data file; for trends over months, use a tool such as Cacti."
  explanationJa: "`-g`（graph）は SVG を標準出力に書き出し、そのファイルは Web ブラウザーで表示できます。グラフにできるのは1つのデータファイルなので、数か月にわたる傾向には Cacti などのツールを使います。"
  run:
    setup: cp /fixtures/activity sa15
    assert: |
      expect_match '<svg ' cpu.svg
      expect_match 'CPU utilization' cpu.svg

- id: 200.2-sar-hourly-records
  area: tracking usage growth
  command: sar
  en: The file `sa15` in the current directory holds closely spaced samples. Using the `sar` option that selects records at a given spacing, show its CPU utilization in steps of `3600` seconds.
  ja: カレントディレクトリのファイル `sa15` には、短い間隔の測定値が記録されています。指定した間隔でレコードを選ぶ `sar` のオプションを使い、CPU 使用率を `3600` 秒刻みで表示してください。
  answers:
    - sar «any:-i 3600¦-f «¦./»sa15»
  also:
    - sar «any:-u¦-i 3600¦-f «¦./»sa15»
  sudo: true
  explanationEn: "`-i` (interval) picks records about that many seconds apart from the file given with `-f`. Each line then averages an hour, which makes days easy to compare but hides short peaks."
  explanationJa: "`-i`（interval）は、`-f` で指定したファイルから、ほぼその秒数おきにレコードを選びます。各行が1時間の平均になるため日ごとの比較は容易になりますが、短時間のピークは見えなくなります。"
  run:
    setup: cp /fixtures/activity sa15
    assert: |
      # The samples are one second apart, so an interval of 3600 selects none of them.
      expect_equal "$STATUS" 0
      expect_match '^Linux .* CPU\)'
      expect_no_match '^[0-9:]+ +all '

- id: 200.2-collectd-test-config
  area: collectd, MRTG, Cacti (awareness)
  command: collectd
  en: You have edited the default configuration file of `collectd`. Make the program only parse that file and exit, without collecting any values.
  ja: "`collectd` のデフォルトの設定ファイルを編集しました。値の収集は行わず、そのファイルの構文解析だけをして終了するように実行してください。"
  answers:
    - collectd -t
  also:
    - collectd «any:-t¦-C /etc/«collectd/¦»collectd.conf»
    - «/sbin/¦/usr/sbin/»collectd -t
    - collectd -tC /etc/«collectd/¦»collectd.conf
  sudo: true
  explanationEn: "`-t` (test) parses the configuration and returns a nonzero status on an error. Capital `-T` goes further and calls each read plugin once."
  explanationJa: "`-t`（test）は設定を解析し、エラーがあれば 0 以外のステータスを返します。大文字の `-T` は、さらに各読み取りプラグインを1回ずつ呼び出します。"

- id: 200.2-collectd-enable-plugin
  area: infrastructure usage monitoring
  en: In `collectd.conf`, which directive, followed by a name such as `df`, activates that source of metrics? Give the directive only.
  ja: "`collectd.conf` で、`df` などの名前を続けて書くと、そのメトリクスの収集機能が有効になるディレクティブは何ですか。ディレクティブ名だけを答えてください。"
  answers:
    - LoadPlugin
  also:
    - «loadplugin¦Loadplugin¦loadPlugin¦LOADPLUGIN»
  explanationEn: Everything that collectd reads or writes is handled by a plugin, and `LoadPlugin df` loads one. A `<Plugin df>` block only sets its options and by default does not load it.
  explanationJa: collectd の読み取りと書き込みはすべてプラグインが担当し、`LoadPlugin df` のように書いてロードします。`<Plugin df>` ブロックはオプションを設定するだけで、デフォルトではロードは行いません。

- id: 200.2-mrtg-name
  area: collectd, MRTG, Cacti (awareness)
  en: Which classic Perl tool polls routers and generates static HTML pages with daily, weekly, monthly and yearly traffic graphs? Give its abbreviated name.
  ja: ルーターをポーリングし、日、週、月、年ごとの通信量のグラフを載せた静的な HTML ページを生成する、Perl 製の定番ツールは何ですか。略称で答えてください。
  answers:
    - MRTG
  also:
    - «mrtg¦Mrtg»
  explanationEn: MRTG (Multi Router Traffic Grapher) reads interface counters, every 5 minutes by default, and plots incoming and outgoing traffic. Its `cfgmaker` command generates the configuration for a device.
  explanationJa: MRTG（Multi Router Traffic Grapher）は、インターフェースのカウンターをデフォルトでは5分ごとに読み取り、受信と送信の通信量をグラフにします。機器ごとの設定は、付属の `cfgmaker` コマンドで生成できます。

- id: 200.2-sysstat-retention
  area: tracking usage growth
  en: Debian deletes `sar` data after about a week, too soon to show a trend. Which variable in `/etc/sysstat/sysstat` sets the number of days to keep? Give its name only.
  ja: Debian では `sar` のデータが約1週間で削除されるため、傾向をつかむには足りません。`/etc/sysstat/sysstat` で、保存する日数を設定する変数は何ですか。変数名だけを答えてください。
  answers:
    - HISTORY
  explanationEn: The daily `sa2` job removes files that are older than `HISTORY` days. Red Hat systems set it in `/etc/sysconfig/sysstat`. With a value over 28, current versions name the files `saYYYYMMDD`, so that the next month does not overwrite them.
  explanationJa: 毎日実行される `sa2` が、`HISTORY` の日数より古いファイルを削除します。Red Hat 系では `/etc/sysconfig/sysstat` で設定します。現在のバージョンでは、28 を超える値にすると、翌月に上書きされないようファイル名が `saYYYYMMDD` になります。
