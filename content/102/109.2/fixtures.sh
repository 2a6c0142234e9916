# Creates two unconfigured veth links with static ifupdown stanzas.
cat > /fixtures/interfaces.sh <<'SCRIPT'
sed -i 's/^hosts:.*/hosts: files/' /etc/nsswitch.conf
ip link add eth0 type veth peer name eth1
cat > /etc/network/interfaces <<'CONFIG'
auto eth0
iface eth0 inet static
    address 192.168.1.10/24

auto eth1
iface eth1 inet static
    address 10.9.0.5/24
CONFIG
# Hooks installed by other packages would reload unrelated daemons.
rm -f /etc/network/if-*.d/*
SCRIPT
