// Every rule that needs more than the record itself.
export {emailIsUnique, anAdministratorRemains, organizationIsTheActors} from './accounts';
export {taxIdIsValid, activeCustomerHasStartDate, conversionIsDated, customerWithBusinessStays} from './customers';
export {
    onlySupervisorsAssignVisits,
    visitsGoToFieldStaff,
    agentsRecordTheirOwnVisits,
    aSignedRecordStaysAsSigned,
    aVisitIsNotDoneAhead,
    aCheckInIsMeasured,
    aReviewIsOfADoneVisit,
} from './farm';
export {
    planFitsItsCropAndLand,
    actualDatesArePast,
    estimateIsOfThePast,
    sightingIsOfTheGrowingCrop,
    cropNameIsUnique,
    plannedPropertyStays,
    deliveredPlanStays,
} from './harvest';
export {propertyToVisitStays, plannedPlotStays} from './land';
export {oneProfilePerAgent, oneRoutePerAgentAndDay} from './planning';
export {
    stageFollowsTheSteps,
    submittedContentIsFrozen,
    financingFits,
    submissionIsComplete,
    financedWorkNeedsAContract,
    historyTellsWhatHappened,
    submittedMilestonesStay,
    submittedAttachmentsStay,
    submittedPapersStay,
    contractFitsTheProject,
    entryFitsTheContract,
    inspectionFollowsItsVisit,
} from './projects';
export {
    orderPassesPriceAndCredit,
    paymentIsOfThePast,
    proposalIsAssessed,
    receiptKeepsItsDiscounts,
    receiptIsOfThePast,
    receiptMatchesItsPlan,
    tripKeepsItsRate,
} from './trade';
