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
NAMED_LOG=/var/named/named.log

install -d -o bind /var/named /run/named
install -o bind -m 600 /fixtures/rndc.key /etc/bind/
cp /fixtures/named.conf /etc/bind/
cp /fixtures/db.example /var/named/

# Polls NAMED_LOG for pattern, with a timeout of about 20 seconds.
wait_for_log() {
  local pattern=$1
  for _ in {1..1000}; do
    if grep -qs -- "$pattern" "$NAMED_LOG"; then return; fi
    sleep 0.02
  done
  fail_assertion "timeout waiting for $NAMED_LOG to match: $pattern"
}

# Assigns the addresses of ns1 and ns2 to a veth link inside the sandbox.
assign_server_addresses() {
  ip -batch - <<'COMMANDS'
link add eth0 type veth peer name peer0
address add 192.0.2.53/32 dev eth0
address add 192.0.2.54/32 dev eth0
link set peer0 up
link set eth0 up
COMMANDS
}

start_named() {
  named -4 -u bind -n 1 -L "$NAMED_LOG"
  wait_for_log 'running$'
}

# Appends the item's listing to the example.com zone and serves it.
serve_listing() {
  cat "$LISTING" >> /var/named/db.example
  start_named
}
SCRIPT
