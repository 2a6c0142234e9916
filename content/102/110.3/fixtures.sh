ssh-keygen -q -t ed25519 -N '' -C alice@example.com -f /fixtures/user_key

# Starts an sshd on the loopback address, known as web1, that accepts user_key for root and alice.
cat > /fixtures/start-sshd.sh <<'SCRIPT'
echo '127.0.0.1 web1' >> /etc/hosts
echo 'hosts: files' > /etc/nsswitch.conf
useradd -m alice
mkdir -p /run/sshd ~/.ssh
install -m 600 /fixtures/user_key ~/.ssh/id_ed25519
echo "web1,[web1]:2222 $(</etc/ssh/ssh_host_ed25519_key.pub)" > ~/.ssh/known_hosts
cat > /etc/ssh/sshd_config <<'CONFIG'
ListenAddress 127.0.0.1:22
ListenAddress 127.0.0.1:2222
HostKey /etc/ssh/ssh_host_ed25519_key
KexAlgorithms curve25519-sha256
AuthorizedKeysFile /fixtures/user_key.pub .ssh/authorized_keys
X11Forwarding yes
CONFIG
usermod -p '*' alice
/usr/sbin/sshd
until [[ -s /run/sshd.pid ]]; do sleep 0.01; done
SCRIPT

# Alice's keyring holds her key pair and Bob's public key, which she has certified.
create_key() {
  local home_directory=$1 user_id=$2
  mkdir -m 700 "$home_directory"
  gpg --homedir "$home_directory" --batch --passphrase '' \
    --quick-generate-key "$user_id" future-default default never
}
create_key /root/.gnupg 'Alice <alice@example.com>'
create_key /tmp/bob 'Bob <bob@example.com>'
gpg --homedir /tmp/bob --armor --export > /fixtures/bob.asc
gpg --import /fixtures/bob.asc
gpg --batch --yes --sign-key bob@example.com
gpg --check-trustdb
echo 'quarterly figures' > /fixtures/report.txt
gpg --encrypt --recipient alice@example.com /fixtures/report.txt
gpg --homedir /tmp/bob --detach-sign /fixtures/report.txt
rsync -a --exclude 'S.*' /root/.gnupg /fixtures/
