import type { Workload } from '@lectern/core/contract/grading';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip';
import type { Option } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';
import { ChipStrip } from '../chip-strip';
import type { QueueFilter } from '../queue-filter';

const ALL = 'all';

type Place = Pick<Workload, 'assessmentId' | 'title' | 'courseId' | 'courseTitle'>;

interface Props {
  filter: QueueFilter;
  /** The assessments on offer. Repeats are dropped. */
  places: Place[];
  offersLate: boolean;
}

/** Narrows the queue to a course, an assessment or late work. */
export function ScopeChips({ filter, places, offersLate }: Props): ReactNode {
  const { t } = useTranslation();
  const { courseId, assessmentId, late } = filter;
  const inCourse = places.filter((place) => !courseId || place.courseId === courseId);

  return (
    <ChipStrip>
      <PickerChip
        by="courseId"
        value={courseId}
        options={places.map((place) => ({ value: place.courseId, label: place.courseTitle }))}
      />
      <PickerChip
        by="assessmentId"
        value={assessmentId}
        options={inCourse.map(({ assessmentId: value, title, courseTitle }) => ({
          value,
          label: title,
          detail: courseTitle,
        }))}
      />
      {offersLate && (
        <Chip
          role="checkbox"
          label={t('grading.queue.late')}
          selected={Boolean(late)}
          onPress={() => router.setParams({ late: late ? undefined : 'true' })}
        />
      )}
    </ChipStrip>
  );
}

function PickerChip(props: {
  by: 'courseId' | 'assessmentId';
  value: string | undefined;
  options: Option[];
}): ReactNode {
  const { by, value } = props;
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const options = new Map(props.options.map((option) => [option.value, option]));
  const title = t(`grading.queue.${by}`);

  // Choosing a course lets go of the assessment, which may belong to another.
  function choose(chosen: string): void {
    router.setParams({ assessmentId: undefined, [by]: chosen === ALL ? undefined : chosen });
  }

  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.get(value ?? ALL)?.label ?? title}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[{ value: ALL, label: t(`grading.queue.all.${by}`) }, ...options.values()]}
          value={value ?? ALL}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
