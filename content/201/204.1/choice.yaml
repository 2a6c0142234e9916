- id: 204.1-raid5-capacity-with-spare
  area: RAID levels 0/1/5
  en: Each of the five partitions holds 2 TB. About how much usable space does this array have?
  ja: 5つのパーティションの容量は、それぞれ 2 TB です。このアレイで使用できる容量はおよそいくつですか。
  listing: |
    # mdadm --create /dev/md0 --level=5 --raid-devices=4 \
        --spare-devices=1 /dev/sd[b-f]1
  options:
    - en: 6 TB
      key: true
      noteEn: Four active members, less one member's worth of parity.
      noteJa: アクティブな4台から、パリティの1台分を引いた容量です。
    - en: 8 TB
      noteEn: The size of a RAID 5 array with all five members active.
      noteJa: 5台すべてをアクティブにした RAID 5 の容量です。
    - en: 4 TB
      noteEn: Counts the spare among the four RAID devices, but it is additional.
      noteJa: スペアを4台のうちに数えた場合の値です。実際には別に数えます。
    - en: 10 TB
      noteEn: The size of a RAID 0 array of all five partitions.
      noteJa: 5台すべてで構成した RAID 0 の容量です。
  explanationEn: "RAID 5 with n active members stores n − 1 members' worth of data. `--raid-devices` counts only the active members, and a spare holds nothing until one of them fails. That gives (4 − 1) × 2 TB."
  explanationJa: アクティブなメンバーが n 台の RAID 5 には、n − 1 台分のデータを保存できます。`--raid-devices` はアクティブなメンバーだけの台数で、スペアは故障が起きるまで何も保持しません。したがって、容量は (4 − 1) × 2 TB です。

- id: 204.1-raid0-member-lost
  area: RAID levels 0/1/5
  en: The disk that holds `sdc1` fails completely and is replaced. How do you get the filesystem on `/dev/md0` back?
  ja: "`sdc1` のあるディスクが完全に故障したため、交換しました。`/dev/md0` 上のファイルシステムを復旧する方法はどれですか。"
  listing: |
    Personalities : [raid0]
    md0 : active raid0 sdd1[2] sdc1[1] sdb1[0]
          314373120 blocks super 1.2 512k chunks
  options:
    - en: Create it again and restore a backup
      ja: 作り直してバックアップから復元する
      key: true
      noteEn: Every third chunk is gone, and the array holds no other copy.
      noteJa: チャンクの3分の1が失われており、アレイ内に複製はありません。
    - en: Add the new partition and wait for the rebuild
      ja: 新しいパーティションを追加して再構築を待つ
      noteEn: A rebuild needs a mirror or parity to read from.
      noteJa: 再構築には、元になるミラーかパリティが必要です。
    - en: Force assembly from the two remaining members
      ja: 残りの2台でアレイを強制的に組み立てる
      noteEn: "`--force` accepts outdated metadata; it cannot supply missing chunks."
      noteJa: "`--force` は古いメタデータを許容するだけで、失われたチャンクは補えません。"
    - en: Start a `repair` scrub to recompute the data
      ja: "`repair` のスクラブでデータを再計算する"
      noteEn: Scrubbing exists only for levels with redundancy.
      noteJa: スクラブは、冗長性のあるレベルでしか実行できません。
  explanationEn: RAID 0 spreads chunks over its members for speed and full capacity, with no redundancy. Losing any one member destroys the filesystem, so the array is less reliable than a single disk. Use it only for data that can be recreated.
  explanationJa: RAID 0 はチャンクを各メンバーに分散して速度と容量を得る方式で、冗長性はありません。1台でも失うとファイルシステムが壊れるため、信頼性は単体のディスクより低くなります。作り直せるデータだけに使います。

- id: 204.1-raid5-properties
  area: RAID levels 0/1/5
  en: Which statements about a RAID 5 array of four active disks are true?
  ja: アクティブなディスク4台で構成した RAID 5 アレイについて、正しい説明はどれですか。
  options:
    - en: Parity blocks are spread over all the disks
      ja: パリティはすべてのディスクに分散される
      key: true
      noteEn: The disk that holds the parity changes from stripe to stripe.
      noteJa: パリティを置くディスクは、ストライプごとに変わります。
    - en: A small write can require reads first
      ja: 小さな書き込みでは、先に読み取りが必要になることがある
      key: true
      noteEn: The new parity is computed from blocks already in the stripe.
      noteJa: 新しいパリティの計算に、ストライプ内の既存のブロックを使います。
    - en: Any two disks may fail at the same time
      ja: 任意の2台が同時に故障しても動作する
      noteEn: That takes RAID 6, with two parity blocks per stripe.
      noteJa: ストライプごとに2つのパリティを持つ RAID 6 の特徴です。
    - en: Each data block is stored on two of the disks
      ja: 各データブロックは2台のディスクに保存される
      noteEn: That describes RAID 10, which stripes over mirrors.
      noteJa: ミラーリングとストライピングを組み合わせた RAID 10 の特徴です。
  explanationEn: Each RAID 5 stripe has one parity block, the XOR of its data blocks, so any one lost block can be recomputed. Unlike RAID 4, it has no dedicated parity disk. Keeping the parity current makes small random writes slower than on a mirror.
  explanationJa: RAID 5 の各ストライプには、データブロックの XOR であるパリティが1つあり、失われたブロックを1つまで再計算できます。RAID 4 と異なり、パリティ専用のディスクはありません。パリティの更新が必要なため、小さなランダム書き込みはミラーより遅くなります。

