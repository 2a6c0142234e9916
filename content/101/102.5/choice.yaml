- id: 102.5-freshen-installed-only
  area: rpm, yum, zypper operations
  en: A directory holds update packages for many programs. Which command upgrades those that are already installed and skips the others?
  ja: ディレクトリに多数の更新パッケージがあります。インストール済みのものだけをアップグレードし、それ以外は無視するコマンドはどれですか。
  options:
    - en: "`rpm -Fvh *.rpm`"
      key: true
      noteEn: "`--freshen` acts only when an older version is installed."
      noteJa: "`--freshen` は、古いバージョンがインストール済みの場合だけ処理します。"
    - en: "`rpm -Uvh *.rpm`"
      noteEn: "`--upgrade` also installs the packages that are not there yet."
      noteJa: "`--upgrade` は、未インストールのパッケージもインストールします。"
    - en: "`rpm -ivh *.rpm`"
      noteEn: "`--install` adds packages and does not replace older versions."
      noteJa: "`--install` はパッケージを追加するだけで、古いバージョンを置き換えません。"
    - en: "`rpm -Kv *.rpm`"
      noteEn: "`--checksig` checks digests and signatures and installs nothing."
      noteJa: "`--checksig` はダイジェストと署名を検査するだけで、インストールしません。"
  explanationEn: "`-i` installs, `-U` upgrades or installs, and `-F` only upgrades. `-v` (verbose) and `-h` (hash marks) just add progress output."
  explanationJa: "`-i` はインストール、`-U` はアップグレードまたは新規インストール、`-F` はアップグレードだけを行います。`-v`（verbose）と `-h`（hash）は進捗を表示するためのものです。"

- id: 102.5-verify-output
  area: RPM queries, verification, signatures
  en: Which changes since installation does this output report?
  ja: この出力が示している、インストール後の変更はどれですか。
  listing: |
    # rpm -V webapp
    S.5....T.  c /etc/webapp.conf
    .M.......    /usr/bin/webapp
  options:
    - en: The contents of `/etc/webapp.conf` have changed
      ja: "`/etc/webapp.conf` の内容が変わった"
      key: true
      noteEn: "`S`, `5` and `T` mean that the size, digest and modification time differ."
      noteJa: "`S`、`5`、`T` は、サイズ、ダイジェスト、更新時刻の相違を表します。"
    - en: The permissions of `/usr/bin/webapp` have changed
      ja: "`/usr/bin/webapp` のパーミッションが変わった"
      key: true
      noteEn: "`M` means that the mode differs."
      noteJa: "`M` はモードの相違を表します。"
    - en: The owner of `/etc/webapp.conf` has changed
      ja: "`/etc/webapp.conf` の所有者が変わった"
      noteEn: A different owner is shown as `U`.
      noteJa: 所有者の相違は `U` で示されます。
    - en: The contents of `/usr/bin/webapp` have changed
      ja: "`/usr/bin/webapp` の内容が変わった"
      noteEn: That would show `5`; `M` does not stand for modified.
      noteJa: その場合は `5` が表示されます。`M` は modified の意味ではありません。
  explanationEn: "`rpm -V` compares installed files with the RPM database and prints only those that differ. A dot is a test that passed. The separate `c` marks a configuration file, where changes are expected."
  explanationJa: "`rpm -V` は、インストール済みのファイルを RPM データベースと照合し、相違のあるものだけを表示します。ドットは、その検査に合格したことを表します。離れた位置の `c` は設定ファイルの印で、変更されていても不自然ではありません。"
  run:
    setup: |
      source /fixtures/setup.sh
      install_package webapp-1.0
      echo debug=1 >>/etc/webapp.conf
      touch -d 2024-05-14 /etc/webapp.conf
      chmod 700 /usr/bin/webapp
    script: rpm -V webapp
    assert: expect_output "$(tail -n 2 "$LISTING")"

