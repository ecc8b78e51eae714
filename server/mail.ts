import {createTransport} from 'nodemailer';

export type SendResetCode = (to: string, code: string) => Promise<unknown>;

/** The server does not know a user's language, so the message is in both. */
export function resetMailer(smtpUrl: string, from: string): SendResetCode {
    const transport = createTransport(smtpUrl);
    return (to, code) =>
        transport.sendMail({
            from,
            to,
            subject: 'Field CRM: password code / código de senha',
            text: [
                code,
                'Type this code in Field CRM to set a new password. It works once, for an hour.',
                'If you did not ask for it, ignore this message.',
                'Digite este código no Field CRM para criar uma nova senha. Ele vale uma vez, por uma hora.',
                'Se você não o pediu, ignore esta mensagem.',
            ].join('\n\n'),
        });
}
