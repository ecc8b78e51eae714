import {useState} from 'react';
import {Banner} from '../../components/detail/Banner';
import {Figures} from '../../components/detail/Figures';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {today} from '../../services/session/clock';
import {readEvaluation} from '../../services/insights/evaluation';
import {signalsOf} from '../../services/insights/signals';
import {FIGURE_NAMES, type FigureName, figuresOf} from './figures';
import {SourcesSheet} from './SourcesSheet';

export default function EvaluationCard({customerId}: {customerId: string}) {
    const {data: card} = useRead(readEvaluation, customerId);
    const {data: signals} = useRead(signalsOf, customerId, today());
    const [opened, setOpened] = useState<FigureName | null>(null);
    if (!card) {
        return null;
    }
    const [latest, earlier] = [figuresOf(card.latest), figuresOf(card.earlier)];

    return (
        <Section title={t('evaluation.title')}>
            {signals?.map(({key, params}, index) => (
                <Banner key={index} tone="warning">
                    {t(key, params)}
                </Banner>
            ))}
            <Figures
                figures={FIGURE_NAMES.map(name => ({
                    label: t(`evaluation.figures.${name}`),
                    value: latest[name].value,
                    note: [latest[name].basis, t('evaluation.before', {value: earlier[name].value})]
                        .filter(Boolean)
                        .join('\n'),
                    onPress: () => setOpened(name),
                }))}
            />
            <Hint small>{t('evaluation.hint')}</Hint>
            {opened && <SourcesSheet card={card} figure={opened} onClose={() => setOpened(null)} />}
        </Section>
    );
}
