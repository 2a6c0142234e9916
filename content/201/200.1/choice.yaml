- id: 200.1-vmstat-run-queue
  area: locating bottlenecks
  en: A server with 4 CPUs has become slow. Given these `vmstat` samples, which upgrade helps most?
  ja: CPU を4個搭載したサーバーが遅くなりました。この `vmstat` のサンプルから判断して、最も効果のある増強はどれですか。
  listing: |
    procs -----------memory---------- ---swap-- -----io---- -system-- ------cpu-----
     r  b   swpd   free   buff  cache   si   so    bi    bo   in   cs us sy id wa st
    14  0  20480 912340  46536 838124    0    0     0    24 4120 2950 94  6  0  0  0
    16  0  20480 910872  46536 838124    0    0     0     0 4188 3012 95  5  0  0  0
    15  0  20480 911504  46544 838132    0    0     4    16 4097 2884 93  7  0  0  0
  options:
    - en: More CPU cores
      ja: CPU コアの追加
      key: true
      noteEn: About 15 runnable tasks share 4 CPUs, and `id` is 0.
      noteJa: 約15個の実行可能なタスクが4個の CPU を奪い合い、`id` は 0 です。
    - en: More RAM
      ja: RAM の追加
      noteEn: "`si` and `so` are 0, and memory is still free."
      noteJa: "`si` と `so` は 0 で、空きメモリも残っています。"
    - en: A faster disk array
      ja: より高速なディスクアレイ
      noteEn: A disk bottleneck would raise `b` and `wa`.
      noteJa: ディスクがボトルネックなら `b` と `wa` が増えます。
    - en: A larger swap area
      ja: スワップ領域の拡張
      noteEn: The 20 MiB in `swpd` is neither growing nor being read back.
      noteJa: "`swpd` の 20 MiB は増えておらず、読み戻されてもいません。"
  explanationEn: "`r` counts the tasks that are running or waiting for a CPU. When it stays well over the number of CPUs and `id` stays at 0, the processors are saturated. A high `us` shows that application code is using the time."
  explanationJa: "`r` は、実行中または CPU 待ちのタスク数です。この値が CPU 数を大きく上回り続け、`id` が 0 のままなら、CPU が飽和しています。`us` が高いことから、時間を使っているのはアプリケーションのコードだと分かります。"

- id: 200.1-sar-steal-time
  area: CPU load metrics
  en: A batch job on a virtual machine takes much longer than usual. What does this `sar` report identify as the cause?
  ja: 仮想マシン上のバッチ処理に、普段よりずっと長い時間がかかっています。この `sar` のレポートが示す原因はどれですか。
  listing: |
    02:05:01        CPU     %user     %nice   %system   %iowait    %steal     %idle
    02:15:01        all     51.56      0.00      4.09      0.31     42.68      1.36
    02:25:01        all     49.80      0.00      3.87      0.24     45.12      0.97
  options:
    - en: The hypervisor is withholding CPU time
      ja: ハイパーバイザーから CPU 時間を十分に得られていない
      key: true
      noteEn: For over 40% of the time, the virtual CPUs were ready but not run.
      noteJa: 40% を超える時間、仮想 CPU は実行可能なのに実行されていません。
    - en: The virtual disk responds too slowly
      ja: 仮想ディスクの応答が遅すぎる
      noteEn: That would raise `%iowait`.
      noteJa: その場合は `%iowait` が増えます。
    - en: Low-priority jobs are using the CPU
      ja: 優先度の低いジョブが CPU を使っている
      noteEn: Processes with a positive nice value are counted in `%nice`.
      noteJa: nice 値が正のプロセスの時間は `%nice` に計上されます。
    - en: The job makes too many system calls
      ja: ジョブのシステムコールが多すぎる
      noteEn: Time in the kernel is `%system`, only about 4% here.
      noteJa: カーネル内の時間は `%system` で、ここでは約 4% にすぎません。
  explanationEn: "`%steal` (`st` in `top` and `vmstat`) is the time that a virtual CPU wanted to run while the hypervisor ran something else. It points to an overcommitted host or a CPU cap, so the remedy lies outside the guest."
  explanationJa: "`%steal`（`top` や `vmstat` では `st`）は、仮想 CPU が実行を待っている間に、ハイパーバイザーが別の処理を実行していた時間です。ホストの過剰な割り当てや CPU の上限設定を示すため、対処はゲストの外側で行います。"

- id: 200.1-mpstat-single-thread
  area: locating bottlenecks
  en: A conversion job is the only workload on this host, and `mpstat -P ALL` looks like this for as long as it runs. Which change is most likely to shorten the job?
  ja: このホストでは変換ジョブだけが動作しており、その間 `mpstat -P ALL` の出力は常に次のようになります。ジョブの時間を短縮できる可能性が最も高い変更はどれですか。
  listing: |
    10:55:11     CPU    %usr   %nice    %sys %iowait    %irq   %soft  %steal  %guest  %gnice   %idle
    10:55:16     all   24.90    0.00    0.40    0.00    0.00    0.00    0.00    0.00    0.00   74.70
    10:55:16       0    0.20    0.00    0.20    0.00    0.00    0.00    0.00    0.00    0.00   99.60
    10:55:16       1   99.00    0.00    1.00    0.00    0.00    0.00    0.00    0.00    0.00    0.00
    10:55:16       2    0.40    0.00    0.20    0.00    0.00    0.00    0.00    0.00    0.00   99.40
    10:55:16       3    0.00    0.00    0.20    0.00    0.00    0.00    0.00    0.00    0.00   99.80
  options:
    - en: Splitting it into parallel processes
      ja: 複数のプロセスに分けて並列実行する
      key: true
      noteEn: Three CPUs are idle while one is saturated.
      noteJa: 1個の CPU が飽和している一方で、3個はアイドル状態です。
    - en: Adding four more CPUs of the same kind
      ja: 同じ種類の CPU をさらに4個追加する
      noteEn: The job does not even use the CPUs that it has.
      noteJa: このジョブは、今ある CPU さえ使い切れていません。
    - en: Lowering its nice value
      ja: ジョブの nice 値を下げる
      noteEn: Priority matters only when tasks compete for a CPU.
      noteJa: 優先度が影響するのは、タスクが CPU を奪い合うときだけです。
    - en: Moving its files to an SSD
      ja: ファイルを SSD に移す
      noteEn: The job spends no time waiting for I/O.
      noteJa: このジョブには I/O 待ちの時間がありません。
  explanationEn: A single thread can use only one CPU at a time, so on 4 CPUs it is saturated while the `all` line shows 25%. An average over all CPUs hides this; check each one with `mpstat -P ALL`, `sar -P ALL` or `htop`.
  explanationJa: 1つのスレッドが同時に使える CPU は1個だけなので、4 CPU のホストでは `all` の行が 25% でも頭打ちになります。全 CPU の平均ではこれを見落とすため、`mpstat -P ALL`、`sar -P ALL`、`htop` などで CPU ごとに確認します。

- id: 200.1-top-cpu-over-100
  area: CPU load metrics
  en: On a host with 8 CPUs, `top` with default settings shows this line. What does the `%CPU` value mean?
  ja: CPU を8個搭載したホストで、デフォルト設定の `top` に次の行が表示されました。`%CPU` の値は何を意味しますか。
  listing: |2
        PID USER      PR  NI    VIRT    RES    SHR S  %CPU  %MEM     TIME+ COMMAND
       2210 mysql     20   0 6291456   3.1g  24320 S 398.7  19.8 812:44.10 mysqld
  options:
    - en: It uses about half of the host's CPU capacity
      ja: ホスト全体の CPU 能力のうち、約半分を使っている
      key: true
      noteEn: About 400% out of a possible 800%.
      noteJa: 最大 800% のうちの約 400% です。
    - en: It demands four times the host's CPU capacity
      ja: ホストの CPU 能力の4倍を要求している
      noteEn: "`%CPU` measures time used, never unmet demand."
      noteJa: "`%CPU` は実際に使った時間を表し、満たされていない要求は含みません。"
    - en: It has used 398.7 CPU seconds since it was started
      ja: 起動してから CPU 時間を 398.7 秒使った
      noteEn: Accumulated CPU time is in `TIME+`.
      noteJa: 累積の CPU 時間は `TIME+` に表示されます。
    - en: It has four threads waiting for I/O
      ja: 4個のスレッドが I/O を待っている
      noteEn: A thread that waits for I/O uses no CPU time.
      noteJa: I/O 待ちのスレッドは CPU 時間を使いません。
  explanationEn: By default `top` counts one CPU as 100% and adds up the threads of a process, so a multithreaded program can exceed 100%. The `I` key turns this Irix mode off and divides the figure by the number of CPUs.
  explanationJa: "`top` はデフォルトで CPU 1個を 100% とし、プロセス内のスレッドの値を合計するため、マルチスレッドのプログラムは 100% を超えることがあります。`I` キーでこの Irix モードを無効にすると、CPU 数で割った値になります。"

- id: 200.1-load-average-states
  area: CPU load metrics
  en: Which tasks does Linux count toward the load averages that `uptime` prints?
  ja: "`uptime` が表示するロードアベレージに、Linux が算入するタスクはどれですか。"
  options:
    - en: Runnable tasks that are waiting for a CPU
      ja: CPU の割り当てを待っている実行可能なタスク
      key: true
      noteEn: State `R` covers both running and waiting to run.
      noteJa: 状態 `R` には、実行中と実行待ちの両方が含まれます。
    - en: Tasks blocked in uninterruptible sleep
      ja: 割り込み不可能なスリープでブロックされているタスク
      key: true
      noteEn: State `D`, usually a wait for disk or NFS I/O.
      noteJa: 状態 `D` で、通常はディスクや NFS の I/O 待ちです。
    - en: Daemons that are sleeping until a client connects
      ja: クライアントの接続を待ってスリープしているデーモン
      noteEn: Interruptible sleep, state `S`, adds no load.
      noteJa: 割り込み可能なスリープ（状態 `S`）は算入されません。
    - en: Zombies that their parent has not reaped
      ja: 親プロセスに回収されていないゾンビ
      noteEn: A task in state `Z` has exited and only holds a process table entry.
      noteJa: 状態 `Z` のタスクは終了済みで、プロセステーブルのエントリが残っているだけです。
  explanationEn: The load average is a moving average of the number of tasks in state `R` or `D`. A high load therefore does not prove a CPU shortage. The `r` and `b` columns of `vmstat` help to tell CPU demand from I/O waits.
  explanationJa: ロードアベレージは、状態が `R` または `D` のタスク数の移動平均です。そのため、値が高くても CPU 不足とは限りません。CPU の需要と I/O 待ちのどちらが原因かは、`vmstat` の `r` 列と `b` 列で切り分けます。

