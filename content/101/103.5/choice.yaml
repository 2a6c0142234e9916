- id: 103.5-background-start-numbers
  area: shell job control
  en: What are the two numbers that Bash prints here, from left to right?
  ja: 次の例でBashが表示した2つの数値は、左から順に何を表しますか。
  listing: |
    $ sleep 600 &
    [2] 4810
  options:
    - en: Job number and PID
      ja: ジョブ番号とPID
      key: true
      noteEn: The job can now be named as `%2` or `4810`.
      noteJa: このジョブは `%2` または `4810` で指定できます。
    - en: Nice value and PID
      ja: nice値とPID
      noteEn: Bash neither changes nor shows the nice value of a job.
      noteJa: Bashはジョブのnice値を変更も表示もしません。
    - en: Job number and parent PID
      ja: ジョブ番号と親プロセスのPID
      noteEn: The parent is the shell, whose PID is in `$$`.
      noteJa: 親プロセスはシェルで、そのPIDは `$$` で確認します。
    - en: Exit status and PID
      ja: 終了ステータスとPID
      noteEn: The command has only just started and has no exit status yet.
      noteJa: コマンドは起動したばかりで、終了ステータスはまだありません。
  explanationEn: A trailing `&` starts a command in the background and returns the prompt at once. The job number is valid only in this shell, whereas the PID identifies the process across the system.
  explanationJa: 末尾に `&` を付けるとコマンドはバックグラウンドで起動し、すぐにプロンプトが戻ります。ジョブ番号はそのシェルの中だけで有効ですが、PIDはシステム全体でプロセスを識別します。

- id: 103.5-current-job-mark
  area: shell job control
  en: With these jobs, what does `fg` without an argument do?
  ja: ジョブが次の状態のとき、引数なしで `fg` を実行するとどうなりますか。
  listing: |
    $ jobs
    [1]   Running                 sleep 300 &
    [2]+  Stopped                 vi notes
    [3]-  Running                 ./backup &
  options:
    - en: It brings `vi notes` to the foreground
      ja: "`vi notes` がフォアグラウンドになる"
      key: true
      noteEn: The plus sign marks the current job.
      noteJa: プラス記号はカレントジョブを示します。
    - en: It brings `./backup` to the foreground
      ja: "`./backup` がフォアグラウンドになる"
      noteEn: The minus sign marks the previous job, `%-`.
      noteJa: マイナス記号は1つ前のジョブ（`%-`）を示します。
    - en: It brings `sleep 300` to the foreground
      ja: "`sleep 300` がフォアグラウンドになる"
      noteEn: That takes `fg %1`; the lowest number is not the default.
      noteJa: "`fg %1` が必要です。最小の番号がデフォルトになるわけではありません。"
    - en: It fails because there are several jobs
      ja: ジョブが複数あるためエラーになる
      noteEn: There is a current job as long as any job exists.
      noteJa: ジョブが1つでもあれば、カレントジョブは必ず存在します。
  explanationEn: "`fg` and `bg` act on the current job when you name none. That is the job most recently stopped or, if none is stopped, most recently put in the background."
  explanationJa: "`fg` と `bg` は、ジョブを指定しないとカレントジョブを対象にします。カレントジョブは最後に一時停止したジョブで、停止中のものがなければ最後にバックグラウンドにしたジョブです。"

- id: 103.5-move-running-job-to-background
  area: shell job control
  en: A long copy is running in the foreground, and you need the prompt back while it continues. What do you do?
  ja: 時間のかかるコピーをフォアグラウンドで実行中です。コピーを続けたままプロンプトに戻るには、どうしますか。
  options:
    - en: Press Ctrl+Z, then run `bg`
      ja: Ctrl+Zを押し、`bg` を実行する
      key: true
      noteEn: Suspends the job and resumes it in the background.
      noteJa: ジョブを一時停止し、バックグラウンドで再開します。
    - en: Press Ctrl+C, then run `bg`
      ja: Ctrl+Cを押し、`bg` を実行する
      noteEn: Ctrl+C ends the copy, leaving nothing to resume.
      noteJa: Ctrl+Cでコピーが終了するため、再開できません。
    - en: Press Ctrl+Z, then run `jobs`
      ja: Ctrl+Zを押し、`jobs` を実行する
      noteEn: This lists the job but leaves it stopped.
      noteJa: ジョブが表示されるだけで、停止したままです。
    - en: Press Ctrl+D, then run `nohup`
      ja: Ctrl+Dを押し、`nohup` を実行する
      noteEn: Ctrl+D marks the end of input, and `nohup` only starts new commands.
      noteJa: Ctrl+Dは入力の終わりを示し、`nohup` は新しいコマンドの起動にしか使えません。
  explanationEn: Ctrl+Z sends SIGTSTP, which stops the foreground job. `bg` sends SIGCONT and lets it run on as if it had been started with `&`.
  explanationJa: Ctrl+ZはSIGTSTPを送り、フォアグラウンドのジョブを一時停止します。`bg` はSIGCONTを送り、`&` を付けて起動したときと同じ状態で実行を再開させます。

