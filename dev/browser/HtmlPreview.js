import { useState } from 'react';
import { View } from 'react-native';

/** An iframe ignores the viewport tag, so it takes the page's width and is scaled to fit. */
export function HtmlPreview({ html, title }) {
  const [layout, setLayout] = useState(null);
  const pageWidth = Number(html.match(/content="width=(\d+)"/)[1]);
  const scale = (layout?.width ?? pageWidth) / pageWidth;
  const frameStyle = {
    position: 'absolute',
    width: pageWidth,
    height: `${100 / scale}%`,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
  };
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <iframe title={title} srcDoc={html} style={frameStyle} />
    </View>
  );
}
