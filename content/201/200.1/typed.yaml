- id: 200.1-vmstat-interval-count
  area: locating bottlenecks
  command: vmstat
  en: With the tool that puts the run queue, memory, swap, block I/O and CPU on one line, print `3` reports, `1` second apart.
  ja: 実行キュー、メモリ、スワップ、ブロック I/O、CPU の状況を1行にまとめるツールで、レポートを `1` 秒間隔で `3` 回表示してください。
  answers:
    - vmstat 1 3
  also:
    - vmstat «-w¦--wide¦-t¦-n¦-wt¦-tw¦-w -t¦-S M¦-SM¦-S m¦-Sm¦-w -S M» 1 3
    - vmstat 1 3 «-w¦-t¦-S M»
    - sudo vmstat 1 3
  explanationEn: "`vmstat` (virtual memory statistics) takes the interval first and the count second. The rates in the first line are averages since boot, so read the later lines."
  explanationJa: "`vmstat`（virtual memory statistics）には、間隔、回数の順に指定します。1行目の毎秒の値は起動以降の平均なので、2行目以降を読みます。"
  run:
    assert: |
      expect_match 'swpd +free +buff +cache'
      expect_equal "$(grep -cE '^ *[0-9]' "$OUT")" 3

- id: 200.1-vmstat-active-memory
  area: memory consumption metrics
  command: vmstat
  en: Print a single `vmstat` report in which the `buff` and `cache` columns are replaced by the amounts of memory that have and have not been used recently.
  ja: "`buff` と `cache` の列の代わりに、最近使われたメモリと使われていないメモリの量を示す `vmstat` のレポートを、1回だけ表示してください。"
  answers:
    - vmstat «-a¦--active»
  also:
    - vmstat «-a¦--active» 1 1
    - vmstat «opts:-a,--active¦-w,--wide»
    - vmstat «opts:-a¦-S=«M¦m»»
    - vmstat «opts:-a¦-t»
  sudo: true
  explanationEn: "`-a` (active) shows the columns `inact` and `active`. When memory runs short, the kernel reclaims inactive pages first."
  explanationJa: "`-a`（active）は `inact` 列と `active` 列を表示します。メモリが不足すると、カーネルは非アクティブなページから回収します。"
  run:
    assert: expect_match 'free +inact +active'

- id: 200.1-vmstat-event-totals
  area: memory consumption metrics
  command: vmstat
  en: Make `vmstat` print its one-time table of memory figures and event counters since boot, with one value per line.
  ja: "`vmstat` で、メモリの値と起動以降のイベントカウンターを、1行に1項目の表として1回だけ表示してください。"
  answers:
    - vmstat «-s¦--stats»
  also:
    - vmstat «opts:-s¦-S=«M¦m¦K¦k»»
    - vmstat --stats --unit«=¦ »M
  sudo: true
  explanationEn: "`-s` (stats) lists totals such as pages swapped in and out, interrupts, context switches and forks. Capital `-S` sets the unit instead."
  explanationJa: "`-s`（stats）は、スワップイン、スワップアウトしたページ数、割り込み、コンテキストスイッチ、fork などの累計を表示します。大文字の `-S` は単位の指定です。"
  run:
    assert: expect_match '[0-9]+ pages swapped out'

- id: 200.1-vmstat-blocked-column
  area: disk activity metrics
  en: Which column of the default `vmstat` report counts the processes that are waiting for I/O to complete? Give its heading.
  ja: "`vmstat` のデフォルトのレポートで、I/O の完了を待っているプロセスの数を示す列はどれですか。列の見出しを答えてください。"
  answers:
    - b
  explanationEn: "`b` (blocked) is a number of processes, next to `r` (runnable). `wa` is related, but is a percentage of CPU time."
  explanationJa: "`b`（blocked）はプロセスの数で、`r`（runnable）の隣に表示されます。関連する `wa` は、CPU 時間の割合です。"

