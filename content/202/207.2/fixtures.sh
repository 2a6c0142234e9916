cat > /fixtures/db.example <<'ZONE'
$TTL 3600
@    IN SOA ns1 hostmaster 2025031001 7200 900 1209600 300
     IN NS  ns1
     IN NS  ns2
ns1  IN A   192.0.2.53
ns2  IN A   192.0.2.54
ZONE

cat > /fixtures/db.rev <<'ZONE'
$TTL 3600
@  IN SOA ns1.example.com. hostmaster.example.com. 2025031001 7200 900 1209600 300
   IN NS  ns1.example.com.
80 IN PTR www.example.com.
ZONE

named-compilezone -F raw -o /fixtures/db.raw example.com /fixtures/db.example
rndc-confgen -a -c /fixtures/rndc.key

# Recursion, validation and NOTIFY are disabled, so named contacts no other server.
cat > /fixtures/named.conf <<'CONFIG'
options {
    directory "/var/named";
    recursion no;
    dnssec-validation no;
    notify no;
    allow-transfer { localhost; };
};
zone "example.com" { type master; file "db.example"; };
CONFIG

cat > /fixtures/named.sh <<'SCRIPT'
install_named_config
cp /fixtures/db.example /var/named/

# Appends the item's listing to the example.com zone and serves it.
serve_listing() {
  cat "$LISTING" >> /var/named/db.example
  start_named -4
}
SCRIPT
