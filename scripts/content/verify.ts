/** Verifies the selected objectives in the sandbox. `--id TEXT` keeps the ids that contain TEXT. */
import { chownSync, existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import pLimit from "p-limit";

import { formatPercent } from "./coverage";
import { exitOnErrors, loadContent } from "./load";
import type { ChoiceEntry, ObjectiveSource, SourceEntry, TypedEntry } from "./load";
import { checkAgainstManual, createManualReader } from "./sandbox/manual-check";
import type { ManualReader } from "./sandbox/manual-check";
import { checkConfig, checkDrill, checkScript } from "./sandbox/run-check";
import type { JobContext } from "./sandbox/run-check";
import { runSandboxTask } from "./sandbox/sandbox";
import type { Sandbox } from "./sandbox/sandbox";

const SLOW_ITEM_MS = 30_000;

type Tier = "run" | "manual" | "neither" | "snippet";

interface Verdict {
  tier?: Tier;
  failures: string[];
}

interface ItemResult extends Verdict {
  examId: string;
  hasConfig: boolean;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { id: { type: "string", default: "" } },
});
// Many jobs mostly wait, for a daemon or for the next sample of `ping` or `vmstat`.
const limitConcurrency = pLimit(availableParallelism() * 2);

async function verifyConfig(
  context: JobContext,
  { item }: SourceEntry,
  keys: string[],
): Promise<string[]> {
  if (!item.config) return [];
  const template = item.config.template ?? (item.listing ? "%LISTING%" : "%KEY%");
  const configTexts = keys.map((key) =>
    template.replace("%LISTING%", () => item.listing ?? "").replace("%KEY%", () => key),
  );
  const failures: string[] = [];
  for (const configText of new Set(configTexts)) {
    failures.push(...(await checkConfig(context, item.config, configText)));
  }
  return failures;
}

async function verifyChoice(context: JobContext, entry: ChoiceEntry): Promise<Verdict> {
  const { options, run } = entry.item;
  const keys = options
    .filter(({ key }) => key)
    .map(({ en }) => en.replace(/^`+\s?|\s?`+$/g, ""));
  const failures = await verifyConfig(context, entry, keys);
  if (!run) return { failures };
  failures.push(
    ...(await checkScript(
      { ...context, environment: { KEY: keys[0] } },
      run,
      run.script,
    )),
  );
  return { tier: "snippet", failures };
}

async function verifyTyped(
  context: JobContext,
  entry: TypedEntry,
  readManual: ManualReader,
): Promise<Verdict> {
  const { command, run, undocumented } = entry.item;
  const variants = entry.question.acceptedAnswers;
  const failures = await verifyConfig(context, entry, variants);
  if (!command) return { failures };
  if (run)
    return {
      tier: "run",
      failures: [...failures, ...(await checkDrill(context, run, variants))],
    };
  const documentedVariants = variants.filter(
    (variant) => !undocumented.some((word) => variant.includes(word)),
  );
  const manual = await checkAgainstManual(readManual, documentedVariants);
  return {
    tier: manual.hasManual ? "manual" : "neither",
    failures: [...failures, ...manual.failures],
  };
}

async function buildFixtures(
  sandbox: Sandbox,
  { examId, id }: ObjectiveSource,
  directory: string,
): Promise<void> {
  chownSync(directory, sandbox.hostId, sandbox.hostId);
  const scriptFile = path.join("content", examId, id, "fixtures.sh");
  if (!existsSync(scriptFile)) return;
  const script = `set -e\nchmod 755 /fixtures\n${readFileSync(scriptFile, "utf8")}`;
  const { exitCode, output } = await limitConcurrency(() =>
    sandbox.runScript(script, { fixtures: { directory, writable: true } }),
  );
  if (exitCode !== 0) throw new Error(`${scriptFile} failed:\n${output.slice(-2000)}`);
}

async function verifyObjective(
  sandbox: Sandbox,
  objective: ObjectiveSource,
  readManual: ManualReader,
): Promise<ItemResult[]> {
  const directory = mkdtempSync(path.join(tmpdir(), "suburi-fixtures-"));

  function verifyEntries<Entry extends SourceEntry>(
    entries: Entry[],
    verifyEntry: (
      context: JobContext,
      entry: Entry,
      readManual: ManualReader,
    ) => Promise<Verdict>,
  ): Promise<ItemResult>[] {
    return entries
      .filter(({ item }) => item.id.includes(values.id))
      .map((entry) =>
        limitConcurrency(async () => {
          const { file, item } = entry;
          const startTime = Date.now();
          const context = {
            sandbox,
            listing: item.listing,
            fixtures: { directory, writable: false },
          };
          const verdict = await verifyEntry(context, entry, readManual);
          const elapsedMs = Date.now() - startTime;
          if (elapsedMs > SLOW_ITEM_MS) console.log(`SLOW ${item.id}: ${elapsedMs} ms`);
          for (const failure of verdict.failures)
            console.error(`FAIL ${file}: ${item.id}: ${failure}`);
          return {
            ...verdict,
            examId: objective.examId,
            hasConfig: item.config !== undefined,
          };
        }),
      );
  }

  try {
    await buildFixtures(sandbox, objective, directory);
    return await Promise.all([
      ...verifyEntries(objective.choice, verifyChoice),
      ...verifyEntries(objective.typed, verifyTyped),
    ]);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function formatExamReport(examId: string, results: ItemResult[]): string {
  const countTier = (tier: Tier): number =>
    results.filter((result) => result.tier === tier).length;
  const commandCount = countTier("run") + countTier("manual") + countTier("neither");
  return (
    `Exam ${examId}: ${commandCount} whole commands: ${countTier("run")} run ` +
    `(${formatPercent(countTier("run") / commandCount)}), ${countTier("manual")} checked against ` +
    `the manual, ${countTier("neither")} neither; ${countTier("snippet")} choice questions run; ` +
    `${results.filter(({ hasConfig }) => hasConfig).length} config excerpts checked`
  );
}

void runSandboxTask(async (sandbox) => {
  const { objectives, errors } = loadContent(positionals);
  exitOnErrors(errors);
  const readManual = createManualReader(sandbox);
  const results = (
    await Promise.all(
      objectives.map((objective) => verifyObjective(sandbox, objective, readManual)),
    )
  ).flat();
  for (const examId of new Set(objectives.map((objective) => objective.examId))) {
    console.log(
      formatExamReport(
        examId,
        results.filter((result) => result.examId === examId),
      ),
    );
  }
  const checkedCount = results.filter(
    ({ tier, hasConfig }) => hasConfig || (tier && tier !== "neither"),
  ).length;
  const failedCount = results.filter(({ failures }) => failures.length > 0).length;
  console.log(`${checkedCount - failedCount} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
});
