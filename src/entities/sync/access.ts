import {z} from 'zod';
import {ROLES} from '../../rules/roles';
import {emailAddress, newPassword} from '../User';

export const HASH_ROUNDS = 600_000;

/** A code as typed, without what people add or mistake: case, spaces, dashes, O for 0. */
export function plainCode(typed: string): string {
    return typed
        .toUpperCase()
        .replace(/O/g, '0')
        .replace(/[^0-9A-Z]/g, '');
}

const password = z.string().min(1).max(200);
const code = z.string().trim().min(1).max(40);

/** PBKDF2-SHA256. A recovery code is made on a device, and the server is given only this. */
const secretHash = z.object({
    salt: z.uuid(),
    rounds: z.int().min(1).max(HASH_ROUNDS),
    hash: z.string().regex(/^[0-9a-f]{64}$/),
});
export type SecretHash = z.output<typeof secretHash>;

export const registerRequest = z.object({
    contractCode: code,
    orgId: z.uuid(),
    userId: z.uuid(),
    email: emailAddress(),
    password: newPassword(),
    /** The recovery codes that the organisation's administrators hold already. */
    recoveries: z
        .array(z.object({userId: z.uuid(), email: emailAddress(), recovery: secretHash}))
        .max(50)
        .default([]),
});
export const signInRequest = z.object({
    email: emailAddress(),
    password,
    /** From a device that knows the user, and may not know of a change to their e-mail. */
    userId: z.uuid().optional(),
});
export const resetCodeRequest = z.object({email: emailAddress()});
export const resetCodeReply = z.object({sendsEmail: z.boolean()});
export const resetRequest = z.object({email: emailAddress(), code, password: newPassword()});
export const passwordRequest = z.object({password, newPassword: newPassword()});
export const recoveryRequest = z.object({password, recovery: secretHash});
export const userCodeRequest = z.object({userId: z.uuid()});
export const userCodeReply = z.object({code: z.string(), expiresAt: z.int()});
export const accessReply = z.object({
    token: z.string(),
    userId: z.uuid(),
    orgId: z.uuid(),
    role: z.enum(ROLES),
    hasRecovery: z.boolean(),
});
export type AccessReply = z.output<typeof accessReply>;