- id: 102.5-failed-dependencies
  area: rpm, yum, zypper operations
  en: "`webapp` is available from an enabled repository. Which command installs the local file together with what it needs?"
  ja: "`webapp` は有効なリポジトリから入手できます。このローカルのファイルを、必要なパッケージとともにインストールするコマンドはどれですか。"
  listing: |
    # rpm -ivh webproxy.rpm
    error: Failed dependencies:
            webapp is needed by webproxy-1.0-1.noarch
  options:
    - en: "`yum install ./webproxy.rpm`"
      key: true
      noteEn: Accepts a local file and fetches its dependencies from the repositories.
      noteJa: ローカルのファイルを受け付け、依存パッケージをリポジトリから取得します。
    - en: "`rpm -ivh --nodeps webproxy.rpm`"
      noteEn: Skips the check and leaves the dependency missing.
      noteJa: 検査を省略するだけで、依存パッケージは不足したままです。
    - en: "`rpm -ivh --force webproxy.rpm`"
      noteEn: Allows replacing files and packages, but still fails on dependencies.
      noteJa: ファイルやパッケージの置き換えを許可しますが、依存関係のエラーは解消しません。
    - en: "`yum deplist webproxy.rpm`"
      noteEn: "`deplist` only lists dependencies and their providers."
      noteJa: "`deplist` は、依存関係とその提供元を表示するだけです。"
  explanationEn: "`rpm` checks dependencies but knows nothing about repositories. `yum`, `dnf` and `zypper` resolve them, and each accepts the path of a package file as well as a package name."
  explanationJa: "`rpm` は依存関係を検査しますが、リポジトリは扱えません。依存関係を解決するのは `yum`、`dnf`、`zypper` で、いずれもパッケージ名のほかにパッケージファイルのパスを指定できます。"
  run:
    setup: |
      source /fixtures/setup.sh
      cp /fixtures/noarch/webproxy-1.0-1.noarch.rpm webproxy.rpm
    script: $KEY
    assert: |
      expect_equal "$(get_package_version webproxy)" 1.0
      expect_equal "$(get_package_version webapp)" 2.0

- id: 102.5-query-package-file
  area: RPM queries, verification, signatures
  en: "`webapp` is not installed, and you have its package file `webapp.rpm`. Which command prints this output?"
  ja: "`webapp` は未インストールで、パッケージファイル `webapp.rpm` が手元にあります。この出力を表示するコマンドはどれですか。"
  listing: |
    Name        : webapp
    Version     : 1.0
    Release     : 1
    Architecture: noarch
    Install Date: (not installed)
    Group       : Unspecified
    ...
  options:
    - en: "`rpm -qip webapp.rpm`"
      key: true
      noteEn: Queries (`-q`) the information (`-i`) of a package file (`-p`).
      noteJa: パッケージファイル（`-p`）の情報（`-i`）を照会（`-q`）します。
    - en: "`rpm -qlp webapp.rpm`"
      noteEn: Lists the files in the package file.
      noteJa: パッケージファイルに含まれるファイルを一覧表示します。
    - en: "`rpm -qRp webapp.rpm`"
      noteEn: Lists what the package requires.
      noteJa: パッケージが必要とするものを一覧表示します。
    - en: "`rpm -iv webapp.rpm`"
      noteEn: Without `-q`, `-i` installs the package.
      noteJa: "`-q` がない場合、`-i` はインストールの意味になります。"
  explanationEn: In query mode, `-i` means information rather than install. A query normally reads the database of installed packages, and `-p` points it at a package file instead.
  explanationJa: 照会モードの `-i` は、インストールではなく情報（info）の意味です。照会は通常インストール済みパッケージのデータベースを読みますが、`-p` を付けるとパッケージファイルが対象になります。
  run:
    setup: cp /fixtures/noarch/webapp-1.0-1.noarch.rpm webapp.rpm
    script: $KEY | head -n 6
    assert: expect_output "$(head -n 6 "$LISTING")"

- id: 102.5-file-name-release
  area: RPM queries, verification, signatures
  en: In the file name `httpd-2.4.57-5.el9.x86_64.rpm`, what is `5.el9`?
  ja: ファイル名 `httpd-2.4.57-5.el9.x86_64.rpm` の `5.el9` は何を表しますか。
  options:
    - en: The package's release
      ja: パッケージのリリース番号
      key: true
      noteEn: The packager's revision, here with a tag for Enterprise Linux 9.
      noteJa: パッケージ作成者による改訂番号で、Enterprise Linux 9 用のタグが付いています。
    - en: The upstream version
      ja: 開発元のバージョン
      noteEn: That is `2.4.57`.
      noteJa: それは `2.4.57` です。
    - en: The target architecture
      ja: 対象のアーキテクチャ
      noteEn: That is `x86_64`.
      noteJa: それは `x86_64` です。
    - en: The minimum kernel version
      ja: 必要なカーネルのバージョン
      noteEn: Requirements are in the package's header, not in its name.
      noteJa: 必要条件は、名前ではなくパッケージのヘッダーに記録されます。
  explanationEn: An RPM file is named `name-version-release.architecture.rpm`. The release rises when the distribution rebuilds the same upstream version, for example with a security patch. `noarch` marks an architecture-independent package and `src` a source package.
  explanationJa: RPM のファイル名は「名前-バージョン-リリース.アーキテクチャ.rpm」の形式です。セキュリティパッチの適用などで同じバージョンを作り直すと、リリース番号が上がります。`noarch` はアーキテクチャに依存しないパッケージ、`src` はソースパッケージです。

