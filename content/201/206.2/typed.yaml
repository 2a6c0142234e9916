- id: 206.2-mt-rewind
  area: backup media trade-offs
  command: mt
  en: Move the tape in `/dev/nst0` back to its beginning, without ejecting it.
  ja: "`/dev/nst0` のテープを、取り出さずに先頭まで巻き戻してください。"
  answers:
    - mt -f /dev/nst0 rewind
  also:
    - mt «opts:-f,--file=/dev/nst0¦rewind»
    - mt -f /dev/nst0 asf 0
    - «mt-st¦mt-gnu» -f /dev/nst0 rewind
    - TAPE=/dev/nst0 mt rewind
  sudo: true
  explanationEn: "`mt` (magnetic tape) controls a tape drive, and `-f` (file) names its device. `rewind` returns to the beginning of the tape; `offline` would also eject it."
  explanationJa: "`mt`（magnetic tape）はテープドライブを操作するコマンドで、`-f`（file）でデバイスを指定します。`rewind` はテープを先頭まで巻き戻します。`offline` では、巻き戻した後にテープが排出されます。"

- id: 206.2-mt-skip-files
  area: full and selective restores
  command: mt
  en: The tape in `/dev/nst0` is at its beginning and holds one archive per tape file. With one command, position it at the start of the third archive.
  ja: "`/dev/nst0` のテープは先頭の位置にあり、テープファイルごとに1つのアーカイブが記録されています。1つのコマンドで、3つ目のアーカイブの先頭に移動してください。"
  answers:
    - mt -f /dev/nst0 fsf 2
    - mt -f /dev/nst0 asf 2
  also:
    - mt «opts:-f,--file=/dev/nst0¦«fsf¦asf» 2»
    - «mt-st¦mt-gnu» -f /dev/nst0 «fsf¦asf» 2
    - TAPE=/dev/nst0 mt «fsf¦asf» 2
  sudo: true
  explanationEn: "`fsf 2` (forward space files) skips two file marks and stops at the first block of the third file. `asf 2` (absolute) reaches the same position from anywhere. With `/dev/st0`, the tape would rewind as soon as `mt` exits."
  explanationJa: "`fsf 2`（forward space files）はファイルマークを2つ越え、3つ目のファイルの最初のブロックで止まります。`asf 2`（absolute）なら、どの位置からでも同じ場所に移動します。`/dev/st0` を使うと、`mt` の終了と同時に巻き戻されてしまいます。"

- id: 206.2-mt-end-of-data
  area: selective, hand-run backups
  command: mt
  en: The tape in `/dev/nst0` holds an unknown number of archives. Position it just after the last one, so that a new archive can be appended.
  ja: "`/dev/nst0` のテープには、アーカイブがいくつ記録されているか分かりません。新しいアーカイブを追記できるように、最後のアーカイブの直後に移動してください。"
  answers:
    - mt -f /dev/nst0 eod
    - mt -f /dev/nst0 eom
  also:
    - mt «opts:-f,--file=/dev/nst0¦eom»
    - «mt¦mt-st» -f /dev/nst0 «eod¦seod»
    - mt-gnu -f /dev/nst0 eom
    - TAPE=/dev/nst0 mt «eod¦seod¦eom»
  sudo: true
  explanationEn: The `mt` of the mt-st package calls this operation `eod` (end of data), and GNU `mt` calls it `eom` (end of media). Writing at any earlier position makes everything after that position unreadable.
  explanationJa: この操作は、mt-st パッケージの `mt` では `eod`（end of data）、GNU の `mt` では `eom`（end of media）です。これより手前の位置で書き込むと、その位置より後ろのデータはすべて読めなくなります。

