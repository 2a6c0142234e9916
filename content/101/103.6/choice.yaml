- id: 103.6-highest-priority-value
  area: default niceness
  en: Which nice value gives a Linux process the most favorable CPU scheduling?
  ja: Linuxのプロセスが最も優先的にCPUを割り当てられるnice値はどれですか。
  options:
    - en: "`-20`"
      key: true
      noteEn: The lowest nice value and the highest priority.
      noteJa: nice値の最小値で、優先度は最高です。
    - en: "`-19`"
      noteEn: One step short of the end of the range.
      noteJa: 最小値より1つ大きい値です。
    - en: "`19`"
      noteEn: The highest nice value and the lowest priority.
      noteJa: nice値の最大値で、優先度は最低です。
    - en: "`0`"
      noteEn: The usual starting value.
      noteJa: 通常の初期値です。
  explanationEn: Nice values run from -20 to 19. A process with a higher value is nicer to the others, so it gets less CPU time when they compete.
  explanationJa: nice値の範囲は-20から19までです。値が大きいほど他のプロセスに譲るため、競合したときに割り当てられるCPU時間は少なくなります。

- id: 103.6-ordinary-command-niceness
  area: default niceness
  en: On a system with default settings, you log in and run `./report &` in Bash. What is the nice value of the job?
  ja: デフォルト設定のシステムにログインし、Bashで `./report &` を実行しました。このジョブのnice値はいくつですか。
  options:
    - en: "`0`"
      key: true
      noteEn: Inherited from the login shell.
      noteJa: ログインシェルから引き継いだ値です。
    - en: "`10`"
      noteEn: The value when the job is started through `nice`.
      noteJa: "`nice` を介して起動した場合の値です。"
    - en: "`20`"
      noteEn: What `top` shows in the PR column, not a nice value.
      noteJa: "`top` のPR列に表示される値で、nice値ではありません。"
    - en: "`80`"
      noteEn: What `ps -l` shows in the PRI column.
      noteJa: "`ps -l` のPRI列に表示される値です。"
  explanationEn: A new process inherits the nice value of its parent, and a login shell normally has 0. Bash does not change it for background jobs.
  explanationJa: 新しいプロセスは親プロセスのnice値を引き継ぎ、ログインシェルの値は通常0です。バックグラウンドジョブでも、Bashが値を変えることはありません。

- id: 103.6-commands-showing-niceness
  area: default niceness
  en: Which commands show a column with the nice value of each process?
  ja: 各プロセスのnice値を列として表示するコマンドはどれですか。
  options:
    - en: "`ps -el`"
      key: true
      noteEn: The long format has an NI column.
      noteJa: 詳細形式にはNI列があります。
    - en: "`top`"
      key: true
      noteEn: NI is one of its default columns.
      noteJa: デフォルトでNI列を表示します。
    - en: "`ps -ef`"
      noteEn: The full format adds the PPID and start time, but not NI.
      noteJa: PPIDや開始時刻は表示しますが、NI列はありません。
    - en: "`jobs -l`"
      noteEn: Shows job numbers, PIDs and states.
      noteJa: ジョブ番号、PID、状態を表示します。
  explanationEn: The nice value appears under the heading NI. With `ps`, ask for it with `-l` or with `-o ni`.
  explanationJa: nice値はNIという見出しの列に表示されます。`ps` では、`-l` または `-o ni` を指定します。

