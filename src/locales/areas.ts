// Every area's texts.
export {accounts} from './accounts';
export {common} from './common';
export {crops} from './crops';
export {errors} from './errors';
export {farm} from './farm';
export {files} from './files';
export {harvest} from './harvest';