- id: 206.2-non-rewinding-device
  area: backup media trade-offs
  en: Which device file addresses the second SCSI tape drive, in its default mode, and leaves the tape where it is when the device is closed? Give the full path.
  ja: 2台目の SCSI テープドライブを既定のモードで使用し、クローズしてもテープの位置を保つデバイスファイルは何ですか。フルパスで答えてください。
  answers:
    - /dev/nst1
  explanationEn: "`st` stands for SCSI tape, and drives are numbered from 0. The leading `n` (no rewind) keeps the position, whereas `/dev/st1` rewinds the same drive on every close."
  explanationJa: "`st` は SCSI tape の略で、ドライブの番号は0から始まります。先頭の `n`（no rewind）は位置を保つことを表します。`/dev/st1` は同じドライブですが、クローズのたびに巻き戻します。"

- id: 206.2-tar-restore-from-tape
  area: full and selective restores
  command: tar
  en: The tape in `/dev/st0` holds one uncompressed `tar` archive. Restore only its member `etc/fstab`, below the current directory.
  ja: "`/dev/st0` のテープに、圧縮していない `tar` アーカイブが1つあります。その中の `etc/fstab` だけを、カレントディレクトリの下に復元してください。"
  answers:
    - tar -xf /dev/st0 etc/fstab
  also:
    - tar «-¦»«xf¦xvf¦xpf¦xvpf¦xpvf¦vxf¦pxf¦pxvf» /dev/st0 etc/fstab
    - tar «xfv¦xfp¦xvfp» /dev/st0 etc/fstab
    - tar «-x¦-x -v¦-xv¦-xp¦-x -p¦--extract¦--extract --verbose¦--get» «-f ¦--file=¦--file »/dev/st0 etc/fstab
    - tar «-f /dev/st0 -x¦-f /dev/st0 -xv¦--file=/dev/st0 --extract¦-C . -xf /dev/st0» etc/fstab
    - tar -x etc/fstab -f /dev/st0
    - tar «-¦»«xf¦xvf» /dev/st0 «-C .«¦/» etc/fstab¦«quote:etc/fstab»»
  sudo: true
  explanationEn: "`-x` (extract) restores, and `-f` (file) takes a tape device just as it takes a file. A name after the archive selects one member. It must be spelled as `tar -t` lists it, here without a leading slash."
  explanationJa: "`-x`（extract）で復元し、`-f`（file）には通常のファイルと同じようにテープデバイスを指定できます。アーカイブの後ろに名前を書くと、そのファイルだけが対象になります。名前は `tar -t` の表示どおりに、この場合は先頭のスラッシュなしで指定します。"
  run:
    setup: cp /fixtures/etc.tar /dev/st0
    assert: |
      expect_equal "$(cat etc/fstab)" 'archived fstab'
      expect_failure test -e etc/hosts

