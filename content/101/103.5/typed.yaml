- id: 103.5-list-jobs-with-pids
  area: shell job control
  command: jobs
  en: List the background and stopped tasks of the current shell, showing their states and also their PIDs.
  ja: 現在のシェルでバックグラウンド実行中または一時停止中の処理を、状態に加えてPIDも付けて一覧表示してください。
  answers:
    - jobs -l
  explanationEn: "`jobs` lists the shell's jobs with their numbers and states. `-l` (long) adds the PIDs, and `-p` prints the PIDs alone."
  explanationJa: "`jobs` はシェルのジョブを、番号と状態とともに表示します。`-l`（long）でPIDが加わり、`-p` ではPIDだけを表示します。"
  run:
    setup: sleep 60 &
    assert: expect_match "$! Running"

- id: 103.5-foreground-job
  area: shell job control
  command: fg
  en: Bring job number `2` to the foreground.
  ja: ジョブ番号 `2` のジョブをフォアグラウンドにしてください。
  answers:
    - fg «%¦»2
  also:
    - "%2"
    - fg «quote:%2»
  explanationEn: "`fg` (foreground) resumes a job and waits for it. `%2` means job 2, and without an argument `fg` takes the job marked `+`."
  explanationJa: "`fg`（foreground）はジョブを再開し、その終了を待ちます。`%2` はジョブ2の指定で、引数がなければ `+` の付いたジョブが対象です。"
  run:
    setup: |
      set -m
      sleep 60 &
      sh -c 'kill -STOP $$; exit 7' &
      until [[ $(jobs -s) ]]; do sleep 0.01; done
    assert: expect_equal "$STATUS" 7

- id: 103.5-background-job
  area: shell job control
  command: bg
  en: Job number `1` is stopped. With the job-control builtin, let it continue in the background.
  ja: ジョブ番号 `1` のジョブが一時停止しています。ジョブ制御の組み込みコマンドで、バックグラウンドで再開してください。
  answers:
    - bg «%¦»1
  also:
    - "%1 &"
    - bg «quote:%1»
  explanationEn: "`bg` (background) sends SIGCONT to a stopped job and leaves the prompt with you. `%1` means job 1."
  explanationJa: "`bg`（background）は一時停止中のジョブにSIGCONTを送り、プロンプトはそのまま使えます。`%1` はジョブ1の指定です。"
  run:
    setup: |
      set -m
      sh -c 'kill -STOP $$; exec sleep 60' &
      until [[ $(jobs -s) ]]; do sleep 0.01; done
    assert: expect_match '^\[1\].*Running' <(jobs)

- id: 103.5-nohup-background
  area: surviving logout
  command: nohup
  en: Start `./sync.sh` in the background through the wrapper that makes it ignore hangups. Add no redirections.
  ja: ハングアップを無視させるコマンドを介して、`./sync.sh` をバックグラウンドで起動してください。リダイレクトは付けません。
  answers:
    - nohup ./sync.sh &
  also:
    - nohup «bash¦sh» «¦./»sync.sh &
  explanationEn: "`nohup` (no hangup) runs the command with SIGHUP ignored, so it survives logout. The trailing `&` is what puts it in the background."
  explanationJa: "`nohup`（no hangup）はSIGHUPを無視する状態でコマンドを実行するため、ログアウト後も動き続けます。バックグラウンドにするのは末尾の `&` です。"
  run:
    setup: printf '#!/bin/sh\nkill -HUP $$\ntouch survived\n' > sync.sh; chmod +x sync.sh
    assert: |
      wait "$!"
      test -f survived

- id: 103.5-nohup-output-file
  area: surviving logout
  en: To which file does `nohup` append a command's output when standard output is a terminal? Give the file name only.
  ja: 標準出力が端末の場合、`nohup` はコマンドの出力をどのファイルに追記しますか。ファイル名だけを答えてください。
  answers:
    - «¦./»nohup.out
  explanationEn: "`nohup.out` is created in the current directory, or in the home directory if that fails. Redirect the output yourself to choose another file."
  explanationJa: "`nohup.out` はカレントディレクトリに作成され、作成できない場合はホームディレクトリが使われます。別のファイルにしたい場合は、自分でリダイレクトします。"