- id: 200.1-vmstat-swap-out-column
  area: memory consumption metrics
  en: Which column of `vmstat` shows how much memory is moved from RAM to swap each second? Give its heading.
  ja: "`vmstat` で、RAM からスワップへ毎秒移されるメモリの量を示す列はどれですか。列の見出しを答えてください。"
  answers:
    - so
  explanationEn: "`so` (swap out) is memory leaving RAM, and `si` (swap in) is memory coming back. `swpd` is the amount that is in swap now."
  explanationJa: "`so`（swap out）は RAM から追い出される量、`si`（swap in）は RAM に読み戻される量です。`swpd` は現在スワップにある量を示します。"

- id: 200.1-iostat-extended-devices
  area: disk activity metrics
  command: iostat
  en: With `iostat`, print one report that includes each device's latency and `%util`, and leave out the CPU section. Give no interval.
  ja: "`iostat` で、各デバイスの応答時間と `%util` を含むレポートを、CPU のセクションを除いて1回表示してください。間隔は指定しません。"
  answers:
    - iostat «opts:-d¦-x»
  also:
    - iostat «opts:-d¦-x¦-z,-k,-m,-h»
    - iostat -«dx¦xd» «-z¦-k¦-m¦-h¦-t¦-p¦-p ALL»
    - iostat -«dx¦xd»t
    - sudo iostat «opts:-d¦-x»
  explanationEn: "`-x` (extended) adds the wait times, the queue length and `%util`. `-d` (device) limits the output to the device report, as `-c` does to the CPU report."
  explanationJa: "`-x`（extended）は、待ち時間、キューの長さ、`%util` を追加します。`-d`（device）はデバイスのレポートだけを、`-c` は CPU のレポートだけを表示します。"
  run:
    assert: |
      expect_match r_await
      expect_match '%util'
      expect_no_match avg-cpu

- id: 200.1-iostat-cpu-only
  area: CPU load metrics
  command: iostat
  en: Make `iostat` print only its processor utilization report, once. Give no interval.
  ja: "`iostat` で、プロセッサーの使用率のレポートだけを1回表示してください。間隔は指定しません。"
  answers:
    - iostat -c
  also:
    - iostat «opts:-c¦-t,-h»
  sudo: true
  explanationEn: "`-c` (CPU) prints only the `avg-cpu` section, with `%user`, `%system`, `%iowait`, `%steal` and `%idle`. Without an interval, the values are averages since boot."
  explanationJa: "`-c`（CPU）は、`%user`、`%system`、`%iowait`、`%steal`、`%idle` などを示す `avg-cpu` セクションだけを表示します。間隔を指定しない場合、値は起動以降の平均です。"
  run:
    assert: |
      expect_match avg-cpu
      expect_no_match Device

- id: 200.1-iotop-active-only
  area: disk activity metrics
  command: iotop
  en: Start the `top`-like monitor of disk I/O so that it hides the tasks that are doing no I/O.
  ja: "`top` に似たディスク I/O のモニターを、I/O を行っていないタスクを表示しないように起動してください。"
  answers:
    - iotop «-o¦--only»
  also:
    - iotop «opts:-o,--only¦-P,--processes»
    - iotop «opts:-o¦-a,-b,-k»
    - iotop -«oPa¦oaP¦aoP¦aPo¦Pao¦Poa»
    - «/sbin/¦/usr/sbin/»iotop «-o¦--only»
  sudo: true
  explanationEn: "`-o` (only) lists only the processes or threads that are actually reading or writing. `iotop` needs root, and the `o` key toggles the same filter while it runs."
  explanationJa: "`-o`（only）は、実際に読み書きしているプロセスやスレッドだけを表示します。`iotop` の実行には root 権限が必要で、実行中は `o` キーで同じ絞り込みを切り替えられます。"

