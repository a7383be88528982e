import type { Disk } from "../../../mobile/common/services/queue/records";

/** A phone's storage, kept in `keys`. */
export function diskOn(keys: Map<string, string>): Disk {
  return {
    getAllKeys: async () => [...keys.keys()],
    multiGet: async (names) => names.map((name) => [name, keys.get(name) ?? null]),
    getItem: async (name) => keys.get(name) ?? null,
    setItem: async (name, value) => void keys.set(name, value),
    removeItem: async (name) => void keys.delete(name),
  };
}
