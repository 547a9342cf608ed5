/** A reply that is JSON already, and is sent as it is. */
class JsonBytes {
  constructor(readonly bytes: Buffer) {}
}

/** Joins pieces of JSON into a reply. The caller vouches for its type. */
export function writtenReply<Reply>(...pieces: (Buffer | string)[]): Reply {
  const parts = pieces.map(piece => (typeof piece === 'string' ? Buffer.from(piece) : piece));
  return new JsonBytes(Buffer.concat(parts)) as Reply;
}

export function serialise(reply: unknown): Buffer | string {
  return reply instanceof JsonBytes ? reply.bytes : JSON.stringify(reply);
}
