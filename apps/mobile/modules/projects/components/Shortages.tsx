import type { Material } from "@bqs/domain/stock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/common/components";
import { formatNumber } from "@/common/services";

export function Shortages({ materials }: { materials: readonly Material[] }): ReactNode {
  const { t } = useTranslation();
  const items = materials
    .filter(({ short }) => short > 0)
    .map(({ name, short, unit }) => `${name} (${formatNumber(short)}\u00a0${unit})`)
    .join(", ");
  return items ? <Notice text={t("projects.shortOf", { items })} /> : null;
}
