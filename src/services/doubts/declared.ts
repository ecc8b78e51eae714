// Every doubt that a form raises before it saves.
export {
    borrowerDoubts,
    contractDoubts,
    creditLineDoubts,
    entryDoubts,
    inspectionDoubts,
    milestoneDoubts,
    paperDoubts,
    projectDoubts,
} from '../projects/doubts';
export {cropDoubts, cultivarDoubts, estimateDoubts, packageDoubts, planDoubts} from '../harvest/doubts';
export {applicationDoubts, earlyHarvestDoubts, sprayDoubts} from '../scouting/doubts';
export * from '../trade/doubts';
export {legDoubts, speedDoubts} from '../roads/doubts';
export {productDoubts} from '../products/doubts';
export {analysisDoubts, nutrientTableDoubts} from '../soil/doubts';
export {taskDoubts, visitDoubts} from '../visits/doubts';
