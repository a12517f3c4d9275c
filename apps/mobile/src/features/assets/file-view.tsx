import type { Asset } from '@lectern/core/contract/assets';
import { isImage, isPdf } from '@lectern/core/rules/files';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { FileRow } from './file-row';
import { ImageView } from './image-view';
import { useKept } from './kept-files';
import { PdfView } from './pdf/pdf-view';

/** Leaves room around the file by which to scroll the screen itself. */
const SHARE_OF_WINDOW = 0.66;

/** Shows a picture or a PDF in place, and offers any other file for download. */
export function FileView({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  const isOnline = useIsOnline();
  const isAtHand = Boolean(useKept(asset)) || isOnline;
  const [failedId, setFailedId] = useState<string>();

  if (failedId === asset.id) {
    return (
      <Stack>
        <Notice tone="warning" message={t(isAtHand ? 'assets.cannotShow' : 'assets.notDownloaded')}>
          <Button
            compact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => setFailedId(undefined)}
          />
        </Notice>
        <FileRow asset={asset} />
      </Stack>
    );
  }

  const view = { asset, maxHeight, onError: () => setFailedId(asset.id) };
  if (isImage(asset.mediaType)) return <ImageView key={asset.id} {...view} />;
  if (isPdf(asset.mediaType)) return <PdfView key={asset.id} {...view} />;
  return <FileRow asset={asset} />;
}
