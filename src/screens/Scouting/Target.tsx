import {Banner} from '../../components/detail/Banner';
import {Section} from '../../components/detail/Section';
import {
    blankOf,
    CheckField,
    ChoiceField,
    FieldRow,
    Form,
    NumberField,
    SelectField,
    TextField,
} from '../../components/form';
import {CropField} from '../../components/harvest/CropField';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Hint} from '../../components/text/Hint';
import {Target, TARGET_KINDS} from '../../entities/Target';
import {COUNT_UNITS} from '../../entities/visitRecord';
import {countUnitText} from '../../factories/visits/visitWording';
import {newId} from '../../lib/ids';
import {optionsOf, t} from '../../locales';
import {refuse} from '../../rules/refusal';
import {type ListedTarget, listTargets, saveTarget} from '../../services/scouting/targets';

const BLANK_LEVEL = {fromStage: '', untilStage: '', countUnit: 'perMetre', grain: null, seed: null};

async function load(id?: string): Promise<ListedTarget> {
    return id
        ? (await listTargets()).find(target => target.id === id) ?? refuse('errors.notFound')
        : ({...blankOf(Target), id: newId()} as ListedTarget);
}

function StageSpanFields({path = field => field}: {path?(field: string): string}) {
    return (
        <FieldRow>
            <TextField name={path('fromStage')} label={t('targets.fromStage')} autoCapitalize="characters" />
            <TextField name={path('untilStage')} label={t('targets.untilStage')} autoCapitalize="characters" />
        </FieldRow>
    );
}

export default function TargetForm({id}: {id?: string}) {
    const kinds = optionsOf('targets.kinds', TARGET_KINDS);
    const units = COUNT_UNITS.map(value => ({value, label: countUnitText(value)}));
    return (
        <Form
            title={t(id ? 'targets.edit' : 'targets.add')}
            draftKey={`target/${id}`}
            load={() => load(id)}
            save={saveTarget}>
            {({isExample, spreadKm}) => (
                <>
                    {isExample && <Banner>{t('targets.exampleHint')}</Banner>}
                    <Section>
                        <TextField name="name" label={t('common.name')} />
                        <CropField disabled={!!id} />
                        <ChoiceField name="kind" label={t('targets.kind')} options={kinds} />
                        <TextField name="source" label={t('targets.source')} />
                        {!!id && <CheckField name="active" label={t('targets.active')} />}
                    </Section>
                    <Section title={t('targets.levels')}>
                        <Hint>{t('targets.levelsHint')}</Hint>
                        <RepeatedFields name="levels" addLabel={t('targets.addLevel')} blank={BLANK_LEVEL}>
                            {path => (
                                <>
                                    <StageSpanFields path={path} />
                                    <SelectField
                                        name={path('countUnit')}
                                        label={t('visits.record.countUnit')}
                                        options={units}
                                    />
                                    <FieldRow>
                                        <NumberField name={path('grain')} label={t('targets.grain')} />
                                        <NumberField name={path('seed')} label={t('targets.seed')} />
                                    </FieldRow>
                                </>
                            )}
                        </RepeatedFields>
                    </Section>
                    <Section title={t('targets.spreading')}>
                        <NumberField
                            name="spreadKm"
                            label={t('targets.spreadKm')}
                            hint={t('targets.spreadHint')}
                            suffix="km"
                        />
                        {spreadKm !== null && <Hint>{t('targets.susceptible')}</Hint>}
                        {spreadKm !== null && <StageSpanFields />}
                    </Section>
                </>
            )}
        </Form>
    );
}
