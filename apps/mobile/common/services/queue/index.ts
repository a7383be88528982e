export { discardEntry, enqueue, enqueueAndHear, retryEntry, wakeQueue } from "./current";
export * from "./entries";
export { useEntries, useListedAbout, useQueue } from "./store";
export { usePhotoUri } from "./usePhotoUri";
export { useWithQueued } from "./useWithQueued";
export { useQueuedTap } from "./useQueuedTap";
