import type { plannedTask, PlannedTask } from "@bqs/domain/tasks";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Chip, Row } from "@/common/components";
import { FieldFrame } from "@/common/forms";

interface Props {
  control: Control<z.input<typeof plannedTask>, unknown, PlannedTask>;
  lines?: readonly { id: string; description: string }[];
}

/** Ties a task to some of the quotation's lines. With one line there is nothing to choose. */
export function CoveredLinesField({ control, lines = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const covered = useController({ control, name: "lineIds" }).field;
  const chosen = covered.value ?? [];
  const toggle = (id: string): void =>
    covered.onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  if (lines.length < 2) return null;
  return (
    <FieldFrame label={t("tasks.fields.lines")} hint={t("tasks.linesHint")}>
      <Row wrap gap="xs">
        {lines.map(({ id, description }) => (
          <Chip
            key={id}
            role="checkbox"
            label={description.slice(0, 30)}
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
