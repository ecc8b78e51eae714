import {FieldRow, Form, NumberField} from '../../../components/form';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {Hint} from '../../../components/text/Hint';
import {t} from '../../../locales';
import {correctLeg} from '../../../services/roads/localKnowledge';

export type ShownLeg = Parameters<typeof correctLeg>[0];

export function LegSheet({leg, onClose}: {leg: ShownLeg; onClose(): void}) {
    return (
        <Form
            title={leg.title}
            draftKey={`leg/${leg.title}`}
            load={() => ({minutes: Math.max(1, Math.round(leg.minutes)), km: Math.round(leg.km * 10) / 10})}
            save={typed => correctLeg({...leg, ...typed})}
            onSaved={undo => notifyWithUndo(t('roads.legs.corrected'), undo)}
            onClose={onClose}>
            <Hint>{t('roads.legs.hint')}</Hint>
            <FieldRow>
                <NumberField name="minutes" label={t('roads.legs.minutes')} suffix="min" />
                <NumberField name="km" label={t('visits.route.distance')} suffix="km" />
            </FieldRow>
        </Form>
    );
}
