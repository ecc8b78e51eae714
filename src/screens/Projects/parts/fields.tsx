import type {ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {ActionIcon, Buttons} from '../../../components/Buttons';
import {type Action, notifyWithUndo} from '../../../components/feedback';
import {CheckField, CheckInput, type FieldProps, SelectField, TextField, useField} from '../../../components/form';
import {Hint} from '../../../components/Hint';
import {useRead} from '../../../components/useRead';
import type {Entity} from '../../../entities/core/entity';
import {t} from '../../../locales';
import {formatMoney, joinDetails} from '../../../locales/format';
import {formatArea} from '../../../locales/measures';
import {BUDGET_CATEGORIES} from '../../../rules/projects/budget';
import {removeRecord} from '../../../services/database';
import {plansToChooseFrom} from '../../../services/projects/plans';
import {layout} from '../../../styles/layout';

export function removal(entity: Entity, id: string, onRemoved: () => void): Action {
    const onPress = async () => {
        notifyWithUndo(t('common.deleted'), await removeRecord(entity, id));
        onRemoved();
    };
    return {label: t('common.delete'), icon: 'delete-outline', destructive: true, onPress};
}

interface ListProps {
    name: string;
    addLabel: string;
    blank: object;
    /** The fields of one item, given its path. */
    children(at: string): ReactNode;
}

export function ListFields({name, addLabel, blank, children}: ListProps) {
    const {fields, append, remove} = useFieldArray({name});
    return (
        <>
            {fields.map((field, index) => (
                <View key={field.id} style={layout.stack}>
                    <View style={layout.row}>
                        <View style={[layout.fill, layout.stack]}>{children(`${name}.${index}`)}</View>
                        <ActionIcon
                            label={`${t('common.remove')} ${index + 1}`}
                            icon="close"
                            onPress={() => remove(index)}
                        />
                    </View>
                    <Divider />
                </View>
            ))}
            <Buttons
                quiet
                actions={[{label: addLabel, icon: 'plus', onPress: () => append(blank, {shouldFocus: false})}]}
            />
        </>
    );
}

export function ChecklistFields() {
    return (
        <ListFields
            name="checklist"
            addLabel={t('projects.documents.addItem')}
            blank={{name: '', required: true, reusable: true}}>
            {at => (
                <View>
                    <TextField name={`${at}.name`} label={t('projects.documents.document')} />
                    <CheckField name={`${at}.required`} label={t('projects.documents.required')} />
                    <CheckField name={`${at}.reusable`} label={t('projects.documents.reusable')} />
                </View>
            )}
        </ListFields>
    );
}

export function CategoryField({name}: Pick<FieldProps, 'name'>) {
    const options = BUDGET_CATEGORIES.map(value => ({value, label: t(`projects.categories.${value}`)}));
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
            hint={joinDetails(propertyName, formatArea(crop.areaHa), formatMoney(crop.costsCents, 0))}
            value={value.includes(crop.key)}
            onChange={isOn => onChange(isOn ? [...value, crop.key] : value.filter(id => id !== crop.key))}
        />
    ));
}
