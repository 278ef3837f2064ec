import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import type { ExtractorViewProps } from '@/services/documents/createPdfTextExtractor';

/**
 * Gives the page what react-native-webview gives it: `postMessage` out, and scripts in. The page's
 * policy forbids `eval`, and Chromium keeps the source of script elements in memory, so each script
 * runs as an event handler.
 */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
  addEventListener('message', ({ source, data }) => {
    if (source !== parent) return;
    document.head.setAttribute('onclick', data);
    document.head.click();
  });
</script>`;

/** Runs the phone's extractor page in a sandboxed iframe, which has its own process. */
export function ExtractorFrame({ ref, html, onMessage }: ExtractorViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => frameRef.current?.contentWindow?.postMessage(script, '*'),
  }));

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} srcDoc={html + BRIDGE_SCRIPT} sandbox="allow-scripts" hidden />;
}
