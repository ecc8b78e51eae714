import {CheckField, ChoiceField, FieldRow, Form, NumberField, TimeField} from '../../components/form';
import {Hint} from '../../components/Hint';
import {PositionField} from '../../components/map/PositionEntry';
import {Section} from '../../components/Section';
import {WorkProfile, workProfileId} from '../../entities/WorkProfile';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {workingOf} from '../../services/agenda/agenda';
import {saveRecord} from '../../services/database';
import {useAgendaOwner} from './useAgendaOwner';
import {weekdayOptions} from './weekdays';

export default function Hours(params: Routes['Visits/Hours']) {
    const {agentId, name} = useAgendaOwner(params.agentId);
    const id = workProfileId(agentId);
    return (
        <Form
            title={t('agenda.profile.title')}
            subtitle={name}
            draftKey={`${WorkProfile.name}/${id}`}
            load={() => workingOf(agentId)}
            save={values => saveRecord(WorkProfile, {...values, id, agentId})}>
            <Section title={t('agenda.profile.hours')}>
                <ChoiceField name="weekdays" label={t('agenda.profile.weekdays')} options={weekdayOptions()} />
                <FieldRow>
                    <TimeField name="startMinute" label={t('agenda.profile.start')} />
                    <TimeField name="endMinute" label={t('agenda.profile.end')} />
                </FieldRow>
                <FieldRow>
                    <TimeField name="lunchMinute" label={t('agenda.profile.lunch')} />
                    <NumberField
                        name="lunchDurationMin"
                        label={t('agenda.profile.lunchLength')}
                        suffix="min"
                        hint={t('agenda.profile.lunchHint')}
                    />
                </FieldRow>
            </Section>
            <Section>
                <PositionField name="base" label={t('agenda.profile.base')} />
                <Hint>{t('agenda.profile.baseHint')}</Hint>
                <CheckField name="returnsToBase" label={t('agenda.profile.returns')} />
            </Section>
        </Form>
    );
}
