import {View} from 'react-native';
import {calendarDate} from '../../entities/core/fields';
import {PlantingWindow} from '../../entities/PlantingWindow';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {periodOf, type WindowKey, type WindowVerdict} from '../../rules/harvest/plantingWindows';
import {townLabel} from '../../services/properties/municipalities';
import {checkPlanting, type Planting} from '../../services/windows/windows';
import {describeCase, describeSpans} from '../../locales/windowWords';
import {layout} from '../../styles/layout';
import type {Tone} from '../../styles/theme';
import {Banner} from '../detail/Banner';
import {Hint} from '../text/Hint';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {RiskStrip} from './RiskStrip';

const LOW_RISK = 20;

const keyNames = (keys: WindowKey[]) => keys.map(key => t(`windows.keys.${key}`)).join(', ');

function wordVerdict({risks, dependsOn, bestRisks}: WindowVerdict & {isChecked: true}): [Tone, string] {
    if (risks.length > 1) {
        const outcomes = [
            ...risks.filter(Boolean).map(risk => `${risk}%`),
            ...(risks[0] === 0 ? [t('windows.orOutside')] : []),
        ];
        return [
            risks[0] === 0 ? 'warning' : 'info',
            t('windows.depends', {keys: keyNames(dependsOn), outcomes: outcomes.join(', ')}),
        ];
    }
    const [risk] = risks;
    return risk === 0
        ? ['warning', t('windows.outside', {spans: describeSpans(bestRisks)})]
        : [risk <= LOW_RISK ? 'good' : 'warning', t('windows.inside', {risk})];
}

function Verdict(planting: Planting) {
    const {go} = useNavigator();
    const mayEdit = useMayWrite(PlantingWindow);
    const {data: verdict} = useRead(checkPlanting, planting);
    if (!verdict) {
        return verdict === null && <Banner tone="neutral">{t('windows.noMunicipality')}</Banner>;
    }
    const town = townLabel(verdict.town);
    if (!verdict.isChecked) {
        const seeWindows = {label: t('windows.title'), onPress: () => go('Windows/List')};
        return (
            <Banner tone="neutral" action={mayEdit && seeWindows}>
                {verdict.unmatched.length > 0
                    ? t('windows.noRow', {town, keys: keyNames(verdict.unmatched)})
                    : t(
                          verdict.isOfOtherCycle
                              ? `windows.only.${planting.secondCrop ? 'first' : 'second'}`
                              : 'windows.noTable',
                          {town},
                      )}
            </Banner>
        );
    }
    const [tone, message] = wordVerdict(verdict);
    const {basis} = verdict;
    return (
        <View style={layout.stack}>
            <Banner tone={tone}>{message}</Banner>
            <RiskStrip risks={verdict.bestRisks} marked={periodOf(planting.plantDate)} />
            <Hint small>
                {joinDetails(
                    townLabel({name: verdict.town.name, state: basis.state ?? verdict.town.state}),
                    describeCase({...basis, season: null}),
                    basis.season && t('windows.tableOf', {season: basis.season}),
                    verdict.isExample && t('windows.exampleHint'),
                )}
            </Hint>
        </View>
    );
}

/** A planting date against its window. It warns and never blocks, and shows nothing until the plan has enough. */
export function WindowCheck({
    cropId,
    propertyId,
    plantDate,
    season,
    secondCrop,
    cultivarGroup,
    soil,
    water,
    managementLevel,
    plots,
}: {[Key in keyof Planting]?: Planting[Key] | null}) {
    const date = calendarDate().safeParse(plantDate).data;
    return cropId && propertyId && date ? (
        <Verdict
            {...{cropId, propertyId, season, cultivarGroup, soil, water, managementLevel}}
            plots={plots?.map(({plotId}) => ({plotId}))}
            plantDate={date}
            secondCrop={!!secondCrop}
        />
    ) : null;
}
