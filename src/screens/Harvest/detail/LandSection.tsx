import {useMemo} from 'react';
import {useCropColor} from '../../../components/harvest/CropField';
import {MapView} from '../../../components/map/MapView';
import {Section} from '../../../components/detail/Section';
import {t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import type {PlanDetail} from '../../../services/harvest/detail';
import {SeasonTimeline} from '../SeasonTimeline';

export function LandSection({detail: {plan, here, place}}: {detail: PlanDetail}) {
    const {go} = useNavigator();
    const color = useCropColor()(plan.cropId);
    const shapes = useMemo(
        () => place.boundaries.map((boundary, index) => ({id: String(index), boundary, color})),
        [place, color],
    );
    return (
        <Section
            title={plan.propertyName}
            actions={[
                {
                    label: t('harvest.timeline.allSeasons'),
                    onPress: () => go('Harvest/Timeline', {propertyId: plan.propertyId}),
                },
            ]}>
            <SeasonTimeline season={plan.season} here={here} selectedId={plan.id} />
            {shapes.length > 0 && <MapView label={plan.propertyName} shapes={shapes} height={200} />}
        </Section>
    );
}
