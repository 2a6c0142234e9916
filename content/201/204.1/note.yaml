ideas:
  - en: The kernel's md driver joins disks or partitions into one block device such as `/dev/md0`, and `mdadm` manages it. Each member has a superblock that describes the array, so you create an array once and assemble it from then on.
    ja: カーネルの md ドライバーは、複数のディスクやパーティションを `/dev/md0` などの1つのブロックデバイスにまとめます。管理には `mdadm` を使います。各メンバーのスーパーブロックにアレイの情報があるため、作成は最初の1回だけで、以後は組み立てによって起動します。
  - en: RAID 0 stripes, giving the capacity of all n disks and no redundancy. RAID 1 mirrors, giving the capacity of one and working while one survives. RAID 5 stripes with distributed parity, normally on three or more disks, giving n − 1 and surviving one failure.
    ja: RAID 0 はストライピングで、n 台すべての容量を使えますが冗長性はありません。RAID 1 はミラーリングで、容量は1台分、1台でも残れば動作します。RAID 5 は分散パリティ付きのストライピングで、通常は3台以上で構成し、容量は n − 1 台分、1台の故障に耐えます。
  - en: In `/proc/mdstat`, `[UU]` is healthy and `[U_]` is degraded, `(F)` marks a faulty member and `(S)` a spare. To change a disk, fail it, remove it and add the new one. A spare takes over by itself.
    ja: "`/proc/mdstat` の `[UU]` は正常、`[U_]` は縮退状態で、`(F)` は故障したメンバー、`(S)` はスペアです。ディスクの交換は、故障扱いにする、取り外す、新しいものを追加する、の順に行います。スペアがあれば自動的に引き継がれます。"
  - en: "`mdadm.conf` says where to look (`DEVICE`), what to name each array (`ARRAY`) and whom to alert (`MAILADDR`). It is in `/etc/mdadm/` on Debian and in `/etc/` on Red Hat, and the initramfs has its own copy."
    ja: "`mdadm.conf` には、検索するデバイス（`DEVICE`）、アレイの名前（`ARRAY`）、警告の宛先（`MAILADDR`）を記述します。Debian では `/etc/mdadm/`、Red Hat 系では `/etc/` にあり、initramfs にもコピーが含まれます。"
table:
  - code: mdadm -C, --create
    en: Create an array; `-l` level, `-n` active members, `-x` spares
    ja: アレイを作成する。`-l` はレベル、`-n` はアクティブな台数、`-x` はスペアの台数
  - code: mdadm -A, --assemble
    en: Start an existing array; `--scan` starts all
    ja: 既存のアレイを起動する。`--scan` ですべてが対象になる
  - code: mdadm -S, --stop
    en: Deactivate an array
    ja: アレイを停止する
  - code: mdadm -D, --detail
    en: Report on an array; `--scan` prints `ARRAY` lines
    ja: アレイの情報を表示する。`--scan` で `ARRAY` 行を出力する
  - code: mdadm -E, --examine
    en: Print a member's superblock
    ja: メンバーのスーパーブロックを表示する
  - code: mdadm ARRAY -f, -r, -a
    en: Fail, remove or add a member
    ja: メンバーを故障扱いにする、取り外す、追加する
  - code: mdadm ARRAY --replace
    en: Copy a member to a spare, keeping redundancy
    ja: 冗長性を保ったままメンバーをスペアに置き換える
  - code: mdadm -G, --grow
    en: Change the member count, size, level or bitmap
    ja: 台数、サイズ、レベル、ビットマップを変更する
  - code: mdadm -F, --monitor
    en: Send alerts and move shared spares
    ja: 警告を通知し、共有スペアを移動する
  - code: mdadm --zero-superblock
    en: Erase a former member's metadata
    ja: 取り外したメンバーのメタデータを消去する
  - code: /proc/mdstat
    en: State and rebuild progress of all arrays
    ja: すべてのアレイの状態と再構築の進捗
  - code: "0xFD"
    en: MBR partition type Linux raid autodetect
    ja: MBR のパーティションタイプ Linux raid autodetect
traps:
  - en: "`--detail` takes the array, and `--examine` takes a member."
    ja: "`--detail` にはアレイを、`--examine` にはメンバーを指定します。"
  - en: Spares are not counted in `--raid-devices` and add no capacity.
    ja: スペアは `--raid-devices` の台数に含まれず、容量も増やしません。
  - en: "`--add` on a complete array only makes a spare. More space takes `--grow` and then a filesystem resize."
    ja: メンバーがそろったアレイへの `--add` は、スペアを増やすだけです。容量を増やすには、`--grow` の後にファイルシステムを拡張します。
  - en: "`--create` on the members of an existing array overwrites their superblocks. Use `--assemble`."
    ja: 既存のアレイのメンバーに `--create` を実行すると、スーパーブロックが上書きされます。起動には `--assemble` を使います。
  - en: "`0xFD` triggers kernel autodetection only with 0.90 metadata, and the default is 1.2."
    ja: "`0xFD` でカーネルの自動検出が働くのはメタデータが 0.90 の場合だけで、デフォルトは 1.2 です。"
