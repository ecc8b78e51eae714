import {Visit} from '../../../entities/Visit';
import {nextStepsOf} from '../../../factories/visits/visitReport';
import {sumOf} from '../../../lib/lists';
import {refuse} from '../../../rules/refusal';
import {write} from '../../database';
import type {VisitFile} from './visitFile';

/** In the signature box's units. Less is a slip of the finger. */
const SHORTEST_SIGNATURE = 30;

const lengthOf = (stroke: number[]) =>
    stroke.slice(2).reduce((sum, value, at) => sum + Math.abs(value - stroke[at]), 0);

/** Needs and the next visit go on changing, so the signature keeps them as the grower saw them. */
export async function signVisit(file: VisitFile, {name, strokes}: {name: string; strokes: number[][]}): Promise<Visit> {
    if (sumOf(strokes, lengthOf) < SHORTEST_SIGNATURE) {
        refuse('visits.record.signature.empty', 'signature.strokes');
    }
    const signature = {name, strokes, time: Date.now(), agreed: nextStepsOf(file)};
    return write(transaction => transaction.decide(Visit, file.visit, {signature}));
}
