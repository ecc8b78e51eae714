import {FieldRow, NumberField, RecordForm} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {useSession} from '../../hooks/useSession';
import {CUSTOMER_CLASSES} from '../../entities/Customer';
import {Organization} from '../../entities/Organization';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';

export default function Rules() {
    const {go} = useNavigator();
    return (
        <RecordForm
            title={t('visits.agenda.rules.title')}
            entity={Organization}
            id={useSession().organization.id}
            draftKey="visitRules">
            <Section title={t('visits.agenda.rules.cadence')}>
                <FieldRow>
                    {CUSTOMER_CLASSES.map(letter => (
                        <NumberField
                            key={letter}
                            name={`cadenceDays${letter}`}
                            label={t('visits.agenda.rules.class', {class: letter})}
                            suffix={t('visits.agenda.rules.days')}
                        />
                    ))}
                </FieldRow>
            </Section>
            <Section
                title={t('visits.agenda.rules.roads')}
                actions={[{label: t('roads.title'), onPress: () => go('Roads/Overview')}]}>
                <FieldRow>
                    <NumberField
                        name="roadFactor"
                        label={t('visits.agenda.rules.factor')}
                        hint={t('visits.agenda.rules.factorHint')}
                    />
                    <NumberField name="speedKmh" label={t('visits.agenda.rules.speed')} suffix="km/h" />
                </FieldRow>
            </Section>
        </RecordForm>
    );
}
