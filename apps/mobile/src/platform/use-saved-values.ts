import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from './forms';

/** A form may open on cached data. This brings in newer values, except where the user has typed. */
export function useSavedValues<Values extends FieldValues, Output>(
  form: ApiForm<Values, Output>,
  saved: NoInfer<Values>,
): void {
  const follow = useEffectEvent(() => form.reset(saved, { keepDirtyValues: true }));
  const version = hashKey([saved]);
  useEffect(() => follow(), [version]);
}
