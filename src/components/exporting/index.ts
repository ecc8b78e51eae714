export {ExportDialog} from './ExportDialog';
export {useExport} from './useExport';
