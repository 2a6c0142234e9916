- id: 200.2-linear-disk-growth
  area: forecasting capacity limits
  en: You record `df -BG` for a volume on the first day of every month. If the growth continues at this rate, how long after the latest record will the volume reach 90% use?
  ja: 毎月1日に、あるボリュームの `df -BG` の結果を記録しています。このペースで増加が続くと、最新の記録から何か月後に使用率が 90% に達しますか。
  listing: |2
         Filesystem     1G-blocks  Used Available Use% Mounted on
    Jan  /dev/sdb1          1000G  480G      520G  48% /srv
    Feb  /dev/sdb1          1000G  521G      479G  53% /srv
    Mar  /dev/sdb1          1000G  559G      441G  56% /srv
    Apr  /dev/sdb1          1000G  601G      399G  61% /srv
    May  /dev/sdb1          1000G  640G      360G  64% /srv
  options:
    - en: About 6.5 months
      ja: 約6.5か月後
      key: true
      noteEn: 260 GiB remain until 900 GiB, at 40 GiB a month.
      noteJa: 900 GiB まで残り 260 GiB で、増加は毎月 40 GiB です。
    - en: About 9 months
      ja: 約9か月後
      noteEn: That is when the volume is completely full.
      noteJa: これは、ボリュームが完全に満杯になる時期です。
    - en: About 10.5 months
      ja: 約10.5か月後
      noteEn: That counts from January instead of May.
      noteJa: 5月ではなく、1月から数えた値です。
    - en: About 2 months
      ja: 約2か月後
      noteEn: That treats all 640 GiB as the growth of five months.
      noteJa: 640 GiB のすべてを5か月間の増加分とみなした値です。
  explanationEn: With linear growth, the time left is the remaining room divided by the growth per period. Five monthly records span four months, so the rate is 160 GiB divided by 4. Subtract the lead time for new storage to get the date by which to order it.
  explanationJa: 直線的な増加では、残りの容量を期間あたりの増加量で割ると、残り時間が求まります。月ごとの5件の記録は4か月分の変化を表すため、増加のペースは 160 GiB ÷ 4 です。ここからストレージの調達期間を差し引いた時期が、発注の期限になります。

- id: 200.2-compound-growth
  area: forecasting capacity limits
  en: The peak traffic of a 1 Gbit/s link was 60 Mbit/s a year ago and 120 Mbit/s six months ago, and it is 240 Mbit/s today. If the pattern holds, when will the link be practically full?
  ja: 1 Gbit/s の回線のピーク時の通信量は、1年前が 60 Mbit/s、半年前が 120 Mbit/s、現在が 240 Mbit/s です。この傾向が続くと、回線がほぼ上限に達するのはいつですか。
  options:
    - en: In about 1 year
      ja: 約1年後
      key: true
      noteEn: Two more doublings give 480 and then 960 Mbit/s.
      noteJa: あと2回倍増すると、480 Mbit/s、960 Mbit/s になります。
    - en: In about 6 months
      ja: 約6か月後
      noteEn: One doubling fills only about half of the link.
      noteJa: 1回の倍増では、回線の約半分にしかなりません。
    - en: In about 3 years
      ja: 約3年後
      noteEn: That extends the latest increase, 120 Mbit/s per half year, as a straight line.
      noteJa: 直近の半年間の増加量 120 Mbit/s を、直線的に延長した値です。
    - en: In about 4 years
      ja: 約4年後
      noteEn: That extends the year's increase, 180 Mbit/s, as a straight line.
      noteJa: 1年間の増加量 180 Mbit/s を、直線的に延長した値です。
  explanationEn: Before extrapolating, check whether usage grows by a constant amount or by a constant factor. A straight line badly underestimates exponential growth, in which a resource that is a quarter used is only two doublings from its limit.
  explanationJa: 予測の前に、使用量が一定の量ずつ増えているのか、一定の倍率で増えているのかを確認します。指数関数的な増加を直線で予測すると、大幅な過小評価になります。使用率が4分の1でも、2回倍増すれば上限に達します。

