# Three samples, one second apart, give sadf two intervals to export.
/usr/lib/sysstat/sadc 1 3 /fixtures/activity
