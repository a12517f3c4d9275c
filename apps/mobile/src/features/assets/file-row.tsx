import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAction } from '@/platform/actions';
import { assetSource } from '@/platform/api';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { colors } from '@/ui/theme';
import { fileSize } from './labels';
import { openFile } from './open-file';
import { Thumbnail } from './thumbnail';

interface Props {
  asset: Asset;
  onRemove?: () => void;
  /** White, for a row inside a card. */
  inner?: boolean;
}

export function FileRow({ asset, onRemove, inner }: Props): ReactNode {
  const { t } = useTranslation();
  const open = useAction(openFile, { refresh: false });
  const hint = onRemove ? null : <Icon name="download-outline" tone="muted" />;
  return (
    <ListRow
      inner={inner}
      title={asset.filename}
      detail={fileSize(asset.sizeBytes)}
      leading={<Thumbnail mediaType={asset.mediaType} source={assetSource(assetUrl(asset.id))} />}
      badge={
        open.busy ? (
          <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />
        ) : (
          hint
        )
      }
      onPress={() => void open.run(asset)}
      trailing={
        onRemove && (
          <IconButton
            plain
            icon="trash-outline"
            label={t('assets.remove', { name: asset.filename })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
