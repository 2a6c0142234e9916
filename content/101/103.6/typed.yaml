- id: 103.6-print-current-niceness
  area: default niceness
  command: nice
  en: With one command and no arguments, print the priority setting (NI) that programs started from this shell inherit.
  ja: 引数なしの1つのコマンドで、このシェルから起動するプログラムが引き継ぐ優先度の設定値（NI）を表示してください。
  answers:
    - nice
  explanationEn: Without a command to run, `nice` prints its own nice value, which it inherited from the shell. It is normally 0.
  explanationJa: 実行するコマンドを指定しないと、`nice` はシェルから引き継いだ自身のnice値を表示します。通常は0です。
  run:
    setup: renice 7 -p $$
    assert: expect_output 7

- id: 103.6-ps-niceness-column
  area: default niceness
  command: ps
  en: With `ps`, show only the nice value column for the process with PID `120`.
  ja: "`ps` で、PID `120` のプロセスについてnice値の列だけを表示してください。"
  answers:
    - ps «any:-o «ni¦nice»«¦=»¦«-p 120¦-p120¦--pid 120¦-q 120»»
  also:
    - ps «-o¦o» «ni¦nice»«¦=» «¦p »120
    - ps «p¦-p» 120 o «ni¦nice»«¦=»
    - ps «o ¦-o»«ni¦nice»«¦=» -p 120
    - ps «--format ¦--format=¦h -o ¦-ho ¦ho ¦--no-headers -o »«ni¦nice» -p 120
    - ps «any:--format«=¦ »«ni¦nice»¦--pid«=¦ »120»
    - ps «any:-o «ni¦nice»¦-p 120» --no-headers
    - ps «any:-o «quote:ni¦ni=»¦-p 120»
    - ps «any:-o «ni¦nice»¦--pid=120»
  explanationEn: "`-o` (output format) chooses the columns, and `ni` or `nice` is the nice value. `-p` (PID) selects the process. Writing `ni=` also drops the heading."
  explanationJa: "`-o`（output format）で表示する列を選び、nice値の列名は `ni` または `nice` です。`-p`（PID）でプロセスを指定します。`ni=` と書くと見出しも省けます。"
  run:
    setup: &process-120 |
      # Each command substitution consumes one PID, so the next process gets PID 120.
      while (( $(echo $BASHPID) < 119 )); do :; done
      sleep 60 &
      renice 3 -p 120
    assert: expect_equal "$(grep -v NI "$OUT" | xargs)" 3

- id: 103.6-start-default-adjustment
  area: launching with adjusted niceness
  command: nice
  en: Start `./report` with its CPU priority lowered by the default amount.
  ja: CPUの優先度をデフォルトの幅だけ下げて、`./report` を起動してください。
  answers:
    - nice ./report
  also:
    - nice «-n 10¦-n10¦-n +10¦-10¦--adjustment=10¦--adjustment 10» ./report
    - nice «-n+10¦--» ./report
  explanationEn: "`nice` followed directly by a command adds 10 to the nice value. It is the same as `nice -n 10`."
  explanationJa: "`nice` に続けてコマンドだけを書くと、nice値に10が加算されます。`nice -n 10` と同じです。"
  run:
    setup: printf '#!/bin/sh\nnice\n' > report; chmod +x report
    assert: expect_output 10

- id: 103.6-start-lowest-priority
  area: launching with adjusted niceness
  command: nice
  en: From a shell with niceness 0, start `./backup` with the niceness that gives it the lowest CPU priority.
  ja: nice値が0のシェルから、CPUの優先度が最も低くなるnice値で `./backup` を起動してください。
  answers:
    - nice «opts:-n,--adjustment=«19¦+19¦20»» ./backup
    - nice -«19¦20» ./backup
  also:
    - nice -n 19 -- ./backup
  explanationEn: "`-n` gives the adjustment, and 19 is the highest nice value, to which anything larger is clamped. The program still uses a CPU fully when nothing else wants it."
  explanationJa: "`-n` で調整値を指定します。nice値の最大は19で、それより大きい値は19に丸められます。この値でも、他にCPUを使うプロセスがなければCPUを最大限に使えます。"
  run:
    setup: printf '#!/bin/sh\nnice\n' > backup; chmod +x backup
    assert: expect_output 19

