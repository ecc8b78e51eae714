// Every area of the app.
export {accountsArea} from './Accounts/area';
export {backupArea} from './Backup/area';
export {cropsArea} from './Crops/area';
export {customersArea} from './Customers/area';
export {farmArea} from './Farm/area';
export {harvestArea} from './Harvest/area';
export {homeArea} from './Home/area';
export {moreArea} from './More/area';
export {planImportArea} from './PlanImport/area';
export {productsArea} from './Products/area';
export {projectsArea} from './Projects/area';
export {propertiesArea} from './Properties/area';
export {tasksArea} from './Tasks/area';
export {teamArea} from './Team/area';
export {visitsArea} from './Visits/area';
export {windowsArea} from './Windows/area';
