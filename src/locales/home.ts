import type {Texts} from './keys';

export const home = {
    hello: ['Hello, {{name}}', 'Olá, {{name}}'],
    groups: {
        work: ['Work', 'Trabalho'],
        catalogues: ['Catalogues and tables', 'Cadastros e tabelas'],
        organization: ['Organisation', 'Organização'],
        device: ['This device', 'Este aparelho'],
    },
} satisfies Texts;
