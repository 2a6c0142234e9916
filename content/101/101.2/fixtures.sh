# Records three boots with the real systemd-journald, for the journalctl checks.

has_journal_message() { journalctl --merge --output=cat | grep -qx "$1"; }

record_boot() {
  local boot_name=$1 boot_id=$2 journald_pid
  echo "$boot_id" >/tmp/boot_id
  rm -rf /run/systemd/journal
  # The default log target is /dev/kmsg, and opening that FIFO for writing would block.
  SYSTEMD_LOG_TARGET=console /usr/lib/systemd/systemd-journald &
  journald_pid=$!
  wait_until journalctl --flush

  echo "6,1,1000,-;$boot_name kernel" >/dev/kmsg
  wait_until has_journal_message "$boot_name kernel"
  for priority in info warning err crit; do
    logger --socket /run/systemd/journal/dev-log --priority "daemon.$priority" "$boot_name $priority"
  done
  wait_until has_journal_message "$boot_name crit"

  kill "$journald_pid"
  wait "$journald_pid"
}

echo 3f2a9c1d5e7b4a60b8c4d2e6f1a09b73 >/etc/machine-id
mount --mkdir -t tmpfs tmpfs /run/log

# journald exits unless it finds a cgroup root, so it gets an empty legacy hierarchy.
mount --mkdir -t tmpfs tmpfs /sys/fs/cgroup
mkdir /sys/fs/cgroup/systemd
echo '1:name=systemd:/' >/tmp/cgroup
mount --bind /tmp/cgroup /proc/1/cgroup

# Kernel records come from a FIFO and the boot ID from a file, so no host data is read.
mkfifo /dev/kmsg
touch /tmp/boot_id
mount --bind /tmp/boot_id /proc/sys/kernel/random/boot_id

record_boot oldest 5d0c7a41-93be-4f12-8c6d-27e1b0a9f384
record_boot previous a8e3f920-1c57-4b6a-b0d4-6f92c3e7d815
record_boot current 2b1e6f0a-52c4-4d8e-9a37-c1f2d3e4a5b6

cp -r /var/log/journal /etc/machine-id /tmp/boot_id /fixtures/
cat >/fixtures/load-journal.sh <<'SCRIPT'
cp /fixtures/machine-id /etc/machine-id
mount --bind /fixtures/journal /var/log/journal
mount --bind /fixtures/boot_id /proc/sys/kernel/random/boot_id
SCRIPT
