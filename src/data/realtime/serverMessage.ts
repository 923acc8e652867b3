import type {InboxEvent} from 'data/api';
import {z} from 'zod';

type ServerMessage = {type: 'ready'} | InboxEvent;

const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({
    type: z.enum([
      'message',
      'invite',
      'inviteAccepted',
      'inviteDeclined',
      'inviteWithdrawn',
      'gameCancelled',
      'sharedResult',
      'threadRead',
    ]),
    id: z.string(),
    fromId: z.string(),
  }),
]);

/** Returns null for malformed `text`, and for a type that a newer server added. */
export function parseServerMessage(text: string): ServerMessage | null {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
