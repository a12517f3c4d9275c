import { useState, type ReactNode } from 'react';
import { Chip } from '@/ui/chip';
import type { Option } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';

interface Props<Value extends string> {
  title: string;
  /** The option that takes the filter off. */
  all: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  title,
  all,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (options.length === 0 && !value) return null;
  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? title}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet<Value | ''>
          title={title}
          options={[{ value: '', label: all }, ...options]}
          value={value ?? ''}
          onChange={(chosen) => onChange(chosen || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
