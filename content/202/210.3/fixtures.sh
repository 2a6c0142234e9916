write_slapd_config /fixtures/slapd.conf
cat >> /fixtures/slapd.conf <<'CONFIG'
rootdn cn=admin,dc=example,dc=com
rootpw secret
access to attrs=userPassword by self write by anonymous auth
access to * by * read
CONFIG

mkdir /fixtures/database
sed 's|/var/lib/ldap|/fixtures/database|' /fixtures/slapd.conf > import.conf
slapadd -f import.conf <<'LDIF'
dn: dc=example,dc=com
objectClass: domain

dn: ou=people,dc=example,dc=com
objectClass: organizationalUnit

dn: uid=aya,ou=people,dc=example,dc=com
objectClass: inetOrgPerson
cn: Aya Sato
sn: Sato
ou: sales
mail: aya@example.com
userPassword: secret

dn: uid=ken,ou=people,dc=example,dc=com
objectClass: inetOrgPerson
cn: Ken Mori
sn: Mori
ou: sales

dn: uid=yui,ou=people,dc=example,dc=com
objectClass: inetOrgPerson
cn: Yui Sato
sn: Sato
ou: dev
mail: yui@example.com

dn: ou=old,dc=example,dc=com
objectClass: organizationalUnit

dn: uid=tom,ou=old,dc=example,dc=com
objectClass: account

dn: cn=app,dc=example,dc=com
objectClass: organizationalRole
objectClass: simpleSecurityObject
userPassword: initial
LDIF

# Starts slapd on the loopback address and makes it the default server of the client tools.
cat > /fixtures/start-slapd.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
cp /fixtures/database/data.mdb /var/lib/ldap/
cat > ~/.ldaprc <<'CONFIG'
URI ldap://127.0.0.1
BASE dc=example,dc=com
BINDDN cn=admin,dc=example,dc=com
CONFIG
slapd -f /fixtures/slapd.conf -h ldap://127.0.0.1
until (: < /dev/tcp/127.0.0.1/389) 2> /dev/null; do sleep 0.01; done

# -W reads /dev/tty, so a file there supplies the password while standard input carries LDIF.
set_terminal_input() {
  echo "$1" > /run/terminal-input
  mount --bind /run/terminal-input /dev/tty
}
SCRIPT
