import type { AssessmentKind } from '@lectern/core/contract/assessments';
import { questionTypes, type QuestionType } from '@lectern/core/contract/questions';
import { i18n } from '@/platform/i18n';
import type { IconName } from '@/ui/icon';
import type { Option } from '@/ui/option';

const ICONS: Record<QuestionType, IconName> = {
  single: 'radio-button-on-outline',
  multi: 'checkbox-outline',
  text: 'reader-outline',
  file: 'cloud-upload-outline',
  rating: 'star-outline',
};

export function typeOptions(kind: AssessmentKind): Option<QuestionType>[] {
  return questionTypes
    .filter((type) => kind !== 'survey' || type !== 'file')
    .map((type) => ({
      value: type,
      icon: ICONS[type],
      label: i18n.t(`library.types.${type}`),
      detail: i18n.t(`assessments.questions.typeDetails.${type}`),
    }));
}