- id: 103.5-jobs-other-terminal
  area: shell job control
  en: You start `./backup &` in one terminal. In a second terminal, as the same user, `jobs` prints nothing although the backup is still running. Why?
  ja: ある端末で `./backup &` を実行しました。バックアップは実行中なのに、同じユーザーの別の端末で `jobs` を実行しても何も表示されません。その理由はどれですか。
  options:
    - en: Each shell knows only its own jobs
      ja: 各シェルは自分が起動したジョブしか管理しないため
      key: true
      noteEn: The job table belongs to the shell that started the job.
      noteJa: ジョブの一覧は、それを起動したシェルだけが持っています。
    - en: "`jobs` lists only stopped jobs by default"
      ja: デフォルトでは停止中のジョブしか表示されないため
      noteEn: It lists running jobs too, unless you give `-s`.
      noteJa: "`-s` を付けない限り、実行中のジョブも表示されます。"
    - en: Other terminals are shown only with `-l`
      ja: 他の端末のジョブには `-l` が必要なため
      noteEn: "`-l` only adds PIDs to the list."
      noteJa: "`-l` は一覧にPIDを加えるだけです。"
    - en: Only root can list background jobs
      ja: バックグラウンドジョブはrootしか表示できないため
      noteEn: Job control needs no privileges.
      noteJa: ジョブ制御に特権は必要ありません。
  explanationEn: "`jobs`, `fg` and `bg` are builtins that work on the current shell's job table. From anywhere else, find the process with `ps` or `pgrep` and refer to it by PID."
  explanationJa: "`jobs`、`fg`、`bg` は、現在のシェルのジョブを扱う組み込みコマンドです。別のシェルからは、`ps` や `pgrep` でプロセスを探してPIDで指定します。"

- id: 103.5-kill-job-or-pid
  area: shell job control
  en: Which commands terminate `sleep 900` and nothing else?
  ja: "`sleep 900` だけを終了させるコマンドはどれですか。"
  listing: |
    $ jobs -l
    [1]-  5120 Running                 sleep 300 &
    [2]+  5133 Running                 sleep 900 &
  options:
    - en: "`kill %2`"
      key: true
      noteEn: A percent sign introduces a job number.
      noteJa: パーセント記号はジョブ番号の指定です。
    - en: "`kill 5133`"
      key: true
      noteEn: A bare number is a PID.
      noteJa: 数値だけの場合はPIDの指定です。
    - en: "`kill 2`"
      noteEn: This targets PID 2, not job 2.
      noteJa: ジョブ2ではなく、PID 2が対象になります。
    - en: "`killall sleep`"
      noteEn: This terminates both jobs.
      noteJa: 両方のジョブを終了させます。
  explanationEn: Bash's `kill` accepts both PIDs and job specifications. `jobs -l` shows the two side by side, and only the `%` tells them apart on the command line.
  explanationJa: Bashの `kill` には、PIDとジョブ番号のどちらも指定できます。`jobs -l` で両方を確認でき、コマンドラインでは `%` の有無で区別されます。

- id: 103.5-nohup-effects
  area: surviving logout
  en: You run `nohup ./sync.sh` at a terminal. Which things does `nohup` itself do?
  ja: 端末で `nohup ./sync.sh` を実行します。`nohup` 自体が行うことはどれですか。
  options:
    - en: It makes the command ignore SIGHUP
      ja: コマンドがSIGHUPを無視するようにする
      key: true
      noteEn: The name means no hangup.
      noteJa: 名前はno hangupに由来します。
    - en: It redirects terminal output to a file
      ja: 端末への出力をファイルに切り替える
      key: true
      noteEn: Output that would reach the terminal is appended to `nohup.out`.
      noteJa: 端末に向かう出力は `nohup.out` に追記されます。
    - en: It puts the command in the background
      ja: コマンドをバックグラウンドにする
      noteEn: You must add `&` yourself.
      noteJa: "`&` は自分で付ける必要があります。"
    - en: It restarts the command after a crash
      ja: 異常終了したコマンドを再起動する
      noteEn: That is the work of a service manager such as systemd.
      noteJa: それはsystemdなどのサービスマネージャーの役割です。
  explanationEn: When a terminal closes, its jobs receive SIGHUP and normally end. `nohup` shields a command from that signal and from the loss of its output device. The usual form is `nohup command &`.
  explanationJa: 端末が閉じられると、そのジョブはSIGHUPを受け取り、通常は終了します。`nohup` は、このシグナルと出力先の消失からコマンドを守ります。通常は `nohup command &` の形で使います。

- id: 103.5-protect-running-job
  area: surviving logout
  en: Job 1 is already running in the background, and you forgot `nohup`. Which Bash command keeps the shell from sending it SIGHUP when the terminal closes?
  ja: "`nohup` を付け忘れたジョブ1が、すでにバックグラウンドで動いています。端末を閉じたときにシェルがこのジョブへSIGHUPを送らないようにするBashのコマンドはどれですか。"
  options:
    - en: "`disown %1`"
      key: true
      noteEn: Removes the job from the shell's job table.
      noteJa: ジョブをシェルの管理対象から外します。
    - en: "`nohup %1`"
      noteEn: Tries to start a program named `%1`.
      noteJa: "`%1` という名前のプログラムを起動しようとします。"
    - en: "`wait %1`"
      noteEn: Blocks the shell until the job ends.
      noteJa: ジョブが終わるまでシェルを待機させます。
    - en: "`bg %1`"
      noteEn: Background jobs still receive the hangup.
      noteJa: バックグラウンドジョブにもSIGHUPは送られます。
  explanationEn: Bash passes a hangup on to every job in its table. `disown` takes a running job out of the table, while `nohup` can be applied only when a command starts.
  explanationJa: Bashは受け取ったSIGHUPを、管理しているすべてのジョブに送ります。`disown` は実行中のジョブを管理対象から外します。一方、`nohup` はコマンドの起動時にしか使えません。

