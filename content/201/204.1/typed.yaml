- id: 204.1-create-mirror
  area: RAID levels 0/1/5
  command: mdadm
  en: Create the mirrored array `/dev/md0` from `/dev/sdb1` and `/dev/sdc1`, with only the required options. Give the level as a number, and end with the two full device names in that order.
  ja: "`/dev/sdb1` と `/dev/sdc1` から、ミラーリングのアレイ `/dev/md0` を必須のオプションだけで作成してください。レベルは数字で指定し、最後に2つのデバイス名を省略せずこの順に並べます。"
  answers:
    - mdadm --create /dev/md0 «any:--level«=¦ »1¦--raid-devices«=¦ »2» /dev/sdb1 /dev/sdc1
    - mdadm «-C¦--create» /dev/md0 «opts:-l=1¦-n=2» /dev/sdb1 /dev/sdc1
  also:
    - mdadm -C /dev/md0 «opts:--level=1¦--raid-devices=2» /dev/sdb1 /dev/sdc1
    - mdadm «-C¦--create» /dev/md0 «--level=1 -n 2¦-l 1 --raid-devices=2¦--level=1 --raid-disks=2¦--level 1 --raid-disks 2» /dev/sdb1 /dev/sdc1
    - mdadm «-C¦--create» ««opts:-l=1¦-n=2»¦«opts:--level=1¦--raid-devices=2»» /dev/md0 /dev/sdb1 /dev/sdc1
    - mdadm «--create --verbose /dev/md0¦--create /dev/md0 --verbose¦-Cv /dev/md0¦-C -v /dev/md0» «--level=1 --raid-devices=2¦--level 1 --raid-devices 2¦-l 1 -n 2¦-l1 -n2¦-n 2 -l 1» /dev/sdb1 /dev/sdc1
    - mdadm --create /dev/md0 «--raid-devices=2 -l 1¦-n 2 --level=1¦--level 1 -n 2¦-l 1 --raid-devices 2» /dev/sdb1 /dev/sdc1
  sudo: true
  explanationEn: "`--create` (`-C`) writes new superblocks and starts the array. `--level` (`-l`) is 1 for a mirror, and `--raid-devices` (`-n`, number) counts the active members. `--spare-devices` (`-x`, extra) would add hot spares."
  explanationJa: "`--create`（`-C`）は、新しいスーパーブロックを書き込んでアレイを起動します。`--level`（`-l`）はミラーリングでは 1 で、`--raid-devices`（`-n`、number）はアクティブなメンバーの数です。ホットスペアは `--spare-devices`（`-x`、extra）で指定します。"

- id: 204.1-cat-mdstat
  area: managing mdadm arrays
  command: cat
  en: With `cat`, print the kernel's summary of all software RAID arrays, including the progress of any rebuild.
  ja: すべてのソフトウェア RAID アレイについて、再構築の進捗を含むカーネルの状態一覧を `cat` で表示してください。
  answers:
    - cat /proc/mdstat
  also:
    - cat < /proc/mdstat
  sudo: true
  explanationEn: "`/proc/mdstat` (multiple devices status) lists each array with its level, members and a map such as `[UU]`. Any user can read it, and `watch cat /proc/mdstat` follows a rebuild."
  explanationJa: "`/proc/mdstat`（multiple devices status）には、各アレイのレベル、メンバー、`[UU]` などの状態が表示されます。一般ユーザーでも読み取ることができ、`watch cat /proc/mdstat` で再構築の進捗を追えます。"

- id: 204.1-detail-array
  area: managing mdadm arrays
  command: mdadm
  en: Show the full report on the running array `/dev/md0`, with its state, UUID and table of members.
  ja: 稼働中のアレイ `/dev/md0` について、状態、UUID、メンバーの一覧を含む詳しい情報を表示してください。
  answers:
    - mdadm «¦--misc» «--detail¦-D» /dev/md0
  also:
    - mdadm «opts:-D,--detail¦-v,--verbose» /dev/md0
    - mdadm «--query --detail¦-Q -D¦-QD» /dev/md0
    - mdadm «--detail¦-D» /dev/md0 «--verbose¦-v»
  sudo: true
  undocumented: [--misc]
  explanationEn: "`--detail` (`-D`) takes an array and reports what the kernel knows about it. Its counterpart `--examine` (`-E`) takes a member device."
  explanationJa: "`--detail`（`-D`）にはアレイを指定し、カーネルが把握している情報を表示します。対になる `--examine`（`-E`）には、メンバーのデバイスを指定します。"

