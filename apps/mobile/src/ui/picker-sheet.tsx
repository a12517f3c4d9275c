import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { tabStopOf, type Option, type OptionValue } from './option';
import { SearchInput } from './search-input';
import { Sheet } from './sheet';
import { Text } from './text';
import { colors, radius, sizes, space } from './theme';
import { Touchable } from './touchable';

const SEARCHABLE_FROM = 9;
const MOST_ROWS = 60;

type Props<Value extends OptionValue> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

function searchOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const words = query.toLowerCase().split(/\s+/);
  return options.filter(({ label, detail = '' }) => {
    const text = `${label} ${detail}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** Chooses one of many. Render it while it is open; it closes itself on a choice. */
export function PickerSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCHABLE_FROM;
  const matches = searchOptions(options, query);
  // In a long list the current choice comes first, where it can be seen.
  if (searchable) matches.sort((a, b) => Number(b.value === value) - Number(a.value === value));
  const rows = matches.slice(0, MOST_ROWS);
  const tabStop = tabStopOf(rows, value);

  function choose(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      toolbar={
        searchable && <SearchInput label={t('common.search')} value={query} onChange={setQuery} />
      }
    >
      <View role="radiogroup" aria-label={title}>
        {rows.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            disabled={option.disabled}
            waitsForPress
            skipsTab={option.value !== tabStop}
            onPress={() => choose(option)}
            style={[styles.row, option.value === value && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} />}
            <View style={styles.words}>
              <Text tone={option.disabled ? 'muted' : 'default'}>{option.label}</Text>
              {option.detail ? <Text variant="detail">{option.detail}</Text> : null}
            </View>
            {option.value === value && <Icon name="checkmark" tone="primary" />}
          </Touchable>
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="subtitle" align="center">
          {t('common.noMatches', { query })}
        </Text>
      )}
      {matches.length > MOST_ROWS && (
        <Text variant="subtitle" align="center">
          {t('common.moreMatches', { count: matches.length - MOST_ROWS })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.inner,
  },
  chosen: { backgroundColor: colors.card },
  words: { flex: 1 },
});
