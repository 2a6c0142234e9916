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
