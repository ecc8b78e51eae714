import type {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {cancelVisit, type Reach} from '../../services/agenda/scheduling';
import {Chips} from '../Chips';
import {notifyWithUndo} from '../feedback';
import {ChoiceField, Form, TextField} from '../form';

const COMMON_REASONS = ['rain', 'away', 'road'] as const;

/** "This one" or "this and later", for a visit of a series. */
export function ReachField() {
    const options = (['one', 'later'] as const).map(value => ({value, label: t(`agenda.reaches.${value}`)}));
    return <ChoiceField name="reach" label={t('agenda.reach')} options={options} />;
}

export function CancelVisitSheet({visit, onClose}: {visit: Pick<Visit, 'id' | 'seriesId'>; onClose(): void}) {
    const reasons = COMMON_REASONS.map(reason => t(`agenda.reasons.${reason}`));
    return (
        <Form
            title={t('agenda.cancel')}
            saveLabel={t('agenda.cancel')}
            onClose={onClose}
            draftKey={`cancelVisit/${visit.id}`}
            load={() => ({cancelReason: '', reach: 'one' as Reach})}
            save={({cancelReason, reach}) => cancelVisit(visit.id, cancelReason, reach)}
            onSaved={undo => notifyWithUndo(t('agenda.cancelled'), undo)}>
            {({cancelReason}, form) => (
                <>
                    <Chips
                        label={t('agenda.commonReasons')}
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
