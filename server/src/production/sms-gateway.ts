import type { CodeSender, Mailer } from '../infra/senders';

const TEXTS = {
  en: { subject: 'Sign-in code', text: 'is your sign-in code. Do not tell it to anyone.' },
  ru: { subject: 'Код для входа', text: '— ваш код для входа. Никому его не сообщайте.' },
};

/** Mails each code to the address that the lab's gateway turns into a text message. */
export function smsGateway(mailer: Mailer, addressPattern: string): CodeSender {
  return {
    send: ({ phone, code, locale }) =>
      mailer.send({
        to: addressPattern.replace('{phone}', phone).replace('{digits}', phone.slice(1)),
        subject: TEXTS[locale].subject,
        text: `${code} ${TEXTS[locale].text}`,
      }),
  };
}
