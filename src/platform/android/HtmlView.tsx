import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../views';

// The library opens an origin that is not listed here in the browser, without asking
// `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

export function HtmlView({
  html,
  accessibilityLabel,
}: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={() => false}
      textZoom={100}
    />
  );
}