- id: 102.5-nokey-warning
  area: RPM queries, verification, signatures
  en: What do you need to do before `rpm` can verify this package's signature?
  ja: このパッケージの署名を `rpm` で検証できるようにするには、何を行う必要がありますか。
  listing: |
    $ rpm -qp webapp.rpm
    warning: webapp.rpm: Header V4 RSA/SHA256 Signature, key ID 5a1c93e7: NOKEY
    webapp-1.0-1.noarch
  options:
    - en: Add the vendor's public key with `rpm --import`
      ja: "`rpm --import` でベンダーの公開鍵を登録する"
      key: true
      noteEn: "`NOKEY` means that the signing key is not in RPM's keyring."
      noteJa: "`NOKEY` は、署名に対応する鍵が RPM に登録されていないことを表します。"
    - en: Sign the package yourself with `rpm --addsign`
      ja: "`rpm --addsign` で自分の署名を付ける"
      noteEn: Your own signature proves nothing about where the file came from.
      noteJa: 自分で署名しても、ファイルの出所の証明にはなりません。
    - en: Repair the package database with `rpm --rebuilddb`
      ja: "`rpm --rebuilddb` でデータベースを修復する"
      noteEn: Rebuilds the database indexes and adds no keys.
      noteJa: データベースの索引を作り直すだけで、鍵は追加されません。
    - en: Set `gpgcheck=1` in `/etc/yum.conf`
      ja: "`/etc/yum.conf` に `gpgcheck=1` を設定する"
      noteEn: Makes `yum` insist on signatures; `rpm` does not read this file.
      noteJa: "`yum` に署名の検証を義務付ける設定で、`rpm` はこのファイルを読みません。"
  explanationEn: A vendor signs packages with its private key, and you verify them with the matching public key. Import that key from a source that you trust; `rpm -K` then reports `digests signatures OK`.
  explanationJa: ベンダーは秘密鍵でパッケージに署名し、利用者は対応する公開鍵で検証します。信頼できる入手元から公開鍵をインポートすると、`rpm -K` で `digests signatures OK` と表示されるようになります。

- id: 102.5-check-signature-commands
  area: RPM queries, verification, signatures
  en: Which commands are made for checking the digests and signature of the downloaded file `webapp.rpm`?
  ja: ダウンロードしたファイル `webapp.rpm` のダイジェストと署名を検査するためのコマンドはどれですか。
  options:
    - en: "`rpm -K webapp.rpm`"
      key: true
      noteEn: The short form of the signature check.
      noteJa: 署名検査の短い形式です。
    - en: "`rpm --checksig webapp.rpm`"
      key: true
      noteEn: The long form of the signature check.
      noteJa: 署名検査の長い形式です。
    - en: "`rpm -qcp webapp.rpm`"
      noteEn: Lists the configuration files in the package file.
      noteJa: パッケージファイル内の設定ファイルを一覧表示します。
    - en: "`rpm --resign webapp.rpm`"
      noteEn: Signs the package with your own key.
      noteJa: 自分の鍵でパッケージに署名します。
  explanationEn: "`-K` (`--checksig`) shows whether a package file is intact and signed with an imported key. Do not confuse it with `-V` (`--verify`), which checks the files on disk after installation."
  explanationJa: "`-K`（`--checksig`）は、パッケージファイルが壊れておらず、登録済みの鍵で署名されているかを確認します。インストール後のディスク上のファイルを検査する `-V`（`--verify`）と混同しないようにします。"

