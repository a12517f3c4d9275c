import { brandColors } from '@lectern/core/rules/brand';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Inline, Stack } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { brandSwatches, radius, sizes } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useField, type Binding } from '@/ui/use-field';

const HEX_LENGTH = 7;

/** Swatches, and a box for any other colour. The value is as typed, such as `#1E3A8A`. */
export function ColorField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField<string, Values, Output>(binding);

  return (
    <Stack gap="lg">
      <Field label={t('branding.color')}>
        <Inline wrap role="radiogroup" aria-label={t('branding.color')}>
          {brandSwatches.map(({ name, hex }) => {
            const isChosen = value?.toUpperCase() === hex;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`branding.swatches.${name}`)}
                aria-checked={isChosen}
                onPress={() => onChange(hex)}
                style={[styles.swatch, { backgroundColor: hex }]}
              >
                {isChosen && <Icon name="checkmark" size={24} color={brandColors(hex).onPrimary} />}
              </Touchable>
            );
          })}
        </Inline>
      </Field>
      <TextField
        {...binding}
        label={t('branding.colorCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={HEX_LENGTH}
        leading={<View style={[styles.dot, { backgroundColor: brandColors(value).primary }]} />}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.tap,
    height: sizes.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  dot: { width: 20, height: 20, borderRadius: radius.round },
});
