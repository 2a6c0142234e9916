# Prepares a Dovecot that serves IMAP and POP3 on loopback to the user aya, password "secret".

useradd --create-home aya
echo 'aya:{PLAIN}secret' >/etc/dovecot/users
cat >/etc/dovecot/dovecot.conf <<'CONFIG'
protocols = imap pop3
listen = 127.0.0.1, ::1
log_path = /var/log/dovecot.log
mail_location = maildir:~/Maildir
ssl_cert = </etc/ssl/certs/ssl-cert-snakeoil.pem
ssl_key = </etc/ssl/private/ssl-cert-snakeoil.key
passdb {
  driver = passwd-file
  args = /etc/dovecot/users
}
userdb {
  driver = passwd
}
CONFIG
tar -cf /fixtures/dovecot-host.tar -C / home/aya etc/passwd etc/group etc/dovecot/users \
  etc/dovecot/dovecot.conf

cat >/fixtures/helpers.sh <<'HELPERS'
configure_dovecot() { tar -xpf /fixtures/dovecot-host.tar -C /; }

start_dovecot() {
  configure_dovecot
  dovecot
  wait_until test -s /run/dovecot/master.pid
  wait_until grep -qs 'starting up' /var/log/dovecot.log
}

has_imap_session() { [[ $(doveadm who -1 aya) == *imap* ]]; }

# Logs in as aya and leaves the connection open on the descriptor in $imap_socket.
open_imap_session() {
  exec {imap_socket}<>/dev/tcp/127.0.0.1/143
  printf 'a LOGIN aya secret\r\n' >&"$imap_socket"
  wait_until has_imap_session
}
HELPERS
