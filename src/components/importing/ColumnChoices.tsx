import {useState} from 'react';
import {type Columns, titleOf} from '../../factories/sheets/column';
import {ROWS_SEARCHED} from '../../factories/sheets/header';
import {t} from '../../locales';
import {unreadHeaders} from '../../services/importing/wording';
import {Facts} from '../detail/Figures';
import {FieldRow, SelectInput} from '../form';
import {Section} from '../detail/Section';
import type {PreviewProps} from './useImport';
import {OneCustomer} from './OneCustomer';

/** Which sheet, header row and columns were taken, and the way to change them. */
export function ColumnChoices<C extends Columns>({importer, file, onChoose}: PreviewProps<C>) {
    const {sheets, choices} = file;
    const {table} = file.preview;
    const [wantsChange, setWantsChange] = useState(false);
    const isEditing = wantsChange || table.missing.length > 0;
    const {rows} = sheets[table.sheet];
    const headerOf = (index: number) => table.headers[index] || t('sheets.column', {number: index + 1});
    const fields = Object.entries(importer.columns);

    const columnOptions = table.headers.map((_, index) => ({
        value: String(index),
        label: headerOf(index),
        detail: String(rows[table.headerRow + 1]?.[index] ?? '').slice(0, 80),
    }));
    const rowOptions = rows.slice(0, ROWS_SEARCHED).map((row, index) => ({
        value: String(index),
        label: t('sheets.row', {row: String(index + 1)}),
        detail: row.filter(Boolean).join(', ').slice(0, 80),
    }));
    const pairs = fields.flatMap(([name, column]) =>
        (table.places[name] ?? []).map(({index}) => [headerOf(index), titleOf(column)]),
    );
    const isAsTitled = ([header, title]: string[]) =>
        header.normalize('NFKC').toLowerCase() === title.normalize('NFKC').toLowerCase();
    const matched = [
        ...pairs.filter(pair => !isAsTitled(pair)).map(pair => pair.join(' → ')),
        pairs
            .filter(isAsTitled)
            .map(([, title]) => title)
            .join(', '),
    ].filter(Boolean);

    function assign(name: string, index: string | null) {
        setWantsChange(true);
        onChoose({...choices, places: {...choices.places, [name]: index === null ? null : Number(index)}});
    }

    return (
        <Section
            title={t('sheets.columns')}
            actions={[!isEditing && {label: t('sheets.change'), onPress: () => setWantsChange(true)}]}>
            {sheets.length > 1 && (
                <SelectInput
                    label={t('sheets.sheet')}
                    options={sheets.map(({name}, index) => ({value: String(index), label: name}))}
                    value={String(table.sheet)}
                    onChange={sheet => onChoose({ownerId: choices.ownerId, sheet: Number(sheet)})}
                />
            )}
            <OneCustomer importer={importer} file={file} onChoose={onChoose} />
            {isEditing ? (
                <>
                    <SelectInput
                        label={t('sheets.headerRow')}
                        options={rowOptions}
                        noneLabel={t('sheets.notInFile')}
                        value={table.headerRow < 0 ? null : String(table.headerRow)}
                        onChange={row => onChoose({...choices, headerRow: Number(row ?? -1)})}
                    />
                    <FieldRow>
                        {fields.map(([name, column]) => (
                            <SelectInput
                                key={name}
                                label={titleOf(column)}
                                options={columnOptions}
                                noneLabel={t('sheets.notInFile')}
                                value={table.places[name]?.[0]?.index.toString() ?? null}
                                error={table.missing.includes(titleOf(column)) ? t('errors.required') : undefined}
                                onChange={index => assign(name, index)}
                            />
                        ))}
                    </FieldRow>
                </>
            ) : (
                <Facts
                    facts={[
                        [t('sheets.matched'), matched.join('\n')],
                        [t('sheets.ignored'), unreadHeaders(table).join(', ')],
                    ]}
                />
            )}
        </Section>
    );
}
