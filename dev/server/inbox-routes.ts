import { notFound } from '@lab/server/http/api-error';
import type { Deps } from '@lab/server/infra/deps';
import { isLoopback } from '@lab/server/infra/loopback';
import type { FastifyPluginCallback, FastifyRequest } from 'fastify';
import type { Inbox } from './inbox';
import { inboxPage } from './inbox-page';
import { sampleMessage } from './sample-message';

/** The inbox signs anyone in: neither the Wi-Fi nor a site open in the browser may read it. */
const isLocal = ({ socket, hostname, headers }: FastifyRequest): boolean =>
  isLoopback(socket.remoteAddress ?? '') && isLoopback(hostname) && headers.origin === undefined;

export const inboxRoutes =
  (inbox: Inbox): FastifyPluginCallback<{ deps: Deps }> =>
  (app, { deps }, registered) => {
    app.addHook('onRequest', (request, _reply, done) =>
      done(isLocal(request) ? undefined : notFound()),
    );
    const hidden = { schema: { hide: true } };
    app.get('/dev/inbox', hidden, (_request, reply) =>
      reply.type('text/html').send(inboxPage(inbox)),
    );
    app.get('/dev/inbox.json', hidden, () => ({
      ...inbox,
      mails: inbox.mails.map(({ to, subject }) => ({ to, subject })),
    }));
    app.get<{ Params: { index: string } }>('/dev/inbox/mails/:index', hidden, (request, reply) => {
      const attachment = inbox.mails[Number(request.params.index)]?.attachments?.[0];
      if (!attachment) throw notFound();
      return reply.type(attachment.contentType).send(attachment.content);
    });
    app.get('/dev/sample.hl7', hidden, () => sampleMessage(deps.db));
    registered();
  };
