import {Meter} from '../../components/charts/Meter';
import {Facts} from '../../components/detail/Figures';
import {Section} from '../../components/detail/Section';
import type {Assessment} from '../../entities/CreditProposal';
import {t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {BASE_SCORE, type CreditPosition, exposureOf, SCORE_RULES, type ScoreRule} from '../../rules/trade/credit';

export function ExposureParts({unpaidCents, openCreditCents}: CreditPosition) {
    return (
        <Facts
            facts={[
                [t('credit.unpaid'), formatMoney(unpaidCents)],
                [t('credit.openCredit'), formatMoney(openCreditCents)],
            ]}
        />
    );
}

function outcomeOf(rule: ScoreRule, points: number | null): string {
    if (points === null) {
        return t(`credit.skipped.${rule}`);
    }
    return points === 0
        ? t('credit.doesNotApply')
        : t('credit.applies', {points: `${points > 0 ? '+' : '−'}${Math.abs(points)}`});
}

/** Exposure with its two parts, and the score with each rule's points. */
export function AssessmentCard({assessment}: {assessment: Assessment}) {
    return (
        <>
            <Section title={`${t('credit.exposure')}: ${formatMoney(exposureOf(assessment))}`}>
                <ExposureParts {...assessment} />
            </Section>
            <Section title={`${t('credit.score')}: ${assessment.score}`}>
                <Meter label={t('credit.score')} fraction={assessment.score / 100} />
                <Facts
                    facts={[
                        [t('credit.scoreBase'), String(BASE_SCORE)],
                        ...SCORE_RULES.map((rule): [string, string] => [
                            t(`credit.rules.${rule}`),
                            outcomeOf(rule, assessment.points[rule]),
                        ]),
                    ]}
                />
            </Section>
        </>
    );
}