- id: 103.5-reattachable-sessions
  area: surviving logout
  en: You will run an interactive upgrade over an unreliable SSH link. Which programs let you reconnect later and go on typing in the same session?
  ja: 不安定なSSH接続で、対話形式のアップグレードを行います。切断されても再接続し、同じセッションで入力を続けられるようにするプログラムはどれですか。
  options:
    - en: "`screen`"
      key: true
      noteEn: A terminal multiplexer; reattach with `screen -r`.
      noteJa: 端末多重化ソフトで、`screen -r` で再接続します。
    - en: "`tmux`"
      key: true
      noteEn: A terminal multiplexer; reattach with `tmux attach`.
      noteJa: 端末多重化ソフトで、`tmux attach` で再接続します。
    - en: "`nohup`"
      noteEn: Keeps a command alive but gives it no terminal to return to.
      noteJa: コマンドは動き続けますが、端末に戻ることはできません。
    - en: "`watch`"
      noteEn: Reruns a command at intervals.
      noteJa: コマンドを一定の間隔で繰り返し実行します。
  explanationEn: A terminal multiplexer runs programs on its own virtual terminals, held by a server process. Losing the connection only detaches you, and the programs keep their input and output.
  explanationJa: 端末多重化ソフトは、サーバープロセスが保持する仮想端末の上でプログラムを実行します。接続が切れてもデタッチされるだけで、プログラムの入出力は維持されます。

- id: 103.5-tmux-detach-keys
  area: surviving logout
  en: With the default key bindings, which keys detach you from a `tmux` session and leave it running?
  ja: デフォルトのキー設定で、`tmux` のセッションを動かしたままデタッチするキー操作はどれですか。
  options:
    - en: Ctrl+B, then `d`
      ja: Ctrl+Bに続けて `d`
      key: true
      noteEn: The `tmux` prefix followed by detach.
      noteJa: "`tmux` のプレフィックスキーとデタッチの組み合わせです。"
    - en: Ctrl+A, then `d`
      ja: Ctrl+Aに続けて `d`
      noteEn: This detaches in GNU `screen`.
      noteJa: GNU `screen` でデタッチする操作です。
    - en: Ctrl+B, then `c`
      ja: Ctrl+Bに続けて `c`
      noteEn: Creates a new window.
      noteJa: 新しいウィンドウを作成します。
    - en: Ctrl+B, then `x`
      ja: Ctrl+Bに続けて `x`
      noteEn: Kills the current pane after a confirmation.
      noteJa: 確認の後、現在のペインを終了します。
  explanationEn: Every multiplexer shortcut starts with a prefix key, Ctrl+B in `tmux` and Ctrl+A in `screen`. In both, `d` then detaches, `c` creates a window and `n` moves to the next window.
  explanationJa: 端末多重化ソフトの操作はプレフィックスキーで始まり、`tmux` ではCtrl+B、`screen` ではCtrl+Aです。どちらも続けて `d` でデタッチ、`c` でウィンドウの作成、`n` で次のウィンドウへの移動になります。

- id: 103.5-screen-still-attached
  area: surviving logout
  en: Your connection dropped, but the session still counts as attached. Which command disconnects the old terminal and resumes the session here?
  ja: 接続が切れましたが、セッションはアタッチされたままになっています。古い端末から切り離し、この端末でセッションを再開するコマンドはどれですか。
  listing: |
    $ screen -ls
    There is a screen on:
            3012.work       (Attached)
    1 Socket in /run/screen/S-mika.
  options:
    - en: "`screen -d -r work`"
      key: true
      noteEn: Detaches the session elsewhere and reattaches it here.
      noteJa: 他の端末からデタッチしてから、この端末にアタッチします。
    - en: "`screen -r work`"
      noteEn: Refuses a session that is still attached.
      noteJa: アタッチされたままのセッションには接続できません。
    - en: "`screen -S work`"
      noteEn: Starts a second session with the same name.
      noteJa: 同じ名前のセッションをもう1つ作成します。
    - en: "`screen -x work`"
      noteEn: Joins the session while the old terminal stays attached.
      noteJa: 古い端末をアタッチしたまま、セッションを共有します。
  explanationEn: "`screen -r` resumes only a detached session. Adding `-d` detaches it first, which is what you need after a broken connection that the server has not yet noticed."
  explanationJa: "`screen -r` で再開できるのは、デタッチされたセッションだけです。`-d` を加えると先にデタッチするため、サーバーが切断をまだ検知していない場合にも再開できます。"

- id: 103.5-tmux-split-panes
  area: surviving logout
  en: In `tmux` with the default key bindings, what does Ctrl+B followed by `%` do?
  ja: デフォルトのキー設定の `tmux` で、Ctrl+Bに続けて `%` を押すとどうなりますか。
  options:
    - en: It splits the pane into left and right halves
      ja: 現在のペインが左右に分割される
      key: true
      noteEn: The same as `split-window -h`.
      noteJa: "`split-window -h` と同じです。"
    - en: It splits the pane into top and bottom
      ja: 現在のペインが上下に分割される
      noteEn: That is bound to the double quote.
      noteJa: ダブルクォートに割り当てられた操作です。
    - en: It renames the current window
      ja: ウィンドウ名を変更できる
      noteEn: That is bound to the comma.
      noteJa: カンマに割り当てられた操作です。
    - en: It shows a list of all the sessions
      ja: セッションの一覧が表示される
      noteEn: That is bound to `s`.
      noteJa: "`s` に割り当てられた操作です。"
  explanationEn: A `tmux` session holds windows, and a window can be split into panes that each run a shell. After the prefix, the arrow keys or `o` move between panes.
  explanationJa: "`tmux` のセッションはウィンドウを持ち、ウィンドウはそれぞれシェルが動くペインに分割できます。プレフィックスキーに続けて矢印キーか `o` を押すと、ペイン間を移動できます。"