- id: 103.6-top-priority-columns
  area: default niceness
  en: These processes from `top` belong to one session. If all become busy on the same CPU, which gets the largest share?
  ja: "`top` に表示された次のプロセスは、同じセッションに属しています。すべてが同じCPUを奪い合った場合、最も多くCPU時間を得るのはどれですか。"
  listing: |2
        PID USER      PR  NI    VIRT    RES    SHR S  %CPU  %MEM     TIME+ COMMAND
       2101 root      39  19   24100   9120   4280 S   0.0   0.1   0:02.41 indexer
       2102 root      20   0   18200   5344   3012 S   0.0   0.1   0:00.87 report
       2103 root      15  -5   31020   7712   3904 S   0.0   0.1   0:05.16 encoder
       2104 root      30  10   12480   3100   2260 S   0.0   0.0   0:01.32 backup
  options:
    - en: "`encoder`"
      key: true
      noteEn: It has the lowest NI and PR.
      noteJa: NIとPRが最も小さいプロセスです。
    - en: "`indexer`"
      noteEn: The largest PR means the lowest priority.
      noteJa: PRが最大なので、優先度は最低です。
    - en: "`report`"
      noteEn: It has the default value and comes second.
      noteJa: デフォルトの値で、優先度は2番目です。
    - en: "`backup`"
      noteEn: A nice value of 10 is lower priority than the default.
      noteJa: nice値10は、デフォルトより低い優先度です。
  explanationEn: For ordinary processes, the PR column of `top` is 20 plus the nice value. In both columns a smaller number means a higher priority.
  explanationJa: 通常のプロセスでは、`top` のPR列はnice値に20を加えた値です。どちらの列も、数値が小さいほど優先度が高くなります。

- id: 103.6-stat-low-priority-flag
  area: default niceness
  en: What does the `N` in the STAT column tell you about this process?
  ja: STAT列の `N` から、このプロセスについて分かることはどれですか。
  listing: |
    $ ps -o pid,stat,comm -p 3310
        PID STAT COMMAND
       3310 SN   updatedb
  options:
    - en: Its nice value is positive
      ja: nice値が正である
      key: true
      noteEn: "`N` marks a low-priority process."
      noteJa: "`N` は優先度の低いプロセスを示します。"
    - en: Its nice value is negative
      ja: nice値が負である
      noteEn: A high-priority process is marked with `<`.
      noteJa: 優先度の高いプロセスには `<` が付きます。
    - en: It was started with `nohup`
      ja: "`nohup` で起動された"
      noteEn: STAT has no flag for ignored signals.
      noteJa: STAT列に、シグナルの無視を示す記号はありません。
    - en: It has no controlling terminal
      ja: 制御端末を持っていない
      noteEn: That shows as `?` in the TTY column.
      noteJa: それはTTY列の `?` で示されます。
  explanationEn: After the state letter, `ps` adds `N` when the nice value is greater than 0 and `<` when it is less than 0. This reveals adjusted processes even in `ps aux`, which has no NI column.
  explanationJa: "`ps` は状態を表す文字の後ろに、nice値が0より大きければ `N` を、0より小さければ `<` を付けます。NI列のない `ps aux` でも、優先度が変更されたプロセスを見分けられます。"

- id: 103.6-nice-default-adjustment
  area: launching with adjusted niceness
  en: The shell has a nice value of 0. Which command starts `gzip` with the NI value shown?
  ja: シェルのnice値は0です。`gzip` を次のNIの値で起動するコマンドはどれですか。
  listing: |
    $ ps -o pid,ni,cmd -C gzip
        PID  NI CMD
       4410  10 gzip big.log
  options:
    - en: "`nice gzip big.log`"
      key: true
      noteEn: Without an option, `nice` adds 10.
      noteJa: オプションがない場合、`nice` は10を加えます。
    - en: "`nice -n -10 gzip big.log`"
      noteEn: Asks for a nice value of -10.
      noteJa: nice値を-10にする指定です。
    - en: "`renice 10 gzip big.log`"
      noteEn: "`renice` takes PIDs and cannot start a command."
      noteJa: "`renice` はPIDを指定するもので、コマンドは起動できません。"
    - en: "`nice 10 gzip big.log`"
      noteEn: Without `-n`, `10` is taken as the command to run.
      noteJa: "`-n` がないため、`10` が実行するコマンドとみなされます。"
  explanationEn: "`nice` starts a command with an adjusted nice value, and the default adjustment is 10. Do not confuse it with the default nice value of a process, which is 0."
  explanationJa: "`nice` はnice値を調整してコマンドを起動し、調整値のデフォルトは10です。プロセスのデフォルトのnice値である0と混同しないようにします。"

