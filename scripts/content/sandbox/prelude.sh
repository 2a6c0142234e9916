# Sourced inside the sandbox before each job. See docs/content.md for the helpers.

fail_assertion() {
  echo "$*" >&2
  exit 1
}

expect_output() { [[ $(<"$OUT") == "$1" ]] || fail_assertion "expected stdout: $1"; }
expect_match() { grep -aEq -- "$1" "${2:-$OUT}" || fail_assertion "expected a match for: $1"; }
expect_no_match() { ! grep -aEq -- "$1" "${2:-$OUT}" || fail_assertion "unexpected match for: $1"; }
expect_equal() { [[ $1 == "$2" ]] || fail_assertion "expected '$2', got '$1'"; }
expect_failure() { ! "$@" >/dev/null 2>&1 || fail_assertion "expected to fail: $*"; }

# Polls a command until it succeeds, for at most WAIT_TIMEOUT_SECONDS (default 30).
wait_until() {
  local timeout_seconds=${WAIT_TIMEOUT_SECONDS:-30}
  local deadline=$((SECONDS + timeout_seconds))
  until "$@"; do
    ((SECONDS < deadline)) || fail_assertion "timeout after $timeout_seconds s: $*"
    sleep 0.02
  done
}

wait_for_log() {
  local pattern=$1 log_file=$2
  wait_until grep -qs -- "$pattern" "$log_file"
}

# A stopped process keeps signals pending, so a missing signal fails without a timeout.
suspend_process() {
  local pid=$1
  kill -STOP "$pid"
  until grep -q stopped "/proc/$pid/status"; do sleep 0.01; done
}

expect_pending_signal() { expect_no_match '^ShdPnd:\s+0+$' "/proc/$1/status"; }
resume_process() { kill -CONT "$1"; }

# Creates the veth link eth0 and assigns it each IPv4 address in the arguments.
add_veth_addresses() {
  local address
  ip link add eth0 up type veth peer name eth1
  ip link set eth1 up
  for address in "$@"; do ip address add "$address/32" dev eth0; done
}

run_on_peer() { nsenter --net=/run/netns/peer "$@"; }

# Connects eth0 to the network namespace "peer", which is also the default gateway.
create_peer_network() {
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
}

NAMED_LOG=/var/named/named.log

# Installs the named.conf and rndc.key that the objective's fixtures.sh created.
install_named_config() {
  install -d -o bind /var/named /run/named
  install -o bind -m 600 /fixtures/rndc.key /etc/bind/
  cp /fixtures/named.conf /etc/bind/
}

# Arguments are additional options for named.
start_named() {
  named "$@" -u bind -n 1 -L "$NAMED_LOG"
  wait_for_log 'running$' "$NAMED_LOG"
}

# The database section comes last, so the caller can append its directives to config_file.
write_slapd_config() {
  local config_file=$1
  cat >"$config_file" <<'CONFIG'
include /etc/ldap/schema/core.schema
include /etc/ldap/schema/cosine.schema
include /etc/ldap/schema/inetorgperson.schema
modulepath /usr/lib/ldap
moduleload back_mdb
database mdb
suffix dc=example,dc=com
directory /var/lib/ldap
CONFIG
}

# Extracts the mail-host.tar that the objective's fixtures.sh created.
configure_mail_host() { tar -xpf /fixtures/mail-host.tar -C /; }

# Postfix commands wait for a configuration file whose modification time is too recent.
backdate_postfix_config() { find /etc/postfix -maxdepth 1 -type f -exec touch -d '1 hour ago' {} +; }

start_postfix() { /usr/lib/postfix/sbin/master -w; }

# While Postfix is stopped, submitted messages stay in the maildrop directory.
print_submitted_messages() { postcat /var/spool/postfix/maildrop/*; }

# Some checkers only warn about an unknown name and still exit 0.
reject_warnings() {
  local warning_pattern=$1 output status=0
  shift
  output=$("$@" 2>&1) || status=$?
  echo "$output"
  [[ $status == 0 ]] && ! grep -Eiq -- "$warning_pattern" <<<"$output"
}

check_named() { mkdir -p /var/named && named-checkconf "$1"; }
check_zone() { named-checkzone -i local "${ZONE:-example.com}" "$1"; }
check_samba() { reject_warnings 'unknown parameter|ignoring|invalid|found in service section' testparm -s "$1"; }
check_nginx() { reject_warnings '\[(warn|emerg)\]' nginx -t -c "$1"; }
check_squid() { reject_warnings 'unrecognized|ERROR|FATAL' squid -k parse -f "$1"; }
check_dhcpd() { dhcpd ${DHCPD_OPTIONS:-} -t -cf "$1"; }
check_dovecot() { reject_warnings 'unknown|fatal|error' doveconf -n -c "$1"; }
check_sieve() { cp "$1" /tmp/check.sieve && sievec /tmp/check.sieve; }
check_sudoers() { visudo -c -f "$1"; }

check_sshd() {
  mkdir -p /run/sshd
  reject_warnings 'unsupported|deprecated|bad ' /usr/sbin/sshd -t -f "$1"
}

check_postfix() {
  cp "$1" /etc/postfix/main.cf
  reject_warnings 'warning|fatal' postconf -n
}

check_apache() {
  a2enmod -q ssl rewrite headers authz_groupfile >/dev/null
  cp "$1" /etc/apache2/conf-enabled/zz-check.conf
  apachectl configtest
}
