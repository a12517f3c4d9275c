import { id, paging } from '@lectern/core/contract/fields';
import compression from 'compression';
import express, {
  type ErrorRequestHandler,
  type Request,
  type Response,
  type Router,
} from 'express';
import type { Context } from '../../platform/context.ts';
import { networkOf } from '../../platform/http/network.ts';
import { Problem } from '../../platform/problem.ts';
import { sendAsset } from '../assets/download.ts';
import { readListing, readSeller, type Seller } from './access.ts';
import { cataloguePath, coursePath, publicOrigin } from './addresses.ts';
import { cataloguePage } from './pages/catalogue.ts';
import { coursePage } from './pages/course.ts';
import { toDocument, type Html, type Site } from './pages/layout.ts';
import { previewPage } from './pages/preview.ts';
import { notFoundPage, tooManyVisitsPage } from './pages/refusals.ts';
import { syllabusPage } from './pages/syllabus.ts';
import {
  listOnSale,
  readListedCourse,
  readPicture,
  readPreview,
  readPublicCourse,
} from './read.ts';

const PREFIXES = ['/at', '/c'];

export async function sendPage(response: Response, page: Html): Promise<void> {
  response.type('html').send(await toDocument(page));
}

/** A link made before a renaming leads on to today's address. */
async function sendAtOwnAddress(request: Request, response: Response, path: string, page: Html) {
  if (request.path === path) return sendPage(response, page);
  return response.redirect(301, path + request.url.slice(request.path.length));
}

// Express knows an error handler by its four parameters.
export const sendRefusal: ErrorRequestHandler = async (
  error: unknown,
  _request,
  response,
  next,
) => {
  if (error instanceof Problem && error.document.code === 'too_many_requests') {
    return sendPage(response.status(429).set('Retry-After', '60'), tooManyVisitsPage());
  }
  const isBadAddress = error instanceof Problem || error instanceof URIError;
  return isBadAddress ? sendPage(response.status(404), notFoundPage()) : next(error);
};

/** The pages that need no sign-in and no script: a catalogue, a course and its free previews. */
export function serveStorefront(context: Context): Router {
  function siteOf(request: Request, seller: Seller): Site {
    return { seller, origin: publicOrigin(context, request), now: context.clock.now() };
  }

  async function previewAt({ page, itemId }: { page: string; itemId: string }) {
    if (!id.safeParse(itemId).success) throw new Problem('not_found');
    const listing = await readListing(context, page);
    return { ...listing, preview: await readPreview(context, listing.courseId, itemId) };
  }

  async function sendPicture(response: Response, assetId: string | null): Promise<void> {
    const picture = await readPicture(context, assetId);
    // Chat apps and search engines show it on their own pages.
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    await sendAsset(context, picture, response);
  }

  return express
    .Router()
    .use(PREFIXES, compression(), async (request, response, next) => {
      // Seats change, and switching the pages off has to hold at once.
      response.set('Cache-Control', 'no-cache');
      await context.limits.signedOutReadsByAddress.spend(networkOf(request));
      next();
    })
    .get('/at/:page', async (request, response) => {
      const seller = await readSeller(context, request.params.page);
      const { cursor } = paging.safeParse(request.query).data ?? {};
      const page = cataloguePage(
        siteOf(request, seller),
        await listOnSale(context, seller, cursor),
      );
      await sendAtOwnAddress(request, response, cataloguePath(seller), page);
    })
    .get('/at/:page/picture', async (request, response) => {
      await sendPicture(response, (await readSeller(context, request.params.page)).logoId);
    })
    .get('/c/:page', async (request, response) => {
      const { seller, courseId } = await readListing(context, request.params.page);
      const course = await readPublicCourse(context, courseId);
      const page = coursePage(siteOf(request, seller), course);
      await sendAtOwnAddress(request, response, coursePath(course), page);
    })
    .get('/c/:page/syllabus', async (request, response) => {
      const { seller, courseId } = await readListing(context, request.params.page);
      const course = await readPublicCourse(context, courseId);
      await sendPage(response, syllabusPage(siteOf(request, seller), course));
    })
    .get('/c/:page/picture', async (request, response) => {
      const { courseId } = await readListing(context, request.params.page);
      await sendPicture(response, (await readListedCourse(context, courseId)).coverAssetId);
    })
    .get('/c/:page/preview/:itemId', async (request, response) => {
      const { seller, courseId, preview } = await previewAt(request.params);
      const course = await readListedCourse(context, courseId);
      const site = siteOf(request, seller);
      await sendPage(response, previewPage(site, course, request.params.itemId, preview));
    })
    .get('/c/:page/preview/:itemId/file', async (request, response) => {
      const { file } = (await previewAt(request.params)).preview;
      if (!file) throw new Problem('not_found');
      await sendAsset(context, file, response);
    })
    .use(PREFIXES, () => {
      throw new Problem('not_found');
    })
    .use(PREFIXES, sendRefusal);
}
