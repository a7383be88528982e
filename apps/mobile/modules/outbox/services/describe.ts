import type { Href } from "expo-router";
import { t } from "i18next";
import type { IconName } from "@/common/components";
import { formatNumber } from "@/common/services";
import type { Entry, EntryOf, Levels } from "@/common/services/queue";

export interface Description {
  icon: IconName;
  title: string;
  facts: string[];
  /** The user's own words. */
  note?: string;
  href?: Href;
}

const amount = (qty: number, { unit }: Levels): string => t("stock.amount", { qty: formatNumber(qty), unit });

function factsOf({ progress, blocked, measured = [] }: EntryOf<"taskUpdate">["body"]): string[] {
  return [
    ...(progress === undefined ? [] : [t("outbox.progress", { progress })]),
    ...(blocked === undefined ? [] : [t(blocked ? "tasks.blocked" : "tasks.unblocked")]),
    ...measured.map((size) => `${t("tasks.measureTitle")}: ${t("tasks.size", size)}`),
  ];
}

export function describe(entry: Entry): Description {
  switch (entry.kind) {
    case "attendance":
      return entry.body.action === "check_in"
        ? { icon: "log-in-outline", title: t("outbox.checkIn"), facts: [] }
        : { icon: "log-out-outline", title: t("outbox.checkOut"), facts: [] };
    case "taskUpdate": {
      const { taskTitle: title, body } = entry;
      return {
        icon: "checkbox-outline",
        title,
        facts: factsOf(body),
        note: body.note,
        href: `/tasks/${body.taskId}`,
      };
    }
    case "stockMove": {
      const { type, qty, reason, itemId } = entry.body;
      const [item] = entry.levels;
      const facts = [`${t(`stock.move.titles.${type}`)}: ${amount(qty, item)}`];
      return { icon: "cube-outline", title: item.name, facts, note: reason, href: `/stock/${itemId}` };
    }
    case "delivery": {
      const arrived = new Map(entry.body.moves.map(({ itemId, qty }) => [itemId, qty]));
      const facts = entry.levels.map(
        (item) => `${item.name}: ${amount(arrived.get(item.itemId) ?? 0, item)}`,
      );
      return { icon: "cart-outline", title: t("outbox.delivery"), facts };
    }
  }
}
