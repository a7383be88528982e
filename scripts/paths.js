import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const fromRoot = (...parts) => join(fileURLToPath(new URL("..", import.meta.url)), ...parts);

export const APP = fromRoot("apps/mobile");
export const EXPO = fromRoot("node_modules/expo/bin/cli");
export const SERVER = fromRoot("dist/bqs.js");
