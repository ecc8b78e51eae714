import {SelectInput} from '../../../components/form';
import {t} from '../../../locales';
import {formatArea} from '../../../locales/measures';
import type {VisitFile} from '../../../services/visits/record/visitFile';

export function PlotInput({
    file: {plots, visit},
    value,
    onChange,
}: {
    file: VisitFile;
    value: string | null;
    onChange(id: string | null): void;
}) {
    const options = plots
        .filter(plot => plot.id === value || plot.propertyId === (visit.propertyId ?? plot.propertyId))
        .map(plot => ({value: plot.id, label: plot.name, detail: formatArea(plot.areaHa)}));
    return (
        options.length > 0 && (
            <SelectInput
                label={t('visits.record.plot')}
                noneLabel={t('visits.record.wholeProperty')}
                {...{options, value, onChange}}
            />
        )
    );
}
