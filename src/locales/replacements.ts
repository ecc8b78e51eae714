import type {Texts} from './keys';

export const replacements = {
    title: ['What will be replaced', 'O que será substituído'],
    removed: ['It will be deleted.', 'Será excluído.'],
    empty: ['(empty)', '(vazio)'],
} satisfies Texts;