- id: 204.1-examine-member
  area: managing mdadm arrays
  command: mdadm
  en: "`/dev/sdc1` came from another server and is in no running array. Print the full contents of its RAID superblock."
  ja: "`/dev/sdc1` は別のサーバーから移したもので、稼働中のアレイには属していません。その RAID スーパーブロックの内容をすべて表示してください。"
  answers:
    - mdadm «¦--misc» «--examine¦-E» /dev/sdc1
  also:
    - mdadm «opts:-E,--examine¦-v,--verbose» /dev/sdc1
    - mdadm «--examine¦-E» /dev/sdc1 «--verbose¦-v»
    - mdadm «--query --examine¦-Q -E¦-QE» /dev/sdc1
  sudo: true
  undocumented: [--misc]
  explanationEn: "`--examine` (`-E`) reads the metadata stored on a member: the array's UUID and level, this device's role and its event count. It works whether or not the array is running."
  explanationJa: "`--examine`（`-E`）は、メンバーに保存されたメタデータ（アレイの UUID とレベル、そのデバイスの役割、イベントカウンター）を読み取ります。アレイが稼働していなくても使えます。"

- id: 204.1-fail-member
  area: managing mdadm arrays
  command: mdadm
  en: Make the array `/dev/md0` treat its active member `/dev/sdb1` as broken, without removing it yet.
  ja: アレイ `/dev/md0` のアクティブなメンバー `/dev/sdb1` を故障扱いにしてください。取り外しはまだ行いません。
  answers:
    - mdadm «¦--manage» /dev/md0 «--fail¦-f¦--set-faulty» /dev/sdb1
  also:
    - mdadm «¦--manage» «--fail¦-f¦--set-faulty» /dev/md0 /dev/sdb1
    - mdadm /dev/md0 --manage «--fail¦-f¦--set-faulty» /dev/sdb1
    - mdadm «¦--manage» «any:/dev/md0 «--fail¦-f¦--set-faulty» /dev/sdb1¦«--verbose¦-v»»
  sudo: true
  undocumented: [--manage]
  explanationEn: "`--fail` (`-f`, also `--set-faulty`) stops all I/O to the member, and `/proc/mdstat` marks it `(F)`. Naming the array first selects manage mode, so `--manage` is optional."
  explanationJa: "`--fail`（`-f`、`--set-faulty` も同じ）はメンバーへの I/O を停止し、`/proc/mdstat` には `(F)` と表示されます。アレイを最初に指定すると管理モードになるため、`--manage` は省略できます。"

- id: 204.1-remove-member
  area: managing mdadm arrays
  command: mdadm
  en: "`/dev/sdc2` is marked `(F)` in the array `/dev/md1`. Take it out of the array by its device name."
  ja: アレイ `/dev/md1` で、`/dev/sdc2` に `(F)` が付いています。デバイス名を指定して、アレイから取り外してください。
  answers:
    - mdadm «¦--manage» /dev/md1 «--remove¦-r» /dev/sdc2
  also:
    - mdadm «¦--manage» «--remove¦-r» /dev/md1 /dev/sdc2
    - mdadm «¦--manage» /dev/md1 «--fail /dev/sdc2 --remove¦-f /dev/sdc2 -r» /dev/sdc2
    - mdadm /dev/md1 --manage «--remove¦-r» /dev/sdc2
    - mdadm «¦--manage» «any:/dev/md1 «--remove¦-r» /dev/sdc2¦«--verbose¦-v»»
  sudo: true
  undocumented: [--manage]
  explanationEn: "`--remove` (`-r`) detaches a faulty member or a spare. In place of a device it also takes `failed`, for all faulty members, or `detached`, for those no longer connected."
  explanationJa: "`--remove`（`-r`）は、故障状態のメンバーやスペアを取り外します。デバイス名の代わりに、故障したすべてのメンバーを表す `failed` や、接続されていないメンバーを表す `detached` も指定できます。"

