import { memo, type ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfPageViewProps } from '@/services/documents/documentAdapters';

const FIT_WIDTH = 0;

/** Replaces the library's default, the text "0.00%". */
const renderNothing = (): ReactElement => <></>;

function PdfPage({ uri, page, width, height, onError }: PdfPageViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={page}
      singlePage
      spacing={0}
      fitPolicy={FIT_WIDTH}
      enableTextSelection={false}
      trustAllCerts={false}
      renderActivityIndicator={renderNothing}
      onError={onError}
      style={{ width, height }}
    />
  );
}

/** Never updates: in `singlePage` mode, Android reloads page 1 on any prop update. */
export const NativePdfPageView = memo(PdfPage, () => true);
