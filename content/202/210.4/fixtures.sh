# Rebuilds Debian's default configuration with the suffix dc=example,dc=com.
slapcat -n 0 | sed 's/dc=nodomain/dc=example,dc=com/; s/^olcRootPW:.*/olcRootPW: secret/' > /fixtures/config.ldif
rm -r /etc/ldap/slapd.d/* /var/lib/ldap/*
slapadd -n 0 -F /etc/ldap/slapd.d -l /fixtures/config.ldif

cat > /fixtures/data.ldif <<'LDIF'
dn: dc=example,dc=com
objectClass: domain

dn: ou=people,dc=example,dc=com
objectClass: organizationalUnit

dn: uid=aya,ou=people,dc=example,dc=com
objectClass: inetOrgPerson
cn: Aya Sato
sn: Sato
mail: aya@example.com
mail: sato@example.com
userPassword: secret

dn: uid=ken,ou=people,dc=example,dc=com
objectClass: inetOrgPerson
cn: Ken Mori
sn: Mori
userPassword: secret
LDIF
slapadd -l /fixtures/data.ldif
cp -r /etc/ldap/slapd.d /var/lib/ldap/data.mdb /fixtures/

write_slapd_config /fixtures/slapd.conf

# slapd.conf defines no index, so only the entry added through cn=config is indexed.
rm /var/lib/ldap/*
slapadd -f /fixtures/slapd.conf -l /fixtures/data.ldif
slapadd <<'LDIF'
dn: uid=rin,ou=people,dc=example,dc=com
objectClass: inetOrgPerson
cn: Rin Abe
sn: Abe
LDIF
cp /var/lib/ldap/data.mdb /fixtures/stale-index.mdb

# Installs the configuration and database, and defines the functions that the checks share.
cat > /fixtures/install-directory.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
mkdir -p /run/slapd
cp -r /fixtures/slapd.d /etc/ldap/
cp /fixtures/data.mdb /var/lib/ldap/
export LDAPURI=ldapi:/// LDAPBASE=dc=example,dc=com

start_slapd() {
  slapd -h ldapi:///
  wait_until ldapwhoami -x -H ldapi:/// &> /dev/null
}

# Gives the files to the daemon's account, which is openldap on Debian and ldap on Red Hat systems.
prepare_daemon_accounts() {
  chown -R openldap: /var/lib/ldap /etc/ldap/slapd.d
  getent passwd openldap | sed 's/^openldap:x/ldap:*/' >> /etc/passwd
}

modify_entries_as_admin() {
  ldapmodify -x -D cn=admin,dc=example,dc=com -w secret "$@"
}

# Replaces the olcAccess values of the database with the LDIF lines on standard input.
replace_access_rules() {
  printf 'dn: olcDatabase={1}mdb,cn=config\nchangetype: modify\nreplace: olcAccess\n%s\n' "$(cat)" |
    ldapmodify -Q -Y EXTERNAL
}
SCRIPT
