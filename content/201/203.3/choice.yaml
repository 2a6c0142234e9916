- id: 203.3-indirect-map-path
  area: autofs maps
  en: With these autofs maps, which path must a user open to have the NFS share mounted?
  ja: 次の autofs のマップがあります。NFS 共有がマウントされるのは、ユーザーがどのパスにアクセスしたときですか。
  listing: |
    # cat /etc/auto.master
    /shares  /etc/auto.nas  --timeout=120
    # cat /etc/auto.nas
    docs  -ro,soft  nas.example.com:/export/manuals
  options:
    - en: "`/shares/docs`"
      key: true
      noteEn: The master map's directory, followed by the key.
      noteJa: マスターマップのディレクトリに、キーを続けたパスです。
    - en: "`/shares/manuals`"
      noteEn: "`manuals` is the directory's name on the server, not a key."
      noteJa: "`manuals` はサーバー上のディレクトリ名で、キーではありません。"
    - en: "`/shares/nas/docs`"
      noteEn: The name of the map file is no part of the path.
      noteJa: マップファイルの名前は、パスには含まれません。
    - en: "`/export/manuals`"
      noteEn: This is the exported path on the server.
      noteJa: サーバー側でエクスポートされているパスです。
  explanationEn: Each line of `/etc/auto.master` names a base directory and the map that serves it. Each line of that indirect map has a key, options and a location. Accessing base/key triggers the mount, and here it is unmounted after 120 idle seconds.
  explanationJa: "`/etc/auto.master` の各行には、基点となるディレクトリと、それを担当するマップを記述します。間接マップの各行は、キー、オプション、マウント元で構成されます。「基点/キー」にアクセスするとマウントされ、この例では120秒間使われないとアンマウントされます。"

- id: 203.3-direct-map-master
  area: autofs maps
  en: Which line in `/etc/auto.master` puts this map into use?
  ja: このマップを使用するための `/etc/auto.master` の記述はどれですか。
  listing: |
    # cat /etc/auto.apps
    /opt/tools    -ro  nas.example.com:/export/tools
    /srv/reports  -rw  nas.example.com:/export/reports
  options:
    - en: "`/- /etc/auto.apps`"
      key: true
      noteEn: "`/-` declares a direct map."
      noteJa: "`/-` は直接マップであることを示します。"
    - en: "`/ /etc/auto.apps`"
      noteEn: Declares an indirect map over the root directory itself.
      noteJa: ルートディレクトリ自体を基点とする間接マップの指定になります。
    - en: "`* /etc/auto.apps`"
      noteEn: "`*` is the wildcard key inside an indirect map."
      noteJa: "`*` は、間接マップの中で使うワイルドカードのキーです。"
    - en: "`+/etc/auto.apps`"
      noteEn: "`+` includes a file as more master map lines, which have another format."
      noteJa: "`+` はファイルをマスターマップの一部として取り込みますが、書式が異なります。"
  explanationEn: The keys are absolute paths, so this is a direct map, whose mount point in the master map is always `/-`. A direct map can put mounts anywhere without hiding the other contents of `/opt` or `/srv`. An indirect map takes over its whole base directory.
  explanationJa: キーが絶対パスなので、これは直接マップです。マスターマップでは、直接マップのマウントポイントを必ず `/-` と記述します。直接マップなら、`/opt` や `/srv` の他の内容を隠さずに任意の場所へマウントできます。間接マップでは、基点のディレクトリ全体が autofs の管理下になります。

- id: 203.3-wildcard-map
  area: autofs maps
  en: "`/etc/auto.master` assigns this map to `/home`. What is mounted when a user enters `/home/mika`?"
  ja: "`/etc/auto.master` で、`/home` にこのマップを割り当てています。ユーザーが `/home/mika` に移動すると、何がマウントされますか。"
  listing: |
    # cat /etc/auto.home
    admin  -rw  nfs1:/staff/admin
    *      -rw  nfs2:/users/&
  options:
    - en: "`nfs2:/users/mika`"
      key: true
      noteEn: "`*` matches the key `mika`, and `&` is replaced by it."
      noteJa: "`*` がキー `mika` に一致し、`&` がそのキーに置き換えられます。"
    - en: "`nfs2:/users/home/mika`"
      noteEn: "`&` stands for the key alone, without the base directory."
      noteJa: "`&` が表すのはキーだけで、基点のディレクトリは含みません。"
    - en: "`nfs2:/users`"
      noteEn: "`&` is part of the location and does not mean a background mount."
      noteJa: "`&` はマウント元の一部で、バックグラウンド実行の意味ではありません。"
    - en: "`nfs1:/staff/mika`"
      noteEn: The line for `nfs1` applies to the key `admin` only.
      noteJa: "`nfs1` の行が適用されるのは、キーが `admin` の場合だけです。"
  explanationEn: The wildcard key `*` is used for any name that has no entry of its own, and `&` in the location expands to that name. One line thus serves every home directory, and only those in use are mounted.
  explanationJa: ワイルドカードのキー `*` は、専用のエントリがないすべての名前に使われ、マウント元の `&` はその名前に展開されます。1行ですべてのホームディレクトリに対応でき、使用中のものだけがマウントされます。

