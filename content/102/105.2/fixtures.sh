cat >/fixtures/helpers.sh <<'HELPERS'
# Writes an executable script at path $1 whose body is $2.
create_script() {
  printf '#!/bin/bash\n%s\n' "$2" >"$1"
  chmod +x "$1"
}

configure_mail_host() {
  echo 'myhostname = mail.example.com' >/etc/postfix/main.cf
  # Postfix commands wait for a configuration file whose modification time is too recent.
  touch -d '1 hour ago' /etc/postfix/main.cf
}

# While Postfix is stopped, submitted messages stay in the maildrop directory.
print_submitted_messages() { find /var/spool/postfix/maildrop -type f -exec postcat {} +; }
HELPERS
