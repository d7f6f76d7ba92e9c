import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { RUNTIME_PAGE_HTML } from './runtime-assets';
import type { PageListener } from './runtime-host';

const PAGE_SOURCE = { html: RUNTIME_PAGE_HTML };
// A URL outside originWhitelist is handed to the system browser, so every URL is let through to
// isInitialPage, which refuses it.
const ALL_ORIGINS = ['*'];

function isInitialPage({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

interface RuntimeWebViewProps {
  webViewRef: Ref<WebView>;
  listener: PageListener;
}

/** The invisible WebView that hosts one instance of the runtime page. */
export function RuntimeWebView({ webViewRef, listener }: RuntimeWebViewProps): ReactElement {
  return (
    <View
      style={styles.container}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <WebView
        ref={webViewRef}
        source={PAGE_SOURCE}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInitialPage}
        useSharedProcessPool={false}
        // Pyodide avoids a WebKit crash only when the user agent names an iPhone or an iPad.
        contentMode="mobile"
        // Otherwise each window that opens or closes restores the status bar style of mount time.
        autoManageStatusBarEnabled={false}
        onMessage={(event) => listener.onMessage(event.nativeEvent.data)}
        onError={listener.onTerminated}
        onContentProcessDidTerminate={listener.onTerminated}
        onRenderProcessGone={listener.onTerminated}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`: iOS suspends a WebView that is outside the view hierarchy.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