- id: 103.5-tmux-new-detached
  area: surviving logout
  command: tmux
  en: Create a `tmux` session named `work` without attaching to it.
  ja: "`work` という名前の `tmux` セッションを、アタッチせずに作成してください。"
  answers:
    - tmux «new¦new-session» «opts:-d¦-s=«quote?:work»»
  explanationEn: "`new` is short for `new-session`. `-s` (session name) names it, and `-d` (detached) leaves it running in the background."
  explanationJa: "`new` は `new-session` の短縮形です。`-s`（session name）で名前を付け、`-d`（detached）でアタッチせずに起動します。"
  run:
    assert: tmux has-session -t =work

- id: 103.5-tmux-attach-session
  area: surviving logout
  command: tmux
  en: Several `tmux` sessions are running. Reconnect to the one named `work`.
  ja: "`tmux` のセッションが複数動いています。`work` という名前のセッションに再接続してください。"
  answers:
    - tmux «attach¦attach-session¦a¦at¦att» «-t work¦-twork»
  also:
    - tmux «attach¦attach-session¦a» «-d -t¦-dt» work
    - tmux «attach¦attach-session» -t «quote:work»
    - tmux «new¦new-session» «-A -s¦-As» work
    - tmux «attach¦attach-session¦a» -t «work -d¦=work»
    - tmux a -t «quote:work»
  explanationEn: "`attach` is short for `attach-session`, and `-t` (target) selects the session. `tmux ls` lists the names."
  explanationJa: "`attach` は `attach-session` の短縮形で、`-t`（target）でセッションを選びます。名前は `tmux ls` で確認できます。"
  run:
    setup: |
      tmux new -d -s work 'sleep 60' \; new -d -s other 'sleep 60' \; set-hook -g client-attached detach-client
      # A pane of a second server provides the terminal that attaching requires.
      exec 0<>"$(tmux -L terminal new -dP -F '#{pane_tty}' 'sleep 60')"
    assert: expect_match 'detached \(from session work\)'

- id: 103.5-screen-list-sessions
  area: surviving logout
  command: screen
  en: List your GNU `screen` sessions.
  ja: 自分のGNU `screen` セッションを一覧表示してください。
  answers:
    - screen «-ls¦-list»
  explanationEn: "`-ls` (list) shows each session as PID and name, and whether it is attached. Resume one with `screen -r` and its name."
  explanationJa: "`-ls`（list）は、各セッションのPIDと名前、アタッチの状態を表示します。再開するには `screen -r` に名前を指定します。"
  run:
    setup: |
      screen -dmS work sleep 60
      until screen -ls | grep -q Detached; do sleep 0.01; done
    assert: expect_match '\.work.*Detached'

- id: 103.5-free-human-readable
  area: watching running processes
  command: free
  en: Print a one-time summary of used and available memory and swap, in automatically scaled units.
  ja: メモリとスワップの使用量と空き容量を、読みやすい単位に自動換算して1回だけ表示してください。
  answers:
    - free «-h¦--human»
  also:
    - free «opts:-h¦-m,-g,-t,-w,-l»
    - free «any:«-h¦--human»¦«--si¦--total¦--wide»»
  explanationEn: "`free` reports in KiB by default. `-h` (human-readable) picks a suitable unit for each value, whereas `-m` and `-g` fix the unit."
  explanationJa: "`free` はデフォルトでKiB単位で表示します。`-h`（human-readable）は値ごとに適切な単位を選び、`-m` や `-g` は単位を固定します。"
  run:
    assert: "expect_match '^Mem: +[0-9.]+[MGT]'"

