import { courseFields, type StaffCourse } from '@lectern/core/contract/courses';
import { dayInput } from '@lectern/core/contract/fields';
import { priceText } from '@lectern/core/rules/money';
import { fromWallClock, toWallClock } from '@lectern/core/rules/time';
import * as z from 'zod';
import { api, DeviceError } from '@/platform/api';
import type { Part } from '@/platform/autosave/edits';
import { useAutosave, type Autosave } from '@/platform/autosave/use-autosave';
import { i18n } from '@/platform/i18n';
import { useReplyCache } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { pricing, type CourseBasics } from '../course-form';

type Change = Partial<z.output<typeof courseFields>>;

export type CourseValues = CourseBasics &
  Pick<
    StaffCourse,
    | 'description'
    | 'outcomes'
    | 'coverAssetId'
    | 'trainerIds'
    | 'capacity'
    | 'completionRule'
    | 'certificateTemplateId'
  > & {
    /** A day on the institution's calendar. */
    salesCloseOn: string | null;
  };

/** Each is named as its label is, under `courses.fields`. */
export type PartName =
  | 'title'
  | 'mode'
  | 'trainers'
  | 'cover'
  | 'description'
  | 'outcomes'
  | 'price'
  | 'capacity'
  | 'salesClose'
  | 'completionRule'
  | 'certificateTemplate';

export type CourseForm = Autosave<CourseValues, PartName>;

export function toFormValues(course: StaffCourse, timeZone: string): CourseValues {
  const { title, mode, trainerIds, coverAssetId, description, outcomes } = course;
  const { priceMinor, currency, capacity, salesCloseAt, completionRule } = course;
  return {
    title,
    mode,
    trainerIds,
    coverAssetId,
    description,
    outcomes,
    price: priceMinor === 0 ? '' : priceText(priceMinor, currency),
    currency,
    capacity,
    salesCloseOn: salesCloseAt && toWallClock(salesCloseAt, timeZone).day,
    completionRule,
    certificateTemplateId: course.certificateTemplateId,
  };
}

function alone(field: keyof Change & keyof CourseValues): Part<Change> {
  return { fields: [field], schema: z.object({ [field]: courseFields.shape[field] }) };
}

const filledOutcomes = z
  .array(z.string())
  .transform((lines) => lines.filter((line) => line.trim() !== ''))
  .pipe(courseFields.shape.outcomes);

export function partsOf(course: StaffCourse, timeZone: string): Record<PartName, Part<Change>> {
  const endOf = (day: string) => fromWallClock({ day, time: '23:59' }, timeZone).toISOString();
  return {
    title: alone('title'),
    mode: alone('mode'),
    trainers: alone('trainerIds'),
    cover: alone('coverAssetId'),
    description: alone('description'),
    outcomes: { fields: ['outcomes'], schema: z.object({ outcomes: filledOutcomes }) },
    price: {
      fields: ['price', 'currency'],
      saves: ['priceMinor', 'currency'],
      schema: pricing,
      // The "4" of "490" must not go on sale.
      needsConfirming: course.status === 'published',
    },
    capacity: alone('capacity'),
    salesClose: {
      fields: ['salesCloseOn'],
      saves: ['salesCloseAt'],
      schema: z
        .object({ salesCloseOn: dayInput.nullable() })
        .transform(({ salesCloseOn }) => ({ salesCloseAt: salesCloseOn && endOf(salesCloseOn) })),
    },
    completionRule: alone('completionRule'),
    certificateTemplate: alone('certificateTemplateId'),
  };
}

export function useCourseForm(course: StaffCourse, reload: () => Promise<unknown>): CourseForm {
  const { id, status } = course;
  const { timeZone } = useMe().institution;
  const cacheReply = useReplyCache(api.courses.get, { id });
  return useAutosave<StaffCourse, CourseValues, Change, PartName>(`course.${id}`, {
    saved: course,
    parts: partsOf(course, timeZone),
    toValues: (saved) => toFormValues(saved, timeZone),
    reload,
    async save(change, base) {
      const reply = await api.courses.update({ id, ...change, base: { ...base, status } });
      cacheReply(reply);
      return reply;
    },
  });
}

/** For a step that must not go ahead on anything but what is on the screen. */
export async function saveOrRefuse(editor: CourseForm): Promise<void> {
  if (!(await editor.flush())) throw new DeviceError(i18n.t('courses.publishing.saveFirst'));
}