- id: 200.2-first-exhausted-resource
  area: tracking usage growth
  en: A mail server's quarterly report shows these peak utilization figures. If the trends continue, where will resource exhaustion occur first?
  ja: メールサーバーの四半期レポートに、ピーク時の使用率が次のように記載されています。この傾向が続くと、最初にリソースの枯渇が起こるのはどれですか。
  listing: |
    Resource      Q1    Q2    Q3    Q4
    CPU          41%   45%   49%   53%
    Memory       84%   85%   84%   85%
    Disk space   66%   69%   72%   75%
    Inodes       25%   40%   55%   70%
  options:
    - en: Inodes
      ja: inode
      key: true
      noteEn: 30 points remain at 15 a quarter, so two quarters.
      noteJa: 残り30ポイントに対して四半期ごとに15ポイント増えるため、2四半期後です。
    - en: Memory
      ja: メモリ
      noteEn: It has the highest level, but is not growing.
      noteJa: 使用率は最も高いものの、増加していません。
    - en: Disk space
      ja: ディスク容量
      noteEn: 25 points at 3 a quarter last about two years.
      noteJa: 残り25ポイントに対して四半期ごとに3ポイントなので、約2年もちます。
    - en: CPU
      noteEn: 47 points at 4 a quarter last about three years.
      noteJa: 残り47ポイントに対して四半期ごとに4ポイントなので、約3年もちます。
  explanationEn: The capacity of a system ends with the first resource that runs out, which depends on the rate of growth as much as on the present level. Many small files can use up the inodes while space remains, so track `df -i` as well as `df`.
  explanationJa: システムの限界は最初に枯渇するリソースで決まり、それは現在の使用率だけでなく増加のペースにも左右されます。小さなファイルが多いと、容量が残っていても inode を使い切ることがあるため、`df` に加えて `df -i` も記録します。

- id: 200.2-worker-memory-limit
  area: forecasting capacity limits
  en: A web server has 16,000 MB of RAM, of which 4,000 MB must remain for the system and caches. Each concurrent request needs 50 MB. The peak is now 160 concurrent requests and rises by 10 a month. When is the limit reached?
  ja: Web サーバーの RAM は 16,000 MB で、そのうち 4,000 MB はシステムとキャッシュ用に残す必要があります。同時リクエスト1件につき 50 MB を使います。ピーク時の同時リクエスト数は現在 160 件で、毎月 10 件ずつ増えています。限界に達するのはいつですか。
  options:
    - en: In 8 months
      ja: 8か月後
      key: true
      noteEn: 12,000 MB holds 240 requests, 80 more than today.
      noteJa: 12,000 MB で処理できるのは 240 件で、現在より 80 件多い値です。
    - en: In 16 months
      ja: 16か月後
      noteEn: That leaves nothing for the system and caches.
      noteJa: システムとキャッシュの分を残さずに計算した値です。
    - en: In 24 months
      ja: 24か月後
      noteEn: That ignores the 160 requests that are already being served.
      noteJa: すでに処理している 160 件を考慮していない値です。
    - en: In 32 months
      ja: 32か月後
      noteEn: That ignores both the reserve and the present load.
      noteJa: 残しておく分と現在の負荷の両方を考慮していない値です。
  explanationEn: To find the breaking point of a configuration, measure what one unit of work costs and divide the usable capacity by it. The growth in demand then turns that limit into a date. Base the calculation on the peak, not on the daily average.
  explanationJa: 構成の限界点を求めるには、処理1件あたりの消費量を測定し、使用できる容量をその値で割ります。需要の増加ペースを当てはめれば、限界に達する時期が分かります。計算には1日の平均ではなく、ピーク時の値を使います。