- id: 103.5-watch-interval
  area: watching running processes
  command: watch
  en: Rerun `uptime` every `5` seconds on a refreshing full-screen display.
  ja: "`uptime` を `5` 秒ごとに繰り返し実行し、全画面表示を更新し続けてください。"
  answers:
    - watch «opts:-n,--interval=5» «quote?:uptime»
  also:
    - watch «any:-d¦«-n 5¦-n5»» uptime
  explanationEn: "`watch` repeats a command until you press Ctrl+C. `-n` sets the interval in seconds, 2 by default, and `-d` (differences) highlights changes."
  explanationJa: "`watch` は、Ctrl+Cを押すまでコマンドを繰り返します。`-n` で間隔を秒単位で指定し（デフォルトは2秒）、`-d`（differences）で変化した箇所を強調できます。"
  run:
    setup: |
      {
        timeout 10 sh -c "until grep -q load $OUT; do sleep 0.02; done" || true
        kill "$(pgrep -P $$ -x watch)"
      } &
    assert: "expect_match 'Every 5\\.0s: uptime'"

- id: 103.5-top-batch-once
  area: watching running processes
  command: top
  en: Make `top` print one snapshot as plain text suitable for a file, and then exit.
  ja: "`top` で、ファイルへの保存に適したプレーンテキストの結果を1回だけ出力して終了してください。"
  answers:
    - top -b -n 1
  also:
    - top «opts:-b,--batch-mode,--batch¦-n,--iterations=1»
  explanationEn: "`-b` (batch) turns off screen control and key input. `-n 1` (number of iterations) ends `top` after the first update."
  explanationJa: "`-b`（batch）は画面制御とキー入力を無効にします。`-n 1`（number）を付けると、1回表示したところで終了します。"
  run:
    assert: expect_equal "$(grep -c '^Tasks:' "$OUT")" 1

- id: 103.5-top-signal-key
  area: watching running processes
  en: Which key makes a running `top` ask for a PID and a signal to send to it?
  ja: 実行中の `top` で、PIDとシグナルを入力してプロセスに送るには、どのキーを押しますか。
  answers:
    - k
  explanationEn: "`k` (kill) prompts for a PID and then for a signal, which defaults to 15, SIGTERM."
  explanationJa: "`k`（kill）を押すと、PID、続いてシグナルの入力を求められます。デフォルトは15（SIGTERM）です。"

- id: 103.5-ps-bsd-all
  area: filtering, ordering process lists
  command: ps
  en: With BSD-style options, print a snapshot of every process in the user-oriented format that has `%CPU` and `%MEM` columns.
  ja: BSD形式のオプションで、現時点のすべてのプロセスを、`%CPU` と `%MEM` の列があるユーザー指向の形式で表示してください。
  answers:
    - ps «aux¦axu¦uax¦uxa¦xau¦xua»
  also:
    - ps «auxw¦auxww¦axuw¦axuww¦auwx¦auwwx¦waux¦wwaux¦auxf¦axuf¦aufx¦faux¦auxwf¦auxfww¦auxwwf¦a u x¦ax u¦au x¦u ax»
  explanationEn: "`a` (all users) and `x` (also without a terminal) together select every process, and `u` (user-oriented) sets the columns. BSD options take no hyphen."
  explanationJa: "`a`（all users）と `x`（端末のないものも含む）ですべてのプロセスを選び、`u`（user-oriented）で表示形式を指定します。BSD形式のオプションにはハイフンを付けません。"
  run:
    setup: &other-user-process |
      echo 'mika:x:1500:1500::/home/mika:/bin/sh' >> /etc/passwd
      setpriv --reuid=1500 sleep 60 &
      until [[ $(</proc/$!/comm) == sleep ]]; do sleep 0.01; done
    assert: |
      expect_match '%CPU %MEM'
      expect_match '^mika .*sleep 60'

