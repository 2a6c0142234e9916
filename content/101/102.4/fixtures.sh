# A local APT repository. webapp 2.0 depends on webapp-data, which webapp 1.0 does not need.
build_package() {
  local name=$1 version=$2 description=$3 dependency=${4:-}
  local build_directory=${name}_$version
  mkdir -p "$build_directory"/{DEBIAN,etc,usr/share/"$name"}
  echo "port=8080" >"$build_directory/etc/$name.conf"
  echo "$version" >"$build_directory/usr/share/$name/VERSION"
  echo "/etc/$name.conf" >"$build_directory/DEBIAN/conffiles"
  cat >"$build_directory/DEBIAN/control" <<CONTROL
Package: $name
Version: $version
Architecture: all
Maintainer: Operations <ops@example.com>
Description: $description
${dependency:+Depends: $dependency}
CONTROL
  dpkg-deb -Zgzip --build "$build_directory" /fixtures/repository
}

mkdir /fixtures/repository
build_package webapp 1.0 "Intranet portal"
build_package webapp 2.0 "Intranet portal" webapp-data
build_package webapp-data 2.0 "Page templates"
build_package relay 1.0 "Caching proxy"
build_package relay 1.1 "Caching proxy"
(cd /fixtures/repository && apt-ftparchive packages . >Packages)

rm -f /etc/apt/sources.list.d/*
echo 'deb [trusted=yes] copy:/fixtures/repository ./' >/etc/apt/sources.list
apt-get update
cp /etc/apt/sources.list /var/lib/apt/lists/*Packages* /fixtures

# Each set-up sources this file. An empty package database keeps APT and dpkg fast.
cat >/fixtures/setup.sh <<'SETUP'
: >/var/lib/dpkg/status
: >/var/lib/dpkg/triggers/File
rm -f /etc/apt/sources.list.d/* /etc/apt/apt.conf.d/* /var/lib/apt/extended_states
cp /fixtures/sources.list /etc/apt
cp /fixtures/*Packages* /var/lib/apt/lists
echo 'APT::Get::Assume-Yes "true"; Dpkg::Use-Pty "false";' >/etc/apt/apt.conf.d/90noninteractive

install_packages() {
  local package
  for package; do dpkg -i "/fixtures/repository/${package}_all.deb"; done
}

get_package_state() { dpkg-query -W -f '${db:Status-Status} ${Version}' "$1"; }
SETUP
