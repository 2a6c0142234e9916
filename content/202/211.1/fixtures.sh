# Prepares a Postfix that listens on loopback, delivers locally and defers all remote mail.

cat >/fixtures/helpers.sh <<'HELPERS'
append_main_cf() {
  cat "$1" >>/etc/postfix/main.cf
  backdate_postfix_config
}

get_parameter() {
  backdate_postfix_config
  postconf -h "$1"
}

# Installs 4F2A1C and 7B3D9E in the deferred queue and 9C5E2B in the hold queue.
populate_queue() {
  tar -xpf /fixtures/queue.tar -C /var/spool/postfix
  # postsuper opens maillog_file as the postfix user and exits if it cannot write it.
  install -o postfix -m 644 /dev/null /var/log/mail.log
}

list_queue_ids() { find "/var/spool/postfix/$1" -type f -printf '%f\n' | sort | xargs; }

has_queued_message() { [[ -n $(list_queue_ids "$1") ]]; }
HELPERS
source /fixtures/helpers.sh

useradd aya
useradd ken
useradd info
echo 'hosts: files' >/etc/nsswitch.conf
cat >/etc/postfix/main.cf <<'CONFIG'
compatibility_level = 3.6
myhostname = mail.example.com
mydestination = $myhostname, example.com
alias_maps = hash:/etc/aliases
inet_interfaces = loopback-only
defer_transports = smtp
in_flow_delay = 0
maillog_file = /var/log/mail.log
smtpd_peername_lookup = no
smtpd_tls_security_level = may
smtpd_tls_cert_file = /etc/ssl/certs/ssl-cert-snakeoil.pem
smtpd_tls_key_file = /etc/ssl/private/ssl-cert-snakeoil.key
CONFIG
echo 'info@example.org aya' >/etc/postfix/virtual
backdate_postfix_config
postconf -F '*/*/chroot=n'
backdate_postfix_config
newaliases
tar -cf /fixtures/mail-host.tar -C / etc/passwd etc/group etc/nsswitch.conf etc/aliases.db \
  etc/postfix/main.cf etc/postfix/master.cf etc/postfix/virtual

# Queue IDs vary, so each deferred message is moved to the fixed path that the drills name.
create_queue_file() {
  local destination=/tmp/queue/$1 subject=$2
  printf 'Subject: %s\n\ntest body\n' "$subject" | sendmail rin@example.net
  wait_until has_queued_message deferred
  mkdir -p "$(dirname "$destination")"
  mv /var/spool/postfix/deferred/*/* "$destination"
  touch -d '1 hour ago' "$destination"
}

start_postfix
create_queue_file deferred/4/4F2A1C Invoice
create_queue_file deferred/7/7B3D9E Minutes
create_queue_file hold/9C5E2B Newsletter
chown -R postfix /tmp/queue
tar -cf /fixtures/queue.tar -C /tmp/queue deferred hold
