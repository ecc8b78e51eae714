import {forwardMigration} from './forward';

export const RoadClosers1799654974178 = forwardMigration('RoadClosers1799654974178', [
    `ALTER TABLE "roadClosure" ADD COLUMN "closedBy" text`,
    `ALTER TABLE "roadClosure" ADD COLUMN "closedAt" integer`,
]);
