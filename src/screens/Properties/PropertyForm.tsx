import {useMemo} from 'react';
import {FieldRow, RecordForm, TextField} from '../../components/form';
import {MunicipalityField} from '../../components/land/MunicipalityField';
import {PositionField} from '../../components/map/PositionEntry';
import {Section} from '../../components/Section';
import {useRead} from '../../components/useRead';
import {Property} from '../../entities/Property';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {farmsOfCustomer, placeNear} from '../../services/land/properties';
import {BoundarySection} from './BoundarySection';
import {outlineShapes, plotShapes} from './farmShapes';

function Fields({values}: {values: Property}) {
    const {id, customerId, municipalityId, point, gate, boundary} = values;
    const {data: nearby} = useRead(placeNear, customerId, municipalityId);
    const {data: farms} = useRead(farmsOfCustomer, customerId);
    const plots = useMemo(() => plotShapes(farms?.find(farm => farm.id === id)?.plots ?? []), [farms, id]);
    const near = [point, gate].find(place => Number.isFinite(place?.lat)) ?? nearby;
    const shapes = [...outlineShapes(values), ...plots];

    return (
        <>
            <Section>
                <TextField name="name" label={t('land.propertyName')} autoCapitalize="words" />
                <MunicipalityField
                    name="municipalityId"
                    label={t('land.municipality')}
                    noneLabel={t('common.none')}
                    hint={t('land.municipalityHint')}
                />
                <PositionField name="point" label={t('land.point')} near={near} shapes={shapes} />
            </Section>
            <BoundarySection hasBoundary={!!boundary} around={plots} near={near} />
            <Section title={t('land.details')}>
                <PositionField
                    name="gate"
                    label={t('land.gate')}
                    hint={t('land.gateHint')}
                    near={near}
                    shapes={shapes}
                />
                <TextField name="access" label={t('land.access')} multiline />
                <FieldRow>
                    <TextField name="landRegistry" label={t('land.landRegistry')} />
                    <TextField name="ruralRegistry" label={t('land.ruralRegistry')} autoCapitalize="characters" />
                </FieldRow>
            </Section>
        </>
    );
}

export default function PropertyForm({id, customerId}: {id?: string; customerId: string}) {
    const {replace, back} = useNavigator();
    return (
        <RecordForm
            entity={Property}
            id={id}
            title={t(id ? 'land.editProperty' : 'land.newProperty')}
            initial={() => ({customerId})}
            onSaved={saved => (id ? back() : replace('Properties/Detail', {id: saved.id}))}>
            {values => <Fields values={values} />}
        </RecordForm>
    );
}
