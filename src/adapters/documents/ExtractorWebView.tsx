import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ExtractorViewProps } from '@/services/documents/createPdfTextExtractor';

export function ExtractorWebView({
  ref,
  html,
  onMessage,
  onCrash,
}: ExtractorViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => webViewRef.current?.injectJavaScript(script),
  }));

  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={webViewRef}
        source={{ html }}
        // An HTML source needs this. The page's content security policy blocks every request.
        originWhitelist={['*']}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={onCrash}
        onRenderProcessGone={onCrash}
        onContentProcessDidTerminate={onCrash}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The view keeps a size, because the system may suspend a WebView that is not on screen.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
