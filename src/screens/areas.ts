// Every area of the app.
export {accountsArea} from './Accounts/area';
export {backupArea} from './Backup/area';
export {homeArea} from './Home/area';
export {moreArea} from './More/area';
