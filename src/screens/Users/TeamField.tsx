import {SelectInput, useField} from '../../components/form';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {listTeams} from '../../services/team/team';

/** A team exists for as long as someone is in it. */
export function TeamField() {
    const field = useField<string>('team');
    return (
        <SelectInput
            {...field}
            label={t('team.title')}
            noneLabel={t('common.noneFeminine')}
            chosenLabel={field.value}
            options={useRead(listTeams).data?.map(team => ({value: team, label: team}))}
            onCreate={async typed => typed}
            onChange={team => field.onChange(team ?? '')}
        />
    );
}
