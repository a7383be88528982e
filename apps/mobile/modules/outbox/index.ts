export { RefusedEntries } from "./components/EntryCard";
export { EntryTag, QueueMark } from "./components/EntryTag";
