import {fold} from '../../lib/text';

export type Stages = readonly {code: string; day: number}[];

/** From the start of one stage to the start of another. An empty code leaves that end open. */
export interface StageSpan {
    fromStage: string;
    untilStage: string;
}

function partsOf(code: string) {
    const [, letter = '', digits = ''] = /^([a-z]?)\s*([\d.]*)/.exec(fold(code)) ?? [];
    return {letter, number: digits === '' ? null : parseFloat(digits)};
}

/** A stage's place in the crop's cycle. One that the crop's table skips, such as R4, goes between its neighbours. */
export function stageRank(stages: Stages, code: string): number | null {
    const codes = [...stages].sort((a, b) => a.day - b.day).map(stage => fold(stage.code));
    if (codes.includes(fold(code))) {
        return codes.indexOf(fold(code));
    }
    const {letter, number} = partsOf(code);
    const kin = codes.flatMap((other, rank) => {
        const parts = partsOf(other);
        return parts.letter === letter && parts.number !== null ? [{rank, number: parts.number}] : [];
    });
    if (kin.length === 0 || (!letter && number === null)) {
        return null;
    }
    const previous = kin.filter(other => other.number <= (number ?? 0)).pop();
    return (previous ? previous.rank : kin[0].rank - 1) + ((number ?? 0) + 1) / 1000;
}

/** An unknown stage is only within a span that covers the whole cycle. */
export function isWithin(stages: Stages, {fromStage, untilStage}: StageSpan, code: string): boolean {
    const rankOf = (stage: string) => stageRank(stages, stage) ?? NaN;
    return (!fromStage || rankOf(code) >= rankOf(fromStage)) && (!untilStage || rankOf(code) < rankOf(untilStage));
}
