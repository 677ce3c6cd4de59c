import { LRUCache } from 'lru-cache';
import type { CompanyRow } from '../ledger/companyWrite';

const SHARED_MS = 1000;

/**
 * After a sale, a company's phones all ask the same thing at once. They share one answer only while
 * the company's version, which every write raises and every request reads afresh, is the same.
 */
export function sharedReplies<Reply extends object>(): (
  company: CompanyRow,
  question: object,
  answer: () => Promise<Reply>,
) => Promise<Reply> {
  const replies = new LRUCache<string, Reply, () => Promise<Reply>>({
    max: 500,
    ttl: SHARED_MS,
    // An answer that is pushed out while it is being read still goes to those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: answer }) => answer(),
  });
  return ({ id, version }, question, answer) =>
    replies.forceFetch(JSON.stringify([id, version, question]), { context: answer });
}
