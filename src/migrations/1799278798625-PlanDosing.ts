import {forwardMigration} from './forward';

export const PlanDosing1799278798625 = forwardMigration('PlanDosing1799278798625', [
    `ALTER TABLE "harvestPlan" ADD COLUMN "dosing" text`,
]);