- id: 200.1-w-jcpu
  area: CPU load metrics
  en: What best explains the difference between `JCPU` and `PCPU` for `mika` in this output of `w`?
  ja: この `w` の出力で、`mika` の `JCPU` と `PCPU` に差がある理由として最も適切なものはどれですか。
  listing: |2
     15:42:10 up 41 days,  6:03,  2 users,  load average: 1.04, 1.01, 0.93
    USER     TTY      FROM             LOGIN@   IDLE   JCPU   PCPU WHAT
    mika     pts/0    192.168.1.21     14:50    8.00s 47:12   0.31s vim notes.txt
    ken      pts/1    192.168.1.34     15:40    0.00s  0.05s  0.01s w
  options:
    - en: A background job on her terminal is using the CPU
      ja: 同じ端末のバックグラウンドジョブが CPU を使っている
      key: true
      noteEn: "`JCPU` includes background jobs that are still running."
      noteJa: "`JCPU` には、実行中のバックグラウンドジョブも含まれます。"
    - en: Her editor has used 47 minutes of CPU time
      ja: エディターが CPU 時間を47分使った
      noteEn: The time of the process in `WHAT` is `PCPU`, 0.31 seconds.
      noteJa: "`WHAT` のプロセスの CPU 時間は `PCPU` の 0.31 秒です。"
    - en: Her cron jobs are using the CPU heavily
      ja: このユーザーの cron ジョブが CPU を使っている
      noteEn: Cron jobs have no terminal, so `JCPU` does not count them.
      noteJa: cron ジョブは端末を持たないため、`JCPU` には含まれません。
    - en: She has typed nothing for 47 minutes
      ja: 47分間何も入力していない
      noteEn: Time without input is `IDLE`, 8 seconds here.
      noteJa: 入力のない時間は `IDLE` で、ここでは8秒です。
  explanationEn: "`JCPU` is the CPU time of all processes now attached to the terminal, and `PCPU` is that of the one named in `WHAT`. A large gap means that something else on the terminal is doing the work. `ps -t pts/0` names it."
  explanationJa: "`JCPU` はその端末に現在結び付いている全プロセスの CPU 時間、`PCPU` は `WHAT` に表示されたプロセスの CPU 時間です。差が大きい場合は、同じ端末の別のプロセスが CPU を使っています。そのプロセスは `ps -t pts/0` で特定できます。"

- id: 200.1-ps-lifetime-cpu
  area: CPU load metrics
  en: A daemon has run for weeks. `top` now shows it at 100% CPU in every refresh, but `ps aux` reports 0.4 in `%CPU`. Why?
  ja: 数週間動作しているデーモンがあります。`top` では更新のたびに CPU 使用率が 100% と表示されますが、`ps aux` の `%CPU` は 0.4 です。なぜですか。
  options:
    - en: "`ps` averages over the process's lifetime"
      ja: "`ps` はプロセスの起動以降の平均を示すため"
      key: true
      noteEn: Weeks of idling dilute the recent burst.
      noteJa: 数週間のアイドル時間で、直近の高負荷が薄められます。
    - en: "`ps` leaves out the time spent in the kernel"
      ja: "`ps` はカーネル内の時間を除外するため"
      noteEn: Both tools add user and system time.
      noteJa: どちらのツールも、ユーザー時間とシステム時間を合計します。
    - en: "`ps` divides the figure by the number of CPUs"
      ja: "`ps` は値を CPU の個数で割って表示するため"
      noteEn: Like `top`, `ps` counts one CPU as 100%.
      noteJa: "`ps` も `top` と同じく、CPU 1個を 100% とします。"
    - en: "`top` includes the time spent waiting for I/O"
      ja: "`top` は I/O 待ちの時間も含めるため"
      noteEn: Waiting is not part of a process's `%CPU` in either tool.
      noteJa: どちらのツールでも、待ち時間はプロセスの `%CPU` に含まれません。
  explanationEn: In `ps`, `%CPU` is the CPU time used divided by the time since the process started. `top` and `pidstat` with an interval measure only the latest period, so use them to find what is busy now.
  explanationJa: "`ps` の `%CPU` は、使用した CPU 時間をプロセスの起動からの経過時間で割った値です。`top` や、間隔を指定した `pidstat` は直近の期間だけを測定するため、現在の負荷の原因を探すときはこちらを使います。"

- id: 200.1-load-per-cpu
  area: CPU load metrics
  en: Four compute nodes run purely CPU-bound jobs, and their load averages are steady. On which node do tasks have to queue for a CPU?
  ja: 4台の計算ノードで CPU だけを使うジョブが動作しており、ロードアベレージは安定しています。タスクの CPU 待ちが発生しているノードはどれですか。
  options:
    - en: 4 CPUs, load 7.20
      ja: CPU 4個、負荷 7.20
      key: true
      noteEn: That is 1.8 tasks per CPU, so about three are always waiting.
      noteJa: CPU 1個あたり 1.8 タスクで、常に約3個が待っています。
    - en: 32 CPUs, load 24.00
      ja: CPU 32個、負荷 24.00
      noteEn: The highest load, but only 0.75 per CPU.
      noteJa: 値は最大ですが、CPU 1個あたりでは 0.75 です。
    - en: 16 CPUs, load 9.60
      ja: CPU 16個、負荷 9.60
      noteEn: At 0.6 per CPU, about six CPUs are idle.
      noteJa: CPU 1個あたり 0.6 で、約6個の CPU が空いています。
    - en: 8 CPUs, load 4.00
      ja: CPU 8個、負荷 4.00
      noteEn: Half of the CPUs are idle.
      noteJa: 半数の CPU が空いています。
  explanationEn: The load average is not scaled to the size of the machine. Divide it by the number of logical CPUs, which `nproc` prints. For CPU-bound work, a result over 1 means that tasks are waiting.
  explanationJa: ロードアベレージは、マシンの規模で正規化されていません。`nproc` で分かる論理 CPU 数で割って評価します。CPU 主体の処理では、その結果が 1 を超えていればタスクの待ちが発生しています。

- id: 200.1-short-lived-processes
  area: symptom-to-cause diagnosis
  en: The summary of `top` shows the CPUs 90% busy, yet its process list adds up to far less. What does this output of `sar -w` suggest?
  ja: "`top` のサマリーでは CPU 使用率が 90% ですが、プロセス一覧の値を合計しても、それにはるかに及びません。この `sar -w` の出力から何が考えられますか。"
  listing: |
    10:55:11       proc/s   cswch/s
    10:55:12      2413.00  15883.00
    10:55:13      2387.00  15610.00
    Average:      2400.00  15746.50
  options:
    - en: Many processes start and exit between refreshes
      ja: 画面の更新の合間に多数のプロセスが起動、終了している
      key: true
      noteEn: About 2,400 tasks are created every second.
      noteJa: 毎秒約 2,400 個のタスクが生成されています。
    - en: About 2,400 processes are waiting in the run queue
      ja: 約 2,400 個のプロセスが実行キューで待っている
      noteEn: The run queue is `runq-sz` in `sar -q`.
      noteJa: 実行キューの長さは `sar -q` の `runq-sz` です。
    - en: The kernel is busy swapping processes out
      ja: カーネルがプロセスのスワップアウトに時間を取られている
      noteEn: Swapping is reported by `sar -W`, with a capital letter.
      noteJa: スワップの状況を表示するのは、大文字の `sar -W` です。
    - en: Zombie processes are consuming the CPU time
      ja: ゾンビプロセスが CPU 時間を消費している
      noteEn: Zombies have already exited and run no code.
      noteJa: ゾンビは終了済みで、コードを実行しません。
  explanationEn: "`proc/s` is the rate of task creation and `cswch/s` the rate of context switches. `top` lists only the processes that exist when it takes a sample, so short-lived ones appear in the CPU totals but not in the list. Look for a looping script or a service that keeps restarting."
  explanationJa: "`proc/s` は毎秒のタスク生成数、`cswch/s` は毎秒のコンテキストスイッチ数です。`top` は測定の瞬間に存在するプロセスしか表示しないため、短命なプロセスは CPU の合計には現れても一覧には現れません。ループしているスクリプトや、再起動を繰り返すサービスを探します。"

- id: 200.1-vmstat-thrashing
  area: symptom-to-cause diagnosis
  en: An application server barely responds, and its disk is constantly busy. What is the root cause, according to `vmstat`?
  ja: アプリケーションサーバーがほとんど応答せず、ディスクは常にビジー状態です。`vmstat` の出力から判断して、根本的な原因はどれですか。
  listing: |
    procs -----------memory---------- ---swap-- -----io---- -system-- ------cpu-----
     r  b   swpd   free   buff  cache   si   so    bi    bo   in   cs us sy id wa st
     1  9 1874220  51236    312  20480 8412 9630  8544  9672 3920 5104  4  9  6 81  0
     0 11 1881904  50112    296  19876 7988 9524  8120  9560 3871 4987  3 10  4 83  0
     2  8 1879652  52040    304  20112 9104 8652  9236  8688 4012 5230  5  9  5 81  0
  options:
    - en: Too little RAM
      ja: RAM の不足
      key: true
      noteEn: Pages move into and out of swap all the time.
      noteJa: スワップインとスワップアウトが絶えず発生しています。
    - en: Too few CPU cores
      ja: CPU コア数の不足
      noteEn: "`r` is small, and `us` plus `sy` is under 15%."
      noteJa: "`r` は小さく、`us` と `sy` の合計も 15% 未満です。"
    - en: Heavy writes to log files
      ja: ログファイルへの大量の書き込み
      noteEn: "`bo` hardly exceeds `so`, so nearly all writes go to swap."
      noteJa: "`bo` は `so` とほぼ同じなので、書き込みの大半はスワップです。"
    - en: A backup reading many files
      ja: バックアップによる大量の読み取り
      noteEn: File reads would make `bi` much larger than `si`.
      noteJa: ファイルの読み取りが原因なら、`bi` が `si` を大きく上回ります。
  explanationEn: "Sustained `si` (swap in) and `so` (swap out) mean that the working set does not fit in memory, which is called thrashing. The high `b` and `wa` are consequences: swap traffic is disk I/O too. Reduce memory use or add RAM."
  explanationJa: "`si`（swap in）と `so`（swap out）が高いまま続くのは、ワーキングセットがメモリに収まっていないためで、この状態をスラッシングと呼びます。スワップもディスク I/O なので、`b` と `wa` の上昇はその結果です。メモリ使用量を減らすか、RAM を増設します。"