- id: 200.1-sar-memory-from-file
  area: memory consumption metrics
  command: sar
  en: The sysstat data file `sa15` is in the current directory. With `sar`, show the RAM utilization recorded in it.
  ja: カレントディレクトリに sysstat のデータファイル `sa15` があります。`sar` で、そこに記録された RAM の使用状況を表示してください。
  answers:
    - sar «any:-r¦-f «¦./»sa15»
  also:
    - sar «any:«-r ALL¦-rh¦-hr»¦-f «¦./»sa15»
    - sar «any:-r¦«-h¦--human»¦-f «¦./»sa15»
  sudo: true
  explanationEn: "`-r` selects memory (think RAM), and `-f` (file) names the data file. The number in `sa15` is the day of the month. `-m` is power management, not memory."
  explanationJa: "`-r`（RAM と覚えます）でメモリのレポートを選び、`-f`（file）でデータファイルを指定します。`sa15` の数字は日付です。`-m` はメモリではなく、電源管理のレポートです。"
  run:
    setup: cp /fixtures/activity sa15
    assert: expect_match kbmemused

- id: 200.1-sar-interface-throughput
  area: network traffic metrics
  command: sar
  en: From today's default sysstat data, show the packets and kilobytes per second of each network interface. Name no file.
  ja: sysstat の今日のデフォルトのデータから、ネットワークインターフェースごとの毎秒のパケット数とキロバイト数を表示してください。ファイル名は指定しません。
  answers:
    - sar -n DEV
  also:
    - sar «any:-n DEV¦«-f¦-0¦-p¦-h¦--human»»
  sudo: true
  explanationEn: "`-n` (network) needs a keyword in capitals. `DEV` (devices) gives the traffic of each interface, and `EDEV` its errors. Without an interval or a file, `sar` reads today's data."
  explanationJa: "`-n`（network）には大文字のキーワードが必要です。`DEV`（devices）は各インターフェースの通信量を、`EDEV` はエラーを表示します。間隔もファイルも指定しない場合、`sar` は今日のデータを読みます。"
  run:
    setup: &current-data-file |
      # The second copy covers a check that runs across midnight.
      cp /fixtures/activity "/var/log/sysstat/sa$(date +%d)"
      cp /fixtures/activity "/var/log/sysstat/sa$(date -d '+1 hour' +%d)"
    assert: expect_match 'rxpck/s +txpck/s +rxkB/s'

- id: 200.1-sar-load-history
  area: CPU load metrics
  command: sar
  en: From today's default sysstat data, show how the load averages and the number of runnable tasks developed. Name no file.
  ja: sysstat の今日のデフォルトのデータから、ロードアベレージと実行可能なタスク数の推移を表示してください。ファイル名は指定しません。
  answers:
    - sar -q
  also:
    - sar -q «LOAD¦ALL»
    - sar «any:-q¦«-f¦-0»»
  sudo: true
  explanationEn: "`-q` (queue) reports the run queue as `runq-sz`, the three load averages, and the tasks waiting for I/O as `blocked`."
  explanationJa: "`-q`（queue）は、実行キューの長さ `runq-sz`、3つのロードアベレージ、I/O 待ちのタスク数 `blocked` を表示します。"
  run:
    setup: *current-data-file
    assert: expect_match 'runq-sz +plist-sz +ldavg-1'

