import { SMS_LIMIT, smsLength } from '@lectern/core/rules/sms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyCode, LazyView } from '@/platform/lazy-code';
import { Text } from '@/ui/text';

// Its Unicode tables are large, and most announcements need none of them.
const partsCode = lazyCode(() => import('@lectern/core/rules/sms-parts'));

export function SmsCounter({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const size = { length: smsLength(text), limit: SMS_LIMIT };
  if (size.length > SMS_LIMIT) {
    return (
      <Text variant="detail" tone="bad">
        {t('announcements.form.smsTooLong', size)}
      </Text>
    );
  }
  return (
    <LazyView code={partsCode}>
      {({ smsParts }) => (
        <Text variant="detail">
          {t('announcements.form.smsCount', { ...size, count: smsParts(text) })}
        </Text>
      )}
    </LazyView>
  );
}
