import type {UseFormReturn} from 'react-hook-form';
import {ActionField} from '../../components/actions/ActionField';
import {Chips} from '../../components/controls/Chips';
import {CustomerField} from '../../components/customers/CustomerField';
import {attempt, notifyWithUndo} from '../../components/overlays/feedback';
import {AgentField, Form, TextField} from '../../components/form';
import {PropertyField} from '../../components/properties/PropertyField';
import {Section} from '../../components/detail/Section';
import {useSession} from '../../hooks/useSession';
import {ReachField} from '../../components/visits/CancelVisitSheet';
import {mayAssign} from '../../entities/Visit';
import {optionsOf, t} from '../../locales';
import {formatDate} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {changeVisit} from '../../services/visits/agenda/scheduling';
import {addFromValues, defaultsFor, followingFrom, loadValues, MODES, type VisitValues} from './form/visitForm';
import {DateAndDuration, RepeatFields, SavePreview, WhenFields} from './form/WhenFields';

type Params = Routes['Visits/Form'];

function Fields({params, values, form}: {params: Params; values: VisitValues; form: UseFormReturn<VisitValues>}) {
    const {mode, customerId} = values;
    const isNew = !params.id;
    const {actor} = useSession();
    const setAll = (changes: Partial<VisitValues>) =>
        Object.entries(changes).forEach(([name, value]) => form.setValue(name as keyof VisitValues, value));

    return (
        <>
            {isNew && (
                <Chips
                    label={t('visits.agenda.form.mode')}
                    options={optionsOf('visits.agenda.form.modes', MODES)}
                    value={mode}
                    onPress={chosen => chosen !== mode && setAll({...defaultsFor(chosen), mode: chosen})}
                />
            )}
            <Section>
                <CustomerField
                    disabled={!isNew}
                    onChosen={id => attempt(async () => setAll(await followingFrom(id, mode, params.agentId)))}
                />
                {mode !== 'call' && (
                    <PropertyField
                        customerId={customerId}
                        noneLabel={customerId ? t('common.noneFeminine') : undefined}
                    />
                )}
                {mayAssign(actor) && <AgentField name="agentId" label={t('common.agent')} />}
                <TextField name="purpose" label={t('visits.agenda.form.purpose')} />
                <ActionField />
            </Section>
            {mode === 'plan' && (
                <Section>
                    <WhenFields values={values} />
                    {isNew ? (
                        <RepeatFields values={values} form={form} />
                    ) : (
                        !!values.seriesId && <ReachField visitId={values.id} />
                    )}
                </Section>
            )}
            {(mode === 'call' || mode === 'late') && (
                <Section>
                    <DateAndDuration />
                    <TextField name="notes" label={t('common.notes')} multiline />
                </Section>
            )}
        </>
    );
}

export default function VisitForm(params: Params) {
    const {back, replace} = useNavigator();

    /** Gives what to do once the form has let go of its draft. */
    async function save(values: VisitValues, changes: Partial<VisitValues>): Promise<() => void> {
        if (params.id) {
            notifyWithUndo(t('common.saved'), await changeVisit(params.id, changes, values.reach));
            return back;
        }
        const {result: visits, undo} = await addFromValues(values);
        const [{id, date}] = visits;
        if (values.mode === 'unplanned' || values.mode === 'late') {
            return () => replace('Visits/Detail', {id});
        }
        const planned = t('visits.agenda.form.planned', {
            count: visits.length,
            date: formatDate(date, 'weekdayDayMonth'),
        });
        notifyWithUndo(values.mode === 'call' ? t('common.saved') : planned, undo);
        return back;
    }

    return (
        <Form
            title={t(params.id ? 'visits.agenda.form.editTitle' : 'visits.agenda.newVisit')}
            draftKey={`visitPlan/${JSON.stringify(params)}`}
            load={() => loadValues(params)}
            save={save}
            onSaved={leave => leave()}
            figure={values => <SavePreview values={values} />}>
            {(values, form) => <Fields params={params} values={values} form={form} />}
        </Form>
    );
}
