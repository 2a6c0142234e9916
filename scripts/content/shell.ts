/** Runs the script on standard input in the sandbox, to capture output or read a manual. */
import { readFileSync } from "node:fs";

import { runSandboxTask } from "./sandbox/sandbox";

void runSandboxTask(async (sandbox) => {
  const { exitCode, output } = await sandbox.runScript(readFileSync(0, "utf8"));
  process.stdout.write(output);
  return exitCode ?? 1;
});