- id: 203.3-autofs-reload-needed
  area: autofs maps
  en: autofs is running with file maps. Which changes take effect only after the service is reloaded?
  ja: ファイル形式のマップで autofs が動作しています。サービスをリロードしないと反映されない変更はどれですか。
  options:
    - en: Adding a base directory to `/etc/auto.master`
      ja: "`/etc/auto.master` に基点のディレクトリを追加する"
      key: true
      noteEn: The master map is read at start-up and on a reload.
      noteJa: マスターマップは、起動時とリロード時に読み込まれます。
    - en: Adding a path to a direct map
      ja: 直接マップにパスを追加する
      key: true
      noteEn: The daemon has to set up a trigger at each direct path.
      noteJa: 直接マップでは、パスごとにデーモンがトリガーを設置する必要があります。
    - en: Adding a key to an indirect map
      ja: 間接マップにキーを追加する
      noteEn: The key is looked up when someone accesses it.
      noteJa: キーは、アクセスされた時点で検索されます。
    - en: Changing the server of an unmounted indirect key
      ja: 間接マップで、未マウントのキーのサーバーを変更する
      noteEn: The next access uses the new location.
      noteJa: 次回のアクセスから、新しいマウント元が使われます。
  explanationEn: The `automount` daemon watches only the paths that it learned from the master map and direct maps, so new ones need `systemctl reload autofs`, which sends SIGHUP. Indirect maps are consulted on access and can be edited at any time.
  explanationJa: "`automount` デーモンが監視するのは、マスターマップと直接マップから読み込んだパスだけです。そのため、パスを追加したら `systemctl reload autofs`（SIGHUP の送信）が必要です。間接マップはアクセス時に参照されるので、いつでも編集できます。"

- id: 203.3-map-local-device
  area: autofs maps
  en: Which line in the indirect map `/etc/auto.misc` mounts the local optical drive under the key `cd`?
  ja: 間接マップ `/etc/auto.misc` で、ローカルの光学ドライブをキー `cd` にマウントする記述はどれですか。
  options:
    - en: "`cd -fstype=iso9660,ro :/dev/sr0`"
      key: true
      noteEn: Key, options, and a location with an empty host part.
      noteJa: キー、オプション、ホスト部分が空のマウント元の順です。
    - en: "`cd -t iso9660 -o ro :/dev/sr0`"
      noteEn: "`-t` and `-o` belong to the command line of `mount`."
      noteJa: "`-t` と `-o` は、`mount` コマンドのオプションです。"
    - en: "`/dev/sr0 -fstype=iso9660,ro cd`"
      noteEn: The key and the location are the wrong way round.
      noteJa: キーとマウント元の位置が逆です。
    - en: "`/dev/sr0 cd iso9660 ro 0 0`"
      noteEn: This is the layout of `/etc/fstab`.
      noteJa: "`/etc/fstab` の書式です。"
  explanationEn: A map entry is `key [-options] location`. The type is NFS unless `-fstype=` says otherwise, and further mount options follow after commas. A location is `host:path`, so a local device is written with a leading colon.
  explanationJa: マップのエントリは `キー [-オプション] マウント元` の形式です。種類は `-fstype=` で指定しない限り NFS で、他のマウントオプションはカンマで続けます。マウント元は `ホスト:パス` の形式なので、ローカルのデバイスは先頭にコロンを付けて記述します。