- id: 102.5-rpm2cpio-effect
  area: package contents, file ownership
  en: The package contains `/etc/webapp.conf`. What is the result of these commands?
  ja: このパッケージには `/etc/webapp.conf` が含まれています。次のコマンドを実行した結果はどれですか。
  listing: |
    cd /tmp
    rpm2cpio webapp.rpm | cpio -id ./etc/webapp.conf
  options:
    - en: "`/tmp/etc/webapp.conf` is created"
      ja: "`/tmp/etc/webapp.conf` が作成される"
      key: true
      noteEn: The archive's paths are relative, and `-d` creates the directory.
      noteJa: アーカイブ内のパスは相対パスで、`-d` がディレクトリを作成します。
    - en: "`/etc/webapp.conf` is replaced"
      ja: "`/etc/webapp.conf` が上書きされる"
      noteEn: That path would be the target only when run from `/`.
      noteJa: このパスが対象になるのは、`/` で実行した場合だけです。
    - en: "`/tmp/webapp.conf` is created"
      ja: "`/tmp/webapp.conf` が作成される"
      noteEn: "`cpio` keeps the directory part of each path."
      noteJa: "`cpio` は、パスのディレクトリ部分も再現します。"
    - en: The file's text is displayed
      ja: ファイルの内容が画面に表示される
      noteEn: That takes `cpio -i --to-stdout`.
      noteJa: それには `cpio -i --to-stdout` を使います。
  explanationEn: "`rpm2cpio` writes a package's files to standard output as a cpio archive, and `cpio -i` extracts them below the current directory. No scripts run and the RPM database is untouched, so it is a safe way to recover one original file."
  explanationJa: "`rpm2cpio` はパッケージ内のファイルを cpio アーカイブとして標準出力に書き出し、`cpio -i` がそれをカレントディレクトリ以下に展開します。スクリプトは実行されず RPM データベースも変わらないため、元のファイルを1つだけ安全に取り出せます。"
  run:
    setup: cp /fixtures/noarch/webapp-1.0-1.noarch.rpm /tmp/webapp.rpm
    assert: |
      test -f /tmp/etc/webapp.conf
      expect_failure test -e /etc/webapp.conf

- id: 102.5-find-missing-command
  area: package contents, file ownership
  en: A minimal CentOS server lacks `/usr/bin/dig`. Which command tells you which package to install?
  ja: 最小構成の CentOS サーバーに `/usr/bin/dig` がありません。インストールすべきパッケージを調べられるコマンドはどれですか。
  options:
    - en: "`yum whatprovides /usr/bin/dig`"
      key: true
      noteEn: Searches the repositories' file lists; `provides` is the same.
      noteJa: リポジトリのファイル一覧を検索します。`provides` も同じです。
    - en: "`rpm -qf /usr/bin/dig`"
      noteEn: Finds the owner only among installed packages.
      noteJa: インストール済みのパッケージからしか所有者を探せません。
    - en: "`rpm -q --whatprovides /usr/bin/dig`"
      noteEn: Reads the local RPM database, not the repositories.
      noteJa: 参照するのはローカルの RPM データベースで、リポジトリではありません。
    - en: "`yum search /usr/bin/dig`"
      noteEn: Searches names and summaries, not file lists.
      noteJa: 名前や概要を検索します。ファイル一覧は対象外です。
  explanationEn: Repository metadata includes the file list of every package, so `yum provides` can find files that are not installed. If you do not know the directory, use a pattern such as `'*/dig'`.
  explanationJa: リポジトリのメタデータには全パッケージのファイル一覧が含まれるため、`yum provides` なら未インストールのファイルも探せます。ディレクトリが分からない場合は、`'*/dig'` のようなパターンを使います。

- id: 102.5-combined-query
  area: package contents, file ownership
  en: What does `rpm -qcf /usr/bin/webapp` print?
  ja: "`rpm -qcf /usr/bin/webapp` は何を表示しますか。"
  options:
    - en: The configuration files of the package that owns the file
      ja: そのファイルを所有するパッケージの設定ファイルの一覧
      key: true
      noteEn: "`-f` selects the package and `-c` selects what to show."
      noteJa: "`-f` でパッケージを選び、`-c` で表示内容を選びます。"
    - en: The change log of the package that owns the file
      ja: そのファイルを所有するパッケージの変更履歴
      noteEn: That is `--changelog`, which has no short form.
      noteJa: それは `--changelog` で、短い形式はありません。
    - en: The checksum that the database records for the file
      ja: データベースに記録されたそのファイルのチェックサム
      noteEn: "`--dump` shows the recorded digests."
      noteJa: 記録されたダイジェストは `--dump` で表示します。
    - en: The packages that conflict with the file's package
      ja: そのファイルのパッケージと競合するパッケージ
      noteEn: That is `--conflicts`.
      noteJa: それは `--conflicts` です。
  explanationEn: "An RPM query combines two kinds of option. One selects packages: a name, `-a` (all), `-f` (owner of a file) or `-p` (package file). The other selects the output, such as `-i`, `-l`, `-c`, `-d` or `-R`."
  explanationJa: RPM の照会では、2種類のオプションを組み合わせます。対象は、パッケージ名、`-a`（すべて）、`-f`（ファイルの所有者）、`-p`（パッケージファイル）で選びます。表示内容は、`-i`、`-l`、`-c`、`-d`、`-R` などで選びます。
  run:
    setup: |
      source /fixtures/setup.sh
      install_package webapp-1.0
    script: rpm -qcf /usr/bin/webapp
    assert: expect_output /etc/webapp.conf

