import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

/** Imitates a phone's text size setting, which react-native-web ignores. */
export function simulateFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledFont(props, fontScale)] }, ref);
  }

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}

function getScaledFont({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}
