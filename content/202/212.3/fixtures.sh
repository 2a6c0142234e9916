ssh-keygen -q -t ed25519 -N '' -C admin@example.com -f /fixtures/user_key

# Starts an sshd that accepts user_key for root, on loopback addresses known as gw1 and db1.
cat > /fixtures/start-sshd.sh <<'SCRIPT'
printf '127.0.0.2 gw1\n127.0.0.3 db1\n' >> /etc/hosts
echo 'hosts: files' > /etc/nsswitch.conf
mkdir -p /run/sshd ~/.ssh
install -m 600 /fixtures/user_key ~/.ssh/id_ed25519
echo "gw1,db1 $(</etc/ssh/ssh_host_ed25519_key.pub)" > ~/.ssh/known_hosts
cat > /etc/ssh/sshd_config <<'CONFIG'
ListenAddress 127.0.0.2
ListenAddress 127.0.0.3
HostKey /etc/ssh/ssh_host_ed25519_key
HostKey /etc/ssh/ssh_host_ecdsa_key
KexAlgorithms curve25519-sha256
AuthorizedKeysFile /fixtures/user_key.pub
LogLevel VERBOSE
CONFIG
/usr/sbin/sshd -E /run/sshd.log
until [[ -s /run/sshd.pid ]]; do sleep 0.01; done
SCRIPT
