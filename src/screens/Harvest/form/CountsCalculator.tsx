import {useState} from 'react';
import {Buttons} from '../../../components/controls/Buttons';
import {Figures} from '../../../components/detail/Figures';
import {FieldRow, NumberInput} from '../../../components/form';
import {t} from '../../../locales';
import {formatNumber} from '../../../locales/format';
import type {PlanMeasures} from '../../../locales/planMeasures';
import {type FieldCounts, plantsPerHa, yieldFromCounts} from '../../../rules/harvest/yields';

const SUFFIXES: Record<keyof FieldCounts, string | undefined> = {
    plantsPerMetre: undefined,
    rowSpacingCm: 'cm',
    fruitsPerPlant: undefined,
    grainsPerFruit: undefined,
    thousandGrainG: 'g',
    lossPercent: '%',
};
const NAMES = Object.keys(SUFFIXES) as (keyof FieldCounts)[];

interface Props {
    thousandGrainG: number | null;
    show: PlanMeasures;
    /** `working` says in words how the yield was reached. */
    onUse(yieldKgHa: number, working: string): void;
}

export function CountsCalculator({thousandGrainG, show, onUse}: Props) {
    const [typed, setTyped] = useState<Partial<Record<keyof FieldCounts, number | null>>>({
        rowSpacingCm: 45,
        thousandGrainG,
        lossPercent: 0,
    });
    const counts = Object.fromEntries(NAMES.map(name => [name, typed[name] ?? 0])) as Record<keyof FieldCounts, number>;
    const isValid = (name: keyof FieldCounts) =>
        name === 'lossPercent' ? counts[name] >= 0 && counts[name] < 100 : counts[name] > 0;
    const yieldKgHa = NAMES.every(isValid) ? yieldFromCounts(counts) : null;
    const plants = yieldKgHa === null ? 0 : Math.round(plantsPerHa(counts));
    return (
        <>
            <FieldRow>
                {NAMES.map(name => (
                    <NumberInput
                        key={name}
                        label={t(`harvest.counts.${name}`)}
                        suffix={SUFFIXES[name]}
                        value={typed[name] ?? null}
                        error={(typed[name] ?? null) === null || isValid(name) ? undefined : t('errors.invalid')}
                        onChange={value => setTyped({...typed, [name]: value})}
                    />
                ))}
            </FieldRow>
            {yieldKgHa !== null && (
                <>
                    <Figures
                        figures={[
                            {label: t('harvest.yield'), value: show.yield(yieldKgHa)},
                            {label: t('harvest.counts.plantsPerHa'), value: formatNumber(plants)},
                        ]}
                    />
                    <Buttons
                        quiet
                        actions={[
                            {
                                label: t('harvest.counts.use'),
                                onPress: () => onUse(yieldKgHa, t('harvest.counts.working', {...counts, plants})),
                            },
                        ]}
                    />
                </>
            )}
        </>
    );
}
