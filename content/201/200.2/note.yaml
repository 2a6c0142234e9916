ideas:
  - en: Capacity planning starts with a baseline. Record CPU, memory, storage and network use continuously, next to a measure of demand such as requests or users. Keep enough history to tell daily and seasonal peaks from lasting growth.
    ja: キャパシティプランニングは、ベースラインの把握から始まります。CPU、メモリ、ストレージ、ネットワークの使用状況を、リクエスト数やユーザー数など需要の指標とともに継続的に記録します。日々のピークや季節的なピークと、長期的な増加を区別できるだけの履歴を残します。
  - en: For linear growth, the time left is the remaining capacity divided by the growth per period; for exponential growth, count the doublings. The first resource to be exhausted sets the limit of the whole system. Act earlier than that by the time that an upgrade takes.
    ja: 直線的な増加では、残りの容量を期間あたりの増加量で割って残り時間を求め、指数関数的な増加では、あと何回倍増できるかを数えます。システム全体の限界は、最初に枯渇するリソースで決まります。増強にかかる期間の分だけ、早めに着手します。
  - en: collectd gathers metrics through plugins and leaves the graphs to other programs. MRTG polls devices over SNMP and generates static pages of traffic graphs. Cacti does similar polling, but is managed in a web interface and built on RRDtool.
    ja: collectd はプラグインでメトリクスを収集し、グラフの描画は他のプログラムに任せます。MRTG は SNMP で機器をポーリングし、通信量のグラフを静的なページとして生成します。Cacti も同様にポーリングしますが、RRDtool を基盤とし、Web インターフェースで管理します。
  - en: Nagios and Icinga2 run checks against thresholds and notify people when a state changes. They share the same check plugins, but not their configuration syntax.
    ja: Nagios と Icinga2 は、しきい値に基づくチェックを実行し、状態が変わると担当者に通知します。チェック用のプラグインは共通ですが、設定の構文は異なります。
table:
  - code: sar -o FILE 60 10
    en: Save 10 samples, 60 seconds apart, in binary form
    ja: 60秒間隔で10回測定し、バイナリ形式で保存する
  - code: sar -i 3600 -f FILE
    en: Report saved data in hourly steps
    ja: 保存されたデータを1時間刻みで表示する
  - code: sadf -d FILE -- -r
    en: Export memory data as semicolon-separated records
    ja: メモリのデータをセミコロン区切りで出力する
  - code: sadf -g FILE
    en: Draw saved data as an SVG chart
    ja: 保存されたデータを SVG のグラフにする
  - code: HISTORY
    en: The sysstat setting for how many days of data to keep
    ja: データの保存日数を決める sysstat の設定
  - code: LoadPlugin NAME
    en: Load a read or write plugin in `collectd.conf`
    ja: "`collectd.conf` で読み取り用や書き込み用のプラグインをロードする"
  - code: Server, Listen
    en: Send and receive metrics with the `network` plugin of collectd
    ja: collectd の `network` プラグインでメトリクスを送信、受信する
  - code: collectd -t
    en: Test the configuration and exit
    ja: 設定をテストして終了する
  - code: cfgmaker
    en: Generate an MRTG configuration for an SNMP device
    ja: SNMP 機器用の MRTG の設定を生成する
  - code: rrdtool
    en: Store time series in files of fixed size, and graph them
    ja: 時系列データを固定サイズのファイルに保存し、グラフにする
  - code: exit 0, 1, 2, 3
    en: OK, WARNING, CRITICAL and UNKNOWN from a Nagios or Icinga2 plugin
    ja: Nagios や Icinga2 のプラグインの OK、WARNING、CRITICAL、UNKNOWN
traps:
  - en: Averages hide peaks, and long-range RRD graphs are usually averages. Size for the peak.
    ja: 平均値ではピークが見えません。RRD の長期間のグラフも通常は平均値です。容量はピークに合わせて見積もります。
  - en: "The fullest resource is not always the first to run out: compare rates of growth, and remember inodes."
    ja: 使用率が最も高いリソースが、最初に枯渇するとは限りません。増加のペースを比べ、inode も忘れずに確認します。
  - en: Usage that rises while demand is flat suggests a leak, which more hardware does not fix.
    ja: 需要が横ばいなのに使用量が増える場合はリークが疑われ、ハードウェアを増やしても解決しません。
  - en: The `network` plugin of collectd transports metrics; the `interface` plugin measures traffic.
    ja: collectd の `network` プラグインはメトリクスの転送用で、通信量を測定するのは `interface` プラグインです。