- id: 102.5-disabled-repository
  area: rpm, yum, zypper operations
  en: Only this repository has `webapp`. Which command installs it without changing the file?
  ja: "`webapp` はこのリポジトリにしかありません。ファイルを変更せずにインストールするコマンドはどれですか。"
  listing: |
    # cat /etc/yum.repos.d/vendor.repo
    [testing]
    name=Previews
    baseurl=https://repo.example.com/el9/
    enabled=0
    gpgcheck=1
    gpgkey=https://repo.example.com/RPM-GPG-KEY
  options:
    - en: "`yum --enablerepo=testing install webapp`"
      key: true
      noteEn: The repository id is the name in brackets.
      noteJa: リポジトリ ID は、角括弧内の名前です。
    - en: "`yum --enablerepo=vendor install webapp`"
      noteEn: The file's name is not a repository id.
      noteJa: ファイル名はリポジトリ ID ではありません。
    - en: "`yum --enablerepo=Previews install webapp`"
      noteEn: "`name=` is only a description for people."
      noteJa: "`name=` は表示用の説明にすぎません。"
    - en: "`yum --nogpgcheck install webapp`"
      noteEn: Skips signature checks, but the repository stays disabled.
      noteJa: 署名の検証を省略するだけで、リポジトリは無効のままです。
  explanationEn: Each section of a `.repo` file defines one repository, and its heading is the id. With `enabled=0` the repository is ignored unless `--enablerepo` turns it on for one command.
  explanationJa: "`.repo` ファイルではセクションごとに1つのリポジトリを定義し、セクション名が ID になります。`enabled=0` のリポジトリは無視されますが、`--enablerepo` でそのコマンドに限り有効にできます。"

- id: 102.5-yum-conf-exclude
  area: rpm, yum, zypper operations
  en: A CentOS 7 server has this `/etc/yum.conf`, and no repository overrides it. Which statements about `yum update` are true?
  ja: CentOS 7 の `/etc/yum.conf` は次のとおりで、リポジトリ側での上書きはありません。`yum update` の動作として正しいものはどれですか。
  listing: |
    [main]
    cachedir=/var/cache/yum/$basearch/$releasever
    keepcache=0
    logfile=/var/log/yum.log
    gpgcheck=1
    installonly_limit=3
    exclude=php*
  options:
    - en: It skips packages whose names start with `php`
      ja: 名前が `php` で始まるパッケージは対象にしない
      key: true
      noteEn: "`exclude` hides matching packages from installs and updates."
      noteJa: "`exclude` に一致するパッケージは、インストールや更新の対象から外れます。"
    - en: It refuses unsigned packages from the repositories
      ja: リポジトリの署名のないパッケージは拒否する
      key: true
      noteEn: "`gpgcheck=1` requires a valid GPG signature."
      noteJa: "`gpgcheck=1` は、有効な GPG 署名を必須にします。"
    - en: It keeps the downloaded packages after installing them
      ja: インストール後も、ダウンロードしたパッケージを保持する
      noteEn: That would be `keepcache=1`.
      noteJa: "`keepcache=1` の場合の動作です。"
    - en: It updates at most three packages in one run
      ja: 1回の実行で更新するパッケージは最大3つである
      noteEn: "`installonly_limit` is how many versions of packages such as the kernel are kept."
      noteJa: "`installonly_limit` は、カーネルなどを何世代まで残すかの設定です。"
  explanationEn: The `[main]` section of `/etc/yum.conf` holds options for all repositories. Repositories themselves are normally defined in `/etc/yum.repos.d/`, where options such as `gpgcheck` can be set for each one.
  explanationJa: "`/etc/yum.conf` の `[main]` セクションには、全リポジトリに共通の設定を記述します。リポジトリ自体は通常 `/etc/yum.repos.d/` で定義し、`gpgcheck` などはリポジトリごとにも設定できます。"

