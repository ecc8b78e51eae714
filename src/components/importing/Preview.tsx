import {View} from 'react-native';
import type {Columns} from '../../factories/sheets/column';
import {explain, t} from '../../locales';
import {formatNumber} from '../../locales/format';
import type {ImportPreview} from '../../services/importing/runImport';
import {describeSkipped, describeTally, nameOfRow} from '../../services/importing/wording';
import {layout} from '../../styles/layout';
import {Banner} from '../detail/Banner';
import {Buttons} from '../controls/Buttons';
import {Facts} from '../detail/Figures';
import {CheckInput, SelectInput, useAgentOptions} from '../form';
import {Hint} from '../text/Hint';
import {Row} from '../lists/Row';
import {Section} from '../detail/Section';
import {Summary} from '../detail/Summary';
import {useSession} from '../../hooks/useSession';
import {ColumnChoices} from './ColumnChoices';
import {FirstFew} from './FirstFew';
import {Replacements} from './Replacements';
import type {PreviewProps} from './useImport';

export const hasNothingNew = ({tallies}: Pick<ImportPreview, 'tallies'>) =>
    tallies.length > 0 && tallies.every(tally => tally.created + tally.updated === 0);

export function Preview<C extends Columns>({onPick, ...props}: PreviewProps<C> & {onPick(): unknown}) {
    const {importer, file, onChoose} = props;
    const {choices, preview, notes = []} = file;
    const {table, rows, problems, refusedRows, tallies, mentions, readings, unusable} = preview;
    const {user} = useSession();
    const agents = useAgentOptions();

    return (
        <>
            <Summary
                title={file.name}
                figures={[
                    {
                        label: t('sheets.ready'),
                        value: formatNumber(rows.length),
                        tone: rows.length > 0 ? 'good' : undefined,
                    },
                    {
                        label: t('sheets.withProblems'),
                        value: formatNumber(refusedRows),
                        tone: refusedRows > 0 ? 'bad' : undefined,
                    },
                ]}>
                <Facts facts={tallies.map(tally => [t(tally.label), describeTally(tally)])} />
                {importer.makesCustomers && user.role !== 'agent' && (
                    <SelectInput
                        label={t('sheets.owner')}
                        options={agents}
                        value={choices.ownerId ?? user.id}
                        onChange={ownerId => onChoose({...choices, ownerId: ownerId ?? undefined})}
                    />
                )}
                <Buttons quiet actions={[{label: t('sheets.anotherFile'), onPress: onPick}]} />
            </Summary>
            {unusable && <Banner tone="bad">{explain(unusable)}</Banner>}
            {hasNothingNew(preview) && refusedRows === 0 && <Banner tone="good">{t('sheets.nothingNew')}</Banner>}
            <FirstFew
                items={[...notes, ...mentions]}
                row={mention => (
                    <Banner key={mention} tone="warning">
                        {mention}
                    </Banner>
                )}
            />
            {readings.length + table.skipped.length > 0 && (
                <Section title={t('sheets.readings')}>
                    {readings.map(({id, title, why, options, chosen, guessed}) => (
                        <View key={id} style={layout.stack}>
                            {options.length > 0 && (
                                <SelectInput
                                    label={title}
                                    options={options}
                                    value={chosen}
                                    onChange={value =>
                                        onChoose({...choices, readings: {...choices.readings, [id]: value ?? ''}})
                                    }
                                />
                            )}
                            {!choices.readings?.[id] &&
                                (guessed ? <Banner tone="warning">{why}</Banner> : <Hint>{why}</Hint>)}
                        </View>
                    ))}
                    {table.skipped.length > 0 && <Hint>{describeSkipped(table)} </Hint>}
                </Section>
            )}
            {problems.length > 0 && (
                <Section title={t('sheets.problems')} rows>
                    <FirstFew
                        items={problems}
                        row={({line, message}, index) => (
                            <Row
                                key={index}
                                icon="alert-circle-outline"
                                tone="bad"
                                title={nameOfRow(importer, line)}
                                subtitle={message}
                            />
                        )}
                    />
                </Section>
            )}
            {preview.queried > 0 && (
                <Section>
                    <CheckInput
                        label={t('sheets.confirmFigures')}
                        value={!!choices.confirmed}
                        onChange={confirmed => onChoose({...choices, confirmed})}
                    />
                </Section>
            )}
            {preview.replacements.length > 0 && <Replacements replacements={preview.replacements} />}
            <ColumnChoices {...props} />
            {rows.length > 0 && (
                <Section title={t('sheets.preview')} rows>
                    <FirstFew
                        items={rows}
                        row={row => {
                            const {title, details} = importer.describe(row);
                            return <Row key={row.line} title={title} subtitle={details} />;
                        }}
                    />
                </Section>
            )}
        </>
    );
}
