import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { get, useFormState, useWatch } from "react-hook-form";
import { ActionButton, ask, Card, Col, IconButton, Row, Tag, Txt } from "@/common/components";
import { NumberField, TextField } from "@/common/forms";
import { size } from "@/common/theme";
import { typedLineTotal, typedSize, type PricedControl, type TypedLine } from "../services/typedLines";
import { LineAmount, LineSummary } from "./LineSummary";
import { OpeningSketch } from "./OpeningSketch";

interface Props {
  control: PricedControl;
  index: number;
  isCurrent: boolean;
  onOpen(): void;
  onDone(): void;
  onCopy(line: TypedLine): void;
  onRemove(): void;
}

/** A line folds to a summary, unless it is being worked on, unfinished or wrong. */
export function LineCard({
  control,
  index,
  isCurrent,
  onOpen,
  onDone,
  onCopy,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = `lines.${index}` as const;
  const position = index + 1;
  const line: TypedLine = useWatch({ control, name }) ?? {};
  const hasError = Boolean(get(useFormState({ control, name }).errors, name));
  const needsWork = hasError || !line.description || typedLineTotal(line) === undefined;
  // Stays open once mended, so that it does not fold under the user's fingers.
  const [heldOpen, setHeldOpen] = useState(false);
  if (needsWork && !isCurrent && !heldOpen) setHeldOpen(true);

  if (!isCurrent && !heldOpen) {
    return (
      <Card onPress={onOpen}>
        <LineSummary line={line} />
      </Card>
    );
  }

  async function remove(): Promise<void> {
    const question = {
      title: t("quotations.lines.removeTitle", { position }),
      message: line.description,
      yes: t("quotations.lines.removeYes"),
      danger: true,
    };
    if (!line.description || (await ask(question))) onRemove();
  }

  function fold(): void {
    setHeldOpen(false);
    onDone();
  }

  const box = { control, grow: true };
  return (
    <Card edge={hasError ? "danger" : "brand"}>
      <Col role="group" aria-label={t("quotations.lines.numbered", { position })}>
        <Row gap="xs">
          <Row grow wrap style={{ rowGap: 0 }}>
            <Txt type="strong">{t("quotations.lines.numbered", { position })}</Txt>
            {line.itemId ? <Tag tone="blue" label={t("quotations.lines.fromStock")} /> : null}
          </Row>
          <IconButton
            icon="copy-outline"
            label={t("quotations.lines.copy", { position })}
            onPress={() => onCopy(line)}
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t("quotations.lines.remove", { position })}
            onPress={remove}
          />
        </Row>
        <TextField
          control={control}
          name={`${name}.description`}
          label={t("quotations.lines.description")}
          multiline
        />
        <Row top>
          <NumberField
            {...box}
            name={`${name}.widthMm`}
            label={t("quotations.lines.width")}
            inputMode="numeric"
          />
          <NumberField
            {...box}
            name={`${name}.heightMm`}
            label={t("quotations.lines.height")}
            inputMode="numeric"
          />
        </Row>
        <Row top>
          <NumberField {...box} name={`${name}.qty`} label={t("quotations.lines.qty")} />
          <Col style={{ flex: 1.5 }}>
            <NumberField
              control={control}
              name={`${name}.unitPrice`}
              label={t("quotations.lines.unitPrice")}
            />
          </Col>
        </Row>
        <Row wrap style={{ alignItems: "flex-end" }}>
          <Col grow style={{ minWidth: 120 }}>
            <NumberField
              control={control}
              name={`${name}.discountPct`}
              label={t("quotations.lines.discount")}
              whenEmpty={0}
            />
          </Col>
          <Row style={{ flexGrow: 1, minWidth: "48%", minHeight: size.field, justifyContent: "flex-end" }}>
            <OpeningSketch {...typedSize(line)} />
            <LineAmount line={line} />
          </Row>
        </Row>
        <ActionButton kind="soft" label={t("quotations.lines.done")} disabled={needsWork} onPress={fold} />
      </Col>
    </Card>
  );
}
