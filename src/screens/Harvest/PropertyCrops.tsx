import {addAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {Text} from '../../components/text/Text';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {loadLand, seasonsOf} from '../../services/harvest/land';
import {seasonParam} from './filterParams';
import {SeasonTimeline} from './SeasonTimeline';
import {useMayPlan} from './useMayPlan';

/** This season on the property's page, or else its latest. */
export default function PropertyCrops({customerId, propertyId}: {customerId: string; propertyId: string}) {
    const {go} = useNavigator();
    const {data: here} = useRead(loadLand, propertyId);
    const seasons = seasonsOf(here?.plans ?? []);
    const season = seasons.find(each => each === seasonParam()) ?? seasons[0];
    return (
        <Section
            title={t('harvest.timeline.title')}
            emptyText={!!here && !season && t('harvest.noneYet')}
            actions={[
                seasons.length > 1 && {
                    label: t('harvest.timeline.allSeasons'),
                    onPress: () => go('Harvest/Timeline', {propertyId}),
                },
                useMayPlan(customerId) && addAction(t('harvest.new'), () => go('Harvest/Form', {propertyId})),
            ]}>
            {!!here && !!season && (
                <>
                    <Text variant="labelLarge">{season}</Text>
                    <SeasonTimeline season={season} here={here} />
                </>
            )}
        </Section>
    );
}