- id: 200.1-sar-start-time
  area: CPU load metrics
  command: sar
  en: From today's default sysstat data, show the overall CPU utilization from `14:00:00` onward. Name no file and no end time.
  ja: sysstat の今日のデフォルトのデータから、`14:00:00` 以降の CPU 全体の使用率を表示してください。ファイル名と終了時刻は指定しません。
  answers:
    - sar «any:-u¦-s 14:00«:00¦»»
    - sar -s 14:00«:00¦»
  also:
    - sar «any:-u ALL¦-s 14:00«:00¦»»
  sudo: true
  explanationEn: "`-s` (start) and `-e` (end) limit the report to a period, in 24-hour time. `-u` (utilization) selects the CPU report, which is also the default."
  explanationJa: "`-s`（start）と `-e`（end）は、24時間表記の時刻でレポートの範囲を限定します。`-u`（utilization）は CPU のレポートを選ぶオプションで、省略時もこのレポートになります。"
  run:
    setup: |
      # Choose the UTC offset at which the second sample was taken at 14:00:00.
      sample_time=$(sadf -dU /fixtures/activity | awk -F';' 'NR == 2 { print $3 }')
      offset_seconds=$(( (sample_time - 14 * 3600) % 86400 ))
      export TZ="TEST+$(date -ud "@$offset_seconds" +%T)"
      cp /fixtures/activity "/var/log/sysstat/sa$(date +%d)"
    assert: |
      expect_match '^14:00:00 +CPU +%(user|usr)'
      expect_no_match '^13:59'

- id: 200.1-mpstat-each-cpu
  area: CPU load metrics
  command: mpstat
  en: With `mpstat`, print one utilization report that has a line for every processor and no interrupt tables. Give no interval.
  ja: "`mpstat` で、プロセッサーごとの行を含む使用率のレポートを1回表示してください。割り込みの表は含めず、間隔も指定しません。"
  answers:
    - mpstat -P ALL
  also:
    - mpstat «any:-u¦-P ALL»
  sudo: true
  explanationEn: "`mpstat` (multiprocessor statistics) prints only the average unless `-P` (processor) names CPUs. `ALL` must be in capitals: lowercase `all` selects just the average line."
  explanationJa: "`mpstat`（multiprocessor statistics）は、`-P`（processor）で CPU を指定しない限り、平均だけを表示します。`ALL` は大文字で指定します。小文字の `all` では平均の行だけになります。"
  run:
    assert: |
      expect_match '^[0-9:]+ +all +[0-9]'
      cpu_ids=$(grep -oP '^cpu\K[0-9]+' /proc/stat)
      for cpu_id in $cpu_ids; do expect_match "^[0-9:]+ +$cpu_id +[0-9]"; done
      expect_no_match intr/s

- id: 200.1-top-threads-of-process
  area: CPU load metrics
  command: top
  en: Start `top` so that it watches only the process with PID `2210` and shows each of its threads on a separate line.
  ja: PID `2210` のプロセスだけを監視し、そのスレッドを1行ずつ表示するように `top` を起動してください。
  answers:
    - top -H -p 2210
  also:
    - top «opts:-H,--threads-show¦-p,--pid=2210»
    - top «-c -H -p 2210¦-H -c -p 2210¦-H -p 2210 -c¦-cHp 2210¦-Hcp 2210»
  sudo: true
  explanationEn: "`-p` (PID) selects the process, and `-H` shows its threads instead of their sum. This reveals whether one thread at 100% is holding the whole program back."
  explanationJa: "`-p`（PID）でプロセスを選び、`-H` で合計ではなくスレッドごとの値を表示します。1つのスレッドが 100% に達してプログラム全体を遅くしていないかを確認できます。"

- id: 200.1-top-per-cpu-key
  area: CPU load metrics
  en: Which key makes a running `top` replace its combined `%Cpu(s)` line with one line for each CPU?
  ja: 実行中の `top` で、全体をまとめた `%Cpu(s)` の行を CPU ごとの行に切り替えるキーはどれですか。
  answers:
    - "1"
  explanationEn: The digit `1` toggles between one summary line and a line per CPU. A single saturated CPU is easy to miss in the summary.
  explanationJa: 数字の `1` キーで、全体をまとめた1行の表示と CPU ごとの表示を切り替えます。まとめた表示では、1個の CPU だけが飽和していても見落としがちです。

