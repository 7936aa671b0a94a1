/** The database cannot be used for now. The message is for the operator, and holds nobody's data. */
export class Unavailable extends Error {}
