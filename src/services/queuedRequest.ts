import type {ApiTag} from './api';

interface RequestOptions {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: unknown;
  /** Shown to the user before the server's reason for a refusal. `null` shows nothing. */
  failureMessage: string | null;
  /** Replaces the queued request that has the same `kind` and key, at its index. */
  coalescingKey?: string;
  /** The cached queries whose responses this request changes. */
  invalidatesTags?: ApiTag[];
  /** Drops the request, showing `message` if set, when it is unsent after `lifetimeMs`. */
  expiry?: {lifetimeMs: number; message?: string};
}

interface RequestContext {
  /** The time of queueing. It increases with each request, even if the clock is set back. */
  recordedAt: string;
  timeZone: string;
}

/** One kind of idempotent write that goes through the sync queue. */
export interface RequestDefinition<Argument> {
  /** Unique among all definitions. It is persisted. */
  kind: string;
  build: (argument: Argument, context: RequestContext) => RequestOptions;
}

/** Plain JSON, so that it can be sent after a relaunch. */
export interface QueuedRequest<Argument = unknown> extends RequestOptions {
  id: string;
  kind: string;
  argument: Argument;
  queuedAt: string;
  recordedAt: string;
  /** The number of attempts that ended in a request-specific error. */
  errorCount: number;
}

export function matchesDefinition<Argument>(
  request: QueuedRequest,
  definition: RequestDefinition<Argument>,
): request is QueuedRequest<Argument> {
  return request.kind === definition.kind;
}
