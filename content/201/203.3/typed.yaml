- id: 203.3-mkisofs-rock-ridge-joliet
  area: Joliet, Rock Ridge (awareness)
  command: mkisofs
  en: With `mkisofs`, build the image `cd.iso` from the directory `docs`, with both the Rock Ridge and Joliet extensions.
  ja: "`mkisofs` を使って、ディレクトリ `docs` から、Rock Ridge と Joliet の両方の拡張を含むイメージ `cd.iso` を作成してください。"
  answers:
    - mkisofs «any:«-R¦-r»¦-J¦-o cd.iso» «¦./»docs«¦/»
  also:
    - mkisofs «any:«-RJ¦-JR¦-rJ¦-Jr»¦-o cd.iso» «¦./»docs«¦/»
    - mkisofs «-RJo¦-JRo¦-rJo¦-Jro» cd.iso «¦./»docs«¦/»
    - mkisofs «any:«-rock¦-rational-rock»¦-joliet¦-o cd.iso» docs
    - mkisofs «opts:-R,-r¦-J» docs > cd.iso
    - mkisofs «any:«-R¦-r»¦-J» docs/ > cd.iso
    - genisoimage «any:«any:«-R¦-r»¦-J»¦-o cd.iso» docs«¦/»
    - sudo mkisofs «any:«opts:-R,-r¦-J»¦-o cd.iso» docs«¦/»
    - sudo mkisofs «any:«any:«-R¦-r»¦-J»¦-o cd.iso» ./docs
  explanationEn: "`-R` adds Rock Ridge for Unix, `-J` adds Joliet for Windows, and `-o` (output) names the image. `-r` is Rock Ridge with neutral owners and modes. The source directory comes last. On Debian the program is called `genisoimage`."
  explanationJa: "`-R` は UNIX 向けの Rock Ridge、`-J` は Windows 向けの Joliet を追加し、`-o`（output）は出力先を指定します。`-r` は、所有者とパーミッションを配布向けに整えた Rock Ridge です。元のディレクトリは最後に指定します。Debian でのプログラム名は `genisoimage` です。"
  run:
    setup: &source-directory |
      mkdir docs
      echo guide >docs/install-guide.html
    assert: |
      expect_equal "$(isoinfo -R -f -i cd.iso)" /install-guide.html
      expect_equal "$(isoinfo -J -f -i cd.iso)" /install-guide.html

- id: 203.3-mkisofs-volume-label
  area: building ISO9660/UDF images
  command: mkisofs
  en: With `mkisofs`, build the image `cd.iso` from the directory `docs`, with the volume label `DOCS` and no extensions.
  ja: "`mkisofs` を使って、ディレクトリ `docs` から、ボリュームラベルが `DOCS` で拡張を含まないイメージ `cd.iso` を作成してください。"
  answers:
    - mkisofs «any:-V «quote?:DOCS»¦-o «¦./»cd.iso» «¦./»docs«¦/»
  also:
    - mkisofs «any:«-volid DOCS¦-VDOCS»¦-o cd.iso» «¦./»docs«¦/»
    - mkisofs -V «quote?:DOCS» docs«¦/» > cd.iso
    - genisoimage «any:-V «quote?:DOCS»¦-o cd.iso» docs«¦/»
  sudo: true
  explanationEn: "`-V` (volume ID) sets the label, of up to 32 characters, that `blkid` and file managers show. `-o` (output) names the image, which otherwise goes to standard output. Lowercase `-v` is verbose."
  explanationJa: "`-V`（volume ID）は、`blkid` やファイルマネージャーに表示されるラベルを32文字以内で指定します。`-o`（output）は出力先の指定で、省略すると標準出力に書き出されます。小文字の `-v` は詳細表示です。"
  run:
    setup: *source-directory
    assert: |
      expect_equal "$(blkid -p -s LABEL -o value cd.iso)" DOCS
      expect_match 'NO Rock Ridge' <(isoinfo -d -i cd.iso)

- id: 203.3-mkisofs-udf
  area: building ISO9660/UDF images
  command: mkisofs
  en: With `mkisofs`, build the image `dvd.iso` from the directory `docs`, adding only the Universal Disk Format to the ISO9660 structures.
  ja: "`mkisofs` を使って、ディレクトリ `docs` から、ISO9660 に Universal Disk Format だけを加えたイメージ `dvd.iso` を作成してください。"
  answers:
    - mkisofs «any:«-udf¦--udf»¦-o «¦./»dvd.iso» «¦./»docs«¦/»
  also:
    - mkisofs -udf «¦./»docs«¦/» > dvd.iso
    - genisoimage «any:-udf¦-o dvd.iso» «¦./»docs«¦/»
  sudo: true
  explanationEn: "`-udf` (Universal Disk Format) makes a bridge image, in which UDF and ISO9660 describe the same files. `-o` (output) names it. A pure, writable UDF filesystem is made with `mkudffs` instead."
  explanationJa: "`-udf`（Universal Disk Format）は、UDF と ISO9660 が同じファイルを指すブリッジ形式のイメージを作成します。`-o`（output）は出力先の指定です。書き込み可能な UDF 単独のファイルシステムは、`mkudffs` で作成します。"
  run:
    setup: *source-directory
    assert: expect_equal "$(blkid -p -s TYPE -o value dvd.iso)" udf

