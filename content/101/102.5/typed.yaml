- id: 102.5-rpm-upgrade-or-install
  area: rpm, yum, zypper operations
  command: rpm
  en: With `rpm`, apply the file `webapp.rpm` in the mode that replaces an older version, or installs the package if it is absent.
  ja: "`rpm` で、古いバージョンがあれば置き換え、なければ新規にインストールするモードで、ファイル `webapp.rpm` を適用してください。"
  answers:
    - rpm «-Uvh¦-U¦-Uhv¦-Uv¦-Uh¦-vhU¦-hvU¦-U -v -h¦-U -vh¦--upgrade¦--upgrade -vh¦--upgrade --verbose --hash» «¦./»webapp.rpm
  also:
    - rpm «-U -v¦-U -h¦-U -h -v¦-Uv -h¦-vU¦-vUh¦-hUv¦--upgrade -v¦--upgrade -v -h¦--upgrade --verbose¦--upgrade --hash --verbose» «¦./»webapp.rpm
    - «/bin/¦/usr/bin/»rpm «-U¦-Uvh» webapp.rpm
  sudo: true
  explanationEn: "`-U` (upgrade) installs the package and removes any older version. `-v` (verbose) and `-h` (hash marks) are optional and show the progress."
  explanationJa: "`-U`（upgrade）はパッケージをインストールし、古いバージョンがあれば削除します。`-v`（verbose）と `-h`（hash）は進捗を表示するためのもので、省略できます。"
  run:
    setup: |
      source /fixtures/setup.sh
      install_package webapp-1.0
      cp /fixtures/noarch/webapp-2.0-1.noarch.rpm webapp.rpm
    assert: expect_equal "$(get_package_version webapp)" 2.0

- id: 102.5-rpm-erase
  area: rpm, yum, zypper operations
  command: rpm
  en: With `rpm`, uninstall the package `webproxy`.
  ja: "`rpm` で、パッケージ `webproxy` をアンインストールしてください。"
  answers:
    - rpm «-e¦--erase¦-ev¦-ve¦-e -v¦-evh¦-ehv» webproxy
  also:
    - rpm «-evv¦-e -vh¦-e -v -h¦--erase -v¦--erase -vh¦--erase --verbose» webproxy
    - «/bin/¦/usr/bin/»rpm -e webproxy
  sudo: true
  explanationEn: "`-e` (erase) takes a package name, not a file name. It refuses if another installed package requires this one."
  explanationJa: "`-e`（erase）には、ファイル名ではなくパッケージ名を指定します。ほかのインストール済みパッケージが依存している場合は、削除を拒否します。"
  run:
    setup: &installed-packages |
      source /fixtures/setup.sh
      install_package webapp-1.0
      install_package webproxy-1.0
    assert: expect_equal "$(rpm -qa)" webapp-1.0-1.noarch

- id: 102.5-rpm-query-all
  area: RPM queries, verification, signatures
  command: rpm
  en: With `rpm`, list every installed package.
  ja: "`rpm` で、インストール済みのパッケージをすべて一覧表示してください。"
  answers:
    - rpm «opts:-q,--query¦-a,--all»
  also:
    - rpm -qa | «sort¦less¦more¦sort | less»
    - rpm -qa --last
    - rpmquery -a
    - «/bin/¦/usr/bin/»rpm -qa
  sudo: true
  explanationEn: "`-q` (query) with `-a` (all) prints the name, version, release and architecture of each installed package. It is often piped to `grep`."
  explanationJa: "`-q`（query）に `-a`（all）を付けると、インストール済みの各パッケージの名前、バージョン、リリース、アーキテクチャを表示します。よく `grep` と組み合わせます。"
  run:
    setup: *installed-packages
    assert: |
      expect_match '^webapp-1\.0-1\.noarch( |$)'
      expect_match '^webproxy-1\.0-1\.noarch( |$)'

