import type { Contract } from '@lectern/core/contract';
import { networkOf } from '../../platform/http/network.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { readListing } from './access.ts';
import { coursePath, logoPath, publicOrigin } from './addresses.ts';
import { readCatalogueLink, readCourseLink, setPublic } from './links.ts';
import { readListedCourse } from './read.ts';

export const storefrontHandlers: Handlers<Contract['storefront']> = {
  catalogueLink: (context, { caller, request }) =>
    readCatalogueLink(context, caller, publicOrigin(context, request)),

  async setPublic(context, { caller, input, once, request }) {
    await once((inside) => setPublic(inside, caller, input.isPublic));
    return readCatalogueLink(context, caller, publicOrigin(context, request));
  },

  courseLink: (context, { caller, params, request }) =>
    readCourseLink(context, caller, publicOrigin(context, request), params.id),

  async offer(context, { params, request }) {
    await context.limits.signedOutReadsByAddress.spend(networkOf(request));
    const { seller, courseId } = await readListing(context, params.coursePage);
    const course = await readListedCourse(context, courseId);
    return {
      institution: { ...seller, logoUrl: logoPath(seller) },
      course,
      availability: course.availability,
      url: publicOrigin(context, request) + coursePath(course),
    };
  },
};
