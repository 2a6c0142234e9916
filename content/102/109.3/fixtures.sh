# Connects eth0 to a peer namespace that owns every address the checks send to.
cat > /fixtures/network.sh <<'SCRIPT'
sed -i 's/^hosts:.*/hosts: files/' /etc/nsswitch.conf
create_peer_network
SCRIPT

# Creates eth0 (up, with two addresses) and eth1 (down, with none).
cat > /fixtures/links.sh <<'SCRIPT'
ip -batch - <<'BATCH'
link add eth0 type veth peer name eth1
address add 192.168.1.10/24 dev eth0
address add 172.16.0.9/16 dev eth0
link set eth0 up
BATCH
SCRIPT

# Opens a TCP listener, a connection to it and a UDP socket on loopback.
# The sockets exist before the fork, so the caller does not have to poll.
cat > /fixtures/sockets.pl <<'SCRIPT'
use Socket;
my $tcp_address = sockaddr_in(22, INADDR_LOOPBACK);
socket(my $listener, AF_INET, SOCK_STREAM, 0) or die "socket: $!";
bind($listener, $tcp_address) or die "bind: $!";
listen($listener, 5) or die "listen: $!";
socket(my $client, AF_INET, SOCK_STREAM, 0) or die "socket: $!";
connect($client, $tcp_address) or die "connect: $!";
socket(my $udp_socket, AF_INET, SOCK_DGRAM, 0) or die "socket: $!";
bind($udp_socket, sockaddr_in(123, INADDR_LOOPBACK)) or die "bind: $!";
exit if fork;
sleep;
SCRIPT
