mkdir /fixtures/zone
cat > /fixtures/zone/db.example <<'ZONE'
$TTL 3600
@   IN SOA ns1 hostmaster 2025031001 7200 900 1209600 300
    IN NS  ns1
ns1 IN A   192.0.2.53
www IN A   192.0.2.80
ZONE

dnssec-keygen -K /fixtures/zone -a ECDSAP256SHA256 example.com
dnssec-keygen -K /fixtures/zone -a ECDSAP256SHA256 -f KSK example.com
cat /fixtures/zone/K*.key >> /fixtures/zone/db.example
dnssec-signzone -K /fixtures/zone -o example.com -f /fixtures/db.example.signed \
  /fixtures/zone/db.example
tsig-keygen xfer > /fixtures/xfer.key

# Recursion, validation and NOTIFY are disabled, so named sends no queries of its own.
cat > /fixtures/named.conf <<'CONFIG'
include "/etc/bind/xfer.key";
options {
    directory "/var/named";
    recursion no;
    dnssec-validation no;
    notify no;
};
controls { };
zone "example.com" {
    type master;
    file "db.example.signed";
    allow-transfer { key xfer; };
};
CONFIG

cat > /fixtures/named.sh <<'SCRIPT'
# Installs the configuration and zone under root_directory (default: the real root).
install_server_files() {
  local root_directory=${1:-}
  mkdir -p "$root_directory/etc/bind"
  install -d -o bind "$root_directory/var/named" "$root_directory/run/named"
  install -m 644 /fixtures/{named.conf,xfer.key} "$root_directory/etc/bind/"
  install -m 644 /fixtures/db.example.signed "$root_directory/var/named/"
}
SCRIPT
