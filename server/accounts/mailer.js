import { withTimeout } from 'es-toolkit';
import { translatorFor } from '../http/translate.js';
import { randomCode } from './secrets.js';

const PATIENCE_MS = 8000;

const printCode = async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`);

async function mailCodes(smtpUrl, from) {
  const { createTransport } = await import('nodemailer');
  const requireTLS = Boolean(new URL(smtpUrl).password);
  const transport = createTransport(
    {
      url: smtpUrl,
      requireTLS,
      dnsTimeout: PATIENCE_MS,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    },
    { from },
  );
  return async ({ email, code, language, purpose }) => {
    const t = translatorFor(language);
    const mail = {
      to: { address: email },
      subject: t('mail.subject', { code }),
      text: t(`mail.${purpose}`, { code }),
    };
    try {
      // The transport's own limits are for each step, and a slow server has many steps.
      await withTimeout(() => transport.sendMail(mail), PATIENCE_MS);
    } catch (error) {
      if (!requireTLS || error.code !== 'ETLS') throw error;
      throw new Error(`The mail server gave no TLS, so its password was not sent. ${error.message}`);
    }
  };
}

/** Random codes, sent by mail, or printed when there is no mail server. */
export async function realSignIn({ smtpUrl, mailFrom }) {
  return { newCode: randomCode, sendCode: smtpUrl ? await mailCodes(smtpUrl, mailFrom) : printCode };
}

export const standInSignIn = { newCode: () => '123456', sendCode: printCode };
