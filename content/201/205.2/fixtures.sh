# Connects eth0 and eth1 to a peer namespace that owns every address the checks send to.
cat > /fixtures/network.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
# nmap skips its own DNS query, and the timeout, for addresses in /etc/hosts.
printf '192.168.1.%s peer\n' 1 20 21 22 23 >> /etc/hosts
ip -batch - <<'BATCH'
netns add peer
link add eth0 type veth peer name peer0 netns peer
link add eth1 type veth peer name peer1 netns peer
BATCH
run_on_peer ip -batch - <<'BATCH'
address add 192.168.1.1/24 dev peer0
address add 192.168.1.20/24 dev peer0
address add 192.168.1.21/24 dev peer0
address add 192.168.1.22/24 dev peer0
address add 192.168.1.23/24 dev peer0
address add 2001:db8::1/64 dev peer0 nodad
address add 10.0.0.1/24 dev peer1
address add 192.0.2.80/32 dev peer1
link set peer0 up
link set peer1 up
BATCH
ip -batch - <<'BATCH'
address add 192.168.1.10/24 dev eth0
address add 2001:db8::10/64 dev eth0 nodad
address add 10.0.0.10/24 dev eth1
link set lo up
link set eth0 up
link set eth1 up
route add default via 192.168.1.1
BATCH
SCRIPT

# Opens a TCP connection to port 22 of each address in the arguments, or the listener without any.
# The sockets exist before the fork, so the caller does not have to poll.
cat > /fixtures/sockets.pl <<'SCRIPT'
use Socket;
my ($listener, @clients);
if (!@ARGV) {
  socket($listener, AF_INET, SOCK_STREAM, 0) or die "socket: $!";
  bind($listener, sockaddr_in(22, INADDR_ANY)) or die "bind: $!";
  listen($listener, 5) or die "listen: $!";
}
for my $address (@ARGV) {
  socket(my $client, AF_INET, SOCK_STREAM, 0) or die "socket: $!";
  connect($client, sockaddr_in(22, inet_aton($address))) or die "connect to $address: $!";
  push @clients, $client;
}
exit if fork;
sleep;
SCRIPT

# Records an echo request and its reply for each of two peer addresses.
source /fixtures/network.sh
timeout 30 tcpdump -i eth0 -c 4 -w - icmp > /fixtures/lan.pcap 2> tcpdump.log &
capture_pid=$!
wait_until grep -qs 'listening on' tcpdump.log
ping -c 1 192.168.1.20
ping -c 1 192.168.1.21
wait "$capture_pid"
