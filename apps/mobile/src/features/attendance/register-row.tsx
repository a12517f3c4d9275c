import type { RegisterMark } from '@lectern/core/rules/completion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { colors, radius, sizes, tones } from '@/ui/theme';
import { useInk } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useIsWide } from '@/ui/use-is-wide';
import { markLooks } from './marks';
import type { Line } from './use-marking';

interface Props {
  line: Line;
  hasFailed: boolean;
  onMark: (status: RegisterMark) => void;
  onMore: () => void;
}

export function RegisterRow({ line, hasFailed, onMark, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { name, status, method } = line;

  function describe(): string {
    const mark = status ? t(`attendance.marks.${status}`) : t('attendance.unmarked');
    if (hasFailed) return t('attendance.notSaved', { mark });
    return status && method === 'live' ? t('attendance.joinedLive', { mark }) : mark;
  }

  return (
    <ListRow
      leading={isWide ? <Avatar name={name} /> : undefined}
      title={name}
      detail={describe()}
      trailing={
        <Inline gap="xs">
          <Inline gap="sm" role="radiogroup" aria-label={name}>
            <Side line={line} mark="present" variant="late" onMark={onMark} />
            <Side line={line} mark="absent" variant="excused" onMark={onMark} />
          </Inline>
          <IconButton
            plain
            icon="ellipsis-horizontal"
            label={t('attendance.more', { name })}
            onPress={onMore}
          />
        </Inline>
      }
    />
  );
}

type SideProps = Pick<Props, 'line' | 'onMark'> & { mark: RegisterMark; variant: RegisterMark };

/** One side of the toggle. Late shows on the side of present, and excused on that of absent. */
function Side({ line: { name, status }, mark, variant, onMark }: SideProps): ReactNode {
  const { t } = useTranslation();
  const shown = status === variant ? variant : mark;
  const isOn = status === shown;
  const { icon, tone } = markLooks[shown];
  const borderColor = useInk(tone);
  return (
    <Touchable
      role="radio"
      aria-label={t('attendance.markAs', { name, mark: t(`attendance.marks.${shown}`) })}
      aria-checked={isOn}
      onPress={() => onMark(mark)}
      style={[
        styles.side,
        isOn && [styles.on, { backgroundColor: tones[tone].border, borderColor }],
      ]}
    >
      <Icon name={icon} size={22} tone={isOn ? tone : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  side: {
    width: sizes.tap,
    height: sizes.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  on: { borderWidth: 2 },
});
