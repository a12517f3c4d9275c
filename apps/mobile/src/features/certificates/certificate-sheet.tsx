import { assetUrl } from '@lectern/core/contract/assets';
import type { Certificate } from '@lectern/core/contract/certificates';
import { dayInWords, fillIn } from '@lectern/core/rules/certificates';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { QrCode } from '@/features/storefront/qr-code';
import { assetSource } from '@/platform/api';
import { useMe } from '@/platform/sign-in';
import { Text, type Ink } from '@/ui/text';
import { colors, tones } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';

type Face = Omit<
  Certificate,
  'id' | 'templateId' | 'memberId' | 'courseId' | 'kind' | 'revoked' | 'issuedAt'
>;

interface Props {
  face: Face;
  /** The paper, for taking its picture. */
  paperRef?: Ref<View>;
  onBackgroundSettled?: () => void;
  onLogoSettled?: () => void;
}

/** Every size below is in hundredths of the paper's width, so that any screen gives the same picture. */
const SIZES = {
  title: 6.6,
  name: 8.4,
  longName: 6,
  longestName: 4.6,
  course: 4.8,
  body: 3.8,
  small: 2.9,
};
const A4_HEIGHT = 141;
const QR_SIDE = 25;
const LOGO_SIDE = 14;
const SERIF = Platform.select({ ios: 'Georgia', android: 'serif', default: 'Georgia, serif' });

function sizeOfName({ length }: string): keyof typeof SIZES {
  if (length <= 18) return 'name';
  return length <= 45 ? 'longName' : 'longestName';
}

/** A certificate as it is shown and shared. Long words make the paper taller; nothing is cut off. */
export function CertificateSheet(props: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="certificate"
      style={styles.place}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Paper {...props} unit={width / 100} />}
    </View>
  );
}

function Paper({
  face,
  paperRef,
  onBackgroundSettled,
  onLogoSettled,
  unit,
}: Props & { unit: number }): ReactNode {
  const { t } = useTranslation();
  const { primary, primaryEdge } = useTheme();
  const { logoUrl } = useMe().institution;
  const { status, backgroundAssetId } = face;
  const isValid = status === 'valid';
  const ink = isValid ? 'primary' : 'muted';
  const edge = isValid ? primaryEdge : colors.bar;
  const values = {
    name: face.name ?? t('certificates.removedName'),
    course: face.courseTitle,
    date: dayInWords(face.issuedOn),
  };
  const looks: Record<string, Partial<LineProps>> = {
    '{name}': { serif: true, size: sizeOfName(values.name) },
    '{course}': { bold: true, size: 'course' },
  };

  return (
    <View
      ref={paperRef}
      collapsable={false}
      style={{
        minHeight: A4_HEIGHT * unit,
        padding: (backgroundAssetId ? 7 : 3) * unit,
        backgroundColor: isValid ? primary : colors.bar,
      }}
    >
      {/* React Native's own image, which both ways of taking a picture can draw. */}
      {backgroundAssetId && (
        <Image
          source={assetSource(assetUrl(backgroundAssetId))}
          style={StyleSheet.absoluteFill}
          onLoadEnd={onBackgroundSettled}
        />
      )}
      <View style={[styles.mat, { padding: 1.6 * unit }]}>
        <View style={[styles.frame, { borderColor: edge, padding: 5 * unit, gap: 5 * unit }]}>
          <View style={[styles.centred, { gap: 3.5 * unit, paddingTop: 3 * unit }]}>
            {logoUrl && (
              <Image
                testID="certificate-logo"
                source={assetSource(logoUrl)}
                resizeMode="contain"
                style={{ width: LOGO_SIDE * unit, height: LOGO_SIDE * unit }}
                onLoadEnd={onLogoSettled}
              />
            )}
            <Line unit={unit} bold tone="muted">
              {face.institutionName}
            </Line>
            <Line unit={unit} serif size="title" tone={ink}>
              {fillIn(face.title, values)}
            </Line>
            <View style={{ width: 14 * unit, height: 0.6 * unit, backgroundColor: edge }} />
          </View>

          <View style={{ gap: 2 * unit }}>
            {face.bodyText.split('\n').map((line, index) => (
              <Line key={index} unit={unit} {...looks[line.trim()]}>
                {fillIn(line, values)}
              </Line>
            ))}
          </View>

          <View style={styles.centred}>
            {isValid ? (
              <QrCode text={face.checkUrl} label={t('certificates.qrCode')} side={QR_SIDE * unit} />
            ) : (
              <View style={[styles.stamp, { padding: 3 * unit, marginBottom: 3 * unit }]}>
                <Line unit={unit} bold size="name" tone="bad">
                  {t(`certificates.statuses.${status}`)}
                </Line>
              </View>
            )}
            <Line unit={unit} bold size="small">
              {`${t('certificates.serial')} ${face.serial}`}
            </Line>
            <Line unit={unit} size="small" tone="muted">
              {t(isValid ? 'certificates.scanToCheck' : 'certificates.notValid')}
            </Line>
          </View>
        </View>
      </View>
    </View>
  );
}

interface LineProps {
  unit: number;
  size?: keyof typeof SIZES;
  tone?: Ink;
  bold?: boolean;
  serif?: boolean;
  children: string;
}

/** No letter spacing: it would part the joined letters of Arabic. */
function Line({ unit, size = 'body', tone, bold, serif, children }: LineProps): ReactNode {
  const fontSize = SIZES[size] * unit;
  return (
    <Text
      allowFontScaling={false}
      align="center"
      tone={tone}
      style={[
        styles.line,
        { fontSize, lineHeight: fontSize * 1.35 },
        bold && styles.bold,
        serif && styles.serif,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  place: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  mat: { flexGrow: 1, backgroundColor: colors.page },
  frame: { flexGrow: 1, borderWidth: 1, justifyContent: 'space-between' },
  centred: { alignItems: 'center' },
  stamp: {
    alignSelf: 'stretch',
    borderWidth: 2,
    borderColor: tones.bad.text,
    backgroundColor: tones.bad.ground,
  },
  line: { alignSelf: 'stretch' },
  bold: { fontWeight: '700' },
  serif: { fontFamily: SERIF },
});
