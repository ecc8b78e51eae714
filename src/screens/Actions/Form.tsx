import {
    AgentField,
    ChoiceField,
    DateField,
    FieldRow,
    NumberField,
    RecordForm,
    SelectField,
    TextField,
} from '../../components/form';
import {CropField, SeasonField} from '../../components/harvest/CropField';
import {useMunicipalityOptions} from '../../components/properties/MunicipalityField';
import {ProductField} from '../../components/products/ProductField';
import {Section} from '../../components/detail/Section';
import {useDocumentForm} from '../../components/trade/useDocumentForm';
import {useRead} from '../../hooks/useRead';
import {CUSTOMER_CLASSES, CUSTOMER_STATUSES} from '../../entities/Customer';
import {ACTION_GOALS, type Segment, TacticalAction} from '../../entities/TacticalAction';
import {optionsOf, t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {addDays} from '../../rules/dates';
import {seasonOf} from '../../rules/seasons';
import {previewSegment} from '../../services/actions/segment';
import {today} from '../../services/session/clock';
import {Members, useShownCount} from './Members';

const USUAL_DAYS = 30;

function SegmentPreview({segment}: {segment: Segment}) {
    const [shown, showMore] = useShownCount();
    const {data: members} = useRead(previewSegment, {...segment}, shown);
    return (
        members && (
            <Section title={t('actions.members', {count: members.count})} rows>
                <Members members={members} onMore={showMore} />
            </Section>
        )
    );
}

export default function ActionForm({id, productId, season = seasonOf(today())}: Routes['Actions/Form']) {
    const {onSaved} = useDocumentForm(TacticalAction, id, 'Actions/Detail');
    const municipalities = useMunicipalityOptions();
    const any = t('actions.any');
    const segment: Segment = {
        statuses: ['active'],
        classes: [],
        municipalityId: null,
        agentId: null,
        season,
        cropId: null,
        productId: productId ?? null,
    };

    return (
        <RecordForm
            entity={TacticalAction}
            id={id}
            title={t(id ? 'actions.edit' : 'actions.add')}
            initial={() => ({
                segment,
                deadline: addDays(today(), USUAL_DAYS),
                goal: productId ? ('orders' as const) : ('visits' as const),
            })}
            onSaved={onSaved}>
            {action => (
                <>
                    <Section>
                        <TextField name="title" label={t('actions.name')} />
                        <ChoiceField
                            name="goal"
                            label={t('actions.counts')}
                            options={optionsOf('actions.goals', ACTION_GOALS)}
                        />
                        <FieldRow>
                            <NumberField name="goalCount" label={t('actions.target')} />
                            <DateField name="deadline" label={t('actions.deadline')} />
                        </FieldRow>
                        <TextField name="brief" label={t('actions.brief')} multiline />
                    </Section>
                    <Section title={t('actions.segment')}>
                        <ChoiceField
                            name="segment.statuses"
                            label={t('common.status')}
                            options={optionsOf('customers.statuses', CUSTOMER_STATUSES)}
                        />
                        <ChoiceField
                            name="segment.classes"
                            label={t('actions.class')}
                            options={CUSTOMER_CLASSES.map(value => ({value, label: value}))}
                        />
                        <FieldRow>
                            <SelectField
                                name="segment.municipalityId"
                                label={t('actions.municipality')}
                                noneLabel={any}
                                options={municipalities}
                            />
                            <AgentField name="segment.agentId" label={t('common.agent')} noneLabel={any} />
                        </FieldRow>
                        <FieldRow>
                            <CropField name="segment.cropId" label={t('actions.grows')} noneLabel={any} />
                            <SeasonField name="segment.season" />
                        </FieldRow>
                        <ProductField name="segment.productId" label={t('actions.needs')} noneLabel={any} />
                    </Section>
                    <SegmentPreview segment={action.segment} />
                </>
            )}
        </RecordForm>
    );
}
