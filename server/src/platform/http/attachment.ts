import type { FastifyReply } from 'fastify';

/** Names the file that an answer is to be saved as. The name may hold anything that a user typed. */
export function sendAs(reply: FastifyReply, fileName: string): void {
  const plainName = fileName.replace(/[^\w.-]/g, '_');
  reply.header(
    'content-disposition',
    `attachment; filename="${plainName}"; filename*=UTF-8''${encodeURIComponent(fileName)}`,
  );
}
