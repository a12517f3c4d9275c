import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { S3 } from '@aws-sdk/client-s3';
import { connectToS3 } from '../../apps/server/src/adapters/storage/s3-bucket.ts';
import { freePorts } from './ports.ts';
import { launchProgram } from './server-process.ts';

const KEYS = { accessKeyId: 'lectern-test', secretAccessKey: 'lectern-test-secret' };
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

interface TestBucket {
  name: string;
  client: S3;
  /** What a server needs to keep its files here. */
  settings: Record<string, string>;
}

export async function createBucket(endpoint: string): Promise<TestBucket> {
  const name = `lectern-${randomUUID()}`;
  const { client } = connectToS3({ endpoint, bucket: name, region: 'us-east-1', ...KEYS });
  await client.createBucket({ Bucket: name });
  const settings = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: name,
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
  return { name, client, settings };
}

/** Its port opens some seconds before it can store anything. */
async function storeSomething(endpoint: string): Promise<true> {
  const { name, client } = await createBucket(endpoint);
  await client.putObject({ Bucket: name, Key: 'probe', Body: 'probe' });
  return true;
}

/** A SeaweedFS of its own on loopback, from `weed` on PATH. */
export async function startSeaweed(): Promise<{ endpoint: string; stop(): Promise<void> }> {
  const folder = await mkdtemp(path.join(tmpdir(), 'lectern-seaweed-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'lectern', credentials, actions: ['Admin'] }];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = await freePorts(PORT_FLAGS.length);
  const flags = [
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ...['ip=127.0.0.1', 'ip.bind=127.0.0.1', 'master.telemetry=false', 'dir=.'],
    ...['master.volumeSizeLimitMB=256', 'volume.max=200', 'filer.localSocket=filer.sock'],
    ...['s3', 's3.config=s3.json', 's3.localSocket=s3.sock', 's3.port.iceberg=0'],
  ];
  const weed = launchProgram('weed', ['server', ...flags.map((flag) => `-${flag}`)], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, TMPDIR: folder },
  });
  async function stop(): Promise<void> {
    await weed.stop('SIGKILL');
    await rm(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('s3.port')]}`;
  const giveUp = setTimeout(stop, 120_000);
  await weed
    .waitFor(() => storeSomething(endpoint).catch(() => undefined))
    .finally(() => clearTimeout(giveUp));
  return { endpoint, stop };
}