- id: 103.6-nice-adjustments-add
  area: launching with adjusted niceness
  en: "`nice` without arguments prints its own nice value. In a shell with nice value 0, what does this print?"
  ja: 引数なしの `nice` は、自身のnice値を表示します。nice値が0のシェルで次を実行すると、何が出力されますか。
  listing: |
    nice -n 5 nice -n 3 nice
  options:
    - en: "`8`"
      key: true
      noteEn: Each adjustment is added to the inherited value.
      noteJa: 調整値は、引き継いだ値に順に加算されます。
    - en: "`3`"
      noteEn: This would be the result if `-n` set an absolute value.
      noteJa: "`-n` が増分ではなく、nice値そのものの指定であった場合の結果です。"
    - en: "`5`"
      noteEn: This is the value after the first `nice` only.
      noteJa: 最初の `nice` だけを適用した時点の値です。
    - en: "`18`"
      noteEn: The last `nice` has no command, so it adds nothing.
      noteJa: 最後の `nice` にはコマンドがないため、何も加算しません。
  explanationEn: The number given to `nice -n` is an increment to the current nice value. It equals the final value only when you start from 0.
  explanationJa: "`nice -n` に指定する数値は、現在のnice値に対する増分です。最終的な値と一致するのは、元の値が0の場合だけです。"
  run: {}

- id: 103.6-nice-clamped
  area: launching with adjusted niceness
  en: What happens when an ordinary user runs `nice -n 30 ./render`?
  ja: 一般ユーザーが `nice -n 30 ./render` を実行するとどうなりますか。
  options:
    - en: It runs with nice value 19
      ja: nice値19で実行される
      key: true
      noteEn: The value is limited to the end of the range.
      noteJa: 値は範囲の上限に丸められます。
    - en: It runs with nice value 30
      ja: nice値30で実行される
      noteEn: Linux has no nice value greater than 19.
      noteJa: Linuxに19を超えるnice値はありません。
    - en: It runs with nice value 0
      ja: nice値0で実行される
      noteEn: An oversized adjustment is not ignored.
      noteJa: 大きすぎる調整値が無視されるわけではありません。
    - en: It is not started
      ja: エラーになり起動しない
      noteEn: "`nice` accepts any integer as the adjustment."
      noteJa: "`nice` は調整値として任意の整数を受け付けます。"
  explanationEn: A result outside -20 to 19 is silently clamped to the nearest limit. Any user may raise the nice value, so no privilege is involved.
  explanationJa: -20〜19の範囲を外れる値は、エラーにならず上限または下限に丸められます。nice値を上げることはどのユーザーにもできるため、特権は不要です。
  run:
    script: nice -n 30 nice
    assert: expect_output 19

- id: 103.6-nice-old-syntax
  area: launching with adjusted niceness
  en: Which commands, run by root from a shell with nice value 0, start `make` with a nice value of 5?
  ja: nice値が0のシェルからrootが実行したとき、`make` をnice値5で起動するコマンドはどれですか。
  options:
    - en: "`nice -n 5 make`"
      key: true
      noteEn: The standard form.
      noteJa: 標準的な書式です。
    - en: "`nice -5 make`"
      key: true
      noteEn: In this older form, the hyphen only introduces the option.
      noteJa: 古い書式で、ハイフンはオプションの印にすぎません。
    - en: "`nice --5 make`"
      noteEn: The second hyphen is a minus sign, giving -5.
      noteJa: 2つ目のハイフンがマイナス記号なので、-5になります。
    - en: "`nice make -n 5`"
      noteEn: Options after the command go to `make`, and the nice value is 10.
      noteJa: コマンド名より後ろのオプションは `make` に渡り、nice値は10になります。
  explanationEn: "`nice -5` looks negative but means an adjustment of +5. The form with `-n` avoids the confusion, as in `-n 5` and `-n -5`."
  explanationJa: "`nice -5` は負の値に見えますが、+5の調整を意味します。`-n 5` や `-n -5` のように `-n` を使えば紛らわしさを避けられます。"

