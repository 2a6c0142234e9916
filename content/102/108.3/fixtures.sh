# Prepares a Postfix that delivers locally and defers all remote mail.

useradd --create-home alice
useradd --create-home bob
useradd --create-home carol
postconf -e myhostname=mail.example.com mailbox_command= master_service_disable=inet \
  defer_transports=smtp in_flow_delay=0
postconf -F '*/*/chroot=n'
newaliases
backdate_postfix_config
tar -cf /fixtures/mail-host.tar -C / home etc/passwd etc/shadow etc/group etc/aliases.db \
  etc/postfix/main.cf etc/postfix/master.cf

cat >/fixtures/helpers.sh <<'HELPERS'
# Directories are listed in the order that a message passes through them.
is_queue_idle() { [[ -z $(find /var/spool/postfix/{maildrop,incoming,active} -type f) ]]; }

send_test_message() {
  echo "test body" | mail -s "Test subject" "$1"
  wait_until is_queue_idle
}
HELPERS
