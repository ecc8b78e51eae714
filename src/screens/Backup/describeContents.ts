import {t} from '../../locales';

export function describeContents(records: number, files: number): string {
    return `${t('backup.records', {count: records})}, ${t('backup.files', {count: files})}`;
}
