ideas:
  - en: Every process has a PID and a parent. A job is a pipeline that one shell manages, named as `%1` in that shell only. `&` starts it in the background, Ctrl+Z stops it, and `bg` or `fg` resumes it.
    ja: すべてのプロセスにはPIDと親プロセスがあります。ジョブはシェルが管理するパイプラインの単位で、そのシェルの中でだけ `%1` のように指定できます。`&` でバックグラウンド実行、Ctrl+Zで一時停止、`bg` や `fg` で再開します。
  - en: Signals control processes. Learn SIGHUP (1), SIGINT (2), SIGKILL (9) and SIGTERM (15) by number, and SIGSTOP, SIGTSTP and SIGCONT by name. Only SIGKILL and SIGSTOP cannot be caught.
    ja: プロセスはシグナルで制御します。SIGHUP（1）、SIGINT（2）、SIGKILL（9）、SIGTERM（15）は番号も、SIGSTOP、SIGTSTP、SIGCONTは名前を覚えます。捕捉できないのはSIGKILLとSIGSTOPだけです。
  - en: Closing a terminal sends SIGHUP to its jobs. `nohup` makes a command ignore it, while `screen` and `tmux` keep a whole session that you can return to.
    ja: 端末を閉じると、そのジョブにSIGHUPが送られます。`nohup` はコマンドにこれを無視させ、`screen` と `tmux` は後から戻れるようにセッション全体を保持します。
  - en: "`ps` takes a snapshot and `top` keeps updating. In their state column, `R` is running or runnable, `S` sleeping, `D` uninterruptible sleep, `T` stopped and `Z` a zombie."
    ja: "`ps` はその時点の状態を1回だけ表示し、`top` は表示を更新し続けます。状態の列は、`R` が実行中または実行可能、`S` がスリープ、`D` が割り込み不可能な待機、`T` が一時停止、`Z` がゾンビです。"
table:
  - code: jobs -l
    en: List this shell's jobs with PIDs
    ja: このシェルのジョブをPID付きで表示する
  - code: fg %1, bg %1
    en: Resume job 1 in the foreground or background
    ja: ジョブ1をフォアグラウンド、バックグラウンドで再開する
  - code: nohup COMMAND &
    en: Survive logout; output goes to `nohup.out`
    ja: ログアウト後も実行する。出力先は `nohup.out`
  - code: ps aux, ps -ef
    en: All processes, in BSD or UNIX style
    ja: 全プロセスをBSD形式、UNIX形式で表示する
  - code: top
    en: "`P` CPU order, `M` memory order, `k` signal, `q` quit"
    ja: "`P` でCPU順、`M` でメモリ順、`k` でシグナル送信、`q` で終了"
  - code: free -h
    en: Memory and swap use
    ja: メモリとスワップの使用状況
  - code: uptime
    en: Running time and load over 1, 5 and 15 minutes
    ja: 稼働時間と、1分、5分、15分のロードアベレージ
  - code: watch -n 5 COMMAND
    en: Repeat every 5 seconds (2 by default)
    ja: 5秒ごとに繰り返す（デフォルトは2秒）
  - code: kill -SIGNAL PID
    en: Send a signal; `-l` lists them
    ja: シグナルを送る。`-l` で一覧表示
  - code: pgrep, pkill
    en: Find or signal by pattern; `-u` user, `-f` full command line
    ja: パターンで検索、送信する。`-u` はユーザー、`-f` はコマンドライン全体
  - code: killall NAME
    en: Signal by exact name
    ja: 名前が完全に一致するプロセスに送る
  - code: screen -ls, screen -r
    en: List and resume; detach with Ctrl+A, `d`
    ja: 一覧と再開。デタッチはCtrl+Aに続けて `d`
  - code: tmux ls, tmux attach
    en: List and resume; detach with Ctrl+B, `d`
    ja: 一覧と再開。デタッチはCtrl+Bに続けて `d`
traps:
  - en: The default signal is SIGTERM (15), not SIGKILL (9).
    ja: デフォルトのシグナルは、SIGKILL（9）ではなくSIGTERM（15）です。
  - en: "`kill 1` means PID 1. Job 1 is `%1`."
    ja: "`kill 1` はPID 1の指定です。ジョブ1は `%1` と書きます。"
  - en: "`nohup` does not put a command in the background. Add `&`."
    ja: "`nohup` だけではバックグラウンドになりません。`&` を付けます。"
  - en: "`pkill ssh` also hits `sshd`, because it matches part of a name."
    ja: "`pkill ssh` は部分一致なので、`sshd` も対象になります。"
