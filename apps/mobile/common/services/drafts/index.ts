export { discardDraft, draftAt, isUnsent, saveDraft, uploadDrafts, useDrafts } from "./current";
export { summaryOf } from "./summary";
export type { Draft, Origin } from "./draftBook";