- id: 102.5-rpm-query-info
  area: RPM queries, verification, signatures
  command: rpm
  en: With `rpm`, show the details of the installed package `webapp`, such as its version, installation date and description.
  ja: "`rpm` で、インストール済みパッケージ `webapp` のバージョン、インストール日時、説明などの詳細を表示してください。"
  answers:
    - rpm «-qi¦-q -i¦-q --info¦--query --info¦--query -i» webapp
  also:
    - rpm -q webapp «-i¦--info»
    - rpm «-qiv¦-qil¦--info -q» webapp
    - rpm -qi webapp | less
    - «/bin/¦/usr/bin/»rpm -qi webapp
  sudo: true
  explanationEn: After `-q` (query), `-i` means information. On its own, `-i` means install.
  explanationJa: "`-q`（query）の後の `-i` は情報（info）の意味です。単独の `-i` はインストールを意味します。"
  run:
    setup: *installed-packages
    assert: |
      expect_match '^Name +: webapp$'
      expect_match '^Install Date'

- id: 102.5-rpm-query-owner
  area: package contents, file ownership
  command: rpm
  en: With `rpm`, find the installed package that `/etc/webapp.conf` belongs to.
  ja: "`rpm` で、`/etc/webapp.conf` がどのインストール済みパッケージに属するかを調べてください。"
  answers:
    - rpm «opts:-q,--query¦-f,--file» /etc/webapp.conf
  also:
    - rpm «-q¦--query» --whatprovides /etc/webapp.conf
    - rpmquery -f /etc/webapp.conf
    - «/bin/¦/usr/bin/»rpm -qf /etc/webapp.conf
  sudo: true
  explanationEn: "`-q` (query) with `-f` (file) selects the installed package that owns a path. It is the counterpart of `dpkg -S`."
  explanationJa: "`-q`（query）に `-f`（file）を付けると、そのパスを所有するインストール済みパッケージを照会します。`dpkg -S` に相当します。"
  run:
    setup: *installed-packages
    assert: expect_output webapp-1.0-1.noarch

- id: 102.5-rpm-list-installed-files
  area: package contents, file ownership
  command: rpm
  en: With `rpm`, print the path of every file that the installed package `webproxy` owns.
  ja: "`rpm` で、インストール済みパッケージ `webproxy` が所有するすべてのファイルのパスを表示してください。"
  answers:
    - rpm «opts:-q,--query¦-l,--list» webproxy
  also:
    - rpm -q webproxy «-l¦--list»
    - rpm -q --filesbypkg webproxy
    - rpm «-qlv¦-qvl¦-ql -v» webproxy
    - rpm -ql webproxy | less
    - rpmquery -l webproxy
    - «/bin/¦/usr/bin/»rpm -ql webproxy
  sudo: true
  explanationEn: "`-q` (query) with `-l` (list) prints all files of a package. `-c` limits the list to configuration files and `-d` to documentation."
  explanationJa: "`-q`（query）に `-l`（list）を付けると、パッケージの全ファイルを表示します。`-c` なら設定ファイル、`-d` ならドキュメントだけを表示します。"
  run:
    setup: *installed-packages
    assert: |
      expect_match '/etc/webproxy\.conf$'
      expect_match '/usr/bin/webproxy$'
      expect_no_match webapp