- id: 200.2-rrd-averaged-peaks
  area: charting usage trends
  en: In Cacti, the daily graph of a link shows a 30-minute peak of 900 Mbit/s every evening, but the yearly graph never exceeds 250 Mbit/s. Why?
  ja: Cacti で、ある回線の日次グラフには毎晩30分間 900 Mbit/s のピークが現れますが、年次グラフは 250 Mbit/s を超えることがありません。なぜですか。
  options:
    - en: Each point of the yearly graph averages many samples
      ja: 年次グラフの各点は、多数の測定値の平均だから
      key: true
      noteEn: A short peak disappears in the average of a whole day.
      noteJa: 短時間のピークは、1日分の平均の中に埋もれます。
    - en: The yearly graph is drawn from a separate, slower poll
      ja: 年次グラフは、間隔の長い別のポーリングで作られるから
      noteEn: All the graphs come from the same samples.
      noteJa: どのグラフも同じ測定値から作られます。
    - en: Peaks are discarded as measurement errors
      ja: ピークは測定誤差として捨てられるから
      noteEn: A discarded sample would be missing from the daily graph too.
      noteJa: 捨てられた測定値であれば、日次グラフにも現れません。
    - en: The data file is full and takes no new samples
      ja: データファイルが満杯で、新しい値を保存できないから
      noteEn: A round-robin file overwrites its oldest rows and never fills up.
      noteJa: ラウンドロビン形式のファイルは最も古い行を上書きするため、満杯にはなりません。
  explanationEn: A round-robin database keeps a fixed size by consolidating samples into coarser steps for longer periods. With the `AVERAGE` function, peaks flatten out. Capacity must cover the peaks, so store and plot `MAX` as well.
  explanationJa: ラウンドロビンデータベースは、長い期間ほど測定値を粗い間隔に集約することで、サイズを一定に保ちます。集約関数が `AVERAGE` の場合、ピークはならされてしまいます。容量はピークに合わせる必要があるため、`MAX` も保存してグラフにします。

- id: 200.2-sawtooth-memory-graph
  area: charting usage trends
  en: A graph of a service's resident memory climbs steadily day and night, drops at each weekly restart, and climbs again. The request rate and the amount of data are flat. What do you diagnose?
  ja: あるサービスの常駐メモリのグラフは、昼夜を問わず一定のペースで上昇し、毎週の再起動で下がっては、また上昇します。リクエスト数とデータ量は横ばいです。どのように診断しますか。
  options:
    - en: A memory leak
      ja: メモリリーク
      key: true
      noteEn: Usage follows the time since the start, not the demand.
      noteJa: 使用量が、需要ではなく起動からの経過時間に連動しています。
    - en: Growth in user demand
      ja: 利用者の需要の増加
      noteEn: The request rate would rise too, and a restart would not undo it.
      noteJa: その場合はリクエスト数も増え、再起動しても元には戻りません。
    - en: A weekly batch job
      ja: 週次のバッチ処理
      noteEn: That would draw a short spike, not a week-long slope.
      noteJa: その場合は、1週間続く上昇ではなく、短時間の山になります。
    - en: Too little swap space
      ja: スワップ領域の不足
      noteEn: The size of swap does not make a process allocate more.
      noteJa: スワップの大きさが原因で、プロセスの確保するメモリが増えることはありません。
  explanationEn: Plot resource use next to a measure of demand. If both rise together, plan for more capacity. If use rises while demand is flat, suspect a defect, because more hardware would only lengthen the time to failure.
  explanationJa: リソースの使用量は、需要を表す指標と並べてグラフにします。両方がともに増えていれば、増強を計画します。需要が横ばいなのに使用量だけが増える場合は不具合を疑います。ハードウェアを増やしても、障害までの時間が延びるだけです。

- id: 200.2-forecast-inputs
  area: tracking usage growth
  en: You must predict whether an online shop's servers will cope with next December's sale. Which data are the most useful?
  ja: オンラインショップのサーバーが、次の12月のセールに耐えられるかを予測する必要があります。特に役立つデータはどれですか。
  options:
    - en: Peak utilization recorded during past sales
      ja: 過去のセール中に記録されたピーク時の使用率
      key: true
      noteEn: It shows what the seasonal peak costs in resources.
      noteJa: 季節的なピークにどれだけのリソースが必要かが分かります。
    - en: The year-on-year growth in orders
      ja: 注文数の前年比の伸び
      key: true
      noteEn: It scales the earlier peak to the coming one.
      noteJa: 過去のピークから次のピークを見積もるための倍率になります。
    - en: The average CPU utilization since the last boot
      ja: 前回の起動以降の平均 CPU 使用率
      noteEn: One long average shows neither peaks nor a trend.
      noteJa: 長期間の平均値1つでは、ピークも傾向も分かりません。
    - en: The availability percentage of last month
      ja: 先月の稼働率
      noteEn: It says that the service was up, not how much room it had.
      noteJa: サービスが動いていたことは分かりますが、どれだけ余裕があったかは分かりません。
  explanationEn: A forecast needs a history that covers the business cycle, and a measure of how demand is growing. Keep monitoring data for more than a year so that a seasonal peak can be told from a lasting trend.
  explanationJa: 予測には、業務の周期全体を含む履歴と、需要の伸びを表す指標が必要です。季節的なピークと長期的な傾向を区別できるように、監視データは1年を超えて保存します。

