import {type Columns, titleOf} from '../../factories/sheets/column';
import {templateOf} from '../../factories/sheets/template';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Importer} from '../../services/importing/importer';
import {Banner} from '../detail/Banner';
import {ActionButton} from '../controls/Buttons';
import {EmptyState} from '../lists/EmptyState';
import {useExport} from '../exporting';
import {confirm, notify} from '../overlays/feedback';
import {Facts} from '../detail/Figures';
import {Hint} from '../text/Hint';
import {Screen} from '../page/Screen';
import {Section} from '../detail/Section';
import {hasNothingNew, Preview} from './Preview';
import {type OpenFile, useImport} from './useImport';

/** The one import screen: choose a file, check and correct how it was read, then save all of it or nothing. */
export function ImportScreen<C extends Columns>({importer}: {importer: Importer<C>}) {
    const {back} = useNavigator();
    const {file, failure, progress, pick, choose, save} = useImport(importer);
    const [template, templateDialog] = useExport(
        () => templateOf(t(importer.title), importer.columns),
        t('sheets.template'),
    );
    const getTemplate = !importer.otherFormat && template;
    const titles = (required: boolean) =>
        Object.values(importer.columns)
            .filter(column => !!column.required === required)
            .map(titleOf)
            .join(', ');

    async function finish(open: OpenFile<C>) {
        const {rows, refusedRows} = open.preview;
        const question = {
            title: t('sheets.leaveOut', {count: refusedRows}),
            message: t('sheets.problemsHint'),
            yes: t('common.import'),
        };
        if ((refusedRows === 0 || (await confirm(question))) && (await save(open))) {
            notify(t('sheets.imported', {count: rows.length}));
            back();
        }
    }

    const failureBanner = !!failure && <Banner tone="bad">{failure}</Banner>;
    const footer = file && (
        <>
            {failureBanner}
            <ActionButton
                mode="contained"
                label={t('sheets.importRows', {count: file.preview.rows.length})}
                disabled={file.preview.rows.length === 0 || hasNothingNew(file.preview)}
                onPress={() => finish(file)}
            />
        </>
    );

    return (
        <Screen title={t('common.import')} subtitle={t(importer.title)} footer={footer} menu={[file && getTemplate]}>
            {file ? (
                <Preview importer={importer} file={file} onPick={pick} onChoose={choices => choose(file, choices)} />
            ) : (
                <>
                    {failureBanner}
                    <EmptyState
                        icon="file-table-outline"
                        title={t(importer.otherFormat ? importer.title : 'sheets.start')}
                        message={t(importer.otherFormat?.hint ?? 'sheets.formats')}
                        actions={[
                            {label: t('sheets.chooseFile'), icon: 'folder-open-outline', onPress: pick},
                            getTemplate,
                        ]}
                    />
                    <Section title={t('sheets.knownColumns')}>
                        <Hint>{t(importer.hint)}</Hint>
                        <Facts
                            facts={[
                                [t('sheets.requiredColumns'), titles(true)],
                                [t('sheets.optionalColumns'), titles(false)],
                            ]}
                        />
                    </Section>
                </>
            )}
            {progress}
            {templateDialog}
        </Screen>
    );
}
