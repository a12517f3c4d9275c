import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Sheet } from './sheet';
import { afterSheetCloses } from './sheet-frame';
import { Text } from './text';
import { radius, sizes, space } from './theme';
import { Touchable } from './touchable';

export type MenuAction = Action & { detail?: string; destructive?: boolean };

type MenuProps = {
  title: string;
  /** Falsy entries are left out, so that `canDelete && { … }` reads naturally. */
  actions: readonly (MenuAction | false | null | undefined)[];
  visible?: boolean;
  onClose: () => void;
};

/** A sheet of things to do. It closes before the chosen one runs. */
export function ActionMenu({ actions, ...sheet }: MenuProps): ReactNode {
  function run(action: MenuAction): void {
    sheet.onClose();
    afterSheetCloses(action.onPress);
  }
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map(
          (action) =>
            action && <MenuRow key={action.label} {...action} onPress={() => run(action)} />,
        )}
      </View>
    </Sheet>
  );
}

type ButtonProps = Pick<MenuProps, 'title' | 'actions'> & {
  /** What a screen reader calls the button. */
  label: string;
  /** Without the grey disc, for use inside a row. */
  plain?: boolean;
};

/** The "…" button together with the menu that it opens. */
export function ActionMenuButton({ label, plain, ...menu }: ButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        plain={plain}
        onPress={() => setOpen(true)}
      />
      <ActionMenu {...menu} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

function MenuRow({ label, detail, icon, destructive, disabled, onPress }: MenuAction): ReactNode {
  const tone = destructive ? 'bad' : 'default';
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.words}>
        <Text tone={tone} style={styles.label}>
          {label}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.inner,
  },
  words: { flex: 1 },
  label: { fontWeight: '500' },
  disabled: { opacity: 0.4 },
});