- id: 200.2-collectd-role
  area: collectd, MRTG, Cacti (awareness)
  en: You have installed collectd and enabled its `cpu`, `memory` and `rrdtool` plugins. For which task do you still need another program?
  ja: collectd をインストールし、`cpu`、`memory`、`rrdtool` の各プラグインを有効にしました。さらに別のプログラムが必要になる作業はどれですか。
  options:
    - en: Displaying the recorded values as graphs
      ja: 記録した値をグラフとして表示する
      key: true
      noteEn: collectd has no user interface and draws nothing.
      noteJa: collectd にはユーザーインターフェースがなく、描画は行いません。
    - en: Starting each measurement on time
      ja: 測定を一定の間隔で開始する
      noteEn: The daemon has its own timer and needs no cron job.
      noteJa: デーモン自身がタイマーを持つため、cron は不要です。
    - en: Reading the kernel's counters
      ja: カーネルのカウンターを読み取る
      noteEn: The `cpu` and `memory` plugins do that.
      noteJa: "`cpu` プラグインと `memory` プラグインが行います。"
    - en: Saving the values to files
      ja: 値をファイルに保存する
      noteEn: The `rrdtool` plugin writes RRD files.
      noteJa: "`rrdtool` プラグインが RRD ファイルに書き込みます。"
  explanationEn: collectd is a small daemon that gathers metrics with read plugins, every 10 seconds by default, and hands them to write plugins. Charts are left to a separate front end, such as `rrdtool graph` or Grafana with a time-series database.
  explanationJa: collectd は軽量なデーモンで、読み取りプラグインでメトリクスを収集し（デフォルトは10秒間隔）、書き込みプラグインに渡します。グラフの描画は、`rrdtool graph` や、時系列データベースと組み合わせた Grafana など、別のフロントエンドに任せます。

- id: 200.2-collectd-network-client
  area: infrastructure usage monitoring
  en: This is the whole `collectd.conf` of a host. What does the daemon do?
  ja: これは、あるホストの `collectd.conf` の全内容です。デーモンはどのように動作しますか。
  listing: |
    Interval 30
    LoadPlugin load
    LoadPlugin df
    LoadPlugin network
    <Plugin network>
      Server "192.168.1.5"
    </Plugin>
  options:
    - en: It sends its own metrics to `192.168.1.5`
      ja: 自身のメトリクスを `192.168.1.5` に送信する
      key: true
      noteEn: "`Server` names the receiver of the load and filesystem values."
      noteJa: "`Server` は、負荷とファイルシステムの値の送信先を指定します。"
    - en: It receives metrics from `192.168.1.5`
      ja: "`192.168.1.5` からメトリクスを受信する"
      noteEn: Receiving is set up with `Listen`.
      noteJa: 受信は `Listen` で設定します。
    - en: It polls `192.168.1.5` over SNMP
      ja: "`192.168.1.5` を SNMP でポーリングする"
      noteEn: That is the job of the `snmp` plugin.
      noteJa: それは `snmp` プラグインの役割です。
    - en: It measures the latency to `192.168.1.5`
      ja: "`192.168.1.5` までの遅延を測定する"
      noteEn: That is the job of the `ping` plugin.
      noteJa: それは `ping` プラグインの役割です。
  explanationEn: "The `network` plugin carries metrics between collectd instances, over UDP port 25826 by default: each host names a `Server`, and the central one uses `Listen`. It does not measure network traffic; the `interface` plugin does."
  explanationJa: "`network` プラグインは、collectd どうしでメトリクスを転送します（デフォルトは UDP の 25826 番ポート）。各ホストでは `Server` を、集約側では `Listen` を指定します。通信量を測定するのはこのプラグインではなく、`interface` プラグインです。"

