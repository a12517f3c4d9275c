import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useTextSharing } from '@/platform/use-text-sharing';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { QrCode } from './qr-code';

/** A public page's address: to scan, to copy, to send and to open. */
export function LinkCard({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { copy, share } = useTextSharing();
  const link = { text: url, whenCopied: t('storefront.link.copied') };

  return (
    <Stack>
      <Card role="group" aria-label={t('storefront.link.label')} style={styles.card}>
        <QrCode text={url} label={t('storefront.link.qrCode')} />
        <Text selectable variant="strong" align="center" style={styles.url}>
          {url}
        </Text>
        <Text variant="detail" align="center">
          {t('storefront.link.scan')}
        </Text>
      </Card>
      <Inline wrap>
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label={t('storefront.link.copy')}
          onPress={() => copy(link)}
        />
        <Button
          grow
          icon="share-social-outline"
          label={t('storefront.link.send')}
          onPress={() => share(link)}
        />
      </Inline>
      <Button
        variant="link"
        icon="open-outline"
        label={t('storefront.link.open')}
        onPress={() => void Linking.openURL(url)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  url: { alignSelf: 'stretch' },
});