- id: 103.6-nice-permission-warning
  area: launching with adjusted niceness
  en: An ordinary user gets this message from GNU `nice`. What happens to `./encode`?
  ja: 一般ユーザーがGNU `nice` を実行すると、次のメッセージが表示されました。`./encode` はどうなりますか。
  listing: |
    $ nice -n -5 ./encode
    nice: cannot set niceness: Permission denied
  options:
    - en: It runs with the nice value unchanged
      ja: nice値が変更されないまま実行される
      key: true
      noteEn: The message is only a warning.
      noteJa: このメッセージは警告にすぎません。
    - en: It runs with a nice value of 5
      ja: nice値5で実行される
      noteEn: "`nice` does not reverse the sign."
      noteJa: "`nice` が符号を反転することはありません。"
    - en: It runs with a nice value of 10
      ja: nice値10で実行される
      noteEn: The default adjustment applies only when none is given.
      noteJa: デフォルトの調整値が使われるのは、指定がない場合だけです。
    - en: It is not started at all
      ja: 起動されずに終わる
      noteEn: A refused adjustment does not stop `nice` from running the command.
      noteJa: 調整が拒否されても、`nice` はコマンドを実行します。
  explanationEn: A negative adjustment needs root privileges by default. Without them GNU `nice` warns and runs the command anyway, at the inherited nice value.
  explanationJa: 負の調整値には、デフォルトではroot権限が必要です。権限がない場合、GNU `nice` は警告を表示したうえで、引き継いだnice値のままコマンドを実行します。
  run:
    script: setpriv --reuid=65534 nice -n -5 nice
    assert: expect_output "$(nice)"

- id: 103.6-unprivileged-renice
  area: renicing live processes
  en: The ordinary user `mika` has default resource limits. Which of her commands succeeds?
  ja: 一般ユーザー `mika` のリソース制限はデフォルトのままです。`mika` が実行して成功するコマンドはどれですか。
  listing: |
    $ ps -o pid,user,ni,comm -p 5200,5300
        PID USER      NI COMMAND
       5200 mika      10 render
       5300 ken        0 make
  options:
    - en: "`renice 15 -p 5200`"
      key: true
      noteEn: Raises the nice value of her own process.
      noteJa: 自分のプロセスのnice値を上げる操作です。
    - en: "`renice 5 -p 5200`"
      noteEn: Going from 10 to 5 is a decrease, although 5 is positive.
      noteJa: 5は正の値ですが、10から下げる操作になります。
    - en: "`renice 0 -p 5200`"
      noteEn: Even returning to the default needs root.
      noteJa: デフォルトの値に戻す場合でもroot権限が必要です。
    - en: "`renice 5 -p 5300`"
      noteEn: This process belongs to another user.
      noteJa: 他のユーザーのプロセスです。
  explanationEn: An ordinary user can change only their own processes, and only toward a higher nice value. Root can set any value on any process.
  explanationJa: 一般ユーザーが変更できるのは自分のプロセスだけで、しかもnice値を上げる方向に限られます。rootは、どのプロセスにも任意の値を設定できます。

- id: 103.6-renice-absolute-value
  area: renicing live processes
  en: Process 6100 has a nice value of 4. What is its nice value after `renice 7 -p 6100` with the util-linux tool?
  ja: プロセス6100のnice値は4です。util-linuxの `renice 7 -p 6100` を実行すると、nice値はいくつになりますか。
  options:
    - en: "`7`"
      key: true
      noteEn: The number is the new value itself.
      noteJa: 指定した数値がそのまま新しい値になります。
    - en: "`11`"
      noteEn: Adding to the current value is how `nice` works.
      noteJa: 現在の値に加算するのは `nice` の動作です。
    - en: "`-3`"
      noteEn: The number is not subtracted from the current value.
      noteJa: 指定した数値が現在の値から引かれることはありません。
    - en: "`27`"
      noteEn: This is what the PR column of `top` then shows.
      noteJa: 変更後に `top` のPR列に表示される値です。
  explanationEn: "`renice` sets an absolute nice value and reports the old and new ones. `nice`, in contrast, takes an increment."
  explanationJa: "`renice` は指定した数値をそのままnice値に設定し、変更前と変更後の値を表示します。これに対して、`nice` に指定するのは増分です。"
  run:
    setup: renice 4 -p $$
    script: renice 7 -p $$ > /dev/null; nice