- id: 200.2-alerting-tools
  area: Icinga2, Nagios (awareness)
  en: Which tools are built mainly to check the state of hosts and services and to notify the person on call, with escalations and scheduled downtimes?
  ja: ホストやサービスの状態をチェックして担当者に通知することを主な目的とし、エスカレーションや計画停止の機能も備えたツールはどれですか。
  options:
    - en: Nagios
      key: true
      noteEn: Schedules check plugins and sends notifications when a state changes.
      noteJa: チェック用のプラグインを定期的に実行し、状態が変わると通知します。
    - en: Icinga2
      key: true
      noteEn: Follows the same model, with its own configuration language and clustering.
      noteJa: 同じ仕組みに加えて、独自の設定言語とクラスター機能を備えています。
    - en: MRTG
      noteEn: Mainly draws traffic graphs from SNMP counters.
      noteJa: 主に、SNMP のカウンターから通信量のグラフを作成します。
    - en: collectd
      noteEn: Mainly gathers and forwards metrics.
      noteJa: 主に、メトリクスの収集と転送を行います。
  explanationEn: Nagios and Icinga2 answer whether something is wrong now and who must know. collectd, MRTG and Cacti record how values change over time. Capacity planning uses both kinds, trends to forecast and alerts to catch what the forecast missed.
  explanationJa: Nagios と Icinga2 は、今異常があるかどうかを判定し、必要な人に知らせます。collectd、MRTG、Cacti は、値の時間的な変化を記録します。キャパシティプランニングでは両方を使い、傾向から予測を立て、予測が外れた場合はアラートで検知します。

- id: 200.2-icinga-migration
  area: Icinga2, Nagios (awareness)
  en: You are moving from Nagios to Icinga2. What can you normally go on using unchanged?
  ja: Nagios から Icinga2 に移行します。通常、変更せずにそのまま使い続けられるものはどれですか。
  options:
    - en: The check plugins for hosts and services
      ja: ホストやサービスのチェック用プラグイン
      key: true
      noteEn: Both use the same interface of exit status and text output.
      noteJa: どちらも、終了ステータスとテキスト出力という同じインターフェースを使います。
    - en: The object definition files
      ja: オブジェクトの定義ファイル
      noteEn: Icinga2 has its own syntax, such as `object Host` for `define host`.
      noteJa: Icinga2 の構文は独自のもので、`define host` の代わりに `object Host` などと書きます。
    - en: The main file `nagios.cfg`
      ja: 設定ファイル `nagios.cfg`
      noteEn: Icinga2 reads `icinga2.conf`, in a different format.
      noteJa: Icinga2 が読むのは、書式の異なる `icinga2.conf` です。
    - en: The binary event broker modules
      ja: イベントブローカーのモジュール
      noteEn: They are loaded into the Nagios core, whose code Icinga2 does not share.
      noteJa: Nagios 本体に組み込まれるもので、コードの異なる Icinga2 では使えません。
  explanationEn: Icinga began as a fork of Nagios, and Icinga2 is a complete rewrite with a new configuration language. It kept the plugin interface, so programs such as `check_disk` and `check_load` work with both.
  explanationJa: Icinga は Nagios のフォークとして始まり、Icinga2 は新しい設定言語とともに全面的に書き直されたものです。プラグインのインターフェースは引き継がれているため、`check_disk` や `check_load` などはどちらでも動作します。

