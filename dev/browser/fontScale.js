import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

/** Imitates a phone's text size setting, which react-native-web ignores. */
export function simulateFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => {
      const style = [props.style, getScaledFont(props, fontScale)];
      const onLayout = props.adjustsFontSizeToFit ? shrinkFontToFit : props.onLayout;
      return render({ ...props, style, onLayout }, ref);
    };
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

function shrinkFontToFit({ nativeEvent: { target } }) {
  const { style, clientWidth, scrollWidth } = target;
  if (scrollWidth <= clientWidth) return;
  style.fontSize = `${Math.floor((parseFloat(style.fontSize) * clientWidth) / scrollWidth)}px`;
}
