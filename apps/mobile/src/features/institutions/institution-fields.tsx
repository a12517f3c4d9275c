import type { institutionFields } from '@lectern/core/contract/institutions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { currencyOptions } from '@/platform/currency-options';
import { Columns, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { SelectField } from '@/ui/select-field';
import { TextField } from '@/ui/text-field';
import { BrandPreview } from './brand-preview';
import { ColorField } from './color-field';
import { countryOptions } from './countries';
import { LogoSetting } from './logo-setting';
import { timeZoneOptions } from './time-zones';

interface Props {
  control: Control<z.output<typeof institutionFields>>;
  logoUrl: string | null;
}

export function InstitutionFields({ control, logoUrl }: Props): ReactNode {
  const { t } = useTranslation();
  const [name, color] = useWatch({ control, name: ['name', 'primaryColor'] });

  return (
    <Columns>
      <Section title={t('settings.brand')} gap="lg">
        <TextField control={control} name="name" label={t('settings.name')} />
        <LogoSetting logoUrl={logoUrl} />
        <ColorField control={control} name="primaryColor" />
      </Section>
      <Stack gap="xl">
        <BrandPreview name={name} color={color} logoUrl={logoUrl} />
        <Section title={t('settings.region')} gap="lg">
          <SelectField
            control={control}
            name="timeZone"
            label={t('settings.timeZone')}
            hint={t('settings.timeZoneHint')}
            options={timeZoneOptions}
          />
          <SelectField
            control={control}
            name="currency"
            label={t('settings.currency')}
            hint={t('settings.currencyHint')}
            options={currencyOptions}
          />
          <SelectField
            control={control}
            name="country"
            label={t('settings.country')}
            hint={t('settings.countryHint')}
            options={countryOptions}
          />
          <TextField
            control={control}
            name="smsSender"
            label={t('settings.smsSender')}
            hint={t('settings.smsSenderHint')}
            autoCorrect={false}
          />
        </Section>
        <ListRow
          icon="people-outline"
          title={t('settings.team')}
          detail={t('settings.teamDetail')}
          onPress={() => router.navigate('/people?tab=team')}
        />
      </Stack>
    </Columns>
  );
}
