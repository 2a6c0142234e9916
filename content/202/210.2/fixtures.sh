# Creates alice with a known password, and defines the functions that the checks share.
cat > /fixtures/pam-helpers.sh <<'SCRIPT'
useradd -m -s /bin/bash -p "$(openssl passwd -6 secret)" alice

# Makes the rules in the given file the PAM stack of su.
install_su_stack() {
  cp "$1" /etc/pam.d/su
  printf '%s required pam_permit.so\n' account session >> /etc/pam.d/su
}

# Prints "USER granted" or "USER denied" for an su login with the given password.
print_login_result() {
  local user_name=$1 password=$2
  if su "$user_name" -c true <<< "$password"; then
    echo "$user_name granted"
  else
    echo "$user_name denied"
  fi
}
SCRIPT
