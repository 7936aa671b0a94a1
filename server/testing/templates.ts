/** The bytes of SQLite databases that this process has made, by their purpose. */
export const sqliteTemplates = new Map();
