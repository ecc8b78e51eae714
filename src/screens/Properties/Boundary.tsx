import {useMemo} from 'react';
import {Form} from '../../components/form';
import {Loaded} from '../../components/page/Loaded';
import {BoundaryEditor} from '../../components/map/BoundaryEditor';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {useRead, useReadToEdit} from '../../hooks/useRead';
import {Property} from '../../entities/Property';
import {t} from '../../locales';
import {updateWithUndo} from '../../services/database';
import {placeOf} from '../../rules/geo';
import {type Farm, getFarm, placeNear} from '../../services/properties/properties';
import {plotShapes} from './farmShapes';

function Drawing({farm}: {farm: Farm}) {
    const {data: nearby} = useRead(placeNear, farm.customerId, farm.municipalityId);
    const around = useMemo(() => plotShapes(farm.plots), [farm]);
    return (
        <Form
            title={t('properties.boundary')}
            subtitle={farm.name}
            body="fill"
            draftKey={`boundary/${farm.id}`}
            load={() => ({boundary: farm.boundary})}
            // An erased boundary takes its area with it; a typed area was never the boundary's.
            save={async ({boundary}) =>
                notifyWithUndo(
                    t('common.saved'),
                    await updateWithUndo(Property, farm.id, {boundary, areaHa: farm.boundary ? null : farm.areaHa}),
                )
            }>
            <BoundaryEditor name="boundary" around={around} near={placeOf(farm) ?? nearby} />
        </Form>
    );
}

export default function BoundaryForm({id}: {id: string}) {
    return (
        <Loaded reading={useReadToEdit(getFarm, id)} screenTitle={t('properties.boundary')}>
            {farm => <Drawing farm={farm} />}
        </Loaded>
    );
}
