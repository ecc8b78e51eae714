import {useDeleteAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {ChoiceField, DateField, FieldRow, NumberField, RecordForm, TextField} from '../../components/form';
import {CropField} from '../../components/harvest/CropField';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Hint} from '../../components/text/Hint';
import {NutrientTable} from '../../entities/NutrientTable';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {SOIL_TESTS} from '../../rules/soil/doses';
import {today} from '../../services/session/clock';
import {measureName, OXIDES} from '../../services/soil/wording';

const BLANK_BAND = {clayUpToPct: null, upToMgDm3: null, nutrientKgHa: null};

export default function NutrientTableForm({id, cropId}: Routes['Soil/Table']) {
    const remove = useDeleteAction(NutrientTable, id);
    return (
        <RecordForm
            entity={NutrientTable}
            id={id}
            title={t(id ? 'soil.tables.one' : 'soil.tables.new')}
            initial={() => ({cropId, soilTest: SOIL_TESTS[0], date: today(), bands: []})}
            actions={[remove]}>
            {({soilTest}) => (
                <>
                    <Section>
                        <CropField />
                        <ChoiceField
                            name="soilTest"
                            label={t('soil.tables.test')}
                            options={SOIL_TESTS.map(value => ({value, label: measureName(value)}))}
                        />
                        <FieldRow>
                            <TextField name="source" label={t('soil.tables.source')} />
                            <DateField name="date" label={t('common.date')} />
                        </FieldRow>
                    </Section>
                    <Section title={t('soil.tables.bands')}>
                        <Hint>{t('soil.tables.hint')}</Hint>
                        <RepeatedFields name="bands" addLabel={t('soil.tables.addBand')} blank={BLANK_BAND}>
                            {path => (
                                <FieldRow basis={120}>
                                    <NumberField
                                        name={path('upToMgDm3')}
                                        label={t('soil.tables.upTo')}
                                        suffix="mg/dm³"
                                    />
                                    <NumberField
                                        name={path('nutrientKgHa')}
                                        label={soilTest === 'potassium' ? OXIDES.potash : OXIDES.phosphate}
                                        suffix="kg/ha"
                                    />
                                    <NumberField
                                        name={path('clayUpToPct')}
                                        label={t('soil.tables.clayUpTo')}
                                        suffix="%"
                                    />
                                </FieldRow>
                            )}
                        </RepeatedFields>
                    </Section>
                </>
            )}
        </RecordForm>
    );
}
