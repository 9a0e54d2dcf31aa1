import { createQueue } from '../../rules/queue.js';
import { countFlow, isWrite } from '../../rules/scanning/countFlow.js';

/**
 * Runs one count's `countFlow`, as an external store of its question. Each event is finished,
 * writes included, before the next starts, so a number typed straight after a scan reaches that
 * scan's sheet however slow the disk is. `perform(task)` does the database work.
 */
export default function createScanSession({ perform, playSound, getSettings }) {
  const queue = createQueue();
  const listeners = new Set();
  let screen = null;
  let question = null;
  // Screens see the question only between events, so one sheet follows another without closing.
  let published = null;
  let isAsking = false;
  let unreported = null;
  let lastId = 0;
  let unfinished = 0;

  async function publish() {
    if (published === question) {
      return;
    }
    published = question;
    listeners.forEach(listener => listener());
    // A question can come up while the last one's sheet is still sliding away.
    while (published && !isAsking) {
      isAsking = true;
      await screen.showQuestions();
      isAsking = false;
    }
  }

  function reduce(event, settings) {
    const { notice, task, ...step } = countFlow(question, event, settings);
    question = step.question;
    if (notice?.sound) {
      playSound(notice.sound);
    }
    if (notice) {
      screen.onNotice(notice);
    }
    return task;
  }

  function outcomeOf(task) {
    if (isWrite(task)) {
      unreported = { byAnswer: Boolean(task.isAnswer && !task.nextScan) };
      screen.onWrite(task.subject);
    }
    return perform(task).then(
      result => ({ type: 'done', task, result }),
      error => ({ type: 'failed', task, error }),
    );
  }

  async function finish(event, settings) {
    try {
      let task = reduce(event, settings);
      while (task) {
        task = reduce(await outcomeOf(task), settings);
      }
    } finally {
      unfinished -= 1;
      // Drawing a question that a waiting scan is about to replace would only slow that scan.
      if (!(unfinished && published && question)) {
        publish();
      }
    }
    // Lists are redrawn once for a run of scans, and not under a sheet that is being tapped.
    if (unreported && !unfinished && !question?.hasSaved) {
      screen.onCounted(unreported);
      unreported = null;
    }
  }

  return {
    /**
     * Hands over to the screen in view: `{ onNotice, onWrite, onCounted, showQuestions }`. The last
     * resolves once its sheet has gone.
     */
    showOn(next) {
      screen = next;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getQuestion: () => published,
    isBusy: () => unfinished > 0,

    send(event) {
      // Taken now: switching Continuous must not change what a waiting scan meant.
      const settings = getSettings();
      if (event.type !== 'edit') {
        const numbered = { ...event, id: ++lastId };
        unfinished += 1;
        return queue.run(() => finish(numbered, settings));
      }
      // A text field whose edit had to wait would drop the keys typed meanwhile.
      if (event.to === question?.id) {
        reduce(event, settings);
        publish();
      }
    },

    async whenIdle() {
      while (unfinished) {
        await queue.run(() => {});
      }
    },
  };
}
