import {addAction} from '../../components/controls/commonActions';
import {EmptyState} from '../../components/lists/EmptyState';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {loadLand, seasonsOf} from '../../services/harvest/land';
import {SeasonTimeline} from './SeasonTimeline';
import {useMayPlan} from './useMayPlan';

export default function Timeline({propertyId}: {propertyId: string}) {
    const {go} = useNavigator();
    const reading = useRead(loadLand, propertyId);
    const add =
        useMayPlan(reading.data?.customerId) && addAction(t('harvest.new'), () => go('Harvest/Form', {propertyId}));
    return (
        <Screen title={t('harvest.timeline.title')} subtitle={reading.data?.land.name} actions={[add]}>
            <Loaded reading={reading}>
                {here =>
                    here.plans.length === 0 ? (
                        <EmptyState icon="sprout-outline" title={t('harvest.noneYet')} actions={[add]} />
                    ) : (
                        seasonsOf(here.plans).map(season => (
                            <Section key={season} title={season}>
                                <SeasonTimeline season={season} here={here} />
                            </Section>
                        ))
                    )
                }
            </Loaded>
        </Screen>
    );
}
