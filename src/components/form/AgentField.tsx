import {t} from '../../locales';
import {FIELD_STAFF} from '../../rules/roles';
import {listActiveUsers} from '../../services/accounts/users';
import type {Option} from '../controls/Chips';
import {useRead} from '../../hooks/useRead';
import {type SelectExtras, SelectField} from './SelectField';
import type {FieldProps} from './useField';

/** Everyone who can hold customers and make visits. */
export function useAgentOptions(): Option[] | undefined {
    const {data: users} = useRead(listActiveUsers, FIELD_STAFF);
    return users?.map(user => ({value: user.id, label: user.name, detail: t(`common.roles.${user.role}`)}));
}

export function AgentField(props: FieldProps & Omit<SelectExtras, 'options'>) {
    return <SelectField {...props} options={useAgentOptions()} />;
}
