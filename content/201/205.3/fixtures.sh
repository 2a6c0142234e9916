# Connects eth0 to a peer namespace that owns every address the checks send to.
cat > /fixtures/network.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
run_on_peer() { nsenter --net=/run/netns/peer "$@"; }
ip netns add peer
ip link add eth0 type veth peer name peer0 netns peer
run_on_peer ip -batch - <<'BATCH'
address add 192.168.1.1/24 dev peer0
address add 192.168.1.254/24 dev peer0
address add 192.0.2.80/32 dev peer0
address add 2001:db8::1/64 dev peer0 nodad
link set lo up
link set peer0 up
BATCH
ip -batch - <<'BATCH'
address add 192.168.1.10/24 dev eth0
address add 2001:db8::10/64 dev eth0 nodad
link set eth0 up
route add default via 192.168.1.1
BATCH
SCRIPT

# Leaves one established connection to port 8080 of loopback, and one that the client has closed.
# The sockets exist before the fork, so the caller does not have to poll.
cat > /fixtures/sockets.pl <<'SCRIPT'
use Socket;
my $address = sockaddr_in(8080, INADDR_LOOPBACK);
socket(my $listener, AF_INET, SOCK_STREAM, 0) or die "socket: $!";
bind($listener, $address) or die "bind: $!";
listen($listener, 5) or die "listen: $!";
socket(my $open_client, AF_INET, SOCK_STREAM, 0) or die "socket: $!";
connect($open_client, $address) or die "connect: $!";
socket(my $closed_client, AF_INET, SOCK_STREAM, 0) or die "socket: $!";
connect($closed_client, $address) or die "connect: $!";
close($closed_client);
exit if fork;
sleep;
SCRIPT
