- id: 204.2-enable-ide-dma
  area: IDE/ATAPI/SATA DMA settings
  en: An old server with the legacy IDE driver spends most of its CPU time on slow disk transfers. Which command lets the controller move the data instead of the CPU?
  ja: 旧来の IDE ドライバーを使う古いサーバーで、ディスクの転送が遅く、CPU 時間の大半がそれに費やされています。CPU の代わりにコントローラーがデータを転送するようにするコマンドはどれですか。
  listing: |
    # hdparm /dev/hda

    /dev/hda:
     multcount     =  0 (off)
     IO_support    =  0 (default)
     unmaskirq     =  0 (off)
     using_dma     =  0 (off)
     keepsettings  =  0 (off)
     readonly      =  0 (off)
     readahead     = 256 (on)
  options:
    - en: "`hdparm -d1 /dev/hda`"
      key: true
      noteEn: Turns on `using_dma`.
      noteJa: "`using_dma` を有効にします。"
    - en: "`hdparm -c1 /dev/hda`"
      noteEn: Enables 32-bit I/O, but the CPU still copies the data.
      noteJa: 32ビット I/O を有効にしますが、転送は引き続き CPU が行います。
    - en: "`hdparm -u1 /dev/hda`"
      noteEn: Allows other interrupts while a disk interrupt is handled.
      noteJa: ディスク割り込みの処理中に、ほかの割り込みを許可します。
    - en: "`hdparm -m16 /dev/hda`"
      noteEn: Moves 16 sectors per interrupt, still by PIO.
      noteJa: 1回の割り込みで16セクターを転送しますが、PIO のままです。
  explanationEn: Without DMA (direct memory access), the CPU moves every word itself by PIO (programmed I/O). `hdparm -d1` enables DMA for IDE disks and ATAPI drives named `/dev/hd*`. Current kernels drive them through libata, which selects DMA by itself and does not support `-d`.
  explanationJa: DMA（direct memory access）が無効の場合、CPU が PIO（programmed I/O）ですべてのデータを転送します。`hdparm -d1` は、`/dev/hd*` の IDE ディスクや ATAPI ドライブで DMA を有効にします。現在のカーネルが使う libata は DMA を自動的に選択し、`-d` には対応していません。

- id: 204.2-identify-active-features
  area: IDE/ATAPI/SATA DMA settings
  en: Which statements about this SATA disk are true?
  ja: この SATA ディスクについて、正しい説明はどれですか。
  listing: |
    # hdparm -I /dev/sda | grep -E 'DMA:|PIO:|Enabled|Write cache|Look-ahead'
            DMA: mdma0 mdma1 mdma2 udma0 udma1 *udma2 udma3 udma4 udma5 udma6
            PIO: pio0 pio1 pio2 pio3 pio4
            Enabled Supported:
                    Write cache
               *    Look-ahead
  options:
    - en: Ultra DMA mode 2 is selected
      ja: Ultra DMA モード 2 が選択されている
      key: true
      noteEn: The asterisk stands in front of `udma2`.
      noteJa: "`udma2` の前にアスタリスクが付いています。"
    - en: Its write cache is turned off
      ja: 書き込みキャッシュは無効になっている
      key: true
      noteEn: The feature is supported but has no asterisk under `Enabled`.
      noteJa: 機能には対応していますが、`Enabled` の列にアスタリスクがありません。
    - en: Ultra DMA mode 6 is selected
      ja: Ultra DMA モード 6 が選択されている
      noteEn: That is only the fastest mode that the drive supports.
      noteJa: ドライブが対応している最速のモードにすぎません。
    - en: Its read look-ahead is turned off
      ja: 先読み機能は無効になっている
      noteEn: The asterisk shows that look-ahead is on.
      noteJa: アスタリスクが付いているので、先読みは有効です。
  explanationEn: "`hdparm -I` asks the drive for its identification data. Everything listed is supported, and an asterisk marks the selected transfer mode and the enabled features. A mode below the drive's best can mean that the kernel reduced it after transfer errors."
  explanationJa: "`hdparm -I` は、ドライブに識別情報を問い合わせます。表示されるのは対応しているモードや機能で、選択中の転送モードと有効な機能にはアスタリスクが付きます。最速ではないモードが選ばれている場合、転送エラーのためにカーネルが速度を下げた可能性があります。"

