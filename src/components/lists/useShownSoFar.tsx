import {useState} from 'react';
import {Buttons} from '../controls/Buttons';
import {t} from '../../locales';

const AT_A_TIME = 40;

/** How many rows of a long list to draw, and the button that draws more. */
export function useShownSoFar(total: number) {
    const [shown, setShown] = useState(AT_A_TIME);
    const label = t('visits.route.week.showMore', {left: total - shown});
    const more = total > shown && <Buttons quiet actions={[{label, onPress: () => setShown(shown + AT_A_TIME)}]} />;
    return {shown, more};
}
