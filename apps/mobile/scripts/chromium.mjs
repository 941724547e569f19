import { execFileSync } from "node:child_process";

/** Playwright options for the Chromium in `CHROMIUM_PATH`, else the one on `PATH`. */
export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
  // With hinting, letter spacing in screenshots is uneven.
  args: ["--font-render-hinting=none", "--disable-quic"],
};
