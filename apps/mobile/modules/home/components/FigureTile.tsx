import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Card, IconDisc, Row, Txt, type Action, type IconName } from "@/common/components";
import { space, type Tone } from "@/common/theme";

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Null while there is nothing to count. */
  value: string | null;
  onPress(): void;
  firstStep: Action;
}

/** A tile grows to the whole row before its figure would be cut. */
const TILE = {
  flexGrow: 1,
  minWidth: "47%",
  paddingHorizontal: space.md,
  justifyContent: "space-between",
} as const;

export function FigureTile({ icon, tone, label, value, onPress, firstStep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card edge={tone} style={TILE} onPress={value === null ? undefined : onPress}>
      <Row>
        <IconDisc icon={icon} tone={tone} />
        <Txt type="capitals" color="softInk" style={{ width: 56, flexGrow: 1 }}>
          {label}
        </Txt>
      </Row>
      {value === null ? (
        <>
          <Txt type="small" color="softInk">
            {t("home.nothingYet")}
          </Txt>
          <ActionButton kind="soft" {...firstStep} />
        </>
      ) : (
        <Txt type="heading" figure>
          {value}
        </Txt>
      )}
    </Card>
  );
}