- id: 102.5-repo-file-ignored
  area: rpm, yum, zypper operations
  en: The `internal` repository does not appear in `yum repolist all`. Why?
  ja: "`yum repolist all` に `internal` リポジトリが表示されません。原因は何ですか。"
  listing: |
    # cat /etc/yum.repos.d/internal.conf
    [internal]
    name=Internal
    baseurl=file:///srv/packages
    gpgcheck=0
  options:
    - en: The file name must end in `.repo`
      ja: ファイル名が `.repo` で終わっていない
      key: true
      noteEn: Files with any other suffix are ignored.
      noteJa: ほかの拡張子のファイルは無視されます。
    - en: The section must include `enabled=1`
      ja: セクションに `enabled=1` の記述がない
      noteEn: A repository is enabled by default, and `all` lists disabled ones too.
      noteJa: リポジトリは既定で有効です。また、`all` は無効なものも表示します。
    - en: "`baseurl` must be an HTTP or FTP address"
      ja: "`baseurl` が HTTP や FTP の URL ではない"
      noteEn: "`file://` is valid and is the usual way to use a local directory."
      noteJa: "`file://` も有効で、ローカルのディレクトリによく使われます。"
    - en: The section must include a `gpgkey` line
      ja: セクションに `gpgkey` の行が記述されていない
      noteEn: A key matters only when signatures are checked.
      noteJa: 鍵が関係するのは、署名を検証する場合だけです。
  explanationEn: "`yum` and `dnf` read only the `*.repo` files in `/etc/yum.repos.d/`. A minimal definition has an id in brackets, a `name` and a `baseurl` or `mirrorlist`."
  explanationJa: "`yum` と `dnf` が `/etc/yum.repos.d/` から読むのは、`*.repo` のファイルだけです。最小限の定義は、角括弧で囲んだ ID、`name`、そして `baseurl` または `mirrorlist` です。"
  run:
    setup: |
      source /fixtures/setup.sh
      rm /etc/yum.repos.d/internal.repo
      cp "$LISTING" /etc/yum.repos.d/internal.conf
    script: |
      yum repolist all >before-rename.txt
      mv /etc/yum.repos.d/internal.{conf,repo}
      yum repolist all
    assert: |
      expect_no_match internal before-rename.txt
      expect_match '^internal .* enabled'

- id: 102.5-list-updates-only
  area: rpm, yum, zypper operations
  en: Which commands list the available updates and never offer to install them?
  ja: 利用可能な更新を一覧表示するだけで、インストールには進まないコマンドはどれですか。
  options:
    - en: "`yum check-update`"
      key: true
      noteEn: Lists the updates and exits with status 100 if there are any.
      noteJa: 更新を一覧表示し、更新があれば終了ステータス 100 を返します。
    - en: "`zypper list-updates`"
      key: true
      noteEn: The SUSE counterpart, `lu` for short.
      noteJa: SUSE での同等のコマンドで、短縮形は `lu` です。
    - en: "`yum update`"
      noteEn: Installs all updates after a confirmation.
      noteJa: 確認の後、すべての更新をインストールします。
    - en: "`zypper refresh`"
      noteEn: Downloads repository metadata and lists no packages.
      noteJa: リポジトリのメタデータを取得するだけで、パッケージは表示しません。
  explanationEn: In `yum` and `zypper`, `update` installs newer packages, unlike `apt-get update`. To look without changing anything, use `yum check-update` or `zypper list-updates`.
  explanationJa: "`apt-get update` と違い、`yum` と `zypper` の `update` は新しいパッケージをインストールします。変更せずに確認するには、`yum check-update` や `zypper list-updates` を使います。"

- id: 102.5-zypper-search-status
  area: rpm, yum, zypper operations
  en: What does this output say about `webapp`?
  ja: この出力から、`webapp` について何が分かりますか。
  listing: |
    # zypper se web
    Loading repository data...
    Reading installed packages...

    S  | Name     | Summary         | Type
    ---+----------+-----------------+--------
    i  | webapp   | Intranet portal | package
    i+ | webproxy | Caching proxy   | package
       | webstats | Log analyzer    | package
  options:
    - en: It was installed automatically, as a dependency
      ja: 依存関係によって自動的にインストールされた
      key: true
      noteEn: "`i` without `+` marks a package that the resolver chose."
      noteJa: "`+` のない `i` は、依存関係の解決で選ばれたパッケージです。"
    - en: It was installed at a user's explicit request
      ja: ユーザーの指定でインストールされた
      noteEn: That is `i+`, as for `webproxy`.
      noteJa: それは `webproxy` のような `i+` の表示です。
    - en: It is available but not installed
      ja: 入手できるが、未インストールである
      noteEn: That is an empty status, as for `webstats`.
      noteJa: それは `webstats` のような空欄の表示です。
    - en: It is locked and ignored by updates
      ja: ロックされ、更新の対象外である
      noteEn: A lock is shown as `l`.
      noteJa: ロックは `l` で示されます。
  explanationEn: "`zypper se` (search) lists installed and available packages together, and the `S` column gives the status. Any status that starts with `i` means installed. `zypper se -i` shows only those."
  explanationJa: "`zypper se`（search）は、インストール済みと入手可能なパッケージをまとめて表示し、`S` 列に状態を示します。`i` で始まるものはインストール済みです。`zypper se -i` でそれらだけに絞れます。"
  run:
    setup: |
      source /fixtures/setup.sh
      zypper --non-interactive install webproxy
    script: zypper se web
    assert: expect_output "$(sed '1d;$d' "$LISTING")"

