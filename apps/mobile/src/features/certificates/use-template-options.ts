import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import type { Option } from '@/ui/option';

/** Stands in a picker for a course that has no template. */
export const STANDARD_DESIGN = 'standard';

export function useTemplateOptions(): Option<string>[] {
  const { t } = useTranslation();
  const templates = useApiQuery(api.certificates.templates).data?.items ?? [];
  return [
    { value: STANDARD_DESIGN, label: t('certificates.templates.standard') },
    ...templates.map(({ id, title }) => ({ value: id, label: title })),
  ];
}
