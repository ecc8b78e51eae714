export const ROLES = ['agent', 'supervisor', 'analyst', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const FIELD_STAFF: readonly Role[] = ['agent', 'supervisor'];

export interface Actor {
    userId: string;
    orgId: string;
    role: Role;
}

/** The administrator can do what agents and supervisors do, but not what only an analyst does. */
export function actsAs(role: Role, allowed: readonly Role[]): boolean {
    return allowed.includes(role) || (role === 'admin' && allowed.some(other => FIELD_STAFF.includes(other)));
}
