import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError } from 'zod';
import { explain, Refusal, refusalForIssue } from '@/domain/refusal';
import type { Language } from '@/locales/strings';

const MOST_FIELDS_REPORTED = 20;

export function languageOf(request: FastifyRequest): Language {
  return request.headers['accept-language']?.toLowerCase().startsWith('tr') ? 'tr' : 'en';
}

function refusalsFor(error: FastifyError | ZodError | Refusal, request: FastifyRequest): Refusal[] {
  if (error instanceof Refusal) return [error];
  if ('issues' in error) return error.issues.slice(0, MOST_FIELDS_REPORTED).map(refusalForIssue);
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const megabytes = Math.round(request.routeOptions.bodyLimit / 2 ** 20);
    return [new Refusal('request_too_large', { megabytes }, { status })];
  }
  if (status < 500) return [new Refusal('unreadable_request', { cause: error.message })];
  // A reply that is cut short by its caller is no fault of the server's.
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') request.log.error(error);
  return [new Refusal('server_fault', {}, { status: 500 })];
}

export function sendError(
  error: FastifyError | ZodError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const language = languageOf(request);
  const refusals = refusalsFor(error, request);
  const first = refusals[0]!;
  const fields = refusals.flatMap((refusal) =>
    refusal.field ? [[refusal.field, explain(refusal, language)]] : [],
  );
  // A schema's wording says what is wrong but not where.
  const where = 'issues' in error && first.field ? `${first.field}: ` : '';
  return reply.status(first.status).send({
    error: {
      code: first.code,
      message: where + explain(first, language),
      ...(fields.length > 0 && { fields: Object.fromEntries(fields.reverse()) }),
      ...(Object.keys(first.values).length > 0 && !('issues' in error) && { values: first.values }),
    },
  });
}
