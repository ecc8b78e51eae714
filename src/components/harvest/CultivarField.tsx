import type {Cultivar} from '../../entities/Cultivar';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {cultivarNamed, listCultivars} from '../../services/harvest/cultivars';
import {describeCultivar} from '../../services/harvest/wording';
import {type InputProps, SelectInput, useField} from '../form';

interface Props extends Omit<InputProps<string>, 'label'> {
    cropId: string | null | undefined;
    /** Called after the user's own choice, with nothing for a name that the catalogue lacks. */
    onChosen?(cultivar: Cultivar | undefined): unknown;
}

/** Offers the crop's catalogue, and takes any other name as it is typed. */
export function CultivarInput({cropId, onChosen, onChange, ...props}: Props) {
    const {data: cultivars = []} = useRead(listCultivars, cropId);
    return (
        <SelectInput
            {...props}
            label={t('harvest.cultivar')}
            noneLabel={t('windows.notKnown')}
            options={cultivars.map(each => ({value: each.name, label: each.name, detail: describeCultivar(each)}))}
            chosenLabel={props.value}
            onCreate={async typed => typed}
            onChange={name => onChange(name ?? '')}
            onChosen={name => onChosen?.(cultivarNamed(cultivars, name ?? ''))}
        />
    );
}

export function CultivarField(props: Omit<Props, 'value' | 'onChange'>) {
    return <CultivarInput {...props} {...useField<string>('cultivar')} />;
}
