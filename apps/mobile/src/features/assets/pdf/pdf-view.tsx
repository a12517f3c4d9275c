import { fromByteArray } from 'base64-js';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { http } from '@/platform/api/http';
import { LoadingState } from '@/ui/loading-state';
import { findKept, readKept } from '../kept-files';
import { ViewerFrame, type FileViewProps } from '../viewer-frame';
import type PdfDocument from './browser/pdf-document';

/** One scanned page can take megabytes. */
const RANGE_TIMEOUT_MS = 120_000;

export function PdfView({ asset, maxHeight, onError }: FileViewProps): ReactNode {
  const { t } = useTranslation();
  const [place, setPlace] = useState<{ page: number; pages: number }>();
  const reader = useReader(onError);

  // In base64, since only JSON passes into a phone's web view.
  async function readRange(begin: number, end: number): Promise<string> {
    const kept = findKept(asset);
    if (kept) return fromByteArray(readKept(kept, begin, end));
    const { data } = await http.get<ArrayBuffer>(`/assets/${asset.id}`, {
      headers: { Range: `bytes=${begin}-${end - 1}` },
      responseType: 'arraybuffer',
      timeout: RANGE_TIMEOUT_MS,
    });
    return fromByteArray(new Uint8Array(data));
  }

  return (
    <ViewerFrame asset={asset} caption={place ? t('assets.page', place) : t('common.loading')}>
      {(look) => (
        <View style={{ height: maxHeight }}>
          {reader ? (
            <reader.default
              {...look}
              label={asset.filename}
              sizeBytes={asset.sizeBytes}
              readRange={readRange}
              onPage={(page, pages) => setPlace({ page, pages })}
              onFailure={onError}
              dom={{ nestedScrollEnabled: true }}
            />
          ) : (
            <LoadingState />
          )}
        </View>
      )}
    </ViewerFrame>
  );
}

const loadReader = (): Promise<{ default: typeof PdfDocument }> => import('./browser/pdf-document');

/** pdf.js is large, so it is fetched when the first PDF is opened. `lazy` could not try again. */
function useReader(onError: () => void): { default: typeof PdfDocument } | undefined {
  const [reader, setReader] = useState<{ default: typeof PdfDocument }>();
  useEffect(() => void loadReader().then(setReader, onError), [onError]);
  return reader;
}
