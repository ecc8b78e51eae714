import {z} from 'zod';
import {ROLES} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {flag, name, text} from './core/fields';

/** How long a one-time code from the administrator lasts. */
export const CODE_LIFETIME_HOURS = 24;

/** What an agent's device has in place of her colleagues' e-mail addresses. No mail can go there. */
export const WITHHELD_DOMAIN = 'withheld.invalid';

export const emailAddress = () => z.string().trim().toLowerCase().max(254).check(z.email());
export const newPassword = () => z.string().min(8).max(200);

export const User = defineEntity({
    name: 'user',
    scope: 'organization',
    fields: {
        name: name(),
        email: emailAddress(),
        role: z.enum(ROLES),
        active: flag(true),
        team: text(60),
        /** The adviser's professional registration (CREA, CFTA), printed on reports. */
        registration: text(60),
    },
    writers: ['admin'],
    frozen: () => ['deleted'],
});
export type User = RecordOf<typeof User>;
