ideas:
  - en: "A runlevel or target is a set of running services. The pairs are 0 and `poweroff.target`, 1 and `rescue.target` (single-user mode), 2 to 4 and `multi-user.target`, 5 and `graphical.target`, and 6 and `reboot.target`. Under SysVinit, Debian makes 2 to 5 identical, while Red Hat uses 3 for text and 5 for graphical logins."
    ja: ランレベルやターゲットは、動作させるサービスの組み合わせです。0 は `poweroff.target`、1 は `rescue.target`（シングルユーザーモード）、2〜4 は `multi-user.target`、5 は `graphical.target`、6 は `reboot.target` に対応します。SysVinit の場合、Debian 系では 2〜5 が同じ内容で、Red Hat 系では 3 がテキストログイン、5 がグラフィカルログインです。
  - en: SysVinit takes its default runlevel from `/etc/inittab`. Service scripts are in `/etc/init.d/`, and directories such as `/etc/rc3.d/` hold links to them. `K` links stop services and `S` links start them, in numerical order.
    ja: SysVinit のデフォルトのランレベルは `/etc/inittab` で決まります。サービスのスクリプトは `/etc/init.d/` にあり、`/etc/rc3.d/` などにそのリンクが置かれます。`K` のリンクは停止、`S` のリンクは起動で、番号順に実行されます。
  - en: systemd boots into the target that the `default.target` link names. Packaged units are in `/usr/lib/systemd/system/`, and files in `/etc/systemd/system/` override them. Upstart, an older alternative, is controlled with `initctl`.
    ja: systemd は `default.target` のリンク先のターゲットで起動します。パッケージのユニットは `/usr/lib/systemd/system/` にあり、`/etc/systemd/system/` のファイルがそれより優先されます。以前使われていた Upstart は `initctl` で操作します。
  - en: An orderly shutdown warns users, blocks new logins, sends processes SIGTERM and later SIGKILL, and unmounts the filesystems. `acpid` or `systemd-logind` can begin one when the power button is pressed.
    ja: 正常なシャットダウンでは、ユーザーへの警告、新規ログインの禁止、プロセスへの SIGTERM とその後の SIGKILL、ファイルシステムのアンマウントが順に行われます。`acpid` や `systemd-logind` を使うと、電源ボタンでこの処理を開始できます。
table:
  - code: systemctl get-default
    en: Show the default target
    ja: デフォルトターゲットを表示する
  - code: systemctl set-default TARGET
    en: Set the target for future boots
    ja: 次回以降の起動のターゲットを設定する
  - code: systemctl isolate TARGET
    en: Switch targets now
    ja: 今すぐターゲットを切り替える
  - code: systemctl rescue
    en: Enter single-user mode
    ja: シングルユーザーモードに移行する
  - code: systemctl enable UNIT
    en: Start a unit at boot. `disable` undoes it
    ja: 自動起動を有効にする（無効にするには `disable`）
  - code: systemctl reboot
    en: Restart now. `poweroff` powers off
    ja: 今すぐ再起動する（電源オフは `poweroff`）
  - code: "id:3:initdefault:"
    en: Default runlevel in `/etc/inittab`
    ja: "`/etc/inittab` でのデフォルトのランレベルの指定"
  - code: runlevel
    en: Previous and current runlevel, like `who -r`
    ja: 直前と現在のランレベルを表示する（`who -r` も同様）
  - code: telinit 1
    en: Change runlevel, like `init 1`
    ja: ランレベルを変更する（`init 1` も同様）
  - code: telinit q
    en: Reread `/etc/inittab`
    ja: "`/etc/inittab` を再読み込みする"
  - code: /etc/init.d/NAME stop
    en: Stop a SysVinit service
    ja: SysVinit のサービスを停止する
  - code: shutdown -h now
    en: Shut down now
    ja: 今すぐシャットダウンする
  - code: shutdown -r +10
    en: Reboot in 10 minutes
    ja: 10分後に再起動する
  - code: shutdown -c
    en: Cancel a pending shutdown
    ja: 予約したシャットダウンを取り消す
  - code: shutdown -k +5
    en: Send the warning without shutting down
    ja: シャットダウンせずに警告を送る
  - code: wall MESSAGE
    en: Write to all logged-in users
    ja: ログイン中の全ユーザーに通知する
traps:
  - en: "`isolate`, `start` and `stop` act now. `set-default`, `enable` and `disable` act on later boots."
    ja: "`isolate`、`start`、`stop` は現在の状態を、`set-default`、`enable`、`disable` は次回以降の起動を変えます。"
  - en: systemd ignores `/etc/inittab`. Under SysVinit, never make 0 or 6 the default.
    ja: systemd は `/etc/inittab` を参照しません。SysVinit では、0 や 6 をデフォルトにしてはいけません。
  - en: "`runlevel` prints the previous level first, and `N` means that there was none."
    ja: "`runlevel` は直前のランレベルを先に表示します。`N` は直前のランレベルがないという意味です。"
  - en: In `shutdown`, `+10` is minutes, not seconds, and `10:00` is a time of day.
    ja: "`shutdown` の `+10` は秒ではなく分で、`10:00` は時刻です。"
  - en: "`rescue.target` mounts the local filesystems, but `emergency.target` does not."
    ja: "`rescue.target` はローカルのファイルシステムをマウントしますが、`emergency.target` はマウントしません。"