- id: 200.1-swap-used-but-idle
  area: memory consumption metrics
  en: A colleague is worried that a host uses about 700 MiB of swap. Its `vmstat` samples look like this all day. What is the right assessment?
  ja: あるホストがスワップを約 700 MiB 使用していることを、同僚が心配しています。`vmstat` のサンプルは一日中次のような値です。適切な評価はどれですか。
  listing: |
    procs -----------memory---------- ---swap-- -----io---- -system-- ------cpu-----
     r  b   swpd   free   buff  cache   si   so    bi    bo   in   cs us sy id wa st
     1  0 716800 975344 146536 5838124    0    0    12    86  850 1500 12  3 85  0  0
     0  0 716800 974820 146536 5838204    0    0     0    64  812 1423 10  2 88  0  0
     1  0 716800 974112 146544 5838260    0    0     4    92  867 1511 13  3 84  0  0
  options:
    - en: Memory is not short at present
      ja: 現在メモリは不足していない
      key: true
      noteEn: Nothing is being swapped, and there is free memory and a large cache.
      noteJa: スワップの入出力がなく、空きメモリもキャッシュも十分にあります。
    - en: Swapping is slowing the programs down
      ja: スワップ処理がプログラムを遅くしている
      noteEn: Only swap traffic costs time, and `si` and `so` are 0.
      noteJa: 時間がかかるのはスワップの入出力ですが、`si` と `so` は 0 です。
    - en: A process is steadily leaking memory
      ja: プロセスのメモリリークが進行している
      noteEn: A leak would keep shrinking the cache and growing `swpd`.
      noteJa: リークがあれば、キャッシュが減り続け、`swpd` が増え続けます。
    - en: The swap device has stopped responding
      ja: スワップデバイスが応答しなくなっている
      noteEn: Tasks waiting for it would appear in `b` and `wa`.
      noteJa: その場合は、待たされたタスクが `b` と `wa` に現れます。
  explanationEn: "`swpd` is an amount, while `si` and `so` are rates. Pages that were swapped out during an earlier peak stay there until a process touches them, even after RAM becomes free. Judge memory pressure by the rates."
  explanationJa: "`swpd` は使用量、`si` と `so` は毎秒の転送量です。過去のピーク時にスワップアウトされたページは、RAM が空いた後も、プロセスがアクセスするまでスワップに残ります。メモリの逼迫は転送量で判断します。"

- id: 200.1-sar-commit
  area: memory consumption metrics
  en: "`sar -r` shows a `%commit` of 135 on a host that runs normally. What does the figure mean?"
  ja: 正常に動作しているホストで、`sar -r` の `%commit` が 135 と表示されました。この値は何を意味しますか。
  options:
    - en: More memory is promised than RAM plus swap can hold
      ja: RAM とスワップの合計を超えるメモリが予約されている
      key: true
      noteEn: "`%commit` compares `kbcommit` with the sum of RAM and swap."
      noteJa: "`%commit` は、RAM とスワップの合計に対する `kbcommit` の割合です。"
    - en: RAM is full, and 35% of the swap space is also in use
      ja: RAM が満杯で、さらにスワップ領域の 35% が使われている
      noteEn: Swap use is `%swpused` in `sar -S`.
      noteJa: スワップの使用率は `sar -S` の `%swpused` です。
    - en: Dirty pages build up faster than they are written
      ja: ダーティページが書き出しより速く増えている
      noteEn: Data waiting to be written back is `kbdirty`.
      noteJa: 書き戻しを待っているデータの量は `kbdirty` です。
    - en: Memory use has grown by 35% since the last sample
      ja: 前回の測定からメモリ使用量が 35% 増えた
      noteEn: It is a ratio at one moment, not a change between samples.
      noteJa: ある時点での比率であり、測定間の変化ではありません。
  explanationEn: "Linux overcommits: it grants allocations and supplies pages only when they are first used. `%commit` can therefore exceed 100 without harm. If the processes did use all that they were granted, memory would run out and the OOM killer would act."
  explanationJa: Linux はメモリをオーバーコミットします。つまり、割り当ての要求は先に認め、ページは実際に使われたときに用意します。そのため `%commit` が 100 を超えても直ちに問題にはなりません。ただし、各プロセスが予約分をすべて使うとメモリが枯渇し、OOM キラーが動作します。

- id: 200.1-sar-major-faults
  area: memory consumption metrics
  en: According to this output of `sar -B`, about how many page faults per second had to wait for a page to be read from disk?
  ja: この `sar -B` の出力によると、ディスクからのページの読み込みを必要としたページフォールトは、毎秒およそ何回ですか。
  listing: |
    10:55:11     pgpgin/s pgpgout/s   fault/s  majflt/s  pgfree/s pgscank/s pgscand/s pgsteal/s    %vmeff
    10:55:12      1692.00      0.00 136261.00     14.00 188622.00      0.00      0.00      0.00      0.00
  options:
    - en: "14"
      key: true
      noteEn: "`majflt/s` counts major faults, the ones that need disk I/O."
      noteJa: "`majflt/s` は、ディスク I/O を伴うメジャーフォールトの回数です。"
    - en: "0"
      noteEn: The zeros show that nothing was written out or reclaimed.
      noteJa: 0 の列は、書き出しやページの回収がなかったことを示します。
    - en: "1,692"
      noteEn: "`pgpgin/s` is the kilobytes read from disk, not a number of faults."
      noteJa: "`pgpgin/s` はディスクから読み込んだキロバイト数で、フォールトの回数ではありません。"
    - en: "136,261"
      noteEn: "`fault/s` counts minor and major faults together."
      noteJa: "`fault/s` は、マイナーフォールトとメジャーフォールトの合計です。"
  explanationEn: A minor fault is resolved in memory and is cheap, so a large `fault/s` is normal on a busy host. A major fault stops the process until the page arrives from a file or from swap. A lasting rise in `majflt/s` is a sign of memory pressure.
  explanationJa: マイナーフォールトはメモリ内で解決する軽い処理なので、負荷の高いホストで `fault/s` が大きいのは普通です。メジャーフォールトでは、ファイルやスワップからページが読み込まれるまでプロセスが停止します。`majflt/s` の高い状態が続くのは、メモリ逼迫の兆候です。

- id: 200.1-rss-sum
  area: memory consumption metrics
  en: You add up the `RSS` column of `ps` for 200 Apache worker processes and get 12 GiB, but the host has only 8 GiB of RAM. Why?
  ja: Apache のワーカープロセス 200 個について `ps` の `RSS` 列を合計すると 12 GiB になりましたが、ホストの RAM は 8 GiB しかありません。なぜですか。
  options:
    - en: Shared pages are counted once for every process
      ja: 共有ページがプロセスごとに重複して数えられるため
      key: true
      noteEn: Libraries and pages inherited from the parent are in each worker's `RSS`.
      noteJa: ライブラリや親から引き継いだページは、各ワーカーの `RSS` に含まれます。
    - en: Swapped-out pages are included in the figure
      ja: スワップアウトされたページも含まれるため
      noteEn: "`RSS` counts only pages that are in RAM."
      noteJa: "`RSS` は RAM 上にあるページだけを数えます。"
    - en: Allocated but untouched memory is included
      ja: 確保しただけで未使用のメモリも含まれるため
      noteEn: That is true of `VSZ`, the virtual size.
      noteJa: それは仮想サイズの `VSZ` に当てはまる説明です。
    - en: The figure is each process's peak usage
      ja: 各プロセスのピーク時の使用量を示すため
      noteEn: "`RSS` is the current value; the peak is `VmHWM` in `/proc/PID/status`."
      noteJa: "`RSS` は現在の値です。ピークは `/proc/PID/status` の `VmHWM` で分かります。"
  explanationEn: The resident set size includes every page in RAM that a process maps, shared or not, so a sum over related processes overstates their use. For sizing, use PSS (proportional set size) from `/proc/PID/smaps`, which divides each shared page among its users.
  explanationJa: RSS（resident set size）には、プロセスがマップしている RAM 上のページが、共有かどうかを問わずすべて含まれます。そのため、同種のプロセスで合計すると実際より大きくなります。見積もりには、共有ページをプロセス数で按分した `/proc/PID/smaps` の PSS（proportional set size）を使います。

- id: 200.1-swap-rate-commands
  area: memory consumption metrics
  en: Which commands report separate per-second rates for swapping in and swapping out?
  ja: スワップインとスワップアウトのそれぞれについて、毎秒の量を表示するコマンドはどれですか。
  options:
    - en: "`sar -W 5`"
      key: true
      noteEn: Shows `pswpin/s` and `pswpout/s`, in pages.
      noteJa: "`pswpin/s` と `pswpout/s` をページ単位で表示します。"
    - en: "`vmstat 5`"
      key: true
      noteEn: Shows the rates as `si` and `so`.
      noteJa: "`si` と `so` として表示します。"
    - en: "`sar -S 5`"
      noteEn: Shows how much swap space is used and free.
      noteJa: スワップ領域の使用量と空き容量を表示します。
    - en: "`free -s 5`"
      noteEn: Repeats the totals of memory and swap every 5 seconds.
      noteJa: メモリとスワップの使用量を5秒ごとに表示します。
  explanationEn: The amount of swap in use can stay level while pages rush in and out, so totals do not reveal thrashing. `vmstat` and `sar -W` show the traffic; `free`, `swapon` and `sar -S` show the space.
  explanationJa: ページが激しく出入りしていても、スワップの使用量は変わらないことがあるため、使用量だけではスラッシングを見抜けません。転送量は `vmstat` と `sar -W`、容量は `free`、`swapon`、`sar -S` で確認します。

- id: 200.1-free-shared-tmpfs
  area: memory consumption metrics
  en: Why is `available` so low on this host, although `buff/cache` is large?
  ja: このホストでは `buff/cache` が大きいにもかかわらず、`available` が非常に小さいのはなぜですか。
  listing: |
    $ free -m
                   total        used        free      shared  buff/cache   available
    Mem:            7940        7428         162        5120        5766         512
    Swap:              0           0           0
  options:
    - en: Most of the cache is tmpfs or shared memory
      ja: キャッシュの大半が tmpfs や共有メモリだから
      key: true
      noteEn: The 5 GiB under `shared` is part of `buff/cache` but cannot be dropped.
      noteJa: "`shared` の 5 GiB は `buff/cache` に含まれますが、破棄できません。"
    - en: The page cache never counts as available
      ja: ページキャッシュは利用可能な量に数えないから
      noteEn: Ordinary file cache is reclaimable and does count.
      noteJa: 通常のファイルキャッシュは回収できるため、利用可能な量に数えられます。
    - en: File cache can be dropped only if swap exists
      ja: スワップがないとファイルキャッシュを破棄できないから
      noteEn: Cached files can be read again from their filesystem, with or without swap.
      noteJa: キャッシュされたファイルは、スワップの有無にかかわらず、ファイルシステムから読み直せます。
    - en: Most of the memory is reserved for root
      ja: メモリの大半が root 用に予約されているから
      noteEn: The kernel's reserve for administrators is a few MiB by default.
      noteJa: 管理者用にカーネルが予約する量は、デフォルトでは数 MiB です。
  explanationEn: "`available` estimates what programs can get without swapping: free memory plus reclaimable cache. Files on tmpfs and shared memory segments live in the page cache but have no copy on disk, so they cannot be discarded. `df -t tmpfs` and `ipcs -m` show what holds the space."
  explanationJa: "`available` は、スワップせずにプログラムが使える量の推定値で、空きメモリと回収可能なキャッシュの合計です。tmpfs 上のファイルや共有メモリセグメントはページキャッシュに置かれますが、ディスク上に実体がないため破棄できません。内訳は `df -t tmpfs` や `ipcs -m` で調べます。"

