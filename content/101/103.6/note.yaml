ideas:
  - en: The nice value tells the scheduler how readily a process yields the CPU. It runs from -20, the highest priority, to 19, the lowest. It matters only while processes compete for a CPU.
    ja: nice値は、プロセスがどれだけCPUを他に譲るかをスケジューラーに伝える値です。範囲は最高優先度の-20から最低優先度の19までで、CPUの奪い合いが起きているときにだけ効果があります。
  - en: A process inherits its parent's value, normally 0. `nice` starts a command with an increment added to that value, and `renice` gives a running process a new absolute value.
    ja: プロセスは親の値（通常は0）を引き継ぎます。`nice` はその値に増分を加えてコマンドを起動し、`renice` は実行中のプロセスに、指定した値をそのまま設定します。
  - en: By default, ordinary users can only raise the value, and only for their own processes. Lowering it needs root, even to undo an earlier change.
    ja: デフォルトでは、一般ユーザーにできるのは自分のプロセスの値を上げることだけです。値を下げるには、元に戻す場合でもroot権限が必要です。
table:
  - code: nice
    en: Print the current nice value
    ja: 現在のnice値を表示する
  - code: nice COMMAND
    en: Start with 10 added
    ja: 10を加えて起動する
  - code: nice -n 19 COMMAND
    en: Start with the lowest priority
    ja: 最低の優先度で起動する
  - code: nice -n -5 COMMAND
    en: Start with a higher priority (root)
    ja: 優先度を上げて起動する（root）
  - code: renice -n 5 -p PID
    en: Set a running process to 5
    ja: 実行中のプロセスの値を5にする
  - code: renice -n 5 -u USER
    en: Set all of a user's processes to 5
    ja: ユーザーの全プロセスの値を5にする
  - code: ps -l, ps -o ni
    en: Show the NI column
    ja: NI列を表示する
  - code: ps aux
    en: In STAT, `N` is a positive value and `<` a negative one
    ja: STAT列の `N` は正の値、`<` は負の値
  - code: top
    en: Shows NI and PR (20 + NI); `r` renices
    ja: NIとPR（20＋NI）を表示する。`r` で値を変更
traps:
  - en: A larger nice value means a lower priority.
    ja: nice値が大きいほど、優先度は低くなります。
  - en: The default nice value is 0, but the default adjustment of `nice` is 10.
    ja: デフォルトのnice値は0ですが、`nice` のデフォルトの調整値は10です。
  - en: "`nice -5` means +5, whereas `renice -5` means -5."
    ja: "`nice -5` は+5ですが、`renice -5` は-5です。"
  - en: The range ends at 19, not 20.
    ja: 範囲の上限は20ではなく19です。
