import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { size, useColors } from "../theme";
import { feelTap } from "./device";

export interface StepSliderProps {
  label: string;
  value: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function StepSlider({ label, value, max, step, onChange }: StepSliderProps): ReactElement {
  const colors = useColors();
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      minimumValue={0}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.line}
      thumbTintColor={colors.brand}
      style={{ height: size.target }}
      onValueChange={(chosen) => {
        if (chosen === value) return;
        feelTap();
        onChange(chosen);
      }}
    />
  );
}