- id: 200.1-vmstat-blocks-out
  area: disk activity metrics
  en: What do the blocks in and blocks out columns of these `vmstat 5` samples show?
  ja: この `vmstat 5` のサンプルで、ブロックイン（blocks in）とブロックアウト（blocks out）の列から分かることはどれですか。
  listing: |
    procs -----------memory---------- ---swap-- -----io---- -system-- ------cpu-----
     r  b   swpd   free   buff  cache   si   so    bi    bo   in   cs us sy id wa st
     1  2      0 412340  46536 6838124    0    0     8 81920 2052 1423  3  8 58 31  0
     0  2      0 409816  46536 6840412    0    0     4 82104 2110 1467  2  9 57 32  0
  options:
    - en: About 80 MiB per second is written to disk
      ja: 毎秒約 80 MiB がディスクに書き込まれている
      key: true
      noteEn: "`bo` is about 82,000 blocks of 1 KiB per second."
      noteJa: "`bo` は、1 KiB のブロックで毎秒約 82,000 です。"
    - en: About 80 MiB per second is read from disk
      ja: 毎秒約 80 MiB がディスクから読み取られている
      noteEn: Reads are `bi`, which is almost 0.
      noteJa: 読み取りは `bi` で、ほぼ 0 です。
    - en: About 80 MiB per second is swapped out
      ja: 毎秒約 80 MiB がスワップアウトされている
      noteEn: That would also appear under `so`.
      noteJa: その場合は `so` にも値が現れます。
    - en: About 82,000 write requests are made per second
      ja: 毎秒約 82,000 回の書き込み要求がある
      noteEn: "`bo` is an amount of data; `iostat` counts requests."
      noteJa: "`bo` はデータ量です。要求の回数は `iostat` で調べます。"
  explanationEn: "The directions are seen from memory: `bi` (blocks in) is received from block devices and `bo` (blocks out) is sent to them. Both are in KiB per second, whatever the interval, and cover all devices together."
  explanationJa: 方向はメモリから見たもので、`bi`（blocks in）はブロックデバイスから受け取った量、`bo`（blocks out）はブロックデバイスへ送った量です。どちらも測定間隔によらず KiB/秒 単位で、全デバイスの合計です。

- id: 200.1-iostat-saturated-disk
  area: locating bottlenecks
  en: This host has four single hard disks. According to `iostat -dxs`, which one is the bottleneck?
  ja: このホストには単体のハードディスクが4台あります。`iostat -dxs` の出力によると、ボトルネックになっているのはどれですか。
  listing: |
    Device             tps      kB/s    rqm/s   await  areq-sz  aqu-sz  %util
    sda               2.00     24.00     1.20   21.50    12.00    0.04   3.10
    sdb             180.00  92160.00    12.40    2.80   512.00    0.50  46.20
    sdc             165.00   1320.00     0.40  148.60     8.00   24.52  99.80
    sdd              60.00   7680.00   840.00    4.10   128.00    0.25  19.40
  options:
    - en: "`sdc`"
      key: true
      noteEn: It is always busy, with a long queue and 149 ms per request.
      noteJa: 常にビジーで、キューが長く、1要求あたり 149 ミリ秒かかっています。
    - en: "`sdb`"
      noteEn: It moves the most data, but answers in 3 ms and is idle half of the time.
      noteJa: 転送量は最大ですが、約3ミリ秒で応答し、半分の時間はアイドルです。
    - en: "`sdd`"
      noteEn: A high `rqm/s` only means that adjacent requests are being merged.
      noteJa: "`rqm/s` が高いのは、隣接する要求がマージされているためにすぎません。"
    - en: "`sda`"
      noteEn: Its throughput is low because it gets almost no requests.
      noteJa: 転送量が少ないのは、要求がほとんどないためです。
  explanationEn: Saturation shows as `%util` near 100 together with a long queue (`aqu-sz`, formerly `avgqu-sz`) and a high `await`. Throughput alone misleads, because small random requests can saturate a hard disk at little more than 1 MB per second.
  explanationJa: ディスクの飽和は、100 に近い `%util`、長いキュー（`aqu-sz`、旧称 `avgqu-sz`）、大きな `await` の組み合わせで分かります。小さなランダムアクセスでは毎秒 1 MB 程度でもハードディスクが飽和するため、転送量だけでは判断できません。

- id: 200.1-iostat-since-boot
  area: disk activity metrics
  en: A server has been up for 200 days. During a heavy restore you run `iostat` without arguments several times, but the rates stay low and hardly change. Why?
  ja: 200日間稼働しているサーバーで、大量のデータをリストアしている間に `iostat` を引数なしで何度か実行しましたが、転送速度は低いままでほとんど変化しません。なぜですか。
  options:
    - en: It shows averages since boot
      ja: 起動時からの平均を表示するため
      key: true
      noteEn: A few minutes of heavy I/O barely move a 200-day average.
      noteJa: 数分間の大量の I/O では、200日間の平均はほとんど変わりません。
    - en: It shows only your own processes' I/O
      ja: 自分のプロセスの I/O だけを表示するため
      noteEn: The counters belong to the devices and cover all users.
      noteJa: カウンターはデバイス単位で、全ユーザーの I/O を含みます。
    - en: It shows the last sample that cron saved
      ja: cron が最後に保存した値を表示するため
      noteEn: "`sar` reads saved samples; `iostat` reads the kernel's counters."
      noteJa: 保存された値を読むのは `sar` です。`iostat` はカーネルのカウンターを読みます。
    - en: It leaves out writes unless `-x` is given
      ja: "`-x` がないと書き込みを集計しないため"
      noteEn: The basic report has `kB_wrtn/s` as well.
      noteJa: 基本のレポートにも `kB_wrtn/s` があります。
  explanationEn: The first report of `iostat`, like the rates in the first line of `vmstat`, covers the whole time since boot. Give an interval, as in `iostat 5`, and read from the second report on, or add `-y` to omit the first.
  explanationJa: "`iostat` の1回目のレポートは、`vmstat` の1行目の毎秒の値と同じく、起動してからの全期間の平均です。`iostat 5` のように間隔を指定して2回目以降を読むか、`-y` を付けて1回目を省略します。"

- id: 200.1-iostat-util-parallel
  area: disk activity metrics
  en: "`iostat -x` shows an NVMe SSD at a `%util` of 100, while `r_await` stays at 0.1 ms and the average queue length is about 1. What can you conclude?"
  ja: "`iostat -x` で、NVMe SSD の `%util` が 100 と表示されています。一方、`r_await` は 0.1 ミリ秒のままで、平均キュー長は約 1 です。ここから言えることはどれですか。"
  options:
    - en: It is never idle, but may well handle more requests
      ja: 常に処理中だが、さらに多くの要求を処理できる可能性がある
      key: true
      noteEn: One request at a time is enough to reach 100%.
      noteJa: 要求が1つずつでも、途切れなければ 100% になります。
    - en: It has reached its maximum rate of requests
      ja: 毎秒の要求数がデバイスの上限に達している
      noteEn: That follows only for a device that serves one request at a time.
      noteJa: そう言えるのは、要求を1つずつしか処理できないデバイスの場合だけです。
    - en: It has no free space left for new data
      ja: 新しいデータを書き込む空き容量がない
      noteEn: "`%util` is about time; `df` reports space."
      noteJa: "`%util` は時間の割合です。容量は `df` で調べます。"
    - en: It is using all the bandwidth of its PCIe link
      ja: PCIe リンクの帯域幅を使い切っている
      noteEn: "`iostat` does not know the speed of the link."
      noteJa: "`iostat` はリンクの速度を把握していません。"
  explanationEn: "`%util` is the share of time in which at least one request was in progress. SSDs and RAID arrays serve many requests in parallel, so for them 100% does not mean saturation. Watch for latency that rises with the queue length instead."
  explanationJa: "`%util` は、1つ以上の要求を処理していた時間の割合です。SSD や RAID アレイは多数の要求を並列に処理するため、100% でも飽和しているとは限りません。キューが伸びるにつれて応答時間が増えていないかを確認します。"

- id: 200.1-io-by-process
  area: disk activity metrics
  en: Something is writing heavily to a server's disk. Which commands, run as root, show the write rate of each process?
  ja: サーバーのディスクに何かが大量に書き込んでいます。root で実行したとき、プロセスごとの書き込み速度を表示するコマンドはどれですか。
  options:
    - en: "`iotop -P`"
      key: true
      noteEn: Shows disk reads and writes live; `-P` lists processes instead of threads.
      noteJa: ディスクの読み書きをリアルタイムに表示します。`-P` でスレッドではなくプロセス単位になります。
    - en: "`pidstat -d 5`"
      key: true
      noteEn: Prints `kB_rd/s` and `kB_wr/s` for each active process.
      noteJa: I/O のあったプロセスごとに `kB_rd/s` と `kB_wr/s` を表示します。
    - en: "`iostat -p ALL 5`"
      noteEn: Here `-p` stands for partitions, not processes.
      noteJa: この `-p` はプロセスではなく、パーティションの意味です。
    - en: "`vmstat -d 5`"
      noteEn: Prints counters for each disk.
      noteJa: ディスクごとのカウンターを表示します。
  explanationEn: Narrow an I/O problem down in steps. `vmstat` shows that the system is waiting for I/O, `iostat` shows on which device, and `iotop` or `pidstat -d` shows which process causes it.
  explanationJa: I/O の問題は段階的に絞り込みます。`vmstat` でシステムが I/O を待っていることを確認し、`iostat` でデバイスを特定し、`iotop` や `pidstat -d` で原因のプロセスを突き止めます。

