import { plannedMaterial, type Material, type PlannedMaterial } from "@bqs/domain/stock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Sheet } from "@/common/components";
import { FormProblem, NumberField, useSchemaForm } from "@/common/forms";
import { api } from "@/common/services";

interface Props {
  project: { id: string; materials: Material[] };
  item: { id: string; name: string };
  onClose(): void;
}

/** Sets how much of one item a project plans to use. */
export function PlannedSheet({ project, item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const current = project.materials.find(({ itemId }) => itemId === item.id);
  const { control, submit, formState } = useSchemaForm(plannedMaterial, {
    itemId: item.id,
    planned: current?.planned ?? 1,
  });
  const save = submit(async (changed) => {
    const others: PlannedMaterial[] = project.materials
      .filter((material) => material !== current)
      .map(({ itemId, planned }) => ({ itemId, planned }));
    await api.put(`/projects/${project.id}/materials`, { materials: [...others, changed] });
    onClose();
  });
  return (
    <Sheet title={item.name} onClose={onClose}>
      <NumberField
        control={control}
        name="planned"
        label={t("stock.materials.planned")}
        hint={current && t("stock.materials.plannedHint")}
        autoFocus
      />
      <FormProblem control={control} />
      <ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}
