import closeWithGrace from 'close-with-grace';
import { exitWith } from './infra/explained-error';
import { serverFile } from './infra/server-file';
import { readSettings } from './infra/settings';
import { productionSettings } from './production/production-settings';
import { pushGateways } from './production/push-gateways';
import { smsGateway } from './production/sms-gateway';
import { smtpMailer } from './production/smtp-mailer';
import { start } from './start';

const SHUTDOWN_DEADLINE_MS = 25_000;

async function main(): Promise<void> {
  const settings = readSettings(productionSettings, process.env);
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const sentry = settings.SENTRY_DSN
    ? (await import('./production/sentry')).startSentry(settings.SENTRY_DSN)
    : undefined;

  const { deps, port, mllpPort, metricsPort, stop } = await start(
    {
      settings,
      now: () => new Date(),
      mailer,
      codeSender: smsGateway(mailer, settings.SMS_GATEWAY_ADDRESS),
      pushSender: await pushGateways(settings),
      monitor: sentry?.capture,
      workerFile: serverFile('dist', 'worker.js'),
    },
    { webApp: serverFile('../app/dist') },
  );

  closeWithGrace({ delay: SHUTDOWN_DEADLINE_MS, logger: false }, async ({ err }) => {
    if (err) deps.reportError(err);
    await stop();
    await sentry?.flush();
    deps.log.info('stopped');
  });

  const optional = {
    APNs: settings.APNS_KEY_FILE,
    FCM: settings.FCM_SERVICE_ACCOUNT_FILE,
    Sentry: settings.SENTRY_DSN,
    metrics: metricsPort,
    MLLP: mllpPort,
  };
  const off = Object.entries(optional).flatMap(([name, on]) => (on === undefined ? name : []));
  deps.log.info({ host: settings.HOST, port, mllpPort, metricsPort, off }, 'listening');
}

await main().catch(exitWith);