- id: 102.5-rpm-file-requirements
  area: RPM queries, verification, signatures
  command: rpm
  en: With an `rpm` query, list everything that the package file `webproxy.rpm`, which is not installed, depends on.
  ja: "`rpm` の照会で、未インストールのパッケージファイル `webproxy.rpm` が依存するものをすべて表示してください。"
  answers:
    - rpm «-qpR¦-qRp¦-qp -R¦-qR -p¦-q -p -R¦-q -R -p» «¦./»webproxy.rpm
    - rpm «-qp --requires¦-q -p --requires¦-q --requires -p¦--query --package --requires¦--query --requires --package» «¦./»webproxy.rpm
  also:
    - rpm -qp webproxy.rpm «-R¦--requires»
    - rpm «-qR¦-q --requires» «¦./»webproxy.rpm
    - rpm «-q -pR¦-q -Rp¦-q --package --requires¦-q --requires --package¦--query --requires¦--requires -qp¦-q -R» «¦./»webproxy.rpm
    - rpm -qp ./webproxy.rpm «-R¦--requires»
    - rpm -q -p webproxy.rpm «-R¦--requires»
    - rpm --query --package webproxy.rpm --requires
    - «/bin/¦/usr/bin/»rpm -qpR webproxy.rpm
  sudo: true
  explanationEn: "`-q` (query) with `-p` (package file) reads a file instead of the database, and `-R` (requires) lists its dependencies. Current `rpm` versions assume `-p` for a name that ends in `.rpm`, but older ones need it."
  explanationJa: "`-q`（query）に `-p`（package）を付けるとデータベースではなくファイルを読み、`-R`（requires）で依存するものを表示します。現在の `rpm` は `.rpm` で終わる名前なら `-p` を省略できますが、古いバージョンでは必須です。"
  run:
    setup: cp /fixtures/noarch/webproxy-1.0-1.noarch.rpm webproxy.rpm
    assert: expect_match '^webapp$'

- id: 102.5-rpm-verify-package
  area: RPM queries, verification, signatures
  command: rpm
  en: Check whether any file of the installed RPM package `webapp` has changed since installation.
  ja: インストール済みの RPM パッケージ `webapp` のファイルが、インストール後に変更されていないかを検査してください。
  answers:
    - rpm «-V¦--verify¦-Vv¦-vV¦-V -v» webapp
  also:
    - rpmverify webapp
    - rpm «-qV¦--verify -v¦--verify --verbose» webapp
    - «/bin/¦/usr/bin/»rpm -V webapp
  sudo: true
  explanationEn: Uppercase `-V` (verify) compares each file's size, digest, mode, owner and time with the RPM database, and prints nothing if all match. `rpm -Va` checks every package.
  explanationJa: 大文字の `-V`（verify）は、各ファイルのサイズ、ダイジェスト、モード、所有者、時刻を RPM データベースと照合し、すべて一致すれば何も表示しません。`rpm -Va` なら全パッケージを検査します。
  run:
    setup: |
      source /fixtures/setup.sh
      install_package webapp-1.0
      echo debug=1 >>/etc/webapp.conf
    assert: expect_match '^S\.5.* c /etc/webapp\.conf$'

- id: 102.5-rpm2cpio-convert
  area: package contents, file ownership
  command: rpm2cpio
  en: Convert the package file `webapp.rpm` to a cpio archive named `webapp.cpio`.
  ja: パッケージファイル `webapp.rpm` を、`webapp.cpio` という名前の cpio アーカイブに変換してください。
  answers:
    - rpm2cpio «¦./»webapp.rpm > webapp.cpio
  also:
    - rpm2cpio «¦./»webapp.rpm > ./webapp.cpio
    - rpm2cpio «¦-» < webapp.rpm > webapp.cpio
    - cat webapp.rpm | rpm2cpio «¦-» > webapp.cpio
    - «sudo ¦/usr/bin/»rpm2cpio webapp.rpm > webapp.cpio
  explanationEn: "`rpm2cpio` (RPM to cpio) always writes the archive to standard output, so redirect it to a file. To extract the files directly, pipe it to `cpio -id`."
  explanationJa: "`rpm2cpio`（RPM to cpio）はアーカイブを常に標準出力へ書き出すため、ファイルにリダイレクトします。直接展開するには、`cpio -id` にパイプで渡します。"
  run:
    setup: cp /fixtures/noarch/webapp-1.0-1.noarch.rpm webapp.rpm
    assert: |
      cpio -t <webapp.cpio >contents.txt
      expect_match '^\./usr/bin/webapp$' contents.txt

