import { type ComponentType, createRef, type ReactElement, type Ref } from 'react';
import { createStore, useStore } from 'zustand';
import { EXTRACTOR_PAGE_FILE_NAME } from '@/constants/documents';
import type { BundledAssets, FileStore, PdfTextExtractor } from './documentAdapters';
import { createExtractorConnection } from './extractorConnection';
import { runExtraction } from './runExtraction';

export interface ExtractorViewHandle {
  injectJavaScript(script: string): void;
}

/** An invisible view that loads `html` and runs it outside the app's JavaScript thread. */
export interface ExtractorViewProps {
  ref: Ref<ExtractorViewHandle>;
  html: string;
  onMessage(message: string): void;
  /** The page failed to load, or its process died. */
  onCrash(): void;
}

/** Each extraction loads the page in a new view. Unmounting that view frees the file's memory. */
export function createPdfTextExtractor(
  ExtractorView: ComponentType<ExtractorViewProps>,
  fileStore: FileStore,
  bundledAssets: BundledAssets,
): PdfTextExtractor {
  const viewStore = createStore<{ viewProps?: ExtractorViewProps }>(() => ({}));

  function Host(): ReactElement | null {
    const viewProps = useStore(viewStore, (state) => state.viewProps);
    return viewProps ? <ExtractorView {...viewProps} /> : null;
  }

  const extractText: PdfTextExtractor['extractText'] = async ({ uri, byteCount }, options) => {
    const html = await fileStore.readText(await bundledAssets.resolveUri(EXTRACTOR_PAGE_FILE_NAME));
    const ref = createRef<ExtractorViewHandle>();
    const connection = createExtractorConnection((script) => ref.current?.injectJavaScript(script));
    const onCrash = (): void => connection.closeConnection('extractorStopped');
    const readBase64 = (offset: number, length: number): Promise<string> =>
      fileStore.readBase64(uri, offset, length);

    viewStore.setState({ viewProps: { ref, html, onMessage: connection.receiveMessage, onCrash } });
    try {
      return await runExtraction(connection, { byteCount, readBase64 }, options);
    } finally {
      viewStore.setState({ viewProps: undefined });
    }
  };

  return { Host, extractText };
}
