import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeDocumentAdapters } from '@test/fakes/createFakeDocumentAdapters';
import { createPdfTextExtractor } from '@/services/documents/createPdfTextExtractor';
import { ExtractorWebView } from './ExtractorWebView';
import { NativePdfPageView } from './NativePdfPageView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const React = require('react');
  return {
    WebView({ ref, ...props }) {
      React.useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <mock-web-view testID="web-view" {...props} />;
    },
  };
});
jest.mock('react-native-pdf', () => (props) => <mock-pdf testID="pdf" {...props} />);

describe('ExtractorWebView', () => {
  const queryWebView = () => screen.queryByTestId('web-view', { includeHiddenElements: true });

  async function startExtraction() {
    const { fileStore, bundledAssets } = createFakeDocumentAdapters();
    const { Host, extractText } = createPdfTextExtractor(
      ExtractorWebView,
      fileStore,
      bundledAssets,
    );
    fileStore.files.set('file:///a.pdf', Buffer.from('%PDF-1.7'));
    render(<Host />);
    const options = { signal: new AbortController().signal, onProgress: () => {} };
    let result;
    await act(async () => {
      result = extractText({ uri: 'file:///a.pdf', byteCount: 8 }, options);
    });
    return { result };
  }

  function emitEvent(propName, nativeEvent) {
    return act(async () => queryWebView().props[propName]({ nativeEvent }));
  }

  it('loads the page under a policy that forbids every request', async () => {
    await startExtraction();

    expect(queryWebView().props.source.html).toContain("default-src 'none'");
  });

  it('exchanges messages with the page, then unmounts the WebView', async () => {
    const { result } = await startExtraction();

    for (const reply of [
      { type: 'ready' },
      { type: 'chunkWritten' },
      { type: 'text', text: 'page' },
      { type: 'finished' },
    ]) {
      await emitEvent('onMessage', { data: JSON.stringify(reply) });
    }

    expect(await result).toEqual({ ok: true, value: 'page' });
    expect(mockInjectJavaScript.mock.calls[0][0]).toContain(`"base64":"${btoa('%PDF-1.7')}"`);
    expect(queryWebView()).toBeNull();
  });

  it.each(['onRenderProcessGone', 'onContentProcessDidTerminate', 'onError'])(
    'fails the extraction on %s',
    async (propName) => {
      const { result } = await startExtraction();

      await emitEvent(propName, {});

      expect(await result).toEqual({ ok: false, errorCode: 'extractorStopped' });
    },
  );
});

describe('NativePdfPageView', () => {
  const props = { uri: 'file:///a.pdf', page: 7, width: 700, height: 990, onError: jest.fn() };

  it('shows one page, with only a size as its style', () => {
    render(<NativePdfPageView {...props} />);

    const pdfProps = screen.getByTestId('pdf').props;
    expect(pdfProps).toMatchObject({ source: { uri: props.uri }, page: 7, singlePage: true });
    expect(pdfProps.style).toEqual({ width: 700, height: 990 });
  });

  it('passes no prop update to the native view', () => {
    render(<NativePdfPageView {...props} />);
    const { source } = screen.getByTestId('pdf').props;

    screen.rerender(<NativePdfPageView {...props} onError={() => {}} />);

    expect(screen.getByTestId('pdf').props.source).toBe(source);
  });

  it("forwards the library's error", () => {
    render(<NativePdfPageView {...props} />);

    fireEvent(screen.getByTestId('pdf'), 'error', new Error('Load pdf failed'));

    expect(props.onError).toHaveBeenCalledTimes(1);
  });
});
