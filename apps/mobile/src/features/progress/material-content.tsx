import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import type { Material, MaterialDetail } from '@lectern/core/contract/materials';
import { isImage, isPdf } from '@lectern/core/rules/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileView } from '@/features/assets/file-view';
import { KeepSwitch } from '@/features/assets/keep-switch';
import { keepFile, useKept } from '@/features/assets/kept-files';
import { fileIcon, fileSize } from '@/features/assets/labels';
import { openFile } from '@/features/assets/open-file';
import { useAction } from '@/platform/actions';
import { api, assetSource } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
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
    if (!asset) return <Page viewing={viewing} text={body ?? ''} />;
    return (
      <Stack>
        <Document viewing={viewing} asset={asset} />
        <KeepSwitch asset={asset} />
      </Stack>
    );
  }
  return <QueryView query={query}>{draw}</QueryView>;
}

function Page({ viewing, text }: { viewing: Viewing; text: string }): ReactNode {
  useOpenedOnSight(viewing.onOpen);
  return <Markdown text={text} />;
}

async function keepAndOpen(asset: Asset): Promise<void> {
  await keepFile(asset);
  await openFile(asset);
}

function Document({ viewing, asset }: { viewing: Viewing; asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShown = isPdf(asset.mediaType) || isImage(asset.mediaType);
  const kept = useKept(asset);
  const download = useAction(keepAndOpen, { refresh: false, onSuccess: viewing.onOpen });
  useOpenedOnSight(viewing.onOpen, isShown);

  if (isShown) return <FileView asset={asset} />;
  return (
    <OutsideCard
      icon={fileIcon(asset.mediaType)}
      title={asset.filename}
      detail={fileSize(asset.sizeBytes)}
    >
      <Button
        icon={kept ? 'open-outline' : 'download-outline'}
        label={t(kept ? 'progress.viewer.openDownloaded' : 'progress.viewer.downloadAndOpen')}
        busy={download.busy}
        disabled={!isOnline && !kept}
        onPress={() => void download.run(asset)}
      />
    </OutsideCard>
  );
}