- id: 204.1-three-way-mirror
  area: RAID levels 0/1/5
  en: You build one md RAID 1 array from three active members of 1 TB, 2 TB and 3 TB. What does it provide?
  ja: 1 TB、2 TB、3 TB の3台をアクティブなメンバーとして、md の RAID 1 アレイを1つ作成します。容量と耐障害性はどうなりますか。
  options:
    - en: 1 TB, surviving two failures
      ja: 容量は 1 TB で、2台の故障に耐える
      key: true
      noteEn: Each member holds a full copy, limited by the smallest.
      noteJa: 各メンバーが完全な複製を持ち、容量は最小のメンバーで決まります。
    - en: 1 TB, surviving only one failure
      ja: 容量は 1 TB で、1台の故障にだけ耐える
      noteEn: That is the limit of a two-way mirror.
      noteJa: 2台で構成したミラーの場合です。
    - en: 2 TB, surviving only one failure
      ja: 容量は 2 TB で、1台の故障にだけ耐える
      noteEn: RAID 5 would give this with the same members.
      noteJa: 同じメンバーで RAID 5 を構成した場合です。
    - en: 3 TB, surviving two failures
      ja: 容量は 3 TB で、2台の故障に耐える
      noteEn: Half the total applies only to a mirror of two equal members.
      noteJa: 容量が合計の半分になるのは、同じ容量の2台のミラーだけです。
  explanationEn: md RAID 1 writes the same data to every active member, however many there are. The array is as large as its smallest member and works while one member remains. More members add redundancy and read throughput, never capacity.
  explanationJa: md の RAID 1 は、台数にかかわらず、すべてのアクティブなメンバーに同じデータを書き込みます。容量は最小のメンバーと同じで、1台でも残っていれば動作します。メンバーを増やすと冗長性と読み取り性能は上がりますが、容量は増えません。

- id: 204.1-choose-level
  area: RAID levels 0/1/5
  en: An archive server has four 4 TB disks. It needs one array of at least 10 TB that survives the loss of any one disk. Which level meets both needs?
  ja: アーカイブ用のサーバーに 4 TB のディスクが4台あります。容量が 10 TB 以上で、どの1台が故障しても動作するアレイが1つ必要です。両方の条件を満たすレベルはどれですか。
  options:
    - en: RAID 5
      key: true
      noteEn: Gives 12 TB and survives one failure.
      noteJa: 容量は 12 TB で、1台の故障に耐えます。
    - en: RAID 0
      noteEn: Gives 16 TB and survives no failure.
      noteJa: 容量は 16 TB ですが、故障には耐えられません。
    - en: RAID 1
      noteEn: Gives 4 TB, stored four times.
      noteJa: 同じ内容を4台に保存するため、容量は 4 TB です。
    - en: RAID 6
      noteEn: Survives two failures but gives only 8 TB.
      noteJa: 2台の故障に耐えますが、容量は 8 TB です。
  explanationEn: With n equal disks, RAID 0 gives the capacity of n, RAID 5 of n − 1, RAID 6 of n − 2 and RAID 1 of one. RAID 5 therefore buys tolerance of one failure at the cost of a single disk.
  explanationJa: 同じ容量のディスクが n 台ある場合、使用できる容量は RAID 0 で n 台分、RAID 5 で n − 1 台分、RAID 6 で n − 2 台分、RAID 1 で1台分です。RAID 5 なら、1台分の容量と引き換えに1台の故障に耐えられます。

- id: 204.1-chunk-size
  area: RAID levels 0/1/5
  en: A RAID 0 array is created with `--chunk=256`. What does that value set?
  ja: "`--chunk=256` を指定して RAID 0 アレイを作成します。この値で設定されるものはどれですか。"
  options:
    - en: The KiB written to one member before moving to the next
      ja: 次のメンバーに移るまでに1台に書き込む量（KiB）
      key: true
      noteEn: One chunk from each member makes up a stripe.
      noteJa: 各メンバーのチャンクを1つずつ合わせたものがストライプです。
    - en: The KiB reserved on each member for the superblock
      ja: 各メンバーでスーパーブロック用に確保する量（KiB）
      noteEn: The superblock's layout follows from `--metadata`.
      noteJa: スーパーブロックの形式は `--metadata` で決まります。
    - en: The MiB of each member that the array uses
      ja: アレイが各メンバーから使用する容量（MiB）
      noteEn: "`--size` limits that, on the levels with redundancy."
      noteJa: 冗長性のあるレベルで、`--size` によって指定する値です。
    - en: The KiB that one bit of the bitmap covers
      ja: ビットマップの1ビットが表す範囲（KiB）
      noteEn: That is `--bitmap-chunk`, and RAID 0 has no bitmap.
      noteJa: "`--bitmap-chunk` の説明です。RAID 0 にビットマップはありません。"
  explanationEn: Striped levels such as RAID 0 and RAID 5 divide data into chunks and write them to the members in turn. `--chunk` is in KiB and defaults to 512. It has no meaning for RAID 1, which does not stripe.
  explanationJa: RAID 0 や RAID 5 などのストライピングを行うレベルでは、データをチャンクに分割して各メンバーに順番に書き込みます。`--chunk` の単位は KiB で、デフォルトは 512 です。ストライピングを行わない RAID 1 では意味を持ちません。