# luksFormat and luksAddKey benchmark the key derivation for several CPU-seconds, so they have no run block.
- id: 203.3-cryptsetup-format
  area: dm-crypt/LUKS basics
  command: cryptsetup
  en: Initialize `/dev/sdb1` as a LUKS volume with the default settings, typing the passphrase when asked.
  ja: "`/dev/sdb1` を、デフォルトの設定で LUKS ボリュームとして初期化してください。パスフレーズは求められたときに入力します。"
  answers:
    - cryptsetup luksFormat /dev/sdb1
  also:
    - cryptsetup «any:«-y¦-v¦-q¦--verify-passphrase¦--verbose¦«opts:-y,--verify-passphrase¦-v,--verbose»¦--type«=¦ »luks«2¦»»¦luksFormat» /dev/sdb1
    - cryptsetup luksFormat /dev/sdb1 «-y¦-v¦--verify-passphrase¦--verbose¦--type«=¦ »luks«2¦»»
    - cryptsetup «-y¦-v¦-y -v¦-v -y» «any:luksFormat¦--type luks2» /dev/sdb1
  sudo: true
  explanationEn: "`luksFormat` writes a LUKS header with a new master key and stores the first passphrase in a key slot. Whatever was on the partition becomes unusable. The action is case-sensitive, and current versions create LUKS2."
  explanationJa: "`luksFormat` は、新しいマスターキーを持つ LUKS ヘッダーを書き込み、最初のパスフレーズをキースロットに登録します。パーティションの既存の内容は使えなくなります。アクション名は大文字と小文字が区別され、現在のバージョンでは LUKS2 形式になります。"

- id: 203.3-cryptsetup-open
  area: dm-crypt/LUKS basics
  command: cryptsetup
  en: Unlock the LUKS volume `/dev/sdb1`, which has no `/etc/crypttab` entry, so that it appears as `/dev/mapper/vault`.
  ja: "`/etc/crypttab` に記述のない LUKS ボリューム `/dev/sdb1` のロックを解除し、`/dev/mapper/vault` として使えるようにしてください。"
  answers:
    - cryptsetup open /dev/sdb1 vault
    - cryptsetup luksOpen /dev/sdb1 vault
  also:
    - cryptsetup «¦-v» «any:«open¦luksOpen»¦--type«=¦ »luks«¦2»» /dev/sdb1 vault
    - cryptsetup «open¦luksOpen» /dev/sdb1 vault «--type«=¦ »luks«¦2»¦-v¦--verbose»
    - cryptsetup «any:«-v¦--verbose»¦«open¦luksOpen»» /dev/sdb1 vault
  sudo: true
  explanationEn: "`open` takes the encrypted device and then the name of the mapping, and asks for a passphrase. `luksOpen` is the older spelling. Mount the new device under `/dev/mapper/`, not the partition."
  explanationJa: "`open` には暗号化デバイス、マッピング名の順に指定し、パスフレーズを入力します。`luksOpen` は従来からの書き方です。マウントするのはパーティションではなく、`/dev/mapper/` の下に作られたデバイスです。"

- id: 203.3-cryptsetup-close
  area: dm-crypt/LUKS basics
  command: cryptsetup
  en: You have unmounted the encrypted volume mapped as `vault`. With the LUKS management tool, lock it again by removing the mapping.
  ja: "`vault` という名前でマッピングされた暗号化ボリュームをアンマウントしました。LUKS の管理ツールでマッピングを削除し、再びロックしてください。"
  answers:
    - cryptsetup «¦-v» close «¦/dev/mapper/»vault
    - cryptsetup «¦-v» luksClose «¦/dev/mapper/»vault
  also:
    - cryptsetup remove «¦/dev/mapper/»vault
    - cryptsetup «any:«-v¦--verbose»¦«close¦luksClose»» «¦/dev/mapper/»vault
  sudo: true
  explanationEn: "`close`, or the older `luksClose`, takes the mapping's name, removes the device and wipes the key from kernel memory. Unmounting alone leaves the data readable through `/dev/mapper/vault`."
  explanationJa: "`close`（従来の書き方は `luksClose`）にはマッピング名を指定します。デバイスが削除され、カーネルのメモリから鍵が消去されます。アンマウントしただけでは、`/dev/mapper/vault` からデータを読める状態のままです。"

