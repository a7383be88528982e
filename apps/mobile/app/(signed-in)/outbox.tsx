export { OutboxScreen as default } from "@/modules/outbox/screens/OutboxScreen";