- id: 206.2-tar-incremental
  area: selective, hand-run backups
  command: tar
  en: A full GNU `tar` backup of the directory `data` recorded its state in `data.snar`. Use that file to save only the changes since then in the uncompressed archive `inc.tar`.
  ja: GNU `tar` でディレクトリ `data` をフルバックアップしたときの状態が、`data.snar` に記録されています。このファイルを使い、それ以降の変更分だけを、圧縮しないアーカイブ `inc.tar` に保存してください。
  answers:
    - tar -g data.snar -cf inc.tar data
  also:
    - tar «any:«-g ¦--listed-incremental=¦--listed-incremental »data.snar¦-«cf¦cvf¦cpf» inc.tar» data«¦/»
    - tar «any:«-g ¦--listed-incremental=»data.snar¦«-cvpf¦-cpvf¦-c -f» inc.tar» data«¦/»
    - tar «cf¦cvf¦cpf¦cvpf¦cpvf» inc.tar «-g ¦--listed-incremental=»data.snar data«¦/»
    - tar «-c -g ¦-cg ¦-cvg ¦-cv -g ¦-c -v -g ¦-c --listed-incremental=¦-cv --listed-incremental=»data.snar -f inc.tar data«¦/»
    - tar «-¦»«cf¦cvf» inc.tar data«¦/» «-g ¦--listed-incremental=»data.snar
    - tar --create «¦--verbose» «any:--file«=¦ »inc.tar¦--listed-incremental=data.snar» data«¦/»
    - tar --create «any:--file inc.tar¦--listed-incremental data.snar» data
    - tar --listed-incremental=data.snar --create --file«=¦ »inc.tar data«¦/»
    - tar «any:«-g ¦--listed-incremental=»data.snar¦-«cf¦cvf» inc.tar» ./data
    - sudo tar «any:«-g ¦--listed-incremental=»data.snar¦-«cf¦cvf¦cpf¦cvpf» inc.tar» data«¦/»
    - sudo tar «cf¦cvf¦cpf¦cvpf» inc.tar «-g ¦--listed-incremental=»data.snar data«¦/»
    - sudo tar «-c -g¦-cg» data.snar -f inc.tar data
    - sudo tar --create «any:--file=inc.tar¦--listed-incremental=data.snar» data«¦/»
  explanationEn: "`-g` (`--listed-incremental`) names the snapshot file, which `tar` compares with the directory and then updates. `-c` (create) and `-f` (file) write the archive. If the snapshot file did not exist, the result would be a full backup."
  explanationJa: "`-g`（`--listed-incremental`）でスナップショットファイルを指定すると、`tar` はその記録とディレクトリを比較し、記録を更新します。`-c`（create）と `-f`（file）でアーカイブを作成します。スナップショットファイルが存在しない場合は、フルバックアップになります。"
  run:
    setup: |
      mkdir data
      echo old > data/unchanged
      # The delay keeps the file's timestamps clearly before the snapshot's start time.
      sleep 0.02
      tar -g data.snar -cf full.tar data
      echo new > data/added
      touch -d '1 minute' data/added
    assert: |
      tar -tf inc.tar > members
      expect_match data/added members
      expect_no_match data/unchanged members

- id: 206.2-tar-compare
  area: checking backup archives
  command: tar
  en: You are in the directory from which `etc.tar` was created. With GNU `tar` alone, report the members that no longer match the files on disk.
  ja: "`etc.tar` を作成したときと同じディレクトリにいます。GNU `tar` だけを使い、アーカイブ内のファイルのうち、ディスク上のファイルと一致しなくなったものを表示してください。"
  answers:
    - tar -df etc.tar
    - tar --compare -f etc.tar
  also:
    - tar «-¦»«df¦dvf¦vdf» «¦./»etc.tar
    - tar «dfv¦-dv -f» etc.tar
    - tar «-d¦--diff¦--compare» «-f ¦-vf ¦-v -f ¦--file=¦--file ¦-f ./»etc.tar
    - tar «-f ¦--file=¦--file »etc.tar «-d¦--diff¦--compare»
    - tar «--diff¦--compare» --verbose «-f ¦--file=¦--file »etc.tar
  sudo: true
  explanationEn: "`-d` (diff, also `--compare`) compares the contents and attributes of each member with the file on disk, and `-f` (file) names the archive. The exit status is 1 when something differs."
  explanationJa: "`-d`（diff、`--compare` も同じ）は、アーカイブ内の各ファイルの内容と属性をディスク上のファイルと比較します。`-f`（file）でアーカイブを指定します。相違があると、終了ステータスは1になります。"
  run:
    setup: |
      cp /fixtures/etc.tar .
      tar -xf etc.tar
      echo edited >> etc/hosts
    assert: |
      expect_match 'etc/hosts: Size differs'
      expect_equal "$STATUS" 1

