import { fromWallClock, toWallClock, type WallClock } from '@lectern/core/rules/time';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateInput, TimeInput } from '@/ui/date-field';
import { Field, type FieldProps } from '@/ui/field';
import { Inline } from '@/ui/layout';
import { useField, type Binding, type Unbound } from '@/ui/use-field';
import { useMe } from './sign-in';

type Props = FieldProps & {
  value: string | null | undefined;
  /** Gives null without a date, and '', which no schema accepts, for a date without a time. */
  onChange: (instant: string | null) => void;
  /** By default "Due at" beside a date labelled "Due". */
  timeLabel?: string;
  /** Filled in when a date is chosen first, such as '23:59' for a deadline. */
  defaultTime?: string;
  /** Offers a button that empties it. */
  nullable?: boolean;
};

/** With less room than this, the time goes under the day. */
const LEAST_WIDTH = { day: 150, time: 130 };

const BLANK: WallClock = { day: '', time: '' };

function toInstant(clock: WallClock, timeZone: string): string | null {
  if (!clock.day) return null;
  return clock.time && fromWallClock(clock, timeZone).toISOString();
}

/** The sentence that names the zone in which staff enter times. */
export function useZoneHint(): string {
  const { t } = useTranslation();
  return t('platform.inZone', { zone: useMe().institution.timeZone.replaceAll('_', ' ') });
}

/** A date and a time on the institution's clock. It holds an ISO 8601 instant. */
function InstantInput({
  value = null,
  onChange,
  label,
  timeLabel,
  defaultTime = '',
  nullable,
  hint,
  error,
  grow,
  disabled,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe().institution;
  const zoneHint = useZoneHint();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState(BLANK);
  const given = value ? toWallClock(value, timeZone) : BLANK;
  // What was typed stays as it is until the value is changed from outside.
  const shown = toInstant(typed, timeZone) === value ? typed : given;

  function change(next: WallClock): void {
    setTyped(next);
    onChange(toInstant(next, timeZone));
  }

  return (
    <Field hint={hint ? `${hint} ${zoneHint}` : zoneHint} error={error} grow={grow}>
      <Inline wrap align="flex-end">
        <View style={[styles.day, { flexBasis: LEAST_WIDTH.day * fontScale }]}>
          <DateInput
            label={label}
            value={shown.day}
            clearable={nullable}
            disabled={disabled}
            onChange={(day) =>
              change(nullable && !day ? BLANK : { day, time: shown.time || defaultTime })
            }
          />
        </View>
        <View style={[styles.time, { flexBasis: LEAST_WIDTH.time * fontScale }]}>
          <TimeInput
            label={timeLabel ?? t('platform.timeOf', { label })}
            value={shown.time}
            disabled={disabled}
            onChange={(time) => change({ day: shown.day, time })}
          />
        </View>
      </Inline>
    </Field>
  );
}

export function InstantField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & Unbound<Props>): ReactNode {
  const { value, onChange, error } = useField<string, Values, Output>({ control, name });
  return <InstantInput {...input} value={value} onChange={onChange} error={error} />;
}

const styles = StyleSheet.create({
  day: { flexGrow: 4, flexShrink: 1 },
  time: { flexGrow: 3, flexShrink: 1 },
});
