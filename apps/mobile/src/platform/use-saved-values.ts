import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from './forms';

/** A form may open on cached data. This brings in newer values, except where the user has typed. */
export function useSavedValues<Values extends FieldValues, Output>(
  { reset }: ApiForm<Values, Output>,
  saved: NoInfer<Values>,
): void {
  const version = hashKey([saved]);
  const shownVersion = useRef(version);
  useEffect(() => {
    if (shownVersion.current === version) return;
    shownVersion.current = version;
    reset(saved, { keepDirtyValues: true });
  }, [reset, saved, version]);
}
