import { writeFile } from 'node:fs/promises';
import { expect, inject, onTestFinished, test } from 'vitest';
import { backUp } from '../../apps/server/src/operator/backup.ts';
import { restore } from '../../apps/server/src/operator/restore.ts';
import { createInstallation } from '../../apps/server/src/testing/installation.ts';
import { readSample } from '../../apps/server/src/testing/upgrade/samples.ts';
import { fileHashes } from '../../apps/server/src/testing/upgrade/showing.ts';
import { createBucket } from '../support/seaweed.ts';

test('files move from disk to S3 and back, through backups', async () => {
  const { backup, shows } = readSample('0.1.0-schema-0');
  const { name: Bucket, client, settings } = await createBucket(inject('s3Endpoint'));
  const inBucket = await createInstallation(process.env.TEST_DATABASE_URL);
  onTestFinished(inBucket.remove);
  const config = { ...inBucket.config, ...settings };
  await writeFile(inBucket.pathOf('disk.tar'), backup);

  await restore(config, inBucket.pathOf('disk.tar'));
  const { Contents } = await client.listObjectsV2({ Bucket });
  expect(Contents.map(({ Key }) => Key).sort()).toEqual(Object.keys(shows.files).sort());
  await backUp(config, inBucket.pathOf('s3.tar'));

  const onDisk = await createInstallation(process.env.TEST_DATABASE_URL);
  onTestFinished(onDisk.remove);
  await restore(onDisk.config, inBucket.pathOf('s3.tar'));
  expect(await fileHashes((await onDisk.serve()).context)).toEqual(shows.files);

  await client.deleteObject({ Bucket, Key: Contents[0].Key });
  await expect(backUp(config, inBucket.pathOf('lost.tar'))).rejects.toThrow('INCOMPLETE: 1 of');
});
