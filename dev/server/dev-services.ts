import { fileURLToPath } from 'node:url';
import type { Services } from '@lab/server/infra/deps';
import { readSettings, serverSettings } from '@lab/server/infra/settings';
import { createInbox, type Inbox } from './inbox';

const SAMPLE_SETTINGS = {
  AUTH_SECRET: 'development',
  LAB_NAME: 'Медицинская лаборатория «Образец»',
  LAB_NAME_EN: 'Sample Medical Laboratory',
  LAB_NOTICE: 'Демонстрационные данные: не для медицинских решений',
  LAB_NOTICE_EN: 'Sample data: not for medical decisions',
  SUPPORT_PHONE: '+7 000 000-00-00',
  FEEDBACK_EMAIL: 'feedback@lab.example',
  LOG_LEVEL: 'warn',
};

/** The server's services with stand-ins for its senders, and the inbox that those fill. */
export function devServices(
  environment: Record<string, string | undefined>,
  announce?: (line: string) => void,
): { services: Services; inbox: Inbox } {
  const { inbox, senders } = createInbox(announce);
  const services: Services = {
    ...senders,
    settings: readSettings(serverSettings, { ...SAMPLE_SETTINGS, ...environment }),
    now: () => new Date(),
    workerFile: fileURLToPath(new URL('worker.js', import.meta.url)),
    // The log leaves an error's message out; a developer needs it.
    monitor: (error) => console.error(error),
  };
  return { services, inbox };
}
