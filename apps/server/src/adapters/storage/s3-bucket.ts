import http from 'node:http';
import https from 'node:https';
import { S3, S3ServiceException, type S3ClientConfig } from '@aws-sdk/client-s3';
import { StartupError } from '../../platform/startup-error.ts';

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Bucket {
  name: string;
  client: S3;
  clientConfig: S3ClientConfig;
}

function clientConfigFor(settings: S3Settings): S3ClientConfig {
  const { endpoint, region, accessKeyId, secretAccessKey } = settings;
  return {
    // With these four given, the SDK never turns to Amazon or to a metadata service.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // Self-hosted stores seldom have a host name for each bucket, or Amazon's newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    expectContinueHeader: false,
    requestHandler: {
      // The SDK's own agents have 50 sockets, which 50 paused videos would use up.
      httpAgent: http.globalAgent,
      httpsAgent: https.globalAgent,
      connectionTimeout: 5000,
      socketTimeout: 120_000,
    },
  };
}

function statusOf(error: unknown): number | undefined {
  return error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined;
}

/** For a `catch`: gives undefined if the store has no such thing, and throws any other error. */
export function ignoreMissing(error: unknown): undefined {
  if (statusOf(error) !== 404) throw error;
}

function explain(error: unknown, { bucket, endpoint }: S3Settings): string {
  const status = statusOf(error);
  if (status === 404) return `The S3 store has no bucket "${bucket}". Create it, or set S3_BUCKET.`;
  if (status === 403) {
    return `The S3 store refuses these keys for "${bucket}". Check S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.`;
  }
  // A host with several addresses fails with a code and an empty message.
  const { message, code } = error as NodeJS.ErrnoException;
  const reason = status ? `status ${status}` : message || code;
  return `Cannot use the S3 store at ${new URL(endpoint).host} (${reason}). Check S3_ENDPOINT and S3_REGION.`;
}

export function connectToS3(settings: S3Settings): Bucket {
  const clientConfig = clientConfigFor(settings);
  return { name: settings.bucket, client: new S3(clientConfig), clientConfig };
}

/** Refuses to start unless the bucket answers to these keys. */
export async function openBucket(settings: S3Settings): Promise<Bucket> {
  const bucket = connectToS3(settings);
  try {
    await bucket.client.headBucket(
      { Bucket: bucket.name },
      { abortSignal: AbortSignal.timeout(15_000) },
    );
  } catch (error) {
    throw new StartupError(explain(error, settings));
  }
  return bucket;
}