- id: 200.2-plugin-exit-status
  area: Icinga2, Nagios (awareness)
  en: Nagios runs this script as a service check while `/srv` is 93% full. Which state does the service get?
  ja: "`/srv` の使用率が 93% のときに、Nagios がこのスクリプトをサービスのチェックとして実行します。サービスの状態はどれになりますか。"
  listing: |
    #!/bin/sh
    used_percent=$(df --output=pcent /srv | tr -dc 0-9)
    echo "/srv is ${used_percent}% full"
    [ "$used_percent" -ge 95 ] && exit 2
    [ "$used_percent" -ge 80 ] && exit 1
    exit 0
  options:
    - en: "`WARNING`"
      key: true
      noteEn: 93 passes only the second test, so the script exits with 1.
      noteJa: 93 は2つ目の条件だけを満たすため、終了ステータスは 1 です。
    - en: "`CRITICAL`"
      noteEn: That is exit status 2, here from 95% up.
      noteJa: 終了ステータス 2 に対応し、ここでは 95% 以上の場合です。
    - en: "`UNKNOWN`"
      noteEn: That is exit status 3, for a check that could not be made.
      noteJa: 終了ステータス 3 に対応し、チェック自体ができなかったことを表します。
    - en: "`OK`"
      noteEn: That is exit status 0, here under 80%.
      noteJa: 終了ステータス 0 に対応し、ここでは 80% 未満の場合です。
  explanationEn: "Nagios and Icinga2 take the state from a plugin's exit status alone: 0 is OK, 1 WARNING, 2 CRITICAL and 3 UNKNOWN. The printed line is shown to the operator. Set the warning threshold early enough to leave time for adding capacity."
  explanationJa: Nagios と Icinga2 は、プラグインの終了ステータスだけで状態を決めます。0 が OK、1 が WARNING、2 が CRITICAL、3 が UNKNOWN です。出力した行は運用担当者向けに表示されます。警告のしきい値は、増強が間に合うように余裕を持って設定します。
  run:
    setup: |
      mount -t tmpfs -o size=6400k tmpfs /srv
      head -c 5952k /dev/zero > /srv/data
    script: sh "$LISTING"
    assert: |
      expect_output '/srv is 93% full'
      expect_equal "$STATUS" 1

- id: 200.2-cacti-features
  area: collectd, MRTG, Cacti (awareness)
  en: Your team is considering Cacti for charting the traffic of 50 switches. Which statements about it are true?
  ja: 50台のスイッチの通信量をグラフ化するために、Cacti の導入を検討しています。Cacti についての正しい説明はどれですか。
  options:
    - en: Devices and graphs are set up in a web interface
      ja: 機器やグラフを Web インターフェースで設定する
      key: true
      noteEn: It is a PHP application with templates and user accounts.
      noteJa: テンプレートやユーザー管理を備えた PHP アプリケーションです。
    - en: It stores and draws its time series with RRDtool
      ja: 時系列データの保存と描画に RRDtool を使う
      key: true
      noteEn: Samples go into RRD files, and the settings into MySQL or MariaDB.
      noteJa: 測定値は RRD ファイルに、設定は MySQL または MariaDB に保存します。
    - en: A Cacti agent must be installed on every device
      ja: すべての機器に Cacti のエージェントが必要である
      noteEn: It polls the SNMP agent that the devices already have.
      noteJa: 機器がもともと備えている SNMP エージェントをポーリングします。
    - en: It measures traffic by capturing packets on a mirror port
      ja: ミラーポートでパケットをキャプチャして測定する
      noteEn: It reads interface counters and never sees the packets.
      noteJa: インターフェースのカウンターを読み取るだけで、パケット自体は見ません。
  explanationEn: Cacti is a web front end to RRDtool. Its poller fetches values at regular intervals, mostly over SNMP, and templates apply the same graphs to many devices. MRTG does a similar job from a text configuration file and produces static pages.
  explanationJa: Cacti は RRDtool の Web フロントエンドです。ポーラーが主に SNMP で定期的に値を取得し、テンプレートによって多数の機器に同じグラフを適用できます。MRTG も同様の用途に使われますが、テキストの設定ファイルを使い、静的なページを生成します。

