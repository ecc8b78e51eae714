export {keyValues as secrets} from './keyValues.node';
