/** The content as `npm run content` built it, for scripts and tests. */
import { readFileSync } from "node:fs";

import { createCatalog } from "@/lib/catalog/catalog";
import { createLibrary } from "@/lib/catalog/library";
import type { ContentIndex, ExamBank } from "@/types/content";

function readContentFile<Content>(name: string): Content {
  return JSON.parse(readFileSync(`assets/content/${name}.json`, "utf8")) as Content;
}

export const contentIndex = readContentFile<ContentIndex>("index");
export const banks = contentIndex.exams.map(({ id }) =>
  readContentFile<ExamBank>(`exam-${id}`),
);
export const questions = banks.flatMap((bank) => bank.questions);
export const catalog = createCatalog(contentIndex);
export const library = createLibrary(catalog, banks);
