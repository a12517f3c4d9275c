import { router, type Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { space } from '@/ui/theme';
import { describeEntry, type Listed } from '../describe-entry';
import { DragHandle, DropTarget } from '../drag/drag-surface';
import { editorOf } from '../editor-of';
import type { ShowSheet } from './open-sheet';

type Props = Listed & {
  readOnly: boolean;
  show: ShowSheet;
  focusKey?: object;
};

function viewerOf({ kind, item }: Listed): Href {
  return kind === 'assessment' ? `/assessments/${item.id}/roster` : `/items/${item.id}`;
}

function useBadge({ kind, item }: Listed): ReactNode {
  const { t } = useTranslation();
  if (kind === 'session' && item.status === 'cancelled') {
    return <Badge tone="bad" label={t('sessions.cancelled')} />;
  }
  if (kind === 'assessment' && item.status === 'draft') {
    return <Badge tone="warning" label={t('syllabus.badges.draft')} />;
  }
  return item.freePreview && <Badge tone="note" label={t('syllabus.badges.preview')} />;
}

/** Memoised, so that a move draws again only the rows that it changes. */
export const EditorRow = memo(function EditorRow({ readOnly, show, focusKey, ...entry }: Props) {
  const description = describeEntry(entry, useFormat());
  const { kind, item } = entry;
  const isAttached = kind === 'material' && item.sessionId !== null;
  const isFeedback = kind === 'assessment' && item.isFeedback;

  return (
    <DropTarget id={item.id} style={isAttached && styles.attached}>
      <ListRow
        {...description}
        inner={!isFeedback}
        badge={useBadge(entry)}
        onPress={() => router.push(readOnly ? viewerOf(entry) : editorOf(entry))}
        trailing={
          !readOnly &&
          !isFeedback && (
            <DragHandle
              kind={kind}
              id={item.id}
              title={description.title}
              focusKey={focusKey}
              onPress={() => show({ name: 'itemMenu', entry })}
            />
          )
        }
      />
    </DropTarget>
  );
});

const styles = StyleSheet.create({
  attached: { marginLeft: space.xl },
});
