import { toWallClock } from '@lectern/core/rules/time';
import type { Response } from 'express';
import type { Caller, Context } from '../../../platform/context.ts';
import { embedLogo } from '../../assets/logo.ts';
import { readInstitution } from '../../institutions/settings.ts';
import { PAGE_POLICY, printPage, type Printout } from './page.ts';
import { dayText } from './printouts.ts';

export async function sendPrintout(
  context: Context,
  { institutionId }: Caller,
  printout: Printout,
  response: Response,
): Promise<void> {
  const institution = await readInstitution(context, institutionId);
  const letterhead = {
    ...institution,
    logo: await embedLogo(context, institutionId),
    printedOn: dayText(toWallClock(context.clock.now(), institution.timeZone).day),
  };
  const page = await printPage(letterhead, printout);
  response.set('Content-Security-Policy', PAGE_POLICY).type('html').send(String(page));
}
