# Prepares the user aya and a Dovecot configuration that lets root run Sieve scripts as her.

useradd --create-home aya
cat >/etc/dovecot/dovecot.conf <<'CONFIG'
protocols =
ssl = no
log_path = /var/log/dovecot.log
postmaster_address = postmaster@example.com
mail_uid = aya
mail_gid = aya
mail_home = /home/aya
mail_location = maildir:/home/aya/Maildir
passdb {
  driver = pam
}
userdb {
  driver = passwd
}
plugin {
  sieve = file:~/sieve;active=~/.dovecot.sieve
}
CONFIG
mkdir /home/aya/sieve
echo 'keep;' >/home/aya/sieve/main.sieve
echo 'require "vacation"; vacation "Back on Monday.";' >/home/aya/sieve/away.sieve
ln -s sieve/main.sieve /home/aya/.dovecot.sieve
chown -R aya: /home/aya
tar -cf /fixtures/sieve-host.tar -C / home/aya etc/passwd etc/group etc/dovecot/dovecot.conf

cat >/fixtures/helpers.sh <<'HELPERS'
configure_sieve_host() {
  tar -xpf /fixtures/sieve-host.tar -C /
  # sieve-test saves the compiled script in the working directory.
  chown aya .
}

write_message() {
  local from_header=$1 subject=$2
  printf 'From: %s\nTo: aya@example.com\nSubject: %s\n\ntest body\n' "$from_header" "$subject" >msg.eml
}

# Prints the mailboxes in which the script would store msg.eml, separated by spaces.
list_target_mailboxes() {
  cp "$1" filter.sieve
  sieve-test filter.sieve msg.eml | sed -n 's/.*store message in folder: //p' | xargs
}
HELPERS
