import type { Certificate } from '@lectern/core/contract/certificates';
import { dayInWords, type CertificateStatus } from '@lectern/core/rules/certificates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { joinDetails } from '@/ui/join-details';

const STATUS_TONES = { valid: 'good', revoked: 'bad', replaced: 'neutral' } as const;

export function CertificateStatusBadge({ status }: { status: CertificateStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`certificates.statuses.${status}`)} />;
}

/** With `namesCourse` it stands among those of other courses. */
export function CertificateRow(props: {
  certificate: Certificate;
  namesCourse?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, kind, status, courseTitle, issuedOn } = props.certificate;
  const kindLabel = t(`certificates.kinds.${kind}`);
  return (
    <ListRow
      icon="ribbon-outline"
      title={props.namesCourse ? courseTitle : kindLabel}
      detail={joinDetails(props.namesCourse && kindLabel, dayInWords(issuedOn))}
      badge={status === 'valid' ? undefined : <CertificateStatusBadge status={status} />}
      onPress={() => router.push(`/certificates/${id}`)}
    />
  );
}

/** A participant's latest certificate for a course, or nothing. */
export function OwnCertificateRow({ courseId }: { courseId: string }): ReactNode {
  const latest = useApiQuery(api.certificates.list, { courseId, limit: 1 }).data?.items[0];
  return latest && <CertificateRow certificate={latest} />;
}