- id: 200.1-htop-one-user
  area: CPU load metrics
  command: htop
  en: Start `htop` so that it lists only the processes owned by `postgres`.
  ja: "`postgres` が所有するプロセスだけを表示するように `htop` を起動してください。"
  answers:
    - htop «opts:-u,--user=postgres»
  sudo: true
  explanationEn: "`-u` (user) filters the list by owner, as it does for `top`. The CPU and memory meters still cover the whole system."
  explanationJa: "`-u`（user）は、`top` の場合と同じく、所有者で一覧を絞り込みます。CPU やメモリのメーターは、引き続きシステム全体の値を示します。"

- id: 200.1-ps-sort-resident
  area: memory consumption metrics
  command: ps
  en: Extend `ps aux` so that the processes with the most resident memory come first. Type the whole command, with no pipe.
  ja: "`ps aux` にオプションを加えて、常駐メモリの多いプロセスから順に表示してください。パイプは使わず、コマンド全体を入力します。"
  answers:
    - ps aux --sort«=¦ »-rss
    - ps aux --sort«=¦ »-%mem
  also:
    - ps aux --sort«=¦ »-«pmem¦rssize¦rsz»
    - ps aux«k¦ k»«¦ »-«rss¦%mem¦pmem»
    - ps aux --sort=«quote:-«rss¦%mem»»
    - ps aux --sort «quote:-«rss¦%mem»»
    - ps «-aux¦auxw¦auxww» --sort«=¦ »-«rss¦%mem»
    - ps --sort«=¦ »-«rss¦%mem» aux
  sudo: true
  explanationEn: "`--sort` takes a column name, and a leading minus sign makes the order descending. `rss` (resident set size) is the memory in RAM; `%mem` is the same value as a share of the total."
  explanationJa: "`--sort` には列名を指定し、先頭にマイナス記号を付けると降順になります。`rss`（resident set size）は RAM 上のメモリ量で、`%mem` はそれを全体に対する割合で表した値です。"
  run:
    setup: |
      # dd fills an 8 MiB buffer and then blocks on the FIFO, so it has the largest RSS.
      mkfifo buffer
      dd if=/dev/zero of=buffer bs=8M count=1 &
      exec 3<buffer
      head -c 1 <&3 >/dev/null
    assert: |
      expect_match '^USER +PID +%CPU +%MEM'
      expect_equal "$(awk 'NR == 2 { print $11 }' "$OUT")" dd

- id: 200.1-pstree-ancestors
  area: symptom-to-cause diagnosis
  command: pstree
  en: The process with PID `120` is overloading a host, and you want to know what launched it. With `pstree`, show it together with its chain of ancestors.
  ja: PID `120` のプロセスがホストに高い負荷をかけており、何から起動されたのかを調べます。`pstree` で、このプロセスを祖先のプロセスとともに表示してください。
  answers:
    - pstree «opts:-s,--show-parents¦120»
  also:
    - pstree «opts:-s¦-p,-a,-l» 120
    - pstree «opts:-s¦-p¦-a» 120
    - pstree «any:--show-parents¦«--show-pids¦-p»» 120
    - pstree -«spl¦lps¦lsp¦psl¦laps¦apsl¦salp» 120
    - pstree 120 «-sp¦-ps»
    - sudo pstree -«s¦sp¦ps¦aps¦sap¦spa» 120
  explanationEn: With a PID, `pstree` normally shows only that process and its descendants. `-s` (show parents) adds the chain up to PID 1. `-p` adds PIDs and `-a` adds arguments.
  explanationJa: PID を指定した `pstree` は、通常そのプロセスと子孫だけを表示します。`-s`（show parents）を付けると、PID 1 までの祖先も表示されます。`-p` で PID を、`-a` で引数を追加できます。
  run:
    setup: &process-120 |
      touch app.log other.log
      tail -f other.log &
      # Each command substitution consumes one PID, so the next process gets PID 120.
      while (( $(echo $BASHPID) < 119 )); do :; done
      sleep 60 >>app.log &
      until [[ $(</proc/120/comm) == sleep ]]; do sleep 0.01; done
    assert: |
      expect_match bash
      expect_match sleep
      expect_no_match tail

