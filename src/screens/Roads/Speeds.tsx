import {FieldRow, Form, NumberField} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {inChunks} from '../../lib/chunks';
import {t} from '../../locales';
import {ROAD_CLASSES} from '../../rules/roads/kinds';
import {roadSpeeds, saveRoadSpeeds} from '../../services/roads/speeds';

export default function Speeds() {
    const fields = [
        ...ROAD_CLASSES.map(roadClass => ({name: `classKmh.${roadClass}`, label: t(`roads.classes.${roadClass}`)})),
        {name: 'unpavedKmh', label: t('roads.speeds.unpaved')},
    ];
    return (
        <Form title={t('roads.speeds.title')} draftKey="roadSpeeds" load={roadSpeeds} save={saveRoadSpeeds}>
            <Hint>{t('roads.speeds.hint')}</Hint>
            {inChunks(fields, 2).map(pair => (
                <FieldRow key={pair[0].name}>
                    {pair.map(field => (
                        <NumberField key={field.name} {...field} suffix="km/h" />
                    ))}
                </FieldRow>
            ))}
        </Form>
    );
}
