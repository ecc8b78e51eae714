import {memo, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useStableCallback} from '../../hooks/useStableCallback';
import {t} from '../../locales';
import {fold} from '../../lib/text';
import {layout} from '../../styles/layout';
import {edgeOf, groundOf} from '../../styles/paint';
import {useAppTheme} from '../../styles/theme';
import type {Option} from '../controls/Chips';
import {FilterBar, SearchBox} from '../lists/FilterBar';
import {onNewTap} from '../controls/doubleTap';
import {Glyph} from '../text/Glyph';
import {Hint} from '../text/Hint';
import {Row} from '../lists/Row';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';
import {FieldNote} from './FieldNote';
import {FieldLabel, fieldStyles} from './TextField';
import {type FieldProps, type InputProps, useField} from './useField';

const SEARCH_FROM = 9;
const MAX_SHOWN = 50;

export interface SelectExtras {
    options: Option[] | undefined;
    /** For lists too long to load: the owner searches, from the sheet's opening on, and names the chosen one in `chosenLabel`. */
    onSearch?(text: string): void;
    chosenLabel?: string;
    /** Offers this as the empty choice, such as "None" or "All". */
    noneLabel?: string;
    /** Offers to add what was typed, and gives the new value. */
    onCreate?(text: string): Promise<string>;
    /** Called after the user's own choice, to fill in what follows from it. */
    onChosen?(value: string | null): void;
    /** As a chip in a filter bar. */
    compact?: boolean;
}

type Props = InputProps<string | null> & SelectExtras;

function OptionSheet({
    label,
    value,
    options: found,
    onSearch,
    noneLabel,
    onCreate,
    onChange,
    onClose,
}: Props & {onClose(): void}) {
    const [text, setText] = useState('');
    const options = found ?? [];
    const wanted = fold(text);
    const matches = onSearch
        ? options
        : options.filter(option => fold(`${option.label} ${option.detail ?? ''}`).includes(wanted));
    const canCreate = onCreate && wanted !== '' && !options.some(option => fold(option.label) === wanted);
    const search = (typed: string) => {
        setText(typed);
        onSearch?.(typed);
    };
    const close = () => {
        onSearch?.('');
        onClose();
    };
    const choose = (chosen: string | null) => {
        close();
        onChange(chosen);
    };
    const searchBox = (onSearch || onCreate || options.length >= SEARCH_FROM) && (
        <FilterBar>
            <SearchBox autoFocus value={text} onChange={search} />
        </FilterBar>
    );

    return (
        <Sheet title={label} onClose={close} header={searchBox}>
            {!!noneLabel && wanted === '' && <Row title={noneLabel} selected={!value} onPress={() => choose(null)} />}
            {matches.slice(0, MAX_SHOWN).map(option => (
                <Row
                    key={option.value}
                    title={option.label}
                    subtitle={option.detail}
                    selected={option.value === value}
                    onPress={() => choose(option.value)}
                />
            ))}
            {canCreate && (
                <Row
                    icon="plus"
                    title={t('common.addNamed', {name: text.trim()})}
                    onPress={async () => choose(await onCreate(text.trim()))}
                />
            )}
            {found && matches.length === 0 && !canCreate && (
                <Hint style={layout.padded}>{t(onCreate ? 'common.typeToAdd' : 'common.noMatches')}</Hint>
            )}
            {matches.length > MAX_SHOWN && <Hint style={layout.padded}>{t('common.typeToNarrow')}</Hint>}
        </Sheet>
    );
}

interface ButtonProps extends Pick<Props, 'label' | 'noneLabel' | 'error' | 'hint' | 'disabled' | 'compact'> {
    chosen?: string;
    isSet: boolean;
    onOpen(): void;
}

const SelectButton = memo(({label, noneLabel, error, hint, disabled, compact, chosen, isSet, onOpen}: ButtonProps) => {
    const {colors} = useAppTheme();
    const look = compact
        ? [
              styles.chip,
              edgeOf(isSet ? colors.primary : colors.outlineVariant),
              groundOf(isSet ? colors.primaryContainer : colors.surface),
          ]
        : [
              fieldStyles.box,
              edgeOf(error ? colors.error : colors.outline),
              groundOf(disabled ? colors.surfaceVariant : colors.surface),
          ];
    return (
        <>
            {!compact && <FieldLabel>{label}</FieldLabel>}
            <Pressable
                role="button"
                aria-label={chosen ? `${label}: ${chosen}` : label}
                disabled={disabled}
                onPress={onNewTap(onOpen)}
                style={({pressed}) => [compact && styles.chipTarget, pressed && layout.pressed]}>
                <View style={[look, styles.roomAtEnd]}>
                    <Text
                        variant={compact ? 'labelLarge' : 'bodyLarge'}
                        numberOfLines={compact ? 1 : 2}
                        style={styles.chosen}>
                        {chosen ?? (compact ? label : noneLabel)}
                    </Text>
                    {!disabled && <Glyph name="menu-down" />}
                </View>
            </Pressable>
            <FieldNote error={error} hint={hint} />
        </>
    );
});

/** One of many, chosen in a sheet. */
export function SelectInput(props: Props) {
    const {label, value, options, chosenLabel, noneLabel, error, hint, disabled, compact} = props;
    const [isOpen, setIsOpen] = useState(false);
    const chosen = value ? chosenLabel ?? options?.find(option => option.value === value)?.label : undefined;
    const open = useStableCallback(() => {
        props.onSearch?.('');
        setIsOpen(true);
    });

    function choose(next: string | null) {
        props.onChange(next);
        props.onChosen?.(next);
    }

    return (
        <View>
            <SelectButton
                {...{label, noneLabel, error, hint, disabled, compact, chosen}}
                isSet={!!value}
                onOpen={open}
            />
            {isOpen && <OptionSheet {...props} onChange={choose} onClose={() => setIsOpen(false)} />}
        </View>
    );
}

export function SelectField({name, ...props}: FieldProps & SelectExtras) {
    return <SelectInput {...props} {...useField<string | null>(name)} />;
}

const styles = StyleSheet.create({
    chosen: {flexGrow: 1, flexShrink: 1, minWidth: 0, paddingLeft: 12},
    roomAtEnd: {paddingRight: 6},
    chip: {flexDirection: 'row', alignItems: 'center', minHeight: 38, maxWidth: 220, borderWidth: 1, borderRadius: 10},
    chipTarget: {paddingVertical: 5},
});
