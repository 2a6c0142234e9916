- id: 102.3-ldd-program
  area: listing library dependencies
  command: ldd
  en: List the shared libraries that `/usr/bin/ssh` needs, with the path that each one resolves to.
  ja: "`/usr/bin/ssh` が必要とする共有ライブラリを、それぞれの実際のパスとともに表示してください。"
  answers:
    - ldd «¦-v¦--verbose» /usr/bin/ssh
  also:
    - ldd «$(which ssh)¦"$(which ssh)"¦`which ssh`¦$(command -v ssh)¦"$(command -v ssh)"»
    - ldd /usr/bin/ssh | «less¦more»
    - LD_TRACE_LOADED_OBJECTS=1 /usr/bin/ssh
    - /usr/bin/ldd /usr/bin/ssh
  sudo: true
  explanationEn: "`ldd` (list dynamic dependencies) prints each library with its path, or `not found`. It does not search `PATH`, so give it the program's path."
  explanationJa: "`ldd`（list dynamic dependencies）は、各ライブラリをパスとともに表示し、見つからなければ `not found` と表示します。`PATH` は検索しないため、プログラムはパスで指定します。"
  run:
    assert: expect_match 'libcrypto\.so\.3 => /'

- id: 102.3-rebuild-cache
  area: linker path and cache
  command: ldconfig
  en: You have listed `/opt/report/lib` in `/etc/ld.so.conf.d/report.conf`. Make the change take effect.
  ja: "`/etc/ld.so.conf.d/report.conf` に `/opt/report/lib` を記述しました。この変更を反映させてください。"
  answers:
    - «¦/sbin/¦/usr/sbin/»ldconfig «¦-v¦--verbose»
  also:
    - ldconfig «¦-v» /opt/report/lib«¦/»
    - ldconfig -f /etc/ld.so.conf
  sudo: true
  explanationEn: "`ldconfig` reads `/etc/ld.so.conf` and the files that it includes, updates the library links and rebuilds `/etc/ld.so.cache`. `-v` (verbose) also prints what it finds."
  explanationJa: "`ldconfig` は、`/etc/ld.so.conf` とそこから取り込まれるファイルを読み、ライブラリのリンクを更新して `/etc/ld.so.cache` を作り直します。`-v`（verbose）を付けると、見つけたものも表示します。"
  run:
    setup: |
      install -D -t /opt/report/lib /fixtures/libreport.so.2.1.0
      echo /opt/report/lib >/etc/ld.so.conf.d/report.conf
    assert: /fixtures/report

- id: 102.3-print-cache
  area: linker path and cache
  command: ldconfig
  en: With the tool that maintains it, list the libraries in the dynamic linker's cache without rebuilding it.
  ja: 動的リンカーのキャッシュを管理するツールで、キャッシュを作り直さずに、登録されているライブラリを一覧表示してください。
  answers:
    - «¦/sbin/¦/usr/sbin/»ldconfig «-p¦--print-cache»
  also:
    - «¦/sbin/»ldconfig «-p¦--print-cache» | «less¦more»
  sudo: true
  explanationEn: "`-p` (print cache) lists each library name in `/etc/ld.so.cache` with its path. It changes nothing and needs no root access."
  explanationJa: "`-p`（print cache）は、`/etc/ld.so.cache` に登録されたライブラリ名とパスを表示します。何も変更しないため、root 権限は不要です。"
  run:
    assert: |
      expect_match 'libs found in cache'
      expect_match 'libc\.so\.6 .* => /'

- id: 102.3-library-path-one-command
  area: linker path and cache
  command: env
  en: Run `./report` with `/opt/lib` as its only additional library search directory, for this one command and without changing the shell's own environment.
  ja: シェル自身の環境は変更せず、今回の実行に限って `/opt/lib` だけをライブラリの検索先に追加して、`./report` を実行してください。
  answers:
    - «¦env» LD_LIBRARY_PATH=«quote?:/opt/lib«¦/»» ./report
  also:
    - «(¦( »export LD_LIBRARY_PATH=/opt/lib«;¦ &&» ./report«)¦ )»
  explanationEn: "`LD_LIBRARY_PATH` lists directories that the dynamic linker searches before its cache. An assignment in front of a command, with or without `env`, applies to that command alone."
  explanationJa: "`LD_LIBRARY_PATH` には、動的リンカーがキャッシュより先に検索するディレクトリを指定します。コマンドの前に書いた代入は、`env` の有無にかかわらず、そのコマンドだけに適用されます。"
  run:
    setup: |
      install -D /fixtures/libreport.so.2.1.0 /opt/lib/libreport.so.2
      cp /fixtures/report .
    assert: |
      expect_output "3 rows"
      expect_equal "${LD_LIBRARY_PATH:-}" ""

- id: 102.3-linker-config-file
  area: linker path and cache
  en: Which is the main configuration file that tells `ldconfig` which directories to scan? Give the full path.
  ja: "`ldconfig` が走査するディレクトリを指定する、主となる設定ファイルは何ですか。絶対パスで答えてください。"
  answers:
    - /etc/ld.so.conf
  explanationEn: "`/etc/ld.so.conf` lists one directory on each line. Today it usually holds only `include /etc/ld.so.conf.d/*.conf`, so that each package can add its own file."
  explanationJa: "`/etc/ld.so.conf` には、1行に1つずつディレクトリを記述します。現在は `include /etc/ld.so.conf.d/*.conf` だけが書かれていることが多く、パッケージごとにファイルを追加できます。"
