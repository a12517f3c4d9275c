import type { CourseMode } from '@lectern/core/contract/courses';
import { priceText } from '@lectern/core/rules/money';
import { toWallClock } from '@lectern/core/rules/time';
import type { Course, ItemAvailability, ItemList, WithContext } from 'schema-dts';
import { cataloguePath, coursePath, coverPath } from '../addresses.ts';
import type { Availability, ListedCourse, PublicCourse } from '../read.ts';
import type { Site } from './layout.ts';

// The types are generated from schema.org, so the compiler checks the vocabulary.

const courseModes: Record<CourseMode, string> = {
  online: 'Online',
  inPerson: 'Onsite',
  blended: 'Blended',
};

const availabilities: Record<Availability, ItemAvailability> = {
  open: 'https://schema.org/InStock',
  full: 'https://schema.org/SoldOut',
  closed: 'https://schema.org/Discontinued',
};

export function courseData(
  { seller, origin }: Site,
  course: PublicCourse,
  description: string,
): WithContext<Course> {
  const url = origin + coursePath(course);
  const cover = coverPath(course);
  const dayOf = (instant: Date | string | null): string | undefined =>
    instant ? toWallClock(instant, seller.timeZone).day : undefined;
  return {
    '@context': 'https://schema.org',
    '@type': 'Course',
    name: course.title,
    description,
    url,
    image: cover ? origin + cover : undefined,
    teaches: course.outcomes,
    provider: { '@type': 'Organization', name: seller.name, url: origin + cataloguePath(seller) },
    offers: {
      '@type': 'Offer',
      category: course.priceMinor === 0 ? 'Free' : 'Paid',
      price: priceText(course.priceMinor, course.currency),
      priceCurrency: course.currency,
      availability: availabilities[course.availability],
      validThrough: course.salesCloseAt ?? undefined,
      url,
    },
    hasCourseInstance: {
      '@type': 'CourseInstance',
      courseMode: courseModes[course.mode],
      courseWorkload: `PT${course.teachingMin}M`,
      startDate: dayOf(course.startsAt),
      endDate: dayOf(course.endsAt),
      instructor: course.trainers.map(({ name }) => ({ '@type': 'Person', name })),
    },
  };
}

export function catalogueData({ origin }: Site, courses: ListedCourse[]): WithContext<ItemList> {
  return {
    '@context': 'https://schema.org',
    '@type': 'ItemList',
    itemListElement: courses.map((course, index) => ({
      '@type': 'ListItem',
      position: index + 1,
      url: origin + coursePath(course),
    })),
  };
}
