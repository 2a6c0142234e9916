ideas:
  - en: "Each interface has its tool: `hdparm` for ATA and SATA, `sdparm` for SCSI mode pages, and `nvme` for NVMe. The legacy IDE driver named disks `/dev/hd*`. Today ATA, SCSI, USB and iSCSI disks are all `/dev/sd*`, and NVMe namespaces look like `/dev/nvme0n1`."
    ja: ATA と SATA には `hdparm`、SCSI のモードページには `sdparm`、NVMe には `nvme` を使います。旧来の IDE ドライバーでは、ディスクの名前は `/dev/hd*` でした。現在は ATA、SCSI、USB、iSCSI のディスクはすべて `/dev/sd*` で、NVMe の名前空間は `/dev/nvme0n1` のようになります。
  - en: An SSD must be told which blocks are free, periodically by `fstrim` or continuously by the `discard` mount option. AHCI gives SATA command queuing and hot-plugging. The kernel's side is tuned with `sysctl`, in `/sys/block/` and in `/proc/irq/`.
    ja: SSD には空きブロックを通知する必要があり、`fstrim` で定期的に行う方法と、`discard` マウントオプションで随時行う方法があります。AHCI では、SATA のコマンドキューイングとホットプラグを使えます。カーネル側の調整は、`sysctl`、`/sys/block/`、`/proc/irq/` で行います。
  - en: iSCSI carries SCSI over TCP port 3260, from an initiator to a target, each named by an IQN. With `iscsiadm` you discover a portal's targets and then log in, and `iscsid` keeps the session alive. Each LUN of the target becomes a disk.
    ja: iSCSI は、イニシエーターからターゲットへ TCP のポート 3260 で SCSI を運び、両者は IQN で識別されます。`iscsiadm` でポータルのターゲットを検出してからログインし、セッションは `iscsid` が維持します。ターゲットの各 LUN が1台のディスクになります。
  - en: On a SAN, a WWN names a node or port, a LUN numbers a logical unit within a target, and a WWID identifies that unit worldwide, over any path. AoE and FCoE run directly on Ethernet and, unlike iSCSI, cannot cross IP routers.
    ja: SAN では、WWN はノードやポートの名前、LUN はターゲット内の論理ユニットの番号、WWID は経路に関係なく論理ユニットを一意に表す識別子です。AoE と FCoE はイーサネット上で直接動作するため、iSCSI と異なり IP ルーターを越えられません。
table:
  - code: hdparm -I
    en: Query the drive; `*` marks what is active
    ja: ドライブに情報を問い合わせる。`*` は有効な項目
  - code: hdparm -d, -c, -W
    en: Get or set DMA, 32-bit I/O, the write cache
    ja: DMA、32ビット I/O、書き込みキャッシュを表示・設定する
  - code: hdparm -t, -T
    en: Time device reads, cached reads
    ja: デバイス、キャッシュからの読み取り速度を測定する
  - code: sdparm --get, --set, --clear
    en: Read or change a mode page field; `--save` keeps it
    ja: モードページの項目を表示・変更する。`--save` で保存する
  - code: nvme list, smart-log
    en: List namespaces; show health and wear
    ja: 名前空間を一覧表示する、健全性と消耗度を表示する
  - code: fstrim -v MOUNTPOINT
    en: Discard free blocks; `-a` for all filesystems
    ja: 空きブロックを破棄する。`-a` で全ファイルシステムが対象
  - code: tune2fs -o discard
    en: Make `discard` a default mount option
    ja: "`discard` をデフォルトのマウントオプションにする"
  - code: sysctl vm.dirty_background_ratio
    en: Threshold at which writeback starts
    ja: 書き戻しを開始するしきい値
  - code: /proc/irq/N/smp_affinity
    en: Bit mask of the CPUs that handle an IRQ
    ja: IRQ を処理する CPU のビットマスク
  - code: iscsiadm -m discovery -t st -p IP
    en: Find targets and save node records
    ja: ターゲットを検出し、ノードレコードを保存する
  - code: iscsiadm -m node -T IQN -l
    en: Log in; `-u` logs out
    ja: ログインする。`-u` でログアウトする
  - code: iscsiadm -m session
    en: List sessions; `-R` rescans for LUNs
    ja: セッションを一覧表示する。`-R` で LUN を再スキャンする
  - code: /etc/iscsi/iscsid.conf
    en: Defaults for startup, CHAP and timeouts
    ja: 自動ログイン、CHAP、タイムアウトのデフォルト値
  - code: scsi_id -g -u -d DEVICE
    en: Print a device's WWID
    ja: デバイスの WWID を表示する
traps:
  - en: "`hdparm -T` measures memory. Only `-t` measures the disk."
    ja: "`hdparm -T` が測定するのはメモリの性能です。ディスクの性能は `-t` で測定します。"
  - en: "`fstrim` takes a mount point and does not need the `discard` option."
    ja: "`fstrim` にはマウントポイントを指定します。`discard` オプションは不要です。"
  - en: Discovery creates no disk. It appears only after a login.
    ja: ターゲットを検出しただけではディスクは現れません。ログインが必要です。
  - en: Editing `iscsid.conf` does not change the records of targets already discovered.
    ja: "`iscsid.conf` を編集しても、検出済みのターゲットのレコードは変わりません。"
