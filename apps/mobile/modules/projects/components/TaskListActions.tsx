import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Row, type Action } from "@/common/components";

/** The buttons under a list of tasks. Those that do not apply are `false`. */
export function TaskListActions({
  onAdd,
  others,
}: {
  onAdd(): void;
  others: (Action | false)[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <ActionButton grow kind="soft" icon="add" label={t("projects.addTask")} onPress={onAdd} />
      {others.map((action) => action && <ActionButton key={action.label} grow kind="soft" {...action} />)}
    </Row>
  );
}