- id: 204.1-add-member
  area: managing mdadm arrays
  command: mdadm
  en: The mirror `/dev/md0` is running on one member. Give it the new, empty partition `/dev/sdd1` so that it rebuilds.
  ja: ミラー `/dev/md0` が1台のメンバーだけで稼働しています。新しい空のパーティション `/dev/sdd1` を組み込んで、再構築させてください。
  answers:
    - mdadm «¦--manage» /dev/md0 «--add¦-a¦--add-spare» /dev/sdd1
  also:
    - mdadm «¦--manage» «--add¦-a¦--add-spare» /dev/md0 /dev/sdd1
    - mdadm /dev/md0 --manage «--add¦-a» /dev/sdd1
    - mdadm «¦--manage» «any:/dev/md0 «--add¦-a» /dev/sdd1¦«--verbose¦-v»»
  sudo: true
  undocumented: [--manage]
  explanationEn: "`--add` (`-a`) attaches a device to a running array. A degraded array starts rebuilding onto it at once, and a complete one keeps it as a hot spare."
  explanationJa: "`--add`（`-a`）は、稼働中のアレイにデバイスを追加します。縮退状態のアレイでは直ちに再構築が始まり、メンバーがそろっているアレイではホットスペアになります。"

- id: 204.1-stop-array
  area: managing mdadm arrays
  command: mdadm
  en: The filesystem on `/dev/md2` is unmounted. Deactivate the array and release its members, keeping their data.
  ja: "`/dev/md2` のファイルシステムはアンマウント済みです。データを残したままアレイを非アクティブにして、メンバーを解放してください。"
  answers:
    - mdadm «¦--misc¦--manage» «--stop¦-S» /dev/md2
  also:
    - mdadm --manage /dev/md2 «--stop¦-S»
    - mdadm «opts:-S,--stop¦-v,--verbose» /dev/md2
    - mdadm «--stop¦-S» /dev/md2 «--verbose¦-v»
  sudo: true
  undocumented: [--misc, --manage]
  explanationEn: "`--stop` (`-S`) removes the md device and leaves the superblocks intact, so the array can be assembled again. The lower-case `-s` is `--scan`."
  explanationJa: "`--stop`（`-S`）は md デバイスを削除しますが、スーパーブロックは残るため、アレイは再び組み立てられます。小文字の `-s` は `--scan` です。"

- id: 204.1-assemble-scan
  area: managing mdadm arrays
  command: mdadm
  en: Start all the existing arrays that `mdadm.conf` lists, without naming any device or file.
  ja: デバイス名やファイル名を指定せずに、`mdadm.conf` に記述されている既存のアレイをすべて起動してください。
  answers:
    - mdadm «--assemble¦-A» «--scan¦-s»
  also:
    - mdadm «--assemble¦-A» «any:«--scan¦-s»¦«--verbose¦-v»»
    - mdadm «-As¦-As -v¦-Asv¦-Avs»
    - mdadm «--verbose¦-v» ««--assemble¦-A» «--scan¦-s»¦-As»
  sudo: true
  explanationEn: "`--assemble` (`-A`) starts arrays from the superblocks on their members. `--scan` (`-s`) takes the missing information, here the list of arrays, from the configuration file. The mode option must come before it."
  explanationJa: "`--assemble`（`-A`）は、メンバーのスーパーブロックを基にアレイを起動します。`--scan`（`-s`）は、不足している情報（ここではアレイの一覧）を設定ファイルから補います。モードのオプションは、その前に指定します。"

