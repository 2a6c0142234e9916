# Connects eth0 to a peer namespace that owns every address the checks send to.
cat > /fixtures/network.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
create_peer_network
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
