cat > /fixtures/apache.sh <<'SCRIPT'
APACHE_LOG=/var/log/apache2/error.log

start_apache() {
  apachectl start 2>/dev/null
  wait_for_log 'resuming normal operations' "$APACHE_LOG"
}

# Replaces Debian's default site with the item's listing.
install_listing() { cp "$LISTING" /etc/apache2/sites-available/000-default.conf; }

create_page() {
  local url_path=$1
  mkdir -p "/var/www/html$url_path"
  echo page > "/var/www/html$url_path/index.html"
}

get_status() { curl --silent --output /dev/null --write-out '%{http_code}' "$@"; }
SCRIPT

htpasswd -cb /fixtures/users alice s3cret
htpasswd -b /fixtures/users bob s3cret
