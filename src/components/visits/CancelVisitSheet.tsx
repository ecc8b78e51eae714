import type {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {cancelVisit, type Reach} from '../../services/visits/agenda/scheduling';
import {Chips} from '../controls/Chips';
import {notifyWithUndo} from '../overlays/feedback';
import {ChoiceField, Form, TextField} from '../form';

const COMMON_REASONS = ['rain', 'away', 'road'] as const;

/** "This one" or "this and later", for a visit of a series. */
export function ReachField() {
    const options = (['one', 'later'] as const).map(value => ({value, label: t(`visits.agenda.reaches.${value}`)}));
    return <ChoiceField name="reach" label={t('visits.agenda.reach')} options={options} />;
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
            onSaved={undo => notifyWithUndo(t('visits.agenda.cancelled'), undo)}>
            {({cancelReason}, form) => (
                <>
                    <Chips
                        label={t('visits.agenda.commonReasons')}
                        options={reasons.map(label => ({value: label, label}))}
                        value={cancelReason}
                        onPress={reason => form.setValue('cancelReason', reason)}
                    />
                    <TextField name="cancelReason" label={t('common.reason')} />
                    {!!visit.seriesId && <ReachField />}
                </>
            )}
        </Form>
    );
}
