import {t} from '../../locales';
import {CULTIVAR_GROUPS, SOIL_CLASSES, WATER_REGIMES} from '../../rules/harvest/plantingWindows';
import {soilName} from '../../services/windows/windowWords';
import {FieldRow, SelectField} from '../form';

/** The form's `cultivarGroup`, `soil` and `water`. */
export function WindowKeyFields({noneLabel = t('windows.notKnown')}: {noneLabel?: string}) {
    return (
        <FieldRow>
            <SelectField
                name="cultivarGroup"
                label={t('windows.cultivarGroup')}
                noneLabel={noneLabel}
                options={CULTIVAR_GROUPS.map(group => ({value: group, label: t('windows.group', {group})}))}
            />
            <SelectField
                name="soil"
                label={t('windows.soil')}
                noneLabel={noneLabel}
                options={SOIL_CLASSES.map(soil => ({value: soil, label: soilName(soil)}))}
            />
            <SelectField
                name="water"
                label={t('windows.water')}
                noneLabel={noneLabel}
                options={WATER_REGIMES.map(water => ({value: water, label: t(`windows.waters.${water}`)}))}
            />
        </FieldRow>
    );
}
