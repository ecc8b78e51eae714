import {Banner} from '../../../components/detail/Banner';
import {Facts} from '../../../components/detail/Figures';
import {FieldRow, NumberInput, SelectInput, TextBox} from '../../../components/form';
import type {Recommendation} from '../../../entities/visitRecord';
import {perArea, totalText} from '../../../factories/visits/sprayWording';
import {useRead} from '../../../hooks/useRead';
import {describeProblem, t} from '../../../locales';
import {areaUnit} from '../../../locales/measures';
import {recordDoubts} from '../../../services/scouting/doubts';
import {activeProducts} from '../../../services/visits/record/suggestions';
import type {GrowingOn, VisitFile} from '../../../services/visits/record/visitFile';
import type {EditorProps} from './PartList';
import {PlotInput} from './PlotInput';

export function RecommendationEditor({
    part,
    onChange,
    errorOf,
    file,
    growingOn,
}: EditorProps<Recommendation> & {file: VisitFile; growingOn: GrowingOn}) {
    const products = useRead(activeProducts).data;
    const doubts = useRead(recordDoubts, file.visit.id).data?.filter(({path}) => path === part.id) ?? [];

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
                        unit={perArea(part.doseUnit)}
                        name={`${part.id}.dosePerHa`}
                        value={part.dosePerHa}
                        error={errorOf('dosePerHa')}
                        onChange={dosePerHa => onChange({dosePerHa})}
                    />
                )}
                <NumberInput
                    label={t('visits.record.area')}
                    unit={areaUnit()}
                    name={`${part.id}.areaHa`}
                    value={part.areaHa}
                    error={errorOf('areaHa')}
                    onChange={areaHa => onChange({areaHa})}
                />
            </FieldRow>
            {doubts.length > 0 && <Banner tone="warning">{doubts.map(describeProblem).join(' ')}</Banner>}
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
