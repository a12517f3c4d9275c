import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';

export type FileSource = 'camera' | 'library' | 'documents';

const ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  documents: 'document-attach-outline',
} as const;

/** Without `onPick` they are only shown. */
export function FileButtons({ onPick }: { onPick?: (source: FileSource) => void }): ReactNode {
  const { t } = useTranslation();
  const buttonFor = (source: FileSource): ReactNode => (
    <Button
      grow={source !== 'camera'}
      variant="secondary"
      icon={ICONS[source]}
      label={t(`submissions.files.${source}`)}
      disabled={!onPick}
      onPress={() => onPick?.(source)}
    />
  );
  return (
    <Stack gap="sm">
      {buttonFor('camera')}
      <Inline wrap gap="sm">
        {buttonFor('library')}
        {buttonFor('documents')}
      </Inline>
    </Stack>
  );
}
