/** Builds the reply to one JSON task from the prompt's data, the JSON in its last message. */
export interface JsonResponder<Data = never> {
  /** Name of the Pydantic model that the server passes to `complete_json`. */
  schemaName: string;
  createReply(data: Data): unknown;
}
