import {addMunicipality, listMunicipalities, townLabel} from '../../services/properties/municipalities';
import type {Option} from '../controls/Chips';
import {type FieldProps, type SelectExtras, SelectField} from '../form';
import {useRead} from '../../hooks/useRead';

export function useMunicipalityOptions(): Option[] | undefined {
    return useRead(listMunicipalities).data?.map(town => ({value: town.id, label: townLabel(town)}));
}

/** Chosen from the organisation's list, which grows as towns are typed. */
export function MunicipalityField(props: FieldProps & Omit<SelectExtras, 'options' | 'onCreate'>) {
    return (
        <SelectField
            {...props}
            options={useMunicipalityOptions()}
            onCreate={async typed => (await addMunicipality(typed)).id}
        />
    );
}