- id: 203.3-automount-unit-pair
  area: systemd .automount files
  en: You wrote this unit, and `/etc/fstab` has no entry for the share. What else is needed for the share to be mounted on first access after each boot, and not before?
  ja: 次のユニットを作成しました。`/etc/fstab` にこの共有のエントリはありません。毎回の起動後、最初にアクセスされた時点で初めて共有がマウントされるようにするには、他に何が必要ですか。
  listing: |
    # /etc/systemd/system/mnt-media.automount
    [Automount]
    Where=/mnt/media

    [Install]
    WantedBy=multi-user.target
  options:
    - en: Write `mnt-media.mount` for the share
      ja: 共有用の `mnt-media.mount` を作成する
      key: true
      noteEn: The mount unit of the same name says what to mount.
      noteJa: 何をマウントするかは、同じ名前のマウントユニットで定義します。
    - en: Enable `mnt-media.automount`
      ja: "`mnt-media.automount` を有効化する"
      key: true
      noteEn: It then starts watching the mount point at boot.
      noteJa: 起動時にマウントポイントの監視が始まるようになります。
    - en: Add `What=` to the `[Automount]` section
      ja: "`[Automount]` セクションに `What=` を追加する"
      noteEn: "`What=` is a directive of `[Mount]` and is unknown here."
      noteJa: "`What=` は `[Mount]` のディレクティブで、ここには記述できません。"
    - en: Enable `autofs.service`
      ja: "`autofs.service` を有効化する"
      noteEn: systemd uses the kernel's autofs support itself, without that daemon.
      noteJa: systemd はカーネルの autofs 機能を直接使うため、このデーモンは不要です。
  explanationEn: An automount unit only watches a path and starts the mount unit of the same name on access. Enable the `.automount` unit and leave the `.mount` unit disabled, since enabling that one would mount the share during boot.
  explanationJa: 自動マウントユニットはパスを監視し、アクセスがあると同じ名前のマウントユニットを起動するだけです。有効化するのは `.automount` ユニットです。`.mount` ユニットを有効化すると、起動時にマウントされてしまいます。

- id: 203.3-automount-idle-timeout
  area: systemd .automount files
  en: A share mounted by a systemd automount unit stays mounted indefinitely. Which setting unmounts it after five minutes without use?
  ja: systemd の自動マウントユニットでマウントされた共有が、いつまでもマウントされたままです。5分間使われなかったらアンマウントする設定はどれですか。
  options:
    - en: "`TimeoutIdleSec=300` in `[Automount]`"
      ja: "`[Automount]` の `TimeoutIdleSec=300`"
      key: true
      noteEn: The idle time after which systemd tries to unmount.
      noteJa: この時間使われないと、systemd がアンマウントを試みます。
    - en: "`TimeoutSec=300` in `[Mount]`"
      ja: "`[Mount]` の `TimeoutSec=300`"
      noteEn: Limits how long the `mount` command may take.
      noteJa: "`mount` コマンドの完了を待つ時間の上限です。"
    - en: "`Options=timeo=300` in `[Mount]`"
      ja: "`[Mount]` の `Options=timeo=300`"
      noteEn: How long NFS waits for a reply, in tenths of a second.
      noteJa: NFS が応答を待つ時間を、0.1秒単位で指定します。
    - en: "`JobTimeoutSec=300` in `[Unit]`"
      ja: "`[Unit]` の `JobTimeoutSec=300`"
      noteEn: Limits how long a queued job for the unit may take.
      noteJa: ユニットのジョブが完了するまでの時間の上限です。
  explanationEn: Unlike autofs, systemd has no idle timeout by default. Set `TimeoutIdleSec=` in the automount unit, or `x-systemd.idle-timeout=` when the automount comes from `/etc/fstab`.
  explanationJa: autofs と異なり、systemd ではアイドル時のタイムアウトがデフォルトで無効です。自動マウントユニットでは `TimeoutIdleSec=` を、`/etc/fstab` で設定している場合は `x-systemd.idle-timeout=` を指定します。

