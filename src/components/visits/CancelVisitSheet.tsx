import {useWatch} from 'react-hook-form';
import type {Visit} from '../../entities/Visit';
import {useRead} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {formatDate} from '../../locales/format';
import {cancelVisit, type Reach} from '../../services/visits/agenda/scheduling';
import {laterInSeries} from '../../services/visits/agenda/series';
import {Chips} from '../controls/Chips';
import {notifyWithUndo} from '../overlays/feedback';
import {ChoiceField, Form, TextField} from '../form';

const COMMON_REASONS = ['rain', 'away', 'road'] as const;

/** "This one" or "this and later", for a visit of a series. */
export function ReachField({visitId}: {visitId: string}) {
    const options = optionsOf('visits.agenda.reaches', ['one', 'later']);
    const later = useRead(laterInSeries, visitId).data ?? [];
    const last = later[later.length - 1];
    const hint =
        useWatch({name: 'reach'}) === 'later' && last
            ? t('visits.agenda.reached', {visits: later.length + 1, last: formatDate(last.date)})
            : undefined;
    return last && <ChoiceField name="reach" label={t('visits.agenda.reach')} options={options} hint={hint} />;
}

export function CancelVisitSheet({visit, onClose}: {visit: Pick<Visit, 'id' | 'seriesId'>; onClose(): void}) {
    const reasons = COMMON_REASONS.map(reason => t(`visits.agenda.reasons.${reason}`));
    return (
        <Form
            title={t('visits.agenda.cancel')}
            saveLabel={t('visits.agenda.cancel')}
            onClose={onClose}
            draftKey={`cancelVisit/${visit.id}`}
            load={() => ({cancelReason: '', reach: 'one' as Reach})}
            save={({cancelReason, reach}) => cancelVisit(visit.id, cancelReason, reach)}
            onSaved={({count, undo}) => notifyWithUndo(t('visits.agenda.cancelled', {count}), undo)}>
            {({cancelReason}, form) => (
                <>
                    <Chips
                        label={t('visits.agenda.commonReasons')}
                        options={reasons.map(label => ({value: label, label}))}
                        value={cancelReason}
                        onPress={reason => form.setValue('cancelReason', reason)}
                    />
                    <TextField name="cancelReason" label={t('common.reason')} />
                    {!!visit.seriesId && <ReachField visitId={visit.id} />}
                </>
            )}
        </Form>
    );
}
