# Four samples, one second apart, give sar three intervals to report.
/usr/lib/sysstat/sadc 1 4 /fixtures/activity
