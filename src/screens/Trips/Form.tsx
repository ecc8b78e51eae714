import {CheckField, DateField, NumberField, RecordForm, TextField} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {useDocumentForm} from '../../components/trade/useDocumentForm';
import {useSession} from '../../hooks/useSession';
import {Trip} from '../../entities/Trip';
import {t} from '../../locales';
import {today} from '../../services/session/clock';
import {myLastOdometer} from '../../services/trips/trips';

export default function TripForm({id}: {id?: string}) {
    const {user} = useSession();
    const {saveWith, onSaved} = useDocumentForm(Trip, id, 'Trips/Detail');
    return (
        <RecordForm
            entity={Trip}
            id={id}
            title={t(id ? 'trips.edit' : 'trips.start')}
            saveLabel={t(id ? 'common.save' : 'trips.begin')}
            initial={async () => ({agentId: user.id, date: today(), startOdo: (await myLastOdometer()) ?? undefined})}
            save={saveWith({})}
            onSaved={onSaved}>
            {({status}) => (
                <Section>
                    <NumberField name="startOdo" label={t('trips.startOdo')} suffix="km" />
                    {status !== 'open' && <NumberField name="endOdo" label={t('trips.endOdo')} suffix="km" />}
                    <TextField name="purpose" label={t('trips.purpose')} />
                    <DateField name="date" label={t('common.date')} />
                    {status === 'open' && (
                        <CheckField
                            name="recordsTrack"
                            label={t('trips.recordTrack')}
                            hint={t('trips.recordTrackHint')}
                        />
                    )}
                </Section>
            )}
        </RecordForm>
    );
}
