import type { Person } from './people.ts';

/** Switches public pages on. Gives a published course's link, and the name that ends it. */
export async function shareCourse(
  admin: Person,
  courseId: string,
): Promise<{ url: string; coursePage: string }> {
  await admin.api.storefront.setPublic({ isPublic: true });
  const { url } = await admin.api.storefront.courseLink({ id: courseId });
  return { url, coursePage: url.replace(/.*\//, '') };
}
