ideas:
  - en: autofs mounts a filesystem when its path is accessed and unmounts it when idle. `/etc/auto.master` pairs a base directory with a map, whose lines are `key [-options] location`. An indirect map has keys relative to the base; a direct map, declared with `/-`, has absolute paths.
    ja: autofs は、パスへのアクセス時にファイルシステムをマウントし、使われなくなるとアンマウントします。`/etc/auto.master` で基点のディレクトリとマップを対応付け、マップには `キー [-オプション] マウント元` を記述します。間接マップのキーは基点からの相対名、`/-` で宣言する直接マップのキーは絶対パスです。
  - en: systemd does the same with a pair of units of one name. The `.automount` unit watches the path and starts the `.mount` unit. The `/etc/fstab` option `x-systemd.automount` generates both.
    ja: systemd では、同じ名前の2つのユニットで同様のことができます。`.automount` ユニットがパスを監視し、`.mount` ユニットを起動します。`/etc/fstab` に `x-systemd.automount` を指定すると、両方が生成されます。
  - en: ISO9660 is the CD filesystem. Rock Ridge adds Unix names and attributes, Joliet adds Unicode names for Windows, and El Torito makes a disc bootable. UDF (DVD, Blu-ray) and HFS (classic Mac OS) are separate filesystems that can share an image with it.
    ja: ISO9660 は CD のファイルシステムです。Rock Ridge は UNIX の名前と属性、Joliet は Windows 向けの Unicode の名前、El Torito は起動の機能を追加します。UDF（DVD、Blu-ray）と HFS（旧 Mac OS）は別のファイルシステムですが、同じイメージに共存できます。
  - en: "dm-crypt encrypts a block device in the kernel, and LUKS adds a header with key slots for several passphrases. The order is `luksFormat`, `open`, then `mkfs` and `mount` on `/dev/mapper/NAME`. Plain dm-crypt has no header, so it cannot detect a wrong passphrase."
    ja: dm-crypt はカーネルでブロックデバイスを暗号化する仕組みで、LUKS は複数のパスフレーズを登録できるキースロット付きのヘッダーを追加します。`luksFormat`、`open` の後、`/dev/mapper/名前` に `mkfs` と `mount` を実行します。ヘッダーのない plain モードの dm-crypt は、パスフレーズの誤りを検出できません。
table:
  - code: /misc /etc/auto.misc
    en: Master map line for an indirect map
    ja: 間接マップを指定するマスターマップの行
  - code: /- /etc/auto.direct
    en: Master map line for a direct map
    ja: 直接マップを指定するマスターマップの行
  - code: "* server:/home/&"
    en: Match any key, and use it in the location
    ja: 任意のキーに一致し、そのキーをマウント元に使う
  - code: cd -fstype=iso9660 :/dev/sr0
    en: Map entry for a local device
    ja: ローカルデバイス用のマップのエントリ
  - code: TimeoutIdleSec=
    en: Idle time before a systemd automount is unmounted
    ja: systemd の自動マウントをアンマウントするまでの未使用時間
  - code: mkisofs -o FILE DIR
    en: Build an image; `-V` sets its label
    ja: イメージを作成する。`-V` でラベルを指定する
  - code: mkisofs -R, -J, -b
    en: Add Rock Ridge, Joliet, an El Torito boot image
    ja: Rock Ridge、Joliet、El Torito のブートイメージを追加する
  - code: mkisofs -udf, -hfs
    en: Add UDF or HFS structures
    ja: UDF、HFS の構造を追加する
  - code: cryptsetup luksFormat DEV
    en: Initialize a LUKS volume
    ja: LUKS ボリュームを初期化する
  - code: cryptsetup open DEV NAME
    en: Unlock; also spelled `luksOpen`
    ja: ロックを解除する。`luksOpen` も同じ
  - code: cryptsetup close NAME
    en: Lock; also spelled `luksClose`
    ja: ロックする。`luksClose` も同じ
  - code: luksAddKey, luksKillSlot
    en: Add a passphrase; wipe a key slot
    ja: パスフレーズを追加する、キースロットを消去する
  - code: luksDump, luksHeaderBackup
    en: Show the header; save it to a file
    ja: ヘッダーを表示する、ファイルに保存する
  - code: /etc/crypttab
    en: Name, device, key file and options of volumes unlocked at boot
    ja: 起動時にロックを解除するボリュームの名前、デバイス、キーファイル、オプション
traps:
  - en: An autofs base directory can look empty. Access a key by name to have it mounted.
    ja: autofs の基点のディレクトリは空に見えることがあります。キーの名前を指定してアクセスするとマウントされます。
  - en: New paths in the master map or a direct map need a reload. Indirect maps do not.
    ja: マスターマップや直接マップにパスを追加したらリロードが必要です。間接マップでは不要です。
  - en: Enable the `.automount` unit. Enabling the `.mount` unit mounts at boot.
    ja: 有効化するのは `.automount` ユニットです。`.mount` ユニットを有効化すると起動時にマウントされます。
  - en: "`luksFormat` does not encrypt existing data, and `mkfs` on the raw partition destroys the LUKS header."
    ja: "`luksFormat` は既存のデータを暗号化するものではありません。また、パーティション自体に `mkfs` を実行すると LUKS ヘッダーが壊れます。"
