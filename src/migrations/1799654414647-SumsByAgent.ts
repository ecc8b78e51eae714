import {forwardMigration} from './forward';

/** The sums hold nothing of their own, and the next total builds them again. */
export const SumsByAgent1799654414647 = forwardMigration('SumsByAgent1799654414647', [
    `DROP TABLE "needSummary"`,
    `DROP TABLE "summed"`,
    `CREATE TABLE "needSummary" ("customerId" text, "season" text, "productId" text, "needed" real, "firstDate" text, "lastDate" text, "packs" real, "agentId" text, "soldCents" integer, PRIMARY KEY ("season", "agentId", "productId", "customerId")) WITHOUT ROWID`,
    `CREATE TABLE "summed" ("agentId" text, "customerId" text, "summary" text, "season" text, "isFresh" integer, PRIMARY KEY ("agentId", "customerId", "summary", "season"))`,
    `CREATE INDEX "summed_isFresh" ON "summed" ("isFresh")`,
]);