- id: 203.3-rock-ridge-missing
  area: Joliet, Rock Ridge (awareness)
  en: When this image is mounted on Linux, long names are intact, but symbolic links and the original permissions are missing. Which `mkisofs` option should be added?
  ja: このイメージを Linux でマウントすると、長いファイル名は保たれていますが、シンボリックリンクと元のパーミッションが失われています。`mkisofs` に追加すべきオプションはどれですか。
  listing: |
    $ isoinfo -d -i docs.iso | tail -n 4
    Logical block size is: 2048
    Volume size is: 182
    Joliet with UCS level 3 found
    NO Rock Ridge present
  options:
    - en: "`-R`"
      key: true
      noteEn: Adds Rock Ridge records with the POSIX attributes.
      noteJa: POSIX の属性を保持する Rock Ridge の情報を追加します。
    - en: "`-J`"
      noteEn: Adds Joliet names for Windows, which the image already has.
      noteJa: Windows 向けの Joliet のファイル名を追加しますが、すでに含まれています。
    - en: "`-l`"
      noteEn: Allows ISO9660 names of up to 31 characters.
      noteJa: ISO9660 のファイル名を31文字まで許可します。
    - en: "`-T`"
      noteEn: Writes a `TRANS.TBL` file of the original names in each directory.
      noteJa: 元の名前を記録した `TRANS.TBL` を各ディレクトリに作成します。
  explanationEn: Plain ISO9660 has short upper-case names and no Unix attributes. Rock Ridge adds long names, owners, permissions and symbolic links, while Joliet adds only Unicode names. `-r` is like `-R`, but resets owners to root and makes everything readable, which suits distribution.
  explanationJa: 拡張のない ISO9660 では、ファイル名は短い大文字だけで、UNIX の属性もありません。Rock Ridge は長い名前、所有者、パーミッション、シンボリックリンクを追加し、Joliet は Unicode の名前だけを追加します。`-r` は `-R` と似ていますが、所有者を root にして全員が読めるようにするため、配布用に向いています。

- id: 203.3-el-torito-boot
  area: El Torito (awareness)
  en: Which specification do the `-b` and `-c` options of this command make use of?
  ja: このコマンドの `-b` と `-c` のオプションが利用している規格はどれですか。
  listing: |
    mkisofs -o rescue.iso -R -J \
      -b isolinux/isolinux.bin -c isolinux/boot.cat \
      -no-emul-boot -boot-load-size 4 -boot-info-table \
      rescue/
  options:
    - en: El Torito
      key: true
      noteEn: The ISO9660 extension that lets firmware boot from a disc.
      noteJa: ファームウェアがディスクから起動できるようにする ISO9660 の拡張です。
    - en: Rock Ridge
      noteEn: The extension for POSIX attributes, requested by `-R`.
      noteJa: POSIX の属性を保持する拡張で、`-R` で指定します。
    - en: Joliet
      noteEn: Microsoft's extension for Unicode names, requested by `-J`.
      noteJa: Unicode のファイル名を扱う Microsoft の拡張で、`-J` で指定します。
    - en: UDF
      noteEn: A separate filesystem for DVD and Blu-ray, requested by `-udf`.
      noteJa: DVD や Blu-ray 向けの別のファイルシステムで、`-udf` で指定します。
  explanationEn: El Torito adds a boot catalog that points to one or more boot images. `-b` names the boot image and `-c` the catalog to create, both relative to the source directory. `-no-emul-boot` says that the image is not a floppy or hard disk image.
  explanationJa: El Torito は、ブートイメージの位置を示すブートカタログを追加します。`-b` にはブートイメージを、`-c` には作成するカタログを、どちらも元のディレクトリからの相対パスで指定します。`-no-emul-boot` は、フロッピーやハードディスクのエミュレーションを使わない指定です。

