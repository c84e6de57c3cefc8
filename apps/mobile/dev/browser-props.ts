/** Makes the browser preview honor the props that react-native-web ignores and a phone applies. */
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Switch,
  type SwitchProps,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** In react-native-web these components are `forwardRef` objects. */
function mapProps<Props>(component: unknown, getProps: (props: Props) => Props): void {
  const forwardRef = component as { render: (props: Props, ref: unknown) => ReactNode };
  const { render } = forwardRef;
  forwardRef.render = (props, ref) => render(getProps(props), ref);
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a phone's text size setting: the window's `fontScale`, and each text up to its cap. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  for (const component of [Text, TextInput]) {
    mapProps<TextProps>(component, (props) => scaleText(props, fontScale));
  }
}

/** A phone uses `thumbColor` in both positions. */
export function emulateSwitchThumb(): void {
  mapProps<SwitchProps>(Switch, (props) => ({ ...props, activeThumbColor: props.thumbColor }));
}
