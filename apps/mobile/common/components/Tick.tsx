import type { ReactElement, ReactNode } from "react";
import { space } from "../theme";
import { Icon } from "./Icon";
import { Col, Row } from "./Layout";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

interface Props {
  role?: "checkbox" | "radio";
  label: string;
  hint?: string;
  checked: boolean;
  onPress(): void;
  children?: ReactNode;
}

const ICONS = {
  checkbox: { on: "checkbox", off: "square-outline" },
  radio: { on: "radio-button-on", off: "radio-button-off" },
} as const;

export const toggled = <Value,>(chosen: readonly Value[], value: Value): Value[] =>
  chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];

export function Tick({ role = "checkbox", label, hint, checked, onPress, children }: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={{ justifyContent: "center", paddingVertical: space.hair }}
    >
      <Row gap="md">
        <Icon name={ICONS[role][checked ? "on" : "off"]} color={checked ? "brand" : "softInk"} size={24} />
        <Col gap="hair" grow>
          <Txt numberOfLines={3}>{label}</Txt>
          {hint ? (
            <Txt type="small" color="softInk" numberOfLines={3}>
              {hint}
            </Txt>
          ) : null}
          {children}
        </Col>
      </Row>
    </Touchable>
  );
}
