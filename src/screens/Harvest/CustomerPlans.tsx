import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {addAction} from '../../components/controls/commonActions';
import {useCropColor} from '../../components/harvest/CropField';
import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {shareFile} from '../../device/files/files';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {shiftSeason} from '../../rules/seasons';
import {growerPlanPdf} from '../../services/harvest/growerPlan';
import {seasonsOf} from '../../services/harvest/land';
import {plansOfCustomer} from '../../services/harvest/plans';
import {seasonParam} from './filterParams';
import {PlanRow} from './PlanRow';
import {useMayPlan} from './useMayPlan';

export default function CustomerPlans({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const {data: plans} = useRead(plansOfCustomer, customerId);
    const [chosen, choose] = useState(seasonParam);
    const mayPlan = useMayPlan(customerId);
    const colorOf = useCropColor();
    const seasons = seasonsOf(plans ?? []);
    const season = seasons.includes(chosen) ? chosen : seasons[0];
    const following = season && shiftSeason(season, 1);
    return (
        <Section
            rows
            title={t('harvest.title')}
            emptyText={plans?.length === 0 && t('harvest.noneYet')}
            actions={[
                !!season && {
                    label: t('harvest.pdf.share'),
                    icon: 'file-pdf-box',
                    onPress: async () => shareFile(await growerPlanPdf(customerId, season)),
                },
                mayPlan && addAction(t('harvest.new'), () => go('Harvest/Form', {customerId})),
            ]}>
            <View style={styles.seasons}>
                <Chips
                    scrolls
                    label={t('common.season')}
                    options={seasons.map(value => ({value, label: value}))}
                    value={season}
                    onPress={choose}
                />
            </View>
            {plans
                ?.filter(plan => plan.season === season)
                .map(plan => (
                    <PlanRow
                        key={plan.id}
                        plan={plan}
                        color={colorOf(plan.cropId)}
                        onPress={() => go('Harvest/Detail', {id: plan.id})}
                    />
                ))}
            {mayPlan && !!season && season === seasons[0] && (
                <Row
                    icon="content-copy"
                    title={t('harvest.copy.into', {season: following})}
                    onPress={() => go('Harvest/Copy', {season: following, customerId})}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({seasons: {paddingHorizontal: 16}});
