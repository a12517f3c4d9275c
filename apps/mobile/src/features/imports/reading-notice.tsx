import { listEncodings } from '@lectern/core/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText, hasCode } from '@/platform/api';
import { Notice } from '@/ui/notice';
import { SelectInput } from '@/ui/select-field';
import type { Import } from './use-import';

/** Why a list could not be read, and the choice of encoding where that is the cause. */
export function ReadingNotice({ error, source, read }: Import): ReactNode {
  const { t } = useTranslation();
  const options = listEncodings.map((value) => ({
    value,
    label: t(`imports.encodings.${value}`),
    detail: value,
  }));
  return (
    <>
      {Boolean(error) && <Notice tone="bad" message={errorText(error)} />}
      {source && (source.encoding !== undefined || hasCode(error, 'list_encoding')) && (
        <SelectInput
          label={t('imports.encoding')}
          options={options}
          value={source.encoding}
          onChange={(encoding) => read({ list: source.list, encoding })}
        />
      )}
    </>
  );
}