- id: 200.1-lsof-one-process
  area: symptom-to-cause diagnosis
  command: lsof
  en: The process with PID `120` is nearing its limit on file descriptors. With the tool made for listing open files, and no pipe, show everything that it has open.
  ja: PID `120` のプロセスが、ファイルディスクリプター数の上限に近づいています。オープン中のファイルを一覧表示する専用のツールで、パイプを使わずに、このプロセスが開いているものをすべて表示してください。
  answers:
    - lsof -p« ¦»120
  also:
    - lsof «any:«-n¦-P¦-nP¦-Pn¦-n -P¦-P -n»¦-p« ¦»120»
    - lsof «-np¦-nPp¦-Pnp¦-a -p» 120
  sudo: true
  explanationEn: "`lsof` (list open files) with `-p` (PID) shows the files, sockets and pipes of one process. Only rows with a number under `FD` are descriptors; `cwd`, `txt` and `mem` rows do not count toward the limit."
  explanationJa: "`lsof`（list open files）に `-p`（PID）を付けると、そのプロセスのファイル、ソケット、パイプを表示します。ディスクリプターは `FD` 列が数字の行だけで、`cwd`、`txt`、`mem` の行は上限の対象になりません。"
  run:
    setup: *process-120
    assert: |
      expect_match '^sleep +120 .*app\.log'
      expect_no_match 'other\.log'

- id: 200.1-lsof-unlinked-files
  area: symptom-to-cause diagnosis
  command: lsof
  en: "`df` reports far more used space than `du` can find. With `lsof` alone and no pipe or path, list only the files that are deleted but still open."
  ja: "`df` が示す使用量が、`du` の集計を大きく上回っています。パイプやパスの指定は使わず `lsof` だけで、削除済みなのに開かれたままのファイルだけを一覧表示してください。"
  answers:
    - lsof +L«¦ »1
  also:
    - lsof «any:«-n¦-P¦-nP¦-Pn¦-n -P¦-P -n»¦+L«¦ »1»
    - lsof -a +L1
  sudo: true
  explanationEn: "`+L` (link count) followed by a number selects open files with fewer links than that. `+L1` therefore finds files that have no name left but still occupy space."
  explanationJa: "`+L`（link count）に数値を続けると、リンク数がその値未満のオープン中のファイルを選びます。`+L1` では、名前がなくなったのに領域を占有しているファイルが見つかります。"
  run:
    setup: |
      exec 3>deleted.log 4>current.log
      rm deleted.log
    assert: |
      expect_match 'deleted\.log \(deleted\)'
      expect_no_match 'current\.log'

- id: 200.1-ss-socket-totals
  area: network traffic metrics
  command: ss
  en: With the iproute2 socket tool, print only the numbers of sockets by protocol and TCP state, without listing them.
  ja: iproute2 のソケット用ツールで、個々のソケットは一覧表示せず、プロトコル別と TCP の状態別のソケット数だけを表示してください。
  answers:
    - ss «-s¦--summary»
  sudo: true
  explanationEn: "`-s` (summary) reads the kernel's totals instead of walking the socket list, so it is fast even with a huge number of connections. `netstat -s` is different: it prints packet counters."
  explanationJa: "`-s`（summary）はソケットの一覧をたどらずにカーネルの集計値を読むため、接続数が非常に多くても高速です。`netstat -s` はこれとは異なり、パケットのカウンターを表示します。"
  run:
    assert: |
      expect_match '^TCP: +[0-9]+ \(estab'
      expect_no_match Recv-Q

