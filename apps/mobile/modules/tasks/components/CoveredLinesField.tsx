import { openingName, type plannedTask, type PlannedTask, type QuotedOpening } from "@bqs/domain/tasks";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Tick, toggled } from "@/common/components";
import { FieldFrame } from "@/common/forms";

interface Props {
  control: Control<z.input<typeof plannedTask>, unknown, PlannedTask>;
  lines?: readonly QuotedOpening[];
}

/** Ties a task to some of the quotation's lines. With one line there is nothing to choose. */
export function CoveredLinesField({ control, lines = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const covered = useController({ control, name: "lineIds" }).field;
  const chosen = covered.value ?? [];

  if (lines.length < 2) return null;
  return (
    <FieldFrame label={t("tasks.fields.lines")} hint={t("tasks.linesHint")}>
      {lines.map((line) => (
        <Tick
          key={line.id}
          label={openingName(line, lines)}
          checked={chosen.includes(line.id)}
          onPress={() => covered.onChange(toggled(chosen, line.id))}
        />
      ))}
    </FieldFrame>
  );
}
