// Every rule that needs more than the record itself. These files export nothing but checks.
export * from './accounts';
export * from './customers';
export * from './visitRecord';
export * from './harvest';
export * from './soil';
export * from './rates';
export * from './scouting';
export * from './properties';
export * from './visitPlanning';
export * from './roads';
export * from './projects';
export * from './projectFollowUp';
export * from './receipts';
export * from './trade';
export * from './trips';