- id: 204.2-read-timings
  area: IDE/ATAPI/SATA DMA settings
  en: What does the figure of about 9,200 MB/sec measure?
  ja: 約 9,200 MB/sec という値は、何を測定したものですか。
  listing: |
    # hdparm -tT /dev/sda

    /dev/sda:
     Timing cached reads:   18420 MB in  2.00 seconds = 9218.44 MB/sec
     Timing buffered disk reads: 542 MB in  3.01 seconds = 180.12 MB/sec
  options:
    - en: Reads from the kernel's cache in main memory
      ja: メインメモリ上のカーネルのキャッシュからの読み取り
      key: true
      noteEn: "`-T` does not access the disk, so it reflects the CPU and RAM."
      noteJa: "`-T` はディスクにアクセスしないため、CPU とメモリの性能を反映します。"
    - en: Reads from the cache built into the drive
      ja: ドライブ内蔵のキャッシュからの読み取り
      noteEn: Those cross the SATA link, which carries at most about 600 MB/s.
      noteJa: その場合は SATA のリンクを通るため、最大でも約 600 MB/s です。
    - en: Sequential reads from the platters
      ja: プラッターからの連続した読み取り
      noteEn: That is the `-t` result, 180 MB/sec here.
      noteJa: "`-t` の測定対象で、この例では 180 MB/sec です。"
    - en: Random reads through the filesystem
      ja: ファイルシステム経由のランダムな読み取り
      noteEn: Neither test goes through a filesystem or seeks at random.
      noteJa: どちらの測定もファイルシステムを経由せず、ランダムアクセスも行いません。
  explanationEn: "`-T` times cached reads, a baseline for the machine itself. `-t` times sequential reads from the device, so that is the figure to compare before and after tuning. Both only read, and should be repeated on an idle system."
  explanationJa: "`-T` はキャッシュからの読み取りを測定するもので、マシン自体の性能の目安です。`-t` はデバイスからの連続読み取りを測定するので、調整の前後ではこちらを比較します。どちらも読み取りだけを行い、負荷のない状態で数回繰り返して測定します。"

- id: 204.2-trim-unsupported
  area: SSD, AHCI, NVMe tuning
  en: "`/mnt/backup` is an ext4 filesystem on an SSD in a USB enclosure. Why does `fstrim` fail?"
  ja: "`/mnt/backup` は、USB ケースに入れた SSD 上の ext4 ファイルシステムです。`fstrim` が失敗するのはなぜですか。"
  listing: |
    # fstrim /mnt/backup
    fstrim: /mnt/backup: the discard operation is not supported
    # lsblk -l -o NAME,DISC-GRAN,DISC-MAX,MOUNTPOINT
    NAME      DISC-GRAN DISC-MAX MOUNTPOINT
    sda              0B       0B
    sda1             0B       0B /mnt/backup
    nvme0n1        512B       2T
    nvme0n1p1      512B       2T /
  options:
    - en: The device offers no discard support
      ja: デバイスが discard に対応していない
      key: true
      noteEn: Zero in `DISC-MAX` means that the kernel cannot send it discards.
      noteJa: "`DISC-MAX` が 0 のデバイスには、カーネルは discard を発行できません。"
    - en: The `discard` mount option is not in effect
      ja: "`discard` マウントオプションが指定されていない"
      noteEn: That option trims on every deletion; `fstrim` works without it.
      noteJa: 削除のたびに TRIM を行うオプションで、`fstrim` には不要です。
    - en: The filesystem has to be unmounted first
      ja: ファイルシステムを先にアンマウントする必要がある
      noteEn: "`fstrim` works only on mounted filesystems."
      noteJa: "`fstrim` は、マウント中のファイルシステムにしか使えません。"
    - en: "`fstrim` works only on NVMe devices"
      ja: "`fstrim` は NVMe デバイスにしか使えない"
      noteEn: SATA SSDs and thin-provisioned volumes can be trimmed too.
      noteJa: SATA の SSD やシンプロビジョニングのボリュームにも使えます。
  explanationEn: "`fstrim` reports a mounted filesystem's free blocks to the device, and every layer in between must pass the request on. USB bridges, RAID controllers and dm-crypt often do not by default. `lsblk --discard` shows non-zero limits where discards work."
  explanationJa: "`fstrim` は、マウント中のファイルシステムの空きブロックをデバイスに通知しますが、途中のすべての層がその要求を中継する必要があります。USB ブリッジ、RAID コントローラー、dm-crypt は、デフォルトでは中継しないことがよくあります。対応していれば、`lsblk --discard` に 0 以外の値が表示されます。"

