/** Writes assets/licenses.json for the packages that `npm run build` bundled. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { findBundledPackages } from "./bundle-sources";

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

interface PackageManifest {
  license: string;
  homepage?: string;
  repository?: string | { url: string };
}

function readNotice(name: string, directory: string): LicenseNotice {
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), "utf8");
  const { license, homepage, repository } = JSON.parse(
    readText("package.json"),
  ) as PackageManifest;
  const licenseText = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readText)
    .join("\n\n")
    // Hard line breaks inside a paragraph read badly at a phone's width.
    .replace(/(?<=\S)[ \t]*\r?\n[ \t]*(?=\S)/g, " ")
    .trim();
  const projectUrl =
    homepage ?? (typeof repository === "string" ? repository : repository?.url);
  return { name, license, text: licenseText || `${license}\n${projectUrl}` };
}

const notices = [...findBundledPackages()].map(([name, directory]) =>
  readNotice(name, directory),
);
notices.sort((a, b) => a.name.localeCompare(b.name));
writeFileSync("assets/licenses.json", `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} licence notices`);