- id: 204.1-mdstat-degraded
  area: managing mdadm arrays
  en: Which statements about this array are true?
  ja: このアレイについて、正しい説明はどれですか。
  listing: |
    # cat /proc/mdstat
    Personalities : [raid6] [raid5] [raid4]
    md0 : active raid5 sdd1[3] sdc1[1](F) sdb1[0]
          209582080 blocks super 1.2 level 5, 512k chunk, algorithm 2 [3/2] [U_U]

    unused devices: <none>
  options:
    - en: All of its data can still be read
      ja: すべてのデータを引き続き読み取れる
      key: true
      noteEn: The chunks of `sdc1` are recomputed from the other two members.
      noteJa: "`sdc1` のチャンクは、残りの2台から再計算されます。"
    - en: One more failed member would lose data
      ja: もう1台故障するとデータが失われる
      key: true
      noteEn: A degraded RAID 5 array has no redundancy left.
      noteJa: 縮退状態の RAID 5 には、冗長性が残っていません。
    - en: It is rebuilding onto `sdd1`
      ja: "`sdd1` への再構築が進行中である"
      noteEn: A rebuild would add a `recovery` progress line.
      noteJa: 再構築中であれば、`recovery` の進捗行が表示されます。
    - en: "`sdc1` has already been removed from it"
      ja: "`sdc1` はすでにアレイから取り外されている"
      noteEn: A removed member is no longer listed; `(F)` means faulty.
      noteJa: 取り外したメンバーは表示されません。`(F)` は故障（faulty）を表します。
  explanationEn: "`[3/2]` means that the array should have three members and has two working. `[U_U]` shows the same slot by slot, with `U` for up and `_` for down. The array runs degraded until a replacement has been added and rebuilt."
  explanationJa: "`[3/2]` は、本来3台のメンバーのうち2台が動作していることを表します。`[U_U]` はそれをスロットごとに示したもので、`U` は正常、`_` は欠落です。代わりのデバイスを追加して再構築が終わるまで、アレイは縮退（デグレード）状態で動作します。"

- id: 204.1-mdstat-hot-spare
  area: managing mdadm arrays
  en: "`/proc/mdstat` shows this array. What happens when `sdb1` fails?"
  ja: "`/proc/mdstat` に次のアレイが表示されています。`sdb1` が故障するとどうなりますか。"
  listing: |
    md1 : active raid1 sdd1[2](S) sdc1[1] sdb1[0]
          104791040 blocks super 1.2 [2/2] [UU]
  options:
    - en: The kernel starts copying `sdc1` to `sdd1`
      ja: カーネルが `sdc1` から `sdd1` へのコピーを始める
      key: true
      noteEn: Recovery onto a spare starts by itself.
      noteJa: スペアへの再構築は自動的に始まります。
    - en: Nothing is copied, as `sdd1` is already in sync
      ja: "`sdd1` は同期済みなので、何もコピーされない"
      noteEn: "`(S)` means spare, not synchronized; a three-way mirror shows `[UUU]`."
      noteJa: "`(S)` は同期済みではなくスペアの意味です。3台のミラーなら `[UUU]` になります。"
    - en: "`sdd1` stays idle until you run `mdadm --add`"
      ja: "`mdadm --add` を実行するまで `sdd1` は使われない"
      noteEn: It is listed with the array, so it has been added already.
      noteJa: アレイの行に表示されているので、すでに追加されています。
    - en: The array becomes read-only
      ja: アレイが読み取り専用になる
      noteEn: A degraded mirror continues to accept writes.
      noteJa: 縮退状態のミラーにも、引き続き書き込めます。
  explanationEn: A member marked `(S)` is a hot spare, which belongs to the array but holds no data and is not counted in `[2/2]`. When an active member fails, the md driver rebuilds onto it at once. That shortens the time without redundancy.
  explanationJa: "`(S)` の付いたメンバーはホットスペアです。アレイに属していますがデータは持たず、`[2/2]` の台数にも含まれません。アクティブなメンバーが故障すると、md ドライバーが直ちにスペアへの再構築を始めるため、冗長性のない時間を短くできます。"

- id: 204.1-slow-recovery
  area: managing mdadm arrays
  en: This rebuild slows to the speed shown whenever applications use the array, and is fast when they are idle. Which kernel parameter do you raise to favour the rebuild?
  ja: この再構築は、アプリケーションがアレイを使用している間は表示の速度まで低下し、使用していない間は高速に進みます。再構築を優先させるために値を大きくするカーネルパラメーターはどれですか。
  listing: |
    md0 : active raid1 sdc1[2] sdb1[0]
          104791040 blocks super 1.2 [2/1] [U_]
          [====>................]  recovery = 21.4% (22425280/104791040) finish=1340.5min speed=1024K/sec
  options:
    - en: "`dev.raid.speed_limit_min`"
      key: true
      noteEn: The target rate while other I/O is going on, 1000 KiB/s by default.
      noteJa: ほかの I/O があるときの目標速度で、デフォルトは 1000 KiB/s です。
    - en: "`dev.raid.speed_limit_max`"
      noteEn: The ceiling for an idle array, which this rebuild is far below.
      noteJa: アレイが空いているときの上限で、この再構築はそれを大きく下回っています。
    - en: "`vm.dirty_background_ratio`"
      noteEn: Sets when the page cache starts to be written back.
      noteJa: ページキャッシュの書き戻しを始めるしきい値です。
    - en: "`fs.aio-max-nr`"
      noteEn: Limits the asynchronous I/O requests of applications.
      noteJa: アプリケーションの非同期 I/O 要求数の上限です。
  explanationEn: md throttles a rebuild to `speed_limit_min` while the array has other work, and lets it rise to `speed_limit_max` otherwise. Both are in KiB per second per device. Raising the minimum restores redundancy sooner at the cost of application I/O.
  explanationJa: md は、アレイにほかの I/O があるときは再構築の速度を `speed_limit_min` まで抑え、ないときは `speed_limit_max` まで上げます。単位はどちらも、デバイスあたりの KiB/秒です。最小値を上げると冗長性は早く回復しますが、アプリケーションの I/O は遅くなります。

