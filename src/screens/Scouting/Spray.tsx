import type {UseFormReturn} from 'react-hook-form';
import {View} from 'react-native';
import {removeAction} from '../../components/controls/commonActions';
import {LabelledChips} from '../../components/controls/LabelledChips';
import {Facts} from '../../components/detail/Figures';
import {Section} from '../../components/detail/Section';
import {DateField, FieldRow, Form, NumberField, TextField} from '../../components/form';
import {CropField} from '../../components/harvest/CropField';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Hint} from '../../components/text/Hint';
import {Text} from '../../components/text/Text';
import {perArea, tankLoads} from '../../factories/visits/sprayWording';
import {useReadToEdit} from '../../hooks/useRead';
import {t} from '../../locales';
import {areaUnit} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {removeSpray, saveSpray} from '../../services/scouting/sprays';
import {
    cropsInTheGround,
    type GrowingOn,
    growingOnFarm,
    loadVisitFile,
    type VisitFile,
} from '../../services/visits/record/visitFile';
import {layout} from '../../styles/layout';
import {SprayProducts} from './SprayProducts';
import {areaUnder, proposedSpray, type SprayValues} from './sprayValues';

interface FieldsProps {
    file: VisitFile;
    growingOn: GrowingOn;
    values: SprayValues;
    form: UseFormReturn<SprayValues>;
}

function WhereAndWhen({file: {plots, visit}, growingOn, values: {plotIds, cropId}, form}: FieldsProps) {
    const options = plots
        .filter(plot => plotIds.includes(plot.id) || plot.propertyId === (visit.propertyId ?? plot.propertyId))
        .map(plot => ({value: plot.id, label: plot.name}));
    function toggle(id: string) {
        const chosen = plotIds.includes(id) ? plotIds.filter(other => other !== id) : [...plotIds, id];
        form.setValue('plotIds', chosen);
        form.setValue('areaHa', areaUnder(chosen, growingOn, cropId));
    }
    return (
        <Section title={t('sprays.where')}>
            <TextField name="target" label={t('sprays.target')} />
            <CropField onChosen={id => form.setValue('areaHa', areaUnder(plotIds, growingOn, id))} />
            {options.length > 0 && (
                <LabelledChips label={t('sprays.plots')} options={options} value={plotIds} onPress={toggle} />
            )}
            <FieldRow>
                <NumberField name="areaHa" label={t('visits.record.area')} unit={areaUnit()} />
                <DateField name="applyBy" label={t('sprays.applyBy')} />
            </FieldRow>
            <TextField multiline name="note" label={t('visits.record.instructions')} />
        </Section>
    );
}

function Sprayer({values}: {values: SprayValues}) {
    const loads = tankLoads({...values, areaHa: values.areaHa ?? 0});
    return (
        <Section title={t('sprays.sprayer')}>
            <FieldRow>
                <NumberField name="waterLHa" label={t('sprays.waterRate')} unit={perArea('L')} />
                <NumberField name="tankL" label={t('sprays.tank')} suffix="L" />
            </FieldRow>
            {loads.length === 0 && <Hint>{t('sprays.tankHint')}</Hint>}
            {loads.map(({title, amounts}) => (
                <View key={title} style={layout.stack}>
                    <Text variant="titleSmall">{title}</Text>
                    <Facts facts={amounts.map((amount, at) => [values.products[at].productName, amount])} />
                </View>
            ))}
            <TextField name="mixName" label={t('sprays.mixes.saveAs')} hint={t('sprays.mixes.saveAsHint')} />
        </Section>
    );
}

async function loadFarm(visitId: string) {
    const file = await loadVisitFile(visitId);
    return file && {file, plans: await cropsInTheGround(visitId)};
}

export default function SprayForm({visitId, id}: Routes['Scouting/Spray']) {
    const {back} = useNavigator();
    async function remove(sprayId: string) {
        notifyWithUndo(t('visits.record.removed'), await removeSpray(visitId, sprayId));
        back();
    }
    return (
        <Loaded reading={useReadToEdit(loadFarm, visitId)} screenTitle={t('sprays.one')}>
            {({file, plans}) => {
                const growingOn = growingOnFarm(file, plans);
                const stored = file.visit.sprays.find(spray => spray.id === id);
                return (
                    <Form<SprayValues, unknown>
                        title={t('sprays.one')}
                        subtitle={file.customer.name}
                        menu={[stored && removeAction(t('common.remove'), () => remove(stored.id))]}
                        draftKey={`spray/${visitId}/${id}`}
                        load={() => (stored ? {...stored, mixName: ''} : proposedSpray(file, growingOn))}
                        save={values => saveSpray(visitId, values, values.mixName)}
                        figure={<Hint small>{t('visits.report.footer')}</Hint>}>
                        {(values, form) => (
                            <>
                                <SprayProducts values={values} />
                                <WhereAndWhen {...{file, growingOn, values, form}} />
                                <Sprayer values={values} />
                            </>
                        )}
                    </Form>
                );
            }}
        </Loaded>
    );
}
