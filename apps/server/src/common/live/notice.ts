import type { Resource } from "@bqs/domain/common";
import type { Announcer } from "../context";

/** What one transaction changed. It is plain JSON, because it travels between server processes. */
export interface Notice {
  businessId: string;
  /** For each changed resource, who hears of it besides its usual audience. */
  changed: Partial<Record<Resource, string[]>>;
  accessChanged: string[];
}

export function emptyNotice(businessId: string): {
  notice: Notice;
  announcer: Announcer;
  isEmpty(): boolean;
} {
  const notice: Notice = { businessId, changed: {}, accessChanged: [] };
  return {
    notice,
    announcer: {
      changed(resource, ...userIds) {
        notice.changed[resource] = [...new Set([...(notice.changed[resource] ?? []), ...userIds])];
      },
      accessChanged(userId) {
        notice.accessChanged.push(userId);
      },
    },
    isEmpty: () => Object.keys(notice.changed).length + notice.accessChanged.length === 0,
  };
}