- id: 200.1-ss-tcp-internals
  area: bandwidth per client
  command: ss
  en: With `ss`, list the connected TCP sockets together with the round-trip time and congestion window of each. Use no filter expression.
  ja: "`ss` で、接続中の TCP ソケットを、それぞれのラウンドトリップ時間と輻輳ウィンドウとともに一覧表示してください。フィルター式は使いません。"
  answers:
    - ss «opts:-t,--tcp¦-i,--info»
  also:
    - ss «opts:-t¦-i¦-n,-p»
    - ss -«tinp¦tipn¦tnip¦tnpi¦tpin¦tpni¦ntip¦ntpi¦nitp¦npti¦itnp¦intp»
    - ss -«tie¦tei¦tio¦toi¦tim¦tmi»
    - ss «any:--tcp¦--info» «-n¦-p¦--numeric¦--processes»
    - ss «any:--tcp¦--numeric» --info
  sudo: true
  explanationEn: "`-t` (TCP) selects the protocol, and `-i` (info) adds a line with `rtt`, `cwnd`, retransmissions and bytes transferred. It shows which client's connection is slow or busy."
  explanationJa: "`-t`（TCP）でプロトコルを選び、`-i`（info）で `rtt`、`cwnd`、再送回数、転送バイト数などの行を追加します。どのクライアントとの接続が遅いか、通信量が多いかを確認できます。"
  run:
    setup: |
      nc -dl 127.0.0.1 8080 &
      until [[ $(ss -Hltn) ]]; do sleep 0.01; done
      exec 3<>/dev/tcp/127.0.0.1/8080
    assert: |
      expect_match 'rtt:.*cwnd:'
      expect_no_match Netid

- id: 200.1-netstat-udp-counters
  area: network traffic metrics
  command: netstat
  en: A log server seems to be losing datagrams. With `netstat` and no pipe, print the kernel's protocol counters for UDP, leaving out those for TCP.
  ja: ログサーバーでデータグラムが失われているようです。`netstat` で、パイプを使わずに、カーネルの UDP のプロトコルカウンターを表示してください。TCP のカウンターは含めません。
  answers:
    - netstat «opts:-s,--statistics¦-u,--udp»
  also:
    - netstat «opts:-s¦-u¦-n»
    - netstat -«anus¦ansu¦suna¦suan¦sanu¦asu¦aus¦sua¦sau»
  sudo: true
  explanationEn: "`-s` (statistics) prints the counters of each protocol, and `-u` (UDP) narrows them down. A growing `receive buffer errors` means that a program reads its socket too slowly."
  explanationJa: "`-s`（statistics）はプロトコルごとのカウンターを表示し、`-u`（UDP）で対象を絞ります。`receive buffer errors` が増えている場合は、プログラムによるソケットの読み取りが追い付いていません。"
  run:
    assert: |
      expect_match 'receive buffer errors'
      expect_no_match '^Tcp:'

- id: 200.1-iptraf-lan-stations
  area: bandwidth per client
  command: iptraf-ng
  en: Start `iptraf-ng` directly in the view that totals the traffic of each station, by MAC address, on `eth1`.
  ja: "`eth1` 上の端末ごと（MAC アドレス別）に通信量を集計する画面を直接開くように、`iptraf-ng` を起動してください。"
  answers:
    - iptraf-ng -l eth1
  also:
    - iptraf -l eth1
    - iptraf-ng -leth1
    - «/sbin/¦/usr/sbin/»iptraf-ng -l eth1
  sudo: true
  explanationEn: "`-l` (LAN station monitor) shows incoming and outgoing rates for each MAC address. `-i` opens the IP traffic monitor for single connections, and `-s` breaks the traffic down by TCP and UDP port."
  explanationJa: "`-l`（LAN station monitor）は、MAC アドレスごとの送受信速度を表示します。`-i` は接続ごとの IP トラフィックモニターを開き、`-s` は TCP と UDP のポート別に通信量を表示します。"

