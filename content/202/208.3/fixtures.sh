cat > /fixtures/squid.sh <<'SCRIPT'
SQUID_LOG=/var/log/squid/cache.log

# Squid creates its shared memory segments as the user proxy.
chmod 1777 /dev/shm

cat > /etc/squid/squid.conf <<'CONFIG'
http_port 127.0.0.1:3128
dns_nameservers 127.0.0.1
visible_hostname proxy.example.com
pinger_enable off
max_filedescriptors 1024
CONFIG

start_squid() {
  squid -N &
  squid_pid=$!
  wait_for_log 'Accepting HTTP' "$SQUID_LOG"
}

install_listing() { cat "$LISTING" >> /etc/squid/squid.conf; }

# Starts a web server and maps the given host names to the loopback address.
start_origin_server() {
  echo "127.0.0.1 $*" >> /etc/hosts
  # Debian's default, auto, starts one worker for each core.
  sed -i 's/^worker_processes .*/worker_processes 1;/' /etc/nginx/nginx.conf
  nginx
}

get_status() { curl --silent --proxy 127.0.0.1:3128 --output /dev/null --write-out '%{http_code}' "$@"; }
SCRIPT
