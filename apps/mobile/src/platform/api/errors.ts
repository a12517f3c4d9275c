import type { ProblemCode } from '@lectern/core/contract';
import { problemDocument, type ProblemDocument } from '@lectern/core/contract/system';
import { i18n } from '../i18n';

type ErrorCode = ProblemCode | 'unreachable';

/** Every failed request ends as one of these. */
export class ApiError extends Error {
  readonly code: string;
  /** 0 when no reply came. */
  readonly status: number;
  readonly values: NonNullable<ProblemDocument['values']>;
  readonly fields: NonNullable<ProblemDocument['fields']>;

  /** A reply that is no problem document comes from a proxy, and so the server was not reached. */
  constructor(reply?: unknown) {
    const problem = problemDocument.safeParse(reply).data;
    super(problem?.detail ?? 'The server could not be reached.');
    this.name = 'ApiError';
    this.code = problem?.code ?? 'unreachable';
    this.status = problem?.status ?? 0;
    this.values = problem?.values ?? {};
    this.fields = problem?.fields ?? {};
  }
}

/** A failure on this device, whose message is written for the user. */
export class DeviceError extends Error {
  /** What the user can do about it, offered beside the message. */
  remedy?: { label: string; onPress: () => void };
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** The sentence that tells the user what went wrong. */
export function errorText(error: unknown): string {
  if (error instanceof DeviceError) return error.message;
  if (!(error instanceof ApiError)) return i18n.t('platform.unexpected');
  if (error.code === 'unreachable') return i18n.t('platform.unreachable');
  // A newer server may know problems that this build does not; they come with their own sentence.
  return i18n.t(`problems.${error.code}`, { defaultValue: error.message, replace: error.values });
}
