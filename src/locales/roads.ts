import type {Texts} from './keys';

export const roads = {
    errors: {
        tooFast: [
            'That would be over 150 km/h. Check the minutes and the km.',
            'Isso daria mais de 150 km/h. Confira os minutos e os km.',
        ],
    },
} satisfies Texts;
