- id: 204.2-hdparm-identify
  area: IDE/ATAPI/SATA DMA settings
  command: hdparm
  en: With the ATA drive tuning tool, request detailed identification data, including DMA modes and features, directly from the drive `/dev/sdb`.
  ja: ATA ドライブの調整用ツールで、DMA モードや対応機能を含む詳細な識別情報を、ドライブ `/dev/sdb` から直接取得してください。
  answers:
    - hdparm -I /dev/sdb
  sudo: true
  explanationEn: "`hdparm` (hard disk parameters) with `-I` (identify) queries the drive itself. The lower-case `-i` prints the shorter data that the kernel stored when it found the drive."
  explanationJa: "`hdparm`（hard disk parameters）の `-I`（identify）は、ドライブ自体に問い合わせます。小文字の `-i` は、ドライブの検出時にカーネルが保存した簡略な情報を表示します。"

- id: 204.2-hdparm-write-cache-off
  area: IDE/ATAPI/SATA DMA settings
  command: hdparm
  en: With the ATA drive tuning tool, turn off the built-in write cache of the SATA disk `/dev/sda`.
  ja: ATA ドライブの調整用ツールで、SATA ディスク `/dev/sda` に内蔵された書き込みキャッシュを無効にしてください。
  answers:
    - hdparm «opts:-W=0» /dev/sda
  sudo: true
  explanationEn: "`-W` (write caching) takes `0` for off and `1` for on, and with no value shows the setting. Most drives forget it at power-off, so Debian reapplies such settings from `/etc/hdparm.conf`."
  explanationJa: "`-W`（write caching）は `0` で無効、`1` で有効になり、値を省略すると現在の設定を表示します。多くのドライブでは電源を切ると元に戻るため、Debian では `/etc/hdparm.conf` に記述して再適用します。"

- id: 204.2-fstrim-verbose
  area: SSD, AHCI, NVMe tuning
  command: fstrim
  en: Discard the unused blocks of the filesystem mounted at `/home` now, and have the amount reported.
  ja: "`/home` にマウントされているファイルシステムの未使用ブロックを今すぐ破棄（discard）し、その量を表示させてください。"
  answers:
    - fstrim «opts:-v,--verbose¦/home«¦/»»
  sudo: true
  explanationEn: "`fstrim` (filesystem trim) takes a mount point, not a device. `-v` (verbose) prints how many bytes were passed down for discarding. `-a` (all) covers every mounted filesystem that supports it, and `fstrim.timer` trims weekly."
  explanationJa: "`fstrim`（filesystem trim）には、デバイスではなくマウントポイントを指定します。`-v`（verbose）は、破棄の対象として通知したバイト数を表示します。`-a`（all）は対応するマウント中の全ファイルシステムが対象で、`fstrim.timer` は毎週 TRIM を実行します。"

- id: 204.2-tune2fs-default-discard
  area: SSD, AHCI, NVMe tuning
  command: tune2fs
  en: Add `discard` to the `Default mount options` field in the superblock of the ext4 filesystem on `/dev/sdb1`.
  ja: "`/dev/sdb1` の ext4 ファイルシステムで、スーパーブロックの `Default mount options` に `discard` を追加してください。"
  answers:
    - tune2fs «opts:-o=«discard¦+discard»¦/dev/sdb1»
  sudo: true
  explanationEn: "`-o` (options) stores default mount options in the superblock, and a leading `^` clears one. With `discard`, ext4 trims blocks as they are freed, even if `/etc/fstab` omits the option. The upper-case `-O` sets filesystem features."
  explanationJa: "`-o`（options）はデフォルトのマウントオプションをスーパーブロックに保存し、先頭に `^` を付けると解除します。`discard` を設定すると、`/etc/fstab` に記述しなくても、ブロックの解放時に TRIM が行われます。大文字の `-O` はファイルシステムの機能の設定です。"
  run:
    setup: |
      truncate -s 16M /dev/sdb1
      mkfs.ext4 -q /dev/sdb1
    assert: expect_match '^Default mount options:.* discard' <(tune2fs -l /dev/sdb1)

- id: 204.2-nvme-list
  area: SSD, AHCI, NVMe tuning
  command: nvme
  en: With the NVMe management tool and no options, show a table of all NVMe namespaces with their model, serial number and capacity.
  ja: NVMe の管理ツールをオプションなしで使い、すべての NVMe 名前空間を、モデル名、シリアル番号、容量とともに表形式で表示してください。
  answers:
    - nvme list
  sudo: true
  explanationEn: "`nvme list`, from the nvme-cli package, prints one row for each namespace, such as `/dev/nvme0n1`. `nvme id-ctrl` (identify controller) gives one controller's details, and `nvme smart-log` its health."
  explanationJa: nvme-cli パッケージの `nvme list` は、`/dev/nvme0n1` などの名前空間を1行ずつ表示します。コントローラーの詳細は `nvme id-ctrl`（identify controller）で、健全性は `nvme smart-log` で確認します。

- id: 204.2-scheduler-file
  area: SSD, AHCI, NVMe tuning
  en: Which file shows and selects the I/O scheduler of the disk `sda` at run time? Give the full path.
  ja: ディスク `sda` の I/O スケジューラーを、稼働中に確認・変更するためのファイルは何ですか。絶対パスで答えてください。
  answers:
    - /sys«¦/class»/block/sda/queue/scheduler
  explanationEn: The file lists the available schedulers with the active one in brackets, and writing a name selects it until the next boot. Fast SSDs usually use `none` or `mq-deadline`, which replaced `noop` and `deadline`.
  explanationJa: このファイルには使用可能なスケジューラーが並び、使用中のものは角かっこで示されます。名前を書き込むと切り替わり、再起動すると元に戻ります。高速な SSD では通常、`noop` と `deadline` の後継である `none` か `mq-deadline` を使います。

