ideas:
  - en: Work from the whole system to the cause. `uptime` and `vmstat` show which resource is short, `mpstat`, `iostat` and `sar -n DEV` show which CPU, disk or link, and `top`, `iotop`, `lsof` and `ss` name the process. For a problem in the past, read the samples that `sar` has saved.
    ja: システム全体から原因へと絞り込みます。`uptime` と `vmstat` で不足しているリソースを、`mpstat`、`iostat`、`sar -n DEV` で該当する CPU、ディスク、リンクを、`top`、`iotop`、`lsof`、`ss` でプロセスを特定します。過去の問題は、保存された測定値を `sar` で調べます。
  - en: The load average counts runnable tasks and tasks in uninterruptible sleep. In `vmstat`, an `r` over the number of CPUs with no idle time means a CPU shortage, while a high `b` and `wa` mean waiting for I/O. A high `st` means that the hypervisor is withholding CPU time.
    ja: ロードアベレージは、実行可能なタスクと、割り込み不可能なスリープ中のタスクを数えます。`vmstat` で `r` が CPU 数を超え、アイドル時間がなければ CPU 不足、`b` と `wa` が高ければ I/O 待ちです。`st` が高い場合は、ハイパーバイザーから CPU 時間を得られていません。
  - en: Memory is short when `si` and `so` stay high and `available` is low. Swapping keeps the disk busy too, so rule it out before blaming storage. A saturated disk has a long queue and a high `await`, even at a low throughput.
    ja: "`si` と `so` が高いまま続き、`available` が小さければメモリ不足です。スワップはディスクにも負荷をかけるため、ストレージを疑う前に確認します。飽和したディスクでは、転送量が少なくてもキューが長くなり、`await` が大きくなります。"
  - en: "A router has three limits: bandwidth, packets per second and tracked connections. Forwarded traffic has no local sockets, so measure it with `iptraf` or the counters of the `FORWARD` chain. To tell clients apart, capture on the LAN side of NAT."
    ja: ルーターには、帯域幅、毎秒のパケット数、追跡できる接続数という3つの限界があります。転送される通信にはローカルのソケットがないため、`iptraf` や `FORWARD` チェインのカウンターで測定します。クライアントを区別するには、NAT の LAN 側でキャプチャします。
table:
  - code: vmstat 5 3
    en: "3 reports, 5 seconds apart: `r`, `b`, swap in and out, blocks in and out, CPU"
    ja: 5秒間隔で3回表示（`r`、`b`、スワップとブロックの入出力、CPU）
  - code: iostat -dx 5
    en: Latency, queue length and `%util` of each device; `-c` shows the CPU instead
    ja: デバイスごとの応答時間、キュー長、`%util`（`-c` は CPU を表示）
  - code: iotop -o
    en: Only the tasks that are doing disk I/O
    ja: ディスク I/O を行っているタスクだけを表示
  - code: mpstat -P ALL
    en: Utilization of each CPU
    ja: CPU ごとの使用率
  - code: sar -u, -q, -d
    en: CPU, run queue and load, disks
    ja: CPU、実行キューと負荷、ディスク
  - code: sar -r, -S, -W
    en: Memory, swap space, swap traffic
    ja: メモリ、スワップ領域、スワップの入出力
  - code: sar -n DEV
    en: Traffic of each interface; `EDEV` shows errors
    ja: インターフェースごとの通信量（`EDEV` はエラー）
  - code: sar -f FILE -s TIME -e TIME
    en: A period from a saved daily file
    ja: 保存された日ごとのファイルから、指定した時間帯を表示
  - code: top -H -p PID
    en: The threads of one process; `htop` lists threads by default
    ja: 1つのプロセスのスレッド（`htop` はデフォルトでスレッドを表示）
  - code: ps aux --sort=-rss
    en: Processes by resident memory, largest first
    ja: 常駐メモリの多い順にプロセスを表示
  - code: pstree -s PID
    en: A process with its ancestors; threads are in curly braces
    ja: プロセスとその祖先（波かっこ内はスレッド）
  - code: w
    en: Load, and CPU time per terminal (`JCPU`) and current process (`PCPU`)
    ja: 負荷と、端末全体（`JCPU`）および現在のプロセス（`PCPU`）の CPU 時間
  - code: lsof +L1
    en: Deleted files that are still open; `-p` selects a process instead
    ja: 削除済みで開かれたままのファイル（`-p` はプロセスを指定）
  - code: ss -s, ss -ti
    en: Socket totals; round-trip time and window of each TCP connection
    ja: ソケット数の集計、TCP 接続ごとのラウンドトリップ時間とウィンドウ
  - code: netstat -i, netstat -s
    en: Counters by interface and by protocol
    ja: インターフェース別、プロトコル別のカウンター
  - code: iptraf-ng -l eth1
    en: Live traffic of each LAN station
    ja: LAN 上の端末ごとの通信量をリアルタイムに表示
traps:
  - en: The rates in the first report of `vmstat` and `iostat` are averages since boot, and `%CPU` in `ps` is an average over the life of the process.
    ja: "`vmstat` と `iostat` の1回目のレポートにある毎秒の値は起動以降の平均で、`ps` の `%CPU` はプロセスの起動以降の平均です。"
  - en: "`si` is swap in for `vmstat`, but software interrupts for `top`. `bi` is reading from disk and `bo` is writing to it."
    ja: "`si` は、`vmstat` ではスワップイン、`top` ではソフトウェア割り込みです。`bi` はディスクからの読み取り、`bo` はディスクへの書き込みです。"
  - en: Swap that is used but idle does not mean that memory is short now, and a `%util` of 100 does not mean that an SSD or RAID array is saturated.
    ja: スワップが使われていても、入出力がなければ現在のメモリ不足を意味しません。また、`%util` が 100 でも、SSD や RAID アレイが飽和しているとは限りません。
  - en: In `ss`, `Recv-Q` and `Send-Q` are bytes for a connection, but waiting connections and the backlog limit for a listening socket.
    ja: "`ss` の `Recv-Q` と `Send-Q` は、接続済みのソケットではバイト数ですが、待ち受けソケットでは受け付け待ちの接続数とバックログの上限です。"
  - en: "`sar` and firewall counters report bytes, while links are rated in bits: multiply by 8."
    ja: "`sar` やファイアウォールのカウンターはバイト単位、リンク速度はビット単位です。8倍して比較します。"
