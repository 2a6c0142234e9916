cat > /fixtures/nginx.sh <<'SCRIPT'
NGINX_LOG=/var/log/nginx/error.log

cat > /etc/nginx/nginx.conf <<'CONFIG'
user www-data;
pid /run/nginx.pid;
error_log /var/log/nginx/error.log notice;
events {}
http { include /etc/nginx/conf.d/*.conf; }
CONFIG

start_nginx() {
  nginx
  wait_for_log 'start worker process ' "$NGINX_LOG"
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