- id: 200.2-mrtg-counter-wrap
  area: collectd, MRTG, Cacti (awareness)
  en: MRTG reads the 32-bit octet counters of a gigabit port every 5 minutes. The graph is right at low traffic, but shows far too little whenever the real rate exceeds about 114 Mbit/s. What fixes it?
  ja: MRTG で、ギガビットポートの32ビットのオクテットカウンターを5分ごとに読み取っています。通信量が少ないときのグラフは正確ですが、実際の速度が約 114 Mbit/s を超えると、極端に小さい値になります。解決策はどれですか。
  options:
    - en: Reading the 64-bit counters with SNMPv2c or later
      ja: SNMPv2c 以降で64ビットのカウンターを読み取る
      key: true
      noteEn: They do not wrap around within a polling interval.
      noteJa: 64ビットなら、ポーリングの間隔内に一周することはありません。
    - en: Polling every 15 minutes instead
      ja: ポーリングの間隔を15分に延ばす
      noteEn: A longer interval lowers the rate at which the error starts.
      noteJa: 間隔を延ばすと、さらに低い速度から誤差が生じます。
    - en: Plotting bytes instead of bits per second
      ja: ビット毎秒ではなくバイト毎秒で描画する
      noteEn: That changes the unit of the graph, not the samples.
      noteJa: グラフの単位が変わるだけで、測定値は変わりません。
    - en: Storing the samples with RRDtool
      ja: 測定値を RRDtool で保存する
      noteEn: The information is lost before it is stored.
      noteJa: 情報は、保存される前の段階で失われています。
  explanationEn: MRTG derives a rate from the difference between two readings of a counter. A 32-bit counter wraps after about 4.3 GB, which takes 5 minutes at 114 Mbit/s, so at higher rates whole turns go unnoticed. A forecast from such a graph would miss the real growth.
  explanationJa: MRTG は、カウンターの2回の読み取り値の差から速度を求めます。32ビットのカウンターは約 4.3 GB で一周し、114 Mbit/s ではちょうど5分に当たるため、それより速いと一周分が見落とされます。このようなグラフで予測すると、実際の増加を見逃します。

- id: 200.2-sysstat-not-collecting
  area: infrastructure usage monitoring
  en: You installed sysstat on a Debian server a week ago to build a usage baseline. `sar 1 3` works, but plain `sar` fails like this. What is wrong?
  ja: 使用状況のベースラインを得るため、1週間前に Debian サーバーへ sysstat をインストールしました。`sar 1 3` は動作しますが、引数なしの `sar` は次のように失敗します。何が問題ですか。
  listing: |
    # sar 2>&1 | head -n 1
    Cannot open /var/log/sysstat/sa15: No such file or directory
    # ls /var/log/sysstat
    #
  options:
    - en: Periodic data collection has never been enabled
      ja: データの定期収集が有効になっていない
      key: true
      noteEn: Nothing has run `sa1`, so there are no daily files.
      noteJa: "`sa1` が実行されていないため、日ごとのファイルがありません。"
    - en: The collector `sadc` is not installed
      ja: 収集プログラムの `sadc` がない
      noteEn: "`sar 1 3` uses `sadc` too, and it works."
      noteJa: "`sar 1 3` も `sadc` を使いますが、こちらは動作しています。"
    - en: The kernel lacks process accounting
      ja: カーネルにプロセスアカウンティング機能がない
      noteEn: sysstat reads `/proc` and `/sys` and does not need it.
      noteJa: sysstat は `/proc` と `/sys` を読み取るため、この機能は不要です。
    - en: The files are written only once a month
      ja: ファイルは月に1回しか書き込まれない
      noteEn: Each sample is appended at once to the file for that day.
      noteJa: 測定値は、その都度その日のファイルに追記されます。
  explanationEn: Debian installs sysstat with collection turned off. `dpkg-reconfigure sysstat` turns it on, setting `ENABLED="true"` in `/etc/default/sysstat` and enabling the service. History cannot be recovered afterwards, so check that samples arrive before you need them.
  explanationJa: Debian では、sysstat は収集が無効の状態でインストールされます。`dpkg-reconfigure sysstat` で有効にすると、`/etc/default/sysstat` に `ENABLED="true"` が設定され、サービスも有効になります。履歴は後から取得できないため、必要になる前に記録されていることを確認します。
