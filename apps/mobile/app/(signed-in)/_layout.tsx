export { SignedInShell as default } from "@/common/components/shell/SignedInShell";
