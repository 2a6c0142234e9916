cd /fixtures

# ca.crt is a root CA, which signs the server certificate www.crt.
openssl req -x509 -newkey rsa:2048 -nodes -keyout ca.key -out ca.crt -subj '/CN=Example Root CA'
openssl req -newkey rsa:2048 -nodes -keyout www.key -out www.csr -subj '/CN=www.example.com'
openssl x509 -req -in www.csr -CA ca.crt -CAkey ca.key -out www.crt
openssl rsa -in www.key -aes256 -passout pass:s3cret -out enc.key
openssl rsa -in www.key -pubout -out www.pub
cat ca.key ca.crt > ca.pem

cat > tls.sh <<'SCRIPT'
# Answers the prompts of `openssl req`: defaults, except for the common name.
SUBJECT_INPUT=$'\n\n\n\n\nwww.example.com\n\n\n'

# Starts a TLS server on the loopback address, known as web1. It presents www.crt to
# clients that request www.example.com through SNI, and ca.crt to all others.
start_tls_server() {
  echo '127.0.0.1 web1' >> /etc/hosts
  openssl s_server -accept 127.0.0.1:443 -www -cert /fixtures/ca.crt -key /fixtures/ca.key \
    -servername www.example.com -cert2 /fixtures/www.crt -key2 /fixtures/www.key &> /run/tls.log &
  until grep -qs ACCEPT /run/tls.log; do sleep 0.02; done
}
SCRIPT
