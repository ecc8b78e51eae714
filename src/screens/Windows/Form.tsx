import {CheckField, FieldRow, RecordForm, SelectInput, useField} from '../../components/form';
import {CropField, SeasonField} from '../../components/harvest/CropField';
import {useMunicipalityOptions} from '../../components/properties/MunicipalityField';
import {Section} from '../../components/detail/Section';
import {WindowKeyFields} from '../../components/windows/WindowKeyFields';
import {PlantingWindow} from '../../entities/PlantingWindow';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {PERIODS} from '../../rules/harvest/plantingWindows';
import {townOf} from '../../services/importing/farms';
import {townLabel} from '../../services/properties/municipalities';
import {saveWindow} from '../../services/windows/windows';
import {PeriodGrid} from './PeriodGrid';
import {removeWithUndo} from '../../components/overlays/removeWithUndo';

/** A window names its town, which need not be one where the organisation has customers. */
function TownField() {
    const [town, state] = [useField<string | null>('town'), useField<string>('state')];
    const label = town.value ? townLabel({name: town.value, state: state.value}) : null;
    function choose(municipality: string | null) {
        const chosen = townOf({municipality, state: null});
        town.onChange(chosen.name);
        state.onChange(chosen.state);
    }
    return (
        <SelectInput
            label={t('properties.municipality')}
            hint={t('properties.municipalityHint')}
            error={town.error}
            value={label}
            chosenLabel={label ?? undefined}
            options={useMunicipalityOptions()?.map(option => ({...option, value: option.label}))}
            onCreate={async typed => typed}
            onChange={choose}
        />
    );
}

export default function WindowForm({id}: {id?: string}) {
    const {back} = useNavigator();

    const remove = (windowId: string) => removeWithUndo(PlantingWindow, windowId, back);

    return (
        <RecordForm
            entity={PlantingWindow}
            id={id}
            title={t(id ? 'windows.edit' : 'windows.new')}
            actions={[!!id && {label: t('common.delete'), icon: 'delete-outline', onPress: () => remove(id)}]}
            initial={() => ({risks: Array(PERIODS).fill(0)})}
            save={values => saveWindow(values, id)}>
            <Section>
                <FieldRow>
                    <CropField />
                    <SeasonField noneLabel={t('windows.any')} />
                </FieldRow>
                <CheckField name="secondCrop" label={t('windows.secondCrop')} />
                <TownField />
                <WindowKeyFields noneLabel={t('windows.any')} />
            </Section>
            <Section title={t('windows.periods')}>
                <PeriodGrid name="risks" />
            </Section>
        </RecordForm>
    );
}
