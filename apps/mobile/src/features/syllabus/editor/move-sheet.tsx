import type { Group } from '@lectern/core/rules/outline';
import type { Move } from '@lectern/core/rules/outline-moves';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { joinDetails } from '@/ui/join-details';
import { PickerSheet } from '@/ui/picker-sheet';
import { describeEntry, type Listed } from '../describe-entry';
import { NO_SECTION } from '../drag/drop-slots';

interface Props {
  entry: Listed;
  groups: Group[];
  onMove: (move: Move, title: string) => void;
  onClose: () => void;
}

/** Sends an item to the end of any section, or a material onto any session. */
export function MoveSheet({ entry, groups, onMove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, sectionId } = entry.item;
  const { title } = describeEntry(entry, format);
  const current = (entry.kind === 'material' && entry.item.sessionId) || (sectionId ?? NO_SECTION);

  const options = groups.flatMap(({ section, entries }) => {
    const place = { sectionId: section?.id ?? null };
    const sessions = entries.filter(({ kind }) => kind === 'session' && entry.kind === 'material');
    return [
      { value: section?.id ?? NO_SECTION, label: section?.title ?? t('syllabus.noSection'), place },
      ...sessions.map((session) => {
        const { icon, title: label } = describeEntry(session, format);
        return {
          value: session.item.id,
          icon,
          label,
          detail: joinDetails(t('syllabus.ontoSession'), section?.title),
          place: { ...place, sessionId: session.item.id },
        };
      }),
    ];
  });

  function choose(value: string): void {
    const option = options.find((each) => each.value === value);
    if (option && value !== current)
      onMove({ of: 'item', id, ...option.place, beforeId: null }, title);
  }

  return (
    <PickerSheet
      title={t('syllabus.moveTitle', { title })}
      options={options}
      value={current}
      onChange={choose}
      onClose={onClose}
    />
  );
}