- id: 200.1-iostat-await
  area: disk activity metrics
  en: In `iostat -x`, `w_await` for a database disk rises from 4 to 90 at peak hours. What does this column measure?
  ja: "`iostat -x` で、データベース用ディスクの `w_await` がピーク時に 4 から 90 へ上昇します。この列は何を表しますか。"
  options:
    - en: Milliseconds per write, including queueing
      ja: キューでの待ちを含む、書き込み1回のミリ秒数
      key: true
      noteEn: It runs from the issue of a request to its completion.
      noteJa: 要求が発行されてから完了するまでの時間です。
    - en: Milliseconds per write, in the device alone
      ja: デバイス内だけの、書き込み1回のミリ秒数
      noteEn: That is what `svctm` estimated before it was removed as unreliable.
      noteJa: それは、信頼できないとして廃止された `svctm` が推定していた値です。
    - en: The percentage of CPU time lost to writes
      ja: 書き込み待ちに費やされた CPU 時間の割合
      noteEn: The nearest figure is `%iowait` in the CPU report.
      noteJa: これに近い値は、CPU レポートの `%iowait` です。
    - en: The number of writes in the queue
      ja: キューにある書き込み要求の数
      noteEn: The average queue length is `aqu-sz`.
      noteJa: 平均キュー長は `aqu-sz` です。
  explanationEn: "`r_await` and `w_await` are the average latencies of reads and writes: time in the queue plus time being served. They rise when requests arrive faster than the device completes them, even though the device itself is no slower."
  explanationJa: "`r_await` と `w_await` は読み取りと書き込みの平均応答時間で、キューでの待ち時間と処理時間の合計です。デバイス自体が遅くなっていなくても、処理できる以上の速さで要求が届くと値が増えます。"

- id: 200.1-iostat-request-size
  area: disk activity metrics
  en: This is one 10-second report from `iostat -d 10`. What kind of workload does `sdb` have?
  ja: これは `iostat -d 10` が出力した、10秒間のレポートの1つです。`sdb` の負荷はどのようなものですか。
  listing: |
    Device             tps    kB_read/s    kB_wrtn/s    kB_dscd/s    kB_read    kB_wrtn    kB_dscd
    sdb            3000.00     23920.00        80.00         0.00     239200        800          0
  options:
    - en: Mostly reads of about 8 kB each
      ja: 1回約 8 kB の読み取りが中心
      key: true
      noteEn: 24,000 kB per second divided by 3,000 requests per second.
      noteJa: 毎秒 24,000 kB を毎秒 3,000 回の要求で割った値です。
    - en: Mostly reads of about 80 kB each
      ja: 1回約 80 kB の読み取りが中心
      noteEn: That divides the 10-second total, `kB_read`, by a per-second rate.
      noteJa: 10秒間の合計である `kB_read` を、毎秒の回数で割った値です。
    - en: Mostly reads of about 24 MB each
      ja: 1回約 24 MB の読み取りが中心
      noteEn: That is the amount per second, not per request.
      noteJa: 1回あたりではなく、1秒あたりの量です。
    - en: Mostly writes of about 80 kB each
      ja: 1回約 80 kB の書き込みが中心
      noteEn: 80 kB is all that is written in a second.
      noteJa: 80 kB は、1秒間の書き込みの総量です。
  explanationEn: "`tps` (transfers per second) is the number of I/O requests, often called IOPS. Throughput divided by `tps` gives the average request size. Storage for many small requests must be chosen by its IOPS, not by its sequential speed."
  explanationJa: "`tps`（transfers per second）は毎秒の I/O 要求数で、IOPS とも呼ばれます。転送量を `tps` で割ると、要求の平均サイズが求まります。小さな要求が多い用途のストレージは、シーケンシャル性能ではなく IOPS で選びます。"

- id: 200.1-sar-link-saturation
  area: network traffic metrics
  en: Downloads from a file server are slow. Its `eth0` is a full-duplex 1 Gbit/s link. What do these columns of `sar -n DEV` show?
  ja: ファイルサーバーからのダウンロードが遅くなっています。`eth0` は全二重 1 Gbit/s のリンクです。`sar -n DEV` のこれらの列から何が分かりますか。
  listing: |
    14:05:01        IFACE   rxpck/s   txpck/s    rxkB/s    txkB/s
    14:15:01         eth0  39620.40  79410.20   2553.65 117409.22
    14:25:01         eth0  39702.15  79566.83   2558.93 117640.80
  options:
    - en: The outgoing direction is saturated
      ja: 送信方向の帯域が飽和している
      key: true
      noteEn: 117,500 kB per second is about 960 Mbit/s.
      noteJa: 毎秒 117,500 kB は約 960 Mbit/s です。
    - en: The incoming direction is saturated
      ja: 受信方向の帯域が飽和している
      noteEn: "`rxkB/s` amounts to only about 21 Mbit/s."
      noteJa: "`rxkB/s` は約 21 Mbit/s にすぎません。"
    - en: The link is about 12% used
      ja: リンクの使用率は約 12% である
      noteEn: That mistakes kilobytes for kilobits.
      noteJa: キロバイトをキロビットと取り違えた値です。
    - en: Half of the sent packets are being lost
      ja: 送信パケットの半数が失われている
      noteEn: One acknowledgment for every two segments is normal for TCP.
      noteJa: TCP では、2セグメントごとに1回の確認応答は普通のことです。
  explanationEn: "`sar` reports kilobytes (1,024 bytes) per second, while links are rated in bits, so multiply by 8,192. A gigabit link is full at about 120,000 kB per second. On a full-duplex link, compare each direction with the link speed separately."
  explanationJa: "`sar` の単位は毎秒のキロバイト（1,024 バイト）ですが、リンク速度はビット単位なので、8,192 倍して比較します。ギガビットのリンクは毎秒約 120,000 kB で上限に達します。全二重のリンクでは、送信と受信を別々にリンク速度と比べます。"

- id: 200.1-ss-accept-queue
  area: locating bottlenecks
  en: At peak times, new clients of the service on port 8080 time out. What does `ss` show?
  ja: ピーク時に、ポート 8080 のサービスへの新しい接続がタイムアウトします。`ss` の出力から何が分かりますか。
  listing: |
    $ ss -ltn
    State  Recv-Q Send-Q Local Address:Port Peer Address:Port
    LISTEN 0      128          0.0.0.0:22        0.0.0.0:*
    LISTEN 129    128          0.0.0.0:8080      0.0.0.0:*
  options:
    - en: The service accepts connections too slowly
      ja: サービスによる接続の受け付けが追い付いていない
      key: true
      noteEn: 129 connections are waiting, so the backlog of 128 is full.
      noteJa: 129 個の接続が待っており、上限 128 のバックログが満杯です。
    - en: The service has 128 bytes that it cannot send
      ja: サービスに、送信できないデータが 128 バイトある
      noteEn: The queues are byte counts only for connected sockets.
      noteJa: キューの値がバイト数を表すのは、接続済みのソケットの場合だけです。
    - en: The service is now serving 129 clients
      ja: サービスが 129 個の接続を処理中である
      noteEn: Accepted connections leave this queue and are listed as `ESTAB` by `ss -t`.
      noteJa: 受け付け済みの接続はこのキューから外れ、`ss -t` に `ESTAB` として表示されます。
    - en: The firewall has dropped 129 packets
      ja: ファイアウォールがパケットを 129 個破棄した
      noteEn: Filtered packets never reach a socket.
      noteJa: フィルターで破棄されたパケットは、ソケットに届きません。
  explanationEn: For a listening socket, `ss` shows under `Recv-Q` the connections that the program has not yet accepted, and under `Send-Q` the backlog limit. When the queue is full, the kernel ignores new attempts. A larger backlog absorbs bursts, but a lasting overload needs more workers.
  explanationJa: 待ち受けソケットの場合、`ss` の `Recv-Q` はプログラムがまだ受け付けていない接続の数、`Send-Q` はバックログの上限です。キューが満杯になると、カーネルは新しい接続要求を無視します。一時的な集中はバックログの拡大で吸収できますが、過負荷が続くならワーカーを増やす必要があります。

- id: 200.1-netstat-receive-queue
  area: network traffic metrics
  en: Hosts that send logs to this collector are falling behind. Repeated runs of `netstat -tn` on the collector all look like this. Where is the bottleneck?
  ja: このログ収集サーバーへの各ホストからの送信が遅れています。収集サーバーで `netstat -tn` を何度実行しても、次のような結果になります。ボトルネックはどこですか。
  listing: |
    Proto Recv-Q Send-Q Local Address           Foreign Address         State
    tcp   982416      0 192.168.1.10:514        192.168.1.21:54305      ESTABLISHED
    tcp   975120      0 192.168.1.10:514        192.168.1.22:43519      ESTABLISHED
    tcp   990208      0 192.168.1.10:514        192.168.1.23:54909      ESTABLISHED
  options:
    - en: The receiving program
      ja: 受信側のプログラム
      key: true
      noteEn: The data has arrived, but the program has not read it.
      noteJa: データは届いていますが、プログラムが読み取っていません。
    - en: The sending programs
      ja: 送信側のプログラム
      noteEn: Slow senders would leave the receive queues empty.
      noteJa: 送信側が遅いのであれば、受信キューは空になります。
    - en: The network between the hosts
      ja: ホスト間のネットワーク
      noteEn: A slow path fills `Send-Q` on the senders and leaves `Recv-Q` here empty.
      noteJa: 経路が遅い場合は送信側の `Send-Q` が増え、こちらの `Recv-Q` は空のままです。
    - en: The collector's packet filter
      ja: 収集サーバーのパケットフィルター
      noteEn: Data in a socket's queue has already passed the filter.
      noteJa: ソケットのキューにあるデータは、すでにフィルターを通過しています。
  explanationEn: On an established connection, `Recv-Q` is the bytes that the local program has not yet read, and `Send-Q` is the bytes that the peer has not yet acknowledged. A `Recv-Q` that stays high points to the local program; a high `Send-Q` points to the network or the peer.
  explanationJa: 確立済みの接続では、`Recv-Q` はローカルのプログラムがまだ読み取っていないバイト数、`Send-Q` は相手がまだ確認応答していないバイト数です。`Recv-Q` が高いままならローカルのプログラムを、`Send-Q` が高いままならネットワークか通信相手を疑います。

