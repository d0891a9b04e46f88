import { type Database, openDatabase } from "../database/database";
import { describeError } from "../describeError";
import { migrateDatabase } from "../database/migrate";
import { databaseEnvironmentSchema, parseEnvironment } from "../environment";
import { createAdminProgram } from "./adminProgram";
import { runProgram } from "./runProgram";

async function runAction(action: (database: Database) => Promise<string>): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const database = openDatabase(DATABASE_URL, (error) => console.error(describeError(error)));
  try {
    await migrateDatabase(database);
    console.log(await action(database));
  } finally {
    await database.$client.end();
  }
}

await runProgram(createAdminProgram(runAction));
