import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import type { Material, MaterialDetail } from '@lectern/core/contract/materials';
import { isImage, isPdf } from '@lectern/core/rules/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileView } from '@/features/assets/file-view';
import { fileIcon, fileSize } from '@/features/assets/labels';
import { openFile } from '@/features/assets/open-file';
import { useAction } from '@/platform/actions';
import { api, assetSource } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { Markdown } from '@/ui/markdown';
import { LinkedContent } from './linked-content';
import { OutsideCard } from './outside-card';
import { TrackedVideo } from './tracked-video';
import { useOpenedOnSight } from './use-record-opening';
import type { Viewing } from './viewing';

export function MaterialContent(props: { viewing: Viewing; material: Material }): ReactNode {
  const { viewing, material } = props;
  const { kind, url, assetId } = material;
  if (url) return <LinkedContent viewing={viewing} url={url} />;
  if (kind === 'video' && assetId) return <UploadedVideo viewing={viewing} assetId={assetId} />;
  return <PageOrDocument viewing={viewing} />;
}

function UploadedVideo({ viewing, assetId }: { viewing: Viewing; assetId: string }): ReactNode {
  useOpenedOnSight(viewing.onOpen);
  return (
    <TrackedVideo viewing={viewing} sourceId={assetId} source={assetSource(assetUrl(assetId))} />
  );
}

function PageOrDocument({ viewing }: { viewing: Viewing }): ReactNode {
  const query = useApiQuery(api.materials.content, { id: viewing.id });
  function draw({ asset, body }: MaterialDetail): ReactNode {
    if (asset) return <Document viewing={viewing} asset={asset} />;
    return <Page viewing={viewing} text={body ?? ''} />;
  }
  return <QueryView query={query}>{draw}</QueryView>;
}

function Page({ viewing, text }: { viewing: Viewing; text: string }): ReactNode {
  useOpenedOnSight(viewing.onOpen);
  return <Markdown text={text} />;
}

function Document({ viewing, asset }: { viewing: Viewing; asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShown = isPdf(asset.mediaType) || isImage(asset.mediaType);
  const download = useAction(openFile, { refresh: false, onSuccess: viewing.onOpen });
  useOpenedOnSight(viewing.onOpen, isShown);

  if (isShown) return <FileView asset={asset} />;
  return (
    <OutsideCard
      icon={fileIcon(asset.mediaType)}
      title={asset.filename}
      detail={fileSize(asset.sizeBytes)}
    >
      <Button
        icon="download-outline"
        label={t('progress.viewer.downloadAndOpen')}
        busy={download.busy}
        disabled={!isOnline}
        onPress={() => void download.run(asset)}
      />
    </OutsideCard>
  );
}
