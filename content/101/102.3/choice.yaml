- id: 102.3-library-not-found
  area: linker path and cache
  en: The missing library is in `/opt/report/lib`. What makes the program find it permanently, for all users and services?
  ja: 見つからないライブラリは `/opt/report/lib` にあります。すべてのユーザーとサービスで、このプログラムが恒久的にライブラリを見つけられるようにする方法はどれですか。
  listing: |
    $ ldd /opt/report/bin/report
      linux-vdso.so.1 (0x00007fc328759000)
      libreport.so.2 => not found
      libc.so.6 => /lib/x86_64-linux-gnu/libc.so.6 (0x00007fc328565000)
      /lib64/ld-linux-x86-64.so.2 (0x00007fc32875b000)
  options:
    - en: Add the directory to `/etc/ld.so.conf` and run `ldconfig`
      ja: ディレクトリを `/etc/ld.so.conf` に追加し、`ldconfig` を実行する
      key: true
      noteEn: "`ldconfig` adds the directory's libraries to the system-wide cache."
      noteJa: "`ldconfig` が、そのディレクトリのライブラリをシステム全体のキャッシュに登録します。"
    - en: Add the directory to `/etc/ld.so.conf` and run `ldd`
      ja: ディレクトリを `/etc/ld.so.conf` に追加し、`ldd` を実行する
      noteEn: "`ldd` only reports; the cache stays out of date."
      noteJa: "`ldd` は表示するだけなので、キャッシュは古いままです。"
    - en: Append the directory to `/etc/ld.so.cache`
      ja: ディレクトリを `/etc/ld.so.cache` の末尾に追記する
      noteEn: The cache is a generated binary file and cannot be edited as text.
      noteJa: キャッシュは自動生成されるバイナリファイルで、テキストとしては編集できません。
    - en: Add the directory to `PATH` in `/etc/profile`
      ja: "`/etc/profile` で `PATH` にディレクトリを追加する"
      noteEn: "`PATH` is searched for commands, not libraries."
      noteJa: "`PATH` で検索されるのはコマンドで、ライブラリではありません。"
  explanationEn: The dynamic linker does not read `/etc/ld.so.conf`; it reads the cache that `ldconfig` builds from it. So list the directory there, or in a file under `/etc/ld.so.conf.d/`, and then run `ldconfig`.
  explanationJa: 動的リンカーが読むのは `/etc/ld.so.conf` ではなく、それを基に `ldconfig` が作成するキャッシュです。このファイルか `/etc/ld.so.conf.d/` 以下のファイルにディレクトリを記述し、その後で `ldconfig` を実行します。
  run:
    setup: |
      install -D /fixtures/libreport.so.2.1.0 /opt/report/lib/libreport.so.2
      echo /opt/report/lib >>/etc/ld.so.conf
    script: |
      ldd /fixtures/report >before-ldconfig.txt
      ldconfig
      ldd /fixtures/report
    assert: |
      expect_match 'libreport\.so\.2 => not found' before-ldconfig.txt
      expect_match 'libreport\.so\.2 => /opt/report/lib/'

- id: 102.3-ldd-static-binary
  area: listing library dependencies
  en: "`./backup` is a compiled ELF program that runs normally on this machine. What does this output tell you about it?"
  ja: "`./backup` はコンパイル済みの ELF プログラムで、このマシンで正常に動作します。この出力から何が分かりますか。"
  listing: |
    $ ldd ./backup
      not a dynamic executable
  options:
    - en: It is statically linked
      ja: 静的にリンクされている
      key: true
      noteEn: The library code was copied into the program at build time.
      noteJa: ライブラリのコードは、ビルド時にプログラムへ組み込まれています。
    - en: One of its libraries is missing
      ja: 必要なライブラリが1つ不足している
      noteEn: A missing library is listed with `not found`.
      noteJa: 不足しているライブラリは `not found` と表示されます。
    - en: It is not in the linker cache
      ja: リンカーのキャッシュに登録されていない
      noteEn: The cache lists libraries, never programs.
      noteJa: キャッシュに登録されるのはライブラリで、プログラムではありません。
    - en: Its symbols have been stripped
      ja: シンボルが削除されている
      noteEn: "`strip` keeps the list of needed libraries, so `ldd` still shows it."
      noteJa: "`strip` しても必要なライブラリの情報は残り、`ldd` で表示できます。"
  explanationEn: A statically linked program needs no shared libraries, so `ldd` has nothing to list. It is larger and must be rebuilt to receive a library's fixes. A dynamically linked program picks up a fixed library the next time it starts.
  explanationJa: 静的リンクされたプログラムは共有ライブラリを必要としないため、`ldd` には表示するものがありません。サイズが大きく、ライブラリの修正を取り込むには再ビルドが必要です。動的リンクなら、次回の起動時から修正済みのライブラリが使われます。
  run:
    setup: echo 'int main(void) { return 0; }' | gcc -static -x c -o backup -
    script: ldd ./backup
    assert: expect_match 'not a dynamic executable' "$ERR"

