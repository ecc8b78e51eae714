import {FlatList, Pressable, StyleSheet, View} from 'react-native';
import {onNewTap} from '../../../components/controls/doubleTap';
import {Glyph} from '../../../components/text/Glyph';
import {Hint} from '../../../components/text/Hint';
import {NotLoaded} from '../../../components/page/Loaded';
import {Status, SyncMark} from '../../../components/detail/Status';
import {Text} from '../../../components/text/Text';
import {usePages} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatMoney, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {
    listProjects,
    type PipelineFilter,
    type ProjectCard,
    type StageTotal,
} from '../../../services/projects/pipeline';
import {layout} from '../../../styles/layout';
import {RADIUS, useAppTheme} from '../../../styles/theme';
import {daysWaiting, KIND_ICONS, stageStatus} from './ProjectRow';

export function describeTotal({stage, count, budgetCents, longestDays}: StageTotal): string {
    const longest = t('projects.longest', {days: t('projects.days', {count: longestDays})});
    return joinDetails(formatMoney(budgetCents, 0), stage !== 'closed' && count > 0 && longest);
}

function Card({card}: {card: ProjectCard}) {
    const {go} = useNavigator();
    const {colors} = useAppTheme();
    return (
        <Pressable
            role="button"
            onPress={onNewTap(() => go('Projects/Detail', {id: card.id}))}
            style={({pressed}) => [
                styles.card,
                {backgroundColor: pressed ? colors.secondaryContainer : colors.surface},
            ]}>
            <Text variant="titleSmall" numberOfLines={3}>
                {card.title}
            </Text>
            <Hint numberOfLines={2}>{card.customerName}</Hint>
            <View style={styles.line}>
                <Glyph name={KIND_ICONS[card.kind]} size={16} />
                <Hint small style={layout.fill}>
                    {joinDetails(t(`projects.kinds.${card.kind}`), card.season)}
                </Hint>
                <SyncMark state={card.syncState} />
            </View>
            <View style={[layout.wrap, styles.foot]}>
                <Text variant="labelLarge">{formatMoney(card.budgetCents, 0)}</Text>
                {card.outcome ? <Status {...stageStatus(card)} /> : <Hint small>{daysWaiting(card)}</Hint>}
            </View>
        </Pressable>
    );
}

function Column({total, filter}: {total: StageTotal; filter: PipelineFilter}) {
    const {colors, tones} = useAppTheme();
    const pages = usePages(listProjects, {...filter, stage: total.stage});
    const {label, tone = 'neutral'} = stageStatus({stage: total.stage, outcome: null});
    return (
        <View
            role="group"
            aria-label={label}
            style={[
                layout.fill,
                styles.column,
                {backgroundColor: colors.surfaceVariant, borderColor: tones[tone].ink},
            ]}>
            <View style={styles.heading}>
                <Text variant="titleMedium" role="heading" aria-level={2} style={layout.strong}>
                    {joinDetails(label, String(total.count))}
                </Text>
                <Hint small>{describeTotal(total)}</Hint>
            </View>
            <FlatList
                data={pages.data}
                keyExtractor={card => card.id}
                renderItem={({item}) => <Card card={item} />}
                onEndReached={pages.loadMore}
                ListEmptyComponent={
                    pages.data ? (
                        <Hint style={styles.heading}>{t('projects.emptyStage')}</Hint>
                    ) : (
                        <NotLoaded {...pages} />
                    )
                }
            />
        </View>
    );
}

export function Board({totals, filter}: {totals: StageTotal[]; filter: PipelineFilter}) {
    return (
        <View style={[layout.panes, styles.board]}>
            {totals.map(total => (
                <Column key={total.stage} total={total} filter={filter} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    board: {padding: 12, gap: 10},
    column: {borderRadius: RADIUS, borderTopWidth: 4, overflow: 'hidden'},
    heading: {padding: 12},
    card: {marginHorizontal: 6, marginBottom: 6, padding: 10, gap: 4, borderRadius: 8},
    line: {flexDirection: 'row', alignItems: 'center', gap: 4},
    foot: {justifyContent: 'space-between'},
});