- id: 103.5-load-average-trend
  area: watching running processes
  en: What does this output from a server with 4 CPU cores tell you?
  ja: CPUが4コアのサーバーで次の出力が得られました。ここから分かることはどれですか。
  listing: |
    $ uptime
     14:05:11 up 12 days,  3:41,  2 users,  load average: 7.90, 3.15, 0.82
  options:
    - en: The load has risen sharply in the last few minutes
      ja: ここ数分の間に負荷が急激に上がった
      key: true
      noteEn: The 1-minute average is far higher than the 15-minute one.
      noteJa: 1分間の平均が、15分間の平均を大きく上回っています。
    - en: The load has been falling for 15 minutes
      ja: 15分前から負荷が下がり続けている
      noteEn: That reads the three figures in the wrong order.
      noteJa: 3つの数値の順序を逆に読んでいます。
    - en: The CPUs are about 8% busy at the moment
      ja: 現在のCPU使用率は約8%である
      noteEn: Load is a number of tasks, not a percentage.
      noteJa: ロードアベレージはタスクの数で、百分率ではありません。
    - en: One core is much busier than the others
      ja: 1つのコアだけに負荷が集中している
      noteEn: Each figure covers the whole system.
      noteJa: どの数値もシステム全体の値です。
  explanationEn: The load averages cover the last 1, 5 and 15 minutes. They count tasks that are running, waiting for a CPU or in uninterruptible sleep. A value greater than the number of cores means that tasks are waiting.
  explanationJa: ロードアベレージは、直近1分、5分、15分の平均です。実行中、CPU待ち、割り込み不可能な待機中のタスクの数を表します。コア数を超える値は、待たされているタスクがあることを意味します。

- id: 103.5-free-available-memory
  area: watching running processes
  en: About how much memory can new programs use on this host without swapping?
  ja: このホストで、新しいプログラムがスワップなしで使えるメモリはおよそどれだけですか。
  listing: |
    $ free -m
                   total        used        free      shared  buff/cache   available
    Mem:            7940        2310         420          85        5590        5630
    Swap:           2047           0        2047
  options:
    - en: 5630 MiB
      key: true
      noteEn: The kernel's estimate, which includes reclaimable cache.
      noteJa: 解放可能なキャッシュを含めた、カーネルによる見積もりです。
    - en: 420 MiB
      noteEn: This is only the memory that holds nothing at all.
      noteJa: まったく使われていないメモリだけの量です。
    - en: 2467 MiB
      noteEn: This adds free swap to free memory.
      noteJa: 未使用のメモリと未使用のスワップの合計です。
    - en: 7940 MiB
      noteEn: This is all usable memory, including what programs already hold.
      noteJa: 使用中の分も含めたメモリの総量です。
  explanationEn: Linux fills idle memory with cache and releases it on demand, so a small `free` value is normal. The `available` column shows what programs can really get.
  explanationJa: Linuxは空いているメモリをキャッシュに使い、必要に応じて解放するため、`free` 列の値が小さくても問題ありません。実際にプログラムが使える量は `available` 列で確認します。

- id: 103.5-top-sort-by-memory
  area: watching running processes
  en: In a running `top`, which key sorts the processes by memory use?
  ja: 実行中の `top` で、プロセスをメモリ使用量の順に並べ替えるキーはどれですか。
  options:
    - en: "`M`"
      key: true
      noteEn: Sorts by the `%MEM` column.
      noteJa: "`%MEM` 列で並べ替えます。"
    - en: "`m`"
      noteEn: Changes how the memory summary lines are drawn.
      noteJa: 上部のメモリ情報の表示形式を切り替えます。
    - en: "`P`"
      noteEn: Sorts by CPU use, the default order.
      noteJa: デフォルトであるCPU使用率の順に並べ替えます。
    - en: "`T`"
      noteEn: Sorts by accumulated CPU time.
      noteJa: 累積CPU時間の順に並べ替えます。
  explanationEn: The sort keys of `top` are upper case, `P` for processor, `M` for memory, `T` for time and `N` for PID. Lower-case `k` sends a signal, `r` renices and `q` quits.
  explanationJa: "`top` の並べ替えキーは大文字で、`P` がCPU、`M` がメモリ、`T` が時間、`N` がPIDです。小文字の `k` はシグナルの送信、`r` はnice値の変更、`q` は終了です。"

- id: 103.5-top-io-wait
  area: watching running processes
  en: A server responds slowly, and `top` shows this summary. What is the most likely bottleneck?
  ja: サーバーの応答が遅く、`top` には次のように表示されています。ボトルネックとして最も可能性が高いものはどれですか。
  listing: |
    Tasks: 182 total,   1 running, 181 sleeping,   0 stopped,   0 zombie
    %Cpu(s):  3.1 us,  2.0 sy,  0.0 ni, 21.4 id, 73.2 wa,  0.0 hi,  0.3 si,  0.0 st
  options:
    - en: Disk I/O
      ja: ディスクI/O
      key: true
      noteEn: "`wa` is the time spent idle while waiting for I/O."
      noteJa: "`wa` はI/Oの完了を待っている時間の割合です。"
    - en: Application code
      ja: アプリケーションの計算処理
      noteEn: That would show as a high `us`.
      noteJa: その場合は `us` が高くなります。
    - en: Kernel code
      ja: カーネル内の処理
      noteEn: That would show as a high `sy`.
      noteJa: その場合は `sy` が高くなります。
    - en: Other virtual machines
      ja: 他の仮想マシンによるCPUの占有
      noteEn: CPU time taken by the hypervisor shows as `st`.
      noteJa: ハイパーバイザーに奪われたCPU時間は `st` に表れます。
  explanationEn: The CPU line divides time into user (`us`), system (`sy`), niced (`ni`), idle (`id`), I/O wait (`wa`), interrupts and steal (`st`). A high `wa` means that processes are waiting for storage rather than for a CPU.
  explanationJa: CPUの行は、ユーザー（`us`）、システム（`sy`）、nice値変更済み（`ni`）、アイドル（`id`）、I/O待ち（`wa`）、割り込み、スティール（`st`）の内訳です。`wa` が高い場合、プロセスはCPUではなくストレージを待っています。

