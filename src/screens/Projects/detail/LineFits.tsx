import {StyleSheet, View} from 'react-native';
import {Section} from '../../../components/detail/Section';
import {Row} from '../../../components/lists/Row';
import {Hint} from '../../../components/text/Hint';
import {lineName} from '../../../factories/projects/facts';
import {whyNot} from '../../../factories/projects/parties';
import {t} from '../../../locales';
import {formatPercent} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {fitOf} from '../../../rules/finance/eligibility';
import {layout} from '../../../styles/layout';
import type {TabProps} from './tab';

const TONES = {met: 'good', unknown: 'warning', unmet: 'bad'} as const;

export function LineFits({file: {project, lineFits}, mayEdit}: TabProps) {
    const {go} = useNavigator();
    const editBorrower = () => go('Projects/Borrower', {customerId: project.customerId});
    return (
        lineFits.some(({conditions}) => conditions.length > 0) && (
            <Section rows title={t('lender.fit.title')}>
                {lineFits.map(({line, conditions}) => {
                    const fit = fitOf(conditions);
                    return (
                        <View key={line.id}>
                            <Row
                                isSentence
                                title={lineName(line)}
                                value={formatPercent(line.yearlyRatePct / 100, 4)}
                                status={{label: t(`lender.fit.states.${fit}`), tone: TONES[fit]}}
                                onPress={mayEdit && fit === 'unknown' ? editBorrower : undefined}
                            />
                            {fit !== 'met' && (
                                <Hint small style={[layout.padded, styles.reasons]}>
                                    {whyNot(conditions, '\n')}
                                </Hint>
                            )}
                        </View>
                    );
                })}
            </Section>
        )
    );
}

const styles = StyleSheet.create({reasons: {paddingTop: 0}});
