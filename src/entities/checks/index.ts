// Every rule that needs more than the record itself.
export {emailIsUnique, anAdministratorRemains, countryAndCurrencyExist, organizationIsTheActors} from './accounts';
export {
    taxIdIsValid,
    taxIdIsOneCustomer,
    mergeKeepsOne,
    activeCustomerHasStartDate,
    conversionIsDated,
    customerWithBusinessStays,
} from './customers';
export {
    onlySupervisorsAssignVisits,
    visitsGoToFieldStaff,
    agentsRecordTheirOwnVisits,
    aSignedRecordStaysAsSigned,
    aVisitIsNotDoneAhead,
    aCheckInIsMeasured,
    aReviewIsOfADoneVisit,
} from './visitRecord';
export {
    planFitsItsCropAndLand,
    actualDatesArePast,
    estimateIsOfThePast,
    sightingIsOfTheGrowingCrop,
    cropNameIsUnique,
    plannedPropertyStays,
    deliveredPlanStays,
    dosedProductKeepsItsPack,
} from './harvest';
export {analysisIsOfItsLand, analysedPlotStays, analysedPropertyStays} from './soil';
export {tripUsesOurRate, receiptUsesOurDiscounts} from './rates';
export {
    anApplicationFollowsItsAdvice,
    anAppliedSprayStays,
    anOutbreakIsItsFinders,
    targetStagesAreTheCrops,
} from './scouting';
export {propertyToVisitStays, plannedPlotStays} from './properties';
export {oneProfilePerAgent, oneRoutePerAgentAndDay} from './visitPlanning';
export {oneCorrectionPerAgentAndLeg} from './roads';
export {
    stageFollowsTheSteps,
    submittedContentIsFrozen,
    financingFits,
    submissionIsInDate,
    submissionIsComplete,
    financedWorkNeedsAContract,
    historyTellsWhatHappened,
    submittedMilestonesStay,
    submittedAttachmentsStay,
    submittedPapersStay,
} from './projects';
export {
    closedContractStays,
    closedInspectionStays,
    closedMilestoneStays,
    closedEntryStays,
    closedProjectOnlyRepays,
    contractFitsTheProject,
    entryFitsTheContract,
    inspectionFollowsItsVisit,
    aSignedLoanWasNotRefused,
    signedContractKeepsItsPast,
    entryKeepsItsPast,
} from './projectFollowUp';
export * from './receipts';
export * from './trade';
export * from './trips';