- id: 103.5-ps-unix-full
  area: filtering, ordering process lists
  command: ps
  en: With UNIX-style (hyphenated) options, print a snapshot of every process in the full format, which includes the PPID.
  ja: UNIX形式（ハイフン付き）のオプションで、現時点のすべてのプロセスを、PPIDを含む完全な形式で表示してください。
  answers:
    - ps «opts:-e,-A¦-f,-F»
  also:
    - ps «opts:-e,-A¦-f¦-l»
    - ps «-eaf¦-aef¦-efa¦-efw¦-efww¦-ef -ww¦-efH¦-ef -H¦-ef --forest¦-elF¦-eFl»
  explanationEn: "`-e` (every process) is the same as `-A`. `-f` (full format) adds the owner, the parent's PID, the start time and the arguments."
  explanationJa: "`-e`（every）はすべてのプロセスを選び、`-A` と同じです。`-f`（full）で所有者、親のPID、開始時刻、引数が加わります。"
  run:
    setup: *other-user-process
    assert: |
      expect_match PPID
      expect_match 'mika .*sleep 60'

- id: 103.5-pgrep-by-user
  area: filtering, ordering process lists
  command: pgrep
  en: With the process search tool rather than `ps`, print just the PIDs of all processes of the user `mika`.
  ja: "`ps` ではなくプロセス検索用のコマンドで、ユーザー `mika` のすべてのプロセスのPIDだけを表示してください。"
  answers:
    - pgrep «opts:-u,-U,--euid,--uid=mika»
  also:
    - pgrep «-u¦-U» «quote:mika»
  explanationEn: "`pgrep` (process grep) prints the PIDs that match its criteria. `-u` selects by effective user and `-U` by real user, and the name pattern may then be omitted."
  explanationJa: "`pgrep`（process grep）は条件に一致するPIDを表示します。`-u` は実効ユーザー、`-U` は実ユーザーによる指定で、この場合は名前のパターンを省略できます。"
  run:
    setup: *other-user-process
    assert: expect_output "$!"

- id: 103.5-kill-forcibly
  area: signalling processes
  command: kill
  en: The process with PID `120` ignores requests to terminate. End it with the signal that cannot be caught.
  ja: PID `120` のプロセスが終了の要求に応じません。捕捉できないシグナルで強制終了してください。
  answers:
    - kill -9 120
    - kill -«KILL¦SIGKILL¦kill» 120
  also:
    - kill -s «KILL¦SIGKILL¦9¦kill» 120
    - kill -n 9 120
    - sudo kill «-¦-s »«9¦KILL¦SIGKILL» 120
    - kill «-s sigkill¦-n9¦-sKILL» 120
    - /bin/kill «-9¦-KILL¦-s KILL» 120
  explanationEn: Signal 9 is SIGKILL, which the kernel carries out itself. The process cannot save data or remove temporary files, so keep it as the last resort.
  explanationJa: シグナル9はSIGKILLで、カーネルが直接プロセスを終了させます。データの保存や一時ファイルの削除は行われないため、最後の手段にします。
  run:
    setup: |
      # Each command substitution consumes one PID, so the next process gets PID 120.
      while (( $(echo $BASHPID) < 119 )); do :; done
      sleep 60 &
      until [[ $(</proc/120/comm) == sleep ]]; do sleep 0.01; done
    assert: |
      kill -TERM 120 || true
      wait 120 || exit_status=$?
      expect_equal "$exit_status" 137

- id: 103.5-list-signal-names
  area: signalling processes
  command: kill
  en: Print the list of signal names and numbers, with the builtin that sends signals.
  ja: シグナルを送る組み込みコマンドで、シグナルの名前と番号の一覧を表示してください。
  answers:
    - kill «-l¦-L»
  explanationEn: "`kill -l` (list) prints every signal. With an argument it converts between the two forms, so `kill -l 15` prints `TERM`."
  explanationJa: "`kill -l`（list）はすべてのシグナルを表示します。引数を付けると番号と名前を変換でき、`kill -l 15` は `TERM` と表示します。"
  run:
    assert: expect_match '9\) SIGKILL'

