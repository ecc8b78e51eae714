import {type ReactElement, useMemo, useState} from 'react';
import {FlatList, Pressable, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {onNewTap} from '../../components/controls/doubleTap';
import {Banner} from '../../components/detail/Banner';
import {SearchBox} from '../../components/lists/FilterBar';
import {Glyph} from '../../components/text/Glyph';
import {Row} from '../../components/lists/Row';
import {Sheet} from '../../components/overlays/Sheet';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {fold} from '../../lib/text';
import type {BoundaryPreview, PreviewField} from '../../services/properties/boundaryFiles';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {describeOverlap} from './Plots';

const SEARCH_FROM = 12;
const PROBLEMS_AT_A_TIME = 50;

export function NotTaken({problems}: Pick<BoundaryPreview, 'problems'>) {
    const [shown, setShown] = useState(0);
    return (
        <>
            <Banner
                tone="warning"
                action={{label: t('boundaries.seeWhy'), onPress: () => setShown(PROBLEMS_AT_A_TIME)}}>
                {t('boundaries.notTaken', {count: problems.length})}
            </Banner>
            {shown > 0 && (
                <Sheet title={t('boundaries.notTakenTitle')} onClose={() => setShown(0)}>
                    {problems.slice(0, shown).map(({where, message}, index) => (
                        <Row key={index} title={where} subtitle={message} />
                    ))}
                    {problems.length > shown && (
                        <Row
                            icon="chevron-down"
                            title={t('properties.showMore')}
                            onPress={() => setShown(shown + PROBLEMS_AT_A_TIME)}
                        />
                    )}
                </Sheet>
            )}
        </>
    );
}

interface Props {
    fields: PreviewField[];
    chosen: ReadonlySet<string>;
    asPlots: boolean;
    onToggle(id: string): void;
    header: ReactElement;
}

/** The file's boundaries, each with a tick. */
export function FoundFields({fields, chosen, asPlots, onToggle, header}: Props) {
    const {colors} = useAppTheme();
    const [search, setSearch] = useState('');
    const matches = useMemo(
        () => (search ? fields.filter(field => fold(field.name).includes(fold(search))) : fields),
        [fields, search],
    );

    function renderField({item: {id, name, areaHa, overlap, updates}}: {item: PreviewField}) {
        const isOn = chosen.has(id);
        return (
            <Pressable
                role="checkbox"
                aria-checked={isOn}
                onPress={onNewTap(() => onToggle(id))}
                style={({pressed}) => pressed && layout.pressed}>
                <Row
                    leading={
                        <Glyph
                            name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
                            color={isOn ? colors.primary : undefined}
                        />
                    }
                    title={name}
                    subtitle={joinDetails(
                        asPlots && updates && t('boundaries.updates', {name: updates.name}),
                        asPlots && overlap && describeOverlap(overlap),
                    )}
                    value={formatArea(areaHa)}
                    status={asPlots && overlap && {label: t('properties.overlap'), tone: 'warning'}}
                />
            </Pressable>
        );
    }

    return (
        <FlatList
            data={matches}
            extraData={[chosen, asPlots]}
            keyExtractor={field => field.id}
            renderItem={renderField}
            ItemSeparatorComponent={Divider}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={12}
            windowSize={5}
            ListHeaderComponent={
                <View style={[layout.stack, styles.header]}>
                    {header}
                    {(fields.length >= SEARCH_FROM || search !== '') && (
                        <SearchBox value={search} onChange={setSearch} />
                    )}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({header: {padding: 12}});
