import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/controls/Buttons';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {Status} from '../../components/detail/Status';
import {Text} from '../../components/text/Text';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {t} from '../../locales';
import {formatInstant} from '../../locales/format';
import type {Names} from '../../services/sync/recordNames';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {describeValue, fieldLabel} from '../../services/sync/describe';

interface Props {
    entity: Entity;
    names: Names;
    /** Those that the change is about. A new record has none, and is shown whole. */
    fields: string[];
    /** The change, then the record, whose last author need not be that of these values. A null is left out. */
    copies: {title: string; record: AnyRecord | null}[];
}

/** Two copies of a record side by side, with the differences marked. */
export function Copies({entity, names, fields, copies}: Props) {
    const {colors, tones} = useAppTheme();
    const [showsAll, setShowsAll] = useState(false);
    const given = copies.flatMap(({title, record}) => (record ? {title, record} : []));
    const isPair = given.length === 2;
    const isWhole = showsAll || (!isPair && fields.length === 0);
    const lines = [...Object.keys(entity.fields), 'deleted']
        .map(field => ({
            field,
            label: fieldLabel(field),
            differs: fields.includes(field),
            isSet: given.some(({record}) => record[field]),
            texts: given.map(({record}) => describeValue(field, entity.columns[field], record[field], names)),
        }))
        .filter(({label, differs, isSet, texts}) => label && (differs || (isWhole && isSet && texts[0])));

    return (
        <Section>
            <View style={styles.columns}>
                {given.map(({title, record}, index) => (
                    <View key={title} style={layout.fill}>
                        <Text variant="titleSmall" style={layout.strong}>
                            {title}
                        </Text>
                        {index === 0 && (
                            <Hint small>
                                {[names[record.updatedBy], formatInstant(record.updatedAt)].filter(Boolean).join('\n')}
                            </Hint>
                        )}
                    </View>
                ))}
            </View>
            {isPair && fields.length === 0 && <Hint>{t('sync.copies.same')}</Hint>}
            {lines.map(({field, label, differs, texts}) => (
                <View key={field} style={[styles.line, {borderColor: colors.outlineVariant}]}>
                    <View style={layout.wrap}>
                        <Hint>{label}</Hint>
                        {differs && showsAll && <Status label={t('sync.copies.differs')} tone="warning" />}
                    </View>
                    <View style={styles.columns}>
                        {texts.map((text, index) => (
                            <View
                                key={given[index].title}
                                style={[styles.cell, differs && {backgroundColor: tones.warning.ground}]}>
                                <Text selectable style={differs && {color: tones.warning.ink}}>
                                    {text || '—'}
                                </Text>
                            </View>
                        ))}
                    </View>
                </View>
            ))}
            {isPair && (
                <ActionButton
                    mode="text"
                    label={t(showsAll ? 'sync.copies.showDifferences' : 'sync.copies.showAll')}
                    onPress={() => setShowsAll(!showsAll)}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    columns: {flexDirection: 'row', gap: 8},
    line: {borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 8, gap: 4},
    cell: {flex: 1, minWidth: 0, padding: 8, borderRadius: 6},
});