- id: 204.2-iscsiadm-discovery
  area: iSCSI administration
  command: iscsiadm
  en: With Open-iSCSI, ask the portal `192.0.2.10` which targets it offers, without logging in. Leave out the port.
  ja: Open-iSCSI で、ポータル `192.0.2.10` が提供しているターゲットを問い合わせてください。ログインは行わず、ポート番号は省略します。
  answers:
    - iscsiadm «any:-m discovery¦-t «sendtargets¦st»¦-p 192.0.2.10»
  also:
    - iscsiadm «-m¦--mode» discovery «any:«-t¦--type» «sendtargets¦st»¦«-p¦--portal» 192.0.2.10»
    - iscsiadm --mode=discovery «any:--type=«sendtargets¦st»¦--portal=192.0.2.10»
    - iscsiadm -m discoverydb «any:-t «sendtargets¦st»¦-p 192.0.2.10¦«-D¦--discover»»
    - iscsiadm --mode discoverydb «any:--type «sendtargets¦st»¦--portal 192.0.2.10¦--discover»
    - iscsiadm -mdiscovery -t«sendtargets¦st» -p192.0.2.10
    - iscsiadm --mode=discoverydb «any:--type=«sendtargets¦st»¦--portal=192.0.2.10» --discover
  sudo: true
  explanationEn: "`-m` (mode) selects discovery, `-t` (type) the `sendtargets` method, or `st` for short, and `-p` (portal) the address, on TCP port 3260 by default. Each target found is saved as a node record for later logins."
  explanationJa: "`-m`（mode）で検出モードを、`-t`（type）で `sendtargets`（短縮形は `st`）方式を、`-p`（portal）でアドレスを指定します。デフォルトのポートは TCP の 3260 です。見つかったターゲットは、ログインに使うノードレコードとして保存されます。"

- id: 204.2-iscsiadm-login
  area: iSCSI administration
  command: iscsiadm
  en: The iSCSI target `iqn.2024-01.com.example:db` has been discovered. Open a session to that target only, without naming a portal.
  ja: iSCSI ターゲット `iqn.2024-01.com.example:db` は検出済みです。ポータルは指定せずに、このターゲットとのセッションだけを確立してください。
  answers:
    - iscsiadm «-m¦--mode» node «any:«-T¦--targetname» «quote?:iqn.2024-01.com.example:db»¦«-l¦--login»»
  also:
    - iscsiadm «any:-m node¦-T iqn.2024-01.com.example:db¦«-l¦--login»»
    - iscsiadm «-m node¦--mode node¦--mode=node» «any:--targetname=iqn.2024-01.com.example:db¦«-l¦--login»»
    - iscsiadm «-m¦--mode» node «any:--target iqn.2024-01.com.example:db¦«-l¦--login»»
    - iscsiadm -m node -lT iqn.2024-01.com.example:db
  sudo: true
  undocumented: [--target]
  explanationEn: "`-m node` works on the records that discovery saved, `-T` (target name) picks one, and `-l` (login) opens the session. The target's LUNs then appear as `/dev/sd*` disks. `-u` (`--logout`) closes it."
  explanationJa: "`-m node` は検出時に保存されたレコードを操作するモードで、`-T`（target name）で対象を選び、`-l`（login）でセッションを確立します。ターゲットの LUN は `/dev/sd*` のディスクとして見えるようになります。切断は `-u`（`--logout`）です。"

- id: 204.2-iscsiadm-sessions
  area: iSCSI administration
  command: iscsiadm
  en: With Open-iSCSI, list the targets to which this host is logged in right now.
  ja: Open-iSCSI で、このホストが現在ログインしているターゲットを一覧表示してください。
  answers:
    - iscsiadm «opts:-m,--mode=session»
  also:
    - iscsiadm «-m¦--mode» session «opts:-P,--print=«0¦1¦2¦3»»
    - iscsiadm «-m¦--mode» session «-o¦--op» show
    - iscsiadm «opts:-P=«0¦1¦2¦3»» -m session
    - iscsiadm --mode=session --print=«0¦1¦2¦3»
  sudo: true
  explanationEn: "`-m session` lists the open sessions, whereas `-m node` lists every known target, connected or not. `-P 3` (print level) adds the LUNs and their disk names."
  explanationJa: "`-m session` は確立中のセッションを表示します。これに対して `-m node` は、接続の有無にかかわらず既知のターゲットをすべて表示します。`-P 3`（print level）を付けると、LUN と対応するディスク名も表示されます。"

- id: 204.2-initiator-name-file
  area: iSCSI administration
  en: A storage administrator needs your host's IQN for an access list. Which Open-iSCSI file holds it? Give the full path.
  ja: ストレージの管理者から、アクセスリストに登録するためにホストの IQN を尋ねられました。IQN が記述されている Open-iSCSI のファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/iscsi/initiatorname.iscsi
  explanationEn: Its `InitiatorName=` line holds the IQN (iSCSI qualified name), in the form `iqn.YYYY-MM.reversed.domain:name`. Each host needs its own, so change it on a cloned machine and restart `iscsid`.
  explanationJa: "`InitiatorName=` の行に、`iqn.年-月.逆順のドメイン名:名前` という形式の IQN（iSCSI qualified name）を記述します。ホストごとに一意である必要があるため、複製したマシンでは変更して `iscsid` を再起動します。"
