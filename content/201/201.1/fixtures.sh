# Builds a minimal source tree, its archive, a stable patch and an x86 boot header.

cd /fixtures
mkdir -p linux-4.9/Documentation/{sysctl,cgroup-v1} linux-4.9/mm
printf 'VERSION = 4\nPATCHLEVEL = 9\nSUBLEVEL = 0\nEXTRAVERSION =\n' >linux-4.9/Makefile
echo 'swappiness' >linux-4.9/Documentation/sysctl/vm.txt
echo 'pid_max' >linux-4.9/Documentation/sysctl/kernel.txt
echo 'memory.swappiness' >linux-4.9/Documentation/cgroup-v1/memory.txt
echo 'int vm_swappiness = 60;' >linux-4.9/mm/vmscan.c
tar -cJf linux-4.9.tar.xz linux-4.9

cat >patch-4.9.1 <<'PATCH'
--- a/Makefile
+++ b/Makefile
@@ -1,4 +1,4 @@
 VERSION = 4
 PATCHLEVEL = 9
-SUBLEVEL = 0
+SUBLEVEL = 1
 EXTRAVERSION =
--- a/mm/vmscan.c
+++ b/mm/vmscan.c
@@ -1 +1 @@
-int vm_swappiness = 60;
+int vm_swappiness = 30;
PATCH
xz --keep patch-4.9.1

write_image_bytes() {
  local offset=$1 bytes=$2
  printf "$bytes" | dd of=bzImage bs=1 seek=$((offset)) conv=notrunc status=none
}

# Field names and offsets follow the Linux/x86 boot protocol.
truncate -s 16K bzImage
write_image_bytes 0x1fe '\x55\xaa' # boot_flag
write_image_bytes 0x202 'HdrS'     # header
write_image_bytes 0x206 '\x0d\x02' # version 2.13
write_image_bytes 0x20e '\x00\x10' # kernel_version: string offset minus 0x200
write_image_bytes 0x211 '\x01'     # loadflags: LOADED_HIGH
write_image_bytes 0x1200 '4.19.20 (builder@build.example.com) #3 SMP'