- id: 200.1-netstat-overruns
  area: network traffic metrics
  en: On this busy host, the `RX-OVR` counter of `eth1` grows during traffic peaks. What does it count?
  ja: 通信量の多いこのホストでは、ピーク時に `eth1` の `RX-OVR` カウンターが増加します。このカウンターは何を数えていますか。
  listing: |
    $ netstat -i
    Kernel Interface table
    Iface             MTU    RX-OK RX-ERR RX-DRP RX-OVR    TX-OK TX-ERR TX-DRP TX-OVR Flg
    eth0             1500  8120433      0      0 0       7954120      0      0      0 BMRU
    eth1             1500 96412870      0      0 48213  41230977      0      0      0 BMRU
  options:
    - en: Frames lost because the NIC's buffer was full
      ja: NIC のバッファーが満杯のため失われたフレーム
      key: true
      noteEn: They arrived faster than the host took them from the card.
      noteJa: ホストが NIC から取り出すよりも速くフレームが届いています。
    - en: Frames that were larger than the MTU
      ja: MTU より大きかったフレーム
      noteEn: Oversized frames are length errors, part of `RX-ERR`.
      noteJa: 大きすぎるフレームは長さのエラーで、`RX-ERR` に含まれます。
    - en: Frames that had a wrong checksum
      ja: チェックサムが誤っていたフレーム
      noteEn: Damaged frames are counted in `RX-ERR`.
      noteJa: 破損したフレームは `RX-ERR` に数えられます。
    - en: Frames over a firewall's rate limit
      ja: ファイアウォールのレート制限を超えたフレーム
      noteEn: The firewall keeps its own counters, for each rule.
      noteJa: ファイアウォールは、ルールごとに独自のカウンターを持っています。
  explanationEn: "`OVR` stands for overrun: the receive buffer of the card overflowed. It is a capacity problem in the host rather than a cabling fault. A larger ring buffer (`ethtool -G`) or spreading the interrupts over more CPUs usually helps."
  explanationJa: "`OVR` はオーバーラン（overrun）の略で、NIC の受信バッファーがあふれたことを示します。ケーブルの障害ではなく、ホストの処理能力の問題です。通常は、リングバッファーの拡大（`ethtool -G`）や、割り込みの複数 CPU への分散で改善します。"

- id: 200.1-retransmission-commands
  area: network traffic metrics
  en: You suspect that packet loss is limiting a server's TCP throughput. Which commands report retransmitted segments?
  ja: パケットロスがサーバーの TCP スループットを下げていると疑っています。再送されたセグメントの数を表示するコマンドはどれですか。
  options:
    - en: "`netstat -s`"
      key: true
      noteEn: The `Tcp` section has a total of segments retransmitted since boot.
      noteJa: "`Tcp` セクションに、起動以降の再送セグメントの累計があります。"
    - en: "`sar -n ETCP 5`"
      key: true
      noteEn: Shows TCP error rates, including `retrans/s`.
      noteJa: "`retrans/s` を含む、TCP の毎秒のエラー数を表示します。"
    - en: "`ss -s`"
      noteEn: Counts sockets by protocol and state.
      noteJa: ソケットの数をプロトコルと状態ごとに集計します。
    - en: "`sar -n EDEV 5`"
      noteEn: Shows errors on the local interfaces, which know nothing about TCP.
      noteJa: ローカルのインターフェースのエラーを表示するもので、TCP の情報は含みません。
  explanationEn: A packet that is lost further along the path leaves no trace in the local interface counters, but TCP has to send it again. Compare retransmitted segments with segments sent; even a loss of 1% can cut throughput sharply on a long path.
  explanationJa: 経路の途中で失われたパケットは、ローカルのインターフェースのカウンターには現れませんが、TCP による再送として現れます。再送セグメント数は送信セグメント数と比べて評価します。遅延の大きい経路では、1% の損失でもスループットが大きく低下することがあります。

- id: 200.1-conntrack-table-full
  area: firewall and router throughput
  en: At busy times, some new connections through a NAT router fail, while established ones carry on at full speed. What do these values point to?
  ja: 混雑時に、NAT ルーターを経由する新しい接続の一部が失敗します。確立済みの接続は通常の速度で続いています。これらの値は何を示していますか。
  listing: |
    $ cd /proc/sys/net/netfilter
    $ grep . nf_conntrack_count nf_conntrack_max
    nf_conntrack_count:65536
    nf_conntrack_max:65536
  options:
    - en: The table of tracked flows is full
      ja: 接続を追跡するテーブルが満杯である
      key: true
      noteEn: A new flow needs a new entry; existing flows already have theirs.
      noteJa: 新しい接続には新しいエントリが必要ですが、既存の接続は登録済みです。
    - en: The router has no free source ports
      ja: ルーターの送信元ポートが枯渇している
      noteEn: The limit only happens to equal the number of ports; it counts table entries.
      noteJa: 上限がポートの総数と同じなのは偶然で、この値はテーブルのエントリ数です。
    - en: The rule set has reached its size limit
      ja: ファイアウォールのルール数が上限に達している
      noteEn: These values count flows, however many rules there are.
      noteJa: これらは接続の数で、ルールの数とは関係ありません。
    - en: The uplink is saturated
      ja: 上位回線が飽和している
      noteEn: That would slow the established connections as well.
      noteJa: その場合は、確立済みの接続も遅くなります。
  explanationEn: "NAT and stateful filtering keep one connection tracking entry per flow. At `nf_conntrack_max` the kernel drops packets of new flows and logs `table full, dropping packet`. A firewall's capacity is therefore measured in concurrent connections as well as in bandwidth."
  explanationJa: NAT やステートフルなフィルタリングでは、接続ごとに1つの追跡エントリを保持します。`nf_conntrack_max` に達すると、カーネルは新しい接続のパケットを破棄し、`table full, dropping packet` とログに記録します。ファイアウォールの能力は、帯域幅だけでなく同時接続数でも評価する必要があります。

- id: 200.1-router-softirq
  area: firewall and router throughput
  en: A Linux router drops packets during bursts of small packets, although its links are only 30% used. Given these lines from `top`, which measure is most promising?
  ja: Linux ルーターで、リンクの使用率は 30% にすぎないのに、小さなパケットが集中するとパケットが破棄されます。この `top` の表示から判断して、最も効果を期待できる対策はどれですか。
  listing: |
    %Cpu0  :  0.0 us,  0.3 sy,  0.0 ni,  0.0 id,  0.0 wa,  1.0 hi, 98.7 si,  0.0 st
    %Cpu1  :  0.3 us,  0.3 sy,  0.0 ni, 99.3 id,  0.0 wa,  0.0 hi,  0.0 si,  0.0 st
    %Cpu2  :  0.0 us,  0.3 sy,  0.0 ni, 99.7 id,  0.0 wa,  0.0 hi,  0.0 si,  0.0 st
    %Cpu3  :  0.3 us,  0.0 sy,  0.0 ni, 99.7 id,  0.0 wa,  0.0 hi,  0.0 si,  0.0 st
  options:
    - en: Spreading packet reception over all the CPUs
      ja: パケットの受信処理をすべての CPU に分散する
      key: true
      noteEn: One CPU handles every software interrupt while three are idle.
      noteJa: 1個の CPU がソフトウェア割り込みをすべて処理し、3個はアイドル状態です。
    - en: Adding RAM to stop the swapping in
      ja: RAM を増設してスワップインをなくす
      noteEn: "`si` means swap in for `vmstat`, but software interrupts for `top`."
      noteJa: "`si` は `vmstat` ではスワップインですが、`top` ではソフトウェア割り込みです。"
    - en: Raising the routing daemon's priority
      ja: ルーティングデーモンの優先度を上げる
      noteEn: The kernel forwards the packets; a daemon only maintains routes.
      noteJa: パケットを転送するのはカーネルで、デーモンは経路を管理するだけです。
    - en: Ordering more bandwidth for the uplink
      ja: 上位回線の帯域幅を増やす
      noteEn: The links already have bandwidth to spare.
      noteJa: リンクの帯域幅にはまだ余裕があります。
  explanationEn: The kernel filters and forwards packets in software interrupts, shown as `si` in `top` and `%soft` in `mpstat`. The cost is per packet, so small packets exhaust a CPU long before they fill the link. Multiple NIC queues or receive packet steering (RPS) share that work among the CPUs.
  explanationJa: カーネルはパケットのフィルタリングと転送をソフトウェア割り込みで処理し、その時間は `top` の `si` や `mpstat` の `%soft` に現れます。負荷はパケット数に比例するため、小さなパケットではリンクより先に CPU が限界に達します。NIC のマルチキューや RPS（receive packet steering）で、この処理を複数の CPU に分散できます。

- id: 200.1-forward-counter-rate
  area: firewall and router throughput
  en: A router has no rules in its `FORWARD` chain. You read the chain's counters twice, 60 seconds apart. What was the average forwarding throughput?
  ja: "`FORWARD` チェインにルールがないルーターで、チェインのカウンターを60秒の間隔で2回読み取りました。この間の平均転送スループットはいくつですか。"
  listing: |
    # iptables -L FORWARD -vx | head -n 1
    Chain FORWARD (policy ACCEPT 187500 packets, 150000000 bytes)
    # sleep 60; iptables -L FORWARD -vx | head -n 1
    Chain FORWARD (policy ACCEPT 937500 packets, 750000000 bytes)
  options:
    - en: 80 Mbit/s
      key: true
      noteEn: 600 MB in 60 seconds is 10 MB per second, times 8.
      noteJa: 60秒で 600 MB なので毎秒 10 MB となり、これを8倍します。
    - en: 10 Mbit/s
      noteEn: 10 is the rate in megabytes, not megabits.
      noteJa: 10 はメガビットではなく、メガバイト単位の値です。
    - en: 100 Mbit/s
      noteEn: That uses the second reading without subtracting the first.
      noteJa: 1回目の値を引かずに、2回目の値だけで計算した結果です。
    - en: 600 Mbit/s
      noteEn: 600 is the number of megabytes in the whole minute.
      noteJa: 600 は、1分間全体のメガバイト数です。
  explanationEn: Firewall counters are running totals, so a rate is the difference between two readings divided by the time between them. Routed traffic passes through `FORWARD`, whereas `INPUT` and `OUTPUT` see only the router's own packets.
  explanationJa: ファイアウォールのカウンターは累計値なので、2回の読み取り値の差を経過時間で割って速度を求めます。ルーティングされるトラフィックは `FORWARD` を通り、`INPUT` と `OUTPUT` を通るのはルーター自身のパケットだけです。

