ideas:
  - en: A dynamically linked program holds only the names of its libraries. The dynamic linker, `ld.so`, loads them when the program starts, so many programs share one copy. A statically linked program carries the code itself.
    ja: 動的リンクされたプログラムが持つのは、ライブラリの名前だけです。起動時に動的リンカー `ld.so` がライブラリを読み込むため、多くのプログラムで1つの実体を共有できます。静的リンクされたプログラムは、コードを自身に含みます。
  - en: In `libz.so.1.2.13`, `so` means shared object. Programs ask for the soname, `libz.so.1`, which is a symbolic link to the real file. Static libraries end in `.a`.
    ja: "`libz.so.1.2.13` の `so` は shared object の略です。プログラムは soname の `libz.so.1` を要求し、これは実体へのシンボリックリンクです。静的ライブラリの拡張子は `.a` です。"
  - en: The linker searches `LD_LIBRARY_PATH`, then `/etc/ld.so.cache`, then the default directories. Use the variable for one user or one test. For the whole system, list the directory in `/etc/ld.so.conf` and run `ldconfig`.
    ja: リンカーは、`LD_LIBRARY_PATH`、`/etc/ld.so.cache`、既定のディレクトリの順に検索します。個人用やテスト用には変数を使います。システム全体に適用するには、`/etc/ld.so.conf` にディレクトリを記述して `ldconfig` を実行します。
table:
  - code: ldd FILE
    en: List the libraries that a program or library needs
    ja: プログラムやライブラリが必要とするライブラリを表示する
  - code: ldconfig
    en: Update the soname links and rebuild the cache
    ja: soname のリンクを更新し、キャッシュを作り直す
  - code: ldconfig -p
    en: Print the cache
    ja: キャッシュの内容を表示する
  - code: /etc/ld.so.conf
    en: Directories for `ldconfig` to scan
    ja: "`ldconfig` が走査するディレクトリ"
  - code: /etc/ld.so.conf.d/
    en: Included `.conf` files with more directories
    ja: ディレクトリを追加する `.conf` ファイルの置き場所
  - code: /etc/ld.so.cache
    en: Binary index that the dynamic linker reads
    ja: 動的リンカーが読むバイナリ形式の索引
  - code: LD_LIBRARY_PATH
    en: Colon-separated directories searched before the cache
    ja: キャッシュより先に検索するディレクトリ（コロン区切り）
  - code: /lib, /usr/lib
    en: Standard directories, along with `/lib64` and `/usr/lib64`
    ja: 標準のディレクトリ。`/lib64` と `/usr/lib64` も同様
  - code: /usr/local/lib
    en: Locally built libraries
    ja: ローカルでビルドしたライブラリ
traps:
  - en: Editing `/etc/ld.so.conf` changes nothing until `ldconfig` runs.
    ja: "`/etc/ld.so.conf` を編集しても、`ldconfig` を実行するまで反映されません。"
  - en: "`ldd` takes a path: `ldd ls` looks for `./ls`."
    ja: "`ldd` にはパスを指定します。`ldd ls` は `./ls` を探します。"
  - en: "`LD_LIBRARY_PATH` must be exported, and set-user-ID programs ignore it."
    ja: "`LD_LIBRARY_PATH` はエクスポートが必要で、SUID のプログラムでは無視されます。"
