# A release archive with a single top-level directory.
mkdir -p probe-2.4/src
echo source > probe-2.4/src/main.c
tar -czf /fixtures/probe.tgz probe-2.4
