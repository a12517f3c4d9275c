import { templateFields, type CertificateTemplate } from '@lectern/core/contract/certificates';
import { standardWording } from '@lectern/core/rules/certificates';
import { toWallClock } from '@lectern/core/rules/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { serverUrl } from '@/platform/api/server';
import { ConflictSheet } from '@/platform/autosave/conflict-sheet';
import { serverNow } from '@/platform/clock';
import { FormError } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { differing, useEditForm } from '@/platform/use-edit-form';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Columns, Stack } from '@/ui/layout';
import { useConfirm } from '@/ui/overlay-provider';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { BackgroundInput } from './background-input';
import { CertificateSheet } from './certificate-sheet';

const LIST = '/certificates';

type Values = Pick<CertificateTemplate, 'title' | 'bodyText'> & {
  backgroundAssetId?: string | null;
};

function valuesOf({ title, bodyText, backgroundAssetId = null }: Values): Values {
  return { title, bodyText, backgroundAssetId };
}

export function EditTemplateScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.certificates.templates);
  const frame = { title: t('certificates.templates.edit'), back: LIST } as const;
  return (
    <QueryScreen query={query} {...frame}>
      {({ items }) => {
        const template = items.find((each) => each.id === id);
        if (template) return <TemplateScreen template={template} />;
        return (
          <Screen {...frame}>
            <EmptyState icon="ribbon-outline" title={t('certificates.templates.gone')} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

/** Without a template, it starts a new one from the standard wording. */
export function TemplateScreen({ template }: { template?: CertificateTemplate }): ReactNode {
  const { t } = useTranslation();
  const { institution } = useMe();
  const { form, conflict } = useEditForm({
    schema: templateFields,
    saved: valuesOf(template ?? standardWording.completion),
    submit: (values, base) =>
      template
        ? api.certificates.updateTemplate({ id: template.id, ...differing(values, base), base })
        : api.certificates.createTemplate(values),
    confirmation: t('common.saved'),
    onSuccess: () => goBack(LIST),
  });
  const { control } = form;
  useLeaveGuard(form.unsaved);
  const { title = '', bodyText = '', backgroundAssetId = null } = useWatch({ control });
  const today = toWallClock(serverNow(), institution.timeZone).day;

  return (
    <Screen
      title={t(template ? 'certificates.templates.edit' : 'certificates.templates.new')}
      back={LIST}
      actions={template && <DeleteButton id={template.id} />}
      footer={
        <>
          <FormError error={form.error} />
          <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {conflict && (
        <ConflictSheet
          {...conflict}
          label={conflict.theirs.title}
          mine={<Version values={conflict.mine} />}
          theirs={<Version values={conflict.theirs} />}
        />
      )}
      <Columns>
        <Stack gap="xl">
          <TextField control={control} name="title" label={t('certificates.templates.title')} />
          <TextField
            multiline
            control={control}
            name="bodyText"
            label={t('certificates.templates.body')}
            hint={t('certificates.templates.bodyHint')}
          />
          <BackgroundInput
            value={backgroundAssetId}
            onChange={(id) => form.setValue('backgroundAssetId', id, { shouldDirty: true })}
          />
          <Text variant="detail">{t('certificates.templates.participationNote')}</Text>
        </Stack>
        <Section title={t('certificates.templates.preview')}>
          <CertificateSheet
            face={{
              title,
              bodyText,
              backgroundAssetId,
              status: 'valid',
              name: t('certificates.templates.sampleName'),
              courseTitle: t('certificates.templates.sampleCourse'),
              institutionName: institution.name,
              issuedOn: today,
              serial: `${today.slice(0, 4)}-00000`,
              checkUrl: serverUrl,
            }}
          />
        </Section>
      </Columns>
    </Screen>
  );
}

function Version({ values }: { values: Values }): ReactNode {
  return (
    <>
      <Text variant="cardTitle">{values.title}</Text>
      <Text selectable>{values.bodyText}</Text>
    </>
  );
}

function DeleteButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useAction(api.certificates.removeTemplate, { onSuccess: () => goBack(LIST) });
  const label = t('certificates.templates.delete');

  async function askAndRemove(): Promise<void> {
    const isSure = await confirm({
      title: t('certificates.templates.deleteTitle'),
      message: t('certificates.templates.deleteMessage'),
      confirmLabel: label,
      destructive: true,
    });
    if (isSure) await remove.run({ id });
  }

  return <IconButton icon="trash-outline" label={label} onPress={askAndRemove} />;
}
