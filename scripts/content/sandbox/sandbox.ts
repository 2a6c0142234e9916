/** Runs shell scripts on a throwaway overlay of a Debian root, with no network or devices. */
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY =
  process.env.SUBURI_SANDBOX_ROOT ?? "/var/cache/suburi/sandbox-root";
const STAMP_FILE = path.join(ROOT_DIRECTORY, ".suburi-root");
const MAPPED_ID_COUNT = 65536;
const SCRIPT_TIMEOUT_MS = 120_000;
const MAX_OUTPUT_LENGTH = 2_000_000;
const PRELUDE = readFileSync(path.join(__dirname, "prelude.sh"), "utf8");

export interface ScriptOptions {
  environment?: Record<string, string>;
  /** A host directory mounted at /fixtures. */
  fixtures?: { directory: string; writable: boolean };
}

export interface ScriptResult {
  exitCode: number | null;
  output: string;
}

export interface Sandbox {
  /** The unprivileged host id that root maps to. */
  hostId: number;
  runScript(script: string, options?: ScriptOptions): Promise<ScriptResult>;
  close(): void;
}

function findMissingRequirements(): string[] {
  const missing: string[] = [];
  if (process.platform !== "linux" || process.getuid?.() !== 0) {
    missing.push("root on Linux, to map the sandbox to unprivileged ids");
  }
  if (
    !spawnSync("bwrap", ["--help"], { encoding: "utf8" }).stdout?.includes(
      "--tmp-overlay",
    )
  ) {
    missing.push("bubblewrap with --tmp-overlay (0.12 or later)");
  }
  if (!existsSync(STAMP_FILE) || statSync(STAMP_FILE).size === 0) {
    missing.push(`the Debian root at ${ROOT_DIRECTORY}, which .ci/run builds`);
  }
  return missing;
}

function getBubblewrapArguments({ environment, fixtures }: ScriptOptions): string[] {
  const variables = {
    PATH: "/usr/local/sbin:/usr/local/bin:/usr/sbin:/usr/bin:/sbin:/bin",
    HOME: "/root",
    USER: "root",
    LOGNAME: "root",
    SHELL: "/bin/bash",
    LANG: "C.UTF-8",
    TERM: "xterm",
    ...environment,
  };
  return [
    ...["--unshare-pid", "--unshare-net", "--unshare-uts", "--unshare-ipc"],
    ...[
      "--die-with-parent",
      "--new-session",
      "--cap-add",
      "ALL",
      "--hostname",
      "sandbox",
    ],
    ...["--overlay-src", ROOT_DIRECTORY, "--tmp-overlay", "/"],
    ...["--dev", "/dev", "--proc", "/proc", "--ro-bind", "/proc/sys", "/proc/sys"],
    ...(fixtures
      ? [fixtures.writable ? "--bind" : "--ro-bind", fixtures.directory, "/fixtures"]
      : []),
    ...["--dir", "/srv/drill", "--chdir", "/srv/drill", "--clearenv"],
    ...Object.entries(variables).flatMap(([name, value]) => ["--setenv", name, value]),
  ];
}

export async function openSandbox(): Promise<Sandbox> {
  const missing = findMissingRequirements();
  if (missing.length > 0)
    throw new Error(`The sandbox needs:\n- ${missing.join("\n- ")}`);
  const hostId = statSync(path.join(ROOT_DIRECTORY, "etc")).uid;
  if (hostId < MAPPED_ID_COUNT) {
    throw new Error(
      `${ROOT_DIRECTORY} is owned by uid ${hostId}, not by an unprivileged range`,
    );
  }

  // This process only keeps the user namespace alive; it exits when its stdin closes.
  const holder = spawn("unshare", ["--user", "sh", "-c", "echo ready; exec cat"]);
  await once(holder.stdout, "data");
  for (const mapName of ["uid_map", "gid_map"]) {
    writeFileSync(`/proc/${holder.pid}/${mapName}`, `0 ${hostId} ${MAPPED_ID_COUNT}`);
  }

  async function runScript(
    script: string,
    options: ScriptOptions = {},
  ): Promise<ScriptResult> {
    const child = spawn(
      "nsenter",
      [
        ...["--user", "--target", String(holder.pid), "bwrap"],
        ...getBubblewrapArguments(options),
        // A script file keeps the job's text out of the process list that drills inspect.
        ...["sh", "-c", "cat >/run/job && exec bash /run/job </dev/null"],
      ],
      { cwd: "/", timeout: SCRIPT_TIMEOUT_MS, killSignal: "SIGKILL" },
    );
    let output = "";
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (chunk: string) => {
        if (output.length < MAX_OUTPUT_LENGTH) output += chunk;
      });
    }
    child.stdin.end(`${PRELUDE}\n${script}\n`);
    const [exitCode] = (await once(child, "close")) as [number | null];
    return {
      exitCode,
      output: child.killed ? `${output}\ntimeout after ${SCRIPT_TIMEOUT_MS} ms` : output,
    };
  }

  return { hostId, runScript, close: () => holder.stdin.end() };
}

/** Runs a command-line task in a sandbox and sets the exit code that it returns. */
export async function runSandboxTask(
  task: (sandbox: Sandbox) => Promise<number>,
): Promise<void> {
  let sandbox: Sandbox | undefined;
  try {
    sandbox = await openSandbox();
    process.exitCode = await task(sandbox);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  } finally {
    sandbox?.close();
  }
}