- id: 206.2-gzip-test
  area: checking backup archives
  command: gzip
  en: With the compression program's own check, verify the CRC of `home.tar.gz` without writing any decompressed data.
  ja: 圧縮プログラム自身の検査機能で、展開したデータを書き出さずに `home.tar.gz` の CRC を検証してください。
  answers:
    - gzip -t home.tar.gz
  also:
    - «gzip¦gunzip» «opts:-t,--test¦«¦./»home.tar.gz»
    - «gzip¦gunzip» «opts:-t,--test¦-v,--verbose» home.tar.gz
    - zcat -t home.tar.gz
  sudo: true
  explanationEn: "`-t` (test) decompresses in memory and compares the result with the stored CRC and length. It prints nothing and exits with 0 when the file is intact. `bzip2` and `xz` have the same option."
  explanationJa: "`-t`（test）はメモリ上で展開し、結果を保存されている CRC およびサイズと照合します。ファイルが正常なら何も表示せず、終了ステータス0を返します。`bzip2` と `xz` にも同じオプションがあります。"
  run:
    setup: |
      # The 8-byte trailer holds the CRC and the length.
      gzip < /fixtures/etc.tar | head -c -8 > home.tar.gz
      printf XXXXXXXX >> home.tar.gz
      # An existing output file makes a plain decompression stop before the CRC check.
      touch home.tar
    assert: |
      expect_match 'crc error' "$ERR"
      expect_failure test -s "$OUT"

- id: 206.2-rsync-mirror
  area: selective, hand-run backups
  command: rsync
  en: With `rsync` in archive mode, make `/backup/www` hold exactly the contents of `/srv/www`, removing files that are no longer in the source. No other options are needed.
  ja: "`rsync` のアーカイブモードで、`/backup/www` の内容を `/srv/www` の内容と完全に一致させてください。コピー元になくなったファイルは削除します。ほかのオプションは不要です。"
  answers:
    - rsync -a --delete /srv/www/ /backup/www
  also:
    - rsync «any:«-a¦-av¦-va¦-az¦-avz¦-avh¦-avP¦-aP¦-aH¦-aHAX¦-aAX¦-a -v¦--archive»¦--delete» /srv/www/ /backup/www«¦/»
    - rsync «-a¦-av¦-avz¦-avh¦--archive» /srv/www/ /backup/www«¦/» --delete
    - rsync «any:«-a¦-av¦--archive»¦--delete» /srv/www /backup«¦/»
    - rsync «-a¦-av¦--archive» /srv/www /backup«¦/» --delete
    - rsync «-a¦-av» «--del¦--delete-after¦--delete-before¦--delete-during» /srv/www/ /backup/www«¦/»
    - rsync «-a¦-av» --delete /srv/www/. /backup/www«¦/»
  sudo: true
  explanationEn: "`-a` (archive) copies recursively and preserves attributes, and `--delete` removes files that exist only in the destination. The trailing slash on the source means its contents; without it the copy would go to `/backup/www/www`."
  explanationJa: "`-a`（archive）は属性を保持して再帰的にコピーし、`--delete` はコピー先にしかないファイルを削除します。コピー元の末尾のスラッシュは「ディレクトリの中身」を表し、これがないと `/backup/www/www` にコピーされます。"
  run:
    setup: |
      mkdir -p /srv/www /backup/www
      touch /srv/www/index.html /backup/www/old.css /backup/unrelated
      ln -s index.html /srv/www/latest
    assert: |
      expect_equal "$(ls /backup/www)" $'index.html\nlatest'
      test -L /backup/www/latest
      test -e /backup/unrelated