- id: 203.3-cryptsetup-add-key
  area: dm-crypt/LUKS basics
  command: cryptsetup
  en: Give the LUKS volume `/dev/sdb1` a second passphrase, typed when asked, and keep the first one valid.
  ja: LUKS ボリューム `/dev/sdb1` に、既存のパスフレーズを残したまま2つ目のパスフレーズを登録してください。パスフレーズは求められたときに入力します。
  answers:
    - cryptsetup luksAddKey /dev/sdb1
  also:
    - cryptsetup «any:«-y¦-v¦--verify-passphrase¦--verbose¦«opts:-y¦-v»¦«opts:-S,--key-slot=1»»¦luksAddKey» /dev/sdb1
    - cryptsetup luksAddKey /dev/sdb1 «-y¦-v¦--verify-passphrase¦--verbose¦«opts:-S,--key-slot=1»»
  sudo: true
  explanationEn: "`luksAddKey` asks for an existing passphrase and then stores the new one in a free key slot. `luksChangeKey` replaces a passphrase, and `luksRemoveKey` removes one."
  explanationJa: "`luksAddKey` は、既存のパスフレーズを確認してから、新しいパスフレーズを空いているキースロットに登録します。変更には `luksChangeKey`、削除には `luksRemoveKey` を使います。"

- id: 203.3-cryptsetup-dump
  area: dm-crypt/LUKS basics
  command: cryptsetup
  en: Show the header of the locked LUKS volume `/dev/sdb1`, with its cipher and the key slots in use.
  ja: ロックされた LUKS ボリューム `/dev/sdb1` について、暗号方式や使用中のキースロットを含むヘッダーの情報を表示してください。
  answers:
    - cryptsetup «¦-v» luksDump /dev/sdb1
  also:
    - cryptsetup «any:«-v¦--verbose»¦luksDump» /dev/sdb1
  sudo: true
  explanationEn: "`luksDump` prints the version, UUID, cipher and key slots, and needs no passphrase. It takes the encrypted device, whereas `cryptsetup status` takes the name of an open mapping."
  explanationJa: "`luksDump` は、バージョン、UUID、暗号方式、キースロットを表示します。パスフレーズは不要です。引数は暗号化デバイスで、ロック解除済みのマッピング名を指定する `cryptsetup status` とは異なります。"
  run:
    setup: |
      truncate -s 4M /dev/sdb1
      printf example | cryptsetup luksFormat -q --type luks1 --pbkdf-force-iterations 1000 /dev/sdb1 -
    assert: |
      expect_match '^Cipher name:\s+aes'
      expect_match '^Key Slot 0: ENABLED'

- id: 203.3-term-auto-master
  area: autofs maps
  en: Which main file tells autofs which directories it manages and which map serves each of them? Give the full default path on Debian or Red Hat.
  ja: autofs が管理するディレクトリと、それぞれに使うマップの対応を定義する中心的なファイルは何ですか。Debian や Red Hat でのデフォルトのフルパスで答えてください。
  answers:
    - /etc/auto.master
  explanationEn: "`/etc/auto.master` is the master map. Each line has a mount point, a map such as `/etc/auto.misc`, and options such as `--timeout=60`. Reload autofs after changing it."
  explanationJa: "`/etc/auto.master` はマスターマップです。各行には、マウントポイント、`/etc/auto.misc` などのマップ、`--timeout=60` などのオプションを記述します。変更後は autofs をリロードします。"

- id: 203.3-term-fstab-automount
  area: systemd .automount files
  en: Which option in an `/etc/fstab` entry makes systemd mount the filesystem on first access instead of during boot?
  ja: 起動時ではなく最初のアクセス時に systemd がファイルシステムをマウントするようにする、`/etc/fstab` のオプションは何ですか。
  answers:
    - x-systemd.automount
  also:
    - noauto,x-systemd.automount
    - x-systemd.automount,noauto
    - comment=systemd.automount
  explanationEn: With `x-systemd.automount`, systemd generates an `.automount` unit beside the entry's `.mount` unit. `x-systemd.idle-timeout=` adds unmounting when idle. Options that start with `x-` are not passed to the kernel.
  explanationJa: "`x-systemd.automount` を指定すると、systemd はそのエントリの `.mount` ユニットに加えて `.automount` ユニットを生成します。`x-systemd.idle-timeout=` を併用すると、未使用時にアンマウントされます。`x-` で始まるオプションはカーネルには渡されません。"

- id: 203.3-term-crypttab
  area: dm-crypt/LUKS basics
  en: Which file lists the encrypted block devices to unlock during boot? Give the full path.
  ja: 起動時にロックを解除する暗号化ブロックデバイスを記述するファイルは何ですか。フルパスで答えてください。
  answers:
    - /etc/crypttab
  explanationEn: "`/etc/crypttab` (crypt table) gives each volume's mapping name, device, key file and options. It only unlocks; mounting the device under `/dev/mapper/` is left to `/etc/fstab`."
  explanationJa: "`/etc/crypttab`（crypt table）には、ボリュームごとにマッピング名、デバイス、キーファイル、オプションを記述します。行うのはロックの解除だけで、`/dev/mapper/` の下のデバイスのマウントは `/etc/fstab` で設定します。"
