import type {Texts} from './keys';

export const errors = {
    required: ['Fill this in.', 'Preencha este campo.'],
    invalid: ['This value is not valid.', 'Este valor não é válido.'],
    number: ['Type a number, such as 1,234.5.', 'Digite um número, como 1.234,5.'],
    wholeNumber: ['Type a whole number.', 'Digite um número inteiro.'],
    date: ['Type a date as day/month/year.', 'Digite a data como dia/mês/ano.'],
    future: ['This day has not come yet.', 'Este dia ainda não chegou.'],
    time: ['Type a time, such as 14:30.', 'Digite um horário, como 14:30.'],
    email: ['Type an e-mail address, such as ana@example.com.', 'Digite um e-mail, como ana@exemplo.com.br.'],
    season: ['Write the season as 2026/27.', 'Escreva a safra como 2026/27.'],
    above: ['Must be above {{limit}}.', 'Deve ser maior que {{limit}}.'],
    atLeast: ['Must be at least {{limit}}.', 'Deve ser no mínimo {{limit}}.'],
    atMost: ['Must be at most {{limit}}.', 'Deve ser no máximo {{limit}}.'],
    tooShort: ['Use at least {{limit}} characters.', 'Use pelo menos {{limit}} caracteres.'],
    tooLong: ['Use at most {{limit}} characters.', 'Use no máximo {{limit}} caracteres.'],
    tooFew: ['Add at least {{limit}}.', 'Inclua pelo menos {{limit}}.'],
    tooMany: ['At most {{limit}} are allowed.', 'O máximo permitido é {{limit}}.'],
    checkFields: ['Not saved. Check the marked fields.', 'Não foi salvo. Confira os campos marcados.'],
    notAllowed: ['Your role may not do this.', 'Seu perfil não permite fazer isso.'],
    stepNotAllowed: [
        'Your role may not make this change of status.',
        'Seu perfil não permite esta mudança de situação.',
    ],
    notYourCustomer: ['This customer belongs to another agent.', 'Este cliente é de outro consultor.'],
    frozen: ['This is locked and can no longer be changed.', 'Isto está travado e não pode mais ser alterado.'],
    missingParent: ['The record chosen here no longer exists.', 'O registro escolhido aqui não existe mais.'],
    undo: {
        changed: [
            'This can no longer be undone: the record has been changed since.',
            'Não é mais possível desfazer: o registro foi alterado depois.',
        ],
        builtOn: [
            'This can no longer be undone: something has been added to the record since.',
            'Não é mais possível desfazer: algo foi acrescentado ao registro depois.',
        ],
    },
    notFound: ['This record was deleted or is not yours to see.', 'Este registro foi excluído ou você não tem acesso.'],
    demo: ['The demo is read-only, so nothing was saved.', 'A demonstração é somente leitura; nada foi salvo.'],
    signedOut: ['Sign in first.', 'Entre na sua conta primeiro.'],
    diskFull: [
        'This device is out of space, so nothing was saved. Free some space and try again.',
        'O aparelho está sem espaço; nada foi salvo. Libere espaço e tente de novo.',
    ],
    writeFailed: [
        'Nothing was saved: this device’s storage failed, and is probably full. Free some space and try again.',
        'Nada foi salvo: o armazenamento do aparelho falhou e deve estar cheio. Libere espaço e tente de novo.',
    ],
    failed: ['That did not work: {{detail}}', 'Não deu certo: {{detail}}'],
} satisfies Texts;
