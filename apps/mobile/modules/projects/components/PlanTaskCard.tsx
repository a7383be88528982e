import type { DraftTask } from "@bqs/domain/projects";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Icon, IconButton, Pair, Row, Touchable, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { radius, space, themedStyles } from "@/common/theme";

interface Props {
  task: DraftTask;
  onEdit(): void;
  onReassign(): void;
  onMoveUp?(): void;
}

export function PlanTaskCard({ task, onEdit, onReassign, onMoveUp }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { title, dueDate, assigneeName: name, lineIds } = task;
  const lines = lineIds?.length ? ` · ${t("projects.plan.lineCount", { count: lineIds.length })}` : "";
  const due = t("projects.plan.due", { day: formats.day(dueDate, "EEE d MMM") }) + lines;
  return (
    <Card edge="brand" style={styles.card}>
      <Pair>
        <Touchable label={t("projects.plan.editNamed", { title, due })} onPress={onEdit} style={styles.text}>
          <Row gap="xs">
            <Txt type="strong" numberOfLines={2}>
              {title}
            </Txt>
            <Icon name="create-outline" size={16} />
          </Row>
          <Txt type="small" color="softInk">
            {due}
          </Txt>
        </Touchable>
        <Row gap="hair">
          <Touchable
            label={t("projects.plan.changeAssignee", { title, name })}
            onPress={onReassign}
            style={styles.person}
          >
            <Txt type="label" color="brand" numberOfLines={1}>
              {name}
            </Txt>
            <Icon name="chevron-down" color="brand" size={16} />
          </Touchable>
          <IconButton
            icon="arrow-up"
            label={t("projects.plan.moveUp", { title })}
            disabled={!onMoveUp}
            onPress={() => onMoveUp?.()}
          />
        </Row>
      </Pair>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingRight: space.xs },
  text: { justifyContent: "center" },
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: 136,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.brandSoft,
  },
}));
