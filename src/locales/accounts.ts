import type {Texts} from './keys';

export const accounts = {
    emailTaken: ['Someone already uses this e-mail address.', 'Este e-mail já está em uso.'],
    lastAdministrator: [
        'The last active administrator cannot be deactivated or given another role.',
        'O último administrador ativo não pode ser desativado nem mudar de perfil.',
    ],
} satisfies Texts;