- id: 204.1-remove-busy-member
  area: managing mdadm arrays
  en: "`/dev/sdb1` is an active member of a healthy mirror, but its disk reports SMART warnings. What must you do before this command can succeed?"
  ja: "`/dev/sdb1` は正常なミラーのアクティブなメンバーですが、ディスクが SMART の警告を出しています。次のコマンドを成功させるために、先に行う操作はどれですか。"
  listing: |
    # mdadm /dev/md0 --remove /dev/sdb1
    mdadm: hot remove failed for /dev/sdb1: Device or resource busy
  options:
    - en: Mark the member as faulty
      ja: メンバーに故障（faulty）のマークを付ける
      key: true
      noteEn: "`--fail` takes it out of service, after which it can be removed."
      noteJa: "`--fail` で使用を停止すると、取り外せるようになります。"
    - en: Unmount the array's filesystem
      ja: ファイルシステムをアンマウントする
      noteEn: The md driver holds the member whether or not anything is mounted.
      noteJa: マウントの有無にかかわらず、md ドライバーがメンバーを使用しています。
    - en: Zero the member's superblock
      ja: メンバーのスーパーブロックを消去する
      noteEn: That comes after removal, and is refused for a member in use.
      noteJa: 取り外した後に行う操作で、使用中のメンバーには実行できません。
    - en: Delete the array from `mdadm.conf`
      ja: "`mdadm.conf` からアレイの定義を削除する"
      noteEn: The file guides assembly and does not affect a running array.
      noteJa: このファイルは組み立て時に参照され、稼働中のアレイには影響しません。
  explanationEn: "`--remove` accepts only faulty members and spares. To change a disk, run `--fail`, then `--remove`, then `--add` with the new device. The filesystem can stay mounted throughout."
  explanationJa: "`--remove` で取り外せるのは、故障状態のメンバーとスペアだけです。ディスクの交換は、`--fail`、`--remove`、新しいデバイスの `--add` の順に行います。その間、ファイルシステムはマウントしたままでかまいません。"

- id: 204.1-added-disk-is-spare
  area: managing mdadm arrays
  en: You added `/dev/sde1` to a RAID 5 array to gain space, but its size has not changed. Which command makes the array use the new member for data?
  ja: 容量を増やすために RAID 5 アレイに `/dev/sde1` を追加しましたが、サイズが変わりません。新しいメンバーをデータの保存に使わせるコマンドはどれですか。
  listing: |
    # mdadm --detail /dev/md0 | tail -n 6
        Number   Major   Minor   RaidDevice State
           0       8       17        0      active sync   /dev/sdb1
           1       8       33        1      active sync   /dev/sdc1
           3       8       49        2      active sync   /dev/sdd1

           4       8       65        -      spare   /dev/sde1
  options:
    - en: "`mdadm --grow /dev/md0 --raid-devices=4`"
      key: true
      noteEn: Reshapes the array so that each stripe spans four members.
      noteJa: 各ストライプが4台にまたがるように、アレイを再構成します。
    - en: "`mdadm --grow /dev/md0 --size=max`"
      noteEn: Uses more of each existing member, after a change to larger disks.
      noteJa: 大きなディスクへの交換後に、各メンバーの使用領域を広げます。
    - en: "`mdadm /dev/md0 --re-add /dev/sde1`"
      noteEn: Returns a former member to its vacant slot.
      noteJa: 以前のメンバーを、空いている元のスロットに戻します。
    - en: "`mdadm --action=repair /dev/md0`"
      noteEn: Scrubs the array and rewrites parity that does not match.
      noteJa: アレイを検査し、一致しないパリティを書き直します。
  explanationEn: A device added to a complete array becomes a spare. `--grow` with a larger `--raid-devices` makes it active and redistributes the data while the array stays online. When the reshape has finished, enlarge the filesystem separately.
  explanationJa: メンバーがそろっているアレイに追加したデバイスは、スペアになります。`--grow` で `--raid-devices` を増やすとアクティブになり、稼働したままデータが再配置されます。再構成（リシェイプ）の完了後、ファイルシステムは別途拡張します。

