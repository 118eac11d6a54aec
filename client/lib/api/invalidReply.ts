/** The server answered, but with nothing that the app can use. */
export class InvalidReply extends Error {}
