import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { ScreenTitle, type ScreenHeaderProps } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';

const appIcon: number = require('../../../assets/icon.png');

type Props = Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'back'> & {
  /** Leads those who are on the wrong screen to the right one. */
  otherWay?: { question: string; label: string; onPress: () => void };
  children: ReactNode;
};

/** The page for someone who is not signed in, under the app's own name. */
export function AuthScreen({ title, subtitle, back, otherWay, children }: Props): ReactNode {
  const { t } = useTranslation();
  const brand = (
    <Inline>
      <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
      <Text variant="section">{t('common.appName')}</Text>
    </Inline>
  );

  return (
    <Screen title={title} back={back} header={brand} width="narrow">
      <Stack gap="xl" style={styles.body}>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </Stack>
      {otherWay && (
        <Inline gap="xs" justify="center" wrap>
          <Text variant="subtitle">{otherWay.question}</Text>
          <Button variant="link" label={otherWay.label} onPress={otherWay.onPress} />
        </Inline>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, borderRadius: radius.control },
  body: { paddingTop: space.xl },
});