- id: 204.2-nvme-percentage-used
  area: SSD, AHCI, NVMe tuning
  en: What does the value of 87% say about this drive?
  ja: 87% という値は、このドライブについて何を示していますか。
  listing: |
    # nvme smart-log /dev/nvme0 | grep -E '^critical|spare|used|media'
    critical_warning                        : 0
    available_spare                         : 100%
    available_spare_threshold               : 10%
    percentage_used                         : 87%
    media_errors                            : 0
  options:
    - en: Most of its rated endurance has been consumed
      ja: 想定された書き込み寿命の大半を消費している
      key: true
      noteEn: The vendor's estimate of wear, which starts at 0%.
      noteJa: ベンダーによる消耗度の推定値で、0% から増えていきます。
    - en: Most of its rated endurance still remains
      ja: 想定された書き込み寿命の大半が残っている
      noteEn: The value counts up, unlike many SATA wear attributes.
      noteJa: SATA の多くの消耗度の属性とは逆に、この値は増えていきます。
    - en: Most of its capacity is filled with data
      ja: 容量の大半がデータで埋まっている
      noteEn: "`nvme list` and `df` show space; this log shows health."
      noteJa: 容量は `nvme list` や `df` で確認します。このログは健全性の情報です。
    - en: Most of its spare blocks are in use
      ja: 予備ブロックの大半を使用している
      noteEn: "`available_spare` shows that all of them remain."
      noteJa: "`available_spare` から、予備はすべて残っているとわかります。"
  explanationEn: "`percentage_used` in the NVMe SMART log estimates how much of the drive's life has been used. It can pass 100% without a failure, but a high value is the time to plan a replacement. A non-zero `critical_warning` needs attention at once."
  explanationJa: NVMe の SMART ログの `percentage_used` は、ドライブの寿命をどれだけ消費したかの推定値です。100% を超えても故障するとは限りませんが、値が高くなったら交換を計画します。`critical_warning` が 0 以外の場合は、直ちに対処が必要です。

- id: 204.2-ahci-features
  area: SSD, AHCI, NVMe tuning
  en: You switch a SATA controller from IDE compatibility mode to AHCI in the firmware setup. Which features does that make available?
  ja: ファームウェアの設定で、SATA コントローラーを IDE 互換モードから AHCI に切り替えます。これによって使えるようになる機能はどれですか。
  options:
    - en: Native Command Queuing
      ja: ネイティブコマンドキューイング（NCQ）
      key: true
      noteEn: The drive accepts up to 32 commands and chooses their order.
      noteJa: ドライブが最大32個のコマンドを受け付け、実行順序を最適化します。
    - en: Hot-plugging of drives
      ja: ドライブのホットプラグ
      key: true
      noteEn: The controller reports drives being attached and detached.
      noteJa: コントローラーがドライブの接続と取り外しを通知します。
    - en: A hardware queue for each CPU core
      ja: CPU コアごとのハードウェアキュー
      noteEn: That is a feature of NVMe; AHCI has one queue per port.
      noteJa: NVMe の特徴です。AHCI のキューはポートごとに1つです。
    - en: Division of a drive into namespaces
      ja: 名前空間によるドライブの分割
      noteEn: Namespaces such as `/dev/nvme0n1` belong to NVMe.
      noteJa: "`/dev/nvme0n1` のような名前空間は、NVMe の機能です。"
  explanationEn: AHCI (Advanced Host Controller Interface) exposes SATA's own features, which IDE emulation hides. Linux drives it with the `ahci` module and names the disks `/dev/sd*`. NVMe is a separate interface on PCI Express, with many deep queues.
  explanationJa: AHCI（Advanced Host Controller Interface）では、IDE エミュレーションでは使えない SATA 本来の機能を利用できます。Linux では `ahci` モジュールが担当し、ディスクの名前は `/dev/sd*` です。NVMe は PCI Express 上の別のインターフェースで、多数の深いキューを持ちます。

