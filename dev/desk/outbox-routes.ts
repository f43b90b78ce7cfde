import type { FastifyInstance } from 'fastify';
import type { Backend } from '../server/start-backend';

/** Serves what the stand-in senders captured, newest first, optionally filtered by `to`. */
export function registerOutboxRoutes(desk: FastifyInstance, { sms, mail, push }: Backend): void {
  function addOutboxRoute(path: string, listMessages: () => { to: string }[]): void {
    desk.get<{ Querystring: { to?: string } }>(path, ({ query }) => {
      // An unescaped + in a query string decodes to a space.
      const recipient = query.to?.replaceAll(' ', '+');
      return listMessages().filter(({ to }) => !recipient || to === recipient);
    });
  }

  addOutboxRoute('/sms', () => sms.messages);
  addOutboxRoute('/pushes', () => push.messages);
  addOutboxRoute('/mail', () =>
    mail.messages.map((message) => ({
      ...message,
      attachments: message.attachments.map(({ filename, checksum }) => ({
        filename,
        path: `/mail/${checksum}`,
      })),
    })),
  );

  desk.get<{ Params: { checksum: string } }>('/mail/:checksum', ({ params }, reply) => {
    const attachment = mail.messages
      .flatMap((message) => message.attachments)
      .find(({ checksum }) => checksum === params.checksum);
    return attachment
      ? reply.type(attachment.contentType).send(attachment.content)
      : reply.code(404).send();
  });
}
