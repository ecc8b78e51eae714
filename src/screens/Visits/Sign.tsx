import {Form, TextField} from '../../components/form';
import {Row} from '../../components/lists/Row';
import {SprayRow} from '../../components/scouting/SprayRow';
import {Loaded} from '../../components/page/Loaded';
import {RowsIfAny, Section} from '../../components/detail/Section';
import {Text} from '../../components/text/Text';
import {useRead} from '../../hooks/useRead';
import {nextStepsOf, stepText} from '../../factories/visits/visitReport';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {signVisit} from '../../services/visits/record/signing';
import {loadVisitFile} from '../../services/visits/record/visitFile';
import {ObservationRow, RecommendationRow} from './record/rows';
import {SignaturePad} from './record/SignaturePad';

/** The grower holds the device here, so it is a screen of its own that shows what is signed and no internal notes. */
export default function Sign({id}: {id: string}) {
    return (
        <Loaded reading={useRead(loadVisitFile, id)} screenTitle={t('visits.record.signature.title')}>
            {file => {
                const {date, observations, sprays, recommendations, notes} = file.visit;
                const steps = nextStepsOf(file);
                return (
                    <Form
                        title={t('visits.record.signature.title')}
                        subtitle={formatDate(date, 'long')}
                        // A signature that was left unsaved must not come back under a record that has changed since.
                        draftKey={`signature/${id}/${file.visit.updatedAt}`}
                        load={() => ({signature: {name: file.customer.name, strokes: [] as number[][]}})}
                        save={({signature}) => signVisit(file, signature)}>
                        <RowsIfAny title={t('visits.record.observations')}>
                            {observations.map(seen => (
                                <ObservationRow key={seen.id} seen={seen} file={file} />
                            ))}
                        </RowsIfAny>
                        <RowsIfAny title={t('sprays.title')}>
                            {sprays.map(spray => (
                                <SprayRow key={spray.id} isPlain visit={file.visit} spray={spray} />
                            ))}
                        </RowsIfAny>
                        <RowsIfAny title={t('visits.record.recommendations')}>
                            {recommendations.map(advice => (
                                <RecommendationRow key={advice.id} advice={advice} file={file} />
                            ))}
                        </RowsIfAny>
                        <RowsIfAny title={t('visits.report.step')}>
                            {steps.map((step, at) => (
                                <Row key={at} date={step.date} title={stepText(step)} />
                            ))}
                        </RowsIfAny>
                        <Section>
                            {notes !== '' && <Text variant="bodyLarge">{notes}</Text>}
                            <TextField name="signature.name" label={t('visits.record.signature.name')} />
                            <SignaturePad name="signature.strokes" />
                        </Section>
                    </Form>
                );
            }}
        </Loaded>
    );
}
