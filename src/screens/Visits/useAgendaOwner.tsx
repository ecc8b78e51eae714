import {SelectInput, useAgentOptions} from '../../components/form';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {useSession} from '../../hooks/useSession';
import {calendarDate} from '../../entities/core/fields';
import {mayWrite} from '../../entities/core/permissions';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import type {CalendarDate} from '../../rules/dates';
import {actsAs} from '../../rules/roles';
import {today} from '../../services/session/clock';

/** A date from a link, which may have been typed wrong. */
export function linkedDate(date?: string): CalendarDate {
    return calendarDate().safeParse(date).data ?? today();
}

/** Whose agenda is shown. An agent has only her own; the others can pick anyone's. */
export function useAgendaOwner(wantedId?: string) {
    const {user} = useSession();
    const choice = useParamChoice();
    const options = useAgentOptions();
    const mayPlan = mayWrite(Visit, user.role);
    const mayPick = user.role !== 'agent' && (options?.length ?? 0) > 1;
    const agentId = (user.role !== 'agent' && wantedId) || (mayPlan ? user.id : options?.[0]?.value ?? user.id);
    const isOwn = agentId === user.id;
    return {
        agentId,
        isOwn,
        mayPlan,
        leadsTeam: actsAs(user.role, ['supervisor']),
        /** For links to the other planning screens. */
        link: isOwn ? {} : {agentId},
        name: isOwn ? undefined : options?.find(option => option.value === agentId)?.label,
        picker: mayPick && <SelectInput {...choice('agentId', agentId)} label={t('common.agent')} options={options} />,
    };
}

export type AgendaOwner = ReturnType<typeof useAgendaOwner>;
