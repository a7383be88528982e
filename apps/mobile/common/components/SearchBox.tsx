import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { useBoxStyles } from "../forms/FieldFrame";
import { size, TYPE, useColors } from "../theme";
import { Icon } from "./Icon";

export interface SearchProps {
  placeholder: string;
  /** Called once typing pauses. */
  onChange(text: string): void;
}

export function SearchBox({ placeholder, onChange }: SearchProps): ReactElement {
  const { box, input } = useBoxStyles();
  return (
    <View style={[box, { minHeight: size.target }]}>
      <Icon name="search-outline" size={20} />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={useColors().hint}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxFontSizeMultiplier={TYPE.body.maxScale}
        maxLength={200}
        onChangeText={useDebouncedCallback(onChange, 200)}
        style={input}
      />
    </View>
  );
}
