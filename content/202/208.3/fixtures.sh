cat > /fixtures/squid.sh <<'SCRIPT'
# Squid creates its shared memory segments as the user proxy.
chmod 1777 /dev/shm

cat > /etc/squid/squid.conf <<'CONFIG'
http_port 127.0.0.1:3128
dns_nameservers 127.0.0.1
visible_hostname proxy.example.com
pinger_enable off
max_filedescriptors 1024
CONFIG

# Polls cache.log for pattern, with a timeout of about 20 seconds.
wait_for_log() {
  local pattern=$1
  for _ in {1..1000}; do
    if grep -qs -- "$pattern" /var/log/squid/cache.log; then return; fi
    sleep 0.02
  done
  fail_assertion "timeout waiting for cache.log to match: $pattern"
}

start_squid() {
  squid -N &
  squid_pid=$!
  wait_for_log 'Accepting HTTP'
}

# A stopped process keeps signals pending, so a missing signal fails without a timeout.
suspend_squid() {
  kill -STOP "$squid_pid"
  until grep -q stopped "/proc/$squid_pid/status"; do sleep 0.01; done
}

expect_pending_signal() { expect_no_match '^ShdPnd:\s+0+$' "/proc/$squid_pid/status"; }

resume_squid() { kill -CONT "$squid_pid"; }

install_listing() { cat "$LISTING" >> /etc/squid/squid.conf; }

# Starts a web server and maps the given host names to the loopback address.
start_origin_server() {
  echo "127.0.0.1 $*" >> /etc/hosts
  nginx
}

add_veth_addresses() {
  ip link add eth0 up type veth peer name eth1
  for address in "$@"; do ip address add "$address/32" dev eth0; done
}

get_status() { curl --silent --proxy 127.0.0.1:3128 --output /dev/null --write-out '%{http_code}' "$@"; }
SCRIPT
