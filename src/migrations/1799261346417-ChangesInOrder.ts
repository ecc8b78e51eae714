import {forwardMigration} from './forward';

const SYNCED_THEN = `attachment creditComment creditLine creditProposal crop customer dayRoute harvestPlan
    inputPackage inspection load milestone municipality organization plantingWindow plot
    product productionReceipt project projectContract projectDocument projectEntry projectEvent projectTemplate
    property reviewEntry salesOrder stageSighting submittedLand tacticalAction task trip
    user visit visitReview warehouse workProfile yieldEstimate`.split(/\s+/);

export const ChangesInOrder1799261346417 = forwardMigration('ChangesInOrder1799261346417', [
    `ALTER TABLE "customer" ADD COLUMN "mergedIntoId" text`,
    `ALTER TABLE "reviewEntry" ADD COLUMN "fields" text DEFAULT '[]'`,
    `ALTER TABLE "reviewEntry" ADD COLUMN "problems" text DEFAULT '[]'`,
    `ALTER TABLE "reviewEntry" ADD COLUMN "otherId" text`,
    `CREATE TABLE "syncChange" ("position" integer, "id" text, "kind" text, "type" text, "recordId" text, "was" text, "unit" text, "overrules" integer, "isSent" integer, PRIMARY KEY ("position"))`,
    `CREATE TABLE "syncConflict" ("type" text, "id" text, "problems" text, "copy" text, "was" text, PRIMARY KEY ("type", "id"))`,
    `CREATE INDEX "syncChange_kind" ON "syncChange" ("kind")`,
    `CREATE INDEX "syncChange_recordId" ON "syncChange" ("recordId")`,
    // Refused records are sent again, whole, and the reply makes conflicts of the new kind.
    ...SYNCED_THEN.map(
        table => `UPDATE "${table}" SET syncState = 'local' WHERE syncState <> 'synced' AND +syncState = 'conflict'`,
    ),
    'DROP TABLE "syncRefusal"',
]);
