/** Returns `enqueueTask(task)`, which runs `task` once every earlier task has settled. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return task => {
    const completion = queueTail.then(task);
    queueTail = completion.catch(() => {});
    return completion;
  };
}