- id: 103.5-watch-pipeline-quoting
  area: watching running processes
  en: Which command reruns the whole pipeline `ls | wc -l` every two seconds and shows the count?
  ja: パイプライン `ls | wc -l` 全体を2秒ごとに実行し、その件数を表示するコマンドはどれですか。
  options:
    - en: "`watch 'ls | wc -l'`"
      key: true
      noteEn: The quotes hand the whole pipeline to `watch`.
      noteJa: クォートにより、パイプライン全体が `watch` に渡ります。
    - en: "`watch ls | wc -l`"
      noteEn: Pipes the screen output of `watch` into `wc`.
      noteJa: "`watch` の画面出力が `wc` に渡されてしまいます。"
    - en: "`ls | watch -n 2 wc -l`"
      noteEn: Runs `ls` only once.
      noteJa: "`ls` は1回しか実行されません。"
    - en: "`watch $(ls | wc -l)`"
      noteEn: Counts once and then tries to run the number as a command.
      noteJa: 1回だけ数え、その数値をコマンドとして実行しようとします。
  explanationEn: "`watch` passes its command to `sh -c` every 2 seconds unless `-n` sets another interval. Quote a pipeline, or your own shell splits it first."
  explanationJa: "`watch` はコマンドを `sh -c` で実行し、間隔は `-n` で指定しなければ2秒です。パイプラインは、クォートしないと手元のシェルが先に解釈してしまいます。"

- id: 103.5-show-load-average
  area: watching running processes
  en: Which commands display the system's load averages?
  ja: システムのロードアベレージを表示するコマンドはどれですか。
  options:
    - en: "`uptime`"
      key: true
      noteEn: Prints them after the running time and the number of users.
      noteJa: 稼働時間とユーザー数に続けて表示します。
    - en: "`top`"
      key: true
      noteEn: Shows them in its first line.
      noteJa: 画面の1行目に表示します。
    - en: "`free`"
      noteEn: Reports memory and swap only.
      noteJa: メモリとスワップの状況だけを表示します。
    - en: "`ps aux`"
      noteEn: Shows figures for each process, with no system summary.
      noteJa: プロセスごとの値を表示し、システム全体の集計はありません。
  explanationEn: "`uptime`, `w` and the first line of `top` show the same summary. The load averages come from `/proc/loadavg`."
  explanationJa: "`uptime`、`w`、`top` の1行目には同じ概要が表示されます。ロードアベレージは `/proc/loadavg` から取得されます。"

- id: 103.5-zombie-state
  area: watching running processes
  en: What is the condition of process 2290?
  ja: プロセス2290はどのような状態ですか。
  listing: |
    $ ps -o pid,ppid,stat,cmd -C worker
        PID    PPID STAT CMD
       2271       1 Ss   /opt/app/worker
       2290    2271 Z    [worker] <defunct>
  options:
    - en: It has exited, but its parent has not collected its status
      ja: 終了済みだが、親プロセスが終了ステータスを回収していない
      key: true
      noteEn: "`Z` marks a zombie."
      noteJa: "`Z` はゾンビプロセスを表します。"
    - en: It was stopped by a signal and can be resumed
      ja: シグナルで一時停止しており、再開できる
      noteEn: That state is `T`.
      noteJa: その状態は `T` です。
    - en: It is waiting for I/O and cannot be interrupted
      ja: I/Oの完了を待っており、割り込みできない
      noteEn: That state is `D`.
      noteJa: その状態は `D` です。
    - en: It is still running, but its parent has exited
      ja: 実行中だが、親プロセスが先に終了している
      noteEn: That is an orphan; this parent, 2271, is alive.
      noteJa: それは孤児プロセスです。ここでは親の2271は動作しています。
  explanationEn: A zombie is only an entry in the process table, so no signal can remove it. It disappears when the parent reads its exit status, or when the parent ends and init does so.
  explanationJa: ゾンビはプロセステーブルに残った項目にすぎないため、シグナルでは消せません。親プロセスが終了ステータスを読み取るか、親が終了してinitが代わりに回収すると消えます。

- id: 103.5-ps-every-process
  area: filtering, ordering process lists
  en: Which commands list every process on the system, including daemons that have no terminal?
  ja: 端末を持たないデーモンも含め、システム上のすべてのプロセスを表示するコマンドはどれですか。
  options:
    - en: "`ps aux`"
      key: true
      noteEn: In BSD style, `a` adds other users and `x` adds processes without a terminal.
      noteJa: BSD形式で、`a` は他のユーザーの、`x` は端末のないプロセスを加えます。
    - en: "`ps -ef`"
      key: true
      noteEn: In UNIX style, `-e` selects every process.
      noteJa: UNIX形式で、`-e` はすべてのプロセスを選択します。
    - en: "`ps -af`"
      noteEn: "`-a` omits session leaders and processes without a terminal."
      noteJa: "`-a` は、セッションリーダーと端末のないプロセスを除きます。"
    - en: "`ps ef`"
      noteEn: Without a hyphen, `e` shows the environment and `f` draws a tree.
      noteJa: ハイフンなしの `e` は環境変数の表示、`f` はツリー表示です。
  explanationEn: "`ps` accepts BSD options without a hyphen and UNIX options with one, and the same letter can mean different things. Plain `ps` shows only your processes on the current terminal."
  explanationJa: "`ps` には、ハイフンなしのBSD形式とハイフン付きのUNIX形式のオプションがあり、同じ文字でも意味が異なる場合があります。オプションなしでは、現在の端末にある自分のプロセスだけを表示します。"