- id: 204.2-background-writeback
  area: SSD, AHCI, NVMe tuning
  en: A server with much RAM collects gigabytes of unwritten data and then floods its SSD. Which command makes the kernel start writing it out sooner?
  ja: メモリの多いサーバーで、未書き込みのデータが数 GB たまってから SSD に一気に書き込まれます。カーネルがより早く書き出しを始めるようにするコマンドはどれですか。
  listing: |
    # sysctl vm.dirty_ratio vm.dirty_background_ratio
    vm.dirty_ratio = 20
    vm.dirty_background_ratio = 10
  options:
    - en: "`sysctl -w vm.dirty_background_ratio=2`"
      key: true
      noteEn: Lowers the threshold at which background writeback starts.
      noteJa: バックグラウンドの書き戻しが始まるしきい値を下げます。
    - en: "`sysctl -w vm.dirty_background_ratio=15`"
      noteEn: Lets even more data collect before writeback starts.
      noteJa: 書き戻しが始まるまでに、さらに多くのデータがたまります。
    - en: "`sysctl -w vm.dirty_ratio=40`"
      noteEn: Raises the limit at which writing processes are made to wait.
      noteJa: 書き込み中のプロセスが待たされる上限を引き上げます。
    - en: "`sysctl -w vm.vfs_cache_pressure=50`"
      noteEn: Keeps directory entries and inodes cached for longer.
      noteJa: ディレクトリエントリと inode のキャッシュを長く保持させます。
  explanationEn: Written data first becomes dirty pages in memory. The kernel starts flushing them at `vm.dirty_background_ratio` and blocks writers at `vm.dirty_ratio`, both percentages of available memory. Lower values give smaller, more frequent bursts of I/O.
  explanationJa: 書き込んだデータは、まずメモリ上のダーティページになります。カーネルは `vm.dirty_background_ratio` に達すると書き出しを始め、`vm.dirty_ratio` に達すると書き込み側を待たせます。どちらも利用可能なメモリに対する割合で、小さくすると I/O が小刻みになります。

- id: 204.2-irq-affinity-mask
  area: interrupt and resource inspection
  en: "`irqbalance` is not running. Which value, written to `/proc/irq/29/smp_affinity`, has only CPU2 handle the SATA controller's interrupts?"
  ja: "`irqbalance` は動作していません。SATA コントローラーの割り込みを CPU2 だけに処理させるには、`/proc/irq/29/smp_affinity` にどの値を書き込みますか。"
  listing: |
    # grep -E 'CPU|ahci|eth0' /proc/interrupts
               CPU0       CPU1       CPU2       CPU3
     29:    8412977          0          0          0   PCI-MSI 512000-edge      ahci[0000:00:1f.2]
     30:   19530418          0          0          0   PCI-MSI 409600-edge      eth0
  options:
    - en: "`4`"
      key: true
      noteEn: Binary 0100 has only the bit for CPU2 set.
      noteJa: 2進数の 0100 で、CPU2 のビットだけが立っています。
    - en: "`2`"
      noteEn: As a mask this is CPU1; it means CPU2 only in `smp_affinity_list`.
      noteJa: マスクとしては CPU1 です。CPU2 の意味になるのは `smp_affinity_list` の場合です。
    - en: "`3`"
      noteEn: Binary 0011 allows CPU0 and CPU1.
      noteJa: 2進数の 0011 で、CPU0 と CPU1 を表します。
    - en: "`8`"
      noteEn: Binary 1000 selects CPU3.
      noteJa: 2進数の 1000 で、CPU3 を表します。
  explanationEn: "`/proc/interrupts` shows that CPU0 handles both the disk and the network interrupts. `smp_affinity` is a hexadecimal bit mask of the CPUs allowed to handle an IRQ, with bit 0 for CPU0. `smp_affinity_list` takes plain CPU numbers instead."
  explanationJa: "`/proc/interrupts` から、ディスクとネットワークの割り込みをどちらも CPU0 が処理しているとわかります。`smp_affinity` は、その IRQ を処理できる CPU を表す16進数のビットマスクで、ビット0が CPU0 です。`smp_affinity_list` には CPU 番号をそのまま指定します。"