- id: 206.2-rsync-exclude
  area: what to back up
  command: rsync
  en: With `rsync` in archive mode, copy the directory `/home` itself into `/backup`, leaving out everything that matches `*.iso`. Use `/backup` as the destination path. No other options are needed.
  ja: "`rsync` のアーカイブモードで、`/home` をディレクトリごと `/backup` の中にコピーしてください。`*.iso` に一致するものは除外します。コピー先のパスには `/backup` を指定します。ほかのオプションは不要です。"
  answers:
    - rsync -a --exclude='*.iso' /home /backup
  also:
    - rsync «-a¦-av¦--archive» --exclude«=¦ »«quote?:*.iso» /home /backup«¦/»
    - rsync «-avz¦-avh¦-avP» --exclude«=¦ »«quote:*.iso» /home /backup«¦/»
    - rsync «-a¦-av¦--archive» /home /backup«¦/» --exclude«=¦ »«quote?:*.iso»
    - rsync --exclude«=¦ »«quote?:*.iso» «-a¦-av» /home /backup«¦/»
    - rsync -a --exclude«=¦ »\*.iso /home /backup«¦/»
    - sudo rsync «-a¦-av¦--archive» --exclude«=¦ »«quote?:*.iso» /home /backup«¦/»
    - sudo rsync «-a¦-av» /home /backup«¦/» --exclude«=¦ »«quote?:*.iso»
    - sudo rsync --archive /home /backup«¦/» --exclude«=¦ »«quote:*.iso»
    - sudo rsync --exclude«=¦ »«quote:*.iso» -a /home /backup«¦/»
  explanationEn: "`--exclude` skips names that match the pattern at any depth, and the quotes keep the shell from expanding it. `-a` (archive) preserves attributes. With no trailing slash on `/home`, the copy becomes `/backup/home`."
  explanationJa: "`--exclude` は、階層に関係なくパターンに一致する名前を除外します。引用符は、シェルによる展開を防ぐためのものです。`-a`（archive）は属性を保持します。`/home` の末尾にスラッシュを付けないので、コピー先は `/backup/home` になります。"
  run:
    setup: |
      mkdir -p /home/aya /backup
      touch /home/aya/notes.txt /home/aya/live.iso
    assert: expect_equal "$(ls /backup/home/aya)" notes.txt

- id: 206.2-rsync-remote-compressed
  area: selective, hand-run backups
  command: rsync
  en: With `rsync` in archive mode and with compression in transit, copy the directory `/etc` itself into `/backup` on the host `vault` over SSH. Use `/backup` as the remote path, and give no user name. No other options are needed.
  ja: "`rsync` のアーカイブモードで転送データを圧縮し、`/etc` をディレクトリごと、SSH 経由でホスト `vault` の `/backup` の中にコピーしてください。リモート側のパスには `/backup` を指定し、ユーザー名は付けません。ほかのオプションは不要です。"
  answers:
    - rsync -az /etc vault:/backup
  also:
    - rsync «-az¦-za¦-a -z¦-z -a¦-avz¦-azv¦-vaz¦-zav¦-azP¦-avzP¦-avzh¦--archive --compress¦-a --compress» «¦-e ssh »/etc vault:/backup«¦/»
    - rsync «--compress --archive¦--archive -z¦--compress -a¦--archive --compress --rsh=ssh» /etc vault:/backup«¦/»
    - rsync «-aze¦-avze» ssh /etc vault:/backup«¦/»
    - rsync «-az¦-avz» «-e «quote:ssh»¦--rsh=ssh» /etc vault:/backup«¦/»
    - rsync -e ssh «-az¦-avz¦--archive --compress» /etc vault:/backup«¦/»
    - rsync «-az¦-avz» /etc vault:/backup«¦/» -e ssh
    - rsync /etc vault:/backup«¦/» «-az¦-avz¦--archive --compress»
  sudo: true
  explanationEn: "`-a` (archive) preserves attributes, and `-z` (`--compress`) compresses only the transfer, not the stored files. `host:path` with one colon uses a remote shell, which is `ssh` by default. Two colons would address an `rsync` daemon."
  explanationJa: "`-a`（archive）は属性を保持します。`-z`（`--compress`）が圧縮するのは転送データだけで、保存されるファイルは圧縮されません。コロンが1つの `host:path` はリモートシェル（既定は `ssh`）を使い、コロンが2つなら `rsync` デーモンに接続します。"

