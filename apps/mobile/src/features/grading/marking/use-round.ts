import { assetUrl } from '@lectern/core/contract/assets';
import { isImage } from '@lectern/core/rules/files';
import { Image } from 'expo-image';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { filesIn } from '@/features/submissions/answers/attached-files';
import { api, assetSource } from '@/platform/api';
import { i18n } from '@/platform/i18n';
import { useApiQuery, usePagedQuery, type PagedQuery } from '@/platform/queries';
import { useFilterParams } from '../queue-filter';

const IMAGES_AHEAD = 3;

type Outcome = 'done' | 'skipped';

/** A run through the hand-ins that the address's filter names. */
export interface Round {
  /** Undefined once none is left. */
  currentId: string | undefined;
  /** "3 of 12 to grade". Undefined for a hand-in that was opened by itself. */
  place: string | undefined;
  /** Set when grading by question. */
  questionId: string | undefined;
  queue: PagedQuery<unknown>;
  counts: Record<Outcome, number>;
  /** Undefined for a hand-in that was opened by itself. */
  moveOn: ((outcome: Outcome) => void) | undefined;
  revisitSkipped: () => void;
}

function usePreloaded(id: string | undefined): void {
  const { data } = useApiQuery(api.submissions.get, { id: id ?? '' }, { enabled: Boolean(id) });
  useEffect(() => {
    const files = data?.answers.flatMap(({ value }) => filesIn(value, data.files)) ?? [];
    for (const image of files.filter((file) => isImage(file.mediaType)).slice(0, IMAGES_AHEAD)) {
      const { uri, headers } = assetSource(assetUrl(image.id));
      void Image.prefetch(uri, { headers });
    }
  }, [data]);
}

/** The queue is read once, not after each mark: the round remembers what it has passed. */
export function useRound(addressedId: string): Round {
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const filter = useFilterParams();
  const { state, questionId } = filter;
  const queue = usePagedQuery(api.grading.queue, filter, { enabled: Boolean(state) });
  const [passed, setPassed] = useState<ReadonlyMap<string, Outcome>>(new Map());

  // It goes on from the hand-in that was opened, and comes back for the older ones.
  const listed = state ? (queue.data ?? []).map(({ id }) => id) : [];
  const start = listed.indexOf(addressedId) + 1;
  const inTurn = new Set([addressedId, ...listed.slice(start), ...listed.slice(0, start)]);
  const remaining = [...inTurn].filter((id) => !passed.has(id));
  const [currentId, nextId] = remaining;
  usePreloaded(nextId);

  useEffect(() => {
    if (currentId && currentId !== addressedId) navigation.setParams({ id: currentId });
  }, [currentId, addressedId, navigation]);

  const { hasNextPage, fetchNextPage } = queue;
  const needsMore = hasNextPage && remaining.length < 3;
  useEffect(() => {
    if (needsMore) void fetchNextPage({ cancelRefetch: false });
  }, [needsMore, fetchNextPage]);

  const done = [...passed].filter(([, outcome]) => outcome === 'done');
  const total = `${passed.size + remaining.length}${hasNextPage ? '+' : ''}`;
  const position = passed.size + 1;

  function moveOn(outcome: Outcome): void {
    if (currentId) setPassed((earlier) => new Map(earlier).set(currentId, outcome));
  }

  return {
    currentId,
    place: state && queue.data && i18n.t(`grading.marking.place.${state}`, { position, total }),
    questionId,
    queue,
    counts: { done: done.length, skipped: passed.size - done.length },
    moveOn: state && moveOn,
    revisitSkipped: () => setPassed(new Map(done)),
  };
}