- id: 103.5-ps-find-parent
  area: filtering, ordering process lists
  en: According to this excerpt of `ps -ef`, which process is the parent of `gzip`?
  ja: 次の `ps -ef` の抜粋で、`gzip` の親プロセスはどれですか。
  listing: |
    UID          PID    PPID  C STIME TTY          TIME CMD
    mika        3101    3100  0 09:12 pts/0    00:00:00 -bash
    mika        3240    3101  0 09:30 pts/0    00:00:00 sh nightly.sh
    mika        3241    3240  4 09:30 pts/0    00:00:03 tar -c data
    mika        3242    3240 92 09:30 pts/0    00:01:10 gzip
    mika        3260    3101  0 09:31 pts/0    00:00:00 ps -ef
  options:
    - en: "`sh nightly.sh`"
      key: true
      noteEn: Its PID, 3240, is the PPID of `gzip`.
      noteJa: このPIDである3240が、`gzip` のPPIDです。
    - en: "`tar -c data`"
      noteEn: It has the same PPID, so it is a sibling.
      noteJa: PPIDが同じなので、兄弟にあたるプロセスです。
    - en: "`-bash`"
      noteEn: The login shell is the parent of the script.
      noteJa: ログインシェルは、スクリプトの親プロセスです。
    - en: "`ps -ef`"
      noteEn: This is another child of the login shell.
      noteJa: ログインシェルの別の子プロセスです。
  explanationEn: The PPID column holds the PID of a process's parent. Commands in a pipeline are all children of the shell that runs it, not of each other.
  explanationJa: PPID列は親プロセスのPIDを示します。パイプラインの各コマンドは互いに親子ではなく、すべてそれを実行したシェルの子プロセスです。

- id: 103.5-ps-resident-memory
  area: filtering, ordering process lists
  en: Which process occupies the most physical memory?
  ja: 物理メモリを最も多く使用しているプロセスはどれですか。
  listing: |
    $ ps -o pid,%cpu,vsz:7,rss:6,time,comm -p 812,930,1044,1207
        PID %CPU     VSZ    RSS     TIME COMMAND
        812  0.4 4215300 180244 00:02:10 java
        930  1.2 1320560 702816 00:06:45 mariadbd
       1044 48.0   21400   9120 00:00:31 rsync
       1207  2.5   58200  12488 01:12:09 nginx
  options:
    - en: "`mariadbd`"
      key: true
      noteEn: It has the largest resident set size.
      noteJa: RSSが最も大きいプロセスです。
    - en: "`java`"
      noteEn: It has the largest virtual size, most of which is not in RAM.
      noteJa: 仮想メモリのサイズは最大ですが、大半は物理メモリ上にありません。
    - en: "`rsync`"
      noteEn: It has the highest CPU percentage.
      noteJa: CPU使用率が最も高いプロセスです。
    - en: "`nginx`"
      noteEn: It has accumulated the most CPU time.
      noteJa: 累積CPU時間が最も長いプロセスです。
  explanationEn: RSS is the memory that a process currently holds in RAM, in KiB. VSZ is its whole virtual address space. `top` calls the same values RES and VIRT.
  explanationJa: RSSは、プロセスが現在使用している物理メモリの量（KiB）です。VSZは仮想アドレス空間全体の大きさです。`top` では、それぞれRESとVIRTと表示されます。

- id: 103.5-ps-sort-descending
  area: filtering, ordering process lists
  en: Which command lists all processes with the heaviest CPU users first?
  ja: すべてのプロセスを、CPU使用率の高い順に表示するコマンドはどれですか。
  options:
    - en: "`ps aux --sort=-%cpu`"
      key: true
      noteEn: The minus sign asks for descending order.
      noteJa: マイナス記号は降順の指定です。
    - en: "`ps aux --sort=+%cpu`"
      noteEn: Sorts in ascending order, with the heaviest last.
      noteJa: 昇順なので、使用率の高いものが最後になります。
    - en: "`ps -eo %cpu,pid,comm`"
      noteEn: Chooses the columns but does not sort by them.
      noteJa: 表示する列を選ぶだけで、並べ替えは行いません。
    - en: "`ps aux | sort -nr -k 2`"
      noteEn: Sorts on the second column, which is the PID.
      noteJa: 2列目であるPIDで並べ替えます。
  explanationEn: "`--sort` takes the same column names as `-o`, such as `%cpu`, `%mem` or `rss`. The order is ascending unless the name has a leading minus sign."
  explanationJa: "`--sort` には、`%cpu`、`%mem`、`rss` など `-o` と同じ列名を指定します。列名の前にマイナス記号を付けない限り、昇順になります。"

- id: 103.5-pgrep-full-command-line
  area: filtering, ordering process lists
  en: "`pgrep report` prints nothing although this process is running. Which command finds it?"
  ja: 次のプロセスが実行中ですが、`pgrep report` では何も表示されません。このプロセスを見つけられるコマンドはどれですか。
  listing: |
    $ ps -o pid,comm,args -p 6120
        PID COMMAND         COMMAND
       6120 python3         python3 /opt/report.py
  options:
    - en: "`pgrep -f report`"
      key: true
      noteEn: Matches against the full command line.
      noteJa: コマンドライン全体と照合します。
    - en: "`pgrep -a report`"
      noteEn: Prints full command lines but still matches only names.
      noteJa: コマンドライン全体を表示しますが、照合するのは名前だけです。
    - en: "`pgrep -x report.py`"
      noteEn: Requires the process name to match exactly.
      noteJa: プロセス名との完全一致を求めます。
    - en: "`pgrep -u report`"
      noteEn: Looks for processes of a user named `report`.
      noteJa: "`report` というユーザーのプロセスを検索します。"
  explanationEn: By default `pgrep` and `pkill` match only the process name, which here is the interpreter, `python3`. `-f` (full) extends the match to the arguments.
  explanationJa: "`pgrep` と `pkill` はデフォルトでプロセス名だけと照合し、この例のプロセス名はインタープリターの `python3` です。`-f`（full）を付けると引数も照合の対象になります。"

