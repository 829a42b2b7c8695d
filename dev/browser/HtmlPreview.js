import { useWindowDimensions } from 'react-native';

/** An iframe ignores the viewport tag, so the page is zoomed to the window instead. */
export function HtmlPreview({ html, title }) {
  const { width } = useWindowDimensions();
  const [, pageWidth] = html.match(/content="width=(\d+)"/);
  const zoomStyle = `<style>body { zoom: ${width / pageWidth} }</style>`;
  return <iframe title={title} srcDoc={html + zoomStyle} style={{ flex: 1, border: 0 }} />;
}
