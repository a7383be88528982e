import "@/i18n";

export { RootShell as default } from "@/common/components/shell/RootShell";
