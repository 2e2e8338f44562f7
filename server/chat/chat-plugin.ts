import type { Api, ServerContext } from '../context';
import { registerReportRoute } from './report-route';
import { registerStreamRoutes } from './stream-routes';

/** The chat routes. All of them are open to guests. */
export async function registerChatPlugin(
  app: Api,
  { context }: { context: ServerContext },
): Promise<void> {
  registerStreamRoutes(app, context);
  registerReportRoute(app, context);
}
