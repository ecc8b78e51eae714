import {FieldRow, NumberField, RecordForm} from '../../components/form';
import {Section} from '../../components/Section';
import {useSession} from '../../components/useSession';
import {CUSTOMER_CLASSES} from '../../entities/Customer';
import {Organization} from '../../entities/Organization';
import {t} from '../../locales';

export default function Rules() {
    return (
        <RecordForm
            title={t('agenda.rules.title')}
            entity={Organization}
            id={useSession().organization.id}
            draftKey="visitRules">
            <Section title={t('agenda.rules.cadence')}>
                <FieldRow>
                    {CUSTOMER_CLASSES.map(letter => (
                        <NumberField
                            key={letter}
                            name={`cadenceDays${letter}`}
                            label={t('agenda.rules.class', {class: letter})}
                            suffix={t('agenda.rules.days')}
                        />
                    ))}
                </FieldRow>
            </Section>
            <Section title={t('agenda.rules.roads')}>
                <FieldRow>
                    <NumberField
                        name="roadFactor"
                        label={t('agenda.rules.factor')}
                        hint={t('agenda.rules.factorHint')}
                    />
                    <NumberField name="speedKmh" label={t('agenda.rules.speed')} suffix="km/h" />
                </FieldRow>
            </Section>
        </RecordForm>
    );
}