- id: 103.5-hangup-by-name
  area: signalling processes
  command: killall
  en: With one command that takes a name instead of a PID, send SIGHUP to all processes named `nginx`.
  ja: PIDではなく名前を指定する1つのコマンドで、`nginx` という名前のすべてのプロセスにSIGHUPを送ってください。
  answers:
    - killall «-¦-s ¦--signal ¦--signal=»«HUP¦SIGHUP¦1» nginx
    - pkill «-¦--signal ¦--signal=»«HUP¦SIGHUP¦1» «¦-x »nginx
  also:
    - pkill -x -«HUP¦SIGHUP¦1» nginx
    - «killall¦pkill» nginx -«HUP¦SIGHUP¦1»
    - «killall¦pkill» -HUP «quote:nginx»
    - pkill -HUP «quote:^nginx$»
    - pkill «any:--exact¦«-HUP¦--signal HUP»» nginx
    - pkill -x --signal «HUP¦SIGHUP¦1» nginx
    - killall «any:«-v¦-e»¦-HUP» nginx
    - killall nginx -s «HUP¦SIGHUP¦1»
  sudo: true
  undocumented: ["-SIGHUP"]
  explanationEn: "`killall` signals every process with exactly this name, and `pkill` every process whose name matches the pattern. `-HUP` (hangup) is signal 1."
  explanationJa: "`killall` は名前が完全に一致するプロセスすべてに、`pkill` はパターンに一致するプロセスすべてにシグナルを送ります。`-HUP`（hangup）はシグナル1です。"

- id: 103.5-terminate-user-processes
  area: signalling processes
  command: pkill
  en: As root, send SIGTERM to every process of the user `mika`, with one command and no command substitution.
  ja: rootとして、コマンド置換を使わない1つのコマンドで、ユーザー `mika` のすべてのプロセスにSIGTERMを送ってください。
  answers:
    - pkill «¦-TERM ¦-SIGTERM ¦-15 ¦--signal TERM ¦--signal SIGTERM ¦--signal 15 »«-u¦-U¦--euid¦--uid» mika
    - killall «¦-TERM ¦-SIGTERM ¦-15 ¦-s TERM ¦-s SIGTERM ¦-s 15 »«-u¦--user» mika
  also:
    - «pkill¦killall» -u mika -«TERM¦SIGTERM¦15»
    - pkill «-U mika -«TERM¦SIGTERM¦15»¦-u mika --signal «TERM¦SIGTERM¦15»»
    - pkill --signal=«TERM¦SIGTERM¦15» «-u¦-U» mika
    - pkill «¦-TERM ¦-15 »«-umika¦--euid=mika¦--uid=mika»
    - killall --signal«=¦ »«TERM¦SIGTERM¦15» «-u¦--user» mika
    - killall «--user=mika¦-u mika -s «TERM¦SIGTERM¦15»»
  sudo: true
  undocumented: ["-TERM", "-SIGTERM"]
  explanationEn: "`-u` (user) selects processes by owner, and no name is needed with it. SIGTERM is the default signal of both `pkill` and `killall`."
  explanationJa: "`-u`（user）は所有者でプロセスを選び、この場合は名前の指定が不要です。`pkill` も `killall` も、デフォルトのシグナルはSIGTERMです。"

- id: 103.5-suspend-signal-name
  area: signalling processes
  en: Which signal does the terminal send when you press Ctrl+Z? Give its name.
  ja: Ctrl+Zを押したときに端末が送るシグナルは何ですか。シグナル名を答えてください。
  answers:
    - «SIGTSTP¦TSTP¦sigtstp¦tstp»
  explanationEn: SIGTSTP means terminal stop. Unlike SIGSTOP, it can be caught, which lets an editor restore the screen before it is suspended.
  explanationJa: SIGTSTPはterminal stopの略です。SIGSTOPと異なり捕捉できるため、エディターなどは一時停止の前に画面を元に戻せます。
