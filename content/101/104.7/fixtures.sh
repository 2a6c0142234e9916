# Builds a small locate database once, so that no check has to index the whole root.
mkdir -p /srv/docs
touch /srv/docs/{README.md,readme.txt,invoice-01.pdf,invoice-02.pdf,notes.txt}
updatedb --database-root /srv/docs --require-visibility no --output /fixtures/plocate.db
