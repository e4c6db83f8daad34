import {expect} from 'vitest';

/** Opens a stream and waits for its greeting. */
export async function openStream(account, options?) {
  const stream = await account.listen(options);
  await expect.poll(() => stream.of('ready')).toHaveLength(1);

  async function echo() {
    const {id} = await account.must('POST', '/alerts/test');
    await expect.poll(() => stream.of('test')).toContainEqual({id});
  }

  return {
    ...stream,
    /** What a client would send as `Last-Event-ID`. */
    cursor: () => stream.events.findLast(({id}) => id !== undefined).id,
    /**
     * Waits until all that has happened so far was sent, so that a test can say
     * what was not. One echo may overtake events of its own round; two cannot.
     */
    async settle() {
      await echo();
      await echo();
    },
  };
}

export const resumeFrom = cursor => ({headers: {'last-event-id': cursor}});
