# Records a journal of three boots with the real systemd-journald.

cat >/fixtures/helpers.sh <<'HELPERS'
set_machine_id() { echo 5f1c0de2a7b94c3e8d6a41b07e92c358 >/etc/machine-id; }

# Arguments are NAME=VALUE environment variables for the daemon. Sets journald_pid.
start_journald() {
  set_machine_id
  # journald exits unless /sys/fs/cgroup/systemd exists on a tmpfs; an empty one is enough.
  if [[ ! -d /sys/fs/cgroup/systemd ]]; then
    mount --mkdir -t tmpfs tmpfs /sys/fs/cgroup
    mkdir /sys/fs/cgroup/systemd
  fi
  printf '[Journal]\nAudit=\nReadKMsg=no\nRuntimeMaxFileSize=1M\nSystemMaxFileSize=1M\n' \
    >/etc/systemd/journald.conf
  # A flush to /var/log/journal completes only if the runtime journal is on a tmpfs.
  mount --mkdir -t tmpfs tmpfs /run/log
  rm -rf /run/systemd/journal
  env "$@" /lib/systemd/systemd-journald 2>/dev/null &
  journald_pid=$!
  wait_until journalctl --flush 2>/dev/null
  ln -sf /run/systemd/journal/dev-log /dev/log
}

install_recorded_journal() {
  set_machine_id
  cp -a /fixtures/journal/. /var/log/journal
}

# Starts rsyslogd with the rules on standard input.
start_rsyslogd() {
  {
    echo 'module(load="imuxsock")'
    cat
  } >/etc/rsyslog.conf
  rsyslogd -n &
  wait_until test -S /dev/log
}
HELPERS
source /fixtures/helpers.sh

# journald timestamps entries itself. This library backdates them without setting any clock.
gcc -shared -fPIC -o /tmp/backdate.so -x c - <<'SOURCE'
#include <stdlib.h>
#include <sys/syscall.h>
#include <time.h>
#include <unistd.h>

int clock_gettime(clockid_t clock_id, struct timespec *result) {
  int status = syscall(SYS_clock_gettime, clock_id, result);
  if (status == 0 && clock_id == CLOCK_REALTIME) result->tv_sec -= atol(getenv("AGE_SECONDS"));
  return status;
}
SOURCE

start_backdated_journald() {
  local start_time=$1
  start_journald LD_PRELOAD=/tmp/backdate.so AGE_SECONDS=$((EPOCHSECONDS - $(date -d "$start_time" +%s)))
}

stop_journald() {
  journalctl --sync
  journalctl --rotate
  kill "$journald_pid"
  wait "$journald_pid"
}

# `journalctl -u` also matches OBJECT_SYSTEMD_UNIT in entries that root sends.
write_entry() {
  local service_name=$1 priority=$2 message=$3
  logger --journald <<ENTRY
OBJECT_SYSTEMD_UNIT=$service_name.service
SYSLOG_IDENTIFIER=$service_name
PRIORITY=$priority
MESSAGE=$message
ENTRY
}

# As in a container, a regular file supplies the boot ID inside this mount namespace.
echo 1b6e0c52-94d3-4a7f-8c21-5e0f7a3d9b14 >/tmp/boot_id
mount --bind /tmp/boot_id /proc/sys/kernel/random/boot_id
for day in 01 02 03; do
  start_backdated_journald "2024-03-$day 12:00"
  write_entry cron 6 "job of 2024-03-$day"
  stop_journald
done

echo 7d40a9e3-1c58-4b06-9f72-c8a35d61e0b9 >/tmp/boot_id
start_backdated_journald "3 hours ago"
write_entry nginx 3 "previous boot: nginx err"
write_entry cron 6 "previous boot: cron info"
stop_journald
umount /proc/sys/kernel/random/boot_id

start_journald
write_entry nginx 6 "current boot: nginx info"
write_entry nginx 4 "current boot: nginx warning"
write_entry nginx 3 "current boot: nginx err"
write_entry smartd 2 "current boot: smartd crit"
setpriv --reuid 1000 logger -t editor "current boot: UID 1000"
for index in {1..30}; do write_entry cron 6 "current boot: cron job $index"; done
stop_journald

cp -a /var/log/journal /fixtures/journal