- id: 204.1-partition-type-fd
  area: managing mdadm arrays
  en: You are about to copy this MBR partition table to a replacement disk. Which partition has the type Linux raid autodetect?
  ja: この MBR パーティションテーブルを、交換用のディスクにコピーしようとしています。タイプが Linux raid autodetect のパーティションはどれですか。
  listing: |
    # sfdisk -d /dev/sdb | grep '^/dev'
    /dev/sdb1 : start=        2048, size=     2097152, type=83
    /dev/sdb2 : start=     2099200, size=     8388608, type=82
    /dev/sdb3 : start=    10487808, size=   209715200, type=fd
    /dev/sdb4 : start=   220203008, size=   828372992, type=8e
  options:
    - en: "`/dev/sdb3`"
      key: true
      noteEn: "`0xFD` marks a member of an md array."
      noteJa: "`0xFD` は md アレイのメンバーを表します。"
    - en: "`/dev/sdb1`"
      noteEn: "`0x83` is an ordinary Linux filesystem."
      noteJa: "`0x83` は通常の Linux ファイルシステムです。"
    - en: "`/dev/sdb2`"
      noteEn: "`0x82` is Linux swap."
      noteJa: "`0x82` は Linux のスワップです。"
    - en: "`/dev/sdb4`"
      noteEn: "`0x8E` is an LVM physical volume."
      noteJa: "`0x8E` は LVM の物理ボリュームです。"
  explanationEn: The traditional MBR type for a RAID member is `0xFD`, which `fdisk` and `sfdisk` write as `fd`. On GPT the equivalent is Linux RAID, code `fd00` in `gdisk`. `mdadm` itself recognizes members by their superblocks, whatever the type.
  explanationJa: MBR では、RAID のメンバーに従来からタイプ `0xFD` を使い、`fdisk` や `sfdisk` では `fd` と表記します。GPT で対応するのは Linux RAID で、`gdisk` でのコードは `fd00` です。`mdadm` 自体は、タイプに関係なくスーパーブロックでメンバーを識別します。
  run:
    setup: |
      truncate -s 500G /dev/sdb
      printf ',1G,83\n,4G,82\n,100G,fd\n,,8e\n' | sfdisk -q --no-tell-kernel /dev/sdb
    script: fdisk -l /dev/sdb | awk '/Linux raid autodetect/ { print $1 }'

- id: 204.1-kernel-autodetect
  area: managing mdadm arrays
  en: A kernel with md built in must assemble its root array by autodetection, with no initramfs. What must the members have?
  ja: md を組み込んだカーネルで、initramfs を使わずに、自動検出によってルート用のアレイを組み立てます。メンバーに必要なものはどれですか。
  options:
    - en: The MBR partition type `0xFD`
      ja: MBR のパーティションタイプ `0xFD`
      key: true
      noteEn: The kernel examines only the partitions marked for autodetection.
      noteJa: カーネルは、自動検出用のタイプのパーティションだけを調べます。
    - en: Version 0.90 metadata
      ja: バージョン 0.90 のメタデータ
      key: true
      noteEn: The only superblock format that in-kernel autodetection reads.
      noteJa: カーネルの自動検出が読み取れる唯一のスーパーブロック形式です。
    - en: Version 1.2 metadata
      ja: バージョン 1.2 のメタデータ
      noteEn: The current default, which autodetection does not support.
      noteJa: 現在のデフォルトですが、自動検出には対応していません。
    - en: A `DEVICE` entry in `mdadm.conf`
      ja: "`mdadm.conf` の `DEVICE` 行への記述"
      noteEn: Only `mdadm` reads that file, never the kernel.
      noteJa: このファイルを読むのは `mdadm` で、カーネルは読みません。
  explanationEn: In-kernel autodetection works for partitions of type `0xFD` that carry the old 0.90 superblock. It is no longer recommended. Current systems use 1.2 metadata and have `mdadm` assemble the arrays from the initramfs.
  explanationJa: カーネルによる自動検出は、タイプが `0xFD` で、旧形式の 0.90 のスーパーブロックを持つパーティションで動作します。この方法は現在では推奨されません。現在のシステムは 1.2 のメタデータを使い、initramfs 内の `mdadm` でアレイを組み立てます。

- id: 204.1-renamed-md127
  area: managing mdadm arrays
  en: On a Debian server, an array created as `/dev/md0` comes back as `/dev/md127` after each reboot. It is assembled in the initramfs. Which steps together keep the name `/dev/md0`?
  ja: Debian のサーバーで、`/dev/md0` として作成したアレイが、再起動のたびに `/dev/md127` になります。アレイは initramfs 内で組み立てられています。名前を `/dev/md0` に固定するために、組み合わせて行う操作はどれですか。
  options:
    - en: Add an `ARRAY` line to `mdadm.conf`
      ja: "`mdadm.conf` に `ARRAY` 行を追加する"
      key: true
      noteEn: Ties the array's UUID to a device name.
      noteJa: アレイの UUID とデバイス名を対応付けます。
    - en: Run `update-initramfs -u`
      ja: "`update-initramfs -u` を実行する"
      key: true
      noteEn: Copies the current `mdadm.conf` into the initramfs.
      noteJa: 現在の `mdadm.conf` を initramfs に取り込みます。
    - en: List `/dev/md0` in `/etc/fstab`
      ja: "`/etc/fstab` に `/dev/md0` を記述する"
      noteEn: Mounts a device by that name but does not create the name.
      noteJa: その名前のデバイスをマウントするだけで、名前は決めません。
    - en: Write the name to `/proc/mdstat`
      ja: "`/proc/mdstat` に名前を書き込む"
      noteEn: That file is a read-only status report.
      noteJa: 状態を表示するための読み取り専用のファイルです。
  explanationEn: "`mdadm` numbers an array that it cannot recognize as local downwards from 127. Record the array in `/etc/mdadm/mdadm.conf` (`/etc/mdadm.conf` on Red Hat), then rebuild the initramfs, which has its own copy of the file."
  explanationJa: "`mdadm` は、自ホストのものと判断できないアレイに、127 から降順に番号を付けます。アレイを `/etc/mdadm/mdadm.conf`（Red Hat 系では `/etc/mdadm.conf`）に記録し、このファイルのコピーを持つ initramfs も再作成します。"

