class Written {
  constructor(readonly json: Buffer | string) {}
}

/** A reply that is JSON already, and is sent as it is. The caller vouches for its type. */
export function writtenReply<Reply>(json: Buffer | string): Reply {
  return new Written(json) as Reply;
}

export function serialise(reply: unknown): Buffer | string {
  return reply instanceof Written ? reply.json : JSON.stringify(reply);
}
