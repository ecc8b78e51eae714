import {useMemo} from 'react';
import type {Crop} from '../../entities/Crop';
import {t} from '../../locales';
import {STARTER_CROP_KEYS, starterCropId} from '../../rules/harvest/starterCrops';
import {listCrops} from '../../services/harvest/catalogue';
import {listSeasons} from '../../services/harvest/plans';
import {useAppTheme} from '../../styles/theme';
import {type InputProps, type SelectExtras, SelectInput, useField} from '../form';
import {useRead} from '../../hooks/useRead';

type Props = Omit<InputProps<string | null>, 'label'> & Omit<SelectExtras, 'options'> & {label?: string};
type FormProps = Omit<Props, 'value' | 'onChange'> & {name?: string};

export function useCrops(): Crop[] | undefined {
    return useRead(listCrops).data;
}

export function useCrop(id: string | null | undefined): Crop | undefined {
    return useCrops()?.find(crop => crop.id === id);
}

/** A crop has the same colour on every chart, map and timeline. */
export function useCropColor(): (cropId: string) => string {
    const {series} = useAppTheme();
    const crops = useCrops();
    return useMemo(() => {
        const added = (crops ?? []).filter(crop => !crop.starterKey).sort((a, b) => a.createdAt - b.createdAt);
        const last = series.length - 1;
        const colors = new Map([
            ...STARTER_CROP_KEYS.map((key, index) => [starterCropId(key), series[index]] as const),
            ...added.map((crop, index) => [crop.id, series[last - (index % series.length)]] as const),
        ]);
        return cropId => colors.get(cropId) ?? series[last];
    }, [crops, series]);
}

/** Offers the crops in use, and a retired one only while it is the chosen one. */
export function CropInput(props: Props) {
    const options = useCrops()
        ?.filter(crop => crop.active || crop.id === props.value)
        .map(crop => ({value: crop.id, label: crop.name}));
    return <SelectInput label={t('common.crop')} {...props} options={options} />;
}

export function CropField({name = 'cropId', ...props}: FormProps) {
    return <CropInput {...props} {...useField<string | null>(name)} />;
}

export function SeasonInput(props: Props) {
    const options = useRead(listSeasons).data?.map(season => ({value: season, label: season}));
    return (
        <SelectInput label={t('common.season')} chosenLabel={props.value ?? undefined} {...props} options={options} />
    );
}

export function SeasonField({name = 'season', ...props}: FormProps) {
    return <SeasonInput {...props} {...useField<string | null>(name)} />;
}
