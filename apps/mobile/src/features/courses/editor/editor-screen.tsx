import type { StaffCourse } from '@lectern/core/contract/courses';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Columns, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TabStrip } from '@/ui/tab-strip';
import { useIsTyping } from '@/ui/use-is-typing';
import { useIsWide } from '@/ui/use-is-wide';
import { CourseFacts } from '../course-facts';
import { priceLabel } from '../labels';
import { StatusBadge } from '../status-badge';
import { Blockers, Checklist, ChecklistLine } from './checklist';
import { EditorActions } from './editor-actions';
import { EditorMenu } from './editor-menu';
import { SaveNotice } from './save-notice';
import { editorTabs, places, tabNames, type Place, type Spot } from './tabs';
import { useCourseForm } from './use-course-form';

export function EditorScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id });
  return (
    <QueryScreen query={query} title={t('courses.editor.title')} back="/courses">
      {(course) =>
        course.view === 'staff' && <Editor key={course.id} course={course} reload={query.refetch} />
      }
    </QueryScreen>
  );
}

function Editor({
  course,
  reload,
}: {
  course: StaffCourse;
  reload: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const isTyping = useIsTyping();
  const editor = useCourseForm(course, reload);
  const { control, setFocus } = editor.form;
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useTabParam(tabNames);
  const [sought, setSought] = useState<Spot>();
  const Body = editorTabs[tab];
  const isArchived = course.status === 'archived';

  // A box can take the focus only once its tab is drawn.
  useEffect(() => {
    if (sought?.focus && sought.tab === tab) setFocus(sought.focus);
  }, [sought, tab, setFocus]);

  function go(to: Spot): void {
    setTab(to.tab);
    setSought({ ...to });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }
  const show = (place: Place): void => go(places[place]);

  const actions = <EditorActions course={course} editor={editor} />;
  const saveNotice = editor.status === 'notSaved' && (
    <SaveNotice course={course} editor={editor} onShow={show} />
  );
  const phoneFooter = (
    <>
      {saveNotice || (!isArchived && <ChecklistLine course={course} onShow={show} />)}
      {actions}
    </>
  );

  return (
    <Screen
      title={course.title}
      subtitle={`${priceLabel(course, format)} · ${t(`autosave.status.${editor.status}`)}`}
      back="/courses"
      scrollRef={scrollRef}
      badge={<StatusBadge status={course.status} />}
      actions={<EditorMenu course={course} editor={editor} />}
      toolbar={
        <TabStrip
          label={t('courses.editor.tabsLabel')}
          options={tabNames.map((name) => ({
            value: name,
            label: t(`courses.editor.tabs.${name}`),
          }))}
          value={tab}
          onChange={(name) => go({ tab: name })}
        />
      }
      footer={isWide || isTyping ? saveNotice : phoneFooter}
    >
      {isArchived && (
        <Notice tone="neutral" icon="archive-outline" message={t('courses.publishing.archived')} />
      )}
      <Columns weights={[3, 2]}>
        <Body course={course} control={control} disabled={isArchived} />
        {isWide ? (
          <Stack>
            {actions}
            {!isArchived && <Checklist course={course} onShow={show} />}
            <CourseFacts course={course} />
          </Stack>
        ) : (
          <Stack>{!isArchived && <Blockers course={course} />}</Stack>
        )}
      </Columns>
    </Screen>
  );
}
