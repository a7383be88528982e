import { memo, useState, type ReactElement } from "react";
import { useFieldArray, useFormState, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton, Col, Notice, Row, Txt } from "@/common/components";
import { Pile } from "@/common/platform/Pile";
import { space } from "@/common/theme";
import { ItemPicker } from "@/modules/stock";
import { typedTotals, type PricedControl, type PricedForm, type TypedLine } from "../services/typedLines";
import { LineCard } from "./LineCard";
import { TotalRows } from "./TotalRows";

interface Props<Values extends Partial<PricedForm>, Output> {
  /** Of any form with `lines` and `taxPct`. */
  control: Control<Values, unknown, Output>;
}

/** react-hook-form's types cannot narrow a form to some of its fields. */
const narrowed = (control: unknown): PricedControl => control as PricedControl;

const BLANK: TypedLine = {
  itemId: null,
  description: "",
  widthMm: null,
  heightMm: null,
  qty: 1,
  discountPct: 0,
};

function EditableLines<Values extends Partial<PricedForm>, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const control = narrowed(props.control);
  // The default key name would hide each line's own `id`.
  const { fields, append, remove } = useFieldArray({ control, name: "lines", keyName: "key" });
  const { lines: errors } = useFormState({ control, name: "lines" }).errors;
  const problem = errors?.message ?? errors?.root?.message;
  const [current, setCurrent] = useState<number>();
  const [picking, setPicking] = useState(false);

  function add(line: TypedLine, focusOn: "description" | "widthMm"): void {
    setCurrent(fields.length);
    append({ ...BLANK, ...line }, { focusName: `lines.${fields.length}.${focusOn}` });
  }

  return (
    <Col gap="sm">
      <Txt type="subheading" role="heading">
        {t("quotations.lines.title")}
      </Txt>
      {fields.length === 0 && (
        <Txt type="small" color="softInk">
          {t("quotations.lines.none")}
        </Txt>
      )}
      <Pile>
        {fields.map(({ key }, index) => (
          <View key={key} style={index > 0 && { paddingTop: space.sm }}>
            <LineCard
              control={control}
              index={index}
              isCurrent={index === current}
              onOpen={() => setCurrent(index)}
              onDone={() => index === current && setCurrent(undefined)}
              onCopy={({ id: _id, ...line }) => add(line, "widthMm")}
              onRemove={() => {
                setCurrent(undefined);
                remove(index);
              }}
            />
          </View>
        ))}
      </Pile>
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <Row>
        <ActionButton
          grow
          kind="soft"
          icon="cube-outline"
          label={t("quotations.lines.addStock")}
          onPress={() => setPicking(true)}
        />
        <ActionButton
          grow
          kind="soft"
          icon="add"
          label={t("quotations.lines.addFree")}
          onPress={() => add({}, "description")}
        />
      </Row>
      {picking && (
        <ItemPicker
          onClose={() => setPicking(false)}
          onPick={({ id, name, price }) => {
            setPicking(false);
            // An item with no selling price asks for one, in place of being quoted free.
            add({ itemId: id, description: name, unitPrice: price || undefined }, "widthMm");
          }}
        />
      )}
    </Col>
  );
}

/** The lines follow the form themselves, so the screen around them can redraw without them. */
export const LinesEditor = memo(EditableLines) as typeof EditableLines;

export function LiveTotals<Values extends Partial<PricedForm>, Output>({
  control,
}: Props<Values, Output>): ReactElement {
  const [lines, taxPct] = useWatch({ control: narrowed(control), name: ["lines", "taxPct"] });
  return <TotalRows {...typedTotals(lines, taxPct)} />;
}
