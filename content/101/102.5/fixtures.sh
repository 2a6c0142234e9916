# A local RPM repository for rpm, dnf and zypper.
build_package() {
  local name=$1 version=$2 summary=$3 dependency=${4:-}
  cat >package.spec <<SPEC
Name: $name
Version: $version
Release: 1
Summary: $summary
License: MIT
BuildArch: noarch
${dependency:+Requires: $dependency}
%description
$summary.
%install
mkdir -p %{buildroot}/etc %{buildroot}/usr/bin
echo port=8080 >%{buildroot}/etc/$name.conf
echo $version >%{buildroot}/usr/bin/$name
%files
%config(noreplace) /etc/$name.conf
/usr/bin/$name
SPEC
  rpmbuild --quiet -bb --define '_rpmdir /fixtures' package.spec
}

build_package webapp 1.0 "Intranet portal"
build_package webapp 2.0 "Intranet portal"
build_package webproxy 1.0 "Caching proxy" webapp
createrepo_c --quiet /fixtures/noarch

# Each set-up sources this file. As on RHEL 8 and later, yum is a symbolic link to dnf.
cat >/fixtures/setup.sh <<'SETUP'
mkdir -p /etc/rpm /etc/yum.repos.d /etc/zypp/repos.d
echo '%_dbpath /var/lib/rpm' >/etc/rpm/macros
ln -s dnf /usr/bin/yum
echo 9 >/etc/dnf/vars/releasever
printf '[main]\nassumeyes=1\nplugins=0\n' >/etc/dnf/dnf.conf
printf '[internal]\nname=Internal\nbaseurl=file:///fixtures/noarch\nenabled=1\ngpgcheck=0\n' |
  tee /etc/yum.repos.d/internal.repo >/etc/zypp/repos.d/internal.repo

install_package() { rpm -i "/fixtures/noarch/$1-1.noarch.rpm"; }
get_package_version() { rpm -q --queryformat '%{VERSION}' "$1"; }
SETUP
