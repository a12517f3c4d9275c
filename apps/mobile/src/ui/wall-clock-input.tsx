import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from './button';
import { PickerButton } from './picker-button';
import { Sheet } from './sheet';
import { useTheme } from './theme-provider';
import type { WallClockProps } from './wall-clock-props';

const MODES = {
  date: { stored: 'yyyy-MM-dd', shown: 'EEE d MMM yyyy', icon: 'calendar-outline', ios: 'inline' },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'time-outline', ios: 'spinner' },
} as const;

/** Times are set on a day when no zone changes its clocks, so that every one of them exists. */
const STEADY_DAY = new Date(2021, 5, 15);

export function WallClockInput({
  mode,
  value,
  onChange,
  clearable,
  ...field
}: WallClockProps): ReactNode {
  const { t } = useTranslation();
  const { primaryText } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { stored, shown, icon, ios } = MODES[mode];
  const current = value ? parse(value, stored, STEADY_DAY) : undefined;

  function accept(picked: Date): void {
    setDraft(null);
    onChange(format(picked, stored));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = current ?? new Date();
    if (Platform.OS !== 'android') {
      setDraft(start);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: start,
      onChange: (event, picked) => {
        if (event.type === 'set' && picked) accept(picked);
      },
    });
  }

  return (
    <>
      <PickerButton
        {...field}
        text={current && format(current, shown)}
        icon={icon}
        onPress={open}
        onClear={clearable ? () => onChange('') : undefined}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common.done')} onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            testID="wall-clock-picker"
            mode={mode}
            display={ios}
            value={draft}
            themeVariant="light"
            accentColor={primaryText}
            onChange={(_event, picked) => setDraft(picked ?? draft)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
