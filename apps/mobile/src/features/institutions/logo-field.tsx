import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/platform/actions';
import { pickImage, type LocalFile } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { colors, radius } from '@/ui/theme';

const LOGO_PIXELS = 512;

interface Props {
  /** A picked file, or `assetSource(logoUrl)`. */
  logo: ImageSource | null;
  /** Gets the resized picture, or null when the logo is removed. */
  onChange: (file: LocalFile | null) => void;
  busy?: boolean;
  error?: string;
}

export function LogoField({ logo, onChange, busy, error }: Props): ReactNode {
  const { t } = useTranslation();
  const pick = useAction(() => pickImage({ maxSide: LOGO_PIXELS, format: 'png' }), {
    refresh: false,
    onSuccess: (file) => file && onChange(file),
  });

  return (
    <Field label={t('branding.logo')} hint={t('branding.logoHint')} error={error}>
      <Inline>
        <View style={[styles.frame, !logo && styles.empty]}>
          {logo ? (
            <Image
              source={{ uri: logo.uri, headers: logo.headers }}
              accessibilityLabel={t('branding.logo')}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="image-outline" size={26} tone="muted" />
          )}
        </View>
        <Button
          compact
          variant="secondary"
          label={t(logo ? 'branding.changeLogo' : 'branding.chooseLogo')}
          busy={busy || pick.busy}
          onPress={pick.run}
        />
        {logo && !busy && (
          <IconButton
            icon="trash-outline"
            label={t('branding.removeLogo')}
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  empty: { borderStyle: 'dashed', backgroundColor: colors.empty },
});