- id: 102.3-search-order
  area: linker path and cache
  en: "`report` is an ordinary program with no built-in library path, and it needs `libz.so.1`. That file exists in `/opt/new`, `/opt/old`, the current directory and the cached location. Which copy is loaded?"
  ja: "`report` はライブラリの検索パスが埋め込まれていない通常のプログラムで、`libz.so.1` を必要とします。このファイルは `/opt/new`、`/opt/old`、カレントディレクトリ、キャッシュに登録された場所のすべてにあります。読み込まれるのはどれですか。"
  listing: |
    $ /sbin/ldconfig -p | grep libz.so
      libz.so.1 (libc6,x86-64) => /lib64/libz.so.1
    $ export LD_LIBRARY_PATH=/opt/old:/opt/new
    $ ./report
  options:
    - en: "`/opt/old/libz.so.1`"
      key: true
      noteEn: The first directory in `LD_LIBRARY_PATH` that has the file.
      noteJa: "`LD_LIBRARY_PATH` の中で、最初にファイルが見つかるディレクトリです。"
    - en: "`/opt/new/libz.so.1`"
      noteEn: The search goes from left to right and stops at the first match.
      noteJa: 検索は左から順に行われ、見つかった時点で終わります。
    - en: "`/lib64/libz.so.1`"
      noteEn: The cache is consulted after `LD_LIBRARY_PATH`.
      noteJa: キャッシュは `LD_LIBRARY_PATH` の後に参照されます。
    - en: "`./libz.so.1`"
      noteEn: The current directory is not searched unless the path includes it.
      noteJa: カレントディレクトリは、検索パスに含めない限り検索されません。
  explanationEn: The dynamic linker tries the directories in `LD_LIBRARY_PATH`, then `/etc/ld.so.cache`, then the default directories. The variable can therefore override a system library for a test. It is ignored for set-user-ID and set-group-ID programs.
  explanationJa: 動的リンカーは、`LD_LIBRARY_PATH` のディレクトリ、`/etc/ld.so.cache`、既定のディレクトリの順に検索します。そのため、この変数を使えば、テスト用にシステムのライブラリを差し替えられます。SUID や SGID のプログラムでは無視されます。
  run:
    setup: |
      mkdir /opt/old /opt/new
      for directory in /opt/old /opt/new .; do cp /usr/lib/*/libz.so.1 "$directory"; done
      cp /usr/bin/file report
    script: LD_LIBRARY_PATH=/opt/old:/opt/new ldd ./report
    assert: expect_match "=> $KEY"

- id: 102.3-unprivileged-library
  area: linker path and cache
  en: A user without root access keeps a shared library in `~/lib`. Which Bash command lets the programs started afterwards from that shell load it?
  ja: root 権限のないユーザーが、共有ライブラリを `~/lib` に置いています。以後そのシェルから起動するプログラムがこれを読み込めるようにする Bash のコマンドはどれですか。
  options:
    - en: "`export LD_LIBRARY_PATH=~/lib`"
      key: true
      noteEn: Gives the dynamic linker extra directories to search.
      noteJa: 動的リンカーが検索するディレクトリを追加します。
    - en: "`export LD_PRELOAD=~/lib`"
      noteEn: Takes library files to load first, not directories.
      noteJa: 先に読み込むライブラリのファイルを指定する変数で、ディレクトリは指定できません。
    - en: "`export LIBRARY_PATH=~/lib`"
      noteEn: Read by GCC when linking at build time, not at run time.
      noteJa: GCC がビルド時のリンクに使う変数で、実行時には参照されません。
    - en: "`/sbin/ldconfig ~/lib`"
      noteEn: Needs root to write `/etc/ld.so.cache`.
      noteJa: "`/etc/ld.so.cache` への書き込みに root 権限が必要です。"
  explanationEn: "`LD_LIBRARY_PATH` is a colon-separated list of library directories, and any user can set it. It has to be exported to reach child processes, and it affects no other session."
  explanationJa: "`LD_LIBRARY_PATH` はライブラリのディレクトリをコロンで区切って並べる変数で、どのユーザーでも設定できます。子プロセスに引き継ぐにはエクスポートが必要で、ほかのセッションには影響しません。"

- id: 102.3-ldconfig-effects
  area: linker path and cache
  en: You have copied `libreport.so.2.1.0`, whose soname is `libreport.so.2`, into a configured library directory. What does running `ldconfig` as root do?
  ja: soname が `libreport.so.2` である `libreport.so.2.1.0` を、設定済みのライブラリディレクトリにコピーしました。root で `ldconfig` を実行すると何が行われますか。
  options:
    - en: It creates the symbolic link `libreport.so.2`
      ja: シンボリックリンク `libreport.so.2` を作成する
      key: true
      noteEn: Programs ask for the soname, which links to the real file.
      noteJa: プログラムは soname でライブラリを要求し、そのリンクが実体を指します。
    - en: It rebuilds `/etc/ld.so.cache`
      ja: "`/etc/ld.so.cache` を作り直す"
      key: true
      noteEn: The cache maps each soname to a path.
      noteJa: キャッシュは、soname とパスの対応表です。
    - en: It adds the library to `/etc/ld.so.conf`
      ja: ライブラリを `/etc/ld.so.conf` に追加する
      noteEn: That file lists directories, and `ldconfig` only reads it.
      noteJa: ディレクトリを列挙するファイルで、`ldconfig` は読むだけです。
    - en: It reloads the library in running processes
      ja: 実行中のプロセスにライブラリを読み込み直させる
      noteEn: A process keeps the copy that it loaded until it restarts.
      noteJa: プロセスは、再起動するまで読み込み済みのものを使い続けます。
  explanationEn: "`ldconfig` scans the configured and standard directories, updates the soname links and writes the cache. The number in a soname is the interface version, so `libreport.so.1` and `libreport.so.2` can be installed side by side."
  explanationJa: "`ldconfig` は、設定されたディレクトリと標準のディレクトリを走査し、soname のリンクを更新してキャッシュを書き込みます。soname の数字はインターフェースのバージョンなので、`libreport.so.1` と `libreport.so.2` は共存できます。"

- id: 102.3-red-hat-library-directory
  area: standard library directories
  en: On an x86-64 Red Hat system, where do packages install their 64-bit shared libraries?
  ja: x86-64 の Red Hat 系システムで、パッケージの 64 ビット共有ライブラリはどこにインストールされますか。
  options:
    - en: "`/usr/lib64`"
      key: true
      noteEn: The standard directory; `/lib64` is a link to it.
      noteJa: 標準のディレクトリで、`/lib64` はここへのリンクです。
    - en: "`/var/lib`"
      noteEn: Holds programs' state data, despite its name.
      noteJa: 名前は似ていますが、プログラムの状態データを格納します。
    - en: "`/lib/modules`"
      noteEn: Holds kernel modules.
      noteJa: カーネルモジュールを格納します。
    - en: "`/usr/local/lib`"
      noteEn: Reserved for software installed locally, outside the package manager.
      noteJa: パッケージ管理の対象外でローカルに導入するソフトウェア用です。
  explanationEn: Shared libraries live in `/lib` and `/usr/lib`, or in `/lib64` and `/usr/lib64` on 64-bit Red Hat and SUSE systems. Debian uses a directory for each architecture, such as `/usr/lib/x86_64-linux-gnu`.
  explanationJa: 共有ライブラリは `/lib` と `/usr/lib` に、64 ビットの Red Hat 系や SUSE では `/lib64` と `/usr/lib64` に置かれます。Debian では、`/usr/lib/x86_64-linux-gnu` のようなアーキテクチャ別のディレクトリを使います。

- id: 102.3-dynamic-linker-line
  area: listing library dependencies
  en: Which file in this output finds and loads the shared libraries when `ls` starts?
  ja: この出力のうち、`ls` の起動時に共有ライブラリを探して読み込むのはどれですか。
  listing: |
    $ ldd /bin/ls
      linux-vdso.so.1 (0x00007ff1d3ab4000)
      libselinux.so.1 => /lib/x86_64-linux-gnu/libselinux.so.1 (0x00007ff1d3a52000)
      libc.so.6 => /lib/x86_64-linux-gnu/libc.so.6 (0x00007ff1d3871000)
      libpcre2-8.so.0 => /lib/x86_64-linux-gnu/libpcre2-8.so.0 (0x00007ff1d37d7000)
      /lib64/ld-linux-x86-64.so.2 (0x00007ff1d3ab6000)
  options:
    - en: "`ld-linux-x86-64.so.2`"
      key: true
      noteEn: The dynamic linker, also called `ld.so`.
      noteJa: 動的リンカーで、`ld.so` とも呼ばれます。
    - en: "`linux-vdso.so.1`"
      noteEn: A virtual library that the kernel maps in to speed up some system calls.
      noteJa: 一部のシステムコールを高速化するために、カーネルが提供する仮想ライブラリです。
    - en: "`libc.so.6`"
      noteEn: The C standard library, one of the libraries being loaded.
      noteJa: C 標準ライブラリで、読み込まれる側です。
    - en: "`libselinux.so.1`"
      noteEn: The library that `ls` uses to read SELinux contexts.
      noteJa: "`ls` が SELinux のコンテキストを読むために使うライブラリです。"
  explanationEn: The kernel starts a dynamically linked program through the dynamic linker, which loads the libraries before the program's own code runs. `ldd` asks that linker to print what it would load, including the libraries that other libraries need.
  explanationJa: カーネルは、動的リンクされたプログラムを動的リンカー経由で起動し、リンカーがプログラム本体の実行前にライブラリを読み込みます。`ldd` は、このリンカーが読み込むものを、ライブラリが依存するライブラリも含めて表示します。
