import type { ReactElement, ReactNode } from "react";
import { Col } from "../components/Layout";
import { Txt } from "../components/Txt";
import { radius, size, space, themedStyles, TYPE } from "../theme";

export interface FrameProps {
  label: string;
  hint?: string;
  /** Shares the width of a Row. */
  grow?: boolean;
}

export function FieldFrame({
  label,
  hint,
  grow,
  error,
  children,
}: FrameProps & { error?: string; children: ReactNode }): ReactElement {
  return (
    <Col gap="xs" grow={grow}>
      <Txt type="label" color="softInk">
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt type="small" color="danger" role="alert">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? (
        <Txt type="small" color="softInk">
          {hint}
        </Txt>
      ) : null}
    </Col>
  );
}

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    fontFamily: TYPE.body.style.fontFamily,
    fontSize: TYPE.body.style.fontSize,
    color: colors.ink,
    flex: 1,
    minWidth: 0,
    minHeight: size.target - 2,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 80, paddingVertical: space.md, textAlignVertical: "top" },
}));