- id: 200.1-iptraf-live-traffic
  area: bandwidth per client
  en: The uplink of an office is congested right now. Which program on the Linux gateway shows live how much traffic each client is sending through it?
  ja: オフィスの上位回線が今まさに混雑しています。Linux ゲートウェイ上で、そこを経由する通信量をクライアントごとにリアルタイムで表示できるプログラムはどれですか。
  options:
    - en: "`iptraf`"
      key: true
      noteEn: Captures packets and totals them by connection or LAN station.
      noteJa: パケットをキャプチャし、接続ごとや LAN 上の端末ごとに集計します。
    - en: "`netstat`"
      noteEn: Its traffic counters are totals for each interface or protocol.
      noteJa: 通信量のカウンターは、インターフェース単位またはプロトコル単位の合計です。
    - en: "`ss`"
      noteEn: Lists the gateway's own sockets; forwarded traffic has none.
      noteJa: ゲートウェイ自身のソケットを表示します。転送される通信にはソケットがありません。
    - en: "`iotop`"
      noteEn: Shows disk I/O by process, not network traffic.
      noteJa: ネットワークではなく、プロセスごとのディスク I/O を表示します。
  explanationEn: Forwarded packets belong to no local process or socket, and interface counters do not separate clients. Breaking traffic down by client takes a tool that inspects packets, such as `iptraf` (packaged today as `iptraf-ng`) or `iftop`, or firewall rules that count them.
  explanationJa: 転送されるパケットはローカルのプロセスやソケットに属さず、インターフェースのカウンターでもクライアントは区別できません。クライアント別の内訳を得るには、`iptraf`（現在のパッケージは `iptraf-ng`）や `iftop` のようにパケットを調べるツールか、集計用のファイアウォールルールを使います。

- id: 200.1-accounting-rules
  area: bandwidth per client
  en: A gateway counts the Internet traffic of two LAN clients with these rules. Which transfer accounts for the most data?
  ja: ゲートウェイで、次のルールを使って LAN クライアント2台のインターネット通信量を集計しています。データ量が最も多いのはどれですか。
  listing: |
    # iptables -L FORWARD -nvx | tail -n 5
        pkts      bytes target     prot opt in     out     source               destination
      910400   72832000            0    --  *      *       192.168.1.21         0.0.0.0/0
      884200  141472000            0    --  *      *       0.0.0.0/0            192.168.1.21
      612300  887835000            0    --  *      *       192.168.1.22         0.0.0.0/0
      310150   16127800            0    --  *      *       0.0.0.0/0            192.168.1.22
  options:
    - en: Uploads from `192.168.1.22`
      ja: "`192.168.1.22` のアップロード"
      key: true
      noteEn: About 888 MB has this client as its source.
      noteJa: このクライアントを送信元とする通信は約 888 MB です。
    - en: Downloads to `192.168.1.22`
      ja: "`192.168.1.22` のダウンロード"
      noteEn: Only about 16 MB has it as the destination.
      noteJa: このクライアントを宛先とする通信は約 16 MB だけです。
    - en: Uploads from `192.168.1.21`
      ja: "`192.168.1.21` のアップロード"
      noteEn: It has the most packets, but they add up to only 73 MB.
      noteJa: パケット数は最多ですが、合計は約 73 MB にすぎません。
    - en: Downloads to `192.168.1.21`
      ja: "`192.168.1.21` のダウンロード"
      noteEn: About 141 MB, the second largest amount.
      noteJa: 約 141 MB で、2番目に多い量です。
  explanationEn: A rule without a target only counts the packets that match it and passes them on. Matching a client as the source counts its uploads, and matching it as the destination counts its downloads. For bandwidth, compare `bytes` rather than `pkts`.
  explanationJa: ターゲットのないルールは、一致したパケットを数えるだけで、そのまま次のルールに渡します。クライアントを送信元に指定すればアップロードを、宛先に指定すればダウンロードを集計できます。帯域の使用量は `pkts` ではなく `bytes` で比較します。

- id: 200.1-client-measuring-point
  area: bandwidth per client
  en: Clients on a switched LAN reach the Internet through a NAT router. At which points can a packet monitor measure each client's Internet traffic by its address?
  ja: スイッチで構成された LAN のクライアントが、NAT ルーター経由でインターネットに接続しています。パケットモニターで、クライアントのアドレスごとにインターネット通信量を測定できる場所はどれですか。
  options:
    - en: The LAN interface of the router
      ja: ルーターの LAN 側インターフェース
      key: true
      noteEn: All Internet traffic passes here with the clients' own addresses.
      noteJa: すべてのインターネット通信が、クライアント自身のアドレスのままここを通ります。
    - en: A switch port that mirrors the router's port
      ja: ルーターのポートをミラーリングしたスイッチポート
      key: true
      noteEn: It gets a copy of every frame to and from the router.
      noteJa: ルーターが送受信するすべてのフレームのコピーが届きます。
    - en: The WAN interface of the router
      ja: ルーターの WAN 側インターフェース
      noteEn: After NAT, all traffic carries the router's public address.
      noteJa: NAT の後では、すべての通信がルーターのグローバルアドレスになります。
    - en: Any switch port, with the NIC in promiscuous mode
      ja: NIC をプロミスキャスモードにした任意のスイッチポート
      noteEn: A switch does not send other hosts' unicast traffic to that port.
      noteJa: スイッチは、他のホスト宛てのユニキャスト通信をそのポートには送りません。
  explanationEn: A monitor can count only the packets that reach it, by the addresses that they carry at that point. Measure where the traffic of all clients converges and has not yet been translated.
  explanationJa: モニターが集計できるのは、そこに届いたパケットだけで、区別に使えるのはその地点でのアドレスです。すべてのクライアントの通信が集まり、しかもアドレスが変換されていない場所で測定します。

- id: 200.1-lsof-deleted-log
  area: symptom-to-cause diagnosis
  en: You deleted a huge log file, but `df` still shows `/var` as full. Given this output of `lsof`, which actions release the space?
  ja: 巨大なログファイルを削除しましたが、`df` では `/var` が満杯のままです。この `lsof` の出力から判断して、領域を解放できる操作はどれですか。
  listing: |
    COMMAND  PID USER   FD   TYPE DEVICE   SIZE/OFF NLINK NODE NAME
    java    2210  app    4w   REG    8,3 9663676416     0 1317 /var/log/app.log (deleted)
  options:
    - en: Restarting the `java` process
      ja: "`java` プロセスを再起動する"
      key: true
      noteEn: The blocks are freed when the last descriptor is closed.
      noteJa: 最後のファイルディスクリプターが閉じられると、ブロックが解放されます。
    - en: Truncating `/proc/2210/fd/4` to size 0
      ja: "`/proc/2210/fd/4` をサイズ 0 に切り詰める"
      key: true
      noteEn: That link still leads to the deleted file.
      noteJa: このリンクからは、削除済みのファイルに今もアクセスできます。
    - en: Creating an empty `/var/log/app.log`
      ja: 空の `/var/log/app.log` を作成する
      noteEn: That is a new inode; the process keeps writing to the old one.
      noteJa: 別の inode が作られるだけで、プロセスは元の inode に書き込み続けます。
    - en: Flushing the caches with `sync`
      ja: "`sync` でキャッシュを書き出す"
      noteEn: It writes dirty pages out and closes no files.
      noteJa: ダーティページを書き出すだけで、ファイルは閉じません。
  explanationEn: Deleting a file removes its name, but the data stays as long as a process has it open. `du` no longer finds it while `df` still counts it. Make the process close the file, or empty it through `/proc/PID/fd/`.
  explanationJa: ファイルを削除すると名前は消えますが、プロセスが開いている間はデータが残ります。そのため `du` には現れず、`df` には計上されたままになります。プロセスにファイルを閉じさせるか、`/proc/PID/fd/` 経由で中身を空にします。

- id: 200.1-high-load-idle-cpu
  area: symptom-to-cause diagnosis
  en: The load average of a host has climbed to 40, although its CPUs and local disks are idle. `ps` lists dozens of processes like these. What is the most likely cause?
  ja: CPU もローカルディスクもアイドル状態なのに、ホストのロードアベレージが 40 まで上昇しました。`ps` には次のようなプロセスが数十個表示されます。最も可能性の高い原因はどれですか。
  listing: |
    # ps -eo pid,stat,wchan:22,comm
        PID STAT WCHAN                  COMMAND
       8120 D    rpc_wait_bit_killable  df
       8177 D    rpc_wait_bit_killable  df
       8203 D    rpc_wait_bit_killable  ls
       8240 D    rpc_wait_bit_killable  rsync
  options:
    - en: An NFS server is not responding
      ja: NFS サーバーが応答していない
      key: true
      noteEn: The processes are blocked in the kernel, waiting for RPC replies.
      noteJa: 各プロセスはカーネル内でブロックされ、RPC の応答を待っています。
    - en: A parent is not reaping its children
      ja: 親プロセスが子プロセスを回収していない
      noteEn: Those would be zombies, in state `Z`.
      noteJa: その場合はゾンビになり、状態は `Z` です。
    - en: The processes were stopped by a signal
      ja: プロセスがシグナルで停止させられた
      noteEn: Stopped processes are in state `T` and add no load.
      noteJa: 停止したプロセスの状態は `T` で、負荷には算入されません。
    - en: The processes are stuck in busy loops
      ja: プロセスがビジーループに陥っている
      noteEn: They would be in state `R` and keep the CPUs busy.
      noteJa: その場合は状態が `R` になり、CPU を使い続けます。
  explanationEn: Each process in state `D` adds 1 to the load without using any CPU. `WCHAN` names the kernel function in which it sleeps, and `rpc_` functions point to NFS. Every command that touches the unresponsive mount joins the wait, so the load keeps climbing.
  explanationJa: 状態 `D` のプロセスは、CPU を使わなくても1個につき負荷を 1 増やします。`WCHAN` はプロセスがスリープしているカーネル関数の名前で、`rpc_` で始まる関数は NFS を示唆します。応答しないマウントにアクセスしたコマンドが次々に待たされるため、負荷は上がり続けます。

- id: 200.1-oom-killer-victim
  area: symptom-to-cause diagnosis
  en: A database vanished overnight with nothing in its own log. What do these shortened kernel messages establish?
  ja: データベースが夜間に、自身のログに何も残さず終了していました。このカーネルメッセージ（一部省略）から確実に言えることはどれですか。
  listing: |
    report.py invoked oom-killer: gfp_mask=0x140cca, order=0, oom_score_adj=0
    Out of memory: Killed process 2210 (mysqld) total-vm:6291456kB, anon-rss:3250176kB
  options:
    - en: The system ran out of memory
      ja: システムのメモリが枯渇した
      key: true
      noteEn: The kernel could not satisfy an allocation and killed a process to free memory.
      noteJa: カーネルがメモリを割り当てられず、空きを作るためにプロセスを強制終了しました。
    - en: "`mysqld` has a memory leak"
      ja: "`mysqld` にメモリリークがある"
      noteEn: The victim is usually just the largest process, which may be healthy.
      noteJa: 通常は単に最も大きいプロセスが選ばれるため、正常なプロセスでも対象になります。
    - en: "`report.py` ran `kill` on `mysqld`"
      ja: "`report.py` が `mysqld` に `kill` を実行した"
      noteEn: It only made the allocation that could not be met.
      noteJa: このプロセスは、満たせなかったメモリ要求を出しただけです。
    - en: "`mysqld` exceeded its `ulimit -v`"
      ja: "`mysqld` が `ulimit -v` の上限を超えた"
      noteEn: That makes an allocation fail in the process, without the OOM killer.
      noteJa: その場合はプロセス内で割り当てが失敗するだけで、OOM キラーは動作しません。
  explanationEn: When no more memory can be reclaimed, the OOM killer sends SIGKILL to the process with the highest score, mainly by size, so that process cannot log anything. Neither the process that triggered it nor the victim is necessarily at fault. Check the task list in the same log and the history in `sar -r`.
  explanationJa: 回収できるメモリがなくなると、OOM キラーは、主にサイズで決まるスコアが最も高いプロセスに SIGKILL を送ります。そのため、対象のプロセスはログを残せません。きっかけとなったプロセスも終了させられたプロセスも、原因とは限りません。同じログのタスク一覧や `sar -r` の履歴を確認します。

