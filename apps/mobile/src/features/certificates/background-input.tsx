import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { pickImage, uploadFile, type LocalFile } from '@/platform/uploads';
import { errorText } from '@/platform/api';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { useToast } from '@/ui/overlay-provider';

const BACKGROUND_PIXELS = 2000;

interface Props {
  value: string | null;
  onChange: (assetId: string | null) => void;
}

export function BackgroundInput({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();

  async function send(file: LocalFile): Promise<void> {
    await uploadFile(file).then(onChange, (error: unknown) => {
      const retry = { label: t('common.retry'), onPress: () => void send(file) };
      toast(errorText(error), { action: retry });
    });
  }

  const choose = useAction(
    async () => {
      const file = await pickImage({ maxSide: BACKGROUND_PIXELS, format: 'jpeg' });
      if (file) await send(file);
    },
    { refresh: false },
  );

  return (
    <Field
      label={t('certificates.templates.background')}
      hint={t('certificates.templates.backgroundHint')}
    >
      <Inline>
        <Button
          compact
          variant="secondary"
          icon="image-outline"
          label={t('certificates.templates.chooseBackground')}
          busy={choose.busy}
          onPress={choose.run}
        />
        {value && (
          <IconButton
            icon="trash-outline"
            label={t('certificates.templates.removeBackground')}
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
    </Field>
  );
}
