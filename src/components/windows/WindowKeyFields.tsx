import {optionsOf, t} from '../../locales';
import {CULTIVAR_GROUPS, MANAGEMENT_LEVELS, SOIL_CLASSES, WATER_REGIMES} from '../../rules/harvest/plantingWindows';
import {soilName} from '../../locales/windowWords';
import {FieldRow, SelectField} from '../form';

interface Props {
    noneLabel?: string;
}

export function CultivarGroupField({noneLabel = t('windows.notKnown')}: Props) {
    const options = CULTIVAR_GROUPS.map(group => ({value: group, label: t('windows.group', {group})}));
    return <SelectField name="cultivarGroup" label={t('windows.cultivarGroup')} {...{noneLabel, options}} />;
}

export function SoilClassField({noneLabel = t('windows.notKnown')}: Props) {
    const options = SOIL_CLASSES.map(soil => ({value: soil, label: soilName(soil)}));
    return <SelectField name="soil" label={t('windows.soil')} {...{noneLabel, options}} />;
}

/** The form's `cultivarGroup`, `soil`, `water` and `managementLevel`. */
export function WindowKeyFields({noneLabel = t('windows.notKnown')}: Props) {
    return (
        <FieldRow>
            <CultivarGroupField noneLabel={noneLabel} />
            <SoilClassField noneLabel={noneLabel} />
            <SelectField
                name="water"
                label={t('windows.water')}
                noneLabel={noneLabel}
                options={optionsOf('windows.waters', WATER_REGIMES)}
            />
            <SelectField
                name="managementLevel"
                label={t('windows.managementLevel')}
                noneLabel={noneLabel}
                options={MANAGEMENT_LEVELS.map(level => ({value: level, label: level}))}
            />
        </FieldRow>
    );
}
