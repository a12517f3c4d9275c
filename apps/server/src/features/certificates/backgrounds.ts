import { isStaff } from '@lectern/core/contract/route';
import { and, eq } from 'drizzle-orm';
import type { AssetUse } from '../../platform/context.ts';
import { seenBy } from './read.ts';
import { certificates } from './tables.ts';
import { certificateTemplates } from './templates/tables.ts';

const templateUse: AssetUse = {
  column: certificateTemplates.backgroundAssetId,
  async isReadable({ db }, { institutionId, role }, assetId) {
    const using = and(
      eq(certificateTemplates.institutionId, institutionId),
      eq(certificateTemplates.backgroundAssetId, assetId),
    );
    return isStaff(role) && (await db.$count(certificateTemplates, using)) > 0;
  },
};

const certificateUse: AssetUse = {
  column: certificates.backgroundAssetId,
  async isReadable({ db }, caller, assetId) {
    const using = and(eq(certificates.backgroundAssetId, assetId), seenBy(caller));
    return (await db.$count(certificates, using)) > 0;
  },
};

export const backgroundUses: AssetUse[] = [templateUse, certificateUse];
