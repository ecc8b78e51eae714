import {useMemo} from 'react';
import {FieldRow, RecordForm, TextField} from '../../components/form';
import {MunicipalityField} from '../../components/properties/MunicipalityField';
import {PositionField} from '../../components/map/PositionEntry';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {Property} from '../../entities/Property';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {farmsOfCustomer, placeNear} from '../../services/properties/properties';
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
                <TextField name="name" label={t('properties.propertyName')} autoCapitalize="words" />
                <MunicipalityField
                    name="municipalityId"
                    label={t('properties.municipality')}
                    noneLabel={t('common.none')}
                    hint={t('properties.municipalityHint')}
                />
                <PositionField name="point" label={t('properties.point')} near={near} shapes={shapes} />
            </Section>
            <BoundarySection hasBoundary={!!boundary} around={plots} near={near} />
            <Section title={t('properties.details')}>
                <PositionField
                    name="gate"
                    label={t('properties.gate')}
                    hint={t('properties.gateHint')}
                    near={near}
                    shapes={shapes}
                />
                <TextField name="access" label={t('properties.access')} multiline />
                <FieldRow basis={240}>
                    <TextField name="landRegistry" label={t('properties.landRegistry')} />
                    <TextField name="ruralRegistry" label={t('properties.ruralRegistry')} autoCapitalize="characters" />
                </FieldRow>
                <TextField name="erpCode" label={t('customers.erpCode')} autoCapitalize="characters" />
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
            title={t(id ? 'properties.editProperty' : 'properties.newProperty')}
            initial={() => ({customerId})}
            onSaved={saved => (id ? back() : replace('Properties/Detail', {id: saved.id}))}>
            {values => <Fields values={values} />}
        </RecordForm>
    );
}
