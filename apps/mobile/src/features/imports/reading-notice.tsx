import { listEncodings, type ListRow } from '@lectern/core/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText, hasCode } from '@/platform/api';
import { Notice } from '@/ui/notice';
import { SelectInput } from '@/ui/select-field';
import type { Import } from './use-import';

const NAMES_TO_CHECK = 5;

/** The words that a wrong encoding would spoil. */
function accentedWords(rows: ListRow[]): string[] {
  const words = rows.flatMap(({ name, group }) => [name, group ?? '']);
  return [...new Set(words.filter((word) => /[^ -~]/.test(word)))].slice(0, NAMES_TO_CHECK);
}

/** Why a list could not be read, or in which code page it was, with the means to choose another. */
export function ReadingNotice({ error, source, preview, read }: Import): ReactNode {
  const { t } = useTranslation();
  const options = listEncodings.map((value) => ({
    value,
    label: t(`imports.encodings.${value}`),
    detail: value,
  }));
  const toCheck = preview?.codePage ? accentedWords(preview.rows) : [];
  const encoding = source?.encoding ?? preview?.codePage;

  function choose(chosen: string): void {
    const known = listEncodings.find((each) => each === chosen);
    if (source) read({ ...source, encoding: known });
  }

  return (
    <>
      {Boolean(error) && <Notice tone="bad" message={errorText(error)} />}
      {toCheck.length > 0 && (
        <Notice
          tone="warning"
          icon="language-outline"
          message={t('imports.checkNames', { names: toCheck.join(', ') })}
          detail={t('imports.checkNamesDetail')}
        />
      )}
      {(Boolean(encoding) || hasCode(error, 'list_encoding')) && (
        <SelectInput<string>
          label={t('imports.encoding')}
          options={options}
          value={encoding}
          onChange={choose}
        />
      )}
    </>
  );
}
