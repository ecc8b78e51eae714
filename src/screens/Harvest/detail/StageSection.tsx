import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {DateField, Form, SelectField} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {Section} from '../../../components/detail/Section';
import {Text} from '../../../components/text/Text';
import {useMayWrite} from '../../../hooks/useSession';
import {StageSighting} from '../../../entities/StageSighting';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {isOpenPlan} from '../../../rules/harvest/plan';
import {today} from '../../../services/session/clock';
import type {PlanDetail} from '../../../services/harvest/detail';
import type {PlanSummary} from '../../../services/harvest/plans';
import {noteStage} from '../../../services/harvest/steps';
import {layout} from '../../../styles/layout';
import {useAppTheme} from '../../../styles/theme';

function StageTrack({plan: {calendar, stage: current}}: {plan: PlanSummary}) {
    const {colors} = useAppTheme();
    return (
        <ScrollView
            horizontal
            tabIndex={0}
            role="group"
            aria-label={t('crops.stages')}
            contentContainerStyle={styles.track}>
            {calendar.stages.map(({code, date, key}) => {
                const isCurrent = code === current?.code;
                const color = date <= today() ? colors.primary : colors.outlineVariant;
                return (
                    <View key={code} style={styles.stage}>
                        <Text variant="labelLarge" style={isCurrent && [layout.strong, {color: colors.primary}]}>
                            {code}
                        </Text>
                        <View style={styles.rail}>
                            <View style={[styles.line, {backgroundColor: color}]} />
                            <View
                                style={[
                                    styles.dot,
                                    key && styles.keyDot,
                                    isCurrent && styles.currentDot,
                                    {backgroundColor: color},
                                ]}
                            />
                        </View>
                        <Hint small style={layout.centredText}>
                            {formatDate(date, 'dayMonth').replace(' ', '\n')}
                        </Hint>
                    </View>
                );
            })}
        </ScrollView>
    );
}

function basisOf({calendar: {sighting, shiftDays}}: PlanSummary): string {
    if (!sighting) {
        return t('harvest.stages.fromPlanting');
    }
    const seen = {stage: sighting.stageCode, date: formatDate(sighting.date, 'dayMonth'), count: Math.abs(shiftDays)};
    return t(`harvest.stages.${shiftDays === 0 ? 'onTime' : shiftDays > 0 ? 'behind' : 'ahead'}`, seen);
}

export function StageSection({detail: {plan}}: {detail: PlanDetail}) {
    const [isNoting, setIsNoting] = useState(false);
    const mayNote = useMayWrite(StageSighting) && plan.startDate <= today();
    const {stage, calendar, customerId, id: planId} = plan;
    const coming = calendar.stages.find(({key, date}) => key && date > today());
    if (!isOpenPlan(plan) || calendar.stages.length === 0) {
        return null;
    }
    return (
        <Section
            title={t('harvest.stages.title')}
            actions={[mayNote && {label: t('harvest.stages.note'), onPress: () => setIsNoting(true)}]}>
            <View>
                {!!stage && (
                    <Text variant="bodyLarge">{t('harvest.stages.today', {stage: `${stage.code} ${stage.name}`})}</Text>
                )}
                {!!coming && (
                    <Text variant="bodyMedium">
                        {t('harvest.stages.next', {
                            stage: `${coming.code} ${coming.name}`,
                            date: formatDate(coming.date, 'dayMonth'),
                        })}
                    </Text>
                )}
            </View>
            <StageTrack plan={plan} />
            <Hint small>{basisOf(plan)}</Hint>
            {isNoting && (
                <Form
                    title={t('harvest.stages.note')}
                    draftKey={`sighting/${planId}`}
                    load={() => ({customerId, planId, date: today(), stageCode: stage?.code ?? ''})}
                    save={noteStage}
                    onClose={() => setIsNoting(false)}
                    onSaved={undo => notifyWithUndo(t('common.saved'), undo)}>
                    <SelectField
                        name="stageCode"
                        label={t('harvest.stages.seen')}
                        options={calendar.stages.map(({code, name}) => ({value: code, label: `${code} ${name}`}))}
                    />
                    <DateField name="date" label={t('common.date')} />
                </Form>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    track: {flexGrow: 1},
    stage: {flexGrow: 1, minWidth: 42, alignItems: 'center'},
    rail: {height: 24, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
    line: {position: 'absolute', left: 0, right: 0, height: 3},
    dot: {width: 8, height: 8, borderRadius: 11},
    keyDot: {width: 14, height: 14},
    currentDot: {width: 22, height: 22},
});
