# Debian's sshd is linked against libwrap, so it evaluates the TCP wrappers rules for real.
cat > /fixtures/start-sshd.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
ip link add eth0 type veth peer name eth1
ip address add 192.168.1.1/24 dev eth0
ip link set eth0 up
mkdir -p /run/sshd
/usr/sbin/sshd -h /etc/ssh/ssh_host_ed25519_key
until [[ -s /run/sshd.pid ]]; do sleep 0.01; done

# Prints "allowed" if sshd sends its banner to client_address, and "refused" otherwise.
get_access_result() {
  local client_address=$1 banner
  ip address add "$client_address/32" dev eth0
  banner=$(nc -N -s "$client_address" 192.168.1.1 22 </dev/null)
  if [[ $banner == SSH-* ]]; then echo allowed; else echo refused; fi
}
SCRIPT
