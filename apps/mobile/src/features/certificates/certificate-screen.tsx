import type { Certificate } from '@lectern/core/contract/certificates';
import { isStaff } from '@lectern/core/contract/route';
import { dayInWords } from '@lectern/core/rules/certificates';
import { openBrowserAsync } from 'expo-web-browser';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Columns, Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { useConfirm } from '@/ui/overlay-provider';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/use-is-wide';
import { CertificateStatusBadge } from './certificate-row';
import { CertificateSheet } from './certificate-sheet';
import { shareImage } from './share-image';

export function CertificateScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.certificates.get, { id });
  return (
    <QueryScreen query={query} title={t('certificates.one')} back="/">
      {(certificate) => <CertificateDetail certificate={certificate} />}
    </QueryScreen>
  );
}

function CertificateDetail({ certificate }: { certificate: Certificate }): ReactNode {
  const { id, status, serial, courseId } = certificate;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { member, institution } = useMe();
  const manages = isStaff(member.role);
  const paper = useRef<View>(null);
  const [isBackgroundSettled, setBackgroundSettled] = useState(false);
  const [isLogoSettled, setLogoSettled] = useState(false);
  const isDrawn =
    (isBackgroundSettled || !certificate.backgroundAssetId) &&
    (isLogoSettled || !institution.logoUrl);

  const share = useAction(
    async () => {
      if (paper.current) await shareImage(paper.current, `${t('certificates.one')} ${serial}`);
    },
    { refresh: false },
  );
  const actions = status === 'valid' && (
    <Inline wrap>
      {manages && <RevokeButton id={id} />}
      <Button
        grow
        icon="share-outline"
        label={t('certificates.share')}
        busy={share.busy || !isDrawn}
        onPress={share.run}
      />
    </Inline>
  );

  return (
    <Screen
      title={t('certificates.one')}
      subtitle={certificate.courseTitle}
      back={manages ? `/courses/${courseId}/certificates` : '/my-certificates'}
      footer={!isWide && actions}
    >
      {status !== 'valid' && <Notice tone="bad" message={t(`certificates.${status}Notice`)} />}
      <Columns weights={[3, 2]}>
        <CertificateSheet
          face={certificate}
          paperRef={paper}
          onBackgroundSettled={() => setBackgroundSettled(true)}
          onLogoSettled={() => setLogoSettled(true)}
        />
        <Stack>
          <Card>
            <ListRow
              inner
              icon="ribbon-outline"
              title={t(`certificates.kinds.${certificate.kind}`)}
              detail={serial}
              badge={<CertificateStatusBadge status={status} />}
            />
            <ListRow
              inner
              icon="calendar-outline"
              title={t('certificates.issued')}
              detail={dayInWords(certificate.issuedOn)}
            />
            <ListRow
              inner
              icon="shield-checkmark-outline"
              title={t('certificates.openCheck')}
              onPress={() => void openBrowserAsync(certificate.checkUrl)}
            />
          </Card>
          {isWide && actions}
        </Stack>
      </Columns>
    </Screen>
  );
}

function RevokeButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const revoke = useAction(api.certificates.revoke, {
    confirmation: t('certificates.revokedToast'),
  });

  async function askAndRevoke(): Promise<void> {
    const isSure = await confirm({
      title: t('certificates.revokeTitle'),
      message: t('certificates.revokeMessage'),
      confirmLabel: t('certificates.revokeConfirm'),
      destructive: true,
    });
    if (isSure) await revoke.run({ id });
  }

  return (
    <Button
      grow
      variant="secondary"
      label={t('certificates.revoke')}
      busy={revoke.busy}
      onPress={askAndRevoke}
    />
  );
}