- id: 200.1-iptables-zero-forward
  area: firewall and router throughput
  command: iptables
  en: Before measuring a router's throughput, use `iptables` to reset the packet and byte counters of the filter table's `FORWARD` chain only, keeping its rules.
  ja: ルーターのスループットを測定する前に、`iptables` で、filter テーブルの `FORWARD` チェインだけのパケット数とバイト数のカウンターをリセットしてください。ルールは残します。
  answers:
    - iptables «-Z¦--zero» FORWARD
  also:
    - iptables «any:«-t filter¦--table filter¦--table=filter¦-v¦-w»¦«-Z¦--zero» FORWARD»
    - iptables «-L¦-vL¦-nvL¦-vnL¦-nvxL» FORWARD -Z
    - iptables -L FORWARD «any:-Z¦«-v¦-nv¦-vn¦-nvx¦-n -v¦-v -n»»
    - «/sbin/¦/usr/sbin/»iptables «¦-t filter» «-Z¦--zero» FORWARD
  sudo: true
  explanationEn: "`-Z` (zero) clears the counters, whereas `-F` (flush) would delete the rules. After a known time, `iptables -L FORWARD -nvx` shows the exact bytes from which to calculate the rate."
  explanationJa: "`-Z`（zero）はカウンターを 0 に戻します。`-F`（flush）ではルールが削除されてしまいます。一定時間の後に `iptables -L FORWARD -nvx` で正確なバイト数を読めば、速度を計算できます。"
  run:
    setup: |
      iptables -A FORWARD -s 192.168.1.21 -c 10 5000
      iptables -A INPUT -s 192.168.1.21 -c 10 5000
    assert: |
      iptables-save -c > rules
      expect_match '^\[0:0\] -A FORWARD' rules
      expect_match '^\[10:5000\] -A INPUT' rules

- id: 200.1-proc-net-dev
  area: network traffic metrics
  en: Give the full path of the file under `/proc` that holds the received and transmitted byte and packet counters of every network interface.
  ja: すべてのネットワークインターフェースについて、送受信したバイト数とパケット数のカウンターを保持している `/proc` 以下のファイルを、フルパスで答えてください。
  answers:
    - /proc/net/dev
  also:
    - /proc/self/net/dev
  explanationEn: "`/proc/net/dev` has one line of running totals for each device. `netstat -i` prints its packet counts, and `sar -n DEV` turns the differences between readings into rates."
  explanationJa: "`/proc/net/dev` には、デバイスごとの累計値が1行ずつ記録されています。`netstat -i` はそのパケット数を表示し、`sar -n DEV` は読み取り値の差から毎秒の値を求めます。"

- id: 200.1-proc-diskstats
  area: disk activity metrics
  en: Give the full path of the file under `/proc` that holds the read and write counters of every block device.
  ja: すべてのブロックデバイスの読み書きのカウンターを保持している `/proc` 以下のファイルを、フルパスで答えてください。
  answers:
    - /proc/diskstats
  explanationEn: "`/proc/diskstats` counts requests, sectors and milliseconds since boot for each disk and partition. `vmstat -d` prints these totals, and `sar -d` derives rates and latencies from them."
  explanationJa: "`/proc/diskstats` には、ディスクとパーティションごとに、起動以降の要求数、セクター数、所要ミリ秒数が記録されています。`vmstat -d` はこの累計を表示し、`sar -d` はここから速度や応答時間を算出します。"

- id: 200.1-proc-loadavg
  area: CPU load metrics
  en: Give the full path of the file from which `uptime` and `w` read their 1-, 5- and 15-minute figures.
  ja: "`uptime` や `w` が、過去1分、5分、15分の値を読み取るファイルを、フルパスで答えてください。"
  answers:
    - /proc/loadavg
  explanationEn: "`/proc/loadavg` holds the three load averages, then the runnable and total numbers of tasks, and the most recent PID. It is easier for a script to parse than the output of `uptime`."
  explanationJa: "`/proc/loadavg` には、3つのロードアベレージに続いて、実行可能なタスク数と全タスク数、直近に割り当てられた PID が記録されています。スクリプトでは、`uptime` の出力よりも簡単に解析できます。"
