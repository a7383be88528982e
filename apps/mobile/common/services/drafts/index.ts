export { discardDraft, draftAt, isUnsent, saveDraft, uploadDrafts, useDrafts } from "./current";
export type { Draft, Origin, Revision } from "./draftBook";