- id: 204.2-sdparm-save-mode-page
  area: sdparm (awareness)
  en: Which command turns off the write cache of this SAS disk so that it stays off after a power cycle?
  ja: この SAS ディスクの書き込みキャッシュを無効にし、電源を入れ直しても無効のままにするコマンドはどれですか。
  listing: |
    # sdparm --quiet --get=WCE /dev/sdb
    WCE           1  [cha: y, def:  1, sav:  1]
  options:
    - en: "`sdparm --clear=WCE --save /dev/sdb`"
      key: true
      noteEn: Sets both the current and the saved value to 0.
      noteJa: 現在の値と保存値の両方を 0 にします。
    - en: "`sdparm --clear=WCE /dev/sdb`"
      noteEn: Changes only the current value, so the saved 1 returns.
      noteJa: 現在の値だけを変更するため、保存値の 1 に戻ります。
    - en: "`sdparm --set=WCE --save /dev/sdb`"
      noteEn: Sets the bit, which keeps the write cache on.
      noteJa: ビットを立てるため、書き込みキャッシュは有効のままです。
    - en: "`sdparm --command=sync /dev/sdb`"
      noteEn: Flushes the cache once and leaves it enabled.
      noteJa: キャッシュを1回書き出すだけで、無効にはしません。
  explanationEn: "`sdparm` reads and changes the mode pages of SCSI devices, much as `hdparm` handles ATA settings. `WCE` is write cache enable, and the brackets show whether it is changeable, its default and its saved value. Only `--save` makes a change survive a power cycle."
  explanationJa: "`sdparm` は SCSI デバイスのモードページを表示・変更するツールで、ATA における `hdparm` に相当します。`WCE` は write cache enable の略で、角かっこ内は変更の可否、デフォルト値、保存値です。電源を入れ直しても変更を残すには `--save` が必要です。"

- id: 204.2-iscsi-existing-node-record
  area: iSCSI administration
  en: You set `node.startup = automatic` in `iscsid.conf` after discovering this target, but the host still does not log in at boot. What fixes that?
  ja: このターゲットを検出した後で `iscsid.conf` に `node.startup = automatic` を設定しましたが、起動時にログインされません。解決する方法はどれですか。
  listing: |
    # grep '^node.startup' /etc/iscsi/iscsid.conf
    node.startup = automatic
    # iscsiadm -m node
    192.0.2.10:3260,1 iqn.2024-01.com.example:data
    # iscsiadm -m node -T iqn.2024-01.com.example:data | grep node.startup
    node.startup = manual
  options:
    - en: Update the node record with `iscsiadm`
      ja: "`iscsiadm` でノードレコードを更新する"
      key: true
      noteEn: "`-o update -n node.startup -v automatic` changes the stored value."
      noteJa: "`-o update -n node.startup -v automatic` で、保存されている値を変更します。"
    - en: Restart `iscsid` so that it rereads the file
      ja: "`iscsid` を再起動してファイルを読み直させる"
      noteEn: A restart does not rewrite the existing records.
      noteJa: 再起動しても、既存のレコードは書き換えられません。
    - en: Add the target's IQN to `initiatorname.iscsi`
      ja: "`initiatorname.iscsi` にターゲットの IQN を追加する"
      noteEn: That file holds this host's own name.
      noteJa: このホスト自身の名前を記述するファイルです。
    - en: Add `_netdev` to the disk's `/etc/fstab` entry
      ja: "`/etc/fstab` のエントリに `_netdev` を追加する"
      noteEn: That delays the mount but causes no login.
      noteJa: マウントの時期を遅らせるだけで、ログインは行いません。
  explanationEn: "`iscsid.conf` supplies the defaults that are copied into a node record when a target is discovered. From then on the record decides, for CHAP credentials as well as for `node.startup`. Change it with `iscsiadm -m node -o update`, or delete it and discover the target again."
  explanationJa: "`iscsid.conf` の設定は、ターゲットの検出時にノードレコードへコピーされるデフォルト値です。以後は、`node.startup` も CHAP の認証情報もレコードの値が使われます。`iscsiadm -m node -o update` で変更するか、レコードを削除して検出し直します。"

