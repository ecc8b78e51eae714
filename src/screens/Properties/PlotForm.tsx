import {useMemo} from 'react';
import {ChoiceField, FieldRow, RecordForm, TextField} from '../../components/form';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {useRead} from '../../components/useRead';
import {Plot, TENURES} from '../../entities/Plot';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {savePlot} from '../../services/land/plots';
import {placeOf} from '../../rules/geo';
import {type Farm, getFarm, placeNear} from '../../services/land/properties';
import {BoundarySection} from './BoundarySection';
import {outlineShapes, plotShapes} from './farmShapes';
import {removeWithUndo} from '../../components/removeWithUndo';

function PlotOfFarm({id, farm}: {id?: string; farm: Farm}) {
    const {back} = useNavigator();
    const {data: nearby} = useRead(placeNear, farm.customerId, farm.municipalityId);
    const around = useMemo(
        () => [...outlineShapes(farm), ...plotShapes(farm.plots.filter(plot => plot.id !== id))],
        [farm, id],
    );

    const remove = (plotId: string) => removeWithUndo(Plot, plotId, back);

    return (
        <RecordForm
            entity={Plot}
            id={id}
            title={t(id ? 'land.editPlot' : 'land.newPlot')}
            subtitle={farm.name}
            actions={[!!id && {label: t('land.deletePlot'), icon: 'delete-outline', onPress: () => remove(id)}]}
            initial={() => ({
                customerId: farm.customerId,
                propertyId: farm.id,
                name: t('boundaries.unnamed', {number: farm.plots.length + 1}),
                areaHa: undefined,
            })}
            save={(values, changes) =>
                savePlot(values.id, {...(id ? changes : values), areaHa: values.boundary ? 0 : values.areaHa ?? 0})
            }>
            {values => (
                <>
                    <Section>
                        <FieldRow>
                            <TextField name="name" label={t('land.plotName')} />
                            <ChoiceField
                                name="tenure"
                                label={t('land.tenure')}
                                options={TENURES.map(value => ({value, label: t(`land.tenures.${value}`)}))}
                            />
                        </FieldRow>
                    </Section>
                    <BoundarySection
                        startsOpen
                        hasBoundary={!!values.boundary}
                        around={around}
                        near={placeOf(farm) ?? nearby}
                    />
                    <Section>
                        <TextField name="notes" label={t('common.notes')} multiline />
                    </Section>
                </>
            )}
        </RecordForm>
    );
}

export default function PlotForm({id, propertyId}: {id?: string; propertyId: string}) {
    return (
        <Loaded reading={useRead(getFarm, propertyId)} screenTitle={t('land.plot')}>
            {farm => <PlotOfFarm id={id} farm={farm} />}
        </Loaded>
    );
}
