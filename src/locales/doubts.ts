import type {Texts} from './keys';

export const doubts = {
    title: ['Is this right?', 'Isto está certo?'],
    yes: ['Yes, save', 'Sim, salvar'],
    no: ['Correct it', 'Corrigir'],
    namesake: ['There is already one with this name.', 'Já existe um cadastro com este nome.'],
    before: [
        '{{date}} is earlier than expected: before {{limit}}.',
        '{{date}} é mais cedo que o esperado: antes de {{limit}}.',
    ],
    after: [
        '{{date}} is later than expected: after {{limit}}.',
        '{{date}} é mais tarde que o esperado: depois de {{limit}}.',
    ],
    far: [
        '{{typed}} is far from the expected {{expected}}.',
        '{{typed}} está muito longe do esperado, que é {{expected}}.',
    ],
    twin: ['One like this has already been entered.', 'Já existe um registro igual a este.'],
} satisfies Texts;
