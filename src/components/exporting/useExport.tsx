import {type ReactNode, useState} from 'react';
import {t} from '../../locales';
import type {Action} from '../overlays/feedback';
import {ExportDialog, type ExportProps} from './ExportDialog';

/** The Export action of a list, and the dialog to render beside it. */
export function useExport<Row>(load: ExportProps<Row>['load'], label = t('common.export')): [Action, ReactNode] {
    const [isOpen, setIsOpen] = useState(false);
    return [
        {label, icon: 'tray-arrow-down', onPress: () => setIsOpen(true)},
        isOpen && <ExportDialog title={label} load={load} onClose={() => setIsOpen(false)} />,
    ];
}
