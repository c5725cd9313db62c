import { flushPromises } from '../support/flushPromises';

/** Runs native work asynchronously. A test suspends the queue to control the order of a race. */
export function createTaskQueue() {
  const tasks = [];
  let isSuspended = false;

  function runTasks() {
    while (!isSuspended && tasks.length > 0) tasks.shift()();
  }

  return {
    enqueue(task) {
      tasks.push(task);
      Promise.resolve().then(runTasks);
    },
    suspend() {
      isSuspended = true;
    },
    async resume() {
      isSuspended = false;
      runTasks();
      await flushPromises();
    },
  };
}