- id: 206.2-dd-restore-compressed-image
  area: full and selective restores
  command: dd
  en: As root, restore the compressed raw image `part.img.gz` to the unmounted partition `/dev/sdb1`. Use one pipe into `dd`, and give `dd` only the operand that it needs.
  ja: root として、圧縮された raw イメージ `part.img.gz` を、アンマウント済みのパーティション `/dev/sdb1` に復元してください。パイプを1つ使って `dd` に渡し、`dd` には必須の引数だけを指定します。
  answers:
    - zcat part.img.gz | dd of=/dev/sdb1
    - gunzip -c part.img.gz | dd of=/dev/sdb1
  also:
    - «zcat¦gunzip -c¦gzip -dc¦gzip -cd¦gzip -d -c» part.img.gz | «¦sudo »dd of=/dev/sdb1
    - «gzip -c -d¦gunzip -dc¦gunzip --stdout¦gunzip --to-stdout¦gzip -d --stdout¦gzip --decompress --stdout¦gzip --stdout --decompress» part.img.gz | dd of=/dev/sdb1
    - «gunzip¦gzip -d» part.img.gz -c | dd of=/dev/sdb1
    - «zcat¦gunzip¦gunzip -c¦gzip -d¦gzip -dc¦gzip -cd» < part.img.gz | dd of=/dev/sdb1
    - «zcat¦gunzip¦gzip -d» < part.img.gz | sudo dd of=/dev/sdb1
    - «zcat¦gunzip -c¦gzip -dc» ./part.img.gz | dd of=/dev/sdb1
    - sudo «zcat¦gunzip -c¦gzip -dc» part.img.gz | sudo dd of=/dev/sdb1
  explanationEn: "`zcat` decompresses to standard output, which `dd` reads because it has no `if` (input file). `of` (output file) names the partition, which must be at least as large as the original and is overwritten without confirmation."
  explanationJa: "`zcat` は展開したデータを標準出力に書き出し、`if`（input file）のない `dd` がそれを読み込みます。`of`（output file）で指定するパーティションには元と同じかそれ以上の容量が必要で、確認なしで上書きされます。"
  run:
    setup: |
      seq 2000 | gzip > part.img.gz
      touch /dev/sdb1
    assert: seq 2000 | cmp - /dev/sdb1

- id: 206.2-rsync-checksum-option
  area: checking backup archives
  en: A file in an `rsync` mirror is corrupted, but its size and modification time still match the source, so it is skipped. Which option makes `rsync` decide what to transfer by comparing hashes of the contents? Give the option only.
  ja: "`rsync` のミラー内のファイルが破損していますが、サイズと更新日時がコピー元と同じなので転送されません。内容のハッシュ値を比較して転送対象を決めるようにするオプションは何ですか。オプションだけを答えてください。"
  answers:
    - --checksum
    - -c
  explanationEn: By default, `rsync` treats a file with the same size and modification time as unchanged. `-c` (`--checksum`) compares checksums instead of times. It is much slower, since the files must be read in full on both sides.
  explanationJa: "`rsync` は既定では、サイズと更新日時が同じファイルを未変更と見なします。`-c`（`--checksum`）は、更新日時の代わりにチェックサムを比較します。両側でファイル全体を読み取るため、処理はかなり遅くなります。"

- id: 206.2-bacula-fork
  area: Amanda, Bacula, Bareos, BackupPC (awareness)
  en: Which open source network backup suite was forked from Bacula and keeps its Director, Storage Daemon and File Daemon design? Give its name.
  ja: Bacula から派生し、Director、Storage Daemon、File Daemon という構成を引き継いでいるオープンソースのネットワークバックアップシステムは何ですか。名前を答えてください。
  answers:
    - «Bareos¦bareos¦BAREOS¦BareOS»
  explanationEn: Bareos (Backup Archiving Recovery Open Sourced) is a fork of Bacula. Both back up many clients to disk or tape, keep a catalog in an SQL database and are operated with `bconsole`.
  explanationJa: Bareos（Backup Archiving Recovery Open Sourced）は、Bacula から派生したシステムです。どちらも多数のクライアントをディスクやテープにバックアップし、SQL データベースでカタログを管理し、`bconsole` で操作します。
