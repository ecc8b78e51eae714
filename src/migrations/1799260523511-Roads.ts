import {forwardMigration} from './forward';

export const Roads1799260523511 = forwardMigration('Roads1799260523511', [
    `ALTER TABLE "dayRoute" ADD COLUMN "notBeforeMinute" integer`,
    `CREATE TABLE "legCorrection" ("id" text, "orgId" text, "createdAt" integer, "updatedAt" integer, "updatedBy" text, "baseVersion" integer, "seal" text, "syncState" text, "deleted" integer, "agentId" text, "origin" text, "destination" text, "title" text, "minutes" real, "km" real, PRIMARY KEY ("id"))`,
    `CREATE TABLE "roadClosure" ("id" text, "orgId" text, "createdAt" integer, "updatedAt" integer, "updatedBy" text, "baseVersion" integer, "seal" text, "syncState" text, "deleted" integer, "point" text, "reason" text, PRIMARY KEY ("id"))`,
    `CREATE TABLE "roadPack" ("id" text, "orgId" text, "createdAt" integer, "updatedAt" integer, "updatedBy" text, "baseVersion" integer, "seal" text, "syncState" text, "deleted" integer, "name" text, "loadedAt" integer, "pieces" text, PRIMARY KEY ("id"))`,
    `CREATE TABLE "roadSpeeds" ("id" text, "orgId" text, "createdAt" integer, "updatedAt" integer, "updatedBy" text, "baseVersion" integer, "seal" text, "syncState" text, "deleted" integer, "classKmh" text, "unpavedKmh" real, PRIMARY KEY ("id"))`,
    `CREATE INDEX "legCorrection_agentId" ON "legCorrection" ("agentId")`,
    `CREATE INDEX "legCorrection_unsent" ON "legCorrection" ("syncState") WHERE syncState <> 'synced'`,
    `CREATE INDEX "roadClosure_unsent" ON "roadClosure" ("syncState") WHERE syncState <> 'synced'`,
    `CREATE INDEX "roadPack_unsent" ON "roadPack" ("syncState") WHERE syncState <> 'synced'`,
    `CREATE INDEX "roadSpeeds_unsent" ON "roadSpeeds" ("syncState") WHERE syncState <> 'synced'`,
]);
