import {User} from '../../entities/User';
import {importableSheet} from '../../factories/sheets/template';
import {type Choices, choiceColumn, textColumn} from '../../factories/sheets/textColumns';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {Role} from '../../rules/roles';
import {defineImporter, repeatGuard} from './importer';
import {YES_NO} from './products';

const ROLES: Choices<Role> = {
    agent: [
        'Field agent, sales rep, agronomist',
        'Consultor, consultor de campo, consultora, vendedor, vendedora, tecnico, tecnica, agronomo, agronoma, rtv',
    ],
    supervisor: ['Supervisor, manager', 'Supervisor, supervisora, gerente, coordenador, coordenadora'],
    analyst: ['Credit analyst', 'Analista de crédito, analista'],
    admin: ['Administrator', 'Administrador, administradora'],
};

const columns = {
    name: textColumn(['Name', 'Nome'], {
        required: true,
        aliases: 'usuario, user, funcionario, colaborador, vendedor, consultor',
        example: 'Ana Prado',
    }),
    email: textColumn(['E-mail', 'E-mail'], {
        required: true,
        aliases: 'email, email address',
        example: 'ana@example.com',
    }),
    role: choiceColumn(['Role', 'Perfil'], {
        choices: ROLES,
        aliases: 'papel, funcao, cargo',
        example: ['Field agent', 'Consultor'],
    }),
    active: choiceColumn(['Status', 'Situação'], {choices: YES_NO, aliases: 'active, ativo'}),
    registration: textColumn(['Professional registration', 'Registro profissional'], {
        aliases: 'crea, cfta, registro, registration',
    }),
    team: textColumn(['Team', 'Equipe'], {aliases: 'filial, regional, branch'}),
};

export const userImporter = defineImporter({
    title: 'accounts.users',
    hint: 'erp.usersHint',
    columns,
    describe: row => ({title: row.name, details: joinDetails(row.email, row.role && t(`common.roles.${row.role}`))}),
    async save(rows, job) {
        const stored = new Map((await job.tx.find(User)).map(user => [user.email, user]));
        const isFirst = repeatGuard(job);
        const changes = rows.flatMap(({line, name, ...row}) => {
            const email = row.email.toLowerCase();
            const before = stored.get(email);
            const fields = {
                ...{name, email, role: row.role ?? before?.role ?? 'agent'},
                active: row.active ? row.active === 'yes' : undefined,
                registration: row.registration ?? undefined,
                team: row.team ?? undefined,
            };
            return isFirst(email, line) ? {lines: [line], before, fields} : [];
        });
        await job.put(User, 'accounts.users', changes);
    },
});

export function userSheet(users: User[]) {
    const rows = users.map(user => ({
        ...user,
        role: t(`common.roles.${user.role}`),
        active: user.active ? '' : t('accounts.inactive'),
    }));
    return importableSheet(t('accounts.users'), columns, rows);
}