- id: 103.5-default-signal
  area: signalling processes
  en: Which commands send the same signal as `kill 2750`?
  ja: "`kill 2750` と同じシグナルを送るコマンドはどれですか。"
  options:
    - en: "`kill -15 2750`"
      key: true
      noteEn: Signal 15 is SIGTERM.
      noteJa: シグナル15はSIGTERMです。
    - en: "`kill -s TERM 2750`"
      key: true
      noteEn: "`-s` names the signal, with or without the SIG prefix."
      noteJa: "`-s` でシグナル名を指定します。先頭のSIGは省略できます。"
    - en: "`kill -9 2750`"
      noteEn: Signal 9 is SIGKILL, which is never the default.
      noteJa: シグナル9はSIGKILLで、デフォルトではありません。
    - en: "`kill -s INT 2750`"
      noteEn: SIGINT is signal 2, the one that Ctrl+C sends.
      noteJa: SIGINTは、Ctrl+Cで送られるシグナル2です。
  explanationEn: "`kill`, `pkill` and `killall` all send SIGTERM by default. It asks the process to exit and lets it clean up, so try it before SIGKILL."
  explanationJa: "`kill`、`pkill`、`killall` のデフォルトのシグナルは、いずれもSIGTERMです。プロセスは後処理をしてから終了できるため、SIGKILLより先に試します。"

- id: 103.5-uncatchable-signals
  area: signalling processes
  en: Which signals can a process neither catch nor ignore?
  ja: プロセスが捕捉することも無視することもできないシグナルはどれですか。
  options:
    - en: SIGKILL
      key: true
      noteEn: The kernel ends the process with no chance to clean up.
      noteJa: 後処理の機会を与えずに、カーネルがプロセスを終了させます。
    - en: SIGSTOP
      key: true
      noteEn: The kernel suspends the process unconditionally.
      noteJa: カーネルがプロセスを無条件に一時停止します。
    - en: SIGTERM
      noteEn: Programs often catch it to shut down cleanly.
      noteJa: 多くのプログラムは、正常に終了するためにこれを捕捉します。
    - en: SIGTSTP
      noteEn: The stop request from Ctrl+Z, which a program may ignore.
      noteJa: Ctrl+Zによる停止要求で、プログラムは無視できます。
  explanationEn: SIGKILL and SIGSTOP are carried out by the kernel without involving the program. For every other signal, a program can install a handler or ignore it.
  explanationJa: SIGKILLとSIGSTOPは、プログラムを介さずにカーネルが処理します。それ以外のシグナルは、プログラムがハンドラーを設定したり無視したりできます。

- id: 103.5-reload-signal
  area: signalling processes
  en: You edited the configuration of the OpenSSH server, whose main process has PID 640. Which command makes it reread the file?
  ja: OpenSSHサーバーの設定を編集しました。メインプロセスのPIDは640です。設定ファイルを再読み込みさせるコマンドはどれですか。
  options:
    - en: "`kill -1 640`"
      key: true
      noteEn: Signal 1 is SIGHUP.
      noteJa: シグナル1はSIGHUPです。
    - en: "`kill -2 640`"
      noteEn: SIGINT interrupts and ends the server.
      noteJa: SIGINTは割り込みで、サーバーは終了します。
    - en: "`kill -15 640`"
      noteEn: SIGTERM shuts the server down.
      noteJa: SIGTERMはサーバーを終了させます。
    - en: "`kill -CONT 640`"
      noteEn: SIGCONT only resumes a stopped process.
      noteJa: SIGCONTは、一時停止中のプロセスを再開するだけです。
  explanationEn: SIGHUP originally reports a closed terminal, and by default it ends a process. Daemons have no terminal, so by convention many treat it as a request to reload their configuration.
  explanationJa: SIGHUPは本来、端末の切断を知らせるシグナルで、デフォルトではプロセスを終了させます。デーモンには端末がないため、慣習的に多くのデーモンが設定の再読み込みの要求として扱います。

- id: 103.5-resume-stopped-process
  area: signalling processes
  en: Which command makes this process carry on with its work?
  ja: 次のプロセスに処理を続行させるコマンドはどれですか。
  listing: |
    $ ps -o pid,stat,cmd -p 7345
        PID STAT CMD
       7345 T    xz -9 disk.img
  options:
    - en: "`kill -CONT 7345`"
      key: true
      noteEn: SIGCONT continues a stopped process.
      noteJa: SIGCONTは、一時停止中のプロセスを再開します。
    - en: "`kill -HUP 7345`"
      noteEn: SIGHUP reports a hangup and does not resume anything.
      noteJa: SIGHUPは切断の通知で、処理を再開させるものではありません。
    - en: "`kill -0 7345`"
      noteEn: Signal 0 only tests whether the process can be signalled.
      noteJa: シグナル0は、シグナルを送れるかどうかを調べるだけです。
    - en: "`nohup 7345`"
      noteEn: Tries to start a program named `7345`.
      noteJa: "`7345` という名前のプログラムを起動しようとします。"
  explanationEn: State `T` means that the process was stopped, for example by SIGSTOP or Ctrl+Z. It keeps its memory and resumes where it left off when it receives SIGCONT.
  explanationJa: 状態 `T` は、SIGSTOPやCtrl+Zなどでプロセスが一時停止していることを表します。メモリの内容は保持されており、SIGCONTを受け取ると続きから再開します。

