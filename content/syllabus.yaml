# Ids, English titles, weights and terms follow the objectives that LPI publishes.
contentVersion: 1
exams:
  - id: "101"
    level: LPIC-1
    code: 101-500
    version: "5.0"
    premium: false
    en: System, packages, commands and filesystems
    ja: システム、パッケージ、コマンド、ファイルシステム
    topics:
      - id: "101"
        en: System Architecture
        ja: システムアーキテクチャ
        objectives:
          - id: "101.1"
            en: Determine and configure hardware settings
            ja: ハードウェア設定の確認と変更
            weight: 2
            terms: [/sys/, /proc/, /dev/, modprobe, lsmod, lspci, lsusb]
            areas:
              - toggling onboard devices
              - telling storage types apart
              - IRQ, DMA, I/O ports
              - hardware listing commands
              - handling USB devices
              - sysfs, udev, D-Bus roles
          - id: "101.2"
            en: Boot the system
            ja: システムの起動
            weight: 3
            terms: [dmesg, journalctl, BIOS, UEFI, bootloader, kernel, initramfs, init, SysVinit, systemd]
            areas:
              - bootloader commands, kernel parameters
              - firmware-to-login boot stages
              - SysVinit versus systemd
              - Upstart (awareness)
              - reading boot messages
          - id: "101.3"
            en: Change runlevels / boot targets and shutdown or reboot system
            ja: ランレベル・ブートターゲットの変更とシャットダウン・再起動
            weight: 3
            terms: [/etc/inittab, shutdown, init, /etc/init.d/, telinit, systemd, systemctl, /etc/systemd/, /usr/lib/systemd/, wall]
            areas:
              - choosing default target/runlevel
              - switching targets, single-user mode
              - power-off and restart commands
              - warning logged-in users
              - stopping processes cleanly
              - acpid (awareness)
              - Upstart (awareness)
      - id: "102"
        en: Linux Installation and Package Management
        ja: Linuxのインストールとパッケージ管理
        objectives:
          - id: "102.1"
            en: Design hard disk layout
            ja: ハードディスクのレイアウト設計
            weight: 2
            terms: [root filesystem, /var, /home, /boot, EFI System Partition, ESP, swap, mount point, partition]
            areas:
              - splitting filesystems and swap
              - layout by server role
              - /boot placement constraints
              - LVM basics
          - id: "102.2"
            en: Install a boot manager
            ja: ブートマネージャーのインストール
            weight: 2
            terms: [menu.lst, grub.cfg, grub.conf, grub-install, grub-mkconfig, MBR]
            areas:
              - fallback boot entries, locations
              - GRUB Legacy setup
              - editing GRUB 2 settings
              - boot menu and shell
          - id: "102.3"
            en: Manage shared libraries
            ja: 共有ライブラリの管理
            weight: 1
            terms: [ldd, ldconfig, /etc/ld.so.conf, LD_LIBRARY_PATH]
            areas:
              - listing library dependencies
              - standard library directories
              - linker path and cache
          - id: "102.4"
            en: Use Debian package management
            ja: Debianのパッケージ管理
            weight: 3
            terms: [/etc/apt/sources.list, dpkg, dpkg-reconfigure, apt-get, apt-cache]
            areas:
              - .deb install, upgrade, removal
              - file-to-package lookup
              - querying package details, state
              - apt (awareness)
          - id: "102.5"
            en: Use RPM and YUM package management
            ja: RPMとYUMによるパッケージ管理
            weight: 3
            terms: [rpm, rpm2cpio, /etc/yum.conf, /etc/yum.repos.d/, yum, zypper]
            areas:
              - rpm, yum, zypper operations
              - RPM queries, verification, signatures
              - package contents, file ownership
              - dnf (awareness)
          - id: "102.6"
            en: Linux as a virtualization guest
            ja: 仮想化ゲストとしてのLinux
            weight: 1
            terms: [virtual machine, Linux container, application container, guest driver, SSH host key, D-Bus machine id]
            areas:
              - VMs versus containers
              - IaaS compute, storage, networking
              - resetting identity after cloning
              - deploying from images
              - hypervisor guest tools
              - cloud-init (awareness)
      - id: "103"
        en: GNU and Unix Commands
        ja: GNUとUnixのコマンド
        objectives:
          - id: "103.1"
            en: Work on the command line
            ja: コマンドラインの操作
            weight: 4
            terms: [bash, echo, env, export, pwd, set, unset, type, which, man, uname, history, .bash_history, quoting]
            areas:
              - commands and one-liners
              - shell and environment variables
              - recalling earlier commands
              - PATH lookup, explicit paths
          - id: "103.2"
            en: Process text streams using filters
            ja: フィルターによるテキスト処理
            weight: 2
            terms: [bzcat, cat, cut, head, less, md5sum, nl, od, paste, sed, sha256sum, sha512sum, sort, split, tail, tr, uniq, wc, xzcat, zcat]
            areas:
              - transforming text with filters
          - id: "103.3"
            en: Perform basic file management
            ja: 基本的なファイル管理
            weight: 4
            terms: [cp, find, mkdir, mv, ls, rm, rmdir, touch, tar, cpio, dd, file, gzip, gunzip, bzip2, bunzip2, xz, unxz, globbing]
            areas:
              - single copy, move, delete
              - recursive copying
              - recursive deletion
              - glob patterns
              - find tests and actions
              - archives and raw copies
          - id: "103.4"
            en: Use streams, pipes and redirects
            ja: ストリーム、パイプ、リダイレクト
            weight: 4
            terms: [tee, xargs]
            areas:
              - stdin, stdout, stderr redirection
              - building pipelines
              - turning output into arguments
              - duplicating output with tee
          - id: "103.5"
            en: Create, monitor and kill processes
            ja: プロセスの生成、監視、終了
            weight: 4
            terms: ["&", bg, fg, jobs, kill, nohup, ps, top, free, uptime, pgrep, pkill, killall, watch, screen, tmux]
            areas:
              - shell job control
              - surviving logout
              - watching running processes
              - filtering, ordering process lists
              - signalling processes
          - id: "103.6"
            en: Modify process execution priorities
            ja: プロセスの実行優先度の変更
            weight: 2
            terms: [nice, ps, renice, top]
            areas:
              - default niceness
              - launching with adjusted niceness
              - renicing live processes
          - id: "103.7"
            en: Search text files using regular expressions
            ja: 正規表現によるテキスト検索
            weight: 3
            terms: [grep, egrep, fgrep, sed, regex]
            areas:
              - writing simple patterns
              - BRE versus ERE
              - metacharacters, classes, repetition, anchoring
              - searching files by pattern
              - pattern-based replacement, deletion
          - id: "103.8"
            en: Basic file editing
            ja: 基本的なファイル編集
            weight: 3
            terms: [vi, /, "?", h, j, k, l, i, o, a, d, p, y, dd, yy, ZZ, :w!, :q!, EDITOR]
            areas:
              - vi cursor movement
              - switching vi modes
              - vi editing and searching
              - Emacs, nano, vim (awareness)
              - choosing the default editor
      - id: "104"
        en: Devices, Linux Filesystems, Filesystem Hierarchy Standard
        ja: デバイス、Linuxファイルシステム、FHS
        objectives:
          - id: "104.1"
            en: Create partitions and filesystems
            ja: パーティションとファイルシステムの作成
            weight: 2
            terms: [fdisk, gdisk, parted, mkfs, mkswap]
            areas:
              - MBR and GPT partitioning
              - formatting ext2/3/4, XFS, VFAT, exFAT
              - Btrfs subvolumes, compression, multi-device (basics)
          - id: "104.2"
            en: Maintain the integrity of filesystems
            ja: ファイルシステムの整合性の維持
            weight: 2
            terms: [du, df, fsck, e2fsck, mke2fs, tune2fs, xfs_repair, xfs_fsr, xfs_db]
            areas:
              - filesystem consistency checks
              - space and inode usage
              - basic filesystem repair
          - id: "104.3"
            en: Control mounting and unmounting of filesystems
            ja: ファイルシステムのマウントとアンマウント
            weight: 3
            terms: [/etc/fstab, /media/, mount, umount, blkid, lsblk]
            areas:
              - mounting, unmounting by hand
              - boot-time fstab entries
              - user mounts, removable media
              - mounting by label/UUID
              - systemd mount units (awareness)
          - id: "104.5"
            en: Manage file permissions and ownership
            ja: パーミッションと所有者の管理
            weight: 3
            terms: [chmod, umask, chown, chgrp]
            areas:
              - file and directory modes
              - SUID, SGID, sticky bit
              - setting the umask
              - group-based file sharing
          - id: "104.6"
            en: Create and change hard and symbolic links
            ja: ハードリンクとシンボリックリンク
            weight: 2
            terms: [ln, ls]
            areas:
              - making links with ln
              - recognising link types
              - copies compared with links
              - administrative uses of links
          - id: "104.7"
            en: Find system files and place files in the correct location
            ja: システムファイルの検索と適切な配置
            weight: 2
            terms: [find, locate, updatedb, whereis, which, type, /etc/updatedb.conf]
            areas:
              - FHS file placement
              - locating files and commands
              - key FHS directory purposes
  - id: "102"
    level: LPIC-1
    code: 102-500
    version: "5.0"
    premium: false
    en: Shells, services, networking and security
    ja: シェル、サービス、ネットワーク、セキュリティ
    topics:
      - id: "105"
        en: Shells and Shell Scripting
        ja: シェルとシェルスクリプト
        objectives:
          - id: "105.1"
            en: Customize and use the shell environment
            ja: シェル環境のカスタマイズと利用
            weight: 4
            terms: [., source, /etc/bash.bashrc, /etc/profile, env, export, set, unset, ~/.bash_profile, ~/.bash_login, ~/.profile, ~/.bashrc, ~/.bash_logout, function, alias]
            areas:
              - variables in startup files
              - defining shell functions
              - /etc/skel templates
              - adjusting PATH
          - id: "105.2"
            en: Customize or write simple scripts
            ja: 簡単なスクリプトの作成と修正
            weight: 4
            terms: [for, while, test, if, read, seq, exec, "||", "&&"]
            areas:
              - loops and conditionals
              - capturing command output
              - checking exit status
              - command lists and chaining
              - mailing root on conditions
              - shebang interpreter choice
              - script placement, permissions, SUID
      - id: "106"
        en: User Interfaces and Desktops
        ja: ユーザーインターフェースとデスクトップ
        objectives:
          - id: "106.1"
            en: Install and configure X11
            ja: X11のインストールと設定
            weight: 2
            terms: [/etc/X11/xorg.conf, /etc/X11/xorg.conf.d/, ~/.xsession-errors, xhost, xauth, DISPLAY, X]
            areas:
              - X client-server model
              - xorg.conf sections
              - Xorg overrides, keyboard layout
              - display versus window managers
              - X authorisation, remote display
              - Wayland (awareness)
          - id: "106.2"
            en: Graphical Desktops
            ja: グラフィカルデスクトップ
            weight: 1
            terms: [KDE, GNOME, Xfce, X11, XDMCP, VNC, SPICE, RDP]
            areas:
              - common desktops (awareness)
              - remote desktop protocols (awareness)
          - id: "106.3"
            en: Accessibility
            ja: アクセシビリティ
            weight: 1
            terms: [high contrast, large print, screen reader, braille display, screen magnifier, on-screen keyboard, sticky keys, repeat keys, slow keys, bounce keys, toggle keys, mouse keys, gestures, voice recognition]
            areas:
              - low-vision display options
              - assistive input/output tools
      - id: "107"
        en: Administrative Tasks
        ja: 管理タスク
        objectives:
          - id: "107.1"
            en: Manage user and group accounts and related system files
            ja: ユーザー、グループと関連ファイルの管理
            weight: 5
            terms: [/etc/passwd, /etc/shadow, /etc/group, /etc/skel/, chage, getent, groupadd, groupdel, groupmod, passwd, useradd, userdel, usermod]
            areas:
              - user and group lifecycle
              - account database fields
              - system and restricted accounts
          - id: "107.2"
            en: Automate system administration tasks by scheduling jobs
            ja: ジョブスケジューリングによる管理の自動化
            weight: 4
            terms: [/etc/cron.d/, /etc/cron.daily/, /etc/cron.hourly/, /etc/cron.monthly/, /etc/cron.weekly/, /etc/at.deny, /etc/at.allow, /etc/crontab, /etc/cron.allow, /etc/cron.deny, /var/spool/cron/, crontab, at, atq, atrm, systemctl, systemd-run]
            areas:
              - recurring and one-off jobs
              - scheduler allow/deny lists
              - systemd .timer files
          - id: "107.3"
            en: Localisation and internationalisation
            ja: ローカライゼーションと国際化
            weight: 3
            terms: [/etc/timezone, /etc/localtime, /usr/share/zoneinfo/, LC_, LC_ALL, LANG, TZ, locale, tzselect, timedatectl, date, iconv, UTF-8, ISO-8859, ASCII, Unicode]
            areas:
              - locales and their variables
              - time zone selection
              - LANG=C in scripts
      - id: "108"
        en: Essential System Services
        ja: 必須システムサービス
        objectives:
          - id: "108.1"
            en: Maintain system time
            ja: システム時刻の管理
            weight: 3
            terms: [/usr/share/zoneinfo/, /etc/timezone, /etc/localtime, /etc/ntp.conf, /etc/chrony.conf, date, hwclock, timedatectl, ntpd, ntpdate, chronyc, pool.ntp.org]
            areas:
              - adjusting the system clock
              - RTC kept in UTC
              - time zone selection
              - ntpd and chrony setup
              - public NTP pool
              - ntpq (awareness)
          - id: "108.2"
            en: System logging
            ja: システムログ
            weight: 4
            terms: [/etc/rsyslog.conf, /var/log/, logger, logrotate, /etc/logrotate.conf, /etc/logrotate.d/, journalctl, systemd-cat, /etc/systemd/journald.conf, /var/log/journal/]
            areas:
              - rsyslog setup
              - facility, priority, action rules
              - reading the journal
              - journal time/unit/priority filters
              - journal persistence, size limits
              - vacuuming the journal
              - reading offline journals
              - journald-rsyslog forwarding
              - log rotation rules
              - syslog, syslog-ng (awareness)
              - central remote logging
          - id: "108.3"
            en: Mail Transfer Agent (MTA) basics
            ja: メール転送エージェント（MTA）の基本
            weight: 3
            terms: [~/.forward, newaliases, mail, mailq, postfix, sendmail, exim]
            areas:
              - defining mail aliases
              - per-user mail forwarding
              - Postfix, Sendmail, Exim (awareness)
          - id: "108.4"
            en: Manage printers and printing
            ja: プリンターと印刷の管理
            weight: 2
            terms: [CUPS, /etc/cups/, lpd, lpr, lprm, lpq]
            areas:
              - local, network printer setup
              - print queue control
              - diagnosing printing faults
              - submitting and cancelling jobs
      - id: "109"
        en: Networking Fundamentals
        ja: ネットワークの基礎
        objectives:
          - id: "109.1"
            en: Fundamentals of internet protocols
            ja: インターネットプロトコルの基礎
            weight: 4
            terms: [/etc/services, IPv4, IPv6, subnet, TCP, UDP, ICMP]
            areas:
              - netmasks and CIDR
              - private versus public addresses
              - ports 20/21/22/23/25/53/80/110/123/139
              - ports 143/161/162/389/443/465/514/636/993/995
              - comparing TCP, UDP, ICMP
              - IPv4 versus IPv6
              - IPv6 essentials
          - id: "109.2"
            en: Persistent network configuration
            ja: 永続的なネットワーク設定
            weight: 4
            terms: [/etc/hostname, /etc/hosts, /etc/nsswitch.conf, /etc/resolv.conf, nmcli, hostnamectl, ifup, ifdown]
            areas:
              - host name, IP settings
              - NetworkManager wired and wireless
              - systemd-networkd (awareness)
          - id: "109.3"
            en: Basic network troubleshooting
            ja: 基本的なネットワークの問題解決
            weight: 4
            terms: [ip, hostname, ss, ping, ping6, traceroute, traceroute6, tracepath, tracepath6, netcat, ifconfig, netstat, route]
            areas:
              - iproute2 links and addresses
              - iproute2 routes, default gateway
              - diagnosing connectivity faults
              - legacy net-tools (awareness)
          - id: "109.4"
            en: Configure client side DNS
            ja: クライアント側のDNS設定
            weight: 2
            terms: [/etc/hosts, /etc/resolv.conf, /etc/nsswitch.conf, host, dig, getent]
            areas:
              - DNS lookup tools
              - hosts file, resolver settings
              - name lookup order
              - diagnosing resolver faults
              - systemd-resolved (awareness)
      - id: "110"
        en: Security
        ja: セキュリティ
        objectives:
          - id: "110.1"
            en: Perform security administration tasks
            ja: セキュリティ管理業務
            weight: 3
            terms: [find, passwd, fuser, lsof, nmap, chage, netstat, sudo, /etc/sudoers, su, usermod, ulimit, who, w, last]
            areas:
              - locating SUID/SGID files
              - passwords and expiry
              - finding listening ports
              - per-user resource limits
              - current and past logins
              - sudo rules and use
          - id: "110.2"
            en: Setup host security
            ja: ホストのセキュリティ設定
            weight: 3
            terms: [/etc/nologin, /etc/passwd, /etc/shadow, /etc/xinetd.d/, /etc/xinetd.conf, systemd.socket, /etc/inittab, /etc/init.d/, /etc/hosts.allow, /etc/hosts.deny]
            areas:
              - shadow passwords (awareness)
              - disabling unneeded services
              - TCP wrappers access rules
          - id: "110.3"
            en: Securing data with encryption
            ja: 暗号化によるデータの保護
            weight: 4
            terms: [ssh, ssh-keygen, ssh-agent, ssh-add, id_rsa, id_rsa.pub, id_dsa, id_dsa.pub, id_ecdsa, id_ecdsa.pub, id_ed25519, id_ed25519.pub, ssh_host_rsa_key, ssh_host_rsa_key.pub, ssh_host_dsa_key, ssh_host_dsa_key.pub, ssh_host_ecdsa_key, ssh_host_ecdsa_key.pub, ssh_host_ed25519_key, ssh_host_ed25519_key.pub, ~/.ssh/authorized_keys, ssh_known_hosts, gpg, gpg-agent, ~/.gnupg/]
            areas:
              - SSH client setup, use
              - purpose of host keys
              - GnuPG keys and revocation
              - GPG encryption and signatures
              - SSH port/X11 forwarding
  - id: "201"
    level: LPIC-2
    code: 201-450
    version: "4.5"
    premium: true
    en: Kernel, startup, storage and maintenance
    ja: カーネル、起動、ストレージ、保守
    topics:
      - id: "200"
        en: Capacity Planning
        ja: キャパシティプランニング
        objectives:
          - id: "200.1"
            en: Measure and Troubleshoot Resource Usage
            ja: リソース使用状況の測定と問題解決
            weight: 6
            terms: [iostat, iotop, vmstat, netstat, ss, iptraf, pstree, ps, w, lsof, top, htop, uptime, sar, swap, blocked, blocks in, blocks out]
            areas:
              - CPU load metrics
              - memory consumption metrics
              - disk activity metrics
              - network traffic metrics
              - firewall and router throughput
              - bandwidth per client
              - symptom-to-cause diagnosis
              - locating bottlenecks
          - id: "200.2"
            en: Predict Future Resource Needs
            ja: 将来のリソース需要の予測
            weight: 2
            terms: [diagnose, growth, resource exhaustion]
            areas:
              - infrastructure usage monitoring
              - forecasting capacity limits
              - tracking usage growth
              - charting usage trends
              - Icinga2, Nagios (awareness)
              - collectd, MRTG, Cacti (awareness)
      - id: "201"
        en: Linux Kernel
        ja: Linuxカーネル
        objectives:
          - id: "201.1"
            en: Kernel components
            ja: カーネルの構成要素
            weight: 2
            terms: [/usr/src/linux/, /usr/src/linux/Documentation/, zImage, bzImage, xz]
            areas:
              - kernel docs, 2.6-4.x
              - kernel image formats
              - stable versus longterm releases
          - id: "201.2"
            en: Compiling a Linux kernel
            ja: Linuxカーネルのコンパイル
            weight: 3
            terms: [mkinitrd, mkinitramfs, make, make all, make config, xconfig, menuconfig, gconfig, oldconfig, mrproper, zImage, bzImage, make modules, modules_install, rpm-pkg, binrpm-pkg, deb-pkg, gzip, bzip2, .config, /lib/modules/, depmod, dkms]
            areas:
              - kernel source tree
              - Makefile structure, variables
              - kernel build targets
              - tailoring kernel options
              - compiling image and modules
              - installing image and modules
              - bootloader entry for kernel
              - module settings files
              - DKMS module builds
              - dracut (awareness)
          - id: "201.3"
            en: Kernel runtime management and troubleshooting
            ja: 実行中のカーネルの管理と問題解決
            weight: 4
            terms: [modules.dep, /proc/sys/kernel/, depmod, rmmod, modinfo, dmesg, lspci, lsdev, lsmod, modprobe, insmod, uname, lsusb, /etc/sysctl.conf, /etc/sysctl.d/, sysctl, udevmonitor, udevadm monitor, /etc/udev/]
            areas:
              - inspecting kernel and modules
              - inserting and removing modules
              - module use counts
              - listing module parameters
              - module aliases, modprobe configuration
              - procfs contents
              - root, boot, module directories
              - hardware inspection tools
              - writing, debugging udev rules
      - id: "202"
        en: System Startup
        ja: システムの起動
        objectives:
          - id: "202.1"
            en: Customizing system startup
            ja: システム起動のカスタマイズ
            weight: 3
            terms: [/usr/lib/systemd/, /etc/systemd/, /run/systemd/, systemctl, systemd-delta, /etc/inittab, /etc/init.d/, /etc/rc.d/, chkconfig, update-rc.d, init, telinit]
            areas:
              - systemd units and targets
              - SysV runlevels and scripts
              - LSB init conventions
          - id: "202.2"
            en: System recovery
            ja: システムの復旧
            weight: 4
            terms: [mount, fsck, inittab, telinit, init, /boot/, /boot/grub/, /boot/efi/, EFI System Partition, ESP, GRUB, grub-install, efibootmgr, UEFI shell, initrd, initramfs, master boot record, systemctl]
            areas:
              - BIOS versus UEFI
              - booting from NVMe
              - GRUB 2 versus Legacy
              - GRUB command prompt
              - loader-to-kernel handover
              - kernel load stage
              - hardware bring-up stage
              - service start stage
              - where bootloaders are installed
              - overriding boot options interactively
              - rescue and emergency targets
          - id: "202.3"
            en: Alternate Bootloaders
            ja: その他のブートローダー
            weight: 2
            terms: [syslinux, extlinux, isolinux.bin, isolinux.cfg, isohdpfx.bin, efiboot.img, pxelinux.0, pxelinux.cfg/, shim.efi, grubx64.efi]
            areas:
              - SYSLINUX loader family
              - BIOS/UEFI network boot (PXE)
              - systemd-boot, U-Boot (awareness)
      - id: "203"
        en: Filesystem and Devices
        ja: ファイルシステムとデバイス
        objectives:
          - id: "203.1"
            en: Operating the Linux filesystem
            ja: Linuxファイルシステムの操作
            weight: 4
            terms: [/etc/fstab, /etc/mtab, /proc/mounts, mount, umount, blkid, sync, swapon, swapoff]
            areas:
              - fstab fields and options
              - managing swap areas
              - mounting by UUID
              - systemd .mount files
          - id: "203.2"
            en: Maintaining a Linux filesystem
            ja: Linuxファイルシステムの保守
            weight: 3
            terms: [mkfs, mkswap, fsck, tune2fs, dumpe2fs, debugfs, btrfs, btrfs-convert, xfs_info, xfs_check, xfs_repair, xfsdump, xfsrestore, smartd, smartctl]
            areas:
              - ext2/3/4 maintenance
              - Btrfs subvolumes, snapshots
              - XFS maintenance
              - ZFS (awareness)
              - SMART disk monitoring
          - id: "203.3"
            en: Creating and configuring filesystem options
            ja: ファイルシステムオプションの作成と設定
            weight: 2
            terms: [/etc/auto.master, /etc/auto., mkisofs, cryptsetup]
            areas:
              - autofs maps
              - systemd .automount files
              - building ISO9660/UDF images
              - HFS (awareness)
              - Joliet, Rock Ridge (awareness)
              - El Torito (awareness)
              - dm-crypt/LUKS basics
      - id: "204"
        en: Advanced Storage Device Administration
        ja: 高度なストレージ管理
        objectives:
          - id: "204.1"
            en: Configuring RAID
            ja: RAIDの構成
            weight: 3
            terms: [mdadm.conf, mdadm, /proc/mdstat, "0xFD"]
            areas:
              - managing mdadm arrays
              - RAID levels 0/1/5
          - id: "204.2"
            en: Adjusting Storage Device Access
            ja: ストレージデバイスへのアクセスの調整
            weight: 2
            terms: [hdparm, sdparm, nvme, tune2fs, fstrim, sysctl, /dev/hd, /dev/sd, /dev/nvme, iscsiadm, scsi_id, iscsid, iscsid.conf, WWID, WWN, LUN]
            areas:
              - IDE/ATAPI/SATA DMA settings
              - SSD, AHCI, NVMe tuning
              - interrupt and resource inspection
              - sdparm (awareness)
              - iSCSI administration
              - SAN, AoE, FCoE (awareness)
          - id: "204.3"
            en: Logical Volume Manager
            ja: 論理ボリュームマネージャー（LVM）
            weight: 3
            terms: [pvcreate, pvdisplay, pvmove, lvcreate, lvdisplay, lvextend, lvreduce, lvrename, lvremove, vgcreate, vgdisplay, vgextend, vgreduce, vgchange, mount, /dev/mapper/, lvm.conf]
            areas:
              - pv*, vg*, lv* commands
              - PV/VG/LV lifecycle and resizing
              - LVM snapshots
              - volume group activation
      - id: "205"
        en: Networking Configuration
        ja: ネットワーク構成
        objectives:
          - id: "205.1"
            en: Basic networking configuration
            ja: 基本的なネットワーク構成
            weight: 3
            terms: [ip, ifconfig, route, arp, iw, iwconfig, iwlist]
            areas:
              - wired interface setup
              - joining wireless networks
          - id: "205.2"
            en: Advanced Network Configuration
            ja: 高度なネットワーク構成
            weight: 4
            terms: [ip, ifconfig, route, arp, ss, netstat, lsof, ping, ping6, nc, tcpdump, nmap]
            areas:
              - editing routes
              - wired, multi-homed interface setup
              - checking device status
              - capturing and inspecting traffic
          - id: "205.3"
            en: Troubleshooting network issues
            ja: ネットワークの問題解決
            weight: 4
            terms: [ip, ifconfig, route, ss, netstat, /etc/network/, /etc/sysconfig/network-scripts/, ping, ping6, traceroute, traceroute6, mtr, hostname, /var/log/syslog, /var/log/messages, journal, dmesg, /etc/resolv.conf, /etc/hosts, /etc/hostname, /etc/HOSTNAME, /etc/hosts.allow, /etc/hosts.deny]
            areas:
              - host allow/deny files
              - fixing interface settings
              - fixing routes
              - viewing connection states
              - inspecting current network settings
              - checking detected network hardware
              - systemd/SysV startup files
              - NetworkManager side effects (awareness)
      - id: "206"
        en: System Maintenance
        ja: システムの保守
        objectives:
          - id: "206.1"
            en: Make and install programs from source
            ja: ソースからのビルドとインストール
            weight: 2
            terms: [/usr/src/, gunzip, gzip, bzip2, xz, tar, configure, make, uname, install, patch]
            areas:
              - extracting source archives
              - building with make
              - configure script options
              - conventional source locations
          - id: "206.2"
            en: Backup operations
            ja: バックアップ
            weight: 3
            terms: [/bin/sh, dd, tar, /dev/st, /dev/nst, mt, rsync]
            areas:
              - what to back up
              - Amanda, Bacula, Bareos, BackupPC (awareness)
              - backup media trade-offs
              - selective, hand-run backups
              - checking backup archives
              - full and selective restores
          - id: "206.3"
            en: Notify users on system-related issues
            ja: システムに関するユーザーへの通知
            weight: 1
            terms: [/etc/issue, /etc/issue.net, /etc/motd, wall, shutdown, systemctl]
            areas:
              - login banners
              - broadcasting maintenance notices
  - id: "202"
    level: LPIC-2
    code: 202-450
    version: "4.5"
    premium: true
    en: DNS, web, file sharing, mail and security
    ja: DNS、Web、ファイル共有、メール、セキュリティ
    topics:
      - id: "207"
        en: Domain Name Server
        ja: DNSサーバー
        objectives:
          - id: "207.1"
            en: Basic DNS server configuration
            ja: DNSサーバーの基本設定
            weight: 3
            terms: [/etc/named.conf, /var/named/, rndc, named-checkconf, kill, host, dig]
            areas:
              - BIND 9 setup, tools
              - declaring zone file paths
              - applying changes by reload
              - dnsmasq, djbdns, PowerDNS (awareness)
              - authoritative versus caching-only
              - BIND logging
          - id: "207.2"
            en: Create and maintain DNS zones
            ja: DNSゾーンの作成と保守
            weight: 3
            terms: [/var/named/, zone file, resource record, named-checkzone, named-compilezone, masterfile-format, dig, nslookup, host]
            areas:
              - zone declarations and tools
              - querying name servers
              - zone file structure, placement
              - adding forward, reverse records
              - delegation and root hints
          - id: "207.3"
            en: Securing a DNS server
            ja: DNSサーバーの保護
            weight: 2
            terms: [/etc/named.conf, /etc/passwd, DNSSEC, dnssec-keygen, dnssec-signzone]
            areas:
              - named.conf security settings
              - chrooted, unprivileged named
              - split DNS with forwarders
              - TSIG keys
              - DNSSEC tooling (awareness)
              - DANE, TLSA records (awareness)
      - id: "208"
        en: HTTP Services
        ja: HTTPサービス
        objectives:
          - id: "208.1"
            en: Basic Apache configuration
            ja: Apacheの基本設定
            weight: 4
            terms: [access log, error log, .htaccess, httpd.conf, mod_auth_basic, mod_authz_host, mod_access_compat, htpasswd, AuthUserFile, AuthGroupFile, apachectl, apache2ctl, httpd, apache2]
            areas:
              - Apache 2.4 setup, tools
              - log settings and formats
              - access control rules
              - enabling PHP, mod_perl
              - password-protecting content
              - worker and request limits
              - name-based, IP-based virtual hosts
              - URL redirection directives
          - id: "208.2"
            en: Apache configuration for HTTPS
            ja: ApacheのHTTPS設定
            weight: 3
            terms: [/etc/ssl/, /etc/pki/, openssl, CA.pl, SSLEngine, SSLCertificateKeyFile, SSLCertificateFile, SSLCACertificateFile, SSLCACertificatePath, SSLProtocol, SSLCipherSuite, ServerTokens, ServerSignature, TraceEnable]
            areas:
              - TLS files and tooling
              - creating keys and CSRs
              - self-signing certificates
              - deploying certificate chains
              - SNI virtual hosts
              - TLS virtual-host pitfalls (awareness)
              - protocol and cipher hardening
          - id: "208.3"
            en: Implementing Squid as a caching proxy
            ja: Squidによるキャッシュプロキシ
            weight: 2
            terms: [squid.conf, acl, http_access]
            areas:
              - Squid 3 setup, tools
              - limiting proxy access
              - authenticating proxy users
              - ACL syntax and order
          - id: "208.4"
            en: Implementing Nginx as a web server and a reverse proxy
            ja: NginxによるWebサーバーとリバースプロキシ
            weight: 2
            terms: [/etc/nginx/, nginx]
            areas:
              - Nginx configuration structure
              - proxying to backends
              - serving static sites
      - id: "209"
        en: File Sharing
        ja: ファイル共有
        objectives:
          - id: "209.1"
            en: Samba Server Configuration
            ja: Sambaサーバーの設定
            weight: 5
            terms: [smbd, nmbd, winbindd, smbcontrol, smbstatus, testparm, smbpasswd, nmblookup, samba-tool, net, smbclient, mount.cifs, /etc/samba/, /var/log/samba/]
            areas:
              - Samba 4 manuals
              - smb.conf file, printer shares
              - Samba commands and daemons
              - client-side CIFS mounts
              - Windows-to-Linux username maps
              - user/share/AD security modes
              - standalone versus AD member
          - id: "209.2"
            en: NFS Server Configuration
            ja: NFSサーバーの設定
            weight: 3
            terms: [/etc/exports, exportfs, showmount, nfsstat, /proc/mounts, /etc/fstab, rpcinfo, mountd, portmapper]
            areas:
              - NFSv3 export setup
              - NFS admin commands
              - limiting exports by client
              - export and mount options
              - TCP wrappers for NFS
              - NFSv4 (awareness)
      - id: "210"
        en: Network Client Management
        ja: ネットワーククライアントの管理
        objectives:
          - id: "210.1"
            en: DHCP configuration
            ja: DHCPの設定
            weight: 2
            terms: [dhcpd.conf, dhcpd.leases, syslog, journal, arp, dhcpd, radvd, radvd.conf]
            areas:
              - dhcpd setup and leases
              - subnets and address pools
              - DHCPv6, router advertisements (awareness)
              - fixed and BOOTP hosts
              - relaying DHCP requests
          - id: "210.2"
            en: PAM authentication
            ja: PAM認証
            weight: 3
            terms: [/etc/pam.d/, pam.conf, nsswitch.conf, pam_unix, pam_cracklib, pam_limits, pam_listfile, pam_sss, sssd.conf]
            areas:
              - PAM stacks and modules
              - local password databases
              - LDAP logins through SSSD
          - id: "210.3"
            en: LDAP client usage
            ja: LDAPクライアントの利用
            weight: 2
            terms: [ldapsearch, ldappasswd, ldapadd, ldapdelete]
            areas:
              - adding, changing, deleting entries
              - resetting LDAP passwords
              - searches and filters
          - id: "210.4"
            en: Configuring an OpenLDAP server
            ja: OpenLDAPサーバーの設定
            weight: 4
            terms: [slapd, slapd-config, LDIF, slapadd, slapcat, slapindex, /var/lib/ldap/, loglevel]
            areas:
              - slapd administration
              - cn=config settings
              - slapd access rules
              - DN structure
              - LDIF change records
              - schema files, white pages
              - directory tree concepts
              - OIDs, attributes, object classes
      - id: "211"
        en: E-Mail Services
        ja: 電子メールサービス
        objectives:
          - id: "211.1"
            en: Using e-mail servers
            ja: メールサーバーの利用
            weight: 4
            terms: [postfix, /etc/postfix/, /var/spool/postfix/, sendmail, /etc/aliases, /var/log/]
            areas:
              - Postfix main.cf, master.cf
              - Postfix TLS basics
              - SMTP dialogue basics
              - Sendmail, Exim (awareness)
              - aliases, quotas, virtual domains
              - relaying and mail monitoring
          - id: "211.2"
            en: Managing E-Mail Delivery
            ja: メール配送の管理
            weight: 2
            terms: [keep, fileinto, redirect, reject, discard, stop, vacation]
            areas:
              - Sieve syntax, tests, comparisons
              - sender/recipient/header/size filter rules
              - procmail (awareness)
          - id: "211.3"
            en: Managing Mailbox Access
            ja: メールボックスへのアクセス管理
            weight: 2
            terms: [/etc/dovecot/, dovecot.conf, doveconf, doveadm]
            areas:
              - running Dovecot IMAP/POP3
              - Dovecot TLS basics
              - Courier (awareness)
      - id: "212"
        en: System Security
        ja: システムのセキュリティ
        objectives:
          - id: "212.1"
            en: Configuring a router
            ja: ルーターの構成
            weight: 3
            terms: [/proc/sys/net/ipv4/, /proc/sys/net/ipv6/, /etc/services, iptables, ip6tables]
            areas:
              - iptables/ip6tables tooling
              - maintaining routes
              - private, ULA, link-local ranges
              - NAT, redirects, packet forwarding
              - writing packet filter rules
              - persisting rule sets
          - id: "212.2"
            en: Managing FTP servers
            ja: FTPサーバーの管理
            weight: 2
            terms: [vsftpd.conf, Pure-FTPd]
            areas:
              - vsftpd settings, Pure-FTPd options
              - ProFTPD (awareness)
              - active versus passive mode
              - anonymous upload precautions
          - id: "212.3"
            en: Secure shell (SSH)
            ja: セキュアシェル（SSH）
            weight: 4
            terms: [ssh, sshd, /etc/ssh/sshd_config, /etc/ssh/, private key, public key, PermitRootLogin, PubkeyAuthentication, AllowUsers, PasswordAuthentication, Protocol]
            areas:
              - sshd setup and tools
              - limiting root, user logins
              - host and user keys
              - avoiding lockout when reconfiguring
              - tunnelling application traffic
          - id: "212.4"
            en: Security tasks
            ja: セキュリティ業務
            weight: 3
            terms: [telnet, nmap, fail2ban, nc, iptables]
            areas:
              - port scanning and probing
              - "advisory sources: CERT, Bugtraq"
              - intrusion detection tooling
              - OpenVAS, Snort (awareness)
          - id: "212.5"
            en: OpenVPN
            ja: OpenVPN
            weight: 2
            terms: [/etc/openvpn/, openvpn]
            areas:
              - OpenVPN server, client setup
              - point-to-point, site-to-site tunnels
