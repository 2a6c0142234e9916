# Prepares a Postfix that delivers locally and defers all remote mail.

useradd --create-home alice
useradd --create-home bob
useradd --create-home carol
postconf -e myhostname=mail.example.com mailbox_command= master_service_disable=inet \
  defer_transports=smtp in_flow_delay=0
postconf -F '*/*/chroot=n'
newaliases
# Postfix commands wait for a configuration file whose modification time is too recent.
touch -d '1 hour ago' /etc/postfix/main.cf /etc/postfix/master.cf
tar -cf /fixtures/mail-host.tar -C / home etc/passwd etc/shadow etc/group etc/aliases.db \
  etc/postfix/main.cf etc/postfix/master.cf

cat >/fixtures/helpers.sh <<'HELPERS'
wait_until() {
  local deadline=$((SECONDS + 30))
  until "$@"; do
    ((SECONDS < deadline)) || fail_assertion "timeout after 30 s: $*"
    sleep 0.02
  done
}

configure_mail_host() { tar -xpf /fixtures/mail-host.tar -C /; }

start_postfix() { /usr/lib/postfix/sbin/master -w; }

# Directories are listed in the order that a message passes through them.
is_queue_idle() { [[ -z $(find /var/spool/postfix/{maildrop,incoming,active} -type f) ]]; }

send_test_message() {
  echo "test body" | mail -s "Test subject" "$1"
  wait_until is_queue_idle
}

# While Postfix is stopped, submitted messages stay in the maildrop directory.
print_submitted_messages() { postcat /var/spool/postfix/maildrop/*; }
HELPERS