- id: 204.1-conf-device-line
  area: managing mdadm arrays
  en: After a controller change, both members of a stopped mirror are intact but are now named `/dev/sdd1` and `/dev/sde1`. With this `mdadm.conf`, why does `mdadm --assemble --scan` not start it?
  ja: コントローラーの交換後、停止中のミラーのメンバーは2台とも正常ですが、名前が `/dev/sdd1` と `/dev/sde1` に変わりました。次の `mdadm.conf` で、`mdadm --assemble --scan` を実行してもアレイが起動しないのはなぜですか。
  listing: |
    DEVICE /dev/sdb1 /dev/sdc1
    ARRAY /dev/md0 metadata=1.2 UUID=6f1c2a9e:4b7d03c5:a81e5f22:90d4c7b3
    MAILADDR admin@example.com
  options:
    - en: The `DEVICE` line keeps the members out of the scan
      ja: "`DEVICE` 行により、メンバーが検索の対象から外れている"
      key: true
      noteEn: Only the listed devices are examined for superblocks.
      noteJa: スーパーブロックを調べるのは、列挙されたデバイスだけです。
    - en: The array's UUID changed with the device names
      ja: デバイス名とともにアレイの UUID が変わった
      noteEn: The UUID is in the superblocks and does not depend on names.
      noteJa: UUID はスーパーブロックに記録されており、名前には依存しません。
    - en: The `ARRAY` line lacks a `devices=` list
      ja: "`ARRAY` 行に `devices=` の指定がない"
      noteEn: That tag is optional and would only restrict the match further.
      noteJa: このタグは省略でき、指定すると条件がさらに厳しくなるだけです。
    - en: The `ARRAY` line lacks `level=raid1`
      ja: "`ARRAY` 行に `level=raid1` の指定がない"
      noteEn: The level is read from the superblocks.
      noteJa: RAID レベルはスーパーブロックから読み取られます。
  explanationEn: "`DEVICE` says where to look for members, and `ARRAY` says how to recognize an array, usually by UUID. `DEVICE partitions` scans everything in `/proc/partitions`, as does a file with no `DEVICE` line. Either keeps working when device names change."
  explanationJa: "`DEVICE` はメンバーを探す範囲を、`ARRAY` はアレイの識別方法（通常は UUID）を指定します。`DEVICE partitions` と書くか `DEVICE` 行を省略すると、`/proc/partitions` のすべてのデバイスが検索されます。どちらも、デバイス名の変更に影響されません。"

- id: 204.1-spare-group
  area: managing mdadm arrays
  en: These two mirrors use disks of one size, and only `/dev/md0` has a spare. What moves that spare to `/dev/md1` when a member there fails?
  ja: この2つのミラーは同じ容量のディスクで構成され、スペアは `/dev/md0` にだけあります。`/dev/md1` のメンバーが故障したとき、スペアを `/dev/md1` に移動するものはどれですか。
  listing: |
    ARRAY /dev/md0 UUID=6f1c2a9e:4b7d03c5:a81e5f22:90d4c7b3
       spare-group=shelf1
    ARRAY /dev/md1 UUID=c20b7e41:95aa6d18:3f0c84de:17b2e960
       spare-group=shelf1
  options:
    - en: A running `mdadm --monitor`
      ja: 実行中の `mdadm --monitor`
      key: true
      noteEn: It notices the degraded array and takes a spare from the same group.
      noteJa: アレイの縮退を検出し、同じグループのスペアを移動します。
    - en: The kernel's md driver
      ja: カーネルの md ドライバー
      noteEn: It uses only an array's own spares and knows nothing of groups.
      noteJa: そのアレイ自身のスペアしか使わず、グループは認識しません。
    - en: The `smartd` daemon
      ja: "`smartd` デーモン"
      noteEn: It reports drive health and does not manage arrays.
      noteJa: ドライブの状態を通知するだけで、アレイは管理しません。
    - en: The `dmeventd` daemon
      ja: "`dmeventd` デーモン"
      noteEn: It watches device-mapper devices such as LVM mirrors.
      noteJa: LVM のミラーなど、デバイスマッパーのデバイスを監視します。
  explanationEn: Arrays with the same `spare-group` in `mdadm.conf` share their spares. The move is made by `mdadm` in monitor mode, usually run as `mdmonitor.service`, which also sends the alerts. A line that starts with white space continues the previous one.
  explanationJa: "`mdadm.conf` で同じ `spare-group` を指定したアレイは、スペアを共有します。移動を行うのはモニターモードの `mdadm` で、通常は `mdmonitor.service` として動作し、警告の通知も担当します。空白で始まる行は、前の行の続きとして扱われます。"