- id: 203.3-optical-formats
  area: HFS (awareness)
  en: Which statements about the formats used on optical discs are true?
  ja: 光学ディスクで使われる形式について、正しい説明はどれですか。
  options:
    - en: HFS can share a hybrid disc with ISO9660, for classic Mac OS
      ja: 旧 Mac OS 向けの HFS は、ハイブリッドディスクで ISO9660 と共存できる
      key: true
      noteEn: "`mkisofs -hfs` builds such an image, with the file data stored once."
      noteJa: "`mkisofs -hfs` で作成でき、ファイルのデータは両者で共有されます。"
    - en: UDF is the standard filesystem of DVD-Video and Blu-ray
      ja: UDF は、DVD-Video や Blu-ray の標準のファイルシステムである
      key: true
      noteEn: It succeeds ISO9660, and supports large files and rewritable media.
      noteJa: ISO9660 の後継で、大きなファイルや書き換え可能なメディアに対応します。
    - en: Joliet records Unix owners and permissions
      ja: Joliet は、UNIX の所有者とパーミッションを記録する
      noteEn: Joliet records Unicode names of up to 64 characters, and no attributes.
      noteJa: Joliet が記録するのは最大64文字の Unicode の名前で、属性は記録しません。
    - en: Joliet and Rock Ridge cannot be used on the same disc
      ja: Joliet と Rock Ridge は、同じディスクでは併用できない
      noteEn: They are commonly combined, and each system reads the one it knows.
      noteJa: 併用するのが一般的で、各 OS は対応しているほうを読み取ります。
  explanationEn: Rock Ridge, Joliet and El Torito extend ISO9660. HFS (Apple's Hierarchical File System) and UDF (Universal Disk Format) are filesystems of their own. One image can carry several of these directory structures over the same data.
  explanationJa: Rock Ridge、Joliet、El Torito は ISO9660 の拡張です。HFS（Apple の Hierarchical File System）と UDF（Universal Disk Format）は独立したファイルシステムです。1つのイメージに、同じデータを指す複数のディレクトリ構造を持たせることができます。

- id: 203.3-mkisofs-merges-directories
  area: building ISO9660/UDF images
  en: Which path does the last command print for the file in the image?
  ja: 最後のコマンドは、イメージ内のファイルのパスをどのように表示しますか。
  listing: |
    mkdir docs
    touch docs/install-guide.html
    mkisofs -quiet -o docs.iso docs
    isoinfo -f -i docs.iso
  options:
    - en: "`/INSTALL_.HTM;1`"
      key: true
      noteEn: An 8.3 name with a version number, in the root of the image.
      noteJa: イメージのルートに、バージョン番号付きの8.3形式の名前で格納されます。
    - en: "`/DOCS/INSTALL_.HTM;1`"
      noteEn: The source directory becomes the root and does not appear itself.
      noteJa: 元のディレクトリはルートになり、その名前は現れません。
    - en: "`/install-guide.html`"
      noteEn: Keeping this name takes Rock Ridge or Joliet.
      noteJa: この名前を保つには、Rock Ridge か Joliet が必要です。
    - en: "`/docs/install-guide.html`"
      noteEn: This is how `tar` would store the path.
      noteJa: "`tar` であれば、このようにディレクトリごと格納されます。"
  explanationEn: "`mkisofs` puts the contents of the source directory in the root of the image. With no extension it writes ISO9660 level 1, where a name has up to eight upper-case letters, digits or underscores and a three-character suffix. That is why `-r -J` is almost always added."
  explanationJa: "`mkisofs` は、指定したディレクトリの中身をイメージのルートに配置します。拡張を指定しないと ISO9660 レベル1になり、名前は英大文字、数字、アンダースコアによる8文字と拡張子3文字までに制限されます。そのため、通常は `-r -J` を付けます。"
  run: {}

- id: 203.3-luks-mkfs-target
  area: dm-crypt/LUKS basics
  en: You are setting up an encrypted volume and have run these commands. Which command comes next?
  ja: 暗号化ボリュームを構築するため、次のコマンドを実行しました。続けて実行するコマンドはどれですか。
  listing: |
    cryptsetup luksFormat /dev/sdb1
    cryptsetup open /dev/sdb1 vault
  options:
    - en: "`mkfs.ext4 /dev/mapper/vault`"
      key: true
      noteEn: Creates the filesystem through the encrypting device.
      noteJa: 暗号化を行うデバイスを通して、ファイルシステムを作成します。
    - en: "`mkfs.ext4 -L vault /dev/sdb1`"
      noteEn: Targets the raw partition, where it would destroy the LUKS header.
      noteJa: パーティション自体が対象で、書き込まれると LUKS ヘッダーが壊れます。
    - en: "`mount /dev/mapper/vault /mnt`"
      noteEn: Fails, because the volume holds no filesystem yet.
      noteJa: まだファイルシステムがないため、失敗します。
    - en: "`mkfs.ext4 /dev/vault`"
      noteEn: No such device exists; mappings appear under `/dev/mapper/`.
      noteJa: このデバイスは存在しません。マッピングは `/dev/mapper/` の下に作られます。
  explanationEn: "`luksFormat` writes only the LUKS header, and `open` creates a dm-crypt device that encrypts whatever is written to it. Run `mkfs` and `mount` on that device. When you have finished, unmount it and run `cryptsetup close vault`."
  explanationJa: "`luksFormat` は LUKS ヘッダーを書き込むだけで、`open` は書き込まれた内容を暗号化する dm-crypt デバイスを作成します。`mkfs` と `mount` は、このデバイスに対して実行します。使い終わったら、アンマウントして `cryptsetup close vault` を実行します。"

- id: 203.3-luks-key-slots
  area: dm-crypt/LUKS basics
  en: Each enabled slot of this LUKS1 volume was set up with a different passphrase. Which statements are true?
  ja: この LUKS1 ボリュームでは、有効な各スロットに異なるパスフレーズが設定されています。正しい説明はどれですか。
  listing: |
    # cryptsetup luksDump /dev/sdb1 | grep 'Key Slot'
    Key Slot 0: ENABLED
    Key Slot 1: ENABLED
    Key Slot 2: DISABLED
    Key Slot 3: DISABLED
    Key Slot 4: DISABLED
    Key Slot 5: DISABLED
    Key Slot 6: DISABLED
    Key Slot 7: DISABLED
  options:
    - en: Either passphrase alone unlocks all of the data
      ja: どちらか一方のパスフレーズだけで、すべてのデータを復号できる
      key: true
      noteEn: Each slot holds an encrypted copy of the same master key.
      noteJa: 各スロットには、同じマスターキーが暗号化されて格納されています。
    - en: One can be revoked without re-encrypting the data
      ja: データを暗号化し直さずに、一方を無効にできる
      key: true
      noteEn: "`luksKillSlot` or `luksRemoveKey` wipes only the slot."
      noteJa: "`luksKillSlot` や `luksRemoveKey` は、スロットだけを消去します。"
    - en: Only the passphrase in slot 0 can add another one
      ja: パスフレーズを追加できるのは、スロット0のパスフレーズだけである
      noteEn: The slots are equal, and any valid passphrase authorizes `luksAddKey`.
      noteJa: スロットは対等で、有効なパスフレーズならどれでも `luksAddKey` を実行できます。
    - en: Root can read a forgotten passphrase from the header
      ja: 忘れたパスフレーズは、root がヘッダーから読み出せる
      noteEn: Passphrases are not stored anywhere on the volume.
      noteJa: パスフレーズ自体は、ボリュームのどこにも保存されていません。
  explanationEn: The data is encrypted with one master key, and a passphrase only unlocks a copy of it in a key slot. LUKS1 has 8 slots and LUKS2 up to 32. If the header is destroyed no passphrase helps, so keep a copy made with `luksHeaderBackup`.
  explanationJa: データは1つのマスターキーで暗号化されており、パスフレーズはキースロット内のそのコピーを復号するだけです。スロットは LUKS1 で8個、LUKS2 で最大32個あります。ヘッダーが壊れるとどのパスフレーズでも復号できないため、`luksHeaderBackup` でバックアップしておきます。

- id: 203.3-crypttab-none
  area: dm-crypt/LUKS basics
  en: What does `none` in this `/etc/crypttab` entry mean?
  ja: この `/etc/crypttab` のエントリの `none` は何を意味しますか。
  listing: |
    vault  UUID=f5755379-c56a-499d-837a-913347cc7194  none  luks
  options:
    - en: The passphrase is asked for during boot
      ja: 起動の途中でパスフレーズの入力を求める
      key: true
      noteEn: The third field is the key file, and there is none.
      noteJa: 第3フィールドはキーファイルで、それがないことを示します。
    - en: The volume has no mount point
      ja: マウントポイントを持たない
      noteEn: Mount points are set in `/etc/fstab`, not in this file.
      noteJa: マウントポイントは、このファイルではなく `/etc/fstab` で指定します。
    - en: The volume is unlocked with an empty passphrase
      ja: 空のパスフレーズで自動的にロックを解除する
      noteEn: "`none` says where the key comes from, not what it is."
      noteJa: "`none` は鍵の取得方法の指定で、鍵の内容ではありません。"
    - en: The volume stays locked during boot
      ja: 起動時にはロックを解除しない
      noteEn: That takes `noauto` in the fourth field.
      noteJa: その場合は、第4フィールドに `noauto` を指定します。
  explanationEn: The fields of `/etc/crypttab` are the mapping name, the encrypted device, the key file and the options. With `none` as the key file, the passphrase is read from the console. An `/etc/fstab` entry for `/dev/mapper/vault` then mounts the filesystem inside.
  explanationJa: "`/etc/crypttab` のフィールドは、マッピング名、暗号化デバイス、キーファイル、オプションの順です。キーファイルが `none` の場合、パスフレーズをコンソールから入力します。中のファイルシステムは、`/etc/fstab` に `/dev/mapper/vault` のエントリを記述してマウントします。"
