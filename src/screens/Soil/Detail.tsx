import {useState} from 'react';
import {View} from 'react-native';
import {Chart} from '../../components/charts/Chart';
import {editAction, useDeleteAction} from '../../components/controls/commonActions';
import {Facts} from '../../components/detail/Figures';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {Row} from '../../components/lists/Row';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {analysisWithHistory, type ListedAnalysis} from '../../services/soil/analyses';
import {
    DERIVED_MEASURES,
    formatDepth,
    formatMeasure,
    measureName,
    SOIL_MEASURES,
    type SoilMeasure,
} from '../../services/soil/wording';
import {layout} from '../../styles/layout';
import {MeasureInput} from './MeasureInput';
import {useSoilActions} from './useSoilActions';

interface Props {
    analysis: ListedAnalysis;
    history: SoilAnalysis[];
}

function History({analysis, history}: Props) {
    const {go} = useNavigator();
    const [measure, setMeasure] = useState<SoilMeasure>('baseSaturation');
    const ofLayer = history.filter(other => other.depthFromCm === analysis.depthFromCm && other[measure] !== null);
    return (
        <Section rows title={t('soil.history')}>
            <View style={layout.padded}>
                <MeasureInput value={measure} onChange={setMeasure} />
                {ofLayer.length > 1 && (
                    <Chart
                        label={t('soil.history')}
                        height={160}
                        categories={ofLayer.map(({date}) => formatDate(date, 'monthYear'))}
                        series={[
                            {
                                label: joinDetails(measureName(measure), formatDepth(analysis)),
                                values: ofLayer.map(other => other[measure] ?? 0),
                            },
                        ]}
                    />
                )}
            </View>
            {history.map(other => (
                <Row
                    key={other.id}
                    title={formatDate(other.date)}
                    subtitle={formatDepth(other)}
                    value={formatMeasure(measure, other[measure])}
                    selected={other.id === analysis.id}
                    onPress={other.id === analysis.id ? undefined : () => go('Soil/Detail', {id: other.id})}
                />
            ))}
        </Section>
    );
}

function AnalysisPage({analysis, history}: Props) {
    const {id, propertyId} = analysis;
    const {go} = useNavigator();
    const remove = useDeleteAction(SoilAnalysis, id);
    const {add: mayEdit, map} = useSoilActions(propertyId);
    const measured = SOIL_MEASURES.slice(DERIVED_MEASURES.length).filter(measure => analysis[measure] !== null);
    return (
        <Screen
            title={t('soil.one')}
            actions={[mayEdit && editAction(t('common.edit'), () => go('Soil/Form', {id}))]}
            menu={[mayEdit && remove]}>
            <Summary
                title={joinDetails(analysis.plotName, analysis.propertyName)}
                subtitle={joinDetails(analysis.customerName, formatDate(analysis.date), formatDepth(analysis))}
                syncState={analysis.syncState}
                figures={DERIVED_MEASURES.map(measure => {
                    const [value, note] = formatMeasure(measure, analysis[measure]).split(' ');
                    return {label: measureName(measure), value, note};
                })}
                actions={[
                    {
                        label: t('harvest.title'),
                        icon: 'sprout-outline',
                        onPress: () => go('Harvest/Timeline', {propertyId}),
                    },
                    map,
                ]}>
                <Facts
                    facts={[
                        [t('soil.sample'), joinDetails(analysis.sample, analysis.laboratory)],
                        ...measured.map((measure): [string, string] => [
                            measureName(measure),
                            formatMeasure(measure, analysis[measure]),
                        ]),
                    ]}
                />
            </Summary>
            <History analysis={analysis} history={history} />
        </Screen>
    );
}

export default function AnalysisDetail({id}: {id: string}) {
    return (
        <Loaded reading={useRead(analysisWithHistory, id)} screenTitle={t('soil.one')}>
            {found => <AnalysisPage {...found} />}
        </Loaded>
    );
}
