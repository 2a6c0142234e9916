cat > /fixtures/apache.sh <<'SCRIPT'
# Polls log_file (default: Apache's error log) for pattern, with a timeout of about 20 seconds.
wait_for_log() {
  local pattern=$1 log_file=${2:-/var/log/apache2/error.log}
  for _ in {1..1000}; do
    if grep -qs -- "$pattern" "$log_file"; then return; fi
    sleep 0.02
  done
  fail_assertion "timeout waiting for $log_file to match: $pattern"
}

start_apache() {
  apachectl start 2>/dev/null
  wait_for_log 'resuming normal operations'
}

# A stopped process keeps signals pending, so a missing signal fails without a timeout.
suspend_apache() {
  apache_pid=$(</run/apache2/apache2.pid)
  kill -STOP "$apache_pid"
  until grep -q stopped "/proc/$apache_pid/status"; do sleep 0.01; done
}

expect_pending_signal() { expect_no_match '^ShdPnd:\s+0+$' "/proc/$apache_pid/status"; }

resume_apache() { kill -CONT "$apache_pid"; }

# Replaces Debian's default site with the item's listing.
install_listing() { cp "$LISTING" /etc/apache2/sites-available/000-default.conf; }

create_page() {
  local url_path=$1
  mkdir -p "/var/www/html$url_path"
  echo page > "/var/www/html$url_path/index.html"
}

add_veth_addresses() {
  ip link add eth0 up type veth peer name eth1
  for address in "$@"; do ip address add "$address/32" dev eth0; done
}

get_status() { curl --silent --output /dev/null --write-out '%{http_code}' "$@"; }
SCRIPT

htpasswd -cb /fixtures/users alice s3cret
htpasswd -b /fixtures/users bob s3cret
