import {useMemo} from 'react';
import {ChoiceField, FieldRow, RecordForm, TextField} from '../../components/form';
import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {SoilClassField} from '../../components/windows/WindowKeyFields';
import {useRead} from '../../hooks/useRead';
import {Plot, TENURES} from '../../entities/Plot';
import {optionsOf, t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {savePlot} from '../../services/properties/plots';
import {placeOf} from '../../rules/geo';
import {type Farm, getFarm, placeNear} from '../../services/properties/properties';
import {BoundarySection} from './BoundarySection';
import {outlineShapes, plotShapes} from './farmShapes';
import {removeWithUndo} from '../../components/overlays/removeWithUndo';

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
            title={t(id ? 'properties.editPlot' : 'properties.newPlot')}
            subtitle={farm.name}
            actions={[!!id && {label: t('properties.deletePlot'), icon: 'delete-outline', onPress: () => remove(id)}]}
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
                            <TextField name="name" label={t('properties.plotName')} />
                            <ChoiceField
                                name="tenure"
                                label={t('properties.tenure')}
                                options={optionsOf('properties.tenures', TENURES)}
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
                        <SoilClassField />
                        <TextField name="notes" label={t('common.notes')} multiline />
                    </Section>
                </>
            )}
        </RecordForm>
    );
}

export default function PlotForm({id, propertyId}: {id?: string; propertyId: string}) {
    return (
        <Loaded reading={useRead(getFarm, propertyId)} screenTitle={t('properties.plot')}>
            {farm => <PlotOfFarm id={id} farm={farm} />}
        </Loaded>
    );
}