- id: 102.5-zypper-add-repository
  area: rpm, yum, zypper operations
  en: On openSUSE, `$URL` holds the address of a new repository. Which command registers it under the alias `tools`?
  ja: openSUSE で、`$URL` に新しいリポジトリのアドレスが入っています。これを `tools` という別名で登録するコマンドはどれですか。
  options:
    - en: "`zypper addrepo $URL tools`"
      key: true
      noteEn: Takes the URI and then the alias; `ar` for short.
      noteJa: URI、別名の順に指定します。短縮形は `ar` です。
    - en: "`zypper modifyrepo $URL tools`"
      noteEn: Changes the properties of a repository that already exists.
      noteJa: 既存のリポジトリの属性を変更します。
    - en: "`zypper renamerepo $URL tools`"
      noteEn: Gives an existing repository a new alias.
      noteJa: 既存のリポジトリの別名を変更します。
    - en: "`zypper install -r $URL tools`"
      noteEn: Tries to install a package named `tools` from that repository.
      noteJa: そのリポジトリから `tools` というパッケージをインストールしようとします。
  explanationEn: "`zypper addrepo` writes a `.repo` file to `/etc/zypp/repos.d/`. `repos` (`lr`) lists the repositories, `modifyrepo` (`mr`) enables or disables one, and `removerepo` (`rr`) deletes it."
  explanationJa: "`zypper addrepo` は、`/etc/zypp/repos.d/` に `.repo` ファイルを作成します。一覧表示は `repos`（`lr`）、有効・無効の切り替えは `modifyrepo`（`mr`）、削除は `removerepo`（`rr`）です。"

- id: 102.5-dnf-relationship
  area: dnf (awareness)
  en: You move a script that runs `yum install -y httpd` from CentOS 7 to RHEL 9. What happens when it runs there?
  ja: "`yum install -y httpd` を実行するスクリプトを、CentOS 7 から RHEL 9 に移しました。実行するとどうなりますか。"
  options:
    - en: DNF installs the package
      ja: DNF がパッケージを導入する
      key: true
      noteEn: "`yum` is a symbolic link to DNF there."
      noteJa: "`yum` は DNF へのシンボリックリンクになっています。"
    - en: The shell cannot find the command
      ja: コマンドが見つからずエラーになる
      noteEn: The name `yum` is kept for compatibility.
      noteJa: "`yum` という名前は、互換性のために残されています。"
    - en: It fails until the `.repo` files are converted
      ja: "`.repo` ファイルを変換するまで失敗する"
      noteEn: DNF reads the same files in `/etc/yum.repos.d/`.
      noteJa: DNF も、同じ `/etc/yum.repos.d/` のファイルを読みます。
    - en: The package is installed but hidden from `dnf`
      ja: 導入されるが、`dnf` からは見えない
      noteEn: Every front end uses the one RPM database.
      noteJa: どのフロントエンドも、同じ RPM データベースを使います。
  explanationEn: DNF is the successor of YUM on Fedora and on RHEL 8 and later. It keeps the common subcommands and the repository format, and `yum` remains as another name for it. Its main configuration file is `/etc/dnf/dnf.conf`.
  explanationJa: DNF は、Fedora や RHEL 8 以降で使われる YUM の後継です。主なサブコマンドとリポジトリの書式は同じで、`yum` も別名として残っています。主な設定ファイルは `/etc/dnf/dnf.conf` です。

