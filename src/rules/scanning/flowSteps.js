// The steps of countFlow.js that both scans and answers take.
import { readDraft, readSheet } from './entries.js';

const subjectOf = ({ row, item, scan }) => (row ?? item)?.name ?? scan?.code;

export const notCounted = (subject, error) => ({
  say: 'notCounted',
  subject,
  error,
  sound: error && 'failed',
});

export const lookUp = scan => ({
  task: { name: 'lookUp', code: scan.code, scan },
});

export const openSheet = (itemId, sheet) => ({
  task: { name: 'readRow', itemId, sheet, scan: sheet.scan },
});

/** A write that answers the question. The question closes once it is saved, and else shows why not. */
export const answerWith = task => ({ task: { ...task, isAnswer: true } });

export const refuseAnswer = (question, error) => ({
  question: { ...question, error, isLinking: false },
  notice: { sound: 'failed' },
});

export function close(question) {
  const { scan, hasSaved, typed } = question;
  const subject = subjectOf(question);
  const dropped = typed ? { say: 'dropped', subject, typed } : null;
  return {
    question: null,
    notice: scan && !hasSaved ? notCounted(subject) : dropped,
  };
}

export function saveSheet(question, action, settings) {
  const { value: quantity, error } = readSheet(question, settings);
  if (error) {
    return refuseAnswer(question, error);
  }
  const { id: itemId, name: subject } = question.row;
  return quantity === null
    ? {}
    : answerWith({ name: action, itemId, quantity, subject });
}

export function saveDraft(question, { needsName, ...options }, settings) {
  const { value, error } = readDraft(question, { needsName }, settings);
  if (error) {
    return refuseAnswer(question, error);
  }
  const subject = value.values.name ?? value.values.barcode;
  return answerWith({ name: 'create', ...value, subject, ...options });
}
