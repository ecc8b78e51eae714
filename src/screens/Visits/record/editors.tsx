import {View} from 'react-native';
import {AttachmentList} from '../../../components/attachments';
import {Chips} from '../../../components/controls/Chips';
import {Facts} from '../../../components/detail/Figures';
import {FieldLabel, FieldRow, NumberInput, SelectInput, TextBox} from '../../../components/form';
import {useRead} from '../../../hooks/useRead';
import {COUNT_UNITS, type Observation, type Recommendation, SEVERITIES} from '../../../entities/visitRecord';
import {totalText} from '../../../factories/visits/visitWording';
import {t} from '../../../locales';
import {formatArea, areaUnit} from '../../../locales/measures';
import {fold} from '../../../lib/text';
import {activeProducts, recentProblems} from '../../../services/visits/record/suggestions';
import type {VisitFile} from '../../../services/visits/record/visitFile';
import type {EditorProps} from './PartList';

const SUGGESTIONS = 5;

interface Context {
    file: VisitFile;
    /** What is planted on a plot, or on the property when it is null. */
    growingOn(plotId: string | null): {cropId: string | null; areaHa: number | null};
}

function PlotInput({
    file: {plots, visit},
    value,
    onChange,
}: {
    file: VisitFile;
    value: string | null;
    onChange(id: string | null): void;
}) {
    const options = plots
        .filter(plot => plot.id === value || plot.propertyId === (visit.propertyId ?? plot.propertyId))
        .map(plot => ({value: plot.id, label: plot.name, detail: formatArea(plot.areaHa)}));
    return (
        options.length > 0 && (
            <SelectInput
                label={t('visits.record.plot')}
                noneLabel={t('visits.record.wholeProperty')}
                {...{options, value, onChange}}
            />
        )
    );
}

export function ObservationEditor({part, onChange, errorOf, file, growingOn}: EditorProps<Observation> & Context) {
    const {crops, visit} = file;
    const stages = crops.find(crop => crop.id === part.cropId)?.stages ?? [];
    const suggestions = (useRead(recentProblems).data ?? [])
        .filter(({problem}) => problem !== part.problem && fold(problem).includes(fold(part.problem)))
        .slice(0, SUGGESTIONS);
    const setCrop = (cropId: string | null) => (cropId === part.cropId ? {} : {cropId, stage: ''});

    return (
        <>
            <PlotInput
                file={file}
                value={part.plotId}
                onChange={plotId => onChange({plotId, ...setCrop(growingOn(plotId).cropId ?? part.cropId)})}
            />
            <FieldRow>
                <SelectInput
                    label={t('common.crop')}
                    noneLabel={t('common.none')}
                    options={crops
                        .filter(crop => crop.active || crop.id === part.cropId)
                        .map(crop => ({value: crop.id, label: crop.name}))}
                    value={part.cropId}
                    onChange={cropId => onChange(setCrop(cropId))}
                />
                <SelectInput
                    label={t('visits.record.stage')}
                    noneLabel={t('visits.record.notNoted')}
                    disabled={stages.length === 0}
                    options={stages.map(({code, name}) => ({value: code, label: `${code} ${name}`}))}
                    value={part.stage || null}
                    onChange={stage => onChange({stage: stage ?? ''})}
                />
            </FieldRow>
            <TextBox
                label={t('visits.record.problem')}
                value={part.problem}
                error={errorOf('problem')}
                onChange={problem => onChange({problem: problem ?? ''})}
            />
            {suggestions.length > 0 && (
                <Chips
                    scrolls
                    label={t('visits.record.recentProblems')}
                    options={suggestions.map(found => ({value: found.problem, label: found.problem}))}
                    value={null}
                    onPress={problem => onChange({...suggestions.find(found => found.problem === problem)})}
                />
            )}
            <View>
                <FieldLabel>{t('visits.record.severity')}</FieldLabel>
                <Chips
                    label={t('visits.record.severity')}
                    options={SEVERITIES.map(value => ({value, label: t(`visits.record.severities.${value}`)}))}
                    value={part.severity}
                    onPress={severity => onChange({severity})}
                />
            </View>
            <FieldRow>
                <NumberInput
                    label={t('visits.record.count')}
                    name={`${part.id}.count`}
                    value={part.count}
                    error={errorOf('count')}
                    onChange={count => onChange({count})}
                />
                <SelectInput
                    label={t('visits.record.countUnit')}
                    options={COUNT_UNITS.map(value => ({
                        value,
                        label: t(`visits.record.counts.${value}`, {value: ''}).trim(),
                    }))}
                    value={part.countUnit}
                    onChange={countUnit => onChange({countUnit: countUnit as Observation['countUnit']})}
                />
            </FieldRow>
            <TextBox
                multiline
                label={t('visits.record.note')}
                value={part.note}
                error={errorOf('note')}
                onChange={note => onChange({note: note ?? ''})}
            />
            <AttachmentList photosOnly customerId={visit.customerId} recordId={visit.id} partId={part.id} />
        </>
    );
}

export function RecommendationEditor({
    part,
    onChange,
    errorOf,
    file,
    growingOn,
}: EditorProps<Recommendation> & Context) {
    const products = useRead(activeProducts).data;
    const area = areaUnit();

    function chooseProduct(productId: string | null) {
        const {name: productName = '', doseUnit = ''} = products?.find(product => product.id === productId) ?? {};
        // A dose in litres must not turn into the same number of tonnes.
        const keepsDose = doseUnit === part.doseUnit;
        onChange({productId, productName, doseUnit, dosePerHa: keepsDose ? part.dosePerHa : null});
    }

    return (
        <>
            <PlotInput
                file={file}
                value={part.plotId}
                onChange={plotId => onChange({plotId, areaHa: growingOn(plotId).areaHa})}
            />
            <SelectInput
                label={t('visits.record.product')}
                noneLabel={t('visits.record.noProduct')}
                options={products?.map(({id, name}) => ({value: id, label: name}))}
                chosenLabel={part.productName}
                hint={products?.length === 0 ? t('visits.record.noCatalogue') : undefined}
                value={part.productId}
                onChange={chooseProduct}
            />
            <FieldRow>
                {!!part.productId && (
                    <NumberInput
                        label={t('visits.record.dose')}
                        unit={{label: `${part.doseUnit}/${area.label}`, factor: 1 / area.factor}}
                        name={`${part.id}.dosePerHa`}
                        value={part.dosePerHa}
                        error={errorOf('dosePerHa')}
                        onChange={dosePerHa => onChange({dosePerHa})}
                    />
                )}
                <NumberInput
                    label={t('visits.record.area')}
                    unit={area}
                    name={`${part.id}.areaHa`}
                    value={part.areaHa}
                    error={errorOf('areaHa')}
                    onChange={areaHa => onChange({areaHa})}
                />
            </FieldRow>
            {totalText(part) !== '' && <Facts facts={[[t('common.total'), totalText(part)]]} />}
            <TextBox
                multiline
                label={t('visits.record.instructions')}
                value={part.note}
                error={errorOf('note')}
                onChange={note => onChange({note: note ?? ''})}
            />
        </>
    );
}