- id: 103.6-start-raised-priority
  area: launching with adjusted niceness
  command: nice
  en: As root, from a shell with niceness 0, start `./encode` with a niceness of `-5`.
  ja: rootとして、nice値が0のシェルから `./encode` をnice値 `-5` で起動してください。
  answers:
    - nice «opts:-n,--adjustment=-5» ./encode
    - nice --5 ./encode
  also:
    - nice -n -5 -- ./encode
  sudo: true
  undocumented: ["--5"]
  explanationEn: "`-n -5` subtracts 5 from the nice value, which raises the priority and needs root. In the older form it takes two hyphens, because `nice -5` means +5."
  explanationJa: "`-n -5` はnice値を5小さくして優先度を上げる指定で、root権限が必要です。`nice -5` は+5の意味になるため、古い書式ではハイフンを2つ書きます。"

- id: 103.6-renice-process
  area: renicing live processes
  command: renice
  en: Change the nice value of the running process with PID `120` to `15`.
  ja: 実行中のPID `120` のプロセスのnice値を `15` に変更してください。
  answers:
    - renice -n «15¦+15» «-p ¦»120
    - renice «15¦+15» «¦-p »120
  also:
    - renice --priority «15¦+15» «¦-p ¦--pid »120
    - renice «-n ¦»«15¦+15» --pid 120
  sudo: true
  explanationEn: "`renice` takes the new value first and then the target. `-p` (PID) is the default kind of target, and `-n` is optional too."
  explanationJa: "`renice` には、新しい値、対象の順に指定します。対象の種類は `-p`（PID）がデフォルトなので省略でき、`-n` も省略できます。"
  run:
    setup: *process-120
    assert: expect_equal "$(ps -o ni= -p 120 | xargs)" 15

- id: 103.6-renice-user
  area: renicing live processes
  command: renice
  en: As root, set the nice value of all running processes of the user `ken` to `10`.
  ja: rootとして、ユーザー `ken` の実行中のすべてのプロセスのnice値を `10` に設定してください。
  answers:
    - renice «-n ¦¦--priority »«10¦+10» «-u¦--user» ken
  also:
    - renice «-n ¦»10 «¦-p »$(pgrep -u ken)
  sudo: true
  explanationEn: "`-u` (user) makes `renice` act on every process that the user owns. `-g` does the same for a process group, not for a user group."
  explanationJa: "`-u`（user）を付けると、そのユーザーが所有するすべてのプロセスが対象になります。`-g` はユーザーのグループではなく、プロセスグループの指定です。"
  run:
    setup: |
      echo 'ken:x:1501:1501::/home/ken:/bin/sh' >> /etc/passwd
      setpriv --reuid=1501 sleep 60 &
      until [[ $(</proc/$!/comm) == sleep ]]; do sleep 0.01; done
    assert: expect_equal "$(ps -o ni= -p $! | xargs)" 10

- id: 103.6-top-renice-key
  area: renicing live processes
  en: Which key makes a running `top` ask for a PID and a new nice value?
  ja: 実行中の `top` で、PIDと新しいnice値を入力するには、どのキーを押しますか。
  answers:
    - r
  explanationEn: "`r` (renice) prompts for a PID and then a value. The same limits apply as with `renice`, so only root can lower the value."
  explanationJa: "`r`（renice）を押すと、PID、続いて値の入力を求められます。制限は `renice` と同じで、値を下げられるのはrootだけです。"

- id: 103.6-niceness-column-heading
  area: default niceness
  en: Under which column heading do `top` and `ps -l` show the nice value?
  ja: "`top` や `ps -l` で、nice値が表示される列の見出しは何ですか。"
  answers:
    - «NI¦ni»
  explanationEn: NI is the value that you set with `nice` or `renice`. The neighboring PR or PRI column is the priority that the kernel derives from it.
  explanationJa: NIは、`nice` や `renice` で設定する値です。隣のPR列やPRI列は、その値からカーネルが算出した優先度です。
