/** Shows that the content checker fails what it should. Needs the sandbox, so CI runs it. */
import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import {
  checkAgainstManual,
  createManualReader,
} from "@/scripts/content/sandbox/manual-check";
import { checkConfig, checkDrill } from "@/scripts/content/sandbox/run-check";
import { openSandbox } from "@/scripts/content/sandbox/sandbox";

const CHMOD_RUN = {
  setup: "touch report",
  assert: 'expect_equal "$(stat -c %a report)" 640',
};

let sandbox;
before(async () => (sandbox = await openSandbox()));
after(() => sandbox.close());

async function getDrillFailures(variants, block = CHMOD_RUN) {
  return (await checkDrill({ sandbox }, block, variants)).join("\n");
}

test("passes variants that have the asserted effect", async () => {
  assert.equal(
    await getDrillFailures(["chmod 640 report", "sudo chmod u=rw,g=r,o= report"]),
    "",
  );
});

test("fails a wrong flag in any variant", async () => {
  assert.match(
    await getDrillFailures(["chmod 640 report", "chmod -Q 640 report"]),
    /invalid option/,
  );
});

test("fails a command that exits 0 with the wrong effect", async () => {
  assert.match(await getDrillFailures(["chmod 604 report"]), /expected '640', got '604'/);
});

test("fails an assertion that doing nothing passes", async () => {
  assert.match(
    await getDrillFailures(["pwd"], { assert: "[[ $STATUS == 0 ]]" }),
    /doing nothing passes/,
  );
});

test("refuses power, clock, module and sysctl commands before anything runs", async () => {
  const unusedSandbox = { runScript: () => assert.fail("runScript must not be called") };
  for (const command of [
    "sudo reboot",
    "date -s 12:00",
    "modprobe loop",
    "sysctl -w vm.swappiness=1",
  ]) {
    assert.match(
      (await checkDrill({ sandbox: unusedSandbox }, CHMOD_RUN, [command]))[0],
      /changes host state/,
    );
  }
});

test("a run leaves nothing behind for the next", async () => {
  await sandbox.runScript("touch /etc/leftover");
  assert.equal((await sandbox.runScript("test -e /etc/leftover")).exitCode, 1);
});

for (const [command, expected] of [
  ["systemctl enable --now ssh", { hasManual: true, failures: [] }],
  [
    "systemctl strat ssh",
    { hasManual: true, failures: ['"strat" is not in the manual of systemctl'] },
  ],
  [
    "systemctl --now enabel ssh",
    { hasManual: true, failures: ['"enabel" is not in the manual of systemctl'] },
  ],
  [
    "lsmod --everything",
    { hasManual: true, failures: ['"--everything" is not in the manual of lsmod'] },
  ],
  ["chkconfig --list", { hasManual: false, failures: [] }],
]) {
  test(`checks "${command}" against its manual`, async () => {
    assert.deepEqual(
      await checkAgainstManual(createManualReader(sandbox), [command]),
      expected,
    );
  });
}

for (const [checker, validText, name] of [
  ["named", "options { recursion no; };", "recursion"],
  ["zone", "$TTL 60\n@ SOA ns admin 1 2 3 4 5\n@ NS ns\nns A 192.0.2.1", "SOA"],
  ["samba", "[global]\nworkgroup = OFFICE", "workgroup"],
  ["apache", "ServerTokens Prod", "ServerTokens"],
  ["nginx", "events {} http { sendfile on; }", "sendfile"],
  ["squid", "http_port 3128", "http_port"],
  ["dhcpd", "default-lease-time 600;", "default-lease-time"],
  ["sshd", "PermitRootLogin no", "PermitRootLogin"],
  ["dovecot", "protocols = imap", "protocols"],
  ["postfix", "mydomain = example.com", "mydomain"],
  ["sieve", "keep;", "keep"],
  ["sudoers", "Defaults env_reset", "env_reset"],
]) {
  test(`the ${checker} checker tells a valid excerpt from one with an unknown name`, async () => {
    assert.deepEqual(await checkConfig({ sandbox }, { checker }, validText), []);
    assert.equal(
      (await checkConfig({ sandbox }, { checker }, validText.replace(name, "bogusname")))
        .length,
      1,
    );
  });
}