- id: 103.6-renice-negative-number
  area: renicing live processes
  en: Process 880 has a nice value of 0. What does `renice -10 880` do when root runs it?
  ja: プロセス880のnice値は0です。rootが `renice -10 880` を実行するとどうなりますか。
  options:
    - en: It sets the value to -10, raising the priority
      ja: nice値が-10になり、優先度が上がる
      key: true
      noteEn: For `renice`, the hyphen is a minus sign.
      noteJa: "`renice` では、ハイフンはマイナス記号です。"
    - en: It sets the value to -10, lowering the priority
      ja: nice値が-10になり、優先度が下がる
      noteEn: A smaller nice value means a higher priority.
      noteJa: nice値が小さいほど、優先度は高くなります。
    - en: It sets the value to 10, lowering the priority
      ja: nice値が10になり、優先度が下がる
      noteEn: That is how `nice -10` reads its argument.
      noteJa: "`nice -10` の場合の解釈です。"
    - en: It sends signal 10 to the process
      ja: プロセスにシグナル10が送られる
      noteEn: That is how `kill -10` reads its argument.
      noteJa: "`kill -10` の場合の解釈です。"
  explanationEn: The first argument of `renice` is the nice value, sign included, and further numbers are PIDs by default. The same `-10` given to `nice` means +10.
  explanationJa: "`renice` の最初の引数は符号を含めたnice値で、続く数値はデフォルトでPIDとして扱われます。同じ `-10` でも、`nice` では+10の意味になります。"

- id: 103.6-change-running-process
  area: renicing live processes
  en: A long compression job is slowing a server, and it must not be restarted. Which programs can change its nice value?
  ja: 時間のかかる圧縮処理がサーバーを遅くしていますが、処理をやり直すことはできません。このプロセスのnice値を変更できるプログラムはどれですか。
  options:
    - en: "`renice`"
      key: true
      noteEn: Changes running processes by PID, process group or user.
      noteJa: PID、プロセスグループ、ユーザーを指定して、実行中のプロセスの値を変更します。
    - en: "`top`"
      key: true
      noteEn: Its `r` key asks for a PID and a new value.
      noteJa: "`r` キーで、PIDと新しい値を入力できます。"
    - en: "`nice`"
      noteEn: Applies only to a command that it starts.
      noteJa: 自身が起動するコマンドにしか適用できません。
    - en: "`ps`"
      noteEn: Displays nice values but cannot change them.
      noteJa: nice値を表示できますが、変更はできません。
  explanationEn: Use `nice` when you start a program, and `renice` or `top` once it is running. The change takes effect at once without interrupting the process.
  explanationJa: プログラムの起動時には `nice` を、実行中には `renice` か `top` を使います。変更はプロセスを中断することなく、すぐに反映されます。

- id: 103.6-renice-shell-inheritance
  area: renicing live processes
  en: The shell starts with a nice value of 0. After these commands, what are the nice values of `sleep 100` and `sleep 200`, in that order?
  ja: シェルのnice値は最初は0です。次のコマンドの実行後、`sleep 100` と `sleep 200` のnice値は順にいくつですか。
  listing: |
    sleep 100 &
    renice 6 -p $$
    sleep 200 &
  options:
    - en: 0 and 6
      ja: 0と6
      key: true
      noteEn: Only the child started after the change inherits it.
      noteJa: 変更後に起動した子プロセスだけが値を引き継ぎます。
    - en: 6 and 6
      ja: 6と6
      noteEn: "`renice -p` does not reach existing children."
      noteJa: "`renice -p` は既存の子プロセスには及びません。"
    - en: 0 and 0
      ja: 0と0
      noteEn: A new process starts with its parent's value, not always with 0.
      noteJa: 新しいプロセスの値は常に0ではなく、親の値になります。
    - en: 6 and 0
      ja: 6と0
      noteEn: That needs `$!`, the PID of the last background job.
      noteJa: 直近のバックグラウンドジョブのPIDである `$!` を指定した場合です。
  explanationEn: "`$$` is the PID of the shell itself. A nice value is copied when a process is created, so renicing a parent affects its future children only."
  explanationJa: "`$$` はシェル自身のPIDです。nice値はプロセスの生成時にコピーされるため、親の値の変更が影響するのは、その後に起動する子プロセスだけです。"
  run:
    assert: expect_equal "$(ps -o ni= -p "$(jobs -p | paste -sd,)" | xargs)" '0 6'
