import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {shiftSeason} from '../../rules/seasons';
import {listUnplannedGrowers} from '../../services/harvest/dashboard';
import {seasonParam} from './filterParams';
import {useMayPlan} from './useMayPlan';

export default function Unplanned(params: {season: string}) {
    const {go} = useNavigator();
    const season = seasonParam(params.season);
    const pages = usePages(listUnplannedGrowers, season);
    const mayPlan = useMayPlan();
    return (
        <Screen title={t('harvest.unplanned.title')} subtitle={season} body="fill">
            <PagedList
                pages={pages}
                empty={{icon: 'check-all', title: t('harvest.unplanned.none')}}
                row={({id: customerId, name, status, formerAreaHa}) => (
                    <Row
                        title={name}
                        subtitle={
                            formerAreaHa > 0
                                ? t('harvest.unplanned.former', {
                                      area: formatArea(formerAreaHa),
                                      season: shiftSeason(season, -1),
                                  })
                                : t(`customers.statuses.${status}`)
                        }
                        onPress={() => go('Customers/Detail', {id: customerId})}
                        actions={[
                            mayPlan &&
                                formerAreaHa > 0 && {
                                    label: `${t('harvest.copy.title')}: ${name}`,
                                    icon: 'content-copy',
                                    onPress: () => go('Harvest/Copy', {season, customerId}),
                                },
                            mayPlan && {
                                label: `${t('harvest.new')}: ${name}`,
                                icon: 'plus',
                                onPress: () => go('Harvest/Form', {season, customerId}),
                            },
                        ]}
                    />
                )}
            />
        </Screen>
    );
}
