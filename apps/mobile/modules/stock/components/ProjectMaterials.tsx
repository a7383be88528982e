import type { Material } from "@bqs/domain/stock";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, IconButton, Pair, Row, Section, Txt } from "@/common/components";
import { formatNumber } from "@/common/services";
import { space, themedStyles } from "@/common/theme";
import { QueueMark } from "@/modules/outbox";
import { ItemPicker } from "./ItemPicker";
import { ShortTag } from "./LevelTags";
import { MoveSheet } from "./MoveSheet";
import { PlannedSheet } from "./PlannedSheet";

export interface ProjectWithMaterials {
  id: string;
  title: string;
  status: "active" | "completed" | "cancelled";
  settled: boolean;
  materials: Material[];
}

type OpenSheet =
  | { kind: "pick" }
  | { kind: "plan"; item: { id: string; name: string } }
  | { kind: "move"; material: Material; type: "in" | "out"; suggestedQty?: number };

export function ProjectMaterials({ project }: { project: ProjectWithMaterials }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const reserves = project.status !== "cancelled" && !project.settled;
  return (
    <Section title={t("stock.materials.title")}>
      {project.materials.length === 0 && <Txt color="softInk">{t("stock.materials.none")}</Txt>}
      {project.materials.map((material) => (
        <MaterialLine key={material.itemId} material={material} reserves={reserves} open={setSheet} />
      ))}
      {reserves && (
        <ActionButton
          kind="plain"
          icon="add"
          label={t("stock.materials.add")}
          onPress={() => setSheet({ kind: "pick" })}
        />
      )}
      {project.materials.some(({ short }) => short > 0) && (
        <ActionButton
          kind="plain"
          icon="cart-outline"
          label={t("stock.buying.open")}
          onPress={() => router.push("/stock/to-buy")}
        />
      )}
      {sheet?.kind === "pick" && (
        <ItemPicker onPick={(item) => setSheet({ kind: "plan", item })} onClose={close} />
      )}
      {sheet?.kind === "plan" && <PlannedSheet project={project} item={sheet.item} onClose={close} />}
      {sheet?.kind === "move" && (
        <MoveSheet {...sheet} itemId={sheet.material.itemId} projectId={project.id} onClose={close} />
      )}
    </Section>
  );
}

interface LineProps {
  material: Material;
  reserves: boolean;
  open(sheet: OpenSheet): void;
}

function MaterialLine({ material, reserves, open }: LineProps): ReactElement {
  const { t } = useTranslation();
  const { itemId, name, unit, planned, issued, remaining, short } = material;
  const figures = {
    unit,
    planned: formatNumber(planned),
    issued: formatNumber(issued),
    remaining: formatNumber(remaining),
  };
  return (
    <Col gap="xs" style={useStyles().line}>
      <Pair>
        <Txt type="strong">{name}</Txt>
        <Row gap="xs">
          <QueueMark subject={itemId} />
          <ShortTag qty={short} />
        </Row>
      </Pair>
      <Txt type="small" color="softInk">
        {t(reserves ? "stock.materials.figures" : "stock.materials.used", figures)}
      </Txt>
      <Row>
        {reserves && (
          <ActionButton
            grow
            kind="soft"
            label={t("stock.materials.issue")}
            onPress={() => open({ kind: "move", material, type: "out", suggestedQty: remaining })}
          />
        )}
        {issued > 0 && (
          <ActionButton
            grow
            kind="soft"
            tone="neutral"
            label={t("stock.materials.return")}
            onPress={() => open({ kind: "move", material, type: "in" })}
          />
        )}
        {reserves && (
          <IconButton
            icon="create-outline"
            label={t("stock.materials.change", { name })}
            onPress={() => open({ kind: "plan", item: { id: itemId, name } })}
          />
        )}
      </Row>
    </Col>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.tintStrong },
}));
