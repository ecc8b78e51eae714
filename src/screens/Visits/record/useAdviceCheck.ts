import {useState} from 'react';
import {askAboutDoubts} from '../../../components/form';
import {describeProblem} from '../../../locales';
import {Refusal} from '../../../rules/refusal';
import {recordDoubts} from '../../../services/scouting/doubts';

/** Gives the step that asks about doubtful counts and doses, each of them once, and refuses to go on after a "no". */
export function useAdviceCheck(visitId: string): () => Promise<void> {
    const [accepted] = useState(() => new Set<string>());
    return async () => {
        const doubts = (await recordDoubts(visitId)).filter(doubt => !accepted.has(describeProblem(doubt)));
        if (doubts.length > 0 && !(await askAboutDoubts(doubts))) {
            throw new Refusal(doubts);
        }
        doubts.forEach(doubt => accepted.add(describeProblem(doubt)));
    };
}