- id: 103.5-pkill-partial-match
  area: signalling processes
  en: These are the only processes with `ssh` in their names. Which of them receive a signal when root runs `pkill ssh`?
  ja: 名前に `ssh` を含むプロセスは次の3つだけです。rootが `pkill ssh` を実行すると、シグナルを受け取るのはどれですか。
  listing: |2
        PID COMMAND
        640 sshd
       2210 ssh-agent
       2388 ssh
  options:
    - en: All three
      ja: 3つすべて
      key: true
      noteEn: The pattern matches any part of a name.
      noteJa: パターンは名前の一部にも一致します。
    - en: Only `ssh`
      ja: "`ssh` だけ"
      noteEn: That is the effect of `pkill -x ssh` or `killall ssh`.
      noteJa: "`pkill -x ssh` や `killall ssh` の場合です。"
    - en: Only `sshd`
      ja: "`sshd` だけ"
      noteEn: Selecting just the oldest match needs `-o`.
      noteJa: 最も古いプロセスだけを選ぶには `-o` が必要です。
    - en: "`ssh` and `ssh-agent`"
      ja: "`ssh` と `ssh-agent`"
      noteEn: The match is not limited to whole words.
      noteJa: 照合は単語単位に限定されません。
  explanationEn: "`pkill` treats its argument as an unanchored regular expression, whereas `killall` needs the exact name. Preview the targets with `pgrep -l` and the same pattern."
  explanationJa: "`pkill` は引数を部分一致の正規表現として扱いますが、`killall` には正確な名前が必要です。同じパターンで `pgrep -l` を実行すると、対象を事前に確認できます。"

- id: 103.5-signal-by-name
  area: signalling processes
  en: Several `convert` processes are running, and you do not know their PIDs. Which command, entered in Bash, sends SIGTERM to all of them?
  ja: "`convert` のプロセスが複数動いていますが、PIDは分かりません。Bashで入力したとき、そのすべてにSIGTERMを送るコマンドはどれですか。"
  options:
    - en: "`killall convert`"
      key: true
      noteEn: Signals every process with this name.
      noteJa: この名前のすべてのプロセスにシグナルを送ります。
    - en: "`kill -15 convert`"
      noteEn: Bash's `kill` accepts only PIDs and job specifications.
      noteJa: Bashの `kill` に指定できるのは、PIDとジョブだけです。
    - en: "`pgrep -l convert`"
      noteEn: Lists the processes without signalling them.
      noteJa: プロセスを表示するだけで、シグナルは送りません。
    - en: "`pkill -9 convert`"
      noteEn: Reaches all of them, but with SIGKILL.
      noteJa: すべてに届きますが、送られるのはSIGKILLです。
  explanationEn: "`killall` and `pkill` select processes by name, while `kill` needs a PID or job. All three take a signal in the same way and default to SIGTERM."
  explanationJa: "`killall` と `pkill` は名前でプロセスを選びますが、`kill` にはPIDかジョブの指定が必要です。シグナルの指定方法は3つとも同様で、デフォルトはSIGTERMです。"

- id: 103.5-kill-not-permitted
  area: signalling processes
  en: An ordinary user gets this error. What is the usual cause?
  ja: 一般ユーザーで次のエラーになりました。通常、その原因はどれですか。
  listing: |
    $ kill 1180
    bash: kill: (1180) - Operation not permitted
  options:
    - en: Another user owns the process
      ja: プロセスの所有者が他のユーザーである
      key: true
      noteEn: Only root may signal the processes of other users.
      noteJa: 他のユーザーのプロセスにシグナルを送れるのはrootだけです。
    - en: The process ignores SIGTERM
      ja: プロセスがSIGTERMを無視している
      noteEn: "`kill` would then succeed silently, with no effect."
      noteJa: その場合、効果はないものの `kill` 自体は成功します。
    - en: The process has already exited
      ja: プロセスがすでに終了している
      noteEn: The message would be `No such process`.
      noteJa: その場合のメッセージは `No such process` です。
    - en: The process was started with `nohup`
      ja: プロセスが `nohup` で起動されている
      noteEn: "`nohup` affects only the response to SIGHUP."
      noteJa: "`nohup` が影響するのは、SIGHUPへの反応だけです。"
  explanationEn: The kernel checks permission when a signal is sent, and an ordinary user may signal only their own processes. A stronger signal such as SIGKILL does not change that.
  explanationJa: シグナルの送信時にはカーネルが権限を検査し、一般ユーザーは自分のプロセスにしか送れません。SIGKILLのような強いシグナルを使っても、この制限は変わりません。

- id: 103.5-ctrl-c-signal
  area: signalling processes
  en: Which signal does the terminal send to the foreground job when you press Ctrl+C?
  ja: Ctrl+Cを押したとき、端末がフォアグラウンドのジョブに送るシグナルはどれですか。
  options:
    - en: SIGINT
      key: true
      noteEn: The interrupt signal, number 2.
      noteJa: 割り込みを表すシグナルで、番号は2です。
    - en: SIGTERM
      noteEn: The default of `kill`, with no key of its own.
      noteJa: "`kill` のデフォルトで、対応するキーはありません。"
    - en: SIGTSTP
      noteEn: Sent by Ctrl+Z to suspend the job.
      noteJa: Ctrl+Zで送られ、ジョブを一時停止します。
    - en: SIGQUIT
      noteEn: Sent by Ctrl+\ to end the job with a core dump.
      noteJa: Ctrl+\で送られ、コアダンプを伴ってジョブを終了します。
  explanationEn: The terminal driver turns Ctrl+C into SIGINT for the foreground job only. To interrupt a background job, bring it forward with `fg` or use `kill`.
  explanationJa: 端末ドライバーはCtrl+CをSIGINTに変換し、フォアグラウンドのジョブにだけ送ります。バックグラウンドジョブを中断するには、`fg` で戻すか `kill` を使います。
