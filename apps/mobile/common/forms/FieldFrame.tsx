import { useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from "react";
import type { View } from "react-native";
import { Col } from "../components/Layout";
import { Txt } from "../components/Txt";
import { radius, size, space, themedStyles, TYPE } from "../theme";
import { useFormScroll } from "./FormScroll";

export interface FrameProps {
  label: string;
  hint?: string;
  /** Shares the width of a Row. */
  grow?: boolean;
}

export interface Focusable {
  focus(): void;
}

interface Props extends FrameProps {
  error?: string;
  /** While it is typed in, the field stays in sight with its label and its error. */
  active?: boolean;
  /** Lets a form bring a wrong field into sight, though it holds no text box. */
  ref?: Ref<Focusable>;
  children: ReactNode;
}

export function FieldFrame({ label, hint, grow, error, active, ref, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  const { reveal, follow } = useFormScroll();
  useImperativeHandle(ref, () => ({ focus: () => reveal(frame.current) }), [reveal]);
  useEffect(() => (active ? follow(frame.current) : undefined), [active, error, follow]);
  return (
    <Col ref={frame} gap="xs" grow={grow}>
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
    minHeight: size.target,
    alignSelf: "stretch",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 80, paddingVertical: space.md, textAlignVertical: "top" },
}));
