cat > /fixtures/forward.zone <<'ZONE'
$TTL 3600
@    SOA  ns1 hostmaster 1 7200 900 1209600 300
@    NS   ns1
@    MX   10 mx1
ns1  A    10.0.0.53
mx1  A    192.0.2.25
www  A    192.0.2.80
www  AAAA 2001:db8::80
ZONE

cat > /fixtures/reverse.zone <<'ZONE'
$TTL 3600
@   SOA ns1.example.com. hostmaster.example.com. 1 7200 900 1209600 300
@   NS  ns1.example.com.
80  PTR www.example.com.
ZONE

# Recursion, notifications and validation are off, so named sends no queries of its own.
cat > /fixtures/named.conf <<'CONFIG'
options {
  directory "/tmp";
  pid-file none;
  session-keyfile none;
  listen-on { 127.0.0.1; 10.0.0.53; };
  listen-on-v6 { none; };
  recursion no;
  notify no;
  dnssec-validation no;
};
controls { };
zone "example.com" { type primary; file "/fixtures/forward.zone"; };
zone "2.0.192.in-addr.arpa" { type primary; file "/fixtures/reverse.zone"; };
CONFIG

# Starts named on loopback and on a veth address, and waits until its zones are loaded.
cat > /fixtures/dns.sh <<'SCRIPT'
echo 'nameserver 127.0.0.1' > /etc/resolv.conf
ip -batch - <<'BATCH'
link add eth0 type veth peer name peer0
address add 10.0.0.53/24 dev eth0
link set peer0 up
link set eth0 up
BATCH
named -n 1 -c /fixtures/named.conf -L /tmp/named.log
until grep -q 'all zones loaded' /tmp/named.log; do sleep 0.01; done
SCRIPT
