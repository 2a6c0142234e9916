import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const EXPORT_DIRECTORY = "dist";
export const PLATFORMS = ["android", "ios", "web"];

/** The source files in a platform's bundles, read from the source maps of `npm run build`. */
export function listBundleSources(platform: string): string[] {
  const directory = path.join(EXPORT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        (
          JSON.parse(readFileSync(path.join(directory, fileName), "utf8")) as {
            sources: string[];
          }
        ).sources,
    );
}

/** The directory of each package that ships on any platform, by package name. */
export function findBundledPackages(): Map<string, string> {
  const packages = new Map<string, string>();
  for (const source of PLATFORMS.flatMap(listBundleSources)) {
    const [directory, name] =
      /(?:node_modules\/.*)?node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source) ?? [];
    if (directory) packages.set(name, directory);
  }
  return packages;
}
