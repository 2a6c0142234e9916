# aya, ken and visitor have the Samba password "secret"; rin has only a Linux account.
for user in aya ken visitor rin; do useradd "$user"; done
usermod -aG staff aya
usermod -aG staff ken
for user in aya ken visitor; do printf 'secret\nsecret\n' | smbpasswd -s -a "$user"; done
cp /etc/passwd /etc/group /var/lib/samba/private/*.tdb /fixtures/

cat > /fixtures/smb.conf <<'CONFIG'
[global]
workgroup = OFFICE
load printers = no
[docs]
path = /srv/docs
read only = no
CONFIG

# Installs the configuration and accounts, and defines the functions that the checks share.
cat > /fixtures/install-samba.sh <<'SCRIPT'
echo 'hosts: files' > /etc/nsswitch.conf
echo '127.0.0.1 localhost sandbox fs1' > /etc/hosts
cp /fixtures/passwd /fixtures/group /etc/
cp /fixtures/*.tdb /var/lib/samba/private/
cp /fixtures/smb.conf /etc/samba/
mkdir -p /run/samba
mkdir -m 777 /srv/docs
echo draft > /srv/docs/plan.txt
echo upload > upload.txt

is_smbd_listening() { ss -ltn | grep -q :445; }

start_smbd() {
  smbd -D
  wait_until is_smbd_listening
}

# Keeps a session of aya connected to docs, with plan.txt open.
open_client_session() {
  smbclient //fs1/docs -U aya%secret -c 'open plan.txt; mkdir ready; notify ready' &> /dev/null &
  wait_until test -d /srv/docs/ready
}

upload_file() {
  local share=$1 user=$2
  smbclient "//fs1/$share" -U "$user%secret" -c "put upload.txt $user.txt"
}
SCRIPT