- id: 102.5-dnf-history-undo
  area: dnf (awareness)
  en: Which command reverses only the installation of `webproxy`, including the dependency that came with it?
  ja: "`webproxy` のインストールだけを、同時に導入された依存パッケージも含めて取り消すコマンドはどれですか。"
  listing: |
    # dnf history
    ID | Command line     | Date and time    | Action(s) | Altered
    ---------------------------------------------------------------
     3 | install tmux     | 2024-05-14 10:37 | Install   |    1
     2 | install webproxy | 2024-05-13 16:02 | Install   |    2
     1 | install rsync    | 2024-05-13 09:15 | Install   |    1
  options:
    - en: "`dnf history undo 2`"
      key: true
      noteEn: Performs the opposite of that one transaction.
      noteJa: そのトランザクションだけ、逆の操作を行います。
    - en: "`dnf history rollback 2`"
      noteEn: Reverses everything after transaction 2, so it removes `tmux`.
      noteJa: トランザクション 2 より後をすべて取り消すため、`tmux` が削除されます。
    - en: "`dnf history undo last`"
      noteEn: Reverses the most recent transaction, number 3.
      noteJa: 直近のトランザクション 3 を取り消します。
    - en: "`dnf downgrade webproxy`"
      noteEn: Installs an older version instead of removing the package.
      noteJa: 削除ではなく、古いバージョンへの入れ替えです。
  explanationEn: DNF, like YUM, records each transaction with an id. `history undo` reverses one transaction, and `history rollback` returns to the state just after the one that you name.
  explanationJa: DNF は YUM と同様に、トランザクションを ID 付きで記録します。`history undo` は1つのトランザクションを取り消し、`history rollback` は指定したトランザクションの直後の状態に戻します。

- id: 102.5-yum-remove-dependents
  area: rpm, yum, zypper operations
  en: After this error, you run `yum remove webapp` and confirm. What happens?
  ja: このエラーの後、`yum remove webapp` を実行して確認に同意しました。どうなりますか。
  listing: |
    # rpm -e webapp
    error: Failed dependencies:
            webapp is needed by (installed) webproxy-1.0-1.noarch
  options:
    - en: Both packages are removed
      ja: 両方とも削除される
      key: true
      noteEn: "`yum` adds the dependent packages to the transaction."
      noteJa: "`yum` は、依存している側のパッケージも削除対象に加えます。"
    - en: Only `webapp` is removed
      ja: "`webapp` だけが削除される"
      noteEn: That is the effect of `rpm -e --nodeps`.
      noteJa: それは `rpm -e --nodeps` の動作です。
    - en: Only `webproxy` is removed
      ja: "`webproxy` だけが削除される"
      noteEn: The package that you name is always part of the transaction.
      noteJa: 指定したパッケージは、必ず削除対象に含まれます。
    - en: It fails with the same error
      ja: 同じエラーで失敗する
      noteEn: Stopping at a dependency is how `rpm` behaves; `yum` resolves it.
      noteJa: 依存関係で中止するのは `rpm` で、`yum` はそれを解決します。
  explanationEn: "`rpm -e` refuses to break a dependency. `yum remove` keeps the system consistent by also removing everything that requires the package, so read its list before you confirm."
  explanationJa: "`rpm -e` は、依存関係を壊す削除を拒否します。`yum remove` は、そのパッケージを必要とするものもすべて削除して整合性を保つため、同意する前に一覧を確認します。"
  run:
    setup: |
      source /fixtures/setup.sh
      install_package webapp-1.0
      install_package webproxy-1.0
    script: yum remove webapp
    assert: expect_equal "$(rpm -qa)" ""

- id: 102.5-changelog-backport
  area: RPM queries, verification, signatures
  en: An auditor asks whether the installed `openssl` package has a backported fix for a certain CVE. Which command shows the packager's notes on each release?
  ja: インストール済みの `openssl` に、ある CVE の修正がバックポートされているかを監査で尋ねられました。パッケージ作成者によるリリースごとの記録を表示するコマンドはどれですか。
  options:
    - en: "`rpm -q --changelog openssl`"
      key: true
      noteEn: Prints the dated entries, which usually name the CVEs fixed.
      noteJa: 日付付きの変更履歴を表示します。通常、修正した CVE も記載されています。
    - en: "`rpm -q --scripts openssl`"
      noteEn: Prints the scripts that run on installation and removal.
      noteJa: インストール時や削除時に実行されるスクリプトを表示します。
    - en: "`rpm -q --provides openssl`"
      noteEn: Lists the capabilities that the package supplies.
      noteJa: パッケージが提供する機能（ケーパビリティ）を表示します。
    - en: "`rpm -q --last openssl`"
      noteEn: Shows when the package was installed.
      noteJa: パッケージをインストールした日時を表示します。
  explanationEn: Enterprise distributions apply security fixes without changing the upstream version, so that number alone proves little. The change log stored in each package records what every release added.
  explanationJa: 企業向けのディストリビューションは、開発元のバージョン番号を変えずにセキュリティ修正を適用するため、その番号だけでは判断できません。各リリースの変更内容は、パッケージに含まれる変更履歴に記録されています。
