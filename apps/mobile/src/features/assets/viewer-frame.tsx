import type { Asset } from '@lectern/core/contract/assets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/platform/actions';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { openFile } from './open-file';

const MAX_ZOOM = 4;
const ZOOM_STEP = 0.5;

export interface Look {
  /** 1 fits the frame. */
  zoom: number;
  /** Clockwise: 0, 90, 180 or 270. */
  degrees: number;
}

export interface FileViewProps {
  asset: Asset;
  maxHeight: number;
  onError: () => void;
}

interface Props {
  asset: Asset;
  caption?: string;
  children: (look: Look) => ReactNode;
}

/** The box in which a picture or a PDF is shown, with its zoom, rotate and download controls. */
export function ViewerFrame({ asset, caption = asset.filename, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const [degrees, setDegrees] = useState(0);
  const download = useAction(openFile, { refresh: false });

  return (
    <View style={styles.frame}>
      <View style={styles.toolbar}>
        <Text variant="detail" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
        <IconButton
          plain
          icon="remove"
          label={t('assets.zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - ZOOM_STEP)}
        />
        <IconButton
          plain
          icon="add"
          label={t('assets.zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + ZOOM_STEP)}
        />
        <IconButton
          plain
          icon="refresh-outline"
          label={t('assets.rotate')}
          onPress={() => setDegrees((degrees + 90) % 360)}
        />
        <IconButton
          plain
          icon="download-outline"
          label={t('assets.downloadNamed', { name: asset.filename })}
          disabled={download.busy}
          onPress={() => void download.run(asset)}
        />
      </View>
      {children({ zoom, degrees })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  caption: { flex: 1 },
});