- id: 204.2-iscsi-rescan-new-lun
  area: iSCSI administration
  en: The storage team has added LUN 2 to this target. Which command makes it appear as a disk without interrupting I/O to `sdb` and `sdc`?
  ja: ストレージの管理者が、このターゲットに LUN 2 を追加しました。`sdb` と `sdc` への I/O を中断せずに、ディスクとして認識させるコマンドはどれですか。
  listing: |
    # iscsiadm -m session -P 3 | grep -E 'Target:|Lun:|scsi disk'
    Target: iqn.2024-01.com.example:data (non-flash)
                    scsi3 Channel 00 Id 0 Lun: 0
                            Attached scsi disk sdb          State: running
                    scsi3 Channel 00 Id 0 Lun: 1
                            Attached scsi disk sdc          State: running
  options:
    - en: "`iscsiadm -m session --rescan`"
      key: true
      noteEn: Scans the open sessions for logical units.
      noteJa: 確立済みのセッションで、論理ユニットを再スキャンします。
    - en: "`iscsiadm -m node --login`"
      noteEn: Does nothing for a target that already has its session.
      noteJa: セッションが確立済みのターゲットに対しては、何も行いません。
    - en: "`iscsiadm -m session --stats`"
      noteEn: Prints the traffic counters of each session.
      noteJa: 各セッションの通信の統計を表示します。
    - en: "`iscsiadm -m node --logoutall=all`"
      noteEn: Closes the sessions, which removes both disks.
      noteJa: セッションを切断するため、2つのディスクも消えます。
  explanationEn: One target can offer several logical units, each identified by a LUN (logical unit number) and each appearing as its own `/dev/sd*` disk. They are scanned at login. After a LUN is added or enlarged, `--rescan` (`-R`) picks up the change within the running session.
  explanationJa: 1つのターゲットは複数の論理ユニットを提供でき、それぞれが LUN（logical unit number）で識別され、別々の `/dev/sd*` ディスクとして見えます。スキャンはログイン時に行われます。LUN の追加や拡張の後は、`--rescan`（`-R`）でセッションを維持したまま変更を反映します。

- id: 204.2-iscsid-role
  area: iSCSI administration
  en: What is the job of `iscsid` from Open-iSCSI?
  ja: Open-iSCSI の `iscsid` の役割はどれですか。
  options:
    - en: Logging in to targets and recovering sessions
      ja: ターゲットへのログインとセッションの回復を行う
      key: true
      noteEn: It is the initiator's control daemon.
      noteJa: イニシエーター側の制御を担当するデーモンです。
    - en: Exporting local disks as targets to other hosts
      ja: ローカルのディスクをターゲットとしてほかのホストに公開する
      noteEn: Target software such as LIO or `tgtd` does that.
      noteJa: LIO や `tgtd` などのターゲット側のソフトウェアの役割です。
    - en: Merging several paths to a LUN into one device
      ja: LUN への複数のパスを1つのデバイスにまとめる
      noteEn: That is device-mapper multipath, managed by `multipathd`.
      noteJa: "`multipathd` が管理するデバイスマッパーのマルチパスの役割です。"
    - en: Locking files between hosts that share a LUN
      ja: LUN を共有するホスト間でファイルをロックする
      noteEn: iSCSI carries only blocks; locking takes a cluster filesystem.
      noteJa: iSCSI が扱うのはブロックだけで、ロックにはクラスターファイルシステムが必要です。
  explanationEn: In iSCSI the client is the initiator and the storage is the target. On the initiator, `iscsid` handles logins and connection errors, the kernel moves the data, and `iscsiadm` is the administrator's front end. The daemon's configuration file is `/etc/iscsi/iscsid.conf`.
  explanationJa: iSCSI では、クライアント側をイニシエーター、ストレージ側をターゲットと呼びます。イニシエーターでは、`iscsid` がログインと接続エラーの処理を、カーネルがデータ転送を担当し、管理者は `iscsiadm` で操作します。デーモンの設定ファイルは `/etc/iscsi/iscsid.conf` です。

