cat > /fixtures/nginx.sh <<'SCRIPT'
cat > /etc/nginx/nginx.conf <<'CONFIG'
user www-data;
pid /run/nginx.pid;
error_log /var/log/nginx/error.log notice;
events {}
http { include /etc/nginx/conf.d/*.conf; }
CONFIG

# Polls error.log for pattern, with a timeout of about 20 seconds.
wait_for_log() {
  local pattern=$1
  for _ in {1..1000}; do
    if grep -qs -- "$pattern" /var/log/nginx/error.log; then return; fi
    sleep 0.02
  done
  fail_assertion "timeout waiting for error.log to match: $pattern"
}

start_nginx() {
  nginx
  wait_for_log 'start worker process '
}

install_listing() { cp "$LISTING" /etc/nginx/conf.d/site.conf; }

install_listing_in_server_block() { echo "server { $(<"$LISTING") }" > /etc/nginx/conf.d/site.conf; }

# Adds a server on 127.0.0.1:3000 that responds with response_text, which may hold nginx variables.
add_backend() {
  local response_text=$1
  echo "server { listen 127.0.0.1:3000; return 200 $response_text; }" > /etc/nginx/conf.d/backend.conf
}

# Creates files that contain their own path, so that a response identifies the file served.
create_files() {
  for file_path in "$@"; do
    mkdir -p "$(dirname "$file_path")"
    echo "$file_path" > "$file_path"
  done
}
SCRIPT