- id: 200.1-pstree-threads
  area: memory consumption metrics
  en: To estimate memory needs, you count a web server's processes with `pstree`. What does this output show under the parent process?
  ja: 必要なメモリを見積もるため、`pstree` で Web サーバーのプロセスを数えます。この出力では、親プロセスの下に何がありますか。
  listing: |
    $ pstree 912
    apache2---4*[apache2---26*[{apache2}]]
  options:
    - en: 4 processes, each with 26 extra threads
      ja: 追加のスレッドを26個ずつ持つ4個のプロセス
      key: true
      noteEn: Names in curly braces are threads.
      noteJa: 波かっこで囲まれた名前はスレッドです。
    - en: 4 processes, each with 26 child processes
      ja: 子プロセスを26個ずつ持つ4個のプロセス
      noteEn: Child processes would be shown as `26*[apache2]`.
      noteJa: 子プロセスなら `26*[apache2]` と表示されます。
    - en: 4 processes with 26 threads in total
      ja: 合計で26個のスレッドを持つ4個のプロセス
      noteEn: The outer count repeats the whole subtree in the square brackets.
      noteJa: 外側の個数は、角かっこ内のサブツリー全体の繰り返しを表します。
    - en: 4 processes, each with 26 zombie children
      ja: ゾンビの子プロセスを26個ずつ持つ4個のプロセス
      noteEn: Braces do not mark zombies; look for state `Z` in `ps`.
      noteJa: 波かっこはゾンビの印ではありません。ゾンビは `ps` の状態 `Z` で確認します。
  explanationEn: "`pstree` merges identical branches into `N*[name]` and puts threads in curly braces. The threads of a process share its memory, so count resident memory once per process, not once per thread."
  explanationJa: "`pstree` は同一の枝を `N*[name]` の形にまとめ、スレッドを波かっこで囲んで表示します。同じプロセスのスレッドはメモリを共有するため、常駐メモリはスレッドごとではなく、プロセスごとに1回だけ数えます。"

- id: 200.1-close-wait-leak
  area: symptom-to-cause diagnosis
  en: Every few days, a service fails with `Too many open files`. `lsof` shows that it holds thousands of TCP sockets in `CLOSE_WAIT`, and the number only grows. What is the cause?
  ja: あるサービスが、数日おきに `Too many open files` で失敗します。`lsof` で調べると、`CLOSE_WAIT` 状態の TCP ソケットを数千個保持しており、その数は増える一方です。原因はどれですか。
  options:
    - en: The service does not close finished connections
      ja: サービスが、終了した接続をクローズしていない
      key: true
      noteEn: The peers have closed their side, and the local program has not.
      noteJa: 相手側はクローズ済みですが、ローカルのプログラムがクローズしていません。
    - en: The clients keep idle connections open too long
      ja: クライアントが、使っていない接続を開いたままにしている
      noteEn: Those connections would still be `ESTABLISHED`.
      noteJa: その場合、接続は `ESTABLISHED` のままです。
    - en: The kernel keeps closed connections for too long
      ja: カーネルが、クローズ済みの接続を長く保持している
      noteEn: That describes `TIME_WAIT`, which uses no file descriptor.
      noteJa: それは `TIME_WAIT` のことで、ファイルディスクリプターは消費しません。
    - en: The host is the target of a SYN flood
      ja: ホストが SYN フラッド攻撃を受けている
      noteEn: Unfinished handshakes are in `SYN_RECV` and never reach the program.
      noteJa: 未完了のハンドシェイクは `SYN_RECV` 状態で、プログラムには渡りません。
  explanationEn: "A socket stays in `CLOSE_WAIT` until the local program closes it, and each one uses a file descriptor. A steady rise is a descriptor leak. Raising the limit on open files only postpones the failure."
  explanationJa: ソケットは、ローカルのプログラムがクローズするまで `CLOSE_WAIT` のまま残り、1個ごとにファイルディスクリプターを消費します。増え続ける場合はディスクリプターのリークです。オープンできるファイル数の上限を上げても、障害を先送りするだけです。

- id: 200.1-sar-past-incident
  area: locating bottlenecks
  en: Users report that a server was slow around 03:00 last night, but it is fine now. With the usual periodic collection enabled, which tool can show CPU, memory and disk figures for that time?
  ja: 昨夜 03:00 ごろサーバーが遅かったと報告がありましたが、現在は正常です。通常の定期収集が有効な場合、その時刻の CPU、メモリ、ディスクの値を表示できるツールはどれですか。
  options:
    - en: "`sar`"
      key: true
      noteEn: Reads the samples that `sadc` saved in daily files.
      noteJa: "`sadc` が日ごとのファイルに保存した測定値を読み取ります。"
    - en: "`vmstat`"
      noteEn: Offers only averages since boot and live samples.
      noteJa: 表示できるのは、起動以降の平均と現在の測定値だけです。
    - en: "`iostat`"
      noteEn: It is part of sysstat too, but does not read the daily files.
      noteJa: 同じ sysstat に含まれますが、日ごとのファイルは読みません。
    - en: "`htop`"
      noteEn: Shows the present state and stores no history.
      noteJa: 現在の状態を表示するだけで、履歴は保存しません。
  explanationEn: In the sysstat package, cron or a systemd timer runs `sa1`, typically every 10 minutes, which has `sadc` append a sample to the binary file `saDD` for that day of the month. `sar` turns those files into reports. They are in `/var/log/sysstat/` on Debian and `/var/log/sa/` on Red Hat systems.
  explanationJa: sysstat パッケージでは、cron または systemd タイマーが通常10分ごとに `sa1` を実行し、`sadc` がその日のバイナリファイル `saDD` に測定値を追記します。`sar` はこのファイルからレポートを作成します。保存先は、Debian 系では `/var/log/sysstat/`、Red Hat 系では `/var/log/sa/` です。

- id: 200.1-htop-thread-rows
  area: memory consumption metrics
  en: On a host with 8 GiB of RAM, `htop` shows 40 `java` rows, each with a `RES` of 2 GiB, but `ps -e` lists only one `java`. Which statements are true?
  ja: RAM が 8 GiB のホストで、`htop` には `RES` が 2 GiB の `java` が40行表示されますが、`ps -e` には `java` が1つしかありません。正しい説明はどれですか。
  options:
    - en: Together the rows use about 2 GiB
      ja: 全行を合わせた使用量は約 2 GiB である
      key: true
      noteEn: They are threads of one process and share its memory.
      noteJa: 各行は同じプロセスのスレッドで、メモリを共有しています。
    - en: The `H` key reduces them to one row
      ja: "`H` キーを押すと1行にまとまる"
      key: true
      noteEn: It toggles the display of user threads.
      noteJa: ユーザースレッドの表示と非表示を切り替えます。
    - en: Most of their memory must be in swap
      ja: メモリの大半はスワップ上にあるはずである
      noteEn: "`RES` counts only memory that is in RAM."
      noteJa: "`RES` は RAM 上にあるメモリだけを数えます。"
    - en: The `K` key reduces them to one row
      ja: "`K` キーを押すと1行にまとまる"
      noteEn: It toggles kernel threads such as `kworker`.
      noteJa: "`kworker` などのカーネルスレッドの表示を切り替えます。"
  explanationEn: Unlike `ps` and `top`, `htop` lists user threads by default, and each row repeats the memory figures of the whole process. CPU time is accounted per thread, but memory is not, so the rows must not be added up.
  explanationJa: "`ps` や `top` と異なり、`htop` はデフォルトでユーザースレッドを表示し、各行にプロセス全体のメモリの値を繰り返し示します。CPU 時間はスレッドごとに集計されますが、メモリはそうではないため、各行の値を合計してはいけません。"

- id: 200.1-sar-queue-blocked
  area: locating bottlenecks
  en: This is `sar -q` from a server with 8 CPUs. Which conclusions about the samples from 02:15 and 02:25 are sound?
  ja: これは CPU を8個搭載したサーバーの `sar -q` の出力です。02:15 と 02:25 の測定値について、妥当な結論はどれですか。
  listing: |
    01:55:01      runq-sz  plist-sz   ldavg-1   ldavg-5  ldavg-15   blocked
    02:05:01            1       385      0.75      0.68      0.69         0
    02:15:01            2       402     18.40     15.12      8.31        17
    02:25:01            1       404     19.02     18.35     13.44        18
    02:35:01            1       386      0.92      3.41      7.50         0
  options:
    - en: Many tasks were waiting for I/O
      ja: 多数のタスクが I/O を待っていた
      key: true
      noteEn: "`blocked` accounts for nearly all of the load."
      noteJa: 負荷のほとんどを `blocked` が占めています。
    - en: There were CPUs to spare
      ja: CPU には余裕があった
      key: true
      noteEn: Only one or two tasks were runnable, on 8 CPUs.
      noteJa: 8個の CPU に対して、実行可能なタスクは1〜2個だけです。
    - en: About 400 tasks were waiting for a CPU
      ja: 約 400 個のタスクが CPU を待っていた
      noteEn: "`plist-sz` counts all tasks, most of which are asleep."
      noteJa: "`plist-sz` は全タスクの数で、その大半はスリープしています。"
    - en: The firewall was blocking connections
      ja: ファイアウォールが接続を遮断していた
      noteEn: "`blocked` is a number of tasks, not of connections."
      noteJa: "`blocked` は接続ではなく、タスクの数です。"
  explanationEn: "`runq-sz` and `blocked` correspond to `r` and `b` in `vmstat`: tasks that want a CPU, and tasks that wait for I/O to complete. Here the load follows `blocked`, so look next at `sar -d` for the same period and at what is scheduled then."
  explanationJa: "`runq-sz` と `blocked` は `vmstat` の `r` と `b` に相当し、それぞれ CPU を必要とするタスクと、I/O の完了を待つタスクの数です。ここでは負荷が `blocked` に連動しているので、次は同じ時間帯の `sar -d` と、その時刻に実行されるジョブを調べます。"
