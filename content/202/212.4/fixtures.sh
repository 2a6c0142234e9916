# Assigns the scan target web1 to a veth link of the sandbox.
# The hosts entry spares nmap a reverse DNS timeout.
cat > /fixtures/create-target.sh <<'SCRIPT'
add_veth_addresses 192.0.2.10
echo '192.0.2.10 web1' >> /etc/hosts
echo 'hosts: files' > /etc/nsswitch.conf

wait_for_listener() {
  local port=$1
  until [[ $(ss -Hltn "sport = $port") ]]; do sleep 0.01; done
}
SCRIPT

# Starts fail2ban with Debian's default sshd jail.
cat > /fixtures/start-fail2ban.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
touch /var/log/auth.log
fail2ban-client start
SCRIPT