- id: 102.5-yum-install
  area: rpm, yum, zypper operations
  command: yum
  en: On a Red Hat system, install `webproxy` and its dependencies from the repositories.
  ja: Red Hat 系のシステムで、`webproxy` を依存パッケージとともにリポジトリからインストールしてください。
  answers:
    - yum install webproxy
    - dnf install webproxy
  also:
    - «yum¦dnf» «-y install webproxy¦install -y webproxy¦install webproxy -y»
    - «yum¦dnf» «any:install¦--assumeyes» webproxy
    - dnf in webproxy
    - /usr/bin/«yum¦dnf» install webproxy
  sudo: true
  explanationEn: "`yum install` resolves the dependencies, downloads the packages and installs them. `-y` (yes) skips the confirmation. `dnf` uses the same syntax."
  explanationJa: "`yum install` は、依存関係を解決し、パッケージをダウンロードしてインストールします。`-y`（yes）で確認を省略できます。`dnf` も同じ書式です。"
  run:
    setup: source /fixtures/setup.sh
    assert: |
      expect_equal "$(get_package_version webproxy)" 1.0
      expect_equal "$(get_package_version webapp)" 2.0

- id: 102.5-yum-update-all
  area: rpm, yum, zypper operations
  command: yum
  en: With `yum`, bring every installed package to its newest version.
  ja: "`yum` で、インストール済みのすべてのパッケージを最新のバージョンにしてください。"
  answers:
    - yum «update¦upgrade» «¦-y»
  also:
    - yum -y «update¦upgrade»
    - yum «any:«update¦upgrade»¦--assumeyes»
    - /usr/bin/yum update
  sudo: true
  explanationEn: "`yum update` without a package name upgrades everything, and refreshes expired metadata by itself first. `yum upgrade` also replaces obsoleted packages, which `update` does too under the default settings."
  explanationJa: パッケージ名なしの `yum update` は、期限切れのメタデータを自動で取得し直してから、すべてを更新します。`yum upgrade` は廃止されたパッケージの置き換えも行いますが、既定の設定では `update` も同じ動作です。
  run:
    setup: *installed-packages
    assert: expect_equal "$(get_package_version webapp)" 2.0

- id: 102.5-yum-provides
  area: package contents, file ownership
  command: yum
  en: With `yum` or `dnf`, find which package in the repositories contains `/usr/bin/webproxy`.
  ja: "`yum` または `dnf` で、`/usr/bin/webproxy` を含むパッケージをリポジトリから探してください。"
  answers:
    - yum «provides¦whatprovides» /usr/bin/webproxy
    - dnf «provides¦whatprovides» /usr/bin/webproxy
  also:
    - sudo «yum¦dnf» «provides¦whatprovides» /usr/bin/webproxy
    - «¦sudo» dnf repoquery «-f¦--file¦--whatprovides» /usr/bin/webproxy
    - «yum¦dnf» «provides¦whatprovides» «quote:*/«¦bin/»webproxy»
    - «yum¦dnf» provides ««quote:/usr/bin/webproxy»¦*/webproxy¦*/bin/webproxy»
    - sudo «yum¦dnf» provides «quote:*/«¦bin/»webproxy»
    - /usr/bin/«yum¦dnf» provides /usr/bin/webproxy
  explanationEn: "`provides`, also spelled `whatprovides`, searches the repository metadata for a file or capability. Unlike `rpm -qf`, it finds packages that are not installed."
  explanationJa: "`provides`（`whatprovides`）は、リポジトリのメタデータからファイルや機能を検索します。`rpm -qf` と違い、未インストールのパッケージも見つけられます。"
  run:
    setup: source /fixtures/setup.sh
    assert: |
      expect_match '^webproxy-(0:)?1\.0-1\.noarch'
      expect_no_match webapp

