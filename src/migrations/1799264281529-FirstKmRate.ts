import {forwardMigration} from './forward';

export const FirstKmRate1799264281529 = forwardMigration('FirstKmRate1799264281529', [
    `ALTER TABLE "organization" ADD COLUMN "firstKmRateCents" integer DEFAULT 0`,
]);
