/** expo-file-system over a real folder. Like the phone's, it neither overwrites nor makes missing folders. */
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const root = fs.mkdtempSync(join(tmpdir(), "bqs-phone-"));
afterAll(() => fs.rmSync(root, { recursive: true }));

class Entry {
  path: string;
  constructor(place, ...names) {
    this.path = join(place.path ?? fileURLToPath(place), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

export class File extends Entry {
  create = ({ overwrite }) => fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  write = (content) => fs.writeFileSync(this.path, content);
  textSync = () => fs.readFileSync(this.path, "utf8");
  delete = () => fs.unlinkSync(this.path);
  copy = (to) => fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL);
  move(to) {
    this.copy(to);
    this.delete();
    this.path = to.path;
  }
}

export class Directory extends Entry {
  create = ({ idempotent = false } = {}) => (idempotent && this.exists) || fs.mkdirSync(this.path);
  list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
}

export const Paths = {
  cache: new Directory({ path: root }, "cache"),
  document: new Directory({ path: root }, "documents"),
};
Object.values(Paths).forEach((folder) => folder.create());

let count = 0;

/** The address of a new file in the cache, where pickers and the printer leave theirs. */
export function cached(content): string {
  const file = new File(Paths.cache, `file-${++count}`);
  file.write(content);
  return file.uri;
}
