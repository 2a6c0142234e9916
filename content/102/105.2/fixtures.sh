cat >/fixtures/helpers.sh <<'HELPERS'
# Writes an executable script at path $1 whose body is $2.
create_script() {
  printf '#!/bin/bash\n%s\n' "$2" >"$1"
  chmod +x "$1"
}

write_postfix_config() {
  echo 'myhostname = mail.example.com' >/etc/postfix/main.cf
  backdate_postfix_config
}
HELPERS
