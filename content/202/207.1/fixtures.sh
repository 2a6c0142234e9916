cat > /fixtures/example.com.zone <<'ZONE'
$TTL 3600
@   IN SOA ns1 hostmaster 2025031001 7200 900 1209600 300
    IN NS  ns1
ns1 IN A   192.0.2.53
www IN A   192.0.2.80
ZONE

# Recursion, validation and NOTIFY are disabled, so named sends no queries of its own.
cat > /fixtures/named.conf <<'CONFIG'
options {
    directory "/var/named";
    recursion no;
    dnssec-validation no;
    notify no;
};
zone "example.com" { type master; file "example.com.zone"; };
include "/etc/bind/named.conf.local";
CONFIG

rndc-confgen -a -c /fixtures/rndc.key

cat > /fixtures/named.sh <<'SCRIPT'
install_named_config
cp /fixtures/example.com.zone /var/named/
ln -s bind/named.conf /etc/named.conf

# Declares zone_name with the file zone_name.zone, a copy of the example.com data.
add_zone() {
  local zone_name=$1 zone_options=${2:-}
  install -o bind -m 644 /fixtures/example.com.zone "/var/named/$zone_name.zone"
  echo "zone \"$zone_name\" { type master; file \"$zone_name.zone\"; $zone_options };" \
    >> /etc/bind/named.conf.local
}
SCRIPT
