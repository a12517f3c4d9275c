import { expectedType } from '@lectern/core/rules/files';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '@/platform/uploads';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, tones } from '@/ui/theme';
import type { DropZoneProps } from './drop-zone-props';

function toLocalFile(blob: File): LocalFile {
  const { name, type, size } = blob;
  return {
    uri: URL.createObjectURL(blob),
    name,
    mediaType: expectedType(name, type),
    sizeBytes: size,
    blob,
  };
}

/** Zones may lie inside one another: the innermost takes the files. */
export function DropZone({ onFiles, disabled, style, children }: DropZoneProps): ReactNode {
  const { t } = useTranslation();
  const view = useRef<View>(null);
  const [isOver, setIsOver] = useState(false);

  const follow = useEffectEvent((event: DragEvent) => {
    const { type, dataTransfer, relatedTarget } = event;
    if (!dataTransfer?.types.includes('Files')) return;
    const isTaken = event.defaultPrevented;
    if (type === 'dragleave') {
      const zone = event.currentTarget as HTMLElement;
      if (!zone.contains(relatedTarget as Node | null)) setIsOver(false);
      return;
    }
    event.preventDefault();
    setIsOver(type === 'dragover' && !isTaken);
    if (type === 'drop' && !isTaken) onFiles(Array.from(dataTransfer.files, toLocalFile));
  });

  useEffect(() => {
    if (disabled) return;
    // On the web a View is its element.
    const zone = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      zone.addEventListener(type, follow, { signal: listening.signal });
    }
    return () => listening.abort();
  }, [disabled]);

  return (
    <View ref={view} style={style}>
      {children}
      {isOver && (
        <View style={[StyleSheet.absoluteFill, styles.invitation]}>
          <Icon name="cloud-upload-outline" tone="note" />
          <Text variant="cardTitle" tone="note">
            {t('assets.drop')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.note.text,
    borderRadius: radius.card,
    backgroundColor: tones.note.ground,
    opacity: 0.94,
  },
});