- id: 204.1-assemble-moved-disks
  area: managing mdadm arrays
  en: You moved the three disks of a cleanly stopped RAID 5 array to a rescue system, where no md device exists yet. Which command starts the array from its existing superblocks?
  ja: 正常に停止した RAID 5 アレイのディスク3台を、md デバイスがまだ存在しないレスキューシステムに移しました。既存のスーパーブロックを使ってアレイを起動するコマンドはどれですか。
  options:
    - en: "`mdadm -A /dev/md0 /dev/sd[bcd]1`"
      key: true
      noteEn: "`--assemble` reads the level and member order from the superblocks."
      noteJa: "`--assemble` は、レベルやメンバーの順序をスーパーブロックから読み取ります。"
    - en: "`mdadm -C /dev/md0 -l5 -n3 /dev/sd[bcd]1`"
      noteEn: "`--create` overwrites the superblocks and can ruin the data."
      noteJa: "`--create` はスーパーブロックを上書きするため、データを壊すおそれがあります。"
    - en: "`mdadm /dev/md0 -a /dev/sd[bcd]1`"
      noteEn: "`--add` adds members to an array that is already running."
      noteJa: "`--add` は、すでに稼働しているアレイにメンバーを追加します。"
    - en: "`mdadm -E /dev/sd[bcd]1`"
      noteEn: "`--examine` prints the superblocks and starts nothing."
      noteJa: "`--examine` はスーパーブロックを表示するだけで、起動はしません。"
  explanationEn: An array is created once and assembled every time after that. Each member's superblock describes the whole array, so assembly needs neither the original host nor its `mdadm.conf`. `mdadm --assemble --scan` finds the members by itself.
  explanationJa: アレイの作成（create）は最初の1回だけで、以後は組み立て（assemble）によって起動します。各メンバーのスーパーブロックにアレイ全体の情報があるため、元のホストやその `mdadm.conf` は不要です。`mdadm --assemble --scan` なら、メンバーも自動的に検索されます。

- id: 204.1-create-with-missing
  area: managing mdadm arrays
  en: While migrating a single-disk server to RAID, you run this command. What is the result?
  ja: ディスクが1台のサーバーを RAID に移行する途中で、次のコマンドを実行します。結果はどうなりますか。
  listing: |
    # mdadm --create /dev/md0 --level=1 --raid-devices=2 \
        /dev/sdb1 missing
  options:
    - en: A degraded mirror that can be used at once
      ja: すぐに使用できる縮退状態のミラーができる
      key: true
      noteEn: It runs on one member and shows `[2/1] [U_]`.
      noteJa: 1台のメンバーで動作し、`[2/1] [U_]` と表示されます。
    - en: A mirror that stays inactive until it is complete
      ja: メンバーがそろうまで起動しないミラーができる
      noteEn: RAID 1 can start with a single real member.
      noteJa: RAID 1 は、実際のメンバーが1台あれば起動できます。
    - en: A mirror that claims the next unused partition
      ja: 未使用のパーティションを自動的に取り込んだミラーができる
      noteEn: "`mdadm --create` uses only the devices that you name."
      noteJa: "`mdadm --create` が使うのは、指定したデバイスだけです。"
    - en: An error, because `missing` is no device
      ja: "`missing` というデバイスがないためエラーになる"
      noteEn: "`missing` is a keyword, not a file name."
      noteJa: "`missing` はファイル名ではなくキーワードです。"
  explanationEn: The word `missing` leaves a slot empty at creation. You can then make a filesystem on the degraded array, copy the data from the old disk, and finally `--add` the old disk to complete the mirror. RAID 5 allows one `missing` member too, and RAID 0 none.
  explanationJa: 作成時に `missing` を指定すると、そのスロットは空のままになります。縮退状態のアレイにファイルシステムを作成して元のディスクからデータをコピーし、最後に元のディスクを `--add` すればミラーが完成します。`missing` は RAID 5 でも1つ指定できますが、RAID 0 では使えません。

- id: 204.1-write-intent-bitmap
  area: managing mdadm arrays
  en: What is the benefit of the feature on the last line of this `/proc/mdstat` entry?
  ja: この `/proc/mdstat` のエントリの最終行に表示されている機能には、どのような利点がありますか。
  listing: |
    md0 : active raid1 sdc1[1] sdb1[0]
          976629760 blocks super 1.2 [2/2] [UU]
          bitmap: 2/8 pages [8KB], 65536KB chunk
  options:
    - en: A shorter resync after a crash
      ja: クラッシュ後の再同期にかかる時間が短くなる
      key: true
      noteEn: Only the regions marked as being written are synchronized.
      noteJa: 書き込み中と記録されていた領域だけが同期されます。
    - en: Detection of silent data corruption
      ja: 気付かないうちに起きたデータの破損を検出できる
      noteEn: The bitmap has no checksums; a `check` scrub compares the copies.
      noteJa: ビットマップにチェックサムはありません。複製の比較は `check` のスクラブで行います。
    - en: Faster random writes in normal use
      ja: 通常時のランダム書き込みが速くなる
      noteEn: Updating the bitmap makes writes slightly slower.
      noteJa: ビットマップの更新により、書き込みはやや遅くなります。
    - en: Remapping of bad sectors to spare ones
      ja: 不良セクターを代替セクターに置き換えられる
      noteEn: The drive's firmware does that.
      noteJa: ドライブのファームウェアが行う処理です。
  explanationEn: A write-intent bitmap records which regions may differ between the members. After an unclean shutdown, or a `--re-add` of a member that was briefly absent, md copies only those regions. `mdadm --grow /dev/md0 --bitmap=internal` adds one to a running array.
  explanationJa: ライトインテントビットマップは、メンバー間で内容が異なる可能性のある領域を記録します。異常終了の後や、一時的に外れたメンバーを `--re-add` したとき、md はその領域だけをコピーします。稼働中のアレイには `mdadm --grow /dev/md0 --bitmap=internal` で追加できます。

