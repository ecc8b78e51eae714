import {Form, TextField} from '../../components/form';
import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {Text} from '../../components/text/Text';
import {useRead} from '../../hooks/useRead';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {updateRecord} from '../../services/database';
import {loadVisitFile} from '../../services/visits/record/visitFile';
import {ObservationRow, RecommendationRow} from './record/rows';
import {SignaturePad} from './record/SignaturePad';

/** The grower holds the device here, so it is a screen of its own that shows what is signed and no internal notes. */
export default function Sign({id}: {id: string}) {
    return (
        <Loaded reading={useRead(loadVisitFile, id)} screenTitle={t('visits.record.signature.title')}>
            {file => {
                const {date, observations, recommendations, notes} = file.visit;
                return (
                    <Form
                        title={t('visits.record.signature.title')}
                        subtitle={formatDate(date, 'long')}
                        // A signature that was left unsaved must not come back under a record that has changed since.
                        draftKey={`signature/${id}/${file.visit.updatedAt}`}
                        load={() => ({signature: {name: file.customer.name, strokes: [] as number[][]}})}
                        save={({signature}) => updateRecord(Visit, id, {signature: {...signature, time: Date.now()}})}>
                        {observations.length > 0 && (
                            <Section rows title={t('visits.record.observations')}>
                                {observations.map(seen => (
                                    <ObservationRow key={seen.id} seen={seen} file={file} />
                                ))}
                            </Section>
                        )}
                        {recommendations.length > 0 && (
                            <Section rows title={t('visits.record.recommendations')}>
                                {recommendations.map(advice => (
                                    <RecommendationRow key={advice.id} advice={advice} file={file} />
                                ))}
                            </Section>
                        )}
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
