import {CheckField, ChoiceField, FieldRow, Form, NumberField, TimeField} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {PositionField} from '../../components/map/PositionEntry';
import {Section} from '../../components/detail/Section';
import {WorkProfile, workProfileId} from '../../entities/WorkProfile';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {workingOf} from '../../services/visits/agenda/agenda';
import {saveRecord} from '../../services/database';
import {useAgendaOwner} from './useAgendaOwner';
import {weekdayOptions} from './weekdays';

export default function Hours(params: Routes['Visits/Hours']) {
    const {agentId, name} = useAgendaOwner(params.agentId);
    const id = workProfileId(agentId);
    return (
        <Form
            title={t('visits.agenda.profile.title')}
            subtitle={name}
            draftKey={`${WorkProfile.name}/${id}`}
            load={() => workingOf(agentId)}
            save={values => saveRecord(WorkProfile, {...values, id, agentId})}>
            <Section title={t('visits.agenda.profile.hours')}>
                <ChoiceField name="weekdays" label={t('visits.agenda.profile.weekdays')} options={weekdayOptions()} />
                <FieldRow>
                    <TimeField name="startMinute" label={t('visits.agenda.profile.start')} />
                    <TimeField name="endMinute" label={t('visits.agenda.profile.end')} />
                </FieldRow>
                <FieldRow>
                    <TimeField name="lunchMinute" label={t('visits.agenda.profile.lunch')} />
                    <NumberField
                        name="lunchDurationMin"
                        label={t('visits.agenda.profile.lunchLength')}
                        suffix="min"
                        hint={t('visits.agenda.profile.lunchHint')}
                    />
                </FieldRow>
            </Section>
            <Section>
                <PositionField name="base" label={t('visits.agenda.profile.base')} />
                <Hint>{t('visits.agenda.profile.baseHint')}</Hint>
                <CheckField name="returnsToBase" label={t('visits.agenda.profile.returns')} />
            </Section>
        </Form>
    );
}
