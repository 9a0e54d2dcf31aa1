// What each scan, key and answer does in a count. Its promise: a scan is counted on its own item,
// or is the question on screen, or is announced as not counted. See docs/scanning.md.
//
// The state is the one question on screen, or null:
//   quantity  the sheet    { row, typed, mainAction, packSize, inPacks, hasSaved }
//   create    quick-create { draft, offers, isLinking }
//   pick      which item   { matches }
//   pack      how many a pack holds { item, code }
// Each also has an `id`, the `scan` that raised it, if one did, and the `error` of its last answer.
// A scan has its `code`, a `tally` of how often it was read, any quantity `typed` for it, and
// `isCovered` if a menu or dialog was open.
import { AppError } from '../AppError.js';
import { cleanCode } from '../codes.js';
import { ONE } from '../quantity.js';
import { ANSWERS } from './answers.js';
import { amountOf, attempt, blankDraft } from './entries.js';
import {
  close,
  lookUp,
  notCounted,
  openSheet,
  refuseAnswer,
  saveDraft,
  saveSheet,
} from './flowSteps.js';

export const isWrite = ({ name }) => name !== 'lookUp' && name !== 'readRow';

/** What the next scan does to the question on screen. One that needs a person stays. */
function giveWay(question, settings) {
  if (question?.kind === 'quantity') {
    return question.typed.trim()
      ? saveSheet(question, question.mainAction, settings)
      : close(question);
  }
  return question?.kind === 'create' && !question.isLinking
    ? saveDraft(question, {}, settings)
    : {};
}

function onScan(question, { id, code: raw, isCovered }, settings) {
  const { value: code, error } = attempt(() => cleanCode(raw));
  if (!code) {
    return error ? { notice: notCounted(raw, error) } : {};
  }
  const scan = { id, code, tally: 1, typed: '', isCovered };
  const first = giveWay(question, settings);
  if (first.task) {
    return { task: { ...first.task, nextScan: scan } };
  }
  // An invalid entry makes no sound here: the scan's own outcome will.
  const notice = first.question ? null : first.notice;
  return { ...first, notice, ...lookUp(scan) };
}

function askAbout(scan, { matches, offers, asksNames }, { continuous }) {
  const { id, code, typed } = scan;
  const ask = question => ({
    question: { id, scan, ...question },
    notice: { sound: 'unknown' },
  });
  if (matches.length > 1) {
    return ask({ kind: 'pick', matches });
  }
  if (matches.length === 1) {
    const [{ item, packSize, code: storedCode }] = matches;
    return packSize === null
      ? ask({ kind: 'pack', item, code: storedCode })
      : openSheet(item.id, { id, scan, typed, packSize, mainAction: 'add' });
  }
  const isNearMiss = offers.some(offer => offer.reason !== 'name');
  if (asksNames || isNearMiss) {
    return ask({
      kind: 'create',
      draft: blankDraft({ barcode: code }),
      offers,
    });
  }
  return {
    task: {
      name: 'create',
      values: { barcode: code },
      quantity: ONE,
      scan,
      // Its 1 is saved already, so a number typed next must replace it.
      sheet: continuous ? null : { id, mainAction: 'set' },
    },
  };
}

function onLookedUp(question, scan, found, settings) {
  const match = found.matches.length === 1 ? found.matches[0] : null;
  const subject = match ? match.item.name : scan.code;
  if (settings.continuous && match?.packSize && !match.asksQuantity) {
    const { item, packSize } = match;
    const quantity = amountOf(scan, settings) * packSize;
    return {
      task: { name: 'add', itemId: item.id, quantity, packSize, subject, scan },
    };
  }
  const keepsTally = settings.continuous && question?.kind !== 'quantity';
  if (keepsTally && question?.scan?.code === scan.code) {
    const tally = question.scan.tally + 1;
    return {
      question: { ...question, scan: { ...question.scan, tally } },
      notice: { sound: 'found', say: 'tallied', subject, tally },
    };
  }
  return question || scan.isCovered
    ? { notice: notCounted(subject, new AppError('answerFirst')) }
    : askAbout(scan, found, settings);
}

function onRowRead({ sheet }, row) {
  const { packSize = 1, typed = '' } = sheet;
  const inPacks = packSize > 1;
  return {
    question: { ...sheet, kind: 'quantity', row, typed, packSize, inPacks },
    notice: sheet.scan && { sound: 'found' },
  };
}

/** A beep for each count, and words too where it is not what the user is looking at. */
function noticeOfSaving({ name, subject, code, packSize, nextScan }, result) {
  if (name === 'link') {
    return { say: 'linked', subject, code };
  }
  if (name === 'remove') {
    return { say: 'removed', subject };
  }
  if (name === 'pick') {
    return null;
  }
  const say = (packSize > 1 || nextScan) && 'counted';
  return { sound: 'counted', say, subject, packSize, change: result.change };
}

function onSaved(question, task, result) {
  if (task.keepsSheet) {
    const hasSaved = question.hasSaved || result !== null;
    return { question: { ...question, hasSaved, error: null } };
  }
  // A link returns its step of the history. The count joins it, so that one Undo takes both.
  const step = task.name === 'link' ? result : null;
  const next = task.scanAgain ? { ...task.scanAgain, step } : task.nextScan;
  return {
    question: task.isAnswer ? null : question,
    notice: noticeOfSaving(task, result),
    ...(next && lookUp(next)),
    ...(task.sheet && openSheet(result.change.itemId, task.sheet)),
  };
}

function onFailed(question, { task, error }) {
  const { scan, nextScan, itemId } = task;
  if (task.isAnswer) {
    const showsError = ['quantity', 'create'].includes(question.kind);
    return {
      ...(showsError
        ? refuseAnswer(question, error)
        : { notice: { sound: 'failed', say: 'notSaved', error } }),
      ...(nextScan && lookUp(nextScan)),
    };
  }
  const retry = scan
    ? { type: 'scan', code: scan.code }
    : { type: 'open', itemId };
  return {
    notice: { ...notCounted(task.subject ?? scan?.code, error), retry },
  };
}

const EVENTS = {
  scan: onScan,
  open: (question, { id, itemId }) =>
    question ? {} : openSheet(itemId, { id, mainAction: 'set' }),
  addItem: (question, { id, name }) => ({
    question: question ?? {
      id,
      kind: 'create',
      draft: blankDraft({ name }),
      offers: [],
    },
  }),
  key: (question, { key }) =>
    question || key === 'Enter' ? {} : { notice: { searchKey: key } },
  cancel: question => (question ? close(question) : {}),
  failed: onFailed,
  done(question, { task, result }, settings) {
    if (task.name === 'lookUp') {
      return onLookedUp(question, task.scan, result, settings);
    }
    return task.name === 'readRow'
      ? onRowRead(task, result)
      : onSaved(question, task, result);
  },
};

/**
 * Returns the next `question`, a `notice` for the user and a `task` for the database, whose outcome
 * must be the next event: 'done' or 'failed'. An event with `to` is meant only for the question
 * with that id. `settings` are `{ continuous, decimals, groupMark }`.
 */
export function countFlow(question, event, settings) {
  const isStale = event.to !== undefined && event.to !== question?.id;
  const handle = ANSWERS[question?.kind]?.[event.type] ?? EVENTS[event.type];
  return { question, ...(!isStale && handle?.(question, event, settings)) };
}
