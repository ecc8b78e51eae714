import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {
    CheckField,
    CheckInput,
    ChoiceField,
    type FieldProps,
    MoneyField,
    NumberField,
    SelectField,
    TextField,
    useField,
} from '../../../components/form';
import {RepeatedFields} from '../../../components/harvest/RepeatedFields';
import {Hint} from '../../../components/text/Hint';
import {useRead} from '../../../hooks/useRead';
import {ASKS_BY_KIND} from '../../../entities/lenderParts';
import {optionsOf, t} from '../../../locales';
import {formatMoney, joinDetails} from '../../../locales/format';
import {formatArea} from '../../../locales/measures';
import {BUDGET_CATEGORIES} from '../../../rules/projects/budget';
import type {ProjectKind} from '../../../rules/projects/stages';
import {plansToChooseFrom} from '../../../services/projects/plans';

export function ChecklistFields() {
    return (
        <RepeatedFields
            name="checklist"
            addLabel={t('projects.documents.addItem')}
            blank={{name: '', required: true, reusable: true}}>
            {path => (
                <View>
                    <TextField name={path('name')} label={t('projects.documents.document')} />
                    <CheckField name={path('required')} label={t('projects.documents.required')} />
                    <CheckField name={path('reusable')} label={t('projects.documents.reusable')} />
                </View>
            )}
        </RepeatedFields>
    );
}

/** What the lender wants, on a template or on the project that copied it. */
export function LenderFields() {
    const kind: ProjectKind = useWatch({name: 'kind'});
    const options = optionsOf('lender.asks', ASKS_BY_KIND[kind]);
    return (
        <>
            <ChoiceField
                name="asks"
                label={t(kind === 'technical' ? 'lender.alsoPrint' : 'lender.asksFor')}
                options={options}
            />
            <NumberField name="maxPoints" label={t('lender.maxPoints')} hint={t('lender.maxPointsHint')} />
        </>
    );
}

export function CategoryField({name}: Pick<FieldProps, 'name'>) {
    const options = optionsOf('projects.categories', BUDGET_CATEGORIES);
    return <SelectField name={name} label={t('projects.budget.category')} options={options} />;
}

export function PlansField({customerId, keptIds}: {customerId: string; keptIds?: string[]}) {
    const {value, onChange} = useField<string[]>('planIds');
    const {data: plans} = useRead(plansToChooseFrom, customerId, keptIds);
    if (plans?.length === 0) {
        return <Hint>{t('projects.plans.none')}</Hint>;
    }
    return plans?.map(({crop, propertyName}) => (
        <CheckInput
            key={crop.key}
            label={`${crop.name} ${crop.season}`}
            detail={joinDetails(
                propertyName,
                formatArea(crop.areaHa),
                crop.costsCents > 0 && formatMoney(crop.costsCents, 0),
            )}
            value={value.includes(crop.key)}
            onChange={isOn => onChange(isOn ? [...value, crop.key] : value.filter(id => id !== crop.key))}
        />
    ));
}

export function EstimateField() {
    return (
        <MoneyField name="budgetCents" label={t('projects.budget.estimate')} hint={t('projects.budget.estimateHint')} />
    );
}
