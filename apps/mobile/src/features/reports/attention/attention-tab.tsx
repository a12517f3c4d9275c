import type { PersonFigures } from '@lectern/core/contract/report-parts';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessagePeopleButton } from '@/features/announcements/message-people-button';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { EmptyState } from '@/ui/empty-state';
import { Gutters, useScrolling } from '@/ui/screen-frame';
import { sizes, space } from '@/ui/theme';
import { explain, HowButton } from '../parts/how-button';
import { ReportBody } from '../parts/report-body';
import { TableTitle } from '../parts/table-title';
import type { Filter } from '../parts/use-report-filter';
import { AttentionRow } from './attention-row';

export function AttentionTab({ filter }: { filter: Filter }): ReactNode {
  return (
    <ReportBody query={useApiQuery(api.reports.attention, filter)}>
      {({ people }, refresh) => (
        <AttentionList people={people} namesCourse={!filter.courseId} onRefresh={refresh} />
      )}
    </ReportBody>
  );
}

interface Props {
  people: PersonFigures[];
  namesCourse: boolean;
  onRefresh: () => unknown;
}

function AttentionList({ people, namesCourse, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const count = people.length;
  const heading = (
    <Gutters>
      <View style={styles.heading}>
        <TableTitle
          title={t('reports.attention.count', { count })}
          detail={t(namesCourse ? 'reports.attention.orderInAll' : 'reports.attention.order')}
        />
        <HowButton label={t('reports.tabs.attention')} how={explain('attention', 'verdicts')} />
      </View>
      <MessagePeopleButton memberIds={people.map(({ memberId }) => memberId)} />
    </Gutters>
  );

  return (
    <FlashList
      {...useScrolling(onRefresh)}
      data={people}
      keyExtractor={({ memberId, courseId }) => memberId + courseId}
      renderItem={({ item }) => (
        <Gutters style={styles.row}>
          <AttentionRow person={item} namesCourse={namesCourse} />
        </Gutters>
      )}
      ListHeaderComponent={count > 0 ? heading : null}
      ListEmptyComponent={
        <Gutters>
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('reports.attention.nobody')}
            message={t('reports.attention.nobodyHint')}
          />
        </Gutters>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: sizes.tap, paddingBottom: space.md },
  row: { paddingBottom: space.md },
});
