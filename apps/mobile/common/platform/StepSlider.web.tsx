import type { ReactElement } from "react";
import { size, useColors } from "../theme";
import type { StepSliderProps } from "./StepSlider";

export function StepSlider({ label, onChange, ...range }: StepSliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      min={0}
      {...range}
      style={{ height: size.target, margin: 0, accentColor: useColors().brand }}
      onChange={({ target }) => onChange(target.valueAsNumber)}
    />
  );
}
