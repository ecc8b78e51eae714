import {Chips} from '../../../components/controls/Chips';
import {NumberInput, SelectInput} from '../../../components/form';
import {CultivarInput} from '../../../components/harvest/CultivarField';
import {Hint} from '../../../components/text/Hint';
import {useRead} from '../../../hooks/useRead';
import {optionsOf, t} from '../../../locales';
import {planMeasures} from '../../../locales/planMeasures';
import type {BulkChange} from '../../../services/harvest/bulkChange';
import {listPackages} from '../../../services/harvest/catalogue';

const KINDS = ['package', 'cultivar', 'price', 'dates'] as const;
const MOST_DAYS = 120;

/** A change while it is being chosen: its text is a package's id or a cultivar, and its figure a price or days. */
export interface TypedChange {
    kind: BulkChange['kind'];
    text?: string | null;
    figure?: number | null;
}

const isShift = (days: number) => Number.isInteger(days) && Math.abs(days) <= MOST_DAYS;

export function changeIn({kind, text, figure}: TypedChange): BulkChange | null {
    switch (kind) {
        case 'package':
            return text ? {kind, packageId: text} : null;
        case 'cultivar':
            return text ? {kind, cultivar: text} : null;
        case 'price':
            return figure && figure > 0 ? {kind, priceCents: figure} : null;
        case 'dates':
            return figure && isShift(figure) ? {kind, days: figure} : null;
    }
}

interface Props {
    cropId?: string;
    value: TypedChange;
    onChange(value: TypedChange): void;
}

function ValueInput({cropId, value: {kind, text = null, figure = null}, onChange}: Props) {
    const {data: packages = []} = useRead(listPackages, cropId ?? '');
    const ofText = {value: text ?? '', onChange: (chosen: string | null) => onChange({kind, text: chosen})};
    const ofFigure = {value: figure, onChange: (typed: number | null) => onChange({kind, figure: typed})};
    if (kind === 'dates') {
        const error = figure && !isShift(figure) ? t('bulkChange.badDays', {limit: MOST_DAYS}) : undefined;
        return <NumberInput signed label={t('bulkChange.days')} error={error} {...ofFigure} />;
    }
    if (!cropId) {
        return <Hint>{t('bulkChange.chooseCrop')}</Hint>;
    }
    const options = packages.map(({id, name, centsPerHa}) => ({
        value: id,
        label: name,
        detail: planMeasures({}).moneyPerArea(centsPerHa),
    }));
    return {
        package: <SelectInput label={t('crops.package')} options={options} {...ofText} />,
        cultivar: <CultivarInput cropId={cropId} {...ofText} />,
        price: <NumberInput isMoney label={t('crops.pricePerSack')} {...ofFigure} />,
    }[kind];
}

export function ChangeFields(props: Props) {
    return (
        <>
            <Chips
                label={t('bulkChange.what')}
                options={optionsOf('bulkChange.kinds', KINDS)}
                value={props.value.kind}
                onPress={kind => props.onChange({kind})}
            />
            <ValueInput key={props.value.kind} {...props} />
        </>
    );
}
