import initialSchema from "./0000_initial_schema.sql";

/** In order of release. Append new migrations; never edit one. */
export const MIGRATIONS: readonly string[] = [initialSchema];
