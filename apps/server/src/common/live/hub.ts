import { belongsTo, RESOURCE_AUDIENCE, type Resource } from "@bqs/domain/common";
import type { Caller } from "../context";
import type { Notice } from "./notice";

export interface Subscriber {
  caller: Caller;
  onChanged(resources: Resource[]): void;
  onAccessChanged(): void;
}

/** This process's open live sockets, by business. */
export class LiveHub {
  private readonly byBusiness = new Map<string, Set<Subscriber>>();

  subscribe(subscriber: Subscriber): () => void {
    const { businessId } = subscriber.caller;
    const subscribers = this.byBusiness.get(businessId) ?? new Set();
    this.byBusiness.set(businessId, subscribers.add(subscriber));
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) this.byBusiness.delete(businessId);
    };
  }

  deliver({ businessId, changed, accessChanged }: Notice): void {
    for (const subscriber of this.byBusiness.get(businessId) ?? []) {
      const { caller } = subscriber;
      if (accessChanged.includes(caller.id)) {
        subscriber.onAccessChanged();
        continue;
      }
      const resources = (Object.keys(changed) as Resource[]).filter(
        (resource) => alwaysHears(caller, resource) || changed[resource]?.includes(caller.id),
      );
      if (resources.length > 0) subscriber.onChanged(resources);
    }
  }

  /** After notices may have been lost, nobody's rights or data can be taken as current. */
  refreshEveryone(): void {
    for (const subscribers of this.byBusiness.values()) {
      for (const subscriber of subscribers) subscriber.onAccessChanged();
    }
  }
}

function alwaysHears(caller: Caller, resource: Resource): boolean {
  const audience = RESOURCE_AUDIENCE[resource];
  return audience !== null && belongsTo(audience, caller);
}
