# An archive with relative member names, used by the restore and comparison drills.
mkdir etc
echo 'archived fstab' > etc/fstab
echo 'archived hosts' > etc/hosts
tar -cf /fixtures/etc.tar etc
