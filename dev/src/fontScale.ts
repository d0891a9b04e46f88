// react-native-web always reports a font scale of 1 and never scales text. This makes it behave as a phone does.
import type { ReactNode } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from "react-native";

/** How react-native-web defines `Text` and `TextInput`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  if (props.allowFontScaling === false) return {};
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}
