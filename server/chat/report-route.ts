import { replyReportSchema } from '@/lib/contract/chat';

import type { Api, ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { NO_CONTENT_RESPONSE } from '../http/openapi';
import { createThrottle } from '../http/throttle';
import { identifySender } from './identify-sender';
import { SECONDS_PER_DAY } from './spending-limits';

const ROUTE_SCHEMA = {
  summary: 'Mail one reply to the operator',
  body: replyReportSchema,
  response: NO_CONTENT_RESPONSE,
};
const MAIL_INTRODUCTION =
  'A user reported this AI reply. The server keeps no replies, so everything below is as the app sent it and has not been verified.';

export function registerReportRoute(app: Api, context: ServerContext): void {
  const { config, pool, mailer } = context;
  const windowSeconds = SECONDS_PER_DAY;
  const senderThrottle = createThrottle(pool, { name: 'report-sender', limit: 10, windowSeconds });
  const totalThrottle = createThrottle(pool, { name: 'report-total', limit: 200, windowSeconds });

  app.post('/chat/report', { schema: ROUTE_SCHEMA }, async (request, reply) => {
    if (!mailer || !config.AI_REPORT_EMAIL) {
      throw new ApiError('mail_not_configured', 'Reports require SMTP_URL and AI_REPORT_EMAIL');
    }
    const sender = await identifySender(request, context);
    await senderThrottle.consume(sender.key);
    await totalThrottle.consume('all');

    const { provider, model, text } = request.body;
    const mail = {
      to: config.AI_REPORT_EMAIL,
      subject: 'Taravali: an AI reply was reported',
      text: `${MAIL_INTRODUCTION}\n\nProvider: ${provider}\nModel: ${model}\n\n${text}`,
    };
    try {
      await mailer.sendMail(mail, request.log);
    } catch {
      throw new ApiError('mail_failed', 'The mail server did not accept the report');
    }
    return reply.code(204).send();
  });
}
