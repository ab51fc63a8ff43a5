import { randomCode } from './secrets.js';

const MAIL_TEXT = {
  en: (code) => ({
    subject: `${code} is your Ultimate Tracker code`,
    text: `Your sign-in code is ${code}. It works once, for ten minutes.\n\nIf you did not ask for it, ignore this message.\n`,
  }),
  es: (code) => ({
    subject: `${code} es tu código de Ultimate Tracker`,
    text: `Tu código de acceso es ${code}. Sirve una vez, durante diez minutos.\n\nSi no lo pediste, ignora este mensaje.\n`,
  }),
};

const printCode = async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`);

async function mailCodes(smtpUrl, from) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(smtpUrl, { from });
  return ({ email, code, language }) =>
    transport.sendMail({ to: { address: email }, ...(MAIL_TEXT[language] ?? MAIL_TEXT.en)(code) });
}

/** Random codes, sent by mail, or printed when there is no mail server. */
export async function realSignIn({ smtpUrl, mailFrom }) {
  return { newCode: randomCode, sendCode: smtpUrl ? await mailCodes(smtpUrl, mailFrom) : printCode };
}

export const standInSignIn = { newCode: () => '123456', sendCode: printCode };
