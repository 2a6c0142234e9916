/** Checks that execute an answer, a snippet or a config checker. Each returns its failures. */
import type { ConfigCheck } from "../schema";
import { changesHostState } from "./command-line";
import type { Sandbox, ScriptOptions, ScriptResult } from "./sandbox";

const PASS_MARKER = "ASSERTIONS_PASSED";

export interface RunBlock {
  setup?: string;
  assert: string;
}

function quoteForShell(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

/** The three steps share one shell, so that `cd`, `export` and `alias` can be asserted. */
function buildJobScript(
  { setup = "", assert }: RunBlock,
  commandLine: string,
  listing: string,
): string {
  return `
OUT=/run/job.out ERR=/run/job.err LISTING=/run/job.listing
printf '%s\\n' ${quoteForShell(listing.trimEnd())} >"$LISTING"
: >"$OUT"; : >"$ERR"
trap 'echo "stdout: $(/usr/bin/head -c 400 "$OUT")"; echo "stderr: $(/usr/bin/tail -c 400 "$ERR")"' EXIT
shopt -s expand_aliases
trap 'echo "set-up failed: $BASH_COMMAND"' ERR; set -e
${setup}
set +e; trap - ERR
eval ${quoteForShell(commandLine)} >|"$OUT" 2>|"$ERR"
STATUS=$?
trap 'echo "assertion failed: $BASH_COMMAND"' ERR; set -e
${assert}
[[ $? == 0 ]]
echo ${PASS_MARKER}`;
}

export interface JobContext extends ScriptOptions {
  sandbox: Sandbox;
  listing?: string;
}

function runJob(
  context: JobContext,
  block: RunBlock,
  commandLine: string,
): Promise<ScriptResult> {
  return context.sandbox.runScript(
    buildJobScript(block, commandLine, context.listing ?? ""),
    context,
  );
}

function hasPassed({ output }: ScriptResult): boolean {
  return output.includes(PASS_MARKER);
}

export async function checkScript(
  context: JobContext,
  block: RunBlock,
  script: string,
): Promise<string[]> {
  let result = await runJob(context, block, script);
  // A daemon in a set-up can start too late on a busy machine. A wrong answer fails twice.
  if (!hasPassed(result)) result = await runJob(context, block, script);
  return hasPassed(result)
    ? []
    : [`"${script}" failed:\n${result.output.trim().slice(-1200)}`];
}

export async function checkDrill(
  context: JobContext,
  block: RunBlock,
  variants: string[],
): Promise<string[]> {
  const forbiddenVariant = variants.find(changesHostState);
  if (forbiddenVariant)
    return [`"${forbiddenVariant}" changes host state and must not have a run block`];
  if (hasPassed(await runJob(context, block, ":")))
    return ["doing nothing passes the assertion"];
  for (const variant of variants) {
    const failures = await checkScript(context, block, variant);
    if (failures.length > 0) return failures;
  }
  return [];
}

export function checkConfig(
  context: JobContext,
  config: ConfigCheck,
  configText: string,
): Promise<string[]> {
  const block = {
    setup: config.setup,
    assert: `[[ $STATUS ${config.invalid ? "!=" : "=="} 0 ]]`,
  };
  return checkScript(
    { ...context, listing: configText },
    block,
    `check_${config.checker} "$LISTING"`,
  );
}
