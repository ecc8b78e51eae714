// Every doubt that a form raises before it saves.
export * from '../projects/doubts';
export * from '../harvest/doubts';
export {applicationDoubts, earlyHarvestDoubts, sprayDoubts} from '../scouting/doubts';
export * from '../scouting/catalogueDoubts';
export * from '../customers/doubts';
export * from '../trade/doubts';
export * from '../accounts/doubts';
export * from '../roads/doubts';
export * from '../products/doubts';
export {analysisDoubts, analysisTwins, nutrientTableDoubts, nutrientTableTwins} from '../soil/doubts';
export * from '../visits/doubts';