- id: 204.2-same-wwid
  area: SAN, AoE, FCoE (awareness)
  en: A server has two Fibre Channel ports, each with its own WWN. You query the WWID of two SAN disks. What does the result mean?
  ja: サーバーに、それぞれ固有の WWN を持つファイバーチャネルのポートが2つあります。SAN の2つのディスクの WWID を調べました。この結果は何を意味しますか。
  listing: |
    # /lib/udev/scsi_id -g -u -d /dev/sdb
    36001405a7c31e9b04d24f6c8a15d92e3
    # /lib/udev/scsi_id -g -u -d /dev/sdc
    36001405a7c31e9b04d24f6c8a15d92e3
  options:
    - en: They are two paths to one LUN
      ja: 1つの LUN への2つのパスである
      key: true
      noteEn: The WWID identifies the logical unit, however it is reached.
      noteJa: WWID は、経路に関係なく論理ユニットを識別します。
    - en: They are two LUNs of one storage array
      ja: 同じストレージ装置の2つの LUN である
      noteEn: Each logical unit has its own WWID, even within one array.
      noteJa: 同じ装置の中でも、論理ユニットごとに WWID は異なります。
    - en: One was copied to the other with `dd`
      ja: 一方を `dd` でもう一方に複製した
      noteEn: That duplicates filesystem UUIDs; the WWID is not in the data.
      noteJa: 複製されるのはファイルシステムの UUID で、WWID はデータには含まれません。
    - en: They are two disks behind one adapter port
      ja: 同じアダプターのポートに接続された2台のディスクである
      noteEn: A port is identified by its WWN, which `scsi_id` does not print here.
      noteJa: ポートを識別するのは WWN で、この出力はポートの情報ではありません。
  explanationEn: "`scsi_id` asks a SCSI device for its WWID (World Wide Identifier), which stays the same across paths and reboots. udev builds the links in `/dev/disk/by-id/` from it, and multipath joins devices that share it. A WWN (World Wide Name) identifies a node or port on the SAN, much like a MAC address."
  explanationJa: "`scsi_id` は SCSI デバイスに WWID（World Wide Identifier）を問い合わせます。この値は経路や再起動によって変わらないため、udev は `/dev/disk/by-id/` のリンクの作成に、マルチパスは同じデバイスの判定に使います。WWN（World Wide Name）は、MAC アドレスのように SAN 上のノードやポートを識別します。"

- id: 204.2-san-protocols-without-ip
  area: SAN, AoE, FCoE (awareness)
  en: Which SAN protocols run directly in Ethernet frames, so that an IP router cannot forward them?
  ja: イーサネットフレーム上で直接動作するため、IP ルーターでは中継できない SAN のプロトコルはどれですか。
  options:
    - en: AoE
      key: true
      noteEn: Carries ATA commands with its own EtherType and no IP header.
      noteJa: IP ヘッダーを使わず、専用の EtherType で ATA コマンドを運びます。
    - en: FCoE
      key: true
      noteEn: Carries Fibre Channel frames over lossless Ethernet.
      noteJa: ロスレスのイーサネット上で、ファイバーチャネルのフレームを運びます。
    - en: iSCSI
      noteEn: Carries SCSI commands over TCP, on port 3260 by default.
      noteJa: SCSI コマンドを TCP で運びます。デフォルトのポートは 3260 です。
    - en: FCIP
      noteEn: Tunnels Fibre Channel through TCP/IP to link distant SANs.
      noteJa: ファイバーチャネルを TCP/IP でトンネリングし、離れた SAN を接続します。
  explanationEn: A SAN (storage area network) gives hosts block devices, whereas NAS shares files. AoE (ATA over Ethernet) and FCoE (Fibre Channel over Ethernet) work at layer 2, without IP. iSCSI uses TCP/IP and so works across ordinary routed networks.
  explanationJa: ファイルを共有する NAS に対し、SAN（storage area network）はホストにブロックデバイスを提供します。AoE（ATA over Ethernet）と FCoE（Fibre Channel over Ethernet）は、IP を使わずレイヤー2で動作します。iSCSI は TCP/IP を使うため、通常のルーター越しでも利用できます。
