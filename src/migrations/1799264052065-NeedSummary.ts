import {forwardMigration} from './forward';

export const NeedSummary1799264052065 = forwardMigration('NeedSummary1799264052065', [
    `CREATE TABLE "needSummary" ("customerId" text, "season" text, "productId" text, "needed" real, "firstDate" text, "lastDate" text, "packs" real, "agentId" text, "soldCents" integer, PRIMARY KEY ("customerId", "season", "productId"))`,
    `CREATE TABLE "summed" ("customerId" text, "summary" text, "season" text, "isFresh" integer, PRIMARY KEY ("customerId", "summary", "season"))`,
    `CREATE INDEX "needSummary_season_agentId_productId_needed_packs_soldCents" ON "needSummary" ("season", "agentId", "productId", "needed", "packs", "soldCents")`,
    `CREATE INDEX "needSummary_season_lastDate_productId_needed_packs_soldCents_firstDate_customerId_agentId" ON "needSummary" ("season", "lastDate", "productId", "needed", "packs", "soldCents", "firstDate", "customerId", "agentId")`,
    `CREATE INDEX "summed_isFresh" ON "summed" ("isFresh")`,
]);