- id: 204.1-print-array-lines
  area: managing mdadm arrays
  command: mdadm
  en: Print an `ARRAY` line in `mdadm.conf` format for every running array. Name no device and use no redirection or pipe.
  ja: 稼働中のすべてのアレイについて、`mdadm.conf` の形式の `ARRAY` 行を表示してください。デバイス名の指定、リダイレクト、パイプは使いません。
  answers:
    - mdadm «--detail¦-D» «--scan¦-s»
    - mdadm «--examine¦-E» «--scan¦-s»
  also:
    - mdadm «--detail¦-D¦--examine¦-E» «any:«--scan¦-s»¦«--verbose¦-v»»
    - mdadm «--detail¦--examine» «any:--brief¦--scan»
    - mdadm «-D¦-E» «any:-b¦-s»
    - mdadm «--verbose¦-v¦--brief¦--misc» ««--detail¦--examine» --scan¦-«D¦E»s¦-«D¦E» -s»
    - mdadm -«D¦E»«s¦sv¦vs¦sb¦bs»
  sudo: true
  undocumented: [--misc]
  explanationEn: "`--detail` (`-D`) with `--scan` (`-s`) describes each array in `/proc/mdstat` on one line, ready to append to `mdadm.conf`. `--examine --scan` builds the lines from the members' superblocks, so it includes stopped arrays too."
  explanationJa: "`--detail`（`-D`）と `--scan`（`-s`）を組み合わせると、`/proc/mdstat` にある各アレイが、`mdadm.conf` に追記できる形式で1行ずつ出力されます。`--examine --scan` はメンバーのスーパーブロックから行を生成するため、停止中のアレイも含まれます。"

- id: 204.1-zero-superblock
  area: managing mdadm arrays
  command: mdadm
  en: "`/dev/sdb1` has left its array for good. With the RAID management tool, erase its RAID metadata so that it is never assembled again."
  ja: "`/dev/sdb1` はアレイから取り外し済みで、今後は戻しません。再びアレイに組み込まれないように、RAID の管理ツールで RAID のメタデータを消去してください。"
  answers:
    - mdadm «¦--misc» --zero-superblock /dev/sdb1
  also:
    - mdadm «¦--misc» --zero-superblock «any:«--force¦-f¦--verbose¦-v»¦/dev/sdb1»
    - mdadm «--misc --force¦--misc -f¦--verbose¦-v» --zero-superblock /dev/sdb1
  sudo: true
  undocumented: [--misc]
  explanationEn: "`--zero-superblock` overwrites the md superblock of a member with zeros. Removing a member or stopping the array leaves the superblock in place. The rest of the device is not wiped."
  explanationJa: "`--zero-superblock` は、メンバーの md スーパーブロックをゼロで上書きします。メンバーの取り外しやアレイの停止だけでは、スーパーブロックは残ります。デバイスのそれ以外の領域は消去されません。"

- id: 204.1-mailaddr-keyword
  area: managing mdadm arrays
  en: Which `mdadm.conf` keyword sets the recipient of the alerts that monitor mode sends when a disk fails?
  ja: ディスクの故障時にモニターモードが送信する警告の宛先を設定する、`mdadm.conf` のキーワードは何ですか。
  answers:
    - «MAILADDR¦mailaddr¦Mailaddr¦MailAddr»
  explanationEn: "`MAILADDR` (mail address) takes one address, which `mdadm --monitor --scan` notifies of events such as `Fail` and `DegradedArray`. `PROGRAM` names a script to run for each event."
  explanationJa: "`MAILADDR`（mail address）にはアドレスを1つ指定し、`mdadm --monitor --scan` が `Fail` や `DegradedArray` などのイベントをそこに通知します。`PROGRAM` には、イベントごとに実行するスクリプトを指定します。"

- id: 204.1-debian-config-path
  area: managing mdadm arrays
  en: On Debian, which file holds the `ARRAY` lines that name the software RAID arrays? Give the full path that the distribution uses.
  ja: Debian で、ソフトウェア RAID アレイを定義する `ARRAY` 行を記述するファイルは何ですか。ディストリビューション標準の絶対パスで答えてください。
  answers:
    - /etc/mdadm/mdadm.conf
  explanationEn: Debian and Ubuntu use `/etc/mdadm/mdadm.conf`, and Red Hat systems use `/etc/mdadm.conf`. After changing it, rebuild the initramfs so that early boot sees the same definitions.
  explanationJa: Debian と Ubuntu では `/etc/mdadm/mdadm.conf`、Red Hat 系では `/etc/mdadm.conf` を使います。変更後は、起動の初期段階でも同じ定義が使われるように initramfs を再作成します。
