import {describeProblem, t} from '../../locales';
import type {Problem} from '../../rules/refusal';
import {confirm} from '../overlays/feedback';

const MOST_SHOWN = 6;

export function askAboutDoubts(doubts: Problem[]): Promise<boolean> {
    return confirm({
        title: t('doubts.title'),
        message: [...new Set(doubts.map(describeProblem))].slice(0, MOST_SHOWN).join('\n\n'),
        yes: t('doubts.yes'),
        no: t('doubts.no'),
    });
}
