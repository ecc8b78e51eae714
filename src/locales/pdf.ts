import type {Texts} from './keys';

export const pdf = {
    page: ['Page {{page}} of {{pages}}', 'Página {{page}} de {{pages}}'],
    photoMissing: ['This photo is not available on this device', 'Esta foto não está disponível neste aparelho'],
} satisfies Texts;