- id: 102.5-zypper-install
  area: rpm, yum, zypper operations
  command: zypper
  en: On openSUSE, use the native package manager to install `webproxy` from the repositories.
  ja: openSUSE の標準のパッケージマネージャーで、`webproxy` をリポジトリからインストールしてください。
  answers:
    - zypper install webproxy
    - zypper in webproxy
  also:
    - zypper «install¦in» -y webproxy
    - zypper «-n¦--non-interactive» «install¦in» webproxy
    - zypper «install¦in» --no-confirm webproxy
    - /usr/bin/zypper «install¦in» webproxy
  sudo: true
  explanationEn: "`zypper install`, or `in` for short, installs a package with its dependencies. Its opposite is `remove` (`rm`)."
  explanationJa: "`zypper install`（短縮形は `in`）は、パッケージを依存パッケージとともにインストールします。削除は `remove`（`rm`）です。"
  run:
    setup: |
      source /fixtures/setup.sh
      # zypper reads its confirmation from /dev/tty, so a wrapper selects the default reply.
      mv /usr/bin/zypper /opt/zypper
      printf '#!/bin/sh\nexec /opt/zypper --non-interactive "$@"\n' >/usr/bin/zypper
      chmod +x /usr/bin/zypper
    assert: expect_equal "$(get_package_version webproxy)" 1.0

- id: 102.5-zypper-refresh
  area: rpm, yum, zypper operations
  command: zypper
  en: On openSUSE, download the current metadata of all enabled repositories without changing any package.
  ja: openSUSE で、パッケージは変更せずに、有効なすべてのリポジトリの最新のメタデータを取得してください。
  answers:
    - zypper refresh «¦-f¦--force»
    - zypper ref «¦-f¦--force»
  also:
    - zypper «-n¦--non-interactive¦--gpg-auto-import-keys» «refresh¦ref»
    - /usr/bin/zypper «refresh¦ref»
  sudo: true
  explanationEn: "`zypper refresh`, or `ref` for short, is the counterpart of `apt-get update`. `zypper update` would install newer packages."
  explanationJa: "`zypper refresh`（短縮形は `ref`）は、`apt-get update` に相当します。`zypper update` は新しいパッケージをインストールするコマンドです。"
  run:
    setup: source /fixtures/setup.sh
    assert: |
      expect_match 'All repositories have been refreshed'
      test -f /var/cache/zypp/solv/internal/solv

- id: 102.5-repository-directory
  area: rpm, yum, zypper operations
  en: Which directory normally holds the files that define YUM's repositories? Give the full path.
  ja: YUM のリポジトリを定義するファイルは、通常どのディレクトリに置きますか。絶対パスで答えてください。
  answers:
    - /etc/yum.repos.d«/¦»
  explanationEn: YUM and DNF read every `.repo` file in `/etc/yum.repos.d/`. Zypper's counterpart is `/etc/zypp/repos.d/`.
  explanationJa: YUM と DNF は、`/etc/yum.repos.d/` のすべての `.repo` ファイルを読みます。Zypper では `/etc/zypp/repos.d/` がこれに当たります。

- id: 102.5-yum-config-file
  area: rpm, yum, zypper operations
  en: On CentOS 7, which file has the `[main]` section with the package manager's global options? Give the full path.
  ja: CentOS 7 で、パッケージマネージャー全体の設定を `[main]` セクションに記述するファイルは何ですか。絶対パスで答えてください。
  answers:
    - /etc/yum.conf
  explanationEn: "`/etc/yum.conf` sets options such as `cachedir`, `gpgcheck` and `exclude`. On RHEL 8 and later it is a link to `/etc/dnf/dnf.conf`."
  explanationJa: "`/etc/yum.conf` では、`cachedir`、`gpgcheck`、`exclude` などを設定します。RHEL 8 以降では `/etc/dnf/dnf.conf` へのリンクです。"
