import {SelectInput} from '../../components/form';
import {t} from '../../locales';
import {measureName, SOIL_MEASURES, type SoilMeasure} from '../../services/soil/wording';

export function MeasureInput({value, onChange}: {value: SoilMeasure; onChange(measure: SoilMeasure): void}) {
    return (
        <SelectInput
            compact
            label={t('soil.measure')}
            options={SOIL_MEASURES.map(measure => ({value: measure, label: measureName(measure)}))}
            value={value}
            onChange={chosen => onChange(chosen as SoilMeasure)}
        />
    );
}
