import { problems } from '@lectern/core/contract';
import {
  MAX_IMPORT_BYTES,
  type ImportedList,
  type ListEncoding,
  type UnprovedChoice,
} from '@lectern/core/contract/imports';
import { useState } from 'react';
import { useAction } from '@/platform/actions';
import { api, DeviceError } from '@/platform/api';
import type { LocalFile } from '@/platform/uploads';
import { readBytes } from './read-bytes';

/** A picked file or pasted rows, and how to read them. */
export interface Source {
  list: LocalFile | string;
  columns?: string;
  encoding?: ListEncoding;
}

/** What the admin has decided about rows that match a member's unproved e-mail. */
interface Decision {
  unproved: UnprovedChoice;
  exceptRows?: string;
}

export interface Import {
  source?: Source;
  preview?: ImportedList;
  result?: ImportedList;
  error: unknown;
  busy: boolean;
  read: (source: Source) => void;
  confirm: (decision: Decision) => void;
  startOver: () => void;
}

const REQUEST = { headers: { 'Content-Type': 'application/octet-stream' }, timeout: 60_000 };

async function send(
  { list, ...options }: Source & Partial<Decision>,
  dryRun: boolean,
): Promise<ImportedList> {
  const isPasted = typeof list === 'string';
  if (!isPasted && (list.sizeBytes ?? 0) > MAX_IMPORT_BYTES) {
    throw new DeviceError(problems.list_too_long[1]);
  }
  const data = isPasted ? list : await readBytes(list);
  return api.imports.run({ ...options, dryRun }, { ...REQUEST, data });
}

export function useImport(): Import {
  const [source, setSource] = useState<Source>();
  // Kept together, so that what is imported is always what was shown.
  const [shown, setShown] = useState<{ source: Source; preview: ImportedList }>();
  const [result, setResult] = useState<ImportedList>();
  const [error, setError] = useState<unknown>();
  const reading = useAction(
    async (next: Source) => ({ source: next, preview: await send(next, true) }),
    {
      refresh: false,
      onSuccess: setShown,
      onError: setError,
    },
  );
  const importing = useAction((chosen: Source & Decision) => send(chosen, false), {
    onSuccess: setResult,
  });

  return {
    source,
    preview: shown?.preview,
    result,
    error,
    busy: reading.busy || importing.busy,
    read(next) {
      setError(undefined);
      setSource(next);
      void reading.run(next);
    },
    confirm(decision) {
      if (shown) void importing.run({ ...shown.source, ...decision });
    },
    startOver() {
      setError(undefined);
      setSource(undefined);
      setShown(undefined);
    },
  };
}
