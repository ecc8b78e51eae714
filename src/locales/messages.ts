import type {Texts} from './keys';

export const messages = {
    title: ['Message {{name}}', 'Mensagem para {{name}}'],
    whatsApp: ['WhatsApp', 'WhatsApp'],
    sms: ['SMS', 'SMS'],
    noNumber: [
        'This customer has no full number with its area code, so WhatsApp will ask whom to send it to.',
        'Este cliente não tem um número completo com DDD, então o WhatsApp perguntará para quem enviar.',
    ],
    confirm: ['Confirm with the growers', 'Confirmar com os produtores'],
    confirmation: [
        'Hello, {{customer}}. This is {{agent}}, from {{organization}}. May I confirm our visit on {{when}}?',
        'Olá, {{customer}}. Aqui é {{agent}}, da {{organization}}. Podemos confirmar nossa visita de {{when}}?',
    ],
    at: ['{{date}}, at {{time}}', '{{date}}, às {{time}}'],
    between: ['{{date}}, between {{time}} and {{end}}', '{{date}}, entre {{time}} e {{end}}'],
} satisfies Texts;
