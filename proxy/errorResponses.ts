import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Sends the status text and, for an invalid body, the names of its invalid fields. Echoes no value. */
export function sendError(reply: FastifyReply, status: number, details?: { fields: string[] }): FastifyReply {
  return reply
    .code(status)
    .header('Cache-Control', 'no-store')
    .send({ error: STATUS_CODES[status], ...details });
}

/** Handles a thrown error. Its message can quote the request, so it is neither sent nor logged. */
export function sendUnexpectedError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status >= 500) {
    const stackFrames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm);
    request.log.error({ errorName: error.name, stackFrames }, 'Request failed');
  }
  sendError(reply, status);
}