- id: 204.1-event-counts
  area: managing mdadm arrays
  en: You inspect the members of a stopped three-disk RAID 5 array. What do the counters show?
  ja: 停止中の3台構成の RAID 5 アレイについて、メンバーを調べました。このカウンターからわかることはどれですか。
  listing: |
    # mdadm --examine /dev/sd[bcd]1 | grep -E '^/dev|Events'
    /dev/sdb1:
             Events : 48213
    /dev/sdc1:
             Events : 31077
    /dev/sdd1:
             Events : 48213
  options:
    - en: "`sdc1` left the array earlier and is out of date"
      ja: "`sdc1` は先にアレイから外れており、内容が古い"
      key: true
      noteEn: Its superblock stopped being updated while the others went on.
      noteJa: ほかのメンバーより前に、スーパーブロックの更新が止まっています。
    - en: "`sdc1` has had the fewest read errors"
      ja: "`sdc1` は読み取りエラーが最も少ない"
      noteEn: The counter counts superblock updates, not errors.
      noteJa: この値はエラーではなく、スーパーブロックの更新回数です。
    - en: "`sdc1` holds the parity and is written less"
      ja: "`sdc1` はパリティ用で、書き込みが少ない"
      noteEn: RAID 5 has no dedicated parity member.
      noteJa: RAID 5 にパリティ専用のメンバーはありません。
    - en: "`sdc1` joined later and is fully in sync"
      ja: "`sdc1` は後から追加され、同期済みである"
      noteEn: A new member takes over the array's current count.
      noteJa: 追加されたメンバーは、アレイの現在の値を引き継ぎます。
  explanationEn: md raises the event counter in every working member's superblock when the array's state changes. Members that are in sync agree, and one far behind holds stale data. Assemble the array from the current members, then add the stale one back so that it is rebuilt.
  explanationJa: md は、アレイの状態が変わると、動作中の各メンバーのスーパーブロックにあるイベントカウンターを増やします。同期しているメンバーの値は一致し、大きく遅れているメンバーのデータは古くなっています。最新のメンバーでアレイを組み立ててから、古いメンバーを追加し直して再構築します。

- id: 204.1-replace-keeps-redundancy
  area: managing mdadm arrays
  en: The RAID 5 array `/dev/md0` is complete and has a spare. Its member `/dev/sdc1` still works but is wearing out. Which command moves its role to the spare without ever leaving the array degraded?
  ja: RAID 5 アレイ `/dev/md0` はメンバーがそろっており、スペアもあります。メンバーの `/dev/sdc1` は動作していますが、劣化が進んでいます。アレイを一度も縮退状態にせずに、その役割をスペアに引き継ぐコマンドはどれですか。
  options:
    - en: "`mdadm /dev/md0 --replace /dev/sdc1`"
      key: true
      noteEn: The old member stays in service until the spare holds its data.
      noteJa: スペアへのコピーが終わるまで、元のメンバーも使われ続けます。
    - en: "`mdadm /dev/md0 --fail /dev/sdc1`"
      noteEn: Also starts a rebuild, but the array is degraded until it ends.
      noteJa: 再構築は始まりますが、完了するまでアレイは縮退状態になります。
    - en: "`mdadm /dev/md0 --remove /dev/sdc1`"
      noteEn: Is refused for an active member.
      noteJa: アクティブなメンバーに対しては拒否されます。
    - en: "`mdadm /dev/md0 --re-add /dev/sdc1`"
      noteEn: Returns a member that had been removed.
      noteJa: 取り外されていたメンバーをアレイに戻します。
  explanationEn: "`--replace` builds a copy of a member on a spare, and marks the original faulty only afterwards. Redundancy is kept throughout, so a read error on another disk during the copy loses nothing. `--with` chooses among several spares."
  explanationJa: "`--replace` はメンバーの複製をスペア上に作成し、完了後に元のメンバーを故障状態にします。冗長性が常に保たれるため、コピー中にほかのディスクで読み取りエラーが起きてもデータを失いません。スペアが複数ある場合は `--with` で選択できます。"

- id: 204.1-grow-larger-disks
  area: managing mdadm arrays
  en: You replaced both 1 TB members of the mirror `/dev/md0` with 4 TB partitions, one at a time. The ext4 filesystem directly on the array still has 1 TB. Which commands make the new space usable?
  ja: ミラー `/dev/md0` の 1 TB のメンバー2台を、1台ずつ 4 TB のパーティションに交換しました。アレイ上に直接作成した ext4 ファイルシステムは 1 TB のままです。増えた容量を使えるようにするコマンドはどれですか。
  options:
    - en: "`mdadm --grow /dev/md0 --size=max`"
      key: true
      noteEn: Makes the array use all the space that every member has.
      noteJa: すべてのメンバーで確保できる最大の容量まで、アレイを広げます。
    - en: "`resize2fs /dev/md0`"
      key: true
      noteEn: Grows the filesystem to fill the enlarged array.
      noteJa: 拡張したアレイ全体にファイルシステムを広げます。
    - en: "`mdadm --grow /dev/md0 --raid-devices=4`"
      noteEn: On a mirror this asks for more copies, not more space.
      noteJa: ミラーでは、容量ではなく複製の数を増やす指定です。
    - en: "`pvresize /dev/md0`"
      noteEn: Applies only when the array is an LVM physical volume.
      noteJa: アレイを LVM の物理ボリュームとして使っている場合の操作です。
  explanationEn: The superblock records how much of each member is used, and that does not change when larger devices are added. Grow from the bottom up, first the array with `--size=max` and then the filesystem. Both steps work while it is mounted.
  explanationJa: 各メンバーの使用容量はスーパーブロックに記録されており、大きなデバイスに交換しても変わりません。下の層から順に、まず `--size=max` でアレイを、次にファイルシステムを拡張します。どちらもマウントしたまま実行できます。
