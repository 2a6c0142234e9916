openvpn --genkey secret /fixtures/static.key

# The sandbox has no tun device, so this endpoint uses OpenVPN's null device.
cat > /fixtures/office.conf <<'CONFIG'
dev null
local 127.0.0.1
secret /fixtures/static.key
cipher AES-256-CBC
writepid /run/openvpn.pid
CONFIG
