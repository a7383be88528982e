// Starts the worker when the server runs from its TypeScript sources. The build bundles it under this name.
import { register } from "tsx/esm/api";

register();
await import("./worker.ts");
