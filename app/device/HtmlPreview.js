import { WebView } from 'react-native-webview';

/** Shows a document's HTML, fitted to the screen and zoomable. Android cannot show the PDF. */
export function HtmlPreview({ html, title }) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      minimumFontSize={1}
    />
  );
}
