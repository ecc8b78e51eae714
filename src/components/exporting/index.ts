export {useExport} from './useExport';
